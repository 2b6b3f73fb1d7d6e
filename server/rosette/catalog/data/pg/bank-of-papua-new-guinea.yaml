id: pg-bank-of-papua-new-guinea
name: Bank of Papua New Guinea
country: Papua New Guinea
country_code: PG
region: Oceania
years: [1975, null]
printed_names: [BANK OF PAPUA NEW GUINEA]
languages: [en]
currencies:
  pgk: {code: PGK, unit: Kina, plural: Kina, printed: [KINA]}
history: >-
  The kina, named after the pearl shell used as money in the highlands, arrived with independence in 1975. Its notes
  show a bird of paradise and traditional valuables, and were among the first printed on polymer.
series:
  - id: pg-2007
    name: Polymer kina
    years: [2007, null]
    calendar: gregorian
    tender: current
    printer: note-printing-australia
    material: polymer
    rarity: common
    front:
      subject: A bird of paradise on a drum and spear, and the Parliament building
      text: [BANK OF PAPUA NEW GUINEA, LEGAL TENDER THROUGHOUT PAPUA NEW GUINEA]
    back: {text: [PAPUA NEW GUINEA]}
    serial: {masks: ['@@ ########']}
    features:
      - {id: clear-window}
      - {id: shadow-image}
      - {id: raised-print}
      - {id: microprint}
    history: >-
      Papua New Guinea tried polymer in 1991, very soon after Australia, because paper rots quickly in its climate. The
      fronts show the national emblem, a bird of paradise perched on a ceremonial drum. The backs form a museum of the
      shells, tusks and ornaments that served as wealth among the country's more than eight hundred language groups, and
      in places still do.
    types:
      - id: pg-2007-2
        value: 2
        words: [TWO KINA]
        size: [140, 70]
        pick: '28'
        estimates: {UNC: 2.5}
        front: {colors: [green]}
        back: {subject: 'A stone axe, a clay pot and shell ornaments'}
        history: >-
          The objects on the back include a ceremonial axe from Mount Hagen and an armband of dogs' teeth. The two has
          been issued with many anniversary overprints, which make an inexpensive collection of their own.
      - id: pg-2007-5
        value: 5
        words: [FIVE KINA]
        size: [145, 72]
        pick: '29'
        estimates: {UNC: 4}
        front: {colors: [purple]}
        back: {subject: A mask and a kina shell}
        history: >-
          The crescent on the back is a kina, the polished pearl shell that gave the currency its name. Such shells were
          traded from the coast to the highlands, where they are still presented at weddings.
      - id: pg-2007-10
        value: 10
        words: [TEN KINA]
        size: [150, 75]
        pick: '30'
        estimates: {UNC: 6}
        front: {colors: [blue]}
        back: {subject: 'A carved bowl, boar''s tusks and a ring of shell money'}
        history: >-
          The great ring is made of tabu, strings of tiny shells that the Tolai people of New Britain store in coils.
          They can still be used there to buy food and to pay local taxes.
      - id: pg-2007-20
        value: 20
        words: [TWENTY KINA]
        size: [150, 75]
        pick: '31'
        estimates: {UNC: 11}
        front: {numerals: [top-right], name_at: [[0.28, 0.04, 0.52, 0.13]], colors: [red]}
        back: {subject: The head of a boar and shell ornaments, numerals: [top-left, top-right]}
        features:
          - {id: clear-window, side: front, at: [0.81, 0.58]}
        history: >-
          Pigs are the most important form of traditional wealth in the highlands, given by the hundred to settle
          disputes and seal marriages. Recent printings are smaller, at 140 by 70 mm.
