id: ru-south-russia
name: Armed Forces of South Russia
country: South Russia
country_code: RU
region: Europe
years: [1918, 1920]
defunct: true
printed_names:
  - ГЛАВНОЕ КОМАНДОВАНІЕ ВООРУЖЕННЫМИ СИЛАМИ НА ЮГѢ РОССІИ
  - РОСТОВСКОЙ НА ДОНУ КОНТОРОЙ ГОСУДАРСТВЕННАГО БАНКА
languages: [ru]
currencies:
  ruble: {unit: Ruble, plural: Rubles, printed: [РУБЛЕЙ, РУБЛЯ]}
history: The White armies of Denikin and Wrangel printed their own rubles in Rostov and the Black Sea ports during the civil
  war. They show Saint George, the Tsar Bell and other patriotic emblems, and refugees carried many abroad.
