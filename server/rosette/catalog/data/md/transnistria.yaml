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
