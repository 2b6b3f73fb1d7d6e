id: sd-central-bank
name: Central Bank of Sudan
country: Sudan
country_code: SD
region: Africa
years: [1956, null]
printed_names: [CENTRAL BANK OF SUDAN, BANK OF SUDAN, بنك السودان, بنك السودان المركزي]
languages: [ar, en]
currencies:
  sdg: {code: SDG, unit: Pound, plural: Pounds, printed: [SUDANESE POUNDS, POUNDS, PIASTRES, جنيه, جنيهات]}
  sdd: {code: SDD, unit: Dinar, plural: Dinars, printed: [SUDANESE DINARS, دينار]}
history: >-
  Sudan has changed its money often, from pounds to dinars in 1992 and back again in 2007, with a new series after
  the south seceded. The notes have Arabic on the front and English on the back.
