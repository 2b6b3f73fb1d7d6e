id: cd-belgian-congo
name: Banque du Congo Belge
country: Belgian Congo
country_code: CD
region: Africa
years: [1911, 1960]
defunct: true
printed_names: [BANQUE DU CONGO BELGE, BANK VAN BELGISCH CONGO, BANQUE CENTRALE DU CONGO BELGE ET DU RUANDA-URUNDI]
languages: [fr, nl]
currencies:
  franc: {unit: Franc, plural: Francs, printed: [FRANCS, FRANK]}
history: >-
  Belgium's vast colony had its own franc, with notes in French and Dutch that show river scenes, wildlife and Congolese
  people. From 1952 a central bank issued them for Ruanda-Urundi as well.
