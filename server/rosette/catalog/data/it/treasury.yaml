id: it-treasury
name: Italian Treasury
country: Italy
country_code: IT
region: Europe
years: [1882, 1986]
pauses: [[1980, 1986]]
printed_names: [BIGLIETTO DI STATO, REPUBBLICA ITALIANA, REGNO D'ITALIA]
languages: [it]
currencies:
  itl: {code: ITL, unit: Lira, plural: Lire, printed: [LIRE, LIRA]}
history: The Italian treasury issued small state notes, called biglietti di stato, whenever coins were scarce, under both the
  kingdom and the republic. The last of them, for 500 lire, gave way to a bimetallic coin in the 1980s.
series:
  - id: it-state
    name: State notes of the republic
    years: [1966, 1979]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: istituto-poligrafico
    material: paper
    front:
      text:
        - REPUBBLICA ITALIANA
        - BIGLIETTO DI STATO A CORSO LEGALE
        - IL DIRETTORE GENERALE DEL TESORO
        - IL CASSIERE SPECIALE
      name_at: [top, bottom]
    serial: {masks: ['@## ######'], regions: [top-left, top-right]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Italy's handsome silver 500-lire coin vanished into hoards in the 1960s, and the treasury replaced it with paper.
      These small notes were issued by the state rather than the Bank of Italy, and so carry the name of the republic. They wore
      out quickly during the coin shortage of the 1970s, and were retired after a bimetallic coin appeared in 1982.
    types:
      - id: it-state-500-arethusa
        value: 500
        words: [LIRE CINQUECENTO]
        pick: '93'
        years: [1966, 1975]
        size: [110, 55]
        estimates: {F: 1, XF: 4, UNC: 14}
        front: {subject: 'Arethusa, with an eagle and a snake', colors: [gray, blue], numerals: [[0.38, 0.18, 0.25, 0.25]], text: [
            REPVBBLICA ITALIANA]}
        back:
          subject: The value in ornaments
          numerals: [[0.05, 0.08, 0.14, 0.15], [0.81, 0.08, 0.15, 0.15], [0.4, 0.35, 0.22, 0.24]]
          words_at: [[0.41, 0.56, 0.21, 0.1]]
        history: The nymph Arethusa, with dolphins in her hair, comes from the coins of Greek Sicily. Of the note's four decree
          dates, the last, from 1975, had a small printing and is worth many times the others.
      - id: it-state-500-mercury
        value: 500
        words: [LIRE CINQUECENTO]
        pick: '94'
        years: [1974, 1979]
        size: [115, 58]
        estimates: {F: 0.5, XF: 1.5, UNC: 5}
        front:
          subject: The winged head of Mercury
          text: [REPVBBLICA ITALIANA]
          colors: [teal, blue]
          numerals: [[0.37, 0.55, 0.22, 0.18], [0.04, 0.64, 0.05, 0.29]]
          name_at: [[0.26, 0.1, 0.42, 0.07], [0.25, 0.74, 0.44, 0.06]]
        back: {subject: Allegorical figures}
        serial: {masks: ['@## ######'], regions: [[0.03, 0.08, 0.09, 0.07], [0.79, 0.08, 0.14, 0.07]]}
        history: Mercury, god of merchants, appears in his winged cap on the last state note that Italy issued. It was the
          smallest paper money that tourists met in the 1970s, and a great many were taken home.
  - id: it-kingdom
    name: State notes of the kingdom
    years: [1935, 1944]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: istituto-poligrafico
    material: paper
    front: {text: [BIGLIETTO DI STATO A CORSO LEGALE]}
    serial: {masks: ['### ######', '#### ######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Mussolini's government began calling in silver and nickel coins in the mid-1930s, as it armed for war in Ethiopia and
      then in Europe. Small state notes took their place, decorated with the king and with Roman emperors to flatter the regime's
      imperial claims. Some give the year of the Fascist era in Roman numerals. Allied soldiers brought them home by the
      pocketful.
    types:
      - id: it-kingdom-1
        value: 1
        words: [UNA LIRA]
        pick: '26'
        years: [1939, 1944]
        estimates: {F: 0.5, XF: 1.5, UNC: 5}
        front: {subject: The value and the arms, colors: [brown]}
        back: {subject: A statue of Augustus}
        history: The emperor Augustus raises his arm on the back of this tiny note. The regime had just celebrated his two
          thousandth birthday, presenting Mussolini as his heir. It is among the cheapest relics of Fascist Italy.
      - id: it-kingdom-2
        value: 2
        words: [DUE LIRE]
        pick: '27'
        years: [1939, 1944]
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front: {subject: The value and the arms, colors: [blue, purple]}
        back: {subject: A statue of Julius Caesar}
        history: Julius Caesar stands on the back of the two lire, which replaced a nickel coin needed for armaments. It was
          authorized in November 1939, seven months before Italy entered the Second World War.
      - id: it-kingdom-10
        value: 10
        words: [DIECI LIRE]
        pick: '25'
        years: [1935, 1944]
        estimates: {F: 1, XF: 3, UNC: 10}
        front: {subject: King Victor Emmanuel III, colors: [blue]}
        back: {subject: An allegorical head of Italy}
        history: Victor Emmanuel III, who reigned for forty-six years and was himself a great coin collector, appears in profile.
          The note replaced a silver coin and exists with four dates, of which 1935 is the best.
