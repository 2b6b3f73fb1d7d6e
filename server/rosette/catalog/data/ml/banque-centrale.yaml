id: ml-banque-centrale
name: Central Bank of Mali
country: Mali
country_code: ML
region: Africa
years: [1962, 1984]
defunct: true
printed_names: [BANQUE CENTRALE DU MALI, BANQUE DE LA RÉPUBLIQUE DU MALI]
languages: [fr]
currencies:
  mlf: {code: MLF, unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  Mali's socialist government created its own franc in 1962, with notes showing President Modibo Keïta. The experiment
  ended in devaluation, and the country rejoined the West African CFA franc in 1984.
