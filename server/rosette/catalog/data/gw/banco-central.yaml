id: gw-banco-central
name: Central Bank of Guinea-Bissau
country: Guinea-Bissau
country_code: GW
region: Africa
years: [1975, 1997]
defunct: true
printed_names: [BANCO CENTRAL DA GUINÉ-BISSAU, BANCO NACIONAL DA GUINÉ-BISSAU]
languages: [pt]
currencies:
  gwp: {code: GWP, unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
history: >-
  Guinea-Bissau issued pesos showing heroes of its war against Portugal, among them Amílcar Cabral. Inflation led
  it to join the CFA franc in 1997, and leftover notes are plentiful in new condition.
