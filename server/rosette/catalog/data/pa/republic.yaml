id: pa-republic
name: Republic of Panama
country: Panama
country_code: PA
region: Americas
years: [1941, 1941]
defunct: true
printed_names: [REPUBLICA DE PANAMA, BANCO CENTRAL DE EMISION]
languages: [es]
currencies:
  pab: {code: PAB, unit: Balboa, plural: Balboas, printed: [BALBOA, BALBOAS]}
history: >-
  Panama uses American paper money and has issued its own only once, under President Arnulfo Arias in 1941. He was
  overthrown a week later and most of the notes were burned, so reproductions far outnumber originals.
