id: fantasy-micronations
name: Self-declared states
country: Micronation
country_code: null
region: None
years: [1970, null]
printed_names: [HUTT RIVER PROVINCE, PRINCIPALITY OF HUTT RIVER, PRINCIPALITY OF SEALAND, REPUBLIC OF MOLOSSIA, CONCH REPUBLIC, PRINCIPATO DI SEBORGA]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, CENTS]}
  valora: {unit: Valora, plural: Valora, printed: [VALORA]}
history: >-
  Farms, villages and even a sea fort have declared themselves independent, and notes in their names are sold to visitors
  and collectors. No government recognizes them. The best known came from Hutt River in Western Australia in the 1970s.
