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
  Suriname, the only Dutch-speaking country in South America, used the gulden until inflation led it to adopt its own
  dollar in 2004, at a thousand to one. Its central bank dates from 1957.
series:
  - id: sr-2000
    name: Birds and flowers series
    currency: srg
    years: [2000, 2000]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [140, 70]
    rarity: common
    front: {text: [CENTRALE BANK VAN SURINAME, 1 JANUARI 2000]}
    back: {text: [CENTRALE BANK VAN SURINAME]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the central bank building.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The last gulden notes, all dated on the first day of 2000, form a small field guide to a country that is more than
      nine tenths rainforest. Each has a bird and a map of its range on the front and a flower on the back, labeled with
      their scientific names. They lasted only four years.
    types:
      - id: sr-2000-5
        value: 5
        words: [VIJF GULDEN]
        pick: '146'
        estimates: {VF: 0.7, UNC: 2}
        front: {subject: A red-necked woodpecker and a vampire bat, text: [Campephilus rubricollis], colors: [blue]}
        back: {subject: A giant granadilla flower, text: [Passiflora quadrangularis]}
        history: >-
          The red-necked woodpecker announces itself with a loud double knock. It shares the front with a bat, and a
          passion flower blooms on the back. The note was worth less than a cent when it was issued.
      - id: sr-2000-10
        value: 10
        words: [TIEN GULDEN]
        pick: '147'
        estimates: {VF: 0.7, UNC: 2}
        front: {subject: A mango hummingbird, text: [Anthracothorax], colors: [green, purple]}
        back: {subject: A scarlet star bromeliad, text: [Guzmania lingulata]}
        history: >-
          A mango hummingbird, one of some thirty kinds of hummingbird in Suriname, appears on the ten. The bromeliad on
          the back grows on tree branches in the wild and is a common houseplant elsewhere.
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
          Brilliant orange males of the cock-of-the-rock gather to display on the forest floor, and birdwatchers travel
          to central Suriname to see them. Many collectors consider this the most striking note of the set.
      - id: sr-2000-1000
        value: 1000
        words: [DUIZEND GULDEN]
        pick: '151'
        estimates: {VF: 2, UNC: 7}
        front: {subject: A royal flycatcher, text: [Onychorhynchus coronatus], colors: [green, red]}
        back: {subject: An orchid}
        history: >-
          The royal flycatcher is a plain brown bird until it spreads its fan of scarlet and blue, as it does here. This
          thousand became exactly one Surinamese dollar in the reform of January 2004.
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
  - id: sr-2004
    name: Dollar series
    years: [2004, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-canadian
    material: paper
    size: [140, 70]
    rarity: common
    front: {subject: The central bank in Paramaribo and a flower, text: [CENTRALE BANK VAN SURINAME]}
    back: {text: [CENTRALE BANK VAN SURINAME]}
    serial: {masks: ['@@ #######', '@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the central bank's building.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Suriname replaced its guilder with a dollar on 1 January 2004, at a thousand to one, after a decade of severe
      inflation. Every note shows the central bank on the Paramaribo waterfront, while the backs pair a native tree with
      a landscape. The word dollar stays singular, as Dutch usage requires. Security features were strengthened from
      2010.
    types:
      - id: sr-2004-5
        value: 5
        words: [VIJF DOLLAR]
        pick: '162'
        estimates: {UNC: 1.5}
        front: {colors: [red, brown]}
        back: {subject: A coconut palm and the Gran Rio rapids}
        varieties:
          - {name: First issue, year: 2004, pick: '157'}
          - {name: Upgraded issue, year: 2010, pick: '162'}
        history: >-
          A coconut palm stands beside the rapids of the Gran Rio, a headwater of the Suriname River in the lands of the
          Saamaka people. The lowest value is the one that visitors most often take home.
      - id: sr-2004-10
        value: 10
        words: [TIEN DOLLAR]
        pick: '163'
        estimates: {UNC: 2}
        front: {colors: [green]}
        back: {subject: A greenheart tree and the Suriname River}
        varieties:
          - {name: First issue, year: 2004, pick: '158'}
          - {name: Upgraded issue, year: 2010, pick: '163'}
        history: >-
          The tree on the back, known locally as groenhart, drops its leaves and covers itself in yellow flowers in the
          dry season. Notes dated 2004 are harder to find crisp than the later ones.
      - id: sr-2004-20
        value: 20
        words: [TWINTIG DOLLAR]
        pick: '164'
        estimates: {UNC: 3}
        front: {colors: [blue]}
        back: {subject: A red mangrove and the Voltzberg}
        varieties:
          - {name: First issue, year: 2004, pick: '159'}
          - {name: Upgraded issue, year: 2010, pick: '164'}
        history: >-
          The red mangrove protects the muddy coast where most Surinamese live. Beside it rises the Voltzberg, a bare
          granite dome in the Central Suriname Nature Reserve, which is a World Heritage Site.
      - id: sr-2004-50
        value: 50
        words: [VIJFTIG DOLLAR]
        pick: '165'
        estimates: {UNC: 6}
        front: {colors: [orange, brown]}
        back: {subject: A kapok tree and Mount Kasikasima}
        varieties:
          - {name: First issue, year: 2004, pick: '160'}
          - {name: Upgraded issue, year: 2010, pick: '165'}
        history: >-
          The kapok, or kankantrie, is held sacred by many Surinamese and is rarely felled. Kasikasima is a group of
          granite peaks in the far south, reached only after days of travel by river.
      - id: sr-2004-100
        value: 100
        words: [HONDERD DOLLAR]
        pick: '166'
        estimates: {UNC: 10}
        front: {colors: [purple]}
        back: {subject: A tree and a river landscape}
        varieties:
          - {name: First issue, year: 2004, pick: '161'}
          - {name: Upgraded issue, year: 2010, pick: '166'}
        history: >-
          For twenty years this was the highest value, although devaluations after 2020 cut it to a few United States
          dollars. Long queues at cash machines finally led the bank to add notes of 200 and 500.
