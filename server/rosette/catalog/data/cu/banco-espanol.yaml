id: cu-banco-espanol
name: Banco Español de la Isla de Cuba
country: Cuba
country_code: CU
region: Americas
years: [1856, 1898]
defunct: true
printed_names: [EL BANCO ESPAÑOL DE LA ISLA DE CUBA, EL BANCO ESPAÑOL DE LA HABANA]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS, CENTAVOS]}
history: >-
  Spain's colonial bank in Havana printed paper money to pay for the wars against Cuban independence. The issues
  of 1896 and 1897 were repudiated after Spain's defeat, and their small values are still common.
