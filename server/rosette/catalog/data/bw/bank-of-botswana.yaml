id: bw-bank-of-botswana
name: Bank of Botswana
country: Botswana
country_code: BW
region: Africa
years: [1976, null]
printed_names: [BANK OF BOTSWANA]
languages: [en]
currencies:
  bwp: {code: BWP, unit: Pula, plural: Pula, printed: [PULA]}
history: >-
  Botswana replaced the South African rand with the pula in 1976. The name means rain, and so blessing, in a country
  that is mostly desert. Diamond exports have made it one of Africa's steadiest currencies.
series:
  - id: bw-1976
    name: Seretse Khama series
    years: [1976, 1981]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Seretse Khama
      text: [BANK OF BOTSWANA, THIS NOTE IS LEGAL TENDER FOR, MINISTER OF FINANCE, GOVERNOR]
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a rearing zebra.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Botswana left the rand on 23 August 1976, ten years after independence, against the advice of many experts. Its
      first notes portray President Seretse Khama, a chief whom Britain had once exiled for marrying an Englishwoman.
      The country had been among the poorest in the world, but newly found diamonds were about to give it decades of
      record growth.
    types:
      - id: bw-1976-1
        value: 1
        words: [ONE PULA]
        size: [120, 60]
        pick: '1'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [brown]}
        back: {subject: Farm workers}
        history: >-
          The word pula means rain, and is also the national motto and a toast. The one was the commonest note of the
          first issue, and many were kept as souvenirs of the changeover.
      - id: bw-1976-2
        value: 2
        words: [TWO PULA]
        pick: '2'
        estimates: {VF: 4, UNC: 20}
        front: {colors: [blue]}
        back: {subject: Village workers}
        history: >-
          Most people still lived in large traditional villages when this note appeared, and moved to their fields and
          cattle posts by season. The two is less often found than the one.
      - id: bw-1976-5
        value: 5
        words: [FIVE PULA]
        pick: '3'
        estimates: {VF: 10, UNC: 55}
        front: {colors: [purple]}
        back: {subject: Gemsbok}
        history: >-
          The gemsbok is at home in the Kalahari, which covers most of Botswana. It can go for months without drinking,
          and gave its name to the country's oldest national park.
      - id: bw-1976-10
        value: 10
        words: [TEN PULA]
        pick: '4'
        estimates: {VF: 18, UNC: 100}
        front: {colors: [green]}
        back: {subject: The National Assembly}
        history: >-
          The parliament stands in Gaborone, a capital built from nothing in the 1960s because the protectorate had been
          governed from a town in South Africa. Every election since has been held on time.
      - id: bw-1976-20
        value: 20
        words: [TWENTY PULA]
        years: [1978, 1981]
        rarity: scarce
        pick: '5'
        estimates: {VF: 35, UNC: 200}
        front: {colors: [red]}
        back: {subject: A mine}
        history: >-
          The twenty was added after the other values and shows the mining that transformed the economy. The government
          took a half share in the diamond company and saved much of the proceeds.
  - id: bw-1982
    name: Masire series
    years: [1982, 1998]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: Quett Masire
      text: [BANK OF BOTSWANA, THIS NOTE IS LEGAL TENDER FOR, MINISTER OF FINANCE, GOVERNOR]
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a rearing zebra.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Quett Masire, a farmer and former journalist, succeeded Seretse Khama in 1980 and governed for eighteen years
      before retiring. The great diamond mine at Jwaneng opened in 1982, and Botswana built up some of the largest
      reserves per head in the world. His notes are undated and were revised more than once, while the lowest values
      gradually gave way to coins.
    types:
      - id: bw-1982-1
        value: 1
        words: [ONE PULA]
        years: [1982, 1990]
        printer: de-la-rue
        size: [108, 54]
        pick: '6'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [brown]}
        back: {subject: Cattle}
        history: >-
          Cattle outnumbered people in Botswana and were its only important export before diamonds. This was the last
          note of one pula, which was replaced by a coin at the start of the 1990s.
      - id: bw-1982-2
        value: 2
        words: [TWO PULA]
        years: [1982, 1993]
        printer: de-la-rue
        pick: '7'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [blue]}
        back: {subject: Village workers}
        history: >-
          The two kept the blue of the first series. It circulated through the long drought of the 1980s, which Botswana
          came through without famine thanks to a much-praised relief program.
      - id: bw-1982-5
        value: 5
        words: [FIVE PULA]
        printer: de-la-rue-and-successors
        pick: '8'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [purple]}
        back: {subject: Gemsbok}
        history: >-
          The desert antelope stayed on the five under the second president. Nearly a fifth of the country is set aside
          in parks and reserves. A coin replaced this note in 2000.
      - id: bw-1982-10
        value: 10
        words: [TEN PULA]
        printer: de-la-rue-and-successors
        pick: '9'
        estimates: {VF: 6, UNC: 28}
        front: {colors: [green]}
        back: {subject: The National Assembly}
        history: >-
          The National Assembly has appeared on every Botswana ten. The country was for many years almost the only one
          on the African mainland to hold regular elections with a free opposition.
      - id: bw-1982-20
        value: 20
        words: [TWENTY PULA]
        printer: de-la-rue-and-successors
        pick: '10'
        estimates: {VF: 12, UNC: 55}
        front: {colors: [red]}
        back: {subject: A mine}
        history: >-
          Mining paid for the roads, clinics and schools built in these years. At independence the whole country had
          only a few kilometers of paved road and about two dozen university graduates.
      - id: bw-1982-50
        value: 50
        words: [FIFTY PULA]
        years: [1990, 1998]
        printer: de-la-rue-and-successors
        pick: '14'
        estimates: {VF: 25, UNC: 100}
        front: {colors: [brown]}
        back: {subject: The Okavango Delta and a fish eagle}
        history: >-
          The first fifty shows the Okavango, a river that never reaches the sea but spreads out into the sands of the
          Kalahari. Its wildlife supports the country's second industry, tourism.
      - id: bw-1982-100
        value: 100
        words: [ONE HUNDRED PULA]
        years: [1993, 1998]
        printer: de-la-rue-and-successors
        rarity: scarce
        pick: '16'
        estimates: {VF: 45, UNC: 170}
        front: {colors: [blue]}
        back: {subject: Diamond sorting and a mine}
        history: >-
          The hundred was added in 1993 and is devoted to diamonds, of which Botswana had become the leading producer by
          value. It was worth about forty American dollars, so few were saved.
  - id: bw-1999
    name: Series of 1999
    years: [1999, 2008]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANK OF BOTSWANA, THIS NOTE IS LEGAL TENDER FOR, MINISTER OF FINANCE, GOVERNOR]}
    serial: {masks: ['@ ## ######', '@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a rearing zebra.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
    history: >-
      When Festus Mogae became president in 1998, Botswana stopped putting the head of state on every note. He appears
      only on the lowest, and the others honor figures from the nation's history. The backs keep the subjects of the
      earlier series. These were the worst years of the AIDS epidemic, which Botswana answered with Africa's first
      program of free treatment.
    types:
      - id: bw-1999-10
        value: 10
        words: [TEN PULA]
        pick: '20'
        estimates: {VF: 2, UNC: 7}
        front: {subject: Festus Mogae, colors: [green]}
        back: {subject: The National Assembly}
        history: >-
          Festus Mogae, an economist and former governor of the central bank, stepped down after ten years as the
          constitution required. He then received the Ibrahim Prize for his leadership.
      - id: bw-1999-20
        value: 20
        words: [TWENTY PULA]
        pick: '21'
        estimates: {VF: 4, UNC: 12}
        front: {subject: Kgalemang Motsete, colors: [red]}
        back: {subject: A mine}
        history: >-
          Kgalemang Motsete was a teacher and musician who founded one of the first political parties. He wrote the
          words and music of the national anthem, Fatshe leno la rona.
      - id: bw-1999-50
        value: 50
        words: [FIFTY PULA]
        years: [2000, 2008]
        pick: '22'
        estimates: {VF: 8, UNC: 26}
        front: {subject: Seretse Khama, colors: [brown]}
        back: {subject: The Okavango Delta and a fish eagle}
        history: >-
          The founding president returned to the money twenty years after his death. On the back a man poles a dugout
          canoe, called a mokoro, through the channels of the delta.
      - id: bw-1999-100
        value: 100
        words: [ONE HUNDRED PULA]
        years: [2000, 2008]
        pick: '23'
        estimates: {VF: 15, UNC: 45}
        front: {subject: Three chiefs, colors: [blue]}
        back: {subject: Diamond sorting and a mine}
        history: >-
          The chiefs Khama III, Sebele I and Bathoen I sailed to Britain in 1895 to keep their lands out of the hands of
          Cecil Rhodes. Their success made the later nation possible.
  - id: bw-2009
    name: Series of 2009
    years: [2009, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [BANK OF BOTSWANA, THIS NOTE IS LEGAL TENDER FOR, MINISTER OF FINANCE, GOVERNOR]}
    back: {text: [BANKA YA BOTSWANA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: tactile-marks}
    history: >-
      The present notes were launched in August 2009, with softer colors, a date on the back and a new highest value.
      They keep the subjects of the previous series and the zebra of the watermark, chosen as the national animal
      because its black and white stripes suggest racial harmony. By custom the serving president appears only on the
      ten.
    types:
      - id: bw-2009-10
        value: 10
        words: [TEN PULA]
        years: [2009, 2017]
        size: [132, 66]
        pick: '30'
        estimates: {UNC: 3}
        front:
          subject: Ian Khama
          colors: [green]
          numerals: [[0.03, 0.07, 0.11, 0.22], [0.86, 0.77, 0.11, 0.21]]
          name_at: [[0.5, 0.08, 0.28, 0.2]]
          words_at: [[0.5, 0.61, 0.05, 0.36]]
        back:
          subject: The National Assembly
          numerals: [[0.86, 0.09, 0.1, 0.22], [0.06, 0.74, 0.1, 0.2]]
          name_at: [[0.27, 0.09, 0.28, 0.18]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.64, 0.86, 0.22, 0.1], [0.05, 0.38, 0.03, 0.57]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a rearing zebra.}
        history: >-
          Ian Khama, son of the first president and a former army commander, governed from 2008 to 2018. His paper note
          wore out so quickly that the public complained, and the bank turned to plastic.
      - id: bw-2009-10-polymer
        value: 10
        words: [TEN PULA]
        years: [2018, null]
        printer: de-la-rue-and-oberthur
        material: polymer
        size: [132, 66]
        pick: '35'
        estimates: {UNC: 2.5}
        front: {subject: 'Ian Khama, later Mokgweetsi Masisi', colors: [green]}
        back: {subject: The National Assembly}
        features:
          - {id: clear-window}
        history: >-
          Botswana's first polymer note came out in February 2018, two months before Ian Khama left office. A version
          with the portrait of his successor, Mokgweetsi Masisi, followed in 2020.
      - id: bw-2009-20
        value: 20
        words: [TWENTY PULA]
        size: [138, 69]
        pick: '31'
        estimates: {UNC: 4}
        front:
          subject: Kgalemang Motsete
          colors: [red]
          numerals: [[0.03, 0.09, 0.14, 0.22], [0.86, 0.79, 0.12, 0.21]]
          name_at: [[0.52, 0.09, 0.24, 0.19]]
          words_at: [[0.52, 0.52, 0.05, 0.48]]
        back:
          subject: A mining plant
          numerals: [[0.83, 0.09, 0.12, 0.22], [0.05, 0.79, 0.12, 0.18]]
          name_at: [[0.29, 0.1, 0.27, 0.19]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.66, 0.87, 0.2, 0.1], [0.07, 0.42, 0.03, 0.54]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a rearing zebra.}
        history: >-
          The composer of the national anthem studied theology and music in London in the 1920s. The plant on the back
          stands for the mines that provide most of the country's exports.
      - id: bw-2009-50
        value: 50
        words: [FIFTY PULA]
        size: [144, 72]
        pick: '32'
        estimates: {UNC: 9}
        front:
          subject: Seretse Khama
          colors: [brown]
          numerals: [[0.03, 0.05, 0.14, 0.21], [0.87, 0.78, 0.12, 0.21]]
          name_at: [[0.53, 0.07, 0.26, 0.17]]
          words_at: [[0.53, 0.6, 0.04, 0.36]]
        back:
          subject: The Okavango Delta and a fish eagle
          numerals: [[0.84, 0.06, 0.11, 0.19], [0.04, 0.75, 0.11, 0.18]]
          name_at: [[0.3, 0.07, 0.26, 0.18]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.69, 0.83, 0.19, 0.1], [0.05, 0.39, 0.03, 0.53]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a rearing zebra.}
        history: >-
          Seretse Khama led the country from independence until his death in 1980. The delta on the back floods in the
          dry season, months after the rains have fallen far away in Angola.
      - id: bw-2009-100
        value: 100
        words: [ONE HUNDRED PULA]
        size: [150, 75]
        pick: '33'
        estimates: {UNC: 16}
        front:
          subject: Three chiefs
          colors: [blue]
          numerals: [[0.02, 0.04, 0.18, 0.21], [0.83, 0.79, 0.15, 0.18]]
          name_at: [[0.52, 0.06, 0.25, 0.18]]
          words_at: [[0.52, 0.37, 0.04, 0.59]]
        back:
          subject: A diamond sorter and an open-pit mine
          numerals: [[0.8, 0.07, 0.16, 0.19], [0.04, 0.79, 0.14, 0.17]]
          name_at: [[0.29, 0.08, 0.25, 0.17]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.65, 0.84, 0.19, 0.11], [0.04, 0.44, 0.03, 0.51]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a rearing zebra.}
        history: >-
          The three chiefs who appealed to Queen Victoria in 1895 are also honored by a monument in Gaborone. On the
          back a sorter examines a rough diamond above one of the great pits.
      - id: bw-2009-200
        value: 200
        words: [TWO HUNDRED PULA]
        size: [156, 78]
        pick: '34'
        estimates: {UNC: 30}
        front:
          subject: A woman teaching children
          colors: [purple]
          numerals: [[0.03, 0.06, 0.18, 0.19], [0.81, 0.79, 0.18, 0.18]]
          name_at: [[0.52, 0.05, 0.24, 0.17]]
          words_at: [[0.51, 0.4, 0.04, 0.59]]
        back:
          subject: Zebras at a water hole
          numerals: [[0.8, 0.06, 0.17, 0.19], [0.05, 0.78, 0.16, 0.16]]
          name_at: [[0.3, 0.07, 0.25, 0.17]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.64, 0.85, 0.18, 0.1], [0.04, 0.46, 0.04, 0.49]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a rearing zebra.}
        history: >-
          The highest value pays tribute to the part that women have played in building the country through education.
          Botswana's zebras make one of the longest migrations of any land animal in Africa.
