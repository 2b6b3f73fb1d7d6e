id: de-notgeld
name: German towns and districts (Notgeld)
country: Germany
country_code: DE
region: Europe
years: [1914, 1924]
defunct: true
printed_names:
  - Notgeld
  - Notgeld der Stadt
  - Gutschein der Stadt
  - Der Magistrat
  - Stadtgemeinde
  - Kriegsnotgeld
languages: [de]
currencies:
  mark: {unit: Mark, plural: Mark, printed: [Mark, Pfennig, Pfg, Goldmark]}
history: Between 1914 and 1924 thousands of German towns, districts and firms issued emergency money, first to replace hoarded
  coins and later to keep up with inflation. Colorful sets from around 1921 were made mainly for collectors, and most are
  still inexpensive.
series:
  - id: de-notgeld-series
    name: Collectors' town issues
    years: [1920, 1922]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: plain-paper
    features:
      - {id: underprint}
    history: German towns first issued small notes because coins had vanished during the First World War. By 1920 they had
      noticed that collectors never redeemed them, and began printing colorful sets that told local legends and history, often
      drawn by good local artists. More than a thousand places joined in before the practice was banned in July 1922. Most
      were never spent, and so survive in perfect condition.
    types:
      - id: de-notgeld-series-0.5-naumburg
        value: 0.5
        years: [1920, 1920]
        estimates: {VF: 1, UNC: 3}
        front:
          subject: The town arms
          text: [Naumburg, Notgeld, Der Magistrat]
          colors: [black, yellow]
        back: {subject: A silhouette from the legend of the Hussite siege}
        numeral: '50'
        label: 50 Pfennig
        history: Naumburg's set tells in silhouettes how the town's children begged a besieging Hussite general for mercy
          and were given cherries, the legend behind its yearly festival. Each note carries one verse of a comic song, and
          complete sets bring the most.
      - id: de-notgeld-series-0.5-erfurt
        value: 0.5
        years: [1921, 1921]
        estimates: {VF: 1, UNC: 3}
        front:
          subject: An inscription for the Luther anniversary
          text: [Erfurt, Notgeld der Stadt Erfurt, Luther]
          colors: [black, yellow]
        back: {subject: A scene from the life of Martin Luther}
        numeral: '50'
        label: 50 Pfennig
        history: Erfurt, where Martin Luther studied and became a monk, issued this set four hundred years after he passed
          through on his way to the Diet of Worms. The bold scenes, in the manner of woodcuts, are by the local artist Alfred
          Hanf.
