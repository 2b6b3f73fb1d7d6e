id: fantasy-training-notes
name: Chinese bank training notes
country: Training money
country_code: null
region: None
years: [1980, null]
printed_names: [练功券, 练功专用, 点钞券, 点钞专用]
languages: [zh]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  yuan: {unit: Yuan, plural: Yuan, printed: [圆]}
history: >-
  Chinese banks and business colleges use practice notes to teach tellers to count cash quickly by hand. They imitate
  the size of yuan, dollars or euros and are marked in Chinese as not for circulation.
series:
  - id: fantasy-training
    name: Teller training notes
    years: [1980, null]
    calendar: none
    tender: withdrawn
    material: plain-paper
    rarity: common
    replica: true
    history: >-
      Counting cash at speed is a tested skill for Chinese bank staff, who practice on bundles of dummy notes of the
      right size and feel. The characters printed on them say that they are for training only and must not circulate.
      Versions imitating foreign currency are sold online and are sometimes passed abroad, where few can read the
      warning.
    front:
      text: [练功券, 练功专用, 禁止流通]
    back:
      text: [练功券, 票样]
    types:
      - id: fantasy-training-100-yuan
        value: 100
        estimates: {UNC: 0.3}
        currency: yuan
        front:
          subject: Varies by bank
          colors: [pink, red]
        back:
          subject: Varies by bank
        history: >-
          This practice note matches the red hundred-yuan bill that tellers handle most. Many carry the name of a bank
          or college, and a few collectors gather them by institution.
      - id: fantasy-training-100-dollars
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 0.3}
        front:
          subject: An imitation of the Benjamin Franklin portrait
          text: [FRANKLIN]
          colors: [gray, green, blue]
        back:
          subject: An imitation of Independence Hall
        history: >-
          This copy of the American hundred has bold Chinese characters, often pink or red, printed across it. They are
          sometimes mistaken for a money changer's stamp, but mean that it is a dummy.
      - id: fantasy-training-20-dollars
        value: 20
        words: [TWENTY DOLLARS]
        estimates: {UNC: 0.3}
        front:
          subject: An imitation of the Andrew Jackson portrait
          text: [JACKSON]
          colors: [green, gray]
        back:
          subject: An imitation of the White House
        history: >-
          The practice twenty copies Jackson's note, with Chinese characters and often dashed lines across a corner. It
          has no watermark or thread, and its paper feels smoother than the real thing.
