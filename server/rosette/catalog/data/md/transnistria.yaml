id: md-transnistria
name: Transnistrian Republican Bank
country: Transnistria
country_code: MD
region: Europe
years: [1994, null]
printed_names:
  - ПРИДНЕСТРОВСКИЙ РЕСПУБЛИКАНСКИЙ БАНК
  - БАНКА НИСТРЯНЭ
  - ПРИДНЕСТРОВСКИЙ БАНК
  - ПРИДНІСТРОВСЬКИЙ БАНК
languages: [ru]
currencies:
  ruble: {unit: Ruble, plural: Rubles, printed: [РУБЛЕЙ, РУБЛЬ]}
  new-ruble: {unit: Ruble, plural: Rubles, printed: [РУБЛЕЙ, РУБЛЬ]}
history: Transnistria, a strip of Moldova that broke away in 1990, is recognized by no United Nations member. Its first money was
  Soviet notes with a stamp of General Suvorov stuck on. Its ruble cannot be exchanged abroad.
series:
  - id: md-transnistria-1994
    name: Suvorov coupons
    years: [1993, 1994]
    calendar: gregorian
    tender: withdrawn
    printer: goznak
    rarity: common
    material: paper
    size: [125, 57]
    front: {text: [КУПОН, ПРИДНЕСТРОВСКИЙ БАНК, ПРИДНЕСТРОВЬЕ, БАНКА НИСТРЯНЭ, ПРИДНІСТРОВСЬКИЙ БАНК]}
    back: {text: [ПРИДНЕСТРОВСКИЙ БАНК]}
    serial: {masks: ['[А-Я][А-Я] #######']}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: The breakaway region of Transnistria replaced its stamped Soviet notes with these coupons in 1994. The low values
      show Alexander Suvorov, the Russian general who founded Tiraspol, with the local parliament on the back. Inflation was so
      fast that leftover stocks were soon overprinted with four or five extra zeros. The unaltered notes reached dealers in bulk
      and are very common.
    types:
      - id: md-transnistria-1994-1
        value: 1
        pick: '16'
        years: [1994, 1994]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: Alexander Suvorov
          colors: [green]
          numerals: [[0.38, 0.38, 0.12, 0.26]]
          name_at: [[0.22, 0.74, 0.43, 0.22]]
        back: {subject: The parliament building in Tiraspol, numerals: [[0.09, 0.24, 0.15, 0.34], [0.86, 0.58, 0.09, 0.18]]}
        serial: {masks: ['[А-Я][А-Я] #######'], regions: [[0.09, 0.64, 0.25, 0.12]]}
        history: Suvorov, who is said never to have lost a battle, built a fort on the Dniester in 1792. This green coupon is the
          cheapest way to own money from a state that appears on no official map.
      - id: md-transnistria-1994-5
        value: 5
        pick: '17'
        years: [1994, 1994]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: Alexander Suvorov
          colors: [blue]
          numerals: [[0.38, 0.38, 0.12, 0.26]]
          name_at: [[0.22, 0.74, 0.43, 0.22]]
        back: {subject: The parliament building in Tiraspol, numerals: [[0.09, 0.24, 0.15, 0.34], [0.86, 0.58, 0.09, 0.18]]}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.09, 0.64, 0.25, 0.12]]}
        history: The blue five follows the color scheme of the Soviet ruble that it replaced. A statue of Lenin still stands
          before the building on the back. The note was later reissued as 50,000 rubles.
      - id: md-transnistria-1994-10
        value: 10
        pick: '18'
        years: [1994, 1994]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: Alexander Suvorov
          colors: [red, pink]
          numerals: [[0.38, 0.38, 0.12, 0.26]]
          name_at: [[0.22, 0.74, 0.43, 0.22]]
        back: {subject: The parliament building in Tiraspol, numerals: [[0.09, 0.24, 0.15, 0.34], [0.86, 0.58, 0.09, 0.18]]}
        serial: {masks: ['[А-Я][А-Я] #######'], regions: [[0.09, 0.64, 0.25, 0.12]]}
        history: Like its companions, the red ten names the bank in Russian, Ukrainian and Moldovan written in Cyrillic letters,
          the region's three official languages. It was nearly worthless on the day that it was issued.
      - id: md-transnistria-1994-50
        value: 50
        words: [ПЯТЬДЕСЯТ РУБЛЕЙ]
        pick: '19'
        years: [1993, 1993]
        estimates: {XF: 0.5, UNC: 1.5}
        front:
          subject: The Suvorov monument in Tiraspol
          text: ['1993']
          colors: [green]
          numerals: [[0.36, 0.38, 0.16, 0.3]]
          name_at: [[0.25, 0.78, 0.39, 0.21], [0.25, 0.15, 0.39, 0.1]]
          words_at: [[0.33, 0.67, 0.22, 0.1]]
        back: {subject: The parliament building}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.1, 0.67, 0.23, 0.1]]}
        history: The higher coupons show the equestrian statue of Suvorov, the Russian general who founded Tiraspol in 1792. They
          are dated 1993, but came into use the following year.
      - id: md-transnistria-1994-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '20'
        years: [1993, 1993]
        estimates: {XF: 0.5, UNC: 1.5}
        front:
          subject: The Suvorov monument in Tiraspol
          text: ['1993']
          colors: [brown]
          numerals: [[0.33, 0.38, 0.23, 0.3]]
          name_at: [[0.25, 0.78, 0.39, 0.21], [0.25, 0.15, 0.39, 0.1]]
          words_at: [[0.33, 0.67, 0.22, 0.1]]
        back: {subject: The parliament building}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.1, 0.67, 0.23, 0.1]]}
        history: These coupons replaced Soviet notes that had been marked with adhesive stamps. This value lost its use within
          months, and whole bundles later passed to dealers.
      - id: md-transnistria-1994-200
        value: 200
        words: [ДВЕСТИ РУБЛЕЙ]
        pick: '21'
        years: [1993, 1993]
        estimates: {XF: 0.5, UNC: 1.5}
        front:
          subject: The Suvorov monument in Tiraspol
          text: ['1993']
          colors: [red, purple]
          numerals: [[0.33, 0.38, 0.23, 0.3]]
          name_at: [[0.25, 0.78, 0.39, 0.21], [0.25, 0.15, 0.39, 0.1]]
          words_at: [[0.33, 0.67, 0.22, 0.1]]
        back: {subject: The parliament building}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.1, 0.67, 0.23, 0.1]]}
        history: The bank's name appears in Moldovan, Russian and Ukrainian, the three official languages of the unrecognized
          republic. The note is common and costs little in new condition.
      - id: md-transnistria-1994-500
        value: 500
        words: [ПЯТЬСОТ РУБЛЕЙ]
        pick: '22'
        years: [1993, 1993]
        estimates: {XF: 0.6, UNC: 2}
        front:
          subject: The Suvorov monument in Tiraspol
          text: ['1993']
          colors: [blue]
          numerals: [[0.33, 0.38, 0.23, 0.3]]
          name_at: [[0.25, 0.78, 0.39, 0.21], [0.25, 0.15, 0.39, 0.1]]
          words_at: [[0.33, 0.67, 0.22, 0.1]]
        back: {subject: The parliament building}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.1, 0.67, 0.23, 0.1]]}
        history: The back shows the seat of the Supreme Council in Tiraspol, which still has a statue of Lenin at its door.
          Inflation overtook this value within its first year.
      - id: md-transnistria-1994-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЕЙ]
        pick: '23'
        years: [1993, 1993]
        estimates: {XF: 0.6, UNC: 2}
        front: {subject: The Suvorov monument in Tiraspol, colors: [purple]}
        back: {subject: The parliament building}
        history: As prices soared, the bank ordered new values and later overprinted old stock with extra zeros. A million of
          these rubles became one new ruble at the start of 2001.
  - id: md-transnistria-2007
    name: Series 2007
    years: [2007, null]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    currency: new-ruble
    size: [129, 56]
    front:
      text: [ПРИДНЕСТРОВЬЕ, ПРИДНЕСТРОВСКИЙ РЕСПУБЛИКАНСКИЙ БАНК, '2007']
      numerals: [[0.46, 0.46, 0.16, 0.38]]
      name_at: [[0.37, 0.04, 0.36, 0.24]]
    back: {numerals: [[0.06, 0.03, 0.13, 0.28], [0.88, 0.7, 0.11, 0.26]], words_at: [[0.67, 0.04, 0.31, 0.13]]}
    serial: {masks: ['[А-Я][А-Я] #######'], side: back, regions: [[0.74, 0.17, 0.24, 0.12]]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: microprint}
    history: Transnistria, a strip of land along the Dniester that broke from Moldova in 1990, is recognized by no member of the
      United Nations, and its ruble cannot be exchanged abroad. This series names the bank in Russian, Ukrainian and Moldovan, all
      in Cyrillic. The low values show Alexander Suvorov, the Russian general who founded the capital, Tiraspol, in 1792.
    types:
      - id: md-transnistria-2007-1
        value: 1
        words: [ОДИН РУБЛЬ]
        pick: '42'
        estimates: {UNC: 1}
        front: {subject: Alexander Suvorov, colors: [brown, orange]}
        back: {subject: The Kitskany bridgehead memorial}
        history: The obelisk on the back marks the bridgehead from which Soviet troops attacked in August 1944. The note is often
          sold with commemorative overprints, which the bank issues for collectors.
      - id: md-transnistria-2007-5
        value: 5
        words: [ПЯТЬ РУБЛЕЙ]
        pick: '43'
        estimates: {UNC: 1.5}
        front: {subject: Alexander Suvorov, colors: [blue]}
        back: {subject: The Kvint distillery in Tiraspol}
        history: >-
          Few countries put a brandy factory on their money. The Kvint distillery, founded in 1897, is the territory's
          best-known business, and is pictured on this note.
      - id: md-transnistria-2007-10
        value: 10
        words: [ДЕСЯТЬ РУБЛЕЙ]
        pick: '44'
        estimates: {UNC: 2}
        front: {subject: Alexander Suvorov, colors: [green]}
        back: {subject: The Noul Neamț Monastery}
        history: The monastery at Chițcani was founded in the 1860s by monks from Neamț in Romania, closed in Soviet times and
          reopened in 1989. A revision of 2012 strengthened the note's protection.
      - id: md-transnistria-2007-25
        value: 25
        words: [ДВАДЦАТЬ ПЯТЬ РУБЛЕЙ]
        pick: '45'
        estimates: {UNC: 4}
        front: {subject: Alexander Suvorov, colors: [red, pink]}
        back: {subject: The fortress at Bender}
        history: The Ottoman fortress at Bender stands on the west bank of the Dniester. The value of twenty-five follows Soviet
          custom, and several anniversary overprints exist for collectors.
      - id: md-transnistria-2007-50
        value: 50
        words: [ПЯТЬДЕСЯТ РУБЛЕЙ]
        pick: '46'
        estimates: {UNC: 7}
        front: {subject: Taras Shevchenko, colors: [teal, green]}
        back: {subject: The government building in Tiraspol}
        history: The Ukrainian poet Taras Shevchenko represents one of the region's three main peoples. The note cannot be
          exchanged abroad, so most examples leave the territory as souvenirs.
      - id: md-transnistria-2007-100
        value: 100
        words: [СТО РУБЛЕЙ]
        pick: '47'
        estimates: {UNC: 13}
        front: {subject: Dimitrie Cantemir, colors: [purple]}
        back: {subject: The Nativity Cathedral in Tiraspol}
        history: Dimitrie Cantemir, a scholar and prince of Moldavia, allied himself with Peter the Great in 1711. The cathedral
          on the back was completed at the end of the 1990s.
  - id: md-transnistria-2000
    name: 2000 series
    currency: new-ruble
    years: [2000, 2006]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    size: [129, 56]
    front: {text: [ПРИДНЕСТРОВСКИЙ РЕСПУБЛИКАНСКИЙ БАНК]}
    serial: {masks: ['[А-Я][А-Я] #######']}
    features: [{id: watermark}, {id: security-thread}, {id: microprint}]
    history: Transnistria, a strip of Moldova that has governed itself since 1990, struck six zeros from its ruble on 1 January
      2001. The new notes, dated 2000, show General Suvorov on the low values and local monuments on the backs. No other country
      accepts them. They were replaced from 2007 by a series with the same subjects in a new layout, and are now found mainly in
      collectors' sets.
    types:
      - id: md-transnistria-2000-1
        value: 1
        words: [ОДИН РУБЛЬ]
        pick: '34'
        estimates: {XF: 0.5, UNC: 1.5}
        front: {subject: Alexander Suvorov, colors: [orange, brown]}
        back: {subject: The Kitskany memorial}
        history: The obelisk on the back marks the bridgehead from which Soviet forces attacked in August 1944. One of these notes
          replaced a million rubles of the coupon issues.
      - id: md-transnistria-2000-5
        value: 5
        words: [ПЯТЬ РУБЛЕЙ]
        pick: '35'
        estimates: {XF: 0.8, UNC: 2}
        front: {subject: Alexander Suvorov, colors: [blue]}
        back: {subject: The Kvint distillery}
        history: The Kvint brandy works in Tiraspol is the region's best-known business. Very few banknotes show a distillery, and
          this one is often bought for that curiosity alone.
      - id: md-transnistria-2000-10
        value: 10
        words: [ДЕСЯТЬ РУБЛЕЙ]
        pick: '36'
        estimates: {XF: 1, UNC: 3}
        front: {subject: Alexander Suvorov, colors: [brown]}
        back: {subject: The Noul Neamț monastery}
        history: The monastery at Kitskany was founded in the 1860s by monks from Romania, closed in Soviet times and later
          revived. Its tall bell tower appears on the back.
      - id: md-transnistria-2000-25
        value: 25
        words: [ДВАДЦАТЬ ПЯТЬ РУБЛЕЙ]
        pick: '37'
        estimates: {XF: 2, UNC: 5}
        front: {subject: Alexander Suvorov, colors: [red]}
        back: {subject: The fortress at Bender}
        history: Suleiman the Magnificent had the fortress at Bender rebuilt in the sixteenth century. The town saw the heaviest
          fighting of the short war with Moldova in 1992.
  - id: md-transnistria-1996
    name: Revalued Suvorov coupons
    years: [1994, 1998]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    size: [125, 57]
    front: {text: [КУПОН, ПРИДНЕСТРОВСКИЙ БАНК, ПРИДНЕСТРОВЬЕ, БАНКА НИСТРЯНЭ, ПРИДНІСТРОВСЬКИЙ БАНК, '1994']}
    back: {subject: The parliament building in Tiraspol, text: [ПРИДНЕСТРОВСКИЙ БАНК]}
    serial: {masks: ['[А-Я][А-Я] #######']}
    features: [{id: pattern-watermark}, {id: underprint}]
    history: Within two years of their issue, inflation had left Transnistria's lowest coupons worthless. Rather than order new
      notes, the bank overprinted its remaining stocks with four more zeros, leaving the date 1994 in place and adding the year of
      the revaluation at the left. A new ruble replaced a million of these at the start of 2001.
    types:
      - id: md-transnistria-1996-10000
        value: 10000
        words: [ДЕСЯТЬ ТЫСЯЧ РУБЛЕЙ]
        pick: '29'
        years: [1994, 1996]
        estimates: {XF: 0.6, UNC: 1.5}
        front:
          subject: Alexander Suvorov
          text: ['1996']
          colors: [green]
          numerals: [[0.38, 0.38, 0.31, 0.3], [0.04, 0.31, 0.06, 0.47]]
          name_at: [[0.24, 0.78, 0.4, 0.21], [0.22, 0.15, 0.43, 0.1]]
          words_at: [[0.15, 0.4, 0.23, 0.27]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.1, 0.66, 0.21, 0.1]]}
        history: A one-ruble coupon became ten thousand with four added zeros and a row of crosses over the old unit. The year
          1996 stands in a hexagon at the upper left, which separates this overprint from the one of 1998.
      - id: md-transnistria-1996-10000-1998
        value: 10000
        pick: 29A
        estimates: {XF: 0.6, UNC: 1.5}
        front:
          subject: Alexander Suvorov
          text: [ВЫПУСК 1998 ГОДА]
          colors: [green]
          numerals: [[0.4, 0.37, 0.3, 0.28], [0.1, 0.17, 0.08, 0.39]]
          name_at: [[0.24, 0.75, 0.41, 0.22], [0.24, 0.12, 0.43, 0.11]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.12, 0.65, 0.21, 0.1]]}
        history: The second revaluation of the one-ruble coupon hides the old unit under an oval ornament and repeats the new
          value upright in the left margin. Like the other overprints it reached dealers in bulk and is common in new condition.
      - id: md-transnistria-1996-50000
        value: 50000
        pick: '30'
        years: [1994, 1996]
        estimates: {XF: 0.6, UNC: 1.5}
        front:
          subject: Alexander Suvorov
          text: [ВЫПУСК 1996 ГОДА]
          colors: [blue]
          numerals: [[0.38, 0.37, 0.33, 0.31], [0.07, 0.18, 0.08, 0.41]]
          name_at: [[0.24, 0.75, 0.41, 0.23], [0.22, 0.13, 0.43, 0.11]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.1, 0.65, 0.23, 0.1]]}
        history: Four zeros turn the blue five-ruble coupon into fifty thousand, the last of them running into the portrait of
          Suvorov, the founder of Tiraspol. Collectors like to show it beside the unaltered note as a plain lesson in inflation.
      - id: md-transnistria-1996-100000
        value: 100000
        pick: '31'
        years: [1994, 1996]
        estimates: {XF: 0.6, UNC: 1.5}
        front:
          subject: Alexander Suvorov
          text: [ВЫПУСК 1996 ГОДА]
          colors: [red, pink]
          numerals: [[0.35, 0.37, 0.38, 0.3], [0.06, 0.14, 0.08, 0.46]]
          name_at: [[0.24, 0.75, 0.4, 0.22], [0.22, 0.13, 0.43, 0.11]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.11, 0.65, 0.22, 0.1]]}
        history: The red ten-ruble coupon was raised to a hundred thousand in 1996, the highest of these overprints. The added
          zeros are smaller than the original figures, so the old value is still easy to read. It is common in new condition.
