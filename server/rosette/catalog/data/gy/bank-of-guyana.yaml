id: gy-bank-of-guyana
name: Bank of Guyana
country: Guyana
country_code: GY
region: Americas
years: [1965, null]
printed_names: [BANK OF GUYANA]
languages: [en]
currencies:
  gyd: {code: GYD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Bank of Guyana opened in 1965, months before British Guiana became independent. Its undated notes show landscapes,
  industries and buildings instead of portraits, and the dollar has never been redenominated.
series:
  - id: gy-1966
    name: Kaieteur and map series
    years: [1966, null]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    size: [156, 65]
    rarity: common
    front:
      text: [BANK OF GUYANA, THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT, MINISTER OF FINANCE, GOVERNOR]
    back: {text: [BANK OF GUYANA]}
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a macaw's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Guyana's first notes all showed Kaieteur Falls, where the Potaro River drops 226 meters in a single plunge, with
      the country's industries on the backs. Higher values with a map were added after the dollar collapsed in the late
      1980s. None carries a date, so collectors rely on the signatures of the governor and the finance minister to place
      them.
    types:
      - id: gy-1966-1
        value: 1
        words: [ONE DOLLAR]
        years: [1966, 1992]
        tender: withdrawn
        pick: '21'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Kaieteur Falls
          text: [KAIETEUR FALLS]
          numerals: [[0.07, 0.12, 0.09, 0.16], [0.87, 0.72, 0.08, 0.15]]
          words_at: [[0.23, 0.35, 0.41, 0.15]]
          name_at: [[0.22, 0.07, 0.42, 0.11]]
          colors: [red]
        back: {subject: Black Bush Polder and a rice harvest, text: [BLACK BUSH POLDER, RICE HARVESTING]}
        serial:
          masks: ['@ ## ######', '@ # ######']
          regions: [[0.72, 0.07, 0.17, 0.12], [0.02, 0.72, 0.17, 0.12]]
          copies: 2
        history: >-
          Much of Guyana's coast lies below high tide, behind dikes first built by the Dutch. The back shows rice
          farming on that reclaimed land. Large stocks of the last printing survive, so the note is very cheap.
      - id: gy-1966-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1966, 1992]
        tender: withdrawn
        pick: '22'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Kaieteur Falls
          text: [KAIETEUR FALLS]
          numerals: [[0.07, 0.15, 0.09, 0.16], [0.88, 0.71, 0.08, 0.16]]
          words_at: [[0.24, 0.34, 0.39, 0.15]]
          name_at: [[0.22, 0.04, 0.43, 0.12]]
          colors: [green]
        back: {subject: Cane cutting and a conveyor, text: [SUGAR CANE]}
        serial:
          masks: ['@ ## ######', '@ # ######']
          regions: [[0.75, 0.06, 0.17, 0.12], [0.06, 0.72, 0.17, 0.12]]
          copies: 2
        history: >-
          Sugar shaped Guyana, bringing enslaved Africans and then indentured laborers from India to its plantations.
          Demerara sugar takes its name from one of the country's rivers. A coin replaced this note in 1996.
      - id: gy-1966-10
        value: 10
        words: [TEN DOLLARS]
        years: [1966, 1992]
        tender: withdrawn
        pick: '23'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: Kaieteur Falls
          text: [KAIETEUR FALLS]
          numerals: [[0.06, 0.13, 0.11, 0.17], [0.86, 0.71, 0.11, 0.16]]
          name_at: [[0.22, 0.05, 0.43, 0.12]]
          colors: [brown]
        back: {subject: Bauxite mining and an alumina plant, text: [BAUXITE MINING, ALUMINA PLANT]}
        serial:
          masks: ['@ ## ######', '@ # ######']
          regions: [[0.73, 0.06, 0.18, 0.12], [0.03, 0.72, 0.18, 0.12]]
          copies: 2
        history: >-
          Bauxite from the mines at Linden supplied much of the aluminum for Allied aircraft in the Second World War.
          The industry was nationalized in 1971, and the alumina plant on the back closed about ten years later.
      - id: gy-1966-20
        value: 20
        words: [TWENTY DOLLARS]
        printer: de-la-rue-and-canadian
        pick: '30'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Kaieteur Falls
          text: [KAIETEUR FALLS]
          numerals: [[0.03, 0.11, 0.11, 0.17], [0.88, 0.11, 0.11, 0.17]]
          words_at: [[0.16, 0.31, 0.49, 0.19]]
          name_at: [[0.19, 0.15, 0.44, 0.12]]
          colors: [purple, brown]
        back:
          subject: Shipbuilding and the ferry Malali
          text: [SHIP BUILDING, FERRY VESSEL MALALI]
          numerals: [[0.85, 0.15, 0.1, 0.14], [0.06, 0.75, 0.11, 0.13]]
          words_at: [[0.47, 0.83, 0.4, 0.12]]
          name_at: [[0.19, 0.09, 0.37, 0.12]]
        serial:
          masks: ['@ ## ######', '@ # ######']
          regions: [[0.65, 0.16, 0.18, 0.12], [0.14, 0.73, 0.18, 0.12]]
          copies: 2
        history: >-
          The twenty began as the highest value and is now the lowest. Ferries like the Malali, built in Georgetown, are
          essential in a country whose name is said to mean land of many waters.
      - id: gy-1966-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1989, null]
        pick: '36'
        estimates: {VF: 1, UNC: 2.5}
        front:
          subject: A map of Guyana
          numerals: [[0.01, 0.03, 0.18, 0.23], [0.01, 0.83, 0.15, 0.16], [0.84, 0.84, 0.15, 0.16]]
          words_at: [[0.26, 0.3, 0.4, 0.16], [0.33, 0.46, 0.26, 0.15]]
          name_at: [[0.25, 0.12, 0.41, 0.11]]
          colors: [blue]
        back:
          subject: St. George's Cathedral
          numerals:
            - [0.06, 0.41, 0.21, 0.23]
            - [0.02, 0.11, 0.12, 0.14]
            - [0.85, 0.08, 0.11, 0.14]
            - [0.03, 0.84, 0.11, 0.14]
            - [0.82, 0.79, 0.15, 0.16]
          words_at: [[0.29, 0.82, 0.47, 0.14]]
          name_at: [[0.33, 0.11, 0.34, 0.13]]
        serial:
          masks: ['@ ## ######', '@ # ######']
          regions: [[0.82, 0.18, 0.17, 0.13], [0.06, 0.3, 0.04, 0.5]]
          copies: 2
        history: >-
          St. George's in Georgetown, completed in the 1890s, is one of the tallest wooden churches in the world. The
          map on the front includes the Essequibo region, which neighboring Venezuela has long claimed.
      - id: gy-1966-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        years: [1992, null]
        printer: de-la-rue-and-giesecke
        pick: '37'
        estimates: {VF: 3, UNC: 7}
        front:
          subject: A map of Guyana
          numerals: [[0.02, 0.04, 0.17, 0.21], [0.02, 0.8, 0.16, 0.16], [0.83, 0.8, 0.15, 0.16]]
          words_at: [[0.26, 0.3, 0.42, 0.15], [0.35, 0.45, 0.25, 0.14]]
          name_at: [[0.25, 0.09, 0.42, 0.09]]
          colors: [purple, pink]
        back:
          subject: The Parliament building
          numerals:
            - [0.02, 0.08, 0.15, 0.15]
            - [0.8, 0.11, 0.14, 0.15]
            - [0.04, 0.76, 0.15, 0.15]
            - [0.77, 0.76, 0.2, 0.19]
          words_at: [[0.21, 0.78, 0.5, 0.12]]
          name_at: [[0.2, 0.08, 0.43, 0.11]]
        serial:
          masks: ['@@ ######', '@ ## ######']
          regions: [[0.82, 0.09, 0.16, 0.11], [0.03, 0.26, 0.03, 0.52]]
          copies: 2
        history: >-
          The domed Parliament building in Georgetown was completed in 1834, the year that slavery was abolished, on a
          foundation of greenheart logs. This value was introduced after the steep devaluations of the early 1990s.
      - id: gy-1966-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        years: [1996, null]
        pick: '38'
        estimates: {VF: 6, UNC: 12}
        front:
          subject: A map of Guyana and the coat of arms
          numerals: [[0.01, 0.03, 0.19, 0.2], [0.01, 0.82, 0.18, 0.17], [0.81, 0.82, 0.18, 0.17]]
          words_at: [[0.24, 0.3, 0.45, 0.15], [0.34, 0.45, 0.25, 0.15]]
          name_at: [[0.24, 0.1, 0.42, 0.1]]
          colors: [red]
        back:
          subject: The Bank of Guyana building
          numerals:
            - [0.02, 0.07, 0.16, 0.14]
            - [0.77, 0.09, 0.18, 0.14]
            - [0.04, 0.7, 0.18, 0.15]
            - [0.74, 0.76, 0.21, 0.17]
          words_at: [[0.21, 0.81, 0.52, 0.12]]
          name_at: [[0.23, 0.08, 0.43, 0.11]]
        serial:
          masks: ['@@ ######', '@ ## ######']
          regions: [[0.82, 0.07, 0.17, 0.11], [0.03, 0.28, 0.03, 0.52]]
          copies: 2
        history: >-
          The central bank's headquarters appears on what was the highest note until 2013. Worth about five American
          dollars, it has held its value since offshore oil made Guyana one of the fastest-growing economies on earth.
      - id: gy-1966-5000
        value: 5000
        words: [FIVE THOUSAND DOLLARS]
        years: [2013, null]
        printer: oberthur
        pick: '40'
        estimates: {UNC: 45}
        front:
          subject: A map of Guyana and the coat of arms
          numerals: [[0.02, 0.06, 0.2, 0.19], [0.38, 0.82, 0.19, 0.14], [0.8, 0.84, 0.19, 0.14]]
          words_at: [[0.27, 0.36, 0.42, 0.13], [0.36, 0.49, 0.24, 0.14]]
          name_at: [[0.23, 0.09, 0.49, 0.11]]
          colors: [green, brown]
        back:
          subject: A rainforest and a hoatzin
          numerals: [[0.05, 0.07, 0.19, 0.15], [0.77, 0.07, 0.19, 0.15], [0.04, 0.8, 0.17, 0.13]]
          words_at: [[0.23, 0.81, 0.52, 0.12]]
          name_at: [[0.27, 0.09, 0.43, 0.11]]
        serial: {masks: ['@@ ######'], regions: [[0.82, 0.07, 0.16, 0.11], [0.03, 0.32, 0.02, 0.51]], copies: 2}
        history: >-
          The highest value shows the forest that covers most of the country, with the hoatzin, its national bird. It
          was introduced in 2013, two years before oil was discovered off the coast.
