id: pl-loan-bank
name: Polish State Loan Bank
country: Poland
country_code: PL
region: Europe
years: [1917, 1924]
defunct: true
printed_names: [POLSKA KRAJOWA KASA POŻYCZKOWA]
languages: [pl]
currencies:
  marka: {unit: Marka, plural: Marek, printed: [MAREK POLSKICH, MARKA POLSKA, MARKI POLSKIE]}
history: Set up by the German occupiers in the First World War, this bank went on to issue the Polish mark for the reborn
  republic. Its notes show Kościuszko and Queen Jadwiga, and reached ten million marks in 1923.
