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
        front: {subject: The Market in St Peter Port, colors: [green]}
        back: {subject: Daniel de Lisle Brock and the Royal Court, text: [DANIEL DE LISLE BROCK]}
        history: The market on the front was built in the 1820s with the island's own interest-free notes, an experiment that
          monetary reformers still cite. Daniel de Lisle Brock, the bailiff who backed it, is on the other side.
      - id: gg-1991-5
        value: 5
        words: [FIVE POUNDS]
        pick: '56'
        years: [1996, null]
        size: [137, 70]
        estimates: {UNC: 13}
        front: {subject: Elizabeth II and the Town Church, colors: [pink, brown]}
        back: {subject: Fort Grey and the Hanois lighthouse}
        history: The Town Church stands by the harbor of St Peter Port. The back shows a round fort, known as the cup and
          saucer, and the lighthouse that guards the reefs of the west coast.
      - id: gg-1991-10
        value: 10
        words: [TEN POUNDS]
        pick: '57'
        years: [1995, null]
        size: [142, 75]
        estimates: {UNC: 22}
        front: {subject: Elizabeth II and Elizabeth College, colors: [blue, orange]}
        back: {subject: Saumarez Park and a watermill}
        history: Elizabeth College was founded in 1563 by order of the first Queen Elizabeth. The note is undated, and collectors
          tell its printings apart by the signature of the treasurer.
      - id: gg-1991-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '58'
        years: [1996, null]
        size: [149, 80]
        estimates: {UNC: 40}
        front: {subject: Elizabeth II and St James concert hall, colors: [pink, purple]}
        back: {subject: Vale Castle and St Sampson's Church}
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
