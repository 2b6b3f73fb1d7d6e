id: gb-clydesdale-bank
name: Clydesdale Bank
country: Scotland
country_code: GB
region: Europe
years: [1838, null]
printed_names: [Clydesdale Bank, Clydesdale Bank PLC]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND]}
history: Founded in Glasgow in 1838, the Clydesdale is the youngest of Scotland's three issuing banks. Its notes show famous Scots
  and World Heritage Sites, and in 2015 it issued the first fully polymer note in Great Britain.
series:
  - id: gb-clydesdale-polymer
    name: Polymer series
    years: [2015, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: polymer
    front: {text: [Clydesdale Bank, promise to pay to the bearer on demand]}
    back: {text: [Clydesdale Bank]}
    serial: {masks: ['@@@ ######', '@@ ######']}
    features:
      - {id: clear-window}
      - {id: raised-print, side: front}
      - {id: color-shift-ink}
      - {id: microprint}
    history: The Clydesdale Bank put polymer notes into circulation in March 2015, a year and a half ahead of the Bank of England.
      The series continues the theme of its last paper notes, with a famous Scot on the front and one of Scotland's World Heritage
      Sites on the back. The bank's branches now trade under another name, but its notes keep the old one.
    types:
      - id: gb-clydesdale-polymer-5
        value: 5
        words: [Five Pounds Sterling]
        pick: 229N
        size: [125, 65]
        estimates: {UNC: 13}
        front:
          subject: Sir William Arrol
          text: [Sir William Arrol]
          colors: [blue]
          numerals: [center, bottom-left, top-right, bottom-right]
          name_at: [[0.12, 0.03, 0.38, 0.12]]
        back:
          subject: The Forth Bridge
          text: [The Forth Bridge]
          numerals: [[0.86, 0.05, 0.12, 0.16], [0.11, 0.6, 0.17, 0.3]]
          name_at: [[0.15, 0.04, 0.38, 0.12]]
        varieties:
          - {year: 2015, pick: 229N, estimates: {UNC: 18}}
          - {year: 2016, pick: 229O}
        history: William Arrol's firm built both the Forth Bridge and London's Tower Bridge. The note was first issued for the
          125th anniversary of the former, and that printing of two million is the one that collectors seek.
      - id: gb-clydesdale-polymer-10
        value: 10
        words: [Ten Pounds Sterling]
        pick: 229Q
        years: [2017, null]
        size: [132, 69]
        estimates: {UNC: 22}
        front: {subject: Robert Burns, text: [Robert Burns], colors: [brown, yellow]}
        back: {subject: The Old and New Towns of Edinburgh}
        history: Robert Burns, Scotland's national poet, once wrote a verse on the back of a banknote, blaming the lack of money
          for his troubles. The back shows Edinburgh, where he was lionized in 1786.
      - id: gb-clydesdale-polymer-20
        value: 20
        words: [Twenty Pounds Sterling]
        years: [2019, null]
        size: [139, 73]
        estimates: {UNC: 40}
        front: {subject: Robert the Bruce, colors: [purple], text: [Robert the Bruce]}
        back: {subject: The islands of St Kilda, text: [St Kilda]}
        history: Robert the Bruce secured Scotland's independence at Bannockburn in 1314. The remote islands on the back,
          abandoned by their people in 1930, are a World Heritage Site.
  - id: gb-clydesdale-heritage
    name: World Heritage series
    years: [2009, 2015]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [Clydesdale Bank, promise to pay to the bearer on demand]}
    back: {text: [Clydesdale Bank]}
    serial: {masks: ['@@@ ######']}
    features: [{id: watermark}, {id: windowed-thread}, {id: hologram}, {id: raised-print}]
    history: The Clydesdale Bank of Glasgow launched this series in 2009, the year of a festival that invited people of Scottish
      descent to visit. Each front honors a notable Scot, and each back shows one of the country's World Heritage Sites. These
      were the bank's last paper notes, and polymer versions began to replace them in 2015. They have left circulation but can
      still be exchanged at face value.
    types:
      - id: gb-clydesdale-heritage-5
        value: 5
        words: [FIVE POUNDS]
        pick: 229I
        size: [135, 70]
        estimates: {XF: 10, UNC: 19}
        front:
          subject: Sir Alexander Fleming
          text: [Sir Alexander Fleming]
          colors: [blue]
          numerals: [[0.42, 0.38, 0.13, 0.43], [0.9, 0.06, 0.08, 0.13], [0.88, 0.81, 0.1, 0.15], [0.05, 0.76, 0.08, 0.22]]
          name_at: [[0.11, 0.05, 0.44, 0.13]]
        back: {subject: The islands of St Kilda, text: [St Kilda]}
        serial: {masks: ['@@@ ######'], copies: 2, regions: [[0.13, 0.86, 0.19, 0.1], [0.85, 0.05, 0.04, 0.46]]}
        history: Alexander Fleming, an Ayrshire farmer's son, discovered penicillin in 1928. His note had only a few dates before
          a polymer five with the Forth Bridge replaced it.
      - id: gb-clydesdale-heritage-10
        value: 10
        words: [TEN POUNDS]
        pick: 229J
        size: [142, 75]
        estimates: {XF: 18, UNC: 33}
        front: {subject: Robert Burns, colors: [brown], text: [Robert Burns]}
        back: {subject: The Old and New Towns of Edinburgh}
        history: Scotland's national poet appeared on this note for the 250th anniversary of his birth. The same subjects were
          kept for the smaller polymer version of 2017.
      - id: gb-clydesdale-heritage-20
        value: 20
        words: [TWENTY POUNDS]
        pick: 229K
        size: [149, 80]
        estimates: {XF: 34, UNC: 56}
        front: {subject: Robert the Bruce, colors: [purple], text: [Robert the Bruce]}
        back: {subject: New Lanark, text: [New Lanark]}
        history: The warrior king is paired with the cotton mills of New Lanark, where Robert Owen gave his workers decent housing
          and schools. Only crisp examples sell above face value.
      - id: gb-clydesdale-heritage-50
        value: 50
        words: [FIFTY POUNDS]
        pick: 229L
        size: [156, 85]
        estimates: {XF: 80, UNC: 120}
        front: {subject: Elsie Inglis, colors: [green], text: [Elsie Inglis]}
        back: {subject: The Antonine Wall, text: [Antonine Wall]}
        history: The surgeon Elsie Inglis organized hospitals staffed by women during the First World War. The back shows the turf
          wall that marked the northern limit of the Roman Empire.
  - id: gb-clydesdale-1971
    name: Famous Scots
    years: [1971, 2007]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [Clydesdale Bank, promise to pay to the bearer on demand]}
    back: {text: [Clydesdale Bank]}
    serial: {masks: ['@@@ ######', '@@ ######']}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: From 1971 the Clydesdale Bank gave each of its notes to a figure from Scottish history, with a scene from that life
      on the back. The portraits were redrawn and moved between values over the next thirty-five years, and the notes shrank to
      match those of the Bank of England. Collectors sort them by date and by the signature of the chief executive. The bank still
      exchanges them all.
    types:
      - id: gb-clydesdale-1971-1
        value: 1
        words: [ONE POUND]
        pick: '211'
        years: [1971, 1988]
        estimates: {F: 3, XF: 7, UNC: 15}
        front: {subject: Robert the Bruce, colors: [green]}
        back: {subject: The Bruce on horseback at Bannockburn}
        varieties: [{year: 1971, pick: '204'}, {year: 1982, pick: '211'}]
        history: The king rides out before his victory over the English in 1314. This was the bank's last one-pound note, and he
          later moved to the twenty.
      - id: gb-clydesdale-1971-5
        value: 5
        words: [FIVE POUNDS]
        pick: '218'
        years: [1971, 2002]
        estimates: {F: 8, XF: 14, UNC: 28}
        front: {subject: Robert Burns, colors: [blue], text: [Robert Burns]}
        back: {subject: A field mouse and a wild rose}
        history: The mouse and the rose come from two of Burns's best-loved poems. A set of 1996 adds lines of his verse for the
          bicentenary of his death.
      - id: gb-clydesdale-1971-10-livingstone
        value: 10
        words: [TEN POUNDS]
        pick: '219'
        years: [1972, 1997]
        estimates: {F: 16, XF: 30, UNC: 60}
        front: {subject: David Livingstone, colors: [brown], text: [David Livingstone]}
        back: {subject: An African scene}
        history: The missionary and explorer David Livingstone began work as a child in a cotton mill at Blantyre, near Glasgow.
          His note went through several versions in twenty-five years.
      - id: gb-clydesdale-1971-10-slessor
        value: 10
        words: [TEN POUNDS]
        pick: '226'
        years: [1997, 2007]
        size: [142, 75]
        estimates: {XF: 19, UNC: 36}
        front: {subject: Mary Slessor, colors: [brown, green], text: [Mary Slessor]}
        back: {subject: A map of Calabar and a mission scene}
        history: Mary Slessor left the jute mills of Dundee to work as a missionary in Nigeria. She was the first woman other than
          a queen on a Scottish note.
      - id: gb-clydesdale-1971-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '228'
        years: [1990, 2007]
        size: [149, 80]
        estimates: {XF: 36, UNC: 66}
        front: {subject: Robert the Bruce, colors: [purple], text: [Robert the Bruce]}
        back: {subject: His statue and Stirling Castle}
        history: The equestrian statue on the back stands on the field of Bannockburn, within sight of Stirling Castle. Several
          commemorative versions change the back and are collected separately.
