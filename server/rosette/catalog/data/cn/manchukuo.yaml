id: cn-manchukuo
name: Central Bank of Manchou
country: Manchukuo
country_code: CN
region: Asia
years: [1932, 1945]
defunct: true
printed_names: [滿洲中央銀行]
languages: [zh_Hant]
currencies:
  yuan: {unit: Yuan, plural: Yuan, printed: [圓, 角, YUAN]}
history: >-
  The bank served Manchukuo, the state that Japan created in northeastern China under the last Qing emperor. Its yuan, printed largely
  in Japan, was tied to the yen and ended with the Soviet invasion of August 1945.
