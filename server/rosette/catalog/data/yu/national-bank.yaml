id: yu-national-bank
name: National Bank of Yugoslavia
country: Yugoslavia
country_code: YU
region: Europe
years: [1920, 2003]
defunct: true
printed_names:
  - NARODNA BANKA JUGOSLAVIJE
  - НАРОДНА БАНКА ЈУГОСЛАВИЈЕ
  - JUGOSLAVIJA
  - ЈУГОСЛАВИЈА
  - НАРОДНА БАНКА КРАЉЕВИНЕ ЈУГОСЛАВИЈЕ
languages: [sr, sr_Latn, hr]
currencies:
  yud:
    code: YUD
    unit: Dinar
    plural: Dinara
    printed: [DINARA, ДИНАРА, DINARJEV, ДИНАРИ]
  yun: {code: YUN, unit: Dinar, plural: Dinara, printed: [DINARA, ДИНАРА]}
  yur: {code: YUR, unit: Dinar, plural: Dinara, printed: [DINARA, ДИНАРА]}
  yuo: {code: YUO, unit: Dinar, plural: Dinara, printed: [DINARA, ДИНАРА]}
  yug: {code: YUG, unit: Dinar, plural: Dinara, printed: [DINARA, ДИНАРА]}
  yum:
    code: YUM
    unit: New Dinar
    plural: New Dinara
    printed: [NOVIH DINARA, НОВИХ ДИНАРА]
history: Yugoslavia's central bank served a kingdom, a socialist federation and finally a rump state of Serbia and Montenegro. Its
  notes use both Latin and Cyrillic letters. The dinar was redenominated five times between 1990 and 1994, during one of history's
  worst inflations.
