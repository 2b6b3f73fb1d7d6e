id: pk-state-bank
name: State Bank of Pakistan
country: Pakistan
country_code: PK
region: Asia
widely_held: true
years: [1951, null]
printed_names: [STATE BANK OF PAKISTAN, بینک دولت پاکستان]
languages: [en_IN]
currencies:
  pkr: {code: PKR, unit: Rupee, plural: Rupees, printed: [RUPEES, روپیہ]}
history: >-
  Muhammad Ali Jinnah opened the State Bank in July 1948, when Pakistan was still using overprinted Indian notes. His portrait has appeared
  since 1957. Notes carried Bengali beside Urdu until East Pakistan became Bangladesh.
series:
  - id: pk-2005
    name: New design series
    years: [2005, null]
    calendar: gregorian
    tender: current
    printer: pakistan-security-printing
    material: paper
    rarity: common
    front:
      text: [بینک دولت پاکستان, حامل ہذا کو مطالبہ پر ادا کرے گا, حکومت پاکستان کی ضمانت سے جاری ہوا, گورنر]
      numerals: [[0.74, 0.7, 0.24, 0.25], [0.86, 0.17, 0.12, 0.14]]
      name_at: [[0.21, 0.03, 0.32, 0.17]]
      words_at: [[0.25, 0.18, 0.22, 0.15]]
    back:
      numerals: [[0.49, 0.15, 0.25, 0.26], [0.84, 0.83, 0.12, 0.13], [0.18, 0.86, 0.09, 0.11]]
      text: [STATE BANK OF PAKISTAN]
      name_at: [[0.29, 0.04, 0.46, 0.11]]
      words_at: [[0.35, 0.86, 0.42, 0.11]]
    serial: {masks: ['@#######', '@@#######', '@@@#######'], copies: 2, regions: [[0.7, 0.03, 0.28, 0.11], [0.02, 0.84, 0.28, 0.11]]}
    features:
      - {id: watermark, side: front, at: [0.12, 0.5], check: Hold the note up to a light. The watermark shows Jinnah's portrait.}
      - {id: electrotype, side: front}
      - {id: security-thread, side: front, at: [0.3, 0.5]}
      - {id: see-through-register, side: front, at: [0.1, 0.18], check: Hold the note up to a light. The fragments at upper left
          join into the value in Urdu numerals.}
      - {id: microprint}
    history: >-
      Between 2005 and 2008 Pakistan replaced all its notes with smaller ones of a single height, adding 20 and 5,000 rupee values.
      Muhammad Ali Jinnah, the country's founder, appears on every front in a sherwani, with the text in Urdu. The English backs tour
      the provinces and the north. Each note shows its year, so collectors build runs by date and governor.
    types:
      - id: pk-2005-5
        value: 5
        words: [FIVE RUPEES, پانچ روپیہ]
        pick: '53'
        years: [2008, 2010]
        tender: withdrawn
        size: [115, 65]
        estimates: {VF: 0.5, UNC: 1}
        front: {subject: Muhammad Ali Jinnah, colors: [gray, green]}
        back: {subject: The port of Gwadar, text: [GWADAR]}
        history: >-
          Gwadar, on the Balochistan coast, had just been built into a deep-water port with Chinese help. The note lasted only a few
          years before it was demonetized in favor of a coin.
      - id: pk-2005-10
        value: 10
        words: [TEN RUPEES, دس روپیہ]
        pick: '45'
        years: [2006, null]
        size: [115, 65]
        estimates: {UNC: 0.6}
        front: {subject: Muhammad Ali Jinnah, colors: [olive, green, pink]}
        back: {subject: The Bab-e-Khyber gate, text: [KHYBER PASS, PESHAWAR]}
        history: The turreted gate stands at the mouth of the Khyber Pass, the old road to Afghanistan. New bundles of this note
          are in demand every Eid as gifts for children.
      - id: pk-2005-20
        value: 20
        words: [TWENTY RUPEES, بیس روپیہ]
        pick: '55'
        size: [123, 65]
        estimates: {UNC: 0.8}
        front: {subject: Muhammad Ali Jinnah, colors: [orange, green, brown]}
        back: {subject: The ruins of Mohenjo-daro, text: [LARKANA]}
        varieties:
          - {name: Brown, pick: '46', estimates: {UNC: 2}}
          - {name: Orange and green, pick: '55'}
        history: Mohenjo-daro was a planned brick city of the Indus civilization 4,500 years ago. The first, brown twenty was
          mistaken for the 5,000, and its colors were changed.
      - id: pk-2005-50
        value: 50
        words: [FIFTY RUPEES, پچاس روپیہ]
        pick: '47'
        years: [2008, null]
        size: [131, 65]
        estimates: {UNC: 1}
        front: {subject: Muhammad Ali Jinnah, colors: [purple]}
        back: {subject: K2 in the Karakoram, text: [KARAKORAM]}
        history: K2, at 8,611 meters, is the second highest mountain on earth and among the most dangerous to climb. Its picture
          draws mountaineers and thematic collectors to this note.
      - id: pk-2005-100
        value: 100
        words: [ONE HUNDRED RUPEES, ایک سو روپیہ]
        pick: '48'
        years: [2006, null]
        size: [139, 65]
        estimates: {UNC: 1.5}
        front: {subject: Muhammad Ali Jinnah, colors: [red, pink]}
        back: {subject: The Quaid-e-Azam Residency at Ziarat, text: [QUAID-E-AZAM RESIDENCY, ZIARAT]}
        history: Jinnah spent his last weeks in 1948 at this timber lodge among the junipers of Balochistan. Militants burned it
          in 2013, and it was rebuilt the following year.
      - id: pk-2005-500
        value: 500
        words: [FIVE HUNDRED RUPEES, پانچ سو روپیہ]
        pick: 49A
        years: [2006, null]
        size: [147, 65]
        estimates: {UNC: 4}
        front: {subject: Muhammad Ali Jinnah, colors: [green]}
        back: {subject: The Badshahi Mosque in Lahore, text: [BADSHAHI MOSQUE, LAHORE]}
        history: >-
          The emperor Aurangzeb completed this red sandstone mosque in 1673. The earliest printings lack the color-shifting flag that
          was added later, and are collected as a separate type.
      - id: pk-2005-1000
        value: 1000
        words: [ONE THOUSAND RUPEES, ایک ہزار روپیہ]
        pick: '50'
        years: [2006, null]
        size: [155, 65]
        estimates: {UNC: 7}
        front: {subject: Muhammad Ali Jinnah, colors: [blue]}
        back: {subject: Islamia College in Peshawar, text: [ISLAMIA COLLEGE, PESHAWAR]}
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note. The flag changes color.}
          - {id: raised-print}
        history: Islamia College was founded in 1913, and Jinnah remembered it in his will. This is the workhorse of Pakistani
          cash and a frequent target of forgers.
      - id: pk-2005-5000
        value: 5000
        words: [FIVE THOUSAND RUPEES, پانچ ہزار روپیہ]
        pick: '51'
        years: [2006, null]
        size: [163, 65]
        estimates: {UNC: 28}
        front: {subject: Muhammad Ali Jinnah, colors: [yellow, brown]}
        back: {subject: The Faisal Mosque in Islamabad, text: [FAISAL MOSQUE, ISLAMABAD]}
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note. The flag changes color.}
          - {id: raised-print}
        history: The mosque, shaped like a Bedouin tent, was a gift of Saudi Arabia. Proposals to abolish this highest value as a
          tool of tax evasion come up regularly.
      - id: pk-2005-75
        value: 75
        words: [SEVENTY FIVE RUPEES]
        pick: '56'
        years: [2022, 2022]
        commemorative: true
        size: [147, 65]
        estimates: {UNC: 2}
        front:
          subject: 'Jinnah, Fatima Jinnah, Muhammad Iqbal and Syed Ahmad Khan'
          colors: [green, olive]
          numerals: [[0.82, 0.66, 0.16, 0.26], [0.87, 0.14, 0.11, 0.22]]
          name_at: [[0.29, 0.02, 0.26, 0.14]]
          words_at: [[0.48, 0.74, 0.22, 0.16]]
        back:
          subject: A markhor and deodar trees
          text: [75 YEARS OF INDEPENDENCE]
          numerals: [[0.02, 0.64, 0.16, 0.24], [0.65, 0.07, 0.08, 0.12]]
          name_at: [[0.33, 0.05, 0.33, 0.1]]
          words_at: [[0.45, 0.12, 0.21, 0.08]]
        history: >-
          Four leaders of the movement for Pakistan mark 75 years of independence, with the national animal and tree behind. Many shopkeepers
          refused the odd value, so it was mostly saved.
      - id: pk-2005-75-2023
        value: 75
        words: [SEVENTY FIVE RUPEES]
        pick: '57'
        years: [2023, 2023]
        commemorative: true
        size: [139, 65]
        estimates: {UNC: 2}
        front: {subject: Muhammad Ali Jinnah and the State Bank building, colors: [blue]}
        back: {subject: 'Fatima Jinnah, with wind turbines and solar panels'}
        history: >-
          A second 75 rupee note marked the State Bank's own seventy-fifth anniversary in July 2023. It is legal tender, though
          shopkeepers unused to the value often refuse it.
  - id: pk-1976
    name: Jinnah issues of 1976 to 2006
    years: [1976, 2006]
    calendar: none
    tender: withdrawn
    printer: pakistan-security-printing
    material: paper
    rarity: common
    front: {text: [بینک دولت پاکستان, حامل ہذا کو مطالبہ پر ادا کرے گا, حکومت پاکستان کی ضمانت سے جاری ہوا, گورنر]}
    back: {text: [STATE BANK OF PAKISTAN]}
    serial: {masks: ['@######', '@@######', '@@#######', '@@@#######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Jinnah's portrait.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      After the loss of East Pakistan in 1971, the State Bank redrew its notes without Bengali text. These large, undated designs, with
      Jinnah in his karakul cap, then served for thirty years. An Urdu line added to the back in the 1980s says that earning an honest
      living is worship. Nearly all have staple holes, and the series has been demonetized.
    types:
      - id: pk-1976-5
        value: 5
        words: [FIVE RUPEES, پانچ روپیہ]
        pick: '38'
        years: [1976, 1999]
        size: [127, 73]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: Muhammad Ali Jinnah
          colors: [brown, pink]
          numerals: [[0.93, 0.07, 0.05, 0.11], [0.03, 0.8, 0.06, 0.14]]
          name_at: [[0.33, 0.23, 0.33, 0.1]]
          words_at: [[0.38, 0.33, 0.22, 0.11]]
        back: {subject: The Khojak railway tunnel}
        varieties:
          - {name: No Urdu line on the back, pick: '28'}
          - {name: First Urdu motto, pick: '33'}
          - {name: Revised Urdu motto, pick: '38'}
        serial:
          masks: ['@######', '@@######', '@@#######', '@@@#######']
          copies: 2
          regions: [[0.09, 0.35, 0.28, 0.08], [0.64, 0.82, 0.27, 0.08]]
        history: >-
          The Khojak Tunnel, almost four kilometers long, has carried the railway from Quetta to the Afghan border since 1891. Railway
          collectors seek the note for its castle-like portal.
      - id: pk-1976-10
        value: 10
        words: [TEN RUPEES, دس روپیہ]
        pick: '39'
        years: [1976, 2006]
        size: [140, 73]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Muhammad Ali Jinnah, colors: [green, olive]}
        back: {subject: The ruins of Mohenjo-daro}
        varieties:
          - {name: No Urdu line on the back, pick: '29'}
          - {name: First Urdu motto, pick: '34'}
          - {name: Revised Urdu motto, pick: '39'}
        history: The mound at Mohenjo-daro in Sindh is crowned by a much later Buddhist stupa. Versions without the Urdu motto on
          the back are the earlier and scarcer ones.
      - id: pk-1976-50
        value: 50
        words: [FIFTY RUPEES, پچاس روپیہ]
        pick: '40'
        years: [1977, 2006]
        size: [154, 73]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Muhammad Ali Jinnah, colors: [purple]}
        back: {subject: The Alamgiri Gate of Lahore Fort}
        history: Aurangzeb built this gate with its fluted bastions in the 1670s, facing his great mosque. The note is collected
          by the signatures of a long line of governors.
      - id: pk-1976-100
        value: 100
        words: [ONE HUNDRED RUPEES, ایک سو روپیہ]
        pick: '41'
        size: [165, 73]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Muhammad Ali Jinnah, colors: [red, orange]}
        back: {subject: Islamia College in Peshawar}
        history: For a decade this was the country's largest note. A version in the same design, marked for Haj pilgrims' use in
          Saudi Arabia, is worth a good deal more.
      - id: pk-1976-500
        value: 500
        words: [FIVE HUNDRED RUPEES, پانچ سو روپیہ]
        pick: '42'
        years: [1986, 2006]
        size: [175, 73]
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {subject: Muhammad Ali Jinnah, colors: [green, olive]}
        back: {subject: The State Bank building in Islamabad}
        history: >-
          The 500 returned in 1986, fifteen years after the previous one was cancelled during the crisis in East Pakistan. Most were
          turned in, so unused examples take some finding.
      - id: pk-1976-1000
        value: 1000
        words: [ONE THOUSAND RUPEES, ایک ہزار روپیہ]
        pick: '43'
        years: [1986, 2006]
        size: [175, 73]
        estimates: {F: 5, XF: 12, UNC: 28}
        front: {subject: Muhammad Ali Jinnah, colors: [blue]}
        back: {subject: The tomb of Jahangir in Lahore}
        history: Pakistan's first 1,000 rupee note shows the Mughal emperor's garden tomb with its four minarets. It was a large
          sum when new, and few were put aside by collectors.
      - id: pk-1976-2
        value: 2
        words: [TWO RUPEES, دو روپیہ]
        years: [1985, 1999]
        size: [109, 66]
        pick: '37'
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: The crescent and star
          numerals: [[0.06, 0.1, 0.05, 0.12], [0.9, 0.1, 0.04, 0.12], [0.06, 0.77, 0.05, 0.12], [0.9, 0.77, 0.04, 0.12]]
          name_at: [[0.32, 0.17, 0.36, 0.11]]
          colors: [purple]
          words_at: [[0.4, 0.28, 0.21, 0.12]]
        back: {subject: The Badshahi Mosque in Lahore}
        serial: {masks: ['@######', '@@######', '@@#######', '@@@#######'], regions: [[0.1, 0.3, 0.28, 0.1]], copies: 1}
        history: >-
          The Mughal emperor Aurangzeb completed Lahore's great mosque in 1673. This small note without a portrait gave
          way to a coin, and collectors arrange it by the governors' signatures.
  - id: pk-1957
    name: Bilingual Jinnah issues
    years: [1957, 1975]
    calendar: none
    tender: withdrawn
    printer: pakistan-security-printing
    material: paper
    rarity: common
    front: {subject: Muhammad Ali Jinnah}
    back: {text: [STATE BANK OF PAKISTAN]}
    serial: {masks: ['@######', '@@######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Jinnah's portrait first appeared on a Pakistani note in December 1957, over the objections of some religious scholars. These notes
      are lettered in Urdu, Bengali and English, and their scenes are drawn from both wings of the country. After East Pakistan broke
      away in 1971 they were reissued in new colors, so that the stocks left in Bangladesh could be cancelled.
    types:
      - id: pk-1957-5
        value: 5
        words: [FIVE RUPEES]
        pick: '15'
        years: [1966, 1971]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {colors: [purple]}
        back: {subject: Terraced tea gardens}
        history: >-
          The tea gardens on the back lay in East Pakistan. Some of these notes were hand-stamped for use in Bangladesh, and many such
          stamps are later fakes.
      - id: pk-1957-10
        value: 10
        words: [TEN RUPEES]
        pick: '16'
        years: [1970, 1971]
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {colors: [brown]}
        back: {subject: The Shalimar Gardens in Lahore}
        history: >-
          This brown ten had been in use for only about a year when the country divided. It was replaced by the same design printed in
          green.
      - id: pk-1957-50
        value: 50
        words: [FIFTY RUPEES]
        pick: '17'
        years: [1964, 1971]
        estimates: {F: 3, XF: 8, UNC: 22}
        front: {colors: [green, teal]}
        back: {subject: Sailing boats laden with jute}
        history: >-
          Jute from East Pakistan was the country's chief export when this value was introduced in 1964. River boats carrying the crop
          fill the back of the note.
      - id: pk-1957-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '18'
        years: [1957, 1971]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {colors: [green]}
        back: {subject: The Badshahi Mosque in Lahore}
        history: >-
          This was the first note to carry Jinnah's portrait. Some printings name Karachi, Lahore or Dhaka in small type, and collectors
          look for all three cities.
      - id: pk-1957-5-1972
        value: 5
        words: [FIVE RUPEES]
        pick: '20'
        years: [1972, 1975]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {colors: [orange, brown]}
        back: {subject: Terraced tea gardens}
        history: >-
          The five changed from purple to orange-brown in 1972. It still bears Bengali text and eastern tea gardens, since there was no
          time to engrave new plates.
      - id: pk-1957-10-1972
        value: 10
        words: [TEN RUPEES]
        pick: '21'
        years: [1972, 1975]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {colors: [green]}
        back: {subject: The Shalimar Gardens in Lahore}
        history: >-
          Shah Jahan laid out the Shalimar Gardens in the 1640s. The green adopted for this emergency printing has stayed with the ten
          rupee note ever since.
      - id: pk-1957-50-1972
        value: 50
        words: [FIFTY RUPEES]
        pick: '22'
        years: [1972, 1975]
        estimates: {F: 3, XF: 9, UNC: 24}
        front: {colors: [blue]}
        back: {subject: Sailing boats laden with jute}
        history: >-
          The blue fifty was a stopgap that served until the Lahore Fort design arrived. Its jute boats pictured a province that
          Pakistan had already lost.
      - id: pk-1957-100-1972
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '23'
        years: [1972, 1975]
        estimates: {F: 3, XF: 10, UNC: 25}
        front: {colors: [blue]}
        back: {subject: The Badshahi Mosque in Lahore}
        history: >-
          Alone among the notes of 1972, the hundred was redrawn as well as recolored. It kept the great mosque that the emperor
          Aurangzeb completed in 1673.
  - id: pk-1951
    name: First State Bank issue
    years: [1951, 1967]
    calendar: none
    tender: withdrawn
    printer: pakistan-security-printing
    material: paper
    rarity: common
    back: {text: [STATE BANK OF PAKISTAN]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      The first notes in the State Bank's own name replaced the government's hurried issues of 1948. They carry no portrait, and balance
      scenes of East and West Pakistan, two territories a thousand miles apart. The designs were prepared by De La Rue, which helped to
      set up the security printing works in Karachi. Nearly every surviving note has staple holes.
    types:
      - id: pk-1951-5
        value: 5
        words: [FIVE RUPEES]
        pick: '12'
        years: [1951, 1966]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: A boat laden with jute, colors: [purple]}
        back: {subject: The Khyber Pass}
        history: >-
          A river boat of East Bengal and the Khyber Pass on the Afghan frontier stand for the two ends of the new country. Several
          governors' signatures are found.
      - id: pk-1951-10
        value: 10
        words: [TEN RUPEES]
        pick: '13'
        years: [1951, 1967]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: The Shalimar Gardens in Lahore, colors: [brown]}
        back: {subject: The Makli tombs near Thatta}
        history: >-
          The necropolis at Makli in Sindh holds the tombs of four centuries of rulers and saints. This ten stayed in use until a Jinnah
          design replaced it in 1970.
      - id: pk-1951-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '14'
        years: [1953, 1957]
        rarity: scarce
        estimates: {F: 15, XF: 50, UNC: 130}
        front: {subject: The crescent and star, colors: [red, brown]}
        history: >-
          This hundred was forged so widely that the bank replaced it after only four years. Its successor was the first note with a
          portrait of Jinnah.
