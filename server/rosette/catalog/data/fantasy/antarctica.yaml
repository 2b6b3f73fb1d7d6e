id: fantasy-antarctica
name: Antarctica Overseas Exchange Office
country: Antarctica
country_code:
region: None
years: [1996, null]
printed_names: [ANTARCTICA OVERSEAS EXCHANGE OFFICE]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Antarctica has no government and no currency. These collector notes come from a private company in North America,
  which began selling them in 1996 and promised part of the proceeds to polar research.
series:
  - id: fantasy-antarctica-dollars
    name: Antarctican dollars
    years: [1996, null]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    replica: true
    history: >-
      No country governs Antarctica, and its research stations use their own national currencies. In 1996 a private
      company began selling Antarctican dollars to collectors at face value, offering to buy them back for a limited
      time and pledging part of the proceeds to research. They show polar wildlife and explorers, and have never been
      legal tender anywhere.
    front:
      text: [ANTARCTICA OVERSEAS EXCHANGE OFFICE, ANTARCTICA]
      colors: [blue]
    back:
      text: [ANTARCTICA]
    types:
      - id: fantasy-antarctica-1
        value: 1
        words: [ONE DOLLAR]
        estimates: {UNC: 5}
        front:
          subject: Penguins
        history: >-
          The dollar, known for its penguins, is the note most often met in dealers' stocks. It has appeared in more
          than one version, and is bought mainly to add a seventh continent to a collection.
      - id: fantasy-antarctica-2
        value: 2
        words: [TWO DOLLARS]
        estimates: {UNC: 7}
        front:
          subject: An Antarctic scene
        history: >-
          The two is another inexpensive value, reissued with changes over the years. Its buy-back period has long
          expired on early printings, so its worth rests on demand from collectors of polar subjects.
      - id: fantasy-antarctica-5
        value: 5
        words: [FIVE DOLLARS]
        estimates: {UNC: 10}
        front:
          subject: An Antarctic scene
        history: >-
          The five was sold directly to collectors for five American dollars, and never passed through a shop on the
          ice. Almost every example is therefore uncirculated, and creased ones are hard to sell.
      - id: fantasy-antarctica-10
        value: 10
        words: [TEN DOLLARS]
        estimates: {UNC: 16}
        front:
          subject: An Antarctic scene
        history: >-
          Fewer buyers paid for the ten than for the lowest values, so it is seen less often. Catalogs of government
          paper money omit it, and it is listed among private fantasy issues.
      - id: fantasy-antarctica-20
        value: 20
        words: [TWENTY DOLLARS]
        estimates: {UNC: 26}
        front:
          subject: An Antarctic scene
        history: >-
          The twenty is usually found in sets bought from the issuer. Its high original price limited sales, and it
          appeals to people who collect the history of polar exploration.
