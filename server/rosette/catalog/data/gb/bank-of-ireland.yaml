id: gb-bank-of-ireland
name: Bank of Ireland
country: Northern Ireland
country_code: GB
region: Europe
years: [1783, null]
printed_names: [Bank of Ireland, Bank of Ireland (UK) plc]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND]}
history: Founded in Dublin in 1783, this commercial bank still issues sterling notes from Belfast for use in Northern Ireland.
  They show the seated figure of Hibernia, with Queen's University or the Old Bushmills Distillery on the back.
