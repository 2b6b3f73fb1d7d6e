id: tl-bnu
name: Banco Nacional Ultramarino, Timor
country: Portuguese Timor
country_code: TL
region: Asia
years: [1910, 1975]
defunct: true
printed_names: [BANCO NACIONAL ULTRAMARINO TIMOR]
languages: [pt_PT]
currencies:
  tpe: {code: TPE, unit: Escudo, plural: Escudos, printed: [ESCUDOS]}
  pataca: {unit: Pataca, plural: Patacas, printed: [PATACAS, AVOS]}
history: >-
  Portugal's overseas bank issued patacas and, from 1959, escudos for its half of Timor until the Indonesian invasion of 1975. Independent
  Timor-Leste uses US dollar notes and has no paper money of its own.
