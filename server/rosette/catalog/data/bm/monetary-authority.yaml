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
  - id: bm-2009
    name: Vertical series
    years: [2009, null]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue
    size: [140, 68]
    serial: {masks: ['@ # ######', '######']}
    front: {is_vertical: true, text: [BERMUDA MONETARY AUTHORITY]}
    back: {is_vertical: true, text: [BERMUDA MONETARY AUTHORITY]}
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
        front: {subject: An eastern bluebird, colors: [blue, teal]}
        back: {subject: The Dockyard clock tower and a statue of Neptune}
        history: >-
          The bluebird note was named Bank Note of the Year by the International Bank Note Society. The clock tower
          on the back belongs to the Royal Naval Dockyard, where cruise ships now tie up.
      - id: bm-2009-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '58'
        estimates: {UNC: 11}
        front: {subject: A blue marlin, colors: [pink, purple]}
        back: {subject: Horseshoe Bay and Somerset Bridge}
        history: >-
          A blue marlin leaps on a note as pink as the sand of Horseshoe Bay. Somerset Bridge is called the smallest
          drawbridge in the world, opening just wide enough for a sailboat's mast.
