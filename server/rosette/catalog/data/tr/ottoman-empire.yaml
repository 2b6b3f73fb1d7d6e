id: tr-ottoman-empire
name: Ottoman Empire
country: Ottoman Empire
country_code: TR
region: Europe
years: [1840, 1922]
defunct: true
printed_names: [دولت عليه عثمانيه, BANQUE IMPÉRIALE OTTOMANE, DETTE PUBLIQUE OTTOMANE]
languages: [fr]
currencies:
  lira:
    unit: Lira
    plural: Lira
    printed: [LIVRE TURQUE, LIVRES TURQUES, PIASTRES, ليرا, غروش]
history: The Ottoman treasury first issued paper money in 1840, and in great quantity during the First World War. The notes
  are written in Turkish in Arabic script, beneath the sultan's calligraphic monogram, and have no portraits.
