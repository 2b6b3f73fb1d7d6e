id: mn-bank-of-mongolia
name: Bank of Mongolia
country: Mongolia
country_code: MN
region: Asia
years: [1924, null]
printed_names: [МОНГОЛ УЛС, МОНГОЛБАНК, УЛСЫН БАНК, БҮГД НАЙРАМДАХ МОНГОЛ АРД УЛС]
currencies:
  mnt: {code: MNT, unit: Tögrög, plural: Tögrög, printed: [ТӨГРӨГ, МӨНГӨ]}
history: >-
  Mongolia introduced the tögrög in 1925, with Soviet help. Its notes used Cyrillic through most of the communist period, and returned
  to the vertical Mongolian script after the democratic revolution of 1990.
series:
  - id: mn-1993
    name: Democratic-era series
    years: [1993, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    serial: {masks: ['@@#######']}
    features:
      - {id: guilloche}
      - {id: microprint}
      - {id: uv-ink}
    history: >-
      Mongolia's first notes after communism brought back the old vertical script and the figure of Genghis Khan, who could not be celebrated
      under Soviet influence. He takes the high values, while the revolutionary hero Sükhbaatar keeps the low ones. The first printings
      were undated and later ones carry a year. With no coins in use, even the smallest sums are paid in paper.
    types:
      - id: mn-1993-0.1
        value: 0.1
        numeral: '10'
        label: 10 Möngö
        pick: '49'
        years: [1993, 1993]
        calendar: none
        size: [90, 45]
        estimates: {UNC: 0.5}
        front: {subject: Archers, is_vertical: true, colors: [pink, red]}
        back: {subject: Archers, is_vertical: true}
        history: Archery is one of the three manly games of the Naadam festival. This tiny upright note was worthless from the day
          of issue, and almost all went to collectors.
      - id: mn-1993-0.2
        value: 0.2
        numeral: '20'
        label: 20 Möngö
        pick: '50'
        years: [1993, 1993]
        calendar: none
        size: [90, 45]
        estimates: {UNC: 0.5}
        front: {subject: Wrestlers, is_vertical: true, colors: [yellow, brown]}
        back: {subject: Wrestlers, is_vertical: true}
        history: >-
          Mongolian wrestlers compete without weight classes, in boots and open-fronted jackets. The note is the second of three miniature
          issues that are nearly always sold together.
      - id: mn-1993-0.5
        value: 0.5
        numeral: '50'
        label: 50 Möngö
        pick: '51'
        years: [1993, 1993]
        calendar: none
        size: [90, 45]
        estimates: {UNC: 0.5}
        front: {subject: Horse riders, is_vertical: true, colors: [green, teal]}
        back: {subject: Horse riders, is_vertical: true}
        history: Naadam horse races are run over many kilometers of open steppe, with children as jockeys. The note completes the
          set of the three national sports.
      - id: mn-1993-1
        value: 1
        pick: '52'
        printer: de-la-rue
        size: [115, 57]
        estimates: {UNC: 0.5}
        front: {subject: A guardian lion, colors: [brown, yellow, olive]}
        back: {subject: The Soyombo emblem}
        history: The Soyombo, a column of fire, sun, moon and fish, was devised by a seventeenth-century lama and stands on the
          flag. The note has no practical value and is very common.
      - id: mn-1993-5
        value: 5
        pick: '53'
        printer: de-la-rue
        size: [120, 60]
        estimates: {UNC: 0.5}
        front: {subject: Damdin Sükhbaatar, colors: [orange, red], numerals: [top-left, top-right, bottom-left]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК], numerals: [top-left, top-right,
                bottom-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-right, bottom]}
        features:
          - {id: watermark, side: front, at: [0.87, 0.6], check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
        history: Sükhbaatar led the revolution of 1921 that ended Chinese rule, and died two years later at thirty. The capital's
          name, Red Hero, is often linked with him.
      - id: mn-1993-10
        value: 10
        pick: '62'
        printer: de-la-rue
        size: [125, 61]
        estimates: {UNC: 0.5}
        front: {subject: Damdin Sükhbaatar, colors: [green], numerals: [top-left, top-right, bottom-left]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК], numerals: [top-left, top-right,
                bottom-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-right, bottom]}
        features:
          - {id: watermark, side: front, at: [0.87, 0.6], check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
        history: Mongolia has more horses than people, and the same pair grazes on all the lower values. This is the smallest note
          that shops still occasionally hand over.
      - id: mn-1993-20
        value: 20
        pick: '63'
        printer: de-la-rue
        size: [130, 64]
        estimates: {UNC: 0.5}
        front: {subject: Damdin Sükhbaatar, colors: [red, purple], numerals: [top-left, top-right, bottom-left]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК], numerals: [top-left, top-right,
                bottom-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-right, bottom]}
        features:
          - {id: watermark, side: front, at: [0.87, 0.6], check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
        history: The hero wears the traditional deel and a peaked hat. Small notes like this one are left as offerings on the
          stone cairns that mark mountain passes.
      - id: mn-1993-50
        value: 50
        pick: '64'
        printer: de-la-rue
        size: [135, 66]
        estimates: {UNC: 0.6}
        front: {subject: Damdin Sükhbaatar, colors: [brown, yellow], numerals: [top-left, top-right, bottom-left]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК], numerals: [top-left, top-right,
                bottom-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-right, bottom]}
        features:
          - {id: watermark, side: front, at: [0.87, 0.6], check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
        history: Beside the portrait is a paiza, the tablet that gave safe passage to envoys of the Mongol Empire. Collectors
          follow the note through its many years of printing.
      - id: mn-1993-100
        value: 100
        pick: '65'
        printer: de-la-rue
        size: [140, 68]
        estimates: {UNC: 0.7}
        front: {subject: Damdin Sükhbaatar, colors: [purple], numerals: [top-left, top-right, bottom-left]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК], numerals: [top-left, top-right,
                bottom-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-right, bottom]}
        features:
          - {id: watermark, side: front, at: [0.87, 0.6], check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
        history: This is the highest value to show Sükhbaatar, who had appeared on every note of the communist era. It was the top
          denomination until 1993 and now buys a sweet.
      - id: mn-1993-500
        value: 500
        pick: '66'
        printer: giesecke-devrient
        size: [145, 70]
        estimates: {UNC: 1}
        front: {subject: Genghis Khan, colors: [green, yellow]}
        back: {subject: Oxen pulling a great yurt on wheels, text: [МОНГОЛ УЛС]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
          - {id: raised-print}
        history: The portrait follows a painting made for the khan's descendants in China. Medieval travelers described royal
          tents drawn across the steppe by teams of twenty-two oxen.
      - id: mn-1993-1000
        value: 1000
        pick: '67'
        printer: giesecke-devrient
        size: [150, 72]
        estimates: {UNC: 1.5}
        front: {subject: Genghis Khan, colors: [blue, gray]}
        back: {subject: Oxen pulling a great yurt on wheels, text: [МОНГОЛ УЛС]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
          - {id: raised-print}
        history: Genghis united the tribes in 1206 and founded the largest land empire in history. His name sells this note to
          many people who collect nothing else from Asia.
      - id: mn-1993-5000
        value: 5000
        pick: '68'
        years: [1994, null]
        printer: giesecke-devrient
        size: [150, 72]
        estimates: {UNC: 4}
        front: {subject: Genghis Khan, colors: [purple, pink]}
        back: {subject: The Silver Tree fountain at Karakorum, text: [МОНГОЛ УЛС]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
          - {id: raised-print}
        history: A captured Parisian goldsmith built the tree for the khan's palace, where it poured wine and mare's milk for
          guests. It is known only from a friar's description.
      - id: mn-1993-10000
        value: 10000
        pick: '69'
        years: [1995, null]
        printer: giesecke-devrient
        size: [150, 72]
        estimates: {UNC: 7}
        front: {subject: Genghis Khan, colors: [orange, green]}
        back: {subject: The Silver Tree fountain at Karakorum, text: [МОНГОЛ УЛС]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
          - {id: raised-print}
        history: >-
          Karakorum was the empire's capital before Kublai Khan moved to Beijing. This was the country's highest value until 2006, and
          its security features have been upgraded several times.
