id: tt-british-caribbean-territories
name: British Caribbean Currency Board
country: British Caribbean Territories
country_code: TT
region: Americas
years: [1950, 1965]
defunct: true
printed_names: [THE BRITISH CARIBBEAN TERRITORIES, EASTERN GROUP]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  From 1951 one West Indies dollar served Trinidad, Barbados, British Guiana and the Leeward and Windward Islands.
  Its notes show the monarch beside a map of the region on a scroll.
