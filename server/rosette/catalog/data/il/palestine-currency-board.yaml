id: il-palestine-currency-board
name: Palestine Currency Board
country: Mandatory Palestine
country_code: IL
region: Asia
years: [1927, 1952]
defunct: true
printed_names: [PALESTINE CURRENCY BOARD, مجلس النقد الفلسطيني]
languages: [en]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [PALESTINE POUND, PALESTINE POUNDS, MILS]}
history: >-
  The board in London issued the pound of British-ruled Palestine and Transjordan, lettered in English, Arabic and Hebrew. Genuine notes
  are valuable, and souvenir reproductions are far more common than the originals.
