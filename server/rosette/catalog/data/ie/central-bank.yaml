id: ie-central-bank
name: Central Bank of Ireland
country: Ireland
country_code: IE
region: Europe
years: [1943, 2001]
printed_names: [CENTRAL BANK OF IRELAND, BANC CEANNAIS NA hÉIREANN]
languages: [en, ga]
currencies:
  iep:
    code: IEP
    unit: Pound
    plural: Pounds
    printed: [POUNDS, POUND, PUNT, PHUNT]
    successor: {code: EUR, units: 0.787564}
history: The Central Bank of Ireland succeeded the Currency Commission in 1943. The Irish pound, or punt, was equal to sterling
  until 1979 and gave way to the euro in 2002. Its notes can still be exchanged without time limit.
series:
  - id: ie-c
    name: Series C
    years: [1992, 2001]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: central-bank-of-ireland
    material: paper
    front: {text: [BANC CEANNAIS NA hÉIREANN]}
    back: {text: [CENTRAL BANK OF IRELAND]}
    serial: {masks: ['@@@ ######'], copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows Lady Lavery and the value.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
      - {id: see-through-register}
    history: The artist Robert Ballagh designed Ireland's last pounds, which show people who shaped the modern nation. The fronts
      are in Irish and the backs in English. Lady Lavery, the face of the first Irish notes, lives on in the watermark. The series
      lasted less than ten years, through the boom known as the Celtic Tiger, and is still exchangeable at the central bank.
    types:
      - id: ie-c-5
        value: 5
        words: [CÚIG PHUNT, FIVE POUNDS]
        pick: '75'
        years: [1994, 1999]
        size: [120, 64]
        estimates: {VF: 10, UNC: 25}
        front:
          subject: Catherine McAuley and the Mater hospital
          colors: [brown, blue]
          numerals: [[0.75, 0.05, 0.16, 0.15]]
          name_at: [[0.27, 0.04, 0.34, 0.24]]
        back: {subject: Children in a classroom, numerals: [[0.77, 0.74, 0.15, 0.14]], name_at: [[0.73, 0.54, 0.25, 0.22]]}
        serial: {masks: ['@@@ ######'], copies: 2, regions: [[0.11, 0.91, 0.24, 0.08], [0.93, 0.48, 0.06, 0.44]]}
        history: Catherine McAuley spent her inheritance on a house for poor women in Dublin and founded the Sisters of Mercy. The
          blackboard on the back carries a well-known poem in Irish by the blind poet Raftery.
      - id: ie-c-10
        value: 10
        words: [DEICH bPUNT, TEN POUNDS]
        pick: '76'
        years: [1993, 1999]
        size: [128, 68]
        estimates: {VF: 20, UNC: 45}
        front: {subject: James Joyce and Dublin Bay, colors: [green]}
        back: {subject: A river mask and the opening of Finnegans Wake, text: ['riverrun, past Eve and Adam''s']}
        history: A smiling James Joyce appears before the bay of the city that he left but never stopped writing about. The back
          quotes the first sentence of Finnegans Wake. His readers keep this note in constant demand.
      - id: ie-c-20
        value: 20
        words: [FICHE PUNT, TWENTY POUNDS]
        pick: '77'
        years: [1992, 1999]
        size: [136, 72]
        estimates: {VF: 36, UNC: 80}
        front: {subject: Daniel O'Connell and Derrynane House, colors: [purple]}
        back: {subject: The Four Courts and a pledge of 1845}
        history: Daniel O'Connell, called the Liberator, won Catholics the right to sit in Parliament in 1829. His home in Kerry
          is behind him. This note opened the series, replacing a twenty that had been widely forged.
      - id: ie-c-50
        value: 50
        words: [CAOGA PUNT, FIFTY POUNDS]
        pick: '78'
        years: [1995, 2001]
        size: [144, 76]
        estimates: {XF: 110, UNC: 200}
        front: {subject: Douglas Hyde and the president's residence, colors: [blue, gray]}
        back: {subject: A piper and the crest of the Gaelic League}
        history: Douglas Hyde founded the Gaelic League to revive the Irish language and became the first president of Ireland.
          The final date, 2001, had a short printing.
      - id: ie-c-100
        value: 100
        words: [CÉAD PUNT, ONE HUNDRED POUNDS]
        pick: '79'
        years: [1996, 1996]
        rarity: scarce
        size: [152, 80]
        estimates: {XF: 280, UNC: 500}
        front: {subject: Charles Stewart Parnell and Avondale House, colors: [red, green]}
        back: {subject: The Parnell monument in Dublin}
        history: Parnell led the campaign for home rule in the 1880s. His note has a single date and was seldom seen in daily
          life, so it sells well above its exchange value.
  - id: ie-b
    name: Series B
    years: [1976, 1993]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: central-bank-of-ireland
    material: paper
    front: {text: [BANC CEANNAIS NA hÉIREANN]}
    back: {text: [CENTRAL BANK OF IRELAND, LEGAL TENDER NOTE]}
    serial: {masks: ['@@@ ######'], copies: 2}
    features:
      - {id: watermark, side: front, check: Hold it up to a light. The watermark shows Lady Lavery.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: Series B was the first to be designed and printed in Ireland. It moves through the country's literary history, from
      legend to the twentieth century, against backgrounds taken from old manuscripts and maps. The notes were in use when the
      Irish pound broke its link with sterling in 1979. Each bears an exact date, and replacement notes have three identical
      prefix letters.
    types:
      - id: ie-b-1
        value: 1
        words: [PUNT, ONE POUND]
        pick: '70'
        years: [1977, 1989]
        size: [148, 78]
        estimates: {VF: 3, UNC: 12}
        front: {subject: Queen Medb, colors: [green, olive]}
        back: {subject: A page from the Book of the Dun Cow}
        history: Medb, the warrior queen of Connacht, launches the great cattle raid in Ireland's oldest epic. The text behind her
          is from a medieval manuscript of the tale. A coin replaced this last pound note in 1990.
      - id: ie-b-5
        value: 5
        words: [CÚIG PHUNT, FIVE POUNDS]
        pick: '71'
        size: [156, 82]
        estimates: {VF: 12, UNC: 35}
        front: {subject: John Scotus Eriugena, colors: [orange, brown]}
        back: {subject: Animals and script from the Book of Kells}
        history: Eriugena was a ninth-century Irish philosopher at the court of the Frankish king, and one of the few in the West
          who could read Greek. The ornament is drawn from Ireland's illuminated gospel books.
      - id: ie-b-10
        value: 10
        words: [DEICH bPUNT, TEN POUNDS]
        pick: '72'
        years: [1978, 1992]
        size: [164, 86]
        estimates: {VF: 24, UNC: 70}
        front: {subject: Jonathan Swift, colors: [purple]}
        back: {subject: An eighteenth-century map of Dublin}
        history: Swift, author of Gulliver's Travels and dean of St Patrick's Cathedral, once led a campaign against a debased
          Irish coinage. The back reproduces John Rocque's map of the Dublin that he knew.
      - id: ie-b-20
        value: 20
        words: [FICHE PUNT, TWENTY POUNDS]
        pick: '73'
        years: [1980, 1992]
        size: [172, 90]
        estimates: {VF: 48, UNC: 140}
        front: {subject: W. B. Yeats, colors: [blue]}
        back: {subject: A map of the Blasket Islands}
        history: The poet Yeats, who chaired the committee that chose Ireland's first coins, appears with the emblem of his Abbey
          Theatre. The back maps the Blasket Islands, famous for their storytellers. Crisp examples are scarce.
      - id: ie-b-50
        value: 50
        words: [CAOGA PUNT, FIFTY POUNDS]
        pick: '74'
        years: [1982, 1991]
        rarity: scarce
        size: [180, 94]
        estimates: {F: 110, XF: 220, UNC: 450}
        front: {subject: Turlough O'Carolan playing the harp, colors: [red, brown]}
        back: {subject: Musical instruments carved on a Dublin organ}
        history: The blind harper O'Carolan traveled Ireland composing tunes for his hosts. The highest value of the series exists
          with only two dates, and both are scarce in new condition.
  - id: ie-a
    name: Series A, Lady Lavery
    years: [1943, 1977]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    material: paper
    front:
      text:
        - THE CENTRAL BANK OF IRELAND
        - BANC CEANNAIS NA hÉIREANN
        - LEGAL TENDER NOTE
        - NÓTA DLÍ-THAIRGTHE
    serial: {masks: ['##@ ######']}
    features:
      - {id: watermark, check: Hold it up to a light. The watermark shows the head of Erin.}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: For half a century Irish notes showed Hazel Lavery, the American wife of the painter John Lavery, posed in a shawl as
      the personification of Ireland. The backs carry river gods carved on Dublin's Custom House. The design dates from 1928, and
      until about 1960 promised payment in London. Each note bears an exact date, and early or wartime ones are worth far more
      than the last.
    types:
      - id: ie-a-0.5
        value: 0.5
        words: [TEN SHILLINGS]
        pick: '63'
        years: [1943, 1968]
        size: [138, 78]
        printer: waterlow-and-de-la-rue
        estimates: {F: 6, XF: 18, UNC: 40}
        front: {subject: Lady Lavery, colors: [orange]}
        back: {subject: A river god's mask}
        numeral: '10'
        label: 10 Shillings
        history: The orange ten shillings shows only Lady Lavery's head and shoulders, with the spirit of the Blackwater on the
          back. It disappeared with decimalization, and its final date, 6 June 1968, was saved in quantity.
      - id: ie-a-1
        value: 1
        words: [ONE POUND]
        pick: '64'
        years: [1943, 1976]
        size: [151, 84]
        printer: ireland-contractors
        estimates: {F: 4, XF: 12, UNC: 28}
        front: {subject: Lady Lavery, colors: [green]}
        back: {subject: A river god's mask}
        history: The green pound, with the mask of the river Lee, was the everyday note of Ireland for two generations. Emigrants
          carried many abroad, and examples from the 1970s are still easy to find.
      - id: ie-a-5
        value: 5
        words: [FIVE POUNDS, CÚIG PHUNT]
        pick: '65'
        size: [165, 92]
        printer: ireland-contractors
        estimates: {F: 18, XF: 45, UNC: 100}
        front: {subject: Lady Lavery, colors: [brown]}
        back: {subject: A river mask from Dublin's Custom House}
        history: Hazel Lavery, the American wife of the painter John Lavery, personifies Ireland in a shawl. The mask on the back
          represents the River Lagan. Dates of the 1970s are the most affordable.
      - id: ie-a-10
        value: 10
        words: [TEN POUNDS, DEICH bPUNT]
        pick: '66'
        years: [1943, 1976]
        size: [191, 108]
        printer: ireland-contractors
        estimates: {F: 35, XF: 80, UNC: 180}
        front: {subject: Lady Lavery with a harp, colors: [blue]}
        back: {subject: A river mask from Dublin's Custom House}
        history: The larger values show the whole portrait, with Lady Lavery leaning on a harp before lakes and mountains. This is
          the least costly way to own that celebrated design.
      - id: ie-a-20
        value: 20
        words: [TWENTY POUNDS, FICHE PUNT]
        pick: '67'
        years: [1943, 1976]
        rarity: scarce
        size: [203, 114]
        printer: ireland-contractors
        estimates: {F: 90, XF: 200, UNC: 450}
        front: {subject: Lady Lavery with a harp, colors: [red]}
        back: {subject: A river mask from Dublin's Custom House}
        history: This very large note was used mostly at cattle fairs and between banks. The mask stands for the River Boyne. Many
          survivors carry tellers' writing, which lowers their price.
