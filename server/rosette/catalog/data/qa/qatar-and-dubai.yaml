id: qa-qatar-and-dubai
name: Qatar and Dubai Currency Board
country: Qatar and Dubai
country_code: QA
region: Asia
years: [1966, 1973]
defunct: true
printed_names: [QATAR & DUBAI CURRENCY BOARD, مجلس نقد قطر ودبي]
languages: [ar, en]
currencies:
  riyal: {unit: Riyal, plural: Riyals, printed: [RIYAL, RIYALS, ريال]}
history: >-
  When India devalued the Gulf rupee in 1966, Qatar and Dubai created a joint riyal. Its one series, showing a dhow, a derrick and a
  palm, lasted seven years and is now scarce and valuable.
series:
  - id: qa-dubai-1966
    name: Currency Board issue
    years: [1966, 1973]
    calendar: none
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: scarce
    front: {subject: 'A dhow, an oil derrick and a palm', text: [مجلس نقد قطر ودبي]}
    back: {subject: An ornamental design, text: [QATAR & DUBAI CURRENCY BOARD]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      India's devaluation of June 1966 cut the value of the rupees used in the Gulf, and Qatar and Dubai borrowed Saudi riyals until
      their own notes were ready that September. The joint currency also served most of the other Trucial States. Every value has the
      same small vignette. Nearly all were redeemed in 1973, and collectors in two wealthy countries now compete for the rest.
    types:
      - id: qa-dubai-1966-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        pick: '1'
        estimates: {F: 40, XF: 130, UNC: 380}
        front: {colors: [green]}
        history: >-
          The one riyal took the place of the Gulf rupee at its old value. It is the only note of the set that turns up with any
          regularity.
      - id: qa-dubai-1966-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '2'
        estimates: {F: 150, XF: 500, UNC: 1400}
        front: {colors: [purple]}
        history: >-
          The dhow, derrick and palm stand for the pearling past, the oil future and the oases. Dubai struck oil in the year that this
          note appeared.
      - id: qa-dubai-1966-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '3'
        estimates: {F: 180, XF: 600, UNC: 1700}
        front: {colors: [gray, blue]}
        history: >-
          Ten riyals equaled fifteen British shillings when this note was issued. Many survivors have been cleaned or repaired, which
          greatly lowers their value.
