id: pa-republic
name: Republic of Panama
country: Panama
country_code: PA
region: Americas
years: [1941, 1941]
defunct: true
printed_names: [REPUBLICA DE PANAMA, BANCO CENTRAL DE EMISION]
languages: [es]
currencies:
  pab: {code: PAB, unit: Balboa, plural: Balboas, printed: [BALBOA, BALBOAS]}
history: >-
  Panama uses American paper money and has issued its own only once, under President Arnulfo Arias in 1941. He was
  overthrown a week later and most of the notes were burned, so reproductions far outnumber originals.
series:
  - id: pa-1941
    name: Arias issue
    years: [1941, 1941]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: rare
    serial: {masks: ['######']}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Panama has used American paper money since 1904. President Arnulfo Arias set up a bank of issue in 1941 and put
      national notes into circulation that October. He was overthrown within days, and the new government withdrew the
      notes and burned most of them. They are known as the seven-day notes, and modern reproductions far outnumber the
      originals.
    types:
      - id: pa-1941-1
        value: 1
        words: [UN BALBOA]
        pick: '22'
        estimates: {F: 900, XF: 2500}
        front:
          subject: Vasco Núñez de Balboa
          text:
            - MONEDA FIDUCIARIA DE CURSO LEGAL
            - EL BANCO CENTRAL DE EMISION DE LA
            - REPUBLICA DE PANAMA
            - PAGADERO AL PORTADOR A SOLICITUD
          numerals:
            - [0.18, 0.45, 0.08, 0.2]
            - [0.74, 0.45, 0.08, 0.2]
            - [0.04, 0.81, 0.04, 0.11]
            - [0.92, 0.81, 0.04, 0.11]
          words_at: [[0.38, 0.85, 0.24, 0.07]]
          name_at: [[0.26, 0.18, 0.49, 0.1]]
          colors: [black, green, red]
        serial: {masks: ['######'], regions: [[0.12, 0.24, 0.13, 0.08], [0.77, 0.23, 0.13, 0.08]], copies: 2}
        history: >-
          Vasco Núñez de Balboa crossed the isthmus in 1513 and gave his name to the currency. The one is the value most
          often seen, but any example should be examined by an expert.
