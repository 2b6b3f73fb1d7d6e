id: mm-peoples-bank
name: People's Bank of Burma
country: Burma
country_code: MM
region: Asia
years: [1965, 1972]
pauses: [[1966, 1972]]
defunct: true
printed_names: [PEOPLES BANK OF BURMA, ပြည်ထောင်စုမြန်မာနိုင်ငံပြည်သူ့ဘဏ်]
languages: [en, my]
currencies:
  buk: {code: BUK, unit: Kyat, plural: Kyats, printed: [KYAT, KYATS, ကျပ်]}
history: >-
  Ne Win's Revolutionary Council nationalized Burma's banks in 1963 and cancelled the large notes the next year. One series, showing
  Aung San and working people, was issued under the People's Bank name.
series:
  - id: mm-1965
    name: 1965 issue
    years: [1965, 1965]
    calendar: none
    tender: withdrawn
    printer: east-german-security-printer
    material: paper
    rarity: common
    back: {text: [PEOPLES BANK OF BURMA]}
    features:
      - {id: pattern-watermark, check: Hold the note up to a light. The paper shows a repeating pattern.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Three years after Ne Win's coup, Burma's new socialist government issued notes in the name of a People's Bank. They show Aung
      San as a wartime soldier, and replace the peacocks and temples of earlier issues with fishermen and farmers. Nothing above 20
      kyats was printed, since large notes were thought to serve hoarders. Most survivors have staple holes.
    types:
      - id: mm-1965-1
        value: 1
        words: [ONE KYAT]
        pick: '52'
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: General Aung San, colors: [purple, gray]}
        back: {subject: A fisherman on Inle Lake}
        history: The fishermen of Inle Lake work with tall conical traps from narrow boats. This is the commonest note of the set
          and often a collector's first from Burma.
      - id: mm-1965-5
        value: 5
        words: [FIVE KYATS, ငါးကျပ်]
        pick: '53'
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: General Aung San, colors: [green]}
        back: {subject: A farmer with an ox}
        history: The farmer stands for the peasantry in whose name the generals claimed to rule. Burma had been the world's
          leading rice exporter, a place it lost in these years.
      - id: mm-1965-10
        value: 10
        words: [TEN KYATS]
        pick: '54'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: General Aung San, colors: [red, brown]}
        back: {subject: A woman picking cotton}
        history: Cotton from the dry zone around Mandalay supplied the new state textile mills. The note circulated until the
          1970s, and unused examples are still easy to buy.
      - id: mm-1965-20
        value: 20
        words: [TWENTY KYATS]
        pick: '55'
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: General Aung San, colors: [brown]}
        back: {subject: A farmer on a tractor}
        history: A tractor promises the mechanized farming that the regime planned and largely failed to deliver. As the top value
          of the set, it is a little scarcer than the others.
