id: sn-bceao
name: Central Bank of West African States
country: West African States
country_code: SN
region: Africa
years: [1959, null]
printed_names: [BANQUE CENTRALE DES ÉTATS DE L'AFRIQUE DE L'OUEST, BCEAO]
languages: [fr]
currencies:
  xof: {code: XOF, unit: CFA Franc, plural: CFA Francs, printed: [FRANCS CFA, FRANCS]}
history: >-
  Eight West African countries share this CFA franc, issued from Dakar and pegged first to the French franc and now to
  the euro. A letter beside the serial shows which member issued each note.
series:
  - id: sn-1959
    name: First series
    years: [1959, 1980]
    tender: withdrawn
    printer: banque-de-france
    material: paper
    rarity: common
    front: {text: [BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST, LE PRESIDENT, LE DIRECTEUR GENERAL]}
    back: {text: [BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST]}
    features:
      - {id: watermark}
    history: >-
      The central bank was set up in 1959, and most of France's West African colonies kept its franc when they became
      independent the next year. Its first notes were designed and printed in France, in the soft, painterly colors of
      French money. A letter beside the serial number shows the country of issue, such as A for Ivory Coast or K for
      Senegal, and affects the price.
    types:
      - id: sn-1959-50
        value: 50
        words: [CINQUANTE FRANCS]
        years: [1959, 1965]
        pick: '1'
        estimates: {VF: 20, UNC: 80}
        front: {colors: [brown, yellow]}
        history: >-
          The fifty was the smallest note of the new bank and the first to be dropped. It carries no country letter,
          having been designed before the member states had become independent.
      - id: sn-1959-100
        value: 100
        words: [CENT FRANCS]
        years: [1959, 1965]
        pick: 101A
        estimates: {VF: 10, UNC: 40}
        front: {subject: A woman and a Baule mask, colors: [brown, yellow]}
        history: >-
          A carved mask of the Baule people of Ivory Coast appears with the portrait. The hundred was the everyday note
          of the 1960s, until a coin replaced it toward the end of the decade.
      - id: sn-1959-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: 102A
        estimates: {VF: 25, UNC: 110}
        history: >-
          Five hundred CFA francs was worth ten French ones at the fixed rate. The design ran for about twenty years
          with many changes of signature, and the early dated printings are the scarcest.
      - id: sn-1959-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: 103A
        estimates: {VF: 20, UNC: 90}
        history: >-
          The thousand served the long boom in Ivorian cocoa and coffee, which drew workers from all over the region.
          Notes with the letters of the smaller and poorer members are the hardest to find.
      - id: sn-1959-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [1959, 1977]
        rarity: scarce
        pick: 104A
        estimates: {VF: 60, UNC: 250}
        front: {subject: A man and a palm oil factory}
        back: {subject: A woman making palm oil}
        history: >-
          The two sides contrast a modern oil mill with the traditional way of pressing palm fruit. This very large note
          was the highest value until 1977 and is much admired for its colors.
  - id: sn-1977
    name: Second series
    years: [1977, 1992]
    calendar: gregorian
    tender: withdrawn
    printer: banque-de-france-and-oberthur
    material: paper
    rarity: common
    front:
      text: [BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST, LE GOUVERNEUR, LE PRESIDENT DU CONSEIL DES MINISTRES]
    back: {text: [BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST]}
    features:
      - {id: watermark}
    history: >-
      These notes accompanied the bank's move from Paris to Dakar and the appointment of its first African governor,
      Abdoulaye Fadiga. They combine portraits and carvings with scenes of herding, mining, fishing and industry. The
      franc was still fixed at fifty to the French franc, and Mali rejoined the union in 1984. A letter on each note
      identifies the issuing country.
    types:
      - id: sn-1977-500
        value: 500
        words: [CINQ CENTS FRANCS]
        years: [1979, 1990]
        pick: 706K
        estimates: {VF: 4, UNC: 16}
        front: {subject: A man and zebu cattle}
        back: {subject: A farm and a palm}
        history: >-
          Humped zebu cattle stand for the herders of the Sahel, who had lost much of their stock in the great drought
          of the early 1970s. The back turns to the farms farther south.
      - id: sn-1977-1000
        value: 1000
        words: [MILLE FRANCS]
        years: [1981, 1990]
        size: [150, 80]
        pick: 707K
        estimates: {VF: 5, UNC: 22}
        front: {subject: A woman and a mine, colors: [brown]}
        back: {subject: A woodcarver}
        history: >-
          Mining machinery represents the phosphates of Togo and Senegal and the uranium of Niger, all booming when the
          note was designed. A carver at work on the back balances industry with tradition.
      - id: sn-1977-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        pick: 708K
        estimates: {VF: 20, UNC: 75}
        front: {subject: A woman and fishing boats}
        back: {subject: Fishermen and a carved head}
        history: >-
          The painted canoes of the Atlantic coast land most of the region's fish, and women control the trade ashore.
          The note was printed for fifteen years, with many combinations of date and letter.
      - id: sn-1977-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        calendar: none
        pick: 709K
        estimates: {VF: 35, UNC: 130}
        front: {subject: A girl and a spinning device}
        back: {subject: A spinning mill}
        history: >-
          The union's first ten thousand is devoted to cotton, the main export of Burkina Faso, Mali and Benin. It was
          worth two hundred French francs and, unlike the other values, is undated.
  - id: sn-1991
    name: Third series
    years: [1991, 2003]
    calendar: none
    tender: withdrawn
    printer: banque-de-france-and-oberthur
    material: paper
    rarity: common
    front:
      text: [BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST, LE GOUVERNEUR, LE PRESIDENT DU CONSEIL DES MINISTRES]
    back: {text: [BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST]}
    serial: {masks: ['###########', '##########']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      This series was in people's pockets in January 1994, when the CFA franc was cut to half its value overnight after
      forty-five years at one rate. Guinea-Bissau became the eighth member three years later. The first two digits of
      the serial number give the year of printing, and a letter gives the country. The notes were withdrawn in a great
      exchange in 2004.
    types:
      - id: sn-1991-500
        value: 500
        words: [CINQ CENTS FRANCS]
        years: [1991, 2002]
        pick: 710K
        estimates: {VF: 2.5, UNC: 9}
        front: {subject: A man and a dam, colors: [brown, green]}
        back: {subject: A farmer on a garden tractor}
        history: >-
          A dam for flood control and a small tractor show the hope of irrigated farming in a region of uncertain rain.
          A coin replaced this note, but a paper five hundred returned in 2012.
      - id: sn-1991-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: 711K
        estimates: {VF: 3.5, UNC: 12}
        front:
          subject: A woman and workers hauling peanuts
          colors: [brown, yellow]
          numerals: [[0.02, 0.06, 0.15, 0.11], [0.83, 0.05, 0.14, 0.11]]
          name_at: [[0.27, 0.07, 0.46, 0.1]]
          words_at: [[0.04, 0.29, 0.04, 0.55]]
        back:
          subject: Women and granaries by a river
          text:
            - LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON
            - LE GOUVERNEUR
            - LE PRÉSIDENT DU CONSEIL DES MINISTRES
            - BCEAO
          numerals: [[0.03, 0.06, 0.13, 0.11], [0.83, 0.06, 0.13, 0.1]]
          name_at: [[0.27, 0.07, 0.46, 0.1]]
        serial: {masks: ['###########', '##########'], copies: 2, regions: [[0.03, 0.18, 0.23, 0.07], [0.73, 0.88, 0.23, 0.07]]}
        history: >-
          Peanuts were the foundation of Senegal's economy from colonial times, and were piled in great heaps at the
          railheads. The back shows the traditional granaries in which villages keep their millet.
      - id: sn-1991-2500
        value: 2500
        words: [DEUX MILLE CINQ CENTS FRANCS]
        years: [1992, 1994]
        rarity: scarce
        pick: 712K
        estimates: {VF: 15, UNC: 55}
        front: {subject: A woman and a hydroelectric dam, colors: [purple]}
        back: {subject: Spraying crops}
        history: >-
          This unusual value was printed for only three years and never repeated, since the next series chose two
          thousand instead. It is the note that collectors most often lack from the set.
      - id: sn-1991-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [1992, 2003]
        pick: 713K
        estimates: {VF: 13, UNC: 40}
        front: {subject: A woman and a smelting plant, colors: [blue, brown]}
        back: {subject: Women at a market}
        history: >-
          Heavy industry on the front is paired with the women who carry on most of the region's everyday trade. The
          note was worth one hundred French francs before the devaluation and fifty after it.
      - id: sn-1991-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        years: [1992, 2001]
        pick: 714K
        estimates: {VF: 24, UNC: 70}
        front: {subject: A man and the bank's headquarters, colors: [brown]}
        back: {subject: A woman on a vine bridge}
        history: >-
          The bank's tower in Dakar appears on the front. The bridge on the back is woven from living vines, of a kind
          still built in the forested mountains of western Ivory Coast.
  - id: sn-2003
    name: Sawfish series
    years: [2003, null]
    calendar: gregorian
    tender: current
    printer: banque-de-france-and-oberthur
    material: paper
    rarity: common
    front: {text: [BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST, FRANCS CFA]}
    back:
      text:
        - BANQUE CENTRALE DES ETATS DE L'AFRIQUE DE L'OUEST
        - LES AUTEURS OU COMPLICES DE FALSIFICATION OU DE CONTREFAÇON
        - LE GOUVERNEUR
        - LE PRÉSIDENT DU CONSEIL DES MINISTRES
        - BCEAO
    serial: {masks: ['###########', '########### @']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the sawfish emblem.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: iridescent-band}
    history: >-
      Every front shows the bank's emblem, a stylized sawfish taken from an Akan brass weight for gold dust, and every
      back shows wildlife. A letter identifies the country: A for Côte d'Ivoire, B Benin, C Burkina Faso, D Mali, H
      Niger, K Senegal, S Guinea-Bissau and T Togo. The first two digits of the serial give the year of printing.
    types:
      - id: sn-2003-500
        value: 500
        words: [CINQ CENTS FRANCS CFA]
        years: [2012, null]
        size: [114, 60]
        estimates: {UNC: 2.5}
        front:
          subject: The sawfish emblem and a hand on a touch screen
          numerals: [[0.79, 0.18, 0.17, 0.18], top-left, [0.37, 0.62, 0.07, 0.26]]
          name_at: [[0.28, 0.14, 0.09, 0.7]]
          colors: [orange, brown]
        back: {subject: Two hippopotamuses, numerals: [[0.12, 0.06, 0.09, 0.28], [0.52, 0.68, 0.09, 0.28]]}
        serial:
          masks: ['###########', '########### @']
          regions: [[0.62, 0.07, 0.35, 0.13], [0.03, 0.84, 0.34, 0.13]]
          copies: 2
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the sawfish emblem.
            side: front
            at: [0.15, 0.48]
        history: >-
          The 500 was brought back in 2012 because coins were chronically short in the markets. A hand on a screen
          represents new technology, and hippos wallow on the back of one of the smallest notes in use.
      - id: sn-2003-1000
        value: 1000
        words: [MILLE FRANCS CFA]
        size: [125, 65]
        estimates: {UNC: 4}
        front:
          subject: The sawfish emblem with symbols of education and health
          colors: [red]
          numerals: [[0.74, 0.17, 0.23, 0.19], [0.01, 0.05, 0.19, 0.16], [0.31, 0.48, 0.07, 0.34]]
          name_at: [[0.24, 0.12, 0.07, 0.71]]
          words_at: [[0.77, 0.83, 0.2, 0.11]]
        back:
          subject: Two camels
          numerals: [[0.12, 0.04, 0.07, 0.38], [0.57, 0.56, 0.07, 0.39]]
          name_at: [[0.06, 0.06, 0.06, 0.89]]
          text: ['2003']
        serial: {masks: ['###########', '########### @'], copies: 2, regions: [[0.66, 0.05, 0.3, 0.09], [0.01, 0.86, 0.3, 0.09]]}
        history: >-
          Symbols of schooling and medicine decorate the red thousand. Its camels stand for the Sahel and the Sahara,
          where caravans still carry slabs of salt across the deserts of Mali and Niger.
      - id: sn-2003-2000
        value: 2000
        words: [DEUX MILLE FRANCS CFA]
        size: [130, 68]
        estimates: {UNC: 7}
        front:
          subject: 'The sawfish emblem with an airplane, a train and a bus'
          colors: [blue]
          numerals: [[0.74, 0.17, 0.23, 0.19], [0.01, 0.05, 0.19, 0.16], [0.31, 0.48, 0.07, 0.34]]
          name_at: [[0.24, 0.12, 0.07, 0.71]]
          words_at: [[0.77, 0.83, 0.2, 0.11]]
        back:
          subject: Two groupers
          text: ['2003']
          numerals: [[0.12, 0.04, 0.07, 0.38], [0.57, 0.56, 0.07, 0.39]]
          name_at: [[0.06, 0.06, 0.06, 0.89]]
          words_at: [[0.64, 0.33, 0.04, 0.62]]
        serial: {masks: ['###########', '########### @'], copies: 2, regions: [[0.66, 0.05, 0.3, 0.09], [0.01, 0.86, 0.3, 0.09]]}
        history: >-
          Transport is the theme of the front. The fish on the back are groupers, known in Senegal as thiof and prized
          above all others for the national dish of rice and fish.
      - id: sn-2003-5000
        value: 5000
        words: [CINQ MILLE FRANCS CFA]
        size: [135, 73]
        estimates: {UNC: 15}
        front:
          subject: The sawfish emblem and crops
          colors: [green]
          numerals: [[0.65, 0.16, 0.22, 0.17], [0.03, 0.06, 0.18, 0.15], [0.32, 0.56, 0.07, 0.31]]
          name_at: [[0.26, 0.11, 0.06, 0.75]]
          words_at: [[0.71, 0.86, 0.16, 0.1]]
        back:
          subject: Two kob antelopes
          text: ['2003']
          numerals: [[0.13, 0.05, 0.07, 0.37], [0.56, 0.62, 0.07, 0.34]]
          name_at: [[0.06, 0.05, 0.07, 0.91]]
          words_at: [[0.63, 0.43, 0.04, 0.53]]
        serial:
          masks: ['###########', '########### @']
          copies: 2
          regions: [[0.59, 0.05, 0.27, 0.09], [0.02, 0.88, 0.27, 0.09]]
        features:
          - {id: holographic-stripe, side: front}
        history: >-
          The green note is devoted to agriculture, in a region that leads the world in cocoa and exports much of
          Africa's cotton. Kob antelopes graze the floodplains of the savanna on the back.
      - id: sn-2003-10000
        value: 10000
        words: [DIX MILLE FRANCS CFA]
        size: [140, 75]
        estimates: {UNC: 28}
        front:
          subject: The sawfish emblem with symbols of telecommunications
          colors: [purple]
          numerals: [[0.62, 0.15, 0.24, 0.16], [0.02, 0.04, 0.21, 0.15], [0.32, 0.49, 0.06, 0.38]]
          name_at: [[0.26, 0.11, 0.06, 0.73]]
          words_at: [[0.7, 0.84, 0.15, 0.11]]
        back:
          subject: Two turacos
          text: ['2003']
          numerals: [[0.12, 0.04, 0.07, 0.39], [0.58, 0.55, 0.07, 0.38]]
          name_at: [[0.05, 0.04, 0.06, 0.9]]
          words_at: [[0.65, 0.44, 0.03, 0.49]]
        serial:
          masks: ['###########', '########### @']
          copies: 2
          regions: [[0.59, 0.05, 0.27, 0.09], [0.03, 0.86, 0.26, 0.09]]
        features:
          - {id: holographic-stripe, side: front}
        history: >-
          The highest value is worth a fixed 15.24 euros. Its yellow-billed turacos live in the coastal forests and owe
          their color to a true green pigment that is found in almost no other birds.
