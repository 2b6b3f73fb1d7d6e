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
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
  zmk: {code: ZMK, unit: Kwacha, plural: Kwacha, printed: [KWACHA, NGWEE]}
history: >-
  The kwacha, whose name means dawn, replaced the Zambian pound in 1968. Its value has followed the price of copper, and
  three zeros were removed in 2013. The fish eagle appears on almost every note.
series:
  - id: zm-1964
    name: Zambian pounds
    currency: pound
    years: [1964, 1967]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: scarce
    front: {text: [BANK OF ZAMBIA, I PROMISE TO PAY THE BEARER ON DEMAND]}
    back: {text: [BANK OF ZAMBIA]}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      Northern Rhodesia became Zambia in October 1964, and its first notes replaced those of the dissolved federation
      with Southern Rhodesia and Nyasaland. They show birds and animals where the Queen had been. The pound lasted only
      until January 1968, when it was exchanged for two kwacha, and the short life and handsome engraving have made the
      set expensive.
    types:
      - id: zm-1964-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '1'
        estimates: {F: 40, VF: 110, UNC: 500}
        front: {subject: A Chaplin's barbet, colors: [brown]}
        back: {subject: Farmers plowing}
        history: >-
          Chaplin's barbet, a small white bird of fig trees, lives nowhere but in Zambia. Ten shillings became one
          kwacha, and the farming scene on the back passed to the new note.
      - id: zm-1964-1
        value: 1
        words: [ONE POUND]
        pick: '2'
        estimates: {F: 60, VF: 180, UNC: 900}
        front: {subject: A black-cheeked lovebird, colors: [green]}
        back: {subject: A mine}
        history: >-
          The black-cheeked lovebird is confined to a small area of southwestern Zambia. The mine on the back stands for
          copper, which made the country one of the richest in Africa at independence.
      - id: zm-1964-5
        value: 5
        words: [FIVE POUNDS]
        rarity: rare
        pick: '3'
        estimates: {F: 200, VF: 600, UNC: 2500}
        front: {subject: A wildebeest, colors: [blue]}
        back: {subject: Victoria Falls}
        history: >-
          Five pounds was the highest value and very few were kept. The back shows the falls that local people call
          Mosi-oa-Tunya, the smoke that thunders, on the border with Rhodesia.
  - id: zm-1968
    name: First kwacha series
    currency: zmk
    years: [1968, 1979]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Kenneth Kaunda, text: [BANK OF ZAMBIA, I promise to pay the bearer on demand]}
    back: {text: [BANK OF ZAMBIA]}
    serial: {masks: ['## @ ######', '# @ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Kenneth Kaunda.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Kwacha means dawn, and had been the rallying cry of the independence movement. The new unit arrived in January
      1968 with the portrait of President Kenneth Kaunda and was worth 1.40 American dollars. The good years ended when
      the price of copper collapsed in the mid-1970s. The notes are undated and were revised several times, with the
      earliest versions worth the most.
    types:
      - id: zm-1968-0.5
        value: 0.5
        numeral: '50'
        label: 50 Ngwee
        words: [FIFTY NGWEE]
        years: [1968, 1974]
        pick: '14'
        estimates: {VF: 3, UNC: 10}
        front: {colors: [purple, gray]}
        back: {subject: 'Antelopes, or miners from 1973'}
        varieties:
          - {name: 'With antelopes, 1968', pick: '4', estimates: {VF: 15, UNC: 80}}
          - {name: 'With miners, 1973', pick: '14'}
        history: >-
          Ngwee means bright, continuing the idea of daybreak in the currency's name. This was the only note below one
          kwacha, and it was redesigned in 1973 shortly before a coin took over.
      - id: zm-1968-1
        value: 1
        words: [ONE KWACHA]
        pick: '19'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [brown]}
        back: {subject: Farmers plowing}
        history: >-
          The farming scene was carried over from the ten-shilling note of equal worth. Kaunda urged his people to go
          back to the land, but Zambia remained one of the most urban countries in Africa.
      - id: zm-1968-2
        value: 2
        words: [TWO KWACHA]
        pick: '20'
        estimates: {VF: 6, UNC: 30}
        front: {colors: [green]}
        back: {subject: A mine}
        history: >-
          A mine on the Copperbelt fills the back. The government took a majority share in the copper companies in 1969
          and 1970, when the metal earned more than nine tenths of export income.
      - id: zm-1968-5
        value: 5
        words: [FIVE KWACHA]
        years: [1973, 1979]
        pick: '21'
        estimates: {VF: 15, UNC: 80}
        front: {colors: [brown, red]}
        back: {subject: Children at their studies}
        history: >-
          The five was added in 1973 and honors education. Zambia had only about a hundred university graduates at
          independence, and building schools and a university was among the new government's first tasks.
      - id: zm-1968-10
        value: 10
        words: [TEN KWACHA]
        rarity: scarce
        pick: '22'
        estimates: {VF: 30, UNC: 150}
        front: {colors: [blue]}
        back: {subject: Victoria Falls}
        history: >-
          The blue ten succeeded the five-pound note and kept its view of Victoria Falls. The bridge below them was
          closed for much of the 1970s, as Zambia sheltered the guerrillas fighting Rhodesia.
      - id: zm-1968-20
        value: 20
        words: [TWENTY KWACHA]
        rarity: scarce
        pick: '13'
        estimates: {VF: 25, UNC: 100}
        front: {colors: [purple]}
        back: {subject: The National Assembly in Lusaka}
        history: >-
          The National Assembly, with its chamber clad in copper, opened in Lusaka in 1967. Twenty kwacha was worth
          twenty-eight American dollars when first issued, and was seldom seen outside banks.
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
      text: [BANK OF ZAMBIA, I promise to pay the bearer on demand, FOR THE BANK OF ZAMBIA, GOVERNOR]
      words_at: [[0.42, 0.37, 0.19, 0.18]]
      name_at: [[0.22, 0.03, 0.49, 0.16], [0.43, 0.53, 0.21, 0.04]]
    back:
      text: [BANK OF ZAMBIA]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      words_at: [[0.25, 0.81, 0.36, 0.1]]
      name_at: [[0.38, 0.03, 0.38, 0.17]]
    serial:
      masks: ['## @ ######', '# @ ######', '### @ ######']
      copies: 2
      regions: [[0.06, 0.18, 0.19, 0.11], [0.76, 0.69, 0.19, 0.11]]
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
        front:
          colors: [brown]
          numerals:
            - [0.02, 0.04, 0.11, 0.15]
            - [0.88, 0.04, 0.1, 0.15]
            - [0.02, 0.81, 0.11, 0.15]
            - [0.88, 0.69, 0.1, 0.15]
            - [0.77, 0.81, 0.11, 0.17]
          name_at: [[0.2, 0.04, 0.45, 0.17]]
        back: {subject: Workers picking cotton}
        history: >-
          Cotton pickers illustrate the government's effort to reduce the country's dependence on copper. One kwacha was
          worth more than an American dollar when this note appeared, and had become a coin by the end of the decade.
      - id: zm-1980-2
        value: 2
        words: [TWO KWACHA]
        size: [134, 68]
        pick: '24'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          colors: [olive, green]
          numerals: [[0.02, 0.04, 0.11, 0.15], [0.88, 0.04, 0.1, 0.15], [0.02, 0.81, 0.11, 0.15], [0.88, 0.69, 0.1, 0.15]]
          name_at: [[0.2, 0.04, 0.45, 0.17]]
          words_at: [[0.46, 0.33, 0.22, 0.19]]
        back: {subject: A teacher and pupil outside a school}
        serial:
          masks: ['## @ ######', '# @ ######', '### @ ######']
          copies: 2
          regions: [[0.1, 0.23, 0.19, 0.09], [0.77, 0.85, 0.2, 0.1]]
        history: >-
          Zambia had only about a hundred university graduates at independence, and Kaunda, a former teacher, made
          building schools his first priority. The back shows a lesson in front of one of them.
      - id: zm-1980-5
        value: 5
        words: [FIVE KWACHA]
        pick: '25'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          colors: [brown]
          numerals:
            - [0.02, 0.04, 0.11, 0.15]
            - [0.88, 0.04, 0.1, 0.15]
            - [0.02, 0.81, 0.11, 0.15]
            - [0.88, 0.69, 0.1, 0.15]
            - [0.77, 0.81, 0.11, 0.17]
          name_at: [[0.2, 0.04, 0.45, 0.17]]
        back: {subject: The Kariba Dam}
        history: >-
          The Kariba Dam was built in the 1950s to power the copper mines, and its lake displaced some 57,000 Tonga
          people. It also appears on many notes of Zimbabwe, which shares it with Zambia.
      - id: zm-1980-10
        value: 10
        words: [TEN KWACHA]
        pick: '26'
        estimates: {VF: 0.8, UNC: 3}
        front:
          colors: [green]
          numerals:
            - [0.02, 0.04, 0.16, 0.15]
            - [0.84, 0.04, 0.14, 0.15]
            - [0.02, 0.81, 0.16, 0.15]
            - [0.84, 0.69, 0.14, 0.15]
            - [0.72, 0.81, 0.16, 0.17]
          name_at: [[0.2, 0.04, 0.45, 0.17]]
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
        front:
          colors: [green, olive]
          numerals:
            - [0.02, 0.04, 0.16, 0.15]
            - [0.84, 0.04, 0.14, 0.15]
            - [0.02, 0.81, 0.16, 0.15]
            - [0.84, 0.69, 0.14, 0.15]
            - [0.72, 0.81, 0.16, 0.17]
          name_at: [[0.2, 0.04, 0.45, 0.17]]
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
        front:
          numerals: [[0.01, 0.03, 0.16, 0.17], [0.87, 0.04, 0.11, 0.17], [0.01, 0.81, 0.16, 0.16], [0.72, 0.81, 0.16, 0.17]]
          colors: [purple, pink]
        back: {subject: The Freedom Statue in Lusaka}
        history: >-
          The statue of a man breaking his chains was unveiled for the tenth anniversary of independence. It first
          appeared on the money here and has been on the back of nearly every Zambian note since.
  - id: zm-1989
    name: Last Kaunda series
    currency: zmk
    years: [1989, 1991]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: Kenneth Kaunda and a fish eagle
      text: [BANK OF ZAMBIA, I promise to pay the bearer on demand, FOR THE BANK OF ZAMBIA, GOVERNOR]
    back: {text: [BANK OF ZAMBIA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Kenneth Kaunda.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      In July 1989 Zambia closed its borders and changed all of its notes in an attempt to catch black marketeers. The
      new ones put the Freedom Statue, a man breaking his chains, on every back beside the head of an animal. Inflation
      and food riots followed all the same, and in 1991 Kaunda lost a free election and stepped down after twenty-seven
      years.
    types:
      - id: zm-1989-2
        value: 2
        words: [TWO KWACHA]
        years: [1989, 1989]
        pick: '29'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          colors: [olive, brown]
          numerals: [[0.04, 0.09, 0.11, 0.14], [0.85, 0.09, 0.12, 0.14], [0.85, 0.79, 0.12, 0.14]]
          name_at: [[0.21, 0.08, 0.48, 0.09]]
        back: {subject: A rhinoceros and a field of corn}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.11, 0.23, 0.21, 0.1], [0.58, 0.85, 0.21, 0.1]]}
        history: >-
          Zambia's black rhinos, once among the most numerous in Africa, were being wiped out by poachers as this note
          appeared. They were declared extinct in the country in 1998 and later reintroduced.
      - id: zm-1989-5
        value: 5
        words: [FIVE KWACHA]
        years: [1989, 1989]
        pick: '30'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          colors: [brown, orange]
          numerals: [[0.04, 0.09, 0.11, 0.14], [0.85, 0.09, 0.12, 0.14], [0.85, 0.79, 0.12, 0.14]]
          name_at: [[0.21, 0.08, 0.48, 0.09]]
          words_at: [[0.35, 0.3, 0.27, 0.18]]
        back: {subject: A lion cub and the Freedom Statue}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.11, 0.23, 0.21, 0.1], [0.58, 0.85, 0.21, 0.1]]}
        history: >-
          The statue recalls Zanco Mpundu Mutembo, a young activist who is said to have snapped his chains before
          colonial police. The five was soon worth only cents and gave way to a coin.
      - id: zm-1989-10
        value: 10
        words: [TEN KWACHA]
        pick: '31'
        estimates: {VF: 0.8, UNC: 3}
        front:
          colors: [blue]
          numerals: [[0.04, 0.08, 0.15, 0.13], [0.81, 0.08, 0.15, 0.13], [0.81, 0.82, 0.15, 0.13]]
          name_at: [[0.2, 0.08, 0.53, 0.1]]
          words_at: [[0.33, 0.29, 0.26, 0.18]]
        back: {subject: A giraffe and the Freedom Statue}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.13, 0.23, 0.2, 0.1], [0.59, 0.87, 0.21, 0.1]]}
        history: >-
          Zambia has a giraffe of its own, Thornicroft's, which lives only in the Luangwa valley. This was the last ten
          until the currency lost three zeros more than twenty years later.
      - id: zm-1989-20
        value: 20
        words: [TWENTY KWACHA]
        pick: '32'
        estimates: {VF: 1, UNC: 4}
        front:
          colors: [green, olive]
          numerals: [[0.04, 0.07, 0.16, 0.13], [0.79, 0.07, 0.17, 0.13], [0.79, 0.81, 0.17, 0.14]]
          name_at: [[0.26, 0.06, 0.42, 0.09]]
          words_at: [[0.36, 0.29, 0.25, 0.19]]
        back: {subject: An antelope and State House}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.12, 0.21, 0.2, 0.1], [0.59, 0.85, 0.2, 0.11]]}
        history: >-
          State House in Lusaka was built for British governors and was Kaunda's home throughout his rule. The same
          building stayed on the twenty when his portrait was removed in 1992.
      - id: zm-1989-50
        value: 50
        words: [FIFTY KWACHA]
        pick: '33'
        estimates: {VF: 2, UNC: 9}
        front:
          colors: [red, purple]
          numerals: [[0.04, 0.07, 0.16, 0.13], [0.79, 0.07, 0.17, 0.13], [0.79, 0.81, 0.17, 0.14]]
          name_at: [[0.26, 0.06, 0.42, 0.09]]
        back: {subject: A zebra and a factory}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.12, 0.21, 0.2, 0.1], [0.59, 0.85, 0.2, 0.11]]}
        history: >-
          The fifty was the highest value when the series began. By the time of the 1991 election it was worth less than
          one American dollar, and two larger notes had joined it.
      - id: zm-1989-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        years: [1991, 1991]
        pick: '34'
        estimates: {VF: 2, UNC: 9}
        front:
          colors: [purple]
          numerals: [[0.04, 0.07, 0.19, 0.13], [0.76, 0.07, 0.2, 0.13], [0.76, 0.81, 0.2, 0.14]]
          name_at: [[0.26, 0.06, 0.42, 0.09]]
        back: {subject: A buffalo and Victoria Falls}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.12, 0.21, 0.2, 0.1], [0.59, 0.85, 0.2, 0.11]]}
        history: >-
          Zambia's first hundred came out in the last year of one-party rule. Its buffalo and waterfall were kept for
          the next twenty years, with a fish eagle in place of the president.
      - id: zm-1989-500
        value: 500
        words: [FIVE HUNDRED KWACHA]
        years: [1991, 1991]
        pick: '35'
        estimates: {VF: 3, UNC: 12}
        front:
          colors: [brown]
          numerals: [[0.04, 0.07, 0.19, 0.13], [0.76, 0.07, 0.2, 0.13], [0.76, 0.81, 0.2, 0.14]]
          name_at: [[0.26, 0.06, 0.42, 0.09]]
        back: {subject: An elephant and cotton pickers}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.12, 0.21, 0.2, 0.1], [0.59, 0.85, 0.2, 0.11]]}
        history: >-
          The last note with Kaunda's portrait was ten times the highest value of two years before. The new government
          decided that no living politician should appear on the money again.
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
      text: [BANK OF ZAMBIA, I PROMISE TO PAY THE BEARER ON DEMAND, FOR THE BANK OF ZAMBIA, GOVERNOR]
      numerals: [top-left, bottom-right]
      words_at: [[0.36, 0.27, 0.28, 0.28]]
      name_at: [[0.26, 0.02, 0.52, 0.16], [0.48, 0.55, 0.18, 0.05]]
    back:
      text: [BANK OF ZAMBIA]
      numerals: [top-left, top-right, bottom-right]
      words_at: [bottom-left]
      name_at: [[0.26, 0.02, 0.52, 0.16]]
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
        front:
          colors: [green]
          numerals: [[0.05, 0.11, 0.14, 0.12], [0.81, 0.8, 0.16, 0.13], [0.84, 0.08, 0.12, 0.11]]
          name_at: [[0.29, 0.04, 0.43, 0.15]]
          words_at: [[0.4, 0.33, 0.26, 0.2]]
        back: {subject: A kudu and State House}
        serial: {masks: ['@@ ## #######', '@@ #######'], copies: 2, regions: [[0.25, 0.2, 0.04, 0.5], [0.54, 0.81, 0.19, 0.1]]}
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
        front:
          colors: [red]
          numerals: [[0.05, 0.11, 0.14, 0.12], [0.81, 0.8, 0.16, 0.13], [0.84, 0.08, 0.12, 0.11]]
          name_at: [[0.29, 0.04, 0.43, 0.15]]
        back: {subject: A zebra and a copper refinery}
        serial: {masks: ['@@ ## #######', '@@ #######'], copies: 2, regions: [[0.25, 0.2, 0.04, 0.5], [0.54, 0.81, 0.19, 0.1]]}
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
        front:
          colors: [purple, orange, gray]
          numerals: [[0.04, 0.08, 0.17, 0.11], [0.8, 0.82, 0.18, 0.12], [0.86, 0.06, 0.12, 0.09]]
          name_at: [[0.29, 0.01, 0.45, 0.15]]
          words_at: [[0.39, 0.27, 0.26, 0.27]]
        back:
          subject: A buffalo and Victoria Falls
          colors: [purple]
          numerals: [[0.03, 0.04, 0.18, 0.11], [0.78, 0.78, 0.18, 0.12], [0.83, 0.09, 0.12, 0.09]]
        serial: {masks: ['@@ ## #######', '@@ #######'], regions: [[0.24, 0.16, 0.04, 0.52], [0.52, 0.79, 0.21, 0.11]], copies: 2}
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
        front:
          colors: [brown]
          numerals: [[0.04, 0.08, 0.17, 0.11], [0.8, 0.82, 0.18, 0.12], [0.86, 0.06, 0.12, 0.09]]
          name_at: [[0.29, 0.01, 0.45, 0.15]]
        back:
          subject: An elephant and cotton pickers
          numerals: [[0.03, 0.04, 0.18, 0.11], [0.78, 0.78, 0.18, 0.12], [0.83, 0.09, 0.12, 0.09]]
        serial: {masks: ['@@ ## #######', '@@ #######'], copies: 2, regions: [[0.24, 0.16, 0.04, 0.52], [0.52, 0.79, 0.21, 0.11]]}
        features:
          - {id: clear-window}
        history: >-
          In 2003 Zambia became the first African country to issue polymer notes. The ink and serial numbers rubbed off
          the first batch, which had to be replaced, and collectors look for both printings.
      - id: zm-1992-500-paper
        value: 500
        words: [FIVE HUNDRED KWACHA]
        years: [1992, 2003]
        printer: de-la-rue
        pick: '39'
        estimates: {VF: 1, UNC: 4}
        front:
          colors: [brown]
          numerals: [[0.04, 0.08, 0.17, 0.11], [0.8, 0.82, 0.18, 0.12], [0.86, 0.06, 0.12, 0.09]]
          name_at: [[0.29, 0.01, 0.45, 0.15]]
        back:
          subject: An elephant and cotton pickers
          numerals: [[0.03, 0.04, 0.18, 0.11], [0.78, 0.78, 0.18, 0.12], [0.83, 0.09, 0.12, 0.09]]
        serial: {masks: ['@@ ## #######', '@@ #######'], copies: 2, regions: [[0.24, 0.16, 0.04, 0.52], [0.52, 0.79, 0.21, 0.11]]}
        history: >-
          The paper five hundred kept the elephant and cotton field of the last Kaunda note. It wore out so quickly that
          the bank chose it for Africa's first regular polymer issue in 2003.
      - id: zm-1992-1000
        value: 1000
        words: [ONE THOUSAND KWACHA]
        years: [2003, 2012]
        printer: canadian-bank-note
        material: polymer
        pick: '44'
        estimates: {VF: 0.8, UNC: 2.5}
        front:
          colors: [red, orange]
          numerals: [[0.04, 0.08, 0.2, 0.11], [0.77, 0.82, 0.21, 0.12], [0.84, 0.06, 0.14, 0.09]]
          name_at: [[0.29, 0.01, 0.45, 0.15]]
        back:
          subject: An aardvark and a tractor
          numerals: [[0.03, 0.04, 0.21, 0.11], [0.75, 0.78, 0.21, 0.12], [0.81, 0.09, 0.14, 0.09]]
        serial: {masks: ['@@ ## #######', '@@ #######'], copies: 2, regions: [[0.24, 0.16, 0.04, 0.52], [0.52, 0.79, 0.21, 0.11]]}
        features:
          - {id: clear-window}
        history: >-
          The aardvark, a nocturnal digger of termite mounds, is rarely seen either in the wild or on banknotes. This
          polymer thousand became a one-kwacha coin when three zeros were dropped in 2013.
      - id: zm-1992-1000-paper
        value: 1000
        words: [ONE THOUSAND KWACHA]
        years: [1992, 2003]
        printer: de-la-rue
        pick: '40'
        estimates: {VF: 1.2, UNC: 5}
        front:
          colors: [red, orange]
          numerals: [[0.04, 0.08, 0.2, 0.11], [0.77, 0.82, 0.21, 0.12], [0.84, 0.06, 0.14, 0.09]]
          name_at: [[0.29, 0.01, 0.45, 0.15]]
        back:
          subject: An aardvark and a tractor
          numerals: [[0.03, 0.04, 0.21, 0.11], [0.75, 0.78, 0.21, 0.12], [0.81, 0.09, 0.14, 0.09]]
        serial: {masks: ['@@ ## #######', '@@ #######'], copies: 2, regions: [[0.24, 0.16, 0.04, 0.52], [0.52, 0.79, 0.21, 0.11]]}
        history: >-
          The aardvark, a night-time digger that few people ever see, is a rare subject for a banknote. This paper
          version has a watermark where its polymer successor has a clear window.
      - id: zm-1992-5000
        value: 5000
        words: [FIVE THOUSAND KWACHA]
        pick: '45'
        estimates: {VF: 1.5, UNC: 6}
        front:
          colors: [purple]
          numerals: [[0.04, 0.08, 0.2, 0.11], [0.77, 0.82, 0.21, 0.12], [0.84, 0.06, 0.14, 0.09]]
          name_at: [[0.29, 0.01, 0.45, 0.15]]
        back:
          subject: A lion and a cassava plant
          numerals: [[0.03, 0.04, 0.21, 0.11], [0.75, 0.78, 0.21, 0.12], [0.81, 0.09, 0.14, 0.09]]
        serial: {masks: ['@@ ## #######', '@@ #######'], copies: 2, regions: [[0.24, 0.16, 0.04, 0.52], [0.52, 0.79, 0.21, 0.11]]}
        history: >-
          Cassava is the staple food of the wetter north, as corn is of the rest of the country. The lion and the plant
          moved to the five-kwacha note when three zeros were dropped.
      - id: zm-1992-10000
        value: 10000
        words: [TEN THOUSAND KWACHA]
        pick: '46'
        estimates: {VF: 2.5, UNC: 9}
        front:
          colors: [green]
          numerals: [[0.04, 0.08, 0.22, 0.11], [0.74, 0.82, 0.24, 0.12], [0.82, 0.06, 0.16, 0.09]]
          name_at: [[0.29, 0.01, 0.45, 0.15]]
        back:
          subject: A porcupine and farmers at harvest
          numerals: [[0.03, 0.04, 0.24, 0.11], [0.72, 0.78, 0.24, 0.12], [0.79, 0.09, 0.16, 0.09]]
        serial: {masks: ['@@ ## #######', '@@ #######'], copies: 2, regions: [[0.24, 0.16, 0.04, 0.52], [0.52, 0.79, 0.21, 0.11]]}
        history: >-
          The porcupine note was Zambia's highest from the mid-1990s until 2003. Later dates add a foil fish eagle, and
          the design lived on as the ten of the rebased kwacha.
      - id: zm-1992-20000
        value: 20000
        words: [TWENTY THOUSAND KWACHA]
        years: [2003, 2012]
        pick: '47'
        estimates: {VF: 4, UNC: 15}
        front: {colors: [blue]}
        back: {subject: A black lechwe and miners}
        history: >-
          The black lechwe is an antelope found only in the Bangweulu swamps. Miners drill for copper beside it, on a
          note that came out just as Chinese demand began to revive the industry.
      - id: zm-1992-50000
        value: 50000
        words: [FIFTY THOUSAND KWACHA]
        years: [2003, 2012]
        pick: '48'
        estimates: {VF: 9, UNC: 30}
        front: {colors: [purple, blue]}
        back: {subject: A leopard and the Bank of Zambia}
        history: >-
          The largest number ever printed on a Zambian note was worth about ten American dollars. It became fifty kwacha
          on the first day of 2013, with the same leopard on the back.
  - id: zm-2012
    name: Rebased kwacha
    years: [2012, 2024]
    calendar: gregorian
    tender: withdrawn
    printer: giesecke-devrient-and-oberthur
    material: paper
    size: [145, 70]
    rarity: common
    front:
      subject: A fish eagle and a tree
      text: [BANK OF ZAMBIA, I PROMISE TO PAY THE BEARER ON DEMAND, FOR THE BANK OF ZAMBIA, GOVERNOR]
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
        front:
          colors: [gray, green]
          numerals: [[0.02, 0.08, 0.15, 0.17], [0.85, 0.09, 0.11, 0.12], [0.82, 0.84, 0.16, 0.16]]
          name_at: [[0.31, 0.08, 0.44, 0.15]]
          words_at: [[0.39, 0.38, 0.26, 0.1]]
        back:
          subject: A roan antelope and market traders
          numerals: [[0.03, 0.11, 0.1, 0.1], [0.83, 0.1, 0.11, 0.11], [0.81, 0.79, 0.13, 0.12]]
          name_at: [[0.33, 0.09, 0.42, 0.14]]
          words_at: [[0.04, 0.77, 0.13, 0.13]]
        serial: {masks: ['@@ ## #######'], copies: 2, regions: [[0.51, 0.87, 0.2, 0.11], [0.25, 0.19, 0.04, 0.52]]}
        history: >-
          The two was a new value, created for the reform. It shows a roan antelope, one of the largest in Africa, and
          women trading at a market. Printings from 2015 add raised lines for blind users.
      - id: zm-2012-5
        value: 5
        words: [FIVE KWACHA]
        pick: '50'
        estimates: {UNC: 2}
        front:
          colors: [purple]
          numerals: [[0.01, 0.05, 0.16, 0.17], [0.85, 0.12, 0.11, 0.12], [0.8, 0.79, 0.15, 0.17]]
          name_at: [[0.3, 0.07, 0.41, 0.13]]
          words_at: [[0.48, 0.34, 0.17, 0.24]]
        back:
          subject: A lion and a cassava plant
          numerals: [[0.04, 0.08, 0.1, 0.12], [0.82, 0.13, 0.11, 0.11], [0.81, 0.79, 0.13, 0.13]]
          name_at: [[0.31, 0.08, 0.41, 0.14]]
          words_at: [[0.04, 0.79, 0.14, 0.16]]
        serial: {masks: ['@@ ## #######'], copies: 2, regions: [[0.49, 0.86, 0.21, 0.11], [0.25, 0.18, 0.04, 0.52]]}
        history: >-
          The lion and the cassava plant were carried over from the old 5,000 kwacha. Cassava resists drought far better
          than maize and is the staple food of the country's northern provinces.
      - id: zm-2012-10
        value: 10
        words: [TEN KWACHA]
        pick: '51'
        estimates: {UNC: 2.5}
        front:
          colors: [green]
          numerals: [[0.02, 0.04, 0.2, 0.17], [0.84, 0.11, 0.14, 0.12], [0.77, 0.79, 0.2, 0.16]]
          name_at: [[0.31, 0.05, 0.41, 0.13]]
          words_at: [[0.5, 0.33, 0.17, 0.25]]
        back:
          subject: A porcupine and farmers at harvest
          numerals: [[0.04, 0.09, 0.13, 0.11], [0.82, 0.12, 0.1, 0.1], [0.78, 0.76, 0.17, 0.14]]
          name_at: [[0.32, 0.07, 0.42, 0.14]]
          words_at: [[0.05, 0.79, 0.14, 0.15]]
        serial: {masks: ['@@ ## #######'], copies: 2, regions: [[0.51, 0.82, 0.2, 0.1], [0.26, 0.17, 0.04, 0.51]]}
        history: >-
          A porcupine, seldom seen on money, shares the back with farmers bringing in a crop. The note was worth nearly
          two American dollars at the reform and lost three quarters of that within a decade.
      - id: zm-2012-20
        value: 20
        words: [TWENTY KWACHA]
        pick: '52'
        estimates: {UNC: 3.5}
        front:
          colors: [red, brown, green]
          numerals: [[0.02, 0.06, 0.22, 0.17], [0.82, 0.07, 0.15, 0.12], [0.75, 0.81, 0.21, 0.16]]
          name_at: [[0.29, 0.05, 0.43, 0.14]]
          words_at: [[0.47, 0.34, 0.19, 0.24]]
        back:
          subject: A black lechwe and miners
          numerals: [[0.03, 0.07, 0.14, 0.11], [0.81, 0.14, 0.13, 0.1], [0.77, 0.76, 0.18, 0.14]]
          name_at: [[0.32, 0.08, 0.42, 0.14]]
          words_at: [[0.04, 0.79, 0.14, 0.15]]
        serial: {masks: ['@@ ## #######'], copies: 2, regions: [[0.51, 0.84, 0.19, 0.11], [0.24, 0.3, 0.04, 0.51]]}
        history: >-
          The black lechwe is a marsh antelope found only in the Bangweulu wetlands of northern Zambia. Miners drill
          beside it, representing the Copperbelt, on which the value of the kwacha has always depended.
      - id: zm-2012-50
        value: 50
        words: [FIFTY KWACHA]
        pick: '53'
        estimates: {UNC: 6}
        front:
          colors: [blue, red]
          numerals: [[0.02, 0.04, 0.21, 0.17], [0.81, 0.08, 0.16, 0.13], [0.75, 0.79, 0.23, 0.17]]
          name_at: [[0.29, 0.04, 0.42, 0.14]]
          words_at: [[0.47, 0.31, 0.18, 0.23]]
        back:
          subject: A leopard and the Bank of Zambia
          numerals: [[0.02, 0.08, 0.15, 0.11], [0.8, 0.14, 0.14, 0.11], [0.77, 0.74, 0.18, 0.14]]
          name_at: [[0.32, 0.07, 0.42, 0.14]]
          words_at: [[0.04, 0.79, 0.14, 0.15]]
        serial: {masks: ['@@ ## #######'], copies: 2, regions: [[0.49, 0.8, 0.2, 0.11], [0.24, 0.17, 0.04, 0.52]]}
        history: >-
          The leopard came over from the old 50,000, the highest note before the reform. Zambia's South Luangwa valley
          is known as one of the best places in Africa to see the cat in the wild.
      - id: zm-2012-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        pick: '54'
        estimates: {UNC: 10}
        front:
          colors: [brown, yellow, purple]
          numerals: [[0.01, 0.04, 0.22, 0.15], [0.81, 0.07, 0.15, 0.13], [0.7, 0.8, 0.26, 0.17]]
          name_at: [[0.29, 0.05, 0.43, 0.14]]
          words_at: [[0.35, 0.33, 0.31, 0.23]]
        back:
          subject: A buffalo and the National Assembly
          numerals: [[0.02, 0.08, 0.18, 0.11], [0.79, 0.08, 0.17, 0.1], [0.73, 0.74, 0.22, 0.14]]
          name_at: [[0.32, 0.07, 0.42, 0.14]]
        serial: {masks: ['@@ ## #######'], copies: 2, regions: [[0.48, 0.85, 0.2, 0.11], [0.24, 0.18, 0.04, 0.51]]}
        history: >-
          The hundred was a new top value, worth nearly twenty American dollars in 2013. The National Assembly building
          on the back is sheathed in copper, the metal that made the country's fortune.
  - id: zm-2025
    name: Heritage series
    years: [2025, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {subject: A fish eagle in flight, text: [BANK OF ZAMBIA, GOVERNOR]}
    back: {subject: A waterfall and wild animals, text: [BANK OF ZAMBIA]}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: tactile-marks}
    history: >-
      The Heritage series, released from 31 March 2025, was the first thorough redesign of the kwacha in more than
      thirty years. The fish eagle now flies across each front, above a branch of the economy, and each back has one of
      the country's waterfalls with native trees and animals. Two higher values were added, and the two and five became
      coins.
    types:
      - id: zm-2025-10
        value: 10
        words: [TEN KWACHA]
        front: {subject: A fish eagle and the Kariba Dam}
        back: {subject: Pangolins and the Kabwelume Falls}
        history: >-
          The Kariba Dam, shared with Zimbabwe, holds back the largest reservoir in the world by volume. The pangolins
          on the back are among the most heavily trafficked of all wild animals.
      - id: zm-2025-20
        value: 20
        words: [TWENTY KWACHA]
        front: {subject: A fish eagle and a tractor}
        back: {subject: Pukus and a waterfall}
        history: >-
          A tractor represents farming, which employs most Zambians. The puku is a golden antelope of river flood
          plains, common in the Luangwa valley but scarce in the rest of Africa.
      - id: zm-2025-50
        value: 50
        words: [FIFTY KWACHA]
        history: >-
          The new fifty was held back until September 2025, five months after the launch of the series. The bank began
          to withdraw the old leopard note on the same day.
      - id: zm-2025-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        history: >-
          The hundred had been the highest value since the kwacha lost three zeros in 2013. Its new version came out in
          September 2025, by which time two larger notes stood above it.
      - id: zm-2025-200
        value: 200
        words: [TWO HUNDRED KWACHA]
        history: >-
          The two hundred was a new value in 2025. The kwacha had lost about four fifths of its worth against the dollar
          since 2013, through droughts and a default on foreign debt.
      - id: zm-2025-500
        value: 500
        words: [FIVE HUNDRED KWACHA]
        history: >-
          Zambia's highest note was introduced to make large cash payments less bulky. It equals half a million of the
          kwacha that were in use until 2012, ten times the largest note of that time.
