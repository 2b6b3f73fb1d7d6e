id: om-central-bank
name: Central Bank of Oman
country: Oman
country_code: OM
region: Asia
years: [1977, null]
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
    front:
      text: [البنك المركزي العماني, هذه الورقة النقدية لها قيمة قانونية مقدارها]
      numerals: [[0.9, 0.03, 0.08, 0.2], [0.03, 0.63, 0.14, 0.32]]
      name_at: [[0.16, 0.03, 0.4, 0.17]]
      words_at: [[0.31, 0.21, 0.25, 0.14]]
    back:
      text: [CENTRAL BANK OF OMAN]
      numerals: [[0.87, 0.03, 0.11, 0.14], [0.01, 0.72, 0.11, 0.2]]
      name_at: [[0.01, 0.03, 0.59, 0.11]]
      words_at: [[0.72, 0.85, 0.23, 0.11]]
    serial: {masks: ['#######'], copies: 2, regions: [[0.02, 0.17, 0.21, 0.12], [0.91, 0.36, 0.07, 0.5]]}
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
        size: [144, 76]
        estimates: {UNC: 5}
        front: {subject: The Oman Across Ages Museum, colors: [red, pink], text: [رئيس مجلس المحافظين]}
        back: {subject: Khasab Castle and a khanjar}
        history: The angular museum near Nizwa appeared on the note before it opened in 2023. Khasab guards the Musandam
          peninsula, on the Strait of Hormuz.
      - id: om-2020-5
        value: 5
        words: [FIVE RIALS, خمسة ريالات]
        estimates: {UNC: 20}
        front: {subject: Sultan Haitham and Sultan Qaboos University, colors: [red, pink]}
        back: {subject: The Royal Opera House in Muscat}
        history: >-
          Sultan Haitham's portrait first appeared on the notes released in January 2021, a year after he succeeded his cousin. The
          opera house opened in 2011.
      - id: om-2020-10
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        size: [159, 76]
        estimates: {UNC: 36}
        front: {subject: Sultan Haitham, colors: [brown]}
        back: {subject: The Sultan Qaboos Grand Mosque}
        history: >-
          The Grand Mosque in Muscat was completed in 2001 as the late sultan's gift to the nation. The ten keeps the brown of earlier
          issues.
      - id: om-2020-20
        value: 20
        words: [TWENTY RIALS, عشرون ريالاً]
        estimates: {UNC: 68}
        front: {subject: Sultan Haitham, colors: [blue]}
        back: {subject: 'The Batinah Expressway, Sohar port and Salalah airport'}
        history: >-
          This note is devoted to the roads, ports and airports on which Oman relies to reduce its dependence on oil. It is worth about
          52 US dollars.
      - id: om-2020-50
        value: 50
        words: [FIFTY RIALS, خمسون ريالاً]
        estimates: {UNC: 160}
        front: {subject: Sultan Qaboos and the central bank}
        back: {subject: 'The Council of Oman, the Supreme Court and the finance ministry'}
        features:
          - {id: rolling-ink}
        history: >-
          The fifty was released first, in July 2020, as a memorial to Sultan Qaboos in the fiftieth year since his accession. It alone
          in the series bears his portrait.
  - id: om-1995
    name: 1995 issue
    years: [1995, 2019]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [البنك المركزي العماني, هذه الورقة النقدية لها قيمة قانونية مقدارها, سلطان عمان], name_at: [top]}
    back: {text: [CENTRAL BANK OF OMAN], name_at: [top], numerals: [top-right, left]}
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
        size: [122, 64]
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Sultan Qaboos and an irrigation channel
          colors: [green, teal]
          numerals: [[0.27, 0.64, 0.15, 0.28], [0.85, 0.26, 0.08, 0.3]]
          name_at: [[0.25, 0.09, 0.38, 0.16]]
          words_at: [[0.26, 0.26, 0.24, 0.12]]
        back:
          subject: 'An eagle, oryx and other wildlife'
          numerals: [[0.78, 0.09, 0.13, 0.15], [0.07, 0.16, 0.08, 0.24]]
          name_at: [[0.27, 0.09, 0.47, 0.11]]
          words_at: [[0.38, 0.19, 0.36, 0.1]]
          text: ['1995']
        serial: {masks: ['#######'], copies: 2, regions: [[0.69, 0.08, 0.26, 0.13], [0.06, 0.79, 0.25, 0.14]]}
        history: The back shows animals that the sultan protected, including the oryx returned to the wild in 1982. Expatriate
          workers carried this small green note all over South Asia.
      - id: om-1995-0.2
        value: 0.2
        numeral: '200'
        label: 200 Baisa
        words: [TWO HUNDRED BAISA, مائتا بيسة]
        pick: '32'
        size: [129, 64]
        estimates: {VF: 1, UNC: 3}
        front: {subject: Sultan Qaboos and airport terminals, colors: [blue]}
        back: {subject: A port and a marine science center, text: ['1995']}
        history: Airports and harbors stand for the opening of a country that had been closed to most outsiders. The value was
          dropped from later series, so this is the last of its kind.
      - id: om-1995-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Rial
        words: [HALF RIAL, نصف ريال]
        pick: '33'
        size: [136, 64]
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: Sultan Qaboos and Bahla Fort
          colors: [brown, purple]
          numerals: [[0.28, 0.65, 0.06, 0.27], [0.85, 0.27, 0.1, 0.11]]
          name_at: [[0.25, 0.11, 0.36, 0.15]]
          words_at: [[0.25, 0.3, 0.24, 0.1]]
        back:
          subject: The forts of Al Hazm and Nakhal
          text: ['1995', 1416H/1995G]
          numerals: [[0.79, 0.12, 0.11, 0.17], [0.07, 0.21, 0.06, 0.2]]
          name_at: [[0.28, 0.12, 0.46, 0.09]]
          words_at: [[0.59, 0.21, 0.15, 0.08]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.75, 0.1, 0.2, 0.11], [0.07, 0.78, 0.2, 0.11]]}
        history: Mud-brick Bahla was Oman's first World Heritage Site. With three of the country's hundreds of forts on one note,
          this is a natural choice for collectors of castles.
      - id: om-1995-1
        value: 1
        words: [ONE RIAL, ريال واحد]
        pick: '34'
        size: [146, 76]
        estimates: {VF: 2.5, UNC: 7}
        front:
          subject: Sultan Qaboos and a sports complex
          colors: [purple]
          numerals: [[0.27, 0.7, 0.06, 0.23], [0.86, 0.25, 0.09, 0.09]]
          name_at: [[0.26, 0.09, 0.32, 0.12]]
          words_at: [[0.26, 0.25, 0.21, 0.09]]
        back:
          subject: 'A khanjar, silver jewelry and dhows'
          text: ['1995', 1416H/1995G]
          numerals: [[0.83, 0.12, 0.05, 0.16], [0.06, 0.28, 0.06, 0.09]]
          name_at: [[0.24, 0.1, 0.51, 0.09]]
          words_at: [[0.58, 0.19, 0.17, 0.08]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.75, 0.08, 0.19, 0.11], [0.07, 0.83, 0.19, 0.11]]}
        history: The khanjar, a curved dagger in a silver sheath, is the national emblem and part of formal dress. Commemorative
          rials of 2005 and 2015 later circulated beside this one.
      - id: om-1995-5
        value: 5
        words: [FIVE RIALS, خمسة ريالات]
        pick: '39'
        years: [1995, 2000]
        size: [153, 76]
        estimates: {VF: 12, UNC: 28}
        front:
          subject: Sultan Qaboos and his university
          colors: [red]
          numerals: [[0.04, 0.07, 0.08, 0.17], [0.11, 0.73, 0.08, 0.17]]
          name_at: [[0.25, 0.07, 0.39, 0.15]]
          words_at: [[0.3, 0.4, 0.28, 0.12]]
        back:
          subject: The city of Nizwa
          numerals: [[0.82, 0.15, 0.07, 0.17], [0.05, 0.61, 0.06, 0.13], [0.67, 0.61, 0.05, 0.13]]
          name_at: [[0.17, 0.07, 0.44, 0.07]]
          words_at: [[0.27, 0.81, 0.24, 0.08]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.06, 0.23, 0.17, 0.1], [0.64, 0.75, 0.17, 0.1]]}
        history: >-
          Oman's first university opened in 1986. The high values of this series were reissued in 2000 with a foil stripe, and those
          without it were cancelled first.
      - id: om-1995-10
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        pick: '40'
        years: [1995, 2000]
        size: [160, 76]
        estimates: {VF: 24, UNC: 52}
        front:
          subject: Sultan Qaboos and a tower in Salalah
          colors: [brown]
          numerals: [[0.08, 0.8, 0.07, 0.12]]
          name_at: [[0.33, 0.09, 0.34, 0.14]]
          words_at: [[0.34, 0.65, 0.24, 0.11]]
        back:
          subject: Muttrah Fort and the corniche
          text: [مطرح]
          numerals: [[0.04, 0.08, 0.13, 0.16], [0.08, 0.78, 0.08, 0.11], [0.83, 0.79, 0.07, 0.11]]
          name_at: [[0.19, 0.11, 0.5, 0.08]]
          words_at: [[0.5, 0.74, 0.22, 0.08]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.04, 0.24, 0.17, 0.11], [0.68, 0.76, 0.17, 0.11]]}
        history: >-
          The sultan was born in Salalah, capital of the southern province of Dhofar. The Portuguese-era fort on the back guards the old
          harbor of Muttrah.
      - id: om-1995-20
        value: 20
        words: [TWENTY RIALS, عشرون ريالاً]
        pick: '41'
        years: [1995, 2000]
        size: [167, 76]
        estimates: {VF: 45, UNC: 95}
        front:
          subject: Sultan Qaboos and the central bank
          colors: [green]
          numerals: [[0.06, 0.05, 0.07, 0.15], [0.8, 0.79, 0.05, 0.11]]
          name_at: [[0.25, 0.22, 0.35, 0.15]]
          words_at: [[0.31, 0.57, 0.23, 0.12]]
        back:
          subject: The Muscat stock exchange and an industrial estate
          numerals: [[0.05, 0.11, 0.08, 0.11], [0.73, 0.79, 0.08, 0.11]]
          name_at: [[0.24, 0.11, 0.48, 0.08]]
          words_at: [[0.38, 0.82, 0.29, 0.08]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.05, 0.22, 0.16, 0.11], [0.57, 0.73, 0.16, 0.1]]}
        history: >-
          This note is given to finance and industry, with the stock exchange that opened in 1989. The value changed from green to blue
          in 2010.
      - id: om-1995-50
        value: 50
        words: [FIFTY RIALS, خمسون ريالاً]
        pick: '42'
        years: [1995, 2000]
        size: [174, 76]
        estimates: {VF: 110, UNC: 210}
        front:
          subject: Sultan Qaboos and the finance ministry
          colors: [purple, pink]
          numerals: [[0.1, 0.77, 0.09, 0.15], [0.9, 0.12, 0.07, 0.13]]
          name_at: [[0.17, 0.09, 0.31, 0.15]]
          words_at: [[0.23, 0.35, 0.25, 0.13]]
        back:
          subject: Government buildings
          numerals: [[0.01, 0.04, 0.11, 0.13], [0.87, 0.04, 0.1, 0.13], [0.33, 0.73, 0.15, 0.2]]
          name_at: [[0.17, 0.06, 0.46, 0.08]]
          words_at: [[0.29, 0.66, 0.23, 0.07]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.05, 0.26, 0.16, 0.11], [0.69, 0.52, 0.16, 0.1]]}
        history: >-
          Worth about 130 US dollars, this was among the most valuable notes in everyday use anywhere. Few were put aside before the
          series was withdrawn.
  - id: om-2010
    name: National Day issues
    years: [2005, 2015]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [البنك المركزي العماني, هذه الورقة النقدية لها قيمة قانونية مقدارها]}
    back: {text: [CENTRAL BANK OF OMAN]}
    serial: {masks: ['#######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Oman marked every fifth anniversary of Sultan Qaboos's accession with new notes, which went into ordinary use. One rial notes
      appeared for the thirty-fifth and forty-fifth National Days, and four high values for the fortieth in 2010. They show the sultan
      in his later years, with the palaces, mosques and public buildings of his reign. All were withdrawn after his successor's series
      was issued.
    types:
      - id: om-2010-1
        value: 1
        words: [ONE RIAL, ريال واحد]
        pick: '43'
        years: [2005, 2005]
        printer: de-la-rue
        size: [145, 76]
        estimates: {VF: 3, UNC: 8}
        front: {subject: Sultan Qaboos, colors: [red, pink]}
        back: {subject: Al Jalali Fort and a sailing ship}
        history: >-
          The red rial was issued for the thirty-fifth National Day. It circulated beside the purple note of 1995, and was easily
          confused with the red five.
      - id: om-2010-1-2015
        value: 1
        words: [ONE RIAL, ريال واحد]
        pick: '48'
        years: [2015, 2015]
        size: [145, 76]
        estimates: {VF: 3, UNC: 7}
        front: {subject: Sultan Qaboos and Al Alam Palace, colors: [purple]}
        history: >-
          Al Alam is the ceremonial palace in old Muscat. A first printing gave the wrong Islamic year and was corrected, so collectors
          look for both versions.
      - id: om-2010-5
        value: 5
        words: [FIVE RIALS, خمسة ريالات]
        pick: '44'
        years: [2010, 2010]
        size: [153, 76]
        estimates: {VF: 12, UNC: 25}
        front: {subject: Sultan Qaboos, colors: [red]}
        back: {subject: Nizwa Fort}
        history: >-
          The great round tower of Nizwa was built in the seventeenth century, when the town was the seat of the imams who ruled Oman's
          interior.
      - id: om-2010-10
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        pick: '45'
        years: [2010, 2010]
        printer: giesecke-devrient
        size: [160, 76]
        estimates: {VF: 24, UNC: 46}
        front: {subject: Sultan Qaboos and a tower in Salalah, colors: [brown]}
        back: {subject: Muttrah and its fort}
        history: >-
          The ten keeps the subjects of the earlier note, with the palms of Salalah and the harbor front of Muttrah, in a fresh drawing.
      - id: om-2010-20
        value: 20
        words: [TWENTY RIALS, عشرون ريالاً]
        pick: '46'
        years: [2010, 2010]
        printer: giesecke-devrient
        size: [167, 76]
        estimates: {VF: 45, UNC: 85}
        front: {subject: Sultan Qaboos and the Grand Mosque, colors: [blue]}
        back: {subject: The Royal Opera House in Muscat}
        history: >-
          The sultan was devoted to classical music, and his opera house appeared on this note a year before it opened. Earlier twenties
          had been green.
      - id: om-2010-50
        value: 50
        words: [FIFTY RIALS, خمسون ريالاً]
        pick: '47'
        years: [2010, 2010]
        printer: giesecke-devrient
        size: [174, 76]
        estimates: {VF: 110, UNC: 195}
        front: {subject: Sultan Qaboos, colors: [purple, pink]}
        back: {subject: Government buildings}
        history: >-
          The top value of the fortieth anniversary set served for ten years. Its high face value means that uncirculated examples are
          seldom offered outside the Gulf.
  - id: om-1985
    name: Sultan Qaboos issue of 1985
    years: [1985, 1994]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Sultan Qaboos, text: [البنك المركزي العماني, هذه الورقة النقدية لها قيمة قانونية مقدارها]}
    back: {text: [CENTRAL BANK OF OMAN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      This was the first series to carry Sultan Qaboos's portrait on every value. He had deposed his father in 1970, when the country
      had only a few miles of paved road, and spent its new oil income on schools, ports and hospitals. The backs mix those works with
      Oman's many forts. The notes lost their value in 2019, with all others from before 1995.
    types:
      - id: om-1985-0.1
        value: 0.1
        numeral: '100'
        label: 100 Baisa
        words: [ONE HUNDRED BAISA, مائة بيسة]
        pick: '22'
        years: [1987, 1994]
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [brown, orange]}
        back: {subject: Port Sultan Qaboos}
        history: >-
          The deep-water port at Muttrah was among the first projects of the reign. This small note served as change, and is a common
          souvenir.
      - id: om-1985-0.2
        value: 0.2
        numeral: '200'
        label: 200 Baisa
        words: [TWO HUNDRED BAISA, مائتا بيسة]
        pick: '23'
        years: [1987, 1994]
        estimates: {VF: 1.2, UNC: 4}
        front: {colors: [purple]}
        back: {subject: Rustaq Fort}
        history: >-
          Rustaq, at the foot of the Hajar Mountains, was once the capital of Oman. The 200 baisa note gradually took the place of the
          quarter rial.
      - id: om-1985-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Rial
        words: [QUARTER RIAL, ربع ريال]
        pick: '24'
        years: [1989, 1989]
        estimates: {VF: 2, UNC: 6}
        front: {colors: [blue]}
        back: {subject: The fishing industry}
        history: >-
          Fishing was Oman's chief livelihood on the coast before oil. This was the last quarter rial note, and it was printed with only
          one date.
      - id: om-1985-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Rial
        words: [HALF RIAL, نصف ريال]
        pick: '25'
        years: [1987, 1987]
        estimates: {VF: 2.5, UNC: 8}
        front: {colors: [green]}
        back: {subject: Sultan Qaboos University}
        history: >-
          The university is seen from the air a year after it took its first students. In 1970 the whole country had had only three
          schools.
      - id: om-1985-1
        value: 1
        words: [ONE RIAL, ريال واحد]
        pick: '26'
        years: [1987, 1994]
        estimates: {VF: 4, UNC: 12}
        front: {colors: [red]}
        back: {subject: Sohar Fort}
        history: >-
          Sohar was a great port of the medieval Indian Ocean trade, and claims to be the home of Sindbad. Its whitewashed fort is now a
          museum.
      - id: om-1985-5
        value: 5
        words: [FIVE RIALS, خمسة ريالات]
        pick: '27'
        years: [1990, 1990]
        estimates: {VF: 15, UNC: 42}
        front: {colors: [red, pink]}
        back: {subject: Nizwa Fort}
        history: >-
          The five is dated 1990, the twentieth year of the reign. The round tower of Nizwa has appeared on this value since Oman's
          first notes.
      - id: om-1985-10
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        pick: '28'
        years: [1987, 1993]
        estimates: {VF: 28, UNC: 75}
        front: {colors: [brown]}
        back: {subject: Al Mirani Fort}
        history: >-
          The Portuguese completed Al Mirani above the harbor of Muscat in the 1580s, and lost it to the Omanis in 1650. It stands
          beside the sultan's palace.
      - id: om-1985-20
        value: 20
        words: [TWENTY RIALS, عشرون ريالاً]
        pick: '29'
        years: [1987, 1994]
        estimates: {VF: 55, UNC: 140}
        front: {colors: [olive, green]}
        back: {subject: The central bank in Muscat}
        history: >-
          The bank's headquarters stands in the business district of Ruwi. Most notes of this value were exchanged before the deadline,
          leaving few for collectors.
  - id: om-1977
    name: National emblem series
    years: [1977, 1986]
    calendar: none
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front: {subject: The national emblem, text: [البنك المركزي العماني]}
    back: {text: [CENTRAL BANK OF OMAN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The central bank's first notes continued the designs that Oman had used since 1970, with its own name in place of the currency
      board's. The fronts bear the national emblem, a curved khanjar dagger over two crossed swords. Most backs show one of the forts
      that guard the coast and the mountain passes. British servicemen and oil workers brought many of them home.
    types:
      - id: om-1977-0.1
        value: 0.1
        numeral: '100'
        label: 100 Baisa
        words: [ONE HUNDRED BAISA, مائة بيسة]
        pick: '13'
        estimates: {F: 1, XF: 2.5, UNC: 7}
        front: {colors: [brown, orange]}
        back: {subject: Port Sultan Qaboos}
        history: >-
          The smallest note was given a view of the new port at Muttrah, where its predecessors had only ornament. It is the commonest
          of the series.
      - id: om-1977-0.2
        value: 0.2
        numeral: '200'
        label: 200 Baisa
        words: [TWO HUNDRED BAISA, مائتا بيسة]
        pick: '14'
        years: [1985, 1986]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {colors: [purple]}
        back: {subject: Rustaq Fort}
        history: >-
          This value was introduced in 1985 and was the last to be issued without a portrait. A version showing the sultan followed two
          years later.
      - id: om-1977-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Rial
        words: [QUARTER RIAL, ربع ريال]
        pick: '15'
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {colors: [blue, brown]}
        back: {subject: Al Jalali Fort}
        history: >-
          Al Jalali stands on a rock at the mouth of Muscat's harbor. It was built by the Portuguese and served as the country's prison
          until the 1970s.
      - id: om-1977-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Rial
        words: [HALF RIAL, نصف ريال]
        pick: '16'
        size: [137, 74]
        estimates: {F: 2.5, XF: 7, UNC: 18}
        front: {colors: [green, purple]}
        back: {subject: Sumail Fort}
        history: >-
          The fort at Sumail commands the main gap through the Hajar Mountains, which links the coast at Muscat with the towns of the
          interior.
      - id: om-1977-1
        value: 1
        words: [ONE RIAL, ريال واحد]
        pick: '17'
        estimates: {F: 4, XF: 10, UNC: 26}
        front: {colors: [red, brown]}
        back: {subject: Sohar Fort}
        history: >-
          The rial was worth nearly three US dollars in these years. Sohar's fort, on the Batinah coast, stayed on this value until
          1995.
      - id: om-1977-5
        value: 5
        words: [FIVE RIALS, خمسة ريالات]
        pick: '18'
        estimates: {F: 14, XF: 35, UNC: 90}
        front: {colors: [purple]}
        back: {subject: Nizwa Fort}
        history: >-
          Nizwa had been the center of a revolt against the sultan's father in the 1950s. Its fort stands here for the union of coast
          and interior.
      - id: om-1977-10
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        pick: '19'
        estimates: {F: 25, XF: 65, UNC: 160}
        front: {colors: [brown, blue]}
        back: {subject: Al Mirani Fort}
        history: >-
          Al Mirani faces Al Jalali across the bay of Muscat. Ten rials was a large sum, and few examples were kept in new condition.
