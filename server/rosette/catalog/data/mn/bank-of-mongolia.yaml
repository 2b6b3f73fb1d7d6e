id: mn-bank-of-mongolia
name: Bank of Mongolia
country: Mongolia
country_code: MN
region: Asia
years: [1924, null]
pauses: [[1956, 1965], [1984, 1992]]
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
        front:
          subject: Archers
          numerals: [[0.31, 0.43, 0.36, 0.13], [0.09, 0.83, 0.24, 0.09], [0.68, 0.07, 0.21, 0.09]]
          colors: [pink, red]
          is_vertical: true
        back:
          subject: Archers
          numerals: [[0.33, 0.36, 0.35, 0.15], [0.14, 0.8, 0.2, 0.09], [0.68, 0.05, 0.2, 0.09]]
          name_at: [[0.09, 0.2, 0.84, 0.07], [0.23, 0.88, 0.57, 0.06]]
          words_at: [[0.3, 0.53, 0.41, 0.07]]
          is_vertical: true
        serial: {masks: ['@@#######'], regions: [[0.85, 0.53, 0.07, 0.43]], copies: 1}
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
        front:
          subject: Wrestlers
          numerals: [[0.29, 0.43, 0.39, 0.13], [0.07, 0.83, 0.25, 0.09], [0.64, 0.07, 0.24, 0.09]]
          colors: [yellow, brown]
          is_vertical: true
        back:
          subject: Wrestlers
          numerals: [[0.34, 0.36, 0.36, 0.15], [0.14, 0.8, 0.22, 0.09], [0.69, 0.05, 0.2, 0.09]]
          name_at: [[0.11, 0.2, 0.84, 0.07], [0.23, 0.88, 0.58, 0.06]]
          words_at: [[0.32, 0.53, 0.4, 0.07]]
          is_vertical: true
        serial: {masks: ['@@#######'], regions: [[0.84, 0.53, 0.07, 0.43]], copies: 1}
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
        front:
          subject: Horse riders
          numerals: [[0.27, 0.44, 0.36, 0.13], [0.11, 0.83, 0.27, 0.1], [0.66, 0.07, 0.24, 0.09]]
          colors: [green, teal]
          is_vertical: true
        back:
          subject: Horse riders
          numerals: [[0.3, 0.36, 0.39, 0.15], [0.12, 0.8, 0.21, 0.09], [0.66, 0.05, 0.22, 0.09]]
          name_at: [[0.07, 0.2, 0.84, 0.07], [0.22, 0.88, 0.57, 0.06]]
          words_at: [[0.29, 0.53, 0.41, 0.07]]
          is_vertical: true
        serial: {masks: ['@@#######'], regions: [[0.86, 0.53, 0.07, 0.43]], copies: 1}
        history: Naadam horse races are run over many kilometers of open steppe, with children as jockeys. The note completes the
          set of the three national sports.
      - id: mn-1993-1
        value: 1
        pick: '52'
        printer: de-la-rue
        size: [115, 57]
        estimates: {UNC: 0.5}
        front: {subject: A guardian lion, colors: [brown, yellow, olive], numerals: [[0.13, 0.08, 0.07, 0.2],
            [0.88, 0.15, 0.07, 0.16], [0.78, 0.75, 0.08, 0.16]]}
        back: {subject: The Soyombo emblem, text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ], numerals: [[0.07, 0.07, 0.07, 0.17],
            [0.91, 0.07, 0.06, 0.17], [0.1, 0.76, 0.05, 0.16]], name_at: [[0.46, 0.04, 0.46, 0.12], [0.32, 0.47, 0.06, 0.45]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.74, 0.06, 0.24, 0.09], [0.06, 0.8, 0.24, 0.09]]}
        history: The Soyombo, a column of fire, sun, moon and fish, was devised by a seventeenth-century lama and stands on the
          flag. The note has no practical value and is very common.
      - id: mn-1993-5
        value: 5
        pick: '53'
        printer: de-la-rue
        size: [120, 60]
        estimates: {UNC: 0.5}
        front: {subject: Damdin Sükhbaatar, colors: [orange, red], numerals: [[0.12, 0.08, 0.13, 0.13], [0.76, 0.1, 0.16, 0.17],
            [0.15, 0.75, 0.14, 0.15]]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ],
            numerals: [[0.07, 0.14, 0.14, 0.13], [0.9, 0.1, 0.07, 0.32], [0.06, 0.75, 0.15, 0.16]],
            name_at: [[0.45, 0.09, 0.42, 0.11], [0.29, 0.42, 0.07, 0.46]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.73, 0.25, 0.24, 0.15], [0.29, 0.78, 0.26, 0.11]]}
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
        front: {subject: Damdin Sükhbaatar, colors: [green], numerals: [[0.12, 0.08, 0.13, 0.13], [0.76, 0.1, 0.16, 0.17],
            [0.15, 0.75, 0.14, 0.15]]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ],
            numerals: [[0.07, 0.14, 0.14, 0.13], [0.9, 0.1, 0.07, 0.32], [0.06, 0.75, 0.15, 0.16]],
            name_at: [[0.45, 0.09, 0.42, 0.11], [0.29, 0.42, 0.07, 0.46]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.73, 0.25, 0.24, 0.15], [0.29, 0.78, 0.26, 0.11]]}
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
        front: {subject: Damdin Sükhbaatar, colors: [red, purple], numerals: [[0.12, 0.08, 0.13, 0.13], [0.76, 0.1, 0.16, 0.17],
            [0.15, 0.75, 0.14, 0.15]]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ],
            numerals: [[0.07, 0.14, 0.14, 0.13], [0.9, 0.1, 0.07, 0.32], [0.06, 0.75, 0.15, 0.16]],
            name_at: [[0.45, 0.09, 0.42, 0.11], [0.29, 0.42, 0.07, 0.46]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.73, 0.25, 0.24, 0.15], [0.29, 0.78, 0.26, 0.11]]}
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
        front: {subject: Damdin Sükhbaatar, colors: [brown, yellow], numerals: [[0.12, 0.08, 0.13, 0.13],
            [0.76, 0.1, 0.16, 0.17], [0.15, 0.75, 0.14, 0.15]]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ],
            numerals: [[0.07, 0.14, 0.14, 0.13], [0.9, 0.1, 0.07, 0.32], [0.06, 0.75, 0.15, 0.16]],
            name_at: [[0.45, 0.09, 0.42, 0.11], [0.29, 0.42, 0.07, 0.46]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.73, 0.25, 0.24, 0.15], [0.29, 0.78, 0.26, 0.11]]}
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
        front: {subject: Damdin Sükhbaatar, colors: [purple], numerals: [[0.12, 0.08, 0.13, 0.13], [0.76, 0.1, 0.16, 0.17],
            [0.15, 0.75, 0.14, 0.15]]}
        back: {subject: Horses grazing below mountains, text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ],
            numerals: [[0.07, 0.14, 0.14, 0.13], [0.9, 0.1, 0.07, 0.32], [0.06, 0.75, 0.15, 0.16]],
            name_at: [[0.45, 0.09, 0.42, 0.11], [0.29, 0.42, 0.07, 0.46]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.73, 0.25, 0.24, 0.15], [0.29, 0.78, 0.26, 0.11]]}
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
        front:
          subject: Genghis Khan
          numerals: [[0.13, 0.11, 0.13, 0.12], [0.77, 0.11, 0.16, 0.14], [0.15, 0.76, 0.13, 0.11]]
          colors: [green, yellow]
        back:
          subject: Oxen pulling a great yurt on wheels
          text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ]
          numerals: [[0.07, 0.17, 0.14, 0.13], [0.07, 0.75, 0.15, 0.12], [0.89, 0.13, 0.07, 0.32]]
          name_at: [[0.47, 0.14, 0.36, 0.1], [0.33, 0.46, 0.03, 0.39]]
          words_at: [[0.54, 0.82, 0.23, 0.09]]
        serial:
          masks: ['@@#######']
          copies: 2
          regions: [[0.77, 0.27, 0.19, 0.07], [0.41, 0.68, 0.2, 0.07], [0.14, 0.33, 0.04, 0.53]]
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
        front:
          subject: Genghis Khan
          numerals: [[0.14, 0.12, 0.13, 0.11], [0.73, 0.12, 0.19, 0.14], [0.14, 0.79, 0.12, 0.11]]
          colors: [blue, gray, orange]
        back:
          subject: Oxen pulling a great yurt on wheels
          text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ]
          numerals: [[0.07, 0.17, 0.16, 0.12], [0.04, 0.74, 0.17, 0.12], [0.89, 0.12, 0.06, 0.43]]
          name_at: [[0.47, 0.14, 0.34, 0.11], [0.31, 0.46, 0.04, 0.39]]
          words_at: [[0.53, 0.81, 0.21, 0.09]]
        serial: {masks: ['@@#######'], regions: [[0.75, 0.26, 0.19, 0.07], [0.41, 0.69, 0.19, 0.07]], copies: 2}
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
        front:
          subject: Genghis Khan
          numerals: [[0.12, 0.12, 0.12, 0.11], [0.73, 0.12, 0.18, 0.13], [0.14, 0.76, 0.12, 0.1]]
          colors: [purple, pink]
        back:
          subject: The Silver Tree fountain at Karakorum
          text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ]
          numerals: [[0.09, 0.17, 0.15, 0.13], [0.06, 0.72, 0.17, 0.13], [0.89, 0.14, 0.07, 0.43]]
          name_at: [[0.48, 0.15, 0.35, 0.1], [0.34, 0.46, 0.04, 0.39]]
          words_at: [[0.55, 0.81, 0.22, 0.09]]
        serial: {masks: ['@@#######'], regions: [[0.75, 0.26, 0.19, 0.07], [0.41, 0.67, 0.19, 0.07]], copies: 2}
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
        front:
          subject: Genghis Khan
          numerals: [[0.12, 0.1, 0.15, 0.1], [0.71, 0.11, 0.22, 0.14], [0.14, 0.75, 0.13, 0.11]]
          colors: [orange, gray]
        back:
          subject: The Silver Tree fountain at Karakorum
          text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ]
          numerals: [[0.07, 0.17, 0.2, 0.13], [0.04, 0.72, 0.19, 0.14], [0.89, 0.15, 0.07, 0.53]]
          name_at: [[0.48, 0.15, 0.34, 0.11], [0.33, 0.46, 0.03, 0.4]]
          words_at: [[0.54, 0.82, 0.22, 0.09]]
        serial: {masks: ['@@#######'], regions: [[0.75, 0.26, 0.19, 0.07], [0.41, 0.68, 0.19, 0.07]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: security-thread}
          - {id: raised-print}
        history: >-
          Karakorum was the empire's capital before Kublai Khan moved to Beijing. This was the country's highest value until 2006, and
          its security features have been upgraded several times.
      - id: mn-1993-20000
        value: 20000
        pick: '71'
        years: [2006, null]
        printer: giesecke-devrient
        size: [150, 72]
        estimates: {UNC: 12}
        front:
          subject: Genghis Khan
          text: [CHINGGIS KHAAN]
          numerals: [[0.14, 0.11, 0.15, 0.11], [0.72, 0.1, 0.24, 0.15], [0.14, 0.75, 0.15, 0.12]]
          colors: [olive, green, purple]
        back:
          subject: The nine white banners
          text: [МОНГОЛ УЛС, МОНГОЛБАНК, ТӨГРӨГ]
          numerals: [[0.09, 0.17, 0.19, 0.12], [0.04, 0.72, 0.2, 0.13], [0.89, 0.14, 0.07, 0.59], [0.71, 0.75, 0.15, 0.12]]
          name_at: [[0.48, 0.15, 0.34, 0.1], [0.33, 0.46, 0.04, 0.39]]
          words_at: [[0.47, 0.82, 0.22, 0.08]]
        serial: {masks: ['@@#######'], regions: [[0.75, 0.26, 0.19, 0.07], [0.41, 0.75, 0.19, 0.07]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Genghis Khan.}
          - {id: color-shift-thread}
          - {id: raised-print}
        history: >-
          The highest value was introduced in 2006, the eight hundredth anniversary of the Mongol state. The horsehair banners on
          the back were raised by the khans in times of peace.
  - id: mn-1966
    name: People's Republic issues of 1966 to 1983
    years: [1966, 1983]
    calendar: gregorian
    tender: withdrawn
    printer: goznak
    material: paper
    rarity: common
    front: {text: [БҮГД НАЙРАМДАХ МОНГОЛ АРД УЛС, УЛСЫН БАНК]}
    serial: {masks: ['@@######', '[А-Я][А-Я]######']}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Communist Mongolia was so closely tied to the Soviet Union that its notes followed the ruble in values and colors, and were
      lettered in Cyrillic. They show the revolutionary hero Sükhbaatar and the state arms, a horseman riding toward the sun. The
      designs of 1966 were reissued in the early 1980s and lasted until the democratic series of 1993.
    types:
      - id: mn-1966-1
        value: 1
        words: [НЭГ ТӨГРӨГ]
        pick: '42'
        estimates: {VF: 0.7, UNC: 2}
        front: {subject: The state arms, colors: [brown, yellow]}
        back: {subject: The value in an ornament}
        varieties:
          - {name: '1966', year: 1966, pick: '35'}
          - {name: '1983', year: 1983, pick: '42'}
        history: >-
          The one tögrög is the only value of the series without a portrait. Taking the currency out of the country was forbidden,
          but unused stocks were sold abroad after 1990.
      - id: mn-1966-3
        value: 3
        words: [ГУРВАН ТӨГРӨГ]
        pick: '43'
        estimates: {VF: 0.8, UNC: 2.5}
        front: {subject: Damdin Sükhbaatar, colors: [green]}
        back: {subject: The value in an ornament}
        varieties:
          - {name: '1966', year: 1966, pick: '36'}
          - {name: '1983', year: 1983, pick: '43'}
        history: >-
          The value of three was borrowed from the Soviet ruble, along with its green color. It vanished with the socialist
          economy, and attracts collectors of unusual denominations.
      - id: mn-1966-5
        value: 5
        words: [ТАВАН ТӨГРӨГ]
        pick: '44'
        years: [1966, 1981]
        estimates: {VF: 0.8, UNC: 2.5}
        front: {subject: Damdin Sükhbaatar, colors: [blue]}
        back: {subject: The value in an ornament}
        varieties:
          - {name: '1966', year: 1966, pick: '37'}
          - {name: '1981', year: 1981, pick: '44'}
        history: >-
          Sükhbaatar, a former typesetter and army machine gunner, led the partisans who took the capital in 1921. His early death
          let the party make him its founding saint.
      - id: mn-1966-10
        value: 10
        words: [АРВАН ТӨГРӨГ]
        pick: '45'
        years: [1966, 1981]
        estimates: {VF: 1, UNC: 3}
        front: {subject: Damdin Sükhbaatar, colors: [red]}
        back: {subject: The value in an ornament}
        varieties:
          - {name: '1966', year: 1966, pick: '38'}
          - {name: '1981', year: 1981, pick: '45'}
        history: >-
          The red ten was an everyday note of a country where prices were fixed by the state for decades. Its ornament draws on
          the knotwork of traditional felt and leather.
      - id: mn-1966-20
        value: 20
        words: [ХОРИН ТӨГРӨГ]
        pick: '46'
        years: [1981, 1981]
        estimates: {VF: 1, UNC: 4}
        front: {subject: Damdin Sükhbaatar, colors: [olive, green, yellow]}
        back: {subject: A power station in Ulaanbaatar}
        history: >-
          The twenty replaced the twenty-five in 1981 and is the only note of the series to show industry. Soviet-built coal
          plants still heat the world's coldest capital.
      - id: mn-1966-25
        value: 25
        words: [ХОРИН ТАВАН ТӨГРӨГ]
        pick: '39'
        years: [1966, 1966]
        estimates: {VF: 1, UNC: 4}
        front: {subject: Damdin Sükhbaatar, colors: [brown, purple]}
        back: {subject: The value in an ornament}
        history: >-
          Twenty-five was another value taken from the Soviet system. It carries only the date 1966, since a twenty took its place
          when the rest of the series was renewed.
      - id: mn-1966-50
        value: 50
        words: [ТАВИН ТӨГРӨГ]
        pick: '47'
        years: [1966, 1981]
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: Damdin Sükhbaatar, colors: [green]}
        back: {subject: The Government Palace in Ulaanbaatar}
        varieties:
          - {name: '1966', year: 1966, pick: '40'}
          - {name: '1981', year: 1981, pick: '47'}
        history: >-
          The palace on the capital's main square housed both party and government, with Sükhbaatar's mausoleum in front. The tomb
          has since given way to a statue of Genghis Khan.
      - id: mn-1966-100
        value: 100
        words: [ЗУУН ТӨГРӨГ]
        pick: '48'
        years: [1966, 1981]
        estimates: {VF: 2, UNC: 7}
        front: {subject: Damdin Sükhbaatar, colors: [brown]}
        back: {subject: The Government Palace in Ulaanbaatar}
        varieties:
          - {name: '1966', year: 1966, pick: '41'}
          - {name: '1981', year: 1981, pick: '48'}
        history: >-
          A hundred tögrög was about a week's pay and the highest value of the communist era. The inflation of the early 1990s
          reduced it to the price of a snack.
  - id: mn-1955
    name: 1955 series
    years: [1955, 1955]
    calendar: gregorian
    tender: withdrawn
    printer: goznak
    material: paper
    rarity: common
    front: {text: [БҮГД НАЙРАМДАХ МОНГОЛ АРД УЛС, УЛСЫН БАНК, '1955']}
    serial: {masks: ['@@######', '[А-Я][А-Я]######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The 1955 notes were the first Mongolian series lettered wholly in Cyrillic, which had replaced the old vertical script in
      the 1940s. They were made in the Soviet Union and resemble its money. Every value shows Sükhbaatar with the state arms. They
      circulated while the herders were being gathered into collectives, and unused remainders make them inexpensive today.
    types:
      - id: mn-1955-1
        value: 1
        words: [НЭГ ТӨГРӨГ]
        pick: '28'
        estimates: {VF: 1, UNC: 3}
        front: {subject: Damdin Sükhbaatar, colors: [brown, black]}
        back: {subject: The value in an ornament}
        history: >-
          The smallest note of the set is the last one tögrög to carry a portrait. Its successor of 1966 shows only the arms, and
          the modern one a guardian lion.
      - id: mn-1955-3
        value: 3
        words: [ГУРВАН ТӨГРӨГ]
        pick: '29'
        estimates: {VF: 1, UNC: 3}
        front: {subject: Damdin Sükhbaatar, colors: [green]}
        back: {subject: The value in an ornament}
        history: >-
          Three tögrög matched the Soviet three rubles in both value and color. Thousands of Soviet advisers and Chinese laborers
          were working in the country when it was in use.
      - id: mn-1955-5
        value: 5
        words: [ТАВАН ТӨГРӨГ]
        pick: '30'
        estimates: {VF: 1, UNC: 3}
        front: {subject: Damdin Sükhbaatar, colors: [blue]}
        back: {subject: The value in an ornament}
        history: >-
          The blue five appeared in the year that the railway across Mongolia was completed, joining Moscow to Beijing. Most
          examples on the market have never been folded.
      - id: mn-1955-10
        value: 10
        words: [АРВАН ТӨГРӨГ]
        pick: '31'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Damdin Sükhbaatar, colors: [red]}
        back: {subject: The value in an ornament}
        history: >-
          Sükhbaatar's name means axe hero, and the party compared him to Lenin, whom he was said to have met. The red ten was
          replaced by a smaller note in 1966.
      - id: mn-1955-25
        value: 25
        words: [ХОРИН ТАВАН ТӨГРӨГ]
        pick: '32'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: Damdin Sükhbaatar}
        back: {subject: The value in an ornament}
        history: >-
          The twenty-five was a large sum for a herding family, which handled little cash. Dealers usually offer it as part of the
          complete set of seven values.
      - id: mn-1955-50
        value: 50
        words: [ТАВИН ТӨГРӨГ]
        pick: '33'
        estimates: {VF: 2, UNC: 6}
        front: {subject: Damdin Sükhbaatar, colors: [green]}
        back: {subject: The value in an ornament}
        history: >-
          This broad note was used mainly by state enterprises and the new collectives. Its elaborate borders show the skill of
          the Soviet engravers, who adapted Mongolian patterns for it.
      - id: mn-1955-100
        value: 100
        words: [ЗУУН ТӨГРӨГ]
        pick: '34'
        estimates: {VF: 2.5, UNC: 8}
        front: {subject: Damdin Sükhbaatar}
        back: {subject: The value in an ornament}
        history: >-
          The highest value is also the largest sheet of the series. It is the one that collectors most often buy singly, and it
          remains affordable even in new condition.
