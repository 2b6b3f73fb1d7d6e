id: al-bank-of-albania
name: Bank of Albania
country: Albania
country_code: AL
region: Europe
years: [1925, null]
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
        front: {subject: Naim Frashëri, text: [NAIM FRASHËRI], colors: [brown, orange]}
        back: {subject: His birthplace and a line of his verse}
        material: polymer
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
        front: {subject: Ismail Qemali, text: [ISMAIL QEMALI], colors: [blue]}
        back: {subject: The room in Vlorë where independence was declared}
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
        estimates: {UNC: 19}
        front: {subject: Pjetër Bogdani, text: [PJETËR BOGDANI], colors: [green]}
        back: {subject: The church of Vau i Dejës}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: Archbishop Pjetër Bogdani published the first major prose work written in Albanian in 1685, with diagrams of the
          heavens. The medieval church on the back was blown up in the communist campaign against religion.
  - id: al-1976
    name: People's socialist republic notes
    years: [1964, 1976]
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
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front: {subject: A peasant couple with wheat, colors: [green, blue]}
        back: {subject: The fortress of Shkodër}
        varieties:
          - {year: 1964, pick: '33'}
          - {year: 1976, pick: '40'}
        history: A farming couple carries the harvest of a country that aimed to feed itself without any imports. The hilltop
          fortress on the back has guarded the northern city of Shkodër since Illyrian times.
      - id: al-1976-3
        value: 3
        words: [TRE LEKË]
        pick: '41'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A woman with a basket of grapes, colors: [brown]}
        back: {subject: The coastal town of Sarandë}
        varieties:
          - {year: 1964, pick: '34'}
          - {year: 1976, pick: '41'}
        history: The value of three was borrowed from Soviet practice. The back shows Sarandë, within sight of Corfu, on a coast
          that was swept by searchlights every night to stop people from swimming to Greece.
      - id: al-1976-5
        value: 5
        words: [PESË LEKË]
        pick: '42'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A truck and a train on a viaduct, colors: [purple, blue]}
        back: {subject: A cargo ship}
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
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A woman at a spinning machine, colors: [green]}
        back: {subject: 'The Palace of Culture in Tirana, and Naim Frashëri'}
        varieties:
          - {year: 1964, pick: '36'}
          - {year: 1976, pick: '43'}
        history: A textile worker tends her spindles, for the regime boasted of bringing women into industry. The Palace of
          Culture on the back was begun as a Soviet gift and finished by Albanians after the two countries quarrelled.
