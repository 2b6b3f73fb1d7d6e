id: cu-banco-nacional
name: Banco Nacional de Cuba
country: Cuba
country_code: CU
region: Americas
years: [1950, 1997]
printed_names: [BANCO NACIONAL DE CUBA, REPÚBLICA DE CUBA]
languages: [es]
currencies:
  cup: {code: CUP, unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
history: >-
  Cuba's first central bank opened in 1950 and was headed by Che Guevara after the revolution. It issued the peso
  and several kinds of exchange certificate until the Banco Central took over in 1997.
series:
  - id: cu-1961
    name: Revolutionary series
    years: [1961, 1990]
    calendar: gregorian
    material: cotton
    rarity: common
    tender: withdrawn
    printer: stc-prague
    size: [150, 70]
    serial: {masks: ['@@ ## ######', '@ ## ######', '######']}
    front: {text: [BANCO NACIONAL DE CUBA, GARANTIZADO INTEGRAMENTE CON EL ORO]}
    back: {text: [REPUBLICA DE CUBA, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA LIBERATORIA ILIMITADA]}
    features:
      - {id: raised-print}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Over one weekend in August 1961, Cuba replaced all its money with notes secretly printed in Czechoslovakia,
      wiping out the cash held by exiles and the wealthy. Heroes of the wars against Spain stayed on the fronts,
      while the backs told the story of Fidel Castro's revolution. The designs hardly changed for thirty years,
      and the first date is the most collected.
    types:
      - id: cu-1961-1
        value: 1
        words: [UN PESO]
        pick: '102'
        estimates: {VF: 1, UNC: 4}
        front: {subject: José Martí, text: [JOSE MARTI], colors: [olive, green]}
        back: {subject: Castro's rebels entering Havana, text: [ENTRADA A LA HABANA 8 DE ENERO DE 1959]}
        varieties:
          - {name: 1967 to 1988, pick: '102'}
          - {name: 1961 to 1965, pick: '94', estimates: {VF: 3, UNC: 14}}
        history: >-
          José Martí, poet and organizer of the independence movement, has been on the one peso under every government.
          The back shows Fidel Castro and Camilo Cienfuegos riding into Havana a week after Batista fled.
      - id: cu-1961-3
        value: 3
        words: [TRES PESOS]
        pick: '107'
        estimates: {VF: 3, UNC: 10}
        front: {subject: Che Guevara, text: [ERNESTO GUEVARA], colors: [red]}
        back: {subject: Guevara cutting sugar cane, text: [TRABAJO VOLUNTARIO]}
        years: [1983, 1989]
        history: >-
          Three is an unusual denomination, and Che Guevara's face has made this the most famous Cuban note. The
          back shows him cutting cane as a volunteer. Street sellers offer it to tourists at many times face value.
      - id: cu-1961-5
        value: 5
        words: [CINCO PESOS]
        pick: '103'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Antonio Maceo, text: [ANTONIO MACEO], colors: [green]}
        back: {subject: The rebel march across Cuba in 1958, text: [INVASION]}
        history: >-
          General Antonio Maceo, the Bronze Titan, carried the war against Spain from one end of the island to the
          other. The back shows the columns of Guevara and Cienfuegos repeating his march in 1958.
      - id: cu-1961-10
        value: 10
        words: [DIEZ PESOS]
        pick: '104'
        estimates: {VF: 1.5, UNC: 7}
        front: {subject: Máximo Gómez, text: [MAXIMO GOMEZ], colors: [brown]}
        back: {subject: Castro addressing a crowd, text: [DECLARACION DE LA HABANA]}
        history: >-
          Máximo Gómez, a Dominican, commanded Cuba's army of liberation and declined the presidency afterward.
          On the back Castro speaks to a sea of people in September 1960, answering the condemnation of other American
          governments.
      - id: cu-1961-20
        value: 20
        words: [VEINTE PESOS]
        pick: '105'
        estimates: {VF: 2, UNC: 9}
        front: {subject: Camilo Cienfuegos, text: [CAMILO CIENFUEGOS], colors: [blue]}
        back: {subject: The landing from the yacht Granma, text: [DESEMBARCO DEL GRANMA]}
        history: >-
          Camilo Cienfuegos, in his broad hat, vanished on a flight over the sea in 1959. He was among the eighty-two
          rebels who waded ashore from the Granma. The CIA is reported to have forged the 1961 printing.
