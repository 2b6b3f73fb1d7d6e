id: gb-royal-bank-of-scotland
name: The Royal Bank of Scotland
country: Scotland
country_code: GB
region: Europe
years: [1727, null]
printed_names: [The Royal Bank of Scotland plc, The Royal Bank of Scotland]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND]}
history: Chartered in Edinburgh in 1727, the Royal Bank is credited with inventing the overdraft. It was the last Scottish bank to
  print one-pound notes, and has issued many commemoratives. Its notes are backed by sterling at the Bank of England.
series:
  - id: gb-rbs-polymer
    name: Fabric of nature
    years: [2016, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: polymer
    front: {text: [The Royal Bank of Scotland, promise to pay the bearer on demand]}
    back: {text: [Royal Bank of Scotland]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: clear-window}
      - {id: raised-print, side: front}
      - {id: color-shift-ink}
      - {id: microprint}
      - {id: uv-ink}
    history: The Royal Bank's polymer series was shaped by workshops with the Scottish public and made by a team of Scottish
      designers. Each note puts a notable woman on the front and a pair of native animals on the back, with a tweed pattern, a dye
      plant and lines of poetry. A midge is hidden in every one. The series is widely admired by collectors.
    types:
      - id: gb-rbs-polymer-5
        value: 5
        words: [FIVE POUNDS]
        pick: '370'
        size: [125, 65]
        estimates: {UNC: 11}
        front: {subject: Nan Shepherd and the Cairngorms, text: [Nan Shepherd], colors: [blue]}
        back: {subject: Two mackerel}
        history: Nan Shepherd's book The Living Mountain, about walking in the Cairngorms, lay in a drawer for thirty years before
          it became a classic. The mackerel on the back swim beside lines by the Gaelic poet Sorley MacLean.
      - id: gb-rbs-polymer-10
        value: 10
        words: [TEN POUNDS]
        pick: '371'
        size: [132, 69]
        estimates: {UNC: 21}
        front: {subject: Mary Somerville and Burntisland beach, text: [Mary Somerville], colors: [brown]}
        back: {subject: Two otters}
        history: Mary Somerville taught herself mathematics and became the foremost science writer of her day. She won her place
          on the note in a public vote. The playing otters on the back have made it a favorite.
      - id: gb-rbs-polymer-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '372'
        years: [2019, null]
        size: [139, 73]
        estimates: {UNC: 39}
        front: {subject: Kate Cranston, text: [Kate Cranston], colors: [purple]}
        back: {subject: Two red squirrels}
        history: Kate Cranston built up a chain of Glasgow tea rooms and hired the young Charles Rennie Mackintosh to design them.
          Red squirrels, which survive in Britain mainly in Scotland, climb across the back.
      - id: gb-rbs-polymer-50
        value: 50
        words: [FIFTY POUNDS]
        years: [2020, null]
        size: [146, 77]
        estimates: {UNC: 95}
        front: {subject: Flora Stevenson, colors: [red], text: [Flora Stevenson]}
        back: {subject: An osprey and a mackerel}
        history: Flora Stevenson campaigned for the schooling of girls and poor children in Victorian Edinburgh, and chaired the
          city's school board. Her note completed the polymer series in 2021.
  - id: gb-rbs-ilay
    name: Ilay series
    years: [1987, 2016]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front:
      text:
        - The Royal Bank of Scotland plc
        - PROMISE TO PAY THE BEARER ON DEMAND
        - AT THEIR HEAD OFFICE HERE IN EDINBURGH
        - BY ORDER OF THE BOARD
      numerals: [top-right, bottom-left]
      name_at: [[0.25, 0.18, 0.45, 0.28]]
    back: {text: [The Royal Bank of Scotland plc], numerals: [bottom-left, bottom-right], name_at: [top-right]}
    serial: {masks: ['@## ######', '@# ######'], copies: 2, regions: [top-left, top]}
    features:
      - {id: watermark, side: front, check: Hold it up to a light. The watermark shows Lord Ilay.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: For almost thirty years the Royal Bank's notes carried Lord Ilay, its first governor, from a portrait by Allan
      Ramsay, with a Scottish castle on each back. The star-shaped pattern behind him comes from the ceiling of the Edinburgh
      banking hall. Paper notes of five pounds and more have now been withdrawn from shops, but the bank still honors all of them
      at face value.
    types:
      - id: gb-rbs-ilay-1
        value: 1
        words: [ONE POUND STERLING]
        pick: '351'
        years: [1987, 2001]
        size: [128, 65]
        estimates: {VF: 2.5, UNC: 6}
        front: {subject: Lord Ilay, text: [LORD ILAY], colors: [green], numerals: [[0.85, 0.1, 0.09, 0.2], [0.07, 0.73, 0.1, 0.2]]}
        back:
          subject: Edinburgh Castle
          text: [EDINBURGH CASTLE]
          numerals: [[0.05, 0.68, 0.14, 0.27], [0.82, 0.68, 0.14, 0.27]]
          name_at: [[0.59, 0.06, 0.37, 0.23]]
        tender: current
        serial: {masks: ['@## ######', '@# ######'], copies: 2, regions: [[0.09, 0.07, 0.21, 0.1], [0.52, 0.07, 0.2, 0.1]]}
        history: The Royal Bank went on printing this note long after England had changed to a coin, and visitors loved to take
          one home. Several commemorative versions replace the castle with famous Scots and events.
      - id: gb-rbs-ilay-5
        value: 5
        words: [FIVE POUNDS STERLING]
        pick: '352'
        years: [1987, 2010]
        size: [135, 70]
        estimates: {VF: 8, UNC: 18}
        front:
          subject: Lord Ilay
          text: [LORD ILAY]
          colors: [blue]
          numerals: [[0.84, 0.09, 0.11, 0.18], [0.09, 0.71, 0.12, 0.18]]
        back:
          subject: Culzean Castle
          text: [CULZEAN CASTLE]
          numerals: [[0.05, 0.68, 0.14, 0.27], [0.82, 0.68, 0.14, 0.27]]
          name_at: [[0.59, 0.06, 0.37, 0.23]]
        serial: {masks: ['@## ######', '@# ######'], copies: 2, regions: [[0.07, 0.05, 0.2, 0.1], [0.54, 0.05, 0.2, 0.1]]}
        history: Culzean Castle was built by Robert Adam on a cliff in Ayrshire, and its top floor was given to General Eisenhower
          in thanks for the war. The first printings of 1987 are slightly larger.
      - id: gb-rbs-ilay-10
        value: 10
        words: [TEN POUNDS STERLING]
        pick: '353'
        size: [142, 75]
        estimates: {VF: 15, UNC: 32}
        front:
          subject: Lord Ilay
          text: [LORD ILAY]
          colors: [brown]
          numerals: [[0.77, 0.06, 0.19, 0.27], [0.05, 0.69, 0.2, 0.27]]
          name_at: [[0.24, 0.14, 0.41, 0.29]]
        back: {subject: Glamis Castle, text: [GLAMIS CASTLE]}
        history: Glamis Castle was the childhood home of Queen Elizabeth the Queen Mother, and is linked by Shakespeare with
          Macbeth. Collectors follow the note through a long run of dates and chief executives' signatures.
      - id: gb-rbs-ilay-20
        value: 20
        words: [TWENTY POUNDS STERLING]
        pick: '354'
        size: [149, 80]
        estimates: {XF: 35, UNC: 60}
        front:
          subject: Lord Ilay
          text: [LORD ILAY]
          colors: [purple]
          numerals: [[0.77, 0.06, 0.19, 0.27], [0.05, 0.69, 0.2, 0.27]]
          name_at: [[0.24, 0.14, 0.41, 0.29]]
        back: {subject: Brodick Castle, text: [BRODICK CASTLE]}
        history: Brodick Castle on the Isle of Arran was a seat of the dukes of Hamilton. The note was printed for three decades,
          and its first dates are in a larger size.
      - id: gb-rbs-ilay-50
        value: 50
        words: [FIFTY POUNDS STERLING]
        pick: '367'
        years: [2005, 2005]
        size: [156, 85]
        estimates: {XF: 85, UNC: 130}
        front: {subject: Lord Ilay, colors: [green, olive], text: [LORD ILAY]}
        back: {subject: Inverness Castle, text: [INVERNESS CASTLE]}
        history: The bank revived this value in 2005 after a long absence, with the red sandstone castle of the Highland capital.
          It has a single date and was rarely seen in shops.
      - id: gb-rbs-ilay-100
        value: 100
        words: [ONE HUNDRED POUNDS STERLING]
        pick: '350'
        size: [163, 90]
        estimates: {XF: 165, UNC: 240}
        front: {subject: Lord Ilay, colors: [red], text: [LORD ILAY]}
        back: {subject: Balmoral Castle, text: [BALMORAL CASTLE]}
        history: The Bank of England issues no note of this value, but Scottish banks do. The back shows the royal family's
          Highland home. Its face value keeps it out of most collections.
  - id: gb-rbs-nicklaus
    name: Jack Nicklaus commemorative
    years: [2005, 2005]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    size: [135, 70]
    commemorative: true
    front: {text: [The Royal Bank of Scotland plc, PROMISE TO PAY THE BEARER ON DEMAND]}
    serial: {masks: ['JWN #######']}
    features:
      - {id: watermark, side: front, check: Hold it up to a light. The watermark shows Lord Ilay.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: The Royal Bank of Scotland pioneered commemorative notes in Britain, beginning in 1992, and has marked anniversaries
      of writers, inventors and institutions by changing the back of a regular design. As a long-standing patron of the Open
      Championship it has turned to golf more than once. Such notes were issued at face value, and most went straight into frames
      and albums.
    types:
      - id: gb-rbs-nicklaus-5
        value: 5
        words: [FIVE POUNDS STERLING]
        pick: '365'
        estimates: {UNC: 30}
        front: {subject: Lord Ilay, colors: [blue]}
        back: {subject: Jack Nicklaus with the Open trophy, text: [Jack Nicklaus]}
        history: Two million of these notes were issued in July 2005, when Jack Nicklaus played his last Open at St Andrews. He
          was the first living person outside the royal family on a Scottish note, and golfers everywhere seek it.
  - id: gb-rbs-1972
    name: Castles series
    years: [1972, 1986]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: bradbury-wilkinson
    material: paper
    front:
      text:
        - The Royal Bank of Scotland
        - PROMISE TO PAY THE BEARER ON DEMAND
        - AT THEIR HEAD OFFICE HERE IN EDINBURGH
        - BY ORDER OF THE BOARD
    back: {text: [The Royal Bank of Scotland]}
    serial: {masks: ['@## ######', '@# ######', '@ ######']}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Three years after merging with the National Commercial Bank, the Royal Bank of Scotland issued a series with its coat
      of arms on the front and a Scottish castle on each back. The castles proved so popular that they were kept when Lord Ilay's
      portrait was added in 1987. Notes dated from 1982 name the bank as a public limited company. All can still be exchanged at
      face value.
    types:
      - id: gb-rbs-1972-1
        value: 1
        words: [ONE POUND]
        pick: '336'
        estimates: {F: 3, XF: 6, UNC: 14}
        front: {subject: The bank's arms, colors: [green]}
        back: {subject: Edinburgh Castle, text: [EDINBURGH CASTLE]}
        varieties: [{year: 1972, pick: '336'}, {year: 1982, pick: '341'}]
        history: Edinburgh Castle stands on its volcanic rock above the city where the bank was founded in 1727. This is the
          commonest note of the series and a frequent holiday souvenir.
      - id: gb-rbs-1972-5
        value: 5
        words: [FIVE POUNDS]
        pick: '337'
        estimates: {F: 9, XF: 20, UNC: 45}
        front: {subject: The bank's arms, colors: [blue]}
        back: {subject: Culzean Castle, text: [CULZEAN CASTLE]}
        varieties: [{year: 1972, pick: '337'}, {year: 1982, pick: '342'}]
        history: Robert Adam built Culzean on a cliff on the Ayrshire coast, and its top floor was later given to General
          Eisenhower. Uncirculated notes of the 1970s are not common.
      - id: gb-rbs-1972-10
        value: 10
        words: [TEN POUNDS]
        pick: '338'
        estimates: {F: 18, XF: 42, UNC: 95}
        front: {subject: The bank's arms, colors: [brown]}
        back: {subject: Glamis Castle, text: [GLAMIS CASTLE]}
        varieties: [{year: 1972, pick: '338'}, {year: 1982, pick: '343'}]
        history: Glamis was the childhood home of the Queen Mother and is linked by Shakespeare with Macbeth. Ten pounds was a
          large sum in 1972, so the first dates are scarce.
