id: sl-bank-of-sierra-leone
name: Bank of Sierra Leone
country: Sierra Leone
country_code: SL
region: Africa
years: [1964, null]
pauses: [[1986, 1987], [2008, 2009]]
printed_names: [BANK OF SIERRA LEONE]
languages: [en]
currencies:
  sle: {code: SLE, unit: Leone, plural: Leones, printed: [LEONE, LEONES]}
  sll: {code: SLL, unit: Leone, plural: Leones, printed: [LEONE, LEONES]}
history: >-
  The leone replaced the West African pound in 1964. After decades of inflation and a civil war, three zeros were
  removed in 2022, with the same portraits and colors kept on smaller notes.
series:
  - id: sl-1964
    name: Cotton Tree series
    currency: sll
    years: [1964, 1971]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: scarce
    front:
      subject: The Cotton Tree and the law courts in Freetown
      text: [BANK OF SIERRA LEONE, PROMISE TO PAY ON DEMAND THE SUM OF]
    back: {text: [BANK OF SIERRA LEONE]}
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The leone replaced the West African pound in August 1964, at two to one, three years after independence. Every
      front shows the giant Cotton Tree of Freetown, under which freed slaves from Nova Scotia are said to have given
      thanks on landing in 1792. The tree remained the symbol of the city until a storm brought it down in 2023.
    types:
      - id: sl-1964-1
        value: 1
        words: [ONE LEONE]
        pick: '1'
        estimates: {VF: 10, UNC: 50}
        front: {colors: [green]}
        back: {subject: Diamond mining}
        history: >-
          Diamonds were found in the east of the country in 1930 and soon became its main export. Tens of thousands of
          men left their farms to dig for them in the river gravels.
      - id: sl-1964-2
        value: 2
        words: [TWO LEONES]
        pick: '2'
        estimates: {VF: 12, UNC: 70}
        front: {colors: [red]}
        back: {subject: A village market}
        history: >-
          Two leones equaled one pound sterling. The village scene on the back represents the provinces, which Britain
          had ruled separately from the old colony of freed slaves around Freetown.
      - id: sl-1964-5
        value: 5
        words: [FIVE LEONES]
        pick: '3'
        estimates: {VF: 45, UNC: 250}
        front: {colors: [purple]}
        back: {subject: The docks of Freetown}
        history: >-
          Freetown has one of the largest natural harbors in the world, where Atlantic convoys gathered during the
          Second World War. The five was the highest value and is rarely found unused.
  - id: sl-1974
    name: Siaka Stevens series
    currency: sll
    years: [1972, 1985]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Siaka Stevens, text: [BANK OF SIERRA LEONE, PROMISE TO PAY ON DEMAND THE SUM OF]}
    back: {text: [BANK OF SIERRA LEONE]}
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Siaka Stevens, a former policeman and union leader, made Sierra Leone a republic in 1971 and a one-party state in
      1978. Its diamonds were increasingly smuggled abroad while public services decayed. He spent lavishly on a summit
      of African leaders in 1980, for which some of these notes were given a commemorative overprint, and retired five
      years later at eighty.
    types:
      - id: sl-1974-0.5
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        years: [1972, 1984]
        pick: '4'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [brown]}
        back: {subject: The central bank in Freetown}
        history: >-
          Sierra Leone's only note in cents was worth five of the old shillings. The early printings are undated, while
          those of 1984 survive in quantity and are common in beginners' collections.
      - id: sl-1974-1
        value: 1
        words: [ONE LEONE]
        years: [1974, 1984]
        pick: '5'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [green, olive]}
        back: {subject: The central bank in Freetown}
        history: >-
          The leone was worth more than an American dollar when this note first appeared. Its name, like the country's,
          comes from the Portuguese for the lion mountains above the harbor.
      - id: sl-1974-2
        value: 2
        words: [TWO LEONES]
        years: [1974, 1985]
        pick: '6'
        estimates: {VF: 1, UNC: 5}
        front: {colors: [red, orange]}
        back: {subject: The central bank in Freetown}
        history: >-
          The two was the workhorse of the series and exists with many dates. As prices rose in the 1980s, the banks
          often ran out of notes altogether and rationed withdrawals.
      - id: sl-1974-5
        value: 5
        words: [FIVE LEONES]
        years: [1975, 1985]
        pick: '7'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [purple, blue]}
        back: {subject: The Parliament building}
        history: >-
          The domed parliament on Tower Hill was built by an Israeli firm in time for independence in 1961. From 1978
          all of its members had to belong to the president's party.
      - id: sl-1974-10
        value: 10
        words: [TEN LEONES]
        years: [1980, 1984]
        pick: '8'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [blue, gray]}
        back: {subject: A mining dredge}
        history: >-
          The dredge on the back stands for the mining of diamonds and rutile, an ore of titanium. The ten was added in
          1980, the year of the costly summit in Freetown.
      - id: sl-1974-20
        value: 20
        words: [TWENTY LEONES]
        years: [1982, 1984]
        printer: bradbury-wilkinson
        pick: '14'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [brown, red]}
        back: {subject: Panning for diamonds}
        history: >-
          Diggers wash gravel in hand sieves, the way that most of the country's diamonds are found. The Star of Sierra
          Leone, of nearly a thousand carats, had turned up in 1972.
  - id: sl-1988
    name: Momoh series
    currency: sll
    years: [1988, 1991]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: Joseph Saidu Momoh, text: [BANK OF SIERRA LEONE, PROMISE TO PAY ON DEMAND THE SUM OF]}
    back: {text: [BANK OF SIERRA LEONE]}
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Major General Joseph Momoh, the army commander, was chosen by Siaka Stevens to succeed him in 1985. He inherited
      an empty treasury, and inflation passed one hundred percent. Rebels crossed from Liberia in 1991 to begin an
      eleven-year war, and the next year unpaid young officers came back from the front to complain and ended by
      overthrowing him.
    types:
      - id: sl-1988-10
        value: 10
        words: [TEN LEONES]
        years: [1988, 1988]
        pick: '15'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [green]}
        back: {subject: A cow and farm produce}
        history: >-
          The ten is devoted to farming, which Momoh promised to revive with a green revolution. The country had once
          exported rice, but now had to import it to feed the capital.
      - id: sl-1988-20
        value: 20
        words: [TWENTY LEONES]
        years: [1988, 1988]
        pick: '16'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [brown, red]}
        back: {subject: Panning for diamonds}
        history: >-
          The diamond diggers were carried over from the twenty of the previous president. Control of the gravel pits
          where they worked became the chief prize of the civil war that followed.
      - id: sl-1988-50
        value: 50
        words: [FIFTY LEONES]
        years: [1988, 1989]
        printer: de-la-rue
        pick: '17'
        estimates: {VF: 1, UNC: 3.5}
        front: {colors: [purple, green]}
        back: {subject: Dancers and musical instruments}
        history: >-
          Sierra Leone's first fifty shows the national stadium behind the president, and traditional dancers on the
          back. The national dance troupe had been a sensation at the New York World's Fair of 1964.
      - id: sl-1988-100
        value: 100
        words: [ONE HUNDRED LEONES]
        years: [1988, 1990]
        printer: de-la-rue
        pick: '18'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [blue, green]}
        back: {subject: The central bank in Freetown}
        history: >-
          A ship lies in port behind the portrait. The hundred was five times the previous highest value, yet was worth
          less than one American dollar by the time of its last date.
      - id: sl-1988-500
        value: 500
        words: [FIVE HUNDRED LEONES]
        years: [1991, 1991]
        printer: de-la-rue
        pick: '19'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [red, green]}
        back: {subject: Fishing boats}
        history: >-
          The last note with Momoh's portrait came out in the year that the war began. Its back was kept for a later
          five hundred, with a nineteenth-century chief in the president's place.
  - id: sl-1993
    name: National heroes series
    currency: sll
    years: [1993, 2007]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [BANK OF SIERRA LEONE, PROMISE TO PAY ON DEMAND THE SUM OF]}
    back: {text: [BANK OF SIERRA LEONE]}
    serial: {masks: ['@ ######', '@@ ######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The young officers who seized power in 1992 encouraged a patriotic revival, and heroes from history replaced the
      president on the notes. The series circulated through the worst of the civil war, including the sack of Freetown
      in 1999, and into the peace that was declared in 2002. These large notes were exchanged for smaller ones of
      similar design in 2010.
    types:
      - id: sl-1993-500
        value: 500
        words: [FIVE HUNDRED LEONES]
        years: [1995, 2003]
        pick: '23'
        estimates: {VF: 1, UNC: 3}
        front: {subject: Kai Londo and State House, text: [KAI LONDO], colors: [green, brown]}
        back: {subject: Fishing boats in Freetown harbor}
        history: >-
          Kai Londo was a Kissi warrior who united a large territory in the east in the late nineteenth century. The
          town of Kailahun is named after him. A coin later replaced this note.
      - id: sl-1993-1000
        value: 1000
        words: [ONE THOUSAND LEONES]
        pick: '24'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Bai Bureh, text: [BAI BUREH], colors: [red, yellow]}
        back: {subject: A satellite dish}
        history: >-
          Bai Bureh led the north in a war against the British hut tax in 1898 and held out for most of a year. He has
          been the face of this value ever since 1993.
      - id: sl-1993-2000
        value: 2000
        words: [TWO THOUSAND LEONES]
        years: [2000, 2006]
        pick: '26'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: Isaac Wallace-Johnson, text: [WALLACE-JOHNSON], colors: [brown, orange]}
        back: {subject: The central bank in Freetown}
        history: >-
          Isaac Wallace-Johnson was a journalist and union organizer who founded the West African Youth League. The
          British thought him so dangerous that they interned him for most of the Second World War.
      - id: sl-1993-5000
        value: 5000
        words: [FIVE THOUSAND LEONES]
        pick: '27'
        estimates: {VF: 3, UNC: 10}
        front: {subject: Sengbe Pieh, text: [SENGBE PIEH], colors: [blue, purple]}
        back: {subject: The Bumbuna dam}
        history: >-
          Sengbe Pieh, known in America as Cinqué, led the revolt on the slave ship Amistad in 1839. The United States
          Supreme Court freed the captives, and he returned home in 1842.
      - id: sl-1993-10000
        value: 10000
        words: [TEN THOUSAND LEONES]
        years: [2004, 2007]
        pick: '29'
        estimates: {VF: 5, UNC: 16}
        front: {subject: A dove over a map and the flag, colors: [blue, green]}
        back: {subject: The Cotton Tree}
        history: >-
          The ten thousand was introduced two years after the war ended and takes peace as its subject. The back returns
          to the Cotton Tree, which had been on the very first leones.
  - id: sl-2010
    name: Resized series
    currency: sll
    years: [2010, 2021]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [BANK OF SIERRA LEONE, PROMISE TO PAY ON DEMAND THE SUM OF]}
    back: {text: [BANK OF SIERRA LEONE]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: tactile-marks}
    history: >-
      In 2010 the bank reissued its four notes in smaller, graded sizes, with a coat of varnish to make them last and
      marks for the blind. The portraits stayed the same. An iron ore boom was cut short by the Ebola epidemic of 2014,
      and the leone fell until the largest note was worth less than one American dollar. Three zeros were removed in
      2022.
    types:
      - id: sl-2010-1000
        value: 1000
        words: [ONE THOUSAND LEONES]
        size: [135, 67]
        pick: '30'
        estimates: {UNC: 1.5}
        front:
          subject: Bai Bureh
          text: [BAI BUREH]
          colors: [red, yellow]
          numerals: [[0.02, 0.06, 0.24, 0.15], [0.77, 0.06, 0.21, 0.15], [0.77, 0.84, 0.21, 0.14]]
          name_at: [[0.28, 0.06, 0.42, 0.09]]
          words_at: [[0.28, 0.89, 0.42, 0.09]]
        back:
          subject: A satellite dish
          numerals: [[0.03, 0.1, 0.24, 0.15], [0.77, 0.12, 0.19, 0.12], [0.03, 0.83, 0.2, 0.12]]
          name_at: [[0.28, 0.11, 0.47, 0.09]]
          words_at: [[0.26, 0.88, 0.46, 0.08]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.77, 0.2, 0.19, 0.09], [0.06, 0.22, 0.04, 0.55]]}
        history: >-
          The portrait of the warrior chief Bai Bureh was long based on a single pencil sketch. A photograph of him in
          captivity came to light only in 2012, in an online auction.
      - id: sl-2010-2000
        value: 2000
        words: [TWO THOUSAND LEONES]
        size: [140, 69]
        pick: '31'
        estimates: {UNC: 2}
        front:
          subject: Isaac Wallace-Johnson
          text: [WALLACE-JOHNSON]
          colors: [brown, orange]
          numerals: [[0.01, 0.07, 0.26, 0.15], [0.74, 0.07, 0.23, 0.14], [0.74, 0.84, 0.23, 0.14]]
          name_at: [[0.28, 0.07, 0.41, 0.09]]
          words_at: [[0.28, 0.89, 0.42, 0.09]]
        back:
          subject: The central bank in Freetown
          numerals: [[0.04, 0.1, 0.26, 0.15], [0.76, 0.1, 0.22, 0.13], [0.04, 0.82, 0.21, 0.13]]
          name_at: [[0.3, 0.1, 0.45, 0.09]]
          words_at: [[0.27, 0.87, 0.44, 0.08]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.78, 0.22, 0.19, 0.1], [0.05, 0.24, 0.03, 0.54]]}
        history: >-
          Wallace-Johnson studied in Moscow and agitated against colonial rule in both the Gold Coast and his own
          country. He lived to be a delegate at the independence talks in London in 1960.
      - id: sl-2010-5000
        value: 5000
        words: [FIVE THOUSAND LEONES]
        size: [145, 71]
        pick: '32'
        estimates: {UNC: 3}
        front:
          subject: Sengbe Pieh
          text: [SENGBE PIEH]
          colors: [purple, blue]
          numerals: [[0.01, 0.04, 0.25, 0.15], [0.75, 0.04, 0.23, 0.12], [0.75, 0.79, 0.23, 0.13]]
          name_at: [[0.28, 0.05, 0.41, 0.08]]
          words_at: [[0.26, 0.83, 0.45, 0.09]]
        back:
          subject: The Bumbuna dam
          numerals: [[0.04, 0.05, 0.24, 0.15], [0.77, 0.06, 0.2, 0.12], [0.04, 0.83, 0.21, 0.13]]
          name_at: [[0.29, 0.06, 0.47, 0.09]]
          words_at: [[0.27, 0.86, 0.44, 0.09]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.8, 0.16, 0.17, 0.1], [0.06, 0.23, 0.04, 0.48]]}
        history: >-
          The Bumbuna dam was begun in the 1970s and was nearly finished when the war stopped the work. It finally began
          to send power to Freetown in 2009, just before this note appeared.
      - id: sl-2010-10000
        value: 10000
        words: [TEN THOUSAND LEONES]
        size: [153, 73]
        pick: '33'
        estimates: {UNC: 5}
        front:
          subject: A dove over a map and the flag
          colors: [green, blue]
          numerals: [[0.02, 0.05, 0.26, 0.14], [0.76, 0.05, 0.22, 0.12], [0.75, 0.83, 0.23, 0.13]]
          name_at: [[0.29, 0.04, 0.41, 0.09]]
          words_at: [[0.29, 0.86, 0.42, 0.09]]
        back:
          subject: The Cotton Tree
          numerals: [[0.02, 0.05, 0.27, 0.13], [0.72, 0.05, 0.24, 0.12], [0.02, 0.8, 0.25, 0.12]]
          name_at: [[0.3, 0.05, 0.4, 0.08]]
          words_at: [[0.28, 0.83, 0.43, 0.09]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.8, 0.24, 0.17, 0.1], [0.06, 0.23, 0.03, 0.51]]}
        features:
          - {id: hologram}
        history: >-
          The dove of peace flies over the map on the highest value. People carried these notes in bags by the end of
          their life, and called the three extra digits the zeros of shame.
  - id: sl-2022
    name: New leone
    years: [2022, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: cotton
    rarity: common
    front:
      text: [BANK OF SIERRA LEONE, PROMISE TO PAY ON DEMAND THE SUM OF, GOVERNOR]
      words_at: [[0.29, 0.87, 0.3, 0.09]]
      name_at: [[0.29, 0.08, 0.42, 0.09]]
    back: {text: [BANK OF SIERRA LEONE], words_at: [[0.25, 0.83, 0.26, 0.1]], name_at: [[0.17, 0.09, 0.42, 0.09]]}
    serial: {masks: ['@@ ######'], regions: [[0.67, 0.81, 0.22, 0.11], [0.06, 0.22, 0.04, 0.58]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head and the value.}
      - {id: color-shift-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: tactile-marks}
    history: >-
      On 1 July 2022 one new leone replaced a thousand old ones. The notes keep the familiar portraits and colors in a
      smaller size, so that each is recognizable as the same money without its zeros, and a twenty was added at the top.
      The old notes stayed valid through several extensions, and many people still quote prices in thousands.
    types:
      - id: sl-2022-1
        value: 1
        words: [ONE LEONE]
        size: [120, 62]
        pick: '34'
        estimates: {UNC: 1.2}
        front:
          subject: Bai Bureh
          text: [BAI BUREH]
          colors: [red, pink]
          numerals: [[0.03, 0.07, 0.05, 0.16], [0.94, 0.07, 0.04, 0.16], [0.94, 0.85, 0.04, 0.15]]
          words_at: [[0.29, 0.88, 0.25, 0.09]]
        back:
          subject: A satellite dish
          colors: [blue, red]
          numerals: [[0.04, 0.09, 0.04, 0.16], [0.9, 0.09, 0.05, 0.16], [0.04, 0.75, 0.04, 0.16]]
          words_at: [[0.25, 0.83, 0.25, 0.1]]
        history: >-
          The one is the old thousand with its zeros removed. Bai Bureh, who fought the hut tax of 1898, was exiled to
          the Gold Coast but allowed home to resume his chieftaincy.
      - id: sl-2022-2
        value: 2
        words: [TWO LEONES]
        pick: '35'
        estimates: {UNC: 1.5}
        front:
          subject: Isaac Wallace-Johnson
          text: [WALLACE-JOHNSON]
          colors: [brown, orange]
          numerals: [[0.02, 0.06, 0.08, 0.16], [0.9, 0.04, 0.08, 0.16], [0.9, 0.81, 0.08, 0.16]]
        back:
          subject: The central bank in Freetown
          numerals: [[0.04, 0.09, 0.04, 0.16], [0.9, 0.09, 0.05, 0.16], [0.04, 0.75, 0.04, 0.16]]
        history: >-
          The two keeps the portrait of the labor leader Wallace-Johnson, who built the first mass political movement in
          Sierra Leone. It went into circulation a little later than the other values.
      - id: sl-2022-5
        value: 5
        words: [FIVE LEONES]
        size: [128, 65]
        pick: '36'
        estimates: {UNC: 2}
        front:
          subject: Sengbe Pieh
          text: [SENGBE PIEH]
          colors: [purple]
          numerals: [[0.02, 0.06, 0.08, 0.16], [0.9, 0.04, 0.08, 0.16], [0.9, 0.81, 0.08, 0.16]]
        back: {subject: The Bumbuna dam, numerals: [[0.04, 0.09, 0.04, 0.16], [0.9, 0.09, 0.05, 0.16], [0.04, 0.75, 0.04, 0.16]]}
        history: >-
          Sengbe Pieh was a rice farmer when he was kidnapped and shipped to Cuba. His story was little known in his own
          country until historians and playwrights revived it in the 1980s.
      - id: sl-2022-10
        value: 10
        words: [TEN LEONES]
        size: [135, 68]
        pick: '37'
        estimates: {UNC: 3}
        front:
          subject: A dove over a map and the flag
          colors: [blue, green]
          numerals: [[0.03, 0.07, 0.1, 0.16], [0.9, 0.07, 0.08, 0.16], [0.9, 0.85, 0.08, 0.15]]
        back: {subject: The Cotton Tree, numerals: [[0.04, 0.09, 0.08, 0.16], [0.85, 0.09, 0.1, 0.16], [0.04, 0.75, 0.08, 0.16]]}
        features:
          - {id: holographic-stripe}
        history: >-
          The ancient Cotton Tree on the back fell in a storm in May 2023, less than a year after this note appeared.
          The president compared its loss to that of a national monument.
      - id: sl-2022-20
        value: 20
        words: [TWENTY LEONES]
        size: [138, 70]
        pick: '38'
        estimates: {UNC: 4.5}
        front:
          subject: Constance Cummings-John
          colors: [orange, brown]
          numerals: [[0.03, 0.07, 0.1, 0.16], [0.9, 0.07, 0.08, 0.16], [0.9, 0.85, 0.08, 0.15]]
          text: [CONSTANCE CUMMINGS-JOHN]
        back: {numerals: [[0.04, 0.09, 0.08, 0.16], [0.85, 0.09, 0.1, 0.16], [0.04, 0.75, 0.08, 0.16]]}
        history: >-
          Constance Cummings-John was a teacher and campaigner who became mayor of Freetown in 1966, the first woman to
          hold the office. Her note was a new value, worth twice as much as any before.
