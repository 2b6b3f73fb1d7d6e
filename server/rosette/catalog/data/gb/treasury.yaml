id: gb-treasury
name: HM Treasury
country: United Kingdom
country_code: GB
region: Europe
years: [1914, 1928]
printed_names:
  - UNITED KINGDOM OF GREAT BRITAIN AND IRELAND
  - CURRENCY NOTES ARE LEGAL TENDER
  - SECRETARY TO THE TREASURY
languages: [en]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [POUND, SHILLINGS]}
history: The Treasury rushed out notes for one pound and ten shillings in August 1914 to replace gold coins. They are known
  as Bradburys and Fishers, after the officials who signed them. The Bank of England took over in 1928.
