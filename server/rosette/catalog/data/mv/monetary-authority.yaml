id: mv-monetary-authority
name: Maldives Monetary Authority
country: Maldives
country_code: MV
region: Asia
years: [1983, null]
printed_names: [MALDIVES MONETARY AUTHORITY]
languages: [en]
currencies:
  mvr: {code: MVR, unit: Rufiyaa, plural: Rufiyaa, printed: [RUFIYAA]}
history: >-
  The Maldives, which once supplied cowrie shells as money to half the world, issued its first rufiyaa notes in 1948. The Monetary Authority
  took over in 1981. The notes are lettered in the islands' Thaana script.
series:
  - id: mv-2015
    name: Ran Dhihafaheh series
    years: [2015, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: polymer
    size: [150, 70]
    rarity: common
    back: {text: [MALDIVES MONETARY AUTHORITY]}
    serial: {masks: ['@######'], copies: 2}
    features:
      - {id: clear-window}
      - {id: tactile-marks}
      - {id: raised-print}
      - {id: microprint}
    history: >-
      The Maldives replaced all its notes with polymer for the fiftieth anniversary of independence, and the series' name means golden
      fifty. A local artist, Abdulla Nashaath, won the public competition to design them. They show island life and the sea in the manner
      of watercolors, with no portraits of leaders. Resort guests seldom handle them, but collectors rank them among the prettiest modern
      notes.
    types:
      - id: mv-2015-5
        value: 5
        words: [FIVE RUFIYAA]
        pick: A26
        years: [2017, null]
        estimates: {UNC: 1.5}
        front:
          subject: Footballers
          numerals: [[0.03, 0.04, 0.06, 0.18], [0.94, 0.04, 0.04, 0.08], [0.95, 0.85, 0.03, 0.09]]
          colors: [gray, red]
        back: {subject: A conch shell}
        serial: {masks: ['@######'], copies: 2, regions: [[0.23, 0.8, 0.15, 0.07], [0.93, 0.16, 0.04, 0.41]]}
        features:
          - {id: clear-window, side: front, at: [0.2, 0.55]}
        history: Football is the islands' passion, played on sand wherever there is room. This value was meant to become a coin,
          and was added to the series two years late.
      - id: mv-2015-10
        value: 10
        words: [TEN RUFIYAA]
        pick: '26'
        estimates: {UNC: 2}
        front: {subject: Drummers and a toddy tapper, colors: [yellow, brown]}
        back: {subject: An ancient drum}
        history: The boduberu, or big drum, leads the islands' dance music, which is thought to have come from East Africa. The
          drum on the back is kept in the national museum.
      - id: mv-2015-20
        value: 20
        words: [TWENTY RUFIYAA]
        pick: '27'
        estimates: {UNC: 3.5}
        front: {subject: 'A fisherman with tuna, and an airliner', colors: [purple, pink]}
        back: {subject: A sailing dhoni}
        history: Tuna caught by pole and line and tourists arriving by air are the two supports of the economy. A cowrie shell
          recalls the export that came before both.
      - id: mv-2015-50
        value: 50
        words: [FIFTY RUFIYAA]
        pick: '28'
        estimates: {UNC: 7}
        front: {subject: 'Men hauling a boat, and a boy reading the Quran', colors: [green]}
        back: {subject: The minaret of the Friday Mosque in Malé}
        history: The whole village turns out to pull a boat ashore, an image of working together. The drum-shaped minaret dates
          from 1675 and stands beside a mosque of carved coral.
      - id: mv-2015-100
        value: 100
        words: [ONE HUNDRED RUFIYAA]
        pick: '29'
        estimates: {UNC: 12}
        front: {subject: People in traditional dress, colors: [red]}
        back: {subject: An early Dhivehi inscription}
        history: A woman embroiders the collar of a traditional dress. The back shows copper plates of the twelfth century, among
          the oldest writing in the Maldivian language.
      - id: mv-2015-500
        value: 500
        words: [FIVE HUNDRED RUFIYAA]
        pick: '30'
        estimates: {UNC: 48}
        front: {subject: 'A woman making a broom, and a craftsman', colors: [orange, brown]}
        back: {subject: A lacquered vase}
        history: >-
          This note honors the islands' crafts. Lacquer work, in which layers of color are cut away on a turned wooden vessel, is a
          specialty of Baa Atoll.
      - id: mv-2015-1000
        value: 1000
        words: [ONE THOUSAND RUFIYAA]
        pick: '31'
        estimates: {UNC: 92}
        front: {subject: A green turtle and manta rays, colors: [blue]}
        back: {subject: A whale shark}
        history: >-
          The series introduced this value, devoted to the sea life that draws divers to the atolls. The spots of the whale shark are
          repeated across its background.
  - id: mv-1983
    name: Dhoni series
    years: [1983, 2013]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue-and-bradbury
    material: paper
    size: [150, 70]
    rarity: common
    front: {subject: Coconuts and a sailing boat}
    back: {text: [MALDIVES MONETARY AUTHORITY]}
    serial: {masks: ['@######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Monetary Authority's first notes served for more than thirty years, while tourism turned a fishing nation into one of the
      richest in South Asia. Every value has the same size and the same front, with a bunch of coconuts and a traditional trading boat.
      The backs show island life. Polymer notes replaced them in 2016, and many survive as holiday souvenirs.
    types:
      - id: mv-1983-2
        value: 2
        words: [Two Rufiyaa]
        pick: '15'
        years: [1983, 1990]
        estimates: {VF: 1, UNC: 3}
        front: {colors: [olive, green]}
        back:
          subject: An island beach
          numerals: [[0.13, 0.55, 0.06, 0.15], [0.92, 0.1, 0.04, 0.12], [0.89, 0.74, 0.04, 0.11]]
          name_at: [[0.09, 0.8, 0.69, 0.1]]
          words_at: [[0.65, 0.11, 0.23, 0.11]]
        history: >-
          The two rufiyaa note was printed with only two dates before a coin replaced it. Its back shows a village among palms at the
          water's edge.
      - id: mv-1983-5
        value: 5
        words: [Five Rufiyaa]
        pick: '18'
        years: [1983, 2011]
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [purple, teal, blue], numerals: [[0.04, 0.18, 0.07, 0.14], [0.87, 0.66, 0.08, 0.16]]}
        back:
          subject: Fishing boats
          numerals: [[0.09, 0.51, 0.12, 0.2], [0.9, 0.09, 0.07, 0.14], [0.85, 0.7, 0.08, 0.16]]
          name_at: [[0.09, 0.79, 0.72, 0.12]]
          words_at: [[0.67, 0.1, 0.24, 0.12]]
        serial: {masks: ['@######'], copies: 2, regions: [[0.09, 0.18, 0.06, 0.52], [0.68, 0.7, 0.17, 0.12]]}
        history: >-
          Maldivians catch tuna one at a time with pole and line, from boats like those on the back. This is the note that visitors most
          often took home.
      - id: mv-1983-10
        value: 10
        words: [Ten Rufiyaa]
        pick: '19'
        years: [1983, 2006]
        estimates: {VF: 1, UNC: 3.5}
        front: {numerals: [[0.04, 0.19, 0.1, 0.16], [0.85, 0.66, 0.09, 0.16]], colors: [brown]}
        back:
          subject: A village scene
          numerals: [[0.11, 0.55, 0.1, 0.15], [0.89, 0.1, 0.07, 0.12], [0.86, 0.74, 0.07, 0.11]]
          name_at: [[0.09, 0.8, 0.69, 0.1]]
          words_at: [[0.65, 0.11, 0.23, 0.11]]
        serial: {masks: ['@######'], copies: 2, regions: [[0.14, 0.31, 0.03, 0.47], [0.68, 0.75, 0.15, 0.09]]}
        history: >-
          The back shows everyday work in an island village, where the coconut palm supplied rope, thatch and timber. Notes dated 1983
          are scarcer than the later ones.
      - id: mv-1983-20
        value: 20
        words: [Twenty Rufiyaa]
        pick: '20'
        years: [1983, 2008]
        estimates: {VF: 2, UNC: 6}
        front: {numerals: [[0.05, 0.18, 0.1, 0.16], [0.85, 0.65, 0.1, 0.16]], colors: [pink, purple]}
        back:
          subject: The harbor of Malé
          numerals: [[0.1, 0.55, 0.13, 0.16], [0.86, 0.08, 0.09, 0.12], [0.84, 0.71, 0.1, 0.13]]
          name_at: [[0.07, 0.8, 0.71, 0.1]]
          words_at: [[0.62, 0.1, 0.24, 0.09]]
        serial: {masks: ['@######'], copies: 2, regions: [[0.13, 0.32, 0.04, 0.47], [0.69, 0.74, 0.15, 0.1]]}
        history: >-
          Boats from the outer atolls crowd the inner harbor of Malé, bringing fish and taking home supplies. The capital is among the
          most densely settled islands anywhere.
      - id: mv-1983-50
        value: 50
        words: [Fifty Rufiyaa]
        pick: '21'
        years: [1983, 2008]
        estimates: {VF: 4, UNC: 12}
        front: {numerals: [[0.04, 0.19, 0.08, 0.14], [0.88, 0.67, 0.08, 0.15]], colors: [blue]}
        back:
          subject: The market in Malé
          numerals: [[0.09, 0.53, 0.1, 0.16], [0.89, 0.1, 0.07, 0.12], [0.86, 0.71, 0.08, 0.11]]
          name_at: [[0.09, 0.79, 0.71, 0.1]]
          words_at: [[0.65, 0.1, 0.24, 0.1]]
        serial: {masks: ['@######'], copies: 2, regions: [[0.12, 0.34, 0.04, 0.48], [0.68, 0.72, 0.16, 0.1]]}
        history: >-
          Nearly all fresh produce reaches the capital by boat and is sold at the waterfront market shown here. Later printings have
          stronger security features than the first.
      - id: mv-1983-100
        value: 100
        words: [One Hundred Rufiyaa]
        pick: '22'
        years: [1983, 2013]
        estimates: {VF: 7, UNC: 20}
        front: {numerals: [[0.05, 0.2, 0.11, 0.12], [0.85, 0.65, 0.11, 0.14]], colors: [green]}
        back:
          subject: The Medhu Ziyaaraiy shrine in Malé
          numerals: [[0.09, 0.51, 0.15, 0.16], [0.85, 0.1, 0.1, 0.13], [0.83, 0.7, 0.1, 0.11]]
          name_at: [[0.1, 0.77, 0.69, 0.09]]
          words_at: [[0.62, 0.11, 0.24, 0.1]]
        serial: {masks: ['@######'], copies: 2, regions: [[0.17, 0.31, 0.03, 0.47], [0.69, 0.73, 0.16, 0.1]]}
        history: >-
          The shrine holds the tomb of the scholar credited with converting the islands to Islam in 1153. This value was printed later
          than any other of the series.
      - id: mv-1983-500
        value: 500
        words: [Five Hundred Rufiyaa]
        pick: '24'
        years: [1990, 2008]
        printer: de-la-rue
        estimates: {VF: 30, UNC: 75}
        front: {numerals: [[0.04, 0.21, 0.13, 0.14], [0.83, 0.67, 0.13, 0.14]], colors: [orange, red, pink]}
        back:
          subject: The Islamic Centre in Malé
          numerals: [[0.1, 0.5, 0.16, 0.16], [0.81, 0.14, 0.13, 0.14], [0.81, 0.74, 0.13, 0.13]]
          name_at: [[0.08, 0.8, 0.7, 0.1]]
          words_at: [[0.59, 0.14, 0.23, 0.08]]
        serial: {masks: ['@######'], copies: 2, regions: [[0.16, 0.32, 0.04, 0.45], [0.67, 0.74, 0.15, 0.1]]}
        history: >-
          The golden dome of the Grand Friday Mosque, opened in 1984, is the landmark of Malé. Few tourists kept so large a sum, so the
          note is uncommon abroad.
