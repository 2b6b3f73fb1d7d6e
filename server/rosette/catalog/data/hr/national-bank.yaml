id: hr-national-bank
name: Croatian National Bank
country: Croatia
country_code: HR
region: Europe
years: [1991, 2022]
pauses: [[2015, 2022]]
printed_names: [HRVATSKA NARODNA BANKA, NARODNA BANKA HRVATSKE, REPUBLIKA HRVATSKA]
languages: [hr]
currencies:
  hrk:
    code: HRK
    unit: Kuna
    plural: Kuna
    printed: [KUNA]
    successor: {code: EUR, units: 7.5345}
  hrd: {code: HRD, unit: Dinar, plural: Dinara, printed: [HRVATSKIH DINARA, HRVATSKI DINAR]}
history: Croatia issued a temporary dinar on leaving Yugoslavia in 1991 and replaced it in 1994 with the kuna, named after the
  marten pelts of medieval trade. The euro took over on 1 January 2023.
series:
  - id: hr-kuna
    name: Kuna
    years: [1993, 2014]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: giesecke-and-oebs
    material: cotton
    front: {text: [HRVATSKA NARODNA BANKA]}
    back: {text: [GUVERNER]}
    serial: {masks: ['@ ####### @'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - id: microprint
        side: front
        check: Magnify the square beside the arms. It holds the words of the national anthem.
    history: The kuna was introduced in May 1994, while part of Croatia was still occupied. Its notes resemble the last Deutsche
      Marks, the currency in which Croatians kept their savings. Each has a national figure on the front and a historic town on
      the back, and prints the anthem in microscopic letters. The euro replaced them in 2023, and they can be exchanged without
      time limit.
    types:
      - id: hr-kuna-5
        value: 5
        words: [PET KUNA]
        pick: '37'
        years: [1993, 2001]
        size: [122, 61]
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: Petar Zrinski and Fran Krsto Frankopan
          text: [PETAR ZRINSKI, FRAN KRSTO FRANKOPAN]
          colors: [green]
          numerals: [[0.3, 0.57, 0.14, 0.37], [0.89, 0.1, 0.06, 0.12]]
          name_at: [[0.02, 0.06, 0.04, 0.9]]
          words_at: [[0.26, 0.57, 0.04, 0.39]]
        back:
          subject: The old fortress of Varaždin
          text: [VARAŽDIN, TVRĐAVA XII.-XVI. ST., 'ZAGREB, 7. OŽUJKA 2001.']
          numerals: [[0.56, 0.61, 0.14, 0.33], [0.05, 0.14, 0.08, 0.13]]
          name_at: [[0.93, 0.11, 0.03, 0.82]]
          words_at: [[0.7, 0.11, 0.04, 0.37]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.08, 0.12, 0.19, 0.07], [0.63, 0.87, 0.23, 0.07]]}
        varieties:
          - {year: 1993, pick: '28'}
          - {year: 2001, pick: '37'}
        history: These two noblemen plotted against Habsburg rule and were beheaded together in 1671. The note was seldom seen in
          later years, because a coin of the same value was preferred, and many survive unused.
      - id: hr-kuna-10
        value: 10
        words: [DESET KUNA]
        pick: '38'
        years: [1995, 2012]
        size: [126, 63]
        estimates: {VF: 2, UNC: 4}
        front:
          subject: Bishop Juraj Dobrila
          text: [JURAJ DOBRILA]
          colors: [gray, brown]
          numerals: [[0.3, 0.53, 0.21, 0.39], [0.87, 0.07, 0.08, 0.16]]
          name_at: [[0.01, 0.04, 0.04, 0.91]]
          words_at: [[0.25, 0.47, 0.04, 0.48]]
        back:
          subject: The Roman arena in Pula
          text: [PULA, 'ARENA, I. ST. POSLIJE KRISTA', MOTOVUN]
          numerals: [[0.5, 0.58, 0.21, 0.37], [0.05, 0.1, 0.08, 0.22]]
          name_at: [[0.93, 0.05, 0.04, 0.88]]
          words_at: [[0.7, 0.06, 0.04, 0.47]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.08, 0.1, 0.18, 0.07], [0.62, 0.83, 0.23, 0.08]]}
        varieties:
          - {year: 1995, pick: '36'}
          - {year: 2001, pick: '38'}
          - {year: 2012, pick: '38'}
        history: Bishop Dobrila campaigned for schools in their own language for the Croats of Istria. The region's Roman
          amphitheater is on the back. The first version was violet, and was recolored because it looked too like ten German
          marks.
      - id: hr-kuna-20
        value: 20
        words: [DVADESET KUNA]
        pick: '39'
        size: [130, 65]
        estimates: {VF: 3.5, UNC: 7}
        front:
          subject: Josip Jelačić
          text: [JOSIP JELAČIĆ]
          colors: [red]
          numerals: [[0.3, 0.57, 0.24, 0.37], [0.9, 0.06, 0.07, 0.22]]
          name_at: [[0.01, 0.03, 0.04, 0.94]]
          words_at: [[0.25, 0.37, 0.04, 0.6]]
        back:
          subject: The Eltz Manor in Vukovar, and the Vučedol Dove
          text: [VUKOVAR, DVORAC ELTZ XVIII. ST., VUČEDOLSKA GOLUBICA]
          numerals: [[0.46, 0.6, 0.25, 0.33], [0.03, 0.09, 0.09, 0.23]]
          name_at: [[0.93, 0.05, 0.03, 0.88]]
          words_at: [[0.69, 0.06, 0.04, 0.58]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.08, 0.1, 0.19, 0.08], [0.66, 0.87, 0.21, 0.08]]}
        varieties:
          - {year: 1993, pick: '30'}
          - {year: 2001, pick: '39'}
          - {year: 2012, pick: '39'}
        history: Ban Jelačić abolished serfdom in Croatia in 1848. The back shows a manor in Vukovar, a town that lay in ruins and
          outside government control when the note was designed, with a prehistoric bird-shaped vessel found nearby.
      - id: hr-kuna-50
        value: 50
        words: [PEDESET KUNA]
        pick: '40'
        years: [1993, 2012]
        size: [134, 67]
        estimates: {VF: 8, UNC: 15}
        front:
          subject: Ivan Gundulić
          text: [IVAN GUNDULIĆ]
          colors: [blue]
          numerals: [[0.3, 0.58, 0.24, 0.33], [0.89, 0.06, 0.07, 0.21]]
          name_at: [[0.01, 0.03, 0.04, 0.94]]
          words_at: [[0.25, 0.43, 0.04, 0.52]]
        back:
          subject: The old city of Dubrovnik
          text: [DUBROVNIK]
          numerals: [[0.47, 0.61, 0.23, 0.32], [0.04, 0.08, 0.08, 0.23]]
          name_at: [[0.93, 0.07, 0.04, 0.87]]
          words_at: [[0.7, 0.07, 0.05, 0.52]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.09, 0.15, 0.18, 0.07], [0.65, 0.86, 0.21, 0.07]]}
        varieties:
          - {year: 1993, pick: '31'}
          - {year: 2002, pick: '40'}
          - {year: 2012, pick: '40'}
        history: Ivan Gundulić was the baroque poet of the Republic of Dubrovnik, and wrote its famous hymn to liberty. The walled
          city and its Rector's Palace are on the back, which makes the note a natural tourist souvenir.
      - id: hr-kuna-100
        value: 100
        words: [STO KUNA]
        pick: '41'
        years: [1993, 2012]
        size: [138, 69]
        estimates: {VF: 16, UNC: 27}
        front:
          subject: Ivan Mažuranić and the Baška tablet
          text: [IVAN MAŽURANIĆ]
          colors: [brown, orange]
          numerals: [[0.3, 0.59, 0.29, 0.33], [0.9, 0.04, 0.06, 0.27]]
          name_at: [[0.03, 0.05, 0.03, 0.91]]
          words_at: [[0.26, 0.61, 0.04, 0.34]]
        back:
          subject: The church of St Vitus in Rijeka
          text: [RIJEKA, CRKVA SV. VIDA]
          numerals: [[0.42, 0.63, 0.29, 0.31], [0.04, 0.08, 0.07, 0.29]]
          name_at: [[0.93, 0.06, 0.04, 0.88]]
          words_at: [[0.7, 0.06, 0.04, 0.34]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.11, 0.11, 0.17, 0.07], [0.67, 0.88, 0.21, 0.06]]}
        history: Ivan Mažuranić was a poet and the first commoner to govern Croatia. Beside him is a stone tablet of about 1100,
          carved in Glagolitic letters, which is one of the oldest texts in the Croatian language.
      - id: hr-kuna-200
        value: 200
        words: [DVJESTO KUNA]
        pick: '42'
        years: [1993, 2012]
        size: [142, 71]
        estimates: {VF: 31, UNC: 50}
        front:
          subject: Stjepan Radić
          text: [STJEPAN RADIĆ]
          colors: [brown]
          numerals: [[0.3, 0.6, 0.31, 0.33], [0.9, 0.03, 0.07, 0.3]]
          name_at: [[0.02, 0.04, 0.04, 0.91]]
          words_at: [[0.26, 0.49, 0.04, 0.46]]
        back:
          subject: The old army headquarters in Osijek
          text: [OSIJEK, ZGRADA GLAVNOG ZAPOVJEDNIŠTVA 1726.]
          numerals: [[0.39, 0.63, 0.32, 0.31], [0.04, 0.07, 0.07, 0.32]]
          name_at: [[0.94, 0.05, 0.03, 0.88]]
          words_at: [[0.71, 0.05, 0.04, 0.49]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.09, 0.12, 0.17, 0.07], [0.67, 0.87, 0.2, 0.07]]}
        history: Stjepan Radić led the Croatian Peasant Party and was fatally shot in the Belgrade parliament in 1928. The back
          shows a baroque building in the fortress of Osijek, with a plan of its ramparts.
      - id: hr-kuna-500
        value: 500
        words: [PETSTO KUNA]
        pick: '34'
        years: [1993, 1993]
        printer: giesecke-devrient
        size: [146, 73]
        estimates: {XF: 90, UNC: 135}
        front:
          subject: Marko Marulić
          text: [MARKO MARULIĆ, NARODNA BANKA HRVATSKE]
          colors: [olive, green]
          numerals: [[0.3, 0.63, 0.31, 0.3], [0.91, 0.07, 0.07, 0.31]]
          name_at: [[0.02, 0.06, 0.03, 0.91]]
          words_at: [[0.26, 0.39, 0.03, 0.58]]
        back:
          subject: Diocletian's Palace in Split
          text: [NARODNA BANKA HRVATSKE, 'SPLIT, DIOKLECIJANOVA PALAČA', 'ZAGREB, 31. LISTOPADA 1993.']
          numerals: [[0.4, 0.66, 0.31, 0.29], [0.04, 0.07, 0.07, 0.32]]
          name_at: [[0.94, 0.07, 0.04, 0.88]]
          words_at: [[0.71, 0.07, 0.04, 0.59]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.1, 0.07, 0.16, 0.06], [0.72, 0.87, 0.19, 0.06]]}
        history: Marko Marulić of Split wrote the first epic poem in Croatian in 1501. The back shows the Roman palace within
          which his city grew. The note has only one date.
      - id: hr-kuna-1000
        value: 1000
        words: [TISUĆU KUNA]
        pick: '35'
        years: [1993, 1993]
        printer: giesecke-devrient
        size: [150, 75]
        estimates: {XF: 175, UNC: 250}
        front:
          subject: Ante Starčević
          text: [ANTE STARČEVIĆ, NARODNA BANKA HRVATSKE]
          colors: [blue, red, gray]
          numerals: [[0.29, 0.63, 0.36, 0.29], [0.91, 0.04, 0.07, 0.37]]
          name_at: [[0.02, 0.04, 0.03, 0.92]]
          words_at: [[0.25, 0.54, 0.04, 0.41]]
        back:
          subject: The statue of King Tomislav and Zagreb Cathedral
          text: [NARODNA BANKA HRVATSKE, TOMISLAV PRVI HRVATSKI KRALJ, 'ZAGREB, 31. LISTOPADA 1993.']
          numerals: [[0.38, 0.64, 0.34, 0.29], [0.04, 0.06, 0.07, 0.36]]
          name_at: [[0.94, 0.05, 0.04, 0.89]]
          words_at: [[0.71, 0.05, 0.04, 0.42]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.09, 0.05, 0.16, 0.07], [0.71, 0.85, 0.19, 0.07]]}
        history: Ante Starčević argued for an independent Croatia in the nineteenth century and is called the father of the
          nation. This highest value was rarely seen in daily use.
  - id: hr-dinar
    name: Croatian dinar
    years: [1991, 1993]
    calendar: gregorian
    tender: withdrawn
    printer: tumba-and-zrinski
    rarity: common
    material: paper
    currency: hrd
    back: {is_vertical: true}
    front: {text: [REPUBLIKA HRVATSKA, RUĐER BOŠKOVIĆ, MINISTAR FINANCIJA]}
    serial: {masks: ['@ #######', '@##########']}
    features:
      - {id: underprint}
      - {id: uv-ink}
    history: Croatia's first money was a stopgap, issued by the finance ministry in December 1991 in the middle of the war of
      independence. Every value shows Ruđer Bošković, an eighteenth-century Jesuit scientist from Dubrovnik, with his geometric
      diagrams. Wartime inflation took the notes from one dinar to 100,000 in two years. The kuna replaced them in 1994 at a
      thousand to one.
    types:
      - id: hr-dinar-1
        value: 1
        words: [JEDAN HRVATSKI DINAR]
        pick: '16'
        years: [1991, 1991]
        size: [105, 55]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: Ruđer Bošković
          colors: [orange, brown]
          numerals: [[0.7, 0.68, 0.14, 0.25], [0.01, 0.03, 0.07, 0.13]]
          name_at: [[0.0, 0.2, 0.07, 0.62]]
          words_at: [[0.25, 0.82, 0.5, 0.12]]
        back:
          subject: Zagreb Cathedral
          text: [REPUBLIKA HRVATSKA, 'ZAGREB, 8. LISTOPADA 1991.']
          is_vertical: true
          numerals: [[0.04, 0.01, 0.13, 0.05], [0.5, 0.76, 0.15, 0.08]]
          name_at: [[0.2, 0.01, 0.53, 0.03]]
        serial: {masks: ['@ #######', '@##########'], regions: [[0.6, 0.01, 0.3, 0.12]]}
        history: The first note of independent Croatia is hardly bigger than a tram ticket. It is dated 8 October 1991, the day on
          which parliament cut its last ties with Yugoslavia, and shows the twin spires of Zagreb's cathedral.
      - id: hr-dinar-5
        value: 5
        words: [PET HRVATSKIH DINARA]
        pick: '17'
        years: [1991, 1991]
        size: [105, 55]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: Ruđer Bošković
          colors: [purple]
          numerals: [[0.7, 0.68, 0.14, 0.25], [0.01, 0.03, 0.07, 0.13]]
          name_at: [[0.0, 0.2, 0.07, 0.62]]
          words_at: [[0.25, 0.82, 0.5, 0.12]]
        back:
          subject: Zagreb Cathedral
          text: [REPUBLIKA HRVATSKA, 'ZAGREB, 8. LISTOPADA 1991.']
          is_vertical: true
          numerals: [[0.04, 0.01, 0.13, 0.05], [0.5, 0.76, 0.15, 0.08]]
          name_at: [[0.2, 0.01, 0.53, 0.03]]
        serial: {masks: ['@ #######', '@##########'], regions: [[0.6, 0.01, 0.3, 0.12]]}
        history: Bošković proposed that matter consists of points held apart by forces, an ancestor of atomic theory. His small
          violet note was printed in Sweden, since Yugoslavia's only banknote works was in Belgrade.
      - id: hr-dinar-10
        value: 10
        words: [DESET HRVATSKIH DINARA]
        pick: '18'
        years: [1991, 1991]
        size: [105, 55]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: Ruđer Bošković
          colors: [red, pink]
          numerals: [[0.7, 0.68, 0.14, 0.25], [0.01, 0.03, 0.07, 0.13]]
          name_at: [[0.0, 0.2, 0.07, 0.62]]
          words_at: [[0.25, 0.82, 0.5, 0.12]]
        back: {subject: Zagreb Cathedral, text: [REPUBLIKA HRVATSKA, 'ZAGREB, 8. LISTOPADA 1991.']}
        serial: {masks: ['@ #######', '@##########'], regions: [[0.6, 0.01, 0.3, 0.12]]}
        history: The ten dinara was exchanged at par for the Yugoslav note of the same value. No coins were ever struck for this
          currency, so little notes like it served as change until inflation made them useless.
      - id: hr-dinar-25
        value: 25
        words: [DVADESET PET HRVATSKIH DINARA]
        pick: '19'
        years: [1991, 1991]
        size: [110, 62]
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: Ruđer Bošković
          colors: [purple, brown]
          numerals: [[0.75, 0.69, 0.21, 0.27], [0.01, 0.04, 0.1, 0.13]]
          name_at: [[0.02, 0.18, 0.04, 0.64]]
          words_at: [[0.19, 0.75, 0.56, 0.2]]
        back: {subject: Zagreb Cathedral, text: [REPUBLIKA HRVATSKA, 'ZAGREB, 8. LISTOPADA 1991.']}
        serial: {masks: ['##########', '@ #######', '@##########'], copies: 1, regions: [[0.57, 0.02, 0.24, 0.08]]}
        history: Twenty-five was an unusual value, which the kuna notes did not repeat. The diagrams beside the portrait come from
          Bošković's own scientific works. It is the last of the four smallest notes and is usually sold with them.
      - id: hr-dinar-100
        value: 100
        words: [STO HRVATSKIH DINARA]
        pick: '20'
        years: [1991, 1991]
        size: [110, 62]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Ruđer Bošković
          colors: [green]
          numerals: [[0.7, 0.69, 0.26, 0.27], [0.01, 0.04, 0.14, 0.13]]
          name_at: [[0.02, 0.18, 0.04, 0.64]]
        back: {subject: Zagreb Cathedral, text: [REPUBLIKA HRVATSKA, 'ZAGREB, 8. LISTOPADA 1991.']}
        serial: {masks: ['##########', '@ #######', '@##########'], copies: 1, regions: [[0.57, 0.02, 0.24, 0.08]]}
        features:
          - {id: pattern-watermark}
        history: Worth nearly two Deutsche Marks at issue, this green note had become small change within a year. The cathedral on
          its back was rebuilt in Gothic style after the Zagreb earthquake of 1880.
      - id: hr-dinar-50000
        value: 50000
        words: [PEDESET TISUĆA HRVATSKIH DINARA]
        pick: '26'
        years: [1993, 1993]
        size: [130, 67]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Ruđer Bošković
          colors: [red]
          numerals: [[0.62, 0.73, 0.36, 0.19], [0.01, 0.04, 0.2, 0.11]]
          name_at: [[0.01, 0.19, 0.04, 0.63]]
          words_at: [[0.22, 0.76, 0.42, 0.17]]
        back:
          subject: Meštrović's statue History of the Croats
          text: [REPUBLIKA HRVATSKA, 'ZAGREB, 30. SVIBNJA 1993.']
          is_vertical: false
          numerals: [[0.02, 0.03, 0.35, 0.18], [0.74, 0.83, 0.24, 0.12]]
          name_at: [[0.94, 0.04, 0.04, 0.62]]
          words_at: [[0.02, 0.8, 0.34, 0.16]]
        serial: {masks: ['@#######'], copies: 1, regions: [[0.63, 0.05, 0.18, 0.08]]}
        features:
          - {id: pattern-watermark}
        history: The later notes replace the cathedral with Ivan Meštrović's seated woman holding a stone book. This value dates
          from May 1993, when prices were rising by more than a quarter every month.
      - id: hr-dinar-100000
        value: 100000
        words: [STO TISUĆA HRVATSKIH DINARA]
        pick: '27'
        years: [1993, 1993]
        size: [130, 67]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: Ruđer Bošković
          colors: [green, teal]
          numerals: [[0.02, 0.08, 0.23, 0.11], [0.58, 0.76, 0.4, 0.2]]
          name_at: [[0.02, 0.22, 0.03, 0.62]]
          words_at: [[0.24, 0.8, 0.35, 0.16]]
        back:
          subject: Meštrović's statue History of the Croats
          text: [REPUBLIKA HRVATSKA, 'ZAGREB, 30. SVIBNJA 1993.']
          is_vertical: false
          numerals: [[0.02, 0.03, 0.35, 0.18], [0.74, 0.83, 0.24, 0.12]]
          name_at: [[0.94, 0.04, 0.04, 0.62]]
          words_at: [[0.02, 0.8, 0.34, 0.16]]
        serial: {masks: ['@#######'], copies: 1, regions: [[0.62, 0.08, 0.18, 0.06]]}
        features:
          - {id: pattern-watermark}
        history: The highest Croatian dinar note became a hundred kuna in 1994, after a stabilization plan had stopped the
          inflation. Unissued stocks were sold to dealers, so it is very common in perfect condition.
      - id: hr-dinar-500
        value: 500
        words: [PET STOTINA HRVATSKIH DINARA]
        pick: '21'
        years: [1991, 1991]
        size: [130, 67]
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front: {subject: Ruđer Bošković, colors: [purple, pink]}
        back: {subject: Zagreb Cathedral}
        history: The five hundred pairs the Dubrovnik-born astronomer and physicist with the twin spires of Zagreb Cathedral. It
          saw heavier use than the small values, so crisp examples are somewhat harder to find.
      - id: hr-dinar-1000
        value: 1000
        words: [TISUĆU HRVATSKIH DINARA]
        pick: '22'
        years: [1991, 1991]
        size: [130, 67]
        estimates: {F: 0.5, XF: 2, UNC: 7}
        front: {subject: Ruđer Bošković, colors: [blue, pink]}
        back: {subject: Zagreb Cathedral}
        history: This was the highest value when Croatia left the Yugoslav dinar in December 1991. Inflation called for larger
          notes within weeks, and it is the last of the set to show the cathedral.
      - id: hr-dinar-2000
        value: 2000
        words: [DVIJE TISUĆE HRVATSKIH DINARA]
        pick: '23'
        years: [1992, 1992]
        size: [130, 67]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: Ruđer Bošković, colors: [brown]}
        back: {subject: 'Meštrović''s sculpture History of the Croats'}
        history: 'Dated January 1992, this note introduced a new back: Ivan Meštrović''s seated woman, who holds a stone tablet in Glagolitic
          script on her knees. It opens the inflationary half of the series.'
      - id: hr-dinar-5000
        value: 5000
        words: [PET TISUĆA HRVATSKIH DINARA]
        pick: '24'
        years: [1992, 1992]
        size: [130, 67]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: Ruđer Bošković, colors: [gray]}
        back: {subject: 'Meštrović''s sculpture History of the Croats'}
        history: The gray five thousand was worth five kuna when the currency was replaced in 1994. Like the rest it is signed by
          the finance minister, because the ministry and not the central bank issued it.
      - id: hr-dinar-10000
        value: 10000
        words: [DESET TISUĆA HRVATSKIH DINARA]
        pick: '25'
        years: [1992, 1992]
        size: [130, 67]
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front: {subject: Ruđer Bošković, colors: [olive, green]}
        back: {subject: 'Meštrović''s sculpture History of the Croats'}
        history: For about a year this was Croatia's largest note, until the 50,000 and 100,000 arrived in May 1993. Collectors
          need it to complete the set of twelve values, all with the same portrait.
