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
  The córdoba is named after the Spanish founder of Granada and León. War and hyperinflation in the 1980s led to
  hastily overprinted notes and two reforms, and the present unit dates from 1991.
series:
  - id: ni-2014
    name: Polymer series of 2014
    years: [2014, null]
    calendar: gregorian
    material: polymer
    rarity: common
    tender: current
    serial: {masks: ['@ ########']}
    front: {text: [BANCO CENTRAL DE NICARAGUA]}
    back: {text: [BANCO CENTRAL DE NICARAGUA]}
    features:
      - {id: clear-window}
      - {id: shadow-image}
      - {id: raised-print}
      - {id: see-through-register}
      - {id: uv-ink}
    history: >-
      Nicaragua's current notes, released in October 2015, have no portraits. Each front shows a building and each
      back a festival or custom from the same part of the country, covering both the Spanish-speaking Pacific side
      and the Caribbean coast. Polymer was chosen because paper lasted only months in the humid climate. The values
      increase in length by five millimeters at a time.
    types:
      - id: ni-2014-10
        value: 10
        words: [DIEZ CÓRDOBAS]
        pick: '209'
        estimates: {UNC: 1.5}
        front: {subject: The Salvador Allende port in Managua, text: [PUERTO SALVADOR ALLENDE], colors: [green]}
        back: {subject: The dance of La Vaquita, text: [LA VAQUITA]}
        size: [131, 67]
        history: >-
          The lakefront promenade on the front is named for Chile's socialist president. On the back a dancer wears
          the frame of a little cow, a fixture of Managua's August festival for Saint Dominic.
      - id: ni-2014-20
        value: 20
        words: [VEINTE CÓRDOBAS]
        pick: '210'
        estimates: {UNC: 2}
        front: {subject: The Moravian church at Pearl Lagoon, text: [IGLESIA MORAVA], colors: [orange, yellow]}
        back: {subject: The May festival of the Caribbean coast, text: [MAYO YA]}
        size: [136, 67]
        history: >-
          The twenty is devoted to the Caribbean coast, where Moravian missionaries arrived in 1849 and many people
          speak Creole English. Their maypole festival blends an English custom with African rhythm and lasts a
          whole month.
      - id: ni-2014-50
        value: 50
        words: [CINCUENTA CÓRDOBAS]
        pick: '211'
        estimates: {UNC: 3.5}
        front: {subject: The crafts market in Masaya, text: [MASAYA], colors: [purple]}
        back: {subject: Folk dancers, text: [BALLET FOLKLÓRICO]}
        size: [141, 67]
        history: >-
          Masaya calls itself the cradle of Nicaraguan folklore. Its market, built like a stone castle, sells hammocks
          and pottery, and its dancers in embroidered dresses perform to the music of the marimba.
      - id: ni-2014-100
        value: 100
        words: [CIEN CÓRDOBAS]
        pick: '212'
        estimates: {UNC: 6}
        front: {subject: The cathedral of Granada, text: [CATEDRAL DE GRANADA], colors: [blue]}
        back: {subject: A horse-drawn carriage}
        size: [146, 67]
        history: >-
          Granada was founded in 1524 by the man for whom the córdoba is named. Its yellow cathedral was rebuilt
          after the American adventurer William Walker burned the city, and horse carriages still wait outside it.
