id: mz-banco-nacional-ultramarino
name: Banco Nacional Ultramarino, Mozambique
country: Portuguese Mozambique
country_code: MZ
region: Africa
years: [1877, 1975]
defunct: true
printed_names: [BANCO NACIONAL ULTRAMARINO MOÇAMBIQUE]
languages: [pt]
currencies:
  mze: {code: MZE, unit: Escudo, plural: Escudos, printed: [ESCUDO, ESCUDOS]}
history: >-
  Lisbon's overseas bank issued Mozambique's money for nearly a century. After independence its remaining stock
  was overprinted Banco de Moçambique, and those notes are among the most common in world collections.
