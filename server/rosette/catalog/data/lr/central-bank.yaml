id: lr-central-bank
name: Central Bank of Liberia
country: Liberia
country_code: LR
region: Africa
years: [1989, null]
printed_names: [CENTRAL BANK OF LIBERIA, NATIONAL BANK OF LIBERIA, REPUBLIC OF LIBERIA]
languages: [en]
currencies:
  lrd: {code: LRD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Founded by freed American slaves, Liberia long relied on United States notes, which still circulate beside its
  own. During the civil war of the 1990s, rival territories used different versions of the five-dollar note.
