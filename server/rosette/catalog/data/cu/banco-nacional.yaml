id: cu-banco-nacional
name: Banco Nacional de Cuba
country: Cuba
country_code: CU
region: Americas
years: [1950, 1997]
pauses: [[1992, 1993], [1996, 1997]]
printed_names: [BANCO NACIONAL DE CUBA, REPÚBLICA DE CUBA]
languages: [es]
currencies:
  cup: {code: CUP, unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
  cuc: {code: CUC, unit: Convertible Peso, plural: Convertible Pesos, printed: [PESO CONVERTIBLE, PESOS CONVERTIBLES]}
history: >-
  Cuba's first central bank opened in 1950 and was headed by Che Guevara after the revolution. It issued the peso and
  several kinds of exchange certificate until the Banco Central took over in 1997.
series:
  - id: cu-1949
    name: Republic series
    years: [1949, 1960]
    calendar: gregorian
    tender: withdrawn
    printer: american-bank-note
    material: paper
    size: [156, 66]
    rarity: common
    front:
      text: [BANCO NACIONAL DE CUBA, AMERICAN BANK NOTE COMPANY, PRESIDENTE DEL BANCO]
      numerals: [top-left, top-right, bottom-left, bottom-right, right]
      name_at: [[0.18, 0.08, 0.64, 0.16]]
    back:
      subject: The coat of arms
      text: [REPUBLICA DE CUBA, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA LIBERATORIA ILIMITADA]
    serial: {masks: ['@ ###### @'], regions: [[0.64, 0.27, 0.21, 0.13], [0.15, 0.6, 0.21, 0.13]], copies: 2}
    features:
      - {id: raised-print}
      - {id: engraving, side: front, at: [0.5, 0.5]}
      - {id: guilloche}
      - {id: seal, side: front}
    history: >-
      Before the revolution the peso equaled the dollar, and its notes matched American ones in size and style. Those
      dated 1960 were signed by Che Guevara as president of the bank, with nothing but his nickname, and bring a
      premium. All were voided in the surprise exchange of August 1961, so many survive among the families who had
      carried them into exile.
    types:
      - id: cu-1949-1
        value: 1
        words: [UN PESO]
        pick: '77'
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: José Martí, text: [JOSE MARTI], colors: [black, blue]}
        back: {colors: [blue]}
        history: >-
          José Martí organized the war of 1895 from New York, raising money among the cigar workers of Florida. He is
          claimed as an inspiration both by the government in Havana and by its opponents in Miami.
      - id: cu-1949-5
        value: 5
        words: [CINCO PESOS]
        pick: '78'
        estimates: {F: 2, XF: 7, UNC: 22}
        front: {subject: Máximo Gómez, text: [MAXIMO GOMEZ], colors: [black, orange]}
        back: {colors: [orange]}
        varieties:
          - {name: 1949 and 1950, pick: '78'}
          - {name: '1960, signed Che', pick: '92'}
        history: >-
          Máximo Gómez was nearly sixty when he landed with Martí to command the final war against Spain. The 1960
          printing of his five is one of the cheapest ways to own Guevara's printed signature.
      - id: cu-1949-10
        value: 10
        words: [DIEZ PESOS]
        pick: '79'
        estimates: {F: 2, XF: 7, UNC: 22}
        front: {subject: Carlos Manuel de Céspedes, text: [CARLOS MANUEL DE CESPEDES], colors: [black, brown]}
        back: {colors: [brown]}
        history: >-
          Céspedes rang the bell of his sugar mill in October 1868, freed his slaves and asked them to join him in
          fighting Spain. Cubans call him the Father of the Homeland.
      - id: cu-1949-20
        value: 20
        words: [VEINTE PESOS]
        pick: '80'
        estimates: {F: 2, XF: 8, UNC: 25}
        front:
          subject: Antonio Maceo
          text: [ANTONIO MACEO, SERIE DE, GARANTIZADO INTEGRAMENTE CON EL ORO]
          numerals:
            - [0.04, 0.07, 0.09, 0.17]
            - [0.87, 0.07, 0.1, 0.17]
            - [0.03, 0.77, 0.09, 0.17]
            - [0.88, 0.77, 0.09, 0.17]
            - [0.7, 0.42, 0.13, 0.31]
          words_at: [[0.15, 0.41, 0.21, 0.11], [0.66, 0.52, 0.21, 0.09]]
          name_at: [[0.2, 0.08, 0.61, 0.19]]
          colors: [black, olive]
        back: {colors: [olive]}
        serial: {masks: ['@ ###### @'], regions: [[0.65, 0.32, 0.18, 0.1], [0.16, 0.6, 0.19, 0.1]], copies: 2}
        history: >-
          Antonio Maceo rose from private to second in command of the rebel army and survived more than twenty wounds
          before he was killed in 1896. Twenties dated 1958 and 1960 are the most often seen.
      - id: cu-1949-100
        value: 100
        words: [CIEN PESOS]
        years: [1950, 1958]
        pick: '82'
        estimates: {F: 4, XF: 12, UNC: 35}
        front: {subject: Francisco Vicente Aguilera, text: [AGUILERA], colors: [black, purple]}
        back: {colors: [purple]}
        history: >-
          Francisco Vicente Aguilera was the richest planter in eastern Cuba, gave his fortune to the cause of
          independence and died poor in New York. Exiles often left with savings in these hundreds, which proved
          worthless.
  - id: cu-1961
    name: Revolutionary series
    years: [1961, 1990]
    calendar: gregorian
    tender: withdrawn
    printer: stc-prague
    material: paper
    size: [150, 70]
    rarity: common
    front: {text: [BANCO NACIONAL DE CUBA, GARANTIZADO INTEGRAMENTE CON EL ORO, PRESIDENTE DEL BANCO]}
    back: {text: [REPUBLICA DE CUBA, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA LIBERATORIA ILIMITADA]}
    serial: {masks: ['@@ ## ######', '@ ## ######', '######']}
    features:
      - {id: raised-print}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Over one weekend in August 1961, Cuba replaced all its money with notes secretly printed in Czechoslovakia, wiping
      out the cash held by exiles and the wealthy. Heroes of the wars against Spain stayed on the fronts, while the
      backs told the story of Fidel Castro's revolution. The designs hardly changed for thirty years, and the first date
      is the most collected.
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
        years: [1983, 1989]
        pick: '107'
        estimates: {VF: 3, UNC: 10}
        front: {subject: Che Guevara, text: [ERNESTO GUEVARA], colors: [red]}
        back: {subject: Guevara cutting sugar cane, text: [TRABAJO VOLUNTARIO]}
        history: >-
          Three is an unusual denomination, and Che Guevara's face has made this the most famous Cuban note. The back
          shows him cutting cane as a volunteer. Street sellers offer it to tourists at many times face value.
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
          Máximo Gómez, a Dominican, commanded Cuba's army of liberation and declined the presidency afterward. On the
          back Castro speaks to a sea of people in September 1960, answering the condemnation of other American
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
      - id: cu-1961-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [1961, 1961]
        pick: '98'
        rarity: scarce
        estimates: {VF: 15, UNC: 70}
        front: {subject: Calixto García, text: [CALIXTO GARCIA], colors: [purple]}
        back: {subject: The nationalization of foreign companies, text: [NACIONALIZACION]}
        history: >-
          The back celebrates the seizure of American companies in 1960. The fifty was printed with one date only, and
          carries the signature of Che Guevara, then head of the bank, who signed simply Che.
      - id: cu-1961-100
        value: 100
        words: [CIEN PESOS]
        years: [1961, 1961]
        pick: '99'
        rarity: scarce
        estimates: {VF: 20, UNC: 100}
        front: {subject: Carlos Manuel de Céspedes, text: [CARLOS MANUEL DE CESPEDES], colors: [red, orange]}
        back: {subject: The attack on the Moncada barracks, text: [MONCADA]}
        history: >-
          Castro's failed assault on the Moncada barracks in July 1953 gave his movement its name. This top value exists
          only with the date 1961 and Che Guevara's signature, which collectors seek out.
  - id: cu-1991
    name: Special Period series
    years: [1990, 1995]
    calendar: gregorian
    material: paper
    size: [150, 70]
    rarity: common
    front: {text: [BANCO NACIONAL DE CUBA, PRESIDENTE DEL BANCO]}
    back: {text: [REPUBLICA DE CUBA, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA LIBERATORIA ILIMITADA]}
    serial: {masks: ['@@ ## ######', '######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The collapse of the Soviet Union cost Cuba most of its trade and began the years of shortage that the government
      named the Special Period. The peso fell to more than a hundred to the dollar on the street. These were the last
      national pesos of the Banco Nacional, whose subjects the new central bank took over in 1997.
    types:
      - id: cu-1991-1
        value: 1
        words: [UN PESO]
        years: [1995, 1995]
        pick: '112'
        estimates: {VF: 0.7, UNC: 3}
        front: {subject: José Martí, text: [JOSE MARTI], colors: [olive, green]}
        back: {subject: Castro's rebels entering Havana, text: [8 DE ENERO DE 1959]}
        history: >-
          Martí, the poet who organized the last war against Spain, keeps his traditional place on the one peso. This
          version bears the single date 1995, the centenary of his death in battle.
      - id: cu-1991-3
        value: 3
        words: [TRES PESOS]
        years: [1995, 1995]
        pick: '113'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Che Guevara, text: [ERNESTO GUEVARA], colors: [red, brown]}
        back: {subject: Guevara cutting sugar cane, text: [TRABAJO VOLUNTARIO]}
        history: >-
          The three pesos with Che Guevara's portrait became a favorite souvenir as Cuba opened to tourism in the 1990s.
          Street sellers offered it to visitors for many times its value in the shops.
      - id: cu-1991-5
        value: 5
        words: [CINCO PESOS]
        years: [1991, 1991]
        printer: china-banknote
        pick: '108'
        estimates: {VF: 1, UNC: 5}
        front: {subject: Antonio Maceo, text: [ANTONIO MACEO], colors: [green]}
        back: {subject: The Protest of Baraguá, text: [PROTESTA DE BARAGUA]}
        history: >-
          At Baraguá in 1878, General Antonio Maceo told the Spanish commander that he would accept no peace without
          independence and an end to slavery. The scene first appeared on this note.
      - id: cu-1991-10
        value: 10
        words: [DIEZ PESOS]
        years: [1991, 1991]
        printer: china-banknote
        pick: '109'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Máximo Gómez, text: [MAXIMO GOMEZ], colors: [brown]}
        back: {subject: A people's militia, text: [GUERRA DE TODO EL PUEBLO]}
        history: >-
          Máximo Gómez, born in the Dominican Republic, commanded Cuba's army of liberation. The back illustrates the
          defense doctrine of the 1980s, under which every citizen had a part to play against an invasion.
      - id: cu-1991-20
        value: 20
        words: [VEINTE PESOS]
        years: [1991, 1991]
        printer: china-banknote
        pick: '110'
        estimates: {VF: 2, UNC: 9}
        front: {subject: Camilo Cienfuegos, text: [CAMILO CIENFUEGOS], colors: [blue]}
        back: {subject: A banana harvest and field work}
        history: >-
          Camilo Cienfuegos, among the most popular rebel commanders, vanished on a flight in 1959. The harvest on the
          back promoted the drive to grow more food as imports from the Soviet bloc dried up.
      - id: cu-1991-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [1990, 1990]
        printer: china-banknote
        pick: '111'
        estimates: {VF: 5, UNC: 20}
        front: {subject: Calixto García, text: [CALIXTO GARCIA], colors: [purple]}
        back: {subject: The genetic engineering center in Havana, text: [INGENIERIA GENETICA Y BIOTECNOLOGIA]}
        history: >-
          This was the first fifty since 1961. The research center on the back opened in 1986, when the government began
          to invest heavily in vaccines and medicines that it could sell abroad.
  - id: cu-1994
    name: First convertible pesos
    currency: cuc
    years: [1994, 1994]
    calendar: gregorian
    tender: withdrawn
    material: paper
    size: [150, 70]
    rarity: common
    front: {text: [BANCO NACIONAL DE CUBA, PESOS CONVERTIBLES, '1994']}
    back:
      subject: The coat of arms
      text: [GARANTIZADO INTEGRAMENTE POR VALORES INTERNACIONALES DE LIBRE CONVERTIBILIDAD]
    serial: {masks: ['@@ ## ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      Cuba legalized the dollar in 1993 and a year later created a convertible peso to circulate beside it at par. Each
      note shows the monument to the hero whose portrait is on the ordinary peso of the same value. The backs of this
      first issue all carry the national arms, which pictorial scenes replaced in 2006.
    types:
      - id: cu-1994-1
        value: 1
        words: [UN PESO CONVERTIBLE]
        pick: FX37
        estimates: {VF: 2, UNC: 7}
        front: {subject: The José Martí Memorial in Havana, colors: [green, olive]}
        history: >-
          The seated marble Martí looks over the Plaza de la Revolución, where the great rallies are held. Tourists
          received this note in change for dollars, and many took one home as a keepsake.
      - id: cu-1994-3
        value: 3
        words: [TRES PESOS CONVERTIBLES]
        pick: FX38
        estimates: {VF: 4, UNC: 14}
        front: {subject: The Che Guevara monument in Santa Clara, colors: [red]}
        history: >-
          The bronze Guevara stands in Santa Clara, the city that he captured in the last days of 1958. The odd value
          and the famous subject make this the most collected note of the set.
      - id: cu-1994-5
        value: 5
        words: [CINCO PESOS CONVERTIBLES]
        pick: FX39
        estimates: {VF: 5, UNC: 18}
        front: {subject: The Antonio Maceo monument in Havana, colors: [green, orange]}
        history: >-
          Maceo, called the Bronze Titan, rides above Havana's seafront in the monument shown here. Five convertible
          pesos was more than many Cubans earned in a month at the time of issue.
      - id: cu-1994-10
        value: 10
        words: [DIEZ PESOS CONVERTIBLES]
        pick: FX40
        estimates: {VF: 8, UNC: 30}
        front: {subject: The Máximo Gómez monument in Havana, colors: [brown]}
        history: >-
          The equestrian monument to the commander of the liberation army stands at the mouth of Havana's harbor. Notes
          of this value were nearly all spent or exchanged, so unused ones are not plentiful.
