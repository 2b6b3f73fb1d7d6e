id: ni-banco-central
name: Banco Central de Nicaragua
country: Nicaragua
country_code: NI
region: Americas
years: [1961, null]
printed_names: [BANCO CENTRAL DE NICARAGUA, BANCO NACIONAL DE NICARAGUA]
languages: [es]
currencies:
  nio: {code: NIO, unit: Córdoba, plural: Córdobas, printed: [CÓRDOBA, CÓRDOBAS]}
  nic: {code: NIC, unit: Córdoba, plural: Córdobas, printed: [CÓRDOBA, CÓRDOBAS]}
history: >-
  The córdoba is named after the Spanish founder of Granada and León. War and hyperinflation in the 1980s led to hastily
  overprinted notes and two reforms, and the present unit dates from 1991.
series:
  - id: ni-1991
    name: Centavo notes
    years: [1991, 1991]
    calendar: none
    tender: withdrawn
    printer: harrison
    material: paper
    size: [120, 53]
    rarity: common
    front:
      subject: Francisco Hernández de Córdoba
      text: [BANCO CENTRAL DE NICARAGUA, CORDOBA]
      numerals: [top-left, top-right, bottom-left, bottom-right, [0.39, 0.42, 0.17, 0.25]]
      name_at: [[0.24, 0.06, 0.52, 0.13]]
    back: {subject: The coat of arms and a frangipani flower, text: [BANCO CENTRAL DE NICARAGUA]}
    serial: {masks: ['@ @ #######'], regions: [[0.6, 0.83, 0.26, 0.14]], copies: 1}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      After inflation of over 10,000 percent, Nicaragua launched the gold córdoba at par with the dollar, exchanging it
      for five million of the old. There was no money to mint coins, so small change was printed as these miniature
      notes. They were unpopular and soon replaced, and the leftovers now turn up in almost every beginner's packet of
      world paper money.
    types:
      - id: ni-1991-0.01
        value: 0.01
        numeral: '1'
        label: 1 Centavo
        words: [UN CENTAVO]
        pick: '167'
        estimates: {VF: 0.3, UNC: 1}
        front: {colors: [purple]}
        history: >-
          One centavo was the equal of fifty thousand old córdobas, yet it could buy nothing at all. The portrait is of
          the Spanish captain who founded Granada and León and was beheaded by his own governor.
      - id: ni-1991-0.05
        value: 0.05
        numeral: '5'
        label: 5 Centavos
        words: [CINCO CENTAVOS]
        pick: '168'
        estimates: {VF: 0.3, UNC: 1}
        front: {colors: [red, pink]}
        history: >-
          The flower on the back is the sacuanjoche, a frangipani that is Nicaragua's national emblem. A devaluation in
          March 1991 cut the worth of this note from five American cents to one overnight.
      - id: ni-1991-0.1
        value: 0.1
        numeral: '10'
        label: 10 Centavos
        words: [DIEZ CENTAVOS]
        pick: '169'
        estimates: {VF: 0.3, UNC: 1}
        front: {colors: [olive, green]}
        history: >-
          The triangle in the national arms encloses five volcanoes, one for each member of the old Central American
          federation. Coins began to replace these small notes in 1994.
      - id: ni-1991-0.25
        value: 0.25
        numeral: '25'
        label: 25 Centavos
        words: [VEINTICINCO CENTAVOS]
        pick: '170'
        estimates: {VF: 0.3, UNC: 1}
        front: {colors: [blue, gray]}
        history: >-
          The largest of the four miniature notes shares its design with the rest and differs only in color. Steel coins
          took over in 1994, and collectors usually buy the set of four together.
  - id: ni-2014
    name: Polymer series of 2014
    years: [2014, null]
    calendar: gregorian
    tender: current
    material: polymer
    rarity: common
    front: {text: [BANCO CENTRAL DE NICARAGUA], name_at: [[0.12, 0.05, 0.5, 0.11]]}
    back: {text: [BANCO CENTRAL DE NICARAGUA]}
    serial: {masks: ['@ ########'], regions: [[0.76, 0.48, 0.23, 0.12], [0.03, 0.24, 0.06, 0.58]], copies: 2}
    features:
      - {id: clear-window}
      - {id: shadow-image}
      - {id: raised-print}
      - {id: see-through-register}
      - {id: uv-ink}
    history: >-
      Nicaragua's current notes, released in October 2015, have no portraits. Each front shows a building and each back
      a festival or custom from the same part of the country, covering both the Spanish-speaking Pacific side and the
      Caribbean coast. Polymer was chosen because paper lasted only months in the humid climate. The values increase in
      length by five millimeters at a time.
    types:
      - id: ni-2014-10
        value: 10
        words: [DIEZ CÓRDOBAS]
        size: [131, 67]
        pick: '209'
        estimates: {UNC: 1.5}
        front:
          subject: The Salvador Allende port in Managua
          text: [PUERTO SALVADOR ALLENDE]
          numerals: [[0.77, 0.6, 0.21, 0.32], top-left, bottom-left]
          colors: [green]
        back: {subject: The dance of La Vaquita, text: [LA VAQUITA]}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          The lakefront promenade on the front is named for Chile's socialist president. On the back a dancer wears the
          frame of a little cow, a fixture of Managua's August festival for Saint Dominic.
      - id: ni-2014-20
        value: 20
        words: [VEINTE CÓRDOBAS]
        size: [136, 67]
        pick: '210'
        estimates: {UNC: 2}
        front:
          subject: The Moravian church at Pearl Lagoon
          text: [IGLESIA MORAVA]
          numerals: [[0.77, 0.6, 0.21, 0.32], top-left, bottom-left]
          colors: [orange, yellow]
        back: {subject: The May festival of the Caribbean coast, text: [MAYO YA]}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          The twenty is devoted to the Caribbean coast, where Moravian missionaries arrived in 1849 and many people
          speak Creole English. Their maypole festival blends an English custom with African rhythm and lasts a whole
          month.
      - id: ni-2014-50
        value: 50
        words: [CINCUENTA CÓRDOBAS]
        size: [141, 67]
        pick: '211'
        estimates: {UNC: 3.5}
        front:
          subject: The crafts market in Masaya
          text: [MASAYA]
          numerals: [[0.77, 0.6, 0.21, 0.32], top-left, bottom-left]
          colors: [purple]
        back: {subject: Folk dancers, text: [BALLET FOLKLÓRICO]}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          Masaya calls itself the cradle of Nicaraguan folklore. Its market, built like a stone castle, sells hammocks
          and pottery, and its dancers in embroidered dresses perform to the music of the marimba.
      - id: ni-2014-100
        value: 100
        words: [CIEN CÓRDOBAS]
        size: [146, 67]
        pick: '212'
        estimates: {UNC: 6}
        front:
          subject: The cathedral of Granada
          text: [CATEDRAL DE GRANADA]
          numerals: [[0.68, 0.6, 0.3, 0.32], top-left, bottom-left]
          colors: [blue]
        back: {subject: A horse-drawn carriage}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          Granada was founded in 1524 by the man for whom the córdoba is named. Its yellow cathedral was rebuilt after
          the American adventurer William Walker burned the city, and horse carriages still wait outside it.
      - id: ni-2014-200
        value: 200
        words: [DOSCIENTOS CÓRDOBAS]
        size: [151, 67]
        pick: '213'
        estimates: {UNC: 10}
        front:
          subject: The Rubén Darío National Theater
          text: [TEATRO NACIONAL RUBÉN DARÍO]
          numerals: [[0.68, 0.6, 0.3, 0.32], top-left, bottom-left]
          colors: [brown]
        back: {subject: Masked dancers of El Güegüense, text: [EL GÜEGÜENSE]}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          The national theater was one of the few buildings in central Managua to survive the earthquake of 1972. El
          Güegüense is a colonial comedy, still danced in masks, in which a wily trader outwits the Spanish governor.
      - id: ni-2014-500
        value: 500
        words: [QUINIENTOS CÓRDOBAS]
        years: [2017, null]
        size: [156, 67]
        estimates: {UNC: 22}
        front:
          subject: The cathedral of León
          text: [CATEDRAL DE LEÓN]
          numerals: [[0.68, 0.6, 0.3, 0.32], top-left, bottom-left]
          colors: [red]
        back: {subject: The Momotombo volcano, text: [MOMOTOMBO]}
        history: >-
          León's cathedral, the largest in Central America, holds the tomb of the poet Rubén Darío. The perfect cone of
          Momotombo rises above Lake Managua. This value was first printed on paper and moved to polymer in 2019.
