id: fantasy-private-issues
name: Private fantasy issuers
country: Fantasy issue
country_code: null
region: None
years: [1979, null]
printed_names:
  - KAMBERRA
  - ATLANTIC FOREST
  - JASON ISLANDS
  - CHATHAM ISLANDS
  - ISLAS GALÁPAGOS
  - ISLA DE PASCUA
  - PONEET ISLANDS
  - MUJAND
languages: [en, fr, es]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, AVES DOLLARS]}
  franc: {unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, PENCE]}
  numisma: {unit: Numisma, plural: Numismas, printed: [NUMISMA, NUMISMAS]}
  sucre: {unit: New Sucre, plural: New Sucres, printed: [NUEVOS SUCRES]}
  rongo: {unit: Rongo, plural: Rongo, printed: [RONGO]}
  kasutu: {unit: Kasutu, plural: Kasutu, printed: [KASUTU]}
history: >-
  Private designers and dealers sell notes in the names of remote islands, wild regions and invented kingdoms that have
  no currency of their own. Many are finely printed, on polymer or with holograms, but none has ever been legal tender.
