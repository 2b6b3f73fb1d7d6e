id: ke-east-african-currency-board
name: East African Currency Board
country: East Africa
country_code: KE
region: Africa
years: [1919, 1966]
defunct: true
printed_names: [THE EAST AFRICAN CURRENCY BOARD]
languages: [en]
currencies:
  shilling: {unit: Shilling, plural: Shillings, printed: [SHILLING, SHILLINGS, FLORIN, FLORINS]}
history: >-
  One shilling served British Kenya, Uganda, Tanganyika and Zanzibar, and for a time Aden and Somaliland. The notes
  give their value in English, Arabic and Amharic, and most show a lion before a mountain.
