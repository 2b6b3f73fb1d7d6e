id: gb-armed-forces
name: British Armed Forces
country: United Kingdom
country_code: GB
region: Europe
years: [1943, 1979]
defunct: true
military: true
printed_names: [BRITISH ARMED FORCES, SPECIAL VOUCHER, BRITISH MILITARY AUTHORITY]
languages: [en]
currencies:
  gbp:
    code: GBP
    unit: Pound
    plural: Pounds
    printed: [POUNDS, POUND, SHILLINGS, SHILLING, PENCE, NEW PENCE]
history: From 1946 British troops abroad were paid partly in special vouchers, valid only in service canteens, to keep sterling
  out of local black markets. Unused stocks were later sold to dealers, so several series are very common.
series:
  - id: gb-baf
    name: Special vouchers
    years: [1948, 1979]
    calendar: none
    tender: withdrawn
    rarity: common
    material: paper
    military: true
    front: {text: [BRITISH ARMED FORCES, SPECIAL VOUCHER, ISSUED BY COMMAND OF]}
    back: {text: [THIS NOTE IS VALID ONLY FOR TRANSACTIONS WITHIN OFFICIAL CANTEENS]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: British servicemen in occupied Germany made fortunes by selling cigarettes for local money and changing it into
      sterling. These canteen vouchers were introduced to stop them, and a series could be cancelled overnight and replaced by the
      next. They are undated and identified by series number. The Ministry of Defence sold millions of remainders in 1991, which
      is why most are found in perfect condition.
    types:
      - id: gb-baf-1-second
        value: 1
        words: [ONE POUND]
        pick: M22
        years: [1948, 1971]
        estimates: {F: 1, XF: 2, UNC: 5}
        front:
          subject: The value in lathe work
          text: [2nd SERIES]
          colors: [purple, red]
          numerals: [[0.09, 0.31, 0.17, 0.4], [0.87, 0.16, 0.07, 0.15], [0.87, 0.74, 0.07, 0.15]]
          name_at: [[0.25, 0.08, 0.54, 0.09]]
        back: {subject: The conditions of use}
        printer: de-la-rue
        serial: {masks: ['@@# ######', '@@## ######'], copies: 2, regions: [[0.63, 0.41, 0.17, 0.09], [0.09, 0.81, 0.18, 0.09]]}
        features:
          - {id: security-thread}
        history: The second series replaced the first without warning in 1948, and served in Germany and at other stations for
          many years. Used examples with real service behind them are scarcer than the crisp remainders.
      - id: gb-baf-5-second
        value: 5
        words: [FIVE POUNDS]
        pick: M23
        years: [1958, 1971]
        estimates: {F: 1.5, XF: 3, UNC: 7}
        front: {subject: The value in lathe work, text: [2nd SERIES], colors: [blue, green]}
        back: {subject: The conditions of use}
        printer: de-la-rue
        serial: {masks: ['@@# ######']}
        features:
          - {id: security-thread}
        history: The only five-pound voucher was added to the second series in 1958, when it represented about a week's pay for a
          private. It is the largest and most elaborate of the vouchers, and still inexpensive.
      - id: gb-baf-1-third
        value: 1
        words: [ONE POUND]
        pick: M29
        years: [1956, 1956]
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front: {subject: The value in lathe work, text: [3rd SERIES], colors: [brown, pink]}
        back: {subject: The conditions of use}
        printer: de-la-rue
        serial: {masks: ['@# ######']}
        history: The third series was used only during the Suez expedition of 1956, which ended within weeks under American
          pressure. The small values are scarce, but the pound was remaindered in bulk and is easy to find.
      - id: gb-baf-1-fourth
        value: 1
        words: [ONE POUND]
        pick: M36
        years: [1962, 1962]
        estimates: {F: 0.4, XF: 1, UNC: 2}
        front: {subject: The value in lathe work, text: [4th SERIES], colors: [purple, green]}
        back: {subject: The conditions of use}
        serial: {masks: ['@# ######']}
        history: The fourth series was printed in 1962 as a reserve and never issued. Its pound survives by the million, and is
          probably the commonest piece of military money in the world.
      - id: gb-baf-0.05-sixth
        value: 0.05
        words: [FIVE NEW PENCE]
        pick: M47
        years: [1972, 1979]
        printer: de-la-rue-and-bradbury
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front: {subject: The value in lathe work, text: [6th SERIES], colors: [orange, brown]}
        back: {subject: The conditions of use}
        numeral: '5'
        label: 5 New Pence
        varieties:
          - {name: De La Rue, pick: M44}
          - {name: Bradbury Wilkinson, pick: M47}
        history: Britain's change to decimal money called for a sixth series, which was used by the garrison in Berlin. Two firms
          printed it, and collectors read the imprint to tell De La Rue's from Bradbury Wilkinson's.
      - id: gb-baf-0.1-sixth
        value: 0.1
        words: [TEN NEW PENCE]
        pick: M48
        years: [1972, 1979]
        printer: de-la-rue-and-bradbury
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front: {subject: The value in lathe work, text: [6th SERIES], colors: [purple, green]}
        back: {subject: The conditions of use}
        numeral: '10'
        label: 10 New Pence
        varieties:
          - {name: De La Rue, pick: M45}
          - {name: Bradbury Wilkinson, pick: M48}
        history: Ten new pence was the decimal equivalent of two shillings, and about the price of a canteen tea and bun. The
          voucher is usually sold with its two companions as a complete set of the last series.
      - id: gb-baf-0.5-sixth
        value: 0.5
        words: [FIFTY NEW PENCE]
        pick: M49
        years: [1972, 1979]
        printer: de-la-rue-and-bradbury
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: The value in lathe work, text: [6th SERIES], colors: [green]}
        back: {subject: The conditions of use}
        numeral: '50'
        label: 50 New Pence
        varieties:
          - {name: De La Rue, pick: M46}
          - {name: Bradbury Wilkinson, pick: M49}
        history: This is the highest of the three decimal vouchers, and took the place of the old ten shillings. When it was
          withdrawn in 1979, more than thirty years of British canteen money came to an end.
