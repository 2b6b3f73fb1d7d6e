id: be-national-bank
name: National Bank of Belgium
country: Belgium
country_code: BE
region: Europe
years: [1850, 2001]
printed_names: [BANQUE NATIONALE DE BELGIQUE, NATIONALE BANK VAN BELGIE, BELGISCHE NATIONALBANK]
languages: [fr_BE, nl, de]
currencies:
  bef:
    code: BEF
    unit: Franc
    plural: Francs
    printed: [FRANCS, FRANK, FRANKEN]
    successor: {code: EUR, units: 40.3399}
history: The National Bank of Belgium was founded in 1850. Its notes gave equal weight to French and Dutch, one on each side,
  and later added German. Those of 100 francs and more issued since 1944 can still be exchanged for euros.
series:
  - id: be-1994
    name: Artists series
    years: [1994, 2001]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: national-bank-of-belgium
    material: paper
    serial: {masks: ['###########'], side: back}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: The last Belgian francs celebrate the country's artists and inventors of the nineteenth and twentieth centuries,
      with motifs from their work spread across both sides. The notes are undated and use all three national languages. Belgian
      francs also circulated in Luxembourg. The euro replaced them in 2002, and the National Bank exchanges them without time
      limit, which sets a floor under their price.
    types:
      - id: be-1994-100
        value: 100
        words: [HONDERD FRANK, CENT FRANCS]
        pick: '147'
        years: [1995, 2001]
        size: [139, 76]
        estimates: {VF: 4, UNC: 9}
        front: {subject: James Ensor and masks, text: [JAMES ENSOR], colors: [red, pink]}
        back: {subject: His picture of bathers at Ostend}
        history: James Ensor grew up above his family's shop in Ostend, which sold the carnival masks that crowd his paintings.
          The back is from his comic view of the town's beach. It was the smallest note at the changeover.
      - id: be-1994-200
        value: 200
        words: [DEUX CENTS FRANCS, TWEEHONDERD FRANK]
        pick: '148'
        years: [1995, 2001]
        size: [144, 76]
        estimates: {VF: 7, UNC: 16}
        front: {subject: Adolphe Sax and a saxophone, text: [ADOLPHE SAX], colors: [yellow, orange]}
        back: {subject: Saxophone players and the town of Dinant}
        history: Adolphe Sax, born in Dinant, patented the saxophone in 1846. Jazz players appear in silhouette on the back.
          This was Belgium's only 200-franc note, and musicians buy it as readily as collectors do.
      - id: be-1994-500
        value: 500
        words: [CINQ CENTS FRANCS, VIJFHONDERD FRANK]
        pick: '149'
        years: [1998, 2001]
        size: [149, 76]
        estimates: {VF: 17, UNC: 36}
        front: {subject: René Magritte, text: [RENÉ MAGRITTE], colors: [blue, teal]}
        back: {subject: Men in bowler hats and other images from his work}
        history: The surrealist Magritte appears among his bowler-hatted men and leaf-shaped trees. Issued in the centenary
          of his birth, the note circulated for under four years, and his popularity makes it the most wanted of the series.
      - id: be-1994-1000
        value: 1000
        words: [DUIZEND FRANK, MILLE FRANCS]
        pick: '150'
        years: [1997, 2001]
        size: [154, 76]
        estimates: {VF: 32, UNC: 58}
        front: {subject: Constant Permeke, text: [CONSTANT PERMEKE], colors: [brown]}
        back: {subject: His painting of a sleeping farmer}
        history: Constant Permeke was the leading Flemish Expressionist, a painter of heavy, earth-colored fishermen and peasants.
          His note was the one most used for daily shopping, and was worth almost twenty-five euros in 2002.
      - id: be-1994-2000
        value: 2000
        words: [TWEEDUIZEND FRANK, DEUX MILLE FRANCS]
        pick: '151'
        size: [159, 76]
        estimates: {XF: 65, UNC: 110}
        front: {subject: Victor Horta, colors: [purple, blue], text: [VICTOR HORTA]}
        back: {subject: Art Nouveau ornament}
        history: The architect Victor Horta filled Brussels houses with curling iron and glass, and four are now World Heritage
          Sites. His note introduced a new value in 1994.
      - id: be-1994-10000
        value: 10000
        words: [TIENDUIZEND FRANK, DIX MILLE FRANCS]
        pick: '152'
        years: [1997, 2001]
        size: [169, 76]
        estimates: {XF: 320, UNC: 460}
        front: {subject: King Albert II and Queen Paola, colors: [purple, blue]}
        back: {subject: The royal greenhouses at Laeken}
        history: The highest value shows the royal couple before the chamber of parliament. It was worth nearly 250 euros and can
          still be exchanged, so few remain in collections.
  - id: be-1978
    name: 1978 series
    years: [1978, 1997]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: national-bank-of-belgium
    material: paper
    serial: {masks: ['###########']}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: The notes that Belgium introduced from 1978 honor artists and writers of the eighteenth and nineteenth centuries,
      with abstract backs inspired by their work. One side is in French and the other in Dutch, to keep the balance between the
      country's two main communities. They are undated, so collectors arrange them by the signatures of the governor and
      directors. The National Bank still exchanges them without time limit.
    types:
      - id: be-1978-100
        value: 100
        words: [CENT FRANCS, HONDERD FRANK]
        pick: '142'
        years: [1978, 1994]
        size: [142, 76]
        estimates: {XF: 4, UNC: 10}
        front:
          subject: Hendrik Beyaert
          text: [HENDRIK BEYAERT, NATIONALE BANK VAN BELGIE, DE SCHATBEWAARDER, DE GOUVERNEUR]
          colors: [red, purple]
          numerals: [[0.79, 0.13, 0.2, 0.19], [0.79, 0.78, 0.2, 0.19]]
          name_at: [[0.04, 0.17, 0.42, 0.08]]
          words_at: [[0.03, 0.75, 0.2, 0.21]]
        back: {subject: A geometric structure, text: [BANQUE NATIONALE DE BELGIQUE]}
        serial: {masks: ['###########'], copies: 2, regions: [[0.07, 0.03, 0.21, 0.07], [0.72, 0.03, 0.21, 0.07]]}
        varieties: [{year: 1978, pick: '140'}, {year: 1982, pick: '142'}]
        history: The architect Hendrik Beyaert began as a clerk at the National Bank and later designed its buildings. The first
          version has signatures on one side only and is a little scarcer.
      - id: be-1978-500
        value: 500
        words: [CINQ CENTS FRANCS, VIJFHONDERD FRANK]
        pick: '143'
        years: [1980, 1997]
        size: [148, 76]
        estimates: {XF: 18, UNC: 38}
        front:
          subject: Constantin Meunier and miners
          text: [CONSTANTIN MEUNIER, BANQUE NATIONALE DE BELGIQUE]
          colors: [blue, teal]
        back: {subject: A composition of circles, text: [NATIONALE BANK VAN BELGIE]}
        varieties: [{year: 1980, pick: '141'}, {year: 1982, pick: '143'}]
        history: Constantin Meunier painted and sculpted the miners and ironworkers of the Walloon coalfields. A pithead and
          workers stand behind him. The note lasted until Magritte replaced it in 1998.
      - id: be-1978-1000
        value: 1000
        words: [MILLE FRANCS, DUIZEND FRANK]
        pick: '144'
        years: [1980, 1996]
        size: [154, 76]
        estimates: {XF: 34, UNC: 62}
        front: {subject: André Grétry, text: [GRETRY, BANQUE NATIONALE DE BELGIQUE], colors: [brown, green]}
        back: {subject: Tuning forks and the inner ear, text: [NATIONALE BANK VAN BELGIE]}
        history: Grétry, born in Liège, was the leading composer of comic opera in Paris before the Revolution. The back turns the
          physics of hearing into an abstract pattern.
      - id: be-1978-5000
        value: 5000
        words: [CINQ MILLE FRANCS, VIJFDUIZEND FRANK]
        pick: '145'
        years: [1982, 1992]
        size: [160, 76]
        estimates: {XF: 165, UNC: 270}
        front: {subject: Guido Gezelle, text: [GUIDO GEZELLE, BANQUE NATIONALE DE BELGIQUE], colors: [green]}
        back: {subject: A tree and stained glass, text: [NATIONALE BANK VAN BELGIE]}
        history: The priest Guido Gezelle wrote nature poetry in the dialect of West Flanders. Color copiers made his note easy to
          forge, and the value was dropped in the 1990s.
      - id: be-1978-10000
        value: 10000
        words: [DIX MILLE FRANCS, TIENDUIZEND FRANK]
        pick: '146'
        years: [1992, 1997]
        size: [169, 76]
        estimates: {XF: 330, UNC: 480}
        front: {subject: King Baudouin and Queen Fabiola, text: [BANQUE NATIONALE DE BELGIQUE], colors: [gray, purple]}
        back: {subject: The royal greenhouses at Laeken, text: [NATIONALE BANK VAN BELGIE]}
        history: This value returned in 1992 after nearly fifty years, with the royal couple and a new generation of security
          features. Baudouin died the next year, so the note had a short life.
  - id: be-1961
    name: Renaissance series
    years: [1961, 1977]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: national-bank-of-belgium
    material: paper
    front: {text: [BANQUE NATIONALE DE BELGIQUE, PAYABLES A VUE]}
    back: {text: [NATIONALE BANK VAN BELGIE, BETAALBAAR OP ZICHT]}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: In the 1960s Belgium's notes left kings and statesmen behind for the painters and scholars of the sixteenth century,
      when the southern Netherlands led Europe in art and printing. The fronts are in French and the backs in Dutch. Each note
      carries a full date, of which there are hundreds, so collectors usually settle for one of each signature. The National Bank
      still exchanges them for euros.
    types:
      - id: be-1961-100
        value: 100
        words: [CENT FRANCS, HONDERD FRANK]
        pick: '134'
        years: [1962, 1977]
        size: [137.5, 69]
        estimates: {XF: 4, UNC: 10}
        front:
          subject: Lambert Lombard
          text: [LAMBERT LOMBARD, LE TRESORIER, LE GOUVERNEUR]
          colors: [purple]
          numerals: [[0.03, 0.03, 0.13, 0.19], [0.83, 0.02, 0.11, 0.16], [0.82, 0.72, 0.14, 0.2]]
          name_at: [[0.38, 0.07, 0.41, 0.09]]
          words_at: [[0.43, 0.17, 0.32, 0.12]]
        back: {subject: An allegorical figure}
        serial: {masks: ['#### @ ####', '#########'], copies: 2, regions: [[0.77, 0.2, 0.2, 0.08], [0.05, 0.85, 0.19, 0.08]]}
        history: Lambert Lombard, a painter and architect of Liège, brought the Italian Renaissance home from Rome. His hundred is
          the old Belgian note that travelers most often kept.
      - id: be-1961-500
        value: 500
        words: [CINQ CENTS FRANCS, VIJFHONDERD FRANK]
        pick: '135'
        years: [1961, 1975]
        estimates: {XF: 25, UNC: 65}
        front: {subject: Bernard van Orley, colors: [blue, gray]}
        back: {subject: Margaret of Austria}
        history: Bernard van Orley designed tapestries and stained glass for the court in Brussels. His patron Margaret of
          Austria, governor of the Netherlands, appears on the back.
      - id: be-1961-1000
        value: 1000
        words: [MILLE FRANCS, DUIZEND FRANK]
        pick: '136'
        years: [1961, 1975]
        estimates: {XF: 38, UNC: 80}
        front: {subject: Gerardus Mercator, colors: [brown, blue]}
        back: {subject: Atlas holding the globe}
        history: Mercator devised the map projection that sailors still use, and was the first to call a book of maps an atlas.
          Collectors of cartography keep this note in demand.
      - id: be-1961-5000
        value: 5000
        words: [CINQ MILLE FRANCS, VIJFDUIZEND FRANK]
        pick: '137'
        years: [1971, 1977]
        rarity: scarce
        size: [167.5, 84]
        estimates: {XF: 190, UNC: 360}
        front: {subject: Andreas Vesalius, colors: [green]}
        back: {subject: Asclepius and the temple at Epidaurus}
        history: Vesalius of Brussels founded modern anatomy by dissecting bodies himself. This was Belgium's first note of the
          value, and a very large sum when it appeared in 1971.
  - id: be-1950
    name: Centenary series
    years: [1950, 1959]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: national-bank-of-belgium
    material: paper
    front: {text: [BANQUE NATIONALE DE BELGIQUE, PAYABLES A VUE]}
    back: {text: [NATIONALE BANK VAN BELGIE, BETAALBAAR OP ZICHT]}
    features: [{id: watermark}, {id: guilloche}]
    history: The National Bank of Belgium marked its hundredth year in 1950 with notes that show the country's first three kings,
      each backed by a scene from his reign. They were smaller and more richly colored than the issues that had followed the
      liberation. The two sides are in French and Dutch, and every note bears its day of printing. They can still be exchanged,
      but are worth more to collectors.
    types:
      - id: be-1950-100
        value: 100
        words: [CENT FRANCS, HONDERD FRANK]
        pick: '129'
        years: [1952, 1959]
        estimates: {F: 4, XF: 12, UNC: 35}
        front: {subject: King Leopold I, colors: [gray, brown]}
        back: {subject: Walthère Frère-Orban and the bank}
        history: Belgium's first king is paired with the finance minister who founded the National Bank in 1850. It is the
          commonest note of the series, though rarely found without folds.
      - id: be-1950-500
        value: 500
        words: [CINQ CENTS FRANCS, VIJFHONDERD FRANK]
        pick: '130'
        years: [1952, 1958]
        estimates: {F: 25, XF: 75, UNC: 190}
        front: {subject: King Leopold II, colors: [brown, yellow]}
        back: {subject: 'Four studies of a head, after Rubens'}
        history: Leopold II ruled the Congo as a private possession, with great brutality. The back reproduces a study by Rubens
          from the Brussels museum. Few were saved in new condition.
      - id: be-1950-1000
        value: 1000
        words: [MILLE FRANCS, DUIZEND FRANK]
        pick: '131'
        years: [1950, 1958]
        estimates: {F: 32, XF: 75, UNC: 180}
        front: {subject: King Albert I, colors: [blue]}
        back: {subject: Hendrik Geeraert and the sluices at Nieuwpoort}
        history: Albert I led the army through the First World War. The back honors the boatman who opened the sluices in 1914 and
          stopped the German advance with a flood.
