id: ht-banque-de-la-republique
name: Bank of the Republic of Haiti
country: Haiti
country_code: HT
region: Americas
years: [1919, null]
printed_names: [BANQUE DE LA RÉPUBLIQUE D'HAÏTI, BANQUE NATIONALE DE LA RÉPUBLIQUE D'HAÏTI, BANK REPIBLIK DAYITI]
languages: [fr]
currencies:
  htg: {code: HTG, unit: Gourde, plural: Gourdes, printed: [GOURDE, GOURDES, GOUD]}
history: >-
  The gourde has been Haiti's money since 1813. The Duvaliers put their own portraits on it, while the current notes,
  in French and Creole, show heroes of the revolution and the forts that they built.
