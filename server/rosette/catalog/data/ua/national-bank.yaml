id: ua-national-bank
name: National Bank of Ukraine
country: Ukraine
country_code: UA
region: Europe
years: [1991, null]
printed_names: [НАЦІОНАЛЬНИЙ БАНК УКРАЇНИ, УКРАЇНА]
languages: [uk]
currencies:
  uah: {code: UAH, unit: Hryvnia, plural: Hryvnias, printed: [ГРИВЕНЬ, ГРИВНІ, ГРИВНЯ]}
  uak:
    code: UAK
    unit: Karbovanets
    plural: Karbovantsiv
    printed: [КАРБОВАНЦІВ, КАРБОВАНЦІ, КАРБОВАНЕЦЬ]
history: Ukraine's central bank was founded in 1991, the year of independence. Its temporary karbovanets coupons were consumed by
  hyperinflation, and in September 1996 it introduced the hryvnia, named after the silver ingots of Kyivan Rus.
series:
  - id: ua-2014
    name: Fourth hryvnia series
    years: [2014, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: ukraine-banknote-works
    material: paper
    front: {text: [УКРАЇНА, НАЦІОНАЛЬНИЙ БАНК УКРАЇНИ, ГОЛОВА]}
    serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: electrotype}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: Ukraine began upgrading its notes in 2015, keeping the people and colors of the previous series but redrawing them
      with bolder layouts and modern optical features. A new top value followed in 2019. The series has served throughout the war
      with Russia, and printings from 2024 add the salute 'Glory to Ukraine! Glory to the heroes!' to the back.
    types:
      - id: ua-2014-20
        value: 20
        words: [ДВАДЦЯТЬ ГРИВЕНЬ]
        pick: A126
        years: [2018, null]
        size: [130, 69]
        estimates: {UNC: 1.5}
        front:
          subject: Ivan Franko
          text: [ІВАН ФРАНКО, 'Земле, моя всеплодющая мати']
          colors: [green]
          numerals: [[0.08, 0.72, 0.19, 0.24], [0.86, 0.11, 0.12, 0.27]]
          name_at: [[0.02, 0.03, 0.3, 0.07], [0.63, 0.04, 0.18, 0.08]]
          words_at: [[0.87, 0.57, 0.1, 0.37]]
        back:
          subject: The Lviv Opera House
          text: [Львівський оперний театр]
          numerals: [[0.76, 0.74, 0.14, 0.22], [0.04, 0.02, 0.11, 0.21], [0.04, 0.75, 0.11, 0.22]]
          words_at: [[0.13, 0.05, 0.48, 0.19]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.24, 0.85, 0.25, 0.09], [0.93, 0.26, 0.05, 0.54]]
        features:
          - {id: color-shift-ink, side: front}
        history: Ivan Franko was a poet, novelist and political activist in Austrian-ruled Galicia. The back shows the opera house
          in Lviv, his adopted city. A 2021 version with an emblem for thirty years of independence is the one that collectors
          look for.
      - id: ua-2014-50
        value: 50
        words: [П'ЯТДЕСЯТ ГРИВЕНЬ]
        years: [2019, null]
        size: [136, 72]
        estimates: {UNC: 2.5}
        front:
          subject: Mykhailo Hrushevsky
          text: [МИХАЙЛО ГРУШЕВСЬКИЙ]
          colors: [purple]
          numerals: [[0.13, 0.77, 0.15, 0.18], [0.89, 0.16, 0.09, 0.21]]
          name_at: [[0.04, 0.04, 0.31, 0.07], [0.66, 0.06, 0.15, 0.07]]
          words_at: [[0.9, 0.51, 0.09, 0.43]]
        back:
          subject: The Central Rada building in Kyiv
          numerals: [[0.78, 0.75, 0.12, 0.21], [0.06, 0.01, 0.09, 0.21], [0.04, 0.77, 0.09, 0.23]]
          words_at: [[0.23, 0.03, 0.41, 0.2]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.24, 0.79, 0.25, 0.09], [0.94, 0.25, 0.04, 0.53]]
        features:
          - {id: color-shift-ink, side: front}
        history: The historian Mykhailo Hrushevsky headed the Central Rada, the parliament that declared Ukraine independent in
          1918. Its domed meeting place in Kyiv is on the back. The note entered circulation in December 2019 and is easy to find
          new.
      - id: ua-2014-100
        value: 100
        words: [СТО ГРИВЕНЬ]
        pick: '126'
        size: [142, 75]
        estimates: {UNC: 4.5}
        front:
          subject: Taras Shevchenko, with a palette
          text: [ТАРАС ШЕВЧЕНКО, Свою Україну любіть, За неї Господа моліть]
          colors: [olive, yellow]
          numerals: [[0.09, 0.78, 0.2, 0.18], [0.9, 0.15, 0.08, 0.28]]
          name_at: [[0.05, 0.05, 0.3, 0.06], [0.63, 0.08, 0.16, 0.07]]
          words_at: [[0.88, 0.58, 0.09, 0.41]]
        back:
          subject: Kyiv University
          numerals: [[0.74, 0.75, 0.18, 0.22], [0.05, 0.02, 0.1, 0.33], [0.05, 0.66, 0.1, 0.33]]
          words_at: [[0.25, 0.05, 0.31, 0.21]]
        serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2, regions: [[0.24, 0.85, 0.22, 0.1], [0.91, 0.24, 0.05, 0.52]]}
        features:
          - {id: rolling-ink, side: front}
        history: Born a serf, Taras Shevchenko became Ukraine's national poet and a gifted painter, as the palette recalls. The
          back shows the Kyiv university named after him. Dated in his bicentenary year, this was the first note of the series.
      - id: ua-2014-200
        value: 200
        words: [ДВІСТІ ГРИВЕНЬ]
        pick: 126A
        years: [2019, null]
        size: [148, 75]
        estimates: {UNC: 8}
        front:
          subject: Lesya Ukrainka
          text: [ЛЕСЯ УКРАЇНКА, 'За правду, браття, єднаймось щиро', Єдиний маєм правий шлях]
          colors: [pink]
          numerals: [[0.07, 0.78, 0.21, 0.18], [0.9, 0.09, 0.08, 0.32]]
          name_at: [[0.04, 0.02, 0.28, 0.07], [0.57, 0.05, 0.16, 0.07]]
          words_at: [[0.88, 0.58, 0.11, 0.37]]
        back:
          subject: The gate tower of Lutsk Castle and a stork
          text: [В'їзна вежа Луцького замку]
          numerals: [[0.74, 0.78, 0.17, 0.19], [0.05, 0.03, 0.1, 0.3], [0.05, 0.69, 0.1, 0.3]]
          words_at: [[0.22, 0.05, 0.39, 0.2]]
        serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2, regions: [[0.22, 0.88, 0.22, 0.07], [0.94, 0.26, 0.04, 0.5]]}
        features:
          - {id: rolling-ink, side: front}
          - {id: motion-thread, side: back}
        history: The poet and dramatist Lesya Ukrainka wrote in Ukrainian when the tsars had banned publishing in it. A stork
          flies over the castle at Lutsk, where she lived as a child, and a water lily changes color.
      - id: ua-2014-500
        value: 500
        words: [П'ЯТСОТ ГРИВЕНЬ]
        pick: '127'
        years: [2015, null]
        size: [154, 75]
        estimates: {UNC: 17}
        front:
          subject: Hryhorii Skovoroda
          text: [ГРИГОРІЙ СКОВОРОДА]
          colors: [brown, yellow]
          numerals: [[0.06, 0.76, 0.22, 0.21], [0.88, 0.05, 0.11, 0.38]]
          name_at: [[0.02, 0.03, 0.28, 0.06], [0.62, 0.04, 0.16, 0.07]]
          words_at: [[0.89, 0.57, 0.09, 0.38]]
        back:
          subject: The Kyiv-Mohyla Academy
          text: [Києво-Могилянська академія]
          numerals: [[0.74, 0.77, 0.18, 0.19], [0.04, 0.02, 0.09, 0.27], [0.04, 0.7, 0.09, 0.28]]
          words_at: [[0.23, 0.06, 0.38, 0.17]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.21, 0.87, 0.21, 0.07], [0.96, 0.24, 0.04, 0.52]]
        features:
          - {id: rolling-ink, side: front}
          - {id: motion-thread, side: back}
        history: The eighteenth-century philosopher Skovoroda gave up teaching to wander the country on foot. His drawing of a
          fountain that fills unequal vessels equally is beside him, and the academy where he studied is on the back.
      - id: ua-2014-1000
        value: 1000
        words: [ОДНА ТИСЯЧА ГРИВЕНЬ]
        pick: 127A
        years: [2019, null]
        size: [160, 75]
        estimates: {UNC: 32}
        front:
          subject: Volodymyr Vernadsky
          text: [ВОЛОДИМИР ВЕРНАДСЬКИЙ, Я вірю у величне майбутнє України]
          colors: [blue]
          numerals: [[0.05, 0.74, 0.27, 0.22], [0.89, 0.08, 0.08, 0.34]]
          name_at: [[0.02, 0.03, 0.28, 0.07], [0.61, 0.04, 0.15, 0.08]]
          words_at: [[0.9, 0.57, 0.07, 0.38]]
        back:
          subject: The National Academy of Sciences
          text: [Президія Національної академії наук України]
          numerals: [[0.72, 0.77, 0.22, 0.19], [0.05, 0.02, 0.08, 0.33], [0.05, 0.64, 0.08, 0.34]]
          words_at: [[0.22, 0.06, 0.42, 0.17]]
        serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2, regions: [[0.21, 0.86, 0.2, 0.07], [0.93, 0.23, 0.04, 0.52]]}
        features:
          - {id: rolling-ink, side: front}
          - {id: motion-thread, side: back}
        history: Volodymyr Vernadsky, a founder of geochemistry who developed the idea of the biosphere, was the first president
          of the Ukrainian Academy of Sciences. His note introduced a new highest value in October 2019, and first-year examples
          are the most collected.
  - id: ua-2003
    name: Third hryvnia series
    years: [2003, 2018]
    calendar: gregorian
    tender: current
    rarity: common
    printer: ukraine-banknote-works
    material: paper
    front: {text: [НАЦІОНАЛЬНИЙ БАНК УКРАЇНИ, ГОЛОВА], numerals: [bottom-left, top-right, bottom-right], name_at: [top-left]}
    back: {text: [УКРАЇНА], numerals: [bottom-right, left, top-left]}
    serial: {masks: ['[А-ЯЄ][А-ЯЄ] #######'], side: back, copies: 2, regions: [top-right, bottom-left]}
    features:
      - id: watermark
        side: front
        at: [0.13, 0.48]
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register, side: front, at: [0.3, 0.87]}
      - {id: microprint}
    history: Introduced from 2003, the third hryvnia series gave each value its own size and a brighter color, and redrew the
      princes, hetmans and writers of the earlier notes. Collectors arrange it by year and by the signatures of a rapid succession
      of bank governors. The values up to ten hryvnias have been replaced by coins, and the rest are gradually being retired.
    types:
      - id: ua-2003-1-green
        value: 1
        words: [ОДНА ГРИВНЯ]
        pick: '116'
        years: [2004, 2005]
        size: [118, 63]
        estimates: {UNC: 2}
        front:
          subject: Volodymyr the Great
          text: [ВОЛОДИМИР ВЕЛИКИЙ]
          colors: [olive, gray]
          numerals: [[0.08, 0.7, 0.14, 0.22], [0.86, 0.06, 0.09, 0.18], [0.86, 0.74, 0.09, 0.2]]
          name_at: [[0.01, 0.06, 0.37, 0.11]]
          words_at: [[0.93, 0.22, 0.06, 0.66]]
        back: {subject: Volodymyr's walled town in Kyiv, numerals: [[0.78, 0.7, 0.14, 0.22], [0.07, 0.38, 0.11, 0.22]]}
        tender: exchangeable
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.71, 0.15, 0.28, 0.12], [0.07, 0.86, 0.29, 0.11]]
        history: Prince Volodymyr brought Christianity to Kyivan Rus in 988, and the back reconstructs his citadel. This
          gray-green version was printed for only two years before the colors were changed, so it is the less common of the pair.
      - id: ua-2003-1
        value: 1
        words: [ОДНА ГРИВНЯ]
        pick: 116A
        years: [2006, 2018]
        size: [118, 63]
        estimates: {UNC: 0.7}
        front:
          subject: Volodymyr the Great
          text: [ВОЛОДИМИР ВЕЛИКИЙ]
          colors: [blue, yellow]
          numerals: [[0.08, 0.7, 0.14, 0.22], [0.86, 0.06, 0.09, 0.18], [0.86, 0.74, 0.09, 0.2]]
          name_at: [[0.01, 0.06, 0.37, 0.11]]
          words_at: [[0.93, 0.22, 0.06, 0.66]]
        back: {subject: Volodymyr's walled town in Kyiv, numerals: [[0.78, 0.7, 0.14, 0.22], [0.07, 0.38, 0.11, 0.22]]}
        tender: exchangeable
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.71, 0.15, 0.28, 0.12], [0.07, 0.86, 0.29, 0.11]]
        history: In 2006 the one hryvnia took on the blue and yellow of the national flag. Volodymyr the Great, whose trident
          emblem became Ukraine's coat of arms, remains on the front. It is a staple of beginners' world collections.
      - id: ua-2003-2
        value: 2
        words: [ДВІ ГРИВНІ]
        pick: '117'
        years: [2004, 2018]
        size: [118, 63]
        estimates: {UNC: 0.8}
        front:
          subject: Yaroslav the Wise
          text: [ЯРОСЛАВ МУДРИЙ]
          colors: [orange, brown]
          numerals: [[0.08, 0.7, 0.14, 0.22], [0.86, 0.06, 0.09, 0.18], [0.86, 0.74, 0.09, 0.2]]
          name_at: [[0.03, 0.06, 0.34, 0.06]]
          words_at: [[0.93, 0.22, 0.06, 0.66]]
        back: {subject: St Sophia Cathedral in Kyiv, numerals: [[0.78, 0.7, 0.14, 0.22], [0.07, 0.38, 0.11, 0.22]]}
        tender: exchangeable
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.71, 0.15, 0.28, 0.12], [0.07, 0.86, 0.29, 0.11]]
        history: Yaroslav the Wise gave Kyivan Rus its first written law code and married his daughters to European kings. The
          back shows St Sophia as it looked in his day, with the law book and objects of the period.
      - id: ua-2003-5
        value: 5
        words: [П'ЯТЬ ГРИВЕНЬ]
        pick: '118'
        years: [2004, 2015]
        size: [118, 63]
        estimates: {UNC: 1}
        front:
          subject: Bohdan Khmelnytsky
          text: [БОГДАН ХМЕЛЬНИЦЬКИЙ]
          colors: [blue]
          numerals: [[0.08, 0.7, 0.14, 0.22], [0.86, 0.06, 0.09, 0.18], [0.86, 0.74, 0.09, 0.2]]
          name_at: [[0.01, 0.04, 0.34, 0.06]]
          words_at: [[0.93, 0.22, 0.06, 0.66]]
        back: {subject: St Elias Church at Subotiv, numerals: [[0.78, 0.7, 0.14, 0.22], [0.07, 0.38, 0.11, 0.22]]}
        tender: exchangeable
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.71, 0.15, 0.28, 0.12], [0.07, 0.86, 0.29, 0.11]]
        history: Hetman Bohdan Khmelnytsky led the Cossack uprising against Poland in 1648 and founded a Cossack state. He built
          the church on the back at his family estate, and was buried there. A coin began replacing the note in 2019.
      - id: ua-2003-10
        value: 10
        words: [ДЕСЯТЬ ГРИВЕНЬ]
        pick: 119A
        years: [2004, 2015]
        size: [124, 66]
        estimates: {UNC: 1.5}
        front:
          subject: Ivan Mazepa
          text: [ІВАН МАЗЕПА]
          colors: [red]
          numerals: [[0.08, 0.74, 0.12, 0.17], [0.86, 0.06, 0.07, 0.19], [0.86, 0.76, 0.07, 0.19]]
          name_at: [[0.02, 0.06, 0.3, 0.06]]
          words_at: [[0.94, 0.21, 0.03, 0.59]]
        back:
          subject: The Dormition Cathedral of the Kyiv Caves Monastery
          text: [УСПЕНСЬКИЙ СОБОР КИЄВО-ПЕЧЕРСЬКОЇ ЛАВРИ]
          numerals: [[0.79, 0.72, 0.14, 0.22], [0.07, 0.37, 0.11, 0.27]]
          words_at: [[0.04, 0.18, 0.03, 0.6]]
        tender: exchangeable
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.73, 0.19, 0.25, 0.08], [0.07, 0.87, 0.26, 0.09]]
        varieties:
          - {year: 2004, pick: '119', estimates: {UNC: 5}}
          - {year: 2006, pick: 119A}
        history: Hetman Ivan Mazepa was a lavish patron of churches who sided with Sweden against Peter the Great. The portrait
          was printed in red at first and darkened in 2006, and the early version is worth more.
      - id: ua-2003-20
        value: 20
        words: [ДВАДЦЯТЬ ГРИВЕНЬ]
        pick: '120'
        years: [2003, 2016]
        size: [130, 69]
        estimates: {UNC: 2}
        front:
          subject: Ivan Franko
          text: [ІВАН ФРАНКО, 'Земле, моя всеплодющая мати']
          colors: [green]
          numerals: [[0.08, 0.79, 0.09, 0.11], [0.87, 0.09, 0.05, 0.15], [0.87, 0.79, 0.05, 0.17]]
          name_at: [[0.03, 0.04, 0.29, 0.06]]
          words_at: [[0.93, 0.17, 0.04, 0.66]]
        back:
          subject: The Lviv Opera House
          text: [ЛЬВІВСЬКИЙ ОПЕРНИЙ ТЕАТР]
          numerals: [[0.81, 0.75, 0.14, 0.21], [0.07, 0.37, 0.11, 0.29]]
          words_at: [[0.04, 0.19, 0.04, 0.62]]
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.75, 0.12, 0.24, 0.08], [0.07, 0.88, 0.24, 0.07]]
        history: The first note of the series shows the writer Ivan Franko with lines of his verse in his own hand. On the back is
          the Lviv Opera and the winged figure of Glory that crowns its roof.
      - id: ua-2003-50
        value: 50
        words: [П'ЯТДЕСЯТ ГРИВЕНЬ]
        pick: '121'
        years: [2004, 2014]
        size: [136, 72]
        estimates: {UNC: 4}
        front:
          subject: Mykhailo Hrushevsky
          text: [МИХАЙЛО ГРУШЕВСЬКИЙ]
          colors: [purple]
          numerals: [[0.07, 0.75, 0.16, 0.21], [0.86, 0.07, 0.07, 0.19], [0.86, 0.77, 0.07, 0.2]]
          name_at: [[0.04, 0.07, 0.29, 0.05]]
          words_at: [[0.93, 0.19, 0.04, 0.65]]
        back:
          subject: The Central Rada building in Kyiv
          text: [БУДИНОК УКРАЇНСЬКОЇ ЦЕНТРАЛЬНОЇ РАДИ]
          numerals: [[0.78, 0.75, 0.15, 0.21], [0.06, 0.38, 0.11, 0.29]]
          words_at: [[0.03, 0.21, 0.04, 0.63]]
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.73, 0.15, 0.23, 0.08], [0.05, 0.89, 0.23, 0.08]]
        history: Hrushevsky wrote a ten-volume history of Ukraine before leading its short-lived republic of 1917 and 1918. The
          peasant woman and worker on the back are borrowed from that republic's own banknotes, a detail that collectors enjoy.
      - id: ua-2003-100
        value: 100
        words: [СТО ГРИВЕНЬ]
        pick: '122'
        years: [2005, 2014]
        size: [142, 75]
        estimates: {UNC: 7}
        front:
          subject: Taras Shevchenko
          text: [ТАРАС ШЕВЧЕНКО, Свою Україну любіть, За неї Господа моліть]
          colors: [olive, yellow]
          numerals: [[0.02, 0.71, 0.24, 0.22], [0.86, 0.27, 0.07, 0.47]]
          name_at: [[0.03, 0.05, 0.3, 0.06]]
          words_at: [[0.93, 0.2, 0.04, 0.65]]
        back:
          subject: A blind minstrel and his guide above the Dnipro
          numerals: [[0.75, 0.73, 0.21, 0.21], [0.06, 0.29, 0.11, 0.41]]
          words_at: [[0.03, 0.22, 0.03, 0.55]]
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.75, 0.17, 0.22, 0.08], [0.06, 0.88, 0.23, 0.07]]
        history: A young Shevchenko, after his self-portrait of 1840, replaces the familiar old man with a moustache. The back
          shows a kobzar, the wandering minstrel who gave his name to the poet's most famous book.
      - id: ua-2003-200
        value: 200
        words: [ДВІСТІ ГРИВЕНЬ]
        pick: '123'
        years: [2007, 2014]
        size: [148, 75]
        estimates: {UNC: 11}
        front:
          subject: Lesya Ukrainka
          text: [ЛЕСЯ УКРАЇНКА, УКРАЇНА, 'За правду, браття, єднаймось щиро']
          colors: [pink]
          numerals: [[0.67, 0.7, 0.26, 0.26], [0.02, 0.04, 0.1, 0.38]]
          name_at: [[0.65, 0.08, 0.31, 0.06]]
          words_at: [[0.02, 0.51, 0.11, 0.45]]
        back:
          subject: The gate tower of Lutsk Castle
          text: [Київ, В'їзна вежа Луцького замку]
          numerals: [[0.08, 0.69, 0.23, 0.25], [0.85, 0.03, 0.09, 0.27], [0.85, 0.7, 0.09, 0.27]]
          words_at: [[0.41, 0.03, 0.44, 0.22]]
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.11, 0.06, 0.21, 0.07], [0.64, 0.85, 0.21, 0.08]]
        history: Lesya Ukrainka, author of the verse play The Forest Song, wrote through a lifelong struggle with tuberculosis.
          The tower on the back guards the medieval castle of Lutsk, in her native Volhynia. This value completed the series in
          2007.
      - id: ua-2003-500
        value: 500
        words: [П'ЯТСОТ ГРИВЕНЬ]
        pick: '124'
        years: [2006, 2015]
        size: [154, 75]
        estimates: {UNC: 22}
        front:
          subject: Hryhorii Skovoroda
          text: [ГРИГОРІЙ СКОВОРОДА, УКРАЇНА, 1722-1794]
          colors: [brown, orange]
          numerals: [[0.68, 0.7, 0.25, 0.26], [0.02, 0.06, 0.09, 0.35]]
          name_at: [[0.67, 0.07, 0.29, 0.06]]
          words_at: [[0.02, 0.44, 0.08, 0.51]]
        back:
          subject: The Kyiv-Mohyla Academy
          text: [Київ, Києво-Могилянська академія]
          numerals: [[0.08, 0.71, 0.22, 0.25], [0.89, 0.02, 0.08, 0.27], [0.89, 0.71, 0.08, 0.26]]
          words_at: [[0.34, 0.04, 0.47, 0.2]]
        serial:
          masks: ['[А-ЯЄ][А-ЯЄ] #######']
          side: back
          copies: 2
          regions: [[0.12, 0.06, 0.15, 0.06], [0.67, 0.84, 0.2, 0.08]]
        history: Ukraine's first 500-hryvnia note honors the wandering philosopher Skovoroda, with symbols taken from his own
          drawings. It was worth about a hundred dollars when issued, and was forged often enough to prompt an early redesign.
  - id: ua-1994
    name: Second hryvnia series
    years: [1994, 2007]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    material: paper
    size: [133, 66]
    front: {text: [УКРАЇНА]}
    back: {text: [НАЦІОНАЛЬНИЙ БАНК УКРАЇНИ]}
    serial: {masks: ['[А-Я][А-Я] #######'], side: back}
    features:
      - id: watermark
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: The second hryvnia series came into use in 1997, only a year after the currency itself. It has the same people and
      places as the Canadian-printed first series, in new engravings with a portrait watermark and a security thread. Every value
      is the same size. Notes older than 2003 stopped being legal tender in October 2020 but can be exchanged at the National
      Bank.
    types:
      - id: ua-1994-1
        value: 1
        words: [ОДНА ГРИВНЯ]
        pick: '108'
        years: [1994, 1995]
        estimates: {VF: 1, UNC: 4}
        front: {subject: Volodymyr the Great, text: [ВОЛОДИМИР ВЕЛИКИЙ], colors: [green, brown]}
        back: {subject: The ruins of Chersonesus, text: [ХЕРСОНЕС]}
        printer: ukraine-banknote-works
        history: Prince Volodymyr is paired with the ruins of Chersonesus in Crimea, where tradition says that he was baptized.
          The note was among the first made at the new printing works in Kyiv, and saw very heavy use.
      - id: ua-1994-2
        value: 2
        words: [ДВІ ГРИВНІ]
        pick: '109'
        years: [1995, 2001]
        estimates: {VF: 1, UNC: 5}
        front: {subject: Yaroslav the Wise, text: [ЯРОСЛАВ МУДРИЙ], colors: [brown]}
        back: {subject: St Sophia Cathedral in Kyiv}
        printer: ukraine-banknote-works
        history: Yaroslav the Wise appears with a moustache and no beard, a likeness quite unlike the one on Russia's 1,000
          rubles. The back shows the cathedral that he built in Kyiv and in which he lies.
      - id: ua-1994-5
        value: 5
        words: [П'ЯТЬ ГРИВЕНЬ]
        pick: '110'
        years: [1994, 2001]
        estimates: {VF: 2, UNC: 8}
        front: {subject: Bohdan Khmelnytsky, text: [БОГДАН ХМЕЛЬНИЦЬКИЙ], colors: [blue]}
        back: {subject: St Elias Church at Subotiv}
        printer: ukraine-banknote-works
        history: The Cossack leader Khmelnytsky wears his plumed hetman's cap. His church at Subotiv, built like a small fortress,
          stands on the back. Collectors separate three dates, each with the signature of a different period.
      - id: ua-1994-10
        value: 10
        words: [ДЕСЯТЬ ГРИВЕНЬ]
        pick: '111'
        years: [1994, 2000]
        printer: de-la-rue-and-kyiv
        estimates: {VF: 3, UNC: 13}
        front: {subject: Ivan Mazepa, text: [ІВАН МАЗЕПА], colors: [brown, orange]}
        back: {subject: The Kyiv Caves Monastery}
        history: Putting Mazepa on money was a statement of independence, since Russian and Soviet history had branded him a
          traitor. The back gives a panorama of the Caves Monastery, whose churches and walls he paid to rebuild.
      - id: ua-1994-20
        value: 20
        words: [ДВАДЦЯТЬ ГРИВЕНЬ]
        pick: '112'
        years: [1995, 2000]
        printer: ukraine-banknote-works
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {subject: Ivan Franko, colors: [brown, green], text: [ІВАН ФРАНКО]}
        back: {subject: The Lviv Opera House}
        history: Ivan Franko, the leading writer of western Ukraine, is paired with the opera house of Lviv, where he spent most
          of his life. The note bears one of only two dates.
      - id: ua-1994-50
        value: 50
        words: [П'ЯТДЕСЯТ ГРИВЕНЬ]
        pick: '113'
        years: [1996, 2004]
        calendar: none
        printer: de-la-rue-and-kyiv
        estimates: {F: 5, XF: 15, UNC: 35}
        front: {subject: Mykhailo Hrushevsky, colors: [purple, yellow], text: [МИХАЙЛО ГРУШЕВСЬКИЙ]}
        back: {subject: The parliament building in Kyiv}
        history: The historian Hrushevsky headed the Ukrainian parliament of 1917 and 1918. His note is undated, and collectors
          tell its two printings apart by the signature of the bank's governor.
      - id: ua-1994-100
        value: 100
        words: [СТО ГРИВЕНЬ]
        pick: '114'
        years: [1996, 2005]
        calendar: none
        printer: de-la-rue-and-kyiv
        estimates: {F: 8, XF: 22, UNC: 50}
        front: {subject: Taras Shevchenko, colors: [green, pink], text: [ТАРАС ШЕВЧЕНКО]}
        back: {subject: Saint Sophia Cathedral in Kyiv}
        history: The national poet appears as an older man with a heavy mustache, unlike the youth on later notes. This undated
          hundred was the highest value when the hryvnia arrived in September 1996.
      - id: ua-1994-200
        value: 200
        words: [ДВІСТІ ГРИВЕНЬ]
        pick: '115'
        years: [2001, 2007]
        calendar: none
        printer: ukraine-banknote-works
        estimates: {F: 10, XF: 25, UNC: 55}
        front: {subject: Lesya Ukrainka, colors: [blue, pink], text: [ЛЕСЯ УКРАЇНКА]}
        back: {subject: The gate tower of Lutsk Castle}
        history: The poet Lesya Ukrainka spent part of her childhood in Lutsk, whose castle is on the back. The value was added in
          2001, for the tenth anniversary of independence.
  - id: ua-1992
    name: First hryvnia series
    years: [1992, 1992]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: canadian-bank-note
    material: paper
    size: [135, 70]
    front: {text: [УКРАЇНА]}
    back: {text: [НАЦІОНАЛЬНИЙ БАНК УКРАЇНИ, '1992']}
    serial: {masks: ['##########'], side: back}
    features:
      - {id: pattern-watermark, check: Hold it up to a light. The watermark shows repeated tridents.}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: The first hryvnias were ordered from Canada in 1991, shipped across the Atlantic in secret and stored for four years
      while inflation raged. They were finally released in September 1996, at one for 100,000 karbovantsiv. All are dated 1992,
      but they carry the signatures of three different bank governors. They left circulation in 2020 and remain exchangeable at
      the National Bank.
    types:
      - id: ua-1992-1
        value: 1
        words: [ОДНА ГРИВНЯ]
        pick: '103'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: Volodymyr the Great, text: [ВОЛОДИМИР ВЕЛИКИЙ], colors: [olive, green]}
        back: {subject: The ruins of Chersonesus}
        history: The first note of the new currency shows the prince whose silver coins bore the trident a thousand years earlier.
          Many Ukrainians kept one as a souvenir of the reform, so good examples are not hard to find.
      - id: ua-1992-2
        value: 2
        words: [ДВІ ГРИВНІ]
        pick: '104'
        estimates: {VF: 2, UNC: 7}
        front: {subject: Yaroslav the Wise, text: [ЯРОСЛАВ МУДРИЙ], colors: [brown, orange]}
        back: {subject: St Sophia Cathedral in Kyiv}
        history: Yaroslav ruled Kyiv at the height of its power in the eleventh century, and founded the cathedral on the back. A
          two-hryvnia value was chosen instead of a three, breaking with Russian and Soviet custom.
      - id: ua-1992-5
        value: 5
        words: [П'ЯТЬ ГРИВЕНЬ]
        pick: '105'
        estimates: {VF: 3, UNC: 12}
        front: {subject: Bohdan Khmelnytsky, text: [БОГДАН ХМЕЛЬНИЦЬКИЙ], colors: [blue]}
        back: {subject: St Elias Church at Subotiv}
        history: Khmelnytsky, founder of the Cossack Hetmanate, is shown with the church at his estate of Subotiv. The design was
          replaced within a year of its release, which makes clean examples scarcer than the two lower values.
      - id: ua-1992-10
        value: 10
        words: [ДЕСЯТЬ ГРИВЕНЬ]
        pick: '106'
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Ivan Mazepa, text: [ІВАН МАЗЕПА], colors: [purple, pink]}
        back: {subject: The Kyiv Monastery of the Caves}
        history: Hetman Ivan Mazepa, who sided with Sweden against Peter the Great, paid for much of the monastery shown on the
          back. Honoring a man whom Russian histories call a traitor was a statement of independence.
      - id: ua-1992-20
        value: 20
        words: [ДВАДЦЯТЬ ГРИВЕНЬ]
        pick: '107'
        estimates: {F: 3, XF: 10, UNC: 25}
        front: {subject: Ivan Franko, text: [ІВАН ФРАНКО], colors: [brown]}
        back: {subject: The Lviv Opera}
        history: The poet and scholar Ivan Franko spent most of his life in Lviv, whose opera house is on the back. This was the
          highest of the Canadian-printed notes to reach circulation.
  - id: ua-coupons
    name: Karbovanets coupons
    years: [1991, 1996]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    currency: uak
    front: {text: [КУПОН, УКРАЇНА, НАЦІОНАЛЬНИЙ БАНК УКРАЇНИ]}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: Ukraine introduced these coupons in January 1992 as a stopgap meant to last a few months. They stayed for nearly five
      years, through inflation that passed 10,000 percent in 1993, and climbed from one karbovanets to a million. The first were
      so simple that they had no serial numbers. The hryvnia replaced them in 1996, and huge quantities were never handed in.
    types:
      - id: ua-coupons-1
        value: 1
        pick: '81'
        years: [1991, 1991]
        size: [105, 53]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: Lybid, sister of Kyiv's founders
          text: ['1991']
          colors: [brown]
          numerals: [[0.58, 0.38, 0.24, 0.32]]
          name_at: [[0.52, 0.1, 0.36, 0.1], [0.47, 0.78, 0.45, 0.06]]
        back: {subject: St Sophia Cathedral}
        printer: french-banknote-printer
        history: The woman with outstretched arms is Lybid, legendary sister of the three brothers who founded Kyiv, as she stands
          on their riverside monument. Printed in France, this was the first money of independent Ukraine.
      - id: ua-coupons-3
        value: 3
        pick: '82'
        years: [1991, 1991]
        size: [105, 53]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: Lybid, sister of Kyiv's founders
          text: ['1991']
          colors: [gray, green]
          numerals: [[0.58, 0.38, 0.24, 0.32]]
          name_at: [[0.52, 0.1, 0.36, 0.1], [0.47, 0.78, 0.45, 0.06]]
        back: {subject: St Sophia Cathedral}
        printer: french-banknote-printer
        history: The value of three was inherited from the Soviet ruble, beside which the coupons first circulated. Lybid stands
          at the prow of her boat, and the domes of Kyiv's oldest cathedral fill the back.
      - id: ua-coupons-5
        value: 5
        pick: '83'
        years: [1991, 1991]
        size: [105, 53]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: Lybid, sister of Kyiv's founders
          text: ['1991']
          colors: [blue]
          numerals: [[0.58, 0.38, 0.24, 0.32]]
          name_at: [[0.52, 0.1, 0.36, 0.1], [0.47, 0.78, 0.45, 0.06]]
        back: {subject: St Sophia Cathedral}
        printer: french-banknote-printer
        history: Blue like the Soviet five that it replaced, this small coupon with the figure of Lybid has neither signature nor
          number. It was worthless within two years, and is usually sold in sets with its companions.
      - id: ua-coupons-10
        value: 10
        pick: '84'
        years: [1991, 1991]
        size: [105, 53]
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: Lybid, sister of Kyiv's founders
          text: ['1991']
          colors: [pink, red]
          numerals: [[0.58, 0.38, 0.24, 0.32]]
          name_at: [[0.52, 0.1, 0.36, 0.1], [0.47, 0.78, 0.45, 0.06]]
        back: {subject: St Sophia Cathedral}
        printer: french-banknote-printer
        history: At first, state shops accepted only coupons like this for food, which briefly made them more desirable than
          rubles. Its pink color follows the Soviet ten, and its figure comes from Kyiv's monument to the city's founders.
      - id: ua-coupons-25
        value: 25
        pick: '85'
        years: [1991, 1991]
        size: [105, 53]
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front:
          subject: Lybid, sister of Kyiv's founders
          text: ['1991']
          colors: [purple]
          numerals: [[0.58, 0.38, 0.24, 0.32]]
          name_at: [[0.52, 0.1, 0.36, 0.1], [0.47, 0.78, 0.45, 0.06]]
        back: {subject: St Sophia Cathedral}
        printer: french-banknote-printer
        history: This violet coupon is Ukraine's last note of twenty-five, another Soviet habit. Fewer were left over in bundles
          than of the lowest values, so it is one of the harder 1991 coupons to find new.
      - id: ua-coupons-50
        value: 50
        pick: '86'
        years: [1991, 1991]
        size: [105, 53]
        estimates: {F: 0.4, XF: 1.5, UNC: 4}
        front:
          subject: Lybid, sister of Kyiv's founders
          text: ['1991']
          colors: [teal, green]
          numerals: [[0.58, 0.38, 0.24, 0.32]]
          name_at: [[0.52, 0.1, 0.36, 0.1], [0.47, 0.78, 0.45, 0.06]]
        back: {subject: St Sophia Cathedral}
        printer: french-banknote-printer
        history: With little more than a patterned watermark for protection, the higher 1991 coupons were soon being copied. This
          one shares the figure of Lybid and the view of St Sophia with the rest of the set.
      - id: ua-coupons-100
        value: 100
        pick: '88'
        years: [1992, 1992]
        printer: de-la-rue
        size: [105, 53]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: The founders of Kyiv in their boat, text: ['1992'], colors: [orange]}
        back: {subject: St Sophia Cathedral}
        serial: {masks: ['###/# ######', '###/## ######']}
        features:
          - {id: see-through-register}
        history: The second group of coupons shows the whole monument, with the brothers Kyi, Shchek and Khoryv standing behind
          their sister. Serial numbers were now added, with an unusual prefix in the form of a fraction.
      - id: ua-coupons-100-1991
        value: 100
        pick: '87'
        years: [1991, 1991]
        printer: french-banknote-printer
        size: [105, 53]
        estimates: {F: 1, XF: 4, UNC: 10}
        front:
          subject: Lybid, sister of Kyiv's founders
          text: ['1991']
          colors: [brown]
          numerals: [[0.5, 0.39, 0.42, 0.33]]
          name_at: [[0.52, 0.1, 0.36, 0.1], [0.47, 0.78, 0.45, 0.06]]
        back: {subject: Saint Sophia Cathedral in Kyiv}
        history: The top value of the first coupons had no serial number and was easily forged. A better protected hundred
          replaced it within a year, so it is the least common of the set.
      - id: ua-coupons-200
        value: 200
        pick: '89'
        years: [1992, 1992]
        printer: de-la-rue
        size: [105, 53]
        estimates: {F: 0.4, XF: 1, UNC: 4}
        front: {subject: The founders of Kyiv in their boat, text: ['1992'], colors: [brown]}
        back: {subject: St Sophia Cathedral}
        serial: {masks: ['###/# ######', '###/## ######']}
        features:
          - {id: see-through-register}
        history: Issued in the year that Ukraine left the ruble zone, this coupon shows the four legendary founders of Kyiv. Its
          value had no place in the older Soviet range, and was a first sign of the inflation to come.
      - id: ua-coupons-500
        value: 500
        pick: '90'
        years: [1992, 1992]
        printer: de-la-rue
        size: [105, 53]
        estimates: {F: 0.4, XF: 1, UNC: 4}
        front: {subject: The founders of Kyiv in their boat, text: ['1992'], colors: [blue, teal]}
        back: {subject: St Sophia Cathedral}
        serial: {masks: ['###/# ######', '###/## ######']}
        features:
          - {id: see-through-register}
        history: The boat monument on this coupon was put up beside the Dnipro in 1982, for Kyiv's official 1,500th birthday. The
          note lost nearly all its purchasing power within a year of its issue.
      - id: ua-coupons-1000
        value: 1000
        pick: '91'
        years: [1992, 1992]
        printer: de-la-rue
        size: [105, 53]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front: {subject: The founders of Kyiv in their boat, text: ['1992'], colors: [red, purple]}
        back: {subject: St Sophia Cathedral}
        serial: {masks: ['###/# ######', '###/## ######']}
        features:
          - {id: see-through-register}
        history: The highest coupon dated 1992 was worth about a dollar and a half at the end of that year and three cents a year
          later. It shows Kyiv's founders and remains plentiful in new condition.
      - id: ua-coupons-2000
        value: 2000
        pick: '92'
        years: [1993, 1993]
        printer: de-la-rue-and-kyiv
        size: [105, 53]
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front: {subject: The founders of Kyiv and the trident, text: ['1993'], colors: [blue, olive]}
        back: {subject: St Sophia Cathedral}
        history: The coupons of 1993 added the trident, newly confirmed as Ukraine's coat of arms, to the monument of Kyiv's
          founders. This value was printed for a single year, the worst of the inflation.
      - id: ua-coupons-5000
        value: 5000
        pick: '93'
        years: [1993, 1995]
        printer: de-la-rue-and-kyiv
        size: [105, 53]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: The founders of Kyiv and the trident, colors: [red, pink]}
        back: {subject: St Sophia Cathedral}
        history: The last of the pocket-sized coupons shows the founders of Kyiv beside the national trident. By the time of the
          1996 reform it was worth five kopiykas, and few people troubled to exchange it.
      - id: ua-coupons-10000
        value: 10000
        pick: '94'
        years: [1993, 1996]
        printer: de-la-rue-and-kyiv
        size: [125, 56]
        estimates: {F: 0.3, XF: 1, UNC: 2.5}
        front: {subject: The Saint Volodymyr monument, colors: [green]}
        back: {subject: The National Bank building}
        history: A larger format begins here, with the statue of Volodymyr holding his cross above the Dnipro. The back shows the
          National Bank's ornate Kyiv headquarters. The design was reprinted until the final year of the coupons.
      - id: ua-coupons-20000
        value: 20000
        pick: '95'
        years: [1993, 1996]
        printer: de-la-rue-and-kyiv
        size: [125, 56]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: The Saint Volodymyr monument, colors: [purple]}
        back: {subject: The National Bank building}
        history: Kyiv's oldest sculptural monument, the 1853 statue of Saint Volodymyr, stands on this violet coupon. It exists
          with four dates, and was worth twenty kopiykas when the hryvnia finally arrived.
      - id: ua-coupons-50000
        value: 50000
        pick: '96'
        years: [1993, 1995]
        printer: de-la-rue-and-kyiv
        size: [125, 56]
        estimates: {F: 0.4, XF: 1.5, UNC: 4}
        front: {subject: The Saint Volodymyr monument, colors: [orange, yellow]}
        back: {subject: The National Bank building}
        history: When this value appeared in 1993, prices were rising by about half every month. It pairs the baptizer of Kyivan
          Rus with the central bank's building, and early printings have a fractional serial prefix.
      - id: ua-coupons-100000
        value: 100000
        pick: '97'
        years: [1993, 1994]
        printer: de-la-rue-and-kyiv
        size: [125, 56]
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front: {subject: The Saint Volodymyr monument, colors: [gray, green]}
        back: {subject: The National Bank building}
        history: This coupon with the statue of Saint Volodymyr became exactly one hryvnia in September 1996. Collectors often
          display the two together, as a neat illustration of what five years of inflation had done.
  - id: ua-high-coupons
    name: Last karbovanets coupons
    years: [1994, 1995]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue-and-kyiv
    rarity: common
    material: paper
    size: [125, 56]
    currency: uak
    front: {text: [КУПОН, УКРАЇНА, НАЦІОНАЛЬНИЙ БАНК УКРАЇНИ]}
    serial: {masks: ['[А-Я][А-Я] #######']}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: By 1994 Ukraine's temporary coupons had lost nearly all their value, and everyone in the country was a millionaire on
      paper. A stabilization program begun that autumn slowly brought inflation down, and these three highest values served until
      it was safe to launch the hryvnia in September 1996. Since they were still worth exchanging, fewer survive than of the small
      coupons.
    types:
      - id: ua-high-coupons-200000
        value: 200000
        pick: '98'
        years: [1994, 1994]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: The Saint Volodymyr monument, colors: [brown]}
        back: {subject: The Kyiv Opera House}
        history: The statue of Saint Volodymyr remains on the front, while the back changes to Kyiv's opera house. The coupon
          became two hryvnias in the reform, and was worth a little over a dollar.
      - id: ua-high-coupons-500000
        value: 500000
        pick: '99'
        years: [1994, 1994]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: The Saint Volodymyr monument, colors: [blue, purple]}
        back: {subject: The Kyiv Opera House}
        history: Half a million karbovantsiv was a week or two of a pension when this blue coupon appeared. It shows the national
          opera, which is named after the poet Taras Shevchenko, and was exchanged for five hryvnias.
      - id: ua-high-coupons-1000000
        value: 1000000
        pick: '100'
        years: [1995, 1995]
        estimates: {F: 4, XF: 10, UNC: 25}
        front: {subject: The Taras Shevchenko monument, colors: [brown, orange]}
        back: {subject: Kyiv University}
        history: The only million in Ukraine's history shows the statue of Shevchenko and the university that it faces in Kyiv. It
          was worth ten hryvnias at the reform, and is the key note for anyone completing the coupons.
