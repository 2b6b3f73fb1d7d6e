id: fk-government
name: Government of the Falkland Islands
country: Falkland Islands
country_code: FK
region: Americas
years: [1899, null]
pauses: [[2012, 2024]]
printed_names: [THE GOVERNMENT OF THE FALKLAND ISLANDS]
languages: [en]
currencies:
  fkp: {code: FKP, unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  The Falklands issue their own pound, equal to sterling, for a population of under four thousand. Printings are
  small and last for decades, and the notes show penguins and sea lions beside the monarch.
series:
  - id: fk-1983
    name: Queen Elizabeth series
    years: [1983, 2011]
    calendar: gregorian
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: 'Elizabeth II, penguins and sea lions'
      text:
        - THE GOVERNMENT OF THE FALKLAND ISLANDS
        - THESE NOTES ARE LEGAL TENDER
        - FOR THE PAYMENT OF ANY AMOUNT
        - FOR THE GOVERNMENT OF THE
      name_at: [[0.05, 0.07, 0.46, 0.07], [0.13, 0.14, 0.48, 0.12]]
    back:
      subject: Government House and Christ Church Cathedral in Stanley
      text: [THE GOVERNMENT OF THE FALKLAND ISLANDS]
      name_at: [[0.03, 0.07, 0.93, 0.09]]
    serial: {masks: ['@ ######'], regions: [[0.18, 0.29, 0.15, 0.07], [0.66, 0.89, 0.16, 0.07]], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      This design was introduced in 1983, the year after the war with Argentina and the 150th anniversary of British
      administration. Every value shows the Queen with king penguins, sea lions and a map. The pound is equal to
      sterling, and with only a few thousand residents a single printing can last the islands for decades.
    types:
      - id: fk-1983-1
        value: 1
        words: [ONE POUND]
        years: [1984, 1984]
        pick: '13'
        estimates: {UNC: 35}
        front:
          text: [1ST OCTOBER 1984, Commissioner of Currency]
          numerals: [[0.82, 0.03, 0.15, 0.25], [0.03, 0.66, 0.15, 0.27]]
          words_at: [[0.22, 0.37, 0.32, 0.11]]
          colors: [blue]
        history: >-
          The blue pound has just one date, 1 October 1984, and was soon replaced by a coin. Many were taken home by
          soldiers of the garrison that was stationed there after the war.
      - id: fk-1983-5
        value: 5
        words: [FIVE POUNDS]
        years: [1983, 2005]
        size: [145, 75]
        pick: '17'
        estimates: {UNC: 20}
        front:
          numerals: [[0.83, 0.07, 0.14, 0.25], [0.03, 0.68, 0.16, 0.26]]
          words_at: [[0.22, 0.37, 0.38, 0.12]]
          colors: [red]
        history: >-
          The first red five carried an inscription for the anniversary of 1983, and the note was not reprinted until
          2005. The cathedral on the back is the southernmost Anglican one in the world.
      - id: fk-1983-10
        value: 10
        words: [TEN POUNDS]
        years: [1986, 2011]
        size: [145, 75]
        pick: '18'
        estimates: {UNC: 32}
        front:
          numerals: [[0.81, 0.05, 0.17, 0.25], [0.03, 0.63, 0.17, 0.26]]
          words_at: [[0.24, 0.36, 0.34, 0.12]]
          colors: [green, gray]
        history: >-
          The ten was printed in 1986 and again a quarter of a century later. In between, the sale of fishing licenses
          turned a poor sheep-farming colony into a prosperous little territory.
      - id: fk-1983-20
        value: 20
        words: [TWENTY POUNDS]
        years: [1984, 2011]
        size: [145, 75]
        pick: '19'
        estimates: {UNC: 55}
        front:
          numerals: [[0.81, 0.06, 0.17, 0.25], [0.03, 0.65, 0.17, 0.26]]
          words_at: [[0.17, 0.37, 0.44, 0.11]]
          colors: [brown]
        history: >-
          The arch beside the cathedral on the back was made in 1933 from the jawbones of two blue whales. Passengers on
          Antarctic cruises are the main source of these notes outside the islands.
      - id: fk-1983-50
        value: 50
        words: [FIFTY POUNDS]
        years: [1990, 1990]
        pick: '16'
        estimates: {UNC: 130}
        front:
          text: [1ST JULY 1990, Commissioner of Currency]
          numerals: [[0.82, 0.06, 0.16, 0.25], [0.03, 0.65, 0.17, 0.26]]
          words_at: [[0.23, 0.36, 0.38, 0.12]]
          colors: [blue, purple]
        history: >-
          The fifty is the islands' highest value and is dated 1 July 1990. It repeats the design of the smaller notes
          in several colors at once. Its high face value makes it the note most often missing from a set.
