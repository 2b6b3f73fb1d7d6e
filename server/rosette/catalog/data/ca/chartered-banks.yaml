id: ca-chartered-banks
name: Canadian chartered banks
country: Canada
country_code: CA
region: Americas
years: [1817, 1944]
defunct: true
printed_names: [THE ROYAL BANK OF CANADA, BANK OF MONTREAL, THE CANADIAN BANK OF COMMERCE, THE BANK OF NOVA SCOTIA,
  THE BANK OF TORONTO, THE DOMINION BANK]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Canada's commercial banks issued their own finely engraved notes for more than a century. The right ended in 1944,
  and the Bank of Canada took over responsibility for redeeming those of the surviving banks.
