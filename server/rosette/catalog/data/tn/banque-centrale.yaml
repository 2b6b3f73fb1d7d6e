id: tn-banque-centrale
name: Central Bank of Tunisia
country: Tunisia
country_code: TN
region: Africa
years: [1958, null]
pauses: [[1963, 1964], [1966, 1968], [1970, 1971], [1974, 1979], [1981, 1982], [1984, 1985], [1987, 1991], [2009, 2010], [2014, 2016]]
printed_names: [BANQUE CENTRALE DE TUNISIE, البنك المركزي التونسي]
languages: [ar, fr]
currencies:
  tnd: {code: TND, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, دينار, دنانير]}
history: >-
  Tunisia's central bank and its dinar, divided into a thousand millimes, both date from 1958. President Bourguiba
  appeared on the notes for three decades, followed by figures from Carthage to modern times.
series:
  - id: tn-2011
    name: Series since the revolution
    years: [2011, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: paper
    rarity: common
    front: {text: [البنك المركزي التونسي, المحافظ, نائب المحافظ]}
    back: {text: [BANQUE CENTRALE DE TUNISIE]}
    serial: {masks: ['@ # #######', '@ ## #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      After the revolution of January 2011, Tunisia removed the symbols of the Ben Ali regime from its money. The new
      notes honor figures from three thousand years of history, with Arabic on the front and French on the back. It is
      illegal to take dinars out of the country, but the smaller values often come home with holidaymakers all the same.
    types:
      - id: tn-2011-5
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        years: [2013, 2013]
        size: [143, 73]
        pick: '95'
        estimates: {UNC: 4.5}
        front: {subject: Hannibal and the harbor of Carthage, colors: [green]}
        back: {subject: Carthaginian ships}
        history: >-
          Hannibal, who led elephants over the Alps against Rome, came from Carthage, now a suburb of Tunis. The
          circular harbor behind him could shelter more than two hundred warships like those on the back.
      - id: tn-2011-10
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        years: [2013, 2013]
        size: [148, 73]
        pick: '96'
        estimates: {UNC: 8}
        front: {subject: The poet Aboul-Qacem Echebbi, colors: [blue, yellow], numerals: [top-left, top-right]}
        back: {subject: The arches of a Tunis college}
        history: >-
          Echebbi died in 1934 at only twenty-five. His lines declaring that fate must answer when a people wills to
          live close the national anthem, and were chanted across the Arab world in 2011.
      - id: tn-2011-10-2020
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        years: [2020, null]
        size: [148, 73]
        estimates: {UNC: 7}
        front: {subject: Tewhida Ben Cheikh, colors: [blue]}
        back: {subject: Berber pottery and jewelry}
        history: >-
          Tewhida Ben Cheikh qualified in Paris in 1936 as the first woman physician of modern Tunisia and pioneered
          family planning. Her note happened to appear in March 2020 and became a tribute to doctors in the pandemic.
      - id: tn-2011-20
        value: 20
        words: [VINGT DINARS, عشرون دينارا]
        years: [2017, null]
        size: [153, 76]
        pick: '97'
        estimates: {UNC: 13}
        front: {subject: Farhat Hached, colors: [red], numerals: [center, top-right]}
        back: {subject: The amphitheater of El Jem}
        history: >-
          Farhat Hached founded Tunisia's trade union federation and was murdered by French colonial gunmen in 1952. The
          Roman amphitheater at El Jem held about 35,000 spectators and is among the best preserved anywhere.
      - id: tn-2011-5-2022
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '98'
        years: [2022, null]
        size: [143, 73]
        estimates: {UNC: 4}
        front: {subject: Slaheddine El Amami, colors: [green], text: ['2022']}
        back: {subject: The Roman aqueduct of Zaghouan}
        history: >-
          El Amami was an agronomist who studied farming and water in dry lands. The aqueduct on the back carried spring water to Roman
          Carthage.
      - id: tn-2011-20-2011
        value: 20
        words: [VINGT DINARS, عشرون دينارا]
        pick: '93'
        years: [2011, 2011]
        estimates: {UNC: 15}
        front: {subject: 'Kheireddine Pasha on horseback, and the granaries of Ksar Ouled Soltane', colors: [red, blue]}
        back: {subject: Sadiki College in Tunis}
        history: >-
          Kheireddine, a reforming prime minister, founded Sadiki College in 1875. This note kept his portrait from the earlier twenty
          and dropped the emblems of the fallen regime.
      - id: tn-2011-50
        value: 50
        words: [CINQUANTE DINARS, خمسون دينارا]
        pick: '94'
        years: [2011, 2011]
        size: [158, 79]
        estimates: {UNC: 32}
        front: {subject: The poet Ibn Rachiq, colors: [green, blue]}
        back: {subject: Government Square in Tunis}
        history: >-
          Ibn Rachiq was an eleventh-century poet and critic of Kairouan. The square on the back was the scene of the sit-ins that
          followed the revolution.
      - id: tn-2011-50-2022
        value: 50
        words: [CINQUANTE DINARS, خمسون دينارا]
        pick: '100'
        years: [2022, null]
        size: [158, 79]
        estimates: {UNC: 27}
        front: {subject: Hédi Nouira, colors: [brown], text: ['2022']}
        back: {subject: The central bank in Tunis}
        history: >-
          Nouira founded the central bank in 1958 and governed it until he became prime minister in 1970. The note was released in April
          2022.
  - id: tn-1992
    name: 7 November series
    years: [1992, 2008]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [البنك المركزي التونسي, المحافظ, نائب المحافظ]}
    back: {text: [BANQUE CENTRALE DE TUNISIE]}
    serial: {masks: ['@ # #######', '@ ## #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Zine El Abidine Ben Ali removed the aged President Bourguiba on 7 November 1987. He kept his own face off the currency and chose
      figures from Tunisia's long history, but had the date of his takeover worked into the designs. The notes circulated through the
      years of mass beach tourism, and many survive as holiday leftovers. They were called in after the revolution of 2011.
    types:
      - id: tn-1992-5
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '86'
        years: [1993, 2008]
        size: [137, 70]
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: Hannibal and the harbor of Carthage, colors: [green]}
        back: {subject: A sailing ship with the flag and a map}
        history: >-
          Hannibal led Carthage's army and its elephants over the Alps against Rome. The note was reissued with the date 2008, and
          exchange ended in 2019.
      - id: tn-1992-10
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: '87'
        years: [1994, 1994]
        size: [145, 73]
        estimates: {VF: 3, UNC: 9}
        front: {subject: Ibn Khaldun, colors: [blue]}
        back: {subject: 'An open book, with farming and industry'}
        history: >-
          Ibn Khaldun, born in Tunis in 1332, is regarded as a founder of the study of society. His note was printed first in blue and
          later in brown.
      - id: tn-1992-10-brown
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: 87A
        years: [1994, 1994]
        size: [145, 73]
        estimates: {VF: 3, UNC: 10}
        front: {subject: Ibn Khaldun, colors: [brown, red]}
        back: {subject: 'An open book, with farming and industry'}
        history: >-
          The brown version of the Ibn Khaldun ten bears the same date as the blue one, although it was released about a decade later.
      - id: tn-1992-10-2005
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: '90'
        years: [2005, 2005]
        size: [145, 73]
        estimates: {VF: 3, UNC: 9}
        front: {subject: 'Elissa, founder of Carthage', colors: [blue, gray]}
        back: {subject: Roman ruins and a satellite dish}
        history: >-
          Elissa, the Dido of Roman legend, is said to have founded Carthage in 814 BC. The note appeared as Tunis hosted a world summit
          on the information society.
      - id: tn-1992-20
        value: 20
        words: [VINGT DINARS, عشرون دينارا]
        pick: '88'
        years: [1992, 1992]
        estimates: {VF: 6, UNC: 18}
        front: {subject: Kheireddine Pasha on horseback, colors: [purple, blue]}
        back: {subject: An emblem of 7 November}
        history: >-
          Kheireddine tried to modernize Tunisia in the 1870s and save it from its European creditors. His was the first note of the new
          regime.
      - id: tn-1992-30
        value: 30
        words: [TRENTE DINARS, ثلاثون دينارا]
        pick: '89'
        years: [1997, 1997]
        estimates: {VF: 10, UNC: 28}
        front: {subject: The poet Aboul-Qacem Echebbi, colors: [green, orange]}
        back: {subject: Fields and a water tower}
        history: >-
          Thirty is a value that very few countries have printed, which draws collectors to this note. Lines by Echebbi close the
          national anthem.
      - id: tn-1992-50
        value: 50
        words: [CINQUANTE DINARS, خمسون دينارا]
        pick: '91'
        years: [2008, 2008]
        estimates: {VF: 18, UNC: 45}
        front: {subject: The poet Ibn Rachiq and the City of Culture, colors: [green, purple]}
        back: {subject: The Radès bridge and an airport}
        history: >-
          Tunisia's first fifty dinar note showed the building projects of Ben Ali's last years. It was replaced after only three years,
          when he fell.
  - id: tn-1980
    name: Bourguiba issues of the 1980s
    years: [1980, 1986]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: President Habib Bourguiba, text: [البنك المركزي التونسي]}
    back: {text: [BANQUE CENTRALE DE TUNISIE]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Habib Bourguiba had been declared president for life, and his portrait filled every note of his last years in power. The designs
      of 1980 and 1983 set him among Roman ruins, dams and seaside resorts. It was a troubled time of falling oil income and bread
      riots. The dinar could not legally be exported, but many tourists came home with a note or two.
    types:
      - id: tn-1980-1
        value: 1
        words: [UN DINAR, دينار واحد]
        pick: '74'
        years: [1980, 1980]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {colors: [red, brown]}
        back: {subject: The coast at Korbous}
        history: >-
          Korbous is a spa on the Cap Bon peninsula, where hot springs run into the sea. This was Tunisia's last one dinar note.
      - id: tn-1980-5
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '75'
        years: [1980, 1980]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {colors: [brown, red, green]}
        back: {subject: Ancient ruins}
        history: >-
          Tunisia was one of the richest provinces of the Roman Empire, and its ruins draw many visitors. This five was replaced after
          only three years.
      - id: tn-1980-10
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: '76'
        years: [1980, 1980]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {colors: [blue, green]}
        back: {subject: A dam and its reservoir}
        history: >-
          Dams in the wet northwest supply the farms and cities of the drier coast. This is one of three different tens that were issued
          within seven years.
      - id: tn-1980-20
        value: 20
        words: [VINGT DINARS, عشرون دينارا]
        pick: '77'
        years: [1980, 1980]
        estimates: {F: 9, XF: 25, UNC: 65}
        front: {colors: [blue, brown]}
        back: {subject: The harbor at Sousse}
        history: >-
          The first twenty dinar note sets the president beside the amphitheater of El Jem. The marina on the back reflects the growth
          of tourism.
      - id: tn-1980-5-1983
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '79'
        years: [1983, 1983]
        estimates: {F: 1.5, XF: 4, UNC: 11}
        front: {colors: [red, purple]}
        back: {subject: A hydroelectric dam}
        history: >-
          This five remained in use for a decade, well after Bourguiba had been deposed. It is the note of his that travelers most often
          kept.
      - id: tn-1980-10-1983
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: '80'
        years: [1983, 1983]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {colors: [blue, purple]}
        back: {subject: The central bank in Tunis}
        history: >-
          Workers and oil rigs flank the portrait, while the back shows the bank's own modern headquarters. A new design replaced it in
          1986.
      - id: tn-1980-20-1983
        value: 20
        words: [VINGT DINARS, عشرون دينارا]
        pick: '81'
        years: [1983, 1983]
        estimates: {F: 6, XF: 16, UNC: 40}
        front: {colors: [blue, green]}
        back: {subject: The harbor of Sidi Bou Said}
        history: >-
          The blue and white village of Sidi Bou Said stands on a cliff beside Carthage. This was the highest value for the rest of the
          decade.
      - id: tn-1980-10-1986
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: '84'
        years: [1986, 1986]
        size: [170, 85]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: President Bourguiba and an olive grove, colors: [yellow, brown, green]}
        back: {subject: An offshore oil platform}
        history: >-
          The last note with Bourguiba's portrait pairs olive oil with petroleum, the two oils on which the economy ran. It could be
          exchanged until 2019.
  - id: tn-1965
    name: Bourguiba issues of 1965 to 1973
    years: [1965, 1973]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: President Habib Bourguiba, text: [البنك المركزي التونسي]}
    back: {text: [BANQUE CENTRALE DE TUNISIE]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Habib Bourguiba led Tunisia to independence in 1956 and ruled it for three decades, spending heavily on schools and giving women
      rights unusual in the region. His notes mix the mosaics and monuments of the past with new factories and farms. They belong to the
      years when package tours first reached the country, and the low values were often kept as souvenirs.
    types:
      - id: tn-1965-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [DEMI DINAR, نصف دينار]
        pick: '62'
        years: [1965, 1965]
        estimates: {F: 4, XF: 12, UNC: 35}
        front: {colors: [blue]}
        back: {subject: A Roman mosaic}
        history: >-
          Tunisia has the world's richest collection of Roman mosaics, many of them housed in the Bardo Museum. The half dinar was equal
          to 500 millimes.
      - id: tn-1965-1
        value: 1
        words: [UN DINAR, دينار واحد]
        pick: '63'
        years: [1965, 1965]
        estimates: {F: 4, XF: 14, UNC: 40}
        front: {colors: [blue]}
        back: {subject: A Roman mosaic}
        history: >-
          A factory stands beside the president, from the period of state planning that ended in 1969. The back turns to the art of
          Roman Africa.
      - id: tn-1965-5
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '64'
        years: [1965, 1965]
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {colors: [brown, green]}
        back: {subject: The arch at Sbeitla}
        history: >-
          Sadiki College, shown on the front, educated Bourguiba and many other leaders of the independence movement. Sbeitla is a Roman
          town in the interior.
      - id: tn-1965-10
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: '65'
        years: [1969, 1969]
        estimates: {F: 12, XF: 40, UNC: 110}
        back: {subject: Palm trees}
        history: >-
          Tunisia's first ten dinar note appeared a few years after oil was found in the far south. Its high value makes it scarce in
          crisp condition.
      - id: tn-1965-0.5-1972
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [DEMI DINAR, نصف دينار]
        pick: '66'
        years: [1972, 1972]
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {colors: [brown]}
        back: {subject: A view of Tunis}
        history: >-
          The notes dated August 1972 were replaced after little more than a year. This half dinar is nonetheless easy to find in used
          condition.
      - id: tn-1965-1-1972
        value: 1
        words: [UN DINAR, دينار واحد]
        pick: '67'
        years: [1972, 1972]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {colors: [purple]}
        back: {subject: 'A minaret at Monastir, and a girl'}
        history: >-
          Monastir was the president's birthplace, and he lavished public works on it. Its ribat, a fortress of the eighth century,
          stands beside his portrait.
      - id: tn-1965-5-1972
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '68'
        years: [1972, 1972]
        estimates: {F: 4, XF: 12, UNC: 32}
        front: {colors: [green]}
        back: {subject: The amphitheater of El Jem}
        history: >-
          The amphitheater at El Jem could seat about 35,000 people and is among the best preserved in the world. It returned on the
          twenty of 2017.
      - id: tn-1965-0.5-1973
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [DEMI DINAR, نصف دينار]
        pick: '69'
        years: [1973, 1973]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {colors: [green]}
        back: {subject: Sheep and fruit}
        history: >-
          This was the last half dinar note, and is devoted to farming. It stayed in use for many years before a coin replaced it.
      - id: tn-1965-1-1973
        value: 1
        words: [UN DINAR, دينار واحد]
        pick: '70'
        years: [1973, 1973]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {colors: [blue, green]}
        back: {subject: Scenes of industry}
        history: >-
          The notes dated October 1973 take the branches of the economy as their theme. This one shows the industry that new laws were
          drawing from Europe.
      - id: tn-1965-5-1973
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '71'
        years: [1973, 1973]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {colors: [brown, purple]}
        back: {subject: A montage of old and new}
        history: >-
          The back assembles the country's heritage and its modern life in one picture. It was the everyday large note of the tourist
          boom of the 1970s.
      - id: tn-1965-10-1973
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        pick: '72'
        years: [1973, 1973]
        estimates: {F: 5, XF: 14, UNC: 38}
        front: {colors: [purple, brown]}
        back: {subject: Students}
        history: >-
          Bourguiba's governments spent up to a third of their budget on education, which the highest value of this issue celebrates on
          its back.
  - id: tn-1958
    name: First dinar series
    years: [1958, 1962]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue-and-bradbury
    material: paper
    rarity: common
    front: {text: [البنك المركزي التونسي]}
    back: {text: [BANQUE CENTRALE DE TUNISIE]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      The dinar replaced the colonial franc on 1 November 1958, at one for a thousand, two years after independence. Tunisia refused to
      follow a French devaluation a few weeks later, and so broke its tie to the franc. The first notes show Habib Bourguiba, who had
      just abolished the monarchy and become president, with the country's monuments and public works.
    types:
      - id: tn-1958-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [DEMI DINAR, نصف دينار]
        pick: '57'
        years: [1958, 1958]
        calendar: none
        estimates: {F: 10, XF: 35, UNC: 110}
        front: {subject: President Bourguiba and the Great Mosque of Kairouan, colors: [purple]}
        back: {subject: The temples of Sbeitla}
        history: >-
          The mosque of Kairouan, founded in 670, is the oldest in the Maghreb. The half dinar replaced the 500 franc note and carries
          no date.
      - id: tn-1958-1
        value: 1
        words: [UN DINAR, دينار واحد]
        pick: '58'
        years: [1958, 1958]
        calendar: none
        estimates: {F: 10, XF: 35, UNC: 110}
        front: {subject: President Bourguiba and a mosque, colors: [green]}
        back: {subject: The Beni M'Tir dam}
        history: >-
          The dam in the cork forests of the northwest was finished in the 1950s to supply Tunis with water. Like the half dinar, this
          note is undated.
      - id: tn-1958-5
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        pick: '60'
        estimates: {F: 10, XF: 35, UNC: 100}
        front: {subject: President Bourguiba and a bridge, colors: [brown]}
        back: {subject: An arcade}
        history: >-
          Five dinars was the highest value of the new currency. The first printing is undated, while later ones are dated 1960 or 1962
          and differ in color.
