id: gb-danske-bank
name: Northern Bank (Danske Bank)
country: Northern Ireland
country_code: GB
region: Europe
years: [1824, null]
printed_names: [Danske Bank, Northern Bank, Northern Bank Limited]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND]}
history: Belfast's Northern Bank has issued notes under the name of its Danish owner since 2013. They portray local inventors.
  After a robbery of 26.5 million pounds in 2004, it replaced most of its notes with new colors.
