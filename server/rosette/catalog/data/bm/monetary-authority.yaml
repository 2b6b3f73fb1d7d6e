id: bm-monetary-authority
name: Bermuda Monetary Authority
country: Bermuda
country_code: BM
region: Americas
years: [1914, null]
printed_names: [BERMUDA MONETARY AUTHORITY, BERMUDA GOVERNMENT]
languages: [en]
currencies:
  bmd: {code: BMD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Bermuda replaced its pound with a dollar equal to the American one in 1970. The upright notes of 2009, filled
  with the island's birds, fish and flowers, are widely admired by collectors.
