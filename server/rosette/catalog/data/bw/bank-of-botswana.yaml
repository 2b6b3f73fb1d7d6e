id: bw-bank-of-botswana
name: Bank of Botswana
country: Botswana
country_code: BW
region: Africa
years: [1976, null]
printed_names: [BANK OF BOTSWANA]
languages: [en]
currencies:
  bwp: {code: BWP, unit: Pula, plural: Pula, printed: [PULA]}
history: >-
  Botswana replaced the South African rand with the pula in 1976. The name means rain, and so blessing, in a country
  that is mostly desert. Diamond exports have made it one of Africa's steadiest currencies.
