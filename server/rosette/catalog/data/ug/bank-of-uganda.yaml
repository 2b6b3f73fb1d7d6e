id: ug-bank-of-uganda
name: Bank of Uganda
country: Uganda
country_code: UG
region: Africa
years: [1966, null]
printed_names: [BANK OF UGANDA]
languages: [en, sw]
currencies:
  ugx: {code: UGX, unit: Shilling, plural: Shillings, printed: [SHILLINGS, SHILINGI]}
  ugs: {code: UGS, unit: Shilling, plural: Shillings, printed: [SHILLINGS, SHILINGI]}
history: >-
  The Bank of Uganda opened in 1966. Its notes carried the portraits of Idi Amin and Milton Obote before a reform in
  1987 removed two zeros, and have shown no politician since.
series:
  - id: ug-2010
    name: Gifted by Nature series
    years: [2010, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: paper
    rarity: common
    front:
      text: [BANK OF UGANDA, LEGAL TENDER FOR, FOR BANK OF UGANDA, GOVERNOR, SECRETARY]
      numerals: [top-right, bottom-left]
      name_at: [[0.02, 0.03, 0.42, 0.12]]
    back: {text: [BANK OF UGANDA]}
    serial: {masks: ['@@ #######'], regions: [[0.04, 0.17, 0.26, 0.1], [0.76, 0.24, 0.08, 0.66]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the head of a crested crane.
        side: front
        at: [0.9, 0.55]
      - {id: color-shift-thread, check: Tilt the note. The dashes of the thread change from red to green.}
      - {id: raised-print, side: front}
      - {id: color-shift-ink, side: front}
      - {id: iridescent-band}
      - {id: see-through-register, side: front, at: [0.85, 0.2]}
    history: >-
      Ugandan artists helped design this series, which draws its patterns from woven mats and baskets. Each note
      combines a landscape, a public monument and a native animal or crop, along with a map showing the equator. No
      politicians appear, a deliberate break with the years when Idi Amin and Milton Obote put their own faces on the
      money.
    types:
      - id: ug-2010-1000
        value: 1000
        words: [ONE THOUSAND SHILLINGS, SHILINGI ELFU MOJA]
        pick: '49'
        estimates: {UNC: 1.5}
        front: {subject: The Nyero rock paintings, colors: [brown]}
        back: {subject: Antelopes, numerals: [top-right, bottom-left], name_at: [[0.56, 0.04, 0.28, 0.11]]}
        history: >-
          The concentric circles on the front were painted on granite shelters at Nyero, in the east, by
          hunter-gatherers many centuries ago. Antelopes of the savanna parks cross the back of the lowest note.
      - id: ug-2010-2000
        value: 2000
        words: [TWO THOUSAND SHILLINGS, SHILINGI ELFU MBILI]
        pick: '50'
        estimates: {UNC: 2}
        front: {subject: The monument at the source of the Nile, colors: [blue]}
        back: {subject: Tilapia}
        history: >-
          The obelisk near Jinja marks where John Hanning Speke saw the Nile flow out of Lake Victoria in 1862. The fish
          are tilapia, a staple food all around Africa's largest lake.
      - id: ug-2010-5000
        value: 5000
        words: [FIVE THOUSAND SHILLINGS, SHILINGI ELFU TANO]
        pick: '51'
        estimates: {UNC: 4}
        front: {subject: The war memorial in Kampala, colors: [green]}
        back: {subject: Weaver birds and their nest}
        history: >-
          The memorial honors Ugandans who died in the world wars, in which tens of thousands served. Weaver birds hang
          at their nest on the back, representing a country with over a thousand species of birds.
      - id: ug-2010-10000
        value: 10000
        words: [TEN THOUSAND SHILLINGS, SHILINGI ELFU KUMI]
        pick: '52'
        estimates: {UNC: 6}
        front: {subject: A monument and Sipi Falls, colors: [purple]}
        back: {subject: A banana plant}
        history: >-
          The waterfall on the front drops from the slopes of Mount Elgon. The bananas on the back are the national
          staple, steamed and mashed as matoke, and Ugandans eat more of them than almost anyone else.
      - id: ug-2010-20000
        value: 20000
        words: [TWENTY THOUSAND SHILLINGS, SHILINGI ELFU ISHIRINI]
        pick: '53'
        estimates: {UNC: 11}
        front: {subject: The Centenary monument in Kampala, colors: [red]}
        back: {subject: Ankole cattle}
        history: >-
          The long-horned Ankole cattle of the southwest were bred by kings and remain a measure of wealth and prestige.
          Their horns, which can span two meters, help to shed heat on the open grassland.
      - id: ug-2010-50000
        value: 50000
        words: [FIFTY THOUSAND SHILLINGS, SHILINGI ELFU HAMSINI]
        pick: '54'
        estimates: {UNC: 24}
        front: {subject: The Stride monument and rainforest, colors: [yellow, brown]}
        back: {subject: Mountain gorillas}
        history: >-
          About half of the world's mountain gorillas live in Uganda's Bwindi forest. Their golden note was named Bank
          Note of the Year for 2010 by the International Bank Note Society, a first for Africa.
