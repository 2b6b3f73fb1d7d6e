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
  - id: do-2014
    name: Series of 2014
    years: [2014, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA, PESOS DOMINICANOS, ESTE BILLETE TIENE FUERZA LIBERATORIA]}
    back: {text: [BANCO CENTRAL DE LA REPÚBLICA DOMINICANA]}
    serial: {masks: ['@@ #######'], regions: [[0.08, 0.15, 0.2, 0.12], [0.93, 0.15, 0.06, 0.51]], copies: 2}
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
          numerals: [[0.84, 0.72, 0.14, 0.22]]
          colors: [purple]
        back:
          subject: The basilica at Higüey
          text: [NUESTRA SEÑORA DE LA ALTAGRACIA]
          numerals: [[0.02, 0.7, 0.15, 0.22], top-right, bottom-right]
        history: >-
          Two churches four centuries apart share this note: the first cathedral of the Americas, finished about 1540,
          and the soaring concrete arch of the basilica at Higüey, the country's chief place of pilgrimage.
      - id: do-2014-100
        value: 100
        words: [CIEN PESOS DOMINICANOS]
        pick: '190'
        estimates: {UNC: 4}
        front:
          subject: Duarte, Sánchez and Mella
          text: [DUARTE, SÁNCHEZ, MELLA]
          numerals: [[0.78, 0.72, 0.2, 0.22]]
          colors: [orange]
        back:
          subject: The Puerta del Conde
          text: [PUERTA DEL CONDE]
          numerals: [[0.02, 0.7, 0.22, 0.22], top-right, bottom-right]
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
          text: [MIRABAL]
          numerals: [[0.78, 0.72, 0.2, 0.22]]
          colors: [pink, gray]
        back: {subject: The monument to the sisters, numerals: [[0.02, 0.7, 0.22, 0.22], top-right, bottom-right]}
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
          numerals: [[0.78, 0.72, 0.2, 0.22]]
          colors: [teal, green]
        back: {subject: The central bank building, numerals: [[0.02, 0.7, 0.22, 0.22], top-right, bottom-right]}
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
          numerals: [[0.72, 0.72, 0.26, 0.22]]
          colors: [red]
        back:
          subject: The Alcázar de Colón
          text: [ALCÁZAR]
          numerals: [[0.02, 0.7, 0.29, 0.22], top-right, bottom-right]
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
          numerals: [[0.72, 0.72, 0.26, 0.22]]
          colors: [blue]
        back:
          subject: The National Theater
          text: [TEATRO NACIONAL]
          numerals: [[0.02, 0.7, 0.29, 0.22], top-right, bottom-right]
        history: >-
          The poet Emilio Prud'Homme and the musician José Reyes wrote the national anthem in 1883. The denomination was
          first issued for the year 2000, matching its value to its date, and is still the highest.
