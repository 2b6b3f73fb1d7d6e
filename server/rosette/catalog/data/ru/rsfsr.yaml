id: ru-rsfsr
name: Russian Soviet Republic
country: Soviet Russia
country_code: RU
region: Europe
years: [1918, 1924]
defunct: true
printed_names: [РСФСР, РАСЧЕТНЫЙ ЗНАК, ГОСУДАРСТВЕННЫЙ ДЕНЕЖНЫЙ ЗНАК, 'ПРОЛЕТАРИИ ВСЕХ СТРАН, СОЕДИНЯЙТЕСЬ']
languages: [ru]
currencies:
  ruble: {unit: Ruble, plural: Rubles, printed: [РУБЛЕЙ, РУБЛЯ, РУБЛЬ]}
history: The Bolsheviks expected money to wither away, and called their notes accounting tokens. They printed them without
  limit through the civil war, and the ruble was redenominated three times before a stable currency arrived in 1924.
series:
  - id: ru-1918
    name: 1918 credit notes
    years: [1918, 1922]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    front:
      text:
        - ГОСУДАРСТВЕННЫЙ КРЕДИТНЫЙ БИЛЕТЪ
        - Кредитные билеты размѣниваются Государственнымъ Банкомъ на золотую монету
        - Управляющій
        - Кассиръ
        - '1918'
    back: {text: [ПОДДѢЛКА КРЕДИТНЫХЪ БИЛЕТОВЪ ПРЕСЛѢДУЕТСЯ ПО ЗАКОНУ]}
    serial: {masks: ['[А-Я][А-Я] ###']}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
    history: The first notes that the Soviet government issued were printed from plates prepared for the regime that it had
      overthrown. They still use the old spelling, promise payment in gold and show the uncrowned double eagle. They are called
      pyatakovki after Georgy Pyatakov, the bank commissar who signed them and was later shot in Stalin's purges. Specialists
      collect them by the cashier's signature.
    types:
      - id: ru-1918-1
        value: 1
        words: [ОДИНЪ РУБЛЬ]
        pick: '86'
        size: [112, 66]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The value in ornaments, colors: [brown]}
        back: {subject: The uncrowned eagle}
        history: The smallest of the set follows tradition in its yellow-brown color. It reached the public in 1919, in the
          midst of the civil war, when one ruble could no longer buy anything at all.
      - id: ru-1918-3
        value: 3
        words: [ТРИ РУБЛЯ]
        pick: '87'
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The value in ornaments, colors: [green]}
        back: {subject: The uncrowned eagle}
        history: Green had been the color of three rubles for generations, which helped people who could not read. The note
          has a series number rather than an individual serial, so many examples carry the same one.
      - id: ru-1918-5
        value: 5
        words: [ПЯТЬ РУБЛЕЙ]
        pick: '88'
        estimates: {F: 0.7, XF: 2, UNC: 7}
        front: {subject: The value in ornaments, colors: [blue, gray]}
        back: {subject: The uncrowned eagle}
        history: Nothing on this blue note reveals that it was issued by a communist state. Its eagle, drawn for the Provisional
          Government, was revived in 1992 as the emblem of the Bank of Russia.
      - id: ru-1918-10
        value: 10
        words: [ДЕСЯТЬ РУБЛЕЙ]
        pick: '89'
        estimates: {F: 0.7, XF: 2, UNC: 7}
        front: {subject: The value in ornaments, colors: [red]}
        back: {subject: The uncrowned eagle}
        history: The red ten promises gold that the Soviet state had no intention of paying. Traders took it at a discount
          to the tsarist note of the same value, which they believed might outlast the Bolsheviks.
      - id: ru-1918-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '92'
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value in ornaments, colors: [brown, red]}
        back: {subject: The uncrowned eagle}
        history: A plain successor to the splendid Catherine the Great note, this hundred relies on lathe work and a watermark
          of numerals. It was printed in several cities as the front lines of the civil war shifted.
      - id: ru-1918-250
        value: 250
        words: [ДВѢСТИ ПЯТЬДЕСЯТЪ РУБЛЕЙ]
        pick: '93'
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: The value in ornaments, colors: [green]}
        back: {subject: The uncrowned eagle}
        history: The value of 250 rubles was introduced in 1917 and lasted only as long as the inflation. Notes like this
          were issued while the government was trying to replace trade altogether with rationing and requisition.
      - id: ru-1918-500
        value: 500
        words: [ПЯТЬСОТЪ РУБЛЕЙ]
        pick: '94'
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: The value in ornaments, colors: [olive, gray]}
        back: {subject: The uncrowned eagle}
        history: Five hundred rubles had been a fortune five years earlier, and was now a day's shopping in a hungry city.
          Collectors sort this value by a dozen cashiers' names printed beneath Pyatakov's.
      - id: ru-1918-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЕЙ]
        pick: '95'
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: The value in ornaments, colors: [brown, red]}
        back: {subject: The uncrowned eagle}
        history: This was the top value when the series first appeared, though notes of five and ten thousand soon followed.
          In the redenomination of 1922 it became worth a tenth of one new ruble.
  - id: ru-1919
    name: 1919 accounting tokens
    years: [1919, 1922]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    front:
      text: [РАСЧЕТНЫЙ ЗНАК, ОБЕСПЕЧИВАЕТСЯ ВСЕМ ДОСТОЯНИЕМ РЕСПУБЛИКИ, Главный Комиссар Народного Банка]
    back:
      text:
        - ПРОЛЕТАРИИ ВСЕХ СТРАН, СОЕДИНЯЙТЕСЬ
        - WORKERS OF THE WORLD, UNITE
        - PROLETARIER ALLER LÄNDER, VEREINIGT EUCH
    serial: {masks: ['[А-Я][А-Я] ###']}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
    history: The first notes of truly Soviet design avoid the word money and call themselves accounting tokens. Around the
      hammer and sickle they print the slogan 'Workers of the world, unite!' in seven languages, including Chinese and Arabic
      script, which earned them the nickname of Babylonians. The government paid for the civil war by printing them, and by
      1921 prices had risen many thousandfold.
    types:
      - id: ru-1919-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '101'
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value in ornaments, text: ['1919'], colors: [brown, orange]}
        back: {subject: The Soviet arms and a slogan in seven languages}
        history: The smallest of the multilingual notes was designed when the Bolsheviks expected revolution to spread across
          Europe within months. It reached the public in 1920, when a hundred rubles would barely buy a box of matches.
      - id: ru-1919-250
        value: 250
        words: [ДВЕСТИ ПЯТЬДЕСЯТ РУБЛЕЙ]
        pick: '102'
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value in ornaments, text: ['1919'], colors: [purple, brown]}
        back: {subject: The Soviet arms and a slogan in seven languages}
        history: This note uses the simplified spelling that the Soviet government had just decreed, unlike the credit notes
          of the year before. It is signed by Nikolai Krestinsky, the finance commissar, who was shot in 1938.
      - id: ru-1919-500
        value: 500
        words: [ПЯТЬСОТ РУБЛЕЙ]
        pick: '103'
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: The value in ornaments, text: ['1919'], colors: [olive, green]}
        back: {subject: The Soviet arms and a slogan in seven languages}
        history: Workers were paid mostly in rations when this note was current, and trams and rents had been made free. Collectors
          hold it to the light, since it exists on papers with different watermarks.
      - id: ru-1919-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЕЙ]
        pick: '104'
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: The value in ornaments, text: ['1919'], colors: [green]}
        back: {subject: The Soviet arms and a slogan in seven languages}
        history: Printing money was said to be the only industry that flourished in these years, and it employed more than
          ten thousand people. The green thousand is among its commonest products, and an affordable relic of the revolution.
      - id: ru-1919-5000
        value: 5000
        words: [ПЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '105'
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: The value in ornaments, text: ['1919'], colors: [blue]}
        back: {subject: The Soviet arms and a slogan in seven languages}
        serial: {masks: ['[А-Я][А-Я] ######']}
        history: The two highest values are larger and more richly ornamented than the rest. This blue one was current during
          the Volga famine of 1921, when it would not have paid for a pound of bread.
      - id: ru-1919-10000
        value: 10000
        words: [ДЕСЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '106'
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: The value in ornaments, text: ['1919'], colors: [red]}
        back: {subject: The Soviet arms and a slogan in seven languages}
        serial: {masks: ['[А-Я][А-Я] ######']}
        history: The red ten thousand was exchanged for exactly one new ruble in 1922, in the first of three redenominations.
          Its swirling ornament and revolutionary slogans make it the most striking note of the set.
