id: id-bank-indonesia
name: Bank Indonesia
country: Indonesia
country_code: ID
region: Asia
widely_held: true
years: [1953, null]
printed_names: [BANK INDONESIA, NEGARA KESATUAN REPUBLIK INDONESIA]
languages: [id]
currencies:
  idr: {code: IDR, unit: Rupiah, plural: Rupiah, printed: [RUPIAH, SEN]}
  old: {unit: Rupiah, plural: Rupiah, printed: [RUPIAH]}
history: >-
  Bank Indonesia succeeded the colonial Javasche Bank in 1953. Inflation forced a new rupiah at 1,000 to one in 1965, and the Asian
  crisis of 1997 brought today's large numbers. Its notes picture national heroes and the regions' cultures.
series:
  - id: id-2022
    name: 2022 National Heroes series
    years: [2022, null]
    calendar: gregorian
    tender: current
    printer: peruri
    material: paper
    rarity: common
    front:
      text: [NEGARA KESATUAN REPUBLIK INDONESIA, MENTERI KEUANGAN, GUBERNUR]
      numerals: [top-left, bottom-right]
      words_at: [bottom-right]
    back:
      text:
        - BANK INDONESIA
        - DENGAN RAHMAT TUHAN YANG MAHA ESA
        - SEBAGAI ALAT PEMBAYARAN YANG SAH DENGAN NILAI
        - NEGARA KESATUAN REPUBLIK INDONESIA MENGELUARKAN RUPIAH
        - EMISI 2022
      numerals: [[0.69, 0.75, 0.25, 0.17], [0.04, 0.24, 0.04, 0.23]]
      words_at: [bottom-left]
      name_at: [[0.69, 0.06, 0.25, 0.06]]
    serial: {masks: ['@@@######'], side: back, copies: 2, regions: [[0.11, 0.64, 0.23, 0.1], [0.89, 0.14, 0.04, 0.6]]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the hero in the portrait.}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: tactile-marks}
      - {id: ascending-serial, side: back}
    history: >-
      Released for Independence Day in August 2022, this series keeps the heroes, dances and landscapes of 2016 in
      stronger colors. Each value is five millimeters longer than the one below, which helps blind users, and the
      watermark now matches the portrait. The three final zeros are printed small, which revived talk of a
      redenomination of the rupiah.
    types:
      - id: id-2022-1000
        value: 1000
        words: [SERIBU RUPIAH]
        size: [121, 65]
        pick: '162'
        estimates: {UNC: 0.7}
        front:
          subject: Tjut Meutia
          text: [TJUT MEUTIA]
          numerals: [[0.08, 0.05, 0.2, 0.16], [0.88, 0.77, 0.08, 0.08]]
          name_at: [[0.68, 0.32, 0.22, 0.11]]
          colors: [olive, yellow, blue]
        back: {subject: The Tifa dance and Banda Neira, text: [TARI TIFA, BANDA NEIRA]}
        history: >-
          Tjut Meutia led Acehnese guerrillas until Dutch troops killed her in 1910. Banda Neira was once the center of
          the world's nutmeg trade. This is the shortest note of the set.
      - id: id-2022-2000
        value: 2000
        words: [DUA RIBU RUPIAH]
        size: [126, 65]
        pick: '163'
        estimates: {UNC: 0.8}
        front:
          subject: Mohammad Hoesni Thamrin
          text: [MOHAMMAD HOESNI THAMRIN]
          numerals: [[0.07, 0.06, 0.21, 0.15], [0.87, 0.77, 0.09, 0.08]]
          name_at: [[0.7, 0.32, 0.21, 0.11]]
          colors: [gray, blue]
        back: {subject: The plate dance and Sianok Canyon, text: [TARI PIRING, NGARAI SIANOK]}
        history: >-
          Thamrin spoke for Jakarta's poor in the colonial People's Council. The plate dance and the canyon both belong
          to West Sumatra, home of the Minangkabau people.
      - id: id-2022-5000
        value: 5000
        words: [LIMA RIBU RUPIAH]
        size: [131, 65]
        pick: '164'
        estimates: {UNC: 1}
        front:
          subject: Idham Chalid
          text: [IDHAM CHALID]
          numerals: [[0.05, 0.05, 0.21, 0.16], [0.86, 0.77, 0.09, 0.08]]
          name_at: [[0.7, 0.32, 0.2, 0.11]]
          colors: [brown, orange]
        back: {subject: The Gambyong dance and Mount Bromo, text: [TARI GAMBYONG, GUNUNG BROMO]}
        history: >-
          Idham Chalid chaired the Muslim organization Nahdlatul Ulama for 28 years. A Javanese dance of welcome shares
          the back with the smoking crater of Bromo.
      - id: id-2022-10000
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        size: [136, 65]
        pick: '165'
        estimates: {UNC: 2}
        front:
          subject: Frans Kaisiepo
          text: [FRANS KAISIEPO]
          numerals: [[0.06, 0.06, 0.23, 0.16], [0.86, 0.77, 0.11, 0.09]]
          name_at: [[0.72, 0.32, 0.2, 0.11]]
          colors: [purple]
        back: {subject: The Pakarena dance and Wakatobi, text: [TARI PAKARENA, TAMAN NASIONAL WAKATOBI]}
        history: >-
          Kaisiepo, born on Biak, campaigned for Papua to join Indonesia and became its governor. The fan dance and the
          coral reefs on the back are from Sulawesi.
      - id: id-2022-20000
        value: 20000
        words: [DUA PULUH RIBU RUPIAH]
        size: [141, 65]
        pick: '166'
        estimates: {UNC: 3}
        front:
          subject: Sam Ratulangi
          text: [RATULANGI]
          numerals: [[0.02, 0.04, 0.24, 0.15], [0.85, 0.75, 0.1, 0.09]]
          name_at: [[0.72, 0.31, 0.2, 0.1]]
          colors: [green]
        back: {subject: The Gong dance and Derawan, text: [TARI GONG, DERAWAN]}
        history: >-
          Ratulangi, a mathematician and journalist, was the republic's first governor of Sulawesi. A Dayak dancer and
          the Derawan Islands represent East Kalimantan on the back.
      - id: id-2022-50000
        value: 50000
        words: [LIMA PULUH RIBU RUPIAH]
        size: [146, 65]
        pick: '167'
        estimates: {UNC: 6}
        front:
          subject: Djuanda Kartawidjaja
          text: [DJUANDA KARTAWIDJAJA]
          numerals: [[0.05, 0.04, 0.23, 0.16], [0.86, 0.77, 0.11, 0.08]]
          name_at: [[0.74, 0.31, 0.18, 0.11]]
          colors: [blue]
        back: {subject: The Legong dance and Komodo, text: [TARI LEGONG, TAMAN NASIONAL KOMODO]}
        history: >-
          Prime Minister Djuanda declared in 1957 that the seas between the islands were Indonesian. The Balinese dancer
          makes this a note that many tourists take home.
      - id: id-2022-100000
        value: 100000
        words: [SERATUS RIBU RUPIAH]
        size: [151, 65]
        pick: '168'
        estimates: {UNC: 10}
        front:
          subject: Sukarno and Mohammad Hatta
          text: [SOEKARNO, MOHAMMAD HATTA]
          numerals: [[0.04, 0.05, 0.24, 0.15], [0.86, 0.77, 0.11, 0.08]]
          name_at: [[0.79, 0.32, 0.15, 0.1]]
          colors: [red, pink]
        back: {subject: The Betawi mask dance and Raja Ampat, text: [TARI TOPENG BETAWI, RAJA AMPAT]}
        history: >-
          Sukarno and Hatta proclaimed independence on 17 August 1945 and became the first president and vice president.
          Collectors look for matching serials across all seven values.
  - id: id-2016
    name: 2016 National Heroes series
    years: [2016, 2022]
    calendar: gregorian
    tender: current
    printer: peruri
    material: paper
    rarity: common
    front: {text: [NEGARA KESATUAN REPUBLIK INDONESIA, MENTERI KEUANGAN, GUBERNUR, EMISI 2016],
        numerals: [[0.02, 0.04, 0.31, 0.22], [0.87, 0.66, 0.07, 0.31]], name_at: [[0.66, 0.48, 0.26, 0.15]],
        words_at: [[0.03, 0.26, 0.29, 0.08]]}
    back: {text: [BANK INDONESIA, DENGAN RAHMAT TUHAN YANG MAHA ESA, SEBAGAI ALAT PEMBAYARAN YANG SAH DENGAN NILAI,
        NEGARA KESATUAN REPUBLIK INDONESIA MENGELUARKAN RUPIAH], numerals: [[0.02, 0.05, 0.06, 0.26], [0.73, 0.75, 0.25, 0.19]],
        name_at: [[0.73, 0.67, 0.25, 0.08], [0.02, 0.75, 0.3, 0.08]], words_at: [[0.02, 0.84, 0.3, 0.09]]}
    serial: {masks: ['@@@######'], side: back, copies: 2, regions: [[0.05, 0.65, 0.24, 0.11], [0.76, 0.08, 0.23, 0.12]]}
    features:
      - {id: watermark, side: front, at: [0.88, 0.35], check: Hold the note up to a light. The watermark shows a national hero.}
      - {id: security-thread}
      - {id: see-through-register, side: front, at: [0.08, 0.42], check: Hold the note up to a light. The fragments join into the
          bank's BI logo.}
      - {id: tactile-marks, side: front, at: [0.02, 0.7], check: Feel the pairs of raised lines at the left and right edges.}
      - {id: latent-image}
    history: >-
      In December 2016 Indonesia replaced all seven notes at once for the first time. A currency law of 2011 required the name of the
      unitary republic and the finance minister's signature beside the governor's. Heroes were chosen from across the archipelago, from
      Aceh to Papua, and each back joins a regional dance with a landscape and a flower.
    types:
      - id: id-2016-1000
        value: 1000
        words: [SERIBU RUPIAH]
        size: [141, 65]
        pick: '154'
        estimates: {UNC: 0.7}
        front:
          subject: Tjut Meutia
          text: [TJUT MEUTIA]
          numerals: [[0.06, 0.06, 0.24, 0.21], [0.87, 0.64, 0.05, 0.27]]
          name_at: [[0.67, 0.49, 0.23, 0.12]]
          colors: [olive, gray]
        back: {subject: The Tifa dance and Banda Neira, text: [TARI TIFA, BANDA NEIRA]}
        history: >-
          Tjut Meutia took command of her husband's fighters in Aceh's war against the Dutch. The drum dance comes from
          eastern Indonesia, as does the spice island with its fort.
      - id: id-2016-2000
        value: 2000
        words: [DUA RIBU RUPIAH]
        size: [141, 65]
        pick: '155'
        estimates: {UNC: 0.8}
        front:
          subject: Mohammad Hoesni Thamrin
          text: [MOHAMMAD HOESNI THAMRIN]
          numerals: [[0.04, 0.07, 0.26, 0.21], [0.9, 0.69, 0.05, 0.25]]
          name_at: [[0.68, 0.5, 0.22, 0.11]]
          colors: [gray]
        back: {subject: The plate dance and Sianok Canyon, text: [TARI PIRING, NGARAI SIANOK]}
        history: >-
          Jakarta's main avenue is named for Thamrin, a Betawi politician who died under house arrest in 1941. People
          complained that this note looked too like the 20,000.
      - id: id-2016-5000
        value: 5000
        words: [LIMA RIBU RUPIAH]
        size: [143, 65]
        pick: '156'
        estimates: {UNC: 1}
        front:
          subject: Idham Chalid
          text: [IDHAM CHALID]
          numerals: [[0.04, 0.06, 0.25, 0.21], [0.88, 0.66, 0.04, 0.27]]
          name_at: [[0.68, 0.51, 0.22, 0.12]]
          colors: [brown, orange]
        back: {subject: The Gambyong dance and Mount Bromo, text: [TARI GAMBYONG, GUNUNG BROMO]}
        history: >-
          Idham Chalid, a cleric from South Kalimantan, served as deputy prime minister and speaker of parliament. The
          year of printing, in tiny type, lets collectors build date sets.
      - id: id-2016-10000
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        size: [145, 65]
        pick: '157'
        estimates: {UNC: 2}
        front:
          subject: Frans Kaisiepo
          text: [FRANS KAISIEPO]
          numerals: [[0.04, 0.06, 0.27, 0.2], [0.89, 0.66, 0.04, 0.26]]
          name_at: [[0.68, 0.48, 0.21, 0.11]]
          colors: [purple]
        back: {subject: The Pakarena dance and Wakatobi, text: [TARI PAKARENA, TAMAN NASIONAL WAKATOBI]}
        history: >-
          Kaisiepo was the first Papuan hero to be pictured on the rupiah. Wakatobi, off southeast Sulawesi, is a marine
          park that protects some of the richest reefs on earth.
      - id: id-2016-20000
        value: 20000
        words: [DUA PULUH RIBU RUPIAH]
        size: [147, 65]
        pick: '158'
        estimates: {UNC: 3}
        front:
          subject: Sam Ratulangi
          text: [RATULANGI]
          numerals: [[0.02, 0.07, 0.29, 0.2], [0.89, 0.67, 0.05, 0.27]]
          name_at: [[0.69, 0.51, 0.21, 0.12]]
          colors: [green]
        back: {subject: The Gong dance and Derawan, text: [TARI GONG, DERAWAN]}
        history: >-
          Ratulangi, from Minahasa, earned a doctorate in Zurich and helped to prepare independence. The Dayak dancer
          performs standing on a gong, with hornbill feathers in her hands.
      - id: id-2016-50000
        value: 50000
        words: [LIMA PULUH RIBU RUPIAH]
        size: [149, 65]
        pick: '159'
        estimates: {UNC: 6}
        front:
          subject: Djuanda Kartawidjaja
          text: [DJUANDA KARTAWIDJAJA]
          numerals: [[0.03, 0.06, 0.28, 0.2], [0.88, 0.67, 0.05, 0.27]]
          name_at: [[0.69, 0.51, 0.22, 0.12]]
          colors: [blue]
        back: {subject: The Legong dance and Komodo, text: [TARI LEGONG, TAMAN NASIONAL KOMODO]}
        features:
          - {id: windowed-thread, side: front, at: [0.7, 0.5]}
          - {id: color-shift-ink, side: front, at: [0.12, 0.8]}
        history: >-
          Djuanda, an engineer, was Indonesia's last prime minister. The islands on the back shelter the Komodo dragon,
          and the dancer performs the Legong of Bali's courts.
      - id: id-2016-100000
        value: 100000
        words: [SERATUS RIBU RUPIAH]
        size: [151, 65]
        pick: '160'
        estimates: {UNC: 10}
        front:
          subject: Sukarno and Mohammad Hatta
          text: [SOEKARNO, MOHAMMAD HATTA]
          numerals: [[0.03, 0.05, 0.29, 0.19], [0.92, 0.65, 0.04, 0.28]]
          name_at: [[0.75, 0.51, 0.17, 0.1]]
          colors: [red, pink]
        back: {subject: The Betawi mask dance and Raja Ampat, text: [TARI TOPENG BETAWI, RAJA AMPAT]}
        features:
          - {id: windowed-thread, side: front, at: [0.7, 0.5]}
          - {id: color-shift-ink, side: front, at: [0.12, 0.8]}
        history: >-
          The two founders of the republic have shared its highest note since 1999. A masked dancer from Jakarta is set
          against the limestone islets of Raja Ampat.
  - id: id-2000
    name: 2000 to 2014 issues
    years: [2000, 2016]
    calendar: gregorian
    tender: current
    printer: peruri
    material: paper
    rarity: common
    front: {text: [BANK INDONESIA, DEWAN GUBERNUR, DEPUTI GUBERNUR], numerals: [top-left, right], name_at: [bottom-left], words_at: [
        bottom-left]}
    back: {text: [DENGAN RAHMAT TUHAN YANG MAHA ESA, BANK INDONESIA MENGELUARKAN UANG SEBAGAI ALAT PEMBAYARAN YANG SAH DENGAN
            NILAI, BANK INDONESIA], numerals: [top-left, bottom-right], name_at: [top-right], words_at: [bottom]}
    serial: {masks: ['@@@######'], side: back, copies: 2, regions: [bottom-left, top-right], replacement: [X@@######]}
    features:
      - {id: watermark, side: front, at: [0.78, 0.5], check: Hold the note up to a light. The watermark shows a national hero.}
      - {id: security-thread}
      - {id: raised-print, side: front, at: [0.45, 0.5]}
      - {id: see-through-register, side: front, at: [0.06, 0.47]}
      - {id: microprint}
    history: >-
      After the Asian financial crisis and the fall of Suharto, Bank Indonesia rebuilt its notes one value at a time. Each pictures
      a hero of the struggle against colonial rule, with a scene from that hero's home region on the back. The year of printing appears
      in small type apart from the series year, giving collectors long and inexpensive date runs.
    types:
      - id: id-2000-1000
        value: 1000
        words: [SERIBU RUPIAH]
        pick: '141'
        size: [141, 65]
        estimates: {UNC: 0.7}
        front: {subject: Kapitan Pattimura, text: [KAPITAN PATTIMURA], colors: [blue, green, purple],
            numerals: [[0.03, 0.06, 0.29, 0.23], [0.9, 0.35, 0.07, 0.35]], name_at: [[0.02, 0.76, 0.3, 0.08]],
            words_at: [[0.02, 0.84, 0.38, 0.1]]}
        back: {subject: Maitara and Tidore islands, text: [PULAU MAITARA DAN TIDORE], numerals: [[0.02, 0.06, 0.08, 0.32],
            [0.7, 0.76, 0.27, 0.2]], name_at: [[0.64, 0.06, 0.33, 0.08]], words_at: [[0.3, 0.85, 0.36, 0.11]]}
        serial: {masks: ['@@@######'], side: back, copies: 2, regions: [[0.01, 0.84, 0.27, 0.11], [0.7, 0.14, 0.27, 0.12]],
            replacement: ['X@@######']}
        history: Pattimura, shown with his machete, led a Moluccan revolt in 1817 and was hanged for it. This is probably the
          Indonesian note most often found in beginners' collections.
      - id: id-2000-2000
        value: 2000
        words: [DUA RIBU RUPIAH]
        years: [2009, 2016]
        size: [141, 65]
        pick: '148'
        estimates: {UNC: 0.8}
        front:
          subject: Prince Antasari
          text: [PANGERAN ANTASARI]
          numerals: [[0.03, 0.07, 0.25, 0.21], [0.9, 0.34, 0.05, 0.31]]
          words_at: [[0.02, 0.84, 0.38, 0.1]]
          name_at: [[0.03, 0.75, 0.28, 0.09]]
          colors: [gray]
        back:
          subject: Dayak dancers
          text: [TARIAN ADAT DAYAK]
          numerals: [[0.02, 0.06, 0.08, 0.32], [0.7, 0.76, 0.27, 0.2]]
          words_at: [[0.3, 0.85, 0.36, 0.11]]
          name_at: [[0.64, 0.06, 0.33, 0.08]]
        serial:
          masks: ['@@@######']
          side: back
          copies: 2
          regions: [[0.01, 0.84, 0.27, 0.11], [0.7, 0.14, 0.27, 0.12]]
          replacement: [X@@######]
        history: >-
          Antasari led the Banjar War against the Dutch in southern Borneo until smallpox killed him in 1862. His was
          the first 2,000 rupiah note.
      - id: id-2000-5000
        value: 5000
        words: [LIMA RIBU RUPIAH]
        years: [2001, 2016]
        size: [143, 65]
        pick: '142'
        estimates: {UNC: 1.5}
        front:
          subject: Tuanku Imam Bonjol
          text: [TUANKU IMAM BONJOL]
          numerals: [[0.05, 0.11, 0.23, 0.2], [0.92, 0.35, 0.05, 0.31]]
          name_at: [[0.03, 0.8, 0.25, 0.07]]
          words_at: [[0.03, 0.86, 0.33, 0.09]]
          colors: [brown, olive]
        back:
          subject: A weaver of Pandai Sikek
          text: [PENGRAJIN TENUN, PANDAI SIKEK, PANDAI SIKEK - SUMATERA BARAT]
          numerals: [[0.74, 0.77, 0.24, 0.2], [0.03, 0.1, 0.06, 0.3]]
          name_at: [[0.61, 0.06, 0.37, 0.09]]
          words_at: [[0.26, 0.85, 0.48, 0.12]]
        serial:
          masks: ['@@@######']
          side: back
          copies: 2
          regions: [[0.75, 0.18, 0.21, 0.07], [0.05, 0.86, 0.22, 0.08]]
          replacement: [X@@######]
        history: >-
          Imam Bonjol led the Padri movement in West Sumatra and died in exile. The weaver is making songket, a cloth
          patterned with gold thread, in the same province.
      - id: id-2000-10000
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        years: [2005, 2016]
        size: [145, 65]
        estimates: {UNC: 2.5}
        front:
          subject: Sultan Mahmud Badaruddin II
          text: [SULTAN MAHMUD BADARUDDIN II]
          numerals: [[0.03, 0.05, 0.25, 0.25], [0.9, 0.38, 0.06, 0.29]]
          name_at: [[0.03, 0.75, 0.29, 0.09]]
          words_at: [[0.03, 0.84, 0.34, 0.1]]
          colors: [purple]
        back:
          subject: A Limas house in Palembang
          text: [RUMAH LIMAS, PALEMBANG]
          numerals: [[0.7, 0.69, 0.26, 0.25], [0.05, 0.07, 0.05, 0.31]]
          name_at: [[0.67, 0.07, 0.29, 0.09]]
          words_at: [[0.29, 0.81, 0.41, 0.12]]
        varieties:
          - {name: Red-purple, pick: '143'}
          - {name: Blue-purple, pick: '150'}
        serial:
          masks: ['@@@######']
          side: back
          copies: 2
          regions: [[0.73, 0.16, 0.22, 0.09], [0.06, 0.82, 0.22, 0.1]]
          replacement: [X@@######]
        history: >-
          The sultan of Palembang fought both the British and the Dutch. The first, reddish version was mistaken for the
          100,000, so it turned bluish purple in 2010.
      - id: id-2000-20000
        value: 20000
        words: [DUA PULUH RIBU RUPIAH]
        years: [2004, 2016]
        size: [147, 65]
        pick: '144'
        estimates: {UNC: 4}
        front:
          subject: Oto Iskandar di Nata
          text: [OTO ISKANDAR DI NATA]
          numerals: [[0.01, 0.03, 0.28, 0.23], [0.89, 0.3, 0.06, 0.38]]
          name_at: [[0.01, 0.75, 0.29, 0.09]]
          words_at: [[0.01, 0.83, 0.45, 0.11]]
          colors: [green]
        back:
          subject: Tea pickers
          text: [PEMETIK TEH]
          numerals: [[0.72, 0.72, 0.26, 0.23], [0.04, 0.06, 0.06, 0.38]]
          name_at: [[0.66, 0.06, 0.32, 0.08]]
          words_at: [[0.31, 0.85, 0.42, 0.1]]
        varieties:
          - {name: 2004 design, pick: '144'}
          - {name: 2011 revision, pick: '151'}
        serial:
          masks: ['@@@######']
          side: back
          copies: 2
          regions: [[0.74, 0.19, 0.21, 0.1], [0.06, 0.84, 0.22, 0.1]]
          replacement: [X@@######]
        history: >-
          Oto Iskandar di Nata, a Sundanese nationalist and minister in the first cabinet, was abducted and killed in
          1945. The tea gardens are those of his native West Java.
      - id: id-2000-50000
        value: 50000
        words: [LIMA PULUH RIBU RUPIAH]
        years: [2005, 2016]
        size: [149, 65]
        pick: '145'
        estimates: {UNC: 7}
        front:
          subject: I Gusti Ngurah Rai
          text: [I GUSTI NGURAH RAI]
          numerals: [[0.01, 0.05, 0.27, 0.23], [0.89, 0.31, 0.05, 0.39]]
          name_at: [[0.01, 0.75, 0.28, 0.09]]
          words_at: [[0.01, 0.83, 0.4, 0.11]]
          colors: [blue]
        back:
          subject: 'The temple on Lake Beratan, Bali'
          text: [DANAU BERATAN, BEDUGUL]
          numerals: [[0.71, 0.74, 0.26, 0.22], [0.05, 0.06, 0.05, 0.39]]
          name_at: [[0.7, 0.07, 0.28, 0.08]]
          words_at: [[0.3, 0.85, 0.39, 0.1]]
        varieties:
          - {name: 2005 design, pick: '145'}
          - {name: 2011 revision, pick: '152'}
        serial:
          masks: ['@@@######']
          side: back
          copies: 2
          regions: [[0.75, 0.16, 0.21, 0.1], [0.07, 0.86, 0.22, 0.1]]
          replacement: [X@@######]
        history: >-
          Ngurah Rai died with all his men in a last stand against the Dutch in 1946. Bali's airport bears his name, and
          the lake temple is a much photographed sight.
      - id: id-2000-100000
        value: 100000
        words: [SERATUS RIBU RUPIAH]
        years: [2004, 2016]
        size: [151, 65]
        pick: '146'
        estimates: {UNC: 12}
        front:
          subject: Sukarno and Hatta with the proclamation
          text: [PROKLAMASI, SOEKARNO, MOHAMMAD HATTA]
          numerals: [[0.01, 0.03, 0.23, 0.22], [0.91, 0.37, 0.05, 0.33]]
          name_at: [[0.02, 0.77, 0.25, 0.09]]
          words_at: [[0.02, 0.85, 0.34, 0.1]]
          colors: [red, pink]
        back:
          subject: The parliament building in Jakarta
          numerals: [[0.76, 0.75, 0.22, 0.21], [0.04, 0.07, 0.06, 0.32]]
          name_at: [[0.7, 0.07, 0.28, 0.08]]
          words_at: [[0.24, 0.85, 0.52, 0.11]]
        serial:
          masks: ['@@@######']
          side: back
          copies: 2
          regions: [[0.78, 0.16, 0.2, 0.1], [0.04, 0.85, 0.21, 0.1]]
          replacement: [X@@######]
        history: >-
          The two-sentence proclamation of independence is printed in full between its signers. A 2014 version with the
          republic's name in the title is collected as a separate variety.
  - id: id-1992
    name: 1984 to 1999 issues
    years: [1984, 2005]
    calendar: gregorian
    tender: withdrawn
    printer: peruri
    material: paper
    rarity: common
    front: {text: [BANK INDONESIA, DIREKSI, GUBERNUR]}
    back: {text: [BANK INDONESIA, BARANGSIAPA MENIRU MEMALSUKAN UANG KERTAS]}
    serial: {masks: ['@@@######'], side: back, copies: 2, replacement: [X@@######]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a national hero.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      These notes span the boom of Suharto's later years and the crash of 1997, when the rupiah lost most of its value within months.
      Wildlife, volcanoes and regional customs made them some of Asia's most colorful money. They have all been withdrawn, and the ten-year
      period for exchange has ended. Unused bundles of the low values still supply dealers worldwide.
    types:
      - id: id-1992-100-1984
        value: 100
        words: [SERATUS RUPIAH]
        pick: '122'
        years: [1984, 1991]
        size: [136, 68]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: A Victoria crowned pigeon
          text: ['1984', GOURA VICTORIA, DIREKTUR]
          numerals: [[0.01, 0.03, 0.11, 0.12], [0.43, 0.41, 0.21, 0.17], [0.87, 0.84, 0.1, 0.12]]
          name_at: [[0.39, 0.19, 0.29, 0.2]]
          words_at: [[0.34, 0.59, 0.38, 0.1]]
          colors: [red]
        back: {subject: The Tangga dam on the Asahan River, text: [BENDUNGAN TANGGA ASAHAN]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the Garuda emblem.}
        history: The crowned pigeon of New Guinea is the largest pigeon alive. The dam in North Sumatra was built to power an
          aluminum smelter. Bird collectors keep the note popular.
      - id: id-1992-500-1988
        value: 500
        words: [LIMA RATUS RUPIAH]
        pick: '123'
        years: [1988, 1991]
        size: [140, 68]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A Javan rusa stag, text: ['1988', RUSA TIMOR], colors: [green]}
        back: {subject: The Bank Indonesia branch in Cirebon, text: [CIREBON]}
        history: The rusa deer is native to Java, Bali and Timor. The domed bank building at Cirebon was put up for the colonial
          Javasche Bank. The note lasted only four years.
      - id: id-1992-100
        value: 100
        words: [SERATUS RUPIAH]
        pick: '127'
        years: [1992, 2000]
        size: [136, 68]
        estimates: {F: 0.2, XF: 0.5, UNC: 1}
        front:
          subject: A pinisi schooner
          text: [PERAHU PINISI, '1992', DIREKTUR]
          numerals: [[0.04, 0.08, 0.14, 0.14], [0.73, 0.8, 0.17, 0.14]]
          name_at: [[0.57, 0.11, 0.28, 0.08]]
          words_at: [[0.71, 0.57, 0.21, 0.17]]
          colors: [red, orange]
        back: {subject: Anak Krakatau, text: [ANAK GUNUNG KRAKATAU]}
        history: The pinisi is the wooden trading ship of South Sulawesi. Online rumors of rare versions worth fortunes are
          unfounded; this last 100 rupiah note is extremely common.
      - id: id-1992-500
        value: 500
        words: [LIMA RATUS RUPIAH]
        pick: '128'
        years: [1992, 1999]
        size: [140, 68]
        estimates: {F: 0.3, XF: 0.7, UNC: 1.5}
        front:
          subject: An orangutan
          text: [ORANG UTAN, '1992', DIREKTUR]
          numerals: [[0.04, 0.08, 0.15, 0.14], [0.82, 0.77, 0.15, 0.15]]
          name_at: [[0.46, 0.08, 0.32, 0.08]]
          words_at: [[0.32, 0.84, 0.46, 0.11]]
          colors: [green, brown]
        back: {subject: A traditional house of East Kalimantan, text: [RUMAH ADAT KALIMANTAN TIMUR]}
        history: The lounging orangutan made this the best-loved Indonesian note, and the butt of countless playground jokes. It
          is a staple of wildlife collections and remains plentiful.
      - id: id-1992-1000
        value: 1000
        words: [SERIBU RUPIAH]
        pick: '129'
        years: [1992, 2000]
        size: [144, 68]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: Lake Toba, text: [DANAU TOBA, '1992'], colors: [blue]}
        back:
          subject: Stone jumping on Nias
          text: [LOMPAT BATU PULAU NIAS]
          numerals: [[0.05, 0.1, 0.17, 0.14], [0.81, 0.81, 0.15, 0.12]]
          name_at: [[0.35, 0.06, 0.41, 0.1]]
          words_at: [[0.1, 0.82, 0.3, 0.09]]
        serial:
          masks: ['@@@######']
          side: back
          copies: 2
          replacement: [X@@######]
          regions: [[0.07, 0.73, 0.21, 0.07], [0.76, 0.16, 0.21, 0.08]]
        history: Lake Toba fills the crater of a supervolcano in Sumatra. On the island of Nias, young men prove themselves by
          leaping a stone pillar two meters high.
      - id: id-1992-5000
        value: 5000
        words: [LIMA RIBU RUPIAH]
        pick: '130'
        years: [1992, 2001]
        size: [144, 72]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front:
          subject: A sasando and Rote weaving
          text: [SASANDO ROTE, '1992']
          numerals: [[0.04, 0.12, 0.29, 0.17], [0.69, 0.79, 0.29, 0.18]]
          name_at: [[0.72, 0.07, 0.25, 0.18]]
          words_at: [[0.01, 0.03, 0.4, 0.09]]
          colors: [brown]
        back: {subject: The crater lakes of Kelimutu, text: [DANAU KELIMUTU]}
        history: The sasando is a tube zither from Rote with a resonator of palm leaf. Kelimutu, on Flores, has three crater lakes
          that change color independently of each other.
      - id: id-1992-10000
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        pick: '131'
        years: [1992, 1998]
        size: [148, 72]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: Sultan Hamengkubuwono IX and a scout camp
          text: [HAMENGKU BUWONO IX, '1992', SRI SULTAN HAMENGKU BUWONO IX]
          numerals: [[0.03, 0.07, 0.18, 0.11], [0.69, 0.83, 0.29, 0.15]]
          name_at: [[0.46, 0.04, 0.41, 0.09]]
          words_at: [[0.43, 0.76, 0.47, 0.09]]
          colors: [purple, pink]
        back: {subject: Borobudur, text: [CANDI BOROBUDUR]}
        history: The sultan of Yogyakarta backed the revolution, served as vice president and led the scout movement. Borobudur,
          built around 800, is the world's largest Buddhist temple.
      - id: id-1992-20000
        value: 20000
        words: [DUA PULUH RIBU RUPIAH]
        pick: '132'
        years: [1992, 1998]
        size: [152, 72]
        estimates: {F: 2, XF: 6, UNC: 15}
        front:
          subject: A red bird of paradise
          text: [CENDRAWASIH MERAH]
          numerals: [[0.03, 0.15, 0.25, 0.13], [0.71, 0.85, 0.27, 0.12]]
          name_at: [[0.01, 0.02, 0.39, 0.09]]
          words_at: [[0.23, 0.78, 0.38, 0.18]]
          colors: [gray, green, red]
        back: {subject: Cloves and a map of Indonesia, text: [CENGKEH]}
        history: The first 20,000 rupiah note pairs a bird of paradise with the spice that drew Europeans to the islands. A 1995
          version has a revised security thread.
      - id: id-1992-50000
        value: 50000
        words: [LIMA PULUH RIBU RUPIAH]
        pick: '133'
        years: [1993, 1998]
        size: [152, 76]
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {subject: Suharto among scenes of development, text: [BAPAK PEMBANGUNAN INDONESIA, SOEHARTO], colors: [blue, green,
                gray]}
        back: {subject: Soekarno-Hatta airport}
        history: Suharto had himself pictured as the Father of Development after 25 years in power. The note was called in soon
          after his fall; a polymer version was sold in folders.
      - id: id-1992-10000-1998
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        pick: '137'
        years: [1998, 2005]
        size: [148, 72]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Tjut Njak Dhien, text: [TJUT NJAK DHIEN, '1998'], colors: [brown, purple]}
        back: {subject: Lake Segara Anak on Lombok, text: [SEGARA ANAK]}
        history: Tjut Njak Dhien fought on in Aceh's forests after her husband's death, until she was old and nearly blind. The
          lake lies in the crater of Mount Rinjani.
      - id: id-1992-20000-1998
        value: 20000
        words: [DUA PULUH RIBU RUPIAH]
        pick: '138'
        years: [1998, 2004]
        size: [152, 72]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Ki Hadjar Dewantara, text: [KI HADJAR DEWANTARA, '1998'], colors: [green]}
        back: {subject: A classroom, text: [KEGIATAN BELAJAR]}
        history: >-
          Dewantara founded the Taman Siswa schools for children shut out of Dutch education, and his birthday is National Education
          Day. The note appeared at the height of the crisis.
      - id: id-1992-50000-1999
        value: 50000
        words: [LIMA PULUH RIBU RUPIAH]
        pick: '139'
        years: [1999, 2005]
        size: [152, 72]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Wage Rudolf Soepratman, text: [WAGE RUDOLF SOEPRATMAN, '1999'], colors: [gray, purple, green]}
        back: {subject: A flag raising, text: [PENGIBARAN BENDERA]}
        history: Soepratman composed the national anthem and first played it on his violin in 1928. His portrait was brought in
          quickly to replace that of the fallen Suharto.
      - id: id-1992-100000
        value: 100000
        words: [SERATUS RIBU RUPIAH]
        pick: '140'
        years: [1999, 2004]
        printer: note-printing-australia
        material: polymer
        size: [151, 65]
        estimates: {VF: 6, UNC: 18}
        front: {subject: Sukarno and Hatta with the proclamation, colors: [red, orange, yellow], text: [PROKLAMASI, SOEKARNO,
            MOHAMMAD HATTA, '1999']}
        back: {subject: The parliament building in Jakarta}
        features:
          - {id: clear-window}
          - {id: watermark, name: Shadow image, check: Hold the note up to a light. A faint image appears within the polymer.}
        history: >-
          The first 100,000 rupiah note was printed abroad on polymer, partly to build up cash before the year 2000. A paper
          design with the same two founders replaced it five years later.
  - id: id-2020
    name: Independence commemorative
    years: [2020, 2020]
    calendar: gregorian
    tender: current
    commemorative: true
    printer: peruri
    material: paper
    rarity: common
    front: {text: [NEGARA KESATUAN REPUBLIK INDONESIA]}
    back: {text: [BANK INDONESIA]}
    serial: {masks: ['@@@######'], side: back, copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Sukarno and Hatta.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Indonesia's seventy-fifth Independence Day fell in August 2020, during the pandemic, when public celebrations were cancelled.
      Bank Indonesia marked it with a note whose value matches the anniversary, printing the 75 large and the zeros small. Buyers had
      to book a time online to collect one. It is legal tender, though shopkeepers who have never seen it sometimes refuse it.
    types:
      - id: id-2020-75000
        value: 75000
        words: [TUJUH PULUH LIMA RIBU RUPIAH]
        years: [2020, 2020]
        size: [151, 65]
        commemorative: true
        estimates: {UNC: 10}
        front: {subject: 'Sukarno and Hatta, with the first flag raising', text: [SOEKARNO, MOHAMMAD HATTA], colors: [red, green]}
        back: {subject: Children in regional dress and a satellite}
        history: For 75 years of independence the bank printed 75 million of these notes, at first allowing one per identity card.
          Almost all were kept as souvenirs.
  - id: id-1975
    name: Issues of 1975 to 1987
    years: [1975, 1991]
    calendar: gregorian
    tender: withdrawn
    printer: peruri
    material: paper
    rarity: common
    front: {text: [BANK INDONESIA, DIREKSI, GUBERNUR]}
    back: {text: [BANK INDONESIA, BARANGSIAPA MENIRU MEMALSUKAN UANG KERTAS]}
    serial: {masks: ['@@@######'], side: back, copies: 2, replacement: [X@@######]}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      Oil money and foreign investment steadied Indonesia under Suharto's New Order, though the rupiah was sharply devalued three times
      in these years. The state printer produced a mixed run of notes showing wildlife, crafts and heroes, each dated with the year
      of its design. They are the notes of many Indonesians' childhoods, and local demand has lifted the price of crisp examples.
    types:
      - id: id-1975-100
        value: 100
        words: [SERATUS RUPIAH]
        pick: '116'
        years: [1977, 1983]
        size: [144, 72]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: A Javan rhinoceros, text: ['1977'], colors: [red]}
        back: {subject: A Javan rhinoceros in the forest}
        history: >-
          The Javan rhinoceros survives only in Ujung Kulon, at the western tip of Java, where a few dozen remain. It
          appears on both sides of the note.
      - id: id-1975-500
        value: 500
        words: [LIMA RATUS RUPIAH]
        pick: '117'
        years: [1977, 1981]
        size: [144, 72]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: A woman with orchids, text: ['1977'], colors: [green]}
        back: {subject: The Bank Indonesia building in Jakarta}
        history: The woman wears her hair in the formal Javanese bun, beside a spray of orchids. The note is harder to find unused
          than the rhinoceros of the same year.
      - id: id-1975-500-1982
        value: 500
        words: [LIMA RATUS RUPIAH]
        pick: '121'
        years: [1982, 1987]
        size: [140, 68]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: A man beside a giant corpse flower, text: ['1982'], colors: [green]}
        back: {subject: The old Bank Indonesia building}
        history: >-
          The titan arum of Sumatra grows taller than a person and smells of rotting flesh when it blooms. The small
          figure beside it gives the scale.
      - id: id-1975-1000
        value: 1000
        words: [SERIBU RUPIAH]
        pick: '113'
        years: [1975, 1979]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Prince Diponegoro, text: [DIPONEGORO, '1975'], colors: [blue, teal]}
        back: {subject: A farmer plowing with buffalo}
        history: Diponegoro led the Java War of 1825 to 1830 and was seized by the Dutch during truce talks. Higher values with
          his portrait were printed but never issued.
      - id: id-1975-1000-1980
        value: 1000
        words: [SERIBU RUPIAH]
        pick: '119'
        years: [1980, 1986]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: Dr. Soetomo, text: [SOETOMO, '1980'], colors: [blue]}
        back: {subject: Sianok Canyon in Sumatra}
        history: >-
          Soetomo was a medical student when he helped to found Budi Utomo in 1908, the event from which Indonesians date their national
          awakening. The note is common and inexpensive.
      - id: id-1975-1000-1987
        value: 1000
        words: [SERIBU RUPIAH]
        pick: '124'
        years: [1987, 1991]
        size: [144, 68]
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front:
          subject: Sisingamangaraja XII
          text: [SISINGAMANGARAJA XII, '1987', RAJA SISINGAMANGARAJA XII]
          numerals: [[0.77, 0.02, 0.21, 0.16], [0.03, 0.81, 0.23, 0.17]]
          name_at: [[0.07, 0.03, 0.37, 0.09]]
          words_at: [[0.06, 0.15, 0.39, 0.11]]
          colors: [blue, gray]
        back: {subject: The sultan's palace in Yogyakarta}
        history: The last priest-king of the Batak fought the Dutch for thirty years and was killed in 1907. No photograph of him
          exists, so the portrait follows a later painting.
      - id: id-1975-5000
        value: 5000
        words: [LIMA RIBU RUPIAH]
        pick: '125'
        years: [1986, 1991]
        size: [144, 72]
        estimates: {F: 1, XF: 4, UNC: 9}
        front: {subject: Teuku Umar, text: [TEUKU UMAR, '1986'], colors: [brown]}
        back: {subject: The minaret of Kudus}
        history: Teuku Umar pretended to join the Dutch in Aceh, then made off with their weapons. The brick minaret in Java,
          built in 1549, looks just like a Hindu temple tower.
      - id: id-1975-10000
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        pick: '126'
        years: [1985, 1991]
        size: [148, 72]
        estimates: {F: 2, XF: 6, UNC: 14}
        front: {subject: Kartini and the Prambanan temple, text: [KARTINI, '1985'], colors: [purple]}
        back: {subject: A woman graduate}
        history: Kartini, a Javanese noblewoman who died at 25, argued in her letters for the education of girls. The graduate on
          the back shows her hope fulfilled.
      - id: id-1975-5000-1975
        value: 5000
        words: [LIMA RIBU RUPIAH]
        pick: '114'
        years: [1975, 1979]
        estimates: {F: 4, XF: 15, UNC: 40}
        front: {subject: A fisherman with a net, colors: [brown], text: ['1975']}
        back: {subject: Sailing boats}
        history: >-
          A fisherman hauls his net on one side and sailing boats cross the other, a tribute to a nation of islands. It was a
          large sum before the devaluation of 1978.
      - id: id-1975-5000-1980
        value: 5000
        words: [LIMA RIBU RUPIAH]
        pick: '120'
        years: [1980, 1985]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: A diamond cutter, colors: [brown], text: ['1980']}
        back: {subject: Toraja houses in Sulawesi}
        history: >-
          The craftsman works at his wheel in the diamond country of southern Borneo. The boat-shaped roofs on the back belong to
          the Toraja people of the Sulawesi highlands.
      - id: id-1975-10000-1975
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        pick: '115'
        years: [1975, 1978]
        rarity: scarce
        estimates: {F: 20, XF: 70, UNC: 180}
        front: {subject: A relief from Borobudur, colors: [green, red], text: ['1975']}
        back: {subject: A Balinese mask}
        history: >-
          The fierce Balinese mask has made this one of the most admired of all Indonesian notes. Few people could afford to save
          the top value, so it is costly today.
      - id: id-1975-10000-1979
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        pick: '118'
        years: [1979, 1984]
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {subject: A gamelan orchestra, colors: [purple], text: ['1979']}
        back: {subject: The Prambanan temple}
        history: >-
          Musicians play the bronze gongs and keys of a Javanese gamelan. The Hindu temple on the back was built near Yogyakarta
          in the ninth century and is the largest in the country.
  - id: id-1968
    name: Sudirman series
    years: [1968, 1976]
    calendar: gregorian
    tender: withdrawn
    printer: pertjetakan-kebajoran
    material: paper
    rarity: common
    front: {text: [BANK INDONESIA, GUBERNUR, DIREKTUR, '1968']}
    back: {text: [BARANGSIAPA MENIRU ATAU MEMALSUKAN UANG KERTAS]}
    serial: {masks: ['@@@######'], side: back, copies: 2, replacement: ['X@@######']}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      Suharto's New Order replaced Sukarno's portrait with that of General Sudirman, who led the guerrilla war against the Dutch
      from a sedan chair while dying of tuberculosis. With eleven values, it is the longest series that Bank Indonesia has issued.
      The backs show the industries on which the government staked its recovery from the inflation of the 1960s.
    types:
      - id: id-1968-1
        value: 1
        words: [SATU RUPIAH]
        pick: '102'
        years: [1968, 1968]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: General Sudirman, colors: [red]}
        back: {subject: A woman preparing copra}
        history: >-
          Dried coconut was a leading export of the eastern islands. This was the last one rupiah note, soon replaced by an
          aluminum coin, and it remains common in new condition.
      - id: id-1968-2.5
        value: 2.5
        numeral: 2½
        label: 2½ Rupiah
        words: [DUA SETENGAH RUPIAH]
        pick: '103'
        years: [1968, 1968]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: General Sudirman, colors: [blue]}
        back: {subject: A woman with a sheaf of rice}
        history: >-
          The odd value descends from the Dutch rijksdaalder of two and a half guilders. This was its final appearance on an
          Indonesian note, which appeals to collectors of fractions.
      - id: id-1968-5
        value: 5
        words: [LIMA RUPIAH]
        pick: '104'
        years: [1968, 1968]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: General Sudirman, colors: [purple]}
        back: {subject: A dam under construction}
        history: >-
          The great dam at Jatiluhur in West Java had just been completed to water the rice plain and light Jakarta. Coins took
          over this value early in the 1970s.
      - id: id-1968-10
        value: 10
        words: [SEPULUH RUPIAH]
        pick: '105'
        years: [1968, 1968]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: General Sudirman, colors: [brown]}
        back: {subject: An oil refinery}
        history: >-
          Oil was about to transform the state's finances, as prices soared in the following decade. The note itself was soon
          replaced by a coin and is still inexpensive.
      - id: id-1968-25
        value: 25
        words: [DUA PULUH LIMA RUPIAH]
        pick: '106'
        years: [1968, 1968]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: General Sudirman, colors: [green]}
        back: {subject: The Ampera Bridge in Palembang}
        history: >-
          The lifting bridge over the Musi River was paid for with Japanese war reparations and opened in 1965. It was first named
          for Sukarno, and renamed after his fall.
      - id: id-1968-50
        value: 50
        words: [LIMA PULUH RUPIAH]
        pick: '107'
        years: [1968, 1968]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: General Sudirman, colors: [purple, blue]}
        back: {subject: An airliner in a hangar}
        history: >-
          Mechanics service a Douglas DC-3, the aircraft that first tied the islands together by air. Aviation collectors seek
          this last fifty rupiah note, which a coin replaced in the 1970s.
      - id: id-1968-100
        value: 100
        words: [SERATUS RUPIAH]
        pick: '108'
        estimates: {F: 1, XF: 4, UNC: 10}
        front:
          subject: General Sudirman
          numerals: [[0.03, 0.03, 0.09, 0.11], [0.78, 0.09, 0.14, 0.11], [0.04, 0.76, 0.13, 0.12], [0.8, 0.71, 0.1, 0.12]]
          name_at: [[0.41, 0.39, 0.21, 0.07]]
          words_at: [[0.39, 0.47, 0.25, 0.19]]
          colors: [red]
        back: {subject: The port of Tanjung Priok}
        history: >-
          Tanjung Priok is the harbor of Jakarta and the busiest in the country. The red hundred was an everyday note for nearly a
          decade, until the rhinoceros design followed it.
      - id: id-1968-500
        value: 500
        words: [LIMA RATUS RUPIAH]
        pick: '109'
        estimates: {F: 2, XF: 8, UNC: 25}
        front: {subject: General Sudirman, colors: [green, black]}
        back: {subject: A spinning mill}
        history: >-
          Food and clothing were the first promises of the New Order's five-year plan, and the mill stands for the second. The
          note is much scarcer unused than the lower values.
      - id: id-1968-1000
        value: 1000
        words: [SERIBU RUPIAH]
        pick: '110'
        years: [1968, 1974]
        estimates: {F: 3, XF: 12, UNC: 35}
        front: {subject: General Sudirman, colors: [orange, brown]}
        back: {subject: The Pusri fertilizer plant}
        history: >-
          The plant at Palembang turned natural gas into fertilizer for the new high-yielding rice. The note went into circulation
          in January 1969 and was withdrawn in September 1977.
      - id: id-1968-5000
        value: 5000
        words: [LIMA RIBU RUPIAH]
        pick: '111'
        years: [1968, 1974]
        rarity: scarce
        estimates: {F: 20, XF: 70, UNC: 180}
        front: {subject: General Sudirman, colors: [teal, green]}
        back: {subject: The Tonasa cement plant}
        history: >-
          The cement works in South Sulawesi opened in the year of the note's date. So large a sum was seldom put aside, and this
          is one of the two keys to the set.
      - id: id-1968-10000
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        pick: '112'
        years: [1968, 1974]
        rarity: scarce
        estimates: {F: 20, XF: 70, UNC: 180}
        front: {subject: General Sudirman, colors: [brown, purple]}
        back: {subject: Tin mining on Bangka}
        history: >-
          The island of Bangka has been one of the world's chief sources of tin for three centuries. The top value was worth about
          25 US dollars when new, and few survive uncirculated.
  - id: id-1960
    name: Sukarno series
    years: [1960, 1967]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANK INDONESIA, GUBERNUR, DIREKTUR, '1960']}
    back: {text: [BARANGSIAPA MENIRU ATAU MEMALSUKAN UANG KERTAS]}
    serial: {masks: ['@@@######', '@@######', '@######'], side: back, copies: 2}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      These notes are dated 1960 but were held back until December 1965, when they became the new rupiah at a thousand old to one.
      By then Sukarno was already losing power to the army. Each pairs his portrait with dancers of the islands. Souvenir
      imitations that curl in the palm are sold as charms and greatly outnumber the genuine high values.
    types:
      - id: id-1960-5
        value: 5
        words: [LIMA RUPIAH]
        pick: '82'
        printer: pertjetakan-kebajoran
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Sukarno, colors: [purple]}
        back: {subject: A dancer}
        history: >-
          The lowest value of the set was worth 5,000 old rupiah on the day of the reform. It is found with a watermark of either
          Sukarno or a buffalo's head.
      - id: id-1960-10
        value: 10
        words: [SEPULUH RUPIAH]
        pick: '83'
        printer: pertjetakan-kebajoran
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Sukarno, colors: [green]}
        back: {subject: Two dancers}
        history: >-
          Sukarno, whose mother was Balinese, was a keen patron of dance and painting. This is one of the easier notes of the
          series to find, though seldom without folds.
      - id: id-1960-25
        value: 25
        words: [DUA PULUH LIMA RUPIAH]
        pick: '84'
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: Sukarno, colors: [green, yellow]}
        back: {subject: A dancer}
        history: >-
          Prices went on rising steeply through 1966, and this value soon became small change. Collectors separate printings made
          in England from those of the state works in Jakarta.
      - id: id-1960-50
        value: 50
        words: [LIMA PULUH RUPIAH]
        pick: '85'
        estimates: {F: 5, XF: 15, UNC: 40}
        front: {subject: Sukarno, colors: [blue]}
        back: {subject: Dancers}
        history: >-
          The blue fifty circulated while Suharto was stripping the man on it of his offices. Notes of the Sudirman series
          replaced it from 1968, and most were turned in.
      - id: id-1960-100
        value: 100
        words: [SERATUS RUPIAH]
        pick: '86'
        estimates: {F: 6, XF: 20, UNC: 50}
        front: {subject: Sukarno, colors: [red, brown]}
        back: {subject: A dancing couple}
        history: >-
          The red hundred is a favorite with admirers of the first president, who keep prices firm within Indonesia. Buyers should
          look for a true watermark, which the souvenir copies lack.
  - id: id-1958
    name: Sukarno-era issues
    currency: old
    years: [1958, 1964]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANK INDONESIA, GUBERNUR, DIREKTUR]}
    back: {text: [BARANGSIAPA MENIRU ATAU MEMALSUKAN UANG KERTAS]}
    serial: {masks: ['@@@######', '@@@#####', '@@######', '@@#####'], side: back, copies: 2}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      Under Sukarno's Guided Democracy the government paid for armies and monuments by printing money, and by 1965 prices were rising
      some 600 percent a year. A new rupiah then replaced the old at a thousand to one. The notes of these years, with their craftsmen,
      flowers and birds, were left in huge numbers and are among the cheapest old notes of Asia.
    types:
      - id: id-1958-5-1958
        value: 5
        words: [LIMA RUPIAH]
        pick: '55'
        years: [1958, 1958]
        printer: pertjetakan-kebajoran
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: A woman making batik, colors: [green, brown]}
        back: {subject: A Javanese house}
        history: The woman draws on cloth with hot wax, the first step in making batik. The note opens the handicrafts series, in
          which each value pairs a trade with a regional house.
      - id: id-1958-25
        value: 25
        words: [DUA PULUH LIMA RUPIAH]
        pick: '95'
        years: [1964, 1964]
        printer: pertjetakan-kebajoran
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front: {subject: A Batak woman weaving, text: ['1964'], colors: [green]}
        back: {subject: A Batak house}
        history: >-
          The weaver is making ulos, the ceremonial cloth of the Batak of North Sumatra. The design first appeared in 1958 and was reissued
          with a new date as inflation gathered pace.
      - id: id-1958-50
        value: 50
        words: [LIMA PULUH RUPIAH]
        pick: '96'
        years: [1964, 1964]
        printer: pertjetakan-kebajoran
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front: {subject: A woman spinning, text: ['1964'], colors: [green, brown]}
        back: {subject: A traditional house of Timor}
        history: The spinner and the thatched house represent the islands of the southeast. The note was nearly worthless within
          two years of its date, and is common in new condition.
      - id: id-1958-100
        value: 100
        words: [SERATUS RUPIAH]
        pick: '97'
        years: [1958, 1964]
        printer: pertjetakan-kebajoran
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A rubber tapper, colors: [red, brown]}
        back: {subject: A longhouse in Borneo}
        history: Rubber was then Indonesia's chief export, much of it grown by smallholders. The design was printed in red and
          later in blue, and collectors look for both colors.
      - id: id-1958-1000
        value: 1000
        words: [SERIBU RUPIAH]
        pick: '61'
        years: [1958, 1958]
        printer: pertjetakan-kebajoran
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: A silversmith, text: ['1958'], colors: [purple, green, brown]}
        back: {subject: A Minangkabau house}
        history: >-
          The horned roof belongs to the Minangkabau of West Sumatra, whose houses pass from mother to daughter. This note exists in
          brown and in purple, with separate catalog numbers.
      - id: id-1958-5-1959
        value: 5
        words: [LIMA RUPIAH]
        pick: '65'
        years: [1959, 1959]
        printer: de-la-rue
        size: [125, 65]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Flowers, text: [1 DJANUARI 1959], colors: [blue, yellow],
          numerals: [top-right, bottom-left, bottom-right]}
        back: {subject: Sunbirds}
        history: The flowers and birds series was engraved in London and is often called the most beautiful that Indonesia has
          had. This lowest value is the easiest place to begin it.
      - id: id-1958-10
        value: 10
        words: [SEPULUH RUPIAH]
        pick: '66'
        years: [1959, 1959]
        printer: de-la-rue
        size: [134, 68]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: Flowers
          text: [1 DJANUARI 1959, DJAKARTA]
          numerals: [[0.1, 0.11, 0.08, 0.11], [0.82, 0.11, 0.09, 0.11]]
          name_at: [[0.25, 0.08, 0.52, 0.09]]
          words_at: [[0.69, 0.35, 0.27, 0.2]]
          colors: [pink, red, green]
        back: {subject: Salmon-crested cockatoos}
        serial: {masks: ['##@@@#####', '##@@#####'], copies: 2, regions: [[0.04, 0.6, 0.25, 0.09], [0.62, 0.26, 0.26, 0.09]]}
        history: >-
          The pink-crested cockatoo lives only on Seram and nearby islands in the Moluccas. Serials with one, two or three letters mark
          successive printings, the first being scarcest.
      - id: id-1958-100-1959
        value: 100
        words: [SERATUS RUPIAH]
        pick: '69'
        years: [1959, 1959]
        printer: de-la-rue
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: Rafflesia flowers, text: [1 DJANUARI 1959], colors: [brown, red]}
        back: {subject: Rhinoceros hornbills}
        history: Rafflesia was named for Stamford Raffles after its discovery in Sumatra in 1818. With hornbills on the back, the
          note joins two of the rainforest's strangest sights.
      - id: id-1958-1000-1959
        value: 1000
        words: [SERIBU RUPIAH]
        pick: '71'
        years: [1959, 1959]
        printer: de-la-rue
        size: [173, 89]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Jasmine flowers, text: [1 DJANUARI 1959], colors: [green, purple]}
        back: {subject: A bird of paradise}
        history: The bird of paradise belongs to western New Guinea, which Sukarno was then campaigning to take from the Dutch.
          This is the top value of the flowers and birds set.
      - id: id-1958-10-1963
        value: 10
        words: [SEPULUH RUPIAH]
        pick: '89'
        years: [1963, 1963]
        printer: pertjetakan-kebajoran
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: A woodcarver
          text: ['1963']
          numerals: [[0.04, 0.06, 0.1, 0.19], [0.87, 0.75, 0.09, 0.19]]
          name_at: [[0.27, 0.12, 0.47, 0.11]]
          words_at: [[0.35, 0.27, 0.31, 0.27]]
          colors: [gray, blue, brown]
        back: {subject: A traditional house}
        history: >-
          A carver shapes a statue on this note of the handicrafts series. The design was first dated 1958 and returned in new
          colors in 1963, when it already bought very little.
      - id: id-1958-25-1959
        value: 25
        words: [DUA PULUH LIMA RUPIAH]
        pick: '67'
        years: [1959, 1959]
        printer: de-la-rue
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: Water lilies, colors: [green], text: [1 DJANUARI 1959], numerals: [top-right, bottom-left, bottom-right]}
        back: {subject: Great egrets}
        history: >-
          Water lilies on the front are matched by white egrets on the back, both common sights in the flooded rice fields of
          Java. It belongs to the flowers and birds set.
      - id: id-1958-50-1959
        value: 50
        words: [LIMA PULUH RUPIAH]
        pick: '68'
        years: [1959, 1959]
        printer: de-la-rue
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: A sunflower, colors: [brown, orange, blue], text: [1 DJANUARI 1959]}
        back: {subject: White-bellied sea eagles}
        history: >-
          The white-bellied sea eagle fishes along every coast of the archipelago. Its spread wings make this one of the boldest
          designs among the London-engraved flowers and birds notes.
      - id: id-1958-10000
        value: 10000
        words: [SEPULUH RIBU RUPIAH]
        pick: '101'
        years: [1964, 1964]
        printer: pertjetakan-kebajoran
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Two fishermen, colors: [green, red], text: ['1964']}
        back: {subject: A village on the water}
        history: >-
          The highest value of the old rupiah was printed first in red and then in green as inflation peaked. At the reform of
          December 1965 it became just ten new rupiah.
  - id: id-sen
    name: Volunteer sen notes
    years: [1964, 1964]
    calendar: gregorian
    tender: withdrawn
    printer: pertjetakan-kebajoran
    material: paper
    rarity: common
    front: {text: [BANK INDONESIA, '1964'], name_at: [top-left], words_at: [bottom-left]}
    serial: {masks: ['@@@######'], side: back, copies: 1}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      These little notes are dated 1964, during Sukarno's armed confrontation with Malaysia, and picture the volunteers whom he called
      up for it. They were released as small change for the new rupiah in December 1965. Inflation was so fast that they were useless
      almost at once, and unopened bundles are still sold today. They were the last Indonesian notes in sen.
    types:
      - id: id-sen-0.01
        value: 0.01
        numeral: '1'
        label: 1 Sen
        words: [SATU SEN]
        pick: '90'
        size: [104, 52]
        estimates: {VF: 0.2, UNC: 0.5}
        front:
          subject: A farmer in a straw hat
          text: [GUBERNUR, DIREKTUR]
          numerals: [[0.07, 0.3, 0.07, 0.38], [0.88, 0.11, 0.06, 0.18]]
          name_at: [[0.06, 0.09, 0.48, 0.1]]
          words_at: [[0.06, 0.78, 0.31, 0.11]]
          colors: [green, blue, brown]
        back: {subject: An ornamental pattern}
        history: >-
          The peasant stands for the ordinary people whom Sukarno claimed as his following. A hundredth of a rupiah, this is often cited
          as one of the least valuable notes ever made.
      - id: id-sen-0.05
        value: 0.05
        numeral: '5'
        label: 5 Sen
        words: [LIMA SEN]
        size: [104, 52]
        pick: '91'
        estimates: {VF: 0.2, UNC: 0.5}
        front:
          subject: A woman volunteer in uniform
          text: [GUBERNUR, DIREKTUR, P.N. PERTJETAKAN KEBAJORAN]
          numerals: [[0.09, 0.29, 0.1, 0.36], [0.89, 0.09, 0.07, 0.19]]
          name_at: [[0.06, 0.09, 0.48, 0.1]]
          colors: [purple, brown]
        back: {subject: An ornamental pattern, numerals: [top-left, bottom-left, right]}
        serial: {masks: ['@@@######'], side: back, copies: 1, regions: [top]}
        history: >-
          Women enlisted in the volunteer corps in large numbers and drilled in the streets of Jakarta. Replacement
          notes, whose serials begin with X, are an inexpensive extra for specialists.
      - id: id-sen-0.1
        value: 0.1
        numeral: '10'
        label: 10 Sen
        words: [SEPULUH SEN]
        size: [104, 52]
        pick: '92'
        estimates: {VF: 0.2, UNC: 0.5}
        front:
          subject: A woman volunteer in uniform
          text: [GUBERNUR, DIREKTUR, P.N. PERTJETAKAN KEBAJORAN]
          numerals: [[0.05, 0.3, 0.19, 0.36], [0.85, 0.12, 0.09, 0.17]]
          name_at: [[0.04, 0.1, 0.48, 0.11]]
          colors: [blue, green]
        back: {subject: An ornamental pattern, numerals: [top-left, bottom-left, right]}
        serial: {masks: ['@@@######'], side: back, copies: 1, regions: [top]}
        history: >-
          The ten repeats the portrait of the five in a different color. By the time that it reached the public, the
          army was taking power and the campaign was ending.
      - id: id-sen-0.25
        value: 0.25
        numeral: '25'
        label: 25 Sen
        words: [DUA PULUH LIMA SEN]
        pick: '93'
        size: [112, 56]
        estimates: {VF: 0.2, UNC: 0.6}
        front:
          subject: A male volunteer in uniform
          text: [GUBERNUR, DIREKTUR]
          numerals: [[0.05, 0.26, 0.28, 0.48], [0.82, 0.06, 0.12, 0.19]]
          name_at: [[0.03, 0.05, 0.45, 0.11]]
          words_at: [[0.02, 0.77, 0.67, 0.12]]
          colors: [red]
        back: {subject: An ornamental pattern}
        history: Volunteers like this one were sent on raids across the border in Borneo, against British and Commonwealth troops.
          Few of the notes ever passed through a shop.
      - id: id-sen-0.5
        value: 0.5
        numeral: '50'
        label: 50 Sen
        words: [LIMA PULUH SEN]
        pick: '94'
        size: [112, 56]
        estimates: {VF: 0.2, UNC: 0.6}
        front:
          subject: A male volunteer in uniform
          text: [GUBERNUR, DIREKTUR]
          numerals: [[0.06, 0.29, 0.28, 0.46], [0.83, 0.09, 0.13, 0.19]]
          name_at: [[0.04, 0.09, 0.45, 0.1]]
          words_at: [[0.04, 0.78, 0.53, 0.12]]
          colors: [purple]
        back: {subject: An ornamental pattern}
        history: The highest of the five sen notes completes a set that dealers have long used to fill packets of world money.
          Worn examples are actually harder to find than new ones.
