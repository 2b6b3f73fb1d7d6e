id: kn-eastern-caribbean-central-bank
name: Eastern Caribbean Central Bank
country: Eastern Caribbean
country_code: KN
region: Americas
years: [1965, null]
pauses: [[2017, 2018]]
printed_names: [EASTERN CARIBBEAN CENTRAL BANK, EAST CARIBBEAN CURRENCY AUTHORITY]
languages: [en]
currencies:
  xcd: {code: XCD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Eight island states and territories, from Anguilla to Grenada, share the East Caribbean dollar. Their central bank,
  based in Saint Kitts, succeeded a currency authority in 1983 and has kept the rate at 2.70 to the American dollar.
series:
  - id: kn-1965
    name: Currency Authority series
    years: [1965, 1984]
    calendar: none
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Elizabeth II and a map of the islands
      text: [EAST CARIBBEAN CURRENCY AUTHORITY, THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT]
    back: {subject: A coastal scene, text: [EAST CARIBBEAN CURRENCY AUTHORITY]}
    serial: {masks: ['@## ######', '@# ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      When Trinidad and British Guiana set up their own central banks, the smaller islands formed a currency authority
      to go on sharing a dollar. Its notes show Annigoni's portrait of the Queen beside a chart of the Lesser Antilles.
      Later printings add a letter in a circle for the island of issue, and collectors try to find each one.
    types:
      - id: kn-1965-1
        value: 1
        words: [ONE DOLLAR]
        pick: '13'
        estimates: {VF: 4, UNC: 20}
        front: {colors: [red]}
        history: >-
          The red dollar served for twenty years in islands from the Leewards to Grenada, and in Barbados until 1973. It
          exists with many combinations of signatures, most of them easy to afford.
      - id: kn-1965-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '14'
        estimates: {VF: 12, UNC: 65}
        front: {colors: [green]}
        history: >-
          Green has been the color of the five throughout the history of the currency. This first version wore quickly
          in the markets of the islands, so clean examples carry a good premium.
      - id: kn-1965-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '15'
        estimates: {VF: 35, UNC: 220}
        front: {colors: [purple]}
        history: >-
          The series had no ten, so the purple twenty did much of the work in larger purchases. From 1976 it was worth
          about seven American dollars, a rate that has never changed.
      - id: kn-1965-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '16'
        rarity: scarce
        estimates: {VF: 250, UNC: 1400}
        front: {colors: [black, gray]}
        history: >-
          A hundred dollars was a month's pay or more for many islanders in the 1960s. Few of these notes were saved,
          and they are a prize for collectors of the Queen's portraits.
  - id: kn-1985
    name: First central bank series
    years: [1985, 1993]
    calendar: none
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Elizabeth II and a map of the islands
      text: [EASTERN CARIBBEAN CENTRAL BANK, THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT]
    back: {subject: A coastal scene, text: [EASTERN CARIBBEAN CENTRAL BANK]}
    serial: {masks: ['@ ###### @']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Eastern Caribbean Central Bank was founded in 1983, with its seat in Saint Kitts. On its first notes the last
      letter of the serial number shows the island of issue, such as A for Antigua or L for Saint Lucia. The earliest
      printings left Anguilla off the map, and it was added after that island joined in 1987.
    types:
      - id: kn-1985-1
        value: 1
        words: [ONE DOLLAR]
        years: [1985, 1989]
        pick: '17'
        estimates: {VF: 3, UNC: 13}
        front: {colors: [red]}
        history: >-
          This was the last one-dollar note of the islands before a coin took over. Since each territory has its own
          letter, a complete set of this one value makes a popular small collection.
      - id: kn-1985-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1986, 1993]
        size: [145, 70]
        pick: '22'
        estimates: {VF: 6, UNC: 28}
        front: {colors: [green]}
        history: >-
          The green five became the smallest note once the dollar was withdrawn. Those lettered for the least populous
          members, Montserrat and Anguilla, were printed in the smallest numbers and are sought after.
      - id: kn-1985-10
        value: 10
        words: [TEN DOLLARS]
        pick: '23'
        estimates: {VF: 10, UNC: 55}
        front: {colors: [blue]}
        back: {subject: A harbor in Grenada}
        history: >-
          The ten was a new value for the islands, introduced with this series. It has kept its blue color through every
          later design, down to the upright polymer note of 2019.
      - id: kn-1985-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1986, 1993]
        pick: '24'
        estimates: {VF: 18, UNC: 95}
        front: {colors: [purple]}
        history: >-
          The purple twenty had a short life, for a wholly new series followed in 1993. Most were returned to the bank,
          so it is considerably scarcer than the twenties that came after it.
      - id: kn-1985-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1986, 1993]
        pick: '25'
        rarity: scarce
        estimates: {VF: 90, UNC: 450}
        front: {colors: [gray, black]}
        history: >-
          The highest value was worth thirty-seven American dollars at the fixed rate. With eight island letters to find
          and few notes saved of any of them, it is a challenge for specialists.
  - id: kn-1993
    name: Paper series
    years: [1993, 2016]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    size: [145, 69]
    rarity: common
    front:
      subject: 'Elizabeth II, a turtle and the bank''s headquarters'
      text: [EASTERN CARIBBEAN CENTRAL BANK, THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT, GOVERNOR]
      numerals: [top-left, bottom-right]
      name_at: [[0.2, 0.03, 0.48, 0.19]]
    back:
      text: [EASTERN CARIBBEAN CENTRAL BANK, ANGUILLA, MONTSERRAT, DOMINICA, GRENADA, ST. LUCIA, ST. CHRISTOPHER]
      name_at: [[0.39, 0.76, 0.44, 0.1], [0.4, 0.86, 0.43, 0.06]]
    serial:
      masks: ['@@ ######', '@ ###### @']
      regions: [[0.77, 0.54, 0.2, 0.12], [0.07, 0.28, 0.07, 0.54]]
      copies: 2
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the Queen's portrait.}
      - {id: windowed-thread}
      - {id: raised-print, side: front, at: [0.7, 0.45]}
      - {id: see-through-register}
    history: >-
      One currency serves eight small members, so each back combines landmarks from two islands with a map of the chain.
      Turtles and reef fish swim around the Queen on the front. Until 2008 a letter after the serial showed which island
      had issued the note, and collectors try to find all eight; those of Anguilla and Montserrat are the scarcest.
    types:
      - id: kn-1993-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '47'
        estimates: {VF: 2.5, UNC: 6}
        front:
          numerals: [[0.02, 0.07, 0.11, 0.21], [0.87, 0.78, 0.11, 0.2]]
          name_at: [[0.15, 0.05, 0.43, 0.1], [0.17, 0.15, 0.39, 0.07]]
          colors: [green]
        back:
          subject: Admiral's House in Antigua and Trafalgar Falls in Dominica
          text: [ADMIRAL'S HOUSE, TRAFALGAR FALLS]
          numerals: [[0.24, 0.71, 0.12, 0.24], [0.09, 0.09, 0.09, 0.17], [0.82, 0.07, 0.09, 0.16]]
          words_at: [[0.07, 0.77, 0.12, 0.08], [0.05, 0.86, 0.17, 0.06]]
        serial:
          masks: ['@@ ######', '@ ###### @']
          regions: [[0.79, 0.52, 0.18, 0.1], [0.07, 0.31, 0.05, 0.5]]
          copies: 2
        history: >-
          The Admiral's House stands in Nelson's Dockyard, the Georgian naval base on Antigua. The twin Trafalgar Falls
          tumble out of the rainforest of Dominica, the most mountainous of the eight member islands.
      - id: kn-1993-10
        value: 10
        words: [TEN DOLLARS]
        pick: '48'
        estimates: {VF: 4.5, UNC: 10}
        front:
          numerals: [[0.02, 0.07, 0.14, 0.21], [0.85, 0.79, 0.14, 0.19]]
          words_at: [[0.43, 0.43, 0.13, 0.11], [0.43, 0.57, 0.19, 0.08]]
          name_at: [[0.15, 0.05, 0.43, 0.1], [0.17, 0.15, 0.39, 0.07]]
          colors: [blue]
        back:
          subject: Admiralty Bay in the Grenadines and the schooner Warspite
          text: [ADMIRALTY BAY, THE WARSPITE]
          numerals: [[0.22, 0.71, 0.16, 0.24], [0.09, 0.09, 0.11, 0.17], [0.8, 0.07, 0.11, 0.16]]
          words_at: [[0.08, 0.77, 0.11, 0.08], [0.05, 0.86, 0.17, 0.06]]
          name_at: [[0.37, 0.76, 0.44, 0.09], [0.38, 0.86, 0.42, 0.06]]
        serial:
          masks: ['@@ ######', '@ ###### @']
          regions: [[0.79, 0.52, 0.18, 0.1], [0.07, 0.31, 0.05, 0.5]]
          copies: 2
        history: >-
          Admiralty Bay is the yacht harbor of Bequia, in Saint Vincent and the Grenadines. The Warspite was a famous
          Anguillan trading schooner that carried men to the cane fields and was wrecked by a hurricane in 1984.
      - id: kn-1993-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '49'
        estimates: {VF: 9, UNC: 18}
        front:
          numerals: [[0.02, 0.06, 0.15, 0.21], [0.83, 0.76, 0.15, 0.2]]
          words_at: [[0.42, 0.42, 0.17, 0.1], [0.42, 0.56, 0.19, 0.08]]
          name_at: [[0.15, 0.05, 0.43, 0.1], [0.17, 0.15, 0.39, 0.07]]
          colors: [purple]
        back:
          subject: Government House in Montserrat and nutmeg from Grenada
          text: [GOVERNMENT HOUSE, NUTMEG]
          numerals: [[0.24, 0.75, 0.13, 0.2], [0.08, 0.07, 0.13, 0.17], [0.78, 0.07, 0.13, 0.16]]
          words_at: [[0.06, 0.77, 0.15, 0.09], [0.04, 0.86, 0.18, 0.06]]
        serial:
          masks: ['@@ ######', '@ ###### @']
          regions: [[0.79, 0.52, 0.18, 0.1], [0.07, 0.31, 0.05, 0.5]]
          copies: 2
        history: >-
          Montserrat's Government House had to be abandoned with the rest of the capital after the volcano erupted in
          1995. The nutmeg represents Grenada, which grows so much of the spice that it appears on the flag.
      - id: kn-1993-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '50'
        estimates: {VF: 21, UNC: 40}
        front:
          numerals: [[0.02, 0.06, 0.15, 0.21], [0.83, 0.77, 0.15, 0.2]]
          words_at: [[0.43, 0.4, 0.14, 0.11], [0.44, 0.54, 0.17, 0.06]]
          name_at: [[0.15, 0.05, 0.43, 0.1], [0.17, 0.15, 0.39, 0.07]]
          colors: [orange]
        back:
          subject: Brimstone Hill in Saint Kitts and the Pitons of Saint Lucia
          text: [BRIMSTONE HILL, LES PITONS]
          numerals: [[0.24, 0.72, 0.15, 0.2], [0.08, 0.08, 0.13, 0.18], [0.78, 0.05, 0.13, 0.16]]
          words_at: [[0.07, 0.73, 0.13, 0.1], [0.05, 0.84, 0.18, 0.06]]
          name_at: [[0.4, 0.74, 0.42, 0.09], [0.41, 0.84, 0.4, 0.06]]
        serial:
          masks: ['@@ ######', '@ ###### @']
          regions: [[0.79, 0.52, 0.18, 0.1], [0.07, 0.31, 0.05, 0.5]]
          copies: 2
        history: >-
          Brimstone Hill, a fortress built by enslaved Africans for the British, was called the Gibraltar of the West
          Indies. It shares the back with Saint Lucia's twin volcanic spires, and both are World Heritage Sites.
      - id: kn-1993-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '51'
        estimates: {VF: 41, UNC: 75}
        front:
          numerals: [[0.01, 0.06, 0.18, 0.21], [0.79, 0.77, 0.2, 0.2]]
          words_at: [[0.42, 0.38, 0.1, 0.09], [0.38, 0.46, 0.21, 0.09], [0.43, 0.56, 0.18, 0.06]]
          name_at: [[0.15, 0.05, 0.43, 0.1], [0.17, 0.15, 0.39, 0.07]]
          colors: [gray, brown]
        back:
          subject: Arthur Lewis and the central bank
          text: [SIR ARTHUR LEWIS, E.C.C.B. CENTRAL BANK BUILDING]
          numerals: [[0.27, 0.75, 0.17, 0.2], [0.04, 0.07, 0.16, 0.17], [0.76, 0.06, 0.17, 0.18]]
          words_at: [[0.04, 0.77, 0.23, 0.09], [0.04, 0.86, 0.23, 0.07]]
          name_at: [[0.43, 0.77, 0.43, 0.09], [0.44, 0.86, 0.41, 0.07]]
        serial:
          masks: ['@@ ######', '@ ###### @']
          regions: [[0.79, 0.52, 0.18, 0.1], [0.07, 0.31, 0.05, 0.5]]
          copies: 2
        history: >-
          Arthur Lewis of Saint Lucia won the Nobel Prize in economics in 1979 for his work on developing countries. He
          is the only local figure portrayed in this series, beside the bank's headquarters.
  - id: kn-2019
    name: Polymer series
    years: [2019, null]
    calendar: none
    tender: current
    printer: de-la-rue
    material: polymer
    size: [145, 69]
    rarity: common
    front: {subject: Elizabeth II, text: [EASTERN CARIBBEAN CENTRAL BANK], is_vertical: true}
    back: {text: [EASTERN CARIBBEAN CENTRAL BANK], is_vertical: true}
    serial: {masks: ['@@ ######']}
    features:
      - {id: clear-window}
      - {id: tactile-marks, side: front}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: >-
      The islands changed to polymer from 2019 and turned the designs upright, keeping the familiar colors and
      landmarks. Each value has a different shape of raised dots for blind users. These are among the last notes
      designed with Elizabeth II, and the bank has since decided that regional figures will replace the monarch, which
      has increased collectors' interest in them.
    types:
      - id: kn-2019-2
        value: 2
        words: [TWO DOLLARS]
        years: [2023, 2023]
        commemorative: true
        estimates: {UNC: 5}
        front:
          subject: Vivian Richards
          text: [RICHARDS, THE MASTER BLASTER, ANNIVERSARY, THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT]
          numerals: [[0.08, 0.03, 0.22, 0.18]]
          words_at: [[0.62, 0.93, 0.35, 0.05]]
          name_at: [[0.38, 0.02, 0.58, 0.07]]
          colors: [yellow, blue, red]
        back:
          subject: 'Reef fish, turtles and a map of the islands'
          text: [ANNIVERSARY]
          numerals: [[0.04, 0.05, 0.23, 0.13], [0.83, 0.91, 0.1, 0.06]]
          words_at: [[0.09, 0.93, 0.4, 0.05]]
          name_at: [[0.3, 0.04, 0.59, 0.07]]
        serial: {masks: ['@@ ######'], regions: [[0.1, 0.23, 0.07, 0.19], [0.08, 0.93, 0.51, 0.04]], copies: 2}
        history: >-
          The bank marked its fortieth year with its first two-dollar note, showing the Antiguan batsman Viv Richards.
          Its bright reef scene won an international award, and most were kept rather than spent.
      - id: kn-2019-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2020, null]
        estimates: {UNC: 4.5}
        front: {colors: [green]}
        back: {subject: Trafalgar Falls and Admiral's House, text: [TRAFALGAR FALLS]}
        history: >-
          The five was the last value to move to polymer. It keeps Dominica's waterfalls and Antigua's naval dockyard,
          where Horatio Nelson served as a young captain and which is now a World Heritage Site.
      - id: kn-2019-10
        value: 10
        words: [TEN DOLLARS]
        estimates: {UNC: 8}
        front: {colors: [blue]}
        back: {subject: Admiralty Bay and the schooner Warspite, text: [ADMIRALTY BAY]}
        history: >-
          Bequia's sheltered bay and Anguilla's best-known schooner both recall the islands' tradition of building
          wooden boats on the beach. The upright format leaves room for a map of all eight members of the currency
          union.
      - id: kn-2019-20
        value: 20
        words: [TWENTY DOLLARS]
        estimates: {UNC: 14}
        front: {colors: [purple]}
        back: {subject: Government House in Montserrat and nutmeg, text: [GOVERNMENT HOUSE]}
        history: >-
          Nutmeg, shown split open to reveal its red lace of mace, was brought to Grenada in 1843. It shares the back
          with the gabled residence of Montserrat's governors, now inside the volcano's exclusion zone.
      - id: kn-2019-50
        value: 50
        words: [FIFTY DOLLARS]
        estimates: {UNC: 30}
        front: {colors: [orange]}
        back: {subject: Dwight Venner and Brimstone Hill, text: [DWIGHT VENNER, BRIMSTONE HILL]}
        history: >-
          The fifty opened the polymer series and added Dwight Venner, who governed the central bank for twenty-six
          years and died in 2016. He appears with the hilltop fortress of Saint Kitts, the bank's home island.
      - id: kn-2019-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 56}
        front: {colors: [gray, green]}
        back: {subject: Arthur Lewis and the Pitons, text: [SIR ARTHUR LEWIS]}
        history: >-
          The economist Arthur Lewis is now shown with the Pitons of his native Saint Lucia. That small island has
          produced two Nobel laureates, Lewis and the poet Derek Walcott, who shared a birthday.
