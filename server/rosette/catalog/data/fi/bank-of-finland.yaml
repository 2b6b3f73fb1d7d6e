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
  old-markka: {unit: Markka, plural: Markkaa, printed: [MARKKAA, MARK]}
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
      - id: fi-1986-500
        value: 500
        words: [VIISISATAA MARKKAA, FEMHUNDRA MARK]
        pick: '120'
        estimates: {F: 45, XF: 95, UNC: 180}
        front: {subject: Elias Lönnrot, colors: [red, brown], text: [ELIAS LÖNNROT, '1986']}
        back: {subject: A forest path on the Punkaharju ridge}
        history: The country doctor Elias Lönnrot compiled the Kalevala, the national epic, from songs that he gathered in
          Karelia. Printings marked Litt. A add a foil stripe, and most were exchanged for euros.
      - id: fi-1986-1000
        value: 1000
        words: [TUHAT MARKKAA, ETT TUSEN MARK]
        pick: '121'
        rarity: scarce
        estimates: {F: 90, XF: 180, UNC: 330}
        front: {subject: Anders Chydenius, colors: [blue, purple], text: [ANDERS CHYDENIUS, '1986']}
        back: {subject: The King's Gate at Suomenlinna}
        history: Anders Chydenius, a priest of the eighteenth century, argued for free trade and a free press. Finland's highest
          value shows the sea fortress off Helsinki and is the hardest to find.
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
      - id: fi-1963-50
        value: 50
        words: [VIISIKYMMENTÄ MARKKAA, FEMTIO MARK]
        pick: '107'
        years: [1963, 1977]
        estimates: {F: 7, XF: 20, UNC: 50}
        front: {subject: Kaarlo Juho Ståhlberg, colors: [brown]}
        back: {subject: The Finnish arms}
        history: The jurist Ståhlberg drafted Finland's constitution and became its first president in 1919. The design repeats
          that of the old 5,000 markkaa, which it replaced in the reform.
      - id: fi-1963-100
        value: 100
        words: [SATA MARKKAA, ETT HUNDRA MARK]
        pick: '106'
        years: [1963, 1976]
        estimates: {F: 10, XF: 28, UNC: 65}
        front: {subject: Johan Vilhelm Snellman, colors: [purple]}
        back: {subject: The Finnish arms}
        history: The statesman Snellman secured the markka's independence from the Russian ruble in 1865. His was the highest
          value for twelve years, and replacement notes with a star bring a premium.
  - id: fi-1975
    name: 1975 to 1980 issues
    years: [1975, 1986]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: setec
    material: paper
    size: [142, 69]
    front: {text: [SUOMEN PANKKI]}
    back: {text: [FINLANDS BANK]}
    serial: {masks: ['@#######', '@########', '##########']}
    features: [{id: watermark}, {id: raised-print}, {id: guilloche}]
    history: Between 1975 and 1980 the Bank of Finland renewed its notes one at a time, with larger portraits and more color to
      defeat forgers. The statesmen of the previous series stayed, and a higher value was added to keep up with the inflation of
      the oil crisis. As always, the text is in both Finnish and Swedish. Figures from culture and sport replaced the politicians
      in 1986.
    types:
      - id: fi-1975-10
        value: 10
        words: [KYMMENEN MARKKAA, TIO MARK]
        pick: '111'
        years: [1980, 1986]
        estimates: {F: 1.5, XF: 4, UNC: 9}
        front: {subject: Juho Kusti Paasikivi, colors: [green], text: ['1980']}
        back: {subject: The Finnish arms}
        history: President Paasikivi set Finland's postwar course of careful friendship with the Soviet Union. This version of his
          note was printed for only six years and is inexpensive in new condition.
      - id: fi-1975-50
        value: 50
        words: [VIISIKYMMENTÄ MARKKAA, FEMTIO MARK]
        pick: '108'
        years: [1977, 1986]
        estimates: {F: 6, XF: 16, UNC: 38}
        front: {subject: Kaarlo Juho Ståhlberg, colors: [brown], text: ['1977']}
        back: {subject: The Finnish arms}
        history: Finland's first president kept his place on the fifty in a freshly engraved portrait. The architect Alvar Aalto
          succeeded him, and collectors sort the printings by their many signatures.
      - id: fi-1975-100
        value: 100
        words: [SATA MARKKAA, ETT HUNDRA MARK]
        pick: '109'
        years: [1976, 1986]
        estimates: {F: 9, XF: 22, UNC: 50}
        front: {subject: Johan Vilhelm Snellman, colors: [purple], text: ['1976']}
        back: {subject: The Finnish arms}
        history: Snellman, a philosopher and champion of the Finnish language, is remembered as the father of the markka. His
          statue sits in front of the central bank in Helsinki.
      - id: fi-1975-500
        value: 500
        words: [VIISISATAA MARKKAA, FEMHUNDRA MARK]
        pick: '110'
        rarity: scarce
        estimates: {F: 45, XF: 100, UNC: 210}
        front: {subject: Urho Kekkonen, colors: [blue], text: ['1975']}
        back: {subject: The arms of Finland and its provinces}
        history: Urho Kekkonen was still president when this note appeared for his seventy-fifth birthday, a rare honor in a
          democracy. He held the office for a quarter of a century.
  - id: fi-1955
    name: 1955 series
    currency: old-markka
    years: [1955, 1962]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: setec
    material: paper
    size: [142, 69]
    front: {text: [SUOMEN PANKKI]}
    back: {text: [FINLANDS BANK]}
    features: [{id: watermark}, {id: guilloche}]
    history: Tapio Wirkkala, better known for his glass, won the competition for these plain and elegant notes, which gave every
      value the same size. They are in old markkaa, weakened by war and reparations. When two zeros were removed on 1 January
      1963, the same designs were reissued with smaller numbers so that people would recognize them. The originals are a good deal
      less common than their successors.
    types:
      - id: fi-1955-100
        value: 100
        words: [SATA MARKKAA, ETT HUNDRA MARK]
        pick: '97'
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Ears of wheat, colors: [brown, olive]}
        back: {subject: The Finnish arms}
        varieties: [{year: 1955, pick: '91'}, {year: 1957, pick: '97'}]
        history: The wheat note exists in two colors, since the olive original was changed to reddish brown in 1957. It became the
          one markka of the new currency.
      - id: fi-1955-500
        value: 500
        words: [VIISISATAA MARKKAA, FEMHUNDRA MARK]
        pick: '96'
        estimates: {F: 4, XF: 14, UNC: 35}
        front: {subject: A spruce twig with cones, colors: [blue, brown]}
        back: {subject: The Finnish arms}
        varieties: [{year: 1955, pick: '92'}, {year: 1956, pick: '96'}]
        history: A spruce twig stands for the forests on which Finland's exports depended. The brown first version was recolored
          blue after a year, and is the scarcer of the two.
      - id: fi-1955-1000
        value: 1000
        words: [TUHAT MARKKAA, ETT TUSEN MARK]
        pick: '93'
        estimates: {F: 4, XF: 14, UNC: 35}
        front: {subject: Juho Kusti Paasikivi, colors: [green]}
        back: {subject: The Finnish arms}
        history: Paasikivi was the sitting president when this note came out for his eighty-fifth birthday. His portrait remained
          on Finnish money, at a hundredth of the number, until 1986.
