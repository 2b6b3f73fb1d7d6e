id: eg-currency-notes
name: Egyptian government currency notes
country: Egypt
country_code: EG
region: Africa
years: [1916, 2006]
printed_names: [THE ARAB REPUBLIC OF EGYPT, CURRENCY NOTE, EGYPTIAN GOVERNMENT CURRENCY NOTE, UNITED ARAB REPUBLIC,
  جمهورية مصر العربية]
languages: [ar, en]
currencies:
  piastre: {unit: Piastre, plural: Piastres, printed: [PIASTRES, قروش]}
history: >-
  Egypt's finance ministry issued its own small notes of five and ten piastres in place of coins. Most cite a law
  of 1940 regardless of when they were printed, and the five often shows Nefertiti.
