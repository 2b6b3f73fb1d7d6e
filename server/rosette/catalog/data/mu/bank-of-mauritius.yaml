id: mu-bank-of-mauritius
name: Bank of Mauritius
country: Mauritius
country_code: MU
region: Africa
years: [1967, null]
printed_names: [BANK OF MAURITIUS, THE GOVERNMENT OF MAURITIUS]
languages: [en]
currencies:
  mur: {code: MUR, unit: Rupee, plural: Rupees, printed: [RUPEE, RUPEES]}
history: >-
  Mauritian notes give their value in English, Tamil and Hindi and honor leaders from each of the island's communities.
  A series of 1998 that changed the order of the scripts caused protests and was withdrawn.
series:
  - id: mu-1967
    name: Elizabeth II series
    years: [1967, 1984]
    calendar: none
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Elizabeth II
      text: [BANK OF MAURITIUS, GOVERNOR, MANAGING DIRECTOR, THIS NOTE IS LEGAL TENDER FOR]
    back: {text: [BANK OF MAURITIUS]}
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a dodo.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The Bank of Mauritius opened in 1967, six months before independence, and its first notes show the Queen in the
      robes of the Garter, after the painting by Pietro Annigoni. She remained head of state until 1992. The value is
      given in English, Tamil and Hindi. The notes are undated and were printed for many years, with four pairs of
      signatures.
    types:
      - id: mu-1967-5
        value: 5
        words: [FIVE RUPEES]
        pick: '30'
        estimates: {VF: 4, UNC: 16}
        front: {colors: [blue]}
        back: {subject: A monument and a sailing boat}
        history: >-
          The back recalls the Dutch landing of 1598, when the uninhabited island was named after Prince Maurice of
          Nassau. The dodo, seen in the watermark, was extinct less than a century later.
      - id: mu-1967-10
        value: 10
        words: [TEN RUPEES]
        pick: '31'
        estimates: {VF: 5, UNC: 24}
        front: {colors: [red]}
        back: {subject: Government House in Port Louis}
        history: >-
          Government House was begun under the French in the eighteenth century and is among the oldest buildings on the
          island. The ten is popular with collectors of the Queen's portraits.
      - id: mu-1967-25
        value: 25
        words: [TWENTY FIVE RUPEES]
        pick: '32'
        estimates: {VF: 14, UNC: 65}
        front: {colors: [green]}
        back: {subject: An ox cart}
        history: >-
          An ox cart hauls sugar cane, which covered most of the farmland and earned nearly all of the island's export
          income. The unusual value of twenty-five has remained a Mauritian habit.
      - id: mu-1967-50
        value: 50
        words: [FIFTY RUPEES]
        rarity: scarce
        pick: '33'
        estimates: {VF: 30, UNC: 140}
        front: {colors: [purple]}
        back: {subject: Ships in the harbor of Port Louis}
        history: >-
          Port Louis was a vital stop on the route to India until the Suez Canal opened. The fifty was the highest value
          of the series and is hard to find without folds.
  - id: mu-1985
    name: Series of 1985
    years: [1985, 1997]
    calendar: none
    printer: de-la-rue-and-bradbury
    material: paper
    rarity: common
    front:
      subject: Government House in Port Louis
      text: [BANK OF MAURITIUS, GOVERNOR, MANAGING DIRECTOR, THIS NOTE IS LEGAL TENDER FOR]
    back: {text: [BANK OF MAURITIUS]}
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a dodo.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The Queen left the notes in 1985, as textile factories and beach hotels were turning a poor sugar island into one
      of Africa's great economic successes. The series was put together over several years by two printers and has no
      single style. Some values show Government House and others portray politicians, a choice that caused a good deal
      of controversy.
    types:
      - id: mu-1985-5
        value: 5
        words: [FIVE RUPEES]
        pick: '34'
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [brown]}
        back: {subject: The Bank of Mauritius building}
        history: >-
          The last five-rupee note is a small one, with the central bank's building on its back. A coin replaced it in
          1987, so it had only a short time in circulation.
      - id: mu-1985-10
        value: 10
        words: [TEN RUPEES]
        pick: '35'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [green]}
        back: {subject: A bridge}
        history: >-
          The ten shows the seat of government in Port Louis, where the legislature met from colonial times. Like the
          five, it was later replaced by a coin, and unused examples are plentiful.
      - id: mu-1985-20
        value: 20
        words: [TWENTY RUPEES]
        pick: '36'
        estimates: {VF: 3, UNC: 12}
        front: {subject: Sarojini Jugnauth, colors: [purple, blue]}
        back: {subject: Satellite dishes}
        history: >-
          This note portrays the wife of the serving prime minister, Anerood Jugnauth. It caused such an outcry that he
          apologized in parliament, and it remains the best-known curiosity of Mauritian money.
      - id: mu-1985-50
        value: 50
        words: [FIFTY RUPEES]
        years: [1986, 1997]
        printer: bradbury-wilkinson
        size: [156, 67]
        pick: '37'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [blue]}
        back: {subject: 'Deer, a butterfly and a kestrel'}
        history: >-
          The Mauritius kestrel was down to four known wild birds in 1974, the rarest bird in the world. Captive
          breeding saved it, and it has since been named the national bird.
      - id: mu-1985-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        years: [1986, 1997]
        printer: bradbury-wilkinson
        pick: '38'
        estimates: {VF: 7, UNC: 28}
        front: {colors: [red]}
        back: {subject: The Rempart mountain}
        history: >-
          The jagged Rempart, a remnant of the volcano that formed the island, rises above the cane fields of the west
          coast. The hundred has kept its red color in later series.
      - id: mu-1985-200
        value: 200
        words: [TWO HUNDRED RUPEES]
        printer: de-la-rue
        pick: '39'
        estimates: {VF: 12, UNC: 45}
        front: {subject: Seewoosagur Ramgoolam, colors: [blue]}
        back: {subject: The residence at Le Réduit}
        history: >-
          Seewoosagur Ramgoolam, a doctor and the son of an Indian laborer, led Mauritius to independence. He died in
          1985 as governor-general, at the official residence shown on the back.
      - id: mu-1985-500
        value: 500
        words: [FIVE HUNDRED RUPEES]
        years: [1988, 1997]
        rarity: scarce
        pick: '40'
        estimates: {VF: 30, UNC: 110}
        front: {subject: Anerood Jugnauth, colors: [brown, orange]}
        back: {subject: Carrying sugar cane}
        history: >-
          Anerood Jugnauth appeared on this note while he was prime minister, an office that he held for a total of
          about eighteen years. He is credited with the economic boom of the 1980s.
      - id: mu-1985-1000
        value: 1000
        words: [ONE THOUSAND RUPEES]
        years: [1991, 1997]
        rarity: scarce
        pick: '41'
        estimates: {VF: 55, UNC: 180}
        front: {subject: Veerasamy Ringadoo, colors: [blue, purple]}
        back: {subject: The harbor of Port Louis}
        history: >-
          Veerasamy Ringadoo was a long-serving finance minister and the last governor-general. He became the first
          president when Mauritius turned into a republic in March 1992, soon after this note appeared.
  - id: mu-1999
    name: Series of 1999
    years: [1999, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text: [BANK OF MAURITIUS, GOVERNOR, MANAGING DIRECTOR, THIS NOTE IS LEGAL TENDER FOR]
      numerals: [[0.73, 0.04, 0.21, 0.18]]
      words_at: [[0.46, 0.26, 0.27, 0.22]]
      name_at: [[0.16, 0.04, 0.56, 0.14]]
    back: {text: [BANK OF MAURITIUS], numerals: [[0.68, 0.08, 0.27, 0.24]], name_at: [[0.07, 0.08, 0.43, 0.14]]}
    serial: {masks: ['@@ ######'], regions: [[0.68, 0.66, 0.24, 0.16], [0.02, 0.06, 0.07, 0.64]], copies: 2}
    features:
      - id: watermark
        side: front
        at: [0.83, 0.45]
        check: Hold the note up to a light. The watermark shows the head of a dodo.
      - {id: see-through-register, side: front, at: [0.9, 0.85]}
      - {id: raised-print, side: front, at: [0.28, 0.52]}
      - {id: security-thread}
    history: >-
      Each note honors a public figure from one of the island's communities and gives its value in English, Tamil and
      Hindi. A first version in 1998 changed the customary order of those languages, which caused street protests and
      cost the governor his post. It was withdrawn, and this corrected series followed. Several values were later
      reissued on polymer.
    types:
      - id: mu-1999-25
        value: 25
        words: [TWENTY FIVE RUPEES]
        years: [1999, 2009]
        size: [135, 65]
        pick: '49'
        estimates: {UNC: 3}
        front: {subject: Moilin Jean Ah-Chuen, text: [MOILIN JEAN AH-CHUEN], colors: [purple, pink]}
        back: {subject: A fisherman of Rodrigues}
        history: >-
          Sir Moilin Jean Ah-Chuen was a businessman and the first Mauritian of Chinese descent to become a minister.
          The back is devoted to Rodrigues, the republic's second island, far to the east.
      - id: mu-1999-50
        value: 50
        words: [FIFTY RUPEES]
        years: [1999, 2009]
        size: [140, 68]
        pick: '50'
        estimates: {UNC: 5}
        front: {subject: Joseph Maurice Paturau, text: [JOSEPH MAURICE PATURAU], colors: [blue]}
        back: {subject: The Caudan Waterfront in Port Louis}
        history: >-
          Maurice Paturau flew with the Free French in the Second World War, then became an authority on the sugar
          industry. The back shows the Caudan Waterfront, built on old harbor land in the 1990s.
      - id: mu-1999-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        size: [145, 70]
        pick: '56'
        estimates: {UNC: 6}
        front: {subject: Renganaden Seeneevassen, text: [RENGANADEN SEENEEVASSEN], colors: [red, orange]}
        back: {subject: The courthouse in Port Louis}
        history: >-
          Renganaden Seeneevassen was a barrister and minister of education who died in 1958. He represents the Tamil
          community, whose protests forced the withdrawal of the notes of 1998 because their script had been moved below
          Hindi.
      - id: mu-1999-200
        value: 200
        words: [TWO HUNDRED RUPEES]
        size: [150, 72]
        pick: '61'
        estimates: {UNC: 11}
        front: {subject: Abdool Razack Mohamed, text: [ABDOOL RAZACK MOHAMED], colors: [green]}
        back: {subject: A market}
        history: >-
          Abdool Razack Mohamed, born in Calcutta, led the island's Muslims into the alliance that won independence. He
          pressed for the system of reserved seats that still assures minorities a place in parliament.
      - id: mu-1999-500
        value: 500
        words: [FIVE HUNDRED RUPEES]
        years: [1999, 2010]
        size: [155, 74]
        pick: '62'
        estimates: {UNC: 26}
        front: {subject: Sookdeo Bissoondoyal, text: [SOOKDEO BISSOONDOYAL], colors: [brown, orange]}
        back: {subject: The University of Mauritius}
        history: >-
          Sookdeo Bissoondoyal was a teacher who campaigned for the rural poor and founded one of the parties of
          independence. The university at Réduit, on the back, was founded in 1965.
      - id: mu-1999-1000
        value: 1000
        words: [ONE THOUSAND RUPEES]
        size: [160, 76]
        pick: '63'
        estimates: {UNC: 48}
        front: {subject: Gaëtan Duval, text: [CHARLES GAETAN DUVAL], colors: [blue, teal]}
        back: {subject: State House}
        history: >-
          Gaëtan Duval, a flamboyant lawyer and leader of the Creole community, campaigned against independence and then
          joined the government. He is remembered as the father of the island's luxury tourist trade.
      - id: mu-1999-2000
        value: 2000
        words: [TWO THOUSAND RUPEES]
        years: [1999, 1999]
        tender: exchangeable
        size: [165, 78]
        pick: '55'
        estimates: {VF: 50, UNC: 120}
        front: {subject: Seewoosagur Ramgoolam, text: [SEEWOOSAGUR RAMGOOLAM], colors: [red, orange]}
        back: {subject: An ox cart}
        history: >-
          The father of the nation appears on the highest value. This paper version was called in at the start of 2019,
          and holders had to show identification to exchange it for polymer.
  - id: mu-2013
    name: Polymer series
    years: [2013, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: polymer
    rarity: common
    front:
      text: [BANK OF MAURITIUS, GOVERNOR, THIS NOTE IS LEGAL TENDER FOR]
      numerals: [[0.73, 0.03, 0.18, 0.14]]
      words_at: [[0.46, 0.28, 0.27, 0.22]]
      name_at: [[0.18, 0.04, 0.55, 0.11]]
    back: {text: [BANK OF MAURITIUS], numerals: [[0.72, 0.07, 0.24, 0.22]], name_at: [[0.23, 0.01, 0.43, 0.09]]}
    serial: {masks: ['@@ ######'], regions: [[0.72, 0.85, 0.21, 0.11], [0.03, 0.05, 0.05, 0.55]], copies: 2}
    features:
      - {id: clear-window, side: front, at: [0.86, 0.5], check: Look through the window. It holds the image of a dodo.}
      - {id: raised-print, side: front}
      - {id: color-shift-ink}
      - {id: uv-ink}
    history: >-
      Mauritius began moving to plastic in August 2013, since paper wore out quickly in the humid climate. The designs
      are those of 1999, on which each portrait honors a leader from one of the island's communities. A clear window
      with a dodo takes the place of the watermark. The value is still written in English, Tamil and Hindi, in that
      order.
    types:
      - id: mu-2013-25
        value: 25
        words: [TWENTY FIVE RUPEES]
        size: [135, 65]
        pick: '64'
        estimates: {UNC: 2}
        front: {subject: Moilin Jean Ah-Chuen, text: [MOILIN JEAN AH-CHUEN], colors: [purple, pink]}
        back: {subject: A fisherman of Rodrigues}
        history: >-
          Moilin Jean Ah-Chuen was a shopkeeper's son who became the first Mauritian of Chinese descent to serve as a
          minister. The back is devoted to Rodrigues, an outlying island far to the east.
      - id: mu-2013-50
        value: 50
        words: [FIFTY RUPEES]
        size: [140, 68]
        pick: '65'
        estimates: {UNC: 3.5}
        front: {subject: Joseph Maurice Paturau, text: [JOSEPH MAURICE PATURAU], colors: [blue]}
        back: {subject: The Caudan Waterfront in Port Louis}
        history: >-
          Maurice Paturau flew with the Free French in the Second World War and later negotiated the sugar agreements
          that underpinned the island's growth. The old docks on the back are now shops and hotels.
      - id: mu-2013-500
        value: 500
        words: [FIVE HUNDRED RUPEES]
        printer: de-la-rue
        size: [155, 74]
        pick: '66'
        estimates: {UNC: 22}
        front: {subject: Sookdeo Bissoondoyal, text: [SOOKDEO BISSOONDOYAL], colors: [orange, brown]}
        back: {subject: The University of Mauritius}
        history: >-
          The teacher and politician Sookdeo Bissoondoyal appears on one of the first notes anywhere to be printed on De
          La Rue's own plastic. It was the highest of the three polymer values of 2013.
      - id: mu-2013-2000
        value: 2000
        words: [TWO THOUSAND RUPEES]
        years: [2018, null]
        printer: de-la-rue
        size: [165, 78]
        pick: '67'
        estimates: {UNC: 75}
        front: {subject: Seewoosagur Ramgoolam, text: [SEEWOOSAGUR RAMGOOLAM], colors: [orange]}
        back: {subject: An ox cart}
        history: >-
          The polymer two thousand came out in December 2018 to defeat forgers and bring hoarded cash to light. Its cart
          of sugar cane recalls the labor that brought Ramgoolam's father from India.
