id: mm-union-bank
name: Union Bank of Burma
country: Burma
country_code: MM
region: Asia
years: [1948, 1965]
defunct: true
printed_names: [UNION BANK OF BURMA, GOVERNMENT OF THE UNION OF BURMA]
languages: [en, my]
currencies:
  buk: {code: BUK, unit: Kyat, plural: Kyats, printed: [KYAT, KYATS, RUPEES]}
history: >-
  Independent Burma's first central bank replaced the rupee with the kyat in 1952. Its notes showed a peacock and, from 1958, General
  Aung San. The military government cancelled the high values in 1964.
