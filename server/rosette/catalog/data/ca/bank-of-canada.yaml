id: ca-bank-of-canada
name: Bank of Canada
country: Canada
country_code: CA
region: Americas
years: [1935, null]
widely_held: true
printed_names: [BANK OF CANADA, BANQUE DU CANADA, CANADA]
languages: [en, fr]
currencies:
  cad: {code: CAD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Bank of Canada opened in 1935 and gradually replaced the notes of the Dominion government and the chartered banks.
  Its notes have been bilingual since 1937, and it still redeems every one at face value.
series:
  - id: ca-1937
    name: Bilingual series
    years: [1937, 1954]
    calendar: gregorian
    tender: current
    printer: canadian-and-british-american
    material: paper
    size: [152, 73]
    rarity: common
    front:
      subject: George VI
      text:
        - BANK OF CANADA
        - BANQUE DU CANADA
        - WILL PAY TO THE BEARER ON DEMAND
        - PAIERA AU PORTEUR SUR DEMANDE
        - OTTAWA 2ND JAN 1937
        - DEPUTY GOVERNOR
        - SOUS-GOUVERNEUR
      numerals: [top-left, top-right]
    back: {text: [BANK OF CANADA, BANQUE DU CANADA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: raised-print}
      - {id: engraving, side: front, at: [0.5, 0.5]}
      - {id: planchettes}
      - {id: guilloche}
    history: >-
      The Bank's first notes of 1935 came in separate English and French versions. A new law required both languages on
      every note, and the abdication of Edward VIII called for a new portrait, so this series followed in just two
      years. It set the colors that Canadians still use. Notes signed by Osborne are much scarcer than those signed by
      Gordon or Coyne.
    types:
      - id: ca-1937-1
        value: 1
        words: [ONE DOLLAR, UN DOLLAR]
        tender: exchangeable
        printer: canadian-bank-note
        pick: '58'
        estimates: {F: 9, XF: 25, UNC: 70}
        front: {colors: [green, black]}
        back: {subject: An allegory of agriculture}
        history: >-
          George VI appears in an admiral's uniform, and a seated woman surrounded by produce stands for agriculture.
          The dollar served through the war years, and specialists distinguish narrow and wide versions of its signature
          panel.
      - id: ca-1937-2
        value: 2
        words: [TWO DOLLARS, DEUX DOLLARS]
        tender: exchangeable
        printer: british-american-bank-note
        pick: '59'
        estimates: {F: 18, XF: 60, UNC: 190}
        front: {colors: [brown, red, black]}
        back: {subject: An allegory of the harvest}
        history: >-
          The two changed from blue to terra cotta in this series, because people had confused it with the green dollar.
          A woman with the fruits of the harvest sits on the back, and bright examples are uncommon.
      - id: ca-1937-5
        value: 5
        words: [FIVE DOLLARS, CINQ DOLLARS]
        printer: british-american-bank-note
        pick: '60'
        estimates: {F: 17, XF: 55, UNC: 200}
        front: {colors: [blue, black]}
        back: {subject: An allegory of electric power}
        history: >-
          A muscular figure with a dam and lightning represents hydroelectric power, then transforming Quebec and
          Ontario. The five has been blue ever since this note, and the Osborne signature is a real rarity on it.
      - id: ca-1937-10
        value: 10
        words: [TEN DOLLARS, DIX DOLLARS]
        printer: british-american-bank-note
        pick: '61'
        estimates: {F: 14, XF: 35, UNC: 110}
        front: {colors: [purple, black]}
        back: {subject: 'Mercury with ships, trains and an airplane'}
        history: >-
          Mercury, the god of commerce, stands among the means of transport that held a vast country together. Tens were
          hoarded in quantity during the war, which makes this value surprisingly affordable in high grades.
      - id: ca-1937-20
        value: 20
        words: [TWENTY DOLLARS, VINGT DOLLARS]
        printer: canadian-bank-note
        pick: '62'
        estimates: {F: 24, XF: 50, UNC: 170}
        front: {colors: [olive, black]}
        back: {subject: An allegory of fertility}
        history: >-
          The olive twenty took its seated figure from the 500-dollar note of 1935, a value that was not continued.
          Twenty dollars was about a week's wage for a factory worker when it was first issued.
      - id: ca-1937-50
        value: 50
        words: [FIFTY DOLLARS, CINQUANTE DOLLARS]
        printer: canadian-bank-note
        pick: '63'
        rarity: scarce
        estimates: {F: 110, VF: 170, UNC: 1100}
        front: {colors: [orange, black]}
        back: {subject: An allegory of modern inventions}
        history: >-
          The figure on the back sits beside a radio microphone, standing for the inventions of the age. Fifty dollars
          was more than two weeks' pay for many Canadians, so few were put aside.
      - id: ca-1937-100
        value: 100
        words: [ONE HUNDRED DOLLARS, CENT DOLLARS]
        printer: canadian-bank-note
        pick: '64'
        rarity: scarce
        estimates: {F: 130, VF: 190, UNC: 800}
        front: {subject: John A. Macdonald, colors: [brown, black]}
        back: {subject: An allegory of commerce and industry}
        history: >-
          Canada's first prime minister takes the place of the King on the hundred. Macdonald later moved to the ten,
          and the earliest signature, that of Osborne, is the one that collectors prize.
  - id: ca-1954
    name: Canadian Landscape series
    years: [1954, 1987]
    calendar: gregorian
    tender: current
    printer: canadian-and-british-american
    material: paper
    size: [152, 70]
    rarity: common
    front:
      subject: Elizabeth II
      text:
        - BANK OF CANADA
        - BANQUE DU CANADA
        - WILL PAY TO THE BEARER ON DEMAND
        - PAIERA AU PORTEUR SUR DEMANDE
        - OTTAWA 1954
        - CANADA
        - DEPUTY GOVERNOR
        - SOUS-GOUVERNEUR
      name_at: [[0.11, 0.24, 0.57, 0.5]]
    back:
      text: [BANK OF CANADA, BANQUE DU CANADA]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.18, 0.84, 0.65, 0.08]]
    serial:
      masks: ['@@ #######', '*@@ #######']
      replacement: ['*@@ #######']
      regions: [[0.17, 0.15, 0.21, 0.14], [0.49, 0.15, 0.21, 0.14]]
      copies: 2
    features:
      - {id: raised-print, side: front}
      - {id: planchettes, check: Look for tiny green paper discs scattered at random in the paper.}
      - {id: guilloche}
      - {id: engraving, side: front, at: [0.78, 0.42]}
    history: >-
      The first notes of Elizabeth II's reign swapped allegorical figures for empty Canadian landscapes and moved the
      portrait to the right, away from the fold. Highlights in the Queen's hair seemed to form a grinning demon, so the
      plates were retouched in 1956. The early "Devil's Face" printings are worth several times the later ones, which
      all kept the 1954 date.
    types:
      - id: ca-1954-1
        value: 1
        words: [ONE DOLLAR, UN DOLLAR]
        years: [1954, 1974]
        tender: exchangeable
        pick: '74'
        estimates: {F: 2, XF: 4, UNC: 12}
        front:
          numerals: [[0.03, 0.06, 0.09, 0.21], [0.88, 0.06, 0.09, 0.21], [0.39, 0.42, 0.09, 0.2]]
          colors: [green, black]
        back:
          subject: A Saskatchewan prairie road
          numerals:
            - [0.05, 0.1, 0.06, 0.16]
            - [0.89, 0.1, 0.06, 0.16]
            - [0.05, 0.75, 0.06, 0.16]
            - [0.89, 0.75, 0.06, 0.16]
          words_at: [[0.24, 0.08, 0.21, 0.08], [0.56, 0.08, 0.21, 0.08]]
        varieties:
          - {name: 'Modified hair, Canadian Bank Note', pick: '74'}
          - {name: 'Modified hair, British American', pick: '75'}
          - {name: Devil's Face, pick: '66', estimates: {F: 20, XF: 60, UNC: 180}}
        history: >-
          A dirt road and a line of telephone poles run toward a storm over the Saskatchewan prairie. Printed for nearly
          twenty years, the dollar is the cheapest way to own a Devil's Face.
      - id: ca-1954-2
        value: 2
        words: [TWO DOLLARS, DEUX DOLLARS]
        years: [1954, 1974]
        tender: exchangeable
        printer: british-american-bank-note
        pick: '76'
        estimates: {F: 3, XF: 6, UNC: 18}
        front:
          numerals: [[0.03, 0.06, 0.09, 0.21], [0.88, 0.06, 0.09, 0.21], [0.39, 0.42, 0.09, 0.2]]
          colors: [brown, red, black]
        back:
          subject: 'The Saint-François valley at Upper Melbourne, Quebec'
          numerals:
            - [0.05, 0.1, 0.06, 0.16]
            - [0.89, 0.1, 0.06, 0.16]
            - [0.05, 0.75, 0.06, 0.16]
            - [0.89, 0.75, 0.06, 0.16]
          words_at: [[0.24, 0.08, 0.21, 0.08], [0.56, 0.08, 0.21, 0.08]]
        varieties:
          - {name: Modified hair, pick: '76'}
          - {name: Devil's Face, pick: '67', estimates: {F: 30, XF: 110, UNC: 300}}
        history: >-
          The back overlooks farmland in Quebec's Eastern Townships. Two-dollar bills were everyday money in the east
          but unpopular on the prairies, and a few test-note prefixes of this one are major rarities.
      - id: ca-1954-5
        value: 5
        words: [FIVE DOLLARS, CINQ DOLLARS]
        years: [1954, 1972]
        pick: '77'
        estimates: {F: 7, XF: 16, UNC: 45}
        front:
          numerals: [[0.03, 0.06, 0.09, 0.21], [0.88, 0.06, 0.09, 0.21], [0.39, 0.42, 0.09, 0.2]]
          colors: [blue, black]
        back:
          subject: 'Otter Falls, Yukon'
          numerals:
            - [0.05, 0.1, 0.06, 0.16]
            - [0.89, 0.1, 0.06, 0.16]
            - [0.05, 0.75, 0.06, 0.16]
            - [0.89, 0.75, 0.06, 0.16]
          words_at: [[0.24, 0.08, 0.21, 0.08], [0.56, 0.08, 0.21, 0.08]]
        varieties:
          - {name: Modified hair, pick: '77'}
          - {name: Devil's Face, pick: '68', estimates: {F: 35, XF: 120, UNC: 350}}
        history: >-
          Otter Falls lies on the Aishihik River in Yukon, off the Alaska Highway. A hydroelectric scheme has since
          tamed its flow, so the engraving records a wilder scene than visitors find today.
      - id: ca-1954-10
        value: 10
        words: [TEN DOLLARS, DIX DOLLARS]
        years: [1954, 1971]
        printer: british-american-bank-note
        pick: '79'
        estimates: {F: 11, XF: 22, UNC: 60}
        front:
          numerals: [[0.03, 0.06, 0.09, 0.21], [0.88, 0.06, 0.09, 0.21], [0.36, 0.42, 0.15, 0.2]]
          colors: [purple, black]
        back:
          subject: 'Mount Burgess, British Columbia'
          numerals:
            - [0.04, 0.1, 0.08, 0.15]
            - [0.86, 0.1, 0.08, 0.15]
            - [0.04, 0.75, 0.08, 0.15]
            - [0.86, 0.75, 0.08, 0.15]
        varieties:
          - {name: Modified hair, pick: '79'}
          - {name: Devil's Face, pick: '69', estimates: {F: 30, XF: 90, UNC: 280}}
        history: >-
          Mount Burgess rises above Emerald Lake in Yoho National Park and earned the nickname Ten Dollar Mountain from
          this note. The famous Burgess Shale fossil beds lie on a ridge nearby.
      - id: ca-1954-20
        value: 20
        words: [TWENTY DOLLARS, VINGT DOLLARS]
        years: [1954, 1970]
        printer: canadian-bank-note
        pick: '80'
        estimates: {F: 20, XF: 35, UNC: 95}
        front:
          numerals: [[0.03, 0.06, 0.09, 0.21], [0.88, 0.06, 0.09, 0.21], [0.36, 0.42, 0.15, 0.2]]
          colors: [olive, black]
        back:
          subject: The Laurentian hills in winter
          numerals:
            - [0.04, 0.1, 0.08, 0.15]
            - [0.86, 0.1, 0.08, 0.15]
            - [0.04, 0.75, 0.08, 0.15]
            - [0.86, 0.75, 0.08, 0.15]
        varieties:
          - {name: Modified hair, pick: '80'}
          - {name: Devil's Face, pick: '70', estimates: {F: 40, XF: 120, UNC: 380}}
        history: >-
          Snow covers the Laurentian hills of Quebec on the olive back. Twenty dollars was too much for most families to
          put aside as a keepsake, so crisp examples are harder to find than the low values.
      - id: ca-1954-50
        value: 50
        words: [FIFTY DOLLARS, CINQUANTE DOLLARS]
        years: [1954, 1975]
        printer: canadian-bank-note
        pick: '81'
        rarity: scarce
        estimates: {F: 55, XF: 100, UNC: 275}
        front:
          numerals: [[0.03, 0.06, 0.09, 0.21], [0.88, 0.06, 0.09, 0.21], [0.36, 0.42, 0.15, 0.2]]
          colors: [orange, black]
        back:
          subject: 'The shore at Lockeport, Nova Scotia'
          numerals:
            - [0.04, 0.1, 0.08, 0.15]
            - [0.86, 0.1, 0.08, 0.15]
            - [0.04, 0.75, 0.08, 0.15]
            - [0.86, 0.75, 0.08, 0.15]
        varieties:
          - {name: Modified hair, pick: '81'}
          - {name: Devil's Face, pick: '71', estimates: {F: 120, XF: 350, UNC: 1100}}
        history: >-
          Atlantic surf rolls onto Crescent Beach at Lockeport, Nova Scotia. The vivid orange fifty was printed in
          modest numbers, and those with the Lawson and Bouey signatures are the scarcest of the retouched notes.
      - id: ca-1954-100
        value: 100
        words: [ONE HUNDRED DOLLARS, CENT DOLLARS]
        years: [1954, 1975]
        printer: canadian-bank-note
        pick: '82'
        rarity: scarce
        estimates: {F: 95, XF: 140, UNC: 300}
        front:
          numerals: [[0.03, 0.06, 0.09, 0.21], [0.88, 0.06, 0.09, 0.21], [0.32, 0.42, 0.23, 0.2]]
          colors: [brown, black]
        back: {subject: 'Okanagan Lake, British Columbia'}
        varieties:
          - {name: Modified hair, pick: '82'}
          - {name: Devil's Face, pick: '72', estimates: {F: 160, XF: 350, UNC: 900}}
        history: >-
          The view looks along Okanagan Lake in the orchard country of British Columbia. Hundreds were mostly stored and
          seldom spent, so they often survive with only a few folds, yet truly uncirculated ones bring a premium.
      - id: ca-1954-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS, MILLE DOLLARS]
        tender: exchangeable
        printer: canadian-bank-note
        pick: '83'
        rarity: rare
        estimates: {F: 1500, XF: 2600, UNC: 5000}
        front:
          numerals: [[0.03, 0.06, 0.09, 0.21], [0.88, 0.06, 0.09, 0.21], [0.29, 0.42, 0.29, 0.2]]
          colors: [pink, black]
        back: {subject: 'The covered bridge at L''Anse-Saint-Jean, Quebec'}
        varieties:
          - {name: Modified hair, pick: '83'}
          - {name: Devil's Face, pick: '73', estimates: {F: 5000, XF: 12000, UNC: 25000}}
        history: >-
          A covered bridge in a village on the Saguenay Fjord decorates the rose-colored thousand. It moved mostly
          between banks and was never common, and the Devil's Face version is the great prize of the series.
  - id: ca-1967
    name: Centennial dollar
    years: [1967, 1967]
    calendar: gregorian
    tender: exchangeable
    printer: canadian-and-british-american
    material: paper
    size: [152, 70]
    rarity: common
    commemorative: true
    serial: {masks: ['@@ #######', '*@@ #######'], replacement: ['*@@ #######']}
    features:
      - {id: raised-print, side: front}
      - {id: planchettes}
      - {id: guilloche}
    history: >-
      Canada marked a hundred years of Confederation in 1967 with a world's fair in Montreal, a set of wildlife coins
      and a single commemorative note. The Bank adapted its 1954 dollar, adding the centennial maple leaf made of eleven
      triangles. Millions were saved as souvenirs, so perfect examples remain easy to find.
    types:
      - id: ca-1967-1
        value: 1
        words: [ONE DOLLAR, UN DOLLAR]
        pick: '84'
        estimates: {VF: 2, UNC: 5}
        front:
          subject: Elizabeth II and the centennial emblem
          text:
            - CENTENNIAL OF CANADIAN CONFEDERATION
            - LE CENTENAIRE DE LA CONFÉDÉRATION CANADIENNE
            - 1867 1967
            - OTTAWA 1967
            - CANADA
            - BANK OF CANADA
            - BANQUE DU CANADA
            - WILL PAY TO THE BEARER ON DEMAND
            - PAIERA AU PORTEUR SUR DEMANDE
            - DEPUTY GOVERNOR
            - SOUS-GOUVERNEUR
          numerals: [[0.03, 0.06, 0.09, 0.21], [0.88, 0.06, 0.09, 0.21], [0.39, 0.42, 0.09, 0.2]]
          name_at: [[0.11, 0.24, 0.57, 0.5]]
          colors: [green, black]
        back:
          subject: The original Centre Block of Parliament
          text: [CENTENNIAL OF CANADIAN CONFEDERATION, LE CENTENAIRE DE LA CONFÉDÉRATION CANADIENNE]
          numerals:
            - [0.05, 0.09, 0.05, 0.16]
            - [0.91, 0.09, 0.05, 0.16]
            - [0.05, 0.75, 0.05, 0.16]
            - [0.91, 0.75, 0.05, 0.16]
        serial:
          masks: ['@@ #######', '*@@ #######']
          replacement: ['*@@ #######']
          regions: [[0.17, 0.15, 0.21, 0.14], [0.49, 0.15, 0.21, 0.14]]
          copies: 2
        history: >-
          The back shows the first Parliament building, which burned in 1916. A collector version carries the dates 1867
          and 1967 in place of serial numbers; it is actually more often found uncirculated than the numbered kind.
  - id: ca-scenes
    name: Scenes of Canada series
    years: [1969, 1991]
    calendar: gregorian
    tender: current
    printer: canadian-and-british-american
    material: paper
    size: [152, 70]
    rarity: common
    front:
      text:
        - CANADA
        - THIS NOTE IS LEGAL TENDER
        - CE BILLET A COURS LÉGAL
        - BANK OF CANADA
        - BANQUE DU CANADA
        - DEPUTY GOVERNOR
        - SOUS-GOUVERNEUR
      numerals: [top-left, top-right, bottom-left, bottom-right, [0.42, 0.2, 0.11, 0.24]]
      name_at: [[0.15, 0.04, 0.65, 0.11], [0.28, 0.48, 0.4, 0.2]]
    back:
      text: [BANK OF CANADA, BANQUE DU CANADA]
      numerals: [top-right, bottom-left]
      name_at: [[0.2, 0.78, 0.62, 0.14]]
    serial:
      masks: ['@@ #######', '@@@ #######', '*@@ #######']
      replacement: ['*@@ #######', '@@X #######']
      regions: [[0.2, 0.13, 0.23, 0.14], [0.54, 0.13, 0.23, 0.14]]
      copies: 2
    features:
      - {id: raised-print, side: front, at: [0.79, 0.52]}
      - {id: planchettes, check: Look for tiny green paper discs scattered at random in the paper.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Collectors call these the multicolored notes, for the swirling tints added to defeat counterfeiters with offset
      presses. Former prime ministers joined the Queen on the fronts, and the landscapes on the backs now showed people
      at work. The promise to pay the bearer gave way to a plain statement of legal tender. Replacement notes with an
      asterisk before the serial carry a premium.
    types:
      - id: ca-scenes-1
        value: 1
        words: [ONE DOLLAR, UN DOLLAR]
        years: [1973, 1989]
        tender: exchangeable
        pick: '85'
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: Elizabeth II
          text: [OTTAWA 1973]
          numerals:
            - [0.45, 0.14, 0.07, 0.26]
            - [0.04, 0.07, 0.06, 0.17]
            - [0.89, 0.09, 0.06, 0.18]
            - [0.05, 0.7, 0.06, 0.18]
            - [0.9, 0.71, 0.06, 0.16]
          words_at: [[0.34, 0.3, 0.08, 0.09], [0.53, 0.3, 0.12, 0.09], [0.43, 0.39, 0.14, 0.09]]
          name_at: [[0.18, 0.04, 0.66, 0.08]]
          colors: [black, green, yellow]
        back: {subject: A tug and logs on the Ottawa River below Parliament Hill, colors: [green]}
        serial:
          masks: ['@@ #######', '@@@ #######', '*@@ #######']
          replacement: ['*@@ #######', '@@X #######']
          regions: [[0.21, 0.15, 0.21, 0.08], [0.55, 0.15, 0.21, 0.08]]
          copies: 2
        history: >-
          The tugboat Missinaibi works pulp logs beneath the Library of Parliament. This was Canada's last dollar bill,
          displaced by the loonie coin and discontinued in 1989, when many people tucked a few away.
      - id: ca-scenes-2
        value: 2
        words: [TWO DOLLARS, DEUX DOLLARS]
        years: [1974, 1986]
        tender: exchangeable
        printer: british-american-bank-note
        pick: '86'
        estimates: {VF: 2.5, UNC: 9}
        front:
          subject: Elizabeth II
          text: [OTTAWA 1974]
          colors: [brown, red]
          numerals:
            - [0.44, 0.22, 0.06, 0.19]
            - [0.06, 0.1, 0.05, 0.14]
            - [0.9, 0.13, 0.05, 0.13]
            - [0.06, 0.73, 0.05, 0.13]
            - [0.9, 0.77, 0.05, 0.14]
          name_at: [[0.16, 0.07, 0.66, 0.07], [0.3, 0.51, 0.38, 0.16]]
        back:
          subject: Inuit hunters preparing their boats
          numerals: [[0.85, 0.2, 0.07, 0.2], [0.08, 0.59, 0.11, 0.29]]
          words_at: [[0.05, 0.1, 0.17, 0.12], [0.81, 0.75, 0.15, 0.12]]
          name_at: [[0.25, 0.79, 0.55, 0.1]]
        serial:
          masks: ['@@ #######', '@@@ #######', '*@@ #######']
          replacement: ['*@@ #######', '@@X #######']
          regions: [[0.22, 0.18, 0.2, 0.07], [0.55, 0.18, 0.2, 0.07]]
          copies: 2
        history: >-
          Joseph Idlout and his relatives ready their kayaks for a hunt near Pond Inlet on Baffin Island. The engraving
          follows a photograph by the filmmaker Doug Wilkinson, and is among the best loved on Canadian money.
      - id: ca-scenes-5
        value: 5
        words: [FIVE DOLLARS, CINQ DOLLARS]
        years: [1972, 1979]
        printer: canadian-bank-note
        pick: '87'
        estimates: {VF: 7, UNC: 30}
        front:
          subject: Wilfrid Laurier
          text: [OTTAWA 1972]
          colors: [blue]
          numerals:
            - [0.43, 0.23, 0.07, 0.18]
            - [0.06, 0.11, 0.05, 0.12]
            - [0.88, 0.1, 0.06, 0.15]
            - [0.05, 0.76, 0.05, 0.15]
            - [0.88, 0.77, 0.04, 0.13]
          name_at: [[0.18, 0.05, 0.66, 0.07], [0.3, 0.51, 0.37, 0.16]]
        back:
          subject: A salmon seiner in Johnstone Strait
          numerals: [[0.86, 0.17, 0.06, 0.17], [0.1, 0.62, 0.11, 0.31]]
          words_at: [[0.09, 0.15, 0.14, 0.12], [0.8, 0.76, 0.15, 0.12]]
          name_at: [[0.22, 0.8, 0.57, 0.1]]
        serial:
          masks: ['@@ #######', '@@@ #######', '*@@ #######']
          replacement: ['*@@ #######', '@@X #######']
          regions: [[0.21, 0.15, 0.18, 0.07], [0.54, 0.15, 0.18, 0.07]]
          copies: 2
        history: >-
          Wilfrid Laurier, the first French-speaking prime minister, made his debut on the five with this note. The
          seiner BCP 45, shown fishing off Vancouver Island, is now preserved in a museum at Campbell River.
      - id: ca-scenes-5-1979
        value: 5
        words: [FIVE DOLLARS, CINQ DOLLARS]
        years: [1979, 1986]
        printer: canadian-bank-note
        pick: '92'
        estimates: {VF: 7, UNC: 28}
        front:
          subject: Wilfrid Laurier
          text: [OTTAWA 1979]
          colors: [blue]
          numerals:
            - [0.43, 0.23, 0.07, 0.18]
            - [0.06, 0.11, 0.05, 0.12]
            - [0.88, 0.1, 0.06, 0.15]
            - [0.05, 0.76, 0.05, 0.15]
            - [0.88, 0.77, 0.04, 0.13]
          name_at: [[0.18, 0.05, 0.66, 0.07], [0.3, 0.51, 0.37, 0.16]]
        back:
          subject: A salmon seiner in Johnstone Strait
          numerals: [[0.86, 0.17, 0.06, 0.17], [0.1, 0.62, 0.11, 0.31]]
          words_at: [[0.09, 0.15, 0.14, 0.12], [0.8, 0.76, 0.15, 0.12]]
          name_at: [[0.22, 0.8, 0.57, 0.1]]
        serial: {masks: ['###########'], side: back, regions: [bottom-left, bottom-right], copies: 2}
        history: >-
          For 1979 the serial moved to the back and became eleven black digits, an experiment in sorting notes by
          machine. Test notes whose numbers begin with 33 are the prizes of this issue.
      - id: ca-scenes-10
        value: 10
        words: [TEN DOLLARS, DIX DOLLARS]
        years: [1971, 1989]
        printer: british-american-bank-note
        pick: '88'
        estimates: {VF: 11, UNC: 32}
        front:
          subject: John A. Macdonald
          text: [OTTAWA 1971]
          numerals:
            - [0.43, 0.19, 0.12, 0.23]
            - [0.05, 0.09, 0.1, 0.15]
            - [0.88, 0.08, 0.1, 0.15]
            - [0.05, 0.72, 0.1, 0.17]
            - [0.87, 0.72, 0.1, 0.17]
          name_at: [[0.19, 0.03, 0.66, 0.09]]
          colors: [purple]
        back: {subject: 'The Polymer Corporation plant at Sarnia, Ontario'}
        history: >-
          John A. Macdonald, the first prime minister, is paired with the pipes and tanks of a synthetic rubber plant at
          Sarnia. The industrial maze was chosen partly because its detail was so hard to copy.
      - id: ca-scenes-20
        value: 20
        words: [TWENTY DOLLARS, VINGT DOLLARS]
        years: [1969, 1979]
        pick: '89'
        estimates: {VF: 22, UNC: 75}
        front:
          subject: Elizabeth II
          text: [OTTAWA 1969]
          numerals:
            - [0.43, 0.21, 0.12, 0.22]
            - [0.06, 0.11, 0.09, 0.14]
            - [0.89, 0.08, 0.09, 0.14]
            - [0.05, 0.73, 0.09, 0.16]
            - [0.87, 0.73, 0.09, 0.16]
          words_at: [[0.29, 0.33, 0.12, 0.09], [0.54, 0.33, 0.15, 0.09], [0.39, 0.41, 0.18, 0.08]]
          name_at: [[0.19, 0.03, 0.67, 0.09]]
          colors: [olive, green]
        back: {subject: Moraine Lake and the Valley of the Ten Peaks}
        history: >-
          The twenty launched the series. Its scene of Moraine Lake in Banff National Park became so familiar that the
          overlook on the rock pile is still called the twenty-dollar view by hikers.
      - id: ca-scenes-20-1979
        value: 20
        words: [TWENTY DOLLARS, VINGT DOLLARS]
        years: [1979, 1991]
        pick: '93'
        estimates: {VF: 20, UNC: 55}
        front:
          subject: Elizabeth II
          text: [OTTAWA 1979]
          numerals:
            - [0.43, 0.21, 0.12, 0.22]
            - [0.06, 0.11, 0.09, 0.14]
            - [0.89, 0.08, 0.09, 0.14]
            - [0.05, 0.73, 0.09, 0.16]
            - [0.87, 0.73, 0.09, 0.16]
          words_at: [[0.29, 0.33, 0.12, 0.09], [0.54, 0.33, 0.15, 0.09], [0.39, 0.41, 0.18, 0.08]]
          name_at: [[0.19, 0.03, 0.67, 0.09]]
          colors: [olive, green, orange]
        back: {subject: Moraine Lake and the Valley of the Ten Peaks}
        serial: {masks: ['###########'], side: back, regions: [bottom-left, bottom-right], copies: 2}
        history: >-
          People confused the first twenty with the green dollar, so the 1979 revision strengthened its pink and orange
          tints. The serial moved to the back, beneath the Rocky Mountain peaks around Moraine Lake.
      - id: ca-scenes-50
        value: 50
        words: [FIFTY DOLLARS, CINQUANTE DOLLARS]
        years: [1975, 1988]
        printer: canadian-bank-note
        pick: '90'
        estimates: {VF: 55, UNC: 170}
        front:
          subject: William Lyon Mackenzie King
          text: [OTTAWA 1975]
          numerals:
            - [0.43, 0.19, 0.12, 0.23]
            - [0.05, 0.09, 0.1, 0.15]
            - [0.88, 0.08, 0.1, 0.15]
            - [0.05, 0.72, 0.1, 0.17]
            - [0.87, 0.72, 0.1, 0.17]
          name_at: [[0.19, 0.03, 0.66, 0.09]]
          colors: [red]
        back: {subject: The Royal Canadian Mounted Police Musical Ride}
        history: >-
          Mounties lower their lances in the dome formation of the Musical Ride, behind a portrait of Canada's
          longest-serving prime minister. The scarlet scene makes this the most sought-after design of the series.
      - id: ca-scenes-100
        value: 100
        words: [ONE HUNDRED DOLLARS, CENT DOLLARS]
        years: [1975, 1988]
        printer: british-american-bank-note
        pick: '91'
        estimates: {VF: 90, UNC: 220}
        front: {subject: Robert Borden, text: [OTTAWA 1975], colors: [brown]}
        back: {subject: 'The harbor at Lunenburg, Nova Scotia'}
        history: >-
          Robert Borden led Canada through the First World War. The back shows the waterfront of Lunenburg in his home
          province, the port that built the racing schooner Bluenose and is now a World Heritage Site.
  - id: ca-birds
    name: Birds of Canada series
    years: [1986, 2003]
    calendar: gregorian
    tender: current
    printer: canadian-and-british-american
    material: paper
    size: [152, 70]
    rarity: common
    front:
      text:
        - BANK OF CANADA
        - BANQUE DU CANADA
        - THIS NOTE IS LEGAL TENDER
        - CE BILLET A COURS LÉGAL
        - CANADA
        - DEPUTY GOVERNOR
        - SOUS-GOUVERNEUR
    back: {text: [CANADA]}
    serial:
      masks: ['@@@ #######']
      side: back
      copies: 2
      regions: [bottom-left, bottom-right]
      replacement: ['@@X #######']
    features:
      - {id: raised-print, side: front}
      - {id: microprint, side: front}
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Color photocopiers were the new threat in the 1980s, and the Bank answered with large portraits and wide pastel
      skies that the machines reproduced badly. Each back shows one native bird in its habitat. Values from twenty
      dollars up gained a patch that shifts from gold to green, developed by the National Research Council. The printed
      year marks the design and never changed.
    types:
      - id: ca-birds-2
        value: 2
        words: [TWO DOLLARS, DEUX DOLLARS]
        years: [1986, 1995]
        tender: exchangeable
        pick: '94'
        estimates: {VF: 2, UNC: 5}
        front:
          subject: Elizabeth II and the Centre Block
          text: [OTTAWA 1986]
          numerals: [[0.85, 0.02, 0.09, 0.24], [0.06, 0.24, 0.16, 0.51]]
          colors: [brown, red, pink]
        back: {subject: Two American robins, text: [ROBIN, MERLE D'AMÉRIQUE]}
        history: >-
          A pair of robins decorates Canada's last two-dollar bill, replaced by the toonie in 1996. Most were saved and
          are common, but a few with the AUG, AUH or AUJ prefix and mismatched signatures are valuable.
      - id: ca-birds-5
        value: 5
        words: [FIVE DOLLARS, CINQ DOLLARS]
        years: [1986, 2001]
        pick: '95'
        estimates: {VF: 5, UNC: 13}
        front:
          subject: Wilfrid Laurier and the Centre Block
          text: [OTTAWA 1986]
          numerals: [[0.85, 0.02, 0.09, 0.24], [0.06, 0.24, 0.16, 0.51]]
          colors: [blue]
        back: {subject: A belted kingfisher, text: [BELTED KINGFISHER, MARTIN-PÊCHEUR D'AMÉRIQUE]}
        history: >-
          A belted kingfisher watches over a marsh behind Laurier's portrait. The five stayed in production for about
          fifteen years, and specialists sort it by signature pair and by the color of the tiny back plate number.
      - id: ca-birds-10
        value: 10
        words: [TEN DOLLARS, DIX DOLLARS]
        years: [1989, 2000]
        printer: british-american-bank-note
        pick: '96'
        estimates: {VF: 9, UNC: 22}
        front:
          subject: John A. Macdonald and the Parliament buildings
          text: [OTTAWA 1989, MACDONALD]
          numerals: [[0.8, 0.03, 0.14, 0.23], [0.06, 0.23, 0.28, 0.51]]
          words_at: [[0.08, 0.91, 0.3, 0.07]]
          name_at: [[0.2, 0.3, 0.26, 0.07], [0.19, 0.6, 0.24, 0.07]]
          colors: [purple]
        back: {subject: An osprey carrying a fish, text: [OSPREY, BALBUZARD]}
        history: >-
          An osprey lifts a fish from the water. A persistent rumor claimed that the flag over Parliament on these notes
          was American; on the ten it is really the Red Ensign of Macdonald's day.
      - id: ca-birds-20
        value: 20
        words: [TWENTY DOLLARS, VINGT DOLLARS]
        years: [1991, 2003]
        pick: '97'
        estimates: {VF: 17, UNC: 38}
        front:
          subject: Elizabeth II and the Library of Parliament
          text: [OTTAWA 1991]
          numerals: [[0.8, 0.02, 0.16, 0.24], [0.06, 0.27, 0.3, 0.49]]
          words_at: [[0.17, 0.91, 0.34, 0.07]]
          name_at: [[0.21, 0.31, 0.28, 0.07], [0.2, 0.62, 0.31, 0.07]]
          colors: [green, olive]
        back: {subject: Common loons, text: [COMMON LOON, HUART À COLLIER]}
        features:
          - id: foil
            side: front
            at: [0.1, 0.2]
            check: Tilt the note. The patch at the upper left turns from gold to green.
        history: >-
          Loons float on a northern lake on the last note of the series to appear, released in 1993 despite its date. It
          was the workhorse of cash machines for a decade, so most survivors are worn.
      - id: ca-birds-50
        value: 50
        words: [FIFTY DOLLARS, CINQUANTE DOLLARS]
        years: [1988, 2003]
        printer: canadian-bank-note
        pick: '98'
        estimates: {VF: 42, UNC: 95}
        front:
          subject: William Lyon Mackenzie King and the Centre Block
          text: [OTTAWA 1988, KING]
          numerals: [[0.78, 0.01, 0.16, 0.24], [0.06, 0.23, 0.32, 0.51]]
          words_at: [[0.04, 0.9, 0.37, 0.07]]
          name_at: [[0.17, 0.3, 0.27, 0.07], [0.19, 0.6, 0.24, 0.07]]
          colors: [red]
        back: {subject: A snowy owl, text: [SNOWY OWL, HARFANG DES NEIGES]}
        features:
          - id: foil
            side: front
            at: [0.1, 0.2]
            check: Tilt the note. The patch at the upper left turns from gold to green.
        history: >-
          The snowy owl, official bird of Quebec, sits on the Arctic tundra. Issued in 1989, this was the first Canadian
          note to carry the color-changing patch, a thin film only a few wavelengths of light deep.
      - id: ca-birds-100
        value: 100
        words: [ONE HUNDRED DOLLARS, CENT DOLLARS]
        years: [1988, 2003]
        printer: british-american-bank-note
        pick: '99'
        estimates: {VF: 80, UNC: 160}
        front:
          subject: Robert Borden and the Centre Block
          text: [OTTAWA 1988]
          numerals: [[0.73, 0.02, 0.22, 0.24], [0.05, 0.24, 0.4, 0.51]]
          colors: [brown]
        back: {subject: Canada geese, text: [CANADA GOOSE, BERNACHE DU CANADA]}
        features:
          - id: foil
            side: front
            at: [0.1, 0.2]
            check: Tilt the note. The patch at the upper left turns from gold to green.
        history: >-
          A Canada goose flies ahead of its flock. Skilled forgeries from Windsor, Ontario, led many shops to refuse
          this note around 2001, so check the patch carefully before paying a premium for one.
      - id: ca-birds-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS, MILLE DOLLARS]
        years: [1988, 1999]
        tender: exchangeable
        printer: canadian-bank-note
        pick: '100'
        rarity: scarce
        estimates: {VF: 1100, UNC: 2000}
        front: {subject: Elizabeth II and the Library of Parliament, text: [OTTAWA 1988], colors: [pink, purple]}
        back: {subject: Two pine grosbeaks, text: [PINE GROSBEAK, DUR-BEC DES PINS]}
        features:
          - id: foil
            side: front
            at: [0.1, 0.2]
            check: Tilt the note. The patch at the upper left turns from gold to green.
        history: >-
          Nicknamed the pinkie, Canada's last thousand was withdrawn in 2000 at the request of police fighting money
          laundering. It lost legal tender status in 2021, and collectors pay well above its redemption value.
  - id: ca-journey
    name: Canadian Journey series
    years: [2001, 2011]
    calendar: gregorian
    tender: current
    printer: canadian-and-british-american
    material: paper
    size: [152, 70]
    rarity: common
    front:
      text:
        - BANK OF CANADA
        - BANQUE DU CANADA
        - THIS NOTE IS LEGAL TENDER
        - CE BILLET A COURS LÉGAL
        - CANADA
        - DEPUTY GOVERNOR
        - SOUS-GOUVERNEUR
        - OTTAWA
        - ISSUE OF
      name_at: [[0.43, 0.04, 0.28, 0.14], [0.01, 0.05, 0.06, 0.9]]
    back: {text: [CANADA], name_at: [[0.68, 0.03, 0.3, 0.13]]}
    serial: {masks: ['@@@ #######'], side: back, regions: [[0.3, 0.83, 0.2, 0.12], [0.62, 0.83, 0.21, 0.12]], copies: 2}
    features:
      - {id: raised-print, side: front, at: [0.28, 0.55]}
      - {id: tactile-marks, side: front, at: [0.88, 0.12]}
      - {id: microprint}
      - {id: uv-ink, side: front}
    history: >-
      Canada's last paper series built each back around a national theme and a short literary quotation in both official
      languages. It introduced raised dots for blind users. The first fives and tens were forged so heavily that both
      were reissued with the holographic stripe, watermark and woven thread of the higher values. The year of printing
      appears in small type on the back.
    types:
      - id: ca-journey-5
        value: 5
        words: [FIVE DOLLARS, CINQ DOLLARS]
        pick: '101'
        estimates: {UNC: 9}
        front:
          subject: Wilfrid Laurier and the West Block
          text: [SIR WILFRID LAURIER, PRIME MINISTER, PREMIER MINISTRE, THE WEST BLOCK OF PARLIAMENT]
          numerals: [[0.87, 0.47, 0.11, 0.37], [0.04, 0.04, 0.13, 0.18]]
          colors: [blue]
        back:
          subject: Children playing hockey, skating and sledding
          text: ['The winters of my childhood were long, long seasons', Les hivers de mon enfance, Roch Carrier]
          numerals: [[0.03, 0.04, 0.11, 0.34], bottom-right]
        varieties:
          - {name: Without stripe, pick: '101'}
          - {name: With holographic stripe, pick: '101A'}
        history: >-
          Children play pond hockey beside the opening lines of Roch Carrier's story The Hockey Sweater. One wears the
          number 9 of Maurice Richard, the Montreal star whom the boy in the story idolizes.
      - id: ca-journey-10
        value: 10
        words: [TEN DOLLARS, DIX DOLLARS]
        years: [2000, 2009]
        pick: '102'
        estimates: {UNC: 16}
        front:
          subject: John A. Macdonald and the Library of Parliament
          text:
            - SIR JOHN A. MACDONALD
            - PRIME MINISTER
            - PREMIER MINISTRE
            - THE LIBRARY OF PARLIAMENT
            - LA BIBLIOTHÈQUE DU PARLEMENT
          numerals: [[0.78, 0.47, 0.2, 0.37], [0.04, 0.04, 0.13, 0.18]]
          colors: [purple]
        back:
          subject: A peacekeeper, a veteran and poppies
          text: [In Flanders fields the poppies blow, LEST WE FORGET, N'OUBLIONS JAMAIS]
          numerals: [[0.03, 0.04, 0.19, 0.34], bottom-right]
        varieties:
          - {name: Without stripe, pick: '102'}
          - {name: With holographic stripe, pick: '102A'}
        history: >-
          Remembrance and peacekeeping share the back, with the first verse of John McCrae's In Flanders Fields. The
          early version, with three shiny gold maple leaves instead of a stripe, is now seldom seen in change.
      - id: ca-journey-20
        value: 20
        words: [TWENTY DOLLARS, VINGT DOLLARS]
        years: [2004, 2011]
        pick: '103'
        estimates: {UNC: 26}
        front:
          subject: Elizabeth II and the Centre Block
          numerals: [[0.78, 0.47, 0.2, 0.37], [0.04, 0.04, 0.13, 0.18]]
          colors: [green]
        back:
          subject: Sculptures by Bill Reid
          text: [Could we ever know each other in the slightest without the arts, Gabrielle Roy]
          numerals: [[0.03, 0.04, 0.19, 0.34], bottom-right]
        features:
          - {id: holographic-stripe, side: front, at: [0.12, 0.5]}
          - id: watermark
            side: front
            check: Hold the note up to a light. The watermark shows the Queen.
            at: [0.6, 0.58]
          - {id: color-shift-thread, side: back, at: [0.13, 0.5]}
        history: >-
          Works by the Haida artist Bill Reid fill the back, among them The Raven and the First Men and The Spirit of
          Haida Gwaii. The International Bank Note Society gave it its first Bank Note of the Year award.
      - id: ca-journey-50
        value: 50
        words: [FIFTY DOLLARS, CINQUANTE DOLLARS]
        years: [2004, 2011]
        pick: '104'
        estimates: {UNC: 60}
        front:
          subject: William Lyon Mackenzie King and the Peace Tower
          text: [MACKENZIE KING, PRIME MINISTER, PREMIER MINISTRE]
          numerals: [[0.78, 0.47, 0.2, 0.37], [0.04, 0.04, 0.13, 0.18]]
          colors: [red]
        back:
          subject: The Famous Five and Thérèse Casgrain
          text: [All human beings are born free and equal in dignity and rights]
          numerals: [[0.03, 0.04, 0.19, 0.34], bottom-right]
        features:
          - {id: holographic-stripe, side: front, at: [0.12, 0.5]}
          - id: watermark
            side: front
            check: Hold the note up to a light. The watermark shows the portrait of Mackenzie King.
            at: [0.6, 0.58]
          - {id: color-shift-thread, side: back, at: [0.13, 0.5]}
        history: >-
          The Famous Five won the 1929 ruling that women were persons eligible for the Senate. They share the back with
          the Quebec reformer Thérèse Casgrain and a line from the Universal Declaration of Human Rights.
      - id: ca-journey-100
        value: 100
        words: [ONE HUNDRED DOLLARS, CENT DOLLARS]
        years: [2003, 2009]
        pick: '105'
        estimates: {UNC: 115}
        front:
          subject: Robert Borden and the East Block
          text: [SIR ROBERT L. BORDEN, PRIME MINISTER, PREMIER MINISTRE]
          numerals: [[0.69, 0.47, 0.29, 0.37], [0.04, 0.04, 0.13, 0.18]]
          colors: [brown]
        back:
          subject: Champlain's map, a canoe and a satellite
          text: [Do we ever remember that somewhere above the sky, Miriam Waddington]
          numerals: [[0.03, 0.04, 0.27, 0.34], bottom-right]
        features:
          - {id: holographic-stripe, side: front, at: [0.12, 0.5]}
          - id: watermark
            side: front
            check: Hold the note up to a light. The watermark shows the portrait of Borden.
            at: [0.6, 0.58]
          - {id: color-shift-thread, side: back, at: [0.13, 0.5]}
        history: >-
          Samuel de Champlain's map of 1632 and a birchbark canoe are set against a satellite image of the country. The
          theme of exploration is completed by lines from Miriam Waddington's poem about Jacques Cartier.
  - id: ca-frontier
    name: Frontier series
    years: [2011, null]
    calendar: gregorian
    tender: current
    printer: canadian-bank-note
    material: polymer
    size: [152, 70]
    rarity: common
    front:
      text:
        - Canada
        - BANK OF CANADA
        - BANQUE DU CANADA
        - This note is legal tender
        - Ce billet a cours légal
        - DEPUTY GOVERNOR
        - SOUS-GOUVERNEUR
        - OTTAWA
      name_at: [[0.06, 0.03, 0.24, 0.14], [0.56, 0.1, 0.11, 0.48], [0.84, 0.45, 0.11, 0.53]]
    back: {text: [Canada], name_at: [[0.72, 0.05, 0.23, 0.14]]}
    serial: {masks: ['@@@ #######'], side: back, regions: [[0.37, 0.83, 0.2, 0.11], [0.7, 0.83, 0.21, 0.11]], copies: 2}
    features:
      - id: clear-window
        side: front
        at: [0.75, 0.55]
        check: >-
          Look through the window, which holds a metallic portrait that matches the large one. Its edge has no seam.
      - id: hologram
        side: front
        at: [0.76, 0.25]
        check: Tilt the note. The building in the window changes color sharply.
      - {id: raised-print, side: front, at: [0.42, 0.8]}
      - {id: tactile-marks, side: front, at: [0.1, 0.1]}
      - {id: microprint}
    history: >-
      Canada changed to polymer between 2011 and 2013, after a wave of counterfeiting in the early 2000s. A tall clear
      window holds a metallic portrait and a parliamentary building, and the backs celebrate frontiers of science,
      travel and sacrifice. Many Canadians insisted that the new notes smelled of maple syrup, although the Bank says
      that no scent was ever added.
    types:
      - id: ca-frontier-5
        value: 5
        words: [Five, Cinq]
        years: [2013, null]
        pick: '106'
        estimates: {UNC: 6}
        front:
          subject: Wilfrid Laurier
          text: [SIR WILFRID LAURIER, PRIME MINISTER, PREMIER MINISTRE]
          numerals: [[0.07, 0.49, 0.12, 0.32], [0.86, 0.04, 0.11, 0.15]]
          colors: [blue]
        back:
          subject: Canadarm2, Dextre and an astronaut
          text: [Canadarm2, Dextre]
          numerals: [[0.82, 0.49, 0.12, 0.32], [0.01, 0.06, 0.12, 0.17]]
        history: >-
          The robotic arm Canadarm2 and its two-armed helper Dextre are Canada's contribution to the International Space
          Station. Fittingly, the astronaut Chris Hadfield unveiled this note from orbit in April 2013.
      - id: ca-frontier-10
        value: 10
        words: [Ten, Dix]
        years: [2013, 2018]
        pick: '107'
        estimates: {UNC: 12}
        front:
          subject: John A. Macdonald
          text: [SIR JOHN A. MACDONALD, PRIME MINISTER, PREMIER MINISTRE]
          numerals: [[0.07, 0.49, 0.21, 0.32], [0.86, 0.04, 0.11, 0.15]]
          colors: [purple]
        back:
          subject: The Canadian train in the Rockies
          text: [The Canadian, Le Canadien]
          numerals: [[0.73, 0.49, 0.21, 0.32], [0.01, 0.06, 0.12, 0.17]]
        history: >-
          VIA Rail's transcontinental train crosses the Rockies, recalling the railway that Macdonald pushed through to
          bind British Columbia to the east. A vertical design replaced this ten after only five years.
      - id: ca-frontier-20
        value: 20
        words: [Twenty, Vingt]
        years: [2012, null]
        pick: '108'
        estimates: {UNC: 20}
        front: {subject: Elizabeth II, numerals: [[0.07, 0.49, 0.21, 0.32], [0.86, 0.04, 0.11, 0.15]], colors: [green]}
        back:
          subject: The Canadian National Vimy Memorial
          text: [Vimy]
          numerals: [[0.73, 0.49, 0.21, 0.32], [0.01, 0.06, 0.12, 0.17]]
        history: >-
          Walter Allward's twin pylons stand on Vimy Ridge in France, taken by the Canadian Corps in April 1917. Poppies
          surround the monument on the country's most used note, its last regular design with Elizabeth II.
      - id: ca-frontier-50
        value: 50
        words: [Fifty, Cinquante]
        years: [2012, null]
        pick: '109'
        estimates: {UNC: 48}
        front:
          subject: William Lyon Mackenzie King
          text: [MACKENZIE KING, PRIME MINISTER, PREMIER MINISTRE]
          numerals: [[0.07, 0.49, 0.21, 0.32], [0.86, 0.04, 0.11, 0.15]]
          colors: [red]
        back:
          subject: The icebreaker Amundsen and a map of the Arctic
          text: [Amundsen, Arctic, Arctique]
          numerals: [[0.73, 0.49, 0.21, 0.32], [0.01, 0.06, 0.12, 0.17]]
        history: >-
          The Coast Guard research icebreaker Amundsen sails past a map of the Canadian North. The word for Arctic also
          appears in Inuktitut syllabics, a rare use of an Indigenous script on the country's money.
      - id: ca-frontier-100
        value: 100
        words: [One Hundred, Cent]
        pick: '110'
        estimates: {UNC: 92}
        front:
          subject: Robert Borden
          text: [SIR ROBERT L. BORDEN, PRIME MINISTER, PREMIER MINISTRE]
          numerals: [[0.07, 0.49, 0.3, 0.32], [0.86, 0.04, 0.11, 0.15]]
          colors: [brown, yellow]
        back:
          subject: A researcher at a microscope and a vial of insulin
          text: [Insulin, Insuline, Medical innovation, Innovation médicale]
          numerals: [[0.64, 0.49, 0.3, 0.32], [0.01, 0.06, 0.12, 0.17]]
        history: >-
          Canada's first polymer note honors medical research, with a bottle of insulin, discovered in Toronto in 1921,
          and a heartbeat trace for the pacemaker. Collectors look for the earliest prefixes of November 2011.
      - id: ca-frontier-20-reign
        value: 20
        words: [Twenty, Vingt]
        years: [2015, 2015]
        pick: '111'
        estimates: {UNC: 26}
        commemorative: true
        front:
          subject: Elizabeth II, with a crowned portrait in the window
          text: [A HISTORIC REIGN, UN RÈGNE HISTORIQUE]
          numerals: [[0.07, 0.49, 0.21, 0.32], [0.86, 0.04, 0.11, 0.15]]
          colors: [green]
        back:
          subject: The Canadian National Vimy Memorial
          text: [Vimy]
          numerals: [[0.73, 0.49, 0.21, 0.32], [0.01, 0.06, 0.12, 0.17]]
        history: >-
          Forty million of these marked the day in September 2015 when Elizabeth II passed Victoria's length of reign.
          The window shows her in a tiara, from a portrait that Yousuf Karsh made in 1951.
  - id: ca-2017
    name: Canada 150 and the vertical ten
    years: [2017, null]
    calendar: gregorian
    tender: current
    printer: canadian-bank-note
    material: polymer
    size: [152, 70]
    rarity: common
    front:
      text:
        - Canada
        - BANK OF CANADA
        - BANQUE DU CANADA
        - DEPUTY GOVERNOR
        - SOUS-GOUVERNEUR
        - OTTAWA
        - This note is legal tender
        - Ce billet a cours légal
    serial: {masks: ['@@@ #######'], side: back}
    features:
      - {id: clear-window}
      - {id: raised-print, side: front}
      - {id: tactile-marks, side: front}
      - {id: hologram}
    history: >-
      Two ten-dollar notes broke with the habit of showing only monarchs and prime ministers. The first celebrated 150
      years of Confederation in 2017. The second followed a public call for a Canadian woman to appear on the money,
      which drew more than 26,000 nominations, and turned the design upright for the first time in the country's
      history.
    types:
      - id: ca-2017-10-desmond
        value: 10
        words: [Ten, Dix]
        years: [2018, null]
        pick: '113'
        estimates: {UNC: 12}
        front:
          subject: Viola Desmond and a map of Halifax
          text: [Viola Desmond]
          numerals: [[0.07, 0.03, 0.32, 0.15], [0.78, 0.92, 0.13, 0.06]]
          colors: [purple]
          is_vertical: true
          name_at: [[0.51, 0.02, 0.39, 0.04], [0.43, 0.87, 0.49, 0.02]]
        back:
          subject: The Canadian Museum for Human Rights
          text: [Canadian Museum for Human Rights, Musée canadien pour les droits de la personne, CANADA]
          numerals: [[0.41, 0.03, 0.43, 0.17], bottom-left]
          is_vertical: true
        features:
          - id: rolling-ink
            side: back
            check: Tilt the note. A bright band moves across the eagle feather as its color changes.
          - {id: clear-window, side: front, at: [0.5, 0.75]}
        history: >-
          Viola Desmond, a Black businesswoman from Halifax, was jailed in 1946 for refusing to leave the whites-only
          floor of a cinema. Her note won the International Bank Note Society's award for 2018.
      - id: ca-2017-10-150
        value: 10
        words: [Ten, Dix]
        years: [2017, 2017]
        pick: '112'
        estimates: {UNC: 14}
        commemorative: true
        front:
          subject: Macdonald, Cartier, Agnes Macphail and James Gladstone
          text: ['150', '1867', '2017', Agnes Macphail, James Gladstone, MACDONALD]
          numerals: [[0.02, 0.62, 0.17, 0.33], [0.89, 0.05, 0.09, 0.17]]
          name_at: [[0.31, 0.05, 0.26, 0.16], [0.9, 0.5, 0.08, 0.48]]
          colors: [purple]
        back:
          subject: Landscapes from coast to coast under the northern lights
          text: [Canada, '1867-2017']
          numerals: [[0.79, 0.49, 0.18, 0.33], [0.03, 0.04, 0.09, 0.16]]
          name_at: [[0.39, 0.04, 0.25, 0.15]]
        serial:
          masks: ['@@@ #######']
          side: back
          regions: [[0.38, 0.83, 0.19, 0.11], [0.71, 0.83, 0.2, 0.11]]
          copies: 2
        features:
          - id: rolling-ink
            side: front
            check: Tilt the note. A bright band moves across the arch as its color changes.
            at: [0.11, 0.35]
          - {id: clear-window, side: front, at: [0.76, 0.5]}
        history: >-
          Two fathers of Confederation stand with Agnes Macphail, the first woman in the House of Commons, and James
          Gladstone, the first First Nations senator. Kenojuak Ashevak's Owl's Bouquet shines in the window.
