id: ye-south-yemen
name: Bank of Yemen
country: South Yemen
country_code: YE
region: Asia
years: [1965, 1990]
defunct: true
printed_names: [BANK OF YEMEN, SOUTH ARABIAN CURRENCY AUTHORITY, مصرف اليمن]
languages: [ar, en]
currencies:
  ydd: {code: YDD, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, FILS, دينار, فلس]}
history: >-
  The dinar was introduced in British-ruled Aden in 1965 and kept by the Marxist republic that followed. Its notes show a dhow in Aden
  harbor. They circulated until 1996, six years after union with the north.
