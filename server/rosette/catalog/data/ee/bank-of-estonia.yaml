id: ee-bank-of-estonia
name: Bank of Estonia
country: Estonia
country_code: EE
region: Europe
years: [1919, 2010]
pauses: [[1941, 1990], [2008, 2010]]
printed_names: [EESTI PANK, EESTI VABARIIK]
languages: [et]
currencies:
  eek:
    code: EEK
    unit: Kroon
    plural: Krooni
    printed: [KROONI, KROON]
    successor: {code: EUR, units: 15.6466}
history: Eesti Pank was founded in 1919, abolished under Soviet rule and restored in 1990. In June 1992 Estonia became the
  first former Soviet republic to leave the ruble. The euro replaced its kroon in 2011.
series:
  - id: ee-1991
    name: Restored kroon
    years: [1991, 2008]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: estonia-contractors
    material: paper
    size: [140, 69]
    front: {text: [EESTI PANK]}
    back: {text: [EESTI PANK]}
    serial: {masks: ['@@ ######'], copies: 2, replacement: ['Z@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: Estonia brought back the kroon in June 1992 and fixed it at eight to the Deutsche Mark, a rate that never changed.
      The notes, all of one size, honor the writers and scholars of the national awakening, with landscapes and landmarks
      on the backs. They became a cherished symbol of independence. The euro replaced them in 2011, and they can be exchanged
      without time limit.
    types:
      - id: ee-1991-1
        value: 1
        words: [ÜKS KROON]
        pick: '69'
        years: [1992, 1992]
        printer: american-bank-note
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Kristjan Raud, text: [K. RAUD], colors: [brown, orange]}
        back: {subject: Toompea Castle in Tallinn}
        serial: {masks: ['@@ #######', '@@ ######'], copies: 2, replacement: ['Z@ #######', 'Z@ ######']}
        history: Kristjan Raud illustrated the national epic, Kalevipoeg. The back shows the castle where parliament sits
          and the tower from which the Estonian flag was raised again in 1989. A coin soon replaced this note.
      - id: ee-1991-2
        value: 2
        words: [KAKS KROONI]
        pick: '70'
        years: [1992, 2007]
        printer: american-bank-note-and-giesecke
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Karl Ernst von Baer
          text: [K. E. von BAER]
          colors: [gray, blue]
          numerals: [[0.47, 0.28, 0.1, 0.32], [0.06, 0.14, 0.06, 0.19]]
          name_at: [[0.4, 0.11, 0.22, 0.08]]
        back:
          subject: The University of Tartu
          numerals: [[0.28, 0.07, 0.11, 0.31], [0.09, 0.68, 0.08, 0.22]]
          name_at: [[0.03, 0.04, 0.22, 0.1]]
          words_at: [[0.78, 0.68, 0.17, 0.19]]
        varieties:
          - {year: 1992, pick: '70'}
          - {year: 2006, pick: '85'}
          - {year: 2007, pick: '85'}
        serial:
          masks: ['@@ #######']
          copies: 2
          regions: [[0.58, 0.34, 0.21, 0.06], [0.04, 0.86, 0.21, 0.07]]
          replacement: ['Z@ #######']
        history: Karl Ernst von Baer, a Baltic German born in Estonia, discovered the mammalian egg cell and founded embryology.
          He studied at the university on the back. This was the smallest note in daily use.
      - id: ee-1991-5
        value: 5
        words: [VIIS KROONI]
        pick: '76'
        years: [1991, 1994]
        estimates: {VF: 1, UNC: 3}
        front: {subject: Paul Keres, text: [P. KERES], colors: [orange, brown]}
        back: {subject: The castles of Narva and Ivangorod}
        varieties:
          - {year: 1991, pick: '71'}
          - {year: 1994, pick: '76'}
        history: Paul Keres was among the world's best chess players for thirty years without ever playing for the title.
          The two fortresses on the back face each other across the Russian border. Chess players everywhere collect the note.
      - id: ee-1991-10
        value: 10
        words: [KÜMME KROONI]
        pick: '77'
        years: [1991, 2007]
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: Jakob Hurt
          text: [JAKOB HURT 1839-1907, PRESIDENT, NÕUKOGU ESIMEES]
          colors: [red, pink]
          numerals: [[0.6, 0.08, 0.2, 0.35], [0.05, 0.74, 0.09, 0.17]]
          name_at: [[0.04, 0.07, 0.25, 0.1]]
          words_at: [[0.61, 0.41, 0.17, 0.08]]
        back:
          subject: The Tamme-Lauri oak
          numerals: [[0.19, 0.57, 0.2, 0.39], [0.84, 0.74, 0.11, 0.19]]
          name_at: [[0.04, 0.08, 0.16, 0.07]]
          words_at: [[0.38, 0.79, 0.25, 0.15]]
        serial:
          masks: ['@@ ######']
          replacement: ['Z@ ######']
          side: back
          copies: 2
          regions: [[0.05, 0.17, 0.18, 0.08], [0.68, 0.68, 0.18, 0.08]]
        varieties:
          - {year: 1991, pick: '72'}
          - {year: 1994, pick: '77'}
          - {year: 2006, pick: '86'}
        history: Jakob Hurt, a pastor, organized more than a thousand volunteers to write down Estonia's folk songs and tales.
          The oak on the back is the oldest and thickest tree in the country.
      - id: ee-1991-25-1991
        value: 25
        words: [KAKSKÜMMEND VIIS KROONI]
        pick: '73'
        years: [1991, 1992]
        estimates: {VF: 3, UNC: 7}
        front: {subject: Anton Hansen Tammsaare, text: [TAMMSAARE], colors: [green]}
        back: {subject: His family's farm at Vargamäe}
        history: Tammsaare's five-volume novel Truth and Justice begins on a boggy farm modelled on his birthplace, which
          is shown on the back. This first design, without a holographic strip, came out with the currency reform of 1992.
      - id: ee-1991-25
        value: 25
        words: [KAKSKÜMMEND VIIS KROONI]
        pick: '84'
        years: [2002, 2007]
        estimates: {VF: 3, UNC: 7}
        front:
          subject: Anton Hansen Tammsaare
          text: [TAMMSAARE, President, Nõukogu esimees]
          colors: [green]
          numerals: [[0.5, 0.03, 0.2, 0.34], [0.12, 0.07, 0.08, 0.11]]
          words_at: [[0.73, 0.04, 0.25, 0.06]]
        back:
          subject: His family's farm at Vargamäe
          numerals: [[0.28, 0.62, 0.2, 0.33], [0.9, 0.82, 0.07, 0.11]]
          name_at: [[0.23, 0.05, 0.04, 0.4]]
          words_at: [[0.5, 0.84, 0.4, 0.08]]
        serial:
          masks: ['@@ ######']
          replacement: ['Z@ ######']
          side: back
          copies: 2
          regions: [[0.04, 0.06, 0.17, 0.07], [0.79, 0.66, 0.18, 0.07]]
        varieties:
          - {year: 2002, pick: '84'}
          - {year: 2007, pick: '87'}
        history: Tammsaare's five-volume novel Truth and Justice begins on a boggy farm modelled on his birthplace, which
          is shown on the back. The note was redrawn with a holographic strip in 2002.
      - id: ee-1991-50
        value: 50
        words: [VIISKÜMMEND KROONI]
        pick: '78'
        years: [1994, 1994]
        printer: de-la-rue
        estimates: {XF: 6, UNC: 15}
        front: {subject: Rudolf Tobias and an organ, colors: [green], text: [R. TOBIAS]}
        back: {subject: The Estonia Theatre in Tallinn}
        history: Rudolf Tobias was the first professional Estonian composer. His note was added in 1994 and printed with only that
          date, and it was never as widely used as its neighbors.
      - id: ee-1991-100-1991
        value: 100
        words: [SADA KROONI]
        pick: '74'
        years: [1991, 1994]
        estimates: {VF: 9, UNC: 19}
        front: {subject: Lydia Koidula, text: [L. KOIDULA], colors: [blue]}
        back: {subject: The limestone cliffs of the north coast}
        varieties: [{year: 1991, pick: '74'}, {year: 1994, pick: '79'}]
        history: Lydia Koidula's poem My Fatherland Is My Love became an unofficial anthem at the song festivals of the Soviet
          years. This first design came out with the currency reform of 1992, and a redrawn note followed in 1999.
      - id: ee-1991-100
        value: 100
        words: [SADA KROONI]
        pick: '82'
        years: [1999, 2007]
        estimates: {VF: 9, UNC: 19}
        front:
          subject: Lydia Koidula
          text: [LYDIA KOIDULA, President, Nõukogu esimees]
          colors: [blue]
          numerals: [[0.51, 0.01, 0.28, 0.34], [0.11, 0.04, 0.12, 0.13]]
          words_at: [[0.81, 0.04, 0.16, 0.05]]
        back:
          subject: The limestone cliffs of the north coast
          numerals: [[0.21, 0.03, 0.28, 0.33], [0.92, 0.71, 0.06, 0.23]]
          name_at: [[0.92, 0.03, 0.04, 0.4]]
          words_at: [[0.67, 0.06, 0.22, 0.07]]
        serial:
          masks: ['@@ ######']
          replacement: ['Z@ ######']
          side: back
          copies: 2
          regions: [[0.05, 0.16, 0.15, 0.07], [0.69, 0.73, 0.18, 0.08]]
        varieties:
          - {year: 1999, pick: '82'}
          - {year: 2007, pick: '88'}
        history: Lydia Koidula's poem My Fatherland Is My Love became an unofficial anthem at the song festivals of the Soviet
          years. She appears with a nightingale, and waves break on the Baltic cliffs on the back.
      - id: ee-1991-500-1991
        value: 500
        words: [VIISSADA KROONI]
        pick: '75'
        years: [1991, 1996]
        estimates: {XF: 45, UNC: 80}
        front: {subject: Carl Robert Jakobson, text: [C. R. JAKOBSON], colors: [purple, blue]}
        back: {subject: A barn swallow over a landscape}
        varieties: [{year: 1991, pick: '75'}, {year: 1994, pick: '80'}, {year: 1996, pick: '81'}]
        history: The journalist Carl Robert Jakobson was a leader of the national awakening. The barn swallow is Estonia's
          national bird. The first date of this top value brings the highest premium.
      - id: ee-1991-500
        value: 500
        words: [VIISSADA KROONI]
        pick: '83'
        years: [2000, 2007]
        estimates: {XF: 45, UNC: 80}
        front:
          subject: Carl Robert Jakobson
          text: [Sakala, CARL ROBERT JAKOBSON, President, Nõukogu esimees]
          colors: [purple, blue]
          numerals: [[0.44, 0.02, 0.33, 0.31], [0.08, 0.05, 0.13, 0.12]]
          name_at: [[0.03, 0.04, 0.03, 0.4]]
          words_at: [[0.8, 0.04, 0.18, 0.06]]
        back:
          subject: A barn swallow over a landscape
          numerals: [[0.2, 0.02, 0.28, 0.3], [0.91, 0.69, 0.07, 0.25]]
          name_at: [[0.92, 0.03, 0.05, 0.4]]
          words_at: [[0.46, 0.05, 0.16, 0.06]]
        serial:
          masks: ['@@ ######']
          replacement: ['Z@ ######']
          side: back
          copies: 2
          regions: [[0.04, 0.3, 0.15, 0.07], [0.69, 0.73, 0.18, 0.08]]
        history: The journalist Carl Robert Jakobson was a leader of the national awakening. The barn swallow is Estonia's
          national bird. This top value was redrawn in 2000.
