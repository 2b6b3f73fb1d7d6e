id: by-national-bank
name: National Bank of Belarus
country: Belarus
country_code: BY
region: Europe
years: [1992, null]
printed_names: [НАЦЫЯНАЛЬНАГА БАНКА РЭСПУБЛІКІ БЕЛАРУСЬ, НАЦЫЯНАЛЬНАГА БАНКА БЕЛАРУСІ]
languages: [be]
currencies:
  byn: {code: BYN, unit: Ruble, plural: Rubles, printed: [РУБЛЁЎ]}
  byr: {code: BYR, unit: Ruble, plural: Rubles, printed: [РУБЛЁЎ, РУБЕЛЬ]}
  byb: {code: BYB, unit: Ruble, plural: Rubles, printed: [РУБЛЁЎ, РУБЛІ, РУБЕЛЬ, КАПЕЕК]}
history: Belarus has issued its own ruble since 1992, and has removed eight zeros from it in three redenominations. It had no
  coins at all until 2016. Its notes show animals and buildings, and never people.
series:
  - id: by-2009
    name: My country, Belarus
    years: [2009, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [БІЛЕТ НАЦЫЯНАЛЬНАГА БАНКА РЭСПУБЛІКІ БЕЛАРУСЬ]}
    serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows part of the building on the front.
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: tactile-marks, side: front}
    history: These notes were printed in 2009 and then stored for seven years, because the financial crisis postponed the
      redenomination for which they were made. They finally appeared in July 2016, at one for 10,000 old rubles, bearing the
      signature of a bank chairman who had long since left. Each value is devoted to one region, in alphabetical order. Updated
      printings began in 2019.
    types:
      - id: by-2009-5
        value: 5
        words: [ПЯЦЬ РУБЛЁЎ]
        pick: '37'
        size: [135, 72]
        estimates: {UNC: 4}
        front:
          subject: The tower of Kamyanyets
          text: [Камянецкая вежа]
          colors: [orange, brown]
          numerals: [[0.03, 0.06, 0.08, 0.2], [0.35, 0.14, 0.15, 0.38]]
          name_at: [[0.38, 0.04, 0.6, 0.09]]
        back:
          subject: Finds from the early Slavic town of Brest
          numerals: [[0.88, 0.06, 0.08, 0.23], [0.04, 0.72, 0.09, 0.27]]
          words_at: [[0.12, 0.75, 0.25, 0.16]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.65, 0.78, 0.21, 0.11], [0.06, 0.05, 0.05, 0.59]]
        history: The Brest region is represented by a round brick watchtower of the thirteenth century. The back gathers a leather
          belt, a wooden wheel and other finds from the first Slavic settlements. It is the usual sample of the series.
      - id: by-2009-10
        value: 10
        words: [ДЗЕСЯЦЬ РУБЛЁЎ]
        pick: '38'
        size: [139, 72]
        estimates: {UNC: 7}
        front:
          subject: The Transfiguration Church in Polotsk
          colors: [blue]
          numerals: [[0.03, 0.04, 0.14, 0.23], [0.33, 0.09, 0.24, 0.49]]
          name_at: [[0.39, 0.06, 0.56, 0.11]]
          words_at: [[0.65, 0.81, 0.31, 0.14], [0.08, 0.43, 0.06, 0.56]]
        back: {subject: Books and the cross of Saint Euphrosyne, numerals: [[0.82, 0.06, 0.14, 0.23], [0.04, 0.72, 0.14, 0.27]]}
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.65, 0.78, 0.21, 0.11], [0.06, 0.05, 0.05, 0.59]]
        history: The Vitebsk region's note shows a twelfth-century church founded by Saint Euphrosyne. Her jewelled cross, lost in
          the Second World War, is on the back with the emblem of the pioneer printer Francysk Skaryna.
      - id: by-2009-20
        value: 20
        words: [ДВАЦЦАЦЬ РУБЛЁЎ]
        pick: '39'
        size: [143, 72]
        estimates: {UNC: 12}
        front:
          subject: The Rumyantsev-Paskevich Palace in Gomel
          colors: [yellow]
          numerals: [[0.03, 0.04, 0.14, 0.23], [0.33, 0.09, 0.24, 0.49]]
          name_at: [[0.39, 0.06, 0.56, 0.11]]
          words_at: [[0.65, 0.81, 0.31, 0.14], [0.08, 0.43, 0.06, 0.56]]
        back: {subject: A bell and the Turov Gospel, numerals: [[0.82, 0.06, 0.14, 0.23], [0.04, 0.72, 0.14, 0.27]]}
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.65, 0.78, 0.21, 0.11], [0.06, 0.05, 0.05, 0.59]]
        history: The neoclassical palace in Gomel belonged in turn to the families of two Russian field marshals. The back takes
          spiritual life as its theme, with the oldest surviving book of Belarus and a view of ancient Turov.
      - id: by-2009-50
        value: 50
        words: [ПЯЦЬДЗЯСЯТ РУБЛЁЎ]
        pick: '40'
        size: [147, 72]
        estimates: {UNC: 26}
        front:
          subject: Mir Castle
          colors: [green]
          numerals: [[0.03, 0.04, 0.14, 0.23], [0.33, 0.09, 0.24, 0.49]]
          name_at: [[0.39, 0.06, 0.56, 0.11]]
          words_at: [[0.65, 0.81, 0.31, 0.14], [0.08, 0.43, 0.06, 0.56]]
        back: {subject: 'A lyre, a quill and a score', numerals: [[0.82, 0.06, 0.14, 0.23], [0.04, 0.72, 0.14, 0.27]]}
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.65, 0.78, 0.21, 0.11], [0.06, 0.05, 0.05, 0.59]]
        history: Mir Castle, a World Heritage Site in the Grodno region, mixes Gothic towers with a Renaissance palace. The back
          celebrates the arts, with bars of the polonaise by Michał Ogiński known as Farewell to the Homeland.
      - id: by-2009-100
        value: 100
        words: [СТО РУБЛЁЎ]
        pick: '41'
        size: [151, 72]
        estimates: {UNC: 50}
        front: {subject: Nesvizh Castle, colors: [teal, green]}
        back: {subject: 'Musical instruments, Slutsk sashes and a puppet theater'}
        history: The Minsk region is represented by the Radziwiłł castle at Nesvizh. The back is devoted to theater and folk
          festivals, with a fiddle, a tambourine and the woven silk sashes of Slutsk.
      - id: by-2009-200
        value: 200
        words: [ДЗВЕСЦЕ РУБЛЁЎ]
        pick: '42'
        size: [155, 72]
        estimates: {UNC: 95}
        front: {subject: The Maslenikov Art Museum in Mogilev, colors: [purple]}
        back: {subject: Crafts and town building}
        history: The Mogilev region is represented by an ornate former land bank that now houses an art museum. The back gathers a
          key, a seal and stove tiles from the old town.
      - id: by-2009-500
        value: 500
        words: [ПЯЦЬСОТ РУБЛЁЎ]
        pick: '43'
        size: [159, 72]
        estimates: {UNC: 220}
        front: {subject: The National Library in Minsk, colors: [pink, blue]}
        back: {subject: 'Books, a quill and a fern'}
        history: The highest value belongs to the capital and shows its many-faceted glass library. The back is devoted to
          literature. The note is seldom seen in shops, and few collectors keep one.
  - id: by-2000
    name: 2000 series
    years: [2000, 2011]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    currency: byr
    front: {text: [БІЛЕТ НАЦЫЯНАЛЬНАГА БАНКА РЭСПУБЛІКІ БЕЛАРУСЬ, '2000']}
    serial: {masks: ['[А-Я][А-Я] #######'], side: back, copies: 2}
    features:
      - {id: watermark, side: front, at: [0.86, 0.5]}
      - {id: microprint}
      - {id: uv-fibers}
    history: Belarus removed three zeros on 1 January 2000, and reissued many of its existing designs with the shorter values.
      Inflation continued, and since there were no coins, shoppers carried thick wads of notes worth fractions of a cent. All are
      dated 2000, whenever they were printed. They were replaced in 2016 and are now among the cheapest uncirculated notes in the
      world.
    types:
      - id: by-2000-1
        value: 1
        words: [АДЗІН РУБЕЛЬ]
        pick: '21'
        years: [2000, 2000]
        size: [110, 60]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: The value in an ornament
          text: [ПАДРОБКА БІЛЕТАЎ НАЦЫЯНАЛЬНАГА БАНКА РЭСПУБЛІКІ БЕЛАРУСЬ ПРАСЛЕДУЕЦЦА ПА ЗАКОНУ]
          colors: [green]
          numerals: [[0.35, 0.37, 0.1, 0.33]]
          name_at: [[0.07, 0.76, 0.68, 0.06]]
          words_at: [[0.21, 0.11, 0.4, 0.1]]
        back:
          subject: The National Academy of Sciences
          text: [НАЦЫЯНАЛЬНАЯ АКАДЭМІЯ НАВУК БЕЛАРУСІ]
          numerals: [[0.23, 0.61, 0.07, 0.21], [0.78, 0.17, 0.05, 0.16]]
          words_at: [[0.56, 0.06, 0.37, 0.1]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.06, 0.29, 0.25, 0.08], [0.65, 0.56, 0.25, 0.09]]}
        history: The colonnade of the Academy of Sciences in Minsk had appeared on the 1,000 rubles that this note replaced. Worth
          a fraction of a cent from the start, it was withdrawn after only three years.
      - id: by-2000-5
        value: 5
        words: [ПЯЦЬ РУБЛЁЎ]
        pick: '22'
        years: [2000, 2000]
        size: [110, 60]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: The value in an ornament
          text: [ПАДРОБКА БІЛЕТАЎ НАЦЫЯНАЛЬНАГА БАНКА РЭСПУБЛІКІ БЕЛАРУСЬ ПРАСЛЕДУЕЦЦА ПА ЗАКОНУ]
          colors: [red, pink]
          numerals: [[0.33, 0.34, 0.15, 0.35]]
          name_at: [[0.07, 0.75, 0.68, 0.06]]
          words_at: [[0.22, 0.11, 0.38, 0.1]]
        back:
          subject: The Trinity Suburb in Minsk
          text: [ТРАЕЦКАЕ ПРАДМЕСЦЕ]
          numerals: [[0.23, 0.6, 0.11, 0.25], [0.78, 0.13, 0.08, 0.18]]
          words_at: [[0.6, 0.05, 0.34, 0.11]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.06, 0.27, 0.24, 0.09], [0.66, 0.55, 0.25, 0.1]]}
        history: The riverside Trinity Suburb is one of the few old quarters of Minsk, a city almost wholly destroyed in the
          Second World War. The note left circulation in 2005 and survives mostly in unused bundles.
      - id: by-2000-10
        value: 10
        words: [ДЗЕСЯЦЬ РУБЛЁЎ]
        pick: '23'
        years: [2000, 2000]
        size: [110, 60]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: The value in an ornament
          text: [ПАДРОБКА БІЛЕТАЎ НАЦЫЯНАЛЬНАГА БАНКА РЭСПУБЛІКІ БЕЛАРУСЬ ПРАСЛЕДУЕЦЦА ПА ЗАКОНУ]
          colors: [purple, blue]
          numerals: [[0.31, 0.36, 0.22, 0.32]]
          name_at: [[0.07, 0.76, 0.69, 0.06]]
          words_at: [[0.19, 0.1, 0.46, 0.11]]
        back:
          subject: The old National Library
          text: [НАЦЫЯНАЛЬНАЯ БІБЛІЯТЭКА БЕЛАРУСІ]
          numerals: [[0.19, 0.61, 0.18, 0.24], [0.75, 0.16, 0.14, 0.19]]
          words_at: [[0.52, 0.07, 0.41, 0.11]]
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 2, regions: [[0.06, 0.27, 0.25, 0.09], [0.67, 0.57, 0.25, 0.1]]}
        history: The building is the constructivist library of 1932, which the national collection left in 2006 for a giant glass
          polyhedron. This was the last of the three small-format notes to remain in use.
      - id: by-2000-20
        value: 20
        words: [ДВАЦЦАЦЬ РУБЛЁЎ]
        pick: '24'
        years: [2000, 2000]
        size: [150, 69]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: The National Bank building
          text: [НАЦЫЯНАЛЬНЫ БАНК РЭСПУБЛІКІ БЕЛАРУСЬ]
          colors: [brown, olive]
          numerals: [[0.05, 0.14, 0.11, 0.14], [0.63, 0.13, 0.09, 0.11]]
          name_at: [[0.06, 0.04, 0.62, 0.09]]
          words_at: [[0.18, 0.84, 0.44, 0.14]]
        back: {subject: The interior of the bank, numerals: [[0.55, 0.79, 0.12, 0.14]], words_at: [[0.13, 0.09, 0.34, 0.09]]}
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.05, 0.68, 0.21, 0.14], [0.77, 0.2, 0.21, 0.13]]
        features:
          - {id: security-thread}
        history: The national bank shows its own headquarters on Minsk's main avenue, outside and in. A version with a foil emblem
          was issued for the bank's tenth anniversary and is much scarcer than this one.
      - id: by-2000-50
        value: 50
        words: [ПЯЦЬДЗЯСЯТ РУБЛЁЎ]
        pick: '25'
        size: [150, 69]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: The Kholm Gate of Brest Fortress
          text: [БРЭСЦКАЯ КРЭПАСЦЬ-ГЕРОЙ, ХОЛМСКІЯ ВАРОТЫ]
          colors: [red, brown, pink]
          numerals: [[0.04, 0.14, 0.11, 0.14], [0.62, 0.12, 0.1, 0.11]]
          name_at: [[0.06, 0.04, 0.62, 0.09]]
          words_at: [[0.18, 0.84, 0.44, 0.14]]
        back:
          subject: The star-shaped entrance to the memorial
          text: [БРЭСЦКАЯ КРЭПАСЦЬ-ГЕРОЙ]
          numerals: [[0.57, 0.78, 0.12, 0.14]]
          words_at: [[0.13, 0.06, 0.36, 0.09]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.05, 0.68, 0.21, 0.14], [0.77, 0.2, 0.21, 0.13]]
        features:
          - {id: security-thread}
        history: The garrison of Brest Fortress held out for days after the German invasion of June 1941, and its scarred gate is
          a national shrine. A spelling reform changed one letter of the value in 2010, creating two varieties.
      - id: by-2000-100
        value: 100
        words: [СТО РУБЛЁЎ]
        pick: '26'
        size: [150, 69]
        estimates: {F: 0.2, XF: 0.4, UNC: 1}
        front:
          subject: The Opera and Ballet Theater in Minsk
          colors: [green]
          numerals: [[0.04, 0.12, 0.19, 0.16], [0.58, 0.1, 0.18, 0.17]]
          name_at: [[0.06, 0.04, 0.62, 0.09]]
          words_at: [[0.18, 0.84, 0.44, 0.14]]
        back: {subject: A scene from a ballet, numerals: [[0.52, 0.8, 0.22, 0.16]], words_at: [[0.08, 0.05, 0.36, 0.11]]}
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.05, 0.68, 0.21, 0.14], [0.77, 0.2, 0.21, 0.13]]
        history: >-
          The dancers on the back are performing a ballet by the Belarusian composer Yevgeny Glebov. The note costs
          collectors very little.
      - id: by-2000-500
        value: 500
        words: [ПЯЦЬСОТ РУБЛЁЎ]
        pick: '27'
        size: [150, 74]
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: The Trade Unions' Palace of Culture
          text: [РЭСПУБЛІКАНСКІ ПАЛАЦ КУЛЬТУРЫ ПРАФСАЮЗАЎ]
          colors: [brown, orange]
          numerals: [[0.03, 0.15, 0.2, 0.16], [0.6, 0.13, 0.15, 0.12]]
          name_at: [[0.12, 0.07, 0.55, 0.05]]
          words_at: [[0.24, 0.86, 0.39, 0.1]]
        back: {subject: The sculptures of its pediment, numerals: [[0.54, 0.82, 0.15, 0.14]], words_at: [[0.1, 0.08, 0.29, 0.08]]}
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.06, 0.73, 0.19, 0.08], [0.79, 0.23, 0.18, 0.08]]
        features:
          - {id: security-thread}
        history: This columned palace in central Minsk was built in the 1950s, with statues of workers and artists where a temple
          would have gods. The same design had served for the 500,000 rubles of 1998.
      - id: by-2000-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЁЎ]
        pick: '28'
        size: [150, 74]
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: The National Art Museum
          text: [НАЦЫЯНАЛЬНЫ МАСТАЦКІ МУЗЕЙ РЭСПУБЛІКІ БЕЛАРУСЬ]
          colors: [blue]
          numerals: [[0.04, 0.12, 0.21, 0.16], [0.6, 0.13, 0.14, 0.1]]
          name_at: [[0.13, 0.05, 0.54, 0.06]]
          words_at: [[0.22, 0.84, 0.38, 0.1]]
        back:
          subject: A still life of flowers and fruit
          numerals: [[0.54, 0.81, 0.18, 0.14]]
          words_at: [[0.11, 0.06, 0.26, 0.09]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.06, 0.72, 0.18, 0.08], [0.78, 0.25, 0.19, 0.08]]
        features:
          - {id: security-thread}
        history: The back reproduces part of a painting by Ivan Khrutsky, a nineteenth-century master of still life, from the
          museum shown on the front. In 2016 the note was exchanged for ten kopecks.
      - id: by-2000-5000
        value: 5000
        words: [ПЯЦЬ ТЫСЯЧ РУБЛЁЎ]
        pick: '29'
        size: [150, 74]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: The Palace of Sports in Minsk
          text: [МІНСК. ПАЛАЦ СПОРТУ]
          colors: [purple]
          numerals: [[0.03, 0.13, 0.19, 0.13], [0.58, 0.13, 0.16, 0.11]]
          name_at: [[0.08, 0.05, 0.54, 0.06]]
          words_at: [[0.11, 0.84, 0.5, 0.11]]
        back:
          subject: The Raubichi winter sports complex
          text: [СПАРТЫЎНЫ КОМПЛЕКС РАЎБІЧЫ]
          numerals: [[0.53, 0.8, 0.19, 0.13]]
          words_at: [[0.09, 0.06, 0.37, 0.09]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.05, 0.72, 0.18, 0.08], [0.77, 0.22, 0.19, 0.07]]
        history: Sport is the theme, with Minsk's indoor arena on the front and the ski jumps of Raubichi on the back. The note
          became worth fifty kopecks in the redenomination of 2016.
      - id: by-2000-10000
        value: 10000
        words: [ДЗЕСЯЦЬ ТЫСЯЧ РУБЛЁЎ]
        pick: '30'
        size: [150, 74]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: A view of Vitebsk
          text: [ВІЦЕБСК. ПАНАРАМА ГОРАДА]
          colors: [pink, red, blue]
          numerals: [[0.06, 0.13, 0.18, 0.1], [0.57, 0.12, 0.21, 0.13]]
          name_at: [[0.12, 0.05, 0.53, 0.06]]
          words_at: [[0.1, 0.84, 0.56, 0.12]]
        back:
          subject: The summer amphitheater in Vitebsk
          text: [ЛЕТНІ АМФІТЭАТР У ВІЦЕБСКУ]
          numerals: [[0.52, 0.82, 0.23, 0.13]]
          words_at: [[0.07, 0.07, 0.39, 0.08]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.06, 0.74, 0.18, 0.07], [0.78, 0.23, 0.18, 0.09]]
        history: Vitebsk, the home town of Marc Chagall, fills both sides. Its open-air amphitheater hosts the Slavianski Bazaar
          music festival. One new ruble replaced this note in July 2016.
      - id: by-2000-20000
        value: 20000
        words: [ДВАЦЦАЦЬ ТЫСЯЧ РУБЛЁЎ]
        pick: '31'
        size: [150, 74]
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front:
          subject: The palace at Gomel
          text: [ГОМЕЛЬ. ПАЛАЦ РУМЯНЦАВЫХ І ПАСКЕВІЧАЎ]
          colors: [olive, brown]
          numerals: [[0.04, 0.14, 0.23, 0.13], [0.58, 0.15, 0.19, 0.11]]
          name_at: [[0.12, 0.05, 0.53, 0.06]]
          words_at: [[0.09, 0.84, 0.59, 0.11]]
        back:
          subject: A nineteenth-century view of the palace
          text: [ВЫГЛЯД ГОМЕЛЬСКАГА ПАЛАЦА]
          numerals: [[0.5, 0.8, 0.24, 0.14]]
          words_at: [[0.08, 0.06, 0.41, 0.09]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.06, 0.71, 0.18, 0.08], [0.79, 0.23, 0.18, 0.07]]
        history: The Rumyantsev and Paskevich families built and enlarged this palace above the Sozh River at Gomel. The back
          reproduces an old painting of it. Later printings have a wider security thread.
      - id: by-2000-50000
        value: 50000
        words: [ПЯЦЬДЗЕСЯТ ТЫСЯЧ РУБЛЁЎ]
        pick: '32'
        size: [150, 74]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: Mir Castle
          text: [МІРСКІ ЗАМАК]
          colors: [blue, gray]
          numerals: [[0.04, 0.13, 0.23, 0.13], [0.59, 0.15, 0.16, 0.09]]
          name_at: [[0.11, 0.05, 0.54, 0.06]]
          words_at: [[0.07, 0.85, 0.64, 0.11]]
        back:
          subject: Architectural details of Mir Castle
          numerals: [[0.5, 0.81, 0.24, 0.13]]
          words_at: [[0.09, 0.07, 0.46, 0.08]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.05, 0.72, 0.19, 0.07], [0.78, 0.24, 0.18, 0.08]]
        history: Mir Castle, begun in the early sixteenth century and long held by the Radziwiłł family, became a World Heritage
          Site in 2000. It appears again on the fifty of the current series.
      - id: by-2000-100000
        value: 100000
        words: [СТО ТЫСЯЧ РУБЛЁЎ]
        pick: '34'
        years: [2000, 2016]
        size: [150, 74]
        estimates: {F: 2, XF: 5, UNC: 12}
        front:
          subject: Nesvizh Castle
          text: [ЗАМАК РАДЗІВІЛАЎ У НЯСВІЖЫ, Старшыня Праўлення]
          colors: [orange, brown]
          numerals: [[0.64, 0.17, 0.15, 0.07], [0.05, 0.13, 0.05, 0.56]]
          name_at: [[0.09, 0.05, 0.52, 0.05]]
          words_at: [[0.19, 0.83, 0.46, 0.1]]
        back:
          subject: A view of the castle by Napoleon Orda
          text: [НЯСВІЖСКІ ЗАМАК РАДЗІВІЛАЎ З МАЛЮНКА Н. ОРДЫ]
          numerals: [[0.47, 0.82, 0.27, 0.12]]
          words_at: [[0.09, 0.07, 0.33, 0.07]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.06, 0.73, 0.18, 0.06], [0.91, 0.16, 0.04, 0.49]]
        history: Issued in 2005 although dated 2000, this note shows the seat of the Radziwiłł princes at Nesvizh. Collectors
          distinguish printings with crosses on the towers from later ones with eagles.
      - id: by-2000-200000
        value: 200000
        words: [ДЗВЕСЦЕ ТЫСЯЧ РУБЛЁЎ]
        pick: '36'
        years: [2000, 2016]
        size: [150, 74]
        estimates: {XF: 8, UNC: 18}
        front:
          subject: The Maslenikov Art Museum in Mogilev
          text: [МАСТАЦКІ МУЗЕЙ У МАГІЛЁВЕ, Старшыня Праўлення]
          colors: [green]
          numerals: [[0.64, 0.17, 0.16, 0.07], [0.03, 0.13, 0.05, 0.54]]
          name_at: [[0.11, 0.05, 0.55, 0.05]]
          words_at: [[0.11, 0.85, 0.56, 0.09]]
        back:
          subject: Details of the museum's architecture
          numerals: [[0.5, 0.84, 0.25, 0.1]]
          words_at: [[0.08, 0.07, 0.39, 0.09]]
        serial:
          masks: ['[А-Я][А-Я] #######']
          side: back
          copies: 2
          regions: [[0.02, 0.77, 0.18, 0.07], [0.93, 0.18, 0.03, 0.49]]
        history: Although dated 2000, the highest value of the series appeared only in 2012, after a sharp devaluation. It became
          twenty new rubles four years later, and most were exchanged.
  - id: by-1992
    name: Animal notes
    years: [1992, 1992]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    size: [105, 53]
    currency: byb
    back: {text: [РАЗЛІКОВЫ БІЛЕТ НАЦЫЯНАЛЬНАГА БАНКА БЕЛАРУСІ, '1992']}
    serial: {masks: ['[А-Я][А-Я] #######']}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: Belarus issued these small payment notes in May 1992 to supplement scarce Soviet rubles. Their pictures of forest
      animals were adapted from illustrated books, and the hare on the one ruble gave the whole currency its nickname. Each was
      officially worth ten times its printed value, to general confusion. They also show the mounted knight that was the state
      emblem until 1995.
    types:
      - id: by-1992-0.5
        value: 0.5
        words: [ПЯЦЬДЗЯСЯТ КАПЕЕК]
        pick: '1'
        estimates: {F: 0.2, XF: 0.5, UNC: 1.5}
        front:
          subject: A squirrel
          colors: [red, orange]
          numerals: [[0.15, 0.57, 0.17, 0.21], [0.81, 0.17, 0.12, 0.16]]
          words_at: [[0.47, 0.08, 0.46, 0.1]]
        back: {subject: The mounted knight of the state arms}
        numeral: '50'
        label: 50 Kopecks
        history: >-
          A red squirrel sits on the only Belarusian note valued in kopecks. It was useless almost at once.
      - id: by-1992-1
        value: 1
        words: [АДЗІН РУБЕЛЬ]
        pick: '2'
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: A running hare, colors: [blue, green], numerals: [[0.21, 0.58, 0.08, 0.2], [0.88, 0.18, 0.06, 0.14]]}
        back: {subject: The mounted knight of the state arms}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.13, 0.39, 0.27, 0.1]]}
        history: This is the famous zaichik, or little hare. Belarusians went on calling their money bunnies for decades after the
          note itself had gone, and it is the one that every collector of the series wants.
      - id: by-1992-3
        value: 3
        words: [ТРЫ РУБЛІ]
        pick: '3'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Two beavers
          colors: [green, orange]
          numerals: [[0.21, 0.58, 0.08, 0.2], [0.88, 0.18, 0.06, 0.14]]
          words_at: [[0.7, 0.08, 0.24, 0.1]]
        back: {subject: The mounted knight of the state arms}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.13, 0.39, 0.27, 0.1]]}
        history: A pair of beavers represents the rivers and marshes that cover much of Belarus. The value of three was a Soviet
          inheritance that was never repeated, and the note is a little scarcer than its neighbors.
      - id: by-1992-5
        value: 5
        words: [ПЯЦЬ РУБЛЁЎ]
        pick: '4'
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: Two wolves
          colors: [blue, pink]
          numerals: [[0.21, 0.58, 0.08, 0.2], [0.88, 0.18, 0.05, 0.14]]
          words_at: [[0.64, 0.08, 0.29, 0.1]]
        back: {subject: The mounted knight of the state arms}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.14, 0.41, 0.26, 0.1]]}
        history: Two wolves appear on the five rubles. The animals of the series grow roughly in size with the value, a scheme
          that made the notes easy to tell apart without reading them.
      - id: by-1992-10
        value: 10
        words: [ДЗЕСЯЦЬ РУБЛЁЎ]
        pick: '5'
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: A lynx with its kitten
          colors: [green]
          numerals: [[0.18, 0.57, 0.14, 0.21], [0.83, 0.17, 0.1, 0.15]]
          words_at: [[0.56, 0.08, 0.37, 0.1]]
        back: {subject: The mounted knight of the state arms}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.13, 0.4, 0.27, 0.1]]}
        history: A lynx and her kitten stand for the rarest cat of the Belarusian forests. Few notes anywhere show this animal,
          which keeps a steady demand for it among collectors of wildlife themes.
      - id: by-1992-25
        value: 25
        words: [ДВАЦЦАЦЬ ПЯЦЬ РУБЛЁЎ]
        pick: '6'
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: A moose
          colors: [orange, brown]
          numerals: [[0.16, 0.56, 0.16, 0.21], [0.83, 0.15, 0.1, 0.15]]
          words_at: [[0.4, 0.06, 0.53, 0.1]]
        back: {subject: The mounted knight of the state arms}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.13, 0.38, 0.26, 0.11]]}
        history: The moose, the tallest animal of the country's forests, is on the only Belarusian note of this value. Like the
          rest, it was printed in Russia, since Belarus had no banknote works of its own.
      - id: by-1992-50
        value: 50
        words: [ПЯЦЬДЗЯСЯТ РУБЛЁЎ]
        pick: '7'
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: A bear
          colors: [purple]
          numerals: [[0.15, 0.59, 0.18, 0.21], [0.81, 0.17, 0.13, 0.15]]
          words_at: [[0.49, 0.08, 0.44, 0.1]]
        back: {subject: The mounted knight of the state arms}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.13, 0.4, 0.26, 0.11]]}
        history: A bear pads across the fifty rubles. The note was a useful sum in the summer of 1992, but inflation of around two
          thousand percent a year soon reduced it to a plaything.
      - id: by-1992-100
        value: 100
        words: [СТО РУБЛЁЎ]
        pick: '8'
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: A European bison
          colors: [olive, brown]
          numerals: [[0.13, 0.57, 0.22, 0.21], [0.78, 0.17, 0.16, 0.15]]
          words_at: [[0.66, 0.07, 0.28, 0.1]]
        back: {subject: The mounted knight of the state arms}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.14, 0.39, 0.26, 0.1]]}
        history: The European bison, saved from extinction in the Białowieża Forest on the Polish border, is the national animal.
          It closes the wildlife series, since the higher values that followed all show buildings.
      - id: by-1992-200
        value: 200
        words: [ДЗВЕСЦЕ РУБЛЁЎ]
        pick: '9'
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front: {subject: Station Square in Minsk, colors: [green]}
        back: {subject: The mounted knight of the state arms}
        history: Above one hundred rubles the animals give way to buildings. This note shows the twin towers that face Minsk's
          railway station, built after the war and known as the gates of the city.
      - id: by-1992-500
        value: 500
        words: [ПЯЦЬСОТ РУБЛЁЎ]
        pick: '10'
        estimates: {F: 0.3, XF: 1, UNC: 4}
        front: {subject: Victory Square in Minsk, colors: [purple, pink]}
        back: {subject: The mounted knight of the state arms}
        history: Victory Square and its obelisk commemorate the war in which Belarus lost about a quarter of its people. The note
          also carries the mounted knight that was dropped as the state arms in 1995.
      - id: by-1992-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЁЎ]
        pick: '11'
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: The Academy of Sciences in Minsk, colors: [blue, green]}
        back: {subject: The mounted knight of the state arms}
        history: The curved colonnade belongs to the Academy of Sciences, one of few large buildings in Minsk to survive the war.
          The design returned in 1998 with a numeral in place of the horseman.
      - id: by-1992-5000
        value: 5000
        words: [ПЯЦЬ ТЫСЯЧ РУБЛЁЎ]
        pick: '12'
        size: [105, 60]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The Trinity Suburb in Minsk, colors: [red, pink]}
        back: {subject: The Pahonia arms}
        history: The restored riverside quarter of old Minsk appears on the last note of the first issue. It came out in 1994,
          when inflation had already made the animal notes worthless.
  - id: by-1994
    name: Inflation issues
    currency: byb
    years: [1994, 1999]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    size: [150, 69]
    serial: {masks: ['[А-Я][А-Я] #######']}
    features: [{id: watermark}, {id: security-thread}, {id: guilloche}]
    history: Prices in Belarus kept climbing through the 1990s, and the national bank answered with ever higher values, reaching
      five million rubles in 1999. Buildings of Minsk and Brest took the place of the animals, and the mounted knight of the first
      arms disappeared after 1995. Three zeros were removed in 2000, when most of these designs were reused with smaller numbers,
      so the two series look much alike.
    types:
      - id: by-1994-1000
        value: 1000
        words: [ТЫСЯЧА РУБЛЁЎ]
        pick: '16'
        years: [1998, 1998]
        size: [110, 60]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: The Academy of Sciences in Minsk
          text: ['1998']
          colors: [green]
          numerals: [[0.14, 0.55, 0.29, 0.18], [0.74, 0.2, 0.2, 0.14]]
          words_at: [[0.59, 0.12, 0.35, 0.09]]
        back: {subject: The value in an ornament}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.16, 0.41, 0.25, 0.1]]}
        history: This reissue replaced the old arms with a plain numeral. It was worth almost nothing when it appeared, and its
          design returned as the one ruble of 2000.
      - id: by-1994-5000
        value: 5000
        words: [ПЯЦЬ ТЫСЯЧ РУБЛЁЎ]
        pick: '17'
        years: [1998, 1998]
        size: [110, 60]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: The Trinity Suburb in Minsk
          text: ['1998']
          colors: [red, pink]
          numerals: [[0.11, 0.6, 0.34, 0.2], [0.71, 0.11, 0.22, 0.13]]
          words_at: [[0.49, 0.56, 0.45, 0.21]]
        back: {subject: The value in an ornament}
        serial: {masks: ['[А-Я][А-Я] #######'], copies: 1, regions: [[0.68, 0.77, 0.25, 0.1]]}
        history: The old riverside houses of Minsk carry over from the note of 1992, now without the knight. Unused bundles
          survived the redenomination, so the note is easy to find crisp.
      - id: by-1994-20000
        value: 20000
        words: [ДВАЦЦАЦЬ ТЫСЯЧ РУБЛЁЎ]
        pick: '13'
        years: [1994, 1994]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The National Bank building, colors: [brown, olive], text: ['1994']}
        back: {subject: The Pahonia arms}
        history: The national bank put its own headquarters on the first of the larger notes. It is among the last to bear the
          Pahonia, the mounted knight dropped after a referendum in 1995.
      - id: by-1994-50000
        value: 50000
        words: [ПЯЦЬДЗЯСЯТ ТЫСЯЧ РУБЛЁЎ]
        pick: '14'
        years: [1995, 1995]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The Kholm Gate of Brest Fortress, colors: [brown], text: ['1995']}
        back: {subject: The star-shaped entrance to the memorial}
        history: Brest Fortress held out against the German invasion in June 1941 and became a Soviet shrine. Its shell-scarred
          gate returned in 2000 on the fifty rubles.
      - id: by-1994-100000
        value: 100000
        words: [СТО ТЫСЯЧ РУБЛЁЎ]
        pick: '15'
        years: [1996, 1996]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The Opera and Ballet Theater in Minsk, colors: [blue, purple], text: ['1996']}
        back: {subject: A scene from a ballet}
        history: The round opera house of the 1930s is one of the few large buildings in Minsk that survived the war. The back
          shows dancers in a ballet by Yevgeny Glebov.
      - id: by-1994-500000
        value: 500000
        words: [ПЯЦЬСОТ ТЫСЯЧ РУБЛЁЎ]
        pick: '18'
        years: [1998, 1998]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: The Trade Unions' Palace of Culture, colors: [orange, red], text: ['1998']}
        back: {subject: Sculptures from its pediment}
        history: The half million followed the Russian financial crisis of 1998, which dragged the Belarusian ruble down as well.
          Its columned palace stands on October Square in the center of Minsk.
      - id: by-1994-1000000
        value: 1000000
        words: [АДЗІН МІЛЬЁН РУБЛЁЎ]
        pick: '19'
        years: [1999, 1999]
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front: {subject: The National Art Museum, colors: [blue, teal], text: ['1999']}
        back: {subject: A still life of flowers and fruit}
        history: The country's first million shows the art museum in Minsk and part of a painting by Ivan Khrutsky. It was worth
          only a few dollars, and was superseded within a year.
      - id: by-1994-5000000
        value: 5000000
        words: [ПЯЦЬ МІЛЬЁНАЎ РУБЛЁЎ]
        pick: '20'
        years: [1999, 1999]
        estimates: {F: 6, XF: 18, UNC: 45}
        front: {subject: The Palace of Sports in Minsk, colors: [purple], text: ['1999']}
        back: {subject: The Raubichy winter sports center}
        history: The highest denomination in Belarusian history appeared just four months before the redenomination. Most were
          exchanged, which makes it the key note of the series.
