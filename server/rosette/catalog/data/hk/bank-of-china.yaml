id: hk-bank-of-china
name: Bank of China (Hong Kong)
country: Hong Kong
country_code: HK
region: Asia
years: [1994, null]
pauses: [[2016, 2017]]
printed_names: [BANK OF CHINA (HONG KONG), 中國銀行(香港), BANK OF CHINA, 中国银行(香港)]
languages: [en, zh_Hant]
currencies:
  hkd: {code: HKD, unit: Dollar, plural: Dollars, printed: [HONG KONG DOLLARS, 港幣, 圓, 元]}
history: The Bank of China became Hong Kong's third note issuer in May 1994, three years before the handover. Its notes show its
  angular tower in Central, designed by I. M. Pei.
series:
  - id: hk-boc-2010
    name: Bank of China 2010 series
    years: [2010, 2015]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front:
      text: [BANK OF CHINA (HONG KONG) LIMITED, 中國銀行(香港)有限公司, PROMISES TO PAY THE BEARER ON DEMAND AT ITS OFFICE HERE,
        BY ORDER OF THE BOARD OF DIRECTORS, 憑票即付, 承董事會命, 總裁, CHIEF EXECUTIVE]
      numerals: [[0.02, 0.04, 0.21, 0.21], [0.47, 0.62, 0.15, 0.17]]
      name_at: [[0.45, 0.07, 0.33, 0.13]]
      words_at: [[0.45, 0.31, 0.3, 0.19]]
    back: {numerals: [[0.04, 0.04, 0.2, 0.21], [0.89, 0.64, 0.07, 0.29]], name_at: [[0.61, 0.07, 0.36, 0.14]],
        text: [BANK OF CHINA (HONG KONG) LIMITED, 中國銀行(香港)有限公司]}
    serial: {masks: ['@@######'], copies: 2, regions: [[0.04, 0.78, 0.19, 0.11], [0.9, 0.28, 0.06, 0.54]]}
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
      The Bank of China's third Hong Kong series shows its glass tower, whose triangular frame I. M. Pei likened to growing bamboo.
      The backs turn away from the city to the coasts and hills around it. The notes share their colors, sizes and security features
      with those of the other two issuing banks, and all three circulate together at equal value.
    types:
      - id: hk-boc-2010-20
        value: 20
        words: [TWENTY HONG KONG DOLLARS, 港幣貳拾圓]
        pick: '341'
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: The Bank of China Tower, colors: [blue]}
        back: {subject: Repulse Bay}
        history: The curved beach on the south side of Hong Kong Island has been a resort since the 1920s. Mainland collectors
          give the bank's first prefixes a strong market.
      - id: hk-boc-2010-50
        value: 50
        words: [FIFTY HONG KONG DOLLARS, 港幣伍拾圓]
        pick: '342'
        size: [148, 74]
        estimates: {UNC: 10}
        front: {subject: The Bank of China Tower, colors: [green]}
        back: {subject: The shore of Tung Ping Chau}
        history: The remote island in the far northeast is known for its layered shale, the youngest rock in the territory. The
          fifty is the least handled of the lower values.
      - id: hk-boc-2010-100
        value: 100
        words: [ONE HUNDRED HONG KONG DOLLARS, 港幣壹佰圓]
        pick: '343'
        size: [153, 77]
        estimates: {UNC: 19}
        front: {subject: The Bank of China Tower, colors: [red]}
        back: {subject: Lion Rock}
        history: Lion Rock rises over Kowloon, and a television series of the 1970s made it a symbol of getting ahead through hard
          work. It is the most meaningful view in the set.
      - id: hk-boc-2010-500
        value: 500
        words: [FIVE HUNDRED HONG KONG DOLLARS, 港幣伍佰圓]
        pick: '344'
        size: [158, 79]
        estimates: {UNC: 82}
        front: {subject: The Bank of China Tower, colors: [brown]}
        back: {subject: High Island Reservoir}
        history: The reservoir was made in the 1970s by damming a sea channel, after years of water rationing. The works exposed
          the volcanic columns that are now a geopark.
      - id: hk-boc-2010-1000
        value: 1000
        words: [ONE THOUSAND HONG KONG DOLLARS, 港幣壹仟圓]
        pick: '345'
        size: [163, 82]
        estimates: {UNC: 155}
        front: {subject: The Bank of China Tower, colors: [yellow, orange]}
        back: {subject: Victoria Harbour}
        history: The deep, sheltered water between Hong Kong Island and Kowloon is the reason that the city exists. Collectors
          seek this value mainly with the first prefix or a lucky number.
  - id: hk-boc-2018
    name: Bank of China 2018 series
    years: [2018, null]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front:
      text: [BANK OF CHINA (HONG KONG) LIMITED, 中國銀行(香港)有限公司, PROMISES TO PAY THE BEARER ON DEMAND AT ITS OFFICE HERE,
        BY ORDER OF THE BOARD OF DIRECTORS, 憑票即付, 承董事會命, 總裁, CHIEF EXECUTIVE]
      numerals: [[0.01, 0.05, 0.24, 0.23], [0.75, 0.13, 0.14, 0.15], [0.75, 0.8, 0.17, 0.16]]
      name_at: [[0.32, 0.03, 0.32, 0.13]]
      words_at: [[0.03, 0.36, 0.19, 0.14]]
    back: {is_vertical: true, numerals: [[0.75, 0.04, 0.2, 0.23], [0.04, 0.79, 0.33, 0.12]], name_at: [[0.04, 0.91, 0.72, 0.08]],
        text: [BANK OF CHINA (HONG KONG) LIMITED, 中國銀行(香港)有限公司]}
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
      The Bank of China's 2018 notes pair its tower with a bauhinia, the flower on Hong Kong's flag. Their vertical backs take up the
      subjects shared by all three issuing banks, from tea drinking to finance. The same bank also issues notes in Macau, and its Hong
      Kong notes are eagerly collected in mainland China, where serials without a four fetch more.
    types:
      - id: hk-boc-2018-20
        value: 20
        words: [TWENTY HONG KONG DOLLARS, 港幣貳拾元]
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: The Bank of China Tower and a bauhinia, colors: [blue]}
        back: {subject: A teapot and cups}
        history: Where the other two banks show people at table, this one treats the tea theme as a still life. It was released in
          time for the lunar new year of 2020.
      - id: hk-boc-2018-50
        value: 50
        words: [FIFTY HONG KONG DOLLARS, 港幣伍拾元]
        size: [148, 74]
        estimates: {UNC: 10}
        front: {subject: The Bank of China Tower and a bauhinia, colors: [green]}
        back: {subject: A butterfly on a flower}
        history: >-
          Hong Kong protects several valleys as butterfly reserves, where thousands gather in winter. The subject gives this note a
          following among nature collectors far from the city.
      - id: hk-boc-2018-100
        value: 100
        words: [ONE HUNDRED HONG KONG DOLLARS, 港幣壹佰元]
        size: [153, 77]
        estimates: {UNC: 18}
        front: {subject: The Bank of China Tower and a bauhinia, colors: [red]}
        back: {subject: A Cantonese opera heroine}
        history: The leading lady wears the jeweled headdress and rouge of the Cantonese stage. Her portrait is often judged the
          most beautiful of the fifteen designs of 2018.
      - id: hk-boc-2018-500
        value: 500
        words: [FIVE HUNDRED HONG KONG DOLLARS, 港幣伍佰元]
        size: [158, 79]
        estimates: {UNC: 80}
        front: {subject: The Bank of China Tower and a bauhinia, colors: [brown]}
        back: {subject: Hexagonal rock columns}
        history: The columns of Hong Kong's geopark formed as volcanic ash cooled some 140 million years ago. All three banks drew
          them for this value, and collectors line the versions up.
      - id: hk-boc-2018-1000
        value: 1000
        words: [ONE THOUSAND HONG KONG DOLLARS, 港幣壹仟元]
        size: [163, 82]
        estimates: {UNC: 150}
        front: {subject: The Bank of China Tower and a bauhinia, colors: [yellow, orange]}
        back: {subject: 'A head in profile, formed of digits'}
        history: The top value, known locally as the gold bull, presents Hong Kong as a center of digital finance. It was the
          first of the series to appear, in December 2018.
  - id: hk-boc-2003
    name: Bank of China 2003 series
    years: [2003, 2009]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front:
      text: [BANK OF CHINA (HONG KONG) LIMITED, PROMISES TO PAY THE BEARER ON DEMAND AT ITS OFFICE HERE,
        BY ORDER OF THE BOARD OF DIRECTORS, 中國銀行(香港)有限公司, 憑票即付, 承董事會命, 總裁, CHIEF EXECUTIVE]
      numerals: [[0.03, 0.06, 0.14, 0.18], [0.36, 0.44, 0.19, 0.2], [0.81, 0.79, 0.14, 0.14]]
      name_at: [[0.35, 0.06, 0.34, 0.12]]
      words_at: [[0.36, 0.24, 0.34, 0.2]]
    back: {text: [BANK OF CHINA (HONG KONG) LIMITED, 中國銀行(香港)有限公司], numerals: [[0.84, 0.07, 0.13, 0.15],
        [0.24, 0.71, 0.17, 0.21], [0.87, 0.71, 0.09, 0.25]], name_at: [[0.26, 0.06, 0.3, 0.12]]}
    serial: {masks: ['@@######'], copies: 2, regions: [[0.05, 0.24, 0.05, 0.52], [0.62, 0.16, 0.15, 0.08]]}
    features:
      - {id: watermark, side: front, at: [0.82, 0.45], check: Hold the note up to a light. The watermark shows a bauhinia flower.}
      - {id: windowed-thread, side: back, at: [0.6, 0.5]}
      - {id: iridescent-band}
      - {id: raised-print}
    history: >-
      The Bank of China became Hong Kong's third note issuer in 1994, ahead of the handover. In 2003 the three banks agreed on one color
      for each value and one set of security features. This bank put I. M. Pei's faceted tower on every front and a landmark of the
      modern city on every back.
    types:
      - id: hk-boc-2003-20
        value: 20
        words: [TWENTY HONG KONG DOLLARS, 港幣貳拾圓]
        pick: '335'
        size: [143, 72]
        estimates: {UNC: 6}
        front: {subject: The Bank of China Tower, colors: [blue]}
        back: {subject: The Peak Tower}
        history: The bowl-shaped Peak Tower stands at the top of the tram line above the city. This is the cheapest note of the
          set, and the one that visitors most often took home.
      - id: hk-boc-2003-50
        value: 50
        words: [FIFTY HONG KONG DOLLARS, 港幣伍拾圓]
        pick: '336'
        size: [148, 74]
        estimates: {UNC: 13}
        front: {subject: The Bank of China Tower, colors: [green]}
        back: {subject: The Cultural Centre in Kowloon}
        history: The windowless Cultural Centre sweeps along the Kowloon waterfront beside the old railway clock tower. Fifties
          were printed in smaller numbers than the values on either side of them.
      - id: hk-boc-2003-100
        value: 100
        words: [ONE HUNDRED HONG KONG DOLLARS, 港幣壹佰圓]
        pick: '337'
        size: [153, 77]
        estimates: {UNC: 22}
        front: {subject: The Bank of China Tower, colors: [red]}
        back: {subject: The Tsing Ma Bridge}
        history: The suspension bridge opened in 1997 to carry both road and railway toward the new airport. Red hundreds are
          favorites for new year gifts, which preserved many in crisp condition.
      - id: hk-boc-2003-500
        value: 500
        words: [FIVE HUNDRED HONG KONG DOLLARS, 港幣伍佰圓]
        pick: '338'
        size: [158, 79]
        estimates: {UNC: 90}
        front: {subject: The Bank of China Tower, colors: [brown]}
        back: {subject: Hong Kong International Airport}
        history: Norman Foster's terminal at Chek Lap Kok replaced the cramped city airport of Kai Tak in 1998. The note is still
          spendable, so its price stays close to its face value.
      - id: hk-boc-2003-1000
        value: 1000
        words: [ONE THOUSAND HONG KONG DOLLARS, 港幣壹仟圓]
        pick: '339'
        years: [2003, 2008]
        size: [163, 82]
        estimates: {UNC: 175}
        front: {subject: The Bank of China Tower, colors: [yellow, orange]}
        back: {subject: The Convention and Exhibition Centre}
        history: >-
          The winged hall on the Wan Chai waterfront was the scene of the handover in 1997. Forgeries of the 2003 thousands led
          many shops to refuse the value altogether.
  - id: hk-boc-1994
    name: Bank of China 1994 series
    years: [1994, 2001]
    calendar: gregorian
    tender: current
    printer: tai-po-works
    material: paper
    rarity: common
    front:
      text: [BANK OF CHINA, 中國銀行, 香港分行, PROMISES TO PAY THE BEARER ON DEMAND AT ITS OFFICE HERE,
        BY ORDER OF THE BOARD OF DIRECTORS, 憑票即付, 承董事會命]
    back: {text: [BANK OF CHINA, 中國銀行]}
    serial: {masks: ['@@######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Bank of China issued its first Hong Kong notes on 2 May 1994, a visible sign that the colony would soon change hands.
      They are in the name of its Hong Kong branch, which became a separate company in 2001. Each front shows the bank's new tower
      with a flower, and each back a view of the working city.
    types:
      - id: hk-boc-1994-20
        value: 20
        words: [TWENTY HONG KONG DOLLARS, 港幣貳拾圓]
        pick: '329'
        size: [143, 72]
        estimates: {VF: 4, UNC: 12}
        front: {subject: The Bank of China Tower, colors: [blue]}
        back: {subject: Central and Wan Chai}
        history: >-
          The twenty looks across the harbor to the towers of the island's north shore. The first date, 1 May 1994, was widely
          saved and is a favorite with mainland collectors.
      - id: hk-boc-1994-50
        value: 50
        words: [FIFTY HONG KONG DOLLARS, 港幣伍拾圓]
        pick: '330'
        size: [148, 74]
        estimates: {VF: 9, UNC: 25}
        front: {subject: The Bank of China Tower, colors: [purple]}
        back: {subject: The Cross-Harbour Tunnel}
        history: >-
          The tunnel opened in 1972 and first allowed people to drive between the island and Kowloon. Fifties were purple until
          the three banks changed them to green in 2003.
      - id: hk-boc-1994-100
        value: 100
        words: [ONE HUNDRED HONG KONG DOLLARS, 港幣壹佰圓]
        pick: '331'
        size: [153, 77]
        estimates: {VF: 15, UNC: 32}
        front: {subject: The Bank of China Tower, colors: [red]}
        back: {subject: The Kowloon peninsula}
        history: >-
          The view shows Tsim Sha Tsui at the tip of Kowloon, with its hotels and ferry piers. Banks withdraw this series as it
          comes in, so it is now seldom seen.
      - id: hk-boc-1994-500
        value: 500
        words: [FIVE HUNDRED HONG KONG DOLLARS, 港幣伍佰圓]
        pick: '332'
        size: [158, 79]
        estimates: {VF: 68, UNC: 115}
        front: {subject: The Bank of China Tower, colors: [brown]}
        back: {subject: The Kwai Chung container terminal}
        history: >-
          Kwai Chung was the busiest container port in the world during the 1990s, shipping the output of southern China's
          factories. Few of these notes were kept in new condition.
      - id: hk-boc-1994-1000
        value: 1000
        words: [ONE THOUSAND HONG KONG DOLLARS, 港幣壹仟圓]
        pick: '333'
        size: [163, 82]
        estimates: {VF: 135, UNC: 210}
        front: {subject: The Bank of China Tower, colors: [yellow, orange]}
        back: {subject: The Central district}
        history: >-
          The top value shows the financial district in which all three issuing banks have their towers. A revision near the end
          of the series added stronger protection against forgery.
