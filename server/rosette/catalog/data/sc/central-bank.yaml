id: sc-central-bank
name: Central Bank of Seychelles
country: Seychelles
country_code: SC
region: Africa
years: [1976, null]
printed_names: [CENTRAL BANK OF SEYCHELLES, LABANK SANTRAL SESEL, SEYCHELLES MONETARY AUTHORITY, THE GOVERNMENT
    OF SEYCHELLES, REPUBLIC OF SEYCHELLES]
languages: [en]
currencies:
  scr: {code: SCR, unit: Rupee, plural: Rupees, printed: [RUPEES, ROUPI]}
history: >-
  The Seychelles rupee serves Africa's smallest population. Its notes, in English and Creole, show the islands'
  rare birds, frogs and giant tortoises, and the colonial issues with Elizabeth II are highly prized.
