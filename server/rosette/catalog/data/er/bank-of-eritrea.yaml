id: er-bank-of-eritrea
name: Bank of Eritrea
country: Eritrea
country_code: ER
region: Africa
years: [1997, null]
printed_names: [BANK OF ERITREA, STATE OF ERITREA]
languages: [en]
currencies:
  ern: {code: ERN, unit: Nakfa, plural: Nakfa, printed: [NAKFA]}
history: >-
  The nakfa, introduced in 1997, is named after a town that held out through the war of independence from Ethiopia.
  Each note shows three ordinary Eritreans, in designs by the American engraver Clarence Holbert.
