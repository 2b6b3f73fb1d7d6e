id: py-banco-central
name: Banco Central del Paraguay
country: Paraguay
country_code: PY
region: Americas
years: [1952, null]
printed_names: [BANCO CENTRAL DEL PARAGUAY, REPÚBLICA DEL PARAGUAY, PARAGUÁI RETÃ VIRU RÓGA]
languages: [es]
currencies:
  pyg: {code: PYG, unit: Guaraní, plural: Guaraníes, printed: [GUARANI, GUARANIES]}
history: >-
  The guaraní dates from 1943 and has never lost a zero, which makes it one of South America's oldest currencies. Its
  notes are worded in both Spanish and the Guaraní language.
series:
  - id: py-1963
    name: Classic guaraníes
    years: [1963, 2010]
    calendar: none
    printer: de-la-rue
    material: paper
    size: [157, 67]
    rarity: common
    front: {text: [BANCO CENTRAL DEL PARAGUAY, REPUBLICA DEL PARAGUAY, RECONOCE ESTE BILLETE POR, '1952']}
    back: {text: [BANCO CENTRAL DEL PARAGUAY]}
    serial: {masks: ['@ ########', '@ #######']}
    features:
      - {id: raised-print}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      These designs appeared in 1963, under General Stroessner, and several lasted for more than forty years. Most honor
      the soldiers of Paraguay's two great wars. They cite a law of 1952, which is often taken for their date. From 1982
      the value on the back is written in Guaraní, the Indigenous language that most Paraguayans speak.
    types:
      - id: py-1963-1
        value: 1
        words: [UN GUARANI]
        years: [1963, 1981]
        tender: withdrawn
        pick: '193'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: A Paraguayan soldier
          text: [GERENTE, PRESIDENTE, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA CANCELATORIA, SOLDADO PARAGUAYO]
          numerals:
            - [0.02, 0.05, 0.05, 0.23]
            - [0.93, 0.05, 0.05, 0.23]
            - [0.02, 0.71, 0.05, 0.23]
            - [0.93, 0.71, 0.05, 0.23]
          words_at: [[0.46, 0.37, 0.08, 0.09], [0.4, 0.47, 0.2, 0.1]]
          name_at: [[0.26, 0.1, 0.48, 0.1]]
          colors: [green]
        back: {subject: The Legislative Palace}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.1, 0.81, 0.2, 0.09], [0.71, 0.81, 0.2, 0.09]]
          copies: 2
        history: >-
          The common soldier on the front stands for the men who won the Chaco War against Bolivia in the 1930s. This
          lowest value is plentiful in new condition and a staple of beginners' packets.
      - id: py-1963-5
        value: 5
        words: [CINCO GUARANIES]
        years: [1963, 1981]
        tender: withdrawn
        pick: '195'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: A Paraguayan woman with a jar
          text: [GERENTE, PRESIDENTE, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA CANCELATORIA, LA MUJER PARAGUAYA]
          numerals:
            - [0.04, 0.08, 0.07, 0.18]
            - [0.91, 0.08, 0.07, 0.18]
            - [0.04, 0.76, 0.07, 0.18]
            - [0.91, 0.76, 0.07, 0.18]
          words_at: [[0.43, 0.39, 0.14, 0.1], [0.38, 0.49, 0.25, 0.1]]
          name_at: [[0.26, 0.11, 0.48, 0.1]]
          colors: [black, gray]
        back: {subject: The Hotel Guaraní in Asunción}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.11, 0.24, 0.2, 0.09], [0.68, 0.82, 0.2, 0.09]]
          copies: 2
        history: >-
          Women rebuilt Paraguay after the war of the 1860s had killed most of its men. The hotel on the back was the
          capital's first modern tower, and the pride of the government.
      - id: py-1963-10
        value: 10
        words: [DIEZ GUARANIES]
        years: [1963, 1981]
        tender: withdrawn
        pick: '196'
        estimates: {VF: 0.8, UNC: 3.5}
        front:
          subject: Eugenio Garay
          text: [GENERAL EUGENIO A. GARAY, PRESIDENTE, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA CANCELATORIA]
          numerals: [[0.03, 0.05, 0.09, 0.2], [0.89, 0.05, 0.09, 0.2], [0.03, 0.72, 0.09, 0.2], [0.89, 0.72, 0.09, 0.2]]
          words_at: [[0.43, 0.36, 0.14, 0.11], [0.37, 0.46, 0.26, 0.11]]
          name_at: [[0.26, 0.09, 0.48, 0.11]]
          colors: [red]
        back: {subject: The Friendship Bridge}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.14, 0.2, 0.2, 0.09], [0.67, 0.77, 0.2, 0.1]]
          copies: 2
        history: >-
          Eugenio Garay was nearly sixty when he led a march through the waterless Chaco to seize the wells at
          Yrendagüé. The bridge on the back opened a road to Brazil's Atlantic ports.
      - id: py-1963-50
        value: 50
        words: [CINCUENTA GUARANIES]
        years: [1963, 1981]
        tender: withdrawn
        pick: '197'
        estimates: {VF: 1.2, UNC: 5}
        front:
          subject: José Félix Estigarribia
          text:
            - GERENTE
            - PRESIDENTE
            - ESTE BILLETE TIENE CURSO LEGAL Y FUERZA CANCELATORIA
            - MARISCAL JOSE F. ESTIGARRIBIA
          numerals:
            - [0.02, 0.06, 0.09, 0.19]
            - [0.88, 0.04, 0.09, 0.19]
            - [0.02, 0.76, 0.09, 0.19]
            - [0.89, 0.75, 0.09, 0.19]
          words_at: [[0.37, 0.37, 0.26, 0.21]]
          name_at: [[0.26, 0.12, 0.48, 0.1]]
          colors: [brown]
        back: {subject: The Trans-Chaco highway}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.11, 0.22, 0.2, 0.09], [0.69, 0.82, 0.2, 0.09]]
          copies: 2
        history: >-
          Marshal Estigarribia commanded the army in the Chaco War, became president, and died in an air crash in 1940.
          The highway on the back crosses the wilderness for which he had fought.
      - id: py-1963-100
        value: 100
        words: [CIEN GUARANIES]
        years: [1963, 1990]
        tender: withdrawn
        pick: '205'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: José Eduvigis Díaz
          text: [GERENTE, PRESIDENTE, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA CANCELATORIA]
          numerals:
            - [0.01, 0.05, 0.11, 0.16]
            - [0.88, 0.05, 0.11, 0.16]
            - [0.01, 0.78, 0.11, 0.16]
            - [0.88, 0.78, 0.11, 0.16]
          words_at: [[0.41, 0.37, 0.18, 0.1], [0.36, 0.48, 0.28, 0.11]]
          name_at: [[0.25, 0.1, 0.5, 0.1]]
          colors: [green, orange]
        back: {subject: The ruins of Humaitá, text: [HUMAITA]}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.1, 0.23, 0.2, 0.1], [0.66, 0.79, 0.21, 0.1]]
          copies: 2
        history: >-
          General Díaz won Paraguay's greatest victory, at Curupayty in 1866. The shattered church on the back belonged
          to the river fortress that held up the allied fleet for more than two years.
      - id: py-1963-500
        value: 500
        words: [QUINIENTOS GUARANIES]
        years: [1963, 1995]
        printer: de-la-rue-and-oberthur
        pick: '206'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Bernardino Caballero
          text: [BERNARDINO CABALLERO, GERENTE, PRESIDENTE, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA CANCELATORIA]
          numerals:
            - [0.03, 0.06, 0.11, 0.14]
            - [0.87, 0.06, 0.11, 0.13]
            - [0.36, 0.3, 0.31, 0.24]
            - [0.14, 0.58, 0.15, 0.18]
          words_at: [[0.32, 0.64, 0.38, 0.09]]
          name_at: [[0.32, 0.09, 0.37, 0.1], [0.4, 0.18, 0.2, 0.1]]
          colors: [blue, teal]
        back: {subject: A river freighter}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.14, 0.18, 0.19, 0.09], [0.77, 0.76, 0.2, 0.1]]
          copies: 2
        history: >-
          Bernardino Caballero, a cavalry general, founded the Colorado Party that has governed for most of the years
          since. The ship on the back belonged to the landlocked country's state merchant fleet.
      - id: py-1963-1000
        value: 1000
        words: [MIL GUARANIES]
        years: [1963, 2005]
        calendar: gregorian
        printer: de-la-rue-and-oberthur
        pick: '207'
        estimates: {VF: 1, UNC: 3.5}
        front:
          subject: Francisco Solano López
          text:
            - FRANCISCO SOLANO LOPEZ
            - GERENTE GENERAL
            - PRESIDENTE
            - ESTE BILLETE TIENE CURSO LEGAL Y FUERZA CANCELATORIA
          numerals: [[0.03, 0.08, 0.15, 0.2], [0.85, 0.08, 0.12, 0.14], [0.37, 0.4, 0.23, 0.21]]
          words_at: [[0.32, 0.67, 0.35, 0.09]]
          name_at: [[0.3, 0.11, 0.39, 0.1], [0.4, 0.2, 0.2, 0.1]]
          colors: [purple]
        back: {subject: The National Pantheon of the Heroes}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.17, 0.19, 0.21, 0.12], [0.75, 0.73, 0.21, 0.12]]
          copies: 2
        history: >-
          Marshal López led Paraguay into war with Brazil, Argentina and Uruguay, and died fighting in 1870. He lies in
          the domed pantheon on the back. A coin eventually replaced his note.
      - id: py-1963-5000
        value: 5000
        words: [CINCO MIL GUARANIES]
        years: [1963, 2010]
        calendar: gregorian
        printer: de-la-rue-and-oberthur
        pick: '208'
        estimates: {VF: 2, UNC: 7}
        front:
          subject: Carlos Antonio López
          text: [CARLOS ANTONIO LOPEZ, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA CANCELATORIA]
          numerals: [[0.03, 0.06, 0.12, 0.15], [0.85, 0.06, 0.13, 0.15], [0.08, 0.37, 0.23, 0.26]]
          words_at: [[0.12, 0.68, 0.47, 0.1]]
          name_at: [[0.33, 0.07, 0.35, 0.1], [0.35, 0.16, 0.32, 0.1]]
          colors: [orange, red]
        back: {subject: The López Palace}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.15, 0.19, 0.2, 0.12], [0.73, 0.77, 0.2, 0.12]]
          copies: 2
        history: >-
          The first constitutional president built one of South America's earliest railways. His paper note kept its
          design for almost half a century, until a polymer version with the same subjects took its place.
      - id: py-1963-10000
        value: 10000
        words: [DIEZ MIL GUARANIES]
        years: [1963, 2003]
        calendar: gregorian
        printer: de-la-rue-and-oberthur
        pick: '209'
        estimates: {VF: 3, UNC: 12}
        front: {subject: José Gaspar Rodríguez de Francia, text: [RODRIGUEZ DE FRANCIA], colors: [brown]}
        back: {subject: The revolution of May 1811, text: [14 DE MAYO DE 1811]}
        history: >-
          Doctor Francia ruled as perpetual dictator until 1840 and sealed the country off from the world. His note was
          the highest value for nearly thirty years, and the first printing is scarce.
      - id: py-1963-50000
        value: 50000
        words: [CINCUENTA MIL GUARANIES]
        years: [1990, 1998]
        calendar: gregorian
        pick: '210'
        estimates: {VF: 12, UNC: 40}
        front: {subject: A Paraguayan soldier, colors: [blue, purple]}
        back: {subject: The House of Independence}
        history: >-
          The soldier of the old one guaraní returned on a note of fifty thousand. A later printing was canceled after
          part of it was stolen in transit, and a new design followed.
  - id: py-2004
    name: Guaraníes
    years: [2004, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: cotton
    size: [157, 67]
    rarity: common
    front:
      text:
        - BANCO CENTRAL DEL PARAGUAY
        - RECONOCE ESTE BILLETE POR
        - GERENTE GENERAL
        - PRESIDENTE
        - ESTE BILLETE TIENE CURSO LEGAL Y FUERZA CANCELATORIA
      name_at: [[0.22, 0.06, 0.7, 0.24]]
    serial: {masks: ['@ ########']}
    features:
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
      - {id: uv-ink}
    history: >-
      Paraguay is the one country in the Americas where most people of every background speak an Indigenous language,
      and its notes give their value in Guaraní on the back. Decades of moderate inflation have left even the smallest
      in the thousands, and plans to remove three zeros have been shelved. The two lowest values are polymer and the
      others cotton paper.
    types:
      - id: py-2004-2000
        value: 2000
        words: [DOS MIL GUARANIES]
        years: [2008, null]
        material: polymer
        pick: '228'
        estimates: {UNC: 1.5}
        front:
          subject: Adela and Celsa Speratti
          text: [ADELA Y CELSA SPERATTI]
          numerals: [[0.2, 0.27, 0.25, 0.23], [0.02, 0.05, 0.09, 0.22], [0.88, 0.8, 0.05, 0.16]]
          words_at: [[0.21, 0.48, 0.23, 0.07]]
          name_at: [[0.17, 0.04, 0.34, 0.09], [0.18, 0.13, 0.31, 0.08]]
          colors: [purple, pink]
        back:
          subject: A school parade with flags
          text: [REPUBLICA DEL PARAGUAY, MOKÕI SU GUARANI]
          numerals: [[0.69, 0.17, 0.11, 0.71]]
          words_at: [[0.67, 0.19, 0.03, 0.67]]
          name_at: [[0.27, 0.06, 0.56, 0.09]]
        serial: {masks: ['@ ########'], regions: [[0.02, 0.87, 0.19, 0.11], [0.84, 0.06, 0.03, 0.61]], copies: 2}
        features:
          - {id: clear-window, side: front, at: [0.12, 0.66]}
        history: >-
          The Speratti sisters rebuilt the training of teachers after the War of the Triple Alliance, which killed their
          father and much of the population. Theirs was the first Paraguayan note to be printed on polymer.
      - id: py-2004-5000-paper
        value: 5000
        words: [CINCO MIL GUARANIES]
        years: [2005, 2010]
        material: paper
        pick: '223'
        estimates: {UNC: 3}
        front:
          subject: Carlos Antonio López
          text: [CARLOS ANTONIO LOPEZ]
          numerals: [[0.37, 0.38, 0.23, 0.21], [0.01, 0.03, 0.13, 0.15], [0.85, 0.03, 0.13, 0.15]]
          words_at: [[0.11, 0.67, 0.51, 0.07]]
          name_at: [[0.31, 0.07, 0.38, 0.09], [0.4, 0.16, 0.19, 0.08]]
          colors: [orange, red]
        back: {subject: The López Palace}
        serial: {masks: ['@ ########'], regions: [[0.16, 0.15, 0.2, 0.13], [0.89, 0.21, 0.04, 0.64]], copies: 2}
        history: >-
          Carlos Antonio López, president from 1844 to 1862, gave Paraguay its first railway and iron foundry. This last
          paper version of his note shortens the value in the corners to 5 MIL. A polymer note dated 2011 replaced it.
      - id: py-2004-5000
        value: 5000
        words: [CINCO MIL GUARANIES]
        years: [2011, null]
        material: polymer
        pick: '234'
        estimates: {UNC: 2.5}
        front:
          subject: Carlos Antonio López
          text: [CARLOS ANTONIO LOPEZ]
          numerals: [[0.22, 0.3, 0.3, 0.22], top-left, bottom-right]
          colors: [orange, red]
        back: {subject: The López Palace}
        serial: {masks: ['@ ########'], regions: [[0.02, 0.84, 0.22, 0.13], [0.82, 0.06, 0.08, 0.6]], copies: 2}
        features:
          - {id: clear-window, side: front, at: [0.12, 0.66]}
        history: >-
          Carlos Antonio López opened the isolated country to trade and built one of South America's first railways. The
          riverside palace in Asunción was begun for his son and is now the seat of government.
      - id: py-2004-10000
        value: 10000
        words: [DIEZ MIL GUARANIES]
        pick: '224'
        estimates: {UNC: 4}
        front:
          subject: José Gaspar Rodríguez de Francia
          text: [RODRIGUEZ DE FRANCIA]
          numerals: [[0.36, 0.39, 0.28, 0.21], [0.0, 0.04, 0.12, 0.13], [0.86, 0.03, 0.12, 0.14]]
          words_at: [[0.07, 0.66, 0.62, 0.08]]
          name_at: [[0.33, 0.11, 0.35, 0.08], [0.34, 0.18, 0.32, 0.07]]
          colors: [brown]
        back:
          subject: The revolution of May 1811
          text: [14 DE MAYO DE 1811, REPÚBLICA DEL PARAGUAY, PA SU GUARANI]
          numerals:
            - [0.06, 0.37, 0.22, 0.24]
            - [0.73, 0.37, 0.21, 0.24]
            - [0.05, 0.09, 0.09, 0.11]
            - [0.87, 0.09, 0.1, 0.11]
            - [0.04, 0.78, 0.1, 0.12]
            - [0.87, 0.78, 0.1, 0.12]
          name_at: [[0.28, 0.1, 0.45, 0.07]]
        serial: {masks: ['@ ########'], regions: [[0.75, 0.74, 0.17, 0.06], [0.05, 0.19, 0.03, 0.6]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
          - {id: security-thread}
        history: >-
          Doctor Francia ruled as Perpetual Dictator until 1840 and sealed Paraguay off from the world. The back shows
          the night in May 1811 when patriots forced the Spanish governor to yield without a shot.
      - id: py-2004-20000
        value: 20000
        words: [VEINTE MIL GUARANIES]
        years: [2005, null]
        pick: '230'
        estimates: {UNC: 7}
        front:
          subject: A Paraguayan woman with a jar
          text: [MUJER PARAGUAYA]
          numerals: [[0.37, 0.31, 0.24, 0.22], [0.04, 0.05, 0.12, 0.21], [0.83, 0.05, 0.12, 0.21]]
          words_at: [[0.35, 0.56, 0.28, 0.07]]
          name_at: [[0.33, 0.06, 0.31, 0.08], [0.35, 0.16, 0.28, 0.08]]
          colors: [blue]
        back:
          subject: The central bank building
          text: [REPUBLICA DEL PARAGUAY, MOKOIPA SU GUARANI]
          numerals: [[0.03, 0.39, 0.23, 0.23], [0.81, 0.06, 0.12, 0.2]]
          name_at: [[0.24, 0.08, 0.4, 0.07]]
        serial: {masks: ['@ ########'], regions: [[0.82, 0.79, 0.16, 0.07], [0.02, 0.28, 0.03, 0.59]], copies: 2}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The unnamed woman stands for all those who rebuilt the country after 1870, when most of its men had died in
          war. She is framed by ñandutí, the spiderweb lace of the town of Itauguá.
      - id: py-2004-50000
        value: 50000
        words: [CINCUENTA MIL GUARANIES]
        years: [2007, null]
        pick: '232'
        estimates: {UNC: 15}
        front:
          subject: Agustín Barrios
          text: [AGUSTIN PIO BARRIOS, 50 MIL]
          numerals: [[0.74, 0.3, 0.19, 0.19], [0.06, 0.04, 0.2, 0.13], [0.09, 0.78, 0.09, 0.18]]
          words_at: [[0.68, 0.63, 0.31, 0.09]]
          name_at: [[0.67, 0.04, 0.32, 0.1], [0.7, 0.13, 0.29, 0.09]]
          colors: [green, yellow, brown]
        back:
          subject: Barrios's guitar
          text: [BANCO CENTRAL DEL PARAGUAY, POPA SU GUARANI, MANGORE]
          numerals:
            - [0.02, 0.15, 0.09, 0.67]
            - [0.02, 0.03, 0.15, 0.12]
            - [0.02, 0.83, 0.15, 0.12]
            - [0.81, 0.75, 0.13, 0.09]
          name_at: [[0.17, 0.06, 0.45, 0.06], [0.64, 0.05, 0.31, 0.08], [0.68, 0.14, 0.27, 0.09]]
        serial: {masks: ['@ ########'], regions: [[0.79, 0.87, 0.16, 0.08], [0.03, 0.21, 0.05, 0.58]], copies: 2}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          Agustín Barrios, who performed as Mangoré, was among the greatest composers for the classical guitar. His note
          replaced a design of 2005 that was canceled after a shipment was stolen on its way from the printer.
      - id: py-2004-100000
        value: 100000
        words: [CIEN MIL GUARANIES]
        pick: '233'
        estimates: {UNC: 28}
        front:
          subject: Saint Roque González
          text: [ROQUE GONZALEZ DE SANTA CRUZ]
          numerals: [[0.32, 0.32, 0.23, 0.2], [0.01, 0.04, 0.15, 0.21], [0.79, 0.04, 0.15, 0.21]]
          words_at: [[0.31, 0.54, 0.25, 0.07]]
          name_at: [[0.28, 0.05, 0.3, 0.08], [0.3, 0.14, 0.27, 0.08]]
          colors: [green]
        back:
          subject: The Itaipú Dam
          text: [REPUBLICA DEL PARAGUAY, SA SU GUARANI, REPRESA DE ITAIPU]
          numerals: [[0.02, 0.4, 0.22, 0.21], [0.8, 0.05, 0.12, 0.17]]
          name_at: [[0.25, 0.06, 0.39, 0.07]]
        serial: {masks: ['@ ########'], regions: [[0.82, 0.79, 0.16, 0.07], [0.03, 0.26, 0.03, 0.6]], copies: 2}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          Roque González founded Jesuit missions among the Guaraní and is the country's first saint. Itaipú, shared with
          Brazil, is one of the largest power stations on earth and makes Paraguay a major exporter of electricity.
