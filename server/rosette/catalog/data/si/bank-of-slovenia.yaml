id: si-bank-of-slovenia
name: Bank of Slovenia
country: Slovenia
country_code: SI
region: Europe
years: [1991, 2006]
printed_names: [BANKA SLOVENIJE, REPUBLIKA SLOVENIJA]
languages: [sl]
currencies:
  sit:
    code: SIT
    unit: Tolar
    plural: Tolarjev
    printed: [TOLARJEV]
    successor: {code: EUR, units: 239.64}
history: Slovenia introduced the tolar in October 1991, at first as secretly printed vouchers that named no currency. In 2007
  it became the first former communist country to adopt the euro. Tolar notes can be exchanged without time limit.
series:
  - id: si-1992
    name: Tolar
    years: [1992, 2005]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [BANKA SLOVENIJE]}
    back: {text: [BANKA SLOVENIJE, GUVERNER, ČLAN SVETA BANKE]}
    serial: {masks: ['@@ ######'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: Miljenko Licul designed Slovenia's only series, with portraits by the painter Rudi Španzel. A nation that had
      never had its own state chose scholars and artists rather than rulers, each shown with the tools of their work and a
      colored shadow of their profile. The notes lasted from 1992 until the euro arrived in 2007, and the central bank still
      exchanges them.
    types:
      - id: si-1992-10
        value: 10
        words: [DESET TOLARJEV]
        pick: '11'
        years: [1992, 1992]
        size: [120, 60]
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: Primož Trubar, text: [PRIMOŽ TRUBAR], colors: [olive, gray]}
        back: {subject: The Ursuline church in Ljubljana}
        history: The Protestant preacher Primož Trubar published the first books in Slovene in 1550, and a page of his primer
          appears beside him. The note was worth only four euro cents at the end, so many were kept.
      - id: si-1992-20
        value: 20
        words: [DVAJSET TOLARJEV]
        pick: '12'
        years: [1992, 1992]
        size: [126, 63]
        estimates: {VF: 0.6, UNC: 2}
        front: {subject: Janez Vajkard Valvasor, text: [JANEZ VAJKARD VALVASOR], colors: [orange, brown]}
        back: {subject: 'Two cherubs from his book, and a map'}
        history: Valvasor spent his fortune publishing a vast illustrated description of Carniola in 1689, and was elected
          to London's Royal Society for explaining a vanishing lake. The cherubs on the back come from that book.
      - id: si-1992-50
        value: 50
        words: [PETDESET TOLARJEV]
        pick: '13'
        years: [1992, 1992]
        size: [132, 66]
        estimates: {VF: 0.8, UNC: 2.5}
        front: {subject: Jurij Vega, text: [JURIJ VEGA], colors: [purple, gray]}
        back: {subject: The solar system and the Academy of Sciences}
        history: Jurij Vega was an artillery officer whose tables of logarithms were used around the world for more than a
          century. He also calculated pi to a record length. The planets are shown on the back.
      - id: si-1992-100
        value: 100
        words: [STO TOLARJEV]
        pick: '14'
        years: [1992, 2004]
        size: [138, 69]
        estimates: {VF: 1, UNC: 3}
        front: {subject: Rihard Jakopič, text: [RIHARD JAKOPIČ], colors: [yellow]}
        back: {subject: A detail of his painting The Sun}
        history: Rihard Jakopič led the Slovene Impressionists and built Ljubljana's first art gallery, whose plan is on the
          back. Small runs with commemorative overprints were made for collectors and are worth more.
      - id: si-1992-200
        value: 200
        words: [DVESTO TOLARJEV]
        pick: '15'
        years: [1992, 2004]
        size: [144, 72]
        estimates: {VF: 2, UNC: 5}
        front: {subject: Jacobus Gallus, text: [IACOBUS GALLUS], colors: [brown, green]}
        back: {subject: The Slovenian Philharmonic and a score}
        history: Jacobus Gallus was a Renaissance composer of masses and motets who worked in Moravia and Prague. An organ
          appears beside him, and the back shows the hall of one of Europe's oldest musical societies.
      - id: si-1992-500
        value: 500
        words: [PETSTO TOLARJEV]
        pick: '16'
        size: [150, 75]
        estimates: {VF: 4, UNC: 9}
        front: {subject: Jože Plečnik, text: [JOŽE PLEČNIK], colors: [red, gray]}
        back: {subject: The National and University Library}
        history: The architect Jože Plečnik reshaped Ljubljana between the wars with bridges, markets and colonnades that
          are now a World Heritage Site. His library, with its front of brick and rough stone, is on the back.
      - id: si-1992-1000
        value: 1000
        words: [TISOČ TOLARJEV]
        pick: '32'
        size: [156, 78]
        estimates: {VF: 7, UNC: 15}
        front: {subject: France Prešeren, text: [FRANCE PREŠEREN], colors: [green, yellow]}
        back: {subject: Lines of his poem A Toast}
        varieties:
          - {year: 1992, pick: '17'}
          - {year: 1993, pick: '18'}
          - {year: 2000, pick: '22'}
          - {year: 2003, pick: '32'}
        history: France Prešeren is the national poet, and a verse of his toast to friendship among nations is Slovenia's
          anthem. It is reproduced on the back. He now appears on the country's two-euro coin.
