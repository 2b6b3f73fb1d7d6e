id: tz-bank-of-tanzania
name: Bank of Tanzania
country: Tanzania
country_code: TZ
region: Africa
years: [1966, null]
printed_names: [BENKI KUU YA TANZANIA, BANK OF TANZANIA]
languages: [sw, en]
currencies:
  tzs: {code: TZS, unit: Shilling, plural: Shillings, printed: [SHILINGI, SHILLINGS]}
history: >-
  The Bank of Tanzania opened in 1966, two years after Tanganyika and Zanzibar united. Its notes are worded mainly in
  Swahili and balance subjects from the mainland and the islands.
series:
  - id: tz-1966
    name: First Nyerere series
    years: [1966, 1977]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Julius Nyerere, text: [BANK OF TANZANIA, LEGAL TENDER FOR, MINISTER FOR FINANCE, GOVERNOR]}
    serial: {masks: ['@ ######', '@@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a giraffe's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Tanganyika and Zanzibar united in 1964, and the new country replaced the East African shilling with its own in
      June 1966. The notes show a youthful Julius Nyerere, the former teacher who led it until 1985. A year after they
      appeared, his Arusha Declaration nationalized the banks and set Tanzania on a socialist course. They are lettered
      mainly in English.
    types:
      - id: tz-1966-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        pick: '1'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [brown]}
        back: {subject: Mount Kilimanjaro}
        history: >-
          Africa's highest mountain fills the back of the only Tanzanian five-shilling note. A torch was lit on its
          summit on the night of independence in 1961. A coin replaced the note in 1972.
      - id: tz-1966-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        size: [143, 70]
        pick: '2'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [green]}
        back: {subject: Sisal drying}
        history: >-
          Sisal fiber hangs out to dry. Tanzania was the world's largest producer at independence, but synthetic rope
          ruined the market within a decade. The note exists with several pairs of signatures.
      - id: tz-1966-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        pick: '3'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [blue]}
        back: {subject: A factory}
        history: >-
          An industrial plant shows the government's hope of making at home what had always been imported. The twenty
          was the equal of the old East African pound and kept its blue color.
      - id: tz-1966-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        size: [156, 83]
        rarity: scarce
        pick: '4'
        estimates: {VF: 25, UNC: 120}
        front: {colors: [red]}
        back: {subject: 'A Maasai herdsman, later wild animals'}
        varieties:
          - {name: With a herdsman, pick: '4'}
          - {name: With wild animals, pick: '5'}
        history: >-
          The first hundred showed a Maasai herdsman with his cattle. It was soon replaced by a version with lions and
          other wildlife, so collectors need two notes to complete the series.
  - id: tz-1978
    name: Swahili series
    years: [1977, 1985]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Julius Nyerere
      text: [BENKI KUU YA TANZANIA, FEDHA HALALI KWA MALIPO YA SHILINGI, WAZIRI WA FEDHA, GAVANA]
    serial: {masks: ['@ ######', '@@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a giraffe's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      English disappeared from the money in the late 1970s, in keeping with Nyerere's policy of making Swahili the
      language of government and schools. It did much to unite more than a hundred peoples. These were hard years, with
      millions moved into collective villages, a costly war against Idi Amin's Uganda, and shops that often had nothing
      to sell.
    types:
      - id: tz-1978-10
        value: 10
        words: [SHILINGI KUMI]
        size: [143, 70]
        pick: '6'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [green]}
        back: {subject: The Arusha Declaration monument and a carving}
        history: >-
          The monument in Arusha commemorates the declaration of socialism and self-reliance made there in 1967. Beside
          it is a spirit figure of the kind carved in ebony by the Makonde of the south.
      - id: tz-1978-20
        value: 20
        words: [SHILINGI ISHIRINI]
        pick: '7'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [blue]}
        back: {subject: A cotton knitting machine}
        history: >-
          Textile machinery represents the state mills that were built to process the cotton grown around Lake Victoria.
          Many stood idle in the early 1980s for lack of power and spare parts.
      - id: tz-1978-100
        value: 100
        words: [SHILINGI MIA MOJA]
        pick: '8'
        estimates: {VF: 4, UNC: 16}
        front: {colors: [purple]}
        back: {subject: 'A teacher, students and farmers'}
        history: >-
          Teaching and farming appear together, as Nyerere believed that they should in every school. His campaigns gave
          Tanzania one of the highest literacy rates in Africa, and he was known as Mwalimu, the teacher.
  - id: tz-1985
    name: Last Nyerere series
    years: [1985, 1986]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Julius Nyerere
      text: [BENKI KUU YA TANZANIA, FEDHA HALALI KWA MALIPO YA SHILINGI, WAZIRI WA FEDHA, GAVANA]
    serial: {masks: ['@ ######', '@@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a giraffe's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      A gray-haired Nyerere appears on notes issued in the year that he retired, one of the first African leaders to
      give up power by choice. The map on the first printing left out the islands of Zanzibar, Pemba and Mafia, an
      awkward slip in a union of mainland and islands. A corrected version followed, and collectors look for both.
    types:
      - id: tz-1985-20
        value: 20
        words: [SHILINGI ISHIRINI]
        pick: '9'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [purple, brown]}
        back: {subject: A tire factory}
        history: >-
          Workers make tires of the kind produced at Arusha, in one of the largest factories of East Africa. The same
          back was kept when a new president took his place on the front.
      - id: tz-1985-50
        value: 50
        words: [SHILINGI HAMSINI]
        pick: '10'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [orange, brown]}
        back: {subject: Building a house}
        history: >-
          Tanzania's first fifty shows people making bricks and building together, the kind of shared village labor that
          Nyerere called ujamaa, or familyhood. The policy was quietly dropped after he left office.
      - id: tz-1985-100
        value: 100
        words: [SHILINGI MIA MOJA]
        years: [1985, 1992]
        pick: '11'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [blue, purple]}
        back: {subject: A graduation procession}
        history: >-
          Graduates walk in procession at the University of Dar es Salaam, then a gathering place for radical scholars
          from all over Africa. Nyerere stayed on this value after leaving the others.
  - id: tz-1986
    name: Mwinyi series
    years: [1986, 1992]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Ali Hassan Mwinyi
      text: [BENKI KUU YA TANZANIA, FEDHA HALALI KWA MALIPO YA SHILINGI, WAZIRI WA FEDHA, GAVANA]
    serial: {masks: ['@ ######', '@@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a giraffe's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Ali Hassan Mwinyi, from Zanzibar, became the second president in 1985 and came to terms with the International
      Monetary Fund the next year. He lifted so many controls that he was nicknamed Mzee Rukhsa, or Mister Permission.
      Goods returned to the shops, but the shilling fell steeply and three higher values were added within five years.
    types:
      - id: tz-1986-20
        value: 20
        words: [SHILINGI ISHIRINI]
        years: [1986, 1990]
        pick: '15'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [purple, brown]}
        back: {subject: A tire factory}
        history: >-
          The last twenty-shilling note differs from the one before it mainly in the portrait. Devaluation reduced it to
          about ten American cents, and a seven-sided coin took its place in 1990.
      - id: tz-1986-50
        value: 50
        words: [SHILINGI HAMSINI]
        pick: '16'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [orange, brown]}
        back: {subject: Building a house}
        history: >-
          The brickmakers of the Nyerere note continue their work under his successor. The fifty was reissued in 1992
          with small changes, just as Tanzania made opposition parties legal again.
      - id: tz-1986-200
        value: 200
        words: [SHILINGI MIA MBILI]
        pick: '18'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [orange, black]}
        back: {subject: Two fishermen}
        history: >-
          The two hundred was a new value in 1986. Its fishermen stand for the coast and islands, where the new
          president had grown up and worked as a schoolteacher before entering politics.
      - id: tz-1986-500
        value: 500
        words: [SHILINGI MIA TANO]
        years: [1989, 1992]
        pick: '21'
        estimates: {VF: 5, UNC: 22}
        front: {colors: [blue]}
        back: {subject: A clove harvest}
        history: >-
          Cloves made the fortune of Zanzibar in the nineteenth century, when the islands grew most of the world's
          supply. The buds are still picked by hand, chiefly on the island of Pemba.
      - id: tz-1986-1000
        value: 1000
        words: [SHILINGI ELFU MOJA]
        years: [1990, 1992]
        pick: '22'
        estimates: {VF: 7, UNC: 30}
        front: {colors: [green, brown]}
        back: {subject: The Kiwira coal mine and a Zanzibar door}
        history: >-
          The first thousand balances the two parts of the union. A coal mine built with Chinese help in the southern
          highlands stands for the mainland, and a carved door for Zanzibar.
  - id: tz-1993
    name: Small Mwinyi series
    years: [1993, 1996]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Ali Hassan Mwinyi
      text: [BENKI KUU YA TANZANIA, FEDHA HALALI KWA MALIPO YA SHILINGI, WAZIRI WA FEDHA, GAVANA]
    serial: {masks: ['@@ ######', '@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a giraffe's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The notes were made smaller in 1993 and gained wild animals on their fronts, as tourism began to rival coffee and
      cotton. Private banks were allowed again in these years and the exchange rate was left to the market. Two much
      larger values followed in 1995, the year of the first multiparty election since the union was formed.
    types:
      - id: tz-1993-50
        value: 50
        words: [SHILINGI HAMSINI]
        pick: '23'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [orange, brown]}
        back: {subject: Building a house}
        history: >-
          This was the last fifty-shilling note, worth about ten American cents when it came out. A coin with Mwinyi's
          portrait replaced it in 1996, and unused bundles went to the collectors' market.
      - id: tz-1993-100
        value: 100
        words: [SHILINGI MIA MOJA]
        pick: '24'
        estimates: {VF: 1, UNC: 3.5}
        front: {subject: Julius Nyerere, colors: [blue]}
        back: {subject: A graduation procession}
        history: >-
          The hundred alone kept the portrait of the retired Nyerere, who remained the most influential man in the
          country. The graduates on the back recall his lifelong concern with education.
      - id: tz-1993-200
        value: 200
        words: [SHILINGI MIA MBILI]
        pick: '25'
        estimates: {VF: 1.2, UNC: 5}
        front:
          colors: [orange, black]
          numerals: [[0.04, 0.06, 0.16, 0.13], [0.8, 0.05, 0.16, 0.13], [0.81, 0.79, 0.16, 0.13]]
          name_at: [[0.24, 0.06, 0.53, 0.08]]
          words_at: [[0.36, 0.6, 0.28, 0.18]]
        back: {subject: Two fishermen}
        serial: {masks: ['@@ ######', '@@ #######'], copies: 2, regions: [[0.19, 0.68, 0.19, 0.08], [0.94, 0.22, 0.03, 0.52]]}
        history: >-
          The fishermen were carried over from the larger note of 1986. This was the final two hundred on paper, since a
          coin with the portrait of Abeid Karume succeeded it in 1998.
      - id: tz-1993-500
        value: 500
        words: [SHILINGI MIA TANO]
        pick: '26'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [purple]}
        back: {subject: A clove harvest}
        history: >-
          The clove pickers of Zanzibar appear again on the smaller five hundred. Competition from Indonesia had by then
          brought down the price of the spice, and the islands were turning to tourism.
      - id: tz-1993-1000
        value: 1000
        words: [SHILINGI ELFU MOJA]
        pick: '27'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [green]}
        back: {subject: The Kiwira coal mine and a Zanzibar door}
        history: >-
          The studded door on the back belongs to the People's Bank of Zanzibar. Hundreds of such carved doors survive
          in Stone Town, where they once advertised the wealth of each merchant.
      - id: tz-1993-5000
        value: 5000
        words: [SHILINGI ELFU TANO]
        years: [1995, 1996]
        pick: '28'
        estimates: {VF: 12, UNC: 50}
        front: {colors: [brown]}
        back: {subject: Giraffes below Kilimanjaro}
        history: >-
          The giraffe is Tanzania's national animal and is protected by law. This first five thousand came out in
          Mwinyi's last year in office and was redesigned without him two years later.
      - id: tz-1993-10000
        value: 10000
        words: [SHILINGI ELFU KUMI]
        years: [1995, 1996]
        rarity: scarce
        pick: '29'
        estimates: {VF: 20, UNC: 80}
        front: {colors: [blue, purple]}
        history: >-
          The first ten thousand was ten times the previous highest value and worth about seventeen American dollars.
          Few people could afford to save one, and it is the key to the series.
  - id: tz-1997
    name: Giraffe series
    years: [1997, 2002]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: A giraffe's head
      text: [BENKI KUU YA TANZANIA, FEDHA HALALI KWA MALIPO YA SHILINGI, WAZIRI WA FEDHA, GAVANA]
    serial: {masks: ['@@ ######', '@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a giraffe's head.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
    history: >-
      President Benjamin Mkapa, elected in 1995, did not put his own portrait on the money. His predecessor's place was
      taken by the head of a giraffe, the national animal, admired for seeing far and harming no one. The backs were
      left much as they had been. Inflation fell to single figures during these years for the first time in a
      generation.
    types:
      - id: tz-1997-500
        value: 500
        words: [SHILINGI MIA TANO]
        size: [138, 69]
        pick: '30'
        estimates: {VF: 1.5, UNC: 5}
        front:
          colors: [green, blue]
          numerals: [[0.04, 0.08, 0.17, 0.14], [0.79, 0.08, 0.17, 0.14], [0.79, 0.82, 0.17, 0.14]]
          name_at: [[0.25, 0.07, 0.51, 0.08]]
          words_at: [[0.35, 0.76, 0.29, 0.2]]
        back: {subject: A clove harvest}
        serial: {masks: ['@@ ######', '@@ #######'], copies: 2, regions: [[0.15, 0.88, 0.2, 0.07], [0.94, 0.23, 0.03, 0.56]]}
        history: >-
          The five hundred became the smallest note once coins had replaced the lower values. Its clove harvest, a
          tribute to Zanzibar, had been on the denomination since it was introduced in 1989.
      - id: tz-1997-1000
        value: 1000
        words: [SHILINGI ELFU MOJA]
        size: [142, 71]
        pick: '31'
        estimates: {VF: 2, UNC: 8}
        front:
          colors: [red, green, brown]
          numerals: [[0.02, 0.07, 0.18, 0.14], [0.78, 0.07, 0.18, 0.14], [0.78, 0.79, 0.18, 0.13]]
          name_at: [[0.24, 0.08, 0.51, 0.09]]
          words_at: [[0.36, 0.6, 0.28, 0.19]]
        back: {subject: The Kiwira coal mine and a Zanzibar door}
        serial: {masks: ['@@ ######', '@@ #######'], copies: 2, regions: [[0.16, 0.71, 0.2, 0.08], [0.94, 0.23, 0.03, 0.53]]}
        varieties:
          - {name: With a giraffe, pick: '31'}
          - {name: 'With Nyerere, 2000', pick: '34'}
        history: >-
          The giraffe held its place on the thousand for only three years. After Julius Nyerere died in 1999, the note
          was reissued with his portrait, and it has carried him ever since.
      - id: tz-1997-5000
        value: 5000
        words: [SHILINGI ELFU TANO]
        size: [145, 73]
        pick: '32'
        estimates: {VF: 7, UNC: 28}
        front: {colors: [purple]}
        back: {subject: Giraffes below Kilimanjaro}
        history: >-
          Giraffes appear on both sides of this note and in its watermark. The snows of Kilimanjaro behind them have
          shrunk to a small fraction of the area that they covered a century ago.
      - id: tz-1997-10000
        value: 10000
        words: [SHILINGI ELFU KUMI]
        size: [149, 75]
        pick: '33'
        estimates: {VF: 12, UNC: 45}
        front: {colors: [blue]}
        history: >-
          The highest value was worth about sixteen American dollars when issued. It circulated as the first large gold
          mines opened near Lake Victoria, which soon made gold the country's leading export.
  - id: tz-2003
    name: Series of 2003
    years: [2003, 2009]
    calendar: none
    tender: withdrawn
    printer: giesecke-devrient
    material: paper
    rarity: common
    front: {text: [BENKI KUU YA TANZANIA, FEDHA HALALI KWA MALIPO YA SHILINGI, WAZIRI WA FEDHA, GAVANA]}
    back: {text: [BANK OF TANZANIA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a giraffe's head.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      English returned to the backs of the notes in 2003 after a quarter of a century, and the printing moved from
      Britain to Germany. Four of the five fronts show big game, the main attraction of a country that has set aside
      about a third of its land for wildlife. The smaller notes of 2010 keep most of the same subjects and colors.
    types:
      - id: tz-2003-500
        value: 500
        words: [SHILINGI MIA TANO, FIVE HUNDRED SHILLINGS]
        size: [130, 63]
        pick: '35'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: A Cape buffalo, colors: [green]}
        back: {subject: The University of Dar es Salaam}
        history: >-
          The buffalo appeared on the five hundred for just one series before Abeid Karume took its place. The arched
          hall on the back is the best-known building of the country's oldest university.
      - id: tz-2003-1000
        value: 1000
        words: [SHILINGI ELFU MOJA, ONE THOUSAND SHILLINGS]
        size: [135, 66]
        pick: '36'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Julius Nyerere, colors: [blue]}
        back: {subject: State House in Dar es Salaam}
        history: >-
          The first printing showed Nyerere's shirt buttoned on the side usual for women's clothing. It was corrected in
          2006, and collectors like to have the two versions side by side.
      - id: tz-2003-2000
        value: 2000
        words: [SHILINGI ELFU MBILI, TWO THOUSAND SHILLINGS]
        size: [140, 69]
        pick: '37'
        estimates: {VF: 2, UNC: 7}
        front: {subject: A lion and Kilimanjaro, colors: [orange, brown]}
        back: {subject: The Old Fort in Zanzibar}
        history: >-
          The two thousand was a new value in 2003. Omani Arabs built the fort on the back after driving out the
          Portuguese, and it is the oldest building in Zanzibar's Stone Town.
      - id: tz-2003-5000
        value: 5000
        words: [SHILINGI ELFU TANO, FIVE THOUSAND SHILLINGS]
        size: [145, 72]
        pick: '38'
        estimates: {VF: 4, UNC: 14}
        front: {subject: A black rhinoceros, colors: [purple]}
        back: {subject: Mining and the House of Wonders}
        history: >-
          The House of Wonders was a sultan's palace, and the first building in Zanzibar to have electric light. It
          shares the back with the gold mining that was transforming the mainland economy.
      - id: tz-2003-10000
        value: 10000
        words: [SHILINGI ELFU KUMI, TEN THOUSAND SHILLINGS]
        size: [150, 75]
        pick: '39'
        estimates: {VF: 7, UNC: 25}
        front: {subject: An elephant, colors: [red]}
        back: {subject: The Bank of Tanzania headquarters}
        history: >-
          A whole elephant stands on the front, where the later note shows only the head. Tanzania then had one of the
          largest herds in Africa, before a wave of poaching more than halved it.
  - id: tz-2010
    name: Series of 2010
    years: [2010, null]
    calendar: none
    tender: current
    printer: crane
    material: paper
    rarity: common
    front:
      text: [BENKI KUU YA TANZANIA, FEDHA HALALI KWA MALIPO YA SHILINGI, WAZIRI WA FEDHA, GAVANA]
      words_at: [[0.74, 0.7, 0.22, 0.06]]
      name_at: [[0.24, 0.04, 0.5, 0.14]]
    back: {text: [BANK OF TANZANIA], words_at: [[0.47, 0.86, 0.5, 0.08]], name_at: [[0.06, 0.04, 0.56, 0.13]]}
    serial: {masks: ['@@ #######'], regions: [[0.05, 0.8, 0.25, 0.12], [0.88, 0.05, 0.03, 0.63]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait of Julius Nyerere.
        side: front
        at: [0.15, 0.42]
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Released at the start of 2011, these undated notes are smaller than their predecessors. The two lowest values show
      the founders of the union of Tanganyika and Zanzibar, and the rest show the animals that draw visitors to the
      Serengeti. The backs divide their buildings between the mainland and the islands. Signatures of the finance
      minister and governor distinguish the printings.
    types:
      - id: tz-2010-500
        value: 500
        words: [SHILINGI MIA TANO, FIVE HUNDRED SHILLINGS]
        size: [120, 60]
        pick: '40'
        estimates: {UNC: 1.5}
        front:
          subject: Abeid Karume
          colors: [green]
          text: [ABEID AMANI KARUME]
          numerals: [[0.06, 0.04, 0.17, 0.17], [0.75, 0.75, 0.19, 0.16]]
        back:
          subject: The University of Dar es Salaam and graduates
          numerals: [[0.81, 0.06, 0.16, 0.14], [0.04, 0.79, 0.18, 0.15]]
        history: >-
          Abeid Karume became president of Zanzibar after the revolution of 1964 and took the islands into union with
          the mainland. His note wore out so fast that a coin was introduced in 2014.
      - id: tz-2010-1000
        value: 1000
        words: [SHILINGI ELFU MOJA, ONE THOUSAND SHILLINGS]
        size: [125, 65]
        pick: '41'
        estimates: {UNC: 2}
        front:
          subject: Julius Nyerere
          colors: [blue]
          numerals: [[0.06, 0.06, 0.21, 0.15], [0.71, 0.8, 0.24, 0.17]]
          text: [MWALIMU JULIUS K. NYERERE]
          name_at: [[0.27, 0.06, 0.51, 0.09]]
          words_at: [[0.71, 0.75, 0.23, 0.06]]
        back: {subject: State House in Dar es Salaam, numerals: [[0.77, 0.06, 0.2, 0.14], [0.04, 0.79, 0.22, 0.15]]}
        serial: {masks: ['@@ #######'], regions: [[0.07, 0.8, 0.22, 0.12], [0.92, 0.13, 0.03, 0.63]], copies: 2}
        history: >-
          Julius Nyerere, known as Mwalimu, the teacher, united more than a hundred peoples through the Swahili language
          and translated Shakespeare into it. He was one of the first African presidents to retire voluntarily.
      - id: tz-2010-2000
        value: 2000
        words: [SHILINGI ELFU MBILI, TWO THOUSAND SHILLINGS]
        size: [130, 66]
        pick: '42'
        estimates: {UNC: 3}
        front:
          subject: A lion
          colors: [orange, brown]
          numerals: [[0.05, 0.06, 0.21, 0.15], [0.7, 0.8, 0.24, 0.16]]
          name_at: [[0.26, 0.06, 0.51, 0.09]]
          words_at: [[0.7, 0.75, 0.23, 0.06]]
        back: {subject: The Old Fort in Zanzibar, numerals: [[0.77, 0.06, 0.2, 0.14], [0.04, 0.79, 0.22, 0.15]]}
        serial: {masks: ['@@ #######'], regions: [[0.05, 0.84, 0.23, 0.11], [0.89, 0.06, 0.04, 0.57]], copies: 2}
        history: >-
          Tanzania has more wild lions than any other country. The fort on the back was built in Stone Town by Omani
          Arabs around 1700, after they had driven the Portuguese from the coast.
      - id: tz-2010-5000
        value: 5000
        words: [SHILINGI ELFU TANO, FIVE THOUSAND SHILLINGS]
        size: [135, 67]
        pick: '43'
        estimates: {UNC: 5}
        front:
          subject: A black rhinoceros
          colors: [purple]
          numerals: [[0.06, 0.04, 0.21, 0.15], [0.68, 0.75, 0.26, 0.17]]
          name_at: [[0.28, 0.04, 0.48, 0.09]]
          words_at: [[0.68, 0.7, 0.24, 0.05]]
        back: {subject: A gold mine at Geita, numerals: [[0.77, 0.06, 0.2, 0.14], [0.04, 0.79, 0.22, 0.15]]}
        serial: {masks: ['@@ #######'], regions: [[0.06, 0.81, 0.22, 0.11], [0.91, 0.05, 0.03, 0.56]], copies: 2}
        history: >-
          The black rhinoceros survives under close guard in the Ngorongoro Crater and the Serengeti. The processing
          plant on the back belongs to a mine near Lake Victoria, as gold is now the country's leading export.
      - id: tz-2010-10000
        value: 10000
        words: [SHILINGI ELFU KUMI, TEN THOUSAND SHILLINGS]
        size: [140, 68]
        pick: '44'
        estimates: {UNC: 9}
        front:
          subject: An elephant
          colors: [red]
          numerals: [[0.07, 0.05, 0.24, 0.15], [0.65, 0.77, 0.3, 0.17]]
          name_at: [[0.3, 0.05, 0.48, 0.08]]
          words_at: [[0.7, 0.72, 0.24, 0.05]]
        back: {subject: The Bank of Tanzania headquarters, numerals: [[0.74, 0.06, 0.23, 0.14], [0.04, 0.79, 0.26, 0.15]]}
        serial: {masks: ['@@ #######'], regions: [[0.07, 0.84, 0.21, 0.11], [0.91, 0.06, 0.03, 0.58]], copies: 2}
        history: >-
          An elephant fronts the highest value, with the bank's twin towers in Dar es Salaam on the back. It is worth
          only a few dollars, so safari visitors who change money receive thick stacks of them.
