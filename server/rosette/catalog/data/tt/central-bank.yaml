id: tt-central-bank
name: Central Bank of Trinidad and Tobago
country: Trinidad and Tobago
country_code: TT
region: Americas
years: [1964, null]
printed_names: [CENTRAL BANK OF TRINIDAD AND TOBAGO]
languages: [en]
currencies:
  ttd: {code: TTD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The central bank was founded in 1964, two years after independence. The Queen left its notes when the country became a
  republic, and native birds have been their emblem since 1985.
series:
  - id: tt-1985
    name: Birds series
    years: [1985, 2019]
    calendar: gregorian
    tender: exchangeable
    printer: de-la-rue
    material: cotton
    size: [156, 66]
    rarity: common
    front:
      text: [CENTRAL BANK OF TRINIDAD AND TOBAGO, THIS NOTE IS LEGAL TENDER FOR, TOGETHER WE ASPIRE TOGETHER WE ACHIEVE]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.2, 0.05, 0.62, 0.15]]
    back:
      text: [CENTRAL BANK OF TRINIDAD AND TOBAGO]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.24, 0.78, 0.56, 0.14]]
    serial: {masks: ['@@ ######'], regions: [[0.12, 0.6, 0.22, 0.14], [0.78, 0.24, 0.1, 0.52]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a bird.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Every note of this long-running series shows a bird and the national arms on the front. The backs show the twin
      towers of the financial complex in Port of Spain, beside a scene from the islands' economy. The year on a note is
      that of its series, not of its printing. Polymer versions replaced the paper ones between 2019 and 2021.
    types:
      - id: tt-1985-1
        value: 1
        words: [ONE DOLLAR]
        pick: '46'
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: A scarlet ibis, colors: [red]}
        back: {subject: The financial complex and a gas platform}
        history: >-
          The scarlet ibis, Trinidad's national bird, gets its color from the crabs that it eats, and flocks of them
          roost each evening in the Caroni Swamp. The red dollar is a staple of world note collections.
      - id: tt-1985-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '47'
        estimates: {VF: 1, UNC: 3}
        front: {subject: A motmot, colors: [green]}
        back: {subject: The financial complex and a market scene}
        history: >-
          The motmot swings its racket-tipped tail like a pendulum and is especially easy to see on Tobago. The back
          adds women at a market to the bank's towers, which are named after the first prime minister, Eric Williams.
      - id: tt-1985-10
        value: 10
        words: [TEN DOLLARS]
        pick: '48'
        estimates: {VF: 2, UNC: 5}
        front: {subject: A cocrico, colors: [gray]}
        back: {subject: The financial complex and a port}
        history: >-
          The cocrico, a noisy relative of the turkey, is the national bird of Tobago and is not found on Trinidad.
          Cargo cranes on the back represent the islands' role as a shipping center for the southern Caribbean.
      - id: tt-1985-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '49'
        estimates: {VF: 3.5, UNC: 8}
        front: {subject: A hummingbird, colors: [purple]}
        back: {subject: The financial complex and steelpans}
        history: >-
          Trinidad is often called the land of the hummingbird. The steelpan on the back was invented in Port of Spain,
          where young men hammered tuned notes into oil drums, and is now the national instrument.
      - id: tt-1985-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '51'
        estimates: {VF: 16, UNC: 30}
        front: {subject: A greater bird of paradise, colors: [blue]}
        back: {subject: The financial complex and an oil rig}
        history: >-
          Trinidadians call the hundred a blue note. This paper version ceased to be legal tender on the last day of
          2019, after a few weeks of long queues in which some people arrived with suitcases full.
  - id: tt-2020
    name: Polymer series
    years: [2019, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: polymer
    size: [156, 66]
    rarity: common
    front:
      text: [CENTRAL BANK OF TRINIDAD AND TOBAGO, THIS NOTE IS LEGAL TENDER FOR, TOGETHER WE ASPIRE TOGETHER WE ACHIEVE]
    back: {text: [CENTRAL BANK OF TRINIDAD AND TOBAGO]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: clear-window}
      - {id: tactile-marks, side: front}
      - {id: raised-print, side: front}
      - {id: uv-ink}
    history: >-
      In December 2019 the government gave people about three weeks to swap their paper hundreds for polymer ones,
      hoping to expose criminal hoards. The lower values followed in 2020 and 2021. They keep the familiar birds and
      colors, with the national flag added, a clear window and a different pattern of raised dots on each value for
      blind users.
    types:
      - id: tt-2020-1
        value: 1
        words: [ONE DOLLAR]
        years: [2020, null]
        estimates: {UNC: 1.5}
        front: {subject: A scarlet ibis, colors: [red]}
        back: {subject: The financial complex and the energy industry}
        history: >-
          The scarlet ibis survived the change to plastic on a note worth about fifteen American cents. Oil and natural
          gas, represented on the back, have made these islands one of the richest countries in the Caribbean.
      - id: tt-2020-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2020, null]
        estimates: {UNC: 2.5}
        front: {subject: A motmot, colors: [green]}
        back: {subject: The financial complex and a market scene}
        history: >-
          The Trinidad motmot was recognized as a species of its own only recently, and lives nowhere but these two
          islands. It nests in tunnels that it digs in earth banks along forest roads.
      - id: tt-2020-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2020, null]
        estimates: {UNC: 6}
        front: {subject: A hummingbird, colors: [purple]}
        back: {subject: The financial complex and steelpans}
        history: >-
          Nearly twenty kinds of hummingbird have been recorded on the islands, and the bird appears on the national
          arms. The steelpans on the back are played by orchestras of a hundred or more at Carnival.
      - id: tt-2020-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 24}
        front: {subject: A greater bird of paradise, colors: [blue]}
        back: {subject: The financial complex and an offshore platform}
        history: >-
          The bird of paradise is not a native. A British newspaper owner released a flock from New Guinea on Little
          Tobago in 1909 to save them from the feather trade, and they survived there for decades.
