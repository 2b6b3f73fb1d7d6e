id: mx-sonora
name: State of Sonora
country: Mexico
country_code: MX
region: Americas
years: [1913, 1915]
defunct: true
printed_names: [EL ESTADO DE SONORA]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS, CENTAVOS]}
history: >-
  Sonora refused to recognize the coup of 1913 and issued its own money at Hermosillo. The notes of 1915, engraved
  in New York, show the murdered President Madero and his vice president, Pino Suárez.
