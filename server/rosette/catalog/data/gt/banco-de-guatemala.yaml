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
        front: {subject: Tecún Umán, text: [TECUN UMAN], name_at: [[0.18, 0.05, 0.54, 0.13]], colors: [brown]}
        back: {subject: Temple I at Tikal, text: [TIKAL]}
        serial:
          masks: ['@ ######## @', '@ ####### @']
          regions: [[0.18, 0.32, 0.24, 0.12], [0.54, 0.82, 0.28, 0.13]]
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
        front: {subject: José María Orellana, text: [ORELLANA], colors: [green]}
        back: {subject: The Banco de Guatemala building}
        features:
          - {id: clear-window}
        history: >-
          President José María Orellana created the quetzal in 1924 to replace a ruined peso. This was Guatemala's first
          polymer note. The bank's tower on the back is covered with giant reliefs inspired by Maya carving.
      - id: gt-1972-5
        value: 5
        words: [CINCO QUETZALES]
        pick: '122'
        estimates: {UNC: 2.5}
        front:
          subject: Justo Rufino Barrios
          text: [JUSTO RUFINO BARRIOS]
          name_at: [[0.18, 0.05, 0.54, 0.13]]
          colors: [purple]
        back: {subject: A classroom}
        serial:
          masks: ['@ ######## @', '@ ####### @']
          regions: [[0.18, 0.32, 0.24, 0.12], [0.54, 0.82, 0.28, 0.13]]
          copies: 2
        history: >-
          Justo Rufino Barrios, the Reformer, took schooling away from the church and made it free and compulsory, as
          the classroom recalls. He died in battle in 1885, trying to reunite Central America by force.
      - id: gt-1972-10
        value: 10
        words: [DIEZ QUETZALES]
        pick: '123'
        estimates: {UNC: 3.5}
        front: {subject: Miguel García Granados, text: [MIGUEL GARCIA GRANADOS], colors: [red]}
        back: {subject: The national assembly of 1872}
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
        front: {subject: Mariano Gálvez, text: [MARIANO GALVEZ], colors: [blue]}
        back: {subject: The signing of Central America's independence}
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
        front: {subject: Francisco Marroquín, text: [FRANCISCO MARROQUIN], colors: [brown]}
        back: {subject: The University of San Carlos in Antigua}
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
          text: [SEBASTIAN HURTADO, MARIANO VALVERDE, GERMAN ALCANTARA]
          colors: [teal]
        back: {subject: A marimba and a musical score}
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The highest note honors Sebastián Hurtado, Mariano Valverde and Germán Alcántara, masters of the marimba.
          Hurtado built the first chromatic model of what is now Guatemala's national instrument, shown on the back.
