id: hk-standard-chartered
name: Standard Chartered Bank
country: Hong Kong
country_code: HK
region: Asia
years: [1862, null]
printed_names: [Standard Chartered Bank, 渣打銀行, THE CHARTERED BANK]
languages: [en, zh_Hant]
currencies:
  hkd: {code: HKD, unit: Dollar, plural: Dollars, printed: [DOLLARS, HONG KONG DOLLARS, 港幣, 圓]}
history: >-
  The oldest of Hong Kong's note issuers arrived in 1859 as the Chartered Bank of India, Australia and China. Since 1979 its notes have
  shown creatures of Chinese myth, rising in rank with the value.
series:
  - id: hk-chartered-2010
    name: Standard Chartered 2010 series
    years: [2010, 2016]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front: {text: [Standard Chartered Bank (Hong Kong) Limited, 渣打銀行(香港)有限公司, Promises to pay the bearer on demand at its Office
            here], numerals: [top-left, top-right], name_at: [top], words_at: [center]}
    back: {numerals: [top-left, bottom-right], name_at: [top, top-right], text: [Standard Chartered Bank, 渣打銀行(香港)有限公司, HERITAGE
            AND TECHNOLOGY]}
    serial: {masks: ['@@######', '@######'], copies: 2, regions: [bottom-left, right]}
    features:
      - {id: watermark, side: front, at: [0.8, 0.52], check: Hold the note up to a light. The watermark shows a bauhinia flower
          and the value.}
      - {id: rolling-ink, side: front, at: [0.87, 0.17], check: Tilt the note. The motif at upper right turns from gold to green
          as a bar rolls across it.}
      - {id: color-shift-thread, side: back, at: [0.35, 0.5], check: Tilt the note. The thread changes from magenta to green.}
      - {id: raised-print}
      - {id: tactile-marks, side: front, at: [0.12, 0.93]}
      - {id: see-through-register, side: front, at: [0.87, 0.87]}
    history: >-
      Standard Chartered's notes, designed by Henry Steiner, rank creatures of Chinese myth from a humble fish up to the imperial dragon.
      In the 2010 series each back sets an old Chinese invention beside its modern descendant. The bank has the smallest share of Hong
      Kong's note issue, so its notes are met less often than those of its two rivals.
    types:
      - id: hk-chartered-2010-20
        value: 20
        words: [Twenty Hong Kong Dollars, 港幣貳拾圓]
        pick: '297'
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: A dragon carp, colors: [blue]}
        back: {subject: An abacus and binary code}
        history: In legend a carp that leaps the rapids becomes a dragon, an emblem of success through effort. The abacus, still
          used by some old shopkeepers, is paired with the computer.
      - id: hk-chartered-2010-50
        value: 50
        words: [Fifty Hong Kong Dollars, 港幣伍拾圓]
        pick: '298'
        size: [148, 74]
        estimates: {UNC: 11}
        front: {subject: A dragon tortoise, colors: [green]}
        back: {subject: A Chinese combination lock and a bank vault}
        history: The tortoise with a dragon's head stands for long life and steadiness. An antique lock and a vault door make the
          theme of security, a natural one for a bank.
      - id: hk-chartered-2010-100
        value: 100
        words: [One Hundred Hong Kong Dollars, 港幣壹佰圓]
        pick: '299'
        size: [153, 77]
        estimates: {UNC: 19}
        front: {subject: A qilin, colors: [red]}
        back: {subject: A Chinese seal and a printed circuit}
        history: The hoofed, scaly qilin is said to appear only in times of good government. The back likens the strokes of an old
          seal to the tracks of a circuit board.
      - id: hk-chartered-2010-500
        value: 500
        words: [Five Hundred Hong Kong Dollars, 港幣伍佰圓]
        pick: '300'
        size: [158, 79]
        estimates: {UNC: 82}
        front: {subject: A phoenix, colors: [brown]}
        back: {subject: A face-reading chart and biometric recognition}
        history: The Chinese phoenix, emblem of the empress, ranks just below the dragon. A fortune teller's map of the face is
          wittily matched with modern facial recognition.
      - id: hk-chartered-2010-1000
        value: 1000
        words: [One Thousand Hong Kong Dollars, 港幣壹仟圓]
        pick: '301'
        size: [163, 82]
        estimates: {UNC: 155}
        front: {subject: A dragon, colors: [yellow, orange]}
        back: {subject: A Tang dynasty coin and a smart chip}
        history: The dragon ranks highest among the bank's mythical beasts, and so takes the highest value. The back pairs an
          ancient cash coin with the chip of a modern payment card.
  - id: hk-chartered-2018
    name: Standard Chartered 2018 series
    years: [2018, null]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front: {text: [Standard Chartered Bank (Hong Kong) Limited, 渣打銀行(香港)有限公司, Promises to pay the bearer on demand at its Office
            here], numerals: [top-left, top-right, bottom-right], name_at: [top], words_at: [left]}
    back: {is_vertical: true, numerals: [top-right, bottom-left], name_at: [bottom], text: [Standard Chartered Bank, 渣打銀行(香港)]}
    serial: {masks: ['@@######'], copies: 2, regions: [bottom-left, right]}
    features:
      - {id: watermark, side: front, at: [0.78, 0.55], check: Hold the note up to a light. The watermark shows a bauhinia flower
          and the value.}
      - {id: rolling-ink, side: front, at: [0.81, 0.2], check: Tilt the note. A shimmering ring moves across the motif at upper
          right.}
      - {id: windowed-thread, side: front, at: [0.62, 0.5]}
      - {id: raised-print}
      - {id: tactile-marks, side: front, at: [0.12, 0.93]}
      - {id: see-through-register, side: front, at: [0.82, 0.86]}
    history: >-
      In 2018 Standard Chartered moved its stepped headquarters tower to the front of its notes and took up the themes agreed among
      Hong Kong's three issuers. The backs are vertical. When the five values are laid side by side, their backgrounds join to form
      the outline of Lion Rock, the ridge that symbolizes the city's spirit, which encourages collectors to complete the set.
    types:
      - id: hk-chartered-2018-20
        value: 20
        words: [Twenty Hong Kong Dollars, 港幣貳拾圓]
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: The bank's headquarters, colors: [blue]}
        back: {subject: A family sharing tea and dim sum}
        history: Tea is poured for a family around a table of bamboo steamers, in the city's favorite ritual. This is the cheapest
          way into the series for a new collector.
      - id: hk-chartered-2018-50
        value: 50
        words: [Fifty Hong Kong Dollars, 港幣伍拾圓]
        size: [148, 74]
        estimates: {UNC: 10}
        front: {subject: The bank's headquarters, colors: [green]}
        back: {subject: A butterfly on a flower}
        history: The butterfly stands for the wild hills and valleys that make up most of the territory's land. The twenties and
          fifties were the last of the series to appear, in 2020.
      - id: hk-chartered-2018-100
        value: 100
        words: [One Hundred Hong Kong Dollars, 港幣壹佰圓]
        size: [153, 77]
        estimates: {UNC: 18}
        front: {subject: The bank's headquarters, colors: [red]}
        back: {subject: Cantonese opera performers}
        history: >-
          Performers in embroidered robes and painted faces represent an art that flourished in postwar Hong Kong. The note was launched
          in 2019, soon after a new opera house opened.
      - id: hk-chartered-2018-500
        value: 500
        words: [Five Hundred Hong Kong Dollars, 港幣伍佰圓]
        size: [158, 79]
        estimates: {UNC: 80}
        front: {subject: 'The bank''s headquarters', colors: [brown]}
        back: {subject: Hexagonal rock columns by the sea}
        history: Waves break below the volcanic columns of the Sai Kung coast, part of a UNESCO geopark. Its high face value means
          that few are saved, apart from lucky serial numbers.
      - id: hk-chartered-2018-1000
        value: 1000
        words: [One Thousand Hong Kong Dollars, 港幣壹仟圓]
        size: [163, 82]
        estimates: {UNC: 150}
        front: {subject: 'The bank''s headquarters', colors: [yellow, orange]}
        back: {subject: Hong Kong as a financial center}
        history: The bank has issued notes in Hong Kong since the 1860s, longer than either rival. Laid side by side, the fronts
          of its five values join into the outline of Lion Rock.
  - id: hk-chartered-1993
    name: Standard Chartered issues of 1993 to 2003
    years: [1993, 2003]
    calendar: gregorian
    tender: current
    printer: tai-po-works
    material: paper
    rarity: common
    front: {text: [Standard Chartered Bank, 香港渣打銀行, Promises to pay the bearer on demand at its Office here]}
    serial: {masks: ['@######', '@@######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Ahead of the handover to China, Standard Chartered removed its British coat of arms and put the bauhinia, Hong Kong's flower,
      on the backs of its notes. The mythical animals stayed on the fronts. A revision in 2003 replaced the flower with views of the
      harbor through the years. All remain valid, but banks withdraw them as they come in.
    types:
      - id: hk-chartered-1993-10
        value: 10
        words: [Ten Dollars, 港幣拾圓]
        pick: '284'
        years: [1993, 1995]
        printer: de-la-rue
        size: [138, 69]
        estimates: {VF: 2, UNC: 5}
        front: {subject: A dragon carp, colors: [green]}
        back: {subject: A bauhinia flower}
        history: This was the last ten dollar note of any Hong Kong bank, printed for only three years before the value passed to
          the government. Many were saved from new year envelopes.
      - id: hk-chartered-1993-20
        value: 20
        words: [Twenty Dollars, 港幣貳拾圓]
        pick: '285'
        years: [1993, 2002]
        size: [143, 72]
        estimates: {VF: 3, UNC: 8}
        front: {subject: A dragon tortoise, colors: [gray, olive]}
        back: {subject: A bauhinia flower}
        history: The dragon tortoise carries stone tablets on its back at Chinese temples and tombs. It moved up to the fifty in
          2003, when the end of the ten reshuffled the animals.
      - id: hk-chartered-1993-20-2003
        value: 20
        words: [Twenty Hong Kong Dollars, 港幣貳拾圓]
        pick: '291'
        years: [2003, 2003]
        printer: hong-kong-note-printing
        size: [143, 72]
        estimates: {VF: 3, UNC: 7}
        front: {subject: A dragon carp, colors: [blue], numerals: [top-left, top-right], name_at: [top]}
        back: {subject: Hong Kong harbor around 1850, numerals: [top-left, bottom-right], name_at: [top, top-right]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [left, top]}
        history: The view shows the young colony as a row of warehouses beneath a bare peak. Higher values of the 2003 set follow
          the same harbor up to the present day.
      - id: hk-chartered-1993-50-2003
        value: 50
        words: [Fifty Hong Kong Dollars, 港幣伍拾圓]
        pick: '292'
        years: [2003, 2003]
        printer: hong-kong-note-printing
        size: [148, 74]
        estimates: {UNC: 14}
        front: {subject: A dragon tortoise, colors: [green], numerals: [top-left, top-right], name_at: [top]}
        back: {subject: Hong Kong harbor around 1890, numerals: [top-left, bottom-right], name_at: [top, top-right]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [left, top]}
        history: The dragon tortoise stands for long life. The backs of the 2003 notes follow the harbor through time, and this
          one shows a young colonial port below a nearly bare hillside.
      - id: hk-chartered-1993-100-2003
        value: 100
        words: [One Hundred Hong Kong Dollars, 港幣壹佰圓]
        pick: '293'
        years: [2003, 2003]
        printer: hong-kong-note-printing
        size: [153, 77]
        estimates: {UNC: 24}
        front: {subject: A qilin, colors: [red], numerals: [top-left, top-right], name_at: [top]}
        back: {subject: Hong Kong harbor around 1930, numerals: [top-left, bottom-right], name_at: [top, top-right]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [left, top]}
        history: The qilin, a hoofed beast of good omen, faces a view of the waterfront between the wars. The design carries only
          one date, which makes a complete set easy to assemble.
