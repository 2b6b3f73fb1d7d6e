id: de-reichsbahn
name: Deutsche Reichsbahn (Notgeld)
country: Germany
country_code: DE
region: Europe
years: [1923, 1924]
defunct: true
printed_names: [Deutsche Reichsbahn, Der Reichsverkehrsminister, Reichsbahndirektion]
languages: [de]
currencies:
  mark: {unit: Mark, plural: Mark, printed: [Mark]}
history: With about a million workers to pay, the German state railway could not wait for the Reichsbank's presses in 1923.
  The transport minister in Berlin and the regional directorates issued their own emergency money, which was accepted nationwide.
series:
  - id: de-reichsbahn-1923
    name: Berlin railway issues
    years: [1923, 1923]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [Deutsche Reichsbahn, Der Reichsverkehrsminister, Berlin]}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: At the height of the inflation, thousands of German towns and employers printed emergency money, known as Notgeld,
      because official notes could not be delivered fast enough. The state railway was the largest such issuer of all. Its
      Berlin notes, signed by the transport minister Rudolf Oeser, were accepted at every ticket office and circulated like
      national currency. They are now the easiest inflation Notgeld to find.
    types:
      - id: de-reichsbahn-1923-1000000
        value: 1000000
        words: [Eine Million Mark]
        pick: S1011
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The value in Gothic lettering, text: [12. August 1923], colors: [brown]}
        back: {subject: Blank}
        history: The railway's first note is dated during the week of strikes that brought down Chancellor Cuno's government.
          It is a simple one-sided voucher, made so that railwaymen could be paid on time.
      - id: de-reichsbahn-1923-2000000
        value: 2000000
        words: [Zwei Millionen Mark]
        pick: S1012
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The value in Gothic lettering, text: [20. August 1923], colors: [green]}
        back: {subject: Blank}
        history: Only eight days separate this value from the first million. Fares were by then worked out by multiplying
          a base price by an index that changed every few days. Railway enthusiasts collect these notes as keenly as numismatists
          do.
      - id: de-reichsbahn-1923-5000000
        value: 5000000
        words: [Fünf Millionen Mark]
        pick: S1013
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The value in Gothic lettering, text: [22. August 1923], colors: [blue, gray]}
        back: {subject: Blank}
        history: This note was worth about a dollar on its date. The railway was losing enormous sums at the time, since its
          busiest lines, in the Ruhr, had been seized by the French and Belgian armies.
