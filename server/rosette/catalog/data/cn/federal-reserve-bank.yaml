id: cn-federal-reserve-bank
name: Federal Reserve Bank of China
country: China
country_code: CN
region: Asia
years: [1938, 1945]
defunct: true
printed_names: [中國聯合準備銀行]
languages: [zh_Hant]
currencies:
  yuan: {unit: Yuan, plural: Yuan, printed: [圓, 角, 分, YUAN]}
history: >-
  Japan set up this bank in Beijing in 1938 to supply occupied northern China with money tied to the yen. Its notes picture Confucius,
  the Yellow Emperor and other figures from the Chinese past.
