id: mx-constitutionalists
name: Constitutionalist government of Mexico
country: Mexico
country_code: MX
region: Americas
years: [1913, 1916]
defunct: true
printed_names: [GOBIERNO PROVISIONAL DE MEXICO, EJERCITO CONSTITUCIONALISTA DE MEXICO, GOBIERNO CONSTITUCIONALISTA
    DE MEXICO]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS, CENTAVOS]}
history: >-
  Venustiano Carranza financed his side of the Revolution with paper money issued at Monclova, Mexico City and Veracruz.
  Such notes, known as bilimbiques, were printed and forged so freely that they were worthless by 1916.
