id: al-bank-of-albania
name: Bank of Albania
country: Albania
country_code: AL
region: Europe
years: [1925, null]
pauses: [[1977, 1990]]
printed_names: [BANKA E SHQIPËRISË, BANKA E SHTETIT SHQIPTAR, BANKA KOMBËTARE E SHQIPNIS, BANCA NAZIONALE D'ALBANIA]
languages: [sq]
currencies:
  all: {code: ALL, unit: Lek, plural: Lekë, printed: [LEKË, LEK]}
  old-lek: {unit: Lek, plural: Lekë, printed: [LEKË]}
  lek-valute: {unit: Lek Valutë, plural: Lek Valutë, printed: [LEK VALUTË]}
  franga: {unit: Franga, plural: Franga, printed: [FRANGA, FRANCHI]}
history: Albania's first bank of issue was founded with Italian capital in 1925. The communist State Bank followed, and the
  present Bank of Albania took over in 1992. The lek is named after Alexander the Great, known in Albanian as Leka.
series:
  - id: al-2017
    name: 2019 series
    years: [2017, null]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    front: {text: [BANKA E SHQIPËRISË]}
    back: {text: [BANKA E SHQIPËRISË]}
    serial: {masks: ['@@ ######', '@@ #######']}
    features:
      - {id: raised-print, side: front}
      - {id: microprint}
      - {id: uv-ink}
    history: Albania began renewing its notes in 2019, keeping the national figures of the 1990s series in brighter, more compact
      designs. The lowest value moved to polymer, and a new top value was added. Many Albanians still quote prices in old lekë,
      ten times the printed figure, although that revaluation took place in 1965, a habit that regularly confuses visitors.
    types:
      - id: al-2017-200
        value: 200
        words: [DYQIND LEKË]
        pick: '76'
        printer: de-la-rue
        size: [125, 65]
        estimates: {UNC: 5}
        front:
          subject: Naim Frashëri
          text: [NAIM FRASHËRI]
          colors: [brown, orange]
          numerals: [[0.8, 0.76, 0.18, 0.19], [0.02, 0.02, 0.16, 0.52]]
          name_at: [[0.61, 0.04, 0.18, 0.1], [0.49, 0.13, 0.3, 0.11]]
          words_at: [[0.49, 0.84, 0.31, 0.09]]
        back:
          subject: His birthplace and a line of his verse
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.04, 0.04, 0.17, 0.19], [0.82, 0.03, 0.16, 0.52]]
          name_at: [[0.3, 0.04, 0.15, 0.09], [0.29, 0.12, 0.29, 0.11]]
          words_at: [[0.29, 0.8, 0.3, 0.1]]
        material: polymer
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.61, 0.82, 0.22, 0.09], [0.05, 0.22, 0.04, 0.58]]}
        features:
          - {id: clear-window}
        history: Naim Frashëri, the national poet, wrote in praise of Albania's mountains and fields while working as an Ottoman
          official in Istanbul. His family's house is on the back of this, the country's first polymer note.
      - id: al-2017-500
        value: 500
        words: [PESËQIND LEKË]
        pick: '77'
        years: [2020, null]
        size: [132, 69]
        printer: de-la-rue
        estimates: {UNC: 10}
        front:
          subject: Ismail Qemali
          text: [ISMAIL QEMALI]
          colors: [blue]
          numerals: [[0.81, 0.78, 0.17, 0.17], [0.01, 0.02, 0.16, 0.52]]
          name_at: [[0.6, 0.05, 0.18, 0.1], [0.47, 0.14, 0.31, 0.11]]
          words_at: [[0.47, 0.85, 0.33, 0.09]]
        back:
          subject: The room in Vlorë where independence was declared
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.05, 0.05, 0.17, 0.19], [0.83, 0.03, 0.16, 0.51]]
          name_at: [[0.25, 0.05, 0.17, 0.09], [0.25, 0.13, 0.3, 0.11]]
          words_at: [[0.25, 0.83, 0.33, 0.11]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.69, 0.84, 0.21, 0.08], [0.07, 0.23, 0.03, 0.56]]}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: Ismail Qemali proclaimed Albania's independence at Vlorë on 28 November 1912 and led its first government. The
          back shows the room where that government met, with the telegraph that sent out the news.
      - id: al-2017-1000
        value: 1000
        words: [NJË MIJË LEKË]
        pick: '78'
        years: [2019, null]
        size: [139, 69]
        printer: de-la-rue
        estimates: {UNC: 19}
        front:
          subject: Pjetër Bogdani
          text: [PJETËR BOGDANI]
          colors: [green]
          numerals: [[0.78, 0.78, 0.19, 0.17], [0.01, 0.02, 0.15, 0.64]]
          name_at: [[0.61, 0.06, 0.17, 0.09], [0.49, 0.14, 0.29, 0.1]]
          words_at: [[0.49, 0.85, 0.29, 0.1]]
        back:
          subject: The church of Vau i Dejës
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.04, 0.06, 0.21, 0.18], [0.83, 0.03, 0.15, 0.66]]
          name_at: [[0.29, 0.06, 0.16, 0.09], [0.29, 0.14, 0.28, 0.11]]
          words_at: [[0.29, 0.84, 0.29, 0.1]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.69, 0.87, 0.2, 0.07], [0.06, 0.26, 0.04, 0.55]]}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: Archbishop Pjetër Bogdani published the first major prose work written in Albanian in 1685, with diagrams of the
          heavens. The medieval church on the back was blown up in the communist campaign against religion.
      - id: al-2017-2000
        value: 2000
        words: [DYMIJË LEKË]
        pick: '79'
        years: [2020, null]
        size: [146, 72]
        printer: de-la-rue
        estimates: {UNC: 34}
        front:
          subject: King Gentius
          text: [MBRETI GENT]
          colors: [purple]
          numerals: [[0.79, 0.79, 0.2, 0.17], [0.02, 0.04, 0.14, 0.63]]
          name_at: [[0.64, 0.07, 0.17, 0.09], [0.52, 0.15, 0.29, 0.1]]
          words_at: [[0.52, 0.86, 0.27, 0.1]]
        back:
          subject: The theater at Butrint and a gentian
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.03, 0.05, 0.21, 0.18], [0.84, 0.03, 0.14, 0.6]]
          name_at: [[0.27, 0.04, 0.16, 0.09], [0.27, 0.12, 0.28, 0.11]]
          words_at: [[0.27, 0.83, 0.26, 0.1]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.69, 0.85, 0.2, 0.09], [0.05, 0.25, 0.04, 0.53]]}
        history: Gentius was the last king of the Illyrians, defeated by Rome in 168 BC. The gentian is said to be named for him,
          since he discovered its use as a medicine.
      - id: al-2017-5000
        value: 5000
        words: [PESËMIJË LEKË]
        pick: '80'
        printer: de-la-rue
        size: [153, 72]
        estimates: {UNC: 78}
        front:
          subject: Skanderbeg
          text: [SKËNDERBEU]
          colors: [yellow, olive]
          numerals: [[0.78, 0.79, 0.2, 0.17], [0.01, 0.04, 0.13, 0.61]]
          name_at: [[0.62, 0.04, 0.17, 0.09], [0.51, 0.12, 0.28, 0.11]]
          words_at: [[0.5, 0.87, 0.29, 0.09]]
        back:
          subject: His monument and the castle of Krujë
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.03, 0.05, 0.2, 0.18], [0.84, 0.04, 0.14, 0.63]]
          name_at: [[0.26, 0.05, 0.16, 0.09], [0.26, 0.13, 0.27, 0.1]]
          words_at: [[0.26, 0.86, 0.3, 0.09]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.74, 0.85, 0.18, 0.07], [0.06, 0.25, 0.04, 0.54]]}
        history: Skanderbeg held off the Ottoman armies for a quarter of a century from his castle at Krujë. This was one of the
          first two notes of the renewed series, released in 2019.
      - id: al-2017-10000
        value: 10000
        words: [DHJETËMIJË LEKË]
        pick: '81'
        years: [2019, null]
        size: [160, 72]
        printer: de-la-rue
        estimates: {UNC: 150}
        front:
          subject: The poet Asdreni
          text: [ASDRENI]
          colors: [orange, red]
          numerals: [[0.77, 0.79, 0.22, 0.17], [0.01, 0.04, 0.13, 0.66]]
          name_at: [[0.62, 0.06, 0.15, 0.09], [0.51, 0.14, 0.26, 0.1]]
          words_at: [[0.45, 0.86, 0.32, 0.1]]
        back:
          subject: The flag and lines of the national anthem
          text: [GUVERNATORI, DREJTORI, Rreth flamurit të përbashkuar]
          numerals: [[0.02, 0.05, 0.23, 0.18], [0.85, 0.02, 0.13, 0.71]]
          name_at: [[0.25, 0.04, 0.15, 0.09], [0.25, 0.12, 0.26, 0.1]]
          words_at: [[0.25, 0.84, 0.32, 0.1]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.63, 0.86, 0.18, 0.08], [0.02, 0.24, 0.04, 0.53]]}
        history: Asdreni wrote the words of the national anthem while living in Romania. His note introduced a new highest value
          in 2021, and is used mostly for savings.
  - id: al-1976
    name: People's socialist republic notes
    years: [1964, 1996]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [BANKA E SHTETIT SHQIPTAR]}
    back: {text: [BANKA E SHTETIT SHQIPTAR]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
    history: Enver Hoxha's Albania was the most isolated country in Europe, having broken with Yugoslavia, the Soviet Union and
      finally China. Its notes show an idealized land of peasants, workers and soldiers. The designs of 1964 were reissued in
      1976, when the state added the word socialist to its name. Almost unobtainable abroad at the time, they came onto the market
      in bulk after 1991.
    types:
      - id: al-1976-1
        value: 1
        words: [NJË LEK]
        pick: '40'
        years: [1964, 1976]
        printer: china-banknote
        size: [105, 55]
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front:
          subject: A peasant couple with wheat
          text: [I PAGUHET PRURËSIT ME TË PARË]
          colors: [green, blue]
          numerals:
            - [0.06, 0.09, 0.04, 0.1]
            - [0.9, 0.09, 0.03, 0.1]
            - [0.06, 0.81, 0.04, 0.1]
            - [0.9, 0.81, 0.03, 0.1]
            - [0.73, 0.38, 0.08, 0.32]
          name_at: [[0.27, 0.05, 0.46, 0.12]]
          words_at: [[0.16, 0.69, 0.5, 0.15]]
        back:
          subject: The fortress of Shkodër
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals:
            - [0.06, 0.1, 0.03, 0.09]
            - [0.9, 0.1, 0.03, 0.09]
            - [0.06, 0.83, 0.03, 0.08]
            - [0.9, 0.83, 0.03, 0.08]
            - [0.76, 0.53, 0.06, 0.25]
          name_at: [[0.29, 0.08, 0.41, 0.13]]
          words_at: [[0.14, 0.6, 0.5, 0.23]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.63, 0.23, 0.24, 0.09], [0.12, 0.62, 0.24, 0.08]]}
        varieties:
          - {year: 1964, pick: '33'}
          - {year: 1976, pick: '40'}
        history: A farming couple carries the harvest of a country that aimed to feed itself without any imports. The hilltop
          fortress on the back has guarded the northern city of Shkodër since Illyrian times.
      - id: al-1976-3
        value: 3
        words: [TRE LEKË]
        pick: '41'
        years: [1964, 1976]
        printer: china-banknote
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: A woman with a basket of grapes
          text: [I PAGUHEN PRURËSIT ME TË PARË]
          colors: [brown]
          numerals:
            - [0.06, 0.08, 0.05, 0.1]
            - [0.9, 0.08, 0.04, 0.1]
            - [0.06, 0.83, 0.05, 0.1]
            - [0.9, 0.83, 0.04, 0.1]
            - [0.7, 0.41, 0.11, 0.27]
          name_at: [[0.28, 0.06, 0.44, 0.11]]
          words_at: [[0.14, 0.7, 0.51, 0.14]]
        back:
          subject: The coastal town of Sarandë
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals:
            - [0.73, 0.5, 0.1, 0.28]
            - [0.06, 0.1, 0.05, 0.1]
            - [0.89, 0.1, 0.05, 0.1]
            - [0.06, 0.81, 0.05, 0.09]
            - [0.89, 0.81, 0.05, 0.09]
          name_at: [[0.29, 0.07, 0.41, 0.14]]
          words_at: [[0.16, 0.6, 0.49, 0.23]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.63, 0.22, 0.23, 0.08], [0.13, 0.64, 0.22, 0.08]]}
        varieties:
          - {year: 1964, pick: '34'}
          - {year: 1976, pick: '41'}
        history: The value of three was borrowed from Soviet practice. The back shows Sarandë, within sight of Corfu, on a coast
          that was swept by searchlights every night to stop people from swimming to Greece.
      - id: al-1976-5
        value: 5
        words: [PESË LEKË]
        pick: '42'
        years: [1964, 1976]
        printer: china-banknote
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: A truck and a train on a viaduct
          text: [I PAGUHEN PRURËSIT ME TË PARË]
          colors: [purple, blue]
          numerals:
            - [0.07, 0.09, 0.04, 0.1]
            - [0.89, 0.09, 0.04, 0.1]
            - [0.07, 0.82, 0.04, 0.09]
            - [0.89, 0.82, 0.04, 0.09]
            - [0.7, 0.41, 0.11, 0.26]
          name_at: [[0.29, 0.05, 0.42, 0.12]]
          words_at: [[0.16, 0.69, 0.52, 0.15]]
        back:
          subject: A cargo ship
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals:
            - [0.74, 0.52, 0.11, 0.27]
            - [0.06, 0.1, 0.04, 0.09]
            - [0.9, 0.1, 0.04, 0.09]
            - [0.06, 0.82, 0.04, 0.09]
            - [0.9, 0.82, 0.04, 0.09]
          name_at: [[0.29, 0.06, 0.42, 0.14]]
          words_at: [[0.17, 0.6, 0.48, 0.23]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.15, 0.22, 0.2, 0.08], [0.65, 0.22, 0.19, 0.08]]}
        varieties:
          - {year: 1964, pick: '35'}
          - {year: 1976, pick: '42'}
        history: >-
          Road, rail and sea transport share this note, from a country where private cars were forbidden and the
          railways were built by student volunteers.
      - id: al-1976-10
        value: 10
        words: [DHJETË LEKË]
        pick: '43'
        years: [1964, 1976]
        printer: china-banknote
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: A woman at a spinning machine
          text: [I PAGUHEN PRURËSIT ME TË PARË]
          colors: [green]
          numerals:
            - [0.05, 0.07, 0.07, 0.11]
            - [0.88, 0.07, 0.07, 0.11]
            - [0.05, 0.84, 0.07, 0.11]
            - [0.88, 0.84, 0.07, 0.11]
            - [0.7, 0.49, 0.13, 0.27]
          name_at: [[0.26, 0.04, 0.43, 0.13]]
          words_at: [[0.14, 0.68, 0.53, 0.16]]
        back:
          subject: The Palace of Culture in Tirana, and Naim Frashëri
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals:
            - [0.07, 0.11, 0.05, 0.1]
            - [0.88, 0.11, 0.06, 0.1]
            - [0.07, 0.79, 0.05, 0.11]
            - [0.88, 0.79, 0.06, 0.11]
            - [0.72, 0.5, 0.13, 0.26]
          name_at: [[0.3, 0.07, 0.4, 0.13]]
          words_at: [[0.16, 0.63, 0.51, 0.17]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.5, 0.21, 0.19, 0.08], [0.13, 0.62, 0.18, 0.08]]}
        varieties:
          - {year: 1964, pick: '36'}
          - {year: 1976, pick: '43'}
        history: A textile worker tends her spindles, for the regime boasted of bringing women into industry. The Palace of
          Culture on the back was begun as a Soviet gift and finished by Albanians after the two countries quarrelled.
      - id: al-1976-25
        value: 25
        words: [NJËZET E PESË LEKË]
        pick: '44'
        years: [1964, 1976]
        printer: china-banknote
        estimates: {F: 1, XF: 2, UNC: 5}
        front:
          subject: A woman with wheat and a combine
          text: [I PAGUHEN PRURËSIT ME TË PARË]
          colors: [blue]
          numerals:
            - [0.05, 0.07, 0.07, 0.09]
            - [0.88, 0.07, 0.07, 0.09]
            - [0.05, 0.83, 0.07, 0.1]
            - [0.88, 0.83, 0.07, 0.1]
            - [0.71, 0.53, 0.13, 0.19]
          name_at: [[0.28, 0.04, 0.44, 0.13]]
          words_at: [[0.13, 0.68, 0.55, 0.16]]
        back:
          subject: Tractors plowing
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals:
            - [0.72, 0.49, 0.14, 0.26]
            - [0.07, 0.1, 0.05, 0.09]
            - [0.89, 0.1, 0.05, 0.09]
            - [0.07, 0.82, 0.05, 0.08]
            - [0.89, 0.82, 0.05, 0.08]
          name_at: [[0.32, 0.06, 0.37, 0.13]]
          words_at: [[0.13, 0.64, 0.56, 0.2]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.52, 0.18, 0.17, 0.07], [0.14, 0.62, 0.17, 0.08]]}
        history: Collective farming is the theme of this note, from a country that aimed to grow all its own grain. The issues of
          1964 and 1976 differ mainly in the state's name.
      - id: al-1976-50
        value: 50
        words: [PESËDHJETË LEKË]
        pick: '45'
        years: [1964, 1976]
        printer: china-banknote
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: Soldiers on parade and Skanderbeg
          text: [I PAGUHEN PRURËSIT ME TË PARË]
          colors: [red]
          numerals:
            - [0.05, 0.1, 0.05, 0.09]
            - [0.9, 0.1, 0.05, 0.09]
            - [0.05, 0.82, 0.05, 0.09]
            - [0.9, 0.82, 0.05, 0.09]
            - [0.68, 0.57, 0.14, 0.18]
          name_at: [[0.26, 0.05, 0.47, 0.13]]
          words_at: [[0.12, 0.69, 0.5, 0.16]]
        back:
          subject: A rifle, a pickaxe and a building site
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals:
            - [0.72, 0.5, 0.14, 0.24]
            - [0.06, 0.1, 0.05, 0.1]
            - [0.88, 0.1, 0.05, 0.1]
            - [0.06, 0.79, 0.05, 0.1]
            - [0.88, 0.79, 0.05, 0.1]
          name_at: [[0.27, 0.06, 0.45, 0.14]]
          words_at: [[0.13, 0.63, 0.54, 0.2]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.5, 0.19, 0.16, 0.07], [0.13, 0.62, 0.16, 0.08]]}
        history: The back illustrates the slogan of building socialism with a pickaxe in one hand and a rifle in the other. Few
          notes express their regime so directly.
      - id: al-1976-100
        value: 100
        words: [NJËQIND LEKË]
        pick: '46'
        years: [1964, 1976]
        printer: china-banknote
        size: [175, 95]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: A worker and a boy at a dam
          text: [I PAGUHEN PRURËSIT ME TË PARË]
          colors: [red, brown]
          numerals:
            - [0.05, 0.05, 0.07, 0.09]
            - [0.88, 0.05, 0.07, 0.09]
            - [0.05, 0.84, 0.07, 0.08]
            - [0.88, 0.84, 0.07, 0.08]
            - [0.67, 0.52, 0.16, 0.17]
          name_at: [[0.27, 0.03, 0.46, 0.14]]
          words_at: [[0.14, 0.66, 0.5, 0.18]]
        back:
          subject: A steelworker and an oil worker
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals:
            - [0.06, 0.08, 0.07, 0.08]
            - [0.87, 0.08, 0.08, 0.08]
            - [0.06, 0.83, 0.07, 0.07]
            - [0.87, 0.83, 0.08, 0.07]
            - [0.71, 0.52, 0.16, 0.22]
          name_at: [[0.28, 0.05, 0.44, 0.14]]
          words_at: [[0.12, 0.62, 0.55, 0.19]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.33, 0.18, 0.18, 0.08], [0.67, 0.73, 0.18, 0.08]]}
        history: A worker shows a young Pioneer one of the hydroelectric dams built with Chinese aid. This was the highest value
          of the communist years, about a week's pay.
      - id: al-1976-100-1991
        value: 100
        words: [NJËQIND LEKË]
        pick: '47'
        years: [1991, 1991]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: Steelworkers at a furnace
          colors: [purple, brown]
          numerals: [[0.03, 0.09, 0.08, 0.1], [0.89, 0.09, 0.07, 0.1], [0.05, 0.65, 0.17, 0.21]]
          name_at: [[0.28, 0.06, 0.43, 0.15]]
          words_at: [[0.46, 0.7, 0.46, 0.18]]
        back:
          subject: An oil refinery
          text: ['1991']
          numerals: [[0.05, 0.11, 0.07, 0.08], [0.86, 0.1, 0.08, 0.09], [0.81, 0.37, 0.11, 0.2], [0.05, 0.71, 0.11, 0.15]]
          name_at: [[0.28, 0.07, 0.43, 0.14]]
          words_at: [[0.19, 0.72, 0.45, 0.15]]
        serial: {masks: ['@@ ######'], side: back, copies: 2, regions: [[0.23, 0.22, 0.19, 0.08], [0.74, 0.69, 0.18, 0.07]]}
        history: Dated in the year that communist rule collapsed, this note still celebrates heavy industry. Most of the plants
          that it shows closed soon afterward, and it was replaced within two years.
      - id: al-1976-500
        value: 500
        words: [PESËQIND LEKË]
        pick: '48'
        years: [1991, 1996]
        estimates: {F: 3, XF: 8, UNC: 20}
        front:
          subject: A woman with sunflowers
          colors: [blue, orange]
          numerals: [[0.61, 0.39, 0.2, 0.26], [0.82, 0.12, 0.12, 0.19]]
          name_at: [[0.14, 0.07, 0.69, 0.1]]
          words_at: [[0.48, 0.75, 0.4, 0.11]]
        back:
          subject: A mountain landscape
          numerals: [[0.05, 0.75, 0.15, 0.17], [0.76, 0.2, 0.14, 0.53]]
          name_at: [[0.11, 0.07, 0.44, 0.08]]
          words_at: [[0.62, 0.09, 0.05, 0.74]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.51, 0.18, 0.2, 0.08], [0.19, 0.78, 0.2, 0.08]]}
        history: The State Bank's last and highest note appeared as prices were freed. It was reprinted in 1996 with the old
          bank's name, although that institution no longer existed.
  - id: al-1996
    name: 1996 series
    years: [1996, 2015]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue-and-successors
    material: paper
    front: {text: [BANKA E SHQIPËRISË]}
    back: {text: [BANKA E SHQIPËRISË]}
    serial: {masks: ['@@ ######']}
    features: [{id: watermark}, {id: windowed-thread}, {id: raised-print}, {id: see-through-register}]
    history: These notes entered circulation in 1997, the year in which the collapse of pyramid investment schemes brought Albania
      close to civil war. They honor the writers and leaders who shaped the nation, with places and objects from their lives on
      the backs. Reprints with better protection appeared for almost twenty years. A renewed series with the same people began to
      replace them in 2019.
    types:
      - id: al-1996-100
        value: 100
        words: [NJËQIND LEKË]
        pick: '62'
        years: [1996, 1996]
        tender: exchangeable
        size: [130, 66]
        estimates: {XF: 3, UNC: 7}
        front:
          subject: Fan Noli
          text: [FAN S. NOLI]
          colors: [purple, orange]
          numerals: [[0.8, 0.81, 0.18, 0.15], [0.92, 0.04, 0.06, 0.22], [0.02, 0.04, 0.09, 0.32]]
          name_at: [[0.41, 0.05, 0.23, 0.1], [0.35, 0.15, 0.29, 0.1]]
          words_at: [[0.29, 0.87, 0.36, 0.1]]
        back:
          subject: Albania's first parliament building
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.74, 0.73, 0.21, 0.16], [0.86, 0.23, 0.09, 0.34], [0.04, 0.05, 0.05, 0.21]]
          name_at: [[0.33, 0.08, 0.19, 0.1], [0.28, 0.16, 0.24, 0.1]]
          words_at: [[0.35, 0.78, 0.31, 0.1]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.04, 0.87, 0.19, 0.07], [0.65, 0.19, 0.04, 0.52]]}
        history: Fan Noli was a bishop, a translator of Shakespeare and briefly prime minister in 1924. His note has only one
          date, and was withdrawn in favor of a coin.
      - id: al-1996-200
        value: 200
        words: [DYQIND LEKË]
        pick: '71'
        years: [1996, 2012]
        size: [138, 69]
        estimates: {UNC: 6}
        front:
          subject: Naim Frashëri
          text: [NAIM FRASHËRI]
          colors: [brown]
          numerals: [[0.79, 0.81, 0.19, 0.17], [0.92, 0.03, 0.06, 0.26], [0.02, 0.03, 0.08, 0.4]]
          name_at: [[0.41, 0.05, 0.22, 0.1], [0.36, 0.14, 0.27, 0.1]]
          words_at: [[0.32, 0.87, 0.31, 0.1]]
        back:
          subject: His birthplace and a quill
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.75, 0.77, 0.21, 0.18], [0.89, 0.12, 0.08, 0.35], [0.04, 0.07, 0.05, 0.23]]
          name_at: [[0.32, 0.11, 0.22, 0.1], [0.26, 0.21, 0.28, 0.1]]
          words_at: [[0.35, 0.81, 0.33, 0.1]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.03, 0.9, 0.18, 0.07], [0.64, 0.16, 0.03, 0.5]]}
        varieties: [{year: 1996, pick: '63'}, {year: 2001, pick: '67'}, {year: 2007, pick: '71'}]
        history: Naim Frashëri, the poet of the national awakening, wrote in praise of Albania's mountains and pastures while
          working in Istanbul. A smaller polymer note has taken this one's place.
      - id: al-1996-500
        value: 500
        words: [PESËQIND LEKË]
        pick: '72'
        size: [145, 68]
        estimates: {UNC: 12}
        front:
          subject: Ismail Qemali
          text: [ISMAIL QEMALI]
          colors: [blue]
          numerals: [[0.76, 0.79, 0.22, 0.17], [0.92, 0.01, 0.06, 0.24], [0.01, 0.01, 0.08, 0.45]]
          name_at: [[0.39, 0.02, 0.25, 0.11], [0.32, 0.13, 0.32, 0.1]]
          words_at: [[0.22, 0.85, 0.41, 0.11]]
        back:
          subject: The house in Vlorë where independence was declared
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.79, 0.77, 0.18, 0.17], [0.89, 0.09, 0.08, 0.43], [0.04, 0.06, 0.05, 0.22]]
          name_at: [[0.32, 0.09, 0.2, 0.09], [0.26, 0.17, 0.26, 0.1]]
          words_at: [[0.33, 0.81, 0.33, 0.1]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.04, 0.86, 0.17, 0.08], [0.65, 0.14, 0.03, 0.5]]}
        varieties: [{year: 1996, pick: '64'}, {year: 2001, pick: '68'}, {year: 2007, pick: '72'}]
        history: Ismail Qemali proclaimed independence from the Ottoman Empire in November 1912 and led the first government. The
          back shows his room and the telegraph that spread the news.
      - id: al-1996-1000
        value: 1000
        words: [NJËMIJË LEKË]
        pick: '73'
        years: [1996, 2011]
        size: [151, 72]
        estimates: {UNC: 22}
        front:
          subject: Pjetër Bogdani
          text: [PJETËR BOGDANI]
          colors: [green]
          numerals: [[0.77, 0.81, 0.22, 0.15], [0.93, 0.01, 0.06, 0.28], [0.02, 0.03, 0.07, 0.41]]
          name_at: [[0.4, 0.03, 0.23, 0.1], [0.34, 0.13, 0.29, 0.11]]
          words_at: [[0.28, 0.84, 0.35, 0.11]]
        back:
          subject: The church of Vau i Dejës and a diagram of the heavens
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.71, 0.76, 0.25, 0.18], [0.87, 0.1, 0.08, 0.46], [0.03, 0.04, 0.06, 0.28]]
          name_at: [[0.38, 0.08, 0.19, 0.09], [0.32, 0.16, 0.25, 0.1]]
          words_at: [[0.33, 0.81, 0.29, 0.1]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.07, 0.87, 0.16, 0.08], [0.65, 0.19, 0.03, 0.48]]}
        varieties: [{year: 1996, pick: '65'}, {year: 2001, pick: '69'}, {year: 2007, pick: '73'}]
        history: Archbishop Bogdani published the first substantial prose work written in Albanian, in 1685. The medieval church
          on the back was blown up during the campaign against religion.
      - id: al-1996-2000
        value: 2000
        words: [DYMIJË LEKË]
        pick: '74'
        years: [2007, 2012]
        size: [160, 72]
        estimates: {UNC: 40}
        front:
          subject: King Gentius and ancient coins
          colors: [purple]
          numerals: [[0.73, 0.8, 0.26, 0.17], [0.93, 0.03, 0.05, 0.32], [0.01, 0.03, 0.08, 0.46]]
          name_at: [[0.4, 0.04, 0.23, 0.1], [0.33, 0.14, 0.3, 0.1]]
          words_at: [[0.3, 0.85, 0.33, 0.1]]
        back:
          subject: The theater at Butrint and a gentian
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.73, 0.8, 0.26, 0.18], [0.92, 0.03, 0.06, 0.44], [0.02, 0.03, 0.05, 0.32]]
          name_at: [[0.33, 0.04, 0.21, 0.09], [0.27, 0.12, 0.27, 0.1]]
          words_at: [[0.38, 0.86, 0.29, 0.1]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.02, 0.87, 0.16, 0.08], [0.65, 0.2, 0.04, 0.49]]}
        history: This value was added in 2008 and shows the last Illyrian king with coins that he struck. The ancient theater on
          the back is part of a World Heritage Site.
      - id: al-1996-5000
        value: 5000
        words: [PESËMIJË LEKË]
        pick: '75'
        years: [1996, 2013]
        size: [160, 72]
        estimates: {UNC: 90}
        front:
          subject: Skanderbeg
          text: [SKËNDERBEU]
          colors: [olive, yellow]
          numerals: [[0.75, 0.81, 0.24, 0.16], [0.93, 0.03, 0.06, 0.31], [0.01, 0.04, 0.08, 0.51]]
          name_at: [[0.38, 0.05, 0.23, 0.1], [0.32, 0.15, 0.29, 0.1]]
          words_at: [[0.24, 0.86, 0.37, 0.11]]
        back:
          subject: His monument and the castle of Krujë
          text: [GUVERNATORI, DREJTORI]
          numerals: [[0.71, 0.78, 0.26, 0.17], [0.89, 0.1, 0.07, 0.42], [0.02, 0.06, 0.05, 0.28]]
          name_at: [[0.29, 0.09, 0.18, 0.09], [0.23, 0.17, 0.24, 0.1]]
          words_at: [[0.35, 0.82, 0.31, 0.1]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.06, 0.88, 0.16, 0.07], [0.67, 0.23, 0.03, 0.48]]}
        varieties: [{year: 1996, pick: '66'}, {year: 2001, pick: '70'}, {year: 2007, pick: '75'}]
        history: The national hero appears with his goat-crested helmet and the fortress that he defended. This was the top value
          for over twenty years, and the first date is the scarcest.
  - id: al-1992
    name: First Bank of Albania issue
    years: [1992, 1996]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [BANKA E SHQIPËRISË]}
    back: {text: [BANKA E SHQIPËRISË]}
    serial: {masks: ['@@ ######']}
    features: [{id: watermark}, {id: security-thread}, {id: guilloche}]
    history: The Bank of Albania was created in 1992, as the most isolated communist state in Europe opened to the world. Prices
      had just tripled, and its first notes carry higher values than the workers and peasants that they replaced. They show heroes
      of the nation's struggle for independence. A better protected series followed within five years, and most of these were
      handed in or worn out.
    types:
      - id: al-1992-100
        value: 100
        words: [NJËQIND LEKË]
        pick: '55'
        years: [1993, 1996]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: A fighter of the national movement
          text: [GUVERNATORI, DREJTORI, LUFTËTARI KOMBËTAR]
          colors: [purple]
          numerals: [[0.62, 0.39, 0.19, 0.25], [0.81, 0.1, 0.14, 0.16]]
          name_at: [[0.21, 0.03, 0.57, 0.11]]
          words_at: [[0.49, 0.73, 0.4, 0.11]]
        back:
          subject: A falcon and mountains
          numerals: [[0.07, 0.7, 0.14, 0.17], [0.79, 0.23, 0.12, 0.43]]
          name_at: [[0.05, 0.03, 0.58, 0.12]]
          words_at: [[0.64, 0.04, 0.05, 0.82]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.62, 0.19, 0.19, 0.08], [0.21, 0.84, 0.19, 0.08]]}
        history: An armed highlander stands for the risings against Ottoman rule. The bird on the back recalls the Albanians' name
          for their country, often explained as the land of eagles.
      - id: al-1992-200
        value: 200
        words: [DYQIND LEKË]
        pick: '56'
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front:
          subject: Ismail Qemali
          text: [GUVERNATORI, DREJTORI, ISMAIL QEMALI 1844-1919]
          colors: [brown]
          numerals: [[0.6, 0.35, 0.17, 0.29], [0.82, 0.09, 0.12, 0.2]]
          name_at: [[0.29, 0.03, 0.52, 0.11]]
          words_at: [[0.46, 0.72, 0.43, 0.12]]
        back:
          subject: The declaration of independence
          numerals: [[0.07, 0.73, 0.12, 0.21], [0.77, 0.22, 0.15, 0.47]]
          name_at: [[0.08, 0.03, 0.54, 0.12]]
          words_at: [[0.67, 0.03, 0.05, 0.84]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.63, 0.22, 0.15, 0.08], [0.17, 0.83, 0.15, 0.08]]}
        varieties: [{year: 1992, pick: '52'}, {year: 1994, pick: '56'}, {year: 1996, pick: '59'}]
        history: Ismail Qemali, who raised the flag at Vlorë in 1912, appears with a crowd and the double-headed eagle. In the
          next series he moved to the five hundred.
      - id: al-1992-500
        value: 500
        words: [PESËQIND LEKË]
        pick: '57'
        estimates: {F: 3, XF: 9, UNC: 22}
        front:
          subject: Naim Frashëri
          text: [GUVERNATORI, DREJTORI, NAIM FRASHËRI 1846-1900]
          colors: [blue]
          numerals: [[0.51, 0.32, 0.19, 0.28], [0.83, 0.1, 0.12, 0.17]]
          name_at: [[0.34, 0.03, 0.5, 0.1]]
          words_at: [[0.46, 0.72, 0.39, 0.11]]
        back:
          subject: A candle, mountains and lines of verse
          numerals: [[0.1, 0.68, 0.12, 0.21], [0.76, 0.24, 0.13, 0.43]]
          name_at: [[0.07, 0.04, 0.5, 0.11]]
          words_at: [[0.65, 0.07, 0.05, 0.75]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.66, 0.21, 0.15, 0.08], [0.17, 0.8, 0.15, 0.08]]}
        varieties: [{year: 1992, pick: '53'}, {year: 1994, pick: '57'}, {year: 1996, pick: '60'}]
        history: The candle on the back refers to one of Frashëri's best-known poems, in which it burns itself away to give people
          light. The first date is the hardest to find.
      - id: al-1992-1000
        value: 1000
        words: [NJËMIJË LEKË]
        pick: '58'
        estimates: {F: 6, XF: 16, UNC: 40}
        front:
          subject: Skanderbeg
          text: [GUVERNATORI, DREJTORI, SKËNDERBEU 1405-1468]
          colors: [green]
          numerals: [[0.57, 0.36, 0.18, 0.27], [0.83, 0.09, 0.11, 0.19]]
          name_at: [[0.37, 0.03, 0.48, 0.11]]
          words_at: [[0.49, 0.71, 0.39, 0.12]]
        back:
          subject: The castle of Krujë
          numerals: [[0.05, 0.71, 0.12, 0.21], [0.77, 0.2, 0.13, 0.48]]
          name_at: [[0.11, 0.03, 0.49, 0.1]]
          words_at: [[0.67, 0.02, 0.05, 0.84]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.66, 0.2, 0.14, 0.08], [0.18, 0.8, 0.15, 0.07]]}
        varieties: [{year: 1992, pick: '54'}, {year: 1994, pick: '58'}, {year: 1995, pick: '61'}]
        history: Skanderbeg appears on what was then the highest value, worth about ten US dollars. It saw very heavy use, so
          uncirculated examples bring a good premium.
  - id: al-1957
    name: People's republic notes
    years: [1949, 1957]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    currency: old-lek
    front: {text: [BANKA E SHTETIT SHQIPTAR, I PAGUHEN PRURËSIT ME TË PARË]}
    back: {text: [BANKA E SHTETIT SHQIPTAR]}
    serial: {masks: ['@@ ######'], copies: 2}
    features: [{id: guilloche}, {id: underprint}]
    history: Albania issued these designs in 1949, a year after breaking with Yugoslavia and turning to the Soviet Union, and
      repeated them with the date 1957. They pair partisans and workers with Skanderbeg, the medieval national hero. A new lek
      replaced ten old ones in 1965. Unused stocks of the 1957 printing later reached dealers in quantity.
    types:
      - id: al-1957-10
        value: 10
        words: [DHJETË LEKË]
        pick: '28'
        estimates: {XF: 1.5, UNC: 3}
        front:
          subject: The state arms
          text: [24 MAJ 1944]
          colors: [red, green]
          numerals: [[0.15, 0.28, 0.19, 0.35], [0.66, 0.28, 0.19, 0.35]]
          name_at: [[0.22, 0.09, 0.57, 0.09]]
          words_at: [[0.15, 0.41, 0.21, 0.28], [0.65, 0.41, 0.22, 0.28]]
        back:
          subject: The value and the state arms
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          colors: [red]
          numerals: [[0.07, 0.27, 0.23, 0.43], [0.45, 0.68, 0.09, 0.14]]
          name_at: [[0.26, 0.07, 0.46, 0.49]]
          words_at: [[0.34, 0.29, 0.3, 0.34]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.15, 0.7, 0.21, 0.09], [0.66, 0.7, 0.2, 0.09]]}
        varieties: [{year: 1949, pick: '24'}, {year: 1957, pick: '28'}]
        history: The arms carry the date 24 May 1944, when the communist-led resistance met at Përmet and formed a provisional
          government. This is the lowest value of the series, and the 1957 date is easy to find in new condition.
      - id: al-1957-50
        value: 50
        words: [PESËDHJETË LEKË]
        pick: '29'
        estimates: {XF: 2, UNC: 4}
        front:
          subject: Skanderbeg
          colors: [purple, green]
          numerals:
            - [0.07, 0.31, 0.15, 0.36]
            - [0.04, 0.07, 0.07, 0.13]
            - [0.89, 0.07, 0.07, 0.13]
            - [0.04, 0.82, 0.07, 0.13]
            - [0.89, 0.82, 0.07, 0.13]
            - [0.3, 0.27, 0.32, 0.49]
          name_at: [[0.25, 0.07, 0.46, 0.21]]
          words_at: [[0.26, 0.41, 0.4, 0.26]]
        back:
          subject: A partisan and the state arms
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals: [[0.11, 0.35, 0.14, 0.32]]
          name_at: [[0.13, 0.09, 0.59, 0.1]]
          words_at: [[0.15, 0.69, 0.57, 0.19]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.44, 0.22, 0.2, 0.08], [0.27, 0.7, 0.19, 0.08]]}
        varieties: [{year: 1949, pick: '25'}, {year: 1957, pick: '29'}]
        history: Skanderbeg held off the Ottoman armies for a quarter of a century. A partisan of the Second World War takes the
          same place on the back, which presents the new rulers as his heirs. The 1949 date is the scarcer one.
      - id: al-1957-100
        value: 100
        words: [NJË QINT LEKË]
        pick: '30'
        estimates: {XF: 2, UNC: 4}
        front:
          subject: A partisan
          colors: [green]
          numerals: [[0.45, 0.44, 0.27, 0.19], [0.82, 0.45, 0.15, 0.31], [0.05, 0.83, 0.06, 0.1]]
          name_at: [[0.15, 0.05, 0.71, 0.11]]
          words_at: [[0.39, 0.61, 0.38, 0.1]]
        back:
          subject: The value in ornaments
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals: [[0.4, 0.26, 0.17, 0.19], [0.66, 0.53, 0.15, 0.22]]
          name_at: [[0.23, 0.1, 0.54, 0.08]]
          words_at: [[0.17, 0.51, 0.51, 0.24]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.29, 0.35, 0.18, 0.08], [0.62, 0.75, 0.18, 0.07]]}
        varieties: [{year: 1949, pick: '26'}, {year: 1957, pick: '30'}]
        history: A partisan in a neckerchief stands beside the state arms. The communists drew their authority from the wartime
          resistance, and its fighters appeared on Albanian money for decades. Collectors usually buy this note in a set of five
          values.
      - id: al-1957-500
        value: 500
        words: [PESË QINT LEKË]
        pick: '31'
        estimates: {XF: 3, UNC: 6}
        front:
          subject: A threshing machine and Skanderbeg
          colors: [brown, orange]
          numerals: [[0.08, 0.37, 0.12, 0.19], [0.76, 0.71, 0.13, 0.14], [0.04, 0.06, 0.07, 0.15], [0.9, 0.06, 0.07, 0.15]]
          name_at: [[0.13, 0.06, 0.62, 0.13]]
          words_at: [[0.08, 0.78, 0.66, 0.12]]
        back:
          subject: A woman with a sheaf of wheat
          text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]
          numerals: [[0.45, 0.26, 0.26, 0.25], [0.03, 0.74, 0.14, 0.22]]
          name_at: [[0.09, 0.15, 0.65, 0.12]]
          words_at: [[0.41, 0.47, 0.32, 0.23]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.25, 0.18, 0.18, 0.08], [0.51, 0.18, 0.18, 0.08]]}
        varieties: [{year: 1949, pick: '27'}, {year: 1957, pick: '31'}]
        history: A tractor and a threshing machine advertise the mechanized farming that collectivization was meant to bring. The
          harvest continues on the back, where a woman carries a sheaf of wheat. Most examples on the market are dated 1957.
      - id: al-1957-1000
        value: 1000
        words: [NJË MIJË LEKË]
        pick: '32'
        estimates: {XF: 4, UNC: 8}
        front:
          subject: Skanderbeg and oil derricks
          colors: [purple, green]
          numerals: [[0.09, 0.08, 0.13, 0.11], [0.69, 0.07, 0.14, 0.13], [0.09, 0.69, 0.14, 0.12], [0.68, 0.78, 0.17, 0.17]]
          name_at: [[0.28, 0.13, 0.38, 0.18]]
          words_at: [[0.26, 0.33, 0.36, 0.37]]
        back:
          subject: A miner and the state arms
          numerals: [[0.09, 0.1, 0.12, 0.12], [0.69, 0.07, 0.14, 0.11], [0.69, 0.78, 0.15, 0.12]]
          name_at: [[0.29, 0.16, 0.36, 0.12]]
          words_at: [[0.28, 0.29, 0.4, 0.44]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.48, 0.29, 0.17, 0.08], [0.31, 0.67, 0.17, 0.08]]}
        varieties: [{year: 1949, pick: '27A'}, {year: 1957, pick: '32'}]
        history: Oil derricks and a miner stand for the industry that Albania was building with Soviet help. This was the highest
          value of the old lek, and it became a hundred new lekë in the currency reform of 1965.
  - id: al-valute
    name: Lek valutë notes
    years: [1992, 1992]
    calendar: none
    tender: withdrawn
    rarity: common
    material: paper
    currency: lek-valute
    front: {subject: A steelworker, text: [BANKA E SHTETIT SHQIPTAR]}
    back: {subject: A pylon and a generator, text: [REPUBLIKA POPULLORE SOCIALISTE E SHQIPËRISË]}
    serial: {masks: ['######'], copies: 2}
    features: [{id: underprint}]
    history: These undated notes were prepared under communist rule and still name the People's Socialist Republic on the back.
      They came out only in 1992, during the inflation that followed its fall, with one lek valutë counted as fifty ordinary lekë.
      The unit was soon abandoned in favor of the first notes of the new Bank of Albania.
    types:
      - id: al-valute-1
        value: 1
        words: [NJË LEK VALUTË]
        pick: 48A
        estimates: {UNC: 8}
        front:
          colors: [purple, gray]
          numerals: [[0.04, 0.11, 0.03, 0.13], [0.84, 0.25, 0.05, 0.19], [0.2, 0.68, 0.05, 0.17]]
          name_at: [[0.24, 0.09, 0.54, 0.11], [0.12, 0.19, 0.03, 0.6]]
          words_at: [[0.61, 0.54, 0.37, 0.38]]
        back:
          numerals: [[0.75, 0.12, 0.06, 0.25], [0.11, 0.65, 0.05, 0.19], [0.92, 0.74, 0.03, 0.13]]
          words_at: [[0.21, 0.79, 0.29, 0.12]]
        serial: {masks: ['######'], copies: 2, regions: [[0.6, 0.29, 0.18, 0.09], [0.04, 0.34, 0.05, 0.39]]}
        history: A steelworker in a protective hood fills the front, and the back celebrates the electrification of the country.
          All three values share this design. The lowest is known to collectors mainly from unused stock, so it is normally seen
          in new condition.
      - id: al-valute-10
        value: 10
        words: [DHJETË LEK VALUTË]
        pick: '49'
        estimates: {XF: 4, UNC: 10}
        front:
          colors: [green]
          numerals: [[0.03, 0.13, 0.08, 0.14], [0.82, 0.23, 0.11, 0.21], [0.19, 0.69, 0.09, 0.18]]
          name_at: [[0.24, 0.09, 0.55, 0.11], [0.13, 0.19, 0.03, 0.6]]
          words_at: [[0.62, 0.63, 0.36, 0.3]]
        back:
          numerals: [[0.71, 0.09, 0.13, 0.29], [0.08, 0.66, 0.1, 0.21], [0.9, 0.74, 0.08, 0.15]]
          words_at: [[0.21, 0.8, 0.29, 0.12]]
        serial: {masks: ['######'], copies: 2, regions: [[0.59, 0.32, 0.19, 0.09], [0.06, 0.37, 0.04, 0.41]]}
        history: This green note stood for 500 ordinary lekë. Its steelworker and its generator belong to an industrial economy
          that was already collapsing when the note appeared, and its short life makes it a curiosity of the transition years.
      - id: al-valute-50
        value: 50
        words: [PESËDHJETË LEK VALUTË]
        pick: '50'
        estimates: {XF: 6, UNC: 15}
        front:
          colors: [purple, brown]
          numerals: [[0.02, 0.11, 0.09, 0.16], [0.81, 0.24, 0.12, 0.21], [0.18, 0.69, 0.1, 0.19]]
          name_at: [[0.24, 0.09, 0.54, 0.11], [0.11, 0.21, 0.04, 0.58]]
          words_at: [[0.62, 0.63, 0.35, 0.29]]
        back:
          numerals: [[0.69, 0.09, 0.17, 0.3], [0.08, 0.66, 0.11, 0.2], [0.9, 0.74, 0.08, 0.16]]
          words_at: [[0.21, 0.79, 0.3, 0.13]]
        serial: {masks: ['######'], copies: 2, regions: [[0.58, 0.27, 0.19, 0.09], [0.04, 0.33, 0.05, 0.4]]}
        history: The highest of the three values stood for 2,500 ordinary lekë, far more than any regular note of the time. It
          repeats the steelworker of the lower values. Collectors distinguish examples with a serial number from those without
          one.
  - id: al-1939
    name: Italian occupation notes
    years: [1939, 1944]
    calendar: none
    tender: withdrawn
    rarity: common
    material: paper
    printer: bank-of-italy
    currency: franga
    front: {text: [BANKA KOMBËTARE E SHQIPNIS, BANCA NAZIONALE D'ALBANIA, PAGABILI A VISTA AL PORTATORE]}
    features: [{id: watermark}]
    history: Italy invaded Albania in April 1939 and tied its franga to the lira. The National Bank, which had been run from Rome
      since its founding, issued these undated notes in Albanian and Italian. They stayed in use through the German occupation,
      and in 1945 the new communist government overprinted some of them before replacing them all.
    types:
      - id: al-1939-5
        value: 5
        words: [PESË FRANGA, CINQUE FRANCHI]
        pick: '6'
        estimates: {F: 6, XF: 30}
        front:
          subject: The value in two languages
          colors: [olive, blue]
          numerals:
            - [0.55, 0.3, 0.15, 0.42]
            - [0.14, 0.12, 0.04, 0.09]
            - [0.33, 0.12, 0.04, 0.09]
            - [0.14, 0.82, 0.04, 0.09]
            - [0.33, 0.82, 0.04, 0.09]
          name_at: [[0.38, 0.19, 0.47, 0.26]]
          words_at: [[0.46, 0.4, 0.31, 0.14]]
        back: {subject: The double-headed eagle, colors: [blue, yellow]}
        history: The Albanian eagle fills the back of this small note, on which every inscription is given in both Albanian and
          Italian. It was the everyday money of the war years, so most surviving examples are heavily worn.
      - id: al-1939-20
        value: 20
        words: [NJIZET FRANGA, VENTI FRANCHI]
        pick: '7'
        estimates: {F: 6, XF: 30}
        front:
          subject: Roma seated with the she-wolf
          colors: [olive, blue]
          name_at: [[0.3, 0.25, 0.39, 0.12]]
          words_at: [[0.33, 0.35, 0.34, 0.15]]
        back: {subject: The double-headed eagle, colors: [red, brown]}
        history: The goddess Roma reclines beside the she-wolf with Romulus and Remus, an image taken from Italy's own notes that
          left no doubt about who ruled. The Albanian eagle is confined to the back. Crisp examples are much scarcer than worn
          ones.
      - id: al-1939-100
        value: 100
        words: [NJIQIND FRANGA, CENTO FRANCHI]
        pick: '8'
        years: [1940, 1944]
        estimates: {F: 10, XF: 45}
        front:
          subject: A peasant woman with sheaves of wheat
          text: [FERT]
          colors: [brown, purple]
          numerals: [[0.12, 0.76, 0.13, 0.11]]
          name_at: [[0.32, 0.15, 0.44, 0.24]]
          words_at: [[0.35, 0.37, 0.38, 0.23]]
        history: A peasant woman sits among sheaves of wheat. The word FERT above the watermark is the motto of the House of
          Savoy, whose king had taken the Albanian crown. This large note is usually found with heavy folds.
