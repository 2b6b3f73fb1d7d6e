id: bs-central-bank
name: Central Bank of The Bahamas
country: Bahamas
country_code: BS
region: Americas
years: [1974, null]
printed_names: [THE CENTRAL BANK OF THE BAHAMAS, THE BAHAMAS GOVERNMENT, BAHAMAS MONETARY AUTHORITY]
languages: [en]
currencies:
  bsd: {code: BSD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Bahamian dollar replaced the pound in 1966 and is held equal to the American dollar, which circulates beside
  it. The islands are known to collectors for their half-dollar and three-dollar notes.
series:
  - id: bs-2001
    name: Modern Bahamian dollars
    years: [1984, null]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue-and-oberthur
    size: [156, 67]
    serial: {masks: ['@ ######', '@@ ######', '@ #######']}
    front: {text: [THE CENTRAL BANK OF THE BAHAMAS, THESE NOTES ARE LEGAL TENDER UNDER THE CENTRAL BANK OF THE BAHAMAS
          ACT]}
    back: {text: [THE CENTRAL BANK OF THE BAHAMAS]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Bahamian notes are as bright as the islands' tourist posters, and millions of cruise passengers receive them
      in change at par with American money. Two odd values survive from the changeover of 1966, when they approximated
      familiar sterling sums. Since independence in 1973, Bahamian statesmen have gradually joined or replaced the
      Queen. The printed year may be that of the governing law.
    types:
      - id: bs-2001-0.5
        value: 0.5
        words: [FIFTY CENTS]
        pick: '68'
        estimates: {VF: 1, UNC: 3}
        front: {subject: Elizabeth II, colors: [green, gray]}
        back: {subject: Sister Sarah at the Nassau straw market, text: [SISTER SARAH]}
        numeral: '50'
        label: ½ Dollar
        history: >-
          Half-dollar notes are rare anywhere, and this one is kept more than it is spent. The smiling vendor on
          the back, known as Sister Sarah, sold woven hats and baskets in Nassau's straw market.
      - id: bs-2001-1
        value: 1
        words: [ONE DOLLAR]
        pick: '77'
        estimates: {UNC: 3}
        front: {subject: Lynden Pindling, text: [LYNDEN, PINDLING], colors: [green]}
        back: {subject: The Royal Bahamas Police Force Band, text: [POLICE FORCE BAND]}
        years: [2001, null]
        history: >-
          Lynden Pindling led the first Black majority government in 1967 and took the country to independence.
          The police band on the back, in white tunics and pith helmets, is a familiar sight at parades in Nassau.
      - id: bs-2001-3
        value: 3
        words: [THREE DOLLARS]
        pick: '44'
        estimates: {VF: 4, UNC: 10}
        front: {subject: Elizabeth II, colors: [red, purple]}
        back: {subject: Sailing boats in a regatta}
        history: >-
          Three dollars was chosen because it was close to one old pound. Americans, for whom a three-dollar bill
          is a byword for something phony, buy this genuine one as a souvenir, so few are ever spent.
