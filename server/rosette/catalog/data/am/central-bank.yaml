id: am-central-bank
name: Central Bank of Armenia
country: Armenia
country_code: AM
region: Asia
years: [1993, null]
pauses: [[1996, 1997], [2016, 2017]]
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
      - id: am-2018-20000
        value: 20000
        words: [ՔՍԱՆ ՀԱԶԱՐ ԴՐԱՄ]
        pick: '65'
        size: [150, 72]
        estimates: {UNC: 75}
        front: {subject: Ivan Aivazovsky and his seascapes, colors: [green]}
        back: {subject: His monument and the gallery at Feodosia}
        history: Ivan Aivazovsky, born to an Armenian family in Crimea, painted thousands of seascapes. The back shows his statue
          in Yerevan and the gallery that he left to his home town.
      - id: am-2018-50000
        value: 50000
        words: [ՀԻՍՈՒՆ ՀԱԶԱՐ ԴՐԱՄ]
        pick: '66'
        size: [155, 72]
        estimates: {UNC: 175}
        front: {subject: Saint Gregory the Illuminator, colors: [brown, yellow]}
        back: {subject: Khor Virap monastery and Mount Ararat}
        history: Gregory converted Armenia to Christianity at the start of the fourth century. Khor Virap, on the back, stands
          over the pit in which he is said to have been imprisoned for years.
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
        front:
          subject: The statue of David of Sasun and Yerevan station
          numerals: [[0.3, 0.5, 0.14, 0.23], [0.79, 0.08, 0.13, 0.21]]
          name_at: [[0.13, 0.06, 0.48, 0.09]]
          words_at: [[0.3, 0.72, 0.14, 0.07], [0.14, 0.34, 0.05, 0.38]]
          colors: [brown, purple]
        back: {subject: Mount Ararat}
        serial: {masks: ['########'], regions: [[0.08, 0.23, 0.21, 0.07]], copies: 1}
        history: David of Sasun, hero of the national epic, rears his horse outside Yerevan's railway station. The back shows
          Ararat, the symbol of Armenia, which dominates the capital's skyline but stands across the border in Türkiye.
      - id: am-1993-25
        value: 25
        words: [ՔՍԱՆՀԻՆԳ ԴՐԱՄ]
        pick: '34'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: A cuneiform tablet and a lion from Erebuni
          numerals: [[0.29, 0.51, 0.15, 0.23], [0.77, 0.08, 0.15, 0.2]]
          name_at: [[0.13, 0.06, 0.48, 0.09]]
          words_at: [[0.29, 0.73, 0.14, 0.05], [0.14, 0.31, 0.07, 0.4]]
          colors: [brown, yellow]
        back: {subject: An ancient ornament}
        serial: {masks: ['########'], regions: [[0.07, 0.2, 0.22, 0.08]], copies: 1}
        history: The cuneiform inscription and the lion come from the kingdom of Urartu, whose fortress of Erebuni, founded in 782
          BC, gave Yerevan its name. Few banknotes show this ancient script, which adds to the note's appeal.
      - id: am-1993-50
        value: 50
        words: [ՀԻՍՈՒՆ ԴՐԱՄ]
        pick: '35'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The National Gallery and History Museum
          numerals: [[0.29, 0.51, 0.17, 0.22], [0.78, 0.08, 0.16, 0.2]]
          name_at: [[0.13, 0.06, 0.48, 0.09]]
          words_at: [[0.27, 0.72, 0.2, 0.08], [0.14, 0.28, 0.04, 0.46]]
          colors: [blue, red]
        back: {subject: The parliament building}
        serial: {masks: ['########'], regions: [[0.07, 0.2, 0.22, 0.07]], copies: 1}
        history: The museum building on Yerevan's Republic Square is faced with the volcanic stone that gives the city its color.
          The parliament on the back had been the headquarters of the Communist Party until 1991.
      - id: am-1993-100
        value: 100
        words: [ՀԱՐՅՈՒՐ ԴՐԱՄ]
        pick: '36'
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: Mount Ararat and Zvartnots Cathedral
          numerals: [[0.28, 0.47, 0.2, 0.21], [0.76, 0.08, 0.21, 0.21]]
          name_at: [[0.17, 0.06, 0.48, 0.09]]
          words_at: [[0.27, 0.69, 0.21, 0.07], [0.12, 0.28, 0.05, 0.45]]
          colors: [purple, blue]
        back: {subject: The Yerevan Opera House}
        serial: {masks: ['########'], regions: [[0.08, 0.17, 0.2, 0.08]], copies: 1}
        history: The round cathedral of Zvartnots, built in the seventh century and later ruined, is shown reconstructed in front
          of Ararat. The opera house on the back overlooks the square where the independence movement gathered in 1988.
      - id: am-1993-200
        value: 200
        words: [ԵՐԿՈՒ ՀԱՐՅՈՒՐ ԴՐԱՄ]
        pick: '37'
        years: [1993, 1993]
        size: [135, 62]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: The Church of Saint Hripsime
          numerals: [[0.28, 0.47, 0.2, 0.21], [0.76, 0.08, 0.21, 0.21]]
          name_at: [[0.17, 0.06, 0.48, 0.09]]
          words_at: [[0.27, 0.69, 0.21, 0.07], [0.12, 0.28, 0.05, 0.45]]
          colors: [brown, green]
        back: {subject: A round ornament}
        serial: {masks: ['########'], regions: [[0.08, 0.17, 0.2, 0.08]], copies: 1}
        history: The seventh-century church at Etchmiadzin is among the oldest that still stand in Armenia. No later series has
          included this value, which was replaced by a coin.
      - id: am-1993-500
        value: 500
        words: [ՀԻՆԳ ՀԱՐՅՈՒՐ ԴՐԱՄ]
        pick: '38'
        years: [1993, 1993]
        size: [135, 62]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: A coin of Tigran the Great and Mount Ararat, colors: [green, brown]}
        back: {subject: An open book and a quill}
        history: The silver coin shows Tigran the Great, whose empire reached the Mediterranean in the first century BC. This was
          the highest value on the day that the dram was introduced.
      - id: am-1993-1000
        value: 1000
        words: [ՀԱԶԱՐ ԴՐԱՄ]
        pick: '39'
        years: [1994, 1994]
        size: [145, 68]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: The statue of Mesrop Mashtots and the Matenadaran, colors: [brown, orange]}
        back: {subject: Ancient ruins}
        history: Mesrop Mashtots created the Armenian alphabet about the year 405. His statue sits before the Matenadaran, the
          manuscript library in Yerevan. The value was added after a year of steep inflation.
      - id: am-1993-5000
        value: 5000
        words: [ՀԻՆԳ ՀԱԶԱՐ ԴՐԱՄ]
        pick: '40'
        years: [1995, 1995]
        size: [145, 71]
        estimates: {F: 15, XF: 40, UNC: 90}
        front: {subject: The temple of Garni, colors: [purple, brown]}
        back: {subject: A bronze head of the goddess Anahit}
        history: The colonnaded temple at Garni and the head of Anahit recall Armenia before Christianity. Few people could spare
          so large a note, which makes it the key to the series.
  - id: am-1998
    name: Second series
    years: [1998, 2015]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    front: {text: [ՀԱՅԱՍՏԱՆԻ ՀԱՆՐԱՊԵՏՈՒԹՅԱՆ ԿԵՆՏՐՈՆԱԿԱՆ ԲԱՆԿ]}
    back: {text: [CENTRAL BANK OF THE REPUBLIC OF ARMENIA]}
    serial: {masks: ['########'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}, {id: see-through-register}]
    history: Armenia's second series, begun in 1998, replaced monuments with writers, artists and scientists of the twentieth
      century. Ashot Manukyan paired each portrait with a scene from that person's work. Printers in Britain, the Netherlands,
      Austria and Germany supplied successive versions with better protection. The three lowest values gave way to coins, while
      the others circulate beside the composite notes introduced in 2018.
    types:
      - id: am-1998-50
        value: 50
        words: [ՀԻՍՈՒՆ ԴՐԱՄ, FIFTY DRAM]
        pick: '41'
        years: [1998, 1998]
        tender: exchangeable
        printer: de-la-rue
        size: [122, 65]
        estimates: {XF: 0.7, UNC: 2}
        front:
          subject: Aram Khachaturian and the Yerevan opera house
          text: [1903-1978, CENTRAL BANK OF THE REPUBLIC OF ARMENIA]
          numerals: [[0.81, 0.7, 0.16, 0.25], [0.05, 0.05, 0.07, 0.21]]
          name_at: [[0.3, 0.04, 0.69, 0.08]]
          words_at: [[0.46, 0.85, 0.35, 0.11]]
          colors: [pink, blue]
        back:
          subject: 'A scene from Gayane, and Mount Ararat'
          numerals: [[0.03, 0.7, 0.17, 0.25], [0.86, 0.11, 0.08, 0.22]]
          name_at: [[0.29, 0.07, 0.65, 0.07]]
          words_at: [[0.21, 0.84, 0.37, 0.1]]
        serial: {masks: ['########'], copies: 2, regions: [[0.66, 0.14, 0.23, 0.09], [0.05, 0.27, 0.04, 0.59]]}
        history: Aram Khachaturian wrote the ballet Gayane, famous for its Sabre Dance. The note was withdrawn in 2004, and unused
          stocks have made it a staple of beginners' collections.
      - id: am-1998-100
        value: 100
        words: [ՀԱՐՅՈՒՐ ԴՐԱՄ, ONE HUNDRED DRAM]
        pick: '42'
        years: [1998, 1998]
        tender: exchangeable
        printer: de-la-rue
        size: [122, 65]
        estimates: {XF: 1, UNC: 2.5}
        front:
          subject: Viktor Hambardzumyan and the planets
          text: [1908-1996, CENTRAL BANK OF THE REPUBLIC OF ARMENIA]
          numerals: [[0.77, 0.72, 0.2, 0.24], [0.04, 0.06, 0.07, 0.26]]
          name_at: [[0.29, 0.04, 0.68, 0.08]]
          words_at: [[0.38, 0.86, 0.39, 0.11]]
          colors: [blue, gray]
        back:
          subject: A telescope of the Byurakan Observatory
          numerals: [[0.06, 0.68, 0.21, 0.26], [0.88, 0.15, 0.07, 0.24]]
          name_at: [[0.31, 0.08, 0.65, 0.07]]
          words_at: [[0.28, 0.83, 0.37, 0.1]]
        serial: {masks: ['########'], copies: 2, regions: [[0.67, 0.16, 0.23, 0.09], [0.04, 0.34, 0.04, 0.58]]}
        history: The astrophysicist Viktor Hambardzumyan founded the observatory on the slopes of Mount Aragats. The chart of the
          solar system makes this a favorite with collectors of science themes.
      - id: am-1998-500
        value: 500
        words: [ՀԻՆԳ ՀԱՐՅՈՒՐ ԴՐԱՄ, FIVE HUNDRED DRAM]
        pick: '44'
        years: [1999, 1999]
        printer: de-la-rue
        size: [129, 72]
        estimates: {XF: 2.5, UNC: 6}
        front:
          subject: Alexander Tamanian and his plan of Yerevan
          text: [1878-1936, CENTRAL BANK OF THE REPUBLIC OF ARMENIA]
          numerals: [[0.72, 0.73, 0.25, 0.24], [0.03, 0.07, 0.06, 0.21]]
          name_at: [[0.37, 0.04, 0.6, 0.07]]
          words_at: [[0.36, 0.78, 0.36, 0.19]]
          colors: [gray, brown]
        back:
          subject: Government House in Yerevan
          numerals: [[0.02, 0.73, 0.25, 0.23], [0.91, 0.11, 0.06, 0.21]]
          name_at: [[0.38, 0.04, 0.6, 0.06]]
          words_at: [[0.29, 0.8, 0.37, 0.16]]
        serial: {masks: ['########'], copies: 2, regions: [[0.7, 0.12, 0.2, 0.07], [0.04, 0.28, 0.04, 0.5]]}
        history: The architect Alexander Tamanian laid out modern Yerevan in the 1920s, with ring boulevards and buildings of pink
          tuff. The back shows his best-known work, on Republic Square.
      - id: am-1998-1000
        value: 1000
        words: [ՀԱԶԱՐ ԴՐԱՄ, ONE THOUSAND DRAM]
        pick: '50'
        years: [1999, 2015]
        size: [136, 72]
        printer: armenia-contractors
        estimates: {UNC: 6}
        front:
          subject: Yeghishe Charents
          text: [1897-1937, CENTRAL BANK OF THE REPUBLIC OF ARMENIA]
          numerals: [[0.68, 0.74, 0.29, 0.24], [0.03, 0.05, 0.07, 0.29]]
          name_at: [[0.36, 0.05, 0.61, 0.07]]
          words_at: [[0.38, 0.88, 0.31, 0.1]]
          colors: [green, teal]
        back:
          subject: A carriage in old Yerevan
          numerals: [[0.02, 0.71, 0.28, 0.24], [0.91, 0.09, 0.06, 0.32]]
          name_at: [[0.33, 0.04, 0.65, 0.06]]
          words_at: [[0.3, 0.85, 0.33, 0.09]]
        varieties: [{year: 1999, pick: '45'}, {year: 2001, pick: '50'}, {year: 2011, pick: '55'}, {year: 2015, pick: '59'}]
        serial: {masks: ['########'], copies: 2, regions: [[0.69, 0.17, 0.22, 0.08], [0.03, 0.36, 0.04, 0.56]]}
        history: The poet Yeghishe Charents welcomed the revolution and died in one of its prisons in 1937. The back shows the low
          houses of the Yerevan that he knew.
      - id: am-1998-5000
        value: 5000
        words: [ՀԻՆԳ ՀԱԶԱՐ ԴՐԱՄ, FIVE THOUSAND DRAM]
        pick: '51'
        years: [1999, 2012]
        size: [143, 72]
        printer: armenia-contractors
        estimates: {UNC: 24}
        front:
          subject: Hovhannes Tumanyan
          text: [1869-1923, CENTRAL BANK OF THE REPUBLIC OF ARMENIA]
          numerals: [[0.69, 0.73, 0.28, 0.23], [0.02, 0.04, 0.07, 0.26]]
          name_at: [[0.36, 0.03, 0.61, 0.07]]
          words_at: [[0.37, 0.76, 0.32, 0.2]]
          colors: [yellow, green]
        back:
          subject: 'The mountains of Lori, after Martiros Saryan'
          numerals: [[0.02, 0.72, 0.28, 0.24], [0.91, 0.1, 0.07, 0.28]]
          name_at: [[0.36, 0.04, 0.62, 0.06]]
          words_at: [[0.32, 0.75, 0.32, 0.2]]
        varieties: [{year: 1999, pick: '46'}, {year: 2003, pick: '51'}, {year: 2012, pick: '56'}]
        serial: {masks: ['########'], copies: 2, regions: [[0.69, 0.13, 0.21, 0.07], [0.03, 0.3, 0.03, 0.46]]}
        history: Hovhannes Tumanyan's poems and tales are known to every Armenian child. The landscape on the back shows his
          native Lori, in the wooded north of the country.
      - id: am-1998-10000
        value: 10000
        words: [ՏԱՍԸ ՀԱԶԱՐ ԴՐԱՄ, TEN THOUSAND DRAM]
        pick: '52'
        years: [2003, 2012]
        size: [150, 72]
        printer: armenia-contractors
        estimates: {UNC: 45}
        front:
          subject: Avetik Isahakyan
          text: [1875-1957, CENTRAL BANK OF THE REPUBLIC OF ARMENIA]
          numerals: [[0.7, 0.76, 0.28, 0.2], [0.02, 0.06, 0.16, 0.11]]
          name_at: [[0.39, 0.05, 0.58, 0.08]]
          words_at: [[0.43, 0.77, 0.28, 0.18]]
          colors: [purple]
        back:
          subject: An old town view
          numerals: [[0.02, 0.75, 0.28, 0.21], [0.9, 0.05, 0.06, 0.36]]
          name_at: [[0.28, 0.05, 0.58, 0.08]]
          words_at: [[0.3, 0.77, 0.26, 0.18]]
        varieties: [{year: 2003, pick: '52'}, {year: 2012, pick: '57'}]
        serial: {masks: ['########'], copies: 2, regions: [[0.72, 0.17, 0.19, 0.07], [0.02, 0.25, 0.04, 0.47]]}
        history: The lyric poet Avetik Isahakyan spent many years in exile before returning to Soviet Armenia. His note filled a
          gap in the series in 2003, and only crisp examples carry a premium.
      - id: am-1998-20000
        value: 20000
        words: [ՔՍԱՆ ՀԱԶԱՐ ԴՐԱՄ, TWENTY THOUSAND DRAM]
        pick: '53'
        years: [1999, 2012]
        size: [155, 72]
        printer: armenia-contractors
        estimates: {UNC: 85}
        front:
          subject: Martiros Saryan
          text: [1880-1972, CENTRAL BANK OF THE REPUBLIC OF ARMENIA]
          numerals: [[0.66, 0.73, 0.32, 0.22], [0.03, 0.03, 0.06, 0.36]]
          name_at: [[0.37, 0.02, 0.61, 0.07]]
          words_at: [[0.39, 0.77, 0.28, 0.18]]
          colors: [yellow, orange, brown]
        back:
          subject: A detail of his painting Armenia
          numerals: [[0.02, 0.74, 0.33, 0.22], [0.91, 0.08, 0.06, 0.38]]
          name_at: [[0.36, 0.03, 0.62, 0.07]]
          words_at: [[0.35, 0.85, 0.41, 0.09]]
        varieties: [{year: 1999, pick: '47'}, {year: 2007, pick: '53'}, {year: 2012, pick: '58'}]
        serial: {masks: ['########'], copies: 2, regions: [[0.71, 0.14, 0.2, 0.06], [0.03, 0.39, 0.04, 0.55]]}
        history: Martiros Saryan painted his homeland in flat, sunlit colors and founded its modern school of art. The first date,
          1999, is the one that collectors find hardest to obtain.
      - id: am-1998-50000
        value: 50000
        words: [ՀԻՍՈՒՆ ՀԱԶԱՐ ԴՐԱՄ]
        pick: '48'
        years: [2001, 2001]
        commemorative: true
        size: [160, 79]
        estimates: {UNC: 210}
        front:
          subject: Etchmiadzin Cathedral
          text: ['1700']
          numerals: [[0.04, 0.08, 0.18, 0.09], [0.76, 0.08, 0.18, 0.09], [0.48, 0.75, 0.3, 0.17]]
          words_at: [[0.2, 0.75, 0.25, 0.15]]
          colors: [brown, red]
        back:
          subject: 'Saint Gregory and King Tiridates holding a church, with Mount Ararat'
          text: [ԱՍՏՎԱԾ ԸՆԴ ՄԵԶ Է, '2001']
          numerals: [[0.03, 0.07, 0.16, 0.09], [0.49, 0.78, 0.32, 0.17]]
          name_at: [[0.28, 0.05, 0.49, 0.06]]
          words_at: [[0.24, 0.78, 0.26, 0.16]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.8, 0.18, 0.18, 0.07], [0.04, 0.43, 0.03, 0.47]]}
        history: >-
          This note marked 1,700 years since Armenia became the first state to adopt Christianity. The cathedral at Etchmiadzin is
          the seat of the Armenian Church. The note circulated as the country's highest value until 2009, and few collectors set
          it aside.
      - id: am-1998-100000
        value: 100000
        words: [ՀԱՐՅՈՒՐ ՀԱԶԱՐ ԴՐԱՄ]
        pick: '54'
        years: [2009, 2009]
        size: [160, 72]
        estimates: {UNC: 380}
        front:
          subject: King Abgar V of Edessa
          numerals: [[0.64, 0.74, 0.34, 0.21], [0.02, 0.05, 0.17, 0.1]]
          name_at: [[0.4, 0.03, 0.58, 0.07]]
          words_at: [[0.38, 0.78, 0.27, 0.17]]
          colors: [blue, brown]
        back:
          subject: The apostle Thaddeus bringing the image of Christ to King Abgar
          numerals: [[0.03, 0.76, 0.38, 0.2], [0.91, 0.07, 0.05, 0.4]]
          name_at: [[0.03, 0.08, 0.55, 0.07]]
          words_at: [[0.41, 0.85, 0.44, 0.1]]
        serial: {masks: ['########'], copies: 2, regions: [[0.72, 0.12, 0.21, 0.08], [0.03, 0.22, 0.04, 0.57]]}
        history: >-
          Armenian tradition counts Abgar of Edessa as the first Christian king, healed by a cloth that bore the face of Christ.
          The highest value that the country has issued was rarely seen in shops, and its face value keeps it out of most
          collections.
