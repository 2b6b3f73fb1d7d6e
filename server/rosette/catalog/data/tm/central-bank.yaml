id: tm-central-bank
name: Central Bank of Turkmenistan
country: Turkmenistan
country_code: TM
region: Asia
years: [1993, null]
pauses: [[2006, 2008]]
printed_names: [TÜRKMENISTANYŇ MERKEZI BANKY, TÜRKMENISTANYÑ MERKEZI DÖWLET BANKY]
currencies:
  tmt: {code: TMT, unit: Manat, plural: Manat, printed: [MANAT]}
  tmm: {code: TMM, unit: Manat, plural: Manat, printed: [MANAT]}
history: >-
  Turkmenistan introduced the manat in November 1993. Its first notes were dominated by President Niyazov. A new manat worth 5,000 old
  ones replaced them in 2009, showing heroes of Turkmen history and legend.
number_words: {BIR: 1, BÄŞ: 5, 'ON': 10, ÝIGRIMI: 20, ELLI: 50, ÝÜZ: 100, MÜŇ: 1000}
series:
  - id: tm-1993
    name: First manat
    currency: tmm
    years: [1993, 2005]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    serial: {masks: ['@@#######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a rearing Akhal-Teke horse.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Saparmurat Niyazov, who called himself Türkmenbaşy, Head of the Turkmen, ruled from independence until his death in 2006. He renamed
      months after himself and his mother, and put his face on all but the smallest notes. The official exchange rate came to bear no
      relation to the street's. The notes were replaced in 2009, and are collected as relics of his cult.
    types:
      - id: tm-1993-1
        value: 1
        words: [BIR MANAT]
        pick: '1'
        years: [1993, 1993]
        calendar: none
        size: [120, 60]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: The Academy of Sciences
          numerals: [[0.89, 0.08, 0.05, 0.13], [0.06, 0.79, 0.04, 0.14]]
          name_at: [[0.17, 0.18, 0.6, 0.07]]
          words_at: [[0.32, 0.84, 0.37, 0.11]]
          colors: [red, pink, orange]
          text: [TÜRKMENISTANYŇ MERKEZI DÖWLET BANKY, ŞU BANKNOT TÖLEGLERIŇ ÄHLI GÖRNÜŞLERI ÜÇIN ÝÖREÝÄR]
        back: {subject: The mausoleum of Il Arslan}
        serial: {masks: ['@@#######'], regions: [[0.16, 0.76, 0.24, 0.09], [0.65, 0.75, 0.23, 0.08]], copies: 2}
        history: The twelfth-century tomb with its tent-shaped roof stands at Konye-Urgench, once capital of Khwarezm. Niyazov
          later closed the academy that is shown on the front.
      - id: tm-1993-5
        value: 5
        words: [BÄŞ MANAT]
        pick: '2'
        years: [1993, 1993]
        calendar: none
        size: [126, 63]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: A music school and a drinking horn
          numerals: [[0.89, 0.08, 0.06, 0.14], [0.05, 0.8, 0.06, 0.14]]
          name_at: [[0.17, 0.18, 0.62, 0.07]]
          words_at: [[0.35, 0.84, 0.35, 0.11]]
          colors: [blue]
          text: [TÜRKMENISTANYŇ MERKEZI DÖWLET BANKY, ŞU BANKNOT TÖLEGLERIŇ ÄHLI GÖRNÜŞLERI ÜÇIN ÝÖREÝÄR]
        back: {subject: The mausoleum of Abu Said}
        serial: {masks: ['@@#######'], regions: [[0.14, 0.76, 0.24, 0.08], [0.68, 0.76, 0.23, 0.08]], copies: 2}
        history: The ivory drinking horn is one of a hoard found at Nisa, the Parthian royal city near Ashgabat. This is one of
          only two values without the president.
      - id: tm-1993-10
        value: 10
        words: [ON MANAT]
        pick: '3'
        years: [1993, 1993]
        calendar: none
        size: [132, 66]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: Saparmurat Niyazov
          numerals: [[0.89, 0.08, 0.07, 0.13], [0.06, 0.8, 0.07, 0.14]]
          name_at: [[0.11, 0.17, 0.6, 0.08]]
          words_at: [[0.33, 0.84, 0.35, 0.11]]
          colors: [brown, purple, pink]
          text: [TÜRKMENISTANYŇ MERKEZI DÖWLET BANKY, ŞU BANKNOT TÖLEGLERIŇ ÄHLI GÖRNÜŞLERI ÜÇIN ÝÖREÝÄR]
        back: {subject: The mausoleum of Tekesh}
        serial: {masks: ['@@#######'], regions: [[0.17, 0.75, 0.22, 0.07], [0.86, 0.23, 0.05, 0.59]], copies: 2}
        history: Niyazov, an orphan who rose to lead the local Communist Party, makes his first appearance on this value. The tomb
          is that of a shah of Khwarezm who died in 1200.
      - id: tm-1993-20
        value: 20
        words: [ÝIGRIMI MANAT]
        pick: '4'
        years: [1993, 1995]
        size: [138, 69]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: Saparmurat Niyazov and the National Library
          numerals: [[0.89, 0.08, 0.07, 0.13], [0.06, 0.8, 0.07, 0.14]]
          name_at: [[0.11, 0.17, 0.6, 0.08]]
          words_at: [[0.33, 0.84, 0.35, 0.11]]
          colors: [blue]
          text: [TÜRKMENISTANYŇ MERKEZI DÖWLET BANKY, ŞU BANKNOT TÖLEGLERIŇ ÄHLI GÖRNÜŞLERI ÜÇIN ÝÖREÝÄR]
        back: {subject: The Astana Baba mausoleum}
        serial: {masks: ['@@#######'], regions: [[0.17, 0.75, 0.22, 0.07], [0.86, 0.23, 0.05, 0.59]], copies: 2}
        history: >-
          The library is a noted work of Soviet modernism. The president later ordered rural libraries shut, saying that villagers did
          not read. The note comes undated or dated 1995.
      - id: tm-1993-50
        value: 50
        words: [ELLI MANAT]
        pick: '5'
        years: [1993, 1995]
        size: [144, 72]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: Saparmurat Niyazov and a war memorial
          numerals: [[0.89, 0.08, 0.07, 0.13], [0.06, 0.8, 0.07, 0.14]]
          name_at: [[0.11, 0.17, 0.6, 0.08]]
          words_at: [[0.33, 0.84, 0.35, 0.11]]
          colors: [orange, brown]
          text: [TÜRKMENISTANYŇ MERKEZI DÖWLET BANKY, ŞU BANKNOT TÖLEGLERIŇ ÄHLI GÖRNÜŞLERI ÜÇIN ÝÖREÝÄR]
        back: {subject: The mosque at Anau}
        serial: {masks: ['@@#######'], regions: [[0.17, 0.75, 0.22, 0.07], [0.86, 0.23, 0.05, 0.59]], copies: 2}
        history: The fifteenth-century mosque, famous for the dragons on its portal, fell in the earthquake of 1948 that also
          killed Niyazov's mother and brothers.
      - id: tm-1993-100
        value: 100
        words: [ÝÜZ MANAT]
        pick: '6'
        years: [1993, 1995]
        size: [150, 75]
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front:
          subject: Saparmurat Niyazov and the presidential palace
          numerals: [[0.86, 0.08, 0.1, 0.13], [0.06, 0.8, 0.1, 0.14]]
          name_at: [[0.11, 0.17, 0.6, 0.08]]
          words_at: [[0.33, 0.84, 0.35, 0.11]]
          colors: [blue, gray]
          text: [TÜRKMENISTANYŇ MERKEZI DÖWLET BANKY, ŞU BANKNOT TÖLEGLERIŇ ÄHLI GÖRNÜŞLERI ÜÇIN ÝÖREÝÄR]
        back: {subject: The mausoleum of Sultan Sanjar}
        serial: {masks: ['@@#######'], regions: [[0.17, 0.75, 0.22, 0.07], [0.86, 0.23, 0.05, 0.59]], copies: 2}
        history: Sanjar's domed tomb is the chief survivor of Merv, one of the world's largest cities until the Mongols came. At
          the launch rate this note was worth fifty dollars.
      - id: tm-1993-500
        value: 500
        words: [BÄŞ ÝÜZ MANAT]
        pick: '7'
        years: [1993, 1995]
        size: [156, 78]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front:
          subject: Saparmurat Niyazov and a theater
          numerals: [[0.86, 0.08, 0.1, 0.13], [0.06, 0.8, 0.1, 0.14]]
          name_at: [[0.11, 0.17, 0.6, 0.08]]
          words_at: [[0.33, 0.84, 0.35, 0.11]]
          colors: [red, orange]
          text: [TÜRKMENISTANYŇ MERKEZI DÖWLET BANKY, ŞU BANKNOT TÖLEGLERIŇ ÄHLI GÖRNÜŞLERI ÜÇIN ÝÖREÝÄR]
        back: {subject: The mausoleum of Turabek Khanum}
        serial: {masks: ['@@#######'], regions: [[0.17, 0.75, 0.22, 0.07], [0.86, 0.23, 0.05, 0.59]], copies: 2}
        history: The tomb at Konye-Urgench has a mosaic dome that is read as a calendar. This was the top value at the launch, and
          the undated printing is the scarcer.
      - id: tm-1993-1000
        value: 1000
        words: [BIR MÜŇ MANAT]
        pick: '8'
        years: [1995, 1995]
        size: [156, 78]
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: Saparmurat Niyazov and a government building, colors: [green]}
        back: {subject: The state emblem}
        history: The thousand was added two years after the manat began at two to the US dollar. The emblem on the back combines
          an Akhal-Teke horse with five carpet patterns.
      - id: tm-1993-5000
        value: 5000
        words: [BÄŞ MÜŇ MANAT]
        pick: '9'
        years: [1996, 2000]
        size: [156, 78]
        estimates: {XF: 2, UNC: 5}
        front: {subject: Saparmurat Niyazov and a government building, colors: [purple]}
        back: {subject: The state emblem}
        history: For years this note was worth about a dollar at the official rate and far less on the street. Later dates add
          medals to the portrait of the president.
      - id: tm-1993-10000
        value: 10000
        words: [ON MÜŇ MANAT]
        pick: '10'
        years: [1996, 2005]
        calendar: gregorian
        size: [165, 78]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Saparmurat Niyazov and his palace, colors: [blue, brown]}
        back: {subject: 'The state emblem, or monuments of Ashgabat on later notes'}
        history: The highest value was redesigned repeatedly to show the president's new marble monuments and his medals. It was
          worth about forty US cents on the black market.
  - id: tm-2009
    name: New manat
    years: [2009, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text: [TÜRKMENISTANYŇ MERKEZI BANKY, ŞU BANKNOT TÖLEGLERIŇ ÄHLI GÖRNÜŞLERI ÜÇIN ÝÖREÝÄR]
      numerals: [[0.02, 0.05, 0.15, 0.28], [0.78, 0.58, 0.19, 0.36]]
      name_at: [[0.03, 0.78, 0.8, 0.14]]
      words_at: [[0.16, 0.1, 0.32, 0.14]]
    back:
      text: [TÜRKMENISTANYŇ MERKEZI BANKY, XXI ASYR - TÜRKMENIŇ ALTYN ASYRY]
      numerals: [[0.84, 0.06, 0.13, 0.24], [0.8, 0.7, 0.17, 0.24]]
      name_at: [[0.04, 0.07, 0.72, 0.12]]
      words_at: [[0.23, 0.76, 0.34, 0.14]]
    serial: {masks: ['@@#######'], copies: 2, regions: [[0.04, 0.68, 0.24, 0.12], [0.91, 0.14, 0.07, 0.72]]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Two years after Niyazov's death, his successor cut the currency by 5,000 to one and cleared the late president from all but the
      highest note. In his place came Seljuk sultans, poets and figures of legend. The backs show the white marble buildings of Ashgabat,
      paid for with natural gas. Commemorative printings of 2017 and 2020 add emblems for sports and neutrality.
    types:
      - id: tm-2009-1
        value: 1
        words: [BIR MANAT]
        pick: '22'
        size: [120, 60]
        estimates: {UNC: 1}
        front: {subject: Tughril Beg, text: [TOGRUL BEG TÜRKMEN], colors: [green, orange]}
        back: {subject: The National Cultural Center}
        history: >-
          Tughril founded the Seljuk empire and entered Baghdad in 1055. Because few travelers are admitted to Turkmenistan, even this
          smallest note reaches collectors mainly through dealers.
      - id: tm-2009-5
        value: 5
        words: [BÄŞ MANAT]
        pick: '23'
        size: [126, 63]
        estimates: {UNC: 3}
        front: {subject: Sultan Sanjar, text: [SOLTAN SANJAR TÜRKMEN], colors: [brown, gray]}
        back: {subject: The Independence and Neutrality monuments}
        history: Sanjar, the last great Seljuk, ruled from Merv for forty years. The three-legged Neutrality arch was topped by a
          golden statue of Niyazov that turned to face the sun.
      - id: tm-2009-10
        value: 10
        words: [ON MANAT]
        pick: '24'
        size: [132, 66]
        estimates: {UNC: 5}
        front: {subject: Magtymguly, text: [MAGTYMGULY PYRAGY], colors: [red]}
        back: {subject: The central bank}
        history: >-
          The eighteenth-century poet Magtymguly urged the Turkmen tribes to unite, and his verses are known by heart throughout the
          country. The central bank's tower fills the back.
      - id: tm-2009-20
        value: 20
        words: [ÝIGRIMI MANAT]
        pick: '25'
        size: [138, 69]
        estimates: {UNC: 10}
        front: {subject: Görogly, colors: [purple], text: [GÖROGLY BEG TÜRKMEN]}
        back: {subject: The Ruhyýet Palace in Ashgabat}
        history: Görogly is the outlaw hero of an epic sung across the Turkic world. The back usually shows a marble congress
          hall, though the 2017 issue has a sports venue instead.
      - id: tm-2009-50
        value: 50
        words: [ELLI MANAT]
        pick: '26'
        size: [144, 72]
        estimates: {UNC: 22}
        front: {subject: Gorkut Ata, colors: [green], text: [GORKUT ATA TÜRKMEN]}
        back: {subject: The parliament building in Ashgabat}
        history: Gorkut Ata is the wise bard of the old Oghuz tales, from which the Turkmen trace their traditions. Commemorative
          printings of 2017 and 2020 add an emblem to the front.
      - id: tm-2009-100
        value: 100
        words: [ÝÜZ MANAT]
        pick: '27'
        size: [150, 75]
        estimates: {UNC: 42}
        front: {subject: Oghuz Khan, colors: [blue], text: [OGUZ HAN TÜRKMEN]}
        back: {subject: The presidential palace in Ashgabat}
        history: Oghuz Khan is the legendary ancestor of the Turkmen tribes. This is the highest value in everyday use, and the
          back shows the gold-domed palace of the president.
  - id: tm-2005
    name: 2005 series
    currency: tmm
    years: [2005, 2005]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [TÜRKMENISTANYŇ MERKEZI BANKY, ŞU BANKNOT TÖLEGLERIŇ ÄHLI GÖRNÜŞLERI ÜÇIN ÝÖREÝÄR]}
    back: {text: [TÜRKMENISTANYŇ MERKEZI BANKY, XXI ASYR - TÜRKMENIŇ ALTYN ASYRY]}
    serial: {masks: ['@@#######'], copies: 2, regions: [[0.07, 0.63, 0.22, 0.14], [0.91, 0.2, 0.07, 0.58]]}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: The last notes of the old manat all carry the portrait of Saparmurat Niyazov, the president for life who styled
      himself Türkmenbaşy, head of the Turkmen. The backs proclaim a golden age and show the new marble buildings of Ashgabat.
      Niyazov died in 2006, and the currency was replaced at five thousand to one in 2009. Most survivors were never used and are
      inexpensive.
    types:
      - id: tm-2005-50
        value: 50
        words: [ELLI MANAT]
        pick: '17'
        estimates: {XF: 0.7, UNC: 2}
        front:
          subject: Saparmurat Niyazov
          numerals: [[0.8, 0.02, 0.14, 0.17], [0.13, 0.11, 0.08, 0.09]]
          name_at: [[0.21, 0.03, 0.43, 0.07]]
          words_at: [[0.07, 0.82, 0.2, 0.08]]
          colors: [purple]
        back: {subject: An Akhal-Teke horse and a racecourse}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.09, 0.65, 0.2, 0.09], [0.93, 0.17, 0.04, 0.58]]}
        history: The golden stallion Yanardag belonged to the president and also appears in the state emblem. The note was worth
          far less than a US cent, and hardly circulated.
      - id: tm-2005-100
        value: 100
        words: [ÝÜZ MANAT]
        pick: '18'
        estimates: {XF: 0.7, UNC: 2}
        front:
          subject: Saparmurat Niyazov
          numerals: [[0.8, 0.01, 0.18, 0.17], [0.1, 0.13, 0.11, 0.09]]
          name_at: [[0.21, 0.03, 0.48, 0.07]]
          words_at: [[0.07, 0.83, 0.17, 0.07]]
          colors: [red]
        back: {subject: The central bank building}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.07, 0.67, 0.21, 0.1], [0.94, 0.17, 0.04, 0.58]]}
        history: The back shows the headquarters of the central bank, one of the towers built with the income from natural gas.
          Collectors mostly buy this value as part of a set.
      - id: tm-2005-500
        value: 500
        words: [BÄŞ ÝÜZ MANAT]
        pick: '19'
        estimates: {XF: 1, UNC: 2.5}
        front:
          subject: Saparmurat Niyazov
          numerals: [[0.8, 0.02, 0.2, 0.15], [0.1, 0.1, 0.11, 0.08]]
          name_at: [[0.22, 0.03, 0.46, 0.07]]
          words_at: [[0.07, 0.82, 0.22, 0.08]]
          colors: [brown]
        back: {subject: Turkmen jewelry}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.09, 0.65, 0.19, 0.09], [0.94, 0.19, 0.04, 0.55]]}
        history: Heavy silver ornaments set with carnelian, like those on the back, were the traditional wealth of Turkmen brides.
          The note became ten tenge in the reform of 2009.
      - id: tm-2005-1000
        value: 1000
        words: [BIR MÜŇ MANAT]
        pick: '20'
        estimates: {XF: 1, UNC: 3}
        front:
          subject: Saparmurat Niyazov
          colors: [green]
          numerals: [[0.73, 0.03, 0.23, 0.17], [0.02, 0.1, 0.2, 0.11]]
          name_at: [[0.22, 0.04, 0.46, 0.09]]
        back:
          subject: The presidential palace
          numerals: [[0.03, 0.05, 0.24, 0.17], [0.78, 0.12, 0.19, 0.11]]
          name_at: [[0.4, 0.06, 0.46, 0.1]]
        history: The gold-domed palace on the back was built for Niyazov in the 1990s. Above it is his presidential emblem, an
          eagle with five heads, one for each province.
      - id: tm-2005-5000
        value: 5000
        words: [BÄŞ MÜŇ MANAT]
        pick: '21'
        estimates: {XF: 2, UNC: 5}
        front:
          subject: Saparmurat Niyazov
          numerals: [[0.71, 0.02, 0.28, 0.15], [0.06, 0.09, 0.14, 0.08]]
          name_at: [[0.21, 0.03, 0.46, 0.07]]
          words_at: [[0.06, 0.82, 0.23, 0.08]]
          colors: [blue]
        back: {subject: The presidential palace}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.07, 0.65, 0.19, 0.1], [0.93, 0.23, 0.04, 0.54]]}
        history: This note equaled exactly one new manat at the redenomination. It saw more real use than the lower values, but is
          still easy to find in uncirculated condition.
