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
    front: {text: [КЫРГЫЗ РЕСПУБЛИКАСЫ]}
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
        front: {subject: An eagle, colors: [brown, pink, red]}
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
    years: [1994, null]
    calendar: none
    tender: current
    material: paper
    rarity: common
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
        years: [1994, 1999]
        size: [120, 60]
        estimates: {UNC: 0.6}
        front: {subject: Abdylas Maldybaev, colors: [brown, yellow]}
        back: {subject: 'A komuz, a fiddle and the Philharmonic hall'}
        history: >-
          Maldybaev, a tenor and composer, helped to write the first Kyrgyz operas. The three-stringed komuz is the national instrument.
          The note is a staple of collections on music.
      - id: kg-portraits-5
        value: 5
        words: [БЕШ СОМ]
        pick: '13'
        years: [1994, 1997]
        size: [135, 65]
        estimates: {UNC: 0.8}
        front: {subject: Bubusara Beishenalieva, colors: [blue]}
        back: {subject: The opera house in Bishkek}
        history: >-
          Beishenalieva, a village girl trained in Leningrad, became the first great Kyrgyz ballerina. Few dancers have appeared on
          banknotes, which gives this one a following of its own.
      - id: kg-portraits-10
        value: 10
        words: [ОН СОМ]
        pick: '14'
        years: [1994, 1997]
        size: [135, 65]
        estimates: {UNC: 1}
        front: {subject: Kasym Tynystanov, colors: [green]}
        back: {subject: The Jeti-Ögüz rocks}
        history: Tynystanov devised a Latin alphabet for Kyrgyz and was shot in Stalin's purges in 1938. The red cliffs near Lake
          Issyk-Kul are called the Seven Bulls.
      - id: kg-portraits-20
        value: 20
        words: [ЖЫЙЫРМА СОМ]
        pick: '24'
        years: [2009, null]
        calendar: gregorian
        printer: de-la-rue-and-successors
        size: [120, 58]
        estimates: {UNC: 1}
        front: {subject: Togolok Moldo, colors: [red]}
        back: {subject: The Tash Rabat caravanserai}
        history: Togolok Moldo was a poet who wrote down parts of the Manas epic. The stone inn stands over three thousand meters
          up, on the old road to Kashgar.
      - id: kg-portraits-50
        value: 50
        words: [ЭЛҮҮ СОМ]
        pick: '25'
        years: [2009, null]
        calendar: gregorian
        printer: de-la-rue-and-successors
        size: [126, 61]
        estimates: {UNC: 1.5}
        front: {subject: Kurmanjan Datka, colors: [orange]}
        back: {subject: The minaret and mausoleums of Uzgen}
        history: Kurmanjan ruled the Kyrgyz of the Alai in her own right and made peace with the advancing Russians in 1876. The
          brick monuments at Uzgen are some nine centuries old.
      - id: kg-portraits-100
        value: 100
        words: [ЖҮЗ СОМ]
        pick: '26'
        years: [2009, null]
        calendar: gregorian
        printer: de-la-rue-and-successors
        size: [132, 63]
        estimates: {UNC: 3}
        front: {subject: Toktogul Satylganov, colors: [blue]}
        back: {subject: The Toktogul dam}
        history: Toktogul, an improvising singer, was exiled to Siberia under the tsar and made his way home. The dam named for
          him supplies much of the country's electricity.
