id: su-state-bank
name: State Bank of the USSR
country: Soviet Union
country_code: SU
region: Europe
years: [1922, 1992]
defunct: true
printed_names:
  - БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР
  - ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ
  - СССР
  - БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СОЮЗА ССР
languages: [ru]
currencies:
  sur: {code: SUR, unit: Ruble, plural: Rubles, printed: [РУБЛЕЙ, РУБЛЯ, РУБЛЬ]}
  chervonets: {unit: Chervonets, plural: Chervontsy, printed: [ЧЕРВОНЕЦ, ЧЕРВОНЦА, ЧЕРВОНЦЕВ]}
history: Gosbank was the Soviet Union's central bank and very nearly its only bank. Small values were nominally treasury notes and
  larger ones bank notes. They gave their value in the language of every republic and could not legally be taken abroad.
series:
  - id: su-1961
    name: 1961 issue
    years: [1961, 1991]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    front: {text: ['1961'], name_at: [top, top-left]}
    back: {}
    serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, side: back}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Khrushchev's reform of 1961 exchanged ten old rubles for one new and replaced Stalin's huge notes with unusually
      small ones. They stayed in use for thirty years, always dated 1961, and give their value in the languages of all fifteen
      republics. Savings stranded by the Soviet collapse left millions in homes, so only crisp notes and early printings earn a
      premium.
    types:
      - id: su-1961-1
        value: 1
        words: [ОДИН РУБЛЬ, ОДИН КАРБОВАНЕЦЬ, БИР СУМ]
        pick: '222'
        size: [105, 53]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: The Soviet arms
          text: [ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ, ОБЕСПЕЧИВАЮТСЯ ВСЕМ ДОСТОЯНИЕМ СОЮЗА ССР]
          colors: [olive, yellow]
          numerals: [[0.46, 0.38, 0.06, 0.24], [0.89, 0.18, 0.04, 0.12]]
          name_at: [[0.14, 0.09, 0.49, 0.12]]
        back: {subject: The value in fifteen languages, colors: [red, yellow], numerals: [bottom-left, [0.28, 0.15, 0.18, 0.42],
                top-right], text: [ОДИН КАРБОВАНЕЦЬ, АДЗІН РУБЕЛЬ, VIENAS RUBLIS, VIENS RUBLIS, ÜKS RUBLA, ПОДДЕЛКА
                ГОСУДАРСТВЕННЫХ КАЗНАЧЕЙСКИХ БИЛЕТОВ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, СССР]}
        features:
          - {id: pattern-watermark, check: Hold it up to a light. The watermark shows stars.}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.67, 0.61, 0.24, 0.09]]}
        history: One ruble bought a canteen lunch or twenty rides on the Moscow metro. The little note keeps the yellowish color
          that Russians had associated with this value since the time of the tsars.
      - id: su-1961-3
        value: 3
        words: [ТРИ РУБЛЯ, ТРИ КАРБОВАНЦІ]
        pick: '223'
        size: [114, 57]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: The Moscow Kremlin
          text: [ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ, ОБЕСПЕЧИВАЮТСЯ ВСЕМ ДОСТОЯНИЕМ СОЮЗА ССР]
          colors: [green]
          numerals: [[0.66, 0.23, 0.06, 0.19], [0.89, 0.77, 0.04, 0.11]]
          name_at: [[0.05, 0.08, 0.57, 0.09]]
        back: {subject: The value in fifteen languages, numerals: [bottom-left, [0.68, 0.2, 0.16, 0.32]], text: [ТРИ КАРБОВАНЦІ,
                ТРЫ РУБЛІ, TRYS RUBLIAI, TRĪS RUBĻI, KOLM RUBLA, ПОДДЕЛКА ГОСУДАРСТВЕННЫХ КАЗНАЧЕЙСКИХ БИЛЕТОВ ПРЕСЛЕДУЕТСЯ ПО
                ЗАКОНУ, СССР]}
        features:
          - {id: pattern-watermark, check: Hold it up to a light. The watermark shows stars.}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.64, 0.6, 0.33, 0.16]]}
        history: The Vodovzvodnaya Tower and Grand Kremlin Palace are seen from across the river. Three rubles, a traditional
          Russian denomination, was roughly the price of a bottle of vodka in the 1960s.
      - id: su-1961-5
        value: 5
        words: [ПЯТЬ РУБЛЕЙ]
        pick: '224'
        size: [114, 57]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: The Spasskaya Tower
          text: [ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ, ОБЕСПЕЧИВАЮТСЯ ВСЕМ ДОСТОЯНИЕМ СОЮЗА ССР]
          colors: [blue]
          numerals: [[0.53, 0.28, 0.1, 0.35], [0.72, 0.11, 0.05, 0.12], [0.13, 0.79, 0.05, 0.13], [0.89, 0.76, 0.04, 0.1]]
          name_at: [[0.25, 0.09, 0.47, 0.11]]
        back: {subject: The value in fifteen languages, numerals: [bottom-left, [0.23, 0.15, 0.14, 0.3], [0.78, 0.15, 0.14, 0.3]],
            text: [П'ЯТЬ КАРБОВАНЦІВ, ПЯЦЬ РУБЛЁЎ, PENKI RUBLIAI, PIECI RUBĻI, VIIS RUBLA, ПОДДЕЛКА ГОСУДАРСТВЕННЫХ КАЗНАЧЕЙСКИХ
                БИЛЕТОВ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, СССР]}
        features:
          - {id: pattern-watermark, check: Hold it up to a light. The watermark shows stars.}
        serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 1, regions: [bottom-left]}
        history: The Kremlin's clock tower, whose chimes opened the Soviet radio day, stands on the highest of the treasury notes.
          Specialists sort it by paper and by the capital and small letters of its prefix.
      - id: su-1961-10
        value: 10
        words: [ДЕСЯТЬ РУБЛЕЙ, ДЕСЯТЬ КАРБОВАНЦІВ]
        pick: '233'
        size: [122, 61]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: Lenin in profile
          text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР, БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ]
          colors: [red, pink]
          numerals: [[0.08, 0.57, 0.08, 0.22], [0.87, 0.65, 0.07, 0.16], [0.23, 0.33, 0.17, 0.3]]
          name_at: [[0.21, 0.1, 0.28, 0.22]]
        back: {subject: The value in fifteen languages, numerals: [[0.28, 0.18, 0.17, 0.3], top-right, bottom-left], text: [ДЕСЯТЬ
                КАРБОВАНЦІВ, ДЗЕСЯЦЬ РУБЛЁЎ, DEŠIMT RUBLIŲ, DESMIT RUBĻI, KÜMME RUBLA, ПОДДЕЛКА БИЛЕТОВ ГОСУДАРСТВЕННОГО БАНКА
                СССР ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, side: back, regions: [top, left]}
        features:
          - {id: pattern-watermark, check: Hold it up to a light. The watermark shows stars.}
        history: The red ten, still called a chervonets, was the staple of Soviet pay packets. It bears a sculpted profile of
          Lenin and a claim of gold backing that no citizen could put to the test.
      - id: su-1961-25
        value: 25
        words: [ДВАДЦАТЬ ПЯТЬ РУБЛЕЙ]
        pick: '234'
        size: [124, 62]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Lenin in profile
          text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР, БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ]
          colors: [purple]
          numerals: [[0.51, 0.75, 0.07, 0.1], [0.86, 0.66, 0.07, 0.12]]
          name_at: [[0.32, 0.06, 0.45, 0.15]]
        back:
          subject: The value in fifteen languages
          text:
            - ДВАДЦЯТЬ П'ЯТЬ КАРБОВАНЦІВ
            - ДВАЦЦАЦЬ ПЯЦЬ РУБЛЁЎ
            - DIVDESMIT PIECI RUBĻI
            - KAKSKÜMMEND VIIS RUBLA
            - ПОДДЕЛКА БИЛЕТОВ ГОСУДАРСТВЕННОГО БАНКА СССР ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ
          numerals: [[0.04, 0.62, 0.12, 0.24], [0.23, 0.08, 0.1, 0.16], [0.49, 0.75, 0.05, 0.1]]
          words_at: [[0.32, 0.13, 0.39, 0.29]]
        serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2, regions: [[0.43, 0.07, 0.22, 0.09], [0.7, 0.81, 0.22, 0.1]]}
        features:
          - {id: pattern-watermark, check: Hold it up to a light. The watermark shows stars.}
        history: The violet Lenin note was the largest that most people handled regularly and a common way to keep savings at
          home. It is the only 1961 value that received no successor in 1991.
      - id: su-1961-50
        value: 50
        words: [ПЯТЬДЕСЯТ РУБЛЕЙ]
        pick: '235'
        size: [140, 70]
        estimates: {F: 1, XF: 3, UNC: 9}
        front:
          subject: Lenin in profile
          text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР, БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ]
          colors: [green]
          numerals: [[0.8, 0.71, 0.1, 0.11], [0.43, 0.41, 0.14, 0.25], [0.19, 0.84, 0.05, 0.1], [0.52, 0.84, 0.05, 0.1]]
          name_at: [[0.33, 0.47, 0.33, 0.13]]
        back: {subject: The Grand Kremlin Palace, numerals: [center, bottom-left], text: [П'ЯТДЕСЯТ КАРБОВАНЦІВ, ПЯЦЬДЗЕСЯТ РУБЛЁЎ,
            PIECDESMIT RUBĻI, VIISKÜMMEND RUBLA, ПОДДЕЛКА БИЛЕТОВ ГОСУДАРСТВЕННОГО БАНКА СССР ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]}
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows Lenin.}
        history: The back shows the palace where the Supreme Soviet met. In January 1991 Prime Minister Pavlov cancelled this note
          with three days to exchange it, setting off long queues across the country.
      - id: su-1961-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '236'
        size: [140, 70]
        estimates: {F: 1, XF: 3, UNC: 10}
        front:
          subject: Lenin in profile
          text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР, БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ]
          colors: [brown]
          numerals: [[0.81, 0.74, 0.1, 0.08], [0.43, 0.58, 0.14, 0.2], [0.62, 0.71, 0.06, 0.13], [0.82, 0.17, 0.08, 0.13]]
          name_at: [[0.28, 0.09, 0.41, 0.13]]
        back:
          subject: The Vodovzvodnaya Tower of the Kremlin
          text:
            - СТО КАРБОВАНЦІВ
            - СТО РУБЛЁЎ
            - ŠIMTAS RUBLIŲ
            - SIMTS RUBĻU
            - SADA RUBLA
            - ПОДДЕЛКА БИЛЕТОВ ГОСУДАРСТВЕННОГО БАНКА СССР ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ
          numerals: [[0.55, 0.28, 0.12, 0.19]]
          words_at: [[0.55, 0.52, 0.37, 0.2]]
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows Lenin.}
        history: About a month's wage when it first appeared, this was the highest Soviet value for three decades. It was annulled
          in the surprise reform of January 1991, which wiped out many people's cash savings.
  - id: su-1991
    name: 1991-92 issue
    years: [1991, 1992]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    front: {text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР]}
    back: {text: [ПОДДЕЛКА БИЛЕТОВ ГОСУДАРСТВЕННОГО БАНКА СССР ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]}
    serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, side: back}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: The last Soviet notes began with the confiscatory reform of January 1991 and went on being printed after the country
      itself had dissolved that December. They resemble the 1961 designs with added color, but most drop the languages of the
      republics. Inflation quickly demanded values up to 1,000 rubles. Russia cancelled them all in July 1993, and they remain
      plentiful.
    types:
      - id: su-1991-1
        value: 1
        words: [ОДИН РУБЛЬ]
        pick: '237'
        years: [1991, 1991]
        size: [105, 53]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: The Soviet arms
          text: ['1991', БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ]
          colors: [olive, yellow]
          numerals: [[0.47, 0.3, 0.08, 0.29], [0.88, 0.17, 0.05, 0.14]]
          name_at: [[0.11, 0.06, 0.55, 0.13]]
        back: {subject: The value in an ornament, colors: [red, yellow], numerals: [bottom-left, left, top-left, top-right]}
        features:
          - {id: pattern-watermark}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.68, 0.61, 0.25, 0.09]]}
        history: The last Soviet ruble is labelled a State Bank note rather than a treasury note. Prices were freed months after
          it appeared, so whole bundles were never used and survive in new condition.
      - id: su-1991-3
        value: 3
        words: [ТРИ РУБЛЯ]
        pick: '238'
        years: [1991, 1991]
        size: [114, 57]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The Moscow Kremlin, text: ['1991'], colors: [green], numerals: [top-right, bottom-right], name_at: [top,
                top-left]}
        back: {subject: The value in an ornament}
        features:
          - {id: pattern-watermark}
        serial: {masks: ['[А-Я][А-Я] #######'], side: back}
        history: This Kremlin view closes the long history of the three-ruble note, a value that modern Russia has never revived.
          It was issued late in 1991 and is a little scarcer than its neighbors.
      - id: su-1991-5
        value: 5
        words: [ПЯТЬ РУБЛЕЙ]
        pick: '239'
        years: [1991, 1991]
        size: [114, 57]
        estimates: {F: 0.3, XF: 1, UNC: 2.5}
        front: {subject: The Spasskaya Tower, text: ['1991'], colors: [blue], numerals: [center, top-right, bottom-left,
                bottom-right], name_at: [top, top-left]}
        back: {subject: The value in an ornament, numerals: [bottom-left, top-left, top-right]}
        features:
          - {id: pattern-watermark}
        serial: {masks: ['[А-Я][А-Я] #######'], side: back}
        history: The Spasskaya Tower is carried over from 1961, with extra color in the background. The note circulated beside its
          predecessor for two years, by the end of which it bought almost nothing.
      - id: su-1991-10
        value: 10
        words: [ДЕСЯТЬ РУБЛЕЙ]
        pick: '240'
        years: [1991, 1991]
        size: [122, 61]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front: {subject: Lenin in profile, text: ['1991', БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ], colors: [red, pink], numerals: [
            left, center, bottom-right], name_at: [top, top-left]}
        back: {subject: The value in an ornament}
        features:
          - {id: pattern-watermark}
        history: The last red ten with Lenin gives its value in Russian alone, as the union was coming apart. Transnistria later
          stuck stamps on leftover notes to make its first currency.
      - id: su-1991-50
        value: 50
        words: [ПЯТЬДЕСЯТ РУБЛЕЙ]
        pick: '241'
        years: [1991, 1992]
        size: [140, 70]
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front:
          subject: Lenin in profile
          text: [БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ, '1991']
          colors: [green, yellow]
          numerals: [[0.8, 0.71, 0.1, 0.11], [0.43, 0.41, 0.14, 0.25], [0.19, 0.84, 0.05, 0.1], [0.52, 0.84, 0.05, 0.1]]
          name_at: [[0.33, 0.47, 0.33, 0.13]]
        back:
          subject: The Grand Kremlin Palace
          text: [П'ЯТДЕСЯТ КАРБОВАНЦІВ, ПЯЦЬДЗЕСЯТ РУБЛЁЎ, PIECDESMIT RUBĻI, VIISKÜMMEND RUBLA]
          numerals: [[0.46, 0.55, 0.13, 0.15], [0.08, 0.72, 0.15, 0.17]]
          words_at: [[0.35, 0.7, 0.54, 0.08]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.07, 0.56, 0.19, 0.09], [0.72, 0.56, 0.19, 0.09]]
        features:
          - {id: watermark}
        varieties:
          - {year: 1991, pick: '241'}
          - {year: 1992, pick: '247', estimates: {F: 0.4, XF: 1, UNC: 3}}
        history: This note replaced the cancelled 1961 fifty almost overnight. A simplified version dated 1992 still shows Lenin
          and the Soviet arms, although it was printed for a state that no longer existed.
      - id: su-1991-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '242'
        years: [1991, 1991]
        size: [140, 70]
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front:
          subject: Lenin in profile
          text: ['1991', БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ]
          colors: [brown, blue]
          numerals: [[0.81, 0.74, 0.1, 0.08], [0.43, 0.58, 0.14, 0.2], [0.62, 0.71, 0.06, 0.13], [0.82, 0.17, 0.08, 0.13]]
          name_at: [[0.28, 0.09, 0.41, 0.13]]
        back:
          subject: The Vodovzvodnaya Tower of the Kremlin
          numerals: [[0.55, 0.28, 0.12, 0.19], [0.07, 0.13, 0.12, 0.21], [0.09, 0.74, 0.08, 0.08]]
          words_at: [[0.55, 0.52, 0.37, 0.2]]
        serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2, regions: [[0.59, 0.09, 0.22, 0.09], [0.24, 0.85, 0.23, 0.1]]}
        features:
          - {id: watermark}
        varieties:
          - {name: Lenin watermark, pick: '242'}
          - {name: Star watermark, pick: '243'}
        history: Two versions appeared in a single year. The first has a Lenin watermark in a plain margin; the second has a star
          watermark and extra ornaments. Collectors generally want one of each.
      - id: su-1991-200
        value: 200
        words: [ДВЕСТИ РУБЛЕЙ]
        pick: '244'
        years: [1991, 1992]
        size: [144, 71]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Lenin in profile, colors: [green, olive]}
        back: {subject: The Palace of Congresses and the Trinity Tower}
        features:
          - {id: watermark}
        varieties:
          - {year: 1991, pick: '244', estimates: {F: 2, XF: 10, UNC: 30}}
          - {year: 1992, pick: '248'}
        history: A new denomination forced by rising prices, it shows the modern hall built inside the Kremlin for party
          congresses. The 1991 date is distinctly scarcer than the one printed in 1992.
      - id: su-1991-500
        value: 500
        words: [ПЯТЬСОТ РУБЛЕЙ]
        pick: '245'
        years: [1991, 1992]
        size: [144, 71]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: Lenin in profile, colors: [red, purple]}
        back: {subject: The Kremlin Presidium and the Spasskaya Tower}
        features:
          - {id: watermark}
        varieties:
          - {year: 1991, pick: '245', estimates: {F: 3, XF: 12, UNC: 35}}
          - {year: 1992, pick: '249'}
        history: First released in the week that the Soviet flag came down over the Kremlin, this note is usually found with the
          date 1992. The original, with a Lenin watermark, is worth several times more.
      - id: su-1991-1000
        value: 1000
        words: [ОДНА ТЫСЯЧА РУБЛЕЙ]
        pick: '246'
        years: [1991, 1992]
        size: [144, 71]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Lenin in profile
          colors: [blue, brown]
          numerals: [[0.38, 0.41, 0.22, 0.27], [0.04, 0.79, 0.15, 0.14], [0.04, 0.09, 0.09, 0.09], [0.81, 0.76, 0.08, 0.09]]
          name_at: [[0.13, 0.08, 0.56, 0.08]]
        back:
          subject: St Basil's Cathedral and the Spasskaya Tower
          numerals: [[0.7, 0.36, 0.18, 0.27], [0.07, 0.73, 0.15, 0.21]]
          words_at: [[0.3, 0.76, 0.41, 0.18], [0.68, 0.69, 0.24, 0.14]]
        serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2, regions: [[0.18, 0.1, 0.2, 0.09], [0.77, 0.86, 0.2, 0.09]]}
        features:
          - {id: watermark}
        varieties:
          - {year: 1991, pick: '246', estimates: {F: 3, XF: 12, UNC: 35}}
          - {year: 1992, pick: '250'}
        history: The highest value of the series, and the last to show Lenin, reached the public only in 1992. The back looks up
          toward St Basil's on Red Square. Notes dated 1991 are the scarcer.
  - id: su-1947
    name: 1947 issue
    years: [1947, 1960]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    front: {text: ['1947']}
    serial: {masks: ['[А-Я][А-Я] ######'], copies: 2}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Stalin's reform of December 1947 swept away wartime cash at ten old rubles for one, on the day that rationing ended.
      The new notes looked back to tsarist money in their size and ornament. The state arms carry sixteen ribbon turns, one for
      each republic; a 1957 reprint, still dated 1947, has fifteen, and collectors count them to tell the two apart.
    types:
      - id: su-1947-1
        value: 1
        words: [ОДИН РУБЛЬ]
        pick: '216'
        size: [82, 124]
        estimates: {F: 2, XF: 6, UNC: 15}
        front:
          subject: The Soviet arms
          text: [ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ СССР, ОДИН КАРБОВАНЕЦЬ, АДЗІН РУБЕЛЬ, VIENAS RUBLIS, VIENS RUBLIS,
            ÜKS RUBLA]
          colors: [yellow, black]
          is_vertical: true
        back:
          subject: The value in an ornament
          is_vertical: true
          text: [ПОДДЕЛКА ГОСУДАРСТВЕННЫХ КАЗНАЧЕЙСКИХ БИЛЕТОВ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ,
            ОБЕСПЕЧИВАЮТСЯ ВСЕМ ДОСТОЯНИЕМ СОЮЗА ССР]
        varieties:
          - {name: 16 ribbons, pick: '216'}
          - {name: 15 ribbons, pick: '217'}
        history: The upright ruble gives its value in the languages of the union republics beneath the arms. It was everyday money
          through the years of postwar rebuilding, and most survivors are well worn.
      - id: su-1947-3
        value: 3
        words: [ТРИ РУБЛЯ]
        pick: '218'
        size: [85, 135]
        estimates: {F: 3, XF: 10, UNC: 25}
        front:
          subject: The Soviet arms
          text: [ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ СССР, ТРИ КАРБОВАНЦІ, ТРЫ РУБЛІ, TRYS RUBLIAI, TRĪS RUBĻI,
            KOLM RUBLA]
          colors: [green]
          is_vertical: true
          numerals: [[0.42, 0.48, 0.16, 0.18]]
          name_at: [[0.25, 0.37, 0.54, 0.11]]
        back:
          subject: The value in an ornament
          text: [ПОДДЕЛКА ГОСУДАРСТВЕННЫХ КАЗНАЧЕЙСКИХ БИЛЕТОВ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ,
            ОБЕСПЕЧИВАЮТСЯ ВСЕМ ДОСТОЯНИЕМ СОЮЗА ССР]
          is_vertical: true
          numerals: [[0.08, 0.82, 0.13, 0.12], [0.79, 0.82, 0.13, 0.12]]
        serial: {masks: ['[А-Я][А-Я] ######'], copies: 2, regions: [[0.62, 0.71, 0.31, 0.06], [0.09, 0.93, 0.32, 0.05]]}
        varieties:
          - {name: 16 ribbons, pick: '218'}
          - {name: 15 ribbons, pick: '219'}
        history: Tall and green like the tsarist note of the same value, it relies on lettering and lathe work rather than
          pictures. It stayed in use until the reform of 1961.
      - id: su-1947-5
        value: 5
        words: [ПЯТЬ РУБЛЕЙ]
        pick: '220'
        estimates: {F: 4, XF: 12, UNC: 35}
        front:
          subject: The Soviet arms
          text: [ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ СССР, П'ЯТЬ КАРБОВАНЦІВ, ПЯЦЬ РУБЛЁЎ, PENKI RUBLIAI, PIECI RUBĻI,
            VIIS RUBLA]
          colors: [blue]
          is_vertical: true
        back:
          subject: The value in an ornament
          is_vertical: true
          text: [ПОДДЕЛКА ГОСУДАРСТВЕННЫХ КАЗНАЧЕЙСКИХ БИЛЕТОВ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ,
            ОБЕСПЕЧИВАЮТСЯ ВСЕМ ДОСТОЯНИЕМ СОЮЗА ССР]
        varieties:
          - {name: 16 ribbons, pick: '220'}
          - {name: 15 ribbons, pick: '221'}
        history: The largest of the three upright treasury notes echoes the blue five rubles of 1909. Its height meant that it was
          nearly always folded, so flat, crisp examples bring good prices.
      - id: su-1947-10
        value: 10
        words: [ДЕСЯТЬ РУБЛЕЙ]
        pick: '225'
        estimates: {F: 3, XF: 12, UNC: 35}
        front: {subject: Lenin, text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР, БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ], colors: [gray,
            blue]}
        back: {subject: The value in an ornament, text: [ПОДДЕЛКА БИЛЕТОВ ГОСУДАРСТВЕННОГО БАНКА СССР ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ,
                ДЕСЯТЬ КАРБОВАНЦІВ, ДЗЕСЯЦЬ РУБЛЁЎ, DEŠIMT RUBLIŲ, DESMIT RUBĻI, KÜMME RUBLA]}
        varieties:
          - {name: 16 ribbons, pick: '225'}
          - {name: 15 ribbons, pick: '226'}
        history: With this note the State Bank gave up the chervonets and counted in rubles again. An engraved Lenin appears on
          it, since Stalin never put his own portrait on Soviet money.
      - id: su-1947-25
        value: 25
        words: [ДВАДЦАТЬ ПЯТЬ РУБЛЕЙ]
        pick: '227'
        estimates: {F: 3, XF: 12, UNC: 35}
        front: {subject: Lenin, text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР, БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ], colors: [blue,
            green]}
        back: {subject: The value in an ornament, text: [ПОДДЕЛКА БИЛЕТОВ ГОСУДАРСТВЕННОГО БАНКА СССР ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ,
                ДВАДЦЯТЬ П'ЯТЬ КАРБОВАНЦІВ, ДВАЦЦАЦЬ ПЯЦЬ РУБЛЁЎ, DIVDESMIT PIECI RUBĻI, KAKSKÜMMEND VIIS RUBLA]}
        varieties:
          - {name: 16 ribbons, pick: '227'}
          - {name: 15 ribbons, pick: '228'}
        history: Lenin's portrait is set among dense, multicolored lathe work. The note revived a denomination familiar from
          imperial days, and is the middle value that collectors need for a full postwar set.
      - id: su-1947-50
        value: 50
        words: [ПЯТЬДЕСЯТ РУБЛЕЙ]
        pick: '229'
        size: [218, 103]
        estimates: {F: 5, XF: 20, UNC: 55}
        front: {subject: Lenin, text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР, БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ], colors: [
                green, olive]}
        back: {subject: The value in an ornament, text: [ПОДДЕЛКА БИЛЕТОВ ГОСУДАРСТВЕННОГО БАНКА СССР ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ,
                П'ЯТДЕСЯТ КАРБОВАНЦІВ, ПЯЦЬДЗЕСЯТ РУБЛЁЎ, PIECDESMIT RUBĻI, VIISKÜMMEND RUBLA]}
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows Lenin.}
        varieties:
          - {name: 16 ribbons, pick: '229'}
          - {name: 15 ribbons, pick: '230'}
        history: This broad note repeats Lenin's portrait as a watermark in its wide margin. It was too large for most wallets, so
          nearly every example that survives has been folded at least twice.
      - id: su-1947-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '231'
        size: [230, 115]
        estimates: {F: 6, XF: 22, UNC: 60}
        front: {subject: Lenin, text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СССР, БАНКОВСКИЕ БИЛЕТЫ ОБЕСПЕЧИВАЮТСЯ ЗОЛОТОМ], colors: [gray,
            brown]}
        back: {subject: A panorama of the Kremlin, text: [ПОДДЕЛКА БИЛЕТОВ ГОСУДАРСТВЕННОГО БАНКА СССР ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, СТО
                КАРБОВАНЦІВ, СТО РУБЛЁЎ, ŠIMTAS RUBLIŲ, SIMTS RUBĻU, SADA RUBLA]}
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows Lenin.}
        varieties:
          - {name: 16 ribbons, pick: '231'}
          - {name: 15 ribbons, pick: '232'}
        history: The biggest Soviet note carries a finely engraved panorama of the Kremlin from the Moskva River. Its size and
          workmanship recall the imperial hundred, and make it the showpiece of the series.
  - id: su-1937
    name: 1937-38 issue
    years: [1937, 1947]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    serial: {masks: ['###### [А-Я][А-Я]', '[А-Я][А-Я] ######'], copies: 2}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: These notes appeared at the height of Stalin's purges and served throughout the Second World War. They carry no
      signatures, unlike earlier Soviet money. The bank notes, counted in chervontsy of ten rubles, were the first to show Lenin,
      while the small treasury notes honor a miner, soldiers and an airman. All were replaced in the reform of December 1947.
    types:
      - id: su-1937-1-ruble
        value: 1
        words: [ОДИН РУБЛЬ]
        pick: '213'
        years: [1938, 1947]
        size: [125, 60]
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front:
          subject: A miner with a pneumatic drill
          text: [ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ, '1938']
          colors: [brown, yellow]
        back: {subject: The value in eleven languages}
        history: A coal miner shoulders his drill, recalling the Stakhanovite drive to break production records. The note is an
          inexpensive piece of socialist realism, and was often carried home by foreign soldiers.
      - id: su-1937-3-rubles
        value: 3
        words: [ТРИ РУБЛЯ]
        pick: '214'
        years: [1938, 1947]
        size: [135, 70]
        estimates: {F: 2, XF: 7, UNC: 18}
        front:
          subject: Red Army soldiers
          text: [ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ, '1938']
          colors: [green]
        back: {subject: The value in eleven languages}
        history: Helmeted Red Army soldiers appear on a note designed as war approached. It paid troops through the fighting that
          followed, and appeals to collectors of military history as much as of money.
      - id: su-1937-5-rubles
        value: 5
        words: [ПЯТЬ РУБЛЕЙ]
        pick: '215'
        years: [1938, 1947]
        size: [145, 70]
        estimates: {F: 2, XF: 7, UNC: 20}
        front:
          subject: An airman and his plane
          text: [ГОСУДАРСТВЕННЫЙ КАЗНАЧЕЙСКИЙ БИЛЕТ, '1938']
          colors: [blue]
        back: {subject: The value in eleven languages}
        history: >-
          A flier wearing a parachute stands before his aircraft, at a time when record-setting polar pilots were
          national heroes. It is one of three treasury notes.
      - id: su-1937-1
        value: 1
        words: [ОДИН ЧЕРВОНЕЦ]
        pick: '202'
        size: [160, 80]
        estimates: {F: 4, XF: 15, UNC: 45}
        front:
          subject: Lenin
          text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СОЮЗА ССР, '1937']
          colors: [gray, black]
        back: {subject: The value in eleven languages}
        currency: chervonets
        history: The chervonets was created in 1922 as a stable, gold-backed unit. This last version introduced Lenin, thirteen
          years after his death, and he stayed on Soviet money to the end.
      - id: su-1937-3
        value: 3
        words: [ТРИ ЧЕРВОНЦА]
        pick: '203'
        estimates: {F: 4, XF: 16, UNC: 50}
        front: {subject: Lenin, text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СОЮЗА ССР, '1937'], colors: [red]}
        back: {subject: The value in eleven languages}
        currency: chervonets
        history: Worth thirty rubles, the red note with Lenin was a familiar part of wartime wages. Its unusual value disappeared
          with the chervonets in 1947, and few were kept without folds.
      - id: su-1937-5
        value: 5
        words: [ПЯТЬ ЧЕРВОНЦЕВ]
        pick: '204'
        estimates: {F: 6, XF: 25, UNC: 75}
        front:
          subject: Lenin
          text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СОЮЗА ССР, '1937']
          colors: [olive, green]
        back: {subject: The value in eleven languages}
        currency: chervonets
        history: This fifty-ruble value shares its portrait of Lenin with the rest of the set. It turns up less often than the
          others, and is usually the last that a collector finds in good condition.
      - id: su-1937-10
        value: 10
        words: [ДЕСЯТЬ ЧЕРВОНЦЕВ]
        pick: '205'
        estimates: {F: 5, XF: 22, UNC: 70}
        front:
          subject: Lenin
          text: [БИЛЕТ ГОСУДАРСТВЕННОГО БАНКА СОЮЗА ССР, '1937']
          colors: [gray, blue]
        back: {subject: The value in eleven languages}
        currency: chervonets
        history: The top value of its day equalled a hundred rubles. Many were hoarded during the war and then lost nine tenths of
          their worth in 1947, which is why so many survive.
