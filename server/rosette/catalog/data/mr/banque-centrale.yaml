id: mr-banque-centrale
name: Central Bank of Mauritania
country: Mauritania
country_code: MR
region: Africa
years: [1973, null]
printed_names: [BANQUE CENTRALE DE MAURITANIE, البنك المركزي الموريتاني]
languages: [ar, fr]
currencies:
  mru: {code: MRU, unit: Ouguiya, plural: Ouguiya, printed: [OUGUIYA, أوقية]}
  mro: {code: MRO, unit: Ouguiya, plural: Ouguiya, printed: [OUGUIYA, أوقية]}
history: >-
  Mauritania left the CFA franc in 1973 for the ouguiya, which is divided into fifths instead of hundredths. One
  zero was removed in 2018, when the whole series changed to polymer.
