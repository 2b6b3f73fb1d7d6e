id: zw-reserve-bank
name: Reserve Bank of Zimbabwe
country: Zimbabwe
country_code: ZW
region: Africa
years: [1980, null]
pauses: [[1998, 2000], [2010, 2015], [2021, 2023]]
printed_names: [RESERVE BANK OF ZIMBABWE]
languages: [en]
currencies:
  zwd: {code: ZWD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  zwn: {code: ZWN, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  zwr: {code: ZWR, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  zwl-2009: {code: ZWL, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  zwl: {code: ZWL, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  zwg: {code: ZWG, unit: ZiG, plural: ZiG, printed: [ZiG]}
history: >-
  Zimbabwe's dollar was worth more than the American one at independence in 1980. Hyperinflation destroyed it in 2008,
  after the bank had removed twenty-five zeros in all, and several successors have followed.
series:
  - id: zw-1980
    name: Independence series
    years: [1980, 1994]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: The Chiremba balancing rocks
      text:
        - RESERVE BANK OF ZIMBABWE
        - I promise to pay the bearer on demand
        - HARARE
        - for the Reserve Bank of Zimbabwe
        - GOVERNOR
    back: {text: [RESERVE BANK OF ZIMBABWE]}
    serial: {masks: ['@@ ####### @']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The new nation's dollar replaced the Rhodesian one at par and was worth about one and a half United States
      dollars. In place of a leader's portrait, the bank chose the balancing rocks at Epworth, near the capital, which
      have appeared on its notes ever since. The earliest are marked Salisbury, as the city was not renamed Harare until
      1982.
    types:
      - id: zw-1980-2
        value: 2
        words: [TWO DOLLARS]
        size: [134, 69]
        pick: '1'
        estimates: {VF: 2, UNC: 7}
        front: {subject: The balancing rocks and a buffalo, colors: [blue]}
        back: {subject: A tigerfish and the Kariba Dam}
        history: >-
          The tigerfish, a fierce fighter prized by anglers, leaps before the dam that holds back Lake Kariba on the
          Zambezi. The same picture was revived decades later for notes of up to 500 million dollars.
      - id: zw-1980-5
        value: 5
        words: [FIVE DOLLARS]
        size: [140, 73]
        pick: '2'
        estimates: {VF: 2, UNC: 9}
        front: {subject: The balancing rocks and a zebra, colors: [green]}
        back: {subject: Women at work in a village}
        history: >-
          Women pound grain in front of thatched houses, a tribute to the rural majority who had just won the vote.
          Notes dated 1980, with the name Salisbury, sell for more than the common 1983 printing.
      - id: zw-1980-10
        value: 10
        words: [TEN DOLLARS]
        size: [146, 77]
        pick: '3'
        estimates: {VF: 2, UNC: 9}
        front: {subject: The balancing rocks and a sable antelope, colors: [red]}
        back: {subject: The eternal flame and the Harare skyline}
        history: >-
          The flame of independence burns on a hill above the capital. A batch dated 1982 still reads Salisbury,
          although the city had become Harare that year, and collectors prize it as an error.
      - id: zw-1980-20
        value: 20
        words: [TWENTY DOLLARS]
        size: [152, 81]
        pick: '4'
        estimates: {VF: 3, UNC: 12}
        front: {subject: The balancing rocks and a giraffe, colors: [blue, teal]}
        back: {subject: An elephant and Victoria Falls}
        history: >-
          An elephant stands before Victoria Falls on what was then the highest note, worth about thirty American
          dollars. Collectors often pair it with the 100 trillion to show the start and end of the story.
  - id: zw-1994
    name: Second series
    years: [1994, 2004]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: The Chiremba balancing rocks
      text: [RESERVE BANK OF ZIMBABWE, I PROMISE TO PAY THE BEARER ON DEMAND, HARARE, for the Reserve Bank of Zimbabwe, GOVERNOR]
      name_at: [[0.18, 0.06, 0.58, 0.13]]
    back:
      text: [RESERVE BANK OF ZIMBABWE]
      numerals: [top-left, top-right, bottom-right]
      name_at: [[0.24, 0.06, 0.58, 0.13]]
    serial: {masks: ['@@ #######'], regions: [[0.52, 0.17, 0.23, 0.1], [0.02, 0.25, 0.06, 0.5]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.
        side: front
        at: [0.87, 0.5]
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      These colorful notes, decorated with wildlife and the flame lily, saw the Zimbabwe dollar go from weak to ruined.
      It crashed on a single Friday in November 1997, and the seizure of commercial farms from 2000 wrecked export
      earnings. By 2003 the bank could not afford the ink and paper for enough notes, and people queued for days to
      withdraw cash.
    types:
      - id: zw-1994-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1997, 1997]
        printer: fidelity-printers
        size: [140, 68]
        pick: '5'
        estimates: {VF: 1, UNC: 3}
        front:
          colors: [pink, brown]
          numerals: [[0.07, 0.12, 0.05, 0.14], [0.85, 0.07, 0.06, 0.18], [0.07, 0.77, 0.05, 0.14]]
          name_at: [[0.14, 0.1, 0.6, 0.11]]
          words_at: [[0.41, 0.44, 0.26, 0.11]]
        back: {subject: The terraced hills of Nyanga}
        serial: {masks: ['@@ #######'], regions: [[0.49, 0.21, 0.21, 0.07], [0.04, 0.25, 0.04, 0.52]], copies: 2}
        history: >-
          The back shows the eastern highlands, whose slopes carry old stone farming terraces. A coin took over this
          value within a few years, as rising prices made the note too costly to keep printing.
      - id: zw-1994-10
        value: 10
        words: [TEN DOLLARS]
        years: [1997, 1997]
        printer: fidelity-printers
        size: [142, 70]
        pick: '6'
        estimates: {VF: 1, UNC: 3}
        front:
          colors: [green, teal]
          numerals: [[0.05, 0.1, 0.08, 0.16], [0.82, 0.06, 0.1, 0.18], [0.05, 0.77, 0.08, 0.15]]
          name_at: [[0.14, 0.11, 0.58, 0.11]]
          words_at: [[0.41, 0.44, 0.25, 0.1]]
        back: {subject: The Chilojo Cliffs}
        serial: {masks: ['@@ #######'], regions: [[0.51, 0.22, 0.2, 0.08], [0.05, 0.27, 0.03, 0.5]], copies: 2}
        history: >-
          The red sandstone Chilojo Cliffs tower over the Runde River in Gonarezhou, a remote national park whose name
          is often translated as place of elephants. The note is known with only one date.
      - id: zw-1994-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1997, 1997]
        printer: fidelity-printers
        size: [145, 72]
        pick: '7'
        estimates: {VF: 1, UNC: 3}
        front:
          colors: [blue]
          numerals: [[0.06, 0.1, 0.09, 0.17], [0.82, 0.04, 0.11, 0.19], [0.06, 0.75, 0.09, 0.16]]
          name_at: [[0.16, 0.08, 0.57, 0.11]]
          words_at: [[0.37, 0.42, 0.33, 0.11]]
        back: {subject: Victoria Falls}
        serial: {masks: ['@@ #######'], regions: [[0.52, 0.19, 0.19, 0.08], [0.05, 0.24, 0.03, 0.5]], copies: 2}
        history: >-
          Victoria Falls, known locally as Mosi-oa-Tunya, the smoke that thunders, stretches across the back. This
          twenty was worth nearly two American dollars when it appeared and less than a cent six years later.
      - id: zw-1994-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1994, 1994]
        size: [148, 74]
        pick: '8'
        estimates: {VF: 1, UNC: 4}
        front:
          colors: [olive, brown]
          numerals: [[0.06, 0.1, 0.1, 0.16], [0.82, 0.06, 0.11, 0.2], [0.06, 0.76, 0.1, 0.16]]
          name_at: [[0.18, 0.08, 0.55, 0.11]]
          words_at: [[0.39, 0.42, 0.29, 0.11]]
        back:
          subject: The ruins of Great Zimbabwe
          numerals: [[0.06, 0.08, 0.1, 0.18], [0.85, 0.1, 0.1, 0.18], [0.85, 0.73, 0.1, 0.18]]
        serial: {masks: ['@@ #######'], regions: [[0.53, 0.2, 0.2, 0.08], [0.04, 0.26, 0.04, 0.49]], copies: 2}
        history: >-
          The country takes its name from Great Zimbabwe, a medieval city of mortarless stone walls. Unissued stock of
          this design was overprinted in 2003 to make the first emergency bearer cheques.
      - id: zw-1994-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1995, 1995]
        size: [151, 76]
        pick: '9'
        estimates: {VF: 1, UNC: 4}
        front:
          numerals: [[0.05, 0.1, 0.14, 0.18], [0.79, 0.07, 0.15, 0.18], [0.05, 0.73, 0.14, 0.18]]
          words_at: [[0.41, 0.41, 0.27, 0.18]]
          colors: [purple, brown]
        back:
          subject: The Kariba Dam
          numerals: [[0.06, 0.08, 0.15, 0.18], [0.81, 0.1, 0.14, 0.18], [0.81, 0.73, 0.14, 0.18]]
        history: >-
          Finished in 1959, the Kariba Dam created the world's largest reservoir by volume and powers both Zimbabwe and
          Zambia. The hundred was the top denomination until 2001, when inflation passed one hundred percent.
      - id: zw-1994-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        years: [2001, 2004]
        printer: fidelity-printers
        size: [154, 78]
        pick: '11'
        estimates: {VF: 1, UNC: 4}
        front:
          colors: [brown, red]
          numerals: [[0.04, 0.1, 0.15, 0.17], [0.8, 0.06, 0.16, 0.18], [0.05, 0.76, 0.15, 0.15]]
          name_at: [[0.21, 0.1, 0.54, 0.1]]
          words_at: [[0.43, 0.36, 0.28, 0.18]]
        back: {subject: The Hwange power station}
        serial: {masks: ['@@ #######'], regions: [[0.56, 0.19, 0.18, 0.07], [0.05, 0.28, 0.03, 0.45]], copies: 2}
        varieties:
          - {name: 'Red, with foil stripe', pick: '10', estimates: {VF: 2, UNC: 7}}
          - {name: Brown, pick: '11'}
        history: >-
          The first printing was bright red, which earned it the nickname Ferrari, for its color and the speed at which
          it lost value. A cheaper brown version followed. Both show the coal-fired station at Hwange.
      - id: zw-1994-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        years: [2003, 2003]
        printer: fidelity-printers
        size: [154, 78]
        pick: '12'
        estimates: {VF: 1, UNC: 4}
        front:
          colors: [purple, blue]
          numerals: [[0.05, 0.1, 0.16, 0.17], [0.79, 0.06, 0.18, 0.18], [0.05, 0.77, 0.15, 0.15]]
          name_at: [[0.21, 0.09, 0.54, 0.11]]
          words_at: [[0.41, 0.39, 0.29, 0.17]]
        back: {subject: Three elephants}
        serial: {masks: ['@@ #######'], regions: [[0.55, 0.18, 0.19, 0.08], [0.04, 0.28, 0.03, 0.48]], copies: 2}
        history: >-
          Elephants walk across the last true banknote of the first dollar. It was worth well under one American dollar
          on the street when it came out in 2003, and temporary bearer cheques had already overtaken it.
  - id: zw-bearer-2003
    name: First bearer cheques
    years: [2003, 2006]
    calendar: gregorian
    tender: withdrawn
    printer: fidelity-printers
    material: paper
    size: [148, 74]
    rarity: common
    front:
      subject: The Reserve Bank's seal
      text: [RESERVE BANK OF ZIMBABWE, BEARER CHEQUE, Pay the bearer on demand, on or before, Governor]
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      When cash ran out in 2003, the Reserve Bank issued bearer cheques, which worked like notes but carried an expiry
      date. They were meant to last a few months. Instead the dates were extended again and again, and ever larger
      values were added, until the first redenomination swept them away in August 2006. The lower values were printed on
      stock meant for the fifty-dollar note.
    types:
      - id: zw-bearer-2003-5000
        value: 5000
        words: [FIVE THOUSAND DOLLARS]
        years: [2003, 2003]
        pick: '21'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [blue]}
        history: >-
          The smallest of the emergency cheques was five times the value of the largest banknote. Traces of the
          fifty-dollar design show beneath its blue lettering, and collectors sort it by expiry date and signature.
      - id: zw-bearer-2003-10000
        value: 10000
        words: [TEN THOUSAND DOLLARS]
        years: [2003, 2003]
        pick: '22'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [red]}
        history: >-
          The red cheque became everyday money for groceries and bus fares. Later printings name the new governor,
          Gideon Gono, whose signature would appear on every note of the hyperinflation that followed.
      - id: zw-bearer-2003-20000
        value: 20000
        words: [TWENTY THOUSAND DOLLARS]
        years: [2003, 2003]
        pick: '23'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [brown]}
        history: >-
          For more than two years this was the largest money in Zimbabwe, and shoppers carried it in bricks. Most were
          worn to rags or handed in, so crisp examples are less common than the later trillions.
      - id: zw-bearer-2003-50000
        value: 50000
        words: [FIFTY THOUSAND DOLLARS]
        years: [2005, 2006]
        pick: '30'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [purple]}
        back: {subject: Victoria Falls}
        history: >-
          Released early in 2006, this cheque had a design of its own, with Victoria Falls on the back. Newspapers
          pointed out that on its first day it would barely buy a loaf of bread.
      - id: zw-bearer-2003-100000
        value: 100000
        words: [ONE HUNDRED THOUSAND DOLLARS]
        years: [2005, 2006]
        pick: '32'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [green]}
        back: {subject: Victoria Falls}
        history: >-
          The highest value of the first dollar circulated for only a couple of months in mid-2006. It was then
          exchanged for one hundred new dollars, with police roadblocks set up to catch people carrying hoards of cash.
  - id: zw-bearer-2006
    name: Second dollar bearer cheques
    currency: zwn
    years: [2006, 2008]
    calendar: gregorian
    tender: withdrawn
    printer: fidelity-printers
    material: paper
    rarity: common
    front:
      subject: The Reserve Bank's seal
      text: [RESERVE BANK OF ZIMBABWE, BEARER CHEQUE, Pay the bearer on demand, on or before, Governor]
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Operation Sunrise knocked three zeros off the dollar in August 2006, under the slogan "from zero to hero". The new
      money consisted entirely of bearer cheques with expiry dates, their pictures borrowed from older notes. The zeros
      were back within eighteen months. In two years the series ran from one cent to 500 million dollars, one of the
      widest ranges in any currency.
    types:
      - id: zw-bearer-2006-0.01
        value: 0.01
        numeral: '1'
        label: 1 Cent
        words: [ONE CENT]
        years: [2006, 2006]
        size: [154, 78]
        pick: '33'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [red]}
        history: >-
          A paper cheque for one cent cost vastly more to print than it could ever buy. Almost none was used, and
          collectors like to set it beside the 100 trillion as the two extremes of Zimbabwean money.
      - id: zw-bearer-2006-0.05
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        years: [2006, 2006]
        size: [154, 78]
        pick: '34'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [green]}
        history: >-
          There was no time or metal for coins, so even small change came as paper with an expiry date. The five cents
          was useless from the first day and survives mostly in untouched bundles.
      - id: zw-bearer-2006-0.1
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        years: [2006, 2006]
        size: [154, 78]
        pick: '35'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [brown]}
        history: >-
          This plain slip replaced the handsome hundred-dollar note of 1995, at a thousand to one. It has no picture at
          all, only the value and the bank's seal on a patterned ground.
      - id: zw-bearer-2006-0.5
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        years: [2006, 2006]
        size: [154, 78]
        pick: '36'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [gray]}
        history: >-
          The largest of four fractional cheques was worth a fifth of an American cent at the official rate. Few
          Zimbabweans ever spent one, and it is usually bought to complete the long set.
      - id: zw-bearer-2006-1
        value: 1
        words: [ONE DOLLAR]
        years: [2006, 2006]
        size: [148, 74]
        pick: '37'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [blue]}
        back: {subject: Women at work in a village}
        history: >-
          One new dollar stood for a thousand old ones. The village scene on the back was lifted from the five-dollar
          note of 1980, which saved the time and cost of preparing new artwork.
      - id: zw-bearer-2006-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2006, 2006]
        size: [148, 74]
        pick: '38'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [green, brown]}
        back: {subject: The eternal flame and the Harare skyline}
        history: >-
          The flame of independence and the towers of Harare come from the first ten-dollar note. Like all the cheques
          of August 2006, this one was due to expire on 31 July of the next year.
      - id: zw-bearer-2006-10
        value: 10
        words: [TEN DOLLARS]
        years: [2006, 2006]
        size: [148, 74]
        pick: '39'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [red]}
        back: {subject: Women at work in a village}
        history: >-
          The ten repeats the picture of women preparing grain from the one-dollar cheque, in a different color. People
          had only three weeks to swap their old money for these, under strict limits on the amount.
      - id: zw-bearer-2006-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2006, 2006]
        size: [148, 74]
        pick: '40'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [orange]}
        back: {subject: Victoria Falls}
        history: >-
          Victoria Falls was the country's best earner of foreign currency, though the crisis drove most visitors to the
          Zambian bank. This cheque took the place of the 20,000 that had been everyday money.
      - id: zw-bearer-2006-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2006, 2006]
        size: [148, 74]
        pick: '41'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [purple]}
        back: {subject: Victoria Falls}
        history: >-
          The fifty carried over the color and waterfall of the 50,000 cheque that it replaced, so that shoppers could
          recognize it. Prices rose more than tenfold over the following twelve months.
      - id: zw-bearer-2006-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [2006, 2006]
        size: [148, 74]
        pick: '42'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [green]}
        back: {subject: The terraced hills of Nyanga}
        history: >-
          Worth forty American cents at the official rate on its first day, the hundred equaled the very largest cheque
          of the old dollar. The highland scene on the back first appeared on the five of 1997.
      - id: zw-bearer-2006-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        years: [2006, 2006]
        size: [148, 74]
        pick: '43'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [olive, green]}
        back: {subject: A tigerfish and the Kariba Dam}
        history: >-
          The leaping tigerfish and the Kariba Dam were copied from the two-dollar note of 1980. Counting the three
          zeros just removed, this cheque stood for a quarter of a million of those notes.
      - id: zw-bearer-2006-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        years: [2006, 2006]
        size: [148, 74]
        pick: '44'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [brown]}
        back: {subject: The terraced hills of Nyanga}
        history: >-
          A thousand new dollars was a million old ones, a sum that had made almost every Zimbabwean a millionaire. The
          cheque was useful for less than a year before it sank below the price of a bus ride.
      - id: zw-bearer-2006-5000
        value: 5000
        words: [FIVE THOUSAND DOLLARS]
        years: [2007, 2007]
        size: [148, 74]
        pick: '45'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [blue]}
        back: {subject: The Kariba Dam}
        history: >-
          The first addition to the series came early in 2007, the year when monthly inflation passed fifty percent, the
          usual definition of hyperinflation. The back shows the curved wall of the Kariba Dam.
      - id: zw-bearer-2006-10000
        value: 10000
        words: [TEN THOUSAND DOLLARS]
        years: [2006, 2006]
        size: [148, 74]
        pick: '46'
        estimates: {VF: 4, UNC: 15}
        front: {colors: [purple]}
        back: {subject: The ruins of Great Zimbabwe}
        history: >-
          This cheque exists with its value printed in two ways, with and without a space before the zeros. The version
          without the space is scarce, so it repays a close look at the large numeral.
      - id: zw-bearer-2006-50000
        value: 50000
        words: [FIFTY THOUSAND DOLLARS]
        years: [2007, 2007]
        size: [148, 74]
        pick: '47'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [red]}
        back: {subject: An elephant and Victoria Falls}
        history: >-
          Only seven months after the zeros were cut, a 50,000 was needed again. That winter the government ordered
          shops to halve their prices, and the shelves were stripped bare within days.
      - id: zw-bearer-2006-100000
        value: 100000
        words: [ONE HUNDRED THOUSAND DOLLARS]
        years: [2006, 2006]
        size: [148, 74]
        pick: '48'
        estimates: {VF: 4, UNC: 15}
        front: {colors: [teal, green]}
        back: {subject: The ruins of Great Zimbabwe}
        history: >-
          The top value of August 2006 was worth four hundred American dollars at the official rate, though far less on
          the street. Few people could afford to keep one, and it is scarcer than many later millions.
      - id: zw-bearer-2006-200000
        value: 200000
        words: [TWO HUNDRED THOUSAND DOLLARS]
        years: [2007, 2007]
        size: [148, 74]
        pick: '49'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [pink]}
        back: {subject: The Hwange power station}
        history: >-
          Issued in mid-2007, this cheque was declared void that December to punish supposed cash hoarders, then
          reprieved because there was nothing to replace it. The power station comes from the 500-dollar note of 2001.
      - id: zw-bearer-2006-250000
        value: 250000
        words: [TWO HUNDRED AND FIFTY THOUSAND DOLLARS]
        years: [2007, 2007]
        size: [148, 74]
        pick: '50'
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [olive, brown]}
        back: {subject: The ruins of Great Zimbabwe}
        history: >-
          The quarter million was one of three cheques rushed out in December 2007, in an operation called Sunrise II.
          The governor blamed the shortage of money on cash barons, whom he accused of hoarding it.
      - id: zw-bearer-2006-500000
        value: 500000
        words: [FIVE HUNDRED THOUSAND DOLLARS]
        years: [2007, 2007]
        size: [148, 74]
        pick: '51'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [green, olive]}
        back: {subject: Three elephants}
        history: >-
          Half a million dollars arrived just before Christmas 2007, as people slept outside banks waiting for cash. The
          elephants on the back had earlier appeared on the thousand-dollar note of the first currency.
      - id: zw-bearer-2006-750000
        value: 750000
        words: [SEVEN HUNDRED AND FIFTY THOUSAND DOLLARS]
        years: [2007, 2007]
        size: [148, 74]
        pick: '52'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [purple, blue]}
        back: {subject: An elephant and Victoria Falls}
        history: >-
          Hardly any other country has printed a denomination of 750,000. The odd value, printed on paper originally
          prepared for a thousand-dollar note, makes this the curiosity of the series.
      - id: zw-bearer-2006-1000000
        value: 1000000
        words: [ONE MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '53'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [brown]}
        back: {subject: Women at work in a village}
        history: >-
          Zimbabwe's first million came out in January 2008 and would not buy a hamburger in Harare. It stood for a
          billion of the dollars that had been in use only eighteen months before.
      - id: zw-bearer-2006-5000000
        value: 5000000
        words: [FIVE MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '54'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [blue, purple]}
        back: {subject: The terraced hills of Nyanga}
        history: >-
          Five million was issued on the same day as the one and ten million. By then the statistics office was finding
          it hard to measure inflation, because the shops had so few goods to price.
      - id: zw-bearer-2006-10000000
        value: 10000000
        words: [TEN MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '55'
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [red]}
        back: {subject: A tigerfish and the Kariba Dam}
        history: >-
          When it appeared in January 2008, this was reported as the highest denomination in use anywhere, though it was
          worth about four American dollars on the street. It held that record for under three months.
      - id: zw-bearer-2006-25000000
        value: 25000000
        words: [TWENTY FIVE MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '56'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [green, teal]}
        back: {subject: The eternal flame and the Harare skyline}
        history: >-
          This cheque appeared in April 2008 with an expiry date less than three months away. It was overtaken so fast
          by larger values that it turns up less often than its neighbors in the series.
      - id: zw-bearer-2006-50000000
        value: 50000000
        words: [FIFTY MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '57'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [purple]}
        back: {subject: Three elephants}
        history: >-
          This cheque came out in April 2008, while the country waited weeks for the result of a disputed presidential
          election. It bought about three loaves of bread, and was printed to expire that June.
      - id: zw-bearer-2006-100000000
        value: 100000000
        words: [ONE HUNDRED MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '58'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [green]}
        back: {subject: Women at work in a village}
        history: >-
          By May 2008 the village scene from the one-dollar cheque was back with eight more zeros. Cash registers and
          bank computers could no longer hold the number of digits in everyday prices.
      - id: zw-bearer-2006-250000000
        value: 250000000
        words: [TWO HUNDRED AND FIFTY MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '59'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [blue]}
        back: {subject: An elephant and Victoria Falls}
        history: >-
          A quarter of a billion dollars is another value found almost nowhere else. It was the country's top
          denomination for just over a week in May 2008, before a cheque for twice as much appeared.
      - id: zw-bearer-2006-500000000
        value: 500000000
        words: [FIVE HUNDRED MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '60'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [red]}
        back: {subject: A tigerfish and the Kariba Dam}
        history: >-
          The last and largest of the ordinary bearer cheques was worth about two American dollars on release. Ten weeks
          later a second redenomination turned it into five cents of the third dollar.
  - id: zw-2007
    name: Third dollar
    currency: zwr
    years: [2007, 2008]
    calendar: gregorian
    tender: withdrawn
    printer: fidelity-printers
    material: paper
    rarity: common
    front:
      subject: The Chiremba balancing rocks
      text:
        - RESERVE BANK OF ZIMBABWE
        - I promise to pay the bearer on demand
        - for the Reserve Bank of Zimbabwe
        - HARARE
        - Governor
      numerals: [top-left, bottom-right]
    serial: {masks: ['@@ #######'], replacement: ['ZA #######']}
    features:
      - {id: guilloche}
      - {id: see-through-register}
      - {id: underprint}
    history: >-
      Ten zeros were removed on 1 August 2008, and the bank brought out proper notes that had been waiting in its vaults
      since 2007. What followed was the second-worst inflation ever recorded, with prices doubling about every day by
      November. The German supplier had cut off banknote paper, so quality fell as values soared. Twenty-seven
      denominations appeared in under six months.
    types:
      - id: zw-2007-1
        value: 1
        words: [ONE DOLLAR]
        years: [2007, 2007]
        printer: giesecke-devrient
        size: [134, 68]
        pick: '65'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [purple]}
        back: {subject: Victoria Falls and a buffalo}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
          - {id: security-thread}
        history: >-
          One of these equaled ten billion of the previous dollars. Its waterfall and buffalo reappeared five months
          later on the 100 trillion, so the series begins and ends with the same picture.
      - id: zw-2007-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2007, 2007]
        size: [138, 68]
        pick: '66'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [brown]}
        back: {subject: The Kariba Dam and an elephant}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
          - {id: security-thread}
        history: >-
          Prepared for a reform that was postponed, the five was well made, with a watermark and thread. It could buy
          something for only a few weeks. The dam and elephant returned on the fifty trillion.
      - id: zw-2007-10
        value: 10
        words: [TEN DOLLARS]
        years: [2007, 2007]
        size: [142, 70]
        pick: '67'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [green]}
        back: {subject: A tractor and grain silos}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
          - {id: security-thread}
        history: >-
          A tractor and silos recall the years when Zimbabwe exported grain to its neighbors. This note took the place
          of the hundred billion agro-cheque, and its own value vanished just as quickly.
      - id: zw-2007-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2007, 2007]
        size: [146, 72]
        pick: '68'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [red]}
        back: {subject: A grain stockpile and a miner}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
          - {id: security-thread}
        history: >-
          A miner works his drill beside a stockpile, representing the two pillars of the economy. The designers of
          later notes shuffled these same few pictures again and again, as there was no time to draw more.
      - id: zw-2007-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [2007, 2007]
        size: [149, 73]
        pick: '69'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [blue]}
        back: {subject: Palms in a botanical garden and the tower of Great Zimbabwe}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
          - {id: security-thread}
        history: >-
          On its first day this hundred stood for a trillion old dollars. The conical tower on the back is the
          best-known structure at Great Zimbabwe, the medieval stone city that gave the nation its name.
      - id: zw-2007-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        years: [2007, 2007]
        size: [150, 75]
        pick: '70'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [purple]}
        back: {subject: A dairy and a cow}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
          - {id: security-thread}
        history: >-
          The top value of the original set shows cattle and a milking parlor. It also happened to be close to the daily
          limit on bank withdrawals, for which people queued from before dawn.
      - id: zw-2007-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        years: [2007, 2007]
        size: [153, 76]
        pick: '71'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [orange, brown]}
        back: {subject: 'Parliament, the Anglican cathedral and the Reserve Bank'}
        history: >-
          Added in September 2008, the thousand was the first sign that the reform had failed. The back shows central
          Harare, including the Reserve Bank's glass tower, the tallest building in the country.
      - id: zw-2007-10000
        value: 10000
        words: [TEN THOUSAND DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '72'
        estimates: {VF: 8, UNC: 25}
        front: {colors: [brown, purple]}
        back: {subject: A combine harvester and a tractor}
        history: >-
          Released at the end of September 2008, two months after ten zeros had been removed, this note was overtaken
          within days. It was printed only briefly, and is one of the harder values in a hyperinflation set.
      - id: zw-2007-20000
        value: 20000
        words: [TWENTY THOUSAND DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '73'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [brown, olive]}
        back: {subject: Victoria Falls and the Kariba Dam}
        history: >-
          With proper banknote paper running out, this value was printed on whatever stock could be found, and people
          complained that it looked like a forgery. The back combines the Zambezi's great waterfall and its great dam.
      - id: zw-2007-50000
        value: 50000
        words: [FIFTY THOUSAND DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '74'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [green]}
        back: {subject: A tractor and a miner}
        history: >-
          The 50,000 appeared in October 2008, when shops had begun to price goods in American dollars and South African
          rand. It bought a couple of loaves at first and nothing at all a month later.
      - id: zw-2007-100000
        value: 100000
        words: [ONE HUNDRED THOUSAND DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '75'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [purple, blue]}
        back: {subject: A buffalo and an elephant}
        history: >-
          A buffalo and an elephant share the back of this note from November 2008, the worst month of the crisis.
          Economists later estimated that month's inflation at nearly eighty billion percent.
      - id: zw-2007-500000
        value: 500000
        words: [FIVE HUNDRED THOUSAND DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '76'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [olive, green]}
        back: {subject: Palms and a dairy}
        history: >-
          Half a million was released on the same day as the 100,000 and the million, an admission that one new
          denomination at a time was no longer enough. Many bundles were never opened.
      - id: zw-2007-1000000
        value: 1000000
        words: [ONE MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '77'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [blue]}
        back: {subject: The tower of Great Zimbabwe and cattle}
        history: >-
          Three months after the zeros were cut, Zimbabweans were millionaires for the third time. The round number
          makes this note a popular gift, since it is a real million-dollar bill from a real central bank.
      - id: zw-2007-10000000
        value: 10000000
        words: [TEN MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '78'
        estimates: {VF: 1.5, UNC: 6}
        front:
          colors: [blue, purple]
          numerals: [[0.04, 0.06, 0.16, 0.08], [0.78, 0.06, 0.17, 0.08], [0.04, 0.87, 0.16, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: 'Parliament, the Anglican cathedral and Great Zimbabwe'}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          This note came out in early December 2008, days after unpaid soldiers had rioted in Harare when the banks ran
          out of cash. The back shows the capital's parliament and cathedral beside ancient ruins.
      - id: zw-2007-50000000
        value: 50000000
        words: [FIFTY MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '79'
        estimates: {VF: 1.5, UNC: 6}
        front:
          colors: [teal, green]
          numerals: [[0.04, 0.06, 0.16, 0.08], [0.78, 0.06, 0.17, 0.08], [0.04, 0.87, 0.16, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: A buffalo and the tower of Great Zimbabwe}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          Fifty million of the third dollar equaled five hundred quintillion of the dollars of 1980. It was issued
          during a cholera epidemic, when the state could no longer pay for chemicals to treat its water.
      - id: zw-2007-100000000
        value: 100000000
        words: [ONE HUNDRED MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '80'
        estimates: {VF: 1.5, UNC: 6}
        front:
          colors: [red]
          numerals: [[0.04, 0.06, 0.17, 0.08], [0.77, 0.06, 0.18, 0.08], [0.04, 0.87, 0.17, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: A grain stockpile and silos}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          The hundred million was the country's top note for about a week in December 2008. Heaps of grain decorate the
          back, although around half of the population then depended on food aid.
      - id: zw-2007-200000000
        value: 200000000
        words: [TWO HUNDRED MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '81'
        estimates: {VF: 2, UNC: 7}
        front:
          colors: [brown]
          numerals: [[0.04, 0.06, 0.17, 0.08], [0.77, 0.06, 0.18, 0.08], [0.04, 0.87, 0.17, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: Parliament and the Tomb of the Unknown Soldier}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          The bronze fighters on the back stand at Heroes' Acre, the burial ground outside Harare for leaders of the
          liberation war. Traders raised their prices as soon as the new denomination was announced.
      - id: zw-2007-500000000
        value: 500000000
        words: [FIVE HUNDRED MILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '82'
        estimates: {VF: 2, UNC: 7}
        front:
          colors: [purple]
          numerals: [[0.04, 0.06, 0.17, 0.08], [0.77, 0.06, 0.18, 0.08], [0.04, 0.87, 0.17, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: A dairy and a miner}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          Half a billion dollars was worth roughly eight American dollars when it was announced in mid-December 2008.
          Only a week later the bank brought out notes for one, five and ten billion.
      - id: zw-2007-1000000000
        value: 1000000000
        words: [ONE BILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '83'
        estimates: {VF: 3, UNC: 10}
        front:
          colors: [green]
          numerals: [[0.04, 0.06, 0.17, 0.08], [0.77, 0.06, 0.18, 0.08], [0.04, 0.87, 0.17, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: Palms and an elephant}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          The billion arrived just before Christmas 2008, by which time most traders refused local money altogether. Its
          nine zeros and round value keep it in demand as a novelty and a teaching aid.
      - id: zw-2007-5000000000
        value: 5000000000
        words: [FIVE BILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '84'
        estimates: {VF: 3, UNC: 10}
        front:
          colors: [pink, red]
          numerals: [[0.04, 0.06, 0.17, 0.08], [0.77, 0.06, 0.18, 0.08], [0.04, 0.87, 0.17, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: A tractor and a dairy}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          This was Zimbabwe's second five billion of the year, following the agro-cheque of May. The two look nothing
          alike, and this one was nominally worth ten billion times as much as the first.
      - id: zw-2007-10000000000
        value: 10000000000
        words: [TEN BILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '85'
        estimates: {VF: 3, UNC: 10}
        front:
          colors: [blue, purple]
          numerals: [[0.04, 0.06, 0.18, 0.08], [0.76, 0.06, 0.19, 0.08], [0.04, 0.87, 0.18, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: The Kariba Dam and a miner}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          Ten billion was exactly the factor by which the currency had been divided in August. Its arrival in December
          meant that all ten zeros had grown back in less than five months.
      - id: zw-2007-20000000000
        value: 20000000000
        words: [TWENTY BILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '86'
        estimates: {VF: 3, UNC: 12}
        front:
          colors: [olive, yellow]
          numerals: [[0.04, 0.06, 0.18, 0.08], [0.76, 0.06, 0.19, 0.08], [0.04, 0.87, 0.18, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: The tower of Great Zimbabwe and palms}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          Though dated 2008, the twenty billion was released in January 2009. It was overtaken within the same week by
          the trillion notes, so a large part of the printing never reached the public.
      - id: zw-2007-50000000000
        value: 50000000000
        words: [FIFTY BILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '87'
        estimates: {VF: 3, UNC: 12}
        front:
          colors: [orange]
          numerals: [[0.04, 0.06, 0.18, 0.08], [0.76, 0.06, 0.19, 0.08], [0.04, 0.87, 0.18, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: The tower of Great Zimbabwe and the Reserve Bank}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        history: >-
          The last of the billions bought about two loaves of bread in January 2009. The bank then skipped the hundreds
          of billions entirely and jumped two hundredfold, straight to ten trillion.
      - id: zw-2007-10000000000000
        value: 10000000000000
        words: [TEN TRILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '88'
        estimates: {VF: 12, UNC: 30}
        front:
          colors: [green]
          numerals: [[0.05, 0.05, 0.19, 0.07], [0.76, 0.06, 0.2, 0.08], [0.05, 0.87, 0.19, 0.07]]
          name_at: [[0.25, 0.04, 0.48, 0.08]]
        back: {subject: The Reserve Bank tower and Great Zimbabwe}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.89, 0.18, 0.07], [0.04, 0.28, 0.03, 0.47]]
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the Zimbabwe Bird change color.}
        history: >-
          The first of four trillion notes sets the bank's own headquarters beside the ancient conical tower that
          inspired its shape. It is the most affordable way to own a note with thirteen zeros.
      - id: zw-2007-20000000000000
        value: 20000000000000
        words: [TWENTY TRILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '89'
        estimates: {VF: 20, UNC: 50}
        front:
          colors: [red, pink]
          numerals: [[0.04, 0.07, 0.19, 0.07], [0.76, 0.07, 0.2, 0.08], [0.04, 0.88, 0.19, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.08]]
        back: {subject: A miner and grain silos}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.78, 0.89, 0.19, 0.06], [0.05, 0.29, 0.02, 0.46]]
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the Zimbabwe Bird change color.}
        history: >-
          The twenty trillion turns up less often than the ten or the fifty, and buyers need it to complete the set of
          four. A miner with a rock drill and a row of silos fill the back.
      - id: zw-2007-50000000000000
        value: 50000000000000
        words: [FIFTY TRILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '90'
        estimates: {VF: 20, UNC: 50}
        front:
          colors: [green, olive]
          numerals: [[0.04, 0.06, 0.19, 0.08], [0.75, 0.06, 0.2, 0.08], [0.04, 0.87, 0.19, 0.08]]
          name_at: [[0.24, 0.06, 0.48, 0.07]]
        back: {subject: The Kariba Dam and an elephant}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.77, 0.91, 0.18, 0.06], [0.04, 0.32, 0.03, 0.46]]
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the Zimbabwe Bird change color.}
        history: >-
          Water pours from the Kariba Dam on the second-highest note. It had barely been issued when foreign currencies
          were legalized at the end of January 2009, so nearly all surviving examples are uncirculated.
      - id: zw-2007-100000000000000
        value: 100000000000000
        words: [ONE HUNDRED TRILLION DOLLARS]
        years: [2008, 2008]
        size: [148, 74]
        pick: '91'
        estimates: {VF: 60, UNC: 140}
        front:
          colors: [blue]
          numerals: [[0.03, 0.06, 0.2, 0.07], [0.75, 0.06, 0.2, 0.08], [0.03, 0.88, 0.2, 0.07]]
          name_at: [[0.24, 0.05, 0.47, 0.08]]
        back: {subject: Victoria Falls and a buffalo}
        serial:
          masks: ['@@ #######']
          replacement: ['ZA #######']
          copies: 2
          regions: [[0.76, 0.88, 0.19, 0.06], [0.03, 0.27, 0.03, 0.47]]
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the Zimbabwe Bird change color.}
          - {id: uv-ink}
          - id: see-through-register
            check: Hold the note up to a light. Two columns of broken marks join to spell out the value.
          - id: iridescent-band
            side: front
            check: Tilt the note. A stripe to the left of the rocks shines gold with the letters RBZ.
        history: >-
          Its fourteen zeros are the most ever printed in full on a circulating note. Worthless within weeks, it has
          become a famous collectible and is widely faked, including as gold foil souvenirs. Claims that it will be
          revalued are a scam.
  - id: zw-agro
    name: Special agro-cheques
    currency: zwn
    years: [2008, 2008]
    calendar: gregorian
    tender: withdrawn
    printer: fidelity-printers
    material: paper
    size: [148, 74]
    rarity: common
    front:
      subject: Giraffes and the Reserve Bank's seal
      text:
        - RESERVE BANK OF ZIMBABWE
        - SPECIAL AGRO-CHEQUE
        - Pay the bearer on demand
        - on or before 31st December 2008
        - Governor
    back: {subject: Grain silos and giraffes}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Agro-cheques were introduced in May 2008 to pay farmers for their harvest, since ordinary cheques would have
      filled a truck. Prices rose so fast that everyone was soon using them. All four values share a design of giraffes
      and grain silos, at a time when the real silos stood nearly empty. Official annual inflation reached 231 million
      percent that July.
    types:
      - id: zw-agro-5000000000
        value: 5000000000
        words: [FIVE BILLION DOLLARS]
        pick: '61'
        estimates: {VF: 3, UNC: 10}
        front: {colors: [purple]}
        history: >-
          The smallest agro-cheque was Zimbabwe's first money counted in billions. It was ten times the largest bearer
          cheque, issued in the same month, and became fifty cents when ten zeros were dropped in August.
      - id: zw-agro-25000000000
        value: 25000000000
        words: [TWENTY FIVE BILLION DOLLARS]
        pick: '62'
        estimates: {VF: 3, UNC: 10}
        front: {colors: [green]}
        history: >-
          Twenty-five billion is a value that no other country has put on paper. Farmers who were paid with it had to
          spend it the same day, since a week's delay could halve what it bought.
      - id: zw-agro-50000000000
        value: 50000000000
        words: [FIFTY BILLION DOLLARS]
        pick: '63'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [brown, orange]}
        history: >-
          For two months this was the largest denomination in the land. It is often confused with the fifty billion of
          the third dollar, which shows the balancing rocks and was worth ten billion times as much.
      - id: zw-agro-100000000000
        value: 100000000000
        words: [ONE HUNDRED BILLION DOLLARS]
        pick: '64'
        estimates: {VF: 5, UNC: 18}
        front: {colors: [blue]}
        history: >-
          Famously worth about three eggs when it came out in July 2008, the hundred billion made headlines worldwide.
          It closed the second dollar and is the most sought-after of the four agro-cheques.
  - id: zw-2009
    name: Fourth dollar
    currency: zwl-2009
    years: [2009, 2009]
    calendar: gregorian
    tender: withdrawn
    printer: fidelity-printers
    material: paper
    size: [148, 74]
    rarity: common
    front:
      subject: The Chiremba balancing rocks
      text:
        - RESERVE BANK OF ZIMBABWE
        - I promise to pay the bearer on demand
        - HARARE 2009
        - for the Reserve Bank of Zimbabwe
        - Governor
      name_at: [[0.04, 0.06, 0.69, 0.12]]
    serial: {masks: ['@@ #######'], regions: [[0.5, 0.16, 0.23, 0.1], [0.03, 0.26, 0.06, 0.5]], copies: 2}
    features:
      - {id: guilloche}
      - {id: see-through-register}
      - {id: underprint}
      - {id: color-shift-ink, side: front, at: [0.86, 0.78], check: Tilt the note. The Zimbabwe Bird changes color.}
    history: >-
      On 2 February 2009 the bank struck off twelve more zeros, turning a trillion dollars into one. Nobody was
      listening, because foreign money had been legalized a few days earlier and the country had already switched to
      American dollars and rand. The Zimbabwe dollar was suspended that April, so these seven notes hardly circulated at
      all.
    types:
      - id: zw-2009-1
        value: 1
        words: [ONE DOLLAR]
        pick: '92'
        estimates: {VF: 1, UNC: 4}
        front: {numerals: [[0.63, 0.37, 0.09, 0.22]], colors: [blue]}
        back: {subject: Women at work in a village}
        history: >-
          After three redenominations, this single dollar equaled ten septillion of the dollars of 1980, a one followed
          by twenty-five zeros. The village women on the back had been on the country's money since that first series.
      - id: zw-2009-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '93'
        estimates: {VF: 1, UNC: 4}
        front: {numerals: [[0.63, 0.37, 0.09, 0.22]], colors: [green]}
        back: {subject: A tigerfish and the Kariba Dam}
        history: >-
          The tigerfish of Lake Kariba makes its last appearance here. Five dollars stood for five trillion of the
          previous week's money, yet shopkeepers would not take it even as small change.
      - id: zw-2009-10
        value: 10
        words: [TEN DOLLARS]
        pick: '94'
        estimates: {VF: 1, UNC: 4}
        front: {numerals: [[0.56, 0.37, 0.16, 0.22]], colors: [red]}
        back: {subject: The ruins of Great Zimbabwe}
        history: >-
          This modest ten was the official equal of the green ten trillion. The stone enclosure on the back was built by
          ancestors of the Shona, who grew rich trading gold with the Indian Ocean coast.
      - id: zw-2009-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '95'
        estimates: {VF: 1, UNC: 4}
        front: {numerals: [[0.56, 0.37, 0.16, 0.22]], colors: [blue, purple]}
        back: {subject: The Hwange power station}
        history: >-
          The coal-fired plant at Hwange is the country's largest thermal power station, though it was barely running in
          2009. Collectors add this note as a quiet postscript to the set of trillions.
      - id: zw-2009-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '96'
        estimates: {VF: 1.5, UNC: 5}
        front: {numerals: [[0.56, 0.37, 0.16, 0.22]], colors: [purple]}
        back: {subject: The Hwange power station}
        history: >-
          The fifty repeats the power station from the twenty in another color, a sign of how hastily the series was
          assembled. Civil servants began receiving their pay in American dollars in the month that it appeared.
      - id: zw-2009-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '97'
        estimates: {VF: 1.5, UNC: 6}
        front: {numerals: [[0.49, 0.37, 0.23, 0.22]], colors: [brown]}
        back: {subject: The eternal flame and the Harare skyline}
        history: >-
          This hundred was the exact replacement for the famous 100 trillion. Far fewer people have heard of it, and it
          sells for a small fraction of the price of the note that it replaced.
      - id: zw-2009-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        pick: '98'
        estimates: {VF: 2, UNC: 8}
        front: {numerals: [[0.49, 0.37, 0.23, 0.22]], colors: [green, olive]}
        back: {subject: Three elephants}
        history: >-
          Worth five hundred trillion of the third dollar, this is in real terms the highest denomination of the whole
          hyperinflation. It was also the last note that Zimbabwe issued for more than seven years.
  - id: zw-2016
    name: Bond notes and the revived dollar
    currency: zwl
    years: [2016, 2020]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: The Chiremba balancing rocks
      text: [RESERVE BANK OF ZIMBABWE, HARARE, I PROMISE TO PAY THE BEARER ON DEMAND, FOR THE RESERVE BANK OF ZIMBABWE, Governor]
    back: {text: [RESERVE BANK OF ZIMBABWE]}
    serial: {masks: ['@@ #######']}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.
        side: front
        at: [0.87, 0.52]
      - {id: security-thread, side: front, at: [0.75, 0.5]}
      - id: see-through-register
        side: front
        at: [0.89, 0.18]
        check: Hold the note up to a light. The Zimbabwe Bird on its star lines up with the one on the back.
      - {id: latent-image, side: front}
      - {id: color-shift-ink, side: front, check: Tilt the note. The ink changes from gold to green.}
    history: >-
      After seven years on foreign money, Zimbabwe ran short of American bills and in 2016 issued bond notes, declared
      equal to them. The public was skeptical, and rightly so. Parity was abandoned in 2019, the same designs were
      reissued as a new Zimbabwe dollar, and inflation returned. That currency was replaced by the ZiG in April 2024.
    types:
      - id: zw-2016-2
        value: 2
        words: [TWO DOLLARS]
        years: [2016, 2019]
        size: [155, 62]
        pick: '99'
        estimates: {VF: 0.6, UNC: 2}
        front:
          text: [BOND NOTE]
          colors: [green]
          numerals: [[0.02, 0.08, 0.13, 0.41], [0.21, 0.52, 0.06, 0.18], [0.9, 0.72, 0.08, 0.22]]
          name_at: [[0.2, 0.03, 0.3, 0.22]]
        back: {subject: The eternal flame and the Parliament building}
        varieties:
          - {name: 'Bond note, 2016', pick: '99'}
          - {name: 'Without the words Bond Note, 2019', pick: '101'}
        history: >-
          The first bond note was introduced as a bonus for exporters and met with street protests. The 2019 version is
          almost identical but drops the words Bond Note, so collectors look for both.
      - id: zw-2016-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2016, 2019]
        size: [155, 66]
        pick: '100'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          text: [BOND NOTE]
          colors: [purple]
          numerals: [[0.02, 0.08, 0.13, 0.41], [0.21, 0.52, 0.06, 0.18], [0.9, 0.72, 0.08, 0.22]]
          name_at: [[0.2, 0.03, 0.3, 0.22]]
        back: {subject: Three giraffes}
        varieties:
          - {name: 'Bond note, 2016', pick: '100'}
          - {name: 'Without the words Bond Note, 2019', pick: '102'}
        history: >-
          Giraffes browse on the back of the larger bond note, released in February 2017. Officially worth five American
          dollars, it traded at a growing discount that gave shops three different prices for every item.
      - id: zw-2016-10
        value: 10
        words: [TEN DOLLARS]
        years: [2020, 2020]
        size: [155, 66]
        pick: '103'
        estimates: {VF: 0.6, UNC: 2}
        front:
          colors: [red]
          numerals: [[0.02, 0.09, 0.18, 0.41], [0.21, 0.53, 0.09, 0.18], [0.86, 0.73, 0.12, 0.22]]
          name_at: [[0.2, 0.04, 0.3, 0.22]]
          words_at: [[0.27, 0.39, 0.19, 0.08]]
        back: {subject: The Reserve Bank tower and four buffaloes}
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note. The ink shifts from magenta to green.}
        history: >-
          Issued in May 2020, when annual inflation was again above seven hundred percent, the ten was worth only cents
          from the start. Buffalo stand beside the bank's Harare headquarters on the back.
      - id: zw-2016-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2020, 2020]
        size: [155, 66]
        pick: '104'
        estimates: {VF: 0.6, UNC: 2}
        front:
          colors: [blue]
          numerals: [[0.02, 0.08, 0.19, 0.41], [0.21, 0.52, 0.09, 0.18], [0.86, 0.72, 0.12, 0.22]]
          name_at: [[0.2, 0.03, 0.3, 0.22]]
          words_at: [[0.25, 0.38, 0.22, 0.08]]
        back: {subject: An elephant and Victoria Falls}
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note. The ink shifts from green to azure.}
        history: >-
          The elephant and waterfall deliberately echo the twenty of 1980, when the currency was strong. By 2020 most
          payments were made by mobile phone, and paper money served mainly for bus fares.
      - id: zw-2016-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2020, 2020]
        size: [155, 66]
        pick: '105'
        estimates: {VF: 0.8, UNC: 3}
        front:
          colors: [brown, orange]
          numerals: [[0.02, 0.08, 0.19, 0.41], [0.21, 0.52, 0.09, 0.18], [0.86, 0.72, 0.12, 0.22]]
          name_at: [[0.2, 0.03, 0.3, 0.22]]
        back: {subject: Mbuya Nehanda and the Tomb of the Unknown Soldier}
        history: >-
          Mbuya Nehanda, a spirit medium hanged in 1898 for inspiring the rising against British settlers, is the first
          historical person shown on Zimbabwean money. The note is dated 2020 but was released in July 2021.
      - id: zw-2016-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [2020, 2020]
        size: [155, 66]
        pick: '106'
        estimates: {VF: 1, UNC: 4}
        front:
          colors: [yellow, brown]
          numerals: [[0.02, 0.08, 0.24, 0.41], [0.21, 0.52, 0.12, 0.18], [0.83, 0.72, 0.15, 0.22]]
          name_at: [[0.2, 0.03, 0.3, 0.22]]
        back: {subject: A baobab and Great Zimbabwe}
        history: >-
          A baobab stands beside the walls of Great Zimbabwe on the top note of the revived dollar. It reached the
          public in 2022, and two years later it took about three hundred to buy one American dollar.
  - id: zw-zig
    name: Zimbabwe Gold
    currency: zwg
    years: [2024, 2025]
    calendar: gregorian
    tender: current
    material: paper
    size: [155, 65]
    rarity: common
    front:
      subject: The Chiremba balancing rocks and a QR code
      text: [RESERVE BANK OF ZIMBABWE, HARARE 2024, ZiG, Governor, I promise to pay the bearer on demand]
    back: {subject: 'Molten gold being poured, and gold bars', text: [RESERVE BANK OF ZIMBABWE, ZiG]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the Zimbabwe Bird.}
      - {id: security-thread}
      - {id: see-through-register}
    history: >-
      The ZiG, short for Zimbabwe Gold, was launched in April 2024 as the country's sixth attempt at a currency, backed
      by reserves of bullion and foreign exchange. It was devalued by more than forty percent that September. Notes up
      to 200 were announced, but the bank released only small values at first, and American dollars remained the money
      of most daily trade.
    types:
      - id: zw-zig-10
        value: 10
        words: [TEN ZiG]
        estimates: {UNC: 2}
        front: {colors: [blue]}
        history: >-
          The ten keeps the balancing rocks and adds a QR code, still a rarity on banknotes. It was in short supply and
          wore out quickly, so bus conductors often had nothing to give as change.
      - id: zw-zig-20
        value: 20
        words: [TWENTY ZiG]
        estimates: {UNC: 3}
        front: {colors: [orange, green]}
        history: >-
          Worth about one and a half American dollars at launch, the twenty was the largest ZiG note that people
          actually saw in the first year. The gold bars on the back advertise the currency's backing.
