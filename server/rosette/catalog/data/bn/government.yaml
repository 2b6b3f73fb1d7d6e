id: bn-government
name: Brunei
country: Brunei
country_code: BN
region: Asia
years: [1967, null]
pauses: [[1968, 1971]]
printed_names: [NEGARA BRUNEI DARUSSALAM, KERAJAAN BRUNEI, GOVERNMENT OF BRUNEI, BRUNEI DARUSSALAM]
languages: [ms, en]
currencies:
  bnd: {code: BND, unit: Dollar, plural: Dollars, printed: [RINGGIT, DOLLAR, DOLLARS]}
history: >-
  Brunei has issued its own dollar, called the ringgit in Malay, since 1967. It is interchangeable at par with Singapore's. Every note
  shows the sultan, and all have been made of polymer since the 2000s.
series:
  - id: bn-polymer
    name: Polymer issues
    years: [1996, null]
    calendar: gregorian
    tender: current
    printer: note-printing-australia
    material: polymer
    rarity: common
    front: {text: [NEGARA BRUNEI DARUSSALAM, WANG KERTAS INI SAH DIPERLAKUKAN DENGAN NILAI, SULTAN]}
    serial: {masks: ['@/# ######', '@/## ######'], copies: 2}
    features:
      - {id: clear-window}
      - {id: shadow-image}
      - {id: raised-print}
      - {id: microprint}
    history: >-
      Brunei was one of the first countries to adopt polymer, in 1996, since paper lasts poorly in Borneo's climate. Every note shows
      Sultan Hassanal Bolkiah, who has reigned since 1967 over a small state made rich by oil and gas. The first series pictured the
      rainforest, and that of 2011, for his sixty-fifth birthday, added mosques and royal buildings.
    types:
      - id: bn-polymer-1996-1
        value: 1
        words: [SATU RINGGIT, ONE DOLLAR]
        pick: '22'
        years: [1996, 2008]
        printer: note-printing-australia
        size: [141, 69]
        estimates: {UNC: 3}
        front:
          subject: Sultan Hassanal Bolkiah and a riverside simpur
          numerals: [[0.87, 0.02, 0.11, 0.19], [0, 0.76, 0.11, 0.2]]
          name_at: [[0.05, 0.01, 0.53, 0.09]]
          words_at: [[0.35, 0.18, 0.23, 0.07]]
          colors: [blue]
        back: {subject: A rainforest waterfall}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.19, 0.87, 0.19, 0.11], [0.94, 0.24, 0.04, 0.55]]}
        history: The yellow simpur is the national flower, and most of the country is still covered in forest. This early polymer
          note is a standard item in collections of plastic money.
      - id: bn-polymer-1
        value: 1
        words: [SATU RINGGIT, ONE DOLLAR]
        pick: '35'
        years: [2011, null]
        size: [141, 69]
        estimates: {UNC: 2}
        front: {subject: Sultan Hassanal Bolkiah, colors: [blue, teal], numerals: [[0.89, 0.04, 0.09, 0.16],
            [0.03, 0.78, 0.1, 0.17]], name_at: [[0.03, 0.04, 0.55, 0.09]], text: [BUNGA SIMPUR, DILLENIA SUFFRUTICOSA]}
        back: {subject: The Omar Ali Saifuddien Mosque and a ceremonial barge, numerals: [[0.03, 0.78, 0.09, 0.17]]}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.16, 0.85, 0.19, 0.09], [0.94, 0.24, 0.05, 0.53]]}
        history: The gold-domed mosque, named for the sultan's father, stands in a lagoon beside a replica of a royal barge.
          Raised dots were added to this series for blind users.
      - id: bn-polymer-5
        value: 5
        words: [LIMA RINGGIT, FIVE DOLLARS]
        pick: '36'
        years: [2011, null]
        size: [141, 69]
        estimates: {UNC: 7}
        front: {subject: Sultan Hassanal Bolkiah, colors: [green, yellow], numerals: [[0.89, 0.04, 0.09, 0.16],
            [0.03, 0.78, 0.1, 0.17]], name_at: [[0.03, 0.04, 0.55, 0.09]]}
        back: {subject: The Lapau ceremonial hall, numerals: [[0.03, 0.78, 0.09, 0.17]]}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.16, 0.85, 0.19, 0.09], [0.94, 0.24, 0.05, 0.53]]}
        history: The Lapau is the hall in which the sultan was crowned in 1968. The note is accepted at face value in Singapore,
          where travelers sometimes receive it in change.
      - id: bn-polymer-10
        value: 10
        words: [SEPULUH RINGGIT, TEN DOLLARS]
        pick: '37'
        years: [2011, null]
        size: [141, 69]
        estimates: {UNC: 13}
        front: {subject: Sultan Hassanal Bolkiah, colors: [red, yellow], numerals: [[0.89, 0.04, 0.09, 0.16],
            [0.03, 0.78, 0.1, 0.17]], name_at: [[0.03, 0.04, 0.55, 0.09]]}
        back: {subject: The Jame' Asr Hassanil Bolkiah Mosque, numerals: [[0.03, 0.78, 0.09, 0.17]]}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.16, 0.85, 0.19, 0.09], [0.94, 0.24, 0.05, 0.53]]}
        history: >-
          The country's largest mosque has 29 golden domes, because its builder is the twenty-ninth sultan of his line. The 2011 notes
          won an industry prize for their security design.
      - id: bn-polymer-1996-5
        value: 5
        words: [LIMA RINGGIT, FIVE DOLLARS]
        pick: '23'
        years: [1996, 2002]
        size: [141, 69]
        estimates: {UNC: 10}
        front:
          subject: Sultan Hassanal Bolkiah and a pitcher plant
          numerals: [[0.87, 0.02, 0.11, 0.19], [0, 0.76, 0.11, 0.2]]
          name_at: [[0.05, 0.01, 0.53, 0.09]]
          words_at: [[0.35, 0.18, 0.23, 0.07]]
          colors: [green]
        back: {subject: The rainforest floor}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.19, 0.87, 0.19, 0.11], [0.94, 0.24, 0.04, 0.55]]}
        history: >-
          Pitcher plants trap insects to make up for the poor soil of Borneo's forests, which hold more kinds than anywhere else.
          The note is dated 1996 or 2002.
      - id: bn-polymer-1996-10
        value: 10
        words: [SEPULUH RINGGIT, TEN DOLLARS]
        pick: '24'
        years: [1996, 2008]
        size: [141, 69]
        estimates: {UNC: 17}
        front:
          subject: Sultan Hassanal Bolkiah and a forest yam
          numerals: [[0.79, 0.02, 0.19, 0.19], [0, 0.76, 0.19, 0.2]]
          name_at: [[0.05, 0.01, 0.53, 0.09]]
          words_at: [[0.35, 0.18, 0.23, 0.07]]
          colors: [red]
        back: {subject: The rainforest canopy}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.19, 0.87, 0.19, 0.11], [0.94, 0.24, 0.04, 0.55]]}
        history: >-
          The back looks across the treetops of a forest that oil wealth has allowed Brunei to leave standing. It completes the
          trio of the country's first polymer notes.
      - id: bn-polymer-50
        value: 50
        words: [LIMA PULUH RINGGIT, FIFTY DOLLARS]
        pick: '28'
        years: [2004, 2013]
        size: [158, 75]
        estimates: {UNC: 60}
        front: {subject: Sultan Hassanal Bolkiah, colors: [blue, brown]}
        back: {subject: Rainforest plants}
        history: >-
          The fifty changed from paper to polymer in July 2004, for the sultan's fifty-eighth birthday. It continues the forest
          theme of the lower values and is spent at par in Singapore.
      - id: bn-polymer-100
        value: 100
        words: [SERATUS RINGGIT, ONE HUNDRED DOLLARS]
        pick: '29'
        years: [2004, 2013]
        size: [158, 75]
        estimates: {UNC: 115}
        front: {subject: Sultan Hassanal Bolkiah, colors: [brown, orange]}
        back: {subject: A forested island}
        history: >-
          Issued with the fifty in 2004, this note completed the change of Brunei's everyday money to polymer. Its high face value
          means that collectors seldom pay much more than that.
  - id: bn-2024
    name: 2024 series
    years: [2024, null]
    calendar: gregorian
    tender: current
    material: polymer
    rarity: common
    front: {text: [NEGARA BRUNEI DARUSSALAM, WANG INI SAH DIPERLAKUKAN DENGAN NILAI, SULTAN]}
    back: {text: [نڬارا بروني دارالسلام, '2024']}
    serial: {masks: ['@/# ######', '@/## ######'], copies: 2}
    features: [{id: clear-window}, {id: raised-print}]
    history: >-
      The notes dated 2024 name the currency the Brunei dollar in Malay as well as in English, where earlier series said ringgit.
      All values share one layout, with a mosque in a tall arched window and native flowers beside the portrait. The backs are
      inscribed in Jawi, the Arabic script of Malay. The dollar remains interchangeable with Singapore's.
    types:
      - id: bn-2024-1
        value: 1
        words: [SATU DOLAR BRUNEI, ONE BRUNEI DOLLAR]
        estimates: {UNC: 2.5}
        front:
          subject: Sultan Hassanal Bolkiah and flowers
          numerals: [[0.84, 0.07, 0.06, 0.18]]
          name_at: [[0.22, 0.07, 0.38, 0.08]]
          words_at: [[0.38, 0.21, 0.22, 0.06]]
          colors: [blue, teal]
        back:
          subject: An aerial view of Bandar Seri Begawan
          numerals: [[0.09, 0.75, 0.05, 0.2]]
          name_at: [[0.06, 0.05, 0.47, 0.14]]
          words_at: [[0.13, 0.88, 0.19, 0.06], [0.48, 0.85, 0.28, 0.1]]
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.23, 0.86, 0.18, 0.1], [0.95, 0.1, 0.03, 0.54]]}
        history: >-
          The simpur, the national flower, stays on the lowest value, as it has since the first polymer notes of 1996. The back
          looks down on the center of the capital and its mosque. This is the cheapest way to own the series.
      - id: bn-2024-5
        value: 5
        words: [LIMA DOLAR BRUNEI, FIVE BRUNEI DOLLARS]
        estimates: {UNC: 7}
        front:
          subject: Sultan Hassanal Bolkiah and flowers
          numerals: [[0.83, 0.05, 0.07, 0.19]]
          name_at: [[0.21, 0.06, 0.39, 0.08]]
          words_at: [[0.37, 0.2, 0.23, 0.06]]
          colors: [green]
        back:
          subject: A ceremonial hall with a fountain
          numerals: [[0.09, 0.75, 0.08, 0.2]]
          name_at: [[0.06, 0.05, 0.47, 0.14]]
          words_at: [[0.15, 0.88, 0.2, 0.06], [0.51, 0.85, 0.27, 0.1]]
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.22, 0.86, 0.19, 0.1], [0.95, 0.09, 0.03, 0.55]]}
        history: >-
          The five keeps the green that this value has worn since Brunei's first notes of 1967. Sultan Hassanal Bolkiah, who came
          to the throne in that same year, has appeared on the country's money since 1972.
      - id: bn-2024-10
        value: 10
        words: [SEPULUH DOLAR BRUNEI, TEN BRUNEI DOLLARS]
        estimates: {UNC: 13}
        front:
          subject: Sultan Hassanal Bolkiah and flowers
          numerals: [[0.82, 0.06, 0.11, 0.18]]
          name_at: [[0.21, 0.06, 0.38, 0.08]]
          words_at: [[0.33, 0.2, 0.26, 0.07]]
          colors: [red, pink]
        back:
          subject: The Jame' Asr Hassanil Bolkiah Mosque
          numerals: [[0.09, 0.75, 0.11, 0.2]]
          name_at: [[0.06, 0.06, 0.47, 0.14]]
          words_at: [[0.2, 0.88, 0.19, 0.06], [0.44, 0.85, 0.33, 0.1]]
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.23, 0.86, 0.18, 0.1], [0.94, 0.1, 0.04, 0.54]]}
        history: >-
          The mosque on the back was built for the sultan's silver jubilee and is the largest in the country. It has twenty-nine
          golden domes, because he is the twenty-ninth ruler of his line. Collectors look for the first prefix.
      - id: bn-2024-100
        value: 100
        words: [SERATUS DOLAR BRUNEI, ONE HUNDRED BRUNEI DOLLARS]
        estimates: {UNC: 105}
        front:
          subject: Sultan Hassanal Bolkiah and flowers
          numerals: [[0.79, 0.05, 0.14, 0.17]]
          name_at: [[0.24, 0.06, 0.36, 0.07]]
          words_at: [[0.35, 0.19, 0.25, 0.06]]
          colors: [brown, pink]
        back:
          subject: Chermin Island
          numerals: [[0.08, 0.77, 0.15, 0.19]]
          name_at: [[0.05, 0.05, 0.42, 0.13]]
          words_at: [[0.22, 0.9, 0.25, 0.05], [0.49, 0.85, 0.3, 0.11]]
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.24, 0.87, 0.18, 0.1], [0.95, 0.15, 0.03, 0.51]]}
        history: >-
          The forested island on the back, Pulau Chermin, guards the mouth of the Brunei River and was a stronghold in the civil
          war of the seventeenth century. The high face value means that collectors seldom pay much of a premium.
      - id: bn-2024-500
        value: 500
        words: [LIMA RATUS DOLAR BRUNEI, FIVE HUNDRED BRUNEI DOLLARS]
        estimates: {UNC: 480}
        front:
          subject: Sultan Omar Ali Saifuddien III and flowers
          numerals: [[0.82, 0.05, 0.14, 0.16]]
          name_at: [[0.23, 0.05, 0.32, 0.07]]
          words_at: [[0.3, 0.17, 0.25, 0.06]]
          colors: [blue, orange, pink]
        back:
          subject: The Omar Ali Saifuddien Mosque and the center of Bandar Seri Begawan
          numerals: [[0.12, 0.78, 0.15, 0.18]]
          name_at: [[0.1, 0.05, 0.39, 0.12]]
          words_at: [[0.26, 0.9, 0.23, 0.05], [0.49, 0.85, 0.3, 0.11]]
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.24, 0.88, 0.16, 0.09], [0.95, 0.29, 0.04, 0.47]]}
        history: >-
          This value honors the present sultan's father, Omar Ali Saifuddien III, who is remembered as the architect of modern
          Brunei. The mosque on the back bears his name. Few collectors can afford to set so large a sum aside.
  - id: bn-1989
    name: Independence series
    years: [1989, 1995]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [NEGARA BRUNEI DARUSSALAM, WANG KERTAS INI SAH DIPERLAKUKAN DENGAN NILAI, SULTAN]}
    serial: {masks: ['@/# ######', '@/## ######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the sultan.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Brunei became fully independent of Britain on 1 January 1984, and five years later its notes took the new name Negara Brunei
      Darussalam, the abode of peace. Sultan Hassanal Bolkiah appears on every front, with views of the capital and its water
      villages behind. These were the last paper notes of the low values, which changed to polymer in 1996.
    types:
      - id: bn-1989-1
        value: 1
        words: [SATU RINGGIT]
        pick: '13'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: Sultan Hassanal Bolkiah
          text: [THIS NOTE IS LEGAL TENDER FOR, KELUARAN]
          numerals: [[0.04, 0.07, 0.06, 0.15], [0.88, 0.07, 0.06, 0.15], [0.07, 0.75, 0.07, 0.17]]
          name_at: [[0.13, 0.06, 0.72, 0.1]]
          words_at: [[0.26, 0.27, 0.34, 0.08], [0.29, 0.39, 0.28, 0.08]]
          colors: [blue, purple]
        back: {subject: An aerial view of Bandar Seri Begawan}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.03, 0.25, 0.21, 0.11], [0.58, 0.77, 0.22, 0.12]]}
        history: >-
          The capital was renamed in 1970 after the title that the sultan's father took on abdicating. This is the commonest of
          Brunei's paper notes, and is collected by date.
      - id: bn-1989-5
        value: 5
        words: [LIMA RINGGIT]
        pick: '14'
        estimates: {VF: 6, UNC: 16}
        front:
          subject: Sultan Hassanal Bolkiah
          numerals: [[0.04, 0.07, 0.06, 0.15], [0.88, 0.07, 0.06, 0.15], [0.07, 0.75, 0.07, 0.17]]
          name_at: [[0.13, 0.06, 0.72, 0.1]]
          words_at: [[0.26, 0.27, 0.34, 0.08], [0.29, 0.39, 0.28, 0.08]]
          colors: [green]
        back: {subject: Houses and boats of the water village}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.03, 0.25, 0.21, 0.11], [0.58, 0.77, 0.22, 0.12]]}
        history: >-
          Much of the capital's population long lived in Kampong Ayer, a town on stilts in the river. The scene on the back was
          drawn from a well-known photograph.
      - id: bn-1989-10
        value: 10
        words: [SEPULUH RINGGIT]
        pick: '15'
        estimates: {VF: 11, UNC: 28}
        front:
          subject: Sultan Hassanal Bolkiah
          numerals: [[0.04, 0.07, 0.1, 0.15], [0.84, 0.07, 0.1, 0.15], [0.07, 0.75, 0.12, 0.17]]
          name_at: [[0.13, 0.06, 0.72, 0.1]]
          words_at: [[0.26, 0.27, 0.34, 0.08], [0.29, 0.39, 0.28, 0.08]]
          colors: [red, orange]
        back: {subject: The water village and a mosque}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.03, 0.25, 0.21, 0.11], [0.58, 0.77, 0.22, 0.12]]}
        history: >-
          Stilt houses crowd the waterfront below a mosque, the classic view of the capital. The humid climate wore these notes
          quickly, which encouraged the early move to polymer.
  - id: bn-1967
    name: Government of Brunei issues
    years: [1967, 1988]
    calendar: gregorian
    tender: current
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front: {text: [KERAJAAN BRUNEI, WANG KERTAS INI SAH DIPERLAKUKAN DENGAN NILAI, SULTAN]}
    back: {text: [GOVERNMENT OF BRUNEI]}
    serial: {masks: ['@/# ######', '@/## ######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a tiger's head.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Brunei left the currency union with Malaysia and Singapore in June 1967, while still a British protectorate. Its first notes
      show Sultan Omar Ali Saifuddien, who abdicated that October, and from 1972 the same design carried his son. They are worded
      in Malay and English and signed by the sultan. The small population meant small printings, so all are sought.
    types:
      - id: bn-1967-1
        value: 1
        words: [SATU RINGGIT, ONE DOLLAR]
        pick: '1'
        years: [1967, 1967]
        size: [121, 64]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {subject: Sultan Omar Ali Saifuddien III, colors: [blue]}
        back: {subject: The Omar Ali Saifuddien Mosque}
        history: >-
          The sultan, in military uniform, is remembered as the architect of modern Brunei. The gold-domed mosque on the back was
          finished in 1958 and bears his name.
      - id: bn-1967-5
        value: 5
        words: [LIMA RINGGIT, FIVE DOLLARS]
        pick: '2'
        years: [1967, 1967]
        size: [127, 71]
        rarity: scarce
        estimates: {F: 20, XF: 70, UNC: 200}
        front: {subject: Sultan Omar Ali Saifuddien III, colors: [green]}
        back: {subject: The Omar Ali Saifuddien Mosque}
        history: >-
          The first five carries only one date, since its subject gave up the throne four months after it appeared. It is much
          harder to find than the one dollar.
      - id: bn-1967-10
        value: 10
        words: [SA-PULOH RINGGIT, TEN DOLLARS]
        pick: '3'
        years: [1967, 1967]
        size: [133, 79]
        rarity: scarce
        estimates: {F: 25, XF: 80, UNC: 230}
        front: {subject: Sultan Omar Ali Saifuddien III, colors: [red]}
        back: {subject: The Omar Ali Saifuddien Mosque}
        history: >-
          The red ten spells its value in the old Malay way, as did Malaysia's note of the same year. Few were saved, and most
          survivors show tropical staining.
      - id: bn-1967-1-1972
        value: 1
        words: [SATU RINGGIT, ONE DOLLAR]
        pick: '6'
        years: [1972, 1988]
        size: [121, 64]
        estimates: {F: 2, XF: 5, UNC: 14}
        front:
          subject: Sultan Hassanal Bolkiah
          text: [GOVERNMENT OF BRUNEI, KELUARAN, SERIES]
          numerals: [[0.06, 0.12, 0.06, 0.13], [0.9, 0.12, 0.06, 0.13], [0.06, 0.78, 0.06, 0.13], [0.9, 0.78, 0.06, 0.13]]
          name_at: [[0.31, 0.09, 0.4, 0.08]]
          words_at: [[0.41, 0.26, 0.2, 0.16], [0.43, 0.44, 0.16, 0.13]]
          colors: [blue]
        back: {subject: The Omar Ali Saifuddien Mosque}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.14, 0.22, 0.21, 0.12], [0.66, 0.79, 0.21, 0.12]]}
        history: >-
          The young sultan, fresh from Sandhurst, replaced his father on an otherwise unchanged design. The note ran for sixteen
          years, and the dates of the 1970s are the scarcer ones.
      - id: bn-1967-5-1972
        value: 5
        words: [LIMA RINGGIT, FIVE DOLLARS]
        pick: '7'
        years: [1979, 1986]
        size: [127, 71]
        estimates: {F: 7, XF: 16, UNC: 45}
        front:
          subject: Sultan Hassanal Bolkiah
          numerals: [[0.06, 0.12, 0.06, 0.13], [0.9, 0.12, 0.06, 0.13], [0.06, 0.78, 0.06, 0.13], [0.9, 0.78, 0.06, 0.13]]
          name_at: [[0.31, 0.09, 0.4, 0.08]]
          words_at: [[0.41, 0.26, 0.2, 0.16], [0.43, 0.44, 0.16, 0.13]]
          colors: [green]
        back: {subject: The Omar Ali Saifuddien Mosque}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.14, 0.22, 0.21, 0.12], [0.66, 0.79, 0.21, 0.12]]}
        history: >-
          Stocks of the first five lasted so long that the new sultan did not appear on this value until 1979. It circulated
          through the oil boom and independence.
      - id: bn-1967-10-1972
        value: 10
        words: [SEPULUH RINGGIT, TEN DOLLARS]
        pick: '8'
        years: [1976, 1986]
        size: [133, 79]
        estimates: {F: 12, XF: 28, UNC: 75}
        front:
          subject: Sultan Hassanal Bolkiah
          numerals: [[0.06, 0.12, 0.1, 0.13], [0.86, 0.12, 0.1, 0.13], [0.06, 0.78, 0.1, 0.13], [0.86, 0.78, 0.1, 0.13]]
          name_at: [[0.31, 0.09, 0.4, 0.08]]
          words_at: [[0.41, 0.26, 0.2, 0.16], [0.43, 0.44, 0.16, 0.13]]
          colors: [red]
        back: {subject: The Omar Ali Saifuddien Mosque}
        serial: {masks: ['@/# ######', '@/## ######'], copies: 2, regions: [[0.14, 0.22, 0.21, 0.12], [0.66, 0.79, 0.21, 0.12]]}
        history: >-
          The ten was the workhorse of a state that oil and gas were making one of the richest in the world. Collectors in
          Singapore and Malaysia seek it as keenly as Bruneians.
