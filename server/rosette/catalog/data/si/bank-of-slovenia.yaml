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
        front:
          subject: Primož Trubar
          text: [PRIMOŽ TRUBAR, ABECEDARIUM]
          colors: [olive, gray]
          numerals: [[0.19, 0.65, 0.18, 0.33], [0.86, 0.06, 0.06, 0.1]]
          name_at: [[0.0, 0.25, 0.05, 0.71]]
          words_at: [[0.36, 0.33, 0.05, 0.63]]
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
        front:
          subject: Janez Vajkard Valvasor
          text: [JANEZ VAJKARD VALVASOR]
          colors: [orange, brown]
          numerals: [[0.19, 0.66, 0.2, 0.32], [0.87, 0.07, 0.07, 0.1]]
          name_at: [[0.02, 0.31, 0.05, 0.66]]
          words_at: [[0.38, 0.26, 0.05, 0.7]]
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
        front:
          subject: Jurij Vega
          text: [JURIJ VEGA]
          colors: [purple, gray]
          numerals: [[0.2, 0.67, 0.21, 0.32], [0.89, 0.07, 0.08, 0.1]]
          name_at: [[0.03, 0.31, 0.05, 0.66]]
          words_at: [[0.39, 0.25, 0.05, 0.71]]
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
        front:
          subject: Rihard Jakopič
          text: [RIHARD JAKOPIČ]
          colors: [yellow]
          numerals: [[0.14, 0.66, 0.26, 0.33], [0.87, 0.07, 0.1, 0.1]]
          name_at: [[0.01, 0.31, 0.05, 0.66]]
          words_at: [[0.39, 0.44, 0.04, 0.52]]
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
        front:
          subject: Jacobus Gallus
          text: [IACOBUS GALLUS]
          colors: [brown, green]
          numerals: [[0.08, 0.68, 0.3, 0.31], [0.85, 0.07, 0.1, 0.1]]
          name_at: [[0, 0.28, 0.05, 0.69]]
          words_at: [[0.36, 0.29, 0.05, 0.68]]
        back: {subject: The Slovenian Philharmonic and a score}
        history: Jacobus Gallus was a Renaissance composer of masses and motets who worked in Moravia and Prague. An organ
          appears beside him, and the back shows the hall of one of Europe's oldest musical societies.
      - id: si-1992-500
        value: 500
        words: [PETSTO TOLARJEV]
        pick: '16'
        size: [150, 75]
        estimates: {VF: 4, UNC: 9}
        front:
          subject: Jože Plečnik
          text: [JOŽE PLEČNIK]
          colors: [red, gray]
          numerals: [[0.08, 0.68, 0.3, 0.31], [0.85, 0.07, 0.1, 0.1]]
          name_at: [[0, 0.28, 0.05, 0.69]]
          words_at: [[0.36, 0.29, 0.05, 0.68]]
        back: {subject: The National and University Library}
        history: The architect Jože Plečnik reshaped Ljubljana between the wars with bridges, markets and colonnades that
          are now a World Heritage Site. His library, with its front of brick and rough stone, is on the back.
      - id: si-1992-1000
        value: 1000
        words: [TISOČ TOLARJEV]
        pick: '32'
        size: [156, 78]
        estimates: {VF: 7, UNC: 15}
        front:
          subject: France Prešeren
          text: [FRANCE PREŠEREN]
          colors: [green, yellow]
          numerals: [[0.07, 0.66, 0.33, 0.33], [0.85, 0.07, 0.12, 0.1]]
          name_at: [[0.01, 0.31, 0.05, 0.66]]
        back: {subject: Lines of his poem A Toast}
        varieties:
          - {year: 1992, pick: '17'}
          - {year: 1993, pick: '18'}
          - {year: 2000, pick: '22'}
          - {year: 2003, pick: '32'}
        history: France Prešeren is the national poet, and a verse of his toast to friendship among nations is Slovenia's
          anthem. It is reproduced on the back. He now appears on the country's two-euro coin.
      - id: si-1992-5000
        value: 5000
        words: [PET TISOČ TOLARJEV]
        pick: '33'
        years: [1993, 2004]
        size: [156, 78]
        estimates: {XF: 32, UNC: 58}
        front:
          subject: Ivana Kobilca
          text: [IVANA KOBILCA]
          colors: [brown, green]
          numerals: [[0.07, 0.66, 0.33, 0.33], [0.85, 0.07, 0.12, 0.1]]
          name_at: [[0.01, 0.31, 0.05, 0.66]]
        back: {subject: The National Gallery and the Robba fountain}
        varieties: [{year: 1993, pick: '19'}, {year: 1997, pick: '21'}, {year: 2002, pick: '33'}]
        history: Ivana Kobilca, a realist painter who worked in Paris and Sarajevo, is the only woman in the series. Her
          best-known pictures hang in the gallery shown on the back.
      - id: si-1992-10000
        value: 10000
        words: [DESET TISOČ TOLARJEV]
        pick: '34'
        years: [1994, 2004]
        size: [156, 78]
        estimates: {XF: 60, UNC: 100}
        front: {subject: Ivan Cankar, colors: [purple, gray], text: [IVAN CANKAR]}
        back: {subject: A chrysanthemum and his handwriting}
        varieties: [{year: 1994, pick: '20'}, {year: 2000, pick: '24'}, {year: 2003, pick: '34'}]
        history: Ivan Cankar is regarded as the greatest Slovene prose writer and dramatist. The flower refers to his essay The
          White Chrysanthemum. This top value was worth about forty-two euros.
  - id: si-1990
    name: Payment notes
    years: [1990, 1992]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: cetis
    material: paper
    size: [150, 73]
    front: {text: [REPUBLIKA SLOVENIJA]}
    back: {text: [REPUBLIKA SLOVENIJA]}
    serial: {masks: ['@@ ########']}
    features: [{id: pattern-watermark}, {id: guilloche}]
    history: Slovenia printed these notes in secret in 1990, before it had declared independence or chosen a name for its money,
      so they show a number but no unit. They replaced the Yugoslav dinar at par in October 1991. All share one design, with Mount
      Triglav and the Prince's Stone on which the dukes of Carantania were installed. The first two digits of the serial give the
      year.
    types:
      - id: si-1990-1
        value: 1
        words: [ENA]
        pick: '1'
        estimates: {XF: 0.6, UNC: 1.5}
        front: {subject: The Prince's Stone and a bee, colors: [olive, gray]}
        back:
          subject: Mount Triglav
          numerals: [[0.03, 0.61, 0.1, 0.31], [0.87, 0.14, 0.04, 0.1]]
          name_at: [[0.14, 0.06, 0.51, 0.11]]
          words_at: [[0.64, 0.82, 0.07, 0.09]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.94, 0.39, 0.05, 0.58]]}
        history: The bee recalls Slovenia's long tradition of beekeeping and its native Carniolan breed. The lowest value to
          circulate was soon replaced by a coin, and is common unused.
      - id: si-1990-2
        value: 2
        words: [DVA]
        pick: '2'
        estimates: {XF: 0.6, UNC: 1.5}
        front: {subject: The Prince's Stone and a bee, colors: [brown]}
        back:
          subject: Mount Triglav
          numerals: [[0.04, 0.62, 0.12, 0.3], [0.86, 0.14, 0.04, 0.1]]
          name_at: [[0.14, 0.06, 0.5, 0.11]]
          words_at: [[0.64, 0.82, 0.07, 0.08]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.93, 0.4, 0.05, 0.56]]}
        history: Triglav, the three-headed peak on the back, is the country's highest mountain and appears in its arms. This small
          value is usually sold in a set with its neighbors.
      - id: si-1990-5
        value: 5
        words: [PET]
        pick: '3'
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: The Prince's Stone and a bee, colors: [red, purple]}
        back:
          subject: Mount Triglav
          numerals: [[0.04, 0.62, 0.12, 0.3], [0.86, 0.14, 0.04, 0.1]]
          name_at: [[0.14, 0.06, 0.5, 0.11]]
          words_at: [[0.64, 0.82, 0.07, 0.08]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.93, 0.4, 0.05, 0.56]]}
        history: The Prince's Stone is the base of a Roman column, now kept in Austria, and its use here drew protests from
          Carinthia. The note itself is easy to find.
      - id: si-1990-10
        value: 10
        words: [DESET]
        pick: '4'
        estimates: {XF: 1, UNC: 2.5}
        front: {subject: The Prince's Stone and a bee, colors: [teal, blue]}
        back:
          subject: Mount Triglav
          numerals: [[0.03, 0.56, 0.23, 0.37], [0.84, 0.13, 0.08, 0.12]]
          name_at: [[0.15, 0.05, 0.5, 0.11]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.94, 0.39, 0.05, 0.58]]}
        history: Parliament chose the name tolar only on the night before these notes were released. The ten was replaced in 1992
          by a portrait of the reformer Primož Trubar.
      - id: si-1990-50
        value: 50
        words: [PETDESET]
        pick: '5'
        estimates: {XF: 2, UNC: 6}
        front: {subject: The Prince's Stone and a bee, colors: [gray]}
        back:
          subject: Mount Triglav
          numerals: [[0.03, 0.56, 0.23, 0.37], [0.84, 0.13, 0.08, 0.12]]
          name_at: [[0.15, 0.05, 0.5, 0.11]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.94, 0.39, 0.05, 0.58]]}
        history: The notes were made in Celje on paper from Radeče, by firms that had never produced money. The same design was
          later adapted for the first dinars of Bosnia.
      - id: si-1990-100
        value: 100
        words: [STO]
        pick: '6'
        estimates: {XF: 3, UNC: 9}
        front: {subject: The Prince's Stone and a bee, colors: [brown, orange]}
        back:
          subject: Mount Triglav
          numerals: [[0.04, 0.61, 0.28, 0.32], [0.83, 0.13, 0.1, 0.11]]
          name_at: [[0.14, 0.06, 0.5, 0.11]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.93, 0.4, 0.05, 0.56]]}
        history: A hundred was worth about three Deutsche Marks on the first day. It was in daily use for a year, so crisp
          examples are less common than those of the low values.
      - id: si-1990-200
        value: 200
        words: [DVESTO]
        pick: '7'
        estimates: {XF: 12, UNC: 35}
        front: {subject: The Prince's Stone and a bee, colors: [green, brown]}
        back:
          subject: Mount Triglav
          numerals: [[0.04, 0.61, 0.28, 0.32], [0.83, 0.13, 0.1, 0.11]]
          name_at: [[0.14, 0.06, 0.5, 0.11]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.93, 0.4, 0.05, 0.56]]}
        history: Fewer of this value were printed than of those around it, and most were worn out or exchanged. Collectors often
          find it the hardest of the middle values.
      - id: si-1990-500
        value: 500
        words: [PETSTO]
        pick: '8'
        estimates: {XF: 8, UNC: 22}
        front: {subject: The Prince's Stone and a bee, colors: [red, pink]}
        back:
          subject: Mount Triglav
          numerals: [[0.04, 0.61, 0.28, 0.32], [0.83, 0.13, 0.1, 0.11]]
          name_at: [[0.14, 0.06, 0.5, 0.11]]
        serial: {masks: ['@@ ########'], side: back, copies: 1, regions: [[0.93, 0.4, 0.05, 0.56]]}
        history: The five hundred was withdrawn in 1992, once the permanent notes had arrived from England. Like the others, it
          can still be exchanged, but is worth more to collectors.
      - id: si-1990-1000
        value: 1000
        words: [TISOČ]
        pick: '9'
        years: [1991, 1992]
        estimates: {XF: 14, UNC: 40}
        front: {subject: The Prince's Stone and a bee, colors: [blue, gray]}
        back: {subject: Mount Triglav}
        history: Inflation inherited from Yugoslavia soon made this the everyday large note. It was the target of forgers, which
          hastened its replacement by the portrait of the poet Prešeren.
