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
    front: {subject: 'Elizabeth II, penguins and sea lions', text: [THE GOVERNMENT OF THE FALKLAND ISLANDS]}
    back: {subject: Government House and Christ Church Cathedral in Stanley, text: [FALKLAND ISLANDS]}
    serial: {masks: ['@ ######']}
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
        front: {colors: [blue]}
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
        front: {colors: [red]}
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
        front: {colors: [green, gray]}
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
        front: {colors: [brown]}
        history: >-
          The arch beside the cathedral on the back was made in 1933 from the jawbones of two blue whales. Passengers on
          Antarctic cruises are the main source of these notes outside the islands.
