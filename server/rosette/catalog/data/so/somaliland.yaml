id: so-somaliland
name: Bank of Somaliland
country: Somaliland
country_code: SO
region: Africa
years: [1994, null]
printed_names: [BAANKA SOMALILAND]
languages: [en]
currencies:
  shilling: {unit: Shilling, plural: Shillings, printed: [SL SHILIN, SOMALILAND SHILLINGS]}
history: >-
  Somaliland declared independence from Somalia in 1991 and introduced its own shilling three years later. Money
  changers in Hargeisa stack the notes in bricks on the street, and the low values with camels are common in collections.
series:
  - id: so-somaliland-1994
    name: Somaliland shillings
    years: [1994, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front:
      subject: The Bank of Somaliland in Hargeisa
      text: [BAANKA SOMALILAND, HARGEYSA, SL SHILIN]
      name_at: [[0.28, 0.08, 0.43, 0.1]]
    back:
      text: [BAANKA SOMALILAND, SOMALILAND SHILLINGS]
      numerals: [top-left, bottom-right]
      name_at: [[0.26, 0.07, 0.48, 0.1]]
    serial: {masks: ['@@ ######'], regions: [[0.03, 0.38, 0.17, 0.09], [0.8, 0.38, 0.17, 0.09]], copies: 2}
    features:
      - {id: security-thread}
    history: >-
      The former British Somaliland broke away from Somalia in 1991 and introduced its own shilling in October 1994, as
      a mark of the statehood that it claimed. The notes are lettered in Somali, English and Arabic. They are worth so
      little that money changers in Hargeisa stack them in the street like bricks, and move them about by wheelbarrow.
    types:
      - id: so-somaliland-1994-5
        value: 5
        words: [FIVE SOMALILAND SHILLINGS]
        years: [1994, 1994]
        tender: withdrawn
        printer: harrison
        size: [120, 53]
        pick: '1'
        estimates: {UNC: 2}
        front:
          subject: The Goodirka building and a kudu
          colors: [green]
          numerals: [[0.07, 0.13, 0.05, 0.13], [0.87, 0.75, 0.06, 0.14]]
          name_at: [[0.24, 0.09, 0.55, 0.11]]
        back: {subject: A camel caravan}
        serial: {masks: ['@@ ######'], regions: [[0.09, 0.64, 0.2, 0.08]], copies: 1}
        history: >-
          The building on the front, named after the kudu, housed the parliament and later the supreme court. The five
          was soon made useless by inflation and is found mostly in unused condition.
      - id: so-somaliland-1994-10
        value: 10
        words: [TEN SOMALILAND SHILLINGS, TOBAN SL SHILIN]
        years: [1994, 1996]
        tender: withdrawn
        printer: harrison
        size: [120, 53]
        pick: '2'
        estimates: {UNC: 2}
        front:
          subject: The Goodirka building and a kudu
          colors: [purple]
          numerals: [[0.07, 0.13, 0.09, 0.13], [0.83, 0.75, 0.1, 0.14]]
          name_at: [[0.24, 0.09, 0.55, 0.11]]
          words_at: [[0.21, 0.84, 0.57, 0.07]]
        back: {subject: A camel caravan}
        serial: {masks: ['@@ ######'], regions: [[0.09, 0.64, 0.2, 0.08]], copies: 1}
        history: >-
          Nomads lead their camels past the twin hills outside Hargeisa. Some of these notes were overprinted in 1996
          for the fifth anniversary of the declaration of independence, mainly for sale to collectors.
      - id: so-somaliland-1994-20
        value: 20
        words: [TWENTY SOMALILAND SHILLINGS]
        years: [1994, 1996]
        tender: withdrawn
        printer: harrison
        size: [120, 53]
        pick: '3'
        estimates: {UNC: 2.5}
        front:
          subject: The Goodirka building and a kudu
          colors: [brown]
          numerals: [[0.07, 0.13, 0.09, 0.13], [0.83, 0.75, 0.1, 0.14]]
          name_at: [[0.24, 0.09, 0.55, 0.11]]
        back: {subject: A camel caravan}
        serial: {masks: ['@@ ######'], regions: [[0.09, 0.64, 0.2, 0.08]], copies: 1}
        history: >-
          The camel provides milk, meat and transport, and is the favorite subject of Somali poetry. The new shilling
          was set at one hundred of Somalia's, whose notes were then declared invalid.
      - id: so-somaliland-1994-50
        value: 50
        words: [FIFTY SOMALILAND SHILLINGS]
        years: [1994, 2002]
        tender: withdrawn
        size: [130, 58]
        pick: '7'
        estimates: {UNC: 2.5}
        front:
          subject: The Goodirka building and a kudu
          colors: [blue]
          numerals: [[0.07, 0.13, 0.09, 0.13], [0.83, 0.75, 0.1, 0.14]]
          name_at: [[0.24, 0.09, 0.55, 0.11]]
        back: {subject: A camel caravan}
        serial: {masks: ['@@ ######'], regions: [[0.09, 0.64, 0.2, 0.08]], copies: 1}
        history: >-
          The fifty was first printed in the same small size as the lower values and then enlarged in 1996. It was worth
          one American dollar at the official rate when the currency began.
      - id: so-somaliland-1994-100
        value: 100
        words: [ONE HUNDRED SOMALILAND SHILLINGS]
        years: [1994, 2002]
        size: [135, 62]
        pick: '5'
        estimates: {UNC: 2.5}
        front: {colors: [olive, brown], numerals: [[0.83, 0.12, 0.12, 0.11], [0.03, 0.71, 0.14, 0.12]]}
        back: {subject: Sheep at the port of Berbera, numerals: [[0.04, 0.09, 0.14, 0.13], [0.82, 0.69, 0.13, 0.12]]}
        serial: {masks: ['@@ ######'], regions: [[0.04, 0.39, 0.17, 0.08], [0.8, 0.38, 0.17, 0.08]], copies: 2}
        history: >-
          Flocks wait on the quay at Berbera to be shipped to Arabia, above all for the pilgrimage season. This trade
          provides most of the territory's exports and much of its government's revenue.
      - id: so-somaliland-1994-500
        value: 500
        words: [FIVE HUNDRED SOMALILAND SHILLINGS]
        size: [145, 66]
        pick: '6'
        estimates: {UNC: 2.5}
        front: {colors: [blue], numerals: [[0.83, 0.12, 0.12, 0.11], [0.03, 0.71, 0.14, 0.12]]}
        back: {subject: Sheep at the port of Berbera, numerals: [[0.04, 0.09, 0.14, 0.13], [0.82, 0.69, 0.13, 0.12]]}
        serial: {masks: ['@@ ######'], regions: [[0.04, 0.39, 0.17, 0.08], [0.8, 0.38, 0.17, 0.08]], copies: 2}
        history: >-
          The five hundred was the highest value for seventeen years, by the end of which it was worth less than ten
          American cents. It made up most of the famous heaps in the market.
      - id: so-somaliland-1994-1000
        value: 1000
        words: [ONE THOUSAND SOMALILAND SHILLINGS, KUN SL SHILIN]
        years: [2011, null]
        printer: sudan-currency-printing
        pick: '20'
        estimates: {UNC: 2.5}
        front:
          colors: [purple, pink]
          text: [GUDDOOMIYAHA, LACAGHAYAHA]
          numerals: [[0.79, 0.12, 0.16, 0.11], [0.03, 0.71, 0.18, 0.12]]
        back: {subject: Sheep at the port of Berbera, numerals: [[0.04, 0.09, 0.18, 0.13], [0.78, 0.69, 0.17, 0.12]]}
        serial: {masks: ['@@ ######'], regions: [[0.04, 0.39, 0.17, 0.08], [0.8, 0.38, 0.17, 0.08]], copies: 2}
        history: >-
          The thousand was added in 2011, when the government extended its currency to the eastern regions that still
          used Somalia's. The black-headed sheep on the back are the typical local breed.
      - id: so-somaliland-1994-5000
        value: 5000
        words: [FIVE THOUSAND SOMALILAND SHILLINGS]
        years: [2011, null]
        printer: sudan-currency-printing
        pick: '21'
        estimates: {UNC: 5}
        front: {colors: [green], numerals: [[0.79, 0.12, 0.16, 0.11], [0.03, 0.71, 0.18, 0.12]]}
        back: {subject: Camels and goats, numerals: [[0.04, 0.09, 0.18, 0.13], [0.78, 0.69, 0.17, 0.12]]}
        serial: {masks: ['@@ ######'], regions: [[0.04, 0.39, 0.17, 0.08], [0.8, 0.38, 0.17, 0.08]], copies: 2}
        history: >-
          The highest value shows the herds on which most families depend. It is worth well under one American dollar,
          and Somaliland has become one of the world's heaviest users of mobile money.
