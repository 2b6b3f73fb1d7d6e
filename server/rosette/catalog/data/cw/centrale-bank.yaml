id: cw-centrale-bank
name: Centrale Bank van Curaçao en Sint Maarten
country: Curaçao and Sint Maarten
country_code: CW
region: Americas
years: [2025, null]
printed_names: [CENTRALE BANK VAN CURAÇAO EN SINT MAARTEN]
languages: [nl, en]
currencies:
  xcg: {code: XCG, unit: Guilder, plural: Guilders, printed: [GULDEN, GUILDER, GUILDERS]}
history: >-
  Curaçao and Sint Maarten introduced the Caribbean guilder on 31 March 2025, at par with the Antillean guilder.
  Its notes show sea life on the front and landmarks of the two islands on the back.
