id: sb-central-bank
name: Central Bank of Solomon Islands
country: Solomon Islands
country_code: SB
region: Oceania
years: [1977, null]
printed_names: [CENTRAL BANK OF SOLOMON ISLANDS, SOLOMON ISLANDS MONETARY AUTHORITY, SOLOMON ISLANDS]
languages: [en]
currencies:
  sbd: {code: SBD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Solomon Islands replaced Australian money with their own dollar in 1977, a year before independence. The notes
  show carvings, shell money and fishing, and include a forty-dollar commemorative of 2018.
series:
  - id: sb-1986
    name: Coat of arms series
    years: [1986, 2018]
    calendar: none
    material: paper
    rarity: common
    front: {subject: The coat of arms, text: [SOLOMON ISLANDS, THIS NOTE IS LEGAL TENDER FOR]}
    back: {text: [SOLOMON ISLANDS]}
    serial: {masks: ['@ # ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Solomon Islands introduced their dollar in 1977, a year before independence, with the Queen on the notes. In
      1986 the national arms replaced her, although she remained head of state. The backs show the crafts and customs of
      a country of some seventy languages, where strings of shell money are still exchanged at weddings.
    types:
      - id: sb-1986-2
        value: 2
        words: [TWO DOLLARS]
        years: [1986, 2011]
        pick: '25'
        printer: de-la-rue
        size: [140, 70]
        estimates: {VF: 1, UNC: 3}
        front:
          numerals: [[0.86, 0.05, 0.07, 0.16], [0.04, 0.73, 0.06, 0.16], [0.91, 0.74, 0.06, 0.16]]
          name_at: [[0.17, 0.1, 0.46, 0.1]]
          words_at: [[0.34, 0.26, 0.24, 0.17]]
          colors: [green]
        back: {subject: Men fishing from a platform}
        history: >-
          Fishermen work their nets from a frame of poles on the back of the smallest note. It was printed once on
          polymer, in 2001, and was replaced by a coin in 2012.
      - id: sb-1986-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '26'
        printer: de-la-rue
        estimates: {VF: 1.2, UNC: 3.5}
        front:
          text: [IN SOLOMON ISLANDS, Governor, 'Secretary, Finance', TO LEAD IS TO SERVE]
          numerals: [[0.86, 0.05, 0.07, 0.16], [0.04, 0.73, 0.06, 0.16], [0.91, 0.74, 0.06, 0.16]]
          name_at: [[0.17, 0.1, 0.46, 0.1]]
          words_at: [[0.34, 0.26, 0.24, 0.17]]
          colors: [blue]
        back:
          subject: A war canoe
          numerals: [[0.81, 0.07, 0.07, 0.16], [0.04, 0.71, 0.06, 0.14], [0.89, 0.7, 0.07, 0.15]]
          name_at: [[0.36, 0.1, 0.42, 0.09]]
          words_at: [[0.61, 0.8, 0.27, 0.1]]
        history: >-
          The tall-prowed canoes of the western islands were inlaid with shell and carried raiders over long distances.
          This paper five stayed in print until a polymer note succeeded it in 2019.
      - id: sb-1986-10
        value: 10
        words: [TEN DOLLARS]
        years: [1986, 2009]
        pick: '27'
        printer: de-la-rue
        estimates: {VF: 2, UNC: 6}
        front:
          text: [IN SOLOMON ISLANDS, Governor, 'Secretary, Finance', TO LEAD IS TO SERVE]
          numerals: [[0.81, 0.08, 0.12, 0.17], [0.04, 0.79, 0.1, 0.17], [0.85, 0.79, 0.11, 0.17]]
          name_at: [[0.21, 0.12, 0.45, 0.1]]
          words_at: [[0.33, 0.28, 0.24, 0.17]]
          colors: [purple, red]
        back:
          subject: A woman making shell money
          numerals: [[0.1, 0.11, 0.11, 0.14], [0.05, 0.68, 0.11, 0.15], [0.82, 0.74, 0.11, 0.14]]
          name_at: [[0.41, 0.13, 0.4, 0.08]]
          words_at: [[0.56, 0.78, 0.25, 0.09]]
        history: >-
          The back shows the handwork behind the islands' traditional wealth. In the lagoons of Malaita, women still
          break, drill and string tiny discs of shell, whose value depends upon their color.
      - id: sb-1986-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1986, 2011]
        pick: '28'
        printer: de-la-rue
        estimates: {VF: 4, UNC: 11}
        front:
          text: [IN SOLOMON ISLANDS, Governor, 'Secretary, Finance', TO LEAD IS TO SERVE]
          numerals: [[0.8, 0.07, 0.12, 0.15], [0.05, 0.75, 0.12, 0.15], [0.77, 0.75, 0.13, 0.15]]
          name_at: [[0.26, 0.11, 0.39, 0.09]]
          words_at: [[0.34, 0.26, 0.22, 0.17]]
          colors: [brown]
        back:
          subject: Warriors in ceremonial dress
          numerals: [[0.07, 0.11, 0.13, 0.15], [0.81, 0.13, 0.13, 0.15], [0.78, 0.69, 0.13, 0.15]]
          name_at: [[0.21, 0.11, 0.38, 0.09]]
          words_at: [[0.41, 0.26, 0.16, 0.19]]
        history: >-
          The men on the back carry the shields and weapons now seen at festivals. The twenty was the largest note for
          the first years of the currency, until inflation called for higher ones.
      - id: sb-1986-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1986, 2009]
        pick: '29'
        printer: de-la-rue
        estimates: {VF: 9, UNC: 24}
        front: {colors: [green, blue]}
        back: {subject: Lizards and butterflies}
        history: >-
          The fifty is devoted to the wildlife of the rainforest, much of which is found nowhere else. Logging of that
          forest has long been the country's main source of export income.
      - id: sb-1986-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '30'
        years: [2006, 2009]
        estimates: {XF: 18, UNC: 35}
        front:
          text: [IN SOLOMON ISLANDS, Governor, 'Secretary, Finance', TO LEAD IS TO SERVE]
          numerals: [[0.81, 0.05, 0.16, 0.17], [0.05, 0.75, 0.16, 0.16], [0.81, 0.75, 0.16, 0.16]]
          name_at: [[0.33, 0.1, 0.37, 0.09]]
          words_at: [[0.35, 0.28, 0.3, 0.16]]
          colors: [brown, yellow, red]
        back:
          subject: A man husking coconuts
          numerals: [[0.02, 0.07, 0.17, 0.17], [0.8, 0.07, 0.17, 0.17], [0.8, 0.74, 0.16, 0.17]]
          name_at: [[0.24, 0.1, 0.37, 0.09]]
          words_at: [[0.4, 0.79, 0.41, 0.1]]
        serial: {masks: ['@ # ######'], regions: [[0.08, 0.21, 0.16, 0.12], [0.94, 0.19, 0.04, 0.52]], copies: 2}
        history: >-
          The hundred was introduced in 2006 as the country's highest value. Its back is devoted to the coconut, whose dried
          flesh, copra, is the main source of cash for many villages. A new design replaced it in 2015.
  - id: sb-2019
    name: Polymer notes
    years: [2019, null]
    calendar: none
    tender: current
    material: polymer
    rarity: common
    front: {text: [SOLOMON ISLANDS, THIS NOTE IS LEGAL TENDER FOR, Governor, Secretary]}
    back: {text: [SOLOMON ISLANDS]}
    features:
      - {id: clear-window}
      - {id: raised-print}
    history: >-
      Paper money lasts only months in the heat and damp of the Solomon Islands, where most people live in villages far
      from a bank. The central bank has therefore turned to polymer for its most handled notes. They carry the national
      arms, with a crocodile and a shark, instead of a portrait of the monarch.
    types:
      - id: sb-2019-5
        value: 5
        words: [FIVE DOLLARS]
        printer: note-printing-australia
        pick: '38'
        size: [131, 67]
        estimates: {UNC: 3}
        front:
          subject: The coat of arms, a tuna and a fishhook
          numerals: [[0.08, 0.04, 0.08, 0.2], [0.88, 0.64, 0.1, 0.3]]
          name_at: [[0.18, 0.08, 0.5, 0.12]]
          colors: [blue, yellow]
        back:
          subject: Villagers spearing fish
          numerals: [[0.84, 0.04, 0.07, 0.2], [0.02, 0.64, 0.1, 0.3]]
          name_at: [[0.32, 0.05, 0.5, 0.1]]
        serial: {masks: ['@ # ######'], regions: [[0.78, 0.24, 0.2, 0.13], [0.02, 0.22, 0.05, 0.56]], copies: 2}
        history: >-
          The five was launched on World Tuna Day in 2019 to promote sustainable fishing. A yellowfin tuna and a
          traditional hook form its clear windows, and the back shows a community at work.
      - id: sb-2019-10
        value: 10
        words: [TEN DOLLARS]
        years: [2023, 2023]
        calendar: gregorian
        commemorative: true
        printer: de-la-rue
        size: [137, 67]
        estimates: {UNC: 6}
        front:
          subject: 'The coat of arms, the flag and a stadium'
          text: [PACIFIC GAMES, '2023', IN SOLOMON ISLANDS]
          numerals: [[0.82, 0.04, 0.12, 0.21], [0.07, 0.76, 0.12, 0.22], [0.82, 0.76, 0.13, 0.22]]
          name_at: [[0.28, 0.06, 0.53, 0.12]]
          words_at: [[0.46, 0.26, 0.22, 0.19]]
          colors: [pink, red, purple]
        back:
          subject: Athletes
          text: [PACIFIC GAMES, '2023', CHALLENGE CELEBRATE UNITE]
          numerals: [[0.07, 0.67, 0.13, 0.28], [0.82, 0.07, 0.12, 0.18], [0.84, 0.77, 0.1, 0.17]]
          name_at: [[0.22, 0.07, 0.54, 0.13]]
          words_at: [[0.32, 0.83, 0.33, 0.1]]
        serial: {masks: ['SI 23 ######'], regions: [[0.17, 0.22, 0.18, 0.11], [0.89, 0.25, 0.05, 0.48]], copies: 2}
        history: >-
          Honiara hosted the Pacific Games for the first time in November 2023. This note shows the new national
          stadium, and its window holds a nguzunguzu, the carved figurehead of a war canoe.
