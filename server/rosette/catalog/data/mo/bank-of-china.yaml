id: mo-bank-of-china
name: Banco da China
country: Macau
country_code: MO
region: Asia
years: [1995, null]
pauses: [[2004, 2007], [2018, 2019]]
printed_names: [BANCO DA CHINA, 中國銀行]
languages: [pt_PT, zh_Hant]
currencies:
  mop: {code: MOP, unit: Pataca, plural: Patacas, printed: [PATACAS, 圓]}
history: >-
  The Bank of China became Macau's second note issuer in 1995, four years before the handover from Portugal. It now supplies half of
  the territory's patacas, including a popular series for the Chinese zodiac.
series:
  - id: mo-boc-2020
    name: Banco da China 2020 series
    years: [2020, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [BANCO DA CHINA, 中國銀行]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lotus flower.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: color-shift-ink}
    history: >-
      The Bank of China's third Macau series was authorized in 2020 and began to circulate in 2024. Its fronts show the southern
      Chinese lion dance, performed at every festival and shop opening, and its backs the landmarks of a city shaped by two
      cultures. The colors match those of the earlier notes and of the Banco Nacional Ultramarino's new series.
    types:
      - id: mo-boc-2020-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        size: [138, 69]
        estimates: {UNC: 3}
        front:
          subject: A lion dance
          numerals: [[0.04, 0.05, 0.11, 0.16], [0.79, 0.66, 0.15, 0.21]]
          name_at: [[0.81, 0.06, 0.15, 0.13]]
          words_at: [[0.8, 0.86, 0.13, 0.07], [0.06, 0.2, 0.11, 0.04]]
          colors: [red, orange]
        back: {subject: Landmarks of Macau}
        serial: {masks: ['@@######'], regions: [[0.06, 0.29, 0.03, 0.46], [0.78, 0.56, 0.17, 0.07]], copies: 2}
        history: >-
          The ten was released just before the lunar new year of 2024, when fresh notes are wanted for red envelopes. Its lion has
          made it popular with collectors on the mainland.
      - id: mo-boc-2020-20
        value: 20
        words: [VINTE PATACAS, 貳拾圓]
        size: [143, 72]
        estimates: {UNC: 5}
        front:
          subject: A lion dance
          numerals: [[0.04, 0.05, 0.11, 0.16], [0.79, 0.66, 0.15, 0.21]]
          name_at: [[0.81, 0.06, 0.15, 0.13]]
          words_at: [[0.8, 0.86, 0.13, 0.07], [0.06, 0.2, 0.11, 0.04]]
          colors: [purple]
        back: {subject: Landmarks of Macau}
        serial: {masks: ['@@######'], regions: [[0.06, 0.29, 0.03, 0.46], [0.78, 0.56, 0.17, 0.07]], copies: 2}
        history: >-
          The purple twenty appeared together with the ten. Each bank was authorized to issue up to 120 million, more than of any
          other value, so it is easy to find.
      - id: mo-boc-2020-50
        value: 50
        words: [CINQUENTA PATACAS, 伍拾圓]
        size: [148, 74]
        estimates: {UNC: 10}
        front: {subject: A lion dance, colors: [brown, yellow]}
        back: {subject: Landmarks of Macau}
        history: >-
          The fifty belongs to the second stage of the series, released in January 2025. It circulates beside the theater design
          of 2008, which remains valid for all payments.
      - id: mo-boc-2020-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        size: [153, 77]
        estimates: {UNC: 18}
        front: {subject: A lion dance, colors: [blue]}
        back: {subject: Landmarks of Macau}
        history: >-
          The hundred followed a year after the lowest values and keeps the blue of its predecessors. Visitors often take one
          home, since patacas are hard to exchange outside Macau.
  - id: mo-boc-2008
    name: Banco da China 2008 series
    years: [2008, 2017]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front: {text: [BANCO DA CHINA, 中國銀行, 澳門]}
    back: {text: [BANCO DA CHINA, 中國銀行]}
    serial: {masks: ['@@######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lotus flower.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Three years after the historic center of Macau became a World Heritage Site, the Bank of China put its monuments on a new series.
      Chinese temples and mansions alternate with Portuguese churches and forts, and every back shows the bank's own tower. The notes
      circulate equally with those of the Banco Nacional Ultramarino, and have a keen following among mainland collectors.
    types:
      - id: mo-boc-2008-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        pick: '108'
        size: [138, 69]
        estimates: {UNC: 3}
        front: {subject: The A-Ma Temple, colors: [red, orange]}
        back: {subject: The Bank of China building}
        history: The temple to the sea goddess was already standing when the Portuguese landed in the 1550s, and gave the place
          its European name. This is the cheapest note of the set.
      - id: mo-boc-2008-20
        value: 20
        words: [VINTE PATACAS, 貳拾圓]
        pick: '109'
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: The ruins of Saint Paul's, colors: [purple]}
        back: {subject: The Bank of China building}
        history: Only the carved façade of the Jesuit church survived a fire in 1835. It is the emblem of Macau, which makes this
          the note that tourists most like to keep.
      - id: mo-boc-2008-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        pick: '111'
        size: [153, 77]
        estimates: {UNC: 19}
        front: {subject: The Guia lighthouse, colors: [blue]}
        back: {subject: The Bank of China building}
        history: The lighthouse of 1865, inside a hilltop fort, was the first modern one on the China coast. Local campaigners
          have fought to keep new towers from hiding it.
      - id: mo-boc-2008-50
        value: 50
        words: [CINQUENTA PATACAS, 伍拾圓]
        pick: '110'
        size: [148, 74]
        estimates: {UNC: 11}
        front: {subject: The Dom Pedro V Theatre, colors: [brown, yellow]}
        back: {subject: The Bank of China building}
        history: >-
          The little neoclassical playhouse of 1860 was one of the first Western-style theaters in China, and it still gives
          concerts. The fifty is the least common of the lower values.
      - id: mo-boc-2008-500
        value: 500
        words: [QUINHENTAS PATACAS, 伍佰圓]
        pick: '112'
        size: [158, 79]
        estimates: {UNC: 80}
        front: {subject: The Mandarin's House, colors: [green]}
        back: {subject: The Bank of China building}
        history: >-
          The courtyard mansion was the home of Zheng Guanying, a merchant whose book on reform influenced both Sun Yat-sen and
          Mao. It opened to visitors after a long restoration.
      - id: mo-boc-2008-1000
        value: 1000
        words: [MIL PATACAS, 壹仟圓]
        pick: '113'
        size: [163, 82]
        estimates: {UNC: 155}
        front: {subject: The Leal Senado building, colors: [orange]}
        back: {subject: The Bank of China building}
        history: >-
          The Loyal Senate governed the Portuguese town for centuries, and earned its title by never flying the Spanish flag. Its
          building appears on the territory's highest value.
  - id: mo-boc-zodiac
    name: Banco da China zodiac notes
    years: [2012, 2023]
    calendar: gregorian
    tender: current
    commemorative: true
    material: paper
    rarity: common
    front: {text: [中國銀行, MACAU, 澳門幣拾圓, 澳門分行總經理]}
    back: {text: [BANCO DA CHINA, 中國銀行, MACAU, 澳門幣拾圓]}
    serial: {masks: ['########'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lotus flower.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      From 2012 to 2023 both of Macau's issuing banks greeted each lunar new year with a ten pataca note for the animal of the
      zodiac. Residents registered to buy them at face value, and many sold their allotment straight on to dealers from the
      mainland. They are legal tender, but are meant for red envelopes and albums and are seldom spent.
    types:
      - id: mo-boc-zodiac-10
        value: 10
        words: [DEZ PATACAS, 澳門幣拾圓]
        printer: hong-kong-note-printing
        size: [138, 69]
        estimates: {UNC: 4}
        front: {subject: A paper-cut animal and the zodiac wheel, colors: [pink, red, orange]}
        back: {subject: The Bank of China building and the A-Ma Temple}
        varieties:
          - {name: Year of the dragon, year: 2012, pick: '115'}
          - {name: Year of the snake, year: 2013, pick: '116'}
          - {name: Year of the horse, year: 2014, pick: '117'}
          - {name: Year of the goat, year: 2015, pick: '118'}
          - {name: Year of the monkey, year: 2016, pick: '119'}
          - {name: Year of the rooster, year: 2017, pick: '120'}
          - {name: Year of the dog, year: 2018, pick: '121'}
          - {name: Year of the pig, year: 2019, pick: '122'}
          - {name: Year of the rat, year: 2020}
          - {name: Year of the ox, year: 2021}
          - {name: Year of the tiger, year: 2022, pick: '125'}
          - {name: Year of the rabbit, year: 2023}
        history: >-
          The Bank of China's version differs from its rival's mainly in the name and the building on the back. The two are
          usually sold as a pair, ideally with matching serial endings.
  - id: mo-boc-1995
    name: Banco da China 1995 series
    years: [1995, 2003]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [BANCO DA CHINA, 中國銀行, 澳門, 澳門分行總經理, DIRECTOR-GERAL DA SUCURSAL DE MACAU, DECRETO-LEI]}
    back: {text: [BANCO DA CHINA, 中國銀行]}
    serial: {masks: ['@@#####', '@@######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lotus flower.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Bank of China issued its first patacas on 16 October 1995, ending the Portuguese bank's monopoly of ninety years. Each
      note cites the decree that authorized it and is signed by the manager of the Macau branch. The fronts mix old sights with
      the public works of the 1990s. Printings dated on the handover day in 1999 are especially collected.
    types:
      - id: mo-boc-1995-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        pick: '90'
        size: [138, 69]
        estimates: {VF: 2, UNC: 7}
        front: {subject: The Guia lighthouse, colors: [brown, orange, red]}
        back: {subject: The Bank of China building and a lotus}
        history: >-
          The lighthouse was the first on the China coast built to a Western design. The note began in brown and changed to a
          brighter orange-red with the dates of 2001 onward.
      - id: mo-boc-1995-20
        value: 20
        words: [VINTE PATACAS, 貳拾圓]
        pick: '91'
        years: [1996, 2003]
        size: [143, 72]
        estimates: {VF: 4, UNC: 10}
        front: {subject: The A-Ma Temple, colors: [purple]}
        back: {subject: The Bank of China building and a lotus}
        history: >-
          The twenty was added in 1996 under a decree of its own. Fishermen have prayed at the temple for safe voyages since
          before the Portuguese arrived in the 1550s.
      - id: mo-boc-1995-50
        value: 50
        words: [CINQUENTA PATACAS, 伍拾圓]
        pick: '92'
        years: [1995, 1999]
        size: [148, 74]
        estimates: {VF: 9, UNC: 24}
        front: {subject: The University of Macau, colors: [gray, black]}
        back: {subject: The Bank of China building and a lotus}
        history: >-
          The university is shown on its old hillside campus on Taipa, before its move across the water to Hengqin. The fifty had
          the fewest printings of the lower values.
      - id: mo-boc-1995-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        pick: '93'
        size: [153, 77]
        estimates: {VF: 15, UNC: 35}
        front: {subject: The Outer Harbor ferry terminal, colors: [blue]}
        back: {subject: The Bank of China building and a lotus}
        history: >-
          The terminal opened in 1993 to receive the jetfoils that bring gamblers from Hong Kong in an hour. For many visitors
          this note pictured the spot where they first received it.
      - id: mo-boc-1995-500
        value: 500
        words: [QUINHENTAS PATACAS, 伍佰圓]
        pick: '94'
        size: [158, 79]
        estimates: {VF: 70, UNC: 125}
        front: {subject: The Friendship Bridge, colors: [green]}
        back: {subject: The Bank of China building and a lotus}
        history: >-
          The second bridge to Taipa, with two humps to let ships pass, opened in 1994 to serve the new airport. High values of
          this series were rarely saved.
      - id: mo-boc-1995-1000
        value: 1000
        words: [MIL PATACAS, 壹仟圓]
        pick: '95'
        size: [163, 82]
        estimates: {VF: 140, UNC: 230}
        front: {subject: The Sai Van waterfront, colors: [orange]}
        back: {subject: The Bank of China building and a lotus}
        history: >-
          The western bay was the most elegant quarter of the colonial town, lined with villas and banyan trees. The highest value
          is the key to a set of the bank's first notes.
