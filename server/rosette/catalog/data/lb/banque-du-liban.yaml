id: lb-banque-du-liban
name: Banque du Liban
country: Lebanon
country_code: LB
region: Asia
years: [1964, null]
pauses: [[2002, 2003]]
printed_names: [BANQUE DU LIBAN, مصرف لبنان]
languages: [ar, fr]
currencies:
  lbp: {code: LBP, unit: Pound, plural: Pounds, printed: [LIVRES, LIVRE, ليرة, ليرات]}
history: >-
  Lebanon's central bank opened in 1964, and prints its notes in Arabic and French. The pound collapsed during the civil war in the
  1980s, and again after the banking crisis of 2019.
series:
  - id: lb-1964
    name: Antiquities series
    years: [1964, 1993]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مصرف لبنان, الحاكم, بيروت في]}
    back: {text: [BANQUE DU LIBAN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The first notes of the Banque du Liban appeared when Beirut was the banking capital of the Middle East and three pounds bought
      a dollar. Their delicate engravings of ruins and landscapes stayed unchanged through fifteen years of civil war, until inflation
      in the late 1980s made them worthless. The last dates survive in quantity, and the set is admired as one of the most beautiful.
    types:
      - id: lb-1964-1
        value: 1
        words: [UNE LIVRE, ليرة واحدة]
        pick: '61'
        years: [1964, 1980]
        size: [135, 65]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: The columns of the Temple of Jupiter at Baalbek, colors: [brown, blue]}
        back: {subject: The Jeita Grotto}
        history: Six columns remain of the largest temple in the Roman world. The limestone caves of Jeita supply Beirut's
          drinking water. Dates from the 1960s are much scarcer than 1980.
      - id: lb-1964-5
        value: 5
        words: [CINQ LIVRES, خمس ليرات]
        pick: '62'
        years: [1964, 1986]
        size: [140, 70]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The National Museum in Beirut, colors: [green]}
        back: {subject: A bridge over the Dog River}
        history: The museum stood on the front line in the civil war, its treasures sealed in concrete. Armies since Ramesses II
          have carved inscriptions beside the river on the back.
      - id: lb-1964-10
        value: 10
        words: [DIX LIVRES, عشر ليرات]
        pick: '63'
        years: [1964, 1986]
        size: [145, 75]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The ruins of Anjar, colors: [purple]}
        back: {subject: The Pigeon Rocks at Raouché}
        history: Anjar was a palace city of the Umayyad caliphs in the Bekaa Valley. The sea arch off Beirut's corniche is the
          capital's best-known natural sight.
      - id: lb-1964-25
        value: 25
        words: [VINGT-CINQ LIVRES, خمس وعشرون ليرة]
        pick: '64'
        years: [1964, 1983]
        size: [150, 80]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: The Sea Castle at Sidon, colors: [brown]}
        back: {subject: Mseilha Fort}
        history: Crusaders built the castle on an islet in the harbor of Sidon in 1228. Mseilha perches on a rock beside the road
          to Tripoli. Most unused examples are dated 1983.
      - id: lb-1964-50
        value: 50
        words: [CINQUANTE LIVRES, خمسون ليرة]
        pick: '65'
        years: [1964, 1988]
        size: [155, 85]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The Temple of Bacchus at Baalbek, colors: [green, teal]}
        back: {subject: The citadel of Tripoli}
        history: The Temple of Bacchus is among the best preserved of all Roman temples. The citadel bears the name of the
          crusader Raymond de Saint-Gilles. The 1988 date is very common.
      - id: lb-1964-100
        value: 100
        words: [CENT LIVRES, مئة ليرة]
        pick: '66'
        years: [1964, 1988]
        size: [160, 90]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The Beiteddine Palace, colors: [blue]}
        back: {subject: Cedars in the snow}
        history: Emir Bashir built the palace in the Chouf mountains in the early 1800s. The cedars, felled since the days of the
          pharaohs, are the national emblem.
      - id: lb-1964-250
        value: 250
        words: [DEUX CENT CINQUANTE LIVRES, مئتان وخمسون ليرة]
        pick: '67'
        years: [1978, 1988]
        size: [165, 94]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: Ruins at Tyre, colors: [green, blue, gray]}
        back: {subject: Roman ruins}
        history: >-
          Tyre was the Phoenician port that founded Carthage and made purple dye. This large note was worth about eighty dollars when
          introduced, and about fifty cents ten years later.
      - id: lb-1964-500
        value: 500
        words: [CINQ CENTS LIVRES, خمسمئة ليرة]
        pick: '68'
        years: [1988, 1988]
        size: [156, 67]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A view of Beirut, colors: [brown, olive]}
        back: {subject: Columns and carvings at Baalbek}
        history: Issued as the pound went into free fall, the note shows an untroubled Beirut that was then divided and in ruins.
          It has a single date and was soon replaced by a coin.
      - id: lb-1964-1000
        value: 1000
        words: [MILLE LIVRES, ألف ليرة]
        pick: '69'
        years: [1988, 1992]
        size: [156, 67]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: A map of Lebanon, colors: [blue, green]}
        back: {subject: Ancient columns and the central bank}
        history: A map of the whole country made a statement at a time when militias and foreign armies had carved it up. This was
          the top value when the war ended.
      - id: lb-1964-10000
        value: 10000
        words: [DIX MILLE LIVRES, عشرة آلاف ليرة]
        pick: '70'
        years: [1993, 1993]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Ruins at Tyre, colors: [purple, olive]}
        back: {subject: Ancient statuettes and the castle of Byblos}
        history: >-
          This was the last note in the old pictorial style, issued when the pound had fallen to about 1,700 to the dollar. Abstract
          designs followed a year later.
  - id: lb-2011
    name: Reduced-size series
    years: [2004, null]
    calendar: gregorian
    tender: current
    printer: lebanon-contractors
    material: paper
    rarity: common
    front: {text: [مصرف لبنان, الحاكم, نائب الحاكم الأول, بيروت في], name_at: [top]}
    back: {text: [BANQUE DU LIBAN]}
    serial: {masks: ['#######'], side: back, copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a cedar.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      After the civil war Lebanon chose abstract designs of squares, cedars and letters, avoiding any person or place that one community
      might claim. The notes were later cut down in size. For over twenty years the pound was held at about 1,500 to the dollar, until
      the banks failed in 2019 and it lost some 98 percent of its value.
    types:
      - id: lb-2011-1000
        value: 1000
        words: [MILLE LIVRES, ألف ليرة]
        pick: '90'
        size: [115, 60]
        estimates: {UNC: 0.7}
        front:
          subject: Letters of the alphabet and a cedar
          colors: [green, teal]
          numerals: [[0.06, 0.05, 0.17, 0.15], [0.36, 0.16, 0.46, 0.45], [0.73, 0.8, 0.17, 0.16]]
          name_at: [[0.38, 0.04, 0.34, 0.16]]
          words_at: [[0.41, 0.81, 0.28, 0.15]]
        back:
          subject: The development of the alphabet
          numerals:
            - [0.03, 0.05, 0.14, 0.12]
            - [0.85, 0.05, 0.14, 0.12]
            - [0.29, 0.32, 0.44, 0.34]
            - [0.03, 0.85, 0.14, 0.12]
            - [0.85, 0.85, 0.14, 0.12]
          name_at: [[0.25, 0.04, 0.52, 0.13]]
          words_at: [[0.33, 0.86, 0.36, 0.1]]
        serial: {masks: ['#######'], side: back, copies: 2, regions: [[0.08, 0.22, 0.27, 0.14], [0.69, 0.64, 0.25, 0.15]]}
        features:
          - {id: watermark, side: front, at: [0.13, 0.4], check: Hold the note up to a light. The watermark shows a cedar.}
        history: The design traces letters from their Phoenician forms, first written on this coast, to Arabic and Latin. Once the
          price of a snack, the note is now worth about one cent.
      - id: lb-2011-5000
        value: 5000
        words: [CINQ MILLE LIVRES, خمسة آلاف ليرة]
        pick: '91'
        size: [120, 62]
        estimates: {UNC: 1}
        front:
          subject: Geometric patterns
          colors: [pink, orange, purple]
          numerals: [[0.06, 0.05, 0.17, 0.15], [0.36, 0.16, 0.46, 0.45], [0.73, 0.8, 0.17, 0.16]]
          name_at: [[0.38, 0.04, 0.34, 0.16]]
          words_at: [[0.41, 0.81, 0.28, 0.15]]
        back:
          subject: Geometric patterns and a cedar
          numerals: [[0.02, 0.04, 0.15, 0.12], [0.83, 0.04, 0.15, 0.12], [0.02, 0.85, 0.15, 0.12], [0.83, 0.85, 0.15, 0.12]]
          name_at: [[0.25, 0.03, 0.51, 0.13]]
          words_at: [[0.29, 0.86, 0.43, 0.11]]
        serial: {masks: ['@#########', '#######'], side: back, copies: 2, regions: [[0.05, 0.23, 0.24, 0.12], [0.72, 0.67, 0.24, 0.12]]}
        history: The pink 5,000 is pure pattern, with a bar code along its lower edge. It dropped out of use after the crash, and
          new bundles went to dealers abroad.
      - id: lb-2011-10000
        value: 10000
        words: [DIX MILLE LIVRES, عشرة آلاف ليرة]
        pick: '92'
        size: [127, 66]
        estimates: {UNC: 1.5}
        front:
          subject: Geometric patterns
          colors: [yellow, orange]
          numerals: [[0.41, 0.25, 0.44, 0.38], [0.1, 0.05, 0.15, 0.12], [0.76, 0.82, 0.16, 0.14]]
          name_at: [[0.39, 0.04, 0.31, 0.14]]
          words_at: [[0.42, 0.81, 0.24, 0.15]]
        back:
          subject: The Martyrs' Monument in Beirut
          numerals: [[0.02, 0.05, 0.18, 0.11], [0.8, 0.05, 0.17, 0.11], [0.02, 0.86, 0.18, 0.11], [0.8, 0.86, 0.17, 0.11]]
          name_at: [[0.24, 0.05, 0.52, 0.12]]
          words_at: [[0.31, 0.87, 0.38, 0.09]]
        serial:
          masks: ['@#########', '#######']
          copies: 2
          side: back
          regions: [[0.75, 0.66, 0.19, 0.1], [0.05, 0.25, 0.21, 0.11]]
        history: The bronze group honors nationalists hanged by the Ottomans in 1916 and is riddled with civil war bullet holes.
          Its square was the center of the protests of 2019.
      - id: lb-2011-20000
        value: 20000
        words: [VINGT MILLE LIVRES, عشرون ألف ليرة]
        pick: '93'
        size: [130, 72]
        estimates: {UNC: 2}
        front:
          subject: Geometric patterns
          colors: [pink, red]
          numerals: [[0.41, 0.25, 0.46, 0.39], [0.09, 0.04, 0.15, 0.11], [0.76, 0.82, 0.16, 0.14]]
          name_at: [[0.39, 0.03, 0.33, 0.14]]
          words_at: [[0.41, 0.83, 0.3, 0.13]]
        back:
          subject: 'A rosette, a cedar and the word Liban'
          text: [LIBAN]
          numerals: [[0.02, 0.04, 0.18, 0.1], [0.79, 0.04, 0.18, 0.1], [0.02, 0.86, 0.18, 0.1], [0.79, 0.86, 0.18, 0.1]]
          name_at: [[0.24, 0.04, 0.51, 0.1]]
          words_at: [[0.29, 0.87, 0.41, 0.09]]
        serial:
          masks: ['@#########', '#######']
          copies: 2
          side: back
          regions: [[0.74, 0.65, 0.2, 0.11], [0.06, 0.24, 0.21, 0.11]]
        history: >-
          Worth thirteen dollars under the old peg, this was the everyday note of Beirut's cash machines. Collectors now buy it as a
          record of one of the worst modern financial collapses.
      - id: lb-2011-50000
        value: 50000
        words: [CINQUANTE MILLE LIVRES, خمسون ألف ليرة]
        pick: '94'
        size: [140, 77]
        estimates: {UNC: 2.5}
        front:
          subject: A stylized boat and a cedar
          colors: [blue]
          numerals: [[0.41, 0.21, 0.51, 0.36], [0.09, 0.04, 0.17, 0.12], [0.75, 0.84, 0.17, 0.12]]
          name_at: [[0.37, 0.04, 0.34, 0.14]]
          words_at: [[0.4, 0.81, 0.29, 0.15]]
          text: [لبنان]
        serial: {masks: ['@#########', '#######'], side: back}
        back:
          subject: Stylized boats
          numerals: [[0.02, 0.05, 0.18, 0.11], [0.79, 0.05, 0.18, 0.11], [0.02, 0.85, 0.18, 0.11], [0.79, 0.85, 0.18, 0.11]]
          name_at: [[0.25, 0.05, 0.5, 0.11]]
        history: The boats allude to the Phoenician traders from whom many Lebanese claim descent. Three polymer commemoratives of
          the same value appeared between 2013 and 2015.
      - id: lb-2011-100000
        value: 100000
        words: [CENT MILLE LIVRES, مئة ألف ليرة]
        pick: '95'
        size: [147, 82]
        estimates: {UNC: 4}
        front:
          subject: Geometric patterns and a cedar
          colors: [green]
          numerals: [[0.39, 0.27, 0.58, 0.39], [0.1, 0.04, 0.15, 0.12], [0.77, 0.85, 0.17, 0.12]]
          name_at: [[0.37, 0.04, 0.35, 0.17]]
          words_at: [[0.42, 0.84, 0.25, 0.14]]
        back:
          subject: Grapes and ears of grain
          numerals: [[0.03, 0.08, 0.18, 0.11], [0.79, 0.08, 0.18, 0.11], [0.03, 0.84, 0.18, 0.11], [0.79, 0.84, 0.18, 0.11]]
          name_at: [[0.25, 0.08, 0.5, 0.11]]
          words_at: [[0.29, 0.85, 0.42, 0.09]]
        serial:
          masks: ['@#########', '#######']
          copies: 2
          side: back
          regions: [[0.75, 0.68, 0.19, 0.11], [0.07, 0.24, 0.2, 0.11]]
        history: The highest value fell from about 66 dollars to little more than one, so that a restaurant bill came to need a
          thick wad. The fruit stands for the Bekaa's farms.
  - id: lb-1994
    name: Large geometric series
    years: [1994, 2001]
    calendar: gregorian
    tender: exchangeable
    printer: lebanon-contractors
    material: paper
    rarity: common
    front: {text: [مصرف لبنان, الحاكم, نائب الحاكم الأول, بيروت في], name_at: [top]}
    back: {text: [BANQUE DU LIBAN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The civil war ended in 1990 with the pound worth a tiny part of its former value, and the bank needed notes of far higher
      denominations. It chose bold abstract patterns, which could offend none of the country's communities, and added bar codes for
      machine sorting. The first printings were very large. The same designs were later issued in smaller sizes.
    types:
      - id: lb-1994-5000
        value: 5000
        words: [CINQ MILLE LIVRES, خمسة آلاف ليرة]
        pick: '71'
        estimates: {VF: 3, UNC: 9}
        front: {subject: Geometric patterns, colors: [pink, purple]}
        back: {subject: Geometric patterns}
        history: >-
          Worth a little over three US dollars at the fixed rate of the time, the pink note was the everyday money of Beirut's
          reconstruction. It was first reduced in 1999.
      - id: lb-1994-10000
        value: 10000
        words: [DIX MILLE LIVRES, عشرة آلاف ليرة]
        pick: '76'
        years: [1998, 1998]
        estimates: {VF: 5, UNC: 15}
        front: {subject: Geometric patterns, colors: [orange, yellow]}
        back: {subject: The Martyrs' Monument in Beirut}
        history: >-
          The bullet-scarred statue in Martyrs' Square stood on the line that divided Beirut during the war. It is the only monument
          pictured in this abstract series.
      - id: lb-1994-20000
        value: 20000
        words: [VINGT MILLE LIVRES, عشرون ألف ليرة]
        pick: '72'
        estimates: {VF: 8, UNC: 24}
        front: {subject: Geometric patterns, colors: [red, orange]}
        back: {subject: Geometric patterns and a cedar}
        history: >-
          The red note was equal to about thirteen US dollars, and Lebanese shops took both currencies side by side. Printings of 2001
          were made in Germany.
      - id: lb-1994-50000
        value: 50000
        words: [CINQUANTE MILLE LIVRES, خمسون ألف ليرة]
        pick: '73'
        estimates: {VF: 15, UNC: 45}
        front: {subject: Stylized boats, colors: [blue, purple]}
        back: {subject: Geometric patterns and a cedar}
        history: >-
          The boats recall the Phoenician traders of Tyre and Sidon. Most of these large notes were handed in when smaller ones arrived,
          so few remain crisp.
      - id: lb-1994-100000
        value: 100000
        words: [CENT MILLE LIVRES, مئة ألف ليرة]
        pick: '74'
        estimates: {VF: 25, UNC: 80}
        front: {subject: Geometric patterns and a cedar, colors: [green, blue]}
        back: {subject: Grapes and ears of grain}
        history: >-
          The crops of the Bekaa Valley decorate Lebanon's highest value, then worth about 66 US dollars. It was too large a sum for
          many collectors to keep.
