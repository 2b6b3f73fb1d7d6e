id: gm-central-bank
name: Central Bank of The Gambia
country: Gambia
country_code: GM
region: Africa
years: [1965, null]
printed_names: [CENTRAL BANK OF THE GAMBIA, THE GAMBIA CURRENCY BOARD]
languages: [en]
currencies:
  gmd: {code: GMD, unit: Dalasi, plural: Dalasis, printed: [DALASI, DALASIS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  The dalasi replaced the Gambian pound in 1971. President Yahya Jammeh put his portrait on the notes in 2015, and
  after his fall it was replaced by the birds for which the river is famous.
