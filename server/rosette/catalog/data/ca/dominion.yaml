id: ca-dominion
name: Dominion of Canada
country: Canada
country_code: CA
region: Americas
years: [1870, 1935]
defunct: true
printed_names: [DOMINION OF CANADA]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, CENTS], successor: {code: CAD, units: 1}}
history: >-
  Before the Bank of Canada existed, the federal government issued the small denominations and left the larger ones
  to chartered banks. Its 25-cent notes, nicknamed shinplasters, were often kept as curiosities.
