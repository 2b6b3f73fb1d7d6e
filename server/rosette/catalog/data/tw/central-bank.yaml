id: tw-central-bank
name: Central Bank of the Republic of China
country: Taiwan
country_code: TW
region: Asia
years: [2000, null]
printed_names: [中華民國, 中央銀行]
languages: [zh_Hant]
currencies:
  twd: {code: TWD, unit: Dollar, plural: Dollars, printed: [圓]}
history: >-
  Taiwan's central bank took over the issue of the New Taiwan dollar from the Bank of Taiwan in 2000. Its notes are entirely in Chinese
  and are dated from the founding of the republic in 1912.
number_words: {壹佰: 100, 貳佰: 200, 伍佰: 500, 壹仟: 1000, 貳仟: 2000}
series:
  - id: tw-2000
    name: Fifth series
    years: [1999, null]
    calendar: minguo
    tender: current
    printer: central-engraving-taiwan
    material: paper
    rarity: common
    front: {text: [中華民國, 中央銀行, 中央印製廠], numerals: [top-left, bottom-left], name_at: [[0.34, 0.04, 0.3, 0.3]], words_at: [
            bottom-right]}
    back: {text: [中華民國, 製版], numerals: [top-left], words_at: [bottom-right]}
    serial: {masks: ['@@######@@'], copies: 2, regions: [[0.04, 0.26, 0.26, 0.14], top-right]}
    features:
      - {id: watermark, side: front, at: [0.15, 0.6], check: Hold the note up to a light. The watermark shows a flower or plant
          and the value.}
      - {id: windowed-thread}
      - {id: raised-print}
      - {id: see-through-register, side: front, at: [0.22, 0.44], check: Hold the note up to a light. The plum blossom's parts on
          the two sides join exactly.}
      - {id: latent-image}
    history: >-
      Issued from 2000, the year of Taiwan's first change of ruling party, this series broke with a tradition of showing only Sun Yat-sen
      and Chiang Kai-shek. The higher values picture sport, schooling and technology, with the island's mountains and wildlife behind.
      The date is the year in which the plate was made, counted from 1912, so year 89 means 2000.
    types:
      - id: tw-2000-100
        value: 100
        words: [壹佰圓]
        pick: '1991'
        years: [2000, null]
        size: [145, 70]
        estimates: {UNC: 5}
        front: {subject: Sun Yat-sen, colors: [red, pink], numerals: [[0.03, 0.06, 0.23, 0.21], [0.07, 0.8, 0.15, 0.11]],
            name_at: [[0.35, 0.08, 0.27, 0.26]], words_at: [[0.75, 0.66, 0.22, 0.17]]}
        back: {subject: The Chung-Shan Building at Yangmingshan, numerals: [[0.04, 0.06, 0.23, 0.21]],
            words_at: [[0.71, 0.76, 0.24, 0.19]]}
        serial: {masks: ['@@######@@'], copies: 2, regions: [[0.07, 0.29, 0.18, 0.08], [0.77, 0.1, 0.19, 0.08]]}
        features:
          - {id: windowed-thread, side: front, at: [0.31, 0.5]}
        history: Sun founded the Republic of China, and the hall named for him housed its National Assembly. A version of 2011
          adds a line marking the republic's centenary.
      - id: tw-2000-200
        value: 200
        words: [貳佰圓]
        pick: '1992'
        years: [2001, null]
        size: [150, 70]
        estimates: {UNC: 10}
        front:
          subject: Chiang Kai-shek
          numerals: [[0.04, 0.05, 0.25, 0.23], [0.07, 0.8, 0.17, 0.11]]
          name_at: [[0.36, 0.05, 0.26, 0.15], [0.41, 0.22, 0.17, 0.1]]
          words_at: [[0.73, 0.65, 0.24, 0.17]]
          colors: [green]
        back:
          subject: The Presidential Office Building
          numerals: [[0.04, 0.06, 0.25, 0.24]]
          words_at: [[0.71, 0.74, 0.25, 0.17]]
        serial: {masks: ['@@######@@'], copies: 2, regions: [[0.1, 0.28, 0.18, 0.07], [0.77, 0.08, 0.18, 0.08]]}
        history: Scenes of land reform and schooling appear behind Chiang. The value never caught on, and many Taiwanese have
          hardly seen one, which makes it a curiosity to keep.
      - id: tw-2000-500
        value: 500
        words: [伍佰圓]
        pick: '1996'
        years: [2000, null]
        size: [155, 70]
        estimates: {UNC: 22}
        front:
          subject: A youth baseball team
          numerals: [[0.06, 0.05, 0.24, 0.24], [0.06, 0.81, 0.17, 0.13]]
          name_at: [[0.4, 0.05, 0.27, 0.15], [0.43, 0.2, 0.19, 0.1]]
          words_at: [[0.75, 0.63, 0.23, 0.18]]
          colors: [brown, purple]
        back: {subject: Sika deer and Mount Dabajian, numerals: [[0.07, 0.09, 0.16, 0.16]], words_at: [[0.7, 0.74, 0.25, 0.17]]}
        varieties:
          - {name: Without a foil stripe, pick: '1993'}
          - {name: With a foil stripe, pick: '1996'}
        serial: {masks: ['@@######@@'], copies: 2, regions: [[0.1, 0.28, 0.18, 0.07], [0.69, 0.09, 0.18, 0.07]]}
        history: The boys throwing their caps in the air are from a school team in Taitung. The first version, without a foil
          stripe, was called in and replaced from 2005.
      - id: tw-2000-1000
        value: 1000
        words: [壹仟圓]
        pick: '1997'
        size: [160, 70]
        estimates: {UNC: 42}
        front:
          subject: Schoolchildren studying a globe
          numerals: [[0.03, 0.03, 0.27, 0.22], [0.03, 0.78, 0.2, 0.15]]
          name_at: [[0.38, 0.05, 0.26, 0.14], [0.42, 0.2, 0.18, 0.1]]
          words_at: [[0.71, 0.63, 0.24, 0.19]]
          colors: [blue]
        back: {subject: Mikado pheasants and Yushan, numerals: [[0.05, 0.06, 0.18, 0.15]], words_at: [[0.73, 0.75, 0.23, 0.16]]}
        varieties:
          - {name: Without a foil stripe, pick: '1994'}
          - {name: With a foil stripe, pick: '1997'}
        serial: {masks: ['@@######@@'], copies: 2, regions: [[0.12, 0.27, 0.17, 0.08], [0.67, 0.13, 0.18, 0.08]]}
        history: >-
          Everyone in Taiwan calls this note the little friends, after its four pupils. Yushan is the island's highest peak. Sharp-eyed
          users found mistakes in the first printing's globe.
      - id: tw-2000-2000
        value: 2000
        words: [貳仟圓]
        pick: '1995'
        years: [2001, null]
        size: [165, 70]
        estimates: {UNC: 82}
        front:
          subject: Dish antennas and a satellite
          numerals: [[0.01, 0.03, 0.29, 0.23], [0.01, 0.8, 0.2, 0.13]]
          name_at: [[0.41, 0.05, 0.25, 0.14], [0.45, 0.2, 0.17, 0.1]]
          words_at: [[0.77, 0.63, 0.21, 0.18]]
          colors: [purple]
        back:
          subject: Formosan landlocked salmon and Mount Nanhu
          numerals: [[0.03, 0.05, 0.28, 0.22]]
          words_at: [[0.73, 0.75, 0.22, 0.18]]
        serial: {masks: ['@@######@@'], copies: 2, regions: [[0.14, 0.26, 0.16, 0.08], [0.76, 0.1, 0.17, 0.08]]}
        history: The salmon, stranded since the ice age, survives in a few mountain streams. The note is nearly as elusive, since
          cash machines seldom stock it.
