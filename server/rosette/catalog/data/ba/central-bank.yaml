id: ba-central-bank
name: Central Bank of Bosnia and Herzegovina
country: Bosnia and Herzegovina
country_code: BA
region: Europe
years: [1997, null]
printed_names: [CENTRALNA BANKA BOSNE I HERCEGOVINE, ЦЕНТРАЛНА БАНКА БОСНЕ И ХЕРЦЕГОВИНЕ]
languages: [bs, sr]
currencies:
  bam:
    code: BAM
    unit: Convertible Mark
    plural: Convertible Marks
    printed: [KONVERTIBILNIH MARAKA, КОНВЕРТИБИЛНИХ МАРАКА, KONVERTIBILNA MARKA]
history: Created under the Dayton peace agreement, the bank introduced the convertible mark in 1998 at par with the Deutsche Mark.
  Most values come in two versions, one for each of the country's entities, with different writers on them.
series:
  - id: ba-convertible-mark
    name: Convertible mark
    years: [1998, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: oberthur
    material: paper
    front: {text: [CENTRALNA BANKA BOSNE I HERCEGOVINE, ЦЕНТРАЛНА БАНКА БОСНЕ И ХЕРЦЕГОВИНЕ]}
    back: {text: [CENTRALNA BANKA BOSNE I HERCEGOVINE, ЦЕНТРАЛНА БАНКА БОСНЕ И ХЕРЦЕГОВИНЕ]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: raised-print}
    history: The convertible mark gave Bosnia and Herzegovina one currency in 1998, after a war in which three had circulated. It
      was fixed to the Deutsche Mark and now follows the euro. Most values exist in two versions, one for the Federation and one
      for Republika Srpska, with different writers and a different alphabet first. Both are valid everywhere in the country.
    types:
      - id: ba-convertible-mark-10
        value: 10
        words: [DESET KONVERTIBILNIH MARAKA, ДЕСЕТ КОНВЕРТИБИЛНИХ МАРАКА]
        size: [130, 65]
        estimates: {UNC: 9}
        front:
          subject: Mak Dizdar or Aleksa Šantić
          colors: [orange, brown]
          numerals: [[0.47, 0.62, 0.15, 0.24], [0.81, 0.07, 0.09, 0.13]]
          name_at: [[0.28, 0.05, 0.45, 0.17]]
          words_at: [[0.47, 0.81, 0.27, 0.13], [0.91, 0.06, 0.07, 0.83]]
        back:
          subject: A medieval tombstone or a loaf of bread
          numerals: [[0.84, 0.75, 0.09, 0.12], [0.09, 0.07, 0.14, 0.24]]
          name_at: [[0.23, 0.04, 0.44, 0.16]]
          words_at: [[0.03, 0.1, 0.07, 0.9]]
        serial: {masks: ['@########'], copies: 2, regions: [[0.04, 0.06, 0.2, 0.1], [0.8, 0.82, 0.18, 0.11]]}
        history: 'Both versions of the ten honor poets from Herzegovina: Mak Dizdar, who drew on medieval tombstone inscriptions, and
          Aleksa Šantić of Mostar. Collectors usually want the pair, with matching dates.'
      - id: ba-convertible-mark-20
        value: 20
        words: [DVADESET KONVERTIBILNIH MARAKA, ДВАДЕСЕТ КОНВЕРТИБИЛНИХ МАРАКА]
        size: [138, 68]
        estimates: {UNC: 17}
        front:
          subject: Antun Branko Šimić or Filip Višnjić
          colors: [brown]
          numerals: [[0.47, 0.62, 0.15, 0.24], [0.81, 0.07, 0.09, 0.13]]
          name_at: [[0.28, 0.05, 0.45, 0.17]]
          words_at: [[0.47, 0.81, 0.27, 0.13], [0.91, 0.06, 0.07, 0.83]]
        back: {subject: A medieval tombstone or a gusle}
        serial: {masks: ['@########'], copies: 2, regions: [[0.04, 0.06, 0.2, 0.1], [0.8, 0.82, 0.18, 0.11]]}
        history: The Federation's twenty shows the Expressionist poet Antun Branko Šimić. Republika Srpska's shows the blind epic
          singer Filip Višnjić, with the one-stringed gusle that accompanied him on the back.
      - id: ba-convertible-mark-50
        value: 50
        words: [PEDESET KONVERTIBILNIH MARAKA, ПЕДЕСЕТ КОНВЕРТИБИЛНИХ МАРАКА]
        size: [146, 71]
        estimates: {UNC: 40}
        front:
          subject: Musa Ćazim Ćatić or Jovan Dučić
          colors: [purple, red]
          numerals: [[0.47, 0.62, 0.15, 0.24], [0.81, 0.07, 0.09, 0.13]]
          name_at: [[0.28, 0.05, 0.45, 0.17]]
          words_at: [[0.47, 0.81, 0.27, 0.13], [0.91, 0.06, 0.07, 0.83]]
        back: {subject: 'A stone relief, or a pen, spectacles and a book'}
        serial: {masks: ['@########'], copies: 2, regions: [[0.04, 0.06, 0.2, 0.1], [0.8, 0.82, 0.18, 0.11]]}
        history: Musa Ćazim Ćatić joined Ottoman and European traditions in his verse, and Jovan Dučić of Trebinje was a poet and
          diplomat. The fifty has been reprinted often, with added foil on later dates.
      - id: ba-convertible-mark-100
        value: 100
        words: [STO KONVERTIBILNIH MARAKA, СТО КОНВЕРТИБИЛНИХ МАРАКА]
        size: [154, 74]
        estimates: {UNC: 76}
        front: {subject: Nikola Šop or Petar Kočić, colors: [brown, yellow]}
        back: {subject: 'A stone relief, or a pen, spectacles and a book'}
        serial: {masks: ['@########']}
        history: The hundred portrays either Nikola Šop, a religious poet from Jajce, or Petar Kočić, who satirized
          Austro-Hungarian rule. Its face value keeps most examples in use and out of albums.
