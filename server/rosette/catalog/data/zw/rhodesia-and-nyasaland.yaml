id: zw-rhodesia-and-nyasaland
name: Bank of Rhodesia and Nyasaland
country: Rhodesia and Nyasaland
country_code: ZW
region: Africa
years: [1956, 1963]
defunct: true
printed_names: [BANK OF RHODESIA AND NYASALAND]
languages: [en]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  This bank served the short-lived federation of present-day Zimbabwe, Zambia and Malawi. Its notes pair a young
  Elizabeth II with African wildlife and are among the most desired of the late British Empire.
