id: md-national-bank
name: National Bank of Moldova
country: Moldova
country_code: MD
region: Europe
years: [1991, null]
printed_names: [BANCA NAȚIONALĂ A MOLDOVEI, REPUBLICA MOLDOVA]
languages: [ro]
currencies:
  mdl: {code: MDL, unit: Leu, plural: Lei, printed: [LEI, LEU]}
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
        front: {subject: Stephen the Great, colors: [yellow, brown], numerals: [center, top-left, bottom-left, bottom-right]}
        back: {subject: Căpriana Monastery, text: [MĂNĂSTIREA CĂPRIANA], numerals: [right, top-right, bottom-right]}
        varieties:
          - {year: 1994, pick: '8'}
          - {year: 2015, pick: '21'}
        printer: banque-de-france
        history: Căpriana, in the forests near Chișinău, is one of the country's oldest monasteries and enjoyed Stephen's
          patronage. Worth about five cents, this tiny note is found in nearly every packet of world paper money.
      - id: md-1992-5
        value: 5
        words: [CINCI LEI]
        pick: '9'
        years: [1994, 2015]
        estimates: {UNC: 1}
        front: {subject: Stephen the Great, colors: [blue, teal]}
        back: {subject: The church of St Dumitru in Orhei, text: [ORHEI]}
        history: The fortress-like church at Orhei was built in the 1630s by Prince Vasile Lupu. The note has been printed with
          many dates, and the first, 1994, is the only one that is hard to find.
      - id: md-1992-10
        value: 10
        words: [ZECE LEI]
        pick: '10'
        years: [1994, 2015]
        estimates: {UNC: 1.5}
        front: {subject: Stephen the Great, colors: [red, pink]}
        back: {subject: Hîrjauca Monastery, text: [MĂNĂSTIREA HÎRJAUCA]}
        varieties:
          - {year: 1994, pick: '10'}
          - {year: 2015, pick: '22'}
        history: Hîrjauca Monastery was turned into a sanatorium in Soviet times and reopened in the 1990s. The circle on the
          front of the note holds a line from Miorița, the best-known Romanian folk ballad.
      - id: md-1992-20
        value: 20
        words: [DOUĂZECI LEI]
        pick: '13'
        size: [121, 61]
        estimates: {UNC: 3}
        front: {subject: Stephen the Great, colors: [green]}
        back: {subject: Soroca Fortress, text: [CETATEA SOROCA]}
        varieties:
          - {year: 1992, pick: '13'}
          - {year: 2015, pick: '23'}
        history: The perfectly round fortress of Soroca guards a crossing of the Dniester, where Stephen first built a stronghold
          of timber in 1499. It is the only military building on the lower values.
      - id: md-1992-50
        value: 50
        words: [CINCIZECI LEI]
        pick: '14'
        size: [121, 61]
        estimates: {UNC: 6}
        front: {subject: Stephen the Great, colors: [pink, red]}
        back: {subject: Hîrbovăț Monastery, text: [MĂNĂSTIREA HÎRBOVĂȚ]}
        varieties:
          - {year: 1992, pick: '14'}
          - {year: 2015, pick: '24'}
        history: Hîrbovăț Monastery is known for an icon of the Virgin that is believed to work miracles. The first notes of this
          value are dated 1992, although the leu itself was not introduced until the next year.
      - id: md-1992-100
        value: 100
        words: [O SUTĂ LEI]
        pick: '15'
        size: [121, 61]
        estimates: {UNC: 8}
        front: {subject: Stephen the Great, colors: [orange]}
        back: {subject: Tighina Fortress}
        history: The hundred shows the fortress of Tighina, or Bender, on the Dniester. The town has been controlled by breakaway
          Transnistria since 1992, which gives the choice of picture a political edge.
