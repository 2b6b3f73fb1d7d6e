id: kg-national-bank
name: National Bank of the Kyrgyz Republic
country: Kyrgyzstan
country_code: KG
region: Asia
years: [1993, null]
printed_names: [КЫРГЫЗ БАНКЫ, КЫРГЫЗСТАН БАНКЫ, КЫРГЫЗ РЕСПУБЛИКАСЫ]
languages: [ky]
currencies:
  kgs: {code: KGS, unit: Som, plural: Som, printed: [СОМ, ТЫЙЫН]}
history: >-
  Kyrgyzstan was the first Central Asian republic to leave the ruble, introducing the som in May 1993. Its notes honor the musicians,
  dancers, poets and epic singers of the Kyrgyz people.
series:
  - id: kg-1993
    name: Tyiyn notes
    years: [1993, 1993]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    size: [90, 70]
    rarity: common
    front:
      text: [КЫРГЫЗ РЕСПУБЛИКАСЫ]
      numerals: [[0.04, 0.07, 0.2, 0.16], [0.76, 0.77, 0.2, 0.16]]
      name_at: [[0.22, 0.1, 0.58, 0.22]]
    back:
      text: [КЫРГЫЗ РЕСПУБЛИКАСЫ]
      numerals: [[0.04, 0.07, 0.2, 0.16], [0.76, 0.77, 0.2, 0.16]]
      name_at: [[0.23, 0.09, 0.55, 0.32]]
      words_at: [[0.27, 0.64, 0.47, 0.29]]
    serial: {masks: ['########'], copies: 1, regions: [[0.15, 0.82, 0.3, 0.11]]}
    features:
      - {id: pattern-watermark, check: Hold the note up to a light. The paper shows a repeating pattern.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Kyrgyzstan launched the som on 10 May 1993, ahead of its neighbors and to their annoyance. Having no mint, it issued even the
      smallest change as paper, and did without circulating coins until 2008. The three nearly square tyiyn notes were soon worth too
      little to use. Their odd shape and tiny price have put them in beginners' collections everywhere.
    types:
      - id: kg-1993-0.01
        value: 0.01
        numeral: '1'
        label: 1 Tyiyn
        words: [БИР ТЫЙЫН]
        pick: '1'
        estimates: {UNC: 0.4}
        front: {subject: An eagle, colors: [pink, red, brown]}
        back: {subject: A national ornament}
        history: The word tyiyn once meant a squirrel skin, used as small change in the fur trade. At a hundredth of a som, this
          is among the least valuable notes ever issued.
      - id: kg-1993-0.1
        value: 0.1
        numeral: '10'
        label: 10 Tyiyn
        words: [ОН ТЫЙЫН]
        pick: '2'
        estimates: {UNC: 0.4}
        front: {subject: An eagle, colors: [green]}
        back: {subject: A national ornament}
        history: Kyrgyz hunters still train golden eagles to take foxes in the mountains. The green ten differs from its two
          companions only in color and value.
      - id: kg-1993-0.5
        value: 0.5
        numeral: '50'
        label: 50 Tyiyn
        words: [ЭЛҮҮ ТЫЙЫН]
        pick: '3'
        estimates: {UNC: 0.5}
        front: {subject: An eagle, colors: [blue, gray]}
        back: {subject: A national ornament}
        history: The fifty was the only tyiyn note to see much real use, on buses and in bread shops. It completes a set that is
          nearly always sold together.
  - id: kg-portraits
    name: Portrait issues
    years: [1997, 2023]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [КЫРГЫЗ БАНКЫ, ТӨРАГА]}
    back: {text: [КЫРГЫЗ БАНКЫ]}
    serial: {masks: ['@@#######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      Since 1994 the som has carried the same gallery of Kyrgyz cultural figures through several redesigns. Most lived in the Soviet
      period, when a nomadic people's oral arts were first written down and put on the stage. The backs show the mountains and the few
      ancient monuments of the Tian Shan. Coins replaced the three lowest values in 2008.
    types:
      - id: kg-portraits-1
        value: 1
        words: [БИР СОМ]
        pick: '15'
        years: [1999, 1999]
        size: [120, 60]
        estimates: {UNC: 0.6}
        front:
          subject: Abdylas Maldybaev
          colors: [brown, pink]
          numerals: [[0.02, 0.72, 0.1, 0.24]]
          name_at: [[0.02, 0.02, 0.38, 0.12]]
        back:
          subject: 'A komuz, a fiddle and the Philharmonic hall'
          numerals: [[0.89, 0.06, 0.09, 0.24]]
          name_at: [[0.4, 0.05, 0.39, 0.12]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.03, 0.12, 0.25, 0.1], [0.62, 0.86, 0.26, 0.11]]}
        history: >-
          Maldybaev, a tenor and composer, helped to write the first Kyrgyz operas. The three-stringed komuz is the national instrument.
          The note is a staple of collections on music.
      - id: kg-portraits-5
        value: 5
        words: [БЕШ СОМ]
        pick: '13'
        years: [1997, 1997]
        size: [135, 65]
        estimates: {UNC: 0.8}
        front:
          subject: Bubusara Beishenalieva
          colors: [blue]
          numerals: [[0.02, 0.68, 0.14, 0.28], [0.88, 0.04, 0.1, 0.2], [0.38, 0.35, 0.13, 0.28]]
          name_at: [[0.02, 0.03, 0.4, 0.12]]
        back:
          subject: The opera house in Bishkek
          numerals: [[0.85, 0.04, 0.13, 0.22], [0.02, 0.78, 0.12, 0.18]]
          name_at: [[0.5, 0.04, 0.31, 0.11]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.06, 0.13, 0.2, 0.09], [0.82, 0.17, 0.07, 0.6]]}
        history: >-
          Beishenalieva, a village girl trained in Leningrad, became the first great Kyrgyz ballerina. Few dancers have appeared on
          banknotes, which gives this one a following of its own.
      - id: kg-portraits-10
        value: 10
        words: [ОН СОМ]
        pick: '14'
        years: [1997, 1997]
        size: [135, 65]
        estimates: {UNC: 1}
        front:
          subject: Kasym Tynystanov
          colors: [green]
          numerals: [[0.02, 0.68, 0.14, 0.28], [0.88, 0.04, 0.1, 0.2], [0.38, 0.35, 0.13, 0.28]]
          name_at: [[0.02, 0.03, 0.4, 0.12]]
        back:
          subject: The Jeti-Ögüz rocks
          numerals: [[0.85, 0.04, 0.13, 0.22], [0.02, 0.78, 0.12, 0.18]]
          name_at: [[0.5, 0.04, 0.31, 0.11]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.06, 0.13, 0.2, 0.09], [0.82, 0.17, 0.07, 0.6]]}
        history: Tynystanov devised a Latin alphabet for Kyrgyz and was shot in Stalin's purges in 1938. The red cliffs near Lake
          Issyk-Kul are called the Seven Bulls.
      - id: kg-portraits-20
        value: 20
        words: [ЖЫЙЫРМА СОМ]
        pick: '24'
        years: [2009, 2023]
        calendar: gregorian
        printer: de-la-rue-and-successors
        size: [120, 58]
        estimates: {UNC: 1}
        front:
          subject: Togolok Moldo
          colors: [red]
          numerals: [[0.03, 0.04, 0.16, 0.22], [0.78, 0.74, 0.2, 0.22]]
          name_at: [[0.73, 0.03, 0.25, 0.1]]
        back:
          subject: The Tash Rabat caravanserai
          numerals: [[0.72, 0.08, 0.2, 0.26], [0.03, 0.74, 0.18, 0.22]]
          name_at: [[0.03, 0.06, 0.25, 0.1]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.03, 0.88, 0.24, 0.1], [0.74, 0.12, 0.24, 0.1]]}
        history: Togolok Moldo was a poet who wrote down parts of the Manas epic. The stone inn stands over three thousand meters
          up, on the old road to Kashgar.
      - id: kg-portraits-50
        value: 50
        words: [ЭЛҮҮ СОМ]
        pick: '25'
        years: [2009, 2023]
        calendar: gregorian
        printer: de-la-rue-and-successors
        size: [126, 61]
        estimates: {UNC: 1.5}
        front:
          subject: Kurmanjan Datka
          colors: [orange]
          numerals: [[0.03, 0.04, 0.16, 0.22], [0.78, 0.74, 0.2, 0.22]]
          name_at: [[0.73, 0.03, 0.25, 0.1]]
        back:
          subject: The minaret and mausoleums of Uzgen
          numerals: [[0.72, 0.08, 0.2, 0.26], [0.03, 0.74, 0.18, 0.22]]
          name_at: [[0.03, 0.06, 0.25, 0.1]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.03, 0.88, 0.24, 0.1], [0.74, 0.12, 0.24, 0.1]]}
        history: Kurmanjan ruled the Kyrgyz of the Alai in her own right and made peace with the advancing Russians in 1876. The
          brick monuments at Uzgen are some nine centuries old.
      - id: kg-portraits-100
        value: 100
        words: [ЖҮЗ СОМ]
        pick: '26'
        years: [2009, 2023]
        calendar: gregorian
        printer: de-la-rue-and-successors
        size: [132, 63]
        estimates: {UNC: 3}
        front:
          subject: Toktogul Satylganov
          colors: [blue]
          numerals: [[0.03, 0.04, 0.16, 0.22], [0.78, 0.74, 0.2, 0.22]]
          name_at: [[0.73, 0.03, 0.25, 0.1]]
        back:
          subject: The Toktogul dam
          numerals: [[0.72, 0.08, 0.2, 0.26], [0.03, 0.74, 0.18, 0.22]]
          name_at: [[0.03, 0.06, 0.25, 0.1]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.03, 0.88, 0.24, 0.1], [0.74, 0.12, 0.24, 0.1]]}
        history: Toktogul, an improvising singer, was exiled to Siberia under the tsar and made his way home. The dam named for
          him supplies much of the country's electricity.
      - id: kg-portraits-200
        value: 200
        words: [ЭКИ ЖҮЗ СОМ]
        pick: '27'
        years: [2010, 2023]
        printer: de-la-rue-and-successors
        size: [138, 66]
        estimates: {UNC: 6}
        front:
          subject: Alykul Osmonov
          colors: [yellow, brown]
          numerals: [[0.03, 0.07, 0.18, 0.19], [0.77, 0.72, 0.21, 0.22]]
          name_at: [[0.74, 0.06, 0.24, 0.07]]
        back: {subject: Lake Issyk-Kul, numerals: [top-right, bottom-left], name_at: [top-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.76, 0.14, 0.19, 0.07], [0.03, 0.29, 0.04, 0.57]]}
        history: The poet Alykul Osmonov translated Shakespeare and Rustaveli into Kyrgyz and died at thirty-five. The back shows
          the great mountain lake on whose shore he wrote his best-known verses.
      - id: kg-portraits-500
        value: 500
        words: [БЕШ ЖҮЗ СОМ]
        pick: '28'
        years: [2010, 2023]
        printer: de-la-rue-and-successors
        size: [144, 68]
        estimates: {UNC: 13}
        front:
          subject: Sayakbay Karalaev
          colors: [purple]
          numerals: [[0.02, 0.07, 0.18, 0.19], [0.76, 0.75, 0.22, 0.21]]
          name_at: [[0.74, 0.06, 0.23, 0.08]]
        back: {subject: The mausoleum of Manas, numerals: [top-right, bottom-left], name_at: [top-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.76, 0.15, 0.19, 0.06], [0.02, 0.29, 0.03, 0.56]]}
        history: Sayakbay Karalaev could recite half a million lines of the Manas epic from memory. The back shows the tomb near
          Talas that tradition assigns to its hero.
      - id: kg-portraits-1000
        value: 1000
        words: [МИҢ СОМ]
        pick: '29'
        years: [2010, 2023]
        printer: de-la-rue-and-successors
        size: [150, 71]
        estimates: {UNC: 24}
        front:
          subject: Yusuf Balasaguni
          colors: [gray, olive]
          numerals: [[0.02, 0.07, 0.18, 0.13], [0.75, 0.78, 0.23, 0.18]]
          name_at: [[0.74, 0.06, 0.24, 0.07]]
        back: {subject: Sulaiman-Too mountain at Osh, numerals: [top-right, bottom-left], name_at: [top-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.75, 0.15, 0.18, 0.06], [0.02, 0.23, 0.03, 0.53]]}
        history: Yusuf Balasaguni wrote a long poem of advice for rulers in the eleventh century. The sacred mountain on the back
          rises from the middle of Osh and is a World Heritage Site.
      - id: kg-portraits-5000
        value: 5000
        words: [БЕШ МИҢ СОМ]
        pick: '30'
        years: [2009, 2023]
        printer: de-la-rue-and-successors
        size: [156, 73]
        estimates: {UNC: 95}
        front: {subject: Suimenkul Chokmorov, colors: [green], numerals: [top-left, bottom-right], name_at: [top-right]}
        back: {subject: The Ala-Too cinema in Bishkek, numerals: [top-right, bottom-left], name_at: [top-left]}
        history: The highest value honors Suimenkul Chokmorov, a painter who became a star of Soviet films. It was new in 2009,
          and its face value keeps it out of most collections.
  - id: kg-manas
    name: First som notes
    years: [1993, 1993]
    calendar: none
    tender: current
    rarity: common
    printer: de-la-rue
    material: paper
    size: [140, 70]
    front: {text: [КЫРГЫЗСТАН БАНКЫ, ТӨРАГА], name_at: [top-left, top], numerals: [bottom-left, top-right]}
    back: {text: [КЫРГЫЗСТАН БАНКЫ]}
    serial: {masks: ['########'], regions: [bottom]}
    features: [{id: watermark}, {id: security-thread}, {id: guilloche}]
    history: On 10 May 1993 Kyrgyzstan became the first Central Asian republic to leave the ruble, exchanging two hundred rubles
      for one som. The three notes were prepared in haste and share one design, with Manas, hero of the national epic, on
      horseback. They were meant as a stopgap and gave way to portraits within a year. Unused stocks later reached collectors,
      which keeps them inexpensive.
    types:
      - id: kg-manas-1
        value: 1
        words: [БИР СОМ]
        pick: '4'
        estimates: {XF: 1, UNC: 2.5}
        front: {subject: The equestrian statue of Manas, colors: [red, pink]}
        back: {subject: The mausoleum of Manas}
        history: The statue stands before the concert hall in Bishkek and shows the hero slaying a dragon. One som was worth about
          a quarter of a US dollar at first.
      - id: kg-manas-5
        value: 5
        words: [БЕШ СОМ]
        pick: '5'
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: The equestrian statue of Manas, colors: [green]}
        back: {subject: The mausoleum of Manas}
        history: The brick tomb on the back was built near Talas in the fourteenth century, and legend makes it the resting place
          of Manas. It has returned on several later notes.
      - id: kg-manas-20
        value: 20
        words: [ЖЫЙЫРМА СОМ]
        pick: '6'
        estimates: {XF: 2, UNC: 5}
        front: {subject: The equestrian statue of Manas, colors: [blue]}
        back: {subject: The mausoleum of Manas}
        history: Twenty som was the highest value of the new currency and a sizable part of a monthly wage. Collectors usually buy
          it in a set with the three tyiyn notes.
  - id: kg-1994
    name: 1994 series
    years: [1994, 1995]
    calendar: none
    tender: current
    printer: de-la-rue
    rarity: common
    material: paper
    size: [135, 65]
    front: {text: [КЫРГЫЗ БАНКЫ]}
    back: {text: [КЫРГЫЗ БАНКЫ]}
    serial: {masks: ['@@#######']}
    features: [{id: watermark}, {id: security-thread}, {id: guilloche}]
    history: A year after the som was introduced, Kyrgyzstan replaced its provisional notes with portraits of writers, musicians
      and national figures. The same people have appeared on every series since. These first versions are undated, all of one
      size, and only lightly protected against forgery. They have long since left daily use, but are easy to buy in new condition
      from dealers.
    types:
      - id: kg-1994-1
        value: 1
        words: [БИР СОМ]
        pick: '7'
        estimates: {XF: 0.5, UNC: 1}
        front: {subject: Abdylas Maldybaev, colors: [brown, yellow]}
        back: {subject: Kyrgyz instruments and the Philharmonic hall}
        history: The tenor and composer Abdylas Maldybaev helped to write the first Kyrgyz operas. The back shows the
          three-stringed komuz, the national instrument, before the concert hall in Bishkek.
      - id: kg-1994-5
        value: 5
        words: [БЕШ СОМ]
        pick: '8'
        estimates: {XF: 0.6, UNC: 1.5}
        front: {subject: Bubusara Beishenalieva, colors: [blue]}
        back: {subject: The opera house in Bishkek}
        history: Bubusara Beishenalieva trained in Leningrad and became the first great Kyrgyz ballerina. The columned theater
          where she danced for many years fills the back.
      - id: kg-1994-10
        value: 10
        words: [ОН СОМ]
        pick: '9'
        estimates: {XF: 0.8, UNC: 2}
        front: {subject: Kasym Tynystanov, colors: [green]}
        back: {subject: The rocks of Jeti-Ögüz}
        history: The linguist Kasym Tynystanov devised a Latin alphabet for Kyrgyz and was shot in Stalin's purges. The red cliffs
          on the back are known as the Seven Bulls.
      - id: kg-1994-20
        value: 20
        words: [ЖЫЙЫРМА СОМ]
        pick: '10'
        estimates: {XF: 1, UNC: 2.5}
        front: {subject: Togolok Moldo, colors: [red, orange]}
        back: {subject: The mausoleum of Manas}
        history: Togolok Moldo was a poet and singer who wrote down the oral epics of his people. The back shows the tomb
          traditionally linked with their greatest hero.
      - id: kg-1994-50
        value: 50
        words: [ЭЛҮҮ СОМ]
        pick: '11'
        estimates: {XF: 2, UNC: 4}
        front:
          subject: Kurmanjan Datka
          text: [ТӨРАГА, КУРМАНЖАН ДАТКА]
          numerals: [[0.02, 0.73, 0.17, 0.25], [0.86, 0.06, 0.13, 0.18]]
          name_at: [[0.02, 0.05, 0.43, 0.11]]
          words_at: [[0.21, 0.81, 0.35, 0.14]]
          colors: [pink, red, brown]
        back: {subject: The minaret and mausoleums of Uzgen}
        serial: {masks: ['@@#######'], side: back}
        history: Kurmanjan Datka ruled the Kyrgyz of the Alay mountains in the nineteenth century and made peace with Russia. The
          brick monuments of Uzgen are about nine hundred years old.
      - id: kg-1994-100
        value: 100
        words: [ЖҮЗ СОМ]
        pick: '12'
        estimates: {XF: 3, UNC: 6}
        front:
          subject: Toktogul Satylganov
          text: [ТӨРАГА, ТОКТОГУЛ]
          numerals: [[0.01, 0.75, 0.23, 0.24], [0.81, 0.07, 0.17, 0.18]]
          name_at: [[0.01, 0.07, 0.44, 0.11]]
          words_at: [[0.25, 0.84, 0.32, 0.13]]
          colors: [pink, olive, brown]
        back: {subject: The Toktogul dam}
        serial: {masks: ['@@#######'], side: back}
        history: Toktogul Satylganov was an improvising poet who was exiled to Siberia under the tsar. The dam that bears his name
          supplies much of the country's electricity.
  - id: kg-2000
    name: Third series
    years: [2000, 2009]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    front: {text: [КЫРГЫЗ БАНКЫ, ТӨРАГА]}
    back: {text: [КЫРГЫЗ БАНКЫ]}
    serial: {masks: ['@@#######'], copies: 2}
    features: [{id: watermark}, {id: windowed-thread}, {id: raised-print}, {id: see-through-register}]
    history: Kyrgyzstan renewed its notes in stages from 1997, keeping the people of the previous series but giving them engraved
      portraits and better protection. Three higher values were added in 2000, after the Russian financial crisis had weakened the
      som, and the middle values followed in 2002. Smaller notes replaced them from 2009. They remain legal tender, though they
      are now rarely seen in shops.
    types:
      - id: kg-2000-20
        value: 20
        words: [ЖЫЙЫРМА СОМ]
        pick: '19'
        years: [2002, 2009]
        size: [135, 65]
        printer: de-la-rue
        estimates: {UNC: 1.5}
        front:
          subject: Togolok Moldo
          colors: [red, orange]
          numerals: [[0.02, 0.7, 0.19, 0.26], [0.82, 0.04, 0.13, 0.18], [0.36, 0.4, 0.13, 0.18]]
          name_at: [[0.02, 0.03, 0.4, 0.12]]
        back:
          subject: The mausoleum of Manas
          numerals: [[0.8, 0.06, 0.17, 0.22], [0.04, 0.78, 0.14, 0.2]]
          name_at: [[0.48, 0.04, 0.32, 0.11]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.06, 0.13, 0.22, 0.09], [0.82, 0.17, 0.08, 0.62]]}
        history: The poet Togolok Moldo wears a fur hat, and the back shows the ornamented brick tomb linked with the hero Manas.
          It is a common note in beginners' world collections.
      - id: kg-2000-50
        value: 50
        words: [ЭЛҮҮ СОМ]
        pick: '20'
        years: [2002, 2009]
        size: [145, 70]
        estimates: {UNC: 3}
        front:
          subject: Kurmanjan Datka
          text: [КУРМАНЖАН ДАТКА]
          numerals: [[0.01, 0.77, 0.16, 0.22], [0.81, 0.05, 0.13, 0.17]]
          name_at: [[0.01, 0.06, 0.4, 0.11]]
          words_at: [[0.23, 0.87, 0.31, 0.13]]
          colors: [purple, pink]
        back: {subject: The minaret and mausoleums of Uzgen}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.07, 0.18, 0.2, 0.07], [0.85, 0.21, 0.05, 0.54]]}
        history: Kurmanjan Datka, called the queen of the Alay, wears the tall white turban of a married woman. Uzgen, shown on
          the back, was a capital of the Karakhanid dynasty.
      - id: kg-2000-100
        value: 100
        words: [ЖҮЗ СОМ]
        pick: '21'
        years: [2002, 2009]
        size: [150, 72]
        estimates: {UNC: 5}
        front:
          subject: Toktogul Satylganov
          numerals: [[0.01, 0.77, 0.23, 0.22], [0.76, 0.05, 0.18, 0.17]]
          name_at: [[0.01, 0.06, 0.4, 0.11]]
          words_at: [[0.23, 0.87, 0.31, 0.13]]
          colors: [green, purple]
        back: {subject: Khan Tengri}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.07, 0.18, 0.2, 0.07], [0.85, 0.21, 0.05, 0.54]]}
        history: The singer Toktogul is paired here with Khan Tengri, a marble peak of about seven thousand meters on the eastern
          border. Other series show his namesake dam instead.
      - id: kg-2000-200
        value: 200
        words: [ЭКИ ЖҮЗ СОМ]
        pick: '22'
        size: [155, 74]
        estimates: {UNC: 9}
        front: {subject: Alykul Osmonov, colors: [yellow, brown]}
        back: {subject: Lake Issyk-Kul}
        history: The poet Alykul Osmonov appears with lines of his verse and the lake that inspired them. Collectors distinguish
          the first printing from the better protected one of 2004.
      - id: kg-2000-500
        value: 500
        words: [БЕШ ЖҮЗ СОМ]
        pick: '23'
        size: [160, 76]
        printer: de-la-rue
        estimates: {UNC: 20}
        front: {subject: Sayakbay Karalaev, colors: [purple, pink]}
        back: {subject: 'Karalaev, an eagle and scenes from the epic'}
        history: Sayakbay Karalaev was the most celebrated reciter of the Manas epic in the twentieth century. The back shows him
          in performance, with figures from the story behind him.
      - id: kg-2000-1000
        value: 1000
        words: [МИҢ СОМ]
        pick: '18'
        size: [165, 78]
        estimates: {UNC: 38}
        front: {subject: Yusuf Balasaguni, colors: [gray, olive]}
        back: {subject: Sulaiman-Too mountain at Osh}
        history: The medieval poet and thinker Yusuf Balasaguni appears on what was the highest value for nine years. It was a
          large sum at issue, so few were kept unused.
  - id: kg-2023
    name: Fifth series
    years: [2023, null]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    front: {text: [КЫРГЫЗ БАНКЫ, ТӨРАГА]}
    back: {text: [КЫРГЫЗ БАНКЫ]}
    serial: {masks: ['@@#######']}
    features: [{id: watermark}, {id: windowed-thread}, {id: raised-print}, {id: see-through-register}, {id: tactile-marks}]
    history: The fifth series marks thirty years of the som. Its first three values came out on 10 May 2023, and the others
      followed in 2024. The national bank kept the people, landmarks, main colors and sizes of the previous notes, but redrew the
      designs and strengthened their protection. They enter circulation gradually as older stocks run out, and every earlier note
      remains legal tender beside them.
    types:
      - id: kg-2023-20
        value: 20
        words: [ЖЫЙЫРМА СОМ]
        size: [120, 58]
        estimates: {UNC: 1}
        front: {subject: Togolok Moldo, colors: [red]}
        back: {subject: The Tash Rabat caravanserai}
        history: The poet Togolok Moldo shares the smallest note with a stone inn on the old road to Kashgar. It was released in
          February 2024 and is an inexpensive sample of the series.
      - id: kg-2023-50
        value: 50
        words: [ЭЛҮҮ СОМ]
        size: [126, 61]
        estimates: {UNC: 2}
        front: {subject: Kurmanjan Datka, colors: [orange]}
        back: {subject: The minaret and mausoleums of Uzgen}
        history: Kurmanjan Datka, who led the southern Kyrgyz for decades, has appeared on this value since 1994. The medieval
          minaret of Uzgen stands in the region that she governed.
      - id: kg-2023-100
        value: 100
        words: [ЖҮЗ СОМ]
        size: [132, 63]
        estimates: {UNC: 3}
        front: {subject: Toktogul Satylganov, colors: [blue]}
        back: {subject: The Toktogul dam}
        history: The poet and komuz player Toktogul is shown with the dam on the Naryn River that was named for him. Collectors
          look for the first prefixes of the new design.
      - id: kg-2023-200
        value: 200
        words: [ЭКИ ЖҮЗ СОМ]
        printer: de-la-rue
        size: [138, 66]
        estimates: {UNC: 5}
        front: {subject: Alykul Osmonov, colors: [yellow]}
        back: {subject: Lake Issyk-Kul}
        history: Lines by the poet Alykul Osmonov run beside a view of Issyk-Kul and its mountains. This was one of the three
          values issued on the anniversary itself.
      - id: kg-2023-500
        value: 500
        words: [БЕШ ЖҮЗ СОМ]
        printer: de-la-rue
        size: [144, 68]
        estimates: {UNC: 11}
        front: {subject: Sayakbay Karalaev, colors: [purple]}
        back: {subject: The mausoleum of Manas}
        history: The storyteller Sayakbay Karalaev is paired with the tomb of the hero whose epic he recited. An ornament on the
          front turns from gold to jade when tilted.
      - id: kg-2023-1000
        value: 1000
        words: [МИҢ СОМ]
        printer: de-la-rue
        size: [150, 71]
        estimates: {UNC: 20}
        front: {subject: Yusuf Balasaguni, colors: [gray, green]}
        back: {subject: Sulaiman-Too mountain at Osh}
        history: Yusuf Balasaguni, an eleventh-century poet, gives his name to the national university. The back shows the shrine
          on the mountain at Osh, a place of pilgrimage for centuries.
      - id: kg-2023-5000
        value: 5000
        words: [БЕШ МИҢ СОМ]
        size: [156, 73]
        printer: crane
        estimates: {UNC: 85}
        front: {subject: Suimenkul Chokmorov, colors: [green]}
        back: {subject: The Ala-Too cinema in Bishkek}
        history: The actor and painter Suimenkul Chokmorov appears with the capital's best-known cinema. Issued in May 2024, this
          highest value completed the series and is held mostly as savings.
