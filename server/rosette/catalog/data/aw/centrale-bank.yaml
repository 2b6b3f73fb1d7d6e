id: aw-centrale-bank
name: Centrale Bank van Aruba
country: Aruba
country_code: AW
region: Americas
years: [1986, null]
pauses: [[2013, 2018]]
printed_names: [CENTRALE BANK VAN ARUBA, BANCO CENTRAL DI ARUBA]
languages: [nl]
currencies:
  awg: {code: AWG, unit: Florin, plural: Florin, printed: [FLORIN]}
history: >-
  Aruba introduced the florin when it separated from the Netherlands Antilles in 1986. Its notes feature island
  wildlife, and the hundred with an iguana was named Bank Note of the Year for 2019.
series:
  - id: aw-1986
    name: First florins
    years: [1986, 1989]
    calendar: gregorian
    printer: enschede
    material: paper
    rarity: common
    front: {subject: The flag and a seaside hotel, text: [BANCO CENTRAL DI ARUBA, '1986']}
    back: {subject: The coat of arms}
    serial: {masks: ['##########']}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      Aruba's first notes are dated 1 January 1986, the day on which it separated from the Netherlands Antilles. They
      were adapted from the Antillean design, with the island's new flag and arms. The oil refinery had closed the year
      before, and the hotel on the front shows where the government placed its hopes. They lasted only four years.
    types:
      - id: aw-1986-5
        value: 5
        words: [VIJF FLORIN]
        pick: '1'
        estimates: {VF: 8, UNC: 28}
        history: >-
          The five is the first note listed for Aruba in the catalogs, which gives it a place in collections of one note
          from every country. Most were exchanged when the animal series arrived.
      - id: aw-1986-10
        value: 10
        words: [TIEN FLORIN]
        pick: '2'
        estimates: {VF: 14, UNC: 48}
        history: >-
          The florin took over the value of the Antillean guilder, and has held it against the dollar ever since. This
          short-lived ten is much scarcer than the conch design that followed it.
  - id: aw-1990
    name: Native animals series
    years: [1990, 2012]
    calendar: gregorian
    tender: exchangeable
    printer: enschede
    size: [147, 66]
    material: cotton
    rarity: common
    front:
      text: [CENTRALE BANK VAN ARUBA, WETTIG BETAALMIDDEL, PRESIDENT]
      name_at: [[0.31, 0.49, 0.15, 0.07], [0.37, 0.55, 0.09, 0.07], [0.39, 0.61, 0.07, 0.07], [0.35, 0.67, 0.11, 0.07]]
    back:
      subject: Patterns from pre-Columbian pottery
      text: [ORANJESTAD, evelino fingal inv., joh. enschedé en zonen imp., auteursrecht centrale bank van aruba]
    serial:
      masks: ['##########']
      regions: [[0.06, 0.14, 0.18, 0.06], [0.72, 0.73, 0.18, 0.06]]
      copies: 2
      side: back
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      Aruba left the Netherlands Antilles in 1986 and created its own florin. Four years later the artist Evelino Fingal
      gave it a series without portraits, pairing the island's animals with patterns from the pottery and cave paintings
      of its first inhabitants. The notes were upgraded in 2003 and replaced in 2019, but the central bank still
      exchanges them.
    types:
      - id: aw-1990-5
        value: 5
        years: [1990, 1990]
        pick: '6'
        estimates: {UNC: 16}
        front: {subject: A sea turtle, numerals: [[0.01, 0.04, 0.09, 0.24], [0.89, 0.81, 0.09, 0.15]], colors: [purple]}
        back: {numerals: [[0.89, 0.27, 0.1, 0.25], [0.02, 0.78, 0.1, 0.18]]}
        history: >-
          Sea turtles nest on the same beaches that draw the island's tourists. This note bears only the date 1990,
          because a square coin took over the value a few years later.
      - id: aw-1990-10
        value: 10
        pick: '16'
        estimates: {UNC: 15}
        front:
          subject: A conch shell
          text: [Calco Indjan, Melongena melongena]
          numerals: [[0.01, 0.03, 0.14, 0.25], [0.89, 0.72, 0.09, 0.24]]
          colors: [blue]
        back: {numerals: [[0.85, 0.27, 0.14, 0.25], [0.01, 0.65, 0.12, 0.31]]}
        history: >-
          The conch was food, tool and ornament to the Caquetío people who lived on Aruba before the Spanish came. The
          blue ten is the note of this series that visitors most often kept.
      - id: aw-1990-25
        value: 25
        pick: '17'
        estimates: {UNC: 32}
        front:
          subject: A rattlesnake
          text: [Cascabel, Crotalus durissus unicolor]
          numerals: [[0.01, 0.04, 0.16, 0.24], [0.89, 0.69, 0.09, 0.27]]
          colors: [orange, brown]
        back: {numerals: [[0.83, 0.28, 0.16, 0.24], [0.02, 0.62, 0.11, 0.35]]}
        history: >-
          The Aruban rattlesnake lives only in the dry southeast of the island and is among the rarest in the world. The
          value of twenty-five follows an old custom of Dutch money.
      - id: aw-1990-50
        value: 50
        pick: '18'
        estimates: {UNC: 58}
        front:
          subject: A burrowing owl
          text: [Shoco, Speotyto cunicularia arubensis]
          numerals: [[0.01, 0.04, 0.18, 0.25], [0.89, 0.68, 0.09, 0.31]]
          colors: [red, brown]
        back: {numerals: [[0.81, 0.29, 0.18, 0.26], [0.02, 0.6, 0.11, 0.4]]}
        history: >-
          The shoco is a small owl that nests in the ground, and Aruba has a subspecies of its own. It was named a
          national symbol in 2012, long after this note appeared.
      - id: aw-1990-100
        value: 100
        pick: '19'
        estimates: {UNC: 105}
        front:
          subject: A frog
          text: [Dori, Pleurodema brachyops]
          numerals: [[0.01, 0.04, 0.23, 0.25], [0.89, 0.57, 0.09, 0.41]]
          colors: [green]
        back: {numerals: [[0.76, 0.29, 0.23, 0.25], [0.02, 0.52, 0.1, 0.47]]}
        history: >-
          The dori, a small frog with eye spots on its rump, lies buried through the dry months and emerges with the
          rains. The note was worth about fifty-six American dollars throughout its life.
      - id: aw-1990-500
        value: 500
        years: [1993, 2003]
        pick: '20'
        rarity: scarce
        estimates: {UNC: 450}
        front:
          subject: A red grouper
          text: [Mero, Epinephelus morio]
          numerals: [[0.01, 0.03, 0.27, 0.25], [0.9, 0.52, 0.09, 0.45]]
          colors: [blue, brown]
        back: {numerals: [[0.75, 0.3, 0.24, 0.22], [0.02, 0.5, 0.08, 0.46]]}
        history: >-
          The mero, or red grouper, is a prized catch of Aruba's fishermen. The five hundred joined the series in 1993
          and was worth about 280 American dollars, so few were kept. The series of 2019 has no note of this value.
  - id: aw-2019
    name: Life in Aruba series
    years: [2019, null]
    calendar: gregorian
    tender: current
    printer: crane
    size: [148, 70]
    material: cotton
    rarity: common
    front: {text: [CENTRALE BANK VAN ARUBA], is_vertical: true}
    back: {is_vertical: true}
    features:
      - {id: watermark}
      - {id: motion-thread}
      - {id: raised-print}
      - {id: tactile-marks}
    history: >-
      Aruba's upright notes of 2019 show an animal of its sea, shore or sky on each front, and its monuments and
      traditions on the backs. Their strong colors won the hundred the title of banknote of the year. The florin is
      fixed at 1.79 to the American dollar, which is so widely accepted that many visitors never see one.
    types:
      - id: aw-2019-10
        value: 10
        words: [TIEN FLORIN]
        estimates: {UNC: 11}
        front: {subject: A sea turtle, colors: [blue]}
        back: {subject: The ruins of the Bushiribana gold mill}
        history: >-
          The ruined mill on the back dates from the gold rush of the nineteenth century. It stands on the wild north
          coast, across the island from the beaches where turtles lay their eggs.
      - id: aw-2019-25
        value: 25
        words: [VIJFENTWINTIG FLORIN]
        estimates: {UNC: 24}
        front: {subject: A troupial, colors: [orange]}
        back: {subject: A pre-Columbian jar}
        history: >-
          The troupial, a bright orange and black oriole, perches on cactus all over the island. The pottery on the back
          was made by the people who lived here before the Europeans arrived.
      - id: aw-2019-50
        value: 50
        words: [VIJFTIG FLORIN]
        estimates: {UNC: 45}
        front: {subject: A crab, colors: [red]}
        back: {subject: The Willem III Tower at Fort Zoutman}
        history: >-
          Fort Zoutman, built in 1798, is the oldest building in Oranjestad. Its tower was added seventy years later as
          a lighthouse and public clock, and now marks the island's historical museum.
      - id: aw-2019-100
        value: 100
        words: [HONDERD FLORIN]
        estimates: {UNC: 85}
        front: {subject: A green iguana, colors: [green]}
        back: {subject: Folk dancers}
        history: >-
          The green iguana on this note earned it the International Bank Note Society's award for 2019. That prize
          brought demand from collectors abroad, unusual for so high a value from so small an island.
      - id: aw-2019-200
        value: 200
        words: [TWEEHONDERD FLORIN]
        estimates: {UNC: 160}
        front: {subject: A crested caracara, colors: [brown]}
        back: {subject: A barrel organ and a drum}
        history: >-
          The two hundred was a new value, replacing the little-used five hundred. The barrel organ on the back, called
          a caha di orgel, has played waltzes at Aruban parties for generations.
