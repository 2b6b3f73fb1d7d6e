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
  - id: mz-1976
    name: Overprinted colonial escudos
    years: [1961, 1976]
    calendar: gregorian
    material: paper
    rarity: common
    currency: mze
    tender: withdrawn
    serial: {masks: ['#######', '########', '@ #######']}
    front: {text: [BANCO DE MOÇAMBIQUE, BANCO NACIONAL ULTRAMARINO, LISBOA]}
    back: {text: [BANCO NACIONAL ULTRAMARINO, PAGÁVEL EM MOÇAMBIQUE]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      When Mozambique became independent in 1975, the new state had no money of its own. It took the colonial bank's
      unissued stock and stamped Banco de Moçambique across it in black, leaving Portuguese officers on the notes
      of a Marxist republic. The metical replaced them in 1980, and the remainder was sold off, so they are nearly
      always found uncirculated.
    types:
      - id: mz-1976-50
        value: 50
        words: [CINQUENTA ESCUDOS]
        pick: '116'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: João de Azevedo Coutinho, text: [AZEVEDO COUTINHO], colors: [gray, black]}
        back: {subject: The bank's seal with a steamship, colors: [green]}
        years: [1970, 1976]
        history: >-
          João de Azevedo Coutinho was a naval officer who led campaigns of conquest along the Zambezi and later
          governed the colony. The note is dated 1970, and without its overprint it is somewhat scarcer.
      - id: mz-1976-100
        value: 100
        words: [CEM ESCUDOS]
        pick: '117'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: Aires de Ornelas, text: [AIRES DE ORNELAS], colors: [green]}
        back: {subject: The bank's seal with a steamship}
        history: >-
          Aires de Ornelas fought in the war of 1895 against the Gaza kingdom and became minister for the colonies.
          The printed date of 1961 makes this inexpensive note seem older than its actual issue.
      - id: mz-1976-500
        value: 500
        words: [QUINHENTOS ESCUDOS]
        pick: '118'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Caldas Xavier, text: [CALDAS XAVIER], colors: [purple]}
        back: {subject: The arms and the bank's seal}
        years: [1967, 1976]
        printer: bradbury-wilkinson
        history: >-
          Major Caldas Xavier, a soldier and railway engineer, died of fever in Mozambique in 1896. His large violet
          note is a fine piece of British engraving that can be had for the price of a coffee.
      - id: mz-1976-1000
        value: 1000
        words: [MIL ESCUDOS]
        pick: '119'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Gago Coutinho, text: [GAGO COUTINHO], colors: [green]}
        back: {subject: Two aviators in their seaplane}
        years: [1972, 1976]
        history: >-
          Gago Coutinho surveyed Mozambique's borders before navigating the first flight across the South Atlantic
          in 1922. The back shows him with the pilot Sacadura Cabral, and draws collectors of aviation themes.
  - id: mz-2006
    name: Samora Machel series
    years: [2006, 2017]
    calendar: gregorian
    material: paper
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
        size: [141, 65]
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
        size: [144, 65]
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
        size: [147, 65]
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
        size: [150, 65]
        history: >-
          Lions appear on the lowest value that remained on paper. Mozambique's largest population of them lives
          in the Niassa reserve in the far north, a wilderness about the size of Switzerland.
      - id: mz-2006-500
        value: 500
        words: [QUINHENTOS METICAIS]
        pick: '153'
        estimates: {UNC: 14}
        front: {colors: [purple, pink]}
        back: {subject: Buffalo}
        history: >-
          The buffalo herds of the Zambezi delta fell from tens of thousands to about a thousand during the civil
          war and have since recovered. This note replaced one for half a million old meticais.
      - id: mz-2006-1000
        value: 1000
        words: [MIL METICAIS]
        pick: '154'
        estimates: {UNC: 26}
        front: {colors: [green]}
        back: {subject: Elephants}
        history: >-
          The elephant note was the top value of the reform and equaled a million old meticais, twice as much as
          any earlier note. It was worth about forty American dollars when it first appeared.
