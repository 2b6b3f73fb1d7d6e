id: my-sarawak
name: Government of Sarawak
country: Sarawak
country_code: MY
region: Asia
years: [1880, 1952]
defunct: true
printed_names: [THE GOVERNMENT OF SARAWAK]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, CENTS]}
history: >-
  Sarawak, in Borneo, was ruled for a century by the Brooke family, the White Rajahs, whose portraits appear on its dollars. It became
  a British colony in 1946 and joined Malaysia in 1963.
