id: pf-ieom
name: Institut d'Émission d'Outre-Mer
country: French Pacific Territories
country_code: PF
region: Oceania
years: [1967, null]
printed_names: [INSTITUT D'ÉMISSION D'OUTRE-MER]
languages: [fr]
currencies:
  xpf: {code: XPF, unit: CFP Franc, plural: CFP Francs, printed: [FRANCS, FRANCS CFP]}
history: >-
  The CFP franc serves French Polynesia, New Caledonia and Wallis and Futuna and is pegged to the euro. Older notes,
  marked Papeete or Nouméa, are loved for their large size and painterly island scenes.
series:
  - id: pf-1985
    name: Large engraved series
    years: [1985, 2013]
    calendar: none
    tender: exchangeable
    printer: banque-de-france
    material: paper
    rarity: common
    front: {text: [INSTITUT D'ÉMISSION D'OUTRE-MER]}
    back: {text: [INSTITUT D'ÉMISSION D'OUTRE-MER]}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: security-thread}
    history: >-
      These large, painterly notes were the last in the classic French style to circulate anywhere. The designs go back
      to the years around 1970, when they were marked Papeete or Nouméa, and they later became common to all three
      territories. One side shows Polynesia and the other New Caledonia. They were replaced in 2014 and are widely
      admired.
    types:
      - id: pf-1985-500
        value: 500
        words: [CINQ CENTS FRANCS]
        years: [1990, 2012]
        pick: '1'
        size: [150, 80]
        estimates: {UNC: 20}
        front: {subject: A fisherman and an outrigger canoe, colors: [blue, green]}
        back: {subject: A Kanak man and coastal rocks}
        history: >-
          A fisherman of the Marquesas appears on one side, and a man of New Caledonia on the other. As the smallest
          value, it was the one that travelers most often kept for its colors.
      - id: pf-1985-1000
        value: 1000
        words: [MILLE FRANCS]
        years: [1992, 2013]
        pick: '2'
        estimates: {UNC: 32}
        front: {subject: A Tahitian woman and a thatched house, colors: [orange, brown]}
        back: {subject: 'A kagu, deer and the church at Vao'}
        history: >-
          The woman with a flower in her hair made this one of the best-loved notes of the Pacific. The back gathers
          emblems of New Caledonia, including the mission church on the Isle of Pines.
      - id: pf-1985-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [1992, 2010]
        pick: '3'
        size: [172, 92]
        estimates: {UNC: 120}
        front: {subject: Bougainville and his ships, colors: [olive, brown]}
        back: {subject: Admiral Febvrier-Despointes}
        history: >-
          Bougainville reached Tahiti in 1768 and described it to Europe as an earthly paradise. The admiral on the back
          took possession of New Caledonia for France, eighty-five years after that voyage.
      - id: pf-1985-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        years: [1985, 2010]
        pick: '4'
        size: [172, 92]
        estimates: {UNC: 210}
        front: {subject: A Tahitian woman and thatched houses}
        back: {subject: A Melanesian woman and reef fish}
        history: >-
          The highest value was added in 1985, and was the first designed for all the territories together. It was worth
          about eighty-four euros, which limited the number that collectors could put away.
  - id: pf-2014
    name: Series of 2014
    years: [2014, null]
    calendar: none
    tender: current
    printer: oberthur
    material: cotton
    rarity: common
    front: {text: [INSTITUT D'ÉMISSION D'OUTRE-MER, FRANCS CFP]}
    back: {text: [INSTITUT D'ÉMISSION D'OUTRE-MER]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The CFP franc is shared by French Polynesia, New Caledonia, and Wallis and Futuna, and is tied to the euro. In
      January 2014 smaller notes replaced the large engraved ones that had been in use since the 1960s. Each has a theme
      from nature or building, treated on one side for New Caledonia and on the other for Polynesia.
    types:
      - id: pf-2014-500
        value: 500
        words: [CINQ CENTS FRANCS]
        size: [120, 66]
        pick: '5'
        estimates: {UNC: 10}
        front: {subject: Pacific plants, colors: [green]}
        back: {subject: Pacific flowers}
        history: >-
          The smallest value is devoted to the plants of the territories. Flowers are part of daily dress in Tahiti,
          where a blossom behind the left ear shows that the wearer is spoken for.
      - id: pf-2014-1000
        value: 1000
        words: [MILLE FRANCS]
        size: [126, 66]
        pick: '6'
        estimates: {UNC: 18}
        front: {subject: Birds of New Caledonia, colors: [orange, yellow]}
        back: {subject: A turtle and a ray}
        history: >-
          Animals are the theme of the thousand, among them the kagu, a nearly flightless bird that is the emblem of New
          Caledonia. The note is worth exactly 8.38 euros at the fixed rate.
      - id: pf-2014-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        size: [132, 73]
        pick: '7'
        estimates: {UNC: 75}
        front: {subject: A nautilus and reef fish, colors: [blue]}
        back: {subject: Reef fish and pearls}
        history: >-
          The blue note explores the lagoons, which in New Caledonia are enclosed by one of the longest barrier reefs on
          earth. Cultured black pearls are the leading export of French Polynesia.
      - id: pf-2014-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        size: [138, 73]
        pick: '8'
        estimates: {UNC: 140}
        front: {subject: Kanak architecture, colors: [red]}
        back: {subject: A Polynesian house}
        history: >-
          The highest value compares the buildings of the territories, from the tall conical great house of the Kanak to
          the thatched Polynesian fare. It is worth nearly eighty-four euros at the bank.
