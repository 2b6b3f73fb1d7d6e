id: mm-japanese-government
name: Japanese occupation of Burma
country: Burma
country_code: MM
region: Asia
years: [1942, 1945]
defunct: true
military: true
printed_names: [THE JAPANESE GOVERNMENT, 大日本帝國政府]
languages: [en]
currencies:
  rupee: {unit: Rupee, plural: Rupees, printed: [RUPEE, RUPEES, CENT, CENTS]}
history: >-
  Japan drove the British from Burma in 1942 and issued rupees, divided into cents instead of the familiar annas. The notes have block
  letters beginning with B and were repudiated when the Allies returned in 1945.
series:
  - id: mm-japanese
    name: Japanese occupation rupees
    years: [1942, 1944]
    calendar: none
    tender: withdrawn
    military: true
    printer: japan-printing-bureau
    material: paper
    rarity: common
    front: {text: [THE JAPANESE GOVERNMENT, 大日本帝國政府]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Japan invaded Burma to cut the supply road to China, and paid its way with rupees printed in Tokyo. They are in English, without
      date or serial number, and their block letters begin with B. The larger values all show the Ananda Temple at Bagan. British and
      Indian soldiers of the Fourteenth Army brought them home in quantity after the reconquest.
    types:
      - id: mm-japanese-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Rupee
        words: [QUARTER RUPEE, '1/4 RUPEE']
        pick: '12'
        years: [1942, 1942]
        size: [106, 51]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: The value in an ornamental frame
          colors: [blue, pink]
          numerals:
            - [0.04, 0.11, 0.08, 0.19]
            - [0.87, 0.11, 0.08, 0.19]
            - [0.04, 0.7, 0.08, 0.2]
            - [0.87, 0.7, 0.08, 0.2]
            - [0.31, 0.49, 0.09, 0.19]
          name_at: [[0.25, 0.26, 0.49, 0.19]]
          words_at: [[0.31, 0.49, 0.36, 0.19]]
        back: {subject: An ornamental pattern}
        history: >-
          The quarter rupee matched the four anna coin that the Burmese were used to, unlike the cents issued with it. Its fractional
          value appeals to collectors of odd denominations.
      - id: mm-japanese-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Rupee
        words: [HALF RUPEE]
        pick: '13'
        years: [1942, 1942]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: The Ananda Temple at Bagan
          colors: [olive, green]
          text: [BD]
          numerals: [[0.06, 0.1, 0.08, 0.12], [0.85, 0.1, 0.08, 0.12], [0.03, 0.74, 0.08, 0.15], [0.88, 0.74, 0.08, 0.15]]
          words_at: [[0.15, 0.49, 0.33, 0.12]]
          name_at: [[0.11, 0.26, 0.43, 0.16]]
        back: {subject: An ornamental pattern, numerals: [[0.16, 0.4, 0.14, 0.29], [0.72, 0.4, 0.14, 0.29]], colors: [olive, brown]}
        history: The temple, finished about 1105, is the most revered of the thousands on the plain of Bagan. Japan presented
          itself to the Burmese as a fellow Buddhist nation.
      - id: mm-japanese-1
        value: 1
        words: [ONE RUPEE]
        pick: '14'
        years: [1942, 1942]
        size: [140, 67]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: The Ananda Temple at Bagan
          colors: [green, pink]
          text: [BD]
          numerals: [[0.12, 0.38, 0.05, 0.19], [0.06, 0.77, 0.03, 0.11], [0.91, 0.77, 0.03, 0.11]]
          name_at: [[0.37, 0.25, 0.26, 0.2]]
          words_at: [[0.37, 0.54, 0.26, 0.09]]
        back:
          subject: An ornamental pattern
          numerals: [[0.13, 0.33, 0.07, 0.37], [0.47, 0.41, 0.08, 0.19], [0.81, 0.33, 0.07, 0.37], [0.49, 0.23, 0.04, 0.1]]
          colors: [green]
        history: The occupation rupee was set equal to the Indian one that it displaced. British special forces had copies made in
          India for use behind the lines.
      - id: mm-japanese-5
        value: 5
        words: [FIVE RUPEES]
        pick: '15'
        size: [150, 72]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The Ananda Temple at Bagan, colors: [purple, yellow], text: [BB]}
        back: {subject: An ornamental pattern}
        history: Notes like this paid the laborers of the railway from Thailand, when they were paid at all. Almost every example
          has the block letters BB, in narrow or wide spacing.
      - id: mm-japanese-10
        value: 10
        words: [TEN RUPEES]
        pick: '16'
        size: [160, 77]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The Ananda Temple at Bagan, colors: [red, pink], text: [BA]}
        back: {subject: An ornamental pattern}
        history: >-
          The ten was the largest value until 1944 and the commonest in soldiers' kit bags. Early printings are watermarked, while later
          ones have silk threads in the paper instead.
      - id: mm-japanese-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '17'
        years: [1944, 1944]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The Ananda Temple at Bagan, colors: [green, gray, purple], text: [BA]}
        back: {subject: An ornamental pattern}
        history: Inflation called for this value in 1944, the year of Japan's defeat at Imphal. Retreating troops left crates of
          it behind in Rangoon, so it is common unused.
      - id: mm-japanese-0.01
        value: 0.01
        words: [ONE CENT]
        pick: '9'
        numeral: '1'
        label: 1 Cent
        years: [1942, 1942]
        size: [95, 45]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: The value in an ornamental frame
          colors: [red, pink]
          numerals: [[0.05, 0.11, 0.05, 0.15], [0.91, 0.11, 0.05, 0.15], [0.05, 0.76, 0.05, 0.16], [0.91, 0.76, 0.05, 0.16]]
          name_at: [[0.23, 0.24, 0.55, 0.22]]
          words_at: [[0.25, 0.51, 0.51, 0.15]]
        back: {subject: An ornamental pattern}
        history: Burma had counted in annas, so the cent was a stranger there. The note is nearly the twin of Malaya's, and
          collectors tell them apart by its red ink and block letter B.
      - id: mm-japanese-0.05
        value: 0.05
        words: [FIVE CENTS]
        pick: '10'
        numeral: '5'
        label: 5 Cents
        years: [1942, 1942]
        size: [100, 48]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: The value in an ornamental frame
          colors: [purple]
          numerals: [[0.08, 0.15, 0.07, 0.17], [0.86, 0.15, 0.07, 0.17]]
          name_at: [[0.18, 0.34, 0.64, 0.09]]
          words_at: [[0.21, 0.47, 0.59, 0.14]]
        back: {subject: An ornamental pattern}
        history: When the two-letter blocks ran out, the printers set the B above a second pair of letters like a fraction.
          Specialists try to gather every block of this small violet note.
      - id: mm-japanese-0.1
        value: 0.1
        words: [TEN CENTS]
        pick: '11'
        numeral: '10'
        label: 10 Cents
        years: [1942, 1942]
        size: [106, 51]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: The value in an ornamental frame
          colors: [brown, red]
          numerals: [[0.08, 0.14, 0.06, 0.15], [0.88, 0.14, 0.06, 0.15], [0.08, 0.76, 0.07, 0.15], [0.87, 0.76, 0.07, 0.15]]
          name_at: [[0.28, 0.25, 0.47, 0.17]]
          words_at: [[0.38, 0.44, 0.27, 0.25]]
        back: {subject: An ornamental pattern}
        history: Small paper values stood in for coins, whose metal Japan needed for the war. Rising prices soon made them
          useless, so many bundles were never opened and survive crisp.
