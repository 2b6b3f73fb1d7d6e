id: ca-dominion
name: Dominion of Canada
country: Canada
country_code: CA
region: Americas
years: [1870, 1935]
defunct: true
printed_names: [DOMINION OF CANADA]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, CENTS], successor: {code: CAD, units: 1}}
history: >-
  Before the Bank of Canada existed, the federal government issued the small denominations and left the larger ones
  to chartered banks. Its 25-cent notes, nicknamed shinplasters, were often kept as curiosities.
series:
  - id: ca-shinplasters
    name: Shinplasters
    years: [1870, 1923]
    calendar: gregorian
    material: paper
    rarity: common
    tender: exchangeable
    front: {subject: Britannia, text: [DOMINION OF CANADA]}
    back: {text: [DOMINION OF CANADA]}
    features:
      - {id: raised-print}
      - {id: engraving, side: front}
      - {id: guilloche}
    history: >-
      Canada first issued 25-cent notes in 1870 as a stopgap, while it drove out a flood of American silver coins
      and waited for its own to arrive. People found them handy for sending small sums by mail, so they stayed for
      sixty-five years. The nickname is said to come from soldiers who padded their boots with worthless paper money.
    types:
      - id: ca-shinplasters-0.25-1900
        value: 0.25
        words: [TWENTY FIVE CENTS]
        size: [115, 60]
        pick: '9'
        estimates: {F: 7, XF: 25, UNC: 110}
        front: {subject: Britannia seated with her shield and trident, text: [JANY 2ND 1900], colors: [black, brown]}
        years: [1900, 1900]
        numeral: '25'
        label: 25 Cents
        printer: american-bank-note
        back: {colors: [green]}
        history: >-
          The second issue shows Britannia seated at the right, with a ship in the distance. It has no serial number,
          and collectors divide it by its three signatures, of which Courtney's is the earliest.
      - id: ca-shinplasters-0.25-1923
        value: 0.25
        words: [TWENTY FIVE CENTS]
        pick: '11'
        estimates: {F: 6, XF: 20, UNC: 80}
        front: {subject: The head of Britannia with a trident, text: [JULY 2ND 1923], colors: [black, brown]}
        years: [1923, 1923]
        numeral: '25'
        label: 25 Cents
        printer: canadian-bank-note
        back: {colors: [green]}
        serial: {masks: ['######']}
        history: >-
          The last shinplaster has a helmeted Britannia at the center and, for the first time, a serial number.
          The new Bank of Canada recalled them in 1935, but great numbers stayed behind in family Bibles.
