id: rw-national-bank
name: National Bank of Rwanda
country: Rwanda
country_code: RW
region: Africa
years: [1964, null]
printed_names: [BANKI NKURU Y'U RWANDA, BANQUE NATIONALE DU RWANDA, NATIONAL BANK OF RWANDA, BANKI NASIYONALI Y'U
    RWANDA]
languages: [fr, en]
currencies:
  rwf: {code: RWF, unit: Franc, plural: Francs, printed: [FRANCS, AMAFARANGA]}
history: >-
  Rwanda's central bank dates from 1964. Its notes avoid political portraits in favor of mountain gorillas, woven
  baskets, coffee and schoolchildren, and recent ones have dropped French for Kinyarwanda and English.
