id: cn-central-bank-of-china
name: Central Bank of China
country: China
country_code: CN
region: Asia
years: [1928, 1949]
defunct: true
printed_names: [THE CENTRAL BANK OF CHINA, 中央銀行]
languages: [en, zh_Hant]
currencies:
  yuan: {unit: Yuan, plural: Yuan, printed: [YUAN, DOLLARS, 圓, CENTS]}
  customs: {unit: Customs Gold Unit, plural: Customs Gold Units, printed: [CUSTOMS GOLD UNITS, CUSTOMS GOLD UNIT, 關金]}
  gold: {unit: Gold Yuan, plural: Gold Yuan, printed: [GOLD YUAN, YUAN, 金圓, 圓]}
history: >-
  The Nationalist government founded its central bank in Shanghai in 1928. War with Japan and then with the Communists drove it into
  one of history's worst inflations, through three currencies, before it retreated to Taiwan in 1949.
number_words: {壹: 1, 伍: 5, 拾: 10, 貳拾: 20, 伍拾: 50, 壹佰: 100, 伍佰: 500, 壹仟: 1000}
series:
  - id: cn-central-1936
    name: National currency
    years: [1936, 1947]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [中央銀行, 中華民國]}
    back: {text: [THE CENTRAL BANK OF CHINA, NATIONAL CURRENCY, GENERAL MANAGER]}
    serial: {masks: ['######', '@######', '@######@', '@@######', '@/@######@', '######@/@']}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: seal}
    history: >-
      China left the silver standard in 1935 and made the notes of its government banks legal tender. They were ordered from the best
      engravers in London and New York, with Chinese on one side and English on the other, and nearly all show Sun Yat-sen. Eight years
      of war with Japan destroyed their value. American airmen and marines brought home bundles.
    types:
      - id: cn-central-1936-1
        value: 1
        words: [壹圓, ONE YUAN]
        pick: '212'
        years: [1936, 1936]
        printer: de-la-rue
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Sun Yat-sen and an ancient bronze vessel, colors: [orange, black]}
        back: {subject: A gateway and trees at Qufu, text: ['1936']}
        history: Sun led the movement that overthrew the last emperor in 1912. Several different one yuan notes bear the date
          1936, and the printer's name in the margin tells them apart.
      - id: cn-central-1936-5
        value: 5
        words: [伍圓, FIVE YUAN]
        pick: '213'
        years: [1936, 1936]
        printer: de-la-rue
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Sun Yat-sen and an ancient bronze vessel, colors: [green]}
        back: {subject: A gateway and trees at Qufu, text: ['1936']}
        history: The back shows the approach to the tomb of Confucius, whose teachings the Nationalists were promoting. Five yuan
          was then worth about one and a half US dollars.
      - id: cn-central-1936-10
        value: 10
        words: [拾圓, TEN YUAN]
        pick: '218'
        years: [1936, 1936]
        printer: waterlow
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Sun Yat-sen, colors: [green, blue]}
        back: {subject: A palace hall in Beijing, text: ['1936']}
        history: Waterlow and De La Rue both supplied tens dated 1936, and they went on being issued well into the war. This is
          one of the commonest notes of republican China.
      - id: cn-central-1936-10-1942
        value: 10
        words: [拾圓, TEN YUAN]
        pick: '245'
        years: [1942, 1942]
        printer: de-la-rue
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: Sun Yat-sen, colors: [blue]}
        back: {subject: A bugler on the Great Wall, text: ['1942']}
        history: The soldier sounding his bugle on the Great Wall is a call to resist Japan. With the coast occupied,
          foreign-printed notes had to be flown in over the Himalayas.
      - id: cn-central-1936-10000
        value: 10000
        words: [TEN THOUSAND YUAN, 壹萬圓]
        pick: '318'
        years: [1947, 1947]
        estimates: {F: 1, XF: 3, UNC: 10}
        front: {subject: Sun Yat-sen, colors: [blue, gray]}
        back: {subject: An ornamental pattern, text: ['1947'], colors: [blue, gray]}
        history: The civil war was paid for with the printing press, and this value caused a fresh leap in prices when it appeared
          in 1947. A year later it took 300 of them to buy one gold yuan.
  - id: cn-customs-gold
    name: Customs Gold Units
    currency: customs
    years: [1930, 1948]
    calendar: gregorian
    tender: withdrawn
    printer: american-bank-note
    material: paper
    rarity: common
    front: {is_vertical: true, text: [中央銀行, 關金, 上海]}
    back: {is_vertical: true, text: [THE CENTRAL BANK OF CHINA, PROMISES TO PAY THE BEARER ON DEMAND AT ITS OFFICE HERE, SHANGHAI, '1930']}
    serial: {masks: ['######', '@######', '@@######']}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: planchettes}
    history: >-
      The customs gold unit was created in 1930 so that import duties would not shrink with the price of silver. Its upright notes were
      at first used only by merchants, but in 1942 they were released for general use at twenty yuan each. Most are dated Shanghai 1930,
      though printed years later. Despite their name, they cannot be exchanged for gold.
    types:
      - id: cn-customs-gold-1
        value: 1
        words: [壹圓, ONE CUSTOMS GOLD UNIT]
        pick: '325'
        years: [1930, 1930]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Sun Yat-sen, colors: [brown]}
        back: {subject: The Shanghai Custom House}
        history: The Custom House, with its clock tower modeled on Big Ben, had opened on the Bund in 1927. One unit was defined
          as about forty US cents in gold.
      - id: cn-customs-gold-5
        value: 5
        words: [伍圓, FIVE CUSTOMS GOLD UNITS]
        pick: '326'
        years: [1930, 1930]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Sun Yat-sen, colors: [black, gray]}
        back: {subject: The Shanghai Custom House}
        history: >-
          China's customs service was run by foreign inspectors and was the government's surest source of income. Signature titles on
          the back divide this note into several varieties.
      - id: cn-customs-gold-10
        value: 10
        words: [拾圓, TEN CUSTOMS GOLD UNITS]
        pick: '327'
        years: [1930, 1930]
        estimates: {F: 1, XF: 4, UNC: 10}
        front:
          subject: Sun Yat-sen
          name_at: [[0.32, 0.15, 0.39, 0.08]]
          words_at: [[0.43, 0.52, 0.14, 0.33]]
          colors: [olive, gray]
        back: {subject: The Shanghai Custom House}
        serial: {masks: ['######', '@######', '@@######'], regions: [[0.22, 0.6, 0.11, 0.07], [0.68, 0.6, 0.12, 0.07]], copies: 2}
        history: >-
          The tall format follows the tradition of old Chinese bank drafts, rendered in New York steel engraving. That combination has
          made the series a lasting favorite with collectors.
      - id: cn-customs-gold-20
        value: 20
        words: [貳拾圓, TWENTY CUSTOMS GOLD UNITS]
        years: [1930, 1930]
        pick: '328'
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: Sun Yat-sen, name_at: [[0.32, 0.15, 0.39, 0.08]], words_at: [[0.43, 0.52, 0.14, 0.33]], colors: [green]}
        back: {subject: The Shanghai Custom House}
        serial:
          masks: ['######', '@######', '@@######']
          regions: [[0.22, 0.6, 0.11, 0.07], [0.68, 0.6, 0.12, 0.07]]
          copies: 2
        history: >-
          Worth 400 ordinary yuan, this note let the government issue high values without admitting how far prices had
          risen. It reached the public during the war years.
      - id: cn-customs-gold-50
        value: 50
        words: [伍拾圓, FIFTY CUSTOMS GOLD UNITS]
        pick: '329'
        years: [1930, 1930]
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: Sun Yat-sen, name_at: [[0.32, 0.15, 0.39, 0.08]], words_at: [[0.43, 0.52, 0.14, 0.33]], colors: [purple]}
        back: {subject: The Shanghai Custom House}
        serial: {masks: ['######', '@######', '@@######'], regions: [[0.22, 0.6, 0.11, 0.07], [0.68, 0.6, 0.12, 0.07]], copies: 2}
        history: Although it names Shanghai, the note was issued from Chongqing while that city was in Japanese hands. Swindlers
          still offer bundles as a claim on hidden Nationalist gold.
      - id: cn-customs-gold-100
        value: 100
        words: [壹佰圓, ONE HUNDRED CUSTOMS GOLD UNITS]
        pick: '330'
        years: [1930, 1930]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: Sun Yat-sen, name_at: [[0.32, 0.15, 0.39, 0.08]], words_at: [[0.43, 0.52, 0.14, 0.33]], colors: [red]}
        back: {subject: The Shanghai Custom House}
        serial: {masks: ['######', '@######', '@@######'], regions: [[0.22, 0.6, 0.11, 0.07], [0.68, 0.6, 0.12, 0.07]], copies: 2}
        history: The red hundred was a fortune when ordered and small change by 1947. Later printings in the same style climbed to
          250,000 units before the system was scrapped.
  - id: cn-gold-yuan
    name: Gold yuan
    currency: gold
    years: [1945, 1949]
    calendar: gregorian
    tender: withdrawn
    printer: central-engraving-and-contractors
    material: paper
    rarity: common
    front: {text: [中央銀行]}
    back: {text: [THE CENTRAL BANK OF CHINA]}
    serial: {masks: ['######', '@######', '@@######', '#@######', '##@######']}
    features:
      - {id: guilloche}
      - {id: seal}
      - {id: letterpress-serial}
    history: >-
      In August 1948 the Nationalists replaced their ruined currency with the gold yuan, at one for three million, and ordered citizens
      to hand in their gold and foreign money. Price controls collapsed within three months. By May 1949 notes ran to five million yuan,
      and the loss of their savings had turned many city dwellers against the government.
    types:
      - id: cn-gold-yuan-1
        value: 1
        words: [ONE YUAN, 壹圓]
        pick: '387'
        years: [1945, 1945]
        printer: american-bank-note
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: Chiang Kai-shek, colors: [blue]}
        back: {text: ['1945']}
        history: Engraved in New York and dated 1945, this note lay in store until the reform needed it. For a few weeks it was
          officially worth a quarter of a US dollar.
      - id: cn-gold-yuan-10
        value: 10
        words: [TEN YUAN, 拾圓]
        pick: '390'
        years: [1945, 1945]
        printer: american-bank-note
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: Chiang Kai-shek, colors: [green]}
        back: {text: ['1945']}
        history: Chiang's son Ching-kuo enforced the new currency in Shanghai by arresting hoarders and speculators. Collectors
          like these American printings for engraving far finer than that of the later values.
      - id: cn-gold-yuan-1000
        value: 1000
        words: [ONE THOUSAND GOLD YUAN, 壹仟圓]
        years: [1949, 1949]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: Chiang Kai-shek, text: [金圓券], colors: [brown]}
        back: {text: ['1949']}
        history: The law had promised that no note would exceed 100 gold yuan, a limit abandoned within months. Several printers
          made this value, and specialists sort it by the imprint in the margin.
      - id: cn-gold-yuan-10000
        value: 10000
        words: [TEN THOUSAND GOLD YUAN, 壹萬圓]
        years: [1949, 1949]
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: Chiang Kai-shek, text: [金圓券], colors: [blue]}
        back: {text: ['1949']}
        history: This value appeared in the spring of 1949, as Communist armies massed along the Yangtze. Prices rose by the hour,
          and workers ran to change their wages into rice or silver.
      - id: cn-gold-yuan-50000
        value: 50000
        words: [FIFTY THOUSAND GOLD YUAN, 伍萬圓]
        years: [1949, 1949]
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: Chiang Kai-shek, text: [金圓券], colors: [red]}
        back: {text: ['1949']}
        history: Nanjing, the capital, fell in April 1949, about when this note reached the public. It bought almost nothing by
          then, and it is a staple of hyperinflation collections today.
      - id: cn-gold-yuan-100000
        value: 100000
        words: [ONE HUNDRED THOUSAND GOLD YUAN, 拾萬圓]
        years: [1949, 1949]
        estimates: {F: 2, XF: 7, UNC: 20}
        front: {subject: Chiang Kai-shek, text: [金圓券], colors: [green]}
        back: {text: ['1949']}
        history: After taking Shanghai, the Communists exchanged gold yuan at 100,000 for one renminbi, the value of this note.
          Many people did not trouble to queue, so plenty survive.
