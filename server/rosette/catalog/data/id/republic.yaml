id: id-republic
name: Republic of Indonesia
country: Indonesia
country_code: ID
region: Asia
years: [1945, 1968]
pauses: [[1957, 1959], [1962, 1963], [1965, 1968]]
printed_names: [REPUBLIK INDONESIA]
languages: [id]
currencies:
  rupiah: {unit: Rupiah, plural: Rupiah, printed: [RUPIAH, SEN]}
history: >-
  The revolutionary republic printed its own money from 1946, often on makeshift presses, as a claim to sovereignty against the Dutch.
  The government went on issuing the lowest values until Bank Indonesia took over all notes in 1968.
series:
  - id: id-small-notes
    name: Government notes of 1954 to 1964
    years: [1954, 1964]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [REPUBLIK INDONESIA, TANDA PEMBAJARAN JANG SAH, MENTERI KEUANGAN]}
    serial: {masks: ['@@@######'], side: back, copies: 1}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      In the first decades of independence the finance ministry issued the one and two and a half rupiah notes, and Bank Indonesia the
      rest. The odd value continued the Dutch rijksdaalder. The designs moved from portraits of ordinary islanders to Sukarno's slogan
      of food and clothing for all, and finally to the president himself. Inflation left great quantities unused.
    types:
      - id: id-small-notes-1-1956
        value: 1
        words: [SATU RUPIAH]
        pick: '74'
        years: [1954, 1956]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: A Javanese woman, colors: [blue]}
        back: {subject: The Garuda emblem}
        history: The back shows the new state's arms, a golden Garuda carrying the motto Unity in Diversity. The note is dated 1954
          or 1956, and the later date is the commoner.
      - id: id-small-notes-2.5-1956
        value: 2.5
        numeral: 2½
        label: 2½ Rupiah
        words: [DUA SETENGAH RUPIAH]
        pick: '75'
        years: [1954, 1956]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: An old man from the eastern islands, colors: [red, brown]}
        back: {subject: The Garuda emblem}
        history: The weathered face was chosen to show that the republic reached far beyond Java. Collectors of unusual denominations
          like this as a cheap example of two and a half.
      - id: id-small-notes-1-1961
        value: 1
        words: [SATU RUPIAH]
        pick: '78'
        years: [1960, 1961]
        printer: pertjetakan-kebajoran
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: Farmers in a rice field, colors: [green]}
        back: {subject: Farm produce}
        history: Rice and other crops illustrate the promise of enough food for everyone, made at a time of growing shortage. Notes
          dated 1960 and 1961 differ only in date and signature.
      - id: id-small-notes-2.5-1961
        value: 2.5
        numeral: 2½
        label: 2½ Rupiah
        words: [DUA SETENGAH RUPIAH]
        pick: '79'
        years: [1960, 1961]
        printer: pertjetakan-kebajoran
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: Farm workers in a field, colors: [blue, gray]}
        back: {subject: An ornamental pattern}
        history: This is the companion to the rice harvest note in the series known as Sandang Pangan, clothing and food. It bought
          almost nothing by the time that it was withdrawn.
      - id: id-small-notes-1-1964
        value: 1
        words: [SATU RUPIAH]
        pick: '80'
        years: [1964, 1964]
        printer: pertjetakan-kebajoran
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Sukarno, colors: [red], text: ['1964']}
        back: {subject: A dancer as Srikandi}
        serial: {masks: ['@@######', '@@@######'], side: back}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the Garuda emblem.}
        history: >-
          Sukarno appears before stalks of sugarcane, and the dancer plays Srikandi, the archer heroine of the shadow theater.
          Collectors separate three versions by the printer's imprint in the margin.
      - id: id-small-notes-2.5-1964
        value: 2.5
        numeral: 2½
        label: 2½ Rupiah
        words: [DUA SETENGAH RUPIAH]
        pick: '81'
        years: [1964, 1964]
        printer: pertjetakan-kebajoran
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Sukarno, colors: [blue], text: ['1964']}
        back: {subject: A dancer}
        serial: {masks: ['@@######', '@@@######'], side: back}
        history: >-
          This was the last note that the finance ministry issued in its own name. It served as small change for the new rupiah,
          beside Bank Indonesia's higher values with the same portrait.
