id: hr-independent-state
name: Independent State of Croatia
country: Croatia
country_code: HR
region: Europe
years: [1941, 1945]
defunct: true
printed_names: [NEZAVISNA DRŽAVA HRVATSKA, HRVATSKA DRŽAVNA BANKA]
languages: [hr]
currencies:
  kuna: {unit: Kuna, plural: Kuna, printed: [KUNA, KUNE, BANICA]}
history: The fascist Ustaše regime, installed by Germany and Italy in 1941, issued kuna notes with folk costumes and interlace
  ornament, many printed in Germany. Inflation was severe, and large unused stocks survived the regime's fall in 1945.
