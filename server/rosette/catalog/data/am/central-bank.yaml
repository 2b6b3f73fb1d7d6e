id: am-central-bank
name: Central Bank of Armenia
country: Armenia
country_code: AM
region: Asia
years: [1993, null]
printed_names:
  - CENTRAL BANK OF THE REPUBLIC OF ARMENIA
  - CENTRAL BANK OF ARMENIA
  - ՀԱՅԱՍՏԱՆԻ ՀԱՆՐԱՊԵՏՈՒԹՅԱՆ ԿԵՆՏՐՈՆԱԿԱՆ ԲԱՆԿ
languages: [hy, en]
currencies:
  amd: {code: AMD, unit: Dram, plural: Drams, printed: [DRAMS, DRAM, ԴՐԱՄ]}
history: Armenia introduced the dram in November 1993, as the last Soviet rubles were being abandoned. Its name goes back to the
  silver coins of the medieval Armenian kingdoms. The notes are lettered in the Armenian alphabet, and three series have appeared.
series:
  - id: am-2018
    name: Third series
    years: [2018, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: giesecke-devrient
    material: hybrid
    front: {text: [ՀԱՅԱՍՏԱՆԻ ՀԱՆՐԱՊԵՏՈՒԹՅԱՆ ԿԵՆՏՐՈՆԱԿԱՆ ԲԱՆԿ]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: Armenia issued its third series in November 2018, for the twenty-fifth birthday of the dram. The notes are made of a
      composite of paper and polymer, and all are the same height. They honor Armenians of the arts and of chess, including
      members of the diaspora, with a portrait on the front and a monument and a place from each life on the back.
    types:
      - id: am-2018-1000
        value: 1000
        words: [ՀԱԶԱՐ ԴՐԱՄ]
        pick: '61'
        size: [130, 72]
        estimates: {UNC: 5}
        front: {subject: Paruyr Sevak, colors: [purple]}
        back: {subject: His house museum and statue}
        history: The poet Paruyr Sevak wrote a long elegy on the Armenian genocide and died in a car crash in 1971. The back shows
          his home in the village of Zangakatun. It is the lowest value of the series.
      - id: am-2018-2000
        value: 2000
        words: [ԵՐԿՈՒ ՀԱԶԱՐ ԴՐԱՄ]
        pick: '62'
        size: [135, 72]
        estimates: {UNC: 9}
        front: {subject: Tigran Petrosian and a chessboard, colors: [brown, gray]}
        back: {subject: The Chess House in Yerevan}
        history: Tigran Petrosian, famous for an almost unbreakable defense, was world chess champion from 1963 to 1969. Chess is
          now a compulsory subject in Armenian schools. Players around the world buy the note, which introduced a new value.
      - id: am-2018-5000
        value: 5000
        words: [ՀԻՆԳ ՀԱԶԱՐ ԴՐԱՄ]
        pick: '63'
        size: [140, 72]
        estimates: {UNC: 20}
        front: {subject: William Saroyan, colors: [red]}
        back: {subject: His statue in Yerevan}
        history: William Saroyan, the son of Armenian immigrants in California, won both a Pulitzer Prize and an Oscar. He is one
          of very few American writers to appear on any country's money, shown here with covers of his books.
      - id: am-2018-10000
        value: 10000
        words: [ՏԱՍԸ ՀԱԶԱՐ ԴՐԱՄ]
        pick: '64'
        size: [145, 72]
        estimates: {UNC: 38}
        front: {subject: Komitas, colors: [gray, purple]}
        back: {subject: The seminary at Etchmiadzin and his statue}
        history: Komitas, a priest, wrote down thousands of folk songs and founded Armenian classical music. He survived
          deportation in 1915 but never recovered his mind. The back shows the seminary where he studied and taught.
  - id: am-1993
    name: First series
    years: [1993, 1995]
    calendar: gregorian
    tender: withdrawn
    printer: giesecke-devrient
    size: [125, 62]
    rarity: common
    material: paper
    front: {text: [ՀԱՅԱՍՏԱՆԻ ՀԱՆՐԱՊԵՏՈՒԹՅԱՆ ԲԱՆԿ]}
    serial: {masks: ['########']}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: Armenia's first drams appeared in November 1993, in the depths of war, blockade and winters without power, at one for
      200 rubles. The notes show monuments from three thousand years of history rather than people. Inflation reduced the small
      values to nothing within a year, and the whole series had been withdrawn by 2005, leaving plenty of unused notes for
      collectors.
    types:
      - id: am-1993-10
        value: 10
        words: [ՏԱՍԸ ԴՐԱՄ]
        pick: '33'
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front: {subject: The statue of David of Sasun and Yerevan station, colors: [brown, purple]}
        back: {subject: Mount Ararat}
        history: David of Sasun, hero of the national epic, rears his horse outside Yerevan's railway station. The back shows
          Ararat, the symbol of Armenia, which dominates the capital's skyline but stands across the border in Türkiye.
      - id: am-1993-25
        value: 25
        words: [ՔՍԱՆՀԻՆԳ ԴՐԱՄ]
        pick: '34'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A cuneiform tablet and a lion from Erebuni, colors: [brown, yellow]}
        back: {subject: An ancient ornament}
        history: The cuneiform inscription and the lion come from the kingdom of Urartu, whose fortress of Erebuni, founded in 782
          BC, gave Yerevan its name. Few banknotes show this ancient script, which adds to the note's appeal.
      - id: am-1993-50
        value: 50
        words: [ՀԻՍՈՒՆ ԴՐԱՄ]
        pick: '35'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: The National Gallery and History Museum, colors: [blue, red]}
        back: {subject: The parliament building}
        history: The museum building on Yerevan's Republic Square is faced with the volcanic stone that gives the city its color.
          The parliament on the back had been the headquarters of the Communist Party until 1991.
      - id: am-1993-100
        value: 100
        words: [ՀԱՐՅՈՒՐ ԴՐԱՄ]
        pick: '36'
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Mount Ararat and Zvartnots Cathedral, colors: [purple, blue]}
        back: {subject: The Yerevan Opera House}
        history: The round cathedral of Zvartnots, built in the seventh century and later ruined, is shown reconstructed in front
          of Ararat. The opera house on the back overlooks the square where the independence movement gathered in 1988.
