id: gg-states
name: States of Guernsey
country: Guernsey
country_code: GG
region: Europe
years: [1827, null]
printed_names: [THE STATES OF GUERNSEY, STATES OF GUERNSEY]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS, POUND, SHILLINGS]}
history: Guernsey's government began issuing notes in the early nineteenth century to pay for roads and a market hall without
  borrowing. Its pound equals sterling and circulates throughout the Channel Islands, and it still includes a one-pound note.
series:
  - id: gg-1991
    name: Bailiwick series
    years: [1991, null]
    calendar: none
    tender: current
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [THE STATES OF GUERNSEY]}
    back: {text: [THE STATES OF GUERNSEY]}
    serial: {masks: ['@ ######'], copies: 2, replacement: ['Z ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: Guernsey is a dependency of the Crown but not part of the United Kingdom, and its parliament, the States, issues
      its own pounds. The notes show the island's churches, forts and civic buildings, and the higher values added the Queen's
      portrait in the 1990s. They are undated, so collectors arrange them by the treasurer's signature. They equal sterling,
      but shops in Britain do not take them.
    types:
      - id: gg-1991-1
        value: 1
        words: [ONE POUND]
        pick: '52'
        size: [128, 65]
        estimates: {UNC: 4}
        front:
          subject: The Market in St Peter Port
          text: [PROMISE TO PAY THE BEARER, ON DEMAND THE SUM OF, BY AUTHORITY OF THE STATES, STATES TREASURER]
          colors: [green]
          numerals: [[0.32, 0.13, 0.19, 0.35], [0.88, 0.71, 0.09, 0.18]]
          name_at: [[0.2, 0.06, 0.62, 0.09]]
          words_at: [[0.59, 0.55, 0.29, 0.1]]
        back: {subject: Daniel de Lisle Brock and the Royal Court, text: [DANIEL DE LISLE BROCK]}
        serial:
          masks: ['@ ######']
          replacement: ['Z ######']
          copies: 2
          regions: [[0.06, 0.15, 0.19, 0.1], [0.64, 0.82, 0.19, 0.11]]
        history: The market on the front was built in the 1820s with the island's own interest-free notes, an experiment that
          monetary reformers still cite. Daniel de Lisle Brock, the bailiff who backed it, is on the other side.
      - id: gg-1991-1-de-la-rue
        value: 1
        words: [ONE POUND]
        pick: '62'
        commemorative: true
        years: [2013, 2013]
        size: [128, 65]
        estimates: {UNC: 5}
        front:
          subject: The Market in St Peter Port
          text: [PROMISE TO PAY THE BEARER, ON DEMAND THE SUM OF, BY AUTHORITY OF THE STATES, STATES TREASURER]
          colors: [green, gray]
          numerals: [[0.32, 0.13, 0.19, 0.35], [0.88, 0.71, 0.09, 0.18]]
          name_at: [[0.2, 0.06, 0.62, 0.09]]
          words_at: [[0.59, 0.55, 0.29, 0.1]]
        back:
          subject: Thomas De La Rue and Fountain Street
          text: [THOMAS DE LA RUE, 1793-1866, LE MIROIR POLITIQUE]
          numerals: [[0.06, 0.55, 0.18, 0.38], [0.82, 0.09, 0.13, 0.25]]
          name_at: [[0.02, 0.23, 0.25, 0.36]]
          words_at: [[0.55, 0.76, 0.15, 0.14]]
        serial: {masks: ['TDLR ######'], copies: 2, regions: [[0.06, 0.15, 0.19, 0.1], [0.64, 0.82, 0.19, 0.11]]}
        history: Thomas De La Rue published his first newspaper, Le Miroir Politique, on Guernsey in 1813. The firm that he went on
          to found printed this note for the bicentenary, with its own initials as the prefix of every serial number.
      - id: gg-1991-5
        value: 5
        words: [FIVE POUNDS]
        pick: '56'
        years: [1996, null]
        size: [137, 70]
        estimates: {UNC: 13}
        front:
          subject: Elizabeth II and the Town Church
          text:
            - PROMISE TO PAY THE BEARER
            - ON DEMAND THE SUM OF
            - By Authority of the States
            - STATES TREASURER
            - 'Town Church, St. Peter Port'
          colors: [pink, brown]
          numerals: [[0.02, 0.69, 0.17, 0.26], [0.89, 0.03, 0.1, 0.25]]
          name_at: [[0.14, 0.04, 0.53, 0.09]]
          words_at: [[0.26, 0.3, 0.35, 0.09]]
        back:
          subject: Fort Grey and the Hanois lighthouse
          text: [Hanois Lighthouse 1862, Fort Grey]
          numerals: [[0.02, 0.05, 0.13, 0.2], [0.8, 0.64, 0.17, 0.27]]
          name_at: [[0.16, 0.1, 0.58, 0.1]]
        serial:
          masks: ['@ ######']
          replacement: ['Z ######']
          copies: 2
          regions: [[0.65, 0.79, 0.16, 0.08], [0.04, 0.16, 0.03, 0.47]]
        history: The Town Church stands by the harbor of St Peter Port. The back shows a round fort, known as the cup and
          saucer, and the lighthouse that guards the reefs of the west coast.
      - id: gg-1991-10
        value: 10
        words: [TEN POUNDS]
        pick: '57'
        years: [1995, null]
        size: [142, 75]
        estimates: {UNC: 22}
        front:
          subject: Elizabeth II and Elizabeth College
          text: [PROMISE TO PAY THE BEARER, ON DEMAND THE SUM OF, By Authority of the States, STATES TREASURER, Elizabeth College]
          colors: [blue, orange]
          numerals: [[0.01, 0.69, 0.21, 0.27], [0.85, 0.03, 0.13, 0.27]]
          name_at: [[0.13, 0.04, 0.54, 0.09]]
          words_at: [[0.22, 0.27, 0.36, 0.1]]
        back:
          subject: Saumarez Park and a watermill
          text: [Saumarez Park, Le Trepied Dolmen, Les Niaux Watermill]
          numerals: [[0.03, 0.06, 0.16, 0.21], [0.77, 0.71, 0.21, 0.25]]
          name_at: [[0.19, 0.11, 0.59, 0.1]]
        serial:
          masks: ['@ ######']
          replacement: ['Z ######']
          copies: 2
          regions: [[0.65, 0.85, 0.15, 0.07], [0.03, 0.29, 0.03, 0.44]]
        history: Elizabeth College was founded in 1563 by order of the first Queen Elizabeth. The note is undated, and collectors
          tell its printings apart by the signature of the treasurer.
      - id: gg-1991-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '58'
        years: [1996, null]
        size: [149, 80]
        estimates: {UNC: 40}
        front:
          subject: Elizabeth II and St James concert hall
          text: [PROMISE TO PAY THE BEARER, ON DEMAND THE SUM OF, By Authority of the States, St. James Concert Hall]
          colors: [pink, red]
          numerals: [[0.01, 0.7, 0.24, 0.26], [0.84, 0.02, 0.15, 0.23]]
          name_at: [[0.13, 0.02, 0.53, 0.09]]
          words_at: [[0.22, 0.3, 0.41, 0.08]]
        back:
          subject: Vale Castle and St Sampson's Church
          text: [St. Sampson's Church]
          numerals: [[0.02, 0.03, 0.16, 0.19], [0.77, 0.69, 0.2, 0.23]]
          name_at: [[0.19, 0.08, 0.57, 0.09]]
        serial:
          masks: ['@ ######']
          replacement: ['Z ######']
          copies: 2
          regions: [[0.66, 0.83, 0.15, 0.07], [0.03, 0.27, 0.03, 0.42]]
        history: The back shows the north of the island, with its oldest parish church. Special printings mark the Queen's Diamond
          Jubilee and the centenary of the armistice of 1918.
      - id: gg-1991-50
        value: 50
        words: [FIFTY POUNDS]
        pick: '59'
        years: [1994, null]
        size: [156, 85]
        estimates: {UNC: 100}
        front: {subject: Elizabeth II and the Royal Court, colors: [brown, green]}
        back: {subject: A prehistoric statue and St Andrew's Church}
        history: The island's highest value shows the seat of its parliament and court. It is seldom used in shops, and few
          collectors tie up so much in a single note.
  - id: gg-1980
    name: 1980 series
    years: [1980, 1995]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [THE STATES OF GUERNSEY]}
    back: {text: [THE STATES OF GUERNSEY]}
    serial: {masks: ['@ ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Guernsey's government has issued its own notes since the early nineteenth century, when it printed them to pay for
      roads and a market. This series has no royal portrait. The fronts carry the island's seal and old views, and the backs honor
      notable islanders. The notes are undated and were reduced in size around 1990. They are worth the same as sterling, and the
      treasury still exchanges them.
    types:
      - id: gg-1980-1
        value: 1
        words: [ONE POUND]
        pick: '48'
        years: [1980, 1989]
        size: [135, 67]
        estimates: {F: 2, XF: 4, UNC: 9}
        front: {subject: The Market in St Peter Port, colors: [green, black]}
        back: {subject: Daniel de Lisle Brock and the Royal Court, text: [DANIEL DE LISLE BROCK]}
        history: Daniel de Lisle Brock was the bailiff under whom the island's first notes were issued. This larger version was
          replaced by a smaller one of the same design in 1991.
      - id: gg-1980-5
        value: 5
        words: [FIVE POUNDS]
        pick: '49'
        estimates: {F: 8, XF: 14, UNC: 30}
        front: {subject: Fort Grey, colors: [purple]}
        back: {subject: Thomas De La Rue and a street scene, text: [THOMAS DE LA RUE]}
        history: Thomas De La Rue was born on Guernsey and founded the London firm that printed this note and those of half the
          world. Collectors of printing history seek it for that reason.
      - id: gg-1980-10
        value: 10
        words: [TEN POUNDS]
        pick: '50'
        estimates: {F: 16, XF: 30, UNC: 62}
        front: {subject: Castle Cornet, colors: [blue]}
        back: {subject: Sir Isaac Brock and the Battle of Queenston Heights, text: [SIR ISAAC BROCK]}
        history: General Isaac Brock, a Guernseyman, died defending Canada against an American invasion in 1812. His portrait
          gives the note a following among Canadian collectors as well as local ones.
