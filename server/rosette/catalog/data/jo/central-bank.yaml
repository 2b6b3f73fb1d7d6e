id: jo-central-bank
name: Central Bank of Jordan
country: Jordan
country_code: JO
region: Asia
years: [1965, null]
printed_names: [CENTRAL BANK OF JORDAN, البنك المركزي الأردني, THE HASHEMITE KINGDOM OF JORDAN, المملكة الأردنية الهاشمية]
languages: [ar, en]
currencies:
  jod: {code: JOD, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, دينار, دنانير]}
history: >-
  Jordan's dinar replaced the Palestine pound in 1950, and the central bank took over its issue in 1964. King Hussein appeared on every
  note for decades; recent series show five generations of the Hashemite family.
series:
  - id: jo-fourth
    name: Fourth issue
    years: [2002, 2021]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-successors
    material: paper
    rarity: common
    front:
      text:
        - البنك المركزي الأردني
        - المملكة الأردنية الهاشمية
        - ورقة نقد صادرة بموجب قانون البنك المركزي الأردني
        - المحافظ
        - وزير المالية
      name_at: [top]
      numerals: [top-left, top-right]
    back: {text: [CENTRAL BANK OF JORDAN, THE HASHEMITE KINGDOM OF JORDAN]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.14, 0.45], check: Hold the note up to a light. The watermark repeats the portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front, at: [0.75, 0.5]}
      - {id: see-through-register}
    history: >-
      Three years after King Abdullah II succeeded his father, Jordan issued a series that serves as a family tree. The five values
      show five Hashemite rulers in order, from the sharif who rose against the Ottomans to the present king. Each back recalls an event
      or building of that reign. The notes are dated by both calendars and were printed for twenty years.
    types:
      - id: jo-fourth-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        size: [133, 74]
        pick: '34'
        estimates: {UNC: 3}
        front:
          subject: Sharif Hussein bin Ali
          numerals: [[0.04, 0.05, 0.05, 0.18], [0.87, 0.05, 0.05, 0.18]]
          name_at: [[0.13, 0.04, 0.38, 0.27]]
          colors: [green]
          text: [الشريف حسين بن علي]
          words_at: [[0.26, 0.38, 0.25, 0.17]]
        back:
          subject: Camel riders of the Great Arab Revolt
          text: [GREAT ARAB REVOLT]
          numerals: [[0.03, 0.06, 0.05, 0.14], [0.91, 0.11, 0.04, 0.13], [0.91, 0.71, 0.04, 0.14]]
          name_at: [[0.2, 0.07, 0.52, 0.19]]
          words_at: [[0.63, 0.8, 0.26, 0.09]]
        serial: {masks: ['######'], copies: 2, regions: [[0.29, 0.84, 0.21, 0.07], [0.91, 0.06, 0.04, 0.44]]}
        history: >-
          Sharif Hussein of Mecca launched the revolt of 1916 in which Lawrence of Arabia served. Visitors to Petra
          bring this note home more often than any other.
      - id: jo-fourth-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        pick: '35'
        size: [137, 74]
        estimates: {UNC: 11}
        front:
          subject: King Abdullah I
          colors: [orange, brown]
          text: [الملك عبدالله بن الحسين]
          numerals: [[0.02, 0.07, 0.07, 0.16], [0.8, 0.07, 0.07, 0.16]]
          name_at: [[0.1, 0.05, 0.37, 0.24]]
          words_at: [[0.27, 0.35, 0.26, 0.19]]
        back:
          subject: The Ma'an Palace
          text: [MA'AN PALACE]
          numerals: [[0.08, 0.12, 0.05, 0.12], [0.04, 0.8, 0.04, 0.13], [0.88, 0.76, 0.06, 0.13]]
          name_at: [[0.42, 0.07, 0.52, 0.06], [0.65, 0.17, 0.27, 0.13]]
          words_at: [[0.57, 0.79, 0.28, 0.1]]
        serial: {masks: ['######'], copies: 2, regions: [[0.25, 0.82, 0.17, 0.08], [0.88, 0.12, 0.04, 0.44]]}
        history: Abdullah made a railway building at Ma'an his headquarters in 1920, on the way to founding Transjordan. He was
          assassinated in Jerusalem in 1951.
      - id: jo-fourth-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        size: [141, 74]
        pick: '36'
        estimates: {UNC: 20}
        front:
          subject: King Talal
          numerals: [[0.02, 0.07, 0.09, 0.16], [0.86, 0.04, 0.09, 0.16]]
          name_at: [[0.11, 0.05, 0.41, 0.27]]
          colors: [blue]
          text: [الملك طلال بن عبدالله]
          words_at: [[0.3, 0.38, 0.25, 0.17]]
        back:
          subject: The first parliament building
          text: [FIRST PARLIAMENT]
          numerals: [[0.03, 0.12, 0.08, 0.13], [0.79, 0.13, 0.09, 0.14], [0.1, 0.73, 0.07, 0.13]]
          name_at: [[0.03, 0.07, 0.5, 0.05], [0.68, 0.79, 0.27, 0.13]]
          words_at: [[0.12, 0.17, 0.25, 0.09]]
        serial: {masks: ['######'], copies: 2, regions: [[0.21, 0.82, 0.16, 0.08], [0.93, 0.21, 0.04, 0.44]]}
        history: >-
          Talal reigned for barely a year before illness forced him to abdicate, but gave Jordan its constitution of
          1952. This was his first appearance on a banknote.
      - id: jo-fourth-20
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        pick: '37'
        size: [145, 74]
        estimates: {UNC: 38}
        front:
          subject: King Hussein
          colors: [teal, green]
          text: [الملك الحسين بن طلال]
          numerals: [[0.03, 0.07, 0.08, 0.18], [0.86, 0.07, 0.07, 0.14]]
          name_at: [[0.14, 0.06, 0.35, 0.24]]
          words_at: [[0.29, 0.41, 0.3, 0.2]]
        back:
          subject: The Dome of the Rock
          text: [DOME OF THE ROCK - JERUSALEM]
          numerals: [[0.86, 0.07, 0.1, 0.14], [0.07, 0.72, 0.09, 0.13]]
          name_at: [[0.46, 0.8, 0.5, 0.13]]
          words_at: [[0.19, 0.09, 0.31, 0.09]]
        serial: {masks: ['######'], copies: 2, regions: [[0.23, 0.79, 0.17, 0.08], [0.95, 0.12, 0.04, 0.42]]}
        history: Hussein ruled for 46 years and sold a house in London to pay for regilding the dome. The Hashemites remain
          custodians of Jerusalem's Muslim holy places.
      - id: jo-fourth-50
        value: 50
        words: [FIFTY DINARS, خمسون ديناراً]
        pick: '38'
        size: [149, 74]
        estimates: {UNC: 88}
        front:
          subject: King Abdullah II
          colors: [brown, purple]
          numerals: [[0.02, 0.06, 0.11, 0.18], [0.86, 0.72, 0.11, 0.19]]
          name_at: [[0.13, 0.05, 0.35, 0.24]]
          words_at: [[0.25, 0.38, 0.31, 0.2]]
        back:
          subject: Raghadan Palace
          text: [RAGHADAN PALACE]
          numerals: [[0.74, 0.1, 0.09, 0.13], [0.04, 0.75, 0.1, 0.13]]
          name_at: [[0.26, 0.1, 0.49, 0.13]]
          words_at: [[0.22, 0.85, 0.27, 0.09]]
        serial: {masks: ['######'], copies: 2, regions: [[0.25, 0.78, 0.15, 0.08], [0.92, 0.19, 0.04, 0.44]]}
        history: Raghadan, built in Amman in the 1920s, was the dynasty's first palace and holds the throne room. This was the
          country's first fifty dinar note.
  - id: jo-fifth
    name: Fifth issue
    years: [2022, null]
    calendar: gregorian
    tender: current
    material: cotton
    rarity: common
    front: {text: [البنك المركزي الأردني, المحافظ, وزير المالية, المملكة الأردنية الهاشمية]}
    back: {text: [CENTRAL BANK OF JORDAN]}
    features:
      - {id: watermark, check: 'Hold the note up to a light. The watermark repeats the portrait, with the value beside it.'}
      - {id: security-thread, side: back}
      - {id: raised-print}
      - {id: tactile-marks, side: front}
    history: >-
      Jordan's fifth issue began with the one dinar note in December 2022, shortly after the state's centenary. It keeps the five Hashemite
      rulers on the same values as before, but turns from palaces and battles to the landscapes and ancient sites that draw visitors.
      Brighter colors and moving security features set it apart from the fourth issue, which circulates beside it.
    types:
      - id: jo-fifth-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        size: [133, 74]
        estimates: {UNC: 3}
        front: {subject: Sharif Hussein bin Ali, colors: [green]}
        back: {subject: A Sinai rosefinch}
        history: >-
          The pink rosefinch of the southern sandstone deserts is Jordan's national bird. It replaced a scene of the
          Arab Revolt.
      - id: jo-fifth-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        size: [137, 74]
        estimates: {UNC: 11}
        front: {subject: King Abdullah I, colors: [red, orange]}
        back: {subject: The rock-cut façades of Petra}
        history: The Nabataeans carved their capital at Petra into rose-colored cliffs some two thousand years ago. The kingdom's
          founder shares the note with its most famous sight.
      - id: jo-fifth-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        size: [141, 74]
        estimates: {UNC: 20}
        front: {subject: King Talal and Qusayr Amra, colors: [blue]}
        back: {subject: The Roman theater in Amman}
        history: Talal reigned for only a year, but gave Jordan its constitution of 1952. Beside him is an eighth-century desert
          bathhouse famous for its frescoes. The note was released in 2023.
      - id: jo-fifth-20
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        size: [145, 74]
        estimates: {UNC: 38}
        front: {subject: King Hussein and the mosque named for him, colors: [teal, green]}
        back: {subject: Wadi Mujib}
        history: Hussein ruled for 46 years and made peace with Israel in 1994. The canyon on the back, the biblical Arnon, falls
          to the Dead Sea through the world's lowest nature reserve.
      - id: jo-fifth-50
        value: 50
        words: [FIFTY DINARS, خمسون ديناراً]
        size: [149, 74]
        estimates: {UNC: 90}
        front: {subject: King Abdullah II and the Dome of the Rock, colors: [purple, brown]}
        back: {subject: Wadi Rum}
        history: The Hashemite kings are custodians of Jerusalem's Muslim shrines, which stand behind the reigning monarch here.
          Its high face value keeps this note out of most collections.
  - id: jo-third
    name: Third issue
    years: [1992, 2002]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: King Hussein in a headdress
      text:
        - البنك المركزي الأردني
        - المحافظ
        - وزير المالية
        - المملكة الأردنية الهاشمية
        - ورقة نقد صادرة بموجب قانون البنك المركزي الأردني
    back: {text: [CENTRAL BANK OF JORDAN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      King Hussein's last notes show him in the checked headdress of Jordan, with the country's ancient sites on the backs. They
      circulated as the kingdom recovered from the dinar's collapse of 1989 and made peace with Israel in 1994. The first printings name
      only the central bank, and the title of the Hashemite Kingdom was added from 1995, giving two kinds of each.
    types:
      - id: jo-third-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [HALF DINAR, نصف دينار]
        pick: '28'
        years: [1992, 1997]
        size: [131, 62]
        estimates: {VF: 1.5, UNC: 5}
        front:
          colors: [brown, pink, purple]
          numerals: [[0.93, 0.05, 0.06, 0.23], [0.02, 0.28, 0.05, 0.21], [0.92, 0.7, 0.06, 0.24]]
          name_at: [[0.08, 0.08, 0.35, 0.25]]
          words_at: [[0.13, 0.42, 0.27, 0.17]]
        back: {subject: Qusayr Amra}
        serial: {masks: ['######'], copies: 2, regions: [[0.77, 0.2, 0.16, 0.09], [0.11, 0.71, 0.16, 0.09]]}
        history: >-
          Qusayr Amra is an eighth-century desert bathhouse, famous for its wall paintings. This was Jordan's last half dinar note, as a
          seven-sided coin took over the value.
      - id: jo-third-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        pick: '29'
        size: [137, 66]
        estimates: {VF: 2, UNC: 6}
        front: {colors: [green, olive]}
        back: {subject: The ruins of Jerash}
        history: >-
          Jerash is among the best preserved Roman cities in the Middle East. This dinar went on being printed for three years after the
          king's death in 1999.
      - id: jo-third-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        pick: '30'
        years: [1992, 1997]
        size: [144, 70]
        estimates: {VF: 8, UNC: 20}
        front: {colors: [red, orange]}
        back: {subject: The Treasury at Petra}
        history: >-
          The Nabataeans cut the Treasury into a sandstone cliff about two thousand years ago. Visitors to Petra multiplied after the
          peace treaty, and many kept this note.
      - id: jo-third-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        pick: '31'
        years: [1992, 2001]
        size: [149, 74]
        estimates: {VF: 15, UNC: 38}
        front: {colors: [blue]}
        back: {subject: Ajloun Castle}
        history: >-
          One of Saladin's commanders built Ajloun Castle in the 1180s to watch the Jordan Valley. The first printing captions it with
          its other name, al-Rabadh.
      - id: jo-third-20
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        pick: '32'
        years: [1992, 2001]
        size: [155, 78]
        estimates: {VF: 30, UNC: 70}
        front: {colors: [brown, green]}
        back: {subject: The Dome of the Rock}
        history: >-
          The Hashemite kings are custodians of Jerusalem's Muslim shrines, and Hussein paid for the regilding of the dome in the years
          when this note appeared.
      - id: jo-third-50
        value: 50
        words: [FIFTY DINARS, خمسون ديناراً]
        pick: '33'
        years: [1999, 1999]
        estimates: {VF: 75, UNC: 140}
        front: {subject: King Abdullah II, colors: [brown, purple]}
        back: {subject: Raghadan Palace}
        history: >-
          Jordan's first fifty dinar note to circulate was also the first with the new king's portrait. It bears a single date, as the
          fourth issue soon replaced it.
  - id: jo-second
    name: Second issue
    years: [1975, 1992]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: King Hussein, text: [البنك المركزي الأردني, المحافظ, وزير المالية, المملكة الأردنية الهاشمية]}
    back: {text: [CENTRAL BANK OF JORDAN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      These notes served through the boom years when Jordanians working in the Gulf sent their pay home, and on into the debt crisis of
      1989. King Hussein appears bareheaded in a suit. They were also everyday money in the West Bank, which Jordan claimed until 1988.
      The lower values carry no date, so collectors sort them by their pairs of signatures.
    types:
      - id: jo-second-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [HALF DINAR, نصف دينار]
        pick: '17'
        size: [136, 67.5]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {colors: [brown]}
        back: {subject: The forum at Jerash}
        history: >-
          The oval forum at Jerash is ringed by Ionic columns, and is unlike any other Roman square. This is the most affordable note of
          King Hussein.
      - id: jo-second-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        pick: '18'
        size: [144, 71.5]
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {colors: [green]}
        back: {subject: The Dome of the Rock}
        history: >-
          The Dome of the Rock stayed on the dinar although Jordan had lost East Jerusalem in 1967. Early signature pairs are much
          scarcer than the last.
      - id: jo-second-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        pick: '19'
        size: [152, 76]
        estimates: {F: 6, XF: 14, UNC: 35}
        front: {colors: [red]}
        back: {subject: The Treasury at Petra}
        history: >-
          The red of this note suits the sandstone of Petra, which has been on the five dinar note in most of the central bank's series.
      - id: jo-second-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        pick: '20'
        size: [160, 80]
        estimates: {F: 12, XF: 28, UNC: 65}
        front: {colors: [blue]}
        back: {subject: The Roman theater in Amman}
        history: >-
          The theater was cut into a hillside in the second century, when Amman was called Philadelphia. It seats six thousand and is
          still used for concerts.
      - id: jo-second-20
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        pick: '21'
        years: [1977, 1988]
        calendar: gregorian
        size: [168, 84]
        estimates: {F: 25, XF: 55, UNC: 130}
        front: {colors: [brown]}
        back: {subject: The power station at Zarqa}
        history: >-
          Jordan's first twenty dinar note is the only dated value of the series. A version printed in blue was kept in reserve and
          released in the early 1990s.
  - id: jo-first
    name: First issue
    years: [1965, 1975]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: The young King Hussein, text: [البنك المركزي الأردني, المملكة الأردنية الهاشمية]}
    back: {text: [CENTRAL BANK OF JORDAN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The central bank took over from a currency board based in London, and released its first notes in August 1965. They show King
      Hussein as a young man, and sites on both banks of the Jordan, two years before the western one was lost in war. Early printings
      cite the law of 1959 that created the bank, which is often mistaken for their date.
    types:
      - id: jo-first-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [HALF DINAR, نصف دينار]
        pick: '13'
        estimates: {F: 5, XF: 15, UNC: 45}
        front: {colors: [brown]}
        back: {subject: The forum at Jerash}
        history: >-
          The first printing gives the value as 500 fils on the back, and later ones as half a dinar. The earlier wording is the more
          valuable.
      - id: jo-first-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        pick: '14'
        estimates: {F: 5, XF: 16, UNC: 45}
        front: {colors: [green]}
        back: {subject: The Dome of the Rock}
        history: >-
          When this note was designed, the Old City of Jerusalem was under Jordanian rule and was the kingdom's chief attraction for
          pilgrims and tourists.
      - id: jo-first-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        pick: '15'
        estimates: {F: 12, XF: 40, UNC: 110}
        front: {colors: [red, brown]}
        back: {subject: The Treasury at Petra}
        history: >-
          Petra was still a remote place, reached by few visitors, when it appeared on this note. Five dinars then equaled fourteen US
          dollars.
      - id: jo-first-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        pick: '16'
        rarity: scarce
        estimates: {F: 30, XF: 90, UNC: 250}
        front: {colors: [blue, gray]}
        back: {subject: The baptism site on the Jordan}
        history: >-
          The riverbank where Jesus is said to have been baptized became a closed military zone after 1967. The highest value of the
          issue is scarce in any grade.
