id: zw-southern-rhodesia
name: Southern Rhodesia Currency Board
country: Southern Rhodesia
country_code: ZW
region: Africa
years: [1939, 1956]
defunct: true
printed_names: [SOUTHERN RHODESIA CURRENCY BOARD, CENTRAL AFRICA CURRENCY BOARD]
languages: [en]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  The currency board in Salisbury supplied pounds, backed by sterling, to both Rhodesias and Nyasaland. Its notes
  show George VI or Elizabeth II, with Victoria Falls or the ruins of Great Zimbabwe.
