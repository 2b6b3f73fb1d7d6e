id: ky-monetary-authority
name: Cayman Islands Monetary Authority
country: Cayman Islands
country_code: KY
region: Americas
years: [1972, null]
pauses: [[2007, 2009]]
printed_names: [CAYMAN ISLANDS MONETARY AUTHORITY, CAYMAN ISLANDS CURRENCY BOARD]
languages: [en]
currencies:
  kyd: {code: KYD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Cayman Islands replaced Jamaican money with their own dollar in 1972. Fixed at 1.20 American dollars, it is
  among the highest-valued units in the world, and it includes an unusual twenty-five-dollar note.
series:
  - id: ky-1972
    name: Treasure chest series
    years: [1971, 2006]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    size: [156, 66]
    rarity: common
    front: {subject: Elizabeth II and a treasure chest, text: [CAYMAN ISLANDS, THIS NOTE IS LEGAL TENDER FOR]}
    back: {text: [CAYMAN ISLANDS]}
    serial: {masks: ['@ # ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Cayman Islands replaced Jamaican money with their own dollar in 1972, just as offshore banking took hold. It
      is one of the most valuable units in the world, fixed at 1.20 American dollars. The first notes name a Currency
      Board, and those from 1998 the Monetary Authority. The year printed may be that of the currency law.
    types:
      - id: ky-1972-1
        value: 1
        words: [ONE DOLLAR]
        pick: '33'
        estimates: {UNC: 7}
        front: {colors: [blue]}
        back: {subject: A fish and coral}
        history: >-
          The reef fish on the back advertised the diving that first drew tourists to the islands. This dollar kept its
          design for thirty-five years, and the printing with the 1971 law is the best.
      - id: ky-1972-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '34'
        estimates: {UNC: 20}
        front: {colors: [green]}
        back: {subject: A schooner off George Town}
        history: >-
          Cayman schooners hunted turtles as far away as the coast of Nicaragua. The one on the back recalls a time,
          within living memory, when most of the islands' men went to sea.
      - id: ky-1972-10
        value: 10
        words: [TEN DOLLARS]
        pick: '35'
        estimates: {UNC: 38}
        front: {colors: [red]}
        back: {subject: A beach with palms}
        history: >-
          The tropical beach on the back stands for the tourist trade that grew up along the west coast of Grand Cayman.
          Early tens, from the Currency Board, bring many times the later ones.
      - id: ky-1972-25
        value: 25
        words: [TWENTY-FIVE DOLLARS]
        pick: '36'
        estimates: {UNC: 80}
        front: {colors: [brown]}
        back: {subject: A map of the islands}
        history: >-
          A chart of Grand Cayman, Cayman Brac and Little Cayman fills the back. This unusual denomination was the
          highest of the first issue, and has been part of every series since.
      - id: ky-1972-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1987, 2003]
        pick: '32'
        estimates: {UNC: 150}
        front: {colors: [blue, purple]}
        back: {subject: Government House}
        history: >-
          The fifty was a late addition, following the brief experiment of a forty-dollar note. It shows the governor's
          residence on Seven Mile Beach, and is less often seen than the other values.
      - id: ky-1972-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1982, 2006]
        pick: '37'
        estimates: {UNC: 270}
        front: {colors: [orange]}
        back: {subject: The waterfront of George Town}
        history: >-
          The harbor of the capital appears on the highest value. Worth a hundred and twenty American dollars, it was
          saved by few people, and is costly in new condition whatever the printing.
  - id: ky-2010
    name: D series
    years: [2010, null]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue
    size: [156, 66]
    serial: {masks: ['@ # ######'], regions: [[0.07, 0.21, 0.15, 0.12], [0.81, 0.8, 0.16, 0.12]], copies: 2}
    front:
      subject: Elizabeth II
      text:
        - CAYMAN ISLANDS MONETARY AUTHORITY
        - THIS NOTE IS LEGAL TENDER FOR
        - MINISTER OF FINANCE
        - MANAGING DIRECTOR
        - Grand Cayman
        - Little Cayman
        - Cayman Brac
        - Issued under The Monetary Authority Law
      name_at: [[0.01, 0.05, 0.65, 0.16]]
    back: {text: [CAYMAN ISLANDS MONETARY AUTHORITY], name_at: [[0.02, 0.05, 0.65, 0.15]]}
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
        front:
          subject: Elizabeth II and angelfish
          numerals: [[0.02, 0.7, 0.1, 0.28], [0.88, 0.04, 0.08, 0.19]]
          words_at: [[0.25, 0.78, 0.18, 0.13]]
          colors: [blue, purple]
        back:
          subject: The Bluff on Cayman Brac
          numerals: [[0.87, 0.05, 0.1, 0.29], [0.03, 0.63, 0.1, 0.3]]
          words_at: [[0.74, 0.77, 0.23, 0.16]]
        history: >-
          Reef fish swim beside the Queen. The limestone Bluff on the back rises about forty meters from the sea
          and is the highest point in a territory that is otherwise almost completely flat.
      - id: ky-2010-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '39'
        estimates: {UNC: 11}
        front:
          subject: Elizabeth II and turtles
          numerals: [[0.01, 0.68, 0.12, 0.29], [0.9, 0.02, 0.08, 0.21]]
          words_at: [[0.25, 0.78, 0.21, 0.13]]
          colors: [green]
        back:
          subject: Cayman parrots
          numerals: [[0.88, 0.03, 0.1, 0.29], [0.03, 0.61, 0.1, 0.3]]
          words_at: [[0.72, 0.74, 0.26, 0.16]]
        history: >-
          Turtling was the islands' main trade long before banking, and a turtle tops the coat of arms. The green
          Cayman parrot on the back is the national bird and nests in hollow mangrove trees.
      - id: ky-2010-10
        value: 10
        words: [TEN DOLLARS]
        pick: '40'
        estimates: {UNC: 24}
        front:
          subject: Elizabeth II and land crabs
          numerals: [[0.02, 0.68, 0.15, 0.3], [0.88, 0.02, 0.11, 0.22]]
          words_at: [[0.26, 0.78, 0.19, 0.13]]
          colors: [red]
        back:
          subject: The wild banana orchid
          numerals: [[0.83, 0.03, 0.14, 0.3], [0.02, 0.64, 0.14, 0.29]]
          words_at: [[0.73, 0.75, 0.24, 0.16]]
        history: >-
          The wild banana orchid, the national flower, grows only in these islands. The land crabs on the front cross
          the roads in great numbers when the rains begin in early summer.
      - id: ky-2010-25
        value: 25
        words: [TWENTY-FIVE DOLLARS]
        pick: '41'
        estimates: {UNC: 52}
        front:
          subject: Elizabeth II and seashells
          numerals: [[0.01, 0.68, 0.16, 0.3], [0.87, 0.01, 0.11, 0.22]]
          words_at: [[0.25, 0.78, 0.32, 0.14]]
          colors: [brown]
        back:
          subject: A hawksbill turtle
          numerals: [[0.83, 0.06, 0.14, 0.29], [0.03, 0.65, 0.14, 0.29]]
          words_at: [[0.57, 0.76, 0.41, 0.18]]
        history: >-
          Few countries print a note of twenty-five, which here takes the place of a twenty. Columbus named the islands
          Las Tortugas, after the turtles that he saw crowding the sea around them.
      - id: ky-2010-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '42'
        estimates: {UNC: 98}
        front:
          subject: Elizabeth II and stingrays
          numerals: [[0.02, 0.66, 0.15, 0.3], [0.86, 0.02, 0.12, 0.21]]
          words_at: [[0.25, 0.74, 0.22, 0.14]]
          colors: [purple]
        back:
          subject: A stingray
          numerals: [[0.82, 0.06, 0.15, 0.3], [0.02, 0.64, 0.17, 0.3]]
          words_at: [[0.71, 0.77, 0.26, 0.16]]
        history: >-
          Stingrays gather on a sandbar off Grand Cayman where fishermen once cleaned their catch, and wading among them
          is the best-known attraction. The note is worth about sixty American dollars.
      - id: ky-2010-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '43'
        estimates: {UNC: 185}
        front:
          subject: Elizabeth II and a schooner
          numerals: [[0.02, 0.67, 0.21, 0.3], [0.84, 0.02, 0.15, 0.22]]
          words_at: [[0.23, 0.79, 0.34, 0.13]]
          colors: [orange]
        back:
          subject: The financial center of George Town
          numerals: [[0.79, 0.04, 0.18, 0.3], [0.02, 0.64, 0.19, 0.3]]
          words_at: [[0.53, 0.76, 0.44, 0.16]]
        history: >-
          The highest value joins the islands' old living to their new one. Caymanians were famous as schooner builders
          and seamen long before George Town became a center for banks and investment funds.
