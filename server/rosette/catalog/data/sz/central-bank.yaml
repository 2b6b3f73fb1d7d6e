id: sz-central-bank
name: Central Bank of Eswatini
country: Eswatini
country_code: SZ
region: Africa
years: [1974, null]
printed_names: [CENTRAL BANK OF ESWATINI, CENTRAL BANK OF SWAZILAND, MONETARY AUTHORITY OF SWAZILAND]
languages: [en]
currencies:
  szl: {code: SZL, unit: Lilangeni, plural: Emalangeni, printed: [LILANGENI, EMALANGENI]}
history: >-
  The lilangeni, plural emalangeni, has equaled the South African rand since its introduction in 1974. The notes
  show the king in traditional dress, and the country's name on them changed from Swaziland after 2018.
