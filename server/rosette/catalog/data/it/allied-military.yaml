id: it-allied-military
name: Allied Military Government in Italy
country: Italy
country_code: IT
region: Europe
years: [1943, 1950]
pauses: [[1946, 1950]]
defunct: true
military: true
printed_names: [ALLIED MILITARY CURRENCY, ISSUED IN ITALY]
languages: [en, it]
currencies:
  lira: {unit: Lira, plural: Lire, printed: [LIRE, LIRA]}
history: The Allies brought their own lire when they invaded Sicily in July 1943, at a hundred to the dollar. Known as AM
  lire, the notes were issued in such quantity that they fed severe inflation, and stayed valid until 1950.
series:
  - id: it-allied
    name: Allied military lire
    years: [1943, 1945]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: bep-and-forbes
    material: paper
    military: true
    front: {text: [ALLIED MILITARY CURRENCY, ISSUED IN ITALY, SERIES 1943]}
    back:
      text:
        - ALLIED MILITARY CURRENCY
        - FREEDOM OF SPEECH
        - FREEDOM OF RELIGION
        - FREEDOM FROM WANT
        - FREEDOM FROM FEAR
    serial: {masks: ['@ ######## @'], replacement: ['* ######## @']}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: AM lire were the first Allied invasion currency, printed in secret in the United States with the country's name
      added at the last moment. The backs list Roosevelt's Four Freedoms in English. The first series gave its value only
      in figures, which swindlers altered, so Series 1943 A spells it out. A tiny F marks notes printed by Forbes of Boston.
    types:
      - id: it-allied-1
        value: 1
        pick: M10
        size: [78, 67]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: A wheat field, colors: [blue, brown]}
        back: {subject: The Four Freedoms, colors: [brown]}
        history: Worth one US cent, this square note with its field of wheat was soon too small to buy anything. It was left
          out of the second series, and soldiers mostly kept it as a keepsake of Sicily.
      - id: it-allied-2
        value: 2
        pick: M11
        size: [78, 67]
        estimates: {F: 0.7, XF: 2, UNC: 7}
        front: {subject: A wheat field, colors: [purple, brown]}
        back: {subject: The Four Freedoms, colors: [brown]}
        history: The two lire belongs only to the first series, which went ashore with the invasion in July 1943. Examples
          without the Forbes printer's mark were made in Washington and are the less common kind.
      - id: it-allied-5
        value: 5
        pick: M12
        size: [78, 67]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A wheat field, colors: [green, brown]}
        back: {subject: The Four Freedoms, colors: [brown]}
        varieties:
          - {name: Series 1943, pick: M12}
          - {name: Series 1943 A, pick: M18}
        history: A nickel's worth of army pay, this note exists in both series, with and without its value in words. It often
          turns up signed by the members of a unit, with the names of towns along their route.
      - id: it-allied-10
        value: 10
        pick: M13
        size: [78, 67]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: A wheat field, colors: [black, brown]}
        back: {subject: The Four Freedoms, colors: [brown]}
        varieties:
          - {name: Series 1943, pick: M13}
          - {name: Series 1943 A, pick: M19}
        history: The highest of the square notes equalled a dime. It was everyday money in liberated Naples, where army supplies
          fed a vast black market. Replacement notes, marked with a star, are scarce.
      - id: it-allied-50
        value: 50
        pick: M14
        size: [156, 67]
        estimates: {F: 2, XF: 7, UNC: 22}
        front: {subject: The value in an ornate frame, colors: [blue]}
        back: {subject: The Four Freedoms, colors: [brown]}
        varieties:
          - {name: Series 1943, pick: M14}
          - {name: Series 1943 A, pick: M20}
        history: The fifty is cut to the size of a dollar bill. On the first series an added zero could turn it into five
          hundred, and such altered notes are now collected in their own right.
      - id: it-allied-100
        value: 100
        pick: M15
        size: [156, 67]
        estimates: {F: 2, XF: 7, UNC: 22}
        front: {subject: The value in an ornate frame, colors: [purple, blue]}
        back: {subject: The Four Freedoms, colors: [brown]}
        varieties:
          - {name: Series 1943, pick: M15}
          - {name: Series 1943 A, pick: M21}
        history: Equal to one dollar, this was the standard note of a soldier's pay in Italy. The exchange rate made the troops
          rich by local standards, and Italians long blamed the notes for the rise in prices.
