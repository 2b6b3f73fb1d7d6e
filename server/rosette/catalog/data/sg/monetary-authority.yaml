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
        name_at: [[0.22, 0.82, 0.36, 0.14]], words_at: [[0.22, 0.5, 0.24, 0.2]]}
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
        front: {subject: Yusof bin Ishak, colors: [purple]}
        back: {subject: Pupils and schools, text: [EDUCATION]}
        history: The back shows a class with three of Singapore's old schools, two of which the president attended. New twos are
          in heavy demand for red envelopes at the lunar new year.
      - id: sg-portrait-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '47'
        material: polymer
        size: [133, 66]
        estimates: {UNC: 6}
        front: {subject: Yusof bin Ishak, colors: [green]}
        back: {subject: A tembusu tree, text: [GARDEN CITY]}
        history: The tembusu with its long, low branch still grows in the Botanic Gardens and is thought to be older than they
          are. Its fame from this note led to a protective fence.
      - id: sg-portrait-10
        value: 10
        words: [TEN DOLLARS]
        pick: '48'
        material: polymer
        size: [141, 69]
        estimates: {UNC: 12}
        front: {subject: Yusof bin Ishak, colors: [red]}
        back: {subject: Athletes, text: [SPORTS]}
        history: A runner, a swimmer and players of other popular sports fill the back. This was the first value tried in polymer,
          and that 2004 printing is the one that collectors seek.
      - id: sg-portrait-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '49'
        material: paper
        size: [156, 74]
        estimates: {UNC: 50}
        front: {subject: Yusof bin Ishak, colors: [blue]}
        back: {subject: Paintings and musical instruments, text: [ARTS]}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5], check: Hold the note up to a light. The watermark shows Yusof bin Ishak.}
          - {id: hologram, side: front}
        history: >-
          Chinese, Malay, Indian and Western instruments appear with works by two pioneer painters, including Chen Wen Hsi's gibbons.
          This is the note that cash machines usually pay out.
      - id: sg-portrait-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '50'
        material: paper
        size: [162, 77]
        estimates: {UNC: 98}
        front: {subject: Yusof bin Ishak, colors: [orange]}
        back: {subject: Young people in uniformed groups, text: [YOUTH]}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5], check: Hold the note up to a light. The watermark shows Yusof bin Ishak.}
          - {id: hologram, side: front}
        history: >-
          Scouts, first aiders, police cadets and a national service officer represent the young. Since the 1,000 stopped being issued
          in 2021, this has been the highest value supplied.
  - id: sg-ship
    name: Ship series
    years: [1984, 1999]
    calendar: none
    tender: current
    printer: de-la-rue-and-harrison
    material: paper
    rarity: common
    front: {text: [SINGAPORE, THIS NOTE IS LEGAL TENDER FOR, MINISTER FOR FINANCE]}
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
        front: {subject: A sha chuan junk, text: [SHA CHUAN], colors: [blue]}
        back: {subject: The satellite earth station on Sentosa}
        history: The flat-bottomed sha chuan carried cargo from northern China. This was Singapore's last one dollar note, issued
          in the same year as the coin that replaced it.
      - id: sg-ship-2
        value: 2
        words: [TWO DOLLARS]
        pick: '28'
        years: [1990, 1998]
        size: [133, 63]
        estimates: {VF: 2, UNC: 4}
        front: {subject: A tongkang, text: [TONGKANG], colors: [purple], numerals: [top-right], name_at: [top], words_at: [
                bottom-left]}
        back: {subject: The Chingay procession, numerals: [top-left], name_at: [top-right]}
        serial: {masks: ['@/## ######', '@/# ######', '@@######'], copies: 2, regions: [top-left, [0.55, 0.68, 0.25, 0.14]]}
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
        front: {subject: Twakow lighters, text: [TWAKOW], colors: [green]}
        back: {subject: The container terminal}
        history: Twakows, with eyes painted on their bows, ferried goods up the Singapore River until the 1980s. The container
          cranes on the back are what put them out of work.
      - id: sg-ship-10
        value: 10
        words: [TEN DOLLARS]
        pick: '20'
        years: [1988, 1988]
        printer: de-la-rue
        size: [141, 69]
        estimates: {VF: 9, UNC: 16}
        front: {subject: A palari trading schooner, text: [PALARI], colors: [red, orange]}
        back: {subject: Public housing blocks}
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
        front: {subject: The coaster Perak, text: [PERAK], colors: [blue]}
        back: {subject: The Benjamin Sheares Bridge}
        history: >-
          The Perak worked the Malayan coast for the Straits Steamship Company. The bridge, named for the second president, opened in
          1981. Changes of thread and shade make several varieties.
  - id: sg-bird
    name: Bird series
    years: [1976, 1984]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front: {text: [SINGAPORE, THIS NOTE IS LEGAL TENDER FOR, MINISTER FOR FINANCE]}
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
  - id: sg-orchid
    name: Orchid series
    years: [1967, 1973]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front: {text: [SINGAPORE, THIS NOTE IS LEGAL TENDER FOR, MINISTER FOR FINANCE]}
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
