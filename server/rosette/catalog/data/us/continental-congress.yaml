id: us-continental-congress
name: Continental Congress
country: United States
country_code: US
region: Americas
years: [1775, 1779]
printed_names: [CONTINENTAL CURRENCY, THE UNITED COLONIES, SPANISH MILLED DOLLARS]
languages: [en]
currencies:
  continental: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, SPANISH MILLED DOLLARS]}
defunct: true
history: >-
  The Continental Congress paid for the Revolution with bills promising Spanish milled dollars, many bearing emblems and
  leaf prints devised by Benjamin Franklin. Overissue and British counterfeiting ruined them, leaving the phrase not
  worth a Continental. Souvenir copies abound.
