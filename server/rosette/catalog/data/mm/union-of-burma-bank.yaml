id: mm-union-of-burma-bank
name: Union of Burma Bank
country: Burma
country_code: MM
region: Asia
years: [1972, 1990]
pauses: [[1988, 1990]]
defunct: true
printed_names: [UNION OF BURMA BANK, ပြည်ထောင်စုမြန်မာနိုင်ငံဘဏ်]
languages: [en, my]
currencies:
  buk: {code: BUK, unit: Kyat, plural: Kyats, printed: [KYAT, KYATS, ကျပ်]}
history: >-
  The Union of Burma Bank was the central bank of Ne Win's socialist state. It is remembered for notes of 15, 35, 45, 75 and 90 kyats,
  and for cancelling most of the country's cash without warning.
series:
  - id: mm-1972
    name: Aung San issues
    years: [1972, 1985]
    calendar: none
    tender: withdrawn
    printer: wazi
    material: paper
    rarity: common
    front: {text: [ပြည်ထောင်စုမြန်မာနိုင်ငံဘဏ်]}
    back: {text: [UNION OF BURMA BANK]}
    serial: {masks: ['@@#######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Aung San.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Under the Burmese Way to Socialism the country closed itself off from the world, and from 1972 it printed its own money at a guarded
      plant at Wazi. The independence hero Aung San appears in uniform, with traditional crafts and mythical figures on the backs. The
      high values were cancelled in 1985 and 1987, leaving great stocks that now supply collectors.
    types:
      - id: mm-1972-1
        value: 1
        words: [ONE KYAT]
        pick: '56'
        years: [1972, 1985]
        size: [124, 60]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: General Aung San
          numerals: [[0.85, 0.75, 0.05, 0.15], [0.68, 0.85, 0.06, 0.11]]
          name_at: [[0.4, 0.15, 0.34, 0.12]]
          words_at: [[0.4, 0.42, 0.34, 0.15]]
          colors: [green]
        back: {subject: A spinning wheel}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.76, 0.1, 0.24, 0.08], [0.12, 0.83, 0.27, 0.1]]}
        history: >-
          Aung San founded the Burmese army and won the promise of independence before his murder at 32. The ornamented wheel stands
          for village weaving. Unused bundles remain plentiful.
      - id: mm-1972-5
        value: 5
        words: [FIVE KYATS, ငါးကျပ်]
        pick: '57'
        years: [1973, 1985]
        size: [136, 70]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: General Aung San
          numerals: [[0.02, 0.07, 0.05, 0.11], [0.91, 0.8, 0.05, 0.14]]
          name_at: [[0.41, 0.07, 0.46, 0.12]]
          words_at: [[0.46, 0.41, 0.28, 0.18]]
          colors: [blue, purple]
        back: {subject: A toddy palm}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.77, 0.27, 0.21, 0.08], [0.12, 0.76, 0.24, 0.09]]}
        history: >-
          The toddy palm of the dry central plain gives sugar, drink, thatch and the leaves on which scriptures were once written. This
          inexpensive note escaped both of the great demonetizations.
      - id: mm-1972-10
        value: 10
        words: [TEN KYATS]
        pick: '58'
        years: [1973, 1985]
        size: [146, 80]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front: {subject: General Aung San, colors: [red, purple]}
        back: {subject: A ceremonial offering vessel}
        history: The tall lidded vessel is of the kind used to carry food to monks. After 1987 this was briefly among the largest
          valid notes, and purchases took thick stacks of them.
      - id: mm-1972-25
        value: 25
        words: [TWENTY FIVE KYATS]
        pick: '59'
        years: [1972, 1985]
        size: [155, 90]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: General Aung San, colors: [brown, orange]}
        back: {subject: 'The pyinsarupa, a mythical beast'}
        history: >-
          The pyinsarupa combines parts of five animals, among them an elephant's trunk and a fish's tail. The note was cancelled without
          compensation in September 1987, wiping out savings.
      - id: mm-1972-100
        value: 100
        words: [ONE HUNDRED KYATS]
        pick: '61'
        years: [1976, 1985]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: General Aung San, colors: [blue, green]}
        back: {subject: A Burmese harp}
        history: >-
          The boat-shaped harp is the classical instrument of the Burmese court. This top value was demonetized in November 1985 in
          a drive against black marketeers, with only limited exchange.
      - id: mm-1972-50
        value: 50
        words: [FIFTY KYATS]
        pick: '60'
        years: [1979, 1985]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: General Aung San, colors: [brown, yellow]}
        back: {subject: A mythical dancer}
        history: >-
          The fifty was the last of the series to appear and was cancelled with the hundred in November 1985. Its short life makes
          it the hardest value to find new.
  - id: mm-1985
    name: Ne Win's odd denominations
    years: [1985, 1987]
    calendar: none
    tender: withdrawn
    printer: wazi
    material: paper
    rarity: common
    front: {text: [ပြည်ထောင်စုမြန်မာနိုင်ငံဘဏ်]}
    back: {text: [UNION OF BURMA BANK]}
    serial: {masks: ['@@#######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      General Ne Win twice cancelled Burma's larger notes and replaced them with values found almost nowhere else, reportedly on the
      advice of astrologers. The demonetization of September 1987 voided most of the cash in the country overnight and helped to provoke
      the uprising of 1988. The strange numbers have made these some of the most widely collected notes of Asia.
    types:
      - id: mm-1985-15
        value: 15
        words: [FIFTEEN KYATS]
        pick: '62'
        years: [1986, 1986]
        size: [149, 71]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: General Aung San, colors: [green, blue]}
        back: {subject: A carved figure of a dancing prince}
        history: >-
          The figure is the minthar, the prince of Burmese dance drama and puppet theater. The 15 was the only one of the first three
          odd values to survive the cancellation of 1987.
      - id: mm-1985-35
        value: 35
        words: [THIRTY FIVE KYATS]
        pick: '63'
        years: [1986, 1986]
        size: [155, 74]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: General Aung San, colors: [purple, brown]}
        back: {subject: A carved figure of a dancing spirit}
        history: A nat, one of the spirits of Burmese folk religion, dances on the back. The note was valid for only thirteen
          months, so a great many survive in new condition.
      - id: mm-1985-75
        value: 75
        words: [SEVENTY FIVE KYATS]
        pick: '65'
        years: [1985, 1985]
        size: [161, 77]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: General Aung San, colors: [brown]}
        back: {subject: 'Lawkanat, guardian spirit of peace'}
        history: >-
          The value is commonly said to have honored Ne Win's seventy-fifth birthday. Lawkanat, who plays cymbals with his feet, stopped
          a fight between a lion and an elephant in legend.
      - id: mm-1985-45
        value: 45
        words: [FORTY FIVE KYATS]
        pick: '64'
        years: [1987, 1987]
        size: [158, 77]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Thakin Po Hla Gyi, colors: [blue, teal]}
        back: {subject: Oil workers and derricks}
        history: Po Hla Gyi led the oilfield workers' strike and march on Rangoon in 1938. Both of the 1987 values are multiples
          of nine, Ne Win's lucky number.
      - id: mm-1985-90
        value: 90
        words: [NINETY KYATS]
        pick: '66'
        years: [1987, 1987]
        size: [168, 80]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Saya San, colors: [green, brown]}
        back: {subject: A farmer plowing with oxen}
        history: Saya San, a former monk, led a peasant rebellion against the British and was hanged in 1931. His is the highest
          of the odd values and the hardest to find crisp.
