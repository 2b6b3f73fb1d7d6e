id: ge-abkhazia
name: Bank of Abkhazia
country: Abkhazia
country_code: GE
region: Asia
years: [2018, null]
printed_names: [АҦСНЫ АБАНК, БАНК АБХАЗИИ]
languages: [ru]
currencies:
  apsar: {unit: Apsar, plural: Apsars, printed: [АҦСАРК, АҦСАР]}
history: Abkhazia, a breakaway region of Georgia recognized by only a few states, uses the Russian ruble in daily life. Its
  bank has issued small runs of commemorative notes in apsars since 2018, which go almost entirely to collectors.
