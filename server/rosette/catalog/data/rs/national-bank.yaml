id: rs-national-bank
name: National Bank of Serbia
country: Serbia
country_code: RS
region: Europe
years: [2003, null]
printed_names: [НАРОДНА БАНКА СРБИЈЕ, NARODNA BANKA SRBIJE]
languages: [sr, sr_Latn]
currencies:
  rsd: {code: RSD, unit: Dinar, plural: Dinara, printed: [ДИНАРА, DINARA]}
history: Serbia's national bank dates from 1884, became the bank of Yugoslavia after the First World War and took back its name in
  2003. Its notes continue the designs of the last Yugoslav series, in Cyrillic and Latin letters.
series:
  - id: rs-2003
    name: Serbian dinar
    years: [2003, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: zin-belgrade
    material: paper
    back:
      is_vertical: true
      text: [НАРОДНА БАНКА СРБИЈЕ, БЕОГРАД, ГУВЕРНЕР]
      numerals: [[0.5, 0.01, 0.46, 0.14], [0.03, 0.8, 0.3, 0.18]]
    front:
      text: [НАРОДНА БАНКА СРБИЈЕ, NARODNA BANKA SRBIJE, ФАЛСИФИКОВАЊЕ СЕ КАЖЊАВА ПО ЗАКОНУ, FALSIFIKOVANJE SE KAŽNJAVA PO ZAKONU]
      numerals: [[0.52, 0.07, 0.18, 0.22], [0.77, 0.68, 0.21, 0.28]]
      name_at: [[0.02, 0.28, 0.12, 0.68], [0.87, 0.06, 0.09, 0.54]]
      words_at: [[0.48, 0.45, 0.18, 0.52]]
    serial:
      masks: ['@@ #######']
      side: back
      replacement: ['Z@ #######']
      copies: 2
      regions: [[0.34, 0.01, 0.14, 0.22], [0.8, 0.62, 0.14, 0.24]]
    features:
      - id: watermark
        side: front
        at: [0.85, 0.5]
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
      - {id: uv-fibers}
    history: Serbia's notes continue a series that Yugoslavia began in 2000, with only the bank's name and the coat of arms
      changed. Each shows a figure of science or the arts twice, in a portrait on the front and at full length or at work on the
      upright back. The arms were redrawn in 2011. Replacement notes, whose serials begin with Z, are widely collected.
    types:
      - id: rs-2003-10
        value: 10
        words: [ДЕСЕТ ДИНАРА, DESET DINARA]
        pick: '54'
        years: [2006, null]
        size: [131, 62]
        estimates: {UNC: 0.7}
        front:
          subject: Vuk Karadžić
          text: [ВУК СТЕФАНОВИЋ КАРАЏИЋ]
          colors: [yellow, brown]
          numerals: [[0.57, 0.04, 0.14, 0.26], [0.8, 0.66, 0.18, 0.32]]
          words_at: [[0.63, 0.45, 0.08, 0.53]]
        back:
          subject: Karadžić and delegates to the Slavic Congress
          is_vertical: true
          numerals: [[0.65, 0.02, 0.35, 0.15], [0.05, 0.82, 0.32, 0.17]]
          words_at: [[0.55, 0.31, 0.43, 0.09]]
        serial:
          masks: ['@@ #######']
          replacement: ['Z@ #######']
          side: back
          copies: 2
          regions: [[0.46, 0.03, 0.07, 0.22], [0.86, 0.7, 0.07, 0.22]]
        varieties:
          - {year: 2006, pick: '46'}
          - {year: 2011, pick: '54'}
        history: Vuk Karadžić told Serbs to write as they speak, and gave them an alphabet to do it with. The letters that he
          introduced are shown on the note. Worth about ten cents, it is a fixture of beginners' collections.
      - id: rs-2003-20
        value: 20
        words: [ДВАДЕСЕТ ДИНАРА, DVADESET DINARA]
        pick: '55'
        years: [2006, null]
        size: [135, 64]
        estimates: {UNC: 0.8}
        front:
          subject: Petar II Petrović-Njegoš
          text: [ПЕТАР II ПЕТРОВИЋ ЊЕГОШ]
          colors: [green]
          numerals: [[0.55, 0.03, 0.17, 0.26], [0.78, 0.64, 0.2, 0.31]]
          words_at: [[0.64, 0.38, 0.08, 0.55]]
        back: {subject: His statue on Mount Lovćen}
        varieties:
          - {year: 2006, pick: '47'}
          - {year: 2011, pick: '55'}
        history: Njegoš ruled Montenegro as prince-bishop and wrote the most famous poem in the Serbian language. He has stayed on
          Serbia's money although Montenegro became independent in 2006, the year of this note's first date.
      - id: rs-2003-50
        value: 50
        words: [ПЕДЕСЕТ ДИНАРА, PEDESET DINARA]
        pick: '56'
        years: [2005, null]
        size: [139, 66]
        estimates: {UNC: 1.5}
        front:
          subject: Stevan Mokranjac and a violin
          text: [СТЕВАН СТОЈАНОВИЋ МОКРАЊАЦ, STEVAN STOJANOVIĆ MOKRANJAC]
          colors: [purple]
          numerals: [[0.51, 0.04, 0.17, 0.27], [0.76, 0.66, 0.2, 0.3]]
          words_at: [[0.48, 0.06, 0.04, 0.42], [0.63, 0.48, 0.04, 0.43]]
        back:
          subject: Mokranjac standing, with a medieval illumination
          is_vertical: true
          numerals: [[0.58, 0.03, 0.4, 0.14], [0.01, 0.81, 0.3, 0.18]]
          words_at: [[0.49, 0.31, 0.46, 0.08]]
        varieties:
          - {year: 2005, pick: '40'}
          - {year: 2011, pick: '56'}
        history: The composer Stevan Mokranjac wove village songs into choral suites that he called Garlands, and set the Orthodox
          liturgy to music. A keyboard and one of his scores appear beside him, which attracts collectors of musical notes.
      - id: rs-2003-100
        value: 100
        words: [СТО ДИНАРА, STO DINARA]
        pick: '57'
        size: [143, 68]
        estimates: {UNC: 2.5}
        front:
          subject: Nikola Tesla
          text: [НИКОЛА ТЕСЛА]
          colors: [blue]
          numerals: [[0.47, 0.05, 0.21, 0.27], [0.73, 0.68, 0.24, 0.28]]
          words_at: [[0.49, 0.6, 0.04, 0.37], [0.67, 0.07, 0.04, 0.37]]
        back:
          subject: Tesla, a dove and his induction motor
          is_vertical: true
          numerals: [[0.53, 0.01, 0.46, 0.14], [0.07, 0.73, 0.29, 0.22]]
          words_at: [[0.63, 0.28, 0.34, 0.08]]
        varieties:
          - {year: 2003, pick: '41'}
          - {year: 2006, pick: '49'}
          - {year: 2012, pick: '57'}
        history: >-
          Tesla appears with the formula for the unit of magnetic flux density that bears his name. The dove on the back
          recalls his love of pigeons.
      - id: rs-2003-200
        value: 200
        words: [ДВЕСТА ДИНАРА, DVESTA DINARA]
        pick: '58'
        years: [2005, null]
        size: [147, 70]
        estimates: {UNC: 4}
        front:
          subject: Nadežda Petrović
          text: [НАДЕЖДА ПЕТРОВИЋ]
          colors: [brown, orange]
          numerals: [[0.48, 0.05, 0.21, 0.22], [0.73, 0.69, 0.25, 0.3]]
          words_at: [[0.49, 0.46, 0.04, 0.48], [0.67, 0.07, 0.04, 0.42]]
        back: {subject: 'Petrović as a nurse, and Gračanica Monastery', numerals: [[0.5, 0.01, 0.44, 0.13], [0.11, 0.69, 0.2, 0.3]]}
        serial:
          masks: ['@@ #######']
          replacement: ['Z@ #######']
          side: back
          copies: 2
          regions: [[0.4, 0.02, 0.07, 0.22], [0.91, 0.65, 0.06, 0.22]]
        varieties:
          - {year: 2005, pick: '42'}
          - {year: 2011, pick: '58'}
        history: Nadežda Petrović brought the fierce color of modern French painting to Serbia. She volunteered as an army nurse
          and died of typhus in 1915. She is the only woman in the series.
      - id: rs-2003-500
        value: 500
        words: [ПЕТСТО ДИНАРА, PETSTO DINARA]
        pick: '59'
        years: [2004, null]
        size: [147, 70]
        estimates: {UNC: 8}
        front:
          subject: Jovan Cvijić
          text: [ЈОВАН ЦВИЈИЋ]
          colors: [teal, green]
          numerals: [[0.48, 0.05, 0.2, 0.24], [0.7, 0.67, 0.26, 0.3]]
          words_at: [[0.41, 0.51, 0.03, 0.45], [0.67, 0.07, 0.04, 0.44]]
        back: {subject: 'Cvijić seated, with folk motifs', numerals: [[0.49, 0.02, 0.43, 0.13], [0.14, 0.69, 0.19, 0.3]]}
        serial:
          masks: ['@@ #######']
          replacement: ['Z@ #######']
          side: back
          copies: 2
          regions: [[0.31, 0.02, 0.06, 0.21], [0.06, 0.78, 0.06, 0.18]]
        features:
          - {id: hologram, side: front}
        varieties:
          - {year: 2004, pick: '43'}
          - {year: 2007, pick: '51'}
          - {year: 2011, pick: '59'}
        history: The geographer Jovan Cvijić walked the Balkans studying their landforms and peoples, and advised on Yugoslavia's
          borders at the Paris Peace Conference. He had earlier appeared on two notes of the hyperinflation.
      - id: rs-2003-1000
        value: 1000
        words: [ХИЉАДУ ДИНАРА, HILJADU DINARA]
        pick: '60'
        size: [151, 72]
        estimates: {UNC: 15}
        front:
          subject: Đorđe Vajfert
          text: [ЂОРЂЕ ВАЈФЕРТ]
          colors: [red]
          numerals: [[0.4, 0.02, 0.27, 0.27], [0.69, 0.69, 0.28, 0.28]]
          words_at: [[0.47, 0.45, 0.04, 0.52], [0.66, 0.05, 0.04, 0.49]]
        back:
          subject: Vajfert seated, and the national bank's hall
          numerals: [[0.44, 0.01, 0.49, 0.14], [0.04, 0.68, 0.19, 0.31]]
        serial:
          masks: ['@@ #######']
          replacement: ['Z@ #######']
          side: back
          copies: 2
          regions: [[0.35, 0.02, 0.05, 0.21], [0.87, 0.67, 0.06, 0.21]]
        features:
          - {id: hologram, side: front}
        varieties:
          - {year: 2003, pick: '44'}
          - {year: 2006, pick: '52'}
          - {year: 2011, pick: '60'}
        history: Đorđe Vajfert was a brewer and mine owner who governed the national bank for twenty-six years. His brewery is on
          the front and the bank's interior on the back. He was also a great collector of coins.
      - id: rs-2003-2000
        value: 2000
        words: [ДВЕ ХИЉАДЕ ДИНАРА, DVE HILJADE DINARA]
        pick: '61'
        years: [2011, null]
        size: [155, 74]
        estimates: {UNC: 28}
        front:
          subject: Milutin Milanković
          text: [МИЛУТИН МИЛАНКОВИЋ]
          colors: [gray, olive]
          numerals: [[0.41, 0.04, 0.27, 0.26], [0.69, 0.7, 0.29, 0.26]]
          words_at: [[0.48, 0.43, 0.03, 0.52], [0.67, 0.06, 0.03, 0.52]]
        back:
          subject: Milanković as a student, and the sun's disc
          is_vertical: true
          numerals: [[0.45, 0.01, 0.54, 0.11], [0.06, 0.68, 0.24, 0.27]]
        serial:
          masks: ['@@ #######']
          replacement: ['Z@ #######']
          side: back
          copies: 2
          regions: [[0.35, 0.02, 0.08, 0.19], [0.91, 0.69, 0.07, 0.19]]
        features:
          - {id: hologram, side: front}
        history: Milutin Milanković calculated how slow changes in the Earth's orbit bring on the ice ages, cycles that are now
          named after him. Diagrams from his work surround him on this value, which was added in 2011.
      - id: rs-2003-5000
        value: 5000
        words: [ПЕТ ХИЉАДА ДИНАРА, PET HILJADA DINARA]
        size: [159, 76]
        estimates: {UNC: 62}
        front:
          subject: Slobodan Jovanović
          text: [СЛОБОДАН ЈОВАНОВИЋ]
          colors: [green, purple]
          numerals: [[0.45, 0.06, 0.05, 0.28], [0.7, 0.74, 0.27, 0.25]]
          words_at: [[0.49, 0.08, 0.04, 0.43], [0.67, 0.54, 0.03, 0.43]]
        back: {subject: Jovanović and the parliament building, numerals: [[0.32, 0.01, 0.47, 0.12], [0.02, 0.6, 0.2, 0.4]]}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], side: back, regions: [[0.87, 0.01, 0.06, 0.19]]}
        history: Slobodan Jovanović was a jurist and historian who led the Yugoslav government in exile during the Second World
          War. Serbia's highest value is seldom met in daily shopping, and few collectors put it aside.
