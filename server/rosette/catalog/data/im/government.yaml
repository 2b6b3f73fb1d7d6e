id: im-government
name: Isle of Man Government
country: Isle of Man
country_code: IM
region: Europe
years: [1961, null]
printed_names: [ISLE OF MAN GOVERNMENT]
languages: [en]
currencies:
  gbp:
    code: GBP
    unit: Pound
    plural: Pounds
    printed: [POUNDS, POUND, SHILLINGS, NEW PENCE]
history: The Manx government took over the island's note issue from private banks in 1961. Its pounds equal sterling and carry
  the three-legged emblem of Man. In 1983 it tried one of the world's first plastic notes.
series:
  - id: im-1983
    name: Elizabeth II series
    years: [1979, null]
    calendar: none
    tender: current
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [ISLE OF MAN GOVERNMENT, QUOCUNQUE JECERIS STABIT]}
    back: {text: [ISLE OF MAN GOVERNMENT]}
    serial: {masks: ['@ ######', '@@ ######'], copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the three legs of Man.
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: The Isle of Man governs itself through Tynwald, a parliament founded by Vikings, and issues its own pounds at
      par with sterling. The notes show the Queen, who held the title Lord of Mann, with the island's three-legged emblem
      and its motto, 'Whichever way you throw it, it will stand'. They are undated, and visitors to the TT motorcycle races
      take many home.
    types:
      - id: im-1983-1
        value: 1
        words: [ONE POUND]
        pick: '40'
        years: [1990, null]
        size: [128, 65]
        estimates: {UNC: 4.5}
        front: {subject: Elizabeth II and the three legs of Man, colors: [purple]}
        back: {subject: Tynwald Hill, text: [TYNWALD HILL]}
        history: The stepped mound on the back is where the island's new laws are still proclaimed in the open air every July.
          The pound was briefly printed on plastic in the 1980s, and that version is worth much more.
      - id: im-1983-5
        value: 5
        words: [FIVE POUNDS]
        pick: '41'
        years: [1990, null]
        size: [135, 70]
        estimates: {UNC: 14}
        front: {subject: Elizabeth II and the three legs of Man, colors: [blue, teal]}
        back: {subject: Castle Rushen, text: [CASTLE RUSHEN]}
        history: Castle Rushen, at Castletown, was the seat of the Norse kings of Mann and is among the best-preserved medieval
          castles in the British Isles. It is shown as it looked in the eighteenth century.
      - id: im-1983-10
        value: 10
        words: [TEN POUNDS]
        pick: '44'
        years: [1991, null]
        size: [142, 75]
        estimates: {UNC: 22}
        front: {subject: Elizabeth II and the three legs of Man, colors: [brown, green]}
        back: {subject: Peel Castle, text: [PEEL CASTLE]}
        history: Peel Castle stands on an islet off the west coast and was begun by the island's Norse kings. The note is undated,
          and its printings differ by signature.
      - id: im-1983-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '45'
        years: [1979, null]
        estimates: {UNC: 42}
        front: {subject: Elizabeth II and the three legs of Man, colors: [red, orange]}
        back: {subject: The Laxey Wheel, text: [LAXEY WHEEL]}
        history: The Laxey Wheel of 1854 pumped water from lead mines and is the largest working waterwheel in the world. The
          first printing marks a thousand years of the island's parliament.
      - id: im-1983-50
        value: 50
        words: [FIFTY POUNDS]
        pick: '39'
        years: [1983, null]
        printer: bradbury-wilkinson
        estimates: {UNC: 100}
        front: {subject: Elizabeth II and the three legs of Man, colors: [teal, green]}
        back: {subject: Douglas Bay, text: [DOUGLAS BAY]}
        history: The sweep of the bay at Douglas, the capital, fills the back. This highest value was introduced in 1983, and its
          original stock has lasted for decades.
  - id: im-1961
    name: First government issues
    years: [1961, 1989]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: bradbury-wilkinson
    material: paper
    front: {text: [ISLE OF MAN GOVERNMENT, QUOCUNQUE JECERIS STABIT]}
    back: {text: [ISLE OF MAN GOVERNMENT]}
    serial: {masks: ['@ ######', '######'], copies: 2}
    features: [{id: watermark}, {id: raised-print}, {id: guilloche}]
    history: 'The Manx government took over the issue of notes from the island''s banks in 1961. Its designs show Elizabeth II,
      whose title there is Lord of Mann, after portraits by Pietro Annigoni, together with the three-legged emblem and its motto:
      whichever way you throw it, it will stand. The notes are undated, and collectors arrange them by the signatures of
      lieutenant governors and treasurers.'
    types:
      - id: im-1961-0.5-shillings
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '24'
        years: [1961, 1969]
        estimates: {F: 8, XF: 25, UNC: 60}
        front: {subject: Elizabeth II and the three legs of Man, colors: [red]}
        back: {subject: A Viking longship}
        history: The longship recalls the Norse kingdom to which the island belonged until 1266. This value lasted only until
          decimal money arrived, and many were saved by holidaymakers.
      - id: im-1961-0.5
        value: 0.5
        numeral: '50'
        label: 50 New Pence
        words: [FIFTY NEW PENCE]
        pick: '33'
        years: [1969, 1989]
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {subject: Elizabeth II and the three legs of Man, colors: [blue]}
        back: {subject: A Viking longship}
        history: The Isle of Man turned its ten shillings into a note of fifty new pence, where Britain chose a coin. The unusual
          value makes it a favorite with collectors.
      - id: im-1961-1
        value: 1
        words: [ONE POUND]
        pick: '34'
        estimates: {F: 4, XF: 10, UNC: 25}
        front: {subject: Elizabeth II and the three legs of Man, colors: [purple]}
        back: {subject: Tynwald Hill, text: [TYNWALD HILL]}
        history: New laws are still proclaimed each July from the stepped mound on the back. A green version on plastic was tried
          in 1983, and is collected as an early polymer note.
