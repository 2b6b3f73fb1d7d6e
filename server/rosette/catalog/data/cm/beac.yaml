id: cm-beac
name: Bank of Central African States
country: Central African States
country_code: CM
region: Africa
years: [1973, null]
printed_names: [BANQUE DES ÉTATS DE L'AFRIQUE CENTRALE, BEAC]
languages: [fr]
currencies:
  xaf: {code: XAF, unit: CFA Franc, plural: CFA Francs, printed: [FRANCS, FRANCS CFA]}
history: >-
  Cameroon, the Central African Republic, Chad, Congo, Equatorial Guinea and Gabon share this CFA franc, issued from
  Yaoundé. It equals the West African franc in value, but the two are not interchangeable.
series:
  - id: cm-1974
    name: National notes of the 1970s
    years: [1974, 1984]
    tender: withdrawn
    printer: banque-de-france
    material: paper
    rarity: scarce
    front: {text: [BANQUE DES ETATS DE L'AFRIQUE CENTRALE, LE GOUVERNEUR, UN CENSEUR]}
    features:
      - {id: watermark}
    history: >-
      The Bank of Central African States took over from a colonial-era institution in 1973 and moved its headquarters
      from Paris to Yaoundé four years later. Cameroon, the Central African Republic, Chad, Congo and Gabon each had
      notes with their own name and pictures, valid in all five. This entry covers them together, and prices vary widely
      by country, with Cameroon the most common.
    types:
      - id: cm-1974-500
        value: 500
        words: [CINQ CENTS FRANCS]
        printer: banque-de-france-and-oberthur
        estimates: {VF: 10, UNC: 40}
        history: >-
          The five hundred is the most affordable of these large, colorful notes in the French style. Cameroon's version
          is lettered in English as well as French, since the country has two official languages.
      - id: cm-1974-1000
        value: 1000
        words: [MILLE FRANCS]
        printer: banque-de-france-and-oberthur
        estimates: {VF: 15, UNC: 65}
        history: >-
          The thousand circulated during the oil boom that transformed Gabon, Congo and Cameroon. Those of the Central
          African Republic briefly carried the name of the empire proclaimed by Jean-Bédel Bokassa, and bring far more.
      - id: cm-1974-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        estimates: {VF: 70, UNC: 280}
        history: >-
          Five thousand CFA francs equaled one hundred French ones, and few were put aside. Notes from Chad, where civil
          war shut down the banks for a time, are particularly hard to find.
      - id: cm-1974-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        estimates: {VF: 80, UNC: 320}
        history: >-
          The highest value was more than a month's wage for most workers. Several countries put their president on it,
          and collectors prize the large format and the delicate printing of the Banque de France.
  - id: cm-1982
    name: National notes of the 1980s
    years: [1981, 1992]
    tender: withdrawn
    printer: banque-de-france-and-oberthur
    material: paper
    rarity: common
    front: {text: [BANQUE DES ETATS DE L'AFRIQUE CENTRALE, LE GOUVERNEUR, UN CENSEUR]}
    features:
      - {id: watermark}
    history: >-
      In the 1980s the member states moved to shared designs, each overprinted with the name of one country. Equatorial
      Guinea joined in 1985 as the first member that had not been ruled by France, and its notes are lettered in
      Spanish. A fall in the prices of oil and cocoa soon pushed the whole region into a long slump. This entry covers
      all six countries.
    types:
      - id: cm-1982-500
        value: 500
        words: [CINQ CENTS FRANCS]
        years: [1985, 1991]
        estimates: {VF: 4, UNC: 16}
        front: {subject: A carving and a jug, colors: [brown, orange]}
        back: {subject: A man carving a mask}
        history: >-
          Carvings and craftwork decorate the smallest note. The same design was issued for all six members, so
          collectors try for a set in which only the country's name differs from note to note.
      - id: cm-1982-1000
        value: 1000
        words: [MILLE FRANCS]
        years: [1982, 1992]
        estimates: {VF: 7, UNC: 30}
        front: {colors: [blue]}
        back: {subject: An elephant and a carving}
        history: >-
          The first printing of this note had a map of the member states with the north of Chad left off, at a time when
          Libya occupied it. It was quickly corrected.
      - id: cm-1982-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [1984, 1992]
        estimates: {VF: 25, UNC: 90}
        front: {subject: A woman with a bundle of fronds, colors: [brown]}
        back: {subject: Farm machinery}
        history: >-
          Hand labor and machines share a note devoted to farming, which employed most people even in the oil states. It
          was worth one hundred French francs, and most were redeemed rather than saved.
      - id: cm-1982-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        estimates: {VF: 40, UNC: 140}
        front: {subject: A woman and carved antelope heads, colors: [green, brown]}
        back: {subject: Loading bananas}
        history: >-
          Bananas are loaded for market on the back of the highest value. Suitcases of these notes were carried to
          Europe as fears of a devaluation grew, until France stopped buying them back in 1993.
  - id: cm-1993
    name: First common series
    years: [1993, 2002]
    calendar: none
    tender: withdrawn
    printer: banque-de-france
    material: paper
    rarity: common
    front: {text: [BANQUE DES ETATS DE L'AFRIQUE CENTRALE, LE GOUVERNEUR, UN CENSEUR]}
    back: {text: [LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON]}
    serial: {masks: ['##########']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      From 1993 the names of the six countries left the notes, and only a code letter shows where each was issued: C for
      Congo, E for Cameroon, F for the Central African Republic, L for Gabon, N for Equatorial Guinea and P for Chad.
      The franc was devalued by half in January 1994. The serial number begins with the year of printing.
    types:
      - id: cm-1993-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: 201E
        estimates: {VF: 2.5, UNC: 9}
        front: {subject: A man and zebu cattle, colors: [brown]}
        back: {subject: Antelopes}
        history: >-
          A herdsman and his zebus represent the savannas of Chad and northern Cameroon, from which cattle are driven
          south to the cities. Antelopes on the back stand for the wildlife of the same plains.
      - id: cm-1993-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: 202E
        estimates: {VF: 3.5, UNC: 13}
        front: {subject: A man and a coffee harvest, colors: [green, brown]}
        back: {subject: A raft of logs}
        history: >-
          Coffee and timber were among the region's main exports before oil. Logs of okoumé, used for plywood, were
          floated down the rivers of Gabon and Congo in great rafts like the one shown.
      - id: cm-1993-2000
        value: 2000
        words: [DEUX MILLE FRANCS]
        pick: 203E
        estimates: {VF: 6, UNC: 22}
        front: {subject: A woman and tropical fruit, colors: [orange, brown]}
        back: {subject: A harbor}
        history: >-
          The two thousand was a new value in this series. The harbor on the back stands for the Atlantic ports on which
          the two landlocked members depend for nearly all their trade.
      - id: cm-1993-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [1994, 2002]
        pick: 204E
        estimates: {VF: 14, UNC: 45}
        front: {subject: Workers on an oil rig, colors: [blue]}
        back: {subject: A cotton harvest}
        history: >-
          Oil workers represent the industry that dominates most of the member economies. Equatorial Guinea struck oil
          while this note was current, and went from the poorest of the six to the richest per person.
      - id: cm-1993-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        years: [1994, 2002]
        pick: 205E
        estimates: {VF: 25, UNC: 80}
        front: {subject: A woman and the bank's headquarters, colors: [blue, purple]}
        back: {subject: Fishermen}
        history: >-
          The highest value was worth one hundred French francs after the devaluation, and about fifteen euros from
          1999. Fishermen on the back represent the coast and the great rivers of the interior.
  - id: cm-2002
    name: Series of 2002
    years: [2002, 2019]
    calendar: gregorian
    tender: current
    printer: banque-de-france-and-oberthur
    material: paper
    rarity: common
    front: {text: [BANQUE DES ETATS DE L'AFRIQUE CENTRALE]}
    back:
      text:
        - LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON
        - BANQUE DES ETATS DE L'AFRIQUE CENTRALE
        - LE GOUVERNEUR
        - UN CENSEUR
        - '2002'
    serial: {masks: ['#########', '@ #########']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows three antelope heads.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Six countries used these notes, which show anonymous citizens and scenes of development so as to favor none of
      them. A capital letter marks the issuing state: A for Gabon, C Chad, F Equatorial Guinea, M the Central African
      Republic, T Congo and U Cameroon. All are dated 2002, and collectors use the letter and signatures to tell dozens
      of varieties apart.
    types:
      - id: cm-2002-500
        value: 500
        words: [CINQ CENTS FRANCS]
        estimates: {UNC: 3}
        front:
          subject: A child and a classroom
          colors: [brown]
          numerals: [[0.07, 0.07, 0.15, 0.13], [0.79, 0.06, 0.15, 0.13]]
          name_at: [[0.3, 0.06, 0.4, 0.15]]
          words_at: [[0.33, 0.82, 0.35, 0.1]]
        back:
          subject: A woman and village huts
          numerals: [[0.06, 0.07, 0.16, 0.13], [0.77, 0.06, 0.16, 0.13]]
          name_at: [[0.3, 0.06, 0.4, 0.16]]
          words_at: [[0.33, 0.82, 0.34, 0.09]]
        serial: {masks: ['#########', '@ #########'], copies: 2, regions: [[0.13, 0.23, 0.21, 0.07], [0.74, 0.71, 0.2, 0.08]]}
        history: >-
          Education is the subject of the smallest note, with pupils at a blackboard on the front. It passed through so
          many hands in markets and shared taxis that examples from circulation are usually very worn.
      - id: cm-2002-1000
        value: 1000
        words: [MILLE FRANCS]
        estimates: {UNC: 4.5}
        front:
          subject: A man and logging machinery
          colors: [blue]
          numerals: [[0.05, 0.07, 0.18, 0.12], [0.76, 0.07, 0.19, 0.12]]
          name_at: [[0.31, 0.07, 0.38, 0.14]]
          words_at: [[0.34, 0.84, 0.32, 0.09]]
        back:
          subject: Farm work and cattle
          numerals: [[0.05, 0.07, 0.19, 0.13], [0.77, 0.07, 0.18, 0.12]]
          name_at: [[0.31, 0.06, 0.39, 0.15]]
          words_at: [[0.33, 0.84, 0.33, 0.09]]
        serial: {masks: ['#########', '@ #########'], copies: 2, regions: [[0.13, 0.23, 0.2, 0.08], [0.74, 0.73, 0.2, 0.08]]}
        history: >-
          Logging and farming share the blue thousand. The member states hold a large part of the Congo Basin forest,
          the second largest rainforest on earth, and timber is one of their main exports after oil.
      - id: cm-2002-2000
        value: 2000
        words: [DEUX MILLE FRANCS]
        estimates: {UNC: 8}
        front:
          subject: A woman and a hydroelectric dam
          colors: [red, pink]
          numerals: [[0.05, 0.07, 0.2, 0.12], [0.76, 0.07, 0.19, 0.13]]
          name_at: [[0.31, 0.07, 0.38, 0.14]]
          words_at: [[0.32, 0.84, 0.36, 0.09]]
        back:
          subject: An open-pit mine
          numerals: [[0.04, 0.06, 0.2, 0.13], [0.76, 0.07, 0.19, 0.13]]
          name_at: [[0.31, 0.05, 0.38, 0.15]]
          words_at: [[0.32, 0.84, 0.36, 0.09]]
        serial: {masks: ['#########', '@ #########'], copies: 2, regions: [[0.13, 0.23, 0.2, 0.07], [0.76, 0.72, 0.19, 0.08]]}
        history: >-
          A dam and a mine represent energy and minerals. Gabon is one of the world's leading sources of manganese, and
          the rivers of Cameroon give it some of the greatest hydroelectric potential in Africa.
      - id: cm-2002-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        estimates: {UNC: 16}
        front:
          subject: A man and a port
          colors: [green]
          numerals: [[0.05, 0.06, 0.18, 0.12], [0.76, 0.06, 0.18, 0.12]]
          name_at: [[0.31, 0.06, 0.38, 0.15]]
          words_at: [[0.32, 0.84, 0.36, 0.09]]
        back:
          subject: An oil pumping station
          numerals: [[0.06, 0.07, 0.18, 0.12], [0.76, 0.07, 0.19, 0.12]]
          name_at: [[0.31, 0.06, 0.37, 0.15]]
          words_at: [[0.31, 0.85, 0.38, 0.1]]
        serial: {masks: ['#########', '@ #########'], copies: 2, regions: [[0.13, 0.23, 0.18, 0.07], [0.76, 0.74, 0.19, 0.08]]}
        history: >-
          Five of the six member states produce oil, which is shown on the back and largely determines the region's
          fortunes. The port on the front also serves the two landlocked members, Chad and the Central African Republic.
      - id: cm-2002-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        estimates: {UNC: 30}
        front:
          subject: A woman and the bank's headquarters
          colors: [purple]
          numerals: [[0.04, 0.05, 0.21, 0.12], [0.75, 0.05, 0.21, 0.12]]
          name_at: [[0.33, 0.05, 0.34, 0.13]]
          words_at: [[0.33, 0.83, 0.34, 0.09]]
        back:
          subject: 'An airplane, a train and a satellite dish'
          numerals: [[0.04, 0.05, 0.21, 0.12], [0.74, 0.05, 0.22, 0.13]]
          name_at: [[0.32, 0.04, 0.36, 0.15]]
          words_at: [[0.32, 0.83, 0.35, 0.09]]
        serial: {masks: ['#########', '@ #########'], copies: 2, regions: [[0.12, 0.21, 0.18, 0.07], [0.77, 0.73, 0.18, 0.07]]}
        history: >-
          The bank's tower in Yaoundé appears on the highest value, with transport and communications on the back. A new
          series dated 2020 began to replace these notes at the end of 2022.
  - id: cm-2020
    name: Series of 2020
    years: [2020, null]
    calendar: gregorian
    tender: current
    printer: banque-de-france-and-oberthur
    material: paper
    rarity: common
    front: {subject: The bank's headquarters in Yaoundé, text: [BANQUE DES ÉTATS DE L'AFRIQUE CENTRALE, LE GOUVERNEUR]}
    back: {text: [BANK OF CENTRAL AFRICAN STATES, BANCO DE LOS ESTADOS DE AFRICA CENTRAL]}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Released on 15 December 2022 for the bank's fiftieth anniversary, these smaller notes all show its tower in
      Yaoundé on the front and a regional goal on the back. They are the first to use all four official languages of the
      six member states: French, English, Spanish and Arabic. The design runs to the very edge, without the old white
      border.
    types:
      - id: cm-2020-500
        value: 500
        words: [CINQ CENTS FRANCS]
        size: [125, 65]
        estimates: {UNC: 2.5}
        front: {colors: [gray, brown]}
        back: {subject: A tractor and modern farming}
        history: >-
          Modern agriculture is the theme of the lowest value. Most people in the six countries live by farming, yet the
          region imports much of its food, because investment has long gone to oil instead.
      - id: cm-2020-1000
        value: 1000
        words: [MILLE FRANCS]
        size: [130, 65]
        estimates: {UNC: 4}
        front: {colors: [blue]}
        back: {subject: Medical staff and a patient}
        history: >-
          The blue thousand is dedicated to health, with two women treating a patient in a modern hospital. Like the
          rest of the series it is dated 2020, two years before it actually reached the public.
      - id: cm-2020-2000
        value: 2000
        words: [DEUX MILLE FRANCS]
        size: [135, 70]
        estimates: {UNC: 7}
        front: {colors: [pink, red]}
        back: {subject: Protection of the forest}
        features:
          - {id: tactile-marks, side: front, check: Feel the lower left corner for three raised lines.}
        history: >-
          The pink two thousand is dedicated to protecting plant life. The member states hold a large part of the Congo
          Basin rainforest, the second largest on Earth after that of the Amazon.
      - id: cm-2020-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        size: [140, 74]
        estimates: {UNC: 15}
        front: {colors: [green]}
        back: {subject: Protection of wildlife}
        features:
          - {id: tactile-marks, side: front, check: Feel the lower left corner for four raised lines.}
        history: >-
          Wildlife is the theme of the green five thousand. The region shelters most of the remaining forest elephants,
          and the giant eland of its northern savannas was the bank's first emblem.
      - id: cm-2020-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        size: [145, 74]
        estimates: {UNC: 28}
        front: {colors: [purple]}
        back: {subject: Education}
        features:
          - {id: tactile-marks, side: front, check: Feel the lower left corner for five raised lines.}
        history: >-
          The highest value is given to education, a pressing matter in countries where about half of the people are
          children or teenagers. At the fixed rate it equals a little over fifteen euros.
