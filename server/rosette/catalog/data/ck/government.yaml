id: ck-government
name: Government of the Cook Islands
country: Cook Islands
country_code: CK
region: Oceania
years: [1987, null]
printed_names: [GOVERNMENT OF THE COOK ISLANDS, COOK ISLANDS]
languages: [en]
currencies:
  nzd: {code: NZD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Cook Islands, self-governing in association with New Zealand, began issuing notes in 1987. New Zealand money
  replaced most of them in 1995, but the three-dollar note remains in use.
series:
  - id: ck-1987
    name: Ina and the shark
    years: [1987, 1992]
    calendar: none
    material: paper
    rarity: common
    tender: current
    serial: {masks: ['@@@ ######']}
    front: {subject: Ina riding a shark, text: [GOVERNMENT OF THE COOK ISLANDS, LEGAL TENDER]}
    back: {text: [COOK ISLANDS]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The first notes of the Cook Islands illustrate a Polynesian legend. Ina set out across the ocean to find her
      lover and was carried by a shark, on whose head she cracked a coconut, which is why sharks have a bump there.
      The government issued more notes than it could back, and in 1995 the islands returned to New Zealand currency.
    types:
      - id: ck-1987-3
        value: 3
        words: [THREE DOLLARS]
        pick: '3'
        size: [150, 75]
        estimates: {VF: 4, UNC: 12}
        front: {colors: [green]}
        back: {subject: A fishing canoe and a carved god}
        history: >-
          The odd value and the picture of a woman riding a shark make this one of the best-known novelty notes
          that is also real money. Most go straight into visitors' luggage, to the treasury's profit.
      - id: ck-1987-10
        value: 10
        words: [TEN DOLLARS]
        years: [1987, 1987]
        pick: '4'
        estimates: {UNC: 26}
        front: {colors: [brown]}
        back: {subject: A pantheon of carved gods}
        history: >-
          The carvings on the back represent the old gods of the islands, most of whose images were burned or carried
          off by missionaries. The ten was issued with this design only in 1987.
      - id: ck-1987-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1987, 1987]
        pick: '5'
        estimates: {UNC: 42}
        front: {colors: [blue]}
        back: {subject: 'A conch, a turtle shell and a drum'}
        history: >-
          The highest value of the first issue shows instruments of island ceremony. Far more of these notes went to
          collectors abroad than were ever spent in the shops of Rarotonga.
  - id: ck-2021
    name: Polymer three dollars
    years: [2021, null]
    calendar: none
    tender: current
    material: polymer
    size: [150, 75]
    rarity: common
    serial: {masks: ['@@ ######'], side: back, regions: [[0.13, 0.78, 0.19, 0.1], [0.91, 0.36, 0.05, 0.52]], copies: 2}
    features:
      - {id: clear-window}
      - {id: see-through-register}
    history: >-
      The Cook Islands use New Zealand's money, but their own three-dollar note remained so popular with visitors that
      stocks ran out. The government had it redrawn on polymer in 2021. It can be spent only within the islands, and
      since nearly every one leaves in a tourist's luggage, the issue earns a steady profit for the treasury.
    types:
      - id: ck-2021-3
        value: 3
        words: [THREE DOLLARS]
        pick: '11'
        printer: de-la-rue
        estimates: {UNC: 8}
        front:
          subject: Ina riding a shark
          text: [Cook Islands, MINISTER OF FINANCE, TORU TARA]
          numerals: [[0.88, 0.06, 0.1, 0.26], [0.02, 0.7, 0.1, 0.26]]
          name_at: [[0.4, 0.05, 0.42, 0.16]]
          colors: [teal, blue, gray]
        back:
          subject: A fishing canoe and a carved god
          text: [Cook Islands]
          numerals: [[0.89, 0.06, 0.08, 0.22], [0.02, 0.68, 0.1, 0.27]]
          name_at: [[0.03, 0.06, 0.38, 0.16]]
        history: >-
          Ina again rides the shark across the ocean in search of her lover, as she did in 1987. The legal tender clause
          beneath the minister's signature is written in Cook Islands Māori.
