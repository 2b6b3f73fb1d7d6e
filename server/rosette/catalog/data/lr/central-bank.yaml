id: lr-central-bank
name: Central Bank of Liberia
country: Liberia
country_code: LR
region: Africa
years: [1989, null]
pauses: [[1992, 1998], [2012, 2015]]
printed_names: [CENTRAL BANK OF LIBERIA, NATIONAL BANK OF LIBERIA, REPUBLIC OF LIBERIA]
languages: [en]
currencies:
  lrd: {code: LRD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Founded by freed American slaves, Liberia long relied on United States notes, which still circulate beside its
  own. During the civil war of the 1990s, rival territories used different versions of the five-dollar note.
series:
  - id: lr-1989
    name: National Bank five dollars
    years: [1989, 1991]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [NATIONAL BANK OF LIBERIA, REPUBLIC OF LIBERIA]}
    back: {subject: The National Bank in Monrovia, text: [NATIONAL BANK OF LIBERIA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Liberia used American paper money for most of the twentieth century. It issued a note of its own in 1989, in the
      single value of five dollars, just before civil war broke out. After rebels looted the banks, the government in
      Monrovia replaced it with a second design, and for years the two notes circulated on opposite sides of the front
      line.
    types:
      - id: lr-1989-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1989, 1989]
        pick: '19'
        estimates: {VF: 2, UNC: 7}
        front: {subject: Joseph Jenkins Roberts, colors: [green, black]}
        history: >-
          This note was called the J. J., after the first president, a free-born Virginian who emigrated in 1829. It
          remained the money of the territory held by Charles Taylor, and traded at a premium.
      - id: lr-1989-5-liberty
        value: 5
        words: [FIVE DOLLARS]
        years: [1991, 1991]
        pick: '20'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: The coat of arms, colors: [green, black]}
        history: >-
          The replacement put the national arms where the portrait had been, and was called the Liberty after their
          motto. Being caught with one in rebel territory could cost a person's life.
  - id: lr-1999
    name: Presidents series
    years: [1999, 2011]
    calendar: gregorian
    printer: de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [REPUBLIC OF LIBERIA, THIS CENTRAL BANK NOTE IS LEGAL TENDER, MINISTER OF FINANCE, EXECUTIVE GOVERNOR]}
    back: {text: [CENTRAL BANK OF LIBERIA, ESTABLISHED 1999]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The new Central Bank of Liberia ended the confusion of two rival five-dollar notes with a full series, dated from
      1999. It portrays five presidents, three of whom died violently, with scenes of farming and trade on the backs.
      The notes lasted through the second civil war and the recovery under Ellen Johnson Sirleaf, circulating beside
      American dollars throughout.
    types:
      - id: lr-1999-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '26'
        estimates: {VF: 0.8, UNC: 2.5}
        front:
          subject: Edward J. Roye
          colors: [red]
          text: [EDWARD J. ROYE]
          numerals: [[0.05, 0.08, 0.06, 0.17], [0.89, 0.08, 0.06, 0.17], [0.05, 0.76, 0.06, 0.16], [0.89, 0.76, 0.06, 0.16]]
          name_at: [[0.29, 0.11, 0.42, 0.08]]
          words_at: [[0.34, 0.84, 0.32, 0.09]]
        back:
          subject: A woman harvesting rice
          numerals: [[0.07, 0.12, 0.05, 0.16], [0.87, 0.12, 0.05, 0.16], [0.06, 0.74, 0.06, 0.17], [0.86, 0.74, 0.06, 0.17]]
          name_at: [[0.25, 0.12, 0.48, 0.15]]
          words_at: [[0.33, 0.84, 0.33, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.65, 0.71, 0.19, 0.11], [0.26, 0.25, 0.03, 0.57]]}
        history: >-
          Edward Roye, a merchant born in Ohio, was deposed in 1871 after taking out a ruinous loan in London. Rice is
          the staple food, and a rise in its price set off riots in 1979.
      - id: lr-1999-10
        value: 10
        words: [TEN DOLLARS]
        pick: '27'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Joseph Jenkins Roberts
          colors: [blue]
          text: [JOSEPH J. ROBERTS]
          numerals: [[0.04, 0.1, 0.08, 0.11], [0.88, 0.1, 0.08, 0.11], [0.04, 0.79, 0.08, 0.12], [0.88, 0.79, 0.08, 0.12]]
          name_at: [[0.29, 0.09, 0.43, 0.08]]
          words_at: [[0.36, 0.86, 0.27, 0.08]]
        back:
          subject: Tapping a rubber tree
          numerals: [[0.04, 0.11, 0.08, 0.12], [0.88, 0.11, 0.08, 0.12], [0.04, 0.79, 0.08, 0.13], [0.88, 0.79, 0.08, 0.13]]
          name_at: [[0.26, 0.1, 0.47, 0.14]]
          words_at: [[0.38, 0.83, 0.26, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.64, 0.7, 0.19, 0.1], [0.25, 0.25, 0.03, 0.56]]}
        history: >-
          Joseph Jenkins Roberts became the first president when Liberia declared itself a republic in 1847. Rubber has
          been its main crop since Firestone leased a million acres in 1926.
      - id: lr-1999-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '28'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: William Tubman
          colors: [brown]
          text: [WILLIAM V.S. TUBMAN]
          numerals: [[0.02, 0.06, 0.09, 0.14], [0.88, 0.06, 0.08, 0.14], [0.02, 0.78, 0.09, 0.13], [0.88, 0.78, 0.08, 0.13]]
          name_at: [[0.27, 0.07, 0.44, 0.08]]
          words_at: [[0.33, 0.84, 0.34, 0.08]]
        back:
          subject: A roadside market
          numerals: [[0.05, 0.1, 0.09, 0.12], [0.87, 0.1, 0.09, 0.12], [0.05, 0.76, 0.09, 0.12], [0.87, 0.76, 0.09, 0.12]]
          name_at: [[0.27, 0.1, 0.47, 0.14]]
          words_at: [[0.33, 0.85, 0.36, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.62, 0.7, 0.19, 0.1], [0.25, 0.23, 0.03, 0.56]]}
        history: >-
          William Tubman governed from 1944 until his death in 1971. He opened the country to foreign investors and gave
          the vote to women and to the peoples of the interior.
      - id: lr-1999-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '29'
        estimates: {VF: 2.5, UNC: 8}
        front:
          subject: Samuel Doe
          colors: [purple]
          text: [SAMUEL K. DOE]
          numerals: [[0.03, 0.08, 0.08, 0.13], [0.89, 0.08, 0.09, 0.13], [0.03, 0.81, 0.08, 0.13], [0.89, 0.81, 0.09, 0.13]]
          name_at: [[0.28, 0.09, 0.44, 0.08]]
          words_at: [[0.35, 0.86, 0.3, 0.08]]
        back:
          subject: Harvesting oil palms
          numerals: [[0.04, 0.1, 0.1, 0.15], [0.86, 0.1, 0.1, 0.15], [0.04, 0.78, 0.1, 0.14], [0.86, 0.78, 0.1, 0.14]]
          name_at: [[0.26, 0.1, 0.48, 0.15]]
          words_at: [[0.32, 0.85, 0.35, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.64, 0.71, 0.18, 0.11], [0.23, 0.25, 0.03, 0.56]]}
        history: >-
          Master Sergeant Samuel Doe ended the rule of the American settlers' descendants in a bloody coup in 1980. He
          was himself captured and killed by rebels ten years later.
      - id: lr-1999-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '30'
        estimates: {VF: 4, UNC: 13}
        front:
          subject: William Tolbert
          colors: [green]
          text: ['WILLIAM R. TOLBERT, JR.']
          numerals: [[0.03, 0.07, 0.12, 0.13], [0.84, 0.07, 0.12, 0.13], [0.03, 0.79, 0.12, 0.13], [0.84, 0.79, 0.12, 0.13]]
          name_at: [[0.29, 0.1, 0.42, 0.07]]
          words_at: [[0.27, 0.86, 0.46, 0.08]]
        back:
          subject: A market woman and her child
          numerals: [[0.03, 0.07, 0.13, 0.14], [0.84, 0.07, 0.13, 0.14], [0.03, 0.79, 0.13, 0.14], [0.84, 0.79, 0.13, 0.14]]
          name_at: [[0.27, 0.11, 0.47, 0.14]]
          words_at: [[0.29, 0.85, 0.43, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.65, 0.71, 0.18, 0.11], [0.25, 0.25, 0.03, 0.55]]}
        history: >-
          William Tolbert, a Baptist minister, was killed in the coup of 1980. Market women like the one on the back
          later led the protests that helped to end the civil war.
  - id: lr-2016
    name: Revised presidents series
    years: [2016, null]
    calendar: gregorian
    tender: current
    printer: crane
    material: paper
    rarity: common
    front:
      text:
        - REPUBLIC OF LIBERIA
        - THIS CENTRAL BANK NOTE IS LEGAL TENDER
        - EXECUTIVE GOVERNOR
        - MINISTER OF FINANCE AND DEVELOPMENT PLANNING
      words_at: [bottom]
      name_at: [[0.25, 0.02, 0.47, 0.09]]
    back: {text: [CENTRAL BANK OF LIBERIA], words_at: [bottom], name_at: [[0.18, 0.06, 0.63, 0.09]]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: tactile-marks}
    history: >-
      The notes were redrawn in 2016 with the same presidents and stronger security features. Reports that containers of
      them had gone missing caused street protests in 2018, and an inquiry found that far more had been printed than the
      legislature had approved. The whole stock was therefore replaced from 2021 by a similar family, with coins in
      place of the two lowest values.
    types:
      - id: lr-2016-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2016, 2017]
        pick: '31'
        estimates: {UNC: 1.2}
        front:
          subject: Edward J. Roye
          numerals: [[0.82, 0.03, 0.08, 0.14], [0.1, 0.8, 0.08, 0.15]]
          colors: [purple, red]
        back: {subject: A woman harvesting rice, numerals: [top-left, top-right, bottom-left, bottom-right]}
        serial: {masks: ['@@ #######'], regions: [[0.05, 0.21, 0.21, 0.09], [0.9, 0.26, 0.04, 0.5]], copies: 2}
        history: >-
          Edward Roye was the fifth president and the first from the True Whig Party, which later ruled for a century.
          His note was worth about five American cents and has been replaced by a coin.
      - id: lr-2016-10
        value: 10
        words: [TEN DOLLARS]
        years: [2016, 2017]
        pick: '32'
        estimates: {UNC: 1.5}
        front: {subject: Joseph Jenkins Roberts, colors: [blue], numerals: [[0.77, 0.03, 0.13, 0.14], [0.1, 0.8, 0.13, 0.15]]}
        back: {subject: Tapping a rubber tree}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.05, 0.21, 0.21, 0.09], [0.9, 0.26, 0.04, 0.5]]}
        history: >-
          The first president's birthday is still a national holiday, and he left his estate to pay for the education of
          Liberian children. This was the last ten-dollar note before a coin took over.
      - id: lr-2016-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '33'
        estimates: {UNC: 2}
        front: {subject: William Tubman, colors: [brown], numerals: [[0.77, 0.03, 0.13, 0.14], [0.1, 0.8, 0.13, 0.15]]}
        back: {subject: A roadside market}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.05, 0.21, 0.21, 0.09], [0.9, 0.26, 0.04, 0.5]]}
        history: >-
          Under William Tubman, Liberia had one of the fastest growing economies in the world, built on iron ore and
          rubber. His portrait was redrawn for the version issued in 2022.
      - id: lr-2016-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '34'
        estimates: {UNC: 2.5}
        front: {subject: Samuel Doe, colors: [purple, red], numerals: [[0.77, 0.03, 0.13, 0.14], [0.1, 0.8, 0.13, 0.15]]}
        back: {subject: Harvesting oil palms}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.05, 0.21, 0.21, 0.09], [0.9, 0.26, 0.04, 0.5]]}
        history: >-
          Samuel Doe was the first head of state to come from one of the country's indigenous peoples. The palm nuts on
          the back give the red oil that is used in most Liberian cooking.
      - id: lr-2016-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        size: [133, 66]
        pick: '35'
        estimates: {UNC: 4}
        front: {subject: William Tolbert, colors: [green], numerals: [[0.73, 0.03, 0.17, 0.14], [0.1, 0.8, 0.17, 0.15]]}
        back: {subject: A market woman and her child}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.05, 0.21, 0.21, 0.09], [0.9, 0.26, 0.04, 0.5]]}
        history: >-
          The hundred was the first of the replacement family to arrive, flown in from Crane Currency in November 2021.
          The banks had been so short of cash that customers waited in line for days.
      - id: lr-2016-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        size: [143, 66]
        pick: '36'
        estimates: {UNC: 9}
        front: {subject: A group of Liberians, colors: [purple, blue]}
        back: {subject: A pygmy hippopotamus and calf}
        history: >-
          The five hundred was new in 2016 and was the first note without a president. The shy pygmy hippopotamus lives
          mainly in Liberia's rainforests, where only a few thousand remain.
      - id: lr-2016-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        years: [2022, null]
        size: [143, 66]
        estimates: {UNC: 14}
        front: {subject: Sixteen masks}
        back: {subject: The Capitol in Monrovia}
        history: >-
          The highest value was introduced in 2022, two hundred years after the first settlers from America landed. Its
          sixteen masks stand for the sixteen indigenous peoples who were there before them.
