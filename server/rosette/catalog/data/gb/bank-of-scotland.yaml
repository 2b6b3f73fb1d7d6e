id: gb-bank-of-scotland
name: Bank of Scotland
country: Scotland
country_code: GB
region: Europe
years: [1695, null]
printed_names: [BANK OF SCOTLAND]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND]}
history: Founded by the Scottish Parliament in 1695, the Bank of Scotland has issued notes for longer than any other commercial
  bank. They are backed by sterling held at the Bank of England, and show Sir Walter Scott, who defended Scotland's right
  to them.
series:
  - id: gb-bos-polymer
    name: Polymer bridges series
    years: [2016, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: polymer
    front: {text: [BANK OF SCOTLAND, Sir Walter Scott, promise to pay the bearer on demand]}
    back: {text: [BANK OF SCOTLAND]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: clear-window}
      - {id: raised-print, side: front}
      - {id: color-shift-ink}
      - {id: microprint}
      - {id: uv-ink}
    history: The Bank of Scotland moved to polymer from 2016, keeping the theme of Scottish bridges that it had introduced
      in 2007. Sir Walter Scott is on every front, beside the bank's head office on the Mound in Edinburgh, because his pamphlets
      of 1826 saved Scottish small notes from abolition. The notes are worth the same as English ones, though shops in England
      sometimes refuse them.
    types:
      - id: gb-bos-polymer-5
        value: 5
        words: [FIVE POUNDS]
        pick: '130'
        size: [125, 65]
        estimates: {UNC: 11}
        front: {subject: Sir Walter Scott and the bank's head office, colors: [blue]}
        back: {subject: The Brig o' Doon, text: [Brig o' Doon]}
        history: The medieval bridge on the back is where Tam o' Shanter escapes the witches in Robert Burns's poem, at the
          cost of his horse's tail. This was the bank's first polymer note for general use.
      - id: gb-bos-polymer-10
        value: 10
        words: [TEN POUNDS]
        pick: '131'
        size: [132, 69]
        estimates: {UNC: 21}
        front: {subject: Sir Walter Scott and the bank's head office, colors: [brown]}
        back: {subject: The Glenfinnan Viaduct, text: [Glenfinnan Viaduct]}
        history: A steam train crosses the curving concrete viaduct of the West Highland line, known to filmgoers from the
          Harry Potter series. That connection brings the note many buyers who collect nothing else.
      - id: gb-bos-polymer-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '132'
        years: [2019, null]
        size: [139, 73]
        estimates: {UNC: 39}
        front: {subject: Sir Walter Scott and the bank's head office, colors: [purple]}
        back: {subject: The Forth Bridge, text: [Forth Bridge]}
        history: The great red cantilever railway bridge of 1890 is a World Heritage Site. A limited commemorative version
          of the note gives pride of place to its newest neighbor, the Queensferry Crossing, and sells for more.
      - id: gb-bos-polymer-50
        value: 50
        words: [FIFTY POUNDS]
        years: [2020, null]
        size: [146, 77]
        estimates: {UNC: 95}
        front: {subject: Sir Walter Scott and the bank's head office, colors: [red]}
        back: {subject: The Falkirk Wheel and the Kelpies, text: [Falkirk Wheel]}
        history: The back shows the rotating boat lift at Falkirk and the giant steel horse heads beside its canal. The note
          changed from green to red with the move to polymer in 2021.
  - id: gb-bos-bridges
    name: Bridges series
    years: [2007, 2016]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [BANK OF SCOTLAND, Sir Walter Scott, promise to pay the bearer on demand]}
    back: {text: [BANK OF SCOTLAND]}
    serial: {masks: ['@@ ######']}
    features: [{id: watermark}, {id: windowed-thread}, {id: raised-print}]
    history: The Bank of Scotland's last paper notes, introduced in 2007, celebrate Scottish engineering with a different bridge
      on each back. Sir Walter Scott appears on every front, in thanks for his campaign of 1826 that saved the Scottish banks'
      right to issue small notes. Polymer versions with the same subjects replaced them from 2016. They are no longer accepted in
      shops, but the bank still exchanges them.
    types:
      - id: gb-bos-bridges-5
        value: 5
        words: [FIVE POUNDS]
        pick: '124'
        size: [135, 70]
        estimates: {XF: 10, UNC: 18}
        front: {subject: Sir Walter Scott and the bank's head office, colors: [blue]}
        back: {subject: The Brig o' Doon, text: [Brig o' Doon]}
        history: The medieval bridge in Ayrshire is where Tam o' Shanter escapes the witches in the poem by Robert Burns. This was
          the first value to be replaced by polymer.
      - id: gb-bos-bridges-10
        value: 10
        words: [TEN POUNDS]
        pick: '125'
        size: [142, 75]
        estimates: {XF: 18, UNC: 32}
        front:
          subject: Sir Walter Scott and the bank's head office
          colors: [brown]
          numerals: [[0.06, 0.55, 0.21, 0.36], [0.86, 0.07, 0.12, 0.12]]
          name_at: [[0.02, 0.04, 0.04, 0.78]]
        back: {subject: The Glenfinnan Viaduct, text: [Glenfinnan Viaduct]}
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.08, 0.07, 0.18, 0.08], [0.72, 0.44, 0.03, 0.44]]}
        history: The curving railway viaduct in the West Highlands was a pioneering work in concrete, and is now known from the
          Harry Potter films. That fame helps demand for the note.
      - id: gb-bos-bridges-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '126'
        size: [149, 80]
        estimates: {XF: 34, UNC: 55}
        front: {subject: Sir Walter Scott and the bank's head office, colors: [purple]}
        back: {subject: The Forth Bridge, text: [Forth Bridge]}
        history: The cantilever railway bridge over the Forth opened in 1890 and is a World Heritage Site. This was the everyday
          note of Scottish cash machines until 2020.
      - id: gb-bos-bridges-50
        value: 50
        words: [FIFTY POUNDS]
        pick: '127'
        size: [156, 85]
        estimates: {XF: 80, UNC: 120}
        front: {subject: Sir Walter Scott and the bank's head office, colors: [green]}
        back: {subject: The Falkirk Wheel, text: [Falkirk Wheel]}
        history: The Falkirk Wheel, opened in 2002, lifts boats between two canals in a single turn. The note was seldom seen in
          daily use, and few were kept by collectors.
  - id: gb-bos-tercentenary
    name: Tercentenary series
    years: [1995, 2006]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [BANK OF SCOTLAND, Sir Walter Scott, promise to pay the bearer on demand, TERCENTENARY]}
    back: {text: [BANK OF SCOTLAND]}
    serial: {masks: ['@@ ######']}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Scotland's oldest bank marked its three hundredth year in 1995 with notes whose backs show the industries of the
      modern country. The novelist Sir Walter Scott, a defender of Scottish banknotes, is on every front. The series stayed in
      production for more than a decade, with many dates and signatures to collect. It has left circulation, but the bank still
      pays out its face value.
    types:
      - id: gb-bos-tercentenary-5
        value: 5
        words: [FIVE POUNDS]
        pick: '119'
        size: [135, 70]
        estimates: {XF: 11, UNC: 22}
        front: {subject: Sir Walter Scott, colors: [blue]}
        back: {subject: Oil workers on a rig, text: [OIL AND ENERGY]}
        history: North Sea oil and gas transformed Aberdeen from the 1970s, and the bank was among the industry's first lenders.
          The first date, January 1995, is the one most often saved.
      - id: gb-bos-tercentenary-10
        value: 10
        words: [TEN POUNDS]
        pick: '120'
        size: [142, 75]
        estimates: {XF: 20, UNC: 38}
        front: {subject: Sir Walter Scott, colors: [brown]}
        back: {subject: A distillery, text: [DISTILLING AND BREWING]}
        history: Copper stills stand for whisky, Scotland's best-known export. The subject makes this note a popular souvenir,
          though only uncirculated examples sell for much above face value.
      - id: gb-bos-tercentenary-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '121'
        size: [149, 80]
        estimates: {XF: 36, UNC: 68}
        front: {subject: Sir Walter Scott, colors: [purple, pink]}
        back: {subject: A scientist in a laboratory, text: [EDUCATION AND RESEARCH]}
        history: A researcher at her bench represents Scotland's universities and their long record in science and medicine. The
          note was heavily used, so crisp early dates carry a premium.
  - id: gb-bos-1970
    name: Walter Scott series
    years: [1970, 1994]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [BANK OF SCOTLAND, promise to pay the bearer on demand]}
    back: {text: [BANK OF SCOTLAND]}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: The Bank of Scotland put Sir Walter Scott on its notes in 1970, shortly before the bicentenary of his birth and its
      merger with the British Linen Bank. The backs combine the emblems of the banks that it had absorbed, among them a sailing
      ship and a seated figure. The designs were modified and reduced in size over the years, and the bank still exchanges every
      version.
    types:
      - id: gb-bos-1970-1
        value: 1
        words: [ONE POUND]
        pick: '111'
        years: [1970, 1988]
        estimates: {F: 3, XF: 6, UNC: 13}
        front: {subject: Sir Walter Scott and the bank's arms, colors: [green]}
        back: {subject: 'A ship, the arms and a seated figure'}
        history: This was the bank's last one-pound note, printed for five years after the coin had appeared. Visitors often took
          one home, and the late dates are common in new condition.
      - id: gb-bos-1970-5
        value: 5
        words: [FIVE POUNDS]
        pick: '112'
        estimates: {F: 9, XF: 18, UNC: 40}
        front: {subject: Sir Walter Scott and the bank's arms, colors: [blue]}
        back: {subject: The head office on the Mound in Edinburgh}
        history: The domed head office on the back overlooks Princes Street Gardens. Dates of the early 1970s are the hardest to
          find, since five pounds was then too much to put aside.
      - id: gb-bos-1970-10
        value: 10
        words: [TEN POUNDS]
        pick: '113'
        years: [1974, 1994]
        estimates: {F: 17, XF: 35, UNC: 75}
        front: {subject: Sir Walter Scott and the bank's arms, colors: [brown]}
        back: {subject: The head office on the Mound in Edinburgh}
        history: The ten joined the series in 1974, as inflation made it an everyday sum. Collectors arrange it by the signatures
          of the bank's governors and treasurers.
