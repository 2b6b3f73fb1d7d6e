id: ke-east-african-currency-board
name: East African Currency Board
country: East Africa
country_code: KE
region: Africa
years: [1919, 1966]
defunct: true
printed_names: [THE EAST AFRICAN CURRENCY BOARD]
languages: [en]
currencies:
  shilling: {unit: Shilling, plural: Shillings, printed: [SHILLING, SHILLINGS, FLORIN, FLORINS]}
history: >-
  One shilling served British Kenya, Uganda, Tanganyika and Zanzibar, and for a time Aden and Somaliland. The notes
  give their value in English, Arabic and Amharic, and most show a lion before a mountain.
series:
  - id: ke-1938
    name: George VI shillings
    years: [1938, 1952]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: scarce
    front:
      subject: George VI
      text:
        - THE EAST AFRICAN CURRENCY BOARD
        - NAIROBI
        - THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
        - MEMBERS OF THE EAST AFRICAN CURRENCY BOARD
    back: {subject: A lion before a mountain}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      During the Second World War the East African shilling followed British troops into Ethiopia, Eritrea and Somalia,
      and for a time served most of the Horn of Africa. The board sat in London and backed every note with sterling, at
      twenty shillings to the pound. The value is given in English, Arabic and Amharic, though not in Swahili.
    types:
      - id: ke-1938-1
        value: 1
        words: [ONE SHILLING]
        years: [1943, 1943]
        pick: '27'
        estimates: {F: 8, VF: 20, UNC: 100}
        front: {colors: [blue, purple]}
        history: >-
          This small wartime note stood in for the silver-alloy shilling when coins ran short. Many were kept by
          soldiers passing through Mombasa and Nairobi, often with the signatures of their friends written on them.
      - id: ke-1938-5
        value: 5
        words: [FIVE SHILLINGS]
        pick: '28'
        estimates: {F: 15, VF: 40, UNC: 250}
        front: {colors: [brown]}
        history: >-
          The five was the common note of farms and trading centers from Lake Victoria to the coast. It carries many
          different dates, and some wartime printings were made in India when shipping was unsafe.
      - id: ke-1938-10
        value: 10
        words: [TEN SHILLINGS]
        pick: '29'
        estimates: {F: 20, VF: 60, UNC: 400}
        front: {colors: [blue, green]}
        history: >-
          Ten shillings matched the British note of the same value. Heat, damp and the habit of knotting money into
          clothing were hard on these notes, and clean examples bring many times the usual price.
      - id: ke-1938-20
        value: 20
        words: [TWENTY SHILLINGS]
        pick: '30'
        estimates: {F: 30, VF: 90, UNC: 600}
        front: {colors: [yellow, black]}
        history: >-
          The twenty was also the East African pound, and settlers and officials reckoned their larger dealings in it.
          The lion on the back appears on the board's shilling coins as well.
  - id: ke-1953
    name: First Elizabeth II shillings
    years: [1953, 1957]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: scarce
    front:
      subject: Elizabeth II
      text:
        - THE EAST AFRICAN CURRENCY BOARD
        - NAIROBI
        - THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
        - MEMBERS OF THE EAST AFRICAN CURRENCY BOARD
    back: {subject: A lion before a mountain}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      Elizabeth II was staying in Kenya when her father died in February 1952, and her portrait replaced his on
      otherwise unchanged notes the next year. They circulated through the Mau Mau rising, and in Uganda, Tanganyika,
      Zanzibar and Aden. Collectors of the Queen's early portraits compete with collectors of Africa for them, which
      keeps prices high.
    types:
      - id: ke-1953-5
        value: 5
        words: [FIVE SHILLINGS]
        pick: '33'
        estimates: {F: 15, VF: 45, UNC: 300}
        front: {colors: [brown]}
        history: >-
          The five is the most affordable note with this early portrait of the Queen. It was printed for only five
          years, each with its own dates, before an undated design took over.
      - id: ke-1953-10
        value: 10
        words: [TEN SHILLINGS]
        pick: '34'
        estimates: {F: 25, VF: 70, UNC: 450}
        front: {colors: [blue, green]}
        history: >-
          The value appears in Arabic and Amharic as well as English, a reminder of how far north the shilling had
          traveled. Most examples are heavily creased from use in country markets.
      - id: ke-1953-20
        value: 20
        words: [TWENTY SHILLINGS]
        years: [1953, 1956]
        pick: '35'
        estimates: {F: 30, VF: 90, UNC: 600}
        front: {colors: [yellow, black]}
        history: >-
          Twenty shillings could be exchanged for one pound in London. This was the last pound note of the region with
          the lion and mountain, a picture that had been in use since the 1920s.
  - id: ke-1958
    name: Second Elizabeth II shillings
    years: [1958, 1963]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: scarce
    front:
      subject: Elizabeth II
      text: [EAST AFRICAN CURRENCY BOARD, THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT]
    back: {subject: Crops and flowers}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      The last colonial notes of East Africa are undated and replace the old lion with crops and flowers. The board
      moved from London to Nairobi in 1960 and took on local members, so the later printings carry more signatures.
      Tanganyika, Uganda, Kenya and Zanzibar all became independent while the Queen was still on their money.
    types:
      - id: ke-1958-5
        value: 5
        words: [FIVE SHILLINGS]
        pick: '37'
        estimates: {F: 12, VF: 35, UNC: 220}
        front: {colors: [brown]}
        history: >-
          The brown five was the note most often seen by farm workers and market traders. Collectors separate the first
          version, with four signatures, from the one of 1961, which has seven.
      - id: ke-1958-10
        value: 10
        words: [TEN SHILLINGS]
        pick: '38'
        estimates: {F: 15, VF: 50, UNC: 320}
        front: {colors: [green]}
        history: >-
          The green of this ten was kept by the national notes that Kenya and Tanzania issued in 1966. Few were saved,
          since the board redeemed them in full for years afterward.
      - id: ke-1958-20
        value: 20
        words: [TWENTY SHILLINGS]
        size: [150, 87]
        pick: '39'
        estimates: {F: 20, VF: 60, UNC: 400}
        front: {colors: [blue]}
        history: >-
          Coffee, the chief export of both Kenya and Uganda, decorates the back of the twenty. It was still worth one
          pound sterling, as it had been since the shilling was introduced.
      - id: ke-1958-100
        value: 100
        words: [ONE HUNDRED SHILLINGS]
        pick: '40'
        estimates: {F: 70, VF: 180, UNC: 900}
        front: {colors: [red]}
        history: >-
          A hundred shillings equaled five pounds and was used mainly by banks, estates and wholesale merchants. It is
          the key note of the series, and even well-worn examples find ready buyers.
  - id: ke-1964
    name: Lake Victoria shillings
    years: [1964, 1966]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: A sailing boat on Lake Victoria, text: [EAST AFRICAN CURRENCY BOARD]}
    back: {subject: Crops and flowers}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      With its member countries independent, the board needed a design that favored none of them, and chose the lake
      that Kenya, Uganda and Tanzania share. Swahili appears on the notes for the first time. They were meant to lead to
      a common central bank, but the plan for a federation collapsed and each country issued its own shilling in 1966.
    types:
      - id: ke-1964-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        pick: '45'
        estimates: {VF: 20, UNC: 110}
        front: {colors: [brown]}
        history: >-
          A boat under a lateen sail takes the place of the Queen. The five circulated for barely two years before
          national notes appeared, and is the commonest of this short series.
      - id: ke-1964-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        pick: '46'
        estimates: {VF: 25, UNC: 150}
        front: {colors: [green]}
        history: >-
          The plants on the back stand for the farming on which all three countries depended. Like the rest of the set,
          the ten is undated and was withdrawn in the late 1960s.
      - id: ke-1964-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        pick: '47'
        estimates: {VF: 40, UNC: 260}
        front: {colors: [blue]}
        history: >-
          Coffee and cotton, the region's great cash crops, appear on the back. This was the last note that could be
          called an East African pound, a name that lingered in everyday speech.
      - id: ke-1964-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        pick: '48'
        estimates: {VF: 50, UNC: 300}
        front: {colors: [red]}
        history: >-
          The board's final hundred closed nearly half a century of shared money. The countries of the revived East
          African Community have since agreed to create a common currency again, but have repeatedly postponed it.
