id: sg-monetary-authority
name: Singapore
country: Singapore
country_code: SG
region: Asia
years: [1967, null]
printed_names: [SINGAPORE, SINGAPURA, 新加坡]
languages: [en]
currencies:
  sgd: {code: SGD, unit: Dollar, plural: Dollars, printed: [DOLLARS, DOLLAR]}
history: >-
  Singapore began its own dollar in 1967, two years after leaving Malaysia. A currency board issued the notes until it merged into the
  Monetary Authority in 2002. Every series remains legal tender, and is interchangeable with Brunei's.
series:
  - id: sg-portrait
    name: Portrait series
    years: [1999, null]
    calendar: none
    tender: current
    printer: singapore-contractors
    rarity: common
    front: {text: [SINGAPORE, SINGAPURA, 新加坡, YUSOF BIN ISHAK, THIS NOTE IS LEGAL TENDER], numerals: [[0.22, 0.12, 0.36, 0.3]],
        name_at: [[0.22, 0.82, 0.36, 0.14], [0.26, 0.03, 0.32, 0.09]], words_at: [[0.22, 0.5, 0.24, 0.2]]}
    back: {numerals: [top-left, bottom], name_at: [top], text: [SINGAPORE]}
    serial: {masks: ['#@@######'], copies: 2, regions: [bottom-left, right]}
    features:
      - {id: raised-print, side: front, at: [0.7, 0.5]}
      - {id: ascending-serial, side: front, at: [0.14, 0.88]}
      - {id: microprint}
      - {id: see-through-register}
      - {id: tactile-marks, side: front, at: [0.95, 0.06]}
    history: >-
      Singapore's fourth series, launched in September 1999, shows Yusof bin Ishak, a journalist who became the first president. The
      background is made of cowries, an early form of money, and the country's name appears in its four official languages. The low
      values changed to polymer from 2004. Small squares, triangles and stars on the back mark print batches, which specialists collect.
    types:
      - id: sg-portrait-2
        value: 2
        words: [TWO DOLLARS]
        pick: '46'
        material: polymer
        size: [126, 63]
        estimates: {UNC: 3}
        front: {subject: Yusof bin Ishak, colors: [purple], numerals: [[0.39, 0.12, 0.17, 0.32]],
            name_at: [[0.25, 0.85, 0.3, 0.11], [0.26, 0.03, 0.32, 0.09]], words_at: [[0.25, 0.52, 0.19, 0.16]],
            text: [MONETARY AUTHORITY OF SINGAPORE]}
        back: {subject: Pupils and schools, text: [EDUCATION], numerals: [[0.05, 0.07, 0.14, 0.31], [0.61, 0.75, 0.1, 0.17]],
            name_at: [[0.25, 0.05, 0.36, 0.13]]}
        serial: {masks: ['#@@######'], copies: 2, regions: [[0.04, 0.84, 0.21, 0.11], [0.88, 0.04, 0.06, 0.62]]}
        history: The back shows a class with three of Singapore's old schools, two of which the president attended. New twos are
          in heavy demand for red envelopes at the lunar new year.
      - id: sg-portrait-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '47'
        material: polymer
        size: [133, 66]
        estimates: {UNC: 6}
        front: {subject: Yusof bin Ishak, colors: [green], numerals: [[0.39, 0.12, 0.17, 0.32]],
            name_at: [[0.25, 0.85, 0.3, 0.11], [0.26, 0.03, 0.32, 0.09]], words_at: [[0.25, 0.52, 0.19, 0.16]],
            text: [MONETARY AUTHORITY OF SINGAPORE]}
        back: {subject: A tembusu tree, text: [GARDEN CITY], numerals: [[0.05, 0.07, 0.14, 0.31], [0.61, 0.75, 0.1, 0.17]],
            name_at: [[0.25, 0.05, 0.36, 0.13]]}
        serial: {masks: ['#@@######'], copies: 2, regions: [[0.04, 0.84, 0.21, 0.11], [0.88, 0.04, 0.06, 0.62]]}
        history: The tembusu with its long, low branch still grows in the Botanic Gardens and is thought to be older than they
          are. Its fame from this note led to a protective fence.
      - id: sg-portrait-10
        value: 10
        words: [TEN DOLLARS]
        pick: '48'
        material: polymer
        size: [141, 69]
        estimates: {UNC: 12}
        front: {subject: Yusof bin Ishak, colors: [red], numerals: [[0.39, 0.12, 0.17, 0.32]], name_at: [[0.25, 0.85, 0.3, 0.11],
            [0.26, 0.03, 0.32, 0.09]], words_at: [[0.25, 0.52, 0.19, 0.16]], text: [MONETARY AUTHORITY OF SINGAPORE]}
        back: {subject: Athletes, text: [SPORTS], numerals: [[0.05, 0.07, 0.14, 0.31], [0.61, 0.75, 0.1, 0.17]],
            name_at: [[0.25, 0.05, 0.36, 0.13]]}
        serial: {masks: ['#@@######'], copies: 2, regions: [[0.04, 0.84, 0.21, 0.11], [0.88, 0.04, 0.06, 0.62]]}
        history: A runner, a swimmer and players of other popular sports fill the back. This was the first value tried in polymer,
          and that 2004 printing is the one that collectors seek.
      - id: sg-portrait-50
        value: 50
        words: [FIFTY DOLLARS]
        material: paper
        size: [156, 74]
        pick: '49'
        estimates: {UNC: 50}
        front:
          subject: Yusof bin Ishak
          numerals: [[0.4, 0.14, 0.18, 0.29], [0.83, 0.7, 0.16, 0.24]]
          name_at: [[0.28, 0.85, 0.28, 0.1]]
          words_at: [[0.28, 0.49, 0.18, 0.15]]
          colors: [blue]
        back:
          subject: Paintings and musical instruments
          text: [ARTS]
          numerals: [[0.03, 0.07, 0.16, 0.27], [0.58, 0.79, 0.1, 0.16]]
          name_at: [[0.28, 0.08, 0.3, 0.1]]
        serial: {masks: ['#@@######'], copies: 2, regions: [[0.05, 0.86, 0.18, 0.1], [0.9, 0.12, 0.03, 0.55]]}
        features:
          - id: watermark
            side: front
            at: [0.12, 0.5]
            check: Hold the note up to a light. The watermark shows Yusof bin Ishak.
          - {id: hologram, side: front}
        history: >-
          Chinese, Malay, Indian and Western instruments appear with works by two pioneer painters, including Chen Wen
          Hsi's gibbons. This is the note that cash machines usually pay out.
      - id: sg-portrait-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        material: paper
        size: [162, 77]
        pick: '50'
        estimates: {UNC: 98}
        front:
          subject: Yusof bin Ishak
          numerals: [[0.39, 0.17, 0.19, 0.25], [0.81, 0.75, 0.17, 0.2]]
          name_at: [[0.27, 0.84, 0.28, 0.1]]
          words_at: [[0.27, 0.51, 0.26, 0.14]]
          colors: [orange]
        back:
          subject: Young people in uniformed groups
          text: [YOUTH]
          numerals: [[0.03, 0.04, 0.21, 0.26], [0.56, 0.79, 0.14, 0.15]]
          name_at: [[0.41, 0.05, 0.3, 0.11]]
        serial: {masks: ['#@@######'], copies: 2, regions: [[0.05, 0.85, 0.18, 0.09], [0.92, 0.16, 0.03, 0.54]]}
        features:
          - id: watermark
            side: front
            at: [0.12, 0.5]
            check: Hold the note up to a light. The watermark shows Yusof bin Ishak.
          - {id: hologram, side: front}
        history: >-
          Scouts, first aiders, police cadets and a national service officer represent the young. Since the 1,000
          stopped being issued in 2021, this has been the highest value supplied.
      - id: sg-portrait-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        years: [1999, 2020]
        material: paper
        size: [170, 83]
        pick: '51'
        estimates: {UNC: 880}
        front:
          subject: Yusof bin Ishak
          numerals: [[0.28, 0.37, 0.22, 0.19], [0.8, 0.78, 0.19, 0.17]]
          name_at: [[0.28, 0.86, 0.28, 0.09]]
          words_at: [[0.28, 0.58, 0.28, 0.13]]
          colors: [purple, pink]
        back:
          subject: 'Parliament House, the Istana and the Supreme Court'
          text: [GOVERNMENT]
          numerals: [[0.03, 0.05, 0.26, 0.26], [0.56, 0.82, 0.15, 0.13]]
          name_at: [[0.32, 0.06, 0.28, 0.1]]
        serial: {masks: ['#@@######'], copies: 2, regions: [[0.06, 0.87, 0.17, 0.1], [0.91, 0.16, 0.04, 0.5]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Yusof bin Ishak.}
          - {id: hologram}
        history: >-
          The three buildings stand for the legislature, the executive and the courts. The whole national anthem is
          printed in microtext on the back. Issue stopped in 2021 to hinder money laundering.
  - id: sg-commemorative
    name: Anniversary notes
    years: [2015, 2019]
    calendar: none
    tender: current
    commemorative: true
    printer: singapore-contractors
    material: polymer
    rarity: common
    front: {text: [SINGAPORE, SINGAPURA, 新加坡, THIS NOTE IS LEGAL TENDER, MONETARY AUTHORITY OF SINGAPORE]}
    back: {text: [SINGAPORE]}
    features:
      - {id: clear-window}
      - {id: raised-print}
      - {id: microprint}
    history: >-
      Singapore marks its great anniversaries with special notes, offered at face value through the banks with a limit for each
      customer. Those of 2015 celebrated fifty years of independence, and that of 2019 two centuries since the founding of the
      British trading post. All keep the portrait of the first president. Millions were saved, so they bring only a small premium.
    types:
      - id: sg-commemorative-10
        value: 10
        words: [TEN DOLLARS]
        years: [2015, 2015]
        size: [141, 69]
        estimates: {UNC: 11}
        front: {subject: Yusof bin Ishak and an orchid, colors: [red]}
        back: {subject: One of five scenes of national life}
        history: >-
          Five tens share one front, and each back illustrates an ideal such as racial harmony or strong families. They were
          released in August 2015 and are usually kept as a set.
      - id: sg-commemorative-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '61'
        years: [2015, 2015]
        size: [156, 74]
        estimates: {UNC: 50}
        front: {subject: 'Yusof bin Ishak, and Lee Kuan Yew with children', colors: [yellow, brown]}
        back: {subject: The first National Day parade and a modern town}
        history: >-
          The gold-toned fifty shows Lee Kuan Yew, who had died earlier that year, raising the cry of Merdeka, or independence. It
          is the first Singapore note to picture him.
      - id: sg-commemorative-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2019, 2019]
        size: [162, 77]
        estimates: {UNC: 22}
        front: {subject: Yusof bin Ishak and the former Supreme Court and City Hall, colors: [orange, yellow]}
        back: {subject: Eight pioneers and the Singapore River}
        history: >-
          The bicentennial note honors eight early educators, philanthropists and defenders of the island. The first two million
          ran out within a week, and a second printing had to be ordered.
  - id: sg-ship
    name: Ship series
    years: [1984, 1999]
    calendar: none
    tender: current
    printer: de-la-rue-and-harrison
    material: paper
    rarity: common
    front: {text: [SINGAPORE, SINGAPURA, 新加坡, THIS NOTE IS LEGAL TENDER], numerals: [top-right, bottom-left], name_at: [top]}
    back: {text: [SINGAPORE]}
    serial: {masks: ['@/## ######', '@/# ######', '@@######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The third series tells the story of the port that made Singapore, with vessels growing from small trading junks on the low values
      to a bulk carrier on the highest. The backs show the modern city's housing, communications and transport. Each note also carries
      a creature from Chinese art and a local fish. It remains legal tender, though rarely seen in shops.
    types:
      - id: sg-ship-1
        value: 1
        words: [ONE DOLLAR]
        pick: '18'
        years: [1987, 1987]
        printer: de-la-rue
        size: [125, 63]
        estimates: {VF: 1.2, UNC: 3}
        front: {subject: A sha chuan junk, text: [SHA CHUAN], colors: [blue], numerals: [[0.85, 0.05, 0.13, 0.19],
            [0.07, 0.62, 0.1, 0.17]], name_at: [[0.26, 0.07, 0.51, 0.1]], words_at: [[0.57, 0.76, 0.24, 0.19]]}
        back: {subject: The satellite earth station on Sentosa, numerals: [[0.07, 0.16, 0.1, 0.17], [0.86, 0.7, 0.08, 0.16]],
            name_at: [[0.23, 0.09, 0.6, 0.11]]}
        serial: {masks: ['@/## ######', '@/# ######'], copies: 2, regions: [[0.22, 0.78, 0.17, 0.09], [0.79, 0.32, 0.17, 0.1]]}
        history: The flat-bottomed sha chuan carried cargo from northern China. This was Singapore's last one dollar note, issued
          in the same year as the coin that replaced it.
      - id: sg-ship-2
        value: 2
        words: [TWO DOLLARS]
        pick: '28'
        years: [1990, 1998]
        size: [133, 63]
        estimates: {VF: 2, UNC: 4}
        front: {subject: A tongkang, text: [TONGKANG, MINISTER FOR FINANCE], colors: [purple],
            numerals: [[0.8, 0.06, 0.18, 0.25]], name_at: [[0.4, 0.08, 0.39, 0.14]], words_at: [[0.05, 0.76, 0.16, 0.2]]}
        back: {subject: The Chingay procession, numerals: [[0.04, 0.06, 0.19, 0.25]], name_at: [[0.51, 0.08, 0.45, 0.14]]}
        serial: {masks: ['@/## ######', '@/# ######', '@@######'], copies: 2, regions: [[0.21, 0.04, 0.04, 0.63],
            [0.57, 0.69, 0.2, 0.1]]}
        varieties:
          - {name: Orange, pick: '27', estimates: {VF: 2.5, UNC: 6}}
          - {name: Purple, pick: '28'}
        history: The tongkang was a heavy timber carrier. The first two dollar note was orange, and was changed to purple within a
          year because people took it for the ten.
      - id: sg-ship-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '19'
        years: [1989, 1997]
        size: [133, 66]
        estimates: {VF: 5, UNC: 9}
        front: {subject: Twakow lighters, text: [TWAKOW, MINISTER FOR FINANCE], colors: [green]}
        back: {subject: The container terminal}
        history: Twakows, with eyes painted on their bows, ferried goods up the Singapore River until the 1980s. The container
          cranes on the back are what put them out of work.
      - id: sg-ship-10
        value: 10
        words: [TEN DOLLARS]
        pick: '20'
        years: [1988, 1999]
        printer: de-la-rue
        size: [141, 69]
        estimates: {VF: 9, UNC: 16}
        front:
          subject: A palari trading schooner
          text: [PALARI, MINISTER FOR FINANCE]
          numerals: [[0.82, 0.12, 0.13, 0.13], [0.04, 0.73, 0.13, 0.14]]
          name_at: [[0.26, 0.06, 0.48, 0.1]]
          words_at: [[0.56, 0.75, 0.16, 0.11], [0.53, 0.87, 0.24, 0.11]]
          colors: [red, orange]
        back: {subject: Public housing blocks}
        serial:
          masks: ['@/## ######', '@/# ######', '@@######']
          copies: 2
          regions: [[0.2, 0.79, 0.15, 0.11], [0.63, 0.21, 0.16, 0.11]]
        history: Bugis traders from Sulawesi sailed palari to Singapore with each monsoon. The apartment blocks are of the kind in
          which about four in five Singaporeans live.
      - id: sg-ship-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '22'
        years: [1987, 1997]
        printer: de-la-rue
        size: [156, 74]
        estimates: {VF: 42, UNC: 65}
        front: {subject: The coaster Perak, text: [PERAK, MINISTER FOR FINANCE], colors: [blue]}
        back: {subject: The Benjamin Sheares Bridge}
        history: >-
          The Perak worked the Malayan coast for the Straits Steamship Company. The bridge, named for the second president, opened in
          1981. Changes of thread and shade make several varieties.
      - id: sg-ship-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '23'
        years: [1985, 1995]
        printer: de-la-rue
        size: [165, 78]
        estimates: {VF: 82, UNC: 130}
        front: {subject: The passenger liner Chusan, colors: [brown], text: [CHUSAN]}
        back: {subject: An airliner over Changi Airport}
        history: >-
          The P&O liner Chusan carried passengers between London and the Far East until 1973. Jets like the one on the back,
          climbing from the new airport at Changi, ended her trade.
      - id: sg-ship-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        years: [1988, 1999]
        printer: de-la-rue
        size: [175, 83]
        rarity: scarce
        pick: '24'
        estimates: {VF: 410, UNC: 620}
        front:
          subject: The cargo ship Neptune Sardonyx
          text: [NEPTUNE SARDONYX, MINISTER FOR FINANCE]
          numerals: [[0.83, 0.16, 0.13, 0.12], [0.03, 0.75, 0.15, 0.13]]
          name_at: [[0.29, 0.08, 0.44, 0.1]]
          colors: [green]
        back: {subject: Members of the armed forces and civil defense}
        serial:
          masks: ['@/## ######', '@/# ######', '@@######']
          copies: 2
          regions: [[0.66, 0.25, 0.11, 0.12], [0.29, 0.67, 0.12, 0.11]]
        history: >-
          The freighter belonged to the national line, Neptune Orient. This was Singapore's last 500 dollar note, since
          the Portrait series dropped the value, and that keeps it in demand.
      - id: sg-ship-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        pick: '25'
        years: [1984, 1999]
        printer: de-la-rue
        size: [185, 88]
        rarity: scarce
        estimates: {VF: 820, UNC: 1200}
        front: {subject: The container ship Neptune Garnet, colors: [purple, red], text: [NEPTUNE GARNET]}
        back: {subject: A ship repair yard}
        history: >-
          This was the first value of the Ship series to appear, in October 1984. Repairing ships was then among the island's
          largest industries. Its face value keeps it out of most collections.
  - id: sg-bird
    name: Bird series
    years: [1976, 1984]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front: {text: [SINGAPORE, SINGAPURA, 新加坡, THIS NOTE IS LEGAL TENDER FOR, MINISTER FOR FINANCE]}
    serial: {masks: ['@/## ######', '@/# ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The second series took birds as the emblem of a young nation ready to take flight. It circulated while Singapore was turning from
      a trading port into a manufacturing and financial center, and the backs show its new landmarks and national celebrations. Many
      households put a few away, so the low values are common, though tropical damp has often spotted the paper.
    types:
      - id: sg-bird-1
        value: 1
        words: [ONE DOLLAR]
        pick: '9'
        printer: bradbury-wilkinson
        size: [125, 63]
        estimates: {VF: 1.5, UNC: 4}
        front: {subject: A black-naped tern, colors: [blue]}
        back: {subject: The National Day parade}
        history: >-
          The slender white tern nests on rocks off Singapore's coast. The parade is held each 9 August, the date of separation from
          Malaysia. This is the commonest of the older notes.
      - id: sg-bird-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '10'
        printer: bradbury-wilkinson
        size: [133, 66]
        estimates: {VF: 5, UNC: 15}
        front: {subject: A red-whiskered bulbul, colors: [green]}
        back: {subject: Cable cars over the harbor}
        history: The bulbul is a favorite cage bird, entered in Sunday singing contests. The cable car to Sentosa had opened in
          1974 and was the city's newest attraction.
      - id: sg-bird-10
        value: 10
        words: [TEN DOLLARS]
        pick: '11'
        printer: de-la-rue
        size: [141, 69]
        estimates: {VF: 9, UNC: 22}
        front: {subject: A collared kingfisher, colors: [red]}
        back: {subject: Housing blocks in the garden city}
        history: The noisy blue and white kingfisher is common in the island's parks and mangroves. Printings with a solid and a
          segmented security thread are collected separately.
      - id: sg-bird-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '12'
        years: [1979, 1984]
        printer: bradbury-wilkinson
        size: [149, 72]
        estimates: {VF: 20, UNC: 50}
        front: {subject: A yellow-breasted sunbird, colors: [brown, yellow]}
        back: {subject: Concorde over Changi Airport}
        history: Concorde briefly flew from London to Singapore in the colors of two airlines. Aviation collectors compete for
          this note, the only twenty in a regular Singapore series.
      - id: sg-bird-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '13'
        printer: de-la-rue
        size: [157, 75]
        estimates: {VF: 45, UNC: 95}
        front: {subject: A white-rumped shama, colors: [blue]}
        back: {subject: A school band on parade}
        history: >-
          The shama is prized for its song and has been trapped almost out of the island's forests. School bands like the one on
          the back were promoted to build discipline and national spirit.
      - id: sg-bird-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '14'
        years: [1977, 1984]
        printer: bradbury-wilkinson
        size: [165, 78]
        estimates: {VF: 95, UNC: 220}
        front: {subject: A blue-throated bee-eater, colors: [blue]}
        back: {subject: Dancers of the different communities}
        history: >-
          The bee-eater visits Singapore each year to nest in sandy banks. Dancers in Chinese, Malay and Indian costume share the
          back. Far fewer were printed than of the fifty.
  - id: sg-orchid
    name: Orchid series
    years: [1967, 1976]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front: {text: [SINGAPORE, SINGAPURA, 新加坡, THIS NOTE IS LEGAL TENDER FOR, MINISTER FOR FINANCE]}
    serial: {masks: ['@/## ######', '@/# ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Singapore's first notes appeared on 12 June 1967, when the currency that it had shared with Malaysia and Brunei came to an end.
      Each shows an orchid, a flower that the island breeds and exports. Collectors sort them by the finance minister's signature and
      by the presence of a red seal, and some combinations are worth many times the others.
    types:
      - id: sg-orchid-1
        value: 1
        words: [ONE DOLLAR]
        pick: '1'
        printer: bradbury-wilkinson
        size: [121, 64]
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: The orchid Vanda Janet Kaneali, colors: [blue]}
        back: {subject: Public housing blocks}
        history: >-
          The new nation put apartment blocks on its first dollar, since rehousing people from slums was its proudest achievement. Notes
          with the first prefix, A/1, are especially sought.
      - id: sg-orchid-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '2'
        printer: bradbury-wilkinson
        size: [127, 71]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {subject: The orchid Vanda T.M.A., colors: [green]}
        back: {subject: Boats on the Singapore River}
        history: Lighters crowd the river in front of the warehouses, a scene that vanished with the cleanup of the 1980s. The
          five is harder to find new than the one or ten.
      - id: sg-orchid-10
        value: 10
        words: [TEN DOLLARS]
        pick: '3'
        printer: de-la-rue
        size: [133, 79]
        estimates: {F: 10, XF: 25, UNC: 60}
        front: {subject: The orchid Dendrobium Marjorie Ho, colors: [red]}
        back: {subject: Four clasped hands over a map}
        history: >-
          The four hands stand for the Chinese, Malay, Indian and other communities, three years after deadly race riots. It is the
          best-known emblem of the young republic's ideals.
      - id: sg-orchid-25
        value: 25
        words: [TWENTY FIVE DOLLARS]
        pick: '4'
        years: [1972, 1976]
        printer: de-la-rue
        size: [140, 79]
        estimates: {F: 35, XF: 80, UNC: 190}
        front: {subject: The orchid Renanthopsis Aurora, colors: [brown]}
        back: {subject: The Supreme Court}
        history: >-
          This unusual value was added in 1972 and replaced by a twenty in the next series. The domed courthouse on the back is
          now part of the National Gallery.
      - id: sg-orchid-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '5'
        printer: de-la-rue
        size: [146, 87]
        estimates: {F: 48, XF: 90, UNC: 220}
        front: {subject: The orchid Vanda Rothschildiana, colors: [blue]}
        back: {subject: Clifford Pier and the waterfront}
        history: >-
          Clifford Pier was where generations of immigrants and ships' passengers first stepped ashore. The open sea in front of
          it has since been enclosed to form Marina Bay.
      - id: sg-orchid-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '6'
        printer: bradbury-wilkinson
        size: [159, 95]
        rarity: scarce
        estimates: {F: 100, XF: 190, UNC: 450}
        front: {subject: A Cattleya orchid, colors: [blue, purple]}
        back: {subject: Sailing vessels off the waterfront}
        history: >-
          Trading boats lie at anchor off the city on this large note. A hundred dollars was a month's pay for many workers in
          1967, so few examples were saved unused.
