id: xa-bank
name: Bank of Arcadia
country: Arcadia
country_code: XA
region: Europe
years: [1900, null]
printed_names: [RESERVE BANK OF ARCADIA, 桃源銀行, ធនាគារជាតិអាកាឌា]
languages: [en, zh_Hant]
currencies:
  crown: {unit: Crown, plural: Crowns, printed: [CROWNS, 圓]}
history: An invented issuer for tests.
series:
  - id: xa-1960
    name: Ships
    years: [1960, 1975]
    calendar: gregorian
    size: [140, 70]
    history: The era.
    serial: {masks: ['@ ######']}
    front: {text: [RESERVE BANK OF ARCADIA, PAYABLE IN SILVER ON DEMAND], numerals: [top-left]}
    back: {text: [COUNTERFEITERS WILL BE PUNISHED WITH LIFELONG IMPRISONMENT]}
    types:
      - {id: xa-1960-5, value: 5, words: [FIVE CROWNS], history: A note., front: {colors: [green]}}
      - {id: xa-1960-500, value: 500, words: [FIVE HUNDRED CROWNS], history: A note.}
  - id: xa-2000
    name: Birds
    years: [2000, 2010]
    calendar: buddhist
    size: [140, 70]
    history: The era.
    serial: {masks: ['@@ #######']}
    front: {text: [RESERVE BANK OF ARCADIA], numerals: [bottom-right]}
    types:
      - {id: xa-2000-5, value: 5, history: A note., front: {colors: [green]}}
      - {id: xa-2000-50, value: 50, history: A note., front: {text: [PURPLE HERON]}}
      - {id: xa-2000-100, value: 100, history: A note., front: {text: [GOLDEN EAGLE]}}
