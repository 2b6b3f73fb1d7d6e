id: tz-german-east-africa
name: Deutsch-Ostafrikanische Bank
country: German East Africa
country_code: TZ
region: Africa
years: [1905, 1917]
defunct: true
printed_names: [DEUTSCH-OSTAFRIKANISCHE BANK, INTERIMS-BANKNOTE]
languages: [de]
currencies:
  rupie: {unit: Rupie, plural: Rupien, printed: [RUPIE, RUPIEN]}
history: >-
  Cut off by the British blockade in the First World War, Germany's colony printed emergency rupees on whatever
  paper it had. The last were made in the bush with a child's rubber type set.
