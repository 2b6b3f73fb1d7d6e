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
    front: {text: [КУПОН, ПРИДНЕСТРОВСКИЙ БАНК]}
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
        front: {subject: Alexander Suvorov, colors: [green]}
        back: {subject: The parliament building in Tiraspol}
        history: Suvorov, who is said never to have lost a battle, built a fort on the Dniester in 1792. This green coupon is the
          cheapest way to own money from a state that appears on no official map.
      - id: md-transnistria-1994-5
        value: 5
        pick: '17'
        years: [1994, 1994]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front: {subject: Alexander Suvorov, colors: [blue], numerals: [center]}
        back: {subject: The parliament building in Tiraspol, numerals: [left, bottom-right]}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [left, bottom-left]}
        history: The blue five follows the color scheme of the Soviet ruble that it replaced. A statue of Lenin still stands
          before the building on the back. The note was later reissued as 50,000 rubles.
      - id: md-transnistria-1994-10
        value: 10
        pick: '18'
        years: [1994, 1994]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front: {subject: Alexander Suvorov, colors: [red, pink]}
        back: {subject: The parliament building in Tiraspol}
        history: Like its companions, the red ten names the bank in Russian, Ukrainian and Moldovan written in Cyrillic letters,
          the region's three official languages. It was nearly worthless on the day that it was issued.
  - id: md-transnistria-2007
    name: Series 2007
    years: [2007, null]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    currency: new-ruble
    size: [129, 56]
    front: {text: [ПРИДНЕСТРОВЬЕ, ПРИДНЕСТРОВСКИЙ РЕСПУБЛИКАНСКИЙ БАНК, '2007'], numerals: [center], name_at: [top]}
    back: {numerals: [top-left, bottom-right]}
    serial: {masks: ['[А-Я][А-Я] #######'], side: back, regions: [top-right]}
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
