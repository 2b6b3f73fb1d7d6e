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
series:
  - id: ru-south-1919
    name: High Command treasury notes
    years: [1919, 1920]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    features: [{id: guilloche}]
    history: General Denikin's command issued its own treasury notes in 1919, the year in which his armies came within a few
      hundred kilometers of Moscow. They keep the old spelling that the Bolsheviks had abolished and show the eagle without its
      crowns. The notes lost all value when the last White forces left the Crimea in November 1920.
    types:
      - id: ru-south-1919-10000
        value: 10000
        words: [ДЕСЯТЬ ТЫСЯЧЪ РУБЛЕЙ]
        pick: S425
        estimates: {F: 4, XF: 12}
        front:
          subject: The value under a double-headed eagle
          text: [БИЛЕТЪ ГОСУДАРСТВЕННАГО КАЗНАЧЕЙСТВА, ГЛАВНАГО КОМАНДОВАНІЯ ВООРУЖЕННЫМИ СИЛАМИ НА ЮГѢ РОССІИ]
          colors: [brown, green]
          numerals: [[0.04, 0.75, 0.13, 0.1], [0.22, 0.1, 0.08, 0.08], [0.89, 0.1, 0.08, 0.08]]
          name_at: [[0.35, 0.34, 0.5, 0.22]]
          words_at: [[0.46, 0.58, 0.28, 0.19]]
        history: The high value shows how quickly the White ruble fell during the civil war. The note carries only a series
          number, shared by a great many examples. Refugees took bundles abroad in the hope of returning, so it remains
          inexpensive.
