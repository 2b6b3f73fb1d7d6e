id: eg-national-bank
name: National Bank of Egypt
country: Egypt
country_code: EG
region: Africa
years: [1898, 1960]
printed_names: [NATIONAL BANK OF EGYPT, البنك الأهلي المصري]
languages: [ar, en]
currencies:
  egp: {code: EGP, unit: Pound, plural: Pounds, printed: [POUND, POUNDS, PIASTRES, جنيه]}
history: >-
  This private bank issued Egypt's notes for six decades. Its designs with camels, Tutankhamun and King Farouk are
  keenly collected, and many were brought home by Allied soldiers after the two world wars.
