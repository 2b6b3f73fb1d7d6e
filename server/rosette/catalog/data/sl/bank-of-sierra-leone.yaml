id: sl-bank-of-sierra-leone
name: Bank of Sierra Leone
country: Sierra Leone
country_code: SL
region: Africa
years: [1964, null]
printed_names: [BANK OF SIERRA LEONE]
languages: [en]
currencies:
  sle: {code: SLE, unit: Leone, plural: Leones, printed: [LEONE, LEONES]}
  sll: {code: SLL, unit: Leone, plural: Leones, printed: [LEONE, LEONES]}
history: >-
  The leone replaced the West African pound in 1964. After decades of inflation and a civil war, three zeros were
  removed in 2022, with the same portraits and colors kept on smaller notes.
