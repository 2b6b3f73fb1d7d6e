id: gm-central-bank
name: Central Bank of The Gambia
country: Gambia
country_code: GM
region: Africa
years: [1965, null]
printed_names: [CENTRAL BANK OF THE GAMBIA, THE GAMBIA CURRENCY BOARD]
languages: [en]
currencies:
  gmd: {code: GMD, unit: Dalasi, plural: Dalasis, printed: [DALASI, DALASIS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  The dalasi replaced the Gambian pound in 1971. President Yahya Jammeh put his portrait on the notes in 2015, and
  after his fall it was replaced by the birds for which the river is famous.
series:
  - id: gm-1965
    name: Currency Board pounds
    currency: pound
    years: [1965, 1970]
    calendar: none
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: scarce
    front: {subject: A sailing boat, text: [THE GAMBIA CURRENCY BOARD]}
    serial: {masks: ['@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a crocodile's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The Gambia was the last of Britain's West African colonies to become independent, in February 1965, and the last
      to leave their shared currency board. Its own pound was equal to sterling and lasted only six years. The notes
      show a sailing boat on the river where a portrait might be expected, although the Queen remained head of state
      until 1970.
    types:
      - id: gm-1965-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '1'
        estimates: {VF: 15, UNC: 70}
        front: {colors: [green]}
        back: {subject: Work in the fields}
        history: >-
          Ten shillings became two and a half dalasis at decimalization in 1971. The country then had only about four
          hundred thousand people, so all of its early notes were printed in small numbers.
      - id: gm-1965-1
        value: 1
        words: [ONE POUND]
        size: [148, 79]
        pick: '2'
        estimates: {VF: 25, UNC: 120}
        front: {numerals: [top-left, top-right, bottom-left, bottom-right], colors: [red]}
        back: {subject: Loading sacks at a wharf}
        history: >-
          Sailing cutters brought the peanut crop down the river to the capital for export. The red pound passed its
          color and its subject to the five dalasis that replaced it.
      - id: gm-1965-5
        value: 5
        words: [FIVE POUNDS]
        pick: '3'
        estimates: {VF: 60, UNC: 280}
        front: {colors: [blue]}
        history: >-
          Five pounds was a large part of what a farmer received for a whole year's harvest. Very few were kept after
          the change to the dalasi, and it is the key to the series.
  - id: gm-1971
    name: First dalasi series
    years: [1971, 1990]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: Dawda Jawara and a sailing boat
      text:
        - CENTRAL BANK OF THE GAMBIA
        - PROMISE TO PAY ON DEMAND THE SUM OF
        - SIR DAWDA KAIRABA JAWARA
        - FIRST PRESIDENT OF REPUBLIC OF THE GAMBIA
        - GENERAL MANAGER
    serial: {masks: ['@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a crocodile's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The dalasi replaced the Gambian pound in 1971, at five to one, taking its name from a local word for the old
      French five-franc piece. The notes portray Dawda Jawara, a veterinarian who led the country for three decades. The
      boat beside him stands for the river, along whose banks the smallest country on the African mainland is strung
      out.
    types:
      - id: gm-1971-1
        value: 1
        words: [ONE DALASI]
        years: [1971, 1986]
        pick: '4'
        estimates: {VF: 3, UNC: 12}
        front:
          colors: [purple]
          numerals: [[0.07, 0.12, 0.04, 0.12], [0.9, 0.12, 0.04, 0.12], [0.05, 0.77, 0.05, 0.13], [0.91, 0.77, 0.04, 0.13]]
          name_at: [[0.15, 0.06, 0.58, 0.08]]
          words_at: [[0.4, 0.38, 0.28, 0.09]]
        back: {subject: Planting rice}
        serial: {masks: ['@ ######', '@@ ######'], copies: 2, regions: [[0.15, 0.17, 0.21, 0.11], [0.62, 0.74, 0.21, 0.1]]}
        history: >-
          Rice is the staple food and is grown mainly by women in the swamps along the river. This was the only ordinary
          note of one dalasi, later replaced by a seven-sided coin.
      - id: gm-1971-5
        value: 5
        words: [FIVE DALASIS]
        pick: '5'
        estimates: {VF: 4, UNC: 20}
        front:
          colors: [red]
          numerals: [[0.06, 0.1, 0.05, 0.12], [0.89, 0.1, 0.05, 0.12], [0.03, 0.77, 0.05, 0.12], [0.9, 0.77, 0.05, 0.12]]
          name_at: [[0.16, 0.05, 0.55, 0.09]]
          words_at: [[0.35, 0.35, 0.29, 0.09]]
        back: {subject: Stacking sacks at a wharf}
        serial: {masks: ['@ ######', '@@ ######'], copies: 2, regions: [[0.14, 0.17, 0.21, 0.09], [0.65, 0.72, 0.21, 0.1]]}
        history: >-
          Sacks are stacked for shipment in a country that lived almost entirely from peanuts. Five dalasis equaled one
          pound sterling when the currency began, and the note kept its red ever after.
      - id: gm-1971-10
        value: 10
        words: [TEN DALASIS]
        pick: '6'
        estimates: {VF: 8, UNC: 40}
        front:
          colors: [green]
          numerals: [[0.04, 0.08, 0.06, 0.1], [0.9, 0.08, 0.06, 0.1], [0.04, 0.83, 0.06, 0.09], [0.9, 0.83, 0.06, 0.09]]
          name_at: [[0.24, 0.07, 0.52, 0.08]]
          words_at: [[0.35, 0.42, 0.3, 0.08]]
        back: {subject: Fishermen}
        serial: {masks: ['@ ######'], copies: 2, regions: [[0.14, 0.21, 0.17, 0.08], [0.72, 0.73, 0.17, 0.09]]}
        history: >-
          Fishermen work the river mouth and the Atlantic beaches, where the first package tourists arrived from Sweden
          in 1965. The ten is undated and is found with several pairs of signatures.
      - id: gm-1971-25
        value: 25
        words: [TWENTY FIVE DALASIS]
        rarity: scarce
        pick: '7'
        estimates: {VF: 25, UNC: 130}
        front:
          colors: [blue]
          numerals: [[0.04, 0.08, 0.06, 0.09], [0.9, 0.08, 0.06, 0.09], [0.04, 0.83, 0.06, 0.09], [0.9, 0.83, 0.06, 0.09]]
          name_at: [[0.26, 0.06, 0.47, 0.08]]
          words_at: [[0.33, 0.35, 0.35, 0.07]]
        back: {subject: Processing peanuts}
        serial: {masks: ['@ ######'], copies: 2, regions: [[0.12, 0.17, 0.16, 0.08], [0.7, 0.68, 0.16, 0.08]]}
        history: >-
          The odd value of twenty-five corresponds to the old five-pound note. It was the highest in the country until
          the end of the 1980s, and few were saved in new condition.
  - id: gm-1991
    name: Jawara and birds
    years: [1989, 1995]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [CENTRAL BANK OF THE GAMBIA]}
    back: {text: [CENTRAL BANK OF THE GAMBIA]}
    serial: {masks: ['@ ######', '@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a crocodile's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      More than five hundred kinds of bird have been recorded in the Gambia, and birdwatchers are among its most
      faithful visitors. They first appeared on the notes in this series, beside President Dawda Jawara. He had kept one
      of Africa's few multiparty democracies going since independence, but was overthrown by a group of young
      lieutenants in July 1994.
    types:
      - id: gm-1991-5
        value: 5
        words: [FIVE DALASIS]
        years: [1991, 1995]
        pick: '12'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Dawda Jawara and a giant kingfisher, colors: [red]}
        back: {subject: Herding cattle}
        history: >-
          The giant kingfisher, as large as a crow, fishes the creeks of the river. Cattle were a natural subject for
          Jawara, who had begun his career as the colony's chief veterinary officer.
      - id: gm-1991-10
        value: 10
        words: [TEN DALASIS]
        years: [1991, 1995]
        pick: '13'
        estimates: {VF: 2.5, UNC: 10}
        front: {subject: Dawda Jawara and a sacred ibis, colors: [green]}
        back: {subject: The satellite station at Abuko}
        history: >-
          The dish at Abuko gave the country its first direct telephone links with the world. It stands near a patch of
          forest that became the Gambia's first nature reserve in 1968.
      - id: gm-1991-25
        value: 25
        words: [TWENTY FIVE DALASIS]
        years: [1991, 1995]
        pick: '14'
        estimates: {VF: 6, UNC: 26}
        front: {subject: Dawda Jawara and a carmine bee-eater, colors: [blue]}
        back: {subject: State House in Banjul}
        history: >-
          State House was built for the British governors of Bathurst, as Banjul was then called. Jawara escaped from
          the capital in 1994 aboard a visiting American warship. He later returned to live in retirement.
      - id: gm-1991-50
        value: 50
        words: [FIFTY DALASIS]
        pick: '15'
        estimates: {VF: 10, UNC: 45}
        front: {subject: Dawda Jawara and hoopoes, colors: [purple]}
        back: {subject: The stone circles of Wassu}
        history: >-
          The first fifty shows rings of laterite pillars that were raised over graves about a thousand years ago.
          Together with those of Senegal, they form the largest group of stone circles in the world.
  - id: gm-1996
    name: Birds and people
    years: [1996, 2018]
    calendar: none
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [CENTRAL BANK OF THE GAMBIA, PROMISE TO PAY ON DEMAND THE SUM OF, GOVERNOR]}
    back: {text: [CENTRAL BANK OF THE GAMBIA]}
    serial: {masks: ['@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a crocodile's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      After the coup of 1994, the deposed president's portrait was replaced by those of unnamed Gambians, while the
      birds and the backs stayed as they were. The designs lasted for more than twenty years, with revisions in 2001 and
      2006 that added foil and removed the white borders. They are undated, and many went home with winter tourists from
      Europe.
    types:
      - id: gm-1996-5
        value: 5
        words: [FIVE DALASIS]
        years: [1996, 2014]
        size: [132, 69]
        pick: '25'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: A girl and a giant kingfisher
          colors: [red]
          numerals: [[0.9, 0.06, 0.08, 0.19], [0.02, 0.74, 0.07, 0.24], [0.92, 0.75, 0.06, 0.2]]
          name_at: [[0.02, 0.06, 0.69, 0.1]]
          words_at: [[0.57, 0.77, 0.2, 0.08]]
        back:
          subject: Herding cattle
          numerals: [[0.86, 0.11, 0.05, 0.13], [0.07, 0.72, 0.07, 0.21], [0.84, 0.66, 0.1, 0.28]]
          name_at: [[0.04, 0.08, 0.72, 0.09]]
          words_at: [[0.14, 0.78, 0.3, 0.09]]
        serial: {masks: ['@ #######'], copies: 2, regions: [[0.11, 0.2, 0.2, 0.1], [0.65, 0.21, 0.04, 0.55]]}
        history: >-
          A smiling girl and a kingfisher make this one of the most familiar African notes in beginners' collections. In
          the country itself, fives were used until they were almost black with handling.
      - id: gm-1996-10
        value: 10
        words: [TEN DALASIS]
        years: [1996, 2013]
        size: [138, 72]
        pick: '26'
        estimates: {VF: 0.8, UNC: 2.5}
        front:
          subject: A boy and a sacred ibis
          colors: [green]
          numerals: [[0.88, 0.04, 0.09, 0.17], [0.02, 0.74, 0.1, 0.24], [0.9, 0.75, 0.08, 0.2]]
          name_at: [[0.02, 0.05, 0.69, 0.1]]
          words_at: [[0.58, 0.77, 0.18, 0.08]]
        back:
          subject: 'A satellite station, later the central bank'
          numerals: [[0.86, 0.13, 0.08, 0.12], [0.04, 0.78, 0.11, 0.18], [0.82, 0.71, 0.16, 0.25]]
          name_at: [[0.04, 0.08, 0.73, 0.1]]
          words_at: [[0.16, 0.82, 0.28, 0.09]]
        serial: {masks: ['@ #######'], copies: 2, regions: [[0.1, 0.19, 0.19, 0.1], [0.64, 0.22, 0.03, 0.53]]}
        history: >-
          The sacred ibis, revered in ancient Egypt, is common on the mudflats of the river. The back changed in 2006
          from the satellite station at Abuko to the central bank's own building.
      - id: gm-1996-25
        value: 25
        words: [TWENTY FIVE DALASIS]
        years: [1996, 2013]
        size: [144, 75]
        pick: '27'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: A man and a carmine bee-eater
          colors: [blue]
          numerals: [[0.87, 0.04, 0.11, 0.16], [0.02, 0.72, 0.13, 0.24], [0.86, 0.75, 0.12, 0.18]]
          name_at: [[0.02, 0.03, 0.69, 0.1]]
          words_at: [[0.62, 0.72, 0.18, 0.12]]
        back:
          subject: State House in Banjul
          numerals: [[0.85, 0.1, 0.09, 0.12], [0.04, 0.75, 0.12, 0.19], [0.81, 0.7, 0.16, 0.24]]
          name_at: [[0.04, 0.06, 0.71, 0.1]]
          words_at: [[0.17, 0.76, 0.25, 0.16]]
        serial: {masks: ['@ #######'], copies: 2, regions: [[0.12, 0.17, 0.18, 0.11], [0.67, 0.19, 0.03, 0.51]]}
        history: >-
          The carmine bee-eater follows bush fires to catch the insects that flee from them. This was the last note of
          twenty-five dalasis, a value that gave way to a twenty in 2015.
      - id: gm-1996-50
        value: 50
        words: [FIFTY DALASIS]
        size: [154, 78]
        pick: '28'
        estimates: {VF: 2.5, UNC: 8}
        front:
          subject: A woman and hoopoes
          colors: [purple]
          numerals: [[0.87, 0.03, 0.11, 0.16], [0.02, 0.75, 0.12, 0.22], [0.88, 0.76, 0.11, 0.19]]
          name_at: [[0.02, 0.04, 0.69, 0.09]]
          words_at: [[0.58, 0.77, 0.19, 0.08]]
        back:
          subject: The stone circles of Wassu
          numerals: [[0.85, 0.1, 0.09, 0.12], [0.04, 0.75, 0.12, 0.19], [0.81, 0.7, 0.16, 0.24]]
          name_at: [[0.04, 0.06, 0.71, 0.1]]
        serial: {masks: ['@ #######'], copies: 2, regions: [[0.11, 0.2, 0.17, 0.1], [0.65, 0.17, 0.03, 0.51]]}
        history: >-
          The woman on the front wears the tall head tie of Gambian formal dress. The stone circles on the back were
          made a World Heritage Site in 2006, while this note was current.
      - id: gm-1996-100
        value: 100
        words: [ONE HUNDRED DALASIS]
        years: [2001, 2018]
        size: [156, 81]
        pick: '29'
        estimates: {VF: 4, UNC: 13}
        front:
          subject: A man and a Senegal parrot
          colors: [green, blue]
          numerals: [[0.84, 0.03, 0.14, 0.15], [0.02, 0.75, 0.15, 0.21], [0.87, 0.78, 0.12, 0.17]]
          name_at: [[0.02, 0.04, 0.71, 0.09]]
          words_at: [[0.58, 0.74, 0.17, 0.11]]
        back:
          subject: Arch 22 in Banjul
          numerals: [[0.84, 0.1, 0.12, 0.11], [0.03, 0.79, 0.16, 0.17], [0.75, 0.72, 0.23, 0.23]]
          name_at: [[0.03, 0.06, 0.74, 0.1]]
          words_at: [[0.19, 0.79, 0.3, 0.15]]
        serial: {masks: ['@ #######'], copies: 2, regions: [[0.13, 0.17, 0.17, 0.09], [0.63, 0.25, 0.03, 0.47]]}
        history: >-
          The first hundred shows the triumphal arch that Yahya Jammeh built to commemorate his coup of 22 July 1994.
          For years only the president was allowed to drive through it.
  - id: gm-2015
    name: Jammeh series
    years: [2014, 2016]
    calendar: none
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Yahya Jammeh and a bird, text: [CENTRAL BANK OF THE GAMBIA]}
    back: {text: [CENTRAL BANK OF THE GAMBIA]}
    serial: {masks: ['@ #######']}
    features:
      - {id: raised-print, side: front}
    history: >-
      After twenty years in power, Yahya Jammeh put his own portrait on a new and smaller set of notes. He had vowed to
      rule for a billion years and claimed to cure AIDS with herbs. He lost an election in December 2016 and went into
      exile when neighboring armies moved to enforce the result, so the series was soon replaced.
    types:
      - id: gm-2015-5
        value: 5
        words: [FIVE DALASIS]
        years: [2015, 2016]
        pick: '31'
        estimates: {UNC: 1.5}
        front: {colors: [red]}
        back: {subject: Herding cattle}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The kingfisher and the cattle were kept from the earlier five, with the president in his white robes in place
          of a girl. Many unused bundles reached collectors after his fall.
      - id: gm-2015-10
        value: 10
        words: [TEN DALASIS]
        years: [2015, 2016]
        pick: '32'
        estimates: {UNC: 2}
        front: {colors: [green]}
        back: {subject: The central bank in Banjul}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The central bank appears on the back. A commission of inquiry later found that Jammeh had drawn large sums
          from it for his own use during his years in power.
      - id: gm-2015-20
        value: 20
        words: [TWENTY DALASIS]
        years: [2015, 2016]
        pick: '33'
        estimates: {UNC: 2.5}
        front: {colors: [blue]}
        back: {subject: State House in Banjul}
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The twenty was a new value that replaced the traditional twenty-five. State House, on the back, is where
          Jammeh held out for six weeks after first conceding and then rejecting his defeat.
      - id: gm-2015-20-polymer
        value: 20
        words: [TWENTY DALASIS]
        years: [2014, 2014]
        calendar: gregorian
        material: polymer
        size: [144, 75]
        commemorative: true
        pick: '30'
        estimates: {UNC: 3}
        front: {text: [20 YEARS OF PROGRESS AND SELF-RELIANCE], colors: [green]}
        back: {subject: State House in Banjul}
        features:
          - {id: clear-window}
        history: >-
          The Gambia's only polymer note celebrates the twentieth anniversary of the coup of 22 July 1994. It was the
          first to carry Jammeh's portrait and went into circulation in March 2015.
      - id: gm-2015-50
        value: 50
        words: [FIFTY DALASIS]
        years: [2015, 2016]
        pick: '34'
        estimates: {UNC: 4}
        front: {colors: [purple]}
        back: {subject: The stone circles of Wassu}
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The ancient stone circles kept their place on the fifty. This note came out in the year that Jammeh declared
          the country an Islamic republic, a change that his successor reversed.
      - id: gm-2015-100
        value: 100
        words: [ONE HUNDRED DALASIS]
        years: [2015, 2016]
        pick: '35'
        estimates: {UNC: 6}
        back: {subject: Arch 22 in Banjul}
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The arch on the back was built to glorify the coup that brought Jammeh to power. His successors have
          rededicated it to the memory of the victims of his rule.
      - id: gm-2015-200
        value: 200
        words: [TWO HUNDRED DALASIS]
        years: [2015, 2016]
        pick: '36'
        estimates: {UNC: 11}
        back: {subject: Banjul International Airport}
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The two hundred was a new highest value. The airport on the back once served as an emergency landing site for
          the space shuttle, and it was from there that Jammeh left for exile.
  - id: gm-2019
    name: Bird series
    years: [2019, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text: [CENTRAL BANK OF THE GAMBIA, Promise to pay on demand the sum of, Governor]
      words_at: [[0.78, 0.19, 0.19, 0.07]]
      name_at: [[0.47, 0.06, 0.5, 0.09]]
    back: {text: [CENTRAL BANK OF THE GAMBIA], words_at: [[0.12, 0.85, 0.2, 0.08]], name_at: [[0.05, 0.1, 0.5, 0.1]]}
    serial: {masks: ['@ #######'], regions: [[0.7, 0.74, 0.2, 0.1], [0.08, 0.29, 0.03, 0.58]], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      The notes issued in August 2019 were designed to remove the portrait of the exiled Yahya Jammeh, and the new
      government chose not to replace it with another. Birds, long a feature of Gambian money, now have the fronts to
      themselves. The backs show farming, fishing and the river. The value is also written in Arabic script, which many
      learn at Koranic school.
    types:
      - id: gm-2019-5
        value: 5
        words: [FIVE DALASIS]
        size: [124, 62]
        pick: '37'
        estimates: {UNC: 1.2}
        front:
          subject: A giant kingfisher
          colors: [red, pink]
          numerals: [[0.02, 0.06, 0.08, 0.21], [0.9, 0.77, 0.07, 0.19], [0.02, 0.82, 0.06, 0.14]]
        back: {subject: Herding cattle, numerals: [[0.89, 0.11, 0.08, 0.2], [0.04, 0.76, 0.08, 0.18], [0.92, 0.8, 0.05, 0.14]]}
        history: >-
          The giant kingfisher has been on every five since 1991, outlasting two presidents and a schoolgirl. The cattle
          on the back are of the small local breed that can withstand the tsetse fly.
      - id: gm-2019-10
        value: 10
        words: [TEN DALASIS]
        pick: '38'
        estimates: {UNC: 1.5}
        front:
          subject: Birds
          colors: [green]
          numerals: [[0.02, 0.06, 0.13, 0.21], [0.86, 0.77, 0.11, 0.19], [0.02, 0.82, 0.09, 0.14]]
        back:
          subject: The ferry Kunta Kinteh
          numerals: [[0.84, 0.11, 0.13, 0.2], [0.04, 0.76, 0.13, 0.18], [0.89, 0.8, 0.08, 0.14]]
        history: >-
          The ferry that crosses the river mouth at Banjul is named after the hero of Alex Haley's Roots. The novel
          traced his origin to the village of Juffureh on the north bank.
      - id: gm-2019-20
        value: 20
        words: [TWENTY DALASIS]
        pick: '39'
        estimates: {UNC: 2}
        front:
          subject: Birds
          colors: [blue]
          numerals: [[0.02, 0.06, 0.13, 0.21], [0.86, 0.77, 0.11, 0.19], [0.02, 0.82, 0.09, 0.14]]
        back: {subject: Farm machinery, numerals: [[0.84, 0.11, 0.13, 0.2], [0.04, 0.76, 0.13, 0.18], [0.89, 0.8, 0.08, 0.14]]}
        history: >-
          The twenty looks to the modernizing of agriculture, which employs most Gambians but does not feed them all.
          Money sent home by relatives abroad is now a larger source of income than any crop.
      - id: gm-2019-50
        value: 50
        words: [FIFTY DALASIS]
        pick: '40'
        estimates: {UNC: 3}
        front:
          subject: Birds
          colors: [purple]
          numerals: [[0.02, 0.06, 0.13, 0.21], [0.86, 0.77, 0.11, 0.19], [0.02, 0.82, 0.09, 0.14]]
        back:
          subject: The stone circles of Wassu
          numerals: [[0.84, 0.11, 0.13, 0.2], [0.04, 0.76, 0.13, 0.18], [0.89, 0.8, 0.08, 0.14]]
        history: >-
          The stone circles have appeared on every Gambian fifty. Visitors leave small stones on top of the pillars and
          make a wish, though little is known about the people who raised them.
      - id: gm-2019-100
        value: 100
        words: [ONE HUNDRED DALASIS]
        pick: '41'
        estimates: {UNC: 5}
        front:
          subject: Crowned cranes
          colors: [green]
          numerals: [[0.02, 0.06, 0.17, 0.21], [0.82, 0.77, 0.15, 0.19], [0.02, 0.82, 0.13, 0.14]]
        back: {subject: Fishermen, numerals: [[0.8, 0.11, 0.17, 0.2], [0.04, 0.76, 0.17, 0.18], [0.86, 0.8, 0.11, 0.14]]}
        history: >-
          Black crowned cranes, now scarce in West Africa, replace the parrot of the earlier hundreds. A fishing scene
          takes the place of the arch that commemorated the coup of 1994.
      - id: gm-2019-200
        value: 200
        words: [TWO HUNDRED DALASIS]
        pick: '42'
        estimates: {UNC: 9}
        front: {subject: Birds, numerals: [[0.02, 0.06, 0.17, 0.21], [0.82, 0.77, 0.15, 0.19], [0.02, 0.82, 0.13, 0.14]]}
        back: {subject: Planting rice, numerals: [[0.8, 0.11, 0.17, 0.2], [0.04, 0.76, 0.17, 0.18], [0.86, 0.8, 0.11, 0.14]]}
        history: >-
          The highest value returns to the subject of the very first dalasi note, the planting of rice. It is worth only
          a few American dollars, so large payments take thick bundles.
