id: cw-netherlands-antilles
name: Bank van de Nederlandse Antillen
country: Netherlands Antilles
country_code: CW
region: Americas
years: [1962, 2025]
pauses: [[2017, 2025]]
defunct: true
printed_names: [BANK VAN DE NEDERLANDSE ANTILLEN, NEDERLANDSE ANTILLEN, DE CURAÇAOSCHE BANK]
languages: [nl]
currencies:
  ang: {code: ANG, unit: Gulden, plural: Gulden, printed: [GULDEN], successor: {code: XCG, units: 1}}
history: >-
  The Antillean guilder outlived the Netherlands Antilles, which was dissolved in 2010. Its last notes, each showing
  a tropical bird, served Curaçao and Sint Maarten until the Caribbean guilder replaced them in 2025.
series:
  - id: cw-1962
    name: Island views series
    years: [1962, 1984]
    calendar: gregorian
    printer: enschede
    material: paper
    rarity: common
    front: {text: [BANK VAN DE NEDERLANDSE ANTILLEN]}
    back: {subject: The coat of arms}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      The Bank of Curaçao was renamed for the whole of the Netherlands Antilles in 1962, and gave each value a view of a
      different island. The first printings have a seated woman at the side, and later ones the monument to
      self-government in Willemstad. Oil refining and tourism kept the guilder steady against the dollar throughout.
    types:
      - id: cw-1962-5
        value: 5
        words: [VIJF GULDEN]
        pick: '8'
        estimates: {VF: 7, UNC: 30}
        front: {subject: 'A view of Willemstad, Curaçao', colors: [blue]}
        history: >-
          The five belongs to Curaçao and shows its capital, whose gabled waterfront is now a World Heritage Site. It is
          the value most often found, since visitors could afford to keep one.
      - id: cw-1962-10
        value: 10
        words: [TIEN GULDEN]
        pick: '9'
        estimates: {VF: 12, UNC: 55}
        front: {subject: 'A view of Oranjestad, Aruba', colors: [green]}
        history: >-
          Aruba, the second island in population, appears on the ten. It left the Netherlands Antilles in 1986 and
          issued money of its own, and a series showing birds replaced these views that year.
      - id: cw-1962-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        years: [1962, 1979]
        pick: '10'
        rarity: scarce
        estimates: {VF: 28, UNC: 130}
        front: {subject: 'A view of Kralendijk, Bonaire'}
        history: >-
          Bonaire, then a quiet island living on salt and fishing, was given the twenty-five. Few notes of this value
          were saved, and the first date, 1962, is much the hardest to find.
  - id: cw-1970
    name: Currency notes of 1970
    years: [1970, 1970]
    calendar: gregorian
    tender: withdrawn
    printer: enschede
    material: paper
    rarity: common
    front:
      text:
        - NEDERLANDSE ANTILLEN
        - MUNTBILJET
        - WETTIG BETAALMIDDEL
        - De Minister van Financiën
        - UITGEGEVEN KRACHTENS LANDSVERORDENING VAN 8 SEPTEMBER 1970
      numerals: [top-left, top-right, bottom-left, bottom-right, [0.73, 0.4, 0.13, 0.27]]
      name_at: [[0.17, 0.07, 0.65, 0.12]]
    back:
      subject: The coat of arms
      text: [NEDERLANDSE ANTILLEN]
      numerals: [top-right, bottom-left, [0.31, 0.36, 0.13, 0.28]]
      name_at: [[0.04, 0.07, 0.63, 0.12]]
    serial: {masks: ['@ #######'], regions: [[0.05, 0.29, 0.17, 0.1], [0.53, 0.68, 0.17, 0.1]], copies: 2}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      These two small values were issued by the government rather than the bank, to stand in for silver coins that were
      disappearing from use. The arms on the back have six stars, one for each island, since Aruba was then still a
      member. Large stocks reached dealers unused, so they are the commonest notes of the Netherlands Antilles.
    types:
      - id: cw-1970-1
        value: 1
        words: [EEN GULDEN]
        size: [155, 66]
        pick: '20'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: An aerial view of a harbor
          numerals:
            - [0.04, 0.06, 0.06, 0.18]
            - [0.9, 0.06, 0.06, 0.18]
            - [0.04, 0.76, 0.06, 0.18]
            - [0.9, 0.76, 0.06, 0.18]
            - [0.75, 0.35, 0.08, 0.32]
          words_at: [[0.33, 0.81, 0.35, 0.11]]
          name_at: [[0.17, 0.08, 0.66, 0.13]]
          colors: [red, orange]
        back:
          text: [LIBERTATE UNANIMUS]
          numerals: [[0.32, 0.35, 0.08, 0.29], [0.9, 0.07, 0.06, 0.17], [0.04, 0.76, 0.06, 0.18]]
          words_at: [[0.26, 0.83, 0.32, 0.09]]
          name_at: [[0.03, 0.08, 0.65, 0.13]]
        serial: {masks: ['@ #######'], regions: [[0.05, 0.3, 0.17, 0.09], [0.54, 0.68, 0.17, 0.09]], copies: 2}
        history: >-
          The red guilder looks down on the docks on which the islands' prosperity rested. Curaçao's harbor was among
          the busiest in the world when its refinery processed much of Venezuela's oil.
      - id: cw-1970-2.5
        value: 2.5
        numeral: 2½
        label: 2½ Gulden
        words: [TWEE EN EEN HALVE GULDEN]
        size: [155, 66]
        pick: '21'
        estimates: {VF: 3, UNC: 12}
        front: {subject: A jet airliner, colors: [blue]}
        history: >-
          A jet of the Antillean airline ALM crosses this note, which makes it a favorite of aviation collectors. The
          odd value is that of the rijksdaalder, the traditional large Dutch silver coin.
  - id: cw-1986
    name: Birds series
    years: [1986, 2016]
    calendar: gregorian
    tender: exchangeable
    printer: enschede
    material: cotton
    size: [147, 66]
    rarity: common
    front: {text: [BANK VAN DE NEDERLANDSE ANTILLEN, president], name_at: [[0.2, 0.13, 0.45, 0.07]]}
    back:
      subject: The bank's emblem
      text:
        - BANK VAN DE NEDERLANDSE ANTILLEN
        - willemstad
        - curaçao
        - CENTRALE BANK
        - OPGERICHT 1828
        - joh. enschedé en zonen imp
      name_at: [[0.26, 0.11, 0.45, 0.08]]
    serial:
      masks: ['##########']
      regions: [[0.03, 0.17, 0.18, 0.06], [0.76, 0.74, 0.18, 0.06]]
      copies: 2
      side: back
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      Each note of this series shows an island bird in the clean, geometric style of modern Dutch money. Foil and other
      protections were added in 1998. The notes outlived the country itself, which was dissolved in 2010, and went on
      circulating in Curaçao and Sint Maarten until the Caribbean guilder replaced them at par in 2025.
    types:
      - id: cw-1986-5
        value: 5
        words: [VIJF GULDEN]
        years: [1986, 1994]
        pick: '22'
        estimates: {UNC: 20}
        front:
          subject: A troupial
          text: [troepiaal, direkteur sekretaris]
          numerals: [[0.89, 0.07, 0.09, 0.26]]
          words_at: [[0.05, 0.14, 0.07, 0.74]]
          colors: [blue]
        back: {numerals: [[0.89, 0.11, 0.07, 0.24], [0.02, 0.69, 0.09, 0.26]]}
        history: >-
          The troupial's loud whistle is a familiar sound in the gardens of Curaçao. Its note was left out of the
          upgrade of 1998, when a coin took over the value of five guilders.
      - id: cw-1986-10
        value: 10
        words: [TIEN GULDEN]
        pick: '28'
        estimates: {UNC: 13}
        front:
          subject: A hummingbird
          text: [kolibrie, direkteur sekretaris]
          numerals: [[0.83, 0.07, 0.14, 0.26]]
          words_at: [[0.06, 0.12, 0.07, 0.77]]
          colors: [green]
        back: {numerals: [[0.83, 0.09, 0.13, 0.25], [0.02, 0.68, 0.15, 0.27]]}
        history: >-
          A hummingbird hovers on the green ten, the smallest note in use after 1998. It was printed with many dates
          over thirty years, and is the one that cruise passengers usually brought home.
      - id: cw-1986-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        pick: '29'
        estimates: {UNC: 30}
        front:
          subject: A flamingo
          text: [flamingo, direkteur sekretaris]
          numerals: [[0.81, 0.07, 0.16, 0.28]]
          words_at: [[0.06, 0.12, 0.07, 0.81], [0.12, 0.12, 0.07, 0.48]]
          colors: [red, pink]
        back: {numerals: [[0.81, 0.11, 0.16, 0.24], [0.02, 0.71, 0.17, 0.28]]}
        history: >-
          Flamingos breed on the salt pans of Bonaire and fly to Venezuela to feed. That island changed to the American
          dollar in 2011, but its emblem stayed on the twenty-five to the end.
      - id: cw-1986-50
        value: 50
        words: [VIJFTIG GULDEN]
        pick: '30'
        estimates: {UNC: 55}
        front:
          subject: A rufous-collared sparrow
          text: [andes mus, direkteur sekretaris]
          numerals: [[0.81, 0.04, 0.17, 0.28]]
          words_at: [[0.07, 0.12, 0.07, 0.42], [0.13, 0.12, 0.07, 0.5]]
          colors: [orange, brown]
        back: {numerals: [[0.81, 0.09, 0.15, 0.25], [0.02, 0.68, 0.17, 0.28]]}
        history: >-
          The rufous-collared sparrow is a South American bird that also lives on Curaçao and Aruba. The fifty was worth
          about twenty-eight American dollars at a rate that held for half a century.
      - id: cw-1986-100
        value: 100
        words: [HONDERD GULDEN]
        pick: '31'
        estimates: {UNC: 100}
        front:
          subject: A bananaquit
          text: [suikerdiefje, direkteur sekretaris]
          numerals: [[0.76, 0.06, 0.22, 0.28]]
          words_at: [[0.05, 0.11, 0.08, 0.6], [0.12, 0.11, 0.07, 0.5]]
          colors: [brown]
        back: {numerals: [[0.77, 0.1, 0.19, 0.25], [0.02, 0.69, 0.21, 0.28]]}
        history: >-
          The bananaquit is called the sugar thief on the islands, for its habit of raiding breakfast tables. Its note
          was the highest in common use, and most were exchanged when the currency ended.
      - id: cw-1986-250
        value: 250
        words: [TWEEHONDERD VIJFTIG GULDEN]
        years: [1986, 1986]
        pick: '27'
        rarity: scarce
        estimates: {UNC: 300}
        front:
          subject: A tropical mockingbird
          text: [caraïbische spotlijster, sekretaris]
          numerals: [[0.76, 0.04, 0.22, 0.26]]
          words_at: [[0.06, 0.1, 0.06, 0.76], [0.12, 0.1, 0.06, 0.81]]
          colors: [purple]
        back: {numerals: [[0.74, 0.08, 0.22, 0.26], [0.02, 0.67, 0.24, 0.28]]}
        history: >-
          The tropical mockingbird, called chuchubi on the islands, perches on the highest value of the series. The note
          bears only the date 31 March 1986 and was left out of the upgrade of 1998, so it is seldom seen.
