id: la-bank-of-the-lao-pdr
name: Bank of the Lao PDR
country: Laos
country_code: LA
region: Asia
years: [1979, null]
printed_names: [ສາທາລະນະລັດ ປະຊາທິປະໄຕ ປະຊາຊົນລາວ, ທະນາຄານແຫ່ງ ສປປ ລາວ, ທະນາຄານແຫ່ງລັດ]
languages: [lo]
currencies:
  lak: {code: LAK, unit: Kip, plural: Kip, printed: [ກີບ]}
history: >-
  The communist government that took power in 1975 replaced the royal kip with a liberation kip, and that with the present kip in 1979.
  Its notes are lettered only in Lao, and no coins are in use.
series:
  - id: la-1979
    name: 1979 issue
    years: [1979, 1988]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front: {text: [ສາທາລະນະລັດ ປະຊາທິປະໄຕ ປະຊາຊົນລາວ]}
    serial: {masks: ['@@#######']}
    features:
      - {id: pattern-watermark, check: Hold the note up to a light. The paper shows stars with a hammer and sickle.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Four years after the Pathet Lao abolished the monarchy, a reform replaced their wartime money at a hundred to one. The new notes
      are pure socialist realism, with soldiers, factories and collective farms under a state emblem that then bore a hammer and sickle.
      Inflation has left them worth a tiny fraction of a cent, and they are sold to collectors by the brick.
    types:
      - id: la-1979-1
        value: 1
        words: [ຫນຶ່ງກີບ]
        pick: '25'
        years: [1979, 1979]
        estimates: {UNC: 0.4}
        front:
          subject: A militia unit on the march
          colors: [gray, pink, blue]
          numerals: [[0.1, 0.15, 0.04, 0.1], [0.86, 0.15, 0.04, 0.1]]
          name_at: [[0.18, 0.18, 0.46, 0.08]]
        back: {subject: A classroom}
        serial: {masks: ['@@#######'], copies: 1, regions: [[0.53, 0.69, 0.27, 0.08]]}
        history: Village militia and a literacy class show the two duties of the new citizen. This is among the least valuable
          notes in the world at face, and very common.
      - id: la-1979-5
        value: 5
        words: [ຫ້າກີບ]
        pick: '26'
        years: [1979, 1979]
        size: [106, 52]
        estimates: {UNC: 0.4}
        front:
          subject: Shoppers at a state store
          numerals: [[0.07, 0.4, 0.07, 0.19], [0.86, 0.4, 0.07, 0.19]]
          name_at: [[0.28, 0.23, 0.35, 0.08]]
          colors: [green]
        back:
          subject: Elephants hauling logs
          text: [ທະນາຄານແຫ່ງຊາດ]
          numerals: [[0.86, 0.24, 0.06, 0.14], [0.07, 0.66, 0.05, 0.15]]
          name_at: [[0.36, 0.27, 0.26, 0.08]]
          words_at: [[0.65, 0.48, 0.15, 0.1]]
        serial: {masks: ['@@#######'], regions: [[0.55, 0.63, 0.26, 0.1]], copies: 1}
        history: Laos was once called the Land of a Million Elephants, and they still worked in its forests. The well-stocked shop
          was more a hope than a fact in 1979.
      - id: la-1979-10
        value: 10
        words: [ສິບກີບ]
        pick: '27'
        years: [1979, 1988]
        size: [114, 56]
        estimates: {UNC: 0.4}
        front:
          subject: A sawmill
          numerals: [[0.09, 0.68, 0.05, 0.13], [0.85, 0.68, 0.06, 0.13]]
          name_at: [[0.31, 0.2, 0.38, 0.08]]
          colors: [brown, olive, yellow]
        back:
          subject: A hospital scene
          text: [ທະນາຄານແຫ່ງຊາດ]
          numerals: [[0.09, 0.2, 0.05, 0.1], [0.84, 0.2, 0.07, 0.1], [0.09, 0.66, 0.05, 0.1], [0.84, 0.66, 0.07, 0.1]]
          name_at: [[0.36, 0.22, 0.26, 0.08]]
          words_at: [[0.65, 0.45, 0.15, 0.11]]
        serial: {masks: ['@@#######'], regions: [[0.55, 0.63, 0.25, 0.1]], copies: 1}
        history: Timber was one of the country's few exports. The back shows medical care reaching the people, and earns the note
          a place in collections on the theme of medicine.
      - id: la-1979-20
        value: 20
        words: [ຊາວກີບ]
        pick: '28'
        years: [1979, 1988]
        estimates: {UNC: 0.4}
        front:
          subject: 'A tank, soldiers and a river patrol boat'
          numerals: [[0.07, 0.44, 0.07, 0.11], [0.86, 0.44, 0.07, 0.11]]
          name_at: [[0.27, 0.21, 0.45, 0.09]]
          colors: [red, brown, pink]
        back:
          subject: A textile mill
          text: [ທະນາຄານແຫ່ງຊາດ]
          numerals: [[0.85, 0.12, 0.07, 0.16], [0.07, 0.64, 0.07, 0.14]]
          name_at: [[0.35, 0.19, 0.3, 0.09]]
          words_at: [[0.78, 0.49, 0.16, 0.11]]
        serial: {masks: ['@@#######'], regions: [[0.57, 0.69, 0.23, 0.08]], copies: 1}
        history: The armor and gunboat reflect tense years on the Mekong border with Thailand. Military collectors like this note
          as one of the few to put a tank on the front.
      - id: la-1979-50
        value: 50
        words: [ຫ້າສິບກີບ]
        pick: '29'
        years: [1979, 1988]
        estimates: {UNC: 0.4}
        front:
          subject: Rice planting
          numerals: [[0.06, 0.71, 0.09, 0.15], [0.84, 0.71, 0.1, 0.15]]
          name_at: [[0.27, 0.18, 0.46, 0.08]]
          colors: [red, pink]
        back:
          subject: The Nam Ngum dam
          text: [ທະນາຄານແຫ່ງຊາດ]
          numerals: [[0.11, 0.58, 0.07, 0.15], [0.85, 0.57, 0.07, 0.15]]
          name_at: [[0.36, 0.2, 0.3, 0.09]]
          words_at: [[0.42, 0.78, 0.18, 0.09]]
        serial: {masks: ['@@#######'], regions: [[0.57, 0.66, 0.22, 0.09]], copies: 1}
        history: The dam north of Vientiane sold power to Thailand even while the two governments were enemies. It began the
          country's career as an exporter of electricity.
      - id: la-1979-100
        value: 100
        words: [ຮ້ອຍກີບ]
        pick: '30'
        years: [1979, 1988]
        size: [136, 68]
        estimates: {UNC: 0.5}
        front:
          subject: Harvesting grain
          numerals: [[0.04, 0.81, 0.11, 0.1], [0.84, 0.81, 0.11, 0.1]]
          name_at: [[0.23, 0.13, 0.53, 0.08]]
          colors: [blue, teal]
        back:
          subject: 'A bridge, storage tanks and a soldier'
          text: [ທະນາຄານແຫ່ງລັດ]
          numerals: [[0.13, 0.15, 0.14, 0.11], [0.73, 0.15, 0.14, 0.11]]
          name_at: [[0.28, 0.13, 0.43, 0.1]]
          words_at: [[0.2, 0.68, 0.25, 0.14]]
        serial: {masks: ['@@#######'], regions: [[0.67, 0.62, 0.21, 0.08]], copies: 1}
        history: The highest value of the reform shows farm, industry and army together. Tourists are sometimes sold it as a
          souvenir for hundreds of times its face value.
      - id: la-1979-500
        value: 500
        words: [ຫ້າຮ້ອຍກີບ]
        pick: '31'
        years: [1988, 2015]
        calendar: gregorian
        printer: china-banknote
        size: [150, 69]
        estimates: {UNC: 0.5}
        front: {subject: Irrigation works and pylons, colors: [brown, blue, yellow], numerals: [[0.06, 0.42, 0.15, 0.16],
            [0.8, 0.42, 0.16, 0.16]], name_at: [[0.25, 0.06, 0.51, 0.09]]}
        back:
          subject: Women picking coffee
          numerals: [[0.14, 0.19, 0.13, 0.12], [0.73, 0.19, 0.12, 0.12]]
          name_at: [[0.37, 0.15, 0.24, 0.08]]
          words_at: [[0.41, 0.81, 0.17, 0.08]]
          text: [ທະນາຄານແຫ່ງລັດ]
          colors: [red, brown, yellow]
        serial: {masks: ['@@#######'], copies: 1, regions: [[0.59, 0.75, 0.2, 0.09]]}
        history: Coffee has been grown on the Bolaven Plateau since French times. Added in 1988 as market reforms began, this
          remained the smallest note in real use for many years.
  - id: la-1992
    name: Modern kip
    years: [1992, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [ສາທາລະນະລັດ ປະຊາທິປະໄຕ ປະຊາຊົນລາວ]}
    back: {text: [ທະນາຄານແຫ່ງ ສປປ ລາວ]}
    serial: {masks: ['@@#######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      The kip lost most of its value in the Asian crisis of 1997, and larger notes followed in quick succession. Most show Kaysone Phomvihane,
      who led the communist party from its founding until 1992, beside the golden stupa of That Luang, which replaced the hammer and
      sickle in the state emblem. The backs display the dams, bridges and factories of a developing country.
    types:
      - id: la-1992-1000
        value: 1000
        words: [ຫນຶ່ງພັນກີບ]
        pick: '39'
        size: [144, 66]
        estimates: {UNC: 0.6}
        front:
          subject: Three women and That Luang
          numerals: [[0.04, 0.06, 0.16, 0.13], [0.68, 0.78, 0.2, 0.17]]
          name_at: [[0.38, 0.07, 0.6, 0.1]]
          colors: [green, blue]
        back:
          subject: Cattle grazing
          numerals: [[0.81, 0.06, 0.17, 0.19], [0.17, 0.83, 0.17, 0.12]]
          name_at: [[0.16, 0.05, 0.49, 0.12]]
          words_at: [[0.51, 0.81, 0.25, 0.14]]
          colors: [blue, purple, green]
        history: >-
          The three women wear the dress of the lowland, midland and highland peoples into which the state groups its many ethnicities.
          Dates run from 1992, with small changes of design.
      - id: la-1992-2000
        value: 2000
        words: [ສອງພັນກີບ]
        pick: '41'
        years: [2011, null]
        printer: goznak
        size: [141, 65]
        estimates: {UNC: 0.7}
        front: {subject: Kaysone Phomvihane and a temple, colors: [blue, gray], numerals: [[0.02, 0.04, 0.08, 0.42],
            [0.76, 0.74, 0.22, 0.2]], name_at: [[0.48, 0.05, 0.5, 0.1]]}
        back: {subject: A hydroelectric plant, numerals: [[0.01, 0.11, 0.23, 0.18], [0.74, 0.76, 0.23, 0.19]], text: ['2011'],
            colors: [green, blue, yellow], name_at: [[0.5, 0.08, 0.48, 0.11]], words_at: [[0.42, 0.78, 0.3, 0.16]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.42, 0.82, 0.21, 0.09], [0.76, 0.19, 0.22, 0.07]]}
        history: >-
          Kaysone directed the revolution from caves near the Vietnamese border during years of American bombing. This smaller
          design of 2011 places him beside Wat Xieng Thong in Luang Prabang.
      - id: la-1992-5000
        value: 5000
        words: [ຫ້າພັນກີບ]
        pick: '34'
        years: [1997, null]
        size: [152, 68]
        estimates: {UNC: 1}
        front: {subject: Kaysone Phomvihane and That Luang, colors: [brown, red], numerals: [[0.05, 0.08, 0.15, 0.12],
            [0.79, 0.76, 0.17, 0.14]], name_at: [[0.43, 0.08, 0.54, 0.09]]}
        back: {subject: The cement works at Vang Vieng, numerals: [[0.08, 0.11, 0.11, 0.09], [0.83, 0.11, 0.11, 0.09],
            [0.1, 0.79, 0.1, 0.1], [0.79, 0.79, 0.11, 0.1]], name_at: [[0.27, 0.09, 0.46, 0.1]],
            words_at: [[0.39, 0.69, 0.25, 0.12]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.49, 0.21, 0.19, 0.08], [0.1, 0.83, 0.19, 0.08]]}
        history: That Luang, rebuilt in 1566, is said to hold a relic of the Buddha. The country's first cement plant was thought
          worthy of the other side.
      - id: la-1992-10000
        value: 10000
        words: [ສິບພັນກີບ]
        pick: '35'
        years: [2002, 2019]
        size: [152, 68]
        estimates: {UNC: 1.5}
        front:
          subject: Kaysone Phomvihane and That Luang
          numerals: [[0.77, 0.05, 0.19, 0.15], [0.06, 0.75, 0.32, 0.2]]
          name_at: [[0.03, 0.09, 0.41, 0.09]]
          colors: [blue, gray]
        back:
          subject: The bridge over the Mekong at Pakse
          numerals: [[0.05, 0.08, 0.15, 0.09], [0.8, 0.08, 0.16, 0.09], [0.03, 0.75, 0.23, 0.13]]
          name_at: [[0.28, 0.12, 0.44, 0.1]]
          words_at: [[0.3, 0.72, 0.21, 0.12]]
        serial: {masks: ['@@#######'], regions: [[0.03, 0.31, 0.18, 0.07], [0.76, 0.87, 0.18, 0.08]], copies: 2}
        history: The long bridge at Pakse was built with Japanese aid and opened in 2000. Visitors often confuse this note with
          others, since the Lao numerals are unfamiliar.
      - id: la-1992-20000
        value: 20000
        words: [ຊາວພັນກີບ]
        pick: '36'
        years: [2002, 2019]
        size: [152, 68]
        estimates: {UNC: 2.5}
        front:
          subject: Kaysone Phomvihane and Haw Phra Kaew
          numerals: [[0.75, 0.06, 0.2, 0.15], [0.13, 0.51, 0.29, 0.23]]
          name_at: [[0.04, 0.1, 0.41, 0.1]]
          colors: [red, orange, pink]
        back:
          subject: The Theun-Hinboun power plant
          numerals: [[0.09, 0.1, 0.18, 0.12], [0.74, 0.1, 0.19, 0.12], [0.73, 0.77, 0.22, 0.16]]
          name_at: [[0.29, 0.12, 0.43, 0.1]]
          words_at: [[0.45, 0.75, 0.25, 0.14]]
        serial: {masks: ['@@#######'], regions: [[0.02, 0.3, 0.19, 0.08], [0.76, 0.88, 0.19, 0.07]], copies: 2}
        history: The temple in Vientiane once housed the Emerald Buddha, now in Bangkok. The power plant belongs to the plan to
          make Laos the battery of Southeast Asia.
      - id: la-1992-50000
        value: 50000
        words: [ຫ້າສິບພັນກີບ]
        pick: '38'
        years: [2004, 2019]
        size: [152, 68]
        estimates: {UNC: 5}
        front:
          subject: Kaysone Phomvihane and That Luang
          numerals: [[0.04, 0.04, 0.19, 0.15], [0.61, 0.75, 0.27, 0.19]]
          name_at: [[0.42, 0.05, 0.55, 0.1]]
          colors: [red, pink]
        back:
          subject: The Presidential Palace
          numerals: [[0.04, 0.04, 0.21, 0.12], [0.77, 0.83, 0.2, 0.12]]
          name_at: [[0.54, 0.05, 0.43, 0.09]]
          words_at: [[0.25, 0.8, 0.27, 0.13]]
        serial: {masks: ['@@#######'], regions: [[0.77, 0.15, 0.19, 0.08], [0.05, 0.85, 0.18, 0.08]], copies: 2}
        history: >-
          The palace in Vientiane was begun for the royal government and finished by its successors. This is the usual note from cash
          machines, where a modest withdrawal makes a millionaire.
      - id: la-1992-2000-1997
        value: 2000
        words: [ສອງພັນກີບ]
        pick: '33'
        years: [1997, 2003]
        size: [152, 68]
        estimates: {UNC: 0.8}
        front: {subject: Kaysone Phomvihane and That Luang, colors: [blue, purple, gray]}
        back: {subject: A hydroelectric plant}
        history: >-
          The first 2,000 kip note arrived just as the Asian financial crisis was sending the currency into free fall. It is dated
          1997 or 2003, and is longer than its successor.
      - id: la-1992-100000
        value: 100000
        words: [ຫນຶ່ງແສນກີບ]
        pick: '42'
        years: [2011, 2019]
        printer: goznak
        estimates: {UNC: 10}
        front:
          subject: Kaysone Phomvihane and That Luang
          numerals: [[0.02, 0.02, 0.08, 0.59], [0.68, 0.75, 0.3, 0.18]]
          name_at: [[0.49, 0.03, 0.49, 0.1]]
          colors: [green, orange, gray]
        back:
          subject: A statue and museum of Kaysone
          numerals: [[0.01, 0.03, 0.31, 0.18], [0.67, 0.74, 0.3, 0.21]]
          name_at: [[0.55, 0.04, 0.42, 0.11]]
          words_at: [[0.39, 0.79, 0.29, 0.14]]
        serial: {masks: ['@@#######'], regions: [[0.48, 0.83, 0.2, 0.07], [0.78, 0.15, 0.21, 0.08]], copies: 2}
        history: >-
          The highest value went into circulation in February 2012, to persuade people to use kip instead of dollars and Thai baht
          for large payments. It was printed in Russia.
  - id: la-2020
    name: 2020 series
    years: [2020, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [ສາທາລະນະລັດ ປະຊາທິປະໄຕ ປະຊາຊົນລາວ]}
    back: {text: [ທະນາຄານແຫ່ງ ສປປ ລາວ]}
    serial: {masks: ['@@#######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Kaysone Phomvihane.}
      - {id: color-shift-ink}
      - {id: uv-ink}
    history: >-
      The four highest kip notes were redrawn with the date 2020 and released late in 2022, during a debt crisis that halved the
      currency's value. They keep Kaysone Phomvihane and the subjects of the notes before them. Each value now has its own size
      and a clearer color, since the older ones were easily confused, and the numerals change color when tilted.
    types:
      - id: la-2020-10000
        value: 10000
        words: [ສິບພັນກີບ]
        size: [153, 72]
        estimates: {UNC: 1.3}
        front: {subject: Kaysone Phomvihane and That Luang, colors: [blue]}
        back: {subject: The bridge over the Mekong at Pakse}
        history: >-
          The Japanese-funded bridge at Pakse carries the road to Thailand across the Mekong. The new note appeared in October
          2022 and circulates beside the older design of 2002.
      - id: la-2020-20000
        value: 20000
        words: [ຊາວພັນກີບ]
        size: [156, 72]
        estimates: {UNC: 2.2}
        front: {subject: Kaysone Phomvihane, colors: [brown, red]}
        back: {subject: The Theun-Hinboun power plant}
        history: >-
          Dams like this one earn much of the country's foreign income, though the loans that built them weigh on the kip. The
          note was released together with the 10,000.
      - id: la-2020-50000
        value: 50000
        words: [ຫ້າສິບພັນກີບ]
        estimates: {UNC: 4.5}
        front: {subject: Kaysone Phomvihane}
        back: {subject: The Presidential Palace}
        history: >-
          This value followed the two lower ones in December 2022. After the fall of the kip it was worth less than three US
          dollars, and it is an everyday note.
      - id: la-2020-100000
        value: 100000
        words: [ຫນຶ່ງແສນກີບ]
        estimates: {UNC: 8}
        front: {subject: Kaysone Phomvihane}
        history: >-
          The country's highest value was reissued in December 2022 with stronger defenses against forgery. Visitors receive it in
          thick stacks from cash machines, and often have some left over.
