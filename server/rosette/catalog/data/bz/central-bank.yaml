id: bz-central-bank
name: Central Bank of Belize
country: Belize
country_code: BZ
region: Americas
years: [1974, null]
printed_names: [CENTRAL BANK OF BELIZE, THE GOVERNMENT OF BELIZE, MONETARY AUTHORITY OF BELIZE]
languages: [en]
currencies:
  bzd: {code: BZD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Belize dollar has been fixed at two to the American dollar since the 1970s. Its notes showed Elizabeth II
  with Maya ruins and reef life until national heroes replaced her in 2025.
