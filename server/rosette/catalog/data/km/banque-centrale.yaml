id: km-banque-centrale
name: Central Bank of the Comoros
country: Comoros
country_code: KM
region: Africa
years: [1976, null]
printed_names: [BANQUE CENTRALE DES COMORES, INSTITUT D'ÉMISSION DES COMORES]
languages: [fr, ar]
currencies:
  kmf: {code: KMF, unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  The Comorian franc is pegged to the euro. Its thousand-franc note shows the coelacanth, the ancient fish that
  lives off these islands, and was named Bank Note of the Year for 2006.
