id: ss-bank-of-south-sudan
name: Bank of South Sudan
country: South Sudan
country_code: SS
region: Africa
years: [2011, null]
printed_names: [BANK OF SOUTH SUDAN]
languages: [en]
currencies:
  ssp: {code: SSP, unit: Pound, plural: Pounds, printed: [SOUTH SUDANESE POUNDS, POUND, PIASTERS]}
history: >-
  South Sudan issued its pound days after independence in July 2011. Every note shows John Garang, the rebel leader
  who died in 2005, and civil war has since destroyed nearly all of the currency's value.
