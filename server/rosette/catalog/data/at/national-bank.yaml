id: at-national-bank
name: Austrian National Bank
country: Austria
country_code: AT
region: Europe
years: [1923, 2001]
printed_names: [OESTERREICHISCHE NATIONALBANK]
languages: [de]
currencies:
  ats:
    code: ATS
    unit: Schilling
    plural: Schilling
    printed: [SCHILLING]
    successor: {code: EUR, units: 13.7603}
history: Austria's central bank opened in 1923 and introduced the schilling two years later. The currency was abolished under
  German rule and restored in 1945. The bank still exchanges the last schilling notes for euros without time limit.
series:
  - id: at-1983
    name: Last schilling notes
    years: [1983, 2001]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: oebs
    material: paper
    front: {text: [OESTERREICHISCHE NATIONALBANK, PRÄSIDENT, GENERALRAT, GENERALDIREKTOR]}
    serial: {masks: ['@ ###### @', '@@ ###### @'], side: back}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: The schilling was tied closely to the Deutsche Mark and earned the nickname of the Alpine dollar. Its last notes
      portray Austrian scientists, artists and reformers, most with a Viennese building on the back. Robert Kalina, who drew
      them, went on to design the first euro notes. Those that were still current in 2002 can be exchanged at the national
      bank indefinitely.
    types:
      - id: at-1983-20
        value: 20
        words: [ZWANZIG SCHILLING]
        pick: '148'
        years: [1986, 2001]
        size: [123, 62]
        estimates: {VF: 2, UNC: 5}
        front: {subject: Moritz Daffinger, text: [MORITZ M. DAFFINGER], colors: [brown]}
        back: {subject: The Albertina in Vienna, text: [ALBERTINA]}
        history: Moritz Daffinger painted miniature portraits of Biedermeier Vienna and designed banknotes himself. The Albertina,
          on the back, holds one of the world's great collections of drawings. This is the schilling note that visitors most
          often kept.
      - id: at-1983-50
        value: 50
        words: [FÜNFZIG SCHILLING]
        pick: '149'
        years: [1986, 2001]
        size: [130, 65]
        estimates: {VF: 5, UNC: 11}
        front: {subject: Sigmund Freud, text: [SIGMUND FREUD], colors: [purple]}
        back: {subject: The Josephinum in Vienna, text: [JOSEPHINUM]}
        history: Sigmund Freud founded psychoanalysis in Vienna and was driven out by the Nazis in 1938. The back shows the
          city's old academy of surgery. His fame makes this the most sought-after of the lower values.
      - id: at-1983-100
        value: 100
        words: [HUNDERT SCHILLING]
        pick: '150'
        years: [1984, 2001]
        size: [137, 69]
        estimates: {VF: 10, UNC: 19}
        front:
          subject: Eugen von Böhm-Bawerk
          text: [EUGEN BÖHM v. BAWERK, WIEN AM 2. JÄNNER 1984]
          colors: [green]
          numerals: [[0.86, 0.05, 0.14, 0.09], [0.86, 0.82, 0.14, 0.16], [0.02, 0.83, 0.15, 0.15]]
          name_at: [[0.24, 0.2, 0.33, 0.1]]
          words_at: [[0.24, 0.04, 0.34, 0.19]]
        back: {subject: The Academy of Sciences in Vienna, text: [AKADEMIE DER WISSENSCHAFTEN]}
        history: Böhm-Bawerk was a leading economist of the Austrian School and three times finance minister. He also presided
          over the academy shown on the back. Few economists have appeared on money, which gives the note a following.
      - id: at-1983-500
        value: 500
        words: [FÜNFHUNDERT SCHILLING]
        pick: '154'
        years: [1997, 2001]
        size: [147, 72]
        estimates: {UNC: 70}
        front: {subject: Rosa Mayreder, text: [ROSA MAYREDER], colors: [red, brown]}
        back: {subject: 'Rosa and Karl Mayreder, and a women''s congress'}
        serial: {masks: ['@@ ###### @'], side: back}
        features:
          - {id: foil, side: front}
        history: Rosa Mayreder was a writer, painter and leader of the Austrian women's movement. The back shows delegates
          to a women's congress of 1911. The note circulated for little more than four years before the euro.
      - id: at-1983-500-1985
        value: 500
        words: [FÜNFHUNDERT SCHILLING]
        pick: '151'
        years: [1985, 1997]
        tender: withdrawn
        size: [144, 72]
        estimates: {F: 22, XF: 45, UNC: 85}
        front: {subject: Otto Wagner, colors: [red, brown], text: [OTTO WAGNER]}
        back: {subject: The Postal Savings Bank in Vienna}
        history: Otto Wagner led Viennese architecture into the modern age, and the savings bank on the back is his masterpiece.
          The period for exchanging this note ended in 2018.
      - id: at-1983-1000
        value: 1000
        words: [TAUSEND SCHILLING]
        pick: '155'
        years: [1997, 2001]
        size: [154, 72]
        estimates: {UNC: 130}
        front: {subject: Karl Landsteiner, text: [KARL LANDSTEINER], colors: [blue]}
        back: {subject: Landsteiner at his microscope}
        serial: {masks: ['@@ ###### @'], side: back}
        features:
          - {id: foil, side: front}
        history: Karl Landsteiner discovered the human blood groups in Vienna in 1901, making safe transfusion possible, and
          won a Nobel Prize. His note was one of the last two schilling designs, and most were exchanged for euros.
      - id: at-1983-1000-1983
        value: 1000
        words: [TAUSEND SCHILLING]
        pick: '152'
        years: [1983, 1997]
        tender: withdrawn
        size: [152, 76]
        estimates: {F: 38, XF: 70, UNC: 130}
        front: {subject: Erwin Schrödinger, colors: [blue, purple], text: [ERWIN SCHRÖDINGER]}
        back: {subject: The University of Vienna}
        history: Schrödinger's wave equation is a foundation of quantum mechanics, and its symbol appears beside him. Physicists
          around the world buy the note, which can no longer be exchanged.
      - id: at-1983-5000
        value: 5000
        words: [FÜNFTAUSEND SCHILLING]
        pick: '153'
        years: [1988, 2001]
        size: [160, 78]
        estimates: {XF: 470, UNC: 620}
        front: {subject: Wolfgang Amadeus Mozart, colors: [brown, purple, yellow], text: [WOLFGANG AMADEUS MOZART]}
        back: {subject: The Vienna State Opera}
        features: [{id: hologram}]
        history: Austria's highest value was one of the first notes anywhere with a holographic foil, in which Mozart's head turns
          as it is tilted. Its face value keeps it out of most collections.
  - id: at-1966
    name: 1966-70 series
    years: [1965, 1985]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: oebs
    material: paper
    front: {text: [OESTERREICHISCHE NATIONALBANK, PRÄSIDENT, GENERALRAT, GENERALDIREKTOR]}
    serial: {masks: ['@ ###### @'], side: back}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: Neutral Austria prospered in the 1960s and 1970s, and its notes of those years were engraved with a finesse that
      made Vienna's printers famous. They show engineers, writers and artists alongside landscapes and buildings. Skiers and
      summer visitors took many home. The series was replaced in the 1980s, and the twenty-year period for exchanging it has
      since run out.
    types:
      - id: at-1966-20
        value: 20
        words: [ZWANZIG SCHILLING]
        pick: '142'
        years: [1967, 1985]
        size: [132, 65]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: Carl Ritter von Ghega, text: [CARL RITTER v. GHEGA], colors: [brown]}
        back: {subject: A viaduct of the Semmering railway}
        history: >-
          Ghega built the Semmering line, the first railway across high mountains, which opened in 1854. One of its
          two-tiered viaducts is on the back.
      - id: at-1966-50
        value: 50
        words: [FÜNFZIG SCHILLING]
        pick: '143'
        years: [1970, 1985]
        size: [140, 70]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Ferdinand Raimund, text: [FERDINAND RAIMUND], colors: [purple]}
        back: {subject: The Burgtheater in Vienna}
        history: Ferdinand Raimund was an actor and the author of fairy-tale comedies that Viennese audiences still love.
          The back shows the national theater on the Ringstrasse. A later printing is marked as the second issue.
      - id: at-1966-100
        value: 100
        words: [HUNDERT SCHILLING]
        pick: '145'
        years: [1969, 1985]
        size: [150, 75]
        estimates: {F: 3, XF: 9, UNC: 20}
        front: {subject: Angelika Kauffmann, text: [ANGELIKA KAUFFMANN], colors: [green]}
        back: {subject: A farmhouse in the Bregenz Forest}
        history: The painter Angelika Kauffmann was a founding member of London's Royal Academy. The wooden house on the back
          is typical of the Bregenz Forest, her father's home, which she always regarded as her own.
      - id: at-1966-500
        value: 500
        words: [FÜNFHUNDERT SCHILLING]
        pick: '139'
        years: [1965, 1985]
        estimates: {F: 20, XF: 50, UNC: 110}
        front: {subject: Josef Ressel, colors: [red, brown], text: [JOSEF RESSEL]}
        back: {subject: His steamer Civetta}
        history: The forester Josef Ressel tested one of the first ship's propellers at Trieste in 1829. His vessel appears on the
          back. The note circulated for about twenty years.
      - id: at-1966-1000
        value: 1000
        words: [TAUSEND SCHILLING]
        pick: '147'
        years: [1966, 1983]
        size: [159, 84]
        estimates: {F: 30, XF: 70, UNC: 150}
        front: {subject: Bertha von Suttner, colors: [blue, purple], text: [BERTHA VON SUTTNER]}
        back: {subject: Leopoldskron Palace and the fortress of Salzburg}
        history: Bertha von Suttner wrote Lay Down Your Arms and was the first woman to win the Nobel Peace Prize. She now appears
          on Austria's two-euro coin.
  - id: at-1956
    name: 1956 to 1962 issues
    years: [1956, 1970]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: oebs
    material: paper
    front: {text: [OESTERREICHISCHE NATIONALBANK, PRÄSIDENT, GENERALRAT, GENERALDIREKTOR]}
    features: [{id: watermark}, {id: raised-print}, {id: guilloche}]
    history: These notes followed the State Treaty of 1955, which ended the Allied occupation and made Austria neutral. Each pairs
      a scientist or musician with a landscape or building, a pattern that the National Bank kept until the euro. They were
      engraved and printed in its own works in Vienna. Successors appeared from the late 1960s, and the period for exchanging them
      ran out long ago.
    types:
      - id: at-1956-20
        value: 20
        words: [ZWANZIG SCHILLING]
        pick: '136'
        years: [1956, 1967]
        estimates: {F: 3, XF: 10, UNC: 28}
        front: {subject: Carl Auer von Welsbach, colors: [brown, red], text: [AUER VON WELSBACH]}
        back: {subject: Maria Rain and the Karawanks}
        history: Auer von Welsbach invented the gas mantle and the flint used in cigarette lighters. The back shows a pilgrimage
          church in Carinthia, the province where he built his works.
      - id: at-1956-50
        value: 50
        words: [FÜNFZIG SCHILLING]
        pick: '137'
        years: [1962, 1970]
        estimates: {F: 5, XF: 14, UNC: 35}
        front: {subject: Richard Wettstein, colors: [purple], text: [RICHARD WETTSTEIN]}
        back: {subject: Mauterndorf Castle}
        history: The botanist Richard Wettstein devised a system of classifying plants by their descent. His note was in use for
          only about ten years before the playwright Raimund replaced him.
      - id: at-1956-100
        value: 100
        words: [HUNDERT SCHILLING]
        pick: '138'
        years: [1960, 1969]
        size: [150, 75]
        estimates: {F: 7, XF: 22, UNC: 55}
        front: {subject: Johann Strauss and a violin, colors: [green], text: [JOHANN STRAUSS]}
        back: {subject: Schönbrunn Palace}
        history: The composer of The Blue Danube appears with the summer palace of the Habsburgs. Its two very Viennese subjects
          made this note a favorite souvenir, and it remains popular.
