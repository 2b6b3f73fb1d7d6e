id: ae-central-bank
name: Central Bank of the United Arab Emirates
country: United Arab Emirates
country_code: AE
region: Asia
years: [1973, null]
pauses: [[2019, 2020]]
printed_names: [UNITED ARAB EMIRATES CENTRAL BANK, CENTRAL BANK OF THE U.A.E., UNITED ARAB EMIRATES CURRENCY BOARD, مصرف الإمارات
      العربية المتحدة المركزي, CENTRAL BANK OF THE UNITED ARAB EMIRATES]
languages: [ar, en]
currencies:
  aed: {code: AED, unit: Dirham, plural: Dirhams, printed: [DIRHAMS, DIRHAM, درهم, دراهم, درهماً]}
history: >-
  The dirham was introduced in 1973, two years after the emirates united, replacing the currencies of Bahrain and of Qatar and Dubai.
  A currency board issued it until the central bank opened in 1980.
series:
  - id: ae-paper
    name: Falcon series
    years: [1982, 2018]
    calendar: gregorian
    tender: current
    printer: uae-contractors
    material: cotton
    rarity: common
    front:
      text:
        - الإمارات العربية المتحدة
        - المصرف المركزي
        - ورقة نقدية مضمونة القيمة بموجب القانون
        - رئيس مجلس الإدارة
        - وزير المالية
      name_at: [[0.31, 0.06, 0.38, 0.26]]
      numerals: [[0.88, 0.07, 0.1, 0.18], [0.08, 0.76, 0.11, 0.16], [0.85, 0.76, 0.11, 0.16]]
      words_at: [[0.36, 0.48, 0.28, 0.14]]
    back:
      text: [UNITED ARAB EMIRATES CENTRAL BANK]
      name_at: [[0.22, 0.08, 0.6, 0.11]]
      numerals: [[0.06, 0.19, 0.11, 0.16], [0.84, 0.19, 0.11, 0.16], [0.85, 0.68, 0.11, 0.16]]
      words_at: [[0.21, 0.81, 0.34, 0.11]]
    serial: {masks: ['#########'], copies: 2, regions: [[0.02, 0.25, 0.07, 0.55], [0.62, 0.78, 0.22, 0.12]]}
    features:
      - {id: watermark, side: front, at: [0.17, 0.45], check: Hold the note up to a light. The watermark shows a falcon's head.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      For about forty years the Emirates kept the same designs, with Arabic on the front, English on the back and a falcon's head as
      guardian of every note. They show forts, crafts and early modern buildings from the different emirates, and no ruler. Security
      features were added step by step, and both Islamic and Western years are printed, which gives collectors many varieties.
    types:
      - id: ae-paper-5
        value: 5
        words: [Five Dirhams, خمسة دراهم]
        size: [143, 60]
        estimates: {UNC: 3}
        front:
          subject: The Central Souk in Sharjah
          colors: [brown, orange, pink]
          numerals: [[0.05, 0.12, 0.06, 0.15], [0.88, 0.12, 0.06, 0.13], [0.09, 0.74, 0.05, 0.13], [0.89, 0.74, 0.06, 0.13]]
          name_at: [[0.32, 0.09, 0.36, 0.23]]
          words_at: [[0.37, 0.54, 0.26, 0.1]]
        back:
          subject: A bay and mosque at Khor Fakkan
          numerals: [[0.08, 0.21, 0.04, 0.1], [0.87, 0.17, 0.05, 0.11], [0.87, 0.72, 0.05, 0.11]]
          name_at: [[0.22, 0.11, 0.57, 0.08]]
          words_at: [[0.2, 0.83, 0.26, 0.09]]
        serial: {masks: ['#########'], copies: 2, regions: [[0.62, 0.8, 0.21, 0.08], [0.01, 0.21, 0.03, 0.55]]}
        history: The barrel-vaulted Blue Souk, with its wind towers, opened in the late 1970s. Travelers changing planes in Dubai
          make this one of the most scattered notes in the world.
      - id: ae-paper-10
        value: 10
        words: [Ten Dirhams, عشرة دراهم]
        size: [147, 62]
        estimates: {UNC: 5}
        front: {subject: A khanjar dagger, colors: [green]}
        back: {subject: A farm with date palms}
        history: The curved silver khanjar is worn on ceremonial occasions in southeastern Arabia. The irrigated farm reflects
          Sheikh Zayed's ambition to turn the desert green.
      - id: ae-paper-20
        value: 20
        words: [Twenty Dirhams, عشرون درهماً]
        years: [1997, 2018]
        size: [149, 63]
        estimates: {UNC: 9}
        front:
          subject: The Dubai Creek Golf and Yacht Club
          numerals: [[0.09, 0.1, 0.07, 0.11], [0.89, 0.1, 0.06, 0.11], [0.12, 0.75, 0.06, 0.13], [0.86, 0.75, 0.06, 0.13]]
          name_at: [[0.3, 0.05, 0.35, 0.22]]
          colors: [blue, teal]
          words_at: [[0.35, 0.57, 0.25, 0.11]]
        back:
          subject: A dhow under sail
          numerals: [[0.06, 0.16, 0.08, 0.11], [0.87, 0.13, 0.08, 0.11], [0.86, 0.73, 0.07, 0.11]]
          name_at: [[0.19, 0.09, 0.61, 0.08]]
          words_at: [[0.23, 0.84, 0.31, 0.08]]
        serial: {masks: ['#########'], copies: 2, regions: [[0.61, 0.77, 0.2, 0.08], [0.04, 0.18, 0.03, 0.53]]}
        history: >-
          The clubhouse roof imitates the sails of a dhow like the one on the back. The twenty was added in 1997, and is
          among the very few notes to picture a golf club.
      - id: ae-paper-50
        value: 50
        words: [Fifty Dirhams, خمسون درهماً]
        size: [151, 64]
        estimates: {UNC: 20}
        front:
          subject: An Arabian oryx
          numerals: [[0.07, 0.1, 0.07, 0.12], [0.89, 0.12, 0.07, 0.12], [0.09, 0.76, 0.07, 0.12]]
          name_at: [[0.33, 0.05, 0.34, 0.21]]
          colors: [purple, brown]
          words_at: [[0.38, 0.49, 0.25, 0.11]]
        back:
          subject: Al Jahili Fort in Al Ain
          numerals: [[0.07, 0.23, 0.07, 0.1], [0.87, 0.21, 0.06, 0.1], [0.85, 0.79, 0.07, 0.09]]
          name_at: [[0.21, 0.09, 0.58, 0.08]]
          words_at: [[0.19, 0.84, 0.25, 0.08]]
        serial: {masks: ['#########'], copies: 2, regions: [[0.63, 0.8, 0.2, 0.08], [0.02, 0.25, 0.03, 0.56]]}
        history: >-
          The oryx died out in the wild in 1972 and was restored from captive herds, including Abu Dhabi's. The
          mud-brick fort was built in the 1890s to guard the oasis.
      - id: ae-paper-100
        value: 100
        words: [One Hundred Dirhams, مائة درهم]
        size: [155, 66]
        estimates: {UNC: 37}
        front:
          subject: Al Fahidi Fort in Dubai
          numerals: [[0.08, 0.08, 0.09, 0.12], [0.87, 0.08, 0.09, 0.12], [0.08, 0.71, 0.09, 0.12]]
          name_at: [[0.33, 0.05, 0.34, 0.21]]
          colors: [red, pink]
          words_at: [[0.37, 0.53, 0.24, 0.1]]
        back:
          subject: The Dubai World Trade Centre
          numerals: [[0.08, 0.18, 0.09, 0.09], [0.85, 0.18, 0.08, 0.1], [0.85, 0.73, 0.09, 0.1]]
          name_at: [[0.32, 0.12, 0.47, 0.07]]
          words_at: [[0.23, 0.86, 0.37, 0.08]]
        serial: {masks: ['#########'], copies: 2, regions: [[0.75, 0.86, 0.19, 0.08], [0.01, 0.23, 0.03, 0.58]]}
        history: >-
          The fort is the oldest building in Dubai, and the trade center of 1979 was its first skyscraper. Early dates
          without foil are the ones that bring a premium.
      - id: ae-paper-200
        value: 200
        words: [Two Hundred Dirhams, مائتا درهم]
        years: [1989, 2018]
        size: [157, 67]
        estimates: {UNC: 70}
        front:
          subject: Zayed Sports City and the Sharia court
          numerals: [[0.03, 0.07, 0.09, 0.13], [0.89, 0.07, 0.09, 0.13], [0.03, 0.82, 0.09, 0.12], [0.89, 0.82, 0.09, 0.12]]
          name_at: [[0.33, 0.09, 0.36, 0.21]]
          colors: [brown, yellow, green]
          words_at: [[0.38, 0.52, 0.22, 0.1]]
        back:
          subject: The central bank in Abu Dhabi
          numerals: [[0.07, 0.15, 0.1, 0.1], [0.84, 0.15, 0.1, 0.1], [0.83, 0.77, 0.1, 0.1]]
          name_at: [[0.23, 0.07, 0.56, 0.08]]
          words_at: [[0.22, 0.87, 0.37, 0.07]]
        serial: {masks: ['#########'], copies: 2, regions: [[0.6, 0.84, 0.19, 0.07], [0.02, 0.26, 0.03, 0.5]]}
        history: >-
          This value arrived in 1989, later than its companions, and has been printed only occasionally. Travelers meet
          it less often than the 100 or 500, and collectors seek the first date.
      - id: ae-paper-500
        value: 500
        words: [Five Hundred Dirhams, خمسمائة درهم]
        size: [159, 68]
        estimates: {UNC: 165}
        front:
          subject: A saker falcon
          numerals: [[0.07, 0.1, 0.09, 0.12], [0.08, 0.74, 0.08, 0.12]]
          name_at: [[0.33, 0.08, 0.32, 0.21]]
          colors: [blue]
          words_at: [[0.35, 0.53, 0.28, 0.09]]
        back:
          subject: The Jumeirah Mosque in Dubai
          numerals: [[0.07, 0.15, 0.1, 0.1], [0.84, 0.17, 0.1, 0.09], [0.82, 0.73, 0.1, 0.11]]
          name_at: [[0.23, 0.08, 0.55, 0.09]]
          words_at: [[0.26, 0.84, 0.39, 0.08]]
        serial: {masks: ['#########'], copies: 2, regions: [[0.63, 0.84, 0.19, 0.08], [0.04, 0.26, 0.03, 0.49]]}
        history: >-
          Falconry fed Bedouin families through the winter and remains the national sport. The mosque on the back is
          built in the medieval Fatimid style. Only early dates bring much above face value.
      - id: ae-paper-1000
        value: 1000
        words: [One Thousand Dirhams, ألف درهم]
        years: [1998, 2018]
        size: [163, 70]
        estimates: {UNC: 320}
        front:
          subject: Qasr Al Hosn in Abu Dhabi
          numerals: [[0.07, 0.08, 0.1, 0.11], [0.86, 0.08, 0.09, 0.11], [0.22, 0.78, 0.12, 0.14]]
          name_at: [[0.34, 0.06, 0.31, 0.2]]
          colors: [brown, green]
          words_at: [[0.38, 0.5, 0.24, 0.1]]
        back:
          subject: The Abu Dhabi waterfront
          numerals: [[0.06, 0.16, 0.12, 0.09], [0.87, 0.17, 0.09, 0.1], [0.84, 0.77, 0.12, 0.09]]
          name_at: [[0.25, 0.07, 0.58, 0.08]]
          words_at: [[0.25, 0.86, 0.41, 0.08]]
        serial: {masks: ['#########'], copies: 2, regions: [[0.62, 0.79, 0.18, 0.08], [0.03, 0.24, 0.03, 0.47]]}
        history: >-
          The white fort began as a watchtower over the island's fresh water and became the ruler's palace. The towers
          on the back show what oil built around it within a single lifetime.
  - id: ae-polymer
    name: Polymer series
    years: [2021, null]
    calendar: gregorian
    tender: current
    printer: oumolat
    material: polymer
    rarity: common
    front:
      text: [مصرف الإمارات العربية المتحدة المركزي, ورقة نقدية مضمونة القيمة بموجب القانون]
      numerals: [[0.09, 0.07, 0.1, 0.18], [0.84, 0.75, 0.1, 0.18]]
      name_at: [[0.29, 0.06, 0.64, 0.13]]
      words_at: [[0.35, 0.76, 0.3, 0.13]]
    back:
      text: [CENTRAL BANK OF THE UNITED ARAB EMIRATES]
      numerals: [[0.05, 0.77, 0.11, 0.17], [0.84, 0.07, 0.12, 0.26]]
      name_at: [[0.05, 0.06, 0.68, 0.12]]
      words_at: [[0.46, 0.83, 0.27, 0.11]]
    serial: {masks: ['#########'], copies: 2, regions: [[0.03, 0.18, 0.06, 0.52], [0.74, 0.19, 0.23, 0.11]]}
    features:
      - {id: clear-window, side: front, at: [0.88, 0.55], check: 'Look through the window. It holds a portrait of Sheikh Zayed, and
          you feel no seam at its edge.'}
      - {id: raised-print}
      - {id: tactile-marks}
      - {id: microprint}
    history: >-
      The Emirates began a new series on polymer for the federation's fiftieth anniversary in December 2021. The designs mix the founding
      of the state and its old forts with recent feats of building and technology. They keep the colors of the paper notes, which remain
      valid, and add Braille marks. Collectors of polymer issues took up the first printings quickly.
    types:
      - id: ae-polymer-5
        value: 5
        words: [Five Dirhams, خمسة دراهم]
        years: [2022, null]
        size: [143, 66]
        estimates: {UNC: 3}
        front: {subject: Ajman Fort, colors: [brown, orange, pink]}
        back: {subject: Dhayah Fort in Ras Al Khaimah}
        history: Two of the smaller emirates are represented by their forts. Hilltop Dhayah was the last stronghold to fall to a
          British expedition against the coast in 1819.
      - id: ae-polymer-10
        value: 10
        words: [Ten Dirhams, عشرة دراهم]
        years: [2022, null]
        size: [147, 66]
        estimates: {UNC: 5}
        front: {subject: The Sheikh Zayed Grand Mosque, colors: [green]}
        back: {subject: The Khor Fakkan amphitheater}
        history: Abu Dhabi's white marble mosque, with its 82 domes, is the country's largest. The Roman-style theater on the east
          coast had opened only in 2020.
      - id: ae-polymer-50
        value: 50
        words: [Fifty Dirhams, خمسون درهماً]
        size: [151, 66]
        estimates: {UNC: 20}
        front: {subject: Sheikh Zayed and the founding rulers, colors: [purple, blue]}
        back: {subject: 'Sheikh Zayed signing the union, and the Etihad Museum'}
        history: The country's first polymer note shows the rulers beneath the new flag in 1971. It was issued for the golden
          jubilee, with a value to match the occasion.
      - id: ae-polymer-100
        value: 100
        words: [One Hundred Dirhams, مائة درهم]
        years: [2025, null]
        estimates: {UNC: 36}
        front: {subject: The fort of Umm Al Quwain, colors: [red, pink]}
        back: {subject: The port of Fujairah and an Etihad Rail train}
        history: >-
          Released in March 2025, the polymer hundred keeps the red of the paper note. It pairs an old fort, now a museum, with the new
          national railway.
      - id: ae-polymer-500
        value: 500
        words: [Five Hundred Dirhams, خمسمائة درهم]
        years: [2023, null]
        estimates: {UNC: 160}
        front: {subject: The Terra pavilion at Expo City Dubai, colors: [blue]}
        back: {subject: The Museum of the Future and the Burj Khalifa}
        features:
          - {id: holographic-stripe}
        history: >-
          This note was released on 30 November 2023, as the United Nations climate conference opened at Expo City. A wide multicolored
          foil stripe protects it.
      - id: ae-polymer-1000
        value: 1000
        words: [One Thousand Dirhams, ألف درهم]
        years: [2022, null]
        estimates: {UNC: 310}
        front: {subject: 'Sheikh Zayed, a spacecraft and the Hope probe', colors: [brown]}
        back: {subject: The Barakah nuclear power plant}
        features:
          - {id: holographic-stripe}
        history: >-
          The highest value celebrates the Hope probe, which reached Mars in 2021, and the first nuclear power station in the Arab
          world. It entered circulation in 2023.
  - id: ae-1973
    name: Currency Board series
    years: [1973, 1982]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: 'A dhow, camels, a palm and an oil derrick'}
    back: {text: [UNITED ARAB EMIRATES CURRENCY BOARD]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The first dirham notes were issued in May 1973, eighteen months after the federation was formed. They replaced the Bahraini dinar
      in Abu Dhabi and the Qatar and Dubai riyal elsewhere. All share one front, which joins the old life of the coast to oil, while
      each back shows a different emirate. Strong local demand has made them valuable in any condition.
    types:
      - id: ae-1973-1
        value: 1
        words: [One Dirham, درهم واحد]
        pick: '1'
        estimates: {F: 12, XF: 35, UNC: 90}
        front: {colors: [green]}
        back: {subject: A clock tower and a police fort}
        history: >-
          This is the only one dirham note that the Emirates have issued. Expatriate workers carried many home, so it is the easiest of
          the set to find.
      - id: ae-1973-5
        value: 5
        words: [Five Dirhams, خمسة دراهم]
        pick: '2'
        estimates: {F: 20, XF: 60, UNC: 160}
        front: {colors: [purple]}
        back: {subject: Fujairah Fort}
        history: >-
          Fujairah is the only emirate that lies wholly on the Gulf of Oman. Its mud-brick fort was still half ruined when it was drawn
          for this note.
      - id: ae-1973-10
        value: 10
        words: [Ten Dirhams, عشرة دراهم]
        pick: '3'
        estimates: {F: 20, XF: 60, UNC: 170}
        front: {colors: [blue, gray]}
        back: {subject: A view of Umm Al Quwain}
        history: >-
          Umm Al Quwain, the least populous emirate, is seen from the air on its narrow peninsula. It was then little more than a
          fishing town.
      - id: ae-1973-50
        value: 50
        words: [Fifty Dirhams, خمسون درهماً]
        pick: '4'
        size: [163, 72]
        rarity: scarce
        estimates: {F: 90, XF: 260, UNC: 700}
        front: {colors: [red]}
        back: {subject: The ruler's palace in Ajman}
        history: >-
          The fort at Ajman had been the home of the ruling family and is now a museum. Few of these notes escaped exchange in the
          1980s.
      - id: ae-1973-100
        value: 100
        words: [One Hundred Dirhams, مائة درهم]
        pick: '5'
        size: [166, 73]
        rarity: scarce
        estimates: {F: 110, XF: 320, UNC: 850}
        front: {colors: [olive, green]}
        back: {subject: A view of Ras Al Khaimah}
        history: >-
          Ras Al Khaimah joined the federation in February 1972, two months after the other six. The hundred was the highest value until
          1976.
