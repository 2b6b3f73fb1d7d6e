id: gi-government
name: Government of Gibraltar
country: Gibraltar
country_code: GI
region: Europe
years: [1914, null]
printed_names: [GOVERNMENT OF GIBRALTAR]
languages: [en]
currencies:
  gip:
    code: GIP
    unit: Pound
    plural: Pounds
    printed: [POUNDS STERLING, POUNDS, POUND, SHILLINGS]
history: Gibraltar issued its first notes as an emergency measure in August 1914. Its pound equals sterling, and the two circulate
  together in the territory. The notes show the monarch, the Rock and scenes from its many sieges.
series:
  - id: gi-2010
    name: 2010 series
    years: [2010, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [GOVERNMENT OF GIBRALTAR]}
    serial: {masks: ['@@@ ######'], copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows Elizabeth II.
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: Gibraltar has been British since 1704, and its pound is issued at par with sterling, which circulates beside
      it. This series pairs Elizabeth II with the territory's castle-and-key arms on the front, and follows the history of
      the Rock across the backs, from the Moors to modern times. The notes cannot be spent in Britain, so day trippers and
      cruise passengers often keep them.
    types:
      - id: gi-2010-5
        value: 5
        words: [FIVE POUNDS STERLING]
        pick: '35'
        years: [2011, null]
        size: [133, 70]
        estimates: {UNC: 13}
        front: {subject: Elizabeth II and the arms of Gibraltar, colors: [green]}
        back: {subject: The Tower of Homage of the Moorish Castle}
        history: The great tower on the back was rebuilt by Moroccan rulers in the fourteenth century. Gibraltar takes its
          name from Tariq, the Muslim general who landed there in 711 to begin the conquest of Spain.
      - id: gi-2010-10
        value: 10
        words: [TEN POUNDS STERLING]
        pick: '36'
        size: [141, 75]
        estimates: {UNC: 24}
        front: {subject: Elizabeth II and the arms of Gibraltar, colors: [blue]}
        back: {subject: A scene of the Great Siege}
        history: The back is from John Trumbull's painting of a night raid by the garrison during the Great Siege of 1779
          to 1783, when Spain and France tried for more than three years to take the Rock.
