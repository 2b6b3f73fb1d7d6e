id: pl-national-bank
name: National Bank of Poland
country: Poland
country_code: PL
region: Europe
years: [1945, null]
widely_held: true
printed_names: [NARODOWY BANK POLSKI, POLSKA RZECZPOSPOLITA LUDOWA, RZECZPOSPOLITA POLSKA]
languages: [pl]
currencies:
  pln: {code: PLN, unit: Złoty, plural: Złotych, printed: [ZŁOTYCH]}
  plz: {code: PLZ, unit: Złoty, plural: Złotych, printed: [ZŁOTYCH, ZŁOTE]}
history: The National Bank of Poland was founded in 1945 and served the communist state before becoming an independent central
  bank. After the inflation of 1989 and 1990 it replaced 10,000 old złotych with one new złoty in 1995.
series:
  - id: pl-1994
    name: Polish rulers
    years: [1994, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue-and-pwpw
    material: paper
    front:
      text: [NARODOWY BANK POLSKI, WARSZAWA, PREZES, GŁÓWNY SKARBNIK]
      numerals: [[0.02, 0.05, 0.11, 0.42], [0.78, 0.05, 0.19, 0.16]]
      name_at: [[0.21, 0.04, 0.25, 0.27]]
      words_at: [[0.16, 0.05, 0.06, 0.66]]
    back:
      text: [NARODOWY BANK POLSKI, BANKNOTY EMITOWANE PRZEZ NARODOWY BANK POLSKI SĄ PRAWNYM ŚRODKIEM PŁATNICZYM W POLSCE]
      numerals: [[0.8, 0.08, 0.16, 0.2], [0.05, 0.78, 0.16, 0.16]]
      name_at: [[0.05, 0.08, 0.73, 0.14]]
    serial:
      masks: ['@@ #######']
      copies: 2
      replacement: ['[YZ]@ #######']
      regions: [[0.2, 0.84, 0.25, 0.12], [0.75, 0.64, 0.24, 0.13], [0.9, 0.26, 0.08, 0.56]]
    features:
      - id: watermark
        side: front
        at: [0.1, 0.55]
        check: Hold it up to a light. The watermark shows the same ruler as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - id: see-through-register
        check: Hold it up to a light. The marks on the two sides join into a crown.
      - {id: microprint}
    history: Poland removed four zeros from its currency on 1 January 1995 and introduced these notes by Andrzej Heidrich, which
      show its rulers in historical order. The originals are dated 25 March 1994. Versions dated 2012 or later have a clear
      watermark field and stronger security, and both remain valid. Collectors pay most for the first prefix, AA, and for
      replacement notes.
    types:
      - id: pl-1994-10
        value: 10
        words: [DZIESIĘĆ ZŁOTYCH]
        pick: '183'
        size: [120, 60]
        estimates: {UNC: 5}
        front:
          subject: Duke Mieszko I
          text: [MIESZKO I]
          colors: [brown, green]
          numerals: [[0.01, 0.04, 0.13, 0.35], [0.81, 0.07, 0.12, 0.14]]
          words_at: [[0.16, 0.04, 0.05, 0.67]]
        back: {subject: A silver denar, words_at: [[0.59, 0.75, 0.19, 0.17]]}
        serial:
          masks: ['@@ #######']
          replacement: ['[YZ]@ #######']
          copies: 2
          regions: [[0.17, 0.84, 0.23, 0.07], [0.73, 0.67, 0.23, 0.08]]
        varieties:
          - {year: 1994, pick: '173', estimates: {UNC: 9}}
          - {year: 2012, pick: '183'}
          - {year: 2016, pick: '183'}
        history: Mieszko I, whose baptism in 966 is counted as the beginning of the Polish state, appears with rosettes from the
          floor of Gniezno Cathedral. The back shows an early silver coin.
      - id: pl-1994-20
        value: 20
        words: [DWADZIEŚCIA ZŁOTYCH]
        pick: '184'
        size: [126, 63]
        estimates: {UNC: 9}
        front:
          subject: King Bolesław I the Brave
          text: [BOLESŁAW I CHROBRY]
          colors: [pink, purple]
          numerals: [[0.02, 0.03, 0.14, 0.4], [0.83, 0.07, 0.14, 0.15]]
          name_at: [[0.22, 0.01, 0.27, 0.31]]
          words_at: [[0.18, 0.04, 0.04, 0.8]]
        back: {subject: A denar and the rotunda at Cieszyn, colors: [pink, gray], words_at: [[0.53, 0.76, 0.25, 0.16]]}
        serial:
          masks: ['@@ #######']
          replacement: ['[YZ]@ #######']
          copies: 2
          regions: [[0.22, 0.85, 0.22, 0.08], [0.76, 0.69, 0.22, 0.08]]
        varieties:
          - {year: 1994, pick: '174', estimates: {UNC: 15}}
          - {year: 2012, pick: '184'}
          - {year: 2016, pick: '184'}
        history: Bolesław the Brave was crowned Poland's first king in 1025. The back shows one of his coins beside the Romanesque
          chapel of St Nicholas in Cieszyn, among the country's oldest buildings.
      - id: pl-1994-50
        value: 50
        words: [PIĘĆDZIESIĄT ZŁOTYCH]
        pick: '185'
        size: [132, 66]
        estimates: {UNC: 19}
        front:
          subject: King Casimir III the Great
          text: [KAZIMIERZ III WIELKI]
          colors: [blue]
          numerals: [[0.02, 0.04, 0.13, 0.39], [0.79, 0.08, 0.15, 0.14]]
          name_at: [[0.22, 0.02, 0.27, 0.31]]
          words_at: [[0.18, 0.04, 0.05, 0.76]]
        back:
          subject: The eagle from the royal seal, and Kraków
          numerals: [[0.81, 0.08, 0.16, 0.19], [0.04, 0.76, 0.12, 0.14]]
          words_at: [[0.51, 0.74, 0.26, 0.17]]
        serial:
          masks: ['@@ #######']
          replacement: ['[YZ]@ #######']
          copies: 2
          regions: [[0.26, 0.84, 0.21, 0.09], [0.93, 0.27, 0.03, 0.58]]
        varieties:
          - {year: 1994, pick: '175', estimates: {UNC: 28}}
          - {year: 2012, pick: '185'}
          - {year: 2017, pick: '185'}
        history: Casimir the Great, said to have found Poland built of wood and left it built of stone, founded the university in
          Kraków. The back shows his seal's eagle with the orb and scepter.
      - id: pl-1994-100
        value: 100
        words: [STO ZŁOTYCH]
        pick: '186'
        size: [138, 69]
        estimates: {UNC: 35}
        front:
          subject: King Władysław II Jagiełło
          text: [WŁADYSŁAW II JAGIEŁŁO]
          colors: [green]
          numerals: [[0.01, 0.04, 0.13, 0.5], [0.77, 0.08, 0.19, 0.15]]
          name_at: [[0.29, 0.03, 0.26, 0.31]]
          words_at: [[0.18, 0.06, 0.04, 0.46]]
        back:
          subject: An eagle, two swords and Malbork Castle
          name_at: [[0.03, 0.08, 0.67, 0.13]]
          words_at: [[0.6, 0.79, 0.17, 0.15]]
        serial:
          masks: ['@@ #######']
          replacement: ['[YZ]@ #######']
          copies: 2
          regions: [[0.24, 0.9, 0.21, 0.07], [0.92, 0.29, 0.03, 0.56]]
        varieties:
          - {year: 1994, pick: '176', estimates: {UNC: 48}}
          - {year: 2012, pick: '186'}
          - {year: 2018, pick: '186'}
        history: Jagiełło united Poland with Lithuania and defeated the Teutonic Knights at Grunwald in 1410. The two swords that
          they sent him as a challenge lie on the back, beside their castle.
      - id: pl-1994-200
        value: 200
        words: [DWIEŚCIE ZŁOTYCH]
        pick: '189'
        size: [144, 72]
        estimates: {UNC: 66}
        front:
          subject: King Sigismund I the Old
          text: [ZYGMUNT I STARY]
          colors: [yellow, brown]
          numerals: [[0.0, 0.03, 0.13, 0.51], [0.77, 0.08, 0.19, 0.15]]
          name_at: [[0.27, 0.02, 0.25, 0.3]]
          words_at: [[0.16, 0.04, 0.04, 0.6]]
        back:
          subject: An eagle and the courtyard of Wawel Castle
          numerals: [[0.78, 0.13, 0.19, 0.19], [0.04, 0.77, 0.19, 0.15]]
          words_at: [[0.61, 0.77, 0.16, 0.15]]
        serial:
          masks: ['@@ #######']
          replacement: ['[YZ]@ #######']
          copies: 2
          regions: [[0.27, 0.86, 0.2, 0.09], [0.93, 0.26, 0.03, 0.61]]
        varieties:
          - {year: 1994, pick: '177', estimates: {UNC: 85}}
          - {year: 2015, pick: '189'}
          - {year: 2021, pick: '189'}
        history: Sigismund the Old presided over Poland's Renaissance. The eagle entwined with his initial comes from his chapel
          at Wawel. This was the highest value for more than twenty years.
      - id: pl-1994-500
        value: 500
        words: [PIĘĆSET ZŁOTYCH]
        pick: '190'
        years: [2016, null]
        size: [150, 75]
        estimates: {UNC: 155}
        front: {subject: King John III Sobieski, text: [JAN III SOBIESKI], colors: [gray, blue]}
        back: {subject: Wilanów Palace and an eagle}
        printer: pwpw
        features:
          - {id: rolling-ink, side: front}
        history: John Sobieski, who relieved the siege of Vienna in 1683, appears with his palace at Wilanów. Added to the series
          in 2017, the note is rarely seen in shops.
  - id: pl-1975
    name: Great Poles
    years: [1974, 1993]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: pwpw
    material: paper
    size: [138, 63]
    currency: plz
    front: {text: [NARODOWY BANK POLSKI, WARSZAWA, PREZES, GŁÓWNY SKARBNIK], name_at: [top, top-left]}
    back: {text: [NARODOWY BANK POLSKI, BANKNOTY EMITOWANE PRZEZ NARODOWY BANK POLSKI SĄ PRAWNYM ŚRODKIEM PŁATNICZYM W POLSCE]}
    serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [top-left, bottom, bottom-right]}
    features:
      - {id: watermark, check: Hold it up to a light. The watermark shows the Polish eagle.}
      - {id: guilloche}
      - {id: uv-ink}
    history: Andrzej Heidrich's gallery of famous Poles began in the 1970s and outlasted communism. Every note is the same size,
      and new values were added as inflation took hold, until the set ran from ten złotych to two million. Late printings survive
      in unopened bundles and cost little, whereas first dates with a single-letter prefix can be valuable. Exchange ended in
      2010.
    types:
      - id: pl-1975-10
        value: 10
        words: [DZIESIĘĆ ZŁOTYCH]
        pick: '148'
        years: [1982, 1982]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Józef Bem
          text: [JÓZEF BEM, POLSKA RZECZPOSPOLITA LUDOWA, 1 CZERWCA 1982]
          colors: [teal, green]
          numerals: [[0.59, 0.16, 0.32, 0.43], [0.01, 0.74, 0.18, 0.22]]
          name_at: [[0.14, 0.08, 0.83, 0.12]]
          words_at: [[0.17, 0.77, 0.18, 0.18]]
        back: {subject: The value in an ornament}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.03, 0.23, 0.21, 0.08], [0.72, 0.83, 0.21, 0.08]]}
        history: General Józef Bem fought for Poland in 1831 and for Hungary in 1848. His note was issued under martial law as a
          cheap substitute for a coin, and bears only one date.
      - id: pl-1975-20
        value: 20
        words: [DWADZIEŚCIA ZŁOTYCH]
        pick: '149'
        years: [1982, 1982]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Romuald Traugutt
          text: [ROMUALD TRAUGUTT, POLSKA RZECZPOSPOLITA LUDOWA]
          colors: [brown, purple]
          numerals: [[0.59, 0.22, 0.31, 0.31], [0.02, 0.78, 0.12, 0.15]]
          name_at: [[0.11, 0.07, 0.86, 0.12]]
        back: {subject: The value in an ornament}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.02, 0.2, 0.24, 0.07], [0.7, 0.81, 0.23, 0.07]]}
        history: Romuald Traugutt led the January Uprising against Russia and was hanged in Warsaw in 1864. Like the ten, this
          simple note stood in for coins during the economic crisis of 1982.
      - id: pl-1975-50
        value: 50
        words: [PIĘĆDZIESIĄT ZŁOTYCH]
        pick: '142'
        years: [1975, 1988]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: Karol Świerczewski
          text: [KAROL ŚWIERCZEWSKI, POLSKA RZECZPOSPOLITA LUDOWA]
          colors: [green]
          numerals: [[0.71, 0.22, 0.13, 0.18], [0.1, 0.8, 0.1, 0.13]]
          name_at: [[0.04, 0.07, 0.92, 0.12]]
        back: {subject: The Order of the Cross of Grunwald}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.03, 0.21, 0.24, 0.06], [0.66, 0.79, 0.23, 0.07]]}
        history: Karol Świerczewski, the General Walter of the Spanish Civil War, was a hero of communist propaganda after his
          death in an ambush in 1947. The 1988 date is among the commonest European notes.
      - id: pl-1975-100
        value: 100
        words: [STO ZŁOTYCH]
        pick: '143'
        years: [1975, 1988]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: Ludwik Waryński
          text: [LUDWIK WARYŃSKI, POLSKA RZECZPOSPOLITA LUDOWA]
          colors: [red]
          numerals: [[0.41, 0.22, 0.21, 0.18], [0.12, 0.8, 0.09, 0.09]]
          name_at: [[0.03, 0.05, 0.67, 0.12]]
        back: {subject: The masthead of a socialist newspaper, text: [PROLETARYAT]}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.03, 0.17, 0.24, 0.07], [0.43, 0.75, 0.24, 0.08]]}
        history: Ludwik Waryński founded Poland's first workers' party and died in a tsarist prison. The back reproduces the title
          of its underground paper. For many Poles this red note sums up the People's Republic.
      - id: pl-1975-200
        value: 200
        words: [DWIEŚCIE ZŁOTYCH]
        pick: '144'
        years: [1976, 1988]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Jarosław Dąbrowski
          text: [JAROSŁAW DĄBROWSKI]
          colors: [purple]
          numerals: [[0.37, 0.22, 0.25, 0.22], [0.09, 0.82, 0.15, 0.12]]
          name_at: [[0.02, 0.09, 0.67, 0.14]]
          words_at: [[0.29, 0.4, 0.38, 0.1]]
        back: {subject: The memorial to the Paris Communards, text: [ZA WASZĄ WOLNOŚĆ I NASZĄ]}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.03, 0.23, 0.23, 0.08], [0.36, 0.81, 0.24, 0.08]]}
        history: Jarosław Dąbrowski escaped Russian captivity and died commanding the forces of the Paris Commune in 1871. The
          back shows a Paris memorial and the old Polish motto, For your freedom and ours.
      - id: pl-1975-500
        value: 500
        words: [PIĘĆSET ZŁOTYCH]
        pick: '145'
        years: [1974, 1982]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: Tadeusz Kościuszko
          text: [TADEUSZ KOŚCIUSZKO]
          colors: [brown]
          numerals: [[0.65, 0.19, 0.25, 0.23], [0.03, 0.8, 0.14, 0.13]]
          name_at: [[0.01, 0.06, 0.33, 0.15], [0.59, 0.06, 0.36, 0.15]]
          words_at: [[0.61, 0.39, 0.33, 0.09]]
        back: {subject: The banner of the 1794 insurgents, text: [ŻYWIĄ Y BRONIĄ]}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.02, 0.19, 0.24, 0.08], [0.69, 0.79, 0.24, 0.08]]}
        history: Kościuszko fought for American independence and then led Poland's rising of 1794. The back shows the banner of
          his peasant scythemen. This was the first of the series, and the 1974 date is sought after.
      - id: pl-1975-1000
        value: 1000
        words: [TYSIĄC ZŁOTYCH]
        pick: '146'
        years: [1975, 1982]
        estimates: {F: 0.3, XF: 1, UNC: 2.5}
        front:
          subject: Nicolaus Copernicus
          text: [MIKOŁAJ KOPERNIK, POLSKA RZECZPOSPOLITA LUDOWA]
          colors: [blue]
          numerals: [[0.34, 0.2, 0.29, 0.18], [0.09, 0.83, 0.15, 0.1]]
          name_at: [[0.04, 0.06, 0.66, 0.12]]
        back: {subject: The sun-centered solar system}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.04, 0.19, 0.23, 0.07], [0.38, 0.79, 0.24, 0.07]]}
        history: >-
          Copernicus appears with his model of the planets circling the sun. He also wrote a treatise on money,
          observing that bad coin drives out good.
      - id: pl-1975-2000
        value: 2000
        words: [DWA TYSIĄCE ZŁOTYCH]
        pick: '147'
        years: [1977, 1982]
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front:
          subject: Duke Mieszko I
          text: [MIESZKO I, POLSKA RZECZPOSPOLITA LUDOWA]
          colors: [brown, olive]
          numerals: [[0.34, 0.17, 0.35, 0.24], [0.07, 0.78, 0.22, 0.13]]
          name_at: [[0.03, 0.04, 0.68, 0.16]]
          words_at: [[0.31, 0.37, 0.39, 0.1]]
        back: {subject: King Bolesław the Brave, text: [BOLESŁAW CHROBRY]}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.03, 0.19, 0.23, 0.08], [0.39, 0.77, 0.24, 0.08]]}
        history: Poland's first Christian ruler is on one side and his son, its first king, on the other. It is the only note of
          the series with two portraits, and anticipates today's royal designs.
      - id: pl-1975-5000
        value: 5000
        words: [PIĘĆ TYSIĘCY ZŁOTYCH]
        pick: '150'
        years: [1982, 1988]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: Frédéric Chopin
          text: [FRYDERYK CHOPIN, POLSKA RZECZPOSPOLITA LUDOWA]
          colors: [green]
          numerals: [[0.28, 0.2, 0.34, 0.23], [0.04, 0.78, 0.19, 0.13], [0.83, 0.1, 0.14, 0.09]]
          name_at: [[0.01, 0.08, 0.64, 0.15]]
          words_at: [[0.25, 0.4, 0.39, 0.09]]
        back: {subject: Bars of a polonaise}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.03, 0.22, 0.24, 0.09], [0.33, 0.87, 0.24, 0.08]]}
        history: Chopin's portrait is paired with the opening bars of one of his polonaises. The note was introduced after the
          steep price rises of 1982, and has a steady following among music lovers.
      - id: pl-1975-10000
        value: 10000
        words: [DZIESIĘĆ TYSIĘCY ZŁOTYCH]
        pick: '151'
        years: [1987, 1988]
        estimates: {F: 1, XF: 4, UNC: 10}
        front:
          subject: Stanisław Wyspiański
          text: [STANISŁAW WYSPIAŃSKI, POLSKA RZECZPOSPOLITA LUDOWA]
          colors: [teal, purple]
          numerals: [[0.54, 0.19, 0.39, 0.2], [0.02, 0.8, 0.3, 0.15]]
          name_at: [[0.13, 0.08, 0.16, 0.13], [0.48, 0.08, 0.47, 0.13]]
          words_at: [[0.57, 0.36, 0.34, 0.15]]
        back: {subject: His painting of the Planty park in Kraków}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.03, 0.2, 0.24, 0.08], [0.64, 0.81, 0.24, 0.08]]}
        history: The Kraków painter and playwright Wyspiański appears with his view of the park below Wawel at dawn. It was the
          country's highest value for two years, until inflation swept past it.
      - id: pl-1975-20000
        value: 20000
        words: [DWADZIEŚCIA TYSIĘCY ZŁOTYCH]
        pick: '152'
        years: [1989, 1989]
        estimates: {F: 2, XF: 8, UNC: 20}
        front:
          subject: Marie Skłodowska-Curie
          text: [MARIA SKŁODOWSKA-CURIE, POLSKA RZECZPOSPOLITA LUDOWA, 1 LUTEGO 1989]
          colors: [brown, orange]
          numerals: [[0.27, 0.19, 0.39, 0.21], [0.01, 0.79, 0.31, 0.16]]
          name_at: [[0.03, 0.08, 0.64, 0.13]]
          words_at: [[0.25, 0.36, 0.42, 0.17]]
        back: {subject: The Ewa research reactor}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.02, 0.22, 0.24, 0.08], [0.34, 0.88, 0.24, 0.08]]}
        history: Warsaw-born Marie Curie won Nobel Prizes in both physics and chemistry, and named polonium for her homeland. The
          back shows Poland's first nuclear reactor. Her fame keeps the note in demand.
      - id: pl-1975-50000
        value: 50000
        words: [PIĘĆDZIESIĄT TYSIĘCY ZŁOTYCH]
        pick: '153'
        years: [1989, 1993]
        estimates: {F: 2, XF: 8, UNC: 22}
        front:
          subject: Stanisław Staszic
          text: [STANISŁAW STASZIC, POLSKA RZECZPOSPOLITA LUDOWA]
          colors: [brown, green]
          numerals: [[0.52, 0.17, 0.4, 0.22], [0.01, 0.79, 0.31, 0.16]]
          name_at: [[0.13, 0.08, 0.15, 0.12], [0.47, 0.08, 0.48, 0.12]]
          words_at: [[0.56, 0.34, 0.34, 0.17]]
        back: {subject: The Staszic Palace in Warsaw}
        serial: {masks: ['@ #######', '@@ #######'], copies: 2, regions: [[0.02, 0.21, 0.23, 0.08], [0.58, 0.81, 0.23, 0.08]]}
        varieties:
          - {year: 1989, pick: '153'}
          - {year: 1993, pick: '159'}
        history: Staszic was an Enlightenment priest, geologist and promoter of industry, whose Warsaw palace houses the Academy
          of Sciences. The note appeared as monthly inflation peaked, and was reissued with more color in 1993.
      - id: pl-1975-100000
        value: 100000
        words: [STO TYSIĘCY ZŁOTYCH]
        pick: '154'
        years: [1990, 1993]
        estimates: {F: 3, XF: 10, UNC: 28}
        front: {subject: Stanisław Moniuszko, text: [STANISŁAW MONIUSZKO], colors: [blue, gray], numerals: [top, center,
                bottom-left]}
        back: {subject: The Grand Theatre in Warsaw}
        varieties:
          - {year: 1990, pick: '154'}
          - {year: 1993, pick: '160'}
        history: Moniuszko, composer of Halka and father of Polish opera, is shown with the theater where he conducted. The note
          was worth ten new złotych after the redenomination, so most were handed in.
      - id: pl-1975-200000
        value: 200000
        words: [DWIEŚCIE TYSIĘCY ZŁOTYCH]
        pick: '155'
        years: [1989, 1989]
        estimates: {F: 8, XF: 25, UNC: 60}
        front: {subject: The arms and the value, text: ['1 GRUDNIA 1989'], colors: [brown, purple]}
        back: {subject: A view of Warsaw}
        history: Designed in haste as prices soared, this is the only note of the series without a portrait. Its weak protection
          invited forgers, and it was withdrawn in 1991, which makes it scarcer than its neighbors.
      - id: pl-1975-500000
        value: 500000
        words: [PIĘĆSET TYSIĘCY ZŁOTYCH]
        pick: '156'
        years: [1990, 1993]
        estimates: {F: 6, XF: 20, UNC: 55}
        front: {subject: Henryk Sienkiewicz, text: [HENRYK SIENKIEWICZ], colors: [blue, green]}
        back: {subject: Banners and a shield from his Trilogy}
        history: Henryk Sienkiewicz, author of Quo Vadis, won the Nobel Prize for literature in 1905. The back recalls his three
          novels of seventeenth-century war. The note became fifty new złoty in 1995.
      - id: pl-1975-1000000
        value: 1000000
        words: [MILION ZŁOTYCH]
        pick: '157'
        years: [1991, 1993]
        estimates: {F: 12, XF: 35, UNC: 90}
        front: {subject: Władysław Reymont, text: [WŁADYSŁAW REYMONT], colors: [brown, red]}
        back: {subject: A rural landscape with a tree}
        history: Poland's first million shows Władysław Reymont, whose novel The Peasants won him the Nobel Prize in 1924. It made
          most wage earners millionaires, and nostalgia keeps demand for it strong at home.
      - id: pl-1975-2000000
        value: 2000000
        words: [DWA MILIONY ZŁOTYCH]
        pick: '158'
        years: [1992, 1993]
        estimates: {F: 25, XF: 70, UNC: 160}
        front: {subject: Ignacy Jan Paderewski, text: [IGNACY JAN PADEREWSKI], colors: [red, gray]}
        back: {subject: The Polish eagle of 1919}
        history: The pianist and prime minister Ignacy Jan Paderewski appears on the highest value of the old złoty. The first
          printing misspells a word on the back, and collectors pay well for that error.
  - id: pl-1948
    name: 1948 series
    years: [1948, 1975]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: pwpw
    material: paper
    currency: plz
    front:
      text: [NARODOWY BANK POLSKI, WARSZAWA, 1 LIPCA 1948, PREZES, NACZELNY DYREKTOR, SKARBNIK]
    back: {text: [NARODOWY BANK POLSKI]}
    serial: {masks: ['@ #######', '@@ #######', '@ ######', '@@ ######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: These notes were prepared in secret and sprung on the country in October 1950, in a reform that converted cash at a
      third of the rate given to wages and prices. Wacław Borowski's designs show the model workers of a socialist Poland, under
      an eagle that has lost its crown. They served until the late 1970s. Early printings with one-letter prefixes are valuable,
      and late ones common.
    types:
      - id: pl-1948-2
        value: 2
        words: [DWA ZŁOTE]
        pick: '134'
        years: [1948, 1948]
        size: [120, 58]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: The value and the eagle, colors: [olive, green]}
        back: {subject: A government building}
        history: The smallest note of the reform was plainly printed and wore out quickly. An aluminum coin took over at the end
          of the 1950s, long before the higher values were retired.
      - id: pl-1948-5
        value: 5
        words: [PIĘĆ ZŁOTYCH]
        pick: '135'
        years: [1948, 1948]
        size: [142, 67]
        estimates: {F: 3, XF: 12, UNC: 35}
        front: {subject: The value in an ornament, colors: [brown, red]}
        back: {subject: A tractor plowing}
        history: A tractor at work stands for the mechanized farming that the new government promised. The note was withdrawn in
          1960, so it is much harder to find crisp than the fifty or hundred.
      - id: pl-1948-10
        value: 10
        words: [DZIESIĘĆ ZŁOTYCH]
        pick: '136'
        years: [1948, 1948]
        size: [148, 70]
        estimates: {F: 3, XF: 12, UNC: 35}
        front: {subject: A farmer, colors: [brown]}
        back: {subject: Harvesting grain}
        history: A farmer and a harvest scene represent the countryside, where most Poles still lived. Coins showing Kościuszko
          and Copernicus replaced the note, and few were put aside unused.
      - id: pl-1948-20
        value: 20
        words: [DWADZIEŚCIA ZŁOTYCH]
        pick: '137'
        years: [1948, 1973]
        size: [160, 76]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A woman in a headscarf, colors: [blue]}
        back: {subject: The Cloth Hall in Kraków}
        history: A village woman in a kerchief is paired with Kraków's Cloth Hall, the only historic building in a series
          otherwise given over to labor. It was the lowest value to last into the 1970s.
      - id: pl-1948-50
        value: 50
        words: [PIĘĆDZIESIĄT ZŁOTYCH]
        pick: '138'
        years: [1948, 1975]
        size: [164, 78]
        printer: pwpw-and-foreign-works
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: A fisherman, colors: [green]}
        back: {subject: Cranes and ships in a port}
        history: The fisherman and the busy docks celebrate the long Baltic coast that Poland gained in 1945. The shipyards of
          that coast would later give birth to Solidarity, the movement that ended communist rule.
      - id: pl-1948-100
        value: 100
        words: [STO ZŁOTYCH]
        pick: '139'
        years: [1948, 1975]
        size: [172, 82]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: A worker, colors: [red]}
        back: {subject: A factory}
        features:
          - {id: watermark}
        history: A worker in a cap faces a landscape of chimneys, the very image of the Six-Year Plan for heavy industry. The red
          hundred was the standard note of Polish pay packets for a quarter of a century.
      - id: pl-1948-500
        value: 500
        words: [PIĘĆSET ZŁOTYCH]
        pick: '140'
        years: [1948, 1974]
        size: [178, 85]
        printer: pwpw-and-foreign-works
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: A miner, colors: [brown, black]}
        back: {subject: Miners at the coal face}
        features:
          - {id: watermark}
        history: Coal was Poland's chief export, and miners were the best-paid and most celebrated of its workers. This large note
          was the highest value until a thousand with Copernicus was added in 1966.
  - id: pl-commemorative
    name: Collector notes
    years: [2006, 2021]
    calendar: gregorian
    tender: current
    rarity: common
    printer: pwpw
    material: paper
    commemorative: true
    front: {text: [NARODOWY BANK POLSKI, WARSZAWA, PREZES, GŁÓWNY SKARBNIK]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: microprint}
      - {id: uv-ink}
    history: Since 2006 the National Bank of Poland has issued a collector note in most years, to mark an anniversary and to show
      off what the state printing works can do. They are legal tender, but are sold above face value in folders and never seen in
      shops. The first ones were printed in large numbers, and the later ones in only tens of thousands.
    types:
      - id: pl-commemorative-50-john-paul
        value: 50
        words: [PIĘĆDZIESIĄT ZŁOTYCH]
        pick: '178'
        years: [2006, 2006]
        size: [144, 72]
        estimates: {UNC: 32}
        front: {subject: Pope John Paul II, text: [JAN PAWEŁ II], colors: [blue, yellow]}
        back: {subject: The pope embracing Cardinal Wyszyński}
        history: Poland's first collector note honors the Polish pope, a year after his death. The back recalls the moment at his
          inauguration when he rose to embrace the country's primate. Two million were printed, and many families keep one.
      - id: pl-commemorative-10-independence
        value: 10
        words: [DZIESIĘĆ ZŁOTYCH]
        pick: '179'
        years: [2008, 2008]
        size: [138, 69]
        estimates: {UNC: 22}
        front: {subject: Józef Piłsudski and the Belweder Palace, colors: [red, gray]}
        back: {subject: The Polish eagle and a monument to the Legions}
        history: Issued for the ninetieth anniversary of independence, the note shows Marshal Piłsudski, who took command of the
          reborn state in November 1918, with his Warsaw residence. Its small printing was quickly taken up by collectors.
      - id: pl-commemorative-20-chopin
        value: 20
        words: [DWADZIEŚCIA ZŁOTYCH]
        pick: '181'
        years: [2009, 2010]
        size: [138, 69]
        estimates: {UNC: 28}
        front:
          subject: Frédéric Chopin and his birthplace
          text: [FRYDERYK CHOPIN]
          colors: [gray, blue]
        back: {subject: Willows and a page of his music}
        history: This note marks two hundred years since Chopin's birth at Żelazowa Wola, whose manor house is beside his
          portrait. The pollarded willows are typical of the Mazovian countryside, whose dances he turned into mazurkas.
  - id: pl-1965
    name: Copernicus note
    currency: plz
    years: [1965, 1975]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: pwpw
    material: paper
    front: {text: [NARODOWY BANK POLSKI, WARSZAWA, 29 PAŹDZIERNIKA 1965, PREZES, GŁÓWNY SKARBNIK]}
    serial: {masks: ['@ #######']}
    features: [{id: watermark}, {id: raised-print}, {id: guilloche}]
    history: Fifteen years after the currency reform of 1950, rising wages called for a note above 500 złotych. The poster artists
      Henryk Tomaszewski and Julian Pałka gave it a modern, many-colored design unlike anything that Poland had issued before. It
      came out in 1966 and was meant to begin a new series, but no other value followed. It was withdrawn at the end of 1978.
    types:
      - id: pl-1965-1000
        value: 1000
        words: [TYSIĄC ZŁOTYCH]
        pick: '141'
        size: [150, 74]
        estimates: {F: 15, XF: 45, UNC: 100}
        front: {subject: Nicolaus Copernicus, colors: [orange, brown], text: [MIKOŁAJ KOPERNIK]}
        back: {subject: The sun-centered system and the zodiac}
        history: Copernicus appears with the diagram of the planets from his great book. Polish collectors often call this the
          country's most beautiful postwar note, and pay well for uncirculated examples.
