id: so-somaliland
name: Bank of Somaliland
country: Somaliland
country_code: SO
region: Africa
years: [1994, null]
printed_names: [BAANKA SOMALILAND]
languages: [en]
currencies:
  shilling: {unit: Shilling, plural: Shillings, printed: [SL SHILIN, SOMALILAND SHILLINGS]}
history: >-
  Somaliland declared independence from Somalia in 1991 and introduced its own shilling three years later. Money
  changers in Hargeisa stack the notes in bricks on the street, and the low values with camels are common in collections.
