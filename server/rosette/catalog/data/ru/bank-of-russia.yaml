id: ru-bank-of-russia
name: Bank of Russia
country: Russia
country_code: RU
region: Europe
years: [1992, null]
widely_held: true
printed_names: [БАНК РОССИИ, БИЛЕТ БАНКА РОССИИ]
languages: [ru]
currencies:
  rub: {code: RUB, unit: Ruble, plural: Rubles, printed: [РУБЛЕЙ]}
  rur: {code: RUR, unit: Ruble, plural: Rubles, printed: [РУБЛЕЙ]}
history: The Bank of Russia took over from the Soviet State Bank at the end of 1991. Inflation drove its notes up to 500,000
  rubles before three zeros were removed in 1998. Its notes show cities and regions instead of people.
series:
  - id: ru-1997
    name: Cities series
    years: [1997, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: goznak
    material: paper
    size: [150, 65]
    front:
      text: [БИЛЕТ БАНКА РОССИИ, ПОДДЕЛКА БИЛЕТОВ БАНКА РОССИИ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]
      numerals: [top-left, bottom-left, bottom-right]
      name_at: [[0.57, 0.04, 0.4, 0.12]]
      words_at: [[0.56, 0.8, 0.4, 0.16]]
    back: {text: ['1997'], numerals: [top-left, top-right, bottom-right]}
    serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.03, 0.46, 0.22, 0.13], [0.75, 0.13, 0.23, 0.13], right]}
    features:
      - {id: raised-print, side: front, at: [0.75, 0.08]}
      - {id: microprint, side: back}
      - {id: uv-fibers}
      - id: latent-image
        side: front
        check: Tilt the note. The letters PP appear in the ornamental band.
    history: On 1 January 1998 Russia struck three zeros from the ruble and reissued its city designs with the new values. Every
      note is dated 1997, whenever it was printed. Security was upgraded in 2001, 2004 and 2010, and the year of the modification
      stands in tiny type on the front. Unmodified and 2001 notes are the ones that collectors seek.
    types:
      - id: ru-1997-5
        value: 5
        words: [ПЯТЬ РУБЛЕЙ]
        pick: '267'
        size: [137, 61]
        estimates: {UNC: 2}
        front:
          subject: The Millennium of Russia monument and St Sophia Cathedral
          text: [НОВГОРОД]
          colors: [green]
          numerals: [[0.24, 0.09, 0.07, 0.19], [0.08, 0.66, 0.06, 0.18], [0.86, 0.71, 0.03, 0.1]]
          name_at: [[0.49, 0.04, 0.47, 0.09]]
        back: {subject: The walls of the Novgorod kremlin, numerals: [top-left, top-right, [0.6, 0.56, 0.24, 0.32]]}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.05, 0.49, 0.19, 0.08], [0.78, 0.15, 0.19, 0.07]]}
        features:
          - id: watermark
            side: front
            at: [0.88, 0.5]
            check: Hold it up to a light. The watermark shows St Sophia Cathedral.
          - {id: security-thread}
        history: Novgorod, one of Russia's oldest cities, is represented by its cathedral and the 1862 monument to a thousand
          years of statehood. Coins soon displaced the note, but printing unexpectedly resumed in 2022.
      - id: ru-1997-10
        value: 10
        words: [ДЕСЯТЬ РУБЛЕЙ]
        pick: '268'
        estimates: {UNC: 1.5}
        front:
          subject: The Paraskeva Chapel and a bridge over the Yenisei
          text: [КРАСНОЯРСК]
          colors: [olive, green]
          numerals: [[0.25, 0.06, 0.11, 0.19], [0.04, 0.65, 0.1, 0.17], [0.85, 0.69, 0.04, 0.11]]
          name_at: [[0.54, 0.04, 0.43, 0.09]]
        back: {subject: The Krasnoyarsk hydroelectric dam, numerals: [top-left, top-right, [0.6, 0.56, 0.24, 0.32]]}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.05, 0.47, 0.18, 0.08], [0.79, 0.14, 0.18, 0.08]]}
        features:
          - id: watermark
            side: front
            at: [0.88, 0.5]
            check: Hold it up to a light. The watermark shows the chapel.
          - {id: security-thread}
        history: >-
          Siberia's Krasnoyarsk supplies the hilltop chapel, the bridge and the great dam on the Yenisei. A coin largely
          replaced the note after 2009.
      - id: ru-1997-50
        value: 50
        words: [ПЯТЬДЕСЯТ РУБЛЕЙ]
        pick: '269'
        estimates: {UNC: 2}
        front:
          subject: The Neva statue and the Peter and Paul Fortress
          text: [САНКТ-ПЕТЕРБУРГ]
          colors: [blue]
          numerals: [[0.24, 0.07, 0.13, 0.18], [0.05, 0.67, 0.1, 0.16], [0.86, 0.69, 0.05, 0.11]]
          name_at: [[0.54, 0.04, 0.43, 0.09]]
        back: {subject: The old Stock Exchange and a Rostral Column, numerals: [top-left, top-right, [0.6, 0.56, 0.24, 0.32]]}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.05, 0.48, 0.18, 0.08], [0.79, 0.14, 0.18, 0.07]]}
        features:
          - id: watermark
            side: front
            at: [0.88, 0.5]
            check: Hold it up to a light. The watermark shows the Peter and Paul Cathedral.
          - {id: security-thread}
        history: The seated figure at the foot of a Rostral Column is said to represent the river Neva. The back shows the tip of
          Vasilyevsky Island, once the port of imperial St Petersburg.
      - id: ru-1997-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '270'
        estimates: {UNC: 3}
        front:
          subject: Apollo's chariot on the Bolshoi Theatre
          text: [МОСКВА]
          colors: [brown, pink]
          numerals: [[0.2, 0.07, 0.15, 0.18], [0.03, 0.72, 0.13, 0.14], [0.84, 0.72, 0.07, 0.11]]
          name_at: [[0.53, 0.05, 0.44, 0.09]]
        back: {subject: The Bolshoi Theatre, numerals: [top-left, top-right, [0.6, 0.56, 0.24, 0.32]]}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.04, 0.48, 0.18, 0.08], [0.78, 0.15, 0.18, 0.08]]}
        features:
          - id: watermark
            side: front
            at: [0.88, 0.5]
            check: Hold it up to a light. The watermark shows the Bolshoi Theatre.
          - {id: security-thread}
        history: Apollo drives his four bronze horses above the portico of Moscow's Bolshoi Theatre. Collectors hunt for certain
          prefixes, such as those beginning with У, which marked trials of varnishes and papers.
      - id: ru-1997-500
        value: 500
        words: [ПЯТЬСОТ РУБЛЕЙ]
        pick: '271'
        estimates: {UNC: 11}
        front:
          subject: The Peter the Great monument and a sailing ship
          text: [АРХАНГЕЛЬСК]
          colors: [purple, pink]
          numerals: [[0.22, 0.05, 0.17, 0.17], [0.01, 0.75, 0.12, 0.14], [0.86, 0.72, 0.07, 0.1]]
          name_at: [[0.54, 0.04, 0.44, 0.09]]
        back:
          subject: The Solovetsky Monastery
          numerals: [[0.61, 0.55, 0.27, 0.31], [0.04, 0.11, 0.15, 0.14], [0.81, 0.12, 0.14, 0.14]]
          words_at: [[0.02, 0.83, 0.46, 0.12]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          copies: 2
          regions: [[0.02, 0.46, 0.19, 0.08], [0.78, 0.14, 0.19, 0.08], [0.03, 0.63, 0.21, 0.08]]
        features:
          - id: watermark
            side: front
            at: [0.88, 0.5]
            check: Hold it up to a light. The watermark shows Peter the Great.
          - {id: security-thread}
        history: Peter the Great stands in Arkhangelsk, Russia's first seaport. Early versions show the Solovetsky Monastery
          without its domes, as in its years as a prison camp; the 2010 modification restored them.
      - id: ru-1997-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЕЙ]
        pick: '272'
        size: [157, 69]
        estimates: {UNC: 20}
        front:
          subject: The Yaroslav the Wise monument and a chapel
          text: [ЯРОСЛАВЛЬ]
          colors: [teal, green]
          numerals: [[0.19, 0.05, 0.19, 0.16], [0.02, 0.76, 0.14, 0.14], [0.85, 0.72, 0.06, 0.1]]
          name_at: [[0.56, 0.04, 0.42, 0.09]]
        back:
          subject: The Church of St John the Baptist
          numerals: [[0.58, 0.68, 0.28, 0.27], [0.04, 0.09, 0.15, 0.13], [0.78, 0.09, 0.16, 0.13]]
          words_at: [[0.04, 0.83, 0.41, 0.12]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          copies: 2
          regions: [[0.03, 0.44, 0.18, 0.08], [0.81, 0.13, 0.17, 0.08], [0.02, 0.64, 0.2, 0.07]]
        features:
          - id: watermark
            side: front
            at: [0.88, 0.5]
            check: Hold it up to a light. The watermark shows Yaroslav the Wise.
          - {id: security-thread}
        history: Prince Yaroslav the Wise holds a model of the Volga city that he founded, whose emblem is a bear with an axe.
          First issued in 2001, the note was twice redesigned against forgers.
      - id: ru-1997-5000
        value: 5000
        words: [ПЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '273'
        size: [157, 69]
        estimates: {UNC: 80}
        front:
          subject: The Muravyov-Amursky monument
          text: [ХАБАРОВСК]
          colors: [orange, red]
          numerals: [[0.21, 0.06, 0.2, 0.17], [0.02, 0.75, 0.12, 0.12], [0.85, 0.71, 0.07, 0.09]]
          name_at: [[0.5, 0.04, 0.43, 0.09]]
        back:
          subject: The bridge over the Amur
          numerals: [[0.62, 0.71, 0.27, 0.26], [0.05, 0.1, 0.16, 0.12], [0.8, 0.1, 0.15, 0.12]]
          words_at: [[0.03, 0.83, 0.53, 0.12]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          copies: 2
          regions: [[0.02, 0.42, 0.17, 0.08], [0.77, 0.14, 0.21, 0.08], [0.02, 0.64, 0.2, 0.09]]
        features:
          - id: watermark
            side: front
            at: [0.88, 0.5]
            check: Hold it up to a light. The watermark shows the head of Muravyov-Amursky.
          - {id: microperforation}
          - {id: windowed-thread}
        history: Nikolay Muravyov-Amursky, the governor who brought the Amur region into the empire, overlooks the river at
          Khabarovsk. Russia's highest value appeared in 2006, although it bears the date 1997 like the rest.
  - id: ru-2017
    name: Regions series
    years: [2017, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: goznak
    material: cotton
    size: [157, 69]
    front: {text: [БИЛЕТ БАНКА РОССИИ], numerals: [top-right, bottom-left]}
    back: {numerals: [top-left, bottom-right]}
    serial: {masks: ['[А-Я][А-Я] #########'], side: back, copies: 2}
    features:
      - {id: watermark, side: front}
      - {id: electrotype}
      - {id: raised-print, side: front}
      - {id: tactile-marks, side: front}
      - {id: microprint}
      - {id: windowed-thread, side: front}
    history: Russia's newest notes began in 2017 with two new values whose subjects were picked by public vote. From 2022 the
      older denominations were redrawn in the same brighter style, each devoted to a federal district. They carry the state coat
      of arms instead of the bank's own eagle, and a QR code that leads to a description of their security features.
    types:
      - id: ru-2017-100
        value: 100
        words: [СТО РУБЛЕЙ]
        years: [2022, null]
        size: [150, 65]
        estimates: {UNC: 4}
        front:
          subject: The Spasskaya Tower and Moscow landmarks
          text: [МОСКВА, ПОДДЕЛКА БИЛЕТОВ БАНКА РОССИИ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]
          colors: [yellow, olive, orange]
          name_at: [[0.23, 0.04, 0.33, 0.11]]
          numerals: [[0.69, 0.07, 0.2, 0.22], [0.22, 0.73, 0.18, 0.2]]
          words_at: [[0.52, 0.73, 0.32, 0.15]]
        back:
          subject: The Rzhev Memorial to the Soviet Soldier
          numerals: [[0.15, 0.07, 0.2, 0.22], [0.76, 0.72, 0.18, 0.2]]
          words_at: [[0.43, 0.75, 0.31, 0.16]]
          text: ['2022']
        serial:
          masks: ['[А-Я][А-Я] #########']
          side: back
          copies: 2
          regions: [[0.06, 0.08, 0.07, 0.64], [0.67, 0.12, 0.27, 0.12]]
        history: The Central Federal District is represented by the Kremlin's clock tower and the Rzhev memorial, whose soldier
          dissolves into a flock of cranes. It spread slowly because cash machines needed updating.
      - id: ru-2017-200
        value: 200
        words: [ДВЕСТИ РУБЛЕЙ]
        pick: '276'
        size: [150, 65]
        estimates: {UNC: 5}
        front:
          subject: The Monument to the Sunken Ships
          text: [СЕВАСТОПОЛЬ, ПОДДЕЛКА БИЛЕТОВ БАНКА РОССИИ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]
          colors: [green]
          numerals: [[0.69, 0.09, 0.19, 0.22], [0.22, 0.77, 0.12, 0.13]]
          name_at: [[0.23, 0.08, 0.32, 0.07]]
        back: {subject: The ruins of Chersonesus, text: [ХЕРСОНЕС ТАВРИЧЕСКИЙ]}
        history: The note shows Sevastopol and ancient Chersonesus in Crimea, Ukrainian territory that Russia annexed in 2014.
          Ukraine's central bank barred its banks from handling it. The value was new to the modern ruble.
      - id: ru-2017-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЕЙ]
        years: [2025, null]
        estimates: {UNC: 19}
        front: {subject: The Nikolskaya Tower of the Nizhny Novgorod kremlin, colors: [teal], text: [НИЖНИЙ НОВГОРОД]}
        back: {subject: 'A hydrofoil, the Saratov bridge and Kazan''s Palace of Farmers'}
        history: This note is devoted to the Volga district. A first design was dropped in 2023 after church objections, and the
          subjects of the new back, presented in December 2025, were chosen by public vote.
      - id: ru-2017-2000
        value: 2000
        words: [ДВЕ ТЫСЯЧИ РУБЛЕЙ]
        pick: '279'
        estimates: {UNC: 35}
        front:
          subject: The Russky Bridge
          text: [ВЛАДИВОСТОК, ПОДДЕЛКА БИЛЕТОВ БАНКА РОССИИ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]
          colors: [blue]
          numerals: [[0.69, 0.07, 0.25, 0.22], [0.19, 0.75, 0.16, 0.13]]
          name_at: [[0.2, 0.07, 0.3, 0.07]]
        back: {subject: The Vostochny Cosmodrome, text: [КОСМОДРОМ ВОСТОЧНЫЙ]}
        features:
          - {id: rolling-ink, side: front}
        history: Russia's Far East is shown through two recent projects, Vladivostok's cable-stayed bridge of 2012 and the
          Vostochny launch site. Collectors favor the first prefix, AA, and low or repeating serial numbers.
      - id: ru-2017-5000
        value: 5000
        words: [ПЯТЬ ТЫСЯЧ РУБЛЕЙ]
        years: [2023, null]
        estimates: {UNC: 78}
        front: {subject: The Europe-Asia stele, text: [ЕКАТЕРИНБУРГ], colors: [red, orange]}
        back: {subject: The Tale of the Urals monument in Chelyabinsk}
        features:
          - {id: rolling-ink, side: front}
        history: Devoted to the Urals, the note shows the marker near Yekaterinburg where Europe meets Asia and Chelyabinsk's
          statue of a bearded giant. It was unveiled in October 2023 and circulates beside the Khabarovsk design.
  - id: ru-commemorative
    name: Commemorative 100 rubles
    years: [2014, 2018]
    calendar: gregorian
    tender: current
    rarity: common
    printer: goznak
    material: paper
    size: [150, 65]
    commemorative: true
    front: {is_vertical: true, text: [БИЛЕТ БАНКА РОССИИ]}
    back: {is_vertical: true}
    features:
      - {id: raised-print}
      - {id: microprint}
      - {id: uv-ink}
    history: The Bank of Russia issued its first commemorative note for the 2014 Winter Olympics and followed it with two more of
      the same value. Each has an upright design and was printed in about twenty million copies. They are legal tender, but nearly
      all went straight into albums and gift folders, so used examples are harder to find than new ones.
    types:
      - id: ru-commemorative-100-sochi
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '274'
        years: [2014, 2014]
        estimates: {UNC: 6}
        front:
          subject: A snowboarder above the Olympic Park
          text: [СОЧИ, sochi.ru 2014]
          colors: [blue]
        back: {subject: The Fisht stadium and a firebird}
        features:
          - {id: watermark}
          - {id: rolling-ink, side: back}
        serial: {masks: ['[А-Я][А-Я] #######'], side: back}
        history: A snowboarder soars over the coastal venues of the Sochi Games, in a design based on an art student's competition
          entry. Of its three prefixes, the mixed-case Аа is the scarcest.
      - id: ru-commemorative-100-crimea
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '275'
        years: [2015, 2015]
        estimates: {UNC: 6}
        front: {subject: The Monument to the Sunken Ships, text: [СЕВАСТОПОЛЬ], colors: [olive, yellow]}
        back: {subject: The Swallow's Nest castle, text: [КРЫМ]}
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows Catherine the Great.}
        history: Issued to mark Russia's 2014 annexation of Crimea, which most countries do not recognize, it shows Sevastopol's
          harbor monument and the cliff-top Swallow's Nest near Yalta. Collectors seek all three prefixes.
      - id: ru-commemorative-100-football
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '280'
        years: [2018, 2018]
        estimates: {UNC: 6}
        front:
          subject: A boy watching the goalkeeper Lev Yashin
          colors: [blue, green]
          numerals: [[0.42, 0.05, 0.55, 0.12], [0.55, 0.84, 0.42, 0.09]]
          name_at: [[0.15, 0.0, 0.82, 0.05]]
          text: [ПОДДЕЛКА БИЛЕТОВ БАНКА РОССИИ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]
        back:
          subject: A football bearing a map of Russia
          text: [FIFA, '2018']
          numerals: [[0.04, 0.05, 0.55, 0.1], [0.04, 0.86, 0.52, 0.11]]
        material: polymer
        features:
          - {id: clear-window}
          - {id: hologram}
        serial:
          masks: ['[А-Я][А-Я] #########']
          side: back
          copies: 2
          regions: [[0.05, 0.19, 0.14, 0.32], [0.35, 0.78, 0.62, 0.07]]
        history: Russia's first polymer note celebrates the 2018 World Cup. A boy with a ball watches Lev Yashin, the only
          goalkeeper to win the Ballon d'Or, and the back lists the host cities.
  - id: ru-1995
    name: 1995 cities series
    years: [1995, 1997]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    size: [150, 65]
    currency: rur
    front:
      text: [БИЛЕТ БАНКА РОССИИ, ПОДДЕЛКА БИЛЕТОВ БАНКА РОССИИ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]
      numerals: [top-left, bottom-left, bottom-right]
      name_at: [[0.57, 0.04, 0.4, 0.12]]
      words_at: [[0.56, 0.8, 0.4, 0.16]]
    back: {text: ['1995'], numerals: [top-left, top-right, bottom-right]}
    serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.03, 0.46, 0.22, 0.13], [0.75, 0.13, 0.23, 0.13], right]}
    features:
      - {id: watermark, side: front, at: [0.88, 0.5]}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: uv-fibers}
    history: By 1995 prices had risen more than a thousandfold since the end of the Soviet Union, and Russia's smallest new note
      was 1,000 rubles. This series introduced the theme of historic cities, free of political symbols. Most of its designs
      returned in 1998 with three fewer zeros, so the notes look familiar, but they ceased to be exchangeable after 2002.
    types:
      - id: ru-1995-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЕЙ]
        pick: '261'
        size: [137, 61]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: Vladivostok's harbor and a rostral column
          text: [ВЛАДИВОСТОК]
          colors: [brown, green]
        back: {subject: Rudnaya Bay and its sea stacks}
        history: >-
          The Pacific port of Vladivostok is the only city of this series that vanished in the redenomination, since one
          new ruble became a coin.
      - id: ru-1995-5000
        value: 5000
        words: [ПЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '262'
        size: [137, 61]
        estimates: {F: 2, XF: 5, UNC: 14}
        front:
          subject: The Millennium of Russia monument and St Sophia Cathedral
          text: [НОВГОРОД]
          colors: [green]
          name_at: [[0.49, 0.04, 0.47, 0.09]]
        back: {subject: The walls of the Novgorod kremlin}
        history: Novgorod's eleventh-century cathedral stands behind the bell-shaped monument to Russia's first thousand years.
          Worth about a dollar when new, the note was reborn almost unchanged as the five rubles of 1998.
      - id: ru-1995-10000
        value: 10000
        words: [ДЕСЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '263'
        estimates: {F: 2, XF: 7, UNC: 20}
        front:
          subject: The Paraskeva Chapel and a bridge over the Yenisei
          text: [КРАСНОЯРСК]
          colors: [olive, green]
          name_at: [[0.54, 0.04, 0.43, 0.09]]
        back: {subject: The Krasnoyarsk hydroelectric dam}
        history: This note made the little chapel above Krasnoyarsk known across the country. It saw hard daily use before
          becoming the ten rubles, so crisp examples are much less common than worn ones.
      - id: ru-1995-50000
        value: 50000
        words: [ПЯТЬДЕСЯТ ТЫСЯЧ РУБЛЕЙ]
        pick: '264'
        estimates: {F: 7, XF: 25, UNC: 60}
        front:
          subject: The Neva statue and the Peter and Paul Fortress
          text: [САНКТ-ПЕТЕРБУРГ]
          colors: [blue]
          name_at: [[0.54, 0.04, 0.43, 0.09]]
        back: {subject: The old Stock Exchange and a Rostral Column}
        history: St Petersburg's river front appears on the note that replaced the much-forged 50,000 of 1993. Most were handed in
          during the long exchange period, which leaves relatively few for collectors.
      - id: ru-1995-100000
        value: 100000
        words: [СТО ТЫСЯЧ РУБЛЕЙ]
        pick: '265'
        estimates: {F: 12, XF: 40, UNC: 90}
        front:
          subject: Apollo's chariot on the Bolshoi Theatre
          text: [МОСКВА]
          colors: [brown, pink]
          name_at: [[0.53, 0.05, 0.44, 0.09]]
        back: {subject: The Bolshoi Theatre}
        rarity: scarce
        history: The Bolshoi Theatre and its bronze chariot first reached Russian money on this note, worth about twenty dollars
          at issue. Few people could afford to leave one unexchanged, so it is fairly scarce.
      - id: ru-1995-500000
        value: 500000
        words: [ПЯТЬСОТ ТЫСЯЧ РУБЛЕЙ]
        pick: '266'
        rarity: scarce
        estimates: {F: 120, XF: 300, UNC: 600}
        front:
          subject: The monument to Peter the Great in Arkhangelsk
          text: [АРХАНГЕЛЬСК]
          colors: [purple]
          name_at: [[0.51, 0.03, 0.43, 0.09]]
        back: {subject: The Solovetsky Monastery}
        history: Modern Russia's highest denomination was issued in March 1997, less than a year before three zeros were struck
          off. Nearly all were exchanged for the matching 500, leaving the original scarce and costly.
  - id: ru-1993
    name: 1993 Kremlin series
    years: [1993, 1994]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    size: [130, 57]
    currency: rur
    front: {text: [БАНК РОССИИ]}
    back: {text: [ПОДДЕЛКА БИЛЕТОВ БАНКА РОССИИ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]}
    serial: {masks: ['[А-Я][А-Я] #######']}
    features:
      - {id: guilloche}
      - {id: uv-fibers}
    history: In July 1993 Russia abruptly cancelled all Soviet and 1992 notes, giving people only days to change limited sums. The
      reform ended the common ruble zone and forced the neighboring republics to launch their own currencies. The notes that
      remained show the Russian tricolor over the Kremlin's Senate dome, with different towers of the fortress on each back.
    types:
      - id: ru-1993-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '254'
        years: [1993, 1993]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The flag over the Kremlin Senate
          text: ['1993']
          colors: [blue]
          numerals: [[0.38, 0.08, 0.43, 0.71], [0.01, 0.04, 0.13, 0.3], [0.01, 0.69, 0.13, 0.3]]
          name_at: [[0.46, 0.05, 0.28, 0.08]]
          words_at: [[0.39, 0.7, 0.41, 0.27]]
        back: {subject: The Spasskaya Tower and the Kremlin}
        serial: {masks: ['[А-Я][А-Я] #######'], side: back}
        features:
          - {id: pattern-watermark, check: Hold it up to a light. The watermark shows stars and waves.}
        history: The smallest value of the reform shows the Kremlin's clock tower on the back. Worth about ten cents when it
          appeared, it was soon useless, and many were simply left in drawers.
      - id: ru-1993-200
        value: 200
        words: [ДВЕСТИ РУБЛЕЙ]
        pick: '255'
        years: [1993, 1993]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front:
          subject: The flag over the Kremlin Senate
          text: ['1993']
          colors: [pink, red]
          numerals: [[0.37, 0.11, 0.46, 0.7], [0.02, 0.03, 0.13, 0.2], [0.02, 0.77, 0.13, 0.2]]
          name_at: [[0.49, 0.06, 0.3, 0.09]]
          words_at: [[0.35, 0.8, 0.44, 0.13]]
        back: {subject: The Trinity and Kutafya towers}
        serial: {masks: ['[А-Я][А-Я] #######'], side: back}
        features:
          - {id: pattern-watermark, check: Hold it up to a light. The watermark shows stars and waves.}
        history: The back shows the visitors' gate of the Kremlin, reached across a bridge from the low Kutafya Tower. Russia did
          not issue another note of this value until 2017.
      - id: ru-1993-500
        value: 500
        words: [ПЯТЬСОТ РУБЛЕЙ]
        pick: '256'
        years: [1993, 1993]
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front:
          subject: The flag over the Kremlin Senate
          text: ['1993']
          colors: [green]
          numerals: [[0.51, 0.45, 0.2, 0.24], [0.09, 0.04, 0.11, 0.17], [0.09, 0.75, 0.11, 0.17], [0.85, 0.79, 0.08, 0.11]]
          name_at: [[0.5, 0.04, 0.2, 0.07]]
          words_at: [[0.39, 0.67, 0.33, 0.27]]
        back: {subject: A view of the Kremlin}
        serial: {masks: ['[А-Я][А-Я] #######'], side: back}
        features:
          - {id: pattern-watermark, check: Hold it up to a light. The watermark shows stars and waves.}
        history: Plainly printed for a short working life, this green note served as small change until the redenomination of 1998
          made it worth fifty kopecks. Collectors usually buy it with the two lower values.
      - id: ru-1993-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЕЙ]
        pick: '257'
        years: [1993, 1993]
        size: [152, 68]
        estimates: {F: 1, XF: 4, UNC: 12}
        front:
          subject: The flag over the Kremlin Senate
          text: ['1993', ПОДДЕЛКА БИЛЕТОВ БАНКА РОССИИ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]
          colors: [teal, green]
          numerals: [[0.38, 0.38, 0.23, 0.33], [0.04, 0.75, 0.17, 0.22], [0.05, 0.03, 0.11, 0.14], [0.79, 0.76, 0.08, 0.11]]
          name_at: [[0.53, 0.04, 0.2, 0.07]]
          words_at: [[0.29, 0.66, 0.41, 0.31]]
        back: {subject: A view of the Kremlin}
        serial: {masks: ['[А-Я][А-Я] #######'], side: back}
        features:
          - id: watermark
            check: Hold it up to a light. The watermark shows the flag over the Senate dome.
        history: Worth roughly a dollar in the summer of 1993, this was the first of the larger and better-protected notes of the
          series. It circulated heavily, so new examples command a clear premium.
      - id: ru-1993-5000
        value: 5000
        words: [ПЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '258'
        size: [152, 68]
        estimates: {F: 3, XF: 12, UNC: 35}
        front: {subject: The flag over the Kremlin Senate, text: ['1993'], colors: [red, brown]}
        back: {subject: A view of the Kremlin}
        features:
          - id: watermark
            check: Hold it up to a light. The watermark shows the flag over the Senate dome.
        history: This value exists in the original version and in a revised one marked as the issue of 1994. Most were exchanged
          for the cities series, and both are now hard to find uncirculated.
      - id: ru-1993-10000
        value: 10000
        words: [ДЕСЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '259'
        size: [152, 68]
        estimates: {F: 4, XF: 15, UNC: 45}
        front: {subject: The flag over the Kremlin Senate, text: ['1993'], colors: [purple, blue]}
        back: {subject: A view of the Kremlin}
        features:
          - id: watermark
            check: Hold it up to a light. The watermark shows the flag over the Senate dome.
        history: A substantial note at the time of the reform, it lost much of its worth by the ruble's crash on Black Tuesday in
          October 1994. Collectors separate the original from the 1994 revision.
      - id: ru-1993-50000
        value: 50000
        words: [ПЯТЬДЕСЯТ ТЫСЯЧ РУБЛЕЙ]
        pick: '260'
        size: [152, 67]
        estimates: {F: 10, XF: 35, UNC: 90}
        front: {subject: The Russian flag over the Kremlin Senate, text: ['1993'], colors: [olive, brown]}
        back: {subject: The Spasskaya Tower and the Kremlin}
        history: The top value of 1993 was a large sum when it appeared and was heavily counterfeited. Few people could afford to
          keep one, so it is the hardest note of the series to find crisp.
  - id: ru-1992
    name: 1992 issue
    years: [1992, 1992]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    size: [144, 71]
    currency: rur
    front: {text: [БАНК РОССИИ]}
    back: {text: ['1992']}
    serial: {masks: ['[А-Я][А-Я] #######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: When Russia freed prices in January 1992, they rose some twenty-five times within the year and cash ran so short that
      wages went unpaid. The first notes in the Bank of Russia's own name were rushed out in values far above any Soviet note,
      without Lenin or the hammer and sickle. They were cancelled in July 1993, leaving large quantities behind.
    types:
      - id: ru-1992-5000
        value: 5000
        words: [ПЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '252'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: St Basil's Cathedral and Kremlin towers, colors: [teal, purple]}
        back: {subject: A view of Moscow}
        features:
          - {id: pattern-watermark, check: Hold it up to a light. The watermark shows stars.}
        history: The first note of post-Soviet Russia appeared in July 1992 with views of central Moscow. It circulated for barely
          a year, and unopened bundles still reach the market, which keeps it cheap.
      - id: ru-1992-10000
        value: 10000
        words: [ДЕСЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '253'
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: The flag over the Kremlin Senate, colors: [brown, pink]}
        back: {subject: Kremlin towers}
        features:
          - {id: watermark}
        history: Released at the end of 1992, this note introduced the tricolor flying over the Kremlin that the next series
          adopted throughout. It was valid for only about seven months.
