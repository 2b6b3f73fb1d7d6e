id: cn-central-reserve-bank
name: Central Reserve Bank of China
country: China
country_code: CN
region: Asia
years: [1941, 1945]
defunct: true
printed_names: [THE CENTRAL RESERVE BANK OF CHINA, 中央儲備銀行]
languages: [en, zh_Hant]
currencies:
  yuan: {unit: Yuan, plural: Yuan, printed: [YUAN, 圓, CENTS, 角]}
history: >-
  This was the bank of Wang Jingwei's government at Nanjing, which collaborated with Japan. Its notes show Sun Yat-sen and his mausoleum,
  and some hide patriotic messages slipped in by Chinese engravers.
