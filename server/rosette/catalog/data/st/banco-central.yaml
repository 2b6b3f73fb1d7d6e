id: st-banco-central
name: Central Bank of São Tomé and Príncipe
country: São Tomé and Príncipe
country_code: ST
region: Africa
years: [1976, null]
pauses: [[1994, 1995], [2014, 2015]]
printed_names: [BANCO CENTRAL DE S. TOMÉ E PRÍNCIPE, BANCO NACIONAL DE S. TOMÉ E PRÍNCIPE]
languages: [pt]
currencies:
  stn: {code: STN, unit: Dobra, plural: Dobras, printed: [DOBRA, DOBRAS]}
  std: {code: STD, unit: Dobra, plural: Dobras, printed: [DOBRA, DOBRAS]}
history: >-
  The dobra replaced the colonial escudo in 1977 and lost three zeros in 2018. Its notes show the islands' unique
  birds and butterflies and Rei Amador, who led a slave revolt in 1595.
series:
  - id: st-1977
    name: First dobra series
    currency: std
    years: [1977, 1993]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue-and-bradbury
    material: paper
    rarity: common
    front: {subject: Rei Amador, text: [BANCO NACIONAL DE S. TOMÉ E PRÍNCIPE, REI AMADOR]}
    back: {text: [BANCO NACIONAL DE S. TOMÉ E PRÍNCIPE]}
    serial: {masks: ['@ ######', '@@ ######', '@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Rei Amador.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The dobra, named after an old Portuguese gold coin, replaced the escudo in 1977, two years after the islands
      became independent. Every note portrays Amador, who led a great revolt of enslaved plantation workers in 1595 and
      was proclaimed king. No likeness of him survives, so the portrait is a modern artist's invention. The designs were
      reprinted with later dates.
    types:
      - id: st-1977-50
        value: 50
        words: [CINQUENTA DOBRAS]
        years: [1977, 1982]
        pick: '52'
        estimates: {VF: 2, UNC: 7}
        front: {subject: Rei Amador and a gray parrot, colors: [red]}
        back: {subject: A volcanic peak}
        history: >-
          The African gray parrot is common on Príncipe and appears on the national arms. The islands are old volcanoes,
          worn down in places to sheer towers of rock that rise from the forest.
      - id: st-1977-100
        value: 100
        words: [CEM DOBRAS]
        years: [1977, 1989]
        pick: '53'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [green]}
        back: {subject: Preparing food}
        history: >-
          People prepare a meal on the back. The islands were uninhabited when the Portuguese found them around 1470,
          and their population descends from those brought to work the plantations.
      - id: st-1977-500
        value: 500
        words: [QUINHENTAS DOBRAS]
        pick: '54'
        estimates: {VF: 3, UNC: 11}
        front: {subject: Rei Amador and a turtle, colors: [purple, red]}
        back: {subject: A waterfall}
        history: >-
          Several kinds of sea turtle nest on the beaches, and their shells were long worked into souvenirs. The
          mountains of the south receive several meters of rain a year and are full of waterfalls.
      - id: st-1977-1000
        value: 1000
        words: [MIL DOBRAS]
        pick: '55'
        estimates: {VF: 4, UNC: 15}
        front: {subject: Rei Amador and bananas, colors: [blue]}
        back: {subject: A cocoa harvest}
        history: >-
          These small islands were the world's largest producer of cocoa in the early twentieth century. Conditions on
          the estates were so close to slavery that British chocolate makers boycotted the crop in 1909.
  - id: st-1996
    name: Bird series
    currency: std
    years: [1996, 2013]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Rei Amador and a bird
      text: [BANCO CENTRAL DE S. TOMÉ E PRÍNCIPE]
      name_at: [[0.32, 0.05, 0.61, 0.1]]
    back: {text: [BANCO CENTRAL DE S. TOMÉ E PRÍNCIPE], name_at: [[0.25, 0.07, 0.55, 0.1]]}
    serial: {masks: ['@@ #######'], regions: [[0.65, 0.81, 0.2, 0.11], [0.04, 0.11, 0.04, 0.59]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Rei Amador.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Inflation in the 1990s called for much larger values, issued by a new central bank. Each pairs the rebel king
      Amador with a bird, for the islands have more species of their own than almost any other place of their size. The
      dobra was tied to the euro in 2010 at 24,500 to one, and lost three zeros in 2018.
    types:
      - id: st-1996-5000
        value: 5000
        words: [CINCO MIL DOBRAS]
        pick: '65'
        estimates: {VF: 1, UNC: 3}
        front:
          text: [REI AMADOR]
          colors: [purple]
          numerals: [[0.85, 0.37, 0.12, 0.58], [0.01, 0.74, 0.26, 0.21]]
          name_at: [[0.36, 0.04, 0.56, 0.09]]
          words_at: [[0.07, 0.75, 0.21, 0.18]]
        back: {subject: A plantation building, numerals: [[0.04, 0.08, 0.15, 0.12], [0.68, 0.71, 0.27, 0.21]]}
        serial: {masks: ['@@ #######'], regions: [[0.61, 0.82, 0.22, 0.1], [0.06, 0.13, 0.03, 0.61]], copies: 2}
        history: >-
          The great cocoa estates, called roças, were small towns with their own hospitals and railways. They were
          nationalized at independence, and many of their buildings are now picturesque ruins.
      - id: st-1996-10000
        value: 10000
        words: [DEZ MIL DOBRAS]
        pick: '66'
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: Rei Amador and an emerald cuckoo
          text: [REI AMADOR]
          numerals: [[0.03, 0.73, 0.34, 0.21], [0.88, 0.15, 0.1, 0.75]]
          words_at: [[0.07, 0.74, 0.15, 0.18]]
          colors: [green, teal]
        back:
          subject: A bridge over the Papagaio River
          numerals: [[0.04, 0.08, 0.18, 0.12], [0.62, 0.71, 0.33, 0.21]]
          words_at: [[0.24, 0.74, 0.17, 0.18]]
        history: >-
          The emerald cuckoo, known on the islands as the ossobó, is said to announce rain with its call. The Papagaio,
          or Parrot, River runs through the only town on Príncipe.
      - id: st-1996-20000
        value: 20000
        words: [VINTE MIL DOBRAS]
        pick: '67'
        estimates: {VF: 2, UNC: 6}
        front:
          text: [REI AMADOR]
          colors: [red, olive]
          numerals: [[0.86, 0.23, 0.11, 0.72], [0.03, 0.74, 0.29, 0.22]]
          name_at: [[0.35, 0.06, 0.57, 0.1]]
          words_at: [[0.06, 0.79, 0.17, 0.17]]
        back: {subject: The town of Santo António, numerals: [[0.04, 0.08, 0.18, 0.12], [0.62, 0.71, 0.33, 0.21]]}
        serial: {masks: ['@@ #######'], regions: [[0.66, 0.81, 0.2, 0.11], [0.06, 0.12, 0.03, 0.59]], copies: 2}
        history: >-
          Santo António, on Príncipe, has only about a thousand inhabitants but was once the capital of the colony. An
          eclipse observed on the island in 1919 confirmed Einstein's theory of gravity.
      - id: st-1996-50000
        value: 50000
        words: [CINQUENTA MIL DOBRAS]
        pick: '68'
        estimates: {VF: 4, UNC: 11}
        front:
          text: [REI AMADOR]
          colors: [brown, blue]
          numerals: [[0.87, 0.21, 0.1, 0.74], [0.01, 0.74, 0.28, 0.22]]
          name_at: [[0.38, 0.07, 0.55, 0.1]]
          words_at: [[0.06, 0.79, 0.24, 0.17]]
        back: {subject: The central bank building, numerals: [[0.04, 0.08, 0.18, 0.12], [0.62, 0.71, 0.33, 0.21]]}
        serial: {masks: ['@@ #######'], regions: [[0.68, 0.87, 0.19, 0.1], [0.04, 0.16, 0.04, 0.59]], copies: 2}
        history: >-
          The central bank's headquarters stands in the capital, among pastel buildings from colonial times. This was
          the highest value for twelve years and was finally worth about two euros.
      - id: st-1996-100000
        value: 100000
        words: [CEM MIL DOBRAS]
        years: [2005, 2013]
        size: [146, 67]
        pick: '69'
        estimates: {VF: 7, UNC: 18}
        front:
          subject: Francisco José Tenreiro and a gray parrot
          text: [FRANCISCO JOSÉ TENREIRO, Negro! Levanta os olhos pro sol rijo, E ama a tua mulher, Na terra húmida e quente]
          colors: [green, blue]
          numerals: [[0.88, 0.21, 0.1, 0.72], [0.03, 0.79, 0.26, 0.16]]
          name_at: [[0.37, 0.07, 0.56, 0.1]]
          words_at: [[0.03, 0.78, 0.17, 0.18]]
        back:
          subject: Performers of the Auto de Floripes
          text: [AUTO DE FLORIPES]
          numerals: [[0.04, 0.07, 0.22, 0.14], [0.64, 0.68, 0.33, 0.24]]
          name_at: [[0.26, 0.08, 0.58, 0.11]]
          words_at: [[0.04, 0.75, 0.13, 0.17]]
        serial: {masks: ['@@ #######'], regions: [[0.51, 0.87, 0.19, 0.1], [0.04, 0.16, 0.03, 0.59]], copies: 2}
        history: >-
          Francisco José Tenreiro was a geographer and the first poet of African identity in Portuguese. The back shows
          a street play about Charlemagne's knights that is performed on Príncipe every August.
  - id: st-2016
    name: Butterfly series
    years: [2016, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: A butterfly, text: [BANCO CENTRAL DE S. TOMÉ E PRÍNCIPE]}
    back: {text: [BANCO CENTRAL DE S. TOMÉ E PRÍNCIPE]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: raised-print, side: front}
    history: >-
      Three zeros were dropped on 1 January 2018, leaving the dobra at 24.5 to the euro. The new notes, dated 2016, show
      the islands' butterflies on the fronts and other native animals on the backs. The two lowest values began as
      polymer but stood up badly to the equatorial climate, and the bank took the unusual step of returning them to
      paper.
    types:
      - id: st-2016-5
        value: 5
        words: [CINCO DOBRAS]
        size: [130, 67]
        pick: '70'
        estimates: {UNC: 2}
        front: {colors: [purple]}
        back: {subject: The São Tomé shrew}
        varieties:
          - {name: Polymer, pick: '70'}
          - {name: 'Paper, 2020', pick: '76'}
        history: >-
          The São Tomé shrew, on the back, is one of very few land mammals to have reached the island without human
          help. It lives in the wet mountain forest and is seldom seen.
      - id: st-2016-10
        value: 10
        words: [DEZ DOBRAS]
        size: [135, 67]
        pick: '71'
        estimates: {UNC: 2.5}
        front: {colors: [red]}
        back: {subject: A São Tomé prinia}
        varieties:
          - {name: Polymer, pick: '71'}
          - {name: 'Paper, 2020', pick: '77'}
        history: >-
          The prinia is a small, long-tailed warbler found only on São Tomé, where it is common even in gardens. Males
          snap their wings loudly as they bounce through the air in display.
      - id: st-2016-20
        value: 20
        words: [VINTE DOBRAS]
        pick: '72'
        estimates: {UNC: 4}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Rei Amador.}
        history: >-
          The twenty replaced the old twenty thousand and is worth a little under one euro. The islands have never been
          joined to the mainland, and many of their insects live nowhere else.
      - id: st-2016-50
        value: 50
        words: [CINQUENTA DOBRAS]
        pick: '73'
        estimates: {UNC: 7}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Rei Amador.}
        history: >-
          The fifty is worth about two euros. Portugal guarantees the fixed rate with a line of credit, under an
          agreement that ended the high inflation of the country's first thirty-five years.
      - id: st-2016-100
        value: 100
        words: [CEM DOBRAS]
        pick: '74'
        estimates: {UNC: 12}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Rei Amador.}
        history: >-
          The hundred equals the largest note of the old dobra. The rebel king Amador, who had been on the money since
          1977, gave up the front to a butterfly but remains in the watermark.
      - id: st-2016-200
        value: 200
        words: [DUZENTAS DOBRAS]
        pick: '81'
        estimates: {UNC: 22}
        front: {subject: 'A butterfly, or Rei Amador from 2020'}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Rei Amador.}
        varieties:
          - {name: First design, pick: '75'}
          - {name: With Rei Amador, pick: '81'}
        history: >-
          The first two hundred was withdrawn in 2019 over what the bank called serious technical faults. An entirely
          new design replaced it, with the portrait of Amador and a sunbird from Príncipe.
