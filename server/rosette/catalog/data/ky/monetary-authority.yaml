id: ky-monetary-authority
name: Cayman Islands Monetary Authority
country: Cayman Islands
country_code: KY
region: Americas
years: [1972, null]
printed_names: [CAYMAN ISLANDS MONETARY AUTHORITY, CAYMAN ISLANDS CURRENCY BOARD]
languages: [en]
currencies:
  kyd: {code: KYD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Cayman Islands replaced Jamaican money with their own dollar in 1972. Fixed at 1.20 American dollars, it is
  among the highest-valued units in the world, and it includes an unusual twenty-five-dollar note.
series:
  - id: ky-2010
    name: D series
    years: [2010, null]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue
    size: [156, 66]
    serial: {masks: ['@ # ######']}
    front: {subject: Elizabeth II, text: [CAYMAN ISLANDS MONETARY AUTHORITY, THIS NOTE IS LEGAL TENDER FOR]}
    back: {text: [CAYMAN ISLANDS MONETARY AUTHORITY]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a turtle.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      The Cayman Islands redesigned their notes in 2011 around the sea life that draws divers from all over the
      world. Columbus named the islands Las Tortugas for their turtles, and one appears in every watermark. Visitors
      who pay in American dollars usually receive their change in these notes, and are often surprised to learn
      that the local dollar is worth more.
    types:
      - id: ky-2010-1
        value: 1
        words: [ONE DOLLAR]
        pick: '38'
        estimates: {UNC: 3.5}
        front: {subject: Elizabeth II and angelfish, colors: [blue, purple]}
        back: {subject: The Bluff on Cayman Brac}
        history: >-
          Reef fish swim beside the Queen. The limestone Bluff on the back rises about forty meters from the sea
          and is the highest point in a territory that is otherwise almost completely flat.
      - id: ky-2010-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '39'
        estimates: {UNC: 11}
        front: {subject: Elizabeth II and turtles, colors: [green]}
        back: {subject: Cayman parrots}
        history: >-
          Turtling was the islands' main trade long before banking, and a turtle tops the coat of arms. The green
          Cayman parrot on the back is the national bird and nests in hollow mangrove trees.
