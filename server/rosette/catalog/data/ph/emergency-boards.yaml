id: ph-emergency-boards
name: Philippine emergency currency boards
country: Philippines
country_code: PH
region: Asia
years: [1941, 1945]
defunct: true
printed_names: [EMERGENCY CURRENCY BOARD, EMERGENCY CIRCULATING NOTE, PHILIPPINE NATIONAL BANK]
languages: [en]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS, CENTAVOS]}
history: >-
  Cut off by the Japanese invasion, provinces and guerrilla commands printed their own pesos on whatever paper they had, by authority
  of President Quezon. Being caught with one could mean death. Issues from Mindanao, Negros and Bohol are common.
