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
        front: {subject: Vuk Karadžić, text: [ВУК СТЕФАНОВИЋ КАРАЏИЋ], colors: [yellow, brown]}
        back: {subject: Karadžić and delegates to the Slavic Congress}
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
        front: {subject: Petar II Petrović-Njegoš, text: [ПЕТАР II ПЕТРОВИЋ ЊЕГОШ], colors: [green]}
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
        back: {subject: 'Mokranjac standing, with a medieval illumination'}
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
        front: {subject: Nikola Tesla, text: [НИКОЛА ТЕСЛА], colors: [blue]}
        back: {subject: 'Tesla, a dove and his induction motor'}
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
        front: {subject: Nadežda Petrović, text: [НАДЕЖДА ПЕТРОВИЋ], colors: [brown, orange]}
        back: {subject: 'Petrović as a nurse, and Gračanica Monastery'}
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
        front: {subject: Jovan Cvijić, text: [ЈОВАН ЦВИЈИЋ], colors: [teal, green]}
        back: {subject: 'Cvijić seated, with folk motifs'}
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
        front: {subject: Đorđe Vajfert, text: [ЂОРЂЕ ВАЈФЕРТ], colors: [red]}
        back: {subject: 'Vajfert seated, and the national bank''s hall'}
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
        front: {subject: Milutin Milanković, text: [МИЛУТИН МИЛАНКОВИЋ], colors: [gray, olive]}
        back: {subject: 'Milanković as a student, and the sun''s disc'}
        features:
          - {id: hologram, side: front}
        history: Milutin Milanković calculated how slow changes in the Earth's orbit bring on the ice ages, cycles that are now
          named after him. Diagrams from his work surround him on this value, which was added in 2011.
      - id: rs-2003-5000
        value: 5000
        words: [ПЕТ ХИЉАДА ДИНАРА, PET HILJADA DINARA]
        size: [159, 76]
        estimates: {UNC: 62}
        front: {subject: Slobodan Jovanović, text: [СЛОБОДАН ЈОВАНОВИЋ], colors: [green, purple]}
        back: {subject: Jovanović and the parliament building}
        history: Slobodan Jovanović was a jurist and historian who led the Yugoslav government in exile during the Second World
          War. Serbia's highest value is seldom met in daily shopping, and few collectors put it aside.
