id: st-banco-central
name: Central Bank of São Tomé and Príncipe
country: São Tomé and Príncipe
country_code: ST
region: Africa
years: [1976, null]
printed_names: [BANCO CENTRAL DE S. TOMÉ E PRÍNCIPE, BANCO NACIONAL DE S. TOMÉ E PRÍNCIPE]
languages: [pt]
currencies:
  stn: {code: STN, unit: Dobra, plural: Dobras, printed: [DOBRA, DOBRAS]}
  std: {code: STD, unit: Dobra, plural: Dobras, printed: [DOBRA, DOBRAS]}
history: >-
  The dobra replaced the colonial escudo in 1977 and lost three zeros in 2018. Its notes show the islands' unique
  birds and butterflies and Rei Amador, who led a slave revolt in 1595.
