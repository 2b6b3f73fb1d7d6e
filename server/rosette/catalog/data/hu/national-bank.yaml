id: hu-national-bank
name: Hungarian National Bank
country: Hungary
country_code: HU
region: Europe
years: [1924, null]
printed_names: [MAGYAR NEMZETI BANK]
languages: [hu]
currencies:
  huf: {code: HUF, unit: Forint, plural: Forint, printed: [FORINT]}
  pengo: {unit: Pengő, plural: Pengő, printed: [PENGŐ]}
  milpengo: {unit: Milpengő, plural: Milpengő, printed: [MILPENGŐ]}
  b-pengo: {unit: B.-pengő, plural: B.-pengő, printed: [B.-PENGŐ]}
history: Hungary's central bank opened in 1924 and introduced the pengő three years later. In 1945 and 1946 that currency suffered
  the worst inflation ever recorded. The forint replaced it in August 1946 and is still in use.
series:
  - id: hu-2014
    name: Renewed forint series
    years: [2014, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: hungarian-banknote-printing
    material: paper
    size: [154, 70]
    front: {text: [MAGYAR NEMZETI BANK, BUDAPEST], numerals: [top-left, bottom-right], name_at: [bottom]}
    serial: {masks: ['@@ #######'], copies: 2, regions: [bottom-left, right, top-right]}
    features:
      - id: watermark
        side: front
        at: [0.2, 0.5]
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: holographic-stripe, side: front, at: [0.05, 0.5]}
      - {id: color-shift-ink, side: front}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: uv-ink}
    history: Between 2014 and 2019 Hungary renewed its notes one value at a time. They keep the kings, princes and statesmen that
      Károly Vagyóczky engraved in the 1990s, with fresher color, a wider holographic stripe and color-shifting ink. All six are
      the same size, which is unusual among modern currencies. The earlier versions look similar but can no longer be spent.
    types:
      - id: hu-2014-500
        value: 500
        words: [ÖTSZÁZ FORINT]
        pick: '202'
        years: [2018, null]
        estimates: {UNC: 3}
        front:
          subject: Ferenc Rákóczi II
          text: [II. RÁKÓCZI FERENC]
          colors: [red, orange]
          numerals: [[0.03, 0.04, 0.22, 0.21], [0.82, 0.78, 0.16, 0.15]]
          name_at: [[0.32, 0.88, 0.32, 0.06]]
        back:
          subject: Sárospatak Castle
          text: [SÁROSPATAK]
          numerals: [[0.55, 0.01, 0.2, 0.24]]
          words_at: [[0.08, 0.82, 0.44, 0.16]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.13, 0.88, 0.18, 0.06], [0.95, 0.22, 0.04, 0.4]]}
        history: Prince Ferenc Rákóczi led an eight-year war of independence against the Habsburgs from 1703 and died in exile in
          Turkey. His family's castle is on the back. This smallest note was the last to be renewed.
      - id: hu-2014-1000
        value: 1000
        words: [EZER FORINT]
        pick: '203'
        years: [2017, null]
        estimates: {UNC: 6}
        front:
          subject: King Matthias Corvinus
          text: [MÁTYÁS KIRÁLY]
          colors: [blue]
          numerals: [[0.02, 0.06, 0.26, 0.21], [0.8, 0.8, 0.17, 0.14]]
          name_at: [[0.32, 0.89, 0.36, 0.06]]
        back:
          subject: The Hercules Fountain at Visegrád
          text: [VISEGRÁD, HERCULES-KÚT]
          numerals: [[0.45, 0.04, 0.17, 0.17], [0.88, 0.84, 0.1, 0.11]]
          words_at: [[0.09, 0.84, 0.32, 0.11]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.11, 0.89, 0.18, 0.06], [0.94, 0.27, 0.03, 0.41]]}
        history: Matthias Corvinus, the just king of Hungarian folk tales, brought the Italian Renaissance north of the Alps. The
          red marble fountain on the back stood in his summer palace above the Danube, and is said to have run with wine.
      - id: hu-2014-2000
        value: 2000
        words: [KÉTEZER FORINT]
        pick: '204'
        years: [2016, null]
        estimates: {UNC: 10}
        front:
          subject: Gábor Bethlen
          text: [BETHLEN GÁBOR]
          colors: [brown]
          numerals: [[0.02, 0.07, 0.28, 0.22], [0.81, 0.82, 0.16, 0.15]]
          name_at: [[0.32, 0.9, 0.36, 0.07]]
        back:
          subject: Bethlen among his scholars
          text: [BETHLEN GÁBOR TUDÓSAI KÖZÖTT]
          numerals: [[0.45, 0.04, 0.26, 0.25], [0.9, 0.86, 0.09, 0.12]]
          words_at: [[0.11, 0.05, 0.33, 0.12]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.1, 0.9, 0.19, 0.07], [0.94, 0.25, 0.03, 0.42]]}
        history: Gábor Bethlen ruled Transylvania in its golden age, in the early seventeenth century, and was a patron of
          Protestant learning. The back reproduces a painting by Viktor Madarász that shows the prince in discussion with his
          scholars.
      - id: hu-2014-5000
        value: 5000
        words: [ÖTEZER FORINT]
        pick: '205'
        years: [2016, null]
        estimates: {UNC: 23}
        front:
          subject: Count István Széchenyi
          text: [SZÉCHENYI ISTVÁN]
          colors: [yellow, olive]
          numerals: [[0.3, 0.04, 0.3, 0.24], [0.76, 0.78, 0.21, 0.16]]
          name_at: [[0.3, 0.89, 0.32, 0.07]]
        back:
          subject: The Széchenyi mansion at Nagycenk
          text: [NAGYCENK, A NAGYCENKI SZÉCHENYI-KASTÉLY]
          numerals: [[0.21, 0.01, 0.26, 0.24], [0.91, 0.86, 0.08, 0.11], [0.02, 0.04, 0.09, 0.11]]
          words_at: [[0.47, 0.04, 0.32, 0.12]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.89, 0.18, 0.07], [0.94, 0.3, 0.03, 0.41]]}
        history: Count Széchenyi, called the greatest Hungarian, gave a year's income to found the Academy of Sciences and built
          the first permanent bridge between Buda and Pest. His country house near the Austrian border is on the back.
      - id: hu-2014-10000
        value: 10000
        words: [TÍZEZER FORINT]
        pick: '206'
        estimates: {UNC: 43}
        front:
          subject: King Stephen I
          text: [SZENT ISTVÁN KIRÁLY]
          colors: [purple]
          numerals: [[0.32, 0.05, 0.33, 0.23], [0.8, 0.83, 0.18, 0.14]]
          name_at: [[0.31, 0.9, 0.34, 0.07]]
        back:
          subject: A view of Esztergom
          text: [ESZTERGOM, ESZTERGOMI LÁTKÉP]
          numerals: [[0.5, 0.01, 0.3, 0.28], [0.87, 0.86, 0.1, 0.11]]
          words_at: [[0.14, 0.12, 0.35, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.03, 0.89, 0.18, 0.07], [0.94, 0.3, 0.04, 0.4]]}
        history: Saint Stephen was crowned Hungary's first king around the year 1000. The back shows Esztergom, his birthplace and
          the seat of the Hungarian church. This note opened the renewed series, so its 2014 date is the most collected.
      - id: hu-2014-20000
        value: 20000
        words: [HÚSZEZER FORINT]
        pick: '207'
        years: [2015, null]
        estimates: {UNC: 80}
        front:
          subject: Ferenc Deák
          text: [DEÁK FERENC]
          colors: [green, teal]
          numerals: [[0.32, 0.06, 0.35, 0.21], [0.75, 0.81, 0.23, 0.14]]
          name_at: [[0.32, 0.89, 0.33, 0.06]]
        back:
          subject: The old House of Representatives in Pest
          numerals: [[0.36, 0.02, 0.35, 0.27], [0.87, 0.85, 0.1, 0.12]]
          words_at: [[0.29, 0.83, 0.39, 0.15]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.04, 0.89, 0.18, 0.06], [0.95, 0.23, 0.03, 0.41]]}
        history: Ferenc Deák negotiated the Compromise of 1867 that created Austria-Hungary, and is remembered as the wise man of
          the nation. The building on the back housed parliament before the great one beside the Danube was finished.
  - id: hu-1997
    name: 1997 forint series
    years: [1997, 2015]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: hungarian-banknote-printing
    material: paper
    size: [154, 70]
    front: {text: [MAGYAR NEMZETI BANK, BUDAPEST], name_at: [bottom]}
    serial: {masks: ['@@ #######'], copies: 2}
    features:
      - id: watermark
        side: front
        at: [0.12, 0.5]
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
      - {id: uv-fibers}
    history: Hungary went on using its communist-era designs for several years after 1989, and replaced them only from 1997. The
      new series, engraved by Károly Vagyóczky, turned to rulers and reformers from a thousand years of statehood, with a place
      from each one's life on the back. The notes have since been withdrawn, and the national bank exchanges each for twenty years
      afterward.
    types:
      - id: hu-1997-200
        value: 200
        words: [KÉTSZÁZ FORINT]
        pick: '187'
        years: [1998, 2007]
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: King Charles Robert
          text: [KÁROLY RÓBERT, A BANKJEGYHAMISÍTÁST A TÖRVÉNY BÜNTETI!]
          colors: [green]
          numerals: [[0.31, 0.04, 0.24, 0.28], [0.83, 0.77, 0.14, 0.2]]
          name_at: [[0.27, 0.62, 0.35, 0.07]]
          words_at: [[0.32, 0.31, 0.3, 0.09]]
        back:
          subject: Diósgyőr Castle
          text: [DIÓSGYŐRI VÁR]
          numerals: [[0.47, 0.04, 0.2, 0.23], [0.61, 0.66, 0.13, 0.16]]
          words_at: [[0.11, 0.05, 0.33, 0.1]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.88, 0.18, 0.06], [0.92, 0.29, 0.03, 0.42]]}
        varieties:
          - {year: 1998, pick: '178'}
          - {year: 2001, pick: '187'}
        history: Charles Robert of Anjou struck Hungary's first gold florins in 1325, from which the forint takes its name. The
          note was replaced by a coin in 2009 and is the only value that was never renewed.
      - id: hu-1997-500
        value: 500
        words: [ÖTSZÁZ FORINT]
        pick: '196'
        years: [1998, 2013]
        estimates: {VF: 2.5, UNC: 7}
        front:
          subject: Ferenc Rákóczi II
          text: [II. RÁKÓCZI FERENC, A BANKJEGYHAMISÍTÁST A TÖRVÉNY BÜNTETI!]
          colors: [red, brown]
          numerals: [[0.32, 0.05, 0.21, 0.24], [0.8, 0.76, 0.18, 0.2]]
          name_at: [[0.25, 0.61, 0.35, 0.07]]
          words_at: [[0.33, 0.29, 0.3, 0.11]]
        back:
          subject: Sárospatak Castle
          text: [A SÁROSPATAKI VÁR]
          numerals: [[0.15, 0.03, 0.18, 0.2], [0.57, 0.66, 0.12, 0.14]]
          words_at: [[0.02, 0.79, 0.39, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.03, 0.88, 0.19, 0.06], [0.94, 0.24, 0.03, 0.42]]}
        varieties:
          - {year: 1998, pick: '179'}
          - {year: 2001, pick: '188'}
          - {year: 2007, pick: '196'}
        history: The rebel prince Rákóczi is shown in his fur cap, after the portrait by his court painter Ádám Mányoki. He has
          been on Hungarian money almost continuously since the 1950s, previously on the fifty forint.
      - id: hu-1997-1000
        value: 1000
        words: [EZER FORINT]
        pick: '197'
        years: [1998, 2015]
        estimates: {VF: 4, UNC: 11}
        front:
          subject: King Matthias Corvinus
          text: [MÁTYÁS KIRÁLY, A BANKJEGYHAMISÍTÁST A TÖRVÉNY BÜNTETI!]
          colors: [blue]
          numerals: [[0.34, 0.09, 0.28, 0.23], [0.79, 0.78, 0.19, 0.16]]
          name_at: [[0.35, 0.43, 0.26, 0.07]]
          words_at: [[0.35, 0.32, 0.26, 0.08]]
        back:
          subject: The Hercules Fountain at Visegrád
          text: [HERCULES KÚT, VISEGRÁDI KIRÁLYI PALOTA]
          numerals: [[0.43, 0.04, 0.18, 0.17], [0.06, 0.17, 0.16, 0.15]]
          words_at: [[0.16, 0.82, 0.28, 0.1]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.86, 0.18, 0.06], [0.93, 0.32, 0.03, 0.41]]}
        varieties:
          - {year: 1998, pick: '180'}
          - {year: 2005, pick: '195'}
          - {year: 2009, pick: '197'}
        history: King Matthias assembled one of the greatest libraries of fifteenth-century Europe. His note was the most often
          forged of the series and gained a foil stripe in 2006; a millennium printing of 2000 is a favorite with collectors.
      - id: hu-1997-2000
        value: 2000
        words: [KÉTEZER FORINT]
        pick: '181'
        years: [1998, 2013]
        estimates: {UNC: 10}
        front:
          subject: Prince Gábor Bethlen
          text: [BETHLEN GÁBOR, A BANKJEGYHAMISÍTÁST A TÖRVÉNY BÜNTETI!]
          colors: [brown]
          numerals: [[0.28, 0.06, 0.26, 0.22], [0.79, 0.8, 0.18, 0.17]]
          name_at: [[0.29, 0.46, 0.3, 0.06]]
          words_at: [[0.28, 0.28, 0.32, 0.09]]
        back:
          subject: Bethlen among his scholars
          text: [BETHLEN GÁBOR TUDÓSAI KÖZÖTT]
          numerals: [[0.46, 0.03, 0.26, 0.22], [0.57, 0.7, 0.15, 0.14]]
          words_at: [[0.12, 0.05, 0.33, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.88, 0.18, 0.06], [0.94, 0.28, 0.03, 0.41]]}
        history: Gábor Bethlen ruled Transylvania in its seventeenth-century golden age. The back copies Viktor Madarász's
          painting of the prince among his scholars. A more colorful version replaced this one in 2017.
      - id: hu-1997-5000
        value: 5000
        words: [ÖTEZER FORINT]
        pick: '182'
        years: [1999, 2010]
        estimates: {UNC: 24}
        front:
          subject: Count István Széchenyi
          text: [GRÓF SZÉCHENYI ISTVÁN, A BANKJEGYHAMISÍTÁST A TÖRVÉNY BÜNTETI!]
          colors: [purple, green]
          numerals: [[0.29, 0.05, 0.32, 0.23], [0.75, 0.76, 0.23, 0.2]]
          name_at: [[0.3, 0.44, 0.3, 0.07]]
          words_at: [[0.3, 0.27, 0.3, 0.1]]
        back:
          subject: The Széchenyi mansion at Nagycenk
          text: [A NAGYCENKI SZÉCHENYI KASTÉLY]
          numerals: [[0.19, 0.03, 0.24, 0.21], [0.6, 0.68, 0.15, 0.13]]
          words_at: [[0.44, 0.03, 0.32, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.03, 0.87, 0.18, 0.06], [0.94, 0.31, 0.03, 0.41]]}
        history: Count István Széchenyi founded the Academy of Sciences and promoted the Chain Bridge between Buda and Pest. His
          family seat appears on the back. Shops stopped taking this version in 2017.
      - id: hu-1997-10000
        value: 10000
        words: [TÍZEZER FORINT]
        pick: '183'
        years: [1997, 2012]
        estimates: {UNC: 45}
        front:
          subject: King Stephen I
          text: [SZENT ISTVÁN KIRÁLY, A BANKJEGYHAMISÍTÁST A TÖRVÉNY BÜNTETI!]
          colors: [purple, red]
          numerals: [[0.29, 0.06, 0.32, 0.23], [0.81, 0.82, 0.17, 0.14]]
          name_at: [[0.3, 0.45, 0.3, 0.07]]
          words_at: [[0.3, 0.28, 0.3, 0.09]]
        back:
          subject: A view of Esztergom
          text: [ESZTERGOMI LÁTKÉP]
          numerals: [[0.5, 0.03, 0.32, 0.24], [0.04, 0.43, 0.12, 0.11]]
          words_at: [[0.15, 0.12, 0.35, 0.11]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.03, 0.88, 0.18, 0.06], [0.94, 0.32, 0.03, 0.41]]}
        history: The first note of the series shows Saint Stephen, crowned as Hungary's first king around the year 1000, and
          Esztergom, his royal seat. It also brought the holographic stripe to the forint.
      - id: hu-1997-20000
        value: 20000
        words: [HÚSZEZER FORINT]
        pick: '184'
        years: [1999, 2009]
        estimates: {XF: 75, UNC: 120}
        front:
          subject: Ferenc Deák
          text: [DEÁK FERENC, A BANKJEGYHAMISÍTÁST A TÖRVÉNY BÜNTETI!]
          colors: [gray, red]
          numerals: [[0.29, 0.05, 0.37, 0.24], [0.75, 0.78, 0.23, 0.19]]
          name_at: [[0.3, 0.45, 0.31, 0.07]]
          words_at: [[0.3, 0.28, 0.35, 0.09]]
        back:
          subject: The old House of Representatives in Pest
          text: [AZ IDEIGLENES MAGYAR KÉPVISELŐHÁZ PESTEN]
          numerals: [[0.35, 0.05, 0.28, 0.19]]
          words_at: [[0.28, 0.85, 0.4, 0.1]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.03, 0.89, 0.19, 0.06], [0.95, 0.25, 0.03, 0.4]]}
        varieties: [{year: 1999, pick: '184'}, {year: 2004, pick: '193'}, {year: 2008, pick: '201'}]
        history: Ferenc Deák negotiated the Compromise of 1867, which made Hungary an equal partner of Austria. His was the first
          note of this value, released in 2001 and withdrawn at the end of 2017.
  - id: hu-1947
    name: Classic forint series
    years: [1947, 1996]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: hungarian-banknote-printing
    material: paper
    size: [166, 72]
    front: {text: [MAGYAR NEMZETI BANK, BUDAPEST]}
    back: {text: [A BANKJEGYHAMISÍTÁST A TÖRVÉNY BÜNTETI]}
    serial: {masks: ['@ ### ######'], copies: 2, side: back}
    features:
      - {id: raised-print, side: front}
      - {id: engraving}
      - {id: guilloche}
    history: Endre Horváth's forint notes appeared in 1947 and were printed for nearly half a century, each with a national hero
      on the front and a work of Hungarian art on the back. Only the coat of arms changed, with each turn in politics, and
      collectors use it to sort the issues. Early dates are scarce, while those from the 1960s onward are plentiful.
    types:
      - id: hu-1947-10
        value: 10
        words: [TÍZ FORINT]
        pick: '168'
        years: [1947, 1975]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Sándor Petőfi, text: [PETŐFI SÁNDOR], colors: [green]}
        back: {subject: A riverside scene by János Jankó}
        history: The poet Sándor Petőfi helped to spark the revolution of 1848 and vanished in battle the next year, aged
          twenty-six. The back reproduces a painting called The Birth of the Song. A coin gradually replaced the note.
      - id: hu-1947-20
        value: 20
        words: [HÚSZ FORINT]
        pick: '169'
        years: [1947, 1980]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: György Dózsa
          text: [DÓZSA GYÖRGY]
          colors: [blue]
          numerals: [[0.11, 0.33, 0.12, 0.25]]
          name_at: [[0.33, 0.41, 0.34, 0.07]]
        back: {subject: A nude athlete with a hammer and wheat}
        history: György Dózsa led a great peasant revolt in 1514 and was executed on a red-hot throne. The reclining figure on the
          back, posed by the pentathlete István Hegedűs, makes this one of the few notes with a male nude.
      - id: hu-1947-50
        value: 50
        words: [ÖTVEN FORINT]
        pick: '170'
        years: [1951, 1989]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Ferenc Rákóczi II, text: [II. RÁKÓCZI FERENC], colors: [brown]}
        back: {subject: Horsemen in battle}
        history: Prince Rákóczi's war against the Habsburgs made him acceptable to communists and patriots alike. The back shows
          his kuruc horsemen clashing with imperial cavalry. The first date, 1951, carries the Stalinist arms and is much scarcer.
      - id: hu-1947-100
        value: 100
        words: [SZÁZ FORINT]
        pick: '171'
        years: [1947, 1995]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Lajos Kossuth, text: [KOSSUTH LAJOS], colors: [red, purple]}
        back: {subject: A horse cart fleeing a storm}
        varieties:
          - {year: 1957, pick: '171'}
          - {year: 1992, pick: '174'}
        history: Lajos Kossuth governed Hungary during the revolution of 1848 and 1849. The galloping team on the back is from a
          painting by Károly Lotz. The last printings, from 1992, restore the crowned coat of arms.
      - id: hu-1947-500
        value: 500
        words: [ÖTSZÁZ FORINT]
        pick: '172'
        years: [1969, 1990]
        size: [174, 80]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Endre Ady, text: [ADY ENDRE], colors: [purple]}
        back: {subject: The Elisabeth Bridge and Budapest}
        history: Endre Ady brought modernism to Hungarian poetry in the years before the First World War. The back looks over
          Budapest and the newly rebuilt Elisabeth Bridge. It was the first new forint value in almost twenty years.
      - id: hu-1947-1000
        value: 1000
        words: [EZER FORINT]
        pick: '173'
        years: [1983, 1996]
        size: [174, 80]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: Béla Bartók, text: [BARTÓK BÉLA], colors: [green]}
        back: {subject: A sculpture of a nursing mother}
        varieties:
          - {year: 1983, pick: '173'}
          - {year: 1992, pick: '176'}
        history: The composer Béla Bartók recorded thousands of village songs and built a new music on them. The back shows a
          sculpture by Ferenc Medgyessy. The note is sought by collectors of musical subjects.
      - id: hu-1947-5000
        value: 5000
        words: [ÖTEZER FORINT]
        pick: '177'
        years: [1990, 1995]
        size: [174, 80]
        estimates: {F: 12, XF: 30, UNC: 70}
        front: {subject: Count István Széchenyi, colors: [brown, orange], text: [SZÉCHENYI ISTVÁN]}
        back: {subject: The Hungarian Academy of Sciences}
        history: Széchenyi gave a year's income to found the academy shown on the back. This last and highest value of the old
          series was the first to bear the restored crowned arms.
  - id: hu-pengo
    name: Prewar and wartime pengő
    years: [1930, 1945]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: hungarian-banknote-printing
    material: paper
    currency: pengo
    front: {text: [MAGYAR NEMZETI BANK, BUDAPEST, FŐTANÁCSOS, VEZÉRIGAZGATÓ]}
    serial: {masks: ['@ ### ######'], copies: 2}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: underprint}
    history: The pengő, whose name suggests the ring of good coin, was introduced in 1927 after the inflation that followed the
      First World War. Its finely engraved notes show national heroes, village people and works of art, and give their value in
      the languages of Hungary's minorities too. The Second World War destroyed the currency, and great quantities were left in
      people's hands.
    types:
      - id: hu-pengo-10
        value: 10
        words: [TÍZ PENGŐ]
        pick: '100'
        years: [1936, 1945]
        size: [158, 70]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: 'The Madonna and Child, and a girl', text: ['1936'], colors: [green]}
        back: {subject: The statue of Saint Stephen}
        history: The Virgin Mary, patroness of Hungary, shares the front with a girl's portrait, and the back has the mounted
          statue of King Stephen in Buda Castle. Notes with a star in the serial were printed by the fascist government in
          retreat.
      - id: hu-pengo-20
        value: 20
        words: [HÚSZ PENGŐ]
        pick: '109'
        years: [1941, 1945]
        size: [165, 75]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: 'A woman in folk costume, and a shepherd', text: ['1941'], colors: [blue]}
        back: {subject: An old man and a young woman}
        history: Endre Horváth drew the people on this note from life in the villages of northern Hungary. Its rich folk ornament
          makes it one of the most attractive notes of the war years, and it costs very little.
      - id: hu-pengo-50
        value: 50
        words: [ÖTVEN PENGŐ]
        pick: '99'
        years: [1932, 1945]
        size: [168, 86]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Sándor Petőfi, text: ['1932'], colors: [red, brown]}
        back: {subject: Herdsmen and horses on the plain}
        history: The revolutionary poet Petőfi is paired with a painting of horse herders on the Hortobágy, the great plain that
          he celebrated in verse. The note was printed for many years without any change of date.
      - id: hu-pengo-100
        value: 100
        words: [SZÁZ PENGŐ]
        pick: '98'
        years: [1930, 1945]
        size: [176, 91]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: King Matthias Corvinus, text: ['1930'], colors: [purple]}
        back: {subject: The Royal Palace in Buda}
        history: King Matthias appears with the palace above the Danube as it looked before it was gutted in the siege of 1945. A
          hundred pengő was a good part of a monthly salary in the 1930s.
      - id: hu-pengo-1000
        value: 1000
        words: [EZER PENGŐ]
        pick: '116'
        years: [1943, 1943]
        size: [183, 100]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: The head of Hungaria
          text: ['1943']
          colors: [brown]
          numerals: [[0.71, 0.09, 0.16, 0.08], [0.12, 0.77, 0.16, 0.08]]
          name_at: [[0.36, 0.43, 0.23, 0.11]]
        back: {subject: A view of Buda and the Danube}
        history: Prepared in 1943 as war spending swelled the money supply, this large note shows the head of Hungaria from the
          martyrs' monument at Arad. Inflation soon made it worthless, and many survive unused.
  - id: hu-1945
    name: Hyperinflation pengő
    years: [1945, 1946]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: hungarian-banknote-printing
    material: paper
    currency: pengo
    front: {text: [MAGYAR NEMZETI BANK, BUDAPEST, FŐTANÁCSOS, VEZÉRIGAZGATÓ]}
    back: {text: [A BANKJEGYHAMISÍTÁST A TÖRVÉNY BÜNTETI]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Ruined by war and burdened with reparations, Hungary suffered the worst inflation on record. In July 1946 prices
      doubled about every fifteen hours. To save zeros, notes were counted in milpengő, or millions, and then in b.-pengő, or
      trillions, and the same few designs were reused in new colors. When the forint arrived on 1 August, pengő notes were swept
      into the gutters.
    types:
      - id: hu-1945-500
        value: 500
        words: [ÖTSZÁZ PENGŐ]
        pick: '117'
        years: [1945, 1945]
        size: [177, 86]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A woman in a wreathed headdress, text: [1945. ÉVI MÁJUS HÓ 15-ÉN], colors: [blue]}
        back: {subject: The value in several languages}
        serial: {masks: ['@ ### ######']}
        history: Dated a week after the war in Europe ended, this note adds Russian to the languages on its back. On some
          printings the first Russian letter is wrong, an error that collectors look for.
      - id: hu-1945-1000
        value: 1000
        words: [EZER PENGŐ]
        pick: '118'
        years: [1945, 1945]
        size: [184, 90]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: A woman with flowers in her hair
          text: [1945. ÉVI JÚLIUS HÓ 15-ÉN]
          colors: [green, red]
        back: {subject: The value in ornaments}
        serial: {masks: ['@ ### ######']}
        history: In December 1945 the government decreed that notes like this would keep their value only with an adhesive stamp,
          which cost three times as much as the note. Examples are found both with and without it.
      - id: hu-1945-10000
        value: 10000
        words: [TÍZEZER PENGŐ]
        pick: '119'
        years: [1945, 1945]
        size: [171, 82]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A woman's portrait, text: [1945. ÉVI JÚLIUS HÓ 15-ÉN], colors: [brown, purple]}
        back: {subject: The value in ornaments}
        serial: {masks: ['@ ### ######']}
        history: This value was needed by the autumn of 1945, when a loaf already cost hundreds of pengő. Its design returned
          twice in the following year, standing for a million and then a trillion times as much.
      - id: hu-1945-100000
        value: 100000
        words: [SZÁZEZER PENGŐ]
        pick: '121'
        years: [1945, 1945]
        size: [179, 81]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: A young woman in folk costume
          text: [1945. ÉVI OKTÓBER HÓ 23-ÁN]
          colors: [brown]
        back: {subject: The Hungarian arms}
        serial: {masks: ['@ ### ######']}
        history: The young woman in village dress was drawn by Endre Horváth. The note was first printed in blue and then reissued
          in brown during the capital levy of December 1945, so collectors seek both colors.
      - id: hu-1945-1000000
        value: 1000000
        words: [EGYMILLIÓ PENGŐ]
        pick: '122'
        years: [1945, 1945]
        size: [167, 84]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Lajos Kossuth, text: [1945. ÉVI NOVEMBER HÓ 16-ÁN], colors: [blue]}
        back: {subject: A painting of the shore of Lake Balaton}
        serial: {masks: ['@ ### ######']}
        history: Hungary's first million shows Kossuth, who had issued the country's first paper money in 1848. The peaceful
          lakeside scene on the back is by Géza Mészöly. It reached the public in early 1946.
      - id: hu-1945-10000000
        value: 10000000
        words: [TÍZMILLIÓ PENGŐ]
        pick: '123'
        years: [1945, 1945]
        size: [184, 84]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: Count István Széchenyi, text: [1945. ÉVI NOVEMBER HÓ 16-ÁN], colors: [green]}
        back: {subject: A dove with an olive branch}
        serial: {masks: ['@ ### ######']}
        history: The reformer Széchenyi, whose best-known book was titled Credit, looks out from a note that had almost none. The
          dove of peace on the back marks the first year after the war.
      - id: hu-1945-100000000
        value: 100000000
        words: [SZÁZMILLIÓ PENGŐ]
        pick: '124'
        years: [1946, 1946]
        size: [159, 79]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: A woman in a headscarf
          text: [1946. ÉVI MÁRCIUS HÓ 18-ÁN]
          colors: [brown, green]
        back: {subject: The Parliament building}
        serial: {masks: ['@ ### ######']}
        history: Budapest's riverside Parliament appears weeks after Hungary was declared a republic. This design was to be used
          twice more, finally for the highest denomination that has ever circulated anywhere.
      - id: hu-1945-1000000000
        value: 1000000000
        words: [EGYMILLIÁRD PENGŐ]
        pick: '125'
        years: [1946, 1946]
        size: [174, 84]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: A young woman
          text: [1946. ÉVI MÁRCIUS HÓ 18-ÁN, ELNÖK]
          colors: [purple]
          numerals: [[0.14, 0.16, 0.12, 0.53]]
          name_at: [[0.38, 0.43, 0.26, 0.15]]
          words_at: [[0.34, 0.09, 0.34, 0.27]]
        back: {subject: The value in ornaments}
        serial: {masks: ['@ ### ######']}
        history: One billion was the last value to be written in plain pengő. It came out in May 1946, when workers were demanding
          part of their pay in food, and was worthless within a few weeks.
      - id: hu-1945-10000-milpengo
        value: 10000
        words: [TÍZEZER MILPENGŐ]
        pick: '126'
        years: [1946, 1946]
        size: [171, 82]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: A woman's portrait, text: [1946. ÉVI ÁPRILIS HÓ 29-ÉN], colors: [blue, gray]}
        back: {subject: The value in ornaments}
        currency: milpengo
        history: The first note in milpengő is worth ten billion pengő. Reusing the plates of the 10,000 pengő with a new color
          and three extra letters saved time, and kept the sums short enough to say.
      - id: hu-1945-100000-milpengo
        value: 100000
        words: [SZÁZEZER MILPENGŐ]
        pick: '127'
        years: [1946, 1946]
        size: [179, 81]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: A young woman in folk costume
          text: [1946. ÉVI ÁPRILIS HÓ 29-ÉN]
          colors: [green]
        back: {subject: The Hungarian arms}
        currency: milpengo
        history: The village girl of the previous autumn now stands for a hundred billion pengő. People had stopped reading the
          figures by this stage, and quoted prices by the color of the notes.
      - id: hu-1945-1000000-milpengo
        value: 1000000
        words: [EGYMILLIÓ MILPENGŐ]
        pick: '128'
        years: [1946, 1946]
        size: [167, 84]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: Lajos Kossuth, text: [1946. ÉVI MÁJUS HÓ 24-ÉN], colors: [brown, yellow]}
        back: {subject: A painting of the shore of Lake Balaton}
        currency: milpengo
        history: A million milpengő is one trillion pengő, a figure that Germany had reached only at the very end of its inflation
          in 1923. Hungary still had eight more zeros to go when this Kossuth note appeared.
      - id: hu-1945-10000000-milpengo
        value: 10000000
        words: [TÍZMILLIÓ MILPENGŐ]
        pick: '129'
        years: [1946, 1946]
        size: [184, 84]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Count István Széchenyi, text: [1946. ÉVI MÁJUS HÓ 24-ÉN], colors: [brown]}
        back: {subject: A dove with an olive branch}
        currency: milpengo
        history: Széchenyi and the dove return on a note of ten trillion pengő. Serial numbers had been abandoned by now, since no
          forger could have worked fast enough to make a profit.
      - id: hu-1945-100000000-milpengo
        value: 100000000
        words: [SZÁZMILLIÓ MILPENGŐ]
        pick: '130'
        years: [1946, 1946]
        size: [159, 79]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A woman in a headscarf, text: [1946. ÉVI JÚNIUS HÓ 3-ÁN], colors: [green, teal]}
        back: {subject: The Parliament building}
        currency: milpengo
        history: At a hundred trillion pengő, this note matches the figure on Zimbabwe's famous record note of 2008, but sells for
          a small fraction of the price because it does not print the zeros.
      - id: hu-1945-1000000000-milpengo
        value: 1000000000
        words: [EGYMILLIÁRD MILPENGŐ]
        pick: '131'
        years: [1946, 1946]
        size: [174, 84]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: A young woman
          text: [1946. ÉVI JÚNIUS HÓ 3-ÁN, ELNÖK]
          colors: [blue]
          numerals: [[0.14, 0.16, 0.12, 0.53]]
          name_at: [[0.38, 0.43, 0.26, 0.15]]
          words_at: [[0.34, 0.09, 0.34, 0.27]]
        back: {subject: The value in ornaments}
        currency: milpengo
        history: The last of the milpengő notes represents a one followed by fifteen zeros. It was issued in late June 1946, and
          within days the national bank had to invent yet another unit.
      - id: hu-1945-10000-b-pengo
        value: 10000
        words: [TÍZEZER B.-PENGŐ]
        pick: '132'
        years: [1946, 1946]
        size: [171, 82]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: A woman's portrait, text: [1946. ÉVI JÚNIUS HÓ 3-ÁN], colors: [brown, purple]}
        back: {subject: The value in ornaments}
        currency: b-pengo
        history: The letter B stands for billió, the Hungarian trillion, so this note is worth ten quadrillion pengő. It came out
          at the start of July 1946, the worst month of inflation ever measured.
      - id: hu-1945-100000-b-pengo
        value: 100000
        words: [SZÁZEZER B.-PENGŐ]
        pick: '133'
        years: [1946, 1946]
        size: [179, 81]
        estimates: {F: 2, XF: 5, UNC: 12}
        front:
          subject: A young woman in folk costume
          text: [1946. ÉVI JÚNIUS HÓ 3-ÁN]
          colors: [red, brown]
        back: {subject: The Hungarian arms}
        currency: b-pengo
        history: This is the final use of the girl in folk dress, for a hundred quadrillion pengő. Real business was by then done
          in dollars, gold or an indexed unit called the tax pengő.
      - id: hu-1945-1000000-b-pengo
        value: 1000000
        words: [EGYMILLIÓ B.-PENGŐ]
        pick: '134'
        years: [1946, 1946]
        size: [167, 84]
        estimates: {F: 3, XF: 7, UNC: 16}
        front: {subject: Lajos Kossuth, text: [1946. ÉVI JÚNIUS HÓ 3-ÁN], colors: [brown]}
        back: {subject: A painting of the shore of Lake Balaton}
        currency: b-pengo
        history: Kossuth appears for the third time in eight months, now on one quintillion pengő, a one with eighteen zeros. The
          note was useful for only a few days in July 1946.
      - id: hu-1945-10000000-b-pengo
        value: 10000000
        words: [TÍZMILLIÓ B.-PENGŐ]
        pick: '135'
        years: [1946, 1946]
        size: [184, 84]
        estimates: {F: 6, XF: 15, UNC: 30}
        front: {subject: Count István Széchenyi, text: [1946. ÉVI JÚNIUS HÓ 3-ÁN], colors: [purple]}
        back: {subject: A dove with an olive branch}
        currency: b-pengo
        history: Ten quintillion pengő is the second-highest denomination that ever circulated. Collectors who cannot find the
          record holder often settle for this Széchenyi note, which was issued only days before it.
      - id: hu-1945-100000000-b-pengo
        value: 100000000
        words: [SZÁZMILLIÓ B.-PENGŐ]
        pick: '136'
        years: [1946, 1946]
        size: [159, 79]
        estimates: {F: 15, XF: 35, UNC: 70}
        front: {subject: A woman in a headscarf, text: [1946. ÉVI JÚNIUS HÓ 3-ÁN], colors: [blue]}
        back: {subject: The Parliament building}
        currency: b-pengo
        rarity: scarce
        history: 'This is the highest denomination ever put into circulation: a hundred quintillion pengő, or a one with twenty zeros.
          It was worth some twenty US cents at issue. A note ten times larger was printed but never released.'
      - id: hu-1945-100
        value: 100
        words: [SZÁZ PENGŐ]
        pick: '111'
        years: [1945, 1945]
        size: [182, 98]
        serial: {masks: ['@ ### ######']}
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: King Matthias Corvinus, text: ['1945. ÉVI ÁPRILIS HÓ 5-ÉN'], colors: [purple]}
        back: {subject: Buda Castle and the Danube}
        history: Dated as the fighting in Hungary ended, this note revives the 1926 design with the Renaissance king Matthias. It
          shows Buda Castle intact, although the siege had just left it in ruins.
