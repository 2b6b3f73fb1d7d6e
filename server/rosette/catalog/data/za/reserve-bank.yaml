id: za-reserve-bank
name: South African Reserve Bank
country: South Africa
country_code: ZA
region: Africa
years: [1921, null]
widely_held: true
printed_names:
  - SOUTH AFRICAN RESERVE BANK
  - SUID-AFRIKAANSE RESERWEBANK
  - LIBHANGESILULU LENINGIZIMU AFRIKA
  - BANKAKGOLO YA AFORIKABORWA
  - IBHANGENGODLA YASENINGIZIMU AFRIKA
languages: [en, af]
currencies:
  zar: {code: ZAR, unit: Rand, plural: Rand, printed: [RAND]}
  pound:
    unit: Pound
    plural: Pounds
    printed: [POUND, POUNDS, POND, SHILLINGS, SJIELINGS]
    successor: {code: ZAR, units: 0.5}
history: >-
  Africa's oldest central bank opened in 1921. The rand, named after the gold-bearing Witwatersrand, replaced the pound
  in 1961, and its notes now use all of the country's eleven spoken official languages between them.
series:
  - id: za-1928
    name: Sailing ship pounds
    currency: pound
    years: [1928, 1947]
    calendar: gregorian
    material: paper
    rarity: scarce
    front:
      subject: A sailing ship
      text:
        - SOUTH AFRICAN RESERVE BANK
        - SUID-AFRIKAANSE RESERWEBANK
        - I PROMISE TO PAY THE BEARER ON DEMAND AT PRETORIA
        - EK BELOOF OM OP AANVRAAG AAN TOONDER TE BETAAL
        - GOVERNOR
        - PRESIDENT
    back: {subject: The coat of arms}
    serial: {masks: ['@### ######', '@## ######', '@# ######']}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      These bilingual notes served the Union of South Africa through the Depression and the Second World War. They could
      be exchanged for gold until December 1932, when a flight of capital forced the country off the gold standard. Each
      carries a full date and the signature of the governor, and collectors pay most for the earliest, signed by W. H.
      Clegg.
    types:
      - id: za-1928-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS, TIEN SJIELINGS]
        pick: '82'
        estimates: {F: 10, VF: 25, UNC: 150}
        front: {subject: Ornamental panels, colors: [brown]}
        history: >-
          Ten shillings was half a pound, and the smallest sum that the bank issued on paper. The note passed through
          many hands in shops and pay packets, so most survivors are limp and stained.
      - id: za-1928-1
        value: 1
        words: [ONE POUND, EEN POND]
        pick: '84'
        estimates: {F: 10, VF: 25, UNC: 140}
        history: >-
          The pound, with its ship under full sail, was the everyday note of the Union. Wartime dates signed by Johannes
          Postmus are the easiest to find, since many went home with servicemen who stopped at the Cape.
      - id: za-1928-5
        value: 5
        words: [FIVE POUNDS, VYF POND]
        years: [1929, 1947]
        pick: '86'
        estimates: {F: 25, VF: 60, UNC: 300}
        history: >-
          Five pounds was more than many workers earned in a month, and few people could afford to put one aside. Bank
          stamps and tellers' pencil marks are common and lower the price.
  - id: za-1948
    name: Van Riebeeck pounds
    currency: pound
    years: [1948, 1959]
    calendar: gregorian
    material: paper
    rarity: common
    front:
      subject: Jan van Riebeeck
      text:
        - SOUTH AFRICAN RESERVE BANK
        - SUID-AFRIKAANSE RESERWEBANK
        - I PROMISE TO PAY THE BEARER ON DEMAND AT PRETORIA
        - EK BELOOF OM OP AANVRAAG AAN TOONDER TE BETAAL
        - GOVERNOR
        - PRESIDENT
    serial: {masks: ['@### ######', '@## ######', '@# ######']}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      The portrait known as Jan van Riebeeck first appeared in 1948, the year that the National Party came to power, and
      stayed on the money for forty-five years. Each value was printed with English first and with Afrikaans first, and
      all were signed by Governor M. H. de Kock. They were the last South African pounds before decimalization in 1961.
    types:
      - id: za-1948-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS, TIEN SJIELINGS]
        pick: '90'
        estimates: {F: 5, VF: 12, UNC: 60}
        front: {colors: [brown]}
        back: {subject: A lion}
        history: >-
          The ten-shilling note became the basis of the decimal system, since one rand was defined as exactly this sum.
          Its color and its lion passed straight to the first one-rand note.
      - id: za-1948-1
        value: 1
        words: [ONE POUND, EEN POND]
        size: [150, 84]
        pick: '92'
        estimates: {F: 5, VF: 12, UNC: 60}
        front: {colors: [blue]}
        back: {subject: A lion}
        history: >-
          The blue pound was printed with a long run of individual dates, which specialists try to complete in both
          languages. It turned into two rand on Decimal Day, 14 February 1961.
      - id: za-1948-5
        value: 5
        words: [FIVE POUNDS, VYF POND]
        pick: '96'
        estimates: {F: 12, VF: 30, UNC: 130}
        front: {colors: [green]}
        back: {subject: A sailing ship}
        history: >-
          The ship recalls the Dutch fleet that reached Table Bay in 1652, an arrival celebrated with a national
          festival while this note was new. Its green later became the color of the ten rand.
      - id: za-1948-10
        value: 10
        words: [TEN POUNDS, TIEN POND]
        years: [1952, 1958]
        size: [177, 103]
        rarity: scarce
        pick: '98'
        estimates: {F: 60, VF: 130, UNC: 500}
        front: {colors: [purple, brown]}
        back: {subject: A gold mine}
        history: >-
          Mine workings fill the back, at a time when the new goldfields of the Orange Free State were coming into
          production. Ten pounds was a large sum and the note was printed in small numbers.
  - id: za-1961
    name: First rand series
    years: [1961, 1965]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front:
      subject: Jan van Riebeeck
      text:
        - SOUTH AFRICAN RESERVE BANK
        - SUID-AFRIKAANSE RESERWEBANK
        - I PROMISE TO PAY THE BEARER ON DEMAND AT PRETORIA
        - EK BELOOF OM OP AANVRAAG AAN TOONDER TE BETAAL
        - GOVERNOR
        - PRESIDENT
    serial: {masks: ['@### ######', '@## ######', '@# ######']}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      The rand replaced the pound at two to one in February 1961, three months before South Africa became a republic and
      left the Commonwealth. To ease the change, the new notes copied the colors and pictures of the pounds of equal
      worth. They are undated, and come with English or Afrikaans first and the signature of M. H. de Kock or Gerard
      Rissik.
    types:
      - id: za-1961-1
        value: 1
        words: [ONE RAND, EEN RAND]
        pick: '102'
        estimates: {VF: 4, UNC: 20}
        front: {colors: [brown]}
        back: {subject: A lion}
        history: >-
          The first one-rand note is the old ten shillings under a new name. It is larger than the brown rand that
          followed in 1966, and has a lion on the back in place of rams.
      - id: za-1961-2
        value: 2
        words: [TWO RAND, TWEE RAND]
        pick: '104'
        estimates: {VF: 5, UNC: 25}
        front: {colors: [blue]}
        back: {subject: A lion}
        history: >-
          Two rand equaled the old blue pound, and people went on calling it one for years. The value was dropped from
          the next series and did not return until the middle of the 1970s.
      - id: za-1961-10
        value: 10
        words: [TEN RAND, TIEN RAND]
        pick: '106'
        estimates: {VF: 12, UNC: 60}
        front: {colors: [green]}
        back: {subject: A sailing ship}
        history: >-
          This large green note took the place of five pounds, and was worth fourteen American dollars. Its size meant
          that it was nearly always folded, so flat examples bring a good premium.
      - id: za-1961-20
        value: 20
        words: [TWENTY RAND, TWINTIG RAND]
        rarity: scarce
        pick: '108'
        estimates: {VF: 35, UNC: 160}
        front: {colors: [purple, brown]}
        back: {subject: A gold mine}
        history: >-
          The highest of the first rand notes shows the gold mining that gave the currency its name. It was little used,
          and South Africa issued no new twenty after it until 1984.
  - id: za-1966
    name: Van Riebeeck series of 1966
    years: [1966, 1976]
    calendar: none
    tender: current
    printer: south-african-bank-note
    material: paper
    rarity: common
    front:
      subject: Jan van Riebeeck
      text:
        - SOUTH AFRICAN RESERVE BANK
        - SUID-AFRIKAANSE RESERWEBANK
        - I PROMISE TO PAY THE BEARER ON DEMAND AT PRETORIA
        - EK BELOOF OM OP AANVRAAG AAN TOONDER TE BETAAL
        - GOVERNOR
        - PRESIDENT
    serial: {masks: ['@### ######', '@## ######', '@# ######']}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      Apartheid-era notes all carried Jan van Riebeeck, who founded the Dutch post at the Cape in 1652, though the
      portrait is now thought to show another man entirely. Each was printed in two versions, one with English first and
      one with Afrikaans first. They are undated, so collectors go by the governor's signature and the watermark, a
      springbok on the earlier printings.
    types:
      - id: za-1966-1
        value: 1
        words: [ONE RAND, EEN RAND]
        size: [120, 57]
        pick: '116'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [brown]}
        back: {subject: Rams and a plow}
        varieties:
          - {name: 'Larger size, English first', pick: '109'}
          - {name: 'Larger size, Afrikaans first', pick: '110'}
          - {name: 'Smaller size, from 1973', pick: '116'}
        history: >-
          Merino rams and a plow represent farming. The rand was worth 1.40 American dollars when this note was new. It
          was made slightly smaller in 1973 and then replaced altogether by a nickel coin.
      - id: za-1966-2
        value: 2
        words: [TWO RAND, TWEE RAND]
        years: [1974, 1976]
        pick: '117'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [blue]}
        back: {subject: The Gariep Dam}
        history: >-
          The back shows the country's largest dam, finished on the Orange River in 1971. It was then named after the
          prime minister Hendrik Verwoerd and has been called the Gariep Dam since the end of apartheid.
      - id: za-1966-5
        value: 5
        words: [FIVE RAND, VYF RAND]
        pick: '111'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [purple]}
        back: {subject: Mining and industry}
        history: >-
          An ox wagon and the Voortrekker Monument accompany the portrait, emblems of Afrikaner nationalism. The back
          turns to the mines and factories that paid for the state. Crisp examples are much scarcer than worn ones.
      - id: za-1966-10
        value: 10
        words: [TEN RAND, TIEN RAND]
        pick: '113'
        estimates: {VF: 4, UNC: 20}
        front: {colors: [green]}
        back: {subject: Van Riebeeck's ships in Table Bay}
        history: >-
          Three Dutch East India Company ships lie beneath Table Mountain, as they did in April 1652. The Union
          Buildings in Pretoria appear on the front of what was then the highest note in production.
  - id: za-1978
    name: Van Riebeeck series of 1978
    years: [1978, 1993]
    calendar: none
    tender: current
    printer: south-african-bank-note
    material: paper
    rarity: common
    front:
      subject: Jan van Riebeeck
      text: [SOUTH AFRICAN RESERVE BANK, SUID-AFRIKAANSE RESERWEBANK, GOVERNOR, PRESIDENT]
    serial: {masks: ['@@ ####### @', '@### ######', '@## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Van Riebeeck.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The last series of white minority rule has a cleaner look and drops the old promise to pay the bearer. English and
      Afrikaans take the lead on alternate denominations. The rand peaked with the gold price in 1980, then tumbled amid
      sanctions and the debt standstill of 1985. Three governors signed these notes: T. W. de Jongh, Gerhard de Kock and
      Chris Stals.
    types:
      - id: za-1978-2
        value: 2
        words: [TWO RAND, TWEE RAND]
        years: [1978, 1990]
        size: [120, 57]
        pick: '118'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Van Riebeeck and a power pylon, colors: [blue]}
        back: {subject: A Sasol refinery}
        history: >-
          The plant on the back turned coal into fuel, a technology that South Africa relied on to withstand the oil
          embargo. A coin replaced this small note in 1989, so those signed by Stals are scarce.
      - id: za-1978-5
        value: 5
        words: [FIVE RAND, VYF RAND]
        years: [1978, 1994]
        size: [127, 63]
        pick: '119'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Van Riebeeck and diamonds, colors: [purple]}
        back: {subject: A mine and the Johannesburg skyline}
        history: >-
          Cut diamonds sparkle on the front, and the back shows a mine with the city that gold built. This was South
          Africa's last five-rand note, giving way to a coin in 1994.
      - id: za-1978-10
        value: 10
        words: [TEN RAND, TIEN RAND]
        size: [134, 70]
        pick: '120'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Van Riebeeck and a king protea, colors: [green]}
        back: {subject: A bull and a ram}
        history: >-
          The king protea, the national flower, blooms beside the portrait. A humped bull and a merino ram stand for
          livestock farming, a theme that the ten kept when the wildlife series replaced it.
      - id: za-1978-20
        value: 20
        words: [TWENTY RAND, TWINTIG RAND]
        years: [1984, 1993]
        size: [140, 77]
        pick: '121'
        estimates: {VF: 3, UNC: 14}
        front: {subject: Van Riebeeck and a Cape Dutch house, colors: [brown]}
        back: {subject: Sailing ships and the coat of arms}
        history: >-
          The twenty returned in 1984 after a long absence. It shows the gabled manor of Groot Constantia, the Cape's
          oldest wine estate, with the three ships of the first Dutch settlers on the back.
      - id: za-1978-50
        value: 50
        words: [FIFTY RAND, VYFTIG RAND]
        years: [1984, 1990]
        size: [147, 83]
        pick: '122'
        estimates: {VF: 7, UNC: 30}
        front: {subject: Van Riebeeck and a lion, colors: [red]}
        back: {subject: Wildlife of the bushveld}
        history: >-
          The first fifty was a large sum in 1984 and few were put aside, so it is the hardest of the series to find
          new. Its lion and red color were both carried over to later fifties.
  - id: za-1992
    name: Big Five series
    years: [1992, 2011]
    calendar: none
    tender: current
    printer: south-african-bank-note
    material: paper
    rarity: common
    front:
      text: [SOUTH AFRICAN RESERVE BANK, GOVERNOR, SUID-AFRIKAANSE RESERWEBANK, PRESIDENT]
      name_at: [[0.31, 0.05, 0.44, 0.07], [0.31, 0.88, 0.44, 0.07], [0.2, 0.03, 0.45, 0.08]]
    serial: {masks: ['@@ ####### @'], side: back, copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the animal on the front.
        side: front
        at: [0.16, 0.4]
      - {id: windowed-thread, side: front, at: [0.61, 0.5]}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      As apartheid was being negotiated away, the bank needed images that every South African could accept, and chose
      the five great animals of the safari. The backs show branches of the economy. The first version used only English
      and Afrikaans. An upgrade in 2005 added the new coat of arms, color-shifting ink and the other nine official
      languages, spread across the denominations.
    types:
      - id: za-1992-10
        value: 10
        words: [TEN RAND]
        years: [1993, 2011]
        size: [128, 70]
        pick: '123'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: A white rhinoceros
          colors: [green]
          numerals: [[0.22, 0.15, 0.09, 0.17], [0.8, 0.81, 0.1, 0.16], [0.3, 0.57, 0.15, 0.3]]
          words_at: [[0.94, 0.04, 0.04, 0.54]]
        back: {subject: A ram and cattle, text: [Suid-Afrikaanse Reserwebank, liBhangi lesiLulu leNingizimu Afrika]}
        serial: {masks: ['@@ ####### @'], side: back, copies: 2, regions: [[0.66, 0.2, 0.22, 0.08], [0.02, 0.39, 0.04, 0.4]]}
        varieties:
          - {name: First version, pick: '123'}
          - {name: 2005 upgrade, pick: '128'}
        history: >-
          The southern white rhino was brought back from fewer than a hundred animals in a single reserve in Natal.
          Agriculture is the theme of the back. Notes signed by Chris Stals are the earliest.
      - id: za-1992-20
        value: 20
        words: [TWENTY RAND]
        years: [1993, 2011]
        size: [134, 70]
        pick: '124'
        estimates: {VF: 2, UNC: 6}
        front:
          subject: An elephant
          colors: [brown]
          numerals: [[0.21, 0.13, 0.09, 0.17], [0.81, 0.79, 0.09, 0.17], [0.3, 0.57, 0.15, 0.3]]
          words_at: [[0.94, 0.04, 0.04, 0.55]]
        back: {subject: An open-pit mine, text: [Banka-kgolo ya Aforika Borwa, IBulungelo-mali eliKhulu leSewula Afrika]}
        serial: {masks: ['@@ ####### @'], side: back, copies: 2, regions: [[0.72, 0.17, 0.2, 0.08], [0.02, 0.42, 0.04, 0.4]]}
        varieties:
          - {name: First version, pick: '124'}
          - {name: 2005 upgrade, pick: '129'}
        history: >-
          An elephant's head dominates the brown twenty, and the back is devoted to mining, the industry that shaped
          modern South Africa. Tourists often kept this note as a souvenir of Kruger National Park.
      - id: za-1992-50
        value: 50
        words: [FIFTY RAND]
        size: [140, 70]
        pick: '125'
        estimates: {VF: 4, UNC: 11}
        front:
          subject: A lion
          colors: [red, pink]
          numerals: [[0.22, 0.12, 0.08, 0.17], [0.85, 0.78, 0.11, 0.17], [0.3, 0.57, 0.15, 0.3]]
          words_at: [[0.95, 0.02, 0.04, 0.56]]
        back: {subject: A Sasol refinery, text: [iBhanki enguVimba yoMzantsi Afrika, Bannga ya Vhukati ya Afurika Tshipembe]}
        serial: {masks: ['@@ ####### @'], side: back, copies: 2, regions: [[0.72, 0.17, 0.2, 0.08], [0.03, 0.42, 0.04, 0.4]]}
        varieties:
          - {name: First version, pick: '125'}
          - {name: 2005 upgrade, pick: '130'}
        history: >-
          The lion was among the first of the Big Five to appear, in 1992. Behind the maned male, other lions drink at a
          waterhole, and the back represents manufacturing with a synthetic fuel plant.
      - id: za-1992-100
        value: 100
        words: [ONE HUNDRED RAND]
        years: [1994, 2011]
        size: [146, 70]
        pick: '126'
        estimates: {VF: 7, UNC: 18}
        front:
          subject: A Cape buffalo
          colors: [blue]
          numerals: [[0.2, 0.12, 0.12, 0.17], [0.8, 0.79, 0.15, 0.18], [0.27, 0.57, 0.21, 0.3]]
          words_at: [[0.94, 0.04, 0.04, 0.56]]
        back: {subject: Zebras, text: [Panka ya Resefe ya Afrika Borwa, Banginkulu ya Afrika-Dzonga]}
        serial: {masks: ['@@ ####### @'], side: back, copies: 2, regions: [[0.69, 0.21, 0.19, 0.08], [0.01, 0.41, 0.04, 0.4]]}
        varieties:
          - {name: First version, pick: '126'}
          - {name: 2005 upgrade, pick: '131'}
        history: >-
          The country's first hundred came out in 1994, the year of its first free election. The Cape buffalo glares
          from the front, and a herd of zebras on the back stands for tourism.
      - id: za-1992-200
        value: 200
        words: [TWO HUNDRED RAND]
        years: [1994, 2011]
        tender: exchangeable
        size: [152, 70]
        pick: '127'
        estimates: {VF: 14, UNC: 35}
        front:
          subject: A leopard
          colors: [orange]
          numerals: [[0.19, 0.15, 0.11, 0.17], [0.83, 0.8, 0.14, 0.19], [0.27, 0.57, 0.21, 0.3]]
          words_at: [[0.94, 0.06, 0.04, 0.57]]
        back:
          subject: A dish antenna and the Bloukrans Bridge
          text: [iBhange-ngodla laseNingizimu Afrika, Banka ya Sesiu ya Afrika Borwa]
        serial: {masks: ['@@ ####### @'], side: back, copies: 2, regions: [[0.72, 0.23, 0.19, 0.08], [0.03, 0.42, 0.04, 0.4]]}
        varieties:
          - {name: First version, pick: '127'}
          - {name: 2005 upgrade, pick: '132'}
        history: >-
          Transport and communications share the back of the leopard note. The first version was forged so well that the
          bank called it in during 2010, and many shops still refuse any 200 without Mandela's portrait.
  - id: za-2012
    name: Mandela series
    years: [2012, 2022]
    calendar: none
    tender: current
    printer: south-african-bank-note
    material: paper
    rarity: common
    front:
      subject: Nelson Mandela
      text: [SOUTH AFRICAN RESERVE BANK, GOVERNOR]
      words_at: [[0.9, 0.08, 0.04, 0.26]]
      name_at: [[0.12, 0.06, 0.61, 0.11]]
    back: {words_at: [[0.95, 0.06, 0.03, 0.21]]}
    serial:
      masks: ['@@ ####### @']
      side: back
      regions: [[0.7, 0.14, 0.24, 0.13], [0.03, 0.36, 0.08, 0.48]]
      copies: 2
    features:
      - {id: watermark, side: front, at: [0.14, 0.45], check: Mandela's portrait and the value.}
      - {id: color-shift-thread, side: front, at: [0.41, 0.5]}
      - id: color-shift-ink
        side: front
        check: Tilt the note and watch the value at the lower right change color.
        at: [0.88, 0.76]
      - {id: raised-print, side: front, at: [0.64, 0.5]}
      - {id: see-through-register, side: front, at: [0.1, 0.77]}
      - {id: tactile-marks, side: front, at: [0.03, 0.82]}
    history: >-
      Nelson Mandela's portrait went onto all five notes in November 2012, a year before his death, and they were
      quickly nicknamed randelas. The Big Five moved to the backs, accompanied by figures from San rock art. The bank's
      name appears in English on the front and in two other official languages on each back. Printings from 2013 add a
      scatter of tiny anti-copying rings.
    types:
      - id: za-2012-10
        value: 10
        words: [TEN RAND]
        size: [128, 70]
        pick: '133'
        estimates: {UNC: 2}
        front: {numerals: [[0.2, 0.63, 0.16, 0.25], [0.82, 0.65, 0.14, 0.23]], colors: [green]}
        back:
          subject: A white rhinoceros
          text: [SUID-AFRIKAANSE RESERWEBANK, LIBHANGESILULU LENINGIZIMU AFRIKA]
          numerals: [[0.52, 0.62, 0.14, 0.24], top-left]
        varieties:
          - {name: '2012', pick: '133'}
          - {name: With anti-copying rings, pick: '138'}
        history: >-
          The cheapest note with Mandela's face is a popular keepsake around the world. Its rhino took on new meaning in
          these years, when poachers were killing more than a thousand of the animals annually.
      - id: za-2012-20
        value: 20
        words: [TWENTY RAND]
        size: [134, 70]
        pick: '134'
        estimates: {UNC: 3}
        front: {numerals: [[0.2, 0.63, 0.16, 0.25], [0.82, 0.65, 0.14, 0.23]], colors: [brown]}
        back:
          subject: An elephant
          text: [BANKAKGOLO YA AFORIKABORWA, IBULUNGELO-MALI ELIKHULU LESEWULA AFRIKA]
          numerals: [[0.52, 0.62, 0.14, 0.24], top-left]
        varieties:
          - {name: '2012', pick: '134'}
          - {name: With anti-copying rings, pick: '139'}
        history: >-
          An African elephant fills the back of the brown twenty. The first printing was signed by Gill Marcus, the only
          woman to have governed the bank, and later ones by her successor Lesetja Kganyago.
      - id: za-2012-50
        value: 50
        words: [FIFTY RAND]
        size: [140, 70]
        pick: '135'
        estimates: {UNC: 6}
        front: {numerals: [[0.2, 0.63, 0.16, 0.25], [0.82, 0.65, 0.14, 0.23]], colors: [red, pink]}
        back:
          subject: A lion
          text: [IBHANKI ENGUVIMBA YOMZANTSI AFRIKA, BANNGA YA VHUKATI YA AFRIKA TSHIPEMBE]
          numerals: [[0.52, 0.62, 0.14, 0.24], top-left]
        varieties:
          - {name: '2012', pick: '135'}
          - {name: With anti-copying rings, pick: '140'}
        history: >-
          The lion has been on every South African fifty since the value was introduced in 1984. Three raised lines on
          the front let blind users recognize the note, one for each step up from the ten.
      - id: za-2012-100
        value: 100
        words: [ONE HUNDRED RAND]
        size: [146, 70]
        pick: '136'
        estimates: {UNC: 11}
        front: {numerals: [[0.13, 0.63, 0.23, 0.25], [0.76, 0.65, 0.2, 0.23]], colors: [blue]}
        back:
          subject: A Cape buffalo
          text: [PANKA YA RESEFE YA AFRIKA BORWA, BANGINKULU YA AFRIKA-DZONGA]
          numerals: [[0.49, 0.62, 0.2, 0.24], top-left]
        varieties:
          - {name: '2012', pick: '136'}
          - {name: With anti-copying rings, pick: '141'}
        history: >-
          The blue buffalo is the note that cash machines give out most, and also a frequent target of forgers. It
          circulates freely in Namibia, Lesotho and Eswatini, whose own currencies are tied to the rand.
      - id: za-2012-200
        value: 200
        words: [TWO HUNDRED RAND]
        size: [152, 70]
        pick: '137'
        estimates: {UNC: 20}
        front: {numerals: [[0.13, 0.63, 0.23, 0.25], [0.76, 0.65, 0.2, 0.23]], colors: [orange]}
        back:
          subject: A leopard
          text: [IBHANGE LOMBUSO LASENINGIZIMU AFRIKA, BANKA YA RISEFE YA AFRIKA BORWA]
          numerals: [[0.49, 0.62, 0.2, 0.24], top-left]
        varieties:
          - {name: '2012', pick: '137'}
          - {name: With anti-copying rings, pick: '142'}
        history: >-
          The leopard, most elusive of the Big Five, guards the highest denomination. This design restored public trust
          in the 200 after the counterfeiting scare of 2010, and first-prefix examples carry a small premium.
  - id: za-2018
    name: Mandela centenary series
    years: [2018, 2018]
    calendar: none
    tender: current
    printer: south-african-bank-note
    material: paper
    rarity: common
    commemorative: true
    front:
      subject: Nelson Mandela
      text: [SOUTH AFRICAN RESERVE BANK, 1918-2018, GOVERNOR]
      words_at: [[0.9, 0.08, 0.04, 0.26]]
      name_at: [[0.12, 0.06, 0.61, 0.11]]
    serial: {masks: ['@@ ####### @'], side: back, copies: 2}
    features:
      - {id: watermark, side: front, at: [0.14, 0.45], check: Mandela's portrait and the value.}
      - {id: color-shift-thread, side: front, at: [0.41, 0.5]}
      - id: rolling-ink
        side: front
        check: Tilt the note. A bright band moves across the value as its color changes.
        at: [0.88, 0.76]
      - {id: raised-print, side: front, at: [0.64, 0.5]}
      - {id: see-through-register, side: front, at: [0.1, 0.77]}
    history: >-
      South Africa's first commemorative notes were issued in July 2018, a hundred years after Nelson Mandela's birth.
      The fronts keep the familiar portrait, while the backs replace the animals with a younger Mandela and five places
      that trace his life. About 400 million were printed and mixed with ordinary notes, so only uncirculated sets are
      worth more than face value.
    types:
      - id: za-2018-10
        value: 10
        words: [TEN RAND]
        size: [128, 70]
        pick: '143'
        estimates: {UNC: 2.5}
        front: {numerals: [[0.2, 0.63, 0.16, 0.25], [0.82, 0.65, 0.14, 0.23]], colors: [green]}
        back:
          subject: The young Mandela and his birthplace, Mvezo
          text: [MVEZO, SUID-AFRIKAANSE RESERWEBANK, LIBHANGESILULU LENINGIZIMU AFRIKA]
        history: >-
          The story starts among the round huts and rolling hills of Mvezo in the Eastern Cape. Mandela was born there
          into the Thembu royal house and named Rolihlahla, which colloquially means troublemaker.
      - id: za-2018-20
        value: 20
        words: [TWENTY RAND]
        size: [134, 70]
        pick: '144'
        estimates: {UNC: 4}
        front: {numerals: [[0.2, 0.63, 0.16, 0.25], [0.82, 0.65, 0.14, 0.23]], colors: [brown]}
        back:
          subject: The young Mandela and his home in Soweto
          text: [SOWETO, BANKAKGOLO YA AFORIKABORWA, IBULUNGELO-MALI ELIKHULU LESEWULA AFRIKA]
        history: >-
          Mandela moved into a small brick house on Vilakazi Street in Soweto in 1946, during his years as a law student
          and rising activist. The house is now a much-visited museum.
      - id: za-2018-50
        value: 50
        words: [FIFTY RAND]
        size: [140, 70]
        pick: '145'
        estimates: {UNC: 7}
        front: {numerals: [[0.2, 0.63, 0.16, 0.25], [0.82, 0.65, 0.14, 0.23]], colors: [red, pink]}
        back:
          subject: Mandela and the site of his capture near Howick
          text: [HOWICK, IBHANKI ENGUVIMBA YOMZANTSI AFRIKA, BANNGA YA VHUKATI YA AFRIKA TSHIPEMBE]
        history: >-
          Police stopped Mandela near Howick on 5 August 1962, while he was posing as a chauffeur. A sculpture of fifty
          steel columns that line up to form his face now marks the spot.
      - id: za-2018-100
        value: 100
        words: [ONE HUNDRED RAND]
        size: [146, 70]
        pick: '146'
        estimates: {UNC: 12}
        front: {numerals: [[0.13, 0.63, 0.23, 0.25], [0.76, 0.65, 0.2, 0.23]], colors: [blue]}
        back:
          subject: Mandela and Robben Island
          text: [ROBBEN ISLAND, PANKA YA RESEFE YA AFRIKA BORWA, BANGINKULU YA AFRIKA-DZONGA]
        history: >-
          Mandela spent eighteen of his twenty-seven years in prison on Robben Island, off Cape Town, breaking stone in
          a lime quarry. His prisoner number, 46664, later became the name of his campaign against AIDS.
      - id: za-2018-200
        value: 200
        words: [TWO HUNDRED RAND]
        size: [152, 70]
        pick: '147'
        estimates: {UNC: 22}
        front: {numerals: [[0.13, 0.63, 0.23, 0.25], [0.76, 0.65, 0.2, 0.23]], colors: [orange]}
        back:
          subject: Mandela and his statue at the Union Buildings
          text: [UNION BUILDINGS, IBHANGE LOMBUSO LASENINGIZIMU AFRIKA, BANKA YA RISEFE YA AFRIKA BORWA]
        history: >-
          The set ends at the Union Buildings in Pretoria, where Mandela was sworn in as president in May 1994. The
          nine-meter statue with open arms was unveiled there the day after his funeral.
  - id: za-2023
    name: Upgraded Mandela series
    years: [2023, null]
    calendar: none
    tender: current
    printer: south-african-bank-note
    material: cotton
    rarity: common
    front: {subject: Nelson Mandela, text: [SOUTH AFRICAN RESERVE BANK, GOVERNOR]}
    serial: {masks: ['@@ ####### @', '@@ ######## @'], side: back}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the note's animal and the value.}
      - {id: color-shift-thread}
      - id: rolling-ink
        side: front
        check: Tilt the note. The animal at the lower right changes color and seems to spin.
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: tactile-marks, side: front}
      - {id: microprint, side: front}
    history: >-
      The notes released in May 2023 keep Mandela on the front, in deeper colors and with a ring of ink that seems to
      spin when tilted. On the backs the Big Five are now shown as families, each adult with its young. The preamble to
      the constitution is written in microscopic letters around the national flag. All earlier series remain legal
      tender beside them.
    types:
      - id: za-2023-10
        value: 10
        words: [TEN RAND]
        size: [128, 70]
        estimates: {UNC: 1.5}
        front:
          colors: [green]
          numerals: [[0.81, 0.04, 0.09, 0.15], [0.28, 0.61, 0.19, 0.33]]
          name_at: [[0.13, 0.05, 0.22, 0.12]]
        back:
          subject: A white rhinoceros and calf
          text: [SUID-AFRIKAANSE RESERWEBANK, LIBHANGESILULU LENINGIZIMU AFRIKA]
          numerals: [[0.1, 0.04, 0.1, 0.17], [0.65, 0.75, 0.12, 0.2]]
          name_at: [[0.5, 0.04, 0.41, 0.07], [0.15, 0.86, 0.47, 0.07]]
        serial:
          masks: ['@@ ####### @', '@@ ######## @']
          side: back
          copies: 2
          regions: [[0.7, 0.17, 0.26, 0.09], [0.04, 0.23, 0.04, 0.47]]
        history: >-
          A rhino cow stands with her calf, which will stay at her side for two or three years. South Africa shelters
          most of the world's remaining white rhinos, many of them on private land.
      - id: za-2023-20
        value: 20
        words: [TWENTY RAND]
        size: [134, 70]
        estimates: {UNC: 3}
        front: {colors: [brown], numerals: [[0.8, 0.04, 0.1, 0.13], [0.3, 0.6, 0.2, 0.33]], name_at: [[0.12, 0.04, 0.2, 0.11]]}
        back:
          subject: An elephant and calf
          text: [BANKAKGOLO YA AFORIKABORWA, IBULUNGELOMALI LESEWULA AFRIKA]
          numerals: [[0.09, 0.04, 0.12, 0.17], [0.62, 0.75, 0.15, 0.2]]
          name_at: [[0.54, 0.04, 0.38, 0.06], [0.15, 0.86, 0.42, 0.07]]
        serial:
          masks: ['@@ ####### @', '@@ ######## @']
          side: back
          copies: 2
          regions: [[0.7, 0.17, 0.24, 0.08], [0.04, 0.23, 0.05, 0.47]]
        history: >-
          The elephant is now accompanied by a calf, a nod to the herds led by old females that roam Kruger and Addo.
          Collectors look for the first AA prefixes from the launch in 2023.
      - id: za-2023-50
        value: 50
        words: [FIFTY RAND]
        size: [140, 70]
        estimates: {UNC: 6}
        front:
          colors: [purple, pink]
          numerals: [[0.8, 0.07, 0.1, 0.14], [0.27, 0.62, 0.21, 0.34]]
          name_at: [[0.11, 0.07, 0.2, 0.12]]
        back:
          subject: A lion and cub
          text: [IBHANKI ENGUVIMBA YOMZANTSI AFRIKA, BANNGA YA VHUKATI YA AFRIKA TSHIPEMBE]
          numerals: [[0.09, 0.05, 0.12, 0.18], [0.64, 0.76, 0.15, 0.2]]
          name_at: [[0.42, 0.06, 0.47, 0.07], [0.14, 0.87, 0.48, 0.08]]
        serial:
          masks: ['@@ ####### @', '@@ ######## @']
          side: back
          copies: 2
          regions: [[0.72, 0.18, 0.24, 0.08], [0.05, 0.26, 0.04, 0.46]]
        history: >-
          The fifty changed most, moving from red toward purple so that it would no longer be confused with the orange
          200. The lone male lion of earlier notes gives way to a family scene.
      - id: za-2023-100
        value: 100
        words: [ONE HUNDRED RAND]
        size: [146, 70]
        estimates: {UNC: 10}
        front: {colors: [blue], numerals: [[0.79, 0.04, 0.12, 0.16], [0.25, 0.6, 0.26, 0.33]], name_at: [[0.11, 0.04, 0.2, 0.12]]}
        back:
          subject: A Cape buffalo and calf
          text: [BANKAKGOLO YA AFRIKA BORWA, BANGIKULU YA AFRIKA-DZONGA]
          numerals: [[0.08, 0.04, 0.15, 0.18], [0.61, 0.75, 0.18, 0.21]]
          name_at: [[0.58, 0.05, 0.35, 0.07], [0.13, 0.88, 0.34, 0.06]]
        serial:
          masks: ['@@ ####### @', '@@ ######## @']
          side: back
          copies: 2
          regions: [[0.72, 0.18, 0.23, 0.08], [0.04, 0.25, 0.04, 0.46]]
        history: >-
          A buffalo and its calf appear on the most used note. Its launch drew debate over a changed spelling in the
          bank's Xitsonga name, which the national language board defended as correct.
      - id: za-2023-200
        value: 200
        words: [TWO HUNDRED RAND]
        size: [152, 70]
        estimates: {UNC: 19}
        front:
          colors: [orange]
          numerals: [[0.79, 0.05, 0.13, 0.15], [0.25, 0.6, 0.3, 0.34]]
          name_at: [[0.11, 0.06, 0.19, 0.11]]
        back:
          subject: A leopard and cub
          text: [IBHANGE LOMBUSO LASENINGIZIMU AFRIKA, BANKAKGOLO YA AFRIKA BORWA]
          numerals: [[0.08, 0.04, 0.16, 0.18], [0.6, 0.75, 0.19, 0.2]]
          name_at: [[0.47, 0.05, 0.47, 0.07], [0.12, 0.88, 0.33, 0.06]]
        serial:
          masks: ['@@ ####### @', '@@ ######## @']
          side: back
          copies: 2
          regions: [[0.73, 0.16, 0.23, 0.09], [0.04, 0.23, 0.04, 0.47]]
        history: >-
          A leopard and her cub complete the set of animal families. The 200 has been South Africa's highest
          denomination since 1994, although it now buys only a fraction of what it did then.
