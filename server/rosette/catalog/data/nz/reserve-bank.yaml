id: nz-reserve-bank
name: Reserve Bank of New Zealand
country: New Zealand
country_code: NZ
region: Oceania
years: [1934, null]
printed_names: [RESERVE BANK OF NEW ZEALAND, TE PŪTEA MATUA]
languages: [en]
currencies:
  nzd: {code: NZD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS], successor: {code: NZD, units: 0.5}}
history: >-
  The Reserve Bank replaced the notes of six trading banks in 1934 and introduced the dollar in 1967. Native birds have
  appeared on its money from the start, and it still pays face value for every issue.
series:
  - id: nz-1940
    name: Captain Cook pounds
    currency: pound
    years: [1940, 1967]
    calendar: none
    tender: exchangeable
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Captain James Cook, text: [THE RESERVE BANK OF NEW ZEALAND, CHIEF CASHIER, PROMISES TO PAY]}
    back: {text: [NEW ZEALAND]}
    serial: {masks: ['### ######', '## ######', '@ ## ######', '# @ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the head of the Māori king Tāwhiao.}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      The Reserve Bank's first permanent notes appeared in 1940, the centenary of the Treaty of Waitangi, and lasted
      until decimal currency. Captain Cook replaced the Māori king Tāwhiao as the portrait, and the king moved to the
      watermark. The notes have no dates, so they are sorted by the chief cashier's signature: Hanna, Wilson or Fleming.
    types:
      - id: nz-1940-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '158'
        estimates: {F: 9, XF: 35, UNC: 110}
        front: {colors: [brown]}
        back: {subject: A kiwi and the signing of the Treaty of Waitangi}
        history: >-
          The back shows Māori chiefs signing the treaty of 1840 with the British Crown, the country's founding
          document, beside a kiwi. Ten shillings was the sum chosen to become one dollar in 1967.
      - id: nz-1940-1
        value: 1
        words: [ONE POUND]
        pick: '159'
        estimates: {F: 8, XF: 28, UNC: 85}
        front: {colors: [purple]}
        back: {subject: Cook's ship Endeavour}
        history: >-
          The Endeavour, a converted coal ship, carried Cook around both main islands in 1769 and 1770 as he charted
          them. The last printings, signed by Fleming and with a security thread, are the easiest to find.
      - id: nz-1940-5
        value: 5
        words: [FIVE POUNDS]
        pick: '160'
        estimates: {F: 20, VF: 40, UNC: 220}
        front: {colors: [blue]}
        back: {subject: Lake Pukaki and Aoraki Mount Cook}
        history: >-
          The back looks across a glacial lake to the country's highest mountain. Notes signed by the last chief
          cashier, Fleming, are the usual ones, and the earlier signatures bring more in high grades.
      - id: nz-1940-10
        value: 10
        words: [TEN POUNDS]
        pick: '161'
        rarity: scarce
        estimates: {F: 45, VF: 90, UNC: 450}
        front: {colors: [green]}
        back: {subject: A flock of sheep}
        history: >-
          Sheep, the source of most of the country's export income, fill the back of the ten pounds. It became twenty
          dollars in 1967, too much for most people to keep as a souvenir.
  - id: nz-1967
    name: Queen and birds series
    years: [1967, 1992]
    calendar: none
    tender: exchangeable
    printer: de-la-rue-and-bradbury
    material: paper
    rarity: common
    front:
      subject: Elizabeth II
      text: [RESERVE BANK OF NEW ZEALAND, THIS NOTE IS LEGAL TENDER FOR, CHIEF CASHIER, GOVERNOR]
    back: {text: [NEW ZEALAND]}
    serial: {masks: ['@@@ ######', '#@ ######', '@# ######', '### ######', '##@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the head of Captain Cook.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      New Zealand went decimal on 10 July 1967, with the Queen on every note and a native bird and plant on each back.
      De La Rue printed the first version. In 1981 the work passed to Bradbury Wilkinson's new plant at Whangārei, and
      the Queen was given a more mature portrait. Replacement notes, marked by a star after the serial, are keenly
      collected.
    types:
      - id: nz-1967-1
        value: 1
        words: [ONE DOLLAR]
        size: [140, 70]
        pick: '169'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [brown]}
        back: {subject: A fantail and clematis}
        varieties:
          - {name: Later portrait, pick: '169'}
          - {name: First portrait, pick: '163', estimates: {VF: 3, UNC: 15}}
        history: >-
          The fantail, or pīwakawaka, follows walkers through the bush to catch the insects that they disturb. Many
          people saved this note when a coin replaced it in 1991, so the last printing is plentiful.
      - id: nz-1967-2
        value: 2
        words: [TWO DOLLARS]
        size: [145, 72]
        pick: '170'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [purple]}
        back: {subject: A rifleman and mistletoe}
        varieties:
          - {name: Later portrait, pick: '170'}
          - {name: First portrait, pick: '164', estimates: {VF: 4, UNC: 20}}
        history: >-
          The rifleman is New Zealand's smallest bird, weighing about six grams, and is named for a plumage like an old
          army uniform. It perches on native red mistletoe. A coin took over in 1991.
      - id: nz-1967-5
        value: 5
        words: [FIVE DOLLARS]
        tender: current
        size: [150, 75]
        pick: '171'
        estimates: {VF: 5, UNC: 20}
        front: {colors: [orange]}
        back: {subject: A tūī and kōwhai}
        varieties:
          - {name: Later portrait, pick: '171'}
          - {name: First portrait, pick: '165', estimates: {VF: 10, UNC: 55}}
        history: >-
          The tūī, a honeyeater with a white tuft at its throat, feeds on the yellow flowers of the kōwhai. Orange has
          remained the color of the five through every redesign since this one.
      - id: nz-1967-10
        value: 10
        words: [TEN DOLLARS]
        tender: current
        size: [155, 77]
        pick: '172'
        estimates: {VF: 9, UNC: 35}
        front: {colors: [blue]}
        back: {subject: A kea and Mount Cook lily}
        varieties:
          - {name: Later portrait, pick: '172'}
          - {name: First portrait, pick: '166', estimates: {VF: 15, UNC: 90}}
        history: >-
          The kea is the world's only alpine parrot, notorious for pulling the rubber off parked cars. It is shown with
          the Mount Cook lily, which is really a giant buttercup of the Southern Alps.
      - id: nz-1967-20
        value: 20
        words: [TWENTY DOLLARS]
        tender: current
        size: [160, 80]
        pick: '173'
        estimates: {VF: 16, UNC: 60}
        front: {colors: [green]}
        back: {subject: A New Zealand pigeon and miro}
        varieties:
          - {name: Later portrait, pick: '173'}
          - {name: First portrait, pick: '167', estimates: {VF: 25, UNC: 130}}
        history: >-
          The plump kererū, or New Zealand pigeon, is the only common bird big enough to swallow and spread the seeds of
          trees such as the miro. Uncirculated twenties with the first portrait are hard to find.
      - id: nz-1967-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1983, 1992]
        tender: current
        printer: bradbury-wilkinson
        size: [160, 80]
        pick: '174'
        rarity: scarce
        estimates: {VF: 55, UNC: 200}
        front: {colors: [orange, yellow]}
        back: {subject: A morepork owl and pōhutukawa}
        history: >-
          The fifty was added in 1983. The morepork, named for its call, is the country's only surviving native owl, and
          perches on the red-flowered pōhutukawa, known as the New Zealand Christmas tree.
      - id: nz-1967-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        tender: current
        size: [160, 80]
        pick: '175'
        rarity: scarce
        estimates: {VF: 130, UNC: 500}
        front: {colors: [red]}
        back: {subject: A takahē and mountain daisies}
        varieties:
          - {name: Later portrait, pick: '175'}
          - {name: First portrait, pick: '168', estimates: {VF: 300, UNC: 1400}}
        history: >-
          The flightless takahē was thought extinct until it was found in a remote Fiordland valley in 1948. A hundred
          dollars was several weeks' pay in 1967, so the first version is the rarity of the series.
  - id: nz-1992
    name: Paper series of 1992
    years: [1992, 1999]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [RESERVE BANK OF NEW ZEALAND, THIS NOTE IS LEGAL TENDER FOR, GOVERNOR]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Elizabeth II.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      New Zealand's first complete redesign since decimal currency followed wide public consultation and put notable New
      Zealanders on the money. The notes were printed on paper for only seven years before the same designs moved to
      polymer. They can be told from the later version by the absence of clear windows, and all of them bear the
      signature of Governor Don Brash.
    types:
      - id: nz-1992-5
        value: 5
        words: [FIVE DOLLARS]
        size: [135, 66]
        pick: '177'
        estimates: {VF: 5, UNC: 14}
        front: {subject: Edmund Hillary and Aoraki Mount Cook, text: [SIR EDMUND HILLARY], colors: [orange, brown]}
        back: {subject: A yellow-eyed penguin, text: [HOIHO]}
        history: >-
          Hillary was the first living New Zealander on a banknote. The small tractor beside him recalls the farm
          machines that he drove to the South Pole in 1958, five years after climbing Everest.
      - id: nz-1992-10
        value: 10
        words: [TEN DOLLARS]
        years: [1993, 1999]
        size: [140, 68]
        pick: '178'
        estimates: {VF: 8, UNC: 22}
        front: {subject: Kate Sheppard and a white camellia, text: [KATE SHEPPARD], colors: [blue]}
        back: {subject: A pair of blue ducks, text: [WHIO]}
        history: >-
          Kate Sheppard's note appeared in 1993, the centenary of the vote that she won for women. The bank soon
          strengthened its blue, because people were confusing the first printing with the green twenty.
      - id: nz-1992-20
        value: 20
        words: [TWENTY DOLLARS]
        size: [145, 70]
        pick: '179'
        estimates: {VF: 15, UNC: 45}
        front: {subject: Elizabeth II and the Parliament buildings, colors: [green]}
        back: {subject: A New Zealand falcon, text: [KAREAREA]}
        history: >-
          The Queen appears with the Parliament buildings in Wellington, and the back shows the kārearea, the native
          falcon. The green of the back was changed early on, so collectors seek two versions of this paper note.
      - id: nz-1992-50
        value: 50
        words: [FIFTY DOLLARS]
        size: [150, 72]
        pick: '180'
        estimates: {VF: 40, UNC: 110}
        front: {subject: Āpirana Ngata and the Porourangi meeting house, text: [SIR APIRANA NGATA], colors: [purple]}
        back: {subject: A kōkako, text: [KOKAKO]}
        history: >-
          Sir Āpirana Ngata, the first Māori to graduate from a New Zealand university, sat in Parliament for
          thirty-eight years. Few people saved this paper fifty before polymer replaced it, and crisp ones are scarce.
      - id: nz-1992-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        size: [155, 74]
        pick: '181'
        estimates: {VF: 75, UNC: 190}
        front: {subject: Ernest Rutherford and his Nobel medal, text: [LORD RUTHERFORD OF NELSON], colors: [red]}
        back: {subject: A yellowhead in a beech forest, text: [MOHUA]}
        history: >-
          Ernest Rutherford, born near Nelson, discovered the atomic nucleus and is shown with his Nobel medal. The
          paper hundred lasted only seven years, and its high face value kept it out of most collections.
  - id: nz-1999
    name: First polymer series
    years: [1999, 2014]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: polymer
    rarity: common
    front: {text: [RESERVE BANK OF NEW ZEALAND, THIS NOTE IS LEGAL TENDER FOR, GOVERNOR]}
    serial: {masks: ['@@ ########']}
    features:
      - {id: clear-window, check: 'Look through the window, which holds an embossed value. Its edge has no seam.'}
      - {id: shadow-image, check: Hold the note up to a light. A faint image of the Queen appears.}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      In 1992 the Queen gave up her place on all but the twenty to four notable New Zealanders, and each back became a
      whole habitat with its bird. The designs moved from paper to polymer in 1999, gaining two clear windows, one
      shaped like a fern. The first two digits of a polymer note's serial give the year in which it was printed.
    types:
      - id: nz-1999-5
        value: 5
        words: [FIVE DOLLARS]
        size: [135, 66]
        pick: '185'
        estimates: {UNC: 7}
        front:
          subject: Edmund Hillary and Aoraki Mount Cook
          text: [SIR EDMUND HILLARY]
          numerals: [[0.07, 0.23, 0.07, 0.18], [0.88, 0.72, 0.1, 0.24]]
          name_at: [[0.1, 0.05, 0.29, 0.15]]
          words_at: [[0.18, 0.76, 0.2, 0.14], [0.12, 0.9, 0.29, 0.07]]
          colors: [orange, brown]
        back:
          subject: A yellow-eyed penguin on Campbell Island
          text: [HOIHO]
          numerals: [[0.02, 0.04, 0.1, 0.25], [0.89, 0.05, 0.07, 0.16]]
          name_at: [[0.14, 0.05, 0.37, 0.09]]
          words_at: [[0.51, 0.05, 0.16, 0.09]]
        serial: {masks: ['@@ ########'], regions: [[0.75, 0.03, 0.22, 0.07], [0.02, 0.04, 0.04, 0.56]], copies: 2}
        history: >-
          Edmund Hillary, who climbed Everest with Tenzing Norgay in 1953, was honored in his own lifetime and asked for
          a New Zealand peak beside him. Notes that he autographed sell for hundreds of dollars.
      - id: nz-1999-10
        value: 10
        words: [TEN DOLLARS]
        size: [140, 68]
        pick: '186'
        estimates: {UNC: 12}
        front:
          subject: Kate Sheppard and a white camellia
          text: [KATE SHEPPARD]
          numerals: [[0.09, 0.23, 0.1, 0.17], [0.86, 0.73, 0.13, 0.23]]
          name_at: [[0.18, 0.06, 0.29, 0.16]]
          words_at: [[0.18, 0.76, 0.2, 0.14], [0.13, 0.9, 0.3, 0.07]]
          colors: [blue]
        back:
          subject: A pair of blue ducks
          text: [WHIO]
          numerals: [[0.01, 0.05, 0.16, 0.24], [0.68, 0.06, 0.12, 0.18]]
          name_at: [[0.18, 0.05, 0.37, 0.1]]
          words_at: [[0.54, 0.05, 0.13, 0.1]]
        serial: {masks: ['@@ ########'], regions: [[0.76, 0.05, 0.21, 0.06], [0.02, 0.06, 0.04, 0.56]], copies: 2}
        history: >-
          Kate Sheppard led the campaign that made New Zealand the first self-governing country to give women the vote,
          in 1893. White camellias like the one shown were presented to the members of Parliament who supported it.
      - id: nz-1999-20
        value: 20
        words: [TWENTY DOLLARS]
        size: [145, 70]
        pick: '187'
        estimates: {UNC: 21}
        front:
          subject: Elizabeth II and the Parliament buildings
          numerals: [[0.09, 0.19, 0.11, 0.16], [0.82, 0.73, 0.16, 0.23]]
          name_at: [[0.1, 0.05, 0.33, 0.15]]
          words_at: [[0.11, 0.74, 0.3, 0.12], [0.11, 0.87, 0.3, 0.07]]
          colors: [green]
        back:
          subject: A New Zealand falcon
          text: [KAREAREA]
          numerals: [[0.01, 0.05, 0.17, 0.24], [0.81, 0.05, 0.13, 0.18]]
          name_at: [[0.2, 0.05, 0.34, 0.1]]
          words_at: [[0.54, 0.05, 0.24, 0.1]]
        serial: {masks: ['@@ ########'], regions: [[0.76, 0.04, 0.21, 0.06], [0.01, 0.05, 0.04, 0.53]], copies: 2}
        history: >-
          The Queen appears with the Wellington government building known as the Beehive. The kārearea, a fearless
          native falcon, hunts over the mountains on the back of the first value to be issued in polymer.
      - id: nz-1999-50
        value: 50
        words: [FIFTY DOLLARS]
        size: [150, 72]
        pick: '188'
        estimates: {UNC: 48}
        front:
          subject: Āpirana Ngata and the Porourangi meeting house
          text: [SIR APIRANA NGATA]
          numerals: [[0.08, 0.2, 0.12, 0.16], [0.84, 0.74, 0.15, 0.24]]
          name_at: [[0.12, 0.06, 0.32, 0.15]]
          words_at: [[0.16, 0.78, 0.21, 0.12], [0.12, 0.9, 0.29, 0.07]]
          colors: [purple]
        back:
          subject: A kōkako
          text: [KOKAKO]
          numerals: [[0.03, 0.05, 0.16, 0.24], [0.69, 0.07, 0.12, 0.17]]
          name_at: [[0.2, 0.06, 0.33, 0.1]]
          words_at: [[0.53, 0.06, 0.16, 0.1]]
        serial: {masks: ['@@ ########'], regions: [[0.78, 0.05, 0.19, 0.06], [0.02, 0.06, 0.04, 0.52]], copies: 2}
        history: >-
          Āpirana Ngata was the first Māori graduate of a New Zealand university and sat in Parliament for thirty-eight
          years. The blue-wattled kōkako shares the back with a sky-blue mushroom of the native forest.
      - id: nz-1999-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        size: [155, 74]
        pick: '189'
        estimates: {UNC: 90}
        front:
          subject: Ernest Rutherford and his Nobel medal
          text: [LORD RUTHERFORD OF NELSON]
          numerals: [[0.08, 0.19, 0.13, 0.14], [0.77, 0.75, 0.2, 0.22]]
          name_at: [[0.09, 0.05, 0.31, 0.15]]
          words_at: [[0.1, 0.77, 0.25, 0.2]]
          colors: [red]
        back:
          subject: A yellowhead in a beech forest
          text: [MOHUA]
          numerals: [[0.01, 0.04, 0.2, 0.22], [0.86, 0.05, 0.12, 0.15]]
          name_at: [[0.21, 0.05, 0.28, 0.09]]
          words_at: [[0.49, 0.05, 0.37, 0.09]]
        serial: {masks: ['@@ ########'], regions: [[0.78, 0.04, 0.19, 0.06], [0.01, 0.05, 0.03, 0.51]], copies: 2}
        history: >-
          Ernest Rutherford, born near Nelson, discovered the atomic nucleus, and the curves beside him plot radioactive
          decay. The mōhua, or yellowhead, sits on a red beech in Fiordland's Eglinton Valley.
      - id: nz-1999-10-millennium
        value: 10
        words: [TEN DOLLARS]
        years: [1999, 2000]
        size: [140, 68]
        pick: '190'
        estimates: {VF: 10, UNC: 25}
        commemorative: true
        front: {subject: A Māori war canoe and a map of the islands, colors: [blue]}
        back: {subject: 'New Zealanders surfing, skiing and kayaking'}
        history: >-
          New Zealand was among the first countries to see the year 2000 and marked it with this note. A canoe and
          streams of binary digits represent journeys past and future. Red serials identify the collector edition.
  - id: nz-2015
    name: Brighter Money series
    years: [2015, null]
    calendar: none
    tender: current
    printer: canadian-bank-note
    material: polymer
    rarity: common
    front:
      text: [RESERVE BANK OF NEW ZEALAND, TE PŪTEA MATUA, THIS NOTE IS LEGAL TENDER FOR, GOVERNOR]
      name_at: [[0.22, 0.04, 0.3, 0.22]]
    back: {text: [NEW ZEALAND, AOTEAROA], name_at: [[0.22, 0.07, 0.3, 0.17]]}
    serial: {masks: ['@@ ########'], regions: [[0.01, 0.86, 0.23, 0.11], [0.93, 0.06, 0.06, 0.62]], copies: 2}
    features:
      - id: clear-window
        side: front
        at: [0.85, 0.48]
        check: Look through the window, which holds a metallic bird, a fern and a map. Its edge has no seam.
      - id: rolling-ink
        side: front
        check: Tilt the note. A bright band moves across the small bird as its color changes.
        at: [0.14, 0.66]
      - {id: see-through-register}
      - {id: raised-print, side: front, at: [0.62, 0.5]}
      - {id: microprint}
    history: >-
      The seventh series, printed in Canada and released in 2015 and 2016, kept the same people and birds in stronger
      colors with larger numerals. It uses more of the Māori language, including the names Aotearoa and Te Pūtea Matua,
      and its backgrounds come from the woven panels of meeting houses. A large window holds a hologram of each note's
      bird.
    types:
      - id: nz-2015-5
        value: 5
        words: [FIVE DOLLARS]
        size: [135, 66]
        pick: '191'
        estimates: {UNC: 5}
        front:
          subject: Edmund Hillary and Aoraki Mount Cook
          text: [SIR EDMUND HILLARY]
          numerals: [[0.41, 0.63, 0.11, 0.34], [0.03, 0.03, 0.15, 0.42]]
          colors: [orange, brown]
        back: {subject: A yellow-eyed penguin, text: [HOIHO], numerals: [[0.21, 0.56, 0.11, 0.36], top-right]}
        history: >-
          Hillary trained for Everest on Aoraki, the country's highest peak. The hoiho on the back is one of the rarest
          penguins. The International Bank Note Society named this its Bank Note of the Year for 2015.
      - id: nz-2015-10
        value: 10
        words: [TEN DOLLARS]
        size: [140, 68]
        pick: '192'
        estimates: {UNC: 10}
        front:
          subject: Kate Sheppard and white camellias
          text: [KATE SHEPPARD]
          numerals: [[0.32, 0.63, 0.2, 0.34], [0.03, 0.03, 0.15, 0.42]]
          colors: [blue]
        back: {subject: Blue ducks, text: [WHIO], numerals: [[0.21, 0.56, 0.2, 0.36], top-right]}
        history: >-
          Kate Sheppard's suffrage petition was pasted into a roll more than 270 meters long and unfurled across the
          floor of Parliament. The whio, named for the male's whistle, lives only on clean, fast mountain rivers.
      - id: nz-2015-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2016, null]
        size: [145, 70]
        pick: '193'
        estimates: {UNC: 18}
        front:
          subject: Elizabeth II and the Parliament buildings
          numerals: [[0.32, 0.63, 0.2, 0.34], [0.03, 0.03, 0.15, 0.42]]
          colors: [green]
        back: {subject: A New Zealand falcon, text: [KĀREAREA], numerals: [[0.21, 0.56, 0.2, 0.36], top-right]}
        history: >-
          This is New Zealand's last note with Elizabeth II, and the bank has said that it will use up its stocks before
          showing the King. The falcon is set against Tapuae-o-Uenuku in the Kaikōura ranges.
      - id: nz-2015-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2016, null]
        size: [150, 72]
        pick: '194'
        estimates: {UNC: 42}
        front:
          subject: Āpirana Ngata and the Porourangi meeting house
          text: [SIR APIRANA NGATA]
          numerals: [[0.32, 0.63, 0.2, 0.34], [0.03, 0.03, 0.15, 0.42]]
          colors: [purple]
        back: {subject: A kōkako, text: [KŌKAKO], numerals: [[0.21, 0.56, 0.2, 0.36], top-right]}
        history: >-
          Ngata revived Māori carving and song and guided the restoration of meeting houses like Porourangi, at his home
          on the East Coast. The kōkako is shown in Pureora Forest, which protesters saved from logging in 1978.
      - id: nz-2015-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [2016, null]
        size: [155, 74]
        pick: '195'
        estimates: {UNC: 80}
        front:
          subject: Ernest Rutherford and his Nobel medal
          text: [LORD RUTHERFORD OF NELSON]
          numerals: [[0.23, 0.63, 0.29, 0.34], [0.03, 0.03, 0.15, 0.42]]
          colors: [red]
        back: {subject: A yellowhead, text: [MOHUA], numerals: [[0.21, 0.56, 0.29, 0.36], top-right]}
        history: >-
          Rutherford thought of himself as a physicist and was amused that his Nobel Prize of 1908 was for chemistry.
          Conservationists nickname the mōhua on the back the hundred-dollar bird, after this note.
