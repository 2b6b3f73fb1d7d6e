id: mg-banky-foiben-i-madagasikara
name: Central Bank of Madagascar
country: Madagascar
country_code: MG
region: Africa
years: [1973, null]
printed_names: [BANKY FOIBEN'I MADAGASIKARA, BANQUE CENTRALE DE MADAGASCAR, BANKY FOIBEN'NY REPOBLIKA MALAGASY]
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
  mgf: {code: MGF, unit: Franc, plural: Francs, printed: [FRANC, FRANCS, ARIARY]}
history: >-
  Madagascar left the French franc zone in 1973. Its notes long showed two values, in francs and in ariary worth five
  francs each, until the ariary became the only unit in 2005.
series:
  - id: mg-1974
    name: Malagasy Republic francs
    currency: mgf
    years: [1974, 1982]
    calendar: none
    tender: withdrawn
    printer: banque-de-france
    material: paper
    rarity: common
    front: {text: [BANKY FOIBEN'NY REPOBLIKA MALAGASY, BANQUE CENTRALE DE LA REPUBLIQUE MALGACHE]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a zebu's head.}
    history: >-
      Madagascar founded its own central bank in 1973, after protests had toppled a president who was thought too close
      to France. The first notes were nonetheless printed in France, in its soft and colorful style. Each gives its
      value in francs and also in ariary, the old silver dollar of the Merina kingdom, in which people had never stopped
      counting.
    types:
      - id: mg-1974-50
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '62'
        estimates: {VF: 4, UNC: 16}
        front: {subject: A young man, colors: [purple]}
        back: {subject: A fruit market}
        history: >-
          Fifty francs was ten ariary, and this was the last note of so small a value. The market on the back is piled
          with the tropical fruit of the island's east coast.
      - id: mg-1974-100
        value: 100
        words: [CENT FRANCS]
        pick: '63'
        estimates: {VF: 4, UNC: 18}
        front: {subject: An old woman, colors: [brown]}
        back: {subject: Planting rice}
        history: >-
          Rice came to Madagascar with settlers from Southeast Asia and is eaten at every meal. Women set out the
          seedlings by hand in flooded fields, as on the back of this note.
      - id: mg-1974-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: '64'
        estimates: {VF: 9, UNC: 40}
        front: {subject: A woman and a comet moth, colors: [green]}
        back: {subject: Dancers}
        history: >-
          The comet moth, with tails as long as a hand, lives only in the rainforests of Madagascar. It has made this
          note a favorite among collectors of butterflies and insects on money.
      - id: mg-1974-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: '65'
        estimates: {VF: 12, UNC: 55}
        front: {subject: A man and lemurs, colors: [blue]}
        back: {subject: Baobabs}
        history: >-
          Lemurs and baobabs are the two best-known emblems of an island that has been cut off for millions of years.
          Six of the world's eight kinds of baobab are native only here.
      - id: mg-1974-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        rarity: scarce
        pick: '66'
        estimates: {VF: 35, UNC: 150}
        front: {subject: A woman and zebus}
        back: {subject: 'Coffee, vanilla and an orchid'}
        history: >-
          The highest value displays the island's wealth in cattle and export crops. Madagascar grows most of the
          world's vanilla, an orchid whose every flower has to be pollinated by hand.
  - id: mg-1983
    name: Democratic Republic francs
    currency: mgf
    years: [1983, 1994]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANKY FOIBEN'I MADAGASIKARA]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a zebu's head.}
      - {id: security-thread}
    history: >-
      These notes belong to the socialist republic of Didier Ratsiraka, a naval officer who took power in 1975. The
      bank's name is given only in Malagasy, and the fronts portray ordinary people of different ages. The franc was
      devalued repeatedly as foreign debts fell due. A revision in 1988 made the value in ariary, one fifth of the
      figure in francs, more prominent.
    types:
      - id: mg-1983-500
        value: 500
        words: [CINQ CENTS FRANCS, ARIARY ZATO]
        years: [1983, 1993]
        pick: '71'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: A boy with a net of fish, colors: [brown, red]}
        back: {subject: The port of Toamasina}
        history: >-
          A young fisherman shows his catch on the front. Toamasina, on the back, is the island's main port, on the east
          coast, and was a stronghold of President Ratsiraka.
      - id: mg-1983-1000
        value: 1000
        words: [MILLE FRANCS, ROAN-JATO ARIARY]
        years: [1983, 1993]
        pick: '72'
        estimates: {VF: 2, UNC: 8}
        front: {subject: The flute player Rakoto Frah, colors: [purple, brown]}
        back: {subject: 'Coffee, vanilla and cloves'}
        history: >-
          Rakoto Frah was the great master of the sodina, the highland flute, and played it around the world. He was
          pictured on this note in his lifetime, yet lived and died poor.
      - id: mg-1983-5000
        value: 5000
        words: [CINQ MILLE FRANCS, ARIVO ARIARY]
        pick: '73'
        estimates: {VF: 7, UNC: 30}
        front: {subject: A woman and child, colors: [blue]}
        history: >-
          A mother and child appear on the five thousand, known in the markets as a thousand ariary. Visitors were often
          confused by prices that were spoken in one unit and written in the other.
      - id: mg-1983-10000
        value: 10000
        words: [DIX MILLE FRANCS, ROA ARIVO ARIARY]
        pick: '74'
        estimates: {VF: 14, UNC: 60}
        front: {subject: A girl with a sheaf, colors: [green]}
        back: {subject: Work in the rice fields}
        history: >-
          The first ten thousand is devoted to rice. Madagascar had once exported it, but became a large importer in
          these years, when the state held down the prices paid to farmers.
  - id: mg-1994
    name: Last franc series
    currency: mgf
    years: [1993, 2002]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANKY FOIBEN'I MADAGASIKARA]}
    serial: {masks: ['@ ########']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a zebu's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The last notes counted mainly in francs came out as Madagascar returned to free elections and let its currency
      float, whereupon it lost half its value in 1994. They are richly colored and show the peoples, crafts and wildlife
      of the different regions. Each carries two figures, the value in francs and a fifth of it in ariary. They were
      demonetized at the end of 2009.
    types:
      - id: mg-1994-500
        value: 500
        words: [ARIARY ZATO]
        years: [1994, 2002]
        size: [128, 76]
        pick: '75'
        estimates: {VF: 1, UNC: 3}
        front: {subject: A girl, colors: [brown, green]}
        back: {subject: Herdsmen with zebus}
        history: >-
          Zebu cattle are the measure of a family's wealth in the south and west, and are sacrificed at weddings and
          funerals. A zebu's head also forms the watermark of Malagasy notes.
      - id: mg-1994-1000
        value: 1000
        words: [ROAN-JATO ARIARY]
        years: [1994, 2002]
        size: [128, 76]
        pick: '76'
        estimates: {VF: 1, UNC: 3.5}
        front: {subject: A young man and fishing boats, colors: [blue, brown]}
        back: {subject: A woman with shellfish and fishermen}
        history: >-
          The Vezo of the southwest coast live from the sea, sailing outrigger canoes like those that first brought
          people to the island. The back shows their nets and a basket of shellfish.
      - id: mg-1994-2500
        value: 2500
        words: [DIMAN-JATO ARIARY]
        size: [147, 76]
        pick: '81'
        estimates: {VF: 2, UNC: 8}
        front: {subject: A woman}
        back: {subject: 'Artisans, or wildlife on the first version'}
        history: >-
          The odd figure of two thousand five hundred francs makes sense as five hundred ariary. It was one of the first
          notes to put the Malagasy unit ahead of the French one.
      - id: mg-1994-5000
        value: 5000
        words: [ARIVO ARIARY]
        years: [1995, 2002]
        size: [156, 76]
        pick: '78'
        estimates: {VF: 3, UNC: 11}
        front: {subject: A young man and cane cutters, colors: [purple]}
        back: {subject: Lemurs and birds}
        history: >-
          Cane cutters and baobabs place this note in the dry west of the island. About nine tenths of Madagascar's
          plants and animals are found nowhere else, and many are threatened.
      - id: mg-1994-10000
        value: 10000
        words: [ROA ARIVO ARIARY]
        years: [1995, 2002]
        pick: '79'
        estimates: {VF: 5, UNC: 18}
        front: {subject: An old man and carvings, colors: [brown]}
        back: {subject: Woodcarvers}
        history: >-
          The ten thousand honors woodcarving, a craft used for everything from shutters to tomb posts. The geometric
          work of the Zafimaniry people has since been recognized by UNESCO as a world heritage.
      - id: mg-1994-25000
        value: 25000
        words: [DIMY ARIVO ARIARY]
        pick: '82'
        estimates: {VF: 10, UNC: 35}
        front: {subject: 'A woman and child, or a man on the first version'}
        history: >-
          The highest value ever printed in francs was five thousand ariary. It exists in two designs, and the earlier
          one shows savika, the highland sport of wrestling a zebu bull.
  - id: mg-2003
    name: First ariary series
    years: [2003, 2016]
    calendar: gregorian
    material: paper
    rarity: common
    front: {text: [BANKY FOIBEN'I MADAGASIKARA, ARIARY, GOUVERNEUR]}
    back: {text: [LA LOI PUNIT DE TRAVAUX FORCES A PERPETUITE TOUT CONTREFACTEUR DE MONNAIE, BANKY FOIBEN'I MADAGASIKARA, ARIARY]}
    serial: {masks: ['@ ####### @']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a zebu's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      President Marc Ravalomanana made the ariary the official unit, dropping the franc as a colonial leftover. Notes
      with the ariary in large figures appeared from July 2003, and the change took legal effect in January 2005. The
      earlier printings still give the value in francs, five times as great, in small type. The pictures show landscapes
      and crafts in place of portraits.
    types:
      - id: mg-2003-100
        value: 100
        words: [ARIARY ZATO]
        years: [2004, 2016]
        size: [120, 60]
        pick: '86'
        estimates: {UNC: 1}
        front:
          subject: A traveler's palm and the tsingy
          colors: [blue]
          text: [500 FRANCS]
          numerals: [[0.74, 0.15, 0.08, 0.08], [0.06, 0.76, 0.1, 0.11], [0.94, 0.76, 0.04, 0.2]]
          name_at: [[0.28, 0.75, 0.37, 0.19]]
          words_at: [[0.33, 0.07, 0.31, 0.09]]
        back:
          subject: A bay with a conical island
          text: [500 FRANCS]
          numerals: [[0.83, 0.09, 0.12, 0.11], [0.15, 0.74, 0.14, 0.14], [0.02, 0.07, 0.05, 0.18]]
          name_at: [[0.36, 0.11, 0.34, 0.16]]
          words_at: [[0.64, 0.86, 0.33, 0.08]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.02, 0.04, 0.2, 0.08], [0.69, 0.89, 0.21, 0.07]]}
        history: >-
          The fan-shaped traveler's palm is the national emblem. Behind it stand the tsingy, a forest of limestone
          needles whose name is said to mean a place where one cannot walk barefoot.
      - id: mg-2003-200
        value: 200
        words: [ROANJATO ARIARY, ROAN-JATO]
        years: [2004, 2016]
        size: [125, 62]
        pick: '87'
        estimates: {UNC: 1.2}
        front:
          subject: A village gate
          colors: [olive, green]
          text: [1000 FRANCS]
          numerals: [[0.75, 0.15, 0.08, 0.08], [0.05, 0.77, 0.1, 0.09], [0.94, 0.76, 0.04, 0.2]]
          name_at: [[0.32, 0.76, 0.35, 0.17]]
          words_at: [[0.4, 0.06, 0.26, 0.09]]
        back:
          subject: Carved tomb posts
          text: [1000 FRANCS]
          numerals: [[0.83, 0.09, 0.13, 0.11], [0.14, 0.75, 0.14, 0.14], [0.02, 0.06, 0.05, 0.18]]
          name_at: [[0.34, 0.09, 0.4, 0.18]]
          words_at: [[0.51, 0.86, 0.46, 0.09]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.03, 0.07, 0.2, 0.07], [0.71, 0.88, 0.19, 0.08]]}
        history: >-
          Highland villages were once closed at night by rolling a great stone disk across the gate. The carved posts on
          the back, called aloalo, are raised on the tombs of the Mahafaly in the south.
      - id: mg-2003-500
        value: 500
        words: [DIMANJATO ARIARY, DIMAN-JATO]
        years: [2004, 2016]
        pick: '88'
        estimates: {UNC: 1.5}
        front:
          subject: A basket weaver
          colors: [brown, orange]
          text: [2500 FRANCS]
          numerals: [[0.73, 0.14, 0.1, 0.08], [0.04, 0.75, 0.13, 0.11], [0.94, 0.74, 0.04, 0.21]]
          name_at: [[0.31, 0.76, 0.34, 0.16]]
          words_at: [[0.35, 0.06, 0.29, 0.09]]
        back:
          subject: A herdsman with zebus
          text: [2500 FRANCS]
          numerals: [[0.82, 0.1, 0.13, 0.11], [0.15, 0.76, 0.14, 0.14], [0.02, 0.07, 0.04, 0.18]]
          name_at: [[0.34, 0.1, 0.37, 0.16]]
          words_at: [[0.5, 0.87, 0.48, 0.09]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.03, 0.07, 0.19, 0.07], [0.71, 0.87, 0.18, 0.07]]}
        history: >-
          A craftsman plaits fibers on the front, and zebus fill the back. The humped cattle came from Africa about a
          thousand years ago and are still central to every important ceremony.
      - id: mg-2003-1000
        value: 1000
        words: [ARIVO ARIARY]
        years: [2004, 2016]
        size: [138, 69]
        pick: '89'
        estimates: {UNC: 2.5}
        front:
          subject: Lemurs and a tortoise
          colors: [purple]
          text: [5000 FRANCS]
          numerals: [[0.73, 0.13, 0.12, 0.08], [0.05, 0.75, 0.15, 0.1], [0.94, 0.69, 0.04, 0.26]]
          name_at: [[0.31, 0.75, 0.35, 0.17]]
          words_at: [[0.49, 0.05, 0.17, 0.09]]
        back:
          subject: Sisal and cactus
          text: [5000 FRANCS]
          numerals: [[0.78, 0.08, 0.16, 0.12], [0.12, 0.76, 0.17, 0.13], [0.02, 0.06, 0.04, 0.2]]
          name_at: [[0.33, 0.09, 0.37, 0.17]]
          words_at: [[0.65, 0.86, 0.32, 0.09]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.03, 0.06, 0.18, 0.07], [0.71, 0.88, 0.18, 0.07]]}
        history: >-
          The animals on the front live only in Madagascar. The plants on the back are newcomers from the Americas that
          have spread across the dry south, where sisal is grown on large estates.
      - id: mg-2003-2000
        value: 2000
        words: [ROA ARIVO ARIARY]
        calendar: none
        size: [144, 72]
        pick: '90'
        estimates: {UNC: 4}
        front:
          subject: Baobabs
          colors: [green]
          numerals: [[0.71, 0.14, 0.11, 0.08], [0.05, 0.74, 0.15, 0.11], [0.92, 0.72, 0.04, 0.24]]
          name_at: [[0.26, 0.75, 0.38, 0.16]]
          words_at: [[0.4, 0.05, 0.24, 0.08]]
        back:
          subject: Rice terraces
          numerals: [[0.8, 0.1, 0.15, 0.11], [0.14, 0.79, 0.16, 0.13], [0.02, 0.06, 0.05, 0.2]]
          name_at: [[0.36, 0.1, 0.35, 0.16]]
          words_at: [[0.56, 0.88, 0.41, 0.08]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.02, 0.05, 0.2, 0.07], [0.69, 0.89, 0.17, 0.07]]}
        history: >-
          The giant baobabs of the west coast can live for many centuries and store water in their trunks. The terraces
          on the back were carved from the highland slopes by Betsileo rice farmers.
      - id: mg-2003-5000
        value: 5000
        words: [DIMY ARIVO ARIARY]
        calendar: none
        size: [150, 75]
        pick: '91'
        estimates: {UNC: 8}
        front:
          subject: Sailing boats
          numerals: [[0.71, 0.11, 0.11, 0.09], [0.05, 0.76, 0.15, 0.1]]
          name_at: [[0.29, 0.76, 0.36, 0.16]]
          words_at: [[0.38, 0.04, 0.27, 0.08]]
          colors: [blue, purple, yellow]
        back:
          subject: The bay of Tôlanaro
          numerals: [[0.8, 0.07, 0.16, 0.11], [0.15, 0.79, 0.14, 0.11], [0.03, 0.03, 0.05, 0.2]]
          name_at: [[0.34, 0.07, 0.36, 0.16]]
          words_at: [[0.54, 0.87, 0.44, 0.08]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.02, 0.04, 0.19, 0.08], [0.68, 0.89, 0.17, 0.07]]}
        history: >-
          Sailing canoes still carry much of the trade along coasts that have few roads. The bay on the back lies at
          Tôlanaro, where the French built Fort Dauphin in the seventeenth century.
      - id: mg-2003-10000
        value: 10000
        words: [IRAY ALINA ARIARY]
        calendar: none
        size: [157, 78]
        pick: '92'
        estimates: {UNC: 14}
        front:
          subject: The Silver Palace in Antananarivo
          numerals: [[0.71, 0.12, 0.13, 0.09], [0.05, 0.77, 0.17, 0.1]]
          name_at: [[0.29, 0.76, 0.38, 0.16]]
          words_at: [[0.41, 0.05, 0.26, 0.09]]
          colors: [teal, green, blue]
        back:
          subject: Building a road
          numerals: [[0.77, 0.09, 0.18, 0.11], [0.12, 0.79, 0.17, 0.12], [0.02, 0.05, 0.05, 0.22]]
          name_at: [[0.32, 0.09, 0.35, 0.16]]
          words_at: [[0.58, 0.87, 0.4, 0.09]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.02, 0.07, 0.18, 0.07], [0.71, 0.9, 0.16, 0.07]]}
        history: >-
          The wooden palace was part of the royal compound that burned in 1995. Road building, on the back, was the
          favorite cause of President Ravalomanana, who had made his fortune delivering yogurt.
  - id: mg-2017
    name: Madagascar and its riches
    years: [2017, null]
    calendar: none
    tender: current
    printer: giesecke-devrient
    material: paper
    rarity: common
    front: {text: [BANKY FOIBEN'I MADAGASIKARA, ARIARY, LE GOUVERNEUR]}
    back:
      text:
        - BANKY FOIBEN'I MADAGASIKARA
        - LA LOI PUNIT DE TRAVAUX FORCES A PERPETUITE TOUT CONTREFACTEUR DE MONNAIE
        - HELOHIN'NY LALANA HIASA AN-TERIVOZONA MANDRAPAHAFATINY NY MPANAO VOLA SANDOKA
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
        words: [ARIARY ZATO]
        size: [114, 60]
        pick: '97'
        estimates: {UNC: 1}
        front:
          subject: The Ambozontany cathedral in Fianarantsoa
          numerals: [[0.16, 0.06, 0.12, 0.14], [0.55, 0.73, 0.14, 0.16], [0.04, 0.25, 0.06, 0.19]]
          colors: [blue]
          name_at: [[0.5, 0.07, 0.3, 0.15]]
        back:
          subject: A mantella frog
          numerals: [[0.02, 0.75, 0.15, 0.16], [0.9, 0.04, 0.04, 0.32]]
          name_at: [[0.02, 0.05, 0.35, 0.2]]
        serial: {masks: ['@ ########'], side: back, regions: [[0.03, 0.33, 0.21, 0.08], [0.75, 0.87, 0.22, 0.08]], copies: 2}
        history: >-
          The brick cathedral overlooks the old town of Fianarantsoa in the southern highlands. The tiny, brightly
          colored mantella on the back is poisonous, and evolved its warning colors independently of the dart frogs of
          South America.
      - id: mg-2017-200
        value: 200
        words: [ROANJATO ARIARY]
        size: [119, 63]
        pick: '98'
        estimates: {UNC: 1.2}
        front:
          subject: A waterfall on Amber Mountain
          numerals: [[0.16, 0.06, 0.12, 0.14], [0.55, 0.73, 0.14, 0.16], [0.04, 0.25, 0.06, 0.19]]
          colors: [green, yellow]
          name_at: [[0.5, 0.07, 0.3, 0.15]]
          words_at: [[0.5, 0.88, 0.26, 0.08]]
        back:
          subject: A coastal rock formation
          numerals: [[0.02, 0.75, 0.15, 0.16], [0.9, 0.04, 0.04, 0.32]]
          name_at: [[0.02, 0.05, 0.35, 0.2]]
          words_at: [[0.02, 0.9, 0.23, 0.07]]
        serial: {masks: ['@ ########'], side: back, regions: [[0.03, 0.33, 0.21, 0.08], [0.75, 0.87, 0.22, 0.08]], copies: 2}
        history: >-
          Amber Mountain is an island of rainforest in the dry far north, known for its waterfalls and for chameleons
          small enough to stand on a fingertip. The note is worth only a few cents.
      - id: mg-2017-500
        value: 500
        words: [DIMANJATO ARIARY]
        size: [124, 66]
        pick: '99'
        estimates: {UNC: 1.5}
        front:
          subject: The royal hill of Ambohimanga
          numerals: [[0.16, 0.06, 0.12, 0.14], [0.55, 0.73, 0.14, 0.16], [0.04, 0.25, 0.06, 0.19]]
          colors: [pink, purple]
          name_at: [[0.5, 0.07, 0.3, 0.15]]
        back:
          subject: The stone pinnacles of the tsingy
          numerals: [[0.02, 0.75, 0.15, 0.16], [0.9, 0.04, 0.04, 0.32]]
          name_at: [[0.02, 0.05, 0.35, 0.2]]
        serial: {masks: ['@ ########'], side: back, regions: [[0.03, 0.33, 0.21, 0.08], [0.75, 0.87, 0.22, 0.08]], copies: 2}
        history: >-
          Ambohimanga was the sacred seat of the Merina kings who united the island. The tsingy on the back are eroded
          rock spires, whose name is said to mean a place where one cannot walk barefoot.
      - id: mg-2017-1000
        value: 1000
        words: [ARIVO ARIARY]
        size: [129, 69]
        pick: '100'
        estimates: {UNC: 2}
        front:
          subject: The Kamoro bridge
          numerals: [[0.16, 0.06, 0.15, 0.14], [0.58, 0.75, 0.19, 0.14], [0.05, 0.29, 0.05, 0.23]]
          colors: [purple, brown]
          name_at: [[0.52, 0.04, 0.29, 0.16]]
          words_at: [[0.58, 0.88, 0.19, 0.07]]
        back:
          subject: The rock called the Queen of Isalo
          numerals: [[0.01, 0.71, 0.22, 0.17], [0.89, 0.07, 0.04, 0.39]]
          name_at: [[0.02, 0.04, 0.37, 0.2]]
          words_at: [[0.02, 0.87, 0.19, 0.07]]
        serial: {masks: ['@ ########'], side: back, regions: [[0.03, 0.33, 0.21, 0.08], [0.75, 0.87, 0.22, 0.08]], copies: 2}
        history: >-
          The Kamoro suspension bridge carries the main road from the capital to the northwest coast. The sandstone
          figure on the back, weathered into the shape of a seated queen, is a landmark of Isalo National Park.
      - id: mg-2017-2000
        value: 2000
        words: [ROA ARIVO ARIARY]
        size: [134, 72]
        pick: '101'
        estimates: {UNC: 2.5}
        front:
          subject: A lemur
          numerals: [[0.16, 0.06, 0.15, 0.14], [0.58, 0.75, 0.19, 0.14], [0.05, 0.29, 0.05, 0.23]]
          colors: [green, yellow]
          name_at: [[0.52, 0.04, 0.29, 0.16]]
        back:
          subject: A pitcher plant
          numerals: [[0.01, 0.71, 0.22, 0.17], [0.89, 0.07, 0.04, 0.39]]
          name_at: [[0.02, 0.04, 0.37, 0.2]]
        serial: {masks: ['@ ########'], side: back, regions: [[0.03, 0.33, 0.21, 0.08], [0.75, 0.87, 0.22, 0.08]], copies: 2}
        history: >-
          Lemurs live wild only on Madagascar and nearby islands, where around a hundred kinds have evolved. Their
          presence makes this the note of the series that visitors most often keep as a souvenir.
      - id: mg-2017-5000
        value: 5000
        words: [DIMY ARIVO ARIARY]
        size: [139, 75]
        pick: '102'
        estimates: {UNC: 4.5}
        front:
          subject: A rainforest waterfall
          numerals: [[0.16, 0.06, 0.15, 0.14], [0.58, 0.75, 0.19, 0.14], [0.05, 0.29, 0.05, 0.23]]
          colors: [orange, pink]
          name_at: [[0.52, 0.04, 0.29, 0.16]]
        back:
          subject: A humpback whale
          numerals: [[0.01, 0.71, 0.22, 0.17], [0.89, 0.07, 0.04, 0.39]]
          name_at: [[0.02, 0.04, 0.37, 0.2]]
        serial: {masks: ['@ ########'], side: back, regions: [[0.03, 0.33, 0.21, 0.08], [0.75, 0.87, 0.22, 0.08]], copies: 2}
        history: >-
          Humpback whales come from Antarctica every southern winter to calve off the island of Sainte-Marie, once a
          haunt of pirates. The waterfall on the front represents the rainforests of the eastern escarpment.
      - id: mg-2017-10000
        value: 10000
        words: [IRAY ALINA ARIARY]
        size: [144, 78]
        pick: '103'
        estimates: {UNC: 7}
        front:
          subject: The port of Ehoala
          numerals: [[0.14, 0.05, 0.19, 0.13], [0.5, 0.74, 0.23, 0.14], [0.03, 0.29, 0.05, 0.23]]
          colors: [brown, yellow]
          name_at: [[0.5, 0.05, 0.28, 0.15]]
          words_at: [[0.5, 0.87, 0.23, 0.08]]
        back:
          subject: Woodcarving and a valiha zither
          numerals: [[0.01, 0.71, 0.26, 0.17], [0.89, 0.07, 0.04, 0.46]]
          name_at: [[0.02, 0.04, 0.37, 0.2]]
        serial: {masks: ['@ ########'], side: back, regions: [[0.18, 0.31, 0.19, 0.07], [0.75, 0.87, 0.22, 0.08]], copies: 2}
        history: >-
          The deepwater port near Tôlanaro was built to export titanium ore. The valiha, a zither made from a tube of
          bamboo, reflects the Southeast Asian origin of the island's first settlers.
      - id: mg-2017-20000
        value: 20000
        words: [ROA ALINA ARIARY]
        size: [149, 81]
        pick: '104'
        estimates: {UNC: 12}
        front:
          subject: The nickel plant at Ambatovy
          numerals: [[0.14, 0.07, 0.19, 0.13], [0.5, 0.76, 0.21, 0.14], [0.03, 0.32, 0.05, 0.23]]
          colors: [blue]
          name_at: [[0.51, 0.07, 0.27, 0.14]]
          words_at: [[0.5, 0.89, 0.21, 0.08]]
        back:
          subject: 'Vanilla, rice and lychees'
          numerals: [[0.01, 0.71, 0.26, 0.17], [0.89, 0.07, 0.04, 0.46]]
          name_at: [[0.02, 0.04, 0.37, 0.2]]
        serial: {masks: ['@ ########'], side: back, regions: [[0.18, 0.31, 0.19, 0.07], [0.75, 0.87, 0.22, 0.08]], copies: 2}
        history: >-
          The highest value, new in 2017, sets the nickel and cobalt works of Ambatovy against the traditional crops.
          The mine was the largest foreign investment that the country had ever received.
