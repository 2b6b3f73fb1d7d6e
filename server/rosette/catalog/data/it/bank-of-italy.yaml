id: it-bank-of-italy
name: Bank of Italy
country: Italy
country_code: IT
region: Europe
years: [1893, 2001]
printed_names: [BANCA D'ITALIA]
languages: [it]
currencies:
  itl: {code: ITL, unit: Lira, plural: Lire, printed: [LIRE]}
history: The Bank of Italy was formed in 1893 and became the sole bank of issue in 1926. Wartime inflation left the lira counted
  in thousands. The euro replaced it in 2002, and exchange of lira notes ended in December 2011.
series:
  - id: it-1982
    name: Last lira notes
    years: [1982, 2001]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: bank-of-italy
    material: paper
    front: {text: [BANCA D'ITALIA, PAGABILI A VISTA AL PORTATORE, IL GOVERNATORE, IL CASSIERE]}
    back: {text: [LA LEGGE PUNISCE I FABBRICATORI E GLI SPACCIATORI DI BIGLIETTI FALSI]}
    serial: {masks: ['@@ ###### @'], copies: 2, replacement: ['X@ ###### @']}
    features:
      - id: watermark
        side: front
        at: [0.12, 0.5]
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: Italy's last lira notes honor its artists, inventors and teachers in finely engraved portraits. Plans to remove three
      zeros were often discussed and never carried out, so that a coffee cost well over a thousand lire. The dates in the margin
      are those of the authorizing decrees. The euro took over at 1,936.27 lire, and the notes can no longer be exchanged.
    types:
      - id: it-1982-1000-polo
        value: 1000
        words: [LIRE MILLE]
        pick: '109'
        years: [1982, 1990]
        size: [112, 62]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Marco Polo
          text: [MARCO POLO]
          colors: [green, brown]
          numerals: [[0.33, 0.5, 0.09, 0.44]]
          name_at: [[0.43, 0.86, 0.4, 0.08]]
        back: {subject: The Doge's Palace in Venice, is_vertical: true}
        serial: {masks: ['@@ ###### @'], side: back, copies: 2, replacement: ['X@ ###### @']}
        history: The Venetian traveler Marco Polo gave Europe its first account of Chinese paper money, which makes him an apt
          subject for a banknote. The Doge's Palace is printed upright on the back.
      - id: it-1982-1000-montessori
        value: 1000
        words: [LIRE MILLE]
        pick: '114'
        years: [1990, 2001]
        size: [112, 62]
        estimates: {F: 0.5, XF: 1.2, UNC: 3}
        front:
          subject: Maria Montessori
          text: [M. MONTESSORI]
          colors: [purple, red]
          numerals: [[0.07, 0.05, 0.19, 0.18]]
          name_at: [[0.4, 0.86, 0.3, 0.07]]
        back:
          subject: Two children at their lessons
          text: [DECRETO MINISTERIALE 3 OTTOBRE 1990]
          numerals: [[0.73, 0.02, 0.21, 0.24]]
        serial:
          masks: ['@@ ###### @']
          copies: 2
          regions: [[0.05, 0.85, 0.23, 0.07], [0.73, 0.85, 0.23, 0.06]]
          replacement: ['X@ ###### @']
        history: Maria Montessori, a physician who created a new way of teaching young children, is the only real woman honored on
          a lira note. Worth about half a euro, it was kept by millions as a souvenir.
      - id: it-1982-2000
        value: 2000
        words: [LIRE DUEMILA]
        pick: '115'
        years: [1990, 1997]
        size: [118, 61]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front:
          subject: Guglielmo Marconi
          text: [G. MARCONI]
          colors: [brown, orange]
          numerals: [[0.03, 0.09, 0.23, 0.2]]
          name_at: [[0.34, 0.85, 0.31, 0.08]]
        back: {subject: 'His yacht Elettra, radio masts and a receiver'}
        serial:
          masks: ['@@ ###### @']
          copies: 2
          regions: [[0.04, 0.88, 0.23, 0.07], [0.73, 0.87, 0.22, 0.07]]
          replacement: ['X@ ###### @']
        history: Marconi sent the first radio signal across the Atlantic in 1901. The back shows his floating laboratory, the
          yacht Elettra, and his aerials in Nova Scotia. The value was never popular, so crisp notes are common.
      - id: it-1982-5000
        value: 5000
        words: [LIRE CINQUEMILA]
        pick: '111'
        years: [1985, 1996]
        size: [126, 70]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: Vincenzo Bellini
          text: [V. BELLINI]
          colors: [green, olive]
          numerals: [[0.04, 0.08, 0.2, 0.17]]
          name_at: [[0.39, 0.87, 0.29, 0.08]]
        back: {subject: A scene from Norma}
        serial:
          masks: ['@@ ###### @']
          copies: 2
          regions: [[0.07, 0.88, 0.22, 0.06], [0.76, 0.86, 0.21, 0.07]]
          replacement: ['X@ ###### @']
        history: The composer Bellini, who died at thirty-three, appears with the opera house of his native Catania. The back
          shows the druid priestess of his masterpiece, Norma. Replacement notes, whose serials start with X, bring more.
      - id: it-1982-10000
        value: 10000
        words: [LIRE DIECIMILA]
        pick: '112'
        years: [1984, 1998]
        size: [133, 70]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: Alessandro Volta and his battery
          text: [A. VOLTA]
          colors: [blue]
          numerals: [[0.03, 0.06, 0.21, 0.18]]
          name_at: [[0.41, 0.87, 0.27, 0.06]]
        back: {subject: The Volta Temple in Como}
        serial:
          masks: ['@@ ###### @']
          copies: 2
          regions: [[0.04, 0.91, 0.21, 0.07], [0.75, 0.9, 0.21, 0.07]]
          replacement: ['X@ ###### @']
        history: Alessandro Volta is shown with the pile of metal discs that was the first electric battery. The museum built in
          his honor beside Lake Como is on the back. This was the workhorse note of the lira's last years.
      - id: it-1982-50000
        value: 50000
        words: [LIRE CINQUANTAMILA]
        pick: '116'
        years: [1984, 1999]
        size: [149, 70]
        estimates: {F: 7, XF: 18, UNC: 40}
        front:
          subject: Gian Lorenzo Bernini and the Triton Fountain
          text: [G.L. BERNINI]
          colors: [red, purple]
          numerals: [top-left]
        back: {subject: His equestrian statue of Constantine}
        serial: {masks: ['@@ ###### @'], copies: 2, replacement: ['X@ ###### @'], regions: [bottom-left, bottom-right]}
        varieties:
          - {year: 1984, pick: '113'}
          - {year: 1992, pick: '116'}
        history: Bernini shaped baroque Rome with his fountains and colonnades. The note was heavily forged, and a second version
          of 1992 added color-shifting ink and more green; collectors treat the two as separate types.
      - id: it-1982-100000
        value: 100000
        words: [LIRE CENTOMILA]
        pick: '117'
        years: [1983, 1998]
        size: [156, 70]
        estimates: {F: 14, XF: 32, UNC: 70}
        front: {subject: Caravaggio and The Fortune Teller, text: [CARAVAGGIO], colors: [brown, gray], numerals: [top-left]}
        back: {subject: His Basket of Fruit}
        serial: {masks: ['@@ ###### @'], copies: 2, replacement: ['X@ ###### @'], regions: [bottom-left, bottom-right]}
        varieties:
          - {year: 1983, pick: '110'}
          - {year: 1994, pick: '117'}
        history: Caravaggio, a genius who fled Rome after killing a man, is shown with two of his early paintings. The 1994
          revision has extra security. At about fifty euros, it was too valuable for most people to keep.
      - id: it-1982-500000
        value: 500000
        words: [LIRE CINQUECENTOMILA]
        pick: '118'
        years: [1997, 2001]
        size: [163, 78]
        estimates: {F: 130, XF: 220, UNC: 380}
        front: {subject: Raphael and The Triumph of Galatea, colors: [blue, purple], text: [RAFFAELLO]}
        back: {subject: The School of Athens}
        history: Italy's highest denomination shows Raphael with two of his Roman frescoes. It appeared less than five years
          before the euro and was nearly always exchanged, so it is costly today.
  - id: it-1962
    name: 1962-84 lira notes
    years: [1962, 1984]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: bank-of-italy
    material: paper
    front: {text: [BANCA D'ITALIA, PAGABILI A VISTA AL PORTATORE, IL GOVERNATORE, IL CASSIERE]}
    back: {text: [LA LEGGE PUNISCE I FABBRICATORI E GLI SPACCIATORI DI BIGLIETTI FALSI]}
    serial: {masks: ['@@ ###### @', '@ ## ######', '@ #### ######']}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: In the 1960s, at the height of its economic miracle, Italy exchanged its enormous postwar notes for smaller ones with
      portraits of great Italians. The oil crises then brought years of double-digit inflation, and coins grew so scarce that
      shops gave sweets as change. These notes were worked hard as a result, and are common in worn condition but less so when
      crisp.
    types:
      - id: it-1962-1000-1962
        value: 1000
        words: [LIRE MILLE]
        pick: '96'
        years: [1962, 1968]
        size: [125, 62]
        estimates: {F: 2, XF: 10, UNC: 35}
        front: {subject: Giuseppe Verdi, colors: [blue, brown]}
        back: {subject: The value in ornaments}
        history: The first Verdi note shows the composer in old age, with plain ornament on the back. It was easy to forge and
          lasted only seven years, so it is much scarcer than the version that followed.
      - id: it-1962-1000-1969
        value: 1000
        words: [LIRE MILLE]
        pick: '101'
        years: [1969, 1981]
        size: [125, 62]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: Giuseppe Verdi and a harp
          text: [G. VERDI]
          colors: [blue, purple]
          name_at: [[0.35, 0.09, 0.31, 0.09]]
          words_at: [[0.34, 0.17, 0.34, 0.34]]
        back: {subject: La Scala opera house in Milan}
        serial:
          masks: ['@@ ###### @', '@ ## ######', '@ #### ######']
          copies: 2
          regions: [[0.02, 0.04, 0.25, 0.06], [0.67, 0.05, 0.24, 0.06]]
        features:
          - {id: security-thread}
        history: Verdi, whose choruses became anthems of Italian unification, appears with La Scala, where his first and last
          operas had their premieres. It was among the first Italian notes with a security thread.
      - id: it-1962-2000
        value: 2000
        words: [LIRE DUEMILA]
        pick: '103'
        years: [1973, 1983]
        size: [133, 65]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: Galileo and the monuments of Pisa
          text: [GALILEO]
          colors: [brown, green]
          name_at: [[0.65, 0.13, 0.29, 0.08]]
          words_at: [[0.04, 0.66, 0.21, 0.15]]
        back: {subject: The Arcetri observatory}
        serial:
          masks: ['@@ ###### @', '@ ## ######', '@ #### ######']
          copies: 2
          regions: [[0.7, 0.04, 0.21, 0.06], [0.05, 0.84, 0.21, 0.06]]
        history: Galileo is shown with the cathedral and leaning tower of Pisa, where he was born. The observatory on the back
          stands near the villa in which he spent his last years under house arrest.
      - id: it-1962-5000
        value: 5000
        words: [LIRE CINQUEMILA]
        pick: '105'
        years: [1979, 1983]
        size: [126, 61]
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front: {subject: 'A man''s portrait, after Antonello da Messina', colors: [green, brown]}
        back: {subject: Renaissance architecture}
        history: The bank chose anonymous faces from Renaissance paintings for a time, instead of famous people. This one is by
          the Sicilian master Antonello da Messina. The small note was replaced after only six years.
      - id: it-1962-5000-1964
        value: 5000
        words: [LIRE CINQUEMILA]
        pick: '98'
        years: [1964, 1970]
        size: [142, 70]
        estimates: {F: 12, XF: 45, UNC: 130}
        front: {subject: Christopher Columbus, colors: [green, pink]}
        back: {subject: A caravel}
        history: The first Columbus note has a single ship on the back. It replaced a sheet-sized note of the postwar years, and
          is much scarcer in new condition than the second type.
      - id: it-1962-5000-1971
        value: 5000
        words: [LIRE CINQUEMILA]
        pick: '102'
        years: [1971, 1977]
        size: [142, 70]
        estimates: {F: 5, XF: 20, UNC: 55}
        front: {subject: Christopher Columbus and a sea horse, colors: [olive, green]}
        back: {subject: His three ships}
        history: The second Columbus note shows all three vessels of the 1492 voyage. The Genoese navigator has appeared on the
          money of many countries, and collectors of that theme seek this one.
      - id: it-1962-10000-michelangelo
        value: 10000
        words: [LIRE DIECIMILA]
        pick: '97'
        years: [1962, 1973]
        size: [158, 78]
        estimates: {F: 3, XF: 10, UNC: 30}
        front: {subject: Michelangelo, text: [MICHELANGELO], colors: [brown, purple]}
        back: {subject: The Capitoline square in Rome}
        history: Michelangelo appears with the square that he designed on Rome's Capitoline Hill. The note replaced a predecessor
          so large that Italians called it the bedsheet, and was the highest value until 1967.
      - id: it-1962-10000-castagno
        value: 10000
        words: [LIRE DIECIMILA]
        pick: '106'
        years: [1976, 1984]
        size: [133, 70]
        estimates: {F: 2, XF: 6, UNC: 18}
        front:
          subject: A man's portrait, after Andrea del Castagno
          colors: [gray, purple]
          numerals: [[0.73, 0.08, 0.22, 0.11]]
          name_at: [[0.38, 0.32, 0.27, 0.09]]
        back: {subject: Architectural details from Naples}
        history: The sharp-eyed man comes from a fifteenth-century Florentine portrait, and is often wrongly taken for
          Machiavelli. The note circulated through the years of highest inflation, and was succeeded by the Volta design.
      - id: it-1962-20000
        value: 20000
        words: [LIRE VENTIMILA]
        pick: '104'
        years: [1975, 1975]
        size: [161, 79]
        estimates: {F: 25, XF: 70, UNC: 170}
        front: {subject: Titian, colors: [brown], text: [TIZIANO]}
        back: {subject: His painting Sacred and Profane Love}
        history: Italy issued this value only once, and the public never took to it. Its short life and the fine engraving of
          Titian's painting make it a favorite of Italian collectors.
      - id: it-1962-50000-leonardo
        value: 50000
        words: [LIRE CINQUANTAMILA]
        pick: '99'
        years: [1967, 1974]
        rarity: scarce
        size: [166, 82]
        estimates: {F: 90, XF: 300, UNC: 800}
        front: {subject: Leonardo da Vinci, colors: [brown, pink]}
        back: {subject: A view of Vinci}
        history: Leonardo's self-portrait is paired with the Tuscan hill town of his birth. The note was worth about half a
          month's wage when new, and is among the scarcest of the republic.
      - id: it-1962-50000-1977
        value: 50000
        words: [LIRE CINQUANTAMILA]
        pick: '107'
        years: [1977, 1982]
        size: [149, 70]
        estimates: {F: 15, XF: 40, UNC: 95}
        front: {subject: A young woman's portrait, colors: [blue, green]}
        back: {subject: Architectural forms}
        history: The notes of the late 1970s show anonymous faces from Renaissance art in place of famous Italians. This one was
          heavily forged and gave way to Bernini in 1984.
      - id: it-1962-100000-manzoni
        value: 100000
        words: [LIRE CENTOMILA]
        pick: '100'
        years: [1967, 1974]
        rarity: scarce
        size: [174.5, 86]
        estimates: {F: 60, XF: 200, UNC: 550}
        front: {subject: Alessandro Manzoni, colors: [brown, olive]}
        back: {subject: A view of Lake Como}
        history: Manzoni's novel The Betrothed opens on the branch of Lake Como that is shown on the back. This was Italy's first
          note of such a value, and few could afford to keep one.
      - id: it-1962-100000-1978
        value: 100000
        words: [LIRE CENTOMILA]
        pick: '108'
        years: [1978, 1982]
        size: [156, 70]
        estimates: {F: 30, XF: 80, UNC: 180}
        front: {subject: 'One of the Graces, after Botticelli', colors: [brown, red]}
        back: {subject: Architectural forms}
        history: The face belongs to one of the three Graces in Botticelli's Primavera. Caravaggio took over the value after only
          five years, so this type is far less common than his.
  - id: it-1947
    name: Postwar issues
    years: [1947, 1963]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: bank-of-italy
    material: paper
    front: {text: [BANCA D'ITALIA, PAGABILI A VISTA AL PORTATORE, IL GOVERNATORE, IL CASSIERE]}
    back: {text: [LA LEGGE PUNISCE I FABBRICATORI E GLI SPACCIATORI DI BIGLIETTI FALSI]}
    features: [{id: watermark}, {id: guilloche}]
    history: War left the lira with a small fraction of its former value, and the new republic needed much higher notes. These
      designs of the late 1940s use allegories of Italy and her seafaring cities, with a head of Medusa as the state seal. The
      largest were so big that Italians called them bedsheets. Smaller notes with portraits of artists and composers replaced them
      from 1962.
    types:
      - id: it-1947-500
        value: 500
        words: [LIRE CINQUECENTO]
        pick: '80'
        years: [1947, 1961]
        estimates: {F: 8, XF: 35, UNC: 110}
        front: {subject: Italia crowned with wheat, colors: [purple, brown]}
        back: {subject: The value in ornaments}
        history: A head of Italia wreathed in ears of wheat gives this note its collectors' name. A silver coin with three
          caravels began to replace it at the end of the 1950s.
      - id: it-1947-1000
        value: 1000
        words: [LIRE MILLE]
        pick: '88'
        years: [1947, 1961]
        size: [159, 75]
        printer: istituto-poligrafico
        estimates: {F: 5, XF: 25, UNC: 85}
        front: {subject: Italia adorned with pearls, colors: [purple, brown]}
        back: {subject: The bank's monogram}
        history: The head, dressed with pearls, is adapted from one of Botticelli's Graces. This was the everyday note of the
          postwar boom, and most survivors are heavily worn.
      - id: it-1947-5000
        value: 5000
        words: [LIRE CINQUEMILA]
        pick: '85'
        years: [1947, 1963]
        size: [233.5, 124.5]
        estimates: {F: 25, XF: 90, UNC: 280}
        front: {subject: Seated figures of Genoa and Venice, colors: [green, brown]}
        back: {subject: A head of Italia}
        history: Two seated women stand for the old maritime republics of Genoa and Venice. The note had to be folded several
          times to fit a wallet, so flat examples are scarce.
      - id: it-1947-10000
        value: 10000
        words: [LIRE DIECIMILA]
        pick: '89'
        years: [1948, 1962]
        estimates: {F: 22, XF: 80, UNC: 240}
        front: {subject: Seated figures of Genoa and Venice, colors: [brown, orange]}
        back: {subject: Dante Alighieri}
        history: Almost as large as a sheet of writing paper, this is the note seen in Italian films of the 1950s. Dante's
          laureled profile fills a medallion on the back.
