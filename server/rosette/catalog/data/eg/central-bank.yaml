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
  The Central Bank of Egypt took over note issue from the National Bank in 1961. Since the late 1960s its notes
  have had an Arabic side with a mosque and an English side with the art of the pharaohs.
series:
  - id: eg-1978
    name: Mosques and pharaohs series
    years: [1978, null]
    calendar: gregorian
    material: cotton
    rarity: common
    tender: current
    printer: central-bank-of-egypt
    serial: {masks: ['#######']}
    front: {text: [البنك المركزي المصري]}
    back: {text: [CENTRAL BANK OF EGYPT]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Egyptian notes present two heritages. The front is in Arabic and shows one of Cairo's historic mosques, while
      the back is in English and shows a monument of the pharaohs. The designs have changed little for decades apart
      from added security features. Millions of tourists have carried them home, and collectors sort them by the
      governor's signature and the exact date of printing.
    types:
      - id: eg-1978-0.25
        value: 0.25
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشا]
        pick: '57'
        estimates: {VF: 0.4, UNC: 1.5}
        front: {subject: The Sayyida Aisha mosque, colors: [blue, purple]}
        back: {subject: 'The national arms with cotton, wheat and corn'}
        years: [1985, null]
        size: [130, 70]
        numeral: '25'
        label: 25 Piastres
        history: >-
          The quarter pound is the one note without a pharaonic back, showing instead the eagle of Saladin among
          the crops of the Nile valley. It buys almost nothing now, but crisp ones are given to children at Eid.
      - id: eg-1978-0.5
        value: 0.5
        words: [FIFTY PIASTRES, خمسون قرشا]
        pick: '62'
        estimates: {VF: 0.4, UNC: 1.5}
        front: {subject: The Al-Azhar mosque, colors: [olive, brown, green]}
        back: {subject: A statue of Ramesses II}
        years: [1985, null]
        size: [135, 70]
        numeral: '50'
        label: 50 Piastres
        history: >-
          Al-Azhar, founded in 970, is both a mosque and one of the world's oldest universities. Ramesses II, who
          ruled for sixty-six years and left more statues than any other pharaoh, holds his crook on the back.
      - id: eg-1978-1
        value: 1
        words: [ONE POUND, جنيه واحد]
        pick: '50'
        estimates: {VF: 0.4, UNC: 1.5}
        front: {subject: The mosque of Sultan Qaitbay, colors: [brown, orange]}
        back: {subject: The temple at Abu Simbel}
        size: [140, 70]
        history: >-
          Qaitbay's mosque is admired for its lace-like stone dome. The colossi of Abu Simbel were cut into blocks
          and moved uphill in the 1960s to escape Lake Nasser. This is the classic souvenir note of Egypt.
      - id: eg-1978-5
        value: 5
        words: [FIVE POUNDS, خمسة جنيهات]
        pick: '63'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: The mosque of Ibn Tulun, colors: [green, teal]}
        back: {subject: A relief of the Nile god offering the river's bounty}
        years: [1981, null]
        size: [145, 70]
        history: >-
          The ninth-century mosque of Ibn Tulun is the oldest in Cairo to survive in its original form, with a staircase
          winding around the outside of its minaret. The back celebrates the gifts of the Nile.
      - id: eg-1978-10
        value: 10
        words: [TEN POUNDS, عشرة جنيهات]
        pick: '64'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: The Al-Rifai mosque, colors: [pink, red, purple]}
        back: {subject: A statue of the pharaoh Khafre}
        size: [150, 70]
        varieties:
          - {name: From 2003, pick: '64'}
          - {name: Earlier design, pick: '51', estimates: {VF: 2, UNC: 7}}
        history: >-
          Al-Rifai holds the tombs of Egypt's last kings and of the last shah of Iran. Khafre built the second pyramid
          at Giza, and his dark stone statue is one of the masterpieces of the Egyptian Museum.
      - id: eg-1978-20
        value: 20
        words: [TWENTY POUNDS, عشرون جنيها]
        pick: '65'
        estimates: {VF: 1, UNC: 3}
        front: {subject: The mosque of Muhammad Ali, colors: [green]}
        back: {subject: A war chariot and a relief from the chapel of Senusret I}
        size: [155, 70]
        varieties:
          - {name: From 2001, pick: '65'}
          - {name: Earlier printing, pick: '52', estimates: {VF: 3, UNC: 10}}
        history: >-
          The alabaster mosque of Muhammad Ali crowns the Cairo citadel in the style of Istanbul. A pharaoh draws
          his bow from a chariot on the back, beside carvings from the White Chapel at Karnak.
      - id: eg-1978-50
        value: 50
        words: [FIFTY POUNDS, خمسون جنيها]
        pick: '66'
        estimates: {VF: 1.5, UNC: 4}
        front: {subject: The Abu Hurayba mosque, colors: [brown, red, purple]}
        back: {subject: The temple of Edfu}
        years: [1993, null]
        size: [160, 70]
        history: >-
          The small Mamluk mosque on the front was built for an emir around 1480. The temple of the falcon god Horus
          at Edfu lay buried in sand for centuries and is the best preserved in Egypt.
      - id: eg-1978-100
        value: 100
        words: [ONE HUNDRED POUNDS, مائة جنيه]
        pick: '67'
        estimates: {VF: 3, UNC: 6}
        front: {subject: The mosque of Sultan Hassan, colors: [purple, green]}
        back: {subject: The Great Sphinx}
        years: [1994, null]
        size: [165, 70]
        history: >-
          Sultan Hassan's vast mosque and college were raised in the years after the Black Death. The head of the
          Sphinx of Giza makes this the note that visitors most like to keep, despite its higher value.
      - id: eg-1978-200
        value: 200
        words: [TWO HUNDRED POUNDS, مائتا جنيه]
        pick: '69'
        estimates: {VF: 5, UNC: 10}
        front: {subject: The Qanibay mosque, colors: [olive, brown]}
        back: {subject: A statue of a seated scribe}
        years: [2007, null]
        size: [165, 72]
        history: >-
          The seated scribe, carved about 4,400 years ago, honors a civil servant instead of a king. Egypt's highest
          note was first printed in a larger size, which did not suit cash machines and was reduced in 2009.
  - id: eg-polymer
    name: Polymer series
    years: [2022, null]
    calendar: gregorian
    material: polymer
    rarity: common
    tender: current
    printer: central-bank-of-egypt
    serial: {masks: ['#######']}
    front: {text: [البنك المركزي المصري]}
    back: {text: [CENTRAL BANK OF EGYPT]}
    features:
      - {id: clear-window}
      - {id: rolling-ink}
      - {id: raised-print}
      - {id: tactile-marks}
    history: >-
      Egypt's first plastic notes came from a new printing plant in the administrative capital being built in the
      desert east of Cairo. The bank began with the ten and twenty, which wear out fastest. They keep the tradition
      of an Islamic front and a pharaonic back, and arrived during a run of devaluations that more than halved the
      pound.
    types:
      - id: eg-polymer-10
        value: 10
        words: [TEN POUNDS, عشرة جنيهات]
        pick: '81'
        estimates: {UNC: 1.5}
        front: {subject: The Al-Fattah Al-Aleem mosque, colors: [orange]}
        back: {subject: A statue of Hatshepsut}
        size: [132, 69]
        history: >-
          The mosque on the front, opened in 2019 in the new capital, is the first modern building of its kind on
          an Egyptian note. The back honors Hatshepsut, a woman who ruled as pharaoh for two decades.
      - id: eg-polymer-20
        value: 20
        words: [TWENTY POUNDS, عشرون جنيها]
        pick: '82'
        estimates: {UNC: 2}
        front: {subject: The mosque of Muhammad Ali, colors: [green, teal]}
        back: {subject: 'Cleopatra, a war chariot and the Great Pyramid'}
        years: [2023, null]
        size: [137, 69]
        history: >-
          The polymer twenty keeps the citadel mosque and the chariot of its paper predecessor and adds a queen
          and a pyramid. It has raised marks for blind users and was released for the Eid holiday of 2023.
