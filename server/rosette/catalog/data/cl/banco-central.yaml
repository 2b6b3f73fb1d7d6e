id: cl-banco-central
name: Banco Central de Chile
country: Chile
country_code: CL
region: Americas
years: [1925, null]
printed_names: [BANCO CENTRAL DE CHILE]
languages: [es]
currencies:
  clp: {code: CLP, unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
  escudo: {unit: Escudo, plural: Escudos, printed: [ESCUDO, ESCUDOS, CENTESIMOS]}
  old-peso: {unit: Peso, plural: Pesos, printed: [PESOS, CONDORES]}
history: >-
  Chile's central bank was founded in 1925. Inflation led it to replace the peso with the escudo in 1960 and the escudo
  with a new peso in 1975, each time at a thousand to one.
series:
  - id: cl-escudo
    name: Escudo
    currency: escudo
    years: [1962, 1975]
    calendar: none
    tender: withdrawn
    printer: casa-de-moneda-chile
    material: paper
    size: [145, 70]
    rarity: common
    front:
      text: [BANCO CENTRAL DE CHILE, PRESIDENTE, GERENTE GENERAL, CASA DE MONEDA DE CHILE]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.14, 0.05, 0.72, 0.21]]
    back: {text: [BANCO CENTRAL DE CHILE]}
    serial: {masks: ['#######', '######'], regions: [[0.04, 0.22, 0.28, 0.38], [0.66, 0.06, 0.31, 0.54]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a portrait.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The escudo replaced a thousand pesos in 1960 and began at about one to the dollar. Its undated notes reproduce
      well-known paintings of Chilean history. Inflation was chronic, then exploded past 500 percent in 1973, the year
      in which Salvador Allende was overthrown. The military government replaced the currency in 1975, leaving plenty of
      unused notes for collectors.
    types:
      - id: cl-escudo-0.5
        value: 0.5
        numeral: ½
        label: ½ Escudo
        words: [MEDIO ESCUDO, CINCUENTA CENTESIMOS DE ESCUDO]
        pick: '134A'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Bernardo O'Higgins
          colors: [blue]
          numerals:
            - [0.02, 0.05, 0.05, 0.18]
            - [0.92, 0.05, 0.05, 0.18]
            - [0.02, 0.82, 0.09, 0.13]
            - [0.88, 0.82, 0.09, 0.13]
          name_at: [[0.21, 0.12, 0.55, 0.12]]
        back: {subject: The arrival of Diego de Almagro}
        serial: {masks: ['#######', '######'], regions: [[0.13, 0.31, 0.1, 0.07], [0.77, 0.31, 0.1, 0.07]], copies: 2}
        history: >-
          Bernardo O'Higgins, son of an Irish-born viceroy, led Chile to independence. The back shows the first Spanish
          expedition reaching the country in 1536 after a terrible crossing of the Andes. Half-unit notes are unusual.
      - id: cl-escudo-1
        value: 1
        words: [UN ESCUDO]
        pick: '136'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Arturo Prat
          colors: [brown, purple]
          numerals:
            - [0.04, 0.06, 0.04, 0.14]
            - [0.93, 0.06, 0.03, 0.14]
            - [0.04, 0.75, 0.04, 0.16]
            - [0.93, 0.75, 0.03, 0.16]
          name_at: [[0.19, 0.06, 0.61, 0.08]]
        back: {subject: The founding of Santiago}
        serial: {masks: ['#######', '######'], regions: [[0.13, 0.31, 0.12, 0.07], [0.74, 0.31, 0.12, 0.07]], copies: 2}
        history: >-
          Pedro de Valdivia founds Santiago at the foot of the Santa Lucía hill in 1541. The naval hero Arturo Prat, on
          the front, has appeared on Chilean money under three successive currencies.
      - id: cl-escudo-5
        value: 5
        words: [CINCO ESCUDOS]
        pick: '138'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Manuel Bulnes
          colors: [red, yellow]
          numerals:
            - [0.05, 0.13, 0.04, 0.12]
            - [0.9, 0.13, 0.04, 0.12]
            - [0.05, 0.76, 0.04, 0.12]
            - [0.9, 0.76, 0.04, 0.12]
          name_at: [[0.24, 0.13, 0.52, 0.08]]
        back: {subject: The battle of Rancagua}
        serial: {masks: ['#######', '######'], regions: [[0.16, 0.32, 0.11, 0.07], [0.72, 0.32, 0.12, 0.07]], copies: 2}
        history: >-
          General Manuel Bulnes, president in the 1840s, claimed the Strait of Magellan for Chile. The back shows
          O'Higgins cutting his way out of besieged Rancagua in 1814, a defeat remembered for its heroism.
      - id: cl-escudo-10
        value: 10
        words: [DIEZ ESCUDOS]
        pick: '143'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: José Manuel Balmaceda
          colors: [brown, gray]
          numerals: [[0.05, 0.1, 0.07, 0.12], [0.9, 0.1, 0.06, 0.12], [0.04, 0.71, 0.1, 0.18], [0.89, 0.76, 0.06, 0.12]]
          name_at: [[0.16, 0.11, 0.42, 0.08], [0.27, 0.2, 0.21, 0.08]]
        back: {subject: The embrace of Maipú}
        history: >-
          President Balmaceda lost a civil war against Congress in 1891 and shot himself. On the back San Martín greets
          the wounded O'Higgins on the field of Maipú, where Chile's independence was secured.
      - id: cl-escudo-50
        value: 50
        words: [CINCUENTA ESCUDOS]
        pick: '140'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Arturo Alessandri
          colors: [green]
          numerals: [[0.05, 0.1, 0.07, 0.12], [0.9, 0.1, 0.07, 0.12], [0.05, 0.76, 0.07, 0.14], [0.9, 0.76, 0.07, 0.14]]
          name_at: [[0.25, 0.16, 0.51, 0.12]]
        back: {subject: The central bank building}
        serial: {masks: ['#######', '######'], regions: [[0.17, 0.37, 0.13, 0.07], [0.7, 0.37, 0.13, 0.07]], copies: 2}
        history: >-
          Arturo Alessandri, the Lion of Tarapacá, gave Chile its constitution of 1925 and founded the central bank
          shown on the back. His son Jorge was president when this note was first issued.
      - id: cl-escudo-100
        value: 100
        words: [CIEN ESCUDOS]
        pick: '141'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Manuel Rengifo
          colors: [blue, gray]
          numerals:
            - [0.03, 0.1, 0.09, 0.13]
            - [0.86, 0.1, 0.09, 0.13]
            - [0.03, 0.77, 0.09, 0.14]
            - [0.86, 0.77, 0.09, 0.14]
          name_at: [[0.24, 0.16, 0.52, 0.12]]
        back: {subject: The liberating fleet}
        serial: {masks: ['#######', '######'], regions: [[0.1, 0.31, 0.13, 0.07], [0.77, 0.31, 0.13, 0.07]], copies: 2}
        history: >-
          Manuel Rengifo was the finance minister who balanced the young republic's budget in the 1830s. The sailing
          ships on the back are the first national squadron, which won control of the Pacific coast from Spain.
      - id: cl-escudo-1000
        value: 1000
        words: [MIL ESCUDOS]
        years: [1971, 1975]
        pick: '146'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: José Miguel Carrera
          colors: [purple]
          numerals: [[0.04, 0.08, 0.08, 0.11], [0.86, 0.06, 0.11, 0.11], [0.86, 0.7, 0.12, 0.18]]
          name_at: [[0.35, 0.07, 0.32, 0.08], [0.42, 0.15, 0.18, 0.08]]
        back: {subject: The Carrera family house}
        serial: {masks: ['#######', '######'], regions: [[0.19, 0.05, 0.12, 0.07], [0.71, 0.05, 0.11, 0.07]], copies: 2}
        history: >-
          José Miguel Carrera, a dashing hussar, headed Chile's first independent government and became the bitter rival
          of O'Higgins. His thousand dates from the years of queues and black markets around the coup of 1973.
      - id: cl-escudo-5000
        value: 5000
        words: [CINCO MIL ESCUDOS]
        years: [1973, 1975]
        pick: '147'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: José Miguel Carrera, colors: [green]}
        back: {subject: The Carrera family house}
        history: >-
          Inflation of several hundred percent a year called for this value, which borrowed the design of the thousand.
          It became five pesos in 1975, and the same design served for that note too.
      - id: cl-escudo-10000
        value: 10000
        words: [DIEZ MIL ESCUDOS]
        years: [1974, 1975]
        pick: '148'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Bernardo O'Higgins, colors: [brown, orange]}
        back: {subject: The battle of Rancagua}
        history: >-
          The highest escudo note had barely appeared when the currency was abolished. Its design was reused with little
          change for the ten-peso note of 1975, which was worth exactly the same amount.
      - id: cl-escudo-500
        value: 500
        words: [QUINIENTOS ESCUDOS]
        years: [1971, 1971]
        calendar: gregorian
        pick: '145'
        estimates: {VF: 2, UNC: 8}
        commemorative: true
        front: {subject: A copper miner, colors: [red, brown]}
        back: {subject: The Chuquicamata mine, text: [NACIONALIZACION DEL COBRE]}
        history: >-
          Allende's government issued this note to celebrate the nationalization of the copper mines in 1971. A helmeted
          worker takes the place of the usual statesman, which makes it the most sought-after design of the series.
  - id: cl-1975
    name: Peso series of 1975
    years: [1975, 2009]
    calendar: gregorian
    tender: current
    printer: casa-de-moneda-chile
    material: paper
    size: [145, 70]
    rarity: common
    front: {text: [BANCO CENTRAL DE CHILE, PRESIDENTE, GERENTE GENERAL, CASA DE MONEDA DE CHILE]}
    back: {text: [BANCO CENTRAL DE CHILE]}
    serial: {masks: ['@@ #######', '@ #######', '#######']}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait.
        side: front
        at: [0.13, 0.48]
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      The Pinochet government brought back the peso in 1975, after inflation of several hundred percent had ruined the
      escudo. The notes, engraved at the national mint, favor soldiers and founders of the state. They outlasted the
      dictatorship by twenty years, with higher values added as needed. Each shows its year of printing, and the
      earliest dates are much the hardest to find.
    types:
      - id: cl-1975-5
        value: 5
        words: [CINCO PESOS]
        years: [1975, 1976]
        tender: withdrawn
        pick: '149'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: José Miguel Carrera
          numerals: [[0.06, 0.09, 0.06, 0.13], [0.89, 0.11, 0.05, 0.11], [0.05, 0.7, 0.07, 0.15]]
          colors: [green, gray]
          name_at: [[0.32, 0.1, 0.32, 0.07], [0.39, 0.18, 0.18, 0.07]]
        back: {subject: The Carrera family house}
        serial:
          masks: ['@@ #######', '@ #######', '#######']
          copies: 2
          regions: [[0.04, 0.25, 0.12, 0.06], [0.8, 0.82, 0.12, 0.07]]
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.27, 0.48]
        history: >-
          José Miguel Carrera headed one of Chile's first independent governments and gave it a flag and a printing
          press. This note reuses the design of the five thousand escudos that it replaced at par.
      - id: cl-1975-10
        value: 10
        words: [DIEZ PESOS]
        years: [1975, 1976]
        tender: withdrawn
        pick: '150'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: Bernardo O'Higgins
          numerals: [[0.06, 0.06, 0.11, 0.11], [0.9, 0.1, 0.06, 0.13], [0.08, 0.82, 0.1, 0.11]]
          colors: [red, orange]
          name_at: [[0.29, 0.1, 0.4, 0.08]]
        back: {subject: The battle of Rancagua}
        serial:
          masks: ['@@ #######', '@ #######', '#######']
          copies: 2
          regions: [[0.05, 0.21, 0.11, 0.07], [0.84, 0.86, 0.12, 0.07]]
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.26, 0.48]
        history: >-
          The back shows O'Higgins breaking out of the siege of Rancagua in 1814, a defeat remembered for its courage.
          The note carries only two dates, because a coin of the same value quickly followed.
      - id: cl-1975-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [1975, 1981]
        tender: exchangeable
        pick: '151'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Arturo Prat, colors: [blue, teal]}
        back: {subject: The liberating fleet of 1820}
        history: >-
          Captain Arturo Prat, Chile's great naval hero, began on the fifty and was later promoted to the 10,000. The
          ships on the back are the squadron that O'Higgins sent north to help free Peru.
      - id: cl-1975-100
        value: 100
        words: [CIEN PESOS]
        years: [1976, 1984]
        tender: exchangeable
        pick: '152'
        estimates: {VF: 1.5, UNC: 7}
        front: {subject: Diego Portales, colors: [purple, red]}
        back: {subject: A meeting of notables in 1837}
        history: >-
          Diego Portales, a merchant who never became president, built Chile's strong central government in the 1830s
          and was shot by mutinous soldiers. The military regime of the 1970s claimed him as its model.
      - id: cl-1975-500
        value: 500
        words: [QUINIENTOS PESOS]
        years: [1977, 2000]
        pick: '153'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: Pedro de Valdivia
          numerals: [[0.84, 0.1, 0.12, 0.12], [0.04, 0.76, 0.11, 0.11]]
          name_at: [[0.23, 0.13, 0.36, 0.1]]
          colors: [purple, brown]
        back: {subject: The founding of Santiago}
        serial:
          masks: ['@@ #######', '@ #######', '#######']
          regions: [[0.04, 0.05, 0.17, 0.07], [0.82, 0.47, 0.14, 0.06]]
          copies: 2
        history: >-
          The conquistador Pedro de Valdivia founded Santiago in 1541, a scene shown on the back after Pedro Lira's
          painting. He was later captured and killed by the Mapuche. A coin replaced the note in 2000.
      - id: cl-1975-1000
        value: 1000
        words: [MIL PESOS]
        years: [1978, 2009]
        pick: '154'
        estimates: {VF: 2, UNC: 6}
        front:
          subject: Ignacio Carrera Pinto
          text: [IGNACIO CARRERA PINTO]
          numerals: [[0.84, 0.06, 0.13, 0.13], [0.07, 0.71, 0.14, 0.14]]
          name_at: [[0.28, 0.06, 0.31, 0.09], [0.39, 0.16, 0.1, 0.08]]
          colors: [green]
        back: {subject: The monument to the heroes of La Concepción}
        serial:
          masks: ['@@ #######', '@ #######', '#######']
          regions: [[0.06, 0.07, 0.16, 0.07], [0.82, 0.49, 0.14, 0.07]]
          copies: 2
        history: >-
          Captain Ignacio Carrera Pinto died with all his seventy-six men at La Concepción in Peru in 1882, refusing to
          surrender. Chileans call a thousand pesos a luca, and this was the everyday luca for thirty years.
      - id: cl-1975-2000
        value: 2000
        words: [DOS MIL PESOS]
        years: [2004, 2008]
        printer: note-printing-australia
        material: polymer
        pick: '160'
        estimates: {VF: 3, UNC: 9}
        front:
          subject: Manuel Rodríguez
          text: [MANUEL RODRIGUEZ]
          numerals: [[0.85, 0.06, 0.14, 0.13], [0.04, 0.79, 0.22, 0.15]]
          name_at: [[0.07, 0.03, 0.53, 0.1]]
          colors: [purple]
        back: {subject: 'The church of Los Dominicos, Santiago'}
        serial:
          masks: ['@@ #######', '@ #######', '#######']
          regions: [[0.05, 0.18, 0.16, 0.08], [0.82, 0.51, 0.14, 0.07]]
          copies: 2
        features:
          - {id: clear-window}
          - {id: shadow-image, check: Hold the note up to a light. A faint image of the portrait appears.}
        history: >-
          Manuel Rodríguez was a guerrilla and master of disguise in the war of independence, said to have hidden at the
          church on the back. This was Chile's first polymer note, following a paper version of 1997.
      - id: cl-1975-2000-paper
        value: 2000
        words: [DOS MIL PESOS]
        years: [1997, 2003]
        pick: '158'
        estimates: {VF: 4, UNC: 12}
        front:
          subject: Manuel Rodríguez
          text: [MANUEL RODRIGUEZ]
          numerals: [[0.85, 0.06, 0.14, 0.13], [0.04, 0.79, 0.22, 0.15]]
          name_at: [[0.07, 0.03, 0.53, 0.1]]
          colors: [purple]
        back: {subject: 'The church of Los Dominicos, Santiago'}
        serial:
          masks: ['@@ #######', '@ #######', '#######']
          regions: [[0.05, 0.18, 0.16, 0.08], [0.82, 0.51, 0.14, 0.07]]
          copies: 2
        features:
          - {id: security-thread, side: front, at: [0.53, 0.5]}
        history: >-
          Manuel Rodríguez was the guerrilla leader whose disguises and raids harassed the Spanish before the Army of
          the Andes arrived. This paper version lasted only six years before a polymer note of the same design replaced
          it.
      - id: cl-1975-5000
        value: 5000
        words: [CINCO MIL PESOS]
        years: [1981, 2008]
        pick: '155'
        estimates: {VF: 7, UNC: 18}
        front:
          subject: Gabriela Mistral
          text: [GABRIELA MISTRAL]
          numerals: [[0.29, 0.13, 0.28, 0.16], [0.83, 0.79, 0.1, 0.09]]
          name_at: [[0.02, 0.03, 0.05, 0.91]]
          colors: [red, pink]
        back: {subject: Allegorical figures from the Nobel medal}
        history: >-
          Gabriela Mistral, a country schoolteacher, became the first Latin American to win the Nobel Prize in
          Literature, in 1945. The back borrows the muse and poet from her medal, and the note is nicknamed a gabriela.
      - id: cl-1975-10000
        value: 10000
        words: [DIEZ MIL PESOS]
        years: [1989, 2008]
        pick: '157'
        estimates: {VF: 13, UNC: 30}
        front: {subject: Arturo Prat, text: [ARTURO PRAT], colors: [blue]}
        back: {subject: The hacienda where Prat was born}
        features:
          - {id: security-thread}
        history: >-
          Arturo Prat died at Iquique in 1879, leaping from his wooden corvette onto the deck of a Peruvian ironclad.
          The back shows his birthplace, the hacienda of San Agustín de Puñual near Ninhue.
      - id: cl-1975-20000
        value: 20000
        words: [VEINTE MIL PESOS]
        years: [1998, 2008]
        pick: '159'
        estimates: {UNC: 55}
        front: {subject: Andrés Bello, text: [ANDRES BELLO], colors: [green, brown]}
        back: {subject: The University of Chile, text: [UNIVERSIDAD DE CHILE]}
        history: >-
          Andrés Bello, born in Caracas, drafted Chile's civil code and was the first rector of the university shown on
          the back. His was the last and highest value added to this series.
  - id: cl-2009
    name: Bicentennial series
    years: [2009, null]
    calendar: gregorian
    tender: current
    material: cotton
    rarity: common
    front: {text: [BANCO CENTRAL DE CHILE, PRESIDENTE, GERENTE GENERAL], name_at: [[0.13, 0.84, 0.6, 0.12]]}
    back: {text: [BANCO CENTRAL DE CHILE]}
    serial: {masks: ['@@ ########'], side: back}
    features:
      - {id: raised-print, side: front, at: [0.62, 0.48]}
      - {id: see-through-register}
      - {id: microprint}
      - {id: tactile-marks, side: front, at: [0.05, 0.86]}
    history: >-
      Issued from 2009 to 2011 for the two hundredth anniversary of self-government, this family gave the familiar
      heroes fresh portraits and put national parks on the backs. Each front carries the antú, the Mapuche symbol of the
      sun, and a cross-section of the copihue, the national flower. The three lower values are polymer and the two
      higher are cotton paper.
    types:
      - id: cl-2009-1000
        value: 1000
        words: [MIL PESOS]
        years: [2010, null]
        printer: note-printing-australia
        material: polymer
        size: [120, 70]
        pick: '161'
        estimates: {UNC: 2.5}
        front:
          subject: Ignacio Carrera Pinto
          text: [IGNACIO CARRERA PINTO]
          numerals: [[0.08, 0.04, 0.27, 0.17], [0.74, 0.81, 0.23, 0.14]]
          colors: [green]
          name_at: [[0.16, 0.87, 0.56, 0.08]]
        back: {subject: Guanacos at Torres del Paine, text: [TORRES DEL PAINE]}
        features:
          - id: clear-window
            check: Look through the window, which holds the portrait. Its edge has no seam.
            side: front
            at: [0.89, 0.5]
        history: >-
          Carrera Pinto lost his military cap in the new portrait. The back shows guanacos beneath the granite towers of
          Paine in Patagonia, and trekkers like to photograph the note against the real view.
      - id: cl-2009-2000
        value: 2000
        words: [DOS MIL PESOS]
        printer: note-printing-australia
        material: polymer
        size: [127, 70]
        pick: '162'
        estimates: {UNC: 4.5}
        front:
          subject: Manuel Rodríguez
          text: [MANUEL RODRÍGUEZ]
          numerals: [[0.06, 0.05, 0.28, 0.17], [0.73, 0.81, 0.24, 0.15]]
          colors: [purple]
          name_at: [[0.15, 0.87, 0.55, 0.08]]
        back: {subject: The Nalcas reserve and a slender-billed parakeet, text: [RESERVA NACIONAL NALCAS]}
        features:
          - id: clear-window
            check: Look through the window, which holds the portrait. Its edge has no seam.
            side: front
            at: [0.89, 0.5]
        history: >-
          The guerrilla Manuel Rodríguez is paired with the volcanic country of the Nalcas reserve, where monkey puzzle
          trees grow. The bird is the choroy, a parakeet that is found only in southern Chile.
      - id: cl-2009-5000
        value: 5000
        words: [CINCO MIL PESOS]
        printer: note-printing-australia
        material: polymer
        size: [134, 70]
        pick: '163'
        estimates: {UNC: 9}
        front:
          subject: Gabriela Mistral
          text: [GABRIELA MISTRAL]
          numerals: [[0.05, 0.03, 0.28, 0.21], [0.73, 0.78, 0.25, 0.19]]
          colors: [red, pink]
        back: {subject: Chilean palms and an owl at La Campana, text: [LA CAMPANA]}
        features:
          - id: clear-window
            check: Look through the window, which holds the portrait. Its edge has no seam.
            side: front
            at: [0.89, 0.5]
        history: >-
          Mistral's note launched the series in 2009, and her softer new likeness caused some debate. La Campana, which
          Charles Darwin climbed in 1834, protects one of the last forests of the Chilean wine palm.
      - id: cl-2009-10000
        value: 10000
        words: [DIEZ MIL PESOS]
        printer: crane
        size: [141, 70]
        pick: '164'
        estimates: {UNC: 17}
        front:
          subject: Arturo Prat
          text: [ARTURO PRAT]
          numerals: [[0.06, 0.04, 0.29, 0.17], [0.71, 0.81, 0.26, 0.15]]
          colors: [blue]
          name_at: [[0.14, 0.87, 0.56, 0.08]]
        back: {subject: A condor over Alberto de Agostini park, text: [ALBERTO DE AGOSTINI]}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait of Prat.
            side: front
            at: [0.88, 0.5]
          - {id: motion-thread, side: front, at: [0.15, 0.5]}
        history: >-
          Prat was a lawyer as well as a naval officer, and nearly every Chilean town has a street named after him. The
          condor soars over the glaciers and fjords of Tierra del Fuego.
      - id: cl-2009-20000
        value: 20000
        words: [VEINTE MIL PESOS]
        printer: crane
        size: [148, 70]
        pick: '165'
        estimates: {UNC: 32}
        front:
          subject: Andrés Bello
          text: [ANDRÉS BELLO]
          numerals: [[0.05, 0.03, 0.35, 0.21], [0.67, 0.78, 0.31, 0.19]]
          colors: [orange]
        back: {subject: Flamingos on the Surire salt flat, text: [SALAR DE SURIRE]}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait of Bello.
            side: front
            at: [0.88, 0.5]
          - {id: motion-thread, side: front, at: [0.15, 0.5]}
        history: >-
          Born in Caracas, Andrés Bello founded the University of Chile and wrote the country's civil code. Three
          species of flamingo feed at Surire, a salt lake more than four thousand meters up in the far north.
  - id: cl-1947
    name: Pesos and condores
    currency: old-peso
    years: [1947, 1961]
    calendar: none
    tender: withdrawn
    printer: casa-de-moneda-chile
    material: paper
    size: [145, 70]
    rarity: common
    front:
      text: [BANCO CENTRAL DE CHILE, CONVERTIBLES EN ORO CONFORME A LA LEY, PRESIDENTE, GERENTE GENERAL]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.2, 0.06, 0.6, 0.3]]
    back: {subject: The bank's seal, text: [BANCO CENTRAL DE CHILE]}
    serial: {masks: ['######'], regions: [left, right], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.25, 0.5]}
      - {id: guilloche}
    history: >-
      These notes give their value twice, in pesos and in condores of ten pesos each, and still promise gold long after
      Chile had stopped paying it. Inflation ran high through the 1950s. When the escudo arrived in 1960, at a thousand
      pesos, remaining stocks were overprinted on the back with their value in centésimos.
    types:
      - id: cl-1947-5
        value: 5
        words: [CINCO PESOS]
        pick: '119'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Bernardo O'Higgins
          text: [MEDIO CONDOR]
          colors: [blue]
          numerals:
            - [0.05, 0.08, 0.05, 0.11]
            - [0.9, 0.08, 0.06, 0.11]
            - [0.05, 0.81, 0.05, 0.11]
            - [0.9, 0.81, 0.06, 0.11]
          name_at: [[0.25, 0.08, 0.51, 0.09]]
        serial: {masks: ['######'], regions: [[0.05, 0.56, 0.1, 0.06], [0.87, 0.56, 0.1, 0.06]], copies: 2}
        history: >-
          Bernardo O'Higgins, son of an Irish-born viceroy of Peru, led Chile to independence and governed it until
          1823. His blue half condor bought almost nothing by the end, and unused bundles survive in quantity.
      - id: cl-1947-10
        value: 10
        words: [DIEZ PESOS]
        pick: '120'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Manuel Bulnes
          text: [UN CONDOR]
          colors: [brown, red]
          numerals:
            - [0.05, 0.08, 0.07, 0.17]
            - [0.87, 0.08, 0.08, 0.17]
            - [0.05, 0.76, 0.07, 0.17]
            - [0.87, 0.76, 0.08, 0.17]
          name_at: [[0.15, 0.09, 0.7, 0.12]]
        serial: {masks: ['######'], regions: [[0.04, 0.54, 0.1, 0.07], [0.87, 0.54, 0.1, 0.07]], copies: 2}
        history: >-
          General Manuel Bulnes won the battle of Yungay in 1839 and then served ten years as president, during which
          the University of Chile was founded. His note equals exactly one condor.
      - id: cl-1947-50
        value: 50
        words: [CINCUENTA PESOS]
        pick: '121'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Aníbal Pinto
          text: [CINCO CONDORES]
          numerals: [[0.43, 0.44, 0.13, 0.21], [0.03, 0.11, 0.07, 0.14], [0.9, 0.11, 0.07, 0.14]]
          colors: [green]
          name_at: [[0.3, 0.18, 0.39, 0.08], [0.39, 0.28, 0.22, 0.08]]
        serial: {masks: ['######'], regions: [[0.08, 0.48, 0.1, 0.07], [0.84, 0.48, 0.1, 0.07]], copies: 2}
        history: >-
          Aníbal Pinto was president when the War of the Pacific began in 1879. His green fifty is often found with a
          red overprint on the back that revalued it as five centésimos.
      - id: cl-1947-100
        value: 100
        words: [CIEN PESOS]
        pick: '122'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Arturo Prat
          text: [DIEZ CONDORES]
          numerals:
            - [0.41, 0.41, 0.16, 0.21]
            - [0.04, 0.1, 0.07, 0.15]
            - [0.88, 0.1, 0.07, 0.15]
            - [0.04, 0.77, 0.07, 0.13]
            - [0.88, 0.77, 0.07, 0.13]
          colors: [red]
          name_at: [[0.3, 0.16, 0.39, 0.09], [0.39, 0.26, 0.21, 0.08]]
        serial: {masks: ['######'], regions: [[0.09, 0.48, 0.09, 0.07], [0.82, 0.49, 0.1, 0.07]], copies: 2}
        history: >-
          Captain Arturo Prat died boarding the Peruvian ironclad Huáscar at Iquique in 1879. He has appeared on Chilean
          notes in three successive currencies, and this bright red hundred is among the cheapest of them.
