id: tw-bank-of-taiwan
name: Bank of Taiwan
country: Taiwan
country_code: TW
region: Asia
years: [1899, 2000]
printed_names: [臺灣銀行, 台灣銀行]
languages: [zh_Hant]
currencies:
  twd: {code: TWD, unit: Dollar, plural: Dollars, printed: [圓]}
history: >-
  Founded under Japanese rule in 1899, the Bank of Taiwan went on issuing for the Nationalists after 1945. It introduced the New Taiwan
  dollar in 1949 and supplied the island's notes until 2000.
number_words: {壹: 1, 伍: 5, 拾: 10, 伍拾: 50, 壹佰: 100, 伍佰: 500, 壹仟: 1000}
series:
  - id: tw-bank-of-taiwan
    name: New Taiwan dollar issues
    years: [1961, 1987]
    calendar: minguo
    tender: exchangeable
    printer: central-engraving-taiwan
    material: paper
    rarity: common
    front: {text: [臺灣銀行, 中華民國]}
    serial: {masks: ['@######@', '@######@@', '@@######@@'], copies: 2}
    features:
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      While the Nationalist government still claimed all of China, it left Taiwan's money in the name of a provincial bank. These notes
      circulated under martial law and through the export boom that made the island rich. Nearly all show Sun Yat-sen, father of the
      republic, and they are dated in years counted from 1912. They were called in by 2002.
    types:
      - id: tw-bank-of-taiwan-1
        value: 1
        words: [壹圓]
        pick: '1971'
        years: [1961, 1961]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Sun Yat-sen and the Qingshui cliffs, colors: [blue, green]}
        back: {subject: The Presidential Office Building}
        history: The cliffs drop straight into the Pacific along the east coast highway. This was the last one dollar note, and it comes
          in engraved and lithographed printings.
      - id: tw-bank-of-taiwan-10
        value: 10
        words: [拾圓]
        pick: '1979'
        years: [1969, 1969]
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front: {subject: Sun Yat-sen, colors: [blue]}
        back: {subject: The Chung-Shan Building}
        history: The palace-style hall was built on a sulfur spring north of Taipei for the centenary of Sun's birth. A small plate
          letter distinguishes a second printing of the note.
      - id: tw-bank-of-taiwan-10-1976
        value: 10
        words: [拾圓]
        pick: '1984'
        years: [1976, 1976]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Sun Yat-sen, colors: [red]}
        back: {subject: The Bank of Taiwan head office}
        history: The last regular ten dollar note shows the bank's granite headquarters, built under Japanese rule. A coin took over
          in 1981, and unused notes are plentiful.
      - id: tw-bank-of-taiwan-50
        value: 50
        words: [伍拾圓]
        pick: '1982'
        years: [1972, 1972]
        estimates: {F: 2, XF: 3, UNC: 7}
        front: {subject: Sun Yat-sen, colors: [purple]}
        back: {subject: The Chung-Shan Building}
        history: The purple fifty stayed in use for some twenty years with its date unchanged. Collectors look for the small plate letters
          on the front that mark successive printings.
      - id: tw-bank-of-taiwan-100
        value: 100
        words: [壹佰圓]
        pick: '1983'
        years: [1972, 1972]
        estimates: {F: 3.5, XF: 5, UNC: 10}
        front: {subject: Sun Yat-sen, colors: [green]}
        back: {subject: The Presidential Office Building}
        history: The red-brick building with its tall tower was put up for the Japanese governors in 1919. This green hundred was the
          island's largest note until 1980.
      - id: tw-bank-of-taiwan-100-1987
        value: 100
        words: [壹佰圓]
        pick: '1989'
        years: [1987, 1987]
        estimates: {F: 3.5, XF: 5, UNC: 8}
        front: {subject: Sun Yat-sen, colors: [red]}
        back: {subject: The Chung-Shan Building}
        history: Dated the year that martial law ended, this note turned the hundred red, the lucky color for gifts. Its successor from
          the central bank kept both color and subjects.
