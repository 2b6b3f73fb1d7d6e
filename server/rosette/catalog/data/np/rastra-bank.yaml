id: np-rastra-bank
name: Nepal Rastra Bank
country: Nepal
country_code: NP
region: Asia
years: [1956, null]
printed_names: [NEPAL RASTRA BANK, नेपाल राष्ट्र बैंक, CENTRAL BANK OF NEPAL]
languages: [en, ne]
currencies:
  npr: {code: NPR, unit: Rupee, plural: Rupees, printed: [RUPEES, RUPEE, रूपैयाँ]}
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
    front: {numerals: [top-left, top-right]}
    back: {text: [NEPAL RASTRA BANK], numerals: [top-left, top-right], words_at: [bottom]}
    serial: {masks: ['######'], copies: 2, regions: [bottom-left, bottom-right]}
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
        words: [RUPEES FIVE]
        pick: '76'
        size: [120, 70]
        estimates: {UNC: 0.6}
        front: {subject: Mount Everest and a temple, colors: [red, pink, brown]}
        back: {subject: Yaks}
        history: Yaks carry loads and give milk, wool and fuel in the high valleys. Earlier printings show a pair grazing below
          the mountain, and those from 2017 a single animal.
      - id: np-everest-10
        value: 10
        words: [RUPEES TEN]
        pick: '77'
        years: [2008, null]
        size: [133, 70]
        estimates: {UNC: 0.7}
        front: {subject: Mount Everest and Vishnu on Garuda, colors: [brown, green]}
        back: {subject: Blackbuck}
        history: The carving is from Changu Narayan, reckoned the oldest temple in the Kathmandu Valley. The spiral-horned
          blackbuck survives in Nepal only in small protected herds.
      - id: np-everest-20
        value: 20
        words: [RUPEES TWENTY]
        pick: '78'
        years: [2009, null]
        size: [138, 70]
        estimates: {UNC: 0.9}
        front: {subject: Mount Everest and the Krishna temple at Patan, colors: [orange, brown]}
        back: {subject: Deer}
        history: The stone temple of 1637 stands in Patan's royal square and survived the earthquake of 2015. The deer on the back
          were redrawn in 2016, making two types.
      - id: np-everest-50
        value: 50
        words: [RUPEES FIFTY]
        pick: '79'
        years: [2008, null]
        size: [142, 70]
        estimates: {UNC: 1.5}
        front: {subject: Mount Everest and the Janaki temple, colors: [purple, green, blue]}
        back: {subject: 'A snow leopard, or a tahr on earlier notes'}
        history: >-
          The temple at Janakpur marks the legendary birthplace of Sita. A snow leopard replaced the Himalayan tahr in
          2015.
      - id: np-everest-100
        value: 100
        words: [RUPEES ONE HUNDRED]
        pick: '80'
        years: [2008, null]
        size: [146, 70]
        estimates: {UNC: 2}
        front: {subject: 'Mount Everest, a map and the Ashoka pillar', colors: [green]}
        back: {subject: One-horned rhinoceros}
        history: The pillar marks Lumbini, and the note states that the Buddha was born there, a point of national pride. The
          rhinoceros has recovered strongly in Chitwan's grasslands.
      - id: np-everest-500
        value: 500
        words: [RUPEES FIVE HUNDRED]
        pick: '81'
        size: [160, 70]
        estimates: {UNC: 7}
        front: {subject: Mount Everest and Tengboche Monastery, colors: [brown, orange]}
        back: {subject: Tigers}
        history: Climbers stop at Tengboche for a blessing on the way to Everest. The 2007 printing of this value was the first
          Nepalese note without a king.
      - id: np-everest-1000
        value: 1000
        words: [RUPEES ONE THOUSAND]
        pick: '75'
        years: [2008, null]
        size: [172, 70]
        estimates: {UNC: 12}
        front: {subject: Mount Everest and the Swayambhunath stupa, colors: [gray, blue]}
        back: {subject: Elephants}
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
    front: {name_at: [top]}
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
        words: [RUPEE ONE]
        pick: '22'
        years: [1974, 1991]
        size: [107, 70]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: 'King Birendra in uniform, and a temple', colors: [blue, purple]}
        back: {subject: Two musk deer and Ama Dablam}
        history: The fanged musk deer is hunted for a scent gland worth more than its weight in gold. Several governors signed
          this note, and all but the first are easy to find.
      - id: np-birendra-1-crown
        value: 1
        words: [RUPEE ONE]
        pick: '37'
        years: [1991, 2001]
        size: [107, 70]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front: {subject: King Birendra in the plumed crown, colors: [purple, blue]}
        back: {subject: Two musk deer and Ama Dablam}
        history: Nepal's last one rupee note shows the peak that towers over the trail to Everest. It was replaced by a coin, and
          is a staple of beginners' packets.
      - id: np-birendra-2
        value: 2
        words: [RUPEES TWO]
        pick: '29'
        years: [1981, 2001]
        size: [114, 70]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front: {subject: King Birendra and the Bajrayogini temple, colors: [green, blue]}
        back: {subject: A leopard}
        history: Leopards live throughout Nepal's middle hills and sometimes stray into Kathmandu. The two rupee note existed only
          in this reign, and comes with many signatures.
      - id: np-birendra-5
        value: 5
        words: [RUPEES FIVE]
        pick: '30'
        years: [1985, 2001]
        size: [120, 70]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: King Birendra and the Taleju temple, colors: [red, brown]}
        back: {subject: Two yaks below Everest}
        history: Taleju was the guardian goddess of Nepal's kings, and her temple opens to the public one day a year. The yaks
          remained on the five long after the monarchy ended.
