id: aw-centrale-bank
name: Centrale Bank van Aruba
country: Aruba
country_code: AW
region: Americas
years: [1986, null]
printed_names: [CENTRALE BANK VAN ARUBA, BANCO CENTRAL DI ARUBA]
languages: [nl]
currencies:
  awg: {code: AWG, unit: Florin, plural: Florin, printed: [FLORIN]}
history: >-
  Aruba introduced the florin when it separated from the Netherlands Antilles in 1986. Its notes feature island
  wildlife, and the hundred with an iguana was named Bank Note of the Year for 2019.
