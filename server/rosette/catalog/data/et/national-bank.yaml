id: et-national-bank
name: National Bank of Ethiopia
country: Ethiopia
country_code: ET
region: Africa
years: [1963, null]
printed_names: [NATIONAL BANK OF ETHIOPIA, STATE BANK OF ETHIOPIA]
languages: [en, am]
currencies:
  etb: {code: ETB, unit: Birr, plural: Birr, printed: [BIRR]}
  dollar: {unit: Ethiopian Dollar, plural: Ethiopian Dollars, printed: [ETHIOPIAN DOLLAR, ETHIOPIAN DOLLARS]}
history: >-
  Ethiopia's central bank was founded in 1963 under Haile Selassie, whose portrait appeared until the revolution of
  1974. The birr, meaning silver, was called the Ethiopian dollar in English until 1976.
series:
  - id: et-1976
    name: Working people series
    years: [1976, 2017]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [NATIONAL BANK OF ETHIOPIA, PAYABLE TO THE BEARER ON DEMAND]}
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
        words: [ONE BIRR]
        tender: current
        size: [135, 60]
        pick: '46'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: A smiling boy and longhorn cattle, colors: [gray, green]}
        back: {subject: Birds and the Blue Nile Falls}
        history: >-
          A laughing herd boy makes this one of the most cheerful notes in any collection. The back shows the falls of
          the Blue Nile, which Ethiopians call Tis Isat, the smoke of fire.
      - id: et-1976-5
        value: 5
        words: [FIVE BIRR]
        tender: current
        size: [140, 65]
        pick: '47'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: A coffee picker, colors: [blue]}
        back: {subject: A kudu and a caracal}
        history: >-
          Coffee comes from the forests of southwestern Ethiopia and is still the country's main export. A kudu and a
          wild cat stand before the Simien Mountains on the back. The five was left out of the 2020 exchange.
      - id: et-1976-10
        value: 10
        words: [TEN BIRR]
        size: [142, 67]
        pick: '48'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: A woman weaving a basket, colors: [brown, red]}
        back: {subject: A tractor plowing}
        history: >-
          The weaver is making one of the colorful coiled baskets from which Ethiopians eat their flat injera bread. The
          tractor on the back expressed the revolution's hopes for a countryside that still plowed with oxen.
      - id: et-1976-50
        value: 50
        words: [FIFTY BIRR]
        years: [1997, 2017]
        size: [145, 70]
        pick: '51'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: A farmer plowing with oxen, colors: [yellow, orange]}
        back: {subject: The castle at Gondar}
        features:
          - {id: watermark}
        history: >-
          The castles of Gondar were built by seventeenth-century emperors and have earned the city the nickname of
          Africa's Camelot. Holders had three months to exchange this note in 2020, after which it became void.
      - id: et-1976-100
        value: 100
        words: [ONE HUNDRED BIRR]
        years: [1997, 2017]
        size: [147, 72]
        pick: '52'
        estimates: {VF: 2, UNC: 8}
        front: {subject: A farmer plowing with oxen, colors: [green]}
        back: {subject: A man at a microscope}
        features:
          - {id: watermark}
        history: >-
          A plowman and a scientist represent the country's present and its hoped-for future. This was the highest value
          for more than forty years, and so the main target of the currency exchange of 2020.
  - id: et-2020
    name: Series of 2020
    years: [2020, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front:
      text: [NATIONAL BANK OF ETHIOPIA, PAYABLE TO THE BEARER ON DEMAND, '2012', '2020']
      name_at: [[0.3, 0.08, 0.42, 0.2]]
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
        words: [TEN BIRR]
        size: [142, 67]
        pick: '55'
        estimates: {UNC: 1.5}
        front: {subject: A camel and a coffee harvest, colors: [green]}
        back: {subject: Two couples}
        history: >-
          A camel for the lowlands and coffee for the highlands sum up the country's two ways of life. The couples on
          the back represent a federation of more than eighty peoples and languages.
      - id: et-2020-50
        value: 50
        words: [FIFTY BIRR]
        size: [145, 70]
        pick: '56'
        estimates: {UNC: 2.5}
        front: {subject: A tractor, colors: [red]}
        back: {subject: A factory}
        history: >-
          The ox plow of the old fifty has given way to a tractor and a factory, expressing the government's ambition to
          industrialize. The color changed too, so that old notes could be spotted at a glance.
      - id: et-2020-100
        value: 100
        words: [ONE HUNDRED BIRR]
        size: [147, 72]
        pick: '57'
        estimates: {UNC: 3.5}
        front: {subject: A castle at Gondar, colors: [blue]}
        back: {subject: The Sof Omar caves and a gate of Harar}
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
