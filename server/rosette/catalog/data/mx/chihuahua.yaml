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
