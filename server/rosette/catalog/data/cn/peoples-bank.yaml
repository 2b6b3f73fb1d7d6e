id: cn-peoples-bank
name: People's Bank of China
country: China
country_code: CN
region: Asia
widely_held: true
years: [1948, null]
pauses: [[1954, 1955], [1957, 1959]]
printed_names: [中国人民银行, 中國人民銀行, ZHONGGUO RENMIN YINHANG]
languages: [zh, zh_Hant]
currencies:
  cny: {code: CNY, unit: Yuan, plural: Yuan, printed: [圆, 圓, YUAN, 角, JIAO, 分]}
history: >-
  The People's Bank was formed in December 1948, as the Communists were winning the civil war. It has issued five series of renminbi,
  the people's currency, with Mongolian, Tibetan, Uyghur and later Zhuang text beside the Chinese.
number_words: {壹: 1, 贰: 2, 伍: 5, 拾: 10, 贰拾: 20, 伍拾: 50, 壹佰: 100}
series:
  - id: cn-fifth
    name: Fifth series renminbi
    years: [1999, null]
    calendar: gregorian
    tender: current
    printer: china-banknote
    material: paper
    rarity: common
    front: {numerals: [[0.26, 0.26, 0.26, 0.23], [0.86, 0.04, 0.12, 0.2]], text: [中国人民银行, 毛泽东, 1893-1976],
        name_at: [[0.19, 0.04, 0.39, 0.13]], words_at: [[0.28, 0.52, 0.23, 0.16]]}
    back: {numerals: [[0.05, 0.05, 0.16, 0.15], [0.9, 0.05, 0.07, 0.2], [0.04, 0.73, 0.36, 0.23]],
        text: [ZHONGGUO RENMIN YINHANG], name_at: [[0.47, 0.06, 0.44, 0.08]]}
    serial: {masks: ['@@########', '@#@#######', '@##@######', '@###@#####', '@####@####'], regions: [[0.02, 0.7, 0.25, 0.13],
        [0.92, 0.34, 0.06, 0.44]]}
    features:
      - {id: raised-print, side: front, at: [0.75, 0.5]}
      - {id: tactile-marks, side: front, at: [0.92, 0.88]}
      - {id: microprint}
    history: >-
      The fifth series appeared on 1 October 1999, the fiftieth anniversary of the People's Republic. It put Liu Wenxi's portrait of
      Mao Zedong on every value, with a Chinese flower beside him and a celebrated landscape behind. Revisions dated 2005, 2015, 2019
      and 2020 strengthened its security, even as mobile payment pushed cash out of daily life in the cities.
    types:
      - id: cn-fifth-1
        value: 1
        words: [壹圆, 1 YUAN]
        size: [130, 63]
        estimates: {UNC: 1}
        front:
          subject: Mao Zedong and an orchid
          numerals: [[0.36, 0.27, 0.07, 0.23], [0.91, 0.06, 0.06, 0.12]]
          colors: [olive, green]
        back: {subject: 'Three Pools Mirroring the Moon, West Lake'}
        features:
          - id: watermark
            side: front
            at: [0.13, 0.5]
            check: Hold the note up to a light. The watermark shows an orchid.
        varieties:
          - {name: '1999', pick: '895', year: 1999}
          - {name: '2019', pick: '912', year: 2019}
        history: >-
          Three stone lanterns stand in Hangzhou's West Lake, where candles are lit in them at the Mid-Autumn Festival.
          Collectors hunt this cheap note for lucky serial numbers.
      - id: cn-fifth-5
        value: 5
        words: [伍圆, 5 YUAN]
        size: [135, 63]
        estimates: {UNC: 2}
        front:
          subject: Mao Zedong and a narcissus
          numerals: [[0.35, 0.3, 0.1, 0.21], [0.88, 0.08, 0.09, 0.17], [0.05, 0.8, 0.05, 0.12]]
          colors: [purple]
        back: {subject: Mount Tai}
        features:
          - id: watermark
            side: front
            at: [0.13, 0.5]
            check: Hold the note up to a light. The watermark shows a narcissus.
        varieties:
          - {name: '1999', pick: '897', estimates: {UNC: 5}, year: 1999}
          - {name: '2005', pick: '903', year: 2005}
          - {name: '2020', year: 2020}
        history: >-
          Mount Tai in Shandong is the foremost of China's five sacred mountains, where emperors sacrificed to heaven.
          The 1999 date had a short run and brings a premium.
      - id: cn-fifth-10
        value: 10
        words: [拾圆, 10 YUAN]
        size: [140, 70]
        estimates: {UNC: 3}
        front:
          subject: Mao Zedong and a Chinese rose
          numerals: [[0.31, 0.27, 0.15, 0.21], [0.89, 0.07, 0.08, 0.14]]
          colors: [blue, gray]
        back: {subject: The Kuimen gate of the Yangtze gorges}
        features:
          - id: watermark
            side: front
            at: [0.13, 0.5]
            check: Hold the note up to a light. The watermark shows a Chinese rose.
          - {id: windowed-thread}
        varieties:
          - {name: '1999', pick: '898', estimates: {UNC: 7}, year: 1999}
          - {name: '2005', pick: '904', year: 2005}
          - {name: '2019', year: 2019}
        history: >-
          The cliffs of Kuimen mark the entrance to the Three Gorges of the Yangtze. Notes dated 1999 lack the word YUAN
          after the back's large numeral and are scarcer.
      - id: cn-fifth-20
        value: 20
        words: [贰拾圆, 20 YUAN]
        size: [145, 70]
        estimates: {UNC: 6}
        front:
          subject: Mao Zedong and a lotus
          numerals: [[0.3, 0.27, 0.16, 0.2], [0.88, 0.05, 0.1, 0.18]]
          colors: [brown, orange]
        back: {subject: The Li River near Guilin}
        features:
          - id: watermark
            side: front
            at: [0.13, 0.5]
            check: Hold the note up to a light. The watermark shows a lotus.
          - {id: security-thread}
        varieties:
          - {name: '1999', pick: '899', estimates: {UNC: 15}, year: 1999}
          - {name: '2005', pick: '905', year: 2005}
          - {name: '2019', year: 2019}
        history: >-
          This was the renminbi's first twenty. Visitors queue at Xingping on the Li River to photograph the note
          against the limestone peaks that it pictures.
      - id: cn-fifth-50
        value: 50
        words: [伍拾圆, 50 YUAN]
        size: [150, 70]
        estimates: {UNC: 12}
        front:
          subject: Mao Zedong and a chrysanthemum
          numerals: [[0.31, 0.29, 0.16, 0.2], [0.88, 0.06, 0.09, 0.17], [0.04, 0.82, 0.08, 0.11]]
          colors: [green]
        back: {subject: The Potala Palace in Lhasa}
        features:
          - id: watermark
            side: front
            at: [0.13, 0.5]
            check: Hold the note up to a light. The watermark shows Mao Zedong.
          - {id: security-thread}
        varieties:
          - {name: '1999', pick: '900', estimates: {UNC: 35}, year: 1999}
          - {name: '2005', pick: '906', year: 2005}
          - {name: '2019', year: 2019}
        history: >-
          The Potala was the winter palace of the Dalai Lamas. The 1999 printing was replaced after only four years in
          use and is the key note of the series.
      - id: cn-fifth-100
        value: 100
        words: [壹佰圆, 100 YUAN]
        years: [1999, 2014]
        size: [155, 77]
        estimates: {UNC: 22}
        front:
          subject: Mao Zedong and plum blossom
          numerals: [[0.26, 0.28, 0.25, 0.22], [0.86, 0.04, 0.12, 0.12], [0.03, 0.84, 0.1, 0.1]]
          colors: [red, pink]
        back: {subject: The Great Hall of the People}
        features:
          - id: watermark
            side: front
            at: [0.13, 0.5]
            check: Hold the note up to a light. The watermark shows Mao Zedong.
          - {id: security-thread}
          - id: color-shift-ink
            side: front
            at: [0.13, 0.87]
            check: Tilt the note. The 100 at lower left turns from green to blue.
          - {id: see-through-register, side: front, at: [0.23, 0.55]}
        varieties:
          - {name: '1999', pick: '901', estimates: {UNC: 35}, year: 1999}
          - {name: '2005', pick: '907', year: 2005}
        history: >-
          The National People's Congress meets in the Great Hall on Tiananmen Square. China's largest note has been
          widely forged, so shops check it; crisp 1999 examples carry a premium.
      - id: cn-fifth-100-2015
        value: 100
        words: [壹佰圆, 100 YUAN]
        years: [2015, null]
        size: [155, 77]
        pick: '909'
        estimates: {UNC: 20}
        front:
          subject: Mao Zedong and a gold 100
          numerals: [[0.28, 0.3, 0.21, 0.18], [0.92, 0.04, 0.06, 0.27]]
          colors: [red, pink]
        back: {subject: The Great Hall of the People, text: [2015年]}
        serial:
          masks: ['@@########', '@#@#######', '@##@######', '@###@#####', '@####@####']
          regions: [[0.02, 0.73, 0.21, 0.09], [0.93, 0.37, 0.05, 0.4]]
          copies: 2
        features:
          - id: watermark
            side: front
            at: [0.13, 0.5]
            check: Hold the note up to a light. The watermark shows Mao Zedong.
          - id: rolling-ink
            side: front
            at: [0.38, 0.38]
            check: Tilt the note. The central 100 turns from gold to green.
          - id: color-shift-thread
            side: front
            at: [0.87, 0.5]
            check: Tilt the note. The thread changes from magenta to green.
          - {id: see-through-register, side: front, at: [0.07, 0.88]}
        history: >-
          The 2015 revision is nicknamed the tycoon gold note for its gleaming central numeral. It also added a vertical
          serial at the right edge, which tells it apart at once.
  - id: cn-fourth
    name: Fourth series renminbi
    years: [1980, 1998]
    calendar: gregorian
    tender: exchangeable
    printer: china-banknote
    material: paper
    rarity: common
    front: {text: [中国人民银行]}
    back: {text: [ZHONGGUO RENMIN YINHANG]}
    serial: {masks: ['@@########', '@#@#######'], copies: 1}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Dated from 1980 but released from 1987, the fourth series belongs to Deng Xiaoping's reform years. Paired portraits of China's
      nationalities replaced the workers and machines of the Mao era, and rising prices brought the first 50 and 100 yuan notes. Most
      values left circulation in May 2018, which set off a wave of collecting inside China.
    types:
      - id: cn-fourth-0.1
        value: 0.1
        numeral: '1'
        label: 1 Jiao
        words: [壹角, YI JIAO]
        pick: '881'
        years: [1980, 1980]
        tender: current
        size: [115, 52]
        estimates: {UNC: 0.5}
        front: {subject: A Gaoshan man and a Manchu man, colors: [brown], numerals: [[0.08, 0.77, 0.08, 0.14],
            [0.89, 0.73, 0.06, 0.18]], name_at: [[0.53, 0.08, 0.4, 0.09]], words_at: [[0.62, 0.41, 0.22, 0.23]]}
        back: {subject: The national emblem, text: ['1980'], name_at: [[0.04, 0.09, 0.56, 0.08]],
            numerals: [[0.14, 0.48, 0.08, 0.24], [0.77, 0.23, 0.07, 0.23]], colors: [brown, purple],
            words_at: [[0.7, 0.5, 0.21, 0.11]]}
        serial: {masks: ['@@########', '@#@#######'], copies: 1, regions: [[0.31, 0.82, 0.26, 0.09]]}
        history: The two men represent the Gaoshan of Taiwan and the Manchu of the northeast. Worth a tenth of a yuan, the note is
          still valid and sold by the bundle.
      - id: cn-fourth-0.2
        value: 0.2
        numeral: '2'
        label: 2 Jiao
        words: [贰角, ER JIAO]
        years: [1980, 1980]
        size: [120, 55]
        pick: '882'
        estimates: {UNC: 1}
        front:
          subject: A Buyei woman and a Korean woman
          numerals: [[0.08, 0.76, 0.06, 0.14], [0.89, 0.74, 0.06, 0.16]]
          words_at: [right]
          name_at: [[0.56, 0.06, 0.35, 0.09]]
          colors: [green, teal]
        back: {subject: The national emblem, text: ['1980'], name_at: [top]}
        serial: {masks: ['@@########', '@#@#######'], copies: 1, regions: [[0.35, 0.83, 0.22, 0.09]]}
        history: >-
          A Buyei woman from Guizhou appears beside one of China's Korean minority. The value was dropped from later
          series, making this the last two jiao note.
      - id: cn-fourth-0.5
        value: 0.5
        numeral: '5'
        label: 5 Jiao
        words: [伍角, WU JIAO]
        pick: '883'
        years: [1980, 1980]
        tender: current
        size: [125, 58]
        estimates: {UNC: 0.6}
        front: {subject: A Miao woman and a Zhuang woman, colors: [purple, red], numerals: [[0.08, 0.74, 0.08, 0.16],
            [0.88, 0.77, 0.06, 0.14]], name_at: [[0.53, 0.07, 0.39, 0.1]], words_at: [[0.63, 0.38, 0.22, 0.22]]}
        back: {subject: The national emblem, text: ['1980'], name_at: [[0.04, 0.08, 0.57, 0.09]], colors: [purple, red, brown],
            numerals: [[0.13, 0.5, 0.1, 0.23], [0.78, 0.23, 0.11, 0.22]], words_at: [[0.73, 0.49, 0.21, 0.11]]}
        serial: {masks: ['@@########', '@#@#######'], copies: 1, regions: [[0.2, 0.83, 0.22, 0.1]]}
        history: The Miao and the Zhuang, China's largest minority, live in the southern hills. Specialists sort this still valid
          note by the way its inks glow under ultraviolet light.
      - id: cn-fourth-1
        value: 1
        words: [壹圆, YI YUAN]
        pick: '884'
        years: [1980, 1998]
        size: [140, 63]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: A Dong woman and a Yao woman
          numerals: [[0.1, 0.73, 0.05, 0.16], [0.85, 0.78, 0.05, 0.13], [0.92, 0.12, 0.04, 0.11]]
          name_at: [[0.17, 0.05, 0.38, 0.1]]
          words_at: [[0.23, 0.34, 0.23, 0.21]]
          colors: [red, pink]
        back: {subject: The Great Wall}
        serial: {masks: ['@@########', '@#@#######'], copies: 1, regions: [[0.54, 0.84, 0.23, 0.08]]}
        features:
          - {id: pattern-watermark, check: Hold the note up to a light. The paper shows a pattern of ancient coins.}
          - {id: raised-print}
        history: Dong and Yao women in festival dress face the Great Wall on the back. It comes dated 1980, 1990 and 1996, and the
          first date is the most sought.
      - id: cn-fourth-2
        value: 2
        words: [贰圆, ER YUAN]
        pick: '885'
        years: [1980, 1996]
        size: [145, 63]
        estimates: {F: 1, XF: 2, UNC: 5}
        front:
          subject: A Uyghur woman and a Yi woman
          numerals: [[0.09, 0.71, 0.07, 0.17], [0.85, 0.75, 0.06, 0.14], [0.91, 0.09, 0.05, 0.12]]
          name_at: [[0.17, 0.05, 0.38, 0.1]]
          words_at: [[0.24, 0.33, 0.22, 0.22]]
          colors: [green]
        back: {subject: 'The Southern Pillar of Heaven rock, Hainan'}
        serial: {masks: ['@@########', '@#@#######'], copies: 1, regions: [[0.55, 0.82, 0.22, 0.08]]}
        features:
          - {id: pattern-watermark, check: Hold the note up to a light. The paper shows a pattern of ancient coins.}
          - {id: raised-print}
        history: The sea rock stands near Sanya on Hainan island. No two yuan note followed this one, and a bright green
          fluorescent printing of 1990 has its own following.
      - id: cn-fourth-5
        value: 5
        words: [伍圆, WU YUAN]
        pick: '886'
        years: [1980, 1998]
        size: [150, 70]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: A Tibetan woman and a Hui man
          numerals: [[0.07, 0.73, 0.08, 0.17], [0.83, 0.76, 0.07, 0.15], [0.9, 0.1, 0.04, 0.11]]
          name_at: [[0.15, 0.03, 0.39, 0.1]]
          words_at: [[0.22, 0.33, 0.24, 0.21]]
          colors: [brown]
        back: {subject: The Wu Gorge of the Yangtze, text: ['1980']}
        serial: {masks: ['@@########', '@#@#######'], copies: 1, regions: [[0.55, 0.8, 0.21, 0.09]]}
        features:
          - {id: pattern-watermark, check: Hold the note up to a light. The paper shows a pattern of ancient coins.}
          - {id: raised-print}
        history: A Tibetan woman and an elderly Hui Muslim appear with cranes and pine. The gorge is shown as it was before the
          Three Gorges Dam raised the river.
      - id: cn-fourth-10
        value: 10
        words: [拾圆, SHI YUAN]
        pick: '887'
        years: [1980, 1998]
        size: [155, 70]
        estimates: {F: 2, XF: 5, UNC: 10}
        front:
          subject: A Han man and a Mongol man
          numerals: [[0.07, 0.74, 0.11, 0.15], [0.82, 0.78, 0.1, 0.12], [0.9, 0.1, 0.05, 0.11]]
          name_at: [[0.17, 0.04, 0.39, 0.1]]
          words_at: [[0.26, 0.33, 0.21, 0.21]]
          colors: [blue, gray]
        back: {subject: Mount Everest, text: ['1980']}
        serial: {masks: ['@@########', '@#@#######'], copies: 1, regions: [[0.56, 0.86, 0.2, 0.08]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a farmer's head.}
          - {id: raised-print}
        history: An older Han man and a young Mongol face a phoenix among peonies, with Everest on the back. The note exists with
          only one date, 1980.
      - id: cn-fourth-50
        value: 50
        words: [伍拾圆, WU SHI YUAN]
        pick: '888'
        years: [1980, 1998]
        size: [160, 77]
        estimates: {F: 10, XF: 20, UNC: 40}
        front:
          subject: 'An intellectual, a farmer and a worker'
          numerals: [[0.07, 0.74, 0.13, 0.13], [0.81, 0.11, 0.12, 0.15]]
          name_at: [[0.05, 0.04, 0.4, 0.1]]
          words_at: [[0.6, 0.71, 0.24, 0.14]]
          colors: [green, black, yellow]
        back: {subject: The Hukou Waterfall of the Yellow River}
        serial: {masks: ['@@########', '@#@#######'], copies: 1, regions: [[0.79, 0.58, 0.19, 0.07]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows a worker's head.}
          - {id: raised-print}
        varieties:
          - {name: '1990', pick: 888b, year: 1990}
          - {name: '1980', pick: 888a, rarity: scarce, estimates: {F: 60, XF: 150, UNC: 350}, year: 1980}
        history: >-
          The bespectacled intellectual marks the rehabilitation of the educated after the Cultural Revolution. The 1980 date, without
          a security thread, is the series' great prize and is often forged.
      - id: cn-fourth-100
        value: 100
        words: [壹佰圆, YI BAI YUAN]
        pick: '889'
        years: [1980, 1998]
        size: [165, 77]
        estimates: {F: 16, XF: 25, UNC: 45}
        front:
          subject: 'Mao Zedong, Zhou Enlai, Liu Shaoqi and Zhu De'
          numerals: [[0.07, 0.72, 0.13, 0.14], [0.8, 0.11, 0.15, 0.15]]
          name_at: [[0.04, 0.04, 0.41, 0.09]]
          words_at: [[0.62, 0.72, 0.23, 0.14]]
          colors: [blue, gray, black]
        back: {subject: The Jinggang Mountains}
        serial: {masks: ['@@########', '@#@#######'], copies: 1, regions: [[0.8, 0.58, 0.18, 0.07]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Mao Zedong in profile.}
          - {id: raised-print}
        varieties:
          - {name: '1990', pick: 889b, year: 1990}
          - {name: '1980', pick: 889a, rarity: scarce, estimates: {F: 25, XF: 70, UNC: 180}, year: 1980}
        history: >-
          Four founders of the People's Republic appear in profile, with the mountains of their first rural base behind. The 1980 date
          has no security thread and is worth much more.
  - id: cn-third
    name: Third series renminbi
    years: [1960, 1986]
    calendar: gregorian
    tender: exchangeable
    printer: china-banknote
    material: paper
    rarity: common
    front: {text: [中国人民银行]}
    back: {text: [ZHONGGUO RENMIN YINHANG]}
    serial: {masks: ['#######', '########'], copies: 1}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Released from 1962, after the split with the Soviet Union, the third series was designed and printed entirely in China. Its tractor
      drivers, machinists and steelworkers picture the planned economy as it wished to be seen. It circulated for 38 years, until July
      2000, and nostalgia has since made it a favorite of Chinese collectors, who study its Roman numeral prefixes.
    types:
      - id: cn-third-0.1
        value: 0.1
        numeral: '1'
        label: 1 Jiao
        words: [壹角, YI JIAO]
        pick: '877'
        years: [1962, 1986]
        size: [105, 50]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Students going to work in the fields, colors: [brown, purple]}
        back: {subject: The national emblem and chrysanthemums, text: ['1962']}
        history: Students march out to farm, illustrating education combined with labor. An early printing with a green back was
          soon withdrawn and is worth hundreds of times more.
      - id: cn-third-0.2
        value: 0.2
        numeral: '2'
        label: 2 Jiao
        words: [贰角, ER JIAO]
        pick: '878'
        years: [1962, 1986]
        size: [110, 50]
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front: {subject: The Yangtze bridge at Wuhan, colors: [green]}
        back: {subject: The national emblem and peonies, text: ['1962']}
        history: The double-deck bridge at Wuhan, opened in 1957, first joined the railways of north and south China. Engraved
          printings are scarcer than the later lithographed ones.
      - id: cn-third-0.5
        value: 0.5
        numeral: '5'
        label: 5 Jiao
        words: [伍角, WU JIAO]
        pick: '880'
        years: [1972, 1986]
        size: [115, 50]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Women in a textile mill, colors: [purple, pink]}
        back: {subject: 'The national emblem, cotton and plum blossom', text: ['1972']}
        history: The last design of the series shows women tending spinning frames. Collectors distinguish printings with and
          without a star watermark, and pay most for the engraved kind.
      - id: cn-third-1
        value: 1
        words: [壹圆, YI YUAN]
        pick: '874'
        years: [1960, 1986]
        size: [131, 57]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: A woman driving a tractor, colors: [red, pink]}
        back: {subject: Sheep at pasture, text: ['1960']}
        features:
          - {id: pattern-watermark, check: 'Hold the note up to a light. The paper shows stars, or stars and ancient coins.'}
        history: >-
          The driver is popularly identified as Liang Jun, celebrated as China's first woman tractor driver. A watermark of stars with
          ancient coins marks the more valuable early printing.
      - id: cn-third-2
        value: 2
        words: [贰圆, ER YUAN]
        pick: '875'
        years: [1960, 1960]
        size: [135, 57]
        rarity: scarce
        estimates: {F: 25, XF: 80, UNC: 200}
        front: {subject: A lathe operator, colors: [green, black]}
        back: {subject: An open-pit mine, text: ['1960']}
        features:
          - {id: pattern-watermark, check: 'Hold the note up to a light. The paper shows stars, or stars and ancient coins.'}
        history: The lathe worker note was largely pulled from use before people thought of saving it. It is now the best-known
          prize of the series, and copies abound.
      - id: cn-third-5
        value: 5
        words: [伍圆, WU YUAN]
        pick: '876'
        years: [1960, 1986]
        size: [142, 63]
        estimates: {F: 4, XF: 12, UNC: 35}
        front: {subject: A steelworker, colors: [brown, red]}
        back: {subject: An open-pit coal mine, text: ['1960']}
        features:
          - {id: pattern-watermark, check: Hold the note up to a light. The paper shows stars.}
          - {id: engraving}
        history: A furnaceman thrusts his rod forward in an image from the drive for steel. The hand engraving is widely thought
          the finest on any renminbi note.
      - id: cn-third-10
        value: 10
        words: [拾圆, SHI YUAN]
        pick: '879'
        years: [1965, 1986]
        size: [157, 72]
        estimates: {F: 4, XF: 12, UNC: 35}
        front: {subject: People's deputies leaving the Great Hall, colors: [black, gray, pink]}
        back: {subject: Tiananmen, text: ['1965']}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Tiananmen with rays of light.}
        history: Known as the Great Unity note for its crowd of delegates of many nationalities, this was China's largest value
          for two decades, and a good part of a month's wage.
  - id: cn-second
    name: Second series renminbi
    years: [1953, 1956]
    calendar: gregorian
    tender: withdrawn
    printer: china-banknote
    material: paper
    rarity: common
    front: {text: [中國人民銀行]}
    back: {text: [中國人民銀行]}
    serial: {masks: ['#######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Dated 1953 and released from March 1955, the second series replaced the inflated money of the civil war at 10,000 to one.
      China could not yet print large notes securely, so the three highest values were made in the Soviet Union. They were
      recalled in 1964, after the two allies fell out. Genuine survivors are costly, and copies are everywhere.
    types:
      - id: cn-second-0.1
        value: 0.1
        numeral: '1'
        label: 1 Jiao
        words: [壹角]
        pick: '863'
        years: [1953, 1953]
        size: [115, 52.5]
        estimates: {F: 5, XF: 25, UNC: 90}
        front: {subject: A tractor at work, colors: [brown, yellow], text: [一九五三年]}
        back: {subject: The national emblem}
        history: >-
          The tractor promised mechanized farming in the first year of the first Five-Year Plan. Printed in large numbers, this is
          among the more affordable notes above the fen.
      - id: cn-second-0.2
        value: 0.2
        numeral: '2'
        label: 2 Jiao
        words: [貳角, 贰角]
        pick: '864'
        years: [1953, 1953]
        size: [120, 55]
        estimates: {F: 10, XF: 60, UNC: 250}
        front: {subject: A steam train, colors: [black, green], text: [一九五三年]}
        back: {subject: The national emblem}
        history: >-
          The locomotive stands for a railway network being rebuilt after twelve years of war. Railway collectors compete with
          Chinese ones for it, and clean examples are hard to find.
      - id: cn-second-0.5
        value: 0.5
        numeral: '5'
        label: 5 Jiao
        words: [伍角]
        pick: '865'
        years: [1953, 1953]
        size: [125, 57.5]
        estimates: {F: 3, XF: 15, UNC: 50}
        front: {subject: A hydroelectric dam, colors: [purple, pink], text: [一九五三年]}
        back: {subject: The national emblem}
        history: >-
          Water pours through the gates of a dam in the northeast. The note stayed in use until a new five jiao arrived in the
          1970s, so it survives in some quantity.
      - id: cn-second-1
        value: 1
        words: [壹圓]
        pick: '866'
        years: [1953, 1953]
        size: [150, 67.5]
        rarity: scarce
        estimates: {F: 60, XF: 300, UNC: 900}
        front: {subject: Tiananmen, colors: [red], text: [一九五三年]}
        back: {subject: The national emblem}
        history: >-
          The red one yuan shows the Gate of Heavenly Peace hung with lanterns. Its ink proved prone to fading, and a darker
          version replaced it after only six years.
      - id: cn-second-1-1956
        value: 1
        words: [壹圓]
        pick: '871'
        years: [1956, 1956]
        size: [150, 67.5]
        rarity: scarce
        estimates: {F: 40, XF: 200, UNC: 600}
        front: {subject: Tiananmen, colors: [black, blue], text: [一九五六年]}
        back: {subject: The national emblem}
        history: >-
          Known to collectors as the black one yuan, this revision dropped the lanterns from the gate and added its two slogans.
          It reached the public in 1961.
      - id: cn-second-2
        value: 2
        words: [貳圓, 贰圓]
        pick: '867'
        years: [1953, 1953]
        size: [155, 70]
        rarity: scarce
        estimates: {F: 50, XF: 250, UNC: 700}
        front: {subject: Pagoda Hill at Yan'an, colors: [blue], text: [一九五三年]}
        back: {subject: The national emblem}
        history: >-
          The pagoda overlooks Yan'an, the town of cave dwellings where the Communists had their headquarters after the Long
          March. Most examples were worn out in daily use.
      - id: cn-second-3
        value: 3
        words: [叁圓]
        pick: '868'
        years: [1953, 1953]
        printer: goznak
        size: [160, 72.5]
        rarity: rare
        estimates: {F: 1500, XF: 4000}
        front: {subject: The Longyuankou bridge in the Jinggang Mountains, colors: [green], text: [一九五三年]}
        back: {subject: The national emblem}
        history: >-
          The only three yuan note of the renminbi borrowed its value from the Soviet three rubles. Few escaped the recall of
          1964, and nearly every example offered cheaply is a copy.
      - id: cn-second-5-1956
        value: 5
        words: [伍圓]
        pick: '872'
        years: [1956, 1956]
        size: [165, 75]
        rarity: scarce
        estimates: {F: 60, XF: 300, UNC: 900}
        front: {subject: A parade of China's nationalities, colors: [brown, yellow], text: [一九五六年]}
        back: {subject: The national emblem}
        history: >-
          Marchers in the dress of many nationalities carry banners calling for unity. This Chinese-made printing of 1962 followed
          a red-brown Soviet one, and comes with two different watermarks.
      - id: cn-second-10
        value: 10
        words: [拾圓]
        pick: '870'
        years: [1953, 1953]
        printer: goznak
        size: [210, 85]
        rarity: very_rare
        estimates: {F: 12000, XF: 30000}
        front: {subject: A worker and a peasant woman, colors: [black, gray], text: [一九五三年]}
        back: {subject: The national emblem}
        history: >-
          The big black ten is the largest renminbi note made for circulation. It was worth too much to put aside when it was
          recalled, so genuine examples are great rarities.
  - id: cn-fen
    name: Fen notes of 1953
    years: [1953, 1953]
    calendar: gregorian
    tender: exchangeable
    printer: china-banknote
    material: paper
    rarity: common
    front: {text: [中國人民銀行, 一九五三年]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The second series of renminbi arrived in 1955, replacing inflated first-series money at 10,000 to one. Its three smallest notes
      showed modern transport and were reprinted for decades, staying valid until 2007. Early printings have a full serial number and
      are much scarcer. The common reissues carry only Roman numerals and survive by the brick.
    types:
      - id: cn-fen-0.01
        value: 0.01
        numeral: '1'
        label: 1 Fen
        words: [壹分]
        pick: '860'
        size: [90, 42.5]
        estimates: {VF: 0.1, UNC: 0.5}
        front:
          subject: A truck
          name_at: [[0.32, 0.07, 0.36, 0.12]]
          words_at: [[0.13, 0.41, 0.24, 0.19]]
          colors: [yellow, brown]
        back: {subject: The national emblem, text: [中國人民銀行]}
        history: Worth a hundredth of a yuan, the yellow truck note is among the cheapest in the world. Many were folded into
          paper pineapples and boats as household ornaments.
      - id: cn-fen-0.02
        value: 0.02
        numeral: '2'
        label: 2 Fen
        words: [贰分, 貳分]
        pick: '861'
        size: [95, 45]
        estimates: {VF: 0.2, UNC: 0.7}
        front:
          subject: A twin-engined airliner
          name_at: [[0.33, 0.09, 0.35, 0.11]]
          words_at: [[0.12, 0.45, 0.22, 0.2]]
          colors: [blue, teal]
        back: {subject: The national emblem}
        history: >-
          The propeller airliner is a Soviet-built Lisunov Li-2, the mainstay of China's early civil aviation. Examples with a seven-digit
          serial sell for many times the usual price.
      - id: cn-fen-0.05
        value: 0.05
        numeral: '5'
        label: 5 Fen
        words: [伍分]
        pick: '862'
        size: [100, 47.5]
        estimates: {VF: 0.3, UNC: 1}
        front:
          subject: A cargo steamer
          name_at: [[0.34, 0.03, 0.33, 0.11]]
          words_at: [[0.12, 0.41, 0.21, 0.19]]
          colors: [green]
        back: {subject: The national emblem}
        history: The steamer is the Hailiao, whose crew defected from the Nationalists and sailed to Dalian in 1949. The numbered
          first printing is the scarcest of the three fen notes.
  - id: cn-commemorative
    name: Commemorative renminbi
    years: [1999, null]
    calendar: gregorian
    tender: current
    commemorative: true
    printer: china-banknote
    rarity: common
    front: {text: [中国人民银行]}
    features:
      - {id: raised-print}
      - {id: microprint}
      - {id: uv-ink}
    history: >-
      The People's Bank issued its first commemorative note in 1999 and has since marked the millennium, the Olympic Games, spaceflight
      and the lunar new year. The notes are legal tender but are almost never spent. They are sold at face value through banks, lately
      by online reservation, and the early ones, printed in small numbers, trade far above it.
    types:
      - id: cn-commemorative-1999-50
        value: 50
        words: [伍拾圆]
        pick: '891'
        years: [1999, 1999]
        material: paper
        size: [165, 80]
        estimates: {UNC: 25}
        front:
          subject: Mao Zedong proclaiming the People's Republic
          text: [庆祝中华人民共和国成立50周年]
          numerals: [[0.05, 0.05, 0.18, 0.24], [0.91, 0.7, 0.06, 0.2]]
          name_at: [[0.25, 0.05, 0.31, 0.1]]
          words_at: [[0.04, 0.7, 0.19, 0.13]]
          colors: [red]
        back: {subject: 'Doves, stone lions and a globe'}
        serial: {masks: ['@########'], regions: [[0.12, 0.86, 0.2, 0.09]], copies: 1}
        history: Mao stands at the microphones on Tiananmen on 1 October 1949. Issued for the fiftieth anniversary of that day,
          this was the first commemorative renminbi note.
      - id: cn-commemorative-2000-100
        value: 100
        words: [壹佰圆]
        pick: '902'
        years: [2000, 2000]
        material: polymer
        size: [165, 80]
        rarity: scarce
        estimates: {UNC: 250}
        front:
          subject: A dragon from the Nine-Dragon Wall
          text: [迎接新世纪纪念钞]
          numerals: [[0.02, 0.06, 0.19, 0.11], [0.74, 0.74, 0.23, 0.19], [0.93, 0.06, 0.05, 0.16]]
          name_at: [[0.25, 0.06, 0.42, 0.11]]
          words_at: [[0.23, 0.82, 0.22, 0.12]]
          colors: [orange, yellow]
        back: {subject: The China Millennium Monument}
        serial: {masks: ['@########'], copies: 1, regions: [[0.03, 0.83, 0.19, 0.08]]}
        history: China's first polymer note welcomed the new century in a year of the dragon. Only ten million were made, and
          souvenir copies far outnumber the real ones.
      - id: cn-commemorative-2008-10
        value: 10
        words: [拾圆]
        pick: '908'
        years: [2008, 2008]
        material: paper
        size: [148.5, 72]
        rarity: scarce
        estimates: {UNC: 350}
        front: {subject: The National Stadium in Beijing, text: [第29届奥林匹克运动会纪念钞], colors: [blue, teal]}
        back: {subject: The Discobolus and athletes}
        history: The Bird's Nest stadium took Mao's place for the Beijing Olympics. Six million notes were snapped up within
          hours, making it the costliest modern Chinese commemorative.
      - id: cn-commemorative-2015-100
        value: 100
        words: [壹佰圆]
        pick: '910'
        years: [2015, 2015]
        material: paper
        size: [155, 77]
        estimates: {UNC: 22}
        front: {subject: A Shenzhou craft docking with Tiangong-1, text: [中国航天纪念钞], colors: [blue]}
        back: {subject: 'Flying machines, from a bird to a space station'}
        history: The spaceflight note climbs from a seabird through early aircraft to an orbiting station. Three hundred million
          were printed, so it sells for little over face value.
      - id: cn-commemorative-2018-50
        value: 50
        words: [伍拾圆]
        years: [2018, 2018]
        material: paper
        size: [150, 70]
        estimates: {UNC: 14}
        front: {subject: Tree rings and details of earlier notes, text: [人民币发行70周年纪念钞], colors: [yellow, brown]}
        back: {subject: The bank's buildings and earlier designs}
        history: Issued for the renminbi's seventieth birthday, the note arranges scenes from all five series around the growth
          rings of a tree, a subject made for collectors.
      - id: cn-commemorative-2022-ice
        value: 20
        words: [贰拾圆, 20 YUAN]
        years: [2022, 2022]
        material: polymer
        size: [145, 70]
        estimates: {UNC: 5}
        front:
          subject: A pair of figure skaters
          text: [第24届冬季奥林匹克运动会纪念钞, BEIJING 2022]
          numerals: [[0.61, 0.57, 0.26, 0.09]]
          name_at: [[0.34, 0.04, 0.57, 0.04]]
          colors: [blue]
          is_vertical: true
        back:
          subject: The National Aquatics Center
          text: [ZHONGGUO RENMIN YINHANG, 第24届冬季奥林匹克运动会纪念, 2022年]
          name_at: [top]
          is_vertical: true
        serial: {masks: [J#########], copies: 1, regions: [[0.41, 0.92, 0.41, 0.04]]}
        features:
          - {id: clear-window, side: front, at: [0.5, 0.8]}
        history: >-
          Beijing became the first city to host both the summer and winter Olympics in 2022. This polymer note for the
          ice sports was sold in a pair with a paper one for snow.
      - id: cn-commemorative-2022-snow
        value: 20
        words: [贰拾圆, 20 YUAN]
        years: [2022, 2022]
        material: paper
        size: [145, 70]
        estimates: {UNC: 5}
        front:
          subject: A freestyle skier
          text: [第24届冬季奥林匹克运动会纪念钞, BEIJING 2022]
          numerals: [[0.58, 0.52, 0.26, 0.1]]
          name_at: [[0.35, 0.04, 0.57, 0.04]]
          colors: [blue, teal]
          is_vertical: true
        back:
          subject: The National Ski Jumping Center and the Great Wall
          text: [ZHONGGUO RENMIN YINHANG, 第24届冬季奥林匹克运动会纪念, 2022年]
          name_at: [[0.08, 0.04, 0.84, 0.04]]
          is_vertical: true
          numerals: [[0.05, 0.43, 0.33, 0.13], [0.73, 0.85, 0.21, 0.12]]
        serial: {masks: [J#########], copies: 1, regions: [[0.13, 0.92, 0.4, 0.04]]}
        history: >-
          The ski jump at Zhangjiakou is shaped like a ruyi, a scepter of good fortune. Two hundred million pairs were
          issued for the Games, so they sell for little over face value.
  - id: cn-zodiac
    name: Lunar new year notes
    years: [2024, null]
    calendar: gregorian
    tender: current
    printer: china-banknote
    material: polymer
    size: [145, 70]
    rarity: common
    commemorative: true
    front: {is_vertical: true, text: [中国人民银行], numerals: [right], name_at: [top]}
    back: {is_vertical: true, text: [ZHONGGUO RENMIN YINHANG], numerals: [top-right, bottom-left], name_at: [bottom]}
    serial: {masks: ['J#########'], copies: 1, regions: [bottom]}
    features:
      - {id: clear-window, side: front, at: [0.5, 0.77]}
      - {id: rolling-ink, side: front}
      - {id: raised-print}
      - {id: tactile-marks, side: front}
    history: >-
      In 2024 the People's Bank began to greet each lunar new year with a polymer note for the animal of the zodiac. About 100 million
      of each are offered at face value through online reservations, which fill within minutes. They are legal tender, but nearly all
      go
      straight into albums and red gift envelopes.
    types:
      - id: cn-zodiac-dragon
        value: 20
        words: [贰拾圆, 20 YUAN]
        years: [2024, 2024]
        estimates: {UNC: 8}
        front:
          subject: A dragon
          numerals: [[0.54, 0.56, 0.26, 0.09]]
          name_at: [[0.33, 0.04, 0.59, 0.04]]
          colors: [orange, yellow, red]
        back: {subject: Children dancing with a dragon lantern, text: [2024年]}
        serial: {masks: [J#########], copies: 1, regions: [[0.42, 0.92, 0.41, 0.04]]}
        history: >-
          The dragon is the most auspicious of the twelve signs, and this was the first note of the cycle. It traded at
          several times its face value as soon as it appeared.
      - id: cn-zodiac-snake
        value: 20
        words: [贰拾圆, 20 YUAN]
        years: [2024, 2025]
        estimates: {UNC: 5}
        front:
          subject: A coiled snake
          numerals: [[0.1, 0.56, 0.27, 0.09]]
          name_at: [[0.33, 0.04, 0.59, 0.04]]
          colors: [pink, red]
        back: {subject: Children hanging new year couplets, text: [2025年]}
        serial: {masks: [J#########], copies: 1, regions: [[0.42, 0.92, 0.41, 0.04]]}
        history: >-
          The snake, politely called the little dragon, is drawn as a folk ornament rather than a predator. Collectors
          who began with the dragon buy it to keep their run complete.
      - id: cn-zodiac-horse
        value: 20
        words: [贰拾圆, 20 YUAN]
        years: [2025, 2026]
        estimates: {UNC: 5}
        front:
          subject: A prancing horse
          numerals: [[0.54, 0.56, 0.26, 0.09]]
          name_at: [[0.33, 0.04, 0.59, 0.04]]
          colors: [pink, yellow]
        back: {subject: Children at play, text: [2026年]}
        serial: {masks: [J#########], copies: 1, regions: [[0.42, 0.92, 0.41, 0.04]]}
        history: >-
          In Chinese greetings the horse stands for swift success, which makes this a popular gift. Serial numbers
          without a four, an unlucky digit, sell for a little more.
