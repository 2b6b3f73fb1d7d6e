id: mu-bank-of-mauritius
name: Bank of Mauritius
country: Mauritius
country_code: MU
region: Africa
years: [1967, null]
printed_names: [BANK OF MAURITIUS, THE GOVERNMENT OF MAURITIUS]
languages: [en]
currencies:
  mur: {code: MUR, unit: Rupee, plural: Rupees, printed: [RUPEE, RUPEES]}
history: >-
  Mauritian notes give their value in English, Tamil and Hindi and honor leaders from each of the island's communities.
  A series of 1998 that changed the order of the scripts caused protests and was withdrawn.
series:
  - id: mu-1999
    name: Series of 1999
    years: [1999, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text: [BANK OF MAURITIUS, GOVERNOR]
      numerals: [[0.73, 0.04, 0.21, 0.18]]
      name_at: [[0.16, 0.04, 0.56, 0.14]]
    back: {text: [BANK OF MAURITIUS], numerals: [[0.68, 0.08, 0.27, 0.24]], name_at: [[0.07, 0.08, 0.43, 0.14]]}
    serial: {masks: ['@@ ######'], regions: [[0.68, 0.66, 0.24, 0.16], [0.02, 0.06, 0.07, 0.64]], copies: 2}
    features:
      - id: watermark
        side: front
        at: [0.83, 0.45]
        check: Hold the note up to a light. The watermark shows the head of a dodo.
      - {id: see-through-register, side: front, at: [0.9, 0.85]}
      - {id: raised-print, side: front, at: [0.28, 0.52]}
      - {id: security-thread}
    history: >-
      Each note honors a public figure from one of the island's communities and gives its value in English, Tamil and
      Hindi. A first version in 1998 changed the customary order of those languages, which caused street protests and
      cost the governor his post. It was withdrawn, and this corrected series followed. Several values were later
      reissued on polymer.
    types:
      - id: mu-1999-25
        value: 25
        words: [TWENTY FIVE RUPEES]
        years: [1999, 2009]
        size: [135, 65]
        pick: '49'
        estimates: {UNC: 3}
        front: {subject: Moilin Jean Ah-Chuen, colors: [purple, pink]}
        back: {subject: A fisherman of Rodrigues}
        history: >-
          Sir Moilin Jean Ah-Chuen was a businessman and the first Mauritian of Chinese descent to become a minister.
          The back is devoted to Rodrigues, the republic's second island, far to the east.
      - id: mu-1999-50
        value: 50
        words: [FIFTY RUPEES]
        years: [1999, 2009]
        size: [140, 68]
        pick: '50'
        estimates: {UNC: 5}
        front: {subject: Joseph Maurice Paturau, colors: [blue]}
        back: {subject: The Caudan Waterfront in Port Louis}
        history: >-
          Maurice Paturau flew with the Free French in the Second World War, then became an authority on the sugar
          industry. The back shows the Caudan Waterfront, built on old harbor land in the 1990s.
