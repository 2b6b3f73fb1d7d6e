id: mo-bank-of-china
name: Banco da China
country: Macau
country_code: MO
region: Asia
years: [1995, null]
printed_names: [BANCO DA CHINA, 中國銀行]
languages: [pt_PT, zh_Hant]
currencies:
  mop: {code: MOP, unit: Pataca, plural: Patacas, printed: [PATACAS, 圓]}
history: >-
  The Bank of China became Macau's second note issuer in 1995, four years before the handover from Portugal. It now supplies half of
  the territory's patacas, including a popular series for the Chinese zodiac.
series:
  - id: mo-boc-2008
    name: Banco da China 2008 series
    years: [2008, 2017]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front: {text: [BANCO DA CHINA, 中國銀行, 澳門]}
    serial: {masks: ['@@######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lotus flower.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Three years after the historic center of Macau became a World Heritage Site, the Bank of China put its monuments on a new series.
      Chinese temples and mansions alternate with Portuguese churches and forts, and every back shows the bank's own tower. The notes
      circulate equally with those of the Banco Nacional Ultramarino, and have a keen following among mainland collectors.
    types:
      - id: mo-boc-2008-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        pick: '108'
        size: [138, 69]
        estimates: {UNC: 3}
        front: {subject: The A-Ma Temple, colors: [red, orange]}
        back: {subject: The Bank of China building}
        history: The temple to the sea goddess was already standing when the Portuguese landed in the 1550s, and gave the place
          its European name. This is the cheapest note of the set.
      - id: mo-boc-2008-20
        value: 20
        words: [VINTE PATACAS, 貳拾圓]
        pick: '109'
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: The ruins of Saint Paul's, colors: [purple]}
        back: {subject: The Bank of China building}
        history: Only the carved façade of the Jesuit church survived a fire in 1835. It is the emblem of Macau, which makes this
          the note that tourists most like to keep.
      - id: mo-boc-2008-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        pick: '111'
        size: [153, 77]
        estimates: {UNC: 19}
        front: {subject: The Guia lighthouse, colors: [blue]}
        back: {subject: The Bank of China building}
        history: The lighthouse of 1865, inside a hilltop fort, was the first modern one on the China coast. Local campaigners
          have fought to keep new towers from hiding it.
