id: ba-republika-srpska
name: National Bank of Republika Srpska
country: Republika Srpska
country_code: BA
region: Europe
years: [1992, 1994]
defunct: true
printed_names:
  - НАРОДНА БАНКА РЕПУБЛИКЕ СРПСКЕ
  - NARODNA BANKA REPUBLIKE SRPSKE
  - НАРОДНА БАНКА СРПСКЕ РЕПУБЛИКЕ БОСНЕ И ХЕРЦЕГОВИНЕ
languages: [sr, sr_Latn]
currencies:
  dinar: {unit: Dinar, plural: Dinara, printed: [ДИНАРА, DINARA]}
history: The Bosnian Serb authorities issued dinars from Banja Luka during the first years of the war. Printed in Belgrade,
  they followed the Yugoslav currency into hyperinflation. The later notes portray the writer Petar Kočić.
