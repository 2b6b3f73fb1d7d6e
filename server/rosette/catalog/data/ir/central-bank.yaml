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
    front:
      text: [بانک مرکزی جمهوری اسلامی ایران, جمهوری اسلامی ایران, وزیر امور اقتصادی و دارائی, رئیس کل]
      numerals: [top-left, bottom-right]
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
        front:
          subject: Ruhollah Khomeini
          colors: [brown, green]
          numerals: [[0.04, 0.04, 0.15, 0.14], [0.82, 0.8, 0.14, 0.15]]
          name_at: [[0.06, 0.2, 0.48, 0.16]]
          words_at: [[0.16, 0.42, 0.26, 0.22]]
        back:
          subject: The Dome of the Rock
          numerals: [[0.72, 0.08, 0.23, 0.15], [0.05, 0.73, 0.22, 0.15]]
          name_at: [[0.2, 0.08, 0.47, 0.16]]
        serial: {masks: ['######'], copies: 2, regions: [[0.74, 0.08, 0.2, 0.13], [0.03, 0.83, 0.22, 0.13]]}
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
        front:
          subject: Ruhollah Khomeini
          colors: [purple]
          numerals: [[0.04, 0.04, 0.15, 0.14], [0.82, 0.8, 0.14, 0.15]]
          name_at: [[0.06, 0.2, 0.48, 0.16]]
          words_at: [[0.16, 0.42, 0.26, 0.22]]
        back:
          subject: The Kaaba in Mecca
          numerals: [[0.72, 0.08, 0.23, 0.15], [0.05, 0.73, 0.22, 0.15]]
          name_at: [[0.2, 0.08, 0.47, 0.16]]
        serial: {masks: ['######'], copies: 2, regions: [[0.74, 0.08, 0.2, 0.13], [0.03, 0.83, 0.22, 0.13]]}
        history: The pilgrims' view of the Kaaba was kept from the previous 2,000, whose front showed soldiers. Iranians call this
          note two hundred tomans, and it no longer buys anything.
      - id: ir-khomeini-5000
        value: 5000
        words: [FIVE THOUSAND RIALS, پنج هزار ریال]
        pick: '145'
        years: [1993, 2009]
        size: [154, 75]
        estimates: {UNC: 1}
        front:
          subject: Ruhollah Khomeini
          colors: [brown, olive]
          numerals: [[0.04, 0.04, 0.15, 0.14], [0.82, 0.8, 0.14, 0.15]]
          name_at: [[0.06, 0.2, 0.48, 0.16]]
          words_at: [[0.16, 0.42, 0.26, 0.22]]
        back:
          subject: Flowers and birds
          numerals: [[0.72, 0.08, 0.23, 0.15], [0.05, 0.73, 0.22, 0.15]]
          name_at: [[0.2, 0.08, 0.47, 0.16]]
        serial: {masks: ['######'], copies: 2, regions: [[0.74, 0.08, 0.2, 0.13], [0.03, 0.83, 0.22, 0.13]]}
        history: Birds among flowers are a classic subject of Persian painting, and a gentle one for this series. Later printings
          replaced them with a satellite, and then with pottery.
      - id: ir-khomeini-5000-pottery
        value: 5000
        words: [FIVE THOUSAND RIALS, پنج هزار ریال]
        pick: '152'
        years: [2013, 2018]
        size: [154, 75]
        estimates: {UNC: 0.8}
        front:
          subject: Ruhollah Khomeini
          colors: [pink, brown, orange]
          numerals: [[0.04, 0.04, 0.15, 0.14], [0.82, 0.8, 0.14, 0.15]]
          name_at: [[0.06, 0.2, 0.48, 0.16]]
          words_at: [[0.16, 0.42, 0.26, 0.22]]
        back:
          subject: Ancient pottery from Zabol
          numerals: [[0.72, 0.08, 0.23, 0.15], [0.05, 0.73, 0.22, 0.15]]
          name_at: [[0.2, 0.08, 0.47, 0.16]]
        serial: {masks: ['######'], copies: 2, regions: [[0.74, 0.08, 0.2, 0.13], [0.03, 0.83, 0.22, 0.13]]}
        history: The painted pots come from the southeast, near the Bronze Age Burnt City. They replaced a short-lived back that
          celebrated the launch of Iran's first satellite.
      - id: ir-khomeini-10000
        value: 10000
        words: [TEN THOUSAND RIALS, ده هزار ریال]
        pick: '146'
        years: [1992, 2016]
        size: [160, 77]
        estimates: {UNC: 1}
        front:
          subject: Ruhollah Khomeini
          colors: [teal, green, blue]
          numerals: [[0.04, 0.04, 0.15, 0.14], [0.82, 0.8, 0.14, 0.15]]
          name_at: [[0.06, 0.2, 0.48, 0.16]]
          words_at: [[0.16, 0.42, 0.26, 0.22]]
        back: {subject: Mount Damavand, numerals: [[0.72, 0.08, 0.23, 0.15], [0.05, 0.73, 0.22, 0.15]], name_at: [[0.2, 0.08, 0.47, 0.16]]}
        serial: {masks: ['######'], copies: 2, regions: [[0.74, 0.08, 0.2, 0.13], [0.03, 0.83, 0.22, 0.13]]}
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
        front:
          subject: Ruhollah Khomeini
          colors: [orange, yellow]
          numerals: [[0.04, 0.05, 0.16, 0.16], [0.8, 0.79, 0.17, 0.16]]
          name_at: [[0.21, 0.13, 0.4, 0.17]]
          words_at: [[0.31, 0.33, 0.22, 0.18]]
        back:
          subject: A map of Iran with an atomic symbol
          text: [PERSIAN GULF]
          numerals: [[0.77, 0.05, 0.21, 0.13], [0.03, 0.77, 0.18, 0.19]]
          name_at: [[0.09, 0.08, 0.46, 0.18]]
        serial: {masks: ['######'], copies: 2, regions: [[0.03, 0.21, 0.18, 0.13], [0.61, 0.87, 0.2, 0.12]]}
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
        front:
          subject: Ruhollah Khomeini
          colors: [green, olive]
          numerals: [[0.04, 0.05, 0.16, 0.16], [0.8, 0.79, 0.17, 0.16]]
          name_at: [[0.21, 0.13, 0.4, 0.17]]
          words_at: [[0.31, 0.33, 0.22, 0.18]]
        back:
          subject: The tomb of Saadi in Shiraz
          text: [Human beings are members of a whole]
          numerals: [[0.77, 0.05, 0.21, 0.13], [0.03, 0.77, 0.18, 0.19]]
          name_at: [[0.09, 0.08, 0.46, 0.18]]
        serial: {masks: ['######'], copies: 2, regions: [[0.03, 0.21, 0.18, 0.13], [0.61, 0.87, 0.2, 0.12]]}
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
        front:
          subject: Ruhollah Khomeini
          colors: [green, olive, yellow]
          numerals: [[0.81, 0.06, 0.16, 0.16], [0.05, 0.78, 0.16, 0.15]]
          name_at: [[0.44, 0.07, 0.36, 0.17]]
          words_at: [[0.47, 0.3, 0.26, 0.19]]
        back:
          subject: The tomb of Hafez in Shiraz
          numerals: [[0.78, 0.09, 0.17, 0.12], [0.05, 0.77, 0.17, 0.12]]
          name_at: [[0.05, 0.09, 0.44, 0.16]]
          words_at: [[0.48, 0.84, 0.31, 0.09]]
        serial: {masks: ['######'], copies: 2, regions: [[0.03, 0.08, 0.19, 0.13], [0.63, 0.77, 0.19, 0.13]]}
        history: Iranians visit the tomb of the fourteenth-century poet to open his verses at random and read their fortunes. The
          note was worth only cents when issued, and is sold abroad by the bundle.
      - id: ir-khomeini-5000-satellite
        value: 5000
        words: [FIVE THOUSAND RIALS, پنج هزار ریال]
        pick: '150'
        years: [2009, 2009]
        size: [154, 75]
        estimates: {UNC: 1.2}
        front: {subject: Ruhollah Khomeini, colors: [brown, orange]}
        back: {subject: The Omid satellite and its rocket}
        history: >-
          Omid, the first satellite that Iran launched on its own rocket, reached orbit in February 2009. It held this note's back only
          until a design of ancient pottery replaced it.
      - id: ir-khomeini-50000-university
        value: 50000
        words: [FIFTY THOUSAND RIALS, پنجاه هزار ریال]
        pick: '155'
        years: [2014, 2019]
        size: [166, 79]
        estimates: {UNC: 2}
        front:
          subject: Ruhollah Khomeini
          colors: [orange, yellow]
          numerals: [[0.04, 0.05, 0.16, 0.16], [0.8, 0.79, 0.17, 0.16]]
          name_at: [[0.21, 0.13, 0.4, 0.17]]
        back: {subject: The gates of Tehran University}
        serial: {masks: ['######'], copies: 2, regions: [[0.03, 0.21, 0.18, 0.13], [0.61, 0.87, 0.2, 0.12]]}
        history: >-
          The university's concrete gateway replaced the atomic symbol while Iran was negotiating over its nuclear program. The note
          marks eighty years since the university was founded.
  - id: ir-revolution
    name: Islamic Republic issues of the 1980s
    years: [1982, 2005]
    calendar: none
    tender: current
    printer: de-la-rue-and-takab
    material: paper
    rarity: common
    front: {text: [جمهوری اسلامی ایران, وزیر امور اقتصادی و دارائی, رئیس کل]}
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
        size: [154, 75]
        estimates: {VF: 2, UNC: 6}
        front: {subject: Marchers carrying Khomeini's picture, colors: [red]}
        back: {subject: The shrine of Fatima Masumeh in Qom}
        history: The demonstration scene let Khomeini appear on a placard while he was alive, without being the note's portrait.
          Qom, the city of seminaries, is where his movement began.
      - id: ir-revolution-1000
        value: 1000
        words: [ONE THOUSAND RIALS, یکهزار ریال]
        pick: '138'
        years: [1982, 2002]
        size: [148, 73]
        estimates: {VF: 0.7, UNC: 2}
        front: {subject: The Feyzieh seminary in Qom, colors: [brown, green]}
        back: {subject: The Dome of the Rock}
        history: >-
          Khomeini taught at the Feyzieh seminary, and his speech there in 1963 led to his arrest and exile. His portrait later replaced
          the building on this value.
      - id: ir-revolution-2000
        value: 2000
        words: [TWO THOUSAND RIALS, دو هزار ریال]
        pick: '141'
        years: [1986, 2005]
        size: [151, 74]
        estimates: {VF: 0.7, UNC: 2}
        front: {subject: Soldiers before the mosque of Khorramshahr, colors: [purple]}
        back: {subject: The Kaaba in Mecca}
        history: >-
          The front celebrates the recapture of Khorramshahr from Iraq in May 1982, the turning point of the war. Many signature pairs
          were used over two decades.
      - id: ir-revolution-10000
        value: 10000
        words: [TEN THOUSAND RIALS, ده هزار ریال]
        pick: '134'
        years: [1982, 1992]
        size: [160, 77]
        estimates: {VF: 5, UNC: 16}
        front: {subject: Marchers carrying Khomeini's picture, colors: [blue, green]}
        back: {subject: The shrine of Imam Reza in Mashhad}
        history: >-
          Clerics lead a crowd of the revolution on what was then the highest value. Inflation was severe during the war with Iraq, and
          few of these notes were saved.
  - id: ir-pahlavi
    name: Mohammad Reza Shah issues
    years: [1974, 1979]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [بانک مرکزی ایران, رئیس کل]}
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
        years: [1974, 1979]
        pick: '100'
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: Mohammad Reza Shah
          numerals: [[0.05, 0.08, 0.05, 0.11], [0.9, 0.08, 0.05, 0.11], [0.05, 0.78, 0.05, 0.11], [0.9, 0.78, 0.05, 0.11]]
          words_at: [[0.4, 0.35, 0.21, 0.19]]
          name_at: [[0.38, 0.16, 0.24, 0.16]]
          colors: [brown, pink, orange]
          text: [وزیر امور اقتصادی و دارائی]
        back:
          subject: The Amir Kabir Dam
          numerals: [top-right, bottom-left]
          words_at: [[0.38, 0.8, 0.24, 0.1]]
          name_at: [[0.29, 0.1, 0.42, 0.1]]
          colors: [red, orange]
        serial: {masks: ['######'], copies: 2, regions: [[0.16, 0.15, 0.2, 0.1], [0.64, 0.77, 0.21, 0.1]]}
        history: >-
          The dam on the Karaj River, finished in 1961, supplies Tehran with water and power. This smallest note is the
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
      - id: ir-pahlavi-500
        value: 500
        words: [پانصد ریال, 500 RIALS]
        pick: '104'
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: Mohammad Reza Shah, colors: [purple, orange, green]}
        back: {subject: Winged bulls from the Marlik cup}
        history: >-
          The winged bulls come from a gold cup about three thousand years old, dug up at Marlik near the Caspian Sea in 1961. It is
          among Iran's best-known antiquities.
      - id: ir-pahlavi-5000
        value: 5000
        words: [پنج هزار ریال, 5000 RIALS]
        pick: '106'
        rarity: scarce
        estimates: {F: 20, XF: 60, UNC: 150}
        front: {subject: Mohammad Reza Shah, colors: [purple]}
        back: {subject: The Golestan Palace in Tehran}
        history: >-
          The Shah crowned himself in the Golestan Palace in 1967. Many of these notes left the country with families who fled the
          revolution, and surface abroad.
      - id: ir-pahlavi-10000
        value: 10000
        words: [ده هزار ریال, 10000 RIALS]
        pick: '107'
        rarity: scarce
        estimates: {F: 40, XF: 120, UNC: 300}
        front: {subject: Mohammad Reza Shah, colors: [green, brown]}
        back: {subject: The old parliament building in Tehran}
        history: >-
          Worth about 140 US dollars when it was issued, this was the largest note of the monarchy. Demand from Iranians abroad keeps
          its price high.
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
        front:
          subject: The shrine of Imam Reza in Mashhad
          colors: [blue, purple, gray]
          numerals: [[0.8, 0.06, 0.17, 0.13], [0.03, 0.82, 0.21, 0.13]]
          name_at: [[0.15, 0.05, 0.32, 0.15]]
        back:
          subject: A fountain pavilion in the shrine
          numerals: [[0.73, 0.06, 0.24, 0.12], [0.03, 0.83, 0.28, 0.13]]
          name_at: [[0.03, 0.05, 0.44, 0.13]]
        serial: {masks: ['####/######'], copies: 2, regions: [[0.03, 0.23, 0.26, 0.11], [0.7, 0.86, 0.26, 0.1]]}
        history: The tomb of the eighth Shia imam draws millions of pilgrims to Mashhad each year. The back still has lines for
          the bearer's name and signature, though nobody fills them in.
      - id: ir-cheques-500000-2018
        value: 500000
        words: [FIVE HUNDRED THOUSAND RIALS, پانصد هزار ریال]
        years: [2018, null]
        size: [156, 71]
        estimates: {UNC: 3}
        front:
          subject: The shrine of Imam Reza in Mashhad
          colors: [pink, red, orange]
          numerals: [[0.02, 0.09, 0.18, 0.13], [0.83, 0.78, 0.1, 0.15]]
          name_at: [[0.24, 0.08, 0.34, 0.18]]
        back: {subject: Mount Damavand, numerals: [[0.73, 0.05, 0.23, 0.12], [0.81, 0.77, 0.12, 0.18]], name_at: [[0.03, 0.04, 0.4, 0.14]]}
        serial: {masks: ['####/######'], copies: 2, regions: [[0.69, 0.03, 0.24, 0.1], [0.04, 0.83, 0.25, 0.1]]}
        history: The last four zeros are printed faintly and a bold 50 stands in the corner, preparing Iranians for a new unit.
          Collectors of inflation notes enjoy this half-finished redenomination.
      - id: ir-cheques-1000000
        value: 1000000
        words: [ONE MILLION RIALS, یک میلیون ریال]
        years: [2010, 2010]
        size: [160, 75]
        estimates: {UNC: 6}
        front: {subject: The Tachara palace at Persepolis, colors: [brown, blue]}
        history: >-
          The Tachara was the private palace of Darius the Great. This cheque was worth about a hundred US dollars when first issued,
          and a small part of that within a decade.
      - id: ir-cheques-1000000-2020
        value: 1000000
        words: [ONE MILLION RIALS, یک میلیون ریال]
        years: [2020, null]
        size: [156, 71]
        estimates: {UNC: 4}
        front: {subject: The Tachara palace at Persepolis}
        back: {subject: A refinery}
        history: >-
          The last four zeros are printed faintly, so that the cheque can be read as 100 of the new unit that parliament approved in
          2020. It circulates as ordinary cash.
      - id: ir-cheques-2000000
        value: 2000000
        words: [TWO MILLION RIALS, دو میلیون ریال]
        pick: 154C
        years: [2023, null]
        size: [160, 75]
        estimates: {UNC: 7}
        front: {subject: The Karun-3 Dam, colors: [blue, green]}
        back: {subject: A floral ornament}
        history: >-
          This cheque was prepared in 2008, when it would have been worth about 200 US dollars, and was shelved. It was finally released
          in 2023, after fifteen years of inflation.
  - id: ir-2021
    name: Faded zeros series
    years: [2021, null]
    calendar: none
    tender: current
    printer: takab
    material: cotton
    rarity: common
    front: {subject: Ruhollah Khomeini, text: [بانک مرکزی جمهوری اسلامی ایران, وزیر امور اقتصادی و دارائی, رئیس کل]}
    back: {text: [CENTRAL BANK OF THE ISLAMIC REPUBLIC OF IRAN]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: electrotype}
      - {id: windowed-thread}
      - {id: see-through-register}
      - {id: raised-print}
    history: >-
      After years of inflation under sanctions, Iran's government resolved in 2019 to strike four zeros from the rial. These notes
      prepare the public for the change. The last four zeros of each value are printed in a pale tint, and the short figure is repeated
      alone in a corner. Khomeini remains on the fronts, and the backs show the tombs of poets and scholars.
    types:
      - id: ir-2021-10000
        value: 10000
        words: [TEN THOUSAND RIALS, ده هزار ریال]
        years: [2022, null]
        size: [156, 71]
        estimates: {UNC: 0.8}
        back: {subject: The mausoleum of Avicenna in Hamadan}
        history: >-
          Avicenna, whose Canon of Medicine was taught in Europe for centuries, died at Hamadan in 1037. The note shows a large figure 1
          beside its full value.
      - id: ir-2021-20000
        value: 20000
        words: [TWENTY THOUSAND RIALS, بیست هزار ریال]
        years: [2022, null]
        size: [156, 71]
        estimates: {UNC: 1}
        front:
          colors: [blue]
          numerals: [[0.84, 0.07, 0.14, 0.17], [0.9, 0.72, 0.08, 0.19], [0.07, 0.71, 0.07, 0.19]]
          name_at: [[0.4, 0.11, 0.33, 0.16]]
        back:
          subject: The Mausoleum of Poets in Tabriz
          numerals: [[0.74, 0.08, 0.18, 0.12], [0.02, 0.68, 0.07, 0.17]]
          name_at: [[0.02, 0.08, 0.4, 0.26]]
          words_at: [[0.56, 0.84, 0.27, 0.08]]
        serial: {masks: ['######'], copies: 2, regions: [[0.04, 0.08, 0.18, 0.13], [0.68, 0.73, 0.18, 0.13]]}
        history: >-
          The interlocking arches in Tabriz mark a graveyard where poets have been buried for eight hundred years. The large figure 2
          gives the value without its zeros.
      - id: ir-2021-50000
        value: 50000
        words: [FIFTY THOUSAND RIALS, پنجاه هزار ریال]
        size: [156, 71]
        estimates: {UNC: 1.2}
        back: {subject: The tomb of Hafez in Shiraz}
        history: >-
          This was the first of the small notes with faded zeros, unveiled in March 2021. Iranians visit the tomb of Hafez to tell their
          fortunes from his verses.
      - id: ir-2021-100000
        value: 100000
        words: [ONE HUNDRED THOUSAND RIALS, یکصد هزار ریال]
        size: [156, 71]
        estimates: {UNC: 1.5}
        front: {colors: [green]}
        back: {subject: The tomb of Saadi in Shiraz}
        history: >-
          Saadi, the thirteenth-century author of the Gulistan, keeps the place that he held on the earlier note of this value. The
          short figure in the corner reads 10.
  - id: ir-1979
    name: Revolutionary provisional issues
    years: [1979, 1982]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [بانک مرکزی ایران, رئیس کل]}
    back: {text: [BANK MARKAZI IRAN]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      When the monarchy fell in February 1979, the central bank held large stocks of notes with the Shah's portrait, and more were on
      order in Britain. It first covered his face with an arabesque. The plates were then altered to show the shrine of Imam Reza in his
      place, with a seal printed over the royal watermark. Forged overprints are common.
    types:
      - id: ir-1979-50-overprint
        value: 50
        words: [پنجاه ریال, 50 RIALS]
        pick: '123'
        years: [1979, 1980]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: An arabesque over the Shah's portrait, colors: [green]}
        back: {subject: The tomb of Cyrus the Great}
        history: >-
          The ornament follows the outline of the Shah's head and shoulders, so his presence is still plain. Several patterns of
          overprint exist and are collected separately.
      - id: ir-1979-100-overprint
        value: 100
        words: [یکصد ریال, 100 RIALS]
        pick: '118'
        years: [1979, 1980]
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {subject: An arabesque over the Shah's portrait, colors: [purple, red]}
        back: {subject: The Marble Palace in Tehran}
        history: >-
          The back still shows the palace that had been made a museum of the Pahlavi dynasty. Only the ruler's face was thought urgent
          enough to hide.
      - id: ir-1979-100
        value: 100
        words: [یکصد ریال, 100 RIALS]
        pick: '132'
        years: [1981, 1982]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: The shrine of Imam Reza in Mashhad, colors: [purple, red]}
        back: {subject: The Chahar Bagh school in Isfahan}
        history: >-
          Here both sides were changed, with a Safavid religious college replacing the royal palace on the back. The frame is still that
          of the Shah's last hundred.
      - id: ir-1979-200
        value: 200
        words: [دویست ریال, 200 RIALS]
        pick: '127'
        years: [1981, 1982]
        estimates: {F: 1.5, XF: 4, UNC: 9}
        front: {subject: The shrine of Imam Reza in Mashhad, colors: [blue, green]}
        back: {subject: The mausoleum of Avicenna in Hamadan}
        history: >-
          The shrine at Mashhad is the holiest place in Iran and draws millions of pilgrims a year. Look for the round seal printed over
          the watermark area.
      - id: ir-1979-500
        value: 500
        words: [پانصد ریال, 500 RIALS]
        pick: '128'
        years: [1981, 1982]
        estimates: {F: 2, XF: 6, UNC: 14}
        front: {subject: The shrine of Imam Reza in Mashhad, colors: [brown, orange, green]}
        back: {subject: Winged bulls from the Marlik cup}
        history: >-
          The ancient winged animals of the imperial note survived on the back for a year or two, until a wholly new design showed
          Friday prayers.
      - id: ir-1979-1000
        value: 1000
        words: [یکهزار ریال, 1000 RIALS]
        pick: '129'
        years: [1981, 1982]
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {subject: The shrine of Imam Reza in Mashhad, colors: [brown, red]}
        back: {subject: The tomb of Hafez in Shiraz}
        history: >-
          The poet Hafez was acceptable to both the old order and the new, so his tomb stayed on the back when the Shah was removed from
          the front.
  - id: ir-1961
    name: Early Bank Markazi issues
    years: [1961, 1973]
    calendar: none
    tender: withdrawn
    printer: harrison
    material: paper
    rarity: common
    front: {subject: Mohammad Reza Shah, text: [بانک مرکزی ایران, رئیس کل]}
    back: {text: [BANK MARKAZI IRAN]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The new central bank's notes accompanied the White Revolution, the Shah's program of land reform and industry launched in 1963.
      Their backs set dams, bridges and refineries beside the art of ancient Persia. The portrait was redrawn several times while the
      frames stayed much the same, so collectors tell the issues apart by the Shah's uniform and by the two signatures.
    types:
      - id: ir-1961-10
        value: 10
        words: [ده ریال, 10 RIALS]
        pick: '71'
        years: [1961, 1964]
        calendar: solar_hijri
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {colors: [blue]}
        back: {subject: The Amir Kabir Dam}
        history: >-
          The dam on the Karaj River was finished in 1961 to bring water and power to Tehran. This was the last ten rial note, as coins
          took its place.
      - id: ir-1961-20
        value: 20
        words: [بیست ریال, 20 RIALS]
        pick: '84'
        years: [1965, 1973]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {colors: [brown]}
        back: {subject: A hunting scene}
        history: >-
          Mounted hunters in the style of a Persian miniature fill the back. An earlier twenty of 1961 shows a statue of the Shah's
          father at Ramsar instead.
      - id: ir-1961-50
        value: 50
        words: [پنجاه ریال, 50 RIALS]
        pick: '85'
        years: [1962, 1973]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {colors: [green]}
        back: {subject: The Kuhrang dam and tunnel}
        history: >-
          The Kuhrang works carry water through the Zagros Mountains to the river of Isfahan. The same view served with four successive
          portraits of the Shah.
      - id: ir-1961-100
        value: 100
        words: [یکصد ریال, 100 RIALS]
        pick: '86'
        years: [1963, 1973]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {colors: [red, purple]}
        back: {subject: The Abadan refinery}
        history: >-
          Abadan was once the largest oil refinery in the world, and was at the center of the nationalization crisis of 1951. It was
          wrecked in the war with Iraq.
      - id: ir-1961-200
        value: 200
        words: [دویست ریال, 200 RIALS]
        pick: '87'
        years: [1965, 1973]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {colors: [blue]}
        back: {subject: The Veresk railway bridge}
        history: >-
          The Veresk bridge carries the Trans-Iranian Railway over a gorge in the Alborz Mountains. The line was the proudest work of
          the Shah's father, Reza Shah.
      - id: ir-1961-500
        value: 500
        words: [پانصد ریال, 500 RIALS]
        pick: '88'
        years: [1962, 1973]
        rarity: scarce
        estimates: {F: 12, XF: 35, UNC: 90}
        front: {colors: [purple, black]}
        back: {subject: Winged bulls from the Marlik cup}
        history: >-
          The gold cup of Marlik was put on this note only a year after its discovery. The earliest printing, dated 1341 in the solar
          calendar, is the scarcest.
      - id: ir-1961-1000
        value: 1000
        words: [یکهزار ریال, 1000 RIALS]
        pick: '89'
        years: [1962, 1973]
        rarity: scarce
        estimates: {F: 15, XF: 45, UNC: 120}
        front: {colors: [brown]}
        back: {subject: The tomb of Hafez in Shiraz}
        history: >-
          This was the highest value until 1971, when larger notes were added as oil income grew. The pavilion over the poet's grave was
          built in the 1930s.
