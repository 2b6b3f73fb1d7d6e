id: mz-banco-de-mocambique
name: Banco de Moçambique
country: Mozambique
country_code: MZ
region: Africa
years: [1975, null]
pauses: [[1977, 1979], [1994, 1998], [2000, 2002], [2004, 2005], [2018, 2023]]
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
        size: [165, 84]
        pick: '117'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: Aires de Ornelas, text: [AIRES DE ORNELAS], colors: [green]}
        back: {subject: The bank's seal with a steamship}
        history: >-
          Aires de Ornelas fought in the war of 1895 against the Gaza kingdom and became minister for the colonies. The
          printed date of 1961 makes this inexpensive note seem older than its actual issue.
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
  - id: mz-1980
    name: People's Republic series
    currency: mzm
    years: [1980, 1989]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [REPÚBLICA POPULAR DE MOÇAMBIQUE]}
    back: {text: [REPÚBLICA POPULAR DE MOÇAMBIQUE]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      The metical replaced the colonial escudo in a secret operation on 16 June 1980, the twentieth anniversary of a
      massacre of protesters at Mueda. Its name comes from an old measure of gold dust used by Arab traders on the
      coast. The notes are filled with the soldiers, workers and students of a Marxist state, and circulated through a
      devastating civil war.
    types:
      - id: mz-1980-50
        value: 50
        words: [CINQUENTA METICAIS]
        years: [1980, 1986]
        size: [140, 68]
        pick: '129'
        estimates: {VF: 0.6, UNC: 2}
        front: {subject: Soldiers and the raising of the flag, colors: [brown]}
        back: {subject: Soldiers in training}
        history: >-
          The smallest note honors the guerrillas of Frelimo, who fought Portugal for ten years. Their rifle found a
          place on the national arms and on the flag, where it remains today.
      - id: mz-1980-100
        value: 100
        words: [CEM METICAIS]
        size: [140, 68]
        pick: '130'
        estimates: {VF: 0.6, UNC: 2}
        front: {subject: Eduardo Mondlane and the raising of the flag, colors: [green]}
        back: {subject: An independence parade}
        history: >-
          Eduardo Mondlane left a teaching post in the United States to become the first leader of Frelimo. He was
          killed by a parcel bomb in 1969, six years before the ceremony shown here.
      - id: mz-1980-500
        value: 500
        words: [QUINHENTOS METICAIS]
        size: [140, 68]
        pick: '131'
        estimates: {VF: 1, UNC: 4}
        front: {subject: The People's Assembly, colors: [blue, purple]}
        back: {subject: A laboratory and an adult class}
        history: >-
          Adults learn to read on the back. More than nine Mozambicans in ten were illiterate at independence, and most
          of the country's trained people had left with the Portuguese.
      - id: mz-1980-1000
        value: 1000
        words: [MIL METICAIS]
        pick: '132'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Samora Machel with children, colors: [red]}
        back: {subject: Mining and planting rice}
        history: >-
          Samora Machel, the first president, appears among young pioneers. He died in 1986 when his plane crashed just
          inside South Africa, in circumstances that many Mozambicans still regard as suspicious.
      - id: mz-1980-5000
        value: 5000
        words: [CINCO MIL METICAIS]
        years: [1988, 1989]
        pick: '133'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: A carving and a painting, colors: [purple, brown]}
        back: {subject: Dancers and musicians}
        history: >-
          This note is devoted to culture, with a sculpture by Alberto Chissano and a painting by Malangatana. It became
          necessary when the metical was sharply devalued under the reforms of 1987.
  - id: mz-1991
    name: Republic series
    currency: mzm
    years: [1991, 2003]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [REPÚBLICA DE MOÇAMBIQUE, 16 DE JUNHO DE]}
    back: {text: [REPÚBLICA DE MOÇAMBIQUE, A FALSIFICAÇÃO DA MOEDA É PUNIDA NOS TERMOS DA LEI]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Mozambique dropped Marxism and the word People's from its name in 1990, and the civil war ended two years later.
      The country was then among the poorest in the world, and inflation drove the highest note to half a million
      meticais. Three zeros were removed in 2006. Unused stocks of the old notes were sold off, so most are cheap in new
      condition.
    types:
      - id: mz-1991-500
        value: 500
        words: [QUINHENTOS METICAIS]
        years: [1991, 1991]
        pick: '134'
        estimates: {VF: 0.6, UNC: 2}
        front: {subject: A carving and a painting, colors: [brown, blue]}
        back: {subject: Dancers}
        history: >-
          The sculpture by Alberto Chissano and the painting by Malangatana had been on the five thousand only two years
          before. Both artists drew on village tales and on the suffering of the wars.
      - id: mz-1991-1000
        value: 1000
        words: [MIL METICAIS]
        years: [1991, 1991]
        pick: '135'
        estimates: {VF: 0.6, UNC: 2}
        front: {subject: Eduardo Mondlane and the raising of the flag, colors: [red, brown]}
        back: {subject: A monument in Maputo}
        history: >-
          Eduardo Mondlane united the exiled nationalist groups in 1962 and is honored as the architect of the nation.
          The country's oldest university bears his name. A coin replaced this note in 1994.
      - id: mz-1991-5000
        value: 5000
        words: [CINCO MIL METICAIS]
        years: [1991, 1991]
        pick: '136'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Samora Machel, colors: [purple, red]}
        back: {subject: Foundry workers}
        history: >-
          Samora Machel was a hospital nurse before he became a guerrilla commander and then president. This note
          appeared five years after his death, and he is now on every Mozambican note.
      - id: mz-1991-10000
        value: 10000
        words: [DEZ MIL METICAIS]
        years: [1991, 1991]
        pick: '137'
        estimates: {VF: 1, UNC: 3.5}
        front: {subject: Joaquim Chissano and power lines, colors: [green, teal]}
        back: {subject: Plowing a field}
        history: >-
          Joaquim Chissano succeeded Machel, made peace with the rebels in 1992 and won two elections. He then stepped
          down voluntarily, and received the first Ibrahim Prize for African leadership.
      - id: mz-1991-20000
        value: 20000
        words: [VINTE MIL METICAIS]
        years: [1999, 1999]
        pick: '140'
        estimates: {VF: 1.2, UNC: 4}
        front: {subject: A young woman writing, colors: [green]}
        back: {subject: The city hall of Maputo}
        history: >-
          The twenty thousand was added years after the values on either side of it. Its back shows the classical city
          hall that the Portuguese built when the capital was called Lourenço Marques.
      - id: mz-1991-50000
        value: 50000
        words: [CINQUENTA MIL METICAIS]
        years: [1993, 1993]
        pick: '138'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: The Bank of Mozambique building
          numerals: [[0.02, 0.06, 0.22, 0.13], [0.75, 0.84, 0.23, 0.13]]
          name_at: [[0.11, 0.87, 0.46, 0.08]]
          colors: [brown, red]
        back:
          subject: The Cahora Bassa Dam
          numerals: [[0.15, 0.18, 0.19, 0.12], [0.72, 0.76, 0.19, 0.12]]
          name_at: [[0.47, 0.1, 0.47, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.68, 0.74, 0.18, 0.07], [0.03, 0.21, 0.04, 0.59]]}
        history: >-
          The Cahora Bassa Dam on the Zambezi was finished in the last months of Portuguese rule. Rebels cut its power
          lines, and it stood nearly idle until they were rebuilt in the late 1990s.
      - id: mz-1991-100000
        value: 100000
        words: [CEM MIL METICAIS]
        years: [1993, 1993]
        pick: '139'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: The Bank of Mozambique building
          numerals: [[0.02, 0.06, 0.26, 0.13], [0.71, 0.84, 0.27, 0.13]]
          words_at: [[0.49, 0.07, 0.39, 0.09]]
          name_at: [[0.11, 0.87, 0.46, 0.08]]
          colors: [red, orange]
        back:
          subject: The Cahora Bassa Dam
          numerals: [[0.15, 0.18, 0.22, 0.12], [0.68, 0.76, 0.23, 0.12]]
          words_at: [[0.26, 0.82, 0.38, 0.09]]
          name_at: [[0.47, 0.1, 0.47, 0.08]]
        serial: {masks: ['@@ #######'], regions: [[0.68, 0.74, 0.18, 0.07], [0.03, 0.21, 0.04, 0.59]], copies: 2}
        history: >-
          The red hundred thousand was the highest value for a decade, and became one hundred new meticais in 2006. Its
          long row of zeros makes it a popular and inexpensive souvenir.
      - id: mz-1991-200000
        value: 200000
        words: [DUZENTOS MIL METICAIS]
        years: [2003, 2003]
        pick: '141'
        estimates: {VF: 4, UNC: 14}
        front: {subject: The Bank of Mozambique building, colors: [blue]}
        back: {subject: Dancers}
        history: >-
          This was one of two large notes dated 2003, when Mozambique had become one of the fastest growing economies in
          Africa. It was in use for only about two years before the reform.
      - id: mz-1991-500000
        value: 500000
        words: [QUINHENTOS MIL METICAIS]
        years: [2003, 2003]
        pick: '142'
        estimates: {VF: 9, UNC: 30}
        front: {subject: The Bank of Mozambique building, colors: [purple]}
        back: {subject: Foundry workers}
        history: >-
          The highest note that Mozambique has issued was worth about twenty American dollars. Its foundry scene was
          borrowed from the five thousand of 1991. Most were exchanged, so it is the scarcest of the series.
  - id: mz-2006
    name: Samora Machel series
    years: [2006, 2017]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue
    serial: {masks: ['@@ ########']}
    front:
      subject: Samora Machel
      text: [BANCO DE MOÇAMBIQUE, 16 DE JUNHO DE, O GOVERNADOR, SAMORA MOISÉS MACHEL, PRIMEIRO PRESIDENTE DE MOÇAMBIQUE]
    back: {text: [BANCO DE MOÇAMBIQUE, A FALSIFICAÇÃO DA MOEDA É PUNIDA NOS TERMOS DA LEI]}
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
        front:
          colors: [purple]
          numerals: [[0.87, 0.71, 0.11, 0.23]]
          name_at: [[0.41, 0.03, 0.41, 0.11]]
          words_at: [[0.75, 0.41, 0.23, 0.22]]
        back:
          subject: A rhinoceros
          numerals: [[0.04, 0.59, 0.16, 0.29], [0.08, 0.12, 0.08, 0.12], [0.9, 0.81, 0.06, 0.09]]
          name_at: [[0.19, 0.1, 0.41, 0.11]]
          words_at: [[0.59, 0.69, 0.24, 0.22]]
        years: [2011, 2017]
        material: polymer
        serial: {masks: ['@@ ########'], copies: 2, regions: [[0.68, 0.33, 0.19, 0.07], [0.01, 0.4, 0.03, 0.56]]}
        features:
          - {id: clear-window}
          - {id: shadow-image, check: Machel.}
        size: [141, 65]
        history: >-
          Rhinos were wiped out in Mozambique by war and poaching, and have only lately been brought back to Zinave
          National Park. This bright polymer twenty is a common first African note for new collectors.
      - id: mz-2006-20-paper
        value: 20
        words: [VINTE METICAIS]
        years: [2006, 2006]
        size: [141, 65]
        pick: '143'
        estimates: {VF: 1, UNC: 3}
        front:
          colors: [purple]
          numerals: [[0.09, 0.06, 0.11, 0.18], [0.88, 0.74, 0.11, 0.22]]
          name_at: [[0.45, 0.06, 0.38, 0.11]]
        back: {subject: A rhinoceros}
        serial: {masks: ['@@ ########', '@@ #######']}
        history: >-
          The first twenty of the new metical replaced twenty thousand of the old. It was printed on paper with only one
          date, and gave way to polymer in 2011 because of the humid climate.
      - id: mz-2006-50
        value: 50
        words: [CINQUENTA METICAIS]
        pick: '150'
        estimates: {UNC: 2.5}
        front:
          colors: [brown]
          numerals: [[0.79, 0.72, 0.16, 0.23]]
          name_at: [[0.51, 0.07, 0.43, 0.1]]
          words_at: [[0.75, 0.49, 0.23, 0.22]]
        back:
          subject: Kudus
          numerals: [[0.08, 0.68, 0.17, 0.26], [0.08, 0.12, 0.07, 0.13], [0.89, 0.84, 0.08, 0.1]]
          name_at: [[0.23, 0.1, 0.44, 0.1]]
          words_at: [[0.48, 0.76, 0.23, 0.2]]
        years: [2011, 2017]
        material: polymer
        serial: {masks: ['@@ ########'], copies: 2, regions: [[0.66, 0.42, 0.22, 0.08], [0.02, 0.37, 0.04, 0.61]]}
        features:
          - {id: clear-window}
          - {id: shadow-image, check: Machel.}
        size: [144, 65]
        history: >-
          Greater kudus browse on the back of the fifty. The country's game herds were almost destroyed in the civil
          war that ended in 1992, and their recovery in Gorongosa is a celebrated story of conservation.
      - id: mz-2006-50-paper
        value: 50
        words: [CINQUENTA METICAIS]
        years: [2006, 2006]
        size: [144, 65]
        pick: '144'
        estimates: {VF: 1.5, UNC: 5}
        front:
          colors: [brown]
          numerals: [[0.09, 0.06, 0.11, 0.18], [0.88, 0.74, 0.11, 0.22]]
          name_at: [[0.45, 0.06, 0.38, 0.11]]
        back: {subject: Kudus}
        serial: {masks: ['@@ ########', '@@ #######']}
        history: >-
          Kudus, with their long spiral horns, live in the dry woodland of the interior. This paper fifty has a
          watermark where the later plastic note of the same design has a window.
      - id: mz-2006-100
        value: 100
        words: [CEM METICAIS]
        pick: '151'
        estimates: {UNC: 4}
        front:
          colors: [red]
          numerals: [[0.73, 0.7, 0.23, 0.24]]
          name_at: [[0.49, 0.07, 0.41, 0.1]]
          words_at: [[0.75, 0.47, 0.23, 0.23]]
        back:
          subject: Giraffes
          numerals: [[0.04, 0.66, 0.23, 0.28], [0.07, 0.12, 0.09, 0.13], [0.87, 0.83, 0.1, 0.1]]
          name_at: [[0.23, 0.1, 0.42, 0.1]]
          words_at: [[0.47, 0.75, 0.23, 0.21]]
        years: [2011, 2017]
        material: polymer
        serial: {masks: ['@@ ########'], copies: 2, regions: [[0.69, 0.29, 0.19, 0.08], [0.01, 0.39, 0.03, 0.57]]}
        features:
          - {id: clear-window}
          - {id: shadow-image, check: Machel.}
        size: [147, 65]
        history: >-
          Giraffes decorate the highest of the polymer values. Machel's widow, Graça, later married Nelson Mandela,
          so she has had two husbands whose portraits appear on all the notes of their countries.
      - id: mz-2006-100-paper
        value: 100
        words: [CEM METICAIS]
        years: [2006, 2006]
        size: [147, 65]
        pick: '145'
        estimates: {VF: 2.5, UNC: 8}
        front:
          colors: [red]
          numerals: [[0.09, 0.06, 0.16, 0.18], [0.83, 0.74, 0.16, 0.22]]
          name_at: [[0.45, 0.06, 0.38, 0.11]]
        back: {subject: Giraffes}
        serial: {masks: ['@@ ########', '@@ #######']}
        history: >-
          Giraffes had almost vanished from Mozambique during the civil war and have been brought back from South
          Africa. The paper hundred circulated for five years before a polymer version joined it.
      - id: mz-2006-200
        value: 200
        words: [DUZENTOS METICAIS]
        pick: '152'
        estimates: {UNC: 7}
        front:
          colors: [blue]
          numerals: [[0.09, 0.06, 0.16, 0.18], [0.83, 0.74, 0.16, 0.22]]
          name_at: [[0.45, 0.06, 0.38, 0.11]]
          words_at: [[0.76, 0.42, 0.23, 0.25]]
        back:
          subject: Lions
          numerals: [[0.03, 0.61, 0.23, 0.28], [0.07, 0.15, 0.09, 0.11], [0.85, 0.11, 0.1, 0.1], [0.86, 0.8, 0.1, 0.12]]
          name_at: [[0.17, 0.12, 0.38, 0.1]]
          words_at: [[0.48, 0.7, 0.23, 0.22]]
        size: [150, 65]
        serial: {masks: ['@@ ########', '@@ #######'], copies: 2, regions: [[0.71, 0.32, 0.19, 0.08], [0.05, 0.34, 0.04, 0.59]]}
        history: >-
          Lions appear on the lowest value that remained on paper. Mozambique's largest population of them lives
          in the Niassa reserve in the far north, a wilderness about the size of Switzerland.
      - id: mz-2006-500
        value: 500
        words: [QUINHENTOS METICAIS]
        size: [153, 65]
        pick: '153'
        estimates: {UNC: 14}
        front:
          colors: [purple, pink]
          numerals: [[0.09, 0.06, 0.15, 0.17], [0.83, 0.74, 0.16, 0.22]]
          name_at: [[0.44, 0.06, 0.38, 0.11]]
          words_at: [[0.72, 0.43, 0.27, 0.25]]
        back:
          subject: Buffalo
          numerals: [[0.02, 0.61, 0.24, 0.28], [0.05, 0.14, 0.09, 0.1], [0.84, 0.11, 0.09, 0.11], [0.86, 0.79, 0.09, 0.11]]
          name_at: [[0.15, 0.11, 0.38, 0.11]]
          words_at: [[0.43, 0.7, 0.27, 0.22]]
        serial: {masks: ['@@ ########', '@@ #######'], copies: 2, regions: [[0.7, 0.32, 0.19, 0.08], [0.06, 0.35, 0.03, 0.57]]}
        history: >-
          The buffalo herds of the Zambezi delta fell from tens of thousands to about a thousand during the civil war
          and have since recovered. This note replaced one for half a million old meticais.
      - id: mz-2006-1000
        value: 1000
        words: [MIL METICAIS]
        size: [156, 65]
        pick: '154'
        estimates: {UNC: 26}
        front:
          colors: [green]
          numerals: [[0.06, 0.06, 0.19, 0.17], [0.69, 0.72, 0.28, 0.23]]
          name_at: [[0.47, 0.08, 0.41, 0.1]]
          words_at: [[0.71, 0.48, 0.22, 0.22]]
        back:
          subject: Elephants
          numerals: [[0.04, 0.66, 0.29, 0.28], [0.06, 0.12, 0.1, 0.11], [0.84, 0.11, 0.13, 0.12], [0.88, 0.82, 0.1, 0.12]]
          name_at: [[0.23, 0.1, 0.43, 0.11]]
          words_at: [[0.5, 0.74, 0.21, 0.22]]
        serial: {masks: ['@@ ########', '@@ #######'], copies: 2, regions: [[0.69, 0.41, 0.19, 0.08], [0.21, 0.34, 0.04, 0.56]]}
        history: >-
          The elephant note was the top value of the reform and equaled a million old meticais, twice as much as any
          earlier note. It was worth about forty American dollars when it first appeared.
  - id: mz-2024
    name: Series of 2024
    years: [2024, null]
    calendar: gregorian
    tender: current
    material: cotton
    rarity: common
    front: {subject: Samora Machel, text: [BANCO DE MOÇAMBIQUE, 16 DE JUNHO DE]}
    back: {text: [BANCO DE MOÇAMBIQUE]}
    features:
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: iridescent-band}
      - {id: tactile-marks}
    history: >-
      A redesigned family of notes was released on 16 June 2024, the forty-fourth birthday of the metical. Samora
      Machel, the first president, remains on every front, while the backs widen the old wildlife theme to take in
      history, education, farming and the sea. The three lower values are polymer and the rest cotton paper. The notes
      of 2006 remain valid beside them.
    types:
      - id: mz-2024-20
        value: 20
        words: [VINTE METICAIS]
        material: polymer
        estimates: {UNC: 1.5}
        front: {colors: [purple]}
        features:
          - {id: clear-window}
          - {id: shadow-image}
        history: >-
          The twenty is the smallest note and the most heavily handled, changing hands on minibuses and at market
          stalls. It is printed on plastic, which lasts far longer in the coastal humidity.
      - id: mz-2024-50
        value: 50
        words: [CINQUENTA METICAIS]
        material: polymer
        estimates: {UNC: 2.5}
        front: {colors: [brown]}
        features:
          - {id: clear-window}
          - {id: shadow-image}
        history: >-
          The fifty was worth a little under one American dollar at its launch. Like the rest of the series, it has
          raised marks that let people with poor sight tell the values apart.
      - id: mz-2024-100
        value: 100
        words: [CEM METICAIS]
        material: polymer
        estimates: {UNC: 4}
        front: {colors: [red]}
        features:
          - {id: clear-window}
          - {id: shadow-image}
        history: >-
          The hundred is the highest of the three plastic notes. It equals one hundred thousand of the meticais used
          until 2006, and keeps the red that this sum has worn since 1993.
      - id: mz-2024-200
        value: 200
        words: [DUZENTOS METICAIS]
        estimates: {UNC: 7}
        front: {colors: [blue]}
        features:
          - {id: watermark}
          - {id: motion-thread}
          - {id: rolling-ink}
        history: >-
          The two hundred is the lowest value on cotton paper. It has a thread with moving images and a patch of
          color-changing ink, which the plastic notes below it do without.
      - id: mz-2024-500
        value: 500
        words: [QUINHENTOS METICAIS]
        estimates: {UNC: 15}
        front: {colors: [purple, pink]}
        features:
          - {id: watermark}
          - {id: motion-thread}
          - {id: rolling-ink}
        history: >-
          The five hundred came out as Mozambique was beginning to export natural gas from its northern coast. It was
          worth about eight American dollars, a rate that the bank held steady for years.
      - id: mz-2024-1000
        value: 1000
        words: [MIL METICAIS]
        estimates: {UNC: 28}
        front: {colors: [green]}
        features:
          - {id: watermark}
          - {id: motion-thread}
          - {id: rolling-ink}
        history: >-
          A thousand meticais has been the highest value since the reform of 2006. Machel, whose portrait it carries,
          declared independence in June 1975 and launched the currency five years afterward.
