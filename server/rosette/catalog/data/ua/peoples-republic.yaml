id: ua-peoples-republic
name: Ukrainian People's Republic
country: Ukraine
country_code: UA
region: Europe
years: [1917, 1920]
defunct: true
printed_names: [УКРАЇНСЬКА НАРОДНЯ РЕСПУБЛІКА, УКРАЇНСЬКА ДЕРЖАВА, ЗНАК ДЕРЖАВНОЇ СКАРБНИЦІ]
languages: [uk]
currencies:
  karbovanets: {unit: Karbovanets, plural: Karbovantsiv, printed: [КАРБОВАНЦІВ]}
  hryvnia: {unit: Hryvnia, plural: Hryven, printed: [ГРИВЕНЬ, ГРИВНІ]}
history: Ukraine's first independent governments issued karbovantsi and hryvni during the turmoil after the Russian Revolution.
  Several were designed by Heorhiy Narbut, who put the trident on them and so helped to make it the national emblem.
