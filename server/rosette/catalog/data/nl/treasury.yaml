id: nl-treasury
name: Netherlands Ministry of Finance
country: Netherlands
country_code: NL
region: Europe
years: [1914, 1949]
printed_names: [ZILVERBON, MUNTBILJET, KONINKRIJK DER NEDERLANDEN]
languages: [nl]
currencies:
  nlg: {code: NLG, unit: Guilder, plural: Guilders, printed: [GULDEN]}
history: The Dutch state issued small silver certificates and coin notes when war drove silver out of circulation, mostly
  for one and two and a half guilders. The later ones portray Queens Wilhelmina and Juliana.
