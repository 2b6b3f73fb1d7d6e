id: ba-central-bank
name: Central Bank of Bosnia and Herzegovina
country: Bosnia and Herzegovina
country_code: BA
region: Europe
years: [1997, null]
printed_names: [CENTRALNA BANKA BOSNE I HERCEGOVINE, ЦЕНТРАЛНА БАНКА БОСНЕ И ХЕРЦЕГОВИНЕ]
languages: [bs, sr]
currencies:
  bam:
    code: BAM
    unit: Convertible Mark
    plural: Convertible Marks
    printed: [KONVERTIBILNIH MARAKA, КОНВЕРТИБИЛНИХ МАРАКА, KONVERTIBILNA MARKA]
history: Created under the Dayton peace agreement, the bank introduced the convertible mark in 1998 at par with the Deutsche
  Mark. Most values come in two versions, one for each of the country's entities, with different writers on them.
