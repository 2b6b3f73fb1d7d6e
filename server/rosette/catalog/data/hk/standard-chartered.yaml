id: hk-standard-chartered
name: Standard Chartered Bank
country: Hong Kong
country_code: HK
region: Asia
years: [1862, null]
pauses: [[1983, 1984]]
printed_names: [Standard Chartered Bank, 渣打銀行, THE CHARTERED BANK]
languages: [en, zh_Hant]
currencies:
  hkd: {code: HKD, unit: Dollar, plural: Dollars, printed: [DOLLARS, HONG KONG DOLLARS, 港幣, 圓, 元]}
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
    front:
      text: [Standard Chartered Bank (Hong Kong) Limited, 渣打銀行(香港)有限公司,
        Promises to pay the bearer on demand at its Office here, By order of the Board of Directors, 憑票即付, 承董事會命]
      numerals: [[0.02, 0.03, 0.22, 0.21], [0.78, 0.07, 0.15, 0.21]]
      name_at: [[0.38, 0.05, 0.3, 0.25]]
      words_at: [[0.38, 0.4, 0.28, 0.2]]
    back: {numerals: [[0.05, 0.04, 0.23, 0.2], [0.88, 0.64, 0.08, 0.3]], name_at: [[0.42, 0.06, 0.48, 0.22]],
        text: [Standard Chartered Bank, 渣打銀行(香港)有限公司, HERITAGE AND TECHNOLOGY]}
    serial: {masks: ['@@######', '@######'], copies: 2, regions: [[0.04, 0.78, 0.19, 0.11], [0.9, 0.28, 0.06, 0.54]]}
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
    front:
      text: [Standard Chartered Bank (Hong Kong) Limited, 渣打銀行(香港)有限公司,
        Promises to pay the bearer on demand at its Office here, By order of the Board of Directors, 憑票即付, 承董事會命]
      numerals: [[0.01, 0.05, 0.24, 0.23], [0.75, 0.13, 0.14, 0.15], [0.75, 0.8, 0.17, 0.16]]
      name_at: [[0.27, 0.03, 0.37, 0.13]]
      words_at: [[0.03, 0.36, 0.19, 0.14]]
    back: {is_vertical: true, numerals: [[0.75, 0.04, 0.2, 0.23], [0.04, 0.79, 0.33, 0.12]], name_at: [[0.04, 0.91, 0.72, 0.08]],
        text: [Standard Chartered Bank, 渣打銀行(香港)]}
    serial: {masks: ['@@######'], copies: 2, regions: [[0.05, 0.79, 0.19, 0.1], [0.9, 0.38, 0.06, 0.44]]}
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
        words: [Twenty Hong Kong Dollars, 港幣貳拾元]
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: The bank's headquarters, colors: [blue]}
        back: {subject: A family sharing tea and dim sum}
        history: Tea is poured for a family around a table of bamboo steamers, in the city's favorite ritual. This is the cheapest
          way into the series for a new collector.
      - id: hk-chartered-2018-50
        value: 50
        words: [Fifty Hong Kong Dollars, 港幣伍拾元]
        size: [148, 74]
        estimates: {UNC: 10}
        front: {subject: The bank's headquarters, colors: [green]}
        back: {subject: A butterfly on a flower}
        history: The butterfly stands for the wild hills and valleys that make up most of the territory's land. The twenties and
          fifties were the last of the series to appear, in 2020.
      - id: hk-chartered-2018-100
        value: 100
        words: [One Hundred Hong Kong Dollars, 港幣壹佰元]
        size: [153, 77]
        estimates: {UNC: 18}
        front: {subject: The bank's headquarters, colors: [red]}
        back: {subject: Cantonese opera performers}
        history: >-
          Performers in embroidered robes and painted faces represent an art that flourished in postwar Hong Kong. The note was launched
          in 2019, soon after a new opera house opened.
      - id: hk-chartered-2018-500
        value: 500
        words: [Five Hundred Hong Kong Dollars, 港幣伍佰元]
        size: [158, 79]
        estimates: {UNC: 80}
        front: {subject: 'The bank''s headquarters', colors: [brown]}
        back: {subject: Hexagonal rock columns by the sea}
        history: Waves break below the volcanic columns of the Sai Kung coast, part of a UNESCO geopark. Its high face value means
          that few are saved, apart from lucky serial numbers.
      - id: hk-chartered-2018-1000
        value: 1000
        words: [One Thousand Hong Kong Dollars, 港幣壹仟元]
        size: [163, 82]
        estimates: {UNC: 150}
        front: {subject: 'The bank''s headquarters', colors: [yellow, orange]}
        back: {subject: Hong Kong as a financial center}
        history: The bank has issued notes in Hong Kong since the 1860s, longer than either rival. Laid side by side, the fronts
          of its five values join into the outline of Lion Rock.
  - id: hk-chartered-1993
    name: Standard Chartered issues of 1993 to 2009
    years: [1993, 2009]
    calendar: gregorian
    tender: current
    printer: tai-po-works
    material: paper
    rarity: common
    front: {text: [Standard Chartered Bank, 香港渣打銀行, Promises to pay the bearer on demand at its Office here,
        BY ORDER OF THE COURT OF DIRECTORS]}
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
        years: [2003, 2009]
        printer: hong-kong-note-printing
        size: [143, 72]
        estimates: {VF: 3, UNC: 7}
        front:
          subject: A dragon carp
          colors: [blue]
          numerals: [[0.03, 0.02, 0.19, 0.24], [0.91, 0.05, 0.07, 0.22]]
          name_at: [[0.38, 0.04, 0.34, 0.27]]
          text: ['2003', 憑票即付, 承董事會命]
          words_at: [[0.38, 0.46, 0.26, 0.18]]
        back: {subject: Hong Kong harbor around 1850, numerals: [[0.03, 0.09, 0.08, 0.21], [0.87, 0.6, 0.09, 0.32]],
            name_at: [[0.29, 0.09, 0.68, 0.1]], text: [Standard Chartered Bank, 香港渣打銀行]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.04, 0.29, 0.04, 0.54], [0.58, 0.14, 0.15, 0.08]]}
        history: The view shows the young colony as a row of warehouses beneath a bare peak. Higher values of the 2003 set follow
          the same harbor up to the present day.
      - id: hk-chartered-1993-50-2003
        value: 50
        words: [Fifty Hong Kong Dollars, 港幣伍拾圓]
        pick: '292'
        years: [2003, 2009]
        printer: hong-kong-note-printing
        size: [148, 74]
        estimates: {UNC: 14}
        front:
          subject: A dragon tortoise
          colors: [green]
          numerals: [[0.03, 0.02, 0.19, 0.24], [0.91, 0.05, 0.07, 0.22]]
          name_at: [[0.38, 0.04, 0.34, 0.27]]
          text: ['2003', 憑票即付, 承董事會命]
          words_at: [[0.38, 0.46, 0.26, 0.18]]
        back: {subject: Hong Kong harbor around 1890, numerals: [[0.03, 0.09, 0.08, 0.21], [0.87, 0.6, 0.09, 0.32]],
            name_at: [[0.29, 0.09, 0.68, 0.1]], text: [Standard Chartered Bank, 香港渣打銀行]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.04, 0.29, 0.04, 0.54], [0.58, 0.14, 0.15, 0.08]]}
        history: The dragon tortoise stands for long life. The backs of the 2003 notes follow the harbor through time, and this
          one shows a young colonial port below a nearly bare hillside.
      - id: hk-chartered-1993-100-2003
        value: 100
        words: [One Hundred Hong Kong Dollars, 港幣壹佰圓]
        pick: '293'
        years: [2003, 2009]
        printer: hong-kong-note-printing
        size: [153, 77]
        estimates: {UNC: 24}
        front:
          subject: A qilin
          colors: [red]
          numerals: [[0.03, 0.02, 0.19, 0.24], [0.91, 0.05, 0.07, 0.22]]
          name_at: [[0.38, 0.04, 0.34, 0.27]]
          text: ['2003', 憑票即付, 承董事會命]
          words_at: [[0.38, 0.46, 0.26, 0.18]]
        back: {subject: Hong Kong harbor around 1930, numerals: [[0.03, 0.09, 0.08, 0.21], [0.87, 0.6, 0.09, 0.32]],
            name_at: [[0.29, 0.09, 0.68, 0.1]], text: [Standard Chartered Bank, 香港渣打銀行]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.04, 0.29, 0.04, 0.54], [0.58, 0.14, 0.15, 0.08]]}
        history: The qilin, a hoofed beast of good omen, faces a view of the waterfront between the wars. The design carries only
          one date, which makes a complete set easy to assemble.
      - id: hk-chartered-1993-50
        value: 50
        words: [Fifty Dollars, 港幣伍拾圓]
        pick: '286'
        years: [1993, 2002]
        size: [148, 74]
        estimates: {VF: 8, UNC: 22}
        front: {subject: A guardian lion, colors: [purple]}
        back: {subject: A bauhinia flower}
        history: >-
          The lion that guards Chinese gateways held the fifty until 2003, when it was dropped from the bank's menagerie. That
          makes this purple note the last of its kind.
      - id: hk-chartered-1993-100
        value: 100
        words: [One Hundred Dollars, 港幣壹佰圓]
        pick: '287'
        years: [1993, 2002]
        size: [153, 77]
        estimates: {VF: 15, UNC: 30}
        front: {subject: A qilin, colors: [red]}
        back: {subject: A bauhinia flower}
        history: >-
          The qilin, sometimes called the Chinese unicorn, has marked the bank's hundred since 1979. Dates from before and after
          the handover of 1997 are often collected as a pair.
      - id: hk-chartered-1993-500
        value: 500
        words: [Five Hundred Dollars, 港幣伍佰圓]
        pick: '288'
        years: [1993, 2002]
        size: [158, 79]
        estimates: {VF: 68, UNC: 110}
        front: {subject: A phoenix, colors: [brown]}
        back: {subject: A bauhinia flower}
        history: >-
          The phoenix appears only in times of peace and prosperity, a hopeful emblem for the uncertain years before the handover.
          Few people saved so high a value in new condition.
      - id: hk-chartered-1993-1000
        value: 1000
        words: [One Thousand Dollars, 港幣壹仟圓]
        pick: '289'
        years: [1993, 2002]
        size: [163, 82]
        estimates: {VF: 135, UNC: 200}
        front: {subject: A dragon, colors: [yellow, orange]}
        back: {subject: A bauhinia flower}
        history: >-
          The dragon, emblem of the emperor, takes the highest value. Printings of 2001 and 2002 have added security features, and
          are listed separately from the earlier dates.
      - id: hk-chartered-1993-500-2003
        value: 500
        words: [Five Hundred Hong Kong Dollars, 港幣伍佰圓]
        pick: '294'
        years: [2003, 2009]
        printer: hong-kong-note-printing
        size: [158, 79]
        estimates: {UNC: 95}
        front:
          subject: A phoenix
          colors: [brown]
          text: ['2003', 憑票即付, 承董事會命]
          numerals: [[0.03, 0.02, 0.19, 0.24], [0.91, 0.05, 0.07, 0.22]]
          name_at: [[0.38, 0.04, 0.34, 0.27]]
          words_at: [[0.38, 0.46, 0.26, 0.18]]
        back: {subject: Hong Kong harbor around 1970, text: [Standard Chartered Bank, 香港渣打銀行],
            numerals: [[0.03, 0.09, 0.08, 0.21], [0.87, 0.6, 0.09, 0.32]], name_at: [[0.29, 0.09, 0.68, 0.1]]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.04, 0.29, 0.04, 0.54], [0.58, 0.14, 0.15, 0.08]]}
        history: >-
          The fourth view in the sequence shows the harbor of the manufacturing boom, as tall buildings began to line the shore.
          The note carries only one date, 1 July 2003.
      - id: hk-chartered-1993-1000-2003
        value: 1000
        words: [One Thousand Hong Kong Dollars, 港幣壹仟圓]
        pick: '295'
        years: [2003, 2009]
        printer: hong-kong-note-printing
        size: [163, 82]
        estimates: {UNC: 175}
        front:
          subject: A dragon
          colors: [yellow, orange]
          text: ['2003', 憑票即付, 承董事會命]
          numerals: [[0.03, 0.02, 0.19, 0.24], [0.91, 0.05, 0.07, 0.22]]
          name_at: [[0.38, 0.04, 0.34, 0.27]]
          words_at: [[0.38, 0.46, 0.26, 0.18]]
        back: {subject: Victoria Harbour in 2003, text: [Standard Chartered Bank, 香港渣打銀行], numerals: [[0.03, 0.09, 0.08, 0.21],
            [0.87, 0.6, 0.09, 0.32]], name_at: [[0.29, 0.09, 0.68, 0.1]]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.04, 0.29, 0.04, 0.54], [0.58, 0.14, 0.15, 0.08]]}
        history: >-
          The top value brings the story of the harbor up to the year of issue, with the skyline at its full height. Its successor
          of 2010 has largely driven it from use.
  - id: hk-chartered-1985
    name: Standard Chartered issues of 1985 to 1992
    years: [1985, 1992]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [Standard Chartered Bank, 香港渣打銀行, Promises to pay the bearer on demand at its Office here,
        BY ORDER OF THE COURT OF DIRECTORS, INCORPORATED BY ROYAL CHARTER 1853]}
    back: {text: [Standard Chartered Bank, 渣打銀行], numerals: [top-right, bottom-left]}
    serial: {masks: ['@######', '@@######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a helmeted warrior's head.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Chartered Bank took the name Standard Chartered on its notes in 1985, sixteen years after merging with the Standard Bank
      of South Africa. The mythical animals of the previous series were kept on slightly smaller sheets. The backs still display
      the royal coat of arms of the bank's charter, which was removed in 1993 as the handover approached.
    types:
      - id: hk-chartered-1985-10
        value: 10
        words: [Ten Dollars, 拾圓]
        pick: '278'
        years: [1985, 1991]
        size: [138, 69]
        estimates: {VF: 2, UNC: 7}
        front: {subject: A dragon carp, colors: [green]}
        back: {subject: The bank's building and coat of arms}
        history: >-
          The carp that turns into a dragon begins the bank's ladder of mythical beasts. Green tens were the usual gift in new
          year envelopes, so many survive without a fold.
      - id: hk-chartered-1985-20
        value: 20
        words: [Twenty Dollars, 貳拾圓]
        pick: '279'
        size: [143, 72]
        estimates: {VF: 4, UNC: 13}
        front: {subject: A dragon tortoise, colors: [gray, orange], numerals: [top-left, bottom-right]}
        back: {subject: The bank's building and coat of arms}
        history: >-
          The twenty was a new value in 1985 and needed a new animal, the tortoise that bears stone tablets at temples. Its first
          date is the one most often saved.
      - id: hk-chartered-1985-50
        value: 50
        words: [Fifty Dollars, 伍拾圓]
        pick: '280'
        size: [148, 74]
        estimates: {VF: 9, UNC: 30}
        front: {subject: A guardian lion, colors: [purple]}
        back: {subject: The bank's building and coat of arms}
        history: >-
          The guardian lion changed from blue to purple when the series was revised. Fifties were printed in modest numbers, and
          this is harder to find than the values around it.
      - id: hk-chartered-1985-100
        value: 100
        words: [One Hundred Dollars, 壹佰圓]
        pick: '281'
        size: [153, 77]
        estimates: {VF: 17, UNC: 45}
        front: {subject: A qilin, colors: [red]}
        back: {subject: The bank's building and coat of arms}
        history: >-
          The scaly, horned qilin is said to walk so gently that it bends no grass. The red hundred was heavily used, and crisp
          examples with the colonial arms are in demand.
      - id: hk-chartered-1985-500
        value: 500
        words: [Five Hundred Dollars, 伍佰圓]
        pick: '282'
        years: [1988, 1992]
        size: [158, 79]
        estimates: {VF: 75, UNC: 160}
        front: {subject: A phoenix, colors: [brown]}
        back: {subject: The bank's building and coat of arms}
        history: >-
          The phoenix spreads its tail across the second-highest value of the series. It was printed for only five years, and
          nearly all were withdrawn after the design changed.
      - id: hk-chartered-1985-1000
        value: 1000
        words: [One Thousand Dollars, 壹仟圓]
        pick: '283'
        size: [165, 82]
        rarity: scarce
        estimates: {VF: 170, UNC: 380}
        front: {subject: A dragon, colors: [yellow, orange], numerals: [top-left, bottom-right]}
        back: {subject: The bank's building and coat of arms}
        history: >-
          The dragon heads the bank's ranking of mythical beasts and so takes the highest value. Only four dates were printed, and
          very few people could afford to keep one unused.
  - id: hk-chartered-1961
    name: Chartered Bank issues
    years: [1961, 1982]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [THE CHARTERED BANK, 渣打銀行, Promises to pay the bearer on demand at its Office here,
        BY ORDER OF THE COURT OF DIRECTORS]}
    back: {text: [THE CHARTERED BANK]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Chartered Bank of India, Australia and China shortened its name in 1956, and its Hong Kong notes were headed simply The
      Chartered Bank until 1985. Many are undated. The designs moved from heraldry and junks to modern buildings, and in 1979 to
      Henry Steiner's mythical animals. The bank's share of the issue was small, so they are scarcer than HSBC's.
    types:
      - id: hk-chartered-1961-5
        value: 5
        words: [Five Dollars, 港幣伍圓]
        pick: '68'
        years: [1961, 1970]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {subject: The bank's coat of arms, colors: [green]}
        back: {subject: A junk and a sampan}
        history: >-
          Collectors know this note by the crossed keys in its background, which come in green or yellow. The junk on the back was
          still an everyday sight in the harbor.
      - id: hk-chartered-1961-5-1970
        value: 5
        words: [Five Dollars, 港幣伍圓]
        pick: '73'
        years: [1970, 1975]
        size: [144, 79]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: The Chartered Bank's building, colors: [brown]}
        back: {subject: City Hall}
        history: >-
          The bank changed its five from green to brown to match that of HSBC. It was the last of its value, since a coin took
          over in 1976.
      - id: hk-chartered-1961-10
        value: 10
        words: [Ten Dollars, 港幣拾圓]
        pick: '70'
        years: [1961, 1970]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {subject: The bank's coat of arms}
        back: {subject: The Chartered Bank's building}
        history: >-
          The back shows the bank's head office in Central, briefly the tallest building in the colony when it opened in 1959.
          Most examples of the note carry no date.
      - id: hk-chartered-1961-10-1970
        value: 10
        words: [Ten Dollars, 港幣拾圓]
        pick: '74'
        years: [1970, 1977]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: The Chartered Bank's building, colors: [green]}
        back: {subject: Ocean Terminal}
        history: >-
          Ocean Terminal opened in Kowloon in 1966 as a pier for liners and one of Asia's first shopping malls. The note comes
          undated or with dates of 1975 and 1977.
      - id: hk-chartered-1961-100-1970
        value: 100
        words: [One Hundred Dollars, 港幣壹佰圓]
        pick: '76'
        years: [1970, 1977]
        estimates: {F: 25, XF: 70, UNC: 190}
        front: {subject: The Chartered Bank's building, colors: [red]}
        back: {subject: A view of the waterfront}
        history: >-
          The red hundred belongs to the years of the first great stock market boom and crash. It was too large a sum for most
          people to keep as a souvenir.
      - id: hk-chartered-1961-10-1980
        value: 10
        words: [Ten Dollars, 港幣拾圓]
        pick: '77'
        years: [1980, 1981]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: A dragon carp, colors: [green]}
        back: {subject: The bank's building and coat of arms}
        history: >-
          The first of the carp notes is dated 1980 or 1981 and still bears the bank's old name. It is the cheapest way to own one
          of Steiner's original designs.
      - id: hk-chartered-1961-50-1979
        value: 50
        words: [Fifty Dollars, 港幣伍拾圓]
        pick: '78'
        years: [1979, 1982]
        estimates: {F: 12, XF: 35, UNC: 90}
        front: {subject: A guardian lion, colors: [blue]}
        back: {subject: The bank's building and coat of arms}
        history: >-
          The lion first appeared in blue, the traditional color of the fifty, before turning purple in 1985. Only two dates were
          printed, and both are sought in new condition.
      - id: hk-chartered-1961-100-1979
        value: 100
        words: [One Hundred Dollars, 港幣壹佰圓]
        pick: '79'
        years: [1979, 1982]
        estimates: {F: 18, XF: 45, UNC: 110}
        front: {subject: A qilin, colors: [red]}
        back: {subject: The bank's building and coat of arms}
        history: >-
          This note introduced the qilin, which stayed on the bank's hundred for almost forty years. Its bold, uncluttered layout
          was a break with a century of engraved frames.
