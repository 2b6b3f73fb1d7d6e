id: cn-farmers-bank
name: Farmers Bank of China
country: China
country_code: CN
region: Asia
years: [1935, 1942]
defunct: true
printed_names: [THE FARMERS BANK OF CHINA, 中國農民銀行]
languages: [en, zh_Hant]
currencies:
  yuan: {unit: Yuan, plural: Yuan, printed: [YUAN, 圓, CENTS, 角]}
history: >-
  Chiang Kai-shek created this bank to provide rural credit and to pay for his campaigns against the Communists. It was the fourth government
  bank of issue until 1942, and its notes show scenes of farm work.
