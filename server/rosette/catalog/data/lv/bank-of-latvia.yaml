id: lv-bank-of-latvia
name: Bank of Latvia
country: Latvia
country_code: LV
region: Europe
years: [1922, 2013]
pauses: [[1941, 1991], [2010, 2013]]
printed_names: [LATVIJAS BANKA, LATVIJAS BANKAS NAUDAS ZĪME]
languages: [lv]
currencies:
  lvl:
    code: LVL
    unit: Lats
    plural: Lati
    printed: [LATI, LATU]
    successor: {code: EUR, units: 0.702804}
  lvr: {code: LVR, unit: Rublis, plural: Rubļi, printed: [RUBĻI, RUBĻU, RUBLIS]}
history: The Bank of Latvia issued the lats from 1922 until the Soviet occupation. After independence it used a temporary
  Latvian ruble and then restored the lats in 1993. The euro replaced it in 2014.
series:
  - id: lv-1992
    name: Restored lats
    years: [1992, 2009]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: giesecke-devrient
    material: paper
    size: [130, 65]
    front: {text: [LATVIJAS BANKAS NAUDAS ZĪME]}
    serial: {masks: ['@ ####### @'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows a young woman in folk costume.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: The restored lats was one of the world's highest-valued units, worth more than the pound or the dollar. Its notes
      draw on the countryside and folk tradition, and a woven band from the Lielvārde belt runs down each one. The girl in
      the watermark comes from a much-loved prewar silver coin. The euro replaced the series in 2014, and it remains exchangeable
      without time limit.
    types:
      - id: lv-1992-5
        value: 5
        words: [PIECI LATI]
        pick: '53'
        estimates: {VF: 10, UNC: 20}
        front: {subject: An oak tree, colors: [green]}
        back: {subject: A sun carved on a distaff}
        varieties:
          - {year: 1992, pick: '43'}
          - {year: 1996, pick: '49'}
          - {year: 2006, pick: '53'}
        history: The oak stands for strength in Latvian folk songs, and the carving on the back is an ancient sign of the
          sun. Even this smallest note was worth seven euros, so fewer were kept than in neighboring countries.
      - id: lv-1992-10
        value: 10
        words: [DESMIT LATU]
        pick: '54'
        years: [1992, 2008]
        estimates: {VF: 19, UNC: 36}
        front: {subject: The Daugava River, colors: [purple]}
        back: {subject: A traditional brooch}
        varieties:
          - {year: 1992, pick: '44'}
          - {year: 2000, pick: '50'}
          - {year: 2008, pick: '54'}
        history: The Daugava, which Latvians call their river of destiny, winds across the front. The back shows a bronze
          brooch of the kind found in ancient graves. First printings dated 1992 are the ones that collectors prefer.
      - id: lv-1992-20
        value: 20
        words: [DIVDESMIT LATU]
        pick: '55'
        estimates: {VF: 36, UNC: 62}
        front: {subject: A traditional farmhouse, colors: [brown]}
        back: {subject: Woven linen}
        varieties:
          - {year: 1992, pick: '45'}
          - {year: 2004, pick: '51'}
          - {year: 2007, pick: '55'}
        history: A thatched homestead represents the scattered family farms that Soviet collectivization swept away. The pattern
          on the back is taken from handwoven cloth. This was the note most used for wages and shopping.
      - id: lv-1992-50
        value: 50
        words: [PIECDESMIT LATU]
        pick: '46'
        years: [1992, 1992]
        estimates: {XF: 100, UNC: 150}
        front: {subject: A sailing ship, colors: [blue]}
        back: {subject: Crossed keys and the old seal of Riga}
        history: A sailing ship recalls Latvia's long history of Baltic trade, and the keys come from the medieval seal of Riga.
          The note was worth about seventy euros at the changeover.
      - id: lv-1992-100
        value: 100
        words: [SIMT LATU]
        pick: '57'
        years: [1992, 2007]
        estimates: {XF: 190, UNC: 270}
        front: {subject: Krišjānis Barons, colors: [red]}
        back: {subject: Patterns from the Lielvārde belt}
        varieties: [{year: 1992, pick: '47'}, {year: 2007, pick: '57'}]
        history: Krišjānis Barons gathered and sorted more than two hundred thousand Latvian folk verses. The woven belt on the
          back is a national symbol. Its high face value keeps it uncommon in collections.
      - id: lv-1992-500
        value: 500
        words: [PIECSIMT LATU]
        pick: '58'
        years: [1992, 2008]
        rarity: scarce
        estimates: {UNC: 1100}
        front: {subject: A young woman in folk costume, colors: [gray, purple]}
        back: {subject: Bronze head ornaments}
        varieties: [{year: 1992, pick: '48'}, {year: 2008, pick: '58'}]
        history: The profile comes from the beloved silver five lats of 1929. Worth more than seven hundred euros, this was one of
          the most valuable circulating notes in the world.
  - id: lv-rublis
    name: Latvian ruble
    years: [1992, 1992]
    calendar: gregorian
    tender: withdrawn
    printer: riga-model-printing-house
    size: [120, 60]
    rarity: common
    material: paper
    currency: lvr
    front: {text: [LATVIJAS BANKA, '1992']}
    serial: {masks: ['@@ ######']}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
    history: Latvia issued its own ruble in May 1992, when Russia could no longer supply enough cash to pay wages. The plain
      notes, made in a hurry, were nicknamed repšiki after Einars Repše, the young physicist who headed the central bank and
      signed them. His tight policy made the stopgap surprisingly strong, and in 1993 it gave way to the lats at two hundred
      to one.
    types:
      - id: lv-rublis-1
        value: 1
        words: [VIENS LATVIJAS RUBLIS]
        pick: '35'
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: The value in a rosette
          text: [LATVIJAS BANKAS PAGAIDU NAUDAS ZĪME, LATVIJAS BANKAS PREZIDENTS, LATVIJAS BANKAS GALVENAIS KASIERIS]
          colors: [yellow, green]
          numerals: [[0.44, 0.28, 0.12, 0.35], [0.86, 0.05, 0.1, 0.28], [0.07, 0.63, 0.1, 0.28]]
          name_at: [[0.03, 0.17, 0.17, 0.14]]
          words_at: [[0.34, 0.57, 0.31, 0.28], [0.39, 0.09, 0.22, 0.17]]
        back: {subject: The value in a rosette}
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.73, 0.61, 0.25, 0.11]]}
        history: The first money of restored Latvia has no picture at all, only lathe work and lettering. It was equal to
          a Soviet ruble when issued, and worth half a santīms when it was withdrawn.
      - id: lv-rublis-2
        value: 2
        words: [DIVI LATVIJAS RUBĻI]
        pick: '36'
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: The value in a rosette
          text: [LATVIJAS BANKAS PAGAIDU NAUDAS ZĪME, LATVIJAS BANKAS PREZIDENTS, LATVIJAS BANKAS GALVENAIS KASIERIS]
          colors: [purple, brown]
          numerals: [[0.45, 0.26, 0.12, 0.35], [0.85, 0.04, 0.12, 0.3], [0.06, 0.65, 0.13, 0.3]]
          name_at: [[0.04, 0.17, 0.17, 0.14]]
          words_at: [[0.35, 0.56, 0.31, 0.29], [0.42, 0.11, 0.18, 0.19]]
        back: {subject: The value in a rosette}
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.73, 0.62, 0.25, 0.11]]}
        history: Latvia chose a value of two in place of the Soviet three, a small sign of its turn toward the West. The note
          circulated for little more than a year and is common in new condition.
      - id: lv-rublis-5
        value: 5
        words: [PIECI LATVIJAS RUBĻI]
        pick: '37'
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: The value in a rosette
          text: [LATVIJAS BANKAS PAGAIDU NAUDAS ZĪME, LATVIJAS BANKAS PREZIDENTS, LATVIJAS BANKAS GALVENAIS KASIERIS]
          colors: [blue]
          numerals: [[0.45, 0.26, 0.12, 0.35], [0.85, 0.04, 0.12, 0.3], [0.06, 0.65, 0.13, 0.3]]
          name_at: [[0.04, 0.17, 0.17, 0.14]]
          words_at: [[0.35, 0.56, 0.31, 0.29], [0.42, 0.11, 0.18, 0.19]]
        back: {subject: The value in a rosette}
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.73, 0.62, 0.25, 0.11]]}
        history: Blue like the Soviet five beside which it first circulated, this simple note became part of the country's
          only legal money in July 1992. It is usually collected in a set with the other low values.
      - id: lv-rublis-10
        value: 10
        words: [DESMIT RUBĻU]
        pick: '38'
        estimates: {XF: 0.7, UNC: 2}
        front:
          subject: The value in a rosette
          text: [LATVIJAS BANKAS PAGAIDU NAUDAS ZĪME, LATVIJAS BANKAS PREZIDENTS, LATVIJAS BANKAS GALVENAIS KASIERIS]
          colors: [purple, red]
          numerals: [[0.4, 0.23, 0.21, 0.38], [0.82, 0.05, 0.16, 0.3], [0.04, 0.63, 0.17, 0.31]]
          name_at: [[0.04, 0.18, 0.17, 0.14]]
          words_at: [[0.35, 0.57, 0.31, 0.31], [0.37, 0.08, 0.27, 0.21]]
        back: {subject: The value in an ornament}
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.72, 0.61, 0.25, 0.11]]}
        history: Latvians nicknamed these stopgap notes after Einars Repše, the young governor of the central bank. The ten was
          exchanged for five santimi when the lats returned in 1993.
      - id: lv-rublis-20
        value: 20
        words: [DIVDESMIT RUBĻU]
        pick: '39'
        estimates: {XF: 1, UNC: 3}
        front:
          subject: The value in a rosette
          text: [LATVIJAS BANKAS PAGAIDU NAUDAS ZĪME, LATVIJAS BANKAS PREZIDENTS, LATVIJAS BANKAS GALVENAIS KASIERIS]
          colors: [purple]
          numerals: [[0.4, 0.23, 0.21, 0.38], [0.82, 0.05, 0.16, 0.3], [0.04, 0.63, 0.17, 0.31]]
          name_at: [[0.04, 0.18, 0.17, 0.14]]
          words_at: [[0.35, 0.57, 0.31, 0.31], [0.37, 0.08, 0.27, 0.21]]
        back: {subject: The value in an ornament}
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.72, 0.61, 0.25, 0.11]]}
        history: The Latvian ruble was issued because Moscow could not supply enough cash for wages. It soon rose against the
          Russian ruble, and this value remains easy to find.
      - id: lv-rublis-50
        value: 50
        words: [PIECDESMIT RUBĻU]
        pick: '40'
        estimates: {XF: 1.5, UNC: 4}
        front:
          subject: The value in a rosette
          text: [LATVIJAS BANKAS PAGAIDU NAUDAS ZĪME, LATVIJAS BANKAS PREZIDENTS, LATVIJAS BANKAS GALVENAIS KASIERIS]
          colors: [gray, green]
          numerals: [[0.4, 0.23, 0.21, 0.38], [0.82, 0.05, 0.16, 0.3], [0.04, 0.63, 0.17, 0.31]]
          name_at: [[0.04, 0.18, 0.17, 0.14]]
          words_at: [[0.35, 0.57, 0.31, 0.31], [0.37, 0.08, 0.27, 0.21]]
        back: {subject: The value in an ornament}
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.72, 0.61, 0.25, 0.11]]}
        history: Like the other values, this note has only geometric ornament and was printed in haste. It circulated for about a
          year and a half before the lats took over.
      - id: lv-rublis-200
        value: 200
        words: [DIVI SIMTI RUBĻU]
        pick: '41'
        estimates: {XF: 2, UNC: 7}
        front:
          subject: The value in a rosette
          text: [LATVIJAS BANKAS PAGAIDU NAUDAS ZĪME, LATVIJAS BANKAS PREZIDENTS, LATVIJAS BANKAS GALVENAIS KASIERIS]
          colors: [green]
        back: {subject: The value in an ornament}
        history: Two hundred rubles made exactly one lats in the exchange of 1993. Most were handed in, so this value is harder to
          find than the small ones.
      - id: lv-rublis-500
        value: 500
        words: [PIECI SIMTI RUBĻU]
        pick: '42'
        estimates: {XF: 3, UNC: 10}
        front:
          subject: The value in a rosette
          text: [LATVIJAS BANKAS PAGAIDU NAUDAS ZĪME, LATVIJAS BANKAS PREZIDENTS, LATVIJAS BANKAS GALVENAIS KASIERIS]
          colors: [gray, orange]
        back: {subject: The value in an ornament}
        history: The highest Latvian ruble was added in the summer of 1992 and was the one most often forged. Collectors need it
          to complete the set of eight values.
