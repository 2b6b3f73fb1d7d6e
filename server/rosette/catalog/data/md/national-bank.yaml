id: md-national-bank
name: National Bank of Moldova
country: Moldova
country_code: MD
region: Europe
years: [1992, null]
printed_names: [BANCA NAȚIONALĂ A MOLDOVEI, REPUBLICA MOLDOVA]
languages: [ro]
currencies: {mdl: {code: MDL, unit: Leu, plural: Lei, printed: [LEI, LEU]}, cupon: {unit: Cupon, plural: Cupon, printed: [CUPON]}}
history: Moldova's national bank was founded in 1991. After a short period of coupons it introduced the leu in November 1993,
  taking the name of Romania's currency. Every note shows the same medieval prince, Stephen the Great.
series:
  - id: md-1992
    name: Stephen the Great series
    years: [1992, null]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    size: [114, 58]
    front: {text: [REPUBLICA MOLDOVA, ȘTEFAN CEL MARE, 'PE-UN PICIOR DE PLAI, PE-O GURĂ DE RAI', FALSIFICAREA ACESTOR BILETE SE
            PEDEPSEȘTE CONFORM LEGILOR], name_at: [top]}
    back: {text: [BANCA NAȚIONALĂ A MOLDOVEI], name_at: [top]}
    serial: {masks: ['@#### ######'], regions: [bottom-left, bottom-right]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows Stephen the Great.
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
    history: Moldova's notes are among the smallest in the world, and all carry the same portrait of Stephen the Great, who ruled
      the principality for forty-seven years and held off the Ottomans. Only the color and the building on the back change with
      the value. The designs have been kept since the early 1990s, with improved security from 2015. Coins are replacing the
      lowest values.
    types:
      - id: md-1992-1
        value: 1
        words: [UN LEU]
        pick: '8'
        years: [1994, 2015]
        estimates: {UNC: 0.6}
        front:
          subject: Stephen the Great
          colors: [yellow, brown]
          numerals: [[0.44, 0.31, 0.06, 0.23], [0.06, 0.1, 0.03, 0.09], [0.06, 0.84, 0.03, 0.09], [0.89, 0.82, 0.04, 0.1]]
          name_at: [[0.33, 0.09, 0.27, 0.18]]
        back:
          subject: Căpriana Monastery
          text: [MĂNĂSTIREA CĂPRIANA]
          numerals: [[0.91, 0.14, 0.03, 0.09], [0.91, 0.82, 0.03, 0.08], [0.86, 0.42, 0.04, 0.13]]
          name_at: [[0.38, 0.1, 0.4, 0.08]]
          words_at: [[0.46, 0.8, 0.24, 0.11]]
        varieties:
          - {year: 1994, pick: '8'}
          - {year: 2015, pick: '21'}
        printer: banque-de-france
        serial: {masks: ['@#### ######'], regions: [[0.15, 0.87, 0.14, 0.06], [0.81, 0.73, 0.14, 0.07]]}
        history: Căpriana, in the forests near Chișinău, is one of the country's oldest monasteries and enjoyed Stephen's
          patronage. Worth about five cents, this tiny note is found in nearly every packet of world paper money.
      - id: md-1992-5
        value: 5
        words: [CINCI LEI]
        pick: '9'
        years: [1994, 2015]
        printer: moldova-contractors
        estimates: {UNC: 1}
        front:
          subject: Stephen the Great
          colors: [blue, teal]
          numerals: [[0.43, 0.31, 0.07, 0.23], [0.06, 0.1, 0.03, 0.09], [0.06, 0.84, 0.03, 0.09], [0.89, 0.82, 0.04, 0.1]]
          name_at: [[0.33, 0.09, 0.27, 0.18]]
        back:
          subject: The church of St Dumitru in Orhei
          text: [ORHEI]
          numerals: [[0.86, 0.41, 0.04, 0.11], [0.91, 0.13, 0.03, 0.09], [0.91, 0.81, 0.03, 0.08], [0.07, 0.79, 0.03, 0.09]]
          name_at: [[0.38, 0.1, 0.4, 0.08]]
          words_at: [[0.45, 0.78, 0.29, 0.11]]
        serial: {masks: ['@#### ######'], regions: [[0.15, 0.87, 0.14, 0.06], [0.81, 0.73, 0.14, 0.07]]}
        history: The fortress-like church at Orhei was built in the 1630s by Prince Vasile Lupu. The note has been printed with
          many dates, and the first, 1994, is the only one that is hard to find.
      - id: md-1992-10
        value: 10
        words: [ZECE LEI]
        pick: '10'
        years: [1994, 2015]
        printer: moldova-contractors
        size: [121, 61]
        estimates: {UNC: 1.5}
        front:
          subject: Stephen the Great
          colors: [red, pink]
          numerals: [[0.46, 0.34, 0.1, 0.18], [0.04, 0.07, 0.07, 0.09], [0.04, 0.84, 0.07, 0.09], [0.85, 0.85, 0.09, 0.12]]
          name_at: [[0.37, 0.05, 0.26, 0.17]]
        back:
          subject: Hîrjauca Monastery
          text: [MĂNĂSTIREA HÎRJAUCA]
          numerals: [[0.88, 0.14, 0.08, 0.13], [0.88, 0.78, 0.07, 0.13], [0.84, 0.47, 0.07, 0.12]]
          name_at: [[0.37, 0.09, 0.42, 0.11]]
          words_at: [[0.36, 0.77, 0.41, 0.14]]
        varieties:
          - {year: 1994, pick: '10'}
          - {year: 2015, pick: '22'}
        serial: {masks: ['@#### ######'], regions: [[0.18, 0.88, 0.13, 0.07], [0.84, 0.76, 0.12, 0.07]]}
        history: Hîrjauca Monastery was turned into a sanatorium in Soviet times and reopened in the 1990s. The circle on the
          front of the note holds a line from Miorița, the best-known Romanian folk ballad.
      - id: md-1992-20
        value: 20
        words: [DOUĂZECI LEI]
        pick: '13'
        size: [121, 61]
        printer: moldova-contractors
        estimates: {UNC: 3}
        front:
          subject: Stephen the Great
          colors: [green]
          numerals: [[0.05, 0.09, 0.07, 0.12], [0.45, 0.33, 0.11, 0.22], [0.04, 0.85, 0.08, 0.11], [0.87, 0.84, 0.06, 0.09]]
          name_at: [[0.36, 0.07, 0.29, 0.23]]
          words_at: [[0.35, 0.54, 0.31, 0.26]]
        back:
          subject: Soroca Fortress
          text: [CETATEA SOROCA]
          numerals: [[0.84, 0.45, 0.06, 0.11], [0.88, 0.14, 0.07, 0.09], [0.88, 0.8, 0.07, 0.1], [0.05, 0.81, 0.07, 0.1]]
          name_at: [[0.37, 0.09, 0.42, 0.11]]
          words_at: [[0.36, 0.77, 0.41, 0.14]]
        varieties:
          - {year: 1992, pick: '13'}
          - {year: 2015, pick: '23'}
        serial: {masks: ['@#### ######'], copies: 2, regions: [[0.18, 0.89, 0.14, 0.07], [0.82, 0.71, 0.14, 0.07]]}
        history: The perfectly round fortress of Soroca guards a crossing of the Dniester, where Stephen first built a stronghold
          of timber in 1499. It is the only military building on the lower values.
      - id: md-1992-50
        value: 50
        words: [CINCIZECI LEI]
        pick: '14'
        size: [121, 61]
        printer: moldova-contractors
        estimates: {UNC: 6}
        front:
          subject: Stephen the Great
          colors: [pink, red]
          numerals: [[0.03, 0.08, 0.08, 0.12], [0.44, 0.32, 0.12, 0.22], [0.03, 0.84, 0.08, 0.11], [0.86, 0.83, 0.07, 0.09]]
          name_at: [[0.35, 0.06, 0.29, 0.24]]
          words_at: [[0.34, 0.52, 0.32, 0.26]]
        back:
          subject: Hîrbovăț Monastery
          text: [MĂNĂSTIREA HÎRBOVĂȚ]
          numerals: [[0.85, 0.45, 0.07, 0.11], [0.9, 0.14, 0.07, 0.09], [0.9, 0.8, 0.07, 0.1], [0.06, 0.81, 0.07, 0.1]]
          name_at: [[0.37, 0.09, 0.42, 0.11]]
          words_at: [[0.36, 0.77, 0.41, 0.14]]
        varieties:
          - {year: 1992, pick: '14'}
          - {year: 2015, pick: '24'}
        serial: {masks: ['@#### ######'], copies: 2, regions: [[0.18, 0.89, 0.13, 0.07], [0.82, 0.71, 0.13, 0.07]]}
        history: Hîrbovăț Monastery is known for an icon of the Virgin that is believed to work miracles. The first notes of this
          value are dated 1992, although the leu itself was not introduced until the next year.
      - id: md-1992-100
        value: 100
        words: [O SUTĂ LEI]
        pick: '15'
        size: [121, 61]
        printer: moldova-contractors
        estimates: {UNC: 8}
        front:
          subject: Stephen the Great
          colors: [orange]
          numerals: [[0.03, 0.07, 0.09, 0.12], [0.44, 0.32, 0.13, 0.21], [0.03, 0.83, 0.09, 0.11], [0.86, 0.82, 0.07, 0.09]]
          name_at: [[0.35, 0.05, 0.3, 0.24]]
          words_at: [[0.35, 0.52, 0.31, 0.26]]
        back:
          subject: Tighina Fortress
          numerals: [[0.84, 0.46, 0.08, 0.09], [0.88, 0.12, 0.09, 0.09], [0.88, 0.8, 0.09, 0.09], [0.04, 0.8, 0.08, 0.09]]
          name_at: [[0.35, 0.08, 0.42, 0.08]]
          words_at: [[0.35, 0.8, 0.42, 0.1]]
        serial: {masks: ['@#### ######'], copies: 2, regions: [[0.19, 0.86, 0.14, 0.08], [0.84, 0.68, 0.13, 0.06]]}
        history: The hundred shows the fortress of Tighina, or Bender, on the Dniester. The town has been controlled by breakaway
          Transnistria since 1992, which gives the choice of picture a political edge.
      - id: md-1992-200
        value: 200
        words: [DOUĂ SUTE LEI]
        pick: '16'
        size: [133, 66]
        printer: moldova-contractors
        estimates: {UNC: 20}
        front:
          subject: Stephen the Great
          text: [BANCA NAȚIONALĂ A MOLDOVEI]
          colors: [purple, pink]
          numerals: [[0.44, 0.32, 0.14, 0.22], [0.02, 0.85, 0.1, 0.1], [0.85, 0.83, 0.07, 0.07]]
          name_at: [[0.37, 0.05, 0.27, 0.21]]
          words_at: [[0.37, 0.58, 0.27, 0.19]]
        back:
          subject: Chișinău City Hall
          numerals:
            - [0.52, 0.05, 0.1, 0.1]
            - [0.83, 0.44, 0.1, 0.1]
            - [0.09, 0.11, 0.07, 0.07]
            - [0.09, 0.81, 0.07, 0.08]
            - [0.89, 0.86, 0.07, 0.08]
          name_at: [[0.02, 0.04, 0.04, 0.91]]
          words_at: [[0.44, 0.78, 0.27, 0.17]]
        serial: {masks: ['@#### ######'], copies: 2, regions: [[0.16, 0.81, 0.13, 0.06], [0.82, 0.74, 0.12, 0.07]]}
        history: The back shows the capital's city hall, built in an Italian Gothic manner at the start of the twentieth century.
          Printings from 2015 add color-changing ink and marks for blind users.
      - id: md-1992-500
        value: 500
        words: [CINCI SUTE LEI]
        pick: '17'
        size: [133, 66]
        printer: moldova-contractors
        estimates: {UNC: 48}
        front:
          subject: Stephen the Great
          text: [GUVERNATOR, BANCA NAȚIONALĂ A MOLDOVEI]
          colors: [orange, green]
          numerals: [[0.44, 0.31, 0.13, 0.21], [0.03, 0.85, 0.09, 0.09]]
          name_at: [[0.37, 0.05, 0.27, 0.2]]
          words_at: [[0.37, 0.58, 0.27, 0.19]]
        back:
          subject: The Nativity Cathedral in Chișinău
          numerals:
            - [0.52, 0.06, 0.1, 0.09]
            - [0.83, 0.45, 0.1, 0.09]
            - [0.09, 0.11, 0.07, 0.08]
            - [0.09, 0.82, 0.07, 0.07]
            - [0.89, 0.86, 0.07, 0.08]
          name_at: [[0.02, 0.05, 0.04, 0.9]]
          words_at: [[0.44, 0.78, 0.27, 0.17]]
        serial: {masks: ['@#### ######'], copies: 2, regions: [[0.16, 0.81, 0.12, 0.06], [0.82, 0.75, 0.12, 0.07]]}
        history: Chișinău's neoclassical cathedral served as an exhibition hall in Soviet times. The note is dated 1992 in its
          first version, but was not needed until the end of that decade.
      - id: md-1992-1000
        value: 1000
        words: [UNA MIE LEI]
        pick: '18'
        size: [133, 66]
        printer: moldova-contractors
        estimates: {UNC: 90}
        front:
          subject: Stephen the Great
          text: [GUVERNATOR, BANCA NAȚIONALĂ A MOLDOVEI]
          colors: [blue, purple]
          numerals: [[0.43, 0.31, 0.16, 0.22], [0.03, 0.85, 0.12, 0.09]]
          name_at: [[0.38, 0.05, 0.26, 0.2]]
          words_at: [[0.4, 0.58, 0.22, 0.19]]
        back:
          subject: The presidential palace in Chișinău
          numerals: [[0.51, 0.06, 0.13, 0.09], [0.83, 0.51, 0.12, 0.1], [0.09, 0.1, 0.09, 0.07], [0.09, 0.83, 0.09, 0.08]]
          name_at: [[0.03, 0.05, 0.03, 0.9]]
          words_at: [[0.47, 0.77, 0.21, 0.19]]
        serial: {masks: ['@#### ######'], copies: 2, regions: [[0.17, 0.82, 0.12, 0.06], [0.82, 0.74, 0.12, 0.07]]}
        history: The highest value shows the glass-walled seat of the president. It was released in 2003 and is seldom met in
          shops, so few collectors hold the complete series.
  - id: md-cupon
    name: Coupons
    currency: cupon
    years: [1992, 1993]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [BANCA NAȚIONALĂ A MOLDOVEI, CUPON]}
    features: [{id: pattern-watermark}, {id: guilloche}]
    history: Moldova bridged the gap between the Soviet ruble and its own leu with coupons, which circulated at par with the ruble
      from June 1992. All four are small and simply printed, with the new state arms on one side and the round fortress of Soroca
      on the other. Prices rose more than tenfold in each of those years. A thousand coupons became one leu in November 1993.
    types:
      - id: md-cupon-50
        value: 50
        pick: '1'
        years: [1992, 1992]
        estimates: {XF: 1, UNC: 3}
        front: {subject: The state arms, colors: [green, gray]}
        back: {subject: Soroca fortress}
        history: The arms show an eagle bearing the aurochs head of medieval Moldavia. This lowest coupon soon lost all purchasing
          power, and unused examples are easy to find.
      - id: md-cupon-200
        value: 200
        pick: '2'
        years: [1992, 1992]
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: The state arms, colors: [blue, purple]}
        back: {subject: Soroca fortress}
        history: The fortress on the back guards a crossing of the Dniester and was founded by Stephen the Great. It returned on
          the twenty lei of the permanent series.
      - id: md-cupon-1000
        value: 1000
        pick: '3'
        years: [1993, 1993]
        estimates: {XF: 2, UNC: 6}
        front: {subject: The state arms, colors: [brown]}
        back: {subject: Soroca fortress}
        history: Added in 1993 as inflation gathered pace, this coupon was exchanged for a single leu within the year. Its short
          life makes it less common than the first two.
      - id: md-cupon-5000
        value: 5000
        pick: '4'
        years: [1993, 1993]
        estimates: {XF: 3, UNC: 8}
        front: {subject: The state arms, colors: [pink, brown]}
        back: {subject: Soroca fortress}
        history: The highest coupon was worth little more than a US dollar when it was withdrawn. Most were handed in, so it is
          the one that completes a collector's set.
