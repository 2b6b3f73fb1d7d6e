id: es-bank-of-spain
name: Bank of Spain
country: Spain
country_code: ES
region: Europe
years: [1856, 2001]
printed_names: [BANCO DE ESPAÑA, EL BANCO DE ESPAÑA]
languages: [es]
currencies:
  esp: {code: ESP, unit: Peseta, plural: Pesetas, printed: [PESETAS, PESETA]}
history: The Bank of Spain has been the country's sole bank of issue since 1874. Both sides in the civil war issued notes in its
  name. The euro replaced the peseta in 2002, and exchange ended in June 2021.
series:
  - id: es-1992
    name: Discovery of America series
    years: [1992, 2001]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: fnmt
    material: paper
    back: {is_vertical: true, text: [BANCO DE ESPAÑA]}
    front:
      text:
        - BANCO DE ESPAÑA
        - Madrid, 12 de octubre de 1992
        - EL GOBERNADOR
        - EL INTERVENTOR
        - EL CAJERO
      name_at: [left]
      numerals: [top-right, bottom-left, bottom]
    serial: {masks: ['@#######', '#@#######', '#######']}
    features:
      - {id: watermark, side: front}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: Spain's last peseta notes mark five hundred years since Columbus reached the Americas, and portray Spaniards who
      explored, conquered or studied the New World. They were designed with Reinhold Gerstetter, who also drew the last German
      marks, and have upright backs. The euro replaced them at 166.386 pesetas, and the Bank of Spain stopped exchanging them in
      June 2021.
    types:
      - id: es-1992-1000
        value: 1000
        words: [MIL PESETAS]
        pick: '163'
        size: [130, 65]
        estimates: {F: 3, XF: 7, UNC: 15}
        front:
          subject: Hernán Cortés
          text: [HERNÁN CORTÉS]
          colors: [green]
          numerals: [[0.84, 0.05, 0.12, 0.1], [0.31, 0.43, 0.1, 0.46]]
          name_at: [[0.02, 0.26, 0.05, 0.71]]
        back: {subject: Francisco Pizarro, text: [FRANCISCO PIZARRO]}
        serial: {masks: ['@#######', '#@#######', '#######'], regions: [[0.23, 0.53, 0.03, 0.29]]}
        history: The conquerors of Mexico and Peru share one note, a choice that drew criticism in Latin America. It was the
          smallest note at the changeover, and the one that tourists most often forgot to exchange.
      - id: es-1992-2000
        value: 2000
        words: [DOS MIL PESETAS]
        pick: '164'
        size: [138, 68]
        estimates: {F: 6, XF: 14, UNC: 28}
        front:
          subject: José Celestino Mutis
          text: [JOSÉ CELESTINO MUTIS]
          colors: [red, orange]
          numerals: [[0.3, 0.38, 0.11, 0.59], [0.84, 0.04, 0.13, 0.11]]
          name_at: [[0.01, 0.26, 0.05, 0.74]]
          words_at: [[0.28, 0.02, 0.25, 0.22]]
        back: {subject: The gate of the Royal Botanical Garden in Madrid}
        serial: {masks: ['@#######', '#@#######', '#######'], copies: 1, regions: [[0.23, 0.58, 0.04, 0.37]]}
        varieties:
          - {name: First version, pick: '162'}
          - {name: Revised version, pick: '164'}
        history: Mutis, a priest and botanist, spent decades recording the plants of what is now Colombia. He examines a flower
          that was named after him. An early version was quickly revised to make it harder to copy.
      - id: es-1992-5000
        value: 5000
        words: [CINCO MIL PESETAS]
        pick: '165'
        size: [146, 71]
        estimates: {F: 14, XF: 30, UNC: 55}
        front: {subject: Christopher Columbus, text: [CRISTÓBAL COLÓN], colors: [brown, purple]}
        back: {subject: An armillary sphere}
        history: Columbus appears on a note dated five centuries to the day after his landfall in the Bahamas. The back shows an
          instrument of the navigators' astronomy. Notes without a serial letter are the first printed and bring more.
      - id: es-1992-10000
        value: 10000
        words: [DIEZ MIL PESETAS]
        pick: '166'
        size: [154, 74]
        estimates: {F: 30, XF: 60, UNC: 100}
        front: {subject: King Juan Carlos I, colors: [blue, gray]}
        back: {subject: Jorge Juan, text: [JORGE JUAN]}
        history: King Juan Carlos is paired with Jorge Juan, a naval scientist who helped to measure the shape of the Earth in the
          Andes. Worth sixty euros, it was the highest peseta note and was seldom saved.
  - id: es-1979
    name: Writers series
    years: [1979, 1992]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: fnmt
    material: paper
    front: {text: [BANCO DE ESPAÑA, EL GOBERNADOR, EL INTERVENTOR, EL CAJERO]}
    back: {text: [BANCO DE ESPAÑA]}
    serial: {masks: ['@#######', '#@#######', '#######']}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: The first full series of democratic Spain was designed by José María Cruz Novillo, who gave it clean modern lines, a
      strong color for each value and sizes that rise in even steps. It honors writers from different regions, with lines in their
      own handwriting. The notes were withdrawn in the 1990s and have had no exchange value since June 2021.
    types:
      - id: es-1979-200
        value: 200
        words: [DOSCIENTAS PESETAS]
        pick: '156'
        years: [1980, 1992]
        size: [120, 65]
        estimates: {F: 2, XF: 5, UNC: 12}
        front:
          subject: Leopoldo Alas, known as Clarín
          text: [CLARIN, 16 de septiembre de 1980]
          colors: [orange, brown]
          numerals: [[0.05, 0.69, 0.23, 0.16], [0.72, 0.69, 0.24, 0.16]]
          name_at: [[0.33, 0.1, 0.21, 0.32]]
        back: {subject: A tree and lines of his writing}
        serial:
          masks: ['@#######', '#@#######', '#######']
          copies: 2
          regions: [[0.04, 0.07, 0.24, 0.08], [0.55, 0.86, 0.24, 0.07]]
        history: Clarín wrote La Regenta, the great novel of provincial life in Oviedo. His note introduced an unfamiliar value
          and was soon replaced by a coin, so many were put away new as curiosities.
      - id: es-1979-500
        value: 500
        words: [QUINIENTAS PESETAS]
        pick: '157'
        size: [129, 70]
        estimates: {F: 2, XF: 6, UNC: 15}
        front:
          subject: Rosalía de Castro
          text: [ROSALIA DE CASTRO, 23 de octubre de 1979]
          colors: [blue]
        back: {subject: Her house at Padrón and lines of her verse}
        history: Rosalía de Castro revived Galician as a language of poetry. The lines on the back are in Galician, a notable
          gesture so soon after Franco's regime had suppressed Spain's regional languages.
      - id: es-1979-1000
        value: 1000
        words: [MIL PESETAS]
        pick: '158'
        size: [138, 75]
        estimates: {F: 3, XF: 7, UNC: 16}
        front:
          subject: Benito Pérez Galdós
          text: [BENITO PEREZ GALDOS, 23 de octubre de 1979]
          colors: [green]
        back: {subject: Mount Teide and a map of the Canary Islands}
        history: Galdós, the chronicler of nineteenth-century Madrid, is shown after Sorolla's portrait. The volcano and map on
          the back recall his birth in the Canaries. This green note was the staple of the 1980s.
      - id: es-1979-2000
        value: 2000
        words: [DOS MIL PESETAS]
        pick: '159'
        years: [1980, 1992]
        size: [147, 80]
        estimates: {F: 7, XF: 16, UNC: 35}
        front:
          subject: Juan Ramón Jiménez
          text: [JUAN RAMON JIMENEZ, 22 de julio de 1980]
          colors: [red]
        back: {subject: The town hall of Moguer}
        history: The poet Juan Ramón Jiménez, author of Platero and I, won the Nobel Prize in 1956 while in exile. The back shows
          his Andalusian home town. It was Spain's first note of this value.
      - id: es-1979-5000
        value: 5000
        words: [CINCO MIL PESETAS]
        pick: '160'
        size: [156, 85]
        estimates: {F: 14, XF: 32, UNC: 65}
        front: {subject: King Juan Carlos I, text: [23 de octubre de 1979], colors: [brown]}
        back: {subject: The Royal Palace in Madrid}
        history: Juan Carlos was the first living head of state on a new Spanish note for half a century, since Franco had kept to
          the coins. The back carries words of the king's beside the royal palace.
      - id: es-1979-10000
        value: 10000
        words: [DIEZ MIL PESETAS]
        pick: '161'
        years: [1985, 1992]
        size: [165, 85]
        estimates: {F: 45, XF: 80, UNC: 140}
        front: {subject: King Juan Carlos I, colors: [gray, blue], text: [24 de septiembre de 1985]}
        back: {subject: Prince Felipe and the Escorial}
        history: Spain's first note of this value pairs the king with his teenage son, now Felipe VI. It completed José María Cruz
          Novillo's series and was replaced within ten years.
  - id: es-1951
    name: Franco-era notes
    years: [1951, 1979]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: fnmt
    material: paper
    front: {text: [EL BANCO DE ESPAÑA, EL GOBERNADOR, EL INTERVENTOR, EL CAJERO], name_at: [top, top-left]}
    serial: {masks: ['@#######', '#@#######', '#######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Under Franco, Spain began printing its own notes at the national mint, whose engravers became some of the best in
      Europe. The dictator's portrait stayed on the coins, while the notes showed painters, writers and musicians. They circulated
      for many years after their printed dates, through the tourist boom on the Mediterranean coast, and so turn up in drawers all
      over northern Europe.
    types:
      - id: es-1951-1-1951
        value: 1
        words: [UNA PESETA]
        pick: '139'
        years: [1951, 1951]
        size: [75, 52]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: Don Quixote
          text: [19 de Noviembre de 1951, DE CURSO LEGAL]
          colors: [brown]
          numerals: [[0.08, 0.1, 0.06, 0.14], [0.86, 0.1, 0.06, 0.14], [0.1, 0.7, 0.08, 0.22], [0.86, 0.77, 0.06, 0.14]]
          name_at: [[0.21, 0.19, 0.31, 0.17]]
        back: {subject: 'His shield, lance and helmet'}
        history: Cervantes's knight appears on a note hardly larger than a matchbox, issued because there was too little metal for
          coins. The subject makes it a popular and inexpensive souvenir of Spain.
      - id: es-1951-1-1953
        value: 1
        words: [UNA PESETA]
        pick: '144'
        years: [1953, 1953]
        size: [75, 52]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: The Marquis of Santa Cruz
          text: [22 de Julio de 1953, DE CURSO LEGAL]
          colors: [brown, black]
          numerals: [[0.86, 0.12, 0.03, 0.12], [0.86, 0.75, 0.03, 0.12], [0.17, 0.61, 0.06, 0.22]]
          name_at: [[0.13, 0.14, 0.3, 0.17]]
        back: {subject: A sixteenth-century ship}
        history: Álvaro de Bazán, Marquis of Santa Cruz, fought at Lepanto and planned the Armada, but died before it sailed. His
          was the last one-peseta note, and many were saved in new condition.
      - id: es-1951-5
        value: 5
        words: [CINCO PESETAS]
        pick: '146'
        years: [1954, 1954]
        size: [109, 59]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: King Alfonso X, text: [22 de Julio de 1954], colors: [green]}
        back: {subject: The National Library in Madrid}
        history: Alfonso the Wise made Castilian a language of law and science in the thirteenth century. The back shows the
          library on whose steps his statue sits. A coin replaced this last paper duro a few years later.
      - id: es-1951-100-1953
        value: 100
        words: [CIEN PESETAS]
        pick: '145'
        years: [1953, 1965]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: Julio Romero de Torres, text: [7 de Abril de 1953], colors: [brown]}
        back: {subject: A young woman from his painting Fuensanta}
        features:
          - {id: watermark}
        history: The Córdoba painter Romero de Torres is on the front, but the note is remembered for the dark-haired woman with a
          water jar on the back. She became one of the best-known faces in Spain.
      - id: es-1951-100-1965
        value: 100
        words: [CIEN PESETAS]
        pick: '150'
        years: [1965, 1974]
        size: [138, 88]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: Gustavo Adolfo Bécquer
          text: [19 de Noviembre de 1965, GUSTAVO ADOLFO BECQUER]
          colors: [brown]
          numerals: [[0.76, 0.63, 0.15, 0.2], [0.85, 0.07, 0.08, 0.08], [0.06, 0.87, 0.07, 0.06]]
          name_at: [[0.27, 0.05, 0.54, 0.09]]
        back: {subject: 'A woman with a parasol, and Seville Cathedral'}
        serial:
          masks: ['@#######', '#@#######', '#######']
          copies: 2
          regions: [[0.07, 0.15, 0.21, 0.06], [0.74, 0.36, 0.2, 0.07]]
        features:
          - {id: watermark}
        history: The Romantic poet Bécquer is shown from a portrait by his brother. A lady with a parasol and the cathedral of his
          native Seville fill the back. It was the holiday money of the first package tourists.
      - id: es-1951-100-1970
        value: 100
        words: [CIEN PESETAS]
        pick: '152'
        years: [1970, 1978]
        size: [134, 77]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: Manuel de Falla
          text: [MANUEL DE FALLA, 17 de Noviembre de 1970]
          colors: [brown]
          numerals: [[0.09, 0.1, 0.1, 0.1], [0.81, 0.1, 0.11, 0.1], [0.08, 0.7, 0.12, 0.13], [0.81, 0.74, 0.1, 0.1]]
          name_at: [[0.23, 0.04, 0.54, 0.1]]
        back: {subject: The Generalife gardens in Granada}
        serial:
          masks: ['@#######', '#@#######', '#######']
          copies: 2
          regions: [[0.23, 0.16, 0.21, 0.06], [0.51, 0.74, 0.21, 0.07]]
        features:
          - {id: watermark}
        history: The composer Falla appears with the gardens that inspired his Nights in the Gardens of Spain. This was the last
          hundred-peseta note, and is probably the commonest of all Spanish notes today.
      - id: es-1951-500
        value: 500
        words: [QUINIENTAS PESETAS]
        pick: '153'
        years: [1971, 1978]
        estimates: {F: 3, XF: 9, UNC: 22}
        front:
          subject: Jacint Verdaguer
          text: [JACINTO VERDAGUER, 23 de Julio de 1971]
          colors: [blue, gray]
        back: {subject: Mount Canigó}
        features:
          - {id: watermark}
        history: The priest and poet Verdaguer wears the Catalan cap, and the back shows the Pyrenean peak of his epic Canigó.
          Honoring a writer in Catalan was a small sign of thaw in Franco's last years.
      - id: es-1951-1000
        value: 1000
        words: [MIL PESETAS]
        pick: '154'
        years: [1971, 1978]
        estimates: {F: 4, XF: 10, UNC: 25}
        front:
          subject: José Echegaray
          text: [JOSE ECHEGARAY, 17 de Septiembre de 1971]
          colors: [green]
          numerals: [[0.06, 0.11, 0.11, 0.09], [0.81, 0.11, 0.12, 0.09], [0.06, 0.69, 0.17, 0.14]]
          name_at: [[0.26, 0.11, 0.47, 0.08]]
        back: {subject: The Bank of Spain in Madrid}
        serial:
          masks: ['@#######', '#@#######', '#######']
          copies: 2
          regions: [[0.18, 0.23, 0.17, 0.07], [0.62, 0.79, 0.17, 0.06]]
        features:
          - {id: watermark}
        history: Echegaray was an engineer, a Nobel-winning playwright and the finance minister who gave the Bank of Spain its
          monopoly in 1874. The note was released for the centenary of that decision.
      - id: es-1951-5-1951
        value: 5
        words: [CINCO PESETAS]
        pick: '140'
        years: [1951, 1951]
        estimates: {F: 1, XF: 4, UNC: 10}
        front:
          subject: Jaime Balmes
          text: [16 de Agosto de 1951, DE CURSO LEGAL]
          colors: [green, black]
          numerals: [[0.06, 0.1, 0.06, 0.13], [0.88, 0.1, 0.05, 0.13], [0.06, 0.75, 0.06, 0.14], [0.84, 0.72, 0.08, 0.18]]
          name_at: [[0.34, 0.16, 0.41, 0.11]]
        back: {subject: The cloister of Vic Cathedral}
        history: Jaime Balmes was a Catalan priest and philosopher who sought to reconcile the two sides of the Carlist wars. He
          is buried in the cloister at Vic, his home town, shown on the back.
      - id: es-1951-25
        value: 25
        words: [VEINTICINCO PESETAS]
        pick: '147'
        years: [1954, 1954]
        estimates: {F: 4, XF: 14, UNC: 35}
        front: {subject: Isaac Albéniz, colors: [purple], text: [22 de Julio de 1954]}
        back: {subject: The Court of the Lions in the Alhambra}
        history: The composer Albéniz evoked Granada in his piano music, and the back shows its Moorish palace. This was Spain's
          last note of twenty-five pesetas before a coin took over.
      - id: es-1951-50
        value: 50
        words: [CINCUENTA PESETAS]
        pick: '141'
        years: [1951, 1951]
        estimates: {F: 10, XF: 35, UNC: 90}
        front: {subject: Santiago Rusiñol, colors: [red, pink], text: [31 de Diciembre de 1951]}
        back: {subject: His painting of the gardens of Aranjuez}
        history: The Catalan painter and writer Rusiñol devoted his last years to Spanish gardens and died at Aranjuez. His note
          had a short life and is scarce in new condition.
      - id: es-1951-500-1954
        value: 500
        words: [QUINIENTAS PESETAS]
        pick: '148'
        years: [1954, 1971]
        estimates: {F: 8, XF: 28, UNC: 70}
        front: {subject: Ignacio Zuloaga, colors: [blue], text: [22 de Julio de 1954]}
        back: {subject: His view of Toledo}
        history: The Basque painter Zuloaga wears his beret, and the back reproduces one of his landscapes of Toledo. The note
          served through the first years of mass tourism.
      - id: es-1951-1000-1957
        value: 1000
        words: [MIL PESETAS]
        pick: '149'
        years: [1957, 1965]
        estimates: {F: 10, XF: 35, UNC: 100}
        front: {subject: Ferdinand and Isabella, colors: [green], text: [29 de Noviembre de 1957]}
        back: {subject: Their coat of arms}
        history: The Catholic Monarchs, whose marriage united Castile and Aragon, were favorite symbols of Franco's state.
          Spaniards called any thousand-peseta note a green one, after this color.
      - id: es-1951-1000-1965
        value: 1000
        words: [MIL PESETAS]
        pick: '151'
        years: [1965, 1971]
        estimates: {F: 8, XF: 25, UNC: 65}
        front: {subject: Saint Isidore of Seville, colors: [green], text: [19 de Noviembre de 1965, SAN ISIDORO]}
        back: {subject: A figure and a medieval church}
        history: Isidore, a seventh-century bishop of Seville, compiled an encyclopedia that was used throughout the Middle Ages.
          Notes without a series letter come from the first printing and are worth more.
      - id: es-1951-5000
        value: 5000
        words: [CINCO MIL PESETAS]
        pick: '155'
        years: [1976, 1979]
        estimates: {F: 30, XF: 60, UNC: 130}
        front: {subject: King Charles III, colors: [purple, brown], text: [6 de Febrero de 1976, CARLOS III]}
        back: {subject: The Prado Museum}
        history: The reforming king Charles III commissioned the building that became the Prado. Inflation after Franco's death
          called for this new value, which was replaced within a few years.
  - id: es-1925
    name: London-printed notes
    years: [1925, 1936]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: bradbury-wilkinson
    material: paper
    front: {text: [EL BANCO DE ESPAÑA, pagará al portador, EL GOBERNADOR, EL INTERVENTOR, EL CAJERO], name_at: [top]}
    serial: {masks: ['@#######', '#######']}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: underprint}
    history: In the last years of Alfonso XIII, the Bank of Spain ordered its notes from Bradbury Wilkinson in England. They are
      lavishly engraved, with a figure from the Golden Age on the front and a history painting on the back. The Republic went on
      using them through the civil war. Franco refused to honor the later printings, which ruined many families and left the notes
      common.
    types:
      - id: es-1925-25
        value: 25
        words: [VEINTICINCO PESETAS]
        pick: '74'
        years: [1928, 1936]
        estimates: {F: 2, XF: 6, UNC: 16}
        front:
          subject: The monument to Calderón de la Barca
          text: [15 de Agosto de 1928]
          colors: [blue]
          numerals: [[0.08, 0.1, 0.1, 0.11], [0.83, 0.1, 0.1, 0.11]]
          name_at: [[0.21, 0.1, 0.6, 0.08]]
        back: {subject: A scene from one of his plays}
        serial: {masks: ['@#######', '#######'], regions: [[0.26, 0.33, 0.19, 0.07]]}
        history: The dramatist Calderón, author of Life Is a Dream, is shown by his monument in Madrid. The back has a duel from
          one of his plays. Notes without a serial letter are the earliest and the most valued.
      - id: es-1925-50
        value: 50
        words: [CINCUENTA PESETAS]
        pick: '75'
        years: [1928, 1936]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: Velázquez and the Prado Museum, text: [15 de Agosto de 1928], colors: [purple]}
        back: {subject: The Surrender of Breda}
        history: Velázquez appears with the museum that holds most of his work, and the back engraves his Surrender of Breda, with
          its forest of lances. It is often named among the most beautiful notes that cost so little.
      - id: es-1925-100-1925
        value: 100
        words: [CIEN PESETAS]
        pick: '69'
        estimates: {F: 2, XF: 6, UNC: 18}
        front:
          subject: Philip II and the Escorial
          text: [1º de Julio de 1925]
          colors: [blue, green]
          numerals: [[0.07, 0.11, 0.09, 0.1], [0.84, 0.11, 0.09, 0.1], [0.07, 0.8, 0.09, 0.1], [0.84, 0.8, 0.09, 0.1]]
          name_at: [[0.25, 0.07, 0.5, 0.08]]
        back: {subject: The king watching the building of the Escorial}
        serial: {masks: ['@#######', '#######'], regions: [[0.5, 0.32, 0.21, 0.07]]}
        history: Philip II is shown with the vast monastery-palace from which he ruled his empire. On the back he watches its
          construction from a seat cut in the rock. Most examples were printed in 1936 with the old date.
      - id: es-1925-100-1928
        value: 100
        words: [CIEN PESETAS]
        pick: '76'
        years: [1928, 1936]
        size: [140, 100]
        estimates: {F: 2, XF: 6, UNC: 16}
        front:
          subject: Cervantes and his monument in Madrid
          text: [15 de Agosto de 1928]
          colors: [purple]
          numerals: [[0.09, 0.12, 0.08, 0.09], [0.84, 0.12, 0.07, 0.09]]
          name_at: [[0.25, 0.14, 0.52, 0.08]]
        back: {subject: A scene from Don Quixote}
        serial: {masks: ['@#######', '#######'], regions: [[0.68, 0.58, 0.21, 0.07]]}
        history: Cervantes appears beside the monument then being built for him in Madrid's Plaza de España. The back shows an
          episode from Don Quixote. Bundles of these notes were hidden during the civil war and never redeemed.
  - id: es-1943
    name: Postwar one-peseta notes
    years: [1943, 1945]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    printer: fnmt
    front: {text: [BANCO DE ESPAÑA, DE CURSO LEGAL, EL GOBERNADOR, EL INTERVENTOR, EL CAJERO]}
    serial: {masks: ['@#######', '#######'], copies: 1}
    features: [{id: underprint}]
    history: Silver coins vanished during the civil war, and for years afterward Spain lacked the metal to replace them. The
      national mint printed small one-peseta notes instead. Their subjects are the Catholic Monarchs, whose unification of the
      country Franco's government held up as its model. They passed from hand to hand like coins and wore out quickly.
    types:
      - id: es-1943-1
        value: 1
        words: [UNA PESETA]
        pick: '126'
        years: [1943, 1943]
        estimates: {F: 1.5, XF: 6, UNC: 15}
        front:
          subject: Ferdinand the Catholic
          text: [Madrid 21 de Mayo de 1943]
          colors: [brown, gray]
          numerals: [[0.09, 0.1, 0.05, 0.14], [0.89, 0.1, 0.05, 0.14], [0.89, 0.77, 0.05, 0.14]]
          name_at: [[0.39, 0.22, 0.44, 0.13]]
          words_at: [[0.46, 0.34, 0.3, 0.08]]
        back: {subject: The landing of Columbus}
        serial: {masks: ['@#######', '#######'], copies: 1, regions: [[0.53, 0.71, 0.31, 0.12]]}
        history: Ferdinand of Aragon joined his kingdom to Castile by marrying Isabella, and with her sponsored the voyage of
          Columbus, whose landing is on the back. Worn examples are plentiful, while crisp ones with full margins bring a premium.
      - id: es-1943-1-1945
        value: 1
        words: [UNA PESETA]
        pick: '128'
        years: [1945, 1945]
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front:
          subject: Isabella the Catholic
          text: [Madrid 15 de Junio de 1945]
          colors: [brown]
          numerals: [[0.09, 0.09, 0.05, 0.14], [0.86, 0.09, 0.05, 0.14], [0.86, 0.76, 0.05, 0.14]]
          name_at: [[0.39, 0.22, 0.44, 0.12]]
          words_at: [[0.45, 0.34, 0.32, 0.08]]
        serial: {masks: ['@#######', '#######'], copies: 1, regions: [[0.51, 0.69, 0.31, 0.12]]}
        history: Isabella of Castile takes the place that her husband Ferdinand held on the note of 1943, within a very similar
          frame. The two are usually collected as a pair, and first printings without a series letter are the most sought after.
  - id: es-1948
    name: One-peseta note of 1948
    years: [1948, 1948]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    printer: fnmt
    front: {text: [BANCO DE ESPAÑA, DE CURSO LEGAL, EL GOBERNADOR, EL INTERVENTOR, EL CAJERO]}
    serial: {masks: ['@########', '@#######', '########', '#######'], side: back, copies: 1}
    features: [{id: underprint}]
    history: >-
      Spain remained short of coins for years after the civil war, and the national mint went on printing small
      one-peseta notes to make up for them. They passed from hand to hand like change and wore out quickly, so the
      design was replaced every few years until the last one, dated 1953.
    types:
      - id: es-1948-1
        value: 1
        words: [UNA PESETA]
        pick: '135'
        estimates: {F: 1, XF: 4, UNC: 10}
        front:
          subject: The Lady of Elche
          text: [Madrid 19 de Junio de 1948]
          colors: [brown]
          numerals: [[0.07, 0.06, 0.05, 0.13], [0.09, 0.67, 0.08, 0.23], [0.88, 0.79, 0.05, 0.13]]
          name_at: [[0.16, 0.14, 0.39, 0.18]]
          words_at: [[0.22, 0.34, 0.32, 0.07]]
        back: {subject: An orange branch}
        history: >-
          The Lady of Elche is an Iberian limestone bust, unearthed in 1897 and sold to the Louvre. It returned to Spain
          in 1941, seven years before it appeared on this note. Worn examples are plentiful, and crisp ones remain
          affordable.
