id: al-bank-of-albania
name: Bank of Albania
country: Albania
country_code: AL
region: Europe
years: [1925, null]
pauses: [[1977, 1990]]
printed_names: [BANKA E SHQIPËRISË, BANKA E SHTETIT SHQIPTAR, BANCA NAZIONALE D'ALBANIA]
languages: [sq]
currencies:
  all: {code: ALL, unit: Lek, plural: Lekë, printed: [LEKË, LEK]}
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
          numerals: [[0.04, 0.06, 0.21, 0.18], [0.83, 0.03, 0.15, 0.66]]
          name_at: [[0.29, 0.06, 0.16, 0.09], [0.29, 0.14, 0.28, 0.11]]
          words_at: [[0.29, 0.84, 0.29, 0.1]]
        serial: {masks: ['@@ #######'], side: back, copies: 2, regions: [[0.69, 0.87, 0.2, 0.07], [0.06, 0.26, 0.04, 0.55]]}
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
        back: {subject: The flag and lines of the national anthem, text: [GUVERNATORI, DREJTORI]}
        serial: {masks: ['@@ ######', '@@ #######'], side: back}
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
        back: {subject: The coastal town of Sarandë, text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]}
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
        back: {subject: A cargo ship, text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]}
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
        back: {subject: Tractors plowing, text: [LIGJA DËNON ATA QË FABRIKOJNË DHE NDAJNË BILETA TË FALLSIFIKUARA]}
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
        front: {subject: A woman with sunflowers, colors: [blue, orange]}
        back: {subject: A mountain landscape}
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
        back: {subject: Albania's first parliament building}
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
        back: {subject: The house in Vlorë where independence was declared}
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
        back: {subject: The theater at Butrint and a gentian}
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
        back: {subject: His monument and the castle of Krujë}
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
        back: {subject: 'A candle, mountains and lines of verse'}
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
        back: {subject: The castle of Krujë}
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.66, 0.2, 0.14, 0.08], [0.18, 0.8, 0.15, 0.07]]}
        varieties: [{year: 1992, pick: '54'}, {year: 1994, pick: '58'}, {year: 1995, pick: '61'}]
        history: Skanderbeg appears on what was then the highest value, worth about ten US dollars. It saw very heavy use, so
          uncirculated examples bring a good premium.
