id: af-da-afghanistan-bank
name: Da Afghanistan Bank
country: Afghanistan
country_code: AF
region: Asia
years: [1939, null]
pauses: [[1947, 1947], [1958, 1960], [1964, 1966], [1968, 1972], [1994, 2001]]
printed_names: [DA AFGHANISTAN BANK, د افغانستان بانک]
languages: [fa_AF, en]
currencies:
  afn: {code: AFN, unit: Afghani, plural: Afghanis, printed: [AFGHANIS, AFGHANI, افغانۍ, افغانی]}
  afa: {code: AFA, unit: Afghani, plural: Afghanis, printed: [AFGHANIS, افغانۍ, افغانی, افغانیو]}
history: >-
  Afghanistan's central bank was founded in 1939 and has served a king, a republic, communists, mujahideen and the Taliban. Its seal
  reproduces a coin of the Greco-Bactrian king Eucratides, complete with the Greek inscription.
series:
  - id: af-2002
    name: New afghani
    years: [2002, null]
    calendar: solar_hijri
    tender: current
    printer: afghanistan-contractors
    material: paper
    rarity: common
    front:
      text:
        - د افغانستان بانک
        - DA AFGHANISTAN BANK
        - د دې سند لرونکي ته وعده ورکوي چې د غوښتنې
        - د مالیې وزیر
        - د بانک د ټولو رئیس
      numerals: [[0.1, 0.07, 0.11, 0.15], [0.1, 0.79, 0.11, 0.14], [0.75, 0.76, 0.11, 0.16]]
      name_at: [[0.31, 0.08, 0.31, 0.13]]
    back:
      text: [Da Afghanistan Bank]
      numerals: [[0.05, 0.05, 0.11, 0.13], [0.83, 0.05, 0.1, 0.13], [0.03, 0.77, 0.14, 0.15], [0.82, 0.77, 0.14, 0.16]]
      name_at: [[0.33, 0.07, 0.33, 0.11]]
    serial: {masks: ['#######'], side: back, copies: 2, regions: [[0.02, 0.24, 0.23, 0.15], [0.74, 0.66, 0.23, 0.13]]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      By 2001 rival factions had each ordered their own printings of the afghani, and nobody knew how much existed. A new currency replaced
      them all from October 2002, at a thousand to one. Its notes avoid portraits and show mosques, tombs and forts. They are dated
      in the solar Islamic calendar, and stayed in use after the Taliban returned in 2021.
    types:
      - id: af-2002-1
        value: 1
        words: [One Afghani, یوه افغانی]
        pick: '64'
        years: [2002, 2004]
        printer: giesecke-devrient
        size: [131, 55]
        estimates: {UNC: 0.8}
        front:
          subject: The bank's seal
          colors: [pink, purple]
          text: ['1939', په وخت کې یوه افغانی ورکړي]
          numerals: [[0.1, 0.06, 0.06, 0.16], [0.1, 0.78, 0.05, 0.15], [0.8, 0.74, 0.06, 0.18]]
          name_at: [[0.31, 0.08, 0.31, 0.13], [0.74, 0.6, 0.18, 0.1]]
        back: {subject: The Blue Mosque at Mazar-i-Sharif}
        history: Many Afghans believe that the shrine holds the tomb of Ali, the Prophet's son-in-law. A coin replaced this note
          in 2005, and the remaining stock went to collectors.
      - id: af-2002-2
        value: 2
        words: [Two Afghanis, دوې افغانی]
        pick: '65'
        years: [2002, 2004]
        printer: giesecke-devrient
        size: [131, 55]
        estimates: {UNC: 0.8}
        front:
          subject: The bank's seal
          colors: [blue, gray]
          text: ['1939', په وخت کې دوې افغانی ورکړي]
          numerals: [[0.1, 0.06, 0.06, 0.16], [0.1, 0.78, 0.05, 0.15], [0.8, 0.74, 0.06, 0.18]]
          name_at: [[0.31, 0.08, 0.31, 0.13], [0.74, 0.6, 0.18, 0.1]]
        back: {subject: The victory arch at Paghman}
        history: King Amanullah built the arch in European style to celebrate independence from Britain in 1919. The note had a
          short life before a coin took its place.
      - id: af-2002-5
        value: 5
        words: [Five Afghanis, پنځه افغانی]
        pick: '66'
        years: [2002, 2004]
        size: [131, 55]
        estimates: {UNC: 1}
        front:
          subject: The bank's seal
          colors: [brown, olive]
          text: ['1939', په وخت کې پنځه افغانی ورکړي]
          numerals: [[0.1, 0.06, 0.06, 0.16], [0.1, 0.78, 0.05, 0.15], [0.8, 0.74, 0.06, 0.18]]
          name_at: [[0.31, 0.08, 0.31, 0.13], [0.74, 0.6, 0.18, 0.1]]
        back: {subject: The Bala Hissar fortress in Kabul}
        history: >-
          The citadel above Kabul has been fought over for fifteen centuries and was partly demolished by the British in 1880. Foreign
          troops often kept this small note as a souvenir.
      - id: af-2002-10
        value: 10
        words: [Ten Afghanis, لس افغانی]
        pick: '67'
        size: [136, 56]
        estimates: {UNC: 1}
        front:
          subject: The tomb of Ahmad Shah Durrani in Kandahar
          colors: [green, olive, brown]
          numerals: [[0.11, 0.07, 0.09, 0.15], [0.11, 0.78, 0.1, 0.15], [0.75, 0.75, 0.09, 0.18]]
          text: [په وخت کې لس افغانی ورکړي]
        back: {subject: The victory arch at Paghman}
        varieties:
          - {year: 2002, pick: '67'}
          - {year: 2004, pick: '67'}
          - {name: Printings since 2008, pick: 67A}
        history: Ahmad Shah was chosen king by a tribal council in 1747 and is regarded as the founder of the country. This is the
          smallest note still in daily use.
      - id: af-2002-20
        value: 20
        words: [Twenty Afghanis, شل افغانی]
        pick: '68'
        size: [140, 58]
        estimates: {UNC: 1.5}
        front:
          subject: A domed tomb
          colors: [red, brown, orange]
          numerals: [[0.11, 0.07, 0.09, 0.15], [0.11, 0.78, 0.1, 0.15], [0.75, 0.75, 0.09, 0.18]]
          text: [په وخت کې شل افغانی ورکړي]
        back: {subject: The presidential palace in Kabul}
        history: The palace, called the Arg, has been the seat of nearly every Afghan ruler since the 1880s, and few left it
          peacefully. Circulated examples are usually badly worn.
      - id: af-2002-50
        value: 50
        words: [Fifty Afghanis, پنځوس افغانی]
        pick: '69'
        size: [144, 60]
        estimates: {UNC: 2.5}
        front:
          subject: The Shah-Do Shamshira Mosque in Kabul
          colors: [green, brown, gray]
          numerals: [[0.11, 0.07, 0.09, 0.15], [0.11, 0.78, 0.1, 0.15], [0.75, 0.75, 0.09, 0.18]]
          text: [په وخت کې پنځوس افغانی ورکړي]
        back: {subject: The Salang Pass}
        history: The yellow mosque beside the Kabul River looks more like an Italian villa. The Salang road and tunnel, built by
          the Soviet Union, cross the Hindu Kush.
      - id: af-2002-100
        value: 100
        words: [One Hundred Afghanis, سل افغانی]
        pick: '70'
        size: [148, 62]
        estimates: {UNC: 4}
        front: {subject: The Pul-e Khishti Mosque in Kabul, colors: [purple, pink], text: [په وخت کې سل افغانی ورکړي]}
        back: {subject: The arch of Qala-e-Bost}
        features:
          - {id: raised-print}
        varieties:
          - {year: 2002, pick: '70'}
          - {year: 2004, pick: '70'}
          - {name: Printings since 2008, pick: '75'}
        history: The blue-domed mosque is the largest in old Kabul. The eleventh-century arch stands in Helmand, where the
          Ghaznavid sultans had their winter capital.
      - id: af-2002-500
        value: 500
        words: [Five Hundred Afghanis, پنځه سوه افغانی]
        pick: '71'
        size: [152, 64]
        estimates: {UNC: 13}
        front:
          subject: The Great Mosque of Herat
          colors: [blue, teal]
          numerals: [[0.08, 0.06, 0.12, 0.15], [0.07, 0.77, 0.14, 0.15], [0.76, 0.74, 0.13, 0.16]]
          text: [په وخت کې پنځه سوه افغانی ورکړي]
        back: {subject: The control tower of Kandahar airport}
        features:
          - {id: raised-print}
        varieties:
          - {year: 2002, pick: '71'}
          - {year: 2004, pick: '73'}
          - {name: Printings since 2008, pick: '76'}
        history: Herat's mosque was founded in 1200 and is covered in tile. The airport was built with American aid around 1960,
          and became a huge military base forty years later.
      - id: af-2002-1000
        value: 1000
        words: [One Thousand Afghanis, زر افغانی]
        pick: '72'
        size: [156, 66]
        estimates: {UNC: 24}
        front:
          subject: The Blue Mosque at Mazar-i-Sharif
          colors: [orange, red]
          numerals: [[0.08, 0.06, 0.12, 0.15], [0.07, 0.77, 0.14, 0.15], [0.76, 0.74, 0.13, 0.16]]
          text: [په وخت کې زر افغانی ورکړي]
        back: {subject: The tomb of Ahmad Shah Durrani}
        features:
          - {id: raised-print}
        varieties:
          - {year: 2002, pick: '72'}
          - {year: 2004, pick: '74'}
          - {name: Printings since 2008, pick: '77'}
        history: The highest value balances the great shrine of the north with the royal tomb of the south. Foil and
          color-shifting features were added in later printings against forgery.
  - id: af-1979
    name: 1979 to 1993 issues
    currency: afa
    years: [1979, 1993]
    calendar: solar_hijri
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [د افغانستان بانک, د دې سند لرونکي ته وعده ورکوي چې د غوښتنې, د بانک د ټولو رئیس]}
    back:
      text: [DA AFGHANISTAN BANK]
      name_at: [[0.26, 0.06, 0.51, 0.13]]
      numerals: [[0.07, 0.08, 0.09, 0.16], [0.84, 0.08, 0.1, 0.16], [0.86, 0.7, 0.09, 0.15]]
    serial: {masks: ['#######'], copies: 2, regions: [top-right, bottom-left]}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      These designs were introduced by the communist government in the year of the Soviet invasion, and were kept by the mujahideen
      and the Taliban after it. Printing went on abroad for whoever held the contract, and a northern warlord ordered his own nearly
      identical copies. The afghani sank to tens of thousands to the dollar. Unused bundles reached dealers after the reform of 2002.
    types:
      - id: af-1979-10
        value: 10
        words: [10 AFGHANIS, لس افغانی]
        pick: '55'
        years: [1979, 1979]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The bank's seal
          colors: [olive, green]
          text: [په وخت کې لس افغانی ورکړي, د مالیې وزیر, AFGHANIS]
          numerals: [[0.08, 0.11, 0.07, 0.13], [0.87, 0.11, 0.07, 0.13], [0.85, 0.7, 0.07, 0.1]]
          name_at: [[0.3, 0.1, 0.29, 0.14]]
        back: {subject: A mountain road}
        serial: {masks: ['#######'], copies: 2, regions: [[0.69, 0.33, 0.26, 0.12], [0.11, 0.64, 0.26, 0.12]]}
        history: Roads through the gorges were the country's proudest modern works, and soon became the scene of ambushes on
          Soviet convoys. The note is dated 1358 in the Afghan calendar.
      - id: af-1979-20
        value: 20
        words: [20 AFGHANIS, شل افغانی]
        pick: '56'
        years: [1979, 1979]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: The bank's seal
          colors: [purple, pink]
          text: [په وخت کې شل افغانی ورکړي, د مالیې وزیر, AFGHANIS]
          numerals: [[0.05, 0.09, 0.06, 0.13], [0.9, 0.09, 0.06, 0.13], [0.87, 0.71, 0.08, 0.11]]
          name_at: [[0.27, 0.1, 0.28, 0.13]]
        back: {subject: A lake and mountains}
        serial: {masks: ['#######'], copies: 2, regions: [[0.68, 0.34, 0.25, 0.12], [0.12, 0.57, 0.24, 0.12]]}
        history: The peaceful mountain view recalls the Afghanistan that travelers on the overland trail knew until 1979.
          Inflation put the note out of use within a few years.
      - id: af-1979-50
        value: 50
        words: [50 AFGHANIS, پنځوس افغانی]
        pick: '57'
        years: [1979, 1991]
        size: [133, 58]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The bank's seal
          colors: [teal, green]
          text: [په وخت کې پنځوس افغانی ورکړي, د مالیې وزیر, AFGHANIS]
          numerals: [[0.07, 0.09, 0.08, 0.13], [0.88, 0.09, 0.08, 0.13], [0.88, 0.74, 0.08, 0.1]]
          name_at: [[0.43, 0.1, 0.29, 0.13]]
        back: {subject: The Darul Aman Palace}
        serial: {masks: ['#######'], copies: 2, regions: [[0.7, 0.32, 0.22, 0.14], [0.12, 0.64, 0.22, 0.13]]}
        history: King Amanullah built the palace in the 1920s for a parliament that never sat there. It was shelled to a ruin in
          the 1990s and restored in 2019.
      - id: af-1979-100
        value: 100
        words: [100 AFGHANIS, سل افغانی]
        pick: '58'
        years: [1979, 1991]
        size: [142, 62]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: A farmer in a wheat field
          colors: [red, pink]
          text: [په وخت کې سل افغانی ورکړي, د مالیې وزیر, AFGHANIS]
          numerals: [[0.03, 0.08, 0.09, 0.12], [0.84, 0.75, 0.11, 0.11]]
          name_at: [[0.13, 0.25, 0.14, 0.45]]
        back:
          subject: A hydroelectric dam
          name_at: [[0.16, 0.06, 0.49, 0.13]]
          numerals: [[0.02, 0.06, 0.1, 0.16], [0.84, 0.06, 0.11, 0.16], [0.84, 0.77, 0.13, 0.13]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.66, 0.14, 0.21, 0.12], [0.12, 0.7, 0.21, 0.13]]}
        history: The turbaned farmer represents the peasants whom the communists' land reform was meant to win over, and largely
          drove to revolt. Later dates are very common.
      - id: af-1979-500
        value: 500
        words: [500 AFGHANIS, پنځه سوه افغانی]
        pick: '60'
        years: [1979, 1991]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Horsemen playing buzkashi
          colors: [brown, green]
          text: [په وخت کې پنځه سوه افغانی ورکړي, د مالیې وزیر]
          numerals: [[0.03, 0.06, 0.09, 0.13], [0.89, 0.06, 0.09, 0.13], [0.85, 0.77, 0.12, 0.11]]
          name_at: [[0.12, 0.26, 0.13, 0.41]]
        back:
          subject: The Bala Hissar fortress
          colors: [green, olive]
          name_at: [[0.16, 0.05, 0.5, 0.13]]
          numerals: [[0.03, 0.05, 0.11, 0.15], [0.85, 0.05, 0.11, 0.15], [0.03, 0.72, 0.11, 0.15], [0.81, 0.72, 0.14, 0.15]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.68, 0.18, 0.2, 0.12], [0.11, 0.68, 0.2, 0.12]]}
        history: >-
          In buzkashi, the national sport, riders fight for a goat's carcass. An earlier printing in blue is scarcer.
      - id: af-1979-500-blue
        value: 500
        words: [500 AFGHANIS, پنځه سوه افغانی]
        pick: '59'
        years: [1979, 1979]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: Horsemen playing buzkashi
          text: [په وخت کې پنځه سوه افغانی ورکړي, د مالیې وزیر]
          colors: [blue, purple]
          numerals: [[0.03, 0.07, 0.09, 0.13], [0.88, 0.07, 0.09, 0.13], [0.85, 0.8, 0.12, 0.11]]
          name_at: [[0.12, 0.25, 0.13, 0.42]]
        back: {subject: The Bala Hissar fortress}
        serial: {masks: ['#######'], copies: 2, regions: [[0.69, 0.17, 0.2, 0.13], [0.11, 0.71, 0.2, 0.12]]}
        history: >-
          The first printing of the buzkashi note was blue and violet, and carries only the date 1358. A brown and green
          version replaced it and was printed until 1991, so collectors meet this one less often.
      - id: af-1979-1000
        value: 1000
        words: [1000 AFGHANIS, زر افغانی]
        pick: '61'
        years: [1979, 1991]
        size: [160, 70]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: The Blue Mosque at Mazar-i-Sharif
          colors: [brown, red, orange]
          numerals: [[0.04, 0.07, 0.11, 0.13], [0.08, 0.79, 0.11, 0.13], [0.82, 0.79, 0.12, 0.1]]
          words_at: [[0.82, 0.79, 0.14, 0.18], [0.36, 0.42, 0.22, 0.11]]
          text: [په وخت کې زر افغانی ورکړي, د مالیې وزیر]
          name_at: [[0.11, 0.26, 0.14, 0.42]]
        back:
          subject: The victory arch at Paghman
          numerals: [[0.05, 0.07, 0.14, 0.13], [0.78, 0.73, 0.18, 0.14]]
          name_at: [[0.41, 0.07, 0.53, 0.13]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.66, 0.13, 0.25, 0.14], [0.09, 0.66, 0.24, 0.14]]}
        history: Even an atheist government kept the country's holiest shrine on its highest note. By the mid-1990s it took a
          bundle of these to buy a meal.
      - id: af-1979-5000
        value: 5000
        words: [5000 AFGHANIS, پنځه زره افغانی]
        pick: '62'
        years: [1993, 1993]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: The Pul-e Khishti Mosque in Kabul
          colors: [purple, gray]
          numerals: [[0.85, 0.06, 0.11, 0.12], [0.05, 0.79, 0.12, 0.13], [0.83, 0.8, 0.13, 0.1]]
          text: [په وخت کې پنځه زره افغانی ورکړي, کال د حوت د میاشتې, د مالیې وزارت کفیل]
          name_at: [[0.56, 0.07, 0.24, 0.13]]
        back:
          subject: The tomb of Ahmad Shah Durrani
          numerals: [[0.03, 0.06, 0.13, 0.15], [0.03, 0.7, 0.13, 0.16], [0.8, 0.69, 0.16, 0.15]]
          name_at: [[0.24, 0.05, 0.42, 0.13]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.59, 0.22, 0.21, 0.12], [0.09, 0.63, 0.21, 0.12]]}
        history: The mujahideen government added this value while its factions were shelling one another across Kabul. It was
          worth five new afghanis in the reform of 2002.
      - id: af-1979-10000
        value: 10000
        words: [10000 AFGHANIS, لس زره افغانی]
        pick: '63'
        years: [1993, 1993]
        size: [171, 76]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: The Great Mosque of Herat
          colors: [teal, blue, green]
          numerals: [[0.04, 0.08, 0.12, 0.11], [0.04, 0.77, 0.12, 0.1], [0.83, 0.78, 0.14, 0.11]]
          text: [په وخت کې لس زره افغانی ورکړي, کال د حوت د میاشتې, د مالیې وزارت کفیل]
          name_at: [[0.64, 0.08, 0.25, 0.12]]
        back:
          subject: The arch of Qala-e-Bost
          numerals: [[0.08, 0.13, 0.14, 0.16], [0.08, 0.63, 0.14, 0.16], [0.73, 0.72, 0.18, 0.15]]
          name_at: [[0.31, 0.06, 0.38, 0.13]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.08, 0.68, 0.2, 0.12], [0.59, 0.74, 0.18, 0.12]]}
        history: The highest note in Afghan history was the everyday money of the first Taliban period, worth about twenty US
          cents. Soldiers arriving in 2001 took many home.
  - id: af-1978
    name: Khalq issue
    currency: afa
    years: [1978, 1978]
    calendar: solar_hijri
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: The Khalq emblem
      text: [د افغانستان بانک, د دې سند لرونکي ته وعده ورکوي چې د غوښتنې, خلق, د مالیې وزیر, د بانک د ټولو رئیس]
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      The communists who seized power in April 1978 removed President Daoud's portrait from the money. Their first notes
      carry a wreath around the word Khalq, meaning the people, which was also the name of the ruling faction. The
      bank's own seal replaced that emblem on notes dated the following year, and the designs were otherwise kept.
    types:
      - id: af-1978-50
        value: 50
        words: [50 AFGHANIS, پنځوس افغانی]
        pick: '54'
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          text: [په وخت کې پنځوس افغانی ورکړي]
          colors: [teal, green]
          numerals: [[0.06, 0.09, 0.08, 0.13], [0.88, 0.09, 0.08, 0.13], [0.88, 0.75, 0.08, 0.1]]
          name_at: [[0.43, 0.1, 0.29, 0.13]]
        back: {subject: The Darul Aman Palace}
        serial: {masks: ['#######'], copies: 2, regions: [[0.7, 0.31, 0.22, 0.14], [0.12, 0.65, 0.22, 0.13]]}
        history: >-
          This note is dated 1357 and looks almost the same as the very common fifty of the next year. Collectors tell
          them apart by the emblem at the top, which here is the wreath and star of the Khalq government.
  - id: af-1973
    name: Daoud republic series
    currency: afa
    years: [1973, 1978]
    calendar: solar_hijri
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: President Mohammad Daoud Khan
      text: [د افغانستان بانک, د دې سند لرونکي ته وعده ورکوي, غوښتنې په وخت کښې, د مالیې وزیر, د بانک د ټولو رئیس]
      numerals: [[0.04, 0.11, 0.07, 0.14], [0.89, 0.11, 0.07, 0.14], [0.85, 0.68, 0.08, 0.14]]
      name_at: [[0.36, 0.07, 0.28, 0.13]]
    back: {text: [د افغانستان بانک]}
    serial: {masks: ['#######'], copies: 2, regions: [[0.61, 0.25, 0.27, 0.11], [0.05, 0.81, 0.26, 0.1]]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      Mohammad Daoud Khan overthrew his cousin the king in July 1973 and declared Afghanistan a republic, with himself as president. His
      portrait went onto every note. He was killed with most of his family in the communist coup of April 1978, which began decades of
      war. Unissued stocks later reached dealers, so the lower values are easy to find in new condition.
    types:
      - id: af-1973-10
        value: 10
        words: [10 AFGHANIS, لس افغانی]
        pick: '47'
        years: [1973, 1977]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {colors: [olive, green]}
        back: {subject: The arch of Qala-e-Bost}
        history: >-
          The eleventh-century arch at Bost, in Helmand, marked the winter capital of the Ghaznavid sultans. It has appeared on Afghan
          notes under almost every regime.
      - id: af-1973-20
        value: 20
        words: [20 AFGHANIS, شل افغانی]
        pick: '48'
        years: [1973, 1977]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {colors: [purple]}
        back: {subject: A view of Kabul}
        history: >-
          Daoud planned to modernize the country with aid from both the Soviet Union and the West. The note is dated in the Afghan solar
          calendar, from 1352.
      - id: af-1973-50
        value: 50
        words: [50 AFGHANIS, پنځوس افغانی]
        pick: '49'
        years: [1973, 1977]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          colors: [green, teal]
          numerals: [[0.04, 0.11, 0.07, 0.13], [0.89, 0.11, 0.07, 0.13], [0.87, 0.68, 0.08, 0.14]]
          name_at: [[0.33, 0.08, 0.32, 0.12]]
        back: {subject: Men riding yaks}
        serial: {masks: ['#######'], copies: 2, regions: [[0.61, 0.26, 0.25, 0.11], [0.03, 0.84, 0.24, 0.1]]}
        history: >-
          The yak riders are from Badakhshan, in the high northeast where Afghanistan reaches toward China. The unusual scene makes this
          the most popular note of the set.
      - id: af-1973-100
        value: 100
        words: [100 AFGHANIS, سل افغانی]
        pick: '50'
        years: [1973, 1977]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          colors: [red, pink]
          numerals: [[0.03, 0.12, 0.08, 0.14], [0.89, 0.12, 0.08, 0.14], [0.85, 0.75, 0.1, 0.12]]
          name_at: [[0.37, 0.05, 0.28, 0.13]]
        back: {subject: The Great Mosque of Herat}
        serial: {masks: ['#######'], copies: 2, regions: [[0.66, 0.28, 0.22, 0.11], [0.08, 0.85, 0.23, 0.11]]}
        history: >-
          Herat's Friday mosque was founded in 1200 and is covered in glazed tile, much of it renewed in the twentieth century by the
          mosque's own workshop.
      - id: af-1973-500
        value: 500
        words: [500 AFGHANIS, پنځه سوه افغانی]
        pick: '51'
        years: [1973, 1975]
        estimates: {F: 3, XF: 8, UNC: 20}
        front:
          colors: [blue]
          numerals: [[0.03, 0.09, 0.08, 0.12], [0.88, 0.09, 0.09, 0.12], [0.85, 0.7, 0.1, 0.13]]
          name_at: [[0.37, 0.1, 0.26, 0.12]]
        back: {subject: A fortified village}
        serial: {masks: ['#######'], copies: 2, regions: [[0.64, 0.31, 0.21, 0.1], [0.06, 0.78, 0.21, 0.1]]}
        history: >-
          Walled family compounds with corner towers are typical of the Afghan countryside. This design was printed first in blue and
          then, in 1977, in brown.
      - id: af-1973-500-1977
        value: 500
        words: [500 AFGHANIS, پنځه سوه افغانی]
        pick: '52'
        years: [1977, 1977]
        estimates: {F: 3, XF: 9, UNC: 22}
        front:
          colors: [brown, red]
          numerals: [[0.03, 0.09, 0.08, 0.12], [0.88, 0.09, 0.09, 0.12], [0.85, 0.7, 0.1, 0.13]]
          name_at: [[0.37, 0.1, 0.26, 0.12]]
        back: {subject: A fortified village}
        serial: {masks: ['#######'], copies: 2, regions: [[0.64, 0.31, 0.21, 0.1], [0.06, 0.78, 0.21, 0.1]]}
        history: >-
          The brown version of the 500 is dated 1356, the last full year of Daoud's rule. It was in use for only a short time before the
          coup.
      - id: af-1973-1000
        value: 1000
        words: [1000 AFGHANIS, زر افغانی]
        pick: '53'
        years: [1973, 1977]
        estimates: {F: 4, XF: 12, UNC: 30}
        front:
          colors: [brown, pink]
          numerals: [[0.03, 0.21, 0.09, 0.12], [0.88, 0.21, 0.09, 0.12], [0.7, 0.77, 0.12, 0.12]]
          name_at: [[0.36, 0.06, 0.28, 0.12]]
        back: {subject: The Blue Mosque at Mazar-i-Sharif}
        serial: {masks: ['#######'], copies: 2, regions: [[0.63, 0.25, 0.2, 0.1], [0.16, 0.74, 0.2, 0.1]]}
        history: >-
          Afghans hold the shrine at Mazar-i-Sharif to be the tomb of Ali, the Prophet's son-in-law. It has been on the thousand afghani
          note ever since.
  - id: af-1961
    name: Zahir Shah issues
    currency: afa
    years: [1961, 1972]
    calendar: solar_hijri
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: King Mohammad Zahir Shah
      text: [د افغانستان بانک, د دې سند لرونکي ته وعده ورکوي چه د, غوښتنې په وخت کښې]
    back: {text: [د افغانستان بانک]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      Mohammad Zahir Shah reigned from 1933 to 1973, a period that Afghans remember as their last long peace. The notes of 1961 show him
      in uniform, and those of 1967 in a suit, after a new constitution had created an elected parliament. Travelers on the overland
      route to India carried many of them home. The king returned from exile in 2002.
    types:
      - id: af-1961-10
        value: 10
        words: [10 AFGHANIS, لس افغانی]
        pick: '37'
        years: [1961, 1961]
        printer: de-la-rue
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          colors: [brown]
          numerals: [[0.03, 0.35, 0.08, 0.19], [0.87, 0.36, 0.07, 0.15]]
          name_at: [[0.36, 0.06, 0.42, 0.14]]
          text: [د ټولو رئیس, پلټونکی, د ټولو خزانه دار, د جدي د میاشتې یوه لسمه]
        back:
          subject: The shrine of Khwaja Abu Nasr Parsa at Balkh
          numerals: [[0.02, 0.1, 0.15, 0.23], [0.85, 0.72, 0.13, 0.21]]
          name_at: [[0.6, 0.16, 0.37, 0.2]]
        serial: {masks: ['########'], copies: 2, regions: [[0.04, 0.85, 0.18, 0.09], [0.61, 0.85, 0.17, 0.09]]}
        history: >-
          The ribbed dome of this fifteenth-century shrine rises over Balkh, once among the great cities of Asia. It is the commonest
          note with the king's portrait.
      - id: af-1961-20
        value: 20
        words: [20 AFGHANIS, شل افغانی]
        pick: '38'
        years: [1961, 1961]
        printer: de-la-rue
        estimates: {F: 1, XF: 4, UNC: 10}
        front:
          colors: [blue]
          numerals: [[0.03, 0.35, 0.08, 0.19], [0.87, 0.36, 0.07, 0.15]]
          name_at: [[0.36, 0.06, 0.42, 0.14]]
          text: [د ټولو رئیس, پلټونکی, د ټولو خزانه دار, د جدي د میاشتې یوه لسمه]
        back:
          subject: The Independence Monument in Kabul
          numerals: [[0.02, 0.1, 0.15, 0.23], [0.85, 0.72, 0.13, 0.21]]
          name_at: [[0.6, 0.16, 0.37, 0.2]]
        serial: {masks: ['########'], copies: 2, regions: [[0.04, 0.85, 0.18, 0.09], [0.61, 0.85, 0.17, 0.09]]}
        history: >-
          The column commemorates the war of 1919, by which Afghanistan won control of its foreign affairs from Britain. The note is
          dated 1340 in the solar calendar.
      - id: af-1961-50
        value: 50
        words: [50 AFGHANIS, پنځوس افغانی]
        pick: '39'
        years: [1961, 1961]
        printer: de-la-rue
        estimates: {F: 2, XF: 5, UNC: 14}
        front:
          colors: [green]
          numerals: [[0.03, 0.35, 0.08, 0.19], [0.87, 0.36, 0.07, 0.15]]
          name_at: [[0.36, 0.06, 0.42, 0.14]]
          text: [د ټولو رئیس, پلټونکی, د ټولو خزانه دار, د جدي د میاشتې یوه لسمه]
        back:
          subject: The mausoleum of Nadir Shah
          numerals: [[0.02, 0.1, 0.15, 0.23], [0.85, 0.72, 0.13, 0.21]]
          name_at: [[0.6, 0.16, 0.37, 0.2]]
        serial: {masks: ['########'], copies: 2, regions: [[0.04, 0.85, 0.18, 0.09], [0.61, 0.85, 0.17, 0.09]]}
        history: >-
          The king's father, Nadir Shah, was assassinated in 1933. His domed tomb on a hill above Kabul was badly damaged in the
          fighting of the 1990s.
      - id: af-1961-100
        value: 100
        words: [100 AFGHANIS, سل افغانی]
        pick: '40'
        years: [1961, 1961]
        printer: de-la-rue
        estimates: {F: 3, XF: 8, UNC: 20}
        front:
          colors: [red]
          numerals: [[0.03, 0.35, 0.08, 0.19], [0.87, 0.36, 0.07, 0.15]]
          name_at: [[0.36, 0.06, 0.42, 0.14]]
          text: [د ټولو رئیس, پلټونکی, د ټولو خزانه دار, د جدي د میاشتې یوه لسمه]
        back:
          subject: The Great Mosque of Herat
          numerals: [[0.02, 0.1, 0.15, 0.23], [0.85, 0.72, 0.13, 0.21]]
          name_at: [[0.6, 0.16, 0.37, 0.2]]
        serial: {masks: ['########'], copies: 2, regions: [[0.04, 0.85, 0.18, 0.09], [0.61, 0.85, 0.17, 0.09]]}
        history: >-
          The tiled courtyard of Herat's Friday mosque fills the back. Herat was the first stop in Afghanistan for travelers arriving
          overland from Iran in these years.
      - id: af-1961-500
        value: 500
        words: [500 AFGHANIS, پنځه سوه افغانی]
        pick: 40A
        years: [1961, 1961]
        printer: de-la-rue
        rarity: scarce
        estimates: {F: 30, XF: 100, UNC: 250}
        front:
          text: [د ټولو رئیس, پلټونکی, د ټولو خزانه دار]
          colors: [orange, red]
          numerals: [[0.02, 0.33, 0.09, 0.19], [0.86, 0.34, 0.09, 0.14]]
          name_at: [[0.36, 0.06, 0.42, 0.14]]
        back: {subject: A hydroelectric power station}
        serial: {masks: ['########'], copies: 2, regions: [[0.04, 0.85, 0.18, 0.09], [0.61, 0.85, 0.17, 0.09]]}
        history: >-
          This orange 500 carries only the date 1340, while an olive note of the same design was printed again two years
          later. The power station on the back stands for the modernization that foreign aid was paying for.
      - id: af-1961-500-olive
        value: 500
        words: [500 AFGHANIS, پنځه سوه افغانی]
        pick: '41'
        years: [1961, 1963]
        printer: de-la-rue
        rarity: scarce
        estimates: {F: 15, XF: 50, UNC: 130}
        front:
          text: [د ټولو رئیس, پلټونکی, د ټولو خزانه دار]
          colors: [olive, brown]
          numerals: [[0.02, 0.33, 0.09, 0.19], [0.86, 0.34, 0.09, 0.14]]
          name_at: [[0.36, 0.06, 0.42, 0.14]]
        back:
          subject: A hydroelectric power station
          numerals: [[0.04, 0.06, 0.17, 0.2], [0.83, 0.72, 0.15, 0.2]]
          name_at: [[0.6, 0.16, 0.37, 0.2]]
        serial: {masks: ['########', '######'], copies: 2, regions: [[0.04, 0.85, 0.18, 0.09], [0.61, 0.85, 0.17, 0.09]]}
        history: >-
          The olive version of the 500 has the same portrait and power station as the orange one, and is dated 1340 or
          1342. Dams built with foreign aid were the showpieces of the king's development plans.
      - id: af-1961-1000
        value: 1000
        words: [1000 AFGHANIS, زر افغانی]
        pick: '42'
        years: [1961, 1963]
        printer: de-la-rue
        rarity: scarce
        estimates: {F: 25, XF: 80, UNC: 200}
        front:
          text: [د ټولو رئیس, پلټونکی, د ټولو خزانه دار]
          colors: [gray, purple]
          numerals: [[0.02, 0.33, 0.09, 0.19], [0.86, 0.34, 0.09, 0.14]]
          name_at: [[0.36, 0.06, 0.42, 0.14]]
        back: {subject: The arch of Qala-e-Bost}
        serial: {masks: ['########', '######'], copies: 2, regions: [[0.04, 0.85, 0.18, 0.09], [0.61, 0.85, 0.17, 0.09]]}
        history: >-
          The highest value of the series shows the great arch at Bost, near Lashkargah in Helmand, where the Ghaznavid
          sultans spent their winters. It is dated 1340 or 1342, and was too large a sum for most travelers to keep.
      - id: af-1961-50-1967
        value: 50
        words: [50 AFGHANIS, پنځوس افغانی]
        pick: '43'
        years: [1967, 1967]
        estimates: {F: 2, XF: 5, UNC: 14}
        front:
          colors: [green]
          text: [د مالیې وزیر, د بانک د ټولو رئیس, د زمري د میاشتې شلمه]
          numerals: [[0.03, 0.07, 0.07, 0.13], [0.81, 0.05, 0.06, 0.1], [0.04, 0.79, 0.07, 0.11], [0.85, 0.76, 0.08, 0.11]]
          name_at: [[0.35, 0.11, 0.29, 0.12]]
        back: {subject: The royal palace in Kabul}
        serial: {masks: ['######'], copies: 2, regions: [[0.72, 0.18, 0.19, 0.1], [0.14, 0.79, 0.19, 0.1]]}
        history: >-
          The Arg, a walled palace built in the 1880s, has been the seat of nearly every Afghan ruler since. Daoud's soldiers seized it
          while the king was in Italy.
      - id: af-1961-100-1967
        value: 100
        words: [100 AFGHANIS, سل افغانی]
        pick: '44'
        years: [1967, 1967]
        estimates: {F: 2, XF: 7, UNC: 18}
        front:
          colors: [pink, red]
          text: [د مالیې وزیر, د بانک د ټولو رئیس, د زمري د میاشتې شلمه]
          numerals: [[0.07, 0.06, 0.09, 0.12], [0.86, 0.08, 0.09, 0.1], [0.04, 0.8, 0.1, 0.09], [0.84, 0.79, 0.09, 0.12]]
          name_at: [[0.36, 0.06, 0.28, 0.12]]
        back: {subject: The mausoleum of Nadir Shah}
        serial: {masks: ['######'], copies: 2, regions: [[0.72, 0.21, 0.19, 0.1], [0.15, 0.78, 0.19, 0.1]]}
        history: >-
          The tomb of the king's father moved to the hundred in the last royal series. Zahir Shah was himself buried there on his death
          in 2007.
      - id: af-1961-500-1967
        value: 500
        words: [500 AFGHANIS, پنځه سوه افغانی]
        pick: '45'
        years: [1967, 1967]
        rarity: scarce
        estimates: {F: 10, XF: 30, UNC: 80}
        front:
          colors: [blue, olive]
          text: [د مالیې وزیر, د بانک د ټولو رئیس, د زمري د میاشتې شلمه]
          numerals: [[0.05, 0.07, 0.07, 0.1], [0.85, 0.05, 0.08, 0.1], [0.06, 0.81, 0.08, 0.11], [0.85, 0.77, 0.08, 0.11]]
          name_at: [[0.37, 0.09, 0.25, 0.13]]
        back: {subject: Kandahar airport}
        serial: {masks: ['######'], copies: 2, regions: [[0.72, 0.19, 0.18, 0.1], [0.16, 0.79, 0.18, 0.1]]}
        history: >-
          American engineers built Kandahar's arched terminal as a refueling stop for airliners, just as jets made such stops needless.
          It later became a great military base.
      - id: af-1961-1000-1967
        value: 1000
        words: [1000 AFGHANIS, زر افغانی]
        pick: '46'
        years: [1967, 1967]
        rarity: scarce
        estimates: {F: 20, XF: 60, UNC: 150}
        front:
          text: [د مالیې وزیر, د بانک د ټولو رئیس, د زمري د میاشتې شلمه]
          colors: [brown, pink]
          numerals: [[0.1, 0.07, 0.09, 0.11], [0.82, 0.11, 0.11, 0.1], [0.06, 0.83, 0.09, 0.09], [0.82, 0.8, 0.1, 0.11]]
          name_at: [[0.35, 0.07, 0.3, 0.14]]
        back: {subject: A mountain landscape}
        serial: {masks: ['######'], copies: 2, regions: [[0.74, 0.24, 0.17, 0.1], [0.16, 0.73, 0.17, 0.09]]}
        history: >-
          The highest value of the last royal series is dated 1346 and has a view of high mountains on its back. Six
          years later the king was deposed, and his cousin Daoud's portrait took his place on the notes.
  - id: af-1948
    name: Zahir Shah series of 1948
    currency: afa
    years: [1948, 1957]
    calendar: solar_hijri
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: King Mohammad Zahir Shah
      text: [د افغانستان بانک, ولرونکي ته د دے سند وعده د ادا کولو د, افغانیو په وخت کښ د غوښتنے ورکوے]
    back: {text: [د افغانستان بانک]}
    features:
      - {id: guilloche}
      - {id: engraving}
      - {id: underprint}
    history: >-
      The bank's second series shows King Mohammad Zahir Shah in his thirties, in uniform, while his uncles and then his
      cousin Daoud governed as prime ministers. The promise to pay is written in Pashto and dated in the solar calendar,
      from 1327. The backs show monuments and landscapes, and the value is repeated in Western digits.
    types:
      - id: af-1948-2
        value: 2
        words: [2 AFGHANIS, دوو افغانیو]
        pick: '28'
        years: [1948, 1948]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          colors: [gray, purple]
          numerals: [[0.04, 0.08, 0.04, 0.11], [0.06, 0.73, 0.05, 0.13], [0.9, 0.77, 0.05, 0.11]]
          name_at: [[0.34, 0.11, 0.31, 0.13]]
        back: {subject: A fortress}
        serial: {masks: ['######'], copies: 2, regions: [[0.68, 0.14, 0.23, 0.11], [0.18, 0.78, 0.23, 0.11]]}
        history: >-
          The smallest note of the series carries only the date 1327, and the value was left out of the next issue. Its
          back shows the walls of an old hill fortress. It is an inexpensive way to own the young king's portrait.
      - id: af-1948-5
        value: 5
        words: [5 AFGHANIS, پنځو افغانیو]
        pick: '29'
        years: [1948, 1948]
        estimates: {F: 2, XF: 5, UNC: 14}
        front:
          colors: [green, pink]
          numerals: [[0.04, 0.08, 0.05, 0.11], [0.27, 0.07, 0.05, 0.11], [0.88, 0.74, 0.05, 0.1]]
          name_at: [[0.33, 0.11, 0.32, 0.13]]
        back: {subject: The shrine of Khwaja Abu Nasr Parsa at Balkh}
        serial: {masks: ['######'], copies: 2, regions: [[0.69, 0.14, 0.2, 0.11], [0.08, 0.79, 0.2, 0.11]]}
        history: >-
          The fifteenth-century shrine at Balkh, with its ribbed dome, honors a Sufi teacher. The five carries only the
          date 1327. When the value was dropped in 1961, the shrine moved to the back of the ten.
      - id: af-1948-10
        value: 10
        words: [10 AFGHANIS, لسو افغانیو]
        pick: '30'
        estimates: {F: 2, XF: 6, UNC: 16}
        front:
          colors: [brown, olive]
          numerals: [[0.04, 0.06, 0.06, 0.1], [0.89, 0.06, 0.07, 0.12], [0.04, 0.74, 0.07, 0.12], [0.89, 0.78, 0.06, 0.1]]
          name_at: [[0.34, 0.08, 0.31, 0.13]]
        back: {subject: A palace and its park}
        serial: {masks: ['######'], copies: 2, regions: [[0.65, 0.14, 0.2, 0.1], [0.2, 0.78, 0.21, 0.1]]}
        history: >-
          A palace seen across a garden pool fills the back of this everyday note. It was printed with several dates
          between 1327 and 1336, and collectors sort the printings by the date line and the signatures beneath it.
      - id: af-1948-20
        value: 20
        words: [20 AFGHANIS, شلو افغانیو]
        pick: '31'
        estimates: {F: 3, XF: 10, UNC: 28}
        front:
          colors: [teal, blue]
          numerals: [[0.05, 0.09, 0.07, 0.1], [0.89, 0.08, 0.07, 0.12], [0.06, 0.74, 0.06, 0.12], [0.89, 0.76, 0.07, 0.1]]
          name_at: [[0.33, 0.09, 0.32, 0.13]]
        back: {subject: The victory arch and gardens at Paghman}
        serial: {masks: ['######'], copies: 2, regions: [[0.68, 0.15, 0.19, 0.1], [0.24, 0.77, 0.18, 0.1]]}
        history: >-
          King Amanullah laid out the gardens at Paghman, near Kabul, and built the arch to celebrate independence in
          1919. The same arch has returned on Afghan notes under the communists and again after the reform of 2002.
      - id: af-1948-50
        value: 50
        words: [50 AFGHANIS, پنځوسو افغانیو]
        pick: '32'
        years: [1948, 1948]
        estimates: {F: 4, XF: 14, UNC: 40}
        front:
          colors: [green, gray]
          numerals: [[0.05, 0.1, 0.06, 0.09], [0.9, 0.09, 0.07, 0.1], [0.12, 0.82, 0.07, 0.11]]
          name_at: [[0.33, 0.11, 0.34, 0.12]]
        back: {subject: The Independence Monument in Kabul}
        serial: {masks: ['######'], copies: 2, regions: [[0.72, 0.2, 0.19, 0.1], [0.25, 0.81, 0.19, 0.1]]}
        history: >-
          The column on the back commemorates the war of 1919 against Britain. This green fifty carries only the date
          1327. Later printings kept the portrait and the monument but changed the color, and collectors count them
          separately.
      - id: af-1948-50-1951
        value: 50
        words: [50 AFGHANIS, پنځوسو افغانیو]
        pick: '33'
        years: [1951, 1957]
        estimates: {F: 3, XF: 12, UNC: 35}
        front:
          colors: [brown, pink]
          numerals: [[0.05, 0.1, 0.06, 0.09], [0.9, 0.09, 0.07, 0.1], [0.11, 0.82, 0.07, 0.11]]
          name_at: [[0.33, 0.11, 0.35, 0.12]]
        back: {subject: The Independence Monument in Kabul}
        serial: {masks: ['######'], copies: 2, regions: [[0.71, 0.2, 0.19, 0.1], [0.23, 0.8, 0.19, 0.1]]}
        history: >-
          From 1330 the fifty was printed in reddish brown in place of green, with the same portrait and the same
          monument to the war of independence. Several dates up to 1336 give collectors a short run to complete.
      - id: af-1948-100
        value: 100
        words: [100 AFGHANIS, سلو افغانیو]
        pick: '34'
        estimates: {F: 6, XF: 20, UNC: 60}
        front:
          colors: [purple, brown]
          numerals: [[0.04, 0.08, 0.09, 0.1], [0.86, 0.08, 0.09, 0.1], [0.04, 0.77, 0.09, 0.1], [0.86, 0.78, 0.09, 0.1]]
          name_at: [[0.34, 0.12, 0.31, 0.14]]
        back: {subject: A domed building among trees}
        serial: {masks: ['######'], copies: 2, regions: [[0.16, 0.77, 0.18, 0.09], [0.66, 0.77, 0.18, 0.09]]}
        history: >-
          The purple hundred sets the king's portrait opposite a round window of the same size. It was printed with
          several dates between 1327 and 1336, and most surviving examples show the wear of long use in the bazaars.
      - id: af-1948-500
        value: 500
        words: [500 AFGHANIS, پنځو سوو افغانیو]
        pick: '35'
        rarity: scarce
        estimates: {F: 30, XF: 110, UNC: 300}
        front:
          colors: [blue, green]
          numerals: [[0.04, 0.1, 0.06, 0.1], [0.89, 0.09, 0.07, 0.11], [0.04, 0.78, 0.07, 0.1], [0.88, 0.78, 0.06, 0.09]]
          name_at: [[0.33, 0.1, 0.33, 0.12]]
        back: {subject: The Blue Mosque at Mazar-i-Sharif}
        serial: {masks: ['######'], copies: 2, regions: [[0.69, 0.14, 0.17, 0.09], [0.26, 0.77, 0.17, 0.09]]}
        history: >-
          Many Afghans hold the tiled shrine at Mazar-i-Sharif to be the tomb of Ali, the Prophet's son-in-law. Five
          hundred afghanis was a large sum in the 1950s, so few of these notes were put aside.
      - id: af-1948-1000
        value: 1000
        words: [1000 AFGHANIS, زرو افغانیو]
        pick: '36'
        years: [1948, 1948]
        rarity: scarce
        estimates: {F: 60, XF: 200, UNC: 500}
        front:
          colors: [brown, blue]
          numerals: [[0.04, 0.07, 0.08, 0.09], [0.88, 0.07, 0.09, 0.1], [0.04, 0.78, 0.08, 0.1], [0.87, 0.8, 0.08, 0.09]]
          name_at: [[0.35, 0.14, 0.31, 0.12]]
        back: {subject: A view of a city}
        serial: {masks: ['######'], copies: 2, regions: [[0.7, 0.15, 0.17, 0.09], [0.22, 0.8, 0.17, 0.09]]}
        history: >-
          The highest value of the series carries only the date 1327, and frames the king in a blue oval. It was far
          beyond the needs of everyday trade, and is among the hardest notes of the set to find.
  - id: af-1939
    name: First Da Afghanistan Bank series
    currency: afa
    years: [1939, 1946]
    calendar: solar_hijri
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: King Mohammad Zahir Shah
      text: [د افغانستان بانک, ولرونکي ته د دے سند وعده د ادا کولو د, افغانیو په وخت کښ د غوښتنے ورکوے, ۲۶ د دلوے ۱۳۱۸]
    back: {text: [د افغانستان بانک]}
    features:
      - {id: guilloche}
      - {id: engraving}
      - {id: underprint}
    history: >-
      Da Afghanistan Bank opened in 1939 and took over the issue of paper money. Its first notes show the young Mohammad
      Zahir Shah, who had come to the throne at nineteen after his father's assassination. They are written in Pashto,
      which the government was promoting as the national language, and served through the years of Afghan neutrality in
      the Second World War.
    types:
      - id: af-1939-2
        value: 2
        words: [2 AFGHANIS, دوو افغانیو]
        pick: '21'
        years: [1939, 1939]
        estimates: {F: 3, XF: 9, UNC: 25}
        front:
          colors: [brown, green]
          numerals: [[0.03, 0.05, 0.04, 0.1], [0.93, 0.05, 0.05, 0.1], [0.04, 0.85, 0.05, 0.1], [0.91, 0.82, 0.04, 0.1]]
          name_at: [[0.34, 0.09, 0.32, 0.14]]
        back: {subject: The Bamiyan valley}
        serial: {masks: ['######'], copies: 2, regions: [[0.12, 0.78, 0.22, 0.1], [0.64, 0.78, 0.24, 0.1]]}
        history: >-
          The back shows the cliffs of Bamiyan, where two giant Buddhas stood until the Taliban destroyed them in 2001.
          That view makes the smallest note of the series popular far beyond collectors of Afghan money.
      - id: af-1939-5
        value: 5
        words: [5 AFGHANIS, پنځو افغانیو]
        pick: '22'
        years: [1939, 1939]
        estimates: {F: 4, XF: 12, UNC: 35}
        front:
          colors: [green]
          numerals: [[0.06, 0.11, 0.05, 0.11], [0.07, 0.77, 0.05, 0.11], [0.89, 0.77, 0.05, 0.1]]
          name_at: [[0.34, 0.09, 0.33, 0.12]]
        back: {subject: The lakes of Band-e Amir}
        serial: {masks: ['######'], copies: 2, regions: [[0.15, 0.79, 0.22, 0.1], [0.63, 0.79, 0.22, 0.1]]}
        history: >-
          Band-e Amir is a chain of deep blue lakes held back by natural dams, high in Bamiyan province. It became the
          country's first national park seventy years after it appeared on the back of this note.
      - id: af-1939-10
        value: 10
        words: [10 AFGHANIS, لسو افغانیو]
        pick: '23'
        estimates: {F: 5, XF: 16, UNC: 45}
        front:
          colors: [red, pink]
          numerals: [[0.09, 0.1, 0.06, 0.09], [0.85, 0.1, 0.07, 0.1], [0.21, 0.79, 0.07, 0.1], [0.74, 0.81, 0.06, 0.09]]
          name_at: [[0.35, 0.1, 0.3, 0.14]]
        back: {subject: The Darul Aman Palace}
        serial: {masks: ['######'], copies: 2, regions: [[0.54, 0.29, 0.14, 0.16], [0.31, 0.66, 0.21, 0.09]]}
        history: >-
          King Amanullah built the Darul Aman Palace in the 1920s as the center of a new capital, and lost his throne
          before it could serve that purpose. The note is dated 1318 or 1325 in the solar calendar.
      - id: af-1939-20
        value: 20
        words: [20 AFGHANIS, شلو افغانیو]
        pick: '24'
        estimates: {F: 8, XF: 28, UNC: 80}
        front:
          colors: [blue, purple]
          numerals: [[0.07, 0.1, 0.07, 0.09], [0.86, 0.1, 0.07, 0.09], [0.07, 0.78, 0.06, 0.09], [0.85, 0.76, 0.08, 0.09]]
          name_at: [[0.33, 0.09, 0.33, 0.12]]
        back: {subject: A river valley}
        serial: {masks: ['######'], copies: 2, regions: [[0.58, 0.23, 0.13, 0.16], [0.36, 0.57, 0.12, 0.14]]}
        history: >-
          A river winds between steep mountains on the back of this dark blue note. It is dated 1318 or 1325 in the
          solar calendar, and the three signatures stand in a panel of their own along the bottom.
      - id: af-1939-50
        value: 50
        words: [50 AFGHANIS, پنځوسو افغانیو]
        pick: '25'
        estimates: {F: 12, XF: 40, UNC: 120}
        front:
          colors: [purple, blue]
          numerals: [[0.08, 0.1, 0.06, 0.09], [0.86, 0.09, 0.07, 0.1], [0.08, 0.8, 0.07, 0.1], [0.86, 0.8, 0.06, 0.09]]
          name_at: [[0.31, 0.09, 0.39, 0.12]]
        back: {subject: The Independence Monument in Kabul}
        serial: {masks: ['######'], copies: 2, regions: [[0.56, 0.25, 0.12, 0.16], [0.29, 0.58, 0.12, 0.15]]}
        history: >-
          The column on the back commemorates the war of 1919, by which Afghanistan won control of its foreign affairs.
          It stayed on the fifty in the next series. Here the king's portrait stands at the right.
      - id: af-1939-100
        value: 100
        words: [100 AFGHANIS, سلو افغانیو]
        pick: '26'
        estimates: {F: 20, XF: 70, UNC: 200}
        front:
          colors: [green, gray]
          numerals: [[0.15, 0.1, 0.08, 0.08], [0.77, 0.1, 0.08, 0.09], [0.14, 0.79, 0.08, 0.1], [0.77, 0.79, 0.08, 0.09]]
          name_at: [[0.34, 0.09, 0.31, 0.12]]
        back: {subject: The tomb of Ahmad Shah Durrani in Kandahar}
        serial: {masks: ['######'], copies: 2, regions: [[0.55, 0.25, 0.12, 0.15], [0.33, 0.58, 0.11, 0.14]]}
        history: >-
          Ahmad Shah Durrani was chosen king in 1747 and is regarded as the founder of Afghanistan. His domed tomb in
          Kandahar has returned on the country's notes several times since it appeared on this large hundred.
      - id: af-1939-500
        value: 500
        words: [500 AFGHANIS, پنځو سوو افغانیو]
        pick: '27'
        years: [1939, 1939]
        rarity: scarce
        estimates: {F: 80, XF: 250}
        front:
          colors: [purple, pink]
          numerals: [[0.77, 0.1, 0.09, 0.1], [0.1, 0.75, 0.09, 0.1], [0.77, 0.76, 0.09, 0.09]]
          name_at: [[0.34, 0.08, 0.31, 0.12]]
        back: {subject: The Blue Mosque at Mazar-i-Sharif}
        serial: {masks: ['######'], copies: 2, regions: [[0.57, 0.24, 0.11, 0.13], [0.25, 0.56, 0.1, 0.13]]}
        history: >-
          The shrine at Mazar-i-Sharif is the most revered in the country. This large note carries only the date 1318,
          and represented so much money at the time that few examples survive in any condition.
      - id: af-1939-1000
        value: 1000
        words: [1000 AFGHANIS, زرو افغانیو]
        pick: 27A
        years: [1939, 1939]
        rarity: scarce
        estimates: {F: 150, XF: 450}
        front:
          colors: [brown, teal]
          numerals: [[0.05, 0.08, 0.08, 0.14], [0.88, 0.08, 0.08, 0.14], [0.06, 0.79, 0.1, 0.1], [0.84, 0.79, 0.1, 0.09]]
          name_at: [[0.33, 0.18, 0.35, 0.12]]
        back: {subject: A view of a city}
        serial: {masks: ['######'], copies: 2, regions: [[0.72, 0.14, 0.11, 0.14], [0.16, 0.67, 0.18, 0.08]]}
        history: >-
          The bank's first thousand is the only note of the series with the king at its center, in a green medallion. It
          carries only the date 1318, and is the piece most often missing from a collection of the set.
