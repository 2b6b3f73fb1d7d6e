id: bg-national-bank
name: Bulgarian National Bank
country: Bulgaria
country_code: BG
region: Europe
years: [1879, 2025]
pauses: [[1952, 1961], [2021, 2025]]
printed_names: [БЪЛГАРСКА НАРОДНА БАНКА, НАРОДНА РЕПУБЛИКА БЪЛГАРИЯ]
languages: [bg]
currencies:
  bgn:
    code: BGN
    unit: Lev
    plural: Leva
    printed: [ЛЕВА, ЛЕВ]
    successor: {code: EUR, units: 1.95583}
  bgl: {code: BGL, unit: Lev, plural: Leva, printed: [ЛЕВА, ЛЕВ]}
history: The Bulgarian National Bank was founded in 1879, a year after liberation from Ottoman rule. The lev lost three zeros in
  1999 and was then pegged to the euro, which replaced it on 1 January 2026.
series:
  - id: bg-1999
    name: Last lev series
    years: [1999, 2020]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: bulgarian-national-bank
    material: paper
    front: {text: [БЪЛГАРСКА НАРОДНА БАНКА]}
    back: {text: [ЗА ПОДПРАВКА ВИНОВНИТЕ СЕ НАКАЗВАТ СЪГЛАСНО ЗАКОНА]}
    serial: {masks: ['[А-Я][А-Я] #######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: After a banking collapse and hyperinflation in 1997, Bulgaria tied its currency to the Deutsche Mark, and in 1999
      removed three zeros so that the two were equal. The notes honor figures of faith, learning and the arts, with upright
      portraits. The peg held unchanged until the euro arrived in January 2026, and the national bank exchanges these notes
      without time limit.
    types:
      - id: bg-1999-1
        value: 1
        words: [ЕДИН ЛЕВ]
        pick: '114'
        years: [1999, 1999]
        size: [112, 60]
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Saint John of Rila
          text: [Св. Иван Рилски, 876-946, УПРАВИТЕЛ, ГЛАВЕН КАСИЕР]
          colors: [red, yellow]
          numerals: [[0.78, 0.55, 0.1, 0.29]]
          name_at: [[0.93, 0.04, 0.04, 0.75]]
          words_at: [[0.14, 0.05, 0.03, 0.24]]
        back:
          subject: The church of Rila Monastery
          numerals: [[0.13, 0.58, 0.1, 0.28], [0.88, 0.12, 0.07, 0.09]]
          name_at: [[0.03, 0.04, 0.04, 0.81]]
          words_at: [[0.1, 0.88, 0.15, 0.06], [0.9, 0.24, 0.05, 0.47]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.67, 0.06, 0.24, 0.07], [0.19, 0.87, 0.24, 0.07]]}
        history: The tenth-century hermit John of Rila, Bulgaria's patron saint, is shown from an icon. The monastery that grew up
          near his cave is on the back. A coin replaced the note after only a few years.
      - id: bg-1999-2
        value: 2
        words: [ДВА ЛЕВА]
        pick: '115'
        years: [1999, 2005]
        size: [116, 64]
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: Paisius of Hilendar
          text: [ПАИСИЙ ХИЛЕНДАРСКИ, 1722-1773]
          colors: [purple, blue]
          numerals: [[0.81, 0.61, 0.1, 0.26]]
          name_at: [[0.94, 0.04, 0.04, 0.8]]
          words_at: [[0.14, 0.06, 0.03, 0.25]]
        back:
          subject: Seals of medieval Bulgarian rulers
          numerals: [[0.1, 0.62, 0.09, 0.25], [0.9, 0.14, 0.08, 0.15]]
          name_at: [[0.03, 0.05, 0.03, 0.73]]
          words_at: [[0.06, 0.86, 0.16, 0.07], [0.86, 0.16, 0.04, 0.32]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.71, 0.05, 0.23, 0.08], [0.19, 0.85, 0.23, 0.08]]}
        history: The monk Paisius wrote a history of the Bulgarians on Mount Athos in 1762, which began the national revival. His
          note was gradually replaced by a coin from 2015, and has only two dates.
      - id: bg-1999-5
        value: 5
        words: [ПЕТ ЛЕВА]
        pick: '116'
        size: [121, 67]
        estimates: {VF: 4, UNC: 7}
        front:
          subject: Ivan Milev
          text: [ИВАН МИЛЕВ, 1897-1927]
          colors: [red]
          numerals: [[0.78, 0.61, 0.1, 0.22]]
          name_at: [[0.94, 0.04, 0.04, 0.8]]
          words_at: [[0.16, 0.05, 0.04, 0.26]]
        back:
          subject: Details of his paintings
          numerals: [[0.12, 0.61, 0.08, 0.21], [0.88, 0.18, 0.09, 0.15]]
          name_at: [[0.02, 0.06, 0.04, 0.74]]
          words_at: [[0.09, 0.83, 0.15, 0.07], [0.84, 0.19, 0.04, 0.25]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.72, 0.04, 0.22, 0.08], [0.18, 0.84, 0.22, 0.08]]}
        features:
          - {id: holographic-stripe, side: front}
        history: Ivan Milev blended folk art and icon painting with Art Nouveau before dying of influenza at twenty-nine. Figures
          from his pictures fill the back. As the smallest note at the changeover, it was widely kept as a souvenir.
      - id: bg-1999-10
        value: 10
        words: [ДЕСЕТ ЛЕВА]
        pick: '117'
        size: [126, 70]
        estimates: {VF: 7, UNC: 12}
        front:
          subject: Petar Beron
          text: [ПЕТЪР БЕРОН, 1799-1871, БУКВАРЬ]
          colors: [olive, green]
          numerals: [[0.78, 0.62, 0.16, 0.21]]
          name_at: [[0.94, 0.04, 0.04, 0.79]]
          words_at: [[0.16, 0.04, 0.03, 0.39]]
        back:
          subject: His astronomical drawings and a telescope
          numerals: [[0.09, 0.63, 0.13, 0.2], [0.89, 0.14, 0.1, 0.22]]
          name_at: [[0.02, 0.05, 0.04, 0.74]]
          words_at: [[0.07, 0.84, 0.17, 0.07], [0.86, 0.15, 0.03, 0.33]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.73, 0.07, 0.21, 0.07], [0.21, 0.85, 0.21, 0.08]]}
        features:
          - {id: holographic-stripe, side: front}
        history: Petar Beron wrote the first modern Bulgarian schoolbook in 1824, known as the Fish Primer for the whale pictured
          in it. The design was carried over from the 10,000 leva of the inflation years.
      - id: bg-1999-20
        value: 20
        words: [ДВАДЕСЕТ ЛЕВА]
        pick: '118'
        size: [131, 73]
        estimates: {VF: 13, UNC: 21}
        front:
          subject: Stefan Stambolov
          text: [СТЕФАН СТАМБОЛОВ, 1854-1895]
          colors: [blue]
          numerals: [[0.78, 0.62, 0.16, 0.21]]
          name_at: [[0.94, 0.04, 0.04, 0.79]]
          words_at: [[0.16, 0.04, 0.03, 0.39]]
        back:
          subject: The Eagles' and Lions' bridges in Sofia
          numerals: [[0.06, 0.65, 0.15, 0.2], [0.89, 0.1, 0.08, 0.24]]
          name_at: [[0.02, 0.04, 0.03, 0.77]]
          words_at: [[0.06, 0.85, 0.16, 0.11], [0.83, 0.13, 0.03, 0.43]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.73, 0.04, 0.21, 0.08], [0.17, 0.86, 0.21, 0.08]]}
        features:
          - {id: holographic-stripe, side: front}
        history: Stefan Stambolov, a revolutionary turned forceful prime minister, modernized the young state and was cut down by
          assassins in 1895. The back shows ornaments from two Sofia bridges built while he governed.
      - id: bg-1999-50
        value: 50
        words: [ПЕТДЕСЕТ ЛЕВА]
        pick: '119'
        size: [136, 76]
        estimates: {VF: 32, UNC: 48}
        front:
          subject: Pencho Slaveykov
          text: [ПЕНЧО СЛАВЕЙКОВ, 1866-1912]
          colors: [brown, yellow]
          numerals: [[0.78, 0.61, 0.17, 0.22]]
          name_at: [[0.95, 0.02, 0.04, 0.82]]
          words_at: [[0.16, 0.02, 0.04, 0.37]]
        back:
          subject: Illustrations from his poems
          numerals: [[0.06, 0.61, 0.17, 0.22], [0.89, 0.13, 0.1, 0.29]]
          name_at: [[0.05, 0.04, 0.03, 0.76]]
          words_at: [[0.06, 0.83, 0.19, 0.06], [0.86, 0.14, 0.03, 0.4]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.75, 0.03, 0.2, 0.08], [0.18, 0.86, 0.2, 0.09]]}
        features:
          - {id: holographic-stripe, side: front}
        history: Pencho Slaveykov brought European modernism to Bulgarian poetry and directed the national theater and library. He
          was proposed for the Nobel Prize shortly before his death in 1912. This was the usual note of cash machines.
      - id: bg-1999-100
        value: 100
        words: [СТО ЛЕВА]
        pick: '120'
        years: [2003, 2018]
        size: [141, 79]
        estimates: {UNC: 80}
        front:
          subject: Aleko Konstantinov
          text: [АЛЕКО КОНСТАНТИНОВ, 1863-1897]
          colors: [green]
          numerals: [[0.73, 0.61, 0.22, 0.22]]
          name_at: [[0.93, 0.05, 0.04, 0.76]]
          words_at: [[0.15, 0.05, 0.03, 0.27]]
        back:
          subject: His books and manuscripts
          numerals: [[0.07, 0.63, 0.19, 0.19], [0.89, 0.18, 0.09, 0.35]]
          name_at: [[0.03, 0.04, 0.03, 0.76]]
          words_at: [[0.1, 0.81, 0.12, 0.07], [0.86, 0.1, 0.04, 0.27]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.75, 0.06, 0.18, 0.07], [0.18, 0.84, 0.19, 0.07]]}
        history: Aleko Konstantinov created Bay Ganyo, the best-known comic figure in Bulgarian literature, and founded the
          country's hiking movement. His was the highest value of the lev before the euro.
  - id: bg-1974
    name: People's republic notes
    years: [1962, 1990]
    calendar: gregorian
    tender: withdrawn
    printer: goznak
    rarity: common
    material: paper
    currency: bgl
    front: {text: [БЪЛГАРСКА НАРОДНА БАНКА, НАРОДНА РЕПУБЛИКА БЪЛГАРИЯ]}
    serial: {masks: ['[А-Я][А-Я] ######', '[А-Я][А-Я] #######'], copies: 2}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
    history: Communist Bulgaria revalued the lev in 1962 and issued small notes on the Soviet pattern. They were reissued with the
      date 1974 after a change to the state arms, and served until the regime fell. The low values show landmarks and the high
      ones the party's founding hero. Visitors to the Black Sea resorts were forbidden to take them home, but many did.
    types:
      - id: bg-1974-1
        value: 1
        words: [ЕДИН ЛЕВ]
        pick: '93'
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: The state arms, colors: [brown]}
        back: {subject: The monument at Shipka Pass}
        varieties:
          - {year: 1962, pick: '88'}
          - {year: 1974, pick: '93'}
        history: The stone tower on the back marks the pass where Bulgarian volunteers and Russian troops held off an Ottoman army
          in 1877. The subject suited a government that stressed its friendship with Moscow.
      - id: bg-1974-2
        value: 2
        words: [ДВА ЛЕВА]
        pick: '94'
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: The state arms, colors: [green]}
        back: {subject: A woman picking grapes}
        varieties:
          - {year: 1962, pick: '89'}
          - {year: 1974, pick: '94'}
        history: A young woman gathers grapes, for Bulgaria supplied much of the Eastern bloc's wine and fruit. The note dated
          1962 is somewhat scarcer than the nearly identical one of 1974.
      - id: bg-1974-5
        value: 5
        words: [ПЕТ ЛЕВА]
        pick: '95'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: The state arms, colors: [red, brown]}
        back: {subject: A Black Sea resort}
        varieties:
          - {year: 1962, pick: '90'}
          - {year: 1974, pick: '95'}
        history: The coastal view on the back advertises the beach resorts that the state built to earn hard currency. They became
          the favorite holiday destination of East Germans, Czechs and Poles.
      - id: bg-1974-10
        value: 10
        words: [ДЕСЕТ ЛЕВА]
        pick: '96'
        size: [119, 62]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Georgi Dimitrov
          colors: [blue]
          numerals: [[0.56, 0.24, 0.14, 0.29], [0.07, 0.78, 0.08, 0.18], [0.87, 0.7, 0.05, 0.1]]
          name_at: [[0.27, 0.06, 0.49, 0.15]]
          words_at: [[0.42, 0.43, 0.3, 0.25]]
        back:
          subject: A factory
          text: [БЪЛГАРСКА НАРОДНА БАНКА, БАНКНОТАТА Е ОБЕЗПЕЧЕНА СЪС ЗЛАТО И ВСИЧКИ АКТИВИ НА БАНКАТА]
          numerals: [[0.29, 0.05, 0.12, 0.26], [0.79, 0.63, 0.12, 0.24], [0.06, 0.7, 0.08, 0.14]]
          name_at: [[0.42, 0.09, 0.52, 0.17]]
          words_at: [[0.28, 0.55, 0.49, 0.22]]
        serial:
          masks: ['[А-Я][А-Я] ######', '[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.04, 0.54, 0.22, 0.1], [0.72, 0.84, 0.21, 0.1]]
        varieties:
          - {year: 1962, pick: '91'}
          - {year: 1974, pick: '96'}
        history: Georgi Dimitrov won fame by defying Göring at the Reichstag fire trial in 1933, and became Bulgaria's first
          communist leader. His embalmed body lay in a Sofia mausoleum for as long as this note circulated.
      - id: bg-1974-20
        value: 20
        words: [ДВАДЕСЕТ ЛЕВА]
        pick: '97'
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Georgi Dimitrov, colors: [brown, purple]}
        back: {subject: A factory}
        varieties:
          - {year: 1962, pick: '92'}
          - {year: 1974, pick: '97'}
        history: The highest value in ordinary use repeats Dimitrov's portrait, with heavy industry on the back. It represented
          several days' pay until prices were freed in 1991, when savings in such notes melted away.
  - id: bg-1951
    name: 1951 issue
    years: [1951, 1951]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    currency: bgl
    front: {text: [НАРОДНА РЕПУБЛИКА БЪЛГАРИЯ]}
    serial: {masks: ['[А-Я][А-Я] ######'], copies: 2}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
    history: These notes were printed in the Soviet Union for the confiscatory currency reform of May 1952, and look much like
      Stalin's rubles. They picture the collective farms and building projects of the first five-year plan. The series was
      replaced in 1962, and the unissued reserves were later sold off by the crate, so that perfect examples are far more common
      than used ones.
    types:
      - id: bg-1951-3
        value: 3
        words: [ТРИ ЛЕВА]
        pick: '81'
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: The state arms
          text: [ДЪРЖАВЕН СЪКРОВИЩЕН БИЛЕТ, '1951']
          colors: [green]
          numerals: [[0.53, 0.33, 0.14, 0.36]]
          name_at: [[0.15, 0.07, 0.53, 0.17]]
          words_at: [[0.17, 0.63, 0.37, 0.16]]
        back: {subject: Hands holding a hammer and sickle, is_vertical: true}
        serial: {masks: ['[А-Я][А-Я] ######'], copies: 2, regions: [[0.29, 0.22, 0.2, 0.1], [0.78, 0.83, 0.21, 0.1]]}
        history: The three leva borrowed a Russian denomination and its traditional green color. Two hands raise a hammer and
          sickle on the back. It is one of the cheapest notes of its age from any country.
      - id: bg-1951-5
        value: 5
        words: [ПЕТ ЛЕВА]
        pick: '82'
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: The state arms
          text: [ДЪРЖАВЕН СЪКРОВИЩЕН БИЛЕТ, '1951']
          colors: [blue]
          numerals: [[0.68, 0.08, 0.08, 0.28], [0.15, 0.32, 0.1, 0.27], [0.54, 0.32, 0.11, 0.27]]
          name_at: [[0.13, 0.12, 0.53, 0.2]]
          words_at: [[0.08, 0.6, 0.39, 0.27]]
        back: {subject: Hands holding a hammer and sickle, is_vertical: true}
        serial: {masks: ['[А-Я][А-Я] ######'], copies: 2, regions: [[0.78, 0.06, 0.2, 0.1], [0.45, 0.7, 0.2, 0.1]]}
        history: Like the one and the three, this small blue note was issued in the name of the state treasury rather than the
          bank. It usually comes to collectors in a complete set, fresh from the bundle.
      - id: bg-1951-10
        value: 10
        words: [ДЕСЕТ ЛЕВА]
        pick: '83'
        size: [135, 70]
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: Georgi Dimitrov
          colors: [brown, red]
          numerals:
            - [0.83, 0.57, 0.11, 0.17]
            - [0.04, 0.76, 0.1, 0.18]
            - [0.38, 0.44, 0.12, 0.21]
            - [0.05, 0.13, 0.08, 0.16]
            - [0.69, 0.13, 0.07, 0.16]
          name_at: [[0.14, 0.06, 0.56, 0.22]]
          words_at: [[0.32, 0.66, 0.34, 0.27]]
        back: {subject: A farm tractor, text: ['1951']}
        serial: {masks: ['[А-Я][А-Я] ######'], copies: 2, side: back}
        history: Georgi Dimitrov, who had died in 1949, takes the place that Lenin held on Soviet notes. The tractor on the back
          promotes the collective farms into which Bulgaria's smallholders were then being forced.
      - id: bg-1951-25
        value: 25
        words: [ДВАДЕСЕТ И ПЕТ ЛЕВА]
        pick: '84'
        estimates: {F: 0.2, XF: 0.6, UNC: 1.5}
        front:
          subject: Georgi Dimitrov
          colors: [blue, gray]
          numerals: [[0.03, 0.71, 0.16, 0.26], [0.67, 0.68, 0.12, 0.23], [0.85, 0.69, 0.09, 0.13], [0.07, 0.06, 0.07, 0.14]]
          name_at: [[0.31, 0.04, 0.48, 0.18]]
          words_at: [[0.34, 0.36, 0.45, 0.42]]
        back: {subject: Workers laying a railway, text: ['1951']}
        serial: {masks: ['[А-Я][А-Я] ######'], copies: 2, side: back}
        history: The back shows one of the youth brigades that built railways and dams by hand, unpaid, in the late 1940s. The
          scene makes this inexpensive note a regular in railway collections.
      - id: bg-1951-50
        value: 50
        words: [ПЕТДЕСЕТ ЛЕВА]
        pick: '85'
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Georgi Dimitrov
          colors: [brown]
          numerals: [[0.86, 0.74, 0.09, 0.14], [0.04, 0.78, 0.08, 0.16], [0.74, 0.6, 0.07, 0.17]]
          name_at: [[0.15, 0.07, 0.56, 0.24]]
          words_at: [[0.33, 0.57, 0.44, 0.33]]
        back: {subject: A woman with baskets of roses, text: ['1951']}
        serial: {masks: ['[А-Я][А-Я] ######'], copies: 2, side: back}
        history: A smiling woman carries blooms from the Valley of Roses, which supplies much of the world's rose oil for perfume.
          It is the most cheerful picture in an otherwise stern series.
      - id: bg-1951-100
        value: 100
        words: [СТО ЛЕВА]
        pick: '86'
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Georgi Dimitrov
          colors: [green]
          numerals: [[0.82, 0.7, 0.11, 0.1], [0.34, 0.48, 0.22, 0.22], [0.05, 0.11, 0.09, 0.18], [0.04, 0.75, 0.1, 0.19]]
          name_at: [[0.27, 0.05, 0.47, 0.3]]
          words_at: [[0.35, 0.67, 0.32, 0.15]]
        back: {subject: A woman with grapes, text: ['1951']}
        serial: {masks: ['[А-Я][А-Я] ######'], copies: 2, side: back}
        history: A vineyard worker shows off the harvest on the back of this large green note. In the reform of 1952 it took as
          many as ten thousand old leva in cash to obtain one.
      - id: bg-1951-200
        value: 200
        words: [ДВЕСТА ЛЕВА]
        pick: '87'
        size: [175, 90]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: Georgi Dimitrov
          text: ['1951']
          colors: [gray, black]
          numerals: [[0.35, 0.69, 0.16, 0.27], [0.66, 0.05, 0.13, 0.26], [0.82, 0.63, 0.1, 0.15]]
          name_at: [[0.03, 0.05, 0.65, 0.16]]
          words_at: [[0.02, 0.65, 0.37, 0.3]]
        back: {subject: Women harvesting tobacco}
        serial: {masks: ['[А-Я][А-Я] ######'], copies: 2, side: back}
        history: Tobacco, shown being picked on the back, was Bulgaria's most valuable export. This was the highest value to
          circulate, since a note of 500 leva was printed but never released.
  - id: bg-1991
    name: Transition-era leva
    years: [1991, 1997]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    currency: bgl
    front: {text: [БЪЛГАРСКА НАРОДНА БАНКА]}
    serial: {masks: ['[А-Я][А-Я] #######']}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: After the fall of communism, Bulgaria replaced party heroes and factories with artists, builders and figures from its
      medieval past. The notes were handsome but the economy was not. A wave of bank failures led to hyperinflation in early 1997,
      when monthly wages fell to a few dollars. In 1999 a thousand of these leva became one new lev.
    types:
      - id: bg-1991-20
        value: 20
        words: [ДВАДЕСЕТ ЛЕВА]
        pick: '100'
        years: [1991, 1991]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: 'Desislava, from a fresco at Boyana'
          colors: [blue, green]
          numerals: [[0.76, 0.48, 0.21, 0.27], [0.07, 0.11, 0.09, 0.12]]
          name_at: [[0.54, 0.39, 0.43, 0.1]]
        back:
          subject: The Boyana Church
          numerals: [[0.03, 0.48, 0.21, 0.27], [0.3, 0.09, 0.09, 0.12], [0.86, 0.09, 0.09, 0.12]]
          name_at: [[0.03, 0.39, 0.42, 0.1]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.03, 0.39, 0.24, 0.11], [0.72, 0.74, 0.24, 0.11]]}
        history: The noblewoman Desislava was painted in 1259 on the wall of the little Boyana Church near Sofia, in a lifelike
          style that anticipates the Renaissance. Hers was the first Bulgarian note without communist emblems.
      - id: bg-1991-50
        value: 50
        words: [ПЕТДЕСЕТ ЛЕВА]
        pick: '101'
        years: [1992, 1992]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Hristo G. Danov
          text: [ХРИСТО Г. ДАНОВ]
          colors: [purple]
          numerals: [[0.73, 0.46, 0.25, 0.32], [0.06, 0.08, 0.11, 0.13]]
          name_at: [[0.52, 0.4, 0.43, 0.08]]
          words_at: [[0.53, 0.51, 0.22, 0.21]]
        back: {subject: A printing press}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.04, 0.36, 0.22, 0.09], [0.75, 0.78, 0.22, 0.1]]}
        history: >-
          Hristo Danov founded Bulgarian book publishing while the country was still under Ottoman rule, selling
          schoolbooks from town to town. The back shows an old press.
      - id: bg-1991-100
        value: 100
        words: [СТО ЛЕВА]
        pick: '102'
        years: [1991, 1993]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Zahari Zograf
          text: [ЗАХАРИ ХРИСТОВИЧ ЖИВОПИСЕЦ]
          colors: [brown, red]
          numerals: [[0.67, 0.46, 0.31, 0.32], [0.06, 0.08, 0.12, 0.12]]
          name_at: [[0.5, 0.4, 0.46, 0.08]]
          words_at: [[0.54, 0.51, 0.15, 0.22]]
        back: {subject: His fresco of the Wheel of Life}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.04, 0.4, 0.21, 0.09], [0.74, 0.79, 0.21, 0.09]]}
        history: Zahari Zograf painted the walls of Bulgaria's great monasteries in the nineteenth century, and boldly included
          his own portrait. His Wheel of Life, showing the rise and fall of human fortunes, proved an apt choice.
      - id: bg-1991-200
        value: 200
        words: [ДВЕСТА ЛЕВА]
        pick: '103'
        years: [1992, 1992]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Ivan Vazov
          text: [ИВАН ВАЗОВ, 1850-1921]
          colors: [brown, orange]
          numerals: [[0.65, 0.46, 0.35, 0.32], [0.05, 0.08, 0.15, 0.13]]
          name_at: [[0.51, 0.4, 0.46, 0.08]]
          words_at: [[0.49, 0.51, 0.19, 0.22]]
        back: {subject: A lyre and lines of his verse}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.04, 0.4, 0.2, 0.09], [0.76, 0.78, 0.21, 0.08]]}
        history: Ivan Vazov wrote Under the Yoke, the national novel of the rising against the Ottomans. Worth about eight dollars
          when it appeared, his note would not pay for a tram ticket five years later.
      - id: bg-1991-500
        value: 500
        words: [ПЕТСТОТИН ЛЕВА]
        pick: '104'
        years: [1993, 1993]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Dobri Hristov, colors: [green]}
        back: {subject: The Varna opera house}
        history: The composer Dobri Hristov wrote choral and church music based on Bulgarian folk rhythms. The back shows the
          opera house of his native Varna, with gulls above it.
      - id: bg-1991-1000
        value: 1000
        words: [ХИЛЯДА ЛЕВА]
        pick: '105'
        years: [1994, 1997]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Vasil Levski, colors: [green, brown]}
        back: {subject: His monument in Sofia}
        history: Vasil Levski organized secret committees against Ottoman rule and was hanged in 1873. A thousand leva was fixed
          at one Deutsche Mark when a currency board ended the inflation in 1997.
      - id: bg-1991-2000
        value: 2000
        words: [ДВЕ ХИЛЯДИ ЛЕВА]
        pick: '107'
        years: [1994, 1996]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Nikola Fichev, colors: [blue, gray]}
        back: {subject: His buildings and plans}
        history: The self-taught master builder Kolyu Ficheto raised churches and bridges across northern Bulgaria in the
          nineteenth century. His note lost nearly all its value in the winter of 1996.
      - id: bg-1991-5000
        value: 5000
        words: [ПЕТ ХИЛЯДИ ЛЕВА]
        pick: '108'
        years: [1996, 1997]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: Zahari Stoyanov, colors: [purple]}
        back: {subject: A monument and his writings}
        history: Zahari Stoyanov took part in the April Uprising of 1876 and became its chronicler. The value was added during the
          banking collapse and became five new leva in 1999.
      - id: bg-1991-10000-1996
        value: 10000
        words: [ДЕСЕТ ХИЛЯДИ ЛЕВА]
        pick: '109'
        years: [1996, 1996]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Vladimir Dimitrov, colors: [brown, purple], text: ['1996']}
        back: {subject: A girl from one of his paintings}
        history: Vladimir Dimitrov, called the Master, painted peasant girls among fruit and flowers. His note was replaced after
          only a year by a smaller one with a different portrait.
      - id: bg-1991-10000-1997
        value: 10000
        words: [ДЕСЕТ ХИЛЯДИ ЛЕВА]
        pick: '112'
        years: [1997, 1997]
        size: [126, 70]
        estimates: {F: 2, XF: 6, UNC: 14}
        front: {subject: Petar Beron, colors: [olive, green], is_vertical: true, text: [ПЕТЪР БЕРОН]}
        back: {subject: A telescope and drawings from his primer}
        history: Petar Beron wrote the first modern Bulgarian schoolbook. The design was kept for the ten leva when three zeros
          were removed in 1999, so the two are easily confused.
      - id: bg-1991-50000
        value: 50000
        words: [ПЕТДЕСЕТ ХИЛЯДИ ЛЕВА]
        pick: '113'
        years: [1997, 1997]
        estimates: {F: 8, XF: 20, UNC: 45}
        front: {subject: Saints Cyril and Methodius, colors: [purple, brown], is_vertical: true}
        back: {subject: Buildings of the old Bulgarian capitals}
        history: The highest value in Bulgarian history honors the brothers who created the first Slavic alphabet. It was issued
          at the peak of the inflation and exchanged two years later.
