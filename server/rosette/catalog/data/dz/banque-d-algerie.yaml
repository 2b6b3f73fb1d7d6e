id: dz-banque-d-algerie
name: Bank of Algeria
country: Algeria
country_code: DZ
region: Africa
years: [1964, null]
pauses: [[1965, 1969], [1971, 1976], [1978, 1980], [1984, 1991]]
printed_names: [بنك الجزائر, البنك المركزي الجزائري, BANQUE CENTRALE D'ALGÉRIE]
languages: [ar, fr]
currencies:
  dzd: {code: DZD, unit: Dinar, plural: Dinars, printed: [DINARS, دينار, دنانير]}
history: >-
  Algeria's central bank was created months after independence from France, and the dinar replaced the franc in
  1964. French disappeared from the notes in the 1970s, leaving them entirely in Arabic.
series:
  - id: dz-1992
    name: History of Algeria series
    years: [1992, 2018]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: banque-d-algerie
    serial: {masks: ['##########']}
    front: {text: [بنك الجزائر, المحافظ, المدير العام للخزينة العامة]}
    back: {text: [بنك الجزائر, المادة 197 من قانون العقوبات تعاقب المزورين]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      These notes tell the country's story from prehistory to the present in crowded, painterly scenes with no portraits.
      They are worded wholly in Arabic, though the value appears in Western digits, as is usual in North Africa.
      The bank prints them at its own works in Algiers. They circulated for decades with unchanged dates, and well-worn
      examples are the rule.
    types:
      - id: dz-1992-100
        value: 100
        words: [مائة دينار]
        pick: '137'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: Charging horsemen
          colors: [blue]
          text: ['1992-05-21']
          numerals: [[0.26, 0.65, 0.24, 0.3], [0.81, 0.09, 0.11, 0.14]]
          name_at: [[0.42, 0.08, 0.35, 0.15]]
          words_at: [[0.36, 0.26, 0.17, 0.17]]
        back:
          subject: A galley and a battle scene
          numerals: [[0.08, 0.64, 0.24, 0.3], [0.82, 0.74, 0.1, 0.12]]
          name_at: [[0.15, 0.09, 0.48, 0.11]]
          words_at: [[0.06, 0.72, 0.29, 0.13]]
        years: [1992, 1992]
        size: [130, 72]
        serial: {masks: ['##########'], copies: 1, regions: [[0.56, 0.84, 0.21, 0.07]]}
        history: >-
          The horsemen and galley recall the centuries when Algiers was a naval power and beat off repeated Spanish
          attacks. The note was little printed, since a coin of the same value appeared at about the same time.
      - id: dz-1992-200
        value: 200
        words: [مائتا دينار]
        pick: '138'
        estimates: {VF: 2, UNC: 6}
        front:
          subject: A Koranic school
          colors: [brown, red]
          text: ['1992-05-21']
          numerals: [[0.25, 0.69, 0.23, 0.27], [0.81, 0.13, 0.09, 0.12]]
          name_at: [[0.45, 0.1, 0.29, 0.15]]
          words_at: [[0.65, 0.6, 0.28, 0.11]]
        back:
          subject: A mosque with olive and fig branches
          numerals: [[0.03, 0.68, 0.24, 0.27], [0.81, 0.77, 0.1, 0.11]]
          name_at: [[0.36, 0.12, 0.4, 0.1]]
          words_at: [[0.07, 0.77, 0.27, 0.1]]
        years: [1992, 1992]
        size: [140, 72]
        serial: {masks: ['##########'], copies: 1, regions: [[0.62, 0.82, 0.19, 0.07]]}
        history: >-
          Pupils with their writing boards represent the coming of Islam and Arabic learning. This note was notorious
          for circulating in tatters, held together with tape, and a crisp one is a pleasant surprise.
      - id: dz-1992-500
        value: 500
        words: [خمسمائة دينار]
        pick: '141'
        estimates: {VF: 5, UNC: 11}
        front:
          subject: Numidian troops and elephants in battle
          colors: [purple, pink]
          numerals: [[0.24, 0.66, 0.22, 0.28], [0.8, 0.1, 0.12, 0.11]]
          name_at: [[0.43, 0.08, 0.31, 0.15]]
          words_at: [[0.33, 0.29, 0.29, 0.11]]
        back:
          subject: An ancient royal tomb
          numerals: [[0.55, 0.04, 0.13, 0.11], [0.83, 0.71, 0.13, 0.13], [0.04, 0.6, 0.2, 0.28]]
          name_at: [[0.16, 0.08, 0.35, 0.11]]
          words_at: [[0.27, 0.8, 0.25, 0.09]]
        years: [1992, 2018]
        size: [150, 72]
        serial: {masks: ['##########'], copies: 1, regions: [[0.55, 0.84, 0.24, 0.08]]}
        history: >-
          War elephants charge in a scene from the age of Numidia, the Berber kingdom that fought alongside and
          against both Carthage and Rome. The tomb on the back is attributed to its great king Masinissa.
      - id: dz-1992-1000
        value: 1000
        words: [ألف دينار]
        pick: '142'
        estimates: {VF: 9, UNC: 18}
        front:
          subject: A buffalo and rock art of the Tassili
          colors: [red, brown]
          numerals: [[0.7, 0.74, 0.24, 0.2], [0.23, 0.12, 0.06, 0.39]]
          name_at: [[0.32, 0.08, 0.28, 0.15]]
          words_at: [[0.39, 0.5, 0.24, 0.13]]
        back:
          subject: Rock paintings of the Hoggar
          numerals: [[0.03, 0.74, 0.27, 0.19], [0.8, 0.78, 0.14, 0.09]]
          name_at: [[0.07, 0.11, 0.39, 0.11]]
        years: [1992, 2018]
        size: [160, 72]
        serial: {masks: ['##########'], copies: 1, regions: [[0.68, 0.24, 0.24, 0.08]]}
        history: >-
          The cattle and antelopes come from rock art thousands of years old, made when the Sahara was green. The
          Tassili plateau holds some fifteen thousand such pictures and is a World Heritage Site.
  - id: dz-2011
    name: Issues since 2011
    years: [2011, null]
    calendar: gregorian
    tender: current
    printer: banque-d-algerie
    material: paper
    rarity: common
    front: {text: [بنك الجزائر]}
    back: {text: [بنك الجزائر]}
    serial: {masks: ['##########']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Emir Abdelkader.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Algeria added a 2,000 dinar note in 2011, as high oil prices swelled an economy that runs largely on cash, and began to renew the
      other values in 2019. The new designs turn from ancient history to science, great public works and the war of independence. They
      circulate beside the notes of the 1990s. The watermark shows Emir Abdelkader, who resisted the French conquest.
    types:
      - id: dz-2011-500
        value: 500
        words: [خمسمائة دينار]
        pick: '145'
        years: [2018, null]
        size: [150, 72]
        estimates: {UNC: 8}
        front: {subject: The satellite Alcomsat-1 and a globe, colors: [green, purple]}
        back: {subject: Satellite dishes and a map of Algeria}
        features:
          - {id: holographic-stripe}
        history: >-
          Alcomsat-1, the country's first communications satellite, was launched from China in December 2017. The note is dated 2018 and
          was released early the next year.
      - id: dz-2011-1000
        value: 1000
        words: [ألف دينار]
        pick: '146'
        years: [2018, null]
        size: [160, 72]
        estimates: {UNC: 14}
        front: {subject: The Great Mosque of Algiers, colors: [blue, orange]}
        back: {subject: A loom and a teapot}
        features:
          - {id: holographic-stripe}
        history: >-
          The Great Mosque of Algiers has the tallest minaret in the world, at 265 meters. It was still being finished when this note
          appeared.
      - id: dz-2011-2000
        value: 2000
        words: [ألفا دينار]
        pick: '144'
        size: [160, 72]
        estimates: {UNC: 26}
        front:
          subject: A lecture hall and a laboratory
          colors: [teal, blue, green]
          text: [المحافظ, المدير العام للخزينة العامة]
          numerals: [[0.28, 0.76, 0.2, 0.15], [0.9, 0.16, 0.07, 0.69]]
          name_at: [[0.64, 0.17, 0.26, 0.15]]
          words_at: [[0.66, 0.4, 0.2, 0.11]]
        back:
          subject: 'A palm, an olive tree, a building and a reservoir'
          text: [المادة 197 من قانون العقوبات تعاقب المزورين]
          numerals: [[0.05, 0.18, 0.11, 0.61], [0.84, 0.74, 0.13, 0.13]]
          name_at: [[0.17, 0.23, 0.35, 0.12]]
          words_at: [[0.34, 0.38, 0.3, 0.09]]
        serial: {masks: ['##########'], copies: 1, regions: [[0.67, 0.34, 0.23, 0.07]]}
        features:
          - {id: hologram}
        history: >-
          Algeria's first 2,000 dinar note takes science and development as its theme. Two later designs of the same value circulate
          alongside it.
      - id: dz-2011-2000-2020
        value: 2000
        words: [ألفا دينار]
        pick: '147'
        years: [2020, null]
        size: [158, 72]
        estimates: {UNC: 25}
        front: {subject: The six leaders of the revolution of 1954, colors: [blue, purple]}
        back: {subject: The tomb of Medracen and a desert water channel, colors: [brown, purple]}
        history: >-
          The portrait comes from a photograph that the six men had taken days before they launched the war of independence on 1
          November 1954.
      - id: dz-2011-2000-2022
        value: 2000
        words: [ألفا دينار]
        years: [2022, 2022]
        commemorative: true
        size: [155, 72]
        estimates: {UNC: 27}
        front: {subject: The Martyrs' Memorial and a map of the Arab world, colors: [teal, green], is_vertical: true}
        features:
          - {id: clear-window}
        history: >-
          This upright note marks sixty years of independence and the Arab League summit in Algiers. Its use of English instead of
          French caused comment in France.
  - id: dz-1977
    name: Arabic issues of 1977 to 1983
    years: [1977, 1983]
    calendar: gregorian
    tender: withdrawn
    printer: banque-d-algerie
    material: paper
    rarity: common
    front: {text: [البنك المركزي الجزائري]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      These were the first Algerian notes lettered wholly in Arabic, as the state worked to replace French in public life. Printed in
      Algiers, they show the villages, farms and monuments of a socialist republic funded by oil and gas. The dates never changed
      however long a design was printed. Some stayed in use for thirty years and became famous for their ragged condition.
    types:
      - id: dz-1977-10
        value: 10
        words: [عشرة دنانير]
        pick: '132'
        years: [1983, 1983]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: A passenger train, colors: [green, teal]}
        back: {subject: A village in the mountains}
        history: >-
          This was Algeria's last ten dinar note. The diesel train stands for the renewal of the railways, and the note is popular with
          collectors of that theme.
      - id: dz-1977-20
        value: 20
        words: [عشرون دينارا]
        pick: '133'
        years: [1983, 1983]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: An amphora and an arch, colors: [red, brown]}
        back: {subject: Handicrafts and a tower}
        history: >-
          The only twenty dinar note that Algeria has issued is devoted to traditional crafts. A coin took over the value in the early
          1990s.
      - id: dz-1977-50
        value: 50
        words: [خمسون دينارا]
        pick: '130'
        years: [1977, 1977]
        size: [145, 66]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: A shepherd with his flock, colors: [green]}
        back: {subject: Farm machinery at work}
        history: >-
          The farm scenes belong to the agrarian revolution of President Boumédiène, which handed large estates to cooperatives. The
          note is dated 1 November, the national day.
      - id: dz-1977-100
        value: 100
        words: [مائة دينار]
        pick: '131'
        years: [1981, 1982]
        estimates: {F: 1.5, XF: 4, UNC: 9}
        front: {subject: A village with a minaret, colors: [blue]}
        back: {subject: A man working in a field}
        history: >-
          Two similar blue hundreds are dated 1981 and 1982. They remained in circulation, often taped together, until they were called
          in during 2014.
      - id: dz-1977-200
        value: 200
        words: [مائتا دينار]
        pick: '135'
        years: [1983, 1983]
        estimates: {F: 2, XF: 6, UNC: 14}
        front: {subject: The Martyrs' Memorial in Algiers, colors: [brown, green]}
        back: {subject: 'A vase, a modern building and a bridge'}
        history: >-
          The three concrete palm fronds of the memorial were completed in 1982, for the twentieth anniversary of independence. The note
          served for three decades.
  - id: dz-1964
    name: First dinar issues
    years: [1964, 1970]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [البنك المركزي الجزائري]}
    back: {text: [BANQUE CENTRALE D'ALGÉRIE]}
    features:
      - {id: watermark}
      - {id: guilloche}
    history: >-
      The dinar replaced the franc at par in April 1964, less than two years after independence. Its first notes keep the large size,
      thin paper and soft colors of French printing, with Arabic on one side and French on the other. A second group dated 1970 has the
      same two languages. Their animals and landscapes make both sets popular with collectors.
    types:
      - id: dz-1964-5
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '122'
        years: [1964, 1964]
        printer: banque-de-france
        estimates: {F: 12, XF: 45, UNC: 150}
        front: {subject: A vulture and an eagle, colors: [purple]}
        back: {subject: Sheep and goats}
        history: >-
          The birds of prey were taken over from a colonial 500 franc note of 1958. Although the lowest value, it is hard to find in
          good condition.
      - id: dz-1964-10
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: '123'
        years: [1964, 1964]
        printer: banque-de-france
        size: [181, 93]
        estimates: {F: 5, XF: 18, UNC: 55}
        front: {subject: Storks and a minaret at Tlemcen, colors: [purple, pink]}
        back: {subject: Carpet weavers}
        history: >-
          Storks nest on the minarets of Tlemcen each spring, and the city is known for its carpets. Pinholes are usual, as on French
          notes of the time.
      - id: dz-1964-50
        value: 50
        words: [CINQUANTE DINARS, خمسون دينارا]
        pick: '124'
        years: [1964, 1964]
        printer: banque-de-france
        estimates: {F: 6, XF: 20, UNC: 60}
        front: {subject: Mountain sheep, colors: [brown]}
        back: {subject: A camel caravan}
        history: >-
          The caravan stands for the Sahara, which makes up four fifths of Algeria and which France had tried to keep during the peace
          talks.
      - id: dz-1964-100
        value: 100
        words: [CENT DINARS, مائة دينار]
        pick: '125'
        years: [1964, 1964]
        printer: banque-de-france
        estimates: {F: 6, XF: 20, UNC: 55}
        front: {subject: Ships in the port of Algiers}
        back: {subject: A view of Algiers}
        history: >-
          Both sides of this large note show the capital, with its harbor and the modern apartment blocks on the hills. It was the
          highest value until 1970.
      - id: dz-1964-5-1970
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '126'
        years: [1970, 1970]
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: A Tuareg warrior, colors: [blue]}
        back: {subject: A fennec and a desert village}
        history: >-
          The fennec, a small desert fox with huge ears, is Algeria's national animal. This was the last five dinar note, and is a
          favorite with collectors.
      - id: dz-1964-10-1970
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: '127'
        years: [1970, 1970]
        estimates: {F: 2, XF: 7, UNC: 20}
        front: {subject: A ram and a peacock, colors: [red, brown]}
        back: {subject: A seated man and a refinery}
        history: >-
          The note sets the old pastoral life beside the oil industry, which Algeria nationalized a few months after the date printed on
          it.
      - id: dz-1964-100-1970
        value: 100
        words: [CENT DINARS, مائة دينار]
        pick: '128'
        years: [1970, 1970]
        estimates: {F: 5, XF: 15, UNC: 40}
        front: {subject: 'Two men, an airport and ears of wheat', colors: [brown, yellow]}
        back: {subject: A gazelle in the desert}
        history: >-
          The front joins farming to modern transport, in the spirit of the first four-year plan. The gazelle on the back lives on the
          fringes of the Sahara.
      - id: dz-1964-500-1970
        value: 500
        words: [CINQ CENTS DINARS, خمسمائة دينار]
        pick: '129'
        years: [1970, 1970]
        estimates: {F: 8, XF: 24, UNC: 60}
        front: {subject: A view of Algiers, colors: [purple]}
        back: {subject: A galleon and a fortified city}
        history: >-
          The ships and walls recall the centuries when Algiers was a corsair port feared across the Mediterranean. The note was the
          highest value for twenty years.
