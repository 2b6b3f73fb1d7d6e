id: cn-bank-of-china
name: Bank of China
country: China
country_code: CN
region: Asia
years: [1912, 1942]
printed_names: [BANK OF CHINA, 中國銀行]
languages: [en, zh_Hant]
currencies:
  yuan: {unit: Yuan, plural: Yuan, printed: [YUAN, DOLLARS, 圓, 圆, FEN, 角]}
history: >-
  The Bank of China succeeded the imperial state bank in 1912 and was one of four government banks that issued notes until 1942. From
  1979 to 1994 it issued the Foreign Exchange Certificates that visitors had to use.
number_words: {壹: 1, 伍: 5, 拾: 10, 伍拾: 50, 壹佰: 100}
series:
  - id: cn-bank-of-china-1937
    name: Issues of 1937 and 1940
    years: [1937, 1940]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [中國銀行, 中華民國]}
    back: {text: [BANK OF CHINA, GENERAL MANAGER]}
    serial: {masks: ['######', '@######', '@@######', '@######@']}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: seal}
    history: >-
      The Bank of China was the country's largest and most trusted bank, and its notes became legal tender in the currency reform of
      1935. These issues were ordered from London and New York around the outbreak of war with Japan. Inflation overtook them so quickly
      that many were never unpacked, and crisp examples in numerical sequence are still easy to find.
    types:
      - id: cn-bank-of-china-1937-1
        value: 1
        words: [壹圓, ONE YUAN]
        pick: '79'
        years: [1937, 1937]
        printer: de-la-rue
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Sun Yat-sen, colors: [blue]}
        back: {subject: The bank's building in Shanghai, text: ['1937']}
        history: The tower on the Bund, a skyscraper with a Chinese roof, was nearing completion when the Japanese attacked Shanghai.
          The one yuan is a little scarcer than its companions.
      - id: cn-bank-of-china-1937-5
        value: 5
        words: [伍圓, FIVE YUAN]
        pick: '80'
        years: [1937, 1937]
        printer: de-la-rue
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Sun Yat-sen, colors: [purple]}
        back: {subject: The bank's building in Shanghai, text: ['1937']}
        history: The bank was then chaired by T. V. Soong, brother-in-law of both Sun Yat-sen and Chiang Kai-shek. This violet note
          is a standard first purchase in Chinese paper money.
      - id: cn-bank-of-china-1937-10
        value: 10
        words: [拾圓, TEN YUAN]
        pick: '81'
        years: [1937, 1937]
        printer: de-la-rue
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Sun Yat-sen, colors: [green]}
        back: {subject: The bank's building in Shanghai, text: ['1937']}
        history: In 1937 ten yuan was about three US dollars, and a month's pay for a laborer. Ten years later it would not buy a single
          steamed bun.
      - id: cn-bank-of-china-1937-10-1940
        value: 10
        words: [拾圓, TEN YUAN]
        pick: '85'
        years: [1940, 1940]
        printer: american-bank-note
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Sun Yat-sen, colors: [red]}
        back: {subject: The Temple of Heaven, text: ['1940']}
        history: >-
          The round hall in Beijing, where emperors prayed for good harvests, was in occupied territory when this note was printed.
          Serial numbers on one or both sides make two varieties.
  - id: cn-exchange-certificates
    name: Foreign Exchange Certificates
    years: [1979, 1988]
    calendar: gregorian
    tender: withdrawn
    printer: china-banknote
    material: paper
    rarity: common
    front: {text: [中国银行, 外汇兑换券]}
    back: {text: [BANK OF CHINA, FOREIGN EXCHANGE CERTIFICATE, The yuan expressed in this certificate is equivalent in value to the
          Renminbi yuan]}
    serial: {masks: ['@@######'], copies: 1}
    features:
      - {id: pattern-watermark, check: 'Hold the note up to a light. The paper shows stars, or stars and torches.'}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      When China opened to tourists, it gave them a money of their own. From 1980 to 1994 foreigners changed their currency into these
      certificates, which alone were accepted in hotels and Friendship Stores. Officially equal to the renminbi, they fetched more on
      the street because they could buy imported goods. They show famous scenery, and Chinese collectors now pay well for them.
    types:
      - id: cn-exchange-certificates-0.1
        value: 0.1
        numeral: '0.10'
        label: 10 Fen
        words: [壹角, TEN FEN]
        pick: FX1
        years: [1979, 1979]
        size: [123, 44]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: The Huangguoshu waterfall, colors: [brown]}
        back: {subject: Conditions of use in Chinese and English}
        history: Huangguoshu in Guizhou is China's best-known waterfall. Too small to be worth changing back at the border, this is
          the certificate that most travelers still have.
      - id: cn-exchange-certificates-0.5
        value: 0.5
        numeral: '0.50'
        label: 50 Fen
        words: [伍角, FIFTY FEN]
        pick: FX2
        years: [1979, 1979]
        size: [134, 52]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The Temple of Heaven, colors: [purple]}
        back: {subject: Conditions of use in Chinese and English}
        history: The temple in Beijing was on every tour group's route. Shops often ran out of small certificates and gave change in
          ordinary money, to their own advantage.
      - id: cn-exchange-certificates-1
        value: 1
        words: [壹圆, ONE YUAN]
        pick: FX3
        years: [1979, 1979]
        size: [152, 58]
        estimates: {F: 2, XF: 4, UNC: 10}
        front: {subject: West Lake at Hangzhou, colors: [green]}
        back: {subject: Conditions of use in Chinese and English}
        history: Pleasure boats pass the stone lanterns of West Lake, a view later used on the one yuan renminbi note. Backpackers knew
          these certificates simply by the initials FEC.
      - id: cn-exchange-certificates-5
        value: 5
        words: [伍圆, FIVE YUAN]
        pick: FX4
        years: [1979, 1979]
        size: [158, 62]
        estimates: {F: 8, XF: 20, UNC: 50}
        front: {subject: The peaks of Huangshan, colors: [brown]}
        back: {subject: Conditions of use in Chinese and English}
        history: >-
          The granite peaks and twisted pines of the Yellow Mountains have inspired Chinese painters for centuries. Most certificates
          of this size were spent or redeemed, so it is much scarcer.
      - id: cn-exchange-certificates-10
        value: 10
        words: [拾圆, TEN YUAN]
        pick: FX5
        years: [1979, 1979]
        size: [164, 66]
        estimates: {F: 8, XF: 22, UNC: 55}
        front: {subject: The gorges of the Yangtze, colors: [blue]}
        back: {subject: Conditions of use in Chinese and English}
        history: A cruise through the Three Gorges was a highlight of early tours. Money changers outside hotels would offer thirteen
          or more ordinary yuan for this certificate.
