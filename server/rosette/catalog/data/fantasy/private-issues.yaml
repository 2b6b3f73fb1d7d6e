id: fantasy-private-issues
name: Private fantasy issuers
country: Fantasy issue
country_code: null
region: None
years: [1979, null]
printed_names: [ARCTIC TERRITORIES, POLAR DOLLARS, ARCHIPEL DES KERGUELEN, KERGUELENOIS, KAMBERRA, ATLANTIC FOREST, JASON ISLANDS, CHATHAM ISLANDS]
languages: [en, fr]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  franc: {unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, PENCE]}
  numisma: {unit: Numisma, plural: Numismas, printed: [NUMISMA, NUMISMAS]}
history: >-
  Private designers and dealers sell notes in the names of remote islands, polar regions and invented kingdoms that have
  no currency of their own. Many are finely printed, on polymer or with holograms, but none has ever been legal tender.
