id: bm-monetary-authority
name: Bermuda Monetary Authority
country: Bermuda
country_code: BM
region: Americas
years: [1914, null]
printed_names: [BERMUDA MONETARY AUTHORITY, BERMUDA GOVERNMENT]
languages: [en]
currencies:
  bmd: {code: BMD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Bermuda replaced its pound with a dollar equal to the American one in 1970. The upright notes of 2009, filled
  with the island's birds, fish and flowers, are widely admired by collectors.
series:
  - id: bm-1970
    name: First dollar series
    years: [1970, 1988]
    calendar: gregorian
    tender: exchangeable
    size: [140, 70]
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Elizabeth II}
    serial: {masks: ['@ # ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Bermuda changed to dollars in February 1970, a year before Britain went decimal, since most of its visitors and
      imports came from the United States. The first notes name the Bermuda Government, and later ones of the same
      design the Monetary Authority. They show the Queen in a formal portrait, with views of the islands on the backs.
    types:
      - id: bm-1970-1
        value: 1
        words: [ONE DOLLAR]
        pick: '28'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [blue]}
        back: {subject: Sailing boats}
        history: >-
          Racing dinghies cross the back of Bermuda's only one-dollar note. Tourists took it home in large numbers, and
          a coin replaced it in 1988, when the two-dollar note was introduced.
      - id: bm-1970-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '29'
        estimates: {VF: 14, UNC: 55}
        front: {colors: [red]}
        back: {subject: A lighthouse and the town of St. George}
        history: >-
          The red five shows the eastern end of the islands, where the first settlers landed. Notes dated 1970, with the
          name of the government, are collected separately from those of the authority.
  - id: bm-1988
    name: Monetary Authority series
    years: [1988, 2007]
    calendar: gregorian
    tender: exchangeable
    printer: de-la-rue
    size: [140, 68]
    material: paper
    rarity: common
    front: {subject: Elizabeth II, text: [BERMUDA MONETARY AUTHORITY]}
    back: {text: [BERMUDA MONETARY AUTHORITY]}
    serial: {masks: ['@ # ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Bermuda left the pound in 1970 and keeps its dollar equal to the American one. The notes introduced from 1988 have
      a large portrait of the Queen and island landmarks on the backs, and were revised in 2000. They gave way to
      upright designs in 2009, on which her head was reduced to a small silhouette.
    types:
      - id: bm-1988-2
        value: 2
        words: [TWO DOLLARS]
        pick: '50'
        estimates: {UNC: 11}
        front: {colors: [blue, green]}
        back: {subject: The Dockyard clock tower and a map}
        history: >-
          The two was created in 1988, when the one-dollar note was replaced by a coin. Its clock tower belongs to the
          dockyard from which the Royal Navy watched the western Atlantic.
      - id: bm-1988-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1989, 2000]
        pick: '51'
        estimates: {UNC: 22}
        front: {colors: [red, purple]}
        back: {subject: St. David's Lighthouse and the town of St. George}
        history: >-
          St. George, founded in 1612, was the capital for two centuries and is now a World Heritage Site. The nearby
          lighthouse marks the finish of the ocean race from Newport.
      - id: bm-1988-10
        value: 10
        words: [TEN DOLLARS]
        years: [1989, 2007]
        pick: '52'
        estimates: {UNC: 40}
        front: {colors: [purple, blue]}
        back: {subject: A cahow and a seashell}
        history: >-
          The cahow, a petrel that breeds only in Bermuda, was thought extinct for three hundred years until a few pairs
          were found in 1951. Its slow recovery is a celebrated conservation story.
      - id: bm-1988-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1989, 2000]
        pick: '53'
        estimates: {UNC: 70}
        front: {colors: [green]}
        back: {subject: Ely's Harbour}
        history: >-
          The back shows a sheltered harbor at the western end of the islands. Since it was worth twenty American
          dollars, the note was seldom saved, and demand for the Queen's portraits keeps it dear.
  - id: bm-2009
    name: Vertical series
    years: [2009, null]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue
    size: [140, 68]
    serial: {masks: ['@ # ######', '######'], regions: [[0.07, 0.09, 0.54, 0.04], [0.81, 0.52, 0.11, 0.18]], copies: 2}
    front:
      text:
        - BERMUDA MONETARY AUTHORITY
        - 1 JANUARY 2009
        - CHAIRMAN
        - DIRECTOR
        - THIS NOTE IS LEGAL TENDER ISSUED UNDER THE BERMUDA MONETARY AUTHORITY ACT 1969
      name_at: [[0.03, 0.02, 0.92, 0.03]]
      is_vertical: true
    back: {text: [BERMUDA MONETARY AUTHORITY], name_at: [[0.24, 0.03, 0.71, 0.03]], is_vertical: true}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a hibiscus flower.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Bermuda marked four hundred years of settlement in 2009 with its first redesign in four decades. The notes
      stand upright, in the pastel colors of the island's houses, and reduce the Queen to a small profile in one
      corner. Early serial numbers begin with a tiny picture of a Bermuda onion, the crop that gave the islanders
      their nickname.
    types:
      - id: bm-2009-2
        value: 2
        words: [TWO DOLLARS]
        pick: '57'
        estimates: {UNC: 6}
        front:
          subject: An eastern bluebird
          text: [BLUEBIRD]
          numerals: [[0.73, 0.2, 0.24, 0.1], [0.77, 0.88, 0.2, 0.08]]
          words_at: [[0.04, 0.05, 0.55, 0.03]]
          colors: [blue, teal]
        back:
          subject: The Dockyard clock tower and a statue of Neptune
          text: ['CLOCKTOWER, DOCKYARD']
          numerals: [[0.74, 0.19, 0.24, 0.1], [0.08, 0.88, 0.19, 0.08]]
          words_at: [[0.44, 0.05, 0.52, 0.04]]
        history: >-
          The bluebird note was named Bank Note of the Year by the International Bank Note Society. The clock tower
          on the back belongs to the Royal Naval Dockyard, where cruise ships now tie up.
      - id: bm-2009-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '58'
        estimates: {UNC: 11}
        front:
          subject: A blue marlin
          text: [BLUE MARLIN]
          numerals: [[0.73, 0.2, 0.24, 0.1], [0.78, 0.89, 0.19, 0.08]]
          words_at: [[0.03, 0.05, 0.52, 0.04]]
          colors: [pink, purple]
        back:
          subject: Horseshoe Bay and Somerset Bridge
          text: [HORSESHOE BAY, SOMERSET BRIDGE]
          numerals: [[0.69, 0.2, 0.24, 0.1], [0.05, 0.89, 0.19, 0.08]]
          words_at: [[0.43, 0.06, 0.49, 0.03]]
        history: >-
          A blue marlin leaps on a note as pink as the sand of Horseshoe Bay. Somerset Bridge is called the smallest
          drawbridge in the world, opening just wide enough for a sailboat's mast.
      - id: bm-2009-10
        value: 10
        words: [TEN DOLLARS]
        pick: '59'
        estimates: {UNC: 19}
        front:
          subject: A blue angelfish
          text: [BLUE ANGELFISH]
          numerals: [[0.68, 0.2, 0.3, 0.1], [0.73, 0.9, 0.24, 0.07]]
          words_at: [[0.04, 0.05, 0.48, 0.03]]
          colors: [purple]
        back:
          subject: The ship Deliverance and the Commissioner's House
          text: [COMMISSIONER'S HOUSE, THE DELIVERANCE]
          numerals: [[0.61, 0.2, 0.29, 0.09], [0.03, 0.89, 0.23, 0.07]]
          words_at: [[0.42, 0.05, 0.47, 0.04]]
        history: >-
          The Deliverance was built from wreckage and island cedar by the castaways of 1609, whose shipwreck began the
          settlement of Bermuda. The series marked the four hundredth anniversary of that event.
      - id: bm-2009-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '60'
        estimates: {UNC: 35}
        front:
          subject: A whistling frog
          text: [WHISTLING FROG]
          numerals: [[0.63, 0.21, 0.34, 0.09], [0.69, 0.9, 0.27, 0.07]]
          words_at: [[0.04, 0.05, 0.66, 0.04]]
          colors: [green]
        back:
          subject: Gibbs Hill Lighthouse and St. Mark's Church
          text: [ST. MARK'S CHURCH]
          numerals: [[0.6, 0.21, 0.33, 0.09], [0.06, 0.9, 0.27, 0.07]]
          words_at: [[0.29, 0.06, 0.63, 0.04]]
        history: >-
          The whistling frog is no bigger than a thumbnail, but its call fills Bermuda's summer nights. The lighthouse
          on the back, lit in 1846, was among the first made of cast iron.
      - id: bm-2009-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: 61A
        estimates: {UNC: 80}
        front:
          subject: A longtail
          text: [TROPIC BIRD (LONGTAIL)]
          numerals: [[0.64, 0.21, 0.32, 0.09], [0.5, 0.89, 0.27, 0.07]]
          words_at: [[0.05, 0.05, 0.56, 0.04]]
          colors: [yellow, orange]
        back:
          subject: St. Peter's Church
          text: [ST. PETER'S CHURCH]
          numerals: [[0.62, 0.2, 0.32, 0.09], [0.1, 0.88, 0.26, 0.08]]
          words_at: [[0.41, 0.05, 0.52, 0.04]]
        history: >-
          The first printing showed a red-billed tropicbird, which is not the white-tailed longtail that nests in
          Bermuda. Birdwatchers objected, the picture was corrected, and collectors now look for both of the versions.
      - id: bm-2009-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '62'
        estimates: {UNC: 150}
        front:
          subject: A northern cardinal
          text: [RED CARDINAL BIRD]
          numerals: [[0.56, 0.22, 0.41, 0.08], [0.64, 0.9, 0.33, 0.07]]
          words_at: [[0.02, 0.05, 0.94, 0.04]]
          colors: [red, orange]
        back:
          subject: The House of Assembly
          text: [THE HOUSE OF ASSEMBLY, CAHOW]
          numerals: [[0.54, 0.22, 0.41, 0.09], [0.06, 0.9, 0.32, 0.07]]
          words_at: [[0.39, 0.06, 0.55, 0.03], [0.61, 0.09, 0.33, 0.04]]
        history: >-
          The cardinal, known locally as the redbird, was brought from Virginia by early settlers. The back shows the
          home of a parliament that first met in 1620, one of the oldest anywhere.
