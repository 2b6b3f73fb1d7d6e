id: fantasy-euro-souvenir
name: Euro Souvenir
country: Souvenir
country_code:
region: None
years: [2015, null]
printed_names: [EURO SOUVENIR, EUROSOUVENIR]
currencies:
  euro: {unit: Euro, plural: Euros, printed: [EURO]}
history: >-
  Zero-euro souvenir notes were launched in France in 2015 by Richard Faille and are sold at museums and tourist sites
  across Europe. They are made by a security printer, but have no monetary value.
series:
  - id: fantasy-euro-souvenir-zero
    name: Zero euro souvenirs
    years: [2015, null]
    calendar: gregorian
    tender: withdrawn
    printer: oberthur
    material: paper
    size: [135, 74]
    rarity: common
    replica: true
    history: >-
      The French entrepreneur Richard Faille launched zero-euro notes in 2015 as a souvenir for museums, castles and
      zoos, and the idea spread across Europe within a few years. They are made like real money, on watermarked cotton
      paper with a hologram and a serial number. The value of zero keeps them from being mistaken for currency.
    front:
      text: [EURO SOUVENIR]
      colors: [purple, pink]
      numerals: [[0.2, 0.1, 0.16, 0.42]]
      name_at: [bottom, bottom-left]
    back:
      text: [EURO SOUVENIR]
    serial:
      masks: ['@@@@ ######']
      copies: 1
      regions: [bottom-right]
    features:
      - {id: watermark}
      - {id: hologram}
      - {id: uv-ink}
    types:
      - id: fantasy-euro-souvenir-0
        value: 0
        estimates: {UNC: 4}
        front:
          subject: A tourist site or commemorative subject
        back:
          subject: European landmarks and the Mona Lisa
        history: >-
          Each front shows a different attraction, while the shared back gathers landmarks such as the Eiffel Tower and
          the Colosseum. Thousands of designs exist. Most sell for a few euros, though early sold-out issues bring more.
