id: my-malaya-british-borneo
name: Board of Commissioners of Currency, Malaya and British Borneo
country: Malaya and British Borneo
country_code: MY
region: Asia
years: [1953, 1967]
defunct: true
printed_names: [BOARD OF COMMISSIONERS OF CURRENCY MALAYA AND BRITISH BORNEO]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  From 1953 one dollar served Malaya, Singapore, Sarawak, North Borneo and Brunei. Its notes showed Elizabeth II and later a sailing
  boat and a buffalo. The union ended in 1967, when three national currencies replaced it.
