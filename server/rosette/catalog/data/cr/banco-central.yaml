id: cr-banco-central
name: Banco Central de Costa Rica
country: Costa Rica
country_code: CR
region: Americas
years: [1950, null]
printed_names: [BANCO CENTRAL DE COSTA RICA]
languages: [es]
currencies:
  crc: {code: CRC, unit: Colón, plural: Colones, printed: [COLÓN, COLONES]}
history: >-
  Costa Rica's central bank was founded in 1950, just after the country abolished its army. The colón is named after
  Columbus, and its notes are known for their color and their pictures of wildlife.
series:
  - id: cr-1968
    name: Series D five colones
    years: [1968, 1992]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    serial: {masks: ['@ ########', '@ #######']}
    features:
      - {id: raised-print}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      Coffee made Costa Rica prosperous in the nineteenth century, and its planters taxed their own exports to build an
      opera house in San José. A ceiling painting from that theater was chosen for the five-colón note in 1968. The note
      stayed in print for a quarter of a century and is often listed among the most beautiful ever made.
    types:
      - id: cr-1968-5
        value: 5
        words: [CINCO COLONES]
        pick: '236'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: Rafael Yglesias Castro and orchids
          text: [BANCO CENTRAL DE COSTA RICA, RAFAEL YGLESIAS CASTRO]
          colors: [green, purple]
        back:
          subject: The Allegory of Coffee and Bananas
          text: [BANCO CENTRAL DE COSTA RICA, TEATRO NACIONAL]
          colors: [orange, green, blue]
        history: >-
          The Italian painter Aleardo Villa never saw Costa Rica, so he put highland coffee beside the sea and had a man
          hold his bananas upside down. Vendors outside the theater still sell the note to visitors.
  - id: cr-2009
    name: Ecosystems series
    years: [2009, null]
    calendar: gregorian
    tender: current
    printer: oberthur-and-orell-fussli
    material: polymer
    rarity: common
    front: {text: [BANCO CENTRAL DE COSTA RICA, MIL COLONES]}
    back: {text: [BANCO CENTRAL DE COSTA RICA], numerals: [bottom-right, top-left], name_at: [[0.3, 0.03, 0.5, 0.12]]}
    serial: {masks: ['@ #########'], side: back, regions: [[0.7, 0.15, 0.26, 0.12], [0.02, 0.35, 0.06, 0.6]], copies: 2}
    features:
      - {id: raised-print, side: front}
      - {id: color-shift-ink, side: front, check: Tilt the note and watch the map of Costa Rica change color.}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      Each note of this series pairs a reformer with one of the country's ecosystems, in colors so vivid that tourists
      keep them as souvenirs. The thousand was polymer from the start. The other values began on cotton paper and were
      reissued in polymer with small changes from 2020, after which the paper versions were withdrawn from everyday
      circulation.
    types:
      - id: cr-2009-1000
        value: 1000
        numeral: '1'
        words: [MIL COLONES]
        size: [125, 67]
        pick: '274'
        estimates: {UNC: 4.5}
        front:
          subject: Braulio Carrillo
          text: [BRAULIO CARRILLO COLINA]
          numerals: [[0.44, 0.72, 0.12, 0.24], top-left]
          colors: [red]
        back:
          subject: A white-tailed deer in dry forest
          text: [BOSQUE SECO]
          numerals: [[0.64, 0.72, 0.32, 0.24], top-left]
        features:
          - {id: clear-window}
        history: >-
          Braulio Carrillo took Costa Rica out of the Central American federation in 1838 and promoted coffee growing.
          The dry forest of the northwest is shown with a deer and the spreading guanacaste, the national tree.
      - id: cr-2009-2000
        value: 2000
        numeral: '2'
        words: [DOS MIL COLONES]
        years: [2018, null]
        size: [132, 67]
        estimates: {UNC: 8}
        front:
          subject: Mauro Fernández
          text: [MAURO FERNÁNDEZ ACUÑA]
          numerals: [[0.44, 0.72, 0.12, 0.24], top-left]
          colors: [blue]
        back: {subject: A bull shark on a coral reef, text: [ARRECIFE CORALINO]}
        features:
          - {id: clear-window}
        history: >-
          Mauro Fernández built the public school system in the 1880s. A bull shark, an unusual subject for a banknote,
          cruises over a reef with a starfish.
      - id: cr-2009-5000
        value: 5000
        numeral: '5'
        words: [CINCO MIL COLONES]
        years: [2018, null]
        size: [139, 67]
        pick: '282'
        estimates: {UNC: 17}
        front:
          subject: Alfredo González Flores
          text: [ALFREDO GONZÁLEZ FLORES]
          numerals: [[0.44, 0.72, 0.12, 0.24], top-left]
          colors: [yellow]
        back: {subject: A capuchin monkey in the mangroves, text: [MANGLAR]}
        features:
          - {id: clear-window}
        history: >-
          President Alfredo González Flores founded the first state bank in 1914 and was overthrown after proposing an
          income tax. A white-faced capuchin and a crab inhabit the mangrove swamp on the back.
      - id: cr-2009-10000
        value: 10000
        numeral: '10'
        words: [DIEZ MIL COLONES]
        years: [2019, null]
        size: [146, 67]
        estimates: {UNC: 32}
        front:
          subject: José Figueres
          text: [JOSÉ FIGUERES FERRER]
          numerals: [[0.44, 0.72, 0.21, 0.24], top-left]
          colors: [green]
        back: {subject: A three-toed sloth in the rainforest, text: [BOSQUE LLUVIOSO]}
        features:
          - {id: clear-window}
        history: >-
          José Figueres won the civil war of 1948 and then abolished the army, striking the barracks wall with a
          sledgehammer. The sloth on the back is such an attraction that it became a national symbol in 2021.
      - id: cr-2009-20000
        value: 20000
        numeral: '20'
        words: [VEINTE MIL COLONES]
        years: [2018, null]
        size: [153, 67]
        estimates: {UNC: 62}
        front:
          subject: Carmen Lyra
          text: [MARÍA ISABEL CARVAJAL]
          numerals: [[0.44, 0.72, 0.21, 0.24], top-left]
          colors: [orange]
        back: {subject: A hummingbird in the páramo, text: [PÁRAMO]}
        features:
          - {id: clear-window}
        history: >-
          María Isabel Carvajal, who wrote as Carmen Lyra, is loved for her children's tales and died in exile for her
          communist politics. The volcano hummingbird lives above the tree line on the country's highest peaks.
