id: se-riksbank
name: Sveriges Riksbank
country: Sweden
country_code: SE
region: Europe
years: [1668, null]
printed_names: [SVERIGES RIKSBANK]
languages: [sv]
currencies:
  sek: {code: SEK, unit: Krona, plural: Kronor, printed: [KRONOR]}
history: Founded in 1668, the Riksbank is the world's oldest central bank, and its predecessor issued Europe's first banknotes.
  Sweden now uses very little cash. The bank redeems invalid notes on application, for a fee and at its discretion.
series:
  - id: se-2015
    name: Cultural journey
    years: [2015, null]
    calendar: none
    tender: current
    rarity: common
    printer: crane-and-de-la-rue
    material: paper
    front:
      text: [SVERIGES RIKSBANK]
      numerals: [[0.02, 0.06, 0.27, 0.28], [0.74, 0.66, 0.23, 0.24]]
      name_at: [[0.03, 0.86, 0.3, 0.1]]
      words_at: [[0.34, 0.04, 0.63, 0.13]]
    back: {numerals: [[0.74, 0.04, 0.24, 0.26], [0.02, 0.72, 0.27, 0.25]], words_at: [[0.02, 0.04, 0.62, 0.13]]}
    serial: {masks: ['@#########'], side: back, copies: 1, regions: [[0.03, 0.2, 0.4, 0.44]]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait, and the value.
      - id: rolling-ink
        side: front
        check: Tilt the note. The picture beside the portrait shifts between gold and green.
      - {id: see-through-register}
      - {id: raised-print, side: front}
      - {id: uv-ink}
    history: Göran Österlund's series, issued in 2015 and 2016, pairs twentieth-century figures of Swedish culture with the
      landscapes that they came from or loved. All the notes are the same height and grow longer with value. They arrived just as
      Swedes were giving up cash for cards and phones, so many people have hardly handled them, and used examples tend to be in
      good condition.
    types:
      - id: se-2015-20
        value: 20
        words: [TJUGO KRONOR]
        pick: '69'
        size: [120, 66]
        estimates: {UNC: 4}
        front: {subject: Astrid Lindgren and Pippi Longstocking, text: [Astrid Lindgren], colors: [purple]}
        back: {subject: A country road in Småland, text: [SMÅLAND]}
        history: Astrid Lindgren appears with her best-known creation, Pippi Longstocking, and the back shows the stony farmland
          of her childhood in Småland. Readers of her books around the world have made it the most collected note of the series.
      - id: se-2015-50
        value: 50
        words: [FEMTIO KRONOR]
        pick: '70'
        size: [126, 66]
        estimates: {UNC: 8}
        front: {subject: Evert Taube, text: [Evert Taube], colors: [orange, yellow]}
        back: {subject: The coast of Bohuslän, text: [BOHUSLÄN]}
        history: Evert Taube was a sailor turned troubadour whose songs of the sea and summer are known to every Swede. The back
          shows the rocky west coast where he grew up, with one of its Bronze Age ship carvings.
      - id: se-2015-100
        value: 100
        words: [ETT HUNDRA KRONOR]
        pick: '71'
        years: [2016, null]
        size: [133, 66]
        estimates: {UNC: 15}
        front: {subject: Greta Garbo, text: [Greta Garbo], colors: [blue]}
        back: {subject: Stockholm, text: [STOCKHOLM]}
        features:
          - {id: motion-thread, side: front}
        history: Greta Garbo left a poor district of Stockholm to become one of Hollywood's greatest stars, then retired at
          thirty-six. Her home city is on the back. Film lovers buy the note as a small portrait.
      - id: se-2015-200
        value: 200
        words: [TVÅ HUNDRA KRONOR]
        pick: '72'
        size: [140, 66]
        estimates: {UNC: 28}
        front: {subject: Ingmar Bergman, text: [Ingmar Bergman], colors: [green]}
        back: {subject: Sea stacks on Gotland, text: [GOTLAND]}
        features:
          - {id: motion-thread, side: front}
        history: The director Ingmar Bergman is shown with a scene from the making of The Seventh Seal. The limestone stacks on
          the back stand on Fårö, the island where he lived. This value was new to Sweden.
      - id: se-2015-500
        value: 500
        words: [FEM HUNDRA KRONOR]
        pick: '73'
        years: [2016, null]
        size: [147, 66]
        estimates: {UNC: 65}
        front: {subject: Birgit Nilsson, text: [Birgit Nilsson], colors: [red]}
        back: {subject: The Öresund Bridge, text: [SKÅNE]}
        features:
          - {id: motion-thread, side: front}
        history: The soprano Birgit Nilsson, a farmer's daughter from Skåne, is seen singing Wagner's Brünnhilde. The back shows
          the bridge that has joined her home province to Denmark since 2000, with an oxeye daisy.
      - id: se-2015-1000
        value: 1000
        words: [ETT TUSEN KRONOR]
        pick: '74'
        size: [154, 66]
        estimates: {UNC: 125}
        front: {subject: Dag Hammarskjöld, text: [Dag Hammarskjöld], colors: [brown, gray]}
        back: {subject: The mountains of Lapland, text: [LAPPLAND]}
        features:
          - {id: motion-thread, side: front}
        history: Dag Hammarskjöld led the United Nations until he died in an air crash in Africa in 1961, and had earlier chaired
          the Riksbank's board. He loved walking in the northern mountains shown on the back.
  - id: se-1985
    name: 1985-2014 series
    years: [1985, 2014]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: tumba-bruk
    material: paper
    front: {text: [SVERIGES RIKSBANK]}
    serial: {masks: ['##########']}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: These notes served Sweden for about thirty years, and brought writers, scientists and singers onto money that had
      mostly shown kings. They carry no full date; the first digit of the serial gives the last digit of the year of printing.
      They became invalid in 2016 and 2017. The Riksbank may still redeem them for a fee, which exceeds the value of the small
      ones.
    types:
      - id: se-1985-20
        value: 20
        words: [TJUGO KRONOR]
        pick: '63'
        years: [1991, 2008]
        size: [120, 67]
        estimates: {VF: 2.5, UNC: 6}
        front:
          subject: Selma Lagerlöf
          text: [Selma Lagerlöf]
          colors: [purple]
          numerals: [[0.03, 0.05, 0.16, 0.19], [0.8, 0.75, 0.17, 0.19]]
          name_at: [[0.03, 0.24, 0.03, 0.71]]
          words_at: [[0.2, 0.06, 0.68, 0.11]]
        back:
          subject: Nils Holgersson flying on a goose
          numerals: [[0.04, 0.07, 0.17, 0.18], [0.8, 0.74, 0.17, 0.19]]
          words_at: [[0.04, 0.81, 0.68, 0.11]]
        serial: {masks: ['##########'], copies: 1, regions: [[0.08, 0.9, 0.21, 0.06]]}
        history: Selma Lagerlöf was the first woman to win the Nobel Prize for Literature. On the back her tiny hero Nils rides a
          goose over the fields of Skåne. The first version, before 1997, is slightly larger.
      - id: se-1985-50
        value: 50
        words: [FEMTIO KRONOR]
        pick: '64'
        years: [1996, 2011]
        size: [120, 77]
        estimates: {VF: 6, UNC: 13}
        front:
          subject: Jenny Lind
          text: [Jenny Lind]
          colors: [yellow, orange]
          numerals: [[0.03, 0.03, 0.18, 0.22], [0.77, 0.74, 0.21, 0.24]]
          words_at: [[0.28, 0.04, 0.69, 0.11]]
        back:
          subject: A keyed fiddle
          numerals: [[0.04, 0.07, 0.22, 0.25], [0.78, 0.08, 0.19, 0.19]]
          words_at: [[0.05, 0.83, 0.68, 0.11]]
        serial: {masks: ['##########'], copies: 1, regions: [[0.15, 0.9, 0.22, 0.06]]}
        history: Jenny Lind, the Swedish Nightingale, was the most famous singer of the nineteenth century and toured America with
          P. T. Barnum. The back shows a nyckelharpa, the keyed fiddle of Swedish folk music.
      - id: se-1985-100
        value: 100
        words: [ETT HUNDRA KRONOR]
        pick: '65'
        years: [1986, 2014]
        size: [140, 72]
        estimates: {VF: 11, UNC: 22}
        front:
          subject: Carl Linnaeus
          text: [Carl von Linné]
          colors: [blue, green]
          numerals: [[0.01, 0.04, 0.23, 0.2], [0.76, 0.76, 0.2, 0.17]]
          name_at: [[0.03, 0.22, 0.19, 0.04]]
          words_at: [[0.24, 0.05, 0.73, 0.12]]
        back:
          subject: A bee pollinating a flower
          numerals: [[0.79, 0.04, 0.19, 0.17], [0.0, 0.75, 0.23, 0.21]]
          words_at: [[0.01, 0.04, 0.77, 0.14]]
        serial: {masks: ['##########'], copies: 1, regions: [[0.17, 0.87, 0.2, 0.07]]}
        varieties:
          - {name: Without foil strip, pick: '57'}
          - {name: With foil strip, pick: '65'}
        history: Linnaeus devised the two-part Latin names by which all living things are still known. He appears with his garden
          in Uppsala, and a greatly magnified bee fills the back. A foil strip was added in 2001.
      - id: se-1985-500
        value: 500
        words: [FEM HUNDRA KRONOR]
        pick: '66'
        size: [150, 82]
        estimates: {VF: 55, UNC: 90}
        front:
          subject: King Charles XI
          colors: [red, gray]
          numerals: [[0.02, 0.05, 0.22, 0.16], [0.75, 0.78, 0.22, 0.18]]
          name_at: [[0.03, 0.2, 0.21, 0.04]]
          words_at: [[0.25, 0.05, 0.72, 0.1]]
        back:
          subject: Christopher Polhem and the Falun copper mine
          text: [CHR. POLHEM 1661-1751]
          numerals: [[0.77, 0.03, 0.2, 0.17], [0.04, 0.81, 0.2, 0.16]]
          words_at: [[0.25, 0.86, 0.72, 0.09]]
        serial: {masks: ['##########'], copies: 1, regions: [[0.12, 0.88, 0.18, 0.07]]}
        history: The Riksbank was founded in the reign of Charles XI. The back honors Christopher Polhem, the engineer who
          mechanized Sweden's mines. The first version was gray-blue, and was changed to red to avoid confusion with the hundred.
      - id: se-1985-1000
        value: 1000
        words: [ETT TUSEN KRONOR]
        pick: '67'
        years: [1989, 2005]
        size: [160, 82]
        estimates: {XF: 125, UNC: 190}
        front:
          subject: King Gustav Vasa
          colors: [gray, yellow, red]
          numerals: [[0.02, 0.05, 0.25, 0.17], [0.74, 0.78, 0.24, 0.16]]
          name_at: [[0.02, 0.21, 0.04, 0.75]]
          words_at: [[0.37, 0.04, 0.6, 0.11]]
        back:
          subject: A harvest scene from Olaus Magnus
          numerals: [[0.03, 0.07, 0.25, 0.16], [0.73, 0.78, 0.24, 0.16]]
          words_at: [[0.03, 0.82, 0.6, 0.1]]
        serial: {masks: ['##########'], copies: 1, regions: [[0.08, 0.89, 0.16, 0.07]]}
        varieties: [{year: 1989, pick: '60'}, {year: 2005, pick: '67'}]
        history: Gustav Vasa broke with Denmark in 1523 and founded the modern Swedish state. The threshing scene comes from a
          sixteenth-century history of the northern peoples. The later version adds a moving-image thread.
  - id: se-1963
    name: 1963-90 series
    years: [1963, 1990]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: tumba-bruk
    material: paper
    front: {text: [SVERIGES RIKSBANK]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print, side: front}
    history: Sweden's notes of the 1960s pair traditional royal portraits with strikingly modern backs, drawn from nature and folk
      art in stylized line. They belong to the high years of the Swedish welfare state. Each carries its year of printing, so
      collectors assemble long runs of dates and look for the replacements marked with a star. The two lowest values were
      eventually replaced by coins.
    types:
      - id: se-1963-5
        value: 5
        words: [FEM KRONOR]
        pick: '51'
        years: [1965, 1981]
        size: [110, 68]
        estimates: {VF: 1, UNC: 3}
        front: {subject: King Gustav Vasa, colors: [purple]}
        back: {subject: A stylized capercaillie and spruce}
        history: Gustav Vasa broke Sweden away from Danish rule in 1523 and founded its hereditary monarchy. The back has a
          displaying capercaillie in a pattern of fine lines. This last five-kronor note is very common.
      - id: se-1963-10
        value: 10
        words: [TIO KRONOR]
        pick: '52'
        size: [120, 68]
        estimates: {VF: 1.5, UNC: 4}
        front: {subject: King Gustaf VI Adolf, colors: [green, blue]}
        back: {subject: Northern lights and snowflakes}
        history: Gustaf VI Adolf, a keen archaeologist, was the last reigning monarch to be shown on Swedish notes, and stayed on
          this one long after his death in 1973. Snow crystals and the aurora decorate the back.
      - id: se-1963-10-1968
        value: 10
        words: [TIO KRONOR]
        pick: '56'
        years: [1968, 1968]
        commemorative: true
        size: [120, 68]
        estimates: {F: 2, XF: 4, UNC: 9}
        front: {subject: Svea standing with a shield, colors: [blue], text: [1668-1968]}
        back: {subject: The old Riksbank building in Stockholm}
        history: This note marks three hundred years of the Riksbank, the world's oldest central bank. Many Swedes kept one as a
          souvenir, so it is common in new condition.
      - id: se-1963-50
        value: 50
        words: [FEMTIO KRONOR]
        pick: '53'
        years: [1965, 1990]
        size: [130, 82]
        estimates: {F: 6, XF: 12, UNC: 25}
        front: {subject: King Gustav III, colors: [blue, green]}
        back: {subject: Carl Linnaeus and a twinflower}
        history: Gustav III founded the Swedish Academy and was shot at a masked ball in 1792. The botanist Linnaeus on the back
          was later promoted to the front of the hundred.
      - id: se-1963-100
        value: 100
        words: [ETT HUNDRA KRONOR]
        pick: '54'
        years: [1965, 1985]
        size: [140, 82]
        estimates: {F: 11, XF: 18, UNC: 38}
        front: {subject: King Gustavus Adolphus, colors: [brown, red, blue]}
        back: {subject: The warship Vasa}
        history: The warrior king is paired with his flagship Vasa, which sank on its first voyage in 1628. It had been raised
          from Stockholm harbor just four years before this note appeared.
      - id: se-1963-1000
        value: 1000
        words: [ETT TUSEN KRONOR]
        pick: '55'
        years: [1976, 1988]
        rarity: scarce
        size: [180, 82]
        estimates: {F: 110, XF: 170, UNC: 300}
        front: {subject: King Charles XIV John, colors: [red, brown]}
        back: {subject: A Bessemer steelworks}
        history: One of Napoleon's marshals, Jean Bernadotte, became king of Sweden and founded the present dynasty. The back
          honors the steel industry. So large a note was rarely saved.
  - id: se-1952
    name: Postwar issues
    years: [1952, 1963]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: tumba-bruk
    material: paper
    front: {text: [SVERIGES RIKSBANK]}
    features: [{id: watermark}, {id: guilloche}]
    history: Through the 1950s Swedish notes kept their traditional figures, the seated Mother Svea, who personifies the nation,
      and Gustav Vasa, who founded its monarchy. Each bears its year of printing, and the Riksbank made them at its own paper mill
      at Tumba. These were the kronor of the postwar boom and the growing welfare state. A uniform series of kings replaced them
      from 1963.
    types:
      - id: se-1952-5
        value: 5
        words: [FEM KRONOR]
        pick: '42'
        years: [1954, 1963]
        size: [120, 68]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: King Gustaf VI Adolf, colors: [brown]}
        back: {subject: Svea standing with a shield}
        varieties: [{year: 1954, pick: '42'}, {year: 1962, pick: '50'}]
        history: The reigning king, a keen archaeologist, appears on this brown five. The last two dates have a security thread,
          and replacement notes marked with a star bring a premium.
      - id: se-1952-10
        value: 10
        words: [TIO KRONOR]
        pick: '43'
        years: [1953, 1962]
        size: [120, 68]
        estimates: {F: 1.5, XF: 4, UNC: 9}
        front: {subject: King Gustav Vasa, colors: [gray, blue]}
        back: {subject: The Swedish arms}
        history: The gray ten with Gustav Vasa was Sweden's most used note for a generation. Dates of the 1950s are plentiful, and
          collectors usually try to gather every year.
      - id: se-1952-50
        value: 50
        words: [FEMTIO KRONOR]
        pick: '47'
        years: [1955, 1962]
        estimates: {F: 8, XF: 20, UNC: 50}
        front: {subject: Svea seated, colors: [yellow, black]}
        back: {subject: King Gustav Vasa}
        varieties: [{year: 1955, pick: '44'}, {year: 1959, pick: '47'}]
        history: The design of this nearly square note goes back to the 1890s, with Svea seated beside a lion. It had to be folded
          to fit a wallet, so flat examples are uncommon.
      - id: se-1952-100
        value: 100
        words: [ETT HUNDRA KRONOR]
        pick: '48'
        years: [1955, 1963]
        estimates: {F: 12, XF: 25, UNC: 60}
        front: {subject: Svea seated, colors: [yellow, black]}
        back: {subject: King Gustav Vasa}
        varieties: [{year: 1955, pick: '45'}, {year: 1959, pick: '48'}]
        history: This large hundred was the last of a Victorian design that served for some sixty-five years. The final dates
          survive in the greatest numbers and are the usual choice for a type collection.
