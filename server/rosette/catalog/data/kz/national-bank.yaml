id: kz-national-bank
name: National Bank of Kazakhstan
country: Kazakhstan
country_code: KZ
region: Asia
years: [1993, null]
printed_names: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, НАЦИОНАЛЬНЫЙ БАНК КАЗАХСТАНА, QAZAQSTAN ULTTYQ BANKI]
languages: [kk, ru]
currencies:
  kzt: {code: KZT, unit: Tenge, plural: Tenge, printed: [ТЕҢГЕ, ТЕНГЕ, ТИЫН, TEŃGE]}
history: >-
  Kazakhstan left the ruble zone in November 1993 with tenge notes secretly printed in Britain. It opened its own printing works in
  1995, and its colorful vertical designs have won several international awards.
series:
  - id: kz-1993
    name: Portrait series
    years: [1993, 1993]
    calendar: gregorian
    tender: withdrawn
    printer: harrison
    material: paper
    rarity: common
    back: {text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, '1993']}
    serial: {masks: ['[А-Я][А-Я] #######']}
    features:
      - {id: pattern-watermark, check: Hold the note up to a light. The paper shows a repeating pattern.}
      - {id: guilloche}
      - {id: microprint}
    history: >-
      Kazakhstan was among the last Soviet republics to give up the ruble. Its first tenge were printed in England in secret, flown
      in and released on 15 November 1993. They introduced the new state's chosen ancestors, its khans, poets and scholars, with landscapes
      and mausoleums on the backs. Inflation quickly turned the low values into small change, and coins replaced them.
    types:
      - id: kz-1993-1
        value: 1
        words: [БІР ТЕҢГЕ]
        pick: '7'
        size: [124, 62]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: Al-Farabi, text: [ӘЛ-ФАРАБИ], colors: [blue]}
        back: {subject: Geometric drawings of a mausoleum}
        history: The tenth-century philosopher, called the second teacher after Aristotle, is believed to have been born at Otrar.
          He went on to appear on every high value until 2006.
      - id: kz-1993-3
        value: 3
        words: [ҮШ ТЕҢГЕ]
        pick: '8'
        size: [124, 62]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: Suyunbai Aronuly, text: [СҮЙІНБАЙ], colors: [green]}
        back: {subject: The Alatau mountains}
        history: Suyunbai was a master of aitys, the contest of improvised sung verse. The value of three was a habit inherited
          from the ruble and was never repeated.
      - id: kz-1993-5
        value: 5
        words: [БЕС ТЕҢГЕ]
        pick: '9'
        size: [124, 62]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: Kurmangazy, text: [ҚҰРМАНҒАЗЫ], colors: [brown, orange]}
        back: {subject: Mausoleums on the steppe}
        history: >-
          Kurmangazy composed galloping pieces for the two-stringed dombra in the nineteenth century. The national conservatory bears
          his name, and music collectors look for his note.
      - id: kz-1993-10
        value: 10
        words: [ОН ТЕҢГЕ]
        pick: '10'
        size: [144, 69]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Shoqan Walikhanov, text: [ШОҚАН УӘЛИХАНОВ], colors: [green]}
        back: {subject: The Okzhetpes rock}
        history: Walikhanov, a khan's descendant and Russian officer, explored Kashgar in disguise and befriended Dostoevsky
          before dying at 29. The rock stands over Lake Burabay.
      - id: kz-1993-20
        value: 20
        words: [ЖИЫРМА ТЕҢГЕ]
        pick: '11'
        size: [144, 69]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: Abai Qunanbaiuly, text: [АБАЙ], colors: [brown, red]}
        back: {subject: A rider with a golden eagle}
        history: Abai is the founder of written Kazakh literature. The hunter with his eagle, an image from one of his poems,
          makes this the most attractive note of the set.
      - id: kz-1993-50
        value: 50
        words: [ЕЛУ ТЕҢГЕ]
        pick: '12'
        size: [144, 69]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Abulkhair Khan, text: [ӘБІЛҚАЙЫР ХАН], colors: [brown, red]}
        back: {subject: Rock drawings of Mangystau}
        history: Abulkhair led the Kazakhs against the Dzungars and accepted Russian protection in 1731. This value circulated
          harder than the lower ones and is less common unused.
      - id: kz-1993-100
        value: 100
        words: [ЖҮЗ ТЕҢГЕ]
        pick: '13'
        size: [144, 69]
        estimates: {F: 1, XF: 4, UNC: 9}
        front: {subject: Abylai Khan, text: [АБЫЛАЙ ХАН], colors: [purple, blue]}
        back: {subject: The mausoleum of Khoja Ahmed Yasawi}
        history: Abylai kept the Kazakhs independent by balancing Russia against China. He is buried in the great shrine at
          Turkistan, built by Timur and shown on the back.
  - id: kz-2006
    name: Baiterek series
    years: [2006, 2017]
    calendar: gregorian
    tender: exchangeable
    printer: kazakhstan-banknote-factory
    material: paper
    rarity: common
    front: {is_vertical: true, text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ]}
    back: {text: [НАЦИОНАЛЬНЫЙ БАНК КАЗАХСТАНА]}
    serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
      - {id: color-shift-ink}
    history: >-
      The 2006 series replaced portraits with emblems of the new capital, Astana. Each upright front shows the Baiterek tower, the music
      of the national anthem and an open palm, and each horizontal back a landscape within the outline of the country. Some early high
      values misspelled the word for bank with a wrong Kazakh letter, and were released regardless.
    types:
      - id: kz-2006-200
        value: 200
        words: [ЕКІ ЖҮЗ ТЕҢГЕ, ДВЕСТИ ТЕНГЕ]
        pick: '28'
        tender: current
        size: [126, 64]
        estimates: {UNC: 1.5}
        front: {subject: The Baiterek tower and an open palm, colors: [orange, green]}
        back: {subject: A winged snow leopard and a ministry building}
        history: The tower represents the tree in which a mythical bird laid its golden egg. A coin took over this value in 2020,
          leaving the note as an inexpensive collector's item.
      - id: kz-2006-500
        value: 500
        words: [БЕС ЖҮЗ ТЕҢГЕ, ПЯТЬСОТ ТЕНГЕ]
        pick: '29'
        size: [130, 67]
        estimates: {UNC: 3}
        front: {subject: The Baiterek tower and an open palm, colors: [blue, gray]}
        back: {subject: The finance ministry and gulls over the sea}
        history: Gulls over the Caspian represent the oil-rich west. The open hand is often linked to the gilded print of
          President Nazarbayev's palm at the top of the tower.
      - id: kz-2006-1000
        value: 1000
        words: [БІР МЫҢ ТЕҢГЕ, ОДНА ТЫСЯЧА ТЕНГЕ]
        pick: '30'
        size: [134, 70]
        estimates: {UNC: 6}
        front: {subject: The Baiterek tower and an open palm, colors: [yellow, brown]}
        back: {subject: The Presidential Cultural Center and desert cliffs}
        history: The blue-domed cultural center was one of the first landmarks of the new capital. Several prize-winning
          commemoratives of this value followed, and are collected with it.
      - id: kz-2006-2000
        value: 2000
        words: [ЕКІ МЫҢ ТЕҢГЕ]
        pick: '31'
        size: [139, 73]
        estimates: {UNC: 14}
        front: {subject: The Baiterek tower and an open hand, colors: [green, blue]}
        back: {subject: The Abai Opera House in Almaty}
        history: The opera house opened in 1941 and is named for the national poet. Some printings misspelled the word for bank
          with the wrong Kazakh letter, and collectors look for them.
      - id: kz-2006-5000
        value: 5000
        words: [БЕС МЫҢ ТЕҢГЕ]
        pick: '32'
        size: [144, 76]
        estimates: {UNC: 28}
        front: {subject: The Baiterek tower and an open hand, colors: [red, brown]}
        back: {subject: The Independence Monument in Almaty}
        history: A Saka warrior stands on a winged snow leopard atop the column in Almaty. The note left circulation in 2016, but
          branches of the National Bank still exchange it.
  - id: kz-2011
    name: Kazakh Eli series
    years: [2011, null]
    calendar: gregorian
    tender: current
    printer: kazakhstan-banknote-factory
    material: paper
    rarity: common
    front: {is_vertical: true, text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ]}
    serial: {masks: ['[А-Я][А-Я] #######', '@@ #######'], side: back, copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
      - {id: tactile-marks}
    history: >-
      This series shows the Kazakh Eli column in Astana, topped by the mythical bird Samruk, with doves flying past. The backs keep
      the map of the country and fill it with a different region on each value. Kazakhstan was an early adopter of new security features
      in these years, and won the International Bank Note Society's annual award three times running.
    types:
      - id: kz-2011-500
        value: 500
        words: [БЕС ЖҮЗ ТЕҢГЕ]
        pick: 45A
        years: [2017, null]
        size: [130, 67]
        estimates: {UNC: 2.5}
        front: {subject: The Kazakh Eli monument, colors: [blue]}
        back: {subject: Gulls over the Caspian Sea}
        history: The last value of the series made news when a Swiss photographer said that its gull had been copied from his
          picture. That story gives it a small fame among collectors.
      - id: kz-2011-1000
        value: 1000
        words: [БІР МЫҢ ТЕҢГЕ]
        pick: '45'
        years: [2014, null]
        size: [134, 70]
        estimates: {UNC: 4.5}
        front: {subject: The Kazakh Eli monument, colors: [yellow, brown]}
        back: {subject: The Ustyurt Plateau}
        serial: {masks: ['[А-Я][А-Я] #######', '@@ #######'], copies: 2}
        history: The chalk cliffs of Ustyurt rise from the desert between the Caspian and Aral seas. Printings with and without
          the governor's signature make two easily told varieties.
      - id: kz-2011-2000
        value: 2000
        words: [ЕКІ МЫҢ ТЕҢГЕ]
        pick: '41'
        years: [2012, 2024]
        tender: exchangeable
        size: [139, 73]
        estimates: {UNC: 8}
        front: {subject: The Kazakh Eli monument and the Khan Shatyr, colors: [green]}
        back: {subject: The Irtysh River}
        history: The Khan Shatyr is a giant transparent tent by Norman Foster, with a beach inside. The Irtysh flows from China
          across eastern Kazakhstan into Siberia.
      - id: kz-2011-5000
        value: 5000
        words: [БЕС МЫҢ ТЕҢГЕ]
        pick: '38'
        years: [2011, 2023]
        tender: exchangeable
        size: [144, 76]
        estimates: {UNC: 17}
        front: {subject: The Kazakh Eli monument, colors: [red, orange]}
        back: {subject: The Independence Monument in Almaty and the Alatau}
        history: The Golden Man on Almaty's column is a Scythian warrior found in a burial mound nearby. This design was voted
          Bank Note of the Year for 2012.
      - id: kz-2011-10000
        value: 10000
        words: [ОН МЫҢ ТЕҢГЕ]
        pick: '43'
        years: [2012, 2023]
        tender: exchangeable
        size: [149, 79]
        estimates: {UNC: 32}
        front: {subject: The Kazakh Eli monument, colors: [purple, blue]}
        back: {subject: The Ak Orda presidential palace}
        history: The blue-domed Ak Orda has been the president's workplace in Astana since 2004. The design follows an
          award-winning commemorative of 2011, and the National Bank still redeems it without time limit.
  - id: kz-saka
    name: Saka style series
    years: [2023, null]
    calendar: gregorian
    tender: current
    printer: kazakhstan-banknote-factory
    material: paper
    rarity: common
    front: {is_vertical: true, text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ]}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print, side: front, check: Run a fingernail over the golden state emblem. It stands out in high relief.}
      - {id: tactile-marks, side: front}
    history: >-
      This series was unveiled in November 2023 for the thirtieth anniversary of the tenge. It draws on the gold work of the Saka,
      horsemen who ruled the steppe in the first millennium BC. Each front shows a tree of life from the headdress of the Golden Man
      of
      Issyk, and each value is devoted to one native animal.
    types:
      - id: kz-saka-1000
        value: 1000
        words: [БІР МЫҢ ТЕҢГЕ]
        years: [2025, null]
        size: [130, 70]
        estimates: {UNC: 4}
        front: {subject: A tree of life and a Saka ornament of a coiled predator, colors: [brown, yellow]}
        history: The coiled beast was a harness fitting, and stood for strength of spirit. Released in March 2025, this was the
          fourth value of the series and is the cheapest to collect.
      - id: kz-saka-2000
        value: 2000
        words: [ЕКІ МЫҢ ТЕҢГЕ]
        years: [2024, null]
        size: [135, 70]
        estimates: {UNC: 7}
        front: {subject: A tree of life and a Saka ornament, colors: [teal, green]}
        back: {subject: A saiga antelope}
        history: The bulb-nosed saiga came close to extinction in the early 2000s and has since recovered to millions on the
          Kazakh steppe. Collectors of wildlife themes seek the note for it.
      - id: kz-saka-5000
        value: 5000
        words: [БЕС МЫҢ ТЕҢГЕ]
        size: [140, 70]
        estimates: {UNC: 16}
        front: {subject: A tree of life and a gold eagle ornament, colors: [red, pink]}
        back: {subject: A golden eagle and Charyn Canyon}
        history: Kazakh hunters have flown golden eagles for centuries, and the bird also appears on the flag. This value opened
          the series in December 2023, so its first prefixes are saved.
      - id: kz-saka-10000
        value: 10000
        words: [ОН МЫҢ ТЕҢГЕ]
        size: [145, 70]
        years: [2024, null]
        estimates: {UNC: 30}
        front: {subject: A tree of life and a Saka ornament, colors: [purple, blue]}
        back: {subject: A snow leopard}
        history: The snow leopard of the Tian Shan is paired with a carved head found in the frozen burial mounds of Berel. The
          note entered circulation in June 2024.
