id: bd-government
name: Government of Bangladesh
country: Bangladesh
country_code: BD
region: Asia
years: [1972, null]
printed_names: [GOVERNMENT OF THE PEOPLE'S REPUBLIC OF BANGLADESH, গণপ্রজাতন্ত্রী বাংলাদেশ সরকার]
languages: [en_IN]
currencies:
  bdt: {code: BDT, unit: Taka, plural: Taka, printed: [TAKA, টাকা]}
history: >-
  The Ministry of Finance issues the smallest taka notes, signed by the finance secretary. It began with one taka in 1972, added two
  taka in 1988 and later took over the five from the central bank.
series:
  - id: bd-government
    name: Government notes
    years: [1979, 2024]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    serial: {masks: ['#######'], copies: 1}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      As in India and Pakistan, the lowest values of Bangladesh's money are issued by the state and not by the central bank, and they
      carry the finance secretary's signature. These small notes did the work of coins in markets and on rickshaws, and wore out within
      months. Fresh bundles are exported in quantity, so they turn up in most starter collections.
    types:
      - id: bd-government-1
        value: 1
        words: [ONE TAKA]
        pick: 6B
        years: [1979, 1993]
        calendar: none
        size: [99, 60]
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: The national emblem, colors: [purple, orange]}
        back: {subject: Three spotted deer}
        history: The chital deer of the Sundarbans mangroves gave this note its nickname, the deer taka. A coin replaced it, and
          Bangladeshis now keep it out of nostalgia.
      - id: bd-government-2
        value: 2
        words: [TWO TAKA]
        pick: 6C
        years: [1988, 2010]
        printer: security-printing-bangladesh
        size: [100, 60]
        estimates: {VF: 0.3, UNC: 1}
        front: {subject: The Shaheed Minar, colors: [orange, pink, green], numerals: [top-right, bottom-left]}
        back: {subject: A magpie-robin on a branch, numerals: [top-left, bottom-right]}
        serial: {masks: ['#######'], copies: 1, regions: [top-right]}
        features:
          - {id: watermark, side: front, at: [0.18, 0.52], check: Hold the note up to a light. The watermark shows a tiger's head.}
        history: >-
          The doel, or magpie-robin, is the national bird, and the monument honors the language martyrs of 1952. Its delicate design
          has made this the best-known Bangladeshi note abroad.
      - id: bd-government-2-mujib
        value: 2
        words: [TWO TAKA]
        pick: '52'
        years: [2011, 2022]
        calendar: gregorian
        printer: security-printing-bangladesh
        size: [100, 60]
        estimates: {UNC: 0.5}
        front: {subject: Sheikh Mujibur Rahman, colors: [brown, yellow, green], numerals: [top-right, bottom-right]}
        back: {subject: The Shaheed Minar, numerals: [top-right, bottom-left], colors: [green, orange]}
        serial: {masks: ['#######'], copies: 1, regions: [[0.56, 0.28, 0.38, 0.14]]}
        history: >-
          The founder's portrait pushed the language memorial to the back and displaced the much-loved bird. Collectors follow the note
          by year and by finance secretary's signature.
      - id: bd-government-5
        value: 5
        words: [FIVE TAKA]
        pick: 64A
        years: [2016, 2022]
        calendar: gregorian
        printer: security-printing-bangladesh
        size: [117, 60]
        estimates: {UNC: 0.6}
        front: {subject: Sheikh Mujibur Rahman, colors: [gray, brown]}
        back: {subject: The Kusumba Mosque}
        history: In 2016 the five taka became a government note, with a new title and signer but the same sixteenth-century
          mosque. It pairs naturally with the bank's earlier version.
