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
    front: {text: [한국은행, 한국은행 총재], numerals: [[0.01, 0.72, 0.36, 0.24], top-right], name_at: [[0.32, 0.03, 0.24, 0.13]], words_at: [
         [0.32, 0.16, 0.28, 0.2]]}
    back: {text: [Bank of Korea], numerals: [top-left, bottom-right], name_at: [[0.18, 0.03, 0.38, 0.14]]}
    serial: {masks: ['@@#######@'], copies: 2, regions: [top-left, bottom-right]}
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
        front: {subject: Shin Saimdang, text: [신사임당], colors: [yellow, orange]}
        back: {subject: Paintings of plum blossom and bamboo, is_vertical: true, numerals: [top-right, bottom], name_at: [left]}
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
        front: {subject: Speed skating and other winter sports, colors: [gray, blue]}
        back: {subject: Kim Hong-do's tiger under a pine}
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
        front: {subject: Yi Hwang, text: [퇴계 이황], colors: [purple, pink]}
        back: {subject: The Dosan Seowon academy, text: [도산서원]}
        history: The academy near Andong grew from the school where Yi Hwang taught in retirement. The jar and arrows beside him
          belong to tuho, a throwing game that he recommended.
      - id: kr-1983-5000
        value: 5000
        words: [오천원, 5000 WON]
        pick: '48'
        size: [156, 76]
        estimates: {VF: 4, UNC: 10}
        front: {subject: Yi I, text: [율곡 이이], colors: [orange, brown]}
        back: {subject: 'Ojukheon, his birthplace', text: [오죽헌]}
        history: Yi I came first in nine state examinations. A single forger passed tens of thousands of copies of this note, all
          with serials containing 77246, before his arrest in 2013.
      - id: kr-1983-10000
        value: 10000
        words: [만원, 10000 WON]
        pick: '50'
        size: [161, 76]
        estimates: {VF: 8, UNC: 18}
        front: {subject: King Sejong and a water clock, text: [세종대왕], colors: [green]}
        back: {subject: The Gyeonghoeru pavilion, text: [경회루]}
        history: The self-striking water clock was built for Sejong in 1434. Versions of 1983, 1994 and 2000 differ in their
          security features, and the first is the most valuable.
      - id: kr-1983-500
        value: 500
        words: [오백원, 500 WON]
        pick: '43'
        years: [1973, 1993]
        size: [159, 69]
        estimates: {VF: 2, UNC: 6}
        front: {subject: Admiral Yi Sun-sin and a turtle ship, colors: [green, blue, pink]}
        back: {subject: The Hyeonchungsa shrine}
        history: >-
          Yi Sun-sin defeated the Japanese fleets of the 1590s with armored turtle ships. A coin replaced the note from
          1982.
  - id: kr-1962
    name: Early won issues
    years: [1962, 1969]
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
        front: {subject: The value in an ornament, colors: [blue]}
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
        front: {subject: The value in an ornament, colors: [brown]}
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
        front: {subject: The bank's emblem, colors: [purple, pink]}
        back: {subject: An ornamental pattern}
        history: This is one of the notes shipped from England in crates marked as machinery, to keep the reform secret. A brass
          coin took its place in 1966.
      - id: kr-1962-10
        value: 10
        words: [십원, 10 WON]
        pick: '33'
        years: [1962, 1965]
        size: [140, 63]
        estimates: {VF: 2, UNC: 10}
        front: {subject: The Cheomseongdae observatory, colors: [purple, brown, green]}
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
        front: {subject: King Sejong, colors: [green]}
        back: {subject: The Bank of Korea}
        history: Sejong, creator of the Korean alphabet, appears with the bank's stone headquarters of 1912, now a money museum.
          This was the first engraved won note made in Korea.
