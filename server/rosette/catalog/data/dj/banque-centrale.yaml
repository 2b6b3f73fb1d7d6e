id: dj-banque-centrale
name: Central Bank of Djibouti
country: Djibouti
country_code: DJ
region: Africa
years: [1949, null]
printed_names: [BANQUE CENTRALE DE DJIBOUTI, BANQUE NATIONALE DE DJIBOUTI, RÉPUBLIQUE DE DJIBOUTI, TERRITOIRE FRANÇAIS
    DES AFARS ET DES ISSAS]
languages: [fr, ar]
currencies:
  djf: {code: DJF, unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  Djibouti's franc has been tied to the American dollar since 1949, when the port was still French. A forty-franc
  note with a whale shark marked forty years of independence in 2017.
series:
  - id: dj-1979
    name: National bank series
    years: [1979, 2004]
    calendar: none
    printer: banque-de-france
    material: paper
    rarity: common
    front: {text: [REPUBLIQUE DE DJIBOUTI, BANQUE NATIONALE]}
    features:
      - {id: watermark}
    history: >-
      Djibouti became independent in 1977, the last French territory on the African mainland to do so. It kept the franc
      that had been tied to the American dollar since 1949, and at first kept the colonial designs too, with a new
      title. The country has almost no farmland and lives from its port at the mouth of the Red Sea and from foreign
      military bases.
    types:
      - id: dj-1979-500
        value: 500
        words: [CINQ CENTS FRANCS]
        years: [1979, 1988]
        pick: '36'
        estimates: {VF: 6, UNC: 25}
        front: {subject: A man and the rocks of Lake Abbe}
        back: {subject: Dhows}
        history: >-
          Limestone chimneys rise from the salt flats of Lake Abbe, some of them still venting steam. The dhows on the
          back have linked this coast with Arabia for thousands of years.
      - id: dj-1979-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: '37'
        estimates: {VF: 9, UNC: 30}
        front: {subject: A woman and a train}
        back: {subject: A man with camels}
        history: >-
          The railway to Addis Ababa, finished in 1917, was the reason for the city's growth. Camel caravans still carry
          salt from Lake Assal, the lowest point in Africa, up into Ethiopia.
      - id: dj-1979-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [1979, 2002]
        pick: '38'
        estimates: {VF: 35, UNC: 100}
        front: {subject: A man and a forest}
        back: {subject: A view of the city of Djibouti}
        history: >-
          The capital, seen on the back, is home to about two thirds of the population. The note was worth twenty-eight
          American dollars throughout its life, because the exchange rate never moved.
      - id: dj-1979-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        years: [1984, 1999]
        rarity: scarce
        pick: '39'
        estimates: {VF: 70, UNC: 190}
        front: {subject: A woman with a baby}
        back: {subject: The port of Djibouti}
        history: >-
          The port handles nearly all the trade of landlocked Ethiopia. This large note was worth more than fifty
          American dollars, so few were set aside and collectors pay well above face value.
  - id: dj-1997
    name: Current series
    years: [1997, null]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front: {text: [BANQUE CENTRALE DE DJIBOUTI, LE GOUVERNEUR]}
    back: {text: [البنك المركزي الجيبوتي]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The present notes were introduced one at a time from 1997, and the earliest still carry the bank's former title of
      Banque Nationale. They are lettered in French and Arabic, the two official languages. Every franc is backed by
      American dollars, at a rate of 177.721 that has not changed since 1973, one of the longest-lasting pegs in the
      world.
    types:
      - id: dj-1997-1000
        value: 1000
        words: [MILLE FRANCS]
        years: [2005, null]
        pick: '42'
        estimates: {UNC: 11}
        front: {subject: Ali Ahmed Oudoum and camels, colors: [red]}
        back: {subject: The port of Djibouti}
        history: >-
          The thousand is the smallest regular note, since coins go up to five hundred francs. Its port scene reflects
          the boom that began when Ethiopia's trade was diverted from Eritrea in 1998.
      - id: dj-1997-2000
        value: 2000
        words: [DEUX MILLE FRANCS]
        pick: '43'
        estimates: {UNC: 20}
        front: {subject: A girl and a camel caravan, colors: [blue]}
        back: {subject: A statue and a government building}
        history: >-
          The caravan recalls the nomadic past of both of the country's main peoples, the Somali Issa and the Afar. The
          two thousand was a new value when it appeared in 1997.
      - id: dj-1997-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [2002, null]
        pick: '44'
        estimates: {UNC: 45}
        front: {subject: Mahmoud Harbi and the central bank, colors: [purple]}
        back: {subject: Dancers}
        history: >-
          Mahmoud Harbi led the campaign for independence in the referendum of 1958 and lost. He went into exile and
          died in a plane crash two years later, seventeen years before his goal was reached.
      - id: dj-1997-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        years: [1999, null]
        pick: '45'
        estimates: {UNC: 85}
        front: {subject: Hassan Gouled Aptidon, colors: [green]}
        back: {subject: The central bank}
        history: >-
          Hassan Gouled Aptidon was the first president and governed for twenty-two years, before handing over to his
          nephew in 1999. The highest value was issued in the year that he retired.
  - id: dj-2017
    name: Forty years of independence
    years: [2017, 2017]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    commemorative: true
    front:
      text: [BANQUE CENTRALE DE DJIBOUTI, LE GOUVERNEUR, 40EME ANNIVERSAIRE DE L'INDEPENDANCE]
      numerals: [[0.74, 0.05, 0.16, 0.16], [0.07, 0.07, 0.09, 0.11]]
      words_at: [[0.05, 0.87, 0.18, 0.06]]
      name_at: [[0.27, 0.05, 0.47, 0.1]]
    back: {text: [البنك المركزي الجيبوتي], numerals: [[0.73, 0.78, 0.15, 0.19]], name_at: [[0.22, 0.04, 0.48, 0.12]]}
    serial: {masks: ['DJ #######'], regions: [[0.77, 0.2, 0.19, 0.1], [0.01, 0.26, 0.04, 0.57]], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
    history: >-
      Djibouti marked forty years of independence from France in June 2017 with a note of exactly forty francs. The sum
      is worth less than a quarter of an American dollar and matches no other note or coin, so it was bought chiefly as
      a souvenir. Its low price and striking picture have put it in collections around the world.
    types:
      - id: dj-2017-40
        value: 40
        words: [QUARANTE FRANCS]
        size: [153, 70]
        pick: '46'
        estimates: {UNC: 4}
        front: {subject: A whale shark over a coral reef, colors: [blue, teal]}
        back: {subject: Cranes and ships in the port}
        history: >-
          Young whale sharks gather in the Gulf of Tadjoura every winter to feed on plankton, and swimming with them is
          the country's chief tourist attraction. The container port on the back is its chief business.
