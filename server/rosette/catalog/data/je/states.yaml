id: je-states
name: States of Jersey
country: Jersey
country_code: JE
region: Europe
years: [1941, null]
printed_names: [STATES OF JERSEY, ÉTATS DE JERSEY]
languages: [en, fr]
currencies:
  gbp:
    code: GBP
    unit: Pound
    plural: Pounds
    printed: [POUNDS, POUND, SHILLINGS, LIVRES]
history: Jersey's government issued emergency notes under German occupation and has had a regular series since 1963. Its pound
  equals sterling, though it is not accepted in British shops. The island still uses a one-pound note.
series:
  - id: je-2010
    name: 2010 series
    years: [2010, null]
    calendar: none
    tender: current
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [States of Jersey, Treasurer of the States]}
    back: {text: [États de Jersey]}
    serial: {masks: ['@@ ######'], copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows a Jersey cow.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: 'Jersey''s 2010 notes were the first to use all three of the island''s languages: English, French and Jèrriais, its own
      Norman tongue. Elizabeth II appears without a crown, and the pictures show the island''s coastal towers, monuments and countryside.
      They are worth the same as sterling but circulate only in the Channel Islands, so visitors often come home with a few unspent.'
    types:
      - id: je-2010-1
        value: 1
        words: [One Pound, Une Livre]
        pick: '32'
        size: [129, 65]
        estimates: {UNC: 3.5}
        front: {subject: Elizabeth II and the Liberation monument, colors: [green]}
        back: {subject: Le Hocq Tower and La Hougue Bie}
        history: The sculpture on the front marks the end of five years of German occupation in May 1945. La Hougue Bie, on the
          back, is a Neolithic tomb with a medieval chapel on top of its mound.
      - id: je-2010-5
        value: 5
        words: [Five Pounds, Cinq Livres]
        pick: '33'
        size: [137, 70]
        estimates: {UNC: 12}
        front: {subject: Elizabeth II and Le Rât cottage, colors: [blue]}
        back: {subject: Archirondel Tower and Les Augrès Manor}
        history: Les Augrès Manor is the home of the zoo that the author Gerald Durrell founded to breed endangered animals. The
          tower is one of a chain built around the coast against French invasion.
