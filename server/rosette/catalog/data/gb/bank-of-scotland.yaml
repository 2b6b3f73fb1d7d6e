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
