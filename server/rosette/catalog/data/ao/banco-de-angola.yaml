id: ao-banco-de-angola
name: Banco de Angola
country: Portuguese Angola
country_code: AO
region: Africa
years: [1926, 1975]
defunct: true
printed_names: [BANCO DE ANGOLA]
languages: [pt]
currencies:
  escudo: {unit: Escudo, plural: Escudos, printed: [ESCUDO, ESCUDOS]}
  angolar: {unit: Angolar, plural: Angolares, printed: [ANGOLAR, ANGOLARES]}
history: >-
  Portugal's bank for Angola issued angolares and then escudos, with portraits of governors, explorers and the poet
  Camões. Settlers who fled in 1975 brought quantities to Portugal, where they could not be exchanged.
