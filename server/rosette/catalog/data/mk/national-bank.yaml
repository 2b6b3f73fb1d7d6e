id: mk-national-bank
name: National Bank of North Macedonia
country: North Macedonia
country_code: MK
region: Europe
years: [1992, null]
printed_names:
  - НАРОДНА БАНКА НА РЕПУБЛИКА МАКЕДОНИЈА
  - НАРОДНА БАНКА НА РЕПУБЛИКА СЕВЕРНА МАКЕДОНИЈА
  - НАРОДНА БАНКА НА МАКЕДОНИЈА
languages: [mk]
currencies:
  mkd: {code: MKD, unit: Denar, plural: Denari, printed: [ДЕНАРИ]}
history: The national bank introduced the denar in April 1992, at first as vouchers, and revalued it a hundredfold the next year.
  Notes issued since the country changed its name in 2019 add the word North to the bank's title.
series:
  - id: mk-1996
    name: Heritage series
    years: [1996, null]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    size: [140, 70]
    front: {text: [НАРОДНА БАНКА НА РЕПУБЛИКА МАКЕДОНИЈА]}
    serial: {masks: ['[А-Я][А-Я] ######']}
    features:
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
    history: The denar notes of 1996, designed by Biljana Unkovska, show no politicians or national heroes. They draw instead on
      the archaeology and church art of a land that has been Greek, Roman, Byzantine and Ottoman, and are noted for their rich
      color. The two lowest values were reissued on polymer in 2018. They are inexpensive, and often chosen for their looks alone.
    types:
      - id: mk-1996-10
        value: 10
        words: [ДЕСЕТ ДЕНАРИ]
        pick: '14'
        years: [1996, 2011]
        printer: de-la-rue-and-successors
        estimates: {UNC: 1}
        front: {subject: A statue of the goddess Isis, colors: [purple, green]}
        back: {subject: A peacock mosaic from Stobi}
        features:
          - {id: watermark}
        tender: exchangeable
        history: The torso of the Egyptian goddess Isis was found at Ohrid. The peacock on the back comes from the floor of an
          early Christian baptistery in the ruined city of Stobi, and has become a national emblem.
      - id: mk-1996-10-polymer
        value: 10
        words: [ДЕСЕТ ДЕНАРИ]
        pick: '25'
        years: [2018, null]
        estimates: {UNC: 1}
        front: {subject: A statue of the goddess Isis, colors: [purple, green], numerals: [top-left, bottom-right, bottom],
            name_at: [top]}
        back: {subject: A peacock mosaic from Stobi, numerals: [top-left, bottom-right], name_at: [bottom]}
        material: polymer
        serial: {masks: ['[А-Я][А-Я] ######'], copies: 2, regions: [left, bottom-right]}
        features:
          - {id: clear-window}
        history: The country's first polymer note keeps the Isis and peacock of the paper version and adds a clear window.
          Printings from 2020 carry the bank's new name, so collectors look for both wordings.
      - id: mk-1996-50
        value: 50
        words: [ПЕДЕСЕТ ДЕНАРИ]
        pick: '15'
        years: [1996, 2007]
        printer: de-la-rue-and-successors
        estimates: {UNC: 2.5}
        front: {subject: A Byzantine coin and a carved arch, colors: [blue]}
        back: {subject: 'The Archangel Gabriel, from a fresco at Kurbinovo'}
        features:
          - {id: watermark}
        tender: exchangeable
        history: The angel in swirling robes was painted in 1191 in the little church of St George at Kurbinovo, above Lake
          Prespa. It is regarded as one of the masterpieces of Byzantine wall painting.
      - id: mk-1996-100
        value: 100
        words: [СТО ДЕНАРИ]
        pick: '16'
        printer: de-la-rue-and-successors
        estimates: {UNC: 4}
        front: {subject: A carved ceiling rosette, colors: [purple, brown]}
        back: {subject: Skopje in an old engraving}
        features:
          - {id: watermark}
        history: The rosette comes from the wooden ceiling of a house in Debar, a town famous for its carvers. On the back,
          Ottoman Skopje is seen through a window frame, after an old Dutch engraving.
      - id: mk-1996-500
        value: 500
        words: [ПЕТСТОТИНИ ДЕНАРИ]
        pick: '21'
        printer: de-la-rue-and-successors
        estimates: {UNC: 15}
        front: {subject: A gold funeral mask from Trebeništa, colors: [red, yellow]}
        back: {subject: A poppy}
        features:
          - {id: watermark}
        varieties:
          - {year: 1996, pick: '17'}
          - {year: 2003, pick: '21'}
        history: The gold mask was buried with a chieftain near Lake Ohrid in the sixth century BC. The poppy on the back was long
          an important crop in the region, and is part of the national arms.
