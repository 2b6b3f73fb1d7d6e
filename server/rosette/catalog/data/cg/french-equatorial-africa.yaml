id: cg-french-equatorial-africa
name: Caisse Centrale de la France d'Outre-Mer
country: French Equatorial Africa
country_code: CG
region: Africa
years: [1941, 1959]
defunct: true
printed_names: [CAISSE CENTRALE DE LA FRANCE D'OUTRE-MER, CAISSE CENTRALE DE LA FRANCE LIBRE, AFRIQUE ÉQUATORIALE
    FRANÇAISE, AFRIQUE FRANÇAISE LIBRE]
languages: [fr]
currencies:
  franc: {unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  De Gaulle's Free French created this issuing fund in London in 1941. Its notes served Equatorial Africa and, with
  an overprinted name, territories as far apart as Réunion, Martinique and Saint Pierre and Miquelon.
