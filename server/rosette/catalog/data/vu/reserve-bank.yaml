id: vu-reserve-bank
name: Reserve Bank of Vanuatu
country: Vanuatu
country_code: VU
region: Oceania
years: [1982, null]
printed_names: [RESERVE BANK OF VANUATU, BANQUE DE RÉSERVE DE VANUATU, CENTRAL BANK OF VANUATU, RIPABLIK BLONG VANUATU]
languages: [en, fr]
currencies:
  vuv: {code: VUV, unit: Vatu, plural: Vatu, printed: [VATU]}
history: >-
  The vatu replaced the franc of the New Hebrides, which Britain and France had ruled jointly. It has no subunit,
  and its notes use Bislama, English and French around the figure of a Melanesian chief.
series:
  - id: vu-2010
    name: Polymer series
    years: [2010, null]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: polymer
    rarity: common
    front: {subject: A Melanesian chief with a spear, text: [RESERVE BANK OF VANUATU]}
    serial: {masks: ['@@ ########']}
    features:
      - {id: clear-window}
      - {id: shadow-image}
      - {id: raised-print}
      - {id: microprint}
    history: >-
      The vatu replaced the franc of the Anglo-French New Hebrides soon after independence in 1980, and has no
      subdivision. Polymer notes arrived between 2010 and 2017, because paper wore out long before it came back from the
      outer islands. Each front shows the chief from the national arms, and each back takes up one side of island life.
    types:
      - id: vu-2010-200
        value: 200
        words: [TWO HUNDRED VATU]
        years: [2014, null]
        pick: '12'
        size: [130, 65]
        estimates: {UNC: 4.5}
        front:
          text: [BANQUE DE RESERVE DE VANUATU, Long God yumi stanap]
          numerals: [[0.33, 0.1, 0.15, 0.14], [0.03, 0.78, 0.06, 0.2]]
          name_at: [[0.06, 0.04, 0.51, 0.07], [0.24, 0.89, 0.5, 0.06]]
          words_at: [[0.29, 0.24, 0.22, 0.12], [0.24, 0.83, 0.22, 0.06]]
          colors: [red, pink]
        back: {subject: A family}
        serial: {masks: ['@@ ########'], regions: [[0.03, 0.22, 0.26, 0.08], [0.94, 0.27, 0.04, 0.58]], copies: 2}
        history: >-
          The smallest note is devoted to the family. Most of the people of Vanuatu live in villages on land held by
          custom, and between them they speak more than a hundred languages.
      - id: vu-2010-500
        value: 500
        words: [FIVE HUNDRED VATU]
        years: [2017, null]
        estimates: {UNC: 9}
        front:
          text: [BANQUE DE RESERVE DE VANUATU, Long God yumi stanap]
          numerals: [[0.3, 0.1, 0.15, 0.14], [0.01, 0.74, 0.06, 0.21]]
          name_at: [[0.06, 0.04, 0.48, 0.07], [0.24, 0.89, 0.47, 0.06]]
          words_at: [[0.27, 0.24, 0.2, 0.12], [0.24, 0.83, 0.23, 0.06]]
          colors: [purple, pink]
        back: {subject: 'Dancers, sand drawing and the chiefs'' meeting house'}
        serial: {masks: ['@@ ########'], regions: [[0.02, 0.24, 0.24, 0.07], [0.95, 0.25, 0.04, 0.58]], copies: 2}
        history: >-
          The five hundred completed the series and has culture as its theme. Sand drawing, in which one unbroken line
          traces a figure that tells a story, is recognized by UNESCO as world heritage.
      - id: vu-2010-1000
        value: 1000
        words: [ONE THOUSAND VATU]
        years: [2014, null]
        estimates: {UNC: 17}
        front:
          text: [BANQUE DE RESERVE DE VANUATU, Long God yumi stanap]
          numerals: [[0.29, 0.11, 0.18, 0.14], [0.03, 0.72, 0.05, 0.24]]
          name_at: [[0.06, 0.05, 0.46, 0.07], [0.22, 0.89, 0.48, 0.06]]
          words_at: [[0.28, 0.25, 0.2, 0.12], [0.22, 0.82, 0.17, 0.06]]
          colors: [orange, brown]
        back: {subject: Farmers and cattle}
        serial: {masks: ['@@ ########'], regions: [[0.03, 0.22, 0.24, 0.08], [0.94, 0.27, 0.04, 0.58]], copies: 2}
        history: >-
          Farming is the theme of the thousand. Cattle were first brought to keep down the grass in the coconut
          plantations, and their beef has since become one of the country's best-known products.
      - id: vu-2010-10000
        value: 10000
        words: [TEN THOUSAND VATU]
        size: [155, 65]
        estimates: {UNC: 135}
        front:
          text: [BANQUE DE RESERVE DE VANUATU, Long God yumi stanap]
          numerals: [[0.23, 0.13, 0.23, 0.15], [0.01, 0.62, 0.06, 0.32]]
          name_at: [[0.03, 0.06, 0.45, 0.08], [0.2, 0.85, 0.5, 0.08]]
          words_at: [[0.23, 0.28, 0.23, 0.12], [0.2, 0.79, 0.23, 0.06]]
          colors: [blue]
        back: {subject: Telecommunications equipment}
        serial: {masks: ['@@ ########'], regions: [[0.01, 0.24, 0.22, 0.06], [0.95, 0.25, 0.04, 0.55]], copies: 2}
        history: >-
          The country's first polymer note and its highest value appeared in July 2010, for thirty years of
          independence. Its theme is communication, which mobile telephones had just transformed across the scattered
          islands.
