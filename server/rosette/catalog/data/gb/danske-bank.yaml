id: gb-danske-bank
name: Northern Bank (Danske Bank)
country: Northern Ireland
country_code: GB
region: Europe
years: [1824, null]
printed_names: [Danske Bank, Northern Bank, Northern Bank Limited]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND]}
history: Belfast's Northern Bank has issued notes under the name of its Danish owner since 2013. They portray local inventors.
  After a robbery of 26.5 million pounds in 2004, it replaced most of its notes with new colors.
series:
  - id: gb-danske-polymer
    name: Danske Bank polymer series
    years: [2017, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: polymer
    front: {text: [Danske Bank, promise to pay the bearer on demand]}
    back: {text: [Danske Bank]}
    serial: {masks: ['@@ ######', '@@ #######']}
    features: [{id: clear-window}, {id: raised-print}, {id: microprint}]
    history: Northern Bank of Belfast took the name of its Danish owner in 2012, and moved its notes to polymer from 2019. It
      issues only two values, which keep the Ulster inventors of its earlier series on the fronts and the pediment of Belfast City
      Hall on the backs. They are sterling and circulate beside the notes of other banks, but are rarely seen outside Northern
      Ireland.
    types:
      - id: gb-danske-polymer-10
        value: 10
        words: [TEN POUNDS]
        size: [132, 69]
        estimates: {UNC: 22}
        front: {subject: John Boyd Dunlop, colors: [green], text: [Dunlop]}
        back: {subject: The pediment of Belfast City Hall}
        history: John Boyd Dunlop was a veterinarian in Belfast when he made an air-filled tire for his son's tricycle in 1887.
          Collectors look for the first prefix of the polymer issue.
      - id: gb-danske-polymer-20
        value: 20
        words: [TWENTY POUNDS]
        years: [2019, null]
        size: [139, 73]
        estimates: {UNC: 40}
        front: {subject: Harry Ferguson and a tractor, colors: [blue], text: [Ferguson]}
        back: {subject: The pediment of Belfast City Hall}
        history: Harry Ferguson of County Down devised the linkage that made the modern farm tractor possible, and was the first
          person in Ireland to build and fly an airplane.
