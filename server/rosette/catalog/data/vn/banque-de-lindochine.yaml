id: vn-banque-de-lindochine
name: Banque de l'Indochine
country: French Indochina
country_code: VN
region: Asia
years: [1875, 1951]
defunct: true
printed_names: [BANQUE DE L'INDOCHINE, BANQUE DE L'INDO-CHINE, 東方滙理銀行, GOUVERNEMENT GÉNÉRAL DE L'INDOCHINE]
languages: [fr, vi]
currencies:
  piastre: {unit: Piastre, plural: Piastres, printed: [PIASTRE, PIASTRES, CENTS]}
history: >-
  This private Paris bank issued the piastre of Vietnam, Cambodia and Laos for three quarters of a century. Its notes, lettered in French,
  Chinese, Vietnamese and Khmer, are prized for their soft colors and local scenes.
