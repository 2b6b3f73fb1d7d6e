id: lb-syrie-et-liban
name: Banque de Syrie et du Liban
country: Lebanon and Syria
country_code: LB
region: Asia
years: [1919, 1963]
defunct: true
printed_names: [BANQUE DE SYRIE ET DU LIBAN, BANQUE DE SYRIE ET DU GRAND-LIBAN, بنك سوريا ولبنان]
languages: [fr, ar]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [LIVRE, LIVRES, PIASTRES, ليرة]}
history: >-
  This French-owned bank issued the pounds of Syria and Lebanon under the mandate and for some years after independence. Its large,
  richly colored notes in the French style are scarce and highly valued.
