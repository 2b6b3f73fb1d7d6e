id: ae-central-bank
name: Central Bank of the United Arab Emirates
country: United Arab Emirates
country_code: AE
region: Asia
years: [1973, null]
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
    front: {text: [الإمارات العربية المتحدة, المصرف المركزي, ورقة نقدية مضمونة القيمة بموجب القانون], name_at: [top], numerals: [
            top-right, bottom-left, bottom-right]}
    back: {text: [UNITED ARAB EMIRATES CENTRAL BANK], name_at: [top], numerals: [top-left, top-right, bottom-right], words_at: [
            bottom]}
    serial: {masks: ['#########'], copies: 2, regions: [left, bottom-right]}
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
        front: {subject: The Central Souk in Sharjah, colors: [brown, orange]}
        back: {subject: A bay and mosque at Khor Fakkan}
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
        front: {subject: The Dubai Creek Golf and Yacht Club, colors: [blue, teal]}
        back: {subject: A dhow under sail}
        history: The clubhouse roof imitates the sails of a dhow like the one on the back. The twenty was added in 1997, and is
          among the very few notes to picture a golf club.
      - id: ae-paper-50
        value: 50
        words: [Fifty Dirhams, خمسون درهماً]
        size: [151, 64]
        estimates: {UNC: 20}
        front: {subject: An Arabian oryx, colors: [purple, brown]}
        back: {subject: Al Jahili Fort in Al Ain}
        history: The oryx died out in the wild in 1972 and was restored from captive herds, including Abu Dhabi's. The mud-brick
          fort was built in the 1890s to guard the oasis.
      - id: ae-paper-100
        value: 100
        words: [One Hundred Dirhams, مائة درهم]
        size: [155, 66]
        estimates: {UNC: 37}
        front: {subject: Al Fahidi Fort in Dubai, colors: [red, pink]}
        back: {subject: The Dubai World Trade Centre}
        history: The fort is the oldest building in Dubai, and the trade center of 1979 was its first skyscraper. Early dates
          without foil are the ones that bring a premium.
      - id: ae-paper-200
        value: 200
        words: [Two Hundred Dirhams, مائتا درهم]
        years: [1989, 2018]
        size: [157, 67]
        estimates: {UNC: 70}
        front: {subject: Zayed Sports City and the Sharia court, colors: [brown, orange]}
        back: {subject: The central bank in Abu Dhabi}
        history: This value arrived in 1989, later than its companions, and has been printed only occasionally. Travelers meet it
          less often than the 100 or 500, and collectors seek the first date.
      - id: ae-paper-500
        value: 500
        words: [Five Hundred Dirhams, خمسمائة درهم]
        size: [159, 68]
        estimates: {UNC: 165}
        front: {subject: A saker falcon, colors: [blue]}
        back: {subject: The Jumeirah Mosque in Dubai}
        history: Falconry fed Bedouin families through the winter and remains the national sport. The mosque on the back is built
          in the medieval Fatimid style. Only early dates bring much above face value.
      - id: ae-paper-1000
        value: 1000
        words: [One Thousand Dirhams, ألف درهم]
        years: [1998, 2018]
        size: [163, 70]
        estimates: {UNC: 320}
        front: {subject: Qasr Al Hosn in Abu Dhabi, colors: [brown, green]}
        back: {subject: The Abu Dhabi waterfront}
        history: The white fort began as a watchtower over the island's fresh water and became the ruler's palace. The towers on
          the back show what oil built around it within a single lifetime.
  - id: ae-polymer
    name: Polymer series
    years: [2021, null]
    calendar: gregorian
    tender: current
    printer: oumolat
    material: polymer
    rarity: common
    front: {text: [مصرف الإمارات العربية المتحدة المركزي, ورقة نقدية مضمونة القيمة بموجب القانون], numerals: [top-left,
            bottom-right], name_at: [top, top-right], words_at: [bottom]}
    back: {text: [CENTRAL BANK OF THE UNITED ARAB EMIRATES], numerals: [bottom-left, top-right], name_at: [top-left, top],
        words_at: [bottom]}
    serial: {masks: ['#########'], copies: 2, regions: [left, top-right]}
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
        front: {subject: Ajman Fort, colors: [brown, orange]}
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
