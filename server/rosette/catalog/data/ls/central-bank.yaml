id: ls-central-bank
name: Central Bank of Lesotho
country: Lesotho
country_code: LS
region: Africa
years: [1979, null]
printed_names: [CENTRAL BANK OF LESOTHO, BANKA E KHOLO EA LESOTHO, LESOTHO MONETARY AUTHORITY]
languages: [en]
currencies:
  lsl: {code: LSL, unit: Loti, plural: Maloti, printed: [LOTI, MALOTI]}
history: >-
  The loti, plural maloti, is named after the mountains of this kingdom enclosed by South Africa, and equals the
  rand. Current notes show three kings together, beginning with the nation's founder, Moshoeshoe I.
