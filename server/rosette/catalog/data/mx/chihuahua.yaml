id: mx-chihuahua
name: State of Chihuahua
country: Mexico
country_code: MX
region: Americas
years: [1913, 1915]
defunct: true
printed_names: [EL ESTADO DE CHIHUAHUA, TESORERIA GENERAL DEL ESTADO, BANCO DEL ESTADO DE CHIHUAHUA]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS, CENTAVOS]}
history: >-
  Pancho Villa paid his army with notes printed in Chihuahua during the Revolution. The plain ones were nicknamed
  bedsheets, and those with portraits of Madero and Abraham González were called dos caritas, two little faces.
series:
  - id: mx-1914
    name: Dos caritas
    years: [1914, 1915]
    calendar: gregorian
    printer: maverick-clarke-and-norris-peters
    material: paper
    rarity: common
    tender: withdrawn
    serial: {masks: ['#######', '######']}
    front: {subject: Francisco Madero and Abraham González, text: [EL ESTADO DE CHIHUAHUA, PAGARA AL PORTADOR EN
          EFECTIVO, CONFORME AL DECRETO MILITAR, 10 DE FEBRERO DE 1914]}
    back: {subject: The government palace in Chihuahua between two griffins}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: seal, side: back}
    history: >-
      Pancho Villa controlled northern Mexico in 1914 and paid for his Division of the North with these notes, ordered
      from a printer in the United States. Their two portraits show President Madero and Governor Abraham González,
      both murdered in the coup of 1913. After Villa's defeats in 1915 the money became worthless, and bales of
      it survived to reach collectors.
    types:
      - id: mx-1914-1
        value: 1
        words: [UN PESO]
        pick: S529
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {colors: [black, orange]}
        history: >-
          The one peso was the everyday pay of Villa's soldiers, and shopkeepers who refused it risked jail. A treasury
          seal and control letters on the back come in many combinations, which specialists study closely.
      - id: mx-1914-5
        value: 5
        words: [CINCO PESOS]
        pick: S532
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {colors: [black, red]}
        history: >-
          Abraham González recruited Villa to the Revolution, and Villa revered him ever after. Speculators in El
          Paso bought these fives by the trunkful, betting that Villa would take power and honor them.
      - id: mx-1914-10
        value: 10
        words: [DIEZ PESOS]
        pick: S535
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {colors: [black, green]}
        history: >-
          Ten pesos was worth a few American dollars in the spring of 1914 and next to nothing by the end of 1915.
          The large format and the link with Pancho Villa keep it popular with collectors.
