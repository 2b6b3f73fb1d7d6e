id: ir-central-bank
name: Central Bank of Iran
country: Iran
country_code: IR
region: Asia
years: [1960, null]
printed_names: [CENTRAL BANK OF THE ISLAMIC REPUBLIC OF IRAN, BANK MARKAZI IRAN, بانک مرکزی ایران, بانک مرکزی جمهوری اسلامی ایران]
languages: [fa, en]
currencies:
  irr: {code: IRR, unit: Rial, plural: Rials, printed: [RIALS, ریال]}
history: >-
  Bank Markazi took over the note issue from Bank Melli in 1960. The revolution of 1979 removed the Shah's portrait, at first by overprinting
  it. Iranians count in tomans of ten rials, and inflation has added many zeros.
series:
  - id: ir-khomeini
    name: Khomeini series
    years: [1992, 2019]
    calendar: none
    tender: current
    printer: takab
    material: paper
    rarity: common
    front: {text: [بانک مرکزی جمهوری اسلامی ایران, جمهوری اسلامی ایران], numerals: [top-left, bottom-right]}
    back: {text: [CENTRAL BANK OF THE ISLAMIC REPUBLIC OF IRAN], numerals: [top-right, bottom-left], name_at: [top-left, top]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front, at: [0.72, 0.45]}
    history: >-
      Ayatollah Khomeini, leader of the revolution of 1979, did not appear on the currency until three years after his death. His portrait
      then went on every value from 1,000 rials upward. Sanctions and inflation have since reduced even the highest of these notes to
      a few US cents. They are undated, and are collected by the signatures of governors and finance ministers.
    types:
      - id: ir-khomeini-1000
        value: 1000
        words: [ONE THOUSAND RIALS, یکهزار ریال]
        pick: '143'
        years: [1992, 2014]
        size: [148, 73]
        printer: de-la-rue-and-takab
        estimates: {UNC: 0.7}
        front: {subject: Ruhollah Khomeini, colors: [brown, green]}
        back: {subject: The Dome of the Rock}
        serial: {masks: ['######'], copies: 2, regions: [top-right, bottom-left]}
        history: >-
          The shrine in Jerusalem proclaims the Islamic Republic's support for the Palestinian cause. Printed for over twenty years,
          the note has many signature and watermark varieties.
      - id: ir-khomeini-2000
        value: 2000
        words: [TWO THOUSAND RIALS, دو هزار ریال]
        pick: '144'
        years: [2005, 2013]
        size: [151, 74]
        estimates: {UNC: 0.7}
        front: {subject: Ruhollah Khomeini, colors: [purple]}
        back: {subject: The Kaaba in Mecca}
        serial: {masks: ['######'], copies: 2, regions: [top-right, bottom-left]}
        history: The pilgrims' view of the Kaaba was kept from the previous 2,000, whose front showed soldiers. Iranians call this
          note two hundred tomans, and it no longer buys anything.
      - id: ir-khomeini-5000
        value: 5000
        words: [FIVE THOUSAND RIALS, پنج هزار ریال]
        pick: '145'
        years: [1993, 2009]
        size: [154, 75]
        estimates: {UNC: 1}
        front: {subject: Ruhollah Khomeini, colors: [brown, olive]}
        back: {subject: Flowers and birds}
        serial: {masks: ['######'], copies: 2, regions: [top-right, bottom-left]}
        history: Birds among flowers are a classic subject of Persian painting, and a gentle one for this series. Later printings
          replaced them with a satellite, and then with pottery.
      - id: ir-khomeini-5000-pottery
        value: 5000
        words: [FIVE THOUSAND RIALS, پنج هزار ریال]
        pick: '152'
        years: [2013, 2018]
        size: [154, 75]
        estimates: {UNC: 0.8}
        front: {subject: Ruhollah Khomeini, colors: [brown, orange]}
        back: {subject: Ancient pottery from Zabol}
        serial: {masks: ['######'], copies: 2, regions: [top-right, bottom-left]}
        history: The painted pots come from the southeast, near the Bronze Age Burnt City. They replaced a short-lived back that
          celebrated the launch of Iran's first satellite.
      - id: ir-khomeini-10000
        value: 10000
        words: [TEN THOUSAND RIALS, ده هزار ریال]
        pick: '146'
        years: [1992, 2016]
        size: [160, 77]
        estimates: {UNC: 1}
        front: {subject: Ruhollah Khomeini, colors: [green, blue]}
        back: {subject: Mount Damavand}
        serial: {masks: ['######'], copies: 2, regions: [top-right, bottom-left]}
        history: Damavand, a volcano of 5,610 meters, is Iran's highest peak and the prison of a tyrant in Persian myth. This
          green note was the top value for twelve years.
      - id: ir-khomeini-20000
        value: 20000
        words: [TWENTY THOUSAND RIALS, بیست هزار ریال]
        pick: '147'
        years: [2004, 2018]
        size: [163, 78]
        estimates: {UNC: 1.5}
        front: {subject: Ruhollah Khomeini, colors: [blue]}
        back: {subject: Naqsh-e Jahan Square in Isfahan on the first printings}
        history: Shah Abbas laid out the great square at Isfahan around 1600. Later printings show Al-Aqsa Mosque or the wind
          towers of a desert mansion, giving collectors three backs.
      - id: ir-khomeini-50000
        value: 50000
        words: [FIFTY THOUSAND RIALS, پنجاه هزار ریال]
        pick: '149'
        years: [2007, 2019]
        size: [166, 79]
        estimates: {UNC: 2}
        front: {subject: Ruhollah Khomeini, colors: [orange, yellow]}
        back: {subject: A map of Iran with an atomic symbol, text: [PERSIAN GULF]}
        serial: {masks: ['######'], copies: 2, regions: [top-left, bottom, bottom-right]}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          The electron orbits appeared at the height of the dispute over Iran's nuclear program, and made news around the world. A later
          version shows the gates of Tehran University instead.
      - id: ir-khomeini-100000
        value: 100000
        words: [ONE HUNDRED THOUSAND RIALS, یکصد هزار ریال]
        pick: '151'
        years: [2010, 2019]
        size: [166, 79]
        material: cotton
        estimates: {UNC: 2.5}
        front: {subject: Ruhollah Khomeini, colors: [green, olive]}
        back: {subject: The tomb of Saadi in Shiraz, text: [Human beings are members of a whole]}
        serial: {masks: ['######'], copies: 2, regions: [top-left, bottom, bottom-right]}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: The back quotes the poet Saadi's lines that all human beings are members of one body, with an English
          translation. It was worth ten dollars when first issued.
      - id: ir-khomeini-10000-hafez
        value: 10000
        words: [TEN THOUSAND RIALS, ده هزار ریال]
        pick: '159'
        years: [2017, 2019]
        printer: de-la-rue-and-takab
        estimates: {UNC: 1}
        front: {subject: Ruhollah Khomeini, colors: [green]}
        back: {subject: The tomb of Hafez in Shiraz}
        history: Iranians visit the tomb of the fourteenth-century poet to open his verses at random and read their fortunes. The
          note was worth only cents when issued, and is sold abroad by the bundle.
  - id: ir-revolution
    name: Islamic Republic issues of the 1980s
    years: [1982, 2005]
    calendar: none
    tender: current
    printer: de-la-rue-and-takab
    material: paper
    rarity: common
    front: {text: [جمهوری اسلامی ایران]}
    back: {text: [ISLAMIC REPUBLIC OF IRAN]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Once the stocks of overprinted imperial notes ran out, the Islamic Republic issued designs of its own. They appeared during the
      war with Iraq and show the new order's ideals: crowds at prayer, marching clerics, volunteers building villages. The low values
      were printed into the 2000s and have since been made worthless by inflation, so they are sold abroad in new bundles.
    types:
      - id: ir-revolution-100
        value: 100
        words: [ONE HUNDRED RIALS, یکصد ریال]
        pick: '140'
        years: [1985, 2005]
        size: [130, 67]
        estimates: {UNC: 0.7}
        front: {subject: Hassan Modarres, colors: [purple]}
        back: {subject: The old parliament building}
        history: >-
          Modarres, a cleric and member of parliament, opposed the rise of Reza Shah and was killed in prison in 1937. This is the Iranian
          note most often found in starter collections.
      - id: ir-revolution-200
        value: 200
        words: [TWO HUNDRED RIALS, دویست ریال]
        pick: '136'
        size: [136, 69]
        estimates: {UNC: 0.7}
        front: {subject: The Jameh Mosque of Yazd, colors: [gray, teal]}
        back: {subject: Farm workers and a tractor}
        history: >-
          The mosque's twin minarets are among the tallest in Iran. The workers belong to the Construction Jihad, which sent young revolutionaries
          to build roads and wells in the countryside.
      - id: ir-revolution-500
        value: 500
        words: [FIVE HUNDRED RIALS, پانصد ریال]
        pick: '137'
        size: [142, 71]
        estimates: {UNC: 1}
        front: {subject: A crowd at Friday prayers, colors: [gray, olive]}
        back: {subject: The gates of Tehran University}
        history: After the revolution the capital's Friday prayers were held on the university campus, which links the two sides.
          Later printings have a boy soldier as their watermark.
      - id: ir-revolution-5000
        value: 5000
        words: [FIVE THOUSAND RIALS, پنج هزار ریال]
        pick: '139'
        years: [1983, 1993]
        estimates: {VF: 2, UNC: 6}
        front: {subject: Marchers carrying Khomeini's picture, colors: [red]}
        back: {subject: The shrine of Fatima Masumeh in Qom}
        history: The demonstration scene let Khomeini appear on a placard while he was alive, without being the note's portrait.
          Qom, the city of seminaries, is where his movement began.
  - id: ir-pahlavi
    name: Mohammad Reza Shah issues
    years: [1971, 1979]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [بانک مرکزی ایران]}
    back: {text: [BANK MARKAZI IRAN]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the Shah as a young man.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The last Shah's notes date from the oil boom of the 1970s, when he promised to make Iran a great power within a generation. They
      show him in uniform, framed in the patterns of Persian carpets and tiles. After he fled in January 1979, remaining stocks were
      issued with his face blacked out. Iranians abroad collect both kinds, which keeps prices firm.
    types:
      - id: ir-pahlavi-20
        value: 20
        words: [بیست ریال, 20 RIALS]
        pick: '100'
        years: [1974, 1979]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Mohammad Reza Shah, colors: [brown, orange]}
        back: {subject: The Amir Kabir Dam}
        history: The dam on the Karaj River, finished in 1961, supplies Tehran with water and power. This smallest note is the
          usual first purchase for collectors of imperial Iran.
      - id: ir-pahlavi-50
        value: 50
        words: [پنجاه ریال, 50 RIALS]
        pick: '101'
        years: [1974, 1979]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Mohammad Reza Shah, colors: [green]}
        back: {subject: The tomb of Cyrus the Great}
        history: At this tomb in 1971 the Shah opened his lavish celebration of 2,500 years of monarchy, telling Cyrus to sleep in
          peace. The dynasty fell eight years later.
      - id: ir-pahlavi-100
        value: 100
        words: [یکصد ریال, 100 RIALS]
        pick: '102'
        years: [1974, 1979]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Mohammad Reza Shah, colors: [purple, red]}
        back: {subject: The Marble Palace in Tehran}
        history: The palace was built for the Shah's father and later made a museum of the dynasty. Many examples were brought out
          by Americans who worked in Iran before the revolution.
      - id: ir-pahlavi-200
        value: 200
        words: [دویست ریال, 200 RIALS]
        pick: '103'
        years: [1974, 1979]
        estimates: {F: 3, XF: 8, UNC: 22}
        front: {subject: Mohammad Reza Shah, colors: [blue, green]}
        back: {subject: The Shahyad Tower}
        history: >-
          The white marble gateway was built to honor the kings and renamed Azadi, or Freedom, after crowds filled its square in 1979.
          Star patterns on the back distinguish two varieties.
      - id: ir-pahlavi-1000
        value: 1000
        words: [یکهزار ریال, 1000 RIALS]
        pick: '105'
        years: [1974, 1979]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: Mohammad Reza Shah, colors: [brown]}
        back: {subject: The tomb of Hafez in Shiraz}
        history: Iranians visit the pavilion over Hafez's grave to open his poems at random and read their fortunes. The back was
          kept on the first notes of the Islamic Republic.
  - id: ir-cheques
    name: Iran Cheques
    years: [2008, null]
    calendar: none
    tender: current
    printer: takab
    material: paper
    rarity: common
    front: {text: [بانک مرکزی جمهوری اسلامی ایران, ایران چک], name_at: [top-left, top]}
    back: {text: [CENTRAL BANK OF THE ISLAMIC REPUBLIC OF IRAN, IRAN CHEQUE], name_at: [top-left]}
    serial: {masks: ['####/######'], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print}
    history: >-
      Inflation left Iran's largest banknote worth only a few dollars, and commercial banks filled the gap with bearer checks. In 2008
      the central bank took these over. Its Iran Cheques are legally traveler's checks, but they pass from hand to hand like any other
      note and now make up most of the cash in use.
    types:
      - id: ir-cheques-500000
        value: 500000
        words: [FIVE HUNDRED THOUSAND RIALS, پانصد هزار ریال]
        pick: '154'
        years: [2014, 2018]
        size: [142, 71]
        estimates: {UNC: 4}
        front: {subject: The shrine of Imam Reza in Mashhad, colors: [purple, blue, gray]}
        back: {subject: A fountain pavilion in the shrine}
        history: The tomb of the eighth Shia imam draws millions of pilgrims to Mashhad each year. The back still has lines for
          the bearer's name and signature, though nobody fills them in.
      - id: ir-cheques-500000-2018
        value: 500000
        words: [FIVE HUNDRED THOUSAND RIALS, پانصد هزار ریال]
        years: [2018, null]
        size: [156, 71]
        estimates: {UNC: 3}
        front: {subject: The shrine of Imam Reza in Mashhad, colors: [pink, red, orange]}
        back: {subject: Mount Damavand}
        history: The last four zeros are printed faintly and a bold 50 stands in the corner, preparing Iranians for a new unit.
          Collectors of inflation notes enjoy this half-finished redenomination.
