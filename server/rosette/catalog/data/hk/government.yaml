id: hk-government
name: Government of Hong Kong
country: Hong Kong
country_code: HK
region: Asia
years: [1935, null]
pauses: [[1996, 2001]]
printed_names: [GOVERNMENT OF HONGKONG, 香港政府, 香港特別行政區政府, HONG KONG SPECIAL ADMINISTRATIVE REGION]
languages: [en, zh_Hant]
currencies:
  hkd: {code: HKD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, CENT, CENTS, 港幣, 圓, 元]}
history: >-
  Hong Kong leaves most of its notes to commercial banks. The government has filled the gaps with small change, from one cent to one
  dollar in colonial times, and with a ten dollar note since 2002.
series:
  - id: hk-government-ten
    name: Government ten dollar notes
    years: [2002, null]
    calendar: gregorian
    tender: current
    size: [134, 66]
    rarity: common
    front: {text: [香港特別行政區政府, HONG KONG SPECIAL ADMINISTRATIVE REGION, 香港法定貨幣, LEGAL TENDER IN HONG KONG,
        GOVERNMENT OF THE HONG KONG, FINANCIAL SECRETARY, MONETARY AUTHORITY], numerals: [[0.02, 0.05, 0.11, 0.17]],
        name_at: [[0.55, 0.02, 0.39, 0.16]], words_at: [[0.55, 0.81, 0.39, 0.16]]}
    back: {numerals: [[0.86, 0.82, 0.12, 0.15]], words_at: [[0.06, 0.04, 0.39, 0.17]]}
    serial: {masks: ['@@######'], copies: 2, regions: [[0.12, 0.04, 0.21, 0.09], [0.9, 0.37, 0.06, 0.48]]}
    history: >-
      Hong Kong replaced its ten dollar notes with a coin in the 1990s, but people still wanted paper for the red envelopes given at
      the lunar new year. In 2002 the government answered with a note of its own, the only one in circulation not issued by a bank.
      Its abstract ribbons and bright colors earned it the nickname flower crab.
    types:
      - id: hk-government-ten-paper
        value: 10
        words: [TEN HONG KONG DOLLARS, 港幣拾元]
        pick: '400'
        years: [2002, 2005]
        printer: hong-kong-note-printing
        material: cotton
        estimates: {UNC: 3}
        front: {subject: Geometric patterns, colors: [purple, blue, pink]}
        back: {subject: Geometric patterns}
        features:
          - {id: watermark, side: front, at: [0.2, 0.6], check: Hold the note up to a light. The watermark shows a bauhinia
              flower.}
          - {id: security-thread}
          - {id: see-through-register, side: front, at: [0.49, 0.15], check: Hold the note up to a light. The parts of the horse
              join exactly.}
          - {id: iridescent-band}
        history: The paper version was printed for only three years. With no portrait or building, its design divided opinion, and
          it has become scarcer since plastic replaced it.
      - id: hk-government-ten-polymer
        value: 10
        words: [TEN HONG KONG DOLLARS, 港幣拾元]
        pick: '401'
        years: [2007, null]
        printer: note-printing-australia
        material: polymer
        estimates: {UNC: 3}
        front: {subject: Geometric patterns and a clear window, colors: [purple, blue, pink]}
        back: {subject: Geometric patterns}
        features:
          - {id: clear-window, side: front, at: [0.2, 0.58]}
          - {id: shadow-image}
          - {id: see-through-register, side: front, at: [0.49, 0.15], check: Hold the note up to a light. The parts of the horse
              join exactly.}
        history: Hong Kong's only polymer note began as a trial in 2007, ten years after the handover. It looks like the paper
          one, but has a window and a slicker feel.
  - id: hk-government-colonial
    name: Colonial small notes
    years: [1952, 1995]
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [GOVERNMENT OF HONGKONG, 香港政府, FINANCIAL SECRETARY]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The colonial government issued small notes whenever coins ran short or cost too much to make. They carried the British monarch's
      portrait, which the commercial banks' notes never did. The one dollar note gave way to a coin in 1960, but the tiny cent lived
      on for decades to settle exact sums on utility bills and bank accounts.
    types:
      - id: hk-government-colonial-0.01
        value: 0.01
        numeral: '1'
        label: 1 Cent
        words: [ONE CENT, 壹分]
        pick: '325'
        years: [1961, 1995]
        calendar: none
        size: [89, 45]
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: Queen Elizabeth II, colors: [brown]}
        back: {subject: Blank}
        history: >-
          Printed on one side and without a serial number, the cent was demonetized in 1995. It is collected by the signatures of five
          financial secretaries, and often sold as a souvenir.
      - id: hk-government-colonial-1
        value: 1
        words: [ONE DOLLAR, 壹圓]
        pick: 324A
        years: [1952, 1959]
        calendar: gregorian
        tender: exchangeable
        printer: bradbury-wilkinson
        estimates: {F: 2, XF: 7, UNC: 20}
        front: {subject: Queen Elizabeth II, colors: [green]}
        back: {subject: Ornament and Chinese text}
        history: >-
          The young queen's green dollar circulated as refugees from the mainland swelled the colony's population. Collectors of her
          portraits keep it in demand, especially in high grade.
      - id: hk-government-colonial-0.05
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS, 伍分]
        pick: '326'
        years: [1961, 1965]
        calendar: none
        estimates: {VF: 3, UNC: 12}
        front: {subject: Queen Elizabeth II, colors: [green]}
        back: {subject: Blank}
        history: >-
          This little note was printed against a shortage of coins in the early 1960s and was soon withdrawn. It is far less
          common than the one cent of the same design.
      - id: hk-government-colonial-0.1
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS, 壹毫]
        pick: '327'
        years: [1961, 1965]
        calendar: none
        estimates: {VF: 2, UNC: 8}
        front: {subject: Queen Elizabeth II, colors: [red]}
        back: {subject: Blank}
        history: >-
          Ten cents paid for a tram ride or a ferry crossing in the lower class when this note appeared. Like the five cents, it
          filled in only until enough coins arrived.
