id: sb-central-bank
name: Central Bank of Solomon Islands
country: Solomon Islands
country_code: SB
region: Oceania
years: [1977, null]
printed_names: [CENTRAL BANK OF SOLOMON ISLANDS, SOLOMON ISLANDS MONETARY AUTHORITY, SOLOMON ISLANDS]
languages: [en]
currencies:
  sbd: {code: SBD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Solomon Islands replaced Australian money with their own dollar in 1977, a year before independence. The notes
  show carvings, shell money and fishing, and include a forty-dollar commemorative of 2018.
