id: gt-banco-de-guatemala
name: Banco de Guatemala
country: Guatemala
country_code: GT
region: Americas
years: [1946, null]
printed_names: [BANCO DE GUATEMALA, BANCO CENTRAL DE GUATEMALA]
languages: [es]
currencies:
  gtq: {code: GTQ, unit: Quetzal, plural: Quetzales, printed: [QUETZAL, QUETZALES]}
history: >-
  The quetzal, introduced in 1925, is named after the bird whose tail feathers the Maya treasured. It equaled the
  American dollar for six decades, and its notes give their value in Maya numerals too.
series:
  - id: gt-1948
    name: First Banco de Guatemala series
    years: [1948, 1972]
    calendar: gregorian
    printer: american-bank-note-waterlow-and-de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [BANCO DE GUATEMALA]}
    back: {text: [BANCO DE GUATEMALA]}
    serial: {masks: ['#######']}
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: guilloche}
    history: >-
      The Banco de Guatemala was created in 1946, during the decade of reform that followed the fall of the dictator
      Ubico. Its first notes show colonial buildings and Maya art, with a quetzal in flight. They were engraved in turn
      by three firms in New York and London, and equaled the United States dollar throughout their life.
    types:
      - id: gt-1948-0.5
        value: 0.5
        numeral: '0.50'
        label: ½ Quetzal
        words: [CINCUENTA CENTAVOS DE QUETZAL]
        pick: '51'
        estimates: {VF: 4, UNC: 20}
        front: {subject: The hermitage of the Cerro del Carmen, colors: [brown]}
        back: {subject: Men of Chichicastenango}
        history: >-
          The hilltop chapel on the front is older than the capital that grew up around it. The back shows K'iche' Maya
          men from the highland town famous for its twice-weekly market.
      - id: gt-1948-1
        value: 1
        words: [UN QUETZAL]
        pick: '52'
        estimates: {VF: 6, UNC: 30}
        front: {subject: The Palace of the Captains General in Antigua, colors: [green]}
        back: {subject: Lake Atitlán}
        history: >-
          Spain governed all of Central America from the arcaded palace in Antigua until an earthquake ruined the city
          in 1773. The lake on the back lies beneath three volcanoes in the western highlands.
      - id: gt-1948-5
        value: 5
        words: [CINCO QUETZALES]
        years: [1948, 1971]
        pick: '53'
        rarity: scarce
        estimates: {VF: 18, UNC: 90}
        front: {subject: A Maya vase from Uaxactún, colors: [purple]}
        back: {subject: A battle between Spaniards and Maya}
        history: >-
          The painted vase on the front was excavated in the Petén jungle, and the back shows the conquest of 1524.
          Worth five dollars in a poor country, the note was seldom saved.
  - id: gt-1972
    name: Quetzal series
    years: [1972, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [BANCO DE GUATEMALA, 'GUATEMALA, CENTRO AMERICA']}
    back: {text: [BANCO DE GUATEMALA]}
    serial: {masks: ['@ ######## @', '@ ####### @']}
    features:
      - {id: raised-print, side: front}
      - {id: microprint}
      - {id: see-through-register}
      - {id: uv-ink}
    history: >-
      A resplendent quetzal flies across every Guatemalan note, trailing its long green tail, and the value appears in a
      corner in the bars and dots of Maya arithmetic. The designs date from the early 1970s and have been reordered from
      many printers with gradual changes. The two lowest values have also been issued on polymer, and each printing
      carries its own date.
    types:
      - id: gt-1972-0.5
        value: 0.5
        numeral: '0.50'
        label: ½ Quetzal
        words: [CINCUENTA CENTAVOS DE QUETZAL]
        years: [1972, 1998]
        pick: '98'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Tecún Umán
          text: [TECUN UMAN, HEROE NACIONAL]
          numerals:
            - [0.36, 0.47, 0.22, 0.23]
            - [0.08, 0.06, 0.06, 0.15]
            - [0.9, 0.07, 0.07, 0.2]
            - [0.06, 0.72, 0.06, 0.21]
            - [0.92, 0.77, 0.06, 0.16]
          words_at: [[0.39, 0.35, 0.17, 0.08], [0.32, 0.41, 0.3, 0.08]]
          name_at: [[0.18, 0.07, 0.43, 0.1]]
          colors: [brown]
        back: {subject: Temple I at Tikal, text: [TIKAL]}
        serial:
          masks: ['@ ######## @', '@ ####### @']
          regions: [[0.19, 0.34, 0.17, 0.08], [0.62, 0.83, 0.2, 0.09]]
          copies: 2
        history: >-
          Tecún Umán, a K'iche' Maya commander, died fighting the Spanish in 1524, and legend says that a quetzal dipped
          its breast in his blood. The pyramid of Tikal makes this half quetzal a popular souvenir.
      - id: gt-1972-1
        value: 1
        words: [UN QUETZAL]
        years: [2006, 2012]
        printer: canadian-bank-note
        material: polymer
        pick: '109'
        estimates: {UNC: 1.5}
        front:
          subject: José María Orellana
          text: [GENERAL JOSE MARIA ORELLANA, AUTORIZACIÓN, GERENTE GENERAL]
          numerals:
            - [0.38, 0.36, 0.08, 0.34]
            - [0.01, 0.05, 0.05, 0.17]
            - [0.05, 0.73, 0.04, 0.14]
            - [0.93, 0.73, 0.04, 0.14]
          words_at: [[0.3, 0.48, 0.25, 0.09]]
          name_at: [[0.12, 0.07, 0.42, 0.09]]
          colors: [green]
        back:
          subject: The Banco de Guatemala building
          text: [PLACA DE LEYDEN, ARA DE TIKAL]
          numerals: [[0.91, 0.06, 0.04, 0.13], [0.05, 0.73, 0.03, 0.13], [0.87, 0.73, 0.04, 0.14]]
          words_at: [[0.63, 0.23, 0.18, 0.07]]
          name_at: [[0.18, 0.08, 0.53, 0.08]]
        serial:
          masks: ['@ ######## @', '@ ####### @']
          regions: [[0.2, 0.34, 0.17, 0.06], [0.66, 0.79, 0.18, 0.09]]
          copies: 2
        features:
          - {id: clear-window}
        history: >-
          President José María Orellana created the quetzal in 1924 to replace a ruined peso. This was Guatemala's first
          polymer note. The bank's tower on the back is covered with giant reliefs inspired by Maya carving.
      - id: gt-1972-1-paper
        value: 1
        words: [UN QUETZAL]
        years: [1972, 1998]
        pick: '99'
        estimates: {VF: 1, UNC: 4}
        front: {subject: José María Orellana, text: [ORELLANA], colors: [green]}
        back: {subject: The Banco de Guatemala building}
        history: >-
          President Orellana created the quetzal in 1924, at par with the dollar, where it stayed for sixty years. This
          paper note gave way to a coin and then returned in polymer.
      - id: gt-1972-1-centenary
        value: 1
        words: [UN QUETZAL]
        years: [2023, 2024]
        commemorative: true
        printer: giesecke-devrient
        material: cotton
        estimates: {UNC: 2}
        front:
          subject: José María Orellana
          text: [ORELLANA, 1924 2024, UN SIGLO ACOMPAÑANDO A UNA NACIÓN]
          numerals: [[0.41, 0.33, 0.07, 0.32], top-left, bottom-right]
          name_at: [[0.18, 0.03, 0.34, 0.08]]
          colors: [green]
        back:
          subject: The Banco de Guatemala building
          text: [CIEN AÑOS DE LA UNIDAD MONETARIA QUETZAL, UN SIGLO ACOMPAÑANDO A UNA NACIÓN]
          numerals: [bottom-left, top-right]
          name_at: [[0.5, 0.04, 0.42, 0.09]]
        history: >-
          The one-quetzal note was revived in 2024 for the hundredth birthday of the currency. It is named after the
          national bird, whose long green tail feathers were a form of wealth among the Maya.
      - id: gt-1972-5
        value: 5
        words: [CINCO QUETZALES]
        pick: '122'
        estimates: {UNC: 2.5}
        front:
          subject: Justo Rufino Barrios
          text: [JUSTO RUFINO BARRIOS, AUTORIZACION, GERENTE GENERAL, PRESIDENTE]
          numerals:
            - [0.01, 0.06, 0.08, 0.19]
            - [0.37, 0.6, 0.13, 0.26]
            - [0.06, 0.73, 0.06, 0.14]
            - [0.56, 0.56, 0.06, 0.15]
            - [0.8, 0.56, 0.06, 0.15]
          words_at: [[0.36, 0.47, 0.14, 0.08], [0.32, 0.54, 0.23, 0.09]]
          name_at: [[0.17, 0.08, 0.42, 0.1]]
          colors: [purple]
        back:
          subject: A classroom
          numerals: [[0.11, 0.49, 0.12, 0.26], [0.88, 0.09, 0.06, 0.16], [0.87, 0.78, 0.07, 0.17]]
          words_at: [[0.24, 0.88, 0.41, 0.09]]
          name_at: [[0.2, 0.13, 0.54, 0.08]]
        serial:
          masks: ['@ ######## @', '@ ####### @']
          regions: [[0.25, 0.37, 0.18, 0.08], [0.58, 0.81, 0.22, 0.09]]
          copies: 2
        history: >-
          Justo Rufino Barrios, the Reformer, took schooling away from the church and made it free and compulsory, as
          the classroom recalls. He died in battle in 1885, trying to reunite Central America by force.
      - id: gt-1972-10
        value: 10
        words: [DIEZ QUETZALES]
        pick: '123'
        estimates: {UNC: 3.5}
        front:
          subject: Miguel García Granados
          text: [MIGUEL GARCIA GRANADOS, AUTORIZACION, GERENTE GENERAL, PRESIDENTE]
          numerals:
            - [0.37, 0.37, 0.14, 0.26]
            - [0.04, 0.04, 0.09, 0.14]
            - [0.06, 0.81, 0.08, 0.13]
            - [0.85, 0.82, 0.08, 0.14]
          words_at: [[0.34, 0.64, 0.21, 0.07]]
          name_at: [[0.16, 0.06, 0.44, 0.08]]
          colors: [red]
        back:
          subject: The national assembly of 1872
          text: [SESION DE LA ASAMBLEA NACIONAL, LEGISLATIVA DE 1872]
          numerals: [[0.86, 0.13, 0.07, 0.12], [0.83, 0.75, 0.09, 0.21], [0.05, 0.81, 0.06, 0.11]]
          words_at: [[0.28, 0.85, 0.23, 0.07]]
          name_at: [[0.15, 0.1, 0.5, 0.1]]
        serial:
          masks: ['@ ######## @', '@ ####### @']
          regions: [[0.2, 0.28, 0.19, 0.06], [0.6, 0.79, 0.21, 0.1]]
          copies: 2
        features:
          - {id: watermark, check: Tecún Umán.}
          - {id: security-thread}
        history: >-
          Miguel García Granados led the liberal revolution of 1871 that opened the country to coffee planters and
          railways. The back shows a session of the legislature that met during his short presidency.
      - id: gt-1972-20
        value: 20
        words: [VEINTE QUETZALES]
        pick: '124'
        estimates: {UNC: 6}
        front:
          subject: Mariano Gálvez
          text: [DOCTOR MARIANO GALVEZ, PROCER DE LA INDEPENDENCIA]
          numerals:
            - [0.05, 0.08, 0.1, 0.15]
            - [0.36, 0.43, 0.18, 0.25]
            - [0.07, 0.79, 0.08, 0.11]
            - [0.84, 0.79, 0.09, 0.11]
          words_at: [[0.31, 0.66, 0.26, 0.09]]
          name_at: [[0.16, 0.09, 0.44, 0.1]]
          colors: [blue]
        back:
          subject: The signing of Central America's independence
          text: [FIRMA DEL ACTA DE LA INDEPENDENCIA DE CENTROAMERICA]
          numerals: [[0.86, 0.09, 0.08, 0.13], [0.84, 0.74, 0.1, 0.19], [0.04, 0.78, 0.05, 0.13]]
          words_at: [[0.3, 0.83, 0.27, 0.07]]
          name_at: [[0.2, 0.09, 0.49, 0.11]]
        serial:
          masks: ['@ ######## @', '@ ####### @']
          regions: [[0.29, 0.37, 0.18, 0.08], [0.62, 0.76, 0.2, 0.08]]
          copies: 2
        features:
          - {id: watermark, check: Tecún Umán.}
          - {id: security-thread}
        history: >-
          Mariano Gálvez, a foundling who rose to govern Guatemala in the 1830s, introduced trial by jury and civil
          marriage. On the back, delegates sign the act that separated Central America from Spain in 1821.
      - id: gt-1972-50
        value: 50
        words: [CINCUENTA QUETZALES]
        pick: '125'
        estimates: {UNC: 12}
        front: {subject: Carlos Zachrisson, text: [ZACHRISSON], colors: [orange]}
        back: {subject: A coffee harvest}
        features:
          - {id: watermark, check: Tecún Umán.}
          - {id: security-thread}
        history: >-
          Carlos Zachrisson was the finance minister who carried out the currency reform of the 1920s. The pickers on
          the back gather coffee, which was the country's main export for more than a hundred years.
      - id: gt-1972-100
        value: 100
        words: [CIEN QUETZALES]
        pick: '126'
        estimates: {UNC: 22}
        front:
          subject: Francisco Marroquín
          text: [FRANCISCO MARROQUIN, OBISPO Y LICENCIADO, AUTORIZACIÓN, GERENTE GENERAL, PRESIDENTE]
          numerals: [[0.34, 0.45, 0.21, 0.23], [0.04, 0.07, 0.1, 0.14], [0.86, 0.82, 0.09, 0.11]]
          words_at: [[0.33, 0.39, 0.24, 0.07]]
          name_at: [[0.17, 0.07, 0.43, 0.09]]
          colors: [brown]
        back:
          subject: The University of San Carlos in Antigua
          text: [UNIVERSIDAD DE SAN CARLOS DE BORROMEO]
          numerals: [[0.85, 0.1, 0.1, 0.13], [0.84, 0.75, 0.1, 0.19], [0.07, 0.71, 0.09, 0.12]]
          words_at: [[0.27, 0.85, 0.23, 0.07]]
          name_at: [[0.15, 0.1, 0.5, 0.11]]
        serial:
          masks: ['@ ######## @', '@ ####### @']
          regions: [[0.28, 0.27, 0.2, 0.07], [0.6, 0.83, 0.22, 0.08]]
          copies: 2
        features:
          - {id: watermark, check: Tecún Umán.}
          - {id: security-thread}
        history: >-
          Francisco Marroquín, Guatemala's first bishop, learned the K'iche' language and left money for a college. It
          grew into the University of San Carlos, whose arcaded courtyard in Antigua appears on the back.
      - id: gt-1972-200
        value: 200
        words: [DOSCIENTOS QUETZALES]
        years: [2009, null]
        pick: '120'
        estimates: {UNC: 42}
        front:
          subject: Three marimba composers
          text:
            - SEBASTIAN HURTADO
            - MARIANO VALVERDE
            - GERMAN ALCANTARA
            - REPÚBLICA DE GUATEMALA
            - AUTORIZACIÓN
            - GERENTE GENERAL
          numerals: [[0.01, 0.03, 0.16, 0.19], [0.42, 0.31, 0.16, 0.13]]
          words_at: [[0.43, 0.44, 0.15, 0.06], [0.43, 0.5, 0.15, 0.07]]
          name_at: [[0.42, 0.09, 0.37, 0.08]]
          colors: [blue, teal]
        back:
          subject: A marimba and a musical score
          text: [REPÚBLICA DE GUATEMALA, La Flor del Café, Noche de luna entre ruinas]
          numerals: [[0.02, 0.73, 0.16, 0.16]]
          words_at: [[0.03, 0.87, 0.14, 0.04], [0.03, 0.91, 0.14, 0.04]]
          name_at: [[0.23, 0.09, 0.35, 0.08]]
        serial:
          masks: ['@ ######## @', '@ ####### @']
          regions: [[0.22, 0.82, 0.17, 0.11], [0.95, 0.31, 0.03, 0.59]]
          copies: 2
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The highest note honors Sebastián Hurtado, Mariano Valverde and Germán Alcántara, masters of the marimba.
          Hurtado built the first chromatic model of what is now Guatemala's national instrument, shown on the back.
