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
      - id: je-2010-10
        value: 10
        words: [Ten Pounds, Dix Livres]
        pick: '34'
        estimates: {UNC: 22}
        front: {subject: Elizabeth II and the Hermitage of Saint Helier, colors: [brown, orange]}
        back: {subject: Seymour Tower and Lalique glass}
        history: The back shows an offshore tower and glasswork by René Lalique from a church on the island. As on the other
          values, the amount is also given in Jèrriais, the local Norman language.
      - id: je-2010-20
        value: 20
        words: [Twenty Pounds, Vingt Livres]
        pick: '35'
        size: [150, 80]
        estimates: {UNC: 40}
        front: {subject: Elizabeth II and the States Building, colors: [purple]}
        back: {subject: La Rocco Tower and the States Chamber}
        history: Jersey's parliament, the States, is shown inside and out. La Rocco is one of the towers built against French
          invasion. The note is not accepted in the United Kingdom.
      - id: je-2010-50
        value: 50
        words: [Fifty Pounds, Cinquante Livres]
        pick: '36'
        estimates: {UNC: 95}
        front: {subject: Elizabeth II and Mont Orgueil Castle, colors: [red]}
        back: {subject: Ouaisné Tower and Les Écréhous}
        history: Mont Orgueil has guarded the coast facing France since the thirteenth century. This highest regular value is
          seldom used, and its face value keeps it out of most collections.
  - id: je-1989
    name: 1989 series
    years: [1989, 2009]
    calendar: none
    tender: current
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [THE STATES OF JERSEY, Treasurer of the States]}
    back: {text: [THE STATES OF JERSEY]}
    serial: {masks: ['@@ ######', '@@@ ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Jersey is a dependency of the Crown outside the United Kingdom, and its government issues its own pounds at par with
      sterling. This series shows Elizabeth II with the island's arms, and a local landmark on each back. The watermark is the
      head of a Jersey cow. The notes are undated, so collectors tell the printings apart by the treasurer's signature. A new
      series replaced them in 2010.
    types:
      - id: je-1989-1
        value: 1
        words: [ONE POUND]
        pick: '26'
        estimates: {XF: 2.5, UNC: 5}
        front: {subject: Elizabeth II and the arms of Jersey, colors: [green]}
        back: {subject: The parish church of Saint Helier}
        history: Jersey kept its pound note long after England had changed to a coin. Visitors took home so many that this is
          among the commonest notes of the British Isles.
      - id: je-1989-5
        value: 5
        words: [FIVE POUNDS]
        pick: '27'
        estimates: {XF: 9, UNC: 18}
        front: {subject: Elizabeth II and the arms of Jersey, colors: [purple, pink]}
        back: {subject: La Corbière lighthouse}
        history: The lighthouse on the island's southwestern rocks was the first in the British Isles to be built of concrete. Low
          serial numbers were sold to collectors and are often seen.
      - id: je-1989-10
        value: 10
        words: [TEN POUNDS]
        pick: '28'
        estimates: {XF: 18, UNC: 34}
        front: {subject: Elizabeth II and the arms of Jersey, colors: [red, orange]}
        back: {subject: The Battle of Jersey}
        history: The back follows Copley's painting of the death of Major Peirson, who fell while defeating a French invasion in
          1781. Only uncirculated examples sell well above face value.
      - id: je-1989-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '29'
        estimates: {XF: 35, UNC: 62}
        front: {subject: Elizabeth II and the arms of Jersey, colors: [blue]}
        back: {subject: Saint Ouen's Manor}
        history: Saint Ouen's Manor has been the seat of the de Carteret family since the Middle Ages. One of them gave the
          island's name to New Jersey in America.
  - id: je-1976
    name: 1976 series
    years: [1976, 1988]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [THE STATES OF JERSEY, Treasurer of the States]}
    back: {text: [THE STATES OF JERSEY]}
    serial: {masks: ['@@ ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Jersey's second series with the Queen's portrait came out in 1976, when the island was thriving on British
      holidaymakers and a growing finance industry. The backs are taken from paintings and old views of its castles and history.
      The notes carry no date, and exist with the signatures of two treasurers. Specimen sets were sold to collectors in quantity,
      and the island's treasury still exchanges ordinary notes.
    types:
      - id: je-1976-1
        value: 1
        words: [ONE POUND]
        pick: '11'
        size: [135, 67]
        estimates: {F: 2, XF: 4, UNC: 9}
        front: {subject: Elizabeth II, colors: [blue]}
        back: {subject: The Battle of Jersey}
        history: The battle of 1781, fought in the market square of Saint Helier, ended the last French attempt on the island.
          This blue pound is a common leftover from holidays.
      - id: je-1976-5
        value: 5
        words: [FIVE POUNDS]
        pick: '12'
        estimates: {F: 8, XF: 15, UNC: 32}
        front: {subject: Elizabeth II, colors: [brown]}
        back: {subject: Elizabeth Castle and sailing ships}
        history: Elizabeth Castle stands on a tidal islet off Saint Helier and was named by Walter Raleigh for his queen. The
          earlier of the two signatures is the scarcer.
      - id: je-1976-10
        value: 10
        words: [TEN POUNDS]
        pick: '13'
        estimates: {F: 16, XF: 30, UNC: 65}
        front: {subject: Elizabeth II, colors: [green]}
        back: {subject: Victoria College}
        history: The school on the back was founded to commemorate Queen Victoria's visit of 1846. Ten pounds was too much to keep
          as a souvenir, so crisp examples are uncommon.
