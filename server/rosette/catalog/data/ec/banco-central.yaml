id: ec-banco-central
name: Banco Central del Ecuador
country: Ecuador
country_code: EC
region: Americas
years: [1927, 2000]
printed_names: [BANCO CENTRAL DEL ECUADOR]
languages: [es]
currencies:
  ecs: {code: ECS, unit: Sucre, plural: Sucres, printed: [SUCRE, SUCRES]}
history: >-
  Ecuador's central bank issued the sucre, named after the independence general, until a banking collapse in 1999. The
  country adopted the American dollar the next year at 25,000 sucres to one.
series:
  - id: ec-1957
    name: Last sucres
    years: [1957, 1999]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DEL ECUADOR, QUITO, SERIE, GERENTE GENERAL, SUPERINTENDENTE DE BANCOS, VOCAL]}
    back: {text: [BANCO CENTRAL DEL ECUADOR]}
    serial: {masks: ['########']}
    features:
      - {id: raised-print, side: front}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The sucre served Ecuador for 116 years, and most of its notes show the national arms, with a condor above the
      volcano Chimborazo. Falling oil prices, El Niño floods and bank failures destroyed two thirds of its value in
      1999. The government adopted the American dollar in January 2000, and the remaining notes became keepsakes that
      are still sold in Quito's markets.
    types:
      - id: ec-1957-5
        value: 5
        words: [CINCO SUCRES]
        years: [1958, 1988]
        printer: de-la-rue
        size: [156, 67]
        pick: '113'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Antonio José de Sucre
          text: [SOCIEDAD ANONIMA]
          numerals:
            - [0.04, 0.1, 0.06, 0.15]
            - [0.89, 0.1, 0.06, 0.15]
            - [0.04, 0.74, 0.06, 0.15]
            - [0.89, 0.74, 0.06, 0.15]
            - [0.21, 0.42, 0.07, 0.19]
            - [0.74, 0.42, 0.07, 0.19]
          words_at: [[0.34, 0.87, 0.32, 0.08]]
          name_at: [[0.15, 0.1, 0.71, 0.15]]
          colors: [black, gray]
        back: {subject: The coat of arms, colors: [red]}
        serial: {masks: ['########'], regions: [[0.14, 0.26, 0.18, 0.09], [0.69, 0.27, 0.18, 0.09]], copies: 2}
        history: >-
          Marshal Sucre freed Quito by winning the battle of Pichincha on the slopes above the city in 1822. He married
          a local noblewoman and is buried in the cathedral, and the currency took his name in 1884.
      - id: ec-1957-10
        value: 10
        words: [DIEZ SUCRES]
        years: [1957, 1988]
        size: [156, 67]
        printer: american-bank-note-and-de-la-rue
        pick: '121'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Sebastián de Benalcázar
          numerals:
            - [0.03, 0.12, 0.07, 0.18]
            - [0.89, 0.12, 0.07, 0.18]
            - [0.02, 0.59, 0.06, 0.17]
            - [0.91, 0.59, 0.06, 0.17]
            - [0.18, 0.41, 0.11, 0.18]
            - [0.71, 0.41, 0.11, 0.18]
          words_at: [[0.34, 0.88, 0.31, 0.08]]
          name_at: [[0.14, 0.1, 0.71, 0.15]]
          colors: [black, gray]
        back: {subject: The coat of arms, colors: [blue]}
        serial: {masks: ['########'], regions: [[0.14, 0.26, 0.18, 0.09], [0.68, 0.26, 0.18, 0.09]], copies: 2}
        history: >-
          The armored conquistador Sebastián de Benalcázar founded Spanish Quito in 1534 on the ashes of the Inca city.
          His opponent Rumiñahui was later given a note worth a hundred times as much.
      - id: ec-1957-20
        value: 20
        words: [VEINTE SUCRES]
        years: [1957, 1988]
        size: [156, 67]
        printer: american-bank-note-and-de-la-rue
        pick: '121A'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: The church of La Compañía in Quito
          numerals:
            - [0.03, 0.11, 0.06, 0.14]
            - [0.91, 0.1, 0.06, 0.14]
            - [0.04, 0.76, 0.08, 0.17]
            - [0.89, 0.76, 0.08, 0.17]
            - [0.19, 0.39, 0.12, 0.21]
            - [0.7, 0.39, 0.12, 0.21]
          words_at: [[0.16, 0.45, 0.18, 0.07], [0.66, 0.45, 0.18, 0.07]]
          name_at: [[0.09, 0.09, 0.29, 0.09], [0.59, 0.09, 0.31, 0.09]]
          colors: [black, gray]
        back: {subject: The coat of arms, colors: [brown]}
        serial: {masks: ['########'], regions: [[0.1, 0.22, 0.17, 0.09], [0.69, 0.21, 0.17, 0.09]], copies: 2}
        history: >-
          The Jesuit church of La Compañía took 160 years to build and is lined with gold leaf. Its carved facade of
          volcanic stone stands just across the street from the central bank's old headquarters.
      - id: ec-1957-50
        value: 50
        words: [CINCUENTA SUCRES]
        years: [1957, 1988]
        size: [156, 67]
        printer: american-bank-note-and-de-la-rue
        pick: '122'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: The monument to the heroes of Guayaquil, colors: [black, gray]}
        back: {subject: The coat of arms, colors: [green]}
        history: >-
          The column honors the leaders who declared the port of Guayaquil independent on 9 October 1820. Fifty sucres
          was worth two dollars during the oil boom of the 1970s and a fifth of a cent at the end.
      - id: ec-1957-100
        value: 100
        words: [CIEN SUCRES]
        years: [1957, 1997]
        size: [156, 67]
        printer: american-bank-note-and-de-la-rue
        pick: '123'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Simón Bolívar
          numerals:
            - [0.03, 0.07, 0.09, 0.15]
            - [0.89, 0.07, 0.09, 0.15]
            - [0.03, 0.8, 0.09, 0.15]
            - [0.89, 0.8, 0.09, 0.15]
            - [0.21, 0.4, 0.11, 0.21]
            - [0.7, 0.4, 0.11, 0.21]
          words_at: [[0.35, 0.89, 0.31, 0.07]]
          name_at: [[0.18, 0.08, 0.66, 0.11]]
          colors: [black, gray]
        back: {subject: The coat of arms, numerals: [left, right], colors: [purple]}
        serial: {masks: ['########'], regions: [[0.16, 0.19, 0.18, 0.09], [0.67, 0.19, 0.18, 0.09]], copies: 2}
        history: >-
          Bolívar joined Ecuador to his republic of Gran Colombia, and it was in Guayaquil that he held his famous
          private meeting with San Martín in 1822. The hundred was printed until shortly before dollarization.
      - id: ec-1957-500
        value: 500
        words: [QUINIENTOS SUCRES]
        years: [1976, 1988]
        size: [156, 67]
        printer: de-la-rue
        pick: 124A
        estimates: {VF: 1.2, UNC: 5}
        front:
          subject: Eugenio Espejo
          text: [EUGENIO DE SANTA CRUZ Y ESPEJO]
          numerals:
            - [0.03, 0.05, 0.1, 0.12]
            - [0.87, 0.05, 0.1, 0.12]
            - [0.03, 0.81, 0.1, 0.12]
            - [0.87, 0.81, 0.1, 0.12]
            - [0.42, 0.31, 0.16, 0.27]
          words_at: [[0.35, 0.39, 0.29, 0.1]]
          name_at: [[0.22, 0.06, 0.55, 0.11]]
          colors: [purple, blue]
        back: {subject: The coat of arms}
        serial: {masks: ['########'], regions: [[0.34, 0.2, 0.15, 0.09], [0.73, 0.2, 0.15, 0.09]], copies: 2}
        history: >-
          Eugenio Espejo, a physician of Indigenous descent, founded Quito's first newspaper in 1792 and was jailed for
          his ideas on independence. His note was introduced during the oil boom of the 1970s.
      - id: ec-1957-1000
        value: 1000
        words: [MIL SUCRES]
        years: [1976, 1988]
        size: [156, 67]
        printer: de-la-rue
        pick: '125'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Rumiñahui, text: [RUMIÑAHUI], colors: [green, brown]}
        back: {subject: The coat of arms}
        history: >-
          The Inca general Rumiñahui burned Quito rather than surrender it. According to legend he hid the gold meant
          for Atahualpa's ransom in the mountains, and died under torture without revealing the place.
      - id: ec-1957-5000
        value: 5000
        words: [CINCO MIL SUCRES]
        years: [1987, 1999]
        pick: '128'
        size: [156, 67]
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Juan Montalvo, text: [JUAN MONTALVO], colors: [purple, brown]}
        back: {subject: 'A Galápagos tortoise, penguin and cormorant', text: [GALAPAGOS]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
          - {id: security-thread}
        history: >-
          The essayist Juan Montalvo boasted that his pen had killed the dictator García Moreno. The animals of the
          Galápagos on the back have made this the most collected of all the later sucre notes.
      - id: ec-1957-10000
        value: 10000
        words: [DIEZ MIL SUCRES]
        years: [1988, 1999]
        size: [140, 65]
        pick: '127'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Vicente Rocafuerte, text: [VICENTE ROCAFUERTE], colors: [brown]}
        back: {subject: The independence monument in Quito}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
          - {id: security-thread}
        history: >-
          Vicente Rocafuerte, the second president, founded schools and put the young republic's finances in order. His
          note was worth forty American cents at the final rate, and many were never handed in.
      - id: ec-1957-20000
        value: 20000
        words: [VEINTE MIL SUCRES]
        years: [1995, 1999]
        size: [140, 65]
        pick: '129'
        estimates: {VF: 2, UNC: 7}
        front: {subject: Gabriel García Moreno, text: [GARCIA MORENO], colors: [blue, brown]}
        back: {subject: The coat of arms}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
          - {id: security-thread}
        history: >-
          Gabriel García Moreno built roads and schools, dedicated the nation to the Sacred Heart and was hacked to
          death on the palace steps in 1875. The note's last dates fall in the crisis year of 1999.
      - id: ec-1957-50000
        value: 50000
        words: [CINCUENTA MIL SUCRES]
        years: [1995, 1999]
        size: [140, 65]
        pick: '130'
        estimates: {VF: 3, UNC: 10}
        front: {subject: Eloy Alfaro, text: [ELOY ALFARO], colors: [gray, red]}
        back: {subject: The coat of arms}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
          - {id: security-thread}
        history: >-
          Eloy Alfaro led the liberal revolution of 1895 and completed the railway from the coast up to Quito. Ecuador's
          highest note was worth exactly two dollars when the sucre was abolished.
