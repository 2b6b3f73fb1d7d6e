id: ky-monetary-authority
name: Cayman Islands Monetary Authority
country: Cayman Islands
country_code: KY
region: Americas
years: [1972, null]
printed_names: [CAYMAN ISLANDS MONETARY AUTHORITY, CAYMAN ISLANDS CURRENCY BOARD]
languages: [en]
currencies:
  kyd: {code: KYD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Cayman Islands replaced Jamaican money with their own dollar in 1972. Fixed at 1.20 American dollars, it is
  among the highest-valued units in the world, and it includes an unusual twenty-five-dollar note.
