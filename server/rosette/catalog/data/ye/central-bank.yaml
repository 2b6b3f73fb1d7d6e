id: ye-central-bank
name: Central Bank of Yemen
country: Yemen
country_code: YE
region: Asia
years: [1973, null]
printed_names: [CENTRAL BANK OF YEMEN, البنك المركزي اليمني]
languages: [ar, en]
currencies:
  yer: {code: YER, unit: Rial, plural: Rials, printed: [RIALS, RIAL, ريال, ريالات]}
history: >-
  Founded in North Yemen in 1971, the bank has served the whole country since unification in 1990. Civil war split it between Sanaa
  and Aden in 2016, and old and new notes now trade at different rates.
series:
  - id: ye-1990
    name: Issues since unification
    years: [1990, null]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text: [البنك المركزي اليمني, المحافظ, صدرت بموجب, قانون البنك المركزي اليمني, عن البنك المركزي اليمني]
      name_at: [top]
    back: {text: [CENTRAL BANK OF YEMEN]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the state emblem.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      North and South Yemen united in 1990, and the northern rial became the money of both. Its notes show no rulers. They picture instead
      the tower houses, mosques and ancient remains of the land that the Romans called Happy Arabia. Since the civil war divided the
      country, the authorities in Sanaa have refused newer printings, and the old notes there are worn to shreds.
    types:
      - id: ye-1990-10
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        pick: '24'
        years: [1990, 1992]
        calendar: none
        estimates: {UNC: 2}
        front: {subject: The Bakiriyya Mosque in Sanaa, colors: [blue, black]}
        back: {subject: The Marib dam}
        history: The Ottoman mosque dates from 1597. The modern dam stands near the ruins of the one that watered the kingdom of
          Sheba. A caption added to the back makes a second variety.
      - id: ye-1990-20
        value: 20
        words: [TWENTY RIALS, عشرون ريالاً]
        pick: '25'
        years: [1990, 1995]
        calendar: none
        estimates: {UNC: 2}
        front: {subject: An ancient sculpture with grapes, colors: [brown]}
        back: {subject: A dhow off Aden}
        history: The carving of a god among vines shows how far Greek art traveled along the incense routes. Aden, the former
          southern capital, was added to the design after unification.
      - id: ye-1990-50
        value: 50
        words: [FIFTY RIALS, خمسون ريالاً]
        pick: 27A
        years: [1993, 1994]
        calendar: none
        size: [150, 75]
        estimates: {UNC: 2}
        front:
          subject: An ancient bronze statue
          colors: [olive, brown]
          numerals: [[0.04, 0.09, 0.08, 0.12], [0.89, 0.09, 0.08, 0.12], [0.04, 0.79, 0.08, 0.13], [0.89, 0.79, 0.08, 0.12]]
          name_at: [[0.31, 0.1, 0.39, 0.13]]
          words_at: [[0.36, 0.25, 0.3, 0.15]]
        back:
          subject: The city of Shibam
          text: [شبام حضرموت]
          numerals: [[0.11, 0.19, 0.11, 0.12], [0.76, 0.71, 0.11, 0.12]]
          name_at: [[0.3, 0.08, 0.39, 0.08]]
          words_at: [[0.38, 0.86, 0.23, 0.07]]
        serial: {masks: ['######'], copies: 2, regions: [[0.73, 0.28, 0.18, 0.09], [0.25, 0.76, 0.18, 0.09]]}
        history: Shibam's mud-brick towers, up to eleven stories high, have earned it the name Manhattan of the desert. The bronze
          figure comes from a Sabaean temple at Marib.
      - id: ye-1990-100
        value: 100
        words: [ONE HUNDRED RIALS, مائة ريال]
        pick: '28'
        years: [1993, 1993]
        calendar: none
        size: [150, 75]
        estimates: {UNC: 2.5}
        front:
          subject: The cisterns of Aden
          colors: [purple, red]
          numerals: [[0.04, 0.11, 0.08, 0.12], [0.88, 0.11, 0.08, 0.12], [0.04, 0.78, 0.08, 0.12], [0.88, 0.78, 0.08, 0.12]]
          name_at: [[0.32, 0.09, 0.35, 0.12]]
          words_at: [[0.4, 0.24, 0.2, 0.12]]
        back:
          subject: The old city of Sanaa
          text: [صنعاء القديمة]
          numerals: [[0.08, 0.25, 0.1, 0.09], [0.81, 0.7, 0.1, 0.09]]
          name_at: [[0.38, 0.11, 0.24, 0.15]]
          words_at: [[0.4, 0.78, 0.21, 0.14]]
        serial: {masks: ['######'], copies: 2, regions: [[0.69, 0.22, 0.17, 0.1], [0.16, 0.77, 0.17, 0.1]]}
        history: The ancient tanks catch the rare rain that falls in Aden's volcanic crater. With Sanaa's patterned houses on the
          back, the note joins the two former capitals.
      - id: ye-1990-200
        value: 200
        words: [TWO HUNDRED RIALS, مائتا ريال]
        pick: '29'
        years: [1996, 1996]
        size: [155, 75]
        estimates: {UNC: 3}
        front:
          subject: An alabaster sculpture
          colors: [green]
          numerals: [[0.87, 0.08, 0.1, 0.19], [0.03, 0.76, 0.1, 0.2]]
          name_at: [[0.35, 0.09, 0.29, 0.1]]
          words_at: [[0.37, 0.23, 0.25, 0.12]]
        back:
          subject: The harbor of Mukalla
          text: [المكلا]
          numerals: [[0.74, 0.25, 0.13, 0.12], [0.11, 0.62, 0.14, 0.13]]
          name_at: [[0.34, 0.08, 0.33, 0.17]]
          words_at: [[0.39, 0.77, 0.23, 0.15]]
        serial: {masks: ['######'], copies: 2, regions: [[0.74, 0.28, 0.17, 0.09], [0.08, 0.66, 0.17, 0.1]]}
        history: >-
          Mukalla is the chief port of the Hadramaut, in the former South Yemen. The sculpture on the front comes from the ancient
          incense kingdoms.
      - id: ye-1990-250
        value: 250
        words: [TWO HUNDRED FIFTY RIALS, مائتان وخمسون ريالاً]
        pick: '35'
        years: [2009, 2009]
        calendar: gregorian
        printer: goznak
        size: [158, 75]
        estimates: {UNC: 3}
        front:
          subject: The Al Saleh Mosque in Sanaa
          colors: [orange, blue]
          numerals: [[0.02, 0.04, 0.15, 0.24], [0.76, 0.78, 0.13, 0.19]]
          name_at: [[0.21, 0.04, 0.36, 0.12]]
          words_at: [[0.29, 0.16, 0.19, 0.07]]
        back:
          subject: The waterfront of Mukalla
          text: [خور المكلا]
          numerals: [[0.08, 0.05, 0.17, 0.19], [0.84, 0.81, 0.12, 0.15]]
          name_at: [[0.31, 0.06, 0.42, 0.09]]
          words_at: [[0.31, 0.88, 0.41, 0.08]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.74, 0.1, 0.18, 0.11], [0.04, 0.38, 0.04, 0.52]]}
        history: >-
          The huge mosque on this note was opened in 2008 and named for President Ali Abdullah Saleh. The unusual value was printed with
          only one date.
      - id: ye-1990-500
        value: 500
        words: [FIVE HUNDRED RIALS, خمسمائة ريال]
        pick: '30'
        years: [1997, 1997]
        estimates: {UNC: 7}
        front: {subject: The central bank in Sanaa, colors: [blue, purple]}
        back: {subject: The temple pillars at Marib}
        history: >-
          The pillars at Marib are popularly called the throne of the Queen of Sheba. This first 500 rial design was replaced after only
          four years.
      - id: ye-1990-500-2001
        value: 500
        words: [FIVE HUNDRED RIALS, خمسمائة ريال]
        pick: '31'
        years: [2001, 2001]
        calendar: gregorian
        estimates: {UNC: 5}
        front:
          subject: The Dar al-Hajar palace
          colors: [blue]
          text: [دار الحجر]
          numerals: [[0.02, 0.04, 0.23, 0.29], [0.75, 0.73, 0.2, 0.19]]
          name_at: [[0.31, 0.07, 0.38, 0.13]]
          words_at: [[0.11, 0.24, 0.18, 0.1], [0.82, 0.9, 0.14, 0.07]]
        back:
          subject: The Al Muhdhar Mosque in Tarim
          text: [جامع المحضار]
          numerals: [[0.06, 0.09, 0.2, 0.17], [0.79, 0.77, 0.16, 0.15]]
          name_at: [[0.44, 0.04, 0.51, 0.09]]
          words_at: [[0.06, 0.25, 0.2, 0.06], [0.8, 0.92, 0.15, 0.05]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.75, 0.04, 0.18, 0.09], [0.17, 0.86, 0.19, 0.1]]}
        history: >-
          The imam's summer palace stands on a pillar of rock near Sanaa. The minaret at Tarim, on the back, is among the tallest built
          of mud brick.
      - id: ye-1990-500-2007
        value: 500
        words: [FIVE HUNDRED RIALS, خمسمائة ريال]
        pick: '34'
        years: [2007, 2007]
        calendar: gregorian
        estimates: {UNC: 5}
        front: {subject: The Dar al-Hajar palace, colors: [blue]}
        back: {subject: The Al Muhdhar Mosque in Tarim}
        history: >-
          The Dar al-Hajar, an imam's summer palace, stands on a pillar of rock in a valley near Sanaa. The note of 2007
          keeps the buildings of the 2001 issue, the palace and the mosque at Tarim, in a redrawn design.
      - id: ye-1990-1000
        value: 1000
        words: [ONE THOUSAND RIALS, ألف ريال]
        pick: '36'
        years: [2009, 2017]
        calendar: gregorian
        estimates: {UNC: 7}
        front: {subject: The sultan's palace at Seiyun, colors: [green, yellow, pink]}
        back: {subject: The Bab al-Yaman gate in Sanaa}
        history: >-
          The white palace at Seiyun is one of the largest mud-brick buildings in the world. These large notes are the ones still
          accepted in the north.
      - id: ye-1990-1000-1998
        value: 1000
        words: [ONE THOUSAND RIALS, ألف ريال]
        pick: '33'
        years: [1998, 2006]
        calendar: gregorian
        estimates: {UNC: 7}
        front:
          subject: The sultan's palace at Seiyun
          colors: [green, yellow, pink]
          text: [قصر سيئون]
          numerals: [[0.03, 0.04, 0.25, 0.24], [0.78, 0.71, 0.2, 0.2]]
          name_at: [[0.32, 0.04, 0.38, 0.11]]
          words_at: [[0.06, 0.21, 0.2, 0.1], [0.81, 0.88, 0.16, 0.08]]
        back:
          subject: The Bab al-Yaman gate in Sanaa
          numerals: [[0.02, 0.06, 0.26, 0.18], [0.78, 0.81, 0.19, 0.13]]
          name_at: [[0.31, 0.06, 0.5, 0.1]]
          words_at: [[0.03, 0.24, 0.25, 0.06], [0.79, 0.93, 0.17, 0.05]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.77, 0.04, 0.18, 0.09], [0.03, 0.88, 0.18, 0.09]]}
        history: >-
          The mud-brick palace at Seiyun was the seat of the Kathiri sultans of Hadhramaut until 1967. This first
          version of Yemen's highest note has a foil stripe at the left, and was replaced by a redrawn design in 2009.
  - id: ye-2017
    name: Aden issues
    years: [2017, null]
    calendar: gregorian
    tender: current
    printer: goznak
    material: paper
    rarity: common
    front:
      text: [البنك المركزي اليمني, صدرت بموجب قانون البنك المركزي اليمني, عن البنك المركزي اليمني, المحافظ]
      name_at: [top]
    back: {text: [CENTRAL BANK OF YEMEN]}
    serial: {masks: ['@/## #######', '#######'], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: see-through-register}
      - {id: raised-print}
    history: >-
      After the Houthi movement took Sanaa, the recognized government moved the central bank to Aden in 2016 and ordered new, smaller
      notes from Russia to pay its salaries. The authorities in the north banned them at the end of 2019. Yemen has since had in effect
      two currencies with the same name, and these notes are worth much less than the older ones.
    types:
      - id: ye-2017-100
        value: 100
        words: [ONE HUNDRED RIALS, مائة ريال]
        pick: '37'
        years: [2018, null]
        size: [150, 69]
        estimates: {UNC: 1.5}
        front:
          subject: A dragon's blood tree on Socotra
          colors: [pink, purple]
          numerals: [[0.07, 0.09, 0.15, 0.21], [0.77, 0.68, 0.14, 0.22]]
          name_at: [[0.26, 0.04, 0.36, 0.14]]
          text: [دم الأخوين سقطرى]
          words_at: [[0.09, 0.26, 0.19, 0.12], [0.79, 0.84, 0.16, 0.13]]
        back:
          subject: Terraced fields
          numerals: [[0.09, 0.07, 0.15, 0.17], [0.81, 0.78, 0.15, 0.18]]
          name_at: [[0.29, 0.05, 0.5, 0.11]]
          words_at: [[0.34, 0.84, 0.42, 0.11]]
        serial: {masks: ['@/## #######', '#######'], copies: 2, regions: [[0.73, 0.07, 0.21, 0.13], [0.04, 0.44, 0.06, 0.5]]}
        history: >-
          The umbrella-shaped dragon's blood tree grows only on the island of Socotra, and is named for its red resin. It makes this a
          popular note with collectors.
      - id: ye-2017-200
        value: 200
        words: [TWO HUNDRED RIALS, مائتا ريال]
        pick: '38'
        years: [2018, null]
        estimates: {UNC: 2}
        front: {subject: The fortress of Zabid, colors: [yellow, brown]}
        history: >-
          Zabid, on the Red Sea plain, was the capital of Yemen in the Middle Ages and a famous center of learning. It is a World
          Heritage Site.
      - id: ye-2017-500
        value: 500
        words: [FIVE HUNDRED RIALS, خمسمائة ريال]
        pick: '39'
        estimates: {UNC: 3}
        front: {subject: The Al Muhdhar Mosque in Tarim, colors: [blue]}
        history: >-
          This was the first of the small notes, released in 2017. The mosque of Tarim moved from the back of the older design to the
          front.
      - id: ye-2017-1000
        value: 1000
        words: [ONE THOUSAND RIALS, ألف ريال]
        pick: '40'
        size: [155, 69]
        estimates: {UNC: 4}
        front: {subject: The sultan's palace at Seiyun, colors: [green]}
        back: {subject: The Bab al-Yaman gate in Sanaa}
        history: >-
          The highest value keeps the subjects of the older note in a smaller format. Printing it in great quantity drove down the rial
          in the south.
  - id: ye-1973
    name: Yemen Arab Republic issues
    years: [1973, 1991]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [البنك المركزي اليمني, المحافظ], name_at: [top]}
    back: {text: [CENTRAL BANK OF YEMEN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      North Yemen's central bank issued its first notes in 1973, soon after the end of the civil war between republicans and royalists.
      They show sculpture from the ancient kingdoms of South Arabia, and the tower houses and terraces of the highlands. Money sent home
      by Yemenis working in Saudi Arabia kept the rial steady for a decade. The notes carry no dates.
    types:
      - id: ye-1973-1
        value: 1
        words: [ONE RIAL, ريال واحد]
        pick: '11'
        years: [1973, 1983]
        estimates: {VF: 0.7, UNC: 2}
        front: {subject: The Bakiriyya Mosque in Sanaa, colors: [green]}
        back: {subject: Coffee plants}
        history: >-
          Coffee was first traded to the world from Yemen, through the port of Mocha. The domed mosque was built by an Ottoman governor
          in 1597.
      - id: ye-1973-5
        value: 5
        words: [FIVE RIALS, خمسة ريالات]
        pick: '12'
        years: [1973, 1973]
        estimates: {VF: 2, UNC: 7}
        front: {subject: Tower houses in Wadi Dawan, colors: [red]}
        back: {subject: A village on a rock}
        history: >-
          The tall mud-brick houses on the front stand in a valley of the Hadramaut, then in the other Yemen. A new design replaced this
          one in 1981.
      - id: ye-1973-5-1981
        value: 5
        words: [FIVE RIALS, خمسة ريالات]
        pick: '17'
        years: [1981, 1991]
        estimates: {VF: 1, UNC: 3}
        front: {subject: The Dar al-Hajar palace, colors: [red, orange]}
        back: {subject: The citadel of Taiz}
        history: >-
          The palace on its rock in Wadi Dhahr is the best-known building in Yemen. This note was still being printed after the two
          Yemens united.
      - id: ye-1973-10
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        pick: '13'
        years: [1973, 1973]
        estimates: {VF: 3, UNC: 10}
        front: {subject: A bronze head of King Dhamar Ali, colors: [teal, green]}
        back: {subject: The Republican Palace}
        history: >-
          The bronze shows a king of Himyar, the state that ruled the highlands in Roman times. It is among the treasures of the
          national museum.
      - id: ye-1973-10-1981
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        pick: '18'
        years: [1981, 1983]
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: The village of Thula, colors: [blue, black]}
        back: {subject: The Bakiriyya Mosque in Sanaa}
        history: >-
          Thula is a walled town of stone houses beneath a cliff-top fortress. The mosque on the back moved to the front of the ten in
          1990.
      - id: ye-1973-20
        value: 20
        words: [TWENTY RIALS, عشرون ريالاً]
        pick: '14'
        years: [1973, 1985]
        estimates: {VF: 3, UNC: 10}
        front: {subject: An ancient sculpture with grapes, colors: [purple]}
        back: {subject: 'Terraced slopes, or Sanaa on later notes'}
        history: >-
          The marble figure among vines shows how far Greek and Roman taste had spread along the incense road. The back was changed in
          1985.
      - id: ye-1973-50
        value: 50
        words: [FIFTY RIALS, خمسون ريالاً]
        pick: '15'
        years: [1973, 1973]
        estimates: {VF: 3, UNC: 9}
        front: {subject: An ancient bronze statue, colors: [olive]}
        back: {subject: The Bab al-Yaman gate in Sanaa}
        history: >-
          The statue of Maadikarib was found in a temple at Marib and is about 2,500 years old. The gate leads into the old city of
          Sanaa.
      - id: ye-1973-100
        value: 100
        words: [ONE HUNDRED RIALS, مائة ريال]
        pick: 21A
        years: [1976, 1984]
        estimates: {VF: 4, UNC: 14}
        front: {subject: An ancient relief of a child and a griffin, colors: [red, purple]}
        back: {subject: 'Taiz, or the central bank on later notes'}
        history: >-
          The hundred was the highest value of North Yemen. The first printing shows the city of Taiz on the back and is the scarcer of
          the two.
