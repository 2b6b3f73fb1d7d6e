id: gb-first-trust-bank
name: First Trust Bank
country: Northern Ireland
country_code: GB
region: Europe
years: [1994, 2020]
printed_names: [First Trust Bank, Allied Irish Banks, Provincial Bank of Ireland]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS]}
history: First Trust, the Northern Irish arm of Allied Irish Banks, issued notes with pictures of the Spanish Armada ships
  wrecked on the Antrim coast. It gave up issuing in 2020, and its notes left circulation in 2022.
