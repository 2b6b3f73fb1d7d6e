id: la-banque-nationale
name: Banque Nationale du Laos
country: Laos
country_code: LA
region: Asia
years: [1955, 1975]
defunct: true
printed_names: [BANQUE NATIONALE DU LAOS]
languages: [fr, lo]
currencies:
  kip: {unit: Kip, plural: Kip, printed: [KIP, ກີບ]}
history: >-
  The Kingdom of Laos issued its kip from 1955 until the communist victory of 1975. Its notes, in Lao and French, show kings, temples
  and the three-headed elephant of the royal arms. Unused stocks make many of them cheap.
