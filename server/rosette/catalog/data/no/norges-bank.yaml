id: no-norges-bank
name: Norges Bank
country: Norway
country_code: 'NO'
region: Europe
years: [1816, null]
printed_names: [NORGES BANK, NOREGS BANK]
languages: ['no', nn]
currencies:
  nok: {code: NOK, unit: Krone, plural: Kroner, printed: [KRONER, KRONE]}
history: Norges Bank was founded in 1816, two years after Norway's separation from Denmark, and has issued kroner since 1875. Its
  notes use both written forms of Norwegian. The current series, devoted to the sea, has no portraits.
series:
  - id: no-8
    name: The sea
    years: [2016, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: oberthur
    material: paper
    front: {text: [NORGES BANK], numerals: [[0.02, 0.04, 0.25, 0.28], bottom-right], name_at: [bottom-left]}
    back: {text: [NOREGS BANK], numerals: [[0.68, 0.04, 0.29, 0.28], bottom-left], name_at: [bottom-right]}
    serial: {masks: ['##########'], side: back, copies: 1, regions: [left, top-left]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the head of a puffin and the value.
      - id: rolling-ink
        side: front
        at: [0.13, 0.72]
        check: Tilt the note. A ring floats in the rectangle at lower left.
      - {id: raised-print, side: front}
      - {id: tactile-marks, side: front}
    history: Norway's eighth series, issued from 2017 to 2019, drops portraits to tell the story of the sea. The fronts are
      realistic pictures, while the backs, by the architects Snøhetta, are blocks of color like enlarged pixels. The blocks
      stretch and the waves rise as the values climb, from a gentle breeze to a gale. The design has been admired around the
      world.
    types:
      - id: no-8-50
        value: 50
        words: [FEMTI KRONER]
        pick: '53'
        years: [2017, null]
        size: [126, 70]
        estimates: {UNC: 8}
        front: {subject: Utvær lighthouse, colors: [green]}
        back: {subject: A pixel pattern of a lighthouse beam}
        history: Utvær is Norway's westernmost lighthouse, and stands for the sea lanes that bind the country together. The short,
          square blocks on the back represent a light wind. As the cheapest note, it is the usual sample of the series.
      - id: no-8-100
        value: 100
        words: [HUNDRE KRONER]
        pick: '54'
        size: [133, 70]
        estimates: {UNC: 15}
        front: {subject: The Gokstad Viking ship, colors: [red]}
        back: {subject: A pixel pattern of a cargo ship}
        features:
          - {id: motion-thread, check: Tilt the note. An anchor chain appears to slide along the thread.}
        history: The ninth-century Gokstad ship, dug from a burial mound in 1880, represents the sea that carries Norwegians out
          into the world. A modern container ship can just be made out in the blocks on the back.
      - id: no-8-200
        value: 200
        words: [TO HUNDRE KRONER]
        pick: '55'
        size: [140, 70]
        estimates: {UNC: 29}
        front: {subject: A cod, colors: [blue]}
        back: {subject: A pixel pattern of a fishing boat}
        features:
          - {id: motion-thread, check: Tilt the note. An anchor chain appears to slide along the thread.}
        history: A large cod, with herring and a net behind it, stands for the sea as a source of food. The bank launched the note
          with a comic music video, which made the fish briefly famous abroad.
      - id: no-8-500
        value: 500
        words: [FEM HUNDRE KRONER]
        pick: '56'
        years: [2018, null]
        size: [147, 70]
        estimates: {UNC: 68}
        front: {subject: The rescue vessel Stavanger, colors: [orange]}
        back: {subject: A pixel pattern of an oil platform}
        features:
          - {id: motion-thread, check: Tilt the note. An anchor chain appears to slide along the thread.}
        history: The sailing lifeboat was built by Colin Archer in 1901 to stand by the fishing fleets. The back hints at the
          offshore platforms and pipelines that made Norway rich, with a fossil ammonite among them.
      - id: no-8-1000
        value: 1000
        words: [TUSEN KRONER]
        pick: '57'
        years: [2019, null]
        size: [154, 70]
        estimates: {UNC: 130}
        front: {subject: A wave in the open sea, colors: [purple]}
        back: {subject: A pixel pattern of the horizon}
        features:
          - {id: motion-thread, check: Tilt the note. An anchor chain appears to slide along the thread.}
        history: The top value shows nothing but a breaking wave, for the sea that carries the country forward. On the back the
          pixels are drawn out into long streaks by a gale. It completed the series in November 2019.
  - id: no-7
    name: Seventh series
    years: [1994, 2015]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: norges-bank-and-contractors
    material: paper
    front: {text: [NORGES BANK], name_at: [left]}
    serial: {masks: ['##########', '@#########']}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows a row of portraits.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: Norway's seventh series honors people of science and the arts, with backs that interpret their work rather than
      simply illustrating it. It was the last to be printed at the central bank's own works, which closed in 2007. Foil strips
      were added to the higher values along the way. The notes were withdrawn between 2018 and 2020, and Norges Bank still
      exchanges them.
    types:
      - id: no-7-50
        value: 50
        words: [FEMTI KRONER]
        pick: '46'
        years: [1996, 2015]
        size: [128, 60]
        estimates: {VF: 6, UNC: 13}
        front: {subject: Peter Christen Asbjørnsen, colors: [green], numerals: [bottom-left, top-right]}
        back: {subject: Water lilies and a dragonfly, numerals: [bottom-left, top-right], name_at: [left], text: [NOREGS BANK]}
        serial: {masks: ['##########', '@#########'], copies: 1, regions: [top-left]}
        history: Asbjørnsen, a forester by profession, collected Norway's folk tales with his friend Jørgen Moe. The forest pool
          on the back comes from his story of a summer night in the woods near Oslo.
      - id: no-7-100
        value: 100
        words: [HUNDRE KRONER]
        pick: '49'
        years: [1995, 2015]
        size: [136, 65]
        estimates: {VF: 12, UNC: 23}
        front: {subject: Kirsten Flagstad, colors: [red, brown]}
        back: {subject: The plan of an opera house auditorium}
        varieties:
          - {year: 1995, pick: '47'}
          - {year: 2003, pick: '49'}
        history: Kirsten Flagstad was the leading Wagnerian soprano of her time and the first director of the Norwegian Opera. The
          back shows its original auditorium as seen from above. Printings from 2003 have a holographic strip.
      - id: no-7-200
        value: 200
        words: [TO HUNDRE KRONER]
        pick: '50'
        years: [1994, 2014]
        size: [144, 70]
        estimates: {VF: 23, UNC: 42}
        front: {subject: Kristian Birkeland, colors: [blue]}
        back: {subject: The northern lights over a map of the Arctic}
        varieties:
          - {year: 1994, pick: '48'}
          - {year: 2002, pick: '50'}
        history: The physicist Kristian Birkeland explained the northern lights by recreating them around a magnetized globe,
          which appears beside him. This was Norway's first 200-kroner note and the first of the series to be issued.
      - id: no-7-500
        value: 500
        words: [FEM HUNDRE KRONER]
        pick: '51'
        years: [1999, 2015]
        size: [152, 75]
        estimates: {VF: 56, UNC: 90}
        front: {subject: Sigrid Undset, colors: [brown, yellow]}
        back: {subject: A wreath of wheat and roses}
        features:
          - {id: holographic-stripe, side: front}
        history: Sigrid Undset won the Nobel Prize in 1928 for her novels of medieval Norway. The wreath on the back refers to the
          first volume of Kristin Lavransdatter. Only uncirculated examples bring much above face value.
