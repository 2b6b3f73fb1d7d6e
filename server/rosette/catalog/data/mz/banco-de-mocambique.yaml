id: mz-banco-de-mocambique
name: Banco de Moçambique
country: Mozambique
country_code: MZ
region: Africa
years: [1975, null]
printed_names: [BANCO DE MOÇAMBIQUE, REPÚBLICA POPULAR DE MOÇAMBIQUE, REPÚBLICA DE MOÇAMBIQUE]
languages: [pt]
currencies:
  mzn: {code: MZN, unit: Metical, plural: Meticais, printed: [METICAL, METICAIS]}
  mzm: {code: MZM, unit: Metical, plural: Meticais, printed: [METICAL, METICAIS]}
  mze: {code: MZE, unit: Escudo, plural: Escudos, printed: [ESCUDO, ESCUDOS]}
history: >-
  The bank was founded at independence in 1975 and at first overprinted Portuguese colonial notes. The metical,
  named after an old measure of gold dust, followed in 1980 and lost three zeros in 2006.
series:
  - id: mz-2006
    name: Samora Machel series
    years: [2006, 2017]
    calendar: gregorian
    material: cotton
    rarity: common
    tender: current
    printer: de-la-rue
    serial: {masks: ['@@ ########']}
    front: {subject: Samora Machel, text: [BANCO DE MOÇAMBIQUE, 16 DE JUNHO DE]}
    back: {text: [BANCO DE MOÇAMBIQUE]}
    features:
      - {id: watermark, check: Machel's portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      The reform of 2006 removed three zeros and put one man on every note: Samora Machel, the nurse turned guerrilla
      commander who became the first president and died in a plane crash in 1986. Wild animals fill the backs. The
      notes are dated 16 June, the metical's birthday, and the three lowest values changed from paper to polymer
      in 2011.
    types:
      - id: mz-2006-20
        value: 20
        words: [VINTE METICAIS]
        pick: '149'
        estimates: {UNC: 1.5}
        front: {colors: [purple]}
        back: {subject: A rhinoceros}
        years: [2011, 2017]
        material: polymer
        features:
          - {id: clear-window}
          - {id: shadow-image, check: Machel.}
        history: >-
          Rhinos were wiped out in Mozambique by war and poaching, and have only lately been brought back to Zinave
          National Park. This bright polymer twenty is a common first African note for new collectors.
      - id: mz-2006-50
        value: 50
        words: [CINQUENTA METICAIS]
        pick: '150'
        estimates: {UNC: 2.5}
        front: {colors: [brown]}
        back: {subject: Kudus}
        years: [2011, 2017]
        material: polymer
        features:
          - {id: clear-window}
          - {id: shadow-image, check: Machel.}
        history: >-
          Greater kudus browse on the back of the fifty. The country's game herds were almost destroyed in the civil
          war that ended in 1992, and their recovery in Gorongosa is a celebrated story of conservation.
      - id: mz-2006-100
        value: 100
        words: [CEM METICAIS]
        pick: '151'
        estimates: {UNC: 4}
        front: {colors: [red]}
        back: {subject: Giraffes}
        years: [2011, 2017]
        material: polymer
        features:
          - {id: clear-window}
          - {id: shadow-image, check: Machel.}
        history: >-
          Giraffes decorate the highest of the polymer values. Machel's widow, Graça, later married Nelson Mandela,
          so she has had two husbands whose portraits appear on all the notes of their countries.
      - id: mz-2006-200
        value: 200
        words: [DUZENTOS METICAIS]
        pick: '152'
        estimates: {UNC: 7}
        front: {colors: [blue]}
        back: {subject: Lions}
        history: >-
          Lions appear on the lowest value that remained on paper. Mozambique's largest population of them lives
          in the Niassa reserve in the far north, a wilderness about the size of Switzerland.
