id: gn-banque-centrale
name: Central Bank of the Republic of Guinea
country: Guinea
country_code: GN
region: Africa
years: [1960, null]
printed_names: [BANQUE CENTRALE DE LA RÉPUBLIQUE DE GUINÉE, BANQUE DE LA RÉPUBLIQUE DE GUINÉE]
languages: [fr]
currencies:
  gnf: {code: GNF, unit: Franc, plural: Francs, printed: [FRANCS GUINÉENS, FRANCS]}
  gne: {code: GNE, unit: Syli, plural: Sylis, printed: [SYLI, SYLIS]}
history: >-
  Guinea broke with France in 1958 and left the franc zone on 1 March 1960, a date printed on its notes ever since.
  The syli, meaning elephant, replaced the franc from 1971 to 1985.
