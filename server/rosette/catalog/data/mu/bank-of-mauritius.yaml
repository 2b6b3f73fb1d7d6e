id: mu-bank-of-mauritius
name: Bank of Mauritius
country: Mauritius
country_code: MU
region: Africa
years: [1967, null]
printed_names: [BANK OF MAURITIUS, THE GOVERNMENT OF MAURITIUS]
languages: [en]
currencies:
  mur: {code: MUR, unit: Rupee, plural: Rupees, printed: [RUPEE, RUPEES]}
history: >-
  Mauritian notes give their value in English, Tamil and Hindi and honor leaders from each of the island's communities.
  A series of 1998 that changed the order of the scripts caused protests and was withdrawn.
