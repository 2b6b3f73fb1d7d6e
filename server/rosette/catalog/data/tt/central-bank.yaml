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
  - id: tt-1964
    name: Queen Elizabeth series
    years: [1964, 1976]
    calendar: gregorian
    tender: exchangeable
    material: paper
    rarity: common
    front:
      subject: Elizabeth II and the coat of arms
      text: [CENTRAL BANK OF TRINIDAD AND TOBAGO, '1964', TOGETHER WE ASPIRE TOGETHER WE ACHIEVE]
    back: {text: [CENTRAL BANK OF TRINIDAD AND TOBAGO]}
    serial: {masks: ['@ # ######', '@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Trinidad and Tobago opened its central bank in 1964, two years after independence, and left the currency that it
      had shared with the smaller islands. The Queen remained head of state and appeared on the notes until the republic
      was declared in 1976. The backs show the bank's first home beside the industries of the new nation.
    types:
      - id: tt-1964-1
        value: 1
        words: [ONE DOLLAR]
        size: [155, 66]
        printer: bradbury-wilkinson
        pick: '26'
        estimates: {VF: 4, UNC: 22}
        front: {colors: [red]}
        back: {subject: The central bank and an offshore oil rig}
        history: >-
          The oil rig on the back reflects an industry that began in Trinidad before the First World War. This red
          dollar is the commonest of the series, and comes with three governors' signatures.
      - id: tt-1964-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '27'
        estimates: {VF: 14, UNC: 100}
        front: {colors: [green]}
        back: {subject: The central bank and a crane loading sugar cane}
        history: >-
          Sugar was still a great employer when this note appeared, though oil earned far more. The five has been green
          ever since, and this first version is hard to find unfolded.
      - id: tt-1964-10
        value: 10
        words: [TEN DOLLARS]
        pick: '28'
        rarity: scarce
        estimates: {VF: 35, UNC: 350}
        front: {colors: [brown]}
        back: {subject: The central bank and a factory}
        history: >-
          The factory on the back expresses the government's hope of building industry on cheap energy. Collectors of
          the Queen's portraits seek this note, and few examples have survived in high grades.
      - id: tt-1964-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '29'
        rarity: scarce
        estimates: {VF: 40, UNC: 400}
        front: {colors: [purple]}
        back: {subject: The central bank and cocoa pods}
        history: >-
          The highest value of the first series shows cocoa, for which Trinidad's estates were once world famous. It was
          worth more than ten American dollars, so very few were kept as souvenirs.
  - id: tt-1977
    name: First republic series
    years: [1977, 1984]
    calendar: gregorian
    tender: exchangeable
    material: paper
    rarity: common
    front: {text: [CENTRAL BANK OF TRINIDAD AND TOBAGO, '1964', TOGETHER WE ASPIRE TOGETHER WE ACHIEVE]}
    back: {text: [CENTRAL BANK OF TRINIDAD AND TOBAGO]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      After the country became a republic, the national arms took the place of the Queen, joined by native birds and
      plants. These were the notes of the oil boom, when money was famously said to be no problem. They still cite the
      bank's act of 1964 and show its old building, which the twin towers replaced in 1985.
    types:
      - id: tt-1977-1
        value: 1
        words: [ONE DOLLAR]
        pick: '30'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Scarlet ibises and the coat of arms, colors: [red]}
        back: {subject: The central bank and an offshore oil rig}
        history: >-
          The scarlet ibis, national bird of Trinidad, made its first appearance as a main subject here. Flocks of them
          return to the Caroni Swamp each evening, and the dollar still carries one.
      - id: tt-1977-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '31'
        estimates: {VF: 3, UNC: 12}
        front: {subject: A chaconia flower and the coat of arms, colors: [green]}
        back: {subject: The central bank and a crane loading sugar cane}
        history: >-
          The chaconia, the national flower, blooms in long red sprays around Independence Day at the end of August. A
          motmot replaced it on the five when the series was redrawn in 1985.
      - id: tt-1977-10
        value: 10
        words: [TEN DOLLARS]
        pick: '32'
        estimates: {VF: 5, UNC: 20}
        front: {subject: A cocrico and the coat of arms, colors: [gray]}
        back: {subject: The central bank and a factory}
        history: >-
          The cocrico represents Tobago, just as the ibis represents Trinidad, and the two birds support the national
          arms. The ten has kept this bird through every later change of design.
      - id: tt-1977-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '33'
        estimates: {VF: 9, UNC: 40}
        front: {subject: Flowers and the coat of arms, colors: [purple]}
        back: {subject: The central bank and cocoa pods}
        history: >-
          The twenty kept the purple color and the cocoa of its predecessor. It was worth more than eight American
          dollars until the devaluation of 1985, so not many were put aside.
      - id: tt-1977-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '35'
        rarity: scarce
        estimates: {VF: 35, UNC: 160}
        front: {subject: A leafy branch and the coat of arms, colors: [blue]}
        back: {subject: The central bank and an oil installation}
        history: >-
          The oil boom called for the country's first hundred. Its color gave rise to the local habit of calling a
          hundred dollars a blue note, a name that is still in use.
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
      text:
        - CENTRAL BANK OF TRINIDAD AND TOBAGO
        - TOGETHER WE ASPIRE TOGETHER WE ACHIEVE
        - GOVERNOR
        - ISSUED IN ACCORDANCE WITH THE CENTRAL BANK ACT CHAP. 79.02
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
        front:
          subject: A scarlet ibis
          numerals:
            - [0.07, 0.09, 0.06, 0.15]
            - [0.88, 0.09, 0.06, 0.15]
            - [0.02, 0.75, 0.06, 0.21]
            - [0.92, 0.75, 0.06, 0.21]
          words_at: [[0.39, 0.83, 0.23, 0.08]]
          name_at: [[0.2, 0.1, 0.61, 0.14]]
          colors: [red]
        back:
          subject: The financial complex and a gas platform
          numerals:
            - [0.09, 0.16, 0.07, 0.12]
            - [0.85, 0.16, 0.07, 0.12]
            - [0.06, 0.76, 0.07, 0.12]
            - [0.88, 0.75, 0.07, 0.12]
          name_at: [[0.2, 0.81, 0.6, 0.09]]
        serial: {masks: ['@@ ######'], regions: [[0.21, 0.65, 0.17, 0.11], [0.81, 0.29, 0.05, 0.58]], copies: 2}
        history: >-
          The scarlet ibis, Trinidad's national bird, gets its color from the crabs that it eats, and flocks of them
          roost each evening in the Caroni Swamp. The red dollar is a staple of world note collections.
      - id: tt-1985-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '47'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: A motmot
          numerals:
            - [0.07, 0.09, 0.06, 0.15]
            - [0.88, 0.09, 0.06, 0.15]
            - [0.02, 0.75, 0.07, 0.21]
            - [0.91, 0.75, 0.07, 0.21]
          words_at: [[0.38, 0.83, 0.25, 0.08]]
          name_at: [[0.2, 0.1, 0.61, 0.14]]
          colors: [green]
        back:
          subject: The financial complex and a market scene
          numerals:
            - [0.09, 0.16, 0.07, 0.12]
            - [0.85, 0.16, 0.07, 0.12]
            - [0.06, 0.76, 0.07, 0.12]
            - [0.88, 0.75, 0.07, 0.12]
          name_at: [[0.2, 0.81, 0.6, 0.09]]
        serial: {masks: ['@@ ######'], regions: [[0.21, 0.65, 0.17, 0.11], [0.81, 0.29, 0.05, 0.58]], copies: 2}
        history: >-
          The motmot swings its racket-tipped tail like a pendulum and is especially easy to see on Tobago. The back
          adds women at a market to the bank's towers, which are named after the first prime minister, Eric Williams.
      - id: tt-1985-10
        value: 10
        words: [TEN DOLLARS]
        pick: '48'
        estimates: {VF: 2, UNC: 5}
        front:
          subject: A cocrico
          numerals:
            - [0.06, 0.09, 0.09, 0.15]
            - [0.86, 0.09, 0.09, 0.15]
            - [0.02, 0.75, 0.11, 0.21]
            - [0.87, 0.75, 0.11, 0.21]
          name_at: [[0.2, 0.1, 0.61, 0.14]]
          colors: [gray]
        back: {subject: The financial complex and a port, name_at: [[0.2, 0.81, 0.6, 0.09]]}
        serial: {masks: ['@@ ######'], regions: [[0.21, 0.65, 0.17, 0.11], [0.81, 0.29, 0.05, 0.58]], copies: 2}
        history: >-
          The cocrico, a noisy relative of the turkey, is the national bird of Tobago and is not found on Trinidad.
          Cargo cranes on the back represent the islands' role as a shipping center for the southern Caribbean.
      - id: tt-1985-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '49'
        estimates: {VF: 3.5, UNC: 8}
        front:
          subject: A hummingbird
          numerals:
            - [0.06, 0.09, 0.09, 0.15]
            - [0.86, 0.09, 0.09, 0.15]
            - [0.02, 0.75, 0.11, 0.21]
            - [0.87, 0.75, 0.11, 0.21]
          name_at: [[0.2, 0.1, 0.61, 0.14]]
          colors: [purple]
        back: {subject: The financial complex and steelpans, name_at: [[0.2, 0.81, 0.6, 0.09]]}
        serial: {masks: ['@@ ######'], regions: [[0.21, 0.65, 0.17, 0.11], [0.81, 0.29, 0.05, 0.58]], copies: 2}
        history: >-
          Trinidad is often called the land of the hummingbird. The steelpan on the back was invented in Port of Spain,
          where young men hammered tuned notes into oil drums, and is now the national instrument.
      - id: tt-1985-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2012, 2012]
        pick: '50'
        estimates: {UNC: 25}
        front: {subject: A red-capped cardinal, colors: [olive, green]}
        back: {subject: The financial complex and the Red House}
        history: >-
          The fifty returned in 2012, for the fiftieth year of independence, after an absence of more than three
          decades. This paper version was soon succeeded by the country's first polymer note.
      - id: tt-1985-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '51'
        estimates: {VF: 16, UNC: 30}
        front:
          subject: A greater bird of paradise
          numerals:
            - [0.04, 0.09, 0.12, 0.15]
            - [0.84, 0.09, 0.12, 0.15]
            - [0.02, 0.75, 0.15, 0.21]
            - [0.83, 0.75, 0.15, 0.21]
          name_at: [[0.2, 0.1, 0.61, 0.14]]
          colors: [blue]
        back: {subject: The financial complex and an oil rig, name_at: [[0.2, 0.81, 0.6, 0.09]]}
        serial: {masks: ['@@ ######'], regions: [[0.21, 0.65, 0.17, 0.11], [0.81, 0.29, 0.05, 0.58]], copies: 2}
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
      - id: tt-2020-10
        value: 10
        words: [TEN DOLLARS]
        years: [2020, null]
        estimates: {UNC: 4.5}
        front: {subject: A cocrico, colors: [gray]}
        back: {subject: The financial complex and a port}
        history: >-
          The cocrico, a noisy relative of the turkey, is the national bird of Tobago and is not found wild in Trinidad.
          The port on the back stands for the islands' trade.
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
      - id: tt-2020-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2014, null]
        pick: '64'
        estimates: {UNC: 16}
        front: {subject: A red-capped cardinal, colors: [yellow, olive]}
        back: {subject: The central bank and a carnival masquerader}
        history: >-
          The golden fifty was the country's first polymer note, issued in 2014 for the central bank's jubilee and voted
          banknote of the year. It was revised in 2020 to match the other values.
      - id: tt-2020-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 24}
        front: {subject: A greater bird of paradise, colors: [blue]}
        back: {subject: The financial complex and an offshore platform}
        history: >-
          The bird of paradise is not a native. A British newspaper owner released a flock from New Guinea on Little
          Tobago in 1909 to save them from the feather trade, and they survived there for decades.
