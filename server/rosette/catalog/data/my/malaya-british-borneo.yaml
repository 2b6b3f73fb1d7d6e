id: my-malaya-british-borneo
name: Board of Commissioners of Currency, Malaya and British Borneo
country: Malaya and British Borneo
country_code: MY
region: Asia
years: [1953, 1967]
pauses: [[1954, 1958], [1962, 1967]]
defunct: true
printed_names: [BOARD OF COMMISSIONERS OF CURRENCY MALAYA AND BRITISH BORNEO]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  From 1953 one dollar served Malaya, Singapore, Sarawak, North Borneo and Brunei. Its notes showed Elizabeth II and later a sailing
  boat and a buffalo. The union ended in 1967, when three national currencies replaced it.
series:
  - id: my-borneo
    name: Malaya and British Borneo dollars
    years: [1953, 1961]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BOARD OF COMMISSIONERS OF CURRENCY, MALAYA AND BRITISH BORNEO, THIS NOTE IS LEGAL TENDER FOR]}
    serial: {masks: ['@/## ######', '@/# ######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a tiger's head.}
      - {id: security-thread}
      - {id: engraving}
    history: >-
      These dollars circulated from Penang to North Borneo during the last years of British rule and the communist insurgency. The
      first series, dated 1953, shows the young Elizabeth II. After Malaya became independent in 1957, local scenes took her
      place. The backs carry the arms of the member territories. Collectors in Malaysia, Singapore and Brunei all compete for
      them.
    types:
      - id: my-borneo-1
        value: 1
        words: [ONE DOLLAR]
        pick: '1'
        years: [1953, 1953]
        printer: waterlow
        size: [121, 64]
        estimates: {F: 8, XF: 30, UNC: 90}
        front: {subject: Queen Elizabeth II, colors: [blue, pink], text: [21st MARCH 1953]}
        back: {subject: The arms of the territories}
        history: >-
          The note is dated 21 March 1953, a few weeks before the queen's coronation. Many came home with British national
          servicemen, which makes it the easiest of her series to find.
      - id: my-borneo-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '2'
        years: [1953, 1953]
        printer: waterlow
        size: [127, 71]
        rarity: scarce
        estimates: {F: 35, XF: 130, UNC: 400}
        front: {subject: Queen Elizabeth II, colors: [green], text: [21st MARCH 1953]}
        back: {subject: The arms of the territories}
        history: >-
          The green five was never redesigned, and stayed in use with the queen's portrait for a decade after Malayan
          independence. Clean examples are scarce, as most were worn out.
      - id: my-borneo-10
        value: 10
        words: [TEN DOLLARS]
        pick: '3'
        years: [1953, 1953]
        printer: waterlow
        size: [133, 79]
        rarity: scarce
        estimates: {F: 40, XF: 150, UNC: 450}
        front: {subject: Queen Elizabeth II, colors: [red], text: [21st MARCH 1953]}
        back: {subject: The arms of the territories}
        history: >-
          Ten dollars was several days' pay for a rubber tapper. The red note is sought both in the region and by collectors of
          the queen's portraits, which keeps prices high.
      - id: my-borneo-1-1959
        value: 1
        words: [ONE DOLLAR]
        pick: '8'
        years: [1959, 1959]
        printer: waterlow-and-de-la-rue
        size: [121, 64]
        estimates: {F: 5, XF: 20, UNC: 60}
        front: {subject: A sailing boat, colors: [blue, green], text: [1st MARCH 1959], numerals: [top-right]}
        back: {subject: 'Fishermen with a boat, and the arms of five territories'}
        history: >-
          A sailing boat replaced the queen once Malaya was independent. The note was printed first by Waterlow and then by De La
          Rue, and the Waterlow version is the scarcer.
      - id: my-borneo-10-1961
        value: 10
        words: [TEN DOLLARS]
        pick: '9'
        years: [1961, 1961]
        printer: de-la-rue
        size: [133, 79]
        rarity: scarce
        estimates: {F: 50, XF: 180, UNC: 550}
        front: {subject: A farmer plowing with a water buffalo, colors: [red, brown], text: [1st MARCH 1961]}
        back: {subject: The arms of five territories}
        history: >-
          Known to collectors as the buffalo note, this is the most admired design of the currency board. It circulated for only
          six years, and its serial prefixes are closely studied.
