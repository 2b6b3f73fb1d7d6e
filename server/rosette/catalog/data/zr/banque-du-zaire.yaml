id: zr-banque-du-zaire
name: Banque du Zaïre
country: Zaire
country_code: ZR
region: Africa
years: [1971, 1997]
pauses: [[1986, 1987]]
defunct: true
printed_names: [BANQUE DU ZAÏRE]
languages: [fr]
currencies:
  zrz: {code: ZRZ, unit: Zaïre, plural: Zaïres, printed: [ZAÏRE, ZAÏRES, MAKUTA]}
  zrn:
    code: ZRN
    unit: New Zaïre
    plural: New Zaïres
    printed: [NOUVEAU ZAÏRE, NOUVEAUX ZAÏRES, NOUVEAUX MAKUTA, NOUVEAU LIKUTA]
history: >-
  Mobutu Sese Seko renamed the Congo Zaire in 1971 and put his own portrait on nearly every note. The currency began at
  two dollars and was destroyed by inflation before his overthrow in 1997.
series:
  - id: zr-1972
    name: First Zaire series
    years: [1972, 1981]
    calendar: gregorian
    tender: withdrawn
    printer: giesecke-devrient
    material: paper
    rarity: common
    front: {subject: Mobutu Sese Seko and a leopard, text: [BANQUE DU ZAÏRE, LE GOUVERNEUR]}
    back: {text: [BANQUE DU ZAÏRE, LE CONTREFACTEUR EST PUNI DE SERVITUDE PENALE]}
    serial: {masks: ['@ ####### @', '@ ###### @']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Mobutu.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      In 1971 President Mobutu gave the country, its river and its money the same name, and soon traded his uniform for
      a leopard-skin cap in a campaign for African authenticity. One zaïre was then worth two American dollars. The fall
      in copper prices and the seizure of foreign businesses wrecked the economy, and the high values were canceled
      without warning at Christmas 1979.
    types:
      - id: zr-1972-0.5
        value: 0.5
        numeral: '50'
        label: 50 Makuta
        words: [CINQUANTE MAKUTA]
        years: [1973, 1980]
        pick: '17'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [red, brown]}
        back: {subject: A chief and fishing traps}
        history: >-
          Fifty makuta was half a zaïre, and equal to one American dollar when this note first appeared. The fish traps
          on the back hang in the rapids of the Congo near Kisangani.
      - id: zr-1972-1
        value: 1
        words: [UN ZAÏRE]
        pick: '19'
        estimates: {VF: 1.5, UNC: 7}
        front: {colors: [brown]}
        back: {subject: A factory and elephant tusks}
        history: >-
          A factory, crops and tusks sum up the wealth that the regime promised to develop. This was the note in use
          when Muhammad Ali fought George Foreman in Kinshasa in October 1974.
      - id: zr-1972-5
        value: 5
        words: [CINQ ZAÏRES]
        years: [1972, 1980]
        pick: '21'
        estimates: {VF: 5, UNC: 25}
        front: {colors: [green, blue]}
        back: {subject: The Inga dam}
        varieties:
          - {name: Green, pick: '21'}
          - {name: 'Blue, 1979', pick: '22'}
        history: >-
          The dam at Inga taps a small part of the greatest source of water power on earth. In the surprise exchange of
          1979 the green five was replaced by the same design in blue.
      - id: zr-1972-10
        value: 10
        words: [DIX ZAÏRES]
        pick: '23'
        estimates: {VF: 5, UNC: 25}
        front: {colors: [blue, green]}
        back: {subject: The coat of arms}
        varieties:
          - {name: Blue, pick: '23'}
          - {name: 'Green, 1979', pick: '24'}
        history: >-
          The ten swapped colors with the five in December 1979. People had only days to exchange a limited sum, and
          many in the countryside lost their savings before they heard the news.
  - id: zr-1979
    name: Mobutu series
    years: [1979, 1993]
    calendar: gregorian
    tender: withdrawn
    printer: giesecke-devrient-and-kinshasa
    material: paper
    rarity: common
    front: {subject: Mobutu Sese Seko and a leopard, text: [BANQUE DU ZAÏRE, LE GOUVERNEUR]}
    back: {text: [BANQUE DU ZAÏRE, LE CONTREFACTEUR EST PUNI DE SERVITUDE PENALE]}
    serial: {masks: ['@ ####### @', '@@ ####### @']}
    features:
      - {id: watermark, check: Mobutu's portrait.}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      Mobutu ruled for thirty-two years and treated the central bank as his purse. He appears on every note, in his
      leopard-skin cap or marshal's uniform, with a leaping leopard and one of his prestige projects on the back. When
      Western aid ended with the Cold War, he printed money without restraint, and the top value rose a thousandfold in
      four years.
    types:
      - id: zr-1979-50
        value: 50
        words: [CINQUANTE ZAÏRES]
        years: [1988, 1988]
        pick: '32'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [green]}
        back: {subject: Fishermen with traps in the rapids}
        history: >-
          The Wagenia people fish the rapids near Kisangani with cone-shaped baskets hung from wooden scaffolds. This
          fifty came from the bank's own new printing works in Kinshasa, built with German help.
      - id: zr-1979-100
        value: 100
        words: [CENT ZAÏRES]
        years: [1988, 1988]
        pick: '33'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [blue]}
        back: {subject: The Banque du Zaïre building}
        history: >-
          The central bank's headquarters in Kinshasa fills the back. An IMF adviser posted there reported that there
          was no chance of creditors being repaid, as officials simply carried the cash away.
      - id: zr-1979-500
        value: 500
        words: [CINQ CENTS ZAÏRES]
        years: [1989, 1989]
        pick: '34'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [brown, purple]}
        back: {subject: The suspension bridge at Matadi}
        history: >-
          The bridge at the port of Matadi was built with Japanese aid and opened in 1983 under Mobutu's name. For
          decades it was the longest suspension span in Africa and the only crossing of the lower Congo.
      - id: zr-1979-1000
        value: 1000
        words: [MILLE ZAÏRES]
        years: [1989, 1989]
        pick: '35'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [purple]}
        back: {subject: 'The People''s Palace, Kinshasa'}
        history: >-
          China built the People's Palace as a gift in the 1970s. In 1991 it housed the national conference that tried
          and failed to end Mobutu's rule, and it is now the seat of parliament.
      - id: zr-1979-2000
        value: 2000
        words: [DEUX MILLE ZAÏRES]
        years: [1991, 1991]
        pick: '36'
        estimates: {VF: 1, UNC: 3}
        front: {colors: [purple, orange]}
        back: {subject: Fishing traps and a carved figure}
        history: >-
          This small note was printed in Kinshasa in 1991, the year that unpaid soldiers looted the capital. Prices rose
          by several thousand percent, and it was almost worthless by the time it appeared.
      - id: zr-1979-5000
        value: 5000
        words: [CINQ MILLE ZAÏRES]
        years: [1988, 1988]
        size: [159, 79]
        pick: '37'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [blue, green]}
        back: {subject: A factory and elephant tusks}
        history: >-
          Industry and ivory share the back, though both were in decline. The copper mines that paid for the state were
          collapsing from neglect, and output fell by about nine tenths within a few years of this note.
      - id: zr-1979-10000
        value: 10000
        words: [DIX MILLE ZAÏRES]
        years: [1989, 1989]
        size: [159, 79]
        pick: '38'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [purple, brown]}
        back: {subject: A complex of government buildings}
        history: >-
          This note is dated 24 November, the anniversary of the coup that brought Mobutu to power in 1965. Five months
          after that date he was forced to announce the end of his one-party state.
      - id: zr-1979-20000
        value: 20000
        words: [VINGT MILLE ZAÏRES]
        years: [1991, 1991]
        pick: '39'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [black, gray]}
        back: {subject: The Banque du Zaïre building}
        history: >-
          The 20,000 dates from the year in which unpaid soldiers looted Kinshasa and most foreign businesses left.
          Prices rose by thousands of percent, and the bank reused an old picture of its own offices to save time.
      - id: zr-1979-50000
        value: 50000
        words: [CINQUANTE MILLE ZAÏRES]
        years: [1991, 1991]
        size: [159, 79]
        pick: '40'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [red, purple]}
        back: {subject: A family of gorillas}
        history: >-
          The gorillas on this inflation note live in the forests of the east. The country is home to three of the four
          kinds of gorilla, and shelters them in Africa's oldest national park.
      - id: zr-1979-100000
        value: 100000
        words: [CENT MILLE ZAÏRES]
        years: [1992, 1992]
        size: [159, 79]
        pick: '41'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [olive, green]}
        back: {subject: The domed Palace of the Nation}
        history: >-
          The domed palace on the bank of the Congo was begun for a Belgian governor and became the scene of the
          independence ceremony in 1960. This note was worth roughly one dollar when it was printed.
      - id: zr-1979-200000
        value: 200000
        words: [DEUX CENT MILLE ZAÏRES]
        years: [1992, 1992]
        pick: '42'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [purple, blue]}
        back: {subject: The People's Palace in Kinshasa}
        history: >-
          The People's Palace was the meeting place of the national conference that tried to curb Mobutu's power in
          1992. He kept control of the central bank, and of the presses that paid his troops.
      - id: zr-1979-500000
        value: 500000
        words: [CINQ CENT MILLE ZAÏRES]
        years: [1992, 1992]
        size: [159, 79]
        pick: '43'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [brown, orange]}
        back: {subject: The Inga dam}
        history: >-
          The Inga dams tap the most powerful rapids in the world. Their transmission line ran 1,700 kilometers to the
          copper belt without serving the villages beneath it, and added heavily to the national debt.
      - id: zr-1979-1000000
        value: 1000000
        words: [UN MILLION DE ZAÏRES]
        years: [1992, 1993]
        size: [159, 79]
        pick: '45'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [red]}
        back: {subject: The suspension bridge at Matadi}
        history: >-
          The million reuses the Matadi bridge from the 500 of only three years before. Money changers in Kinshasa, who
          worked along a street nicknamed Wall Street, dealt in these by the brick.
      - id: zr-1979-5000000
        value: 5000000
        words: [CINQ MILLIONS DE ZAÏRES]
        years: [1992, 1992]
        printer: harrison
        size: [159, 79]
        pick: '46'
        estimates: {VF: 2.5, UNC: 10}
        front: {colors: [brown, olive]}
        back: {subject: A factory and elephant tusks}
        history: >-
          The opposition prime minister declared this note illegal, and traders refused it. When Mobutu paid the army
          with it in January 1993, soldiers rioted and hundreds of people died, among them the French ambassador.
  - id: zr-1982
    name: Series of 1982
    years: [1982, 1985]
    calendar: gregorian
    tender: withdrawn
    printer: giesecke-devrient-and-kinshasa
    material: paper
    rarity: common
    front: {subject: Mobutu Sese Seko and a leopard, text: [BANQUE DU ZAÏRE, LE GOUVERNEUR]}
    back: {text: [BANQUE DU ZAÏRE, LE CONTREFACTEUR EST PUNI DE SERVITUDE PENALE]}
    serial: {masks: ['@ ####### @', '@@ ####### @']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Mobutu.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Mobutu wears his leopard-skin cap and the collarless jacket that he made compulsory in place of the Western suit.
      The zaïre was devalued by nearly four fifths in September 1983 under a plan agreed with foreign creditors, and the
      highest note rose from fifty to a thousand within two years. Most of the backs show the regime's great building
      projects.
    types:
      - id: zr-1982-5
        value: 5
        words: [CINQ ZAÏRES]
        pick: '26'
        estimates: {VF: 0.8, UNC: 3}
        front: {numerals: [center, top-right, bottom-left, bottom-right], colors: [blue]}
        back: {subject: The Inga dam}
        history: >-
          Power from Inga was sent across the whole country to the copper mines by a line that bypassed the villages
          beneath it. Some of these notes came from the bank's new works in Kinshasa.
      - id: zr-1982-10
        value: 10
        words: [DIX ZAÏRES]
        pick: '27'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [green]}
        back: {subject: The coat of arms and a torch}
        history: >-
          The hand holding a torch was the emblem of Mobutu's party, to which every citizen belonged from birth. It also
          appeared on the national flag until he was driven out in 1997.
      - id: zr-1982-50
        value: 50
        words: [CINQUANTE ZAÏRES]
        pick: '28'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [purple, blue]}
        back: {subject: Fishermen with traps in the rapids}
        history: >-
          The Wagenia fishermen of Kisangani work from wooden scaffolds built out over the rapids. The scene was used
          again in 1988 on a green fifty, with the president in a marshal's uniform.
      - id: zr-1982-100
        value: 100
        words: [CENT ZAÏRES]
        years: [1983, 1985]
        pick: '29'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [brown, orange]}
        back: {subject: The Banque du Zaïre building}
        history: >-
          The first hundred shows the central bank, from which the president drew funds much as he pleased. A German
          banker sent to reform it reported that foreign creditors would never be repaid.
      - id: zr-1982-500
        value: 500
        words: [CINQ CENTS ZAÏRES]
        years: [1984, 1985]
        pick: '30'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [gray, purple]}
        back: {subject: The suspension bridge at Matadi}
        history: >-
          The bridge at Matadi was built with Japanese aid and opened in 1983, bearing the name of Marshal Mobutu. For
          decades it was the longest suspension bridge anywhere in Africa.
      - id: zr-1982-1000
        value: 1000
        words: [MILLE ZAÏRES]
        years: [1985, 1985]
        pick: '31'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [blue, green]}
        back: {subject: The People's Palace in Kinshasa}
        history: >-
          The People's Palace was built by China in the 1970s and now houses the Congolese parliament. This first
          thousand was worth about twenty American dollars when it was dated in 1985.
  - id: zr-1993
    name: New zaïre
    currency: zrn
    years: [1993, 1996]
    calendar: gregorian
    tender: withdrawn
    printer: giesecke-devrient-and-kinshasa
    material: paper
    rarity: common
    front: {subject: Mobutu Sese Seko and a leopard, text: [BANQUE DU ZAÏRE, LE GOUVERNEUR]}
    back: {text: [BANQUE DU ZAÏRE, LE CONTREFACTEUR EST PUNI DE SERVITUDE PENALE]}
    serial: {masks: ['@ ####### @']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      In October 1993 one new zaïre replaced three million old ones, an awkward rate that nobody could calculate. The
      diamond provinces of Kasai refused the new money and went on using the old for five years. Everywhere else
      inflation approached 10,000 percent, made worse by duplicate notes printed for Mobutu's associates, and the
      currency vanished with his regime.
    types:
      - id: zr-1993-0.01
        value: 0.01
        numeral: '1'
        label: 1 New Likuta
        words: [UN NOUVEAU LIKUTA]
        years: [1993, 1993]
        printer: giesecke-devrient
        pick: '47'
        estimates: {VF: 0.5, UNC: 2}
        front:
          colors: [brown, pink]
          numerals: [[0.38, 0.31, 0.12, 0.28], [0.88, 0.09, 0.04, 0.14]]
          name_at: [[0.26, 0.08, 0.35, 0.1]]
          text: [24-6-1993]
          words_at: [[0.28, 0.21, 0.31, 0.07]]
        back: {subject: The independence monument in Kinshasa}
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.03, 0.17, 0.22, 0.08], [0.54, 0.83, 0.25, 0.09]]}
        history: >-
          The likuta, plural makuta, was a hundredth of a zaïre and took its name from an old currency of woven raffia
          cloth. This smallest note of the reform was worthless almost before it had been unpacked.
      - id: zr-1993-0.05
        value: 0.05
        numeral: '5'
        label: 5 New Makuta
        words: [CINQ NOUVEAUX MAKUTA]
        years: [1993, 1993]
        printer: giesecke-devrient
        pick: '48'
        estimates: {VF: 0.5, UNC: 2}
        front:
          colors: [gray, teal, purple]
          text: [24-6-1993]
          numerals: [[0.38, 0.32, 0.13, 0.25], [0.87, 0.09, 0.05, 0.14]]
          name_at: [[0.26, 0.08, 0.36, 0.09]]
          words_at: [[0.29, 0.2, 0.3, 0.07]]
        back: {subject: The independence monument in Kinshasa}
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.03, 0.16, 0.23, 0.08], [0.53, 0.81, 0.26, 0.09]]}
        history: >-
          Five new makuta replaced one hundred and fifty thousand old zaïres. No coins were struck for the reform, so
          even the smallest change was printed on paper, and it was obsolete within weeks.
      - id: zr-1993-0.1
        value: 0.1
        numeral: '10'
        label: 10 New Makuta
        words: [DIX NOUVEAUX MAKUTA]
        years: [1993, 1993]
        size: [159, 79]
        pick: '49'
        estimates: {VF: 0.5, UNC: 2}
        front:
          colors: [green]
          text: [24-6-1993]
          numerals: [[0.35, 0.36, 0.13, 0.19], [0.87, 0.09, 0.07, 0.11]]
          name_at: [[0.26, 0.09, 0.34, 0.09]]
          words_at: [[0.33, 0.22, 0.2, 0.06]]
        back: {subject: A factory and elephant tusks}
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.03, 0.14, 0.18, 0.06], [0.54, 0.84, 0.21, 0.07]]}
        history: >-
          The factory and tusks had first appeared on the one zaïre of 1972. Reusing old engravings saved time and
          money, and most notes of this series have an earlier twin in another color.
      - id: zr-1993-0.5
        value: 0.5
        numeral: '50'
        label: 50 New Makuta
        words: [CINQUANTE NOUVEAUX MAKUTA]
        years: [1993, 1993]
        pick: '51'
        estimates: {VF: 0.5, UNC: 2}
        front:
          colors: [red, green]
          text: [24-6-1993]
          numerals: [[0.33, 0.34, 0.17, 0.2], [0.87, 0.08, 0.08, 0.09]]
          name_at: [[0.27, 0.09, 0.33, 0.08]]
          words_at: [[0.29, 0.21, 0.28, 0.06]]
        back: {subject: A chief and fishing traps}
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.03, 0.13, 0.18, 0.07], [0.54, 0.83, 0.21, 0.07]]}
        history: >-
          This note repeats the back of the fifty makuta of twenty years earlier, though its face value was three
          million times as great. It bought less than the original had done.
      - id: zr-1993-1
        value: 1
        words: [UN NOUVEAU ZAÏRE]
        years: [1993, 1993]
        printer: giesecke-devrient
        size: [159, 79]
        pick: '52'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {colors: [purple]}
        back: {subject: The Banque du Zaïre building}
        history: >-
          One new zaïre was officially worth a third of an American dollar on its first day. Within four years a dollar
          cost well over a hundred thousand, and rebels were marching on Kinshasa.
      - id: zr-1993-5
        value: 5
        words: [CINQ NOUVEAUX ZAÏRES]
        years: [1993, 1993]
        printer: giesecke-devrient
        size: [159, 79]
        pick: '53'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {colors: [brown]}
        back: {subject: The domed Palace of the Nation}
        history: >-
          To save time, the five took over a design from the old currency with a new value. Mobutu had by then withdrawn
          from the capital shown on the back to his palace in the northern forest.
      - id: zr-1993-10
        value: 10
        words: [DIX NOUVEAUX ZAÏRES]
        years: [1993, 1993]
        size: [159, 79]
        pick: '54'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [gray, teal]}
        back: {subject: The People's Palace in Kinshasa}
        history: >-
          The new zaïre was launched at three to the American dollar, which made this a useful note for a few weeks. By
          the end of 1994 a dollar cost more than three thousand.
      - id: zr-1993-20
        value: 20
        words: [VINGT NOUVEAUX ZAÏRES]
        years: [1993, 1993]
        size: [159, 79]
        pick: '56'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [brown, blue]}
        back: {subject: The People's Palace in Kinshasa}
        history: >-
          The opposition called on people to refuse the new money. In the diamond region of Kasai they did, and went on
          using the old notes, which held their value because no more were printed.
      - id: zr-1993-50
        value: 50
        words: [CINQUANTE NOUVEAUX ZAÏRES]
        years: [1993, 1994]
        size: [159, 79]
        pick: '57'
        estimates: {VF: 1, UNC: 3.5}
        front: {colors: [brown, red]}
        back: {subject: The Inga dam}
        history: >-
          The Inga dam returns on a note that was printed both in Germany and in Kinshasa. The imprint in the margin
          tells them apart, and specialists collect the two versions separately.
      - id: zr-1993-100
        value: 100
        words: [CENT NOUVEAUX ZAÏRES]
        years: [1993, 1994]
        size: [159, 79]
        pick: '58'
        estimates: {VF: 1, UNC: 3.5}
        front: {colors: [purple, blue]}
        back: {subject: The suspension bridge at Matadi}
        history: >-
          The hundred was the highest value at the reform of October 1993, and equaled three hundred million old zaïres.
          The bridge at Matadi had already appeared on several of the old notes.
      - id: zr-1993-200
        value: 200
        words: [DEUX CENTS NOUVEAUX ZAÏRES]
        years: [1994, 1994]
        size: [159, 79]
        pick: '61'
        estimates: {VF: 1, UNC: 3.5}
        front: {colors: [olive, orange]}
        back: {subject: Fishermen with traps in the rapids}
        history: >-
          The two hundred is dated February 1994, only months after the reform. Inflation that year came close to ten
          thousand percent, one of the highest rates ever recorded in Africa.
      - id: zr-1993-500
        value: 500
        words: [CINQ CENTS NOUVEAUX ZAÏRES]
        years: [1994, 1994]
        size: [159, 79]
        pick: '64'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [gray, olive]}
        back: {subject: The Banque du Zaïre building}
        history: >-
          Whole planeloads of notes arrived from abroad in 1994, some with duplicated serial numbers and for private
          accounts. The scandal cost the governor of the bank shown on the back his job.
      - id: zr-1993-500-blue
        value: 500
        words: [CINQ CENTS NOUVEAUX ZAÏRES]
        years: [1995, 1995]
        pick: '65'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [blue]}
        history: >-
          A second five hundred in blue followed the first within a year. It was printed at the bank's own works in
          Kinshasa and was worth only a few American cents when it appeared.
      - id: zr-1993-1000
        value: 1000
        words: [MILLE NOUVEAUX ZAÏRES]
        years: [1995, 1995]
        size: [159, 79]
        pick: '66'
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [olive, gray]}
        history: >-
          The thousand belongs to a group of notes dated January 1995, with ornament in place of the earlier views. By
          then most large purchases in Zaire were being made in American dollars.
      - id: zr-1993-5000
        value: 5000
        words: [CINQ MILLE NOUVEAUX ZAÏRES]
        years: [1995, 1995]
        pick: '68'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [purple, brown]}
        history: >-
          Five thousand new zaïres equaled fifteen billion of the old. Money changers in Kinshasa sat along a street
          that they nicknamed Wall Street, with bricks of such notes stacked before them.
      - id: zr-1993-10000
        value: 10000
        words: [DIX MILLE NOUVEAUX ZAÏRES]
        years: [1995, 1995]
        pick: '70'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [blue, purple]}
        history: >-
          Civil servants often went unpaid for months in these years, and their salaries were worth only a few dollars
          when they came. This note was printed both abroad and in Kinshasa.
      - id: zr-1993-20000
        value: 20000
        words: [VINGT MILLE NOUVEAUX ZAÏRES]
        years: [1996, 1996]
        pick: '72'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [brown]}
        history: >-
          The twenty thousand is dated January 1996. That autumn a rebellion backed by Rwanda and Uganda broke out in
          the east, and the unpaid army mostly looted and fled before it.
      - id: zr-1993-50000
        value: 50000
        words: [CINQUANTE MILLE NOUVEAUX ZAÏRES]
        years: [1996, 1996]
        pick: '74'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [purple, blue]}
        history: >-
          Mobutu was being treated for cancer in Europe for much of the year in which this note is dated. His portrait
          remained on every value, though his authority had all but vanished.
      - id: zr-1993-100000
        value: 100000
        words: [CENT MILLE NOUVEAUX ZAÏRES]
        years: [1996, 1996]
        pick: '77'
        estimates: {VF: 2, UNC: 9}
        history: >-
          The last notes of the regime were mockingly called prostates, after the president's illness. Traders in
          Kinshasa refused them, so they were spent mainly in the provinces. This value exists in two color schemes.
      - id: zr-1993-500000
        value: 500000
        words: [CINQ CENT MILLE NOUVEAUX ZAÏRES]
        years: [1996, 1996]
        printer: giesecke-devrient
        pick: '78'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [green, yellow]}
        back: {subject: A map of Zaire and a boat}
        history: >-
          A map and a river boat decorate one of the final notes to bear the name of Zaire. The rebels entered Kinshasa
          in May 1997 and restored the name of Congo.
      - id: zr-1993-1000000
        value: 1000000
        words: [UN MILLION DE NOUVEAUX ZAÏRES]
        years: [1996, 1996]
        printer: giesecke-devrient
        pick: '79'
        estimates: {VF: 4, UNC: 16}
        front: {colors: [purple, red]}
        back: {subject: A map of Zaire and a mine}
        history: >-
          The highest new zaïre note was worth three trillion of the zaïres of 1967. It stayed in use after Mobutu's
          fall, and was exchanged for ten Congolese francs in 1998.
