id: ao-banco-nacional
name: Banco Nacional de Angola
country: Angola
country_code: AO
region: Africa
years: [1976, null]
printed_names: [BANCO NACIONAL DE ANGOLA, REPÚBLICA POPULAR DE ANGOLA]
languages: [pt]
currencies:
  aoa: {code: AOA, unit: Kwanza, plural: Kwanzas, printed: [KWANZA, KWANZAS]}
  aor: {code: AOR, unit: Kwanza Reajustado, plural: Kwanzas Reajustados, printed: [KWANZAS REAJUSTADOS]}
  aok: {code: AOK, unit: Kwanza, plural: Kwanzas, printed: [KWANZAS, NOVO KWANZA]}
history: >-
  The kwanza, named after a river, replaced the colonial escudo in 1977. Civil war and inflation forced three currency
  changes in the 1990s, and oil revenue has driven its fortunes since.
series:
  - id: ao-1995
    name: Kwanza reajustado
    currency: aor
    years: [1995, 1995]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: José Eduardo dos Santos and Agostinho Neto
      text: [BANCO NACIONAL DE ANGOLA, KWANZAS REAJUSTADOS, 1 DE MAIO DE 1995]
    back: {text: [BANCO NACIONAL DE ANGOLA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      The readjusted kwanza removed three zeros in 1995, in the middle of a civil war financed by oil on one side and
      diamonds on the other. Inflation passed 4,000 percent the next year. All values bear the same date and the
      overlapping portraits of the country's first two presidents. In 1999 a million of them were exchanged for one new
      kwanza.
    types:
      - id: ao-1995-1000
        value: 1000
        words: [MIL KWANZAS REAJUSTADOS]
        pick: '135'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [gray, blue]}
        back: {subject: A giant sable antelope}
        history: >-
          The giant sable, with its great curved horns, lives only in central Angola and is the national emblem. It was
          feared to have died out in the war until camera traps photographed a herd in 2005.
      - id: ao-1995-5000
        value: 5000
        words: [CINCO MIL KWANZAS REAJUSTADOS]
        pick: '136'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [green, brown]}
        back: {subject: The national bank in Luanda}
        history: >-
          The domed, rose-colored headquarters of the bank was built by the Portuguese in the 1950s and remains the
          landmark of Luanda's waterfront. This value lost its usefulness within about a year of issue.
      - id: ao-1995-10000
        value: 10000
        words: [DEZ MIL KWANZAS REAJUSTADOS]
        pick: '137'
        estimates: {VF: 1, UNC: 5}
        front: {colors: [red, purple]}
        back: {subject: An offshore oil platform}
        history: >-
          Offshore wells kept pumping throughout the fighting, safely out of the rebels' reach, and paid for the
          government's army. The platform on the back has appeared on several generations of Angolan notes.
      - id: ao-1995-500000
        value: 500000
        words: [QUINHENTOS MIL KWANZAS REAJUSTADOS]
        pick: '140'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [brown, red]}
        back: {subject: The Matala dam}
        history: >-
          The Matala dam on the Cunene River supplies the southern highlands. Half a million readjusted kwanzas ended up
          worth fifty cêntimos, and the high values of this series are harder to find than the low ones.
      - id: ao-1995-5000000
        value: 5000000
        words: [CINCO MILHÕES DE KWANZAS REAJUSTADOS]
        pick: '142'
        rarity: scarce
        estimates: {VF: 8, UNC: 30}
        front: {colors: [purple]}
        back: {subject: The Serra da Leba}
        history: >-
          Angola's highest denomination shows the Serra da Leba, where a road descends the escarpment in tight hairpins.
          It was worth about one dollar at the end, and is the key note of the series.
  - id: ao-2012
    name: Waterfalls series
    years: [2012, 2012]
    calendar: gregorian
    tender: current
    printer: goznak
    material: paper
    rarity: common
    front:
      subject: José Eduardo dos Santos and Agostinho Neto
      text: [BANCO NACIONAL DE ANGOLA, OUTUBRO 2012]
      name_at: [[0.12, 0.03, 0.54, 0.12]]
    back: {text: [BANCO NACIONAL DE ANGOLA]}
    serial: {masks: ['@@ #######'], regions: [[0.74, 0.17, 0.24, 0.12], [0.02, 0.83, 0.22, 0.12]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the Chokwe carving known as the Thinker.
        side: front
        at: [0.62, 0.76]
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Issued at the height of an oil boom that made Luanda one of the world's most expensive cities, this series shows a
      different Angolan waterfall on each back. It was the last to carry José Eduardo dos Santos, president for
      thirty-eight years, whose profile overlaps that of his predecessor Agostinho Neto. The kwanza has since lost about
      nine tenths of its value.
    types:
      - id: ao-2012-5
        value: 5
        words: [CINCO KWANZAS]
        pick: '151A'
        estimates: {UNC: 1.2}
        front: {numerals: [[0.01, 0.03, 0.07, 0.21], [0.9, 0.72, 0.08, 0.24]], colors: [purple, pink]}
        back: {subject: The Ruacana Falls, text: [RUACANÁ]}
        history: >-
          The Ruacana Falls lie on the Cunene River at the Namibian border. Although dated 2012, this tiny value was
          released only in 2017, as a cheaper alternative to coins, and went mostly to collectors.
      - id: ao-2012-10
        value: 10
        words: [DEZ KWANZAS]
        pick: '151B'
        estimates: {UNC: 1.2}
        front: {numerals: [[0.01, 0.03, 0.13, 0.21], [0.84, 0.72, 0.14, 0.24]], colors: [red, pink]}
        back: {subject: The falls of the Luena, text: [LUENA]}
        history: >-
          The Luena River runs through the eastern province of Moxico, where the ceasefire that ended twenty-seven years
          of civil war was agreed in 2002. The note itself was worth only a few cents when issued.
      - id: ao-2012-50
        value: 50
        words: [CINQUENTA KWANZAS]
        pick: '152'
        estimates: {UNC: 1.5}
        front: {numerals: [[0.01, 0.03, 0.13, 0.21], [0.84, 0.72, 0.14, 0.24]], colors: [yellow, orange]}
        back: {subject: The Cuemba Falls, text: [CUEMBA]}
        history: >-
          The Cuemba Falls are in Bié, on the central plateau, a province that saw some of the worst fighting of the
          war. The fifty was soon displaced in daily use by a coin of the same value.
      - id: ao-2012-100
        value: 100
        words: [CEM KWANZAS]
        pick: '153'
        estimates: {UNC: 2}
        front: {numerals: [[0.01, 0.03, 0.19, 0.21], [0.78, 0.72, 0.2, 0.24]], colors: [brown, orange]}
        back: {subject: The Binga Falls, text: [BINGA]}
        history: >-
          The Binga Falls on the Keve River are a favorite outing from the coastal town of Sumbe. This note was worth
          one American dollar when it was printed, a rate that held until oil prices crashed in 2014.
      - id: ao-2012-200
        value: 200
        words: [DUZENTOS KWANZAS]
        pick: '154'
        estimates: {UNC: 2.5}
        front: {numerals: [[0.01, 0.03, 0.19, 0.21], [0.78, 0.72, 0.2, 0.24]], colors: [purple]}
        back: {subject: The Tchiumbue Falls}
        history: >-
          The Tchiumbue River flows north through the diamond country of Lunda toward the Congo. Its falls at Dala
          decorate a note that was replaced in 2020 by a polymer version showing Agostinho Neto alone.
      - id: ao-2012-500
        value: 500
        words: [QUINHENTOS KWANZAS]
        pick: '155'
        estimates: {UNC: 4}
        front: {numerals: [[0.01, 0.03, 0.19, 0.21], [0.78, 0.72, 0.2, 0.24]], colors: [orange, brown]}
        back: {subject: The Andulo Falls, text: [ANDULO]}
        history: >-
          Andulo, on the central plateau, was a headquarters of the UNITA rebels until 1999. Choosing its waterfall was
          part of an effort to show every region of the reunited country on the money.
      - id: ao-2012-1000
        value: 1000
        words: [MIL KWANZAS]
        pick: '156'
        estimates: {UNC: 6}
        front: {numerals: [[0.01, 0.03, 0.24, 0.21], [0.72, 0.72, 0.26, 0.24]], colors: [pink, red]}
        back: {subject: The Kalandula Falls, text: [KALANDULA]}
        history: >-
          The Kalandula Falls drop about a hundred meters in a broad horseshoe and are among the largest in Africa by
          volume. They are Angola's best-known natural sight.
  - id: ao-2020
    name: Series of 2020
    years: [2020, null]
    calendar: gregorian
    tender: current
    material: polymer
    rarity: common
    front: {subject: Agostinho Neto, text: [BANCO NACIONAL DE ANGOLA, DR. ANTÓNIO AGOSTINHO NETO]}
    features:
      - {id: raised-print, side: front}
      - {id: tactile-marks}
      - {id: microprint, check: Use a magnifier. The tiny lettering gives the words of the national anthem.}
    history: >-
      The notes of 2020 dropped the portrait of José Eduardo dos Santos, who had left office in 2017 after thirty-eight
      years, and show only Agostinho Neto, the poet and doctor who was Angola's first president. The backs tour the
      country's natural wonders. The four lower values were the first Angolan notes to be printed on polymer.
    types:
      - id: ao-2020-200
        value: 200
        words: [DUZENTOS KWANZAS]
        size: [120, 66]
        pick: '160'
        estimates: {UNC: 1.5}
        front: {colors: [blue]}
        back: {subject: The Black Rocks of Pungo Andongo, text: [PEDRAS NEGRAS]}
        features:
          - {id: clear-window}
        history: >-
          The Black Rocks rise abruptly from the savanna of Malanje and once sheltered the last capital of the kingdom
          of Ndongo. This note opened the series in July 2020.
      - id: ao-2020-500
        value: 500
        words: [QUINHENTOS KWANZAS]
        size: [126, 66]
        pick: '161'
        estimates: {UNC: 2.5}
        front: {colors: [brown]}
        back: {subject: The Tundavala gap, text: [TUNDAVALA]}
        features:
          - {id: clear-window}
        history: >-
          At Tundavala, near Lubango, the Huíla plateau ends in a cleft and a cliff about a thousand meters high. The
          viewpoint is among the most visited places in the south of the country.
      - id: ao-2020-1000
        value: 1000
        words: [MIL KWANZAS]
        size: [132, 66]
        pick: '162'
        estimates: {UNC: 4}
        front: {colors: [pink]}
        back: {subject: Luvili peak in Huambo}
        features:
          - {id: clear-window}
        history: >-
          Luvili is a lone rock peak on the central plateau of Huambo, the farming heartland that suffered some of the
          worst fighting of the civil war. The pink thousand was released in October 2020.
      - id: ao-2020-2000
        value: 2000
        words: [DOIS MIL KWANZAS]
        size: [138, 66]
        pick: '163'
        estimates: {UNC: 7}
        front: {colors: [green]}
        back: {subject: The Serra da Leba, text: [SERRA DA LEBA]}
        features:
          - {id: clear-window}
        history: >-
          The road over the Serra da Leba drops from the highlands to the Namibe desert in a famous stack of hairpin
          bends. This is the highest Angolan value to be printed on polymer.
      - id: ao-2020-5000
        value: 5000
        words: [CINCO MIL KWANZAS]
        material: paper
        size: [144, 66]
        pick: '164'
        estimates: {UNC: 14}
        front: {colors: [purple]}
        back: {subject: The ruined cathedral of Mbanza Kongo}
        features:
          - {id: watermark}
        history: >-
          Kulumbimbi, the ruined cathedral of Mbanza Kongo, stands in the capital of the old Kongo kingdom and is among
          the oldest churches south of the Sahara. Unlike the lower values, this note is cotton paper.
