id: vn-state-bank
name: State Bank of Vietnam
country: Vietnam
country_code: VN
region: Asia
widely_held: true
years: [1951, null]
pauses: [[1977, 1979]]
printed_names: [CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM, NGÂN HÀNG NHÀ NƯỚC VIỆT NAM, VIỆT NAM DÂN CHỦ CỘNG HÒA]
languages: [vi]
currencies:
  vnd: {code: VND, unit: Dong, plural: Dong, printed: [ĐỒNG, HÀO]}
  old: {unit: Dong, plural: Dong, printed: [ĐỒNG]}
history: >-
  Founded in 1951 during the war against France, the bank served North Vietnam and, from 1976, the reunited country. The dong was revalued
  in 1985, and the inflation that followed produced today's large numbers.
series:
  - id: vn-polymer
    name: Polymer series
    years: [2003, null]
    calendar: none
    tender: current
    printer: vietnam-banknote-plant
    material: polymer
    rarity: common
    front: {text: [CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], numerals: [[0.16, 0.69, 0.35, 0.21], [0.78, 0.04, 0.2, 0.34]],
        name_at: [[0.14, 0.03, 0.41, 0.15]], words_at: [[0.21, 0.52, 0.26, 0.16]]}
    back: {text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], numerals: [[0.02, 0.04, 0.22, 0.32], [0.62, 0.73, 0.34, 0.2]],
        name_at: [[0.23, 0.03, 0.59, 0.09]], words_at: [[0.06, 0.72, 0.44, 0.22]]}
    serial: {masks: ['@@########'], copies: 2, regions: [[0.01, 0.15, 0.04, 0.6], [0.7, 0.86, 0.28, 0.1]]}
    features:
      - {id: clear-window, side: front, at: [0.89, 0.6], check: 'Look through the large window at right. The value is embossed in it.'}
      - {id: shadow-image}
      - {id: raised-print, side: front, at: [0.67, 0.45]}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      Vietnam changed its higher values to polymer between 2003 and 2006, to defeat forgers and the damp climate. Ho Chi Minh, founder
      of the communist state, appears on every note. There is no printed date, but the first two digits of the serial give the year
      of printing, so collectors can build date sets and buyers can look for a birth year.
    types:
      - id: vn-polymer-10000
        value: 10000
        words: [MƯỜI NGHÌN ĐỒNG]
        pick: '119'
        years: [2006, null]
        size: [132, 60]
        estimates: {UNC: 1}
        front: {subject: Ho Chi Minh, colors: [yellow, brown, olive]}
        back: {subject: Offshore oil platforms}
        history: The platforms work the White Tiger field off Vung Tau, developed with Soviet help. This is one of the cheapest
          polymer notes in the world, and a common souvenir.
      - id: vn-polymer-20000
        value: 20000
        words: [HAI MƯƠI NGHÌN ĐỒNG]
        pick: '120'
        years: [2006, null]
        size: [136, 65]
        estimates: {UNC: 2}
        front: {subject: Ho Chi Minh, colors: [blue]}
        back: {subject: The Japanese Covered Bridge at Hoi An}
        history: Japanese merchants built the bridge around 1600, when Hoi An was a great port. Visitors often confuse this note
          with the 500,000, which is a similar color.
      - id: vn-polymer-50000
        value: 50000
        words: [NĂM MƯƠI NGHÌN ĐỒNG]
        pick: '121'
        size: [140, 65]
        estimates: {UNC: 4}
        front: {subject: Ho Chi Minh, colors: [pink, purple], text: [CHỦ TỊCH HỒ CHÍ MINH]}
        back: {subject: Riverside pavilions at Hue}
        history: The Nghenh Luong and Phu Van pavilions stand between the Perfume River and the imperial citadel. This was one of
          the first two polymer values, released in December 2003.
      - id: vn-polymer-100000
        value: 100000
        words: [MỘT TRĂM NGHÌN ĐỒNG]
        pick: '122'
        years: [2004, null]
        size: [144, 65]
        estimates: {UNC: 7}
        front: {subject: Ho Chi Minh, colors: [green]}
        back: {subject: The Temple of Literature in Hanoi}
        history: >-
          The temple was dedicated to Confucius in 1070 and housed Vietnam's first university. Its Khue Van pavilion is the emblem of
          Hanoi. Serials beginning 04 are from the first year.
      - id: vn-polymer-200000
        value: 200000
        words: [HAI TRĂM NGHÌN ĐỒNG]
        pick: '123'
        years: [2006, null]
        size: [148, 65]
        estimates: {UNC: 12}
        front: {subject: Ho Chi Minh, colors: [red, brown, orange]}
        back: {subject: An islet in Ha Long Bay}
        history: The rock is the Incense Burner islet, one of some two thousand limestone towers in the bay. Tour guides point it
          out with the note in hand.
      - id: vn-polymer-500000
        value: 500000
        words: [NĂM TRĂM NGHÌN ĐỒNG]
        pick: '124'
        size: [152, 65]
        estimates: {UNC: 28}
        front: {subject: Ho Chi Minh, colors: [teal, blue]}
        back: {subject: Ho Chi Minh's childhood home at Kim Lien}
        history: >-
          The thatched house in Nghe An province is a place of national pilgrimage. The country's top value is often promoted to speculators,
          though it is worth only its exchange rate.
  - id: vn-1987
    name: Paper issues of 1987 to 1994
    years: [1987, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], name_at: [top]}
    back: {text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], name_at: [top]}
    serial: {masks: ['@@#######']}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      A botched currency reform in 1985 sent prices up several hundred percent a year, just as the party launched the market reforms
      called Doi Moi. New, higher values followed quickly, showing the farms and industries of the planned economy. The small ones have
      been reprinted ever since with their original dates, and serve as change and as offerings at temples.
    types:
      - id: vn-1987-100
        value: 100
        words: [MỘT TRĂM ĐỒNG]
        pick: '105'
        years: [1991, 1991]
        size: [120, 59]
        material: cotton
        estimates: {UNC: 0.5}
        front:
          subject: The national emblem
          numerals: [[0.11, 0.65, 0.18, 0.19], [0.81, 0.11, 0.13, 0.14], [0.49, 0.38, 0.23, 0.31]]
          name_at: [[0.18, 0.1, 0.6, 0.1]]
          words_at: [[0.44, 0.5, 0.34, 0.26]]
          colors: [green, brown, orange]
        back: {subject: The Pho Minh pagoda tower, text: ['1991']}
        serial: {masks: ['@@#######'], regions: [[0.37, 0.25, 0.22, 0.08]], copies: 1}
        history: The brick tower in Nam Dinh has stood since 1305. Worth less than half a US cent, the note is still valid but has
          vanished from use.
      - id: vn-1987-200
        value: 200
        words: [HAI TRĂM ĐỒNG]
        pick: '100'
        years: [1987, 1987]
        size: [130, 65]
        estimates: {UNC: 0.5}
        front: {subject: Ho Chi Minh, colors: [orange, brown, red], numerals: [[0.04, 0.12, 0.11, 0.16], [0.86, 0.78, 0.1, 0.15],
            [0.36, 0.36, 0.19, 0.21]], name_at: [[0.2, 0.07, 0.58, 0.09]], words_at: [[0.28, 0.57, 0.3, 0.25]]}
        back: {subject: Farm workers and a tractor, text: ['1987'], numerals: [[0.08, 0.69, 0.13, 0.18],
            [0.85, 0.05, 0.13, 0.2]], words_at: [[0.22, 0.66, 0.24, 0.21]]}
        serial: {masks: ['@@#######'], copies: 1, regions: [[0.4, 0.2, 0.24, 0.08]]}
        history: The harvest scene dates from the last year of collective farming, after which Vietnam became a leading rice
          exporter. Large and small serial digits make two varieties.
      - id: vn-1987-500
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        pick: '101'
        years: [1988, null]
        printer: vietnam-banknote-plant
        size: [130, 65]
        material: cotton
        estimates: {UNC: 0.5}
        front: {subject: Ho Chi Minh, colors: [red, pink], numerals: [[0.03, 0.02, 0.12, 0.1], [0.85, 0.11, 0.1, 0.15],
            [0.35, 0.73, 0.3, 0.23]], text: ['1988'], name_at: [[0.27, 0.07, 0.42, 0.17]], words_at: [[0.33, 0.32, 0.17, 0.31]]}
        back: {subject: Ships in the port of Haiphong, numerals: [[0.04, 0.18, 0.07, 0.13], [0.84, 0.04, 0.1, 0.19],
            [0.07, 0.8, 0.11, 0.16]], words_at: [[0.65, 0.69, 0.28, 0.22]]}
        serial: {masks: ['@@#######'], copies: 1, regions: [[0.07, 0.56, 0.23, 0.09]]}
        history: Haiphong is the chief port of the north. The note's lucky red color keeps it in demand at the lunar new year,
          though it buys almost nothing.
      - id: vn-1987-1000
        value: 1000
        words: [MỘT NGHÌN ĐỒNG]
        pick: '106'
        years: [1988, null]
        printer: vietnam-banknote-plant
        size: [134, 65]
        material: cotton
        estimates: {UNC: 0.5}
        front: {subject: Ho Chi Minh, colors: [green, gray, yellow], numerals: [[0.14, 0.56, 0.28, 0.16],
            [0.82, 0.08, 0.13, 0.11], [0.03, 0.88, 0.12, 0.09]], words_at: [[0.24, 0.83, 0.39, 0.1]], text: ['1988'],
            name_at: [[0.19, 0.08, 0.56, 0.11]]}
        back: {subject: An elephant hauling timber, numerals: [[0.13, 0.67, 0.18, 0.21], [0.79, 0.08, 0.13, 0.15]],
            colors: [purple, gray], words_at: [[0.46, 0.71, 0.43, 0.13]]}
        serial: {masks: ['@@#######'], copies: 1, regions: [[0.06, 0.31, 0.2, 0.08]]}
        history: The working elephant belongs to the forests of the Central Highlands. Still printed with its 1988 date, this is
          the smallest note that shops commonly give in change.
      - id: vn-1987-2000
        value: 2000
        words: [HAI NGHÌN ĐỒNG]
        pick: '107'
        years: [1988, null]
        printer: vietnam-banknote-plant
        size: [134, 65]
        material: cotton
        estimates: {UNC: 0.6}
        front: {subject: Ho Chi Minh, colors: [brown, gray], numerals: [[0.83, 0.04, 0.14, 0.13], [0.17, 0.76, 0.19, 0.19]],
            words_at: [[0.37, 0.38, 0.18, 0.3]], text: ['1988'], name_at: [[0.23, 0.08, 0.56, 0.09]]}
        back: {subject: Women in a textile mill, numerals: [[0.76, 0.11, 0.18, 0.14], [0.03, 0.82, 0.18, 0.13]],
            words_at: [[0.3, 0.8, 0.4, 0.11]]}
        serial: {masks: ['@@#######'], copies: 1, regions: [[0.39, 0.29, 0.2, 0.08]]}
        history: The women work at the Nam Dinh mill, founded under French rule and once the largest in Indochina. The note is a
          fixture of world starter collections.
      - id: vn-1987-5000
        value: 5000
        words: [NĂM NGHÌN ĐỒNG]
        pick: '108'
        years: [1991, null]
        printer: vietnam-banknote-plant
        size: [134, 65]
        material: cotton
        estimates: {UNC: 0.8}
        front: {subject: Ho Chi Minh, colors: [blue], numerals: [[0.38, 0.43, 0.18, 0.14], [0.74, 0.02, 0.13, 0.11],
            [0.11, 0.76, 0.15, 0.14]], words_at: [[0.31, 0.68, 0.31, 0.2]], text: ['1991'], name_at: [[0.28, 0.06, 0.37, 0.15]]}
        back: {subject: The Tri An hydroelectric plant, numerals: [[0.04, 0.06, 0.16, 0.15], [0.8, 0.06, 0.15, 0.15],
            [0.05, 0.66, 0.16, 0.16]], words_at: [[0.25, 0.7, 0.22, 0.17]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.4, 0.25, 0.22, 0.08], [0.14, 0.6, 0.22, 0.08]]}
        history: The Soviet-aided dam at Tri An had just begun to supply Ho Chi Minh City. This is the highest paper value still
          in use since the change to polymer.
      - id: vn-1987-10000
        value: 10000
        words: [MƯỜI NGHÌN ĐỒNG]
        pick: '115'
        years: [1990, 2005]
        tender: withdrawn
        printer: vietnam-banknote-plant
        size: [140, 68]
        material: cotton
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front: {subject: Ho Chi Minh, colors: [red, yellow], numerals: [[0.29, 0.6, 0.27, 0.14], [0.78, 0.11, 0.17, 0.14]],
            name_at: [[0.09, 0.12, 0.66, 0.12]], words_at: [[0.19, 0.75, 0.46, 0.12]]}
        back: {subject: Junks in Ha Long Bay, numerals: [[0.77, 0.08, 0.17, 0.13], [0.13, 0.65, 0.17, 0.17]],
            words_at: [[0.18, 0.85, 0.46, 0.09]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.14, 0.28, 0.21, 0.08], [0.72, 0.79, 0.21, 0.08]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Ho Chi Minh.}
        varieties:
          - {name: '1990', pick: '109'}
          - {name: '1993', pick: '115'}
        history: Red stands for luck, and this note was a favorite for new year envelopes until its withdrawal in 2013. Vietnamese
          buyers now pay well over face for crisp ones.
      - id: vn-1987-20000
        value: 20000
        words: [HAI MƯƠI NGHÌN ĐỒNG]
        pick: '110'
        years: [1991, 2005]
        tender: withdrawn
        printer: vietnam-banknote-plant
        size: [140, 68]
        material: cotton
        estimates: {F: 1, XF: 2, UNC: 5}
        front:
          subject: Ho Chi Minh
          numerals: [[0.8, 0.03, 0.18, 0.13], [0.01, 0.73, 0.22, 0.17]]
          name_at: [[0.23, 0.1, 0.46, 0.08]]
          words_at: [[0.28, 0.54, 0.35, 0.19]]
          colors: [blue]
        back: {subject: A canning factory, text: ['1991']}
        serial: {masks: ['@@#######'], regions: [[0.42, 0.2, 0.22, 0.08], [0.24, 0.74, 0.23, 0.07]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Ho Chi Minh.}
        history: >-
          The production line stands for the export industries that the reforms were meant to build. The note was withdrawn in 2013,
          some years after its polymer successor appeared.
      - id: vn-1987-1000-1987
        value: 1000
        words: [MỘT NGHÌN ĐỒNG]
        pick: '102'
        years: [1987, 1987]
        tender: withdrawn
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Ho Chi Minh}
        back: {subject: An open-pit coal mine at Hong Gai}
        history: >-
          The first thousand dong note of the reunited country was needed only two years after the currency reform. The elephant
          design soon replaced it, and it is far less common.
      - id: vn-1987-2000-1987
        value: 2000
        words: [HAI NGHÌN ĐỒNG]
        pick: '103'
        years: [1987, 1987]
        tender: withdrawn
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Ho Chi Minh}
        back: {subject: The Pha Lai power station}
        history: >-
          The coal-fired station east of Hanoi was built with Soviet aid and supplied much of the north. This short-lived design
          gave way to the textile mill note dated a year later.
      - id: vn-1987-5000-1987
        value: 5000
        words: [NĂM NGHÌN ĐỒNG]
        pick: '104'
        years: [1987, 1987]
        tender: withdrawn
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Ho Chi Minh}
        back: {subject: Offshore oil platforms}
        history: >-
          Oil had just begun to flow from the sea off Vung Tau when this note was designed. It was briefly the highest value,
          until inflation brought larger ones in 1990.
      - id: vn-1987-50000
        value: 50000
        words: [NĂM MƯƠI NGHÌN ĐỒNG]
        pick: '116'
        years: [1990, 2003]
        tender: withdrawn
        printer: vietnam-banknote-plant
        material: cotton
        size: [140, 68]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Ho Chi Minh, colors: [green, olive]}
        back: {subject: Nha Rong wharf in Ho Chi Minh City}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Ho Chi Minh.}
        varieties:
          - {name: '1990', pick: '111'}
          - {name: '1994', pick: '116'}
        history: >-
          The young Ho Chi Minh sailed from this Saigon wharf in 1911 as a ship's kitchen hand. Heavy forgery of the note was one
          reason for the change to polymer.
      - id: vn-1987-100000
        value: 100000
        words: [MỘT TRĂM NGHÌN ĐỒNG]
        pick: '117'
        years: [1994, 2004]
        tender: withdrawn
        printer: vietnam-banknote-plant
        material: cotton
        size: [145, 71]
        estimates: {F: 4, XF: 9, UNC: 22}
        front: {subject: Ho Chi Minh, colors: [brown]}
        back: {subject: Ho Chi Minh's stilt house in Hanoi}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Ho Chi Minh.}
        history: >-
          Ho Chi Minh chose to live in this wooden house rather than the palace beside it. Dated 1994 but released in 2000, the
          highest paper value had only a few years of use.
  - id: vn-commemorative
    name: State Bank anniversary note
    years: [2016, 2016]
    calendar: gregorian
    tender: withdrawn
    commemorative: true
    printer: vietnam-banknote-plant
    material: paper
    rarity: common
    serial: {masks: ['@@########'], copies: 2, regions: [[0.04, 0.89, 0.22, 0.09], [0.94, 0.12, 0.04, 0.46]]}
    features:
      - {id: windowed-thread}
      - {id: see-through-register}
    history: >-
      The State Bank traces its history to May 1951, when Ho Chi Minh signed the decree for a national bank in the forests of the
      resistance zone. It has marked two anniversaries with souvenir notes, in 2001 and 2016. They were made with the security
      features of real money and sold to the public, but were never valid for payments.
    types:
      - id: vn-commemorative-100
        value: 100
        words: [MỘT TRĂM ĐỒNG]
        pick: '125'
        size: [163, 83]
        estimates: {UNC: 5}
        front:
          subject: Ho Chi Minh
          colors: [red, pink]
          text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM, KỶ NIỆM 65 NĂM THÀNH LẬP, 1951-2016, CHỦ TỊCH HỒ CHÍ MINH,
            THỐNG ĐỐC NGÂN HÀNG NHÀ NƯỚC VIỆT NAM, NGUYỄN VĂN BÌNH]
          numerals: [[0.8, 0.83, 0.15, 0.14]]
          name_at: [[0.66, 0.03, 0.31, 0.17], [0.04, 0.7, 0.21, 0.04]]
          words_at: [[0.69, 0.74, 0.28, 0.09]]
        back: {subject: The State Bank building in Hanoi, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM, TIỀN LƯU NIỆM],
            numerals: [[0.02, 0.05, 0.2, 0.19], [0.75, 0.81, 0.17, 0.16]], name_at: [top]}
        history: >-
          Crowds queued in Hanoi for this note marking the bank's sixty-fifth year. The Art Deco headquarters on the back was
          built for the French Banque de l'Indochine.
  - id: vn-1976
    name: Reunification and 1985 issues
    currency: old
    years: [1976, 1985]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {words_at: [bottom]}
    back: {words_at: [bottom]}
    serial: {masks: ['@@######', '@@#######']}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      North and South Vietnam kept separate currencies until 1978, when notes dated 1976 replaced both. They picture the collective
      farms and heavy industry on which the victors meant to build socialism. A second exchange in 1985, at ten to one, was meant to
      end inflation and instead made it far worse. Both issues were soon worthless and survive in quantity.
    types:
      - id: vn-1976-1
        value: 1
        words: [MỘT ĐỒNG]
        pick: '80'
        years: [1976, 1976]
        size: [113, 57]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The national emblem, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], colors: [brown], name_at: [top],
            numerals: [[0.1, 0.34, 0.07, 0.2], [0.83, 0.43, 0.07, 0.2]]}
        back: {subject: A steelworks, text: ['1976'], numerals: [[0.12, 0.58, 0.06, 0.2], [0.81, 0.57, 0.07, 0.21]]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.06, 0.62, 0.27, 0.1]]}
        history: >-
          The ironworks at Thai Nguyen, built with Chinese aid and bombed by the Americans, was the showpiece of northern industry.
          This was the first dong valid in the whole country.
      - id: vn-1976-5
        value: 5
        words: [NĂM ĐỒNG]
        pick: '81'
        years: [1976, 1976]
        size: [123, 62]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The national emblem, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], colors: [blue, gray], name_at: [top],
            numerals: [[0.12, 0.52, 0.07, 0.2], [0.87, 0.32, 0.06, 0.18]]}
        back: {subject: Women with the catch at a fishing harbor, colors: [olive, green], text: ['1976'],
            numerals: [[0.1, 0.45, 0.07, 0.19], [0.85, 0.45, 0.06, 0.19]]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.7, 0.56, 0.25, 0.1]]}
        history: Fishing boats like these carried hundreds of thousands of refugees out of the country in the years when this note
          circulated. Serial styles divide it into two varieties.
      - id: vn-1976-10
        value: 10
        words: [MƯỜI ĐỒNG]
        pick: '82'
        years: [1976, 1976]
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front: {subject: The national emblem, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], colors: [purple, brown], name_at: [top]}
        back: {subject: Elephants hauling logs, text: ['1976']}
        history: The Central Highlands were being opened to settlers in new economic zones, often against their will. The logging
          elephants make this the best-liked note of the issue.
      - id: vn-1976-30
        value: 30
        words: [BA MƯƠI ĐỒNG]
        years: [1981, 1985]
        size: [139, 70]
        pick: '95'
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: Ho Chi Minh
          text: [CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM]
          numerals:
            - [0.04, 0.06, 0.09, 0.09]
            - [0.88, 0.07, 0.09, 0.09]
            - [0.15, 0.78, 0.09, 0.1]
            - [0.86, 0.81, 0.09, 0.09]
          name_at: [[0.27, 0.12, 0.44, 0.07]]
          colors: [blue, purple, pink]
        back:
          subject: A view of Ho Chi Minh City
          text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM]
          numerals: [top-left, top-right, bottom-left, bottom-right]
        serial:
          masks: ['@@######', '@@#######']
          copies: 2
          regions: [[0.1, 0.21, 0.19, 0.08], [0.48, 0.63, 0.19, 0.07]]
        varieties:
          - {name: '1981', pick: '87'}
          - {name: '1985', pick: '95'}
        history: >-
          Vietnam is one of very few countries to have issued a note for thirty, and it did so twice, in 1981 and 1985.
          Collectors of odd values seek both.
      - id: vn-1976-5-1985
        value: 5
        words: [NĂM ĐỒNG]
        pick: '92'
        years: [1985, 1985]
        currency: vnd
        size: [127, 63]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: The Flag Tower of Hanoi, text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], colors: [green],
            name_at: [[0.43, 0.06, 0.54, 0.19]], words_at: [bottom-right], numerals: [[0.09, 0.11, 0.08, 0.23],
            [0.9, 0.59, 0.07, 0.23]]}
        back: {subject: Sampans on a river, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], name_at: [top],
            numerals: [[0.1, 0.09, 0.08, 0.13], [0.83, 0.09, 0.08, 0.13], [0.11, 0.75, 0.07, 0.13], [0.8, 0.75, 0.06, 0.13]]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.39, 0.27, 0.27, 0.1]]}
        history: The reform of September 1985 struck a zero from the dong, only for prices to rise about sevenfold the next year.
          The Flag Tower of 1812 appears on all its small notes.
      - id: vn-1976-10-1985
        value: 10
        words: [MƯỜI ĐỒNG]
        pick: '93'
        years: [1985, 1985]
        currency: vnd
        size: [125, 64]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: The Flag Tower of Hanoi, text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], colors: [brown, red],
            name_at: [[0.35, 0.04, 0.44, 0.17]], words_at: [bottom-right], numerals: [[0.09, 0.08, 0.1, 0.16],
            [0.85, 0.05, 0.08, 0.16], [0.05, 0.72, 0.08, 0.14], [0.76, 0.53, 0.08, 0.15]]}
        back: {subject: Hoan Kiem Lake in Hanoi, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], name_at: [top],
            numerals: [[0.09, 0.33, 0.08, 0.19], [0.84, 0.77, 0.09, 0.16]]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.03, 0.37, 0.3, 0.11]]}
        history: Legend says that a golden turtle reclaimed an emperor's sword in this lake at the heart of Hanoi. Inflation made
          the note useless within three years, and most survivors are well worn.
      - id: vn-1976-100-1985
        value: 100
        words: [MỘT TRĂM ĐỒNG]
        pick: '98'
        years: [1985, 1985]
        currency: vnd
        size: [158, 78]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Ho Chi Minh, text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], colors: [brown, yellow],
            name_at: [top], numerals: [[0.06, 0.03, 0.09, 0.1], [0.86, 0.08, 0.08, 0.11], [0.07, 0.73, 0.14, 0.14]]}
        back: {subject: Rice planting, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], name_at: [top], numerals: [[0.02, 0.03, 0.1, 0.1],
            [0.08, 0.72, 0.16, 0.15], [0.81, 0.81, 0.09, 0.1]]}
        serial: {masks: ['@@######', '@@#######'], copies: 2, regions: [[0.58, 0.23, 0.18, 0.07], [0.25, 0.69, 0.17, 0.08]]}
        history: This was a large sum when it appeared and small change two years later. The failure of the 1985 reform pushed
          Vietnam into the market reforms known as Doi Moi.
      - id: vn-1976-0.5
        value: 0.5
        numeral: '5'
        label: 5 Hao
        words: [NĂM HÀO]
        pick: '79'
        years: [1976, 1976]
        size: [107, 53]
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front: {subject: The national emblem, colors: [purple, olive], text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM],
            numerals: [[0.13, 0.37, 0.07, 0.19], [0.8, 0.5, 0.08, 0.16]], name_at: [top]}
        back: {subject: Coconut palms on a river, text: ['1976'], numerals: [[0.12, 0.46, 0.08, 0.16], [0.8, 0.37, 0.07, 0.19]]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.26, 0.61, 0.48, 0.12]]}
        history: >-
          The hao was a tenth of a dong. Coconut palms and sampans represent the newly absorbed south, on the smallest note of the
          first issue for the whole country.
      - id: vn-1976-20
        value: 20
        words: [HAI MƯƠI ĐỒNG]
        pick: '83'
        years: [1976, 1976]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Ho Chi Minh, colors: [blue], text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM]}
        back: {subject: Tractors and a hydroelectric dam, text: ['1976']}
        history: >-
          Tractors and a dam picture the large-scale socialist farming that the party planned for the whole country. Harvests fell
          instead, and the note was cancelled in the reform of 1985.
      - id: vn-1976-50
        value: 50
        words: [NĂM MƯƠI ĐỒNG]
        pick: '84'
        years: [1976, 1976]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Ho Chi Minh, colors: [red, purple], text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM]}
        back: {subject: An open-pit coal mine at Hong Gai, text: ['1976']}
        history: >-
          The mines beside Ha Long Bay supplied one of the country's few exports. This was the highest value of the reunification
          issue, close to a month's pay for a state worker.
      - id: vn-1976-2-1980
        value: 2
        words: [HAI ĐỒNG]
        pick: '85'
        years: [1980, 1980]
        size: [116, 58]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: The national emblem, colors: [brown, purple, gray], text: [CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM],
            numerals: [[0.06, 0.19, 0.06, 0.15], [0.88, 0.19, 0.06, 0.15]], name_at: [top]}
        back: {subject: A bridge and pavilion on a river, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM, '1980'],
            numerals: [[0.09, 0.4, 0.06, 0.2], [0.83, 0.4, 0.07, 0.2]], name_at: [top]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.25, 0.55, 0.59, 0.1]]}
        history: >-
          This was among the first notes headed with the name Socialist Republic of Vietnam. It was added to the 1976 issue as
          prices began to climb, and lasted only until 1985.
      - id: vn-1976-10-1980
        value: 10
        words: [MƯỜI ĐỒNG]
        years: [1980, 1980]
        size: [123, 63]
        pick: '86'
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front:
          subject: The national emblem
          text: [CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM]
          numerals:
            - [0.06, 0.02, 0.06, 0.11]
            - [0.89, 0.02, 0.06, 0.11]
            - [0.06, 0.78, 0.07, 0.15]
            - [0.87, 0.78, 0.07, 0.15]
          words_at: [center]
          name_at: [[0.29, 0.14, 0.43, 0.16]]
          colors: [brown]
        back:
          subject: Ho Chi Minh's house among trees
          text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM]
          numerals: [[0.79, 0.44, 0.1, 0.17], [0.11, 0.69, 0.09, 0.15], bottom-right]
          name_at: [top]
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.2, 0.61, 0.67, 0.12]]}
        history: >-
          The modest wooden house stands for the simple life that the party wished people to remember its founder by.
          The note was printed on weak paper and is usually found badly worn.
      - id: vn-1976-100-1980
        value: 100
        words: [MỘT TRĂM ĐỒNG]
        pick: '88'
        years: [1980, 1980]
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: Ho Chi Minh, colors: [brown], text: [CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM]}
        back: {subject: Boats among limestone islands, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM]}
        history: >-
          The first hundred dong note of the reunited country shows the limestone islands of the Gulf of Tonkin. Five years later
          it was exchanged for ten new dong, within strict limits.
      - id: vn-1976-0.5-1985
        currency: vnd
        value: 0.5
        numeral: '5'
        label: 5 Hao
        words: [NĂM HÀO]
        pick: '89'
        years: [1985, 1985]
        size: [100, 50]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: The Flag Tower of Hanoi, colors: [red, purple], text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM],
            numerals: [[0.13, 0.31, 0.08, 0.24]], name_at: [top], words_at: [bottom-right]}
        back: {subject: The value in a lotus ornament, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], numerals: [[0.46, 0.37, 0.09, 0.22]],
            name_at: [top]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.27, 0.25, 0.39, 0.12]]}
        history: >-
          This was the last Vietnamese note for a fraction of a dong. Prices rose so fast after the reform that it was useless
          within months, and it saw little circulation.
      - id: vn-1976-1-1985
        currency: vnd
        value: 1
        words: [MỘT ĐỒNG]
        pick: '90'
        years: [1985, 1985]
        size: [114, 57]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The Flag Tower of Hanoi, colors: [teal, blue, green], text: ['1985',
            CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], numerals: [[0.08, 0.09, 0.06, 0.12], [0.91, 0.1, 0.07, 0.24]],
            name_at: [[0.43, 0.08, 0.42, 0.19]]}
        back: {subject: Boats among limestone islands, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], numerals: [[0.07, 0.67, 0.07, 0.24],
            [0.86, 0.09, 0.07, 0.22]], name_at: [top]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.62, 0.57, 0.31, 0.09]]}
        history: >-
          One new dong replaced ten old ones in September 1985. The back shows sailing boats in the Gulf of Tonkin, and the note
          is the easiest of its issue to find unused.
      - id: vn-1976-2-1985
        currency: vnd
        value: 2
        words: [HAI ĐỒNG]
        pick: '91'
        years: [1985, 1985]
        size: [110, 56]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: The Flag Tower of Hanoi, colors: [purple], text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM],
            numerals: [[0.07, 0.6, 0.09, 0.23], [0.89, 0.06, 0.06, 0.1]], name_at: [top], words_at: [[0.68, 0.53, 0.25, 0.24]]}
        back: {subject: Fishing boats at anchor, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], numerals: [[0.1, 0.73, 0.06, 0.16],
            [0.89, 0.77, 0.05, 0.12]], name_at: [top]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.03, 0.44, 0.32, 0.11]]}
        history: >-
          A fishing fleet lies at anchor on the back of this small purple note. Like the other low values of 1985, it lost all
          practical worth in the inflation of the next two years.
      - id: vn-1976-20-1985
        currency: vnd
        value: 20
        words: [HAI MƯƠI ĐỒNG]
        pick: '94'
        years: [1985, 1985]
        size: [124, 63]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Ho Chi Minh, colors: [brown, purple], text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM],
            numerals: [[0.17, 0.48, 0.16, 0.23], [0.04, 0.08, 0.08, 0.12], [0.02, 0.8, 0.1, 0.13], [0.87, 0.83, 0.09, 0.13]],
            name_at: [top]}
        back: {subject: The One Pillar Pagoda in Hanoi, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], numerals: [[0.06, 0.61, 0.12, 0.2],
            [0.78, 0.16, 0.09, 0.15]], name_at: [top], words_at: [bottom-right]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [[0.08, 0.27, 0.28, 0.11]]}
        history: >-
          The little pagoda was first built in 1049 to resemble a lotus rising from its pond. Departing French forces destroyed it
          in 1954, and it was rebuilt the following year.
      - id: vn-1976-50-1985
        currency: vnd
        value: 50
        words: [NĂM MƯƠI ĐỒNG]
        pick: '96'
        years: [1985, 1985]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Ho Chi Minh, colors: [green], text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM]}
        back: {subject: The Thac Ba hydroelectric plant, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], name_at: [top]}
        history: >-
          Thac Ba, finished in 1971 with Soviet help, was the first large hydroelectric plant in the north. This is the earlier of
          two different fifties that carry the date 1985.
      - id: vn-1976-50-1985-bridge
        value: 50
        words: [NĂM MƯƠI ĐỒNG]
        currency: vnd
        years: [1985, 1987]
        size: [150, 75]
        pick: '97'
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: Ho Chi Minh
          text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM]
          numerals: [[0.16, 0.57, 0.14, 0.27], [0.07, 0.12, 0.06, 0.1], [0.87, 0.09, 0.06, 0.09]]
          name_at: [[0.22, 0.1, 0.57, 0.09]]
          colors: [gray, blue, orange]
        back:
          subject: The Thang Long Bridge in Hanoi
          text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM]
          numerals: [[0.07, 0.76, 0.12, 0.17], [0.82, 0.08, 0.11, 0.18]]
          name_at: [top]
        serial:
          masks: ['@@######', '@@#######']
          copies: 2
          regions: [[0.13, 0.28, 0.24, 0.09], [0.67, 0.77, 0.25, 0.09]]
        history: >-
          The double-deck bridge over the Red River was begun with Chinese aid and finished with Soviet aid in 1985.
          This second fifty of that date was released two years later.
      - id: vn-1976-500-1985
        currency: vnd
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        pick: '99'
        years: [1985, 1985]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Ho Chi Minh, colors: [red], text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM]}
        back: {subject: The Bim Son cement plant, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], name_at: [top]}
        history: >-
          The Soviet-built cement works in Thanh Hoa province appears on the highest value of the reform. Within three years it
          took a note ten times larger to do the same job.
  - id: vn-1958
    name: North Vietnamese issue of 1958
    currency: old
    years: [1958, 1958]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [VIỆT NAM DÂN CHỦ CỘNG HÒA]}
    back: {text: [NGÂN HÀNG QUỐC GIA VIỆT NAM]}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      North Vietnam replaced the money of the war against France in February 1959, at a thousand to one. The new notes, dated
      1958, picture the farms and factories of a socialist state. They served through the whole of the American war and until the
      two halves of the country adopted one currency in 1978. Veterans brought some home as trophies.
    types:
      - id: vn-1958-0.1
        value: 0.1
        numeral: '1'
        label: 1 Hao
        words: [MỘT HÀO]
        pick: '68'
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: The national emblem, colors: [red]}
        back: {subject: A steam train}
        history: >-
          The hao was a tenth of a dong. The railways of the north had only just been rebuilt after one war, and became a chief
          target of bombing in the next.
      - id: vn-1958-0.2
        value: 0.2
        numeral: '2'
        label: 2 Hao
        words: [HAI HÀO]
        pick: '69'
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: The national emblem, colors: [green]}
        back: {subject: A dam}
        history: >-
          Dams and dikes protect the rice lands of the Red River delta, and repairing them was an early task of the new state.
          Small notes like this one were usually worn to rags.
      - id: vn-1958-0.5
        value: 0.5
        numeral: '5'
        label: 5 Hao
        words: [NĂM HÀO]
        pick: '70'
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: The national emblem, colors: [brown]}
        back: {subject: Women in a spinning mill}
        history: >-
          Textile mills left by the French were among the few factories in the north. Women made up most of their workers, and
          still more so once the men left for the front.
      - id: vn-1958-1
        value: 1
        words: [MỘT ĐỒNG]
        pick: '71'
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: The Flag Tower of Hanoi, colors: [green]}
        back: {subject: Work in the rice fields}
        history: >-
          The tower in the old citadel first flew the republic's flag again in October 1954. American aircraft dropped imitations
          of this note with propaganda messages attached at one end.
      - id: vn-1958-2
        value: 2
        words: [HAI ĐỒNG]
        pick: '72'
        estimates: {F: 3, XF: 8, UNC: 22}
        front: {subject: Marchers with a flag, colors: [blue]}
        back: {subject: Boats among limestone islands}
        history: >-
          Citizens march together beneath the national flag on the front, while the back shows the islands of the Gulf of Tonkin.
          It is harder to find unused than the one dong.
      - id: vn-1958-5
        value: 5
        words: [NĂM ĐỒNG]
        pick: '73'
        estimates: {F: 3, XF: 8, UNC: 22}
        front: {subject: Ho Chi Minh and a tractor, colors: [brown]}
        back: {subject: An open-pit coal mine at Hong Gai}
        history: >-
          Ho Chi Minh, then still president, appears with a tractor, a machine that few of his farmers had seen. The coal mines
          had been taken over from their French owners in 1955.
      - id: vn-1958-10
        value: 10
        words: [MƯỜI ĐỒNG]
        pick: '74'
        estimates: {F: 4, XF: 12, UNC: 35}
        front: {subject: Ho Chi Minh, colors: [red]}
        back: {subject: A factory}
        history: >-
          The red ten was the highest value in use in the north for almost twenty years, and several days' wages. Older Vietnamese
          remember it well, which keeps demand strong at home.
