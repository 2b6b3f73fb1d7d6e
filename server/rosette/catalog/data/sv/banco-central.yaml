id: sv-banco-central
name: Banco Central de Reserva de El Salvador
country: El Salvador
country_code: SV
region: Americas
years: [1934, 2001]
pauses: [[2000, 2001]]
printed_names: [BANCO CENTRAL DE RESERVA DE EL SALVADOR]
languages: [es]
currencies:
  svc: {code: SVC, unit: Colón, plural: Colones, printed: [COLÓN, COLONES]}
history: >-
  El Salvador's colón was named after Columbus, whose portrait appears on nearly all its notes. The American dollar
  replaced it in 2001 at 8.75 to one, though the colón was never formally abolished.
series:
  - id: sv-1971
    name: Columbus series
    years: [1968, 1996]
    calendar: gregorian
    material: paper
    size: [156, 67]
    rarity: common
    front: {text: [BANCO CENTRAL DE RESERVA DE EL SALVADOR]}
    back: {subject: Christopher Columbus, text: [CRISTOBAL COLON]}
    serial: {masks: ['#######']}
    features:
      - {id: raised-print}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      These notes circulated through the coffee boom of the 1970s and the twelve years of civil war that followed. The
      colón stood at two and a half to the dollar for half a century, until 1986. Each note carries a second date and
      signature on the back, added when the banking supervisor registered it for issue.
    types:
      - id: sv-1971-1
        value: 1
        words: [UN COLÓN]
        years: [1974, 1982]
        printer: de-la-rue
        pick: '125'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: The Cerrón Grande dam, text: [CERRON GRANDE], colors: [red]}
        history: >-
          The dam on the Lempa River, finished in the 1970s, created the country's largest lake and displaced thousands
          of farmers. This was the last one-colón note before a coin took over.
      - id: sv-1971-2
        value: 2
        words: [DOS COLONES]
        years: [1972, 1976]
        printer: de-la-rue
        pick: '124'
        estimates: {VF: 2, UNC: 9}
        front: {subject: The church of Panchimalco, text: [PANCHIMALCO], colors: [purple]}
        history: >-
          The whitewashed church of Panchimalco, in a town of Indigenous traditions south of the capital, is one of the
          few colonial buildings to have withstood the country's earthquakes. The value was soon dropped.
      - id: sv-1971-5
        value: 5
        words: [CINCO COLONES]
        years: [1968, 1990]
        printer: el-salvador-contractors
        pick: '138'
        estimates: {VF: 2.5, UNC: 10}
        front: {subject: José Matías Delgado addressing a crowd, colors: [green]}
        history: >-
          The priest José Matías Delgado is said to have rung the bells for the first cry of independence in November
          1811. The scene served on the five for more than twenty years.
      - id: sv-1971-10
        value: 10
        words: [DIEZ COLONES]
        printer: el-salvador-contractors
        pick: '135'
        estimates: {VF: 3.5, UNC: 15}
        front: {subject: Manuel José Arce, text: [MANUEL JOSE ARCE], colors: [blue, black]}
        history: >-
          Manuel José Arce, a Salvadoran, became the first president of the Federal Republic of Central America in 1825.
          His note went through many printings, and those of the 1980s are the commonest.
  - id: sv-1997
    name: Last colones
    years: [1997, 1999]
    calendar: gregorian
    tender: exchangeable
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE RESERVA DE EL SALVADOR]}
    back: {subject: Christopher Columbus and his ships, text: [CRISTOBAL COLON]}
    serial: {masks: ['@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The colón was named after Columbus, whose portrait is on the back of every note. This last series, with landmarks
      on the fronts, had been out for only a few years when El Salvador adopted the American dollar in 2001, at 8.75
      colones. The old money was never formally abolished, but it soon vanished from use.
    types:
      - id: sv-1997-5
        value: 5
        words: [CINCO COLONES]
        pick: '147'
        estimates: {VF: 2.5, UNC: 8}
        front: {subject: The National Palace, text: [PALACIO NACIONAL], colors: [green]}
        history: >-
          The National Palace in San Salvador was completed in 1911, paid for by a tax on coffee exports. The five is
          the easiest of the last notes to find in new condition.
      - id: sv-1997-10
        value: 10
        words: [DIEZ COLONES]
        pick: '148'
        estimates: {VF: 3.5, UNC: 13}
        front: {subject: The Izalco volcano, text: [IZALCO], colors: [blue]}
        history: >-
          Izalco erupted so steadily for two centuries that sailors called it the Lighthouse of the Pacific. It fell
          quiet in the 1960s, soon after a hotel had been built for watching it.
      - id: sv-1997-25
        value: 25
        words: [VEINTICINCO COLONES]
        pick: '149'
        estimates: {VF: 8, UNC: 28}
        front: {subject: The pyramid of San Andrés, text: [SAN ANDRES], colors: [brown]}
        history: >-
          San Andrés was a Maya center that ruled the Zapotitán valley more than a thousand years ago. Salvadorans
          abroad now buy these notes as reminders of home, which has raised their prices.
      - id: sv-1997-50
        value: 50
        words: [CINCUENTA COLONES]
        pick: '150'
        estimates: {VF: 14, UNC: 50}
        front: {subject: Lake Coatepeque, text: [COATEPEQUE], colors: [purple]}
        history: >-
          Lake Coatepeque fills a volcanic caldera in the west of the country, and in some years turns turquoise for a
          few days. Most notes of this value were exchanged for dollars in 2001.
      - id: sv-1997-100
        value: 100
        words: [CIEN COLONES]
        pick: '151'
        estimates: {VF: 22, UNC: 80}
        front: {subject: The pyramid of Tazumal, text: [TAZUMAL], colors: [olive, green]}
        history: >-
          Tazumal, at Chalchuapa, is the country's best-known Maya ruin, and had appeared on the hundred for decades.
          The note was worth more than eleven dollars, so few people chose to keep one.
      - id: sv-1997-200
        value: 200
        words: [DOSCIENTOS COLONES]
        pick: '152'
        rarity: scarce
        estimates: {VF: 45, UNC: 150}
        front: {subject: The monument to the Savior of the World, text: [SALVADOR DEL MUNDO], colors: [red, brown]}
        history: >-
          The figure of Christ on a globe is the emblem of the capital. This was the only two hundred of the modern
          colón, and its short life makes it the key to the series.
