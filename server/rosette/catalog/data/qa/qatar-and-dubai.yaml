id: qa-qatar-and-dubai
name: Qatar and Dubai Currency Board
country: Qatar and Dubai
country_code: QA
region: Asia
years: [1966, 1973]
defunct: true
printed_names: [QATAR & DUBAI CURRENCY BOARD, مجلس نقد قطر ودبي]
languages: [ar, en]
currencies:
  riyal: {unit: Riyal, plural: Riyals, printed: [RIYAL, RIYALS, ريال]}
history: >-
  When India devalued the Gulf rupee in 1966, Qatar and Dubai created a joint riyal. Its one series, showing a dhow, a derrick and a
  palm, lasted seven years and is now scarce and valuable.
