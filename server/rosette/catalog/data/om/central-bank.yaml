id: om-central-bank
name: Central Bank of Oman
country: Oman
country_code: OM
region: Asia
years: [1975, null]
printed_names: [CENTRAL BANK OF OMAN, البنك المركزي العماني]
languages: [ar, en]
currencies:
  omr: {code: OMR, unit: Rial, plural: Rials, printed: [RIAL, RIALS, BAISA, ريال, ريالات, بيسة]}
history: >-
  Oman introduced its rial in 1970, the year that Sultan Qaboos came to power, and founded a central bank soon afterward. The rial is
  divided into 1,000 baisa, and small baisa notes serve as change.
series:
  - id: om-2020
    name: Sixth issue
    years: [2020, null]
    calendar: gregorian
    tender: current
    printer: giesecke-devrient-and-oberthur
    material: paper
    rarity: common
    front: {text: [البنك المركزي العماني], numerals: [top-right, bottom-left], name_at: [top]}
    back: {text: [CENTRAL BANK OF OMAN], numerals: [top-right, bottom-left], name_at: [top-left, top], words_at: [bottom-right]}
    serial: {masks: ['#######'], copies: 2, regions: [top-left, right]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: tactile-marks}
    history: >-
      Sultan Qaboos died in January 2020 after nearly fifty years on the throne, and a new series followed within a year. His cousin
      and successor, Haitham, appears on the higher values, while the small ones show the country's landscapes and heritage. Older notes
      were called in during 2024, leaving this as the only series in use in Oman.
    types:
      - id: om-2020-0.1
        value: 0.1
        numeral: '100'
        label: 100 Baisa
        words: [ONE HUNDRED BAISA, مائة بيسة]
        estimates: {UNC: 1}
        front: {subject: The terraces of Jabal Akhdar, colors: [brown, orange]}
        back: {subject: Coconut palms and a falaj channel}
        history: >-
          Roses and pomegranates grow on the terraces of the Green Mountain, watered by ancient channels called aflaj. The figure 100
          means a tenth of a rial, which confuses many visitors.
      - id: om-2020-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Rial
        words: [HALF RIAL, نصف ريال]
        estimates: {UNC: 3}
        front: {subject: A frankincense tree and a spring in Dhofar, colors: [green]}
        back: {subject: An Arabian leopard and a sooty falcon}
        history: >-
          Dhofar's frankincense made southern Arabia rich in antiquity, and its mountains shelter some of the last Arabian leopards.
          The wildlife makes this the most collected of the set.
      - id: om-2020-1
        value: 1
        words: [ONE RIAL, ريال واحد]
        size: [156, 75]
        estimates: {UNC: 5}
        front: {subject: The Oman Across Ages Museum, colors: [red, pink]}
        back: {subject: Khasab Castle and a khanjar}
        history: The angular museum near Nizwa appeared on the note before it opened in 2023. Khasab guards the Musandam
          peninsula, on the Strait of Hormuz.
  - id: om-1995
    name: 1995 issue
    years: [1995, 2019]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [البنك المركزي العماني], name_at: [top]}
    back: {text: [CENTRAL BANK OF OMAN, '1995'], name_at: [top], numerals: [top-right, left]}
    serial: {masks: ['#######'], copies: 2, regions: [top-right, bottom-left]}
    features:
      - {id: watermark, side: front, at: [0.14, 0.5], check: Hold the note up to a light. The watermark shows Sultan Qaboos.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Issued for the twenty-fifth year of Sultan Qaboos's reign, this series shows him in turban and robe beside the schools, roads
      and irrigation works of what Omanis call their renaissance. When he took power the country had ten kilometers of paved road. The
      low values kept their 1995 date for a quarter century, and the series was withdrawn at the end of 2024.
    types:
      - id: om-1995-0.1
        value: 0.1
        numeral: '100'
        label: 100 Baisa
        words: [ONE HUNDRED BAISA, مائة بيسة]
        pick: '31'
        size: [140, 72]
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: Sultan Qaboos and an irrigation channel, colors: [green]}
        back: {subject: 'An eagle, oryx and other wildlife'}
        history: The back shows animals that the sultan protected, including the oryx returned to the wild in 1982. Expatriate
          workers carried this small green note all over South Asia.
      - id: om-1995-0.2
        value: 0.2
        numeral: '200'
        label: 200 Baisa
        words: [TWO HUNDRED BAISA, مائتا بيسة]
        pick: '32'
        estimates: {VF: 1, UNC: 3}
        front: {subject: Sultan Qaboos and airport terminals, colors: [blue]}
        back: {subject: A port and a marine science center}
        history: Airports and harbors stand for the opening of a country that had been closed to most outsiders. The value was
          dropped from later series, so this is the last of its kind.
      - id: om-1995-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Rial
        words: [HALF RIAL, نصف ريال]
        pick: '33'
        estimates: {VF: 1.5, UNC: 4}
        front: {subject: Sultan Qaboos and Bahla Fort, colors: [brown, purple]}
        back: {subject: The forts of Al Hazm and Nakhal}
        history: Mud-brick Bahla was Oman's first World Heritage Site. With three of the country's hundreds of forts on one note,
          this is a natural choice for collectors of castles.
      - id: om-1995-1
        value: 1
        words: [ONE RIAL, ريال واحد]
        pick: '34'
        estimates: {VF: 2.5, UNC: 7}
        front: {subject: Sultan Qaboos and a sports complex, colors: [purple]}
        back: {subject: 'A khanjar, silver jewelry and dhows'}
        history: The khanjar, a curved dagger in a silver sheath, is the national emblem and part of formal dress. Commemorative
          rials of 2005 and 2015 later circulated beside this one.
