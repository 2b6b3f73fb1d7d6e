id: sa-central-bank
name: Saudi Central Bank
country: Saudi Arabia
country_code: SA
region: Asia
years: [1952, null]
printed_names: [SAUDI ARABIAN MONETARY AGENCY, SAUDI ARABIAN MONETARY AUTHORITY, SAUDI CENTRAL BANK, مؤسسة النقد العربي السعودي,
      البنك المركزي السعودي]
languages: [ar, en]
currencies:
  sar: {code: SAR, unit: Riyal, plural: Riyals, printed: [RIYALS, RIYAL, ريال, ريالات]}
history: >-
  Saudi Arabia relied on gold and silver coin until its monetary agency issued receipts for pilgrims in 1953. True banknotes followed
  in 1961. The agency was renamed the Saudi Central Bank in 2020.
series:
  - id: sa-sixth
    name: Sixth issue
    years: [2016, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: cotton
    rarity: common
    front: {text: [المملكة العربية السعودية], name_at: [top]}
    serial: {masks: ['@#########']}
    features:
      - {id: raised-print}
      - {id: tactile-marks}
      - {id: microprint}
      - {id: uv-ink}
    history: >-
      King Salman's notes appeared in December 2016 under the slogan Trust and Security, as the kingdom launched its plan to reduce
      dependence on oil. The one riyal note gave way to a coin. The high values show the three holiest mosques of Islam, and millions
      of pilgrims carry them home. Later printings name the Saudi Central Bank instead of the Monetary Authority.
    types:
      - id: sa-sixth-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '38'
        size: [145, 66]
        estimates: {UNC: 3}
        front: {subject: King Salman and the Shaybah oil field, colors: [purple]}
        back: {subject: Desert wildflowers}
        varieties:
          - {name: Paper, pick: '38'}
          - {name: Polymer, pick: '43'}
        history: Shaybah lies among the giant dunes of the Empty Quarter. In 2020 this became the kingdom's first polymer note,
          with the same design, and collectors keep both.
      - id: sa-sixth-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '39'
        size: [150, 68]
        estimates: {UNC: 5}
        front: {subject: King Salman and the Murabba Palace, colors: [brown]}
        back: {subject: The King Abdullah Financial District}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows King Salman.}
          - {id: security-thread}
        history: >-
          The mud-brick palace of the kingdom's founder contrasts with the glass towers of Riyadh's new business quarter. The note is
          collected by date and by the issuer's changing name.
      - id: sa-sixth-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        pick: '40'
        size: [155, 70]
        estimates: {UNC: 19}
        front: {subject: King Salman and the Dome of the Rock, colors: [green]}
        back: {subject: Al-Aqsa Mosque}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows King Salman.}
          - {id: security-thread}
        history: >-
          Both buildings stand in Jerusalem, the third holiest city of Islam. They have appeared on the Saudi fifty since the 1980s,
          a rare case of a note showing foreign landmarks.
      - id: sa-sixth-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        pick: '41'
        size: [160, 72]
        estimates: {UNC: 36}
        front: {subject: King Salman and the Green Dome, colors: [red, pink]}
        back: {subject: The Prophet's Mosque in Medina}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows King Salman.}
          - {id: security-thread}
        history: The Green Dome rises over the tomb of the Prophet Muhammad. Pilgrims often keep this note as a memento of Medina,
          so it turns up far from Arabia.
      - id: sa-sixth-500
        value: 500
        words: [FIVE HUNDRED RIYALS, خمسمائة ريال]
        pick: '42'
        size: [166, 74]
        estimates: {UNC: 160}
        front: {subject: King Abdulaziz and the Kaaba, colors: [blue]}
        back: {subject: The Great Mosque of Mecca}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows King Abdulaziz.}
          - {id: security-thread}
        history: The highest value is reserved for the founder of the kingdom, Ibn Saud, and for the shrine toward which Muslims
          pray. Its face value leaves little room for a premium.
  - id: sa-fifth
    name: Fifth issue
    years: [2007, 2016]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مؤسسة النقد العربي السعودي], name_at: [top], numerals: [top-right, left], words_at: [bottom]}
    back: {text: [SAUDI ARABIAN MONETARY AGENCY], name_at: [top], numerals: [top-left, bottom-right], words_at: [bottom-right]}
    serial: {masks: ['###/######', '####/######'], copies: 2, regions: [top-left, right]}
    features:
      - {id: watermark, side: front, at: [0.14, 0.55], check: Hold the note up to a light. The watermark shows King Abdullah.}
      - {id: security-thread}
      - {id: raised-print, side: front, at: [0.76, 0.45]}
      - {id: see-through-register}
    history: >-
      The fifth issue was released in 2007, two years after King Abdullah came to the throne, and circulated through a decade of high
      oil prices. It was the first Saudi series to print the Western year beside the Islamic one. The Arabic fronts and English backs
      were familiar to millions of foreign workers, who took leftover notes home across Asia and Africa.
    types:
      - id: sa-fifth-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        pick: '31'
        size: [133, 63]
        estimates: {UNC: 1}
        front: {subject: King Abdullah and an early gold dinar, colors: [green, olive]}
        back: {subject: The Monetary Agency's headquarters}
        history: The coin is one of the first Islamic dinars, struck at the end of the seventh century. This was the last one
          riyal note, and is the commonest Saudi note in collections.
      - id: sa-fifth-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '32'
        size: [145, 66]
        estimates: {UNC: 3}
        front: {subject: King Abdullah and the Ras Tanura refinery, colors: [purple]}
        back: {subject: A tanker loading at Ras Tanura}
        history: Ras Tanura on the Gulf shipped the kingdom's first tanker of crude in 1939 and became one of the world's great
          oil ports. The note comes with three dates.
      - id: sa-fifth-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '33'
        size: [150, 68]
        estimates: {UNC: 5}
        front: {subject: King Abdullah and King Abdulaziz's palace, colors: [brown, gray]}
        back: {subject: The King Abdulaziz Historical Center}
        history: The historical quarter of Riyadh was restored in 1999, a hundred Islamic years after Ibn Saud captured the city.
          Crisp examples cost only a little over face value.
      - id: sa-fifth-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        pick: '34'
        size: [155, 70]
        estimates: {UNC: 20}
        front: {subject: King Abdullah and the Dome of the Rock, colors: [green]}
        back: {subject: Al-Aqsa Mosque}
        history: The Dome of the Rock in Jerusalem, finished around 691, is the oldest great monument of Islamic architecture. The
          first date, 2007, is the one that collectors prefer.
      - id: sa-fifth-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        pick: '35'
        size: [160, 72]
        estimates: {UNC: 38}
        front: {subject: King Abdullah and the Green Dome, colors: [red]}
        back: {subject: The Prophet's Mosque in Medina}
        history: The mosque in Medina has been enlarged many times by the Saudi kings, who style themselves its custodians. Most
          of these notes were exchanged when King Salman's appeared.
  - id: sa-fourth
    name: Fourth issue
    years: [1984, 2006]
    calendar: none
    tender: exchangeable
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مؤسسة النقد العربي السعودي], name_at: [top]}
    back: {text: [SAUDI ARABIAN MONETARY AGENCY]}
    serial: {masks: ['###/######', '####/######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows King Fahd.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      King Fahd's notes served for more than twenty years, through the oil slump of the 1980s and the Gulf War. They bear only the Islamic
      year 1379, the date of the currency law, which often misleads owners into thinking them older. Coalition soldiers brought many
      home in 1991. A small spelling correction in the Arabic text divides the early printings from the later.
    types:
      - id: sa-fourth-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        pick: '21'
        size: [133, 62]
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: King Fahd and an early gold dinar, colors: [brown]}
        back: {subject: A desert landscape in flower}
        history: Fahd ruled from 1982 to 2005 and adopted the title Custodian of the Two Holy Mosques. This small note, showing
          the desert after rain, is a common Gulf War souvenir.
      - id: sa-fourth-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '22'
        size: [145, 66]
        estimates: {VF: 2, UNC: 4}
        front: {subject: King Fahd and sailing dhows, colors: [purple]}
        back: {subject: An oil refinery}
        history: Dhows on the front and a refinery on the back sum up the change in the Gulf coast's livelihood within one
          lifetime. Four signature pairs can be collected.
      - id: sa-fourth-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '23'
        size: [150, 68]
        estimates: {VF: 3, UNC: 7}
        front: {subject: King Fahd and the Murabba Palace, colors: [brown, gray]}
        back: {subject: A palm grove}
        history: Date palms were the wealth of Arabia's oases long before oil, and one stands in the national emblem. The palace
          was built for Fahd's father in the 1930s.
