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
        printer: de-la-rue
        estimates: {UNC: 19}
        front: {subject: Pjetër Bogdani, text: [PJETËR BOGDANI], colors: [green]}
        back: {subject: The church of Vau i Dejës}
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
        front: {subject: King Gentius, colors: [purple]}
        back: {subject: The theater at Butrint and a gentian}
        history: Gentius was the last king of the Illyrians, defeated by Rome in 168 BC. The gentian is said to be named for him,
          since he discovered its use as a medicine.
      - id: al-2017-5000
        value: 5000
        words: [PESËMIJË LEKË]
        pick: '80'
        printer: de-la-rue
        size: [153, 72]
        estimates: {UNC: 78}
        front: {subject: Skanderbeg, colors: [yellow, olive], text: [SKËNDERBEU]}
        back: {subject: His monument and the castle of Krujë}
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
        front: {subject: The poet Asdreni, colors: [orange, red], text: [ASDRENI]}
        back: {subject: The flag and lines of the national anthem}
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
        years: [1964, 1976]
        printer: china-banknote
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
        years: [1964, 1976]
        printer: china-banknote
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
        years: [1964, 1976]
        printer: china-banknote
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A woman at a spinning machine, colors: [green]}
        back: {subject: 'The Palace of Culture in Tirana, and Naim Frashëri'}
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
        front: {subject: A woman with wheat and a combine, colors: [blue]}
        back: {subject: Tractors plowing}
        history: Collective farming is the theme of this note, from a country that aimed to grow all its own grain. The issues of
          1964 and 1976 differ mainly in the state's name.
      - id: al-1976-50
        value: 50
        words: [PESËDHJETË LEKË]
        pick: '45'
        years: [1964, 1976]
        printer: china-banknote
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Soldiers on parade and Skanderbeg, colors: [red]}
        back: {subject: 'A rifle, a pickaxe and a building site'}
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
        front: {subject: A worker and a boy at a dam, colors: [red, brown]}
        back: {subject: A steelworker and an oil worker}
        history: A worker shows a young Pioneer one of the hydroelectric dams built with Chinese aid. This was the highest value
          of the communist years, about a week's pay.
      - id: al-1976-100-1991
        value: 100
        words: [NJËQIND LEKË]
        pick: '47'
        years: [1991, 1991]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: Steelworkers at a furnace, colors: [purple, brown], text: ['1991']}
        back: {subject: An oil refinery}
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
        front: {subject: Fan Noli, colors: [purple, orange], text: [FAN S. NOLI]}
        back: {subject: Albania's first parliament building}
        history: Fan Noli was a bishop, a translator of Shakespeare and briefly prime minister in 1924. His note has only one
          date, and was withdrawn in favor of a coin.
      - id: al-1996-200
        value: 200
        words: [DYQIND LEKË]
        pick: '71'
        years: [1996, 2012]
        size: [138, 69]
        estimates: {UNC: 6}
        front: {subject: Naim Frashëri, colors: [brown], text: [NAIM FRASHËRI]}
        back: {subject: His birthplace and a quill}
        varieties: [{year: 1996, pick: '63'}, {year: 2001, pick: '67'}, {year: 2007, pick: '71'}]
        history: Naim Frashëri, the poet of the national awakening, wrote in praise of Albania's mountains and pastures while
          working in Istanbul. A smaller polymer note has taken this one's place.
      - id: al-1996-500
        value: 500
        words: [PESËQIND LEKË]
        pick: '72'
        size: [145, 68]
        estimates: {UNC: 12}
        front: {subject: Ismail Qemali, colors: [blue], text: [ISMAIL QEMALI]}
        back: {subject: The house in Vlorë where independence was declared}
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
        front: {subject: Pjetër Bogdani, colors: [green], text: [PJETËR BOGDANI]}
        back: {subject: The church of Vau i Dejës and a diagram of the heavens}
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
        front: {subject: King Gentius and ancient coins, colors: [purple]}
        back: {subject: The theater at Butrint and a gentian}
        history: This value was added in 2008 and shows the last Illyrian king with coins that he struck. The ancient theater on
          the back is part of a World Heritage Site.
      - id: al-1996-5000
        value: 5000
        words: [PESËMIJË LEKË]
        pick: '75'
        years: [1996, 2013]
        size: [160, 72]
        estimates: {UNC: 90}
        front: {subject: Skanderbeg, colors: [olive, yellow], text: [SKËNDERBEU]}
        back: {subject: His monument and the castle of Krujë}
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
        front: {subject: A fighter of the national movement, colors: [purple]}
        back: {subject: A falcon and mountains}
        history: An armed highlander stands for the risings against Ottoman rule. The bird on the back recalls the Albanians' name
          for their country, often explained as the land of eagles.
      - id: al-1992-200
        value: 200
        words: [DYQIND LEKË]
        pick: '56'
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front: {subject: Ismail Qemali, colors: [brown]}
        back: {subject: The declaration of independence}
        varieties: [{year: 1992, pick: '52'}, {year: 1994, pick: '56'}, {year: 1996, pick: '59'}]
        history: Ismail Qemali, who raised the flag at Vlorë in 1912, appears with a crowd and the double-headed eagle. In the
          next series he moved to the five hundred.
      - id: al-1992-500
        value: 500
        words: [PESËQIND LEKË]
        pick: '57'
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {subject: Naim Frashëri, colors: [blue]}
        back: {subject: 'A candle, mountains and lines of verse'}
        varieties: [{year: 1992, pick: '53'}, {year: 1994, pick: '57'}, {year: 1996, pick: '60'}]
        history: The candle on the back refers to one of Frashëri's best-known poems, in which it burns itself away to give people
          light. The first date is the hardest to find.
      - id: al-1992-1000
        value: 1000
        words: [NJËMIJË LEKË]
        pick: '58'
        estimates: {F: 6, XF: 16, UNC: 40}
        front: {subject: Skanderbeg, colors: [green]}
        back: {subject: The castle of Krujë}
        varieties: [{year: 1992, pick: '54'}, {year: 1994, pick: '58'}, {year: 1995, pick: '61'}]
        history: Skanderbeg appears on what was then the highest value, worth about ten US dollars. It saw very heavy use, so
          uncirculated examples bring a good premium.
