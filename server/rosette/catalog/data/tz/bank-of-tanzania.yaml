id: tz-bank-of-tanzania
name: Bank of Tanzania
country: Tanzania
country_code: TZ
region: Africa
years: [1966, null]
printed_names: [BENKI KUU YA TANZANIA, BANK OF TANZANIA]
languages: [sw, en]
currencies:
  tzs: {code: TZS, unit: Shilling, plural: Shillings, printed: [SHILINGI, SHILLINGS]}
history: >-
  The Bank of Tanzania opened in 1966, two years after Tanganyika and Zanzibar united. Its notes are worded mainly in
  Swahili and balance subjects from the mainland and the islands.
series:
  - id: tz-2010
    name: Series of 2010
    years: [2010, null]
    calendar: none
    tender: current
    printer: crane
    material: paper
    rarity: common
    front:
      text: [BENKI KUU YA TANZANIA, FEDHA HALALI KWA MALIPO YA SHILINGI, WAZIRI WA FEDHA, GAVANA]
      numerals: [top-left, bottom-right]
      name_at: [[0.24, 0.04, 0.5, 0.14]]
    back: {text: [BANK OF TANZANIA], numerals: [top-right, bottom-left], name_at: [[0.06, 0.04, 0.56, 0.13]]}
    serial: {masks: ['@@ #######'], regions: [[0.04, 0.79, 0.26, 0.14], [0.86, 0.04, 0.09, 0.66]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait of Julius Nyerere.
        side: front
        at: [0.15, 0.42]
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Released at the start of 2011, these undated notes are smaller than their predecessors. The two lowest values show
      the founders of the union of Tanganyika and Zanzibar, and the rest show the animals that draw visitors to the
      Serengeti. The backs divide their buildings between the mainland and the islands. Signatures of the finance
      minister and governor distinguish the printings.
    types:
      - id: tz-2010-500
        value: 500
        words: [SHILINGI MIA TANO, FIVE HUNDRED SHILLINGS]
        size: [120, 60]
        pick: '40'
        estimates: {UNC: 1.5}
        front: {subject: Abeid Karume, colors: [green]}
        back: {subject: The University of Dar es Salaam and graduates}
        history: >-
          Abeid Karume became president of Zanzibar after the revolution of 1964 and took the islands into union with
          the mainland. His note wore out so fast that a coin was introduced in 2014.
      - id: tz-2010-1000
        value: 1000
        words: [SHILINGI ELFU MOJA, ONE THOUSAND SHILLINGS]
        size: [125, 65]
        pick: '41'
        estimates: {UNC: 2}
        front: {subject: Julius Nyerere, colors: [blue]}
        back: {subject: State House in Dar es Salaam}
        history: >-
          Julius Nyerere, known as Mwalimu, the teacher, united more than a hundred peoples through the Swahili language
          and translated Shakespeare into it. He was one of the first African presidents to retire voluntarily.
      - id: tz-2010-2000
        value: 2000
        words: [SHILINGI ELFU MBILI, TWO THOUSAND SHILLINGS]
        size: [130, 66]
        pick: '42'
        estimates: {UNC: 3}
        front: {subject: A lion, colors: [orange, brown]}
        back: {subject: The Old Fort in Zanzibar}
        history: >-
          Tanzania has more wild lions than any other country. The fort on the back was built in Stone Town by Omani
          Arabs around 1700, after they had driven the Portuguese from the coast.
      - id: tz-2010-5000
        value: 5000
        words: [SHILINGI ELFU TANO, FIVE THOUSAND SHILLINGS]
        size: [135, 67]
        pick: '43'
        estimates: {UNC: 5}
        front: {subject: A black rhinoceros, colors: [purple]}
        back: {subject: A gold mine at Geita}
        history: >-
          The black rhinoceros survives under close guard in the Ngorongoro Crater and the Serengeti. The processing
          plant on the back belongs to a mine near Lake Victoria, as gold is now the country's leading export.
      - id: tz-2010-10000
        value: 10000
        words: [SHILINGI ELFU KUMI, TEN THOUSAND SHILLINGS]
        size: [140, 68]
        pick: '44'
        estimates: {UNC: 9}
        front: {subject: An elephant, colors: [red]}
        back: {subject: The Bank of Tanzania headquarters}
        history: >-
          An elephant fronts the highest value, with the bank's twin towers in Dar es Salaam on the back. It is worth
          only a few dollars, so safari visitors who change money receive thick stacks of them.
