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
  - id: py-2004
    name: Guaraníes
    years: [2004, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: cotton
    size: [157, 67]
    rarity: common
    front: {text: [BANCO CENTRAL DEL PARAGUAY, REPUBLICA DEL PARAGUAY], name_at: [[0.22, 0.06, 0.7, 0.24]]}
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
          numerals: [[0.22, 0.3, 0.3, 0.22], top-left, bottom-right]
          colors: [purple, pink]
        back: {subject: A school parade with flags}
        serial: {masks: ['@ ########'], regions: [[0.02, 0.84, 0.22, 0.13], [0.82, 0.06, 0.08, 0.6]], copies: 2}
        features:
          - {id: clear-window, side: front, at: [0.12, 0.66]}
        history: >-
          The Speratti sisters rebuilt the training of teachers after the War of the Triple Alliance, which killed their
          father and much of the population. Theirs was the first Paraguayan note to be printed on polymer.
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
          numerals: [[0.36, 0.38, 0.3, 0.22], top-left, top-right]
          colors: [brown]
        back: {subject: The revolution of May 1811, text: [14 DE MAYO DE 1811]}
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
          numerals: [[0.36, 0.38, 0.3, 0.22], top-left, top-right]
          colors: [blue]
        back: {subject: The central bank building}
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
        front: {subject: Agustín Barrios, text: [AGUSTIN PIO BARRIOS], colors: [brown, yellow]}
        back: {subject: Barrios's guitar}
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
        front: {subject: Saint Roque González, text: [ROQUE GONZALEZ DE SANTA CRUZ], colors: [green]}
        back: {subject: The Itaipú Dam, text: [ITAIPU]}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          Roque González founded Jesuit missions among the Guaraní and is the country's first saint. Itaipú, shared with
          Brazil, is one of the largest power stations on earth and makes Paraguay a major exporter of electricity.
