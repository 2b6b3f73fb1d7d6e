id: pk-government
name: Government of Pakistan
country: Pakistan
country_code: PK
region: Asia
years: [1948, 2001]
printed_names: [GOVERNMENT OF PAKISTAN, حکومت پاکستان]
languages: [en_IN]
currencies:
  pkr: {code: PKR, unit: Rupee, plural: Rupees, printed: [RUPEE, RUPEES, روپیہ]}
history: >-
  The government issued Pakistan's first notes in 1948, at first by adding its name to Indian plates. It kept the one rupee note, signed
  by the finance secretary, until coins replaced it.
series:
  - id: pk-one-rupee
    name: One rupee notes
    years: [1953, 2001]
    calendar: none
    tender: withdrawn
    printer: pakistan-security-printing
    material: paper
    rarity: common
    back: {text: [GOVERNMENT OF PAKISTAN]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the state emblem.}
      - {id: guilloche}
    history: >-
      Following the practice of British India, Pakistan's one rupee note was issued by the finance ministry and not by the central bank.
      It has no portrait and no date, so collectors tell printings apart by the secretary's signature and the style of the serial. Inflation
      reduced it to small change, and it was withdrawn in favor of a coin.
    types:
      - id: pk-one-rupee-1
        value: 1
        words: [ONE RUPEE, ایک روپیہ]
        years: [1981, 2001]
        size: [95, 60]
        pick: '27'
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          text: [حکومت پاکستان, سیکرٹری وزارت مال]
          numerals: [[0.17, 0.11, 0.04, 0.14], [0.79, 0.11, 0.04, 0.13]]
          name_at: [[0.32, 0.09, 0.37, 0.17]]
          colors: [brown, purple]
          words_at: [[0.36, 0.39, 0.28, 0.14]]
        back: {subject: The tomb of Muhammad Iqbal in Lahore}
        serial: {masks: ['#######'], copies: 1, regions: [[0.7, 0.71, 0.24, 0.1]]}
        history: >-
          The poet Iqbal called for a Muslim state in 1930 and died nine years before it came. His sandstone tomb stands
          beside the Badshahi Mosque. The note is very common.
      - id: pk-one-rupee-1-minar
        value: 1
        words: [ONE RUPEE]
        pick: 24A
        years: [1974, 1981]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The state emblem, colors: [blue]}
        back: {subject: The Minar-e-Pakistan in Lahore}
        history: >-
          The tower marks the spot where the Muslim League demanded a separate homeland in 1940. A first version, with the value in
          four regional languages, was quickly replaced and is scarce.
      - id: pk-one-rupee-1-1953
        value: 1
        words: [ONE RUPEE]
        pick: '9'
        years: [1953, 1972]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: The crescent and star, colors: [blue, purple]}
        back: {subject: An archway of the Naulakha Pavilion in Lahore}
        history: >-
          The marble Naulakha Pavilion in Lahore Fort was built for Shah Jahan. This long-lived note is lettered in Bengali as well as
          Urdu, and has many signature varieties.
      - id: pk-one-rupee-1-1972
        value: 1
        words: [ONE RUPEE]
        pick: '10'
        years: [1972, 1973]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: The crescent and star, colors: [brown]}
        back: {subject: An archway of the Naulakha Pavilion in Lahore}
        history: >-
          The rupee note turned brown after the war of 1971, so that the blue notes left in Bangladesh could be cancelled. It was
          printed for only about two years.
