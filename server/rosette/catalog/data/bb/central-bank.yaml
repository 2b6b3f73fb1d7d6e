id: bb-central-bank
name: Central Bank of Barbados
country: Barbados
country_code: BB
region: Americas
years: [1973, null]
printed_names: [CENTRAL BANK OF BARBADOS]
languages: [en]
currencies:
  bbd: {code: BBD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Barbados left the East Caribbean dollar in 1973 and has held its own at two to the American dollar since 1975.
  Its notes honor statesmen and the cricketer Frank Worrell, and became upright polymer designs in 2022.
series:
  - id: bb-1973
    name: Trafalgar Square series
    years: [1973, 2012]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    size: [150, 65]
    rarity: common
    front: {text: [CENTRAL BANK OF BARBADOS, GOVERNOR]}
    back: {subject: 'Trafalgar Square, Bridgetown', text: [CENTRAL BANK OF BARBADOS]}
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The first Barbados dollars appeared in December 1973 and kept the same look for forty years. Each front has the
      arms and a portrait, and every back shows the heart of Bridgetown, with the harbor and the parliament buildings.
      Notes were undated until 2007, so collectors sort the earlier ones by the signature of the governor.
    types:
      - id: bb-1973-1
        value: 1
        words: [ONE DOLLAR]
        years: [1973, 1973]
        pick: '29'
        estimates: {VF: 3, UNC: 14}
        front: {subject: Samuel Jackman Prescod, text: [SAMUEL JACKMAN PRESCOD], colors: [red]}
        history: >-
          The red dollar had only one issue before the seven-sided coin displaced it. It honors a newspaper editor who
          in 1843 became the first man of African descent elected to the island's parliament.
      - id: bb-1973-2
        value: 2
        words: [TWO DOLLARS]
        years: [1980, 2012]
        estimates: {UNC: 6}
        front: {subject: John Redman Bovell, text: [JOHN REDMAN BOVELL], colors: [blue]}
        history: >-
          John Redman Bovell bred new varieties of cane that saved the island's sugar industry from disease. His note
          was added in 1980, and took over from the dollar as the smallest in use.
      - id: bb-1973-5
        value: 5
        words: [FIVE DOLLARS]
        estimates: {UNC: 10}
        front: {subject: Frank Worrell, text: [SIR FRANK WORRELL], colors: [green]}
        history: >-
          Frank Worrell was the first Black man to captain the West Indies through a full series. The earliest fives
          showed Samuel Jackman Prescod instead, and cricket lovers seek the later portrait.
      - id: bb-1973-10
        value: 10
        words: [TEN DOLLARS]
        estimates: {UNC: 18}
        front: {subject: Charles Duncan O'Neal, text: [CHARLES DUNCAN O'NEAL], colors: [brown]}
        history: >-
          Charles Duncan O'Neal, a doctor trained in Edinburgh, founded the island's first political party for working
          people in 1924. He was named one of the national heroes of Barbados in 1998.
      - id: bb-1973-20
        value: 20
        words: [TWENTY DOLLARS]
        estimates: {UNC: 32}
        front: {subject: Samuel Jackman Prescod, text: [SAMUEL JACKMAN PRESCOD], colors: [purple]}
        history: >-
          Prescod campaigned through his newspaper for the rights of the newly freed population after slavery ended. His
          purple twenty equals ten American dollars, and the first printing of 1973 is the one to find.
      - id: bb-1973-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1989, 2012]
        estimates: {UNC: 65}
        front: {subject: Errol Barrow, text: [ERROL BARROW], colors: [orange, blue]}
        history: >-
          Errol Barrow flew with the Royal Air Force and led Barbados to independence in 1966. This value was created in
          his memory two years after he died in office as prime minister.
      - id: bb-1973-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 120}
        front: {subject: Grantley Adams, text: [SIR GRANTLEY ADAMS], colors: [gray, brown]}
        history: >-
          Grantley Adams was the first premier of Barbados and the only prime minister of the short-lived West Indies
          Federation. Barbadians call the hundred a Grantley, and early printings are scarce.
  - id: bb-2013
    name: Series of 2013
    years: [2013, 2020]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: cotton
    size: [150, 65]
    rarity: common
    front:
      text: [CENTRAL BANK OF BARBADOS, GOVERNOR, THESE NOTES ARE LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT]
      name_at: [[0.37, 0.06, 0.13, 0.14], [0.33, 0.19, 0.17, 0.09]]
    back:
      text: [CENTRAL BANK OF BARBADOS]
      name_at: [[0.5, 0.16, 0.11, 0.07], [0.54, 0.22, 0.11, 0.07], [0.45, 0.28, 0.2, 0.11]]
    serial: {masks: ['@ ## ######'], regions: [[0.72, 0.31, 0.19, 0.1], [0.33, 0.8, 0.16, 0.08]], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print}
      - {id: tactile-marks}
    history: >-
      The first full redesign in forty years kept the portraits and colors but set them on bold waves, with a map of the
      island and the broken trident of the flag. Each back received its own scene, linked to the life of the man on the
      front. Raised dots, from one to six, tell blind users the value.
    types:
      - id: bb-2013-2
        value: 2
        words: [TWO DOLLARS]
        pick: '73'
        estimates: {UNC: 3.5}
        front:
          subject: John Redman Bovell
          text: [JOHN REDMAN BOVELL]
          numerals: [[0.02, 0.06, 0.08, 0.13], [0.84, 0.67, 0.14, 0.21]]
          words_at: [[0.36, 0.43, 0.14, 0.17]]
          colors: [blue]
        back:
          subject: The Morgan Lewis windmill
          text: [MORGAN LEWIS WINDMILL]
          numerals: [[0.03, 0.13, 0.12, 0.29], [0.91, 0.15, 0.06, 0.11]]
          words_at: [[0.5, 0.75, 0.08, 0.08], [0.53, 0.83, 0.12, 0.09]]
        history: >-
          The agronomist John Redman Bovell is matched with the last complete sugar windmill on the island. Hundreds
          like it once ground the cane that he spent his working life improving.
      - id: bb-2013-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '74'
        estimates: {UNC: 7}
        front:
          subject: Frank Worrell
          text: [SIR FRANK WORRELL]
          numerals: [[0.88, 0.65, 0.11, 0.23], [0.02, 0.05, 0.08, 0.15]]
          words_at: [[0.39, 0.42, 0.07, 0.09], [0.41, 0.5, 0.11, 0.09]]
          name_at: [[0.39, 0.06, 0.1, 0.08], [0.43, 0.12, 0.09, 0.07], [0.35, 0.18, 0.17, 0.1]]
          colors: [green]
        back:
          subject: The 3Ws Oval
          text: [3Ws OVAL]
          numerals: [[0.03, 0.14, 0.12, 0.29], [0.91, 0.16, 0.06, 0.12]]
          words_at: [[0.51, 0.77, 0.07, 0.08], [0.53, 0.84, 0.12, 0.09]]
        serial: {masks: ['@ ## ######'], regions: [[0.76, 0.32, 0.19, 0.1], [0.36, 0.8, 0.15, 0.08]], copies: 2}
        history: >-
          The cricket ground on the back is named for Worrell, Weekes and Walcott, three great batsmen who were born
          within a short distance of each other. Worrell is buried close by.
      - id: bb-2013-10
        value: 10
        words: [TEN DOLLARS]
        pick: '75'
        estimates: {UNC: 12}
        front:
          subject: Charles Duncan O'Neal
          text: [CHARLES DUNCAN O'NEAL]
          numerals: [[0.83, 0.65, 0.16, 0.22], [0.02, 0.05, 0.11, 0.15]]
          words_at: [[0.39, 0.42, 0.07, 0.09], [0.41, 0.5, 0.12, 0.09]]
          name_at: [[0.39, 0.06, 0.1, 0.08], [0.43, 0.12, 0.09, 0.07], [0.35, 0.18, 0.17, 0.1]]
          colors: [brown]
        back:
          subject: The Charles Duncan O'Neal Bridge
          text: ['Charles Duncan O''Neal Bridge, Bridgetown']
          numerals: [[0.02, 0.14, 0.19, 0.29], [0.88, 0.16, 0.09, 0.12]]
          words_at: [[0.51, 0.76, 0.07, 0.08], [0.53, 0.84, 0.11, 0.09]]
        serial: {masks: ['@ ## ######'], regions: [[0.76, 0.32, 0.19, 0.1], [0.36, 0.8, 0.15, 0.08]], copies: 2}
        history: >-
          The physician and social reformer Charles Duncan O'Neal fought against child labor and for free schooling. The
          bridge named after him, shown on the back, crosses the inner harbor of Bridgetown.
      - id: bb-2013-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '76'
        estimates: {UNC: 22}
        front:
          subject: Samuel Jackman Prescod
          text: [SAMUEL JACKMAN PRESCOD]
          numerals: [[0.02, 0.06, 0.11, 0.13], [0.8, 0.67, 0.18, 0.21]]
          words_at: [[0.39, 0.42, 0.13, 0.09], [0.41, 0.5, 0.11, 0.09]]
          name_at: [[0.39, 0.06, 0.1, 0.08], [0.43, 0.12, 0.09, 0.07], [0.35, 0.18, 0.17, 0.1]]
          colors: [purple]
        back:
          subject: The Parliament Buildings
          text: [PARLIAMENT BUILDINGS]
          numerals: [[0.03, 0.13, 0.21, 0.29], [0.87, 0.16, 0.1, 0.11]]
          words_at: [[0.52, 0.76, 0.12, 0.09], [0.54, 0.84, 0.11, 0.09]]
        serial: {masks: ['@ ## ######'], regions: [[0.76, 0.32, 0.19, 0.1], [0.36, 0.8, 0.15, 0.08]], copies: 2}
        history: >-
          The back shows the home of one of the oldest legislatures in the Commonwealth. Prescod, elected in 1843, was
          its first member of African descent, two centuries after it was founded.
      - id: bb-2013-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '77'
        estimates: {UNC: 48}
        front:
          subject: Errol Barrow
          text: [ERROL BARROW]
          numerals: [[0.02, 0.06, 0.11, 0.13], [0.8, 0.67, 0.18, 0.21]]
          words_at: [[0.39, 0.42, 0.07, 0.09], [0.41, 0.5, 0.12, 0.09]]
          name_at: [[0.39, 0.06, 0.1, 0.08], [0.43, 0.12, 0.09, 0.07], [0.35, 0.18, 0.17, 0.1]]
          colors: [orange, green]
        back:
          subject: Independence Square and Barrow's statue
          text: [INDEPENDENCE SQUARE]
          numerals: [[0.03, 0.12, 0.21, 0.29], [0.87, 0.15, 0.1, 0.12]]
          words_at: [[0.51, 0.75, 0.07, 0.09], [0.53, 0.83, 0.12, 0.09]]
        serial: {masks: ['@ ## ######'], regions: [[0.76, 0.32, 0.19, 0.1], [0.36, 0.8, 0.15, 0.08]], copies: 2}
        history: >-
          Errol Barrow appears twice on this note, as a portrait and as the statue in Independence Square. He introduced
          free secondary education and is remembered as the father of the nation.
      - id: bb-2013-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '78'
        estimates: {UNC: 90}
        front:
          subject: Grantley Adams
          text: [SIR GRANTLEY ADAMS]
          numerals: [[0.02, 0.06, 0.14, 0.13], [0.76, 0.67, 0.22, 0.21]]
          words_at: [[0.39, 0.34, 0.09, 0.09], [0.38, 0.42, 0.15, 0.09], [0.42, 0.49, 0.11, 0.1]]
          name_at: [[0.39, 0.06, 0.1, 0.08], [0.43, 0.12, 0.09, 0.07], [0.35, 0.18, 0.17, 0.1]]
          colors: [gray, red, blue]
        back:
          subject: The Grantley Adams International Airport
          text: [INTERNATIONAL AIRPORT]
          numerals: [[0.03, 0.12, 0.28, 0.29], [0.85, 0.14, 0.12, 0.12]]
          words_at: [[0.52, 0.68, 0.08, 0.08], [0.5, 0.76, 0.15, 0.08], [0.54, 0.83, 0.11, 0.09]]
        serial: {masks: ['@ ## ######'], regions: [[0.76, 0.32, 0.19, 0.1], [0.36, 0.8, 0.15, 0.08]], copies: 2}
        history: >-
          Most visitors arrive at the airport shown on the back, which is named after the first premier. Adams won the
          vote for all adults, and his son Tom later became prime minister.
  - id: bb-2022
    name: Polymer series
    years: [2022, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: polymer
    size: [150, 65]
    rarity: common
    front:
      text: [CENTRAL BANK OF BARBADOS]
      numerals: [[0.04, 0.02, 0.4, 0.09], bottom-right]
      name_at: [[0.08, 0.59, 0.45, 0.07]]
      is_vertical: true
    back: {numerals: [[0.55, 0.02, 0.4, 0.09], [0.08, 0.64, 0.25, 0.1]], is_vertical: true}
    serial: {masks: ['@ ## ######'], regions: [[0.09, 0.22, 0.1, 0.23], [0.8, 0.5, 0.1, 0.24]], copies: 2}
    features:
      - {id: clear-window}
      - {id: tactile-marks}
      - {id: see-through-register}
      - {id: uv-ink}
    history: >-
      Barbados changed to polymer in December 2022, the central bank's fiftieth year and a year after the country became
      a republic. The same six men appear in larger portraits on upright notes. When the backs are laid side by side in
      order, the parts of a satellite picture join to form a map of the whole island.
    types:
      - id: bb-2022-2
        value: 2
        words: [TWO DOLLARS]
        pick: '80'
        estimates: {UNC: 3}
        front: {subject: John Redman Bovell, text: [JOHN REDMAN BOVELL], colors: [blue, teal]}
        back: {subject: The Morgan Lewis windmill, text: [MORGAN LEWIS WINDMILL]}
        history: >-
          The sails of the Morgan Lewis windmill are repeated in the clear window of the two. It honors the scientist
          whose cane seedlings were planted across the sugar lands of the Caribbean.
      - id: bb-2022-5
        value: 5
        words: [FIVE DOLLARS]
        estimates: {UNC: 6}
        front: {subject: Frank Worrell, text: [SIR FRANK WORRELL], colors: [green]}
        back: {subject: Worrell batting at the 3Ws Oval, text: [3Ws OVAL]}
        history: >-
          Frank Worrell now wears his cricket clothes on the front and stands at the crease on the back. The sporting
          theme has made this the most collected value of the polymer series.
      - id: bb-2022-10
        value: 10
        words: [TEN DOLLARS]
        estimates: {UNC: 10}
        front: {subject: Charles Duncan O'Neal, text: [CHARLES DUNCAN O'NEAL], colors: [brown]}
        back: {subject: The Charles Duncan O'Neal Bridge}
        history: >-
          O'Neal gave up a comfortable medical career to organize the island's workers in the 1920s. Like the two lower
          values, his note has a mirror-bright silver image in its clear window.
      - id: bb-2022-20
        value: 20
        words: [TWENTY DOLLARS]
        estimates: {UNC: 19}
        front: {subject: Samuel Jackman Prescod, text: [SAMUEL JACKMAN PRESCOD], colors: [purple]}
        back: {subject: The Parliament Buildings, text: [PARLIAMENT BUILDINGS]}
        features:
          - {id: hologram}
        history: >-
          The coral-stone Parliament Buildings are seen from a new angle, and reappear as a hologram at the foot of the
          note. Prescod sat in the assembly for some twenty years from 1843.
      - id: bb-2022-50
        value: 50
        words: [FIFTY DOLLARS]
        estimates: {UNC: 42}
        front: {subject: Errol Barrow, text: [ERROL BARROW], colors: [orange]}
        back: {subject: Independence Square and Barrow's statue, text: [INDEPENDENCE SQUARE]}
        features:
          - {id: hologram}
        history: >-
          Errol Barrow, the first prime minister, founded the central bank that issues this note. His birthday in
          January is a national holiday, and his statue on the back stands in central Bridgetown.
      - id: bb-2022-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 80}
        front: {subject: Grantley Adams, text: [SIR GRANTLEY ADAMS], colors: [gray]}
        back: {subject: The Grantley Adams International Airport, text: [INTERNATIONAL AIRPORT]}
        features:
          - {id: hologram}
        history: >-
          The top value honors the lawyer who defended the rioters of 1937 and went on to lead the island toward
          self-government. It is worth fifty American dollars at the long-standing fixed rate.
