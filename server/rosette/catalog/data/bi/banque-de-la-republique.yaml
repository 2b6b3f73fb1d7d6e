id: bi-banque-de-la-republique
name: Bank of the Republic of Burundi
country: Burundi
country_code: BI
region: Africa
years: [1964, null]
printed_names: [BANQUE DE LA RÉPUBLIQUE DU BURUNDI, IBANKI YA REPUBLIKA Y'UBURUNDI, BANQUE DU ROYAUME DU BURUNDI]
languages: [fr]
currencies:
  bif: {code: BIF, unit: Franc, plural: Francs, printed: [FRANCS, AMAFRANGA]}
history: >-
  Burundi has issued its own franc since 1964, with notes in French and Kirundi. The tiny ten and twenty francs,
  printed for decades, are among the cheapest and most common notes in world collections.
series:
  - id: bi-1981
    name: Small francs
    years: [1977, 2011]
    calendar: gregorian
    material: paper
    rarity: common
    tender: exchangeable
    serial: {masks: ['@@ ######']}
    front: {text: [BANQUE DE LA REPUBLIQUE DU BURUNDI, IBANKI YA REPUBLIKA Y'UBURUNDI]}
    back: {text: [UBUMWE, IBIKORWA, AMAJAMBERE, UNITE TRAVAIL PROGRES]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Burundi kept printing its lowest notes for thirty years, through a long civil war, until they were worth about
      a cent each. They are worded in French and Kirundi and carry the national motto, Unity, Work, Progress. Coins
      finally replaced them in 2011. Dealers bought the last printings by the carton, which is why they are in nearly
      every starter collection.
    types:
      - id: bi-1981-10
        value: 10
        words: [DIX FRANCS, AMAFRANGA CUMI]
        pick: '33'
        estimates: {VF: 0.3, UNC: 1}
        front: {subject: A map of Burundi with the coat of arms, colors: [green, teal]}
        back: {subject: The national motto}
        years: [1981, 2007]
        size: [116, 62]
        printer: de-la-rue
        history: >-
          The heart-shaped outline of the country encloses its arms, a lion's head in front of three spears. The
          spears stand for the Hutu, Tutsi and Twa, the three peoples who share a single language.
      - id: bi-1981-20
        value: 20
        words: [VINGT FRANCS, AMAFRANGA MIRONGO IBIRI]
        pick: '27'
        estimates: {VF: 0.3, UNC: 1}
        front: {subject: A traditional dancer, colors: [red]}
        back: {subject: The coat of arms}
        years: [1977, 2007]
        size: [129, 64]
        history: >-
          The dancer in his warrior's costume performs in a tradition that comes from the old royal court. Burundi's
          ritual drum dance is recognized by UNESCO and has influenced pop musicians far beyond Africa.
