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
  Uruguay's central bank took over note issue from the Banco de la República in 1967. Three zeros were removed in
  1975, creating the nuevo peso, and three more in 1993, creating the peso uruguayo.
series:
  - id: uy-1994
    name: Pesos uruguayos
    years: [1994, null]
    calendar: gregorian
    material: cotton
    rarity: common
    tender: current
    printer: de-la-rue-and-oberthur
    size: [159, 74]
    serial: {masks: ['########']}
    front: {text: [BANCO CENTRAL DEL URUGUAY, PESOS URUGUAYOS, MONEDA NACIONAL]}
    back: {text: [URUGUAY]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      For decades nearly every Uruguayan note showed the national hero José Artigas. The peso uruguayo of 1993 turned
      instead to poets, painters, musicians and teachers, with an example of each one's work on the back. The designs
      have been kept through many printings and several security upgrades. A series letter and year identify each
      order, and the two lowest values moved to polymer in 2020.
    types:
      - id: uy-1994-20
        value: 20
        words: [VEINTE PESOS URUGUAYOS]
        pick: '86'
        estimates: {VF: 1, UNC: 3}
        front: {subject: Juan Zorrilla de San Martín, text: [JUAN ZORRILLA DE SAN MARTIN], colors: [green]}
        back: {subject: An allegory of his poem La leyenda patria, text: [LA LEYENDA PATRIA]}
        years: [1994, 2018]
        history: >-
          Juan Zorrilla de San Martín, called the poet of the fatherland, wrote the epic Tabaré about the last of
          the Charrúa people. The back illustrates the patriotic ode that made him famous in 1879.
      - id: uy-1994-50
        value: 50
        words: [CINCUENTA PESOS URUGUAYOS]
        pick: '87'
        estimates: {VF: 2, UNC: 5}
        front: {subject: José Pedro Varela, text: [JOSE PEDRO VARELA], colors: [red, pink]}
        back: {subject: The Varela monument in Montevideo}
        years: [1994, 2015]
        history: >-
          José Pedro Varela made Uruguayan schooling free and compulsory in 1877 and died two years later, at thirty-four.
          His portrait hangs in classrooms across the country, and his monument is on the back.
      - id: uy-1994-100
        value: 100
        words: [CIEN PESOS URUGUAYOS]
        pick: '88'
        estimates: {VF: 3, UNC: 7}
        front: {subject: Eduardo Fabini, text: [EDUARDO FABINI], colors: [purple, brown]}
        back: {subject: The god Pan playing his pipes}
        history: >-
          The violinist and composer Eduardo Fabini brought the sounds of the countryside into the concert hall
          with his tone poem Campo. The figure of Pan on the back stands for music drawn from nature.
      - id: uy-1994-200
        value: 200
        words: [DOSCIENTOS PESOS URUGUAYOS]
        pick: '89'
        estimates: {VF: 6, UNC: 12}
        front: {subject: Pedro Figari, text: [PEDRO FIGARI], colors: [gray, brown]}
        back: {subject: Figari's painting Baile antiguo, text: [BAILE ANTIGUO]}
        years: [1995, null]
        history: >-
          Pedro Figari was a lawyer who helped abolish the death penalty, and he took up painting seriously only
          at sixty. He worked from memories of old Montevideo, like the drawing-room dance reproduced here.
      - id: uy-1994-500
        value: 500
        words: [QUINIENTOS PESOS URUGUAYOS]
        pick: '90'
        estimates: {VF: 14, UNC: 26}
        front: {subject: Alfredo Vásquez Acevedo, text: [ACEVEDO], colors: [blue, purple]}
        back: {subject: The University of the Republic}
        history: >-
          Alfredo Vásquez Acevedo was a jurist who modernized the national university as its rector in the late
          nineteenth century. Its main building, on Montevideo's principal avenue, is shown on the back.
      - id: uy-1994-1000
        value: 1000
        words: [MIL PESOS URUGUAYOS]
        pick: '91'
        estimates: {VF: 27, UNC: 48}
        front: {subject: Juana de Ibarbourou, text: [JUANA DE IBARBOUROU], colors: [green, olive]}
        back: {subject: A palm tree and books}
        years: [1995, null]
        history: >-
          Juana de Ibarbourou's poems of love and nature were so popular that she was proclaimed Juana of America
          in 1929. The palm on the back was planted in her honor near the Montevideo waterfront.
      - id: uy-1994-2000
        value: 2000
        words: [DOS MIL PESOS URUGUAYOS]
        pick: '92'
        estimates: {VF: 55, UNC: 90}
        front: {subject: Dámaso Antonio Larrañaga, text: [LARRAÑAGA], colors: [gray, olive]}
        back: {subject: The National Library, text: [BIBLIOTECA NACIONAL]}
        years: [2003, null]
        history: >-
          The priest and naturalist Dámaso Antonio Larrañaga founded Montevideo's public library in 1816, with the
          backing of Artigas. His note was added after the banking crisis of 2002 and remains the highest value.
