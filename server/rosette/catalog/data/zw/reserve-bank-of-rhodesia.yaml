id: zw-reserve-bank-of-rhodesia
name: Reserve Bank of Rhodesia
country: Rhodesia
country_code: ZW
region: Africa
years: [1964, 1980]
defunct: true
printed_names: [RESERVE BANK OF RHODESIA]
languages: [en]
currencies:
  rhd: {code: RHD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Rhodesia's white minority government declared independence from Britain in 1965 and was placed under sanctions.
  Its bank issued pounds with the Queen's portrait, then dollars from 1970 until the country became Zimbabwe.
series:
  - id: zw-1964
    name: Rhodesian pounds
    currency: pound
    years: [1964, 1968]
    calendar: gregorian
    tender: withdrawn
    printer: bradbury-and-reserve-bank-of-rhodesia
    material: paper
    rarity: scarce
    front: {subject: Elizabeth II, text: [RESERVE BANK OF RHODESIA, I PROMISE TO PAY THE BEARER ON DEMAND, SALISBURY]}
    back: {text: [RESERVE BANK OF RHODESIA]}
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Cecil Rhodes.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Southern Rhodesia issued its own pound when the federation with Zambia and Malawi broke up. After Ian Smith's
      white government declared independence in 1965, Britain cut off the supply from Bradbury Wilkinson, and a
      replacement order was impounded in Germany. The rebels then printed close copies in Salisbury, still bearing the
      Queen whose government they were defying.
    types:
      - id: zw-1964-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '27'
        estimates: {F: 15, VF: 40, UNC: 220}
        front: {colors: [blue]}
        back: {subject: A tobacco field}
        history: >-
          Tobacco was the colony's chief export and the first target of sanctions. Ten shillings became one Rhodesian
          dollar in 1970, and the dollar note kept both the color and the crop.
      - id: zw-1964-1
        value: 1
        words: [ONE POUND]
        pick: '28'
        estimates: {F: 15, VF: 45, UNC: 250}
        front: {colors: [red]}
        back: {subject: Victoria Falls}
        history: >-
          The falls on the Zambezi marked what had become a hostile border with Zambia. Notes dated 1964 were printed in
          England, and those of 1966 and later were made in Rhodesia.
      - id: zw-1964-5
        value: 5
        words: [FIVE POUNDS]
        years: [1964, 1966]
        pick: '29'
        estimates: {F: 30, VF: 80, UNC: 400}
        front: {colors: [green, teal]}
        back: {subject: The ruins of Great Zimbabwe}
        history: >-
          The stone tower belongs to the medieval African city after which the country would be renamed. The Rhodesian
          government discouraged archaeologists from saying that the ancestors of the Shona had built it.
  - id: zw-1970
    name: Rhodesian dollar
    years: [1970, 1979]
    calendar: gregorian
    tender: withdrawn
    printer: reserve-bank-of-rhodesia
    material: paper
    rarity: common
    front:
      subject: The coat of arms
      text: [RESERVE BANK OF RHODESIA, I PROMISE TO PAY THE BEARER ON DEMAND, SALISBURY]
    back: {text: [RESERVE BANK OF RHODESIA]}
    serial: {masks: ['@ ## ######', '@ ### ######', '@ # ######']}
    features:
      - {id: watermark, check: 'Cecil Rhodes or, on the last printings, the Zimbabwe Bird.'}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Rhodesia went decimal and declared itself a republic in 1970, removing the Queen from its notes. Cut off from
      British printers by sanctions, it produced them at home in Salisbury. The dollar stayed strong through a long
      guerrilla war, which ended in majority rule in 1980. Demand from emigrants and collectors of vanished countries
      keeps prices well above those of early Zimbabwean notes.
    types:
      - id: zw-1970-1
        value: 1
        words: [ONE DOLLAR]
        size: [135, 75]
        pick: '38'
        estimates: {F: 5, XF: 14, UNC: 35}
        front: {colors: [blue]}
        back: {subject: A tobacco field}
        history: >-
          Tobacco was the country's leading export and the main target of sanctions, yet it went on reaching buyers
          through intermediaries. The last printing, of 1979, swaps the watermark of Rhodes for the Zimbabwe Bird.
      - id: zw-1970-2
        value: 2
        words: [TWO DOLLARS]
        pick: '39'
        estimates: {F: 5, XF: 15, UNC: 38}
        front: {colors: [red]}
        back: {subject: Victoria Falls}
        history: >-
          Two Rhodesian dollars replaced one pound, and the note kept the pound's red color and its view of Victoria
          Falls. One printing of 1979 with the older Rhodes watermark is a sought-after rarity.
      - id: zw-1970-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '40'
        estimates: {F: 7, XF: 20, UNC: 55}
        front: {colors: [brown]}
        back: {subject: Two lions}
        years: [1972, 1979]
        history: >-
          A lion and lioness rest on the back, and a giraffe appears on the front beside the arms. The five was
          added to the series in 1972 and is the hardest value to find in new condition.
      - id: zw-1970-10
        value: 10
        words: [TEN DOLLARS]
        size: [157, 88]
        pick: '41'
        estimates: {F: 6, XF: 18, UNC: 45}
        front: {colors: [gray, green]}
        back: {subject: The ruins of Great Zimbabwe}
        history: >-
          The government denied that Africans had built Great Zimbabwe, and pressed archaeologists who said otherwise
          into leaving. The nationalists who won the war named the country after the ruins shown on this note.
