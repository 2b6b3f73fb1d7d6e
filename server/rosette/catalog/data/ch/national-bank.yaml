id: ch-national-bank
name: Swiss National Bank
country: Switzerland
country_code: CH
region: Europe
years: [1907, null]
widely_held: true
printed_names:
  - SCHWEIZERISCHE NATIONALBANK
  - BANQUE NATIONALE SUISSE
  - BANCA NAZIONALE SVIZZERA
  - BANCA NAZIUNALA SVIZRA
languages: [de_CH, fr_CH, it]
currencies:
  chf: {code: CHF, unit: Franc, plural: Francs, printed: [FRANKEN, FRANCS, FRANCHI]}
history: The Swiss National Bank opened in 1907, taking over from dozens of cantonal and private issuers. Its notes are written in
  the national languages and known for advanced security. Those from the sixth series onward can be exchanged without time limit.
series:
  - id: ch-9
    name: Ninth series
    years: [2015, null]
    calendar: none
    tender: current
    rarity: common
    printer: orell-fussli
    material: hybrid
    front:
      is_vertical: true
      numerals: [[0.04, 0.73, 0.52, 0.17]]
      name_at: [[0.04, 0.89, 0.92, 0.1]]
      words_at: [[0.4, 0.02, 0.57, 0.12]]
    back:
      is_vertical: true
      numerals: [[0.03, 0.02, 0.48, 0.14]]
      name_at: [[0.02, 0.5, 0.16, 0.48]]
      words_at: [[0.5, 0.6, 0.47, 0.12]]
    serial: {masks: ['##@#######'], side: back, copies: 2, regions: [[0.86, 0.25, 0.07, 0.2], [0.21, 0.63, 0.07, 0.2]]}
    features:
      - {id: rolling-ink, side: front, at: [0.68, 0.52], check: Tilt the note. A golden arc sweeps across the globe.}
      - id: clear-window
        side: front
        check: Hold the note up to a light. The transparent Swiss cross becomes a Swiss flag.
      - id: holographic-stripe
        side: front
        check: Tilt the note. Red and green numbers move in opposite directions along the strip.
      - {id: microperforation}
      - {id: raised-print, side: front}
      - {id: tactile-marks, side: front}
    history: Manuela Pfrunder's series, issued from 2016 to 2019, broke with portraits to show the many sides of Switzerland. Each
      upright note has a theme, a pair of hands or a single hand, and a globe that turns a little further from one value to the
      next. They are printed on a three-layer sandwich of paper and polymer. The serial's first two digits give the year.
    types:
      - id: ch-9-10
        value: 10
        words: [Zehn Franken, Diesch Francs, Dix Francs, Dieci Franchi]
        pick: '75'
        years: [2016, null]
        size: [70, 123]
        estimates: {UNC: 17}
        front:
          subject: 'Hands conducting with a baton, and time zones'
          colors: [yellow, orange]
          text: [SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA, Banknoten sind strafrechtlich geschützt,
            Las bancnotas èn protegidas dal dretg penal]
          numerals: [[0.02, 0.73, 0.36, 0.17]]
        back:
          subject: A watch movement and railway lines
          text: [BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA,
            Les billets de banque sont protégés par le droit pénal, Le banconote sono protette dal diritto penale,
            Le président du Conseil, Un membre de la Direction générale]
          numerals: [[0.01, 0.01, 0.34, 0.14]]
        history: 'Time is the theme, standing for Swiss organization: a conductor''s hands, a watch movement and the railway network.
          The International Bank Note Society named it the best note of 2017.'
      - id: ch-9-20
        value: 20
        words: [Zwanzig Franken, Ventg Francs, Vingt Francs, Venti Franchi]
        pick: '76'
        size: [70, 130]
        estimates: {UNC: 32}
        front:
          subject: A hand holding a prism
          colors: [red, pink]
          text: [BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA,
            Les billets de banque sont protégés par le droit pénal, Le banconote sono protette dal diritto penale]
          numerals: [[0.02, 0.73, 0.41, 0.17]]
        back:
          subject: The Locarno film festival and butterflies
          text: [SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA, Banknoten sind strafrechtlich geschützt,
            Las bancnotas èn protegidas dal dretg penal, Der Präsident des Bankrats, Ein Mitglied des Direktoriums]
          numerals: [[0.01, 0.01, 0.34, 0.14]]
        history: Light stands for creativity here. A prism splits a beam on the front, and the back shows a film projected onto
          the open-air screen in Locarno's Piazza Grande.
      - id: ch-9-50
        value: 50
        words: [Fünfzig Franken, Tschuncanta Francs, Cinquante Francs, Cinquanta Franchi]
        pick: '77'
        size: [70, 137]
        estimates: {UNC: 75}
        front:
          subject: A hand holding a dandelion
          colors: [green]
          text: [SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA, Banknoten sind strafrechtlich geschützt,
            Las bancnotas èn protegidas dal dretg penal]
          numerals: [[0.02, 0.73, 0.41, 0.17]]
        back:
          subject: A paraglider over the Alps
          text: [BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA,
            Les billets de banque sont protégés par le droit pénal, Le banconote sono protette dal diritto penale,
            Le président du Conseil, Un membre de la Direction générale]
          numerals: [[0.01, 0.01, 0.34, 0.14]]
        history: The first of the series takes wind as its subject, scattering dandelion seeds and carrying a paraglider over
          glaciated peaks. Collectors voted it the best banknote of 2016.
      - id: ch-9-100
        value: 100
        words: [Hundert Franken, Tschient Francs, Cent Francs, Cento Franchi]
        years: [2017, null]
        size: [70, 144]
        estimates: {UNC: 145}
        front:
          subject: Cupped hands holding water
          colors: [blue]
          text: [BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA,
            Les billets de banque sont protégés par le droit pénal, Le banconote sono protette dal diritto penale]
        back:
          subject: An irrigation channel on a cliff in Valais
          text: [SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA, Banknoten sind strafrechtlich geschützt,
            Las bancnotas èn protegidas dal dretg penal, Der Präsident des Bankrats, Ein Mitglied des Direktoriums]
        history: Water represents the country's humanitarian tradition. The back shows one of the old channels that carry
          meltwater along cliff faces in Valais. Issued in September 2019, it completed the series.
      - id: ch-9-200
        value: 200
        words: [Zweihundert Franken, Duatschient Francs, Deux Cents Francs, Duecento Franchi]
        years: [2016, null]
        size: [70, 151]
        estimates: {UNC: 280}
        front:
          subject: A hand pointing along three axes
          colors: [brown]
          text: [SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA, Banknoten sind strafrechtlich geschützt,
            Las bancnotas èn protegidas dal dretg penal]
        back:
          subject: A particle collision in a detector
          text: [BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA,
            Les billets de banque sont protégés par le droit pénal, Le banconote sono protette dal diritto penale,
            Le président du Conseil, Un membre de la Direction générale]
        history: Matter and science are the theme, with a particle collision like those recorded at CERN near Geneva. The globe
          shows the continents as they lay in the age of the dinosaurs.
      - id: ch-9-1000
        value: 1000
        words: [Tausend Franken, Milli Francs, Mille Francs, Mille Franchi]
        years: [2017, null]
        size: [70, 158]
        estimates: {UNC: 1320}
        front:
          subject: A handshake
          colors: [purple]
          text: [BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA,
            Les billets de banque sont protégés par le droit pénal, Le banconote sono protette dal diritto penale]
        back:
          subject: The Federal Assembly in Bern
          text: [SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA, Banknoten sind strafrechtlich geschützt,
            Las bancnotas èn protegidas dal dretg penal, Der Präsident des Bankrats, Ein Mitglied des Direktoriums]
        history: One of the world's most valuable circulating notes is devoted to language, with a handshake and the multilingual
          parliament. It is mostly used for saving, and collectors pay little above face value.
  - id: ch-8
    name: Eighth series
    years: [1994, 2014]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: orell-fussli
    material: paper
    front:
      is_vertical: true
      numerals: [top-left, left, top-right]
      name_at: [right, bottom-right]
      text: [Les billets de banque sont protégés par le droit pénal, Le banconote sono protette dal diritto penale]
    back:
      is_vertical: true
      text: [Banknoten sind strafrechtlich geschützt, Las bancnotas èn protegidas dal dretg penal]
    serial: {masks: ['##@#######'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - id: hologram
        side: front
        check: Tilt the note. The value in the silver foil appears to move.
      - {id: color-shift-ink, side: front}
      - {id: windowed-thread, side: back}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: Jörg Zintzmeyer designed these upright notes on a computer, with portraits of twentieth-century Swiss artists and a
      column of numerals, each made by a different security technique. All are the same width and grow longer with value. The
      serial's first two digits give the year of printing. They were recalled in April 2021 and can be exchanged at the National
      Bank indefinitely.
    types:
      - id: ch-8-10
        value: 10
        words: [Zehn Franken, Diesch Francs, Dix Francs, Dieci Franchi]
        pick: '67'
        years: [1995, 2013]
        size: [74, 126]
        estimates: {UNC: 20}
        front:
          subject: Le Corbusier
          text: [Le Corbusier, 1887-1965, BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA]
          colors: [yellow, orange]
          numerals: [[0.06, 0.25, 0.2, 0.13], [0.89, 0.02, 0.07, 0.05]]
          name_at: [[0.84, 0.56, 0.11, 0.42]]
        back:
          subject: Buildings at Chandigarh and the Modulor
          text: [SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA, Zehn Franken, Diesch Francs]
          numerals: [[0.05, 0.24, 0.21, 0.18], [0.87, 0.02, 0.07, 0.06]]
          name_at: [[0.82, 0.44, 0.14, 0.56]]
          words_at: [[0.82, 0.23, 0.13, 0.26]]
        serial: {masks: ['##@#######'], side: back, copies: 2, regions: [[0.07, 0.01, 0.05, 0.26], [0.53, 0.71, 0.05, 0.27]]}
        varieties:
          - {year: 1995, pick: '66'}
          - {year: 2000, pick: '67'}
        history: The architect Le Corbusier lifts his round spectacles. The back shows his government buildings at Chandigarh in
          India and the Modulor, his scale of proportions based on the human body.
      - id: ch-8-20
        value: 20
        words: [Zwanzig Franken, Ventg Francs, Vingt Francs, Venti Franchi]
        pick: '69'
        size: [74, 137]
        estimates: {UNC: 36}
        front:
          subject: Arthur Honegger
          text: [Arthur Honegger, 1892-1955, SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA]
          colors: [red]
          numerals: [[0.05, 0.25, 0.23, 0.13], [0.88, 0.02, 0.07, 0.05]]
          name_at: [[0.83, 0.52, 0.12, 0.46]]
        back:
          subject: Trumpet valves, a locomotive wheel and a score
          text:
            - BANQUE NATIONALE SUISSE
            - BANCA NAZIONALE SVIZZERA
            - Vingt Francs
            - Venti Franchi
            - Les billets de banque sont protégés par le droit pénal
          is_vertical: true
          numerals: [[0.01, 0.24, 0.31, 0.15], [0.85, 0.02, 0.1, 0.04]]
          name_at: [[0.8, 0.58, 0.16, 0.4]]
          words_at: [[0.8, 0.25, 0.16, 0.18]]
        serial: {masks: ['##@#######'], side: back, copies: 2, regions: [[0.05, 0.0, 0.07, 0.23], [0.51, 0.74, 0.08, 0.23]]}
        varieties:
          - {year: 1994, pick: '68'}
          - {year: 2000, pick: '69'}
        history: The composer Arthur Honegger loved steam engines, and the back combines a driving wheel with the score of his
          Pacific 231. The earliest printings lack the perforated numeral added later.
      - id: ch-8-50
        value: 50
        words: [Fünfzig Franken, Tschuncanta Francs, Cinquante Francs, Cinquanta Franchi]
        pick: '71'
        size: [74, 148]
        estimates: {UNC: 85}
        front:
          subject: Sophie Taeuber-Arp
          text: [Sophie Taeuber-Arp, 1889-1943, SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA]
          colors: [green]
          is_vertical: true
          numerals: [[0.01, 0.23, 0.32, 0.14], [0.85, 0.01, 0.1, 0.04]]
          name_at: [[0.79, 0.55, 0.18, 0.42]]
          words_at: [[0.79, 0.24, 0.18, 0.27]]
        back:
          subject: Her Dada Head and abstract works
          text:
            - BANQUE NATIONALE SUISSE
            - BANCA NAZIONALE SVIZZERA
            - Cinquante Francs
            - Cinquanta Franchi
            - Les billets de banque sont protégés par le droit pénal
          is_vertical: true
          numerals: [[0.0, 0.24, 0.31, 0.14], [0.86, 0.02, 0.11, 0.04]]
          name_at: [[0.8, 0.62, 0.18, 0.36]]
          words_at: [[0.8, 0.25, 0.18, 0.25]]
        serial: {masks: ['##@#######'], side: back, copies: 2, regions: [[0.04, 0.01, 0.08, 0.21], [0.52, 0.76, 0.08, 0.21]]}
        varieties:
          - {year: 1994, pick: '70'}
          - {year: 2002, pick: '71'}
        history: Sophie Taeuber-Arp, a painter, designer and dancer of the Zurich Dada circle, is the only woman in the series.
          Her note came out first, in 1995, and shows her turned wooden head.
      - id: ch-8-100
        value: 100
        words: [Hundert Franken, Tschient Francs, Cent Francs, Cento Franchi]
        pick: '72'
        years: [1996, 2014]
        size: [74, 159]
        estimates: {UNC: 155}
        front:
          subject: Alberto Giacometti
          text: [Alberto Giacometti, 1901-1966, BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA]
          colors: [blue]
          is_vertical: true
          numerals: [[0.01, 0.24, 0.39, 0.13], [0.82, 0.01, 0.13, 0.04], [0.01, 0.49, 0.39, 0.12]]
          name_at: [[0.79, 0.62, 0.17, 0.36]]
          words_at: [[0.79, 0.23, 0.17, 0.18]]
        back:
          subject: His sculpture Walking Man
          text:
            - SCHWEIZERISCHE NATIONALBANK
            - BANCA NAZIUNALA SVIZRA
            - Hundert Franken
            - Tschient Francs
            - Banknoten sind strafrechtlich geschützt
          is_vertical: true
          numerals: [[0.01, 0.24, 0.38, 0.13], [0.82, 0.01, 0.13, 0.05]]
          name_at: [[0.78, 0.59, 0.18, 0.39]]
          words_at: [[0.78, 0.25, 0.18, 0.21]]
        serial: {masks: ['##@#######'], side: back, copies: 2, regions: [[0.04, 0.01, 0.08, 0.2], [0.51, 0.78, 0.07, 0.2]]}
        features:
          - {id: microperforation, side: front}
        history: The sculptor Alberto Giacometti came from the Italian-speaking Bregaglia valley. His gaunt Walking Man strides
          across the back, seen from four sides. Only flawless examples sell for more than face value.
      - id: ch-8-200
        value: 200
        words: [Zweihundert Franken, Duatschient Francs, Deux Cents Francs, Duecento Franchi]
        pick: '73'
        years: [1996, 2014]
        size: [74, 170]
        estimates: {UNC: 290}
        front:
          subject: Charles Ferdinand Ramuz
          text: [Charles Ferdinand Ramuz, 1878-1947, BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA]
          colors: [brown]
          is_vertical: true
          numerals: [[0.01, 0.24, 0.41, 0.12], [0.82, 0.01, 0.14, 0.04]]
          name_at: [[0.79, 0.66, 0.17, 0.33]]
          words_at: [[0.79, 0.25, 0.17, 0.22]]
        back:
          subject: Mountains, Lake Geneva and a manuscript
          text:
            - SCHWEIZERISCHE NATIONALBANK
            - BANCA NAZIUNALA SVIZRA
            - Zweihundert Franken
            - Duatschient Francs
            - Banknoten sind strafrechtlich geschützt
          is_vertical: true
          numerals: [[0.02, 0.24, 0.41, 0.13], [0.83, 0.02, 0.13, 0.04]]
          name_at: [[0.81, 0.62, 0.16, 0.37]]
          words_at: [[0.81, 0.25, 0.16, 0.24]]
        serial: {masks: ['##@#######'], side: back, copies: 2, regions: [[0.05, 0.01, 0.08, 0.18], [0.52, 0.8, 0.08, 0.18]]}
        features:
          - {id: microperforation, side: front}
        history: The novelist Ramuz wrote about the farmers and winegrowers of French-speaking Switzerland, whose landscapes
          appear behind his handwriting. This was a new denomination, introduced in place of the 500 francs.
      - id: ch-8-1000
        value: 1000
        words: [Tausend Franken, Milli Francs, Mille Francs, Mille Franchi]
        pick: '74'
        years: [1996, 2014]
        size: [74, 181]
        estimates: {UNC: 1350}
        front:
          subject: Jacob Burckhardt
          text: [Jacob Burckhardt, 1818-1897, SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA]
          colors: [purple]
          is_vertical: true
          numerals: [[0.01, 0.24, 0.5, 0.12], [0.79, 0.01, 0.16, 0.04], [0.01, 0.49, 0.5, 0.11]]
          name_at: [[0.79, 0.67, 0.16, 0.32]]
          words_at: [[0.79, 0.25, 0.16, 0.2]]
        back:
          subject: Details of ancient and Renaissance architecture
          text: [BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA]
          numerals: [[0.05, 0.25, 0.43, 0.11], [0.8, 0.01, 0.13, 0.05]]
        serial: {masks: ['##@#######'], side: back, copies: 2, regions: [[0.05, 0.0, 0.05, 0.2], [0.55, 0.79, 0.05, 0.21]]}
        features:
          - {id: microperforation, side: front}
        history: The Basel historian Jacob Burckhardt shaped the modern idea of the Italian Renaissance, and the back shows
          buildings that he studied. Its high face value keeps it out of most collections.
  - id: ch-6
    name: Sixth series
    years: [1975, 1993]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: orell-fussli
    material: paper
    back: {is_vertical: true, text: [BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA]}
    front: {text: [SCHWEIZERISCHE NATIONALBANK, BANCA NAZIUNALA SVIZRA]}
    serial: {masks: ['##@#######'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: Ernst and Ursula Hiestand's series was the first to be printed entirely in Switzerland and the first to include
      Romansh, the fourth national language. It honors scientists and an architect, with their work shown upright on the back. The
      notes were recalled in 2000 and were due to become worthless in 2020, until a change in the law made them exchangeable
      indefinitely.
    types:
      - id: ch-6-10
        value: 10
        words: [Zehn Franken, Dix Francs, Dieci Franchi]
        pick: '53'
        years: [1979, 1992]
        size: [137, 66]
        estimates: {UNC: 22}
        front: {subject: Leonhard Euler, text: [Leonhard Euler, 1707-1783], colors: [red, orange]}
        back: {subject: A water turbine and the solar system}
        history: The Basel-born mathematician Leonhard Euler appears with diagrams from his work on turbines, optics and
          astronomy. Mathematicians buy the note as a keepsake, which supports its price in new condition.
      - id: ch-6-20
        value: 20
        words: [Zwanzig Franken, Vingt Francs, Venti Franchi]
        pick: '55'
        years: [1978, 1992]
        size: [148, 70]
        estimates: {UNC: 42}
        front: {subject: Horace-Bénédict de Saussure, text: [Horace-Bénédict de Saussure, 1740-1799], colors: [blue]}
        back: {subject: Mountaineers and an ammonite}
        history: The Geneva geologist de Saussure climbed Mont Blanc in 1787 to take measurements at the summit. His hair
          hygrometer is on the front, and his climbing party and a fossil on the back.
      - id: ch-6-50
        value: 50
        words: [Fünfzig Franken, Cinquante Francs, Cinquanta Franchi]
        pick: '56'
        years: [1978, 1988]
        size: [159, 74]
        estimates: {UNC: 95}
        front: {subject: Konrad Gessner, text: [Konrad Gessner, 1516-1565], colors: [green]}
        back: {subject: 'An eagle owl, a primula and stars'}
        history: >-
          Konrad Gessner, a sixteenth-century Zurich physician, tried to describe every known animal and plant. The
          eagle owl comes from his History of Animals.
      - id: ch-6-100
        value: 100
        words: [Hundert Franken, Cent Francs, Cento Franchi]
        pick: '57'
        size: [170, 78]
        estimates: {UNC: 170}
        front: {subject: Francesco Borromini, text: [Francesco Borromini, 1599-1667], colors: [blue]}
        back: {subject: The church of Sant'Ivo alla Sapienza}
        history: Born beside Lake Lugano, Borromini became the most daring architect of baroque Rome. The back shows the spiral
          lantern and floor plan of Sant'Ivo. This note opened the series in 1976.
      - id: ch-6-500
        value: 500
        words: [Fünfhundert Franken, Cinq Cents Francs, Cinquecento Franchi]
        pick: '58'
        years: [1976, 1992]
        size: [181, 82]
        estimates: {UNC: 800}
        front: {subject: Albrecht von Haller, colors: [brown, orange], text: [Albrecht von Haller, 1708-1777]}
        back: {subject: An anatomical figure and an orchid}
        history: Albrecht von Haller of Bern was an anatomist, botanist and poet of the Alps. His is the last Swiss note of this
          value, which the next series replaced with a 200.
      - id: ch-6-1000
        value: 1000
        words: [Tausend Franken, Mille Francs, Mille Franchi]
        pick: '59'
        years: [1977, 1993]
        size: [192, 86]
        estimates: {UNC: 1450}
        front: {subject: Auguste Forel, colors: [purple], text: [Auguste Forel, 1848-1931]}
        back: {subject: Three ants and a section through an anthill}
        history: The psychiatrist Auguste Forel was also a leading authority on ants. The insects on the back gave the note its
          nickname, and the Swiss still call a thousand francs an ant.
  - id: ch-5
    name: Fifth series
    years: [1954, 1977]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: orell-fussli
    material: paper
    front: {text: [SCHWEIZERISCHE NATIONALBANK, BANQUE NATIONALE SUISSE, BANCA NAZIONALE SVIZZERA]}
    serial: {masks: ['##@ ######', '#@ ######'], side: back}
    features:
      - {id: raised-print, side: front}
      - {id: guilloche}
      - {id: colored-fibers}
    history: Switzerland's fifth series came out in 1956 and 1957, and was the first in which the portrait and the picture on the
      back formed a single theme. It also introduced a ten-franc note. These were the francs of the postwar boom, when Swiss banks
      became a byword for safety. They were recalled in 1980 and, unlike later series, lost all exchange value in 2000.
    types:
      - id: ch-5-10
        value: 10
        words: [ZEHN FRANKEN, DIX FRANCS, DIECI FRANCHI]
        pick: '45'
        years: [1955, 1977]
        size: [137, 75]
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {subject: Gottfried Keller, colors: [red, brown]}
        back: {subject: Avens flowers}
        history: Gottfried Keller, author of the novel Green Henry, was also chief clerk of the canton of Zurich. The wild flowers
          on the back are drawn with botanical care. This is the old Swiss note that tourists most often kept.
      - id: ch-5-20
        value: 20
        words: [ZWANZIG FRANKEN, VINGT FRANCS, VENTI FRANCHI]
        pick: '46'
        years: [1954, 1976]
        size: [155, 85]
        estimates: {F: 6, XF: 15, UNC: 32}
        front: {subject: General Guillaume-Henri Dufour, colors: [blue]}
        back: {subject: A silver thistle}
        history: General Dufour won the brief civil war of 1847 with very few casualties, mapped the whole country and helped to
          found the Red Cross. The silver thistle of the Alpine pastures fills the back.
      - id: ch-5-50
        value: 50
        words: [FÜNFZIG FRANKEN, CINQUANTE FRANCS, CINQUANTA FRANCHI]
        pick: '48'
        years: [1955, 1974]
        printer: waterlow-and-de-la-rue
        size: [173, 95]
        estimates: {F: 22, XF: 50, UNC: 100}
        front: {subject: A girl, colors: [green]}
        back: {subject: The apple harvest}
        varieties: [{year: 1955, pick: '47'}, {year: 1961, pick: '48'}]
        history: Pierre Gauchat designed the four high values as allegories of life. This one stands for fertility, with a family
          gathering apples. The dates of the 1950s are the scarcer ones.
      - id: ch-5-100
        value: 100
        words: [HUNDERT FRANKEN, CENT FRANCS, CENTO FRANCHI]
        pick: '49'
        years: [1956, 1973]
        printer: de-la-rue
        size: [191, 105]
        estimates: {F: 25, XF: 55, UNC: 110}
        front: {subject: A boy with a lamb, colors: [blue]}
        back: {subject: Saint Martin dividing his cloak}
        history: Charity is the theme, shown by Saint Martin cutting his cloak in two for a beggar. The note is too large for most
          wallets, so unfolded examples are uncommon.
      - id: ch-5-500
        value: 500
        words: [FÜNFHUNDERT FRANKEN, CINQ CENTS FRANCS, CINQUECENTO FRANCHI]
        pick: '51'
        years: [1957, 1974]
        rarity: scarce
        printer: waterlow-and-de-la-rue
        size: [210, 115]
        estimates: {F: 180, XF: 380, UNC: 700}
        front: {subject: A woman with a mirror, colors: [brown, red]}
        back: {subject: The fountain of youth}
        varieties: [{year: 1957, pick: '50'}, {year: 1961, pick: '51'}]
        history: Old women step into the fountain of youth and leave it young again. Nearly all of these notes were exchanged
          before the deadline, which makes survivors costly.
      - id: ch-5-1000
        value: 1000
        words: [TAUSEND FRANKEN, MILLE FRANCS, MILLE FRANCHI]
        pick: '52'
        years: [1954, 1974]
        rarity: scarce
        printer: de-la-rue
        size: [228, 125]
        estimates: {F: 400, XF: 750, UNC: 1300}
        front: {subject: A woman's head, colors: [purple]}
        back: {subject: The dance of death}
        history: The highest value reminds its owner that wealth does not last, with Death leading young and old away. The subject
          and the great size make it a showpiece.
