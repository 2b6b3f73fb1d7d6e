id: pg-bank-of-papua-new-guinea
name: Bank of Papua New Guinea
country: Papua New Guinea
country_code: PG
region: Oceania
years: [1975, null]
printed_names: [BANK OF PAPUA NEW GUINEA]
languages: [en]
currencies:
  pgk: {code: PGK, unit: Kina, plural: Kina, printed: [KINA]}
history: >-
  The kina, named after the pearl shell used as money in the highlands, arrived with independence in 1975. Its notes
  show a bird of paradise and traditional valuables, and were among the first printed on polymer.
