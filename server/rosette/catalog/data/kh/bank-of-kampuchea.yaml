id: kh-bank-of-kampuchea
name: Bank of Kampuchea
country: Cambodia
country_code: KH
region: Asia
years: [1975, 1975]
defunct: true
printed_names: [ធនាគារកម្ពុជា]
languages: [km]
currencies:
  riel: {unit: Riel, plural: Riels, printed: [រៀល]}
history: >-
  The Khmer Rouge prepared a currency in the name of this bank before they took Phnom Penh in April 1975. Their leaders then
  decided to abolish money altogether, and the notes were never put into general use.
series:
  - id: kh-1975
    name: Khmer Rouge issue
    years: [1975, 1975]
    calendar: gregorian
    tender: withdrawn
    printer: china-banknote
    material: paper
    rarity: common
    front: {text: [ធនាគារកម្ពុជា, ១៩៧៥], name_at: [top]}
    back: {text: [ធនាគារកម្ពុជា, '1975'], name_at: [top]}
    serial: {masks: ['######'], copies: 1}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      These notes were printed in China for the Khmer Rouge and show the armed peasants of their ideal state. After a brief trial
      the regime chose to do without money, markets and wages, and the stock was left in store while some two million people died.
      It was found after the regime fell in 1979, and has been sold to visitors since.
    types:
      - id: kh-1975-1
        value: 1
        words: [មួយរៀល]
        pick: '20'
        size: [120, 58]
        estimates: {VF: 2, UNC: 6}
        front:
          subject: Peasants digging a canal
          colors: [red, pink]
          numerals: [[0.04, 0.09, 0.05, 0.1], [0.91, 0.09, 0.05, 0.1], [0.05, 0.86, 0.04, 0.07], [0.91, 0.86, 0.04, 0.07]]
          words_at: [[0.65, 0.38, 0.25, 0.18]]
          name_at: [[0.32, 0.11, 0.36, 0.13]]
        back:
          subject: A woman at a lathe
          numerals: [[0.06, 0.78, 0.06, 0.15], [0.88, 0.78, 0.05, 0.15]]
          name_at: [[0.33, 0.17, 0.34, 0.15]]
        serial: {masks: ['######'], copies: 1, regions: [[0.68, 0.74, 0.16, 0.11]]}
        history: >-
          Lines of workers dig by hand, as much of the population was soon forced to do. The woman at her lathe pictures an
          industry that the regime largely abandoned.
      - id: kh-1975-5
        value: 5
        words: [ប្រាំរៀល]
        pick: '21'
        estimates: {VF: 2, UNC: 7}
        front: {subject: Angkor Wat}
        back: {subject: A work crew}
        history: >-
          The Khmer Rouge claimed the builders of Angkor as proof that Cambodians could achieve anything by labor alone. The
          temple was one of the few monuments that they respected.
      - id: kh-1975-10
        value: 10
        words: [ដប់រៀល]
        pick: '22'
        size: [133, 69]
        estimates: {VF: 2, UNC: 7}
        front:
          subject: A machine gun crew
          colors: [red, brown, pink]
          numerals: [[0.06, 0.1, 0.09, 0.09], [0.85, 0.1, 0.09, 0.09], [0.06, 0.86, 0.06, 0.07], [0.88, 0.86, 0.07, 0.07]]
          words_at: [[0.11, 0.44, 0.23, 0.17]]
          name_at: [[0.31, 0.1, 0.39, 0.15]]
        back:
          subject: The rice harvest
          numerals: [[0.06, 0.08, 0.08, 0.08], [0.87, 0.08, 0.08, 0.08], [0.06, 0.74, 0.05, 0.12], [0.9, 0.74, 0.04, 0.12]]
          name_at: [[0.33, 0.14, 0.35, 0.14]]
        serial: {masks: ['######'], copies: 1, regions: [[0.31, 0.76, 0.16, 0.09]]}
        history: >-
          Fighters with a heavy machine gun take the front and harvesters the back, the only two roles that the revolution valued.
          It is sought by collectors of military subjects.
      - id: kh-1975-50
        value: 50
        words: [ហាសិបរៀល]
        pick: '23'
        size: [140, 72]
        estimates: {VF: 3, UNC: 10}
        front:
          subject: Rice planting and a stone face of the Bayon
          colors: [purple, gray]
          numerals: [[0.06, 0.15, 0.07, 0.08], [0.87, 0.15, 0.07, 0.08], [0.46, 0.82, 0.09, 0.09]]
          words_at: [[0.62, 0.62, 0.28, 0.15]]
          name_at: [[0.33, 0.13, 0.36, 0.14]]
        back:
          subject: Women fighters in a rice field
          numerals: [[0.05, 0.13, 0.07, 0.08], [0.88, 0.13, 0.07, 0.08], [0.07, 0.84, 0.07, 0.08], [0.86, 0.84, 0.07, 0.08]]
          name_at: [[0.33, 0.12, 0.35, 0.15]]
        serial: {masks: ['######'], copies: 1, regions: [[0.43, 0.68, 0.14, 0.09]]}
        history: >-
          Young women with rifles and a rocket launcher crouch in the standing rice. Modern copies of this note are sold at
          tourist sites, so buyers should look for sharp printing.
      - id: kh-1975-100
        value: 100
        words: [មួយរយរៀល]
        pick: '24'
        estimates: {VF: 4, UNC: 14}
        front: {subject: Factory workers, colors: [green]}
        back: {subject: The rice harvest}
        history: >-
          The top value shows a workshop on one side and the harvest on the other. It was never spent, so worn examples have only
          been handled as souvenirs.
