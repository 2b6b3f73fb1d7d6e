id: bz-british-honduras
name: Government of British Honduras
country: British Honduras
country_code: BZ
region: Americas
years: [1894, 1973]
defunct: true
printed_names: [THE GOVERNMENT OF BRITISH HONDURAS]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Britain's only colony in Central America issued its own dollars from 1894 until it was renamed Belize in 1973.
  The population was tiny and the climate hard on paper, so all its notes are sought after.
