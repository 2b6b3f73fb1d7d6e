id: gi-government
name: Government of Gibraltar
country: Gibraltar
country_code: GI
region: Europe
years: [1914, null]
pauses: [[1989, 1994], [2007, 2009]]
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
        front:
          subject: Elizabeth II and the arms of Gibraltar
          text: [Sterling, COMMISSIONER OF CURRENCY]
          colors: [green]
          numerals: [[0.86, 0.05, 0.13, 0.21], [0.04, 0.83, 0.08, 0.11], [0.03, 0.04, 0.05, 0.14]]
          name_at: [[0.54, 0.06, 0.23, 0.15]]
          words_at: [[0.56, 0.57, 0.21, 0.16]]
        back:
          subject: The Tower of Homage of the Moorish Castle
          text: [GOVERNMENT OF GIBRALTAR, Sterling, THE MOORISH CASTLE]
          numerals: [[0.4, 0.68, 0.1, 0.27], [0.91, 0.08, 0.04, 0.12], [0.03, 0.08, 0.05, 0.15]]
          name_at: [[0.03, 0.33, 0.03, 0.59]]
          words_at: [[0.87, 0.58, 0.09, 0.37]]
        serial: {masks: ['@@@ ######'], copies: 2, regions: [[0.77, 0.8, 0.19, 0.13], [0.09, 0.06, 0.04, 0.54]]}
        history: The great tower on the back was rebuilt by Moroccan rulers in the fourteenth century. Gibraltar takes its
          name from Tariq, the Muslim general who landed there in 711 to begin the conquest of Spain.
      - id: gi-2010-10
        value: 10
        words: [TEN POUNDS STERLING]
        pick: '36'
        size: [141, 75]
        estimates: {UNC: 24}
        front:
          subject: Elizabeth II and the arms of Gibraltar
          text: [Sterling, COMMISSIONER OF CURRENCY]
          colors: [blue]
          numerals: [[0.79, 0.04, 0.19, 0.19], [0.04, 0.84, 0.1, 0.11], [0.03, 0.06, 0.05, 0.19]]
          name_at: [[0.52, 0.05, 0.23, 0.15]]
          words_at: [[0.56, 0.56, 0.19, 0.16]]
        back:
          subject: A scene of the Great Siege
          text: [GOVERNMENT OF GIBRALTAR, Sterling, THE GREAT SIEGE 1779-83]
          numerals: [[0.35, 0.65, 0.2, 0.29], [0.88, 0.06, 0.08, 0.12], [0.03, 0.07, 0.06, 0.21]]
          name_at: [[0.03, 0.38, 0.04, 0.53]]
          words_at: [[0.88, 0.58, 0.08, 0.35]]
        serial: {masks: ['@@@ ######'], copies: 2, regions: [[0.77, 0.77, 0.19, 0.12], [0.1, 0.07, 0.04, 0.49]]}
        history: The back is from John Trumbull's painting of a night raid by the garrison during the Great Siege of 1779
          to 1783, when Spain and France tried for more than three years to take the Rock.
      - id: gi-2010-20
        value: 20
        words: [TWENTY POUNDS STERLING]
        pick: '37'
        years: [2011, null]
        size: [150, 80]
        estimates: {UNC: 42}
        front:
          subject: Elizabeth II and the arms of Gibraltar
          text: [Sterling, COMMISSIONER OF CURRENCY]
          colors: [orange, brown]
          numerals: [[0.78, 0.04, 0.19, 0.19], [0.03, 0.85, 0.1, 0.11], [0.03, 0.04, 0.04, 0.2]]
          name_at: [[0.53, 0.04, 0.22, 0.15]]
          words_at: [[0.5, 0.56, 0.25, 0.16]]
        back:
          subject: HMS Victory returning to Gibraltar
          text: [GOVERNMENT OF GIBRALTAR, Sterling, HMS VICTORY RETURNING TO GIBRALTAR 1805]
          numerals: [[0.33, 0.68, 0.22, 0.27], [0.88, 0.07, 0.08, 0.12], [0.04, 0.08, 0.05, 0.21]]
          name_at: [[0.04, 0.4, 0.03, 0.52]]
          words_at: [[0.89, 0.51, 0.08, 0.44]]
        serial: {masks: ['@@@ ######'], copies: 2, regions: [[0.76, 0.75, 0.18, 0.12], [0.09, 0.05, 0.04, 0.46]]}
        history: The battered Victory is towed into Gibraltar after Trafalgar in 1805, with Nelson's body on board. The note is at
          par with sterling but is not accepted in Britain.
      - id: gi-2010-50
        value: 50
        words: [FIFTY POUNDS STERLING]
        pick: '38'
        size: [157, 85]
        estimates: {UNC: 100}
        front:
          subject: Elizabeth II and the arms of Gibraltar
          text: [Sterling, COMMISSIONER OF CURRENCY]
          colors: [red]
          numerals: [[0.8, 0.05, 0.18, 0.18], [0.03, 0.85, 0.1, 0.11], [0.03, 0.05, 0.05, 0.2]]
          name_at: [[0.55, 0.05, 0.21, 0.15]]
          words_at: [[0.56, 0.58, 0.2, 0.15]]
        back:
          subject: Casemates Square
          text: [GOVERNMENT OF GIBRALTAR, Sterling, CASEMATES SQUARE]
          numerals: [[0.31, 0.7, 0.21, 0.25], [0.88, 0.08, 0.08, 0.1], [0.03, 0.07, 0.05, 0.2]]
          name_at: [[0.03, 0.42, 0.03, 0.5]]
          words_at: [[0.89, 0.56, 0.07, 0.39]]
        serial: {masks: ['@@@ ######'], copies: 2, regions: [[0.78, 0.76, 0.17, 0.12], [0.09, 0.1, 0.04, 0.43]]}
        history: Casemates Square, once a parade ground and place of execution, is now the center of the town's social life. Few
          collectors keep this value because of its cost.
      - id: gi-2010-100
        value: 100
        words: [ONE HUNDRED POUNDS STERLING]
        pick: '39'
        years: [2011, null]
        size: [164, 90]
        estimates: {UNC: 190}
        front:
          subject: Elizabeth II and the arms of Gibraltar
          text: [Sterling, COMMISSIONER OF CURRENCY]
          colors: [purple]
          numerals: [[0.75, 0.05, 0.23, 0.17], [0.02, 0.86, 0.13, 0.11], [0.03, 0.04, 0.05, 0.24]]
          name_at: [[0.55, 0.05, 0.21, 0.14]]
          words_at: [[0.44, 0.6, 0.32, 0.15]]
        back:
          subject: The King's Bastion
          text: [GOVERNMENT OF GIBRALTAR, Sterling, KING'S BASTION]
          numerals: [[0.24, 0.71, 0.28, 0.24], [0.85, 0.08, 0.1, 0.1], [0.02, 0.07, 0.05, 0.23]]
          name_at: [[0.02, 0.46, 0.04, 0.47]]
          words_at: [[0.89, 0.4, 0.07, 0.55]]
        serial: {masks: ['@@@ ######'], copies: 2, regions: [[0.77, 0.79, 0.16, 0.11], [0.08, 0.06, 0.04, 0.42]]}
        history: The King's Bastion was the key to the defense during the Great Siege of 1779 to 1783. This was the territory's
          first note of one hundred pounds.
  - id: gi-1995
    name: 1995 series
    years: [1995, 2006]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [GOVERNMENT OF GIBRALTAR]}
    serial: {masks: ['@@ ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Gibraltar's notes of 1995 tell the story of the Rock, from the Moorish landing of 711 to the Second World War. Each
      front pairs Elizabeth II with a local scene, and each back shows a commander connected with the fortress. They are issued by
      the territory's government at par with sterling. Special versions followed for the millennium and for three centuries of
      British rule, before a new series arrived in 2010.
    types:
      - id: gi-1995-5
        value: 5
        words: [FIVE POUNDS STERLING]
        pick: '25'
        years: [1995, 1995]
        estimates: {XF: 14, UNC: 30}
        front: {subject: Elizabeth II, colors: [green]}
        back: {subject: Tariq ibn Ziyad and the Moorish Castle}
        history: Gibraltar takes its name from Tariq, the Berber general who landed there to begin the conquest of Spain. He is an
          unexpected figure on a note with the Queen.
      - id: gi-1995-10
        value: 10
        words: [TEN POUNDS STERLING]
        pick: '26'
        estimates: {XF: 22, UNC: 45}
        front: {subject: Elizabeth II, colors: [orange, brown]}
        back: {subject: General Eliott and the Great Siege}
        varieties: [{year: 1995, pick: '26'}, {year: 2006, pick: '32'}]
        history: General Eliott held the Rock against Spain and France for three and a half years. The note was reissued in 2006
          with stronger security features, and both dates are collected.
      - id: gi-1995-20
        value: 20
        words: [TWENTY POUNDS STERLING]
        pick: '27'
        estimates: {XF: 42, UNC: 80}
        front: {subject: Elizabeth II, colors: [purple]}
        back: {subject: Admiral Nelson and HMS Victory}
        varieties: [{year: 1995, pick: '27'}, {year: 2006, pick: '33'}]
        history: Nelson's flagship put into Gibraltar for repairs after the Battle of Trafalgar, fought nearby. Collectors of
          naval subjects keep this note in demand well above its face value.
  - id: gi-1975
    name: 1975 series
    years: [1975, 1988]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [GOVERNMENT OF GIBRALTAR]}
    serial: {masks: ['@ ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: These were the first Gibraltar notes to portray Elizabeth II, replacing a design that had served since the 1920s.
      They appeared while Spain kept the land frontier closed, and show the Rock with the territory's castle and key. The backs
      have views of the governor's residence and other buildings. Unissued stocks of the last dates later reached collectors, so
      those are much cheaper than the early ones.
    types:
      - id: gi-1975-1
        value: 1
        words: [ONE POUND]
        pick: '20'
        estimates: {F: 3, XF: 6, UNC: 13}
        front: {subject: Elizabeth II and the Rock, colors: [green]}
        back: {subject: 'The Convent, the governor''s residence'}
        history: The governor lives in a former Franciscan friary that is still called the Convent. This was Gibraltar's last
          one-pound note, replaced by a coin in 1988.
      - id: gi-1975-5
        value: 5
        words: [FIVE POUNDS]
        pick: '21'
        size: [146, 78]
        estimates: {F: 9, XF: 17, UNC: 35}
        front: {subject: Elizabeth II and the Rock, colors: [red]}
        back: {subject: 'The Convent, the governor''s residence'}
        history: The five exists with only two dates, 1975 and 1988. It spans the reopening of the frontier, which brought day
          visitors from Spain back to the town.
      - id: gi-1975-10
        value: 10
        words: [TEN POUNDS]
        pick: '22'
        years: [1975, 1986]
        size: [150, 85]
        estimates: {F: 17, XF: 32, UNC: 65}
        front: {subject: Elizabeth II and the Rock, colors: [blue]}
        back: {subject: The governor's residence}
        history: Ten pounds was a new value for Gibraltar when this series began. Much of its use was by the British garrison and
          dockyard, then the mainstay of the economy.
