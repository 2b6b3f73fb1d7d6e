id: lk-central-bank
name: Central Bank of Sri Lanka
country: Sri Lanka
country_code: LK
region: Asia
years: [1950, null]
printed_names: [CENTRAL BANK OF SRI LANKA, CENTRAL BANK OF CEYLON, ශ්‍රී ලංකා මහ බැංකුව]
languages: [en]
currencies:
  lkr: {code: LKR, unit: Rupee, plural: Rupees, printed: [RUPEES]}
history: >-
  Founded in 1950 as the Central Bank of Ceylon, the bank took its present name in 1985. Its notes are lettered in Sinhala, Tamil and
  English, and are known for their upright backs.
series:
  - id: lk-2010
    name: Development, Prosperity and Dancers series
    years: [2010, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [CENTRAL BANK OF SRI LANKA], numerals: [top-left, bottom-right], name_at: [top], words_at: [bottom]}
    back: {is_vertical: true}
    serial: {masks: ['@/### ######', '@/## ######', '@/# ######'], copies: 2, replacement: ['Z/## ######', 'Z/# ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the bird that is printed on the front.}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: tactile-marks}
      - {id: raised-print}
    history: >-
      Issued in February 2011, soon after the end of the long civil war, this series shows the ports, dams and bridges of the government's
      building program beside older works. Each front adds a bird found only in Sri Lanka and a butterfly. The upright backs show traditional
      dancers and drummers with a temple guardstone. The color and low cost make it a favorite set.
    types:
      - id: lk-2010-20
        value: 20
        words: [TWENTY RUPEES]
        pick: '123'
        size: [128, 67]
        estimates: {UNC: 0.7}
        front: {subject: The port of Colombo and a Serendib scops owl, colors: [red, purple]}
        back: {subject: A Ves dancer and drummer}
        history: The little owl was discovered only in 2001, the island's first new bird in over a century. The Ves dance of Kandy
          is performed in a silver headdress.
      - id: lk-2010-50
        value: 50
        words: [FIFTY RUPEES]
        pick: '124'
        size: [133, 67]
        estimates: {UNC: 1}
        front: {subject: The Manampitiya bridges and a dull-blue flycatcher, colors: [blue]}
        back: {subject: A Vadiga Patuna dancer and drummer}
        history: Old and new bridges cross the Mahaweli, the island's longest river. The dance comes from the low country of the
          south, and portrays Brahmins arriving from India.
      - id: lk-2010-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '125'
        size: [138, 67]
        estimates: {UNC: 1.5}
        front: {subject: The Norochcholai power station and an orange-billed babbler, colors: [orange]}
        back: {subject: A Bharatanatyam dancer and drummer}
        history: The classical dance on the back represents the Tamil community, a gesture of inclusion after the war. The coal
          plant was built with Chinese loans.
      - id: lk-2010-500
        value: 500
        words: [FIVE HUNDRED RUPEES]
        pick: '126'
        size: [143, 67]
        estimates: {UNC: 4}
        front: {subject: Colombo's World Trade Center and a Layard's parakeet, colors: [purple]}
        back: {subject: A Thelme dancer and drummer}
        history: Colombo's twin towers are paired with the fourteenth-century Lankatilaka temple. A version of 2013 carries the
          emblem of the Commonwealth summit held in the city.
      - id: lk-2010-1000
        value: 1000
        words: [ONE THOUSAND RUPEES]
        pick: '127'
        size: [148, 67]
        estimates: {UNC: 6}
        front: {subject: The Ramboda tunnel and a hanging parrot, colors: [green]}
        back: {subject: A Malpadaya dancer and drummer}
        history: The road tunnel climbs toward the tea country of Nuwara Eliya. A commemorative of 2018 replaces it with a temple,
          a mosque, a kovil and a church.
      - id: lk-2010-5000
        value: 5000
        words: [FIVE THOUSAND RUPEES]
        pick: '128'
        size: [153, 67]
        estimates: {UNC: 24}
        front: {subject: The Weheragala dam and a yellow-eared bulbul, colors: [yellow, olive]}
        back: {subject: Nagaraksha and Guruluraksha mask dancers}
        history: The dancers wear the carved masks of the cobra demon and the bird that hunts it. The country's highest note lost
          almost half its value in the debt crisis of 2022.
  - id: lk-heritage
    name: Heritage series
    years: [1991, 2006]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    back: {is_vertical: true}
    serial: {masks: ['@/### ######', '@/## ######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion holding a sword.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Heritage series presents two thousand years of Sri Lankan art, with carvings, masks and ruins from the ancient capitals crowded
      into richly colored designs. The backs are upright. It circulated through the worst years of the civil war, including the bombing
      of the central bank in 1996. Each note bears a full date, and collectors assemble the long run of them.
    types:
      - id: lk-heritage-10
        value: 10
        words: [Ten Rupees]
        pick: '108'
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: A stone lion from Yapahuwa, colors: [green]}
        back: {subject: The Presidential Secretariat and a painted stork}
        history: The lion guards the stairway of a thirteenth-century rock fortress. The colonnaded building was the island's
          first parliament. This was the last ten rupee note.
      - id: lk-heritage-20
        value: 20
        words: [Twenty Rupees]
        pick: '109'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: A bird demon mask, colors: [purple]}
        back: {subject: Stilt fishermen}
        history: Fishermen on the south coast perch on poles driven into the reef, a sight that became an emblem of the island.
          The mask is carved at Ambalangoda for ritual dances.
      - id: lk-heritage-50
        value: 50
        words: [Fifty Rupees]
        pick: '110'
        estimates: {VF: 1, UNC: 3}
        front: {subject: A Kandyan dancer's headdress, colors: [blue, brown]}
        back: {subject: 'Butterflies, ruins and a ceremonial sword hilt'}
        history: The silver headdress is given to a Kandyan dancer at a ceremony that ends years of training. The early dates of
          this note are harder to find than those after 2000.
      - id: lk-heritage-100
        value: 100
        words: [One Hundred Rupees]
        pick: '111'
        estimates: {VF: 1, UNC: 4}
        front: {subject: A decorated urn, colors: [orange, brown]}
        back: {subject: Tea pickers and parakeets}
        history: >-
          Tamil women have picked the island's tea since British planters brought their ancestors from India. The first printing's colors
          were soon adjusted, which gives specialists a variety.
      - id: lk-heritage-500
        value: 500
        words: [Five Hundred Rupees]
        pick: '119'
        estimates: {UNC: 10}
        front: {subject: Kandyan dancers and drummers, colors: [orange, purple]}
        back: {subject: The Abhayagiri stupa and orchids}
        history: The brick stupa at Anuradhapura was among the tallest buildings of the ancient world. Collectors like the
          vertical back, a habit of Sri Lankan design since the notes of 1979.
      - id: lk-heritage-1000
        value: 1000
        words: [One Thousand Rupees]
        pick: '120'
        estimates: {UNC: 18}
        front: {subject: An elephant and its keeper, colors: [green]}
        back: {subject: Peacocks and the Temple of the Tooth}
        history: A tusker carries the casket of the Buddha's tooth through Kandy in the great procession each summer. This was the
          largest regular value of its day, and few were put aside.
  - id: lk-fauna
    name: Ceylon fauna and flora series
    years: [1979, 1979]
    calendar: gregorian
    tender: current
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front: {text: [CENTRAL BANK OF CEYLON, '1979-03-26']}
    back: {is_vertical: true}
    serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [top-right, bottom-left]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      In 1979 Ceylon's central bank issued a series with no leader, emblem or building, only plants and animals found nowhere else.
      The artist Laki Senanayake drew them with a naturalist's care, with upright backs like pages from a field guide. The notes were
      replaced within three years, and are now regarded as among the most beautiful ever printed, with prices to match.
    types:
      - id: lk-fauna-2
        value: 2
        words: [Two Rupees]
        pick: '83'
        estimates: {F: 2, XF: 5, UNC: 10}
        front: {subject: A black ruby barb, colors: [red, pink]}
        back: {subject: A skink and a butterfly}
        history: The little fish lives in the forest streams of the island's wet zone and is known to aquarium keepers everywhere.
          This was the last two rupee note.
      - id: lk-fauna-5
        value: 5
        words: [Five Rupees]
        pick: '84'
        size: [117, 63]
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {subject: A butterfly and a lizard, colors: [gray]}
        back: {subject: A flying squirrel and a bird}
        history: The muted gray sets off some of the finest drawing in the series. Like its companions, the note is dated 26 March
          1979 and no other day.
      - id: lk-fauna-10
        value: 10
        words: [Ten Rupees]
        pick: '85'
        estimates: {F: 4, XF: 10, UNC: 25}
        front: {subject: A Sri Lanka grey hornbill, colors: [green]}
        back: {subject: 'A tree frog, a bird and flowers'}
        history: The grey hornbill seals its mate into a tree hollow while she nests. Bird collectors and collectors of Sri Lanka
          compete for this note in top condition.
      - id: lk-fauna-20
        value: 20
        words: [Twenty Rupees]
        pick: '86'
        size: [137, 70]
        estimates: {F: 6, XF: 18, UNC: 45}
        front: {subject: A wood pigeon and a purple-faced langur, colors: [brown, green], numerals: [top-left, top-right,
                bottom-left, bottom-right]}
        back: {subject: A bird and a lizard among plants}
        history: The shaggy langur is now endangered by the loss of the island's forests. This was the country's first twenty
          rupee note, and it is much scarcer than the lower values.
