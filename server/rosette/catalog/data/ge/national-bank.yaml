id: ge-national-bank
name: National Bank of Georgia
country: Georgia
country_code: GE
region: Asia
years: [1993, null]
printed_names: [NATIONAL BANK OF GEORGIA, საქართველოს ეროვნული ბანკი]
languages: [ka, en]
currencies:
  gel: {code: GEL, unit: Lari, plural: Lari, printed: [LARI, ლარი]}
  gek: {code: GEK, unit: Kuponi, plural: Kuponi, printed: [კუპონი]}
history: Georgia's national bank issued temporary coupons in 1993, which were wrecked by hyperinflation, and replaced them with
  the lari in 1995 at a million to one. The notes are lettered in the Georgian alphabet and in English.
series:
  - id: ge-2016
    name: Upgraded lari
    years: [2016, null]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    front:
      text: [საქართველოს ეროვნული ბანკი]
      numerals: [[0.02, 0.62, 0.24, 0.34], [0.88, 0.03, 0.1, 0.2]]
      name_at: [[0.25, 0.03, 0.34, 0.1]]
    back: {text: [NATIONAL BANK OF GEORGIA], numerals: [[0.76, 0.64, 0.22, 0.32]]}
    serial: {masks: ['@@########'], copies: 2, regions: [[0.02, 0.03, 0.22, 0.1], [0.91, 0.3, 0.06, 0.62]]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: Georgia renewed its notes between 2016 and 2019, keeping the people and themes chosen in 1995 but giving each value a
      much stronger color and modern security. The fronts are lettered in the country's own alphabet and the backs add English.
      The subjects range from the medieval golden age to the national revival of the nineteenth century, and include two works by
      the painter Pirosmani.
    types:
      - id: ge-2016-5
        value: 5
        words: [FIVE LARI]
        pick: '76'
        years: [2017, null]
        size: [122, 62]
        printer: georgia-contractors
        estimates: {UNC: 4}
        front: {subject: Ivane Javakhishvili and Tbilisi State University, colors: [brown]}
        back: {subject: Pirosmani's fisherman and threshing floor}
        history: The historian Ivane Javakhishvili founded Georgia's first university in 1918. The back has two pictures by Niko
          Pirosmani, a self-taught painter of tavern signs who died in poverty and is now the country's best-loved artist.
      - id: ge-2016-10
        value: 10
        words: [TEN LARI]
        pick: '77'
        years: [2019, null]
        size: [127, 64]
        printer: pwpw
        estimates: {UNC: 7}
        front: {subject: Akaki Tsereteli and a swallow, colors: [blue]}
        back:
          subject: David Kakabadze's painting of his mother in Imereti
          numerals: [[0.76, 0.64, 0.22, 0.32], [0.03, 0.05, 0.08, 0.2]]
          name_at: [[0.95, 0.33, 0.03, 0.33], [0.79, 0.14, 0.03, 0.29]]
        history: The poet Akaki Tsereteli wrote the words of Suliko, Georgia's most famous song. The woman knitting on the back is
          from a painting of his native region, Imereti. This value completed the upgraded series.
      - id: ge-2016-20
        value: 20
        words: [TWENTY LARI]
        pick: '78'
        size: [132, 66]
        printer: georgia-contractors
        estimates: {UNC: 12}
        front: {subject: Ilia Chavchavadze, colors: [red, purple]}
        back: {subject: King Vakhtang Gorgasali and old Tbilisi}
        features:
          - {id: holographic-stripe, side: front}
        history: Ilia Chavchavadze, a writer, publisher and banker, led the national movement until his murder in 1907 and has
          since been made a saint. The mounted king on the back is the legendary founder of Tbilisi.
      - id: ge-2016-50
        value: 50
        words: [FIFTY LARI]
        pick: '79'
        size: [137, 68]
        printer: georgia-contractors
        estimates: {UNC: 27}
        front: {subject: Queen Tamar, colors: [green]}
        back: {subject: 'Sagittarius, from a medieval manuscript'}
        features:
          - {id: holographic-stripe, side: front}
        history: Tamar ruled Georgia at the height of its power around 1200, with the title of king. Her portrait follows a fresco
          in the cave monastery of Vardzia, and the archer comes from an astrological treatise of her time.
      - id: ge-2016-100
        value: 100
        words: [ONE HUNDRED LARI]
        pick: '80'
        size: [142, 70]
        printer: georgia-contractors
        estimates: {UNC: 52}
        front: {subject: Shota Rustaveli, colors: [purple]}
        back: {subject: The Tbilisi Opera House}
        features:
          - {id: holographic-stripe, side: front}
        history: Shota Rustaveli wrote the national epic, The Knight in the Panther's Skin, at Queen Tamar's court. The back shows
          the Moorish-style opera house that stands on the Tbilisi avenue named after him.
  - id: ge-1995
    name: First lari series
    years: [1995, 2014]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    front: {text: [საქართველოს ეროვნული ბანკი, საქართველო]}
    back: {text: [NATIONAL BANK OF GEORGIA]}
    serial: {masks: ['########', '@########'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}, {id: see-through-register}]
    history: The lari replaced Georgia's collapsed coupon currency on 2 October 1995, at one to a million, and has been far
      steadier. Its first notes honor painters, writers and monarchs, and carry the borjgali, an ancient sun symbol with seven
      wings. Brighter designs began to replace them in 2016. Notes dated 2002 or later remain legal tender, while earlier ones can
      only be exchanged at the National Bank.
    types:
      - id: ge-1995-1
        value: 1
        words: [ერთი ლარი, ONE LARI]
        pick: '68'
        years: [1995, 2007]
        size: [115, 61]
        printer: georgia-contractors
        estimates: {XF: 1, UNC: 3}
        front:
          subject: Niko Pirosmani
          text: [1862-1918]
          numerals: [[0.84, 0.65, 0.1, 0.32]]
          name_at: [[0.07, 0.27, 0.25, 0.08]]
          words_at: [[0.86, 0.25, 0.06, 0.41]]
          colors: [gray, blue]
        back:
          subject: 'A stag from his painting, and a view of Tbilisi'
          numerals: [[0.91, 0.78, 0.04, 0.14], [0.12, 0.63, 0.05, 0.1]]
          name_at: [[0.34, 0.85, 0.12, 0.08]]
          words_at: [[0.45, 0.85, 0.11, 0.08], [0.12, 0.24, 0.05, 0.38]]
        varieties: [{year: 1995, pick: '53'}, {year: 1999, pick: '61'}, {year: 2002, pick: '68'}]
        serial: {masks: ['########', '@########'], copies: 2, regions: [[0.77, 0.07, 0.21, 0.08], [0.09, 0.81, 0.21, 0.08]]}
        history: Niko Pirosmani painted tavern signs and animals on black oilcloth and died in poverty in 1918. His note gave way
          to a coin, and is an inexpensive favorite of collectors.
      - id: ge-1995-2
        value: 2
        words: [ორი ლარი, TWO LARI]
        pick: '69'
        years: [1995, 2002]
        size: [115, 61]
        printer: georgia-contractors
        estimates: {XF: 2, UNC: 5}
        front:
          subject: Zakaria Paliashvili and a page of music
          text: [1871-1933]
          numerals: [[0.82, 0.74, 0.09, 0.23]]
          name_at: [[0.07, 0.08, 0.35, 0.11]]
          words_at: [[0.83, 0.48, 0.06, 0.26]]
          colors: [gray, pink, green]
        back:
          subject: The Tbilisi opera house
          numerals: [[0.86, 0.1, 0.08, 0.24], [0.07, 0.45, 0.09, 0.23]]
          name_at: [[0.17, 0.73, 0.04, 0.22]]
          words_at: [[0.17, 0.45, 0.04, 0.28], [0.1, 0.11, 0.04, 0.34]]
        varieties: [{year: 1995, pick: '54'}, {year: 1999, pick: '62'}, {year: 2002, pick: '69'}]
        serial: {masks: ['########', '@########'], copies: 2, regions: [[0.76, 0.07, 0.19, 0.08], [0.06, 0.82, 0.18, 0.08]]}
        history: Zakaria Paliashvili founded Georgian opera, and the score behind him is from Abesalom and Eteri. The
          Moorish-style theater on the back bears his name. A coin replaced the note.
      - id: ge-1995-5
        value: 5
        words: [ხუთი ლარი, FIVE LARI]
        pick: '70'
        years: [1995, 2013]
        size: [115, 61]
        printer: georgia-contractors
        estimates: {XF: 3, UNC: 7}
        front:
          subject: Ivane Javakhishvili
          text: [1876-1940]
          numerals: [[0.81, 0.68, 0.09, 0.28]]
          name_at: [[0.04, 0.07, 0.07, 0.71]]
          words_at: [[0.82, 0.21, 0.07, 0.46]]
          colors: [brown, red]
        back:
          subject: Tbilisi State University
          numerals: [[0.9, 0.76, 0.05, 0.19], [0.11, 0.52, 0.08, 0.12]]
          name_at: [[0.22, 0.45, 0.05, 0.22]]
          words_at: [[0.22, 0.2, 0.05, 0.25], [0.12, 0.05, 0.06, 0.46]]
        varieties: [{year: 1995, pick: '55'}, {year: 1999, pick: '63'}, {year: 2002, pick: '70'}]
        serial: {masks: ['########', '@########'], copies: 2, regions: [[0.77, 0.05, 0.19, 0.08], [0.04, 0.81, 0.19, 0.08]]}
        history: The historian Ivane Javakhishvili helped to found the country's first university in 1918, and it now bears his
          name. The first date of this note is the least common.
      - id: ge-1995-10
        value: 10
        words: [ათი ლარი, TEN LARI]
        pick: '71'
        years: [1995, 2013]
        size: [125, 63]
        printer: georgia-contractors
        estimates: {XF: 6, UNC: 12}
        front:
          subject: Akaki Tsereteli and a swallow
          text: [1840-1915]
          numerals: [[0.8, 0.66, 0.15, 0.19]]
          name_at: [[0.04, 0.07, 0.35, 0.1]]
          words_at: [[0.8, 0.85, 0.15, 0.09]]
          colors: [blue, gray]
        back:
          subject: 'A woman spinning, after David Kakabadze'
          numerals: [[0.03, 0.05, 0.17, 0.18], [0.85, 0.8, 0.1, 0.12]]
          name_at: [[0.24, 0.74, 0.04, 0.19]]
          words_at: [[0.24, 0.56, 0.04, 0.18], [0.04, 0.23, 0.16, 0.08]]
        varieties: [{year: 1995, pick: '56'}, {year: 1999, pick: '64'}, {year: 2002, pick: '71'}]
        serial:
          masks: ['########', '@########', '@@#######']
          copies: 2
          regions: [[0.79, 0.06, 0.18, 0.08], [0.04, 0.85, 0.17, 0.08]]
        history: The poet Akaki Tsereteli wrote the words of Suliko, Georgia's best-known song. The back borrows from a painting
          of his native Imereti, in the west of the country.
      - id: ge-1995-20
        value: 20
        words: [ოცი ლარი, TWENTY LARI]
        pick: '72'
        years: [1995, 2013]
        size: [131, 65]
        printer: georgia-contractors
        estimates: {XF: 11, UNC: 22}
        front:
          subject: Ilia Chavchavadze
          text: [1837-1907]
          numerals: [[0.79, 0.66, 0.17, 0.2]]
          name_at: [[0.03, 0.07, 0.06, 0.68]]
          words_at: [[0.79, 0.86, 0.17, 0.09]]
          colors: [brown, gray]
        back:
          subject: The statue of King Vakhtang Gorgasali
          numerals: [[0.04, 0.72, 0.17, 0.21], [0.85, 0.08, 0.11, 0.14]]
          words_at: [[0.23, 0.45, 0.04, 0.38]]
        varieties: [{year: 1995, pick: '57'}, {year: 1999, pick: '65'}, {year: 2002, pick: '72'}]
        serial: {masks: ['########', '@########'], copies: 2, regions: [[0.79, 0.05, 0.17, 0.07], [0.04, 0.84, 0.17, 0.07]]}
        history: Ilia Chavchavadze, a writer, editor and banker, led the national revival of the nineteenth century. The horseman
          on the back is the fifth-century king who founded Tbilisi.
      - id: ge-1995-50
        value: 50
        words: [ორმოცდაათი ლარი, FIFTY LARI]
        pick: '73'
        years: [1995, 2013]
        size: [135, 66]
        printer: georgia-contractors
        estimates: {XF: 26, UNC: 48}
        front:
          subject: Queen Tamar
          numerals: [[0.81, 0.71, 0.15, 0.24]]
          name_at: [[0.02, 0.08, 0.05, 0.77]]
          words_at: [[0.07, 0.11, 0.03, 0.67]]
          colors: [green, gray, brown]
        back:
          subject: 'Sagittarius, from a medieval manuscript'
          numerals: [[0.09, 0.78, 0.11, 0.17], [0.92, 0.83, 0.05, 0.12]]
          name_at: [[0.31, 0.41, 0.06, 0.24]]
          words_at: [[0.31, 0.07, 0.06, 0.33], [0.92, 0.05, 0.05, 0.77]]
        varieties: [{year: 1995, pick: '58'}, {year: 1999, pick: '66'}, {year: 2004, pick: '73'}]
        serial: {masks: ['########', '@########'], copies: 2, regions: [[0.8, 0.1, 0.17, 0.07], [0.12, 0.88, 0.16, 0.07]]}
        history: Queen Tamar ruled at the height of Georgia's power, around 1200. The archer on the back comes from an
          astrological manuscript of her time. Few were saved in new condition.
      - id: ge-1995-100
        value: 100
        words: [ასი ლარი, ONE HUNDRED LARI]
        pick: '74'
        size: [140, 67]
        printer: georgia-contractors
        estimates: {XF: 50, UNC: 90}
        front:
          subject: Shota Rustaveli
          numerals: [[0.79, 0.72, 0.16, 0.16]]
          name_at: [[0.18, 0.27, 0.27, 0.08]]
          words_at: [[0.8, 0.88, 0.15, 0.07]]
          colors: [gray, olive, brown]
        back:
          subject: A relief of Daniel in the lions' den
          numerals: [[0.06, 0.07, 0.1, 0.23], [0.83, 0.59, 0.13, 0.28]]
          name_at: [[0.38, 0.72, 0.13, 0.06]]
          words_at: [[0.51, 0.72, 0.3, 0.06], [0.83, 0.87, 0.13, 0.09]]
        varieties: [{year: 1995, pick: '59'}, {year: 1999, pick: '67'}, {year: 2004, pick: '74'}]
        serial: {masks: ['########', '@########'], copies: 2, regions: [[0.79, 0.11, 0.16, 0.07], [0.15, 0.84, 0.17, 0.07]]}
        history: Shota Rustaveli wrote the national epic, The Knight in the Panther's Skin. The relief on the back is from the
          church at Martvili. The early dates bring the highest prices.
      - id: ge-1995-200
        value: 200
        words: [ორასი ლარი, TWO HUNDRED LARI]
        pick: '75'
        years: [2006, 2006]
        size: [146, 72]
        printer: giesecke-devrient
        estimates: {UNC: 125}
        front:
          subject: Kakutsa Cholokashvili
          text: [National Bank of Georgia]
          numerals: [[0.79, 0.71, 0.18, 0.21], [0.03, 0.06, 0.13, 0.5]]
          name_at: [[0.93, 0.13, 0.04, 0.52]]
          words_at: [[0.79, 0.91, 0.18, 0.07]]
          colors: [yellow, blue]
        back:
          subject: A view of Sukhumi
          numerals: [[0.04, 0.75, 0.16, 0.15], [0.83, 0.4, 0.12, 0.49]]
          name_at: [[0.82, 0.32, 0.14, 0.08]]
          words_at: [[0.82, 0.9, 0.15, 0.06]]
        serial: {masks: ['########', '@########'], copies: 2, regions: [[0.76, 0.07, 0.17, 0.07], [0.02, 0.91, 0.17, 0.07]]}
        history: Kakutsa Cholokashvili led the armed resistance to Soviet rule in the 1920s. The back shows the capital of
          Abkhazia, which has been outside the government's control since 1993.
  - id: ge-kuponi
    name: Coupons
    currency: gek
    years: [1993, 1994]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    size: [105, 53]
    front: {text: [საქართველოს ეროვნული ბანკი]}
    serial: {masks: ['########']}
    features: [{id: pattern-watermark}, {id: guilloche}]
    history: Georgia left the ruble in April 1993, in the middle of civil war, and issued coupons that lost value faster than
      almost any other post-Soviet money. Four issues in two years took the highest note to one million, by way of odd steps such
      as 3,000 and 150,000. The first designs show Tbilisi and the later ones griffins. A million coupons became one lari in
      October 1995.
    types:
      - id: ge-kuponi-5
        value: 5
        pick: '25'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 0.7, UNC: 2}
        front:
          subject: Tbilisi below Mount Mtatsminda
          numerals: [[0.32, 0.35, 0.1, 0.22]]
          words_at: [[0.56, 0.22, 0.22, 0.13]]
          colors: [brown]
        back: {subject: The cave monastery of Vardzia}
        history: The lowest value of the first issue shows the capital beneath its holy mountain. It matched five rubles on the
          first day and was worthless within weeks.
      - id: ge-kuponi-10
        value: 10
        pick: '26'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 0.7, UNC: 2}
        front:
          subject: Tbilisi below Mount Mtatsminda
          numerals: [[0.28, 0.35, 0.18, 0.22]]
          words_at: [[0.56, 0.22, 0.22, 0.13]]
          colors: [yellow, brown]
        back: {subject: The cave monastery of Vardzia}
        history: Vardzia, on the back, is a monastery of hundreds of rooms cut into a cliff in the twelfth century. Collectors
          separate two printings of this value by their ornaments.
      - id: ge-kuponi-50
        value: 50
        pick: '27'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 0.7, UNC: 2}
        front:
          subject: Tbilisi below Mount Mtatsminda
          numerals: [[0.28, 0.35, 0.18, 0.22]]
          words_at: [[0.56, 0.22, 0.22, 0.13]]
          colors: [blue]
        back: {subject: The cave monastery of Vardzia}
        history: The coupons were meant to circulate beside the ruble only briefly. Traders soon refused them, and small values
          such as this one were left unspent in large numbers.
      - id: ge-kuponi-100
        value: 100
        pick: '28'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: Tbilisi below Mount Mtatsminda, colors: [green, brown]}
        back: {subject: The cave monastery of Vardzia}
        history: The horseman in the view of Tbilisi is King Vakhtang Gorgasali, the city's founder. All the early coupons share
          the design and differ only in color and value.
      - id: ge-kuponi-250
        value: 250
        pick: '43'
        years: [1993, 1993]
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: Two griffins, colors: [blue]}
        back: {subject: Bunches of grapes}
        history: The later coupons replace the city view with griffins from medieval stone carving. This lowest value of the dated
          issue had almost no use in trade.
      - id: ge-kuponi-500
        value: 500
        pick: '29'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 1, UNC: 3}
        front: {subject: Tbilisi below Mount Mtatsminda, colors: [purple]}
        back: {subject: The cave monastery of Vardzia}
        history: This value belongs only to the first issue, because inflation had overtaken it by the time of the second. It is a
          little harder to find than its neighbors.
      - id: ge-kuponi-1000
        value: 1000
        pick: '30'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 1, UNC: 3}
        front: {subject: Tbilisi below Mount Mtatsminda, colors: [gray, brown]}
        back: {subject: The cave monastery of Vardzia}
        history: A thousand coupons was a useful sum in the spring of 1993 and bought almost nothing by winter. Surviving notes
          are mostly either unused or very worn.
      - id: ge-kuponi-2000
        value: 2000
        pick: '44'
        years: [1993, 1993]
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: Two griffins, colors: [green, blue]}
        back: {subject: Bunches of grapes}
        history: The grapes on the back stand for a winemaking tradition some eight thousand years old. The note is common in new
          condition, since it was obsolete almost at once.
      - id: ge-kuponi-3000
        value: 3000
        pick: '45'
        years: [1993, 1993]
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: Two griffins, colors: [brown, yellow]}
        back: {subject: Bunches of grapes}
        history: Three thousand is a value that very few countries have printed, and it continues the Soviet habit of counting in
          threes. Collectors of odd denominations seek it for that reason.
      - id: ge-kuponi-5000
        value: 5000
        pick: '31'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 1, UNC: 4}
        front: {subject: Tbilisi below Mount Mtatsminda, colors: [green, brown]}
        back: {subject: The cave monastery of Vardzia}
        history: Mtatsminda, the mountain above the city, holds the pantheon where Georgia's writers are buried. This was the
          second highest note when the coupons were first released.
      - id: ge-kuponi-10000
        value: 10000
        pick: '32'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 1, UNC: 4}
        front: {subject: Tbilisi below Mount Mtatsminda, colors: [purple, brown]}
        back: {subject: The cave monastery of Vardzia}
        history: The top value of the first issue held that rank for only months. It was reprinted as prices rose, and specialists
          collect both versions of the note.
      - id: ge-kuponi-20000
        value: 20000
        pick: '46'
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: Two griffins, colors: [purple]}
        back: {subject: Bunches of grapes}
        history: This is the only griffin coupon that exists with both dates, 1993 and 1994. By the second of them it was worth no
          more than a few US cents.
      - id: ge-kuponi-25000
        value: 25000
        pick: '40'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 1, UNC: 4}
        front: {subject: Tbilisi below Mount Mtatsminda, colors: [orange, brown]}
        back: {subject: The cave monastery of Vardzia}
        history: Added later in 1993, as war in Abkhazia drained the treasury, this note keeps the first design. It is usually
          sold in sets that show the course of the inflation.
      - id: ge-kuponi-30000
        value: 30000
        pick: '47'
        years: [1994, 1994]
        estimates: {XF: 1, UNC: 3}
        front: {subject: Two griffins, colors: [red, brown]}
        back: {subject: Bunches of grapes}
        history: The unusual value of thirty thousand appeared in 1994, when prices were rising by half or more in a month. It
          became three tetri at the reform.
      - id: ge-kuponi-50000
        value: 50000
        pick: '48'
        years: [1994, 1994]
        estimates: {XF: 1, UNC: 3}
        front: {subject: Two griffins, colors: [olive, green]}
        back: {subject: Bunches of grapes}
        history: By 1994 coupons were used mainly for bread and the metro, while other trade ran on rubles and dollars. This note
          replaced an earlier one with a view of Tbilisi.
      - id: ge-kuponi-100000
        value: 100000
        pick: 48A
        years: [1994, 1994]
        estimates: {XF: 1, UNC: 3}
        front: {subject: Two griffins, colors: [gray]}
        back: {subject: Bunches of grapes}
        history: A hundred thousand coupons was exchanged for a coin of ten tetri in 1995. Many people did not trouble to hand
          such notes in, so they remain plentiful.
      - id: ge-kuponi-150000
        value: 150000
        pick: '49'
        years: [1994, 1994]
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: Two griffins, colors: [teal, blue]}
        back: {subject: Bunches of grapes}
        history: Hardly any other country has issued a note for one hundred and fifty thousand of anything. The odd figure makes
          this the most asked-for of the middle values.
      - id: ge-kuponi-250000
        value: 250000
        pick: '50'
        years: [1994, 1994]
        estimates: {XF: 2, UNC: 6}
        front: {subject: Two griffins, colors: [brown, orange]}
        back: {subject: Bunches of grapes}
        history: The quarter million came late in the inflation and saw real daily use. Crisp examples are therefore less common
          than those of the lower coupons.
      - id: ge-kuponi-500000
        value: 500000
        pick: '51'
        years: [1994, 1994]
        estimates: {XF: 2, UNC: 7}
        front: {subject: Two griffins, colors: [purple]}
        back: {subject: Bunches of grapes}
        history: Half a million coupons was worth well under a US dollar when the currency finally steadied at the end of 1994. It
          became fifty tetri the next year.
      - id: ge-kuponi-1000000
        value: 1000000
        pick: '52'
        years: [1994, 1994]
        estimates: {XF: 5, UNC: 14}
        front: {subject: Two griffins, colors: [red]}
        back: {subject: Bunches of grapes}
        history: The highest note in Georgian history was exchanged for exactly one lari. Most were handed in, and its round
          number keeps it in demand among collectors of inflation money.
      - id: ge-kuponi-1
        value: 1
        pick: '33'
        years: [1993, 1993]
        calendar: none
        estimates: {XF: 0.5, UNC: 1.5}
        front:
          subject: Tbilisi below Mount Mtatsminda
          numerals: [[0.34, 0.35, 0.07, 0.22]]
          words_at: [[0.56, 0.22, 0.22, 0.13]]
          colors: [red, pink]
        back: {subject: The cave monastery of Vardzia}
        serial: {masks: ['######'], regions: [[0.67, 0.32, 0.22, 0.13]], copies: 1}
        history: >-
          The single coupon came with the second issue of 1993, when it could already buy nothing. The equestrian statue shows
          King Vakhtang Gorgasali, the founder of Tbilisi. Unused bundles survived, so it is a common beginner's note.
