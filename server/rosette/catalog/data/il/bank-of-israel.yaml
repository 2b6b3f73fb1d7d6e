id: il-bank-of-israel
name: Bank of Israel
country: Israel
country_code: IL
region: Asia
years: [1955, null]
pauses: [[1956, 1957], [1969, 1972], [1976, 1977], [1980, 1981], [1996, 1997]]
printed_names: [בנק ישראל, BANK OF ISRAEL, بنك إسرائيل]
languages: [he, en]
currencies:
  ils: {code: ILS, unit: New Shekel, plural: New Shekels, printed: [שקלים חדשים, NEW SHEKELS, NEW SHEQALIM, NEW SHEQEL]}
  ilr: {code: ILR, unit: Shekel, plural: Shekels, printed: [שקלים, שקל, SHEQALIM, SHEQEL]}
  ilp: {code: ILP, unit: Lira, plural: Lirot, printed: [לירות, לירה, לירות ישראליות]}
history: >-
  The Bank of Israel took over the note issue in 1954. High inflation replaced the lira with the shekel in 1980, and the shekel with
  the new shekel in 1985. Notes are lettered in Hebrew, Arabic and English.
series:
  - id: il-series-c
    name: Series C
    years: [2014, null]
    calendar: gregorian
    tender: current
    printer: orell-fussli
    material: paper
    rarity: common
    front:
      text: [בנק ישראל]
      numerals: [[0.21, 0.6, 0.26, 0.32], [0.75, 0.05, 0.12, 0.3]]
      name_at: [[0.41, 0.6, 0.1, 0.34]]
      words_at: [[0.09, 0.74, 0.15, 0.19]]
    back:
      text: [BANK OF ISRAEL, بنك إسرائيل]
      numerals: [[0.57, 0.61, 0.26, 0.32], [0.04, 0.05, 0.09, 0.26]]
      name_at: [[0.5, 0.62, 0.09, 0.32], [0.04, 0.26, 0.11, 0.36]]
      words_at: [[0.78, 0.78, 0.19, 0.15]]
    serial: {masks: ['##########'], side: back, copies: 2, regions: [[0.63, 0.09, 0.24, 0.09], [0.1, 0.82, 0.25, 0.09]]}
    features:
      - {id: watermark, side: front, at: [0.22, 0.45], check: Hold the note up to a light. The watermark shows the poet's portrait
          and the value.}
      - {id: rolling-ink, side: front, at: [0.24, 0.24], check: 'Tilt the note. The open book turns from gold to green, and a bar rolls
          across it.'}
      - {id: holographic-stripe, side: front, at: [0.95, 0.5]}
      - {id: microperforation}
      - {id: windowed-thread, side: back, at: [0.44, 0.5]}
      - {id: tactile-marks}
    history: >-
      The third series of the new shekel honors four Hebrew poets, two women and two men, with lines of their verse in tiny print. Each
      value has a strong color and its own length, to help people with poor sight. The English spelling changed from sheqel to shekel.
      The choice of poets drew criticism because none came from a Middle Eastern family.
    types:
      - id: il-series-c-20
        value: 20
        words: [עשרים שקלים חדשים, 20 NEW SHEKELS]
        pick: '65'
        years: [2017, null]
        size: [129, 71]
        estimates: {UNC: 10}
        front: {subject: Rachel the Poetess and palm fronds, text: [רחל המשוררת], colors: [red, pink]}
        back: {subject: The shore of the Sea of Galilee}
        history: >-
          Rachel Bluwstein farmed beside the Sea of Galilee until tuberculosis forced her to leave. Her short poems of longing for the
          lake became some of Israel's best-loved songs.
      - id: il-series-c-50
        value: 50
        words: [חמישים שקלים חדשים, 50 NEW SHEKELS]
        pick: '66'
        size: [136, 71]
        estimates: {UNC: 23}
        front: {subject: Shaul Tchernichovsky and a citrus tree, text: [שאול טשרניחובסקי], colors: [green, olive]}
        back: {subject: A Corinthian capital}
        history: >-
          Tchernichovsky, a physician, translated Homer into Hebrew, which the Greek column recalls. His note opened the series in September
          2014, and that first date is the one collected.
      - id: il-series-c-100
        value: 100
        words: [מאה שקלים חדשים, 100 NEW SHEKELS]
        pick: '67'
        years: [2017, null]
        size: [143, 71]
        estimates: {UNC: 43}
        front: {subject: Leah Goldberg and almond blossom, text: [לאה גולדברג], colors: [orange]}
        back: {subject: Gazelles}
        history: Goldberg was a poet, translator and professor whose children's books every Israeli knows. The gazelles come from
          her poem that asks what the does do at night.
      - id: il-series-c-200
        value: 200
        words: [מאתיים שקלים חדשים, 200 NEW SHEKELS]
        pick: '68'
        years: [2015, null]
        size: [150, 71]
        estimates: {UNC: 82}
        front: {subject: Nathan Alterman and autumn leaves, text: [נתן אלתרמן], colors: [blue]}
        back: {subject: Plants by moonlight}
        history: >-
          Alterman's weekly newspaper verse made him the voice of the generation that founded the state. The moonlit back illustrates
          one of his poems. This is Israel's highest value.
  - id: il-series-b
    name: Series B
    years: [1998, 2014]
    calendar: gregorian
    tender: current
    printer: orell-fussli-and-contractors
    material: paper
    size: [138, 71]
    rarity: common
    front: {is_vertical: true, text: [בנק ישראל]}
    back: {is_vertical: true, text: [BANK OF ISRAEL, بنك إسرائيل]}
    serial: {masks: ['##########'], side: back, copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: color-shift-ink}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      The second series of the new shekel, issued from 1999, kept the same four men as the first but turned the designs upright. All
      values are one size. Long passages from each man's speeches are worked into the background in small lettering, so the notes can
      be read as well as spent. They have left everyday use since the poets' series arrived.
    types:
      - id: il-series-b-20
        value: 20
        words: [עשרים שקלים חדשים, 20 NEW SHEQALIM]
        pick: '59'
        estimates: {UNC: 11}
        front:
          subject: Moshe Sharett
          text: [משה שרת]
          numerals: [[0.69, 0.01, 0.28, 0.23], [0.12, 0.85, 0.23, 0.1]]
          name_at: [[0.77, 0.04, 0.06, 0.2]]
          words_at: [[0.83, 0.04, 0.07, 0.36]]
          colors: [green]
        back:
          subject: Jewish Brigade volunteers and a watchtower
          numerals: [[0.02, 0.01, 0.29, 0.2], [0.71, 0.86, 0.24, 0.09]]
          name_at: [[0.16, 0.05, 0.08, 0.29]]
          words_at: [[0.09, 0.05, 0.07, 0.29]]
        serial: {masks: ['##########'], side: back, copies: 2, regions: [[0.06, 0.72, 0.07, 0.23], [0.88, 0.09, 0.07, 0.23]]}
        history: >-
          Sharett, the second prime minister, is shown with the raising of Israel's flag at the United Nations in 1949.
          The design also appeared on polymer in 2008.
      - id: il-series-b-50
        value: 50
        words: [חמישים שקלים חדשים, 50 NEW SHEQALIM]
        pick: '60'
        estimates: {UNC: 25}
        front:
          subject: Shmuel Yosef Agnon
          text: [שמואל יוסף עגנון]
          numerals: [[0.67, 0.01, 0.31, 0.19], [0.11, 0.85, 0.24, 0.09]]
          name_at: [[0.75, 0.04, 0.09, 0.2]]
          words_at: [[0.83, 0.04, 0.09, 0.39]]
          colors: [purple]
        back:
          subject: 'Agnon''s lectern, pen and glasses'
          numerals: [[0.02, 0.01, 0.29, 0.2], [0.71, 0.86, 0.24, 0.09]]
          name_at: [[0.16, 0.05, 0.08, 0.29]]
          words_at: [[0.09, 0.05, 0.07, 0.29]]
        serial: {masks: ['##########'], side: back, copies: 2, regions: [[0.06, 0.72, 0.07, 0.23], [0.88, 0.09, 0.07, 0.23]]}
        history: Agnon won the Nobel Prize in Literature in 1966, and the note quotes his acceptance speech. The back lists the
          titles of his books beside the stand at which he wrote.
      - id: il-series-b-100
        value: 100
        words: [מאה שקלים חדשים, 100 NEW SHEQALIM]
        pick: '61'
        estimates: {UNC: 46}
        front:
          subject: Yitzhak Ben-Zvi
          text: [יצחק בן-צבי]
          numerals: [[0.67, 0.03, 0.31, 0.25], [0.11, 0.85, 0.28, 0.09]]
          name_at: [[0.75, 0.04, 0.09, 0.2]]
          words_at: [[0.83, 0.04, 0.09, 0.34]]
          colors: [brown]
        back:
          subject: The synagogue of Peki'in
          numerals: [[0.02, 0.02, 0.3, 0.27], [0.65, 0.86, 0.31, 0.1]]
          name_at: [[0.17, 0.06, 0.08, 0.29]]
          words_at: [[0.1, 0.06, 0.07, 0.29]]
        serial: {masks: ['##########'], side: back, copies: 2, regions: [[0.07, 0.73, 0.07, 0.23], [0.89, 0.09, 0.06, 0.23]]}
        history: >-
          The second president, a historian of scattered Jewish communities, received guests in a wooden hut. Peki'in in Galilee is
          said to have had Jewish residents since antiquity.
      - id: il-series-b-200
        value: 200
        words: [מאתיים שקלים חדשים, 200 NEW SHEQALIM]
        pick: '62'
        years: [1999, 2014]
        estimates: {UNC: 86}
        front:
          subject: Zalman Shazar
          text: [זלמן שזר]
          numerals: [[0.68, 0.01, 0.31, 0.29], [0.14, 0.85, 0.31, 0.09]]
          name_at: [[0.76, 0.04, 0.09, 0.2]]
          words_at: [[0.84, 0.04, 0.08, 0.39]]
          colors: [red]
        back:
          subject: An alley in Safed
          numerals: [[0.02, 0.01, 0.3, 0.29], [0.6, 0.86, 0.36, 0.1]]
          name_at: [[0.17, 0.06, 0.08, 0.28]]
          words_at: [[0.1, 0.06, 0.07, 0.28]]
        serial: {masks: ['##########'], side: back, copies: 2, regions: [[0.08, 0.72, 0.07, 0.23], [0.88, 0.09, 0.07, 0.22]]}
        history: >-
          Shazar, later the third president, brought in compulsory schooling as education minister in 1949. The lane is in Safed, the
          hill town of the Jewish mystics whom he studied.
  - id: il-old-shekel
    name: Shekel series
    currency: ilr
    years: [1978, 1984]
    calendar: gregorian
    tender: withdrawn
    printer: enschede
    material: paper
    size: [138, 76]
    rarity: common
    front: {text: [בנק ישראל]}
    back: {text: [BANK OF ISRAEL, بنك إسرائيل]}
    serial: {masks: ['##########'], side: back, copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The shekel replaced the lira at one for ten in February 1980, reviving a biblical name. The first notes simply repeated the last
      lira designs with a zero removed. Inflation then climbed past 400 percent a year, and values raced from 1 to 10,000 within five
      years. The stabilization plan of 1985 ended the series, leaving worthless notes in every Israeli home.
    types:
      - id: il-old-shekel-1
        value: 1
        words: [שקל אחד]
        pick: '43'
        years: [1978, 1978]
        size: [135, 76]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Moses Montefiore and his windmill, colors: [purple, pink], numerals: [top-left, top-right], name_at: [
                bottom-left, bottom]}
        back: {subject: The Jaffa Gate}
        features:
          - {id: watermark, side: front, at: [0.1, 0.45], check: Hold the note up to a light. The watermark repeats the portrait
              in profile.}
        history: >-
          Montefiore, a London financier, paid for the first Jewish quarter outside Jerusalem's walls and for its windmill. The note
          was secretly printed two years before its release.
      - id: il-old-shekel-5
        value: 5
        words: [חמישה שקלים]
        pick: '44'
        years: [1978, 1978]
        size: [141, 76]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front:
          subject: Chaim Weizmann
          numerals: [[0.85, 0.07, 0.13, 0.18], [0.01, 0.06, 0.13, 0.17]]
          name_at: [[0.25, 0.8, 0.27, 0.13]]
          words_at: [[0.29, 0.12, 0.2, 0.24]]
          colors: [green]
        back: {subject: The Damascus Gate}
        features:
          - {id: watermark, side: front, at: [0.1, 0.45], check: Hold the note up to a light. The watermark repeats the portrait
              in profile.}
        history: >-
          Weizmann, a chemist, won the Balfour Declaration and became the first president. The library of his institute stands behind
          him. Collectors assemble the set of Jerusalem's gates.
      - id: il-old-shekel-10
        value: 10
        words: [עשרה שקלים]
        pick: '45'
        years: [1978, 1978]
        size: [147, 76]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front:
          subject: Theodor Herzl
          numerals: [[0.85, 0.07, 0.13, 0.18], [0.01, 0.06, 0.13, 0.17]]
          name_at: [[0.25, 0.8, 0.27, 0.13]]
          words_at: [[0.29, 0.12, 0.2, 0.24]]
          colors: [blue]
        back: {subject: The Zion Gate}
        features:
          - {id: watermark, side: front, at: [0.1, 0.45], check: Hold the note up to a light. The watermark repeats the portrait
              in profile.}
        history: Herzl, a Viennese journalist, founded political Zionism in 1897, and the entrance to his burial place is shown.
          The gate on the back still bears bullet scars from 1948.
      - id: il-old-shekel-50
        value: 50
        words: [חמישים שקלים]
        years: [1978, 1978]
        size: [153, 76]
        pick: '46'
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: David Ben-Gurion
          numerals: [[0.86, 0.08, 0.12, 0.16], [0.01, 0.07, 0.13, 0.15]]
          name_at: [[0.25, 0.81, 0.26, 0.12]]
          colors: [brown, yellow]
        back: {subject: The Golden Gate}
        features:
          - id: watermark
            side: front
            at: [0.1, 0.45]
            check: Hold the note up to a light. The watermark repeats the portrait in profile.
        history: >-
          The first prime minister appears with the library at Sde Boker, his desert kibbutz. The note is common, but
          printings with small colored bars on the back are scarce.
      - id: il-old-shekel-100
        value: 100
        words: [מאה שקלים]
        years: [1979, 1979]
        size: [159, 76]
        pick: '47'
        estimates: {F: 1, XF: 2, UNC: 5}
        front:
          subject: Ze'ev Jabotinsky
          numerals: [[0.83, 0.07, 0.16, 0.15], [0.05, 0.06, 0.16, 0.15]]
          name_at: [[0.25, 0.8, 0.23, 0.12]]
          colors: [orange, brown]
        back: {subject: Herod's Gate}
        features:
          - id: watermark
            side: front
            at: [0.1, 0.45]
            check: Hold the note up to a light. The watermark repeats the portrait in profile.
        history: >-
          Jabotinsky founded the Revisionist movement, whose heirs came to power in 1977 and put him on the currency.
          His was the last of the notes showing Jerusalem's gates.
      - id: il-old-shekel-500
        value: 500
        words: [חמש מאות שקלים, 500 SHEQALIM]
        pick: '48'
        years: [1982, 1982]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Edmond de Rothschild and farm workers, colors: [red]}
        back: {subject: A bunch of grapes}
        history: Rothschild financed the early farming settlements and their wineries. The names of the villages that he supported
          are printed in tiny letters around the grapes.
      - id: il-old-shekel-1000
        value: 1000
        words: [אלף שקלים, 1000 SHEQALIM]
        pick: '49'
        years: [1983, 1983]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Maimonides, colors: [green]}
        back: {subject: Tiberias}
        history: >-
          The twelfth-century philosopher and physician is buried at Tiberias. A first printing has a wrong letter in the Hebrew text,
          and the design lived on as the one new shekel note.
      - id: il-old-shekel-5000
        value: 5000
        words: [חמשת אלפים שקלים, 5000 SHEQALIM]
        pick: '50'
        years: [1984, 1984]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Levi Eshkol, colors: [blue]}
        back: {subject: A water pipe crossing dry land}
        history: Eshkol, prime minister during the Six-Day War, had earlier founded the national water company. His note lost most
          of its value within a year of issue.
      - id: il-old-shekel-10000
        value: 10000
        words: [עשרת אלפים שקלים, 10000 SHEQALIM]
        pick: '51'
        years: [1984, 1984]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: Golda Meir, colors: [orange, brown]}
        back: {subject: A crowd outside the Moscow synagogue}
        history: Soviet Jews mobbed Meir when she arrived as envoy in 1948. This was the highest value that Israel ever issued,
          and became ten new shekels the following year.
  - id: il-lira
    name: Last lira issues
    currency: ilp
    years: [1958, 1975]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [בנק ישראל]}
    back: {text: [BANK OF ISRAEL]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      The Israeli pound, or lira, began at par with sterling and slid for three decades. Its notes of 1958 showed idealized pioneers,
      those of 1968 introduced portraits of famous Jews, and the last series added the gates of Jerusalem's Old City. Pilgrims and kibbutz
      volunteers took many home, and they remain an affordable way to collect the country's early history.
    types:
      - id: il-lira-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Lira
        words: [חצי לירה ישראלית]
        pick: '29'
        years: [1958, 1958]
        printer: de-la-rue
        size: [130, 72]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: A woman soldier with a basket of oranges, colors: [green]}
        back: {subject: The Tombs of the Sanhedrin}
        history: >-
          The soldier belongs to the Nahal corps, which combined army service with founding farms. Her basket of Jaffa oranges makes
          this the most admired design of the pioneer set.
      - id: il-lira-1
        value: 1
        words: [לירה ישראלית אחת]
        pick: '30'
        years: [1958, 1966]
        printer: de-la-rue
        size: [135, 75]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A fisherman with net and anchor, colors: [blue]}
        back: {subject: A mosaic from an ancient synagogue}
        history: The fisherman is one of five types chosen to portray a working nation. Black, red and brown serial numbers mark
          different printings, all of them inexpensive.
      - id: il-lira-5
        value: 5
        words: [חמש לירות ישראליות]
        pick: '34'
        years: [1968, 1968]
        printer: enschede
        size: [150, 75]
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: Albert Einstein, colors: [green, teal]}
        back: {subject: The Soreq nuclear reactor}
        history: Einstein helped to found the Hebrew University and declined the presidency of Israel in 1952. His portrait makes
          this the Israeli note most wanted by collectors abroad.
      - id: il-lira-10
        value: 10
        words: [עשר לירות ישראליות]
        pick: '35'
        years: [1968, 1968]
        printer: enschede
        size: [160, 80]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Chaim Nachman Bialik, colors: [purple, yellow]}
        back: {subject: Bialik's house in Tel Aviv}
        history: Bialik, born in Ukraine, is regarded as the national poet, although he died before the state was founded. His
          domed house is now a museum.
      - id: il-lira-5-1973
        value: 5
        words: [חמש לירות ישראליות]
        pick: '38'
        years: [1973, 1973]
        printer: enschede
        size: [128, 76]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: Henrietta Szold, colors: [brown]}
        back: {subject: The Lions' Gate}
        history: Szold, from Baltimore, founded the Hadassah medical organization and ran the rescue of Jewish children from Nazi
          Europe. Her note was soon replaced by a coin.
      - id: il-lira-5-1958
        value: 5
        words: [חמש לירות ישראליות]
        pick: '31'
        years: [1958, 1958]
        printer: de-la-rue
        size: [140, 78]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A laborer with a hammer, colors: [brown]}
        back: {subject: The seal of Shema from Megiddo}
        history: >-
          The roaring lion on the back comes from the seal of a servant of King Jeroboam, found at Megiddo. The worker stands before an
          industrial plant.
      - id: il-lira-10-1958
        value: 10
        words: [עשר לירות ישראליות]
        pick: '32'
        years: [1958, 1958]
        size: [150, 82]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: A scientist in a laboratory, colors: [purple]}
        back: {subject: A Dead Sea Scroll and its jars}
        history: >-
          The passage on the back is from the scroll of Isaiah found at Qumran in 1947. Collectors separate the printings by the color
          of the serial number.
      - id: il-lira-50-1960
        value: 50
        words: [חמישים לירות ישראליות]
        pick: '33'
        years: [1960, 1960]
        size: [178, 93]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: Two young pioneers in the Negev, colors: [brown]}
        back: {subject: A menorah from the mosaic at Nirim}
        history: >-
          A young man and woman stand before a desert settlement on this very large note. Its serial numbers come in five colors, which
          collectors try to complete.
      - id: il-lira-50
        value: 50
        words: [חמישים לירות ישראליות]
        pick: '36'
        years: [1968, 1968]
        printer: enschede
        size: [170, 85]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Chaim Weizmann, colors: [brown, green]}
        back: {subject: The Knesset}
        history: >-
          Weizmann, a chemist who led the Zionist movement for decades, became the first president of Israel. The Knesset building on
          the back had opened in 1966.
      - id: il-lira-100
        value: 100
        words: [מאה לירות ישראליות]
        pick: '37'
        years: [1968, 1968]
        printer: enschede
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: Theodor Herzl, colors: [blue, green]}
        back: {subject: The state emblem and the symbols of the twelve tribes}
        history: >-
          Herzl, the founder of political Zionism, appears on Israel's first hundred lira note. It began the practice of showing real
          people in place of idealized figures.
      - id: il-lira-10-1973
        value: 10
        words: [עשר לירות ישראליות]
        pick: '39'
        years: [1973, 1973]
        printer: enschede
        size: [135, 76]
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front:
          subject: Moses Montefiore and his windmill
          colors: [purple, pink]
          numerals: [top-left, top-right]
          name_at: [bottom-left, bottom]
        back: {subject: The Jaffa Gate}
        history: >-
          Montefiore paid for the first Jewish quarter outside Jerusalem's walls. The same design became the one shekel note when a zero
          was dropped in 1980.
      - id: il-lira-50-1973
        value: 50
        words: [חמישים לירות ישראליות]
        pick: '40'
        years: [1973, 1973]
        printer: enschede
        size: [141, 76]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Chaim Weizmann, colors: [green], numerals: [top-left, top-right], name_at: [bottom-left, bottom]}
        back: {subject: The Damascus Gate}
        history: >-
          Behind Weizmann is the library of the science institute that he founded at Rehovot. The design was reused, with only the value
          changed, for five shekels.
      - id: il-lira-100-1973
        value: 100
        words: [מאה לירות ישראליות]
        pick: '41'
        years: [1973, 1973]
        printer: enschede
        size: [147, 76]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: Theodor Herzl, colors: [blue], numerals: [top-left, top-right], name_at: [bottom-left, bottom]}
        back: {subject: The Zion Gate}
        history: >-
          The gateway beside the portrait leads to Mount Herzl, the national cemetery. Each back in this group shows a gate of
          Jerusalem's Old City.
      - id: il-lira-500
        value: 500
        words: [חמש מאות לירות ישראליות]
        pick: '42'
        years: [1975, 1975]
        printer: enschede
        size: [153, 76]
        estimates: {F: 3, XF: 9, UNC: 24}
        front: {subject: David Ben-Gurion, colors: [brown, yellow], numerals: [top-left, top-right], name_at: [bottom-left, bottom]}
        back: {subject: The Golden Gate}
        history: >-
          Israel's first prime minister appears with the library at his kibbutz, Sde Boker. This was the highest and last lira note,
          replaced by fifty shekels of the same design.
  - id: il-series-a
    name: First new shekel series
    years: [1985, 1995]
    calendar: gregorian
    tender: withdrawn
    printer: enschede
    material: paper
    size: [138, 76]
    rarity: common
    front: {text: [בנק ישראל]}
    back: {text: [BANK OF ISRAEL, بنك إسرائيل]}
    serial: {masks: ['##########'], side: back, copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The new shekel replaced the old at a thousand to one in 1985, as part of the plan that finally broke Israel's inflation. To ease
      the change, the first notes repeated the last old shekel designs with three zeros removed. Higher values honoring a writer and
      early leaders followed. The currency has held its value since, and this series was replaced from 1999.
    types:
      - id: il-series-a-1
        value: 1
        words: [שקל חדש, 1 NEW SHEQEL]
        pick: 51A
        years: [1986, 1986]
        estimates: {F: 1, XF: 3, UNC: 6}
        front: {subject: Maimonides, colors: [green]}
        back: {subject: Tiberias}
        history: Religious Israelis kept this note for its portrait of the great rabbi. A coin replaced it, and it remains a
          popular gift and keepsake.
      - id: il-series-a-5
        value: 5
        words: [חמישה שקלים חדשים, 5 NEW SHEQALIM]
        pick: '52'
        years: [1985, 1987]
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {subject: Levi Eshkol, colors: [blue]}
        back: {subject: A water pipe crossing dry land}
        history: The pipe is the National Water Carrier, which brought water from the Sea of Galilee to the Negev in 1964. The
          note lasted only five years before a coin succeeded it.
      - id: il-series-a-10
        value: 10
        words: [עשרה שקלים חדשים, 10 NEW SHEQALIM]
        pick: '53'
        years: [1985, 1992]
        estimates: {F: 4, XF: 10, UNC: 22}
        front: {subject: Golda Meir, colors: [orange]}
        back: {subject: A crowd outside the Moscow synagogue}
        history: Meir, raised in Milwaukee, was prime minister during the war of 1973. The words Let my people go on the back
          refer to the campaign for Soviet Jews.
      - id: il-series-a-20
        value: 20
        words: [עשרים שקלים חדשים, 20 NEW SHEQALIM]
        pick: '54'
        years: [1987, 1993]
        estimates: {F: 6, XF: 14, UNC: 30}
        front: {subject: Moshe Sharett, colors: [gray]}
        back: {subject: The Herzliya high school in Tel Aviv}
        history: Sharett was in the first graduating class of the first Hebrew high school, since demolished for an office tower.
          The twenty was added two years after the reform.
      - id: il-series-a-50
        value: 50
        words: [חמישים שקלים חדשים, 50 NEW SHEQALIM]
        pick: '55'
        years: [1985, 1992]
        estimates: {F: 12, XF: 28, UNC: 55}
        front: {subject: Shmuel Yosef Agnon, colors: [purple]}
        back: {subject: A skyline of Jerusalem and an eastern European town}
        history: >-
          Agnon won the Nobel Prize in Literature in 1966, the first Hebrew writer to do so. The back joins his native Galicia to his
          adopted Jerusalem.
      - id: il-series-a-100
        value: 100
        words: [מאה שקלים חדשים, 100 NEW SHEQALIM]
        pick: '56'
        years: [1986, 1995]
        estimates: {F: 22, XF: 45, UNC: 90}
        front: {subject: Yitzhak Ben-Zvi, colors: [brown]}
        back: {subject: The village of Peki'in}
        history: >-
          Israel's second president was a historian of Jewish communities, and wrote about Peki'in in Galilee, where a few families
          claimed unbroken residence since antiquity.
      - id: il-series-a-200
        value: 200
        words: [מאתיים שקלים חדשים, 200 NEW SHEQALIM]
        pick: '57'
        years: [1991, 1994]
        estimates: {F: 45, XF: 85, UNC: 160}
        front: {subject: Zalman Shazar, colors: [red]}
        back: {subject: A girl writing at a desk}
        history: >-
          Before becoming the third president, Shazar was the education minister who introduced compulsory schooling in 1949. The
          schoolgirl on the back recalls that law.
  - id: il-1955
    name: Landscapes series
    currency: ilp
    years: [1955, 1955]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [בנק ישראל]}
    back: {subject: An abstract pattern, text: [BANK OF ISRAEL]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a seven-branched menorah.}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      The Bank of Israel opened in December 1954 and issued its first notes the following summer. Artists at De La Rue in London drew
      landscapes and wildflowers for the fronts, and swirling abstract patterns for the backs. The public disliked both, and a new
      series was ordered from Israeli designers within a few years. Their short life makes these notes scarcer than later ones.
    types:
      - id: il-1955-0.5
        value: 0.5
        numeral: '500'
        label: 500 Prutot
        words: [חמש מאות פרוטה, 500 PRUTA]
        pick: '24'
        size: [130, 72]
        estimates: {F: 14, XF: 35, UNC: 100}
        front: {subject: The ancient synagogue at Bar'am, colors: [red]}
        history: >-
          The lira was then divided into a thousand prutot, so this note was worth half of one. The ruined synagogue in Upper Galilee
          dates from about the third century.
      - id: il-1955-1
        value: 1
        words: [לירה ישראלית אחת, ONE ISRAEL POUND]
        pick: '25'
        size: [135, 72]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {subject: A view of Upper Galilee, colors: [blue]}
        history: >-
          The hills of Upper Galilee lie along the border with Lebanon. This was the most used note of the series, and is usually found
          well worn.
      - id: il-1955-5
        value: 5
        words: [חמש לירות ישראליות, FIVE ISRAEL POUNDS]
        pick: '26'
        size: [140, 78]
        estimates: {F: 12, XF: 35, UNC: 100}
        front: {subject: A settlement in the Negev, colors: [brown]}
        history: >-
          Farm machinery and a new village stand for the effort to cultivate the southern desert, a cause so dear to David Ben-Gurion
          that he moved there.
      - id: il-1955-10
        value: 10
        words: [עשר לירות ישראליות, TEN ISRAEL POUNDS]
        pick: '27'
        size: [150, 82]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {subject: The Jezreel Valley, colors: [green]}
        history: >-
          The drained and planted Jezreel Valley was the showpiece of early Zionist farming. Serial numbers were printed in black at
          first, and in red from 1958.
      - id: il-1955-50
        value: 50
        words: [חמישים לירות ישראליות, FIFTY ISRAEL POUNDS]
        pick: '28'
        size: [160, 87]
        rarity: scarce
        estimates: {F: 25, XF: 80, UNC: 220}
        front: {subject: The road to Jerusalem, colors: [blue]}
        history: >-
          The road through the hills to Jerusalem had been fought over in 1948. Fifty lirot was a large sum, and this is the key note of
          the set.
