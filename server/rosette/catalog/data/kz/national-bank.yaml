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
    front:
      text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, '1993']
      numerals: [[0.07, 0.6, 0.17, 0.24], [0.32, 0.22, 0.15, 0.24], [0.85, 0.05, 0.12, 0.17]]
      name_at: [[0.01, 0.04, 0.07, 0.92]]
    back: {numerals: [[0.76, 0.62, 0.17, 0.24], [0.05, 0.18, 0.58, 0.28]], text: [БАНКНОТТАРДЫ ҚОЛДАН ЖАСАУ ЗАҢМЕН ҚУДАЛАНАДЫ]}
    serial:
      masks: ['[А-Я][А-Я] #######']
      regions: [[0.25, 0.07, 0.24, 0.12], [0.73, 0.82, 0.24, 0.12], [0.9, 0.2, 0.08, 0.56]]
      copies: 2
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
        back: {subject: Geometric drawings of a mausoleum, colors: [pink, blue]}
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
        front: {subject: Abulkhair Khan, text: [ӘБІЛҚАЙЫР ХАН], colors: [red, pink]}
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
    front:
      is_vertical: true
      text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, БАНКНОТТАРДЫ ҚОЛДАН ЖАСАУ ЗАҢМЕН ҚУДАЛАНАДЫ]
      numerals: [[0.05, 0.45, 0.9, 0.15]]
      name_at: [[0.86, 0.58, 0.11, 0.41], [0.14, 0.67, 0.68, 0.05]]
    back:
      text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, ПОДДЕЛКА БАНКНОТ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, '2006']
      numerals: [[0.04, 0.7, 0.3, 0.22], [0.82, 0.05, 0.16, 0.13], [0.9, 0.6, 0.09, 0.32]]
      name_at: [[0.36, 0.05, 0.37, 0.1]]
      words_at: [[0.35, 0.78, 0.5, 0.14]]
    serial: {masks: ['[А-Я][А-Я] #######'], side: front, copies: 2, regions: [[0.82, 0.14, 0.14, 0.25], [0.05, 0.7, 0.12, 0.23]]}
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
        back:
          subject: The finance ministry and gulls over the sea
          numerals: [[0.05, 0.71, 0.23, 0.22], [0.83, 0.07, 0.13, 0.13], [0.89, 0.69, 0.07, 0.24]]
          words_at: [[0.37, 0.81, 0.39, 0.1]]
        history: Gulls over the Caspian represent the oil-rich west. The open hand is often linked to the gilded print of
          President Nazarbayev's palm at the top of the tower.
      - id: kz-2006-1000
        value: 1000
        words: [МЫҢ ТЕҢГЕ, ТЫСЯЧА ТЕНГЕ]
        pick: '30'
        size: [134, 70]
        estimates: {UNC: 6}
        front: {subject: The Baiterek tower and an open palm, colors: [yellow, brown]}
        back: {subject: The Presidential Cultural Center and desert cliffs}
        history: The blue-domed cultural center was one of the first landmarks of the new capital. Several prize-winning
          commemoratives of this value followed, and are collected with it.
      - id: kz-2006-2000
        value: 2000
        words: [ЕКІ МЫҢ ТЕҢГЕ, ДВЕ ТЫСЯЧИ ТЕНГЕ]
        pick: '31'
        size: [139, 73]
        estimates: {UNC: 14}
        front: {subject: The Baiterek tower and an open hand, colors: [green, blue]}
        back: {subject: The Abai Opera House in Almaty}
        history: The opera house opened in 1941 and is named for the national poet. Some printings misspelled the word for bank
          with the wrong Kazakh letter, and collectors look for them.
      - id: kz-2006-5000
        value: 5000
        words: [БЕС МЫҢ ТЕҢГЕ, ПЯТЬ ТЫСЯЧ ТЕНГЕ]
        pick: '32'
        size: [144, 76]
        estimates: {UNC: 28}
        front: {subject: The Baiterek tower and an open hand, colors: [red, brown]}
        back: {subject: The Independence Monument in Almaty}
        history: A Saka warrior stands on a winged snow leopard atop the column in Almaty. The note left circulation in 2016, but
          branches of the National Bank still exchange it.
      - id: kz-2006-10000
        value: 10000
        words: [ОН МЫҢ ТЕҢГЕ, ДЕСЯТЬ ТЫСЯЧ ТЕНГЕ]
        pick: '33'
        years: [2006, 2012]
        size: [149, 79]
        estimates: {XF: 35, UNC: 70}
        front: {subject: The Baiterek tower and an open hand, colors: [purple, olive]}
        back: {subject: The Ak Orda presidential palace}
        history: The top value shows the president's blue-domed residence in Astana within an outline of the country. It was
          replaced in 2012, and its high face value kept it out of most collections.
  - id: kz-2011
    name: Kazakh Eli series
    years: [2011, null]
    calendar: gregorian
    tender: current
    printer: kazakhstan-banknote-factory
    material: paper
    rarity: common
    front:
      is_vertical: true
      text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, БАНКНОТТАРДЫ ҚОЛДАН ЖАСАУ ЗАҢМЕН ҚУДАЛАНАДЫ]
      numerals: [[0.04, 0.62, 0.24, 0.32], [0.05, 0.06, 0.28, 0.07]]
      words_at: [[0.04, 0.38, 0.5, 0.13]]
      name_at: [[0.07, 0.03, 0.5, 0.04]]
    serial:
      masks: ['[А-Я][А-Я] #######', '@@ #######']
      side: front
      copies: 2
      regions: [[0.04, 0.15, 0.56, 0.14], [0.81, 0.68, 0.14, 0.25]]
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
        words: [БЕС ЖҮЗ ТЕҢГЕ, ПЯТЬСОТ ТЕНГЕ]
        pick: 45A
        years: [2017, null]
        size: [130, 67]
        estimates: {UNC: 2.5}
        front:
          subject: The Kazakh Eli monument
          colors: [blue]
          numerals: [[0.07, 0.08, 0.13, 0.04], [0.05, 0.65, 0.08, 0.1], [0.05, 0.86, 0.35, 0.12]]
        back:
          subject: Gulls over the Caspian Sea
          text: [ПОДДЕЛКА БАНКНОТ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]
          numerals: [[0.04, 0.71, 0.22, 0.2], [0.83, 0.06, 0.12, 0.11]]
          words_at: [[0.29, 0.86, 0.29, 0.07]]
        history: The last value of the series made news when a Swiss photographer said that its gull had been copied from his
          picture. That story gives it a small fame among collectors.
      - id: kz-2011-1000
        value: 1000
        words: [БІР МЫҢ ТЕҢГЕ, ОДНА ТЫСЯЧА ТЕНГЕ]
        pick: '45'
        years: [2014, null]
        size: [134, 70]
        estimates: {UNC: 4.5}
        front:
          subject: The Kazakh Eli monument
          colors: [orange, yellow, brown]
          numerals: [[0.12, 0.08, 0.14, 0.04], [0.09, 0.67, 0.07, 0.23]]
        back:
          subject: The Ustyurt Plateau
          text: [ПОДДЕЛКА БАНКНОТ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ]
          numerals: [[0.05, 0.75, 0.23, 0.17], [0.81, 0.09, 0.13, 0.1]]
          words_at: [[0.3, 0.86, 0.3, 0.06]]
        serial: {masks: ['[А-Я][А-Я] #######', '@@ #######'], copies: 2}
        history: The chalk cliffs of Ustyurt rise from the desert between the Caspian and Aral seas. Printings with and without
          the governor's signature make two easily told varieties.
      - id: kz-2011-2000
        value: 2000
        words: [ЕКІ МЫҢ ТЕҢГЕ, ДВЕ ТЫСЯЧИ ТЕНГЕ]
        pick: '41'
        years: [2012, 2024]
        tender: exchangeable
        size: [139, 73]
        estimates: {UNC: 8}
        front:
          subject: The Kazakh Eli monument and the Khan Shatyr
          colors: [green]
          numerals: [[0.08, 0.08, 0.13, 0.04], [0.05, 0.63, 0.09, 0.19]]
        back:
          subject: The Irtysh River
          text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, ТӨРАҒА, ПОДДЕЛКА БАНКНОТ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, ЕРТІС ӨЗЕНІ, '2012']
          numerals: [[0.04, 0.72, 0.26, 0.17], [0.67, 0.09, 0.2, 0.13], [0.83, 0.72, 0.05, 0.23]]
          words_at: [[0.33, 0.78, 0.26, 0.12]]
          name_at: [[0.33, 0.07, 0.3, 0.05]]
        history: The Khan Shatyr is a giant transparent tent by Norman Foster, with a beach inside. The Irtysh flows from China
          across eastern Kazakhstan into Siberia.
      - id: kz-2011-5000
        value: 5000
        words: [БЕС МЫҢ ТЕҢГЕ, ПЯТЬ ТЫСЯЧ ТЕНГЕ]
        pick: '38'
        years: [2011, 2023]
        tender: exchangeable
        size: [144, 76]
        estimates: {UNC: 17}
        front: {subject: The Kazakh Eli monument, colors: [red, orange]}
        back:
          subject: The Independence Monument in Almaty and the Alatau
          text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, ТӨРАҒА, ПОДДЕЛКА БАНКНОТ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, '2011']
          numerals: [[0.04, 0.71, 0.26, 0.18], [0.72, 0.07, 0.2, 0.12], [0.82, 0.63, 0.05, 0.28]]
          words_at: [[0.35, 0.79, 0.27, 0.12]]
          name_at: [[0.35, 0.07, 0.31, 0.05]]
        history: The Golden Man on Almaty's column is a Scythian warrior found in a burial mound nearby. This design was voted
          Bank Note of the Year for 2012.
      - id: kz-2011-10000
        value: 10000
        words: [ОН МЫҢ ТЕҢГЕ, ДЕСЯТЬ ТЫСЯЧ ТЕНГЕ]
        pick: '43'
        years: [2012, 2023]
        tender: exchangeable
        size: [149, 79]
        estimates: {UNC: 32}
        front: {subject: The Kazakh Eli monument, colors: [purple, blue]}
        back:
          subject: The Ak Orda presidential palace
          text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, ТӨРАҒА, ПОДДЕЛКА БАНКНОТ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, '2012']
          numerals: [[0.05, 0.73, 0.31, 0.19], [0.73, 0.08, 0.17, 0.09], [0.86, 0.31, 0.08, 0.49]]
          words_at: [[0.33, 0.84, 0.29, 0.05]]
          name_at: [[0.28, 0.06, 0.34, 0.05]]
        history: The blue-domed Ak Orda has been the president's workplace in Astana since 2004. The design follows an
          award-winning commemorative of 2011, and the National Bank still redeems it without time limit.
      - id: kz-2011-20000
        value: 20000
        words: [ЖИЫРМА МЫҢ ТЕҢГЕ, ДВАДЦАТЬ ТЫСЯЧ ТЕНГЕ]
        pick: '46'
        years: [2013, null]
        material: hybrid
        size: [155, 79]
        estimates: {UNC: 60}
        front: {subject: The Kazakh Eli monument and a triumphal arch, colors: [gray, blue]}
        back:
          subject: The Ak Orda palace on a map
          numerals: [[0.02, 0.84, 0.17, 0.1], [0.79, 0.07, 0.19, 0.11]]
          words_at: [[0.31, 0.84, 0.39, 0.08]]
        history: Dated 2013 for the twentieth anniversary of the tenge, this value was released only after the devaluation of
          2015. A revised version of 2022 is lettered in Kazakh on both sides.
  - id: kz-saka
    name: Saka style series
    years: [2023, null]
    calendar: gregorian
    tender: current
    printer: kazakhstan-banknote-factory
    material: paper
    rarity: common
    front:
      is_vertical: true
      text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ]
      numerals: [[0.1, 0.76, 0.78, 0.15], [0.08, 0.08, 0.32, 0.08]]
      name_at: [[0.1, 0.03, 0.62, 0.06]]
      words_at: [[0.06, 0.33, 0.14, 0.42]]
    back:
      text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ]
      numerals: [[0.05, 0.74, 0.36, 0.2], [0.76, 0.05, 0.2, 0.13]]
      name_at: [[0.06, 0.06, 0.42, 0.1]]
      words_at: [[0.38, 0.77, 0.5, 0.15]]
    serial: {masks: ['@@ #######'], copies: 2, regions: [[0.78, 0.12, 0.16, 0.26], [0.14, 0.91, 0.48, 0.07]]}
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
      - id: kz-saka-500
        value: 500
        words: [БЕС ЖҮЗ ТЕҢГЕ]
        years: [2024, null]
        size: [125, 70]
        estimates: {UNC: 2.5}
        front: {subject: A tree of life and a Saka ram ornament, colors: [blue, teal]}
        back: {subject: An argali in the mountains}
        history: The argali, the largest wild sheep, lives in the mountains of eastern and central Kazakhstan. Ancient goldsmiths
          often copied its curled horns. This is the smallest and least costly note of the series.
      - id: kz-saka-1000
        value: 1000
        words: [БІР МЫҢ ТЕҢГЕ]
        years: [2024, null]
        size: [130, 70]
        estimates: {UNC: 4}
        front: {subject: A tree of life and a Saka ornament of a coiled predator, colors: [brown, orange]}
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
  - id: kz-tiyn
    name: Tiyn notes
    years: [1993, 1993]
    calendar: gregorian
    tender: withdrawn
    printer: kazakhstan-securities-workshop
    rarity: common
    material: paper
    size: [102, 63]
    front:
      text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, '1993']
      numerals: [[0.54, 0.28, 0.26, 0.42], [0.04, 0.06, 0.1, 0.13], [0.85, 0.06, 0.11, 0.13], [0.85, 0.8, 0.11, 0.13]]
      name_at: [[0.15, 0.07, 0.68, 0.11]]
      words_at: [[0.14, 0.33, 0.34, 0.32]]
    back:
      text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, ҚАЗАҚСТАН]
      numerals:
        - [0.54, 0.3, 0.34, 0.42]
        - [0.04, 0.06, 0.1, 0.13]
        - [0.85, 0.06, 0.11, 0.13]
        - [0.04, 0.8, 0.1, 0.13]
        - [0.85, 0.8, 0.11, 0.13]
      name_at: [[0.15, 0.07, 0.68, 0.11]]
    serial: {masks: ['#######'], copies: 1, regions: [[0.04, 0.16, 0.1, 0.76]]}
    features: [{id: pattern-watermark}, {id: guilloche}]
    history: When Kazakhstan introduced the tenge on 15 November 1993, no coins were ready, so its hundredth part was issued as
      paper. The six small notes carry only the value, ornaments and the new state emblem. Inflation made them useless within
      about a year, and large stocks were never put into use. They now reach collectors in complete uncirculated sets, in which
      the position of the serial number varies.
    types:
      - id: kz-tiyn-0.01
        value: 0.01
        numeral: '1'
        label: 1 Tiyn
        words: [БІР ТИЫН]
        pick: '1'
        estimates: {XF: 0.5, UNC: 1}
        front: {subject: The value in a rosette, colors: [olive, yellow]}
        back: {subject: The state emblem}
        history: The lowest value that Kazakhstan has printed was worth a fraction of a US cent on its first day. Hardly any were
          spent, so worn examples are seldom seen.
      - id: kz-tiyn-0.02
        value: 0.02
        numeral: '2'
        label: 2 Tiyn
        words: [ЕКІ ТИЫН]
        pick: '2'
        estimates: {XF: 0.5, UNC: 1}
        front: {subject: The value in a rosette, colors: [blue, purple]}
        back: {subject: The state emblem}
        history: The emblem on the back is built around the crown of a yurt, flanked by winged horses. It had been adopted only
          the year before this pale blue note appeared.
      - id: kz-tiyn-0.05
        value: 0.05
        numeral: '5'
        label: 5 Tiyn
        words: [БЕС ТИЫН]
        pick: '3'
        estimates: {XF: 0.5, UNC: 1.5}
        front: {subject: The value in a rosette, colors: [purple, blue]}
        back: {subject: The state emblem}
        history: The word tiyn once meant a squirrel pelt, which served as small change among Turkic peoples. Brass coins soon
          replaced this note and were themselves abandoned.
      - id: kz-tiyn-0.1
        value: 0.1
        numeral: '10'
        label: 10 Tiyn
        words: [ОН ТИЫН]
        pick: '4'
        estimates: {XF: 0.5, UNC: 1.5}
        front: {subject: The value in a rosette, colors: [pink, red]}
        back: {subject: The state emblem}
        history: Ten tiyn equaled fifty Soviet rubles at the changeover rate. The bright pink note has borders of traditional
          Kazakh scrollwork, and specialists sort it by watermark.
      - id: kz-tiyn-0.2
        value: 0.2
        numeral: '20'
        label: 20 Tiyn
        words: [ЖИЫРМА ТИЫН]
        pick: '5'
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: The value in a rosette, colors: [gray, blue, yellow]}
        back: {subject: The state emblem}
        history: An eight-pointed star, a common figure in Central Asian ornament, frames the value. The note stayed legal tender
          until 2001, long after it could buy anything.
      - id: kz-tiyn-0.5
        value: 0.5
        numeral: '50'
        label: 50 Tiyn
        words: [ЕЛУ ТИЫН]
        pick: '6'
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: The value in a rosette, colors: [brown, yellow]}
        back: {subject: The state emblem}
        history: Half a tenge was worth about ten US cents when the currency began. As the highest of the six, this value saw the
          most real use in shops and on buses.
  - id: kz-farabi
    name: Al-Farabi series
    years: [1993, 2006]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    size: [144, 69]
    front: {text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, ӘЛ-ФАРАБИ]}
    serial: {masks: ['[А-Я][А-Я] #######'], copies: 2}
    features: [{id: watermark}, {id: windowed-thread}, {id: raised-print}, {id: see-through-register}]
    history: As the young tenge lost value, Kazakhstan added higher notes that all show the philosopher al-Farabi, born about 870
      near the Syr Darya. Most backs give views of the mausoleum of Khoja Ahmed Yasawi at Turkistan, built for Timur. Revised
      versions with metallic ornaments appeared from 1999. The whole series gave way to upright designs in 2006, and most notes
      were exchanged, so crisp ones are not plentiful.
    types:
      - id: kz-farabi-200
        value: 200
        words: [ЕКІ ЖҮЗ ТЕҢГЕ, ДВЕСТИ ТЕНГЕ]
        pick: '20'
        printer: harrison-and-almaty
        estimates: {F: 2, XF: 7, UNC: 18}
        front:
          subject: Al-Farabi
          colors: [brown, red, pink]
          numerals: [[0.36, 0.36, 0.24, 0.24], [0.08, 0.78, 0.19, 0.17], [0.86, 0.02, 0.13, 0.12]]
          name_at: [[0.01, 0.05, 0.07, 0.9]]
          words_at: [[0.36, 0.24, 0.24, 0.5]]
        back:
          subject: The domes of the Yasawi mausoleum
          numerals: [[0.46, 0.38, 0.24, 0.24], [0.76, 0.76, 0.19, 0.17]]
          text: [БАНКНОТТАРДЫ ҚОЛДАН ЖАСАУ ЗАҢМЕН ҚУДАЛАНАДЫ]
          words_at: [[0.48, 0.28, 0.21, 0.47]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.07, 0.07, 0.33, 0.17], [0.91, 0.08, 0.08, 0.66]]}
        varieties: [{year: 1993, pick: '14'}, {year: 1999, pick: '20'}]
        history: Dated 1993, this value followed the first tenge notes within a few months. The ribbed turquoise dome on the back
          covers the tomb of the Sufi poet Yasawi.
      - id: kz-farabi-500
        value: 500
        words: [БЕС ЖҮЗ ТЕҢГЕ, ПЯТЬСОТ ТЕНГЕ]
        pick: '21'
        years: [1994, 2006]
        printer: harrison-and-almaty
        estimates: {F: 3, XF: 10, UNC: 28}
        front:
          subject: Al-Farabi
          colors: [blue, gray]
          numerals: [[0.36, 0.36, 0.24, 0.24], [0.08, 0.78, 0.19, 0.17], [0.86, 0.02, 0.13, 0.12]]
          name_at: [[0.01, 0.05, 0.07, 0.9]]
          words_at: [[0.36, 0.24, 0.24, 0.5]]
        back:
          subject: The Yasawi mausoleum
          numerals: [[0.46, 0.38, 0.24, 0.24], [0.76, 0.76, 0.19, 0.17]]
          text: [ПОДДЕЛКА БАНКНОТ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, НАЦИОНАЛЬНЫЙ БАНК КАЗАХСТАНА]
          name_at: [[0.49, 0.75, 0.19, 0.04]]
          words_at: [[0.47, 0.29, 0.23, 0.46]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.07, 0.07, 0.33, 0.17], [0.91, 0.08, 0.08, 0.66]]}
        varieties: [{year: 1994, pick: '15'}, {year: 1999, pick: '21'}]
        history: Al-Farabi was known in the medieval world as the second teacher, after Aristotle. The original of 1994 is
          considerably harder to find than the revised note of 1999.
      - id: kz-farabi-1000
        value: 1000
        words: [МЫҢ ТЕҢГЕ, ТЫСЯЧА ТЕНГЕ]
        pick: '22'
        years: [1994, 2006]
        printer: harrison-and-almaty
        estimates: {F: 5, XF: 15, UNC: 40}
        front:
          subject: Al-Farabi
          colors: [green, red]
          numerals: [[0.36, 0.36, 0.24, 0.24], [0.08, 0.78, 0.19, 0.17], [0.86, 0.02, 0.13, 0.12]]
          name_at: [[0.01, 0.05, 0.07, 0.9]]
          words_at: [[0.36, 0.24, 0.24, 0.5]]
        back:
          subject: The Yasawi mausoleum
          numerals: [[0.47, 0.48, 0.21, 0.18], [0.76, 0.75, 0.17, 0.15]]
          text: [ПОДДЕЛКА БАНКНОТ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, НАЦИОНАЛЬНЫЙ БАНК КАЗАХСТАНА]
          name_at: [[0.49, 0.75, 0.19, 0.04]]
          words_at: [[0.48, 0.38, 0.19, 0.36]]
          colors: [green, blue, gray]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.07, 0.07, 0.33, 0.17], [0.91, 0.08, 0.08, 0.66]]}
        varieties: [{year: 1994, pick: '16'}, {year: 2000, pick: '22'}]
        history: Kazakhstan's first thousand came out less than two years after the tenge itself, a measure of the early
          inflation. The version of 2000 adds a gold ornament beside the watermark.
      - id: kz-farabi-2000
        value: 2000
        words: [ЕКІ МЫҢ ТЕҢГЕ, ДВЕ ТЫСЯЧИ ТЕНГЕ]
        pick: '23'
        years: [1996, 2006]
        printer: kazakhstan-banknote-factory
        estimates: {F: 8, XF: 25, UNC: 60}
        front:
          subject: Al-Farabi
          colors: [green, brown]
          numerals: [[0.36, 0.36, 0.24, 0.24], [0.08, 0.78, 0.19, 0.17], [0.86, 0.02, 0.13, 0.12]]
          name_at: [[0.01, 0.05, 0.07, 0.9]]
          words_at: [[0.36, 0.24, 0.24, 0.5]]
        back: {subject: The portal of the Yasawi mausoleum, numerals: [[0.18, 0.08, 0.22, 0.16], [0.77, 0.72, 0.19, 0.17]]}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.07, 0.07, 0.33, 0.17], [0.91, 0.08, 0.08, 0.66]]}
        varieties: [{year: 1996, pick: '17'}, {year: 2000, pick: '23'}]
        history: The great entrance on the back was left unfinished when Timur died in 1405, and still lacks its tiles. The note
          was the country's highest value for two years.
      - id: kz-farabi-5000
        value: 5000
        words: [БЕС МЫҢ ТЕҢГЕ, ПЯТЬ ТЫСЯЧ ТЕНГЕ]
        pick: '24'
        years: [1998, 2006]
        size: [149, 74]
        printer: kazakhstan-banknote-factory
        estimates: {F: 18, XF: 50, UNC: 110}
        front:
          subject: Al-Farabi
          colors: [red, brown, pink]
          numerals: [[0.69, 0.3, 0.28, 0.2], [0.04, 0.8, 0.2, 0.15]]
          name_at: [[0.01, 0.05, 0.07, 0.9]]
        back: {subject: The Yasawi mausoleum, numerals: [[0.04, 0.12, 0.22, 0.16], [0.78, 0.05, 0.19, 0.15]]}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.56, 0.02, 0.28, 0.12], [0.19, 0.22, 0.08, 0.58]]}
        varieties: [{year: 1998, pick: '18'}, {year: 2001, pick: '24'}]
        history: The portrait moves to an octagonal frame at the center of this larger note. Some of the 2001 printing were
          overprinted for ten years of independence and bring a premium.
      - id: kz-farabi-10000
        value: 10000
        words: [ОН МЫҢ ТЕҢГЕ, ДЕСЯТЬ ТЫСЯЧ ТЕНГЕ]
        pick: '25'
        years: [2003, 2006]
        rarity: scarce
        size: [149, 74]
        printer: kazakhstan-banknote-factory
        estimates: {F: 35, XF: 80, UNC: 160}
        front: {subject: Al-Farabi, colors: [blue]}
        back: {subject: A snow leopard}
        history: The last note of the series breaks the pattern with a snow leopard, a national symbol, against the mountains. It
          circulated for only about three years and is the hardest to find.
  - id: kz-commemorative
    name: Commemorative notes
    years: [2010, 2025]
    calendar: gregorian
    tender: current
    rarity: common
    commemorative: true
    printer: kazakhstan-banknote-factory
    material: paper
    front: {text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ]}
    serial: {masks: ['@@ #######', '[А-Я][А-Я] #######']}
    features: [{id: watermark}, {id: windowed-thread}, {id: raised-print}]
    history: Kazakhstan marks anniversaries and international events with special notes, which also let its printing works in
      Almaty try out new security features. They are issued at face value and circulate beside the ordinary designs. Their bright
      colors and unusual layouts have won industry awards and a following abroad, and most of them now rest in albums, where they
      keep a modest premium.
    types:
      - id: kz-commemorative-1000-osce
        value: 1000
        words: [МЫҢ ТЕҢГЕ, ТЫСЯЧА ТЕНГЕ]
        pick: '35'
        years: [2010, 2010]
        size: [134, 70]
        estimates: {UNC: 9}
        front:
          subject: 'Birds, ornament and the Baiterek tower'
          colors: [teal, green]
          numerals: [[0.13, 0.18, 0.42, 0.28], [0.84, 0.03, 0.11, 0.09]]
        back: {subject: The Ak Orda presidential palace, numerals: [[0.03, 0.7, 0.25, 0.18]]}
        history: In 2010 Kazakhstan became the first former Soviet republic to chair the Organization for Security and
          Co-operation in Europe. The note has a clear window above the tower.
      - id: kz-commemorative-1000-islamic-conference
        value: 1000
        words: [МЫҢ ТЕҢГЕ, ТЫСЯЧА ТЕНГЕ]
        pick: '37'
        years: [2011, 2011]
        size: [134, 70]
        estimates: {UNC: 9}
        front:
          subject: A dome of the Yasawi mausoleum
          colors: [green, teal]
          is_vertical: true
          numerals: [[0.21, 0.71, 0.54, 0.15]]
        back:
          subject: The Yasawi mausoleum
          colors: [blue, teal]
          text: ['2011', ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, ПОДДЕЛКА БАНКНОТ ПРЕСЛЕДУЕТСЯ ПО ЗАКОНУ, ТӨРАҒА]
          numerals: [[0.15, 0.8, 0.16, 0.14], [0.78, 0.8, 0.16, 0.14], [0.38, 0.74, 0.2, 0.16]]
          name_at: [[0.37, 0.2, 0.32, 0.06]]
          words_at: [[0.06, 0.81, 0.09, 0.13]]
        history: This note marks the year in which Kazakhstan chaired the Organisation of the Islamic Conference. Both sides show
          the country's most revered shrine, in the city of Turkistan.
      - id: kz-commemorative-1000-kultegin
        value: 1000
        words: [МЫҢ ТЕҢГЕ, ТЫСЯЧА ТЕНГЕ]
        pick: '44'
        years: [2013, 2013]
        size: [134, 70]
        estimates: {UNC: 8}
        front:
          subject: The sculpted head of Kul Tigin
          colors: [orange, yellow, brown]
          is_vertical: true
          text: [КҮЛТЕГІН]
          numerals: [[0.08, 0.03, 0.44, 0.09]]
        back:
          subject: Horsemen from rock carvings and a runic stele
          numerals: [[0.03, 0.76, 0.22, 0.16], [0.83, 0.1, 0.12, 0.1]]
        history: Kul Tigin was a Turkic commander of the eighth century, whose memorial bears one of the oldest texts in a Turkic
          language. Collectors voted this the best note of 2013.
      - id: kz-commemorative-1000-victory
        value: 1000
        words: [БІР МЫҢ ТЕҢГЕ]
        years: [2025, 2025]
        estimates: {UNC: 7}
        front:
          subject: The Memorial of Glory in Almaty
          colors: [yellow, pink, gray]
          text: [ҰЛЫ ЖЕҢІС, ВЕЛИКАЯ ПОБЕДА]
          numerals: [[0.03, 0.07, 0.09, 0.4], [0.81, 0.8, 0.15, 0.15]]
        back:
          subject: Wartime scenes on a map of Kazakhstan
          text: [ҰЛЫ ЖЕҢІС, ВЕЛИКАЯ ПОБЕДА, 1941-1945, ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ,
            БАНКНОТТАРДЫ ҚОЛДАН ЖАСАУ ЗАҢМЕН ҚУДАЛАНАДЫ, ТӨРАҒА]
          numerals: [[0.05, 0.09, 0.3, 0.22], [0.88, 0.08, 0.08, 0.3]]
          name_at: [[0.44, 0.08, 0.34, 0.07]]
          words_at: [[0.3, 0.81, 0.41, 0.11]]
          colors: [yellow, pink, brown]
        history: Issued eighty years after the end of the Second World War, the note honors Kazakhs who served at the front and in
          the factories. The memorial stands in Almaty's Panfilov Park.
      - id: kz-commemorative-10000-independence
        value: 10000
        words: [ОН МЫҢ ТЕҢГЕ, ДЕСЯТЬ ТЫСЯЧ ТЕНГЕ]
        pick: '47'
        years: [2016, 2016]
        size: [149, 79]
        estimates: {UNC: 50}
        front: {subject: The Kazakh Eli monument, colors: [blue, teal], numerals: [[0.35, 0.84, 0.25, 0.14]]}
        back:
          subject: Nursultan Nazarbayev and Astana
          text: [НҰРСҰЛТАН НАЗАРБАЕВ]
          numerals: [[0.67, 0.77, 0.28, 0.16], [0.03, 0.08, 0.07, 0.34]]
        history: For twenty-five years of independence the bank portrayed the sitting president, the first living person on a
          tenge note. The printing was small, and few were spent.
      - id: kz-commemorative-10000-anniversary
        value: 10000
        words: [ОН МЫҢ ТЕҢГЕ]
        years: [2023, 2023]
        estimates: {UNC: 40}
        front:
          subject: The state emblem and a map of the regions
          colors: [purple, blue, pink]
          numerals: [[0.49, 0.8, 0.32, 0.16]]
        back:
          subject: The tenge sign
          numerals: [[0.04, 0.1, 0.32, 0.16]]
          text: [ҚАЗАҚСТАН ҰЛТТЫҚ БАНКІ, БАНКНОТТАРДЫ ҚОЛДАН ЖАСАУ ЗАҢМЕН ҚУДАЛАНАДЫ, ТӨРАҒА]
          name_at: [[0.65, 0.1, 0.3, 0.06]]
          words_at: [[0.57, 0.81, 0.37, 0.11]]
        history: The thirtieth anniversary of the national currency is marked with its symbol, chosen in a public competition, and
          a map of the country's regions. It was released in a limited printing.
