id: de-rentenbank
name: Deutsche Rentenbank
country: Germany
country_code: DE
region: Europe
years: [1923, 1948]
defunct: true
printed_names: [Rentenbankschein, Deutsche Rentenbank]
languages: [de]
currencies:
  rentenmark: {unit: Rentenmark, plural: Rentenmark, printed: [Rentenmark]}
history: The Rentenbank was set up in October 1923 to end the hyperinflation, with a currency secured by a charge on German
  farmland and industry. One Rentenmark replaced a trillion paper marks, and its small notes lasted until 1948.
series:
  - id: de-rentenmark
    name: Later Rentenmark notes
    years: [1926, 1948]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: reichsdruckerei
    material: paper
    front: {text: [Rentenbankschein, Deutsche Rentenbank]}
    serial: {masks: ['@ ########', '@ #######']}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
    history: The Rentenmark stopped the great inflation in November 1923, and was meant to disappear once the Reichsmark was
      established. Its small notes proved too useful to withdraw, and circulated at par with the Reichsmark until 1948. Their
      sheaves of grain recall that the currency was backed by farmland. They were put out in quantity in 1939, when silver
      and nickel coins were called in.
    types:
      - id: de-rentenmark-1
        value: 1
        words: [Eine Rentenmark]
        pick: '173'
        years: [1937, 1948]
        size: [120, 65]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 30. Januar 1937']
          colors: [olive, yellow]
        back: {subject: A sheaf of grain}
        history: Although dated 1937, this note was held back until the first days of the war, when it replaced the nickel
          mark. In 1948 the Soviet zone reused it with a coupon stuck on the front.
      - id: de-rentenmark-2
        value: 2
        words: [Zwei Rentenmark]
        pick: '174'
        years: [1937, 1948]
        size: [125, 70]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 30. Januar 1937']
          colors: [brown]
        back: {subject: A sheaf of grain}
        history: The brown two Rentenmark was everyday change in wartime Germany and a common soldier's souvenir afterward.
          Notes with seven-digit serials are the earlier printing and are worth more than those with eight.
      - id: de-rentenmark-5
        value: 5
        words: [Fünf Rentenmark]
        pick: '169'
        years: [1926, 1948]
        estimates: {F: 1.5, XF: 6, UNC: 18}
        front:
          subject: A farm girl with a sheaf
          text: ['Berlin, den 2. Januar 1926']
          colors: [green, brown]
        back: {subject: A sheaf of grain}
        history: A young woman carrying grain personifies the land on which the currency rested. The note was in use for more
          than twenty years under three regimes, and so is usually found well worn.
