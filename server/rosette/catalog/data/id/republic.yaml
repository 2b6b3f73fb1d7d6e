id: id-republic
name: Republic of Indonesia
country: Indonesia
country_code: ID
region: Asia
years: [1945, 1968]
printed_names: [REPUBLIK INDONESIA]
languages: [id]
currencies:
  rupiah: {unit: Rupiah, plural: Rupiah, printed: [RUPIAH, SEN]}
history: >-
  The revolutionary republic printed its own money from 1946, often on makeshift presses, as a claim to sovereignty against the Dutch.
  The government went on issuing the lowest values until Bank Indonesia took over all notes in 1968.
