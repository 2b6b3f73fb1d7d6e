id: ls-central-bank
name: Central Bank of Lesotho
country: Lesotho
country_code: LS
region: Africa
years: [1979, null]
printed_names: [CENTRAL BANK OF LESOTHO, BANKA E KHOLO EA LESOTHO, LESOTHO MONETARY AUTHORITY]
languages: [en]
currencies:
  lsl: {code: LSL, unit: Loti, plural: Maloti, printed: [LOTI, MALOTI]}
history: >-
  The loti, plural maloti, is named after the mountains of this kingdom enclosed by South Africa, and equals the
  rand. Current notes show three kings together, beginning with the nation's founder, Moshoeshoe I.
series:
  - id: ls-1979
    name: Moshoeshoe II series
    years: [1979, 1993]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Moshoeshoe II, text: [CENTRAL BANK OF LESOTHO]}
    serial: {masks: ['@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Lesotho is entirely surrounded by South Africa, and its loti, introduced in January 1980, has always been equal to
      the rand. The name means mountain, and its plural is maloti. The notes portray King Moshoeshoe II, who had little
      power and was twice sent into exile by his own governments. The first of them carry the title of a monetary
      authority.
    types:
      - id: ls-1979-2
        value: 2
        words: [TWO MALOTI]
        years: [1979, 1989]
        pick: '9'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [brown]}
        back: {subject: A building and the flag}
        history: >-
          The smallest note exists in three versions, from 1979, 1981 and 1989. Much of the country's income then came
          from men who worked in South African gold mines and sent their wages home.
      - id: ls-1979-5
        value: 5
        words: [FIVE MALOTI]
        years: [1979, 1989]
        pick: '10'
        estimates: {VF: 2.5, UNC: 10}
        front: {colors: [blue]}
        back: {subject: 'Weavers, later the Maletsunyane Falls'}
        history: >-
          The Maletsunyane Falls drop nearly two hundred meters in a single leap. They replaced a scene of weavers, who
          work the mohair for which the country's goats are known.
      - id: ls-1979-10
        value: 10
        words: [TEN MALOTI]
        years: [1979, 1990]
        pick: '11'
        estimates: {VF: 4, UNC: 16}
        front: {colors: [red]}
        back: {subject: A horseman in a field of corn}
        history: >-
          The rider wears the blanket and conical straw hat of the Basotho. Their sure-footed ponies are still the main
          transport in the highlands, where many villages have no road.
      - id: ls-1979-20
        value: 20
        words: [TWENTY MALOTI]
        years: [1981, 1993]
        pick: '12'
        estimates: {VF: 7, UNC: 30}
        front: {colors: [green]}
        back: {subject: A herdboy with cattle}
        history: >-
          Boys are traditionally sent to the mountain pastures for months at a time to watch the family's animals. As a
          result Lesotho is one of the few African countries where more women than men can read.
      - id: ls-1979-50
        value: 50
        words: [FIFTY MALOTI]
        years: [1981, 1989]
        rarity: scarce
        pick: '13'
        estimates: {VF: 20, UNC: 90}
        front: {colors: [purple]}
        back: {subject: Qiloane mountain}
        history: >-
          The cone of Qiloane, topped by a pillar of rock, is said to have inspired the shape of the national hat. The
          fifty was the highest value of the series and is hard to find.
  - id: ls-1994
    name: Moshoeshoe I series
    years: [1992, 2009]
    calendar: gregorian
    material: paper
    rarity: common
    front: {subject: Moshoeshoe I, text: [CENTRAL BANK OF LESOTHO], name_at: [[0.47, 0.04, 0.51, 0.09]]}
    serial: {masks: ['@ ######', '@@ ######'], copies: 2, regions: [[0.14, 0.86, 0.16, 0.1], [0.92, 0.25, 0.04, 0.49]]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      With the throne in dispute between a deposed king and his son, the bank turned to the founder of the nation.
      Moshoeshoe I gathered refugees from the wars of the 1820s on a flat-topped mountain that no enemy ever captured.
      In 1868 he placed his people under British protection to save them from the Boers, which is why Lesotho is not
      part of South Africa.
    types:
      - id: ls-1994-10
        value: 10
        words: [TEN MALOTI]
        years: [2000, 2009]
        pick: '15'
        estimates: {VF: 1.5, UNC: 4}
        front: {colors: [red], numerals: [[0.02, 0.04, 0.1, 0.12], [0.84, 0.8, 0.13, 0.16]]}
        back: {subject: A horseman in a field of corn}
        history: >-
          The ten was the last value to receive the founder's portrait. Its horseman rides through corn, the staple
          crop, although only about a tenth of this mountainous country can be plowed.
      - id: ls-1994-20
        value: 20
        words: [TWENTY MALOTI]
        years: [1994, 2009]
        pick: '16'
        estimates: {VF: 2.5, UNC: 7}
        front: {colors: [green], numerals: [[0.02, 0.04, 0.1, 0.12], [0.84, 0.8, 0.13, 0.16]]}
        back: {subject: A herdboy with cattle}
        history: >-
          Moshoeshoe won followers by lending cattle to those who had lost everything, and by sending gifts to enemies
          whom he had just defeated. The herds on the back are still the chief form of savings.
      - id: ls-1994-50
        value: 50
        words: [FIFTY MALOTI]
        pick: '17'
        estimates: {VF: 5, UNC: 15}
        front: {colors: [purple], numerals: [[0.02, 0.04, 0.1, 0.12], [0.84, 0.8, 0.13, 0.16]]}
        back: {subject: Qiloane mountain}
        history: >-
          Qiloane stands beside Thaba Bosiu, the stronghold where Moshoeshoe lived and is buried. The stronghold's name
          means mountain of the night, for it was believed to grow taller after dark.
      - id: ls-1994-100
        value: 100
        words: [ONE HUNDRED MALOTI]
        years: [1994, 2009]
        pick: '19'
        estimates: {VF: 10, UNC: 28}
        front: {colors: [olive, green], numerals: [[0.02, 0.04, 0.14, 0.12], [0.78, 0.8, 0.19, 0.16]]}
        back: {subject: Sheep}
        history: >-
          Wool and mohair are the main farm exports of a country whose lowest point is higher than that of any other.
          The hundred was a new value in 1994, the year that apartheid ended next door.
      - id: ls-1994-200
        value: 200
        words: [TWO HUNDRED MALOTI, MALOTI A MAKHOLO A MABELI]
        years: [1994, 2001]
        pick: '20'
        estimates: {VF: 20, UNC: 55}
        front:
          colors: [orange, brown]
          numerals: [[0.02, 0.04, 0.14, 0.12], [0.78, 0.8, 0.19, 0.16]]
          words_at: [[0.64, 0.88, 0.14, 0.09]]
        back:
          subject: A herdsman with sheep
          numerals: [[0.04, 0.07, 0.14, 0.12], [0.78, 0.07, 0.19, 0.17], [0.04, 0.76, 0.19, 0.17]]
          words_at: [[0.43, 0.82, 0.54, 0.08]]
        history: >-
          The highest value shares its orange color with the South African note to which it is equal. Maloti are not
          accepted across the border, so travelers usually spend or change them before leaving.
  - id: ls-2010
    name: Three kings series
    years: [2010, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-successors
    material: paper
    rarity: common
    front:
      subject: Kings Moshoeshoe II, Letsie III and Moshoeshoe I
      text: [CENTRAL BANK OF LESOTHO, THIS NOTE IS LEGAL TENDER FOR, GOVERNOR, KING LETSIE III, KING MOSHOESHOE II]
      numerals: [[0.02, 0.8, 0.14, 0.16], [0.79, 0.73, 0.18, 0.23]]
      name_at: [[0.02, 0.04, 0.65, 0.1]]
    back: {numerals: [top-left, bottom-right], words_at: [[0.04, 0.85, 0.42, 0.1]]}
    serial: {masks: ['@@ ######'], regions: [[0.62, 0.82, 0.19, 0.1], [0.06, 0.21, 0.04, 0.53]], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Three kings share the front of these notes: the reigning Letsie III in the center, with his father and the
      nation's founder on either side. The series was introduced to defeat a wave of forgery and revised in 2021. The
      fronts are in English and the backs in Sesotho. A Basotho hat, the national emblem, forms the see-through mark.
    types:
      - id: ls-2010-10
        value: 10
        words: [TEN MALOTI, MALOTI A LESHOME]
        pick: '21'
        estimates: {UNC: 2}
        front: {colors: [red, pink]}
        back: {subject: Cosmos flowers}
        history: >-
          Pink and white cosmos cover the fields and roadsides of Lesotho every autumn. The flower comes from Mexico and
          is said to have arrived in horse fodder during the Boer War.
      - id: ls-2010-20
        value: 20
        words: [TWENTY MALOTI]
        pick: '22'
        estimates: {UNC: 3.5}
        front: {colors: [blue, purple]}
        back: {subject: Basotho huts}
        history: >-
          The round stone houses of the highlands are thatched thickly against the winter snow. Women decorate the walls
          with patterns, called litema, that are scratched into fresh mud plaster.
      - id: ls-2010-50
        value: 50
        words: [FIFTY MALOTI]
        pick: '23'
        estimates: {UNC: 7}
        front: {colors: [purple]}
        back: {subject: Horsemen}
        history: >-
          Horses reached the Basotho in the time of the first king, and made them a nation of mounted riflemen within a
          generation. Riders in patterned blankets still turn out for every royal occasion.
      - id: ls-2010-100
        value: 100
        words: [ONE HUNDRED MALOTI]
        pick: '24'
        estimates: {UNC: 12}
        front: {colors: [green]}
        back: {subject: A shepherd and his flock}
        history: >-
          A shepherd watches his sheep in the high pastures. The same mountains now earn more from their water, which is
          sent through tunnels to supply the cities around Johannesburg.
      - id: ls-2010-200
        value: 200
        words: [TWO HUNDRED MALOTI]
        years: [2015, null]
        pick: '25'
        estimates: {UNC: 22}
        front: {colors: [orange]}
        back: {subject: A man on horseback}
        history: >-
          The two hundred joined the series several years after the other values. Letsie III, at the center of the
          portraits, studied law in Lesotho and England and reigns as a constitutional monarch.
