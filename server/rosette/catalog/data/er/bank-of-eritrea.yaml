id: er-bank-of-eritrea
name: Bank of Eritrea
country: Eritrea
country_code: ER
region: Africa
years: [1997, null]
printed_names: [BANK OF ERITREA, STATE OF ERITREA]
languages: [en]
currencies:
  ern: {code: ERN, unit: Nakfa, plural: Nakfa, printed: [NAKFA]}
history: >-
  The nakfa, introduced in 1997, is named after a town that held out through the war of independence from Ethiopia. Each
  note shows three ordinary Eritreans, in designs by the American banknote designer Clarence Holbert.
series:
  - id: er-1997
    name: First nakfa
    years: [1997, 1997]
    calendar: gregorian
    tender: withdrawn
    printer: giesecke-devrient
    material: paper
    size: [140, 70]
    rarity: common
    front:
      text: [STATE OF ERITREA, BANK OF ERITREA, '24.5.1997']
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.26, 0.05, 0.5, 0.13]]
    back:
      text: [BANK OF ERITREA]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.26, 0.05, 0.5, 0.13]]
    serial: {masks: ['@@ #######'], regions: [[0.1, 0.22, 0.2, 0.11], [0.68, 0.22, 0.2, 0.11]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a camel's head.}
      - {id: security-thread}
      - {id: foil, side: front}
      - {id: raised-print, side: front}
    history: >-
      Eritrea replaced the Ethiopian birr with its own currency in 1997, a step that helped to provoke a border war the
      next year. Each note shows three unnamed people from the country's nine ethnic groups and fighters raising the
      flag. The date, 24 May, is Independence Day. All were called in during a six-week exchange at the end of 2015.
    types:
      - id: er-1997-1
        value: 1
        words: [ONE NAKFA]
        pick: '1'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Three girls, colors: [brown, gray]}
        back: {subject: Children at an outdoor school}
        history: >-
          The children on the back study in the open air, as they did in the schools that the independence fighters ran
          in the mountains. The portraits were drawn from photographs of ordinary Eritreans.
      - id: er-1997-5
        value: 5
        words: [FIVE NAKFA]
        pick: '2'
        estimates: {VF: 1, UNC: 3}
        front: {subject: A boy and two men, colors: [brown, green]}
        back: {subject: A great spreading tree}
        history: >-
          Three generations share the front. The huge tree on the back is of the kind under which village elders have
          always met to settle disputes, and it has become a national landmark through this note.
      - id: er-1997-10
        value: 10
        words: [TEN NAKFA]
        pick: '3'
        estimates: {VF: 1.2, UNC: 4}
        front: {subject: Three women, colors: [brown, gray]}
        back: {subject: A train crossing a viaduct}
        history: >-
          The back shows the Italian-built railway that climbs from the Red Sea to Asmara, 2,300 meters up. It was
          wrecked in the war and rebuilt by retired railwaymen, who also revived its steam locomotives.
