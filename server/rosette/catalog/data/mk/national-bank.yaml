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
  first-denar: {unit: Denar, plural: Denari, printed: [ДЕНАРИ]}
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
        front:
          subject: A statue of the goddess Isis
          colors: [purple, green]
          numerals: [[0.26, 0.09, 0.17, 0.31], [0.9, 0.81, 0.06, 0.13]]
          name_at: [[0.27, 0.84, 0.62, 0.09]]
          words_at: [[0.71, 0.09, 0.25, 0.08]]
        back:
          subject: A peacock mosaic from Stobi
          text: [НАРОДНА БАНКА НА РЕПУБЛИКА МАКЕДОНИЈА]
          numerals: [[0.57, 0.62, 0.17, 0.35], [0.02, 0.06, 0.07, 0.12]]
          name_at: [[0.09, 0.06, 0.64, 0.09]]
          words_at: [[0.02, 0.84, 0.26, 0.09]]
        serial: {masks: ['[А-Я][А-Я] ######'], side: back, copies: 2, regions: [[0.75, 0.85, 0.23, 0.08], [0.18, 0.2, 0.05, 0.54]]}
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
        front:
          subject: A statue of the goddess Isis
          colors: [purple, green]
          numerals: [[0.26, 0.09, 0.17, 0.31], [0.9, 0.81, 0.06, 0.13]]
          name_at: [[0.27, 0.84, 0.62, 0.09]]
          words_at: [[0.71, 0.09, 0.25, 0.08]]
        back:
          subject: A peacock mosaic from Stobi
          text: [НАРОДНА БАНКА НА РЕПУБЛИКА МАКЕДОНИЈА]
          numerals: [[0.57, 0.62, 0.17, 0.35], [0.02, 0.06, 0.07, 0.12]]
          name_at: [[0.09, 0.06, 0.64, 0.09]]
          words_at: [[0.02, 0.84, 0.26, 0.09]]
        material: polymer
        serial: {masks: ['[А-Я][А-Я] ######'], side: back, copies: 2, regions: [[0.75, 0.85, 0.23, 0.08], [0.18, 0.2, 0.05, 0.54]]}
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
      - id: mk-1996-50-polymer
        value: 50
        words: [ПЕДЕСЕТ ДЕНАРИ]
        pick: '26'
        years: [2018, null]
        material: polymer
        estimates: {UNC: 2.5}
        front: {subject: A Byzantine coin and a carved arch, colors: [blue]}
        back: {subject: 'The Archangel Gabriel, from Kurbinovo'}
        features: [{id: clear-window}]
        history: The fifty moved to polymer in 2018 with its design little changed. The angel comes from a fresco of 1191 in a
          village church above Lake Prespa.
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
      - id: mk-1996-200
        value: 200
        words: [ДВЕСТЕ ДЕНАРИ]
        pick: '23'
        years: [2016, null]
        estimates: {UNC: 7}
        front: {subject: An early medieval brooch and a terracotta icon, colors: [blue, brown]}
        back: {subject: The Painted Mosque in Tetovo}
        history: This value was added in 2016. The clay icon was found at Vinica, and the back shows the floral facade of an
          Ottoman mosque, reflecting the country's two main faiths.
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
      - id: mk-1996-1000
        value: 1000
        words: [ИЛЈАДА ДЕНАРИ]
        pick: '22'
        printer: de-la-rue-and-successors
        estimates: {UNC: 30}
        front: {subject: An icon of the Virgin from Ohrid, colors: [brown, orange]}
        back: {subject: The Church of Saint Sophia in Ohrid}
        varieties: [{year: 1996, pick: '18'}, {year: 2003, pick: '22'}]
        history: The fourteenth-century icon and the cathedral both belong to Ohrid, a center of Slavic Christianity. This is the
          usual note of cash machines, and later printings add a foil.
      - id: mk-1996-2000
        value: 2000
        words: [ДВЕ ИЛЈАДИ ДЕНАРИ]
        pick: '24'
        years: [2016, null]
        estimates: {UNC: 55}
        front: {subject: A bridal costume from Prilep, colors: [purple, brown]}
        back: {subject: Peacocks from a gilded bowl}
        history: Introduced in 2016, this value shows a bride's heavy embroidered dress from the Prilep plain. It has taken the
          place of the little-used five thousand as the largest everyday note.
      - id: mk-1996-5000
        value: 5000
        words: [ПЕТ ИЛЈАДИ ДЕНАРИ]
        pick: '19'
        years: [1996, 1996]
        printer: de-la-rue
        estimates: {UNC: 140}
        front: {subject: The bronze Maenad of Tetovo, colors: [red, purple]}
        back: {subject: A mosaic of Cerberus from Heraclea}
        history: The dancing figure was found in a grave of the sixth century BC. The note was printed only once and seldom
          circulated, so it is the hardest of the series to obtain.
  - id: mk-1993
    name: 1993 series
    years: [1993, 1995]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [НАРОДНА БАНКА НА РЕПУБЛИКА МАКЕДОНИЈА]}
    features: [{id: watermark}, {id: security-thread}, {id: guilloche}]
    history: In May 1993 Macedonia replaced its provisional vouchers with a new denar, at one to a hundred. The notes show
      churches, Ottoman buildings and modern monuments from around the country, which was then under a Greek trade embargo in a
      dispute over its name. They were simply printed and soon forged. A colorful series based on archaeological treasures
      replaced them after only three years.
    types:
      - id: mk-1993-10
        value: 10
        words: [ДЕСЕТ ДЕНАРИ]
        pick: '9'
        estimates: {XF: 1, UNC: 3}
        front: {subject: The Makedonium at Kruševo, colors: [blue]}
        back: {subject: A view of Kruševo}
        history: The domed memorial honors the Ilinden rising of 1903, when the mountain town of Kruševo was a republic for ten
          days. This lowest value is common in new condition.
      - id: mk-1993-20
        value: 20
        words: [ДВАЕСЕТ ДЕНАРИ]
        pick: '10'
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: The Daut Pasha baths in Skopje, colors: [red, brown]}
        back: {subject: The clock tower of Skopje}
        history: The many-domed Ottoman bathhouse now serves as the national gallery. This is the country's only note of twenty
          denars, since the next series dropped the value.
      - id: mk-1993-50
        value: 50
        words: [ПЕДЕСЕТ ДЕНАРИ]
        pick: '11'
        estimates: {XF: 2, UNC: 6}
        front: {subject: The Church of Saint Panteleimon, colors: [pink, red]}
        back: {subject: The old National Bank building in Skopje}
        history: The twelfth-century church at Nerezi, above Skopje, is famous for its frescoes. The note was worth about two
          Deutsche Marks, and most examples were used until they wore out.
      - id: mk-1993-100
        value: 100
        words: [СТО ДЕНАРИ]
        pick: '12'
        estimates: {XF: 3, UNC: 9}
        front: {subject: The Church of Saint Sophia in Ohrid, colors: [brown]}
        back: {subject: The museum in Ohrid}
        history: Both sides show Ohrid, the lakeside town that was the seat of a medieval archbishopric. The museum occupies a
          merchant's house whose floors project over the street.
      - id: mk-1993-500
        value: 500
        words: [ПЕТСТОТИНИ ДЕНАРИ]
        pick: '13'
        estimates: {XF: 12, UNC: 32}
        front: {subject: The Church of Saint John at Kaneo, colors: [olive, brown]}
        back: {subject: Samuel's Fortress in Ohrid}
        history: The little church on a cliff over Lake Ohrid is the country's most photographed sight. As the highest value, this
          note was mostly exchanged and is the scarcest of the five.
  - id: mk-1992
    name: Value vouchers
    currency: first-denar
    years: [1992, 1992]
    calendar: gregorian
    tender: withdrawn
    printer: prilep-printing-house
    rarity: common
    material: paper
    back: {text: [НАРОДНА БАНКА НА МАКЕДОНИЈА]}
    features: [{id: pattern-watermark}, {id: guilloche}]
    history: Macedonia left the Yugoslav dinar in April 1992 with vouchers that had been prepared in secret at a local printing
      house. They state a number but no unit, because the name denar had not yet been agreed. Most show women picking tobacco, the
      country's main crop, and the Ilinden memorial at Kruševo. They were exchanged at a hundred to one after only thirteen
      months, and remain inexpensive.
    types:
      - id: mk-1992-10
        value: 10
        words: [ДЕСЕТ]
        pick: '1'
        estimates: {XF: 0.5, UNC: 1}
        front:
          subject: Women harvesting tobacco
          text: [РЕПУБЛИКА МАКЕДОНИЈА]
          colors: [blue, pink]
          numerals: [[0.79, 0.18, 0.07, 0.19], [0.44, 0.69, 0.04, 0.09]]
          name_at: [[0.11, 0.19, 0.43, 0.11]]
          words_at: [[0.51, 0.43, 0.24, 0.14]]
        back: {subject: The Makedonium at Kruševo}
        serial: {masks: ['#######'], copies: 1, regions: [[0.15, 0.8, 0.19, 0.1]]}
        history: The lowest voucher was almost worthless from its first day, since it replaced the inflated dinar at par. Unused
          bundles have supplied beginners' collections ever since.
      - id: mk-1992-25
        value: 25
        words: [ДВАЕСЕТ И ПЕТ]
        pick: '2'
        estimates: {XF: 0.5, UNC: 1.2}
        front:
          subject: Women harvesting tobacco
          text: [РЕПУБЛИКА МАКЕДОНИЈА]
          colors: [red, purple]
          numerals: [[0.78, 0.18, 0.09, 0.2], [0.43, 0.68, 0.06, 0.1]]
          name_at: [[0.11, 0.19, 0.43, 0.13]]
          words_at: [[0.45, 0.44, 0.37, 0.12]]
        back: {subject: The Makedonium at Kruševo}
        serial: {masks: ['#######'], copies: 1, regions: [[0.12, 0.78, 0.2, 0.1]]}
        history: Small-leaved oriental tobacco from around Prilep has been a leading export since Ottoman times. The value of
          twenty-five did not return in any later series.
      - id: mk-1992-50
        value: 50
        words: [ПЕДЕСЕТ]
        pick: '3'
        estimates: {XF: 0.5, UNC: 1.2}
        front:
          subject: Women harvesting tobacco
          text: [РЕПУБЛИКА МАКЕДОНИЈА]
          colors: [brown, yellow]
          numerals: [[0.78, 0.19, 0.09, 0.19], [0.43, 0.69, 0.05, 0.1]]
          name_at: [[0.1, 0.19, 0.44, 0.13]]
          words_at: [[0.45, 0.44, 0.36, 0.13]]
        back: {subject: The Makedonium at Kruševo}
        serial: {masks: ['#######'], copies: 1, regions: [[0.12, 0.8, 0.2, 0.1]]}
        history: The memorial on the back, a white sphere with projecting windows, was built in 1974. Like the other low values,
          this one is far more often found new than used.
      - id: mk-1992-100
        value: 100
        words: [СТО]
        pick: '4'
        estimates: {XF: 0.5, UNC: 1.5}
        front:
          subject: Women harvesting tobacco
          text: [РЕПУБЛИКА МАКЕДОНИЈА]
          colors: [blue, gray]
          numerals: [[0.76, 0.18, 0.13, 0.2], [0.43, 0.69, 0.06, 0.09]]
          name_at: [[0.11, 0.19, 0.43, 0.11]]
        back: {subject: The Makedonium at Kruševo}
        serial: {masks: ['#######'], copies: 1, regions: [[0.15, 0.8, 0.19, 0.1]]}
        history: A hundred of the first denars became one new denar in May 1993. The designer had only about a week for the whole
          series, which explains its single picture.
      - id: mk-1992-500
        value: 500
        words: [ПЕТСТОТИНИ]
        pick: '5'
        estimates: {XF: 0.7, UNC: 2}
        front:
          subject: Women harvesting tobacco
          text: [РЕПУБЛИКА МАКЕДОНИЈА]
          colors: [green]
          numerals: [[0.76, 0.18, 0.13, 0.2], [0.43, 0.69, 0.06, 0.09]]
          name_at: [[0.11, 0.19, 0.43, 0.11]]
        back: {subject: The Makedonium at Kruševo}
        serial: {masks: ['#######'], copies: 1, regions: [[0.15, 0.8, 0.19, 0.1]]}
        history: The vouchers were printed on ordinary equipment and wore out quickly. This green value saw real use during the
          first months, when prices were still rising steeply.
      - id: mk-1992-1000
        value: 1000
        words: [ИЛЈАДА]
        pick: '6'
        estimates: {XF: 1, UNC: 3}
        front: {subject: Women harvesting tobacco, text: [РЕПУБЛИКА МАКЕДОНИЈА], colors: [brown, orange]}
        back: {subject: The Makedonium at Kruševo}
        history: The thousand is the highest value with the tobacco harvest. It was the working note of the country's first year,
          and is a little scarcer than the lower ones.
      - id: mk-1992-5000
        value: 5000
        words: [ПЕТ ИЛЈАДИ]
        pick: '7'
        estimates: {XF: 3, UNC: 8}
        front: {subject: A girl at a computer, text: [РЕПУБЛИКА МАКЕДОНИЈА], colors: [brown, gray]}
        back: {subject: The Makedonium at Kruševo}
        history: A young woman at a computer, an unusual subject for money of that time, stands for the new country's hopes.
          Collectors of technology themes seek the note.
      - id: mk-1992-10000
        value: 10000
        words: [ДЕСЕТ ИЛЈАДИ]
        pick: '8'
        estimates: {XF: 3, UNC: 9}
        front: {subject: The Church of Saint Sophia in Ohrid, text: [РЕПУБЛИКА МАКЕДОНИЈА], colors: [blue, gray]}
        back: {subject: Folk dancers and the Makedonium}
        history: The highest voucher was added as inflation continued through 1992. The men on the back perform the Teškoto, a
          slow and difficult dance of the western mountains.
