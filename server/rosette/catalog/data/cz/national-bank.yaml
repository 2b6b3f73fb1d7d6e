id: cz-national-bank
name: Czech National Bank
country: Czechia
country_code: CZ
region: Europe
years: [1993, null]
printed_names: [ČESKÁ NÁRODNÍ BANKA]
languages: [cs]
currencies:
  czk: {code: CZK, unit: Koruna, plural: Korun, printed: [KORUN ČESKÝCH]}
history: The Czech National Bank was created when Czechoslovakia split on 1 January 1993. For a few months it used the old
  federal notes with adhesive stamps, until its own series by Oldřich Kulhánek was ready.
series:
  - id: cz-1993
    name: Kulhánek series
    years: [1993, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: stc-prague
    material: paper
    front: {text: [ČESKÁ NÁRODNÍ BANKA]}
    serial: {masks: ['@## ######'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        at: [0.12, 0.5]
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: latent-image, side: front}
      - {id: microprint}
    history: Oldřich Kulhánek, an artist once jailed by the communists for his satirical prints, drew every note of the Czech
      Republic. His intense portraits run through national history from the Middle Ages to the first president. The designs
      have been kept since 1993 with repeated security upgrades. Older printings with a narrow thread were withdrawn in 2022,
      and collectors pay most for the first year.
    types:
      - id: cz-1993-20
        value: 20
        words: [DVACET KORUN ČESKÝCH]
        pick: '10'
        years: [1994, 1996]
        size: [128, 64]
        estimates: {VF: 2, UNC: 6}
        front: {subject: King Přemysl Otakar I, text: [PŘEMYSL OTAKAR I.], colors: [blue]}
        back: {subject: A crown and the Golden Bull of Sicily, text: [PADĚLÁNÍ BANKOVEK SE TRESTÁ PODLE ZÁKONA]}
        tender: withdrawn
        history: Přemysl Otakar I secured a hereditary crown for Bohemia in 1212, by the charter whose seal is on the back.
          Czechs preferred the coin of the same value, and the note was withdrawn in 2008.
      - id: cz-1993-50
        value: 50
        words: [PADESÁT KORUN ČESKÝCH]
        pick: '17'
        years: [1993, 1997]
        size: [134, 64]
        estimates: {VF: 3, UNC: 8}
        front:
          subject: Saint Agnes of Bohemia
          text: [SV. ANEŽKA ČESKÁ]
          colors: [red, pink]
          numerals: [[0.06, 0.08, 0.14, 0.25], [0.91, 0.5, 0.05, 0.15]]
          name_at: [[0.31, 0.65, 0.17, 0.11]]
        back:
          subject: A letter A and the vault of her convent
          text: [PADĚLÁNÍ BANKOVEK SE TRESTÁ PODLE ZÁKONA]
          numerals: [[0.78, 0.03, 0.17, 0.33], [0.04, 0.79, 0.09, 0.15]]
        tender: withdrawn
        serial: {masks: ['@## ######'], side: back, copies: 2, regions: [[0.51, 0.8, 0.24, 0.11], [0.06, 0.27, 0.03, 0.41]]}
        history: Agnes, a princess who refused an emperor in order to found a hospital and convent, was canonized days before
          the Velvet Revolution. A single tear runs down her cheek. The note gave way to a coin in 2011.
      - id: cz-1993-100
        value: 100
        words: [STO KORUN ČESKÝCH]
        pick: '18'
        size: [140, 69]
        estimates: {UNC: 8}
        front:
          subject: Charles IV
          text: [KAREL IV.]
          colors: [green]
          numerals: [[0.02, 0.06, 0.21, 0.26], [0.94, 0.37, 0.04, 0.14]]
          name_at: [[0.36, 0.84, 0.21, 0.07]]
        back:
          subject: The seal of Charles University
          text: [PADĚLÁNÍ BANKOVEK SE TRESTÁ PODLE ZÁKONA]
          numerals: [[0.74, 0.02, 0.26, 0.33], [0.04, 0.78, 0.1, 0.14]]
        serial: {masks: ['@## ######'], side: back, copies: 2, regions: [[0.5, 0.82, 0.24, 0.1], [0.04, 0.35, 0.04, 0.4]]}
        history: Charles IV made Prague the capital of the Holy Roman Empire and founded its university in 1348. A 2019 printing
          with an overprint for the koruna's centenary drew long queues and sells for several times its face value.
      - id: cz-1993-200
        value: 200
        words: [DVĚ STĚ KORUN ČESKÝCH]
        pick: '19'
        size: [146, 69]
        estimates: {UNC: 14}
        front:
          subject: John Amos Comenius
          text: [JAN AMOS KOMENSKÝ]
          colors: [orange, brown]
          numerals: [[0.02, 0.04, 0.24, 0.3], [0.93, 0.3, 0.05, 0.16]]
          name_at: [[0.41, 0.68, 0.18, 0.13]]
          words_at: [[0.36, 0.3, 0.28, 0.28]]
        back:
          subject: An adult's hand reaching for a child's
          text: [PADĚLÁNÍ BANKOVEK SE TRESTÁ PODLE ZÁKONA]
          numerals: [[0.73, 0.02, 0.27, 0.33], [0.04, 0.78, 0.11, 0.14]]
        serial: {masks: ['@## ######'], side: back, copies: 2, regions: [[0.5, 0.82, 0.24, 0.1], [0.04, 0.35, 0.04, 0.4]]}
        history: Comenius, an exiled Protestant bishop, argued that all children should be taught and wrote the first picture
          textbook. A few notes of 1993 were made by mistake with a thread meant for Zaire, and are prized.
      - id: cz-1993-500
        value: 500
        words: [PĚT SET KORUN ČESKÝCH]
        pick: '24'
        size: [152, 69]
        estimates: {UNC: 32}
        front:
          subject: Božena Němcová
          text: [BOŽENA NĚMCOVÁ]
          colors: [brown, pink]
          numerals: [[0.03, 0.04, 0.24, 0.3], [0.92, 0.38, 0.06, 0.21]]
          name_at: [[0.4, 0.67, 0.17, 0.15]]
          words_at: [[0.35, 0.35, 0.27, 0.29]]
        back:
          subject: A girl's head wreathed in flowers and thorns
          text: [PADĚLÁNÍ BANKOVEK SE TRESTÁ PODLE ZÁKONA]
          numerals: [[0.73, 0.02, 0.27, 0.33], [0.04, 0.78, 0.11, 0.14]]
        serial: {masks: ['@## ######'], side: back, copies: 2, regions: [[0.5, 0.82, 0.24, 0.1], [0.04, 0.35, 0.04, 0.4]]}
        history: Božena Němcová wrote The Grandmother, the best-loved book of the Czech national revival, and died in poverty.
          The face on the back, crowned with both flowers and thorns, stands for the women of her stories.
      - id: cz-1993-1000
        value: 1000
        words: [TISÍC KORUN ČESKÝCH]
        pick: '25'
        size: [158, 74]
        estimates: {UNC: 60}
        front:
          subject: František Palacký
          text: [FRANTIŠEK PALACKÝ]
          colors: [purple]
          numerals: [[0.02, 0.04, 0.25, 0.29], [0.93, 0.32, 0.06, 0.22]]
          name_at: [[0.34, 0.7, 0.17, 0.12]]
          words_at: [[0.29, 0.34, 0.27, 0.3]]
        back: {subject: An eagle and the palace at Kroměříž, text: [PADĚLÁNÍ BANKOVEK SE TRESTÁ PODLE ZÁKONA]}
        features:
          - {id: color-shift-ink, side: front}
        history: The historian Palacký is called the father of the nation. The back shows the archbishop's palace where he
          sat in Austria's first elected parliament in 1848. The uprooted tree beside him symbolizes a people in search of
          its past.
      - id: cz-1993-2000
        value: 2000
        words: [DVA TISÍCE KORUN ČESKÝCH]
        pick: '26'
        years: [1996, null]
        size: [164, 74]
        estimates: {UNC: 115}
        front:
          subject: Ema Destinnová
          text: [EMA DESTINNOVÁ]
          colors: [green, gray]
          numerals: [[0.01, 0.04, 0.27, 0.29], [0.93, 0.32, 0.06, 0.22]]
          name_at: [[0.3, 0.65, 0.23, 0.18]]
        back: {subject: 'The muse Euterpe, with a violin and cello', text: [PADĚLÁNÍ BANKOVEK SE TRESTÁ PODLE ZÁKONA]}
        features:
          - {id: color-shift-ink, side: front}
        history: The soprano Ema Destinnová sang opposite Caruso at the Metropolitan Opera, and was confined by the Austrians
          during the First World War for her patriotism. Her note was added to the series in 1996.
      - id: cz-1993-5000
        value: 5000
        words: [PĚT TISÍC KORUN ČESKÝCH]
        pick: '27'
        size: [170, 74]
        estimates: {UNC: 275}
        front:
          subject: Tomáš Garrigue Masaryk
          text: [TOMÁŠ GARRIGUE MASARYK]
          colors: [blue, gray]
          numerals: [[0.01, 0.04, 0.27, 0.29], [0.93, 0.32, 0.06, 0.22]]
          name_at: [[0.3, 0.65, 0.23, 0.18]]
        back: {subject: Gothic and baroque buildings of Prague, text: [PADĚLÁNÍ BANKOVEK SE TRESTÁ PODLE ZÁKONA]}
        features:
          - {id: color-shift-ink, side: front}
        history: Masaryk, a philosophy professor, founded Czechoslovakia in 1918 and was its president for seventeen years.
          The back gathers the towers and domes of Prague around St Vitus Cathedral. The note is seldom seen in daily use.
