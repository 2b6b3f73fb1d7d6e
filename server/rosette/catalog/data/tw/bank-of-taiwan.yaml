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
    years: [1960, 2000]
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
        front:
          subject: Sun Yat-sen and the Qingshui cliffs
          name_at: [[0.38, 0.13, 0.25, 0.14]]
          words_at: [[0.43, 0.43, 0.15, 0.15]]
          colors: [green, teal, purple]
        back: {subject: The Presidential Office Building}
        serial:
          masks: ['@######@', '@######@@', '@@######@@']
          copies: 2
          regions: [[0.14, 0.11, 0.2, 0.11], [0.67, 0.13, 0.18, 0.11]]
        history: The cliffs drop straight into the Pacific along the east coast highway. This was the last one dollar note, and it comes
          in engraved and lithographed printings.
      - id: tw-bank-of-taiwan-10
        value: 10
        words: [拾圓]
        pick: '1979'
        years: [1969, 1975]
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front:
          subject: Sun Yat-sen
          name_at: [[0.47, 0.73, 0.21, 0.1], [0.46, 0.13, 0.21, 0.12]]
          words_at: [[0.53, 0.39, 0.07, 0.28]]
          colors: [red, pink]
        back: {subject: The Chung-Shan Building}
        serial:
          masks: ['@######@', '@######@@', '@@######@@']
          copies: 2
          regions: [[0.28, 0.22, 0.17, 0.08], [0.69, 0.21, 0.17, 0.09]]
        history: The palace-style hall was built on a sulfur spring north of Taipei for the centenary of Sun's birth. A small plate
          letter distinguishes a second printing of the note.
      - id: tw-bank-of-taiwan-10-1976
        value: 10
        words: [拾圓]
        pick: '1984'
        years: [1976, 1976]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: Sun Yat-sen
          numerals: [[0.03, 0.08, 0.07, 0.13], [0.9, 0.83, 0.08, 0.14], [0.51, 0.33, 0.15, 0.32]]
          name_at: [[0.51, 0.65, 0.16, 0.09], [0.47, 0.15, 0.23, 0.13]]
          words_at: [[0.47, 0.38, 0.23, 0.18]]
          colors: [red]
        back: {subject: The Bank of Taiwan head office}
        serial:
          masks: ['@######@', '@######@@', '@@######@@']
          copies: 2
          regions: [[0.23, 0.78, 0.18, 0.07], [0.76, 0.75, 0.18, 0.08]]
        history: The last regular ten dollar note shows the bank's granite headquarters, built under Japanese rule. A coin took over
          in 1981, and unused notes are plentiful.
      - id: tw-bank-of-taiwan-50
        value: 50
        words: [伍拾圓]
        pick: '1982'
        years: [1970, 1972]
        estimates: {F: 2, XF: 3, UNC: 7}
        front:
          subject: Sun Yat-sen
          numerals: [[0.02, 0.05, 0.07, 0.12], [0.83, 0.06, 0.09, 0.14], [0.68, 0.8, 0.07, 0.12]]
          name_at: [[0.42, 0.63, 0.16, 0.09], [0.39, 0.23, 0.23, 0.12]]
          words_at: [[0.37, 0.39, 0.27, 0.18]]
          colors: [purple]
        back: {subject: The Chung-Shan Building}
        varieties:
          - {name: '1970', pick: '1980'}
          - {name: '1972', pick: '1982'}
        history: The purple fifty stayed in use for some twenty years with its date unchanged. Collectors look for the small plate letters
          on the front that mark successive printings.
      - id: tw-bank-of-taiwan-100
        value: 100
        words: [壹佰圓]
        pick: '1983'
        years: [1970, 1986]
        estimates: {F: 3.5, XF: 5, UNC: 10}
        front:
          subject: Sun Yat-sen
          numerals: [[0.03, 0.05, 0.09, 0.13], [0.83, 0.06, 0.11, 0.14], [0.67, 0.81, 0.09, 0.14]]
          name_at: [[0.42, 0.63, 0.18, 0.1], [0.39, 0.21, 0.23, 0.12], [0.53, 0.72, 0.2, 0.11], [0.52, 0.13, 0.23, 0.13]]
          words_at: [[0.35, 0.37, 0.3, 0.21], [0.48, 0.41, 0.29, 0.22]]
          colors: [green]
        back: {subject: The Presidential Office Building}
        varieties:
          - {name: '1970', pick: '1981'}
          - {name: '1972', pick: '1983'}
        serial:
          masks: ['@######@', '@######@@', '@@######@@']
          copies: 2
          regions: [[0.14, 0.79, 0.14, 0.08], [0.81, 0.76, 0.14, 0.09], [0.39, 0.27, 0.17, 0.08], [0.69, 0.26, 0.16, 0.09]]
        history: The red-brick building with its tall tower was put up for the Japanese governors in 1919. This green hundred was the
          island's largest note until 1980.
      - id: tw-bank-of-taiwan-100-1987
        value: 100
        words: [壹佰圓]
        pick: '1989'
        years: [1987, 2000]
        size: [160, 70]
        estimates: {F: 3.5, XF: 5, UNC: 8}
        front:
          subject: Sun Yat-sen
          numerals: [[0.79, 0.05, 0.19, 0.2]]
          name_at: [[0.47, 0.64, 0.17, 0.1], [0.4, 0.08, 0.29, 0.13]]
          words_at: [[0.4, 0.37, 0.29, 0.2]]
          colors: [red]
        back: {subject: The Chung-Shan Building}
        serial:
          masks: ['@######@', '@######@@', '@@######@@']
          copies: 2
          regions: [[0.2, 0.75, 0.18, 0.08], [0.76, 0.74, 0.17, 0.07]]
        history: Dated the year that martial law ended, this note turned the hundred red, the lucky color for gifts. Its successor from
          the central bank kept both color and subjects.
      - id: tw-bank-of-taiwan-5-1961
        value: 5
        words: [伍圓]
        pick: '1972'
        years: [1961, 1968]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Sun Yat-sen and the Eluanbi lighthouse, colors: [red, brown]}
        back: {subject: The Presidential Office Building}
        varieties:
          - {name: Red, pick: '1972'}
          - {name: Brown, pick: '1973'}
        history: >-
          The fortified lighthouse stands at the southern tip of the island. The note was printed first in red and later in brown,
          with the same date on both versions.
      - id: tw-bank-of-taiwan-5
        value: 5
        words: [伍圓]
        pick: '1978'
        years: [1969, 1969]
        size: [155, 66]
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front:
          subject: Sun Yat-sen
          name_at: [[0.5, 0.72, 0.2, 0.1], [0.47, 0.12, 0.21, 0.13]]
          words_at: [[0.53, 0.35, 0.08, 0.27]]
          colors: [blue]
        back: {subject: The Chung-Shan Building}
        serial:
          masks: ['@######@', '@######@@', '@@######@@']
          copies: 2
          regions: [[0.28, 0.23, 0.17, 0.08], [0.69, 0.23, 0.17, 0.08]]
        history: >-
          This was the last five dollar note, and a coin began to replace it the following year. Unused examples were saved in
          quantity and are easy to buy.
      - id: tw-bank-of-taiwan-10-1960
        value: 10
        words: [拾圓]
        pick: '1969'
        years: [1960, 1968]
        estimates: {F: 1, XF: 4, UNC: 10}
        front:
          subject: Sun Yat-sen and the Xiluo Bridge
          name_at: [[0.39, 0.17, 0.23, 0.13]]
          words_at: [[0.43, 0.44, 0.15, 0.14]]
          colors: [blue, red]
        back: {subject: The Presidential Office Building}
        varieties:
          - {name: Blue, pick: '1969'}
          - {name: Red, pick: '1970'}
        serial:
          masks: ['@######@', '@######@@', '@@######@@']
          copies: 2
          regions: [[0.14, 0.14, 0.18, 0.09], [0.69, 0.14, 0.17, 0.09]]
        history: >-
          The long steel bridge over the Zhuoshui River opened in 1953 with American aid and joined the island's north and south
          by road. A red printing followed the blue one.
      - id: tw-bank-of-taiwan-50-1961
        value: 50
        words: [伍拾圓]
        pick: '1976'
        years: [1961, 1969]
        size: [157, 68]
        estimates: {F: 4, XF: 15, UNC: 45}
        front: {subject: Sun Yat-sen, colors: [purple]}
        back: {subject: The Presidential Office Building}
        varieties:
          - {name: '1961', pick: '1974'}
          - {name: '1964', pick: '1976'}
        history: >-
          The first fifty of the New Taiwan dollar appeared as the island was turning to export industry. It is dated year 50 or
          53 of the republic, and the first is scarcer.
      - id: tw-bank-of-taiwan-100-1961
        value: 100
        words: [壹佰圓]
        pick: '1977'
        years: [1961, 1969]
        estimates: {F: 5, XF: 15, UNC: 45}
        front: {subject: Sun Yat-sen, colors: [green]}
        back: {subject: The Presidential Office Building}
        varieties:
          - {name: '1961', pick: '1975'}
          - {name: '1964', pick: '1977'}
        history: >-
          Memories of hyperinflation on the mainland made the government slow to issue so large a value. It was a good part of a
          week's pay, and few were kept new.
      - id: tw-bank-of-taiwan-500-1976
        value: 500
        words: [伍佰圓]
        pick: '1985'
        years: [1976, 1981]
        estimates: {VF: 25, UNC: 60}
        front: {subject: Chiang Kai-shek, colors: [olive, purple]}
        back: {subject: The Chung-Shan Building}
        history: >-
          Chiang Kai-shek first appeared on the island's notes only after his death in 1975. This design was released in 1980 and
          replaced within a few years by one with a watermark.
      - id: tw-bank-of-taiwan-500
        value: 500
        words: [伍佰圓]
        pick: '1987'
        years: [1981, 2000]
        estimates: {VF: 18, UNC: 35}
        front: {subject: Chiang Kai-shek, colors: [brown, red]}
        back: {subject: The Chung-Shan Building}
        features:
          - {id: watermark}
        history: >-
          Dated year 70 of the republic, this note served through the stock market boom and the first free elections. The central
          bank's baseball design took its place at the end of 2000.
      - id: tw-bank-of-taiwan-1000
        value: 1000
        words: [壹仟圓]
        pick: '1988'
        years: [1976, 2000]
        estimates: {VF: 35, UNC: 60}
        front: {subject: Chiang Kai-shek, colors: [blue, gray]}
        back: {subject: The Presidential Office Building}
        varieties:
          - {name: '1976', pick: '1986'}
          - {name: '1981', pick: '1988'}
        history: >-
          The blue thousand was the island's largest note for twenty years, and the one that cash machines paid out. The first
          version, dated 1976, is much scarcer than that of 1981.
      - id: tw-bank-of-taiwan-50-1999
        value: 50
        words: [伍拾圓]
        pick: '1990'
        years: [1999, 1999]
        commemorative: true
        material: polymer
        size: [167, 77]
        estimates: {UNC: 6}
        front: {subject: 'Early New Taiwan dollars, a bridge and a high-speed train', colors: [red, pink]}
        back: {subject: The Central Bank building}
        features:
          - {id: clear-window}
        history: >-
          Taiwan's first polymer note marked fifty years of the New Taiwan dollar in June 1999. It was made in Taiwan on
          Australian film, and most were kept as souvenirs.
