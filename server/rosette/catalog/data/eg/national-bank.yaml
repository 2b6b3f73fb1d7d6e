id: eg-national-bank
name: National Bank of Egypt
country: Egypt
country_code: EG
region: Africa
years: [1898, 1960]
printed_names: [NATIONAL BANK OF EGYPT, البنك الأهلي المصري]
languages: [ar, en]
currencies:
  egp: {code: EGP, unit: Pound, plural: Pounds, printed: [POUND, POUNDS, PIASTRES, جنيه]}
history: >-
  This private bank issued Egypt's notes for six decades. Its designs with camels, Tutankhamun and King Farouk are
  keenly collected, and many were brought home by Allied soldiers after the two world wars.
series:
  - id: eg-1952
    name: Tutankhamun issue
    years: [1952, 1960]
    calendar: gregorian
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front: {subject: Tutankhamun, text: [البنك الأهلي المصري]}
    back: {text: [NATIONAL BANK OF EGYPT]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      The National Bank's last series replaced King Farouk's portrait with that of Tutankhamun, a ruler to whom no party could object.
      It circulated from the year of the Free Officers' revolution through the Suez crisis of 1956, when many examples went home with
      British and French troops. The bank was nationalized in 1960 and lost the note issue to a new central bank.
    types:
      - id: eg-1952-0.25
        value: 0.25
        numeral: '25'
        label: 25 Piastres
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشا]
        pick: '28'
        years: [1952, 1957]
        estimates: {F: 3, XF: 9, UNC: 28}
        front: {colors: [green]}
        back: {subject: The Abu al-Abbas mosque in Alexandria}
        history: >-
          The mosque on the back, completed in the 1940s over the tomb of an Andalusian saint, is the best known in Alexandria. This was
          the bank's smallest note.
      - id: eg-1952-0.5
        value: 0.5
        numeral: '50'
        label: 50 Piastres
        words: [FIFTY PIASTRES, خمسون قرشا]
        pick: '29'
        estimates: {F: 4, XF: 12, UNC: 40}
        front: {colors: [brown]}
        history: >-
          Tutankhamun's tomb had been opened only thirty years before, and his image had become a national symbol. Crisp examples of
          this much-used value are uncommon.
      - id: eg-1952-1
        value: 1
        words: [ONE POUND, جنيه واحد]
        pick: '30'
        estimates: {F: 3, XF: 9, UNC: 28}
        front: {colors: [blue, purple]}
        back: {subject: The temple of Philae}
        history: >-
          The island temple of Philae then lay under water for much of each year, behind the old Aswan dam. It was moved to higher
          ground in the 1970s.
      - id: eg-1952-5
        value: 5
        words: [FIVE POUNDS, خمسة جنيهات]
        pick: '31'
        estimates: {F: 7, XF: 20, UNC: 60}
        front: {colors: [green, gray]}
        history: >-
          The mosque of Muhammad Ali stands beside the boy king on this large note. It is found with the signatures of several governors
          of the bank.
      - id: eg-1952-10
        value: 10
        words: [TEN POUNDS, عشرة جنيهات]
        pick: '32'
        estimates: {F: 8, XF: 22, UNC: 65}
        front: {colors: [red]}
        back: {subject: Columns of the temple of Karnak}
        history: >-
          The red ten became the highest value in use when the fifty and hundred were cancelled in 1959. Its size means that most were
          folded several times.
