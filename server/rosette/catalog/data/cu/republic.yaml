id: cu-republic
name: Republic of Cuba silver certificates
country: Cuba
country_code: CU
region: Americas
years: [1934, 1949]
defunct: true
printed_names: [REPUBLICA DE CUBA CERTIFICADO DE PLATA, CERTIFICADO DE PLATA]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
history: >-
  Before Cuba had a central bank, its treasury issued silver certificates printed by the Bureau of Engraving and
  Printing in Washington. They circulated at par with the American dollar and closely resemble it.
