id: kr-bank-of-chosen
name: Bank of Chosen
country: Korea
country_code: KR
region: Asia
years: [1911, 1950]
defunct: true
printed_names: [朝鮮銀行, 朝鮮銀行券, THE BANK OF CHOSEN]
languages: [ja]
currencies:
  yen: {unit: Yen, plural: Yen, printed: [圓, YEN, WON, 錢]}
history: >-
  The Bank of Chosen was the central bank of Korea under Japanese rule, and went on issuing in the south until 1950. Most of its notes
  show the same long-bearded old man, usually identified as a god of longevity.
