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
  - id: cr-1951
    name: Series of 1951
    years: [1951, 1970]
    calendar: gregorian
    tender: withdrawn
    printer: waterlow-and-de-la-rue
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE COSTA RICA]}
    back: {text: [BANCO CENTRAL DE COSTA RICA]}
    serial: {masks: ['#######', '@ #######']}
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: guilloche}
    history: >-
      The new central bank began by overprinting the notes of its predecessor, and then ordered its own from London.
      Waterlow engraved them, and De La Rue continued the designs after taking over that firm's banknote business in
      1961. They honor writers, scientists and statesmen of a republic that had just chosen to spend on schools instead
      of soldiers.
    types:
      - id: cr-1951-5
        value: 5
        words: [CINCO COLONES]
        years: [1959, 1967]
        pick: '228'
        estimates: {VF: 6, UNC: 30}
        front: {subject: Braulio Carrillo, colors: [green]}
        back: {subject: A coffee worker}
        history: >-
          Braulio Carrillo, head of state around 1840, encouraged the coffee growing shown on the back. This modest
          green note was succeeded in 1968 by the famous five with the National Theater's mural.
      - id: cr-1951-10
        value: 10
        words: [DIEZ COLONES]
        years: [1951, 1967]
        pick: '229'
        estimates: {VF: 8, UNC: 45}
        front: {subject: Aquileo Echeverría, colors: [blue]}
        back: {subject: An ox cart}
        history: >-
          Aquileo Echeverría wrote verse in the speech of country people and is regarded as the national poet. The ox
          cart, which once hauled coffee to the ports, remains a symbol of Costa Rica.
      - id: cr-1951-20
        value: 20
        words: [VEINTE COLONES]
        years: [1952, 1970]
        pick: '231'
        estimates: {VF: 14, UNC: 70}
        front: {subject: Clodomiro Picado}
        back: {subject: The University of Costa Rica}
        history: >-
          Clodomiro Picado pioneered the study of snake venom, and the institute named after him supplies antivenom to
          much of the tropics. He returned on the two thousand colones in the late 1990s.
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
  - id: cr-1972
    name: Statesmen and scholars series
    years: [1969, 2007]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue-and-oberthur
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [BANCO CENTRAL DE COSTA RICA]}
    back: {text: [BANCO CENTRAL DE COSTA RICA]}
    serial: {masks: ['@ ########', '@ #######']}
    features:
      - {id: raised-print}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      For forty years Costa Rica's notes kept one size and paired a public figure with an institution or, later, with
      wildlife. A debt crisis in 1981 began a long slide of the colón, so that coins took over the low values as higher
      ones were added. Each printing carries a full date and a series letter.
    types:
      - id: cr-1972-10
        value: 10
        words: [DIEZ COLONES]
        years: [1972, 1987]
        pick: '237'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Rodrigo Facio and the university, text: [RODRIGO FACIO BRENES], colors: [blue]}
        back: {subject: The central bank building}
        history: >-
          Rodrigo Facio was an economist who helped to create the central bank and, as rector, built the campus that now
          bears his name. His blue ten is among the commonest older notes.
      - id: cr-1972-20
        value: 20
        words: [VEINTE COLONES]
        years: [1972, 1983]
        pick: '238'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Cleto González Víquez, text: [CLETO GONZALEZ VIQUEZ], colors: [brown]}
        back: {subject: An allegory of justice}
        history: >-
          Cleto González Víquez, a lawyer and historian, was twice president in the early twentieth century. The front
          also shows his home town of Barva, and the back has a painted allegory of justice.
      - id: cr-1972-50-peralta
        value: 50
        words: [CINCUENTA COLONES]
        years: [1972, 1977]
        pick: '239'
        estimates: {VF: 5, UNC: 25}
        front: {subject: Manuel María de Peralta, text: [PERALTA], colors: [olive, green]}
        back: {subject: The Casa Amarilla}
        history: >-
          Manuel María de Peralta represented Costa Rica in Europe for half a century. The Yellow House on the back,
          built with a gift from Andrew Carnegie, is the seat of the foreign ministry.
      - id: cr-1972-50
        value: 50
        words: [CINCUENTA COLONES]
        years: [1978, 1993]
        pick: '257'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Gaspar Ortuño, text: [GASPAR ORTUÑO], colors: [green, olive]}
        back: {subject: The old Banco de Costa Rica building}
        history: >-
          This design began as a tribute to the centenary of the Banco de Costa Rica and one of its founders, Gaspar
          Ortuño. It then stayed on as the regular fifty for fifteen years.
      - id: cr-1972-100
        value: 100
        words: [CIEN COLONES]
        years: [1969, 1993]
        pick: '261'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Ricardo Jiménez, text: [RICARDO JIMENEZ], colors: [black, gray]}
        back: {subject: The Supreme Court, text: [CORTE SUPREMA DE JUSTICIA]}
        history: >-
          Ricardo Jiménez was elected president three times and also headed the Congress and the Supreme Court, whose
          building is on the back. The notes of the 1990s are plentiful in new condition.
      - id: cr-1972-500
        value: 500
        words: [QUINIENTOS COLONES]
        years: [1979, 1994]
        pick: '262'
        estimates: {VF: 3, UNC: 12}
        front: {subject: Manuel María Gutiérrez, text: [MANUEL MARIA GUTIERREZ], colors: [purple, brown]}
        back: {subject: The National Theater, text: [TEATRO NACIONAL]}
        history: >-
          Manuel María Gutiérrez, a military bandmaster, composed the national anthem in 1852. The theater on the back
          opened in 1897 and is still the most admired building in the capital, San José.
      - id: cr-1972-1000
        value: 1000
        words: [MIL COLONES]
        years: [1975, 2005]
        pick: '264'
        estimates: {VF: 3, UNC: 9}
        front: {subject: Tomás Soley Güell, text: [TOMAS SOLEY GUELL], colors: [red]}
        back: {subject: The National Insurance Institute, text: [INSTITUTO NACIONAL DE SEGUROS]}
        history: >-
          Tomás Soley Güell, a finance minister of the 1920s, created the state insurer shown on the back. His note was
          so familiar that Costa Ricans still call a thousand colones un rojo, a red.
      - id: cr-1972-2000
        value: 2000
        words: [DOS MIL COLONES]
        years: [1997, 2005]
        pick: '265'
        estimates: {VF: 5, UNC: 15}
        front: {subject: Clodomiro Picado and Cocos Island, text: [CLODOMIRO PICADO], colors: [brown, orange]}
        back: {subject: A hammerhead shark and a dolphin}
        history: >-
          The scientist Clodomiro Picado shares this note with Cocos Island, a national park far out in the Pacific. The
          shark and dolphin on the back make it popular with collectors of animal themes.
      - id: cr-1972-5000
        value: 5000
        words: [CINCO MIL COLONES]
        years: [1991, 2005]
        pick: 268A
        estimates: {VF: 12, UNC: 35}
        front: {subject: A pre-Columbian sculpture, colors: [blue, brown]}
        back: {subject: 'A toucan, a jaguar and a stone sphere'}
        history: >-
          This note has no portrait, and is devoted to ancient art and the forest. The bird on the back gave it the
          nickname tucán, which is still slang for five thousand colones.
      - id: cr-1972-10000
        value: 10000
        words: [DIEZ MIL COLONES]
        years: [1997, 2007]
        pick: '267'
        estimates: {VF: 22, UNC: 60}
        front: {subject: Emma Gamboa and volcanoes, text: [EMMA GAMBOA], colors: [blue, green]}
        back: {subject: A puma}
        history: >-
          Emma Gamboa was a teacher and dean whose primers taught generations of children to read. Her note was the
          highest value until the ecosystem series, and few were kept after it was called in.
  - id: cr-2009
    name: Ecosystems series
    years: [2009, null]
    calendar: gregorian
    tender: current
    printer: oberthur-and-orell-fussli
    material: polymer
    rarity: common
    front: {text: [MIL COLONES, COSTA RICA, PRESIDENTE, GERENTE, ACUERDO, SERIE], name_at: [[0.94, 0.04, 0.04, 0.42]]}
    back: {text: [BANCO CENTRAL DE COSTA RICA], numerals: [bottom-right, top-left], name_at: [[0.3, 0.03, 0.5, 0.12]]}
    serial:
      masks: ['@ #########']
      side: back
      regions: [[0.74, 0.14, 0.24, 0.11], [0.02, 0.33, 0.04, 0.64]]
      copies: 2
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
        years: [2009, 2013]
        estimates: {UNC: 4.5}
        front:
          subject: Braulio Carrillo
          text: [BRAULIO CARRILLO COLINA, ESTADO DE COSTA RICA, 2 de setiembre de 2009]
          numerals: [[0.58, 0.68, 0.08, 0.26], [0.01, 0.03, 0.08, 0.35], [0.83, 0.4, 0.14, 0.11]]
          words_at: [[0.68, 0.71, 0.16, 0.14], [0.68, 0.83, 0.16, 0.07]]
          name_at: [[0.94, 0.57, 0.04, 0.39]]
          colors: [red]
        back:
          subject: A white-tailed deer in dry forest
          text: [BOSQUE SECO]
          numerals: [[0.01, 0.72, 0.28, 0.24], [0.9, 0.12, 0.07, 0.35]]
          name_at: [[0.32, 0.85, 0.6, 0.09]]
        serial:
          masks: ['@ #########']
          side: back
          regions: [[0.28, 0.04, 0.24, 0.07], [0.59, 0.04, 0.24, 0.07]]
          copies: 2
        features:
          - {id: clear-window}
        history: >-
          Braulio Carrillo took Costa Rica out of the Central American federation in 1838 and promoted coffee growing.
          The dry forest of the northwest is shown with a deer and the spreading guanacaste, the national tree.
      - id: cr-2009-1000-2019
        value: 1000
        numeral: '1'
        words: [MIL COLONES]
        years: [2019, null]
        size: [125, 67]
        estimates: {UNC: 4}
        front:
          subject: Braulio Carrillo
          text: [BRAULIO CARRILLO COLINA, de setiembre de, ESTADO DE COSTA RICA]
          numerals: [[0.44, 0.73, 0.07, 0.22], [0.03, 0.03, 0.06, 0.28], [0.82, 0.82, 0.06, 0.07]]
          colors: [red]
          words_at: [[0.5, 0.74, 0.15, 0.19]]
        back:
          subject: A white-tailed deer in dry forest
          text: [BOSQUE SECO, Guanacaste, Pitahaya]
          numerals: [[0.62, 0.71, 0.35, 0.27], [0.02, 0.03, 0.05, 0.24]]
          name_at: [[0.31, 0.03, 0.53, 0.08]]
        features:
          - {id: clear-window}
        history: >-
          The thousand was redrawn to match the polymer versions of the higher values. It keeps Braulio Carrillo, the
          head of state who promoted coffee growing, and the dry forest of Guanacaste. The large value on the back moved
          from the left to the right.
      - id: cr-2009-2000
        value: 2000
        numeral: '2'
        words: [DOS MIL COLONES]
        years: [2018, null]
        size: [132, 67]
        estimates: {UNC: 8}
        front:
          subject: Mauro Fernández
          text: [MAURO FERNÁNDEZ ACUÑA, de setiembre de]
          numerals: [[0.46, 0.62, 0.13, 0.34], [0.02, 0.02, 0.06, 0.33], [0.83, 0.82, 0.06, 0.07]]
          colors: [blue]
          words_at: [[0.57, 0.77, 0.13, 0.18]]
        back:
          subject: A bull shark on a coral reef
          text: [ARRECIFE CORALINO, Tiburón toro]
          numerals: [[0.73, 0.69, 0.13, 0.29], [0.02, 0.02, 0.05, 0.23]]
          words_at: [[0.85, 0.8, 0.12, 0.17]]
          name_at: [[0.29, 0.03, 0.51, 0.07]]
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
          text: [ALFREDO GONZÁLEZ FLORES, de setiembre de]
          numerals: [[0.47, 0.63, 0.13, 0.34], [0.02, 0.01, 0.06, 0.34], [0.83, 0.84, 0.05, 0.06]]
          colors: [yellow]
          words_at: [[0.59, 0.78, 0.13, 0.19]]
        back:
          subject: A capuchin monkey in the mangroves
          text: [MANGLAR, Mono cariblanca, Mangle colorado]
          numerals: [[0.74, 0.69, 0.13, 0.3], [0.02, 0.01, 0.05, 0.25]]
          name_at: [[0.28, 0.02, 0.49, 0.08]]
          words_at: [[0.84, 0.81, 0.13, 0.18]]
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
          text: [JOSÉ FIGUERES FERRER, de setiembre de]
          numerals: [[0.42, 0.63, 0.18, 0.34], [0.02, 0.02, 0.06, 0.38]]
          colors: [green]
          words_at: [[0.59, 0.77, 0.12, 0.19]]
        back:
          subject: A three-toed sloth in the rainforest
          text: [BOSQUE LLUVIOSO]
          numerals: [[0.72, 0.68, 0.16, 0.31], [0.02, 0.02, 0.05, 0.28]]
          words_at: [[0.86, 0.78, 0.12, 0.18]]
          name_at: [[0.3, 0.03, 0.45, 0.07]]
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
          numerals: [[0.42, 0.63, 0.2, 0.34], [0.02, 0.02, 0.06, 0.38]]
          colors: [orange]
        back: {subject: A hummingbird in the páramo, text: [PÁRAMO]}
        features:
          - {id: clear-window}
        history: >-
          María Isabel Carvajal, who wrote as Carmen Lyra, is loved for her children's tales and died in exile for her
          communist politics. The volcano hummingbird lives above the tree line on the country's highest peaks.
  - id: cr-2009-cotton
    name: Ecosystems series, cotton paper
    years: [2009, 2015]
    calendar: gregorian
    tender: exchangeable
    printer: oberthur
    material: cotton
    rarity: common
    front:
      text: [MIL COLONES, COSTA RICA, PRESIDENTE, GERENTE, ACUERDO, SERIE, de setiembre de]
      numerals: [bottom, top-left]
      name_at: [[0.94, 0.04, 0.03, 0.44]]
    back: {text: [BANCO CENTRAL DE COSTA RICA], numerals: [bottom-right, top-left], name_at: [[0.3, 0.03, 0.5, 0.12]]}
    serial:
      masks: ['@ #########']
      side: back
      copies: 2
      regions: [[0.22, 0.05, 0.19, 0.06], [0.63, 0.05, 0.19, 0.06]]
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: color-shift-ink}
      - {id: see-through-register}
    history: >-
      The first printings of the ecosystem notes above one thousand colones were made on cotton paper and released from
      2010 to 2012. Each value has its own length, to help blind users. They have a watermark where the later polymer
      notes have a clear window, and they were taken out of everyday use once those had arrived.
    types:
      - id: cr-2009-cotton-2000
        value: 2000
        numeral: '2'
        words: [DOS MIL COLONES]
        size: [132, 67]
        pick: '275'
        estimates: {UNC: 9}
        front:
          subject: Mauro Fernández
          text: [MAURO FERNÁNDEZ ACUÑA]
          numerals: [[0.61, 0.63, 0.12, 0.34], [0.03, 0.04, 0.07, 0.37]]
          words_at: [[0.72, 0.69, 0.18, 0.16], [0.72, 0.83, 0.17, 0.07]]
          colors: [blue]
        back:
          subject: A bull shark on a coral reef
          text: [ARRECIFE CORALINO, Tiburón toro]
          numerals: [[0.02, 0.66, 0.11, 0.32], [0.9, 0.2, 0.07, 0.29]]
          words_at: [[0.12, 0.71, 0.18, 0.17], [0.12, 0.86, 0.17, 0.07]]
          name_at: [[0.3, 0.87, 0.56, 0.08]]
        history: >-
          Mauro Fernández reorganized the public schools in the 1880s. The shark and starfish on the back made this note
          a favorite with visitors, and it is the easiest paper value to find.
      - id: cr-2009-cotton-5000
        value: 5000
        numeral: '5'
        words: [CINCO MIL COLONES]
        size: [139, 67]
        pick: '276'
        estimates: {UNC: 20}
        front:
          subject: Alfredo González Flores
          text: [ALFREDO GONZÁLEZ FLORES]
          numerals: [[0.62, 0.6, 0.11, 0.34], [0.01, 0.0, 0.07, 0.37]]
          words_at: [[0.72, 0.67, 0.17, 0.16], [0.73, 0.81, 0.16, 0.07]]
          colors: [yellow]
        back:
          subject: A capuchin monkey in the mangroves
          text: [MANGLAR]
          numerals: [[0.01, 0.65, 0.11, 0.32], [0.9, 0.12, 0.07, 0.37]]
          words_at: [[0.11, 0.69, 0.17, 0.17], [0.11, 0.84, 0.17, 0.08]]
          name_at: [[0.29, 0.84, 0.53, 0.1]]
        history: >-
          President Alfredo González Flores founded the first state bank in 1914 and was overthrown after he proposed an
          income tax. A white-faced monkey and a crab inhabit the mangrove on the back.
      - id: cr-2009-cotton-10000
        value: 10000
        numeral: '10'
        words: [DIEZ MIL COLONES]
        size: [146, 67]
        pick: '277'
        estimates: {UNC: 38}
        front:
          subject: José Figueres
          text: [JOSÉ FIGUERES FERRER]
          numerals: [[0.55, 0.62, 0.2, 0.34], [0.02, 0.02, 0.06, 0.46]]
          words_at: [[0.74, 0.69, 0.16, 0.15], [0.74, 0.82, 0.16, 0.08]]
          colors: [green]
        back:
          subject: A three-toed sloth in the rainforest
          text: [BOSQUE LLUVIOSO]
          numerals: [[0.03, 0.68, 0.18, 0.32], [0.9, 0.13, 0.06, 0.44]]
          words_at: [[0.2, 0.73, 0.16, 0.17], [0.21, 0.88, 0.15, 0.07]]
          name_at: [[0.37, 0.88, 0.5, 0.09]]
        history: >-
          José Figueres won the civil war of 1948 and then abolished the army, an act recalled on the front. The sloth
          on the back has since been made an official national symbol.
      - id: cr-2009-cotton-20000
        value: 20000
        numeral: '20'
        words: [VEINTE MIL COLONES]
        years: [2009, 2012]
        size: [153, 67]
        pick: '278'
        estimates: {UNC: 70}
        front:
          subject: Carmen Lyra
          text: [MARÍA ISABEL CARVAJAL, CARMEN LYRA]
          numerals: [[0.56, 0.62, 0.2, 0.33], [0.02, 0.04, 0.06, 0.46]]
          words_at: [[0.75, 0.68, 0.16, 0.16], [0.75, 0.82, 0.15, 0.07]]
          colors: [orange]
        back:
          subject: A hummingbird in the páramo
          text: [PÁRAMO]
          numerals: [[0.01, 0.66, 0.19, 0.32], [0.9, 0.14, 0.06, 0.44]]
          words_at: [[0.19, 0.71, 0.16, 0.16], [0.2, 0.85, 0.14, 0.07]]
          name_at: [[0.35, 0.85, 0.48, 0.1]]
        history: >-
          María Isabel Carvajal, who wrote as Carmen Lyra, retold folk tales that every Costa Rican child knows. Her
          note was the first of the series to be released, in the latter part of 2010.
      - id: cr-2009-cotton-50000
        value: 50000
        numeral: '50'
        words: [CINCUENTA MIL COLONES]
        years: [2009, 2009]
        size: [160, 67]
        pick: '279'
        rarity: scarce
        estimates: {UNC: 170}
        front:
          subject: Ricardo Jiménez
          text: [RICARDO JIMÉNEZ OREAMUNO]
          numerals: [[0.58, 0.63, 0.18, 0.34], [0.01, 0.01, 0.07, 0.48]]
          words_at: [[0.75, 0.69, 0.16, 0.16], [0.76, 0.84, 0.15, 0.07]]
          colors: [purple]
        back:
          subject: A morpho butterfly in the cloud forest
          text: [BOSQUE NUBOSO]
          numerals: [[0.01, 0.68, 0.18, 0.32], [0.91, 0.14, 0.06, 0.45]]
          words_at: [[0.18, 0.72, 0.15, 0.16], [0.18, 0.86, 0.14, 0.08]]
          name_at: [[0.33, 0.87, 0.46, 0.1]]
        history: >-
          The largest note that Costa Rica has issued was little used, since shops were reluctant to change it. It was
          not reissued in polymer, which leaves this as the only version.
