id: nl-netherlands-bank
name: De Nederlandsche Bank
country: Netherlands
country_code: NL
region: Europe
years: [1814, 2001]
printed_names: [DE NEDERLANDSCHE BANK]
languages: [nl]
currencies:
  nlg:
    code: NLG
    unit: Guilder
    plural: Guilders
    printed: [GULDEN]
    successor: {code: EUR, units: 2.20371}
history: King William I founded the Dutch central bank in 1814. Its late guilder notes, in bold colors and abstract patterns,
  are landmarks of graphic design. Most of them can be exchanged for euros until 1 January 2032.
series:
  - id: nl-1989
    name: Abstract series
    years: [1989, 2001]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: enschede
    material: paper
    front: {text: [DE NEDERLANDSCHE BANK]}
    serial: {masks: ['##########'], side: back}
    features:
      - {id: watermark, side: front}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
      - {id: iridescent-band}
    history: Jaap Drupsteen's notes have no portraits, buildings or landscapes at all, only dense geometric patterns in one
      strong color. Each is named after the bird hidden in its watermark, and carries a short poem in tiny print. The serial
      is repeated as a bar code for sorting machines. They were the last guilder notes, and can be exchanged until the start
      of 2032.
    types:
      - id: nl-1989-10
        value: 10
        words: [TIEN GULDEN]
        pick: '99'
        years: [1997, 2001]
        size: [136, 76]
        estimates: {VF: 6, UNC: 15}
        front: {subject: An abstract pattern, text: [1 JULI 1997], colors: [blue, purple]}
        back: {subject: An abstract pattern, text: [IJSVOGEL]}
        history: The kingfisher note was the last guilder design to be issued, and circulated for little more than four years.
          The bird appears only in the watermark, and many people kept one when the euro arrived.
      - id: nl-1989-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        pick: '100'
        size: [141, 76]
        estimates: {VF: 15, UNC: 32}
        front: {subject: An abstract pattern, text: [5 APRIL 1989], colors: [red, pink]}
        back: {subject: An abstract pattern, text: [ROODBORSTJE]}
        history: The red robin note introduced Drupsteen's abstract style to a startled public. Twenty-five was a traditional
          Dutch value, in coins as well as notes, and it disappeared with the arrival of the euro.
      - id: nl-1989-100
        value: 100
        words: [HONDERD GULDEN]
        pick: '101'
        years: [1992, 2001]
        size: [154, 76]
        estimates: {VF: 58, UNC: 100}
        front: {subject: An abstract pattern, text: [9 JANUARI 1992], colors: [brown, gray]}
        back: {subject: An abstract pattern, text: [STEENUIL]}
        history: Named for the little owl in its watermark, this brown note was the standard issue of Dutch cash machines
          in the 1990s. It added foil and pearly inks to defeat the new color copiers.
      - id: nl-1989-1000
        value: 1000
        words: [DUIZEND GULDEN]
        pick: '102'
        years: [1994, 2001]
        size: [166, 76]
        estimates: {XF: 570, UNC: 780}
        front: {subject: An abstract pattern, colors: [green, gray], text: [2 JUNI 1994]}
        back: {subject: An abstract pattern, text: [KIEVIT]}
        history: The highest of Jaap Drupsteen's abstract notes is named for the lapwing in its watermark. Worth about 454 euros,
          it was used mainly for savings, and few remain unredeemed.
  - id: nl-1966
    name: Oxenaar notes
    years: [1966, 2001]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: enschede
    material: paper
    front: {text: [DE NEDERLANDSCHE BANK, AMSTERDAM]}
    serial: {masks: ['##########'], side: back}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: Ootje Oxenaar transformed Dutch money with flat, poster-like color and stylized portraits, then dropped national
      heroes altogether for a bird, a flower and a lighthouse. He liked to hide private jokes in the designs, including his
      own fingerprint. The notes had raised marks for blind users early on, and are admired by designers everywhere. Most
      remain exchangeable until the start of 2032.
    types:
      - id: nl-1966-5-1966
        value: 5
        words: [VIJF GULDEN]
        pick: '90'
        years: [1966, 1973]
        size: [136, 76]
        estimates: {VF: 4, UNC: 14}
        front: {subject: Joost van den Vondel, text: [VONDEL, 26 APRIL 1966], colors: [green]}
        back: {subject: A stylized theater}
        serial: {masks: ['#@@ ######', '@@@ ######'], side: back}
        tender: withdrawn
        history: Vondel, the great playwright of the Dutch Golden Age, appears on Oxenaar's first note. The designer thought
          it too timid and redrew it seven years later, so collectors like to show the two together.
      - id: nl-1966-5-1973
        value: 5
        words: [VIJF GULDEN]
        pick: '95'
        years: [1973, 1988]
        size: [136, 76]
        estimates: {VF: 3, UNC: 10}
        front:
          subject: Joost van den Vondel
          text: [JOOST VAN DEN VONDEL, 28 MAART 1973]
          colors: [green]
        back: {subject: A stylized theater}
        tender: withdrawn
        history: The second Vondel note reduces the poet to bold lines against bright green, matching the rest of the series.
          It was the last five-guilder note, replaced by a coin in 1988.
      - id: nl-1966-10
        value: 10
        words: [TIEN GULDEN]
        pick: '91'
        years: [1968, 1997]
        size: [142, 76]
        estimates: {VF: 6, UNC: 15}
        front:
          subject: Frans Hals
          text: [FRANS HALS, 25 APRIL 1968, secretaris, president]
          colors: [blue]
          numerals: [[0.01, 0.04, 0.21, 0.29], [0.78, 0.69, 0.2, 0.28]]
          name_at: [[0.22, 0.7, 0.45, 0.1]]
          words_at: [[0.21, 0.78, 0.58, 0.18]]
        back: {subject: Geometric patterns}
        history: The Haarlem portrait painter Frans Hals is drawn almost as a cartoon, in deep blue. This tientje served for
          nearly thirty years with the same date, and is the guilder note most often found abroad.
      - id: nl-1966-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        pick: '92'
        years: [1971, 1990]
        size: [148, 76]
        estimates: {VF: 14, UNC: 35}
        front: {subject: Jan Pieterszoon Sweelinck, text: [SWEELINCK, 10 FEBRUARI 1971], colors: [red]}
        back: {subject: Geometric patterns}
        tender: withdrawn
        history: Sweelinck was organist of Amsterdam's Old Church around 1600, and taught a generation of German composers.
          His ruff becomes a pattern of curves on this vivid red note, a typical example of Oxenaar's method.
      - id: nl-1966-50
        value: 50
        words: [VIJFTIG GULDEN]
        pick: '96'
        years: [1982, 2001]
        size: [148, 76]
        estimates: {VF: 32, UNC: 65}
        front:
          subject: A sunflower with a bee
          text: [4 JANUARI 1982]
          colors: [yellow, orange]
          is_vertical: true
          numerals: [[0.66, 0.01, 0.32, 0.24]]
          words_at: [[0.04, 0.82, 0.92, 0.12]]
        back: {subject: A field of sunflowers and a map, numerals: [[0.76, 0.05, 0.23, 0.27], [0.02, 0.69, 0.23, 0.28]]}
        serial: {masks: ['##########'], side: back, copies: 2, regions: [[0.05, 0.3, 0.21, 0.11], [0.78, 0.74, 0.21, 0.11]]}
        history: The brilliant yellow sunflower is regularly named among the most beautiful banknotes ever made. A bee sits
          on the flower and appears again in the watermark. Demand from admirers keeps it well above its exchange value.
      - id: nl-1966-100
        value: 100
        words: [HONDERD GULDEN]
        pick: '97'
        years: [1977, 1992]
        size: [154, 76]
        estimates: {VF: 60, UNC: 120}
        front: {subject: A snipe, text: [28 JULI 1977], colors: [brown]}
        back: {subject: The head of a great snipe}
        history: Putting a marsh bird where an admiral had been was a radical step, and the public loved it. The note was
          so well known that snip became Dutch slang for a hundred guilders.
      - id: nl-1966-100-1970
        value: 100
        words: [HONDERD GULDEN]
        pick: '93'
        years: [1970, 1981]
        tender: withdrawn
        size: [154, 76]
        estimates: {F: 30, XF: 65, UNC: 130}
        front: {subject: Admiral Michiel de Ruyter, colors: [brown], text: [MICHIEL ADRIAENSZ. DE RUYTER, 14 MEI 1970]}
        back: {subject: A compass rose pattern}
        history: De Ruyter led the Dutch fleet in three wars against England. His note was replaced by the snipe in 1981, and its
          period of exchange ended in 2016.
      - id: nl-1966-250
        value: 250
        words: [TWEEHONDERDVIJFTIG GULDEN]
        pick: '98'
        years: [1985, 2001]
        size: [160, 76]
        estimates: {VF: 150, UNC: 260}
        front: {subject: A lighthouse, text: [25 JULI 1985], colors: [purple], is_vertical: true}
        back: {subject: 'A lighthouse, dunes and a map of the coast'}
        rarity: scarce
        history: The lighthouse at Haamstede stands upright on this violet note of an unusual value. Oxenaar slipped a rabbit
          into the watermark and the names of women in his life into the design. It is the prize of the series.
      - id: nl-1966-1000
        value: 1000
        words: [DUIZEND GULDEN]
        pick: '94'
        years: [1972, 1996]
        size: [160, 76]
        estimates: {XF: 560, UNC: 800}
        front: {subject: Baruch Spinoza, colors: [green], text: [SPINOZA, 30 MAART 1972]}
        back: {subject: A geometric pattern}
        history: The philosopher Spinoza ground lenses for a living. The designer Ootje Oxenaar hid his own fingerprint in the
          curls of the portrait, and the bank noticed only after printing.
  - id: nl-1953
    name: Great Dutchmen of the 1950s
    years: [1953, 1972]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: enschede
    material: paper
    front: {text: [DE NEDERLANDSCHE BANK, AMSTERDAM]}
    serial: {masks: ['#@@ ######', '@@@ ######'], side: back}
    features: [{id: watermark}, {id: raised-print}, {id: guilloche}]
    history: After the hurried issues of the postwar years, the Netherlands Bank ordered a uniform series showing scholars and
      artists of the Dutch past. Eppo Doeve, a popular illustrator, drew the portraits and surrounded them with emblems of each
      man's work. The notes bear a single date however late they were printed. Ootje Oxenaar's bold modern designs replaced them
      around 1970, and they can no longer be exchanged.
    types:
      - id: nl-1953-10
        value: 10
        words: [TIEN GULDEN]
        pick: '85'
        years: [1953, 1968]
        size: [147, 82]
        estimates: {F: 5, XF: 15, UNC: 38}
        front: {subject: Hugo Grotius, colors: [blue, brown], text: [23 MAART 1953]}
        back: {subject: The scales of justice}
        history: Hugo Grotius laid the foundations of international law and escaped from prison in a chest of books. His ten was
          the everyday note of the years of reconstruction.
      - id: nl-1953-20
        value: 20
        words: [TWINTIG GULDEN]
        pick: '86'
        years: [1955, 1960]
        rarity: scarce
        estimates: {F: 20, XF: 65, UNC: 170}
        front: {subject: Herman Boerhaave, colors: [green, purple], text: [8 NOVEMBER 1955]}
        back: {subject: The serpent of medicine}
        history: Boerhaave made Leiden the leading medical school of Europe. The public never liked this value, which was
          withdrawn after a few years, and it is scarce today.
      - id: nl-1953-25
        value: 25
        words: [VIJF EN TWINTIG GULDEN]
        pick: '87'
        years: [1955, 1971]
        estimates: {F: 10, XF: 28, UNC: 70}
        front: {subject: Christiaan Huygens, colors: [red, orange], text: [10 APRIL 1955]}
        back: {subject: Patterns drawn from his science}
        history: Huygens invented the pendulum clock and explained the rings of Saturn. The value of twenty-five was a Dutch
          tradition that lasted until the arrival of the euro.
      - id: nl-1953-100
        value: 100
        words: [HONDERD GULDEN]
        pick: '88'
        estimates: {F: 25, XF: 65, UNC: 150}
        front: {subject: Erasmus, colors: [brown], text: [2 FEBRUARI 1953]}
        back: {subject: A stylized bird}
        history: Erasmus of Rotterdam, the humanist who wrote In Praise of Folly, appears on what was then more than a week's pay.
          Most were exchanged, so crisp ones are uncommon.
