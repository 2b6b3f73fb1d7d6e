id: ng-west-african-currency-board
name: West African Currency Board
country: British West Africa
country_code: NG
region: Africa
years: [1912, 1965]
defunct: true
printed_names: [WEST AFRICAN CURRENCY BOARD]
languages: [en]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  This London board issued money for Nigeria, the Gold Coast, Sierra Leone and the Gambia. Its notes show a palm
  tree instead of the monarch, and were replaced as each colony founded its own central bank.
