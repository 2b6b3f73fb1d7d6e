id: ge-national-bank
name: National Bank of Georgia
country: Georgia
country_code: GE
region: Asia
years: [1991, null]
printed_names: [NATIONAL BANK OF GEORGIA, საქართველოს ეროვნული ბანკი]
languages: [ka, en]
currencies:
  gel: {code: GEL, unit: Lari, plural: Lari, printed: [LARI, ლარი]}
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
    front: {text: [საქართველოს ეროვნული ბანკი], numerals: [bottom-left, top-right], name_at: [top]}
    back: {text: [NATIONAL BANK OF GEORGIA], numerals: [bottom-right]}
    serial: {masks: ['@@########'], copies: 2, regions: [top-left, right]}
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
        estimates: {UNC: 7}
        front: {subject: Akaki Tsereteli and a swallow, colors: [blue]}
        back: {subject: David Kakabadze's painting of his mother in Imereti}
        history: The poet Akaki Tsereteli wrote the words of Suliko, Georgia's most famous song. The woman knitting on the back is
          from a painting of his native region, Imereti. This value completed the upgraded series.
      - id: ge-2016-20
        value: 20
        words: [TWENTY LARI]
        pick: '78'
        size: [132, 66]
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
        estimates: {UNC: 52}
        front: {subject: Shota Rustaveli, colors: [purple]}
        back: {subject: The Tbilisi Opera House}
        features:
          - {id: holographic-stripe, side: front}
        history: Shota Rustaveli wrote the national epic, The Knight in the Panther's Skin, at Queen Tamar's court. The back shows
          the Moorish-style opera house that stands on the Tbilisi avenue named after him.
