id: mg-banky-foiben-i-madagasikara
name: Central Bank of Madagascar
country: Madagascar
country_code: MG
region: Africa
years: [1973, null]
printed_names: [BANKY FOIBEN'I MADAGASIKARA, BANQUE CENTRALE DE MADAGASCAR]
languages: [fr]
number_words:
  ZATO: 100
  ROANJATO: 200
  DIMANJATO: 500
  ARIVO: 1000
  ROA ARIVO: 2000
  DIMY ARIVO: 5000
  IRAY ALINA: 10000
  ROA ALINA: 20000
currencies:
  mga: {code: MGA, unit: Ariary, plural: Ariary, printed: [ARIARY]}
  mgf: {code: MGF, unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  Madagascar left the French franc zone in 1973. Its notes long showed two values, in francs and in ariary worth five
  francs each, until the ariary became the only unit in 2005.
series:
  - id: mg-2017
    name: Madagascar and its riches
    years: [2017, null]
    calendar: none
    tender: current
    printer: giesecke-devrient
    material: paper
    rarity: common
    front: {text: [BANKY FOIBEN'I MADAGASIKARA, ARIARY]}
    back: {numerals: [bottom-left, top-right]}
    serial: {masks: ['@ ########'], side: back, regions: [[0.06, 0.3, 0.22, 0.12], [0.76, 0.84, 0.22, 0.12]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a zebu's head.}
      - {id: security-thread}
      - {id: see-through-register}
    history: >-
      This series presents the landscapes, wildlife and industries of an island where most species are found nowhere
      else. The notes are worded in Malagasy and carry no portraits or dates. They were the first to drop all mention of
      the old franc, although many people still quote prices in it. The low values cost very little and are popular with
      collectors of animal themes.
    types:
      - id: mg-2017-100
        value: 100
        words: [ZATO ARIARY]
        size: [114, 60]
        pick: '97'
        estimates: {UNC: 1}
        front:
          subject: The Ambozontany cathedral in Fianarantsoa
          numerals: [top-left, [0.54, 0.7, 0.18, 0.16]]
          colors: [blue]
        back: {subject: A mantella frog}
        history: >-
          The brick cathedral overlooks the old town of Fianarantsoa in the southern highlands. The tiny, brightly
          colored mantella on the back is poisonous, and evolved its warning colors independently of the dart frogs of
          South America.
      - id: mg-2017-200
        value: 200
        words: [ROANJATO ARIARY]
        size: [119, 62]
        pick: '98'
        estimates: {UNC: 1.2}
        front: {subject: A waterfall on Amber Mountain, numerals: [top-left, [0.54, 0.7, 0.18, 0.16]], colors: [green]}
        back: {subject: A coastal rock formation}
        history: >-
          Amber Mountain is an island of rainforest in the dry far north, known for its waterfalls and for chameleons
          small enough to stand on a fingertip. The note is worth only a few cents.
      - id: mg-2017-500
        value: 500
        words: [DIMANJATO ARIARY]
        size: [124, 64]
        pick: '99'
        estimates: {UNC: 1.5}
        front:
          subject: The royal hill of Ambohimanga
          numerals: [top-left, [0.54, 0.7, 0.18, 0.16]]
          colors: [pink, purple]
        back: {subject: The stone pinnacles of the tsingy}
        history: >-
          Ambohimanga was the sacred seat of the Merina kings who united the island. The tsingy on the back are eroded
          rock spires, whose name is said to mean a place where one cannot walk barefoot.
      - id: mg-2017-1000
        value: 1000
        words: [ARIVO ARIARY]
        size: [129, 66]
        pick: '100'
        estimates: {UNC: 2}
        front: {subject: The Kamoro bridge, numerals: [top-left, [0.51, 0.7, 0.24, 0.16]], colors: [purple, brown]}
        back: {subject: The rock called the Queen of Isalo}
        history: >-
          The Kamoro suspension bridge carries the main road from the capital to the northwest coast. The sandstone
          figure on the back, weathered into the shape of a seated queen, is a landmark of Isalo National Park.
      - id: mg-2017-2000
        value: 2000
        words: [ROA ARIVO ARIARY]
        size: [134, 68]
        pick: '101'
        estimates: {UNC: 2.5}
        front: {subject: A lemur, numerals: [top-left, [0.51, 0.7, 0.24, 0.16]], colors: [green, yellow]}
        back: {subject: A pitcher plant}
        history: >-
          Lemurs live wild only on Madagascar and nearby islands, where around a hundred kinds have evolved. Their
          presence makes this the note of the series that visitors most often keep as a souvenir.
      - id: mg-2017-5000
        value: 5000
        words: [DIMY ARIVO ARIARY]
        size: [139, 70]
        pick: '102'
        estimates: {UNC: 4.5}
        front: {subject: A rainforest waterfall, numerals: [top-left, [0.51, 0.7, 0.24, 0.16]], colors: [orange, pink]}
        back: {subject: A humpback whale}
        history: >-
          Humpback whales come from Antarctica every southern winter to calve off the island of Sainte-Marie, once a
          haunt of pirates. The waterfall on the front represents the rainforests of the eastern escarpment.
      - id: mg-2017-10000
        value: 10000
        words: [IRAY ALINA ARIARY]
        size: [144, 72]
        pick: '103'
        estimates: {UNC: 7}
        front: {subject: The port of Ehoala, numerals: [top-left, [0.49, 0.7, 0.28, 0.16]], colors: [brown, yellow]}
        back: {subject: Woodcarving and a valiha zither}
        history: >-
          The deepwater port near Tôlanaro was built to export titanium ore. The valiha, a zither made from a tube of
          bamboo, reflects the Southeast Asian origin of the island's first settlers.
