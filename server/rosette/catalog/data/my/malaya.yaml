id: my-malaya
name: Board of Commissioners of Currency, Malaya
country: Malaya
country_code: MY
region: Asia
years: [1940, 1952]
pauses: [[1945, 1952]]
defunct: true
printed_names: [BOARD OF COMMISSIONERS OF CURRENCY MALAYA, THE GOVERNMENT OF THE STRAITS SETTLEMENTS AND THE MALAY STATES]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, CENT, CENTS]}
history: >-
  This board issued one dollar for the Straits Settlements, the Malay states and Brunei. Its notes show King George VI, and most of
  those dated 1941 were not released until the British returned in 1945.
series:
  - id: my-malaya-1941
    name: George VI issue
    years: [1941, 1941]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BOARD OF COMMISSIONERS OF CURRENCY, MALAYA, 1ST JULY 1941]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      These notes are dated 1 July 1941, five months before Japan invaded. Most were still in Britain when Singapore fell, and came
      into use only in September 1945, when they replaced the worthless occupation money. The dollar notes carry the arms of the Malay
      states on the back. Collectors in Malaysia and Singapore, and of the king's portraits, keep prices strong.
    types:
      - id: my-malaya-1941-0.01
        value: 0.01
        numeral: '1'
        label: 1 Cent
        words: [ONE CENT]
        pick: '6'
        printer: de-la-rue
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: King George VI, colors: [purple, orange]}
        back: {subject: Blank}
        history: Hardly larger than a bus ticket and printed on one side, this note stood in for a copper coin. Returning servicemen
          often kept one in a wallet as a curiosity.
      - id: my-malaya-1941-0.05
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        pick: '7'
        printer: de-la-rue
        size: [91, 58]
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: King George VI, colors: [red, green]}
        back: {subject: Blank}
        history: The small notes have no serial numbers, and give their value in English, Jawi and other scripts. They wore out quickly
          in the tropics, so clean ones earn a premium.
      - id: my-malaya-1941-0.1
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        pick: '8'
        printer: de-la-rue
        size: [100, 64]
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: King George VI, colors: [blue, pink]}
        back: {subject: Blank}
        history: >-
          Paper replaced the silver ten cent piece, which had been hoarded since the start of the war. This London printing followed
          a cruder one made by the survey office in Kuala Lumpur.
      - id: my-malaya-1941-1
        value: 1
        words: [ONE DOLLAR]
        pick: '11'
        printer: waterlow
        estimates: {F: 5, XF: 20, UNC: 55}
        front: {subject: King George VI, colors: [blue]}
        back: {subject: The arms of the Malay states}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a tiger's head.}
          - {id: security-thread}
        history: An earlier green dollar was abandoned after a shipment fell into German hands at sea, and the color was changed to
          blue. It was worth two shillings and fourpence.
