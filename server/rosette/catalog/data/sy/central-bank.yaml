id: sy-central-bank
name: Central Bank of Syria
country: Syria
country_code: SY
region: Asia
years: [1956, null]
pauses: [[1993, 1996], [1999, 2008], [2022, 2024]]
printed_names: [CENTRAL BANK OF SYRIA, مصرف سورية المركزي, BANQUE CENTRALE DE SYRIE]
languages: [ar, en]
currencies:
  syp: {code: SYP, unit: Pound, plural: Pounds, printed: [SYRIAN POUNDS, SYRIAN POUND, ليرة سورية, ليرات سورية]}
  new: {unit: Pound, plural: Pounds, printed: [SYRIAN POUNDS, ليرة سورية, ليرات سورية]}
history: >-
  The Central Bank of Syria opened in 1956, replacing a French-owned bank of issue. Its notes long pictured the country's ancient sites.
  The civil war that began in 2011 destroyed nearly all of the pound's value.
series:
  - id: sy-2009
    name: 2009 to 2021 issues
    years: [2009, 2021]
    calendar: gregorian
    tender: exchangeable
    material: paper
    rarity: common
    front:
      text: [مصرف سورية المركزي, الحاكم, رئيس مجلس الوزراء]
      numerals: [[0.74, 0.05, 0.21, 0.29], [0.04, 0.72, 0.14, 0.2]]
      name_at: [[0.26, 0.04, 0.36, 0.16]]
      words_at: [[0.3, 0.8, 0.3, 0.15]]
    back:
      text: [CENTRAL BANK OF SYRIA]
      numerals: [[0.05, 0.78, 0.21, 0.18], [0.78, 0.05, 0.14, 0.13], [0.78, 0.84, 0.14, 0.12]]
      name_at: [[0.05, 0.04, 0.37, 0.08]]
      words_at: [[0.22, 0.87, 0.47, 0.09]]
    serial:
      masks: ['@#######', '@########', '@/## #######', '#######']
      copies: 2
      regions: [[0.06, 0.06, 0.22, 0.13], [0.88, 0.4, 0.08, 0.56]]
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      This series began in 2010 with modern designs by Robert Kalina, who drew the first euro notes. War broke out the next year, European
      sanctions closed the Austrian printer to Syria, and later values were made in Russia. The pound fell from 47 to the dollar to
      well over 10,000. A new pound, worth 100 of these, began to replace them in January 2026.
    types:
      - id: sy-2009-50
        value: 50
        words: [FIFTY SYRIAN POUNDS, خمسون ليرة سورية]
        pick: '112'
        printer: oebs
        size: [135, 65]
        estimates: {UNC: 0.7}
        front: {subject: Clay tablets from Ebla and the Ugarit alphabet, colors: [gray, blue, yellow]}
        back: {subject: The national library and a statue of Hafez al-Assad}
        history: The little tablet from Ugarit lists one of the first alphabets, from the fourteenth century BC. The library in
          Damascus continues the theme of writing across the ages.
      - id: sy-2009-100
        value: 100
        words: [ONE HUNDRED SYRIAN POUNDS, مئة ليرة سورية]
        pick: '113'
        printer: oebs
        size: [140, 65]
        estimates: {UNC: 0.8}
        front: {subject: The Roman theater and gate at Bosra, colors: [pink, red, orange]}
        back: {subject: The central bank and the Umayyad Mosque's treasury}
        history: Bosra's black basalt theater seats thousands and survived inside a medieval fortress. The domed treasury on
          columns once held the public funds of Damascus.
      - id: sy-2009-200
        value: 200
        words: [TWO HUNDRED SYRIAN POUNDS, مئتا ليرة سورية]
        pick: '114'
        printer: oebs
        size: [145, 65]
        estimates: {UNC: 1}
        front: {subject: The waterwheels of Hama, colors: [orange, yellow]}
        back: {subject: A ceiling from the Temple of Bel at Palmyra}
        history: Hama's great wooden wheels have lifted water from the Orontes for centuries. The temple at Palmyra was blown up
          in 2015, which gives the note a sad documentary value.
      - id: sy-2009-500
        value: 500
        words: [FIVE HUNDRED SYRIAN POUNDS, خمسمئة ليرة سورية]
        pick: '115'
        years: [2013, 2013]
        printer: goznak
        size: [150, 65]
        estimates: {UNC: 1.5}
        front: {subject: The Damascus Opera House, colors: [blue, gray]}
        back: {subject: A mosaic of musicians and an ancient hymn}
        history: The tablet from Ugarit carries the oldest known written melody. This note devoted to music was released in the
          middle of the war, in 2014.
      - id: sy-2009-1000
        value: 1000
        words: [ONE THOUSAND SYRIAN POUNDS, ألف ليرة سورية]
        pick: '116'
        years: [2013, 2013]
        printer: goznak
        size: [155, 65]
        estimates: {UNC: 2}
        front: {subject: The Roman theater at Bosra, colors: [olive, green, purple], text: [مدرج بصرى]}
        back: {subject: A Roman mosaic of the grape harvest}
        history: This design dropped Hafez al-Assad from the 1,000, which angered loyalists. By the time of its release in 2015,
          rebels held the theater that it pictures.
      - id: sy-2009-2000
        value: 2000
        words: [TWO THOUSAND SYRIAN POUNDS, ألفا ليرة سورية]
        pick: '117'
        years: [2015, 2021]
        printer: goznak
        estimates: {UNC: 2.5}
        front:
          subject: Bashar al-Assad and the Umayyad Mosque
          colors: [purple, pink, blue]
          text: [UMAYYAD MOSQUE, الجامع الأموي]
          numerals: [[0.81, 0.06, 0.15, 0.19], [0.04, 0.77, 0.12, 0.17]]
          name_at: [[0.31, 0.06, 0.29, 0.15]]
          words_at: [[0.31, 0.8, 0.27, 0.13]]
        back: {subject: The chamber of parliament, colors: [purple, red, orange]}
        serial:
          masks: ['@#######', '@########', '@/## #######', '#######']
          copies: 2
          regions: [[0.07, 0.08, 0.17, 0.12], [0.93, 0.42, 0.03, 0.53]]
        history: The only note to show Bashar al-Assad was released in 2017, as the war turned in his favor. Collectors' interest
          rose sharply when he fled in December 2024.
      - id: sy-2009-5000
        value: 5000
        words: [FIVE THOUSAND SYRIAN POUNDS, خمسة آلاف ليرة سورية]
        years: [2019, 2021]
        printer: goznak
        estimates: {UNC: 3}
        front:
          subject: A soldier saluting the flag
          colors: [brown, olive]
          numerals: [[0.8, 0.05, 0.16, 0.16], [0.04, 0.78, 0.11, 0.14]]
          name_at: [[0.31, 0.04, 0.31, 0.16]]
          words_at: [[0.33, 0.8, 0.29, 0.16]]
        back: {subject: An eagle carved at Palmyra}
        serial:
          masks: ['@#######', '@########', '@/## #######', '#######']
          copies: 2
          regions: [[0.06, 0.06, 0.18, 0.13], [0.91, 0.42, 0.04, 0.54]]
        history: The last and highest note of the Assad era was worth under two dollars when it appeared in 2021. Syrians were
          soon carrying it in bags for ordinary shopping.
  - id: sy-1977
    name: 1977 to 1998 issues
    years: [1976, 1998]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [مصرف سورية المركزي]}
    back: {text: [CENTRAL BANK OF SYRIA]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows an Arabian horse's head.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      These notes circulated through the thirty-year rule of Hafez al-Assad. Their fronts draw on Syria's long past, from Bronze Age
      cities to Roman Palmyra and the age of the Crusades, while the backs show the dams, mills and harvests of Baathist planning. Several
      of the monuments were damaged in the later civil war, which has drawn new attention to these inexpensive notes.
    types:
      - id: sy-1977-5
        value: 5
        words: [FIVE SYRIAN POUNDS, خمس ليرات سورية]
        pick: '100'
        years: [1977, 1991]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: The theater at Bosra and a statue of a woman warrior, colors: [green]}
        back: {subject: Cotton picking and a spinning frame}
        history: Cotton, called white gold, was Syria's chief export before oil. The note was replaced by a coin in the 1990s, and
          its last dates are common in new condition.
      - id: sy-1977-10
        value: 10
        words: [TEN SYRIAN POUNDS, عشر ليرات سورية]
        pick: '101'
        years: [1977, 1991]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: The Azm Palace and a dancer, colors: [purple]}
        back: {subject: A water treatment plant}
        history: The Azm Palace, with its striped stone and courtyard fountains, was built for an Ottoman governor of Damascus in
          1749. The dancer wears traditional Syrian dress.
      - id: sy-1977-25
        value: 25
        words: [TWENTY FIVE SYRIAN POUNDS, خمس وعشرون ليرة سورية]
        pick: '102'
        years: [1977, 1991]
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front: {subject: Saladin and Krak des Chevaliers, colors: [blue, green]}
        back: {subject: The central bank}
        history: >-
          Saladin retook Jerusalem in 1187 and is buried in Damascus, though he never captured the crusader castle shown beside him.
          His portrait makes this the favorite of the set.
      - id: sy-1977-100
        value: 100
        words: [ONE HUNDRED SYRIAN POUNDS, مائة ليرة سورية]
        pick: '104'
        years: [1977, 1990]
        estimates: {F: 1, XF: 2, UNC: 5}
        front:
          subject: Queen Zenobia and the ruins of Palmyra
          colors: [blue, green, pink]
          text: [وزير الاقتصاد, الحاكم]
          numerals: [[0.04, 0.1, 0.07, 0.1], [0.9, 0.09, 0.06, 0.1], [0.04, 0.78, 0.07, 0.09], [0.9, 0.78, 0.06, 0.09]]
          name_at: [[0.25, 0.06, 0.3, 0.12]]
          words_at: [[0.29, 0.21, 0.24, 0.11]]
        back: {subject: Grain silos at Latakia}
        serial: {masks: ['######'], copies: 2, regions: [[0.14, 0.2, 0.15, 0.1], [0.67, 0.73, 0.15, 0.1]]}
        history: Zenobia led Palmyra in revolt against Rome and briefly ruled Egypt in the third century. The monumental arch
          beside her was destroyed by Islamic State in 2015.
      - id: sy-1977-50-1998
        value: 50
        words: [FIFTY SYRIAN POUNDS, خمسون ليرة سورية]
        pick: '107'
        years: [1998, 1998]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: The citadel of Aleppo and waterwheels
          colors: [brown, olive]
          name_at: [top]
          text: [١٤١٩ هـ ١٩٩٨ م]
        back: {subject: 'The national library, a stadium and students', name_at: [top-left, top], words_at: [bottom]}
        history: Aleppo's citadel crowns a mound that has been fortified for thousands of years, and it saw fighting again from
          2012. The note has just one date and is very common.
      - id: sy-1977-200
        value: 200
        words: [TWO HUNDRED SYRIAN POUNDS, مئتا ليرة سورية]
        years: [1997, 1997]
        size: [160, 75]
        pick: '109'
        estimates: {F: 0.7, XF: 1.5, UNC: 3}
        front:
          subject: Saladin's statue and the Unknown Soldier monument
          numerals: [[0.03, 0.04, 0.07, 0.1], [0.9, 0.04, 0.08, 0.1], [0.05, 0.75, 0.08, 0.16], [0.88, 0.75, 0.08, 0.16]]
          words_at: [[0.39, 0.24, 0.21, 0.11]]
          name_at: [[0.36, 0.1, 0.29, 0.14]]
          colors: [orange, red]
          text: [١٤١٨ هـ ١٩٩٧ م]
        back:
          subject: Cotton weaving and a power plant
          text: ['1997']
          numerals: [[0.08, 0.11, 0.09, 0.1], [0.82, 0.11, 0.09, 0.1], [0.06, 0.8, 0.12, 0.13]]
          words_at: [[0.27, 0.83, 0.47, 0.1]]
          name_at: [[0.2, 0.12, 0.23, 0.18]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.08, 0.26, 0.06, 0.42], [0.68, 0.76, 0.18, 0.12]]}
        history: >-
          The mounted Saladin outside the citadel of Damascus was unveiled in 1993, eight centuries after his death.
          This was the first Syrian note of its value.
      - id: sy-1977-1000
        value: 1000
        words: [ONE THOUSAND SYRIAN POUNDS, ألف ليرة سورية]
        pick: '111'
        years: [1997, 1997]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: Hafez al-Assad and the Umayyad Mosque
          colors: [green]
          name_at: [[0.37, 0.09, 0.27, 0.13]]
          text: [وزير الاقتصاد, الحاكم, ١٤١٨ هـ ١٩٩٧ م]
          numerals: [[0.04, 0.09, 0.09, 0.11], [0.89, 0.08, 0.08, 0.11], [0.04, 0.75, 0.08, 0.1], [0.89, 0.75, 0.08, 0.1]]
          words_at: [[0.39, 0.24, 0.21, 0.11]]
        back: {subject: 'Oil workers, a harvester and a fishing boat', name_at: [top-left, top], words_at: [bottom]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.69, 0.77, 0.16, 0.11], [0.07, 0.18, 0.04, 0.54]]}
        history: The president appeared on a note only in the last years of his life. Printings with and without a small map on
          the back are collected separately.
      - id: sy-1977-1
        value: 1
        words: [ONE SYRIAN POUND, ليرة سورية واحدة]
        pick: '99'
        years: [1977, 1977]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: The Umayyad Mosque and a craftsman, colors: [orange, brown]}
        back: {subject: A combine harvester}
        history: >-
          This one pound design was issued with a single date, while the older worker note went on being printed. It is much the
          scarcest low value of the series.
      - id: sy-1977-50
        value: 50
        words: [FIFTY SYRIAN POUNDS, خمسون ليرة سورية]
        pick: '103'
        years: [1977, 1991]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: A dam and an ancient statue, colors: [brown, green]}
        back: {subject: The citadel of Aleppo}
        history: >-
          The citadel of Aleppo stands on a mound that has been fortified for thousands of years. It moved to the front of the fifty
          pound note in 1998.
      - id: sy-1977-500
        value: 500
        words: [FIVE HUNDRED SYRIAN POUNDS, خمسمائة ليرة سورية]
        pick: '105'
        years: [1976, 1992]
        estimates: {F: 2, XF: 5, UNC: 12}
        front:
          subject: Finds from Ugarit
          colors: [purple, brown]
          text: [وزير الاقتصاد, الحاكم]
          numerals: [[0.15, 0.06, 0.07, 0.08], [0.79, 0.06, 0.07, 0.08], [0.15, 0.78, 0.07, 0.09], [0.78, 0.78, 0.08, 0.09]]
          name_at: [[0.36, 0.1, 0.29, 0.14]]
          words_at: [[0.36, 0.25, 0.28, 0.13]]
        back: {subject: A gold bowl from Ugarit}
        serial: {masks: ['######'], copies: 2, regions: [[0.11, 0.18, 0.16, 0.09], [0.71, 0.7, 0.15, 0.09]]}
        history: >-
          Ugarit, on the coast near Latakia, produced one of the earliest alphabets. The design dates from 1958 and was Syria's highest
          value for almost forty years.
      - id: sy-1977-100-1998
        value: 100
        words: [ONE HUNDRED SYRIAN POUNDS, مئة ليرة سورية]
        pick: '108'
        years: [1998, 1998]
        size: [155, 75]
        estimates: {F: 0.5, XF: 1, UNC: 2.5}
        front:
          subject: The theater at Bosra and the emperor Philip
          colors: [blue, purple]
          numerals: [[0.03, 0.06, 0.09, 0.13], [0.89, 0.06, 0.09, 0.13]]
          name_at: [[0.35, 0.08, 0.32, 0.15]]
          words_at: [[0.38, 0.23, 0.25, 0.12]]
          text: [١٤١٩ هـ ١٩٩٨ م]
        back:
          subject: The Hejaz railway station in Damascus
          text: ['1998']
          numerals: [[0.07, 0.07, 0.13, 0.14], [0.8, 0.14, 0.12, 0.14], [0.04, 0.78, 0.1, 0.12]]
          name_at: [[0.23, 0.15, 0.22, 0.17]]
          words_at: [[0.26, 0.8, 0.46, 0.1]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.09, 0.26, 0.06, 0.42], [0.68, 0.77, 0.2, 0.12]]}
        history: >-
          Philip the Arab, born in southern Syria, ruled the Roman Empire from 244 to 249. The station on the back was the start of the
          pilgrim railway to Medina.
      - id: sy-1977-500-1998
        value: 500
        words: [FIVE HUNDRED SYRIAN POUNDS, خمسمائة ليرة سورية]
        pick: '110'
        years: [1998, 1998]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front:
          subject: Queen Zenobia and the ruins of Palmyra
          colors: [gray, green, brown]
          name_at: [[0.36, 0.1, 0.28, 0.14]]
          text: [١٤١٩ هـ ١٩٩٨ م, وزير الاقتصاد, الحاكم]
          numerals: [[0.02, 0.05, 0.09, 0.08], [0.9, 0.05, 0.08, 0.08], [0.04, 0.79, 0.09, 0.1], [0.87, 0.79, 0.09, 0.1]]
          words_at: [[0.39, 0.25, 0.23, 0.11]]
        back: {subject: The Tabqa Dam and irrigated fields, text: ['1998']}
        serial: {masks: ['######', '#######'], copies: 2, regions: [[0.66, 0.78, 0.17, 0.1], [0.06, 0.29, 0.03, 0.4]]}
        history: >-
          Zenobia led Palmyra's revolt against Rome in the third century. The Tabqa Dam on the Euphrates, built with Soviet help, holds
          back the country's largest lake.
  - id: sy-2025
    name: New pound series
    currency: new
    years: [2025, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front:
      text: [مصرف سورية المركزي, ١٤٤٧ هـ ٢٠٢٥ م]
      numerals: [[0.03, 0.05, 0.09, 0.15], [0.87, 0.66, 0.09, 0.15]]
      name_at: [[0.37, 0.06, 0.27, 0.18]]
      words_at: [[0.37, 0.76, 0.27, 0.16]]
    back:
      text: [CENTRAL BANK OF SYRIA]
      subject: The central bank in Damascus
      numerals: [[0.07, 0.06, 0.09, 0.14], [0.87, 0.8, 0.09, 0.15]]
      name_at: [[0.76, 0.08, 0.08, 0.48]]
      words_at: [[0.16, 0.07, 0.36, 0.11]]
    serial: {masks: ['@/## #######', '#######'], copies: 2, regions: [[0.06, 0.79, 0.19, 0.14], [0.87, 0.12, 0.06, 0.54]]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: tactile-marks}
    history: >-
      A year after the fall of Bashar al-Assad, Syria's new government struck two zeros from the pound. The notes entered circulation
      on
      1 January 2026, at one new pound for 100 old. They deliberately show no rulers or monuments. Each value instead pictures a crop
      and a creature from one part of the country.
    types:
      - id: sy-2025-10
        value: 10
        words: [TEN POUNDS, عشر ليرات سورية]
        estimates: {UNC: 1.5}
        front: {subject: A Damask rose and a butterfly, colors: [red, pink]}
        history: The Damask rose, grown for its oil in villages near the capital, stands for Damascus. This smallest value
          replaced the old 1,000 pound note and is the cheapest souvenir of the reform.
      - id: sy-2025-25
        value: 25
        words: [TWENTY FIVE POUNDS, خمس وعشرون ليرة سورية]
        estimates: {UNC: 2}
        front: {subject: Mulberries, colors: [blue]}
        history: Mulberry trees once fed Syria's silk industry, and their juice is still sold in the streets. The value revives
          one that the old pound had lost to inflation decades earlier.
      - id: sy-2025-50
        value: 50
        words: [FIFTY POUNDS, خمسون ليرة سورية]
        estimates: {UNC: 2.5}
        front: {subject: Oranges and a seashell, colors: [orange]}
        history: Citrus groves and a shell represent the Mediterranean coast around Latakia and Tartus. One of these equals the
          5,000 pound note, the largest that the old government ever printed.
      - id: sy-2025-100
        value: 100
        words: [ONE HUNDRED POUNDS, مئة ليرة سورية]
        estimates: {UNC: 4}
        front: {subject: Cotton and a gazelle, colors: [purple]}
        history: Cotton from the Euphrates valley was among Syria's chief exports before the war. Collectors buy the note in
          first-year sets, as a record of the change of government.
      - id: sy-2025-200
        value: 200
        words: [TWO HUNDRED POUNDS, مئتا ليرة سورية]
        estimates: {UNC: 6}
        front: {subject: Olives and a horse, colors: [green]}
        history: Olive trees and the Arabian horse stand for northern Syria, where groves cover the hills around Idlib and Afrin.
          Banks were short of the new notes in their first months.
      - id: sy-2025-500
        value: 500
        words: [FIVE HUNDRED POUNDS, خمسمئة ليرة سورية]
        estimates: {UNC: 11}
        front: {subject: Wheat and a sparrow, colors: [yellow, brown]}
        history: Wheat represents the northeast, the country's granary and one of the places where farming began. Worth 50,000 old
          pounds, the note spared shoppers from carrying cash by the bag.
  - id: sy-1958
    name: Workers series
    years: [1958, 1982]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [مصرف سورية المركزي]}
    back: {text: [CENTRAL BANK OF SYRIA]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      These designs date from 1958, when Syria joined Egypt in the short-lived United Arab Republic, and were continued by the Baath
      governments that ruled from 1963. English replaced French as the second language. The fronts honor factory hands and farm workers,
      in keeping with the socialist policies of the time, while the backs show the country's old buildings and new public works.
    types:
      - id: sy-1958-1
        value: 1
        words: [ONE SYRIAN POUND, ليرة سورية واحدة]
        pick: '93'
        printer: pakistan-security-printing
        size: [128, 66]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A worker at a machine, colors: [brown]}
        back: {subject: A waterwheel at Hama}
        history: >-
          The great wooden wheels of Hama lifted water from the Orontes into aqueducts. This note was printed for nearly a quarter
          century, and its last dates are common.
      - id: sy-1958-5
        value: 5
        words: [FIVE SYRIAN POUNDS, خمس ليرات سورية]
        pick: '94'
        years: [1958, 1973]
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: A worker at a machine, colors: [green]}
        back: {subject: The citadel of Aleppo}
        history: >-
          The fortified gate and bridge of Aleppo's citadel were built under Saladin's son. Notes dated 1958, from the union with Egypt,
          are the hardest to find.
      - id: sy-1958-10
        value: 10
        words: [TEN SYRIAN POUNDS, عشر ليرات سورية]
        pick: '95'
        years: [1958, 1973]
        estimates: {F: 3, XF: 9, UNC: 25}
        front: {subject: A worker at a machine, colors: [purple]}
        back: {subject: The Umayyad Mosque in Damascus}
        history: >-
          The Umayyad Mosque, finished in 715, stands on the site of a Roman temple and a cathedral. The same machinist appears on the
          three lowest values.
      - id: sy-1958-25
        value: 25
        words: [TWENTY FIVE SYRIAN POUNDS, خمس وعشرون ليرة سورية]
        pick: '96'
        years: [1966, 1973]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {subject: A weaver at a loom, colors: [blue]}
        back: {subject: The Roman theater at Bosra}
        history: >-
          Textiles were Syria's leading industry, and the large mills had just been nationalized. The theater at Bosra survived almost
          whole inside a medieval fortress.
      - id: sy-1958-50
        value: 50
        words: [FIFTY SYRIAN POUNDS, خمسون ليرة سورية]
        pick: '97'
        years: [1966, 1973]
        rarity: scarce
        estimates: {F: 12, XF: 35, UNC: 100}
        front: {subject: A combine harvester, colors: [brown, olive]}
        back: {subject: The entrance of the National Museum in Damascus}
        history: >-
          The museum's entrance is the rebuilt gateway of an Umayyad desert palace. Few Syrians could afford to keep this note, and
          crisp examples are scarce.
      - id: sy-1958-100
        value: 100
        words: [ONE HUNDRED SYRIAN POUNDS, مئة ليرة سورية]
        pick: '98'
        years: [1966, 1974]
        rarity: scarce
        estimates: {F: 15, XF: 45, UNC: 120}
        front: {subject: The port of Latakia, colors: [green, blue]}
        back: {subject: A dam}
        history: >-
          Latakia was developed as Syria's main port after independence, to end reliance on Beirut. Its grain silo returned on the back
          of the next hundred.
