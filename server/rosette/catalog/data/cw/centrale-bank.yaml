id: cw-centrale-bank
name: Centrale Bank van Curaçao en Sint Maarten
country: Curaçao and Sint Maarten
country_code: CW
region: Americas
years: [2025, null]
printed_names: [CENTRALE BANK VAN CURAÇAO EN SINT MAARTEN]
languages: [nl, en]
currencies:
  xcg: {code: XCG, unit: Guilder, plural: Guilders, printed: [GULDEN, GUILDER, GUILDERS]}
history: >-
  Curaçao and Sint Maarten introduced the Caribbean guilder on 31 March 2025, at par with the Antillean guilder.
  Its notes show sea life on the front and landmarks of the two islands on the back.
series:
  - id: cw-2025
    name: World Under the Sea series
    years: [2025, null]
    calendar: gregorian
    tender: current
    printer: crane
    material: cotton
    rarity: common
    front: {text: [CENTRALE BANK VAN CURAÇAO EN SINT MAARTEN]}
    back: {is_vertical: true}
    features:
      - {id: watermark}
      - {id: motion-thread}
      - {id: raised-print}
      - {id: tactile-marks}
    history: >-
      The Caribbean guilder was agreed on in 2010, when the Netherlands Antilles was dissolved, but did not reach the
      public until 31 March 2025. It replaced the old guilder at par in Curaçao and Sint Maarten. The fronts show the
      sea life that the two distant islands share, and the upright backs show their landmarks in turn.
    types:
      - id: cw-2025-10
        value: 10
        words: [TIEN GULDEN]
        estimates: {UNC: 10}
        front: {subject: A gray angelfish and a queen conch, colors: [yellow]}
        back: {subject: The lighthouse of Klein Curaçao}
        history: >-
          The lighthouse on the back stands on a flat, uninhabited islet southeast of Curaçao. Young gray angelfish work
          as cleaners on the reef, picking the parasites from larger fish that visit them.
      - id: cw-2025-20
        value: 20
        words: [TWINTIG GULDEN]
        estimates: {UNC: 19}
        front: {subject: A spotted eagle ray and a cowrie, colors: [blue]}
        back: {subject: Simpson Bay Lagoon}
        history: >-
          The twenty took the place of the old twenty-five. Its cowrie recalls the shells once used as money, and the
          border between Dutch and French Saint Martin runs through the lagoon on the back.
      - id: cw-2025-50
        value: 50
        words: [VIJFTIG GULDEN]
        estimates: {UNC: 43}
        front: {subject: A green sea turtle and a tellin shell, colors: [green]}
        back: {subject: Grote Knip beach}
        history: >-
          Green turtles graze the beds of seagrass that shelter young fish around both islands. The cove on the back,
          near the western tip of Curaçao, is the best known of its beaches.
      - id: cw-2025-100
        value: 100
        words: [HONDERD GULDEN]
        estimates: {UNC: 80}
        front: {subject: A stoplight parrotfish and a music volute, colors: [red]}
        back: {subject: The courthouse in Philipsburg}
        history: >-
          Parrotfish grind coral as they feed, and so produce much of the islands' white sand. The courthouse on the
          back, topped by a carved pineapple, is the emblem of Sint Maarten's capital.
      - id: cw-2025-200
        value: 200
        words: [TWEEHONDERD GULDEN]
        estimates: {UNC: 155}
        front: {subject: A longsnout seahorse and a giant tun shell, colors: [purple]}
        back: {subject: The Queen Emma Bridge}
        history: >-
          The two hundred succeeded the little-used note of 250 guilders. Its floating bridge has linked the two halves
          of Willemstad since 1888, and swings aside whenever a ship enters the harbor.
