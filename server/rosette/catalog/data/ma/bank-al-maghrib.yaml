id: ma-bank-al-maghrib
name: Bank Al-Maghrib
country: Morocco
country_code: MA
region: Africa
years: [1960, null]
pauses: [[2003, 2004], [2006, 2011]]
printed_names: [BANK AL-MAGHRIB, BANQUE DU MAROC, بنك المغرب]
languages: [ar, fr]
currencies:
  mad: {code: MAD, unit: Dirham, plural: Dirhams, printed: [DIRHAMS, درهما, درهم, دراهم]}
history: >-
  Morocco's central bank was founded in 1959 as the Banque du Maroc, when the dirham replaced the franc. It took its
  Arabic name in all languages in 1987 and prints its own notes at Salé.
series:
  - id: ma-1987
    name: Hassan II series
    years: [1987, 2001]
    calendar: gregorian
    tender: exchangeable
    printer: dar-as-sikkah
    material: paper
    rarity: common
    front: {subject: King Hassan II, text: [بنك المغرب, الوالي, مندوب الحكومة]}
    back: {text: [BANK AL-MAGHRIB]}
    serial: {masks: ['## ######', '######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the king's portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Hassan II ruled Morocco from 1961 to 1999, surviving two attempted coups. This series was the first to be made at
      the kingdom's own printing works, and is filled with the geometric patterns of Moroccan tile and plaster. The
      fronts are in Arabic and the backs partly in French. Each is dated by both the Islamic and the Western calendar.
    types:
      - id: ma-1987-10
        value: 10
        words: [DIX DIRHAMS, عشرة دراهم]
        years: [1987, 1987]
        size: [143, 70]
        pick: '63'
        estimates: {VF: 2, UNC: 6}
        front: {colors: [purple, pink]}
        back: {subject: A lute and a tiled column}
        history: >-
          The lute on the back evokes the Andalusian music brought to Morocco by refugees from Spain. The first printing
          was a reddish brown that people confused with the hundred, so it was reissued in violet.
      - id: ma-1987-20
        value: 20
        words: [VINGT DIRHAMS, عشرون درهما]
        years: [1996, 1996]
        size: [130, 68]
        pick: '67'
        estimates: {VF: 2.5, UNC: 7}
        front: {subject: King Hassan II and his mosque in Casablanca, colors: [brown, red]}
        back: {subject: A fountain of the Hassan II Mosque}
        history: >-
          The Hassan II Mosque, finished in 1993, stands partly over the Atlantic with a minaret 210 meters tall. It was
          paid for by a national subscription. One of its mosaic fountains fills the back.
      - id: ma-1987-50
        value: 50
        words: [CINQUANTE DIRHAMS, خمسون درهما]
        years: [1987, 2001]
        size: [148, 70]
        pick: '64'
        estimates: {VF: 6, UNC: 16}
        front: {colors: [green]}
        back: {subject: Horsemen in a fantasia charge}
        history: >-
          In the fantasia, or tbourida, a line of riders gallops abreast and fires its muskets as a single shot. The
          spectacle is the highlight of country festivals and makes this the liveliest note of the series.
      - id: ma-1987-100
        value: 100
        words: [CENT DIRHAMS, مائة درهم]
        years: [1987, 2001]
        size: [153, 75]
        pick: '65'
        estimates: {VF: 11, UNC: 26}
        front: {colors: [brown]}
        back: {subject: The Green March}
        history: >-
          The back commemorates the Green March of 1975, when the king sent 350,000 civilians carrying flags and Korans
          into Spanish Sahara. The status of that territory has been in dispute ever since.
      - id: ma-1987-200
        value: 200
        words: [DEUX CENTS DIRHAMS, مائتا درهم]
        years: [1987, 2001]
        size: [158, 75]
        pick: '66'
        estimates: {VF: 22, UNC: 45}
        front: {colors: [blue]}
        back: {subject: 'A conch, coral and a sailing boat'}
        history: >-
          Morocco's first 200 celebrates the sea, fitting for a country with both Atlantic and Mediterranean coasts. The
          mausoleum of the king's father, Mohammed V, appears on the front. Few were saved in new condition.
      - id: ma-1987-10-brown
        value: 10
        words: [DIX DIRHAMS, عشرة دراهم]
        pick: '60'
        years: [1987, 1987]
        size: [143, 70]
        estimates: {VF: 3, UNC: 10}
        front: {colors: [red, brown, yellow]}
        back: {subject: A lute and a tiled column}
        history: >-
          The first ten of this series was printed in warm browns and reds, and was too easily mistaken for the hundred. It was reissued
          in violet with a new portrait.
  - id: ma-2002
    name: Three kings series
    years: [2002, 2005]
    calendar: gregorian
    tender: current
    printer: dar-as-sikkah
    material: paper
    rarity: common
    front: {text: [بنك المغرب, الوالي, مندوب الحكومة]}
    back: {text: [BANK AL-MAGHRIB]}
    serial: {masks: ['## ######', '######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Mohammed VI.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      The first notes of Mohammed VI, who came to the throne in 1999, stress the continuity of a dynasty that has ruled
      Morocco since the seventeenth century. On the higher values he is shown together with his father or grandfather.
      The series accompanied a boom in budget flights to Marrakesh, so it is the one most often left over from holidays
      of that time.
    types:
      - id: ma-2002-20
        value: 20
        words: [20 DIRHAMS, عشرون درهما]
        years: [2005, 2005]
        size: [140, 70]
        pick: '68'
        estimates: {VF: 3, UNC: 6}
        front:
          subject: Mohammed VI and the gate of Chellah
          colors: [purple]
          numerals: [[0.58, 0.73, 0.14, 0.22], [0.02, 0.21, 0.07, 0.2], [0.91, 0.56, 0.05, 0.15]]
          name_at: [[0.42, 0.07, 0.3, 0.11]]
          words_at: [[0.43, 0.18, 0.29, 0.12]]
        back:
          subject: The Kasbah of the Udayas
          numerals: [[0.04, 0.07, 0.1, 0.16], [0.85, 0.67, 0.1, 0.28], [0.04, 0.74, 0.04, 0.11]]
          name_at: [[0.27, 0.12, 0.36, 0.09]]
          words_at: [[0.27, 0.21, 0.22, 0.11]]
        serial: {masks: ['## ######', '######'], copies: 2, regions: [[0.06, 0.05, 0.21, 0.08], [0.76, 0.88, 0.22, 0.08]]}
        history: >-
          Both sides show Rabat. Chellah is a walled royal cemetery built over a Roman town, where storks nest on the
          minaret, and the Kasbah of the Udayas guards the mouth of the river.
      - id: ma-2002-50
        value: 50
        words: [50 DIRHAMS, خمسون درهما]
        years: [2002, 2002]
        size: [147, 70]
        pick: '69'
        estimates: {VF: 6, UNC: 12}
        front:
          subject: Mohammed VI and a dam
          colors: [green]
          numerals: [[0.61, 0.75, 0.13, 0.21], [0.03, 0.22, 0.06, 0.21], [0.92, 0.55, 0.05, 0.15]]
          name_at: [[0.47, 0.09, 0.26, 0.11]]
          words_at: [[0.48, 0.21, 0.25, 0.11]]
        back:
          subject: Earthen fortified houses
          numerals: [[0.03, 0.07, 0.11, 0.16], [0.87, 0.67, 0.09, 0.28], [0.03, 0.74, 0.04, 0.13]]
          name_at: [[0.26, 0.11, 0.35, 0.1]]
          words_at: [[0.26, 0.21, 0.22, 0.1]]
        serial: {masks: ['## ######', '######'], copies: 2, regions: [[0.05, 0.08, 0.2, 0.09], [0.77, 0.85, 0.21, 0.09]]}
        history: >-
          A dam on the front recalls the royal policy of storing every possible drop of water for farming. The towers of
          rammed earth on the back are typical of the oasis valleys south of the Atlas.
      - id: ma-2002-100
        value: 100
        words: [100 DIRHAMS, مائة درهم]
        years: [2002, 2002]
        size: [150, 78]
        pick: '70'
        estimates: {VF: 12, UNC: 22}
        front:
          subject: 'Mohammed VI, Hassan II and Mohammed V'
          numerals: [[0.55, 0.73, 0.17, 0.22], top-left, right]
          name_at: [[0.44, 0.03, 0.28, 0.14]]
          colors: [brown]
          words_at: [[0.52, 0.18, 0.2, 0.09]]
        back:
          subject: The Green March
          numerals: [[0.02, 0.07, 0.15, 0.16], [0.86, 0.64, 0.1, 0.32], [0.02, 0.73, 0.05, 0.14]]
          name_at: [[0.28, 0.1, 0.34, 0.08]]
          words_at: [[0.28, 0.18, 0.23, 0.09]]
        serial: {masks: ['## ######', '######'], copies: 2, regions: [[0.05, 0.07, 0.19, 0.07], [0.77, 0.88, 0.2, 0.07]]}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait of Mohammed VI.
            side: front
            at: [0.84, 0.5]
          - {id: windowed-thread, side: front, at: [0.66, 0.5]}
        history: >-
          Three generations of kings appear in a row: Mohammed V, who won independence from France, his son Hassan II
          and the present monarch. The back again commemorates the march into Western Sahara in 1975.
      - id: ma-2002-200
        value: 200
        words: [200 DIRHAMS, مائتا درهم]
        years: [2002, 2002]
        size: [158, 78]
        pick: '71'
        estimates: {VF: 23, UNC: 40}
        front:
          subject: 'Mohammed VI and Hassan II, with the Hassan II Mosque'
          colors: [blue]
          numerals: [[0.56, 0.78, 0.17, 0.17], [0.02, 0.19, 0.06, 0.26], [0.93, 0.44, 0.04, 0.18]]
          name_at: [[0.48, 0.05, 0.25, 0.11]]
          words_at: [[0.52, 0.17, 0.21, 0.11]]
        back:
          subject: A window and a lighthouse
          numerals: [[0.03, 0.07, 0.15, 0.15], [0.87, 0.55, 0.1, 0.41], [0.03, 0.7, 0.04, 0.15]]
          name_at: [[0.26, 0.1, 0.32, 0.09]]
          words_at: [[0.26, 0.19, 0.23, 0.09]]
        serial: {masks: ['## ######', '######'], copies: 2, regions: [[0.09, 0.08, 0.19, 0.08], [0.77, 0.87, 0.19, 0.08]]}
        history: >-
          Father and son appear beside the great mosque of Casablanca, and the back continues the maritime theme of the
          earlier 200. Moroccans call this note the zarqa, the blue one, as slang for serious money.
  - id: ma-2012
    name: Mohammed VI series of 2012
    years: [2012, 2022]
    calendar: gregorian
    tender: current
    printer: dar-as-sikkah
    material: paper
    rarity: common
    front:
      subject: 'King Mohammed VI, the royal crown and a gateway'
      text: [بنك المغرب, الوالي, مندوب الحكومة]
      name_at: [[0.2, 0.07, 0.26, 0.12]]
      words_at: [[0.21, 0.19, 0.2, 0.08]]
    back: {text: [BANK AL-MAGHRIB, '2012']}
    serial: {masks: ['## ######', '######'], side: back}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the king's portrait.
        side: front
        at: [0.12, 0.52]
      - {id: windowed-thread, side: front, at: [0.31, 0.5]}
      - {id: raised-print, side: front, at: [0.6, 0.5]}
      - {id: see-through-register, side: front, at: [0.15, 0.87]}
      - {id: color-shift-ink, side: front}
    history: >-
      The second series of Mohammed VI's reign pairs his portrait with the ornamental gates of Moroccan cities. The
      backs advertise the kingdom's modern ambitions in transport, farming, energy and trade. All are dated 2012, or
      1433 in the Islamic calendar, whatever their real year of printing. The dirham may not be freely exported, but
      travelers often find a few left in their wallets.
    types:
      - id: ma-2012-20
        value: 20
        words: [VINGT DIRHAMS, عشرون درهما]
        size: [130, 70]
        pick: '74'
        estimates: {UNC: 4.5}
        front: {numerals: [[0.04, 0.05, 0.16, 0.25], bottom-right], colors: [purple, orange]}
        back: {subject: 'A train crossing the Hassan II Bridge, and Casablanca'}
        history: >-
          A train crosses the Bou Regreg between Rabat and Salé, with the great mosque and skyline of Casablanca beyond.
          Morocco went on to open the first high-speed railway in Africa in 2018.
      - id: ma-2012-50
        value: 50
        words: [CINQUANTE DIRHAMS, خمسون درهما]
        size: [137, 70]
        pick: '75'
        estimates: {UNC: 9}
        front: {numerals: [[0.04, 0.05, 0.16, 0.25], bottom-right], colors: [green]}
        back: {subject: The Ouzoud Falls and an argan tree}
        history: >-
          The Ouzoud Falls drop a hundred meters in the Atlas Mountains. Beside them grows an argan, a thorny tree
          native to southwestern Morocco, whose nuts yield an oil prized in cooking and cosmetics.
      - id: ma-2012-100
        value: 100
        words: [CENT DIRHAMS, مائة درهم]
        size: [144, 70]
        pick: '76'
        estimates: {UNC: 17}
        front: {numerals: [[0.01, 0.05, 0.22, 0.25], bottom-right], colors: [brown]}
        back: {subject: 'A desert festival with camels, and wind turbines'}
        history: >-
          Camel riders and a tent evoke the annual gathering of Saharan nomads at Tan-Tan. Wind turbines behind them
          point to the country's heavy investment in renewable power along its windy southern coast.
      - id: ma-2012-200
        value: 200
        words: [DEUX CENTS DIRHAMS, مائتا درهم]
        size: [151, 70]
        pick: '77'
        estimates: {UNC: 32}
        front: {numerals: [[0.01, 0.05, 0.22, 0.25], bottom-right], colors: [blue]}
        back: {subject: The port of Tangier and the Cape Spartel lighthouse}
        history: >-
          Container cranes represent Tanger Med, which has grown into the busiest port in Africa since it opened in
          2007. The lighthouse at Cape Spartel marks the Atlantic entrance to the Strait of Gibraltar.
  - id: ma-2023
    name: Series of 2023
    years: [2023, null]
    calendar: gregorian
    tender: current
    printer: dar-as-sikkah
    material: paper
    rarity: common
    front: {text: [بنك المغرب, الوالي, مندوب الحكومة]}
    back: {text: [BANK AL-MAGHRIB, '2023']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows King Mohammed VI and the value.}
      - {id: color-shift-thread}
      - {id: raised-print, side: front}
      - {id: tactile-marks, side: front}
      - {id: ascending-serial}
    history: >-
      Morocco renews its notes about once a decade, and this family was designed and printed entirely at the bank's own
      works. It reached the public between November 2023 and August 2024. The colors are unchanged, to avoid confusion.
      King Mohammed VI appears beside a motif taken from Moroccan doorways, and the backs show the large projects of his
      reign.
    types:
      - id: ma-2023-20
        value: 20
        words: [VINGT DIRHAMS, عشرون درهما]
        size: [130, 70]
        estimates: {UNC: 4}
        front: {subject: King Mohammed VI and Al Quaraouiyine university, colors: [purple, orange]}
        back: {subject: The Grand Theatre of Rabat and the kasbah of Aït Benhaddou}
        history: >-
          Culture is the theme of the last note to be released. It joins the ninth-century university of Fez and the
          earthen fortress of Aït Benhaddou with Rabat's new theater, designed by Zaha Hadid.
      - id: ma-2023-50
        value: 50
        words: [CINQUANTE DIRHAMS, خمسون درهما]
        size: [137, 70]
        estimates: {UNC: 9}
        front: {subject: King Mohammed VI and the Ouzoud Falls, colors: [green]}
        back: {subject: The Noor solar station and the Ouirgane dam}
        history: >-
          Issued for the twenty-fifth anniversary of the king's accession, the fifty is devoted to water and energy. It
          shows the Noor solar complex at Ouarzazate, a mountain dam and the desalination plant at Agadir.
      - id: ma-2023-100
        value: 100
        words: [CENT DIRHAMS, مائة درهم]
        size: [144, 70]
        estimates: {UNC: 16}
        front: {subject: King Mohammed VI and arcades of the Hassan II Mosque, colors: [brown, yellow]}
        back: {subject: Mechouar square in Laayoune and the Tan-Tan festival}
        features:
          - {id: color-shift-thread, check: Tilt the note. The thread changes from gold to green.}
        history: >-
          The first note of the family takes the Sahara as its theme. It shows the nomads' festival of Tan-Tan, the
          expressway from Tiznit to Dakhla, and a square in Laayoune, in disputed Western Sahara.
      - id: ma-2023-200
        value: 200
        words: [DEUX CENTS DIRHAMS, مائتا درهم]
        size: [151, 70]
        estimates: {UNC: 30}
        front: {subject: King Mohammed VI and the Mohammed VI Bridge, colors: [blue, teal]}
        back: {subject: The Mohammed VI Tower and Marrakesh airport}
        history: >-
          The highest value appeared in January 2024 and celebrates engineering. A cable-stayed bridge of 950 meters
          carries Rabat's bypass over the Bouregreg, and the back shows the skyscraper that stands beside the same
          river.
  - id: ma-1970
    name: Hassan II series of 1970
    years: [1970, 1985]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: King Hassan II, text: [بنك المغرب]}
    back: {text: [BANQUE DU MAROC]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      These notes show Hassan II in a business suit, with the farms and industries of his development plans on the backs. They
      circulated through the attempted coups of the early 1970s and the Green March into Western Sahara. Only two dates were used, 1970
      and 1985. They were the last Moroccan notes printed abroad, and the last to name the Banque du Maroc.
    types:
      - id: ma-1970-5
        value: 5
        words: [CINQ DIRHAMS, خمسة دراهم]
        pick: '56'
        years: [1970, 1970]
        size: [140, 70]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {colors: [purple]}
        back: {subject: A processing plant}
        history: >-
          This was Morocco's last five dirham note, as a coin later took over the value. Many were kept by the young travelers who
          flocked to Marrakesh.
      - id: ma-1970-10
        value: 10
        words: [DIX DIRHAMS, عشرة دراهم]
        pick: '57'
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {colors: [brown, red]}
        back: {subject: A woman sorting oranges}
        history: >-
          Citrus fruit was one of Morocco's leading exports to Europe, packed largely by women. The printing of 1985 differs little from
          the first.
      - id: ma-1970-50
        value: 50
        words: [CINQUANTE DIRHAMS, خمسون درهما]
        pick: '58'
        estimates: {F: 6, XF: 15, UNC: 40}
        front: {colors: [green]}
        back: {subject: A dam}
        history: >-
          The king made dams the center of his farm policy, with the aim of irrigating a million hectares. One has appeared on several
          fifty dirham notes since.
      - id: ma-1970-100
        value: 100
        words: [CENT DIRHAMS, مائة درهم]
        pick: '59'
        estimates: {F: 10, XF: 25, UNC: 60}
        front: {colors: [brown]}
        back: {subject: An industrial plant}
        history: >-
          The bank's headquarters in Rabat stands beside the portrait on what was then the highest value. Most were exchanged after the
          series of 1987 arrived.
  - id: ma-1960
    name: First dirham series
    years: [1960, 1969]
    calendar: gregorian
    tender: withdrawn
    printer: banque-de-france
    material: paper
    rarity: common
    front: {text: [بنك المغرب]}
    back: {text: [BANQUE DU MAROC]}
    features:
      - {id: watermark}
      - {id: guilloche}
    history: >-
      The dirham replaced the colonial franc at one for a hundred, soon after independence. Its first notes were made in France, on thin
      crackling paper and in the soft, painterly colors of French currency. The two lower values show Mohammed V, who led the country to
      independence and died in 1961. The first printings carry no date, and later ones run to 1969.
    types:
      - id: ma-1960-5
        value: 5
        words: [CINQ DIRHAMS, خمسة دراهم]
        pick: '53'
        estimates: {F: 4, XF: 14, UNC: 45}
        front: {subject: Mohammed V and a view of Fez, colors: [brown, yellow]}
        back: {subject: The grain harvest}
        history: >-
          Fez, the oldest of Morocco's royal cities, spreads out behind the king. His portrait stayed on this note for eight years after
          his death.
      - id: ma-1960-10
        value: 10
        words: [DIX DIRHAMS, عشرة دراهم]
        pick: '54'
        estimates: {F: 5, XF: 16, UNC: 55}
        front: {subject: Mohammed V and the Hassan Tower, colors: [brown]}
        back: {subject: The orange harvest}
        history: >-
          The Hassan Tower in Rabat is the unfinished minaret of a twelfth-century mosque. The king's own mausoleum was afterward built
          facing it.
      - id: ma-1960-50
        value: 50
        words: [CINQUANTE DIRHAMS, خمسون درهما]
        pick: '55'
        years: [1965, 1969]
        rarity: scarce
        estimates: {F: 35, XF: 120, UNC: 320}
        front: {subject: King Hassan II, colors: [brown]}
        back: {subject: Miners at work}
        history: >-
          This was the first note with Hassan II's portrait. Its miners stand for phosphate and other minerals, the country's chief
          exports, and it is scarce in high grade.
