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
  - Stadtkassenschein
  - Notgeld der Gemeinde
  - Kreisausschuss
languages: [de]
currencies:
  mark: {unit: Mark, plural: Mark, printed: [Mark, Pfennig, Pfg, Goldmark]}
history: Between 1914 and 1924 thousands of German towns, districts and firms issued emergency money, first to replace hoarded
  coins and later to keep up with inflation. Colorful sets from around 1921 were made mainly for collectors, and most are still
  inexpensive.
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
    history: German towns first issued small notes because coins had vanished during the First World War. By 1920 they had noticed
      that collectors never redeemed them, and began printing colorful sets that told local legends and history, often drawn by
      good local artists. More than a thousand places joined in before the practice was banned in July 1922. Most were never
      spent, and so survive in perfect condition.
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
        history: Naumburg's set tells in silhouettes how the town's children begged a besieging Hussite general for mercy and were
          given cherries, the legend behind its yearly festival. Each note carries one verse of a comic song, and complete sets
          bring the most.
      - id: de-notgeld-series-0.5-erfurt
        value: 0.5
        years: [1921, 1921]
        printer: otto-richters
        estimates: {VF: 1, UNC: 3}
        front:
          subject: An inscription for the Luther anniversary
          text: [Erfurt, Notgeld der Stadt Erfurt, Luther, '7. April 1921', Dieser Gutschein wird von allen städtischen Kassen
                jederzeit in Zahlung genommen]
          colors: [green, black]
        back: {subject: A scene from the life of Martin Luther}
        numeral: '50'
        label: 50 Pfennig
        history: Erfurt, where Martin Luther studied and became a monk, issued this set four hundred years after he passed through
          on his way to the Diet of Worms. The bold scenes, in the manner of woodcuts, are by the local artist Alfred Hanf.
      - id: de-notgeld-series-0.5-berlin
        value: 0.5
        words: [Fünfzig Pfennige]
        years: [1921, 1921]
        size: [105, 55]
        numeral: '50'
        label: 50 Pfennig
        features: [id: pattern-watermark, {id: embossing, side: front}]
        estimates: {F: 1, XF: 2, UNC: 4}
        front: {subject: The Berlin bear, text: [Stadtkassenschein, Berlin 9. Sept. 1921, Magistrat der Reichshauptstadt], colors: [
            blue, brown]}
        back: {subject: An old view of one of the twenty districts, text: [BEZIRK]}
        history: A year after Greater Berlin was formed, the city issued twenty notes with a common front, one for each new
          district. The backs show them as the villages they had been, and full sets sell best.
      - id: de-notgeld-series-0.75-weimar
        value: 0.75
        years: [1921, 1921]
        size: [115, 83]
        numeral: '75'
        label: 75 Pfennig
        printer: borkmann
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Winged horses flying from a casket, text: [Gutschein der Stadt Weimar]}
        back: {subject: 'The paper money scene from Goethe''s Faust'}
        history: 'Goethe''s home town chose a pointed subject: the scene in Faust in which the devil persuades a bankrupt emperor to
          print paper money. Two years later Germany lived through the ending.'
      - id: de-notgeld-series-0.5-ilmenau
        value: 0.5
        years: [1921, 1921]
        size: [94, 65]
        numeral: '50'
        label: 50 Pfennig
        printer: wiedemann-saalfeld
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The Kickelhahn tower between silhouettes of Goethe, text: [NOTGELD DER STADT ILMENAU, Die Gültigkeit
                erlischt einen Monat nach Aufruf]}
        back: {subject: 'A place near Ilmenau, with lines by Goethe'}
        history: Goethe supervised the mines at Ilmenau and wrote his best-known short poem on a hut wall above the town. Max
          Bechstein's set follows him through the surrounding forest, with a verse on each note.
      - id: de-notgeld-series-0.25-apolda
        value: 0.25
        years: [1921, 1921]
        size: [93, 65]
        numeral: '25'
        label: 25 Pfennig
        printer: adolf-forker
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The town arms, text: [Notgeld der Stadt Apolda]}
        back: {subject: Silhouettes with a comic verse}
        history: The Thuringian knitwear town of Apolda issued this set of six on handmade paper in August 1921. Friedrich Ritter
          of Jena drew the silhouettes, each with a rhyming caption, and sets are usually sold complete.
      - id: de-notgeld-series-0.5-brunswick
        value: 0.5
        years: [1921, 1921]
        size: [94, 58]
        numeral: '50'
        label: 50 Pfennig
        printer: appelhans
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The leaping horse of Brunswick, text: [Braunschweiger Notgeld, Braunschweigische Staatsbank, '1. Mai 1921'],
          colors: [gray, black]}
        back: {subject: A scene from Brunswick}
        history: These notes came from the bank of a whole state and not from a town, and were accepted at its public offices
          until May 1923. The backs celebrate local sights and sayings, some in Low German.
      - id: de-notgeld-series-0.5-gatersleben
        value: 0.5
        years: [1921, 1921]
        size: [88, 55]
        numeral: '50'
        label: 50 Pfennig
        printer: louis-koch
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The village church and a bell, text: [Gatersleben]}
        back: {subject: Max and Moritz in a comic scene}
        history: The schoolteacher Willy Dockhorn borrowed Wilhelm Busch's mischievous boys Max and Moritz for six notes that make
          fun of hoarders. His comic manner sold so well that other villages hired him.
