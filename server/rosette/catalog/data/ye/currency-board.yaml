id: ye-currency-board
name: Yemen Currency Board
country: North Yemen
country_code: YE
region: Asia
years: [1964, 1971]
defunct: true
printed_names: [YEMEN CURRENCY BOARD, ARAB REPUBLIC OF YEMEN, الجمهورية العربية اليمنية]
languages: [ar, en]
currencies:
  rial: {unit: Rial, plural: Rials, printed: [RIAL, RIALS, BUQSHAS, ريال]}
history: >-
  North Yemen had no paper money until the republic that overthrew the imam issued rials in 1964, in place of silver Maria Theresa thalers.
  A central bank succeeded the currency board in 1971.
