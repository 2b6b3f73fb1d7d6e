id: cn-bank-of-communications
name: Bank of Communications
country: China
country_code: CN
region: Asia
years: [1908, 1942]
printed_names: [BANK OF COMMUNICATIONS, 交通銀行]
languages: [en, zh_Hant]
currencies:
  yuan: {unit: Yuan, plural: Yuan, printed: [YUAN, 圓]}
history: >-
  Founded in 1908 to finance railways, shipping, posts and telegraphs, this was one of the four government banks of Nationalist China.
  Its finely engraved notes show trains and steamers. It lost the right of issue in 1942.
number_words: {壹: 1, 伍: 5, 拾: 10, 伍拾: 50, 壹佰: 100}
series:
  - id: cn-communications
    name: Issues of 1914 to 1941
    years: [1914, 1941]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [交通銀行, 中華民國]}
    back: {text: [BANK OF COMMUNICATIONS]}
    serial: {masks: ['######', '@######', '@######@', '@@######@']}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: seal}
    history: >-
      The Bank of Communications was set up to buy back a foreign-owned railway, and its notes advertise modern transport in some of
      the best engraving ever done for China. Those dated 1914 were reprinted for over twenty years, with the name of a branch city
      added. Shanghai examples are common and others can be rare. Railway collectors compete for all of them.
    types:
      - id: cn-communications-1914-5
        value: 5
        words: [伍圓, FIVE YUAN]
        pick: '117'
        years: [1914, 1914]
        printer: american-bank-note
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: A steam train, colors: [brown, black]}
        back: {subject: A post office building, text: [OCTOBER 1ST 1914]}
        history: The locomotive was engraved in New York, and looks more American than Chinese. The color of the note and the city printed
          on it decide whether it is common or scarce.
      - id: cn-communications-1914-10
        value: 10
        words: [拾圓, TEN YUAN]
        pick: '118'
        years: [1914, 1914]
        printer: american-bank-note
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: The Shanghai customs building, colors: [red]}
        back: {subject: A ship and a train at a dock, text: [OCTOBER 1ST 1914]}
        history: A steamer and a train meet at a busy quay, summing up the bank's business. The red Shanghai printing was issued into
          the 1940s and is plentiful in high grade.
      - id: cn-communications-1935-10
        value: 10
        words: [拾圓, TEN YUAN]
        pick: '155'
        years: [1935, 1935]
        printer: de-la-rue
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Electricity pylons, colors: [red]}
        back: {subject: A pagoda on a hill, text: ['1935']}
        history: Power lines on one side and a pagoda on the other set new China against old. The note is dated the year in which paper
          replaced the silver dollar.
