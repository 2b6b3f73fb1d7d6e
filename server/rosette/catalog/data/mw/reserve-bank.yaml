id: mw-reserve-bank
name: Reserve Bank of Malawi
country: Malawi
country_code: MW
region: Africa
years: [1965, null]
printed_names: [RESERVE BANK OF MALAWI]
languages: [en]
currencies:
  mwk: {code: MWK, unit: Kwacha, plural: Kwacha, printed: [KWACHA, TAMBALA]}
history: >-
  Malawi's kwacha replaced the pound in 1971. President Hastings Banda appeared on every note for thirty years, and
  fishermen on Lake Malawi have been a constant motif since the first issue.
series:
  - id: mw-2012
    name: Series of 2012
    years: [2012, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [RESERVE BANK OF MALAWI, PROMISE TO PAY THE BEARER ON DEMAND], name_at: [[0.35, 0.08, 0.35, 0.19]]}
    back:
      text: [RESERVE BANK OF MALAWI]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.34, 0.71, 0.36, 0.21]]
    serial: {masks: ['@@ #######'], regions: [[0.13, 0.07, 0.23, 0.11], [0.89, 0.24, 0.07, 0.62]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      For years every Malawian note had shown the rebel preacher John Chilembwe. The smaller notes of 2012 spread the
      honor among chiefs and politicians from different regions, each set beside the Reserve Bank and fishermen on Lake
      Malawi. The backs illustrate development goals. The kwacha was devalued by a third in the month of their release
      and has fallen much further since.
    types:
      - id: mw-2012-20
        value: 20
        words: [TWENTY KWACHA]
        size: [128, 64]
        pick: '63'
        estimates: {UNC: 1}
        front:
          subject: Inkosi ya Makhosi M'mbelwa II
          text: [M'MBELWA II]
          numerals: [[0.41, 0.55, 0.18, 0.22], top-right, top-left]
          colors: [purple]
        back: {subject: A teacher training college and books}
        history: >-
          M'mbelwa II was paramount chief of the northern Ngoni and an opponent of the federation that tied his country
          to white-ruled Rhodesia. The first printing misnamed the college on the back, and the caption was corrected.
      - id: mw-2012-50
        value: 50
        words: [FIFTY KWACHA]
        size: [128, 64]
        pick: '64'
        estimates: {UNC: 1.2}
        front:
          subject: Inkosi ya Makhosi Gomani II
          text: [GOMANI II]
          numerals: [[0.41, 0.55, 0.18, 0.22], top-right, top-left]
          colors: [blue, green]
        back: {subject: Elephants in Kasungu National Park, text: [KASUNGU NATIONAL PARK]}
        history: >-
          Chief Gomani II was deposed by the British in 1953 for urging his people to resist the Central African
          Federation. Elephants and a safari vehicle on the back represent the country's hopes for tourism.
      - id: mw-2012-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        size: [128, 64]
        pick: '65'
        estimates: {UNC: 1.5}
        front:
          subject: James Frederick Sangala
          text: [JAMES FREDERICK SANGALA]
          numerals: [[0.37, 0.55, 0.26, 0.22], top-right, top-left]
          colors: [red]
        back: {subject: The College of Medicine in Blantyre, text: [COLLEGE OF MEDICINE]}
        history: >-
          James Sangala helped found the Nyasaland African Congress in 1944, the forerunner of the party that won
          independence. A stethoscope accompanies the country's first medical school, which opened in Blantyre in 1991.
      - id: mw-2012-200
        value: 200
        words: [TWO HUNDRED KWACHA]
        size: [132, 66]
        pick: '60'
        estimates: {UNC: 2}
        front:
          subject: Rose Chibambo
          text: [ROSE LOMATHINDA CHIBAMBO]
          numerals: [[0.37, 0.55, 0.26, 0.22], top-right, top-left]
          colors: [blue, purple]
        back: {subject: The Parliament building in Lilongwe, text: [PARLIAMENT BUILDING]}
        history: >-
          Rose Chibambo organized women against colonial rule and was jailed in 1959 with her newborn baby. She later
          spent thirty years in exile after falling out with Banda, and lived to see herself on this note.
      - id: mw-2012-500
        value: 500
        words: [FIVE HUNDRED KWACHA]
        size: [132, 66]
        pick: '66'
        estimates: {UNC: 2.5}
        front:
          subject: John Chilembwe
          text: [JOHN CHILEMBWE]
          numerals: [[0.37, 0.55, 0.26, 0.22], top-right, top-left]
          colors: [brown, orange]
        back: {subject: The Mulunguzi Dam at Zomba, text: [MULUNGUZI DAM]}
        history: >-
          John Chilembwe, a Baptist minister educated in Virginia, led a rising against British rule in 1915 and was
          killed within two weeks. The dam and water tap on the back stand for clean drinking water.
      - id: mw-2012-1000
        value: 1000
        words: [ONE THOUSAND KWACHA]
        size: [132, 66]
        pick: '67'
        estimates: {UNC: 3.5}
        front:
          subject: Hastings Kamuzu Banda
          text: [KAMUZU BANDA]
          numerals: [[0.33, 0.55, 0.34, 0.22], top-right, top-left]
          colors: [green]
        back: {subject: The maize silos at Mzuzu, text: [MZUZU MAIZE SILOS]}
        history: >-
          Hastings Banda, a doctor who had practiced in Britain, led Malawi to independence and ruled it as president
          for life until 1994. His return to the money after eighteen years marked a partial rehabilitation.
