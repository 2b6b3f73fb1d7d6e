id: uy-banco-de-la-republica
name: Banco de la República Oriental del Uruguay
country: Uruguay
country_code: UY
region: Americas
years: [1896, 1967]
printed_names: [BANCO DE LA REPUBLICA ORIENTAL DEL URUGUAY, DEPARTAMENTO DE EMISION]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS, CENTESIMOS]}
history: >-
  Uruguay's state bank issued the peso for seventy years before a central bank was created. Most surviving notes
  cite the law of 2 January 1939, although they were printed well into the 1960s.
