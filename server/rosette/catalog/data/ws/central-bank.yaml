id: ws-central-bank
name: Central Bank of Samoa
country: Samoa
country_code: WS
region: Oceania
years: [1967, null]
printed_names: [CENTRAL BANK OF SAMOA, FALETUPE TUTOTONU O SAMOA, BANK OF WESTERN SAMOA, SAMOA I SISIFO]
languages: [en]
currencies:
  wst: {code: WST, unit: Tala, plural: Tala, printed: [TALA]}
history: >-
  The tala, the Samoan form of the word dollar, replaced the pound in 1967. The vividly colored notes of 2008 show
  waterfalls, rugby players and the island home of Robert Louis Stevenson.
