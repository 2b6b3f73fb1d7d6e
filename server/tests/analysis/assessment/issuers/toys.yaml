id: toys
name: Toy makers
country: Play money
country_code: null
region: None
years: [1900, null]
printed_names: [TOY BANK]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLARS]}
history: The issuer's history.
