id: eg-central-bank
name: Central Bank of Egypt
country: Egypt
country_code: EG
region: Africa
years: [1961, null]
printed_names: [CENTRAL BANK OF EGYPT, البنك المركزي المصري]
languages: [ar, en]
currencies:
  egp: {code: EGP, unit: Pound, plural: Pounds, printed: [POUND, POUNDS, PIASTRES, جنيه, جنيهات, جنيها, قرشا]}
history: >-
  The Central Bank of Egypt took over note issue from the National Bank in 1961. Since the late 1960s its notes have had
  an Arabic side with a mosque and an English side with the art of the pharaohs.
series:
  - id: eg-1978
    name: Mosques and pharaohs series
    years: [1978, null]
    calendar: gregorian
    tender: current
    printer: central-bank-of-egypt
    material: paper
    rarity: common
    front: {text: [البنك المركزي المصري, المحافظ]}
    back: {text: [CENTRAL BANK OF EGYPT]}
    serial: {masks: ['#######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Egyptian notes present two heritages. The front is in Arabic and shows one of Cairo's historic mosques, while the
      back is in English and shows a monument of the pharaohs. The designs have changed little for decades apart from
      added security features. Millions of tourists have carried them home, and collectors sort them by the governor's
      signature and the exact date of printing.
    types:
      - id: eg-1978-0.25
        value: 0.25
        numeral: '25'
        label: 25 Piastres
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشا]
        years: [1985, null]
        size: [130, 70]
        pick: '57'
        estimates: {VF: 0.4, UNC: 1.5}
        front: {subject: The Sayyida Aisha mosque, colors: [blue, purple]}
        back: {subject: 'The national arms with cotton, wheat and corn'}
        history: >-
          The quarter pound is the one note without a pharaonic back, showing instead the eagle of Saladin among the
          crops of the Nile valley. It buys almost nothing now, but crisp ones are given to children at Eid.
      - id: eg-1978-0.5
        value: 0.5
        numeral: '50'
        label: 50 Piastres
        words: [FIFTY PIASTRES, خمسون قرشا]
        years: [1985, null]
        size: [135, 70]
        pick: '62'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: The Al-Azhar mosque
          numerals: [[0.04, 0.62, 0.16, 0.26], top-right]
          name_at: [[0.12, 0.17, 0.46, 0.19]]
          colors: [olive, brown, green]
        back:
          subject: A statue of Ramesses II
          numerals: [[0.78, 0.06, 0.18, 0.2], [0.03, 0.74, 0.13, 0.18]]
          name_at: [[0.05, 0.06, 0.43, 0.12]]
        serial: {masks: ['#######'], regions: [[0.05, 0.08, 0.32, 0.12], [0.62, 0.72, 0.3, 0.12]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.42]}
        history: >-
          Al-Azhar, founded in 970, is both a mosque and one of the world's oldest universities. Ramesses II, who ruled
          for sixty-six years and left more statues than any other pharaoh, holds his crook on the back.
      - id: eg-1978-1
        value: 1
        words: [ONE POUND, جنيه واحد]
        size: [140, 70]
        pick: '50'
        estimates: {VF: 0.4, UNC: 1.5}
        front: {subject: The mosque of Sultan Qaitbay, colors: [brown, orange]}
        back: {subject: The temple at Abu Simbel}
        history: >-
          Qaitbay's mosque is admired for its lace-like stone dome. The colossi of Abu Simbel were cut into blocks and
          moved uphill in the 1960s to escape Lake Nasser. This is the classic souvenir note of Egypt.
      - id: eg-1978-5
        value: 5
        words: [FIVE POUNDS, خمسة جنيهات]
        years: [1981, null]
        size: [145, 70]
        pick: '63'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: The mosque of Ibn Tulun, numerals: [top-right, bottom-left], colors: [green, teal]}
        back:
          subject: A relief of the Nile god offering the river's bounty
          numerals: [top-right, bottom-left]
          name_at: [[0.12, 0.1, 0.4, 0.12]]
        history: >-
          The ninth-century mosque of Ibn Tulun is the oldest in Cairo to survive in its original form, with a staircase
          winding around the outside of its minaret. The back celebrates the gifts of the Nile.
      - id: eg-1978-10
        value: 10
        words: [TEN POUNDS, عشرة جنيهات]
        size: [150, 70]
        pick: '64'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: The Al-Rifai mosque, colors: [pink, red, purple]}
        back: {subject: A statue of the pharaoh Khafre}
        varieties:
          - {name: From 2003, pick: '64'}
          - {name: Earlier design, pick: '51', estimates: {VF: 2, UNC: 7}}
        history: >-
          Al-Rifai holds the tombs of Egypt's last kings and of the last shah of Iran. Khafre built the second pyramid
          at Giza, and his dark stone statue is one of the masterpieces of the Egyptian Museum.
      - id: eg-1978-20
        value: 20
        words: [TWENTY POUNDS, عشرون جنيها]
        size: [155, 70]
        pick: '65'
        estimates: {VF: 1, UNC: 3}
        front: {subject: The mosque of Muhammad Ali, numerals: [top-right, bottom-left], colors: [green]}
        back:
          subject: A war chariot and a relief from the chapel of Senusret I
          numerals: [top-right, bottom-left]
          name_at: [[0.02, 0.09, 0.38, 0.13]]
        varieties:
          - {name: From 2001, pick: '65'}
          - {name: Earlier printing, pick: '52', estimates: {VF: 3, UNC: 10}}
        history: >-
          The alabaster mosque of Muhammad Ali crowns the Cairo citadel in the style of Istanbul. A pharaoh draws his
          bow from a chariot on the back, beside carvings from the White Chapel at Karnak.
      - id: eg-1978-50
        value: 50
        words: [FIFTY POUNDS, خمسون جنيها]
        years: [1993, null]
        size: [160, 70]
        pick: '66'
        estimates: {VF: 1.5, UNC: 4}
        front: {subject: The Abu Hurayba mosque, numerals: [bottom-left, bottom-right], colors: [brown, red, purple]}
        back: {subject: The temple of Edfu, numerals: [bottom-left, bottom-right], name_at: [[0.5, 0.04, 0.44, 0.12]]}
        history: >-
          The small Mamluk mosque on the front was built for an emir around 1480. The temple of the falcon god Horus at
          Edfu lay buried in sand for centuries and is the best preserved in Egypt.
      - id: eg-1978-100
        value: 100
        words: [ONE HUNDRED POUNDS, مائة جنيه]
        years: [1994, null]
        size: [165, 70]
        pick: '67'
        estimates: {VF: 3, UNC: 6}
        front: {subject: The mosque of Sultan Hassan, numerals: [top-right], colors: [purple, green]}
        back:
          subject: The Great Sphinx
          numerals: [[0.68, 0.04, 0.18, 0.24], bottom-left, [0.08, 0.32, 0.24, 0.34]]
          name_at: [[0.03, 0.18, 0.41, 0.12]]
        features:
          - {id: watermark, side: front, at: [0.88, 0.55]}
        history: >-
          Sultan Hassan's vast mosque and college were raised in the years after the Black Death. The head of the Sphinx
          of Giza makes this the note that visitors most like to keep, despite its higher value.
      - id: eg-1978-200
        value: 200
        words: [TWO HUNDRED POUNDS, مائتا جنيه]
        years: [2007, null]
        size: [165, 72]
        pick: '69'
        estimates: {VF: 5, UNC: 10}
        front:
          subject: The Qanibay mosque
          numerals: [top-right, bottom-left]
          name_at: [[0.1, 0.07, 0.38, 0.15]]
          colors: [olive, brown]
        back:
          subject: A statue of a seated scribe
          numerals: [bottom-left, top-right]
          name_at: [[0.44, 0.06, 0.36, 0.16]]
        serial: {masks: ['#######'], regions: [[0.52, 0.04, 0.28, 0.12], [0.22, 0.37, 0.26, 0.12]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.14, 0.45]}
        history: >-
          The seated scribe, carved about 4,400 years ago, honors a civil servant instead of a king. Egypt's highest
          note was first printed in a larger size, which did not suit cash machines and was reduced in 2009.
  - id: eg-polymer
    name: Polymer series
    years: [2022, null]
    calendar: gregorian
    tender: current
    printer: central-bank-of-egypt
    material: polymer
    rarity: common
    front:
      text: [البنك المركزي المصري, المحافظ]
      numerals: [top-right, bottom-left]
      name_at: [[0.28, 0.04, 0.38, 0.13]]
    back: {text: [CENTRAL BANK OF EGYPT], numerals: [[0.04, 0.16, 0.19, 0.3]], name_at: [[0.04, 0.03, 0.48, 0.14]]}
    serial: {masks: ['#######'], regions: [[0.64, 0.84, 0.31, 0.12], [0.02, 0.2, 0.07, 0.5]], copies: 2}
    features:
      - {id: clear-window, side: front, at: [0.22, 0.45]}
      - {id: rolling-ink}
      - {id: raised-print, side: front, at: [0.72, 0.55]}
      - {id: tactile-marks}
    history: >-
      Egypt's first plastic notes came from a new printing plant in the administrative capital being built in the desert
      east of Cairo. The bank began with the ten and twenty, which wear out fastest. They keep the tradition of an
      Islamic front and a pharaonic back, and arrived during a run of devaluations that more than halved the pound.
    types:
      - id: eg-polymer-10
        value: 10
        words: [TEN POUNDS, عشرة جنيهات]
        size: [132, 69]
        estimates: {UNC: 1.5}
        front: {subject: The Al-Fattah Al-Aleem mosque, colors: [orange]}
        back: {subject: A statue of Hatshepsut}
        history: >-
          The mosque on the front, opened in 2019 in the new capital, is the first modern building of its kind on an
          Egyptian note. The back honors Hatshepsut, a woman who ruled as pharaoh for two decades.
      - id: eg-polymer-20
        value: 20
        words: [TWENTY POUNDS, عشرون جنيها]
        years: [2023, null]
        size: [137, 69]
        pick: '82'
        estimates: {UNC: 2}
        front: {subject: The mosque of Muhammad Ali, colors: [green, teal]}
        back: {subject: 'Cleopatra, a war chariot and the Great Pyramid'}
        history: >-
          The polymer twenty keeps the citadel mosque and the chariot of its paper predecessor and adds a queen and a
          pyramid. It has raised marks for blind users and was released for the Eid holiday of 2023.
