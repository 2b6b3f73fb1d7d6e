id: ua-occupation
name: Central Bank of Issue of Ukraine
country: Ukraine
country_code: UA
region: Europe
years: [1942, 1944]
defunct: true
military: true
printed_names: [ZENTRALNOTENBANK UKRAINE]
languages: [de, uk]
currencies:
  karbovanets: {unit: Karbowanez, plural: Karbowanez, printed: [KARBOWANEZ, КАРБОВАНЦІВ]}
history: The German occupation authorities set up this bank at Rivne in 1942. Its notes, worth a tenth of a Reichsmark each,
  are lettered mainly in German and show a child, a peasant woman, a miner and other workers.
