id: de-allied-military
name: Allied Military Authority
country: Germany
country_code: DE
region: Europe
years: [1944, 1948]
defunct: true
military: true
printed_names: [ALLIIERTE MILITÄRBEHÖRDE]
languages: [de]
currencies:
  mark: {unit: Mark, plural: Mark, printed: [MARK, PFENNIG]}
history: The Allied armies that entered Germany in 1944 and 1945 paid their troops and local suppliers in military marks,
  equal to the Reichsmark. All four occupying powers used the notes until the currency reforms of 1948.
series:
  - id: de-allied
    name: Allied military marks
    years: [1944, 1948]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: forbes-and-soviet-works
    material: paper
    military: true
    front: {text: [ALLIIERTE MILITÄRBEHÖRDE, SERIE 1944, IN UMLAUF GESETZT IN DEUTSCHLAND]}
    serial: {masks: ['#########', '########']}
    features:
      - id: pattern-watermark
        check: Hold it up to a light. The watermark shows the words Allied Military Authority.
      - {id: underprint}
    history: These notes went into Germany with the invading armies. Washington gave duplicate plates to the Soviet Union,
      which printed vast amounts, and American soldiers converted so many into dollars that the US Army lost heavily. Notes
      from the Boston printer have a tiny letter F hidden in the scrollwork, while Soviet ones do not. All were withdrawn
      in June 1948.
    types:
      - id: de-allied-0.5
        value: 0.5
        words: [FÜNFZIG PFENNIG]
        pick: '191'
        size: [78, 67]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value in an ornate frame, colors: [green, blue]}
        back: {subject: A large letter M, colors: [brown]}
        numeral: 1/2
        label: ½ Mark
        history: The lowest value is nearly square, half the length of a dollar bill. It bought very little in a country where
          the cigarette had become the real unit of account, and soldiers often kept it as a souvenir.
      - id: de-allied-1
        value: 1
        words: [EINE MARK]
        pick: '192'
        size: [78, 67]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The value in an ornate frame, colors: [blue]}
        back: {subject: A large letter M, colors: [brown]}
        history: Worth ten US cents at the army's rate, the one mark is the commonest note of the set. Many were signed by
          comrades or taped into long souvenir strips, which collectors call short snorters.
      - id: de-allied-5
        value: 5
        words: [FÜNF MARK]
        pick: '193'
        size: [78, 67]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value in an ornate frame, colors: [purple, blue]}
        back: {subject: A large letter M, colors: [brown]}
        history: Like the rest of the series, this small note names no country as its issuer, only the Allied military authority.
          Collectors check the corner scrolls for the printer's mark to tell American from Soviet examples.
      - id: de-allied-10
        value: 10
        words: [ZEHN MARK]
        pick: '194'
        size: [112, 67]
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: The value in an ornate frame, colors: [blue]}
        back: {subject: A large letter M, colors: [brown]}
        history: Equal to one dollar of a soldier's pay, this is the only value in the middle size. American replacement notes
          have a dash in place of the first digit and are worth far more.
      - id: de-allied-20
        value: 20
        words: [ZWANZIG MARK]
        pick: '195'
        size: [156, 67]
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: The value in an ornate frame, colors: [green, blue]}
        back: {subject: A large letter M, colors: [brown]}
        history: The twenty is the first of the values cut to the size of a US dollar. It changed hands constantly on the
          black markets of Berlin, where occupation troops sold watches, chocolate and cigarettes.
      - id: de-allied-50
        value: 50
        words: [FÜNFZIG MARK]
        pick: '196'
        size: [156, 67]
        estimates: {F: 3, XF: 9, UNC: 25}
        front: {subject: The value in an ornate frame, colors: [blue]}
        back: {subject: A large letter M, colors: [brown]}
        history: Red Army soldiers received years of back pay in notes like this, which they could not take home and so spent
          freely. The fifty is somewhat harder to find than the values on either side.
      - id: de-allied-100
        value: 100
        words: [HUNDERT MARK]
        pick: '197'
        size: [156, 67]
        estimates: {F: 3, XF: 9, UNC: 25}
        front: {subject: The value in an ornate frame, colors: [purple, blue]}
        back: {subject: A large letter M, colors: [brown]}
        history: A hundred marks was ten dollars at the official rate, and about the price of a pack of American cigarettes
          on the street. It is the highest value that most veterans' collections contain.
