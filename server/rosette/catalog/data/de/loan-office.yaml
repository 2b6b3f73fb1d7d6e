id: de-loan-office
name: Reich Debt Administration
country: Germany
country_code: DE
region: Europe
years: [1874, 1924]
defunct: true
printed_names: [Darlehnskassenschein, Darlehenskassenschein, Reichskassenschein, Reichsschuldenverwaltung]
languages: [de]
currencies:
  mark: {unit: Mark, plural: Mark, printed: [Mark]}
history: Alongside the Reichsbank, the imperial debt office issued small treasury notes from 1874. From August 1914 it also
  signed the notes of state loan offices, which replaced hoarded coins and helped to pay for the First World War.
series:
  - id: de-loan
    name: Loan office notes
    years: [1914, 1922]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: reichsdruckerei
    material: paper
    front: {text: [Reichsschuldenverwaltung]}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: When war broke out in 1914, Germans hoarded their gold and silver and small change disappeared. State loan offices
      filled the gap with these Darlehnskassenscheine, which were nominally backed by pledged goods and securities. In practice
      they let the government print money outside the Reichsbank's legal limits. They stayed in use until inflation made them
      pointless, and most are inexpensive today.
    types:
      - id: de-loan-1-1914
        value: 1
        words: [Eine Mark]
        pick: '50'
        years: [1914, 1920]
        size: [95, 60]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value, with a red seal
          text: [Darlehenskassenschein, 'Berlin, den 12. August 1914']
          colors: [green, pink]
        back: {subject: The imperial eagle}
        serial: {masks: ['### ######', '## ######']}
        features:
          - {id: embossing}
        history: Dated in the second week of the war, this little note stood in for the silver mark. It has an embossed stamp
          as well as a printed seal, and later printings add a tinted background.
      - id: de-loan-2-1914
        value: 2
        words: [Zwei Mark]
        pick: '53'
        years: [1914, 1920]
        size: [110, 70]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value, with a red seal
          text: [Darlehenskassenschein, 'Berlin, den 12. August 1914']
          colors: [red, pink]
        back: {subject: The imperial eagle}
        serial: {masks: ['### ######', '## ######']}
        features:
          - {id: embossing}
        history: The red two marks replaced a silver coin and passed through countless hands during the war. Collectors distinguish
          printings with and without a background tint, and a postwar one with a blue seal.
      - id: de-loan-5-1914
        value: 5
        words: [Fünf Mark]
        pick: '47'
        years: [1914, 1917]
        size: [125, 80]
        estimates: {F: 1.5, XF: 5, UNC: 15}
        front:
          subject: The value in Gothic lettering
          text: [Darlehenskassenschein, 'Berlin, den 5. August 1914']
          colors: [blue, gray]
        back: {subject: Two heads of Germania}
        history: This note bears the date of the day after Britain declared war, and had been prepared in advance for mobilization.
          Crowned heads of Germania face each other on the back. Most examples are heavily worn.
      - id: de-loan-5-1917
        value: 5
        words: [Fünf Mark]
        pick: '56'
        years: [1917, 1922]
        size: [125, 80]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: A young woman with a wreath of grain
          text: [Darlehenskassenschein, 'Berlin, den 1. August 1917']
          colors: [purple, blue]
        back: {subject: The imperial crown in oak leaves}
        serial: {masks: ['@ ########', '@ #######'], side: back}
        history: >-
          A girl with ears of grain and flowers in her hair appears on a note issued after the hungry turnip winter of
          the British blockade.
      - id: de-loan-20-1914
        value: 20
        words: [Zwanzig Mark]
        pick: '48'
        years: [1914, 1918]
        size: [140, 90]
        estimates: {F: 1.5, XF: 5, UNC: 16}
        front:
          subject: The value and the imperial arms
          text: [Darlehenskassenschein, 'Berlin, den 5. August 1914']
          colors: [brown, purple]
        back: {subject: Heads of Minerva and Mercury}
        history: Minerva and Mercury, for the arts and for trade, decorate a note that took the place of the twenty-mark gold
          piece. Citizens were urged to hand in their gold for paper like this as a patriotic duty.
      - id: de-loan-20-1918
        value: 20
        words: [Zwanzig Mark]
        pick: '57'
        years: [1918, 1922]
        size: [140, 90]
        estimates: {F: 1, XF: 4, UNC: 12}
        front:
          subject: Heads of Minerva and Mercury
          text: [Darlehnskassenschein, 'Berlin, den 20. Februar 1918']
          colors: [brown, red]
        back: {subject: An armored knight and a figure of peace}
        history: The back sets a knight in armor against a woman who stands for peace. The note is dated as Germany was dictating
          terms to Russia and preparing its last offensive, nine months before its own defeat.
      - id: de-loan-1-1920
        value: 1
        words: [Eine Mark]
        pick: '58'
        years: [1920, 1922]
        size: [90, 60]
        estimates: {F: 0.3, XF: 1, UNC: 2.5}
        front:
          subject: The value in lathe work
          text: [Darlehnskassenschein, 'Berlin, den 1. März 1920']
          colors: [brown, green]
          numerals: [[0.46, 0.33, 0.1, 0.23], [0.16, 0.68, 0.05, 0.13], [0.81, 0.68, 0.05, 0.13]]
          name_at: [[0.27, 0.65, 0.49, 0.09]]
          words_at: [[0.3, 0.23, 0.41, 0.12]]
        back: {subject: The value in lathe work}
        serial: {masks: ['### ######', '## ######'], copies: 1, regions: [[0.35, 0.06, 0.33, 0.1]]}
        history: The republic's version of the one-mark note drops the imperial crown for plain ornament. It was printed in
          enormous numbers just before inflation made it useless, and is often found in untouched runs.
      - id: de-loan-2-1920
        value: 2
        words: [Zwei Mark]
        pick: '59'
        years: [1920, 1922]
        size: [100, 65]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front:
          subject: The value in lathe work
          text: [Darlehnskassenschein, 'Berlin, den 1. März 1920']
          colors: [red, brown]
        back: {subject: The value in lathe work}
        serial: {masks: ['### ######', '## ######']}
        history: This small note was dated less than two weeks before the Kapp Putsch tried to overthrow the republic. It
          comes in two color schemes, which the standard catalog lists as separate types.
