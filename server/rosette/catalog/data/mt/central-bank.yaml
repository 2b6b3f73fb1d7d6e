id: mt-central-bank
name: Central Bank of Malta
country: Malta
country_code: MT
region: Europe
years: [1968, 2007]
printed_names: [BANK ĊENTRALI TA' MALTA, CENTRAL BANK OF MALTA, GOVERNMENT OF MALTA]
languages: [mt, en]
currencies:
  mtl:
    code: MTL
    unit: Lira
    plural: Liri
    printed: [LIRI, LIRA, POUNDS, POUND, SHILLINGS]
history: Malta's central bank opened in 1968, and its notes all cite the founding act of 1967, whatever their real date. The lira
  was one of the world's highest-valued units. The euro replaced it in 2008, and exchange ended in 2018.
series:
  - id: mt-1989
    name: Fifth series
    years: [1989, 2007]
    calendar: none
    tender: withdrawn
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [BANK ĊENTRALI TA' MALTA, '1967']}
    back: {text: [BANK ĊENTRALI TA' MALTA]}
    serial: {masks: ['@## ######'], copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows a woman's head with a mural crown.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: Malta's last series appeared in 1989, for the twenty-fifth anniversary of independence. Every front shows a woman
      holding a rudder, for the nation steering its own course, with doves of peace. The backs trace the islands' road to
      self-government. The only date printed is that of the central bank act of 1967. A revised version with a windowed thread
      followed in 1994.
    types:
      - id: mt-1989-2
        value: 2
        words: [ŻEWĠ LIRI, TWO LIRI]
        pick: '45'
        size: [138, 66.5]
        estimates: {F: 5, XF: 11, UNC: 22}
        front:
          subject: Malta holding a rudder
          text: [Din il-karta tal-flus hija valuta legali, GVERNATUR]
          colors: [purple]
          numerals: [[0.92, 0.09, 0.05, 0.14], [0.15, 0.73, 0.16, 0.18]]
          name_at: [[0.18, 0.09, 0.49, 0.12]]
          words_at: [[0.42, 0.43, 0.18, 0.24]]
        back:
          subject: The old council buildings of Mdina and Gozo
          text: [BANKA ĠURATALI TA' GĦAWDEX, BANKA ĠURATALI TA' L-IMDINA]
          numerals: [[0.89, 0.07, 0.09, 0.21], [0.05, 0.69, 0.18, 0.17]]
          name_at: [[0.22, 0.06, 0.58, 0.11]]
          words_at: [[0.19, 0.5, 0.27, 0.13]]
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.15, 0.25, 0.19, 0.12], [0.8, 0.63, 0.19, 0.12]]}
        varieties:
          - {year: 1989, pick: '41'}
          - {year: 1994, pick: '45'}
        history: The two baroque buildings on the back housed the town councils that governed Malta and Gozo under the Knights.
          Even this lowest note was worth over four euros, and it is the one that tourists most often kept.
      - id: mt-1989-5
        value: 5
        words: [ĦAMES LIRI, FIVE LIRI]
        pick: '46'
        size: [145, 69]
        estimates: {F: 11, XF: 24, UNC: 48}
        front:
          subject: Malta holding a rudder
          text: [Din il-karta tal-flus hija valuta legali, GVERNATUR]
          colors: [blue]
          numerals: [[0.92, 0.09, 0.05, 0.14], [0.15, 0.73, 0.16, 0.18]]
          name_at: [[0.18, 0.09, 0.49, 0.12]]
          words_at: [[0.42, 0.43, 0.18, 0.24]]
        back: {subject: The Tower of the Standard in Mdina}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.15, 0.25, 0.19, 0.12], [0.8, 0.63, 0.19, 0.12]]}
        varieties:
          - {year: 1989, pick: '42'}
          - {year: 1994, pick: '46'}
        history: The back shows a tower inside the gate of the old capital, with an extract from the declaration of rights that
          Maltese leaders drew up in 1802 after driving out the French.
      - id: mt-1989-10
        value: 10
        words: [GĦAXAR LIRI, TEN LIRI]
        pick: '47'
        size: [145, 72.5]
        estimates: {F: 18, XF: 38, UNC: 75}
        front:
          subject: Malta holding a rudder
          text: [Din il-karta tal-flus hija valuta legali, GVERNATUR]
          colors: [green]
          numerals: [[0.89, 0.08, 0.08, 0.16], [0.15, 0.73, 0.2, 0.18]]
          name_at: [[0.18, 0.09, 0.49, 0.12]]
        back: {subject: The wounded of 7 June 1919}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.15, 0.25, 0.19, 0.12], [0.8, 0.63, 0.19, 0.12]]}
        history: The back recalls the riots of June 1919, when British troops fired on a crowd and the demand for self-government
          became irresistible. Exchange for euros ended in 2018.
      - id: mt-1989-20
        value: 20
        words: [GĦOXRIN LIRA, TWENTY LIRA]
        pick: '48'
        size: [159, 76]
        estimates: {F: 40, XF: 80, UNC: 160}
        front:
          subject: Malta holding a rudder
          text: [Din il-karta tal-flus hija valuta legali, GVERNATUR]
          colors: [brown, orange]
          numerals: [[0.89, 0.08, 0.08, 0.16], [0.15, 0.73, 0.2, 0.18]]
          name_at: [[0.18, 0.09, 0.49, 0.12]]
        back: {subject: The proclamation of independence in 1964}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.15, 0.25, 0.19, 0.12], [0.8, 0.63, 0.19, 0.12]]}
        history: Prime Minister Borg Olivier holds up the instruments of independence on the back. Worth more than forty-six
          euros, this top value was nearly always exchanged.
  - id: mt-1973
    name: 1973 and 1979 issues
    years: [1973, 1986]
    calendar: none
    tender: withdrawn
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [BANK ĊENTRALI TA' MALTA, '1967']}
    back: {text: [CENTRAL BANK OF MALTA]}
    serial: {masks: ['@## ######', '@# ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Malta dropped the Queen's portrait from its notes in 1973, shortly before it became a republic, and began to letter
      the fronts in Maltese. A second set followed in 1979, the year in which the last British forces left. Both show the islands'
      monuments, harbors and new industries. The year 1967 on every note is that of the Central Bank Act, and is often mistaken
      for the date.
    types:
      - id: mt-1973-1
        value: 1
        words: [LIRA, ONE POUND]
        pick: '31'
        years: [1973, 1979]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: The war memorial and a map of Malta, colors: [green]}
        back: {subject: The Tarxien temples and Mdina}
        history: The prehistoric temples on the back are older than the pyramids of Egypt. Collectors separate this note by its
          several pairs of signatures, some of which are scarce.
      - id: mt-1973-1-1979
        value: 1
        words: [LIRA, ONE POUND]
        pick: '34'
        years: [1979, 1986]
        size: [137, 68]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: A watchtower and a map of Malta, colors: [brown]}
        back: {subject: The University of Malta}
        history: The stone lookout at Senglea is carved with an eye and an ear, for vigilance over the Grand Harbour. This was
          Malta's last note of one lira before the coin.
      - id: mt-1973-5
        value: 5
        words: [ĦAMES LIRI, FIVE POUNDS]
        pick: '32'
        years: [1973, 1979]
        estimates: {F: 12, XF: 38, UNC: 100}
        front: {subject: Neptune and a map of Malta, colors: [blue]}
        back: {subject: A yacht marina and fishing boats}
        history: The painted fishing boats and the marina reflect Malta's turn from naval base to holiday island. Five liri was a
          large sum, and crisp examples are uncommon.
      - id: mt-1973-5-1979
        value: 5
        words: [ĦAMES LIRI, FIVE POUNDS]
        pick: '35'
        years: [1979, 1986]
        estimates: {F: 10, XF: 28, UNC: 70}
        front: {subject: A statue of Culture and a map of Malta, colors: [purple]}
        back: {subject: The Marsa industrial estate}
        history: The factories on the back were meant to replace the jobs lost when the British base closed. The note was
          withdrawn after the series of 1986 appeared.
      - id: mt-1973-10-1979
        value: 10
        words: [GĦAXAR LIRI, TEN POUNDS]
        pick: '36'
        years: [1979, 1986]
        estimates: {F: 18, XF: 48, UNC: 120}
        front: {subject: A statue of Justice and a map of Malta, colors: [gray, pink]}
        back: {subject: The Malta drydocks}
        history: The dockyard in the Grand Harbour, inherited from the Royal Navy, was the country's largest employer. This was
          the highest value of its day, and few were saved.
  - id: mt-1986
    name: Agatha Barbara series
    years: [1986, 1989]
    calendar: none
    tender: withdrawn
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [BANK ĊENTRALI TA' MALTA, '1967']}
    back: {text: [CENTRAL BANK OF MALTA]}
    serial: {masks: ['@## ######', '@# ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: The notes of 1986 portray Agatha Barbara, the first woman to be president of Malta, who was then still in office.
      Each adds a historic sailing vessel and a map of the islands, with scenes of work on the back. A new government replaced
      them after only three years with a neutral allegory, so they are among the shorter-lived of Maltese issues. The year
      printed, 1967, is that of the law.
    types:
      - id: mt-1986-2
        value: 2
        words: [ŻEWĠ LIRI, TWO LIRI]
        pick: '37'
        size: [138, 66.5]
        estimates: {F: 5, XF: 14, UNC: 35}
        front: {subject: President Agatha Barbara and a brigantine, colors: [red, orange], numerals: [bottom-left, top-right]}
        back: {subject: Cranes at a container port}
        history: This value was new in 1986, when the one lira became a coin. The cranes on the back belong to the port that was
          being built to attract Mediterranean freight.
      - id: mt-1986-5
        value: 5
        words: [ĦAMES LIRI, FIVE LIRI]
        pick: '38'
        size: [145, 69]
        estimates: {F: 12, XF: 30, UNC: 75}
        front: {subject: President Agatha Barbara and a sailing boat, colors: [blue], numerals: [bottom-left, top-right]}
        back: {subject: 'Mellieħa Bay, with a lace maker and a fisherman'}
        history: The back shows the traditional crafts of the islands beside their largest sandy bay. The note circulated heavily
          during its few years, so new examples carry a good premium.
      - id: mt-1986-10
        value: 10
        words: [GĦAXAR LIRI, TEN LIRI]
        pick: '39'
        estimates: {F: 22, XF: 55, UNC: 130}
        front: {subject: President Agatha Barbara and a sailing ship, colors: [green]}
        back: {subject: Ship repair in the Grand Harbour}
        history: Ship repair was still Malta's main heavy industry when this note appeared. Most were exchanged when the series
          was called in, and it is now fairly hard to find.
