id: cd-katanga
name: Banque Nationale du Katanga
country: Katanga
country_code: CD
region: Africa
years: [1960, 1963]
defunct: true
printed_names: [BANQUE NATIONALE DU KATANGA]
languages: [fr]
currencies:
  franc: {unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  The copper-rich province of Katanga seceded days after Congolese independence and held out until United Nations
  troops ended the revolt in 1963. Its first notes, printed in Switzerland, show its leader Moïse Tshombe.
