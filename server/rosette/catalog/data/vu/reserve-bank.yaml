id: vu-reserve-bank
name: Reserve Bank of Vanuatu
country: Vanuatu
country_code: VU
region: Oceania
years: [1982, null]
printed_names:
  - RESERVE BANK OF VANUATU
  - BANQUE DE RÉSERVE DE VANUATU
  - CENTRAL BANK OF VANUATU
  - RIPABLIK BLONG VANUATU
  - RESERVE BANK BLONG VANUATU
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
    back: {text: [RESERVE BANK BLONG VANUATU]}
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
        words: [TWO HUNDRED VATU, DEUX CENTS VATU]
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
        back:
          subject: A family
          numerals: [[0.79, 0.07, 0.16, 0.18], [0.02, 0.74, 0.04, 0.24]]
          name_at: [[0.25, 0.9, 0.56, 0.07]]
        serial: {masks: ['@@ ########'], regions: [[0.03, 0.22, 0.26, 0.08], [0.94, 0.27, 0.04, 0.58]], copies: 2}
        history: >-
          The smallest note is devoted to the family. Most of the people of Vanuatu live in villages on land held by
          custom, and between them they speak more than a hundred languages.
      - id: vu-2010-500
        value: 500
        words: [FIVE HUNDRED VATU, CINQ CENTS VATU]
        years: [2017, null]
        estimates: {UNC: 9}
        front:
          text: [BANQUE DE RESERVE DE VANUATU, Long God yumi stanap]
          numerals: [[0.3, 0.1, 0.15, 0.14], [0.01, 0.74, 0.06, 0.21]]
          name_at: [[0.06, 0.04, 0.48, 0.07], [0.24, 0.89, 0.47, 0.06]]
          words_at: [[0.27, 0.24, 0.2, 0.12], [0.24, 0.83, 0.23, 0.06]]
          colors: [purple, pink]
        back:
          subject: 'Dancers, sand drawing and the chiefs'' meeting house'
          numerals: [[0.79, 0.07, 0.16, 0.18], [0.02, 0.74, 0.04, 0.24]]
          name_at: [[0.25, 0.9, 0.56, 0.07]]
        serial: {masks: ['@@ ########'], regions: [[0.02, 0.24, 0.24, 0.07], [0.95, 0.25, 0.04, 0.58]], copies: 2}
        history: >-
          The five hundred completed the series and has culture as its theme. Sand drawing, in which one unbroken line
          traces a figure that tells a story, is recognized by UNESCO as world heritage.
      - id: vu-2010-1000
        value: 1000
        words: [ONE THOUSAND VATU, MILLE VATU]
        years: [2014, null]
        estimates: {UNC: 17}
        front:
          text: [BANQUE DE RESERVE DE VANUATU, Long God yumi stanap]
          numerals: [[0.29, 0.11, 0.18, 0.14], [0.03, 0.72, 0.05, 0.24]]
          name_at: [[0.06, 0.05, 0.46, 0.07], [0.22, 0.89, 0.48, 0.06]]
          words_at: [[0.28, 0.25, 0.2, 0.12], [0.22, 0.82, 0.17, 0.06]]
          colors: [orange, brown]
        back:
          subject: Farmers and cattle
          numerals: [[0.74, 0.07, 0.21, 0.18], [0.02, 0.74, 0.05, 0.24]]
          name_at: [[0.25, 0.9, 0.56, 0.07]]
        serial: {masks: ['@@ ########'], regions: [[0.03, 0.22, 0.24, 0.08], [0.94, 0.27, 0.04, 0.58]], copies: 2}
        history: >-
          Farming is the theme of the thousand. Cattle were first brought to keep down the grass in the coconut
          plantations, and their beef has since become one of the country's best-known products.
      - id: vu-2010-2000
        value: 2000
        words: [TWO THOUSAND VATU, DEUX MILLE VATU]
        years: [2014, null]
        estimates: {UNC: 32}
        front:
          text: [BANQUE DE RESERVE DE VANUATU, Long God yumi stanap]
          numerals: [[0.26, 0.12, 0.19, 0.13], [0.01, 0.72, 0.06, 0.26]]
          name_at: [[0.03, 0.06, 0.46, 0.08], [0.21, 0.9, 0.47, 0.07]]
          words_at: [[0.24, 0.27, 0.22, 0.12], [0.21, 0.83, 0.26, 0.07]]
          colors: [green, teal]
        back:
          subject: 'Forest birds, a banyan and a waterfall'
          numerals: [[0.74, 0.07, 0.22, 0.18], [0.02, 0.71, 0.05, 0.26]]
          name_at: [[0.27, 0.89, 0.54, 0.08]]
        serial: {masks: ['@@ ########'], regions: [[0.01, 0.25, 0.23, 0.07], [0.94, 0.28, 0.04, 0.57]], copies: 2}
        history: >-
          The two thousand was a new value in 2014, filling the wide gap between the thousand and the five thousand. Its theme is
          the plants and animals of the islands, whose forests shelter several birds that live nowhere else.
      - id: vu-2010-10000
        value: 10000
        words: [TEN THOUSAND VATU, DIX MILLE VATU]
        size: [155, 65]
        estimates: {UNC: 135}
        front:
          text: [BANQUE DE RESERVE DE VANUATU, Long God yumi stanap]
          numerals: [[0.23, 0.13, 0.23, 0.15], [0.01, 0.62, 0.06, 0.32]]
          name_at: [[0.03, 0.06, 0.45, 0.08], [0.2, 0.85, 0.5, 0.08]]
          words_at: [[0.23, 0.28, 0.23, 0.12], [0.2, 0.79, 0.23, 0.06]]
          colors: [blue]
        back:
          subject: Telecommunications equipment
          numerals: [[0.72, 0.09, 0.23, 0.17], [0.01, 0.64, 0.06, 0.34]]
          name_at: [[0.29, 0.89, 0.51, 0.08]]
        serial: {masks: ['@@ ########'], regions: [[0.01, 0.24, 0.22, 0.06], [0.95, 0.25, 0.04, 0.55]], copies: 2}
        history: >-
          The country's first polymer note and its highest value appeared in July 2010, for thirty years of
          independence. Its theme is communication, which mobile telephones had just transformed across the scattered
          islands.
  - id: vu-1993
    name: Paper series
    years: [1993, 2011]
    calendar: none
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: A Melanesian chief with a spear
      text:
        - RESERVE BANK OF VANUATU
        - BANQUE DE RESERVE DE VANUATU
        - GOVERNOR
        - GOUVERNEUR
        - MINISTER OF FINANCE
        - MINISTRE DES FINANCES
        - Long God yumi stanap
    back: {text: [RESERVE BANK BLONG VANUATU]}
    serial: {masks: ['@@ ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: >-
      The central bank was renamed the Reserve Bank of Vanuatu in 1989, and its notes followed in the 1990s with the designs of
      independence little changed. The fronts are in English and French and the backs in Bislama. The chief stands on the national
      motto, which means that in God we stand. Polymer notes replaced the series from 2014.
    types:
      - id: vu-1993-200
        value: 200
        words: [TWO HUNDRED VATU, DEUX CENTS VATU]
        pick: '8'
        years: [1995, 2011]
        estimates: {VF: 2.5, UNC: 6}
        front:
          numerals: [[0.87, 0.05, 0.09, 0.08], [0.01, 0.79, 0.18, 0.16]]
          name_at: [[0.01, 0.04, 0.55, 0.08], [0.33, 0.88, 0.64, 0.08]]
          words_at: [[0.23, 0.12, 0.33, 0.15], [0.33, 0.8, 0.4, 0.08]]
          colors: [purple, yellow]
        back:
          subject: 'A statue of a family, and a traditional assembly'
          numerals: [[0.13, 0.09, 0.18, 0.16], [0.8, 0.09, 0.17, 0.16], [0.8, 0.79, 0.17, 0.16]]
          name_at: [[0.05, 0.85, 0.65, 0.1]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.3, 0.73, 0.18, 0.07], [0.92, 0.22, 0.03, 0.53]]}
        history: >-
          The two hundred was added in 1995, when the hundred had given way to a coin. The statue of a family on the back stands
          outside the parliament in Port Vila. As the lowest value, it is the usual collector's note of the country.
      - id: vu-1993-500
        value: 500
        words: [FIVE HUNDRED VATU, CINQ CENTS VATU]
        pick: '5'
        estimates: {VF: 5, UNC: 12}
        front:
          numerals: [[0.88, 0.05, 0.09, 0.09], [0.01, 0.8, 0.18, 0.17]]
          name_at: [[0.01, 0.04, 0.55, 0.08], [0.35, 0.89, 0.63, 0.08]]
          words_at: [[0.23, 0.13, 0.32, 0.14], [0.36, 0.81, 0.38, 0.09]]
          colors: [red, orange]
        back:
          subject: Carved figures and men beating a slit drum
          numerals: [[0.15, 0.09, 0.18, 0.16], [0.74, 0.09, 0.18, 0.16], [0.74, 0.78, 0.18, 0.16]]
          name_at: [[0.04, 0.85, 0.69, 0.08]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.24, 0.71, 0.18, 0.09], [0.79, 0.21, 0.18, 0.08]]}
        history: >-
          The tall slit drums on the back are hollowed from tree trunks and topped with a carved face. They are a specialty of the
          island of Ambrym, where they are beaten at the ceremonies in which men rise in rank.
      - id: vu-1993-5000
        value: 5000
        words: [FIVE THOUSAND VATU, CINQ MILLE VATU]
        estimates: {XF: 50, UNC: 80}
        front:
          numerals: [[0.87, 0.04, 0.1, 0.08], [0.01, 0.82, 0.21, 0.14]]
          name_at: [[0.02, 0.03, 0.46, 0.08], [0.39, 0.89, 0.59, 0.08]]
          words_at: [[0.19, 0.12, 0.3, 0.14], [0.46, 0.82, 0.32, 0.08]]
          colors: [brown, pink]
        back:
          subject: A land diving tower and a cruise ship
          numerals: [[0.15, 0.04, 0.2, 0.14], [0.75, 0.04, 0.2, 0.14], [0.74, 0.77, 0.21, 0.15]]
          name_at: [[0.04, 0.85, 0.56, 0.07]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.25, 0.73, 0.16, 0.07], [0.83, 0.19, 0.16, 0.07]]}
        history: >-
          On the island of Pentecost, men dive from wooden towers with vines tied to their ankles to ensure a good yam harvest.
          The ritual, which inspired bungee jumping, shares the back of the highest paper value with a visiting cruise ship.
