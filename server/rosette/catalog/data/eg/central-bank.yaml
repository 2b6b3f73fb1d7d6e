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
          numerals: [[0.06, 0.66, 0.12, 0.2], [0.8, 0.1, 0.12, 0.18]]
          name_at: [[0.16, 0.18, 0.41, 0.16]]
          colors: [olive, gray, green]
          words_at: [[0.28, 0.33, 0.25, 0.17]]
        back:
          subject: A statue of Ramesses II
          numerals: [[0.8, 0.08, 0.13, 0.15], [0.04, 0.77, 0.11, 0.15]]
          name_at: [[0.06, 0.06, 0.41, 0.11]]
          colors: [green, orange, brown]
          words_at: [[0.11, 0.15, 0.32, 0.09]]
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
        front:
          subject: The mosque of Ibn Tulun
          numerals: [[0.12, 0.71, 0.11, 0.18]]
          colors: [green, teal]
          name_at: [[0.66, 0.36, 0.31, 0.12]]
          words_at: [[0.71, 0.47, 0.26, 0.13]]
        back:
          subject: A relief of the Nile god offering the river's bounty
          numerals: [[0.86, 0.13, 0.11, 0.18], [0.19, 0.6, 0.08, 0.15]]
          name_at: [[0.13, 0.11, 0.37, 0.11]]
          words_at: [[0.14, 0.27, 0.19, 0.22]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.04, 0.24, 0.24, 0.11], [0.7, 0.79, 0.25, 0.11]]}
        history: >-
          The ninth-century mosque of Ibn Tulun is the oldest in Cairo to survive in its original form, with a staircase
          winding around the outside of its minaret. The back celebrates the gifts of the Nile.
      - id: eg-1978-10
        value: 10
        words: [TEN POUNDS, عشرة جنيهات]
        size: [150, 70]
        pick: '64'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: The Al-Rifai mosque
          colors: [pink, red, purple]
          numerals: [[0.86, 0.13, 0.07, 0.13], [0.09, 0.74, 0.06, 0.1]]
          name_at: [[0.64, 0.36, 0.33, 0.13]]
        back: {subject: A statue of the pharaoh Khafre}
        varieties:
          - {name: From 2003, pick: '64'}
          - {name: Earlier design, pick: '51', estimates: {VF: 2, UNC: 7}}
        serial: {masks: ['#######'], copies: 2, regions: [[0.07, 0.12, 0.23, 0.08], [0.71, 0.81, 0.23, 0.07]]}
        history: >-
          Al-Rifai holds the tombs of Egypt's last kings and of the last shah of Iran. Khafre built the second pyramid
          at Giza, and his dark stone statue is one of the masterpieces of the Egyptian Museum.
      - id: eg-1978-20
        value: 20
        words: [TWENTY POUNDS, عشرون جنيها]
        size: [155, 70]
        pick: '65'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: The mosque of Muhammad Ali
          numerals: [[0.83, 0.07, 0.12, 0.17], [0.21, 0.76, 0.12, 0.18]]
          colors: [green, gray, olive]
          name_at: [[0.62, 0.26, 0.33, 0.14]]
          words_at: [[0.7, 0.4, 0.25, 0.16]]
        back:
          subject: A war chariot and a relief from the chapel of Senusret I
          numerals: [[0.77, 0.11, 0.12, 0.16], [0.06, 0.75, 0.12, 0.16]]
          name_at: [[0.03, 0.11, 0.35, 0.1]]
          words_at: [[0.23, 0.58, 0.25, 0.09]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.04, 0.14, 0.24, 0.11], [0.7, 0.83, 0.25, 0.11]]}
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
        front:
          subject: The Abu Hurayba mosque
          numerals: [[0.03, 0.72, 0.12, 0.2], [0.83, 0.66, 0.12, 0.2]]
          colors: [brown, red, purple]
          name_at: [[0.29, 0.23, 0.25, 0.13]]
          words_at: [[0.28, 0.37, 0.26, 0.15]]
        back:
          subject: The temple of Edfu
          numerals: [[0.04, 0.7, 0.11, 0.17], [0.74, 0.66, 0.1, 0.2]]
          name_at: [[0.51, 0.05, 0.42, 0.11]]
          words_at: [[0.07, 0.23, 0.35, 0.1]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.74, 0.26, 0.24, 0.11], [0.15, 0.61, 0.25, 0.11]]}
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
        front:
          subject: The mosque of Sultan Hassan
          numerals: [[0.85, 0.08, 0.12, 0.18], [0.06, 0.66, 0.13, 0.18]]
          colors: [purple, gray, teal]
          name_at: [[0.47, 0.23, 0.37, 0.14]]
          words_at: [[0.68, 0.4, 0.23, 0.16]]
        back:
          subject: The Great Sphinx
          numerals: [[0.7, 0.06, 0.14, 0.22], [0.06, 0.65, 0.13, 0.2], [0.09, 0.3, 0.3, 0.34]]
          name_at: [[0.03, 0.21, 0.35, 0.09]]
          words_at: [[0.52, 0.65, 0.45, 0.1]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.08, 0.31, 0.24, 0.11], [0.72, 0.7, 0.25, 0.11]]}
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
          numerals: [[0.88, 0.09, 0.1, 0.14], [0.08, 0.73, 0.07, 0.07]]
          name_at: [[0.12, 0.07, 0.35, 0.15]]
          colors: [olive, purple, brown]
          words_at: [[0.19, 0.22, 0.21, 0.14]]
        back:
          subject: A statue of a seated scribe
          numerals: [[0.03, 0.68, 0.13, 0.2], [0.88, 0.05, 0.08, 0.13]]
          name_at: [[0.47, 0.05, 0.37, 0.17]]
          words_at: [[0.51, 0.28, 0.29, 0.18], [0.85, 0.71, 0.14, 0.18]]
        serial: {masks: ['#######'], regions: [[0.52, 0.04, 0.28, 0.12], [0.22, 0.37, 0.26, 0.12]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.14, 0.45]}
        history: >-
          The seated scribe, carved about 4,400 years ago, honors a civil servant instead of a king. Egypt's highest
          note was first printed in a larger size, which did not suit cash machines and was reduced in 2009.
      - id: eg-1978-0.25-1979
        value: 0.25
        numeral: '25'
        label: 25 Piastres
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشا]
        pick: '54'
        years: [1979, 1984]
        size: [130, 70]
        estimates: {VF: 0.7, UNC: 3}
        front: {subject: The Sayyida Aisha mosque, colors: [green, brown]}
        back: {subject: 'The national arms with cotton, wheat and corn'}
        history: >-
          The first small quarter pound was printed in green and brown tones. The same design changed to blue and purple in 1985, and is
          much more common that way.
      - id: eg-1978-0.5-1981
        value: 0.5
        numeral: '50'
        label: 50 Piastres
        words: [FIFTY PIASTRES, خمسون قرشا]
        pick: '55'
        years: [1981, 1984]
        size: [135, 70]
        estimates: {VF: 1, UNC: 4}
        front: {subject: The Al-Azhar mosque, colors: [green, brown]}
        back: {subject: A statue of Ramesses II}
        history: >-
          This first reduced fifty piastres has darker borders than the note that followed in 1985. Al-Azhar, founded in 970, is the
          chief seat of Sunni learning.
      - id: eg-1978-100-1978
        value: 100
        words: [ONE HUNDRED POUNDS, مائة جنيه]
        pick: '53'
        years: [1978, 1992]
        estimates: {VF: 15, UNC: 55}
        front: {subject: The Sayyida Zaynab mosque, colors: [blue, green]}
        back: {subject: The mask of Tutankhamun}
        history: >-
          Egypt had had no hundred pound note for two decades when this one appeared. The gold mask on the back makes it a favorite with
          collectors.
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
      numerals: [[0.86, 0.06, 0.11, 0.18], [0.03, 0.76, 0.1, 0.18]]
      name_at: [[0.32, 0.06, 0.32, 0.12]]
      words_at: [[0.36, 0.18, 0.25, 0.12]]
    back:
      text: [CENTRAL BANK OF EGYPT]
      numerals: [[0.04, 0.18, 0.19, 0.27]]
      name_at: [[0.06, 0.04, 0.47, 0.12]]
      words_at: [[0.06, 0.65, 0.26, 0.26]]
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
        front: {subject: The mosque of Muhammad Ali, colors: [teal, green]}
        back: {subject: 'Cleopatra, a war chariot and the Great Pyramid'}
        history: >-
          The polymer twenty keeps the citadel mosque and the chariot of its paper predecessor and adds a queen and a
          pyramid. It has raised marks for blind users and was released for the Eid holiday of 2023.
  - id: eg-1967
    name: First mosque series
    years: [1967, 1978]
    calendar: gregorian
    tender: withdrawn
    printer: central-bank-of-egypt
    material: paper
    rarity: common
    front: {text: [البنك المركزي المصري, المحافظ]}
    back: {text: [CENTRAL BANK OF EGYPT]}
    serial: {masks: ['######', '#######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      This series set the pattern that Egyptian notes still follow, with a mosque on the Arabic side and pharaonic art on the English
      one. It was introduced as the central bank opened its own printing works, and served through the wars of 1967 and 1973 and Anwar
      Sadat's opening of the economy. The notes are larger than the ones that replaced them.
    types:
      - id: eg-1967-0.25
        value: 0.25
        numeral: '25'
        label: 25 Piastres
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشا]
        pick: '42'
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: The statue Egypt's Awakening, colors: [teal, brown]}
        back: {subject: The national arms}
        history: >-
          Mahmoud Mokhtar's granite sculpture shows a peasant woman lifting her veil beside a rising sphinx. The eagle on the back was
          changed to a hawk in 1976.
      - id: eg-1967-0.5
        value: 0.5
        numeral: '50'
        label: 50 Piastres
        words: [FIFTY PIASTRES, خمسون قرشا]
        pick: '43'
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: The Al-Azhar mosque, colors: [red, brown]}
        back: {subject: A statue of Ramesses II}
        history: >-
          Al-Azhar and Ramesses II were first paired on this note, and have stayed on the fifty piastres ever since. Many dates and four
          governors' signatures are found.
      - id: eg-1967-1
        value: 1
        words: [ONE POUND, جنيه واحد]
        pick: '44'
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The mosque of Sultan Qaitbay, colors: [brown, black]}
        back: {subject: The temple at Abu Simbel}
        history: >-
          The temple of Abu Simbel was being cut apart and raised above the waters of the Aswan High Dam when this pound note first
          appeared.
      - id: eg-1967-5
        value: 5
        words: [FIVE POUNDS, خمسة جنيهات]
        pick: '45'
        years: [1969, 1978]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: The mosque of Ibn Tulun, colors: [blue, black]}
        back: {subject: Ruins at Karnak}
        history: >-
          The ninth-century mosque of Ibn Tulun is the oldest in Cairo to keep its original form. Its minaret has a staircase winding
          around the outside.
      - id: eg-1967-10
        value: 10
        words: [TEN POUNDS, عشرة جنيهات]
        pick: '46'
        years: [1969, 1978]
        estimates: {F: 4, XF: 10, UNC: 26}
        front: {subject: The mosque of Sultan Hassan, colors: [red, brown]}
        back: {subject: The pharaoh Khafre and the pyramids}
        history: >-
          Khafre built the second pyramid at Giza, and his seated statue is a masterpiece of the Egyptian Museum. Sultan Hassan's mosque
          later moved to the hundred.
      - id: eg-1967-20
        value: 20
        words: [TWENTY POUNDS, عشرون جنيها]
        pick: '48'
        years: [1976, 1978]
        estimates: {F: 8, XF: 22, UNC: 55}
        front: {subject: The mosque of Muhammad Ali, colors: [green, black]}
        back: {subject: A war chariot}
        history: >-
          Egypt's first twenty pound note was printed for only three years before being reduced in size. The mosque crowns the citadel
          of Cairo.
  - id: eg-1961
    name: Tutankhamun series
    years: [1961, 1967]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [البنك المركزي المصري, المحافظ]}
    back: {text: [CENTRAL BANK OF EGYPT]}
    serial: {masks: ['######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The central bank was split from the National Bank of Egypt in 1961, the year of Gamal Abdel Nasser's great nationalizations. Its
      first notes follow those of the older bank, on which Tutankhamun had replaced King Farouk after the revolution of 1952. The two
      lowest values show the eagle of the United Arab Republic, the name that Egypt kept until 1971.
    types:
      - id: eg-1961-0.25
        value: 0.25
        numeral: '25'
        label: 25 Piastres
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشا]
        pick: '35'
        years: [1961, 1966]
        estimates: {F: 1.5, XF: 4, UNC: 11}
        front: {subject: The eagle of the republic, colors: [blue]}
        history: >-
          The eagle of Saladin was the emblem of Nasser's Arab nationalism. This note appeared in the year that Syria left its brief
          union with Egypt.
      - id: eg-1961-0.5
        value: 0.5
        numeral: '50'
        label: 50 Piastres
        words: [FIFTY PIASTRES, خمسون قرشا]
        pick: '36'
        years: [1961, 1966]
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: The eagle of the republic, colors: [black]}
        history: >-
          The two stars on the eagle's shield stood for Egypt and Syria. This is the harder of the two piastre notes to find
          uncirculated.
      - id: eg-1961-1
        value: 1
        words: [ONE POUND, جنيه واحد]
        pick: '37'
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: The mask of Tutankhamun, colors: [green, blue]}
        history: >-
          Tutankhamun's treasures began their first tours abroad in 1961, to raise money for the temples of Nubia. This is the commonest
          note with his likeness.
      - id: eg-1961-5
        value: 5
        words: [FIVE POUNDS, خمسة جنيهات]
        pick: '39'
        years: [1961, 1964]
        estimates: {F: 5, XF: 14, UNC: 40}
        front: {subject: The mask of Tutankhamun, colors: [green]}
        history: >-
          The green five was issued in two forms, the first of them for only a few months. It was replaced by a purple printing in 1964.
      - id: eg-1961-5-1964
        value: 5
        words: [FIVE POUNDS, خمسة جنيهات]
        pick: '40'
        years: [1964, 1965]
        estimates: {F: 4, XF: 11, UNC: 30}
        front: {subject: The mask of Tutankhamun, colors: [purple]}
        history: >-
          The five changed from green to purple in 1964, with the design left as it was. It served until the mosque of Ibn Tulun
          replaced it.
      - id: eg-1961-10
        value: 10
        words: [TEN POUNDS, عشرة جنيهات]
        pick: '41'
        years: [1961, 1965]
        estimates: {F: 5, XF: 14, UNC: 38}
        front: {subject: The mask of Tutankhamun, colors: [green, brown]}
        history: >-
          Ten pounds was the highest value in use, since the larger notes had been cancelled in 1959 to stop money from being smuggled
          abroad.
