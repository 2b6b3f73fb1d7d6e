id: cn-foreign-exchange-certificates
name: Bank of China (Foreign Exchange Certificates)
country: China
country_code: CN
region: Asia
years: [1979, 1994]
defunct: true
printed_names: [中國銀行, BANK OF CHINA]
languages: [en, zh]
currencies:
  fec: {unit: Yuan, plural: Yuan, printed: [圆, YUAN, 角, FEN]}
history: >-
  From 1980 to 1994 foreigners in China changed their money into certificates of the state's foreign exchange bank instead of
  renminbi. The certificates were abolished when the country unified its exchange rates.
series:
  - id: cn-fec
    name: Foreign Exchange Certificates
    years: [1979, 1994]
    calendar: gregorian
    tender: withdrawn
    printer: china-banknote
    material: paper
    rarity: common
    front: {text: [中國銀行, 外汇兑换券]}
    back: {text: [BANK OF CHINA, FOREIGN EXCHANGE CERTIFICATE, is equivalent in value to the Renminbi yuan,
        can only be used within China at designated places, No request to register its loss will be accepted by the Bank]}
    serial: {masks: ['@@######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      When China opened to tourists, it gave them a money of their own. The certificates, released in April 1980, nominally
      equaled the renminbi but alone could buy imported goods in hotels and Friendship Stores, so street dealers paid a premium
      for them. They show famous sights, with a notice in Chinese and English behind. Many came home in visitors' pockets.
    types:
      - id: cn-fec-0.1
        value: 0.1
        numeral: '0.10'
        label: 10 Fen
        words: [壹角, TEN FEN]
        pick: FX1
        size: [123, 44]
        estimates: {VF: 1, UNC: 4}
        front: {subject: The Huangguoshu waterfall, colors: [brown]}
        back: {subject: A notice in Chinese and English}
        history: >-
          The falls in Guizhou are among the largest in China. Too small to be worth changing back at the airport, this is the
          certificate that travelers kept most often.
      - id: cn-fec-0.5
        value: 0.5
        numeral: '0.50'
        label: 50 Fen
        words: [伍角, FIFTY FEN]
        pick: FX2
        size: [134, 52]
        estimates: {VF: 2, UNC: 8}
        front: {subject: The Temple of Heaven, colors: [purple]}
        back: {subject: A notice in Chinese and English}
        history: >-
          Emperors prayed for good harvests in the round, triple-roofed hall in Beijing, a stop on every early package tour. The
          certificate is a common find among old travel papers.
      - id: cn-fec-1
        value: 1
        words: [壹圆, ONE YUAN]
        pick: FX3
        size: [152, 59]
        estimates: {VF: 3, UNC: 10}
        front: {subject: West Lake in Hangzhou, colors: [green]}
        back: {subject: A notice in Chinese and English}
        history: >-
          Boats pass the stone lanterns of West Lake, the view later chosen for the ordinary one yuan note. Used examples are
          plentiful, and crisp ones sell well inside China.
      - id: cn-fec-5
        value: 5
        words: [伍圆, FIVE YUAN]
        pick: FX4
        size: [158, 62]
        estimates: {VF: 15, UNC: 60}
        front: {subject: The peaks of Huangshan, colors: [brown]}
        back: {subject: A notice in Chinese and English}
        history: >-
          Pines cling to the granite peaks of the Yellow Mountain in Anhui. Visitors usually spent or reconverted this value,
          which makes it much scarcer than the three below it.
      - id: cn-fec-10
        value: 10
        words: [拾圆, TEN YUAN]
        pick: FX5
        size: [164, 66]
        estimates: {VF: 20, UNC: 80}
        front: {subject: A gorge of the Yangtze, colors: [blue]}
        back: {subject: A notice in Chinese and English}
        history: >-
          A cruise through the Yangtze gorges was the highlight of many tours of the 1980s. Ten yuan was then several days' pay
          for a Chinese worker, so few were saved.
      - id: cn-fec-50
        value: 50
        words: [伍拾圆, FIFTY YUAN]
        pick: FX8
        years: [1988, 1994]
        size: [170, 70]
        rarity: scarce
        estimates: {VF: 80, UNC: 250}
        front: {subject: Limestone peaks at Guilin}
        back: {subject: A notice in Chinese and English}
        history: >-
          The two highest certificates were redesigned in 1988, and this one shows the river scenery of Guilin. Nearly all were
          redeemed by 1995, and an earlier fifty is rarer still.
      - id: cn-fec-100
        value: 100
        words: [壹佰圆, ONE HUNDRED YUAN]
        pick: FX9
        years: [1988, 1994]
        size: [170, 70]
        rarity: scarce
        estimates: {VF: 80, UNC: 250}
        front: {subject: The Great Wall}
        back: {subject: A notice in Chinese and English}
        history: >-
          The Great Wall takes the highest value, used for hotel bills and air tickets. The 1988 design replaced one dated 1979
          with the same subject, which is worth much more.
