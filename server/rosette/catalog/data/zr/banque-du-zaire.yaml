id: zr-banque-du-zaire
name: Banque du Zaïre
country: Zaire
country_code: ZR
region: Africa
years: [1971, 1997]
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
      - id: zr-1979-5000
        value: 5000
        words: [CINQ MILLE ZAÏRES]
        years: [1988, 1988]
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
        pick: '41'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [olive, green]}
        back: {subject: The domed Palace of the Nation}
        history: >-
          The domed palace on the bank of the Congo was begun for a Belgian governor and became the scene of the
          independence ceremony in 1960. This note was worth roughly one dollar when it was printed.
      - id: zr-1979-500000
        value: 500000
        words: [CINQ CENT MILLE ZAÏRES]
        years: [1992, 1992]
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
        pick: '46'
        estimates: {VF: 2.5, UNC: 10}
        front: {colors: [brown, olive]}
        back: {subject: A factory and elephant tusks}
        history: >-
          The opposition prime minister declared this note illegal, and traders refused it. When Mobutu paid the army
          with it in January 1993, soldiers rioted and hundreds of people died, among them the French ambassador.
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
        front: {colors: [brown]}
        back: {subject: The independence monument in Kinshasa}
        history: >-
          The likuta, plural makuta, was a hundredth of a zaïre and took its name from an old currency of woven raffia
          cloth. This smallest note of the reform was worthless almost before it had been unpacked.
      - id: zr-1993-1
        value: 1
        words: [UN NOUVEAU ZAÏRE]
        years: [1993, 1993]
        printer: giesecke-devrient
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
        pick: '53'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {colors: [brown]}
        back: {subject: The domed Palace of the Nation}
        history: >-
          To save time, the five took over a design from the old currency with a new value. Mobutu had by then withdrawn
          from the capital shown on the back to his palace in the northern forest.
