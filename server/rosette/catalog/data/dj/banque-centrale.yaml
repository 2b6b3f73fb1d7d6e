id: dj-banque-centrale
name: Central Bank of Djibouti
country: Djibouti
country_code: DJ
region: Africa
years: [1949, null]
printed_names: [BANQUE CENTRALE DE DJIBOUTI, BANQUE NATIONALE DE DJIBOUTI, RÉPUBLIQUE DE DJIBOUTI, TERRITOIRE FRANÇAIS
    DES AFARS ET DES ISSAS]
languages: [fr, ar]
currencies:
  djf: {code: DJF, unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  Djibouti's franc has been tied to the American dollar since 1949, when the port was still French. A forty-franc
  note with a whale shark marked forty years of independence in 2017.
