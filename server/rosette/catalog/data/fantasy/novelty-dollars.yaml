id: fantasy-novelty-dollars
name: Novelty note publishers
country: Novelty
country_code: null
region: None
years: [1980, null]
printed_names: [ONE MILLION DOLLARS, ONE BILLION DOLLARS]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Private publishers print dollar-style notes in impossible values as gifts, advertisements and religious tracts. The
  United States has never issued a note above 100,000 dollars, and that one passed only between government banks.
series:
  - id: fantasy-novelty-dollar
    name: Million-dollar novelties
    years: [1980, null]
    calendar: none
    tender: withdrawn
    material: plain-paper
    rarity: common
    replica: true
    history: >-
      Novelty notes in huge values became a popular gift in the late 1980s, and have since been printed in thousands of
      versions. They borrow the green scrollwork of American currency, but imitate no real denomination, which is why
      they can be sold legally. No bank has ever issued or redeemed one, whatever the accompanying certificate suggests.
    front:
      text: [THIS NOTE IS NOT LEGAL TENDER, NON-NEGOTIABLE]
      colors: [gray, green]
    back:
      colors: [green]
    types:
      - id: fantasy-novelty-million
        value: 1000000
        words: [ONE MILLION DOLLARS]
        estimates: {UNC: 1}
        front:
          subject: Usually the Statue of Liberty
          text: ['1,000,000']
        back:
          subject: Varies by publisher
          text: ['1,000,000']
        history: >-
          The best-known million-dollar bill shows the Statue of Liberty, though others carry presidents, celebrities or
          a sermon. A few early versions were finely engraved and sell for more; most cost pennies.
      - id: fantasy-novelty-billion
        value: 1000000000
        words: [ONE BILLION DOLLARS]
        estimates: {UNC: 1}
        front:
          subject: Varies by publisher
          text: ['1,000,000,000']
        back:
          subject: Varies by publisher
          text: ['1,000,000,000']
        history: >-
          Billion-dollar bills are sold as jokes, and artificially aged ones have featured in frauds about lost
          government hoards. No such note ever existed, and it is worth only its price as a novelty.
