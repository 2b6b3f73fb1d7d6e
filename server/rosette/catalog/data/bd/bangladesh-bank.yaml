id: bd-bangladesh-bank
name: Bangladesh Bank
country: Bangladesh
country_code: BD
region: Asia
widely_held: true
years: [1972, null]
printed_names: [BANGLADESH BANK, বাংলাদেশ ব্যাংক]
languages: [en_IN]
currencies:
  bdt: {code: BDT, unit: Taka, plural: Taka, printed: [TAKA, টাকা]}
history: >-
  Bangladesh Bank was formed from the Dhaka branch of Pakistan's central bank after the war of 1971, and the first taka notes followed
  in March 1972. Its notes are in Bengali on the front and largely English on the back.
series:
  - id: bd-mujib
    name: Sheikh Mujibur Rahman series
    years: [2011, 2024]
    calendar: gregorian
    tender: current
    printer: security-printing-bangladesh
    material: paper
    rarity: common
    front:
      numerals: [[0.09, 0.05, 0.25, 0.15], [0.74, 0.05, 0.22, 0.16], [0.72, 0.78, 0.25, 0.17]]
      text:
        - BANGLADESH BANK
        - বাংলাদেশ ব্যাংক
        - চাহিবামাত্র ইহার বাহককে
        - দিতে বাধ্য থাকিবে
        - গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের
        - দায়িত্বে প্রবর্তিত
        - গভর্নর
      name_at: [[0.01, 0.06, 0.08, 0.88], [0.35, 0.05, 0.41, 0.14]]
      words_at: [[0.38, 0.24, 0.31, 0.14]]
    back:
      text: [BANGLADESH BANK, বাংলাদেশ ব্যাংক]
      numerals: [[0.07, 0.05, 0.2, 0.16], [0.71, 0.77, 0.22, 0.18], [0.07, 0.76, 0.2, 0.16]]
      name_at: [[0.26, 0.07, 0.53, 0.12], [0.27, 0.79, 0.46, 0.15]]
      words_at: [[0.9, 0.08, 0.08, 0.84]]
    serial: {masks: ['#######'], copies: 2, regions: [[0.68, 0.21, 0.28, 0.13], [0.06, 0.82, 0.34, 0.13]]}
    features:
      - {id: watermark, side: front, at: [0.84, 0.55], check: Hold the note up to a light. The watermark shows Sheikh Mujibur
          Rahman's portrait.}
      - {id: electrotype}
      - {id: security-thread, side: front, at: [0.1, 0.5]}
      - {id: microprint}
    history: >-
      From 2011 every Bangladeshi note carried Sheikh Mujibur Rahman, who led the country to independence and was assassinated in 1975,
      beside the National Martyrs' Memorial at Savar. The series was introduced under his daughter, Sheikh Hasina. After an uprising
      drove her from power in August 2024, the bank ordered designs without a portrait, though these notes remain in use.
    types:
      - id: bd-mujib-5
        value: 5
        words: [FIVE TAKA, পাঁচ টাকা]
        pick: '53'
        years: [2011, 2015]
        size: [110, 65]
        estimates: {UNC: 0.7}
        front: {subject: Sheikh Mujibur Rahman, colors: [brown, purple]}
        back: {subject: The Kusumba Mosque, text: ['কুসুম্বা মসজিদ, নওগাঁ']}
        history: The stone-faced Kusumba Mosque in Naogaon dates from 1558. This was the last five taka note issued in the bank's
          name before the value passed to the government.
      - id: bd-mujib-10
        value: 10
        words: [TEN TAKA, দশ টাকা]
        pick: '54'
        years: [2012, 2024]
        size: [123, 60]
        estimates: {UNC: 0.7}
        front: {subject: Sheikh Mujibur Rahman, colors: [pink, red]}
        back: {subject: The Baitul Mukarram mosque}
        history: Baitul Mukarram in Dhaka, the national mosque, was built in the 1960s as a great cube that recalls the Kaaba. The
          note is collected by year and governor's signature.
      - id: bd-mujib-20
        value: 20
        words: [TWENTY TAKA, বিশ টাকা]
        pick: 55A
        years: [2012, 2024]
        size: [127, 60]
        estimates: {UNC: 1}
        front: {subject: Sheikh Mujibur Rahman, colors: [green]}
        back: {subject: The Sixty Dome Mosque at Bagerhat}
        history: >-
          The fifteenth-century brick mosque at Bagerhat, a World Heritage Site, has rather more domes than its name claims. The first
          printing's colors were soon changed, making two varieties.
      - id: bd-mujib-50
        value: 50
        words: [FIFTY TAKA, পঞ্চাশ টাকা]
        pick: '56'
        size: [130, 60]
        estimates: {UNC: 1.5}
        front: {subject: Sheikh Mujibur Rahman, colors: [pink, teal, orange]}
        back: {subject: Zainul Abedin's painting of plowing, colors: [pink, olive, orange], text: [শিল্পাচার্য জয়নুল আবেদিন]}
        history: The back reproduces a work by Zainul Abedin, the father of Bangladeshi modern art. A first batch misspelled his
          name and was recalled, which made it a collector's item.
      - id: bd-mujib-100
        value: 100
        words: [ONE HUNDRED TAKA, একশত টাকা]
        pick: '57'
        size: [140, 62]
        estimates: {UNC: 2.5}
        front: {subject: Sheikh Mujibur Rahman, colors: [blue, purple]}
        back: {subject: The Star Mosque in Dhaka, text: ['তারা মসজিদ, ঢাকা']}
        features:
          - {id: raised-print}
          - {id: color-shift-ink, side: front, at: [0.87, 0.1]}
        history: The Star Mosque in Old Dhaka is covered with mosaic made of broken china. It has appeared on taka notes since the
          1970s, and gives collectors a theme of its own.
      - id: bd-mujib-500
        value: 500
        words: [FIVE HUNDRED TAKA, পাঁচশত টাকা]
        pick: '58'
        size: [152, 65]
        estimates: {UNC: 8}
        front: {subject: Sheikh Mujibur Rahman, colors: [green, teal]}
        back: {subject: Farming beside a river, text: [বাংলাদেশের কৃষি]}
        features:
          - {id: raised-print}
          - {id: color-shift-ink, side: front, at: [0.87, 0.1]}
        history: Fields and boats show the delta country where most Bangladeshis live and work. Heavy use in a humid climate means
          that crisp examples usually come straight from a bank.
      - id: bd-mujib-1000
        value: 1000
        words: [ONE THOUSAND TAKA, এক হাজার টাকা]
        pick: '59'
        size: [160, 70]
        estimates: {UNC: 14}
        front: {subject: Sheikh Mujibur Rahman, colors: [purple, yellow, gray]}
        back: {subject: The National Parliament House, text: [জাতীয় সংসদ ভবন]}
        features:
          - {id: raised-print}
          - {id: color-shift-ink, side: front, at: [0.87, 0.1]}
        history: >-
          Louis Kahn's concrete parliament in Dhaka, finished in 1982, is a landmark of modern architecture. This is the country's highest
          value, and the one that forgers copy most.
      - id: bd-mujib-200
        value: 200
        words: [TWO HUNDRED TAKA, দুইশত টাকা]
        years: [2020, 2024]
        size: [146, 63]
        estimates: {UNC: 4}
        front: {subject: Sheikh Mujibur Rahman, colors: [yellow, orange]}
        back: {subject: Sheikh Mujibur Rahman and river boats}
        features:
          - {id: raised-print}
          - {id: color-shift-ink, side: front, at: [0.87, 0.1]}
        history: >-
          The country's first 200 taka note appeared in March 2020 for the centenary of Mujib's birth. The first printing carries a
          centenary inscription and is the one that collectors prefer.
  - id: bd-monuments
    name: Mosques and monuments issues
    years: [1977, 2011]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [বাংলাদেশ ব্যাংক, দিতে বাধ্য থাকিবে, গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের, দায়িত্বে প্রবর্তিত]}
    back: {text: [BANGLADESH BANK]}
    serial: {masks: ['#######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a Bengal tiger's head.}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      For most of its first forty years Bangladesh kept portraits off its money, as rival parties disputed the founding story. The notes
      show the brick mosques of the Bengal Sultanate, modern national monuments, and work in the rice and jute fields. Printing moved
      from foreign firms to a plant at Gazipur from 1988. Many notes have staple holes from bank bundles.
    types:
      - id: bd-monuments-5
        value: 5
        words: [FIVE TAKA, পাঁচ টাকা]
        years: [1978, 2009]
        size: [119, 64]
        pick: '25'
        estimates: {VF: 0.5, UNC: 1}
        front:
          subject: The mihrab of the Kusumba Mosque
          numerals: [[0.05, 0.07, 0.05, 0.13], [0.89, 0.07, 0.06, 0.13], [0.05, 0.77, 0.05, 0.13], [0.89, 0.77, 0.05, 0.13]]
          name_at: [[0.34, 0.04, 0.32, 0.1]]
          colors: [brown]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর]
          words_at: [[0.38, 0.22, 0.24, 0.12]]
        back:
          subject: A riverside factory
          numerals: [top-left, top-right, bottom-left, bottom-right]
          words_at: [bottom-right]
          name_at: [top]
        serial: {masks: ['#######', '######'], copies: 2, regions: [[0.11, 0.19, 0.26, 0.09], [0.6, 0.73, 0.26, 0.09]]}
        features:
          - id: watermark
            side: front
            at: [0.18, 0.55]
            check: Hold the note up to a light. The watermark shows a tiger's head.
        history: >-
          The carved stone prayer niche belongs to a sixteenth-century mosque in Naogaon. The design ran for nearly
          thirty years, first undated and later with a year, and is very cheap.
      - id: bd-monuments-10
        value: 10
        words: [TEN TAKA, দশ টাকা]
        years: [1982, 1996]
        calendar: none
        pick: '26'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: The Atia Mosque in Tangail
          numerals: [[0.13, 0.05, 0.17, 0.21], [0.9, 0.17, 0.06, 0.14], [0.9, 0.78, 0.06, 0.14]]
          name_at: [[0.3, 0.05, 0.33, 0.11]]
          colors: [purple, red]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর, 'আতিয়া জামে মসজিদ, টাঙ্গাইল']
          words_at: [[0.34, 0.37, 0.18, 0.1]]
        back: {subject: The spillway of the Kaptai Dam, numerals: [top, top-right, bottom-right], name_at: [bottom]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.76, 0.07, 0.2, 0.08], [0.13, 0.79, 0.19, 0.08]]}
        features:
          - id: watermark
            side: front
            at: [0.16, 0.5]
            check: Hold the note up to a light. The watermark shows a tiger's head.
        history: >-
          The terracotta Atia Mosque was built in 1609 and became famous through this note. Kaptai, in the Chittagong
          hills, is the country's only large hydroelectric dam.
      - id: bd-monuments-10-2002
        value: 10
        words: [TEN TAKA, দশ টাকা]
        years: [2002, 2010]
        calendar: gregorian
        printer: security-printing-bangladesh
        size: [122, 59]
        pick: '39'
        estimates: {VF: 0.5, UNC: 1}
        front:
          subject: The Baitul Mukarram mosque
          numerals: [[0.03, 0.02, 0.11, 0.2], [0.82, 0.74, 0.12, 0.17]]
          name_at: [[0.44, 0.03, 0.29, 0.11]]
          colors: [pink, red]
          text: [চাহিবামাত্র ইহার বাহককে, গভর্নর]
          words_at: [[0.42, 0.35, 0.16, 0.1]]
        back:
          subject: The National Parliament and the Martyrs' Memorial
          numerals: [top-left, bottom-right]
          words_at: [bottom]
          name_at: [top]
        serial: {masks: ['#######'], copies: 2, regions: [[0.72, 0.1, 0.26, 0.09], [0.09, 0.81, 0.25, 0.09]]}
        history: >-
          This paper ten replaced an unpopular polymer note after a change of government, and put the national mosque
          where a portrait had been. Small changes of thread make several varieties.
      - id: bd-monuments-20
        value: 20
        words: [TWENTY TAKA, বিশ টাকা]
        years: [1979, 2011]
        pick: '27'
        estimates: {VF: 0.7, UNC: 2}
        front:
          subject: The Choto Sona Mosque
          numerals: [[0.04, 0.1, 0.08, 0.14], [0.88, 0.1, 0.08, 0.14], [0.04, 0.74, 0.08, 0.14], [0.88, 0.74, 0.08, 0.14]]
          name_at: [[0.36, 0.05, 0.29, 0.11]]
          colors: [olive, green, yellow]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর]
          words_at: [[0.4, 0.29, 0.2, 0.12]]
        back:
          subject: Workers washing jute
          numerals: [top-left, top-right, bottom-left, bottom-right]
          name_at: [bottom]
        serial: {masks: ['#######'], copies: 2, regions: [[0.15, 0.2, 0.25, 0.09], [0.59, 0.75, 0.24, 0.09]]}
        features:
          - id: watermark
            side: front
            at: [0.19, 0.53]
            check: Hold the note up to a light. The watermark shows a tiger's head.
        history: >-
          The Small Golden Mosque at Gaur once had gilded domes. On the back men rinse jute, the golden fiber that was
          long the country's chief export.
      - id: bd-monuments-50
        value: 50
        words: [FIFTY TAKA, পঞ্চাশ টাকা]
        years: [1999, 2010]
        printer: security-printing-bangladesh
        pick: '41'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: The National Parliament
          numerals: [[0.04, 0.07, 0.08, 0.13], [0.87, 0.07, 0.08, 0.13], [0.16, 0.84, 0.09, 0.13], [0.76, 0.84, 0.08, 0.13]]
          name_at: [[0.43, 0.05, 0.32, 0.1]]
          colors: [yellow, blue, brown]
          text: [চাহিবামাত্র ইহার বাহককে, গভর্নর, জাতীয় সংসদ ভবন]
          words_at: [[0.47, 0.24, 0.23, 0.11]]
        back: {subject: The Bagha Mosque in Rajshahi}
        serial: {masks: ['#######'], copies: 2, regions: [[0.17, 0.17, 0.24, 0.09], [0.63, 0.68, 0.24, 0.09]]}
        history: >-
          Louis Kahn's parliament faces a mosque of 1523 known for its terracotta ornament, with four and a half
          centuries between them. The note was reduced in size during its run.
      - id: bd-monuments-100
        value: 100
        words: [ONE HUNDRED TAKA, এক শত টাকা]
        years: [1977, 2000]
        calendar: none
        pick: '31'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: The Star Mosque in Dhaka
          numerals: [[0.04, 0.14, 0.08, 0.11], [0.89, 0.12, 0.09, 0.11], [0.04, 0.79, 0.08, 0.11], [0.89, 0.79, 0.09, 0.11]]
          name_at: [[0.34, 0.08, 0.33, 0.12]]
          colors: [blue, purple, brown]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর]
          words_at: [[0.38, 0.29, 0.23, 0.11]]
        back: {subject: A gate of Lalbagh Fort}
        serial: {masks: ['#######'], copies: 2, regions: [[0.15, 0.29, 0.2, 0.08], [0.65, 0.76, 0.2, 0.09]]}
        history: >-
          The Mughal fort at Lalbagh was begun in 1678 and never finished. This large note served for two decades, and
          is collected by the signatures of successive governors.
      - id: bd-monuments-100-mujib
        value: 100
        words: [ONE HUNDRED TAKA, একশত টাকা]
        years: [2001, 2001]
        calendar: gregorian
        printer: security-printing-bangladesh
        pick: '37'
        estimates: {VF: 2, UNC: 7}
        front:
          subject: Sheikh Mujibur Rahman and the Sixty Dome Mosque
          numerals: [[0.11, 0.08, 0.14, 0.14], [0.11, 0.83, 0.13, 0.13]]
          name_at: [[0.7, 0.05, 0.25, 0.1]]
          colors: [blue]
          text: [চাহিবামাত্র ইহার বাহককে, গভর্ণর]
          words_at: [[0.7, 0.26, 0.23, 0.11]]
        back: {subject: The Jamuna Bridge, numerals: [top-left, bottom-right], words_at: [bottom], name_at: [top-right]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.07, 0.26, 0.22, 0.09], [0.7, 0.84, 0.23, 0.09]]}
        history: >-
          Sheikh Mujibur Rahman, the country's founding leader, appears beside the Sixty Dome Mosque at Bagerhat. After the
          government changed in 2001, the National Martyrs' Memorial took the portrait's place in the same design, so this version
          was printed only briefly.
      - id: bd-monuments-100-2001
        value: 100
        words: [ONE HUNDRED TAKA, একশত টাকা]
        years: [2002, 2010]
        calendar: gregorian
        printer: security-printing-bangladesh
        size: [140, 62]
        pick: '49'
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: The National Martyrs' Memorial
          numerals: [[0.11, 0.08, 0.14, 0.14], [0.11, 0.83, 0.13, 0.13]]
          name_at: [[0.7, 0.05, 0.25, 0.1]]
          colors: [blue]
          text: [চাহিবামাত্র ইহার বাহককে, গভর্নর]
          words_at: [[0.7, 0.26, 0.23, 0.11]]
        back: {subject: The Jamuna Bridge, numerals: [top-left, bottom-right], words_at: [bottom], name_at: [top-right]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.07, 0.26, 0.22, 0.09], [0.7, 0.84, 0.23, 0.09]]}
        history: >-
          The bridge over the Jamuna, almost five kilometers long, joined the east and northwest of the country in 1998.
          Portrait and mosque versions of the front followed changes of government.
      - id: bd-monuments-500-mujib
        value: 500
        words: [FIVE HUNDRED TAKA, পাঁচশত টাকা]
        years: [2000, 2000]
        calendar: gregorian
        printer: security-printing-bangladesh
        pick: '38'
        estimates: {VF: 8, UNC: 22}
        front:
          subject: Sheikh Mujibur Rahman and the Sat Gambuj Mosque
          numerals: [[0.05, 0.07, 0.15, 0.15], [0.87, 0.83, 0.11, 0.12]]
          name_at: [[0.31, 0.05, 0.31, 0.14]]
          colors: [purple, pink, orange]
          text: [চাহিবামাত্র ইহার বাহককে, গভর্ণর]
          words_at: [[0.32, 0.3, 0.28, 0.13]]
        back: {subject: The Supreme Court in Dhaka, numerals: [top-right, bottom-left], name_at: [bottom]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.05, 0.28, 0.21, 0.08], [0.63, 0.85, 0.21, 0.08]]}
        history: >-
          Sheikh Mujibur Rahman appears beside the Sat Gambuj Mosque, built in Dhaka under the Mughals. The design was kept after
          the government changed in 2001, but with the National Martyrs' Memorial in place of the portrait, so this version was
          short-lived.
      - id: bd-monuments-500
        value: 500
        words: [FIVE HUNDRED TAKA, পাঁচশত টাকা]
        years: [2002, 2010]
        calendar: gregorian
        printer: security-printing-bangladesh
        size: [152, 65]
        pick: '45'
        estimates: {VF: 5, UNC: 12}
        front:
          subject: The National Martyrs' Memorial and the Sat Gambuj Mosque
          numerals: [[0.05, 0.07, 0.15, 0.15], [0.87, 0.83, 0.11, 0.12]]
          name_at: [[0.31, 0.05, 0.31, 0.14]]
          colors: [purple, pink, orange]
          text: [চাহিবামাত্র ইহার বাহককে, গভর্নর]
          words_at: [[0.32, 0.31, 0.28, 0.13]]
        back: {subject: The Supreme Court in Dhaka, numerals: [top-right, bottom-left], name_at: [bottom]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.05, 0.28, 0.21, 0.08], [0.63, 0.85, 0.21, 0.08]]}
        history: >-
          The seven-domed mosque is a Mughal building of the seventeenth century in Dhaka. This was the highest value
          until 2008, so few people could afford to keep one unused.
      - id: bd-monuments-1000
        value: 1000
        words: [ONE THOUSAND TAKA, এক হাজার টাকা]
        years: [2008, 2010]
        calendar: gregorian
        printer: security-printing-bangladesh
        size: [160, 72]
        pick: '51'
        estimates: {VF: 10, UNC: 20}
        front:
          subject: The Shaheed Minar
          numerals: [[0.19, 0.05, 0.16, 0.14], [0.75, 0.05, 0.19, 0.14], [0.75, 0.79, 0.18, 0.15]]
          name_at: [[0.39, 0.05, 0.34, 0.13]]
          colors: [pink, red]
          text: [চাহিবামাত্র ইহার বাহককে, গভর্নর, শহীদ মিনার]
          words_at: [[0.44, 0.27, 0.28, 0.11]]
        back: {subject: 'Curzon Hall, University of Dhaka'}
        serial: {masks: ['#######'], copies: 2, regions: [[0.75, 0.2, 0.2, 0.08], [0.17, 0.84, 0.2, 0.08]]}
        history: >-
          The first 1,000 taka note shows the memorial to students shot in 1952 while demanding recognition for Bengali.
          It was printed for only three years before the portrait series.
      - id: bd-monuments-10-1978
        value: 10
        words: [TEN TAKA, দশ টাকা]
        years: [1978, 1982]
        calendar: none
        pick: '21'
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: The Atia Mosque in Tangail
          numerals: [[0.04, 0.07, 0.06, 0.13], [0.9, 0.07, 0.07, 0.13], [0.04, 0.81, 0.06, 0.13], [0.9, 0.81, 0.07, 0.13]]
          name_at: [[0.34, 0.05, 0.31, 0.09]]
          colors: [red, purple]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর]
          words_at: [[0.4, 0.22, 0.19, 0.1]]
        back: {subject: The rice harvest}
        serial: {masks: ['#######', '######'], copies: 2, regions: [[0.15, 0.18, 0.22, 0.11], [0.64, 0.71, 0.22, 0.11]]}
        history: >-
          The Atia Mosque of 1609 is faced with patterned terracotta. It stayed on the ten when the harvest scene on the
          back gave way to the Kaptai Dam.
      - id: bd-monuments-10-1997
        value: 10
        words: [TEN TAKA, দশ টাকা]
        years: [1997, 2000]
        calendar: none
        printer: security-printing-bangladesh
        pick: '33'
        estimates: {VF: 0.7, UNC: 2}
        front:
          subject: Sheikh Mujibur Rahman
          numerals: [[0.07, 0.09, 0.09, 0.14], [0.06, 0.77, 0.08, 0.14], [0.83, 0.77, 0.1, 0.14]]
          name_at: [[0.28, 0.07, 0.34, 0.11]]
          colors: [teal, pink, yellow]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর]
          words_at: [[0.38, 0.3, 0.18, 0.1]]
        back: {subject: The mosque of Lalbagh Fort}
        serial: {masks: ['#######'], copies: 2, regions: [[0.68, 0.1, 0.23, 0.08], [0.19, 0.77, 0.23, 0.08]]}
        history: >-
          Sheikh Mujib's portrait returned to the currency after two decades when his daughter became prime minister in
          1996. The next government removed it again.
      - id: bd-monuments-50-1979
        value: 50
        words: [FIFTY TAKA, পঞ্চাশ টাকা]
        years: [1979, 1987]
        calendar: none
        printer: de-la-rue
        size: [153, 70]
        pick: '23'
        estimates: {F: 3, XF: 9, UNC: 22}
        front:
          subject: The Sat Gambuj Mosque in Dhaka
          numerals: [[0.04, 0.08, 0.07, 0.16], [0.89, 0.08, 0.07, 0.16], [0.04, 0.77, 0.07, 0.16], [0.89, 0.77, 0.07, 0.16]]
          name_at: [[0.36, 0.07, 0.29, 0.1]]
          colors: [orange]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর]
          words_at: [[0.36, 0.31, 0.23, 0.11]]
        back: {subject: Women picking tea}
        serial: {masks: ['#######'], copies: 2, regions: [[0.15, 0.21, 0.19, 0.08], [0.63, 0.78, 0.18, 0.08]]}
        history: >-
          The Mughal mosque of seven domes stands in the northwest of Dhaka, and the tea gardens are those of Sylhet.
          Heavy use has left few clean examples.
      - id: bd-monuments-50-1987
        value: 50
        words: [FIFTY TAKA, পঞ্চাশ টাকা]
        years: [1987, 1999]
        calendar: none
        pick: '28'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: The National Martyrs' Memorial
          numerals: [[0.03, 0.09, 0.08, 0.15], [0.88, 0.1, 0.08, 0.15], [0.87, 0.79, 0.08, 0.15]]
          name_at: [[0.17, 0.07, 0.28, 0.1]]
          colors: [pink, red, blue]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর, 'জাতীয় স্মৃতিসৌধ, সাভার']
          words_at: [[0.18, 0.21, 0.25, 0.12]]
        back: {subject: The National Parliament}
        serial: {masks: ['#######'], copies: 2, regions: [[0.63, 0.19, 0.21, 0.09], [0.14, 0.73, 0.21, 0.09]]}
        history: >-
          The seven spires of the memorial at Savar honor the dead of 1971. Louis Kahn's parliament building on the back
          had been finished only five years earlier.
      - id: bd-monuments-500-1982
        value: 500
        words: [FIVE HUNDRED TAKA, পাঁচ শত টাকা]
        years: [1982, 1998]
        calendar: none
        pick: '30'
        estimates: {F: 6, XF: 14, UNC: 35}
        front:
          subject: The Star Mosque in Dhaka
          numerals: [[0.03, 0.08, 0.14, 0.14], [0.81, 0.09, 0.16, 0.12], [0.84, 0.8, 0.12, 0.12]]
          name_at: [[0.34, 0.06, 0.31, 0.11]]
          colors: [gray, blue, purple]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর]
          words_at: [[0.38, 0.29, 0.23, 0.12]]
        back: {subject: The Supreme Court in Dhaka}
        serial: {masks: ['#######', '######'], copies: 2, regions: [[0.1, 0.29, 0.17, 0.09], [0.52, 0.79, 0.18, 0.09]]}
        history: >-
          Five hundred taka was the highest value for more than thirty years. The Star Mosque is named for the stars in
          its mosaic of broken china.
      - id: bd-monuments-500-1998
        value: 500
        words: [FIVE HUNDRED TAKA, পাঁচ শত টাকা]
        years: [1998, 2000]
        calendar: none
        pick: '34'
        estimates: {VF: 8, UNC: 25}
        front:
          subject: The National Martyrs' Memorial
          numerals: [[0.05, 0.07, 0.14, 0.14], [0.81, 0.07, 0.14, 0.14], [0.84, 0.79, 0.12, 0.13]]
          name_at: [[0.3, 0.04, 0.3, 0.12]]
          colors: [brown, blue, orange]
          text: [চাহিবা মাত্র ইহার বাহককে, গভর্ণর, 'জাতীয় স্মৃতি সৌধ, সাভার']
          words_at: [[0.33, 0.26, 0.24, 0.12]]
        back: {subject: The Supreme Court in Dhaka}
        serial: {masks: ['#######'], copies: 2, regions: [[0.71, 0.25, 0.19, 0.08], [0.23, 0.75, 0.18, 0.08]]}
        history: >-
          This design served for only about two years before a smaller note with new security features replaced it, so
          it is less often seen than its neighbors.
  - id: bd-polymer
    name: Polymer issue
    years: [2000, 2000]
    tender: current
    rarity: common
    front:
      text: [বাংলাদেশ ব্যাংক, চাহিবামাত্র ইহার বাহককে, দিতে বাধ্য থাকিবে, গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের, দায়িত্বে প্রবর্তিত]
    back: {text: [BANGLADESH BANK]}
    features:
      - {id: clear-window}
      - {id: microprint}
      - {id: guilloche}
    history: >-
      At the turn of the century many countries with hot, wet climates were testing Australia's plastic notes, which promised to last
      several times longer than paper. Bangladesh tried them on its hard-working ten taka value. The note also restored the portrait
      of the country's founder, in keeping with the government of the day, which lost power the following year.
    types:
      - id: bd-polymer-10
        value: 10
        words: [TEN TAKA, দশ টাকা]
        years: [2000, 2000]
        calendar: gregorian
        printer: note-printing-australia
        material: polymer
        size: [152, 64]
        pick: '35'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Sheikh Mujibur Rahman and the Baitul Mukarram mosque
          text: [BANGABANDHU SHEIKH MUJIBUR RAHMAN]
          numerals: [[0.02, 0.04, 0.14, 0.27], [0.83, 0.76, 0.13, 0.19]]
          name_at: [[0.37, 0.03, 0.33, 0.12]]
          colors: [pink, red]
          words_at: [[0.44, 0.36, 0.19, 0.1]]
        back: {subject: The National Parliament}
        serial: {masks: ['#######'], regions: [[0.72, 0.09, 0.25, 0.09], [0.02, 0.82, 0.25, 0.09]], copies: 2}
        history: >-
          Bangladesh's one trial of polymer was printed in Australia. The public disliked it and no more were ordered,
          so it is needed for every collection of plastic notes.
  - id: bd-commemorative
    name: Commemorative notes
    years: [2011, 2018]
    calendar: gregorian
    tender: withdrawn
    commemorative: true
    printer: security-printing-bangladesh
    material: paper
    rarity: common
    front: {text: [বাংলাদেশ ব্যাংক]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      Since 2011 Bangladesh Bank has marked anniversaries with notes whose odd values match the number of years being celebrated. They
      are made like real currency, with watermarks and threads, but are sold as souvenirs, loose or in folders, and are not meant to
      be spent. Their unusual denominations and low price have made them popular with collectors around the world.
    types:
      - id: bd-commemorative-40
        value: 40
        words: [FORTY TAKA, চল্লিশ টাকা]
        pick: '60'
        years: [2011, 2011]
        size: [122, 60]
        estimates: {UNC: 3}
        front:
          subject: Sheikh Mujibur Rahman and the Martyrs' Memorial
          text:
            - Commemorative Note
            - Victory Anniversary of Bangladesh
            - Father of the Nation Bangabandhu Sheikh Mujibur Rahman
            - স্মারক নোট
          numerals: [[0.86, 0.15, 0.12, 0.1], [0.06, 0.83, 0.09, 0.1]]
          name_at: [[0.42, 0.05, 0.33, 0.11]]
          words_at: [[0.52, 0.21, 0.16, 0.09]]
          colors: [red, orange, green]
        back:
          subject: Armed freedom fighters
          text: [1971-2011, বাংলাদেশের বিজয়ের চল্লিশ বৎসর]
          numerals: [[0.06, 0.08, 0.1, 0.09], [0.06, 0.76, 0.11, 0.1]]
          name_at: [[0.37, 0.84, 0.35, 0.08]]
        serial: {masks: ['#######'], regions: [[0.16, 0.08, 0.26, 0.08], [0.68, 0.83, 0.26, 0.07]], copies: 2}
        history: Forty taka stands for forty years since the victory of 16 December 1971. The back shows guerrillas of the Mukti
          Bahini, the force that fought the Pakistani army.
      - id: bd-commemorative-60
        value: 60
        words: [SIXTY TAKA, ষাট টাকা]
        pick: '61'
        years: [2012, 2012]
        size: [130, 60]
        estimates: {UNC: 3}
        front:
          subject: The Shaheed Minar
          text: [স্মারক নোট, ভাষা আন্দোলনের]
          numerals: [[0.83, 0.07, 0.13, 0.15], [0.81, 0.79, 0.16, 0.16]]
          name_at: [[0.08, 0.07, 0.33, 0.11]]
          words_at: [[0.14, 0.21, 0.17, 0.09]]
          colors: [orange, brown]
        back:
          subject: Five martyrs of the language movement
          text: [60 Years of Language Movement 1952-2012, Commemorative Note]
          numerals: [[0.04, 0.06, 0.11, 0.12], [0.04, 0.81, 0.14, 0.14]]
          name_at: [[0.38, 0.85, 0.34, 0.08]]
        serial: {masks: ['#######'], regions: [[0.56, 0.07, 0.25, 0.08]], copies: 1}
        history: Sixty years after police fired on marchers for the Bengali language on 21 February 1952, this note pictured the
          dead. The date is now International Mother Language Day.
      - id: bd-commemorative-25
        value: 25
        words: [TWENTY FIVE TAKA, পঁচিশ টাকা]
        pick: '62'
        years: [2013, 2013]
        size: [123, 60]
        estimates: {UNC: 2}
        front:
          subject: 'The Martyrs'' Memorial, with notes and stamps'
          text: [SILVER JUBILEE OF SPCBL, স্মারক নোট]
          numerals: [[0.82, 0.06, 0.13, 0.12], [0.08, 0.06, 0.15, 0.13], [0.8, 0.77, 0.14, 0.13]]
          name_at: [[0.43, 0.07, 0.34, 0.1]]
          words_at: [[0.47, 0.22, 0.19, 0.1]]
          colors: [blue, purple]
        back:
          subject: The security printing works at Gazipur
          text: [The Security Printing Corporation (Bangladesh) Ltd., 1988-2013]
          numerals: [[0.78, 0.77, 0.15, 0.13], [0.05, 0.04, 0.13, 0.11]]
          name_at: [[0.92, 0.15, 0.04, 0.67]]
        serial: {masks: ['#######'], regions: [[0.07, 0.72, 0.26, 0.08]], copies: 1}
        history: >-
          The state printer celebrated its own silver jubilee with a note that pictures its products and its factory. Notes that show
          other notes are a collecting theme of their own.
  - id: bd-2025
    name: Historic architecture series
    years: [2025, null]
    calendar: gregorian
    tender: current
    printer: security-printing-bangladesh
    material: paper
    rarity: common
    front:
      text:
        - বাংলাদেশ ব্যাংক
        - চাহিবামাত্র ইহার বাহককে
        - দিতে বাধ্য থাকিবে
        - গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের
        - দায়িত্বে প্রবর্তিত
        - গভর্নর
    back: {text: [BANGLADESH BANK]}
    serial: {masks: ['#######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the face of a Bengal tiger.}
      - {id: electrotype, check: Hold the note up to a light. The value and the bank's monogram shine beside the tiger.}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      A student-led uprising ended Sheikh Hasina's government in August 2024, and the central bank stopped issuing notes with the portrait
      of her father, Sheikh Mujibur Rahman. Their replacements began to appear in June 2025. They show no portraits, only monuments
      of the country's Muslim, Hindu and Buddhist past, with water lilies in the background.
    types:
      - id: bd-2025-20
        value: 20
        words: [TWENTY TAKA, বিশ টাকা]
        size: [127, 60]
        estimates: {UNC: 1}
        front:
          subject: The Kantaji Temple in Dinajpur
          numerals: [[0.05, 0.07, 0.08, 0.12], [0.87, 0.05, 0.08, 0.11], [0.87, 0.8, 0.09, 0.11]]
          name_at: [[0.44, 0.06, 0.3, 0.11]]
          colors: [green]
        back: {subject: The Buddhist monastery at Paharpur}
        serial: {masks: ['#######'], copies: 2, regions: [[0.68, 0.24, 0.25, 0.09], [0.15, 0.82, 0.25, 0.09]]}
        history: >-
          The eighteenth-century Hindu temple is covered in terracotta scenes, while Paharpur was among the greatest
          monasteries of ancient Bengal. First printings were snapped up as Eid gifts.
      - id: bd-2025-50
        value: 50
        words: [FIFTY TAKA, পঞ্চাশ টাকা]
        size: [130, 60]
        estimates: {UNC: 1.5}
        front:
          subject: Ahsan Manzil in Dhaka
          numerals: [[0.05, 0.1, 0.1, 0.11], [0.84, 0.07, 0.09, 0.1], [0.8, 0.82, 0.14, 0.12]]
          name_at: [[0.44, 0.07, 0.33, 0.1]]
          colors: [brown]
        back: {subject: Zainul Abedin's painting The Struggle}
        serial: {masks: ['#######'], copies: 2, regions: [[0.75, 0.24, 0.24, 0.09], [0.13, 0.85, 0.25, 0.08]]}
        history: >-
          The pink palace on the Buriganga was the seat of the nawabs of Dhaka. On the back, a man and his oxen strain
          to free a cart from the mud.
      - id: bd-2025-100
        value: 100
        words: [ONE HUNDRED TAKA, একশত টাকা]
        size: [140, 62]
        estimates: {UNC: 2.5}
        front:
          subject: The Sixty Dome Mosque at Bagerhat
          numerals: [[0.16, 0.06, 0.12, 0.11], [0.8, 0.06, 0.15, 0.13], [0.78, 0.81, 0.16, 0.13]]
          name_at: [[0.46, 0.06, 0.31, 0.11]]
          colors: [blue]
        back: {subject: The Sundarbans}
        serial: {masks: ['#######'], copies: 2, regions: [[0.74, 0.24, 0.23, 0.08], [0.16, 0.85, 0.23, 0.09]]}
        history: >-
          Two World Heritage Sites share this note, a fifteenth-century brick mosque and the largest mangrove forest on
          earth. It followed the first three values in August 2025.
      - id: bd-2025-500
        value: 500
        words: [FIVE HUNDRED TAKA, পাঁচশত টাকা]
        size: [152, 65]
        estimates: {UNC: 8}
        front:
          subject: The Shaheed Minar
          numerals: [[0.17, 0.08, 0.11, 0.11], [0.75, 0.08, 0.17, 0.15], [0.74, 0.8, 0.18, 0.14]]
          name_at: [[0.43, 0.08, 0.29, 0.1]]
          colors: [green]
        back: {subject: The Supreme Court in Dhaka}
        serial: {masks: ['#######'], copies: 2, regions: [[0.72, 0.26, 0.21, 0.08], [0.17, 0.82, 0.21, 0.08]]}
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note. The value at right turns from green to blue.}
          - {id: color-shift-thread, side: front, check: Tilt the note. The thread turns from red to green.}
        history: >-
          The Shaheed Minar honors the students shot in 1952 while demanding official status for the Bengali language.
          Issued in December 2025, the note is saved mostly for its first date.
      - id: bd-2025-1000
        value: 1000
        words: [ONE THOUSAND TAKA, এক হাজার টাকা]
        size: [160, 70]
        estimates: {UNC: 14}
        front:
          subject: The National Martyrs' Memorial at Savar
          numerals: [[0.18, 0.08, 0.13, 0.11], [0.75, 0.08, 0.19, 0.14], [0.75, 0.82, 0.19, 0.13]]
          name_at: [[0.37, 0.08, 0.36, 0.12]]
          colors: [purple]
        back: {subject: The National Parliament House}
        serial: {masks: ['#######'], copies: 2, regions: [[0.73, 0.24, 0.21, 0.08], [0.18, 0.85, 0.21, 0.08]]}
        features:
          - {id: color-shift-thread, side: front, check: Tilt the note. The thread turns from red to green.}
          - {id: raised-print}
        history: >-
          The seven spires at Savar commemorate the dead of the 1971 war, and the parliament is Louis Kahn's last great
          work. This top value opened the series in June 2025.
  - id: bd-1972
    name: Independence issues
    years: [1972, 1975]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: Sheikh Mujibur Rahman, text: [বাংলাদেশ ব্যাংক, চাহিবা মাত্র ইহার বাহককে, দিতে বাধ্য থাকিবে, গভর্ণর]}
    back: {text: [BANGLADESH BANK]}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      Bangladesh needed its own money within weeks of winning independence in December 1971. The first notes, with a map beside Sheikh
      Mujibur Rahman's portrait, were printed in India and soon withdrawn amid rumors of duplicates. Engraved notes from British
      printers followed within the year. All his portraits left the currency after his assassination in 1975, and they are keenly
      collected in Bangladesh today.
    types:
      - id: bd-1972-5-map
        value: 5
        words: [FIVE TAKA, পাঁচ টাকা]
        years: [1972, 1972]
        printer: india-security-press
        rarity: scarce
        pick: '7'
        estimates: {F: 10, XF: 35, UNC: 90}
        front:
          subject: Sheikh Mujibur Rahman and a map
          text: [FIVE TAKA, বাংলাদেশ সরকারের দায়িত্বে প্রবর্তিত]
          numerals: [[0.12, 0.12, 0.06, 0.15], [0.82, 0.12, 0.05, 0.15]]
          name_at: [[0.29, 0.14, 0.42, 0.12]]
          colors: [purple]
          words_at: [[0.31, 0.33, 0.14, 0.08], [0.08, 0.81, 0.19, 0.09], [0.73, 0.81, 0.19, 0.08]]
        serial: {masks: ['######'], regions: [[0.34, 0.67, 0.31, 0.12]], copies: 1}
        history: >-
          The map five belongs to the very first issue of the new state. It was called in during 1973, and most
          survivors are well worn.
      - id: bd-1972-10-map
        value: 10
        words: [TEN TAKA, দশ টাকা]
        years: [1972, 1972]
        printer: india-security-press
        rarity: scarce
        pick: '8'
        estimates: {F: 15, XF: 50, UNC: 130}
        front:
          subject: Sheikh Mujibur Rahman and a map
          text: [TEN TAKA, বাংলাদেশ সরকারের দায়িত্বে প্রবর্তিত]
          numerals: [[0.88, 0.1, 0.06, 0.13], [0.05, 0.78, 0.08, 0.12]]
          name_at: [[0.47, 0.15, 0.37, 0.11]]
          colors: [purple, blue, orange]
          words_at: [[0.31, 0.37, 0.12, 0.08], [0.16, 0.75, 0.44, 0.11]]
        serial: {masks: ['######'], regions: [[0.07, 0.13, 0.27, 0.12], [0.66, 0.78, 0.27, 0.12]], copies: 2}
        history: >-
          Printed at Nashik on plain designs that could be prepared quickly, the map ten circulated for about a year
          before engraved notes took its place.
      - id: bd-1972-100-map
        value: 100
        words: [ONE HUNDRED TAKA, এক শত টাকা]
        years: [1972, 1972]
        printer: india-security-press
        rarity: scarce
        pick: '9'
        estimates: {F: 30, XF: 100, UNC: 260}
        front:
          subject: Sheikh Mujibur Rahman and a map
          text: [ONE HUNDRED TAKA, বাংলাদেশ সরকারের দায়িত্বে প্রবর্তিত]
          numerals: [[0.04, 0.08, 0.11, 0.14], [0.86, 0.08, 0.09, 0.14]]
          name_at: [[0.18, 0.09, 0.38, 0.12]]
          colors: [green]
          words_at: [[0.37, 0.29, 0.23, 0.09], [0.31, 0.82, 0.64, 0.09]]
        serial: {masks: ['######'], regions: [[0.58, 0.09, 0.24, 0.11], [0.04, 0.83, 0.24, 0.11]], copies: 2}
        history: >-
          The first hundred taka note was issued on 4 March 1972, the day that the currency was born. It is the hardest
          of the map notes to find.
      - id: bd-1972-5
        value: 5
        words: [FIVE TAKA, পাঁচ টাকা]
        printer: de-la-rue
        pick: '10'
        estimates: {F: 3, XF: 10, UNC: 25}
        front:
          numerals: [[0.06, 0.1, 0.05, 0.11], [0.87, 0.1, 0.05, 0.11], [0.06, 0.75, 0.06, 0.14], [0.87, 0.75, 0.06, 0.14]]
          name_at: [[0.31, 0.04, 0.35, 0.1]]
          colors: [red]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের, দায়িত্বে প্রবর্তিত]
          words_at: [[0.38, 0.22, 0.22, 0.12]]
        back: {subject: Water lilies}
        serial: {masks: ['#######'], regions: [[0.61, 0.22, 0.24, 0.09], [0.15, 0.72, 0.23, 0.09]], copies: 2}
        history: >-
          The water lily, or shapla, is the national flower and the center of the state emblem. A later red five shows a
          riverside factory in its place.
      - id: bd-1972-10
        value: 10
        words: [TEN TAKA, দশ টাকা]
        printer: de-la-rue
        pick: '11'
        estimates: {F: 4, XF: 14, UNC: 35}
        front:
          numerals: [[0.06, 0.13, 0.07, 0.11], [0.87, 0.13, 0.07, 0.11], [0.05, 0.82, 0.06, 0.11], [0.88, 0.82, 0.07, 0.11]]
          name_at: [[0.31, 0.05, 0.38, 0.12]]
          colors: [green, gray]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের, দায়িত্বে প্রবর্তিত]
          words_at: [[0.4, 0.29, 0.19, 0.12]]
        back: {subject: A rural landscape}
        serial: {masks: ['#######'], regions: [[0.62, 0.2, 0.2, 0.09], [0.13, 0.73, 0.21, 0.09]], copies: 2}
        history: >-
          A village scene fills the back of the first engraved ten. It was followed in 1973 by another green design that
          shows the rice harvest.
      - id: bd-1972-100
        value: 100
        words: [ONE HUNDRED TAKA, এক শত টাকা]
        printer: de-la-rue
        rarity: scarce
        pick: '12'
        estimates: {F: 15, XF: 45, UNC: 120}
        front:
          numerals: [[0.04, 0.16, 0.09, 0.12], [0.87, 0.16, 0.09, 0.12], [0.04, 0.81, 0.09, 0.11], [0.87, 0.81, 0.09, 0.11]]
          name_at: [[0.34, 0.06, 0.32, 0.13]]
          colors: [brown]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের, দায়িত্বে প্রবর্তিত]
          words_at: [[0.38, 0.27, 0.23, 0.11]]
        back: {subject: A river scene}
        serial: {masks: ['@#######'], regions: [[0.65, 0.19, 0.19, 0.09], [0.17, 0.76, 0.18, 0.08]], copies: 2}
        history: >-
          Sailing boats on a river stand for a country laid across the world's largest delta. Hundred taka notes were
          cancelled in April 1975 to curb hoarding.
      - id: bd-1972-5-factory
        value: 5
        words: [FIVE TAKA, পাঁচ টাকা]
        years: [1973, 1975]
        printer: bradbury-wilkinson
        pick: '13'
        estimates: {F: 2, XF: 7, UNC: 18}
        front:
          numerals: [[0.06, 0.07, 0.05, 0.13], [0.9, 0.07, 0.05, 0.13], [0.06, 0.77, 0.05, 0.13], [0.9, 0.77, 0.05, 0.13]]
          name_at: [[0.33, 0.04, 0.33, 0.1]]
          colors: [red]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের, দায়িত্বে প্রবর্তিত]
          words_at: [[0.38, 0.23, 0.23, 0.12]]
        back: {subject: A riverside factory}
        serial: {masks: ['######'], regions: [[0.13, 0.17, 0.24, 0.12], [0.6, 0.7, 0.26, 0.12]], copies: 2}
        history: >-
          The factory and boats on this note outlasted its portrait. The same scene stayed on the back of the five taka
          note for more than thirty years.
      - id: bd-1972-10-harvest
        value: 10
        words: [TEN TAKA, দশ টাকা]
        years: [1973, 1975]
        printer: bradbury-wilkinson
        pick: '14'
        estimates: {F: 3, XF: 10, UNC: 28}
        front:
          numerals: [[0.03, 0.04, 0.06, 0.13], [0.89, 0.04, 0.07, 0.13], [0.03, 0.78, 0.06, 0.13], [0.89, 0.78, 0.07, 0.13]]
          name_at: [[0.34, 0.03, 0.31, 0.08]]
          colors: [green]
          text: [গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের, দায়িত্বে প্রবর্তিত]
          words_at: [[0.4, 0.19, 0.19, 0.11]]
        back: {subject: The rice harvest}
        serial: {masks: ['######'], regions: [[0.16, 0.16, 0.22, 0.11], [0.62, 0.71, 0.22, 0.11]], copies: 2}
        history: >-
          Farmers cutting rice appear on a note that circulated through the famine of 1974. It was the last ten with
          Sheikh Mujib's portrait until 1997.
  - id: bd-1976
    name: Star Mosque series
    years: [1976, 1978]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front:
      subject: The Star Mosque in Dhaka
      text:
        - বাংলাদেশ ব্যাংক
        - চাহিবা মাত্র ইহার বাহককে
        - দিতে বাধ্য থাকিবে
        - গণপ্রজাতন্ত্রী বাংলাদেশ সরকারের
        - দায়িত্বে প্রবর্তিত
        - গভর্ণর
    back: {text: [BANGLADESH BANK]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      After Sheikh Mujibur Rahman was killed in the coup of August 1975, the new government had his portrait taken off the currency. The
      Star Mosque in old Dhaka filled the space on every value, while the backs kept their scenes of farming and river life. The series
      was a stopgap, and from 1978 each value received a building of its own.
    types:
      - id: bd-1976-5
        value: 5
        words: [FIVE TAKA, পাঁচ টাকা]
        years: [1977, 1978]
        pick: '15'
        estimates: {F: 2, XF: 6, UNC: 15}
        front:
          numerals: [[0.05, 0.08, 0.05, 0.13], [0.89, 0.08, 0.05, 0.13], [0.05, 0.78, 0.05, 0.13], [0.88, 0.78, 0.05, 0.13]]
          name_at: [[0.34, 0.05, 0.32, 0.1]]
          colors: [brown]
          words_at: [[0.38, 0.24, 0.23, 0.12]]
        back: {subject: A riverside factory}
        serial: {masks: ['######'], regions: [[0.11, 0.19, 0.26, 0.12], [0.6, 0.72, 0.26, 0.12]], copies: 2}
        history: >-
          This five was printed for only about a year before the prayer niche of the Kusumba Mosque took over its front.
          The back did not change.
      - id: bd-1976-10
        value: 10
        words: [TEN TAKA, দশ টাকা]
        years: [1977, 1978]
        pick: '16'
        estimates: {F: 3, XF: 10, UNC: 25}
        front:
          numerals: [[0.04, 0.06, 0.06, 0.13], [0.9, 0.06, 0.07, 0.13], [0.04, 0.81, 0.06, 0.13], [0.9, 0.81, 0.07, 0.13]]
          name_at: [[0.35, 0.04, 0.31, 0.09]]
          colors: [red, purple]
          words_at: [[0.41, 0.22, 0.19, 0.1]]
        back: {subject: The rice harvest}
        serial: {masks: ['######'], regions: [[0.16, 0.18, 0.22, 0.11], [0.63, 0.73, 0.22, 0.11]], copies: 2}
        history: >-
          The ten changed from green to purple when the mosque replaced the portrait. Its short life makes it much
          scarcer than the Atia Mosque notes that followed.
      - id: bd-1976-50
        value: 50
        words: [FIFTY TAKA, পঞ্চাশ টাকা]
        pick: '17'
        estimates: {F: 8, XF: 25, UNC: 65}
        front:
          numerals: [[0.03, 0.07, 0.08, 0.16], [0.89, 0.07, 0.08, 0.16], [0.03, 0.76, 0.08, 0.16], [0.89, 0.76, 0.08, 0.16]]
          name_at: [[0.36, 0.06, 0.28, 0.1]]
          colors: [orange]
          words_at: [[0.36, 0.31, 0.23, 0.11]]
        back: {subject: Women picking tea}
        serial: {masks: ['######'], regions: [[0.15, 0.19, 0.2, 0.11], [0.63, 0.74, 0.2, 0.1]], copies: 2}
        history: >-
          This was the country's first fifty taka note. The tea gardens of Sylhet on its back supplied one of the few
          exports other than jute.
      - id: bd-1976-100
        value: 100
        words: [ONE HUNDRED TAKA, এক শত টাকা]
        rarity: scarce
        pick: '18'
        estimates: {F: 12, XF: 35, UNC: 90}
        front:
          numerals: [[0.04, 0.16, 0.09, 0.12], [0.87, 0.16, 0.09, 0.12], [0.04, 0.81, 0.09, 0.11], [0.87, 0.81, 0.09, 0.11]]
          name_at: [[0.34, 0.06, 0.32, 0.13]]
          colors: [blue, purple]
          words_at: [[0.39, 0.28, 0.23, 0.11]]
        back: {subject: A river scene}
        serial: {masks: ['#######'], regions: [[0.65, 0.27, 0.18, 0.08], [0.16, 0.79, 0.18, 0.08]], copies: 2}
        history: >-
          The hundred returned in 1976, a year after its predecessor had been cancelled. It kept the earlier river
          scene, soon replaced by a gate of Lalbagh Fort.
      - id: bd-1976-500
        value: 500
        words: [FIVE HUNDRED TAKA, পাঁচ শত টাকা]
        rarity: rare
        pick: '19'
        estimates: {F: 60, XF: 180, UNC: 450}
        front:
          numerals: [[0.03, 0.08, 0.14, 0.15], [0.83, 0.08, 0.15, 0.13], [0.84, 0.81, 0.13, 0.12]]
          name_at: [[0.35, 0.06, 0.31, 0.11]]
          colors: [blue, purple]
          words_at: [[0.39, 0.29, 0.23, 0.12]]
        back: {subject: The Supreme Court in Dhaka}
        serial: {masks: ['######'], regions: [[0.11, 0.29, 0.18, 0.09], [0.54, 0.8, 0.18, 0.09]], copies: 2}
        history: >-
          The first 500 taka note was worth several months' pay for a laborer. Almost all were spent and destroyed,
          which makes it a key to any Bangladesh collection.
