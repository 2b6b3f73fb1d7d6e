id: bt-royal-monetary-authority
name: Royal Monetary Authority of Bhutan
country: Bhutan
country_code: BT
region: Asia
years: [1974, null]
pauses: [[1979, 1980], [1982, 1984], [2001, 2005]]
printed_names: [ROYAL MONETARY AUTHORITY OF BHUTAN, ROYAL GOVERNMENT OF BHUTAN, BANK OF BHUTAN]
languages: [en]
currencies:
  btn: {code: BTN, unit: Ngultrum, plural: Ngultrum, printed: [NGULTRUM]}
history: >-
  Bhutan issued its first notes in 1974, the year that it opened to tourists. The ngultrum is held equal to the Indian rupee. Its notes
  show dragons, kings and the fortress monasteries called dzongs.
series:
  - id: bt-2006
    name: 2006 series
    years: [2006, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [SERIES]}
    back: {text: [ROYAL MONETARY AUTHORITY OF BHUTAN]}
    serial:
      masks: ['@#######', '@########']
      copies: 2
      replacement: [Z#######, Z########]
      regions: [[0.69, 0.08, 0.27, 0.11], [0.04, 0.81, 0.27, 0.12]]
    features:
      - {id: guilloche}
      - {id: microprint}
      - {id: uv-ink}
    history: >-
      This series appeared as Bhutan's fourth king abdicated in favor of his son and led the country into parliamentary democracy. The
      designs are drawn from Himalayan Buddhist art, with text in Dzongkha and English. Each back shows one of the great fortresses
      or monasteries. Bhutan admits few visitors, but its colorful low values are exported to collectors in large numbers.
    types:
      - id: bt-2006-1
        value: 1
        words: [ONE NGULTRUM]
        pick: '27'
        printer: de-la-rue
        size: [120, 60]
        estimates: {UNC: 0.5}
        front:
          subject: Two dragons and the royal emblem
          colors: [blue]
          numerals: [[0.04, 0.06, 0.11, 0.2], [0.84, 0.72, 0.12, 0.2]]
          name_at: [[0.18, 0.05, 0.52, 0.15]]
          text: [GOVERNOR]
        back:
          subject: Simtokha Dzong
          numerals: [[0.06, 0.08, 0.1, 0.2], [0.84, 0.08, 0.11, 0.2], [0.07, 0.72, 0.09, 0.2], [0.84, 0.72, 0.11, 0.2]]
          name_at: [[0.14, 0.09, 0.68, 0.12]]
          words_at: [[0.22, 0.79, 0.32, 0.12]]
          text: [SIMTOKHA DZONG]
        history: The thunder dragons give Bhutan its own name, Druk Yul. Simtokha, built in 1629, is the oldest of the fortresses
          raised by the lama who unified the country.
      - id: bt-2006-5
        value: 5
        words: [FIVE NGULTRUM]
        pick: '28'
        printer: de-la-rue-and-successors
        size: [125, 60]
        estimates: {UNC: 0.7}
        front:
          subject: Two mythical birds and the royal emblem
          colors: [yellow, orange, brown]
          numerals: [[0.04, 0.06, 0.11, 0.2], [0.84, 0.72, 0.12, 0.2]]
          name_at: [[0.18, 0.05, 0.52, 0.15]]
          text: [GOVERNOR]
        back:
          subject: The Tiger's Nest monastery
          numerals: [[0.06, 0.08, 0.1, 0.2], [0.84, 0.08, 0.11, 0.2], [0.07, 0.72, 0.09, 0.2], [0.84, 0.72, 0.11, 0.2]]
          name_at: [[0.14, 0.09, 0.68, 0.12]]
          words_at: [[0.22, 0.79, 0.32, 0.12]]
        history: Taktsang clings to a cliff above the Paro valley, where Guru Rinpoche is said to have landed on a flying tigress.
          It is the country's most famous sight.
      - id: bt-2006-10
        value: 10
        words: [TEN NGULTRUM]
        pick: '29'
        printer: de-la-rue-and-successors
        size: [125, 65]
        estimates: {UNC: 1}
        front:
          subject: King Jigme Singye Wangchuck
          colors: [purple]
          numerals: [[0.04, 0.05, 0.12, 0.16], [0.88, 0.79, 0.08, 0.14]]
          name_at: [[0.18, 0.06, 0.53, 0.15]]
          words_at: [[0.38, 0.57, 0.26, 0.11]]
        back:
          subject: Paro Dzong
          text: [PARO DZONG]
          numerals: [[0.03, 0.07, 0.1, 0.15], [0.86, 0.08, 0.1, 0.14], [0.04, 0.78, 0.08, 0.14], [0.86, 0.79, 0.09, 0.13]]
          name_at: [[0.17, 0.1, 0.62, 0.08]]
          words_at: [[0.2, 0.85, 0.22, 0.07]]
        serial:
          masks: ['@#######', '@########']
          copies: 2
          replacement: [Z#######, Z########]
          regions: [[0.71, 0.11, 0.22, 0.08], [0.05, 0.88, 0.23, 0.07]]
        features:
          - {id: watermark}
          - {id: security-thread}
        history: The fourth king came to the throne at sixteen and coined the idea of gross national happiness. The fortress at
          Paro guards the old route from Tibet.
      - id: bt-2006-20
        value: 20
        words: [TWENTY NGULTRUM]
        pick: '30'
        printer: de-la-rue-and-successors
        size: [130, 65]
        estimates: {UNC: 1.5}
        front:
          subject: King Jigme Dorji Wangchuck
          colors: [green, yellow]
          numerals: [[0.02, 0.05, 0.13, 0.16], [0.87, 0.8, 0.09, 0.15]]
          name_at: [[0.17, 0.06, 0.54, 0.15]]
          words_at: [[0.38, 0.57, 0.23, 0.12]]
        back:
          subject: Punakha Dzong
          text: [PUNAKHA DZONG]
          numerals: [[0.04, 0.08, 0.13, 0.16], [0.84, 0.08, 0.12, 0.15], [0.04, 0.74, 0.1, 0.16], [0.87, 0.79, 0.09, 0.15]]
          name_at: [[0.21, 0.11, 0.58, 0.08]]
          words_at: [[0.25, 0.84, 0.27, 0.08]]
        serial:
          masks: ['@#######', '@########']
          copies: 2
          replacement: [Z#######, Z########]
          regions: [[0.73, 0.12, 0.21, 0.08], [0.05, 0.87, 0.21, 0.08]]
        features:
          - {id: watermark}
          - {id: security-thread}
        history: The third king abolished serfdom and took Bhutan into the United Nations. Punakha, at the meeting of two rivers,
          is the old capital where kings are crowned.
      - id: bt-2006-50
        value: 50
        words: [FIFTY NGULTRUM]
        pick: '31'
        years: [2008, null]
        size: [145, 70]
        estimates: {UNC: 3}
        front:
          subject: King Jigme Khesar Namgyel Wangchuck
          colors: [pink, red, orange]
          numerals: [[0.02, 0.04, 0.11, 0.14], [0.87, 0.79, 0.09, 0.13]]
          name_at: [[0.23, 0.04, 0.49, 0.16]]
          words_at: [[0.37, 0.58, 0.23, 0.12]]
        back:
          subject: Trongsa Dzong
          text: [TRONGSA DZONG]
          numerals: [[0.04, 0.07, 0.1, 0.14], [0.83, 0.08, 0.1, 0.13], [0.05, 0.79, 0.08, 0.13], [0.84, 0.79, 0.09, 0.13]]
          name_at: [[0.19, 0.09, 0.53, 0.08]]
          words_at: [[0.25, 0.82, 0.22, 0.08]]
        serial:
          masks: ['@#######', '@########']
          copies: 2
          replacement: [Z#######, Z########]
          regions: [[0.92, 0.07, 0.04, 0.55], [0.05, 0.85, 0.2, 0.08]]
        history: >-
          This note was released for the coronation of the fifth king in 2008. Trongsa, in the center of the country, is the ancestral
          seat of the royal family.
      - id: bt-2006-100
        value: 100
        words: [ONE HUNDRED NGULTRUM]
        pick: '32'
        printer: de-la-rue-and-successors
        size: [145, 70]
        estimates: {UNC: 4}
        front: {subject: King Jigme Singye Wangchuck, colors: [green]}
        back: {subject: Tashichho Dzong in Thimphu}
        history: >-
          The fourth king coined the idea of gross national happiness. Tashichho Dzong holds the throne room and is the summer home of
          the central body of monks.
      - id: bt-2006-500
        value: 500
        words: [FIVE HUNDRED NGULTRUM]
        pick: '33'
        size: [155, 70]
        estimates: {UNC: 14}
        front:
          subject: King Ugyen Wangchuck
          colors: [red, orange]
          text: [GOVERNOR]
          numerals: [[0.01, 0.04, 0.16, 0.14], [0.84, 0.79, 0.14, 0.14]]
          name_at: [[0.26, 0.04, 0.48, 0.16]]
          words_at: [[0.4, 0.61, 0.22, 0.11]]
        back:
          subject: Punakha Dzong
          text: [PUNAKHA DZONG]
          numerals: [[0.03, 0.09, 0.15, 0.14], [0.83, 0.08, 0.14, 0.14], [0.03, 0.78, 0.14, 0.13], [0.83, 0.79, 0.14, 0.13]]
          name_at: [[0.25, 0.09, 0.5, 0.08]]
          words_at: [[0.26, 0.84, 0.32, 0.07]]
        serial:
          masks: ['@#######', '@########']
          copies: 2
          replacement: [Z#######, Z########]
          regions: [[0.93, 0.06, 0.04, 0.55], [0.04, 0.86, 0.19, 0.08]]
        history: >-
          Ugyen Wangchuck, shown in the raven crown, was chosen as Bhutan's first hereditary king in 1907. The ceremony took place in
          the fortress on the back.
      - id: bt-2006-1000
        value: 1000
        words: [ONE THOUSAND NGULTRUM]
        pick: '34'
        years: [2008, null]
        size: [165, 70]
        estimates: {UNC: 25}
        front:
          subject: King Jigme Khesar Namgyel Wangchuck
          colors: [yellow, orange]
          numerals: [[0.03, 0.79, 0.16, 0.15], [0.92, 0.04, 0.06, 0.41]]
          name_at: [[0.29, 0.04, 0.4, 0.11]]
          words_at: [[0.35, 0.69, 0.23, 0.1]]
        back:
          subject: Tashichho Dzong in Thimphu
          text: [TASHICHHO DZONG]
          numerals: [[0.04, 0.04, 0.06, 0.41], [0.81, 0.8, 0.17, 0.15]]
          name_at: [[0.15, 0.04, 0.63, 0.08]]
          words_at: [[0.15, 0.75, 0.4, 0.08]]
        serial:
          masks: ['@#######', '@########']
          copies: 2
          replacement: [Z#######, Z########]
          regions: [[0.52, 0.17, 0.18, 0.08], [0.02, 0.15, 0.04, 0.55]]
        history: >-
          Bhutan's highest value was introduced for the coronation of 2008. It is printed in the golden yellow that stands for the king
          on the national flag.
  - id: bt-1986
    name: First Monetary Authority issue
    years: [1985, 2000]
    calendar: none
    tender: current
    material: paper
    rarity: common
    back: {text: [ROYAL MONETARY AUTHORITY OF BHUTAN]}
    serial: {masks: ['@/# #######'], copies: 2, regions: [top-right, bottom-left]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Bhutan relied on barter and Indian rupees until it issued its first ngultrum notes in 1974. The Royal Monetary Authority took
      over
      from the government in the 1980s and kept the same traditional style. Dragons for the Land of the Thunder Dragon frame the royal
      crest, and the backs show dzongs, which are fortress and monastery in one.
    types:
      - id: bt-1986-1
        value: 1
        words: [ONE NGULTRUM]
        pick: '12'
        years: [1986, 1990]
        size: [114, 62]
        estimates: {UNC: 1}
        front:
          subject: Two dragons and the royal crest
          colors: [blue, orange]
          text: [Chairman]
          numerals: [[0.12, 0.11, 0.06, 0.14], [0.86, 0.75, 0.05, 0.16]]
          name_at: [[0.34, 0.08, 0.33, 0.12]]
        back: {subject: Simtokha Dzong, text: [SIMTOKHA DZONG]}
        serial: {masks: ['@/# #######'], copies: 2, regions: [[0.69, 0.17, 0.23, 0.12], [0.1, 0.76, 0.23, 0.11]]}
        history: Simtokha, built in 1629 near Thimphu, is the oldest of the dzongs founded by the lama who unified Bhutan. The
          note is a fixture of beginners' packets of world money.
      - id: bt-1986-2
        value: 2
        words: [TWO NGULTRUM]
        pick: '13'
        years: [1986, 1990]
        size: [114, 62]
        estimates: {UNC: 1.5}
        front: {subject: Two dragons and the royal crest, colors: [brown, green]}
        back: {subject: Simtokha Dzong, text: [SIMTOKHA DZONG]}
        history: The two ngultrum value was dropped from later series, so it belongs to this period alone. Dealers bought it by
          the bundle, and it is nearly always found uncirculated.
      - id: bt-1986-5
        value: 5
        words: [FIVE NGULTRUM]
        pick: '14'
        years: [1985, 1990]
        size: [130, 62]
        estimates: {UNC: 2}
        front: {subject: Two mythical birds and the royal crest, colors: [brown]}
        back: {subject: Paro Dzong}
        history: >-
          The birds beside the crest are symbols of long life. The fortress monastery on the back has guarded the Paro valley since the
          1640s.
      - id: bt-1986-10
        value: 10
        words: [TEN NGULTRUM]
        pick: '15'
        years: [1986, 2000]
        size: [140, 70]
        estimates: {UNC: 3}
        front: {subject: King Jigme Singye Wangchuck, colors: [purple]}
        back: {subject: Paro Dzong}
        history: >-
          The fourth king came to the throne at sixteen in 1972 and reigned until 2006. Later printings of this design differ in their
          signatures and serial prefixes.
      - id: bt-1986-20
        value: 20
        words: [TWENTY NGULTRUM]
        pick: '16'
        years: [1986, 2000]
        size: [152, 70]
        estimates: {UNC: 4}
        front: {subject: King Jigme Dorji Wangchuck, colors: [olive, green]}
        back: {subject: Punakha Dzong}
        history: >-
          The third king ended serfdom, built the first motor roads and took Bhutan into the United Nations. Punakha was the capital
          until the 1950s.
      - id: bt-1986-50
        value: 50
        words: [FIFTY NGULTRUM]
        pick: '17'
        years: [1986, 2000]
        size: [155, 70]
        estimates: {UNC: 7}
        front: {subject: King Jigme Dorji Wangchuck, colors: [purple, brown]}
        back: {subject: Trongsa Dzong}
        history: >-
          Trongsa Dzong commands the only route between eastern and western Bhutan. By custom the heir to the throne serves as its
          governor before he becomes king.
      - id: bt-1986-100
        value: 100
        words: [ONE HUNDRED NGULTRUM]
        pick: '18'
        years: [1986, 2000]
        size: [161, 70]
        estimates: {UNC: 10}
        front: {subject: King Jigme Singye Wangchuck, colors: [green, brown]}
        back: {subject: Tashichho Dzong in Thimphu}
        history: >-
          The hundred was the highest value until 1994. Its fortress was rebuilt in the 1960s by traditional methods, to house the
          government in the new capital.
      - id: bt-1986-500
        value: 500
        words: [FIVE HUNDRED NGULTRUM]
        pick: '21'
        years: [1994, 2000]
        size: [160, 70]
        estimates: {UNC: 35}
        front: {subject: King Ugyen Wangchuck, colors: [red, orange]}
        back: {subject: Punakha Dzong}
        history: >-
          The first 500 ngultrum note was issued for National Day in 1994, which recalls the crowning of the first king on 17 December
          1907.
  - id: bt-1974
    name: Royal Government issues
    years: [1974, 1981]
    calendar: none
    material: paper
    rarity: common
    back: {text: [ROYAL GOVERNMENT OF BHUTAN]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Bhutan's first paper money was issued for the coronation of the fourth king in June 1974, when foreign guests and journalists were
      admitted for the first time. Most people still lived by barter, and Indian rupees served for the rest, so printings were small. A
      redesigned set followed a few years later, and its designs were kept when the Royal Monetary Authority took over.
    types:
      - id: bt-1974-1
        value: 1
        words: [ONE NGULTRUM]
        pick: '1'
        years: [1974, 1978]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {colors: [blue]}
        history: >-
          The first ngultrum note is small and plain, with ornament in place of a picture. It is the one value of the coronation issue
          that is easy to find.
      - id: bt-1974-5
        value: 5
        words: [FIVE NGULTRUM]
        pick: '2'
        years: [1974, 1978]
        rarity: scarce
        estimates: {F: 12, XF: 40, UNC: 110}
        front: {subject: King Jigme Singye Wangchuck, colors: [brown]}
        back: {subject: Simtokha Dzong}
        history: >-
          The new king, then the youngest monarch in the world, appears on this note of his coronation year. Simtokha is the oldest of
          the great fortresses.
      - id: bt-1974-1-1981
        value: 1
        words: [ONE NGULTRUM]
        pick: '5'
        years: [1981, 1981]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Two dragons and the royal crest, colors: [blue]}
        back: {subject: Simtokha Dzong}
        history: >-
          The thunder dragon gives Bhutan its own name for itself, Druk Yul. Only the issuer's title separates this note from the far
          commoner one of 1986.
