id: bh-central-bank
name: Central Bank of Bahrain
country: Bahrain
country_code: BH
region: Asia
years: [1965, null]
printed_names: [CENTRAL BANK OF BAHRAIN, BAHRAIN MONETARY AGENCY, BAHRAIN CURRENCY BOARD, مصرف البحرين المركزي, مؤسسة نقد البحرين, مجلس نقد البحرين]
languages: [ar, en]
currencies:
  bhd: {code: BHD, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, دينار, دنانير, FILS, فلس]}
history: >-
  Bahrain replaced the Gulf rupee with its dinar in 1965. A currency board and then a monetary agency issued the notes until the Central
  Bank of Bahrain was created in 2006.
series:
  - id: bh-fourth
    name: Fourth issue
    years: [2006, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-successors
    material: paper
    size: [154, 74]
    rarity: common
    front:
      text: [مصرف البحرين المركزي, ورقة نقدية صادرة بموجب القانون رقم ٢٠٠٦/٦٤, رئيس مجلس الوزراء]
      name_at: [top]
      words_at: [[0.53, 0.73, 0.29, 0.15]]
    back: {text: [CENTRAL BANK OF BAHRAIN], name_at: [top], words_at: [bottom], numerals: [top-left, top-right, bottom-right]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows King Hamad.}
      - {id: security-thread, side: back, at: [0.14, 0.5]}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The first notes of the Central Bank of Bahrain were released in 2008 and cite its founding law of 2006. They set the island's
      early schools, courts and oil wells against its modern landmarks, and were the first to show King Hamad. An upgrade in 2016 added
      raised lines for blind users and new security threads, giving two versions of each value.
    types:
      - id: bh-fourth-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [HALF DINAR, نصف دينار]
        pick: '25'
        estimates: {UNC: 3}
        front:
          subject: The old Bahrain court
          colors: [orange, brown]
          numerals: [[0.02, 0.04, 0.06, 0.34], [0.87, 0.62, 0.06, 0.33]]
          name_at: [[0.46, 0.04, 0.3, 0.16]]
          words_at: [[0.46, 0.71, 0.29, 0.2]]
        back:
          subject: The Bahrain International Circuit
          numerals: [[0.06, 0.08, 0.06, 0.3]]
          name_at: [[0.28, 0.07, 0.39, 0.08]]
          words_at: [[0.37, 0.78, 0.25, 0.09]]
        varieties:
          - {name: First printing, pick: '25'}
          - {name: Revised printing of 2016, pick: '30'}
        serial: {masks: ['######'], copies: 2, regions: [[0.09, 0.08, 0.16, 0.09], [0.88, 0.15, 0.03, 0.47]]}
        history: The desert track at Sakhir held the Middle East's first Formula One race in 2004. Motor racing fans seek this
          note, which is also the cheapest of the series.
      - id: bh-fourth-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        pick: '26'
        estimates: {UNC: 5}
        front:
          subject: Al Hedaya Al Khalifiya School
          numerals: [[0.03, 0.03, 0.06, 0.22], [0.89, 0.73, 0.06, 0.21]]
          name_at: [[0.46, 0.04, 0.3, 0.15]]
          colors: [red]
        back:
          subject: Arabian horses and the Sail and Pearl monument
          numerals: [[0.03, 0.09, 0.06, 0.16], [0.88, 0.75, 0.05, 0.14]]
          name_at: [[0.28, 0.09, 0.39, 0.09]]
          words_at: [[0.36, 0.79, 0.24, 0.08]]
        serial: {masks: ['######'], copies: 2, regions: [[0.12, 0.02, 0.16, 0.09], [0.91, 0.1, 0.03, 0.52]]}
        varieties:
          - {name: First printing, pick: '26'}
          - {name: Revised printing of 2016, pick: '31'}
        history: >-
          The school opened at Muharraq in 1919 as the country's first modern one. The galloping horses recall the
          ruling family's stud, which keeps old Arabian bloodlines.
      - id: bh-fourth-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        pick: '27'
        estimates: {UNC: 19}
        front:
          subject: Sheikh Isa's house and Riffa Fort
          numerals: [[0.03, 0.06, 0.08, 0.24], [0.86, 0.72, 0.08, 0.21]]
          name_at: [[0.48, 0.07, 0.3, 0.16]]
          colors: [blue]
        back:
          subject: The first oil well and an aluminum smelter
          numerals: [[0.04, 0.1, 0.07, 0.16], [0.87, 0.7, 0.07, 0.15]]
          name_at: [[0.28, 0.07, 0.39, 0.09]]
          words_at: [[0.35, 0.75, 0.24, 0.09]]
        serial: {masks: ['######'], copies: 2, regions: [[0.27, 0.05, 0.15, 0.09], [0.89, 0.16, 0.04, 0.51]]}
        varieties:
          - {name: First printing, pick: '27'}
          - {name: Revised printing of 2016, pick: '32'}
        history: >-
          Oil was struck in Bahrain in 1932, before anywhere else on the Arab side of the Gulf. The smelter stands for
          the industries built as the wells declined.
      - id: bh-fourth-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        pick: '28'
        estimates: {UNC: 36}
        front:
          subject: King Hamad
          numerals: [[0.03, 0.03, 0.09, 0.19], [0.85, 0.71, 0.11, 0.21]]
          name_at: [[0.53, 0.03, 0.3, 0.16]]
          colors: [green]
        back:
          subject: The Sheikh Isa bin Salman Causeway
          numerals: [[0.03, 0.09, 0.11, 0.17], [0.85, 0.71, 0.11, 0.15]]
          name_at: [[0.29, 0.08, 0.39, 0.09]]
          words_at: [[0.36, 0.79, 0.25, 0.08]]
        serial: {masks: ['######'], copies: 2, regions: [[0.01, 0.6, 0.17, 0.09], [0.86, 0.11, 0.03, 0.52]]}
        varieties:
          - {name: First printing, pick: '28'}
          - {name: Revised printing of 2016, pick: '33'}
        history: >-
          Hamad became emir in 1999 and took the title of king in 2002. The causeway, named for his father, links Manama
          with the island of Muharraq.
      - id: bh-fourth-20
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        pick: '29'
        estimates: {UNC: 68}
        front:
          subject: King Hamad
          numerals: [[0.04, 0.02, 0.09, 0.19], [0.86, 0.71, 0.1, 0.2]]
          name_at: [[0.53, 0.03, 0.3, 0.16]]
          colors: [brown, gray, blue]
        back:
          subject: The Al Fateh Grand Mosque
          numerals: [[0.03, 0.11, 0.12, 0.17], [0.83, 0.71, 0.11, 0.14]]
          name_at: [[0.27, 0.07, 0.4, 0.09]]
          words_at: [[0.3, 0.77, 0.34, 0.09]]
        serial: {masks: ['######'], copies: 2, regions: [[0.02, 0.56, 0.17, 0.1], [0.88, 0.11, 0.03, 0.5]]}
        varieties:
          - {name: First printing, pick: '29'}
          - {name: Revised printing of 2016, pick: '34'}
        history: >-
          The mosque holds seven thousand worshippers under a fiberglass dome. An earlier twenty was the subject of a
          famous fraud in 1998, when millions were printed on a forged order.
  - id: bh-third
    name: Third issue
    years: [1986, 2006]
    calendar: none
    tender: exchangeable
    printer: de-la-rue
    material: paper
    size: [142, 71]
    rarity: common
    front:
      text: [مؤسسة نقد البحرين, ورقة نقدية صادرة بموجب القانون رقم ١٩٧٣/٢٣, رئيس مجلس مؤسسة النقد]
      words_at: [[0.38, 0.31, 0.26, 0.15]]
    back: {text: [BAHRAIN MONETARY AGENCY]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Monetary Agency's later notes pair the island's heritage with the industries that it built as its small oil field declined.
      Each front has an outline map and the state arms. They are undated, and the year 1973 on them is that of the agency's founding
      law. Holograms and wider threads were added in the late 1990s, giving several varieties of each value.
    types:
      - id: bh-third-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [HALF DINAR, نصف دينار]
        pick: '18'
        estimates: {VF: 2, UNC: 5}
        front:
          subject: A weaver at his loom
          numerals: [[0.07, 0.07, 0.08, 0.16], [0.87, 0.74, 0.07, 0.18]]
          name_at: [[0.36, 0.07, 0.28, 0.15]]
          colors: [brown, purple]
        back: {subject: An aluminum smelter}
        serial: {masks: ['######'], copies: 2, regions: [[0.04, 0.18, 0.03, 0.52], [0.65, 0.75, 0.19, 0.1]]}
        varieties:
          - {name: First printing, pick: '12'}
          - {name: Second printing, pick: '17'}
          - {name: Third printing, pick: '18'}
        history: >-
          Hand weaving survives in the village of Bani Jamra. The smelter on the back opened in 1971 as the first in the
          Gulf.
      - id: bh-third-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        years: [1993, 2006]
        pick: '19'
        estimates: {VF: 3.5, UNC: 8}
        front:
          subject: A Dilmun seal
          numerals: [[0.09, 0.06, 0.04, 0.15], [0.07, 0.75, 0.04, 0.15], [0.89, 0.74, 0.04, 0.16]]
          name_at: [[0.36, 0.07, 0.28, 0.15]]
          colors: [red, purple]
        back: {subject: The Monetary Agency's building}
        serial: {masks: ['######'], copies: 2, regions: [[0.05, 0.14, 0.03, 0.53], [0.66, 0.75, 0.18, 0.1]]}
        varieties:
          - {name: First printing, pick: '13'}
          - {name: Later printing, pick: '19'}
        history: >-
          Bahrain was the center of Dilmun, a trading civilization of four thousand years ago. Its merchants marked
          their goods with round stone seals like this one.
      - id: bh-third-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        years: [1993, 2006]
        pick: '20'
        estimates: {VF: 15, UNC: 30}
        front:
          subject: Riffa Fort
          numerals: [[0.09, 0.08, 0.05, 0.14], [0.89, 0.74, 0.08, 0.2]]
          name_at: [[0.36, 0.08, 0.27, 0.14]]
          colors: [blue]
        back: {subject: Bahrain International Airport}
        serial: {masks: ['######'], copies: 2, regions: [[0.02, 0.2, 0.03, 0.48], [0.63, 0.75, 0.18, 0.1]]}
        varieties:
          - {name: First printing, pick: '14'}
          - {name: Later printing, pick: '20'}
        history: >-
          Riffa Fort overlooks a valley in the middle of the island. The airport on Muharraq was a stop on the first
          scheduled Concorde flight in 1976.
      - id: bh-third-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        years: [1993, 2006]
        pick: '21'
        estimates: {VF: 29, UNC: 56}
        front:
          subject: A dhow
          numerals: [[0.06, 0.06, 0.08, 0.16], [0.87, 0.74, 0.09, 0.18]]
          name_at: [[0.37, 0.07, 0.27, 0.14]]
          colors: [green]
        back: {subject: The King Fahd Causeway}
        serial: {masks: ['######'], copies: 2, regions: [[0.02, 0.13, 0.04, 0.53], [0.62, 0.73, 0.19, 0.1]]}
        varieties:
          - {name: First printing, pick: '15'}
          - {name: Later printing, pick: '21'}
        history: >-
          The causeway, opened in 1986, runs for 25 kilometers to Saudi Arabia. It ended the island's dependence on
          boats like the one on the front.
      - id: bh-third-20-purple
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        years: [1993, 1998]
        pick: '16'
        estimates: {VF: 25, UNC: 60}
        front:
          subject: The Bab al-Bahrain gateway
          numerals: [[0.07, 0.05, 0.08, 0.15], [0.87, 0.73, 0.1, 0.19]]
          name_at: [[0.35, 0.06, 0.29, 0.15]]
          colors: [purple, pink]
        back: {subject: The Al Fateh Grand Mosque}
        serial: {masks: ['######'], copies: 2, regions: [[0.03, 0.14, 0.04, 0.56], [0.63, 0.74, 0.19, 0.1]]}
        tender: withdrawn
        varieties:
          - {name: Authorized printing, pick: '16'}
          - {name: Unauthorized printing, pick: '22'}
        history: >-
          The purple twenty was recalled in 1998, after a huge extra printing had been obtained with forged orders.
          Those unauthorized notes came from the genuine plates, and collectors list them separately. A peach version
          replaced both.
      - id: bh-third-20
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        years: [1998, 2006]
        pick: '23'
        estimates: {VF: 58, UNC: 105}
        front:
          subject: The Bab al-Bahrain gateway
          numerals: [[0.07, 0.05, 0.08, 0.15], [0.87, 0.73, 0.1, 0.19]]
          name_at: [[0.35, 0.06, 0.29, 0.15]]
          colors: [orange, pink, gray]
        back: {subject: The Al Fateh Grand Mosque}
        serial: {masks: ['######'], copies: 2, regions: [[0.02, 0.16, 0.03, 0.51], [0.65, 0.73, 0.18, 0.1]]}
        history: >-
          In 1998 a huge unauthorized printing of the purple twenty was obtained with forged orders. The agency recalled
          the note and reissued it in a peach color.
      - id: bh-third-20-hamad
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        years: [2001, 2006]
        pick: '24'
        estimates: {VF: 60, UNC: 115}
        front:
          subject: Sheikh Hamad bin Isa Al Khalifa
          numerals: [[0.07, 0.05, 0.08, 0.15], [0.87, 0.73, 0.1, 0.19]]
          name_at: [[0.35, 0.06, 0.29, 0.15]]
          colors: [orange, pink, gray]
        back: {subject: The Al Fateh Grand Mosque}
        serial: {masks: ['######'], copies: 2, regions: [[0.04, 0.14, 0.04, 0.51], [0.65, 0.71, 0.19, 0.1]]}
        history: >-
          Sheikh Hamad succeeded his father in 1999 and took the title of king in 2002. His portrait replaced the Bab
          al-Bahrain gateway on the twenty, which otherwise kept the design and the peach color of the previous
          printing.
  - id: bh-second
    name: Second issue
    years: [1978, 1993]
    calendar: none
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text: [مؤسسة نقد البحرين, ورقة نقدية صادرة بموجب القانون رقم ١٩٧٣/٢٣, رئيس مجلس مؤسسة النقد]
      words_at: [[0.36, 0.43, 0.28, 0.16]]
    back: {text: [BAHRAIN MONETARY AGENCY]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Bahrain Monetary Agency was founded in 1973, two years after independence, and issued its own notes from 1978. They appeared
      as Manama was taking over from war-torn Beirut as the banking center of the Middle East. Each front has a map of the islands, a
      dhow and the state arms. The only year printed is that of the agency's law.
    types:
      - id: bh-second-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [HALF DINAR, نصف دينار]
        pick: '7'
        years: [1979, 1986]
        estimates: {F: 1.5, XF: 4, UNC: 9}
        front: {subject: A copper bull's head, colors: [brown]}
        back: {subject: An aluminum smelter}
        history: >-
          The bull's head was dug up at the Barbar temple and is about four thousand years old. A weaver replaced it on this value in
          1986.
      - id: bh-second-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        years: [1979, 1993]
        pick: '8'
        estimates: {F: 3, XF: 6, UNC: 14}
        front:
          subject: The minaret of a Manama mosque
          numerals:
            - [0.09, 0.1, 0.03, 0.11]
            - [0.88, 0.1, 0.03, 0.11]
            - [0.09, 0.72, 0.03, 0.11]
            - [0.88, 0.72, 0.03, 0.11]
          name_at: [[0.36, 0.1, 0.28, 0.17]]
          colors: [red]
        back: {subject: The Monetary Agency's building}
        serial: {masks: ['######'], copies: 2, regions: [[0.14, 0.27, 0.14, 0.08], [0.67, 0.71, 0.15, 0.07]]}
        history: >-
          The dinar has been fixed at about 2.66 US dollars since 1980. This red note is the one most often brought home
          by sailors and oil workers.
      - id: bh-second-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        years: [1979, 1993]
        pick: 8A
        estimates: {F: 14, XF: 26, UNC: 60}
        front:
          subject: A minaret of the Al Khamis Mosque
          numerals: [[0.08, 0.15, 0.03, 0.11], [0.9, 0.15, 0.03, 0.11], [0.08, 0.77, 0.03, 0.1], [0.9, 0.77, 0.03, 0.1]]
          name_at: [[0.36, 0.06, 0.3, 0.17]]
          colors: [blue]
        back: {subject: Pearling dhows}
        serial: {masks: ['######'], copies: 2, regions: [[0.14, 0.26, 0.15, 0.07], [0.7, 0.74, 0.14, 0.07]]}
        history: >-
          Bahrain's natural pearls were the most famous in the world until the 1930s. The Al Khamis Mosque is among the
          oldest in the Gulf.
      - id: bh-second-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        years: [1979, 1993]
        pick: '9'
        estimates: {F: 28, XF: 50, UNC: 110}
        front:
          subject: A wind tower
          numerals:
            - [0.09, 0.15, 0.06, 0.11]
            - [0.85, 0.15, 0.06, 0.11]
            - [0.09, 0.74, 0.06, 0.12]
            - [0.85, 0.74, 0.06, 0.12]
          name_at: [[0.35, 0.09, 0.31, 0.18]]
          colors: [green]
        back: {subject: The dry dock}
        serial: {masks: ['######'], copies: 2, regions: [[0.15, 0.26, 0.14, 0.08], [0.67, 0.73, 0.14, 0.07]]}
        history: >-
          Wind towers cooled the houses of pearl merchants before air conditioning. The dry dock on the back opened in
          1977 to repair supertankers.
      - id: bh-second-20
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        rarity: scarce
        pick: '10'
        estimates: {F: 58, XF: 110, UNC: 240}
        front:
          subject: The minaret of the Al Fadhel Mosque
          numerals:
            - [0.08, 0.14, 0.06, 0.11]
            - [0.88, 0.14, 0.06, 0.11]
            - [0.06, 0.8, 0.05, 0.11]
            - [0.89, 0.8, 0.06, 0.11]
          name_at: [[0.35, 0.06, 0.29, 0.18]]
          colors: [brown, red]
        back: {subject: Government House}
        serial: {masks: ['######'], copies: 2, regions: [[0.16, 0.24, 0.15, 0.07], [0.7, 0.73, 0.14, 0.08]]}
        varieties:
          - {name: First printing, pick: '10'}
          - {name: Later printing, pick: '11'}
        history: >-
          This was the first note of the agency, and a new highest value. Its face value of more than 50 US dollars kept
          it out of most collections.
  - id: bh-first
    name: Currency Board issue
    years: [1965, 1978]
    calendar: none
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Dhows and the state arms
      text: [مجلس نقد البحرين, ورقة نقدية صادرة بموجب القانون رقم ١٩٦٤/٦, رئيس مجلس النقد]
      words_at: [[0.4, 0.38, 0.23, 0.16]]
    back: {text: [BAHRAIN CURRENCY BOARD]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Bahrain replaced the Gulf rupee with its own dinar in October 1965, at ten rupees to one, while still under British protection.
      Abu Dhabi used the same notes from 1966 until 1973. All share a front with sailing dhows and cite the currency law of 1964. Many
      went home with British servicemen, whose main base in the Gulf was on the island.
    types:
      - id: bh-first-0.1
        value: 0.1
        numeral: '100'
        label: 100 Fils
        words: [ONE HUNDRED FILS, مائة فلس]
        years: [1967, 1978]
        pick: '1'
        estimates: {F: 2, XF: 6, UNC: 16}
        front:
          numerals: [[0.04, 0.09, 0.07, 0.09], [0.9, 0.09, 0.07, 0.09], [0.04, 0.78, 0.07, 0.09], [0.9, 0.78, 0.07, 0.09]]
          name_at: [[0.37, 0.09, 0.31, 0.17]]
          colors: [brown, orange]
        back: {subject: Palm trees}
        serial: {masks: ['######'], regions: [[0.16, 0.2, 0.17, 0.09], [0.69, 0.77, 0.17, 0.09]], copies: 2}
        history: >-
          The 100 fils note was added in 1967 and equaled one old rupee, a name by which Bahrainis still call the
          amount. Springs once watered large palm groves.
      - id: bh-first-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [QUARTER DINAR, ربع دينار]
        pick: '2'
        estimates: {F: 3, XF: 10, UNC: 30}
        front:
          numerals:
            - [0.06, 0.09, 0.04, 0.15]
            - [0.92, 0.09, 0.04, 0.15]
            - [0.06, 0.77, 0.04, 0.15]
            - [0.92, 0.77, 0.04, 0.15]
          name_at: [[0.36, 0.09, 0.28, 0.17]]
          colors: [brown]
        back: {subject: Oil derricks}
        serial: {masks: ['######'], regions: [[0.17, 0.19, 0.15, 0.07], [0.72, 0.78, 0.14, 0.08]], copies: 2}
        history: >-
          Oil was struck in Bahrain in 1932, before any other place on the Arab side of the Gulf. No later series has
          included a quarter dinar.
      - id: bh-first-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [HALF DINAR, نصف دينار]
        pick: '3'
        size: [143, 62]
        estimates: {F: 4, XF: 12, UNC: 36}
        front: {colors: [purple]}
        back: {subject: Ships at Mina Salman}
        history: >-
          The deep-water jetty of Mina Salman opened in 1962 and let ocean ships berth at the island for the first time, instead of
          anchoring offshore.
      - id: bh-first-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        pick: '4'
        estimates: {F: 6, XF: 20, UNC: 60}
        front:
          numerals:
            - [0.05, 0.08, 0.04, 0.12]
            - [0.92, 0.08, 0.03, 0.12]
            - [0.05, 0.79, 0.04, 0.12]
            - [0.92, 0.79, 0.03, 0.12]
          name_at: [[0.37, 0.12, 0.26, 0.14]]
          colors: [red, brown]
        back: {subject: The ruins of the Al Khamis Mosque}
        serial: {masks: ['######'], regions: [[0.14, 0.2, 0.15, 0.07], [0.7, 0.8, 0.15, 0.08]], copies: 2}
        history: >-
          The twin minarets of the Al Khamis Mosque are a landmark on the road from Manama. Its name comes from a
          Thursday market once held beside it.
      - id: bh-first-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        rarity: scarce
        pick: '5'
        estimates: {F: 60, XF: 200, UNC: 550}
        front:
          numerals:
            - [0.04, 0.07, 0.03, 0.1]
            - [0.93, 0.07, 0.04, 0.1]
            - [0.04, 0.83, 0.03, 0.11]
            - [0.93, 0.83, 0.04, 0.11]
          name_at: [[0.36, 0.09, 0.28, 0.16]]
          colors: [blue]
        back: {subject: Pearling dhows}
        serial: {masks: ['######'], regions: [[0.15, 0.18, 0.15, 0.08], [0.73, 0.78, 0.15, 0.07]], copies: 2}
        history: >-
          The pearling fleet had almost vanished when this note recalled it. The five is the hardest value of the issue
          to find in good condition.
      - id: bh-first-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        rarity: scarce
        pick: '6'
        estimates: {F: 50, XF: 170, UNC: 450}
        front:
          numerals: [[0.03, 0.07, 0.05, 0.1], [0.92, 0.07, 0.05, 0.1], [0.03, 0.83, 0.05, 0.1], [0.92, 0.83, 0.05, 0.1]]
          name_at: [[0.37, 0.08, 0.26, 0.16]]
          colors: [green]
        back: {subject: Isa Town}
        serial: {masks: ['######'], regions: [[0.14, 0.21, 0.15, 0.08], [0.71, 0.77, 0.16, 0.08]], copies: 2}
        history: >-
          Isa Town was a planned community begun in the 1960s and named for the ruler. It is seen from the air on the
          board's highest value.
