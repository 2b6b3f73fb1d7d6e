id: ng-central-bank
name: Central Bank of Nigeria
country: Nigeria
country_code: NG
region: Africa
years: [1959, null]
printed_names: [CENTRAL BANK OF NIGERIA]
languages: [en]
currencies:
  ngn: {code: NGN, unit: Naira, plural: Naira, printed: [NAIRA]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Nigeria's central bank opened in 1959, a year before independence. The naira replaced the pound in 1973 and was then
  worth more than a dollar; it has since lost over 99.9 percent of that value.
series:
  - id: ng-1984
    name: Paper naira
    years: [1984, null]
    calendar: gregorian
    tender: current
    printer: nigerian-security-printing
    material: paper
    size: [151, 78]
    rarity: common
    front: {text: [CENTRAL BANK OF NIGERIA, GOVERNOR, DIRECTOR OF CURRENCY OPERATIONS]}
    back: {text: [CENTRAL BANK OF NIGERIA]}
    serial: {masks: ['@ ## ######', '@@ ## ######', '@ # ######', '@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: >-
      Nigerian notes balance leaders from the north, east and west, and long gave their value in Hausa written in Arabic
      script. In 1984 the military government abruptly switched the colors of the notes to trap stolen cash. Four higher
      values followed between 1999 and 2005 as the naira weakened. Notes are tossed over dancers at weddings and get
      hard use, so clean ones are prized.
    types:
      - id: ng-1984-5
        value: 5
        words: [FIVE NAIRA]
        years: [1984, 2005]
        tender: exchangeable
        pick: '24'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: Abubakar Tafawa Balewa, text: [TAFAWA BALEWA], colors: [pink, purple]}
        back: {subject: Nkpokiti dancers}
        history: >-
          Tafawa Balewa, a northern schoolteacher admired for his oratory, was Nigeria's only prime minister and was
          killed in the coup of 1966. The drummers on the back belong to a celebrated Igbo dance troupe.
      - id: ng-1984-10
        value: 10
        words: [TEN NAIRA]
        years: [1984, 2005]
        tender: exchangeable
        pick: '25'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: Alvan Ikoku, text: [ALVAN IKOKU], colors: [red, orange]}
        back: {subject: Fulani women carrying calabashes}
        history: >-
          Alvan Ikoku founded one of Nigeria's first private colleges and campaigned for free primary schooling. Two
          Fulani women carry milk to market on their heads in one of the country's best-known banknote pictures.
      - id: ng-1984-20
        value: 20
        words: [TWENTY NAIRA]
        years: [1984, 2006]
        tender: exchangeable
        pick: '26'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: Murtala Muhammed, text: [MURTALA, MUHAMMED], colors: [green]}
        back: {subject: The coat of arms}
        history: >-
          General Murtala Muhammed ruled for only two hundred days before he was assassinated in Lagos traffic in 1976.
          He was the first Nigerian portrayed on the naira, and people still call the twenty a Muri.
      - id: ng-1984-50
        value: 50
        words: [FIFTY NAIRA]
        years: [1991, 2005]
        tender: exchangeable
        pick: '27'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Four Nigerians of different peoples, colors: [blue]}
        back: {subject: Farmers at work}
        history: >-
          The faces stand for the country's ethnic groups and gave the note its nickname, Wazobia, made from the word
          for "come" in Yoruba, Hausa and Igbo. It was the highest value for most of the 1990s.
      - id: ng-1984-100
        value: 100
        words: [ONE HUNDRED NAIRA]
        years: [1999, 2014]
        pick: '28'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: Obafemi Awolowo
          text: [OBAFEMI AWOLOWO]
          numerals: [top-left, top-right, bottom-left, bottom-right]
          name_at: [[0.48, 0.04, 0.32, 0.16]]
          colors: [red, brown]
        back: {subject: Zuma Rock, text: [ZUMA ROCK]}
        serial:
          masks: ['@ ## ######', '@@ ## ######', '@ # ######', '@@ #######']
          regions: [[0.6, 0.16, 0.26, 0.13], [0.01, 0.59, 0.19, 0.13]]
          copies: 2
        features:
          - {id: windowed-thread}
          - {id: watermark, side: front, at: [0.8, 0.55]}
        history: >-
          Obafemi Awolowo brought free education to western Nigeria and is credited with naming the naira. The first
          printing placed Zuma Rock in the federal capital, though it stands in Niger State, and the caption was
          corrected.
      - id: ng-1984-200
        value: 200
        words: [TWO HUNDRED NAIRA]
        years: [2000, 2022]
        pick: '29'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Ahmadu Bello
          text: [AHMADU BELLO]
          numerals: [top-left, top-right, bottom-right, [0.17, 0.78, 0.21, 0.19]]
          name_at: [[0.44, 0.03, 0.32, 0.19]]
          colors: [brown, teal]
        back: {subject: 'Sacks of produce, cattle and crops'}
        serial:
          masks: ['@ ## ######', '@@ ## ######', '@ # ######', '@@ #######']
          regions: [[0.61, 0.22, 0.26, 0.13], [0.01, 0.59, 0.19, 0.13]]
          copies: 2
        features:
          - {id: windowed-thread, side: front, at: [0.45, 0.5]}
          - {id: watermark, side: front, at: [0.8, 0.55]}
        history: >-
          Ahmadu Bello, the Sardauna of Sokoto, was premier of the north until he was murdered in 1966. The pyramid of
          sacks on the back recalls the towering stacks of groundnuts that once stood in Kano.
      - id: ng-1984-500
        value: 500
        words: [FIVE HUNDRED NAIRA]
        years: [2001, 2022]
        pick: '30'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Nnamdi Azikiwe
          text: [NNAMDI AZIKIWE]
          numerals: [top-left, top-right, bottom-right, [0.17, 0.78, 0.21, 0.19]]
          name_at: [[0.44, 0.03, 0.32, 0.19]]
          colors: [purple, olive]
        back: {subject: An offshore oil platform}
        serial:
          masks: ['@ ## ######', '@@ ## ######', '@ # ######', '@@ #######']
          regions: [[0.61, 0.22, 0.26, 0.13], [0.01, 0.59, 0.19, 0.13]]
          copies: 2
        features:
          - {id: windowed-thread, side: front, at: [0.45, 0.5]}
          - {id: watermark, side: front, at: [0.8, 0.55]}
        history: >-
          Nnamdi Azikiwe, known as Zik, was a newspaper publisher who led the campaign for independence and became the
          first president. The rig on the back represents the oil that provides most of Nigeria's export earnings.
      - id: ng-1984-1000
        value: 1000
        words: [ONE THOUSAND NAIRA]
        years: [2005, 2022]
        pick: '36'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: Aliyu Mai-Bornu and Clement Isong
          text: [ALIYU MAI-BORNU, CLEMENT ISONG]
          numerals: [[0.63, 0.04, 0.18, 0.16], top-left, bottom-right]
          name_at: [[0.04, 0.04, 0.56, 0.11]]
          colors: [brown, purple]
        back: {subject: The central bank's headquarters in Abuja}
        features:
          - {id: windowed-thread}
          - {id: hologram, side: front, at: [0.9, 0.72]}
          - {id: watermark, side: front, at: [0.82, 0.4]}
        history: >-
          Unusually, the highest note honors two central bankers, the first Nigerians to govern the bank. It was due to
          be voided in early 2023, but the Supreme Court kept it valid after a severe cash shortage.
      - id: ng-1984-100-centenary
        value: 100
        words: [ONE HUNDRED NAIRA]
        years: [2014, null]
        pick: '41'
        estimates: {UNC: 2}
        commemorative: true
        front: {subject: Obafemi Awolowo, text: [OBAFEMI AWOLOWO], colors: [red, purple]}
        back: {subject: Dancers and a QR code, text: [ONE NIGERIA, GREAT PROMISE, '1914', '2014']}
        features:
          - {id: rolling-ink, side: front}
        history: >-
          This note marks a century since Britain joined its northern and southern protectorates into one Nigeria. It
          was among the first banknotes to carry a QR code, which linked to a history of the country.
  - id: ng-polymer
    name: Polymer naira
    years: [2006, null]
    calendar: gregorian
    tender: current
    printer: nigerian-security-printing
    material: polymer
    size: [130, 72]
    rarity: common
    front:
      text: [CENTRAL BANK OF NIGERIA, GOVERNOR, DIRECTOR OF CURRENCY OPERATIONS]
      name_at: [[0.38, 0.05, 0.26, 0.18]]
    back: {text: [CENTRAL BANK OF NIGERIA], name_at: [[0.27, 0.04, 0.49, 0.12]]}
    serial:
      masks: ['@@ #######', '@@ ######']
      regions: [[0.73, 0.72, 0.23, 0.13], [0.01, 0.05, 0.07, 0.51]]
      copies: 2
    features:
      - {id: clear-window, side: front, at: [0.86, 0.52]}
      - {id: shadow-image}
      - {id: raised-print, side: front, at: [0.24, 0.5]}
      - {id: microprint}
    history: >-
      A reform in 2007 made the four lowest notes smaller and replaced their Arabic-script inscription with the value in
      Hausa, Igbo and Yoruba in Latin letters. The twenty was polymer from the start, and the others followed in 2009.
      The ink fades badly in the tropical sun, and inflation has left these notes with almost no buying power.
    types:
      - id: ng-polymer-5
        value: 5
        words: [FIVE NAIRA]
        years: [2009, null]
        pick: '38'
        estimates: {UNC: 1.2}
        front:
          subject: Abubakar Tafawa Balewa
          text: [TAFAWA BALEWA]
          numerals: [[0.86, 0.05, 0.11, 0.27], bottom-left]
          colors: [pink, purple]
        back:
          subject: Nkpokiti dancers
          text: [NAIRA BIYAR, NAIRA ISE, NAIRA MARUN]
          numerals: [[0.84, 0.05, 0.1, 0.26], [0.07, 0.72, 0.17, 0.23]]
        history: >-
          The first prime minister and the Nkpokiti drummers carry over from the older paper five. Worth a fraction of
          an American cent, the note has vanished from markets and is seen mostly in collectors' starter packs.
      - id: ng-polymer-10
        value: 10
        words: [TEN NAIRA]
        years: [2009, null]
        pick: '39'
        estimates: {UNC: 1.2}
        front:
          subject: Alvan Ikoku
          text: [ALVAN IKOKU]
          numerals: [[0.78, 0.05, 0.19, 0.27], bottom-left]
          colors: [red, orange]
        back:
          subject: Fulani women carrying calabashes
          text: [NAIRA GOMA, NAIRA IRI, NAIRA MEWAA]
          numerals: [[0.76, 0.05, 0.18, 0.26], [0.07, 0.72, 0.17, 0.23]]
        history: >-
          The educator Alvan Ikoku led the national teachers' union for many years. His note is among the cheapest ways
          to own a polymer banknote, and the many dates and signatures make an easy collection.
      - id: ng-polymer-20
        value: 20
        words: [TWENTY NAIRA]
        pick: '34'
        estimates: {UNC: 1.5}
        front:
          subject: Murtala Muhammed
          text: [MURTALA, MUHAMMED]
          numerals: [[0.78, 0.05, 0.19, 0.27], bottom-left]
          colors: [green]
        back:
          subject: The potter Ladi Kwali
          text: [LADI KWALI, NAIRA ASHIRIN]
          numerals: [[0.76, 0.05, 0.18, 0.26], [0.07, 0.72, 0.17, 0.23]]
        history: >-
          Nigeria's first polymer note added Ladi Kwali, a village potter whose work was exhibited in London, Paris and
          Berlin. Shown shaping a pot on the back, she is the only named woman on the currency.
      - id: ng-polymer-50
        value: 50
        words: [FIFTY NAIRA]
        years: [2009, null]
        pick: '40'
        estimates: {UNC: 1.5}
        front:
          subject: Four Nigerians of different peoples
          numerals: [[0.78, 0.05, 0.19, 0.27], bottom-left]
          colors: [blue]
        back:
          subject: Fishermen with their catch
          text: [NAIRA HAMSIN]
          numerals: [[0.76, 0.05, 0.18, 0.26], [0.07, 0.72, 0.17, 0.23]]
        varieties:
          - {name: Regular, pick: '40'}
          - {name: 'Fifty years of independence, 2010', pick: '37', estimates: {UNC: 2.5}}
        history: >-
          Three men and a woman represent national unity, and the back shows fishermen with a large catch. A version of
          2010 adds an emblem for fifty years of independence and is collected separately.
  - id: ng-2022
    name: Recolored naira
    years: [2022, null]
    calendar: gregorian
    tender: current
    printer: nigerian-security-printing
    material: paper
    size: [151, 78]
    rarity: common
    front: {text: [CENTRAL BANK OF NIGERIA, GOVERNOR, DIRECTOR OF CURRENCY OPERATIONS]}
    back: {text: [CENTRAL BANK OF NIGERIA]}
    serial: {masks: ['@ ## ######', '@@ ## ######']}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: >-
      In late 2022 the central bank announced that its three highest notes would be replaced within weeks, to flush out
      hoarded cash before an election. The new ones turned out to be the old designs in different colors, and far too
      few were printed. The shortage led to riots and attacks on banks, and the courts ruled that both versions must
      circulate together.
    types:
      - id: ng-2022-200
        value: 200
        words: [TWO HUNDRED NAIRA]
        pick: '47'
        estimates: {UNC: 2}
        front:
          subject: Ahmadu Bello
          text: [AHMADU BELLO]
          numerals: [top-left, top-right, bottom-right, [0.17, 0.78, 0.21, 0.19]]
          name_at: [[0.44, 0.03, 0.32, 0.19]]
          colors: [pink, red]
        back: {subject: 'Sacks of produce, cattle and crops'}
        serial:
          masks: ['@ ## ######', '@@ ## ######']
          regions: [[0.61, 0.22, 0.26, 0.13], [0.01, 0.59, 0.19, 0.13]]
          copies: 2
        features:
          - {id: windowed-thread, side: front, at: [0.45, 0.5]}
          - {id: watermark, side: front, at: [0.8, 0.55]}
        history: >-
          Ahmadu Bello's note turned pink in the redesign, prompting jokes that the bank had simply applied a photo
          filter. It remains less common in daily use than the older version that it was meant to replace.
      - id: ng-2022-500
        value: 500
        words: [FIVE HUNDRED NAIRA]
        pick: '48'
        estimates: {UNC: 2.5}
        front:
          subject: Nnamdi Azikiwe
          text: [NNAMDI AZIKIWE]
          numerals: [top-left, top-right, bottom-right, [0.17, 0.78, 0.21, 0.19]]
          name_at: [[0.44, 0.03, 0.32, 0.19]]
          colors: [green]
        back: {subject: An offshore oil platform}
        serial:
          masks: ['@ ## ######', '@@ ## ######']
          regions: [[0.61, 0.22, 0.26, 0.13], [0.01, 0.59, 0.19, 0.13]]
          copies: 2
        features:
          - {id: windowed-thread, side: front, at: [0.45, 0.5]}
          - {id: watermark, side: front, at: [0.8, 0.55]}
        history: >-
          Azikiwe and the oil platform were recolored green. During the shortage of February 2023, agents charged fees
          of a fifth or more to hand over cash, so Nigerians were in effect buying naira with naira.
      - id: ng-2022-1000
        value: 1000
        words: [ONE THOUSAND NAIRA]
        pick: '49'
        estimates: {UNC: 3.5}
        front:
          subject: Aliyu Mai-Bornu and Clement Isong
          text: [ALIYU MAI-BORNU, CLEMENT ISONG]
          numerals: [[0.63, 0.04, 0.18, 0.16], top-left, bottom-right]
          name_at: [[0.04, 0.04, 0.56, 0.11]]
          colors: [blue]
        back: {subject: The central bank's headquarters in Abuja}
        features:
          - {id: watermark, side: front, at: [0.82, 0.4]}
        history: >-
          The blue thousand is Nigeria's largest note, though devaluation soon pushed it below one American dollar. The
          first printings bear the signature of Godwin Emefiele, the governor who was removed months after the redesign.