series:
  - id: yu-1965
    name: Workers and monuments
    years: [1965, 1986]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: zin-belgrade
    material: paper
    front: {text: [NARODNA BANKA JUGOSLAVIJE, НАРОДНА БАНКА ЈУГОСЛАВИЈЕ, НАРОДНА БАНКА НА ЈУГОСЛАВИЈА], name_at: [top, top-right],
        numerals: [center, right]}
    back:
      text:
        - SOCIJALISTIČKA FEDERATIVNA REPUBLIKA JUGOSLAVIJA
        - FALSIFIKOVANJE SE KAŽNJAVA PO ZAKONU
        - PONAREJANJE SE KAZNUJE PO ZAKONU
      numerals: [center]
    serial: {masks: ['@@ ######', '@@ #######'], replacement: ['Z@ ######', 'Z@ #######'], regions: [bottom, bottom-right]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: These were the notes of Tito's Yugoslavia in its most prosperous years, introduced after two zeros were dropped in
      1966. They show workers and public sculpture rather than leaders, and carry the federation's languages in both alphabets.
      Millions of tourists took them home from the Adriatic coast. Inflation in the 1980s left huge unused stocks, so late dates
      cost very little.
    types:
      - id: yu-1965-5
        value: 5
        words: [PET DINARA, ПЕТ ДИНАРА]
        pick: '81'
        years: [1968, 1968]
        size: [123, 59]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: A farm woman with a sickle
          colors: [green]
          numerals: [[0.61, 0.39, 0.1, 0.21]]
          name_at: [[0.48, 0.2, 0.36, 0.19]]
        back: {subject: The value in an ornament}
        serial:
          masks: ['@@ ######', '@@ #######']
          copies: 1
          regions: [[0.57, 0.71, 0.22, 0.07]]
          replacement: ['Z@ ######', 'Z@ #######']
        history: A young woman in a headscarf holds a sickle, a design carried over from the 500 dinara of 1955. This was the
          first value to give way to a coin, and the small note has only one date.
      - id: yu-1965-10
        value: 10
        words: [DESET DINARA, ДЕСЕТ ДИНАРА]
        pick: '87'
        years: [1968, 1981]
        size: [131, 63]
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: A steelworker
          colors: [brown]
          numerals: [[0.59, 0.39, 0.14, 0.23]]
          name_at: [[0.46, 0.18, 0.4, 0.24]]
          words_at: [[0.5, 0.47, 0.1, 0.11], [0.72, 0.47, 0.09, 0.11]]
        back: {subject: The value in an ornament}
        serial:
          masks: ['@@ ######', '@@ #######']
          replacement: ['Z@ ######', 'Z@ #######']
          copies: 1
          regions: [[0.58, 0.74, 0.25, 0.09]]
        varieties:
          - {year: 1968, pick: '82'}
          - {year: 1978, pick: '87'}
          - {year: 1981, pick: '87'}
        history: The smiling man with goggles on his cap is Arif Heralić, a furnace worker at the Zenica steelworks in Bosnia,
          drawn from a newspaper photograph. His became one of the best-known faces in the country, though he died poor.
      - id: yu-1965-20
        value: 20
        words: [DVADESET DINARA, ДВАДЕСЕТ ДИНАРА]
        pick: '88'
        years: [1974, 1981]
        size: [139, 66]
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: A ship at a dock
          colors: [purple]
          numerals: [[0.57, 0.38, 0.15, 0.25]]
          name_at: [[0.45, 0.18, 0.39, 0.24]]
          words_at: [[0.48, 0.47, 0.1, 0.11], [0.71, 0.47, 0.08, 0.11]]
        back: {subject: The value in an ornament}
        serial:
          masks: ['@@ ######', '@@ #######']
          replacement: ['Z@ ######', 'Z@ #######']
          copies: 1
          regions: [[0.54, 0.76, 0.24, 0.09]]
        varieties:
          - {year: 1974, pick: '85'}
          - {year: 1978, pick: '88'}
          - {year: 1981, pick: '88'}
        history: A freighter lies beneath dockside cranes, for Yugoslavia was then among the world's leading shipbuilders. The
          value was added to the series in 1974, and turns up in almost every beginner's packet of world notes.
      - id: yu-1965-50
        value: 50
        words: [PEDESET DINARA, ПЕДЕСЕТ ДИНАРА]
        pick: '89'
        years: [1968, 1981]
        size: [139, 66]
        estimates: {F: 0.2, XF: 0.6, UNC: 1.5}
        front:
          subject: A relief by Ivan Meštrović
          colors: [blue]
          numerals: [[0.57, 0.39, 0.14, 0.24]]
          name_at: [[0.42, 0.19, 0.41, 0.24]]
          words_at: [[0.47, 0.47, 0.11, 0.11], [0.71, 0.47, 0.09, 0.11]]
        back: {subject: The value in an ornament}
        serial:
          masks: ['@@ ######', '@@ #######']
          replacement: ['Z@ ######', 'Z@ #######']
          copies: 1
          regions: [[0.55, 0.74, 0.23, 0.09]]
        varieties:
          - {year: 1968, pick: '83'}
          - {year: 1978, pick: '89'}
          - {year: 1981, pick: '89'}
        history: The figures come from a marble relief by Ivan Meštrović, the Croatian sculptor who championed South Slav unity
          early in the century. The same image had appeared on the old 5,000 dinara.
      - id: yu-1965-100
        value: 100
        words: [STO DINARA, СТО ДИНАРА]
        pick: '90'
        size: [147, 70]
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: The Peace monument at the United Nations
          colors: [red]
          numerals: [[0.61, 0.4, 0.16, 0.24]]
          name_at: [[0.5, 0.18, 0.39, 0.25]]
          words_at: [[0.53, 0.48, 0.1, 0.11], [0.75, 0.48, 0.09, 0.11]]
        back: {subject: The value in an ornament}
        serial:
          masks: ['@@ ######', '@@ #######']
          replacement: ['Z@ ######', 'Z@ #######']
          copies: 1
          regions: [[0.57, 0.76, 0.23, 0.08]]
        varieties:
          - {year: 1965, pick: '80'}
          - {year: 1978, pick: '90'}
          - {year: 1981, pick: '90'}
          - {year: 1986, pick: '90'}
        history: The woman on horseback is Antun Augustinčić's Peace, Yugoslavia's gift to the United Nations in New York. Printed
          for more than twenty years, the red hundred is the note that former Yugoslavs remember best.
      - id: yu-1965-500
        value: 500
        words: [PETSTO DINARA, ПЕТСТО ДИНАРА]
        pick: '91'
        years: [1970, 1986]
        size: [155, 74]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: A statue of Nikola Tesla
          colors: [olive, green]
          numerals: [[0.6, 0.36, 0.15, 0.24]]
          name_at: [[0.48, 0.15, 0.39, 0.24]]
          words_at: [[0.51, 0.42, 0.1, 0.11], [0.73, 0.42, 0.1, 0.11]]
        back: {subject: The value in an ornament}
        serial:
          masks: ['@@ ######', '@@ #######']
          replacement: ['Z@ ######', 'Z@ #######']
          copies: 1
          regions: [[0.57, 0.74, 0.21, 0.08]]
        varieties:
          - {year: 1970, pick: '84'}
          - {year: 1978, pick: '91'}
          - {year: 1981, pick: '91'}
          - {year: 1986, pick: '91'}
        history: Nikola Tesla, a Serb born in Croatia, was a hero whom all Yugoslavs could share. He sits reading in Frano
          Kršinić's statue, a cast of which stands at Niagara Falls. The subject keeps this common note in demand.
      - id: yu-1965-1000
        value: 1000
        words: [HILJADU DINARA, ХИЉАДУ ДИНАРА]
        pick: '92'
        years: [1974, 1981]
        size: [163, 78]
        estimates: {F: 0.3, XF: 1, UNC: 2.5}
        front:
          subject: A young woman with fruit
          colors: [gray, blue]
          numerals: [[0.58, 0.42, 0.13, 0.19]]
          name_at: [[0.46, 0.21, 0.38, 0.19]]
        back: {subject: The value in an ornament}
        varieties:
          - {year: 1974, pick: '86'}
          - {year: 1978, pick: '92'}
          - {year: 1981, pick: '92'}
        serial:
          masks: ['@@ ######', '@@ #######']
          copies: 1
          regions: [[0.62, 0.77, 0.19, 0.07]]
          replacement: ['Z@ ######', 'Z@ #######']
        history: A woman surrounded by fruit and grain represents the country's farms on the largest note of the series.
          Specialists look for a 1978 printing in which the title of the governor is misspelled.
  - id: yu-1985
    name: 1985-89 inflation issues
    years: [1985, 1989]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: zin-belgrade
    material: paper
    front: {text: [NARODNA BANKA JUGOSLAVIJE, НАРОДНА БАНКА ЈУГОСЛАВИЈЕ, НАРОДНА БАНКА НА ЈУГОСЛАВИЈА]}
    back: {text: [SFR JUGOSLAVIJA, СФР ЈУГОСЛАВИЈА]}
    serial: {masks: ['@@ #######'], replacement: ['Z@ #######']}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: After Tito's death in 1980, foreign debt and quarrels among the republics pushed Yugoslavia into ever faster
      inflation. The highest note rose from 1,000 dinara to two million in four years, and prices were climbing by half each month
      at the end of 1989. On 1 January 1990 four zeros were removed and the dinar was briefly pegged to the Deutsche Mark.
    types:
      - id: yu-1985-5000
        value: 5000
        words: [PET HILJADA DINARA]
        pick: '93'
        years: [1985, 1985]
        size: [164, 75]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: Josip Broz Tito, text: [JOSIP BROZ TITO], colors: [blue]}
        back: {subject: The town of Jajce}
        history: Tito reached the currency only five years after his death. The back shows Jajce in Bosnia, where his partisans
          proclaimed the federation in 1943. Some notes give his year of death as 1930, an error that collectors prize.
      - id: yu-1985-20000
        value: 20000
        words: [DVADESET HILJADA DINARA]
        pick: '95'
        years: [1987, 1987]
        size: [169.5, 77.5]
        estimates: {F: 0.3, XF: 1, UNC: 2.5}
        front:
          subject: A miner
          colors: [brown]
          numerals: [[0.37, 0.53, 0.32, 0.23], [0.79, 0.07, 0.16, 0.08], [0.04, 0.57, 0.04, 0.26]]
          name_at: [[0.35, 0.07, 0.35, 0.15]]
        back: {subject: Mining machinery}
        serial:
          masks: ['@@ #######']
          copies: 2
          regions: [[0.05, 0.89, 0.16, 0.06], [0.79, 0.87, 0.18, 0.06]]
          replacement: ['Z@ #######']
        history: The helmeted miner is popularly identified with Alija Sirotanović, a Bosnian celebrated for breaking coal-digging
          records. By the time that the note appeared, strikes over shrinking wages were spreading across the country.
      - id: yu-1985-50000
        value: 50000
        words: [PEDESET HILJADA DINARA]
        pick: '96'
        years: [1988, 1988]
        size: [174.5, 80]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A young woman, colors: [green, blue], numerals: [[0.33, 0.5, 0.36, 0.24], top-right, bottom-left, left],
            name_at: [top]}
        back: {subject: Dubrovnik}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 2, regions: [bottom-right, bottom-left]}
        history: The back gives a view of the walled harbor of Dubrovnik, the jewel of Yugoslav tourism. Only three years after
          the note was dated, the city was shelled by the federation's own army.
      - id: yu-1985-100000
        value: 100000
        words: [STO HILJADA DINARA]
        pick: '97'
        years: [1989, 1989]
        size: [179.5, 82.5]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: A girl
          colors: [red, purple]
          numerals: [[0.36, 0.54, 0.32, 0.2], [0.78, 0.09, 0.16, 0.08], [0.05, 0.58, 0.03, 0.26]]
          name_at: [[0.35, 0.07, 0.33, 0.16]]
        back: {subject: 'An eye, letters and digits'}
        serial:
          masks: ['@@ #######']
          copies: 2
          regions: [[0.07, 0.86, 0.15, 0.06], [0.77, 0.84, 0.17, 0.07]]
          replacement: ['Z@ #######']
        history: A schoolgirl's portrait is backed by an abstract composition on the theme of learning and computers. The design
          was reused in other colors for several later notes, including one of a billion dinara.
      - id: yu-1985-500000
        value: 500000
        words: [PETSTO HILJADA DINARA]
        pick: '98'
        years: [1989, 1989]
        size: [145, 75]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The Kozara memorial, colors: [purple, blue]}
        back: {subject: The Sutjeska memorial at Tjentište}
        history: Both sides show the huge abstract concrete memorials that Yugoslavia built on partisan battlefields. Those
          monuments have since found admirers around the world, and have brought new buyers to this short-lived note.
      - id: yu-1985-1000000
        value: 1000000
        words: [MILION DINARA]
        pick: '99'
        years: [1989, 1989]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: A young woman in a headscarf, colors: [yellow, brown]}
        back: {subject: An ear of wheat}
        history: Yugoslavia's first million is dated two months before the redenomination that turned it into a hundred dinara.
          The farm woman and stylized ear of wheat returned on notes of 1990, 1991 and 1992.
      - id: yu-1985-2000000
        value: 2000000
        words: [DVA MILIONA DINARA, ДВА МИЛИОНА ДИНАРА]
        pick: '100'
        years: [1989, 1989]
        size: [145, 75]
        estimates: {F: 5, XF: 18, UNC: 45}
        front: {subject: The Kozara memorial, colors: [green, brown]}
        back: {subject: The memorial at Kragujevac}
        history: The highest value of socialist Yugoslavia shows two abstract war memorials. It was in use for only months before
          four zeros were removed, and is the scarcest of the series.
  - id: yu-1990
    name: Convertible dinar
    years: [1990, 1991]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: zin-belgrade
    material: paper
    currency: yun
    front: {text: [NARODNA BANKA JUGOSLAVIJE, НАРОДНА БАНКА ЈУГОСЛАВИЈЕ, НАРОДНА БАНКА НА ЈУГОСЛАВИЈА], numerals: [center,
            top-right, bottom-left, left], name_at: [top]}
    back: {numerals: [right, bottom-right, top-left], name_at: [top, top-right]}
    serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [bottom-right]}
    features:
      - id: watermark
        side: front
        at: [0.86, 0.5]
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: guilloche}
    history: Prime Minister Ante Marković launched the convertible dinar in 1990 at seven to the Deutsche Mark, and for some
      months inflation stopped. Then the federation broke apart. When Slovenia and Croatia left in 1991, Belgrade reissued the
      same designs in new colors, so that stocks of notes in the departing republics could not be spent. These were the last notes
      of socialist Yugoslavia.
    types:
      - id: yu-1990-10
        value: 10
        words: [DESET DINARA]
        pick: '103'
        years: [1990, 1990]
        size: [139, 66]
        estimates: {F: 0.2, XF: 0.6, UNC: 1.5}
        front:
          subject: A girl
          text: ['1990']
          colors: [red, purple]
          numerals: [[0.45, 0.57, 0.13, 0.2], [0.82, 0.1, 0.07, 0.08], [0.04, 0.69, 0.03, 0.11]]
          name_at: [[0.35, 0.12, 0.34, 0.15]]
        back: {subject: 'An eye, letters and digits'}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.87, 0.18, 0.07]]}
        history: The girl from the 100,000 dinara of the year before returns with four zeros fewer, which helped people to learn
          the new unit. It is the smallest value of the series and very common in new condition.
      - id: yu-1990-50
        value: 50
        words: [PEDESET DINARA]
        pick: '104'
        years: [1990, 1990]
        size: [147, 70]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: A boy
          text: ['1990']
          colors: [purple]
          numerals: [[0.45, 0.57, 0.13, 0.2], [0.82, 0.1, 0.07, 0.08], [0.04, 0.69, 0.03, 0.11]]
          name_at: [[0.35, 0.12, 0.34, 0.15]]
        back: {subject: Roses}
        serial: {masks: ['@@ #######'], copies: 1, regions: [[0.77, 0.87, 0.18, 0.06]], replacement: ['Z@ #######']}
        history: An unnamed boy and a spray of roses were safe subjects in a country whose peoples no longer agreed on heroes. His
          solemn face came back on several notes of the hyperinflation that followed.
      - id: yu-1990-100-1990
        value: 100
        words: [STO DINARA]
        pick: '105'
        years: [1990, 1990]
        size: [151, 72]
        estimates: {F: 0.3, XF: 0.8, UNC: 2.5}
        front:
          subject: A young woman in a headscarf
          text: ['1990']
          colors: [olive, yellow]
          numerals: [[0.41, 0.53, 0.21, 0.24], [0.81, 0.08, 0.11, 0.09], [0.02, 0.68, 0.05, 0.15]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: An ear of wheat}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: Worth about fourteen Deutsche Mark when issued, this note belongs to the one year in which Yugoslavs could freely
          buy hard currency at the bank. Its design is adapted from the million dinara of 1989.
      - id: yu-1990-500-1990
        value: 500
        words: [PETSTO DINARA]
        pick: '106'
        years: [1990, 1990]
        size: [159, 76]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: A young man
          text: ['1990']
          colors: [blue]
          numerals: [[0.41, 0.53, 0.21, 0.24], [0.81, 0.08, 0.11, 0.09], [0.02, 0.68, 0.05, 0.15]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: A mountain}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: A young man's portrait is backed by a stylized mountain peak. The blue version lasted less than two years before
          a brown one replaced it, as the government tried to cut off the seceding republics.
      - id: yu-1990-1000-1990
        value: 1000
        words: [HILJADU DINARA]
        pick: '107'
        years: [1990, 1990]
        size: [163, 78]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front:
          subject: Nikola Tesla
          text: [NIKOLA TESLA, '1990']
          colors: [brown, orange]
          numerals: [[0.41, 0.54, 0.22, 0.21], [0.82, 0.09, 0.1, 0.08], [0.03, 0.62, 0.04, 0.16]]
          name_at: [[0.35, 0.09, 0.34, 0.14]]
        back: {subject: A Tesla coil}
        serial: {masks: ['@@ #######'], copies: 1, regions: [[0.79, 0.89, 0.17, 0.06]], replacement: ['Z@ #######']}
        history: The inventor of the alternating-current motor appears with sparks leaping from his high-frequency transformer.
          Tesla was on more Yugoslav notes than anyone else, and some collectors seek only those.
      - id: yu-1990-100-1991
        value: 100
        words: [STO DINARA]
        pick: '108'
        years: [1991, 1991]
        size: [151, 72]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: A young woman in a headscarf
          text: ['1991']
          colors: [olive, gray]
          numerals: [[0.41, 0.53, 0.21, 0.24], [0.81, 0.08, 0.11, 0.09], [0.02, 0.68, 0.05, 0.15]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: An ear of wheat}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: This darker version of the hundred was put out in December 1991, with war under way in Croatia. The previous
          year's notes were cancelled within days, and this one lasted only about six months.
      - id: yu-1990-500-1991
        value: 500
        words: [PETSTO DINARA]
        pick: '109'
        years: [1991, 1991]
        size: [159, 76]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: A young man
          text: ['1991']
          colors: [brown, orange]
          numerals: [[0.41, 0.53, 0.21, 0.24], [0.81, 0.08, 0.11, 0.09], [0.02, 0.68, 0.05, 0.15]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: A mountain}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The young man and mountain of 1990 were reprinted in brown for the emergency exchange at the end of 1991. The
          note still carries the socialist arms, with six torches for the six republics.
      - id: yu-1990-1000-1991
        value: 1000
        words: [HILJADU DINARA]
        pick: '110'
        years: [1991, 1991]
        size: [163, 78]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Nikola Tesla
          text: [NIKOLA TESLA, '1991']
          colors: [blue]
          numerals: [[0.41, 0.54, 0.22, 0.21], [0.82, 0.09, 0.1, 0.08], [0.03, 0.62, 0.04, 0.16]]
          name_at: [[0.35, 0.09, 0.34, 0.14]]
        back: {subject: A Tesla coil}
        serial: {masks: ['@@ #######'], copies: 1, regions: [[0.79, 0.89, 0.17, 0.06]], replacement: ['Z@ #######']}
        history: Tesla's note changed from brown to blue in 1991. That same year the fighting reached Lika, the region of Croatia
          where he was born. Collectors usually display the two colors side by side.
      - id: yu-1990-5000
        value: 5000
        words: [PET HILJADA DINARA]
        pick: '111'
        years: [1991, 1991]
        size: [167, 80]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front:
          subject: Ivo Andrić
          text: [IVO ANDRIĆ, '1991']
          colors: [purple, red]
          numerals: [[0.4, 0.53, 0.23, 0.24], [0.8, 0.08, 0.13, 0.09], [0.02, 0.64, 0.05, 0.19]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: The bridge at Višegrad}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: Ivo Andrić won the Nobel Prize for Literature in 1961, and the back shows the Ottoman bridge of his novel The
          Bridge on the Drina. The new value signalled that inflation had returned.
      - id: yu-1990-50-kozara
        value: 50
        words: [PEDESET DINARA, ПЕДЕСЕТ ДИНАРА]
        pick: '101'
        years: [1990, 1990]
        size: [145, 75]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: The Kozara memorial, colors: [purple, blue], text: ['1990']}
        back: {subject: The Sutjeska memorial}
        history: Dated 1 January 1990, the first day of the convertible dinar, this note reuses the design of the old half
          million. A portrait of a boy replaced it within months.
      - id: yu-1990-200
        value: 200
        words: [DVESTA DINARA, ДВЕСТА ДИНАРА]
        pick: '102'
        years: [1990, 1990]
        size: [145, 75]
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: The Kozara memorial, colors: [green, brown], text: ['1990']}
        back: {subject: The memorial at Kragujevac}
        history: The old two million was reissued with four fewer zeros for Ante Marković's reform, which tied the dinar to the
          Deutsche Mark. The value was not repeated in the portrait series.
  - id: yu-1992
    name: Reformed dinar
    years: [1992, 1993]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: zin-belgrade
    material: paper
    currency: yur
    front:
      text: [NARODNA BANKA JUGOSLAVIJE, НАРОДНА БАНКА ЈУГОСЛАВИЈЕ, ФАЛСИФИКОВАЊЕ СЕ КАЖЊАВА ПО ЗАКОНУ]
      numerals: [center, top-right, bottom-left, left]
      name_at: [top]
    back:
      text: [JUGOSLAVIJA, ЈУГОСЛАВИЈА, БЕОГРАД, BEOGRAD, ГУВЕРНЕР, GUVERNER, FALSIFIKOVANJE SE KAŽNJAVA PO ZAKONU]
      numerals: [right, bottom-right, top-left]
      name_at: [top, top-right]
    serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [bottom-right]}
    features:
      - {id: watermark, side: front, at: [0.86, 0.5]}
      - {id: underprint}
    history: In July 1992 the remaining Yugoslavia of Serbia and Montenegro dropped one zero and replaced the socialist arms with
      the national bank's monogram. Under United Nations sanctions and paying for wars in Croatia and Bosnia, the government
      simply printed what it needed. In fifteen months the notes went from 100 dinara to ten billion, mostly by recoloring old
      designs.
    types:
      - id: yu-1992-100
        value: 100
        words: [STO DINARA]
        pick: '112'
        years: [1992, 1992]
        size: [151, 72]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: A young woman in a headscarf
          colors: [blue]
          numerals: [[0.41, 0.53, 0.21, 0.24], [0.81, 0.08, 0.11, 0.09], [0.02, 0.68, 0.05, 0.15]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: An ear of wheat, text: ['1992']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The woman in the headscarf makes her fourth appearance, now in blue. The Slovene and Macedonian wording of
          earlier notes has gone, along with the republics that spoke those languages.
      - id: yu-1992-500
        value: 500
        words: [PETSTO DINARA]
        pick: '113'
        years: [1992, 1992]
        size: [159, 76]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: A young man
          colors: [purple, pink]
          numerals: [[0.41, 0.53, 0.21, 0.24], [0.81, 0.08, 0.11, 0.09], [0.02, 0.68, 0.05, 0.15]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: A mountain, text: ['1992']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: This is the third color in three years for the young man and the mountain. The note was a useful sum in July 1992
          and would not buy a newspaper by the following spring.
      - id: yu-1992-1000
        value: 1000
        words: [HILJADU DINARA]
        pick: '114'
        years: [1992, 1992]
        size: [163, 78]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Nikola Tesla
          text: [NIKOLA TESLA]
          colors: [red, orange]
          numerals: [[0.4, 0.53, 0.23, 0.24], [0.8, 0.08, 0.13, 0.09], [0.02, 0.64, 0.05, 0.19]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: A Tesla coil, text: ['1992']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: Tesla and his coil appear in red, completing a trio with the brown and blue notes of the two previous years. Each
          belonged to a different stage in the breakup of the country.
      - id: yu-1992-5000
        value: 5000
        words: [PET HILJADA DINARA]
        pick: '115'
        years: [1992, 1992]
        size: [167, 80]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Ivo Andrić
          text: [IVO ANDRIĆ]
          colors: [green, teal]
          numerals: [[0.4, 0.53, 0.23, 0.24], [0.8, 0.08, 0.13, 0.09], [0.02, 0.64, 0.05, 0.19]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: The bridge at Višegrad, text: ['1992']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The novelist Andrić is shown with the bridge that he made a symbol of Bosnia's mingled peoples. In the year of
          this note, Višegrad was the scene of massacres of its Muslim inhabitants.
      - id: yu-1992-10000
        value: 10000
        words: [DESET HILJADA DINARA]
        pick: '116'
        years: [1992, 1992]
        size: [139, 66]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: A girl
          colors: [brown, pink]
          numerals: [[0.37, 0.53, 0.29, 0.24], [0.79, 0.08, 0.15, 0.09], [0.02, 0.6, 0.05, 0.23]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: 'An eye, letters and digits', text: ['1992']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The girl first seen in 1989 returns on the first extra value that the reformed dinar needed. It was printed in
          such quantity that it is now among the cheapest of all Yugoslav notes.
      - id: yu-1992-50000
        value: 50000
        words: [PEDESET HILJADA DINARA]
        pick: '117'
        years: [1992, 1992]
        size: [147, 70]
        estimates: {F: 0.3, XF: 1, UNC: 2.5}
        front:
          subject: A boy
          colors: [purple, green]
          numerals: [[0.37, 0.53, 0.29, 0.24], [0.79, 0.08, 0.15, 0.09], [0.02, 0.6, 0.05, 0.23]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: Roses, text: ['1992']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The last note dated 1992 reuses the boy and roses of the fifty dinara, at a thousand times the figure. By then
          shops were setting their real prices in Deutsche Mark.
      - id: yu-1992-100000
        value: 100000
        words: [STO HILJADA DINARA]
        pick: '118'
        years: [1993, 1993]
        size: [151, 72]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: A young woman in a headscarf
          colors: [olive, orange]
          numerals: [[0.35, 0.53, 0.33, 0.24], [0.78, 0.08, 0.17, 0.09], [0.02, 0.56, 0.05, 0.27]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: Sunflowers, text: ['1993']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: Sunflowers, a main crop of the Vojvodina plain, replace the wheat behind the familiar farm woman. The note opened
          1993, a year in which the national bank issued more than twenty new designs.
      - id: yu-1992-500000
        value: 500000
        words: [PETSTO HILJADA DINARA]
        pick: '119'
        years: [1993, 1993]
        size: [159, 76]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front:
          subject: A young man
          colors: [blue, orange]
          numerals: [[0.35, 0.53, 0.33, 0.24], [0.78, 0.08, 0.17, 0.09], [0.02, 0.56, 0.05, 0.27]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: The Kopaonik mountains, text: ['1993']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The back shows Kopaonik, Serbia's largest mountain range and its main ski resort. The note came out as pyramid
          banks that had promised huge monthly interest collapsed with people's savings.
      - id: yu-1992-1000000
        value: 1000000
        words: [MILION DINARA]
        pick: '120'
        years: [1993, 1993]
        size: [147, 70]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front:
          subject: A boy
          colors: [blue, purple]
          numerals: [[0.34, 0.53, 0.35, 0.24], [0.77, 0.08, 0.19, 0.09], [0.02, 0.52, 0.05, 0.31]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: Irises, text: ['1993']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: Yugoslavia reached a million dinara for the second time in four years with this note. The boy of earlier issues
          now has irises on the back. It was worth a few dollars at most, and only briefly.
      - id: yu-1992-5000000
        value: 5000000
        words: [PET MILIONA DINARA]
        pick: '121'
        years: [1993, 1993]
        size: [163, 78]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Nikola Tesla
          colors: [red, teal]
          numerals: [[0.35, 0.52, 0.33, 0.24], [0.76, 0.07, 0.21, 0.11], [0.02, 0.52, 0.05, 0.31]]
          text: [NIKOLA TESLA]
          name_at: [[0.35, 0.11, 0.33, 0.11]]
        back: {subject: A Tesla coil and a hydroelectric dam, numerals: [[0.54, 0.52, 0.44, 0.24], top-left], text: ['1993']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.87, 0.18, 0.08]]}
        history: Tesla is paired with the Iron Gates power station on the Danube, which generates the alternating current that he
          pioneered. The printing works was by now running around the clock.
      - id: yu-1992-10000000
        value: 10000000
        words: [DESET MILIONA DINARA]
        pick: '122'
        years: [1993, 1993]
        size: [167, 80]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: Ivo Andrić, colors: [gray, green], numerals: [[0.3, 0.49, 0.45, 0.24], top-right, bottom-left, left]}
        back: {subject: The National Library in Belgrade, numerals: [[0.54, 0.52, 0.44, 0.24], top-left], text: ['1993']}
        history: Andrić appears with Serbia's National Library, built to replace the one destroyed by German bombs in 1941. In the
          summer of this note, prices were multiplying about fivefold every month.
      - id: yu-1992-50000000
        value: 50000000
        words: [PEDESET MILIONA DINARA]
        pick: '123'
        years: [1993, 1993]
        size: [139, 66]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: A girl, colors: [gray, pink], numerals: [[0.3, 0.49, 0.45, 0.24], top-right, bottom-left, left]}
        back: {subject: Captain Miša's Mansion in Belgrade, numerals: [[0.54, 0.52, 0.44, 0.24], top-left], text: ['1993']}
        history: The building on the back was a salt merchant's gift to the nation and is the seat of Belgrade University. The
          girl's portrait was reused yet again, since there was no time to engrave another.
      - id: yu-1992-100000000
        value: 100000000
        words: [STO MILIONA DINARA]
        pick: '124'
        years: [1993, 1993]
        size: [159, 76]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: A young man
          colors: [blue, gray]
          numerals: [[0.32, 0.52, 0.44, 0.22], [0.76, 0.04, 0.22, 0.14], [0.01, 0.55, 0.07, 0.4]]
          name_at: [[0.35, 0.08, 0.38, 0.14]]
        back:
          subject: The Serbian Academy of Sciences and Arts
          numerals: [[0.55, 0.56, 0.41, 0.23], [0.02, 0.04, 0.22, 0.14]]
          text: ['1993']
          name_at: [[0.66, 0.08, 0.2, 0.14]]
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.87, 0.21, 0.1]]}
        history: The Academy's building on Belgrade's main pedestrian street backs the familiar young man. Pensioners queued from
          dawn for notes like this, which lost much of their value before the day was out.
      - id: yu-1992-500000000
        value: 500000000
        words: [PETSTO MILIONA DINARA]
        pick: '125'
        years: [1993, 1993]
        size: [151, 72]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A young woman in a headscarf, colors: [purple, gray], numerals: [[0.3, 0.49, 0.45, 0.24], top-right,
                bottom-left, left]}
        back: {subject: The Faculty of Agriculture in Belgrade, numerals: [[0.54, 0.52, 0.44, 0.24], top-left], text: ['1993']}
        history: The farm woman is suitably matched with the university's agricultural faculty at Zemun. Half a billion dinara was
          a few dollars in August 1993, when many town dwellers depended on relatives in the country for food.
      - id: yu-1992-1000000000
        value: 1000000000
        words: [MILIJARDA DINARA]
        pick: '126'
        years: [1993, 1993]
        size: [139, 66]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A girl, colors: [pink, red], numerals: [[0.3, 0.49, 0.45, 0.24], top-right, bottom-left, left]}
        back: {subject: The Federal Assembly in Belgrade, numerals: [[0.54, 0.52, 0.44, 0.24], top-left], text: ['1993']}
        history: Yugoslavia's first billion shows the domed federal parliament. Its row of nine zeros made it a souvenir almost at
          once, and street vendors in Belgrade still sell it to visitors.
      - id: yu-1992-10000000000
        value: 10000000000
        words: [DESET MILIJARDI DINARA]
        pick: '127'
        years: [1993, 1993]
        size: [163, 78]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Nikola Tesla, colors: [gray, red], numerals: [[0.3, 0.49, 0.45, 0.24], top-right, bottom-left, left]}
        back: {subject: A Tesla coil, numerals: [[0.54, 0.52, 0.44, 0.24], top-left], text: ['1993']}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.84, 0.17, 0.08]]}
        history: The last note of the reformed dinar appeared in September 1993, days before six zeros were struck off. The
          combination of Tesla and an eleven-digit number makes it one of the most wanted of the series.
  - id: yu-1993
    name: October 1993 dinar
    years: [1993, 1993]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: zin-belgrade
    material: paper
    currency: yuo
    front:
      text: [НАРОДНА БАНКА ЈУГОСЛАВИЈЕ, NARODNA BANKA JUGOSLAVIJE, ФАЛСИФИКОВАЊЕ СЕ КАЖЊАВА ПО ЗАКОНУ]
      numerals: [center, top-right, bottom-left, left]
      name_at: [top]
    back:
      text: [ЈУГОСЛАВИЈА, JUGOSLAVIJA, '1993', БЕОГРАД, BEOGRAD, ГУВЕРНЕР, GUVERNER, FALSIFIKOVANJE SE KAŽNJAVA PO ZAKONU]
      numerals: [right, bottom-right, top-left]
      name_at: [top, top-right]
    serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [bottom-right]}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: On 1 October 1993 a million dinara became one. The new unit lasted exactly three months, in which the notes ran from
      5,000 to 500 billion. They portray figures from Serbian and Montenegrin history, each used twice because new designs could
      not be prepared fast enough. At the peak in January 1994, prices doubled about every day and a half.
    types:
      - id: yu-1993-5000
        value: 5000
        words: [ПЕТ ХИЉАДА ДИНАРА, PET HILJADA DINARA]
        pick: '128'
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Nikola Tesla
          text: [НИКОЛА ТЕСЛА]
          colors: [brown, orange]
          numerals: [[0.4, 0.53, 0.23, 0.24], [0.8, 0.08, 0.13, 0.09], [0.02, 0.64, 0.05, 0.19]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: The Tesla Museum in Belgrade}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The lowest value of the October dinar equalled five billion of the week before. The back shows the Belgrade villa
          that holds Tesla's papers and the urn with his ashes.
      - id: yu-1993-10000
        value: 10000
        words: [ДЕСЕТ ХИЉАДА ДИНАРА, DESET HILJADA DINARA]
        pick: '129'
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Vuk Karadžić
          text: [ВУК СТЕФАНОВИЋ КАРАЏИЋ]
          colors: [red, olive]
          numerals: [[0.37, 0.53, 0.29, 0.24], [0.79, 0.08, 0.15, 0.09], [0.02, 0.6, 0.05, 0.23]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: The church at Tršić and Tronoša Monastery}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: Vuk Karadžić reformed the Serbian alphabet so that each letter has one sound, and collected the folk songs of his
          people. The back shows his home village and the monastery where he was schooled.
      - id: yu-1993-50000
        value: 50000
        words: [ПЕДЕСЕТ ХИЉАДА ДИНАРА, PEDESET HILJADA DINARA]
        pick: '130'
        size: [139, 66]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Petar II Petrović-Njegoš
          text: [ПЕТАР II ПЕТРОВИЋ ЊЕГОШ]
          colors: [blue, pink]
          numerals: [[0.37, 0.53, 0.29, 0.24], [0.79, 0.08, 0.15, 0.09], [0.02, 0.6, 0.05, 0.23]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: Cetinje Monastery}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: Njegoš was Montenegro's prince-bishop and its greatest poet, and ruled from the monastery at Cetinje. His
          presence acknowledged the smaller partner in the federation, which would later abandon the dinar altogether.
      - id: yu-1993-500000
        value: 500000
        words: [ПЕТСТО ХИЉАДА ДИНАРА, PETSTO HILJADA DINARA]
        pick: '131'
        size: [143, 68]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Dositej Obradović
          text: [ДОСИТЕЈ ОБРАДОВИЋ]
          colors: [green, yellow]
          numerals: [[0.35, 0.53, 0.33, 0.24], [0.78, 0.08, 0.17, 0.09], [0.02, 0.56, 0.05, 0.27]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: Hopovo Monastery}
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: Dositej Obradović left the monastery on the back to travel Europe, and returned as Serbia's first minister of
          education. The note was needed within a month of the redenomination.
      - id: yu-1993-5000000
        value: 5000000
        words: [ПЕТ МИЛИОНА ДИНАРА, PET MILIONA DINARA]
        pick: '132'
        size: [147, 70]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: Karađorđe, colors: [brown, teal], numerals: [[0.29, 0.49, 0.47, 0.24], top-right, bottom-left, left],
            text: [КАРАЂОРЂЕ ПЕТРОВИЋ]}
        back: {subject: His church and mansion at Topola, numerals: [[0.5, 0.52, 0.48, 0.24], top-left]}
        history: Karađorđe, or Black George, led the first Serbian uprising against the Ottomans in 1804 and founded a royal
          dynasty. His stronghold at Topola is on the back of this note from November 1993.
      - id: yu-1993-50000000
        value: 50000000
        words: [ПЕДЕСЕТ МИЛИОНА ДИНАРА, PEDESET MILIONA DINARA]
        pick: '133'
        size: [151, 72]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: Mihajlo Pupin, colors: [red, purple], numerals: [[0.29, 0.49, 0.47, 0.24], top-right, bottom-left, left],
            text: [МИХАЈЛО ПУПИН]}
        back: {subject: The old telephone exchange in Belgrade, numerals: [[0.5, 0.52, 0.48, 0.24], top-left]}
        history: Mihajlo Pupin emigrated to New York with a few cents and became a Columbia professor whose coils made
          long-distance telephone calls practical. The back fittingly shows Belgrade's old telephone exchange.
      - id: yu-1993-500000000
        value: 500000000
        words: [ПЕТСТО МИЛИОНА ДИНАРА, PETSTO MILIONA DINARA]
        pick: '134'
        size: [139, 66]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Jovan Cvijić
          colors: [purple, blue]
          numerals: [[0.32, 0.55, 0.4, 0.22], [0.75, 0.03, 0.23, 0.14], [0.01, 0.4, 0.07, 0.42]]
          text: [ЈОВАН ЦВИЈИЋ]
          name_at: [[0.33, 0.08, 0.36, 0.14]]
        back:
          subject: Captain Miša's Mansion in Belgrade
          numerals: [[0.52, 0.56, 0.43, 0.23], [0.04, 0.03, 0.22, 0.14]]
          text: [Капетан Мишино здање]
          name_at: [[0.63, 0.09, 0.22, 0.14]]
        serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.77, 0.87, 0.22, 0.1]]}
        history: The geographer Jovan Cvijić pioneered the study of limestone landscapes and was rector of Belgrade University,
          whose seat is on the back. The note was overtaken by prices within about a week.
      - id: yu-1993-5000000000
        value: 5000000000
        words: [ПЕТ МИЛИЈАРДИ ДИНАРА, PET MILIJARDI DINARA]
        pick: '135'
        size: [143, 68]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Đura Jakšić, colors: [olive, brown], numerals: [[0.29, 0.49, 0.47, 0.24], top-right, bottom-left, left],
            text: [ЂУРА ЈАКШИЋ]}
        back: {subject: Vraćevšnica Monastery, numerals: [[0.5, 0.52, 0.48, 0.24], top-left], text: [Манастир Враћевшница]}
        history: Đura Jakšić was a Romantic poet and painter who spent his life in debt. His note came out in December 1993, when
          shop shelves were bare because no price could be kept up to date.
      - id: yu-1993-50000000000
        value: 50000000000
        words: [ПЕДЕСЕТ МИЛИЈАРДИ ДИНАРА, PEDESET MILIJARDI DINARA]
        pick: '136'
        size: [147, 70]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: Prince Miloš Obrenović, colors: [blue, orange], numerals: [[0.29, 0.49, 0.47, 0.24], top-right,
                bottom-left, left], text: [МИЛОШ ОБРЕНОВИЋ]}
        back: {subject: His residence in Belgrade, numerals: [[0.5, 0.52, 0.48, 0.24], top-left], text: [Конак кнеза Милоша]}
        history: Miloš Obrenović led the second uprising against the Ottomans and won Serbia's autonomy. This fifty billion was
          the country's highest note for barely more than a week, and is the usual companion to the record holder.
      - id: yu-1993-500000000000
        value: 500000000000
        words: [ПЕТСТО МИЛИЈАРДИ ДИНАРА, PETSTO MILIJARDI DINARA]
        pick: '137'
        size: [151, 72]
        estimates: {F: 3, XF: 7, UNC: 15}
        front: {subject: Jovan Jovanović Zmaj, colors: [red, purple], numerals: [[0.29, 0.49, 0.47, 0.24], top-right, bottom-left,
                left], text: [ЈОВАН ЈОВАНОВИЋ ЗМАЈ]}
        back: {subject: The National Library in Belgrade, numerals: [[0.5, 0.52, 0.48, 0.24], top-left]}
        history: With eleven zeros, this is the highest denomination that Yugoslavia printed. It shows Zmaj, a much-loved
          children's poet, and was worth a few dollars on 23 December 1993. It is among the best-known inflation notes, and modern
          copies exist.
  - id: yu-1994
    name: January 1994 dinar
    years: [1993, 1994]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: zin-belgrade
    material: paper
    currency: yug
    front:
      text: [НАРОДНА БАНКА ЈУГОСЛАВИЈЕ, NARODNA BANKA JUGOSLAVIJE, ФАЛСИФИКОВАЊЕ СЕ КАЖЊАВА ПО ЗАКОНУ]
      numerals: [center, top-right, bottom-left, left]
      name_at: [top]
    back:
      text: [ЈУГОСЛАВИЈА, JUGOSLAVIJA, '1994', БЕОГРАД, BEOGRAD, ГУВЕРНЕР, GUVERNER, FALSIFIKOVANJE SE KAŽNJAVA PO ZAKONU]
      numerals: [right, bottom-right, top-left]
      name_at: [top, top-right]
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: On New Year's Day 1994 nine more zeros were removed, but the resulting dinar lasted less than a month, one of the
      shortest lives of any currency. Monthly inflation reached about 313 million percent. On 24 January the economist Dragoslav
      Avramović introduced a new dinar tied to the Deutsche Mark, and the hyperinflation stopped almost overnight, leaving these
      notes unspent.
    types:
      - id: yu-1994-10
        value: 10
        words: [ДЕСЕТ ДИНАРА, DESET DINARA]
        pick: '138'
        years: [1994, 1994]
        size: [116, 55]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Josif Pančić
          colors: [teal, green, brown]
          text: [ЈОСИФ ПАНЧИЋ]
          numerals: [[0.43, 0.52, 0.15, 0.27], [0.8, 0.07, 0.13, 0.15], [0.02, 0.64, 0.07, 0.16]]
          name_at: [[0.33, 0.14, 0.4, 0.14]]
        back:
          subject: The Kopaonik mountains and a spruce
          numerals: [[0.73, 0.48, 0.15, 0.27], [0.08, 0.07, 0.13, 0.15]]
          name_at: [[0.7, 0.09, 0.21, 0.15]]
        history: The botanist Josif Pančić discovered the Serbian spruce, and is buried on the summit of Kopaonik. His small note
          was issued without a serial number, since it was almost worthless from the first day.
      - id: yu-1994-100
        value: 100
        words: [СТО ДИНАРА, STO DINARA]
        pick: '139'
        years: [1994, 1994]
        size: [135, 64]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: Nikola Tesla
          text: [НИКОЛА ТЕСЛА]
          colors: [blue, pink]
          numerals: [[0.41, 0.53, 0.21, 0.27], [0.81, 0.05, 0.1, 0.11], [0.02, 0.69, 0.05, 0.16]]
          name_at: [[0.32, 0.09, 0.38, 0.14]]
          words_at: [[0.4, 0.78, 0.22, 0.1]]
        back: {subject: The Tesla Museum in Belgrade}
        history: This note repeats the Tesla design of three months earlier, and equalled a hundred billion of those dinars. Like
          the ten, it was printed without serial numbers to save time.
      - id: yu-1994-1000
        value: 1000
        words: [ХИЉАДУ ДИНАРА, HILJADU DINARA]
        pick: '140'
        years: [1994, 1994]
        size: [139, 66]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: Petar II Petrović-Njegoš
          text: [ПЕТАР II ПЕТРОВИЋ ЊЕГОШ]
          colors: [purple, red]
          numerals: [[0.4, 0.53, 0.23, 0.24], [0.8, 0.08, 0.13, 0.09], [0.02, 0.64, 0.05, 0.19]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: Cetinje Monastery}
        serial: {masks: ['@@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The Montenegrin ruler and poet Njegoš, author of The Mountain Wreath, returns in new colors. The note was worth
          two of the previous week's 500 billions, and was useless by the middle of January.
      - id: yu-1994-5000
        value: 5000
        words: [ПЕТ ХИЉАДА ДИНАРА, PET HILJADA DINARA]
        pick: '141'
        years: [1994, 1994]
        size: [143, 68]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Dositej Obradović
          text: [ДОСИТЕЈ ОБРАДОВИЋ]
          colors: [blue, purple]
          numerals: [[0.4, 0.53, 0.23, 0.24], [0.8, 0.08, 0.13, 0.09], [0.02, 0.64, 0.05, 0.19]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: Hopovo Monastery}
        serial: {masks: ['@@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: Obradović, the Enlightenment writer who founded the school that became Belgrade University, appears for the
          second time in three months. Few of these notes had time to become worn before they were obsolete.
      - id: yu-1994-50000
        value: 50000
        words: [ПЕДЕСЕТ ХИЉАДА ДИНАРА, PEDESET HILJADA DINARA]
        pick: '142'
        years: [1994, 1994]
        size: [147, 70]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Karađorđe
          text: [КАРАЂОРЂЕ ПЕТРОВИЋ]
          colors: [red, purple]
          numerals: [[0.37, 0.53, 0.29, 0.24], [0.79, 0.08, 0.15, 0.09], [0.02, 0.6, 0.05, 0.23]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: His church and mansion at Topola}
        serial: {masks: ['@@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The rebel leader Karađorđe was reused from the five million of the previous autumn. This value arrived in the
          second week of January, when prices were rising by more than half every day.
      - id: yu-1994-500000
        value: 500000
        words: [ПЕТСТО ХИЉАДА ДИНАРА, PETSTO HILJADA DINARA]
        pick: '143'
        years: [1994, 1994]
        size: [139, 66]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Jovan Cvijić
          text: [ЈОВАН ЦВИЈИЋ]
          colors: [olive, orange]
          numerals: [[0.35, 0.53, 0.33, 0.24], [0.78, 0.08, 0.17, 0.09], [0.02, 0.56, 0.05, 0.27]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: Captain Miša's Mansion in Belgrade}
        serial: {masks: ['@@ #######'], copies: 1, regions: [[0.77, 0.86, 0.19, 0.09]]}
        history: The geographer Cvijić appears on the last full design of the hyperinflation. When the new dinar arrived days
          later, it took about two dozen of these notes to buy a single one.
      - id: yu-1994-10000000
        value: 10000000
        words: [DESET MILIONA DINARA]
        pick: '144'
        years: [1994, 1994]
        size: [167, 80]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Ivo Andrić, with a red 1994 overprint
          text: ['1994']
          colors: [green, gray]
          numerals: [[0.32, 0.53, 0.39, 0.24], [0.76, 0.08, 0.21, 0.09], [0.02, 0.47, 0.05, 0.36]]
          name_at: [[0.35, 0.09, 0.34, 0.15]]
        back: {subject: The National Library in Belgrade}
        history: With no time left to prepare a new design, the bank took its ten million of 1993 and overprinted the year 1994 in
          red. It was the last note of the hyperinflation.
  - id: yu-1955
    name: 1955 and 1963 series
    years: [1955, 1963]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: zin-belgrade
    material: paper
    front: {text: [NARODNA BANKA, НАРОДНА БАНКА]}
    back: {text: [FALSIFIKOVANJE SE KAŽNJAVA PO ZAKONU]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: After breaking with Stalin in 1948, Yugoslavia went its own way, with factories run by workers' councils and borders
      open to tourists. These notes show the ordinary people whom that system claimed to serve. The designs of 1955 were reissued
      in 1963, when the country renamed itself a socialist federal republic and added a sixth torch to its arms. Two zeros were
      removed in 1966.
    types:
      - id: yu-1955-100
        value: 100
        words: [STO DINARA]
        pick: '69'
        size: [127, 60]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A woman in the costume of Konavle, colors: [red]}
        back: {subject: Dubrovnik}
        varieties:
          - {year: 1955, pick: '69'}
          - {year: 1963, pick: '73'}
        history: The woman wears the starched headdress of Konavle, the valley south of Dubrovnik, whose walled harbor is on the
          back. The note was a natural souvenir for the first wave of Western visitors to the Adriatic.
      - id: yu-1955-500
        value: 500
        words: [PET STOTINA DINARA]
        pick: '70'
        size: [135, 64]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A farm woman with a sickle, colors: [green]}
        back: {subject: A combine harvester}
        varieties:
          - {year: 1955, pick: '70'}
          - {year: 1963, pick: '74'}
        history: The young harvester with her sickle is set against a modern combine on the back, to show the progress of farming.
          Her portrait was kept for the five new dinara that replaced this note.
      - id: yu-1955-1000
        value: 1000
        words: [HILJADU DINARA]
        pick: '71'
        size: [143, 68]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A steelworker, colors: [brown]}
        back: {subject: A steelworks}
        varieties:
          - {year: 1955, pick: '71'}
          - {year: 1963, pick: '75'}
        history: This is the first appearance of Arif Heralić, the grinning Bosnian furnace worker, with his plant at Zenica on
          the back. People went on counting in these old thousands for decades after they had become tens.
      - id: yu-1955-5000
        value: 5000
        words: [PET HILJADA DINARA, ПЕТ ХИЉАДА ДИНАРА]
        pick: '76'
        size: [151, 72]
        estimates: {F: 5, XF: 18, UNC: 50}
        front: {subject: A relief by Ivan Meštrović, colors: [blue, gray]}
        back: {subject: The federal parliament in Belgrade}
        varieties: [{year: 1955, pick: '72'}, {year: 1963, pick: '76'}]
        history: The relief comes from Meštrović's work on the Kosovo legend. This top value became fifty dinars in the reform of
          1965 and kept its design for another twenty years.
  - id: yu-2000
    name: Last Yugoslav series
    years: [2000, 2002]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: zin-belgrade
    material: paper
    currency: yum
    back: {is_vertical: true, text: [ЈУГОСЛАВИЈА, JUGOSLAVIJA], numerals: [top-right, bottom-left]}
    front:
      text:
        - НАРОДНА БАНКА ЈУГОСЛАВИЈЕ
        - NARODNA BANKA JUGOSLAVIJE
        - ФАЛСИФИКОВАЊЕ СЕ КАЖЊАВА ПО ЗАКОНУ
        - FALSIFIKOVANJE SE KAŽNJAVA PO ZAKONU
      numerals: [[0.52, 0.07, 0.18, 0.22], [0.77, 0.68, 0.21, 0.28]]
      name_at: [[0.02, 0.28, 0.12, 0.68], [0.87, 0.06, 0.09, 0.54]]
    serial: {masks: ['@@ #######'], side: back, replacement: ['Z@ #######'], copies: 2, regions: [top, bottom-right]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
    history: The last notes to bear the name of Yugoslavia appeared in December 2000, weeks after the fall of Slobodan Milošević.
      By then they were used only in Serbia, since Montenegro and Kosovo had adopted the Deutsche Mark. The country was renamed in
      2003, and Serbia kept the designs almost unchanged, so the bank's name and the coat of arms are what identify these.
    types:
      - id: yu-2000-10
        value: 10
        words: [ДЕСЕТ ДИНАРА, DESET DINARA]
        pick: '153'
        years: [2000, 2000]
        size: [131, 62]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: Vuk Karadžić, colors: [yellow, brown], text: [ВУК СТЕФАНОВИЋ КАРАЏИЋ]}
        back: {subject: Karadžić and delegates to the Slavic Congress}
        history: The language reformer Vuk Karadžić appears with his writing set and the letters that he added to the alphabet.
          Collectors pair this note with its Serbian twin of 2006 to mark the end of Yugoslavia.
      - id: yu-2000-20
        value: 20
        words: [ДВАДЕСЕТ ДИНАРА, DVADESET DINARA]
        pick: '154'
        years: [2000, 2000]
        size: [135, 64]
        estimates: {F: 0.4, XF: 1, UNC: 2.5}
        front: {subject: Petar II Petrović-Njegoš, colors: [green], text: [ПЕТАР II ПЕТРОВИЋ ЊЕГОШ]}
        back: {subject: His statue on Mount Lovćen}
        history: The prince-bishop Njegoš represented Montenegro on a currency that his homeland had already stopped using. The
          back shows Ivan Meštrović's granite statue of him, in his mausoleum on a mountain top.
      - id: yu-2000-50
        value: 50
        words: [ПЕДЕСЕТ ДИНАРА, PEDESET DINARA]
        pick: '155'
        years: [2000, 2000]
        size: [139, 66]
        estimates: {F: 0.6, XF: 1.5, UNC: 4}
        front:
          subject: Stevan Mokranjac and a violin
          colors: [purple]
          text: [СТЕВАН СТОЈАНОВИЋ МОКРАЊАЦ, STEVAN STOJANOVIĆ MOKRANJAC]
        back: {subject: 'Mokranjac standing, with a medieval illumination'}
        history: Stevan Mokranjac founded Serbia's first music school and led its foremost choir. He was new to the country's
          money in 2000, unlike most of his companions, who had appeared during the hyperinflation.
      - id: yu-2000-100
        value: 100
        words: [СТО ДИНАРА, STO DINARA]
        pick: '156'
        years: [2000, 2000]
        size: [143, 68]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: Nikola Tesla, colors: [blue], text: [НИКОЛА ТЕСЛА]}
        back: {subject: 'Tesla, a dove and his induction motor'}
        history: This is the last of Tesla's many appearances on Yugoslav money, a run that began in 1970. The photograph on the
          back shows him holding a lamp that glows without any wires.
      - id: yu-2000-200
        value: 200
        words: [ДВЕСТА ДИНАРА, DVESTA DINARA]
        pick: '157'
        years: [2001, 2001]
        size: [147, 70]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Nadežda Petrović, text: [НАДЕЖДА ПЕТРОВИЋ], colors: [brown, blue]}
        back: {subject: 'Petrović as a nurse, and Gračanica Monastery'}
        history: Nadežda Petrović brought bold modern color to Serbian painting, and died of typhus in 1915 while serving as an
          army nurse. Serbia kept the design with its own bank's name after 2003.
      - id: yu-2000-1000
        value: 1000
        words: [ХИЉАДУ ДИНАРА, HILJADU DINARA]
        pick: '158'
        years: [2001, 2001]
        size: [151, 72]
        estimates: {F: 4, XF: 12, UNC: 28}
        front: {subject: Đorđe Vajfert, text: [ЂОРЂЕ ВАЈФЕРТ], colors: [red]}
        back: {subject: Vajfert and the hall of the National Bank}
        history: Đorđe Vajfert was a brewer and mine owner who governed the national bank for more than twenty-five years. This
          was among the last notes to bear the name Yugoslavia, and most were spent.
      - id: yu-2000-5000
        value: 5000
        words: [ПЕТ ХИЉАДА ДИНАРА, PET HILJADA DINARA]
        pick: '159'
        years: [2002, 2002]
        size: [159, 76]
        estimates: {XF: 70, UNC: 130}
        front: {subject: Slobodan Jovanović, colors: [green, purple], text: [СЛОБОДАН ЈОВАНОВИЋ]}
        back: {subject: The federal parliament building}
        history: The jurist Slobodan Jovanović led the wartime government in exile. This is the last note to bear the name of
          Yugoslavia, which ceased to exist in February 2003.
  - id: yu-novi-dinar
    name: New dinar
    years: [1994, 1999]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: zin-belgrade
    material: paper
    currency: yum
    front:
      text: [НАРОДНА БАНКА ЈУГОСЛАВИЈЕ, NARODNA BANKA JUGOSLAVIJE, ФАЛСИФИКОВАЊЕ СЕ КАЖЊАВА ПО ЗАКОНУ]
      numerals: [[0.45, 0.55, 0.13, 0.25], [0.8, 0.12, 0.13, 0.26]]
      name_at: [[0.32, 0.11, 0.4, 0.09]]
    back:
      text: [ЈУГОСЛАВИЈА, JUGOSLAVIJA, БЕОГРАД, BEOGRAD, ГУВЕРНЕР, GUVERNER, FALSIFIKOVANJE SE KAŽNJAVA PO ZAKONU]
      numerals: [[0.09, 0.12, 0.13, 0.26], [0.81, 0.53, 0.13, 0.26]]
      name_at: [[0.66, 0.12, 0.27, 0.09]]
    serial: {masks: ['@@ #######'], replacement: ['Z@ #######'], copies: 1, regions: [[0.76, 0.86, 0.22, 0.11]]}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: On 24 January 1994 the economist Dragoslav Avramović ended the hyperinflation by introducing a new dinar at par with
      the Deutsche Mark. Prices stopped rising almost overnight, and the public called it the super dinar. The notes reuse
      portraits from the inflation issues with modest values. The peg slipped within two years, and a new series followed in 2000.
    types:
      - id: yu-novi-dinar-1
        value: 1
        words: [ЈЕДАН НОВИ ДИНАР, JEDAN NOVI DINAR]
        pick: '145'
        years: [1994, 1994]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Josif Pančić
          text: [ЈОСИФ ПАНЧИЋ]
          colors: [blue, brown]
          numerals: [center, top-right, left, bottom-left]
        back: {subject: Mountains and Serbian spruce, text: ['1994'], numerals: [right, top-left, bottom-right]}
        history: The botanist Josif Pančić discovered the Serbian spruce, shown on the back. After years of billions, a note for a
          single dinar was itself a sign of change. A coin soon replaced it.
      - id: yu-novi-dinar-5
        value: 5
        words: [ПЕТ НОВИХ ДИНАРА, PET NOVIH DINARA]
        pick: '148'
        years: [1994, 1994]
        size: [131, 62]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: Nikola Tesla, text: [НИКОЛА ТЕСЛА], colors: [purple, gray, black]}
        back: {subject: The Tesla Museum in Belgrade, text: ['1994'], colors: [gray, pink]}
        history: Nikola Tesla appeared on Yugoslav notes of many values, from five dinars to ten billion. This second version,
          dated March 1994, carries the federal double-headed eagle in place of the bank's monogram.
      - id: yu-novi-dinar-10
        value: 10
        words: [ДЕСЕТ НОВИХ ДИНАРА, DESET NOVIH DINARA]
        pick: '149'
        years: [1994, 1994]
        size: [135, 64]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: Petar II Petrović-Njegoš, text: [ПЕТАР II ПЕТРОВИЋ ЊЕГОШ], colors: [brown, purple]}
        back: {subject: Cetinje Monastery, text: ['1994']}
        history: Njegoš, the prince-bishop and poet who wrote The Mountain Wreath, stands for Montenegro, the smaller partner in
          the federation. He ruled from the monastery at Cetinje that appears on the back.
      - id: yu-novi-dinar-20
        value: 20
        words: [ДВАДЕСЕТ НОВИХ ДИНАРА, DVADESET NOVIH DINARA]
        pick: '150'
        years: [1994, 1994]
        size: [139, 66]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Đura Jakšić, text: [ЂУРА ЈАКШИЋ], colors: [green, brown]}
        back: {subject: Vraćevšnica Monastery, text: ['1994']}
        history: The Romantic poet and painter Đura Jakšić had appeared on five billion dinars only months before. Because this
          note held its value, far fewer were left over for collectors than of that one.
      - id: yu-novi-dinar-50
        value: 50
        words: [ПЕДЕСЕТ НОВИХ ДИНАРА, PEDESET NOVIH DINARA]
        pick: '151'
        years: [1996, 1999]
        size: [143, 68]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Prince Miloš Obrenović, colors: [blue, gray], text: [МИЛОШ ОБРЕНОВИЋ]}
        back: {subject: His residence in Belgrade, text: ['1996']}
        history: Miloš Obrenović won Serbia's autonomy from the Ottomans. His portrait had last appeared on a note of fifty
          billion, less than three years before this one was dated.
      - id: yu-novi-dinar-100
        value: 100
        words: [СТО НОВИХ ДИНАРА, STO NOVIH DINARA]
        pick: '152'
        years: [1996, 1999]
        size: [147, 70]
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {subject: Dositej Obradović, colors: [brown, yellow], text: [ДОСИТЕЈ ОБРАДОВИЋ]}
        back: {subject: Hopovo Monastery, text: ['1996']}
        history: Dositej Obradović left the monastery on the back to travel Europe, and became Serbia's first minister of
          education. This was the highest new dinar note to circulate.
