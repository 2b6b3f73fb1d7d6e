id: bb-central-bank
name: Central Bank of Barbados
country: Barbados
country_code: BB
region: Americas
years: [1972, null]
printed_names: [CENTRAL BANK OF BARBADOS]
languages: [en]
currencies:
  bbd: {code: BBD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Barbados left the East Caribbean dollar in 1973 and has held its own at two to the American dollar since 1975.
  Its notes honor statesmen and the cricketer Frank Worrell, and became upright polymer designs in 2022.
