id: cn-kwangtung
name: Kwangtung Provincial Bank
country: China
country_code: CN
region: Asia
years: [1924, 1949]
defunct: true
printed_names: [THE KWANGTUNG PROVINCIAL BANK, 廣東省銀行]
languages: [en, zh_Hant]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, YUAN, CENTS, 圓]}
history: >-
  The provincial bank at Canton issued its own dollars while the south was largely independent of Nanjing. Its notes of 1931 and 1949,
  showing Sun Yat-sen, survive in large numbers and are common in collections.
