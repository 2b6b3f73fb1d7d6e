id: vn-state-bank
name: State Bank of Vietnam
country: Vietnam
country_code: VN
region: Asia
widely_held: true
years: [1951, null]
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
    front: {text: [CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], numerals: [[0.15, 0.68, 0.38, 0.24], top-right], name_at: [[0.14, 0.02,
                0.42, 0.16]], words_at: [[0.18, 0.5, 0.3, 0.2]]}
    back: {text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], numerals: [top-left, [0.62, 0.74, 0.36, 0.22]], name_at: [top], words_at: [
            bottom-left]}
    serial: {masks: ['@@########'], copies: 2, regions: [left, bottom-right]}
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
        front: {subject: Ho Chi Minh, colors: [pink, purple]}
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
    years: [1987, 1994]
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
        front: {subject: The national emblem, colors: [brown, olive]}
        back: {subject: The Pho Minh pagoda tower, text: ['1991']}
        history: The brick tower in Nam Dinh has stood since 1305. Worth less than half a US cent, the note is still valid but has
          vanished from use.
      - id: vn-1987-200
        value: 200
        words: [HAI TRĂM ĐỒNG]
        pick: '100'
        years: [1987, 1987]
        size: [130, 65]
        estimates: {UNC: 0.5}
        front: {subject: Ho Chi Minh, colors: [orange, brown, red], numerals: [top-left, bottom-right]}
        back: {subject: Farm workers and a tractor, text: ['1987'], numerals: [top-right, bottom-left]}
        serial: {masks: ['@@#######'], copies: 1, regions: [top]}
        history: The harvest scene dates from the last year of collective farming, after which Vietnam became a leading rice
          exporter. Large and small serial digits make two varieties.
      - id: vn-1987-500
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        pick: '101'
        years: [1988, 1988]
        printer: vietnam-banknote-plant
        size: [130, 65]
        material: cotton
        estimates: {UNC: 0.5}
        front: {subject: Ho Chi Minh, colors: [red, pink], numerals: [top-left, top-right, [0.34, 0.72, 0.32, 0.24]]}
        back: {subject: Ships in the port of Haiphong, text: ['1988'], numerals: [top-left, top-right, bottom-left], words_at: [
                bottom-right]}
        serial: {masks: ['@@#######'], copies: 1, regions: [left]}
        history: Haiphong is the chief port of the north. The note's lucky red color keeps it in demand at the lunar new year,
          though it buys almost nothing.
      - id: vn-1987-1000
        value: 1000
        words: [MỘT NGHÌN ĐỒNG]
        pick: '106'
        years: [1988, 1988]
        printer: vietnam-banknote-plant
        size: [134, 65]
        material: cotton
        estimates: {UNC: 0.5}
        front: {subject: Ho Chi Minh, colors: [green, gray, yellow], numerals: [[0.1, 0.5, 0.36, 0.26], top-right, bottom-left],
            words_at: [bottom]}
        back: {subject: An elephant hauling timber, text: ['1988'], numerals: [top-right, bottom-left], colors: [purple, gray],
            words_at: [bottom-right]}
        serial: {masks: ['@@#######'], copies: 1, regions: [left]}
        history: The working elephant belongs to the forests of the Central Highlands. Still printed with its 1988 date, this is
          the smallest note that shops commonly give in change.
      - id: vn-1987-2000
        value: 2000
        words: [HAI NGHÌN ĐỒNG]
        pick: '107'
        years: [1988, 1988]
        printer: vietnam-banknote-plant
        size: [134, 65]
        material: cotton
        estimates: {UNC: 0.6}
        front: {subject: Ho Chi Minh, colors: [brown, gray], numerals: [top-right, bottom-left], words_at: [center]}
        back: {subject: Women in a textile mill, text: ['1988'], numerals: [top-right, bottom-left], words_at: [bottom]}
        serial: {masks: ['@@#######'], copies: 1, regions: [[0.35, 0.26, 0.3, 0.14]]}
        history: The women work at the Nam Dinh mill, founded under French rule and once the largest in Indochina. The note is a
          fixture of world starter collections.
      - id: vn-1987-5000
        value: 5000
        words: [NĂM NGHÌN ĐỒNG]
        pick: '108'
        years: [1991, 1991]
        printer: vietnam-banknote-plant
        size: [134, 65]
        material: cotton
        estimates: {UNC: 0.8}
        front: {subject: Ho Chi Minh, colors: [blue], numerals: [center, top-right, bottom-left], words_at: [bottom]}
        back: {subject: The Tri An hydroelectric plant, text: ['1991'], numerals: [top-left, top-right, bottom-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top, left]}
        history: The Soviet-aided dam at Tri An had just begun to supply Ho Chi Minh City. This is the highest paper value still
          in use since the change to polymer.
      - id: vn-1987-10000
        value: 10000
        words: [MƯỜI NGHÌN ĐỒNG]
        pick: '115'
        years: [1990, 1993]
        tender: withdrawn
        printer: vietnam-banknote-plant
        size: [140, 68]
        material: cotton
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front: {subject: Ho Chi Minh, colors: [red]}
        back: {subject: Junks in Ha Long Bay}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Ho Chi Minh.}
        history: Red stands for luck, and this note was a favorite for new year envelopes until its withdrawal in 2013. Vietnamese
          buyers now pay well over face for crisp ones.
      - id: vn-1987-20000
        value: 20000
        words: [HAI MƯƠI NGHÌN ĐỒNG]
        pick: '110'
        years: [1991, 1991]
        tender: withdrawn
        printer: vietnam-banknote-plant
        size: [140, 68]
        material: cotton
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Ho Chi Minh, colors: [blue]}
        back: {subject: A canning factory, text: ['1991']}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Ho Chi Minh.}
        history: >-
          The production line stands for the export industries that the reforms were meant to build. The note was withdrawn in 2013,
          some years after its polymer successor appeared.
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
        front: {subject: The national emblem, text: ['1976', NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], colors: [brown], name_at: [top]}
        back: {subject: A steelworks}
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
        front: {subject: The national emblem, text: ['1976', NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], colors: [blue, gray], name_at: [top],
            numerals: [left, top-right]}
        back: {subject: Women with the catch at a fishing harbor, colors: [olive, green]}
        serial: {masks: ['@@######', '@@#######'], copies: 1, regions: [right]}
        history: Fishing boats like these carried hundreds of thousands of refugees out of the country in the years when this note
          circulated. Serial styles divide it into two varieties.
      - id: vn-1976-10
        value: 10
        words: [MƯỜI ĐỒNG]
        pick: '82'
        years: [1976, 1976]
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front: {subject: The national emblem, text: ['1976', NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], colors: [purple, brown], name_at: [top]}
        back: {subject: Elephants hauling logs}
        history: The Central Highlands were being opened to settlers in new economic zones, often against their will. The logging
          elephants make this the best-liked note of the issue.
      - id: vn-1976-30
        value: 30
        words: [BA MƯƠI ĐỒNG]
        pick: '95'
        years: [1981, 1985]
        size: [139, 70]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Ho Chi Minh, colors: [blue, purple, pink], text: [CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], numerals: [
                top-left, top-right, bottom-left, bottom-right]}
        back: {subject: A view of Ho Chi Minh City, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], numerals: [top-left, top-right,
                bottom-left, bottom-right]}
        serial: {masks: ['@@######', '@@#######'], copies: 2, regions: [top-left, bottom]}
        history: Vietnam is one of very few countries to have issued a note for thirty, and it did so twice, in 1981 and 1985.
          Collectors of odd values seek both.
      - id: vn-1976-5-1985
        value: 5
        words: [NĂM ĐỒNG]
        pick: '92'
        years: [1985, 1985]
        currency: vnd
        size: [127, 63]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: The Flag Tower of Hanoi, text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], colors: [green], name_at: [
                top], words_at: [bottom-right]}
        back: {subject: Sampans on a river, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], name_at: [top]}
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
            name_at: [top], words_at: [bottom-right]}
        back: {subject: Hoan Kiem Lake in Hanoi, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], name_at: [top]}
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
        front: {subject: Ho Chi Minh, text: ['1985', CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM], colors: [brown, yellow], name_at: [top]}
        back: {subject: Rice planting, text: [NGÂN HÀNG NHÀ NƯỚC VIỆT NAM], name_at: [top]}
        history: This was a large sum when it appeared and small change two years later. The failure of the 1985 reform pushed
          Vietnam into the market reforms known as Doi Moi.
