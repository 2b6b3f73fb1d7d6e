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
    years: [1990, null]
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
        size: [135, 70]
        estimates: {UNC: 14}
        front: {subject: Elizabeth II and the three legs of Man, colors: [blue, teal]}
        back: {subject: Castle Rushen, text: [CASTLE RUSHEN]}
        history: Castle Rushen, at Castletown, was the seat of the Norse kings of Mann and is among the best-preserved medieval
          castles in the British Isles. It is shown as it looked in the eighteenth century.
