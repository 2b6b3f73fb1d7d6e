id: mt-central-bank
name: Central Bank of Malta
country: Malta
country_code: MT
region: Europe
years: [1968, 2007]
printed_names: [BANK ĊENTRALI TA' MALTA, CENTRAL BANK OF MALTA, GOVERNMENT OF MALTA]
languages: [mt, en]
currencies:
  mtl:
    code: MTL
    unit: Lira
    plural: Liri
    printed: [LIRI, LIRA, POUNDS, POUND, SHILLINGS]
history: Malta's central bank opened in 1968, and its notes all cite the founding act of 1967, whatever their real date. The lira
  was one of the world's highest-valued units. The euro replaced it in 2008, and exchange ended in 2018.
series:
  - id: mt-1989
    name: Fifth series
    years: [1989, 2007]
    calendar: none
    tender: withdrawn
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [BANK ĊENTRALI TA' MALTA, '1967']}
    back: {text: [CENTRAL BANK OF MALTA]}
    serial: {masks: ['@## ######'], copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows a woman's head with a mural crown.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: Malta's last series appeared in 1989, for the twenty-fifth anniversary of independence. Every front shows a woman
      holding a rudder, for the nation steering its own course, with doves of peace. The backs trace the islands' road to
      self-government. The only date printed is that of the central bank act of 1967. A revised version with a windowed thread
      followed in 1994.
    types:
      - id: mt-1989-2
        value: 2
        words: [ŻEWĠ LIRI, TWO LIRI]
        pick: '45'
        size: [138, 66.5]
        estimates: {F: 5, XF: 11, UNC: 22}
        front: {subject: Malta holding a rudder, colors: [purple]}
        back: {subject: The old council buildings of Mdina and Gozo}
        varieties:
          - {year: 1989, pick: '41'}
          - {year: 1994, pick: '45'}
        history: The two baroque buildings on the back housed the town councils that governed Malta and Gozo under the Knights.
          Even this lowest note was worth over four euros, and it is the one that tourists most often kept.
      - id: mt-1989-5
        value: 5
        words: [ĦAMES LIRI, FIVE LIRI]
        pick: '46'
        size: [145, 69]
        estimates: {F: 11, XF: 24, UNC: 48}
        front: {subject: Malta holding a rudder, colors: [blue]}
        back: {subject: The Tower of the Standard in Mdina}
        varieties:
          - {year: 1989, pick: '42'}
          - {year: 1994, pick: '46'}
        history: The back shows a tower inside the gate of the old capital, with an extract from the declaration of rights that
          Maltese leaders drew up in 1802 after driving out the French.
