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
    front:
      text: [NORGES BANK]
      numerals: [[0.02, 0.05, 0.26, 0.26], [0.63, 0.62, 0.14, 0.34]]
      name_at: [[0.02, 0.85, 0.26, 0.11]]
      words_at: [[0.26, 0.03, 0.4, 0.11]]
    back:
      text: [NOREGS BANK]
      numerals: [[0.7, 0.05, 0.27, 0.26], [0.02, 0.6, 0.1, 0.34]]
      name_at: [[0.72, 0.85, 0.25, 0.11]]
      words_at: [[0.35, 0.85, 0.37, 0.11]]
    serial: {masks: ['##########'], side: back, copies: 1, regions: [[0.04, 0.08, 0.08, 0.42], [0.48, 0.06, 0.18, 0.1]]}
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
    front: {text: [NORGES BANK], name_at: [[0.02, 0.16, 0.07, 0.52]]}
    back: {text: [NOREGS BANK]}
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
        front:
          subject: Peter Christen Asbjørnsen
          colors: [green]
          numerals: [[0.02, 0.76, 0.15, 0.2], [0.88, 0.12, 0.09, 0.24]]
          name_at: [[0.02, 0.17, 0.04, 0.59]]
          words_at: [[0.28, 0.77, 0.22, 0.19]]
        back:
          subject: Water lilies and a dragonfly
          numerals: [[0.02, 0.74, 0.18, 0.22], [0.78, 0.05, 0.14, 0.18]]
          name_at: [[0.03, 0.07, 0.04, 0.63]]
          words_at: [[0.31, 0.86, 0.43, 0.09]]
        serial: {masks: ['##########', '@#########'], copies: 1, regions: [[0.04, 0.09, 0.21, 0.08]]}
        history: Asbjørnsen, a forester by profession, collected Norway's folk tales with his friend Jørgen Moe. The forest pool
          on the back comes from his story of a summer night in the woods near Oslo.
      - id: no-7-100
        value: 100
        words: [HUNDRE KRONER]
        pick: '49'
        years: [1995, 2015]
        size: [136, 65]
        estimates: {VF: 12, UNC: 23}
        front:
          subject: Kirsten Flagstad
          colors: [red, brown]
          numerals: [[0.02, 0.75, 0.19, 0.2]]
          name_at: [[0.02, 0.18, 0.03, 0.58]]
          words_at: [[0.26, 0.76, 0.22, 0.19]]
        back:
          subject: The plan of an opera house auditorium
          numerals: [[0.03, 0.75, 0.2, 0.21], [0.79, 0.07, 0.15, 0.16]]
          name_at: [[0.04, 0.06, 0.04, 0.63]]
          words_at: [[0.26, 0.86, 0.5, 0.09]]
        serial: {masks: ['##########', '@#########'], copies: 1, regions: [[0.03, 0.08, 0.2, 0.07]]}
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
        front:
          subject: Kristian Birkeland
          colors: [blue]
          numerals: [[0.02, 0.77, 0.21, 0.19]]
          name_at: [[0.03, 0.15, 0.03, 0.6]]
          words_at: [[0.26, 0.77, 0.28, 0.19]]
        back:
          subject: The northern lights over a map of the Arctic
          numerals: [[0.03, 0.75, 0.23, 0.2], [0.78, 0.05, 0.16, 0.15]]
          name_at: [[0.03, 0.05, 0.04, 0.68]]
          words_at: [[0.26, 0.85, 0.49, 0.09]]
        serial: {masks: ['##########', '@#########'], copies: 1, regions: [[0.04, 0.07, 0.18, 0.06]]}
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
        front:
          subject: Sigrid Undset
          colors: [brown, yellow]
          numerals: [[0.02, 0.77, 0.21, 0.19]]
          name_at: [[0.02, 0.16, 0.04, 0.6]]
          words_at: [[0.27, 0.78, 0.29, 0.17]]
        back:
          subject: A wreath of wheat and roses
          numerals: [[0.02, 0.76, 0.22, 0.2], [0.78, 0.06, 0.16, 0.15]]
          name_at: [[0.02, 0.04, 0.04, 0.67]]
          words_at: [[0.26, 0.86, 0.5, 0.09]]
        serial: {masks: ['##########', '@#########'], copies: 1, regions: [[0.04, 0.06, 0.18, 0.06]]}
        features:
          - {id: holographic-stripe, side: front}
        history: Sigrid Undset won the Nobel Prize in 1928 for her novels of medieval Norway. The wreath on the back refers to the
          first volume of Kristin Lavransdatter. Only uncirculated examples bring much above face value.
      - id: no-7-1000
        value: 1000
        words: [TUSEN KRONER]
        pick: '52'
        years: [2001, 2004]
        size: [160, 80]
        estimates: {XF: 120, UNC: 170}
        front:
          subject: Edvard Munch
          colors: [purple]
          numerals: [[0.02, 0.79, 0.23, 0.18]]
          name_at: [[0.03, 0.17, 0.03, 0.6]]
          words_at: [[0.26, 0.8, 0.19, 0.17]]
        back:
          subject: His painting The Sun
          numerals: [[0.02, 0.77, 0.26, 0.19], [0.77, 0.08, 0.18, 0.14]]
          name_at: [[0.02, 0.06, 0.04, 0.62]]
          words_at: [[0.36, 0.86, 0.38, 0.09]]
        serial: {masks: ['##########', '@#########'], copies: 1, regions: [[0.04, 0.07, 0.16, 0.06]]}
        history: The young Edvard Munch appears before a detail of Melancholy. The back shows a study for The Sun, painted for the
          university hall in Oslo. It ceased to be legal tender in 2020.
  - id: no-6
    name: Series VI
    years: [1977, 1998]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: norges-bank-works
    material: paper
    serial: {masks: ['##########']}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Norway's sixth series came out slowly, between 1979 and 1991, as oil income began to transform the country. It was
      the first to portray a woman, and its backs leave landscapes behind for ornaments drawn from old Norwegian craft. The notes
      were printed at the bank's own works in Oslo and each bears its year. The seventh series replaced them around the turn of
      the century.
    types:
      - id: no-6-50
        value: 50
        words: [FEMTI KRONER]
        pick: '42'
        years: [1984, 1995]
        size: [135, 67]
        estimates: {F: 4, XF: 10, UNC: 22}
        front:
          subject: Aasmund Olavsson Vinje
          text: [NOREGS BANK, A.O. VINJE]
          colors: [green]
          numerals: [[0.38, 0.26, 0.26, 0.39], [0.01, 0.04, 0.07, 0.12], [0.01, 0.79, 0.08, 0.12], [0.9, 0.81, 0.08, 0.13]]
          name_at: [[0.32, 0.69, 0.37, 0.11]]
          words_at: [[0.32, 0.1, 0.37, 0.12]]
        back: {subject: A carving from the Hylestad stave church}
        serial: {masks: ['##########'], copies: 1, regions: [[0.75, 0.09, 0.2, 0.07]]}
        history: The poet Vinje was a pioneer of Nynorsk, and his note is lettered in that form of Norwegian. The medieval carving
          on the back shows Sigurd slaying the dragon.
      - id: no-6-100
        value: 100
        words: [HUNDRE KRONER]
        pick: '43'
        years: [1977, 1994]
        size: [145, 78]
        estimates: {F: 7, XF: 15, UNC: 35}
        front: {subject: Camilla Collett, colors: [purple, red], text: [NORGES BANK]}
        back: {subject: A medieval silver brooch}
        varieties: [{year: 1977, pick: '41'}, {year: 1983, pick: '43'}]
        history: Camilla Collett wrote Norway's first novel of social criticism and campaigned for women's rights. She followed
          her own brother, the poet Henrik Wergeland, on this value.
      - id: no-6-500
        value: 500
        words: [FEM HUNDRE KRONER]
        pick: '44'
        years: [1991, 1997]
        estimates: {F: 35, XF: 70, UNC: 140}
        front: {subject: Edvard Grieg, colors: [blue], text: [NORGES BANK]}
        back: {subject: A floral ornament}
        history: Edvard Grieg, composer of the music for Peer Gynt, appears on the last note of the series to be issued. It
          circulated for only ten years, and few were saved.
      - id: no-6-1000
        value: 1000
        words: [TUSEN KRONER]
        pick: '45'
        years: [1989, 1998]
        rarity: scarce
        estimates: {F: 65, XF: 130, UNC: 250}
        front: {subject: Christian Magnus Falsen, colors: [purple], text: [NORGES BANK]}
        back: {subject: A royal seal of 1668}
        history: Christian Magnus Falsen is called the father of the constitution of 1814. Nearly all of these notes were
          exchanged because of their high value, so crisp ones are costly.
  - id: no-5
    name: Series V
    years: [1962, 1987]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: norges-bank-works
    material: paper
    front: {text: [NORGES BANK]}
    serial: {masks: ['@ #######', '@@ #######']}
    features: [{id: watermark}, {id: raised-print}, {id: guilloche}]
    history: The fifth series began in 1962 and kept the writers and explorers of the postwar notes, in a smaller and more modern
      format. The portraits were engraved at the bank's own printing works in Oslo, and the backs show scenes from Norwegian
      history, work and architecture. Each note bears its year. Collectors look for the replacement notes, which are marked by
      special letters in the serial number.
    types:
      - id: no-5-10
        value: 10
        words: [TI KRONER]
        pick: '36'
        years: [1972, 1984]
        size: [125, 67]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: Fridtjof Nansen, colors: [blue]}
        back: {subject: A fisherman and a cargo ship}
        history: Fridtjof Nansen crossed Greenland on skis and later won the Nobel Peace Prize for his work with refugees. His was
          the last Norwegian ten-krone note before the coin.
      - id: no-5-50
        value: 50
        words: [FEMTI KRONER]
        pick: '37'
        years: [1966, 1983]
        estimates: {F: 5, XF: 15, UNC: 38}
        front: {subject: Bjørnstjerne Bjørnson, colors: [green]}
        back: {subject: The Borgund stave church}
        history: Bjørnson wrote the national anthem and won the Nobel Prize for literature in 1903. The wooden church on the back
          has stood almost unchanged since about 1200.
      - id: no-5-100
        value: 100
        words: [HUNDRE KRONER]
        pick: '38'
        years: [1962, 1977]
        size: [145, 78]
        estimates: {F: 7, XF: 18, UNC: 45}
        front: {subject: Henrik Wergeland, colors: [red, purple]}
        back: {subject: The assembly at Eidsvoll in 1814}
        history: The poet Henrik Wergeland did much to make Constitution Day a popular festival. The back reproduces the painting
          of the constituent assembly that hangs in the parliament.
      - id: no-5-500
        value: 500
        words: [FEM HUNDRE KRONER]
        pick: '39'
        years: [1978, 1985]
        rarity: scarce
        estimates: {F: 45, XF: 100, UNC: 220}
        front: {subject: Niels Henrik Abel, colors: [green, brown]}
        back: {subject: The University of Oslo}
        history: The mathematician Abel proved that the general equation of the fifth degree has no solution in radicals, and died
          at twenty-six. His note is sought by mathematicians everywhere.
      - id: no-5-1000
        value: 1000
        words: [TUSEN KRONER]
        pick: '40'
        years: [1975, 1987]
        rarity: scarce
        estimates: {F: 70, XF: 150, UNC: 300}
        front: {subject: Henrik Ibsen, colors: [brown, purple]}
        back: {subject: 'A lighthouse on the coast, after Peder Balke'}
        history: Henrik Ibsen, author of A Doll's House, glares from the highest value. It was a very large sum in its day, and
          most were exchanged when it was withdrawn.
  - id: no-4
    name: Series IV
    years: [1948, 1976]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: norges-bank-works
    material: paper
    front: {text: [NORGES BANK]}
    serial: {masks: ['@ #######']}
    features: [{id: watermark}, {id: guilloche}]
    history: Work on Norway's fourth series began before the Second World War, but the notes appeared only from 1948. The
      architect Arnstein Arneberg advised on the designs, which pair prominent Norwegians of the recent past with the country's
      main industries, drawn from works by its leading painters. Each note bears its year, and scarce dates and replacements can
      be valuable. None has been valid since 1999.
    types:
      - id: no-4-5
        value: 5
        words: [FEM KRONER]
        pick: '30'
        years: [1955, 1963]
        size: [125, 70]
        estimates: {F: 3, XF: 10, UNC: 25}
        front: {subject: Fridtjof Nansen, colors: [blue]}
        back: {subject: A fishing station in Lofoten}
        history: The polar explorer Nansen appears on Norway's last five-krone note. The back follows a painting by Axel Revold of
          the winter cod fishery. A coin replaced it in 1963.
      - id: no-4-10
        value: 10
        words: [TI KRONER]
        pick: '31'
        years: [1954, 1973]
        size: [125, 70]
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front: {subject: Christian Michelsen, colors: [yellow, brown]}
        back: {subject: Mercury and two ships}
        history: The shipowner Christian Michelsen led Norway out of its union with Sweden in 1905. More than 650 million of these
          notes were issued, and the late dates are common.
      - id: no-4-50
        value: 50
        words: [FEMTI KRONER]
        pick: '32'
        years: [1950, 1965]
        size: [144, 127]
        estimates: {F: 15, XF: 50, UNC: 130}
        front: {subject: Bjørnstjerne Bjørnson, colors: [green]}
        back: {subject: A harvest scene}
        history: Agriculture is the theme of this almost square note, which honors the writer of the national anthem. Its size
          meant constant folding, so uncirculated examples are scarce.
      - id: no-4-100
        value: 100
        words: [HUNDRE KRONER]
        pick: '33'
        years: [1949, 1962]
        estimates: {F: 15, XF: 45, UNC: 120}
        front: {subject: Henrik Wergeland, colors: [red]}
        back: {subject: Timber floating}
        history: Men driving logs down a river represent forestry, long one of Norway's chief exports. The poet Wergeland stayed
          on this value when the next series replaced it in 1962.
