id: cy-central-bank
name: Central Bank of Cyprus
country: Cyprus
country_code: CY
region: Europe
years: [1963, 2007]
pauses: [[2006, 2007]]
printed_names: [CENTRAL BANK OF CYPRUS, ΚΕΝΤΡΙΚΗ ΤΡΑΠΕΖΑ ΤΗΣ ΚΥΠΡΟΥ, KIBRIS MERKEZ BANKASI]
languages: [en, el, tr]
currencies:
  cyp:
    code: CYP
    unit: Pound
    plural: Pounds
    printed: [POUNDS, POUND, ΛΙΡΕΣ, ΛΙΡΑ, MILS]
history: The Central Bank of Cyprus was founded in 1963, three years after independence from Britain. Its pound notes were written
  in Greek, Turkish and English. The euro replaced them in 2008, and exchange ended in 2017.
series:
  - id: cy-1997
    name: Last pound series
    years: [1992, 2005]
    calendar: gregorian
    tender: withdrawn
    printer: oberthur
    rarity: common
    material: paper
    front: {text: [ΚΕΝΤΡΙΚΗ ΤΡΑΠΕΖΑ ΤΗΣ ΚΥΠΡΟΥ, KIBRIS MERKEZ BANKASI]}
    back: {text: [CENTRAL BANK OF CYPRUS]}
    serial: {masks: ['@ ######', '@@ ######'], copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows a bust of Aphrodite.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: The last Cyprus pounds draw on the island's ancient sculpture, village life and wildlife. They kept Turkish beside
      Greek on the front, although the north had used the Turkish lira since the division of 1974. The pound was worth more than
      its British namesake. The euro replaced it in 2008, and the notes lost their exchange value at the end of 2017.
    types:
      - id: cy-1997-1
        value: 1
        words: [ΜΙΑ ΛΙΡΑ, ONE POUND]
        pick: '60'
        years: [1997, 2004]
        size: [140, 68]
        estimates: {F: 2, XF: 4, UNC: 10}
        front:
          subject: A Cypriot girl in traditional dress
          text: [ΔΙΟΙΚΗΤΗΣ, MÜDÜR]
          colors: [brown]
          numerals: [[0.03, 0.08, 0.11, 0.18], [0.84, 0.77, 0.11, 0.18]]
          name_at: [[0.33, 0.05, 0.47, 0.15]]
          words_at: [[0.47, 0.39, 0.17, 0.17]]
        back:
          subject: The village of Kato Drys, with pottery and lace
          numerals: [[0.04, 0.07, 0.1, 0.14], [0.83, 0.07, 0.13, 0.21], [0.04, 0.72, 0.1, 0.17]]
          name_at: [[0.22, 0.04, 0.48, 0.09]]
          words_at: [[0.45, 0.83, 0.21, 0.09]]
        serial: {masks: ['@ ######', '@@ ######'], copies: 2, regions: [[0.17, 0.83, 0.2, 0.09], [0.88, 0.28, 0.03, 0.44]]}
        history: The back shows a hill village with the pottery and lace for which its district is known. Because Cyprus had no
          one-pound coin, holidaymakers brought this note home in great numbers.
      - id: cy-1997-5
        value: 5
        words: [ΠΕΝΤΕ ΛΙΡΕΣ, FIVE POUNDS]
        pick: '61'
        years: [1997, 2003]
        size: [148, 72]
        estimates: {F: 6, XF: 14, UNC: 28}
        front:
          subject: An ancient limestone head
          text: [ΔΙΟΙΚΗΤΗΣ, MÜDÜR]
          colors: [purple]
          numerals: [[0.05, 0.08, 0.08, 0.13], [0.87, 0.82, 0.08, 0.12]]
          name_at: [[0.34, 0.03, 0.43, 0.15]]
          words_at: [[0.44, 0.4, 0.22, 0.17]]
        back:
          subject: The church and mosque of Peristerona
          numerals: [[0.05, 0.07, 0.08, 0.12], [0.87, 0.07, 0.07, 0.12], [0.06, 0.71, 0.11, 0.17]]
          name_at: [[0.28, 0.03, 0.45, 0.09]]
          words_at: [[0.38, 0.84, 0.24, 0.08]]
        serial: {masks: ['@ ######', '@@ ######'], copies: 2, regions: [[0.16, 0.83, 0.2, 0.09], [0.89, 0.3, 0.02, 0.41]]}
        history: The limestone head of a young man dates from the fifth century BC. The back shows a village where a five-domed
          church and a mosque stand side by side, a reminder of the island's two communities.
      - id: cy-1997-10
        value: 10
        words: [ΔΕΚΑ ΛΙΡΕΣ, TEN POUNDS]
        pick: '62'
        years: [1997, 2005]
        size: [156, 76]
        estimates: {F: 12, XF: 26, UNC: 50}
        front:
          subject: A marble head of Artemis
          text: [ΔΙΟΙΚΗΤΗΣ, MÜDÜR]
          colors: [green]
          numerals: [[0.05, 0.07, 0.12, 0.15], [0.79, 0.74, 0.11, 0.16]]
          name_at: [[0.36, 0.03, 0.43, 0.15]]
          words_at: [[0.46, 0.37, 0.2, 0.17]]
        back:
          subject: A warbler, a turtle, a mouflon and wild flowers
          numerals: [[0.04, 0.07, 0.1, 0.12], [0.85, 0.12, 0.11, 0.16], [0.11, 0.74, 0.1, 0.13]]
          name_at: [[0.31, 0.06, 0.42, 0.08]]
          words_at: [[0.59, 0.84, 0.2, 0.09]]
        serial: {masks: ['@ ######', '@@ ######'], copies: 2, regions: [[0.21, 0.85, 0.18, 0.08], [0.9, 0.28, 0.03, 0.39]]}
        history: >-
          The goddess Artemis was found at Paphos. The back gathers the island's own wildlife, including the mouflon of
          the Troodos mountains and the green turtle.
      - id: cy-1997-20
        value: 20
        words: [ΕΙΚΟΣΙ ΛΙΡΕΣ, TWENTY POUNDS]
        pick: '63'
        years: [1992, 2004]
        size: [164, 80]
        estimates: {F: 22, XF: 45, UNC: 90}
        front:
          subject: A bust of Aphrodite
          text: [ΔΙΟΙΚΗΤΗΣ, MÜDÜR]
          colors: [blue]
          numerals: [[0.0, 0.06, 0.13, 0.16], [0.84, 0.73, 0.13, 0.17]]
          name_at: [[0.27, 0.04, 0.5, 0.15]]
          words_at: [[0.38, 0.38, 0.21, 0.16]]
        back:
          subject: The Kyrenia ship and Aphrodite's Rock
          numerals: [[0.04, 0.12, 0.13, 0.16], [0.83, 0.11, 0.14, 0.16], [0.03, 0.72, 0.13, 0.17]]
          name_at: [[0.25, 0.05, 0.51, 0.09]]
          words_at: [[0.5, 0.83, 0.31, 0.09]]
        serial: {masks: ['@ ######', '@@ ######'], copies: 2, regions: [[0.18, 0.86, 0.15, 0.09], [0.83, 0.25, 0.03, 0.37]]}
        varieties: [{year: 1992, pick: '56'}, {year: 1997, pick: '63'}]
        history: Aphrodite is said to have risen from the sea at the rock shown on the back, beside an ancient merchant ship. The
          first printing of 1992 has spelling errors and is sought after.
  - id: cy-1977
    name: 1977 to 1996 issues
    years: [1977, 1996]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [ΚΕΝΤΡΙΚΗ ΤΡΑΠΕΖΑ ΤΗΣ ΚΥΠΡΟΥ, KIBRIS MERKEZ BANKASI]}
    back: {text: [CENTRAL BANK OF CYPRUS]}
    serial: {masks: ['@ ######', '@@ ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Cyprus redesigned its notes in the years after the island was divided in 1974. They are lettered in Greek, Turkish
      and English, and show ancient art together with landmarks, some of which lie in the north, beyond the government's control.
      The watermark is the head of a mouflon, the island's wild sheep. Smaller notes replaced them in 1997, and none can now be
      exchanged for euros.
    types:
      - id: cy-1977-0.5
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [ΠΕΝΗΝΤΑ ΣΕΝΤ, FIFTY CENTS]
        pick: '52'
        years: [1983, 1989]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: A woman in traditional dress, colors: [brown, green]}
        back: {subject: The Germasogeia dam}
        varieties: [{year: 1983, pick: '49'}, {year: 1987, pick: '52'}]
        history: This note appeared when the pound was divided into a hundred cents instead of a thousand mils. The dam reflects
          the dry island's constant need for water. A coin replaced it.
      - id: cy-1977-1
        value: 1
        words: [ΜΙΑ ΛΙΡΑ, ONE POUND]
        pick: '53'
        years: [1979, 1996]
        printer: de-la-rue-and-successors
        size: [140, 72]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: A mosaic of the nymph Acme, colors: [brown]}
        back: {subject: Bellapais Abbey}
        varieties: [{year: 1979, pick: '46'}, {year: 1982, pick: '50'}, {year: 1987, pick: '53'}]
        history: The nymph comes from a Roman floor mosaic at Paphos, and the Gothic abbey stands above Kyrenia. This is the note
          that British holidaymakers most often brought home.
      - id: cy-1977-5
        value: 5
        words: [ΠΕΝΤΕ ΛΙΡΕΣ, FIVE POUNDS]
        pick: '54'
        years: [1979, 1995]
        printer: de-la-rue
        size: [148, 72]
        estimates: {F: 10, XF: 28, UNC: 70}
        front: {subject: An ancient limestone head, colors: [purple]}
        back: {subject: The theater at Salamis}
        varieties: [{year: 1979, pick: '47'}, {year: 1990, pick: '54'}]
        history: The Roman theater on the back belongs to Salamis, for centuries the island's chief city. The note has only a few
          dates, of which 1979 is the hardest to find.
      - id: cy-1977-10
        value: 10
        words: [ΔΕΚΑ ΛΙΡΕΣ, TEN POUNDS]
        pick: '55'
        years: [1977, 1995]
        estimates: {F: 20, XF: 55, UNC: 130}
        front: {subject: An archaic sculpted head, colors: [green]}
        back: {subject: Two Cyprus warblers}
        varieties: [{year: 1977, pick: '48'}, {year: 1987, pick: '51'}, {year: 1989, pick: '55'}]
        history: The warblers on the back breed nowhere but on Cyprus. Ten pounds was a new and large value in 1977, so
          uncirculated examples of the early dates are costly.
