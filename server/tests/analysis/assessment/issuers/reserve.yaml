id: reserve
name: Reserve Bank
country: United States
country_code: US
region: Americas
years: [1900, null]
printed_names: [RESERVE BANK]
currencies:
  usd: {code: USD, unit: Dollar, plural: Dollars, printed: [DOLLARS]}
all_denominations: [1, 5, 20]
history: The issuer's history.
series:
  - id: modern
    name: Modern series
    years: [2004, null]
    tender: current
    printer: bep
    size: [156, 66]
    rarity: common
    history: The era.
    front: {colors: [green, gray]}
    serial:
      masks: ['@[A-L] ######## @', '@[A-L] ######## *']
      replacement: ['@[A-L] ######## *']
      copies: 2
      letters: [{index: 1, label: Federal Reserve Bank, meanings: {B: New York, F: Atlanta}}]
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}, {id: microprint}]
    types:
      - id: modern-20
        value: 20
        estimates: {UNC: 30}
        history: The note.
        varieties:
          - {name: '2013', year: 2013, pick: '541', signatures: [Rios, Lew], serial_prefix: M}
          - {name: '2017', year: 2017, pick: '546', signatures: [Carranza, Mnuchin], serial_prefix: N}
          - {name: 2017A, year: 2017, pick: '546', signatures: [Carranza, Mnuchin], serial_prefix: P}
      - {id: jubilee-5, value: 5, commemorative: true, history: The note.}
      - {id: jubilee-10, value: 10, commemorative: true, estimates: {UNC: 250}, history: The note.}
      - {id: regular-10, value: 10, estimates: {UNC: 250}, history: The note.}
      - {id: military-1, value: 1, military: true, commemorative: true, history: The note.}
      - {id: novelty-1, value: 1, replica: true, tender: withdrawn, estimates: {UNC: 2}, history: The note.}
  - id: classic
    name: Classic series
    years: [1914, 1928]
    tender: current
    rarity: common
    history: The era.
    front: {colors: [black, gray], text: [NO CASH VALUE]}
    serial: {masks: ['###### *']}
    types:
      - {id: classic-5, value: 5, rarity: rare, estimates: {F: 900}, history: The note.}
      - id: classic-20
        value: 20
        pick: '422'
        estimates: {F: 50, XF: 200}
        history: The note.
        varieties:
          - {name: '1914', year: 1914}
          - {name: '1928', year: 1928, pick: 422c, rarity: rare, estimates: {F: 1000, XF: 4000}}
