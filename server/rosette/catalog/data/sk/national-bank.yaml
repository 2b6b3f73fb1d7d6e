id: sk-national-bank
name: National Bank of Slovakia
country: Slovakia
country_code: SK
region: Europe
years: [1993, 2008]
printed_names: [NÁRODNÁ BANKA SLOVENSKA, SLOVENSKÁ NÁRODNÁ BANKA]
languages: [sk]
currencies:
  skk:
    code: SKK
    unit: Koruna
    plural: Korún
    printed: [KORÚN SLOVENSKÝCH, SLOVENSKÝCH KORÚN]
    successor: {code: EUR, units: 30.126}
history: Slovakia's central bank was founded when Czechoslovakia divided in 1993. Its koruna lasted sixteen years, until the
  country adopted the euro on 1 January 2009. The notes can be exchanged without time limit.
series:
  - id: sk-1993
    name: Slovak koruna
    years: [1993, 2007]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    material: paper
    front: {text: [NÁRODNÁ BANKA SLOVENSKA]}
    serial: {masks: ['@########'], copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same subject as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: latent-image, side: front}
    history: Jozef Bubák designed independent Slovakia's only series in a matter of months in 1993. It traces the nation's
      story from a ninth-century prince to the twentieth century, with a related town or monument on each back. The notes
      were printed abroad by several firms. A set with a silver overprint was issued for the millennium, and all remain exchangeable
      for euros.
    types:
      - id: sk-1993-20
        value: 20
        words: [DVADSAŤ SLOVENSKÝCH KORÚN]
        pick: '20'
        years: [1993, 2006]
        size: [128, 65]
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: Prince Pribina
          text: [PRIBINA]
          colors: [green]
          numerals: [[0.3, 0.02, 0.19, 0.35], [0.89, 0.72, 0.08, 0.2]]
          name_at: [[0.02, 0.08, 0.04, 0.83]]
          words_at: [[0.31, 0.35, 0.11, 0.6]]
        back: {subject: Nitra Castle, text: [NITRA]}
        printer: british-american-bank-note
        serial: {masks: ['@########'], copies: 2, regions: [[0.63, 0.83, 0.25, 0.11], [0.24, 0.02, 0.03, 0.47]]}
        history: Pribina, the first known ruler on Slovak territory, had a church consecrated at Nitra around the year 828.
          The back shows that city's castle and beads from a necklace of his time. It is the commonest Slovak note.
      - id: sk-1993-50
        value: 50
        words: [PÄŤDESIAT SLOVENSKÝCH KORÚN]
        pick: '21'
        years: [1993, 2005]
        size: [134, 68]
        estimates: {VF: 2.5, UNC: 6}
        front:
          subject: Saints Cyril and Methodius
          text: [CYRIL, METOD]
          colors: [blue]
          numerals: [[0.28, 0.0, 0.19, 0.35], [0.89, 0.75, 0.07, 0.18]]
          name_at: [[0.01, 0.07, 0.04, 0.83]]
          words_at: [[0.3, 0.33, 0.11, 0.61]]
        back: {subject: Two hands with Glagolitic letters}
        printer: british-american-bank-note
        serial: {masks: ['@########'], copies: 2, regions: [[0.64, 0.82, 0.24, 0.12], [0.23, 0.1, 0.03, 0.45]]}
        history: The brothers Cyril and Methodius came from Byzantium in 863 and devised the first Slavic alphabet. Its opening
          letters appear between two hands on the back, with the little Romanesque church of Dražovce.
      - id: sk-1993-100
        value: 100
        words: [STO SLOVENSKÝCH KORÚN]
        pick: '25'
        years: [1993, 2004]
        size: [140, 71]
        estimates: {VF: 5, UNC: 11}
        front:
          subject: The Madonna of Master Paul of Levoča
          text: [MADONA]
          colors: [red, orange]
          numerals: [[0.28, 0.02, 0.22, 0.32], [0.89, 0.7, 0.07, 0.23]]
          name_at: [[0.02, 0.04, 0.04, 0.9]]
          words_at: [[0.28, 0.33, 0.11, 0.62]]
        back: {subject: The church and town hall of Levoča, text: [LEVOČA]}
        printer: de-la-rue
        serial: {masks: ['@########'], copies: 2, regions: [[0.65, 0.83, 0.21, 0.11], [0.23, 0.07, 0.03, 0.54]]}
        history: The Madonna is from the towering Gothic altar that Master Paul carved for Levoča in the early sixteenth century.
          The back shows the church in which it stands. The first printing of 1993 is the most collected.
      - id: sk-1993-200
        value: 200
        words: [DVESTO SLOVENSKÝCH KORÚN]
        pick: '41'
        years: [1995, 2006]
        printer: giesecke-devrient-and-oberthur
        size: [146, 74]
        estimates: {XF: 11, UNC: 22}
        front:
          subject: Anton Bernolák
          text: [ANTON BERNOLÁK]
          colors: [teal, green]
          numerals: [[0.27, 0.01, 0.23, 0.32], [0.87, 0.68, 0.08, 0.25]]
          name_at: [[0.01, 0.05, 0.04, 0.88]]
          words_at: [[0.28, 0.28, 0.1, 0.67]]
        back: {subject: Trnava in the eighteenth century}
        serial: {masks: ['@########'], copies: 2, regions: [[0.65, 0.85, 0.2, 0.11], [0.23, 0.06, 0.03, 0.53]]}
        history: The priest Anton Bernolák made the first attempt at a standard written Slovak in 1787. Trnava was the center of
          his circle. The value was added to the series in 1995.
      - id: sk-1993-500
        value: 500
        words: [PÄŤSTO SLOVENSKÝCH KORÚN]
        pick: '31'
        years: [1993, 2006]
        printer: de-la-rue
        size: [152, 77]
        estimates: {XF: 25, UNC: 45}
        front:
          subject: Ľudovít Štúr
          text: [ĽUDOVÍT ŠTÚR]
          colors: [brown, gray, blue]
          numerals: [[0.27, 0.01, 0.23, 0.32], [0.87, 0.68, 0.08, 0.25]]
          name_at: [[0.01, 0.05, 0.04, 0.88]]
          words_at: [[0.28, 0.28, 0.1, 0.67]]
        back: {subject: Bratislava Castle and St Nicholas Church}
        serial: {masks: ['@########'], copies: 2, regions: [[0.65, 0.85, 0.2, 0.11], [0.23, 0.06, 0.03, 0.53]]}
        history: Ľudovít Štúr codified the Slovak that is written today and led the national movement of 1848. Notes overprinted
          in silver for the year 2000 are collected separately.
      - id: sk-1993-1000
        value: 1000
        words: [TISÍC SLOVENSKÝCH KORÚN]
        pick: '42'
        printer: de-la-rue
        size: [158, 80]
        estimates: {XF: 48, UNC: 80}
        front:
          subject: Andrej Hlinka
          text: [ANDREJ HLINKA]
          colors: [purple, red]
          numerals: [[0.26, 0.01, 0.28, 0.32], [0.87, 0.62, 0.08, 0.31]]
          name_at: [[0.01, 0.05, 0.04, 0.88]]
        back: {subject: The Madonna of Liptovské Sliače}
        serial: {masks: ['@########'], copies: 2, regions: [[0.65, 0.85, 0.2, 0.11], [0.23, 0.06, 0.03, 0.53]]}
        history: The priest Andrej Hlinka campaigned for Slovak autonomy between the wars and remains a disputed figure. The back
          shows a medieval fresco and his church in Ružomberok.
      - id: sk-1993-5000
        value: 5000
        words: [PÄŤTISÍC SLOVENSKÝCH KORÚN]
        pick: '43'
        years: [1995, 2003]
        printer: giesecke-devrient
        size: [164, 82]
        estimates: {XF: 220, UNC: 320}
        front:
          subject: Milan Rastislav Štefánik
          text: [MILAN RASTISLAV ŠTEFÁNIK]
          colors: [orange, yellow]
          numerals: [[0.26, 0.01, 0.28, 0.32], [0.87, 0.62, 0.08, 0.31]]
          name_at: [[0.01, 0.05, 0.04, 0.88]]
        back: {subject: His tomb on Bradlo hill}
        serial: {masks: ['@########'], copies: 2, regions: [[0.65, 0.85, 0.2, 0.11], [0.23, 0.06, 0.03, 0.53]]}
        history: Štefánik was an astronomer, a French general and a founder of Czechoslovakia, who died in an air crash in 1919.
          His note can still be exchanged, so few remain with collectors.
