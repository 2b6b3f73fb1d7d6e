id: uy-banco-central
name: Banco Central del Uruguay
country: Uruguay
country_code: UY
region: Americas
years: [1967, null]
printed_names: [BANCO CENTRAL DEL URUGUAY, REPÚBLICA ORIENTAL DEL URUGUAY]
languages: [es]
currencies:
  uyu: {code: UYU, unit: Peso Uruguayo, plural: Pesos Uruguayos, printed: [PESOS URUGUAYOS]}
  uyn: {code: UYN, unit: Nuevo Peso, plural: Nuevos Pesos, printed: [NUEVOS PESOS]}
  old-peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
history: >-
  Uruguay's central bank took over note issue from the Banco de la República in 1967. Three zeros were removed in 1975,
  creating the nuevo peso, and three more in 1993, creating the peso uruguayo.
series:
  - id: uy-1967
    name: Artigas pesos
    currency: old-peso
    years: [1967, 1974]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [155, 69]
    rarity: common
    front:
      subject: José Artigas
      text: [BANCO CENTRAL DEL URUGUAY, REPUBLICA ORIENTAL DEL URUGUAY, MONEDA NACIONAL]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.22, 0.04, 0.58, 0.14]]
    back: {text: [BANCO CENTRAL DEL URUGUAY]}
    serial: {masks: ['########', '#######'], regions: [[0.68, 0.23, 0.22, 0.13], [0.1, 0.66, 0.22, 0.14]], copies: 2}
    features:
      - {id: raised-print}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      The new central bank's first notes all show José Artigas, the gaucho general who fought Spain, Portugal and Buenos
      Aires and died in exile in Paraguay. Uruguay had been called the Switzerland of America, but prices more than
      doubled in 1967 alone, and unrest led to a dictatorship in 1973. Two years later a thousand pesos became one nuevo
      peso.
    types:
      - id: uy-1967-50
        value: 50
        words: [CINCUENTA PESOS]
        pick: '46'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [blue]}
        back: {subject: The Thirty-Three patriots}
        history: >-
          The back shows the Thirty-Three Orientals, the band of exiles who crossed the Uruguay River in 1825 and swore
          to free their country from Brazil. Large stocks of this note were never used.
      - id: uy-1967-100
        value: 100
        words: [CIEN PESOS]
        pick: '47'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          text: [PAGARA AL PORTADOR Y A LA VISTA, SERIE]
          numerals:
            - [0.05, 0.06, 0.1, 0.12]
            - [0.85, 0.06, 0.1, 0.12]
            - [0.02, 0.81, 0.09, 0.11]
            - [0.89, 0.81, 0.09, 0.11]
          words_at: [[0.68, 0.39, 0.22, 0.11]]
          name_at: [[0.25, 0.07, 0.5, 0.12]]
          colors: [red]
        back: {subject: A meeting of the independence era}
        serial:
          masks: ['########', '#######']
          regions: [[0.7, 0.25, 0.19, 0.09], [0.12, 0.69, 0.19, 0.09]]
          copies: 2
        history: >-
          Artigas told the congress of 1813 that his authority came from the delegates and ceased in their presence,
          words that every Uruguayan child learns. The red hundred is among the commonest notes of the country.
      - id: uy-1967-500
        value: 500
        words: [QUINIENTOS PESOS]
        pick: '48'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [green, blue]}
        back: {subject: A hydroelectric dam}
        varieties:
          - {name: Plain, pick: '48'}
          - {name: Overprinted 0.50 nuevos pesos, pick: '54'}
        history: >-
          Uruguay has no coal or oil, and dams on the Río Negro have long supplied much of its power. In 1975 this note
          was overprinted with a round stamp that turned it into half a nuevo peso.
      - id: uy-1967-1000
        value: 1000
        words: [MIL PESOS]
        pick: '49'
        estimates: {VF: 1.2, UNC: 5}
        front: {colors: [purple, blue]}
        back: {subject: The Legislative Palace}
        varieties:
          - {name: Plain, pick: '49'}
          - {name: Overprinted 1 nuevo peso, pick: '55'}
        history: >-
          The marble Legislative Palace in Montevideo was opened in 1925 as a monument to Uruguayan democracy. The
          military shut it in 1973, while this note that pictures it was still in everyday use.
      - id: uy-1967-5000
        value: 5000
        words: [CINCO MIL PESOS]
        pick: '50'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [brown, teal]}
        back: {subject: The bank building in Montevideo}
        history: >-
          Prices more than doubled in 1967, the year that the central bank was founded, and its first series had to
          reach values never needed before. This note became five new pesos in 1975.
      - id: uy-1967-10000
        value: 10000
        words: [DIEZ MIL PESOS]
        pick: '51'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [green, orange]}
        back: {subject: The Estévez Palace in Montevideo}
        history: >-
          The top value of the old peso shows the palace on Independence Square that then housed the president's
          offices. Remaining stocks were overprinted as ten new pesos after the reform of 1975.
  - id: uy-1986
    name: High-value nuevos pesos
    currency: uyn
    years: [1983, 1992]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [159, 74]
    rarity: common
    front: {text: [BANCO CENTRAL DEL URUGUAY, NUEVOS PESOS, MONEDA NACIONAL]}
    serial: {masks: ['########'], copies: 2}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: security-thread}
    history: >-
      As Uruguay returned to democracy in the 1980s, its notes moved away from Artigas to honor writers, painters and
      teachers. Inflation passed one hundred percent in 1990 and carried the values up to half a million. Three zeros
      were removed in 1993, and several of these designs continued as pesos uruguayos with little change.
    types:
      - id: uy-1986-200
        value: 200
        words: [DOSCIENTOS NUEVOS PESOS]
        years: [1986, 1986]
        printer: ciccone
        pick: '66'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: José Enrique Rodó, text: [RODO], colors: [green]}
        back: {subject: The Rodó monument in Montevideo}
        history: >-
          Rodó's essay Ariel, published in 1900, urged the young of Latin America to prefer culture to material success.
          His note has a single date and is common in new condition.
      - id: uy-1986-2000
        value: 2000
        words: [DOS MIL NUEVOS PESOS]
        years: [1989, 1989]
        pick: '68'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Juan Manuel Blanes, text: [JUAN MANUEL BLANES], colors: [gray, orange]}
        back: {subject: Blanes's painting The Altar of the Fatherland}
        history: >-
          Juan Manuel Blanes painted the scenes by which Uruguayans picture their own history, including the best-known
          image of Artigas. The allegory on the back shows the republic as a seated woman.
      - id: uy-1986-5000
        value: 5000
        words: [CINCO MIL NUEVOS PESOS]
        years: [1983, 1983]
        calendar: none
        pick: '65'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Juan Antonio Lavalleja, text: [LAVALLEJA], colors: [brown]}
        back: {subject: The swearing of the constitution in 1830}
        history: >-
          Lavalleja led the Thirty-Three patriots who crossed the river in 1825 to rise against Brazilian rule. The back
          shows the crowd in Montevideo swearing to the first constitution five years later.
      - id: uy-1986-20000
        value: 20000
        words: [VEINTE MIL NUEVOS PESOS]
        years: [1989, 1991]
        pick: '69'
        estimates: {VF: 4, UNC: 16}
        front: {subject: Juan Zorrilla de San Martín, text: [JUAN ZORRILLA DE SAN MARTIN], colors: [green]}
        back: {subject: An allegory of his poem La leyenda patria, text: [LA LEYENDA PATRIA]}
        history: >-
          The poet of the nation first appeared on this note of twenty thousand. It became twenty pesos in 1993, and the
          design has remained in use at that value ever since.
      - id: uy-1986-50000
        value: 50000
        words: [CINCUENTA MIL NUEVOS PESOS]
        years: [1989, 1991]
        pick: '70'
        estimates: {VF: 7, UNC: 30}
        front: {subject: José Pedro Varela, text: [JOSE PEDRO VARELA], colors: [red]}
        back: {subject: The Varela monument in Montevideo}
        history: >-
          The reformer of Uruguay's schools died at thirty-four, with his work barely begun. His note lost three zeros
          in 1993 and lives on as the fifty pesos, so the original is easily overlooked.
  - id: uy-1994
    name: Pesos uruguayos
    years: [1994, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: paper
    size: [159, 74]
    rarity: common
    front:
      text: [BANCO CENTRAL DEL URUGUAY, PESOS URUGUAYOS, MONEDA NACIONAL, SERIE, Secretario General, Presidente]
      numerals: [top-right, bottom-left, bottom-right]
      name_at: [[0.26, 0.05, 0.32, 0.27]]
    back: {text: [URUGUAY, BANCO CENTRAL DEL URUGUAY, PESOS URUGUAYOS, MONEDA NACIONAL]}
    serial: {masks: ['########'], regions: [[0.76, 0.6, 0.21, 0.14], [0.02, 0.06, 0.07, 0.48]], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.12, 0.48]}
      - {id: security-thread}
      - {id: raised-print, side: front, at: [0.63, 0.45]}
      - {id: see-through-register}
    history: >-
      For decades nearly every Uruguayan note showed the national hero José Artigas. The peso uruguayo of 1993 turned
      instead to poets, painters, musicians and teachers, with an example of each one's work on the back. The designs
      have been kept through many printings and several security upgrades. A series letter and year identify each order,
      and the two lowest values moved to polymer in 2020.
    types:
      - id: uy-1994-5
        value: 5
        words: [CINCO PESOS URUGUAYOS]
        years: [1998, 1998]
        tender: withdrawn
        printer: de-la-rue
        pick: '80'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Joaquín Torres García
          text: [JOAQUIN TORRES GARCIA]
          numerals: [[0.84, 0.02, 0.1, 0.13], [0.08, 0.78, 0.11, 0.14], [0.82, 0.78, 0.1, 0.14]]
          words_at: [[0.31, 0.75, 0.19, 0.13]]
          name_at: [[0.27, 0.07, 0.27, 0.09], [0.27, 0.2, 0.23, 0.12]]
          colors: [red, brown]
        back:
          subject: A constructivist painting by Torres García
          numerals: [[0.8, 0.73, 0.1, 0.13], [0.02, 0.03, 0.07, 0.11], [0.02, 0.85, 0.07, 0.11]]
          words_at: [[0.53, 0.73, 0.18, 0.13]]
          name_at: [[0.48, 0.06, 0.27, 0.09], [0.5, 0.21, 0.22, 0.12]]
        serial: {masks: ['########'], regions: [[0.8, 0.64, 0.17, 0.11], [0.03, 0.11, 0.05, 0.47]], copies: 2}
        history: >-
          Torres García returned from Europe in 1934 to found a school of abstract art rooted in the Americas. One of
          his grids of symbols fills the back. A coin soon replaced the note.
      - id: uy-1994-10
        value: 10
        words: [DIEZ PESOS URUGUAYOS]
        years: [1998, 1998]
        tender: withdrawn
        pick: '81'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Eduardo Acevedo Vázquez
          text: [EDUARDO ACEVEDO VASQUEZ]
          numerals: [[0.82, 0.04, 0.11, 0.13], [0.07, 0.76, 0.13, 0.14], [0.81, 0.76, 0.13, 0.14]]
          words_at: [[0.33, 0.74, 0.15, 0.13]]
          name_at: [[0.27, 0.07, 0.27, 0.09], [0.27, 0.2, 0.23, 0.12]]
          colors: [pink, blue]
        back: {subject: The Faculty of Agronomy in Montevideo}
        serial: {masks: ['########'], regions: [[0.79, 0.62, 0.18, 0.11], [0.03, 0.1, 0.05, 0.47]], copies: 2}
        history: >-
          Eduardo Acevedo was a historian and university rector who founded the schools of agronomy and veterinary
          science. His note was printed with a single date before a bimetallic coin took its place.
      - id: uy-1994-20
        value: 20
        words: [VEINTE PESOS URUGUAYOS]
        years: [1994, 2018]
        pick: '86'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Juan Zorrilla de San Martín
          text: [JUAN ZORRILLA DE SAN MARTIN]
          numerals: [[0.83, 0.06, 0.14, 0.12], [0.05, 0.78, 0.15, 0.14], [0.81, 0.78, 0.16, 0.14]]
          words_at: [[0.28, 0.76, 0.26, 0.12]]
          name_at: [[0.27, 0.07, 0.27, 0.09], [0.27, 0.2, 0.23, 0.12]]
          colors: [green]
        back:
          subject: An allegory of his poem La leyenda patria
          text: [LA LEYENDA PATRIA, TABARE]
          numerals: [[0.81, 0.72, 0.13, 0.12], [0.04, 0.09, 0.09, 0.08], [0.04, 0.87, 0.1, 0.08]]
          words_at: [[0.51, 0.74, 0.2, 0.09]]
          name_at: [[0.48, 0.11, 0.25, 0.07], [0.49, 0.23, 0.23, 0.12]]
        serial: {masks: ['########'], regions: [[0.79, 0.62, 0.18, 0.11], [0.03, 0.1, 0.05, 0.47]], copies: 2}
        history: >-
          Juan Zorrilla de San Martín, called the poet of the fatherland, wrote the epic Tabaré about the last of the
          Charrúa people. The back illustrates the patriotic ode that made him famous in 1879.
      - id: uy-1994-20-polymer
        value: 20
        words: [VEINTE PESOS URUGUAYOS]
        years: [2020, null]
        printer: oberthur
        material: polymer
        estimates: {UNC: 2.5}
        front:
          subject: Juan Zorrilla de San Martín
          text: [JUAN ZORRILLA DE SAN MARTIN]
          numerals: [[0.83, 0.04, 0.13, 0.13], [0.03, 0.77, 0.15, 0.14]]
          words_at: [[0.31, 0.74, 0.25, 0.13]]
          name_at: [[0.3, 0.07, 0.25, 0.09], [0.3, 0.19, 0.22, 0.12]]
          colors: [green]
        back: {subject: An allegory of his poem La leyenda patria, text: [LA LEYENDA PATRIA]}
        serial: {masks: ['########'], regions: [[0.77, 0.77, 0.19, 0.11], [0.24, 0.33, 0.05, 0.5]], copies: 2}
        features:
          - {id: clear-window}
        history: >-
          The twenty moved to polymer in 2020, keeping the poet who gave Uruguay its national epics. As the smallest
          note it passes through the most hands, and the paper ones wore out quickly.
      - id: uy-1994-50
        value: 50
        words: [CINCUENTA PESOS URUGUAYOS]
        years: [1994, 2015]
        pick: '87'
        estimates: {VF: 2, UNC: 5}
        front:
          subject: José Pedro Varela
          text: [JOSE PEDRO VARELA]
          numerals: [[0.81, 0.06, 0.14, 0.12], [0.06, 0.77, 0.16, 0.14], [0.79, 0.77, 0.15, 0.14]]
          words_at: [[0.27, 0.75, 0.26, 0.13]]
          name_at: [[0.27, 0.07, 0.27, 0.09], [0.27, 0.2, 0.23, 0.12]]
          colors: [red, pink]
        back:
          subject: The Varela monument in Montevideo
          text: [MONUMENTO A JOSE PEDRO VARELA]
          numerals: [[0.8, 0.72, 0.12, 0.12], [0.04, 0.09, 0.09, 0.08], [0.04, 0.86, 0.09, 0.08]]
          words_at: [[0.5, 0.74, 0.2, 0.09]]
          name_at: [[0.47, 0.1, 0.25, 0.07], [0.48, 0.23, 0.23, 0.11]]
        serial: {masks: ['########'], regions: [[0.76, 0.59, 0.17, 0.11], [0.02, 0.12, 0.05, 0.47]], copies: 2}
        history: >-
          José Pedro Varela made Uruguayan schooling free and compulsory in 1877 and died two years later, at
          thirty-four. His portrait hangs in classrooms across the country, and his monument is on the back.
      - id: uy-1994-50-polymer
        value: 50
        words: [CINCUENTA PESOS URUGUAYOS]
        years: [2020, null]
        printer: oberthur
        material: polymer
        pick: '102'
        estimates: {UNC: 4}
        front:
          subject: José Pedro Varela
          text: [JOSE PEDRO VARELA]
          numerals: [[0.83, 0.04, 0.13, 0.13], [0.03, 0.77, 0.15, 0.14]]
          words_at: [[0.31, 0.74, 0.25, 0.13]]
          name_at: [[0.3, 0.07, 0.25, 0.09], [0.3, 0.19, 0.22, 0.12]]
          colors: [red, pink]
        back: {subject: The Varela monument in Montevideo}
        serial: {masks: ['########'], regions: [[0.77, 0.77, 0.19, 0.11], [0.24, 0.33, 0.05, 0.5]], copies: 2}
        features:
          - {id: clear-window}
        history: >-
          José Pedro Varela made Uruguay's schools free, compulsory and secular in the 1870s. His note changed to
          polymer in 2020, after a commemorative of the same value had tested the material.
      - id: uy-1994-100
        value: 100
        words: [CIEN PESOS URUGUAYOS]
        pick: '88'
        estimates: {VF: 3, UNC: 7}
        front:
          subject: Eduardo Fabini
          text: [EDUARDO FABINI]
          numerals: [[0.83, 0.05, 0.13, 0.12], [0.07, 0.78, 0.17, 0.14], [0.79, 0.78, 0.17, 0.14]]
          words_at: [[0.29, 0.76, 0.16, 0.13]]
          name_at: [[0.27, 0.07, 0.27, 0.09], [0.27, 0.2, 0.23, 0.12]]
          colors: [purple, brown]
        back:
          subject: The god Pan playing his pipes
          text: [ALEGORIA MUSICAL]
          numerals: [[0.79, 0.7, 0.16, 0.12], [0.06, 0.05, 0.1, 0.08], [0.06, 0.84, 0.1, 0.08]]
          words_at: [[0.54, 0.72, 0.15, 0.09]]
          name_at: [[0.49, 0.09, 0.25, 0.06], [0.5, 0.21, 0.22, 0.12]]
        serial:
          masks: ['########']
          regions: [[0.79, 0.61, 0.18, 0.11], [0.79, 0.77, 0.18, 0.11], [0.02, 0.08, 0.05, 0.48]]
          copies: 2
        history: >-
          The violinist and composer Eduardo Fabini brought the sounds of the countryside into the concert hall with his
          tone poem Campo. The figure of Pan on the back stands for music drawn from nature.
      - id: uy-1994-200
        value: 200
        words: [DOSCIENTOS PESOS URUGUAYOS]
        years: [1995, null]
        pick: '89'
        estimates: {VF: 6, UNC: 12}
        front:
          subject: Pedro Figari
          text: [PEDRO FIGARI]
          numerals: [[0.81, 0.04, 0.17, 0.13], [0.05, 0.78, 0.21, 0.14], [0.75, 0.78, 0.2, 0.14]]
          words_at: [[0.29, 0.73, 0.29, 0.14]]
          name_at: [[0.27, 0.07, 0.27, 0.09], [0.27, 0.2, 0.23, 0.12]]
          colors: [gray, brown]
        back:
          subject: Figari's painting Baile antiguo
          text: [BAILE ANTIGUO]
          numerals: [[0.79, 0.68, 0.17, 0.12], [0.03, 0.06, 0.12, 0.08], [0.03, 0.84, 0.12, 0.08]]
          words_at: [[0.49, 0.7, 0.24, 0.11]]
          name_at: [[0.47, 0.08, 0.26, 0.07], [0.48, 0.2, 0.23, 0.12]]
        serial:
          masks: ['########']
          regions: [[0.79, 0.61, 0.18, 0.11], [0.79, 0.77, 0.18, 0.11], [0.02, 0.08, 0.05, 0.48]]
          copies: 2
        history: >-
          Pedro Figari was a lawyer who helped abolish the death penalty, and he took up painting seriously only at
          sixty. He worked from memories of old Montevideo, like the drawing-room dance reproduced here.
      - id: uy-1994-500
        value: 500
        words: [QUINIENTOS PESOS URUGUAYOS]
        pick: '90'
        estimates: {VF: 14, UNC: 26}
        front:
          subject: Alfredo Vásquez Acevedo
          text: [ALFREDO VASQUEZ ACEVEDO]
          numerals: [[0.79, 0.03, 0.17, 0.13], [0.04, 0.79, 0.21, 0.14], [0.75, 0.78, 0.21, 0.14]]
          words_at: [[0.28, 0.74, 0.31, 0.14]]
          name_at: [[0.27, 0.07, 0.27, 0.09], [0.27, 0.2, 0.23, 0.12]]
          colors: [blue, purple]
        back:
          subject: The University of the Republic
          text: [UNIVERSIDAD DE LA REPUBLICA]
          numerals: [[0.79, 0.7, 0.17, 0.11], [0.03, 0.05, 0.13, 0.09], [0.04, 0.84, 0.12, 0.09]]
          words_at: [[0.49, 0.72, 0.24, 0.1]]
          name_at: [[0.47, 0.09, 0.26, 0.07], [0.49, 0.21, 0.22, 0.12]]
        serial:
          masks: ['########']
          regions: [[0.79, 0.61, 0.18, 0.11], [0.79, 0.77, 0.18, 0.11], [0.02, 0.08, 0.05, 0.48]]
          copies: 2
        history: >-
          Alfredo Vásquez Acevedo was a jurist who modernized the national university as its rector in the late
          nineteenth century. Its main building, on Montevideo's principal avenue, is shown on the back.
      - id: uy-1994-1000
        value: 1000
        words: [MIL PESOS URUGUAYOS]
        years: [1995, null]
        pick: '91'
        estimates: {VF: 27, UNC: 48}
        front:
          subject: Juana de Ibarbourou
          text: [JUANA DE IBARBOUROU]
          numerals: [[0.02, 0.76, 0.22, 0.14], [0.75, 0.76, 0.22, 0.14], [0.82, 0.04, 0.15, 0.1]]
          words_at: [[0.32, 0.73, 0.13, 0.12]]
          name_at: [[0.27, 0.07, 0.27, 0.09], [0.27, 0.2, 0.23, 0.12]]
          colors: [green, olive]
        back:
          subject: A palm tree and books
          text: [LA PALMA DE JUANA]
          numerals: [[0.77, 0.69, 0.2, 0.14], [0.03, 0.07, 0.13, 0.08], [0.03, 0.82, 0.13, 0.08]]
          words_at: [[0.55, 0.73, 0.1, 0.1]]
          name_at: [[0.47, 0.07, 0.26, 0.07], [0.49, 0.2, 0.22, 0.12]]
        serial:
          masks: ['########']
          regions: [[0.79, 0.61, 0.18, 0.11], [0.79, 0.77, 0.18, 0.11], [0.02, 0.08, 0.05, 0.48]]
          copies: 2
        history: >-
          Juana de Ibarbourou's poems of love and nature were so popular that she was proclaimed Juana of America in
          1929. The palm on the back was planted in her honor near the Montevideo waterfront.
      - id: uy-1994-2000
        value: 2000
        words: [DOS MIL PESOS URUGUAYOS]
        years: [2003, null]
        pick: '92'
        estimates: {VF: 55, UNC: 90}
        front:
          subject: Dámaso Antonio Larrañaga
          text: [LARRAÑAGA]
          numerals: [[0.06, 0.69, 0.19, 0.17], [0.78, 0.69, 0.2, 0.17]]
          words_at: [[0.27, 0.75, 0.19, 0.11]]
          name_at: [[0.27, 0.07, 0.27, 0.09], [0.27, 0.2, 0.23, 0.12]]
          colors: [gray, olive]
        back:
          subject: The National Library
          text: [BIBLIOTECA NACIONAL]
          numerals: [[0.75, 0.7, 0.19, 0.17], [0.03, 0.07, 0.18, 0.09], [0.03, 0.84, 0.18, 0.09]]
          words_at: [[0.51, 0.75, 0.19, 0.1]]
          name_at: [[0.49, 0.07, 0.26, 0.07], [0.5, 0.2, 0.23, 0.12]]
        serial: {masks: ['########'], regions: [[0.04, 0.58, 0.16, 0.1], [0.84, 0.06, 0.02, 0.46]], copies: 2}
        history: >-
          The priest and naturalist Dámaso Antonio Larrañaga founded Montevideo's public library in 1816, with the
          backing of Artigas. His note was added after the banking crisis of 2002 and remains the highest value.
  - id: uy-1975
    name: Nuevos pesos
    currency: uyn
    years: [1975, 1992]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [159, 74]
    rarity: common
    front:
      subject: José Artigas and the coat of arms
      text:
        - BANCO CENTRAL DEL URUGUAY
        - NUEVOS PESOS
        - MONEDA NACIONAL
        - ARTIGAS
        - LEY Nº 14.316
        - SERIE
        - Gerente General
        - Secretario General
        - Presidente
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.2, 0.04, 0.58, 0.13]]
    back: {subject: The Estévez Palace in Montevideo}
    serial: {masks: ['########', '#######'], regions: [[0.08, 0.18, 0.22, 0.13], [0.68, 0.82, 0.24, 0.14]], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.14, 0.52]}
      - {id: raised-print, side: front, at: [0.72, 0.48]}
      - {id: security-thread}
    history: >-
      The new peso replaced a thousand old ones in 1975, under military rule. Its main notes share one design, with the
      profile of José Artigas, father of the nation, and the old seat of government on Independence Square. Inflation
      continued after democracy returned, and in 1993 the peso uruguayo removed three more zeros.
    types:
      - id: uy-1975-50
        value: 50
        words: [CINCUENTA NUEVOS PESOS]
        years: [1975, 1989]
        pick: '61A'
        estimates: {VF: 0.5, UNC: 2}
        front:
          numerals: [[0.02, 0.13, 0.16, 0.1], [0.82, 0.13, 0.14, 0.1], [0.02, 0.73, 0.14, 0.1], [0.81, 0.73, 0.15, 0.1]]
          words_at: [[0.26, 0.55, 0.28, 0.12]]
          name_at: [[0.11, 0.06, 0.26, 0.09], [0.44, 0.06, 0.22, 0.09]]
          colors: [blue]
        serial:
          masks: ['########', '#######']
          regions: [[0.09, 0.21, 0.19, 0.09], [0.72, 0.85, 0.19, 0.09]]
          copies: 2
        varieties:
          - {name: Earlier printings, pick: '61'}
          - {name: Last printings, pick: '61A'}
        history: >-
          The blue fifty began as a large sum and ended as small change. Its last printings, from the late 1980s, were
          barely used, and they are the ones that turn up in beginners' packets.
      - id: uy-1975-100
        value: 100
        words: [CIEN NUEVOS PESOS]
        years: [1975, 1987]
        pick: '62A'
        estimates: {VF: 0.5, UNC: 2}
        front:
          numerals: [[0.03, 0.12, 0.16, 0.11], [0.82, 0.11, 0.15, 0.1], [0.03, 0.72, 0.15, 0.1], [0.82, 0.7, 0.16, 0.1]]
          words_at: [[0.29, 0.54, 0.24, 0.12]]
          name_at: [[0.12, 0.06, 0.26, 0.09], [0.45, 0.06, 0.22, 0.09]]
          colors: [olive, green]
        serial: {masks: ['########', '#######'], regions: [[0.1, 0.2, 0.19, 0.09], [0.72, 0.81, 0.19, 0.09]], copies: 2}
        varieties:
          - {name: Earlier printings, pick: '62'}
          - {name: Last printings, pick: '62A'}
        history: >-
          The olive hundred was the highest new design of 1975. A series letter, not a date, tells the printings apart,
          and collectors pay more for series A than for the plentiful later letters.
      - id: uy-1975-500
        value: 500
        words: [QUINIENTOS NUEVOS PESOS]
        years: [1978, 1991]
        pick: '63A'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          numerals:
            - [0.02, 0.13, 0.19, 0.12]
            - [0.8, 0.1, 0.18, 0.11]
            - [0.02, 0.72, 0.18, 0.11]
            - [0.79, 0.68, 0.19, 0.12]
          words_at: [[0.26, 0.53, 0.29, 0.12]]
          name_at: [[0.11, 0.06, 0.26, 0.09], [0.44, 0.06, 0.23, 0.09]]
          colors: [red]
        serial:
          masks: ['########', '#######']
          regions: [[0.1, 0.22, 0.18, 0.09], [0.71, 0.83, 0.18, 0.09]]
          copies: 2
        varieties:
          - {name: Earlier printings, pick: '63'}
          - {name: Last printings, pick: '63A'}
        history: >-
          The red five hundred was added in 1978, the year that the government began announcing exchange rates in
          advance. That scheme collapsed in 1982, and the note lost much of its worth within weeks.
      - id: uy-1975-1000
        value: 1000
        words: [MIL NUEVOS PESOS]
        years: [1978, 1992]
        pick: '64A'
        estimates: {VF: 0.7, UNC: 3}
        front:
          numerals: [[0.02, 0.14, 0.2, 0.11], [0.8, 0.12, 0.18, 0.1], [0.02, 0.78, 0.19, 0.1], [0.77, 0.72, 0.21, 0.12]]
          words_at: [[0.29, 0.54, 0.26, 0.13]]
          name_at: [[0.12, 0.06, 0.26, 0.09], [0.45, 0.06, 0.22, 0.09]]
          colors: [purple]
        serial:
          masks: ['########', '#######']
          regions: [[0.13, 0.23, 0.19, 0.09], [0.73, 0.86, 0.19, 0.09]]
          copies: 2
        varieties:
          - {name: Earlier printings, pick: '64'}
          - {name: Last printings, pick: '64A'}
        history: >-
          The purple thousand was printed until the very end of the currency, when it became exactly one peso uruguayo.
          Artigas, who died in exile in Paraguay, now lies beneath the square that the back shows.
