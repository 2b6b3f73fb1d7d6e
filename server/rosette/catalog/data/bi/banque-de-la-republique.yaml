id: bi-banque-de-la-republique
name: Bank of the Republic of Burundi
country: Burundi
country_code: BI
region: Africa
years: [1964, null]
printed_names: [BANQUE DE LA RÉPUBLIQUE DU BURUNDI, IBANKI YA REPUBLIKA Y'UBURUNDI, BANQUE DU ROYAUME DU BURUNDI]
languages: [fr]
currencies:
  bif: {code: BIF, unit: Franc, plural: Francs, printed: [FRANCS, AMAFRANGA]}
history: >-
  Burundi has issued its own franc since 1964, with notes in French and Kirundi. The tiny ten and twenty francs,
  printed for decades, are among the cheapest and most common notes in world collections.
