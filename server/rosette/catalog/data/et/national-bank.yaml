id: et-national-bank
name: National Bank of Ethiopia
country: Ethiopia
country_code: ET
region: Africa
years: [1945, null]
pauses: [[2018, 2019]]
printed_names: [NATIONAL BANK OF ETHIOPIA, STATE BANK OF ETHIOPIA, የኢትዮጵያ ብሔራዊ ባንክ]
languages: [en, am]
currencies:
  etb: {code: ETB, unit: Birr, plural: Birr, printed: [BIRR, ብር]}
  dollar: {unit: Ethiopian Dollar, plural: Ethiopian Dollars, printed: [ETHIOPIAN DOLLAR, ETHIOPIAN DOLLARS]}
history: >-
  Ethiopia's central bank was founded in 1963 under Haile Selassie, whose portrait appeared until the revolution of
  1974. The birr, meaning silver, was called the Ethiopian dollar in English until 1976.
series:
  - id: et-1945
    name: State Bank series of 1945
    currency: dollar
    years: [1945, 1960]
    calendar: none
    tender: withdrawn
    printer: security-banknote-company
    material: paper
    rarity: scarce
    front: {subject: Haile Selassie, text: [STATE BANK OF ETHIOPIA, PAYABLE TO THE BEARER ON DEMAND]}
    back: {subject: The imperial arms}
    features:
      - {id: raised-print, side: front}
      - {id: engraving}
      - {id: guilloche}
    history: >-
      Four years after the Italians were driven out, Emperor Haile Selassie replaced the East African shilling and the
      old silver thaler with a national currency. It was called the birr in Amharic and the dollar in English. The notes
      were engraved in the United States, whose help he sought as a counterweight to Britain, and the first governors to
      sign them were Americans.
    types:
      - id: et-1945-1
        value: 1
        words: [ONE ETHIOPIAN DOLLAR]
        pick: '12'
        estimates: {F: 8, VF: 25, UNC: 130}
        front: {subject: Haile Selassie and a plowman, colors: [orange, black]}
        history: >-
          A farmer plows with a pair of oxen, as highlanders have done for thousands of years. Country people distrusted
          paper, and it took years to persuade them to give up their silver.
      - id: et-1945-5
        value: 5
        words: [FIVE ETHIOPIAN DOLLARS]
        pick: '13'
        estimates: {F: 20, VF: 70, UNC: 350}
        front: {subject: Haile Selassie and an acacia, colors: [purple, orange]}
        history: >-
          An acacia tree stands beside the emperor's portrait. The Lion of Judah on the back expresses his dynasty's
          claim to descend from King Solomon and the Queen of Sheba.
      - id: et-1945-10
        value: 10
        words: [TEN ETHIOPIAN DOLLARS]
        pick: '14'
        estimates: {F: 35, VF: 120, UNC: 600}
        front: {colors: [blue]}
        history: >-
          Ten Ethiopian dollars was worth about four American ones, a large sum in a country where few people earned
          wages. The emperor's portrait draws Rastafarian buyers as well as banknote collectors.
  - id: et-1961
    name: State Bank series of 1961
    currency: dollar
    years: [1961, 1965]
    calendar: none
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: scarce
    front: {text: [STATE BANK OF ETHIOPIA, PAYABLE TO THE BEARER ON DEMAND]}
    back: {subject: The imperial arms}
    features:
      - {id: raised-print, side: front}
      - {id: engraving}
      - {id: guilloche}
    history: >-
      These notes came out just after Haile Selassie had survived a revolt by his own bodyguard, and as Addis Ababa was
      becoming the diplomatic capital of Africa. Each pairs his portrait with a monument or a sign of progress. The
      State Bank was split into a central and a commercial bank in 1963, so the series had a short life.
    types:
      - id: et-1961-1
        value: 1
        words: [ONE ETHIOPIAN DOLLAR]
        pick: '18'
        estimates: {VF: 15, UNC: 70}
        front: {subject: Haile Selassie and coffee bushes, colors: [green]}
        history: >-
          Coffee grows wild in the forests of southwestern Ethiopia, its original home, and has long been the country's
          chief export. The one is the only note of this series that is easily found.
      - id: et-1961-5
        value: 5
        words: [FIVE ETHIOPIAN DOLLARS]
        pick: '19'
        estimates: {VF: 40, UNC: 220}
        front: {subject: Haile Selassie and the university, colors: [orange]}
        history: >-
          The emperor gave one of his palaces to house the national university in 1961. Its students became his fiercest
          critics and helped to start the revolution that deposed him thirteen years later.
      - id: et-1961-10
        value: 10
        words: [TEN ETHIOPIAN DOLLARS]
        pick: '20'
        estimates: {VF: 60, UNC: 320}
        front: {subject: Haile Selassie and the port of Massawa, colors: [red]}
        history: >-
          Massawa on the Red Sea came under Ethiopian rule with the rest of Eritrea. The emperor annexed the territory
          outright in 1962, feeding a war of independence that lasted thirty years.
      - id: et-1961-20
        value: 20
        words: [TWENTY ETHIOPIAN DOLLARS]
        pick: '21'
        estimates: {VF: 120, UNC: 600}
        front: {subject: Haile Selassie and a stele at Axum, colors: [brown]}
        history: >-
          The carved stelae of Axum mark the tombs of kings who ruled in the fourth century. This is the only Ethiopian
          twenty of modern times, which makes it a sought-after type.
  - id: et-1966
    name: Last imperial series
    currency: dollar
    years: [1966, 1975]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Haile Selassie, text: [NATIONAL BANK OF ETHIOPIA, PAYABLE TO THE BEARER ON DEMAND]}
    back: {subject: The imperial arms}
    serial: {masks: ['@ ######', '@@ ######']}
    features:
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      The first notes of the National Bank were the last of the empire. They show Haile Selassie in uniform, with ports,
      dams and buildings meant to present a modern country. A famine that his government had concealed helped to bring
      him down in 1974, after forty-four years on the throne. The officers who deposed him replaced the notes in 1976.
    types:
      - id: et-1966-1
        value: 1
        words: [ONE ETHIOPIAN DOLLAR]
        pick: '25'
        estimates: {VF: 5, UNC: 22}
        front: {subject: Haile Selassie and the port of Massawa, colors: [green]}
        history: >-
          Ships lie in the harbor of Massawa, which Ethiopia lost when Eritrea became independent in 1993. This is the
          commonest note with the emperor's portrait and a favorite souvenir among Rastafarians.
      - id: et-1966-5
        value: 5
        words: [FIVE ETHIOPIAN DOLLARS]
        pick: '26'
        estimates: {VF: 12, UNC: 60}
        front: {colors: [orange]}
        history: >-
          The five kept the orange of the earlier imperial notes, a help to the many users who could not read. Its value
          is given in Ethiopic numerals as well as Western ones.
      - id: et-1966-10
        value: 10
        words: [TEN ETHIOPIAN DOLLARS]
        pick: '27'
        estimates: {VF: 12, UNC: 60}
        front: {colors: [red]}
        history: >-
          Ten dollars was worth about four American ones throughout the life of this note. The crowned lion on the back
          disappeared from the money after the revolution, along with the monarchy itself.
      - id: et-1966-50
        value: 50
        words: [FIFTY ETHIOPIAN DOLLARS]
        rarity: scarce
        pick: '28'
        estimates: {VF: 35, UNC: 140}
        front: {subject: Haile Selassie and the Koka Dam, colors: [blue]}
        history: >-
          The Koka Dam on the Awash River was finished in 1960 and paid for with Italian war reparations. It gave Addis
          Ababa its first large and dependable supply of electricity.
      - id: et-1966-100
        value: 100
        words: [ONE HUNDRED ETHIOPIAN DOLLARS]
        rarity: scarce
        pick: '29'
        estimates: {VF: 35, UNC: 140}
        front: {colors: [purple]}
        history: >-
          The highest value of the last imperial series was beyond the reach of most Ethiopians. Some were carried
          abroad by families who fled the revolution, and were never exchanged for the new birr.
  - id: et-1976
    name: Working people series
    years: [1976, 2017]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      text:
        - NATIONAL BANK OF ETHIOPIA
        - PAYABLE TO THE BEARER ON DEMAND
        - GOVERNOR
        - የኢትዮጵያ ብሔራዊ ባንክ
        - ላምጭው እንዲከፈል ሕግ ያስገድዳል
        - ገዥ
    serial: {masks: ['@@ #######']}
    features:
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      The Marxist officers who deposed Haile Selassie replaced his portrait with farmers and craftspeople in 1976. The
      designs outlived their regime, with small changes after Eritrea's independence. Later printings carry two years,
      seven or eight apart, because Ethiopia keeps its own calendar. The higher values were abruptly replaced in 2020 to
      bring hoarded cash back into the banks.
    types:
      - id: et-1976-1
        value: 1
        words: [ONE BIRR, አንድ ብር]
        tender: current
        size: [135, 60]
        pick: '46'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: A smiling boy and longhorn cattle
          colors: [gray, green]
          numerals: [[0.05, 0.78, 0.04, 0.12], [0.88, 0.77, 0.04, 0.12]]
          name_at: [[0.16, 0.12, 0.39, 0.17]]
          words_at: [[0.22, 0.47, 0.27, 0.08]]
        back:
          subject: Birds and the Blue Nile Falls
          numerals: [[0.08, 0.17, 0.04, 0.14], [0.85, 0.76, 0.04, 0.11]]
          words_at: [[0.28, 0.11, 0.21, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.05, 0.31, 0.2, 0.08], [0.76, 0.68, 0.2, 0.08]]}
        history: >-
          A laughing herd boy makes this one of the most cheerful notes in any collection. The back shows the falls of
          the Blue Nile, which Ethiopians call Tis Isat, the smoke of fire.
      - id: et-1976-5
        value: 5
        words: [FIVE BIRR, አምስት ብር]
        tender: current
        size: [140, 65]
        pick: '47'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: A coffee picker
          colors: [blue]
          numerals: [[0.09, 0.76, 0.05, 0.14], [0.85, 0.77, 0.05, 0.12]]
          name_at: [[0.16, 0.12, 0.39, 0.15]]
          words_at: [[0.2, 0.47, 0.28, 0.08]]
        back:
          subject: A kudu and a caracal
          numerals: [[0.88, 0.12, 0.05, 0.11], [0.17, 0.79, 0.05, 0.11]]
          words_at: [[0.24, 0.1, 0.22, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.04, 0.32, 0.2, 0.07], [0.78, 0.67, 0.19, 0.07]]}
        history: >-
          Coffee comes from the forests of southwestern Ethiopia and is still the country's main export. A kudu and a
          wild cat stand before the Simien Mountains on the back. The five was left out of the 2020 exchange.
      - id: et-1976-10
        value: 10
        words: [TEN BIRR, አሥር ብር]
        size: [142, 67]
        pick: '48'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: A woman weaving a basket
          colors: [brown, red]
          numerals: [[0.08, 0.76, 0.08, 0.11], [0.79, 0.79, 0.08, 0.11]]
          name_at: [[0.19, 0.12, 0.38, 0.15]]
          words_at: [[0.21, 0.46, 0.25, 0.07]]
        back:
          subject: A tractor plowing
          numerals: [[0.74, 0.17, 0.06, 0.1], [0.23, 0.82, 0.06, 0.09]]
          words_at: [[0.27, 0.11, 0.22, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.32, 0.2, 0.07], [0.78, 0.7, 0.2, 0.08]]}
        history: >-
          The weaver is making one of the colorful coiled baskets from which Ethiopians eat their flat injera bread. The
          tractor on the back expressed the revolution's hopes for a countryside that still plowed with oxen.
      - id: et-1976-50
        value: 50
        words: [FIFTY BIRR, አምሳ ብር]
        years: [1997, 2017]
        size: [145, 70]
        pick: '51'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: A farmer plowing with oxen
          colors: [yellow, orange]
          numerals: [[0.03, 0.72, 0.09, 0.11], [0.8, 0.76, 0.09, 0.1]]
          name_at: [[0.17, 0.09, 0.38, 0.14]]
          words_at: [[0.13, 0.4, 0.27, 0.08]]
        back:
          subject: The castle at Gondar
          numerals: [[0.75, 0.21, 0.08, 0.1], [0.23, 0.79, 0.1, 0.1]]
          words_at: [[0.3, 0.13, 0.22, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.03, 0.28, 0.2, 0.07], [0.78, 0.68, 0.2, 0.07]]}
        features:
          - {id: watermark}
        history: >-
          The castles of Gondar were built by seventeenth-century emperors and have earned the city the nickname of
          Africa's Camelot. Holders had three months to exchange this note in 2020, after which it became void.
      - id: et-1976-50-students
        value: 50
        words: [FIFTY BIRR, አምሳ ብር]
        years: [1976, 1996]
        pick: '33'
        estimates: {VF: 10, UNC: 45}
        front: {subject: Science students, colors: [brown]}
        back: {subject: The castle at Gondar}
        history: >-
          Students at work in a laboratory reflect the ideals of the revolution. The fifty was replaced in 1997, when
          Eritrea introduced its own money and Ethiopia changed its high values in response.
      - id: et-1976-100
        value: 100
        words: [ONE HUNDRED BIRR, መቶ ብር]
        years: [1997, 2017]
        size: [147, 72]
        pick: '52'
        estimates: {VF: 2, UNC: 8}
        front:
          subject: A farmer plowing with oxen
          colors: [green, gray]
          numerals: [[0.04, 0.76, 0.13, 0.11], [0.8, 0.76, 0.13, 0.11]]
          name_at: [[0.19, 0.11, 0.38, 0.15]]
          words_at: [[0.2, 0.44, 0.24, 0.15]]
        back:
          subject: A man at a microscope
          numerals: [[0.8, 0.23, 0.12, 0.1], [0.19, 0.81, 0.11, 0.1]]
          words_at: [[0.38, 0.12, 0.21, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.29, 0.19, 0.08], [0.77, 0.67, 0.19, 0.07]]}
        features:
          - {id: watermark}
        history: >-
          A plowman and a scientist represent the country's present and its hoped-for future. This was the highest value
          for more than forty years, and so the main target of the currency exchange of 2020.
      - id: et-1976-100-warrior
        value: 100
        words: [ONE HUNDRED BIRR, መቶ ብር]
        years: [1976, 1996]
        pick: '34'
        estimates: {VF: 15, UNC: 65}
        front: {subject: A warrior with a shield, colors: [purple]}
        back: {subject: A man at a microscope}
        history: >-
          A warrior in traditional dress recalls the armies that defeated Italy at Adwa in 1896. The note outlasted the
          Marxist government that issued it, and gave way to a green hundred in 1997.
  - id: et-2020
    name: Series of 2020
    years: [2020, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front:
      text: [NATIONAL BANK OF ETHIOPIA, PAYABLE TO THE BEARER ON DEMAND, GOVERNOR, የኢትዮጵያ ብሔራዊ ባንክ,
        ላምጭው እንዲከፈል ሕግ ያስገድዳል, ገዥ, '2012', '2015']
      numerals: [bottom-left, bottom-right]
      name_at: [[0.3, 0.08, 0.42, 0.2]]
    back: {numerals: [top-right, bottom-left]}
    serial: {masks: ['@@ #######'], regions: [[0.04, 0.28, 0.2, 0.12], [0.75, 0.63, 0.21, 0.13]], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      In September 2020 Abiy Ahmed's government replaced Ethiopia's higher notes without warning, to draw hoarded and
      illicit cash into the banks. Millions of people opened their first account in order to make the exchange. The
      notes are dated both 2020 and 2012, the matching year of the Ethiopian calendar. The birr was floated in 2024 and
      quickly lost more than half its value.
    types:
      - id: et-2020-10
        value: 10
        words: [TEN BIRR, አሥር ብር]
        size: [142, 67]
        pick: '55'
        estimates: {UNC: 1.5}
        front:
          subject: A camel and a coffee harvest
          colors: [green]
          numerals: [[0.08, 0.77, 0.07, 0.1], [0.8, 0.82, 0.07, 0.1]]
          words_at: [[0.38, 0.44, 0.26, 0.08]]
        back: {subject: Two couples, numerals: [[0.74, 0.16, 0.06, 0.09], [0.23, 0.82, 0.05, 0.08]]}
        history: >-
          A camel for the lowlands and coffee for the highlands sum up the country's two ways of life. The couples on
          the back represent a federation of more than eighty peoples and languages.
      - id: et-2020-50
        value: 50
        words: [FIFTY BIRR, አምሳ ብር]
        size: [145, 70]
        pick: '56'
        estimates: {UNC: 2.5}
        front:
          subject: A tractor
          colors: [red]
          numerals: [[0.04, 0.71, 0.08, 0.11], [0.8, 0.76, 0.09, 0.11]]
          name_at: [[0.17, 0.09, 0.38, 0.14]]
          words_at: [[0.23, 0.33, 0.27, 0.07]]
        back: {subject: A factory, numerals: [[0.74, 0.21, 0.09, 0.11], [0.23, 0.78, 0.09, 0.1]]}
        serial: {masks: ['@@ #######'], regions: [[0.03, 0.26, 0.2, 0.08], [0.77, 0.65, 0.2, 0.07]], copies: 2}
        history: >-
          The ox plow of the old fifty has given way to a tractor and a factory, expressing the government's ambition to
          industrialize. The color changed too, so that old notes could be spotted at a glance.
      - id: et-2020-100
        value: 100
        words: [ONE HUNDRED BIRR, መቶ ብር]
        size: [147, 72]
        pick: '57'
        estimates: {UNC: 3.5}
        front:
          subject: A castle at Gondar
          colors: [blue]
          numerals: [[0.05, 0.73, 0.12, 0.11], [0.8, 0.75, 0.13, 0.11]]
          name_at: [[0.31, 0.1, 0.37, 0.15]]
          words_at: [[0.38, 0.44, 0.24, 0.15]]
        back: {subject: The Sof Omar caves and a gate of Harar, numerals: [[0.8, 0.21, 0.12, 0.1], [0.19, 0.79, 0.1, 0.09]]}
        serial: {masks: ['@@ #######'], regions: [[0.03, 0.29, 0.19, 0.08], [0.75, 0.65, 0.19, 0.07]], copies: 2}
        history: >-
          Three historic places balance the country's regions and faiths: the Christian emperors' castles at Gondar, the
          sacred Sof Omar caves in Oromia and a gate of the walled Muslim city of Harar.
      - id: et-2020-200
        value: 200
        words: [TWO HUNDRED BIRR]
        pick: '58'
        estimates: {UNC: 5}
        front: {subject: A dove, colors: [purple]}
        back: {subject: A walia ibex}
        history: >-
          Ethiopia's first 200 shows a dove of peace, though war broke out in Tigray two months after its release. The
          walia ibex lives only on the cliffs of the Simien Mountains.
