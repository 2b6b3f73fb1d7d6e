id: pl-bank-of-issue
name: Bank of Issue in Poland
country: Poland
country_code: PL
region: Europe
years: [1940, 1945]
defunct: true
printed_names: [BANK EMISYJNY W POLSCE]
languages: [pl]
currencies:
  zloty: {unit: Złoty, plural: Złotych, printed: [ZŁOTYCH, ZŁOTE, ZŁOTY]}
history: The German occupiers set up this bank in Kraków for the part of Poland that they called the General Government. Its
  notes were in Polish only, and were nicknamed młynarki after its president, Feliks Młynarski.
