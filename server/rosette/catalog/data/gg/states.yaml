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
