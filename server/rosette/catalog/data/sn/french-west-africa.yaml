id: sn-french-west-africa
name: Banque de l'Afrique Occidentale
country: French West Africa
country_code: SN
region: Africa
years: [1901, 1959]
defunct: true
printed_names: [BANQUE DE L'AFRIQUE OCCIDENTALE, AFRIQUE OCCIDENTALE FRANÇAISE, INSTITUT D'ÉMISSION DE L'A.O.F.
    ET DU TOGO]
languages: [fr]
currencies:
  franc: {unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  A Paris bank issued the francs of France's eight West African colonies. Most were printed by the Banque de France
  in soft, painterly colors on thin paper, and pinholes from bank tellers' bundles are normal.
