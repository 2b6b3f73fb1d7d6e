id: fo-government
name: Government of the Faroe Islands
country: Faroe Islands
country_code: FO
region: Europe
years: [1940, null]
printed_names: [FØROYAR, FÆRØERNE]
languages: [fo, da]
currencies:
  dkk: {code: DKK, unit: Króna, plural: Krónur, printed: [KRÓNUR, KRONER]}
history: The Faroes first had their own notes in 1940, when British occupation cut them off from Denmark. They are Danish
  kroner in a Faroese form, and the current series is admired for its watercolor landscapes and details of animals.
