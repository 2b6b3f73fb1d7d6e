id: dz-banque-de-l-algerie
name: Banque de l'Algérie
country: French Algeria
country_code: DZ
region: Africa
years: [1851, 1962]
defunct: true
printed_names: [BANQUE DE L'ALGÉRIE, BANQUE DE L'ALGÉRIE ET DE LA TUNISIE]
languages: [fr]
currencies:
  franc: {unit: Franc, plural: Francs, printed: [FRANCS, NOUVEAUX FRANCS]}
history: >-
  France's colonial bank issued francs for Algeria and, with an overprint, for Tunisia. Allied troops who landed
  in North Africa in 1942 sent many of its colorful notes home, often signed by their comrades.
