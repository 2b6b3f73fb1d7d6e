id: ye-currency-board
name: Yemen Currency Board
country: North Yemen
country_code: YE
region: Asia
years: [1964, 1971]
defunct: true
printed_names: [YEMEN CURRENCY BOARD, ARAB REPUBLIC OF YEMEN, الجمهورية العربية اليمنية]
languages: [ar, en]
currencies:
  rial: {unit: Rial, plural: Rials, printed: [RIAL, RIALS, BUQSHAS, ريال]}
history: >-
  North Yemen had no paper money until the republic that overthrew the imam issued rials in 1964, in place of silver Maria Theresa thalers.
  A central bank succeeded the currency board in 1971.
series:
  - id: ye-board
    name: Currency Board issues
    years: [1964, 1971]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [الجمهورية العربية اليمنية]}
    back: {text: [YEMEN CURRENCY BOARD]}
    features:
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      North Yemen's first paper money appeared in 1964, in the middle of the civil war that followed the overthrow of the imam. Egypt,
      whose army backed the republic, helped to set up the currency board. Tribesmen used to heavy silver thalers were slow to trust the
      notes. The first ones bear the republic's eagle, and later ones the sculpture and buildings of the country.
    types:
      - id: ye-board-1
        value: 1
        words: [ONE RIAL, ريال واحد]
        pick: '1'
        years: [1964, 1967]
        rarity: scarce
        estimates: {F: 15, XF: 50, UNC: 150}
        front: {subject: The arms of the republic, colors: [green]}
        back: {subject: A view of Sanaa}
        history: >-
          The paper rial was meant to equal the silver coin that it replaced, but soon fell below it. This is the first banknote of the
          country.
      - id: ye-board-5
        value: 5
        words: [FIVE RIALS, خمسة ريالات]
        pick: '2'
        years: [1964, 1967]
        rarity: scarce
        estimates: {F: 35, XF: 120, UNC: 320}
        front: {subject: The arms of the republic, colors: [red]}
        back: {subject: The lion of Timna}
        history: >-
          The bronze lion with a child rider was dug up in 1950 at Timna, capital of the ancient kingdom of Qataban. The note is rarely
          found crisp.
      - id: ye-board-10
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        pick: '3'
        years: [1964, 1967]
        rarity: scarce
        estimates: {F: 55, XF: 180, UNC: 480}
        front: {subject: The arms of the republic, colors: [teal]}
        back: {subject: A dam}
        history: >-
          Ten rials was the highest value of the first issue, and a large sum in what was one of the most isolated countries in the
          world.
      - id: ye-board-1-1969
        value: 1
        words: [ONE RIAL, ريال واحد]
        pick: '6'
        years: [1969, 1971]
        estimates: {F: 5, XF: 16, UNC: 45}
        front: {subject: An alabaster head, colors: [green]}
        back: {subject: A view of Sanaa}
        history: >-
          An ancient alabaster head replaced the eagle as the civil war drew to a close. Such heads were set on tombs in the kingdoms of
          South Arabia.
      - id: ye-board-5-1969
        value: 5
        words: [FIVE RIALS, خمسة ريالات]
        pick: '7'
        years: [1969, 1971]
        estimates: {F: 12, XF: 40, UNC: 110}
        front: {subject: A bronze lion's head, colors: [red]}
        back: {subject: The lion of Timna}
        history: >-
          Bronze lions appear on both sides of this note. It served for only about four years before the new central bank issued its own
          designs.
