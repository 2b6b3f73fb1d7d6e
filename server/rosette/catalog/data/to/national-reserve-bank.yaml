id: to-national-reserve-bank
name: National Reserve Bank of Tonga
country: Tonga
country_code: TO
region: Oceania
years: [1921, null]
printed_names: [NATIONAL RESERVE BANK OF TONGA, KINGDOM OF TONGA, GOVERNMENT OF TONGA, PULE'ANGA 'O TONGA]
languages: [en]
currencies:
  top: {code: TOP, unit: Paʻanga, plural: Paʻanga, printed: [PA'ANGA]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Tonga, the last kingdom of Polynesia, replaced its pound with the paʻanga in 1967. The name comes from a vine
  whose seeds were used in games, and each series carries the reigning monarch.
