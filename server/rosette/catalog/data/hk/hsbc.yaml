id: hk-hsbc
name: The Hongkong and Shanghai Banking Corporation
country: Hong Kong
country_code: HK
region: Asia
years: [1865, null]
printed_names: [The Hongkong and Shanghai Banking Corporation, 香港上海滙豐銀行, HSBC]
languages: [en, zh_Hant]
currencies:
  hkd: {code: HKD, unit: Dollar, plural: Dollars, printed: [DOLLARS, HONG KONG DOLLARS, 港幣, 圓, 元]}
history: >-
  Founded in 1865 to finance the China trade, HSBC has issued notes ever since and supplies most of Hong Kong's cash. Each note is backed
  by US dollars deposited with the territory's Exchange Fund.
series:
  - id: hk-hsbc-2018
    name: HSBC 2018 series
    years: [2018, null]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front:
      text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司,
        Promises to pay the bearer on demand at its Office here, By order of the Board of Directors, HSBC, 憑票即付, 承董事會命,
        行政總裁, CHIEF EXECUTIVE]
      numerals: [[0.01, 0.05, 0.24, 0.23], [0.75, 0.13, 0.14, 0.15], [0.75, 0.8, 0.17, 0.16]]
      name_at: [[0.18, 0.02, 0.52, 0.14]]
      words_at: [[0.03, 0.36, 0.19, 0.14]]
    back: {is_vertical: true, numerals: [[0.75, 0.04, 0.2, 0.23], [0.04, 0.79, 0.33, 0.12]], name_at: [[0.04, 0.91, 0.72, 0.08]],
        text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司, HSBC]}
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
      For the 2018 series Hong Kong's three issuing banks agreed for the first time on one theme for each value, and each interpreted
      it in its own way. The backs are laid out vertically. HSBC's fronts keep the head of Stephen, one of the pair of bronze lions
      that guard its headquarters and whose paws passers-by rub for luck.
    types:
      - id: hk-hsbc-2018-20
        value: 20
        words: [TWENTY HONG KONG DOLLARS, 港幣貳拾元]
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: The HSBC lion, colors: [blue]}
        back: {subject: A family at tea}
        history: Yum cha, the meal of tea and dim sum, is the weekly gathering of Hong Kong families. New twenties are ordered by
          the bundle for red envelopes at the lunar new year.
      - id: hk-hsbc-2018-50
        value: 50
        words: [FIFTY HONG KONG DOLLARS, 港幣伍拾元]
        size: [148, 74]
        estimates: {UNC: 10}
        front: {subject: The HSBC lion, colors: [green]}
        back: {subject: A butterfly among flowers}
        history: More than two hundred kinds of butterfly live in Hong Kong, much of which is country park. Collectors like to set
          the three banks' butterfly notes side by side.
      - id: hk-hsbc-2018-100
        value: 100
        words: [ONE HUNDRED HONG KONG DOLLARS, 港幣壹佰元]
        size: [153, 77]
        estimates: {UNC: 18}
        front: {subject: The HSBC lion, colors: [red]}
        back: {subject: Cantonese opera performers}
        history: Cantonese opera, still staged in bamboo theaters at festivals, is on UNESCO's list of intangible heritage. The
          red hundred is the territory's everyday note.
      - id: hk-hsbc-2018-500
        value: 500
        words: [FIVE HUNDRED HONG KONG DOLLARS, 港幣伍佰元]
        size: [158, 79]
        estimates: {UNC: 80}
        front: {subject: The HSBC lion, colors: [brown]}
        back: {subject: Hexagonal rock columns}
        history: The columns in the Hong Kong Geopark formed from volcanic ash about 140 million years ago. At this face value,
          only special serial numbers carry much of a premium.
      - id: hk-hsbc-2018-1000
        value: 1000
        words: [ONE THOUSAND HONG KONG DOLLARS, 港幣壹仟元]
        size: [163, 82]
        estimates: {UNC: 155}
        front: {subject: The HSBC lion, colors: [yellow, orange]}
        back: {subject: Hong Kong as a financial center}
        history: The top value, known locally as the gold ox, celebrates the city's place in world finance. Small shops often
          refuse it, remembering forgeries of earlier series.
  - id: hk-hsbc-2010
    name: HSBC 2010 series
    years: [2010, 2016]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front:
      text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司,
        Promises to pay the bearer on demand at its Office here, By order of the Board of Directors, HSBC, 憑票即付, 承董事會命,
        行政總裁, Chief Executive]
      numerals: [[0.02, 0.04, 0.21, 0.22], [0.45, 0.52, 0.13, 0.15]]
      name_at: [[0.2, 0.04, 0.55, 0.15]]
      words_at: [[0.45, 0.29, 0.29, 0.24]]
    back: {numerals: [[0.05, 0.05, 0.23, 0.22], [0.88, 0.62, 0.08, 0.3]], name_at: [[0.4, 0.04, 0.57, 0.14]],
        text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司]}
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
      HSBC's 2010 series sets its bronze lion beside Norman Foster's steel headquarters in Central, and gives the backs to the festivals
      of the Hong Kong year. It was the first to carry Braille and raised lines for blind users. All three issuing banks placed their
      security features in the same positions, so that the public had only one set to learn.
    types:
      - id: hk-hsbc-2010-20
        value: 20
        words: [TWENTY HONG KONG DOLLARS, 港幣貳拾元]
        pick: '212'
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: The HSBC lion and headquarters, colors: [blue]}
        back: {subject: The Mid-Autumn Festival, text: [Mid-Autumn Festival]}
        history: >-
          Children carry lanterns under the full moon at the autumn harvest festival, when families share mooncakes. This is the Hong
          Kong note that visitors most often have left over.
      - id: hk-hsbc-2010-50
        value: 50
        words: [FIFTY HONG KONG DOLLARS, 港幣伍拾元]
        pick: '213'
        size: [148, 74]
        estimates: {UNC: 10}
        front: {subject: The HSBC lion and headquarters, colors: [green]}
        back: {subject: The Spring Lantern Festival, text: [Spring Lantern Festival]}
        history: The lantern festival closes the new year season and is the traditional day for courting. The fifty is printed in
          smaller numbers than the values on either side.
      - id: hk-hsbc-2010-100
        value: 100
        words: [ONE HUNDRED HONG KONG DOLLARS, 港幣壹佰元]
        pick: '214'
        size: [153, 77]
        estimates: {UNC: 19}
        front: {subject: The HSBC lion and headquarters, colors: [red]}
        back: {subject: The Establishment Day parade, text: [HKSAR Establishment Day]}
        history: The parade marks 1 July, the anniversary of the handover to China in 1997. It is the one political occasion in a
          series otherwise given to old customs.
      - id: hk-hsbc-2010-500
        value: 500
        words: [FIVE HUNDRED HONG KONG DOLLARS, 港幣伍佰元]
        pick: '215'
        size: [158, 79]
        estimates: {UNC: 82}
        front: {subject: The HSBC lion and headquarters, colors: [brown]}
        back: {subject: The lunar new year, text: [Lunar New Year]}
        history: The new year is the high point of the calendar, when banks supply hundreds of millions of clean notes for gifts.
          Serials rich in eights sell for a premium.
      - id: hk-hsbc-2010-1000
        value: 1000
        words: [ONE THOUSAND HONG KONG DOLLARS, 港幣壹仟元]
        pick: '216'
        size: [163, 82]
        estimates: {UNC: 155}
        front: {subject: The HSBC lion and headquarters, colors: [yellow, orange]}
        back: {subject: The Dragon Boat Festival, text: [Dragon Boat Festival]}
        history: Crews race dragon boats each summer in memory of the poet Qu Yuan. This value led the series into circulation,
          since forgers had made shops wary of the older thousands.
  - id: hk-hsbc-2003
    name: HSBC 2003 series
    years: [2003, 2009]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front:
      text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司,
        Promises to pay the bearer on demand at its Office here, By order of the Board of Directors, HSBC, 憑票即付, 承董事會命]
      numerals: [[0.02, 0.05, 0.2, 0.2], [0.83, 0.06, 0.14, 0.15]]
      name_at: [[0.03, 0.25, 0.53, 0.06], [0.67, 0.25, 0.31, 0.06]]
      words_at: [[0.4, 0.36, 0.34, 0.3]]
    back:
      numerals: [[0.89, 0.66, 0.08, 0.3]]
      text: [HSBC, The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司]
      name_at: [[0.18, 0.13, 0.51, 0.06], [0.18, 0.17, 0.29, 0.06]]
    serial: {masks: ['@@######'], copies: 2, regions: [[0.03, 0.32, 0.06, 0.55], [0.61, 0.13, 0.17, 0.09]]}
    features:
      - {id: watermark, side: front, at: [0.8, 0.58], check: Hold the note up to a light. The watermark shows a bauhinia flower.}
      - {id: color-shift-ink, check: Tilt the note. The value shifts between gold and green.}
      - {id: windowed-thread, side: back, at: [0.66, 0.5]}
      - {id: iridescent-band}
      - {id: raised-print}
    history: >-
      This was the first series designed after Hong Kong's return to China, and it appeared in the year of the SARS epidemic. The three
      banks adopted common colors for each value, with the fifty changing from purple to green. HSBC's notes show its lion in front
      and, behind, the sights and great engineering works that the city wanted visitors to see.
    types:
      - id: hk-hsbc-2003-20
        value: 20
        words: [TWENTY HONG KONG DOLLARS, 港幣貳拾元]
        pick: '207'
        size: [143, 72]
        estimates: {UNC: 6}
        front: {subject: The HSBC lion, colors: [blue]}
        back: {subject: The Peak Tram and Victoria Peak}
        history: >-
          The funicular has climbed Victoria Peak since 1888, and remains the classic way to see the harbor. The note is
          collected by date.
      - id: hk-hsbc-2003-50
        value: 50
        words: [FIFTY HONG KONG DOLLARS, 港幣伍拾元]
        pick: '208'
        size: [148, 74]
        estimates: {UNC: 12}
        front: {subject: The HSBC lion, colors: [green]}
        back: {subject: Po Lin Monastery}
        history: The Buddhist monastery stands high on Lantau Island, beside a giant bronze Buddha finished in 1993. This was the
          bank's first green fifty after years of purple ones.
      - id: hk-hsbc-2003-100
        value: 100
        words: [ONE HUNDRED HONG KONG DOLLARS, 港幣壹佰元]
        pick: '209'
        size: [153, 77]
        estimates: {UNC: 21}
        front: {subject: The HSBC lion, colors: [red]}
        back: {subject: The Tsing Ma Bridge}
        history: The suspension bridge opened in 1997 to carry both road and railway to the new airport. Most of these notes have
          been replaced, so crisp ones earn a small premium.
      - id: hk-hsbc-2003-500
        value: 500
        words: [FIVE HUNDRED HONG KONG DOLLARS, 港幣伍佰元]
        pick: '210'
        size: [158, 79]
        estimates: {UNC: 90}
        front: {subject: The HSBC lion, colors: [brown]}
        back: {subject: Hong Kong International Airport}
        history: The airport at Chek Lap Kok opened in 1998 on land leveled from two islands. Most of these notes were worn out in
          daily use, so crisp ones carry a modest premium.
      - id: hk-hsbc-2003-1000
        value: 1000
        words: [ONE THOUSAND HONG KONG DOLLARS, 港幣壹仟元]
        pick: '211'
        size: [163, 82]
        estimates: {UNC: 170}
        front: {subject: The HSBC lion, colors: [yellow, orange]}
        back: {subject: The Convention and Exhibition Centre}
        history: The handover ceremony of 1997 took place under this winged roof on the harbor. The design was heavily forged, so
          many shops refuse it and buyers should check it with care.
  - id: hk-hsbc-1985
    name: HSBC issues of 1985 to 2002
    years: [1985, 2002]
    calendar: gregorian
    tender: current
    printer: tai-po-works
    material: paper
    rarity: common
    front: {text: [The Hongkong and Shanghai Banking Corporation, 香港上海滙豐銀行, Promises to pay the bearer on demand at its Office
            here, By order of the Board of Directors]}
    serial: {masks: ['@@######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lion's head.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      In 1985 the bank opened its new headquarters, then the most expensive building in the world, and put it on smaller notes. The
      fronts still bore a colonial coat of arms. From 1993, with the handover to China approaching, the arms gave way to a politically
      neutral lion's head. Both kinds remain valid, and collectors favor those dated before July 1997.
    types:
      - id: hk-hsbc-1985-10
        value: 10
        words: [TEN DOLLARS, 港幣拾圓]
        pick: '191'
        years: [1985, 1992]
        printer: de-la-rue
        size: [138, 69]
        estimates: {VF: 2, UNC: 6}
        front:
          subject: The bank's coat of arms
          text: [GENERAL MANAGER]
          numerals: [[0.04, 0.07, 0.1, 0.13], [0.86, 0.07, 0.09, 0.13]]
          name_at: [[0.17, 0.15, 0.65, 0.08], [0.34, 0.08, 0.32, 0.08]]
          words_at: [[0.43, 0.4, 0.14, 0.11], [0.38, 0.52, 0.24, 0.12]]
          colors: [green]
        back: {subject: 'The headquarters, its lions, a sampan and a ship'}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.16, 0.84, 0.16, 0.07], [0.69, 0.84, 0.15, 0.07]]}
        history: The green ten was the traditional note for new year envelopes until a coin replaced it in the 1990s. Families
          kept so many that it is still common unused.
      - id: hk-hsbc-1985-20
        value: 20
        words: [TWENTY HONG KONG DOLLARS, 港幣貳拾圓]
        pick: '201'
        years: [1993, 2002]
        size: [143, 72]
        estimates: {VF: 3, UNC: 8}
        front:
          subject: A lion's head and the skyline
          text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司, 憑票即付, 承董事會命]
          numerals: [[0.86, 0.05, 0.1, 0.13]]
          name_at: [[0.25, 0.08, 0.57, 0.08], [0.35, 0.18, 0.36, 0.07]]
          words_at: [[0.39, 0.28, 0.29, 0.12], [0.37, 0.45, 0.32, 0.13]]
          colors: [gray, purple]
        back: {subject: The headquarters and the Kowloon clock tower}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.2, 0.83, 0.19, 0.09], [0.74, 0.23, 0.04, 0.53]]}
        history: The clock tower is all that remains of the terminus from which trains once left for Canton. Dates on either side
          of the 1997 handover are collected as a pair.
      - id: hk-hsbc-1985-100
        value: 100
        words: [ONE HUNDRED HONG KONG DOLLARS, 港幣壹佰圓]
        pick: '203'
        years: [1993, 2002]
        size: [153, 77]
        estimates: {VF: 14, UNC: 28}
        front:
          subject: A lion's head and the skyline
          text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司, 憑票即付, 承董事會命]
          numerals: [[0.84, 0.06, 0.13, 0.12]]
          name_at: [[0.26, 0.09, 0.57, 0.07], [0.37, 0.18, 0.36, 0.07]]
          words_at: [[0.39, 0.3, 0.32, 0.1], [0.4, 0.45, 0.3, 0.14]]
          colors: [red]
        back: {subject: The headquarters and a pagoda at Sha Tin}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.18, 0.86, 0.18, 0.09], [0.74, 0.27, 0.04, 0.5]]}
        history: The pagoda belongs to the Ten Thousand Buddhas Monastery in the New Territories. Notes dated 1 July 1997, the day
          of the handover, are the most sought.
      - id: hk-hsbc-1985-50
        value: 50
        words: [FIFTY HONG KONG DOLLARS, 港幣伍拾圓]
        pick: '202'
        years: [1993, 2002]
        size: [148, 74]
        estimates: {VF: 8, UNC: 20}
        front:
          subject: A lion's head and the skyline
          text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司, 憑票即付, 承董事會命]
          numerals: [[0.86, 0.05, 0.1, 0.13]]
          name_at: [[0.25, 0.08, 0.57, 0.08], [0.35, 0.18, 0.36, 0.07]]
          words_at: [[0.39, 0.28, 0.29, 0.12], [0.37, 0.45, 0.32, 0.13]]
          colors: [purple]
        back: {subject: The headquarters and dragon boats}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.2, 0.83, 0.19, 0.09], [0.74, 0.23, 0.04, 0.53]]}
        history: >-
          Crews race dragon boats on the back of the bank's last purple fifty. The value was printed in smaller numbers than its
          neighbors, and some dates are hard to find.
      - id: hk-hsbc-1985-500
        value: 500
        words: [FIVE HUNDRED HONG KONG DOLLARS, 港幣伍佰圓]
        pick: '204'
        years: [1993, 2002]
        size: [158, 79]
        estimates: {VF: 68, UNC: 105}
        front:
          subject: A lion's head and the skyline
          text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司, 憑票即付, 承董事會命]
          numerals: [[0.84, 0.06, 0.13, 0.12]]
          name_at: [[0.26, 0.09, 0.57, 0.07], [0.37, 0.18, 0.36, 0.07]]
          words_at: [[0.39, 0.3, 0.32, 0.1], [0.4, 0.45, 0.3, 0.14]]
          colors: [brown]
        back: {subject: The headquarters and Government House}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.18, 0.86, 0.18, 0.09], [0.74, 0.27, 0.04, 0.5]]}
        history: >-
          Government House was home to the British governors until 1997, and its Japanese-style tower was added during the wartime
          occupation. The note stayed in production across the handover.
      - id: hk-hsbc-1985-1000
        value: 1000
        words: [ONE THOUSAND HONG KONG DOLLARS, 港幣壹仟圓]
        pick: '205'
        years: [1993, 2002]
        size: [163, 82]
        estimates: {VF: 135, UNC: 195}
        front:
          subject: A lion's head and the skyline
          text: [The Hongkong and Shanghai Banking Corporation Limited, 香港上海滙豐銀行有限公司, 憑票即付, 承董事會命]
          numerals: [[0.8, 0.06, 0.17, 0.12]]
          name_at: [[0.26, 0.09, 0.57, 0.07], [0.37, 0.18, 0.36, 0.07]]
          words_at: [[0.39, 0.3, 0.32, 0.1], [0.4, 0.45, 0.3, 0.14]]
          colors: [orange, yellow]
        back: {subject: The headquarters and the Legislative Council Building}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.18, 0.86, 0.18, 0.09], [0.74, 0.27, 0.04, 0.5]]}
        history: >-
          The domed building beside the bank was the old Supreme Court and then housed the legislature. A version dated from 2000
          adds a windowed thread and other defenses against forgers.
      - id: hk-hsbc-1985-20-arms
        value: 20
        words: [TWENTY DOLLARS, 港幣貳拾圓]
        pick: '192'
        years: [1986, 1992]
        printer: de-la-rue
        size: [143, 72]
        estimates: {VF: 4, UNC: 14}
        front:
          subject: The bank's coat of arms
          numerals: [[0.04, 0.07, 0.1, 0.13], [0.86, 0.07, 0.09, 0.13]]
          name_at: [[0.17, 0.15, 0.65, 0.08], [0.34, 0.08, 0.32, 0.08]]
          words_at: [[0.43, 0.4, 0.14, 0.11], [0.38, 0.52, 0.24, 0.12]]
          colors: [gray, green]
        back: {subject: The headquarters and the Kowloon clock tower}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.16, 0.84, 0.16, 0.07], [0.69, 0.84, 0.15, 0.07]]}
        history: >-
          The bank introduced this value in 1986, when the ten alone could no longer keep up with prices. Its background was
          changed to a warmer orange in 1990.
      - id: hk-hsbc-1985-50-arms
        value: 50
        words: [FIFTY DOLLARS, 港幣伍拾圓]
        pick: '193'
        years: [1985, 1992]
        printer: de-la-rue
        size: [148, 74]
        estimates: {VF: 9, UNC: 30}
        front:
          subject: The bank's coat of arms
          numerals: [[0.04, 0.07, 0.1, 0.13], [0.86, 0.07, 0.09, 0.13]]
          name_at: [[0.17, 0.15, 0.65, 0.08], [0.34, 0.08, 0.32, 0.08]]
          words_at: [[0.43, 0.4, 0.14, 0.11], [0.38, 0.52, 0.24, 0.12]]
          colors: [purple]
        back: {subject: The headquarters and a boat in the harbor}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.16, 0.84, 0.16, 0.07], [0.69, 0.84, 0.15, 0.07]]}
        history: >-
          The fifty changed from blue to purple with this smaller design. Its colonial coat of arms was dropped after 1992, and
          collectors of the British period look for it.
      - id: hk-hsbc-1985-100-arms
        value: 100
        words: [ONE HUNDRED DOLLARS, 港幣壹佰圓]
        pick: '198'
        years: [1985, 1992]
        printer: de-la-rue
        size: [153, 77]
        estimates: {VF: 16, UNC: 40}
        front:
          subject: The bank's coat of arms
          text: [GENERAL MANAGER]
          numerals: [[0.03, 0.07, 0.12, 0.14], [0.84, 0.07, 0.12, 0.14]]
          name_at: [[0.18, 0.14, 0.63, 0.07], [0.35, 0.06, 0.31, 0.08]]
          words_at: [[0.37, 0.35, 0.26, 0.29]]
          colors: [red]
        back: {subject: The headquarters and the Tiger Balm Garden pagoda}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.16, 0.84, 0.15, 0.07], [0.69, 0.84, 0.14, 0.07]]}
        history: >-
          The white pagoda stood in the garden of the family that made Tiger Balm ointment, since cleared for apartments. The
          colors of the note were strengthened in 1989.
      - id: hk-hsbc-1985-500-arms
        value: 500
        words: [FIVE HUNDRED DOLLARS, 港幣伍佰圓]
        pick: '195'
        years: [1987, 1992]
        printer: de-la-rue
        size: [158, 79]
        estimates: {VF: 72, UNC: 140}
        front:
          subject: The bank's coat of arms
          numerals: [[0.03, 0.07, 0.12, 0.14], [0.84, 0.07, 0.12, 0.14]]
          name_at: [[0.18, 0.14, 0.63, 0.07], [0.35, 0.06, 0.31, 0.08]]
          words_at: [[0.37, 0.35, 0.26, 0.29]]
          colors: [brown]
        back: {subject: The headquarters and Government House}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.16, 0.84, 0.15, 0.07], [0.69, 0.84, 0.14, 0.07]]}
        history: >-
          Locals call the brown 500 the big ox. This version with the bank's arms had only six years of printing, and most were
          later returned and destroyed.
      - id: hk-hsbc-1985-1000-arms
        value: 1000
        words: [ONE THOUSAND DOLLARS, 港幣壹仟圓]
        pick: '199'
        years: [1985, 1991]
        printer: de-la-rue
        size: [163, 82]
        estimates: {VF: 145, UNC: 270}
        front:
          subject: The bank's coat of arms
          numerals: [[0.03, 0.07, 0.16, 0.14], [0.8, 0.07, 0.16, 0.14]]
          name_at: [[0.18, 0.14, 0.63, 0.07], [0.35, 0.06, 0.31, 0.08]]
          words_at: [[0.37, 0.35, 0.26, 0.29]]
          colors: [orange, yellow]
        back: {subject: The headquarters and the old Supreme Court}
        serial: {masks: ['@@######'], copies: 2, regions: [[0.16, 0.84, 0.15, 0.07], [0.69, 0.84, 0.14, 0.07]]}
        history: >-
          The gold-colored thousand appeared in the year that the new headquarters was finished. So high a value was rarely put
          aside, which makes it the key to the set.
  - id: hk-hsbc-1959
    name: HSBC issues of 1959 to 1983
    years: [1959, 1983]
    calendar: gregorian
    tender: current
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front: {text: [The Hongkong and Shanghai Banking Corporation, 香港上海滙豐銀行,
        Promises to pay the bearer on demand at its Office here, or the equivalent in the Currency of the Colony,
        By order of the Board of Directors]}
    back: {text: [The Hongkong and Shanghai Banking Corporation]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: engraving}
    history: >-
      These large, finely engraved notes served Hong Kong while refugees and factories turned it from a trading port into an
      industrial city. Classical figures and the bank's arms recall its Victorian origins, and the backs show the Art Deco
      headquarters of 1935. They promise payment in the currency of the colony. The bank still honors them, but collectors pay
      more.
    types:
      - id: hk-hsbc-1959-5
        value: 5
        words: [FIVE DOLLARS, 港幣伍圓]
        pick: '181'
        years: [1959, 1975]
        size: [142, 80]
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: A seated woman, colors: [brown]}
        back: {subject: The 1935 headquarters}
        history: >-
          The brown five was the smallest bank-issued note until a coin replaced it in 1976. The last dates were saved by the
          bundle, while those of the early 1960s are scarce.
      - id: hk-hsbc-1959-10
        value: 10
        words: [TEN DOLLARS, 港幣拾圓]
        pick: '182'
        years: [1959, 1983]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: A woman with a sheaf of grain, colors: [green]}
        back: {subject: The 1935 headquarters}
        history: >-
          The green ten was printed for a quarter of a century with almost no change, and filled countless new year envelopes.
          Collectors pursue its long run of dates and signatures.
      - id: hk-hsbc-1959-50
        value: 50
        words: [FIFTY DOLLARS, 港幣伍拾圓]
        pick: '184'
        years: [1968, 1983]
        estimates: {F: 10, XF: 25, UNC: 65}
        front: {subject: The bank's coat of arms, colors: [blue]}
        back: {subject: The 1935 headquarters}
        history: >-
          The blue fifty was the first of the bank's postwar designs to do without an allegorical figure. It was never heavily
          used, and the early dates bring strong prices.
      - id: hk-hsbc-1959-100
        value: 100
        words: [ONE HUNDRED DOLLARS, 港幣壹佰圓]
        pick: '183'
        years: [1959, 1972]
        size: [160, 89]
        rarity: scarce
        estimates: {F: 25, XF: 70, UNC: 200}
        front: {subject: A seated woman with a book, colors: [red]}
        back: {subject: The 1935 headquarters}
        history: >-
          A woman with an open book sits beside the colony's old harbor badge. A hundred dollars was more than a week's factory
          wage, so few of these red notes were saved.
      - id: hk-hsbc-1959-100-1972
        value: 100
        words: [ONE HUNDRED DOLLARS, 港幣壹佰圓]
        pick: '187'
        years: [1972, 1983]
        estimates: {F: 16, XF: 35, UNC: 85}
        front: {subject: The bank's coat of arms, colors: [red]}
        back: {subject: The 1935 headquarters}
        varieties:
          - {name: 1972 to 1976, pick: '185'}
          - {name: 1977 to 1983, pick: '187'}
        history: >-
          This plainer hundred arrived during the stock market frenzy of the early 1970s. A revision in 1977 deepened its colors,
          and the two versions are collected separately.
      - id: hk-hsbc-1959-500
        value: 500
        words: [FIVE HUNDRED DOLLARS, 港幣伍佰圓]
        pick: '189'
        years: [1973, 1983]
        rarity: scarce
        estimates: {F: 85, XF: 170, UNC: 400}
        front: {subject: The bank's coat of arms, colors: [brown]}
        back: {subject: The 1935 headquarters}
        history: >-
          The brown 500 replaced a far larger note that people had nicknamed the quilt. It was the bank's highest value until
          1977, and is scarce in new condition.
