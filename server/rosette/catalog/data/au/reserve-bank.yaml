id: au-reserve-bank
name: Reserve Bank of Australia
country: Australia
country_code: AU
region: Oceania
years: [1960, null]
widely_held: true
printed_names: [AUSTRALIA, COMMONWEALTH OF AUSTRALIA, RESERVE BANK OF AUSTRALIA]
languages: [en]
currencies:
  aud: {code: AUD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS], successor: {code: AUD, units: 0.5}}
history: >-
  The Reserve Bank took over note issue from the Commonwealth Bank in 1960 and replaced pounds with dollars in 1966.
  With the national science agency it invented the modern polymer note.
series:
  - id: au-1960
    name: Reserve Bank pounds
    currency: pound
    years: [1960, 1966]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: paper
    rarity: common
    front:
      text: [COMMONWEALTH OF AUSTRALIA, LEGAL TENDER, SECRETARY TO THE TREASURY, 'GOVERNOR, RESERVE BANK OF AUSTRALIA']
    back: {text: [COMMONWEALTH OF AUSTRALIA]}
    serial: {masks: ['@@ ## ######']}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      The Reserve Bank took over the note issue in January 1960 and kept the designs of the Commonwealth Bank. Only the
      title under the signature of the governor, H. C. Coombs, was changed. These were the notes in people's wallets on
      14 February 1966, when decimal currency arrived, and many were put away that week as keepsakes.
    types:
      - id: au-1960-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        years: [1961, 1966]
        size: [137, 76]
        pick: '33'
        estimates: {F: 8, VF: 16, UNC: 110}
        front: {subject: Matthew Flinders, text: [MATTHEW FLINDERS], colors: [brown]}
        back: {subject: 'The old Parliament House, Canberra'}
        history: >-
          The last ten shillings shows the navigator who charted the continent's coast. It was exchanged for exactly one
          dollar, and was the note that people could most easily afford to keep.
      - id: au-1960-1
        value: 1
        words: [ONE POUND]
        years: [1961, 1966]
        size: [156, 81]
        pick: '34'
        estimates: {F: 7, VF: 14, UNC: 80}
        front: {subject: Elizabeth II and the coat of arms, colors: [green]}
        back: {subject: Charles Sturt and Hamilton Hume}
        history: >-
          Australia's last pound became the two-dollar note, which inherited its green color. Collectors separate the
          printings with a dark green back from the later ones, whose back is a brighter emerald.
      - id: au-1960-5
        value: 5
        words: [FIVE POUNDS]
        size: [167, 79]
        pick: '35'
        estimates: {F: 20, VF: 40, UNC: 280}
        front: {subject: John Franklin, text: [SIR JOHN FRANKLIN], colors: [blue]}
        back: {subject: 'Cattle, sheep and Aboriginal artifacts'}
        history: >-
          The blue five pounds honors the Arctic explorer who had earlier governed Tasmania. It was replaced by a
          ten-dollar note of the same color, to ease the change to decimal money.
      - id: au-1960-10
        value: 10
        words: [TEN POUNDS]
        pick: '36'
        size: [180, 79]
        estimates: {F: 40, VF: 80, UNC: 600}
        front: {subject: Arthur Phillip, text: [GOVERNOR PHILLIP], colors: [red, black]}
        back: {subject: A woman with symbols of science and industry}
        history: >-
          The first governor of New South Wales appears on the highest value in use before decimal currency. Its red
          color passed to the twenty-dollar note, which has kept it ever since.
  - id: au-1966
    name: Paper decimal series
    years: [1966, 1996]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: paper
    rarity: common
    front:
      text:
        - AUSTRALIA
        - LEGAL TENDER THROUGHOUT AUSTRALIA
        - SECRETARY TO THE TREASURY
        - GOVERNOR, RESERVE BANK OF AUSTRALIA
        - THIS AUSTRALIAN NOTE
        - AND ITS TERRITORIES
      numerals: [top-left, top-right]
    back: {text: [AUSTRALIA]}
    serial: {masks: ['@@@ ######'], regions: [bottom-left, bottom-right], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the head of Captain Cook.
        side: front
        at: [0.17, 0.5]
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Australia went decimal on 14 February 1966, with bold, colorful notes designed by Gordon Andrews. They are
      undated, so collectors place them by their signatures. Until the early 1970s the heading read Commonwealth of
      Australia, and those notes are worth more, especially replacements with a star after the serial. Polymer displaced
      the paper notes in the 1990s, but all remain legal tender.
    types:
      - id: au-1966-1
        value: 1
        words: [ONE DOLLAR]
        years: [1966, 1984]
        size: [140, 70]
        pick: '42'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: Elizabeth II and the coat of arms, colors: [brown, orange]}
        back: {subject: Aboriginal bark and rock paintings}
        varieties:
          - {name: Australia, pick: '42'}
          - {name: Commonwealth of Australia, pick: '37', estimates: {VF: 6, UNC: 40}}
        history: >-
          The back reproduces a bark painting by David Malangi, used without his knowledge. His later payment became a
          landmark for Aboriginal artists' copyright. A coin replaced the note in 1984, and many were saved.
      - id: au-1966-2
        value: 2
        words: [TWO DOLLARS]
        years: [1966, 1988]
        size: [145, 72]
        pick: '43'
        estimates: {VF: 2.5, UNC: 7}
        front: {subject: John Macarthur and a merino ram, text: [MACARTHUR], colors: [green, yellow]}
        back: {subject: William Farrer and wheat, text: [FARRER]}
        varieties:
          - {name: Australia, pick: '43'}
          - {name: Commonwealth of Australia, pick: '38', estimates: {VF: 7, UNC: 35}}
        history: >-
          Wool and wheat built the export economy. John Macarthur promoted the merino, and William Farrer bred the
          early-ripening Federation wheat. Bundles of the last printing were hoarded when a coin took over in 1988.
      - id: au-1966-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1967, 1992]
        size: [150, 75]
        pick: '44'
        estimates: {VF: 6, UNC: 20}
        front: {subject: Joseph Banks and native plants, text: [JOSEPH BANKS], colors: [purple, pink]}
        back: {subject: Caroline Chisholm with ships and Sydney streets, text: [CAROLINE CHISHOLM]}
        varieties:
          - {name: Australia, pick: '44'}
          - {name: Commonwealth of Australia, pick: '39', estimates: {VF: 15, UNC: 100}}
        history: >-
          Joseph Banks was the botanist on Cook's Endeavour. Caroline Chisholm, who found homes and work for immigrant
          women, was the first woman other than the Queen to be portrayed by name on an Australian note.
      - id: au-1966-10
        value: 10
        words: [TEN DOLLARS]
        years: [1966, 1993]
        size: [155, 78]
        pick: '45'
        estimates: {VF: 10, UNC: 28}
        front: {subject: Francis Greenway and his buildings, text: [FRANCIS GREENWAY], colors: [blue, green, orange]}
        back: {subject: Henry Lawson and goldfield towns, text: [HENRY LAWSON]}
        varieties:
          - {name: Australia, pick: '45'}
          - {name: Commonwealth of Australia, pick: '40', estimates: {VF: 14, UNC: 55}}
        history: >-
          Francis Greenway was transported for forgery and became colonial Sydney's leading architect, an unlikely
          background for a face on money. The writer Henry Lawson appears among scenes of the gold towns of his
          childhood.
      - id: au-1966-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1966, 1994]
        size: [160, 80]
        pick: '46'
        estimates: {VF: 19, UNC: 50}
        front: {subject: Charles Kingsford Smith, text: [KINGSFORD SMITH], colors: [red, orange, yellow]}
        back: {subject: Lawrence Hargrave and his flying machines, text: [HARGRAVE]}
        varieties:
          - {name: Australia, pick: '46'}
          - {name: Commonwealth of Australia, pick: '41', estimates: {VF: 26, UNC: 100}}
        history: >-
          Charles Kingsford Smith made the first flight across the Pacific in 1928, and Lawrence Hargrave invented the
          box kite. Notes signed by Coombs and Randall are the key to a set of twenties.
      - id: au-1966-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1973, 1995]
        size: [165, 82]
        pick: '47'
        estimates: {VF: 45, UNC: 120}
        front: {subject: Howard Florey and laboratory research, text: [LORD FLOREY], colors: [yellow, brown, green]}
        back: {subject: Ian Clunies Ross and the Parkes radio telescope, text: [CLUNIES ROSS]}
        history: >-
          Added in 1973, the fifty salutes science. Howard Florey shared a Nobel Prize for turning penicillin into a
          medicine, and the veterinary scientist Ian Clunies Ross led the national research agency, CSIRO.
      - id: au-1966-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1984, 1996]
        size: [172, 82]
        pick: '48'
        estimates: {VF: 90, UNC: 190}
        front: {subject: Douglas Mawson in Antarctic clothing, text: [DOUGLAS MAWSON], colors: [gray, blue]}
        back: {subject: John Tebbutt and his observatory, text: [JOHN TEBBUTT]}
        history: >-
          Nicknamed the grey nurse, after the shark, the first hundred shows the Antarctic explorer Douglas Mawson in
          his balaclava. John Tebbutt discovered the great comet of 1861 from his home at Windsor, near Sydney.
  - id: au-1988
    name: Bicentenary commemorative
    years: [1988, 1988]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: polymer
    size: [155, 78]
    rarity: common
    commemorative: true
    features:
      - id: clear-window
        side: front
        at: [0.13, 0.25]
        check: Look through the window, which holds a shimmering portrait of Captain Cook. Its edge has no seam.
      - {id: hologram, side: front, at: [0.13, 0.25]}
      - {id: raised-print}
      - {id: microprint}
    history: >-
      Convincing forgeries of the paper ten surfaced within a year of decimal currency, and the Reserve Bank asked
      government scientists for something better. Two decades of secret research produced a plastic note with a clear
      window and a diffraction image. It was released in January 1988, two hundred years after the First Fleet reached
      Sydney.
    types:
      - id: au-1988-10
        value: 10
        words: [TEN DOLLARS]
        pick: '49'
        estimates: {VF: 13, UNC: 32}
        front:
          subject: The ship Supply at Sydney Cove and a line of settlers
          text:
            - AUSTRALIA
            - LEGAL TENDER THROUGHOUT AUSTRALIA
            - SECRETARY TO THE TREASURY
            - 'GOVERNOR, RESERVE BANK OF AUSTRALIA'
            - THIS AUSTRALIAN NOTE
            - AND ITS TERRITORIES
          numerals: [[0.84, 0.06, 0.14, 0.2], [0.02, 0.78, 0.1, 0.16]]
          name_at: [[0.24, 0.03, 0.07, 0.4]]
          colors: [green, blue, orange]
        back:
          subject: An Aboriginal youth, a Morning Star pole and rock art
          text: [AUSTRALIA]
          numerals: [[0.09, 0.2, 0.1, 0.17]]
          name_at: [[0.04, 0.19, 0.05, 0.39]]
        serial:
          masks: ['@@ ########']
          regions: [[0.05, 0.05, 0.19, 0.07], [0.8, 0.88, 0.19, 0.07]]
          copies: 2
          side: back
        features:
          - id: clear-window
            side: front
            at: [0.15, 0.22]
            check: Look through the window, which holds a shimmering portrait of Captain Cook. Its edge has no seam.
          - {id: hologram, side: front, at: [0.15, 0.22]}
        history: >-
          Dozens of countries now print on polymer, and this note is their common ancestor. The Cook portrait wore off
          early printings easily, so look for an unscratched one. Dated examples in souvenir folders were widely saved.
  - id: au-1992
    name: First polymer series
    years: [1992, 2017]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: polymer
    rarity: common
    front:
      text:
        - AUSTRALIA
        - LEGAL TENDER THROUGHOUT AUSTRALIA
        - SECRETARY TO THE TREASURY
        - GOVERNOR, RESERVE BANK OF AUSTRALIA
        - THIS AUSTRALIAN NOTE
        - AND ITS TERRITORIES
    back: {text: [AUSTRALIA]}
    serial: {masks: ['@@ ########'], side: back, regions: [[0.05, 0.04, 0.35, 0.11], bottom-right], copies: 2}
    features:
      - {id: shadow-image, check: Hold the note up to a light. A faint image of the coat of arms appears.}
      - id: see-through-register
        check: Hold the note up to a light. Diamonds on the two sides join into a seven-pointed star.
      - {id: raised-print}
      - {id: microprint}
    history: >-
      Between 1992 and 1996 Australia became the first country to put its whole currency on polymer. Apart from the
      five, each note pairs a man and a woman from the nation's past. The first two digits of the serial usually give
      the year of printing, and collectors pay extra for the first and last letter prefixes of each year.
    types:
      - id: au-1992-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1992, 2015]
        size: [130, 65]
        pick: '50'
        estimates: {UNC: 8}
        front:
          subject: Elizabeth II and a eucalyptus branch
          numerals: [[0.87, 0.07, 0.11, 0.32]]
          colors: [pink, purple, gray]
        back: {subject: The old and new Parliament Houses, numerals: [[0.87, 0.07, 0.11, 0.32]]}
        features:
          - id: clear-window
            check: Look through the window, which holds a gum flower. Its edge has no seam.
            side: front
            at: [0.88, 0.7]
        varieties:
          - {name: Pale printing, pick: '50', estimates: {VF: 7, UNC: 20}}
          - {name: Brighter printing from 1995, pick: '51'}
        history: >-
          The Queen faces a spray of gum leaves, with Canberra's two Parliament Houses behind. The first printing was so
          pale that people mistook it for the ten, and it was brightened in 1995.
      - id: au-1992-10
        value: 10
        words: [TEN DOLLARS]
        years: [1993, 2015]
        size: [137, 65]
        pick: '52'
        estimates: {UNC: 14}
        front:
          subject: Banjo Paterson and wild horses
          text: [Waltzing Matilda, BANJO PATERSON]
          numerals: [[0.74, 0.09, 0.21, 0.4]]
          name_at: [[0.04, 0.05, 0.06, 0.59]]
          words_at: [[0.06, 0.85, 0.26, 0.09]]
          colors: [blue, green]
        back: {subject: Mary Gilmore and a bullock team, text: [MARY GILMORE], numerals: [[0.79, 0.07, 0.19, 0.32]]}
        features:
          - id: clear-window
            check: Look through the window, which holds a windmill. Its edge has no seam.
            side: front
            at: [0.88, 0.7]
        history: >-
          Banjo Paterson wrote Waltzing Matilda, and lines from his ballad The Man from Snowy River are microprinted
          beside his hat. The poet and campaigner Mary Gilmore appears twice on the other side.
      - id: au-1992-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1994, 2013]
        size: [144, 65]
        pick: '53'
        estimates: {UNC: 25}
        front:
          subject: Mary Reibey and her schooner Mercury
          text: [MARY REIBEY]
          numerals: [[0.77, 0.06, 0.2, 0.33]]
          name_at: [[0.27, 0.04, 0.08, 0.64], [0.06, 0.23, 0.18, 0.13]]
          words_at: [[0.76, 0.37, 0.22, 0.06]]
          colors: [red, orange]
        back:
          subject: John Flynn, an air ambulance and a camel
          text: [JOHN FLYNN]
          numerals: [[0.79, 0.07, 0.19, 0.32]]
          name_at: [[0.41, 0.2, 0.1, 0.7]]
        features:
          - id: clear-window
            check: Look through the window, which holds a compass. Its edge has no seam.
            side: front
            at: [0.88, 0.7]
        history: >-
          Mary Reibey arrived as a teenage horse thief and became a wealthy shipowner. John Flynn founded the Royal
          Flying Doctor Service. Australians call the red note a lobster, and the 1997 printing is notably scarce.
      - id: au-1992-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1995, 2016]
        size: [151, 65]
        pick: '54'
        estimates: {UNC: 55}
        front:
          subject: David Unaipon and the Raukkan church
          text: [DAVID UNAIPON]
          numerals: [[0.79, 0.05, 0.19, 0.32]]
          name_at: [[0.04, 0.28, 0.06, 0.63]]
          words_at: [[0.02, 0.08, 0.26, 0.07]]
          colors: [yellow, green]
        back:
          subject: Edith Cowan and the Western Australian parliament
          text: [EDITH COWAN]
          numerals: [[0.79, 0.07, 0.19, 0.32]]
          name_at: [[0.91, 0.42, 0.08, 0.55]]
        features:
          - id: clear-window
            check: Look through the window, which holds the Southern Cross. Its edge has no seam.
            side: front
            at: [0.88, 0.7]
        history: >-
          David Unaipon was a Ngarrindjeri preacher, author and inventor whose design for sheep shears appears beside
          him. Edith Cowan became the first woman in an Australian parliament in 1921. The note's nickname is the
          pineapple.
      - id: au-1992-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1996, 2017]
        size: [158, 65]
        pick: '55'
        estimates: {UNC: 105}
        front:
          subject: Nellie Melba
          text: [NELLIE MELBA]
          numerals: [[0.73, 0.08, 0.24, 0.26]]
          name_at: [[0.55, 0.05, 0.09, 0.87]]
          colors: [green]
        back:
          subject: John Monash with cavalry and artillery
          text: [JOHN MONASH]
          numerals: [[0.71, 0.07, 0.27, 0.32]]
          name_at: [[0.31, 0.12, 0.09, 0.7]]
        features:
          - id: clear-window
            check: Look through the window, which holds a lyrebird. Its edge has no seam.
            side: front
            at: [0.88, 0.7]
        history: >-
          The soprano Nellie Melba took her stage name from Melbourne. John Monash, an engineer, commanded the
          Australian Corps in 1918. Hundreds were seldom spent, so many are still found in nearly new condition.
      - id: au-1992-5-federation
        value: 5
        words: [FIVE DOLLARS]
        years: [2001, 2001]
        size: [130, 65]
        pick: '56'
        estimates: {VF: 6, UNC: 16}
        commemorative: true
        front:
          subject: Henry Parkes and the opening of the first parliament
          text: [HENRY PARKES, THIS AUSTRALIAN NOTE IS LEGAL TENDER]
          numerals: [[0.86, 0.14, 0.11, 0.32]]
          name_at: [[0.04, 0.08, 0.06, 0.55]]
          words_at: [[0.76, 0.09, 0.2, 0.06]]
          colors: [pink, purple, yellow]
        back:
          subject: Catherine Helen Spence and other federation leaders
          text: [CATHERINE HELEN SPENCE]
          numerals: [[0.87, 0.07, 0.11, 0.32]]
        features:
          - {id: clear-window, side: front, at: [0.88, 0.7]}
        history: >-
          Issued only for the centenary of Federation in 2001, this five replaces the Queen with Henry Parkes, the
          movement's great orator, and Catherine Helen Spence, the first Australian woman to stand for political office.
  - id: au-2016
    name: Next Generation series
    years: [2016, null]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: polymer
    rarity: common
    front:
      text:
        - AUSTRALIA
        - LEGAL TENDER THROUGHOUT AUSTRALIA
        - SECRETARY TO THE TREASURY
        - GOVERNOR, RESERVE BANK OF AUSTRALIA
      name_at: [[0.01, 0.86, 0.26, 0.12], [0.01, 0.55, 0.23, 0.29]]
    back: {text: [AUSTRALIA], name_at: [[0.01, 0.02, 0.26, 0.11]]}
    serial: {masks: ['@@ #########'], side: back, regions: [[0.01, 0.18, 0.07, 0.5]], copies: 1}
    features:
      - id: clear-window
        check: The window runs from the top edge to the bottom edge and has no seam.
        side: front
        at: [0.37, 0.5]
      - id: hologram
        check: Tilt the note. The bird in the window moves its wings and changes color.
        side: front
        at: [0.37, 0.86]
      - {id: rolling-ink, side: back, at: [0.87, 0.24]}
      - {id: tactile-marks}
      - {id: microprint}
      - {id: uv-ink}
    history: >-
      The second polymer series arrived one value a year from 2016 to 2020. It kept the familiar people, colors and
      sizes, but cut each note with a clear window from top to bottom. Every value has its own native bird and species
      of wattle. Raised bumps for blind users were added after a campaign led by a Sydney teenager, Connor McLeod.
    types:
      - id: au-2016-5
        value: 5
        words: [FIVE DOLLARS]
        size: [130, 65]
        pick: '62'
        estimates: {UNC: 6}
        front:
          subject: Elizabeth II, prickly Moses wattle and an eastern spinebill
          numerals: [[0.88, 0.04, 0.1, 0.32]]
          colors: [pink, purple, yellow]
        back: {subject: Parliament House, numerals: [[0.87, 0.66, 0.11, 0.32]]}
        history: >-
          An eastern spinebill flutters among prickly Moses wattle. This is the last Australian design to show Elizabeth
          II, as the Reserve Bank has decided that its successor will honor First Nations culture instead of the King.
      - id: au-2016-10
        value: 10
        words: [TEN DOLLARS]
        years: [2017, null]
        size: [137, 65]
        pick: '63'
        estimates: {UNC: 11}
        front:
          subject: Banjo Paterson and a sulphur-crested cockatoo
          text: [BANJO PATERSON]
          numerals: [[0.8, 0.04, 0.18, 0.32]]
          colors: [blue]
        back: {subject: Mary Gilmore, text: [MARY GILMORE], numerals: [[0.79, 0.66, 0.19, 0.32]]}
        history: >-
          A pen nib in the window links the two writers, Banjo Paterson and Mary Gilmore, whose verses run through the
          microprint. The bird is a sulphur-crested cockatoo and the plant is bramble wattle.
      - id: au-2016-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2019, null]
        size: [144, 65]
        estimates: {UNC: 21}
        front:
          subject: Mary Reibey and a kookaburra
          text: [MARY REIBEY]
          numerals: [[0.8, 0.04, 0.18, 0.32]]
          colors: [red, orange]
        back: {subject: John Flynn and an air ambulance, text: [JOHN FLYNN], numerals: [[0.79, 0.66, 0.19, 0.32]]}
        history: >-
          A laughing kookaburra joins the merchant Mary Reibey, whose schooner now shares Sydney Harbour with an Eora
          woman in a bark canoe. John Flynn's side shows the pedal radio that let remote stations call a doctor.
      - id: au-2016-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2018, null]
        size: [151, 65]
        estimates: {UNC: 48}
        front:
          subject: David Unaipon and a black swan
          text: [DAVID UNAIPON]
          numerals: [[0.8, 0.04, 0.18, 0.32]]
          colors: [yellow, green]
        back: {subject: Edith Cowan, text: [EDITH COWAN], numerals: [[0.79, 0.66, 0.19, 0.32]]}
        history: >-
          The first printing misspells "responsibility" in the microprinted text of Edith Cowan's maiden speech.
          Hundreds of millions carry the slip, so despite the headlines it adds almost nothing to a note's value.
      - id: au-2016-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [2019, null]
        size: [158, 65]
        estimates: {UNC: 92}
        front:
          subject: Nellie Melba and a masked owl
          text: [NELLIE MELBA]
          numerals: [[0.72, 0.04, 0.26, 0.32]]
          colors: [green]
        back:
          subject: John Monash and the Shrine of Remembrance
          text: [JOHN MONASH]
          numerals: [[0.71, 0.66, 0.27, 0.32]]
        history: >-
          Released in October 2020, the hundred completed the series with a masked owl and golden wattle, the national
          flower. Monash is shown with Melbourne's Shrine of Remembrance, whose construction he championed after the
          war.
