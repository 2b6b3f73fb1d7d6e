id: sn-bceao
name: Central Bank of West African States
country: West African States
country_code: SN
region: Africa
years: [1959, null]
printed_names: [BANQUE CENTRALE DES ÉTATS DE L'AFRIQUE DE L'OUEST, BCEAO]
languages: [fr]
currencies:
  xof: {code: XOF, unit: CFA Franc, plural: CFA Francs, printed: [FRANCS CFA, FRANCS]}
history: >-
  Eight West African countries share this CFA franc, issued from Dakar and pegged first to the French franc and now to
  the euro. A letter beside the serial shows which member issued each note.
series:
  - id: sn-2003
    name: Sawfish series
    years: [2003, null]
    calendar: gregorian
    tender: current
    printer: banque-de-france-and-oberthur
    material: paper
    rarity: common
    front: {text: [BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST, FRANCS CFA]}
    back: {text: [BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST]}
    serial: {masks: ['###########', '########### @']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the sawfish emblem.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: iridescent-band}
    history: >-
      Every front shows the bank's emblem, a stylized sawfish taken from an Akan brass weight for gold dust, and every
      back shows wildlife. A letter identifies the country: A for Côte d'Ivoire, B Benin, C Burkina Faso, D Mali, H
      Niger, K Senegal, S Guinea-Bissau and T Togo. The first two digits of the serial give the year of printing.
    types:
      - id: sn-2003-500
        value: 500
        words: [CINQ CENTS FRANCS CFA]
        years: [2012, null]
        size: [114, 60]
        estimates: {UNC: 2.5}
        front:
          subject: The sawfish emblem and a hand on a touch screen
          numerals: [[0.79, 0.18, 0.17, 0.18], top-left, [0.37, 0.62, 0.07, 0.26]]
          name_at: [[0.28, 0.14, 0.09, 0.7]]
          colors: [orange, brown]
        back: {subject: Two hippopotamuses, numerals: [[0.12, 0.06, 0.09, 0.28], [0.52, 0.68, 0.09, 0.28]]}
        serial:
          masks: ['###########', '########### @']
          regions: [[0.62, 0.07, 0.35, 0.13], [0.03, 0.84, 0.34, 0.13]]
          copies: 2
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the sawfish emblem.
            side: front
            at: [0.15, 0.48]
        history: >-
          The 500 was brought back in 2012 because coins were chronically short in the markets. A hand on a screen
          represents new technology, and hippos wallow on the back of one of the smallest notes in use.
      - id: sn-2003-1000
        value: 1000
        words: [MILLE FRANCS CFA]
        size: [125, 65]
        estimates: {UNC: 4}
        front: {subject: The sawfish emblem with symbols of education and health, colors: [red]}
        back: {subject: Two camels}
        history: >-
          Symbols of schooling and medicine decorate the red thousand. Its camels stand for the Sahel and the Sahara,
          where caravans still carry slabs of salt across the deserts of Mali and Niger.
      - id: sn-2003-2000
        value: 2000
        words: [DEUX MILLE FRANCS CFA]
        size: [130, 68]
        estimates: {UNC: 7}
        front: {subject: 'The sawfish emblem with an airplane, a train and a bus', colors: [blue]}
        back: {subject: Two groupers}
        history: >-
          Transport is the theme of the front. The fish on the back are groupers, known in Senegal as thiof and prized
          above all others for the national dish of rice and fish.
      - id: sn-2003-5000
        value: 5000
        words: [CINQ MILLE FRANCS CFA]
        size: [135, 73]
        estimates: {UNC: 15}
        front: {subject: The sawfish emblem and crops, colors: [green]}
        back: {subject: Two kob antelopes}
        features:
          - {id: holographic-stripe, side: front}
        history: >-
          The green note is devoted to agriculture, in a region that leads the world in cocoa and exports much of
          Africa's cotton. Kob antelopes graze the floodplains of the savanna on the back.
      - id: sn-2003-10000
        value: 10000
        words: [DIX MILLE FRANCS CFA]
        size: [140, 75]
        estimates: {UNC: 28}
        front: {subject: The sawfish emblem with symbols of telecommunications, colors: [purple]}
        back: {subject: Two turacos}
        features:
          - {id: holographic-stripe, side: front}
        history: >-
          The highest value is worth a fixed 15.24 euros. Its yellow-billed turacos live in the coastal forests and owe
          their color to a true green pigment that is found in almost no other birds.
