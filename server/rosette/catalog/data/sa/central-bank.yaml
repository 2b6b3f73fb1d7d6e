id: sa-central-bank
name: Saudi Central Bank
country: Saudi Arabia
country_code: SA
region: Asia
years: [1953, null]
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
    front: {text: [المملكة العربية السعودية, المحافظ, وزير المالية], name_at: [top]}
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
        size: [145, 66]
        pick: '38'
        estimates: {UNC: 3}
        front:
          subject: King Salman and the Shaybah oil field
          text: [مؤسسة النقد العربي السعودي]
          numerals: [[0.83, 0.64, 0.11, 0.3]]
          name_at: [[0.37, 0.07, 0.33, 0.12]]
          colors: [purple]
        back: {subject: Desert wildflowers}
        serial: {masks: ['@#########'], regions: [[0.07, 0.09, 0.18, 0.08], [0.95, 0.18, 0.03, 0.54]], copies: 2}
        varieties:
          - {name: Paper, pick: '38'}
          - {name: Polymer, pick: '43'}
        history: >-
          Shaybah lies among the giant dunes of the Empty Quarter. In 2020 this became the kingdom's first polymer note,
          with the same design, and collectors keep both.
      - id: sa-sixth-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        size: [150, 68]
        pick: '39'
        estimates: {UNC: 5}
        front:
          subject: King Salman and the Murabba Palace
          text: [مؤسسة النقد العربي السعودي]
          numerals: [[0.83, 0.59, 0.12, 0.34]]
          name_at: [[0.36, 0.07, 0.34, 0.12]]
          colors: [brown]
        back: {subject: The King Abdullah Financial District}
        serial: {masks: ['@#########'], regions: [[0.07, 0.08, 0.18, 0.08], [0.95, 0.18, 0.03, 0.53]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows King Salman.}
          - {id: security-thread}
        history: >-
          The mud-brick palace of the kingdom's founder contrasts with the glass towers of Riyadh's new business
          quarter. The note is collected by date and by the issuer's changing name.
      - id: sa-sixth-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        size: [155, 70]
        pick: '40'
        estimates: {UNC: 19}
        front:
          subject: King Salman and the Dome of the Rock
          text: [مؤسسة النقد العربي السعودي]
          numerals: [[0.81, 0.63, 0.15, 0.3]]
          name_at: [[0.37, 0.04, 0.32, 0.12]]
          colors: [green]
        back: {subject: Al-Aqsa Mosque}
        serial: {masks: ['@#########'], regions: [[0.07, 0.05, 0.17, 0.08], [0.96, 0.16, 0.03, 0.52]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows King Salman.}
          - {id: security-thread}
        history: >-
          Both buildings stand in Jerusalem, the third holiest city of Islam. They have appeared on the Saudi fifty
          since the 1980s, a rare case of a note showing foreign landmarks.
      - id: sa-sixth-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        size: [160, 72]
        pick: '41'
        estimates: {UNC: 36}
        front:
          subject: King Salman and the Green Dome
          text: [مؤسسة النقد العربي السعودي]
          numerals: [[0.8, 0.62, 0.15, 0.32]]
          name_at: [[0.36, 0.04, 0.34, 0.12]]
          colors: [red, pink]
        back: {subject: The Prophet's Mosque in Medina}
        serial: {masks: ['@#########'], regions: [[0.08, 0.06, 0.17, 0.08], [0.96, 0.18, 0.02, 0.51]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows King Salman.}
          - {id: security-thread}
        history: >-
          The Green Dome rises over the tomb of the Prophet Muhammad. Pilgrims often keep this note as a memento of
          Medina, so it turns up far from Arabia.
      - id: sa-sixth-500
        value: 500
        words: [FIVE HUNDRED RIYALS, خمسمائة ريال]
        size: [166, 74]
        pick: '42'
        estimates: {UNC: 160}
        front:
          subject: King Abdulaziz and the Kaaba
          text: [مؤسسة النقد العربي السعودي]
          numerals: [[0.78, 0.65, 0.19, 0.3]]
          name_at: [[0.36, 0.05, 0.34, 0.12]]
          colors: [blue]
        back: {subject: The Great Mosque of Mecca}
        serial: {masks: ['@#########'], regions: [[0.07, 0.05, 0.17, 0.07], [0.96, 0.19, 0.03, 0.52]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows King Abdulaziz.}
          - {id: security-thread}
        history: >-
          The highest value is reserved for the founder of the kingdom, Ibn Saud, and for the shrine toward which
          Muslims pray. Its face value leaves little room for a premium.
  - id: sa-fifth
    name: Fifth issue
    years: [2007, 2016]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text: [مؤسسة النقد العربي السعودي, المحافظ, وزير المالية, بموجب المرسوم الملكي رقم, ١٣٧٩/٧/١]
      name_at: [[0.25, 0.04, 0.38, 0.14]]
      numerals: [[0.88, 0.04, 0.09, 0.19], [0.04, 0.6, 0.16, 0.32]]
      words_at: [[0.42, 0.8, 0.25, 0.16]]
    back:
      text: [SAUDI ARABIAN MONETARY AGENCY]
      name_at: [[0.14, 0.08, 0.65, 0.11]]
      numerals: [[0.03, 0.05, 0.14, 0.24], [0.84, 0.77, 0.14, 0.21]]
      words_at: [[0.66, 0.79, 0.21, 0.12]]
    serial: {masks: ['###/######', '####/######'], copies: 2, regions: [[0.02, 0.24, 0.28, 0.12], [0.91, 0.29, 0.07, 0.68]]}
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
        front:
          subject: King Abdullah and an early gold dinar
          colors: [green, olive]
          numerals: [[0.05, 0.59, 0.08, 0.35], [0.89, 0.07, 0.04, 0.18]]
          name_at: [[0.19, 0.07, 0.4, 0.12]]
          words_at: [[0.5, 0.8, 0.22, 0.16]]
        back:
          subject: The Monetary Agency's headquarters
          numerals: [[0.04, 0.08, 0.08, 0.22], [0.91, 0.79, 0.05, 0.14]]
          name_at: [[0.13, 0.11, 0.66, 0.08]]
          words_at: [[0.68, 0.82, 0.18, 0.07]]
        history: The coin is one of the first Islamic dinars, struck at the end of the seventh century. This was the last one
          riyal note, and is the commonest Saudi note in collections.
      - id: sa-fifth-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '32'
        size: [145, 66]
        estimates: {UNC: 3}
        front:
          subject: King Abdullah and the Ras Tanura refinery
          colors: [purple]
          numerals: [[0.04, 0.63, 0.11, 0.33], [0.88, 0.08, 0.07, 0.17]]
          name_at: [[0.2, 0.07, 0.4, 0.12]]
          words_at: [[0.51, 0.8, 0.23, 0.16]]
        back:
          subject: A tanker loading at Ras Tanura
          numerals: [[0.04, 0.06, 0.07, 0.2], [0.92, 0.79, 0.05, 0.14]]
          name_at: [[0.13, 0.08, 0.62, 0.09]]
          words_at: [[0.7, 0.82, 0.2, 0.07]]
        history: Ras Tanura on the Gulf shipped the kingdom's first tanker of crude in 1939 and became one of the world's great
          oil ports. The note comes with three dates.
      - id: sa-fifth-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '33'
        size: [150, 68]
        estimates: {UNC: 5}
        front:
          subject: King Abdullah and King Abdulaziz's palace
          colors: [brown, gray]
          numerals: [[0.05, 0.62, 0.12, 0.33], [0.88, 0.09, 0.06, 0.15]]
          name_at: [[0.2, 0.06, 0.39, 0.11]]
          words_at: [[0.5, 0.79, 0.24, 0.17]]
        back:
          subject: The King Abdulaziz Historical Center
          numerals: [[0.04, 0.07, 0.12, 0.18], [0.88, 0.79, 0.09, 0.15]]
          name_at: [[0.18, 0.1, 0.59, 0.08]]
          words_at: [[0.67, 0.83, 0.2, 0.07]]
        history: The historical quarter of Riyadh was restored in 1999, a hundred Islamic years after Ibn Saud captured the city.
          Crisp examples cost only a little over face value.
      - id: sa-fifth-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        pick: '34'
        size: [155, 70]
        estimates: {UNC: 20}
        front:
          subject: King Abdullah and the Dome of the Rock
          colors: [green]
          numerals: [[0.03, 0.65, 0.15, 0.32], [0.85, 0.1, 0.09, 0.15]]
          name_at: [[0.22, 0.07, 0.38, 0.12]]
          words_at: [[0.5, 0.8, 0.24, 0.16]]
        back:
          subject: Al-Aqsa Mosque
          numerals: [[0.04, 0.1, 0.13, 0.18], [0.88, 0.81, 0.09, 0.14]]
          name_at: [[0.19, 0.11, 0.58, 0.08]]
          words_at: [[0.61, 0.84, 0.24, 0.08]]
        history: The Dome of the Rock in Jerusalem, finished around 691, is the oldest great monument of Islamic architecture. The
          first date, 2007, is the one that collectors prefer.
      - id: sa-fifth-100
        value: 100
        words: [ONE HUNDRED RIYALS, مئة ريال]
        pick: '35'
        size: [160, 72]
        estimates: {UNC: 38}
        front:
          subject: King Abdullah and the Green Dome
          colors: [red]
          numerals: [[0.04, 0.66, 0.16, 0.29], [0.85, 0.1, 0.09, 0.14]]
          name_at: [[0.23, 0.06, 0.37, 0.12]]
          words_at: [[0.51, 0.81, 0.23, 0.15]]
        back:
          subject: The Prophet's Mosque in Medina
          numerals: [[0.04, 0.06, 0.18, 0.18], [0.83, 0.8, 0.13, 0.14]]
          name_at: [[0.25, 0.09, 0.56, 0.08]]
          words_at: [[0.58, 0.78, 0.25, 0.13]]
        history: The mosque in Medina has been enlarged many times by the Saudi kings, who style themselves its custodians. Most
          of these notes were exchanged when King Salman's appeared.
      - id: sa-fifth-500
        value: 500
        words: [FIVE HUNDRED RIYALS, خمس مئة ريال]
        pick: '36'
        years: [2007, 2012]
        size: [166, 74]
        estimates: {UNC: 175}
        front:
          subject: King Abdulaziz and the Kaaba
          colors: [blue]
          numerals: [[0.03, 0.66, 0.19, 0.29], [0.83, 0.1, 0.11, 0.16]]
          name_at: [[0.23, 0.06, 0.36, 0.12]]
          words_at: [[0.49, 0.79, 0.24, 0.16]]
        back:
          subject: The Great Mosque of Mecca
          numerals: [[0.03, 0.06, 0.2, 0.19], [0.83, 0.8, 0.15, 0.14]]
          name_at: [[0.25, 0.08, 0.53, 0.08]]
          words_at: [[0.59, 0.79, 0.24, 0.14]]
        history: >-
          The highest value shows the kingdom's founder in place of the reigning king. It is worth about 133 US dollars, so few are kept
          by collectors.
  - id: sa-fourth
    name: Fourth issue
    years: [1984, 2006]
    calendar: none
    tender: exchangeable
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مؤسسة النقد العربي السعودي, المحافظ, وزير المالية], name_at: [top]}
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
      - id: sa-fourth-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        pick: '24'
        size: [155, 70]
        estimates: {VF: 15, UNC: 30}
        front: {subject: King Fahd and the Dome of the Rock, colors: [green]}
        back: {subject: Al-Aqsa Mosque}
        history: >-
          The fifty shows the two shrines of Jerusalem, Islam's third holy city. The same pair of buildings has stayed on this value in
          every later issue.
      - id: sa-fourth-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        pick: '25'
        size: [160, 72]
        estimates: {VF: 30, UNC: 52}
        front: {subject: King Fahd and the Green Dome, colors: [red, brown]}
        back: {subject: The Prophet's Mosque in Medina}
        history: >-
          King Fahd greatly enlarged the mosque at Medina, and took the title Custodian of the Two Holy Mosques. A revised printing of
          2003 added stronger security features.
      - id: sa-fourth-500
        value: 500
        words: [FIVE HUNDRED RIYALS, خمسمائة ريال]
        pick: '26'
        size: [166, 74]
        estimates: {VF: 145, UNC: 220}
        front: {subject: King Abdulaziz and the Kaaba, colors: [blue, purple]}
        back: {subject: The Great Mosque of Mecca}
        history: >-
          This was the kingdom's first 500 riyal note. A printing with a slip in its Arabic text was corrected, and specialists look for
          both kinds.
  - id: sa-centenary
    name: Centenary issue
    years: [1999, 1999]
    calendar: hijri
    tender: exchangeable
    commemorative: true
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مؤسسة النقد العربي السعودي, المحافظ, وزير المالية]}
    back: {text: [SAUDI ARABIAN MONETARY AGENCY]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      In January 1902 the young Abdulaziz ibn Saud retook Riyadh with a few dozen men, beginning the conquests that created Saudi
      Arabia. A hundred years by the Islamic calendar had passed in 1999, and the kingdom marked the date with two notes in values that
      it had never used before. Both carry the founder's portrait and the emblem of the centenary.
    types:
      - id: sa-centenary-20
        value: 20
        words: [TWENTY RIYALS, عشرون ريالاً]
        size: [152, 69]
        pick: '27'
        estimates: {VF: 7, UNC: 14}
        front:
          subject: King Abdulaziz and the Quba Mosque
          numerals: [[0.03, 0.09, 0.06, 0.12], [0.91, 0.09, 0.07, 0.12], [0.92, 0.81, 0.06, 0.12]]
          name_at: [[0.49, 0.09, 0.34, 0.13]]
          colors: [gray, blue]
        back: {subject: The Mountain of Light near Mecca}
        serial: {masks: ['###/######'], regions: [[0.2, 0.16, 0.03, 0.56], [0.7, 0.84, 0.21, 0.09]], copies: 2}
        history: >-
          The Quba Mosque at Medina is held to be the first built in Islam. The mountain on the back contains the cave
          of the Prophet's first revelation.
      - id: sa-centenary-200
        value: 200
        words: [TWO HUNDRED RIYALS, مائتا ريال]
        size: [163, 73]
        pick: '28'
        estimates: {VF: 60, UNC: 95}
        front:
          subject: King Abdulaziz
          numerals: [[0.03, 0.07, 0.08, 0.1], [0.89, 0.07, 0.08, 0.1], [0.88, 0.8, 0.08, 0.1]]
          name_at: [[0.5, 0.06, 0.36, 0.12]]
          colors: [brown, green]
        back: {subject: The Masmak fortress in Riyadh}
        serial: {masks: ['###/######'], regions: [[0.03, 0.78, 0.2, 0.09], [0.7, 0.24, 0.02, 0.52]], copies: 2}
        history: >-
          The mud-brick Masmak fortress was the object of the raid of 1902. The note circulated little, as the public
          was unused to its value.
  - id: sa-third
    name: Third issue
    years: [1976, 1984]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مؤسسة النقد العربي السعودي], name_at: [top]}
    back: {text: [SAUDI ARABIAN MONETARY AGENCY]}
    serial: {masks: ['##/######', '###/######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      These were the first Saudi notes to carry portraits. Issued under King Khalid, they show his murdered brother King Faisal, with
      their father on the highest value. They circulated at the height of the oil boom, when hundreds of thousands of foreign workers
      came to the kingdom and took examples home. The only year on them is that of the currency law, 1379.
    types:
      - id: sa-third-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        pick: '16'
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: King Faisal and the Mountain of Light, colors: [red, brown]}
        back: {subject: An airport}
        history: >-
          The mountain near Mecca holds the cave where Muhammad received his first revelation. This is the Saudi note most often found
          in the drawers of former oil workers.
      - id: sa-third-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '17'
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: King Faisal and irrigation canals, colors: [green, brown]}
        back: {subject: The Jizan dam}
        history: >-
          Oil money paid for large schemes to farm the desert. The dam in the southwest, finished in the early 1970s, stores the floods
          of Wadi Jizan.
      - id: sa-third-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '18'
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {subject: King Faisal and an offshore oil rig, colors: [purple, brown]}
        back: {subject: An oil refinery}
        history: >-
          Faisal led the oil embargo of 1973, which quadrupled prices and transformed the kingdom. Both sides of this note show the
          source of the new wealth.
      - id: sa-third-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        pick: '19'
        estimates: {F: 15, XF: 35, UNC: 90}
        front: {subject: King Faisal and the arches of a mosque, colors: [green]}
        back: {subject: The Prophet's Mosque in Medina}
        history: >-
          The mosque at Medina is shown before the vast extension of the 1980s. Most of these notes were exchanged when King Fahd's
          series arrived.
      - id: sa-third-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        pick: '20'
        estimates: {F: 28, XF: 55, UNC: 130}
        front: {subject: King Abdulaziz, colors: [blue, teal]}
        back: {subject: The Great Mosque of Mecca}
        history: >-
          The founder of the kingdom appears on what was then its highest value. The custom of reserving the top note for him continues
          today.
  - id: sa-second
    name: Second issue
    years: [1968, 1976]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مؤسسة النقد العربي السعودي], name_at: [top]}
    back: {text: [SAUDI ARABIAN MONETARY AGENCY]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      King Faisal's notes carry no portrait, in deference to religious opinion, and show holy places together with the airports, ports
      and ministries of a modernizing state. Faisal had restored the kingdom's finances after his brother's extravagant reign. Like the
      other early issues, these are undated and cite the currency law of 1379, so they are told apart by design and signatures.
    types:
      - id: sa-second-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        pick: '11'
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: The foreign ministry in Jeddah, colors: [purple]}
        back: {subject: The state emblem}
        history: >-
          The foreign ministry and the embassies were then in Jeddah, and moved to Riyadh only in the 1980s. The emblem is a palm over
          crossed swords.
      - id: sa-second-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '12'
        estimates: {F: 5, XF: 18, UNC: 55}
        front: {subject: Dhahran airport, colors: [green]}
        back: {subject: An oil port}
        history: >-
          Dhahran's terminal of pointed concrete arches was designed by Minoru Yamasaki, later the architect of New York's World Trade
          Center. It opened in 1961.
      - id: sa-second-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '13'
        estimates: {F: 5, XF: 18, UNC: 55}
        front: {subject: The Great Mosque of Mecca, colors: [gray, blue]}
        back: {subject: The gallery between Safa and Marwa}
        history: >-
          Both sides show the first Saudi enlargement of the mosque at Mecca. Pilgrims pass seven times along the gallery on the back as
          part of their rites.
      - id: sa-second-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        pick: '14'
        rarity: scarce
        estimates: {F: 40, XF: 130, UNC: 400}
        front: {subject: The Prophet's Mosque in Medina, colors: [brown]}
        back: {subject: Palm trees}
        history: >-
          Dates were the country's main crop before oil, and those of Medina are the most prized. This value is scarce, particularly
          without folds or stains.
      - id: sa-second-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        pick: '15'
        rarity: scarce
        estimates: {F: 60, XF: 190, UNC: 550}
        front: {subject: A government building in Riyadh, colors: [red]}
        back: {subject: Oil derricks}
        history: >-
          A hundred riyals was worth about 22 US dollars when this note appeared. Nearly all were redeemed, and demand from Gulf
          collectors keeps prices high.
  - id: sa-first
    name: First issue
    years: [1961, 1968]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مؤسسة النقد العربي السعودي], name_at: [top]}
    back: {subject: The state emblem, text: [SAUDI ARABIAN MONETARY AGENCY]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Saudi Arabia's first true banknotes were issued in June 1961 under King Saud. The monetary agency had at first been forbidden to
      print paper money, but the receipts that it gave to pilgrims from 1953 proved so popular that the law was changed. The notes show
      places in the kingdom and no people, with the palm and crossed swords on the backs.
    types:
      - id: sa-first-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        pick: '6'
        estimates: {F: 8, XF: 28, UNC: 85}
        front: {subject: The Mountain of Light near Mecca, colors: [brown]}
        history: >-
          This note took the place of the heavy silver riyal in daily trade. It is the only value of the first issue that most
          collectors can afford.
      - id: sa-first-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '7'
        rarity: scarce
        estimates: {F: 35, XF: 130, UNC: 400}
        front: {subject: The Masmak fortress in Riyadh, colors: [blue]}
        history: >-
          The capture of this fortress in 1902 began the rise of the modern kingdom. The note is found with two pairs of signatures,
          both scarce.
      - id: sa-first-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '8'
        rarity: scarce
        estimates: {F: 45, XF: 170, UNC: 500}
        front: {subject: Dhows in the harbor of Jeddah, colors: [green]}
        history: >-
          Most pilgrims still reached Mecca by sea through Jeddah when this note was issued. Examples that are clean and untorn are hard
          to find.
