id: sg-straits-settlements
name: Government of the Straits Settlements
country: Straits Settlements
country_code: SG
region: Asia
years: [1899, 1940]
defunct: true
printed_names: [THE GOVERNMENT OF THE STRAITS SETTLEMENTS, 叻嶼呷國庫銀票]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, CENTS]}
history: >-
  The British colony of Singapore, Penang and Malacca issued government notes from 1899. They show a tiger and, later, King George V.
  All are scarce and eagerly collected, and modern reproductions are common.
