id: gw-banco-central
name: Central Bank of Guinea-Bissau
country: Guinea-Bissau
country_code: GW
region: Africa
years: [1975, 1997]
pauses: [[1985, 1989], [1994, 1997]]
defunct: true
printed_names: [BANCO CENTRAL DA GUINÉ-BISSAU, BANCO NACIONAL DA GUINÉ-BISSAU]
languages: [pt]
currencies:
  gwp: {code: GWP, unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
history: >-
  Guinea-Bissau issued pesos showing heroes of its war against Portugal, among them Amílcar Cabral. Inflation led
  it to join the CFA franc in 1997, and leftover notes are plentiful in new condition.
series:
  - id: gw-1975
    name: National Bank series
    years: [1975, 1984]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANCO NACIONAL DA GUINÉ-BISSAU]}
    back: {text: [BANCO NACIONAL DA GUINÉ-BISSAU, A LEI PUNE O CONTRAFACTOR]}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
    history: >-
      The peso replaced the Portuguese escudo in 1976, with notes dated on the second anniversary of the declaration of
      independence. They portray the dead heroes of the liberation war. Higher values and revised designs followed as
      prices rose, and all carry the title of the National Bank, which was both central bank and the only commercial
      bank until 1990.
    types:
      - id: gw-1975-50
        value: 50
        words: [CINQUENTA PESOS]
        years: [1975, 1983]
        pick: '5'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Pansau Na Isna}
        history: >-
          The guerrilla commander Pansau Na Isna has been on every fifty that the country issued. He came from the
          Balanta, the rice farmers who supplied most of the rebel army's soldiers.
      - id: gw-1975-100
        value: 100
        words: [CEM PESOS]
        years: [1975, 1983]
        pick: '6'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Domingos Ramos}
        history: >-
          Domingos Ramos was among the first group of fighters sent to China for training. He led the war in the east
          until he was killed in 1966, when he was about thirty.
      - id: gw-1975-500
        value: 500
        words: [QUINHENTOS PESOS]
        years: [1975, 1983]
        pick: '7'
        estimates: {VF: 3, UNC: 14}
        history: >-
          The five hundred was the highest value when the peso was introduced. The version of 1975 is much scarcer than
          that of 1983, which was printed after a coup had changed the leadership.
      - id: gw-1975-1000
        value: 1000
        words: [MIL PESOS]
        years: [1978, 1978]
        pick: '8'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Amílcar Cabral, colors: [green]}
        back: {subject: An allegory of triumph}
        history: >-
          The first thousand honors the founder of the nation, whose half-brother Luís was then its president. Amílcar
          Cabral's writings on culture and liberation are still read around the world.
      - id: gw-1975-5000
        value: 5000
        words: [CINCO MIL PESOS]
        years: [1984, 1984]
        pick: '9'
        estimates: {VF: 4, UNC: 16}
        front: {subject: Amílcar Cabral, colors: [brown]}
        back: {subject: Work in the fields}
        history: >-
          The five thousand was added as the government abandoned socialist planning and devalued the peso. Its portrait
          and its farming scene were used again, in new colors, for the series of 1990.
  - id: gw-1990
    name: Last peso series
    years: [1990, 1993]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DA GUINÉ-BISSAU]}
    back: {text: [BANCO CENTRAL DA GUINÉ-BISSAU, A LEI PUNE O CONTRAFACTOR]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Guinea-Bissau won its independence from Portugal in a guerrilla war, and its notes portray the men who died in
      that struggle. The peso lost value steadily, and in 1997 the country gave it up and joined the West African CFA
      franc, at sixty-five to one. Leftover stocks of this last series were sold to dealers and are common in new
      condition.
    types:
      - id: gw-1990-50
        value: 50
        words: [CINQUENTA PESOS]
        years: [1990, 1990]
        pick: '10'
        estimates: {UNC: 1.5}
        front:
          subject: Pansau Na Isna
          numerals: [[0.88, 0.06, 0.1, 0.15], [0.03, 0.8, 0.1, 0.14]]
          words_at: [[0.31, 0.3, 0.27, 0.3]]
          name_at: [[0.02, 0.05, 0.66, 0.11]]
          colors: [red, pink]
          text: [1 DE MARÇO DE 1990, MINISTRO-GOVERNADOR, VICE-GOVERNADOR]
        back:
          subject: A village ceremony
          numerals: [[0.04, 0.08, 0.09, 0.13], [0.86, 0.08, 0.09, 0.13], [0.04, 0.78, 0.11, 0.14], [0.88, 0.77, 0.08, 0.15]]
          words_at: [[0.46, 0.84, 0.41, 0.09]]
          name_at: [[0.16, 0.08, 0.69, 0.11]]
        history: >-
          Pansau Na Isna was a guerrilla commander who led the defense of Como island in 1964, the first great battle of
          the war. He was killed a few years before independence.
      - id: gw-1990-100
        value: 100
        words: [CEM PESOS]
        years: [1990, 1990]
        pick: '11'
        estimates: {UNC: 1.5}
        front:
          subject: Domingos Ramos
          colors: [gray, olive]
          text: [DOMINGOS RAMOS, 1 DE MARÇO DE 1990, MINISTRO-GOVERNADOR, VICE-GOVERNADOR]
          numerals: [[0.86, 0.06, 0.1, 0.13], [0.02, 0.77, 0.12, 0.19], [0.03, 0.29, 0.1, 0.47]]
          name_at: [[0.04, 0.07, 0.61, 0.12]]
          words_at: [[0.28, 0.36, 0.3, 0.18]]
        back:
          subject: A bank building
          numerals: [[0.03, 0.07, 0.11, 0.12], [0.87, 0.08, 0.1, 0.12], [0.03, 0.81, 0.12, 0.12], [0.86, 0.82, 0.11, 0.12]]
          name_at: [[0.18, 0.07, 0.65, 0.11]]
          words_at: [[0.51, 0.86, 0.22, 0.08]]
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.42, 0.21, 0.21, 0.12]]}
        history: >-
          Domingos Ramos deserted the Portuguese army to become one of the first rebel commanders. He died in 1966 in an
          attack on the garrison at Madina do Boé, near which independence was later proclaimed.
      - id: gw-1990-500
        value: 500
        words: [QUINHENTOS PESOS]
        years: [1990, 1990]
        pick: '12'
        estimates: {UNC: 2.5}
        front:
          subject: Francisco Mendes
          colors: [blue]
          text: [1 DE MARÇO DE 1990, MINISTRO-GOVERNADOR, VICE-GOVERNADOR, FRANCISCO MENDES]
          numerals: [[0.84, 0.04, 0.15, 0.15], [0.01, 0.79, 0.12, 0.16], [0.02, 0.26, 0.11, 0.52]]
          name_at: [[0.02, 0.05, 0.6, 0.12]]
          words_at: [[0.23, 0.34, 0.35, 0.21]]
        back:
          subject: A scene of the slave trade
          numerals: [[0.03, 0.08, 0.11, 0.12], [0.87, 0.07, 0.11, 0.13], [0.03, 0.8, 0.12, 0.13], [0.87, 0.8, 0.1, 0.13]]
          name_at: [[0.19, 0.07, 0.63, 0.1]]
          words_at: [[0.49, 0.85, 0.3, 0.08]]
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.34, 0.21, 0.2, 0.1]]}
        history: >-
          Francisco Mendes was the first prime minister and died in a car crash in 1978. The back recalls the slave
          trade, which was run for centuries from the Portuguese forts at Cacheu and Bissau.
      - id: gw-1990-1000
        value: 1000
        words: [MIL PESOS]
        pick: '13'
        estimates: {UNC: 2.5}
        front:
          subject: Amílcar Cabral
          colors: [brown, orange]
          numerals: [[0.02, 0.05, 0.13, 0.15], [0.85, 0.04, 0.13, 0.13], [0.02, 0.79, 0.13, 0.16]]
          name_at: [[0.18, 0.06, 0.52, 0.12]]
          words_at: [[0.36, 0.34, 0.24, 0.16]]
          text: [AMILCAR CABRAL, MINISTRO-GOVERNADOR, VICE-GOVERNADOR]
        back:
          subject: An allegory of triumph
          text: [APOTEOSE AO TRIUNFO]
          numerals: [[0.02, 0.09, 0.12, 0.12], [0.86, 0.1, 0.11, 0.12], [0.03, 0.84, 0.11, 0.11], [0.86, 0.83, 0.11, 0.12]]
          name_at: [[0.2, 0.09, 0.55, 0.11]]
          words_at: [[0.48, 0.81, 0.18, 0.08]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.46, 0.22, 0.18, 0.11], [0.02, 0.69, 0.17, 0.07]]}
        history: >-
          Amílcar Cabral, an agronomist, founded the liberation movement of both Guinea-Bissau and Cape Verde. He was
          assassinated in January 1973, eight months before the declaration of independence that he had planned.
      - id: gw-1990-5000
        value: 5000
        words: [CINCO MIL PESOS]
        pick: '14'
        estimates: {UNC: 5}
        front:
          subject: Amílcar Cabral
          colors: [purple]
          numerals: [[0.02, 0.04, 0.15, 0.15], [0.86, 0.04, 0.12, 0.13], [0.02, 0.79, 0.15, 0.15]]
          name_at: [[0.17, 0.05, 0.5, 0.12]]
          words_at: [[0.42, 0.34, 0.23, 0.23]]
          text: [AMILCAR CABRAL, MINISTRO-GOVERNADOR, VICE-GOVERNADOR]
        back:
          subject: Work in the fields
          numerals: [[0.03, 0.07, 0.16, 0.16], [0.81, 0.07, 0.16, 0.16], [0.03, 0.78, 0.16, 0.14], [0.81, 0.76, 0.16, 0.16]]
          name_at: [[0.21, 0.06, 0.51, 0.1]]
          words_at: [[0.39, 0.83, 0.29, 0.09]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.51, 0.22, 0.17, 0.1], [0.02, 0.25, 0.03, 0.52]]}
        history: >-
          Cabral had come to know the country's farmers while making an agricultural census for the Portuguese. Rice and
          cashews remain the basis of life, and the nuts provide nearly all exports.
      - id: gw-1990-10000
        value: 10000
        words: [DEZ MIL PESOS]
        pick: '15'
        estimates: {UNC: 8}
        front:
          subject: Amílcar Cabral
          colors: [green, olive]
          numerals: [[0.01, 0.06, 0.18, 0.15], [0.84, 0.05, 0.14, 0.12], [0.01, 0.8, 0.19, 0.16]]
          name_at: [[0.19, 0.06, 0.48, 0.12]]
          words_at: [[0.32, 0.38, 0.2, 0.23]]
          text: [AMILCAR CABRAL, MINISTRO-GOVERNADOR, VICE-GOVERNADOR]
        back:
          subject: Fishing with nets
          numerals: [[0.02, 0.09, 0.16, 0.14], [0.79, 0.05, 0.18, 0.14], [0.02, 0.75, 0.17, 0.14], [0.81, 0.75, 0.16, 0.15]]
          name_at: [[0.2, 0.04, 0.52, 0.1]]
          words_at: [[0.55, 0.79, 0.26, 0.1]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.53, 0.2, 0.16, 0.11], [0.03, 0.29, 0.03, 0.5]]}
        history: >-
          The highest peso note was exchanged for about one hundred and fifty CFA francs in 1997. People fish with hand
          nets on the back, in a country of tidal creeks and mangroves.
