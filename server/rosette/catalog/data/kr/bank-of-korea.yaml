id: kr-bank-of-korea
name: Bank of Korea
country: South Korea
country_code: KR
region: Asia
widely_held: true
years: [1950, null]
printed_names: [한국은행, THE BANK OF KOREA, BANK OF KOREA, 韓國銀行]
languages: [ko]
currencies:
  krw: {code: KRW, unit: Won, plural: Won, printed: [원, WON]}
  hwan: {unit: Hwan, plural: Hwan, printed: [환, 圜, HWAN]}
  old: {unit: Won, plural: Won, printed: [圓, WON]}
history: >-
  The Bank of Korea opened in June 1950, days before the Korean War began. Its currency went from won to hwan in 1953 and back to won
  in 1962. Modern notes honor figures of the Joseon dynasty.
series:
  - id: kr-2006
    name: 2006 series
    years: [2006, null]
    calendar: none
    tender: current
    printer: komsco
    material: paper
    rarity: common
    front: {text: [한국은행, 한국은행 총재], numerals: [[0.01, 0.75, 0.33, 0.21], [0.89, 0.04, 0.09, 0.48]],
        name_at: [[0.32, 0.04, 0.21, 0.11]], words_at: [[0.33, 0.18, 0.21, 0.17]]}
    back: {text: [Bank of Korea, 한국조폐공사 제조], numerals: [[0.03, 0.05, 0.08, 0.45], [0.73, 0.79, 0.24, 0.17]],
        name_at: [[0.24, 0.05, 0.34, 0.11]]}
    serial: {masks: ['@@#######@'], copies: 2, regions: [[0.02, 0.04, 0.26, 0.09], [0.73, 0.86, 0.24, 0.09]]}
    features:
      - {id: watermark, side: front, at: [0.12, 0.5], check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: color-shift-ink, side: back, at: [0.86, 0.87], check: Tilt the note. The value in the corner of the back changes
          color.}
      - {id: raised-print, side: front, at: [0.75, 0.5]}
      - {id: latent-image}
      - {id: see-through-register}
    history: >-
      A sharp rise in forgery led South Korea to issue smaller, brighter notes in 2006 and 2007, with a new top value following in 2009.
      All four people pictured lived in the first two centuries of the Joseon dynasty, and each is surrounded by paintings or instruments
      of the time. Serial letters changed from Hangul to Latin, and the lowest numbers were auctioned for charity.
    types:
      - id: kr-2006-1000
        value: 1000
        words: [천원, 1000 WON]
        pick: '54'
        years: [2007, null]
        size: [136, 68]
        estimates: {UNC: 2}
        front: {subject: Yi Hwang and the Myeongnyundang hall, text: [퇴계 이황], colors: [blue]}
        back: {subject: Jeong Seon's painting of a scholar's retreat}
        features:
          - {id: color-shift-thread, side: front, at: [0.57, 0.5]}
        history: >-
          Yi Hwang, known as Toegye, was Korea's foremost Confucian philosopher and loved the plum blossom shown beside him. People
          camped outside the bank for the first serial numbers.
      - id: kr-2006-5000
        value: 5000
        words: [오천원, 5000 WON]
        pick: '55'
        size: [142, 68]
        estimates: {UNC: 6}
        front: {subject: Yi I and the Ojukheon house, text: [율곡 이이], colors: [orange, red]}
        back: {subject: Paintings of a watermelon and cockscomb}
        features:
          - {id: hologram, side: front, at: [0.28, 0.62]}
        history: The scholar and reformer Yi I appears with the black bamboo of his birthplace. The paintings on the back are
          attributed to his mother, who later got a note of her own.
      - id: kr-2006-10000
        value: 10000
        words: [만원, 10000 WON]
        pick: '56'
        years: [2007, null]
        size: [148, 68]
        estimates: {UNC: 11}
        front: {subject: King Sejong, text: [세종대왕], colors: [green]}
        back: {subject: An armillary sphere and a star chart}
        features:
          - {id: hologram, side: front, at: [0.28, 0.62]}
        history: Sejong introduced the Korean alphabet in 1446, and lines of the first work written in it stand behind him. The
          back celebrates Korean astronomy, ancient and modern.
      - id: kr-2006-50000
        value: 50000
        words: [오만원, 50000 WON]
        pick: '57'
        years: [2009, null]
        size: [154, 68]
        estimates: {UNC: 50}
        front: {subject: Shin Saimdang, text: [신사임당], colors: [yellow, orange], numerals: [[0.07, 0.74, 0.3, 0.21],
            [0.89, 0.04, 0.08, 0.5]], name_at: [[0.43, 0.07, 0.13, 0.09]], words_at: [[0.43, 0.23, 0.16, 0.13]]}
        back: {subject: Paintings of plum blossom and bamboo, is_vertical: true, numerals: [[0.79, 0.04, 0.14, 0.26],
            [0.06, 0.9, 0.43, 0.09]], name_at: [[0.07, 0.48, 0.07, 0.31]]}
        serial: {masks: ['@@#######@'], copies: 2, regions: [[0.1, 0.04, 0.21, 0.08], [0.77, 0.88, 0.2, 0.08]]}
        features:
          - {id: holographic-stripe, side: front, at: [0.06, 0.5]}
          - {id: motion-thread, side: front, at: [0.34, 0.5]}
          - {id: color-shift-ink, side: back, at: [0.87, 0.16], check: Tilt the note. The value in the corner of the back changes
              color.}
          - {id: watermark, side: front, at: [0.2, 0.45], check: Hold the note up to a light. The watermark shows the portrait.}
        history: The sixteenth-century painter and poet is the first woman on a modern won note. With her son on the 5,000, the
          two form a rare mother and child pair.
      - id: kr-2006-2000
        value: 2000
        words: [이천원, 2000 WON]
        pick: '58'
        years: [2018, 2018]
        calendar: gregorian
        commemorative: true
        size: [140, 75]
        estimates: {UNC: 10}
        front: {subject: Speed skating and other winter sports, colors: [gray, blue], text: [PyeongChang 2018],
            numerals: [[0.03, 0.77, 0.27, 0.2], [0.91, 0.04, 0.07, 0.29]]}
        back: {subject: Kim Hong-do's tiger under a pine, is_vertical: true, numerals: [[0.79, 0.01, 0.15, 0.27],
            [0.06, 0.9, 0.29, 0.09]], name_at: [[0.05, 0.37, 0.08, 0.33]]}
        history: >-
          South Korea's first commemorative note was made for the Winter Olympics at Pyeongchang. It was sold in folders and uncut sheets
          above face value, and was never meant for spending.
  - id: kr-1983
    name: Issues of 1973 to 2006
    years: [1983, 2006]
    calendar: none
    tender: current
    printer: komsco
    material: paper
    rarity: common
    front: {text: [한국은행권, 한국은행, 총재, 한국조폐공사 제조]}
    back: {text: [THE BANK OF KOREA]}
    serial: {masks: ['#######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: raised-print}
      - {id: tactile-marks}
    history: >-
      These notes served South Korea through its rise from a poor country to an industrial power, the Seoul Olympics and the crisis
      of 1997. Their three sages were chosen in the 1970s and have kept their places ever since. A revision in 1983 gave the notes a
      common look and added raised dots for blind users. Serials use Hangul letters.
    types:
      - id: kr-1983-1000
        value: 1000
        words: [천원, 1000 WON]
        pick: '47'
        size: [151, 76]
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Yi Hwang
          text: [퇴계 이황]
          numerals: [[0.04, 0.07, 0.19, 0.16], [0.84, 0.83, 0.14, 0.15]]
          name_at: [[0.28, 0.12, 0.27, 0.1]]
          words_at: [[0.33, 0.25, 0.23, 0.15]]
          colors: [purple, pink]
        back: {subject: The Dosan Seowon academy, text: [도산서원]}
        serial: {masks: ['#######'], copies: 2, regions: [[0.04, 0.25, 0.22, 0.07], [0.59, 0.86, 0.22, 0.08]]}
        history: The academy near Andong grew from the school where Yi Hwang taught in retirement. The jar and arrows beside him
          belong to tuho, a throwing game that he recommended.
      - id: kr-1983-5000
        value: 5000
        words: [오천원, 5000 WON]
        pick: '48'
        size: [156, 76]
        estimates: {VF: 4, UNC: 10}
        front:
          subject: Yi I
          text: [율곡 이이]
          numerals: [[0.05, 0.06, 0.17, 0.16], [0.84, 0.84, 0.14, 0.15]]
          name_at: [[0.28, 0.13, 0.28, 0.09]]
          words_at: [[0.29, 0.26, 0.27, 0.15]]
          colors: [orange, brown]
        back: {subject: 'Ojukheon, his birthplace', text: [오죽헌]}
        varieties:
          - {name: '1983', pick: '48'}
          - {name: '2002, with a windowed thread', pick: '51'}
        serial: {masks: ['#######'], copies: 2, regions: [[0.03, 0.24, 0.22, 0.07], [0.57, 0.85, 0.23, 0.08]]}
        history: Yi I came first in nine state examinations. A single forger passed tens of thousands of copies of this note, all
          with serials containing 77246, before his arrest in 2013.
      - id: kr-1983-10000
        value: 10000
        words: [만원, 10000 WON]
        pick: '50'
        size: [161, 76]
        estimates: {VF: 8, UNC: 18}
        front:
          subject: King Sejong and a water clock
          text: [세종대왕]
          numerals: [[0.04, 0.07, 0.19, 0.14], [0.84, 0.83, 0.14, 0.14]]
          name_at: [[0.31, 0.1, 0.26, 0.1]]
          words_at: [[0.32, 0.23, 0.23, 0.15]]
          colors: [green]
        back: {subject: The Gyeonghoeru pavilion, text: [경회루]}
        varieties:
          - {name: '1983', pick: '49'}
          - {name: '1994, with a windowed thread', pick: '50'}
          - {name: '2000, with color-shifting ink', pick: '52'}
        serial: {masks: ['#######'], copies: 2, regions: [[0.03, 0.24, 0.21, 0.07], [0.6, 0.87, 0.21, 0.08]]}
        history: The self-striking water clock was built for Sejong in 1434. Versions of 1983, 1994 and 2000 differ in their
          security features, and the first is the most valuable.
      - id: kr-1983-500
        value: 500
        words: [오백원, 500 WON]
        pick: '43'
        years: [1973, 1993]
        size: [159, 69]
        estimates: {VF: 2, UNC: 6}
        front:
          subject: Admiral Yi Sun-sin and a turtle ship
          numerals: [[0.01, 0.51, 0.11, 0.22]]
          name_at: [[0.49, 0.12, 0.28, 0.09]]
          words_at: [[0.62, 0.25, 0.27, 0.16]]
          colors: [gray, green, pink]
        back: {subject: The Hyeonchungsa shrine}
        serial: {masks: ['########'], copies: 2, regions: [[0.75, 0.07, 0.21, 0.07], [0.14, 0.86, 0.21, 0.08]]}
        history: >-
          Yi Sun-sin defeated the Japanese fleets of the 1590s with armored turtle ships. A coin replaced the note from
          1982.
  - id: kr-1972
    name: Large notes of the 1970s
    years: [1972, 1983]
    calendar: none
    tender: current
    printer: komsco
    material: paper
    rarity: common
    front: {text: [한국은행권, 한국은행, 총재, 한국조폐공사 제조]}
    back: {text: [THE BANK OF KOREA]}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      Rapid growth under Park Chung-hee left the 500 won note far too small for business, and much higher values followed from
      1972. They introduced the three Joseon figures who are still on the won, and brought watermarks and security threads into
      general use. Smaller versions replaced them in 1983. Korean collectors now pay well for clean ones.
    types:
      - id: kr-1972-1000
        value: 1000
        words: [천원, 1000 WON]
        pick: '44'
        years: [1975, 1983]
        size: [163, 73]
        estimates: {VF: 3, UNC: 12}
        front:
          subject: Yi Hwang and hibiscus flowers
          text: [퇴계 이황]
          numerals: [[0.86, 0.1, 0.11, 0.15], [0.05, 0.71, 0.13, 0.18]]
          name_at: [[0.28, 0.12, 0.28, 0.1]]
          words_at: [[0.29, 0.24, 0.25, 0.17]]
          colors: [purple, pink]
        back: {subject: The Dosan Seowon academy, text: [도산서원]}
        serial: {masks: ['#######'], regions: [[0.03, 0.07, 0.2, 0.08], [0.59, 0.88, 0.21, 0.08]], copies: 2}
        history: >-
          The first 1,000 won note came after the two values above it. It is longer than its successor of 1983 and lacks that
          note's raised dots for blind users.
      - id: kr-1972-5000
        value: 5000
        words: [오천원, 5000 WON]
        pick: '41'
        years: [1972, 1977]
        size: [167, 77]
        rarity: scarce
        estimates: {VF: 20, UNC: 90}
        front:
          subject: Yi I
          text: [율곡 이이]
          numerals: [[0.04, 0.12, 0.13, 0.1], [0.85, 0.18, 0.13, 0.08], [0.82, 0.79, 0.12, 0.09]]
          name_at: [[0.23, 0.18, 0.27, 0.09]]
          words_at: [[0.23, 0.32, 0.28, 0.15]]
          colors: [brown, pink]
        back: {subject: The Bank of Korea}
        serial: {masks: ['#######'], regions: [[0.03, 0.3, 0.2, 0.07], [0.59, 0.88, 0.21, 0.07]], copies: 2}
        history: >-
          The portrait was engraved in England, and Koreans complained that the scholar had been given a Westerner's nose. A new
          likeness by a Korean painter replaced it in 1977.
      - id: kr-1972-5000-1977
        value: 5000
        words: [오천원, 5000 WON]
        pick: '45'
        years: [1977, 1983]
        size: [167, 77]
        estimates: {VF: 15, UNC: 70}
        front:
          subject: Yi I
          text: [율곡 이이]
          numerals: [[0.04, 0.75, 0.15, 0.18], [0.83, 0.75, 0.14, 0.18]]
          name_at: [[0.3, 0.15, 0.27, 0.1]]
          words_at: [[0.3, 0.27, 0.27, 0.16]]
          colors: [orange, brown]
        back: {subject: 'Ojukheon, his birthplace', text: [오죽헌]}
        serial: {masks: ['#######'], regions: [[0.04, 0.07, 0.2, 0.07], [0.59, 0.85, 0.2, 0.08]], copies: 2}
        history: >-
          This redesign adopted the official standard portrait of Yi I and put his birthplace at Gangneung on the back. It is
          larger than the similar note of 1983, and scarcer.
      - id: kr-1972-10000
        value: 10000
        words: [만원, 10000 WON]
        pick: '42'
        years: [1973, 1979]
        size: [171, 81]
        rarity: scarce
        estimates: {VF: 35, UNC: 160}
        front:
          subject: King Sejong
          text: [세종대왕]
          numerals: [[0.07, 0.7, 0.21, 0.16], [0.81, 0.78, 0.13, 0.13]]
          name_at: [[0.52, 0.21, 0.26, 0.09]]
          words_at: [[0.53, 0.34, 0.24, 0.15]]
          colors: [gray, brown]
        back: {subject: The throne hall of Gyeongbokgung Palace}
        serial: {masks: ['#######'], regions: [[0.03, 0.07, 0.2, 0.07], [0.56, 0.87, 0.2, 0.08]], copies: 2}
        history: >-
          The note was meant to show the Buddha of Seokguram, but religious objections forced a change to King Sejong. It is the
          only 10,000 won that is not green.
      - id: kr-1972-10000-1979
        value: 10000
        words: [만원, 10000 WON]
        pick: '46'
        years: [1979, 1983]
        size: [171, 81]
        estimates: {VF: 20, UNC: 90}
        front:
          subject: King Sejong and a water clock
          text: [세종대왕]
          numerals: [[0.05, 0.8, 0.13, 0.12], [0.82, 0.79, 0.13, 0.12]]
          name_at: [[0.36, 0.12, 0.26, 0.09]]
          words_at: [[0.38, 0.23, 0.22, 0.14]]
          colors: [gray, green]
        back: {subject: The Gyeonghoeru pavilion, text: [경회루]}
        serial: {masks: ['#######'], regions: [[0.03, 0.06, 0.2, 0.08], [0.6, 0.84, 0.2, 0.07]], copies: 2}
        history: >-
          This design fixed the green color and the subjects that the value kept until 2007. It was printed for only four years
          before a smaller version took its place.
  - id: kr-1962
    name: Early won issues
    years: [1962, 1973]
    calendar: none
    tender: exchangeable
    printer: komsco
    material: paper
    rarity: common
    front: {text: [한국은행]}
    back: {text: [THE BANK OF KOREA]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The military government of Park Chung-hee replaced the hwan with the won overnight in June 1962, at ten to one. The first notes
      had been printed secretly in England, and Korean-made ones soon followed. South Korea was then one of the poorest countries in
      Asia, and these small values were real money. American soldiers stationed there brought many of them home.
    types:
      - id: kr-1962-0.1
        value: 0.1
        numeral: '10'
        label: 10 Jeon
        words: [십전, 10 JEON]
        pick: '28'
        years: [1962, 1962]
        calendar: gregorian
        size: [90, 50]
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: The value in an ornament
          text: [한국조폐공사제조]
          numerals: [[0.43, 0.35, 0.14, 0.27], [0.04, 0.83, 0.11, 0.08], [0.86, 0.83, 0.11, 0.08]]
          name_at: [[0.31, 0.12, 0.39, 0.1]]
          words_at: [[0.11, 0.29, 0.21, 0.25]]
          colors: [blue]
        back: {subject: An ornamental pattern}
        history: The jeon notes were needed only to settle odd sums left by the conversion from hwan. They hardly circulated, and
          are the smallest notes that the bank has issued.
      - id: kr-1962-0.5
        value: 0.5
        numeral: '50'
        label: 50 Jeon
        words: [오십전, 50 JEON]
        pick: '29'
        years: [1962, 1962]
        calendar: gregorian
        size: [90, 50]
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: The value in an ornament
          text: [한국조폐공사제조]
          numerals: [[0.65, 0.31, 0.17, 0.25], [0.03, 0.8, 0.17, 0.1]]
          name_at: [[0.15, 0.13, 0.39, 0.1]]
          words_at: [[0.15, 0.27, 0.38, 0.18]]
          colors: [gray, green, blue]
        back: {subject: An ornamental pattern}
        history: Half a won bought next to nothing even in 1962. The note has a block number but no serial, and is usually sold
          together with the ten jeon.
      - id: kr-1962-1
        value: 1
        words: [일원, 1 WON]
        pick: '30'
        years: [1962, 1962]
        printer: de-la-rue
        size: [94, 50]
        estimates: {VF: 1, UNC: 4}
        front:
          subject: The bank's emblem
          numerals: [[0.88, 0.13, 0.06, 0.17]]
          name_at: [[0.29, 0.15, 0.44, 0.14]]
          words_at: [[0.17, 0.33, 0.1, 0.34]]
          colors: [purple, orange]
        back: {subject: An ornamental pattern}
        serial: {masks: ['@#######'], regions: [[0.15, 0.72, 0.28, 0.1]], copies: 1}
        history: This is one of the notes shipped from England in crates marked as machinery, to keep the reform secret. A brass
          coin took its place in 1966.
      - id: kr-1962-10
        value: 10
        words: [십원, 10 WON]
        pick: '33'
        years: [1962, 1965]
        size: [140, 63]
        estimates: {VF: 2, UNC: 10}
        front:
          subject: The Cheomseongdae observatory
          text: [한국은행권]
          numerals: [[0.72, 0.38, 0.11, 0.23], [0.03, 0.11, 0.07, 0.14]]
          name_at: [[0.36, 0.24, 0.28, 0.09]]
          words_at: [[0.38, 0.41, 0.24, 0.14]]
          colors: [purple, pink]
        back: {subject: A turtle ship}
        history: The bottle-shaped stone tower at Gyeongju, built in the seventh century, is the oldest surviving observatory in
          Asia. The armored ship is Admiral Yi Sun-sin's.
      - id: kr-1962-100
        value: 100
        words: [백원, 100 WON]
        pick: '38'
        years: [1965, 1969]
        size: [156, 66]
        estimates: {VF: 4, UNC: 20}
        front:
          subject: King Sejong
          text: [한국은행권]
          numerals: [[0.03, 0.07, 0.11, 0.1], [0.03, 0.85, 0.11, 0.1]]
          name_at: [[0.26, 0.24, 0.28, 0.09]]
          words_at: [[0.28, 0.39, 0.24, 0.16]]
          colors: [green]
        back: {subject: The Bank of Korea}
        serial: {masks: ['########'], regions: [[0.18, 0.15, 0.23, 0.07], [0.59, 0.81, 0.22, 0.08]], copies: 2}
        history: Sejong, creator of the Korean alphabet, appears with the bank's stone headquarters of 1912, now a money museum.
          This was the first engraved won note made in Korea.
      - id: kr-1962-5
        value: 5
        words: [오원, 5 WON]
        pick: '31'
        years: [1962, 1962]
        printer: de-la-rue
        size: [94, 50]
        estimates: {VF: 2, UNC: 8}
        front:
          subject: The bank's emblem
          numerals: [[0.89, 0.11, 0.05, 0.17]]
          name_at: [[0.3, 0.15, 0.44, 0.12]]
          words_at: [[0.17, 0.29, 0.11, 0.39]]
          colors: [gray, blue]
        back: {subject: An ornamental pattern}
        serial: {masks: ['@@#######'], regions: [[0.11, 0.71, 0.3, 0.11]], copies: 1}
        history: >-
          The five shares its tiny format and plain design with the one won. Both were printed in England and gave way to coins
          before the decade was out.
      - id: kr-1962-10-emblem
        value: 10
        words: [십원, 10 WON]
        pick: '32'
        years: [1962, 1962]
        printer: de-la-rue
        size: [108, 54]
        estimates: {VF: 10, UNC: 45}
        front:
          subject: The bank's emblem
          numerals: [[0.88, 0.11, 0.07, 0.19]]
          name_at: [[0.28, 0.14, 0.43, 0.13]]
          words_at: [[0.15, 0.27, 0.1, 0.46]]
          colors: [brown, gray, green]
        back: {subject: An ornamental pattern}
        serial: {masks: ['@@#######'], regions: [[0.09, 0.74, 0.28, 0.1]], copies: 1}
        history: >-
          The notes for the surprise currency reform of June 1962 were printed in secret in England. This ten lasted only a few
          months before a Korean-made design replaced it, so it is much harder to find than the one and the five.
      - id: kr-1962-50
        value: 50
        words: [오십원, 50 WON]
        pick: '40'
        years: [1969, 1972]
        size: [149, 64]
        estimates: {VF: 3, UNC: 12}
        front:
          subject: The pavilion in Tapgol Park
          text: [한국은행권]
          numerals: [[0.04, 0.41, 0.06, 0.14], [0.9, 0.41, 0.07, 0.14]]
          name_at: [[0.36, 0.2, 0.28, 0.09]]
          words_at: [[0.54, 0.38, 0.27, 0.15]]
          colors: [black, green, brown]
        back: {subject: A torch and hibiscus flowers}
        history: >-
          The declaration of independence from Japan was read out in this Seoul park on 1 March 1919. A coin introduced in 1972
          gave the note a very short life.
      - id: kr-1962-100-1962
        value: 100
        words: [백원, 100 WON]
        pick: '35'
        years: [1962, 1969]
        calendar: gregorian
        size: [156, 66]
        estimates: {VF: 15, UNC: 80}
        front: {subject: Independence Gate, colors: [green, olive], text: [한국은행권]}
        back: {subject: The Gyeonghoeru pavilion}
        history: >-
          The stone arch in Seoul was raised in the 1890s to mark the end of tribute to China. This Korean-made note bears its
          year of printing, and is collected by date.
      - id: kr-1962-500
        value: 500
        words: [오백원, 500 WON]
        pick: '39'
        years: [1966, 1973]
        size: [165, 73]
        estimates: {VF: 3, UNC: 15}
        front:
          subject: 'Namdaemun, the south gate of Seoul'
          text: [한국은행권]
          numerals: [[0.89, 0.07, 0.09, 0.11], [0.03, 0.85, 0.15, 0.1]]
          name_at: [[0.38, 0.18, 0.25, 0.09]]
          words_at: [[0.53, 0.33, 0.26, 0.14]]
          colors: [gray, blue]
        back: {subject: Turtle ships}
        serial: {masks: ['########'], regions: [[0.23, 0.77, 0.21, 0.07], [0.67, 0.2, 0.2, 0.08]], copies: 2}
        history: >-
          The great south gate is the first entry on the list of national treasures. This was the country's largest note until
          1972, and many came home with American soldiers.
      - id: kr-1962-500-1962
        value: 500
        words: [오백원, 500 WON]
        pick: '37'
        years: [1962, 1966]
        printer: de-la-rue
        size: [156, 66]
        rarity: scarce
        estimates: {VF: 30, UNC: 200}
        front: {subject: 'Namdaemun, the south gate of Seoul', colors: [gray, blue], text: [한국은행권]}
        back: {subject: A torch}
        history: >-
          The top value of the reform was printed in England and carried the torch of the new military government. It was
          withdrawn in 1967 and is scarce in any condition.
  - id: kr-hwan
    name: War and hwan issues
    currency: hwan
    years: [1950, 1962]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    back: {text: [THE BANK OF KOREA]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The Bank of Korea's first notes were rushed out in July 1950, after northern troops had seized its vaults in Seoul. War
      inflation led in 1953 to the hwan, worth a hundred old won. Most designs show President Syngman Rhee until students drove
      him from office in 1960. Dated notes count years from the legendary founding of Korea in 2333 BC.
    types:
      - id: kr-hwan-100-won
        currency: old
        value: 100
        words: [百圓, 100 WON]
        pick: '7'
        years: [1950, 1953]
        printer: japan-printing-bureau
        size: [158, 78]
        estimates: {F: 2, XF: 8, UNC: 25}
        front: {subject: Gwanghwamun gate, colors: [brown]}
        back: {subject: An ornamental pattern}
        history: >-
          The first supplies were printed in Japan and flown to the shrinking front around Busan. United Nations soldiers took so
          many home that it is a common souvenir of the war.
      - id: kr-hwan-1000-won
        currency: old
        value: 1000
        words: [千圓, 1000 WON]
        pick: '8'
        years: [1950, 1953]
        printer: japan-printing-bureau
        size: [171, 78]
        estimates: {F: 2, XF: 8, UNC: 25}
        front: {subject: Syngman Rhee, colors: [green]}
        back: {subject: An ornamental pattern}
        history: >-
          Rhee, the republic's first president, appears in traditional dress. The note has a block number instead of a serial, and
          bought very little by the time of the armistice.
      - id: kr-hwan-10
        value: 10
        words: [拾圜, 10 HWAN]
        pick: '17'
        years: [1953, 1958]
        printer: komsco
        size: [156, 66]
        estimates: {F: 4, XF: 20, UNC: 70}
        front: {subject: 'Namdaemun, the south gate of Seoul', colors: [gray, purple]}
        back: {subject: The Haegeumgang rocks off Geoje}
        history: >-
          This was the first hwan note made in Korea, issued while the war was still being fought. Its dates run from 4286 to
          4291, that is from 1953 to 1958.
      - id: kr-hwan-100
        value: 100
        words: [百圜, 100 HWAN]
        pick: '19'
        years: [1954, 1956]
        printer: komsco
        size: [156, 66]
        estimates: {F: 5, XF: 25, UNC: 90}
        front: {subject: Syngman Rhee, colors: [green]}
        back: {subject: Independence Gate}
        history: >-
          The president's portrait faces the arch that he had campaigned beside as a young reformer. The paper was poor, so
          examples without stains or splits bring a strong premium.
      - id: kr-hwan-1000
        value: 1000
        words: [千圜, 1000 HWAN]
        pick: '22'
        years: [1957, 1960]
        printer: komsco
        size: [165, 73]
        rarity: scarce
        estimates: {F: 10, XF: 60, UNC: 250}
        front: {subject: Syngman Rhee, colors: [purple, brown]}
        back: {subject: The bank's emblem}
        history: >-
          This was the highest value of Rhee's last years in power. It was replaced within months of the April Revolution of 1960,
          which sent him into exile in Hawaii.
      - id: kr-hwan-1000-1960
        value: 1000
        words: [천환, 1000 HWAN]
        pick: '25'
        years: [1960, 1962]
        printer: komsco
        size: [165, 73]
        estimates: {F: 5, XF: 30, UNC: 120}
        front: {subject: King Sejong, colors: [black, olive]}
        back: {subject: A torch}
        history: >-
          King Sejong made his first appearance on money here, in place of the fallen president. The note lasted less than two
          years before the won returned in June 1962.
