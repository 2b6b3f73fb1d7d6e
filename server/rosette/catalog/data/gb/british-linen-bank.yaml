id: gb-british-linen-bank
name: British Linen Bank
country: Scotland
country_code: GB
region: Europe
years: [1746, 1970]
defunct: true
printed_names: [THE BRITISH LINEN BANK]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS, POUND]}
history: Chartered in Edinburgh in 1746 to promote the linen trade, the company soon turned to banking. Its blue notes circulated
  in Scotland until it merged with the Bank of Scotland, which still honors them.
