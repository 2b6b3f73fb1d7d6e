id: ly-central-bank
name: Central Bank of Libya
country: Libya
country_code: LY
region: Africa
years: [1956, null]
printed_names: [CENTRAL BANK OF LIBYA, BANK OF LIBYA, مصرف ليبيا المركزي]
languages: [ar, en]
currencies:
  lyd: {code: LYD, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, دينار, دنانير]}
  pound: {unit: Pound, plural: Pounds, printed: [LIBYAN POUND, POUNDS, جنيه]}
history: >-
  The dinar replaced the Libyan pound in 1971. Notes with Muammar Gaddafi's portrait were withdrawn after 2011 and
  are popular with collectors, while the resistance leader Omar Mukhtar has stayed on the ten.
