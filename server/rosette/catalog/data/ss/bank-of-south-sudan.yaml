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
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue
    serial: {masks: ['@@ #######']}
    front: {subject: John Garang, text: [BANK OF SOUTH SUDAN, PROMISE TO PAY THE BEARER ON DEMAND]}
    back: {text: [BANK OF SOUTH SUDAN]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Garang.}
      - {id: security-thread}
      - {id: see-through-register}
    history: >-
      The world's newest country flew in its currency days after independence in July 2011. Every note shows John
      Garang, who led the southern rebellion for twenty-two years and died in a helicopter crash months after signing
      the peace. The first printings had no date. Civil war from 2013 and interrupted oil exports have since made
      the lower values worthless as money.
    types:
      - id: ss-2011-1
        value: 1
        words: [ONE SOUTH SUDANESE POUND]
        pick: '5'
        estimates: {UNC: 1.5}
        front: {colors: [green]}
        back: {subject: Giraffes}
        years: [2011, 2011]
        calendar: none
        history: >-
          Giraffes cross the back of the first pound, which was worth about a third of a dollar at independence.
          South Sudan's grasslands host the largest migration of land mammals on earth, little seen by outsiders.
      - id: ss-2011-5
        value: 5
        words: [FIVE SOUTH SUDANESE POUNDS]
        pick: '11'
        estimates: {UNC: 1.5}
        front: {colors: [red, pink]}
        back: {subject: Long-horned cattle}
        history: >-
          Cattle are wealth, dowry and the subject of poetry among the Dinka and Nuer, and the country is said to
          have about as many cows as people. The herd shown belongs to the Aliab Dinka.
      - id: ss-2011-10
        value: 10
        words: [TEN SOUTH SUDANESE POUNDS]
        pick: '12'
        estimates: {UNC: 1.5}
        front: {colors: [blue]}
        back: {subject: A buffalo and a pineapple}
        history: >-
          A buffalo and a pineapple stand for wildlife and for the fertile green belt of the far south. Garang,
          who held a doctorate in agricultural economics from Iowa, hoped that farming would be the country's future.
      - id: ss-2011-100
        value: 100
        words: [ONE HUNDRED SOUTH SUDANESE POUNDS]
        pick: '15'
        estimates: {UNC: 2.5}
        front: {colors: [blue, gray]}
        back: {subject: A lion and a waterfall}
        history: >-
          The lion note was the highest value at independence, worth more than thirty dollars. It now buys almost
          nothing, and notes of 500 and 1,000 pounds have been added above it.
