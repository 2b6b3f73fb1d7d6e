id: fantasy-play-money
name: Toy and game makers
country: Play money
country_code: null
region: None
years: [1900, null]
printed_names: [PLAY MONEY, MONOPOLY, SPIELGELD, TOY MONEY, CHILDREN BANK OF INDIA, БИЛЕТ БАНКА ПРИКОЛОВ]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Play money is printed for board games, toy cash registers, classrooms and jokes. It is usually smaller than real
  currency and made of ordinary paper. It has no monetary value, though pieces from early games are collected.
series:
  - id: fantasy-monopoly
    name: Monopoly money
    years: [1935, null]
    calendar: none
    tender: withdrawn
    material: plain-paper
    rarity: common
    replica: true
    history: >-
      Parker Brothers began selling Monopoly in 1935, in the middle of the Depression, and its small colored bills have
      become the best-known play money in the world. They are printed in black on tinted paper, with a different color
      for each value. Loose notes are worth next to nothing, and are bought mainly to complete old sets.
    front:
      text: [MONOPOLY]
    back: {}
    types:
      - id: fantasy-monopoly-1
        value: 1
        estimates: {UNC: 0.1}
        front:
          subject: The value in a circle
          colors: [gray]
        history: >-
          The white one is the smallest bill in the box, needed mostly for the odd rents on cheap streets. Each player
          starts the classic American game with five of them.
      - id: fantasy-monopoly-5
        value: 5
        estimates: {UNC: 0.1}
        front:
          subject: The value in a circle
          colors: [pink]
        history: >-
          The five is pink in the classic American set, with a little locomotive and house in its corners. Colors and
          artwork differ in foreign editions and in themed versions.
      - id: fantasy-monopoly-10
        value: 10
        estimates: {UNC: 0.1}
        front:
          subject: The value in a circle
          colors: [yellow, blue]
        history: >-
          The ten was yellow for most of the game's history and turned blue in later American sets. That change gives a
          rough way to date a box found in an attic.
      - id: fantasy-monopoly-20
        value: 20
        estimates: {UNC: 0.1}
        front:
          subject: The value in a circle
          colors: [green]
        history: >-
          The green twenty is the bill that looks most like real American money, though it is far smaller. Players
          traditionally begin with six, more than of any other value.
      - id: fantasy-monopoly-50
        value: 50
        estimates: {UNC: 0.1}
        front:
          subject: The value in a circle
          colors: [blue, purple]
        history: >-
          The fifty, long blue and more recently purple, is the price of getting out of jail in the classic rules.
          Replacement packs are sold because bills so often go missing.
      - id: fantasy-monopoly-100
        value: 100
        estimates: {UNC: 0.1}
        front:
          subject: The value in a circle
          colors: [yellow, brown]
        history: >-
          Two beige hundreds are the salary for passing Go, which keeps this bill moving around the table. Worn examples
          from prewar sets interest collectors of vintage board games.
      - id: fantasy-monopoly-500
        value: 500
        estimates: {UNC: 0.1}
        front:
          subject: The value in a circle
          colors: [orange]
        history: >-
          The orange five hundred is the top bill of the standard game, and the one that players hide under the board.
          Each begins with two, out of a stake of 1,500.
  - id: fantasy-play-dollar
    name: Toy dollars
    years: [1950, null]
    calendar: none
    tender: withdrawn
    material: plain-paper
    rarity: common
    replica: true
    history: >-
      Toy makers and school suppliers have long printed imitation dollars for play shops and arithmetic lessons.
      American law allows pictures of currency that are clearly larger or smaller than the real thing and printed on one
      side, so most are undersized and plainly labeled. They are made of ordinary paper and have no value as money.
    front:
      text: [PLAY MONEY]
      colors: [green, gray]
    back: {}
    types:
      - id: fantasy-play-dollar-1
        value: 1
        words: [ONE DOLLAR]
        estimates: {UNC: 0.05}
        front:
          subject: An imitation of a United States note
        history: >-
          The toy one is the most numerous bill in any classroom set, used for learning to count change. Older examples
          with cowboys or cartoon portraits are collected as childhood ephemera.
      - id: fantasy-play-dollar-5
        value: 5
        words: [FIVE DOLLARS]
        estimates: {UNC: 0.05}
        front:
          subject: An imitation of a United States note
        history: >-
          Toy fives often carry a simplified Lincoln, so that children learn to link the face with the value. The label
          and the thin, smooth paper show at once what it is.
      - id: fantasy-play-dollar-10
        value: 10
        words: [TEN DOLLARS]
        estimates: {UNC: 0.05}
        front:
          subject: An imitation of a United States note
        history: >-
          The toy ten is a staple of lessons in place value, traded for ten ones across a school desk. It has none of
          the watermark, thread or raised ink of real money.
      - id: fantasy-play-dollar-20
        value: 20
        words: [TWENTY DOLLARS]
        estimates: {UNC: 0.05}
        front:
          subject: An imitation of a United States note
        history: >-
          The toy twenty comes with plastic cash registers and pretend wallets. Some modern versions follow the real
          colors quite closely, but the size and the printed label give them away.
      - id: fantasy-play-dollar-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 0.05}
        front:
          subject: An imitation of a United States note
        history: >-
          The toy hundred is popular as a party favor and a classroom reward. It is produced by the million and sold in
          packs, so a single one has no resale value.
