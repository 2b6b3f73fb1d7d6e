id: cw-netherlands-antilles
name: Bank van de Nederlandse Antillen
country: Netherlands Antilles
country_code: CW
region: Americas
years: [1962, 2025]
defunct: true
printed_names: [BANK VAN DE NEDERLANDSE ANTILLEN, NEDERLANDSE ANTILLEN, DE CURAÇAOSCHE BANK]
languages: [nl]
currencies:
  ang: {code: ANG, unit: Gulden, plural: Gulden, printed: [GULDEN], successor: {code: XCG, units: 1}}
history: >-
  The Antillean guilder outlived the Netherlands Antilles, which was dissolved in 2010. Its last notes, each showing
  a tropical bird, served Curaçao and Sint Maarten until the Caribbean guilder replaced them in 2025.
