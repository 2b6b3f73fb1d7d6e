id: fj-reserve-bank
name: Reserve Bank of Fiji
country: Fiji
country_code: FJ
region: Oceania
years: [1969, null]
printed_names: [RESERVE BANK OF FIJI, FIJI, GOVERNMENT OF FIJI, CENTRAL MONETARY AUTHORITY]
languages: [en]
currencies:
  fjd: {code: FJD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Fiji changed from pounds to dollars in 1969, and its Reserve Bank dates from 1984. The Queen stayed on the notes
  for twenty-five years after the country became a republic, until native wildlife replaced her.
series:
  - id: fj-2012
    name: Flora and fauna series
    years: [2012, null]
    calendar: none
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue
    serial: {masks: ['@@@ #######']}
    front: {text: [FIJI, THESE NOTES ARE LEGAL TENDER FOR, RESERVE BANK OF FIJI]}
    back: {text: [FIJI]}
    features:
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
      - {id: uv-ink}
    history: >-
      In January 2013 Fiji finally removed Elizabeth II from its money, a quarter of a century after a coup had
      ended her reign there. Rare native species took her place, while the traditional artifacts and scenes of the
      previous series were kept. The five became the country's first polymer note. Commemorative issues have since
      made Fiji well known to collectors.
    types:
      - id: fj-2012-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '115'
        estimates: {UNC: 5}
        front: {subject: A red-throated lorikeet, text: [KULAWAI], colors: [green]}
        back: {subject: A crested iguana and a palm}
        material: polymer
        size: [136, 67]
        features:
          - {id: clear-window}
        history: >-
          The kulawai, a tiny green lorikeet, has not been reliably seen since the 1990s and may be extinct. The
          crested iguana on the back is a puzzle, since its nearest relatives live across the Pacific in the Americas.
      - id: fj-2012-10
        value: 10
        words: [TEN DOLLARS]
        pick: '116'
        estimates: {UNC: 9}
        front: {subject: A beli fish, text: [BELI], colors: [purple]}
        back: {subject: The Grand Pacific Hotel and Joske's Thumb}
        size: [141, 67]
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The beli is a goby of Fiji's mountain streams. The back shows Suva's grand colonial hotel and the volcanic
          plug called Joske's Thumb, which defeated Edmund Hillary when he first tried to climb it.
      - id: fj-2012-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '117'
        estimates: {UNC: 16}
        front: {subject: A Fiji petrel, text: [KACAU NI GAU], colors: [blue]}
        back: {subject: 'Fishing, forestry and mining'}
        size: [146, 67]
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The Fiji petrel was known from a single specimen of 1855 until one was found on the island of Gau in 1984.
          Fewer than fifty may survive. The back surveys the country's main industries.
      - id: fj-2012-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '118'
        estimates: {UNC: 36}
        front: {subject: The tagimoucia flower, text: [TAGIMOUCIA], colors: [red, orange]}
        back: {subject: The presentation of a whale's tooth}
        size: [151, 67]
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The crimson tagimoucia grows only around a crater lake on Taveuni, and legend says that it sprang from
          a girl's tears. On the back a tabua, or whale's tooth, is offered in Fiji's most solemn ceremony.
      - id: fj-2012-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '119'
        estimates: {UNC: 68}
        front: {subject: The nanai cicada, text: [NANAI], colors: [yellow]}
        back: {subject: A map of Fiji and scenes of tourism}
        size: [156, 67]
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          The nanai is a cicada that emerges only once in eight years, when villagers in the highlands of Viti Levu
          gather it as a delicacy. Few countries have put an insect on their highest note.
      - id: fj-2012-7
        value: 7
        words: [SEVEN DOLLARS]
        pick: '120'
        size: [140, 67]
        estimates: {VF: 5, UNC: 11}
        front: {subject: Rugby sevens players and their coach, text: [RESERVE BANK OF FIJI], colors: [blue], is_vertical: true}
        back: {subject: The gold medal team, text: [RUGBY 7s GOLD OLYMPIANS]}
        years: [2016, 2017]
        commemorative: true
        printer: oberthur
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          Fiji won its first Olympic medal, gold in rugby sevens, at Rio in 2016, and celebrated with a seven-dollar
          note. The unique value and the upright front set it apart in any collection.
