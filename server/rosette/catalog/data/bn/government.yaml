id: bn-government
name: Brunei
country: Brunei
country_code: BN
region: Asia
years: [1967, null]
printed_names: [NEGARA BRUNEI DARUSSALAM, KERAJAAN BRUNEI, GOVERNMENT OF BRUNEI, BRUNEI DARUSSALAM]
languages: [ms, en]
currencies:
  bnd: {code: BND, unit: Dollar, plural: Dollars, printed: [RINGGIT, DOLLAR, DOLLARS]}
history: >-
  Brunei has issued its own dollar, called the ringgit in Malay, since 1967. It is interchangeable at par with Singapore's. Every note
  shows the sultan, and all have been made of polymer since the 2000s.
series:
  - id: bn-polymer
    name: Polymer issues
    years: [1996, null]
    calendar: gregorian
    tender: current
    printer: note-printing-australia
    material: polymer
    rarity: common
    back: {text: [NEGARA BRUNEI DARUSSALAM]}
    serial: {masks: ['@/# ######', '@/## ######'], copies: 2}
    features:
      - {id: clear-window}
      - {id: shadow-image}
      - {id: raised-print}
      - {id: microprint}
    history: >-
      Brunei was one of the first countries to adopt polymer, in 1996, since paper lasts poorly in Borneo's climate. Every note shows
      Sultan Hassanal Bolkiah, who has reigned since 1967 over a small state made rich by oil and gas. The first series pictured the
      rainforest, and that of 2011, for his sixty-fifth birthday, added mosques and royal buildings.
    types:
      - id: bn-polymer-1996-1
        value: 1
        words: [SATU RINGGIT]
        pick: '22'
        years: [1996, 2008]
        printer: note-printing-australia
        size: [141, 69]
        estimates: {UNC: 3}
        front: {subject: Sultan Hassanal Bolkiah and a riverside simpur, colors: [blue]}
        back: {subject: A rainforest waterfall}
        history: The yellow simpur is the national flower, and most of the country is still covered in forest. This early polymer
          note is a standard item in collections of plastic money.
      - id: bn-polymer-1
        value: 1
        words: [SATU RINGGIT]
        pick: '35'
        years: [2011, null]
        size: [141, 69]
        estimates: {UNC: 2}
        front: {subject: Sultan Hassanal Bolkiah, colors: [blue]}
        back: {subject: The Omar Ali Saifuddien Mosque and a ceremonial barge}
        history: The gold-domed mosque, named for the sultan's father, stands in a lagoon beside a replica of a royal barge.
          Raised dots were added to this series for blind users.
      - id: bn-polymer-5
        value: 5
        words: [LIMA RINGGIT]
        pick: '36'
        years: [2011, null]
        size: [141, 69]
        estimates: {UNC: 7}
        front: {subject: Sultan Hassanal Bolkiah, colors: [green, yellow]}
        back: {subject: The Lapau ceremonial hall}
        history: The Lapau is the hall in which the sultan was crowned in 1968. The note is accepted at face value in Singapore,
          where travelers sometimes receive it in change.
      - id: bn-polymer-10
        value: 10
        words: [SEPULUH RINGGIT]
        pick: '37'
        years: [2011, null]
        size: [141, 69]
        estimates: {UNC: 13}
        front: {subject: Sultan Hassanal Bolkiah, colors: [red, yellow]}
        back: {subject: The Jame' Asr Hassanil Bolkiah Mosque}
        history: >-
          The country's largest mosque has 29 golden domes, because its builder is the twenty-ninth sultan of his line. The 2011 notes
          won an industry prize for their security design.
