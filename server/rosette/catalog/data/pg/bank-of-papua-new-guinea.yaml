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
  - id: pg-1975
    name: First kina
    years: [1975, 2006]
    calendar: none
    tender: withdrawn
    printer: note-printing-australia-and-successors
    material: paper
    rarity: common
    front:
      subject: A bird of paradise on a drum and spear
      text: [BANK OF PAPUA NEW GUINEA, LEGAL TENDER THROUGHOUT PAPUA NEW GUINEA]
    back: {text: [PAPUA NEW GUINEA]}
    serial: {masks: ['@@@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The kina replaced the Australian dollar in April 1975, five months before independence. It is named after the
      pearl shell that served as money in the highlands, and the notes show such valuables in place of any ruler. The
      first printings were on paper, and the same designs moved to polymer one at a time during the 1990s and after.
    types:
      - id: pg-1975-2
        value: 2
        words: [TWO KINA]
        years: [1975, 1995]
        size: [140, 70]
        pick: '5'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [green]}
        back: {subject: 'A stone axe, a clay pot and shell ornaments'}
        history: >-
          The green two shows a ceremonial axe from Mount Hagen among other objects of exchange. The first printing of
          1975, with a white strip in its margin, is the one that collectors prefer.
      - id: pg-1975-5
        value: 5
        words: [FIVE KINA]
        size: [145, 72]
        pick: '13'
        estimates: {VF: 4, UNC: 14}
        front: {colors: [purple]}
        back: {subject: A mask and a kina shell}
        history: >-
          The crescent of pearl shell that gave the currency its name appears on the back of the five. Such shells were
          traded up from the coast and worn on the chest at ceremonies.
      - id: pg-1975-10
        value: 10
        words: [TEN KINA]
        years: [1975, 2000]
        size: [150, 75]
        pick: '9'
        estimates: {VF: 7, UNC: 26}
        front: {colors: [blue]}
        back: {subject: 'A carved bowl, boar''s tusks and a shell ring'}
        history: >-
          The ten was the highest value of the first issue, when one kina was worth more than an American dollar. The
          objects on its back come from several of the country's regions.
      - id: pg-1975-20
        value: 20
        words: [TWENTY KINA]
        years: [1977, 2002]
        size: [150, 75]
        pick: '10'
        estimates: {VF: 12, UNC: 42}
        front: {colors: [red]}
        back: {subject: The head of a boar and shell ornaments}
        history: >-
          Pigs are the great measure of wealth in the highlands, given in bride price and to settle disputes. A boar was
          therefore the natural subject when a larger note was added in 1977.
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
        front:
          text: [GOVERNOR, SECRETARY, DEPARTMENT OF TREASURY]
          numerals: [[0.85, 0.05, 0.11, 0.15]]
          name_at: [[0.28, 0.05, 0.5, 0.1]]
          words_at: [[0.77, 0.3, 0.15, 0.08]]
          colors: [green]
        back:
          subject: 'A stone axe, a clay pot and shell ornaments'
          numerals: [[0.1, 0.07, 0.1, 0.15]]
          name_at: [[0.02, 0.86, 0.48, 0.09]]
          words_at: [[0.94, 0.32, 0.04, 0.34]]
        serial: {masks: ['@@ ########'], regions: [[0.24, 0.88, 0.23, 0.07], [0.76, 0.88, 0.21, 0.07]], copies: 2}
        history: >-
          The objects on the back include a ceremonial axe from Mount Hagen and an armband of dogs' teeth. The two has
          been issued with many anniversary overprints, which make an inexpensive collection of their own.
      - id: pg-2007-5
        value: 5
        words: [FIVE KINA]
        size: [145, 72]
        pick: '29'
        estimates: {UNC: 4}
        front:
          text: [GOVERNOR, SECRETARY, DEPARTMENT OF TREASURY]
          numerals: [[0.87, 0.04, 0.1, 0.16]]
          name_at: [[0.3, 0.05, 0.49, 0.1]]
          words_at: [[0.8, 0.35, 0.14, 0.07]]
          colors: [purple]
        back:
          subject: A mask and a kina shell
          numerals: [[0.07, 0.06, 0.1, 0.15]]
          name_at: [[0.02, 0.86, 0.46, 0.09]]
          words_at: [[0.94, 0.31, 0.04, 0.34]]
        serial: {masks: ['@@ ########'], regions: [[0.26, 0.9, 0.23, 0.06], [0.78, 0.9, 0.21, 0.06]], copies: 2}
        history: >-
          The crescent on the back is a kina, the polished pearl shell that gave the currency its name. Such shells were
          traded from the coast to the highlands, where they are still presented at weddings.
      - id: pg-2007-10
        value: 10
        words: [TEN KINA]
        size: [150, 75]
        pick: '30'
        estimates: {UNC: 6}
        front:
          text: [GOVERNOR, SECRETARY, DEPARTMENT OF TREASURY]
          numerals: [[0.83, 0.04, 0.14, 0.14]]
          name_at: [[0.27, 0.05, 0.48, 0.1]]
          words_at: [[0.77, 0.35, 0.14, 0.07]]
          colors: [blue]
        back:
          subject: 'A carved bowl, boar''s tusks and a ring of shell money'
          numerals: [[0.03, 0.04, 0.17, 0.15]]
          name_at: [[0.03, 0.87, 0.43, 0.08]]
          words_at: [[0.94, 0.36, 0.04, 0.28]]
        serial: {masks: ['@@ ########'], regions: [[0.26, 0.91, 0.22, 0.06], [0.77, 0.91, 0.2, 0.06]], copies: 2}
        history: >-
          The great ring is made of tabu, strings of tiny shells that the Tolai people of New Britain store in coils.
          They can still be used there to buy food and to pay local taxes.
      - id: pg-2007-20
        value: 20
        words: [TWENTY KINA]
        size: [150, 75]
        pick: '31'
        estimates: {UNC: 11}
        front:
          text: [GOVERNOR, SECRETARY, DEPARTMENT OF TREASURY]
          numerals: [[0.81, 0.05, 0.17, 0.14]]
          name_at: [[0.28, 0.05, 0.47, 0.1]]
          words_at: [[0.72, 0.35, 0.19, 0.08]]
          colors: [red]
        back:
          subject: The head of a boar and shell ornaments
          numerals: [[0.03, 0.05, 0.19, 0.16]]
          name_at: [[0.02, 0.88, 0.43, 0.08]]
          words_at: [[0.94, 0.3, 0.04, 0.36]]
        serial: {masks: ['@@ ########'], regions: [[0.27, 0.89, 0.23, 0.06], [0.77, 0.89, 0.2, 0.07]], copies: 2}
        features:
          - {id: clear-window, side: front, at: [0.81, 0.58]}
        history: >-
          Pigs are the most important form of traditional wealth in the highlands, given by the hundred to settle
          disputes and seal marriages. Recent printings are smaller, at 140 by 70 mm.
      - id: pg-2007-50
        value: 50
        words: [FIFTY KINA]
        years: [1999, null]
        pick: '32'
        size: [150, 75]
        estimates: {UNC: 32}
        front:
          subject: The Parliament House
          text: [GOVERNOR, SECRETARY, DEPARTMENT OF TREASURY]
          numerals: [[0.81, 0.06, 0.16, 0.12]]
          name_at: [[0.27, 0.05, 0.46, 0.09]]
          words_at: [[0.81, 0.16, 0.15, 0.07]]
          colors: [yellow, orange]
        back:
          subject: Michael Somare and ceremonial masks
          numerals: [[0.03, 0.05, 0.2, 0.15]]
          name_at: [[0.03, 0.88, 0.42, 0.08]]
          words_at: [[0.94, 0.33, 0.05, 0.32]]
        serial: {masks: ['@@ ########'], regions: [[0.29, 0.91, 0.23, 0.06], [0.76, 0.91, 0.2, 0.06]], copies: 2}
        history: >-
          Michael Somare, known as the Grand Chief, led the country to independence in 1975. The parliament on the front
          is modeled on the spirit houses of his home region, the Sepik.
      - id: pg-2007-100
        value: 100
        words: [ONE HUNDRED KINA]
        years: [2005, null]
        pick: '33'
        size: [150, 75]
        estimates: {UNC: 58}
        front:
          subject: The Parliament House
          text: [GOVERNOR, SECRETARY, DEPARTMENT OF TREASURY]
          numerals: [[0.76, 0.04, 0.2, 0.13]]
          name_at: [[0.27, 0.05, 0.46, 0.09]]
          words_at: [[0.76, 0.17, 0.21, 0.07]]
          colors: [green, yellow]
        back:
          subject: 'A tanker, an aircraft and a radio tower'
          numerals: [[0.03, 0.05, 0.28, 0.16]]
          name_at: [[0.02, 0.88, 0.41, 0.08]]
          words_at: [[0.94, 0.26, 0.05, 0.42]]
        serial: {masks: ['@@ ########'], regions: [[0.3, 0.91, 0.22, 0.07], [0.78, 0.91, 0.19, 0.07]], copies: 2}
        history: >-
          The highest value was introduced for the thirtieth year of independence. Its back turns from traditional
          wealth to the mines, oil fields and transport links on which the modern economy depends.
