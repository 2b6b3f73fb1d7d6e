id: ke-central-bank
name: Central Bank of Kenya
country: Kenya
country_code: KE
region: Africa
years: [1966, null]
pauses: [[2011, 2018]]
printed_names: [CENTRAL BANK OF KENYA, BANKI KUU YA KENYA]
languages: [en, sw]
currencies:
  kes: {code: KES, unit: Shilling, plural: Shillings, printed: [SHILLINGS, SHILINGI]}
history: >-
  Kenya's central bank replaced the East African Currency Board in 1966. Its notes showed presidents Kenyatta and Moi
  until a new constitution banned portraits of individuals from the currency.
series:
  - id: ke-1966
    name: First Kenyatta series
    years: [1966, 1974]
    calendar: gregorian
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front: {subject: Jomo Kenyatta, text: [BANKI KUU YA KENYA, CENTRAL BANK OF KENYA, LEGAL TENDER FOR]}
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Kenya's own shilling replaced that of the East African Currency Board in September 1966, after plans for a shared
      central bank with Uganda and Tanzania fell through. President Kenyatta is on every front, and the backs show
      export crops. Notes dated up to 1968 also give the value in Arabic, and are worth more than the later ones without
      it.
    types:
      - id: ke-1966-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        years: [1966, 1973]
        pick: '6'
        estimates: {VF: 6, UNC: 35}
        front: {colors: [brown]}
        back: {subject: A woman picking coffee}
        history: >-
          Coffee was the young country's leading export, grown on the red volcanic soil between Nairobi and Mount Kenya.
          The same subject was redrawn for the smaller five that followed in 1974.
      - id: ke-1966-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        pick: '7'
        estimates: {VF: 8, UNC: 50}
        front: {colors: [green]}
        back: {subject: Tea pickers}
        history: >-
          Pickers move through a tea garden in the highlands. After independence a state agency helped tens of thousands
          of smallholders to plant the crop, which had been kept for large European estates.
      - id: ke-1966-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        years: [1966, 1973]
        size: [152, 89]
        pick: '8'
        estimates: {VF: 18, UNC: 120}
        front: {colors: [blue]}
        back: {subject: A train loaded with sisal}
        history: >-
          A plantation railway hauls sisal leaves to the mill, where they were stripped for rope fiber. Twenty shillings
          was known as a pound, and the government still kept its accounts in that unit.
      - id: ke-1966-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        years: [1966, 1971]
        rarity: scarce
        pick: '9'
        estimates: {VF: 90, UNC: 500}
        front: {colors: [brown]}
        back: {subject: Cotton pickers}
        history: >-
          The cotton harvest appears on the scarcest note of the series. The fifty was discontinued in the early 1970s,
          and Kenya did without the value until President Moi's notes appeared in 1980.
      - id: ke-1966-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        years: [1966, 1973]
        pick: '10'
        estimates: {VF: 35, UNC: 220}
        front: {colors: [purple]}
        back: {subject: A pineapple harvest}
        history: >-
          Workers gather pineapples of the kind grown for canning around Thika. A hundred shillings was worth fourteen
          American dollars, too much for most people to keep as a souvenir of independence.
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
  - id: ke-1980
    name: First Moi series
    years: [1980, 1988]
    calendar: gregorian
    material: paper
    rarity: common
    front:
      subject: Daniel arap Moi
      text: [BANKI KUU YA KENYA, CENTRAL BANK OF KENYA, DANIEL TOROITICH ARAP MOI, LEGAL TENDER FOR]
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Daniel arap Moi succeeded Kenyatta in 1978 with the slogan nyayo, or footsteps, and took his place on the money
      two years later. These notes cover the years in which Kenya became a one-party state by law and survived an
      attempted air force coup. Their backs mix wildlife with the new president's favorite causes, schooling above all.
    types:
      - id: ke-1980-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        years: [1981, 1984]
        pick: '19'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [orange, brown]}
        back: {subject: Rams and giraffes}
        history: >-
          Farm animals and giraffes share the back of Kenya's last five-shilling note. A seven-sided coin replaced it in
          1985, so it exists with only a few dates and makes an easy set.
      - id: ke-1980-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        years: [1981, 1988]
        pick: '20'
        estimates: {VF: 1.5, UNC: 7}
        front: {colors: [green, blue]}
        back: {subject: Schoolchildren and cattle}
        history: >-
          Children and dairy cows advertise the free school milk that Moi introduced in 1979. A generation of Kenyans
          remembers the little cartons, which were known as maziwa ya Nyayo, after his slogan.
      - id: ke-1980-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        years: [1981, 1987]
        pick: '21'
        estimates: {VF: 2, UNC: 10}
        front: {colors: [blue]}
        back: {subject: Women reading}
        history: >-
          The group of women on the back recalls the national campaign for adult literacy that began in 1979. The twenty
          kept the blue that it had worn since the first series.
      - id: ke-1980-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        printer: bradbury-wilkinson
        size: [152, 78]
        pick: '22'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [red, brown]}
        back: {subject: Jomo Kenyatta International Airport}
        history: >-
          The fifty returned after nearly a decade with a view of Nairobi's new airport terminal, opened in 1978. It was
          renamed for Kenyatta after his death and became the main hub of East Africa.
      - id: ke-1980-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        pick: '23'
        estimates: {VF: 6, UNC: 28}
        front: {colors: [purple]}
        back: {subject: The Kenyatta conference center and statue}
        history: >-
          The first president's statue and the tower named after him stayed on the back of the hundred, while his
          successor took over the front. It was the highest value until 1986.
      - id: ke-1980-200
        value: 200
        words: [TWO HUNDRED SHILLINGS, SHILINGI MIA MBILI]
        years: [1986, 1988]
        pick: 23A
        estimates: {VF: 12, UNC: 55}
        front: {colors: [brown]}
        back: {subject: A fountain in Nairobi}
        history: >-
          Kenya's first two hundred shows one of the monuments that Moi's government raised around the capital. It
          carries only three dates, and is the hardest note of the series to find unused.
  - id: ke-1989
    name: Second Moi series
    years: [1988, 1995]
    calendar: gregorian
    printer: de-la-rue-and-harrison
    material: paper
    rarity: common
    front:
      subject: Daniel arap Moi
      text: [BANKI KUU YA KENYA, CENTRAL BANK OF KENYA, DANIEL TOROITICH ARAP MOI, LEGAL TENDER FOR]
    serial: {masks: ['@@ #######', '@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      A new portrait and brighter colors arrived as Kenya marked twenty-five years of independence and ten of Moi's
      rule. The backs are a tour of buildings and monuments from his presidency. Foreign donors forced him to allow
      other parties in 1991, and the money printed for the next year's election helped push inflation above forty
      percent.
    types:
      - id: ke-1989-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        years: [1989, 1994]
        size: [140, 73]
        pick: '24'
        estimates: {VF: 1, UNC: 4}
        front:
          numerals: [[0.04, 0.13, 0.1, 0.16], [0.85, 0.13, 0.1, 0.16], [0.04, 0.71, 0.1, 0.16], [0.85, 0.71, 0.1, 0.16]]
          words_at: [[0.27, 0.87, 0.3, 0.08]]
          name_at: [[0.18, 0.08, 0.34, 0.13]]
          colors: [green, blue]
        back:
          subject: A school and graduates below Mount Kenya
          numerals:
            - [0.06, 0.11, 0.09, 0.14]
            - [0.85, 0.11, 0.09, 0.14]
            - [0.06, 0.75, 0.09, 0.14]
            - [0.85, 0.75, 0.09, 0.14]
          words_at: [[0.35, 0.13, 0.31, 0.08]]
        serial: {masks: ['@@ #######'], regions: [[0.72, 0.42, 0.21, 0.08], [0.17, 0.24, 0.04, 0.53]], copies: 2}
        history: >-
          Graduates in gowns stand before a campus, for a president who had been a teacher and was chancellor of every
          public university. This was the last ten-shilling note before a coin took over.
      - id: ke-1989-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        years: [1988, 1994]
        pick: '25'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [blue]}
        back: {subject: The Moi sports complex}
        history: >-
          The stadium at Kasarani, outside Nairobi, was built for the All-Africa Games of 1987 and named after the
          president. A revised version of the note with added colors came out in 1993.
      - id: ke-1989-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        years: [1990, 1992]
        pick: '26'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [red, brown]}
        back: {subject: Buildings in Nairobi}
        history: >-
          Modern Nairobi fills the back of this short-lived fifty. The capital had grown from a railway depot to a city
          of well over a million people in less than a century.
      - id: ke-1989-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        years: [1989, 1995]
        pick: '27'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [purple, green]}
        back: {subject: The monument to twenty-five years of independence}
        history: >-
          The monument was unveiled in Nairobi for the silver jubilee of independence in December 1988. It stayed on the
          hundred through the next redesign, until the end of Moi's time in office.
      - id: ke-1989-200
        value: 200
        words: [TWO HUNDRED SHILLINGS, SHILINGI MIA MBILI]
        years: [1989, 1994]
        pick: '29'
        estimates: {VF: 7, UNC: 32}
        front: {colors: [brown]}
        back: {subject: A fountain in Nairobi}
        history: >-
          The two hundred kept its fountain and its brown color from the note of 1986. The shilling lost about half of
          its value against the dollar in 1993, while this note was in use.
      - id: ke-1989-500
        value: 500
        words: [FIVE HUNDRED SHILLINGS, SHILINGI MIA TANO]
        pick: '30'
        estimates: {VF: 18, UNC: 80}
        front: {colors: [green, black]}
        back: {subject: The Parliament buildings}
        history: >-
          The first five hundred appeared in 1988. Kenyans nicknamed it the Jirongo, after a young campaign organizer
          who was said to hand it out freely during the election of 1992.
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
      text:
        - BANKI KUU YA KENYA
        - CENTRAL BANK OF KENYA
        - DANIEL TOROITICH ARAP MOI
        - LEGAL TENDER FOR
        - FOR THE BOARD OF DIRECTORS
        - President of the Republic of Kenya
        - GOVERNOR
        - MEMBER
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
        size: [135, 70]
        pick: '35'
        estimates: {VF: 1, UNC: 4}
        front:
          colors: [blue]
          numerals: [[0.05, 0.04, 0.07, 0.12], [0.87, 0.04, 0.07, 0.12], [0.05, 0.79, 0.1, 0.13], [0.85, 0.79, 0.09, 0.13]]
          name_at: [[0.52, 0.07, 0.32, 0.13]]
          words_at: [[0.52, 0.47, 0.3, 0.09]]
        back:
          subject: The Moi sports complex and a runner
          numerals: [[0.06, 0.09, 0.1, 0.14], [0.85, 0.09, 0.1, 0.15], [0.05, 0.79, 0.11, 0.13], [0.84, 0.79, 0.11, 0.14]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.77, 0.65, 0.21, 0.11], [0.2, 0.14, 0.03, 0.6]]}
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
        front:
          colors: [brown, purple]
          numerals: [[0.05, 0.07, 0.08, 0.1], [0.88, 0.07, 0.07, 0.11], [0.06, 0.8, 0.1, 0.13], [0.85, 0.8, 0.1, 0.13]]
          name_at: [[0.52, 0.09, 0.32, 0.12]]
        back:
          subject: A camel caravan and the Mombasa tusks
          numerals: [[0.82, 0.79, 0.11, 0.14], [0.08, 0.79, 0.1, 0.14], [0.82, 0.11, 0.11, 0.13], [0.08, 0.11, 0.1, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.77, 0.67, 0.21, 0.1], [0.2, 0.13, 0.03, 0.58]]}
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
        front:
          colors: [purple]
          numerals: [[0.05, 0.04, 0.1, 0.11], [0.85, 0.04, 0.11, 0.11], [0.05, 0.81, 0.12, 0.13], [0.83, 0.81, 0.13, 0.13]]
          name_at: [[0.52, 0.07, 0.3, 0.12]]
        back: {subject: The monument to twenty-five years of independence}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.77, 0.71, 0.19, 0.1], [0.19, 0.17, 0.04, 0.54]]}
        history: >-
          The monument on the back was raised in Nairobi in 1988 to mark twenty-five years of independence and ten of
          Moi's rule. It was dropped from the note as soon as he left office.
      - id: ke-1995-200
        value: 200
        words: [TWO HUNDRED SHILLINGS, SHILINGI MIA MBILI]
        years: [1996, 2002]
        size: [144, 76]
        pick: '38'
        estimates: {VF: 4, UNC: 14}
        front:
          colors: [blue]
          numerals: [[0.02, 0.03, 0.12, 0.11], [0.84, 0.04, 0.11, 0.11], [0.02, 0.82, 0.15, 0.13], [0.81, 0.83, 0.14, 0.13]]
          name_at: [[0.5, 0.05, 0.3, 0.13]]
          words_at: [[0.51, 0.43, 0.29, 0.09]]
        back: {subject: The Unity monument in Nairobi}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.78, 0.69, 0.2, 0.1], [0.2, 0.17, 0.03, 0.55]]}
        history: >-
          The two hundred changed from brown to blue in 1996 and took over the color of the vanishing twenty. Its
          monument gave way to a cotton harvest once Moi had left office.
      - id: ke-1995-500
        value: 500
        words: [FIVE HUNDRED SHILLINGS, SHILINGI MIA TANO]
        years: [1995, 2001]
        size: [147, 78]
        pick: '39'
        estimates: {VF: 8, UNC: 30}
        front:
          colors: [green, black]
          numerals: [[0.05, 0.06, 0.11, 0.1], [0.84, 0.06, 0.11, 0.1], [0.05, 0.82, 0.13, 0.12], [0.82, 0.82, 0.13, 0.12]]
          name_at: [[0.51, 0.07, 0.29, 0.12]]
        back:
          subject: The Parliament buildings
          numerals: [[0.81, 0.8, 0.13, 0.13], [0.08, 0.8, 0.13, 0.13], [0.82, 0.08, 0.12, 0.13], [0.08, 0.08, 0.13, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.77, 0.69, 0.2, 0.1], [0.2, 0.17, 0.03, 0.53]]}
        history: >-
          Parliament had a real opposition again when this note was issued, after a decade of one-party rule. The same
          view was kept on the five hundred when Kenyatta's portrait returned in 2003.
      - id: ke-1995-1000
        value: 1000
        words: [ONE THOUSAND SHILLINGS, SHILINGI ELFU MOJA]
        years: [1994, 2002]
        tender: withdrawn
        size: [150, 80]
        pick: '40'
        estimates: {VF: 12, UNC: 45}
        front:
          colors: [brown]
          numerals: [[0.04, 0.05, 0.14, 0.12], [0.8, 0.05, 0.15, 0.12], [0.04, 0.82, 0.17, 0.13], [0.78, 0.82, 0.17, 0.13]]
          name_at: [[0.5, 0.08, 0.29, 0.12]]
        back:
          subject: Elephants and a buffalo
          numerals: [[0.79, 0.79, 0.18, 0.13], [0.04, 0.79, 0.17, 0.13], [0.82, 0.08, 0.14, 0.13], [0.05, 0.08, 0.14, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.78, 0.69, 0.19, 0.1], [0.19, 0.15, 0.03, 0.5]]}
        history: >-
          Kenya's first thousand came out in December 1994. Its elephants recall the twelve tons of ivory that Moi had
          burned in 1989 to win a world ban on the trade. It was demonetized in 2019.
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
      text:
        - BANKI KUU YA KENYA
        - CENTRAL BANK OF KENYA
        - MZEE JOMO KENYATTA
        - LEGAL TENDER FOR
        - THE FIRST PRESIDENT OF KENYA
        - FOR THE BOARD OF DIRECTORS
        - GOVERNOR
        - MEMBER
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
        front:
          colors: [brown, purple]
          numerals: [[0.05, 0.07, 0.08, 0.1], [0.88, 0.07, 0.07, 0.11], [0.06, 0.8, 0.1, 0.13], [0.85, 0.8, 0.1, 0.13]]
          name_at: [[0.52, 0.09, 0.32, 0.12]]
          words_at: [[0.54, 0.47, 0.27, 0.09]]
        back:
          subject: A camel caravan and the Mombasa tusks
          numerals: [[0.82, 0.79, 0.11, 0.14], [0.08, 0.79, 0.1, 0.14], [0.82, 0.11, 0.11, 0.13], [0.08, 0.11, 0.1, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.77, 0.67, 0.21, 0.1], [0.2, 0.13, 0.03, 0.58]]}
        history: >-
          Camels cross the dry north of the country beside the giant aluminum tusks that arch over a Mombasa avenue. The
          tusks were put up to mark a British royal visit in the 1950s.
      - id: ke-2003-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        size: [141, 74]
        pick: '48'
        estimates: {VF: 1.5, UNC: 4}
        front:
          colors: [purple]
          numerals: [[0.05, 0.04, 0.1, 0.11], [0.85, 0.04, 0.11, 0.11], [0.05, 0.81, 0.12, 0.13], [0.83, 0.81, 0.13, 0.13]]
          name_at: [[0.52, 0.07, 0.3, 0.12]]
          words_at: [[0.53, 0.44, 0.28, 0.08]]
        back:
          subject: The Kenyatta conference center and statue
          numerals: [[0.82, 0.8, 0.14, 0.14], [0.06, 0.81, 0.14, 0.14], [0.82, 0.09, 0.14, 0.12], [0.06, 0.09, 0.12, 0.12]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.77, 0.71, 0.19, 0.1], [0.19, 0.17, 0.04, 0.54]]}
        history: >-
          The round tower of the Kenyatta International Conference Centre was Nairobi's tallest building for a quarter
          of a century. The president's seated statue stands in front, so he appears on both sides of the note.
      - id: ke-2003-200
        value: 200
        words: [TWO HUNDRED SHILLINGS, SHILINGI MIA MBILI]
        size: [144, 76]
        pick: '49'
        estimates: {VF: 2.5, UNC: 6}
        front:
          colors: [blue, green]
          numerals: [[0.04, 0.05, 0.12, 0.1], [0.84, 0.05, 0.12, 0.1], [0.04, 0.82, 0.14, 0.12], [0.82, 0.82, 0.14, 0.12]]
          name_at: [[0.52, 0.07, 0.29, 0.12]]
          words_at: [[0.52, 0.43, 0.29, 0.08]]
        back:
          subject: A cotton harvest
          numerals: [[0.82, 0.78, 0.15, 0.12], [0.06, 0.79, 0.15, 0.12], [0.83, 0.09, 0.13, 0.12], [0.07, 0.09, 0.12, 0.12]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.78, 0.68, 0.19, 0.11], [0.19, 0.15, 0.03, 0.53]]}
        history: >-
          Pickers gather cotton on the back, standing for the farms that employ most Kenyans. A version dated December
          2003 carries an added emblem for forty years of independence and is worth a little more.
      - id: ke-2003-500
        value: 500
        words: [FIVE HUNDRED SHILLINGS, SHILINGI MIA TANO]
        size: [147, 78]
        pick: '50'
        estimates: {VF: 5, UNC: 12}
        front:
          colors: [green, olive]
          numerals: [[0.05, 0.06, 0.11, 0.1], [0.84, 0.06, 0.11, 0.1], [0.05, 0.82, 0.13, 0.12], [0.82, 0.82, 0.13, 0.12]]
          name_at: [[0.51, 0.07, 0.29, 0.12]]
          words_at: [[0.52, 0.46, 0.27, 0.07]]
        back:
          subject: The Parliament buildings and mace
          numerals: [[0.81, 0.8, 0.13, 0.13], [0.08, 0.8, 0.13, 0.13], [0.82, 0.08, 0.12, 0.13], [0.08, 0.08, 0.13, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.77, 0.69, 0.2, 0.1], [0.2, 0.17, 0.03, 0.53]]}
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
        front:
          colors: [brown]
          numerals: [[0.04, 0.05, 0.14, 0.12], [0.8, 0.05, 0.15, 0.12], [0.04, 0.82, 0.17, 0.13], [0.78, 0.82, 0.17, 0.13]]
          name_at: [[0.5, 0.08, 0.29, 0.12]]
          words_at: [[0.51, 0.46, 0.27, 0.08]]
        back:
          subject: Elephants and a buffalo
          numerals: [[0.79, 0.79, 0.18, 0.13], [0.04, 0.79, 0.17, 0.13], [0.82, 0.08, 0.14, 0.13], [0.05, 0.08, 0.14, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.78, 0.69, 0.19, 0.1], [0.19, 0.15, 0.03, 0.5]]}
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
      words_at: [[0.36, 0.66, 0.4, 0.14]]
      name_at: [[0.37, 0.11, 0.14, 0.11], [0.51, 0.1, 0.28, 0.24]]
    back:
      text: [CENTRAL BANK OF KENYA, BANKI KUU YA KENYA]
      words_at: [[0.29, 0.77, 0.27, 0.14]]
      name_at: [[0.03, 0.08, 0.41, 0.2]]
    serial: {masks: ['@@ #######'], regions: [[0.73, 0.3, 0.21, 0.1], [0.26, 0.08, 0.03, 0.63]], copies: 2}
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
        pick: '52'
        estimates: {UNC: 1.5}
        front: {numerals: [[0.78, 0.59, 0.17, 0.31], [0.03, 0.05, 0.07, 0.21]], colors: [red, pink]}
        back: {subject: 'Wind, geothermal and solar power', numerals: [[0.03, 0.62, 0.17, 0.26], top-right]}
        history: >-
          The theme of the smallest note is green energy. Kenya draws most of its electricity from renewable sources,
          above all the steam fields of the Rift Valley and the wind farm beside Lake Turkana.
      - id: ke-2019-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        size: [128, 64]
        pick: '53'
        estimates: {UNC: 2.5}
        front: {numerals: [[0.7, 0.59, 0.25, 0.31], [0.03, 0.05, 0.07, 0.3]], colors: [purple]}
        back: {subject: 'Maize, tea and livestock', numerals: [[0.03, 0.62, 0.24, 0.26], top-right]}
        history: >-
          Grain, tea and cattle represent agriculture, the base of the economy. Kenya is the world's leading exporter of
          black tea. Two raised bars at the edge let blind users tell this note from the fifty.
      - id: ke-2019-200
        value: 200
        words: [TWO HUNDRED SHILLINGS, SHILINGI MIA MBILI]
        size: [133, 67]
        pick: '54'
        estimates: {UNC: 4}
        front: {numerals: [[0.67, 0.59, 0.28, 0.31], [0.03, 0.05, 0.08, 0.3]], colors: [blue]}
        back: {subject: 'Health care, schooling and athletics', numerals: [[0.03, 0.62, 0.24, 0.26], top-right]}
        history: >-
          A clinic, schoolchildren and runners share the back under the heading of social services. The athletes salute
          the distance runners of the Rift Valley highlands, who have won most of Kenya's Olympic medals.
      - id: ke-2019-500
        value: 500
        words: [FIVE HUNDRED SHILLINGS, SHILINGI MIA TANO]
        size: [138, 68]
        pick: '55'
        estimates: {UNC: 8}
        front: {numerals: [[0.67, 0.59, 0.28, 0.31], [0.02, 0.04, 0.08, 0.31]], colors: [green]}
        back: {subject: 'A lion, a safari and the coast', numerals: [[0.03, 0.62, 0.24, 0.26], top-right]}
        history: >-
          Tourism is the subject of the green note, with the wildlife and Indian Ocean beaches that draw visitors. The
          word safari itself is simply Swahili for a journey, and entered English from East Africa.
      - id: ke-2019-1000
        value: 1000
        words: [ONE THOUSAND SHILLINGS, SHILINGI ELFU MOJA]
        size: [143, 70]
        pick: '56'
        estimates: {UNC: 14}
        front: {numerals: [[0.62, 0.6, 0.32, 0.31], [0.01, 0.06, 0.07, 0.31]], colors: [brown]}
        back: {subject: The Parliament buildings, numerals: [[0.03, 0.62, 0.32, 0.26], top-right]}
        history: >-
          Parliament represents governance on the highest value. This note was rushed into use in June 2019, since
          everyone holding the old thousand had to exchange it by the end of September or lose it.
