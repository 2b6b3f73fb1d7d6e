id: mo-bnu
name: Banco Nacional Ultramarino
country: Macau
country_code: MO
region: Asia
years: [1906, null]
printed_names: [BANCO NACIONAL ULTRAMARINO, 大西洋銀行]
languages: [pt_PT, zh_Hant]
currencies:
  mop: {code: MOP, unit: Pataca, plural: Patacas, printed: [PATACAS, AVOS, 圓]}
history: Portugal's overseas bank has issued Macau's pataca since 1906, and kept the right after the territory returned to China in
  1999. Its notes are in Portuguese and Chinese.
series:
  - id: mo-bnu-2005
    name: BNU 2005 series
    years: [2005, 2017]
    calendar: gregorian
    tender: current
    printer: hong-kong-note-printing
    material: paper
    rarity: common
    front: {text: [BANCO NACIONAL ULTRAMARINO, 大西洋銀行, MACAU]}
    serial: {masks: ['@@######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a lotus flower.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      This was the Portuguese bank's first new series after Macau's return to China, issued as foreign casinos were turning the city
      into the world's largest gambling center. The fronts show its newer landmarks and the backs the bank's pink colonial headquarters.
      The pataca is tied to the Hong Kong dollar and hard to exchange elsewhere, so visitors often end up keeping it.
    types:
      - id: mo-bnu-2005-10
        value: 10
        words: [DEZ PATACAS, 拾圓]
        pick: '80'
        size: [138, 69]
        estimates: {UNC: 3}
        front: {subject: The statue of the goddess A-Ma, colors: [red, purple]}
        back: {subject: The bank's headquarters}
        history: >-
          Macau takes its name from A-Ma, protector of seafarers, whose white statue stands on the highest hill of Coloane. Zodiac notes
          of the same value later circulated beside this one.
      - id: mo-bnu-2005-20
        value: 20
        words: [VINTE PATACAS, 貳拾圓]
        pick: '81'
        size: [143, 72]
        estimates: {UNC: 5}
        front: {subject: Macau International Airport, colors: [purple]}
        back: {subject: The bank's headquarters}
        history: The airport opened in 1995, with its runway on a strip of land raised from the sea. This is the note most often received
          in change by day trippers.
      - id: mo-bnu-2005-100
        value: 100
        words: [CEM PATACAS, 壹佰圓]
        pick: '82'
        size: [153, 77]
        estimates: {UNC: 19}
        front: {subject: Senado Square, colors: [blue]}
        back: {subject: The bank's headquarters}
        history: The square, paved in Portuguese waves of black and white stone, has been the heart of the city for four centuries.
          It belongs to Macau's World Heritage district.
