id: cy-central-bank
name: Central Bank of Cyprus
country: Cyprus
country_code: CY
region: Europe
years: [1963, 2007]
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
    years: [1997, 2005]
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
        front: {subject: A Cypriot girl in traditional dress, colors: [brown]}
        back: {subject: 'The village of Kato Drys, with pottery and lace'}
        history: The back shows a hill village with the pottery and lace for which its district is known. Because Cyprus had no
          one-pound coin, holidaymakers brought this note home in great numbers.
      - id: cy-1997-5
        value: 5
        words: [ΠΕΝΤΕ ΛΙΡΕΣ, FIVE POUNDS]
        pick: '61'
        years: [1997, 2003]
        size: [148, 72]
        estimates: {F: 6, XF: 14, UNC: 28}
        front: {subject: An ancient limestone head, colors: [purple]}
        back: {subject: The church and mosque of Peristerona}
        history: The limestone head of a young man dates from the fifth century BC. The back shows a village where a five-domed
          church and a mosque stand side by side, a reminder of the island's two communities.
      - id: cy-1997-10
        value: 10
        words: [ΔΕΚΑ ΛΙΡΕΣ, TEN POUNDS]
        pick: '62'
        size: [156, 76]
        estimates: {F: 12, XF: 26, UNC: 50}
        front: {subject: A marble head of Artemis, colors: [green]}
        back: {subject: 'A warbler, a turtle, a mouflon and wild flowers'}
        history: >-
          The goddess Artemis was found at Paphos. The back gathers the island's own wildlife, including the mouflon of
          the Troodos mountains and the green turtle.
