id: mr-banque-centrale
name: Central Bank of Mauritania
country: Mauritania
country_code: MR
region: Africa
years: [1973, null]
printed_names: [BANQUE CENTRALE DE MAURITANIE, البنك المركزي الموريتاني]
languages: [ar, fr]
currencies:
  mru: {code: MRU, unit: Ouguiya, plural: Ouguiya, printed: [OUGUIYA, أوقية]}
  mro: {code: MRO, unit: Ouguiya, plural: Ouguiya, printed: [OUGUIYA, أوقية]}
history: >-
  Mauritania left the CFA franc in 1973 for the ouguiya, which is divided into fifths instead of hundredths. One
  zero was removed in 2018, when the whole series changed to polymer.
series:
  - id: mr-1974
    name: First ouguiya
    currency: mro
    years: [1974, 2015]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: Geometric ornament, text: [البنك المركزي الموريتاني, المحافظ, أمين الصندوق العام]}
    back: {text: [BANQUE CENTRALE DE MAURITANIE]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Mauritania left the CFA franc in 1973 for the ouguiya, one of only two currencies that divide into fifths. For
      four decades its notes kept the same plan, with Arabic lettering and the patterns of Moorish leatherwork on the
      front, and French with scenes of the country on the back. They were made smaller in 2004 and replaced at ten to
      one in 2018.
    types:
      - id: mr-1974-100
        value: 100
        words: [CENT OUGUIYA, مائة أوقية]
        years: [2004, 2015]
        printer: giesecke-devrient
        pick: '10'
        estimates: {VF: 1.5, UNC: 5}
        front:
          colors: [purple, green]
          text: [يعاقبان طبقا للقوانين والترتيبات المعمول بها]
          numerals: [[0.08, 0.05, 0.09, 0.12], [0.83, 0.05, 0.09, 0.12], [0.08, 0.8, 0.09, 0.13], [0.83, 0.8, 0.09, 0.13]]
          name_at: [[0.24, 0.04, 0.48, 0.14]]
          words_at: [[0.29, 0.72, 0.41, 0.2]]
        back:
          subject: 'Musical instruments, a cow and a mosque'
          text:
            - LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON
            - DE BILLETS DE BANQUE SERONT PUNIS CONFORMEMENT
            - AUX LOIS ET ACTES EN VIGUEUR
          numerals: [[0.09, 0.06, 0.12, 0.13], [0.09, 0.79, 0.12, 0.12], [0.85, 0.21, 0.13, 0.14], [0.77, 0.72, 0.16, 0.17]]
          name_at: [[0.26, 0.08, 0.66, 0.09]]
          words_at: [[0.26, 0.8, 0.41, 0.1]]
        serial: {masks: ['@@ ####### @'], copies: 2, regions: [[0.04, 0.23, 0.2, 0.07], [0.95, 0.21, 0.03, 0.57]]}
        history: >-
          The lute and harp on the back are played by hereditary musicians, the first by men and the second by women.
          The hundred was green from 2004, having been purple before.
      - id: mr-1974-100-large
        value: 100
        words: [CENT OUGUIYA, مائة أوقية]
        years: [1974, 2002]
        printer: giesecke-devrient
        pick: '4'
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [purple, green]}
        back: {subject: 'Musical instruments, a cow and a mosque'}
        history: >-
          The back shows traditional stringed instruments, a cow and a minaret. This large note kept one design from
          1974 until a smaller version replaced it in 2004. Every printing is dated 28 November, the anniversary of
          independence.
      - id: mr-1974-200
        value: 200
        words: [DEUX CENTS OUGUIYA, مائتا أوقية]
        years: [2004, 2013]
        printer: giesecke-devrient
        pick: '11'
        estimates: {VF: 2, UNC: 7}
        front:
          colors: [brown, red, pink]
          text: [يعاقبان طبقا للقوانين والترتيبات المعمول بها]
          numerals: [[0.06, 0.06, 0.09, 0.1], [0.75, 0.06, 0.09, 0.1], [0.06, 0.81, 0.09, 0.11], [0.75, 0.81, 0.09, 0.11]]
          name_at: [[0.24, 0.04, 0.47, 0.14]]
          words_at: [[0.29, 0.74, 0.4, 0.18]]
        back:
          subject: 'A bowl, a canoe and a palm'
          text:
            - LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON
            - DE BILLETS DE BANQUE SERONT PUNIS CONFORMEMENT
            - AUX LOIS ET ACTES EN VIGUEUR
          numerals: [[0.08, 0.07, 0.13, 0.13], [0.08, 0.81, 0.13, 0.13], [0.85, 0.22, 0.1, 0.09], [0.78, 0.6, 0.17, 0.18]]
          name_at: [[0.27, 0.09, 0.57, 0.08]]
          words_at: [[0.27, 0.83, 0.38, 0.08]]
        serial:
          masks: ['@@ ####### @']
          copies: 3
          regions: [[0.04, 0.22, 0.19, 0.07], [0.33, 0.62, 0.19, 0.08], [0.95, 0.21, 0.03, 0.55]]
        history: >-
          The dugout canoe belongs to the Senegal River in the south, the only part of the country with enough water for
          much farming. Most of the rest lies in the Sahara.
      - id: mr-1974-200-large
        value: 200
        words: [DEUX CENTS OUGUIYA, مائتا أوقية]
        years: [1974, 2002]
        printer: giesecke-devrient
        pick: '5'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [brown, green]}
        back: {subject: 'A bowl, a canoe and a palm'}
        history: >-
          The back shows a carved bowl, a dugout canoe and a palm. This large note kept one design from 1974 until a
          smaller version replaced it in 2004. Every printing is dated 28 November, the anniversary of independence.
      - id: mr-1974-500
        value: 500
        words: [CINQ CENTS OUGUIYA, خمسمائة أوقية]
        years: [2004, 2013]
        printer: giesecke-devrient
        pick: '12'
        estimates: {VF: 4, UNC: 13}
        front:
          colors: [green]
          text: [يعاقبان طبقا للقوانين والترتيبات المعمول بها]
          numerals: [[0.05, 0.07, 0.1, 0.11], [0.84, 0.07, 0.11, 0.11], [0.05, 0.84, 0.1, 0.12], [0.84, 0.84, 0.11, 0.12]]
          name_at: [[0.25, 0.06, 0.45, 0.13]]
          words_at: [[0.27, 0.78, 0.45, 0.18]]
        back:
          subject: Field workers and a mine
          text:
            - LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON
            - DE BILLETS DE BANQUE SERONT PUNIS CONFORMEMENT
            - AUX LOIS ET ACTES EN VIGUEUR
          numerals: [[0.08, 0.07, 0.13, 0.13], [0.08, 0.82, 0.13, 0.13], [0.85, 0.21, 0.13, 0.12], [0.79, 0.73, 0.15, 0.16]]
          name_at: [[0.26, 0.09, 0.64, 0.08]]
          words_at: [[0.26, 0.83, 0.44, 0.09]]
        serial: {masks: ['@@ ####### @'], copies: 2, regions: [[0.03, 0.23, 0.19, 0.07], [0.95, 0.22, 0.03, 0.58]]}
        history: >-
          The mining plant stands for the iron ore of Zouérat, the main export. It reaches the coast on trains more than
          two kilometers long, with passengers riding on top of the load.
      - id: mr-1974-500-large
        value: 500
        words: [CINQ CENTS OUGUIYA, خمسمائة أوقية]
        years: [1979, 2002]
        printer: giesecke-devrient
        pick: '6'
        estimates: {VF: 4, UNC: 13}
        front: {colors: [green, brown]}
        back: {subject: Field workers and a mine}
        history: >-
          The back pairs field workers with mining, the source of the country's chief export, iron ore. This large note
          joined the series in 1979 and was replaced by a smaller version in 2004. Every printing is dated 28 November.
      - id: mr-1974-1000
        value: 1000
        words: [MILLE OUGUIYA, ألف أوقية]
        years: [2004, 2013]
        printer: giesecke-devrient
        pick: '13'
        estimates: {VF: 6, UNC: 20}
        front:
          colors: [blue]
          text: [يعاقبان طبقا للقوانين والترتيبات المعمول بها]
          numerals:
            - [0.07, 0.04, 0.11, 0.12]
            - [0.77, 0.04, 0.11, 0.12]
            - [0.07, 0.83, 0.11, 0.12]
            - [0.77, 0.83, 0.11, 0.12]
            - [0.78, 0.43, 0.09, 0.11]
          name_at: [[0.27, 0.04, 0.43, 0.13]]
          words_at: [[0.31, 0.74, 0.37, 0.18]]
        back:
          subject: 'Fish, a camel and a tower'
          text:
            - LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON
            - DE BILLETS DE BANQUE SERONT PUNIS CONFORMEMENT
            - AUX LOIS ET ACTES EN VIGUEUR
          numerals: [[0.08, 0.06, 0.15, 0.12], [0.08, 0.83, 0.15, 0.11], [0.84, 0.21, 0.12, 0.08], [0.75, 0.63, 0.21, 0.17]]
          name_at: [[0.28, 0.08, 0.64, 0.08]]
          words_at: [[0.29, 0.84, 0.35, 0.09]]
        serial:
          masks: ['@@ ####### @']
          copies: 3
          regions: [[0.03, 0.21, 0.18, 0.07], [0.35, 0.63, 0.19, 0.07], [0.95, 0.23, 0.03, 0.51]]
        history: >-
          Fish and camels sum up a nation between ocean and desert. Most Mauritanians were nomads at independence, until
          the droughts of the 1970s drove them into the new capital, Nouakchott.
      - id: mr-1974-1000-large
        value: 1000
        words: [MILLE OUGUIYA, ألف أوقية]
        years: [1974, 2002]
        printer: giesecke-devrient
        pick: '7'
        estimates: {VF: 6, UNC: 20}
        front: {colors: [blue]}
        back: {subject: 'Fish, a camel and a tower'}
        history: >-
          The back shows a bowl of fish, a camel and a stone tower. The highest value of its day, this large note was
          replaced by a smaller version in 2004. Every printing is dated 28 November, the anniversary of independence.
      - id: mr-1974-1000-polymer
        value: 1000
        words: [MILLE OUGUIYA, ألف أوقية]
        years: [2014, 2014]
        material: polymer
        size: [142, 70]
        pick: '19'
        estimates: {VF: 5, UNC: 12}
        front:
          numerals: [[0.04, 0.06, 0.13, 0.13], [0.78, 0.06, 0.14, 0.13], [0.78, 0.81, 0.14, 0.13]]
          name_at: [[0.28, 0.06, 0.43, 0.13]]
          colors: [teal, blue]
          text: [يعاقبان طبقا للقوانين والترتيبات المعمول بها]
          words_at: [[0.34, 0.71, 0.33, 0.19]]
        back:
          subject: Fish, a camel and a tower
          numerals: [[0.09, 0.07, 0.14, 0.12], [0.09, 0.81, 0.14, 0.12], [0.74, 0.73, 0.22, 0.17]]
          words_at: [[0.3, 0.81, 0.41, 0.11]]
          name_at: [[0.3, 0.08, 0.66, 0.09]]
        serial: {masks: ['@@ ####### @'], regions: [[0.03, 0.21, 0.2, 0.08], [0.94, 0.21, 0.04, 0.57]], copies: 2}
        features:
          - {id: clear-window}
        history: >-
          Mauritania's first polymer note kept the colors and patterns of the paper thousand and added a large window.
          It served as a trial for the all-plastic series that followed three years later.
      - id: mr-1974-2000
        value: 2000
        words: [DEUX MILLE OUGUIYA, ألفا أوقية]
        years: [2004, 2011]
        printer: giesecke-devrient
        pick: '14'
        estimates: {VF: 9, UNC: 28}
        back:
          subject: 'Camels, a ship and a book'
          text:
            - LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON
            - DE BILLETS DE BANQUE SERONT PUNIS CONFORMEMENT
            - AUX LOIS ET ACTES EN VIGUEUR
          numerals: [[0.08, 0.05, 0.16, 0.12], [0.08, 0.84, 0.16, 0.12], [0.83, 0.19, 0.16, 0.12], [0.75, 0.76, 0.21, 0.16]]
          name_at: [[0.29, 0.07, 0.64, 0.08]]
          words_at: [[0.29, 0.85, 0.43, 0.1]]
        front:
          text: [يعاقبان طبقا للقوانين والترتيبات المعمول بها]
          numerals: [[0.05, 0.05, 0.12, 0.11], [0.83, 0.05, 0.11, 0.11], [0.05, 0.82, 0.12, 0.11], [0.83, 0.82, 0.11, 0.11]]
          name_at: [[0.28, 0.04, 0.4, 0.13]]
          words_at: [[0.31, 0.72, 0.33, 0.18]]
          colors: [blue, brown, orange]
        serial: {masks: ['@@ ####### @'], copies: 2, regions: [[0.03, 0.21, 0.18, 0.06], [0.95, 0.25, 0.03, 0.53]]}
        history: >-
          The two thousand was added in 2004. Its book recalls the libraries of the old caravan towns, where families
          still keep manuscripts that are many centuries old in their homes.
      - id: mr-1974-5000
        value: 5000
        words: [CINQ MILLE OUGUIYA, خمسة آلاف أوقية]
        years: [2009, 2013]
        pick: '15'
        estimates: {VF: 20, UNC: 55}
        front:
          subject: The Ibn Abbas mosque in Nouakchott
          text: [يعاقبان طبقا للقوانين والترتيبات المعمول بها]
          numerals: [[0.03, 0.05, 0.12, 0.11], [0.84, 0.05, 0.12, 0.11], [0.03, 0.85, 0.12, 0.11], [0.84, 0.85, 0.12, 0.11]]
          name_at: [[0.29, 0.04, 0.38, 0.13]]
          words_at: [[0.26, 0.79, 0.45, 0.17]]
          colors: [brown, olive]
        serial: {masks: ['@@ ####### @'], copies: 2, regions: [[0.02, 0.19, 0.18, 0.07], [0.95, 0.23, 0.03, 0.53]]}
        back:
          text:
            - LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON
            - DE BILLETS DE BANQUE SERONT PUNIS CONFORMEMENT
            - AUX LOIS ET ACTES EN VIGUEUR
          numerals: [[0.08, 0.04, 0.14, 0.11], [0.08, 0.83, 0.14, 0.11], [0.83, 0.17, 0.15, 0.12], [0.76, 0.75, 0.2, 0.15]]
          name_at: [[0.33, 0.05, 0.59, 0.08]]
          words_at: [[0.33, 0.83, 0.41, 0.09]]
          subject: An ore train and a loading machine
        history: >-
          The highest value of the first ouguiya broke with custom by showing a building on its front. It was worth
          about eighteen American dollars when issued, and became five hundred in the reform.
  - id: mr-2017
    name: Second ouguiya
    years: [2017, null]
    calendar: gregorian
    tender: current
    printer: canadian-bank-note
    material: polymer
    rarity: common
    front: {text: [البنك المركزي الموريتاني, المحافظ]}
    back: {text: [BANQUE CENTRALE DE MAURITANIE]}
    features:
      - {id: clear-window}
      - {id: raised-print, side: front}
      - {id: color-shift-ink}
      - {id: tactile-marks}
    history: >-
      On 1 January 2018 Mauritania removed one zero from the ouguiya and replaced all of its notes with polymer. The
      fronts, in Arabic, show mosques and the towers of the ancient desert towns, and the backs, in French, show how
      people make their living. The name of the unit did not change, and many people still quote prices in the old one.
    types:
      - id: mr-2017-20
        value: 20
        words: [VINGT OUGUIYA, عشرون أوقية]
        years: [2020, null]
        pick: 21A
        estimates: {UNC: 2.5}
        front: {subject: The great mosque of Gataga in Kaédi, colors: [red]}
        back: {subject: The Richat Structure}
        history: >-
          The twenty was added to circulate beside a coin of the same value. The Richat Structure, a set of rock rings
          forty kilometers wide, is known to astronauts as the Eye of Africa.
      - id: mr-2017-50
        value: 50
        words: [CINQUANTE OUGUIYA, خمسون أوقية]
        pick: '22'
        estimates: {UNC: 4}
        front: {subject: The Ibn Abbas mosque in Nouakchott, colors: [purple]}
        back: {subject: A teapot and musical instruments}
        history: >-
          Green tea with mint is served in three rounds, poured from a height to raise a foam. The ritual can take an
          hour and is offered to every visitor, in tent or office.
      - id: mr-2017-100
        value: 100
        words: [CENT OUGUIYA, مائة أوقية]
        pick: '23'
        estimates: {UNC: 6}
        front: {subject: The mosque of Oualata, colors: [green]}
        back: {subject: Cattle}
        history: >-
          Oualata was the southern end of a caravan route across the Sahara and is famous for its painted houses. Cattle
          are herded in the grasslands along the border with Mali.
      - id: mr-2017-200
        value: 200
        words: [DEUX CENTS OUGUIYA, مائتا أوقية]
        pick: '24'
        estimates: {UNC: 11}
        front: {subject: A tower, colors: [yellow]}
        back: {subject: Camels}
        history: >-
          Camels carried salt and gold across Mauritania for a thousand years, and the country still has more than a
          million of them. Their milk is sold in cartons in the capital.
      - id: mr-2017-500
        value: 500
        words: [CINQ CENTS OUGUIYA, خمسمائة أوقية]
        pick: '25'
        estimates: {UNC: 24}
        front: {subject: A tower, colors: [blue]}
        back: {subject: Trawlers and fish}
        history: >-
          Cold water welling up off the coast makes this one of the richest fishing grounds in the world. Licenses sold
          to foreign fleets are an important part of the government's income.
      - id: mr-2017-1000
        value: 1000
        words: [MILLE OUGUIYA, ألف أوقية]
        pick: '26'
        estimates: {UNC: 45}
        front: {subject: The mosque of Chinguetti, colors: [brown]}
        back: {subject: An iron ore train}
        history: >-
          The dry-stone minaret of Chinguetti, topped with ostrich eggs, is the national symbol. The train on the back
          hauls iron ore seven hundred kilometers across the desert to the sea.
