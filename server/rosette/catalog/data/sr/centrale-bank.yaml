id: sr-centrale-bank
name: Centrale Bank van Suriname
country: Suriname
country_code: SR
region: Americas
years: [1957, null]
printed_names: [CENTRALE BANK VAN SURINAME, SURINAME]
languages: [nl]
currencies:
  srd: {code: SRD, unit: Dollar, plural: Dollars, printed: [DOLLAR]}
  srg: {code: SRG, unit: Gulden, plural: Gulden, printed: [GULDEN]}
history: >-
  Suriname, the only Dutch-speaking country in South America, used the gulden until inflation led it to adopt its
  own dollar in 2004, at a thousand to one. Its central bank dates from 1957.
series:
  - id: sr-2000
    name: Birds and flowers series
    years: [2000, 2000]
    calendar: gregorian
    material: cotton
    rarity: common
    currency: srg
    tender: withdrawn
    printer: de-la-rue
    size: [140, 70]
    serial: {masks: ['@@ ######']}
    front: {text: [CENTRALE BANK VAN SURINAME, 1 JANUARI 2000]}
    back: {text: [CENTRALE BANK VAN SURINAME]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the central bank building.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The last gulden notes, all dated on the first day of 2000, form a small field guide to a country that is more
      than nine tenths rainforest. Each has a bird and a map of its range on the front and a flower on the back,
      labeled with their scientific names. They lasted only four years and are among the most popular inexpensive
      notes with collectors.
    types:
      - id: sr-2000-5
        value: 5
        words: [VIJF GULDEN]
        pick: '146'
        estimates: {VF: 0.7, UNC: 2}
        front: {subject: A red-necked woodpecker and a vampire bat, text: [Campephilus rubricollis], colors: [blue]}
        back: {subject: A giant granadilla flower, text: [Passiflora quadrangularis]}
        history: >-
          The red-necked woodpecker announces itself with a loud double knock. It shares the front with a bat, and
          a passion flower blooms on the back. The note was worth less than a cent when it was issued.
      - id: sr-2000-10
        value: 10
        words: [TIEN GULDEN]
        pick: '147'
        estimates: {VF: 0.7, UNC: 2}
        front: {subject: A mango hummingbird, text: [Anthracothorax], colors: [green, purple]}
        back: {subject: A scarlet star bromeliad, text: [Guzmania lingulata]}
        history: >-
          A mango hummingbird, one of some thirty kinds of hummingbird in Suriname, appears on the ten. The bromeliad
          on the back grows on tree branches in the wild and is a common houseplant elsewhere.
      - id: sr-2000-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        pick: '148'
        estimates: {VF: 0.8, UNC: 2.5}
        front: {subject: A red-billed toucan, text: [Ramphastos tucanus], colors: [blue, black]}
        back: {subject: A cannonball tree flower, text: [Couroupita guianensis]}
        history: >-
          The toucan's yelping call is one of the typical sounds of the Guiana forest. The flower belongs to the
          cannonball tree, named for the heavy round fruit that hang straight from its trunk.
      - id: sr-2000-100
        value: 100
        words: [HONDERD GULDEN]
        pick: '149'
        estimates: {VF: 1, UNC: 3}
        front: {subject: A long-tailed hermit, text: [Phaethornis superciliosus], colors: [pink, purple]}
        back: {subject: A frangipani flower, text: [Plumeria rubra]}
        history: >-
          The long-tailed hermit is a hummingbird that follows a regular route between flowers each day. Frangipani
          scents gardens throughout Paramaribo. In 2004 this note was exchanged for ten cents of the new dollar.
      - id: sr-2000-500
        value: 500
        words: [VIJFHONDERD GULDEN]
        pick: '150'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: A Guianan cock-of-the-rock, text: [Rupicola rupicola], colors: [orange, green]}
        back: {subject: A mandevilla flower, text: [Mandevilla splendens]}
        history: >-
          Brilliant orange males of the cock-of-the-rock gather to display on the forest floor, and birdwatchers
          travel to central Suriname to see them. Many collectors consider this the most striking note of the set.
      - id: sr-2000-1000
        value: 1000
        words: [DUIZEND GULDEN]
        pick: '151'
        estimates: {VF: 2, UNC: 7}
        front: {subject: A royal flycatcher, text: [Onychorhynchus coronatus], colors: [green, red]}
        back: {subject: An orchid}
        history: >-
          The royal flycatcher is a plain brown bird until it spreads its fan of scarlet and blue, as it does here.
          This thousand became exactly one Surinamese dollar in the reform of January 2004.
      - id: sr-2000-5000
        value: 5000
        words: [VIJFDUIZEND GULDEN]
        pick: '152'
        estimates: {VF: 5, UNC: 16}
        front: {subject: A sun parakeet, text: [Aratinga solstitialis], colors: [yellow, green]}
        back: {subject: An orchid}
        history: >-
          The golden sun parakeet is common as a pet but endangered in the wild, where trappers have emptied the
          savannas of the Guiana border. The higher values of the series are much harder to find.
