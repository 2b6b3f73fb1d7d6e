id: lk-central-bank
name: Central Bank of Sri Lanka
country: Sri Lanka
country_code: LK
region: Asia
years: [1950, null]
pauses: [[2007, 2009]]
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
    front:
      text: [CENTRAL BANK OF SRI LANKA]
      numerals: [[0.03, 0.06, 0.15, 0.13], [0.8, 0.74, 0.16, 0.2]]
      name_at: [[0.33, 0.03, 0.42, 0.17]]
      words_at: [[0.28, 0.83, 0.54, 0.1]]
    back:
      is_vertical: true
      text: [CENTRAL BANK OF SRI LANKA]
      numerals: [[0.06, 0.03, 0.48, 0.09], [0.62, 0.88, 0.32, 0.08]]
      name_at: [[0.1, 0.25, 0.7, 0.13]]
    serial:
      masks: ['@/### ######', '@/## ######', '@/# ######']
      copies: 2
      replacement: ['Z/## ######', 'Z/# ######']
      regions: [[0.07, 0.25, 0.21, 0.15], [0.72, 0.26, 0.08, 0.55]]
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
        front:
          subject: The port of Colombo and a Serendib scops owl
          numerals: [[0.04, 0.06, 0.11, 0.11], [0.82, 0.72, 0.14, 0.22], [0.21, 0.71, 0.08, 0.18]]
          name_at: [[0.34, 0.05, 0.38, 0.09], [0.56, 0.14, 0.24, 0.05]]
          words_at: [[0.29, 0.85, 0.52, 0.08]]
          colors: [red, purple]
        back: {subject: A Ves dancer and drummer}
        serial:
          masks: ['@/### ######', '@/## ######', '@/# ######']
          copies: 2
          replacement: ['Z/## ######', 'Z/# ######']
          regions: [[0.09, 0.24, 0.19, 0.11], [0.77, 0.25, 0.04, 0.55]]
        history: The little owl was discovered only in 2001, the island's first new bird in over a century. The Ves dance of Kandy
          is performed in a silver headdress.
      - id: lk-2010-50
        value: 50
        words: [FIFTY RUPEES]
        pick: '124'
        size: [133, 67]
        estimates: {UNC: 1}
        front:
          subject: The Manampitiya bridges and a dull-blue flycatcher
          numerals: [[0.03, 0.07, 0.11, 0.11], [0.82, 0.72, 0.13, 0.22], [0.21, 0.69, 0.08, 0.18]]
          name_at: [[0.33, 0.05, 0.35, 0.09], [0.56, 0.13, 0.22, 0.06]]
          words_at: [[0.29, 0.85, 0.51, 0.07]]
          colors: [blue]
        back: {subject: A Vadiga Patuna dancer and drummer}
        serial:
          masks: ['@/### ######', '@/## ######', '@/# ######']
          copies: 2
          replacement: ['Z/## ######', 'Z/# ######']
          regions: [[0.09, 0.23, 0.18, 0.12], [0.74, 0.24, 0.04, 0.55]]
        history: Old and new bridges cross the Mahaweli, the island's longest river. The dance comes from the low country of the
          south, and portrays Brahmins arriving from India.
      - id: lk-2010-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '125'
        size: [138, 67]
        estimates: {UNC: 1.5}
        front:
          subject: The Norochcholai power station and an orange-billed babbler
          numerals: [[0.03, 0.08, 0.14, 0.11], [0.81, 0.75, 0.16, 0.2], [0.18, 0.72, 0.1, 0.18]]
          name_at: [[0.39, 0.06, 0.37, 0.09], [0.6, 0.14, 0.22, 0.06]]
          words_at: [[0.3, 0.87, 0.51, 0.08]]
          colors: [orange, red]
        back: {subject: A Bharatanatyam dancer and drummer}
        serial:
          masks: ['@/### ######', '@/## ######', '@/# ######']
          copies: 2
          replacement: ['Z/## ######', 'Z/# ######']
          regions: [[0.09, 0.25, 0.18, 0.11], [0.76, 0.29, 0.04, 0.55]]
        history: The classical dance on the back represents the Tamil community, a gesture of inclusion after the war. The coal
          plant was built with Chinese loans.
      - id: lk-2010-500
        value: 500
        words: [FIVE HUNDRED RUPEES]
        pick: '126'
        size: [143, 67]
        estimates: {UNC: 4}
        front:
          subject: Colombo's World Trade Center and a Layard's parakeet
          numerals: [[0.03, 0.08, 0.14, 0.11], [0.81, 0.75, 0.16, 0.2], [0.18, 0.71, 0.11, 0.18]]
          name_at: [[0.37, 0.06, 0.36, 0.09], [0.6, 0.14, 0.22, 0.06]]
          words_at: [[0.3, 0.86, 0.51, 0.08]]
          colors: [purple]
        back: {subject: A Thelme dancer and drummer}
        serial:
          masks: ['@/### ######', '@/## ######', '@/# ######']
          copies: 2
          replacement: ['Z/## ######', 'Z/# ######']
          regions: [[0.08, 0.26, 0.18, 0.11], [0.75, 0.25, 0.04, 0.55]]
        history: Colombo's twin towers are paired with the fourteenth-century Lankatilaka temple. A version of 2013 carries the
          emblem of the Commonwealth summit held in the city.
      - id: lk-2010-1000
        value: 1000
        words: [ONE THOUSAND RUPEES]
        pick: '127'
        size: [148, 67]
        estimates: {UNC: 6}
        front:
          subject: The Ramboda tunnel and a hanging parrot
          numerals: [[0.02, 0.09, 0.15, 0.11], [0.79, 0.77, 0.17, 0.19], [0.18, 0.7, 0.12, 0.16]]
          name_at: [[0.37, 0.06, 0.37, 0.09], [0.56, 0.15, 0.22, 0.06]]
          words_at: [[0.29, 0.88, 0.5, 0.07]]
          colors: [green]
        back: {subject: A Malpadaya dancer and drummer}
        serial:
          masks: ['@/### ######', '@/## ######', '@/# ######']
          copies: 2
          replacement: ['Z/## ######', 'Z/# ######']
          regions: [[0.07, 0.27, 0.17, 0.12], [0.72, 0.25, 0.04, 0.56]]
        history: The road tunnel climbs toward the tea country of Nuwara Eliya. A commemorative of 2018 replaces it with a temple,
          a mosque, a kovil and a church.
      - id: lk-2010-5000
        value: 5000
        words: [FIVE THOUSAND RUPEES]
        pick: '128'
        size: [153, 67]
        estimates: {UNC: 24}
        front:
          subject: The Weheragala dam and a yellow-eared bulbul
          numerals: [[0.02, 0.07, 0.16, 0.11], [0.78, 0.74, 0.19, 0.19], [0.17, 0.7, 0.11, 0.16]]
          name_at: [[0.4, 0.05, 0.37, 0.08], [0.56, 0.13, 0.23, 0.06]]
          words_at: [[0.3, 0.85, 0.48, 0.08]]
          colors: [yellow, olive]
        back: {subject: Nagaraksha and Guruluraksha mask dancers}
        serial:
          masks: ['@/### ######', '@/## ######', '@/# ######']
          copies: 2
          replacement: ['Z/## ######', 'Z/# ######']
          regions: [[0.07, 0.25, 0.17, 0.12], [0.73, 0.26, 0.05, 0.55]]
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
    front: {text: [CENTRAL BANK OF SRI LANKA]}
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
        size: [150, 75]
        estimates: {UNC: 10}
        front: {subject: Kandyan dancers and drummers, colors: [orange, purple]}
        back: {subject: The Abhayagiri stupa and orchids}
        history: The brick stupa at Anuradhapura was among the tallest buildings of the ancient world. Collectors like the
          vertical back, a habit of Sri Lankan design since the notes of 1979.
      - id: lk-heritage-1000
        value: 1000
        words: [One Thousand Rupees]
        pick: '120'
        size: [157, 78]
        estimates: {UNC: 18}
        front: {subject: An elephant and its keeper, colors: [green]}
        back: {subject: Peacocks and the Temple of the Tooth}
        history: A tusker carries the casket of the Buddha's tooth through Kandy in the great procession each summer. This was the
          largest regular value of its day, and few were put aside.
      - id: lk-heritage-2000
        value: 2000
        words: [Two Thousand Rupees]
        pick: '121'
        years: [2005, 2006]
        size: [164, 82]
        estimates: {VF: 10, UNC: 24}
        front: {subject: The rock fortress of Sigiriya, colors: [orange, pink]}
        back: {subject: A maiden from the Sigiriya frescoes}
        history: >-
          King Kashyapa built his palace on top of Sigiriya in the fifth century, and had its cliff painted with maidens. The value was
          left out of the next series.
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
      - id: lk-fauna-50
        value: 50
        words: [Fifty Rupees]
        pick: '87'
        rarity: scarce
        estimates: {F: 15, XF: 50, UNC: 130}
        front: {subject: A butterfly and a bird, colors: [blue, brown]}
        back: {subject: A lizard and birds}
        history: >-
          The two highest values of the series were too large a sum for most people to save. Collectors of wildlife notes compete for
          the crisp examples that remain.
      - id: lk-fauna-100
        value: 100
        words: [One Hundred Rupees]
        pick: '88'
        rarity: scarce
        estimates: {F: 20, XF: 70, UNC: 180}
        front: {subject: A snake and birds, colors: [yellow, brown]}
        back: {subject: A bird and butterflies}
        history: >-
          The golden hundred is the top value and the key to the set. Like the others it was drawn by Laki Senanayake, and carries only
          one date.
  - id: lk-1982
    name: Historical and archaeological series
    years: [1981, 1990]
    calendar: gregorian
    tender: current
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    back: {is_vertical: true}
    serial: {masks: ['@/# ######', '@/## ######', '@/### ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      This series turned from wildlife to the island's ancient cities, with carvings and shrines from Anuradhapura, Polonnaruwa and
      Kandy. It circulated through the first years of the civil war. Early notes name the Central Bank of Ceylon, and those dated from
      1987 the Central Bank of Sri Lanka, so collectors look for most of the designs twice. The backs are upright.
    types:
      - id: lk-1982-5
        value: 5
        words: [Five Rupees]
        pick: '91'
        years: [1982, 1982]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: The Vatadage at Polonnaruwa, colors: [red]}
        back: {subject: A stone carving}
        history: >-
          The Vatadage is a round shrine built to shelter a relic of the Buddha. This was the last five rupee note, since a coin took
          over the value.
      - id: lk-1982-10
        value: 10
        words: [Ten Rupees]
        pick: '92'
        years: [1982, 1990]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: The Temple of the Tooth in Kandy, colors: [green, olive]}
        back: {subject: The stupa at Kelaniya}
        history: >-
          The temple at Kandy guards a tooth of the Buddha, whose possession once conferred the right to rule. It is the easiest note of
          the series to find.
      - id: lk-1982-20
        value: 20
        words: [Twenty Rupees]
        pick: '93'
        years: [1982, 1990]
        size: [137, 70]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: A moonstone at Anuradhapura, colors: [purple]}
        back: {subject: The Thuparama stupa}
        history: >-
          A moonstone is the carved half circle at the foot of a temple's steps. The Thuparama on the back is held to be the island's
          oldest stupa.
      - id: lk-1982-50
        value: 50
        words: [Fifty Rupees]
        pick: '94'
        years: [1982, 1990]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: The temple at Kelaniya, colors: [blue, brown]}
        back: {subject: The Lankatilaka image house at Polonnaruwa}
        history: >-
          The brick walls of the Lankatilaka still enclose a giant standing Buddha, now headless. It was built in the twelfth century
          under Parakramabahu the Great.
      - id: lk-1982-100
        value: 100
        words: [One Hundred Rupees]
        pick: '95'
        years: [1982, 1990]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: A stone lion, colors: [orange, brown]}
        back: {subject: The parliament at Kotte}
        history: >-
          Geoffrey Bawa's parliament, on an island in a lake at Kotte, opened in 1982. It is the one modern building among the lower
          values of the series.
      - id: lk-1982-500
        value: 500
        words: [Five Hundred Rupees]
        pick: '100'
        estimates: {F: 10, XF: 30, UNC: 75}
        front: {subject: An elephant carved at the Temple of the Tooth, colors: [brown, purple]}
        back: {subject: The Abhayagiri stupa}
        history: >-
          The 500 rupee note was introduced in 1981 as prices rose. Those in the name of the Central Bank of Ceylon are the scarcer
          kind.
      - id: lk-1982-1000
        value: 1000
        words: [One Thousand Rupees]
        pick: '101'
        estimates: {F: 15, XF: 45, UNC: 110}
        front: {subject: The Victoria Dam, colors: [green]}
        back: {subject: A peacock}
        history: >-
          The dam belongs to the Mahaweli scheme, the largest irrigation and power project in the island's history. This was the highest
          value for a quarter of a century.
  - id: lk-1965
    name: King Parakramabahu series
    years: [1965, 1977]
    calendar: gregorian
    tender: current
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front: {subject: The statue of King Parakramabahu at Polonnaruwa}
    serial: {masks: ['@/## ######', '@/### ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The government elected in 1965 replaced the portrait of its rivals' late leader, S. W. R. D. Bandaranaike, with a twelfth-century
      statue traditionally identified as King Parakramabahu the Great. The first notes are lettered mainly in Sinhala, and the bank's
      name was added in English from 1969. The lower values ran on through the country's change of name to Sri Lanka.
    types:
      - id: lk-1965-2
        value: 2
        words: [Two Rupees]
        pick: '72'
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {colors: [brown]}
        back: {subject: The Vatadage at Medirigiriya}
        history: >-
          The pillared round shrine at Medirigiriya had been on the two rupee note since the reign of Elizabeth II. Many dates make this
          an easy type to collect.
      - id: lk-1965-5
        value: 5
        words: [Five Rupees]
        pick: '73'
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front: {colors: [orange]}
        back: {subject: A carved guardstone}
        history: >-
          Guardstones carved with a protective figure flank the steps of the island's ancient temples. The orange five is common in used
          grades and scarcer crisp.
      - id: lk-1965-10
        value: 10
        words: [Ten Rupees]
        pick: '74'
        years: [1968, 1977]
        estimates: {F: 2, XF: 5, UNC: 15}
        front: {colors: [green]}
        back: {subject: Stone carvings}
        history: >-
          Parakramabahu is remembered for reservoirs, and for saying that no drop of rain should reach the sea unused. The green ten was
          the everyday note of the 1970s.
      - id: lk-1965-50
        value: 50
        words: [Fifty Rupees]
        pick: '70'
        years: [1967, 1969]
        tender: withdrawn
        rarity: scarce
        estimates: {F: 12, XF: 40, UNC: 110}
        front: {colors: [blue]}
        back: {subject: A temple stairway}
        history: >-
          The two high values were cancelled in October 1970 to flush out untaxed cash. Holders had only days to hand them in, and few
          were kept.
      - id: lk-1965-100
        value: 100
        words: [One Hundred Rupees]
        pick: '71'
        years: [1966, 1969]
        tender: withdrawn
        rarity: scarce
        estimates: {F: 18, XF: 60, UNC: 160}
        front: {colors: [brown]}
        back: {subject: Two maidens from the Sigiriya frescoes}
        history: >-
          The painted maidens of Sigiriya date from the fifth century. This note was cancelled with the fifty in 1970 and replaced by
          one showing Bandaranaike.
  - id: lk-1956
    name: Arms and Bandaranaike issues
    years: [1956, 1977]
    calendar: gregorian
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      Ceylon took the queen's portrait off its notes in 1956, the year that Sinhala was made the only official language, and put the
      national arms in its place. Prime Minister S. W. R. D. Bandaranaike was assassinated in 1959. His portrait appeared whenever his
      widow Sirimavo led the government, and was removed again each time that her party lost an election.
    types:
      - id: lk-1956-1
        value: 1
        words: [One Rupee]
        pick: '56'
        years: [1956, 1963]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: The arms of Ceylon, colors: [blue, orange]}
        back: {subject: A temple stairway}
        history: >-
          This was the last one rupee note, replaced by a coin in 1963. Seamen and travelers took many abroad, so it is the most
          familiar note of its time.
      - id: lk-1956-2
        value: 2
        words: [Two Rupees]
        pick: '57'
        years: [1956, 1962]
        estimates: {F: 2, XF: 7, UNC: 20}
        front: {subject: The arms of Ceylon, colors: [brown, purple]}
        back: {subject: The Vatadage at Medirigiriya}
        history: >-
          The arms show the lion of the kings of Kandy holding a sword. The ruined shrine on the back was carried over from the queen's
          notes.
      - id: lk-1956-5
        value: 5
        words: [Five Rupees]
        pick: '58'
        years: [1956, 1962]
        estimates: {F: 4, XF: 14, UNC: 40}
        front: {subject: The arms of Ceylon, colors: [orange]}
        back: {subject: A carved guardstone}
        history: >-
          Sinhala took over the main inscriptions on this issue, with Tamil and English reduced to a line each. The tropical climate has
          left few crisp examples.
      - id: lk-1956-10
        value: 10
        words: [Ten Rupees]
        pick: '59'
        years: [1956, 1963]
        estimates: {F: 4, XF: 15, UNC: 45}
        front: {subject: The arms of Ceylon, colors: [green]}
        back: {subject: Stone carvings}
        history: >-
          The green ten kept the color and the back of its predecessor, so that only the arms and the Sinhala lettering told the public
          that anything had changed.
      - id: lk-1956-2-portrait
        value: 2
        words: [Two Rupees]
        pick: '62'
        years: [1962, 1965]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: S. W. R. D. Bandaranaike, colors: [brown, purple]}
        back: {subject: The Vatadage at Medirigiriya}
        history: >-
          Bandaranaike's portrait was introduced under his widow, the world's first woman prime minister. It lasted on the low values
          only until her defeat in 1965.
      - id: lk-1956-5-portrait
        value: 5
        words: [Five Rupees]
        pick: '63'
        years: [1962, 1964]
        estimates: {F: 3, XF: 10, UNC: 30}
        front: {subject: S. W. R. D. Bandaranaike, colors: [orange]}
        back: {subject: A carved guardstone}
        history: >-
          This five was printed for only about three years. The statue of King Parakramabahu then took the portrait's place, with little
          change to the rest of the design.
      - id: lk-1956-10-portrait
        value: 10
        words: [Ten Rupees]
        pick: '64'
        years: [1964, 1964]
        estimates: {F: 4, XF: 14, UNC: 40}
        front: {subject: S. W. R. D. Bandaranaike, colors: [green]}
        back: {subject: Stone carvings}
        history: >-
          The portrait ten is dated only 1964, shortly before the government fell. That makes it the least common of the three low
          values with his likeness.
      - id: lk-1956-50-1972
        value: 50
        words: [Fifty Rupees]
        pick: '79'
        years: [1972, 1974]
        estimates: {F: 6, XF: 20, UNC: 55}
        front: {subject: S. W. R. D. Bandaranaike, colors: [purple]}
        back: {subject: Terraced hills}
        history: >-
          This fifty appeared in the year that Ceylon became the Republic of Sri Lanka. The bank itself kept the old name for thirteen
          years more.
      - id: lk-1956-100-1971
        value: 100
        words: [One Hundred Rupees]
        pick: '80'
        years: [1971, 1975]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {subject: S. W. R. D. Bandaranaike, colors: [purple, gray]}
        back: {subject: A temple stairway}
        history: >-
          This hundred followed the cancellation of the high values in 1970. It circulated during years of rationing and strict controls
          on foreign exchange.
      - id: lk-1956-50-1977
        value: 50
        words: [Fifty Rupees]
        pick: '81'
        years: [1977, 1977]
        estimates: {F: 5, XF: 15, UNC: 45}
        front: {subject: The emblem of Sri Lanka, colors: [purple]}
        back: {subject: Terraced hills}
        history: >-
          After the election of 1977 the republic's emblem replaced Bandaranaike's portrait on an otherwise similar note. It bears one
          date, as the wildlife series soon followed.
      - id: lk-1956-100-1977
        value: 100
        words: [One Hundred Rupees]
        pick: '82'
        years: [1977, 1977]
        estimates: {F: 6, XF: 20, UNC: 55}
        front: {subject: The emblem of Sri Lanka, colors: [purple, gray]}
        back: {subject: A temple stairway}
        history: >-
          The emblem adopted in 1972 sets the lion within lotus petals, under a Buddhist wheel. This short-lived hundred belongs to the
          year that the economy was opened.
