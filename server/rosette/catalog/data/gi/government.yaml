id: gi-government
name: Government of Gibraltar
country: Gibraltar
country_code: GI
region: Europe
years: [1914, null]
printed_names: [GOVERNMENT OF GIBRALTAR]
languages: [en]
currencies:
  gip: {code: GIP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND, SHILLINGS]}
history: Gibraltar issued its first notes as an emergency measure in August 1914. Its pound equals sterling, and the two circulate
  together in the territory. The notes show the monarch, the Rock and scenes from its many sieges.
