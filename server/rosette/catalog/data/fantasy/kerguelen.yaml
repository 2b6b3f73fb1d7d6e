id: fantasy-kerguelen
name: Antarctica Overseas Exchange Office
country: Kerguelen Islands
country_code: null
region: None
years: [2010, null]
printed_names: [ARCHIPEL DES KERGUELEN, KERGUELENOIS]
languages: [fr]
currencies:
  franc: {unit: Franc, plural: Francs, printed: [FRANCS, FRANCS KERGUELENOIS]}
history: >-
  The Kerguelen Islands are a French territory in the southern Indian Ocean, staffed by scientists who use the euro.
  These francs are collector notes from the private company that also sells Antarctican dollars.
series:
  - id: fantasy-kerguelen-francs
    name: Kerguelen francs
    years: [2010, 2012]
    calendar: gregorian
    tender: withdrawn
    material: polymer
    size: [159, 80]
    rarity: common
    replica: true
    features:
      - {id: holographic-stripe, side: front, at: [0.72, 0.5]}
    history: >-
      Kerguelen lies more than three thousand kilometers from the nearest town, and has no permanent inhabitants. Its
      research station uses the euro. From 2010 a private North American company sold polymer francs in the islands' name,
      styled after old French notes and refundable by mail for a limited time. They have never been legal tender.
    types:
      - id: fantasy-kerguelen-100
        value: 100
        words: [CENT FRANCS]
        estimates: {UNC: 5}
        front:
          subject: Yves-Joseph de Kerguelen-Trémarec and Port-aux-Français
          text: [Archipel des Kerguelen, PORT-AUX-FRANÇAIS, YVES-JOSEPH DE KERGUELEN-TREMAREC]
          numerals: [top-right]
          colors: [green, blue, yellow]
        back:
          subject: A cat and the Kerguelen Arch
          text: [CENT FRANCS KERGUELENOIS, LE CONTROLLEUR GÉNÉRALE, Ce billet est remboursable]
          colors: [blue, black, brown]
        history: >-
          The Breton navigator who sighted the islands in 1772 appears beside their only settlement. The back shows a
          collapsed sea arch and one of the feral cats that now prey on the seabirds.
