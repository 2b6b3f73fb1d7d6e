id: kn-eastern-caribbean-central-bank
name: Eastern Caribbean Central Bank
country: Eastern Caribbean
country_code: KN
region: Americas
years: [1965, null]
printed_names: [EASTERN CARIBBEAN CENTRAL BANK, EAST CARIBBEAN CURRENCY AUTHORITY]
languages: [en]
currencies:
  xcd: {code: XCD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Eight island states and territories, from Anguilla to Grenada, share the East Caribbean dollar. Their central bank,
  based in Saint Kitts, succeeded a currency authority in 1983 and has kept the rate at 2.70 to the American dollar.
series:
  - id: kn-1993
    name: Paper series
    years: [1993, 2016]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    size: [145, 69]
    rarity: common
    front:
      subject: Elizabeth II, a turtle and the bank's headquarters
      text: [EASTERN CARIBBEAN CENTRAL BANK, THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT]
      numerals: [top-left, bottom-right]
      name_at: [[0.2, 0.03, 0.48, 0.19]]
    back: {text: [EASTERN CARIBBEAN CENTRAL BANK]}
    serial:
      masks: ['@@ ######', '@ ###### @']
      regions: [[0.77, 0.54, 0.2, 0.12], [0.07, 0.28, 0.07, 0.54]]
      copies: 2
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the Queen's portrait.}
      - {id: windowed-thread}
      - {id: raised-print, side: front, at: [0.7, 0.45]}
      - {id: see-through-register}
    history: >-
      One currency serves eight small members, so each back combines landmarks from two islands with a map of the chain.
      Turtles and reef fish swim around the Queen on the front. Until 2008 a letter after the serial showed which island
      had issued the note, and collectors try to find all eight; those of Anguilla and Montserrat are the scarcest.
    types:
      - id: kn-1993-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '47'
        estimates: {VF: 2.5, UNC: 6}
        front: {colors: [green]}
        back:
          subject: Admiral's House in Antigua and Trafalgar Falls in Dominica
          text: [ADMIRAL'S HOUSE, TRAFALGAR FALLS]
        history: >-
          The Admiral's House stands in Nelson's Dockyard, the Georgian naval base on Antigua. The twin Trafalgar Falls
          tumble out of the rainforest of Dominica, the most mountainous of the eight member islands.
      - id: kn-1993-10
        value: 10
        words: [TEN DOLLARS]
        pick: '48'
        estimates: {VF: 4.5, UNC: 10}
        front: {colors: [blue]}
        back: {subject: Admiralty Bay in the Grenadines and the schooner Warspite, text: [ADMIRALTY BAY, THE WARSPITE]}
        history: >-
          Admiralty Bay is the yacht harbor of Bequia, in Saint Vincent and the Grenadines. The Warspite was a famous
          Anguillan trading schooner that carried men to the cane fields and was wrecked by a hurricane in 1984.
      - id: kn-1993-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '49'
        estimates: {VF: 9, UNC: 18}
        front: {colors: [purple]}
        back: {subject: Government House in Montserrat and nutmeg from Grenada, text: [GOVERNMENT HOUSE, NUTMEG]}
        history: >-
          Montserrat's Government House had to be abandoned with the rest of the capital after the volcano erupted in
          1995. The nutmeg represents Grenada, which grows so much of the spice that it appears on the flag.
      - id: kn-1993-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '50'
        estimates: {VF: 21, UNC: 40}
        front: {colors: [orange]}
        back: {subject: Brimstone Hill in Saint Kitts and the Pitons of Saint Lucia, text: [BRIMSTONE HILL, LES PITONS]}
        history: >-
          Brimstone Hill, a fortress built by enslaved Africans for the British, was called the Gibraltar of the West
          Indies. It shares the back with Saint Lucia's twin volcanic spires, and both are World Heritage Sites.
      - id: kn-1993-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '51'
        estimates: {VF: 41, UNC: 75}
        front: {colors: [gray, brown]}
        back: {subject: Arthur Lewis and the central bank, text: [SIR ARTHUR LEWIS]}
        history: >-
          Arthur Lewis of Saint Lucia won the Nobel Prize in economics in 1979 for his work on developing countries. He
          is the only local figure portrayed in this series, beside the bank's headquarters.
  - id: kn-2019
    name: Polymer series
    years: [2019, null]
    calendar: none
    tender: current
    printer: de-la-rue
    material: polymer
    size: [145, 69]
    rarity: common
    front: {subject: Elizabeth II, text: [EASTERN CARIBBEAN CENTRAL BANK], is_vertical: true}
    back: {text: [EASTERN CARIBBEAN CENTRAL BANK], is_vertical: true}
    serial: {masks: ['@@ ######']}
    features:
      - {id: clear-window}
      - {id: tactile-marks, side: front}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: >-
      The islands changed to polymer from 2019 and turned the designs upright, keeping the familiar colors and
      landmarks. Each value has a different shape of raised dots for blind users. These are among the last notes
      designed with Elizabeth II, and the bank has since decided that regional figures will replace the monarch, which
      has increased collectors' interest in them.
    types:
      - id: kn-2019-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2020, null]
        estimates: {UNC: 4.5}
        front: {colors: [green]}
        back: {subject: Trafalgar Falls and Admiral's House, text: [TRAFALGAR FALLS]}
        history: >-
          The five was the last value to move to polymer. It keeps Dominica's waterfalls and Antigua's naval dockyard,
          where Horatio Nelson served as a young captain and which is now a World Heritage Site.
      - id: kn-2019-10
        value: 10
        words: [TEN DOLLARS]
        estimates: {UNC: 8}
        front: {colors: [blue]}
        back: {subject: Admiralty Bay and the schooner Warspite, text: [ADMIRALTY BAY]}
        history: >-
          Bequia's sheltered bay and Anguilla's best-known schooner both recall the islands' tradition of building
          wooden boats on the beach. The upright format leaves room for a map of all eight members of the currency
          union.
      - id: kn-2019-20
        value: 20
        words: [TWENTY DOLLARS]
        estimates: {UNC: 14}
        front: {colors: [purple]}
        back: {subject: Government House in Montserrat and nutmeg, text: [GOVERNMENT HOUSE]}
        history: >-
          Nutmeg, shown split open to reveal its red lace of mace, was brought to Grenada in 1843. It shares the back
          with the gabled residence of Montserrat's governors, now inside the volcano's exclusion zone.
      - id: kn-2019-50
        value: 50
        words: [FIFTY DOLLARS]
        estimates: {UNC: 30}
        front: {colors: [orange]}
        back: {subject: Dwight Venner and Brimstone Hill, text: [DWIGHT VENNER, BRIMSTONE HILL]}
        history: >-
          The fifty opened the polymer series and added Dwight Venner, who governed the central bank for twenty-six
          years and died in 2016. He appears with the hilltop fortress of Saint Kitts, the bank's home island.
      - id: kn-2019-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 56}
        front: {colors: [gray, green]}
        back: {subject: Arthur Lewis and the Pitons, text: [SIR ARTHUR LEWIS]}
        history: >-
          The economist Arthur Lewis is now shown with the Pitons of his native Saint Lucia. That small island has
          produced two Nobel laureates, Lewis and the poet Derek Walcott, who shared a birthday.
