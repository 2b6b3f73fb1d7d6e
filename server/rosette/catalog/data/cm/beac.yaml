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
  - id: cm-2002
    name: Series of 2002
    years: [2002, 2019]
    calendar: gregorian
    tender: current
    printer: banque-de-france-and-oberthur
    material: paper
    rarity: common
    front: {text: [BANQUE DES ETATS DE L'AFRIQUE CENTRALE, LE GOUVERNEUR, UN CENSEUR]}
    back: {text: [LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON]}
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
        front: {subject: A child and a classroom, colors: [brown]}
        back: {subject: A woman and village huts}
        history: >-
          Education is the subject of the smallest note, with pupils at a blackboard on the front. It passed through so
          many hands in markets and shared taxis that examples from circulation are usually very worn.
      - id: cm-2002-1000
        value: 1000
        words: [MILLE FRANCS]
        estimates: {UNC: 4.5}
        front: {subject: A man and logging machinery, colors: [blue]}
        back: {subject: Farm work and cattle}
        history: >-
          Logging and farming share the blue thousand. The member states hold a large part of the Congo Basin forest,
          the second largest rainforest on earth, and timber is one of their main exports after oil.
      - id: cm-2002-2000
        value: 2000
        words: [DEUX MILLE FRANCS]
        estimates: {UNC: 8}
        front: {subject: A woman and a hydroelectric dam, colors: [red, pink]}
        back: {subject: An open-pit mine}
        history: >-
          A dam and a mine represent energy and minerals. Gabon is one of the world's leading sources of manganese, and
          the rivers of Cameroon give it some of the greatest hydroelectric potential in Africa.
      - id: cm-2002-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        estimates: {UNC: 16}
        front: {subject: A man and a port, colors: [green]}
        back: {subject: An oil pumping station}
        history: >-
          Five of the six member states produce oil, which is shown on the back and largely determines the region's
          fortunes. The port on the front also serves the two landlocked members, Chad and the Central African Republic.
      - id: cm-2002-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        estimates: {UNC: 30}
        front: {subject: A woman and the bank's headquarters, colors: [purple]}
        back: {subject: 'An airplane, a train and a satellite dish'}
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
