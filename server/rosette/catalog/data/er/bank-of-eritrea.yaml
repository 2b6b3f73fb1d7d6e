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
      text: [STATE OF ERITREA, LEGAL TENDER OF ERITREA, PRESIDENT, GOVERNOR]
      words_at: [[0.35, 0.82, 0.3, 0.1]]
      name_at: [[0.29, 0.06, 0.43, 0.09]]
    back:
      text: [BANK OF ERITREA]
      words_at: [[0.35, 0.82, 0.3, 0.1]]
      name_at: [[0.28, 0.06, 0.43, 0.09]]
      colors: [green, gray]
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
        front:
          subject: Three girls
          text: [24.5.1997]
          colors: [brown, gray]
          numerals: [[0.04, 0.07, 0.05, 0.14], [0.9, 0.07, 0.05, 0.14], [0.04, 0.78, 0.05, 0.13]]
        back:
          subject: Children at an outdoor school
          numerals: [[0.06, 0.1, 0.04, 0.11], [0.9, 0.1, 0.05, 0.11], [0.06, 0.78, 0.04, 0.12], [0.9, 0.78, 0.05, 0.12]]
        serial: {masks: ['@@ #######'], regions: [[0.11, 0.22, 0.2, 0.07], [0.69, 0.23, 0.2, 0.07]], copies: 2}
        history: >-
          The children on the back study in the open air, as they did in the schools that the independence fighters ran
          in the mountains. The portraits were drawn from photographs of ordinary Eritreans.
      - id: er-1997-5
        value: 5
        words: [FIVE NAKFA]
        pick: '2'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: A boy and two men
          text: [24.5.1997]
          colors: [brown, green]
          numerals: [[0.86, 0.08, 0.08, 0.12], [0.08, 0.08, 0.07, 0.12], [0.08, 0.79, 0.07, 0.13]]
        back:
          subject: A great spreading tree
          numerals: [[0.05, 0.07, 0.07, 0.12], [0.88, 0.07, 0.07, 0.12], [0.06, 0.81, 0.07, 0.12], [0.87, 0.81, 0.07, 0.12]]
        serial: {masks: ['@@ #######'], regions: [[0.12, 0.23, 0.2, 0.07], [0.69, 0.23, 0.21, 0.07]], copies: 2}
        history: >-
          Three generations share the front. The huge tree on the back is of the kind under which village elders have
          always met to settle disputes, and it has become a national landmark through this note.
      - id: er-1997-10
        value: 10
        words: [TEN NAKFA]
        pick: '3'
        estimates: {VF: 1.2, UNC: 4}
        years: [1997, 2012]
        front:
          subject: Three women
          text: [24.5.1997]
          colors: [brown, gray]
          numerals: [[0.83, 0.05, 0.1, 0.12], [0.07, 0.05, 0.1, 0.12], [0.07, 0.8, 0.1, 0.12]]
        back:
          subject: A train crossing a viaduct
          numerals: [[0.05, 0.07, 0.1, 0.12], [0.85, 0.07, 0.1, 0.12], [0.06, 0.81, 0.1, 0.12], [0.83, 0.81, 0.11, 0.12]]
          colors: [brown, gray]
        serial: {masks: ['@@ #######'], regions: [[0.13, 0.22, 0.18, 0.07], [0.69, 0.22, 0.18, 0.07]], copies: 2}
        history: >-
          The back shows the Italian-built railway that climbs from the Red Sea to Asmara, 2,300 meters up. It was
          wrecked in the war and rebuilt by retired railwaymen, who also revived its steam locomotives.
      - id: er-1997-20
        value: 20
        words: [TWENTY NAKFA]
        pick: '4'
        estimates: {VF: 2, UNC: 6}
        front:
          subject: Three girls
          text: [24.5.1997]
          colors: [brown, gray]
          numerals: [[0.83, 0.04, 0.12, 0.12], [0.06, 0.05, 0.12, 0.12], [0.06, 0.79, 0.12, 0.12]]
        back:
          subject: Farming with a camel and a tractor
          numerals: [[0.05, 0.08, 0.1, 0.09], [0.83, 0.08, 0.1, 0.09], [0.06, 0.79, 0.11, 0.1], [0.81, 0.79, 0.11, 0.1]]
        serial: {masks: ['@@ #######'], regions: [[0.12, 0.22, 0.2, 0.07], [0.7, 0.21, 0.2, 0.07]], copies: 2}
        history: >-
          Plowing by camel and by tractor share the back. The designer, Clarence Holbert, was asked to show ordinary
          people from all nine of Eritrea's ethnic groups and no leaders at all.
      - id: er-1997-50
        value: 50
        words: [FIFTY NAKFA]
        years: [1997, 2011]
        pick: '5'
        estimates: {VF: 4, UNC: 14}
        front:
          subject: Three young people
          colors: [brown, red]
          numerals: [[0.83, 0.08, 0.13, 0.12], [0.07, 0.08, 0.12, 0.12], [0.07, 0.82, 0.12, 0.12]]
        back:
          subject: Ships in the port of Massawa
          numerals: [[0.05, 0.07, 0.1, 0.12], [0.85, 0.07, 0.1, 0.12], [0.06, 0.81, 0.1, 0.12], [0.83, 0.81, 0.11, 0.12]]
          colors: [brown, red]
        serial: {masks: ['@@ #######'], regions: [[0.12, 0.25, 0.18, 0.07], [0.7, 0.25, 0.17, 0.07]], copies: 2}
        history: >-
          Massawa, on the Red Sea, was taken by the independence fighters in 1990 in the decisive battle of the war. The
          fifty was later given more color, because all the values looked alike.
      - id: er-1997-100
        value: 100
        words: [ONE HUNDRED NAKFA]
        years: [1997, 2004]
        pick: '6'
        estimates: {VF: 6, UNC: 22}
        front:
          subject: Three girls
          colors: [blue, yellow, brown]
          numerals: [[0.77, 0.07, 0.17, 0.11], [0.06, 0.06, 0.16, 0.12], [0.06, 0.81, 0.16, 0.12]]
        back:
          subject: Plowing with oxen
          numerals: [[0.05, 0.07, 0.13, 0.12], [0.82, 0.07, 0.13, 0.12], [0.06, 0.81, 0.13, 0.12], [0.8, 0.81, 0.14, 0.12]]
          colors: [blue, yellow, brown]
        serial: {masks: ['@@ #######'], regions: [[0.12, 0.21, 0.17, 0.07], [0.68, 0.26, 0.17, 0.07]], copies: 2}
        history: >-
          The highest value shows highland farmers behind their oxen. Like the rest of the first series, it was canceled
          at the end of 2015 in a move against cash held outside the banks.
  - id: er-2015
    name: Series of 2015
    years: [2011, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front:
      text: [STATE OF ERITREA, LEGAL TENDER OF ERITREA]
      words_at: [[0.35, 0.83, 0.3, 0.09]]
      name_at: [[0.29, 0.06, 0.43, 0.09]]
    back: {text: [BANK OF ERITREA], words_at: [[0.35, 0.83, 0.3, 0.09]], name_at: [[0.28, 0.06, 0.43, 0.09]]}
    serial: {masks: ['@@ #######'], regions: [[0.13, 0.23, 0.18, 0.07], [0.69, 0.24, 0.18, 0.08]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a camel's head.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      In November 2015 Eritrea gave its people six weeks to exchange all their cash, with strict limits on withdrawals
      afterward. The aim was to crush the black market and cancel the notes held by smugglers abroad. The new series
      keeps the triple portraits and the fighters raising their flag. The nakfa is named after a mountain town that the
      independence movement never surrendered.
    types:
      - id: er-2015-1
        value: 1
        words: [ONE NAKFA]
        years: [2015, null]
        size: [130, 64]
        pick: '13'
        estimates: {UNC: 2}
        front:
          subject: Three girls
          text: [24.5.2015]
          colors: [brown, green]
          numerals: [[0.07, 0.05, 0.07, 0.13], [0.87, 0.05, 0.07, 0.13], [0.07, 0.82, 0.07, 0.13], [0.87, 0.82, 0.07, 0.13]]
        back:
          subject: Children at an outdoor school
          numerals: [[0.05, 0.07, 0.07, 0.12], [0.88, 0.07, 0.07, 0.12], [0.06, 0.81, 0.07, 0.12], [0.87, 0.81, 0.07, 0.12]]
        history: >-
          Children learn in the open, as they did in the hidden schools that the guerrillas ran during thirty years of
          war. The date, 24 May, is the anniversary of the capture of Asmara in 1991.
      - id: er-2015-5
        value: 5
        words: [FIVE NAKFA]
        years: [2015, null]
        pick: '14'
        estimates: {UNC: 3}
        front:
          subject: A boy and two men
          text: [24.5.2015]
          numerals: [[0.07, 0.05, 0.07, 0.13], [0.87, 0.05, 0.07, 0.13], [0.07, 0.82, 0.07, 0.13], [0.87, 0.82, 0.07, 0.13]]
        back:
          subject: A great spreading tree
          numerals: [[0.05, 0.07, 0.07, 0.12], [0.88, 0.07, 0.07, 0.12], [0.06, 0.81, 0.07, 0.12], [0.87, 0.81, 0.07, 0.12]]
        history: >-
          The giant sycamore fig on the back is of a kind under which village elders meet to settle disputes. Three
          generations appear on the front, from a small boy to an old man.
      - id: er-2015-10
        value: 10
        words: [TEN NAKFA]
        years: [2015, null]
        pick: '15'
        estimates: {UNC: 4}
        front:
          subject: Three women
          text: [24.5.2015, PRESIDENT, GOVERNOR]
          colors: [brown, yellow]
          numerals: [[0.07, 0.05, 0.1, 0.13], [0.83, 0.05, 0.11, 0.13], [0.07, 0.82, 0.1, 0.13], [0.83, 0.82, 0.11, 0.13]]
        back:
          subject: A train crossing a viaduct
          numerals: [[0.05, 0.07, 0.1, 0.12], [0.85, 0.07, 0.1, 0.12], [0.06, 0.81, 0.1, 0.12], [0.83, 0.81, 0.11, 0.12]]
        history: >-
          The Italian-built railway climbs from the Red Sea to Asmara over dozens of bridges. Eritreans restored it
          after independence with retired railwaymen and their old steam engines, refusing foreign loans for the work.
      - id: er-2015-20
        value: 20
        words: [TWENTY NAKFA]
        years: [2015, null]
        pick: '16'
        estimates: {UNC: 6}
        front:
          subject: Three girls
          text: [24.5.2015]
          numerals: [[0.07, 0.05, 0.1, 0.13], [0.83, 0.05, 0.11, 0.13], [0.07, 0.82, 0.1, 0.13], [0.83, 0.82, 0.11, 0.13]]
        back:
          subject: Farming with a camel and a tractor
          numerals: [[0.05, 0.07, 0.1, 0.12], [0.85, 0.07, 0.1, 0.12], [0.06, 0.81, 0.1, 0.12], [0.83, 0.81, 0.11, 0.12]]
        history: >-
          The camel, which carried supplies to the front during the war, is the national emblem. It pulls a plow on the
          back of this note and appears again in the watermark.
      - id: er-2015-50
        value: 50
        words: [FIFTY NAKFA]
        years: [2015, null]
        pick: '17'
        estimates: {UNC: 12}
        front:
          subject: Three young people
          text: [24.5.2015]
          numerals: [[0.07, 0.05, 0.1, 0.13], [0.83, 0.05, 0.11, 0.13], [0.07, 0.82, 0.1, 0.13], [0.83, 0.82, 0.11, 0.13]]
        back:
          subject: Ships in the port of Massawa
          numerals: [[0.05, 0.07, 0.1, 0.12], [0.85, 0.07, 0.1, 0.12], [0.06, 0.81, 0.1, 0.12], [0.83, 0.81, 0.11, 0.12]]
        history: >-
          Freighters lie at Massawa, which lost most of its trade when war with Ethiopia closed the border in 1998. It
          is illegal to take more than a small sum in nakfa out of the country.
      - id: er-2015-100
        value: 100
        words: [ONE HUNDRED NAKFA]
        pick: '18'
        estimates: {UNC: 20}
        front:
          subject: Three girls
          text: [24.5.2011]
          numerals: [[0.07, 0.05, 0.13, 0.13], [0.8, 0.05, 0.14, 0.13], [0.07, 0.82, 0.13, 0.13], [0.8, 0.82, 0.14, 0.13]]
        back:
          subject: Plowing with oxen
          numerals: [[0.05, 0.07, 0.13, 0.12], [0.82, 0.07, 0.13, 0.12], [0.06, 0.81, 0.13, 0.12], [0.8, 0.81, 0.14, 0.12]]
        history: >-
          The hundred is dated 2011 but was kept in storage until the exchange of 2015. Its official value has long been
          fixed at about six and two thirds American dollars.
