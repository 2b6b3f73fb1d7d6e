id: lu-grand-duchy
name: Grand Duchy of Luxembourg
country: Luxembourg
country_code: LU
region: Europe
years: [1856, 2001]
printed_names: [GRAND-DUCHÉ DE LUXEMBOURG, INSTITUT MONÉTAIRE LUXEMBOURGEOIS, BANQUE INTERNATIONALE A LUXEMBOURG]
languages: [fr, lb]
currencies:
  luf: {code: LUF, unit: Franc, plural: Francs, printed: [FRANCS, FRANG]}
history: Luxembourg's franc was equal to Belgium's, whose notes made up most of the cash in the country. The state, and for
  a long time one private bank, issued local notes showing the grand dukes, until the euro arrived in 2002.
