id: sh-government
name: Government of Saint Helena
country: Saint Helena
country_code: SH
region: Africa
years: [1976, null]
printed_names: [GOVERNMENT OF ST. HELENA]
languages: [en]
currencies:
  shp: {code: SHP, unit: Pound, plural: Pounds, printed: [POUND, POUNDS]}
history: >-
  The remote Atlantic island where Napoleon died has issued its own pound, equal to sterling, since 1976. The notes
  are also used on Ascension, and early ones misspell a word in the Latin motto.
