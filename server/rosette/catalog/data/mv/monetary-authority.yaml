id: mv-monetary-authority
name: Maldives Monetary Authority
country: Maldives
country_code: MV
region: Asia
years: [1981, null]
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
        front: {subject: Footballers, colors: [gray, red], numerals: [top-left, top-right]}
        back: {subject: A conch shell}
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
