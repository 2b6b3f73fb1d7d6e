id: ca-newfoundland
name: Government of Newfoundland
country: Newfoundland
country_code: CA
region: Americas
years: [1901, 1949]
defunct: true
printed_names: [GOVERNMENT OF NEWFOUNDLAND]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, CENTS]}
history: >-
  Newfoundland was a separate dominion until it joined Canada in 1949. Its government issued small cash notes from
  1901 and treasury notes in 1920, which are scarce in good condition.
