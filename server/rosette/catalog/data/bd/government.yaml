id: bd-government
name: Government of Bangladesh
country: Bangladesh
country_code: BD
region: Asia
years: [1972, null]
printed_names: [GOVERNMENT OF THE PEOPLE'S REPUBLIC OF BANGLADESH, গণপ্রজাতন্ত্রী বাংলাদেশ সরকার, গণপ্রজাতন্ত্রী বাংলাদেশ]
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
      - {id: guilloche}
    history: >-
      As in India and Pakistan, the lowest values of Bangladesh's money are issued by the state and not by the central bank, and they
      carry the finance secretary's signature. These small notes did the work of coins in markets and on rickshaws, and wore out within
      months. Fresh bundles are exported in quantity, so they turn up in most starter collections.
    types:
      - id: bd-government-1
        value: 1
        words: [ONE TAKA, এক টাকা]
        years: [1979, 1993]
        calendar: none
        size: [99, 60]
        pick: 6B
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: The national emblem
          numerals: [[0.06, 0.78, 0.06, 0.12], [0.88, 0.78, 0.06, 0.12]]
          name_at: [[0.05, 0.05, 0.53, 0.09]]
          colors: [purple, orange]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকার, অর্থ সচিব]
        back: {subject: Three spotted deer}
        serial: {masks: ['#######'], copies: 1, regions: [[0.63, 0.05, 0.3, 0.09]]}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The chital deer of the Sundarbans mangroves gave this note its nickname, the deer taka. A coin replaced it,
          and Bangladeshis now keep it out of nostalgia.
      - id: bd-government-2
        value: 2
        words: [TWO TAKA, দুই টাকা]
        years: [1988, 2010]
        printer: security-printing-bangladesh
        size: [100, 60]
        pick: 6C
        estimates: {VF: 0.3, UNC: 1}
        front:
          subject: The Shaheed Minar
          numerals: [[0.89, 0.05, 0.06, 0.16], [0.06, 0.81, 0.06, 0.14]]
          name_at: [[0.06, 0.05, 0.55, 0.1]]
          colors: [orange, pink, green]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকার, অর্থ সচিব]
        back: {subject: A magpie-robin on a branch, numerals: [top-left, bottom-right]}
        serial: {masks: ['#######'], copies: 1, regions: [[0.61, 0.16, 0.26, 0.09]]}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The doel, or magpie-robin, is the national bird, and the monument honors the language martyrs of 1952. Its
          delicate design has made this the best-known Bangladeshi note abroad.
      - id: bd-government-2-mujib
        value: 2
        words: [TWO TAKA, দুই টাকা]
        pick: '52'
        years: [2011, 2022]
        calendar: gregorian
        printer: security-printing-bangladesh
        size: [100, 60]
        estimates: {UNC: 0.5}
        front:
          subject: Sheikh Mujibur Rahman
          colors: [orange, green, gray]
          numerals: [[0.03, 0.06, 0.11, 0.19], [0.76, 0.76, 0.2, 0.2]]
          name_at: [[0.18, 0.06, 0.62, 0.13]]
          words_at: [[0.38, 0.19, 0.28, 0.14]]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকার, অর্থ সচিব]
        back:
          subject: The Shaheed Minar
          numerals: [[0.85, 0.07, 0.11, 0.22], [0.05, 0.72, 0.13, 0.22]]
          colors: [green, orange]
          name_at: [[0.22, 0.06, 0.6, 0.13]]
          words_at: [[0.37, 0.19, 0.28, 0.14]]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকার, ভাষা আন্দোলনের শহীদ মিনার]
        serial: {masks: ['#######'], copies: 1, regions: [[0.57, 0.3, 0.36, 0.12]]}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The founder's portrait pushed the language memorial to the back and displaced the much-loved bird. Collectors follow the note
          by year and by finance secretary's signature.
      - id: bd-government-5
        value: 5
        words: [FIVE TAKA, পাঁচ টাকা]
        pick: 64A
        years: [2016, 2022]
        calendar: gregorian
        printer: security-printing-bangladesh
        size: [117, 60]
        estimates: {UNC: 0.6}
        front: {subject: Sheikh Mujibur Rahman, colors: [gray, brown], text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকার, অর্থ সচিব]}
        back: {subject: The Kusumba Mosque}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: In 2016 the five taka became a government note, with a new title and signer but the same sixteenth-century
          mosque. It pairs naturally with the bank's earlier version.
      - id: bd-government-1-map
        value: 1
        words: [ONE TAKA, এক টাকা]
        years: [1972, 1972]
        calendar: none
        tender: withdrawn
        printer: india-security-press
        pick: '4'
        estimates: {F: 3, XF: 10, UNC: 25}
        front:
          subject: A map of Bangladesh
          text: [ONE TAKA, গণপ্রজাতন্ত্রী বাংলাদেশ, 'অর্থ সচিব, বাংলাদেশ সরকার']
          numerals: [[0.1, 0.11, 0.04, 0.13], [0.86, 0.11, 0.05, 0.13], [0.61, 0.3, 0.06, 0.2]]
          name_at: [[0.29, 0.12, 0.43, 0.1]]
          colors: [brown]
          words_at: [[0.45, 0.36, 0.39, 0.26]]
        serial: {masks: ['######'], copies: 1, regions: [[0.51, 0.7, 0.37, 0.14]]}
        history: >-
          The first note of independent Bangladesh was printed in India and issued on 4 March 1972. Its outline map made
          it a patriotic keepsake.
      - id: bd-government-1-rice
        value: 1
        words: [ONE TAKA, এক টাকা]
        years: [1973, 1976]
        calendar: none
        pick: '5'
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: A hand holding ears of rice
          numerals: [[0.09, 0.1, 0.04, 0.1], [0.87, 0.1, 0.04, 0.1], [0.08, 0.78, 0.05, 0.11], [0.87, 0.78, 0.06, 0.11]]
          name_at: [[0.24, 0.08, 0.53, 0.1]]
          colors: [purple, orange]
          words_at: [[0.36, 0.26, 0.28, 0.12]]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকার, অর্থ সচিব]
        back: {subject: The national emblem}
        serial: {masks: ['#######'], copies: 1, regions: [[0.49, 0.72, 0.32, 0.09]]}
        features:
          - {id: watermark}
        history: >-
          A hand grasping ripe rice replaced the map in 1973. The emblem on the back sets a water lily between two more
          ears of the crop.
      - id: bd-government-1-pounding
        value: 1
        words: [ONE TAKA, এক টাকা]
        years: [1973, 1979]
        calendar: none
        pick: '6'
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: A woman pounding grain
          numerals: [[0.05, 0.1, 0.05, 0.1], [0.9, 0.1, 0.05, 0.1], [0.08, 0.81, 0.04, 0.09], [0.87, 0.81, 0.04, 0.09]]
          name_at: [[0.23, 0.08, 0.61, 0.09]]
          colors: [purple, orange]
          words_at: [[0.36, 0.43, 0.29, 0.12]]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকার, অর্থ সচিব]
        back: {subject: 'A hand holding rice, and the national emblem'}
        serial: {masks: ['#######', '######'], copies: 1, regions: [[0.37, 0.23, 0.3, 0.14]]}
        features:
          - {id: watermark}
        history: >-
          A village woman husks grain with a long pestle while chickens wait for the spillings. This everyday scene gave
          way to the spotted deer in 1979.
