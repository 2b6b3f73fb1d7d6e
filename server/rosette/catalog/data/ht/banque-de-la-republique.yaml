id: ht-banque-de-la-republique
name: Bank of the Republic of Haiti
country: Haiti
country_code: HT
region: Americas
years: [1919, null]
printed_names: [BANQUE DE LA RÉPUBLIQUE D'HAÏTI, BANQUE NATIONALE DE LA RÉPUBLIQUE D'HAÏTI, BANK REPIBLIK DAYITI]
languages: [fr]
currencies:
  htg: {code: HTG, unit: Gourde, plural: Gourdes, printed: [GOURDE, GOURDES, GOUD]}
history: >-
  The gourde has been Haiti's money since 1813. The Duvaliers put their own portraits on it, while the current notes,
  in French and Creole, show heroes of the revolution and the forts that they built.
series:
  - id: ht-1979
    name: Duvalier series
    years: [1979, 1986]
    calendar: none
    material: paper
    rarity: common
    front: {text: [BANQUE DE LA RÉPUBLIQUE D'HAÏTI]}
    back: {subject: The coat of arms, text: [BANQUE DE LA RÉPUBLIQUE D'HAÏTI]}
    serial: {masks: ['@@ ######', '@ ######']}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The national bank was reorganized as the Banque de la République d'Haïti in 1979, under Jean-Claude Duvalier. Its
      first notes kept the portraits of the ruling family, along with a promise to pay in American money at five gourdes
      to the dollar. The portraits were dropped after Duvalier fled the country in February 1986.
    types:
      - id: ht-1979-1
        value: 1
        words: [UNE GOURDE]
        estimates: {VF: 1, UNC: 5}
        front:
          subject: François Duvalier
          text:
            - DOCTEUR FRANÇOIS DUVALIER PRESIDENT A VIE
            - AU TAUX DE CINQ GOURDES POUR UN DOLLAR
            - LE GOUVERNEUR ADJOINT
          numerals: [[0.26, 0.4, 0.08, 0.2], [0.66, 0.4, 0.08, 0.2]]
          words_at: [[0.26, 0.69, 0.49, 0.08]]
          name_at: [[0.38, 0.03, 0.26, 0.06], [0.24, 0.06, 0.53, 0.09]]
          colors: [brown, green]
        serial:
          masks: ['@@ ######', '@ ######']
          regions: [[0.14, 0.19, 0.21, 0.11], [0.65, 0.18, 0.22, 0.11]]
          copies: 2
        history: >-
          François Duvalier, the physician known as Papa Doc, ruled from 1957 until his death in 1971. The caption still
          calls him president for life. Toussaint Louverture replaced him on the gourde in 1987.
  - id: ht-1987
    name: Heroes and monuments series
    years: [1987, 2003]
    calendar: gregorian
    material: paper
    rarity: common
    front: {text: [BANQUE DE LA RÉPUBLIQUE D'HAÏTI]}
    back: {subject: The coat of arms, text: [BANQUE DE LA RÉPUBLIQUE D'HAÏTI]}
    serial: {masks: ['@@ ######', '@ ######']}
    features:
      - {id: raised-print}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      When Jean-Claude Duvalier fled in 1986, his family's portraits were removed from the notes in favor of the heroes
      and monuments of the revolution. The gourde had been fixed at five to the American dollar since the early
      twentieth century. The peg ended around 1990, but Haitians still quote prices in Haitian dollars of five gourdes
      each.
    types:
      - id: ht-1987-1
        value: 1
        words: [UNE GOURDE]
        years: [1987, 1993]
        printer: united-states-banknote-and-de-la-rue
        pick: '259'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Toussaint Louverture
          text:
            - TOUSSAINT LOUVERTURE
            - CE BILLET EST EMIS CONFORMEMENT A LA CONSTITUTION
            - LE GOUVERNEUR ADJOINT
            - LE DIRECTEUR GENERAL
          numerals:
            - [0.04, 0.06, 0.05, 0.14]
            - [0.91, 0.06, 0.05, 0.14]
            - [0.06, 0.76, 0.06, 0.16]
            - [0.88, 0.76, 0.06, 0.16]
            - [0.17, 0.36, 0.11, 0.21]
            - [0.74, 0.36, 0.11, 0.21]
          words_at: [[0.27, 0.67, 0.45, 0.08]]
          name_at: [[0.33, 0.03, 0.34, 0.08], [0.2, 0.09, 0.6, 0.08]]
          colors: [brown, green]
        serial: {masks: ['@@ ######', '@ ######'], regions: [[0.12, 0.2, 0.2, 0.1], [0.68, 0.2, 0.21, 0.1]], copies: 2}
        history: >-
          Toussaint Louverture, born a slave, led the revolution until he was seized and shipped to a French prison,
          where he died in 1803. His was the last note of one gourde.
      - id: ht-1987-2
        value: 2
        words: [DEUX GOURDES]
        years: [1987, 1992]
        printer: united-states-banknote-and-de-la-rue
        pick: '260'
        estimates: {VF: 1, UNC: 3.5}
        front: {subject: The Citadelle Laferrière, colors: [blue, gray]}
        history: >-
          King Henri Christophe built the mountaintop Citadelle against a French return that never came. The largest
          fortress in the Americas, it has appeared on Haitian notes under governments of every kind.
      - id: ht-1987-5
        value: 5
        words: [CINQ GOURDES]
        years: [1987, 1992]
        printer: united-states-banknote-and-de-la-rue
        pick: '261'
        estimates: {VF: 1.2, UNC: 4}
        front: {subject: The monument at Vertières, colors: [orange, brown]}
        history: >-
          The battle of Vertières in November 1803 was the final defeat of Napoleon's army in the colony. This note was
          the original Haitian dollar, until a coin replaced it in the 1990s.
      - id: ht-1987-10
        value: 10
        words: [DIX GOURDES]
        years: [1988, 2004]
        pick: '256'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: Catherine Flon sewing the flag, colors: [green]}
        history: >-
          Tradition says that Dessalines tore the white band from the French tricolor in 1803, and that Catherine Flon
          sewed the blue and red together. The day is celebrated every 18 May.
  - id: ht-2004
    name: Bicentennial series
    years: [2004, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front:
      text:
        - BANQUE DE LA RÉPUBLIQUE D'HAÏTI
        - BANK REPIBLIK DAYITI
        - BICENTENAIRE DE L'INDÉPENDANCE D'HAÏTI
        - BISANTNÈ ENDEPANDANS DAYITI
        - 1804 2004
      numerals: [[0.8, 0.06, 0.16, 0.16], bottom-left]
      name_at: [[0.03, 0.28, 0.07, 0.55]]
    back:
      text: [BANQUE DE LA RÉPUBLIQUE D'HAÏTI, BANK REPIBLIK DAYITI]
      numerals: [top-left, top-right]
      name_at: [[0.35, 0.1, 0.52, 0.16]]
    serial: {masks: ['@ #######', '@@ ######', '@@ #######']}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Haiti marked two hundred years of independence in 2004 with notes that have served as its regular money ever
      since. Each pairs a leader of the only successful slave revolution with one of the forts built to defend it. Their
      inscriptions are given in both French and Haitian Creole, the language that nearly everyone speaks.
    types:
      - id: ht-2004-10
        value: 10
        words: [DIX GOURDES, DIS GOUD]
        pick: '272'
        estimates: {UNC: 2.5}
        front: {subject: Sanité Bélair, text: [SANITÉ BELAIR], colors: [purple, gray]}
        back:
          subject: Fort Cap Rouge at Jacmel
          text:
            - FORT CAP ROUGE
            - FÒ KAPWOUJ
            - LA CONTREFAÇON DE MONNAIE EST PUNIE PAR LA LOI
            - CE BILLET EST ÉMIS CONFORMÉMENT
          numerals: [[0.04, 0.08, 0.08, 0.13], [0.87, 0.1, 0.11, 0.26]]
          name_at: [[0.35, 0.08, 0.52, 0.09], [0.46, 0.16, 0.33, 0.08]]
        history: >-
          Sanité Bélair was a lieutenant in Toussaint's army. Captured by the French in 1802, she insisted on being shot
          like a soldier. Her note has been printed on both paper and polymer.
      - id: ht-2004-25
        value: 25
        words: [VINGT-CINQ GOURDES]
        pick: '273'
        estimates: {UNC: 3.5}
        front: {subject: Nicolas Geffrard, text: [GEFFRARD], colors: [brown]}
        back: {subject: The fortress of Les Platons, text: [PLATONS]}
        history: >-
          General Nicolas Geffrard freed the southern peninsula in 1803 and signed the act of independence. He built the
          fortress on the back, high in the mountains above the port of Les Cayes.
      - id: ht-2004-50
        value: 50
        words: [CINQUANTE GOURDES]
        size: [155, 65]
        pick: '274'
        estimates: {UNC: 4}
        front: {subject: François Capois, colors: [pink, purple]}
        back: {subject: Fort Jalousière at Marmelade, text: [FORT JALOUSIÈRE]}
        history: >-
          François Capois kept charging at Vertières after his horse was shot from under him. The French commander is
          said to have paused the battle to salute his courage, and he became Capois-la-Mort.
      - id: ht-2004-100
        value: 100
        words: [CENT GOURDES]
        pick: '275'
        estimates: {UNC: 6}
        front: {subject: Henri Christophe, text: [CHRISTOPHE], colors: [blue]}
        back: {subject: The Citadelle Laferrière, text: [CITADELLE]}
        history: >-
          Henri Christophe ruled the north as king from 1811. Some twenty thousand workers raised his Citadelle, which
          still holds its cannon and stacks of shot and is now a World Heritage Site.
      - id: ht-2004-250
        value: 250
        words: [DEUX CENT CINQUANTE GOURDES]
        pick: '276'
        estimates: {UNC: 11}
        front: {subject: Jean-Jacques Dessalines, text: [DESSALINES], colors: [brown, yellow]}
        back: {subject: Fort Décidé at Marchand, text: [FORT DÉCIDÉ]}
        history: >-
          Dessalines proclaimed independence on the first day of 1804 and gave the country back its Indigenous name. The
          unusual value equals fifty of the notional Haitian dollars in which prices are quoted.
      - id: ht-2004-500
        value: 500
        words: [CINQ CENTS GOURDES]
        pick: '277'
        estimates: {UNC: 19}
        front: {subject: Alexandre Pétion, text: [PÉTION], colors: [green]}
        back: {subject: Fort Jacques at Fermathe, text: [FORT JACQUES]}
        history: >-
          Alexandre Pétion, president of the southern republic, armed Simón Bolívar on condition that he free the slaves
          wherever he won. Fort Jacques looks down on Port-au-Prince from the hills to its south.
