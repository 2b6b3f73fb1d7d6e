id: is-central-bank
name: Central Bank of Iceland
country: Iceland
country_code: IS
region: Europe
years: [1961, null]
printed_names: [SEÐLABANKI ÍSLANDS, LANDSBANKI ÍSLANDS]
languages: [is]
currencies:
  isk: {code: ISK, unit: Króna, plural: Krónur, printed: [KRÓNUR, KRÓNA]}
  old-krona: {code: ISJ, unit: Króna, plural: Krónur, printed: [KRÓNUR]}
history: Iceland's central bank was separated from the commercial Landsbanki in 1961. After years of high inflation, a new króna
  replaced a hundred old ones in 1981. Its notes are dated by the law that authorizes them, not by year of printing.
series:
  - id: is-1981
    name: New króna
    years: [1961, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue-and-bradbury
    material: paper
    front: {text: [SEÐLABANKI ÍSLANDS, SAMKVÆMT LÖGUM]}
    serial: {masks: ['@########']}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows Jón Sigurðsson.
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: Iceland removed two zeros from its currency in 1981 and issued notes by Kristín Þorkelsdóttir and Stephen Fairbairn
      that celebrate the island's scholars and its books. Each draws its lettering and ornament from the period of its subject.
      The printed date is that of a central bank law of 1961, 1986 or 2001. The lowest values have been replaced by coins.
    types:
      - id: is-1981-10
        value: 10
        words: [TÍU KRÓNUR]
        pick: '48'
        years: [1961, 1984]
        size: [130, 70]
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Arngrímur Jónsson
          text: [Arngrímur Jónsson]
          colors: [blue]
          numerals: [[0.07, 0.06, 0.15, 0.2], [0.86, 0.08, 0.08, 0.18]]
          name_at: [[0.02, 0.82, 0.2, 0.13]]
        back: {subject: A household scene in old Iceland, numerals: [[0.75, 0.1, 0.16, 0.26], [0.06, 0.74, 0.13, 0.18]]}
        tender: withdrawn
        printer: bradbury-wilkinson
        serial: {masks: ['@########'], copies: 2, regions: [[0.01, 0.27, 0.21, 0.07], [0.72, 0.85, 0.21, 0.07]]}
        history: Arngrímur the Learned wrote in Latin around 1600 to correct foreigners' wild tales about Iceland. The back shows
          a family at work in a farmhouse. The note lasted only a few years before a coin replaced it.
      - id: is-1981-50
        value: 50
        words: [FIMMTÍU KRÓNUR]
        pick: '49'
        years: [1961, 1987]
        tender: withdrawn
        printer: bradbury-wilkinson
        size: [135, 70]
        estimates: {XF: 2, UNC: 5}
        front:
          subject: Bishop Guðbrandur Þorláksson
          text: [Guðbrandur Þorláksson, 1541-1627, 29. MARS 1961]
          colors: [brown]
          numerals: [[0.05, 0.02, 0.19, 0.25], [0.87, 0.06, 0.08, 0.29]]
          name_at: [[0.03, 0.8, 0.21, 0.16]]
          words_at: [[0.66, 0.35, 0.23, 0.31]]
        back: {subject: Sixteenth-century printers at work, numerals: [[0.75, 0.06, 0.19, 0.25], [0.04, 0.69, 0.14, 0.18]]}
        serial: {masks: ['@########'], copies: 2, regions: [[0.02, 0.26, 0.2, 0.07], [0.69, 0.71, 0.21, 0.07]]}
        history: Guðbrandur Þorláksson, bishop of Hólar, printed the first complete Bible in Icelandic in 1584. A coin replaced
          his note after only six years, and unused examples are common.
      - id: is-1981-100
        value: 100
        words: [EITT HUNDRAÐ KRÓNUR]
        pick: '50'
        years: [1961, 1995]
        size: [140, 70]
        estimates: {VF: 2, UNC: 6}
        front:
          subject: Árni Magnússon
          text: [Árni Magnússon, 1663-1730, 5. MAÍ 1986]
          colors: [green]
          numerals: [[0.03, 0.08, 0.2, 0.2], [0.88, 0.07, 0.08, 0.3]]
          name_at: [[0.02, 0.81, 0.21, 0.15]]
          words_at: [[0.3, 0.32, 0.37, 0.37]]
        back: {subject: A monk copying a manuscript, numerals: [[0.75, 0.1, 0.2, 0.21], [0.09, 0.73, 0.15, 0.17]]}
        tender: withdrawn
        serial: {masks: ['@########'], copies: 2, regions: [[0.03, 0.3, 0.19, 0.07], [0.71, 0.78, 0.19, 0.07]]}
        history: Árni Magnússon spent his life gathering Iceland's medieval manuscripts, and saved most of them from the great
          fire of Copenhagen in 1728. The scribe on the back recalls how the sagas were preserved.
      - id: is-1981-500
        value: 500
        words: [FIMM HUNDRUÐ KRÓNUR]
        pick: '58'
        years: [1961, null]
        size: [145, 70]
        estimates: {UNC: 8}
        front:
          subject: Jón Sigurðsson
          text: [Jón Sigurðsson, 1811-1879, 22. MAÍ 2001]
          colors: [red]
          numerals: [[0.02, 0.03, 0.23, 0.21], [0.89, 0.09, 0.07, 0.31]]
          name_at: [[0.03, 0.8, 0.21, 0.16]]
          words_at: [[0.58, 0.32, 0.32, 0.37]]
        back: {subject: Jón Sigurðsson at his desk, numerals: [[0.75, 0.12, 0.21, 0.21], [0.05, 0.77, 0.15, 0.13]]}
        serial: {masks: ['@########'], copies: 2, regions: [[0.04, 0.29, 0.18, 0.07], [0.69, 0.74, 0.19, 0.07]]}
        history: Jón Sigurðsson led the peaceful campaign for self-government from his study in Copenhagen, and his birthday is
          Iceland's national day. This is the smallest note still in use, and the one that visitors most often keep.
      - id: is-1981-1000
        value: 1000
        words: [EITT ÞÚSUND KRÓNUR]
        pick: '59'
        years: [1961, null]
        size: [150, 70]
        estimates: {UNC: 14}
        front:
          subject: Bishop Brynjólfur Sveinsson
          text: [Brynjólfur Sveinsson, 1605-1675, 22. MAÍ 2001]
          colors: [purple]
          numerals: [[0.06, 0.04, 0.19, 0.17], [0.9, 0.04, 0.08, 0.34]]
          name_at: [[0.04, 0.78, 0.21, 0.15]]
          words_at: [[0.33, 0.24, 0.26, 0.47]]
        back: {subject: His church at Skálholt, numerals: [[0.74, 0.07, 0.23, 0.22], [0.03, 0.68, 0.22, 0.22]]}
        serial: {masks: ['@########'], copies: 2, regions: [[0.07, 0.29, 0.18, 0.06], [0.73, 0.79, 0.19, 0.07]]}
        history: The seventeenth-century bishop Brynjólfur rescued the only manuscript of the Poetic Edda, the main source of
          Norse myth. The back shows the timber cathedral that he built at Skálholt, with a section through its frame.
      - id: is-1981-2000
        value: 2000
        words: [TVÖ ÞÚSUND KRÓNUR]
        pick: '57'
        years: [1986, 1995]
        printer: de-la-rue
        size: [150, 70]
        estimates: {UNC: 28}
        front:
          subject: Jóhannes Kjarval
          text: [Jóhannes S. Kjarval, 1885-1972, 5. MAÍ 1986]
          colors: [brown, blue, yellow]
          numerals: [[0.01, 0.07, 0.23, 0.2], [0.87, 0.06, 0.08, 0.44]]
          name_at: [[0.03, 0.81, 0.21, 0.17]]
          words_at: [[0.27, 0.48, 0.33, 0.51]]
        back: {subject: His painting Yearning for Flight, numerals: [[0.74, 0.07, 0.24, 0.22], [0.03, 0.47, 0.11, 0.49]]}
        serial: {masks: ['@########'], copies: 2, regions: [[0.05, 0.27, 0.19, 0.07], [0.84, 0.42, 0.04, 0.53]]}
        history: Jóhannes Kjarval painted Iceland's lava fields and the beings that he imagined in them. The value was added in
          1995 but never became popular, and is rarely seen in change.
      - id: is-1981-5000
        value: 5000
        words: [FIMM ÞÚSUND KRÓNUR]
        pick: '60'
        years: [1961, null]
        size: [155, 70]
        estimates: {UNC: 58}
        front:
          subject: Ragnheiður Jónsdóttir
          text: [Ragnheiður Jónsdóttir, 22. MAÍ 2001]
          colors: [blue, teal]
          numerals: [[0.02, 0.04, 0.23, 0.22], [0.89, 0.06, 0.07, 0.39]]
          name_at: [[0.04, 0.81, 0.21, 0.16]]
          words_at: [[0.62, 0.43, 0.31, 0.39]]
        back: {subject: Ragnheiður teaching embroidery, numerals: [[0.73, 0.09, 0.24, 0.22], [0.03, 0.69, 0.23, 0.2]]}
        serial: {masks: ['@########'], copies: 2, regions: [[0.05, 0.27, 0.18, 0.06], [0.77, 0.85, 0.17, 0.07]]}
        history: Ragnheiður Jónsdóttir, the wife of two bishops, was a celebrated needlewoman of the seventeenth century. She
          appears in a tall hat, and the note's patterns and lettering are taken from embroidery and her own pattern book.
      - id: is-1981-10000
        value: 10000
        words: [TÍU ÞÚSUND KRÓNUR]
        pick: '61'
        years: [2001, null]
        size: [162, 70]
        printer: de-la-rue
        estimates: {UNC: 105}
        front:
          subject: Jónas Hallgrímsson
          text: [Jónas Hallgrímsson, 1807-1845, 22. MAÍ 2001]
          colors: [blue]
          numerals: [[0.01, 0.04, 0.25, 0.21], [0.92, 0.04, 0.06, 0.41]]
          name_at: [[0.05, 0.82, 0.19, 0.15]]
          words_at: [[0.41, 0.31, 0.22, 0.4]]
        back:
          subject: A golden plover and the mountain Skjaldbreiður
          numerals: [[0.74, 0.04, 0.25, 0.22], [0.02, 0.7, 0.23, 0.21]]
        serial: {masks: ['@########'], copies: 2, regions: [[0.07, 0.26, 0.17, 0.06], [0.75, 0.84, 0.16, 0.07]]}
        history: Issued in 2013, Iceland's largest note honors the poet and naturalist Jónas Hallgrímsson, who coined many words
          of the modern language. The golden plover on the back is the traditional herald of spring.
  - id: is-old
    name: Old króna
    currency: old-krona
    years: [1957, 1980]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: bradbury-wilkinson
    material: paper
    front: {text: [SAMKVÆMT LÖGUM]}
    serial: {masks: ['@#######', '@@#######', '@########']}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: These notes first appeared in the name of the National Bank, under a law of 1957, and were continued by the new
      Central Bank under one of 1961. They pair figures of the independence movement with harbors and landscapes. Iceland had some
      of the highest inflation in western Europe, and on 1 January 1981 a hundred old krónur became one new. The date on each note
      is that of the law.
    types:
      - id: is-old-10
        value: 10
        words: [TÍU KRÓNUR]
        pick: '42'
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Jón Eiríksson, colors: [brown, green]}
        back: {subject: Reykjavík harbor}
        history: Jón Eiríksson was an Icelander who rose high in the Danish administration of the eighteenth century and worked to
          free his country's trade. A coin replaced the note in the late 1960s.
      - id: is-old-25
        value: 25
        words: [TUTTUGU OG FIMM KRÓNUR]
        pick: '43'
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Magnús Stephensen and Ísafjörður, colors: [purple]}
        back: {subject: The harbor of the Westman Islands}
        history: The judge and publisher Magnús Stephensen brought the ideas of the Enlightenment to Iceland. The fishing port on
          the back was nearly closed by a lava flow in 1973.
      - id: is-old-100
        value: 100
        words: [EITT HUNDRAÐ KRÓNUR]
        pick: '44'
        size: [150, 70]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Tryggvi Gunnarsson and Hólar, colors: [teal, green]}
        back: {subject: Sheep being herded below Hekla}
        history: The autumn roundup of sheep passes beneath the volcano Hekla. By 1980 the note was small change, and large
          numbers were left unspent, so it is cheap in new condition.
      - id: is-old-500
        value: 500
        words: [FIMM HUNDRUÐ KRÓNUR]
        pick: '45'
        years: [1961, 1980]
        size: [150, 70]
        estimates: {F: 1.5, XF: 4, UNC: 9}
        front: {subject: Hannes Hafstein, colors: [green]}
        back: {subject: Fishermen on a trawler}
        history: The poet Hannes Hafstein became Iceland's first minister under home rule in 1904. The fishermen recall the
          industry over which the country fought its cod wars with Britain.
      - id: is-old-1000
        value: 1000
        words: [EITT ÞÚSUND KRÓNUR]
        pick: '46'
        size: [160, 70]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Jón Sigurðsson and the parliament house, colors: [blue]}
        back: {subject: Þingvellir}
        history: Jón Sigurðsson led the peaceful campaign for self-government, and his birthday is the national day. The back
          shows the rift valley where the Althing first met in 930.
      - id: is-old-5000
        value: 5000
        words: [FIMM ÞÚSUND KRÓNUR]
        pick: '47'
        years: [1961, 1980]
        size: [160, 70]
        estimates: {F: 4, XF: 10, UNC: 24}
        front: {subject: Einar Benediktsson and a power station, colors: [brown]}
        back: {subject: The Dettifoss waterfall}
        history: Einar Benediktsson was both a poet and a promoter of hydroelectric schemes. His note, the highest of the old
          currency, was added in 1971 and became fifty new krónur.
