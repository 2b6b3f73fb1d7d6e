id: rs-serbian-national-bank
name: Serbian National Bank
country: Serbia
country_code: RS
region: Europe
years: [1941, 1944]
defunct: true
printed_names: [СРПСКА НАРОДНА БАНКА]
languages: [sr]
currencies:
  dinar: {unit: Dinar, plural: Dinara, printed: [СРПСКИХ ДИНАРА, ДИНАРА]}
history: The German occupiers closed the National Bank of Yugoslavia in 1941 and set up this bank in Belgrade in its place. Its
  Serbian dinar financed the occupation and was withdrawn after the liberation.
series:
  - id: rs-1941
    name: Occupation dinar
    years: [1941, 1943]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    printer: zin-belgrade
    front: {text: [СРПСКА НАРОДНА БАНКА, ПЛАЋА ДОНОСИОЦУ]}
    features: [{id: watermark}]
    history: After the Axis powers divided Yugoslavia in April 1941, occupied Serbia received a dinar of its own. The first notes
      were Yugoslav designs with a new name printed over the old, and later ones show farmers and figures from Serbian history.
      They were printed in rising quantities to pay for the occupation, and many survive.
    types:
      - id: rs-1941-100
        value: 100
        words: [СТО ДИНАРА СРПСКИХ]
        pick: '23'
        years: [1941, 1941]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: A seated woman with a sword
          text: ['БЕОГРАД, 1 МАЈ 1941', СРПСКИХ]
          colors: [purple, yellow]
          numerals: [[0.06, 0.09, 0.08, 0.16], [0.87, 0.09, 0.08, 0.16]]
          name_at: [[0.25, 0.06, 0.42, 0.11], [0.13, 0.56, 0.22, 0.05]]
          words_at: [[0.15, 0.21, 0.36, 0.22]]
        history: This is the Yugoslav hundred dinara of 1929, with dark panels printed over the name of the kingdom's bank and its
          signatures. The overprint is dated two weeks after the surrender. It is among the commonest notes of the occupation.
      - id: rs-1941-500-1942
        value: 500
        pick: '31'
        years: [1942, 1942]
        estimates: {F: 2, XF: 6, UNC: 15}
        front:
          subject: A farmer sowing
          text: ['БЕОГРАД, 1 МАЈ 1942']
          colors: [brown, yellow]
          numerals: [[0.4, 0.34, 0.23, 0.22], [0.04, 0.1, 0.12, 0.12], [0.84, 0.1, 0.12, 0.12]]
          name_at: [[0.36, 0.11, 0.31, 0.15]]
          words_at: [[0.38, 0.53, 0.27, 0.09]]
        history: A sower strides across the front, opposite the Serbian double-headed eagle. The government installed by the
          Germans idealized peasant life, and its money followed suit. The note is common, though its wide margins are often
          stained or creased.
