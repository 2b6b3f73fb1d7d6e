id: gq-banco-de-guinea-ecuatorial
name: Bank of Equatorial Guinea
country: Equatorial Guinea
country_code: GQ
region: Africa
years: [1969, 1985]
defunct: true
printed_names: [BANCO DE GUINEA ECUATORIAL, REPUBLICA DE GUINEA ECUATORIAL, BANCO POPULAR]
languages: [es]
currencies:
  gqe: {code: GQE, unit: Ekwele, plural: Bipkwele, printed: [EKUELE, BIPKWELE]}
  peseta: {unit: Peseta, plural: Pesetas, printed: [PESETAS GUINEANAS]}
history: >-
  Spain's former colony issued pesetas and then the ekwele, whose early notes show the dictator Macías Nguema. The
  economy collapsed under his rule, and the country adopted the CFA franc in 1985.
