id: bi-banque-de-la-republique
name: Bank of the Republic of Burundi
country: Burundi
country_code: BI
region: Africa
years: [1964, null]
printed_names: [BANQUE DE LA RÉPUBLIQUE DU BURUNDI, IBANKI YA REPUBLIKA Y'UBURUNDI, BANQUE DU ROYAUME DU BURUNDI]
languages: [fr]
currencies:
  bif: {code: BIF, unit: Franc, plural: Francs, printed: [FRANCS, AMAFRANGA]}
history: >-
  Burundi has issued its own franc since 1964, with notes in French and Kirundi. The tiny ten and twenty francs,
  printed for decades, are among the cheapest and most common notes in world collections.
series:
  - id: bi-1981
    name: Small francs
    years: [1977, 2011]
    calendar: gregorian
    material: paper
    rarity: common
    tender: exchangeable
    serial: {masks: ['@@ ######']}
    front: {text: [BANQUE DE LA REPUBLIQUE DU BURUNDI, IBANKI YA REPUBLIKA Y'UBURUNDI]}
    back: {text: [UBUMWE, IBIKORWA, AMAJAMBERE, UNITE TRAVAIL PROGRES]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Burundi kept printing its lowest notes for thirty years, through a long civil war, until they were worth about
      a cent each. They are worded in French and Kirundi and carry the national motto, Unity, Work, Progress. Coins
      finally replaced them in 2011. Dealers bought the last printings by the carton, which is why they are in nearly
      every starter collection.
    types:
      - id: bi-1981-10
        value: 10
        words: [DIX FRANCS, AMAFRANGA CUMI]
        pick: '33'
        estimates: {VF: 0.3, UNC: 1}
        front: {subject: A map of Burundi with the coat of arms, colors: [green, teal]}
        back: {subject: The national motto}
        years: [1981, 2007]
        size: [116, 62]
        printer: de-la-rue
        history: >-
          The heart-shaped outline of the country encloses its arms, a lion's head in front of three spears. The
          spears stand for the Hutu, Tutsi and Twa, the three peoples who share a single language.
      - id: bi-1981-20
        value: 20
        words: [VINGT FRANCS, AMAFRANGA MIRONG'IBIRI]
        years: [1977, 2007]
        printer: de-la-rue
        size: [129, 64]
        pick: '27'
        estimates: {VF: 0.3, UNC: 1}
        front:
          subject: A traditional dancer
          colors: [red]
          numerals: [[0.79, 0.1, 0.1, 0.12], [0.14, 0.65, 0.12, 0.18]]
          name_at: [[0.04, 0.06, 0.67, 0.08], [0.35, 0.86, 0.61, 0.09]]
          words_at: [[0.08, 0.2, 0.26, 0.26]]
        back: {subject: The coat of arms}
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.7, 0.22, 0.2, 0.09], [0.09, 0.54, 0.2, 0.08]]}
        history: >-
          The dancer in his warrior's costume performs in a tradition that comes from the old royal court. Burundi's
          ritual drum dance is recognized by UNESCO and has influenced pop musicians far beyond Africa.
  - id: bi-1977
    name: Higher values of the republic
    years: [1977, 2013]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANQUE DE LA REPUBLIQUE DU BURUNDI, IBANKI YA REPUBLIKA Y'UBURUNDI]}
    back:
      text:
        - BANQUE DE LA REPUBLIQUE DU BURUNDI
        - IBANKI YA REPUBLIKA Y'UBURUNDI
        - LE CONTREFACTEUR EST PUNI DE SERVITUDE PENALE
        - UWUZOKWIGANA IYI NOTI AZOFUNGWA
    serial: {masks: ['@@ ######', '@ ######']}
    features:
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Burundi was a kingdom for centuries, until an army officer deposed the last king in 1966. Its notes are lettered
      in Kirundi and French and changed little for a generation, through several coups and a civil war that lasted from
      1993 to 2005. They were reduced in size from time to time, and most were replaced by a new series in 2015.
    types:
      - id: bi-1977-50
        value: 50
        words: [CINQUANTE FRANCS, AMAFRANGA MIRONGO ITANU]
        years: [1977, 2007]
        pick: '36'
        estimates: {VF: 0.6, UNC: 2}
        front: {subject: 'A drummer, later a man in a canoe', colors: [brown]}
        history: >-
          The first fifty shows one of the royal drummers for whom Burundi is famous. A new design of 1994 turned to the
          boatmen of Lake Tanganyika, and both are common in collections.
      - id: bi-1977-100
        value: 100
        words: [CENT FRANCS, AMAFRANGA IJANA]
        years: [1977, 2011]
        printer: de-la-rue
        pick: '44'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Prince Louis Rwagasore
          colors: [purple]
          text: [UBUMWE IBIKORWA AMAJAMBERE]
          numerals: [[0.85, 0.04, 0.13, 0.15], [0.03, 0.76, 0.15, 0.2]]
          name_at: [[0.05, 0.08, 0.48, 0.12]]
          words_at: [[0.15, 0.44, 0.33, 0.16]]
        back:
          subject: Building a house
          numerals: [[0.04, 0.1, 0.12, 0.13], [0.83, 0.1, 0.11, 0.13], [0.8, 0.73, 0.16, 0.17]]
          name_at: [[0.17, 0.1, 0.29, 0.13], [0.58, 0.1, 0.24, 0.13]]
        serial: {masks: ['@@ ######', '@ ######'], copies: 2, regions: [[0.03, 0.27, 0.2, 0.08], [0.78, 0.86, 0.19, 0.08]]}
        history: >-
          Prince Louis Rwagasore led the movement for independence and won the election of 1961, but was assassinated
          weeks later. He was trusted by Hutu and Tutsi alike and is the chief national hero.
      - id: bi-1977-500
        value: 500
        words: [CINQ CENTS FRANCS, AMAFRANGA AMAJAN'ATANU]
        pick: '38'
        estimates: {VF: 1.5, UNC: 6}
        front:
          numerals: [[0.02, 0.05, 0.13, 0.16], [0.82, 0.05, 0.13, 0.16], [0.8, 0.77, 0.17, 0.19]]
          name_at: [[0.32, 0.07, 0.35, 0.11]]
          words_at: [[0.37, 0.29, 0.31, 0.23]]
          colors: [purple, gray]
        back:
          subject: The bank's building
          numerals: [[0.04, 0.08, 0.12, 0.13], [0.84, 0.07, 0.12, 0.13], [0.03, 0.75, 0.16, 0.16]]
          name_at: [[0.18, 0.08, 0.28, 0.12], [0.59, 0.08, 0.23, 0.12]]
        serial: {masks: ['@@ ######', '@ ######'], copies: 2, regions: [[0.79, 0.25, 0.17, 0.08], [0.05, 0.85, 0.16, 0.08]]}
        history: >-
          The five hundred went through several designs. One of 1995 portrays Melchior Ndadaye, the first elected
          president, whose murder by soldiers after three months in office had set off the civil war.
      - id: bi-1977-1000
        value: 1000
        words: [MILLE FRANCS, AMAFRANGA IGIHUMBI]
        years: [1977, 2009]
        printer: de-la-rue
        size: [170, 76]
        pick: '39'
        estimates: {VF: 2, UNC: 8}
        front:
          subject: Long-horned cattle
          colors: [gray, purple, green]
          numerals: [[0.44, 0.17, 0.23, 0.15], [0.79, 0.77, 0.15, 0.1]]
          name_at: [[0.38, 0.04, 0.35, 0.13], [0.42, 0.78, 0.26, 0.11]]
          words_at: [[0.38, 0.33, 0.34, 0.16]]
        back: {numerals: [[0.03, 0.09, 0.18, 0.13], [0.65, 0.25, 0.14, 0.08]], name_at: [[0.31, 0.1, 0.42, 0.11]]}
        serial: {masks: ['@@ ######', '@ ######'], copies: 2, regions: [[0.78, 0.28, 0.16, 0.08], [0.16, 0.89, 0.15, 0.08]]}
        history: >-
          Cattle with great lyre-shaped horns are the traditional measure of wealth and standing in Burundi. They are
          praised in poetry, and a customary greeting wishes the other person many herds.
      - id: bi-1977-2000
        value: 2000
        words: [DEUX MILLE FRANCS, AMAFRANGA IBIHUMBI BIBIRI]
        years: [2001, 2008]
        printer: de-la-rue
        size: [175, 77.5]
        pick: '41'
        estimates: {VF: 3, UNC: 10}
        front:
          subject: A harvest
          colors: [blue, green]
          numerals: [[0.81, 0.16, 0.16, 0.13], [0.04, 0.81, 0.16, 0.14]]
          name_at: [[0.03, 0.11, 0.4, 0.1], [0.58, 0.11, 0.32, 0.1]]
          words_at: [[0.33, 0.74, 0.34, 0.19]]
        back:
          subject: A dam and its lake
          numerals: [[0.06, 0.12, 0.15, 0.13], [0.79, 0.12, 0.15, 0.13], [0.06, 0.76, 0.15, 0.13], [0.79, 0.77, 0.15, 0.13]]
          name_at: [[0.24, 0.12, 0.26, 0.15], [0.54, 0.12, 0.23, 0.15]]
        serial: {masks: ['@@ ######', '@ ######'], copies: 2, regions: [[0.65, 0.25, 0.15, 0.08], [0.06, 0.71, 0.14, 0.08]]}
        history: >-
          The two thousand was introduced in 2001, during the civil war. Nine Burundians in ten live by farming small
          plots on the hills, with coffee and tea as the only large exports.
      - id: bi-1977-5000
        value: 5000
        words: [CINQ MILLE FRANCS, AMAFRANGA IBIHUMBI BITANU]
        pick: '42'
        estimates: {VF: 6, UNC: 22}
        front:
          numerals: [[0.82, 0.16, 0.14, 0.12], [0.04, 0.79, 0.14, 0.12]]
          name_at: [[0.02, 0.1, 0.37, 0.1], [0.59, 0.1, 0.3, 0.1]]
          words_at: [[0.33, 0.77, 0.33, 0.17]]
          colors: [green, blue]
        back:
          subject: The port of Bujumbura
          numerals: [[0.07, 0.1, 0.13, 0.12], [0.81, 0.08, 0.13, 0.13], [0.07, 0.76, 0.13, 0.12], [0.81, 0.75, 0.13, 0.12]]
          name_at: [[0.23, 0.1, 0.26, 0.16], [0.55, 0.1, 0.23, 0.16]]
        serial: {masks: ['@@ ######', '@ ######'], copies: 2, regions: [[0.63, 0.3, 0.18, 0.08], [0.03, 0.68, 0.18, 0.08]]}
        history: >-
          Bujumbura's port on Lake Tanganyika is the landlocked country's link with the railway to the Indian Ocean. The
          five thousand was the highest value until a ten thousand appeared in 2004.
      - id: bi-1977-10000
        value: 10000
        words: [DIX MILLE FRANCS, AMAFARANGA IBIHUMBI CUMI]
        years: [2004, 2013]
        pick: '43'
        estimates: {VF: 10, UNC: 32}
        front:
          subject: Louis Rwagasore and Melchior Ndadaye
          numerals: [[0.41, 0.13, 0.28, 0.15], [0.73, 0.84, 0.23, 0.12], [0.93, 0.34, 0.05, 0.35]]
          name_at: [[0.41, 0.05, 0.28, 0.08], [0.44, 0.67, 0.22, 0.09]]
          words_at: [[0.41, 0.31, 0.28, 0.15]]
          colors: [pink, purple]
        back:
          subject: A classroom
          numerals: [[0.03, 0.08, 0.22, 0.11], [0.04, 0.84, 0.19, 0.1], [0.74, 0.83, 0.23, 0.12]]
          name_at: [[0.26, 0.09, 0.47, 0.09]]
        serial: {masks: ['@@ ######', '@ ######'], copies: 2, regions: [[0.74, 0.28, 0.19, 0.09], [0.02, 0.26, 0.04, 0.53]]}
        history: >-
          Two murdered leaders, a prince and the first Hutu president, share the highest note as a gesture of
          reconciliation. It was issued as the peace agreements that ended the civil war took effect.
  - id: bi-2015
    name: Series of 2015
    years: [2015, null]
    calendar: gregorian
    tender: current
    printer: oberthur
    material: paper
    rarity: common
    front:
      text: [IBANKI YA REPUBLIKA Y'UBURUNDI, UWUZOKWIGANA IYI NOTI AZOPFUNGWA, AMAFARANGA]
      name_at: [[0.48, 0.05, 0.5, 0.08]]
    back:
      text: [BANQUE DE LA REPUBLIQUE DU BURUNDI, LE GOUVERNEUR, LE CONTREFACTEUR EST PUNI DE SERVITUDE PENALE]
      words_at: [[0.85, 0.21, 0.13, 0.15]]
      name_at: [[0.02, 0.04, 0.61, 0.08]]
    serial: {masks: ['@@ #######'], regions: [[0.59, 0.13, 0.19, 0.08], [0.05, 0.84, 0.19, 0.07]], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: color-shift-ink}
      - {id: see-through-register}
      - {id: tactile-marks}
    history: >-
      Smaller and brighter notes replaced all the old ones in 2015, just as a dispute over the president's third term
      plunged the country into a new crisis. They are lettered in Kirundi on the front and French on the back, where
      each picture is framed by the outline of Burundi. A fish from Lake Tanganyika forms the see-through mark.
    types:
      - id: bi-2015-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: '50'
        estimates: {UNC: 1.5}
        front:
          subject: A crocodile and a coffee branch
          colors: [orange]
          numerals: [[0.03, 0.05, 0.14, 0.13], [0.84, 0.83, 0.14, 0.13]]
        back: {subject: A boat on Lake Tanganyika, numerals: [[0.77, 0.04, 0.21, 0.18], [0.02, 0.83, 0.15, 0.13]]}
        history: >-
          Nile crocodiles live in the Rusizi delta near Bujumbura, where one giant nicknamed Gustave became a legend.
          The coffee beside it provides much of the country's small income from exports.
      - id: bi-2015-1000
        value: 1000
        words: [MILLE FRANCS, AMAFARANGA IGIHUMBI]
        material: hybrid
        size: [125, 65]
        pick: '51'
        estimates: {UNC: 2}
        front:
          subject: Cattle
          colors: [green]
          numerals: [[0.03, 0.05, 0.18, 0.13], [0.8, 0.83, 0.18, 0.13]]
          words_at: [[0.03, 0.2, 0.17, 0.12]]
        back: {subject: Banana plants, numerals: [[0.7, 0.04, 0.28, 0.18], [0.02, 0.83, 0.19, 0.13]]}
        history: >-
          Cattle and bananas are the two pillars of life on the hills. Much of the banana crop is brewed into beer,
          which is shared through long straws at every family ceremony.
      - id: bi-2015-2000
        value: 2000
        words: [DEUX MILLE FRANCS]
        pick: '52'
        estimates: {UNC: 3}
        front:
          subject: An antelope and a pineapple
          colors: [pink, purple]
          numerals: [[0.03, 0.05, 0.18, 0.13], [0.8, 0.83, 0.18, 0.13]]
        back: {subject: Work in the fields, numerals: [[0.7, 0.04, 0.28, 0.18], [0.02, 0.83, 0.19, 0.13]]}
        history: >-
          Farmers hoe a field on the back, in one of the most densely settled rural countries in Africa. The franc has
          lost much of its value since this note was introduced.
      - id: bi-2015-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        size: [138, 69]
        pick: '53'
        estimates: {UNC: 6}
        front: {subject: Dancers with drums, colors: [blue, gray], numerals: [[0.03, 0.05, 0.18, 0.13], [0.8, 0.83, 0.18, 0.13]]}
        back: {numerals: [[0.7, 0.04, 0.28, 0.18], [0.02, 0.83, 0.19, 0.13]]}
        varieties:
          - {name: 'Blue, 2015 and 2018', pick: '53'}
          - {name: 'Gray, from 2022'}
        history: >-
          The royal drummers of Burundi enter with their heavy drums balanced on their heads. The blue note was canceled
          on ten days' notice in June 2023 and replaced by a gray version.
      - id: bi-2015-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        size: [144, 72]
        pick: '54'
        estimates: {UNC: 10}
        front:
          subject: Louis Rwagasore and Melchior Ndadaye
          colors: [yellow, pink]
          numerals: [[0.03, 0.05, 0.22, 0.13], [0.76, 0.83, 0.22, 0.13]]
        back: {numerals: [[0.63, 0.04, 0.35, 0.18], [0.02, 0.83, 0.23, 0.13]]}
        varieties:
          - {name: 'Yellow, 2015 and 2018', pick: '54'}
          - {name: 'Pink, from 2022'}
        history: >-
          The hero of independence and the first elected president, both assassinated, share the highest value. The
          yellow note was canceled in June 2023 to force hoarded cash into banks, and a pink one took its place.
