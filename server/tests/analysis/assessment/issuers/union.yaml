id: union
name: Union Bank
country: Union
country_code: EU
region: Europe
years: [1950, null]
printed_names: [UNION BANK]
currencies:
  eur: {code: EUR, unit: Euro, plural: Euros, printed: [EURO]}
  dem: {code: DEM, unit: Mark, plural: Marks, printed: [MARK], successor: {code: EUR, units: 2}}
history: The issuer's history.
series:
  - id: euro
    name: Euro series
    years: [2002, null]
    tender: current
    history: The era.
    serial: {masks: ['@###########'], side: back, checksum: euro}
    types: [{id: euro-10, value: 10, history: The note.}]
  - id: mark
    name: Mark series
    currency: dem
    years: [1960, 1980]
    history: The era.
    serial: {masks: ['[А-Я][А-Я] #######'], replacement: ['ЯЯ #######']}
    types:
      - {id: mark-100, value: 100, tender: exchangeable, history: The note.}
      - {id: mark-1000, value: 1000, tender: withdrawn, estimates: {F: 2, UNC: 10}, history: The note.}
      - {id: mark-5000, value: 5000, tender: withdrawn, varieties: [{name: Red seal}], history: The note.}
