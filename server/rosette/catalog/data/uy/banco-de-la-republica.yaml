id: uy-banco-de-la-republica
name: Banco de la República Oriental del Uruguay
country: Uruguay
country_code: UY
region: Americas
years: [1896, 1967]
printed_names: [BANCO DE LA REPUBLICA ORIENTAL DEL URUGUAY, DEPARTAMENTO DE EMISION]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS, CENTESIMOS]}
history: >-
  Uruguay's state bank issued the peso for seventy years before a central bank was created. Most surviving notes
  cite the law of 2 January 1939, although they were printed well into the 1960s.
series:
  - id: uy-1939
    name: Law of 1939
    years: [1939, 1966]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: José Artigas and the coat of arms
      text:
        - EL DEPARTAMENTO DE EMISION DEL BANCO DE LA
        - REPUBLICA ORIENTAL DEL URUGUAY
        - PAGARA AL PORTADOR Y A LA VISTA
        - MONTEVIDEO
        - LEY DE 2 DE ENERO DE 1939
        - MONEDA NACIONAL
        - Gerente General
        - Secretario General
    serial: {masks: ['########', '#######']}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Every note of this series cites the law of 2 January 1939, although printing went on for more than a quarter of a
      century. Series letters and signatures tell the early notes from the late ones. They served through Uruguay's
      prosperous years as an exporter of beef and wool, and into the inflation that led to the founding of a central
      bank in 1967.
    types:
      - id: uy-1939-1
        value: 1
        words: [UN PESO]
        pick: '35'
        estimates: {VF: 1.5, UNC: 7}
        front:
          numerals: [[0.89, 0.07, 0.06, 0.2], [0.05, 0.78, 0.06, 0.13], [0.89, 0.78, 0.06, 0.13]]
          words_at: [[0.67, 0.39, 0.2, 0.11]]
          name_at: [[0.28, 0.03, 0.45, 0.07], [0.21, 0.08, 0.6, 0.11]]
          colors: [brown, orange]
        serial: {masks: ['########', '#######'], regions: [[0.64, 0.3, 0.22, 0.1], [0.14, 0.8, 0.22, 0.1]], copies: 2}
        history: >-
          José Artigas, who led the eastern provinces against Spain and then against Buenos Aires, faces out from the
          center. The brown peso was printed in great numbers and is easy to find.
      - id: uy-1939-10
        value: 10
        words: [DIEZ PESOS]
        pick: '37'
        estimates: {VF: 2, UNC: 9}
        front:
          numerals: [[0.85, 0.13, 0.11, 0.18], [0.06, 0.75, 0.08, 0.15], [0.88, 0.75, 0.08, 0.15]]
          words_at: [[0.35, 0.23, 0.3, 0.09]]
          name_at: [[0.24, 0.08, 0.54, 0.06], [0.21, 0.12, 0.61, 0.11]]
          colors: [purple, brown]
        serial:
          masks: ['########', '#######']
          regions: [[0.66, 0.32, 0.19, 0.09], [0.15, 0.75, 0.19, 0.09]]
          copies: 2
        history: >-
          Artigas appears in uniform beside the national arms, with their scales, hill, horse and ox. Inflation reduced
          the ten to small change by the 1960s, and late printings are plentiful.
