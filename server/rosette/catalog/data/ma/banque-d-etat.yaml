id: ma-banque-d-etat
name: Banque d'État du Maroc
country: Morocco
country_code: MA
region: Africa
years: [1907, 1959]
defunct: true
printed_names: [BANQUE D'ÉTAT DU MAROC]
languages: [fr]
currencies:
  franc: {unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  Created by an international conference in 1906, this bank issued Morocco's francs under the French protectorate.
  Wartime notes were printed in Casablanca and Philadelphia, and are common souvenirs of American servicemen.
