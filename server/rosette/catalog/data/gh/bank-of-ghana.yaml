id: gh-bank-of-ghana
name: Bank of Ghana
country: Ghana
country_code: GH
region: Africa
years: [1957, null]
printed_names: [BANK OF GHANA]
languages: [en]
currencies:
  ghs: {code: GHS, unit: Cedi, plural: Cedis, printed: [CEDI, CEDIS, GHANA CEDIS]}
  ghc: {code: GHC, unit: Cedi, plural: Cedis, printed: [CEDI, CEDIS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  The Bank of Ghana was founded two days before independence in 1957. The cedi, named after the cowrie shell once used
  as money, replaced the pound in 1965 and lost four zeros in 2007.
series:
  - id: gh-1991
    name: Second cedi, later issues
    currency: ghc
    years: [1991, 2006]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      text:
        - BANK OF GHANA
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
    back: {text: [BANK OF GHANA]}
    serial: {masks: ['@@ #######', '@ ## #######', '@ # #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      After years of coups and shortages, Ghana let the cedi find its market level in the 1980s, and it went on falling
      for two decades. These notes avoid politicians in favor of exports and public works. By 2007 a dollar cost more
      than nine thousand cedis and people carried cash in shopping bags, so the bank removed four zeros.
    types:
      - id: gh-1991-1000
        value: 1000
        words: [ONE THOUSAND CEDIS]
        years: [1991, 2003]
        pick: '32'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Cut diamonds and the coat of arms, colors: [blue, brown]}
        back: {subject: A cocoa harvest}
        history: >-
          Diamonds from the Birim valley sparkle on the front, while farmers split cocoa pods on the back. Ghana was the
          world's largest cocoa grower for much of the twentieth century. The note was made smaller in 1996.
      - id: gh-1991-2000
        value: 2000
        words: [TWO THOUSAND CEDIS]
        years: [1994, 2006]
        pick: '33'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: The Adomi Bridge, colors: [red, brown]}
        back: {subject: Fishermen with a canoe and nets}
        history: >-
          The steel arch of the Adomi Bridge has spanned the Volta since 1957, the year of independence. Fishermen load
          their nets into one of the painted canoes that work the surf along the whole coast.
      - id: gh-1991-5000
        value: 5000
        words: [FIVE THOUSAND CEDIS]
        years: [1994, 2006]
        pick: '34'
        estimates: {VF: 1, UNC: 4}
        front: {subject: The coat of arms, colors: [green, red]}
        back: {subject: A freighter loading logs}
        history: >-
          Timber is floated out to a cargo ship, representing one of the country's leading exports. This was Ghana's
          largest note until 2002, by which time it was worth well under one American dollar.
  - id: gh-2007
    name: Ghana cedi
    years: [2007, null]
    calendar: gregorian
    tender: current
    material: cotton
    rarity: common
    front:
      subject: The Big Six and the Independence Arch
      text:
        - BANK OF GHANA
        - FREEDOM AND JUSTICE
        - GOVERNOR
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
      numerals: [[0.07, 0.06, 0.19, 0.26], bottom-right]
      name_at: [[0.4, 0.05, 0.22, 0.18]]
    back: {text: [BANK OF GHANA], numerals: [[0.08, 0.62, 0.24, 0.33], top-right], name_at: [[0.59, 0.76, 0.31, 0.19]]}
    serial: {masks: ['@@ #######'], regions: [[0.07, 0.31, 0.23, 0.15], [0.9, 0.08, 0.08, 0.6]], copies: 2}
    features:
      - {id: watermark, check: Tetteh Quarshie and a cocoa pod., side: front, at: [0.14, 0.55]}
      - {id: windowed-thread, side: front, at: [0.34, 0.5]}
      - {id: raised-print, side: front}
      - {id: see-through-register, side: front, at: [0.26, 0.68]}
    history: >-
      The reform of July 2007 turned ten thousand old cedis into one, briefly making the unit worth more than a dollar.
      A radio jingle assured people that the value was the same. Most fronts show the Big Six, the nationalist leaders
      arrested by the British in 1948, Kwame Nkrumah among them. The watermark honors Tetteh Quarshie, who brought cocoa
      to the country.
    types:
      - id: gh-2007-1
        value: 1
        words: [ONE CEDI, ONE GHANA CEDI]
        printer: de-la-rue
        size: [137, 65]
        pick: '37'
        estimates: {UNC: 1.5}
        front: {colors: [red]}
        back: {subject: The Akosombo Dam, text: [AKOSOMBO DAM]}
        history: >-
          The Akosombo Dam was Nkrumah's greatest project, finished in 1965. It created Lake Volta, one of the largest
          artificial lakes on earth. The note is being replaced by a coin, since it wears out so quickly.
      - id: gh-2007-2
        value: 2
        words: [TWO CEDIS, TWO GHANA CEDIS]
        years: [2010, null]
        size: [140, 67]
        pick: '37A'
        estimates: {UNC: 2}
        front:
          subject: Kwame Nkrumah and gold bars
          text: [KWAME NKRUMAH]
          numerals: [top-left, bottom-right]
          colors: [yellow, olive]
        back: {subject: The old and new Parliament houses}
        history: >-
          Added for the centenary of Nkrumah's birth, the two shows the first president alone, with bars of the metal
          that gave the Gold Coast its name. He led sub-Saharan Africa's first colony to independence in 1957.
      - id: gh-2007-5
        value: 5
        words: [FIVE CEDIS, FIVE GHANA CEDIS]
        printer: de-la-rue
        size: [141, 68]
        pick: '38'
        estimates: {UNC: 2.5}
        front: {colors: [blue]}
        back: {subject: The Balme Library of the University of Ghana, text: [BALME LIBRARY]}
        history: >-
          The white walls and tiled roofs of the Balme Library stand at the center of the university campus at Legon,
          near Accra. It was founded in 1948, the same year that the Big Six were detained.
      - id: gh-2007-10
        value: 10
        words: [TEN CEDIS, TEN GHANA CEDIS]
        printer: de-la-rue
        size: [145, 71]
        pick: '39'
        estimates: {UNC: 3.5}
        front: {colors: [green, yellow]}
        back: {subject: The Bank of Ghana building}
        history: >-
          The central bank's old headquarters in Accra appears on the back. Notes dated from 2019 have a color-changing
          black star, the emblem of African freedom that also gives the national football team its name.
      - id: gh-2007-20
        value: 20
        words: [TWENTY CEDIS, TWENTY GHANA CEDIS]
        printer: de-la-rue
        size: [149, 74]
        pick: '40'
        estimates: {UNC: 5}
        front: {colors: [purple, pink]}
        back: {subject: The Supreme Court building, text: [SUPREME COURT]}
        history: >-
          The Supreme Court in Accra has twice ruled on disputed presidential elections, with the hearings broadcast
          live. Edward Akufo-Addo, one of the six men on the front, served there as chief justice.
      - id: gh-2007-50
        value: 50
        words: [FIFTY CEDIS, FIFTY GHANA CEDIS]
        printer: de-la-rue
        size: [153, 77]
        pick: '42'
        estimates: {UNC: 10}
        front: {colors: [brown]}
        back: {subject: Christiansborg Castle, text: [CHRISTIANSBORG CASTLE]}
        history: >-
          Danish traders built Christiansborg on the Accra shore in the seventeenth century and shipped gold and
          enslaved people from it. It later housed British governors and then Ghana's presidents, until the government
          moved out in 2013.
      - id: gh-2007-100
        value: 100
        words: [ONE HUNDRED GHANA CEDIS]
        years: [2019, null]
        pick: '50'
        estimates: {UNC: 16}
        front: {colors: [teal, green]}
        back: {subject: The chamber of Parliament}
        history: >-
          Twelve years of inflation after the reform called for higher values, and the hundred appeared in November
          2019. The back looks into the debating chamber of one of the most stable democracies in Africa.
      - id: gh-2007-200
        value: 200
        words: [TWO HUNDRED GHANA CEDIS]
        years: [2019, null]
        estimates: {UNC: 30}
        front: {colors: [orange, yellow]}
        back: {subject: Jubilee House, text: [JUBILEE HOUSE]}
        history: >-
          Jubilee House, the presidential palace in Accra, is shaped like the sacred stool of an Akan chief. Ghana's
          highest note equals two million of the cedis that were in use before 2007.
