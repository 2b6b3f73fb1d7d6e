id: uz-central-bank
name: Central Bank of Uzbekistan
country: Uzbekistan
country_code: UZ
region: Asia
years: [1992, null]
pauses: [[1995, 1996]]
printed_names: [ЎЗБЕКИСТОН РЕСПУБЛИКАСИ МАРКАЗИЙ БАНКИ, O'ZBEKISTON RESPUBLIKASI MARKAZIY BANKI, ЎЗБЕКИСТОН ДАВЛАТ БАНКИ]
currencies:
  uzs: {code: UZS, unit: Sum, plural: Sum, printed: [СЎМ, SO'M]}
  coupon: {unit: Sum Coupon, plural: Sum Coupons, printed: [СЎМ]}
history: >-
  Uzbekistan replaced the ruble with sum coupons in 1993 and with a permanent sum in July 1994. Its notes changed from Cyrillic to Latin
  letters in 2013, and mostly show the monuments of the Silk Road cities.
number_words: {БИР: 1, УЧ: 3, БЕШ: 5, ЎН: 10, ЭЛЛИК: 50, ЮЗ: 100, МИНГ: 1000, MING: 1000}
series:
  - id: uz-1994
    name: First sum series
    years: [1994, 2013]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [ЎЗБЕКИСТОН РЕСПУБЛИКАСИ МАРКАЗИЙ БАНКИ]}
    back: {text: [ЎЗБЕКИСТОН СЎМИ РЕСПУБЛИКА ҲУДУДИДА]}
    serial: {masks: ['@@#######']}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: microprint}
    history: >-
      The sum replaced temporary coupons at one to a thousand on 1 July 1994. Its notes borrow their patterns from the tilework of Samarkand
      and Bukhara and carry the state emblem, with its mythical Huma bird. The government long refused to print higher values despite
      steep inflation, so Uzbeks went shopping with bags of cash. All of these notes have now been withdrawn.
    types:
      - id: uz-1994-1
        value: 1
        words: [БИР СЎМ]
        pick: '73'
        years: [1994, 1994]
        size: [120, 62]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          numerals: [[0.69, 0.33, 0.11, 0.3]]
          name_at: [[0.23, 0.07, 0.55, 0.08]]
          colors: [green]
        back:
          subject: The Navoi Theater in Tashkent
          numerals: [[0.15, 0.45, 0.07, 0.23]]
          words_at: [[0.1, 0.86, 0.15, 0.07], [0.75, 0.86, 0.15, 0.07]]
        serial: {masks: ['@@#######'], regions: [[0.14, 0.74, 0.27, 0.1]], copies: 1}
        history: Japanese prisoners of war helped to build the opera house, which came through the earthquake of 1966 unharmed.
          The note soon lost all value and survives in bundles.
      - id: uz-1994-3
        value: 3
        words: [УЧ СЎМ]
        pick: '74'
        years: [1994, 1994]
        size: [120, 62]
        estimates: {F: 0.3, XF: 0.5, UNC: 1.5}
        front:
          subject: The state emblem
          numerals: [[0.7, 0.32, 0.11, 0.27], [0.23, 0.81, 0.05, 0.09], [0.73, 0.81, 0.05, 0.09]]
          name_at: [[0.23, 0.06, 0.55, 0.08]]
          colors: [red, pink]
        back:
          subject: The Chashma Ayub mausoleum in Bukhara
          numerals: [[0.18, 0.32, 0.1, 0.29], [0.86, 0.68, 0.08, 0.2]]
          words_at: [[0.27, 0.85, 0.13, 0.08], [0.65, 0.86, 0.13, 0.07]]
        serial: {masks: ['@@#######'], regions: [[0.12, 0.7, 0.28, 0.09]], copies: 1}
        history: The shrine covers a spring that the prophet Job is said to have struck from the ground. The value of three is a
          holdover from Soviet money.
      - id: uz-1994-5
        value: 5
        words: [БЕШ СЎМ]
        pick: '75'
        years: [1994, 1994]
        printer: giesecke-devrient
        size: [142, 69]
        estimates: {F: 0.3, XF: 0.5, UNC: 1.5}
        front:
          subject: The state emblem
          numerals: [[0.46, 0.49, 0.07, 0.18], [0.81, 0.68, 0.04, 0.1]]
          name_at: [[0.28, 0.07, 0.41, 0.06]]
          words_at: [[0.38, 0.66, 0.22, 0.09]]
          colors: [blue, orange]
        back:
          subject: The Alisher Navoi monument in Tashkent
          numerals: [[0.12, 0.8, 0.06, 0.1], [0.33, 0.75, 0.05, 0.1], [0.84, 0.75, 0.06, 0.1]]
        serial: {masks: ['@@#######'], regions: [[0.06, 0.17, 0.17, 0.09], [0.75, 0.8, 0.18, 0.09]], copies: 2}
        history: Navoi, a fifteenth-century statesman in Herat, proved that great poetry could be written in a Turkic language.
          His statue stands under a blue dome in the capital.
      - id: uz-1994-10
        value: 10
        words: [ЎН СЎМ]
        pick: '76'
        years: [1994, 1994]
        size: [142, 69]
        estimates: {F: 0.3, XF: 0.5, UNC: 1.5}
        front:
          subject: The state emblem
          numerals: [[0.45, 0.45, 0.11, 0.2], [0.81, 0.67, 0.07, 0.1]]
          name_at: [[0.29, 0.06, 0.41, 0.07]]
          words_at: [[0.4, 0.64, 0.2, 0.08]]
          colors: [purple, blue]
        back:
          subject: The Gur-e-Amir in Samarkand
          numerals: [[0.77, 0.16, 0.11, 0.18], [0.12, 0.76, 0.08, 0.13], [0.32, 0.71, 0.07, 0.11], [0.82, 0.7, 0.07, 0.11]]
          words_at: [[0.73, 0.33, 0.19, 0.09]]
        serial: {masks: ['@@#######'], regions: [[0.07, 0.17, 0.17, 0.08], [0.76, 0.82, 0.17, 0.09]], copies: 2}
        history: Timur lies beneath the ribbed turquoise dome, under a slab of dark jade. The building was a model for the Mughal
          tombs raised by his descendants in India.
      - id: uz-1994-25
        value: 25
        words: [ЙИГИРМА БЕШ СЎМ]
        pick: '77'
        years: [1994, 1994]
        size: [142, 69]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: The state emblem
          numerals: [[0.45, 0.52, 0.11, 0.17], [0.81, 0.67, 0.07, 0.1]]
          name_at: [[0.28, 0.06, 0.43, 0.07]]
          words_at: [[0.39, 0.68, 0.22, 0.15]]
          colors: [blue, pink]
        back:
          subject: The Shah-i-Zinda necropolis in Samarkand
          numerals: [[0.11, 0.77, 0.08, 0.12], [0.29, 0.77, 0.07, 0.12], [0.88, 0.76, 0.07, 0.12]]
          words_at: [[0.38, 0.83, 0.12, 0.1], [0.74, 0.83, 0.12, 0.1]]
        serial: {masks: ['@@#######'], regions: [[0.07, 0.17, 0.18, 0.08], [0.75, 0.8, 0.18, 0.09]], copies: 2}
        history: The avenue of tiled tombs grew up around the grave of a cousin of the Prophet. Like the three, the 25 follows the
          old ruble scale of values.
      - id: uz-1994-50
        value: 50
        words: [ЭЛЛИК СЎМ]
        pick: '78'
        years: [1994, 1994]
        size: [142, 69]
        printer: harrison
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: The state emblem
          colors: [brown, orange]
          numerals: [[0.43, 0.46, 0.12, 0.2], [0.81, 0.7, 0.05, 0.09]]
          name_at: [[0.3, 0.09, 0.39, 0.06]]
        back: {subject: The Registan in Samarkand}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.07, 0.21, 0.17, 0.08], [0.76, 0.8, 0.16, 0.08]]}
        history: Three great colleges face one another across the Registan, the most famous square in Central Asia. Tourists often
          buy this note there, in sets, from souvenir sellers.
      - id: uz-1994-100
        value: 100
        words: [ЮЗ СЎМ]
        pick: '79'
        years: [1994, 1994]
        size: [142, 69]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: The state emblem
          colors: [purple, pink]
          numerals: [[0.42, 0.42, 0.16, 0.2], [0.3, 0.84, 0.07, 0.1], [0.62, 0.84, 0.07, 0.1]]
          name_at: [[0.3, 0.03, 0.4, 0.08]]
        back:
          subject: The Palace of Friendship of Peoples in Tashkent
          numerals: [[0.06, 0.7, 0.18, 0.2], [0.85, 0.08, 0.11, 0.16], [0.85, 0.82, 0.11, 0.14]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.07, 0.16, 0.2, 0.12], [0.73, 0.81, 0.2, 0.12]]}
        history: The concert hall of 1981 dresses Soviet concrete in the patterns of traditional window screens. This was the
          highest value when the currency was launched.
      - id: uz-1994-200
        value: 200
        words: [ИККИ ЮЗ СЎМ]
        pick: '80'
        years: [1997, 1997]
        printer: davlat-belgisi
        size: [144, 78]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: The state emblem
          colors: [green, blue]
          numerals: [[0.04, 0.66, 0.15, 0.15], [0.77, 0.8, 0.21, 0.17], [0.38, 0.52, 0.24, 0.26]]
          name_at: [[0.11, 0.09, 0.52, 0.11]]
        back:
          subject: A tiger and sun from the Sher-Dor Madrasa
          text: ['1997']
          numerals: [[0.02, 0.68, 0.21, 0.22], [0.21, 0.13, 0.16, 0.15], [0.68, 0.68, 0.18, 0.2]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.22, 0.68, 0.19, 0.11], [0.78, 0.68, 0.19, 0.11]]}
        history: The mosaic of a tiger with a human-faced sun on its back defies the usual Islamic ban on living images. It makes
          this the most recognizable Uzbek note.
      - id: uz-1994-500
        value: 500
        words: [БЕШ ЮЗ СЎМ]
        pick: '81'
        years: [1999, 1999]
        printer: davlat-belgisi
        size: [144, 78]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: The state emblem
          colors: [red, green]
          numerals: [[0.04, 0.66, 0.15, 0.15], [0.77, 0.8, 0.21, 0.17], [0.38, 0.52, 0.24, 0.26]]
          name_at: [[0.11, 0.09, 0.52, 0.11]]
        back:
          subject: The statue of Timur in Tashkent
          text: ['1999']
          numerals: [[0.02, 0.68, 0.21, 0.22], [0.21, 0.13, 0.16, 0.15], [0.68, 0.68, 0.18, 0.2]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.22, 0.68, 0.19, 0.11], [0.78, 0.68, 0.19, 0.11]]}
        history: Independent Uzbekistan adopted the conqueror Timur as its national hero, and put his statue where Karl Marx had
          stood. The note is common in new condition.
      - id: uz-1994-1000
        value: 1000
        words: [МИНГ СЎМ]
        pick: '82'
        years: [2001, 2013]
        printer: davlat-belgisi
        size: [144, 78]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: The state emblem
          numerals: [[0.39, 0.5, 0.3, 0.23], [0.09, 0.71, 0.12, 0.1], [0.78, 0.77, 0.2, 0.17]]
          name_at: [[0.13, 0.11, 0.47, 0.07]]
          words_at: [[0.42, 0.41, 0.26, 0.1], [0.47, 0.57, 0.2, 0.22]]
          colors: [gray, purple]
        back:
          subject: The Amir Timur Museum in Tashkent
          text: ['2001']
          numerals: [[0.27, 0.09, 0.22, 0.16], [0.06, 0.73, 0.12, 0.1], [0.82, 0.79, 0.12, 0.16]]
          words_at: [[0.3, 0.03, 0.19, 0.07], [0.36, 0.18, 0.14, 0.11]]
        serial: {masks: ['@@#######'], regions: [[0.21, 0.7, 0.17, 0.07], [0.79, 0.7, 0.17, 0.07]], copies: 2}
        history: For twelve years this was the largest note, though it sank to about a third of a dollar. Travelers' photographs
          of brick-sized wads of it became a cliché.
  - id: uz-2013
    name: Latin-script issues
    years: [2013, null]
    calendar: gregorian
    tender: current
    printer: davlat-belgisi
    material: paper
    rarity: common
    front: {text: [O'ZBEKISTON RESPUBLIKASI MARKAZIY BANKI]}
    serial: {masks: ['@@#######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the state emblem and the value.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: microprint}
    history: >-
      Uzbekistan at last began to print higher values in 2013, lettered in the Latin alphabet that it had adopted twenty years before.
      More followed when a new president freed the exchange rate in 2017. A fresh series from 2021 follows the Silk Road from region
      to region, pairing a monument on each front with an archaeological site and its finds on the back.
    types:
      - id: uz-2013-5000
        value: 5000
        words: [BESH MING SO'M]
        pick: '83'
        years: [2013, 2021]
        size: [144, 78]
        estimates: {UNC: 1.5}
        front:
          subject: The state emblem
          colors: [green]
          numerals: [[0.03, 0.8, 0.16, 0.13], [0.78, 0.81, 0.19, 0.15], [0.37, 0.53, 0.28, 0.2]]
          name_at: [[0.09, 0.07, 0.54, 0.11]]
        back:
          subject: The parliament building in Tashkent
          text: ['2013']
          numerals: [[0.03, 0.8, 0.19, 0.15], [0.78, 0.04, 0.19, 0.13], [0.29, 0.09, 0.25, 0.18]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.18, 0.67, 0.19, 0.11], [0.79, 0.7, 0.18, 0.11]]}
        history: The first note in Latin letters was five times the previous top value, yet worth only about two dollars. The
          domed Oliy Majlis was built in the 1990s.
      - id: uz-2013-10000
        value: 10000
        words: [O'N MING SO'M]
        pick: '84'
        years: [2017, 2021]
        size: [144, 78]
        estimates: {UNC: 2.5}
        front: {subject: The state emblem, colors: [blue]}
        back: {subject: The Senate building in Tashkent, text: ['2017']}
        history: >-
          The Senate stands on Independence Square, once the largest Lenin Square in the Soviet Union. The note appeared in the first
          months of President Mirziyoyev's economic reforms.
      - id: uz-2013-50000
        value: 50000
        words: [ELLIK MING SO'M]
        pick: '85'
        years: [2017, 2021]
        size: [144, 78]
        estimates: {UNC: 8}
        front: {subject: Storks on the Ezgulik arch, colors: [purple]}
        back: {subject: The Palace of Forums in Tashkent, text: ['2017']}
        history: Storks, a sign of peace, fly over the arch at the entrance to Independence Square. The note came out just before
          the sum's official value was halved.
      - id: uz-2013-2000-2021
        value: 2000
        words: [IKKI MING SO'M]
        years: [2021, null]
        size: [142, 69]
        estimates: {UNC: 1}
        front: {subject: The Ark of Bukhara, colors: [red, pink]}
        back: {subject: 'The ruins of Paykend, with a camel', text: ['2021']}
        history: The Ark was the fortress of Bukhara's emirs until 1920. Paykend was a merchant city on the caravan road. This is
          the cheapest note of the Silk Road set.
      - id: uz-2013-5000-2021
        value: 5000
        words: [BESH MING SO'M]
        years: [2021, null]
        size: [142, 69]
        estimates: {UNC: 1.5}
        front: {subject: The Sher-Dor Madrasa in Samarkand, colors: [green]}
        back: {subject: The site of Afrasiab and its pottery, text: ['2021']}
        history: Afrasiab is the mound of old Samarkand, destroyed by Genghis Khan in 1220. The tiled college on the front was
          built four centuries later in the new city.
      - id: uz-2013-10000-2021
        value: 10000
        words: [O'N MING SO'M]
        years: [2021, null]
        size: [147, 69]
        estimates: {UNC: 2.5}
        front: {subject: The Kukeldash Madrasa in Tashkent, colors: [blue]}
        back: {subject: The site of Shashtepa and its pottery, text: ['2021']}
        history: >-
          The sixteenth-century college stands beside the capital's Chorsu bazaar. Shashtepa is counted as the oldest settlement within
          the city, and gives Tashkent its claim to great age.
      - id: uz-2013-100000
        value: 100000
        words: [YUZ MING SO'M]
        pick: '86'
        years: [2019, 2021]
        size: [144, 78]
        estimates: {UNC: 18}
        front: {subject: The monument to Ulugh Beg and the planets, colors: [brown, blue]}
        back: {subject: Ulugh Beg's observatory in Samarkand, text: ['2019']}
        history: Ulugh Beg, a grandson of Timur, measured the positions of a thousand stars from Samarkand in the fifteenth
          century. His note was replaced after less than three years.
      - id: uz-2013-20000-2021
        value: 20000
        words: [YIGIRMA MING SO'M]
        years: [2021, null]
        size: [147, 69]
        estimates: {UNC: 4}
        front: {subject: The ruins of Koi Krylgan Kala, colors: [blue, purple], text: [QO'YQIRILGAN QAL'A]}
        back: {subject: Pottery and the Janbas Kala site, text: ['2021']}
        history: Karakalpakstan is represented by a round desert fortress of the fourth century BC, which may have served as an
          observatory. The value was new in June 2021.
      - id: uz-2013-50000-2021
        value: 50000
        words: [ELLIK MING SO'M]
        years: [2021, null]
        size: [147, 69]
        estimates: {UNC: 9}
        front: {subject: The mausoleum of al-Hakim at-Termizi, colors: [purple]}
        back: {subject: Pottery and the Fayaztepa site, text: ['2021']}
        history: The southern region of Surkhandarya supplies a Sufi scholar's tomb and the remains of a Buddhist monastery, both
          near Termez. The watermark is a Silk Road camel.
      - id: uz-2013-100000-2021
        value: 100000
        words: [YUZ MING SO'M]
        years: [2021, null]
        size: [152, 69]
        estimates: {UNC: 16}
        front: {subject: The walled town of Khiva, colors: [orange, brown]}
        back: {subject: An ancient vessel and the Angka Kala site, text: ['2021']}
        history: Itchan Kala, the walled heart of Khiva, stands for the Khorezm oasis. A map traces the caravan routes across the
          country. The note came out in December 2021.
      - id: uz-2013-200000-2022
        value: 200000
        words: [IKKI YUZ MING SO'M]
        years: [2022, null]
        size: [152, 69]
        estimates: {UNC: 30}
        front: {subject: The palace of Khudayar Khan in Kokand, colors: [teal, blue]}
        back: {subject: Pottery and the ruins of Akhsikent}
        history: The highest value is devoted to the Fergana Valley, with the tiled palace of one of Kokand's last khans. It was
          issued in July 2022, earlier than planned.
  - id: uz-coupons
    name: Sum coupons
    currency: coupon
    years: [1992, 1992]
    calendar: gregorian
    tender: withdrawn
    printer: harrison
    material: paper
    rarity: common
    front: {text: [ЎЗБЕКИСТОН ДАВЛАТ БАНКИ, '1992', ЎЗБЕКИСТОН]}
    serial: {masks: ['@@########']}
    features:
      - {id: pattern-watermark, check: Hold the note up to a light. The paper shows a repeating pattern.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Uzbekistan had these notes printed in England in 1992 and held them in reserve until Russia pushed it out of the ruble zone in
      November 1993. They were a stopgap, equal to the ruble and all of one design, with the Sher-Dor Madrasa of Samarkand on the back.
      Prices rose so fast that they were replaced at a thousand to one within eight months.
    types:
      - id: uz-coupons-1
        value: 1
        words: [БИР СЎМ]
        pick: '61'
        size: [120, 61]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          colors: [blue, gray]
          numerals: [[0.65, 0.36, 0.11, 0.24]]
          name_at: [[0.51, 0.73, 0.39, 0.06]]
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        serial: {masks: ['@@########'], copies: 1, regions: [[0.07, 0.86, 0.32, 0.07]]}
        history: The emblem, adopted in 1992, keeps the Soviet wreath of cotton and wheat but sets a mythical bird at its center.
          This value was too small to use from the first day.
      - id: uz-coupons-3
        value: 3
        words: [УЧ СЎМ]
        pick: '62'
        size: [120, 61]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          colors: [green]
          numerals: [[0.65, 0.36, 0.11, 0.24]]
          name_at: [[0.51, 0.73, 0.39, 0.06]]
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        serial: {masks: ['@@########'], copies: 1, regions: [[0.07, 0.86, 0.32, 0.07]]}
        history: The three is green, like the Soviet three ruble note that it replaced. The college on the back was built in the
          1620s and is named for the tigers on its portal.
      - id: uz-coupons-5
        value: 5
        words: [БЕШ СЎМ]
        pick: '63'
        size: [120, 61]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          colors: [purple]
          numerals: [[0.65, 0.36, 0.11, 0.24]]
          name_at: [[0.51, 0.73, 0.39, 0.06]]
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        serial: {masks: ['@@########'], copies: 1, regions: [[0.07, 0.86, 0.32, 0.07]]}
        history: The text is in Uzbek alone, with no Russian, a pointed choice for the new state. Most of the low values went from
          the vault to dealers without circulating.
      - id: uz-coupons-10
        value: 10
        words: [ЎН СЎМ]
        pick: '64'
        size: [120, 61]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          numerals: [[0.56, 0.34, 0.28, 0.28]]
          name_at: [[0.51, 0.16, 0.4, 0.13], [0.5, 0.74, 0.41, 0.07]]
          words_at: [[0.64, 0.64, 0.14, 0.1]]
          colors: [red]
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        serial: {masks: ['@@########'], copies: 1, regions: [[0.05, 0.85, 0.34, 0.09]]}
        history: Red was the traditional color of ten rubles, and the coupon follows it. Collectors usually buy the low values
          together as a set, at very little cost.
      - id: uz-coupons-25
        value: 25
        words: [ЙИГИРМА БЕШ СЎМ]
        pick: '65'
        size: [120, 61]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: The state emblem
          numerals: [[0.56, 0.34, 0.28, 0.28]]
          name_at: [[0.51, 0.16, 0.4, 0.13], [0.5, 0.74, 0.41, 0.07]]
          words_at: [[0.64, 0.64, 0.14, 0.1]]
          colors: [green, teal]
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        serial: {masks: ['@@########'], copies: 1, regions: [[0.05, 0.85, 0.34, 0.09]]}
        history: The 25 belongs to the old Russian scale of values, which Uzbekistan kept for one more series. A loaf of bread
          soon cost many of these notes.
      - id: uz-coupons-50
        value: 50
        words: [ЭЛЛИК СЎМ]
        pick: '66'
        size: [144, 69]
        estimates: {XF: 0.5, UNC: 1.5}
        front:
          subject: The state emblem
          numerals: [[0.56, 0.34, 0.28, 0.28]]
          name_at: [[0.51, 0.16, 0.4, 0.13], [0.5, 0.74, 0.41, 0.07]]
          words_at: [[0.64, 0.64, 0.14, 0.1]]
          colors: [red, pink]
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        serial: {masks: ['@@########'], regions: [[0.05, 0.85, 0.34, 0.09]], copies: 1}
        history: The larger coupons begin with this value. Like the rest, it shows a madrasa on Samarkand's Registan, and it was
          valid for less than a year before the permanent som arrived.
      - id: uz-coupons-100
        value: 100
        words: [ЮЗ СЎМ]
        pick: '67'
        size: [144, 69]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: The state emblem
          numerals: [[0.5, 0.34, 0.4, 0.28]]
          name_at: [[0.51, 0.16, 0.4, 0.13], [0.5, 0.74, 0.41, 0.07]]
          words_at: [[0.64, 0.64, 0.14, 0.1]]
          colors: [blue]
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        serial: {masks: ['@@########'], regions: [[0.05, 0.85, 0.34, 0.09]], copies: 1}
        history: A hundred had been a month's wage in Soviet times and was small change by 1994. The series had to be extended to
          10,000 before the permanent sum arrived.
      - id: uz-coupons-200
        value: 200
        words: [ИККИ ЮЗ СЎМ]
        pick: '68'
        size: [144, 69]
        estimates: {XF: 0.8, UNC: 2}
        front:
          subject: The state emblem
          numerals: [[0.5, 0.34, 0.4, 0.28]]
          name_at: [[0.51, 0.16, 0.4, 0.13], [0.5, 0.74, 0.41, 0.07]]
          words_at: [[0.64, 0.64, 0.14, 0.1]]
          colors: [purple]
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        serial: {masks: ['@@########'], regions: [[0.05, 0.85, 0.34, 0.09]], copies: 1}
        history: The bird in the emblem is the Humo, a bringer of happiness in Persian and Turkic legend. Two hundred coupons
          became just twenty tiyin in July 1994.
      - id: uz-coupons-500
        value: 500
        words: [БЕШ ЮЗ СЎМ]
        pick: '69'
        size: [144, 69]
        estimates: {XF: 1, UNC: 2.5}
        front:
          subject: The state emblem
          numerals: [[0.5, 0.34, 0.4, 0.28]]
          name_at: [[0.51, 0.16, 0.4, 0.13], [0.5, 0.74, 0.41, 0.07]]
          words_at: [[0.64, 0.64, 0.14, 0.1]]
          colors: [orange]
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        serial: {masks: ['@@########'], regions: [[0.05, 0.85, 0.34, 0.09]], copies: 1}
        history: Sher-Dor means bearing lions, after the striped beasts in the mosaic over its portal. Prices rose so fast that
          this value was small change within months of its release.
      - id: uz-coupons-1000
        value: 1000
        words: [МИНГ СЎМ]
        pick: '70'
        size: [144, 69]
        estimates: {XF: 1, UNC: 3}
        front: {subject: The state emblem, colors: [brown, green]}
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        history: A thousand coupons made exactly one new som in the reform of 1994. Many were never handed in, and uncirculated
          examples remain easy for collectors to find.
      - id: uz-coupons-5000
        value: 5000
        words: [БЕШ МИНГ СЎМ]
        pick: '71'
        size: [144, 69]
        estimates: {XF: 3, UNC: 8}
        front: {subject: The state emblem, colors: [blue, gray]}
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        history: One of the two highest coupons, it bears the date 1992 although it was needed only as inflation took hold. It is
          less plentiful than the low values.
      - id: uz-coupons-10000
        value: 10000
        words: [ЎН МИНГ СЎМ]
        pick: '72'
        size: [144, 69]
        estimates: {XF: 3, UNC: 9}
        front: {subject: The state emblem, colors: [red, orange]}
        back: {subject: The Sher-Dor Madrasa in Samarkand}
        history: The top value of the transitional currency became ten som in 1994. Uzbekistan did not print this number on a note
          again for twenty-three years.
