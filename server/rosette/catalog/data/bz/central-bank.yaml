id: bz-central-bank
name: Central Bank of Belize
country: Belize
country_code: BZ
region: Americas
years: [1974, null]
pauses: [[2022, 2024]]
printed_names: [CENTRAL BANK OF BELIZE, THE GOVERNMENT OF BELIZE, MONETARY AUTHORITY OF BELIZE]
languages: [en]
currencies:
  bzd: {code: BZD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Belize dollar has been fixed at two to the American dollar since the 1970s. Its notes showed Elizabeth II
  with Maya ruins and reef life until national heroes replaced her in 2025.
series:
  - id: bz-2003
    name: Wildlife and heritage series
    years: [1990, 2021]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Elizabeth II, text: [CENTRAL BANK OF BELIZE]}
    back: {text: [CENTRAL BANK OF BELIZE]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Belize has held its dollar at two to the American one since the 1970s, and both circulate side by side. The
      designs of 1990 surround the Queen with local animals and artifacts, and devote each back to a theme from nature
      or history. They were shortened from 158 mm in 1997 and revised in 2003, and national heroes replaced the Queen in
      2025.
    types:
      - id: bz-2003-1
        value: 1
        words: [ONE DOLLAR]
        years: [1990, 1990]
        size: [158, 69]
        pick: '51'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [green]}
        back: {subject: Marine life of Belize}
        history: >-
          The last dollar note shows the creatures of the barrier reef, the longest in the Western Hemisphere. It was
          printed with one date only, since a coin was introduced in the same year.
      - id: bz-2003-2
        value: 2
        words: [TWO DOLLARS]
        size: [140, 70]
        pick: '66'
        estimates: {UNC: 4}
        front: {colors: [purple]}
        back: {subject: Maya ruins, text: [MAYA RUINS OF BELIZE]}
        history: >-
          The back gathers temples from several of the Maya cities that once filled the country's forests. As the
          smallest note in use, the two is the one that visitors most often keep.
      - id: bz-2003-5
        value: 5
        words: [FIVE DOLLARS]
        size: [140, 70]
        pick: '67'
        estimates: {UNC: 8}
        front: {colors: [red, brown]}
        back: {subject: Scenes of St. George's Caye, text: [ST. GEORGE'S CAYE]}
        history: >-
          St. George's Caye was the first capital of the logwood cutters' settlement. Their defeat of a Spanish fleet
          there on 10 September 1798 is celebrated every year as a national holiday.
      - id: bz-2003-10
        value: 10
        words: [TEN DOLLARS]
        size: [140, 70]
        pick: '68'
        estimates: {UNC: 14}
        front: {colors: [gray, green]}
        back: {subject: Historic buildings of Belize City, text: [GOVERNMENT HOUSE, COURT HOUSE]}
        history: >-
          Government House, the court house and St. John's Cathedral appear on the back. The cathedral was built of
          bricks that came as ships' ballast, and is the oldest Anglican church in Central America.
      - id: bz-2003-20
        value: 20
        words: [TWENTY DOLLARS]
        size: [140, 70]
        pick: '69'
        estimates: {UNC: 26}
        front: {colors: [brown]}
        back: {subject: Animals of Belize, text: [ANIMALS OF BELIZE]}
        history: >-
          The back is crowded with forest animals, among them the tapir, which is the national animal. Belize created
          the world's first jaguar reserve in the 1980s and protects much of its land.
      - id: bz-2003-50
        value: 50
        words: [FIFTY DOLLARS]
        size: [150, 75]
        pick: '70'
        estimates: {UNC: 58}
        front: {colors: [purple, blue]}
        back: {subject: Bridges of Belize, text: [BRIDGES OF BELIZE]}
        history: >-
          Bridges matter in a country cut by so many rivers. The best known is the swing bridge in Belize City, which
          was built in Liverpool and is turned by hand to let boats pass.
      - id: bz-2003-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        size: [150, 75]
        pick: '71'
        estimates: {UNC: 110}
        front: {colors: [blue]}
        back: {subject: Birds of Belize, text: [BIRDS OF BELIZE]}
        history: >-
          The keel-billed toucan, the national bird, is among the species on the back of the highest value. Its subject
          appeals to collectors, though its face value keeps the number saved quite small.
