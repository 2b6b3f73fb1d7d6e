id: la-banque-nationale
name: Banque Nationale du Laos
country: Laos
country_code: LA
region: Asia
years: [1957, 1975]
defunct: true
printed_names: [BANQUE NATIONALE DU LAOS]
languages: [fr, lo]
currencies:
  kip: {unit: Kip, plural: Kip, printed: [KIP, ກີບ]}
history: >-
  The Kingdom of Laos issued its kip from 1955 until the communist victory of 1975. Its notes, in Lao and French, show kings, temples
  and the three-headed elephant of the royal arms. Unused stocks make many of them cheap.
series:
  - id: la-kingdom
    name: Kingdom of Laos issues
    years: [1957, 1975]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    back: {text: [BANQUE NATIONALE DU LAOS]}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      The royal government's notes were paid for largely by American aid, during a civil war in which Laos became the most heavily bombed
      country on earth for its size. They show none of that, only kings, temples and river life in gentle colors. The monarchy was abolished
      in December 1975, and the remaining stocks found their way to collectors abroad.
    types:
      - id: la-kingdom-1
        value: 1
        words: [UN KIP]
        pick: '8'
        years: [1962, 1962]
        printer: bradbury-wilkinson
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: A stylized figure, colors: [brown, yellow]}
        back: {subject: The three-headed elephant of the royal arms}
        history: The three-headed elephant under a parasol stood for the old kingdom of a million elephants. This small note was worth
          about a US cent when issued and is very common.
      - id: la-kingdom-5
        value: 5
        words: [CINQ KIP]
        pick: '9'
        years: [1962, 1962]
        printer: bradbury-wilkinson
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: King Sisavang Vong, colors: [green]}
        back: {subject: An elephant and That Luang}
        history: Sisavang Vong reigned for 55 years, nearly all of them under French protection, and had died before this note appeared.
          The stupa is the country's holiest monument.
      - id: la-kingdom-10
        value: 10
        words: [DIX KIP]
        pick: '10'
        years: [1962, 1962]
        printer: de-la-rue
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A Lao woman in traditional dress, colors: [brown, yellow]}
        back: {subject: A sunburst ornament}
        history: The woman wears her hair in the high side knot of Luang Prabang. The soft shading is typical of the French school of
          banknote design, which collectors admire.
      - id: la-kingdom-20
        value: 20
        words: [VINGT KIP]
        pick: '11'
        years: [1963, 1975]
        printer: de-la-rue
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: King Savang Vatthana, colors: [brown, olive]}
        back: {subject: A temple}
        history: Savang Vatthana was the last king of Laos. He abdicated in 1975 and died in a communist prison camp, at a date that
          has never been confirmed.
      - id: la-kingdom-50
        value: 50
        words: [CINQUANTE KIP]
        pick: '12'
        years: [1963, 1975]
        printer: de-la-rue
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: King Savang Vatthana and a temple, colors: [purple]}
        back: {subject: A building and monument}
        history: The king put off his coronation until peace should come, and so was never crowned. This note was printed in great numbers
          and is easy to find unused.
      - id: la-kingdom-200
        value: 200
        words: [DEUX CENTS KIP]
        pick: '13'
        years: [1963, 1975]
        printer: de-la-rue
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: King Savang Vatthana and That Luang, colors: [blue, green]}
        back: {subject: The Khone Phapheng falls}
        history: >-
          The falls near the Cambodian border are the widest in Asia, and ended French hopes of sailing up the Mekong to
          China.
      - id: la-kingdom-500
        value: 500
        words: [CINQ CENTS KIP]
        pick: '17'
        years: [1974, 1974]
        printer: de-la-rue
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: King Savang Vatthana, colors: [red, brown]}
        back: {subject: The Nam Ngum dam}
        history: The dam was finished in 1971 with money from a dozen Western countries. This note appeared under the last coalition
          government, a year before the kingdom fell.
      - id: la-kingdom-1-1957
        value: 1
        words: [UN KIP]
        pick: '1'
        years: [1957, 1961]
        printer: security-banknote-company
        size: [100, 59]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: The That Ing Hang stupa, colors: [green]}
        back: {subject: A farmer with a water buffalo}
        history: >-
          The stupa near Savannakhet is the holiest shrine of southern Laos. This belongs to the national bank's first issue,
          which replaced the shared money of French Indochina.
      - id: la-kingdom-5-1957
        value: 5
        words: [CINQ KIP]
        pick: '2'
        years: [1957, 1961]
        printer: security-banknote-company
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: That Makmo in Luang Prabang, colors: [brown]}
        back: {subject: An ox cart}
        history: >-
          The rounded stupa in the royal capital is nicknamed the watermelon for its shape. The note was in use for about five
          years before one with the king's portrait followed.
      - id: la-kingdom-10-1957
        value: 10
        words: [DIX KIP]
        pick: '3'
        years: [1957, 1961]
        printer: security-banknote-company
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: Wat Ong Teu in Vientiane, colors: [blue]}
        back: {subject: Rice planting}
        history: >-
          The temple is named for its heavy bronze Buddha and houses the country's leading school for monks. Rice planting on the
          back was the work of nine Lao in ten.
      - id: la-kingdom-20-1957
        value: 20
        words: [VINGT KIP]
        pick: '4'
        years: [1957, 1962]
        printer: security-banknote-company
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The government palace in Vientiane, colors: [purple]}
        back: {subject: A woman weaving}
        history: >-
          Silk weaving on a hand loom is the best-known Lao craft, and each region has its own patterns. The government seated in
          this palace fell several times during the note's life.
      - id: la-kingdom-50-1957
        value: 50
        words: [CINQUANTE KIP]
        pick: '5'
        years: [1957, 1962]
        printer: security-banknote-company
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The National Assembly in Vientiane, colors: [red, orange]}
        back: {subject: Elephants hauling logs}
        history: >-
          Working elephants recall the kingdom's old name, the Land of a Million Elephants. At the official rate of the first
          years, this note was worth well over a US dollar.
      - id: la-kingdom-1000
        value: 1000
        words: [MILLE KIP]
        pick: '14'
        years: [1963, 1975]
        printer: de-la-rue
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: King Savang Vatthana and a temple, colors: [brown, blue]}
        back: {subject: Longboats on the river}
        history: >-
          Racing longboats mark the end of the Buddhist rains retreat each autumn. This was the kingdom's largest note through
          most of the war, when it was worth about two dollars.
      - id: la-kingdom-100-1974
        value: 100
        words: [CENT KIP]
        pick: '16'
        years: [1974, 1975]
        printer: de-la-rue
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: King Savang Vatthana and Haw Phra Kaew, colors: [brown]}
        back: {subject: An ox cart}
        history: >-
          The former royal temple in Vientiane once housed the Emerald Buddha. The note appeared in the monarchy's final months,
          and most examples come from stocks that were never spent.
      - id: la-kingdom-1000-1974
        value: 1000
        words: [MILLE KIP]
        pick: '18'
        years: [1974, 1975]
        printer: de-la-rue
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: King Savang Vatthana, colors: [black, gray]}
        back: {subject: An elephant}
        history: >-
          A decorated elephant fills the back of one of the kingdom's last notes. The communists exchanged royal kip at twenty to
          one in 1976, and the leftover bundles went abroad.
