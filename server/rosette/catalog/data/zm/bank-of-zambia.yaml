id: zm-bank-of-zambia
name: Bank of Zambia
country: Zambia
country_code: ZM
region: Africa
years: [1964, null]
printed_names: [BANK OF ZAMBIA]
languages: [en]
currencies:
  zmw: {code: ZMW, unit: Kwacha, plural: Kwacha, printed: [KWACHA]}
  zmk: {code: ZMK, unit: Kwacha, plural: Kwacha, printed: [KWACHA, NGWEE]}
history: >-
  The kwacha, whose name means dawn, replaced the Zambian pound in 1968. Its value has followed the price of copper, and
  three zeros were removed in 2013. The fish eagle appears on almost every note.
series:
  - id: zm-1980
    name: Kaunda series
    currency: zmk
    years: [1980, 1988]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Kenneth Kaunda and a fish eagle
      text: [BANK OF ZAMBIA, I promise to pay the bearer on demand]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.22, 0.03, 0.44, 0.19]]
    back:
      text: [BANK OF ZAMBIA]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.38, 0.03, 0.38, 0.17]]
    serial: {masks: ['## @ ######', '# @ ######', '### @ ######']}
    features:
      - {id: watermark, check: Kaunda's portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Kenneth Kaunda led Zambia from independence in 1964 until he accepted defeat at the polls in 1991. His portrait
      faces the fish eagle of the national arms on these undated notes. A long slump in copper prices made the 1980s a
      decade of debt and shortages, and the devalued notes were later sold to dealers in bulk, so they are easy to find
      new.
    types:
      - id: zm-1980-1
        value: 1
        words: [ONE KWACHA]
        pick: '23'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [brown]}
        back: {subject: Workers picking cotton}
        history: >-
          Cotton pickers illustrate the government's effort to reduce the country's dependence on copper. One kwacha was
          worth more than an American dollar when this note appeared, and had become a coin by the end of the decade.
      - id: zm-1980-2
        value: 2
        words: [TWO KWACHA]
        pick: '24'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [olive, green]}
        back: {subject: A teacher and pupil outside a school}
        history: >-
          Zambia had only about a hundred university graduates at independence, and Kaunda, a former teacher, made
          building schools his first priority. The back shows a lesson in front of one of them.
      - id: zm-1980-5
        value: 5
        words: [FIVE KWACHA]
        pick: '25'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [brown]}
        back: {subject: The Kariba Dam}
        history: >-
          The Kariba Dam was built in the 1950s to power the copper mines, and its lake displaced some 57,000 Tonga
          people. It also appears on many notes of Zimbabwe, which shares it with Zambia.
      - id: zm-1980-10
        value: 10
        words: [TEN KWACHA]
        pick: '26'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [green]}
        back: {subject: The Bank of Zambia building}
        history: >-
          The central bank's headquarters stands on Cairo Road, Lusaka's main street, named for Cecil Rhodes's dream of
          a route from the Cape to Cairo. Several different governors signed this note, giving collectors varieties to
          seek.
      - id: zm-1980-20
        value: 20
        words: [TWENTY KWACHA]
        pick: '27'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [green, olive]}
        back: {subject: A woman with a basket}
        history: >-
          A farmer with her basket represents the village agriculture that fed most Zambians. The twenty was the highest
          value until 1986, the year in which a rise in the price of maize meal set off riots.
      - id: zm-1980-50
        value: 50
        words: [FIFTY KWACHA]
        years: [1986, 1988]
        size: [153, 75]
        pick: '28'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [purple]}
        back: {subject: The Freedom Statue in Lusaka}
        history: >-
          The statue of a man breaking his chains was unveiled for the tenth anniversary of independence. It first
          appeared on the money here and has been on the back of nearly every Zambian note since.
  - id: zm-1992
    name: Fish eagle series
    currency: zmk
    years: [1992, 2012]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue-and-oberthur
    material: paper
    size: [140, 70]
    rarity: common
    front:
      subject: A fish eagle and a tree
      text: [BANK OF ZAMBIA, I PROMISE TO PAY THE BEARER ON DEMAND]
      numerals: [top-left, bottom-right]
      name_at: [[0.26, 0.02, 0.52, 0.16]]
    back: {text: [BANK OF ZAMBIA], numerals: [top-left, top-right, bottom-right], name_at: [[0.26, 0.02, 0.52, 0.16]]}
    serial: {masks: ['@@ ## #######', '@@ #######']}
    features:
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      After Kaunda's defeat in 1991, the new government decided that no president should appear on the money again. The
      fish eagle took his place, with a different native tree on each front and an animal beside the Freedom Statue on
      each back. Inflation pushed the top value to 50,000 before the currency was rebased in 2013 at a thousand to one.
    types:
      - id: zm-1992-20
        value: 20
        words: [TWENTY KWACHA]
        years: [1992, 1992]
        pick: '36'
        estimates: {VF: 0.5, UNC: 2}
        front: {colors: [green]}
        back: {subject: A kudu and State House}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          A spiral-horned kudu shares the back with the president's residence in Lusaka. Inflation was near two hundred
          percent when this note came out, so it was printed with only one date and soon disappeared.
      - id: zm-1992-50
        value: 50
        words: [FIFTY KWACHA]
        pick: '37'
        estimates: {VF: 0.5, UNC: 1.5}
        front: {colors: [red]}
        back: {subject: A zebra and a copper refinery}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          Workers pour molten copper, the metal that earns most of Zambia's foreign income. The note remained in print
          for almost twenty years, by the end of which it was worth about one American cent.
      - id: zm-1992-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        pick: '38'
        estimates: {VF: 0.5, UNC: 1.5}
        front: {colors: [purple]}
        back: {subject: A buffalo and Victoria Falls}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          Zambia shares Victoria Falls with Zimbabwe, and the town on its bank is still named Livingstone. Street
          sellers there offer this obsolete note to visitors, together with the trillions from across the river.
      - id: zm-1992-500
        value: 500
        words: [FIVE HUNDRED KWACHA]
        years: [2003, 2011]
        printer: canadian-bank-note
        material: polymer
        pick: '43'
        estimates: {VF: 0.7, UNC: 2}
        front: {colors: [brown]}
        back: {subject: An elephant and cotton pickers}
        features:
          - {id: clear-window}
        history: >-
          In 2003 Zambia became the first African country to issue polymer notes. The ink and serial numbers rubbed off
          the first batch, which had to be replaced, and collectors look for both printings.
      - id: zm-1992-1000
        value: 1000
        words: [ONE THOUSAND KWACHA]
        years: [2003, 2012]
        printer: canadian-bank-note
        material: polymer
        pick: '44'
        estimates: {VF: 0.8, UNC: 2.5}
        front: {colors: [red, orange]}
        back: {subject: An aardvark and a tractor}
        features:
          - {id: clear-window}
        history: >-
          The aardvark, a nocturnal digger of termite mounds, is rarely seen either in the wild or on banknotes. This
          polymer thousand became a one-kwacha coin when three zeros were dropped in 2013.
  - id: zm-2012
    name: Rebased kwacha
    years: [2012, 2024]
    calendar: gregorian
    tender: withdrawn
    printer: giesecke-devrient-and-oberthur
    material: paper
    size: [145, 70]
    rarity: common
    front: {subject: A fish eagle and a tree, text: [BANK OF ZAMBIA, I PROMISE TO PAY THE BEARER ON DEMAND]}
    back: {text: [BANK OF ZAMBIA]}
    serial: {masks: ['@@ ## #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the head of a fish eagle.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Zambia removed three zeros on 1 January 2013, at the height of a copper boom, and kept the familiar pictures so
      that people could match new notes to old. The fish eagle and a native tree fill each front, and the Freedom Statue
      stands on every back. A completely new family, the Heritage series, replaced them, and they ceased to be legal
      tender after March 2026.
    types:
      - id: zm-2012-2
        value: 2
        words: [TWO KWACHA]
        pick: '49'
        estimates: {UNC: 1.5}
        front: {colors: [gray, green]}
        back: {subject: A roan antelope and market traders}
        history: >-
          The two was a new value, created for the reform. It shows a roan antelope, one of the largest in Africa, and
          women trading at a market. Printings from 2015 add raised lines for blind users.
      - id: zm-2012-5
        value: 5
        words: [FIVE KWACHA]
        pick: '50'
        estimates: {UNC: 2}
        front: {colors: [purple]}
        back: {subject: A lion and a cassava plant}
        history: >-
          The lion and the cassava plant were carried over from the old 5,000 kwacha. Cassava resists drought far better
          than maize and is the staple food of the country's northern provinces.
      - id: zm-2012-10
        value: 10
        words: [TEN KWACHA]
        pick: '51'
        estimates: {UNC: 2.5}
        front: {colors: [green]}
        back: {subject: A porcupine and farmers at harvest}
        history: >-
          A porcupine, seldom seen on money, shares the back with farmers bringing in a crop. The note was worth nearly
          two American dollars at the reform and lost three quarters of that within a decade.
      - id: zm-2012-20
        value: 20
        words: [TWENTY KWACHA]
        pick: '52'
        estimates: {UNC: 3.5}
        front: {colors: [blue]}
        back: {subject: A black lechwe and miners}
        history: >-
          The black lechwe is a marsh antelope found only in the Bangweulu wetlands of northern Zambia. Miners drill
          beside it, representing the Copperbelt, on which the value of the kwacha has always depended.
      - id: zm-2012-50
        value: 50
        words: [FIFTY KWACHA]
        pick: '53'
        estimates: {UNC: 6}
        front: {colors: [purple, blue]}
        back: {subject: A leopard and the Bank of Zambia}
        history: >-
          The leopard came over from the old 50,000, the highest note before the reform. Zambia's South Luangwa valley
          is known as one of the best places in Africa to see the cat in the wild.
      - id: zm-2012-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        pick: '54'
        estimates: {UNC: 10}
        front: {colors: [brown, orange]}
        back: {subject: A buffalo and the National Assembly}
        history: >-
          The hundred was a new top value, worth nearly twenty American dollars in 2013. The National Assembly building
          on the back is sheathed in copper, the metal that made the country's fortune.
