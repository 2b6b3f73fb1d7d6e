id: ba-national-bank
name: National Bank of Bosnia and Herzegovina
country: Bosnia and Herzegovina
country_code: BA
region: Europe
years: [1992, 1997]
pauses: [[1996, 1997]]
defunct: true
printed_names: [NARODNA BANKA BOSNE I HERCEGOVINE, НАРОДНА БАНКА БОСНЕ И ХЕРЦЕГОВИНЕ]
languages: [bs, sr]
currencies:
  bad: {code: BAD, unit: Dinar, plural: Dinara, printed: [DINARA, ДИНАРА]}
  new-dinar: {unit: Dinar, plural: Dinara, printed: [DINARA, ДИНАРА]}
history: The government in Sarajevo issued its own dinar during the war of 1992 to 1995. Inflation and the siege forced it to
  overprint notes with extra zeros, and most real trade was done in Deutsche Marks.
series:
  - id: ba-1992
    name: 1992 dinar
    years: [1992, 1992]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: cetis
    material: paper
    front: {text: [NARODNA BANKA BOSNE I HERCEGOVINE, НАРОДНА БАНКА БОСНЕ И ХЕРЦЕГОВИНЕ, 1. JULI 1992], numerals: [[0.22, 0.3,
                0.28, 0.36], bottom-right], name_at: [top-right]}
    back: {text: [REPUBLIKA BOSNA I HERCEGOVINA], numerals: [bottom-left], name_at: [top-left]}
    serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [left, bottom-left]}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
    history: Bosnia's first notes are dated 1 July 1992, three months into the war. They were printed in Slovenia and were hard to
      bring into the besieged towns, many of which made do with local coupons. The simple designs use both Latin and Cyrillic
      letters, as a sign of a shared state. Much of the printing never circulated and reached collectors in new condition.
    types:
      - id: ba-1992-10
        value: 10
        words: [DESET DINARA]
        pick: '10'
        size: [145, 73]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornament, colors: [purple, pink]}
        back:
          subject: The Old Bridge at Mostar
          text: [РЕПУБЛИКА БОСНА И ХЕРЦЕГОВИНА]
          numerals: [[0.1, 0.77, 0.11, 0.14]]
          name_at: [[0.0, 0.01, 0.3, 0.26]]
          words_at: [[0.33, 0.77, 0.28, 0.14], [0.67, 0.77, 0.28, 0.14]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.01, 0.34, 0.05, 0.56]]}
        history: The back shows the Ottoman bridge at Mostar, built in 1566. It was shelled until it collapsed in November 1993,
          while the note was still current, and has since been rebuilt stone by stone.
      - id: ba-1992-50
        value: 50
        words: [PEDESET DINARA]
        pick: '12'
        size: [145, 73]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: The value in an ornament, colors: [red, gray]}
        back:
          subject: The Old Bridge at Mostar
          text: [РЕПУБЛИКА БОСНА И ХЕРЦЕГОВИНА]
          numerals: [[0.1, 0.77, 0.11, 0.14]]
          name_at: [[0.0, 0.01, 0.3, 0.26]]
          words_at: [[0.33, 0.77, 0.28, 0.14], [0.67, 0.77, 0.28, 0.14]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.01, 0.34, 0.05, 0.56]]}
        history: Mostar's single stone arch was chosen as an emblem of the links between Bosnia's peoples. Notes of this series
          were later overprinted with three or more extra zeros, and those versions are collected separately.
      - id: ba-1992-500
        value: 500
        words: [PET STOTINA DINARA]
        pick: '14'
        size: [145, 73]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: The value in an ornament, colors: [purple, pink]}
        back:
          subject: The arms with fleurs-de-lis
          text: [РЕПУБЛИКА БОСНА И ХЕРЦЕГОВИНА]
          numerals: [[0.08, 0.78, 0.14, 0.13]]
          name_at: [[0, 0.01, 0.29, 0.26]]
          words_at: [[0.38, 0.78, 0.21, 0.13], [0.68, 0.78, 0.2, 0.13]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.01, 0.35, 0.05, 0.55]]}
        history: The higher values show the shield with golden lilies, taken from the medieval Bosnian kings, that was the
          republic's emblem during the war. It was replaced in 1998 by a neutral design.
      - id: ba-1992-25
        value: 25
        words: [DVADESET PET DINARA]
        pick: '11'
        size: [145, 73]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: The value in an ornament, colors: [blue, gray]}
        back:
          subject: A crowned shield
          text: [РЕПУБЛИКА БОСНА И ХЕРЦЕГОВИНА]
          numerals: [[0.1, 0.77, 0.11, 0.14]]
          name_at: [[0.0, 0.01, 0.3, 0.26]]
          words_at: [[0.33, 0.77, 0.28, 0.14], [0.67, 0.77, 0.28, 0.14]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.01, 0.34, 0.05, 0.56]]}
        history: The twenty-five is an unusual value, inherited from no Yugoslav series of the time. It circulated only in areas
          held by the Sarajevo government, and unissued bundles make it cheap today.
      - id: ba-1992-100
        value: 100
        words: [STO DINARA]
        pick: '13'
        size: [145, 73]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: The value in an ornament, colors: [gray, olive]}
        back:
          subject: A crowned shield
          text: [РЕПУБЛИКА БОСНА И ХЕРЦЕГОВИНА]
          numerals: [[0.08, 0.78, 0.14, 0.13]]
          name_at: [[0, 0.01, 0.29, 0.26]]
          words_at: [[0.38, 0.78, 0.21, 0.13], [0.68, 0.78, 0.2, 0.13]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.01, 0.35, 0.05, 0.55]]}
        history: The hundred names its value in both the Latin and the Cyrillic alphabet, a gesture to a shared state that the war
          was already destroying. Some were later stamped with higher values in besieged Sarajevo.
      - id: ba-1992-1000
        value: 1000
        words: [HILJADU DINARA]
        pick: '15'
        size: [145, 73]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: The value in an ornament, colors: [purple, gray]}
        back:
          subject: The Old Bridge at Mostar
          text: [РЕПУБЛИКА БОСНА И ХЕРЦЕГОВИНА]
          numerals: [[0.06, 0.77, 0.18, 0.15]]
          name_at: [[0.0, 0.01, 0.3, 0.26]]
          words_at: [[0.44, 0.71, 0.2, 0.22], [0.64, 0.71, 0.21, 0.22]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.01, 0.35, 0.05, 0.55]]}
        history: The top value of the set shows the Ottoman bridge at Mostar, which was shelled into the river in November 1993
          and rebuilt in 2004. That story gives the note its appeal.
  - id: ba-1994
    name: 1994 dinar
    currency: new-dinar
    years: [1994, 1995]
    calendar: gregorian
    tender: withdrawn
    printer: dom-stampe-zenica
    rarity: common
    material: paper
    size: [119, 64]
    front: {text: [NARODNA BANKA BOSNE I HERCEGOVINE, НАРОДНА БАНКА БОСНЕ И ХЕРЦЕГОВИНЕ, 15. AVGUST 1994]}
    back: {text: [REPUBLIKA BOSNA I HERCEGOVINA]}
    serial: {masks: ['@@ #######']}
    features: [{id: pattern-watermark}, {id: guilloche}]
    history: In August 1994, with Sarajevo still under siege, the Bosnian government struck four zeros from its dinar and tied the
      new one to the Deutsche Mark at a hundred to one. The backs show either the republic's shield of lilies or the bridge at
      Mostar. The notes circulated only in territory held by the government, beside the German money that most people preferred,
      until the convertible mark replaced them in 1998.
    types:
      - id: ba-1994-1
        value: 1
        words: [JEDAN DINAR]
        pick: '39'
        estimates: {XF: 0.6, UNC: 1.5}
        front: {subject: The value in an ornament, colors: [purple, gray]}
        back: {subject: The state shield or the Old Bridge at Mostar}
        history: The lilies come from the arms of Bosnia's medieval kings and were the state emblem until 1998. Worth one pfennig,
          this lowest value was hardly used.
      - id: ba-1994-5
        value: 5
        words: [PET DINARA]
        pick: '40'
        estimates: {XF: 0.6, UNC: 1.5}
        front: {subject: The value in an ornament, colors: [purple, pink]}
        back: {subject: The state shield or the Old Bridge at Mostar}
        history: The bank's name appears in both the Latin and Cyrillic alphabets, as the government claimed to speak for all the
          country's peoples. Unused examples are plentiful.
      - id: ba-1994-10
        value: 10
        words: [DESET DINARA]
        pick: '41'
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: The value in an ornament, colors: [red, orange]}
        back: {subject: The state shield or the Old Bridge at Mostar}
        history: Ten new dinars replaced a hundred thousand of the old, many of them overprinted notes and city vouchers. The
          value served as small change during the last year of the war.
      - id: ba-1994-20
        value: 20
        words: [DVADESET DINARA]
        pick: '42'
        estimates: {XF: 0.8, UNC: 2}
        front: {subject: The value in an ornament, colors: [brown, yellow]}
        back: {subject: The state shield or the Old Bridge at Mostar}
        history: With no coins in circulation, notes such as this were used to give change for purchases priced in marks.
          Collectors generally buy it as part of the set.
      - id: ba-1994-50
        value: 50
        words: [PEDESET DINARA]
        pick: '43'
        estimates: {XF: 1, UNC: 3}
        front: {subject: The value in an ornament, colors: [purple]}
        back: {subject: The state shield or the Old Bridge at Mostar}
        history: Fifty dinars equaled half a Deutsche Mark, and the rate held until the currency was retired. It saw real use, but
          remains inexpensive in new condition.
      - id: ba-1994-100
        value: 100
        words: [STO DINARA]
        pick: '44'
        estimates: {XF: 1, UNC: 3}
        front: {subject: The value in an ornament, colors: [gray, green]}
        back: {subject: The state shield or the Old Bridge at Mostar}
        history: This note stood for exactly one Deutsche Mark, and so became one convertible mark in 1998. It was the most
          familiar value of the first years of peace.
