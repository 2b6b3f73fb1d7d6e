id: do-banco-central
name: Banco Central de la República Dominicana
country: Dominican Republic
country_code: DO
region: Americas
years: [1947, null]
printed_names: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA]
languages: [es]
currencies:
  dop: {code: DOP, unit: Peso, plural: Pesos, printed: [PESOS DOMINICANOS, PESOS ORO, PESO ORO]}
history: >-
  The Dominican central bank was created in 1947, when the peso replaced the American dollar at par. Its notes were
  labeled pesos oro until 2011 and are now labeled pesos dominicanos.
series:
  - id: do-1964
    name: Liberty head series
    years: [1964, 1978]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA, ESTE BILLETE TIENE FUERZA LIBERATORIA]}
    back: {subject: The head of Liberty and the coat of arms, text: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA]}
    serial: {masks: ['@ ###### @']}
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: guilloche}
      - {id: seal}
    history: >-
      The peso oro replaced the United States dollar at par in 1947, and its notes copied the dollar's size and layout.
      The designs were engraved afresh in London after the fall of the dictator Trujillo, and circulated through the
      civil war of 1965. Printings before 1975 are undated, and are told apart by their signatures.
    types:
      - id: do-1964-1
        value: 1
        words: [UN PESO ORO]
        pick: '99'
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: Juan Pablo Duarte, text: [DUARTE], colors: [black, gray]}
        history: >-
          Juan Pablo Duarte founded the secret society that won independence from Haiti in 1844. He died in exile in
          Venezuela, and his portrait stayed on the peso until it became a coin.
      - id: do-1964-5
        value: 5
        words: [CINCO PESOS ORO]
        years: [1964, 1976]
        pick: '100'
        estimates: {F: 5, XF: 18, UNC: 45}
        front: {subject: Francisco del Rosario Sánchez, text: [SANCHEZ], colors: [brown]}
        history: >-
          Sánchez led the rising of February 1844 while Duarte was in exile. He was shot in 1861 for resisting the
          country's return to Spanish rule, and is honored as one of its three founders.
      - id: do-1964-10
        value: 10
        words: [DIEZ PESOS ORO]
        years: [1964, 1976]
        pick: '101'
        estimates: {F: 9, XF: 30, UNC: 80}
        front: {subject: Matías Ramón Mella, text: [MELLA], colors: [green]}
        history: >-
          Mella fired the blunderbuss shot that began the revolt of 1844 when his companions hesitated. Ten pesos
          equaled ten dollars in these years, so the note was seldom kept as a souvenir.
  - id: do-1978
    name: Series of 1978
    years: [1977, 1998]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue-and-oberthur
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA, ESTE BILLETE TIENE FUERZA LIBERATORIA]}
    back: {text: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA]}
    serial: {masks: ['@ ###### @']}
    features:
      - {id: raised-print}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      In the late 1970s the central bank dropped its dollar-like notes for colorful ones with industries and colonial
      monuments. The peso was then still officially equal to the dollar, but it was floated in 1985 and lost most of its
      value by 1990. The beach resorts opened in the same years, and many of these notes left in visitors' pockets.
    types:
      - id: do-1978-1
        value: 1
        words: [UN PESO ORO]
        years: [1978, 1988]
        printer: american-bank-note-and-de-la-rue
        pick: '126'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Juan Pablo Duarte
          text: [DUARTE, Gobernador del Banco Central, Secretario de Estado de Finanzas]
          numerals:
            - [0.06, 0.1, 0.06, 0.16]
            - [0.86, 0.1, 0.06, 0.16]
            - [0.06, 0.73, 0.06, 0.16]
            - [0.86, 0.73, 0.06, 0.16]
            - [0.29, 0.33, 0.08, 0.29]
          words_at: [[0.23, 0.38, 0.2, 0.18], [0.35, 0.87, 0.3, 0.08]]
          name_at: [[0.15, 0.1, 0.68, 0.1]]
          colors: [black, olive, pink]
        back: {subject: A sugar mill}
        serial: {masks: ['@ ###### @'], regions: [[0.49, 0.25, 0.19, 0.09], [0.15, 0.61, 0.19, 0.09]], copies: 2}
        history: >-
          The last one-peso note pairs the founder of the republic with a sugar mill, the mainstay of the economy before
          tourism. Duarte's portrait was redrawn in 1984, and a coin later took over.
      - id: do-1978-5
        value: 5
        words: [CINCO PESOS ORO]
        years: [1978, 1997]
        pick: '118'
        estimates: {VF: 1, UNC: 5}
        front: {subject: Francisco del Rosario Sánchez, text: [SANCHEZ], colors: [red, brown]}
        back: {subject: A hydroelectric dam}
        history: >-
          Sánchez raised the new flag over Santo Domingo in 1844. The dam on the back stands for the great public works
          of the 1970s. A coin with his portrait replaced the note in 1997.
      - id: do-1978-10
        value: 10
        words: [DIEZ PESOS ORO]
        years: [1978, 1998]
        pick: '119'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Matías Ramón Mella, text: [MELLA], colors: [green, black]}
        back: {subject: Mining machinery at work}
        history: >-
          Mella, the soldier among the three founders, is matched with a mining scene, since nickel and gold had become
          leading exports. Several printers supplied the note, and each imprint is collected separately.
      - id: do-1978-20
        value: 20
        words: [VEINTE PESOS ORO]
        years: [1978, 1998]
        pick: '120'
        estimates: {VF: 2, UNC: 9}
        front: {subject: The Altar of the Fatherland, text: [ALTAR DE LA PATRIA], colors: [brown, olive]}
        back: {subject: The Puerta del Conde, text: [PUERTA DEL CONDE]}
        history: >-
          The marble mausoleum on the front received the remains of the three founders in 1976. It stands just behind
          the city gate on the back, where independence was proclaimed in February 1844.
      - id: do-1978-50
        value: 50
        words: [CINCUENTA PESOS ORO]
        years: [1978, 1998]
        pick: '121'
        estimates: {VF: 4, UNC: 18}
        front: {subject: The basilica at Higüey, colors: [purple]}
        back: {subject: The cathedral of Santo Domingo}
        history: >-
          The concrete arch of the basilica at Higüey shelters the country's most revered image of the Virgin. The note
          sets this modern pilgrimage church against the oldest cathedral in the Americas.
      - id: do-1978-100
        value: 100
        words: [CIEN PESOS ORO]
        pick: '122'
        estimates: {VF: 6, UNC: 28}
        front: {subject: The doorway of the colonial mint, text: [CASA DE LA MONEDA], colors: [orange, purple]}
        back: {subject: The central bank building}
        history: >-
          The sixteenth-century doorway on the front belongs to the house known as the first mint of Santo Domingo. The
          back turns to the central bank's own tower, completed in the 1970s.
      - id: do-1978-500
        value: 500
        words: [QUINIENTOS PESOS ORO]
        years: [1978, 1998]
        pick: '123'
        rarity: scarce
        estimates: {VF: 20, UNC: 80}
        front: {subject: The National Theater, text: [TEATRO NACIONAL], colors: [blue, brown]}
        back: {subject: The fortress of San Felipe at Puerto Plata}
        history: >-
          The National Theater opened in 1973, while the fort on the back has guarded Puerto Plata since the sixteenth
          century. The early dates, from when this was five hundred dollars, are rare.
      - id: do-1978-1000
        value: 1000
        words: [MIL PESOS ORO]
        years: [1978, 1998]
        pick: '124'
        rarity: scarce
        estimates: {VF: 35, UNC: 140}
        front: {subject: The National Palace, text: [PALACIO NACIONAL], colors: [red, purple]}
        back: {subject: The Alcázar de Colón, text: [ALCÁZAR]}
        history: >-
          The top value shows two seats of government: the domed palace of 1947, and the residence from which Columbus's
          son Diego ruled the Indies. Later thousands have kept both of these buildings.
  - id: do-2000
    name: Series of 2000
    years: [2000, 2013]
    calendar: gregorian
    printer: de-la-rue-and-oberthur
    material: paper
    size: [156, 67]
    rarity: common
    front:
      text:
        - BANCO CENTRAL DE LA REPÚBLICA DOMINICANA
        - ESTE BILLETE TIENE FUERZA LIBERATORIA
        - PARA EL PAGO DE TODAS
        - LAS OBLIGACIONES PUBLICAS O PRIVADAS
        - GOBERNADOR DEL BANCO CENTRAL
    back: {text: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA]}
    serial: {masks: ['@@ ######', '@@ #######']}
    features:
      - {id: raised-print}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      The notes were redrawn for the millennium, with writers and national heroines joining the monuments. A bank fraud
      in 2003 halved the peso's value and soon turned the lowest values into coins. The unit is printed as pesos oro
      until 2010, when a new constitution dropped the reference to gold, and as pesos dominicanos from 2011.
    types:
      - id: do-2000-10
        value: 10
        words: [DIEZ PESOS ORO]
        years: [2000, 2003]
        pick: '168'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Matías Ramón Mella
          text: [MELLA]
          numerals: [[0.06, 0.04, 0.13, 0.25], [0.85, 0.05, 0.1, 0.18], [0.88, 0.79, 0.1, 0.19]]
          words_at: [[0.03, 0.41, 0.2, 0.09]]
          name_at: [[0.02, 0.84, 0.73, 0.11]]
          colors: [green]
        back: {subject: The Altar of the Fatherland, text: [ALTAR DE LA PATRIA]}
        serial:
          masks: ['@@ ######', '@@ #######']
          regions: [[0.12, 0.71, 0.18, 0.1], [0.93, 0.28, 0.05, 0.52]]
          copies: 2
        history: >-
          The last ten-peso note shows Mella and the mausoleum where he lies beside Duarte and Sánchez. It was printed
          for only four years before a coin with his portrait replaced it.
      - id: do-2000-20
        value: 20
        words: [VEINTE PESOS ORO]
        years: [2000, 2004]
        pick: '169'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Gregorio Luperón
          text: [GREGORIO LUPERÓN]
          numerals: [[0.05, 0.03, 0.13, 0.26], [0.87, 0.05, 0.1, 0.18], [0.87, 0.78, 0.1, 0.19]]
          words_at: [[0.0, 0.4, 0.22, 0.09]]
          name_at: [[0.02, 0.84, 0.73, 0.11]]
          colors: [brown, orange]
        back: {subject: The National Pantheon, text: [PANTEÓN NACIONAL]}
        serial:
          masks: ['@@ ######', '@@ #######']
          regions: [[0.12, 0.71, 0.18, 0.1], [0.93, 0.28, 0.05, 0.52]]
          copies: 2
        history: >-
          Gregorio Luperón led the war that restored independence from Spain in 1865. He is buried in the former Jesuit
          church on the back, which now serves as the pantheon of national heroes.
      - id: do-2000-20-polymer
        value: 20
        words: [VEINTE PESOS ORO]
        years: [2009, 2009]
        printer: oberthur
        material: polymer
        pick: '182'
        estimates: {VF: 1, UNC: 3.5}
        front:
          subject: Gregorio Luperón
          text: [GREGORIO LUPERÓN, '2009']
          numerals: [[0.05, 0.04, 0.13, 0.25], [0.86, 0.05, 0.1, 0.18], [0.87, 0.79, 0.1, 0.19]]
          words_at: [[0.01, 0.41, 0.22, 0.09]]
          name_at: [[0.02, 0.84, 0.73, 0.11]]
          colors: [brown, orange]
        back: {subject: The National Pantheon, text: [PANTEÓN NACIONAL]}
        serial:
          masks: ['@@ ######', '@@ #######']
          regions: [[0.12, 0.71, 0.18, 0.1], [0.93, 0.28, 0.05, 0.52]]
          copies: 2
        features:
          - {id: clear-window}
        history: >-
          Luperón's twenty returned in 2009 as the country's first polymer note, with a clear window. The trial was not
          repeated, which makes it a standard piece in collections of polymer notes.
      - id: do-2000-50
        value: 50
        words: [CINCUENTA PESOS ORO, CINCUENTA PESOS DOMINICANOS]
        pick: '176'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: The cathedral of Santo Domingo
          text: [CATEDRAL]
          numerals: [[0.05, 0.04, 0.13, 0.25], [0.86, 0.05, 0.1, 0.18], [0.87, 0.79, 0.1, 0.19]]
          words_at: [[0.04, 0.4, 0.19, 0.07], [0.05, 0.46, 0.16, 0.06]]
          name_at: [[0.02, 0.84, 0.73, 0.11]]
          colors: [purple]
        back:
          subject: The basilica at Higüey
          text: [NUESTRA SEÑORA DE LA ALTAGRACIA]
          numerals: [[0.81, 0.17, 0.12, 0.23], [0.03, 0.77, 0.1, 0.17]]
          words_at: [[0.51, 0.8, 0.25, 0.07], [0.53, 0.86, 0.21, 0.07]]
          name_at: [[0.03, 0.09, 0.53, 0.07]]
        serial:
          masks: ['@@ ######', '@@ #######']
          regions: [[0.12, 0.71, 0.18, 0.1], [0.93, 0.28, 0.05, 0.52]]
          copies: 2
        history: >-
          The two churches of the previous fifty changed sides in this design. The cathedral on the front, begun in the
          early sixteenth century, long held the remains said to be those of Columbus.
      - id: do-2000-100
        value: 100
        words: [CIEN PESOS ORO, CIEN PESOS DOMINICANOS]
        pick: '177'
        estimates: {VF: 2.5, UNC: 8}
        front:
          subject: 'Duarte, Sánchez and Mella'
          text: [DUARTE, SÁNCHEZ, MELLA]
          numerals: [[0.03, 0.04, 0.19, 0.26], [0.83, 0.07, 0.14, 0.17], [0.86, 0.8, 0.13, 0.19]]
          words_at: [[0.03, 0.42, 0.21, 0.09]]
          name_at: [[0.02, 0.84, 0.73, 0.11]]
          colors: [orange, brown]
        back:
          subject: The Puerta del Conde
          text: [PUERTA DEL CONDE]
          numerals: [[0.81, 0.15, 0.15, 0.19], [0.04, 0.78, 0.15, 0.18]]
          words_at: [[0.58, 0.81, 0.16, 0.07], [0.56, 0.87, 0.2, 0.07]]
          name_at: [[0.04, 0.11, 0.52, 0.07]]
        serial:
          masks: ['@@ ######', '@@ #######']
          regions: [[0.14, 0.74, 0.18, 0.09], [0.94, 0.26, 0.05, 0.55]]
          copies: 2
        history: >-
          The three founders of the republic, who once had a low value each, appear together on the hundred. The gate on
          the back is where they raised the flag in February 1844.
      - id: do-2000-200
        value: 200
        words: [DOSCIENTOS PESOS ORO, DOSCIENTOS PESOS DOMINICANOS]
        years: [2007, 2013]
        pick: '178'
        estimates: {UNC: 12}
        front:
          subject: The Mirabal sisters
          text: [MIRABAL]
          numerals: [[0.03, 0.04, 0.19, 0.26], [0.83, 0.06, 0.14, 0.18], [0.85, 0.8, 0.14, 0.19]]
          words_at: [[0.02, 0.39, 0.2, 0.06], [0.04, 0.44, 0.16, 0.06]]
          name_at: [[0.02, 0.84, 0.73, 0.11]]
          colors: [pink, gray]
        back:
          subject: The monument to the sisters
          text: [MONUMENTO A LAS HERMANAS MIRABAL]
          numerals: [[0.8, 0.12, 0.16, 0.19], [0.05, 0.76, 0.14, 0.17]]
          words_at: [[0.5, 0.78, 0.27, 0.07], [0.53, 0.84, 0.21, 0.07]]
          name_at: [[0.04, 0.09, 0.52, 0.07]]
        serial:
          masks: ['@@ ######', '@@ #######']
          regions: [[0.12, 0.71, 0.18, 0.1], [0.93, 0.28, 0.05, 0.52]]
          copies: 2
        history: >-
          Patria, Minerva and María Teresa Mirabal were murdered by Trujillo's agents on 25 November 1960. The United
          Nations marks that date as its day against violence toward women. This value was new in 2007.
      - id: do-2000-500
        value: 500
        words: [QUINIENTOS PESOS ORO, QUINIENTOS PESOS DOMINICANOS]
        pick: '179'
        estimates: {UNC: 28}
        front:
          subject: Salomé Ureña and Pedro Henríquez Ureña
          text: [SALOMÉ UREÑA, PEDRO HENRÍQUEZ UREÑA]
          numerals: [[0.03, 0.04, 0.19, 0.26], [0.83, 0.06, 0.14, 0.18], [0.85, 0.8, 0.14, 0.19]]
          words_at: [[0.45, 0.07, 0.3, 0.08], [0.48, 0.16, 0.23, 0.07]]
          name_at: [[0.02, 0.84, 0.73, 0.11]]
          colors: [teal, green]
        back:
          subject: The central bank building
          numerals: [[0.83, 0.11, 0.12, 0.17], [0.05, 0.78, 0.12, 0.16]]
          words_at: [[0.51, 0.79, 0.26, 0.07], [0.53, 0.85, 0.21, 0.07]]
          name_at: [[0.04, 0.1, 0.53, 0.07]]
        serial:
          masks: ['@@ ######', '@@ #######']
          regions: [[0.12, 0.71, 0.18, 0.1], [0.93, 0.28, 0.05, 0.52]]
          copies: 2
        history: >-
          A mother and son share this note. Salomé Ureña was a poet who opened the country's first college for women,
          and Pedro became one of the leading literary scholars of Latin America.
      - id: do-2000-1000
        value: 1000
        words: [MIL PESOS ORO, MIL PESOS DOMINICANOS]
        pick: '180'
        estimates: {UNC: 50}
        front:
          subject: The National Palace
          text: [PALACIO NACIONAL]
          numerals: [[0.02, 0.04, 0.19, 0.22], [0.83, 0.05, 0.15, 0.15], [0.84, 0.82, 0.15, 0.16]]
          words_at: [[0.55, 0.08, 0.21, 0.08], [0.51, 0.15, 0.3, 0.09]]
          name_at: [[0.02, 0.84, 0.73, 0.11]]
          colors: [red]
        back:
          subject: The Alcázar de Colón
          text: [ALCÁZAR]
          numerals: [[0.82, 0.12, 0.14, 0.15], [0.05, 0.8, 0.13, 0.14]]
          words_at: [[0.58, 0.79, 0.15, 0.07], [0.54, 0.86, 0.23, 0.07]]
          name_at: [[0.04, 0.1, 0.53, 0.07]]
        serial:
          masks: ['@@ ######', '@@ #######']
          regions: [[0.13, 0.75, 0.18, 0.07], [0.95, 0.27, 0.03, 0.56]]
          copies: 2
        history: >-
          The thousand kept the presidential palace and Diego Columbus's residence from the earlier series. It was worth
          about sixty dollars when introduced, so the first dates are hard to find in new condition.
      - id: do-2000-2000
        value: 2000
        words: [DOS MIL PESOS ORO, DOS MIL PESOS DOMINICANOS]
        years: [2000, 2012]
        pick: '181'
        estimates: {UNC: 90}
        front:
          subject: Emilio Prud'Homme and José Reyes
          text: [EMILIO PRUD, JOSÉ REYES]
          numerals: [[0.02, 0.02, 0.2, 0.22], [0.83, 0.04, 0.15, 0.15], [0.83, 0.8, 0.15, 0.16]]
          words_at: [[0.51, 0.04, 0.23, 0.09], [0.5, 0.12, 0.25, 0.09]]
          name_at: [[0.02, 0.84, 0.73, 0.11]]
          colors: [blue]
        back:
          subject: The National Theater
          text: [TEATRO NACIONAL EDUARDO BRITO]
          numerals: [[0.79, 0.1, 0.17, 0.16], [0.04, 0.77, 0.14, 0.14]]
          words_at: [[0.55, 0.77, 0.2, 0.07], [0.55, 0.83, 0.2, 0.07]]
          name_at: [[0.03, 0.07, 0.52, 0.07]]
        serial:
          masks: ['@@ ######', '@@ #######']
          regions: [[0.14, 0.74, 0.18, 0.07], [0.94, 0.25, 0.03, 0.56]]
          copies: 2
        history: >-
          The poet and the composer of the national anthem appear on a value created for the year 2000. Their song was
          first performed in 1883, and officially adopted half a century later.
  - id: do-2014
    name: Series of 2014
    years: [2014, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: paper
    size: [156, 67]
    rarity: common
    front:
      text: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA, PESOS DOMINICANOS, ESTE BILLETE TIENE FUERZA LIBERATORIA,
        PARA EL PAGO DE TODAS, LAS OBLIGACIONES PUBLICAS O PRIVADAS, GOBERNADOR DEL BANCO CENTRAL, MINISTRO DE HACIENDA,
        BCRD]
      name_at: [[0.02, 0.03, 0.71, 0.1]]
      words_at: [[0.47, 0.75, 0.3, 0.18]]
    back:
      text: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA, PESOS DOMINICANOS]
      name_at: [[0.03, 0.05, 0.71, 0.11]]
      words_at: [[0.24, 0.72, 0.3, 0.18]]
    serial: {masks: ['@@ #######'], regions: [[0.08, 0.17, 0.18, 0.08], [0.94, 0.13, 0.03, 0.58]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait of Juan Pablo Duarte.
        side: front
        at: [0.14, 0.55]
      - {id: windowed-thread}
      - {id: raised-print, side: front, at: [0.62, 0.48]}
      - {id: tactile-marks, side: front}
      - {id: see-through-register}
    history: >-
      The family introduced in 2014 refreshed designs that Dominicans had known since 2000, adding tactile marks and the
      rose of Bayahíbe, the national flower. Several notes show the colonial quarter of Santo Domingo, the oldest
      European city in the Americas. The country receives millions of beach tourists each year, so the lower values turn
      up in drawers all over the world.
    types:
      - id: do-2014-50
        value: 50
        words: [CINCUENTA PESOS DOMINICANOS]
        pick: '189'
        estimates: {UNC: 2.5}
        front:
          subject: The cathedral of Santo Domingo
          text: [CATEDRAL]
          numerals: [[0.84, 0.7, 0.15, 0.28]]
          colors: [purple]
        back:
          subject: The basilica at Higüey
          text: [NUESTRA SEÑORA DE LA ALTAGRACIA]
          numerals: [[0.02, 0.65, 0.16, 0.29], [0.88, 0.04, 0.1, 0.19], [0.84, 0.7, 0.15, 0.27]]
        history: >-
          Two churches four centuries apart share this note: the first cathedral of the Americas, finished about 1540,
          and the soaring concrete arch of the basilica at Higüey, the country's chief place of pilgrimage.
      - id: do-2014-100
        value: 100
        words: [CIEN PESOS DOMINICANOS]
        pick: '190'
        estimates: {UNC: 4}
        front:
          subject: 'Duarte, Sánchez and Mella'
          text: [DUARTE, SÁNCHEZ, MELLA, JUAN PABLO DUARTE, FRANCISCO DEL ROSARIO SÁNCHEZ, MATÍAS RAMÓN MELLA]
          numerals: [[0.79, 0.7, 0.2, 0.28], [0.82, 0.2, 0.04, 0.17]]
          colors: [orange]
        back:
          subject: The Puerta del Conde
          text: [PUERTA DEL CONDE]
          numerals: [[0.02, 0.65, 0.21, 0.29], [0.85, 0.04, 0.13, 0.19], [0.8, 0.7, 0.19, 0.27]]
        history: >-
          The three fathers of the nation led the secret society that won independence from Haiti. The city gate on the
          back is where the Dominican flag was first raised, on 27 February 1844.
      - id: do-2014-200
        value: 200
        words: [DOSCIENTOS PESOS DOMINICANOS]
        pick: '191'
        estimates: {UNC: 7}
        front:
          subject: The Mirabal sisters
          text: [MIRABAL, PATRIA MIRABAL, MINERVA MIRABAL, MARÍA TERESA MIRABAL]
          numerals: [[0.76, 0.7, 0.23, 0.28], [0.8, 0.21, 0.04, 0.18]]
          colors: [pink, gray]
        back:
          subject: The monument to the sisters
          numerals: [[0.02, 0.65, 0.23, 0.29], [0.83, 0.04, 0.15, 0.19], [0.78, 0.7, 0.21, 0.27]]
          text: [MONUMENTO A LAS HERMANAS MIRABAL]
        history: >-
          Patria, Minerva and María Teresa Mirabal opposed the dictator Trujillo and were murdered on 25 November 1960.
          The United Nations marks that date as its day for ending violence against women.
      - id: do-2014-500
        value: 500
        words: [QUINIENTOS PESOS DOMINICANOS]
        pick: '192'
        estimates: {UNC: 15}
        front:
          subject: Salomé Ureña and Pedro Henríquez Ureña
          text: [SALOMÉ UREÑA, PEDRO HENRÍQUEZ UREÑA]
          numerals: [[0.76, 0.7, 0.23, 0.28]]
          colors: [teal, green]
        back:
          subject: The central bank building
          numerals: [[0.02, 0.65, 0.24, 0.29], [0.83, 0.04, 0.15, 0.19], [0.78, 0.7, 0.21, 0.27]]
        history: >-
          A mother and son appear together. The poet Salomé Ureña founded the country's first institute of higher
          learning for women, and Pedro became one of the most respected literary scholars of the Spanish-speaking
          world.
      - id: do-2014-1000
        value: 1000
        words: [MIL PESOS DOMINICANOS]
        pick: '193'
        estimates: {UNC: 28}
        front:
          subject: The National Palace
          text: [PALACIO NACIONAL]
          numerals: [[0.72, 0.7, 0.27, 0.28], [0.8, 0.2, 0.04, 0.24]]
          colors: [red]
        back:
          subject: The Alcázar de Colón
          text: [ALCÁZAR]
          numerals: [[0.02, 0.65, 0.27, 0.29], [0.81, 0.04, 0.17, 0.19], [0.74, 0.7, 0.25, 0.27]]
          words_at: [[0.3, 0.72, 0.3, 0.18]]
        history: >-
          The domed National Palace houses the presidency. The Alcázar on the back was built of coral stone for Diego
          Columbus, the explorer's son, who governed Spain's new possessions from it in the early 1500s.
      - id: do-2014-2000
        value: 2000
        words: [DOS MIL PESOS DOMINICANOS]
        pick: '194'
        estimates: {UNC: 52}
        front:
          subject: Emilio Prud'Homme and José Reyes
          text: [EMILIO PRUD, JOSÉ REYES]
          numerals: [[0.69, 0.7, 0.3, 0.28], [0.79, 0.2, 0.04, 0.25]]
          colors: [blue]
        back:
          subject: The National Theater
          text: [TEATRO NACIONAL EDUARDO BRITO]
          numerals: [[0.02, 0.65, 0.3, 0.29], [0.79, 0.04, 0.19, 0.19], [0.73, 0.7, 0.26, 0.27]]
          words_at: [[0.3, 0.72, 0.3, 0.18]]
        history: >-
          The poet Emilio Prud'Homme and the musician José Reyes wrote the national anthem in 1883. The denomination was
          first issued for the year 2000, matching its value to its date, and is still the highest.
