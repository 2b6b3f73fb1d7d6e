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
    years: [1972, 1972]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [NGÂN-HÀNG QUỐC-GIA VIỆT-NAM], name_at: [top]}
    back: {name_at: [top], text: [NGÂN-HÀNG QUỐC-GIA VIỆT-NAM]}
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
        front: {subject: Independence Palace, colors: [blue, gray]}
        back: {subject: Three horses}
        history: Three galloping horses give the lowest value the liveliest back of the series. The palace had been rebuilt in the
          1960s after two rebel pilots bombed the old one.
      - id: vn-south-1972-100
        value: 100
        words: [MỘT TRĂM ĐỒNG]
        pick: '31'
        size: [146, 73]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Independence Palace, colors: [green]}
        back: {subject: A farmer with water buffalo}
        history: The buffalo drew the plows of the Mekong Delta, where a land reform had just given tenants their fields. The note
          is common worn and not hard to find new.
      - id: vn-south-1972-200
        value: 200
        words: [HAI TRĂM ĐỒNG]
        pick: '32'
        size: [147, 73]
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: Independence Palace, colors: [red, pink]}
        back: {subject: Three deer}
        history: Deer from the highland forests, by then heavily damaged by war, fill the back. Collectors completing the animal
          set usually find this value the hardest in new condition.
      - id: vn-south-1972-500
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        pick: '33'
        size: [152, 76]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Independence Palace, colors: [orange, olive], numerals: [top-right, bottom-left, bottom-right]}
        back: {subject: A tiger, numerals: [top-right, bottom-left]}
        history: The snarling orange tiger is the best-known image on any South Vietnamese note. Large unissued stocks survived
          the war, so it is affordable even in perfect condition.
      - id: vn-south-1972-1000
        value: 1000
        words: [MỘT NGÀN ĐỒNG]
        pick: '34'
        size: [152, 76]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Independence Palace, colors: [blue]}
        back: {subject: Elephants with riders}
        history: >-
          Elephants carry their handlers in the Central Highlands, where the final offensive began in 1975. This was the highest value
          issued; notes of 5,000 and 10,000 were printed but never released.
  - id: vn-south-1966
    name: 1964 to 1971 issues
    years: [1964, 1971]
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
        years: [1966, 1966]
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: Le Van Duyet, colors: [red]}
        back: {subject: The gate of his tomb in Saigon}
        history: Marshal Le Van Duyet governed the south in the early 1800s, and his tomb is still a busy shrine. The watermark is
          either a dragon's head or his portrait.
      - id: vn-south-1966-200-1966
        value: 200
        words: [HAI TRĂM ĐỒNG]
        pick: '20'
        years: [1966, 1966]
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: Nguyen Hue, colors: [brown, purple]}
        back: {subject: Nguyen Hue leading his army}
        history: Nguyen Hue, the emperor Quang Trung, routed a Chinese army at the lunar new year of 1789. Both Vietnams claimed
          him as a hero. Crisp examples are uncommon.
      - id: vn-south-1966-500-1966
        value: 500
        words: [NĂM TRĂM ĐỒNG]
        pick: '23'
        years: [1966, 1966]
        size: [150, 74]
        estimates: {F: 1, XF: 5, UNC: 15}
        front: {subject: Tran Hung Dao, colors: [blue], numerals: [top-left, center, bottom-right], name_at: [bottom-right],
            words_at: [top]}
        back: {subject: A war junk on the Bach Dang River, numerals: [bottom-left, bottom-right]}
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
        front: {subject: The National Bank in Saigon, colors: [red], name_at: [top]}
        back: {subject: Ornamental scrollwork}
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
        front: {subject: The National Bank in Saigon, colors: [teal, green], name_at: [top]}
        back: {subject: Ornamental scrollwork}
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
        front: {subject: The National Bank in Saigon, colors: [green], name_at: [top]}
        back: {subject: Ornamental scrollwork}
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
        front: {subject: The National Bank in Saigon, colors: [orange, brown], name_at: [top]}
        back: {subject: Ornamental scrollwork}
        history: The bank's riverside vaults held the sixteen tons of gold that the victors found there in 1975. Plenty of these
          orange notes survive in nearly new condition.
