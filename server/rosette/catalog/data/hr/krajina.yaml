id: hr-krajina
name: National Bank of the Republic of Serbian Krajina
country: Serbian Krajina
country_code: HR
region: Europe
years: [1992, 1994]
defunct: true
printed_names:
  - НАРОДНА БАНКА РЕПУБЛИКЕ СРПСКЕ КРАЈИНЕ
  - NARODNA BANKA REPUBLIKE SRPSKE KRAJINE
  - РЕПУБЛИКА СРПСКА КРАЈИНА
languages: [sr, sr_Latn]
currencies:
  dinar: {unit: Dinar, plural: Dinara, printed: [ДИНАРА, DINARA]}
history: Serb rebels in Croatia ran an unrecognized state from Knin between 1991 and 1995. Its dinars were printed in Belgrade
  and shared Yugoslavia's hyperinflation, reaching fifty billion. Most show a double-headed eagle and the fortress of Knin.
