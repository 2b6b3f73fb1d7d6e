id: mx-porfirian-banks
name: Mexican private banks
country: Mexico
country_code: MX
region: Americas
years: [1864, 1916]
defunct: true
printed_names: [EL BANCO NACIONAL DE MEXICO, BANCO DE LONDRES Y MEXICO, EL BANCO ORIENTAL DE MEXICO, EL BANCO MINERO,
  BANCO DE SONORA, BANCO DE TAMAULIPAS, BANCO PENINSULAR MEXICANO]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
history: >-
  Under Porfirio Díaz, some thirty national and state banks issued notes, most of them beautifully engraved in New
  York. The Revolution ruined the banks, and many unsigned remainders have survived in perfect condition.
