id: hn-banco-central
name: Banco Central de Honduras
country: Honduras
country_code: HN
region: Americas
years: [1950, null]
printed_names: [BANCO CENTRAL DE HONDURAS]
languages: [es]
currencies:
  hnl: {code: HNL, unit: Lempira, plural: Lempiras, printed: [LEMPIRA, LEMPIRAS]}
history: >-
  The lempira, named after a Lenca leader who resisted the Spanish, was introduced in 1931 and held at two to the dollar
  until 1990. The central bank has issued it since 1950.
series:
  - id: hn-1974
    name: Lempira series
    years: [1974, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [BANCO CENTRAL DE HONDURAS, PRESIDENTE, GERENTE, 'REPUBLICA DE HONDURAS, C.A.']}
    back: {text: [BANCO CENTRAL DE HONDURAS]}
    serial: {masks: ['@@ #######', '@ #######']}
    features:
      - {id: raised-print, side: front}
      - {id: microprint}
      - {id: see-through-register}
    history: >-
      Honduran notes have kept the same portraits and colors since the 1970s, and the same size as the American dollar.
      Honduras still uses paper for values worth only a few cents, so the low notes are printed in great numbers by a
      changing list of foreign firms. Each has a full date, and recent printings add raised marks for blind users.
    types:
      - id: hn-1974-1
        value: 1
        words: [UN LEMPIRA]
        pick: '96'
        estimates: {UNC: 1.2}
        front:
          subject: The Lenca leader Lempira
          text: [LEMPIRA]
          numerals:
            - [0.01, 0.02, 0.06, 0.26]
            - [0.92, 0.02, 0.06, 0.26]
            - [0.01, 0.72, 0.06, 0.26]
            - [0.92, 0.72, 0.06, 0.26]
            - [0.43, 0.23, 0.08, 0.35]
          words_at: [[0.32, 0.6, 0.29, 0.11]]
          name_at: [[0.22, 0.07, 0.48, 0.08]]
          colors: [red]
        back:
          subject: The ball court and a stela at Copán
          text: [RUINAS DE COPAN, JUEGO DE PELOTA Y ESCALINATA]
          numerals:
            - [0.02, 0.06, 0.06, 0.18]
            - [0.89, 0.07, 0.07, 0.26]
            - [0.05, 0.71, 0.06, 0.18]
            - [0.9, 0.76, 0.06, 0.18]
          words_at: [[0.6, 0.85, 0.23, 0.08]]
          name_at: [[0.17, 0.05, 0.58, 0.1]]
        serial:
          masks: ['@@ #######', '@ #######']
          regions: [[0.27, 0.15, 0.19, 0.1], [0.74, 0.85, 0.19, 0.08]]
          copies: 2
        history: >-
          Lempira held a mountain fortress against the Spanish until he was killed in 1537. The back shows the Maya city
          of Copán, known for its carved stelae and its stairway of more than two thousand glyphs.
      - id: hn-1974-2
        value: 2
        words: [DOS LEMPIRAS]
        years: [1976, null]
        pick: '97'
        estimates: {UNC: 1.2}
        front:
          subject: Marco Aurelio Soto
          text: [MARCO AURELIO SOTO, REFORMADOR DE LA REPUBLICA]
          numerals:
            - [0.02, 0.05, 0.07, 0.14]
            - [0.92, 0.05, 0.06, 0.14]
            - [0.01, 0.79, 0.06, 0.15]
            - [0.93, 0.8, 0.06, 0.15]
            - [0.45, 0.41, 0.09, 0.23]
          words_at: [[0.37, 0.66, 0.26, 0.09]]
          name_at: [[0.22, 0.09, 0.58, 0.09]]
          colors: [purple]
        back:
          subject: The island and port of Amapala
          text: [AMAPALA, ISLA DEL TIGRE]
          numerals:
            - [0.03, 0.08, 0.08, 0.17]
            - [0.88, 0.09, 0.08, 0.17]
            - [0.02, 0.78, 0.08, 0.16]
            - [0.89, 0.78, 0.08, 0.16]
            - [0.15, 0.26, 0.21, 0.48]
          words_at: [[0.11, 0.77, 0.29, 0.12]]
          name_at: [[0.22, 0.08, 0.57, 0.09]]
        serial:
          masks: ['@@ #######', '@ #######']
          regions: [[0.22, 0.22, 0.19, 0.1], [0.74, 0.83, 0.18, 0.08]]
          copies: 2
        history: >-
          Marco Aurelio Soto began his reforming presidency in 1876 at Amapala, the Pacific port on the volcanic island
          shown on the back. This note was first issued for the centenary of that event.
      - id: hn-1974-5
        value: 5
        words: [CINCO LEMPIRAS]
        pick: '98'
        estimates: {UNC: 1.5}
        front:
          subject: Francisco Morazán
          text: [MORAZAN, SECRETARIO DE FINANZAS]
          numerals:
            - [0.43, 0.29, 0.1, 0.27]
            - [0.01, 0.04, 0.07, 0.23]
            - [0.92, 0.04, 0.06, 0.23]
            - [0.01, 0.72, 0.07, 0.23]
            - [0.92, 0.72, 0.06, 0.23]
          words_at: [[0.41, 0.56, 0.14, 0.06], [0.36, 0.62, 0.23, 0.06]]
          name_at: [[0.21, 0.08, 0.49, 0.06]]
          colors: [gray, brown]
        back:
          subject: The battle of La Trinidad
          text: [BATALLA DE LA TRINIDAD, NOVIEMBRE 11 DE 1827]
          numerals: [[0.86, 0.07, 0.12, 0.3], [0.04, 0.1, 0.06, 0.17], [0.9, 0.73, 0.07, 0.19]]
          words_at: [[0.59, 0.83, 0.28, 0.07]]
          name_at: [[0.19, 0.08, 0.56, 0.07]]
        serial:
          masks: ['@@ #######', '@ #######']
          regions: [[0.25, 0.15, 0.18, 0.1], [0.73, 0.86, 0.18, 0.06]]
          copies: 2
        history: >-
          Francisco Morazán was president of the Federal Republic of Central America and was shot in 1842 while trying
          to restore it. His rise began with the victory at La Trinidad in 1827, shown on the back.
      - id: hn-1974-10
        value: 10
        words: [DIEZ LEMPIRAS]
        pick: '99'
        estimates: {UNC: 2}
        front:
          subject: José Trinidad Cabañas
          text: [CABAÑAS, SECRETARIO DE FINANZAS]
          numerals:
            - [0.42, 0.32, 0.12, 0.24]
            - [0.01, 0.04, 0.1, 0.22]
            - [0.89, 0.04, 0.1, 0.21]
            - [0.02, 0.72, 0.12, 0.26]
            - [0.89, 0.76, 0.1, 0.21]
          words_at: [[0.43, 0.59, 0.1, 0.07], [0.37, 0.66, 0.21, 0.06]]
          name_at: [[0.22, 0.09, 0.49, 0.07]]
          colors: [brown, pink]
        back:
          subject: The national university campus
          text: [CIUDAD UNIVERSITARIA]
          numerals: [[0.84, 0.08, 0.13, 0.24], [0.04, 0.13, 0.08, 0.12], [0.86, 0.8, 0.08, 0.13]]
          words_at: [[0.53, 0.86, 0.33, 0.06]]
          name_at: [[0.19, 0.08, 0.56, 0.08]]
        serial:
          masks: ['@@ #######', '@ #######']
          regions: [[0.24, 0.18, 0.18, 0.1], [0.69, 0.9, 0.18, 0.07]]
          copies: 2
        history: >-
          General Cabañas, a follower of Morazán who became president in the 1850s, is remembered as the knight without
          fear or blemish. The back shows the campus of the national university in Tegucigalpa.
      - id: hn-1974-20
        value: 20
        words: [VEINTE LEMPIRAS]
        pick: '100'
        estimates: {UNC: 3}
        front:
          subject: Dionisio de Herrera
          text: [DIONISIO DE HERRERA, SECRETARIO DE FINANZAS]
          numerals:
            - [0.41, 0.41, 0.13, 0.23]
            - [0.01, 0.05, 0.11, 0.21]
            - [0.87, 0.04, 0.11, 0.21]
            - [0.01, 0.77, 0.11, 0.21]
            - [0.87, 0.76, 0.11, 0.21]
          words_at: [[0.34, 0.65, 0.28, 0.07]]
          name_at: [[0.18, 0.09, 0.5, 0.06]]
          colors: [green]
        back:
          subject: The old presidential palace
          text: [CASA PRESIDENCIAL 1922-1992]
          numerals: [[0.02, 0.04, 0.13, 0.21], [0.85, 0.04, 0.14, 0.23], [0.85, 0.72, 0.13, 0.21]]
          words_at: [[0.59, 0.84, 0.25, 0.06]]
          name_at: [[0.2, 0.05, 0.57, 0.07]]
        serial:
          masks: ['@@ #######', '@ #######']
          regions: [[0.21, 0.15, 0.18, 0.11], [0.67, 0.89, 0.17, 0.07]]
          copies: 2
        features:
          - {id: watermark}
        history: >-
          Dionisio de Herrera became the first head of state of Honduras in 1824 and later governed Nicaragua too. The
          turreted palace on the back housed the country's presidents for about seventy years.
      - id: hn-1974-50
        value: 50
        words: [CINCUENTA LEMPIRAS]
        pick: '101'
        estimates: {UNC: 5}
        front:
          subject: Juan Manuel Gálvez
          text: [JUAN MANUEL GALVEZ]
          numerals:
            - [0.02, 0.74, 0.12, 0.2]
            - [0.07, 0.09, 0.08, 0.13]
            - [0.9, 0.8, 0.07, 0.13]
            - [0.91, 0.05, 0.06, 0.11]
          words_at: [[0.28, 0.82, 0.39, 0.09]]
          name_at: [[0.16, 0.14, 0.45, 0.09]]
          colors: [teal, blue]
        back:
          subject: The central bank building
          text: [EDIFICIO PRINCIPAL DEL BANCO CENTRAL DE HONDURAS]
          numerals: [[0.68, 0.71, 0.12, 0.24], [0.05, 0.16, 0.08, 0.15], [0.84, 0.09, 0.07, 0.15]]
          words_at: [[0.07, 0.84, 0.39, 0.08], [0.46, 0.12, 0.37, 0.08]]
          name_at: [[0.04, 0.17, 0.02, 0.75]]
        serial:
          masks: ['@@ #######', '@ #######']
          regions: [[0.79, 0.71, 0.18, 0.09], [0.02, 0.17, 0.05, 0.57]]
          copies: 2
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          President Juan Manuel Gálvez founded the central bank in 1950. Until then American money had dominated the
          banana coast, and two commercial banks had issued the only notes in lempiras that most people saw.
      - id: hn-1974-100
        value: 100
        words: [CIEN LEMPIRAS]
        pick: '102'
        estimates: {UNC: 8}
        front:
          subject: José Cecilio del Valle
          text: [JOSE CECILIO DEL VALLE]
          numerals:
            - [0.02, 0.75, 0.17, 0.22]
            - [0.06, 0.14, 0.11, 0.15]
            - [0.89, 0.05, 0.08, 0.1]
            - [0.87, 0.81, 0.1, 0.15]
          words_at: [[0.24, 0.76, 0.38, 0.18]]
          name_at: [[0.19, 0.15, 0.34, 0.06]]
          colors: [orange, yellow]
        back:
          subject: Valle's birthplace in Choluteca
          text: [CASA DONDE NACIO EL SABIO VALLE]
          numerals: [[0.68, 0.7, 0.17, 0.24], [0.07, 0.14, 0.11, 0.15], [0.84, 0.04, 0.1, 0.16]]
          words_at: [[0.09, 0.7, 0.38, 0.19], [0.55, 0.08, 0.29, 0.08]]
          name_at: [[0.03, 0.12, 0.02, 0.8]]
        serial:
          masks: ['@@ #######', '@ #######']
          regions: [[0.8, 0.73, 0.18, 0.07], [0.02, 0.17, 0.03, 0.58]]
          copies: 2
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          José Cecilio del Valle, called the Wise, drafted Central America's declaration of independence in 1821. He was
          elected president of the federation in 1834 but died before he could take office.
      - id: hn-1974-200
        value: 200
        words: [DOSCIENTOS LEMPIRAS]
        years: [2019, null]
        estimates: {UNC: 17}
        front: {subject: Scarlet macaws, text: [BICENTENARIO], colors: [teal, blue]}
        back: {subject: The Río Plátano Biosphere Reserve}
        history: >-
          This value was introduced in 2021 for two hundred years of independence. It shows the scarlet macaw, the
          national bird, and the largest stretch of rainforest that remains in the country.
      - id: hn-1974-500
        value: 500
        words: [QUINIENTOS LEMPIRAS]
        years: [1995, null]
        pick: '103'
        estimates: {UNC: 30}
        front:
          subject: Ramón Rosa
          text: [RAMON ROSA]
          numerals:
            - [0.02, 0.75, 0.18, 0.22]
            - [0.07, 0.11, 0.11, 0.15]
            - [0.89, 0.05, 0.09, 0.12]
            - [0.87, 0.8, 0.12, 0.16]
          words_at: [[0.32, 0.83, 0.37, 0.08]]
          name_at: [[0.23, 0.17, 0.34, 0.06]]
          colors: [purple, pink]
        back:
          subject: The Rosario mine at San Juancito
          text: [MINA DEL ROSARIO DE SAN JUANCITO]
          numerals: [[0.67, 0.71, 0.18, 0.23], [0.07, 0.18, 0.11, 0.14], [0.83, 0.07, 0.11, 0.16]]
          words_at: [[0.09, 0.85, 0.37, 0.07], [0.42, 0.11, 0.42, 0.08]]
          name_at: [[0.03, 0.14, 0.03, 0.78]]
        serial:
          masks: ['@@ #######', '@ #######']
          regions: [[0.82, 0.72, 0.16, 0.07], [0.03, 0.2, 0.03, 0.53]]
          copies: 2
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          Ramón Rosa was the minister behind the liberal reforms of the 1870s. The American-owned silver mine on the
          back was once so important that it had electricity before the capital did.
