id: ng-central-bank
name: Central Bank of Nigeria
country: Nigeria
country_code: NG
region: Africa
years: [1959, null]
pauses: [[1959, 1964]]
printed_names: [CENTRAL BANK OF NIGERIA, FEDERATION OF NIGERIA, FEDERAL REPUBLIC OF NIGERIA]
languages: [en]
currencies:
  ngn: {code: NGN, unit: Naira, plural: Naira, printed: [NAIRA, KOBO]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Nigeria's central bank opened in 1959, a year before independence. The naira replaced the pound in 1973 and was then
  worth more than a dollar; it has since lost over 99.9 percent of that value.
series:
  - id: ng-1958
    name: Federation pounds
    currency: pound
    years: [1958, 1958]
    calendar: gregorian
    tender: withdrawn
    printer: waterlow
    material: paper
    rarity: scarce
    front:
      subject: A river lined with palms
      text: [FEDERATION OF NIGERIA, CENTRAL BANK OF NIGERIA, 15TH SEPTEMBER 1958]
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      Nigeria's first notes of its own are dated September 1958 and went into use on 1 July 1959, the day that the
      central bank opened. They replaced the money of the West African Currency Board a year ahead of independence. No
      person is portrayed, and the backs show the farm produce that supported the country before oil. They were replaced
      in 1965.
    types:
      - id: ng-1958-0.25
        value: 0.25
        numeral: '5'
        label: 5 Shillings
        words: [FIVE SHILLINGS]
        pick: '2'
        estimates: {F: 10, VF: 30, UNC: 180}
        front: {colors: [purple]}
        back: {subject: Palm trees}
        history: >-
          Palms stand for the oil and kernels that had drawn European traders to the Niger delta for a century. Five
          shillings was a market note, and very few survived the climate in good condition.
      - id: ng-1958-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '3'
        estimates: {F: 15, VF: 40, UNC: 250}
        front: {colors: [green]}
        back: {subject: People at work}
        history: >-
          Ten shillings was worth exactly as much as the British note of the same name, since the Nigerian pound stood
          at par with sterling. This sum later became the basis of the naira.
      - id: ng-1958-1
        value: 1
        words: [ONE POUND]
        pick: '4'
        estimates: {F: 6, VF: 15, UNC: 70}
        front: {colors: [red]}
        back: {subject: A harvest}
        history: >-
          The red pound was the main note of the independence years, when Nigeria was among the world's leading
          exporters of cocoa and groundnuts. It is the easiest of the first series to find.
      - id: ng-1958-5
        value: 5
        words: [FIVE POUNDS]
        pick: '5'
        estimates: {F: 30, VF: 80, UNC: 400}
        front: {colors: [green, blue]}
        back: {subject: Farm work}
        history: >-
          Five pounds was the highest value, and more than most farmers saw in a month. Nearly all were handed in when
          the notes of the republic appeared, which makes this one hard to find.
  - id: ng-1965
    name: Republic pounds
    currency: pound
    years: [1965, 1968]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: The central bank in Lagos, text: [FEDERAL REPUBLIC OF NIGERIA, CENTRAL BANK OF NIGERIA]}
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      New notes followed Nigeria's change from a federation under the Queen to a republic, with the central bank's
      building in Lagos on every front. When Biafra broke away in 1967 it seized the stocks held in the east. The
      federal government answered in January 1968 by calling in the whole issue within weeks, leaving the rebels with
      worthless paper.
    types:
      - id: ng-1965-0.25
        value: 0.25
        numeral: '5'
        label: 5 Shillings
        words: [FIVE SHILLINGS]
        pick: '6'
        estimates: {VF: 20, UNC: 120}
        front: {colors: [purple]}
        back: {subject: Logging}
        history: >-
          Timber from the rainforests of the south was a major export in the 1960s. The note was in use for less than
          three years, and is much scarcer than the pound of the same series.
      - id: ng-1965-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        rarity: scarce
        pick: '7'
        estimates: {VF: 30, UNC: 180}
        front: {colors: [green]}
        back: {subject: Stacking sacks of groundnuts}
        history: >-
          Laborers build one of the pyramids of groundnut sacks that stood beside the railway at Kano. The scene
          outlived the pound and was used again on the first one-naira note in 1973.
      - id: ng-1965-1
        value: 1
        words: [ONE POUND]
        pick: '8'
        estimates: {VF: 2, UNC: 6}
        front: {colors: [red, brown]}
        back: {subject: A palm harvest}
        history: >-
          Great quantities of this note were stranded in Biafra, or flown abroad in attempts to sell them before the
          deadline. They later reached dealers in unused bundles, so it is by far the cheapest Nigerian pound.
      - id: ng-1965-5
        value: 5
        words: [FIVE POUNDS]
        rarity: scarce
        pick: '9'
        estimates: {VF: 40, UNC: 250}
        front: {colors: [blue, gray]}
        back: {subject: Preparing cocoa}
        history: >-
          The highest value shows work on cocoa, the crop that paid for the schools and roads of western Nigeria.
          Holders had every reason to exchange it in time, and few were left for collectors.
  - id: ng-1968-pound
    name: Civil war pounds
    currency: pound
    years: [1968, 1972]
    calendar: none
    tender: withdrawn
    printer: nigerian-security-printing
    material: paper
    rarity: scarce
    front: {subject: The central bank in Lagos, text: [FEDERAL REPUBLIC OF NIGERIA, CENTRAL BANK OF NIGERIA]}
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      These notes were a weapon in the civil war. Issued in January 1968, they repeat the previous designs in different
      colors, so that the old money held by Biafra could be refused at a glance. After the surrender in 1970, easterners
      received a flat twenty pounds whatever their savings had been. The naira replaced the series in 1973.
    types:
      - id: ng-1968-pound-0.25
        value: 0.25
        numeral: '5'
        label: 5 Shillings
        words: [FIVE SHILLINGS]
        pick: '10'
        estimates: {VF: 20, UNC: 120}
        front: {colors: [green]}
        back: {subject: Logging}
        history: >-
          The five shillings changed from purple to green and kept its logging scene. It became fifty kobo at
          decimalization, and the note of that value carried the same picture through the 1980s.
      - id: ng-1968-pound-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '11'
        estimates: {VF: 30, UNC: 180}
        front: {colors: [blue]}
        back: {subject: Stacking sacks of groundnuts}
        history: >-
          Groundnuts from the north still earned much of the country's foreign exchange while the war disrupted the oil
          fields. This note was exchanged for exactly one naira when the currency went decimal.
      - id: ng-1968-pound-1
        value: 1
        words: [ONE POUND]
        pick: '12'
        estimates: {VF: 15, UNC: 90}
        front: {colors: [olive, brown]}
        back: {subject: A palm harvest}
        history: >-
          Unlike the red pound that it replaced, this one was never left over in bulk. Almost every example saw hard use
          during the war and the reconstruction, and new ones are seldom offered.
      - id: ng-1968-pound-5
        value: 5
        words: [FIVE POUNDS]
        pick: '13'
        estimates: {VF: 50, UNC: 300}
        front: {colors: [brown]}
        back: {subject: Preparing cocoa}
        history: >-
          The last five-pound note circulated as oil began to overtake cocoa and every other export. Nigeria was among
          the last countries in the world to count in pounds, shillings and pence.
  - id: ng-1973
    name: First naira
    years: [1973, 1978]
    calendar: none
    tender: withdrawn
    printer: nigerian-security-printing
    material: paper
    rarity: common
    front: {subject: The central bank in Lagos, text: [CENTRAL BANK OF NIGERIA, GOVERNOR]}
    back: {text: [CENTRAL BANK OF NIGERIA]}
    serial: {masks: ['@@ ## ######', '@ ## ######', '@@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows an eagle.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The naira of one hundred kobo replaced the pound on 1 January 1973, at two to one. Within a year the price of oil
      had quadrupled, and the new unit was worth more than one and a half American dollars. The notes are undated and
      keep the bank building and several farming scenes from the pounds, so collectors sort them by signature.
    types:
      - id: ng-1973-0.5
        value: 0.5
        numeral: '50'
        label: 50 Kobo
        words: [FIFTY KOBO]
        years: [1973, 1989]
        size: [127, 73]
        pick: '14'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [blue, purple]}
        back: {subject: Logging}
        history: >-
          Nigeria's only note in kobo shows men working on a giant log. It stayed in print long after the rest of the
          series, until a coin took its place at the start of the 1990s.
      - id: ng-1973-1
        value: 1
        words: [ONE NAIRA]
        size: [137, 78]
        pick: '15'
        estimates: {VF: 3, UNC: 15}
        front: {colors: [red, brown]}
        back: {subject: Stacking sacks of groundnuts}
        history: >-
          The groundnut pyramids of Kano were already vanishing when this note appeared, as drought, plant disease and
          the lure of oil money emptied the farms. They remain a symbol of lost self-sufficiency.
      - id: ng-1973-5
        value: 5
        words: [FIVE NAIRA]
        size: [151, 84]
        pick: '16'
        estimates: {VF: 10, UNC: 55}
        front: {colors: [blue, gray]}
        back: {subject: A palm harvest}
        history: >-
          The palm harvest on the back was carried over from the pound note. Five naira was a useful sum during the oil
          boom, and far fewer were saved than of the two lower values.
      - id: ng-1973-10
        value: 10
        words: [TEN NAIRA]
        size: [157, 90]
        rarity: scarce
        pick: '17'
        estimates: {VF: 25, UNC: 140}
        front: {colors: [red, blue]}
        back: {subject: The Kainji Dam}
        history: >-
          The Kainji Dam on the Niger, finished in 1968, was the showpiece of the first national development plan. This
          was the country's highest note until 1977 and is the hardest of the set to find.
  - id: ng-1979
    name: First portrait naira
    years: [1977, 1984]
    calendar: none
    tender: withdrawn
    printer: nigerian-security-printing
    material: paper
    size: [151, 78]
    rarity: common
    front: {text: [CENTRAL BANK OF NIGERIA, GOVERNOR]}
    back: {text: [CENTRAL BANK OF NIGERIA]}
    serial: {masks: ['@ ## ######', '@@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows an eagle.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Portraits came to the naira in 1977 with a memorial to Murtala Muhammed, and three more national figures followed
      in 1979 as the army returned power to civilians. In April 1984 a new military government gave the public less than
      two weeks to exchange the notes, with the borders closed. Their replacements have the same pictures, so only color
      tells them apart.
    types:
      - id: ng-1979-1
        value: 1
        words: [ONE NAIRA]
        years: [1979, 1984]
        pick: '19'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Herbert Macaulay, text: [HERBERT MACAULAY], colors: [red]}
        back: {subject: A mask}
        history: >-
          Herbert Macaulay, a Lagos surveyor and newspaper owner, founded Nigeria's first political party in 1923 and is
          called the father of its nationalism. His portrait later moved to the one-naira coin.
      - id: ng-1979-5
        value: 5
        words: [FIVE NAIRA]
        years: [1979, 1984]
        pick: '20'
        estimates: {VF: 4, UNC: 20}
        front: {subject: Abubakar Tafawa Balewa, text: [TAFAWA BALEWA], colors: [green]}
        back: {subject: Nkpokiti dancers}
        history: >-
          The first five with the portrait of Prime Minister Tafawa Balewa is green. It circulated for only five years,
          and is much scarcer than the pinkish version that followed for two decades.
      - id: ng-1979-10
        value: 10
        words: [TEN NAIRA]
        years: [1979, 1984]
        pick: '21'
        estimates: {VF: 8, UNC: 40}
        front: {subject: Alvan Ikoku, text: [ALVAN IKOKU], colors: [brown, purple]}
        back: {subject: Fulani women carrying calabashes}
        history: >-
          The educator Alvan Ikoku first appeared on this brown ten. It was worth about seventeen American dollars when
          new, so few people kept one back from the sudden exchange of 1984.
      - id: ng-1979-20
        value: 20
        words: [TWENTY NAIRA]
        pick: '18'
        estimates: {VF: 15, UNC: 80}
        front: {subject: Murtala Muhammed, text: [MURTALA, MUHAMMED], colors: [yellow, green]}
        back: {subject: The coat of arms}
        history: >-
          This note was issued in February 1977, on the first anniversary of the general's assassination. It was the
          first twenty, made necessary by the flood of cash that came with the oil boom.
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
      - id: ng-1984-1
        value: 1
        words: [ONE NAIRA]
        years: [1984, 1989]
        calendar: none
        tender: withdrawn
        pick: '23'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Herbert Macaulay, text: [HERBERT MACAULAY], colors: [red, green]}
        back: {subject: A mask}
        history: >-
          The last one-naira note keeps the nationalist Herbert Macaulay, with altered colors. Devaluation after 1986
          left it worth only a few American cents, and a coin replaced it in 1991.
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
          numerals: [[0.02, 0.04, 0.16, 0.12], [0.81, 0.05, 0.16, 0.12], [0.11, 0.82, 0.14, 0.14]]
          name_at: [[0.51, 0.05, 0.28, 0.16]]
          colors: [red, pink, brown]
          words_at: [[0.37, 0.26, 0.24, 0.21]]
        back: {subject: Zuma Rock, text: [ZUMA ROCK]}
        serial:
          masks: ['@ ## ######', '@@ ## ######', '@ # ######', '@@ #######']
          regions: [[0.65, 0.25, 0.16, 0.08], [0.09, 0.64, 0.16, 0.09]]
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
          numerals:
            - [0.78, 0.04, 0.2, 0.12]
            - [0.2, 0.81, 0.17, 0.11]
            - [0.03, 0.04, 0.18, 0.12]
            - [0.87, 0.85, 0.11, 0.08]
          name_at: [[0.52, 0.06, 0.25, 0.08], [0.52, 0.15, 0.16, 0.08]]
          colors: [brown, teal]
        back: {subject: 'Sacks of produce, cattle and crops'}
        serial:
          masks: ['@ ## ######', '@@ ## ######', '@ # ######', '@@ #######']
          regions: [[0.69, 0.23, 0.16, 0.08], [0.03, 0.63, 0.15, 0.08]]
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
          numerals:
            - [0.77, 0.02, 0.2, 0.11]
            - [0.19, 0.8, 0.17, 0.12]
            - [0.02, 0.01, 0.19, 0.12]
            - [0.87, 0.84, 0.1, 0.08]
          name_at: [[0.5, 0.03, 0.26, 0.09], [0.5, 0.13, 0.18, 0.09]]
          colors: [purple, olive]
        back: {subject: An offshore oil platform}
        serial:
          masks: ['@ ## ######', '@@ ## ######', '@ # ######', '@@ #######']
          regions: [[0.69, 0.25, 0.15, 0.08], [0.01, 0.62, 0.16, 0.09]]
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
          numerals: [[0.65, 0.05, 0.15, 0.14], [0.02, 0.11, 0.09, 0.07], [0.86, 0.87, 0.13, 0.11]]
          name_at: [[0.02, 0.03, 0.61, 0.08]]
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
        front:
          subject: Obafemi Awolowo
          text: [OBAFEMI AWOLOWO, Centenary 1914-2014]
          colors: [red, purple]
          numerals: [[0.05, 0.06, 0.18, 0.14], [0.05, 0.76, 0.18, 0.14], [0.77, 0.76, 0.17, 0.14]]
          name_at: [[0.35, 0.06, 0.54, 0.1]]
        back: {subject: Dancers and a QR code, text: [ONE NIGERIA, GREAT PROMISE, '1914', '2014']}
        serial:
          masks: ['@ ## ######', '@@ ## ######', '@ # ######', '@@ #######']
          copies: 2
          regions: [[0.73, 0.18, 0.19, 0.07], [0.04, 0.68, 0.19, 0.07]]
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
          numerals: [[0.87, 0.1, 0.08, 0.22], [0.04, 0.75, 0.06, 0.19]]
          colors: [pink, purple]
          name_at: [[0.39, 0.07, 0.24, 0.07], [0.41, 0.16, 0.22, 0.07]]
        back:
          subject: Nkpokiti dancers
          text: [NAIRA BIYAR, NAIRA ISE, NAIRA MARUN]
          numerals: [[0.84, 0.05, 0.1, 0.26], [0.07, 0.72, 0.17, 0.23]]
        serial:
          masks: ['@@ #######', '@@ ######']
          regions: [[0.74, 0.76, 0.2, 0.07], [0.02, 0.1, 0.03, 0.52]]
          copies: 2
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
          numerals: [[0.8, 0.06, 0.14, 0.22], [0.05, 0.72, 0.11, 0.17]]
          colors: [red, orange]
          name_at: [[0.39, 0.05, 0.24, 0.06], [0.41, 0.11, 0.2, 0.07]]
        back:
          subject: Fulani women carrying calabashes
          text: [NAIRA GOMA, NAIRA IRI, NAIRA MEWAA]
          numerals: [[0.76, 0.05, 0.18, 0.26], [0.07, 0.72, 0.17, 0.23]]
        serial:
          masks: ['@@ #######', '@@ ######']
          regions: [[0.75, 0.73, 0.19, 0.08], [0.03, 0.09, 0.03, 0.44]]
          copies: 2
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
          numerals: [[0.76, 0.08, 0.19, 0.24], [0.05, 0.75, 0.12, 0.18]]
          colors: [green]
          name_at: [[0.39, 0.07, 0.24, 0.07], [0.41, 0.14, 0.21, 0.07]]
        back:
          subject: The potter Ladi Kwali
          text: [LADI KWALI, NAIRA ASHIRIN]
          numerals: [[0.76, 0.05, 0.18, 0.26], [0.07, 0.72, 0.17, 0.23]]
        serial:
          masks: ['@@ #######', '@@ ######']
          regions: [[0.74, 0.76, 0.21, 0.07], [0.03, 0.08, 0.03, 0.53]]
          copies: 2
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
          numerals: [[0.76, 0.09, 0.18, 0.24], [0.03, 0.77, 0.13, 0.17]]
          colors: [blue]
          name_at: [[0.38, 0.07, 0.25, 0.07], [0.41, 0.15, 0.21, 0.07]]
        back:
          subject: Fishermen with their catch
          text: [NAIRA HAMSIN]
          numerals: [[0.76, 0.05, 0.18, 0.26], [0.07, 0.72, 0.17, 0.23]]
        varieties:
          - {name: Regular, pick: '40'}
          - {name: 'Fifty years of independence, 2010', pick: '37', estimates: {UNC: 2.5}}
        serial:
          masks: ['@@ #######', '@@ ######']
          regions: [[0.73, 0.77, 0.21, 0.07], [0.03, 0.08, 0.02, 0.53]]
          copies: 2
        history: >-
          Three men and a woman represent national unity, and the back shows fishermen with a large catch. A version of
          2010 adds an emblem for fifty years of independence and is collected separately.
  - id: ng-2006
    name: Small paper naira
    years: [2006, 2009]
    calendar: gregorian
    tender: current
    printer: nigerian-security-printing
    material: paper
    size: [130, 72]
    rarity: common
    front:
      text: [CENTRAL BANK OF NIGERIA, GOVERNOR, DIRECTOR OF CURRENCY OPERATIONS]
      name_at: [[0.38, 0.05, 0.26, 0.18]]
    back: {text: [CENTRAL BANK OF NIGERIA], name_at: [[0.27, 0.04, 0.49, 0.12]]}
    serial: {masks: ['@@ #######', '@@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      When the low values were made smaller in February 2007, only the twenty was printed on plastic. The other three
      spent less than three years on paper before they too changed to polymer with the same designs. The value is given
      in Hausa, Igbo and Yoruba on the back, and a watermark stands where the later notes have a clear window.
    types:
      - id: ng-2006-5
        value: 5
        words: [FIVE NAIRA]
        years: [2006, 2008]
        pick: '32'
        estimates: {UNC: 1.5}
        front:
          subject: Abubakar Tafawa Balewa
          text: [TAFAWA BALEWA]
          numerals: [[0.82, 0.09, 0.09, 0.22], [0.04, 0.77, 0.06, 0.16]]
          colors: [pink, purple]
          name_at: [[0.39, 0.07, 0.24, 0.07], [0.41, 0.16, 0.22, 0.07]]
        back: {subject: Nkpokiti dancers, text: [NAIRA BIYAR, NAIRA ISE, NAIRA MARUN]}
        serial:
          masks: ['@@ #######', '@@ ######']
          copies: 2
          regions: [[0.74, 0.76, 0.2, 0.07], [0.02, 0.1, 0.03, 0.52]]
        history: >-
          Tafawa Balewa, the only prime minister that Nigeria has had, appears in a redrawn portrait. The paper wore out
          within months in the markets, which was the bank's argument for moving to polymer.
      - id: ng-2006-10
        value: 10
        words: [TEN NAIRA]
        pick: '33'
        estimates: {UNC: 1.5}
        front:
          subject: Alvan Ikoku
          text: [ALVAN IKOKU]
          numerals: [[0.8, 0.06, 0.14, 0.22], [0.05, 0.72, 0.11, 0.17]]
          colors: [red, orange]
          name_at: [[0.39, 0.05, 0.24, 0.06], [0.41, 0.11, 0.2, 0.07]]
        back: {subject: Fulani women carrying calabashes, text: [NAIRA GOMA, NAIRA IRI, NAIRA MEWAA]}
        serial:
          masks: ['@@ #######', '@@ ######']
          copies: 2
          regions: [[0.75, 0.73, 0.19, 0.08], [0.03, 0.09, 0.03, 0.44]]
        history: >-
          The teacher Alvan Ikoku and the two milk sellers were kept from the large ten of 1979. Collectors like to pair
          this short-lived paper note with its almost identical successor in plastic.
      - id: ng-2006-50
        value: 50
        words: [FIFTY NAIRA]
        years: [2006, 2008]
        pick: '35'
        estimates: {UNC: 2.5}
        front:
          subject: Four Nigerians of different peoples
          numerals: [[0.76, 0.09, 0.18, 0.24], [0.03, 0.77, 0.13, 0.17]]
          colors: [blue]
          name_at: [[0.38, 0.07, 0.25, 0.07], [0.41, 0.15, 0.21, 0.07]]
        back: {subject: Fishermen with their catch, text: [NAIRA HAMSIN]}
        serial:
          masks: ['@@ #######', '@@ ######']
          copies: 2
          regions: [[0.73, 0.77, 0.21, 0.07], [0.03, 0.08, 0.02, 0.53]]
        history: >-
          Fishermen took the place of farmers on the back of the smaller fifty. The four faces on the front still stand
          for unity in a country of more than two hundred and fifty peoples.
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
          numerals:
            - [0.78, 0.04, 0.2, 0.12]
            - [0.2, 0.81, 0.17, 0.11]
            - [0.03, 0.04, 0.18, 0.12]
            - [0.87, 0.85, 0.11, 0.08]
          name_at: [[0.52, 0.06, 0.25, 0.08], [0.52, 0.15, 0.16, 0.08]]
          colors: [pink, red]
        back: {subject: 'Sacks of produce, cattle and crops'}
        serial:
          masks: ['@ ## ######', '@@ ## ######']
          regions: [[0.69, 0.23, 0.16, 0.08], [0.03, 0.63, 0.15, 0.08]]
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
          numerals:
            - [0.77, 0.02, 0.2, 0.11]
            - [0.19, 0.8, 0.17, 0.12]
            - [0.02, 0.01, 0.19, 0.12]
            - [0.87, 0.84, 0.1, 0.08]
          name_at: [[0.5, 0.03, 0.26, 0.09], [0.5, 0.13, 0.18, 0.09]]
          colors: [green]
        back: {subject: An offshore oil platform}
        serial:
          masks: ['@ ## ######', '@@ ## ######']
          regions: [[0.69, 0.25, 0.15, 0.08], [0.01, 0.62, 0.16, 0.09]]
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
          numerals: [[0.65, 0.05, 0.15, 0.14], [0.02, 0.11, 0.09, 0.07], [0.86, 0.87, 0.13, 0.11]]
          name_at: [[0.02, 0.03, 0.61, 0.08]]
          colors: [blue]
        back: {subject: The central bank's headquarters in Abuja}
        features:
          - {id: watermark, side: front, at: [0.82, 0.4]}
        history: >-
          The blue thousand is Nigeria's largest note, though devaluation soon pushed it below one American dollar. The
          first printings bear the signature of Godwin Emefiele, the governor who was removed months after the redesign.
