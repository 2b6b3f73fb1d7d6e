id: sz-central-bank
name: Central Bank of Eswatini
country: Eswatini
country_code: SZ
region: Africa
years: [1974, null]
printed_names: [CENTRAL BANK OF ESWATINI, CENTRAL BANK OF SWAZILAND, MONETARY AUTHORITY OF SWAZILAND]
languages: [en]
currencies:
  szl: {code: SZL, unit: Lilangeni, plural: Emalangeni, printed: [LILANGENI, EMALANGENI]}
history: >-
  The lilangeni, plural emalangeni, has equaled the South African rand since its introduction in 1974. The notes
  show the king in traditional dress, and the country's name on them changed from Swaziland after 2018.
series:
  - id: sz-1974
    name: Sobhuza II series
    years: [1974, 1985]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Sobhuza II, text: [MONETARY AUTHORITY OF SWAZILAND, CENTRAL BANK OF SWAZILAND]}
    serial: {masks: ['@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a shield and spears.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Swaziland introduced the lilangeni, plural emalangeni, in 1974 at par with the South African rand. The notes
      portray Sobhuza II, who was named king as an infant in 1899 and reigned for nearly eighty-three years, the longest
      reign on reliable record. The first carry the title of a monetary authority, and those from 1981 that of the
      central bank.
    types:
      - id: sz-1974-1
        value: 1
        words: [ONE LILANGENI]
        years: [1974, 1980]
        pick: '1'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [red, brown]}
        back: {subject: Princesses at the Incwala ceremony}
        history: >-
          Royal women take part in the Incwala, the yearly rite of kingship and first fruits. This is the only note ever
          issued with the singular name of the currency, and it is a favorite with collectors.
      - id: sz-1974-2
        value: 2
        words: [TWO EMALANGENI]
        pick: '2'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [brown, pink]}
        back: {subject: A sugar mill}
        history: >-
          Sugar, grown under irrigation in the hot lowveld, is the country's leading crop and is nicknamed Swazi gold.
          The king held a large share of the industry in trust for the nation.
      - id: sz-1974-5
        value: 5
        words: [FIVE EMALANGENI]
        pick: '3'
        estimates: {VF: 5, UNC: 25}
        front: {colors: [green]}
        back: {subject: The Mantenga Falls}
        history: >-
          The Mantenga Falls lie in the Ezulwini valley, the heartland of the royal family. The valley's hotels and
          casino drew South Africans in search of pleasures that were forbidden at home.
      - id: sz-1974-10
        value: 10
        words: [TEN EMALANGENI]
        pick: '4'
        estimates: {VF: 10, UNC: 55}
        front: {colors: [blue]}
        back: {subject: An asbestos mine}
        history: >-
          The Havelock mine was among the largest sources of asbestos in the world. Its ore left the mountains by an
          aerial cableway twenty kilometers long, to a railhead in South Africa.
      - id: sz-1974-20
        value: 20
        words: [TWENTY EMALANGENI]
        rarity: scarce
        pick: '5'
        estimates: {VF: 25, UNC: 130}
        front: {colors: [purple]}
        back: {subject: Cattle and crops}
        history: >-
          The highest value of the first series shows the produce of Swazi farms. A version dated 1981 marks the king's
          diamond jubilee, which he celebrated a year before his death.
  - id: sz-1986
    name: Young Mswati III series
    years: [1986, 2009]
    material: paper
    rarity: common
    front: {subject: Mswati III, text: [CENTRAL BANK OF SWAZILAND, MINISTER FOR FINANCE, GOVERNOR]}
    back: {text: [CENTRAL BANK OF SWAZILAND]}
    serial: {masks: ['@ ######', '@@ ######', '@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a shield and spears.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Mswati III was called home from school in England and crowned in April 1986, at the age of eighteen. He rules as
      Africa's last absolute monarch, together with his mother. His portrait, with the red feathers that only royalty
      may wear, was updated as he grew older. The earlier notes are undated, and several later ones mark royal birthdays
      and anniversaries.
    types:
      - id: sz-1986-2
        value: 2
        words: [TWO EMALANGENI]
        years: [1987, 1994]
        printer: de-la-rue
        pick: '18'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [brown]}
        back: {subject: Wildlife}
        history: >-
          Swaziland's big game had been almost shot out by the 1960s and was restored in a few reserves with royal
          backing. This was the last note of two emalangeni before a coin replaced it.
      - id: sz-1986-5
        value: 5
        words: [FIVE EMALANGENI]
        years: [1987, 1995]
        printer: de-la-rue-and-successors
        pick: '23'
        estimates: {VF: 2.5, UNC: 9}
        front: {colors: [green]}
        back: {subject: Warriors in traditional dress}
        history: >-
          Swazi men belong to regiments by age, which assemble with shields and sticks for royal ceremonies and to weed
          the king's fields. The five gave way to a coin in the 1990s.
      - id: sz-1986-10
        value: 10
        words: [TEN EMALANGENI]
        years: [1986, 2006]
        printer: de-la-rue-and-successors
        pick: '29'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [blue]}
        back: {subject: The Luphohlo dam}
        history: >-
          The Luphohlo dam near Mbabane was built in the 1980s to lessen the country's dependence on South African
          electricity. It replaced an asbestos mine as the subject of the ten.
      - id: sz-1986-20
        value: 20
        words: [TWENTY EMALANGENI]
        years: [1986, 2006]
        printer: de-la-rue-and-successors
        pick: '30'
        estimates: {VF: 4, UNC: 13}
        front: {colors: [purple]}
        back: {subject: Cattle and a truck}
        history: >-
          Cattle are both wealth and the customary payment for a bride. Versions of the twenty were overprinted in 1989
          for the king's twenty-first birthday, and are collected as a separate type.
      - id: sz-1986-50
        value: 50
        words: [FIFTY EMALANGENI]
        years: [1990, 2001]
        pick: '31'
        estimates: {VF: 8, UNC: 28}
        front: {colors: [red]}
        back: {subject: The central bank in Mbabane}
        history: >-
          The first fifty appeared in 1990 with the bank's headquarters on the back. Swaziland's economy was then
          thriving, as companies moved there to avoid the sanctions on South Africa.
      - id: sz-1986-100
        value: 100
        words: [ONE HUNDRED EMALANGENI]
        years: [1996, 2008]
        printer: giesecke-devrient
        size: [157, 70]
        pick: '33'
        estimates: {VF: 13, UNC: 40}
        front: {colors: [brown]}
        back: {subject: A rock formation}
        history: >-
          The hundred was introduced in 1996, ten years after the coronation. The granite hills of the west include some
          of the oldest exposed rocks on earth, more than three billion years old.
      - id: sz-1986-200
        value: 200
        words: [TWO HUNDRED EMALANGENI]
        years: [1998, 2008]
        printer: giesecke-devrient
        pick: '28'
        estimates: {VF: 25, UNC: 70}
        front: {colors: [green]}
        back: {subject: A Swazi village}
        history: >-
          The two hundred was first issued for the thirtieth anniversary of independence, in 1998. The king was born in
          the year that British rule ended, so the two anniversaries are celebrated together.
  - id: sz-2010
    name: Series of 2010
    years: [2010, null]
    calendar: gregorian
    tender: current
    printer: giesecke-devrient
    material: paper
    rarity: common
    front:
      subject: Mswati III
      text: [CENTRAL BANK OF SWAZILAND, THIS NOTE IS LEGAL TENDER FOR, MINISTER FOR FINANCE, GOVERNOR]
    back: {text: [CENTRAL BANK OF SWAZILAND, GOD IS OUR SOURCE]}
    serial: {masks: ['@@ #######'], side: back}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      The current notes show Mswati III in middle age and carry the motto God Is Our Source. Revised versions from 2015
      advertise Vision 2022, his goal of reaching first-world status by that year. On his fiftieth birthday in 2018 he
      announced that the country would be known as Eswatini, and the bank's title changed on the notes printed
      afterward.
    types:
      - id: sz-2010-10
        value: 10
        words: [TEN EMALANGENI, LALISHUMI EMALANGENI]
        size: [148, 70]
        pick: '41'
        estimates: {UNC: 2}
        front:
          numerals: [[0.04, 0.12, 0.09, 0.13], [0.83, 0.05, 0.14, 0.23]]
          name_at: [[0.31, 0.17, 0.34, 0.17]]
          colors: [blue, pink]
        back:
          subject: Princesses at the Incwala ceremony
          numerals: [[0.13, 0.15, 0.09, 0.12], [0.79, 0.08, 0.13, 0.19]]
          name_at: [[0.29, 0.12, 0.33, 0.16]]
        serial: {masks: ['@@ #######'], side: back, regions: [[0.23, 0.88, 0.19, 0.07], [0.94, 0.17, 0.03, 0.59]], copies: 2}
        varieties:
          - {name: First version, pick: '36'}
          - {name: Vision 2022, pick: '41'}
        history: >-
          The line of royal women at the festival of first fruits revives the picture from the one lilangeni of 1974.
          The king goes into seclusion for weeks during this ceremony every southern summer.
      - id: sz-2010-20
        value: 20
        words: [TWENTY EMALANGENI, LANGEMASHUMI LAMABILI EMALANGENI]
        pick: '37'
        estimates: {UNC: 3.5}
        front:
          colors: [purple]
          numerals: [[0.03, 0.12, 0.1, 0.16], [0.83, 0.04, 0.15, 0.23]]
          name_at: [[0.31, 0.18, 0.34, 0.18]]
          words_at: [[0.03, 0.04, 0.28, 0.1]]
        back:
          subject: 'Crops, a steer and a mill'
          numerals: [[0.12, 0.12, 0.1, 0.14], [0.78, 0.05, 0.14, 0.21]]
          name_at: [[0.3, 0.11, 0.34, 0.17]]
          words_at: [[0.02, 0.03, 0.13, 0.1]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.22, 0.87, 0.19, 0.08], [0.95, 0.17, 0.04, 0.58]]}
        history: >-
          Corn, pineapples and cattle surround a mill on the back. About seven people in ten live on communal land that
          is held by the king and allotted by his chiefs.
      - id: sz-2010-50
        value: 50
        words: [FIFTY EMALANGENI, LANGEMASHUMI LASIHLANU EMALANGENI]
        pick: '38'
        estimates: {UNC: 7}
        front:
          colors: [red, purple]
          numerals: [[0.03, 0.12, 0.1, 0.14], [0.82, 0.04, 0.16, 0.23]]
          name_at: [[0.3, 0.16, 0.37, 0.18]]
          words_at: [[0.03, 0.02, 0.3, 0.11]]
        back:
          subject: The central bank in Mbabane
          numerals: [[0.12, 0.12, 0.1, 0.15], [0.78, 0.04, 0.14, 0.21]]
          name_at: [[0.27, 0.11, 0.38, 0.17]]
          words_at: [[0.02, 0.04, 0.14, 0.1]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.22, 0.87, 0.18, 0.08], [0.94, 0.17, 0.04, 0.58]]}
        history: >-
          The fifty shows the central bank's headquarters. Its printing of 2018 was among the first to carry the name
          Eswatini, which means land of the Swazi in their own language.
      - id: sz-2010-100
        value: 100
        words: [ONE HUNDRED EMALANGENI, LALIKHULU EMALANGENI]
        pick: '42'
        estimates: {UNC: 12}
        front:
          colors: [brown]
          numerals: [[0.02, 0.14, 0.15, 0.15], [0.75, 0.05, 0.23, 0.23]]
          name_at: [[0.31, 0.2, 0.36, 0.17]]
          words_at: [[0.02, 0.05, 0.15, 0.11]]
        back:
          subject: 'An elephant, a rhinoceros and a lion'
          numerals: [[0.08, 0.14, 0.14, 0.14], [0.71, 0.05, 0.21, 0.22]]
          name_at: [[0.26, 0.12, 0.36, 0.17]]
          words_at: [[0.01, 0.05, 0.16, 0.1]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.2, 0.88, 0.19, 0.07], [0.94, 0.19, 0.04, 0.57]]}
        history: >-
          The animals have royal meanings as well as appeal for tourists. The king is addressed as the Lion and his
          mother as the She-Elephant, and the two beasts support the national arms.
      - id: sz-2010-200
        value: 200
        words: [TWO HUNDRED EMALANGENI, EMAKHULU LAMABILI EMALANGENI]
        pick: '43'
        estimates: {UNC: 22}
        front:
          colors: [green]
          numerals: [[0.03, 0.13, 0.14, 0.14], [0.77, 0.05, 0.22, 0.23]]
          name_at: [[0.33, 0.2, 0.33, 0.17]]
          words_at: [[0.03, 0.05, 0.21, 0.1]]
        back:
          subject: 'Swazi huts, cattle and a warrior'
          numerals: [[0.1, 0.12, 0.13, 0.15], [0.73, 0.04, 0.19, 0.21]]
          name_at: [[0.27, 0.1, 0.36, 0.17]]
          words_at: [[0.02, 0.03, 0.15, 0.1]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.21, 0.87, 0.18, 0.07], [0.94, 0.17, 0.04, 0.57]]}
        history: >-
          The highest value shows a homestead of beehive huts, woven from saplings and grass. Such houses are still
          built in the royal villages, where the great national ceremonies take place.
