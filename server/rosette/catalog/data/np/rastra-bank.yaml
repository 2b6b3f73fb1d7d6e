id: np-rastra-bank
name: Nepal Rastra Bank
country: Nepal
country_code: NP
region: Asia
years: [1960, null]
printed_names: [NEPAL RASTRA BANK, नेपाल राष्ट्र बैंक, CENTRAL BANK OF NEPAL]
languages: [en, ne]
currencies:
  npr: {code: NPR, unit: Rupee, plural: Rupees, printed: [RUPEES, RUPEE, रूपैयाँ, रुपैयाँ]}
history: >-
  Nepal's central bank was founded in 1956. Its notes showed the reigning king until 2007, when Mount Everest took his place as the
  monarchy was abolished. Nearly every back pictures a Himalayan or jungle animal.
series:
  - id: np-everest
    name: Mount Everest series
    years: [2007, null]
    calendar: gregorian
    tender: current
    printer: nepal-contractors
    material: paper
    rarity: common
    front:
      numerals: [[0.02, 0.06, 0.1, 0.15], [0.89, 0.06, 0.09, 0.15]]
      name_at: [[0.32, 0.03, 0.34, 0.15]]
      words_at: [[0.38, 0.5, 0.24, 0.24]]
      text:
        - नेपाल राष्ट्र बैंक
        - नेपाल सरकारको जमानत प्राप्त
        - यसको रुपैयाँ भुक्तानी माग्न आएमा
        - नेपाल राष्ट्र बैंकबाट
        - तुरुन्त पाइने छ
        - गभर्नर
    back:
      text: [NEPAL RASTRA BANK]
      numerals: [[0.04, 0.07, 0.1, 0.16], [0.86, 0.07, 0.1, 0.16]]
      words_at: [[0.36, 0.77, 0.43, 0.13]]
      name_at: [[0.3, 0.12, 0.52, 0.19]]
    serial: {masks: ['######'], copies: 2, regions: [[0.06, 0.77, 0.3, 0.14], [0.64, 0.77, 0.32, 0.14]]}
    features:
      - {id: watermark, side: front, at: [0.82, 0.48], check: Hold the note up to a light. The watermark shows a rhododendron.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      When Nepal abolished its monarchy in 2008, Mount Everest replaced the king on the currency as a symbol on which every party could
      agree. The first notes used up paper with the royal watermark, hidden under a printed red rhododendron. From 2012 the bank's name
      appeared in English, with a Western year. Trekkers carry these notes home to every part of the world.
    types:
      - id: np-everest-5
        value: 5
        words: [RUPEES FIVE, रुपैयाँ पाँच]
        pick: '76'
        size: [120, 70]
        estimates: {UNC: 0.6}
        front: {subject: Mount Everest and a temple, colors: [pink, red, orange]}
        back: {subject: Yaks, colors: [pink, red, green]}
        history: Yaks carry loads and give milk, wool and fuel in the high valleys. Earlier printings show a pair grazing below
          the mountain, and those from 2017 a single animal.
      - id: np-everest-10
        value: 10
        words: [RUPEES TEN, रुपैयाँ दश]
        pick: '77'
        years: [2008, null]
        size: [133, 70]
        estimates: {UNC: 0.7}
        front:
          subject: Mount Everest and Vishnu on Garuda
          numerals: [[0.01, 0.05, 0.09, 0.12], [0.88, 0.05, 0.08, 0.12]]
          name_at: [[0.37, 0.08, 0.24, 0.1]]
          words_at: [[0.41, 0.47, 0.17, 0.09]]
          colors: [brown, green]
        back:
          subject: Blackbuck
          numerals: [[0.88, 0.1, 0.07, 0.13], [0.07, 0.1, 0.09, 0.13]]
          name_at: [[0.3, 0.27, 0.42, 0.08]]
          words_at: [[0.41, 0.81, 0.21, 0.07]]
          colors: [green, brown]
        serial: {masks: ['######'], copies: 2, regions: [[0.07, 0.78, 0.25, 0.12], [0.67, 0.77, 0.25, 0.12]]}
        history: The carving is from Changu Narayan, reckoned the oldest temple in the Kathmandu Valley. The spiral-horned
          blackbuck survives in Nepal only in small protected herds.
      - id: np-everest-20
        value: 20
        words: [RUPEES TWENTY, रुपैयाँ बीस]
        pick: '78'
        years: [2009, null]
        size: [138, 70]
        estimates: {UNC: 0.9}
        front:
          subject: Mount Everest and the Krishna temple at Patan
          numerals: [[0.04, 0.05, 0.08, 0.13], [0.84, 0.05, 0.09, 0.12]]
          name_at: [[0.38, 0.18, 0.24, 0.1]]
          words_at: [[0.42, 0.57, 0.17, 0.09]]
          colors: [orange, brown]
        back:
          subject: Deer
          numerals: [[0.85, 0.13, 0.09, 0.11], [0.06, 0.13, 0.08, 0.12]]
          name_at: [[0.38, 0.25, 0.24, 0.06]]
          words_at: [[0.37, 0.83, 0.26, 0.07]]
        serial: {masks: ['######'], copies: 2, regions: [[0.1, 0.76, 0.24, 0.12], [0.66, 0.75, 0.23, 0.12]]}
        history: The stone temple of 1637 stands in Patan's royal square and survived the earthquake of 2015. The deer on the back
          were redrawn in 2016, making two types.
      - id: np-everest-50
        value: 50
        words: [RUPEES FIFTY, रुपैयाँ पचास]
        pick: '79'
        years: [2008, null]
        size: [142, 70]
        estimates: {UNC: 1.5}
        front:
          subject: Mount Everest and the Janaki temple
          numerals: [[0.04, 0.07, 0.1, 0.13], [0.88, 0.07, 0.09, 0.12]]
          name_at: [[0.37, 0.17, 0.3, 0.11]]
          words_at: [[0.42, 0.55, 0.18, 0.08]]
          colors: [purple, green, blue]
        back:
          subject: 'A snow leopard, or a tahr on earlier notes'
          numerals: [[0.82, 0.1, 0.1, 0.11], [0.04, 0.1, 0.1, 0.11]]
          name_at: [[0.32, 0.25, 0.33, 0.06]]
          words_at: [[0.36, 0.84, 0.24, 0.06]]
        serial: {masks: ['######'], copies: 2, regions: [[0.1, 0.76, 0.24, 0.12], [0.68, 0.76, 0.24, 0.12]]}
        history: >-
          The temple at Janakpur marks the legendary birthplace of Sita. A snow leopard replaced the Himalayan tahr in
          2015.
      - id: np-everest-100
        value: 100
        words: [RUPEES ONE HUNDRED, रुपैयाँ एक सय]
        pick: '80'
        years: [2008, null]
        size: [146, 70]
        estimates: {UNC: 2}
        front:
          subject: 'Mount Everest, a map and the Ashoka pillar'
          text: [LUMBINI, THE BIRTH PLACE OF LORD BUDDHA]
          numerals: [[0.01, 0.85, 0.11, 0.11], [0.89, 0.84, 0.09, 0.11]]
          name_at: [[0.39, 0.2, 0.21, 0.09]]
          words_at: [[0.4, 0.46, 0.2, 0.09]]
          colors: [green]
        back:
          subject: One-horned rhinoceros
          numerals: [[0.81, 0.75, 0.13, 0.11], [0.09, 0.74, 0.12, 0.12]]
          name_at: [[0.41, 0.15, 0.26, 0.05]]
          words_at: [[0.39, 0.79, 0.31, 0.07]]
        serial: {masks: ['######'], copies: 2, regions: [[0.11, 0.82, 0.23, 0.12], [0.69, 0.76, 0.22, 0.12]]}
        history: The pillar marks Lumbini, and the note states that the Buddha was born there, a point of national pride. The
          rhinoceros has recovered strongly in Chitwan's grasslands.
      - id: np-everest-500
        value: 500
        words: [RUPEES FIVE HUNDRED, रुपैयाँ पाँच सय]
        pick: '81'
        size: [160, 70]
        estimates: {UNC: 7}
        front:
          subject: Mount Everest and Tengboche Monastery
          numerals: [[0.02, 0.85, 0.09, 0.11], [0.91, 0.85, 0.07, 0.1]]
          name_at: [[0.42, 0.2, 0.19, 0.1]]
          words_at: [[0.42, 0.51, 0.2, 0.1]]
          colors: [brown, orange]
        back: {subject: Tigers}
        serial: {masks: ['######'], copies: 2, regions: [[0.1, 0.82, 0.2, 0.12], [0.71, 0.78, 0.2, 0.11]]}
        history: Climbers stop at Tengboche for a blessing on the way to Everest. The 2007 printing of this value was the first
          Nepalese note without a king.
      - id: np-everest-1000
        value: 1000
        words: [RUPEES ONE THOUSAND, रुपैयाँ एक हजार]
        pick: '75'
        years: [2008, null]
        size: [172, 70]
        estimates: {UNC: 12}
        front:
          subject: Mount Everest and the Swayambhunath stupa
          numerals: [[0.01, 0.83, 0.11, 0.12], [0.9, 0.77, 0.08, 0.11]]
          name_at: [[0.42, 0.25, 0.22, 0.1]]
          words_at: [[0.42, 0.55, 0.22, 0.1]]
          colors: [gray, blue]
        back: {subject: Elephants}
        serial: {masks: ['######'], copies: 2, regions: [[0.11, 0.82, 0.19, 0.12], [0.7, 0.79, 0.2, 0.12]]}
        history: The painted eyes of Swayambhunath look out over Kathmandu. Nepalis call this note the elephant; printings from
          2019 show twin calves born at a breeding center in Chitwan.
  - id: np-birendra
    name: King Birendra issues
    years: [1974, 2001]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      name_at: [top]
      text:
        - नेपाल राष्ट्र बैंक
        - श्री ५ को सरकारको जमानत प्राप्त
        - यसको रूपैयाँ भुक्तान माग्न आएमा
        - नेपाल राष्ट्र बैंकबाट
        - तुरन्त पाइने छ
        - गभर्नर
    serial: {masks: ['######']}
    features:
      - {id: watermark, side: front, at: [0.82, 0.5], check: Hold the note up to a light. The watermark shows the plumed crown.}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      King Birendra came to the throne in 1972, accepted multiparty democracy in 1990 and was killed with most of his family in the
      palace massacre of 2001. His notes show him first in uniform and later in the crown with its long bird of paradise plume. They
      are undated and almost wholly in Nepali, and were souvenirs of the overland and trekking years.
    types:
      - id: np-birendra-1
        value: 1
        words: [RUPEE ONE, रूपैयाँ एक]
        pick: '22'
        years: [1974, 1991]
        size: [107, 70]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: 'King Birendra in uniform, and a temple'
          colors: [blue, purple]
          words_at: [[0.36, 0.49, 0.24, 0.11]]
          name_at: [[0.35, 0.16, 0.29, 0.11]]
        back: {subject: Two musk deer and Ama Dablam}
        serial: {masks: ['######'], regions: [[0.7, 0.79, 0.24, 0.1]], copies: 1}
        history: The fanged musk deer is hunted for a scent gland worth more than its weight in gold. Several governors signed
          this note, and all but the first are easy to find.
      - id: np-birendra-1-crown
        value: 1
        words: [RUPEE ONE, रूपैयाँ एक]
        pick: '37'
        years: [1991, 2001]
        size: [107, 70]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front:
          subject: King Birendra in the plumed crown
          name_at: [[0.34, 0.15, 0.31, 0.1]]
          words_at: [[0.35, 0.5, 0.26, 0.12]]
          colors: [purple, blue]
        back: {subject: Two musk deer and Ama Dablam}
        serial: {masks: ['######'], regions: [[0.66, 0.79, 0.3, 0.12]], copies: 1}
        history: Nepal's last one rupee note shows the peak that towers over the trail to Everest. It was replaced by a coin, and
          is a staple of beginners' packets.
      - id: np-birendra-2
        value: 2
        words: [RUPEES TWO, रूपैयाँ दुई]
        pick: '29'
        years: [1981, 2001]
        size: [114, 70]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: King Birendra and the Bajrayogini temple
          colors: [green, olive]
          numerals: [[0.06, 0.76, 0.05, 0.14], [0.9, 0.09, 0.05, 0.12]]
          words_at: [[0.38, 0.43, 0.19, 0.09]]
          name_at: [[0.33, 0.09, 0.33, 0.14]]
        back: {subject: A leopard}
        serial: {masks: ['######'], regions: [[0.54, 0.8, 0.23, 0.1]], copies: 1}
        history: Leopards live throughout Nepal's middle hills and sometimes stray into Kathmandu. The two rupee note existed only
          in this reign, and comes with many signatures.
      - id: np-birendra-5
        value: 5
        words: [RUPEES FIVE, रूपैयाँ पाँच]
        pick: '30'
        years: [1985, 2001]
        size: [120, 70]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: King Birendra and the Taleju temple
          colors: [pink, red, brown]
          numerals: [[0.04, 0.05, 0.06, 0.12], [0.92, 0.06, 0.05, 0.11]]
          words_at: [[0.41, 0.69, 0.2, 0.08]]
          name_at: [[0.37, 0.07, 0.27, 0.1]]
        back: {subject: Two yaks below Everest}
        serial: {masks: ['######'], regions: [[0.12, 0.78, 0.22, 0.1], [0.7, 0.78, 0.22, 0.1]], copies: 2}
        history: Taleju was the guardian goddess of Nepal's kings, and her temple opens to the public one day a year. The yaks
          remained on the five long after the monarchy ended.
      - id: np-birendra-5-uniform
        value: 5
        words: [RUPEES FIVE, रूपैयाँ पाँच]
        pick: '23'
        years: [1974, 1985]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: 'King Birendra in uniform, and the Taleju temple', colors: [red, brown]}
        back: {subject: Two yaks}
        history: >-
          The young king wears military uniform and spectacles on his first notes. The yaks introduced here have stayed on the five
          rupee note ever since.
      - id: np-birendra-10-uniform
        value: 10
        words: [RUPEES TEN, रूपैयाँ दश]
        pick: '24'
        years: [1974, 1985]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: King Birendra in uniform, colors: [brown]}
        back: {subject: Two blackbuck}
        history: >-
          The blackbuck was close to extinction in Nepal when this note appeared. A small herd found in the western lowlands in 1975 has
          since been protected.
      - id: np-birendra-50-uniform
        value: 50
        words: [RUPEES FIFTY, रूपैयाँ पचास]
        pick: '25'
        years: [1974, 1982]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: 'King Birendra in uniform, and the Janaki temple', colors: [purple, green]}
        back: {subject: A Himalayan tahr}
        history: >-
          This was Nepal's first fifty rupee note. The Janaki temple at Janakpur marks the traditional birthplace of Sita, heroine of
          the Ramayana.
      - id: np-birendra-100-uniform
        value: 100
        words: [RUPEES ONE HUNDRED, रूपैयाँ एक सय]
        pick: '26'
        years: [1974, 1981]
        estimates: {F: 5, XF: 15, UNC: 40}
        front: {subject: 'King Birendra in uniform, and the Nyatapola temple', colors: [green]}
        back: {subject: A one-horned rhinoceros}
        history: >-
          The five-tiered Nyatapola temple at Bhaktapur is the tallest in Nepal. The rhinoceros has been on the hundred since the
          country's first notes of 1945.
      - id: np-birendra-10
        value: 10
        words: [RUPEES TEN, रूपैयाँ दश]
        pick: '31'
        years: [1985, 2001]
        size: [133, 70]
        estimates: {F: 0.4, XF: 1, UNC: 2.5}
        front:
          subject: 'King Birendra in the plumed crown, and Vishnu on Garuda'
          numerals: [[0.01, 0.05, 0.09, 0.12], [0.88, 0.05, 0.08, 0.12]]
          name_at: [[0.37, 0.08, 0.24, 0.1]]
          words_at: [[0.41, 0.47, 0.17, 0.09]]
          colors: [brown, purple]
        back: {subject: Blackbuck}
        serial: {masks: ['######'], regions: [[0.07, 0.78, 0.25, 0.12], [0.67, 0.77, 0.25, 0.12]], copies: 2}
        history: >-
          The kings of Nepal were revered as incarnations of Vishnu, shown here riding the bird Garuda. The sculpture stands at the
          ancient temple of Changu Narayan.
      - id: np-birendra-20
        value: 20
        words: [RUPEES TWENTY, रूपैयाँ बीस]
        pick: '38'
        years: [1982, 2001]
        size: [138, 70]
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front:
          subject: 'King Birendra in the plumed crown, and the Krishna temple at Patan'
          numerals: [[0.05, 0.08, 0.07, 0.1], [0.85, 0.08, 0.07, 0.1]]
          name_at: [[0.39, 0.37, 0.24, 0.09]]
          words_at: [[0.43, 0.58, 0.15, 0.08]]
          colors: [orange]
        back: {subject: A sambar deer}
        serial: {masks: ['######'], regions: [[0.13, 0.81, 0.22, 0.1], [0.69, 0.81, 0.22, 0.1]], copies: 2}
        history: >-
          The twenty was added to the series in 1982. Patan's Krishna temple, built of stone in 1637, stands in the old royal square of
          the city.
      - id: np-birendra-25
        value: 25
        words: [रूपैयाँ पच्चीस, RUPEES TWENTY FIVE]
        pick: '41'
        years: [1997, 1997]
        commemorative: true
        estimates: {VF: 1, UNC: 3}
        front:
          subject: 'King Birendra in the plumed crown, and the Hanuman Dhoka palace'
          name_at: [[0.38, 0.28, 0.21, 0.08]]
          words_at: [[0.36, 0.61, 0.18, 0.08]]
          colors: [olive, brown]
        back:
          subject: A cow below the Himalayas
          numerals: [[0.79, 0.76, 0.1, 0.09], [0.13, 0.76, 0.1, 0.12]]
          words_at: [[0.41, 0.83, 0.26, 0.07], [0.45, 0.16, 0.2, 0.09]]
        serial: {masks: ['######'], regions: [[0.1, 0.71, 0.23, 0.13], [0.73, 0.71, 0.24, 0.13]], copies: 2}
        history: >-
          The unusual value marks the silver jubilee of King Birendra's accession. The cow on the back is the national animal,
          sacred to Hindus and protected by law. The note entered ordinary circulation and is an inexpensive commemorative.
      - id: np-birendra-50
        value: 50
        words: [RUPEES FIFTY, रूपैयाँ पचास]
        pick: '33'
        years: [1983, 2001]
        size: [142, 70]
        estimates: {F: 1, XF: 2, UNC: 5}
        front:
          subject: 'King Birendra in the plumed crown, and the Janaki temple'
          numerals: [[0.04, 0.07, 0.1, 0.13], [0.88, 0.07, 0.09, 0.12]]
          name_at: [[0.37, 0.17, 0.3, 0.11]]
          words_at: [[0.42, 0.55, 0.18, 0.08]]
          colors: [blue]
        back: {subject: A Himalayan tahr}
        serial: {masks: ['######'], regions: [[0.1, 0.76, 0.24, 0.12], [0.68, 0.76, 0.24, 0.12]], copies: 2}
        history: >-
          The tahr is a wild goat of steep Himalayan slopes, often seen by trekkers on the way to Everest. Collectors sort this note by
          the governor's signature.
      - id: np-birendra-100
        value: 100
        words: [RUPEES ONE HUNDRED, रूपैयाँ एक सय]
        pick: '34'
        years: [1981, 2001]
        size: [146, 70]
        estimates: {F: 1.5, XF: 3, UNC: 8}
        front: {subject: 'King Birendra in the plumed crown, and the Nyatapola temple', colors: [green]}
        back: {subject: A one-horned rhinoceros}
        history: >-
          The king's jeweled crown is topped with bird of paradise plumes. The rhinoceros recovered during his reign, under army guard
          in Chitwan National Park.
      - id: np-birendra-250
        value: 250
        words: [रूपैयाँ दुइ शय पचास, RUPEES TWO HUNDRED FIFTY]
        pick: '42'
        years: [1997, 1997]
        commemorative: true
        estimates: {XF: 6, UNC: 12}
        front:
          subject: 'King Birendra in the plumed crown, and the Hanuman Dhoka palace'
          name_at: [[0.4, 0.51, 0.17, 0.08]]
          words_at: [[0.37, 0.67, 0.23, 0.08]]
          colors: [teal, gray, purple]
        back:
          subject: A cow below the Himalayas
          numerals: [[0.81, 0.77, 0.11, 0.08], [0.09, 0.76, 0.11, 0.11]]
          words_at: [[0.36, 0.81, 0.36, 0.08], [0.41, 0.15, 0.25, 0.09]]
        serial: {masks: ['######'], regions: [[0.07, 0.72, 0.2, 0.12], [0.79, 0.72, 0.18, 0.12]], copies: 2}
        history: >-
          The larger of the two notes for King Birendra's silver jubilee is the only one of this value that Nepal has issued. It
          was sold in a presentation folder, and most examples were kept as souvenirs and never spent.
      - id: np-birendra-500
        value: 500
        words: [RUPEES FIVE HUNDRED, रूपैयाँ पाँच सय]
        pick: '35'
        years: [1981, 2001]
        size: [160, 70]
        estimates: {F: 6, XF: 14, UNC: 32}
        front: {subject: 'King Birendra in the plumed crown, and Tengboche Monastery', colors: [brown, orange, blue]}
        back: {subject: Two tigers}
        history: >-
          Tengboche is the chief monastery of the Sherpas, on the trail to Everest. The two tigers drinking on the back make this a
          favorite with collectors.
      - id: np-birendra-1000
        value: 1000
        words: [RUPEES ONE THOUSAND, रूपैयाँ एक हजार]
        pick: '36'
        years: [1981, 2001]
        size: [172, 70]
        estimates: {F: 10, XF: 22, UNC: 50}
        front: {subject: 'King Birendra in the plumed crown, and the Swayambhunath stupa', colors: [blue, gray, brown]}
        back: {subject: An elephant}
        history: >-
          The painted eyes of Swayambhunath look out over Kathmandu from a hilltop. Few visitors kept Nepal's largest note as a
          souvenir, so crisp ones carry a premium.
  - id: np-gyanendra
    name: King Gyanendra issues
    years: [2002, 2006]
    calendar: none
    tender: current
    printer: nepal-contractors
    material: paper
    rarity: common
    front:
      name_at: [top]
      text:
        - नेपाल राष्ट्र बैंक
        - श्री ५ को सरकारको जमानत प्राप्त
        - यसको रूपैयाँ भुक्तान माग्न आएमा
        - नेपाल राष्ट्र बैंकबाट
        - तुरन्त पाइने छ
        - गभर्नर
    serial: {masks: ['######']}
    features:
      - {id: raised-print}
    history: >-
      Gyanendra became king in June 2001, after his brother Birendra and most of the royal family were shot dead in the palace. His
      notes keep the earlier designs with a new portrait under the plumed crown. He seized direct power in 2005 and was forced to give
      it up a year later, so these are the last notes of the Shah dynasty.
    types:
      - id: np-gyanendra-5
        value: 5
        words: [RUPEES FIVE, रूपैयाँ पाँच]
        pick: '46'
        size: [120, 70]
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: King Gyanendra and the Taleju temple
          numerals: [[0.04, 0.05, 0.06, 0.12], [0.92, 0.06, 0.05, 0.11]]
          name_at: [[0.37, 0.07, 0.27, 0.1]]
          words_at: [[0.41, 0.69, 0.2, 0.08]]
          colors: [red, brown]
        back: {subject: Two yaks below Everest}
        serial: {masks: ['######'], regions: [[0.12, 0.78, 0.22, 0.1], [0.7, 0.78, 0.22, 0.1]], copies: 2}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          Taleju was the guardian goddess of Nepal's kings, and her temple in Kathmandu opens to the public once a year. The portrait
          was redrawn during the note's short run.
      - id: np-gyanendra-10
        value: 10
        words: [RUPEES TEN, रूपैयाँ दश]
        pick: '45'
        years: [2002, 2005]
        printer: note-printing-australia
        material: polymer
        size: [133, 70]
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: King Gyanendra and Vishnu on Garuda
          colors: [brown, yellow, gray]
          numerals: [[0.04, 0.06, 0.08, 0.11], [0.9, 0.06, 0.07, 0.11]]
          words_at: [[0.42, 0.47, 0.17, 0.09]]
          name_at: [[0.37, 0.07, 0.27, 0.1]]
        back: {subject: Blackbuck}
        serial: {masks: ['######'], regions: [[0.1, 0.78, 0.23, 0.11], [0.69, 0.78, 0.23, 0.11]], copies: 2}
        features:
          - {id: clear-window}
        history: >-
          Nepal tried polymer for this note, first issued to mark the king's accession. The ink wore badly in use, and the bank went
          back to paper.
      - id: np-gyanendra-20
        value: 20
        words: [RUPEES TWENTY, रूपैयाँ बीस]
        pick: '47'
        size: [138, 70]
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: King Gyanendra and the Krishna temple at Patan
          colors: [orange, red]
          numerals: [[0.05, 0.08, 0.07, 0.1], [0.85, 0.08, 0.07, 0.1]]
          words_at: [[0.43, 0.58, 0.15, 0.08]]
          name_at: [[0.39, 0.37, 0.24, 0.09]]
        back: {subject: A sambar deer}
        serial: {masks: ['######'], regions: [[0.13, 0.81, 0.22, 0.1], [0.69, 0.81, 0.22, 0.1]], copies: 2}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The sambar is the largest deer of the lowland forests and a chief prey of the tiger. Everest took the king's place on this
          design in 2009.
      - id: np-gyanendra-50
        value: 50
        words: [RUPEES FIFTY, रूपैयाँ पचास]
        pick: '48'
        years: [2002, 2005]
        size: [142, 70]
        estimates: {VF: 1, UNC: 3.5}
        front:
          subject: King Gyanendra and the Janaki temple
          numerals: [[0.04, 0.07, 0.1, 0.13], [0.88, 0.07, 0.09, 0.12]]
          name_at: [[0.37, 0.17, 0.3, 0.11]]
          words_at: [[0.42, 0.55, 0.18, 0.08]]
          colors: [blue]
        back: {subject: A Himalayan tahr}
        serial: {masks: ['######'], regions: [[0.1, 0.76, 0.24, 0.12], [0.68, 0.76, 0.24, 0.12]], copies: 2}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The white Janaki temple at Janakpur was completed in 1910 and draws pilgrims from both sides of the Indian border. Royal notes
          are now rarely seen in use.
      - id: np-gyanendra-100
        value: 100
        words: [RUPEES ONE HUNDRED, रूपैयाँ एक सय]
        pick: '49'
        size: [146, 70]
        estimates: {VF: 2, UNC: 6}
        front: {subject: King Gyanendra and the Nyatapola temple, colors: [green]}
        back: {subject: A one-horned rhinoceros}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          This hundred circulated during the worst years of the Maoist insurgency, when poachers killed many of the rhinoceroses that it
          pictures on its back.
      - id: np-gyanendra-500
        value: 500
        words: [RUPEES FIVE HUNDRED, रूपैयाँ पाँच सय]
        pick: '50'
        years: [2002, 2005]
        size: [160, 70]
        estimates: {VF: 7, UNC: 20}
        front: {subject: King Gyanendra and Tengboche Monastery, colors: [brown, orange]}
        back: {subject: Two tigers}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          Paper with the king's watermark was still in stock when he lost power. The first Everest notes used it up, hiding his face
          under a printed rhododendron.
      - id: np-gyanendra-1000
        value: 1000
        words: [RUPEES ONE THOUSAND, रूपैयाँ एक हजार]
        pick: '51'
        years: [2002, 2005]
        size: [172, 70]
        estimates: {VF: 12, UNC: 32}
        front: {subject: King Gyanendra and the Swayambhunath stupa, colors: [blue, gray]}
        back: {subject: An elephant}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The highest value of the last king was withdrawn gradually after the monarchy was abolished in 2008. Few were saved, and it is
          the key to his set.
  - id: np-mahendra
    name: King Mahendra issues
    years: [1960, 1973]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [नेपाल राष्ट्र बैंक]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: letterpress-serial}
    history: >-
      Nepal Rastra Bank issued its first notes in 1960, the year that King Mahendra dismissed the elected government and began to rule
      without parties. The bank's task was to displace the Indian rupee, which still served much of the country. The first notes show
      the king in civilian dress and a Nepali cap, and those of 1972 show him in uniform.
    types:
      - id: np-mahendra-1
        value: 1
        words: [RUPEE ONE]
        pick: '12'
        years: [1960, 1972]
        printer: india-security-press
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: A coin and a temple
          name_at: [[0.36, 0.11, 0.29, 0.11]]
          words_at: [[0.38, 0.68, 0.22, 0.1]]
          colors: [purple, olive]
        back: {subject: A coin}
        serial: {masks: ['######'], regions: [[0.64, 0.74, 0.31, 0.12]], copies: 1}
        history: >-
          Like the Indian rupee note on which it was modeled, this one pictures the coin that it stood for. It is the only value without
          the king's portrait.
      - id: np-mahendra-5
        value: 5
        words: [RUPEES FIVE]
        pick: '13'
        years: [1960, 1972]
        printer: india-security-press
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: King Mahendra and the Swayambhunath stupa, colors: [purple]}
        back: {subject: Mount Everest}
        history: >-
          Everest appeared on this note only a few years after it was first climbed. The earliest printings give the value in mohru, the
          old name for the rupee.
      - id: np-mahendra-10
        value: 10
        words: [RUPEES TEN]
        pick: '14'
        years: [1960, 1972]
        printer: india-security-press
        estimates: {F: 3, XF: 8, UNC: 22}
        front: {subject: King Mahendra and the Guhyeshwari temple, colors: [brown, red]}
        back: {subject: The royal arms}
        history: >-
          The Guhyeshwari temple stands beside the Bagmati River in Kathmandu. Travelers on the overland trail of the 1960s brought many
          of these notes home with them.
      - id: np-mahendra-100
        value: 100
        words: [RUPEES ONE HUNDRED]
        pick: '15'
        years: [1960, 1972]
        printer: india-security-press
        estimates: {F: 10, XF: 30, UNC: 80}
        front: {subject: King Mahendra and the Pashupatinath temple, colors: [green]}
        back: {subject: A one-horned rhinoceros}
        history: >-
          Pashupatinath is the holiest Hindu shrine in Nepal. This large note was the highest value for most of the reign, and is scarce
          without holes or stains.
      - id: np-mahendra-1-uniform
        value: 1
        words: [RUPEE ONE]
        pick: '16'
        years: [1972, 1973]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: King Mahendra in uniform, colors: [brown]}
        back: {subject: A festival swing}
        history: >-
          The back shows the wooden wheel swing that villages put up for the Dashain festival. The king died in January 1972, so the
          series had a short life.
      - id: np-mahendra-5-uniform
        value: 5
        words: [RUPEES FIVE]
        pick: '17'
        years: [1972, 1973]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: King Mahendra in uniform, colors: [green]}
        back: {subject: Terraced hills below the Himalayas}
        history: >-
          Hillside terraces like these grow the rice and millet of Nepal's middle hills. The note was replaced within about two years by
          one showing King Birendra.
      - id: np-mahendra-10-uniform
        value: 10
        words: [RUPEES TEN]
        pick: '18'
        years: [1972, 1973]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: King Mahendra in uniform, colors: [brown]}
        back: {subject: The Singha Durbar in Kathmandu}
        history: >-
          The Singha Durbar, a vast palace of the Rana prime ministers, housed the government. Most of it burned down in 1973, while
          this note was in use.
