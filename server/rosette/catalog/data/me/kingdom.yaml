id: me-kingdom
name: Kingdom of Montenegro
country: Montenegro
country_code: ME
region: Europe
years: [1912, 1917]
defunct: true
printed_names: [КРАЉЕВИНА ЦРНА ГОРА, ГЛАВНА ДРЖАВНА БЛАГАЈНА]
languages: [sr]
currencies:
  perper: {unit: Perper, plural: Perpera, printed: [ПЕРПЕРА, ПЕРПЕР]}
history: Montenegro issued treasury notes in perpers to pay for the Balkan Wars and the First World War. Many were later stamped
  by the Austrian occupiers. The modern republic has no notes of its own and uses the euro.
