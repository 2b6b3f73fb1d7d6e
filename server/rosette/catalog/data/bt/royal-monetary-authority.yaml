id: bt-royal-monetary-authority
name: Royal Monetary Authority of Bhutan
country: Bhutan
country_code: BT
region: Asia
years: [1974, null]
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
    back: {text: [ROYAL MONETARY AUTHORITY OF BHUTAN]}
    serial: {masks: ['@#######', '@########'], copies: 2, replacement: [Z#######, Z########]}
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
        front: {subject: Two dragons and the royal emblem, colors: [blue]}
        back: {subject: Simtokha Dzong}
        history: The thunder dragons give Bhutan its own name, Druk Yul. Simtokha, built in 1629, is the oldest of the fortresses
          raised by the lama who unified the country.
      - id: bt-2006-5
        value: 5
        words: [FIVE NGULTRUM]
        pick: '28'
        size: [125, 60]
        estimates: {UNC: 0.7}
        front: {subject: Two mythical birds and the royal emblem, colors: [brown, orange]}
        back: {subject: The Tiger's Nest monastery}
        history: Taktsang clings to a cliff above the Paro valley, where Guru Rinpoche is said to have landed on a flying tigress.
          It is the country's most famous sight.
      - id: bt-2006-10
        value: 10
        words: [TEN NGULTRUM]
        pick: '29'
        size: [125, 65]
        estimates: {UNC: 1}
        front: {subject: King Jigme Singye Wangchuck, colors: [purple]}
        back: {subject: Paro Dzong}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: The fourth king came to the throne at sixteen and coined the idea of gross national happiness. The fortress at
          Paro guards the old route from Tibet.
      - id: bt-2006-20
        value: 20
        words: [TWENTY NGULTRUM]
        pick: '30'
        size: [130, 65]
        estimates: {UNC: 1.5}
        front: {subject: King Jigme Dorji Wangchuck, colors: [green, yellow]}
        back: {subject: Punakha Dzong}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: The third king abolished serfdom and took Bhutan into the United Nations. Punakha, at the meeting of two rivers,
          is the old capital where kings are crowned.
  - id: bt-1986
    name: First Monetary Authority issue
    years: [1986, 1990]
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
        estimates: {UNC: 1}
        front: {subject: Two dragons and the royal crest, colors: [blue, orange]}
        back: {subject: Simtokha Dzong}
        history: Simtokha, built in 1629 near Thimphu, is the oldest of the dzongs founded by the lama who unified Bhutan. The
          note is a fixture of beginners' packets of world money.
      - id: bt-1986-2
        value: 2
        words: [TWO NGULTRUM]
        pick: '13'
        estimates: {UNC: 1.5}
        front: {subject: Two dragons and the royal crest, colors: [brown, green]}
        back: {subject: Simtokha Dzong}
        history: The two ngultrum value was dropped from later series, so it belongs to this period alone. Dealers bought it by
          the bundle, and it is nearly always found uncirculated.
