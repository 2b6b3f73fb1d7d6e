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
        front: {colors: [green]}
        back: {subject: A family}
        history: >-
          The smallest note is devoted to the family. Most of the people of Vanuatu live in villages on land held by
          custom, and between them they speak more than a hundred languages.
      - id: vu-2010-500
        value: 500
        words: [FIVE HUNDRED VATU]
        years: [2017, null]
        estimates: {UNC: 9}
        back: {subject: 'Dancers, sand drawing and the chiefs'' meeting house'}
        history: >-
          The five hundred completed the series and has culture as its theme. Sand drawing, in which one unbroken line
          traces a figure that tells a story, is recognized by UNESCO as world heritage.
      - id: vu-2010-1000
        value: 1000
        words: [ONE THOUSAND VATU]
        years: [2014, null]
        estimates: {UNC: 17}
        front: {colors: [orange, brown]}
        back: {subject: Farmers and cattle}
        history: >-
          Farming is the theme of the thousand. Cattle were first brought to keep down the grass in the coconut
          plantations, and their beef has since become one of the country's best-known products.
      - id: vu-2010-10000
        value: 10000
        words: [TEN THOUSAND VATU]
        size: [155, 65]
        estimates: {UNC: 135}
        front: {colors: [blue]}
        back: {subject: Telecommunications equipment}
        history: >-
          The country's first polymer note and its highest value appeared in July 2010, for thirty years of
          independence. Its theme is communication, which mobile telephones had just transformed across the scattered
          islands.
