id: ss-bank-of-south-sudan
name: Bank of South Sudan
country: South Sudan
country_code: SS
region: Africa
years: [2011, null]
printed_names: [BANK OF SOUTH SUDAN]
languages: [en]
currencies:
  ssp: {code: SSP, unit: Pound, plural: Pounds, printed: [SOUTH SUDANESE POUNDS, POUND, PIASTERS]}
history: >-
  South Sudan issued its pound days after independence in July 2011. Every note shows John Garang, the rebel leader
  who died in 2005, and civil war has since destroyed nearly all of the currency's value.
series:
  - id: ss-2011
    name: Garang series
    years: [2011, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: John Garang
      text: [BANK OF SOUTH SUDAN, PROMISE TO PAY THE BEARER ON DEMAND]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      words_at: [[0.36, 0.38, 0.26, 0.25]]
      name_at: [[0.31, 0.08, 0.35, 0.24]]
    back:
      text: [BANK OF SOUTH SUDAN]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      words_at: [[0.36, 0.68, 0.28, 0.25]]
      name_at: [[0.33, 0.1, 0.36, 0.23]]
    serial: {masks: ['@@ #######'], regions: [[0.7, 0.23, 0.22, 0.1], [0.02, 0.21, 0.05, 0.56]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Garang.}
      - {id: security-thread}
      - {id: see-through-register}
    history: >-
      The world's newest country flew in its currency days after independence in July 2011. Every note shows John
      Garang, who led the southern rebellion for twenty-two years and died in a helicopter crash months after signing
      the peace. The first printings had no date. Civil war from 2013 and interrupted oil exports have since made the
      lower values worthless as money.
    types:
      - id: ss-2011-1
        value: 1
        words: [ONE SOUTH SUDANESE POUND]
        pick: '5'
        estimates: {UNC: 1.5}
        front:
          colors: [green]
          numerals: [[0.01, 0.05, 0.07, 0.16], [0.89, 0.04, 0.08, 0.16], [0.01, 0.76, 0.09, 0.21], [0.88, 0.76, 0.09, 0.21]]
        back:
          subject: Giraffes
          numerals: [[0.05, 0.09, 0.07, 0.16], [0.9, 0.09, 0.07, 0.16], [0.05, 0.74, 0.09, 0.2], [0.87, 0.74, 0.09, 0.2]]
        years: [2011, 2011]
        calendar: none
        serial: {masks: ['@@ #######'], regions: [[0.71, 0.23, 0.21, 0.1], [0.03, 0.21, 0.03, 0.56]], copies: 2}
        history: >-
          Giraffes cross the back of the first pound, which was worth about a third of a dollar at independence.
          South Sudan's grasslands host the largest migration of land mammals on earth, little seen by outsiders.
      - id: ss-2011-5
        value: 5
        words: [FIVE SOUTH SUDANESE POUNDS]
        pick: '11'
        estimates: {UNC: 1.5}
        front:
          colors: [red, pink]
          numerals: [[0.01, 0.05, 0.07, 0.16], [0.89, 0.04, 0.08, 0.16], [0.01, 0.76, 0.09, 0.21], [0.88, 0.76, 0.09, 0.21]]
        back:
          subject: Long-horned cattle
          numerals: [[0.05, 0.09, 0.07, 0.16], [0.9, 0.09, 0.07, 0.16], [0.05, 0.74, 0.09, 0.2], [0.87, 0.74, 0.09, 0.2]]
        serial: {masks: ['@@ #######'], regions: [[0.71, 0.23, 0.21, 0.1], [0.03, 0.21, 0.03, 0.56]], copies: 2}
        history: >-
          Cattle are wealth, dowry and the subject of poetry among the Dinka and Nuer, and the country is said to
          have about as many cows as people. The herd shown belongs to the Aliab Dinka.
      - id: ss-2011-10
        value: 10
        words: [TEN SOUTH SUDANESE POUNDS]
        pick: '12'
        estimates: {UNC: 1.5}
        front:
          colors: [green, blue]
          numerals: [[0.01, 0.05, 0.11, 0.16], [0.85, 0.04, 0.12, 0.16], [0.01, 0.76, 0.14, 0.21], [0.83, 0.76, 0.14, 0.21]]
        back:
          subject: A buffalo and a pineapple
          numerals: [[0.05, 0.09, 0.11, 0.16], [0.86, 0.09, 0.11, 0.16], [0.05, 0.74, 0.14, 0.2], [0.82, 0.74, 0.14, 0.2]]
        serial: {masks: ['@@ #######'], regions: [[0.71, 0.23, 0.21, 0.1], [0.03, 0.21, 0.03, 0.56]], copies: 2}
        varieties:
          - {name: 'Blue, undated', pick: '7'}
          - {name: 'Green, from 2015', pick: '12'}
        history: >-
          A buffalo and a pineapple stand for wildlife and for the fertile green belt of the far south. Garang, who held
          a doctorate in agricultural economics from Iowa, hoped that farming would be the country's future.
      - id: ss-2011-20
        value: 20
        words: [TWENTY SOUTH SUDANESE POUNDS]
        years: [2015, null]
        pick: '13'
        estimates: {UNC: 2}
        front:
          colors: [brown]
          numerals: [[0.01, 0.05, 0.11, 0.16], [0.85, 0.04, 0.12, 0.16], [0.01, 0.76, 0.14, 0.21], [0.83, 0.76, 0.14, 0.21]]
        back:
          subject: Oryx and an oil derrick
          numerals: [[0.05, 0.09, 0.11, 0.16], [0.86, 0.09, 0.11, 0.16], [0.05, 0.74, 0.14, 0.2], [0.82, 0.74, 0.14, 0.2]]
        serial: {masks: ['@@ #######'], regions: [[0.71, 0.23, 0.21, 0.1], [0.03, 0.21, 0.03, 0.56]], copies: 2}
        history: >-
          The twenty replaced the awkward twenty-five in 2016 and took over its design. The derrick stands for oil,
          which provides nearly all of the government's income but must be piped out through Sudan.
      - id: ss-2011-25
        value: 25
        words: [TWENTY FIVE SOUTH SUDANESE POUNDS]
        years: [2011, 2011]
        calendar: none
        pick: '8'
        estimates: {VF: 3, UNC: 10}
        front:
          colors: [brown, orange]
          numerals: [[0.01, 0.05, 0.11, 0.16], [0.85, 0.04, 0.12, 0.16], [0.01, 0.76, 0.14, 0.21], [0.83, 0.76, 0.14, 0.21]]
        back:
          subject: Oryx and an oil derrick
          numerals: [[0.05, 0.09, 0.11, 0.16], [0.86, 0.09, 0.11, 0.16], [0.05, 0.74, 0.14, 0.2], [0.82, 0.74, 0.14, 0.2]]
        serial: {masks: ['@@ #######'], regions: [[0.71, 0.23, 0.21, 0.1], [0.03, 0.21, 0.03, 0.56]], copies: 2}
        history: >-
          This unusual value belongs to the first issue, printed in secret before independence in July 2011. It was
          worth about eight American dollars then, and was dropped in favor of a twenty.
      - id: ss-2011-50
        value: 50
        words: [FIFTY SOUTH SUDANESE POUNDS]
        pick: '14'
        estimates: {UNC: 3}
        front:
          colors: [purple]
          numerals: [[0.01, 0.05, 0.11, 0.16], [0.85, 0.04, 0.12, 0.16], [0.01, 0.76, 0.14, 0.21], [0.83, 0.76, 0.14, 0.21]]
        back:
          subject: Elephants
          numerals: [[0.05, 0.09, 0.11, 0.16], [0.86, 0.09, 0.11, 0.16], [0.05, 0.74, 0.14, 0.2], [0.82, 0.74, 0.14, 0.2]]
        serial: {masks: ['@@ #######'], regions: [[0.71, 0.23, 0.21, 0.1], [0.03, 0.21, 0.03, 0.56]], copies: 2}
        history: >-
          Elephants survived the decades of war by retreating into the Sudd, the vast swamp of the White Nile. Aerial
          surveys after the peace of 2005 found far more wildlife than anyone had expected.
      - id: ss-2011-100
        value: 100
        words: [ONE HUNDRED SOUTH SUDANESE POUNDS]
        pick: '15'
        estimates: {UNC: 2.5}
        front:
          colors: [blue, gray]
          numerals: [[0.01, 0.05, 0.15, 0.16], [0.81, 0.04, 0.16, 0.16], [0.01, 0.76, 0.19, 0.21], [0.78, 0.76, 0.19, 0.21]]
        back:
          subject: A lion and a waterfall
          numerals: [[0.05, 0.09, 0.15, 0.16], [0.82, 0.09, 0.15, 0.16], [0.05, 0.74, 0.19, 0.2], [0.77, 0.74, 0.19, 0.2]]
        serial: {masks: ['@@ #######'], regions: [[0.71, 0.23, 0.21, 0.1], [0.03, 0.21, 0.03, 0.56]], copies: 2}
        history: >-
          The lion note was the highest value at independence, worth more than thirty dollars. It now buys almost
          nothing, and notes of 500 and 1,000 pounds have been added above it.
      - id: ss-2011-500
        value: 500
        words: [FIVE HUNDRED SOUTH SUDANESE POUNDS]
        years: [2018, null]
        size: [154, 79.5]
        pick: '16'
        estimates: {UNC: 5}
        front: {colors: [green]}
        back: {subject: The Nile}
        history: >-
          The five hundred was added in 2018, after civil war and the loss of oil income had sent prices soaring. The
          pound had fallen from three to the dollar to well over a hundred.
      - id: ss-2011-1000
        value: 1000
        words: [ONE THOUSAND SOUTH SUDANESE POUNDS]
        years: [2020, null]
        pick: '17'
        estimates: {UNC: 6}
        front: {colors: [red, brown]}
        back: {subject: Ostriches}
        history: >-
          The thousand, with its ostriches, is the highest note of the world's youngest country. Garang, on the front,
          died in a helicopter crash in 2005, six years before the independence that he had made possible.
