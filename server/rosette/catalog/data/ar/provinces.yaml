id: ar-provinces
name: Argentine provincial bonds
country: Argentina
country_code: AR
region: Americas
years: [1984, 2003]
defunct: true
printed_names: [PROVINCIA DE BUENOS AIRES, PROVINCIA DE TUCUMAN, PROVINCIA DE SALTA, PROVINCIA DE JUJUY, PATACON,
  LECOP]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESOS, AUSTRAL, AUSTRALES]}
history: >-
  When they ran out of cash, Argentine provinces paid wages in small bonds that looked and circulated like banknotes.
  More than a dozen kinds, led by the patacón of Buenos Aires, were in use during the crisis of 2001.
