id: so-central-bank
name: Central Bank of Somalia
country: Somalia
country_code: SO
region: Africa
years: [1960, null]
printed_names: [BANKIGA DHEXE EE SOOMAALIYA, CENTRAL BANK OF SOMALIA, BANCA NAZIONALE SOMALA, BANKIGA QARANKA SOOMAALIYEED]
languages: [en, it, ar]
currencies:
  sos: {code: SOS, unit: Shilling, plural: Shillings, printed: [SHILIN, SHILLINGS, SCELLINI]}
history: >-
  Somalia's central bank collapsed with the state in 1991. The thousand-shilling note went on circulating without
  it, reprinted by warlords and businessmen, until it was worth little more than the cost of printing.
