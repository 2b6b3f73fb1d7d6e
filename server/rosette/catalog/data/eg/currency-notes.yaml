id: eg-currency-notes
name: Egyptian government currency notes
country: Egypt
country_code: EG
region: Africa
years: [1916, 2006]
printed_names: [THE ARAB REPUBLIC OF EGYPT, CURRENCY NOTE, EGYPTIAN GOVERNMENT CURRENCY NOTE, UNITED ARAB REPUBLIC,
  جمهورية مصر العربية]
languages: [ar, en]
currencies:
  piastre: {unit: Piastre, plural: Piastres, printed: [PIASTRES, قروش]}
history: >-
  Egypt's finance ministry issued its own small notes of five and ten piastres in place of coins. Most cite a law
  of 1940 regardless of when they were printed, and the five often shows Nefertiti.
series:
  - id: eg-piastres
    name: Small change notes
    years: [1971, 2006]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [جمهورية مصر العربية, أوراق عملة رسمية, وزير المالية, صدرت بمقتضى القانون, رقم ٥٠ سنة ١٩٤٠]}
    back: {text: [THE ARAB REPUBLIC OF EGYPT, CURRENCY NOTE]}
    serial: {masks: ['######']}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: letterpress-serial}
    history: >-
      Egypt's finance ministry printed these little notes to make up for a lasting shortage of coins. They cite law 50 of 1940, which
      leads many owners to think that they date from the war, but the name Arab Republic of Egypt was adopted only in 1971. Collectors
      date them by the finance minister's signature. Tourists received them as change and kept them by the thousand.
    types:
      - id: eg-piastres-5
        value: 5
        words: [5 PIASTRES, خمسة قروش]
        pick: '182'
        years: [1971, 1996]
        printer: egypt-government-presses
        estimates: {F: 0.3, XF: 1, UNC: 2.5}
        front: {subject: Queen Nefertiti, colors: [purple]}
        history: >-
          Nefertiti is drawn from the painted bust found at Amarna in 1912 and now in Berlin. This lilac design was printed under a long
          line of ministers.
      - id: eg-piastres-10
        value: 10
        words: [10 PIASTRES, عشرة قروش]
        pick: '183'
        years: [1971, 1996]
        printer: egypt-government-presses
        estimates: {F: 0.3, XF: 1, UNC: 2.5}
        front: {subject: A group of citizens with a flag, colors: [black, gray]}
        history: >-
          A soldier, a worker and peasants stand together under the flag, in an image from the years after the revolution. The flag was
          redrawn on later printings.
      - id: eg-piastres-5-1997
        value: 5
        words: [5 PIASTRES, خمسة قروش]
        pick: '188'
        years: [1997, 2002]
        printer: egypt-postal-printing-house
        size: [96, 56]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: Queen Nefertiti
          numerals: [[0.08, 0.09, 0.04, 0.09], [0.9, 0.09, 0.04, 0.09]]
          name_at: [[0.32, 0.12, 0.38, 0.15]]
        serial: {masks: ['######'], copies: 2, regions: [[0.19, 0.77, 0.18, 0.08], [0.6, 0.77, 0.17, 0.08]]}
        history: >-
          The redrawn five piastres was worth about one US cent when issued. Whole bundles went to dealers, and it is among the cheapest
          notes in the world.
      - id: eg-piastres-10-1997
        value: 10
        words: [10 PIASTRES, عشرة قروش]
        pick: '189'
        years: [1997, 2006]
        printer: egypt-postal-printing-house
        size: [117, 62]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The Sphinx and the pyramids of Giza
          numerals: [[0.89, 0.09, 0.06, 0.11], [0.07, 0.71, 0.06, 0.12]]
          name_at: [[0.39, 0.09, 0.23, 0.1]]
          words_at: [[0.43, 0.44, 0.15, 0.13]]
          colors: [purple, gray, orange]
        back: {subject: The mosque of Muhammad Ali}
        serial: {masks: ['######'], copies: 2, regions: [[0.13, 0.2, 0.17, 0.1], [0.44, 0.7, 0.17, 0.1]]}
        history: >-
          The last ten piastres shows the two sights that every visitor to Cairo is taken to see. It is more often met as a souvenir
          than it was as money.
