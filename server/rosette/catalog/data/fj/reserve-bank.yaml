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
  - id: fj-1969
    name: First dollar series
    years: [1969, 1979]
    calendar: none
    printer: de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    front: {subject: Elizabeth II, text: [FIJI, THESE NOTES ARE LEGAL TENDER FOR]}
    back: {text: [FIJI]}
    serial: {masks: ['@ # ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Fiji changed from pounds to dollars in January 1969, the year before independence. The first notes were issued by
      the government, and from 1974 the same designs carried the name of the Central Monetary Authority. All show the
      Queen, whom the chiefs regarded as their own paramount chief, and have the head of a Fijian as the watermark.
    types:
      - id: fj-1969-0.5
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        pick: '70'
        estimates: {VF: 3, UNC: 15}
        front: {colors: [blue, green]}
        back: {subject: A thatched house and palms}
        history: >-
          The fifty cents replaced the old five shillings and lasted only until a coin took its place in the mid-1970s.
          The back shows a bure, the traditional thatched house of the islands.
      - id: fj-1969-1
        value: 1
        words: [ONE DOLLAR]
        pick: '71'
        estimates: {VF: 4, UNC: 22}
        front: {colors: [brown]}
        back: {subject: The beach at Yanuca}
        history: >-
          The beach on the back belongs to a small island off the Coral Coast, where one of Fiji's first large resorts
          had just opened. Tourism later overtook sugar as the leading industry.
      - id: fj-1969-2
        value: 2
        words: [TWO DOLLARS]
        pick: '72'
        estimates: {VF: 7, UNC: 40}
        front: {colors: [green]}
        history: >-
          Two dollars equaled one old Fijian pound, and the note kept the pound's green color to ease the change. The
          printings that name the government are scarcer than those of the Monetary Authority.
  - id: fj-1980
    name: Island life series
    years: [1980, 1995]
    calendar: none
    printer: de-la-rue-and-bradbury
    material: paper
    size: [156, 67]
    rarity: common
    front: {subject: Elizabeth II, text: [FIJI, THESE NOTES ARE LEGAL TENDER FOR]}
    back: {text: [FIJI]}
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The notes of 1980 show work and ceremony in the islands. They name the Central Monetary Authority at first, and
      later the Reserve Bank that succeeded it in 1984. Fiji declared itself a republic after the two coups of 1987, yet
      the Queen's portrait stayed on its money for another twenty-five years.
    types:
      - id: fj-1980-1
        value: 1
        words: [ONE DOLLAR]
        years: [1980, 1993]
        pick: '89'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [gray, brown]}
        back: {subject: The market in Suva and a passenger ship}
        history: >-
          Fiji's last dollar note shows the produce market in Suva, with a liner at the wharf behind it. A coin replaced
          it in the mid-1990s, and many were kept as souvenirs.
      - id: fj-1980-2
        value: 2
        words: [TWO DOLLARS]
        pick: '87'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [green]}
        back: {subject: A sugar cane harvest}
        history: >-
          Sugar brought indentured workers from India to Fiji from 1879, and their descendants still grow most of the
          crop. The cane is cut by hand and hauled to the mills on narrow-gauge railways.
      - id: fj-1980-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1980, 1992]
        pick: '93'
        estimates: {VF: 7, UNC: 30}
        front: {colors: [orange]}
        back: {subject: Fishermen with a net}
        history: >-
          The back shows a communal fish drive, in which a whole village closes a ring around the catch on the reef. The
          printings of the Monetary Authority are the more valuable ones.
      - id: fj-1980-10
        value: 10
        words: [TEN DOLLARS]
        years: [1980, 1992]
        pick: '94'
        estimates: {VF: 12, UNC: 55}
        front: {colors: [purple]}
        back: {subject: A ceremonial dance}
        history: >-
          The meke, a dance that tells a story to chanting and drums, is performed on the back. Ten Fijian dollars were
          worth more than ten American ones when this note was introduced.
      - id: fj-1980-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1980, 1992]
        pick: '95'
        estimates: {VF: 22, UNC: 100}
        front: {colors: [blue]}
        back: {subject: A traditional Fijian house}
        history: >-
          The twenty was the highest value until the fifty arrived in 1996. Its back shows a chief's house on a raised
          stone platform, whose height traditionally showed the rank of its owner.
  - id: fj-1995
    name: Series of 1995
    years: [1995, 2006]
    calendar: none
    printer: de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    front:
      subject: Elizabeth II and a native bird
      text: [FIJI, THESE NOTES ARE LEGAL TENDER FOR, RESERVE BANK OF FIJI]
    back: {text: [FIJI]}
    serial: {masks: ['@ ######', '@@ ######']}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      This series set an older portrait of the Queen beside native birds and carved artifacts, and gave the backs to the
      people and institutions of modern Fiji. It circulated through the coups of 2000 and 2006. All of its values are
      the same size, which the next series changed to help people with poor sight.
    types:
      - id: fj-1995-2
        value: 2
        words: [TWO DOLLARS]
        years: [1996, 2006]
        pick: '96'
        estimates: {VF: 2, UNC: 6}
        front: {colors: [green]}
        back: {subject: Faces of the peoples of Fiji}
        history: >-
          The group on the back represents the Indigenous, Indian and other communities of the islands. It was a hopeful
          image in years when politics was sharply divided along those same lines.
      - id: fj-1995-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '97'
        estimates: {VF: 4, UNC: 12}
        front: {colors: [brown, orange]}
        back: {subject: Nadi International Airport}
        history: >-
          Nadi was a refueling stop for flights across the Pacific before it became the gateway to the resorts. The five
          opened the series in 1995, a year ahead of the other values.
      - id: fj-1995-10
        value: 10
        words: [TEN DOLLARS]
        years: [1996, 2006]
        pick: '98'
        estimates: {VF: 7, UNC: 22}
        front: {colors: [purple]}
        back: {subject: A raft with a thatched shelter}
        history: >-
          The back shows river travel of the kind that linked the inland villages of Viti Levu to the coast before there
          were roads. The ten was reissued with small changes in 2002.
      - id: fj-1995-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1996, 2006]
        pick: '99'
        estimates: {VF: 13, UNC: 42}
        front: {colors: [blue]}
        back: {subject: The Parliament and the Reserve Bank}
        history: >-
          The parliament house on the back, shaped like a traditional meeting house, opened in 1992. Gunmen held the
          government hostage inside it for eight weeks during the coup of the year 2000.
      - id: fj-1995-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1996, 2006]
        pick: '100'
        estimates: {VF: 32, UNC: 100}
        front: {colors: [red, orange]}
        back: {subject: The cession of 1874 and a flag raising}
        history: >-
          Fiji's first fifty recalls the day in 1874 when its chiefs ceded the islands to Queen Victoria. Independence
          came on the same date, the tenth of October, ninety-six years later.
  - id: fj-2007
    name: Last Queen Elizabeth series
    years: [2007, 2011]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Elizabeth II, text: [FIJI, THESE NOTES ARE LEGAL TENDER FOR, RESERVE BANK OF FIJI]}
    back: {text: [FIJI]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The last Fijian notes to show the Queen were issued in 2007, twenty years after she had ceased to reign there.
      Each value has its own length and a traditional artifact beside the portrait. Native plants and animals replaced
      her at the start of 2013, while the scenes on the backs were kept almost unchanged.
    types:
      - id: fj-2007-2
        value: 2
        words: [TWO DOLLARS]
        size: [131, 67]
        pick: '109'
        estimates: {UNC: 4.5}
        front:
          text: [Mohar, This Note is Legal Tender in Fiji for, GOVERNOR]
          numerals: [[0.02, 0.04, 0.1, 0.27], [0.83, 0.77, 0.09, 0.19]]
          name_at: [[0.25, 0.04, 0.26, 0.34]]
          words_at: [[0.29, 0.42, 0.24, 0.18]]
          colors: [green]
        back:
          subject: Children and the national stadium
          text: [Korobasabasaga]
          numerals: [[0.88, 0.09, 0.1, 0.26], [0.04, 0.7, 0.1, 0.25]]
          name_at: [[0.04, 0.09, 0.32, 0.14]]
          words_at: [[0.36, 0.8, 0.33, 0.1]]
        serial: {masks: ['@@ ######'], regions: [[0.05, 0.28, 0.19, 0.09], [0.94, 0.26, 0.04, 0.56]], copies: 2}
        history: >-
          Schoolchildren and the stadium in Suva appear on Fiji's last regular two-dollar note. A coin replaced it when
          the Queen's portrait was dropped, so it has no counterpart in the next series.
      - id: fj-2007-5
        value: 5
        words: [FIVE DOLLARS]
        size: [136, 67]
        pick: '110'
        estimates: {UNC: 9}
        front:
          text: [Kato ni Masima, This Note is Legal Tender in Fiji for, GOVERNOR]
          numerals: [[0.03, 0.02, 0.1, 0.27], [0.83, 0.79, 0.08, 0.18]]
          name_at: [[0.25, 0.04, 0.25, 0.34]]
          words_at: [[0.3, 0.42, 0.24, 0.18]]
          colors: [brown, pink]
        back:
          subject: A crested iguana and a palm
          text: [Balaka Palm, Masiratu, Crested Iguana]
          numerals: [[0.87, 0.07, 0.09, 0.25], [0.03, 0.69, 0.09, 0.25]]
          name_at: [[0.03, 0.07, 0.31, 0.15]]
          words_at: [[0.39, 0.8, 0.31, 0.09]]
        serial: {masks: ['@@ ######'], regions: [[0.05, 0.27, 0.19, 0.1], [0.92, 0.27, 0.04, 0.57]], copies: 2}
        history: >-
          The crested iguana on the back was unknown to science until 1979 and survives on only a few dry islands. This
          paper five was followed by a green note of polymer.
      - id: fj-2007-10
        value: 10
        words: [TEN DOLLARS]
        size: [141, 67]
        pick: '111'
        estimates: {UNC: 16}
        front:
          text: [Buburau ni Bete, This Note is Legal Tender in Fiji for, GOVERNOR]
          numerals: [[0.01, 0.02, 0.17, 0.27], [0.83, 0.75, 0.11, 0.2]]
          name_at: [[0.23, 0.03, 0.26, 0.34]]
          words_at: [[0.32, 0.41, 0.23, 0.17]]
          colors: [purple]
        back:
          subject: The Grand Pacific Hotel and Joske's Thumb
          text: [Grand Pacific Hotel, Joske's Thumb]
          numerals: [[0.81, 0.04, 0.15, 0.26], [0.02, 0.66, 0.16, 0.25]]
          name_at: [[0.03, 0.05, 0.3, 0.13]]
          words_at: [[0.4, 0.76, 0.3, 0.09]]
        serial: {masks: ['@@ ######'], regions: [[0.04, 0.29, 0.19, 0.1], [0.94, 0.27, 0.04, 0.56]], copies: 2}
        history: >-
          The Grand Pacific Hotel opened in Suva in 1914 for passengers of the ocean liners. The rock spire beside it
          defeated Edmund Hillary on his first attempt, years before he climbed Everest.
      - id: fj-2007-20
        value: 20
        words: [TWENTY DOLLARS]
        size: [146, 67]
        pick: '112'
        estimates: {UNC: 30}
        front:
          numerals: [[0.01, 0.02, 0.17, 0.27], [0.83, 0.75, 0.11, 0.2]]
          name_at: [[0.23, 0.03, 0.26, 0.34]]
          words_at: [[0.32, 0.41, 0.23, 0.17]]
          colors: [blue]
        back:
          subject: 'Fishing, forestry and mining'
          numerals: [[0.81, 0.04, 0.15, 0.26], [0.02, 0.66, 0.16, 0.25]]
          name_at: [[0.03, 0.05, 0.3, 0.13]]
          words_at: [[0.4, 0.76, 0.3, 0.09]]
        serial: {masks: ['@@ ######'], regions: [[0.04, 0.29, 0.19, 0.1], [0.94, 0.27, 0.04, 0.56]], copies: 2}
        history: >-
          The back surveys the industries that support the islands besides sugar and tourism. Gold has been mined at
          Vatukoula since the 1930s, and Fiji has large plantations of pine and mahogany.
      - id: fj-2007-50
        value: 50
        words: [FIFTY DOLLARS]
        size: [151, 67]
        pick: '113'
        estimates: {UNC: 65}
        front:
          numerals: [[0.01, 0.02, 0.17, 0.27], [0.83, 0.75, 0.11, 0.2]]
          name_at: [[0.23, 0.03, 0.26, 0.34]]
          words_at: [[0.32, 0.41, 0.23, 0.17]]
          colors: [red, orange]
        back:
          subject: The presentation of a whale's tooth
          numerals: [[0.81, 0.04, 0.15, 0.26], [0.02, 0.66, 0.16, 0.25]]
          name_at: [[0.03, 0.05, 0.3, 0.13]]
          words_at: [[0.4, 0.76, 0.3, 0.09]]
        serial: {masks: ['@@ ######'], regions: [[0.04, 0.29, 0.19, 0.1], [0.94, 0.27, 0.04, 0.56]], copies: 2}
        history: >-
          The tabua, a polished tooth of the sperm whale, is the most precious gift in Fijian custom. It is presented to
          welcome a guest, to ask for a marriage or to seek forgiveness.
      - id: fj-2007-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        size: [156, 67]
        pick: '114'
        estimates: {UNC: 120}
        front:
          numerals: [[0.01, 0.02, 0.24, 0.27], [0.78, 0.75, 0.16, 0.2]]
          name_at: [[0.23, 0.03, 0.26, 0.34]]
          words_at: [[0.32, 0.41, 0.23, 0.17]]
          colors: [yellow]
        back:
          subject: A map of Fiji and scenes of tourism
          numerals: [[0.75, 0.04, 0.21, 0.26], [0.02, 0.66, 0.23, 0.25]]
          name_at: [[0.03, 0.05, 0.3, 0.13]]
          words_at: [[0.4, 0.76, 0.3, 0.09]]
        serial: {masks: ['@@ ######'], regions: [[0.04, 0.29, 0.19, 0.1], [0.94, 0.27, 0.04, 0.56]], copies: 2}
        history: >-
          This was the first regular hundred of the dollar era and the only one to carry the Queen. That distinction,
          and its short life, make it popular with collectors of her portraits.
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
        front:
          subject: A beli fish
          text: [BELI]
          numerals: [[0.01, 0.03, 0.19, 0.28], [0.81, 0.79, 0.12, 0.17]]
          name_at: [[0.25, 0.04, 0.24, 0.34]]
          words_at: [[0.3, 0.42, 0.22, 0.18]]
          colors: [purple]
        back:
          subject: The Grand Pacific Hotel and Joske's Thumb
          numerals: [[0.81, 0.1, 0.16, 0.25], [0.04, 0.69, 0.16, 0.24]]
          name_at: [[0.04, 0.1, 0.28, 0.14]]
          words_at: [[0.41, 0.78, 0.29, 0.09]]
        size: [141, 67]
        serial: {masks: ['@@@ #######'], regions: [[0.01, 0.31, 0.22, 0.1], [0.93, 0.25, 0.04, 0.69]], copies: 2}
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
        front:
          subject: A Fiji petrel
          text: [KACAU NI GAU]
          numerals: [[0.01, 0.03, 0.19, 0.28], [0.81, 0.79, 0.12, 0.17]]
          name_at: [[0.25, 0.04, 0.24, 0.34]]
          words_at: [[0.3, 0.42, 0.22, 0.18]]
          colors: [blue]
        back:
          subject: 'Fishing, forestry and mining'
          numerals: [[0.81, 0.1, 0.16, 0.25], [0.04, 0.69, 0.16, 0.24]]
          name_at: [[0.04, 0.1, 0.28, 0.14]]
          words_at: [[0.41, 0.78, 0.29, 0.09]]
        size: [146, 67]
        serial: {masks: ['@@@ #######'], regions: [[0.01, 0.31, 0.22, 0.1], [0.93, 0.25, 0.04, 0.69]], copies: 2}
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
        front:
          subject: The tagimoucia flower
          text: [TAGIMOUCIA, This Note is Legal Tender in Fiji for, Wasekaseka]
          numerals: [[0.01, 0.03, 0.19, 0.28], [0.81, 0.79, 0.12, 0.17]]
          name_at: [[0.25, 0.04, 0.24, 0.34]]
          words_at: [[0.3, 0.42, 0.22, 0.18]]
          colors: [red, orange]
        back:
          subject: The presentation of a whale's tooth
          numerals: [[0.81, 0.1, 0.16, 0.25], [0.04, 0.69, 0.16, 0.24]]
          name_at: [[0.04, 0.1, 0.28, 0.14]]
          words_at: [[0.41, 0.78, 0.29, 0.09]]
        size: [151, 67]
        serial: {masks: ['@@@ #######'], regions: [[0.01, 0.31, 0.22, 0.1], [0.93, 0.25, 0.04, 0.69]], copies: 2}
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
        front:
          subject: The nanai cicada
          text: [NANAI, This Note is Legal Tender in Fiji for, GOVERNOR, Buli Kula]
          numerals: [[0.01, 0.05, 0.23, 0.27], [0.75, 0.75, 0.16, 0.19]]
          name_at: [[0.27, 0.04, 0.22, 0.33]]
          words_at: [[0.31, 0.41, 0.21, 0.24]]
          colors: [yellow]
        back:
          subject: A map of Fiji and scenes of tourism
          numerals: [[0.75, 0.08, 0.21, 0.25], [0.03, 0.67, 0.2, 0.24]]
          name_at: [[0.03, 0.08, 0.27, 0.13]]
          words_at: [[0.27, 0.77, 0.45, 0.09]]
        size: [156, 67]
        serial: {masks: ['@@@ #######'], regions: [[0.06, 0.32, 0.2, 0.1], [0.92, 0.29, 0.04, 0.64]], copies: 2}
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
