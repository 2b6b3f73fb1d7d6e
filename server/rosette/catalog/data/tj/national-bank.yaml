id: tj-national-bank
name: National Bank of Tajikistan
country: Tajikistan
country_code: TJ
region: Asia
years: [1994, null]
pauses: [[1995, 1998]]
printed_names: [БОНКИ МИЛЛИИ ТОҶИКИСТОН, БОНКИ МИЛЛИИ ҶУМҲУРИИ ТОҶИКИСТОН, NATIONAL BANK OF TAJIKISTAN]
languages: [en]
currencies:
  tjs: {code: TJS, unit: Somoni, plural: Somoni, printed: [СОМОНӢ, SOMONI, ДИРАМ, DIRAM, DIRAMS]}
  tjr: {code: TJR, unit: Ruble, plural: Rubles, printed: [РУБЛ]}
history: >-
  Delayed by civil war, Tajikistan was the last Soviet republic to adopt its own money, a ruble, in 1995. The somoni, named for the
  founder of the Samanid state, replaced it in 2000.
number_words: {ЯК: 1, ПАНҶ: 5, ДАҲ: 10, БИСТ: 20, ПАНҶОҲ: 50, САД: 100, ДУСАД: 200, ПАНҶСАД: 500, ҲАЗОР: 1000}
series:
  - id: tj-ruble
    name: Tajik ruble
    currency: tjr
    years: [1994, 1994]
    calendar: gregorian
    tender: withdrawn
    printer: goznak
    material: paper
    rarity: common
    front: {text: [БОНКИ МИЛЛИИ ҶУМҲУРИИ ТОҶИКИСТОН, '1994'], name_at: [top]}
    back: {text: [БАРОИ СОХТАНИ БИЛЕТҲОИ ҚАЛБАКИИ БОНКИ МИЛЛИИ ҶУМҲУРИИ ТОҶИКИСТОН, МУВОФИҚИ ҚОНУН ҶАЗО ДОДА МЕШАВАД]}
    serial: {masks: ['@@ #######', '[А-Я][А-Я] #######'], copies: 1, regions: [right]}
    features:
      - {id: pattern-watermark, check: Hold the note up to a light. The paper shows a pattern of stars.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Tajikistan went on using Russian money until May 1995, in the middle of a civil war. Its own ruble was printed in Russia and looks
      strikingly like the Soviet notes of 1961, in the same small sizes and colors. Every back shows the parliament in Dushanbe under
      the new flag. The somoni replaced it at a thousand to one after only five years.
    types:
      - id: tj-ruble-1
        value: 1
        words: [ЯК РУБЛ]
        pick: '1'
        size: [102, 55]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          colors: [brown]
          numerals: [[0.13, 0.66, 0.19, 0.22], [0.67, 0.07, 0.11, 0.26], [0.84, 0.72, 0.14, 0.18]]
          name_at: [[0.08, 0.04, 0.58, 0.18]]
        back:
          subject: The parliament building
          numerals: [[0.21, 0.07, 0.11, 0.16], [0.79, 0.07, 0.11, 0.16], [0.03, 0.7, 0.13, 0.18]]
        serial: {masks: ['@@ #######', '[А-Я][А-Я] #######'], copies: 1, regions: [[0.7, 0.52, 0.28, 0.13]]}
        history: The emblem shows a crown and seven stars above the sun rising over mountains. The note copies the tan of the old
          Soviet ruble, so that people would know it.
      - id: tj-ruble-5
        value: 5
        words: [ПАНҶ РУБЛ]
        pick: '2'
        size: [102, 55]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          colors: [blue]
          numerals: [[0.13, 0.66, 0.19, 0.22], [0.67, 0.07, 0.11, 0.26], [0.84, 0.72, 0.14, 0.18]]
          name_at: [[0.08, 0.04, 0.58, 0.18]]
        back:
          subject: The parliament building
          numerals: [[0.21, 0.07, 0.11, 0.16], [0.79, 0.07, 0.11, 0.16], [0.03, 0.7, 0.13, 0.18]]
        serial: {masks: ['@@ #######', '[А-Я][А-Я] #######'], copies: 1, regions: [[0.7, 0.52, 0.28, 0.13]]}
        history: Blue had been the color of five rubles since tsarist times, and Tajikistan kept the habit. Inflation made this
          note useless within a year or two.
      - id: tj-ruble-10
        value: 10
        words: [ДАҲ РУБЛ]
        pick: '3'
        size: [102, 55]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          colors: [red, pink]
          numerals: [[0.13, 0.66, 0.19, 0.22], [0.67, 0.07, 0.11, 0.26], [0.84, 0.72, 0.14, 0.18]]
          name_at: [[0.08, 0.04, 0.58, 0.18]]
        back:
          subject: The parliament building
          numerals: [[0.21, 0.07, 0.11, 0.16], [0.79, 0.07, 0.11, 0.16], [0.03, 0.7, 0.13, 0.18]]
        serial: {masks: ['@@ #######', '[А-Я][А-Я] #######'], copies: 1, regions: [[0.7, 0.52, 0.28, 0.13]]}
        history: The red ten lacks only Lenin to pass for its Soviet ancestor at a glance. Unused bundles were sold off after
          2000, and remain very cheap.
      - id: tj-ruble-20
        value: 20
        words: [БИСТ РУБЛ]
        pick: '4'
        size: [102, 55]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          colors: [purple]
          numerals: [[0.13, 0.66, 0.19, 0.22], [0.67, 0.07, 0.11, 0.26], [0.84, 0.72, 0.14, 0.18]]
          name_at: [[0.08, 0.04, 0.58, 0.18]]
        back:
          subject: The parliament building
          numerals: [[0.21, 0.07, 0.11, 0.16], [0.79, 0.07, 0.11, 0.16], [0.03, 0.7, 0.13, 0.18]]
          name_at: [[0.03, 0.09, 0.14, 0.07]]
          words_at: [[0.33, 0.82, 0.46, 0.08]]
        serial: {masks: ['@@ #######', '[А-Я][А-Я] #######'], copies: 1, regions: [[0.7, 0.52, 0.28, 0.13]]}
        history: The twenty took over the violet of the Soviet 25. The square before the parliament was the scene of the rival
          demonstrations that led to war in 1992.
      - id: tj-ruble-50
        value: 50
        words: [ПАНҶОҲ РУБЛ]
        pick: '5'
        size: [102, 55]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: The state emblem
          colors: [green, olive]
          numerals: [[0.13, 0.66, 0.19, 0.22], [0.67, 0.07, 0.11, 0.26], [0.84, 0.72, 0.14, 0.18]]
          name_at: [[0.08, 0.04, 0.58, 0.18]]
        back:
          subject: The parliament building
          numerals: [[0.21, 0.07, 0.11, 0.16], [0.79, 0.07, 0.11, 0.16], [0.03, 0.7, 0.13, 0.18]]
        serial: {masks: ['@@ #######', '[А-Я][А-Я] #######'], copies: 1, regions: [[0.7, 0.52, 0.28, 0.13]]}
        history: At its introduction this note was officially worth about one US dollar. By the time of the somoni reform it was
          worth two or three cents.
      - id: tj-ruble-100
        value: 100
        words: [САД РУБЛ]
        pick: '6'
        size: [121, 60]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front: {subject: The state emblem, colors: [brown]}
        back: {subject: The parliament building}
        history: The higher values are slightly larger but repeat the same design. The text is in Tajik, a form of Persian written
          in Cyrillic with a few added letters.
      - id: tj-ruble-200
        value: 200
        words: [ДУСАД РУБЛ]
        pick: '7'
        size: [121, 60]
        estimates: {XF: 0.6, UNC: 1.5}
        front: {subject: The state emblem, colors: [olive, purple]}
        back: {subject: The parliament building in Dushanbe}
        history: Goznak reused the patterns and formats of Soviet money for these notes, so they looked familiar from the first
          day. The flag flies over the parliament on every back.
      - id: tj-ruble-500
        value: 500
        words: [ПАНҶСАД РУБЛ]
        pick: '8'
        size: [121, 60]
        estimates: {XF: 0.8, UNC: 2}
        front: {subject: The state emblem, colors: [brown, pink]}
        back: {subject: The parliament building in Dushanbe}
        history: Issued while civil war was still being fought, this value became fifty diram in the reform of 2000. Unused stocks
          were later sold, and it remains inexpensive.
      - id: tj-ruble-1000
        value: 1000
        words: [ҲАЗОР РУБЛ]
        pick: '9'
        size: [143, 71]
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: The state emblem, colors: [brown, purple]}
        back: {subject: The parliament building in Dushanbe}
        history: The highest Tajik ruble note to circulate was released only in 1999, although it is dated 1994. It was exchanged
          for a single somoni the following year.
  - id: tj-somoni
    name: Somoni series
    years: [1999, null]
    calendar: gregorian
    tender: current
    printer: giesecke-devrient
    material: paper
    rarity: common
    front: {text: [БОНКИ МИЛЛИИ ТОҶИКИСТОН]}
    back: {text: [NATIONAL BANK OF TAJIKISTAN]}
    serial: {masks: ['@@#######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      The somoni was introduced in October 2000, three years after the civil war ended, on notes dated 1999. It is named for Ismail
      Samani, the ninth-century ruler whom Tajiks regard as the father of their nation. The notes honor writers and scholars of the
      Persian-speaking world, with English on the back. Four small diram notes stood in for coins.
    types:
      - id: tj-somoni-0.01
        value: 0.01
        numeral: '1'
        label: 1 Diram
        words: [ЯК ДИРАМ, ONE DIRAM]
        pick: '10'
        years: [1999, 1999]
        printer: giesecke-devrient
        size: [100, 60]
        estimates: {UNC: 0.4}
        front:
          subject: The Ayni Opera and Ballet Theater
          numerals: [[0.13, 0.76, 0.08, 0.2], [0.91, 0.13, 0.06, 0.15], [0.91, 0.82, 0.06, 0.14]]
          name_at: [[0.25, 0.08, 0.31, 0.15]]
          words_at: [[0.51, 0.77, 0.2, 0.2]]
          colors: [brown, red]
        back: {subject: The Pamir mountains}
        serial: {masks: ['@@#######'], regions: [[0.71, 0.04, 0.28, 0.08]], copies: 1}
        history: The Pamirs, called the Roof of the World, cover nearly half of the country. Worth about a tenth of a US cent, the
          note exists mainly in collectors' packets.
      - id: tj-somoni-0.05
        value: 0.05
        numeral: '5'
        label: 5 Dirams
        words: [ПАНҶ ДИРАМ, FIVE DIRAMS]
        pick: '11'
        years: [1999, 1999]
        printer: giesecke-devrient
        size: [100, 60]
        estimates: {UNC: 0.4}
        front:
          subject: The Arbob Palace
          numerals: [[0.12, 0.76, 0.09, 0.2], [0.89, 0.13, 0.07, 0.15], [0.89, 0.82, 0.07, 0.14]]
          name_at: [[0.24, 0.08, 0.32, 0.15]]
          words_at: [[0.5, 0.77, 0.2, 0.2]]
          colors: [blue]
        back: {subject: The tomb of Mirzo Tursunzoda}
        serial: {masks: ['@@#######'], regions: [[0.7, 0.04, 0.28, 0.08]], copies: 1}
        history: The palace near Khujand was built by a collective farm in imitation of the tsars' Peterhof. Parliament met there
          in 1992 and chose the leader who has ruled since.
      - id: tj-somoni-0.2
        value: 0.2
        numeral: '20'
        label: 20 Dirams
        words: [БИСТ ДИРАМ, TWENTY DIRAMS]
        pick: '12'
        years: [1999, 1999]
        printer: giesecke-devrient
        size: [100, 60]
        estimates: {UNC: 0.5}
        front:
          subject: A meeting hall
          numerals: [[0.09, 0.77, 0.18, 0.19], [0.86, 0.14, 0.13, 0.14], [0.86, 0.82, 0.13, 0.14]]
          name_at: [[0.25, 0.08, 0.31, 0.15]]
          words_at: [[0.51, 0.78, 0.21, 0.19]]
          colors: [green]
        back: {subject: A mountain road}
        serial: {masks: ['@@#######'], regions: [[0.71, 0.05, 0.29, 0.07]], copies: 1}
        history: High passes link the country's regions and were closed by snow for half the year until tunnels were dug. The
          diram's name descends from the Greek drachma.
      - id: tj-somoni-0.5
        value: 0.5
        numeral: '50'
        label: 50 Dirams
        words: [ПАНҶОҲ ДИРАМ, FIFTY DIRAMS]
        pick: '13'
        years: [1999, 1999]
        printer: giesecke-devrient
        size: [100, 60]
        estimates: {UNC: 0.6}
        front:
          subject: Ismail Samani on horseback
          numerals: [[0.09, 0.77, 0.18, 0.19], [0.86, 0.14, 0.13, 0.14], [0.86, 0.82, 0.13, 0.14]]
          name_at: [[0.25, 0.08, 0.31, 0.15]]
          words_at: [[0.51, 0.78, 0.21, 0.19]]
          colors: [purple]
        back: {subject: A mountain valley}
        serial: {masks: ['@@#######'], regions: [[0.71, 0.05, 0.29, 0.07]], copies: 1}
        history: Samani ruled from Bukhara over an empire in which Persian literature was reborn. This is the highest of the four
          small notes that are usually sold as a set.
      - id: tj-somoni-1
        value: 1
        words: [ЯК СОМОНӢ, ONE SOMONI]
        pick: '14'
        size: [141, 65]
        estimates: {UNC: 1}
        front:
          subject: Mirzo Tursunzoda
          numerals: [[0.32, 0.55, 0.09, 0.27], [0.03, 0.83, 0.06, 0.12], [0.9, 0.04, 0.05, 0.11]]
          name_at: [[0.4, 0.07, 0.2, 0.13]]
          words_at: [[0.32, 0.84, 0.24, 0.09]]
          colors: [green]
        back:
          subject: The National Bank
          numerals: [[0.6, 0.03, 0.08, 0.22], [0.01, 0.84, 0.06, 0.11], [0.81, 0.75, 0.08, 0.2]]
          name_at: [[0.02, 0.04, 0.04, 0.78]]
          words_at: [[0.3, 0.03, 0.28, 0.1]]
        serial: {masks: ['@@#######'], regions: [[0.03, 0.03, 0.18, 0.07], [0.9, 0.34, 0.04, 0.59]], copies: 2}
        history: Tursunzoda was the leading poet of Soviet Tajikistan, and a town bears his name. The globe beside him recalls his
          work as an envoy to writers in Asia and Africa.
      - id: tj-somoni-3
        value: 3
        words: [СЕ СОМОНӢ, THREE SOMONI]
        pick: '20'
        years: [2010, 2010]
        size: [141, 65]
        estimates: {UNC: 2}
        front:
          subject: Shirinsho Shotemur
          colors: [purple]
          numerals: [[0.33, 0.6, 0.09, 0.25], [0.94, 0.04, 0.03, 0.1], [0.02, 0.85, 0.04, 0.1]]
          name_at: [[0.41, 0.1, 0.21, 0.13]]
        back: {subject: The parliament building in Dushanbe}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.02, 0.04, 0.19, 0.07], [0.94, 0.37, 0.03, 0.57]]}
        history: Shirinsho Shotemur helped to win Tajikistan the rank of a full Soviet republic in 1929 and was shot in 1937. The
          unusual value attracts collectors of odd denominations.
      - id: tj-somoni-5
        value: 5
        words: [ПАНҶ СОМОНӢ, FIVE SOMONI]
        pick: '15'
        size: [144, 65]
        estimates: {UNC: 2}
        front:
          subject: Sadriddin Ayni
          numerals: [[0.3, 0.56, 0.11, 0.29], [0.01, 0.87, 0.05, 0.1]]
          name_at: [[0.39, 0.08, 0.21, 0.14]]
          words_at: [[0.3, 0.87, 0.32, 0.1]]
          colors: [blue]
        back:
          subject: The tomb of Rudaki
          numerals: [[0.66, 0.03, 0.08, 0.22], [0.02, 0.86, 0.04, 0.12], [0.85, 0.76, 0.08, 0.22]]
          name_at: [[0.02, 0.05, 0.04, 0.8]]
          words_at: [[0.35, 0.04, 0.27, 0.1]]
        serial: {masks: ['@@#######'], regions: [[0.01, 0.05, 0.2, 0.06], [0.95, 0.38, 0.03, 0.59]], copies: 2}
        history: Ayni, flogged by the emir of Bukhara as a reformer, wrote the first Tajik novels. Rudaki, who died in 941, is
          called the father of Persian poetry.
      - id: tj-somoni-10
        value: 10
        words: [ДАҲ СОМОНӢ, TEN SOMONI]
        pick: '16'
        size: [147, 65]
        estimates: {UNC: 3}
        front:
          subject: Mir Sayyid Ali Hamadani
          numerals: [[0.31, 0.57, 0.18, 0.28], [0.02, 0.86, 0.06, 0.1], [0.91, 0.04, 0.06, 0.11]]
          name_at: [[0.39, 0.07, 0.21, 0.15]]
          words_at: [[0.31, 0.85, 0.25, 0.1]]
          colors: [red, orange]
        back:
          subject: His mausoleum in Kulob
          numerals: [[0.63, 0.03, 0.12, 0.2], [0.03, 0.84, 0.06, 0.11], [0.82, 0.75, 0.14, 0.21]]
          name_at: [[0.03, 0.04, 0.04, 0.79]]
          words_at: [[0.36, 0.03, 0.26, 0.11]]
        serial: {masks: ['@@#######'], regions: [[0.02, 0.04, 0.2, 0.07], [0.93, 0.37, 0.03, 0.59]], copies: 2}
        history: Hamadani was a fourteenth-century Sufi poet and teacher who helped to spread Islam in Kashmir. His tomb in the
          southern city of Kulob is a place of pilgrimage.
      - id: tj-somoni-20
        value: 20
        words: [БИСТ СОМОНӢ, TWENTY SOMONI]
        pick: '17'
        size: [150, 65]
        estimates: {UNC: 5}
        front:
          subject: Avicenna
          numerals: [[0.31, 0.57, 0.19, 0.28], [0.01, 0.84, 0.08, 0.1], [0.89, 0.05, 0.09, 0.11]]
          name_at: [[0.39, 0.05, 0.2, 0.15]]
          words_at: [[0.31, 0.85, 0.26, 0.1]]
          colors: [brown, yellow]
        back:
          subject: The Hisor fortress
          numerals: [[0.63, 0.04, 0.14, 0.2], [0.03, 0.85, 0.07, 0.11], [0.82, 0.74, 0.15, 0.19]]
          name_at: [[0.03, 0.04, 0.04, 0.8]]
          words_at: [[0.28, 0.03, 0.34, 0.11]]
        serial: {masks: ['@@#######'], regions: [[0.01, 0.04, 0.2, 0.07], [0.94, 0.38, 0.04, 0.58]], copies: 2}
        history: Avicenna, born near Bukhara about 980, wrote a medical canon that was taught in Europe for centuries. The gate on
          the back belongs to a fortress west of Dushanbe.
      - id: tj-somoni-50
        value: 50
        words: [ПАНҶОҲ СОМОНӢ, FIFTY SOMONI]
        pick: '18'
        size: [153, 65]
        estimates: {UNC: 11}
        front:
          subject: Bobojon Ghafurov
          numerals: [[0.3, 0.55, 0.2, 0.28], [0.02, 0.85, 0.07, 0.11], [0.89, 0.06, 0.1, 0.14]]
          name_at: [[0.39, 0.08, 0.2, 0.15]]
          words_at: [[0.3, 0.84, 0.31, 0.09]]
          colors: [blue]
        back:
          subject: The Sino teahouse
          numerals: [[0.62, 0.05, 0.15, 0.21], [0.01, 0.86, 0.07, 0.11], [0.82, 0.75, 0.15, 0.21]]
          name_at: [[0.02, 0.04, 0.04, 0.81]]
          words_at: [[0.3, 0.04, 0.28, 0.11]]
        serial: {masks: ['@@#######'], regions: [[0.02, 0.06, 0.19, 0.08], [0.95, 0.39, 0.04, 0.57]], copies: 2}
        history: Bobojon Ghafurov led Soviet Tajikistan after the war and wrote the standard history of its people. The back shows
          a teahouse with carved columns in the traditional style.
      - id: tj-somoni-100
        value: 100
        words: [САД СОМОНӢ, ONE HUNDRED SOMONI]
        pick: '19'
        size: [156, 65]
        estimates: {UNC: 20}
        front:
          subject: Ismail Samani
          numerals: [[0.29, 0.61, 0.23, 0.24], [0.01, 0.85, 0.09, 0.11], [0.89, 0.05, 0.09, 0.1]]
          name_at: [[0.37, 0.08, 0.21, 0.15]]
          words_at: [[0.29, 0.85, 0.24, 0.09]]
          colors: [brown]
        back:
          subject: A state palace in Dushanbe
          numerals: [[0.57, 0.04, 0.19, 0.21], [0.02, 0.84, 0.07, 0.11], [0.81, 0.77, 0.16, 0.18]]
          name_at: [[0.04, 0.04, 0.04, 0.79]]
          words_at: [[0.29, 0.04, 0.27, 0.19]]
        serial: {masks: ['@@#######'], regions: [[0.01, 0.05, 0.19, 0.07], [0.94, 0.36, 0.04, 0.58]], copies: 2}
        history: The currency is named for Ismail Samani, whose Persian-speaking state flourished around the year 900. His note
          was the highest value for the somoni's first ten years.
      - id: tj-somoni-200
        value: 200
        words: [ДУСАД СОМОНӢ, TWO HUNDRED SOMONI]
        pick: '21'
        years: [2010, null]
        size: [159, 68]
        estimates: {UNC: 38}
        front:
          subject: Nusratullo Makhsum
          numerals: [[0.29, 0.61, 0.23, 0.24], [0.01, 0.85, 0.09, 0.11], [0.89, 0.05, 0.09, 0.1]]
          name_at: [[0.37, 0.08, 0.21, 0.15]]
          words_at: [[0.29, 0.85, 0.24, 0.09]]
          colors: [brown, yellow]
        back:
          subject: The National Library in Dushanbe
          numerals: [[0.57, 0.04, 0.19, 0.21], [0.02, 0.84, 0.07, 0.11], [0.81, 0.77, 0.16, 0.18]]
          name_at: [[0.04, 0.04, 0.04, 0.79]]
          words_at: [[0.29, 0.04, 0.27, 0.19]]
        serial: {masks: ['@@#######'], regions: [[0.01, 0.05, 0.19, 0.07], [0.94, 0.36, 0.04, 0.58]], copies: 2}
        history: Nusratullo Makhsum was the first head of Soviet Tajikistan and died in Stalin's purges. The value was added in
          2010, on the tenth anniversary of the currency.
      - id: tj-somoni-500
        value: 500
        words: [ПАНҶСАД СОМОНӢ, FIVE HUNDRED SOMONI]
        pick: '22'
        years: [2010, null]
        size: [162, 71]
        estimates: {UNC: 85}
        front:
          subject: Rudaki
          numerals: [[0.29, 0.61, 0.23, 0.24], [0.01, 0.85, 0.09, 0.11], [0.89, 0.05, 0.09, 0.1]]
          name_at: [[0.37, 0.08, 0.21, 0.15]]
          words_at: [[0.29, 0.85, 0.24, 0.09]]
          colors: [purple, gray]
        back:
          subject: The Palace of the Nation
          numerals: [[0.57, 0.04, 0.19, 0.21], [0.02, 0.84, 0.07, 0.11], [0.81, 0.77, 0.16, 0.18]]
          name_at: [[0.04, 0.04, 0.04, 0.79]]
          words_at: [[0.29, 0.04, 0.27, 0.19]]
        serial: {masks: ['@@#######'], regions: [[0.01, 0.05, 0.19, 0.07], [0.94, 0.36, 0.04, 0.58]], copies: 2}
        history: Rudaki, court poet to the Samanids, is regarded as the father of Persian literature. The back shows the
          president's domed palace. This top value is seldom collected.
