id: kh-national-bank
name: National Bank of Cambodia
country: Cambodia
country_code: KH
region: Asia
years: [1955, null]
printed_names: [ធនាគារជាតិ នៃ កម្ពុជា, NATIONAL BANK OF CAMBODIA, BANQUE NATIONALE DU CAMBODGE]
languages: [km, fr]
currencies:
  khr: {code: KHR, unit: Riel, plural: Riels, printed: [រៀល, RIELS, RIEL]}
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
        pick: '52'
        years: [2002, 2002]
        printer: de-la-rue
        size: [130, 60]
        estimates: {UNC: 0.5}
        front: {subject: Banteay Srei temple, colors: [brown, orange]}
        back: {subject: A dam}
        history: The tenth-century temple is famed for fine carving in pink sandstone. Worth little more than one US cent, the
          note was hardly used, and most went straight to collectors.
      - id: kh-kingdom-100
        value: 100
        pick: '53'
        years: [2001, 2001]
        printer: de-la-rue
        size: [130, 60]
        estimates: {UNC: 0.5}
        front: {subject: The Independence Monument, colors: [purple, brown, green]}
        back: {subject: A school and pupils}
        history: The lotus-shaped tower in Phnom Penh was designed by Vann Molyvann to mark freedom from France. The school stands
          for an education system rebuilt from nothing after 1979.
      - id: kh-kingdom-100-2014
        value: 100
        pick: '65'
        years: [2014, 2014]
        size: [140, 65]
        estimates: {UNC: 0.5}
        front: {subject: 'The young Norodom Sihanouk as a monk, and a Buddha', colors: [orange, brown], numerals: [top-left,
                bottom-right]}
        back: {subject: The Silver Pagoda, text: [NATIONAL BANK OF CAMBODIA], numerals: [top-right, bottom-left, bottom-right],
            name_at: [top-left]}
        history: Like most Cambodian men, King Sihanouk spent a period as a monk. Notes of this smallest value are tucked into
          shrines and given as alms by the handful.
      - id: kh-kingdom-500
        value: 500
        pick: '54'
        years: [2002, 2014]
        size: [138, 64]
        estimates: {UNC: 0.8}
        front: {subject: Angkor Wat, colors: [red, purple, pink]}
        back: {subject: The Kizuna Bridge over the Mekong}
        history: Angkor Wat, built in the twelfth century, is the largest religious monument in the world. The bridge, a gift of
          Japan, was the first across the Mekong in Cambodia.
      - id: kh-kingdom-500-2014
        value: 500
        pick: '66'
        years: [2014, 2014]
        size: [140, 65]
        estimates: {UNC: 0.7}
        front: {subject: King Norodom Sihamoni, colors: [pink, gray]}
        back: {subject: Bridges over the Mekong, text: [NATIONAL BANK OF CAMBODIA]}
        history: Sihamoni taught ballet in Paris before becoming king in 2004. The back thanks Japan for two bridges by showing
          its flag, a rare sight on another country's money.
      - id: kh-kingdom-1000
        value: 1000
        pick: '58'
        years: [2005, 2014]
        size: [140, 65]
        estimates: {UNC: 1}
        front: {subject: A face tower of the Bayon, colors: [brown, purple], numerals: [top-left, bottom-right]}
        back: {subject: The port of Sihanoukville, text: [NATIONAL BANK OF CAMBODIA], numerals: [top-left, bottom-left,
                bottom-right], name_at: [top-right], colors: [blue, purple]}
        serial: {masks: ['#######'], copies: 2, regions: [top-right, bottom-left]}
        history: The serene stone faces date from the reign of Jayavarman VII, around 1200. At about a quarter of a dollar, this
          has been the usual change for greenbacks.
      - id: kh-kingdom-1000-2016
        value: 1000
        pick: '67'
        years: [2016, 2016]
        size: [142, 68]
        estimates: {UNC: 1}
        front: {subject: King Norodom Sihanouk, colors: [purple, blue]}
        back: {subject: The throne hall of the Royal Palace, text: [NATIONAL BANK OF CAMBODIA]}
        history: Sihanouk won independence, ruled as king and as prince, and was twice exiled before his death in 2012. He is
          honored here under his last title, King Father.
      - id: kh-kingdom-2000
        value: 2000
        pick: '59'
        years: [2007, 2015]
        size: [146, 68]
        estimates: {UNC: 1.5}
        front: {subject: Preah Vihear temple, colors: [green]}
        back: {subject: Angkor Wat and a rice harvest, text: [NATIONAL BANK OF CAMBODIA]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a stone face of the Bayon.}
        history: Preah Vihear stands on a cliff at the Thai border and was awarded to Cambodia by the World Court. Fighting broke
          out there in 2008, as this note entered use.
      - id: kh-kingdom-5000
        value: 5000
        pick: '68'
        years: [2015, 2015]
        estimates: {UNC: 3}
        front: {subject: King Norodom Sihanouk in a beret, colors: [purple, brown]}
        back: {subject: The ancient bridge at Kampong Kdei, text: [NATIONAL BANK OF CAMBODIA]}
        history: >-
          The laterite bridge with its serpent balustrades was built about eight hundred years ago and carried highway traffic until
          recently. The note is worth a little over a dollar.
      - id: kh-kingdom-10000
        value: 10000
        pick: '69'
        years: [2015, 2015]
        size: [155, 72]
        estimates: {UNC: 5}
        front: {subject: King Norodom Sihamoni, colors: [blue]}
        back: {subject: The Neak Pean temple, text: [NATIONAL BANK OF CAMBODIA]}
        history: Neak Pean is an island shrine at Angkor whose waters were thought to cure illness. The note was released for the
          king's sixty-second birthday in May 2015.
  - id: kh-republic
    name: Last notes before the Khmer Rouge
    years: [1956, 1975]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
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
        words: [UN RIEL]
        pick: '4'
        printer: bradbury-wilkinson
        size: [128, 64]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: Ships in the port of Phnom Penh, colors: [green]}
        back: {subject: The throne hall of the Royal Palace}
        history: Seagoing ships reached the capital by sailing up the Mekong through Vietnam. The note was printed for nearly
          twenty years, and early signatures are the scarce ones.
      - id: kh-republic-5
        value: 5
        words: [CINQ RIELS]
        pick: '10'
        years: [1962, 1975]
        printer: bradbury-wilkinson
        size: [134, 67]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: A face tower of the Bayon, colors: [red]}
        back: {subject: The Chanchhaya Pavilion}
        history: The smiling faces of the Bayon may portray the king who built it. The Moonlight Pavilion on the palace wall was
          the stage for the royal dancers.
      - id: kh-republic-100
        value: 100
        words: [CENT RIELS]
        pick: '15'
        years: [1973, 1975]
        printer: de-la-rue
        size: [172, 77]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: A woman weaving a carpet, colors: [purple]}
        back: {subject: Angkor Wat}
        history: >-
          This note was printed for the Khmer Republic but never released before the government fell. Almost every example is therefore
          in new condition, straight from the captured stocks.
      - id: kh-republic-500
        value: 500
        words: [CINQ CENTS RIELS]
        pick: '16'
        years: [1973, 1975]
        printer: de-la-rue
        size: [183, 86]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: A girl with a water jar on her head, colors: [green]}
        back: {subject: Rice fields}
        history: >-
          The peaceful country scene was issued while the countryside was being lost to the Khmer Rouge and bombed by American aircraft.
          It is among the most attractive cheap notes of Asia.
      - id: kh-republic-1000
        value: 1000
        words: [MILLE RIELS]
        pick: '17'
        years: [1973, 1975]
        printer: bradbury-wilkinson
        size: [186, 89]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Children at their school desks, colors: [green]}
        back: {subject: A stone face at Ta Som temple}
        history: The schoolchildren belong to the generation that was about to be sent to the labor camps. That knowledge gives
          this large, common note its hold on collectors.
  - id: kh-1979
    name: People's Republic issue
    years: [1979, 1979]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: ['1979']}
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
        pick: '25'
        numeral: '0.1'
        label: 1 Kak
        size: [100, 50]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front: {subject: The state emblem, colors: [olive, green, teal]}
        back: {subject: Water buffalo}
        history: A kak was a tenth of a riel, which was first valued at a kilogram of rice. Unused bundles later reached dealers,
          making this one of the cheapest notes in the world.
      - id: kh-1979-0.2
        value: 0.2
        pick: '26'
        numeral: '0.2'
        label: 2 Kak
        size: [107, 53]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front: {subject: The state emblem, colors: [green, brown]}
        back: {subject: Planting rice}
        history: Replanting the rice fields was the most urgent task after the famine of 1979. The value is written as a decimal,
          an oddity that attracts collectors of unusual denominations.
      - id: kh-1979-0.5
        value: 0.5
        pick: '27'
        numeral: '0.5'
        label: 5 Kak
        size: [114, 57]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front: {subject: A passenger train, colors: [red, orange]}
        back: {subject: Fishing on the Tonle Sap}
        history: The great lake swells several times over each monsoon and supplies much of Cambodia's food. The train on the
          front earns this note a place in railway collections.
      - id: kh-1979-1
        value: 1
        pick: '28'
        size: [124, 62]
        estimates: {F: 0.2, XF: 0.5, UNC: 1}
        front: {subject: The state emblem, colors: [brown, yellow]}
        back: {subject: The rice harvest}
        history: The emblem shows the five towers of Angkor Wat, which every Cambodian government has claimed as its symbol.
          Inflation in the late 1980s ended the note's useful life.
