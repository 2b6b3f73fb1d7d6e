id: fi-bank-of-finland
name: Bank of Finland
country: Finland
country_code: FI
region: Europe
years: [1811, 2001]
printed_names: [SUOMEN PANKKI, FINLANDS BANK]
languages: [fi, sv]
currencies:
  fim: {code: FIM, unit: Markka, plural: Markkaa, printed: [MARKKAA, MARKKA, MARK]}
history: Founded in 1811, the Bank of Finland is among the oldest central banks. It issued the markka from 1860, in Finnish
  and Swedish, and removed two zeros in 1963. Exchange of markka notes for euros ended in February 2012.
series:
  - id: fi-1986
    name: Last markka series
    years: [1986, 2001]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: setec
    material: paper
    size: [142, 69]
    front: {text: [SUOMEN PANKKI, FINLANDS BANK]}
    serial: {masks: ['##########'], side: back}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: latent-image}
    history: The last markka notes replaced presidents with figures from Finnish sport, design, music and letters. All are
      the same size and are written in both Finnish and Swedish. Versions marked Litt. A, issued from 1991, have added security
      features. The series saw Finland through a deep recession and the rise of Nokia, and ceased to be exchangeable ten years
      after the euro arrived.
    types:
      - id: fi-1986-10
        value: 10
        words: [KYMMENEN MARKKAA, TIO MARK]
        pick: '113'
        years: [1986, 1993]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Paavo Nurmi, text: [PAAVO NURMI, '1986'], colors: [blue]}
        back: {subject: The Helsinki Olympic Stadium}
        history: Paavo Nurmi, the Flying Finn, won nine Olympic gold medals for running in the 1920s. He lit the flame in
          1952 in the stadium on the back. Few athletes have appeared on banknotes, so sports collectors seek this one.
      - id: fi-1986-20
        value: 20
        words: [KAKSIKYMMENTÄ MARKKAA, TJUGO MARK]
        pick: '123'
        years: [1993, 2001]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Väinö Linna, text: [VÄINÖ LINNA, '1993'], colors: [teal, green]}
        back: {subject: The mills of Tampere}
        history: Väinö Linna was a mill mechanic in Tampere when he wrote The Unknown Soldier, Finland's best-loved novel.
          The back shows the factories where he worked. This was the last new markka design.
      - id: fi-1986-50
        value: 50
        words: [VIISIKYMMENTÄ MARKKAA, FEMTIO MARK]
        pick: '118'
        estimates: {F: 5, XF: 12, UNC: 26}
        front: {subject: Alvar Aalto, text: [ALVAR AALTO, '1986'], colors: [brown]}
        back: {subject: Finlandia Hall}
        history: The architect and designer Alvar Aalto gave modernism a warmer, Nordic character. His white marble concert
          hall in Helsinki, where the Helsinki Accords were signed in 1975, is shown on the back.
      - id: fi-1986-100
        value: 100
        words: [SATA MARKKAA, HUNDRA MARK]
        pick: '119'
        estimates: {F: 9, XF: 20, UNC: 42}
        front: {subject: Jean Sibelius, text: [JEAN SIBELIUS, '1986'], colors: [green]}
        back: {subject: Swans in flight}
        history: Sibelius, whose Finlandia became a hymn of national independence, is paired with whooper swans like those
          that inspired the finale of his Fifth Symphony. It was the most used note of the series.
  - id: fi-1963
    name: 1963 series
    years: [1963, 1986]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: setec
    material: paper
    size: [142, 69]
    front: {text: [SUOMEN PANKKI, '1963']}
    back: {text: [FINLANDS BANK]}
    features:
      - {id: watermark}
      - {id: guilloche}
    history: In 1963 Finland made one new markka out of a hundred old ones. To avoid confusion it kept the designs that Tapio
      Wirkkala, better known for his glassware, had drawn in the 1950s, and simply removed two zeros. The notes kept that
      date for more than twenty years. They are collected by their many signature pairs, and replacements are marked with
      a star.
    types:
      - id: fi-1963-1
        value: 1
        words: [YKSI MARKKA, EN MARK]
        pick: '98'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: Ears of wheat, colors: [brown, purple]}
        back: {subject: The Finnish lion}
        serial: {masks: ['@ #######', '@@ #######', '@ #######*'], side: back}
        history: A few ears of wheat are the only decoration on this spare, modern note. A coin took over within a few years,
          and so many were saved that it is the easiest Finnish note to find.
      - id: fi-1963-5
        value: 5
        words: [VIISI MARKKAA, FEM MARK]
        pick: 106A
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: A spruce twig with cones, colors: [blue]}
        back: {subject: The Finnish lion}
        serial: {masks: ['@ #######', '@ #######*'], side: back}
        history: The sprig of spruce stands for the forests on which Finland's exports depended. Later printings are marked
          Litt. A or Litt. B, and the unmarked first version is the one that brings a premium.
      - id: fi-1963-10
        value: 10
        words: [KYMMENEN MARKKAA, TIO MARK]
        pick: '104'
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: Juho Kusti Paasikivi, colors: [green]}
        back: {subject: The Finnish lion}
        serial: {masks: ['@ #######', '@@ #######', '@ #######*'], side: back}
        history: President Paasikivi shaped the careful friendship with the Soviet Union that kept Finland independent after
          the war. He was still in office when this portrait first appeared on the old 1,000 markkaa.
