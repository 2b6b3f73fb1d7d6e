id: kh-national-bank
name: National Bank of Cambodia
country: Cambodia
country_code: KH
region: Asia
years: [1955, null]
pauses: [[1976, 1978], [1980, 1986], [1988, 1989]]
printed_names:
  - ធនាគារជាតិ នៃ កម្ពុជា
  - NATIONAL BANK OF CAMBODIA
  - BANQUE NATIONALE DU CAMBODGE
  - ធនាគារជាតិ នៃ ប្រជាជន កម្ពុជា
  - រដ្ឋកម្ពុជា
languages: [km, fr]
currencies:
  khr: {code: KHR, unit: Riel, plural: Riels, printed: [រៀល, RIELS, RIEL, កាក់]}
history: >-
  The National Bank first issued the riel in 1955. The Khmer Rouge abolished money and blew up the bank's building in 1975, and the
  riel returned only in 1980. It now circulates beside the US dollar.
series:
  - id: kh-kingdom
    name: Kingdom issues
    years: [2001, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [ធនាគារជាតិ នៃ កម្ពុជា, អ្នកក្លែងក្រដាសប្រាក់នឹងត្រូវផ្តន្ទាទោសតាមច្បាប់, ទេសាភិបាល, អគ្គបេឡា]}
    serial: {masks: ['#######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      Since the monarchy was restored in 1993, Cambodia's notes have shown its kings, the temples of Angkor and the bridges and schools
      of postwar rebuilding. US dollars are used for most large payments, with the riel serving as change at about 4,000 to the dollar.
      Every visitor to Angkor therefore leaves with a pocketful of these notes, which cannot easily be exchanged abroad.
    types:
      - id: kh-kingdom-50
        value: 50
        words: [ហាសិបរៀល]
        pick: '52'
        years: [2002, 2002]
        printer: de-la-rue
        size: [130, 60]
        estimates: {UNC: 0.5}
        front:
          subject: Banteay Srei temple
          colors: [brown, orange]
          numerals: [[0.24, 0.05, 0.09, 0.12], [0.88, 0.84, 0.08, 0.09]]
          words_at: [[0.63, 0.8, 0.24, 0.14]]
          name_at: [[0.6, 0.08, 0.32, 0.11]]
        back: {subject: A dam, text: [NATIONAL BANK OF CAMBODIA, '2002']}
        serial: {masks: ['#######'], regions: [[0.01, 0.77, 0.24, 0.08]]}
        history: The tenth-century temple is famed for fine carving in pink sandstone. Worth little more than one US cent, the
          note was hardly used, and most went straight to collectors.
      - id: kh-kingdom-100
        value: 100
        words: [មួយរយរៀល]
        pick: '53'
        years: [2001, 2013]
        printer: de-la-rue
        size: [130, 60]
        estimates: {UNC: 0.5}
        front:
          subject: The Independence Monument
          numerals: [[0.23, 0.07, 0.15, 0.12], [0.88, 0.86, 0.1, 0.1]]
          name_at: [[0.53, 0.1, 0.39, 0.11]]
          words_at: [[0.64, 0.85, 0.24, 0.12]]
          colors: [purple, brown, green]
        back:
          subject: A school and pupils
          text: [NATIONAL BANK OF CAMBODIA, '2001']
          numerals: [[0.03, 0.07, 0.05, 0.22], [0.07, 0.68, 0.16, 0.11], [0.77, 0.71, 0.14, 0.1]]
          name_at: [[0.21, 0.11, 0.37, 0.11], [0.74, 0.08, 0.2, 0.05]]
          words_at: [[0.28, 0.72, 0.26, 0.13]]
        serial: {masks: ['#######'], regions: [[0.04, 0.77, 0.25, 0.09]], copies: 1}
        history: The lotus-shaped tower in Phnom Penh was designed by Vann Molyvann to mark freedom from France. The school stands
          for an education system rebuilt from nothing after 1979.
      - id: kh-kingdom-100-2014
        value: 100
        words: [មួយរយរៀល]
        pick: '65'
        years: [2014, null]
        size: [138, 64]
        estimates: {UNC: 0.5}
        front: {subject: 'The young Norodom Sihanouk as a monk, and a Buddha', colors: [orange, brown],
            numerals: [[0.2, 0.06, 0.3, 0.17], [0.77, 0.66, 0.21, 0.14], [0.83, 0.81, 0.15, 0.1], [0.11, 0.15, 0.1, 0.45]],
            name_at: [[0.72, 0.05, 0.26, 0.08]], words_at: [[0.27, 0.72, 0.34, 0.17]]}
        back: {subject: The Silver Pagoda, text: [NATIONAL BANK OF CAMBODIA, '2014'], numerals: [[0.93, 0.04, 0.06, 0.32],
            [0.04, 0.75, 0.18, 0.11], [0.79, 0.75, 0.19, 0.11]], name_at: [[0.02, 0.05, 0.23, 0.13]],
            words_at: [[0.37, 0.72, 0.33, 0.17]]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.32, 0.57, 0.24, 0.12], [0.77, 0.19, 0.21, 0.1]]}
        history: Like most Cambodian men, King Sihanouk spent a period as a monk. Notes of this smallest value are tucked into
          shrines and given as alms by the handful.
      - id: kh-kingdom-500
        value: 500
        words: [ប្រាំរយរៀល]
        pick: '54'
        years: [2002, 2014]
        size: [138, 64]
        estimates: {UNC: 0.8}
        front: {subject: Angkor Wat, colors: [red, purple, pink], numerals: [[0.23, 0.06, 0.13, 0.12], [0.86, 0.84, 0.11, 0.1]],
            name_at: [[0.58, 0.08, 0.3, 0.09]], words_at: [[0.32, 0.79, 0.26, 0.16]]}
        back: {subject: The Kizuna Bridge over the Mekong, text: [NATIONAL BANK OF CAMBODIA],
            numerals: [[0.03, 0.06, 0.04, 0.23], [0.07, 0.7, 0.15, 0.12], [0.79, 0.72, 0.12, 0.1]],
            name_at: [[0.75, 0.06, 0.19, 0.11]]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.64, 0.22, 0.2, 0.08], [0.03, 0.76, 0.21, 0.08]]}
        history: Angkor Wat, built in the twelfth century, is the largest religious monument in the world. The bridge, a gift of
          Japan, was the first across the Mekong in Cambodia.
      - id: kh-kingdom-500-2014
        value: 500
        words: [ប្រាំរយរៀល]
        pick: '66'
        years: [2014, null]
        size: [138, 64]
        estimates: {UNC: 0.7}
        front: {subject: King Norodom Sihamoni, colors: [pink, red, gray], numerals: [[0.2, 0.06, 0.3, 0.17],
            [0.77, 0.66, 0.21, 0.14], [0.83, 0.81, 0.15, 0.1], [0.11, 0.15, 0.1, 0.45]], name_at: [[0.72, 0.05, 0.26, 0.08]],
            words_at: [[0.27, 0.72, 0.34, 0.17]]}
        back: {subject: Bridges over the Mekong, text: [NATIONAL BANK OF CAMBODIA, '2014'], numerals: [[0.93, 0.04, 0.06, 0.32],
            [0.04, 0.75, 0.18, 0.11], [0.79, 0.75, 0.19, 0.11]], name_at: [[0.02, 0.05, 0.23, 0.13]],
            words_at: [[0.37, 0.72, 0.33, 0.17]]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.32, 0.57, 0.24, 0.12], [0.77, 0.19, 0.21, 0.1]]}
        history: Sihamoni taught ballet in Paris before becoming king in 2004. The back thanks Japan for two bridges by showing
          its flag, a rare sight on another country's money.
      - id: kh-kingdom-1000
        value: 1000
        words: [មួយពាន់រៀល]
        pick: '58'
        years: [2005, 2014]
        size: [140, 65]
        estimates: {UNC: 1}
        front: {subject: A face tower of the Bayon, colors: [brown, purple], numerals: [[0.19, 0.09, 0.16, 0.11],
            [0.81, 0.86, 0.15, 0.09]], name_at: [[0.64, 0.09, 0.33, 0.1]], words_at: [[0.37, 0.75, 0.26, 0.14]]}
        back: {subject: The port of Sihanoukville, text: [NATIONAL BANK OF CAMBODIA], numerals: [[0.03, 0.07, 0.05, 0.26],
            [0.1, 0.65, 0.15, 0.12], [0.77, 0.69, 0.14, 0.08]], name_at: [[0.74, 0.07, 0.19, 0.1]], colors: [blue, purple]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.67, 0.2, 0.21, 0.09], [0.04, 0.81, 0.2, 0.08]]}
        history: The serene stone faces date from the reign of Jayavarman VII, around 1200. At about a quarter of a dollar, this
          has been the usual change for greenbacks.
      - id: kh-kingdom-1000-2016
        value: 1000
        words: [មួយពាន់រៀល]
        pick: '67'
        years: [2016, null]
        size: [142, 68]
        estimates: {UNC: 1}
        front: {subject: King Norodom Sihanouk, colors: [blue, purple], numerals: [[0.2, 0.06, 0.3, 0.17],
            [0.77, 0.66, 0.21, 0.14], [0.83, 0.81, 0.15, 0.1], [0.11, 0.15, 0.1, 0.45]], name_at: [[0.72, 0.05, 0.26, 0.08]],
            words_at: [[0.27, 0.72, 0.34, 0.17]]}
        back: {subject: The throne hall of the Royal Palace, text: [NATIONAL BANK OF CAMBODIA, '2016'],
            numerals: [[0.93, 0.04, 0.06, 0.32], [0.04, 0.75, 0.18, 0.11], [0.79, 0.75, 0.19, 0.11]],
            name_at: [[0.02, 0.05, 0.23, 0.13]], words_at: [[0.37, 0.72, 0.33, 0.17]]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.32, 0.57, 0.24, 0.12], [0.77, 0.19, 0.21, 0.1]]}
        history: Sihanouk won independence, ruled as king and as prince, and was twice exiled before his death in 2012. He is
          honored here under his last title, King Father.
      - id: kh-kingdom-2000
        value: 2000
        words: [ពីរពាន់រៀល]
        pick: '59'
        years: [2007, 2015]
        size: [146, 68]
        estimates: {UNC: 1.5}
        front:
          subject: Preah Vihear temple
          numerals: [[0.18, 0.07, 0.18, 0.11], [0.64, 0.33, 0.19, 0.12], [0.8, 0.85, 0.15, 0.1]]
          name_at: [[0.57, 0.08, 0.3, 0.1]]
          words_at: [[0.4, 0.74, 0.28, 0.17]]
          colors: [gray, green, orange]
        back:
          subject: Angkor Wat and a rice harvest
          text: [NATIONAL BANK OF CAMBODIA]
          numerals: [[0.03, 0.09, 0.05, 0.29], [0.09, 0.74, 0.15, 0.1], [0.78, 0.74, 0.16, 0.1]]
          name_at: [[0.1, 0.12, 0.37, 0.11], [0.76, 0.1, 0.2, 0.04]]
          words_at: [[0.28, 0.75, 0.28, 0.13]]
        serial: {masks: ['#######'], regions: [[0.66, 0.22, 0.2, 0.08], [0.03, 0.77, 0.2, 0.08]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a stone face of the Bayon.}
        history: Preah Vihear stands on a cliff at the Thai border and was awarded to Cambodia by the World Court. Fighting broke
          out there in 2008, as this note entered use.
      - id: kh-kingdom-5000
        value: 5000
        words: [ប្រាំពាន់រៀល]
        pick: '68'
        years: [2015, null]
        size: [142, 68]
        estimates: {UNC: 3}
        front: {subject: King Norodom Sihanouk in a beret, colors: [purple, brown]}
        back: {subject: The ancient bridge at Kampong Kdei, text: [NATIONAL BANK OF CAMBODIA, '2015']}
        history: >-
          The laterite bridge with its serpent balustrades was built about eight hundred years ago and carried highway traffic until
          recently. The note is worth a little over a dollar.
      - id: kh-kingdom-10000
        value: 10000
        words: [មួយម៉ឺនរៀល]
        pick: '69'
        years: [2015, null]
        size: [155, 72]
        estimates: {UNC: 5}
        front: {subject: King Norodom Sihamoni, colors: [blue]}
        back: {subject: The Neak Pean temple, text: [NATIONAL BANK OF CAMBODIA, '2015']}
        history: Neak Pean is an island shrine at Angkor whose waters were thought to cure illness. The note was released for the
          king's sixty-second birthday in May 2015.
      - id: kh-kingdom-200-2022
        value: 200
        words: [ពីររយរៀល]
        pick: 65A
        years: [2022, null]
        size: [138, 64]
        estimates: {UNC: 0.6}
        front: {subject: The young Norodom Sihamoni, colors: [gray, orange]}
        back: {subject: The Chanchhaya Pavilion, text: [NATIONAL BANK OF CAMBODIA, '2022']}
        history: >-
          The 200 returned in November 2022 after more than twenty years without a new design. It shows the present king as a boy,
          and is worth about five US cents.
      - id: kh-kingdom-2000-2022
        value: 2000
        words: [ពីរពាន់រៀល]
        years: [2022, null]
        size: [146, 68]
        estimates: {UNC: 1.3}
        front: {subject: King Norodom Sihamoni, colors: [green]}
        back: {subject: An ancient temple, text: [NATIONAL BANK OF CAMBODIA, '2022']}
        history: >-
          This note was announced together with the new 200 in November 2022. The central bank hopes that better small notes will
          replace the one and two dollar bills long used in markets.
      - id: kh-kingdom-5000-2001
        value: 5000
        words: [ប្រាំពាន់រៀល]
        pick: '55'
        years: [2001, 2007]
        size: [146, 68]
        estimates: {UNC: 4}
        front:
          subject: King Norodom Sihanouk
          numerals: [[0.22, 0.07, 0.18, 0.11], [0.42, 0.28, 0.24, 0.15], [0.82, 0.85, 0.15, 0.09]]
          name_at: [[0.41, 0.07, 0.27, 0.09]]
          words_at: [[0.35, 0.75, 0.24, 0.13]]
          colors: [green, blue, gray]
        back:
          subject: The ancient bridge at Kampong Kdei
          text: [NATIONAL BANK OF CAMBODIA]
          numerals: [[0.03, 0.06, 0.05, 0.29], [0.06, 0.67, 0.2, 0.14], [0.8, 0.7, 0.14, 0.11]]
          name_at: [[0.22, 0.1, 0.39, 0.12], [0.77, 0.07, 0.2, 0.04]]
          words_at: [[0.27, 0.71, 0.27, 0.14]]
        serial: {masks: ['#######'], regions: [[0.45, 0.18, 0.21, 0.08], [0.02, 0.73, 0.21, 0.08]], copies: 2}
        history: >-
          Sihanouk was still on the throne when this note appeared, three years before he abdicated in favor of his son. The
          bridge carried the royal road east from Angkor.
      - id: kh-kingdom-10000-2001
        value: 10000
        words: [មួយម៉ឺនរៀល]
        pick: '56'
        years: [2001, 2006]
        size: [146, 68]
        estimates: {UNC: 7}
        front:
          subject: King Norodom Sihanouk
          numerals: [[0.23, 0.06, 0.23, 0.11], [0.34, 0.51, 0.3, 0.15], [0.81, 0.86, 0.17, 0.09]]
          name_at: [[0.46, 0.07, 0.25, 0.09]]
          words_at: [[0.36, 0.73, 0.25, 0.13]]
          colors: [blue, purple, brown]
        back:
          subject: The Water Festival before the Royal Palace
          text: [NATIONAL BANK OF CAMBODIA]
          numerals: [[0.03, 0.07, 0.04, 0.34], [0.04, 0.71, 0.2, 0.11], [0.74, 0.72, 0.2, 0.1]]
          name_at: [[0.21, 0.09, 0.39, 0.12], [0.74, 0.08, 0.21, 0.05]]
          words_at: [[0.24, 0.72, 0.27, 0.13]]
        serial: {masks: ['#######'], regions: [[0.39, 0.29, 0.2, 0.08], [0.04, 0.73, 0.2, 0.08]], copies: 2}
        history: >-
          Longboats race past the palace each November, when the Tonle Sap river reverses its flow. The note was worth about two
          and a half dollars throughout its life.
      - id: kh-kingdom-20000-2008
        value: 20000
        words: [ពីរម៉ឺនរៀល]
        pick: '60'
        years: [2008, 2008]
        size: [155, 72]
        estimates: {UNC: 10}
        front:
          subject: King Norodom Sihamoni
          numerals: [[0.2, 0.06, 0.31, 0.17], [0.76, 0.5, 0.21, 0.14], [0.79, 0.75, 0.15, 0.08]]
          name_at: [[0.7, 0.07, 0.27, 0.08]]
          words_at: [[0.28, 0.74, 0.25, 0.14]]
          colors: [purple, pink]
        back:
          subject: Angkor Wat and a stone face
          text: [NATIONAL BANK OF CAMBODIA, '2008']
          numerals: [[0.94, 0.09, 0.05, 0.35], [0.05, 0.75, 0.18, 0.1], [0.78, 0.75, 0.19, 0.1]]
          name_at: [[0.36, 0.06, 0.35, 0.11], [0.04, 0.05, 0.2, 0.04]]
          words_at: [[0.37, 0.73, 0.23, 0.12]]
        serial: {masks: ['#######'], regions: [[0.76, 0.2, 0.19, 0.09], [0.29, 0.62, 0.2, 0.08]], copies: 2}
        history: >-
          This was the first note to show King Sihamoni, four years after his coronation. Dollars were then used for most sums of
          this size, so it circulated only lightly.
      - id: kh-kingdom-20000
        value: 20000
        words: [ពីរម៉ឺនរៀល]
        pick: '70'
        years: [2017, null]
        size: [155, 72]
        estimates: {UNC: 9}
        front: {subject: King Norodom Sihamoni, colors: [pink, brown]}
        back: {subject: Banteay Srei temple, text: [NATIONAL BANK OF CAMBODIA, '2017']}
        history: >-
          The note was released in May 2018 for the king's sixty-fifth birthday. Its pink suits the rose-colored sandstone of
          Banteay Srei, the most finely carved temple of the Angkor region.
      - id: kh-kingdom-50000-2001
        value: 50000
        words: [ប្រាំម៉ឺនរៀល]
        pick: '57'
        years: [2001, 2001]
        size: [150, 70]
        estimates: {UNC: 26}
        front:
          subject: King Norodom Sihanouk
          numerals: [[0.23, 0.06, 0.21, 0.11], [0.35, 0.47, 0.29, 0.16], [0.8, 0.87, 0.18, 0.09]]
          name_at: [[0.44, 0.08, 0.25, 0.08]]
          words_at: [[0.37, 0.7, 0.24, 0.15]]
          colors: [brown, pink, olive]
        back:
          subject: An ancient temple
          text: [NATIONAL BANK OF CAMBODIA, '2001']
          numerals: [[0.03, 0.05, 0.05, 0.38], [0.06, 0.71, 0.19, 0.11], [0.76, 0.75, 0.17, 0.09]]
          name_at: [[0.2, 0.09, 0.38, 0.12], [0.74, 0.08, 0.21, 0.04]]
          words_at: [[0.27, 0.74, 0.22, 0.14]]
        serial: {masks: ['#######'], regions: [[0.4, 0.26, 0.2, 0.09], [0.03, 0.73, 0.21, 0.09]], copies: 2}
        history: >-
          At more than twelve US dollars, this was a large note in a country where teachers earned little more in a week. It was
          seldom seen in markets and few were saved.
      - id: kh-kingdom-50000
        value: 50000
        words: [ប្រាំម៉ឺនរៀល]
        pick: '61'
        years: [2013, null]
        size: [155, 72]
        estimates: {UNC: 20}
        front: {subject: King Norodom Sihanouk, colors: [brown, yellow], numerals: [[0.2, 0.06, 0.3, 0.17],
            [0.77, 0.66, 0.21, 0.14], [0.83, 0.81, 0.15, 0.1], [0.11, 0.15, 0.1, 0.45]], name_at: [[0.72, 0.05, 0.26, 0.08]],
            words_at: [[0.27, 0.72, 0.34, 0.17]]}
        back: {subject: A temple and a stone elephant, text: [NATIONAL BANK OF CAMBODIA, '2013'],
            numerals: [[0.93, 0.04, 0.06, 0.32], [0.04, 0.75, 0.18, 0.11], [0.79, 0.75, 0.19, 0.11]],
            name_at: [[0.02, 0.05, 0.23, 0.13]], words_at: [[0.37, 0.72, 0.33, 0.17]]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.32, 0.57, 0.24, 0.12], [0.77, 0.19, 0.21, 0.1]]}
        history: >-
          Issued in May 2014, the note shows the late King Father in old age. It is the riel note that cash machines most often
          pay out to visitors.
      - id: kh-kingdom-100000
        value: 100000
        pick: '62'
        years: [2012, null]
        size: [170, 77]
        estimates: {UNC: 38}
        front: {subject: King Norodom Sihanouk and Queen Monineath, colors: [green]}
        back: {subject: The royal couple with King Sihamoni, text: [NATIONAL BANK OF CAMBODIA, '2012']}
        history: >-
          The highest value in ordinary use was released in May 2013 for King Sihamoni's sixtieth birthday. It shows his parents
          on the front and all three together on the back.
      - id: kh-kingdom-15000
        value: 15000
        pick: '72'
        years: [2019, 2019]
        commemorative: true
        size: [170, 75]
        estimates: {UNC: 9}
        front: {subject: King Norodom Sihamoni, colors: [purple, blue]}
        back: {subject: The king with his parents, text: [NATIONAL BANK OF CAMBODIA]}
        history: >-
          The unusual value marks fifteen years since the king's coronation on 29 October 2004. It is legal tender, but most were
          kept as souvenirs or sold to collectors of odd denominations.
      - id: kh-kingdom-1000-2012
        value: 1000
        words: [មួយពាន់រៀល]
        pick: '63'
        years: [2012, 2012]
        commemorative: true
        size: [148, 68]
        estimates: {UNC: 1.5}
        front: {subject: King Norodom Sihanouk, colors: [purple, blue]}
        back: {subject: The king's funeral carriage, text: [NATIONAL BANK OF CAMBODIA]}
        history: >-
          This note was issued for the cremation of Sihanouk in February 2013 and shows the golden float that bore his coffin. It
          circulated widely beside the ordinary thousand.
  - id: kh-1995
    name: First notes of the restored kingdom
    years: [1995, 1999]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [ធនាគារជាតិ នៃ កម្ពុជា]}
    serial: {masks: ['#######', '######'], copies: 2}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Elections run by the United Nations in 1993 returned Norodom Sihanouk to the throne that he had left nearly forty years
      before. The kingdom's new notes followed in March 1995, with values up to 100,000 riels. The peacekeepers had flooded the
      country with US dollars, however, and the higher riel notes were little used. The low ones served as change.
    types:
      - id: kh-1995-100
        value: 100
        words: [មួយរយរៀល]
        pick: '41'
        years: [1995, 1998]
        printer: national-bank-of-cambodia
        estimates: {UNC: 0.7}
        front:
          subject: The Independence Monument
          numerals: [[0.07, 0.1, 0.11, 0.1], [0.83, 0.1, 0.11, 0.11]]
          name_at: [[0.33, 0.14, 0.33, 0.1]]
          words_at: [[0.1, 0.66, 0.26, 0.13]]
          colors: [gray, green, pink]
        back: {subject: Rubber tapping}
        serial: {masks: ['#######', '######'], copies: 1, regions: [[0.36, 0.26, 0.26, 0.09]]}
        history: >-
          Rubber plantations on the red soils of the east date from French times and were a leading export. The note is dated 1995
          or 1998, and both are very common.
      - id: kh-1995-200
        value: 200
        words: [ពីររយរៀល]
        pick: '42'
        years: [1995, 1998]
        printer: national-bank-of-cambodia
        estimates: {UNC: 0.7}
        front:
          subject: Floodgates
          numerals: [[0.07, 0.08, 0.12, 0.11], [0.81, 0.08, 0.13, 0.12]]
          name_at: [[0.35, 0.18, 0.33, 0.1]]
          words_at: [[0.2, 0.59, 0.19, 0.1]]
          colors: [olive, brown]
        back: {subject: The stone faces of the Bayon}
        serial: {masks: ['#######', '######'], copies: 1, regions: [[0.36, 0.29, 0.26, 0.08]]}
        history: >-
          The sluice gates stand for the irrigation on which the rice crop depends. Worth a few US cents, this was Cambodia's only
          200 riel design for over twenty years.
      - id: kh-1995-500
        value: 500
        words: [ប្រាំរយរៀល]
        pick: '43'
        years: [1996, 1998]
        printer: national-bank-of-cambodia
        estimates: {UNC: 1}
        front: {subject: Angkor Wat, colors: [red, purple]}
        back: {subject: Rice fields}
        history: >-
          Angkor Wat has appeared on the flag of every Cambodian government, and tourists were just returning to it when this note
          was new. It was replaced in 2002.
      - id: kh-1995-1000
        value: 1000
        words: [មួយពាន់រៀល]
        pick: '44'
        years: [1995, 1995]
        calendar: none
        printer: oberthur
        estimates: {UNC: 2}
        front: {subject: The stone faces of the Bayon, colors: [green]}
        back: {subject: The Chanchhaya Pavilion}
        history: >-
          The open pavilion on the palace wall is where kings addressed the crowds. This French-printed thousand is undated, and
          it was followed by a different design after four years.
      - id: kh-1995-1000-1999
        value: 1000
        words: [មួយពាន់រៀល]
        pick: '51'
        years: [1999, 1999]
        estimates: {UNC: 1.3}
        front: {subject: A gate of Angkor and a naga, colors: [brown, olive]}
        back: {subject: A construction site}
        history: >-
          Building work on the back celebrates the reconstruction that began once the last Khmer Rouge forces surrendered. The
          note was the usual change for a dollar in the early 2000s.
      - id: kh-1995-2000
        value: 2000
        words: [ពីរពាន់រៀល]
        pick: '45'
        years: [1995, 1995]
        calendar: none
        printer: oberthur
        estimates: {UNC: 3}
        front: {subject: Fishing on the Tonle Sap, colors: [red, brown]}
        back: {subject: A temple at Angkor}
        history: >-
          Fishermen cast their nets on the great lake that fed the builders of Angkor and still supplies much of the country's
          protein. The value was little used at first.
      - id: kh-1995-5000
        value: 5000
        words: [ប្រាំពាន់រៀល]
        pick: '46'
        years: [1995, 1998]
        printer: oberthur
        estimates: {UNC: 8}
        front: {subject: King Norodom Sihanouk and Banteay Srei, colors: [purple]}
        back: {subject: The Central Market in Phnom Penh}
        history: >-
          The domed Art Deco market of 1937 had appeared on the ten riels of Sihanouk's first reign. The higher notes of 1995
          revive several of those old subjects.
      - id: kh-1995-10000
        value: 10000
        words: [មួយម៉ឺនរៀល]
        pick: '47'
        years: [1995, 1998]
        printer: oberthur
        estimates: {UNC: 13}
        front: {subject: King Norodom Sihanouk, colors: [blue]}
        back: {subject: A racing longboat}
        history: >-
          Crews of dozens paddle the long racing boats at the annual Water Festival. Few people had use for so large a riel note,
          and it is scarcer than its successors.
  - id: kh-republic
    name: Last notes before the Khmer Rouge
    years: [1956, 1975]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front:
      text: [ធនាគារជាតិ នៃ កម្ពុជា, អ្នកក្លែងក្រដាសប្រាក់នឹងត្រូវផ្តន្ទាទោសតាមច្បាប់, ទេសាភិបាល, អគ្គពិនិត្យ, ទីប្រឹក្សាមួយនាក់]
    back: {text: [BANQUE NATIONALE DU CAMBODGE]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Cambodia's first riel notes were large and richly colored, lettered in Khmer and French. They circulated under Prince Sihanouk
      and then under the Khmer Republic, as civil war drove prices up. When the Khmer Rouge took Phnom Penh in April 1975 they abolished
      money, and notes blew about the empty streets. Great stocks survived unissued, so they are cheap today.
    types:
      - id: kh-republic-1
        value: 1
        words: [UN RIEL, មួយរៀល]
        pick: '4'
        printer: bradbury-wilkinson
        size: [128, 64]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Ships in the port of Phnom Penh
          colors: [green]
          numerals: [[0.05, 0.08, 0.05, 0.08], [0.91, 0.08, 0.05, 0.08], [0.05, 0.76, 0.05, 0.09], [0.91, 0.76, 0.05, 0.09]]
          name_at: [[0.28, 0.05, 0.44, 0.11]]
          words_at: [[0.39, 0.17, 0.22, 0.14]]
        back: {subject: The throne hall of the Royal Palace, numerals: [[0.13, 0.69, 0.04, 0.12], [0.81, 0.69, 0.07, 0.12]],
            name_at: [[0.19, 0.84, 0.61, 0.08]], words_at: [[0.71, 0.23, 0.16, 0.09]]}
        serial: {masks: ['######'], copies: 2, regions: [[0.7, 0.2, 0.15, 0.1], [0.15, 0.76, 0.15, 0.09]]}
        history: Seagoing ships reached the capital by sailing up the Mekong through Vietnam. The note was printed for nearly
          twenty years, and early signatures are the scarce ones.
      - id: kh-republic-5
        value: 5
        words: [CINQ RIELS, ប្រាំរៀល]
        pick: '10'
        years: [1962, 1975]
        printer: bradbury-wilkinson
        size: [134, 67]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: A face tower of the Bayon
          colors: [red, pink]
          numerals: [[0.06, 0.08, 0.05, 0.09], [0.89, 0.83, 0.05, 0.1]]
          name_at: [[0.32, 0.08, 0.37, 0.1]]
          words_at: [[0.42, 0.23, 0.16, 0.14]]
        back: {subject: The Chanchhaya Pavilion, numerals: [[0.88, 0.12, 0.06, 0.13], [0.07, 0.74, 0.06, 0.13]],
            name_at: [[0.25, 0.85, 0.51, 0.06]], words_at: [[0.43, 0.23, 0.14, 0.13]]}
        serial: {masks: ['######'], copies: 2, regions: [[0.14, 0.13, 0.16, 0.08], [0.7, 0.13, 0.15, 0.08]]}
        history: The smiling faces of the Bayon may portray the king who built it. The Moonlight Pavilion on the palace wall was
          the stage for the royal dancers.
      - id: kh-republic-100
        value: 100
        words: [CENT RIELS, មួយរយរៀល]
        pick: '15'
        years: [1973, 1975]
        printer: de-la-rue
        size: [172, 77]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: A woman weaving a carpet
          colors: [purple, pink]
          numerals: [[0.05, 0.1, 0.12, 0.11], [0.69, 0.08, 0.13, 0.11], [0.07, 0.82, 0.12, 0.09]]
          words_at: [[0.57, 0.41, 0.3, 0.16]]
          name_at: [[0.3, 0.07, 0.39, 0.12]]
        back: {subject: Angkor Wat, numerals: [[0.05, 0.1, 0.13, 0.12], [0.06, 0.75, 0.13, 0.12], [0.79, 0.82, 0.11, 0.09]],
            name_at: [[0.35, 0.08, 0.38, 0.18]]}
        serial: {masks: ['######'], copies: 2, regions: [[0.61, 0.29, 0.19, 0.09], [0.04, 0.7, 0.19, 0.08]]}
        history: >-
          This note was printed for the Khmer Republic but never released before the government fell. Almost every example is therefore
          in new condition, straight from the captured stocks.
      - id: kh-republic-500
        value: 500
        words: [CINQ CENTS RIELS, ប្រាំរយរៀល]
        pick: '16'
        years: [1973, 1975]
        printer: de-la-rue
        size: [183, 86]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: A girl with a water jar on her head
          colors: [green]
          numerals: [[0.03, 0.08, 0.13, 0.12], [0.81, 0.11, 0.14, 0.12]]
          words_at: [[0.5, 0.42, 0.29, 0.17]]
          name_at: [[0.4, 0.07, 0.39, 0.11]]
        back: {subject: Rice fields, numerals: [[0.05, 0.64, 0.13, 0.1], [0.81, 0.66, 0.14, 0.12]],
            name_at: [[0.28, 0.09, 0.42, 0.17]]}
        serial: {masks: ['######'], copies: 2, regions: [[0.57, 0.29, 0.18, 0.08], [0.03, 0.7, 0.18, 0.08]]}
        history: >-
          The peaceful country scene was issued while the countryside was being lost to the Khmer Rouge and bombed by American aircraft.
          It is among the most attractive cheap notes of Asia.
      - id: kh-republic-1000
        value: 1000
        words: [MILLE RIELS, មួយពាន់រៀល]
        pick: '17'
        years: [1973, 1975]
        printer: bradbury-wilkinson
        size: [186, 89]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: Children at their school desks
          colors: [green]
          numerals: [[0.84, 0.02, 0.14, 0.09], [0.02, 0.86, 0.21, 0.12]]
          words_at: [[0.27, 0.31, 0.24, 0.13]]
          name_at: [[0.31, 0.18, 0.34, 0.13]]
        back: {subject: A stone face at Ta Som temple, numerals: [[0.07, 0.64, 0.2, 0.15], [0.76, 0.66, 0.19, 0.13]],
            name_at: [[0.02, 0.06, 0.36, 0.15]], words_at: [[0.76, 0.8, 0.18, 0.08]]}
        serial: {masks: ['######'], copies: 2, regions: [[0.54, 0.06, 0.17, 0.08], [0.22, 0.53, 0.16, 0.07]]}
        history: The schoolchildren belong to the generation that was about to be sent to the labor camps. That knowledge gives
          this large, common note its hold on collectors.
      - id: kh-republic-10
        value: 10
        words: [DIX RIELS, ដប់រៀល]
        pick: '11'
        years: [1962, 1975]
        printer: de-la-rue
        size: [145, 69]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: Banteay Srei temple
          colors: [red, brown]
          numerals: [[0.06, 0.14, 0.09, 0.12], [0.85, 0.14, 0.09, 0.12], [0.1, 0.88, 0.06, 0.07], [0.84, 0.88, 0.06, 0.07]]
          name_at: [[0.3, 0.21, 0.41, 0.12]]
          words_at: [[0.43, 0.4, 0.16, 0.14]]
        back: {subject: The Central Market in Phnom Penh, colors: [yellow, green, brown], numerals: [[0.05, 0.79, 0.07, 0.12],
            [0.86, 0.79, 0.09, 0.12]], name_at: [[0.47, 0.19, 0.45, 0.07]], words_at: [[0.18, 0.78, 0.15, 0.08]]}
        serial: {masks: ['#####', '######'], copies: 2, regions: [[0.14, 0.75, 0.13, 0.1], [0.74, 0.75, 0.13, 0.1]]}
        history: >-
          The yellow-domed market, built in 1937, was among the largest in Asia. It is paired with a tenth-century temple, the old
          and new Cambodia of Sihanouk's years.
      - id: kh-republic-20
        value: 20
        words: [VINGT RIELS, ម្ភៃរៀល]
        pick: '5'
        printer: bradbury-wilkinson
        size: [156, 72]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: A combine harvester
          colors: [brown, purple]
          numerals: [[0.04, 0.09, 0.08, 0.09], [0.88, 0.09, 0.08, 0.09], [0.04, 0.82, 0.08, 0.1], [0.88, 0.82, 0.08, 0.1]]
          name_at: [[0.32, 0.12, 0.36, 0.12]]
          words_at: [[0.42, 0.36, 0.16, 0.15]]
        back: {subject: Wat Phnom, numerals: [top-left, top-right, bottom-left, bottom-right],
            name_at: [[0.23, 0.8, 0.51, 0.08]], words_at: [[0.65, 0.74, 0.21, 0.08]]}
        serial: {masks: ['######'], copies: 2, regions: [[0.73, 0.21, 0.14, 0.09], [0.12, 0.7, 0.13, 0.08]]}
        history: >-
          The harvester was a hopeful image in a country that reaped by hand. The stupa on the back crowns the little hill from
          which Phnom Penh takes its name.
      - id: kh-republic-50
        value: 50
        words: [CINQUANTE RIELS, ហាសិបរៀល]
        pick: '7'
        printer: de-la-rue
        size: [162, 74]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: Fishermen on the Tonle Sap
          colors: [blue, orange, gray]
          numerals: [[0.03, 0.06, 0.07, 0.09], [0.89, 0.06, 0.07, 0.09], [0.13, 0.82, 0.06, 0.08], [0.8, 0.82, 0.06, 0.08]]
          name_at: [[0.35, 0.07, 0.28, 0.09]]
          words_at: [[0.39, 0.37, 0.21, 0.14]]
        back: {subject: Angkor Wat, colors: [blue, purple, brown], numerals: [[0.06, 0.72, 0.08, 0.12],
            [0.87, 0.76, 0.08, 0.12]], name_at: [[0.31, 0.14, 0.36, 0.21]], words_at: [[0.28, 0.75, 0.19, 0.12]]}
        serial: {masks: ['#####', '######'], copies: 2, regions: [[0.14, 0.29, 0.14, 0.08], [0.71, 0.68, 0.14, 0.08]]}
        history: >-
          Fishermen work great dip nets from their boats on the lake. The note was reprinted for nearly twenty years, and those
          with the last signatures survive in bundles.
      - id: kh-republic-100-1957
        value: 100
        words: [CENT RIELS, មួយរយរៀល]
        pick: '8'
        years: [1957, 1975]
        printer: giesecke-devrient
        size: [175, 77]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: A stone face of the Bayon
          colors: [olive, purple, brown]
          numerals: [[0.08, 0.08, 0.18, 0.15], [0.87, 0.04, 0.11, 0.09], [0.06, 0.84, 0.15, 0.12], [0.77, 0.77, 0.1, 0.1]]
          words_at: [[0.51, 0.38, 0.3, 0.17]]
          name_at: [[0.31, 0.06, 0.48, 0.13]]
        back: {subject: A racing longboat within a large numeral, numerals: [[0.04, 0.83, 0.08, 0.09], [0.88, 0.83, 0.09, 0.09]],
            name_at: [[0.3, 0.07, 0.4, 0.16]], words_at: [[0.76, 0.1, 0.21, 0.09]]}
        serial: {masks: ['######'], copies: 2, regions: [[0.59, 0.24, 0.17, 0.08], [0.04, 0.71, 0.16, 0.09]]}
        history: >-
          The back forms the number 100 from three great ovals, with a racing boat in the middle one. German engraving makes this
          one of the handsomest of the cheap Cambodian notes.
      - id: kh-republic-100-1963
        value: 100
        words: [CENT RIELS, មួយរយរៀល]
        pick: '12'
        years: [1963, 1972]
        printer: giesecke-devrient
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Preah Vihear temple
          numerals: [[0.03, 0.07, 0.13, 0.11], [0.81, 0.09, 0.17, 0.19], [0.68, 0.85, 0.1, 0.1]]
          name_at: [[0.31, 0.11, 0.4, 0.13]]
          words_at: [[0.4, 0.47, 0.32, 0.16]]
          colors: [green, blue, brown]
        back: {subject: An aerial view of the temple on its cliff}
        serial: {masks: ['######'], copies: 2, regions: [[0.4, 0.34, 0.17, 0.07], [0.82, 0.86, 0.16, 0.08]]}
        history: >-
          The World Court awarded the clifftop temple to Cambodia rather than Thailand in 1962, and this note celebrated the
          verdict. The dispute has flared again several times since.
      - id: kh-republic-100-oxen
        value: 100
        words: [CENT RIELS, មួយរយរៀល]
        pick: '13'
        years: [1956, 1972]
        printer: american-bank-note
        size: [175, 77]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: The royal oxen
          colors: [blue]
          numerals: [[0.05, 0.04, 0.12, 0.12], [0.83, 0.04, 0.12, 0.12]]
          name_at: [[0.2, 0.12, 0.37, 0.12]]
          words_at: [[0.2, 0.46, 0.2, 0.14]]
        back: {subject: Three women in ceremonial dress, numerals: [[0.07, 0.12, 0.13, 0.12], [0.81, 0.12, 0.12, 0.12]],
            name_at: [[0.33, 0.8, 0.36, 0.09]], words_at: [[0.73, 0.48, 0.17, 0.09]]}
        serial: {masks: ['######'], copies: 2, regions: [[0.65, 0.15, 0.14, 0.09], [0.1, 0.24, 0.13, 0.1]]}
        history: >-
          At the royal plowing ceremony, sacred oxen foretell the harvest by their choice of food. The note was engraved in New
          York, and large unissued stocks later reached collectors.
      - id: kh-republic-500-1958
        value: 500
        words: [CINQ CENTS RIELS, ប្រាំរយរៀល]
        pick: '14'
        years: [1958, 1970]
        printer: banque-de-france
        size: [179, 96]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: A farmer plowing with oxen
          colors: [olive, green, brown]
          numerals: [[0.08, 0.04, 0.13, 0.12], [0.78, 0.04, 0.14, 0.12]]
          name_at: [[0.3, 0.11, 0.4, 0.1]]
          words_at: [[0.42, 0.19, 0.16, 0.09]]
        back: {subject: A temple gateway, numerals: [[0.08, 0.06, 0.12, 0.1], [0.78, 0.06, 0.14, 0.1]],
            name_at: [[0.32, 0.12, 0.36, 0.19]]}
        serial: {masks: ['#####', '######'], copies: 2, regions: [[0.8, 0.18, 0.11, 0.08], [0.06, 0.88, 0.11, 0.08]]}
        history: >-
          This very large note has the watercolor look of French colonial money. It was demonetized in February 1970 to make
          worthless the stocks held by Vietnamese communist forces.
  - id: kh-1987
    name: State of Cambodia issues
    years: [1987, 1993]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    serial: {masks: ['#######']}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      The government installed by Vietnam renamed the country the State of Cambodia in 1989, as Vietnamese troops left and Soviet
      aid dried up. It covered its budget by printing money, and ever higher values appeared until the United Nations took charge
      in 1992. The notes kept the plain style of the 1979 issue, and unused bundles are still plentiful.
    types:
      - id: kh-1987-10
        value: 10
        words: [ដប់រៀល]
        pick: '34'
        years: [1987, 1987]
        estimates: {F: 0.3, XF: 0.7, UNC: 1.5}
        front: {subject: Harvesting fruit, colors: [green], text: ['1987']}
        back: {subject: A school}
        history: >-
          The design of 1979 was reissued in green with a new date. Reopening the schools, whose teachers the Khmer Rouge had
          singled out, was the government's proudest claim.
      - id: kh-1987-50
        value: 50
        words: [ហាសិបរៀល]
        pick: '35'
        years: [1992, 1992]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.2}
        front:
          subject: A male portrait
          text: ['1992']
          numerals: [[0.1, 0.21, 0.17, 0.34], [0.15, 0.81, 0.09, 0.13], [0.86, 0.66, 0.08, 0.13]]
          name_at: [[0.41, 0.1, 0.19, 0.1]]
          words_at: [[0.14, 0.54, 0.23, 0.13]]
          colors: [purple, brown, green]
        back: {subject: Ships in the port of Kompong Som}
        serial: {masks: ['#######'], regions: [[0.34, 0.2, 0.26, 0.08]], copies: 1}
        history: >-
          Kompong Som, now Sihanoukville, is the country's only deep-water port. The note appeared in the year that prices more
          than doubled, and it was almost useless from the start.
      - id: kh-1987-100
        value: 100
        words: [មួយរយរៀល]
        pick: '36'
        years: [1990, 1990]
        size: [138, 63]
        estimates: {F: 0.3, XF: 0.7, UNC: 1.5}
        front:
          subject: The Independence Monument and a male portrait
          colors: [green, gray]
          text: ['1990', រដ្ឋកម្ពុជា]
          numerals: [[0.05, 0.08, 0.13, 0.11], [0.82, 0.08, 0.13, 0.11], [0.83, 0.87, 0.1, 0.08]]
          words_at: [[0.36, 0.6, 0.25, 0.15]]
          name_at: [[0.39, 0.11, 0.2, 0.12]]
        back:
          subject: A rubber plantation
          numerals: [[0.09, 0.09, 0.15, 0.13], [0.6, 0.68, 0.15, 0.15]]
          words_at: [[0.2, 0.66, 0.28, 0.16]]
          text: [ធនាគារជាតិ នៃ ប្រជាជន កម្ពុជា]
          name_at: [[0.28, 0.12, 0.39, 0.1]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.05, 0.27, 0.22, 0.1], [0.62, 0.72, 0.21, 0.1]]}
        history: >-
          The first hundred since the return of money carries the short-lived name and arms of the State of Cambodia. Rubber from
          the eastern plantations repaid some of the Soviet aid.
      - id: kh-1987-200
        value: 200
        words: [ពីររយរៀល]
        pick: '37'
        years: [1992, 1993]
        estimates: {F: 0.3, XF: 0.7, UNC: 1.5}
        front: {subject: Floodgates, colors: [olive, orange], text: ['1992']}
        back: {subject: The stone faces of the Bayon}
        history: >-
          This value was in use for only a year or two around the elections of 1993. Its design was kept, with the royal arms, for
          the first series of the kingdom.
      - id: kh-1987-500
        value: 500
        words: [ប្រាំរយរៀល]
        pick: '38'
        years: [1991, 1991]
        estimates: {F: 0.4, XF: 1, UNC: 2.5}
        front: {subject: Angkor Wat, colors: [red, brown], text: ['1991']}
        back: {subject: Tractors in a field}
        history: >-
          Dated the year of the Paris peace agreement, this was the largest note in common use when the United Nations arrived. It
          was then worth well under a US dollar.
  - id: kh-1979
    name: People's Republic issue
    years: [1979, 1979]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: ['1979', ធនាគារជាតិ នៃ ប្រជាជន កម្ពុជា]}
    serial: {masks: ['#######'], copies: 1}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      The Khmer Rouge abolished money in 1975 and blew up the central bank. After Vietnam drove them from Phnom Penh, Cambodians traded
      in rice and gold until these notes, dated 1979, were issued in March 1980. With nothing to exchange them for, the government put
      them into circulation as wages. They show a country going back to work.
    types:
      - id: kh-1979-0.1
        value: 0.1
        words: [មួយកាក់]
        pick: '25'
        numeral: '0.1'
        label: 1 Kak
        size: [100, 50]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: The state emblem
          colors: [olive, green, teal]
          numerals: [[0.06, 0.77, 0.06, 0.09], [0.88, 0.77, 0.06, 0.09]]
          words_at: [[0.4, 0.6, 0.2, 0.15]]
          name_at: [[0.25, 0.15, 0.49, 0.12]]
        back: {subject: Water buffalo}
        serial: {masks: ['#######'], copies: 1, regions: [[0.61, 0.4, 0.26, 0.08]]}
        history: A kak was a tenth of a riel, which was first valued at a kilogram of rice. Unused bundles later reached dealers,
          making this one of the cheapest notes in the world.
      - id: kh-1979-0.2
        value: 0.2
        words: [ពីរកាក់]
        pick: '26'
        numeral: '0.2'
        label: 2 Kak
        size: [107, 53]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: The state emblem
          numerals: [[0.04, 0.07, 0.1, 0.1], [0.86, 0.07, 0.1, 0.1], [0.05, 0.84, 0.1, 0.1], [0.85, 0.84, 0.09, 0.1]]
          name_at: [[0.22, 0.07, 0.56, 0.1]]
          words_at: [[0.41, 0.73, 0.18, 0.12]]
          colors: [green, brown]
        back: {subject: Planting rice}
        serial: {masks: ['#######'], copies: 1, regions: [[0.55, 0.57, 0.26, 0.09]]}
        history: Replanting the rice fields was the most urgent task after the famine of 1979. The value is written as a decimal,
          an oddity that attracts collectors of unusual denominations.
      - id: kh-1979-0.5
        value: 0.5
        words: [ប្រាំកាក់]
        pick: '27'
        numeral: '0.5'
        label: 5 Kak
        size: [114, 57]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: A passenger train
          numerals: [[0.04, 0.09, 0.08, 0.1], [0.88, 0.09, 0.07, 0.1], [0.06, 0.85, 0.08, 0.1], [0.85, 0.85, 0.09, 0.1]]
          name_at: [[0.27, 0.07, 0.45, 0.09]]
          words_at: [[0.41, 0.73, 0.17, 0.13]]
          colors: [red, orange]
        back: {subject: Fishing on the Tonle Sap}
        serial: {masks: ['#######'], copies: 1, regions: [[0.12, 0.66, 0.24, 0.09]]}
        history: The great lake swells several times over each monsoon and supplies much of Cambodia's food. The train on the
          front earns this note a place in railway collections.
      - id: kh-1979-1
        value: 1
        words: [មួយរៀល]
        pick: '28'
        size: [124, 62]
        estimates: {F: 0.2, XF: 0.5, UNC: 1}
        front:
          subject: The state emblem
          numerals: [[0.12, 0.11, 0.05, 0.09], [0.83, 0.11, 0.06, 0.09], [0.1, 0.82, 0.05, 0.1], [0.85, 0.82, 0.06, 0.1]]
          name_at: [[0.28, 0.09, 0.43, 0.08]]
          words_at: [[0.39, 0.66, 0.22, 0.13]]
          colors: [brown, yellow]
        back: {subject: The rice harvest}
        serial: {masks: ['#######'], copies: 1, regions: [[0.59, 0.54, 0.23, 0.08]]}
        history: The emblem shows the five towers of Angkor Wat, which every Cambodian government has claimed as its symbol.
          Inflation in the late 1980s ended the note's useful life.
      - id: kh-1979-5
        value: 5
        words: [ប្រាំរៀល]
        pick: '29'
        estimates: {F: 0.3, XF: 0.7, UNC: 1.5}
        front: {subject: 'An official, a farmer, a worker and a soldier', colors: [brown]}
        back: {subject: The Independence Monument}
        history: >-
          Four citizens stand for the classes that were to rebuild the country together. The same design returned in 1987 with a
          new date, and both versions are cheap.
      - id: kh-1979-10
        value: 10
        words: [ដប់រៀល]
        pick: '30'
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: Harvesting fruit, colors: [red]}
        back: {subject: A school}
        history: >-
          The school on the back was a pointed subject, since the previous regime had closed every one. Ten riels was then several
          days' pay for a state employee.
      - id: kh-1979-20
        value: 20
        words: [ម្ភៃរៀល]
        pick: '31'
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: The state emblem
          numerals:
            - [0.09, 0.1, 0.08, 0.08]
            - [0.82, 0.1, 0.09, 0.08]
            - [0.44, 0.71, 0.12, 0.14]
            - [0.05, 0.82, 0.08, 0.08]
            - [0.86, 0.82, 0.09, 0.08]
          name_at: [[0.26, 0.1, 0.48, 0.09]]
          words_at: [[0.39, 0.25, 0.23, 0.15]]
          colors: [purple, pink]
        back: {subject: Water buffalo hauling logs}
        serial: {masks: ['#######'], copies: 2, regions: [[0.18, 0.68, 0.2, 0.07], [0.66, 0.68, 0.19, 0.07]]}
        history: >-
          Draft animals were desperately short after the war, and the buffalo on the back were as precious as machines. The note
          lost its worth in the inflation of the late 1980s.
      - id: kh-1979-50
        value: 50
        words: [ហាសិបរៀល]
        pick: '32'
        estimates: {F: 0.4, XF: 1, UNC: 2.5}
        front:
          subject: A stone face of the Bayon
          numerals: [[0.03, 0.06, 0.1, 0.09], [0.86, 0.06, 0.1, 0.09]]
          name_at: [[0.28, 0.11, 0.44, 0.1]]
          words_at: [[0.36, 0.78, 0.28, 0.12]]
          colors: [red, pink, green]
        back: {subject: Angkor Wat}
        serial: {masks: ['#######'], copies: 2, regions: [[0.18, 0.66, 0.18, 0.08], [0.69, 0.23, 0.19, 0.07]]}
        history: >-
          The highest value of the issue turns from socialist themes to the temples of Angkor. It remained the largest note for
          ten years, until the hundred of 1990.
