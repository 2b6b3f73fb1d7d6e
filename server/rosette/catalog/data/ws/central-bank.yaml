id: ws-central-bank
name: Central Bank of Samoa
country: Samoa
country_code: WS
region: Oceania
years: [1967, null]
printed_names: [CENTRAL BANK OF SAMOA, FALETUPE TUTOTONU O SAMOA, BANK OF WESTERN SAMOA, SAMOA I SISIFO]
languages: [en]
currencies:
  wst: {code: WST, unit: Tala, plural: Tala, printed: [TALA]}
history: >-
  The tala, the Samoan form of the word dollar, replaced the pound in 1967. The vividly colored notes of 2008 show
  waterfalls, rugby players and the island home of Robert Louis Stevenson.
series:
  - id: ws-1985
    name: Flag series
    years: [1985, 2006]
    calendar: none
    material: paper
    rarity: common
    front: {text: [FALETUPE TUTOTONU O SAMOA, CENTRAL BANK OF SAMOA]}
    back: {text: [CENTRAL BANK OF SAMOA]}
    serial: {masks: ['@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      The Central Bank of Samoa opened in 1984 and continued designs first issued in 1980, with the national flag and
      scenes of village life. The country was called Western Samoa until 1997, and the older printings say so. Most
      Samoans then lived from their family's land and the lagoon, under the authority of chiefs known as matai.
    types:
      - id: ws-1985-2
        value: 2
        words: [TWO TALA]
        years: [1985, 1990]
        pick: '25'
        estimates: {VF: 2, UNC: 7}
        front: {subject: A woodcarver, colors: [blue, purple]}
        back: {subject: A thatched house}
        history: >-
          The carver on the front practices a craft that supplies the bowls used in the kava ceremony. This paper note
          was succeeded by a polymer two, among the first of its kind anywhere.
      - id: ws-1985-2-polymer
        value: 2
        words: [TWO TALA, LUA TALA]
        pick: '31'
        years: [1990, 2006]
        material: polymer
        printer: note-printing-australia
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: Malietoa Tanumafili II and a village
          text: [MINISTER OF FINANCE, IN WESTERN SAMOA]
          numerals: [[0.03, 0.05, 0.07, 0.19], [0.91, 0.05, 0.06, 0.19]]
          name_at: [[0.24, 0.89, 0.5, 0.07], [0.32, 0.1, 0.22, 0.17]]
          words_at: [[0.03, 0.23, 0.18, 0.08], [0.8, 0.26, 0.19, 0.08]]
          colors: [gray, purple, yellow]
        back:
          subject: A family at a kava ceremony
          text: [FALETUPE TUTOTONU O SAMOA]
          numerals: [[0.07, 0.04, 0.07, 0.16], [0.9, 0.8, 0.07, 0.16]]
          name_at: [[0.17, 0.05, 0.52, 0.08], [0.16, 0.88, 0.52, 0.07]]
        serial: {masks: ['@@@ ######'], regions: [[0.03, 0.88, 0.2, 0.07]], copies: 1}
        history: >-
          Issued in 1990 for the golden jubilee of the head of state, Malietoa Tanumafili II, this was one of the first polymer
          notes outside Australia. It was reprinted for everyday use, and collectors tell the printings apart by their serial
          prefixes.
      - id: ws-1985-5
        value: 5
        words: [FIVE TALA]
        pick: '33'
        printer: de-la-rue
        estimates: {VF: 3, UNC: 8}
        front: {subject: A child writing, colors: [red]}
        back: {subject: Apia harbor}
        history: >-
          The schoolchild on the front reflects a literacy rate that has been high since missionary times. The harbor on
          the back is where a cyclone wrecked rival German and American warships in 1889.
      - id: ws-1985-10
        value: 10
        words: [TEN TALA]
        pick: '34'
        printer: de-la-rue
        estimates: {VF: 5, UNC: 13}
        front: {subject: A man harvesting bananas, colors: [green]}
        back: {subject: A shoreline}
        history: >-
          Bananas were a leading export to New Zealand until disease and storms ruined the trade. The ten was reprinted
          with small changes for some twenty years, and late printings are the common ones.
      - id: ws-1985-20
        value: 20
        words: [TWENTY TALA]
        pick: '35'
        printer: de-la-rue
        estimates: {VF: 9, UNC: 25}
        front: {subject: A fisherman with a net, colors: [orange, brown]}
        back: {subject: The parliament house}
        history: >-
          The round parliament house on the back was built in the shape of a traditional meeting house. Until 1990 only
          chiefs could vote for its members, and candidates must still hold a title.
  - id: ws-2008
    name: Series of 2008
    years: [2008, null]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [FALETUPE TUTOTONU O SAMOA, CENTRAL BANK OF SAMOA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The tala, whose name is the Samoan form of dollar, replaced the pound in 1967. The series of 2008 is among the
      most brightly colored in the world, and presents the country's scenery, sport and institutions with inscriptions
      in Samoan and English. The lower values began to be reissued on polymer, with similar designs, in the 2020s.
    types:
      - id: ws-2008-5
        value: 5
        words: [FIVE TALA]
        pick: '38'
        size: [139, 71]
        estimates: {UNC: 5}
        front:
          subject: A beach
          text: [Legal Tender in Samoa, Minister of Finance, Governor]
          numerals: [[0.04, 0.71, 0.1, 0.26], [0.91, 0.08, 0.05, 0.13]]
          name_at: [[0.33, 0.16, 0.38, 0.18], [0.32, 0.85, 0.38, 0.09], [0.34, 0.06, 0.36, 0.07]]
          words_at: [[0.03, 0.08, 0.17, 0.13]]
          colors: [red, pink]
        back:
          subject: Robert Louis Stevenson's house at Vailima
          numerals: [[0.86, 0.69, 0.1, 0.27], [0.03, 0.8, 0.06, 0.15], [0.89, 0.13, 0.07, 0.1]]
          name_at: [[0.29, 0.12, 0.39, 0.18], [0.29, 0.86, 0.39, 0.08], [0.33, 0.08, 0.33, 0.07]]
          words_at: [[0.02, 0.07, 0.08, 0.32]]
        serial: {masks: ['@@ #######'], regions: [[0.05, 0.22, 0.21, 0.1], [0.92, 0.28, 0.04, 0.57]], copies: 2}
        history: >-
          The author of Treasure Island spent his last years at Vailima, above Apia, where Samoans called him Tusitala,
          the teller of tales. His house, on the back, is now a museum.
      - id: ws-2008-10
        value: 10
        words: [TEN TALA]
        pick: '39'
        size: [139, 71]
        estimates: {UNC: 9}
        front:
          subject: The rugby sevens team of 2007
          text: [Legal Tender in Samoa, Minister of Finance, Governor, CHAMPIONS HONG KONG SEVENS 2007]
          numerals: [[0.01, 0.72, 0.21, 0.26], [0.87, 0.06, 0.09, 0.14]]
          name_at: [[0.29, 0.15, 0.4, 0.18], [0.3, 0.84, 0.39, 0.09], [0.3, 0.05, 0.37, 0.07]]
          words_at: [[0.01, 0.07, 0.17, 0.13]]
          colors: [blue, green]
        back:
          subject: Schoolchildren
          numerals: [[0.81, 0.68, 0.17, 0.28], [0.03, 0.8, 0.1, 0.15], [0.9, 0.07, 0.08, 0.19]]
          name_at: [[0.33, 0.1, 0.38, 0.18], [0.33, 0.88, 0.38, 0.08], [0.36, 0.05, 0.33, 0.07]]
          words_at: [[0.03, 0.05, 0.08, 0.37]]
        serial: {masks: ['@@ #######'], regions: [[0.03, 0.2, 0.2, 0.1], [0.92, 0.26, 0.04, 0.59]], copies: 2}
        history: >-
          The players on the front are celebrating their victory at the Hong Kong Sevens in 2007. Rugby is a national
          passion, and this note is sought by followers of the sport everywhere.
      - id: ws-2008-20
        value: 20
        words: [TWENTY TALA]
        pick: '40'
        size: [139, 71]
        estimates: {UNC: 16}
        front:
          subject: A waterfall
          text: [Legal Tender in Samoa, Minister of Finance, Governor]
          numerals: [[0.02, 0.71, 0.18, 0.27], [0.87, 0.06, 0.1, 0.14]]
          name_at: [[0.32, 0.15, 0.38, 0.17], [0.33, 0.84, 0.37, 0.09], [0.33, 0.06, 0.36, 0.07]]
          words_at: [[0.03, 0.08, 0.23, 0.12]]
          colors: [yellow, olive, orange]
        back:
          subject: The manumea and the teuila flower
          numerals: [[0.8, 0.67, 0.18, 0.28], [0.03, 0.81, 0.11, 0.15], [0.91, 0.1, 0.07, 0.21]]
          name_at: [[0.33, 0.13, 0.39, 0.19], [0.33, 0.89, 0.38, 0.07], [0.36, 0.08, 0.33, 0.07]]
          words_at: [[0.04, 0.07, 0.08, 0.45]]
        serial: {masks: ['@@ #######'], regions: [[0.03, 0.2, 0.2, 0.09], [0.9, 0.25, 0.04, 0.56]], copies: 2}
        history: >-
          The manumea, or tooth-billed pigeon, is a relative of the dodo that lives only in Samoa and is close to
          extinction. This golden note was voted banknote of the year for 2008.
      - id: ws-2008-50
        value: 50
        words: [FIFTY TALA]
        pick: '41'
        estimates: {UNC: 36}
        front:
          subject: The government building in Apia
          text: [Legal Tender in Samoa, Minister of Finance, Governor]
          numerals: [[0.01, 0.7, 0.19, 0.27], [0.87, 0.04, 0.1, 0.14]]
          name_at: [[0.29, 0.14, 0.39, 0.17], [0.29, 0.82, 0.39, 0.09], [0.31, 0.04, 0.36, 0.07]]
          words_at: [[0.01, 0.05, 0.28, 0.13]]
          colors: [purple]
        back:
          subject: The central bank building
          numerals: [[0.8, 0.67, 0.19, 0.28], [0.04, 0.8, 0.1, 0.15], [0.9, 0.08, 0.08, 0.21]]
          name_at: [[0.35, 0.11, 0.38, 0.19], [0.35, 0.88, 0.38, 0.08], [0.38, 0.05, 0.33, 0.07]]
          words_at: [[0.04, 0.07, 0.08, 0.54]]
        serial: {masks: ['@@ #######'], regions: [[0.04, 0.17, 0.2, 0.1], [0.91, 0.23, 0.03, 0.57]], copies: 2}
        history: >-
          Both sides show the modern offices that stand on reclaimed land beside Apia's harbor. The government building
          is crowned with the rounded roof of a fale, the traditional open-sided Samoan house.
      - id: ws-2008-100
        value: 100
        words: [ONE HUNDRED TALA]
        pick: '43'
        estimates: {UNC: 68}
        front:
          subject: Malietoa Tanumafili II
          text: [MALIETOA TANUMAFILI II, Legal Tender in Samoa, Minister of Finance, Governor]
          numerals: [[0.01, 0.7, 0.27, 0.27], [0.83, 0.04, 0.14, 0.15]]
          name_at: [[0.29, 0.12, 0.39, 0.15], [0.29, 0.83, 0.39, 0.08], [0.3, 0.05, 0.36, 0.06]]
          words_at: [[0.02, 0.06, 0.25, 0.13]]
          colors: [green]
        back:
          subject: The cathedral of Apia
          numerals: [[0.76, 0.71, 0.22, 0.25], [0.01, 0.81, 0.16, 0.15], [0.89, 0.06, 0.08, 0.29]]
          name_at: [[0.34, 0.11, 0.38, 0.18], [0.34, 0.88, 0.38, 0.08], [0.37, 0.06, 0.33, 0.07]]
          words_at: [[0.03, 0.05, 0.07, 0.47]]
        serial: {masks: ['@@ #######'], regions: [[0.06, 0.19, 0.2, 0.09], [0.92, 0.25, 0.03, 0.59]], copies: 2}
        history: >-
          Malietoa Tanumafili II was head of state from independence in 1962 until his death in 2007. The white
          cathedral on the back was demolished after an earthquake and has since been rebuilt.
