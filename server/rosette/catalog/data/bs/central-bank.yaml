id: bs-central-bank
name: Central Bank of The Bahamas
country: Bahamas
country_code: BS
region: Americas
years: [1974, null]
printed_names: [THE CENTRAL BANK OF THE BAHAMAS]
languages: [en]
currencies:
  bsd: {code: BSD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The Bahamian dollar replaced the pound in 1966 and is held equal to the American dollar, which circulates beside
  it. The islands are known to collectors for their half-dollar and three-dollar notes.
series:
  - id: bs-1974
    name: First central bank series
    years: [1974, 1983]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    front:
      subject: Elizabeth II
      text:
        - THE CENTRAL BANK OF THE BAHAMAS
        - THESE NOTES ARE LEGAL TENDER UNDER THE CENTRAL BANK OF THE BAHAMAS ACT
        - '1974'
        - FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
      numerals: [[0.07, 0.12, 0.1, 0.13], [0.87, 0.12, 0.1, 0.13], [0.02, 0.83, 0.08, 0.13], [0.89, 0.83, 0.08, 0.13]]
      name_at: [[0.26, 0.09, 0.5, 0.1]]
      words_at: [[0.38, 0.29, 0.23, 0.2]]
    back: {text: [THE CENTRAL BANK OF THE BAHAMAS]}
    serial: {masks: ['@ ######', '@ # ######'], copies: 2, regions: [[0.64, 0.21, 0.17, 0.1], [0.26, 0.74, 0.18, 0.11]]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The central bank opened in 1974, a year after independence, and put its name on designs that the colonial
      government had introduced in 1966. A young Queen appears on every front, and the backs are printed in many colors,
      like holiday postcards. The year on them is that of the bank's act, so signatures mark the printings.
    types:
      - id: bs-1974-1
        value: 1
        words: [ONE DOLLAR]
        pick: '35'
        estimates: {VF: 4, UNC: 20}
        front: {colors: [green]}
        back: {subject: Fish in a sea garden}
        history: >-
          The coral reef on the back advertised the glass-bottomed boat trips of Nassau. Many tourists kept this dollar
          for its colors, which makes it the easiest note of the series to find.
      - id: bs-1974-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '37'
        estimates: {VF: 18, UNC: 130}
        front: {colors: [orange]}
        back: {subject: Government House in Nassau}
        history: >-
          Government House, with the statue of Columbus on its steps, was the residence of the Queen's representative.
          The five was green when first issued in 1966, and was soon changed to orange.
      - id: bs-1974-10
        value: 10
        words: [TEN DOLLARS]
        pick: '38'
        rarity: scarce
        estimates: {VF: 50, UNC: 450}
        front: {colors: [blue]}
        back: {subject: Flamingos}
        history: >-
          The flamingos on the back are the national bird, and breed in their tens of thousands on Great Inagua.
          Collectors of the Queen's portraits compete for the few notes that survive in new condition.
      - id: bs-1974-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '39'
        rarity: scarce
        estimates: {VF: 100, UNC: 900}
        front: {colors: [brown]}
        back: {subject: A horse-drawn surrey}
        history: >-
          Fringed carriages like the one on the back have long taken visitors around old Nassau. Twenty dollars was too
          much to leave in a drawer, so this note is scarce in any grade.
      - id: bs-1974-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '40'
        rarity: rare
        estimates: {VF: 300, UNC: 2000}
        front: {colors: [brown, orange]}
        back: {subject: A produce market}
        history: >-
          A produce market fills the back of the fifty, as it had since the first dollars of 1966. Few people could
          afford to keep so large a sum as a souvenir, so the note is hard to find in any grade.
      - id: bs-1974-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '41'
        rarity: rare
        estimates: {VF: 600, UNC: 3500}
        front: {colors: [blue]}
        back: {subject: Deep-sea fishing}
        history: >-
          The hundred shows deep-sea fishing, the sport that drew wealthy visitors to Bimini and the other islands.
          Equal to a hundred American dollars, it was almost always spent, and collectors of the Queen's portraits
          compete for the survivors.
  - id: bs-2001
    name: Modern Bahamian dollars
    years: [1984, 2002]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue-and-oberthur
    size: [156, 67]
    serial: {masks: ['@ ######', '@@ ######', '@ #######']}
    front:
      text:
        - THE CENTRAL BANK OF THE BAHAMAS
        - THESE NOTES ARE LEGAL TENDER UNDER THE CENTRAL BANK OF THE BAHAMAS ACT
        - FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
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
        front:
          subject: Elizabeth II
          colors: [green, gray]
          numerals: [[0.04, 0.09, 0.11, 0.13], [0.86, 0.09, 0.1, 0.13], [0.04, 0.79, 0.11, 0.13], [0.86, 0.79, 0.1, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.22, 0.46, 0.25, 0.12]]
        back: {subject: Sister Sarah at the Nassau straw market, text: [SISTER SARAH]}
        numeral: 1/2
        label: ½ Dollar
        varieties:
          - {year: 1984, pick: '42'}
          - {year: 2001, pick: '68'}
        years: [1984, 2001]
        history: >-
          Half-dollar notes are rare anywhere, and this one is kept more than it is spent. The smiling vendor on
          the back, known as Sister Sarah, sold woven hats and baskets in Nassau's straw market.
      - id: bs-2001-1
        value: 1
        words: [ONE DOLLAR]
        pick: '69'
        estimates: {UNC: 3}
        front:
          subject: Lynden Pindling
          text: [LYNDEN, PINDLING]
          colors: [green]
          numerals: [[0.04, 0.09, 0.08, 0.13], [0.88, 0.09, 0.07, 0.13], [0.04, 0.79, 0.08, 0.13], [0.88, 0.79, 0.07, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.22, 0.46, 0.26, 0.1]]
        back: {subject: The Royal Bahamas Police Force Band, text: [POLICE FORCE BAND]}
        years: [2001, 2001]
        varieties:
          - {year: 2001, pick: '69'}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.92, 0.24, 0.04, 0.5], [0.24, 0.73, 0.17, 0.09]]
        history: >-
          Lynden Pindling led the first Black majority government in 1967 and took the country to independence.
          The police band on the back, in white tunics and pith helmets, is a familiar sight at parades in Nassau.
      - id: bs-2001-1-queen
        value: 1
        words: [ONE DOLLAR]
        years: [1984, 2002]
        pick: '70'
        estimates: {UNC: 6}
        front:
          subject: Elizabeth II
          colors: [green]
          text: ['1974']
          numerals: [[0.04, 0.09, 0.08, 0.13], [0.88, 0.09, 0.07, 0.13], [0.04, 0.79, 0.08, 0.13], [0.88, 0.79, 0.07, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.22, 0.46, 0.26, 0.1]]
        back: {subject: The Royal Bahamas Police Force Band, text: [POLICE FORCE BAND]}
        varieties:
          - {year: 1984, pick: '43'}
          - {year: 1992, pick: '51'}
          - {year: 1996, pick: '57'}
          - {year: 2002, pick: '70'}
        history: >-
          The Queen's dollar was the note that most visitors carried home in the 1980s and 1990s. It has the same police
          band on the back as the Pindling design that succeeded it.
      - id: bs-2001-1-columbus
        value: 1
        words: [ONE DOLLAR]
        years: [1992, 1992]
        printer: canadian-bank-note
        commemorative: true
        pick: '50'
        estimates: {VF: 2, UNC: 7}
        front:
          subject: Christopher Columbus
          text: [CHRISTOPHER COLUMBUS, QUINCENTENNIAL, First Landfall 1492, '1974']
          colors: [blue, yellow, purple]
          numerals: [[0.01, 0.04, 0.08, 0.15], [0.89, 0.81, 0.08, 0.13]]
          name_at: [[0.19, 0.02, 0.31, 0.18]]
          words_at: [[0.2, 0.82, 0.29, 0.11]]
        back: {subject: 'Flamingos, an iguana and a parrot'}
        serial: {masks: ['@ ######'], copies: 2, regions: [[0.82, 0, 0.14, 0.08], [0.33, 0.74, 0.16, 0.1]]}
        history: >-
          Columbus made his first landfall in the Americas in the Bahamas, in October 1492. This dollar marked the five
          hundredth anniversary, with native wildlife on its back. Many were saved as souvenirs, so new examples are
          easy to find.
      - id: bs-2001-3
        value: 3
        words: [THREE DOLLARS]
        pick: '44'
        estimates: {VF: 4, UNC: 10}
        front:
          subject: Elizabeth II
          colors: [red, pink]
          text: ['1974']
          numerals: [[0.04, 0.09, 0.08, 0.13], [0.88, 0.09, 0.07, 0.13], [0.04, 0.79, 0.08, 0.13], [0.88, 0.79, 0.07, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.23, 0.45, 0.29, 0.1]]
        back: {subject: Sailing boats in a regatta}
        years: [1984, 1984]
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.78, 0.24, 0.17, 0.09], [0.22, 0.8, 0.16, 0.08]]
        history: >-
          Three dollars was chosen because it was close to one old pound. Americans, for whom a three-dollar bill
          is a byword for something phony, buy this genuine one as a souvenir, so few are ever spent.
      - id: bs-2001-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1995, 2001]
        pick: '63'
        estimates: {UNC: 14}
        front:
          subject: Cecil Wallace-Whitfield
          text: [WALLACE-WHITFIELD, '1974']
          colors: [orange, red, brown]
          numerals: [[0.04, 0.09, 0.08, 0.13], [0.88, 0.09, 0.07, 0.13], [0.04, 0.79, 0.08, 0.13], [0.88, 0.79, 0.07, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.22, 0.45, 0.28, 0.1]]
        back: {subject: Junkanoo dancers, text: [JUNKANOO]}
        varieties:
          - {year: 1995, pick: '52'}
          - {year: 1997, pick: '63'}
          - {year: 2001, pick: '63'}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.89, 0.26, 0.04, 0.46], [0.23, 0.73, 0.18, 0.1]]
        history: >-
          Cecil Wallace-Whitfield founded the opposition Free National Movement. The costumed dancers on the back are
          from Junkanoo, the street parade held before dawn on Boxing Day and New Year's Day.
      - id: bs-2001-5-queen
        value: 5
        words: [FIVE DOLLARS]
        years: [1984, 1994]
        printer: de-la-rue
        pick: '45'
        estimates: {VF: 12, UNC: 70}
        front:
          subject: Elizabeth II
          colors: [orange]
          text: ['1974']
          numerals: [[0.04, 0.09, 0.08, 0.13], [0.88, 0.09, 0.07, 0.13], [0.04, 0.79, 0.08, 0.13], [0.88, 0.79, 0.07, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.22, 0.46, 0.28, 0.1]]
        back: {subject: Junkanoo dancers, text: [JUNKANOO]}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.78, 0.24, 0.17, 0.09], [0.22, 0.8, 0.16, 0.08]]
        history: >-
          The five of 1984 was the last of its value to show the Queen, who gave way to Cecil Wallace-Whitfield in 1995.
          The dancers on the back are from Junkanoo, the street parade of Boxing Day and New Year's Day.
      - id: bs-2001-10
        value: 10
        words: [TEN DOLLARS]
        years: [1984, 1996]
        pick: '59'
        estimates: {UNC: 35}
        front:
          subject: Elizabeth II
          colors: [teal, green, blue]
          text: ['1974']
          numerals: [[0.04, 0.09, 0.11, 0.13], [0.86, 0.09, 0.1, 0.13], [0.04, 0.79, 0.11, 0.13], [0.86, 0.79, 0.1, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.23, 0.45, 0.27, 0.11]]
        back: {subject: 'The lighthouse at Hope Town, Abaco', text: [HOPE TOWN]}
        varieties:
          - {year: 1984, pick: '46'}
          - {year: 1992, pick: '53'}
          - {year: 1996, pick: '59'}
        history: >-
          The striped lighthouse on Elbow Cay is among the last in the world to burn kerosene. The Queen lost this value
          to Stafford Sands in 2000, regained it in 2005, and lost it again.
      - id: bs-2001-10-sands
        value: 10
        words: [TEN DOLLARS]
        years: [2000, 2000]
        pick: '64'
        estimates: {UNC: 28}
        front:
          subject: Stafford Sands
          text: [SANDS, '1974']
          colors: [green, teal]
          numerals: [[0.04, 0.07, 0.11, 0.13], [0.85, 0.07, 0.1, 0.13], [0.04, 0.79, 0.11, 0.12], [0.88, 0.74, 0.07, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.23, 0.4, 0.27, 0.11]]
        back: {subject: 'The lighthouse at Hope Town, Abaco', text: [HOPE TOWN]}
        varieties:
          - {year: 2000, pick: '64'}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.91, 0.21, 0.04, 0.45], [0.24, 0.69, 0.16, 0.1]]
        history: >-
          Stafford Sands built up the tourist industry and oversaw the change to dollars, but left the country after
          Black majority rule. His portrait has come and gone with changes of government.
      - id: bs-2001-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1993, 2000]
        printer: de-la-rue-and-giesecke
        pick: 65A
        estimates: {UNC: 48}
        front:
          subject: Milo Butler
          text: [BUTLER, '1974']
          colors: [gray, red]
          numerals: [[0.04, 0.08, 0.12, 0.13], [0.83, 0.08, 0.12, 0.13], [0.04, 0.78, 0.12, 0.12]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.23, 0.42, 0.31, 0.11]]
        back: {subject: Nassau harbor, text: [NASSAU HARBOUR]}
        varieties:
          - {year: 1993, pick: '54'}
          - {year: 1997, pick: '65'}
          - {year: 2000, pick: 65A}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.9, 0.27, 0.06, 0.46], [0.25, 0.68, 0.17, 0.11]]
        history: >-
          Milo Butler, a grocer and campaigner for majority rule, became the first Bahamian governor-general in 1973.
          The back shows the cruise ships in Nassau's harbor on which the economy depends.
      - id: bs-2001-20-queen
        value: 20
        words: [TWENTY DOLLARS]
        years: [1984, 1992]
        printer: de-la-rue
        pick: '47'
        estimates: {VF: 50, UNC: 350}
        front:
          subject: Elizabeth II
          colors: [red, gray]
          text: ['1974']
          numerals: [[0.04, 0.09, 0.11, 0.13], [0.86, 0.09, 0.1, 0.13], [0.04, 0.79, 0.11, 0.13], [0.86, 0.79, 0.1, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.23, 0.45, 0.31, 0.1]]
        back: {subject: Nassau harbor, text: [NASSAU HARBOUR]}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.78, 0.24, 0.17, 0.09], [0.22, 0.8, 0.16, 0.08]]
        history: >-
          A horse-drawn surrey stands at the left of the Queen's last Bahamian twenty, and Nassau's harbor fills the
          back. Milo Butler replaced her on this value in 1993, and few examples had been saved in new condition.
      - id: bs-2001-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2000, 2000]
        pick: '66'
        estimates: {UNC: 105}
        front:
          subject: Roland Symonette
          text: [SYMONETTE, '1974']
          colors: [red, green, pink]
          numerals: [[0.05, 0.07, 0.1, 0.13], [0.85, 0.07, 0.11, 0.13], [0.05, 0.77, 0.1, 0.12], [0.88, 0.74, 0.08, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.23, 0.38, 0.29, 0.11]]
        back: {subject: The central bank building}
        varieties:
          - {year: 2000, pick: '66'}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.93, 0.21, 0.04, 0.45], [0.24, 0.67, 0.16, 0.1]]
        history: >-
          Roland Symonette, a shipbuilder and merchant, became the first premier when the colony gained self-government
          in 1964. Since it equals fifty American dollars, this note is rarely kept by visitors.
      - id: bs-2001-50-queen
        value: 50
        words: [FIFTY DOLLARS]
        years: [1984, 1996]
        printer: de-la-rue
        pick: '48'
        estimates: {VF: 120, UNC: 700}
        front:
          subject: Elizabeth II
          colors: [red, orange, brown]
          text: ['1974']
          numerals: [[0.04, 0.09, 0.11, 0.13], [0.86, 0.09, 0.1, 0.13], [0.04, 0.79, 0.11, 0.13], [0.86, 0.79, 0.1, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.23, 0.45, 0.29, 0.1]]
        back: {subject: The central bank building}
        varieties:
          - {year: 1984, pick: '48'}
          - {year: 1992, pick: '55'}
          - {year: 1996, pick: '61'}
        history: >-
          The Queen appeared on three printings of this fifty, the last with an older portrait, before Roland Symonette
          took her place in 2000. A lighthouse stands at the left, and the central bank's building is on the back.
      - id: bs-2001-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1984, 2000]
        printer: de-la-rue
        pick: '67'
        estimates: {UNC: 210}
        front:
          subject: Elizabeth II
          colors: [purple, blue]
          text: ['1974']
          numerals: [[0.04, 0.09, 0.13, 0.13], [0.82, 0.09, 0.13, 0.13], [0.04, 0.79, 0.13, 0.13], [0.82, 0.79, 0.13, 0.13]]
          name_at: [[0.23, 0.11, 0.27, 0.15]]
          words_at: [[0.23, 0.42, 0.27, 0.18]]
        back:
          subject: A blue marlin
          text: [BLUE MARLIN]
          numerals: [[0.06, 0.11, 0.13, 0.12], [0.81, 0.11, 0.13, 0.12]]
          name_at: [[0.27, 0.07, 0.47, 0.07]]
          words_at: [[0.4, 0.78, 0.21, 0.13]]
        varieties:
          - {year: 1984, pick: '49'}
          - {year: 1992, pick: '56'}
          - {year: 1996, pick: '62'}
          - {year: 2000, pick: '67'}
        history: >-
          Bahamians call this note a blue marlin, after the national fish leaping across its back. It is among the most
          admired notes of the Queen's reign, and early printings bring large premiums.
  - id: bs-2005
    name: CRISP series
    years: [2005, 2015]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: de-la-rue-and-oberthur
    size: [156, 67]
    serial: {masks: ['@ ######', '@@ ######', '@ #######']}
    front:
      text:
        - THE CENTRAL BANK OF THE BAHAMAS
        - THESE NOTES ARE LEGAL TENDER UNDER THE CENTRAL BANK OF THE BAHAMAS ACT
        - FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
        - SERIES
    back: {text: [THE CENTRAL BANK OF THE BAHAMAS]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      The central bank named this family CRISP, for Counterfeit Resistant Integrated Security Product, and brought it
      out one value at a time from 2005. The notes keep the portraits and scenes of their predecessors, but drop the
      ribbon borders for an open design with a map of the islands, a foil emblem and a windowed thread. Each is dated by
      its series year.
    types:
      - id: bs-2005-1
        value: 1
        words: [ONE DOLLAR]
        pick: '71'
        estimates: {UNC: 3}
        front:
          subject: Lynden Pindling
          text: [LYNDEN, PINDLING]
          colors: [green]
          numerals: [[0.84, 0.05, 0.09, 0.17], [0.02, 0.79, 0.1, 0.17], [0.89, 0.74, 0.09, 0.18]]
          name_at: [[0.38, 0.07, 0.28, 0.15]]
          words_at: [[0.42, 0.38, 0.16, 0.22]]
        back:
          subject: The Royal Bahamas Police Force Band
          text: [POLICE FORCE BAND]
          numerals: [[0.04, 0.11, 0.09, 0.17], [0.86, 0.08, 0.09, 0.16], [0.86, 0.79, 0.09, 0.15]]
          name_at: [[0.16, 0.1, 0.28, 0.17]]
          words_at: [[0.03, 0.82, 0.19, 0.09]]
        years: [2008, 2015]
        varieties:
          - {year: 2008, pick: '71'}
          - {year: 2015, pick: 71A}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.25, 0.8, 0.15, 0.12], [0.91, 0.19, 0.04, 0.48]]
        history: >-
          Lynden Pindling, the first prime minister, kept his place on the dollar in the redesign of 2008. The police
          band still marches across the back. A printing of 2015 followed before the design was replaced in 2017.
      - id: bs-2005-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2007, 2013]
        pick: '72'
        estimates: {UNC: 14}
        front:
          subject: Cecil Wallace-Whitfield
          text: [WALLACE-WHITFIELD]
          colors: [orange, red, brown]
          numerals: [[0.9, 0.08, 0.09, 0.15], [0.02, 0.81, 0.12, 0.17], [0.86, 0.76, 0.11, 0.18]]
          name_at: [[0.43, 0.08, 0.26, 0.15]]
          words_at: [[0.48, 0.36, 0.17, 0.2]]
        back:
          subject: Junkanoo dancers
          text: [JUNKANOO]
          numerals: [[0.03, 0.09, 0.1, 0.16], [0.88, 0.09, 0.1, 0.15], [0.88, 0.8, 0.1, 0.14]]
          name_at: [[0.13, 0.09, 0.28, 0.16]]
          words_at: [[0.03, 0.85, 0.2, 0.09]]
        varieties:
          - {year: 2007, pick: '72'}
          - {year: 2013, pick: 72A}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.23, 0.86, 0.15, 0.1], [0.93, 0.26, 0.03, 0.48]]
        history: >-
          Cecil Wallace-Whitfield, founder of the Free National Movement, faces a map of the islands on the five of
          2007. The back shows dancers at Junkanoo, the street parade of Boxing Day and New Year's Day.
      - id: bs-2005-10
        value: 10
        words: [TEN DOLLARS]
        years: [2005, 2005]
        pick: '73'
        estimates: {UNC: 35}
        front:
          subject: Elizabeth II
          colors: [blue, teal, green]
          numerals: [[0.85, 0.03, 0.13, 0.15], [0.01, 0.78, 0.16, 0.17], [0.84, 0.74, 0.14, 0.16]]
          name_at: [[0.4, 0.04, 0.26, 0.16]]
          words_at: [[0.41, 0.37, 0.16, 0.2]]
        back:
          subject: 'The lighthouse at Hope Town, Abaco'
          text: [HOPE TOWN]
          numerals: [[0.02, 0.08, 0.12, 0.15], [0.85, 0.06, 0.09, 0.1], [0.84, 0.79, 0.12, 0.13]]
          name_at: [[0.16, 0.08, 0.27, 0.18]]
          words_at: [[0.03, 0.82, 0.19, 0.08]]
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.26, 0.79, 0.16, 0.1], [0.88, 0.17, 0.04, 0.51]]
        history: >-
          The ten of 2005 opened the redesigned family and brought the Queen back to this value in place of Stafford
          Sands. The change lasted four years. The back shows the striped lighthouse at Hope Town on Elbow Cay.
      - id: bs-2005-10-sands
        value: 10
        words: [TEN DOLLARS]
        years: [2009, 2009]
        pick: 73A
        estimates: {UNC: 28}
        front:
          subject: Stafford Sands
          text: [SANDS]
          colors: [blue, teal, green]
          numerals: [[0.84, 0.05, 0.13, 0.16], [0.01, 0.81, 0.15, 0.16], [0.84, 0.78, 0.14, 0.16]]
          name_at: [[0.4, 0.06, 0.25, 0.16]]
          words_at: [[0.4, 0.4, 0.17, 0.21]]
        back:
          subject: 'The lighthouse at Hope Town, Abaco'
          text: [HOPE TOWN]
          numerals: [[0.02, 0.08, 0.12, 0.15], [0.85, 0.06, 0.09, 0.1], [0.84, 0.79, 0.12, 0.13]]
          name_at: [[0.16, 0.08, 0.27, 0.18]]
          words_at: [[0.03, 0.82, 0.19, 0.08]]
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.26, 0.82, 0.16, 0.1], [0.87, 0.21, 0.04, 0.51]]
        history: >-
          Stafford Sands, who built up the islands' tourist industry, returned to the ten in 2009 after a change of
          government. Apart from the portrait, the note follows the Queen's ten of 2005, with Hope Town on the back.
      - id: bs-2005-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2006, 2010]
        printer: de-la-rue-and-giesecke
        pick: '74'
        estimates: {UNC: 48}
        front:
          subject: Milo Butler
          text: [BUTLER]
          colors: [gray, red]
          numerals: [[0.83, 0.04, 0.13, 0.16], [0.01, 0.79, 0.15, 0.17], [0.84, 0.75, 0.13, 0.15]]
          name_at: [[0.39, 0.06, 0.26, 0.15]]
          words_at: [[0.4, 0.39, 0.18, 0.21]]
        back:
          subject: Nassau harbor
          text: [NASSAU HARBOUR]
          numerals: [[0.04, 0.1, 0.13, 0.15], [0.88, 0.09, 0.09, 0.1], [0.86, 0.81, 0.12, 0.14]]
          name_at: [[0.18, 0.1, 0.28, 0.18]]
          words_at: [[0.04, 0.84, 0.26, 0.09]]
        varieties:
          - {year: 2006, pick: '74'}
          - {year: 2010, pick: 74A}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.23, 0.82, 0.15, 0.1], [0.88, 0.2, 0.04, 0.48]]
        history: >-
          Milo Butler, the first Bahamian governor-general, appears on the twenty of 2006 and its reprint of 2010. The
          back looks down on the cruise ships in Nassau's harbor, on which much of the economy depends.
      - id: bs-2005-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2006, 2012]
        pick: '75'
        estimates: {UNC: 105}
        front:
          subject: Roland Symonette
          text: [SYMONETTE]
          colors: [orange, green, brown]
          numerals: [[0.83, 0.05, 0.13, 0.16], [0.01, 0.81, 0.15, 0.17], [0.84, 0.77, 0.13, 0.15]]
          name_at: [[0.38, 0.06, 0.27, 0.15]]
          words_at: [[0.39, 0.38, 0.17, 0.22]]
        back:
          subject: The central bank building
          text: [CENTRAL BANK BUILDING]
          numerals: [[0.04, 0.07, 0.13, 0.16], [0.87, 0.08, 0.09, 0.11], [0.86, 0.79, 0.12, 0.15]]
          name_at: [[0.18, 0.08, 0.28, 0.18]]
          words_at: [[0.04, 0.82, 0.21, 0.09]]
        varieties:
          - {year: 2006, pick: '75'}
          - {year: 2012, pick: 75A}
        serial:
          masks: ['@ ######', '@@ ######', '@ #######']
          copies: 2
          regions: [[0.24, 0.82, 0.15, 0.11], [0.89, 0.2, 0.03, 0.47]]
        history: >-
          Roland Symonette, the colony's first premier, appears on the fifty of 2006 and its reprint of 2012. The back
          shows the central bank's building in Nassau among palms. Few visitors keep a note of this value.
      - id: bs-2005-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [2009, 2009]
        printer: de-la-rue
        pick: '76'
        estimates: {UNC: 210}
        front: {subject: Elizabeth II, colors: [purple, blue]}
        back: {subject: A blue marlin}
        history: >-
          The hundred of 2009 completed the redesigned family and kept the two subjects of its predecessors, the Queen
          and the leaping blue marlin. Bahamians call the note after the fish, which is a national symbol.
  - id: bs-2016
    name: CRISP Evolution series
    years: [2016, null]
    calendar: gregorian
    tender: current
    material: paper
    size: [156, 67]
    rarity: common
    front:
      text: [THE CENTRAL BANK OF THE BAHAMAS, THESE NOTES ARE LEGAL TENDER UNDER THE CENTRAL BANK OF THE BAHAMAS ACT]
      name_at: [[0.22, 0.84, 0.42, 0.1]]
    back: {text: [THE CENTRAL BANK OF THE BAHAMAS], is_vertical: true}
    serial: {masks: ['@ ######', '@@ ######'], regions: [[0.04, 0.06, 0.17, 0.11], [0.91, 0.2, 0.06, 0.52]], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The central bank renewed its notes one value at a time from 2016, ordering them from several printers. CRISP
      stands for counterfeit resistant integrated security product. Each front sets a portrait beside a map of the
      islands and a native flower, while the familiar scenes on the backs were redrawn and turned upright for the first
      time.
    types:
      - id: bs-2016-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2020, null]
        printer: orell-fussli
        estimates: {UNC: 10}
        front:
          subject: Cecil Wallace-Whitfield
          text: [WALLACE-WHITFIELD]
          colors: [orange, yellow]
          numerals: [[0.21, 0.04, 0.06, 0.18], [0.93, 0.81, 0.05, 0.15]]
          name_at: [[0.2, 0.85, 0.39, 0.08]]
          words_at: [[0.26, 0.04, 0.04, 0.27]]
        back: {subject: A Junkanoo dancer, text: [JUNKANOO]}
        serial: {masks: ['@ ######', '@@ ######'], regions: [[0.04, 0.06, 0.16, 0.1], [0.94, 0.24, 0.04, 0.55]], copies: 2}
        history: >-
          The opposition leader Cecil Wallace-Whitfield keeps his place on the five. A Junkanoo performer fills the
          back, in one of the costumes of cardboard and crepe paper that take months to make.
      - id: bs-2016-10
        value: 10
        words: [TEN DOLLARS]
        printer: de-la-rue
        pick: '79'
        estimates: {UNC: 18}
        front:
          subject: Stafford Sands
          text: [SANDS]
          colors: [blue]
          numerals: [[0.2, 0.05, 0.06, 0.28], [0.92, 0.76, 0.06, 0.22]]
          name_at: [[0.21, 0.87, 0.38, 0.08]]
          words_at: [[0.26, 0.06, 0.03, 0.27]]
        back: {subject: Flamingos and the Hope Town lighthouse, text: [HOPE TOWN]}
        serial: {masks: ['@ ######', '@@ ######'], regions: [[0.05, 0.1, 0.15, 0.1], [0.93, 0.21, 0.04, 0.51]], copies: 2}
        history: >-
          The ten opened the new series in 2016. It honors the finance minister who introduced the Bahamian dollar, and
          joins the flamingos of the first tens to the lighthouse of the later ones.
      - id: bs-2016-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2018, null]
        printer: de-la-rue
        pick: '80'
        estimates: {UNC: 34}
        front:
          subject: Milo Butler
          text: [BUTLER]
          colors: [gray, black]
          numerals: [[0.21, 0.04, 0.06, 0.28], [0.93, 0.71, 0.05, 0.24]]
          name_at: [[0.21, 0.84, 0.38, 0.08]]
          words_at: [[0.26, 0.04, 0.03, 0.28]]
        back: {subject: Nassau harbor}
        serial: {masks: ['@ ######', '@@ ######'], regions: [[0.05, 0.09, 0.15, 0.09], [0.92, 0.21, 0.04, 0.5]], copies: 2}
        history: >-
          Milo Butler, the first Bahamian to serve as governor-general, has appeared on the twenty since the 1990s. It
          is the note that cash machines dispense, and the one that tourists see most often.
      - id: bs-2016-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2019, null]
        printer: canadian-bank-note
        estimates: {UNC: 80}
        front:
          subject: Roland Symonette
          text: [SYMONETTE]
          colors: [orange, green]
          numerals: [[0.21, 0.04, 0.06, 0.28], [0.93, 0.71, 0.05, 0.24]]
          name_at: [[0.21, 0.84, 0.38, 0.08]]
          words_at: [[0.26, 0.04, 0.03, 0.28]]
        back: {subject: The central bank building and a parrot}
        serial: {masks: ['@ ######', '@@ ######'], regions: [[0.05, 0.09, 0.15, 0.09], [0.92, 0.21, 0.04, 0.5]], copies: 2}
        history: >-
          Roland Symonette sat in the House of Assembly for more than fifty years and was the colony's first premier.
          His redrawn note came out in 2019, from a printer in Ottawa.
      - id: bs-2016-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [2021, null]
        printer: canadian-bank-note
        estimates: {UNC: 150}
        front: {subject: Arthur Hanna, text: [HANNA], colors: [brown, purple]}
        back: {subject: A blue marlin}
        history: >-
          Arthur Hanna, a deputy prime minister and later governor-general, replaced the Queen on the highest value. The
          blue marlin, which gives the note its local nickname, stayed on the back.
      - id: bs-2016-0.5
        value: 0.5
        words: [FIFTY CENTS]
        pick: 77A
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Elizabeth II
          colors: [gray]
          numerals: [[0.2, 0.05, 0.06, 0.25], [0.92, 0.75, 0.06, 0.2]]
          name_at: [[0.24, 0.86, 0.39, 0.08]]
          words_at: [[0.26, 0.05, 0.03, 0.27]]
        back: {subject: Sister Sarah at the Nassau straw market}
        numeral: 1/2
        label: ½ Dollar
        serial: {masks: ['@ ######', '@@ ######'], regions: [[0.05, 0.06, 0.15, 0.09], [0.93, 0.21, 0.04, 0.51]], copies: 2}
        history: >-
          The half dollar of 2019 carries a late portrait of the Queen beside a white flower and a lizard. Like its
          predecessors it is bought as a souvenir more often than it is spent in the shops.
        years: [2019, null]
      - id: bs-2016-1
        value: 1
        words: [ONE DOLLAR]
        pick: '77'
        estimates: {UNC: 3}
        front:
          subject: Lynden Pindling
          text: [LYNDEN, PINDLING]
          colors: [green, yellow, gray]
          numerals: [[0.21, 0.04, 0.06, 0.17], [0.93, 0.82, 0.05, 0.14]]
          name_at: [[0.2, 0.85, 0.39, 0.08]]
          words_at: [[0.27, 0.04, 0.03, 0.26]]
        back: {subject: The Royal Bahamas Police Force Band}
        years: [2017, null]
        serial: {masks: ['@ ######', '@@ ######'], regions: [[0.03, 0.04, 0.17, 0.1], [0.94, 0.26, 0.04, 0.55]], copies: 2}
        history: >-
          The dollar of 2017 keeps Lynden Pindling, who led the country to independence, beside a blue flower and a map
          of the islands. It is the note that visitors most often receive in change and carry home.
