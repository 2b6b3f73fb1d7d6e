id: vn-national-bank-south
name: National Bank of Vietnam
country: South Vietnam
country_code: VN
region: Asia
years: [1955, 1975]
defunct: true
printed_names: [NGÂN-HÀNG QUỐC-GIA VIỆT-NAM, VIỆT-NAM]
languages: [vi]
currencies:
  dong: {unit: Dong, plural: Dong, printed: [ĐỒNG]}
history: >-
  The National Bank in Saigon issued the dong, or piastre, of South Vietnam from 1955 until the city fell in April 1975. American veterans
  and refugees carried its notes all over the world.
series:
  - id: vn-south-1972
    name: Independence Palace series
    years: [1972, 1975]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [NGÂN-HÀNG QUỐC-GIA VIỆT-NAM, DINH ĐỘC-LẬP, GIÁM-ĐỐC PHÁT-HÀNH, MỘT QUẢN-TRỊ VIÊN],
        name_at: [[0.2, 0.03, 0.62, 0.09]]}
    back: {name_at: [[0.08, 0.04, 0.66, 0.11]], text: [NGÂN-HÀNG QUỐC-GIA VIỆT-NAM]}
    serial: {masks: ['@# ######', '@## ######', '######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      South Vietnam's last circulating series appeared as American troops were leaving and inflation was gathering speed. Every front
      shows the presidential palace in Saigon, whose gates North Vietnamese tanks broke down on 30 April 1975, and every back shows
      animals. The notes were cancelled that September. Their bold engraving and their history make them favorites with veterans and
      the Vietnamese abroad.
    types:
      - id: vn-south-1972-50
        value: 50
        words: [NĂM MƯƠI ĐỒNG]
        pick: '30'
        size: [138, 68]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Independence Palace, colors: [teal, blue, gray], numerals: [[0.02, 0.79, 0.08, 0.17],
            [0.9, 0.78, 0.08, 0.18]], words_at: [[0.25, 0.9, 0.37, 0.1]]}
        back: {subject: Three horses, numerals: [[0.07, 0.06, 0.1, 0.19], [0.82, 0.68, 0.09, 0.2]],
            words_at: [[0.32, 0.8, 0.36, 0.1]]}
        serial: {masks: ['@# ######', '@## ######', '######', '@/## ######'], copies: 2, regions: [[0.84, 0.02, 0.15, 0.09],
            [0.28, 0.78, 0.18, 0.12]]}
        history: Three galloping horses give the lowest value the liveliest back of the series. The palace had been rebuilt in the
          1960s after two rebel pilots bombed the old one.
      - id: vn-south-1972-100
        value: 100
        words: [MỘT TRĂM ĐỒNG]
        pick: '31'
        size: [146, 73]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Independence Palace, colors: [green], numerals: [[0.82, 0.06, 0.14, 0.18], [0.04, 0.68, 0.13, 0.2],
            [0.82, 0.76, 0.14, 0.2]], words_at: [[0.21, 0.83, 0.34, 0.1]]}
        back: {subject: A farmer with water buffalo, numerals: [[0.81, 0.08, 0.13, 0.2], [0.09, 0.67, 0.14, 0.2]],
            words_at: [[0.51, 0.79, 0.41, 0.12]]}
        serial: {masks: ['@# ######', '@## ######', '######', '@/## ######'], copies: 2, regions: [[0.57, 0.14, 0.17, 0.1],
            [0.17, 0.68, 0.15, 0.08]]}
        history: The buffalo drew the plows of the Mekong Delta, where a land reform had just given tenants their fields. The note
          is common worn and not hard to find new.
      - id: vn-south-1972-200
        value: 200
        words: [HAI TRĂM ĐỒNG]
        pick: '32'
        size: [147, 73]
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: Independence Palace, colors: [purple, pink, red], numerals: [[0.85, 0.06, 0.13, 0.19],
            [0.03, 0.6, 0.14, 0.16], [0.84, 0.75, 0.14, 0.17]], words_at: [[0.23, 0.88, 0.32, 0.11]]}
        back: {subject: Three deer, numerals: [[0.05, 0.1, 0.13, 0.16], [0.82, 0.11, 0.14, 0.18], [0.05, 0.76, 0.12, 0.15]],
            words_at: [[0.68, 0.79, 0.28, 0.11]]}
        serial: {masks: ['@# ######', '@## ######', '######', '@/## ######'], copies: 2, regions: [[0.57, 0.14, 0.22, 0.09],
            [0.21, 0.74, 0.14, 0.08]]}
        history: Deer from the highland forests, by then heavily damaged by war, fill the back. Collectors completing the animal
          set usually find this value the hardest in new condition.
      - id: vn-south-1972-500
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        pick: '33'
        size: [152, 76]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Independence Palace, colors: [orange, olive], numerals: [[0.83, 0.07, 0.12, 0.14],
            [0.03, 0.7, 0.15, 0.17], [0.83, 0.81, 0.12, 0.14]], words_at: [[0.33, 0.9, 0.28, 0.09]]}
        back: {subject: A tiger, numerals: [[0.84, 0.09, 0.12, 0.14], [0.12, 0.7, 0.12, 0.15]],
            words_at: [[0.6, 0.86, 0.34, 0.09]]}
        serial: {masks: ['@# ######', '@## ######', '######', '@/## ######'], copies: 2, regions: [[0.59, 0.16, 0.2, 0.08],
            [0.32, 0.79, 0.14, 0.08]]}
        history: The snarling orange tiger is the best-known image on any South Vietnamese note. Large unissued stocks survived
          the war, so it is affordable even in perfect condition.
      - id: vn-south-1972-1000
        value: 1000
        words: [MỘT NGÀN ĐỒNG]
        pick: '34'
        size: [152, 76]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Independence Palace, colors: [blue], numerals: [[0.79, 0.04, 0.17, 0.18], [0.03, 0.68, 0.18, 0.19],
            [0.8, 0.77, 0.16, 0.17]], words_at: [[0.22, 0.89, 0.31, 0.09]]}
        back: {subject: Elephants with riders, numerals: [[0.8, 0.14, 0.18, 0.18]], words_at: [[0.64, 0.77, 0.29, 0.1]]}
        serial: {masks: ['@# ######', '@## ######', '######', '@/## ######'], copies: 2, regions: [[0.58, 0.16, 0.2, 0.08],
            [0.26, 0.77, 0.14, 0.08]]}
        history: >-
          Elephants carry their handlers in the Central Highlands, where the final offensive began in 1975. This was the highest value
          issued; notes of 5,000 and 10,000 were printed but never released.
  - id: vn-south-1966
    name: 1964 to 1971 issues
    years: [1964, 1972]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [NGÂN-HÀNG QUỐC-GIA VIỆT-NAM]}
    back: {name_at: [top], text: [NGÂN-HÀNG QUỐC-GIA VIỆT-NAM]}
    serial: {masks: ['@# ######', '@## ######', '######'], copies: 2}
    features:
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      These were the notes of the American war, when half a million foreign troops and their spending flooded the economy of South Vietnam.
      Soldiers were paid in military certificates and changed them for piastres to spend in town. The designs turned to heroes who had
      fought off invaders, and then to the bank's own building. Most examples abroad came home as souvenirs.
    types:
      - id: vn-south-1966-100-1966
        value: 100
        words: [MỘT TRĂM ĐỒNG]
        pick: '19'
        years: [1966, 1969]
        printer: de-la-rue
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: Le Van Duyet, colors: [red]}
        back: {subject: The gate of his tomb in Saigon}
        history: Marshal Le Van Duyet governed the south in the early 1800s, and his tomb is still a busy shrine. The watermark is
          either a dragon's head or his portrait.
      - id: vn-south-1966-200-1966
        value: 200
        words: [HAI TRĂM ĐỒNG]
        pick: '20'
        years: [1966, 1969]
        printer: de-la-rue
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: Nguyen Hue, colors: [brown, purple]}
        back: {subject: Nguyen Hue leading his army}
        history: Nguyen Hue, the emperor Quang Trung, routed a Chinese army at the lunar new year of 1789. Both Vietnams claimed
          him as a hero. Crisp examples are uncommon.
      - id: vn-south-1966-500-1966
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        pick: '23'
        years: [1966, 1969]
        printer: de-la-rue
        size: [150, 74]
        estimates: {F: 1, XF: 5, UNC: 15}
        front: {subject: Tran Hung Dao, colors: [blue], numerals: [[0.05, 0.07, 0.1, 0.12], [0.43, 0.35, 0.16, 0.18],
            [0.84, 0.71, 0.11, 0.1]], name_at: [[0.47, 0.88, 0.52, 0.09]], words_at: [[0.35, 0.04, 0.37, 0.11]]}
        back: {subject: A war junk on the Bach Dang River, numerals: [[0.04, 0.79, 0.1, 0.09], [0.85, 0.79, 0.1, 0.09]],
            words_at: [[0.36, 0.24, 0.26, 0.1]]}
        serial: {masks: ['@# ######', '@## ######', '######'], copies: 2, regions: [[0.6, 0.19, 0.23, 0.09],
            [0.35, 0.73, 0.14, 0.08]]}
        history: Tran Hung Dao destroyed a Mongol fleet in 1288 by luring it onto stakes hidden by the tide. He was the patron of
          the southern navy.
      - id: vn-south-1966-20
        value: 20
        words: [HAI MƯƠI ĐỒNG]
        pick: '24'
        years: [1969, 1969]
        printer: de-la-rue
        size: [141, 70]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The National Bank in Saigon, colors: [red, pink], name_at: [[0.2, 0.04, 0.6, 0.09]],
            numerals: [[0.04, 0.09, 0.12, 0.16], [0.84, 0.09, 0.12, 0.16]], words_at: [[0.16, 0.88, 0.35, 0.1]],
            text: [TỔNG KIỂM-SOÁT, THỐNG-ĐỐC]}
        back: {subject: Ornamental scrollwork, numerals: [[0.35, 0.49, 0.18, 0.23], [0.82, 0.15, 0.1, 0.14],
            [0.06, 0.72, 0.09, 0.14]], name_at: [[0.06, 0.1, 0.58, 0.08]]}
        serial: {masks: ['@# ######', '@## ######', '######'], copies: 2, regions: [[0.65, 0.17, 0.15, 0.09],
            [0.18, 0.76, 0.15, 0.1]]}
        history: The granite headquarters was built for the French Banque de l'Indochine around 1930 and still houses the State
          Bank. Inflation soon made this lowest value nearly useless.
      - id: vn-south-1966-50
        value: 50
        words: [NĂM MƯƠI ĐỒNG]
        pick: '25'
        years: [1969, 1969]
        printer: de-la-rue
        size: [142, 70]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The National Bank in Saigon, colors: [teal, blue, gray], name_at: [[0.07, 0.05, 0.58, 0.1]],
            numerals: [[0.04, 0.17, 0.1, 0.15], [0.87, 0.11, 0.08, 0.13]], words_at: [[0.08, 0.7, 0.37, 0.11]],
            text: [TỔNG KIỂM-SOÁT, THỐNG-ĐỐC]}
        back: {subject: Ornamental scrollwork, numerals: [[0.09, 0.2, 0.08, 0.1], [0.82, 0.2, 0.1, 0.1]],
            words_at: [[0.3, 0.57, 0.39, 0.11]]}
        serial: {masks: ['@# ######', '@## ######', '######'], copies: 2, regions: [[0.68, 0.17, 0.15, 0.09],
            [0.16, 0.85, 0.15, 0.09]]}
        history: >-
          Issued in the year that American withdrawals began, this note relies on rich lathe work instead of pictures. It is often found
          with a soldier's handwritten dates and places.
      - id: vn-south-1966-100
        value: 100
        words: [MỘT TRĂM ĐỒNG]
        pick: '26'
        years: [1970, 1970]
        printer: de-la-rue
        size: [146, 73]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The National Bank in Saigon, colors: [green], name_at: [[0.3, 0.04, 0.47, 0.11]],
            numerals: [[0.02, 0.32, 0.14, 0.12], [0.78, 0.24, 0.14, 0.12]], words_at: [[0.12, 0.72, 0.26, 0.11]],
            text: [TỔNG KIỂM-SOÁT, THỐNG-ĐỐC]}
        back: {subject: Ornamental scrollwork, numerals: [[0.21, 0.39, 0.19, 0.13], [0.82, 0.14, 0.14, 0.12]],
            name_at: [[0.22, 0.06, 0.46, 0.1]], words_at: [[0.64, 0.8, 0.27, 0.11]]}
        serial: {masks: ['@# ######', '@## ######', '######'], copies: 2, regions: [[0.38, 0.22, 0.22, 0.09],
            [0.05, 0.57, 0.14, 0.08]]}
        history: At the official rate this was worth a little under a dollar, and far less on the street. It was replaced within
          two years by the buffalo note.
      - id: vn-south-1966-500
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        pick: '28'
        years: [1970, 1970]
        printer: de-la-rue
        size: [150, 75]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The National Bank in Saigon, colors: [orange, brown], name_at: [[0.3, 0.07, 0.46, 0.1]],
            numerals: [[0.81, 0.16, 0.17, 0.12], [0.03, 0.69, 0.21, 0.12]], words_at: [[0.54, 0.82, 0.26, 0.11]],
            text: [TỔNG KIỂM-SOÁT, THỐNG-ĐỐC]}
        back: {subject: Ornamental scrollwork, numerals: [[0.16, 0.3, 0.2, 0.12], [0.82, 0.34, 0.16, 0.12]],
            name_at: [[0.03, 0.08, 0.48, 0.11]], words_at: [[0.56, 0.79, 0.29, 0.1]]}
        serial: {masks: ['@# ######', '@## ######', '######'], copies: 2, regions: [[0.42, 0.25, 0.19, 0.08],
            [0.02, 0.54, 0.14, 0.08]]}
        history: The bank's riverside vaults held the sixteen tons of gold that the victors found there in 1975. Plenty of these
          orange notes survive in nearly new condition.
      - id: vn-south-1966-200
        value: 200
        words: [HAI TRĂM ĐỒNG]
        pick: '27'
        years: [1970, 1970]
        printer: de-la-rue
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: The National Bank in Saigon, colors: [purple], text: [TỔNG KIỂM-SOÁT, THỐNG-ĐỐC]}
        back: {subject: Ornamental scrollwork}
        history: >-
          The purple 200 is the least common of the six notes that show the bank's building. It was in use for only two years
          before the deer design replaced it.
      - id: vn-south-1966-1000
        value: 1000
        words: [MỘT NGÀN ĐỒNG]
        pick: '29'
        years: [1971, 1971]
        printer: de-la-rue
        size: [153, 76]
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: The National Bank in Saigon, colors: [teal, blue], text: [TỔNG KIỂM-SOÁT, THỐNG-ĐỐC],
            numerals: [[0.77, 0.15, 0.21, 0.12], [0.03, 0.67, 0.22, 0.13]], name_at: [[0.06, 0.11, 0.49, 0.1]],
            words_at: [[0.62, 0.82, 0.26, 0.1]]}
        back: {subject: Ornamental scrollwork, numerals: [[0.22, 0.42, 0.23, 0.15], [0.82, 0.18, 0.14, 0.11]],
            name_at: [[0.13, 0.1, 0.49, 0.09]], words_at: [[0.53, 0.72, 0.3, 0.11]]}
        serial: {masks: ['@# ######', '@## ######', '######'], copies: 2, regions: [[0.75, 0.05, 0.19, 0.08],
            [0.03, 0.58, 0.14, 0.08]]}
        history: >-
          Inflation brought this highest value into use in 1971. It spells a thousand as ngàn, in the southern way, where the
          notes of Hanoi use the northern nghìn.
      - id: vn-south-1966-1
        value: 1
        words: [MỘT ĐỒNG]
        pick: '15'
        years: [1964, 1964]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The value in an ornament, colors: [brown, orange]}
        back: {subject: A farmer on a tractor}
        history: >-
          The last one dong note of the south appeared just before American combat troops did. It was worth about a US cent, and
          many soldiers mailed one home in a letter.
      - id: vn-south-1966-20-1964
        value: 20
        words: [HAI MƯƠI ĐỒNG]
        pick: '16'
        years: [1964, 1964]
        printer: de-la-rue
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value in an ornament, colors: [green]}
        back: {subject: A dragon fish}
        history: >-
          The fish turning into a dragon is an old emblem of success through study. The note avoids any portrait, as governments
          in Saigon were then changing every few months.
      - id: vn-south-1966-50-1966
        value: 50
        words: [NĂM MƯƠI ĐỒNG]
        pick: '17'
        years: [1966, 1966]
        printer: de-la-rue
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: Leafy scrolls, colors: [purple]}
        back: {subject: Ornamental scrollwork}
        history: >-
          This purely ornamental fifty circulated at the height of the American buildup. It would pay for a beer or a short taxi
          ride, and turns up often among veterans' souvenirs.
      - id: vn-south-1966-500-1964
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        pick: '22'
        years: [1964, 1964]
        printer: de-la-rue
        estimates: {F: 4, XF: 15, UNC: 50}
        front: {subject: The museum in the Saigon botanical gardens, colors: [brown]}
        back: {subject: Stylized guardian beasts}
        history: >-
          The pagoda-roofed museum was built under the French in 1929 and now holds the city's history collection. This top value
          was replaced by the Tran Hung Dao note after two years.
  - id: vn-south-1955
    name: First issues of the republic
    years: [1955, 1963]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [NGÂN-HÀNG QUỐC-GIA VIỆT-NAM]}
    back: {text: [VIỆT-NAM]}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      South Vietnam took over its currency from the French in 1955, as Ngo Dinh Diem was consolidating his rule. Its first notes
      were ordered from several foreign printers, and their styles range from soft French pastels to American steel engraving.
      Most show the rice fields and waterways of the south. Early American advisers brought many of the low values home.
    types:
      - id: vn-south-1955-1
        value: 1
        words: [MỘT ĐỒNG]
        pick: '11'
        printer: security-banknote-company
        size: [110, 65]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A farmer threshing rice, colors: [gray, black], numerals: [[0.04, 0.05, 0.06, 0.21],
            [0.89, 0.05, 0.07, 0.21], [0.04, 0.75, 0.06, 0.2], [0.89, 0.75, 0.07, 0.2], [0.56, 0.22, 0.08, 0.33]],
            name_at: [[0.38, 0.09, 0.48, 0.09]]}
        back: {subject: A farmer in flooded rice fields, text: [SECURITY BANKNOTE COMPANY], numerals: [top-left, top-right,
            bottom-left, bottom-right], words_at: [bottom]}
        serial: {masks: ['######'], copies: 1, regions: [[0.66, 0.21, 0.2, 0.1]]}
        history: >-
          The small gray note was printed in the United States, which paid for much of the new state's budget. Threshing by hand
          into a basket was the usual method in the delta.
      - id: vn-south-1955-2
        value: 2
        words: [HAI ĐỒNG]
        pick: '12'
        printer: security-banknote-company
        size: [120, 65]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A sailing boat, colors: [purple, blue], numerals: [[0.03, 0.07, 0.08, 0.17], [0.89, 0.07, 0.08, 0.17],
            [0.03, 0.76, 0.08, 0.17], [0.89, 0.76, 0.08, 0.17], [0.29, 0.25, 0.1, 0.35]], name_at: [[0.16, 0.08, 0.52, 0.09]]}
        back: {subject: Riverside huts among palms, text: [SECURITY BANKNOTE COMPANY], numerals: [top-left, top-right,
            bottom-left, bottom-right], words_at: [bottom]}
        serial: {masks: ['######'], copies: 1, regions: [[0.43, 0.21, 0.19, 0.12]]}
        history: >-
          A fishing boat under sail and a palm-fringed riverbank picture the Mekong Delta in peacetime. Large stocks survived
          unused, which makes this one of the cheapest early southern notes.
      - id: vn-south-1955-5
        value: 5
        words: [NĂM ĐỒNG]
        pick: '2'
        years: [1955, 1955]
        size: [134, 84]
        estimates: {F: 2, XF: 8, UNC: 25}
        front: {subject: A phoenix, colors: [green, olive], numerals: [[0.07, 0.18, 0.05, 0.11], [0.83, 0.18, 0.04, 0.11],
            [0.07, 0.74, 0.05, 0.12], [0.83, 0.74, 0.04, 0.12]], name_at: [[0.2, 0.08, 0.55, 0.18]]}
        back: {subject: A farmer plowing with a buffalo, numerals: [top-left, top-right, bottom-left, bottom-right],
            name_at: [top], words_at: [bottom]}
        serial: {masks: ['######'], copies: 2, regions: [[0.17, 0.23, 0.16, 0.08], [0.61, 0.84, 0.16, 0.08]]}
        history: >-
          The phoenix, one of the four sacred animals of Vietnamese art, sweeps across the front. This green five was soon
          followed by a smaller brown one, and is the scarcer.
      - id: vn-south-1955-5-brown
        value: 5
        words: [NĂM ĐỒNG]
        pick: '13'
        printer: security-banknote-company
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A farmer with a water buffalo, colors: [brown, red]}
        back: {subject: A thatched house by the water, text: [SECURITY BANKNOTE COMPANY]}
        serial: {masks: ['######'], copies: 1}
        history: >-
          The farmer and his buffalo stand for the countryside that Diem's government and the communists were about to fight over.
          The note is common, and often found without a fold.
      - id: vn-south-1955-10
        value: 10
        words: [MƯỜI ĐỒNG]
        pick: '5'
        years: [1962, 1963]
        printer: security-banknote-company
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: A young farming couple, colors: [red]}
        back: {subject: An ornamental gateway}
        history: >-
          The young couple represent the peasants whom the government was then moving into fortified villages. Issued shortly
          before Diem's overthrow, the red ten stayed in use well into the war.
      - id: vn-south-1955-20
        value: 20
        words: [HAI MƯƠI ĐỒNG]
        pick: '4'
        years: [1956, 1956]
        size: [144, 90]
        estimates: {F: 5, XF: 20, UNC: 60}
        front: {subject: 'Huts, boats and a banana plant', colors: [green, yellow, brown], numerals: [[0.07, 0.06, 0.1, 0.13],
            [0.83, 0.06, 0.1, 0.13]], name_at: [top], words_at: [[0.32, 0.71, 0.38, 0.1]]}
        back: {subject: Farmers plowing with buffalo, numerals: [[0.04, 0.04, 0.1, 0.12], [0.86, 0.04, 0.09, 0.12]],
            name_at: [top]}
        serial: {masks: ['#####', '#########'], regions: [[0.09, 0.81, 0.15, 0.1], [0.41, 0.11, 0.19, 0.07]]}
        history: >-
          The soft, painterly colors belong to the French tradition of the old Indochinese piastre. The thin paper wore quickly,
          and examples without pinholes or tears are hard to find.
      - id: vn-south-1955-20-1962
        value: 20
        words: [HAI MƯƠI ĐỒNG]
        pick: '6'
        years: [1962, 1963]
        printer: security-banknote-company
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: An ox cart, colors: [brown]}
        back: {subject: A farm worker}
        history: >-
          Ox carts still carried produce into Saigon each morning when this note was new. It replaced the large French-style
          twenty and was itself succeeded only two years later.
      - id: vn-south-1955-500
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        years: [1955, 1955]
        printer: american-bank-note
        rarity: scarce
        pick: '10'
        estimates: {F: 25, XF: 90, UNC: 250}
        front:
          subject: The Thien Mu pagoda in Hue
          numerals:
            - [0.16, 0.47, 0.14, 0.19]
            - [0.7, 0.47, 0.14, 0.19]
            - [0.03, 0.1, 0.07, 0.1]
            - [0.89, 0.1, 0.08, 0.1]
            - [0.02, 0.81, 0.08, 0.1]
            - [0.89, 0.81, 0.08, 0.1]
          words_at: [bottom]
          name_at: [[0.18, 0.03, 0.64, 0.08]]
          colors: [blue]
        back:
          subject: The value in an ornament
          numerals: [[0.43, 0.41, 0.14, 0.19]]
          colors: [orange, red]
          text: [HÌNH LUẬT PHẠT KHỔ-SAI NHỮNG KẺ NÀO LÀM GIẢ MẠO GIẤY BẠC DO NGÂN-HÀNG QUỐC-GIA VIỆT-NAM PHÁT RA]
          words_at: [[0.06, 0.29, 0.11, 0.42], [0.83, 0.29, 0.11, 0.43]]
          name_at: [[0.36, 0.09, 0.28, 0.09], [0.21, 0.85, 0.59, 0.05]]
        serial: {masks: ['@######'], copies: 2, regions: [[0.16, 0.19, 0.15, 0.07], [0.69, 0.19, 0.15, 0.07]]}
        history: >-
          The seven-story tower overlooks the Perfume River in the old imperial capital. This American-printed top value
          was more than many people earned in a month, so it is scarce today.
