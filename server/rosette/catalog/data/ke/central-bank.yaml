id: ke-central-bank
name: Central Bank of Kenya
country: Kenya
country_code: KE
region: Africa
years: [1966, null]
printed_names: [CENTRAL BANK OF KENYA, BANKI KUU YA KENYA]
languages: [en, sw]
currencies:
  kes: {code: KES, unit: Shilling, plural: Shillings, printed: [SHILLINGS, SHILINGI]}
history: >-
  Kenya's central bank replaced the East African Currency Board in 1966. Its notes showed presidents Kenyatta and Moi
  until a new constitution banned portraits of individuals from the currency.
series:
  - id: ke-1974
    name: Kenyatta series of the 1970s
    years: [1974, 1978]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue-and-bradbury
    material: paper
    rarity: common
    front: {subject: Jomo Kenyatta, text: [BANKI KUU YA KENYA, CENTRAL BANK OF KENYA, LEGAL TENDER FOR]}
    back: {text: [CENTRAL BANK OF KENYA]}
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Jomo Kenyatta governed Kenya from independence in 1963 until his death in 1978, and was known simply as Mzee, the
      old man. These notes date from the coffee boom of the mid-1970s and the start of mass safari tourism. Taking
      shillings out of the country was forbidden, yet many came home with visitors. The last date, July 1978, is by far
      the commonest.
    types:
      - id: ke-1974-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        pick: '15'
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [brown, orange]}
        back: {subject: A woman picking coffee below Mount Kenya}
        history: >-
          A picker works among coffee bushes with Mount Kenya behind her. Africans had been barred from growing the crop
          for much of the colonial period, so the scene was a statement of what independence meant.
      - id: ke-1974-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        pick: '16'
        estimates: {VF: 2, UNC: 6}
        front: {colors: [green]}
        back: {subject: Dairy cattle below Mount Kenya}
        history: >-
          Cattle graze in the highlands, on the kind of land that was bought from departing British settlers and divided
          among Kenyan families. Those smallholders built one of the largest dairy industries in Africa.
      - id: ke-1974-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        pick: '17'
        estimates: {VF: 2.5, UNC: 9}
        front: {colors: [blue]}
        back: {subject: A family of lions}
        history: >-
          A pride of lions rests on the back, which makes this the favorite of the series. Kenya banned big game hunting
          in 1977, while the note was in use, and staked its future on photographic safaris.
      - id: ke-1974-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        pick: '18'
        estimates: {VF: 4, UNC: 15}
        front: {colors: [purple]}
        back: {subject: The Kenyatta conference center and statue}
        history: >-
          The conference center had just been finished, in time for Nairobi to host the World Bank's annual meeting in
          1973. The same tower is on the front of every Kenyan note issued today.
  - id: ke-1995
    name: Moi series
    years: [1994, 2002]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Daniel arap Moi
      text: [BANKI KUU YA KENYA, CENTRAL BANK OF KENYA, DANIEL TOROITICH ARAP MOI, LEGAL TENDER FOR]
    back: {text: [CENTRAL BANK OF KENYA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Daniel arap Moi, a former schoolteacher, ruled Kenya from 1978 to 2002 and put his name on airports, schools and
      stadiums as well as his face on the money. This last series followed the Goldenberg scandal, in which the central
      bank paid out fortunes for fictitious gold exports. The notes were printed at a new De La Rue factory in Nairobi.
    types:
      - id: ke-1995-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        years: [1995, 1998]
        pick: '35'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [blue]}
        back: {subject: The Moi sports complex and a runner}
        history: >-
          The stadium at Kasarani was built with Chinese aid for the All-Africa Games of 1987. The baton on the back is
          the president's ivory staff, which he carried everywhere. A coin replaced this note in 1998.
      - id: ke-1995-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        years: [1996, 2002]
        size: [138, 72]
        pick: '36'
        estimates: {VF: 1.2, UNC: 4}
        front: {colors: [brown, purple]}
        back: {subject: A camel caravan and the Mombasa tusks}
        history: >-
          Herders lead their camels across the arid north, which covers more than half of Kenya. The design outlived
          Moi's presidency, continuing after 2003 with Kenyatta's portrait in place of his own.
      - id: ke-1995-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        years: [1996, 2002]
        size: [141, 74]
        pick: '37'
        estimates: {VF: 2, UNC: 6}
        front: {colors: [purple]}
        back: {subject: The monument to twenty-five years of independence}
        history: >-
          The monument on the back was raised in Nairobi in 1988 to mark twenty-five years of independence and ten of
          Moi's rule. It was dropped from the note as soon as he left office.
  - id: ke-2003
    name: Kenyatta series
    years: [2003, 2010]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Jomo Kenyatta
      text: [BANKI KUU YA KENYA, CENTRAL BANK OF KENYA, MZEE JOMO KENYATTA, LEGAL TENDER FOR]
    back: {text: [CENTRAL BANK OF KENYA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: ascending-serial}
    history: >-
      When Daniel arap Moi's twenty-four years in power ended in 2002, his successor chose not to put his own face on
      the money. Instead the bank brought back Jomo Kenyatta, the first president, whom the British had jailed during
      the Mau Mau rising. The backs were kept from the Moi notes. De La Rue printed them at its plant in Nairobi.
    types:
      - id: ke-2003-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        size: [138, 72]
        pick: '47'
        estimates: {VF: 1, UNC: 3}
        front: {colors: [brown, purple]}
        back: {subject: A camel caravan and the Mombasa tusks}
        history: >-
          Camels cross the dry north of the country beside the giant aluminum tusks that arch over a Mombasa avenue. The
          tusks were put up to mark a British royal visit in the 1950s.
      - id: ke-2003-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        size: [141, 74]
        pick: '48'
        estimates: {VF: 1.5, UNC: 4}
        front: {colors: [purple]}
        back: {subject: The Kenyatta conference center and statue}
        history: >-
          The round tower of the Kenyatta International Conference Centre was Nairobi's tallest building for a quarter
          of a century. The president's seated statue stands in front, so he appears on both sides of the note.
      - id: ke-2003-200
        value: 200
        words: [TWO HUNDRED SHILLINGS, SHILINGI MIA MBILI]
        size: [144, 76]
        pick: '49'
        estimates: {VF: 2.5, UNC: 6}
        front: {colors: [blue, green]}
        back: {subject: A cotton harvest}
        history: >-
          Pickers gather cotton on the back, standing for the farms that employ most Kenyans. A version dated December
          2003 carries an added emblem for forty years of independence and is worth a little more.
      - id: ke-2003-500
        value: 500
        words: [FIVE HUNDRED SHILLINGS, SHILINGI MIA TANO]
        size: [147, 78]
        pick: '50'
        estimates: {VF: 5, UNC: 12}
        front: {colors: [green, olive]}
        back: {subject: The Parliament buildings and mace}
        history: >-
          The clock tower of Parliament in Nairobi appears with the ceremonial mace. Kenyatta is buried in a guarded
          mausoleum on the grounds. The note is still valid, but has largely been replaced by the 2019 series.
      - id: ke-2003-1000
        value: 1000
        words: [ONE THOUSAND SHILLINGS, SHILINGI ELFU MOJA]
        tender: withdrawn
        size: [150, 80]
        pick: '51'
        estimates: {VF: 4, UNC: 16}
        front: {colors: [brown]}
        back: {subject: Elephants and a buffalo}
        history: >-
          Kenyans called this note the ndovu, or elephant. It was demonetized on four months' notice in 2019 to flush
          out illicit cash, so one left over from a safari now has value only to collectors.
  - id: ke-2019
    name: New generation series
    years: [2019, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-giesecke
    material: paper
    rarity: common
    front:
      subject: The Kenyatta conference center and statue
      text: [BANKI KUU YA KENYA, CENTRAL BANK OF KENYA, LEGAL TENDER FOR]
      name_at: [[0.36, 0.1, 0.4, 0.22]]
    back: {text: [CENTRAL BANK OF KENYA, BANKI KUU YA KENYA], name_at: [[0.03, 0.08, 0.41, 0.2]]}
    serial: {masks: ['@@ #######'], regions: [[0.72, 0.3, 0.24, 0.13], [0.24, 0.08, 0.07, 0.66]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows a lion's head and the value.
        side: front
        at: [0.12, 0.55]
      - {id: color-shift-thread, side: front, at: [0.36, 0.5]}
      - {id: raised-print, side: front}
      - {id: tactile-marks, side: front}
      - {id: iridescent-band, side: back}
      - {id: see-through-register, side: front, at: [0.16, 0.85]}
    history: >-
      The constitution of 2010 forbids portraits of individuals on Kenyan money, so this series shows a Nairobi landmark
      on every front, with one of the Big Five animals and a dove. Critics went to court because Jomo Kenyatta's statue
      is plainly visible beside the building, but the judges allowed it. The backs illustrate five themes of national
      development.
    types:
      - id: ke-2019-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        size: [123, 62]
        estimates: {UNC: 1.5}
        front: {numerals: [[0.76, 0.57, 0.22, 0.38], top-left], colors: [red, pink]}
        back:
          subject: Wind, geothermal and solar power
          text: [GREEN ENERGY]
          numerals: [[0.03, 0.62, 0.17, 0.26], top-right]
        history: >-
          The theme of the smallest note is green energy. Kenya draws most of its electricity from renewable sources,
          above all the steam fields of the Rift Valley and the wind farm beside Lake Turkana.
      - id: ke-2019-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        size: [128, 64]
        estimates: {UNC: 2.5}
        front: {numerals: [[0.66, 0.57, 0.32, 0.38], top-left], colors: [purple]}
        back:
          subject: Maize, tea and livestock
          text: [AGRICULTURE]
          numerals: [[0.03, 0.62, 0.24, 0.26], top-right]
        history: >-
          Grain, tea and cattle represent agriculture, the base of the economy. Kenya is the world's leading exporter of
          black tea. Two raised bars at the edge let blind users tell this note from the fifty.
      - id: ke-2019-200
        value: 200
        words: [TWO HUNDRED SHILLINGS, SHILINGI MIA MBILI]
        size: [133, 67]
        estimates: {UNC: 4}
        front: {numerals: [[0.66, 0.57, 0.32, 0.38], top-left], colors: [blue]}
        back:
          subject: Health care, schooling and athletics
          text: [SOCIAL SERVICES]
          numerals: [[0.03, 0.62, 0.24, 0.26], top-right]
        history: >-
          A clinic, schoolchildren and runners share the back under the heading of social services. The athletes salute
          the distance runners of the Rift Valley highlands, who have won most of Kenya's Olympic medals.
      - id: ke-2019-500
        value: 500
        words: [FIVE HUNDRED SHILLINGS, SHILINGI MIA TANO]
        size: [138, 68]
        estimates: {UNC: 8}
        front: {numerals: [[0.66, 0.57, 0.32, 0.38], top-left], colors: [green]}
        back:
          subject: A lion, a safari and the coast
          text: [TOURISM]
          numerals: [[0.03, 0.62, 0.24, 0.26], top-right]
        history: >-
          Tourism is the subject of the green note, with the wildlife and Indian Ocean beaches that draw visitors. The
          word safari itself is simply Swahili for a journey, and entered English from East Africa.
      - id: ke-2019-1000
        value: 1000
        words: [ONE THOUSAND SHILLINGS, SHILINGI ELFU MOJA]
        size: [143, 70]
        estimates: {UNC: 14}
        front: {numerals: [[0.57, 0.57, 0.41, 0.38], top-left], colors: [brown]}
        back: {subject: The Parliament buildings, text: [GOVERNANCE], numerals: [[0.03, 0.62, 0.32, 0.26], top-right]}
        history: >-
          Parliament represents governance on the highest value. This note was rushed into use in June 2019, since
          everyone holding the old thousand had to exchange it by the end of September or lose it.
