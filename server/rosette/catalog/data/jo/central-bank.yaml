id: jo-central-bank
name: Central Bank of Jordan
country: Jordan
country_code: JO
region: Asia
years: [1964, null]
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
    front: {text: [البنك المركزي الأردني, المملكة الأردنية الهاشمية], name_at: [top], numerals: [top-left, top-right]}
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
        pick: '34'
        size: [133, 74]
        estimates: {UNC: 3}
        front: {subject: Sharif Hussein bin Ali, colors: [green]}
        back: {subject: Camel riders of the Great Arab Revolt, text: [GREAT ARAB REVOLT]}
        history: Sharif Hussein of Mecca launched the revolt of 1916 in which Lawrence of Arabia served. Visitors to Petra bring
          this note home more often than any other.
      - id: jo-fourth-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        pick: '35'
        size: [137, 74]
        estimates: {UNC: 11}
        front: {subject: King Abdullah I, colors: [orange, brown]}
        back: {subject: The Ma'an Palace}
        history: Abdullah made a railway building at Ma'an his headquarters in 1920, on the way to founding Transjordan. He was
          assassinated in Jerusalem in 1951.
      - id: jo-fourth-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        pick: '36'
        size: [141, 74]
        estimates: {UNC: 20}
        front: {subject: King Talal, colors: [blue]}
        back: {subject: The first parliament building}
        history: Talal reigned for barely a year before illness forced him to abdicate, but gave Jordan its constitution of 1952.
          This was his first appearance on a banknote.
      - id: jo-fourth-20
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        pick: '37'
        size: [145, 74]
        estimates: {UNC: 38}
        front: {subject: King Hussein, colors: [teal, green]}
        back: {subject: The Dome of the Rock}
        history: Hussein ruled for 46 years and sold a house in London to pay for regilding the dome. The Hashemites remain
          custodians of Jerusalem's Muslim holy places.
      - id: jo-fourth-50
        value: 50
        words: [FIFTY DINARS, خمسون ديناراً]
        pick: '38'
        size: [149, 74]
        estimates: {UNC: 88}
        front: {subject: King Abdullah II, colors: [brown, purple]}
        back: {subject: Raghadan Palace}
        history: Raghadan, built in Amman in the 1920s, was the dynasty's first palace and holds the throne room. This was the
          country's first fifty dinar note.
  - id: jo-fifth
    name: Fifth issue
    years: [2022, null]
    calendar: gregorian
    tender: current
    material: cotton
    rarity: common
    front: {text: [البنك المركزي الأردني]}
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
