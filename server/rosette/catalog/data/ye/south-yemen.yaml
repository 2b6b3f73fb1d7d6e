id: ye-south-yemen
name: Bank of Yemen
country: South Yemen
country_code: YE
region: Asia
years: [1965, 1990]
defunct: true
printed_names: [BANK OF YEMEN, SOUTH ARABIAN CURRENCY AUTHORITY, مصرف اليمن]
languages: [ar, en]
currencies:
  ydd: {code: YDD, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, FILS, دينار, فلس]}
history: >-
  The dinar was introduced in British-ruled Aden in 1965 and kept by the Marxist republic that followed. Its notes show a dhow in Aden
  harbor. They circulated until 1996, six years after union with the north.
series:
  - id: ye-south-1984
    name: Bank of Yemen issue
    years: [1984, 1990]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: A dhow and the waterfront of Aden, text: [مصرف اليمن]}
    back: {subject: A date palm, text: [BANK OF YEMEN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The People's Democratic Republic of Yemen, the only Marxist state in the Arab world, used its colonial-era notes until 1984. It
      then reissued much the same designs in the name of the Bank of Yemen, with a dhow before the waterfront of Aden. After union with
      the north in 1990 they passed at 26 rials to the dinar, until their withdrawal in 1996.
    types:
      - id: ye-south-1984-0.5
        value: 0.5
        numeral: '500'
        label: 500 Fils
        words: [FIVE HUNDRED FILS, خمسمائة فلس]
        pick: '6'
        estimates: {VF: 4, UNC: 12}
        front: {colors: [green]}
        history: >-
          The dinar was divided into a thousand fils, so this note was worth half of one. It is the lowest value that the Bank of Yemen
          issued.
      - id: ye-south-1984-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        pick: '7'
        estimates: {VF: 4, UNC: 14}
        front: {colors: [blue]}
        history: >-
          The dinar had begun at par with the British pound, and was officially worth nearly three US dollars. It could not legally be
          taken abroad.
      - id: ye-south-1984-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        pick: '8'
        estimates: {VF: 8, UNC: 28}
        front: {colors: [red]}
        history: >-
          Aden had been one of the busiest harbors in the world until the Suez Canal closed in 1967. The dhow recalls its older trade
          with India and Africa.
      - id: ye-south-1984-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        pick: '9'
        estimates: {VF: 12, UNC: 40}
        front: {colors: [olive]}
        history: >-
          The highest value circulated through the brief, bloody civil war of January 1986. Remainders reached dealers after the
          currency was abolished, so crisp examples can be found.
  - id: ye-south-1965
    name: South Arabian Currency Authority issue
    years: [1965, 1984]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: A dhow and the waterfront of Aden}
    back: {subject: A date palm, text: [SOUTH ARABIAN CURRENCY AUTHORITY]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The dinar replaced the East African shilling in Aden and its hinterland in April 1965, at par with the British pound. It was meant
      for the Federation of South Arabia, which collapsed when Britain withdrew two years later. The revolutionary government that
      followed went on using these notes for seventeen years. Many came home with British troops who served in the Aden Emergency.
    types:
      - id: ye-south-1965-0.25
        value: 0.25
        numeral: '250'
        label: 250 Fils
        words: [TWO HUNDRED AND FIFTY FILS]
        pick: '1'
        estimates: {F: 3, XF: 10, UNC: 30}
        front: {colors: [brown]}
        history: >-
          The smallest note equaled five of the old shillings, and people in Aden went on counting in shillings for decades. It was not
          continued in 1984.
      - id: ye-south-1965-0.5
        value: 0.5
        numeral: '500'
        label: 500 Fils
        words: [FIVE HUNDRED FILS]
        pick: '2'
        estimates: {F: 5, XF: 18, UNC: 55}
        front: {colors: [green]}
        history: >-
          This note took the place of the ten shilling note. Behind the dhow rise the bare volcanic hills that enclose the harbor of
          Aden.
      - id: ye-south-1965-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        pick: '3'
        estimates: {F: 6, XF: 22, UNC: 65}
        front: {colors: [blue]}
        history: >-
          The dinar was equal to a pound sterling until Britain devalued in 1967. The first of its two pairs of signatures is the
          scarcer.
      - id: ye-south-1965-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        pick: '4'
        estimates: {F: 15, XF: 50, UNC: 150}
        front: {colors: [red]}
        history: >-
          Five dinars was a large sum in a poor country, and most of these notes wore out in use. Crisp examples are uncommon.
      - id: ye-south-1965-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        pick: '5'
        years: [1967, 1984]
        rarity: scarce
        estimates: {F: 30, XF: 100, UNC: 280}
        front: {colors: [olive]}
        history: >-
          The ten was added in 1967, the last year of British rule. It is the highest value and the key to the set.
