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
        estimates: {VF: 4, UNC: 12}
        front: {colors: [green]}
        back: {subject: A fishing canoe and a carved god}
        history: >-
          The odd value and the picture of a woman riding a shark make this one of the best-known novelty notes
          that is also real money. Most go straight into visitors' luggage, to the treasury's profit.
