id: bo-banco-central
name: Banco Central de Bolivia
country: Bolivia
country_code: BO
region: Americas
years: [1928, null]
printed_names: [BANCO CENTRAL DE BOLIVIA, ESTADO PLURINACIONAL DE BOLIVIA]
languages: [es]
currencies:
  bob: {code: BOB, unit: Boliviano, plural: Bolivianos, printed: [BOLIVIANO, BOLIVIANOS]}
  bop: {code: BOP, unit: Peso Boliviano, plural: Pesos Bolivianos, printed: [PESO BOLIVIANO, PESOS BOLIVIANOS]}
  old-boliviano: {unit: Boliviano, plural: Bolivianos, printed: [BOLIVIANO, BOLIVIANOS]}
history: >-
  Bolivia's central bank dates from 1928. The peso boliviano, introduced in 1963, was destroyed by one of the worst
  peacetime inflations on record and replaced by the boliviano in 1987 at a million to one.
series:
  - id: bo-1945
    name: Bolivianos of 1945
    currency: old-boliviano
    years: [1945, 1962]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE BOLIVIA, LEY DE 20 DE DICIEMBRE DE 1945]}
    back: {text: [BANCO CENTRAL DE BOLIVIA]}
    serial: {masks: ['######', '#######']}
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: guilloche}
    history: >-
      These notes all cite a law of December 1945, though they were printed for many years afterward. The revolution of
      1952 nationalized the tin mines and broke up the great estates, and the inflation that followed took the dollar to
      twelve thousand bolivianos. In 1963 the peso boliviano replaced the old unit at one to a thousand.
    types:
      - id: bo-1945-5
        value: 5
        words: [CINCO BOLIVIANOS]
        pick: '138'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Simón Bolívar}
        back: {subject: The coat of arms}
        history: >-
          The Liberator, after whom both the country and its money are named, appears on the lowest value. Inflation
          left it worth a tiny fraction of a cent, and many bundles were never opened.
      - id: bo-1945-10
        value: 10
        words: [DIEZ BOLIVIANOS]
        pick: '139'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Antonio José de Sucre}
        back: {subject: The Cerro Rico of Potosí}
        history: >-
          The mountain on the back yielded much of the silver of the Spanish empire, at a terrible cost in lives. By the
          time of this note it was being mined mainly for tin.
      - id: bo-1945-20
        value: 20
        words: [VEINTE BOLIVIANOS]
        pick: '140'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Simón Bolívar, colors: [brown]}
        back: {subject: A colonial coin and the Potosí mint}
        history: >-
          The back recalls the royal mint of Potosí, whose pieces of eight circulated from Europe to China. The vast
          building is now a museum, with its wooden rolling mills still in place.
      - id: bo-1945-100
        value: 100
        words: [CIEN BOLIVIANOS]
        pick: '147'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Gualberto Villarroel, colors: [black, gray]}
        back: {subject: An oil refinery}
        history: >-
          President Gualberto Villarroel was killed by a crowd and hanged from a lamppost in 1946. The revolutionaries
          of 1952 honored him as a martyr, and he returned on a later note in 1984.
  - id: bo-1962
    name: Pesos bolivianos
    currency: bop
    years: [1962, 1985]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE BOLIVIA, PESOS BOLIVIANOS]}
    back: {text: [BANCO CENTRAL DE BOLIVIA]}
    serial: {masks: ['@ #######', '@ ########', '@# ######', '@# #######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The peso boliviano was stable for years, until foreign credit dried up in the early 1980s and the government paid
      its bills with new money. By 1985 prices were rising at more than 20,000 percent a year. Banknotes, flown in from
      Europe and Brazil, became one of the country's largest imports. The date on a note is that of the law or decree
      behind it.
    types:
      - id: bo-1962-5
        value: 5
        words: [CINCO PESOS BOLIVIANOS]
        years: [1962, 1962]
        printer: de-la-rue
        size: [156, 66]
        pick: '153'
        estimates: {VF: 2, UNC: 9}
        front:
          subject: Gualberto Villarroel
          text: [LEY DE 13 DE JULIO DE 1962, LA PAZ, VILLARROEL, GERENTE, PRESIDENTE]
          numerals: [[0.08, 0.1, 0.09, 0.15], [0.08, 0.75, 0.09, 0.15], [0.88, 0.66, 0.09, 0.21]]
          words_at: [[0.34, 0.38, 0.24, 0.18]]
          name_at: [[0.26, 0.13, 0.44, 0.11]]
          colors: [green, teal]
        back: {subject: An oil refinery}
        serial:
          masks: ['@ #######', '@ ########', '@# ######', '@# #######']
          regions: [[0.21, 0.27, 0.17, 0.1], [0.53, 0.61, 0.17, 0.1]]
          copies: 2
        history: >-
          Gualberto Villarroel, the reforming president killed by a crowd in La Paz in 1946, was honored as a martyr
          after the revolution of 1952. The refinery on the back stands for the state oil industry.
      - id: bo-1962-10
        value: 10
        words: [DIEZ PESOS BOLIVIANOS]
        years: [1962, 1962]
        printer: de-la-rue
        size: [156, 66]
        pick: '154'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Germán Busch
          text: [LEY DE 13 DE JULIO DE 1962, LA PAZ, GERENTE, PRESIDENTE]
          numerals: [[0.08, 0.1, 0.09, 0.15], [0.08, 0.75, 0.09, 0.15], [0.88, 0.66, 0.09, 0.21]]
          name_at: [[0.26, 0.13, 0.44, 0.11]]
          colors: [olive, green]
        back: {subject: The Cerro Rico of Potosí}
        serial:
          masks: ['@ #######', '@ ########', '@# ######', '@# #######']
          regions: [[0.21, 0.27, 0.17, 0.1], [0.53, 0.61, 0.17, 0.1]]
          copies: 2
        features:
          - {id: raised-print}
        history: >-
          Germán Busch, a hero of the Chaco War, became president at thirty-three and tried to bring the tin barons
          under state control. The back shows the mountain of Potosí, whose silver financed the Spanish Empire.
      - id: bo-1962-50
        value: 50
        words: [CINCUENTA PESOS BOLIVIANOS]
        years: [1962, 1962]
        printer: de-la-rue
        size: [156, 66]
        pick: '162'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: Antonio José de Sucre
          text: [LEY DE 13 DE JULIO DE 1962, LA PAZ, GERENTE, PRESIDENTE]
          colors: [orange]
        back: {subject: The Gate of the Sun at Tiwanaku}
        history: >-
          Sucre was Bolivia's first constitutional president, and its legal capital bears his name. The gateway on the
          back was carved from one block of stone, centuries before the rise of the Incas.
      - id: bo-1962-100
        value: 100
        words: [CIEN PESOS BOLIVIANOS]
        years: [1962, 1983]
        size: [156, 66]
        printer: de-la-rue
        pick: '164'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: Simón Bolívar, text: [LEY DE 13 DE JULIO DE 1962, LA PAZ, GERENTE, PRESIDENTE], colors: [red]}
        back: {subject: The declaration of independence}
        history: >-
          Bolivia is named after Bolívar, who wrote its first constitution. The hundred was the largest note for almost
          twenty years, and late printings were made by a cheaper flat process as its value disappeared.
      - id: bo-1962-500
        value: 500
        words: [QUINIENTOS PESOS BOLIVIANOS]
        years: [1981, 1981]
        size: [156, 66]
        printer: american-bank-note-and-de-la-rue
        pick: '166'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Eduardo Avaroa, text: [AVAROA], colors: [blue]}
        back: {subject: The port of Antofagasta in 1879}
        history: >-
          Eduardo Avaroa died defending a bridge against Chile in 1879, in the war that cost Bolivia its coast. The back
          shows the lost port, which the country has never ceased to claim.
      - id: bo-1962-1000
        value: 1000
        words: [MIL PESOS BOLIVIANOS]
        years: [1982, 1982]
        printer: de-la-rue
        size: [156, 66]
        pick: '167'
        estimates: {VF: 0.6, UNC: 2.5}
        front:
          subject: Juana Azurduy de Padilla
          text: [D.S. 19023 DE 25 DE JUNIO DE 1982, GERENTE, PRESIDENTE]
          numerals: [[0.06, 0.07, 0.14, 0.17], [0.11, 0.67, 0.11, 0.13], [0.84, 0.74, 0.12, 0.14]]
          words_at: [[0.3, 0.83, 0.4, 0.09]]
          name_at: [[0.25, 0.12, 0.45, 0.1]]
          colors: [black, gray, pink]
        back: {subject: The House of Liberty in Sucre, text: [CASA DE LA LIBERTAD]}
        serial:
          masks: ['@ #######', '@ ########', '@# ######', '@# #######']
          regions: [[0.18, 0.28, 0.21, 0.09], [0.51, 0.59, 0.21, 0.09]]
          copies: 2
        features:
          - {id: watermark}
          - {id: raised-print}
        history: >-
          Juana Azurduy led mounted guerrillas against Spain and lost her husband and four children in the war. At the
          height of the inflation, it cost more to print this note than it would buy.
      - id: bo-1962-5000
        value: 5000
        words: [CINCO MIL PESOS BOLIVIANOS]
        years: [1984, 1984]
        printer: bundesdruckerei
        pick: '168'
        estimates: {VF: 1, UNC: 4}
        front: {subject: José Ballivián, text: [BALLIVIAN], colors: [brown]}
        back: {subject: A condor and a puma in ancient style}
        history: >-
          Marshal Ballivián secured Bolivia's independence by defeating a Peruvian invasion in 1841. His note came out
          as hyperinflation took hold, when banknotes printed abroad became one of the country's largest imports.
      - id: bo-1962-10000
        value: 10000
        words: [DIEZ MIL PESOS BOLIVIANOS]
        years: [1984, 1984]
        printer: bundesdruckerei
        pick: '169'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Andrés de Santa Cruz, colors: [purple, black]}
        back: {subject: The Legislative Palace in La Paz}
        features:
          - {id: watermark}
          - {id: raised-print}
        varieties:
          - {name: Plain, pick: '169'}
          - {name: Stamped 1 centavo, pick: '195'}
        history: >-
          Marshal Andrés de Santa Cruz briefly united Bolivia and Peru in the 1830s. In 1987 leftover stock of his note
          was overprinted on the back to serve as one centavo of the new boliviano.
      - id: bo-1962-50000
        value: 50000
        words: [CINCUENTA MIL PESOS BOLIVIANOS]
        years: [1984, 1984]
        printer: de-la-rue
        pick: '170'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Gualberto Villarroel, colors: [green]}
        back: {subject: An oil refinery}
        features:
          - {id: raised-print}
        varieties:
          - {name: Plain, pick: '170'}
          - {name: Stamped 5 centavos, pick: '196'}
        history: >-
          President Gualberto Villarroel was killed by a mob and hanged from a lamppost in 1946. His portrait was taken
          from the old fifty-peso note and given three more zeros, since there was no time for new designs.
      - id: bo-1962-100000
        value: 100000
        words: [CIEN MIL PESOS BOLIVIANOS]
        years: [1984, 1984]
        printer: de-la-rue
        pick: '171'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: A highland farmer in a knitted cap, colors: [brown, purple]}
        back: {subject: Farm work after the land reform}
        features:
          - {id: raised-print}
        history: >-
          The farmer first appeared on the one-peso note of 1962, as a tribute to the land reform. His return at a
          hundred thousand times the value sums up the collapse. Higher values were issued only as bank checks.
  - id: bo-1986
    name: Boliviano of 1986
    years: [1986, 2016]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: cotton
    size: [140, 70]
    rarity: common
    front:
      text: [BANCO CENTRAL DE BOLIVIA, LEY 901 DE 28 DE NOVIEMBRE DE 1986]
      numerals: [top-left, bottom-left, bottom-right]
      name_at: [[0.22, 0.04, 0.4, 0.2]]
    back: {text: [BANCO CENTRAL DE BOLIVIA]}
    serial:
      masks: ['######## @', '######### @']
      regions: [[0.22, 0.22, 0.3, 0.13], [0.58, 0.68, 0.28, 0.14]]
      copies: 2
    features:
      - {id: watermark, side: front, at: [0.12, 0.48]}
      - {id: security-thread}
      - {id: raised-print, side: front, at: [0.78, 0.45]}
      - {id: see-through-register}
    history: >-
      The boliviano followed the drastic stabilization of 1985, which stopped hyperinflation within weeks. Its notes
      honor painters, writers and jurists instead of generals. All bear the date of the 1986 law that created the
      currency, so their real age is shown by the series letter, from A to J. The last two series name the country as
      the Plurinational State.
    types:
      - id: bo-1986-2
        value: 2
        words: [DOS BOLIVIANOS]
        years: [1986, 1990]
        tender: withdrawn
        pick: '202'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: Antonio Vaca Díez
          text: [ANTONIO VACA DIEZ]
          numerals: [[0.03, 0.04, 0.07, 0.12], [0.05, 0.78, 0.07, 0.13], [0.86, 0.74, 0.09, 0.16]]
          words_at: [[0.38, 0.34, 0.14, 0.1], [0.27, 0.43, 0.36, 0.11]]
          name_at: [[0.24, 0.06, 0.45, 0.07]]
          colors: [gray, black]
        back:
          subject: A settlement in the forest of Pando
          numerals:
            - [0.01, 0.04, 0.09, 0.17]
            - [0.83, 0.04, 0.09, 0.17]
            - [0.07, 0.8, 0.06, 0.12]
            - [0.84, 0.79, 0.06, 0.13]
          words_at: [[0.32, 0.88, 0.42, 0.07]]
          name_at: [[0.2, 0.04, 0.54, 0.1]]
        serial:
          masks: ['######## @', '######### @']
          regions: [[0.26, 0.19, 0.19, 0.07], [0.5, 0.87, 0.2, 0.06]]
          copies: 2
        history: >-
          Antonio Vaca Díez was a physician and rubber trader who opened up the rivers of Bolivia's Amazon north. His
          note was the smallest of the new currency, and a coin replaced it in the 1990s.
      - id: bo-1986-5
        value: 5
        words: [CINCO BOLIVIANOS]
        years: [1986, 1998]
        tender: withdrawn
        pick: '203'
        estimates: {VF: 2, UNC: 8}
        front:
          subject: Adela Zamudio
          text: [ADELA ZAMUDIO]
          numerals: [[0.09, 0.04, 0.07, 0.16], [0.14, 0.8, 0.06, 0.11], [0.86, 0.76, 0.07, 0.15]]
          words_at: [[0.36, 0.28, 0.24, 0.1], [0.25, 0.36, 0.47, 0.1]]
          name_at: [[0.23, 0.04, 0.45, 0.1]]
          colors: [green, olive]
        back:
          subject: The shrine of the Virgin of the Mineshaft in Oruro
          text: [VIRGEN DEL SOCAVON]
          numerals: [[0.86, 0.06, 0.06, 0.14], [0.08, 0.6, 0.05, 0.15], [0.73, 0.68, 0.05, 0.17]]
          words_at: [[0.14, 0.14, 0.6, 0.1]]
          name_at: [[0.23, 0.04, 0.44, 0.09]]
        serial:
          masks: ['######## @', '######### @']
          regions: [[0.27, 0.2, 0.18, 0.06], [0.64, 0.81, 0.19, 0.06]]
          copies: 2
        history: >-
          Adela Zamudio, a poet and teacher from Cochabamba, campaigned for the education of women, and her birthday is
          Bolivian Women's Day. The shrine on the back is the goal of the dancers in Oruro's carnival. A coin replaced
          the note.
      - id: bo-1986-10
        value: 10
        words: [DIEZ BOLIVIANOS]
        pick: '243'
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: Cecilio Guzmán de Rojas
          text: [CECILIO GUZMAN DE ROJAS]
          numerals: [[0.06, 0.07, 0.12, 0.13], [0.07, 0.79, 0.09, 0.13], [0.81, 0.78, 0.11, 0.14]]
          words_at: [[0.36, 0.31, 0.17, 0.1], [0.24, 0.41, 0.42, 0.11]]
          name_at: [[0.28, 0.05, 0.33, 0.09], [0.31, 0.13, 0.26, 0.09]]
          colors: [blue]
        back:
          subject: The monument to the heroines of Cochabamba
          text: [HEROINAS DE LA CORONILLA]
          numerals: [[0.02, 0.1, 0.13, 0.18], [0.74, 0.08, 0.09, 0.12], [0.81, 0.77, 0.12, 0.14]]
          words_at: [[0.27, 0.88, 0.4, 0.06]]
          name_at: [[0.39, 0.06, 0.32, 0.08], [0.44, 0.14, 0.22, 0.08]]
        serial:
          masks: ['######## @', '######### @']
          regions: [[0.23, 0.24, 0.22, 0.08], [0.57, 0.66, 0.21, 0.08]]
          copies: 2
        history: >-
          Cecilio Guzmán de Rojas made Indigenous people the subject of Bolivian painting. The hilltop monument on the
          back honors the women of Cochabamba who took up arms against a royalist army in 1812.
      - id: bo-1986-20
        value: 20
        words: [VEINTE BOLIVIANOS]
        pick: '244'
        estimates: {VF: 3, UNC: 7}
        front:
          subject: Pantaleón Dalence
          text: [PANTALEON DALENCE]
          numerals: [[0.07, 0.07, 0.09, 0.13], [0.11, 0.79, 0.1, 0.17], [0.83, 0.8, 0.11, 0.17]]
          words_at: [[0.36, 0.29, 0.19, 0.11], [0.29, 0.39, 0.34, 0.11]]
          name_at: [[0.19, 0.03, 0.47, 0.09]]
          colors: [orange]
        back:
          subject: The Casa Dorada in Tarija
          text: [CASA DORADA]
          numerals: [[0.06, 0.33, 0.17, 0.27], [0.8, 0.02, 0.14, 0.18], [0.81, 0.76, 0.1, 0.16]]
          words_at: [[0.27, 0.86, 0.46, 0.09]]
          name_at: [[0.26, 0.04, 0.51, 0.21]]
        serial:
          masks: ['######## @', '######### @']
          regions: [[0.23, 0.18, 0.21, 0.08], [0.62, 0.73, 0.21, 0.08]]
          copies: 2
        history: >-
          Pantaleón Dalence presided over the Supreme Court and is called the father of Bolivian justice. The gilded
          mansion on the back was built by a merchant family in Tarija and is now a cultural center.
      - id: bo-1986-50
        value: 50
        words: [CINCUENTA BOLIVIANOS]
        pick: '245'
        estimates: {VF: 6, UNC: 14}
        front:
          subject: Melchor Pérez de Holguín
          text: [MELCHOR PEREZ DE HOLGUIN]
          numerals: [[0.08, 0.02, 0.12, 0.19], [0.07, 0.77, 0.09, 0.17], [0.84, 0.74, 0.09, 0.18]]
          words_at: [[0.29, 0.31, 0.28, 0.11], [0.29, 0.41, 0.3, 0.11]]
          name_at: [[0.25, 0.04, 0.36, 0.13], [0.31, 0.13, 0.24, 0.11]]
          colors: [purple]
        back:
          subject: The tower of the Jesuit church in Potosí
          text: [TORRE DE LA COMPAÑIA]
          numerals: [[0.1, 0.47, 0.15, 0.23], [0.83, 0.05, 0.08, 0.17], [0.84, 0.76, 0.08, 0.16]]
          words_at: [[0.31, 0.87, 0.45, 0.1]]
          name_at: [[0.19, 0.04, 0.61, 0.09]]
        serial:
          masks: ['######## @', '######### @']
          regions: [[0.25, 0.22, 0.19, 0.08], [0.63, 0.69, 0.19, 0.08]]
          copies: 2
        history: >-
          Melchor Pérez de Holguín was the leading baroque painter of Potosí when its silver made it one of the world's
          richest cities. The carved bell tower on the back was finished in his lifetime.
      - id: bo-1986-100
        value: 100
        words: [CIEN BOLIVIANOS]
        pick: '246'
        estimates: {VF: 12, UNC: 26}
        front:
          subject: Gabriel René Moreno
          text: [GABRIEL RENE MORENO]
          numerals: [[0.05, 0.03, 0.12, 0.14], [0.22, 0.74, 0.09, 0.1], [0.8, 0.72, 0.14, 0.21]]
          words_at: [[0.43, 0.24, 0.16, 0.15], [0.33, 0.37, 0.39, 0.15]]
          name_at: [[0.2, 0.06, 0.53, 0.07]]
          colors: [red]
        back:
          subject: 'The university of San Francisco Xavier, Sucre'
          text: [UNIVERSIDAD, SAN FRANCISCO XAVIER, DE CHUQUISACA]
          numerals: [[0.1, 0.4, 0.19, 0.21], [0.76, 0.09, 0.15, 0.12], [0.76, 0.76, 0.14, 0.16]]
          words_at: [[0.35, 0.77, 0.12, 0.11], [0.3, 0.86, 0.31, 0.1]]
          name_at: [[0.1, 0.05, 0.56, 0.09]]
        serial:
          masks: ['######## @', '######### @']
          regions: [[0.27, 0.17, 0.18, 0.07], [0.6, 0.63, 0.18, 0.07]]
          copies: 2
        history: >-
          The historian Gabriel René Moreno collected and catalogued nearly everything printed about Bolivia. The
          university in Sucre, founded in 1624, trained many of the lawyers who began South America's revolutions
          against Spain.
      - id: bo-1986-200
        value: 200
        words: [DOSCIENTOS BOLIVIANOS]
        pick: '247'
        estimates: {VF: 22, UNC: 48}
        front:
          subject: Franz Tamayo
          text: [FRANZ TAMAYO]
          numerals: [[0.04, 0.04, 0.2, 0.15], [0.08, 0.79, 0.19, 0.16], [0.77, 0.82, 0.18, 0.15]]
          words_at: [[0.27, 0.35, 0.31, 0.09], [0.27, 0.43, 0.31, 0.1]]
          name_at: [[0.24, 0.07, 0.44, 0.07]]
          colors: [brown]
        back:
          subject: The ruins of Tiwanaku
          text: [CULTURA TIAHUANACOTA]
          numerals: [[0.77, 0.04, 0.2, 0.16], [0.82, 0.82, 0.11, 0.15]]
          words_at: [[0.33, 0.8, 0.41, 0.07]]
          name_at: [[0.09, 0.05, 0.64, 0.1]]
        serial:
          masks: ['######## @', '######### @']
          regions: [[0.27, 0.25, 0.19, 0.06], [0.57, 0.88, 0.19, 0.06]]
          copies: 2
        history: >-
          The poet Franz Tamayo, proud of his Aymara ancestry, won the presidential election of 1934 but was kept from
          office by a coup. The back shows Tiwanaku, a city that flourished long before the Incas.
  - id: bo-2018
    name: First family of the Plurinational State
    years: [2018, null]
    calendar: none
    tender: current
    printer: oberthur
    material: cotton
    size: [140, 70]
    rarity: common
    front:
      text:
        - ESTADO PLURINACIONAL DE BOLIVIA
        - BANCO CENTRAL DE BOLIVIA
        - LEY 901 DE 28 DE NOVIEMBRE DE 1986
        - PRESIDENTE a.i. BCB
        - GERENTE GENERAL a.i. BCB
      name_at: [[0.24, 0.07, 0.5, 0.15]]
    back: {text: [ESTADO PLURINACIONAL DE BOLIVIA, BANCO CENTRAL DE BOLIVIA], name_at: [[0.24, 0.06, 0.52, 0.14]]}
    serial: {masks: ['######### @'], regions: [[0.68, 0.02, 0.24, 0.12], [0.14, 0.9, 0.26, 0.09]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows one of the portraits and the value.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: latent-image, side: front}
    history: >-
      Introduced in 2018 and 2019 under Evo Morales, this family reflects the constitution of 2009, which recognized
      thirty-six Indigenous nations. Every note has three portraits, many of them of Indigenous rebels and women left
      out of older histories, and the backs show landscapes and wildlife from all nine departments. The notes still cite
      the law of 1986 that created the boliviano.
    types:
      - id: bo-2018-10
        value: 10
        words: [DIEZ BOLIVIANOS]
        pick: '248'
        estimates: {UNC: 2.5}
        front:
          subject: 'José Santos Vargas, Apiaguaiki Tumpa and Eustaquio Méndez'
          text: [APIAGUAIKI, EUSTAQUIO MÉNDEZ, JOSÉ SANTOS VARGAS, EL TAMBOR VARGAS, CAVERNA DE UMAJALANTA, TOROTORO]
          numerals: [[0.78, 0.65, 0.15, 0.26], [0.05, 0.02, 0.08, 0.14], [0.05, 0.87, 0.08, 0.13]]
          words_at: [[0.75, 0.91, 0.19, 0.08]]
          name_at: [[0.24, 0.02, 0.46, 0.09]]
          colors: [blue]
        back:
          subject: A giant hummingbird and the Uyuni salt flat
          text: [SALAR DE UYUNI, ISLA DEL PESCADO, PICAFLOR GIGANTE, PUYA RAIMONDI]
          numerals: [[0.23, 0.62, 0.17, 0.3], [0.87, 0.07, 0.08, 0.13]]
          words_at: [[0.23, 0.9, 0.22, 0.08]]
          name_at: [[0.22, 0.07, 0.47, 0.09]]
        serial: {masks: ['######### @'], regions: [[0.72, 0.02, 0.21, 0.08], [0.15, 0.93, 0.21, 0.07]], copies: 2}
        history: >-
          The trio are a drummer who kept a diary of the independence war, a Guaraní leader executed in 1892 and a
          one-handed guerrilla from Tarija. Uyuni, on the back, is the largest salt flat on earth.
      - id: bo-2018-20
        value: 20
        words: [VEINTE BOLIVIANOS]
        pick: '249'
        estimates: {UNC: 4.5}
        front:
          subject: 'Genoveva Ríos, Tomás Katari and Pedro Ignacio Muiba'
          text: [GENOVEVA RÍOS, TOMÁS KATARI]
          numerals: [[0.78, 0.65, 0.15, 0.26], [0.05, 0.02, 0.08, 0.14], [0.05, 0.87, 0.08, 0.13]]
          words_at: [[0.75, 0.91, 0.19, 0.08]]
          name_at: [[0.24, 0.02, 0.46, 0.09]]
          colors: [orange]
        back:
          subject: A black caiman and Laguna Bay
          text: [LAGUNA BAY]
          numerals: [[0.22, 0.62, 0.2, 0.26], top-right]
        serial: {masks: ['######### @'], regions: [[0.72, 0.02, 0.21, 0.08], [0.15, 0.93, 0.21, 0.07]], copies: 2}
        history: >-
          Genoveva Ríos was a girl of fourteen when she saved the Bolivian flag from Chilean troops at Antofagasta in
          1879. She appears with two Indigenous rebels, and the back visits the Amazon lowlands of Pando.
      - id: bo-2018-50
        value: 50
        words: [CINCUENTA BOLIVIANOS]
        pick: '250'
        estimates: {UNC: 10}
        front:
          subject: 'José Manuel Baca, Bruno Racua and Pablo Zárate Willka'
          text: [BRUNO RACUA, PABLO ZÁRATE WILLKA]
          numerals: [[0.78, 0.65, 0.15, 0.26], [0.05, 0.02, 0.08, 0.14], [0.05, 0.87, 0.08, 0.13]]
          words_at: [[0.75, 0.91, 0.19, 0.08]]
          name_at: [[0.24, 0.02, 0.46, 0.09]]
          colors: [purple]
        back:
          subject: An Andean flamingo and Mount Sajama
          text: [NEVADO SAJAMA]
          numerals: [[0.22, 0.62, 0.2, 0.26], top-right]
        serial: {masks: ['######### @'], regions: [[0.72, 0.02, 0.21, 0.08], [0.15, 0.93, 0.21, 0.07]], copies: 2}
        history: >-
          Bruno Racua was a Tacana archer in the Acre War, and Zárate Willka led an Aymara army in 1899. The snow-capped
          volcano Sajama, behind the flamingo, is the highest mountain in Bolivia.
      - id: bo-2018-100
        value: 100
        words: [CIEN BOLIVIANOS]
        pick: '251'
        estimates: {UNC: 19}
        front:
          subject: 'Juana Azurduy, Alejo Calatayud and Antonio José de Sucre'
          text: [JUANA AZURDUY, ALEJO CALATAYUD]
          numerals: [[0.72, 0.65, 0.21, 0.26], [0.05, 0.02, 0.11, 0.14], [0.05, 0.87, 0.11, 0.13]]
          name_at: [[0.24, 0.02, 0.46, 0.09]]
          colors: [red]
        back:
          subject: A hyacinth macaw and the Arco Iris falls
          text: [ARCO IRIS]
          numerals: [[0.18, 0.62, 0.28, 0.26], top-right]
        serial: {masks: ['######### @'], regions: [[0.72, 0.02, 0.21, 0.08], [0.15, 0.93, 0.21, 0.07]], copies: 2}
        history: >-
          The guerrilla leader Juana Azurduy joins a rebel silversmith from Cochabamba and the marshal who became
          Bolivia's second president. The Potosí mint appears beside them, and a rainforest waterfall fills the back.
      - id: bo-2018-200
        value: 200
        words: [DOSCIENTOS BOLIVIANOS]
        pick: '252'
        estimates: {UNC: 36}
        front:
          subject: 'Túpac Katari, Bartolina Sisa and Simón Bolívar'
          text: [BARTOLINA SISA, SIMÓN BOLÍVAR]
          numerals: [[0.72, 0.65, 0.21, 0.26], [0.05, 0.02, 0.11, 0.14], [0.05, 0.87, 0.11, 0.13]]
          name_at: [[0.24, 0.02, 0.46, 0.09]]
          colors: [brown]
        back: {subject: An Andean cat and Tiwanaku, text: [TIWANAKU], numerals: [[0.18, 0.62, 0.28, 0.26], top-right]}
        serial: {masks: ['######### @'], regions: [[0.72, 0.02, 0.21, 0.08], [0.15, 0.93, 0.21, 0.07]], copies: 2}
        history: >-
          Túpac Katari and his wife Bartolina Sisa besieged La Paz for months in 1781, and here they rank alongside
          Bolívar. The Andean cat on the back is among the rarest wild cats in the world.
