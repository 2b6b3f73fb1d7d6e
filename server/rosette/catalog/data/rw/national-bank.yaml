id: rw-national-bank
name: National Bank of Rwanda
country: Rwanda
country_code: RW
region: Africa
years: [1964, null]
pauses: [[1990, 1993], [1999, 2002], [2010, 2012]]
printed_names: [BANKI NKURU Y'U RWANDA, BANQUE NATIONALE DU RWANDA, NATIONAL BANK OF RWANDA, BANKI NASIYONALI Y'U
    RWANDA]
languages: [fr, en]
currencies:
  rwf: {code: RWF, unit: Franc, plural: Francs, printed: [FRANCS, AMAFARANGA]}
history: >-
  Rwanda's central bank dates from 1964. Its notes avoid political portraits in favor of mountain gorillas, woven
  baskets, coffee and schoolchildren, and recent ones have dropped French for Kinyarwanda and English.
series:
  - id: rw-1964
    name: First series
    years: [1964, 1976]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANQUE NATIONALE DU RWANDA, BANKI NASIYONALI Y'U RWANDA]}
    serial: {masks: ['@ ######', '@@ ######']}
    features:
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      Rwanda shared a currency with Burundi for two years after both became independent of Belgium in 1962. When the
      union broke down, the new national bank first stamped the old notes and then issued these. They are lettered in
      French and Kinyarwanda and show the flag, map and arms of the first republic. The later dates are much the
      commonest.
    types:
      - id: rw-1964-20
        value: 20
        words: [VINGT FRANCS]
        pick: '6'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: The flag, colors: [brown]}
        back: {subject: Children and a power station}
        history: >-
          The flag on the front is the old red, yellow and green one, with a black letter R to tell it from that of
          Guinea. Rwanda adopted an entirely new flag in 2001.
      - id: rw-1964-50
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '7'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: A map of Rwanda, colors: [blue]}
        back: {subject: Miners}
        history: >-
          Miners dig for the tin and tungsten ores that were the country's main export after coffee. The map on the
          front shows a nation of about the same size as Belgium.
      - id: rw-1964-100
        value: 100
        words: [CENT FRANCS]
        pick: '8'
        estimates: {VF: 2, UNC: 7}
        front: {subject: A map of Rwanda, colors: [purple]}
        back: {subject: A woman and a banana grove}
        history: >-
          Banana groves surround nearly every homestead in Rwanda and supply both food and beer. The hundred was worth
          about one American dollar for most of the years that it was printed.
      - id: rw-1964-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: '9'
        estimates: {VF: 6, UNC: 24}
        front: {subject: The coat of arms, colors: [green]}
        back: {subject: A man in a field}
        history: >-
          A farmer stands for the great majority of Rwandans, who lived on scattered hillside plots rather than in
          villages. Kigali, the capital, had only a few thousand inhabitants at independence.
      - id: rw-1964-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: '10'
        estimates: {VF: 8, UNC: 32}
        front: {subject: The coat of arms, colors: [red]}
        back: {subject: A farmer and terraced hills}
        history: >-
          Terraces climb the slopes of the country known as the land of a thousand hills. This was the highest value of
          the first series, and early dates are scarce in good condition.
  - id: rw-1978
    name: Second republic series
    years: [1978, 1989]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANQUE NATIONALE DU RWANDA, BANKI NASIYONALI Y'U RWANDA]}
    serial: {masks: ['@ ########', '@ #######']}
    features:
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      These colorful notes date from the rule of Juvénal Habyarimana, when Rwanda was seen abroad as an orderly country
      and received generous aid. They show its wildlife, dancers and export crops. The collapse of coffee prices in 1989
      was followed by civil war. After the genocide of 1994 the high values were canceled, because the fleeing
      government had emptied the vaults.
    types:
      - id: rw-1978-100
        value: 100
        words: [CENT FRANCS]
        pick: '19'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Zebras, colors: [gray, blue]}
        back: {subject: A woman and child before volcanoes}
        history: >-
          Zebras live in Akagera National Park on the eastern border. Their striking picture has made this one of the
          most popular African notes, and it exists in several slightly different versions.
      - id: rw-1978-500
        value: 500
        words: [CINQ CENTS FRANCS]
        years: [1978, 1981]
        pick: '16'
        estimates: {VF: 5, UNC: 20}
        front: {subject: Impalas, colors: [brown, orange]}
        back: {subject: 'Drummers, later field workers'}
        history: >-
          Impalas graze in the savanna of the east, much of which was later given over to returning refugees. The back
          was redesigned in 1981, so there are two versions to collect.
      - id: rw-1978-1000
        value: 1000
        words: [MILLE FRANCS]
        years: [1978, 1988]
        pick: '21'
        estimates: {VF: 4, UNC: 16}
        front: {subject: 'Tea pickers, later dancers', colors: [green, brown]}
        back: {subject: 'A dancer, later gorillas'}
        history: >-
          From 1981 the thousand showed warrior dancers and mountain gorillas. Dian Fossey's studies had made the
          animals world famous, and guided visits to them were becoming a valuable source of income.
      - id: rw-1978-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [1978, 1988]
        pick: '22'
        estimates: {VF: 5, UNC: 20}
        front: {subject: A woman with a basket and field workers, colors: [green, blue]}
        back: {subject: Lake Kivu}
        history: >-
          The first five thousand shows Lake Kivu, on the border with Congo. Large stocks of the 1988 printing were
          carried across it in 1994, and the canceled notes later reached collectors.
  - id: rw-1994
    name: Series of 1994 and 1998
    years: [1994, 1998]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANQUE NATIONALE DU RWANDA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The government that ended the genocide found the central bank looted, and its enemies in the refugee camps of
      Zaire holding much of the currency. It rushed out new notes dated December 1994 and canceled the old ones within
      days of their release. More carefully designed notes followed in 1998, with scenes of a country that was beginning
      to rebuild.
    types:
      - id: rw-1994-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: '26'
        estimates: {VF: 2, UNC: 8}
        front: {subject: 'Lake Kivu, or gorillas from 1998', colors: [blue, green]}
        back: {subject: 'A waterbuck, or the national museum'}
        varieties:
          - {year: 1994, pick: '23'}
          - {year: 1998, pick: '26'}
        history: >-
          The mountain gorillas came through the war almost unharmed, and went onto the five hundred in 1998. The museum
          on the back of that version was a gift from Belgium in 1989.
      - id: rw-1994-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: '27'
        estimates: {VF: 3, UNC: 12}
        front: {subject: 'Lake Kivu, or volcanoes from 1998'}
        back: {subject: 'Buffaloes, or cattle'}
        varieties:
          - {year: 1994, pick: '24'}
          - {year: 1998, pick: '27'}
        history: >-
          The volcanoes Karisimbi and Bisoke, on the later version, rise along the northern border. Karisimbi is the
          country's highest point, at about 4,500 meters, and is sometimes capped with snow.
      - id: rw-1994-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        pick: '28'
        estimates: {VF: 12, UNC: 45}
        front: {subject: 'Lake Kivu, or dancers from 1998'}
        back: {subject: 'A lion, or the national bank'}
        varieties:
          - {year: 1994, pick: '25'}
          - {year: 1998, pick: '28'}
        history: >-
          The lion on the emergency note of 1994 died out in Rwanda soon afterward and was reintroduced in 2015. The
          dancers of the later version perform the intore, once reserved for the royal court.
  - id: rw-2003
    name: Trilingual series
    years: [2003, 2009]
    calendar: gregorian
    material: paper
    rarity: common
    front: {text: [BANKI NKURU Y'U RWANDA, IYI NOTI YEMEWE N'AMATEGEKO]}
    back: {text: [BANQUE NATIONALE DU RWANDA, NATIONAL BANK OF RWANDA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      These notes followed the new flag, arms and constitution with which Rwanda marked a break from its past. They are
      lettered in Kinyarwanda, French and English, the last brought home by exiles who had grown up in Uganda. No person
      is portrayed. Their subjects are the crops, crafts and wildlife on which the government based its plans for
      growth.
    types:
      - id: rw-2003-100
        value: 100
        words: [ONE HUNDRED FRANCS, CENT FRANCS]
        years: [2003, 2003]
        pick: '29'
        estimates: {VF: 1, UNC: 3}
        front: {subject: Plowing with oxen, colors: [green, yellow]}
        back: {subject: Lake Kivu at Kibuye}
        history: >-
          The last hundred-franc note shows the bays and islands of Lake Kivu. It had a short life, since a coin of the
          same value was introduced only a few years afterward.
      - id: rw-2003-500
        value: 500
        words: [FIVE HUNDRED FRANCS, CINQ CENTS FRANCS, AMAFARANGA MAGANA ATANU]
        years: [2004, 2008]
        pick: '34'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: The national bank in Kigali
          colors: [green]
          text: [BANKI NASIYONALI Y'U RWANDA]
          numerals: [[0.05, 0.1, 0.14, 0.12], [0.02, 0.83, 0.11, 0.13], [0.81, 0.82, 0.15, 0.15]]
          name_at: [[0.24, 0.07, 0.69, 0.1]]
          words_at: [[0.14, 0.85, 0.66, 0.1]]
        back:
          subject: Tea pickers
          text: [CE BILLET A COURS LEGAL, THIS NOTE IS LEGAL TENDER]
          numerals: [[0.02, 0.05, 0.15, 0.13], [0.85, 0.04, 0.12, 0.12], [0.02, 0.82, 0.12, 0.12], [0.81, 0.76, 0.13, 0.12]]
          name_at: [[0.19, 0.05, 0.65, 0.16]]
          words_at: [[0.14, 0.84, 0.65, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.76, 0.19, 0.21, 0.07], [0.02, 0.26, 0.04, 0.56]]}
        history: >-
          Tea grows well in Rwanda's high, wet valleys and rivals coffee as an export. The green five hundred was
          replaced in 2013 by a blue one without any French on it.
      - id: rw-2003-1000
        value: 1000
        words: [ONE THOUSAND FRANCS, MILLE FRANCS, AMAFARANGA IGIHUMBI]
        years: [2004, 2008]
        pick: '35'
        estimates: {VF: 2, UNC: 7}
        front:
          subject: The national museum in Butare
          colors: [blue]
          text: [BANKI NASIYONALI Y'U RWANDA]
          numerals: [[0.05, 0.05, 0.17, 0.14], [0.02, 0.79, 0.14, 0.13], [0.79, 0.78, 0.18, 0.14]]
          name_at: [[0.3, 0.05, 0.67, 0.1]]
          words_at: [[0.19, 0.8, 0.56, 0.1]]
        back:
          subject: A golden monkey
          text: [CE BILLET A COURS LEGAL, THIS NOTE IS LEGAL TENDER]
          numerals: [[0.02, 0.04, 0.18, 0.13], [0.83, 0.04, 0.15, 0.12], [0.02, 0.81, 0.14, 0.12], [0.77, 0.79, 0.18, 0.12]]
          name_at: [[0.2, 0.04, 0.63, 0.16]]
          words_at: [[0.16, 0.84, 0.59, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.77, 0.18, 0.21, 0.07], [0.02, 0.21, 0.04, 0.54]]}
        history: >-
          The golden monkey lives in the bamboo forest of the Virunga volcanoes, below the range of the gorillas. The
          museum on the front holds one of Africa's best collections of traditional crafts.
      - id: rw-2003-2000
        value: 2000
        words: [TWO THOUSAND FRANCS, DEUX MILLE FRANCS, AMAFARANGA IBIHUMBI BIBIRI]
        years: [2007, 2007]
        pick: '36'
        estimates: {VF: 4, UNC: 12}
        front:
          subject: A satellite dish and a radio mast
          colors: [purple]
          numerals: [[0.8, 0.1, 0.17, 0.13], [0.04, 0.81, 0.16, 0.13]]
          name_at: [[0.27, 0.07, 0.51, 0.1]]
          words_at: [[0.31, 0.89, 0.48, 0.09]]
        back:
          subject: Coffee beans
          text: [CE BILLET A COURS LEGAL, THIS NOTE IS LEGAL TENDER]
          numerals: [[0.04, 0.12, 0.16, 0.13], [0.79, 0.82, 0.16, 0.13]]
          name_at: [[0.31, 0.07, 0.46, 0.15]]
          words_at: [[0.31, 0.9, 0.45, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.7, 0.73, 0.2, 0.07], [0.13, 0.17, 0.04, 0.57]]}
        history: >-
          The two thousand was a new value in 2007. It sets the government's ambition to become a center of information
          technology beside coffee, the crop on which the country had long depended.
      - id: rw-2003-5000
        value: 5000
        words: [FIVE THOUSAND FRANCS, CINQ MILLE FRANCS, AMAFARANGA IBIHUMBI BITANU]
        years: [2004, 2009]
        pick: '37'
        estimates: {VF: 8, UNC: 25}
        front:
          subject: A mountain gorilla
          colors: [pink, red]
          text: [BANKI NASIYONALI Y'U RWANDA]
          numerals: [[0.02, 0.05, 0.21, 0.17], [0.04, 0.8, 0.14, 0.12], [0.76, 0.79, 0.2, 0.19]]
          name_at: [[0.23, 0.07, 0.73, 0.11]]
          words_at: [[0.23, 0.84, 0.53, 0.11]]
        back:
          subject: Woven baskets
          text: [CE BILLET A COURS LEGAL, THIS NOTE IS LEGAL TENDER]
          numerals: [[0.04, 0.09, 0.21, 0.16], [0.74, 0.09, 0.22, 0.16], [0.04, 0.76, 0.21, 0.17], [0.74, 0.76, 0.22, 0.17]]
          name_at: [[0.27, 0.1, 0.47, 0.15]]
          words_at: [[0.27, 0.79, 0.48, 0.11]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.15, 0.26, 0.21, 0.08], [0.66, 0.71, 0.21, 0.08]]}
        history: >-
          The pointed baskets on the back, called agaseke, are given at weddings. Since 1994 they have been known as
          peace baskets, woven by cooperatives that bring together widows and the wives of killers.
  - id: rw-2013
    name: Kinyarwanda and English series
    years: [2013, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front:
      text: [BANKI NKURU Y'U RWANDA, IYI NOTI YEMEWE N'AMATEGEKO]
      numerals: [top-left, bottom-left, bottom-right]
      words_at: [[0.16, 0.84, 0.63, 0.11]]
      name_at: [[0.26, 0.06, 0.57, 0.1]]
    back:
      text: [NATIONAL BANK OF RWANDA, THIS NOTE IS LEGAL TENDER]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      words_at: [[0.2, 0.83, 0.52, 0.12]]
      name_at: [[0.21, 0.07, 0.6, 0.11]]
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the coat of arms.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      French disappeared from the notes from 2013, a few years after Rwanda had switched its schools to English and
      joined the Commonwealth. The fronts are in Kinyarwanda, which nearly everyone speaks, and the backs in English.
      The pictures present the government's programs and the country's attractions. The values have been renewed one or
      two at a time rather than all together.
    types:
      - id: rw-2013-500
        value: 500
        words: [FIVE HUNDRED FRANCS, AMAFARANGA MAGANA ATANU]
        years: [2013, 2013]
        size: [135, 72]
        pick: '38'
        estimates: {UNC: 2}
        front:
          subject: Three dairy cows
          colors: [blue, gray]
          numerals: [[0.04, 0.12, 0.14, 0.12], [0.02, 0.84, 0.11, 0.12], [0.82, 0.82, 0.15, 0.14]]
          name_at: [[0.27, 0.08, 0.63, 0.1]]
          words_at: [[0.13, 0.85, 0.68, 0.1]]
        back:
          subject: Children with laptops
          numerals: [[0.03, 0.06, 0.14, 0.13], [0.87, 0.05, 0.11, 0.12], [0.03, 0.84, 0.12, 0.12], [0.82, 0.77, 0.14, 0.12]]
          name_at: [[0.2, 0.06, 0.65, 0.1]]
          words_at: [[0.22, 0.86, 0.51, 0.1]]
        serial: {masks: ['@@ #######'], regions: [[0.74, 0.19, 0.2, 0.07], [0.03, 0.3, 0.03, 0.53]], copies: 2}
        history: >-
          The cows stand for a program that gives one to each poor family, and the pupils for another that put laptops
          in schools. The note was too easily mistaken for the blue thousand.
      - id: rw-2013-500-bridge
        value: 500
        words: [FIVE HUNDRED FRANCS, AMAFARANGA MAGANA ATANU]
        years: [2019, null]
        printer: giesecke-devrient
        pick: '42'
        estimates: {UNC: 1.5}
        front: {subject: A suspension footbridge, colors: [brown]}
        back: {subject: Children with laptops}
        history: >-
          The five hundred turned brown in 2019 so that it could be told from the thousand at a glance. A hanging
          footbridge took the place of the cows, while the schoolchildren stayed on the back.
      - id: rw-2013-1000
        value: 1000
        words: [ONE THOUSAND FRANCS, AMAFARANGA IGIHUMBI]
        years: [2015, null]
        printer: giesecke-devrient
        size: [140, 72]
        pick: '43'
        estimates: {UNC: 2.5}
        front:
          subject: The national museum in Butare
          colors: [blue, teal]
          numerals: [[0.07, 0.08, 0.16, 0.13], [0.03, 0.83, 0.14, 0.13], [0.79, 0.82, 0.18, 0.14]]
          name_at: [[0.32, 0.06, 0.6, 0.1]]
          words_at: [[0.22, 0.85, 0.56, 0.09]]
        back:
          subject: A golden monkey
          numerals: [[0.01, 0.05, 0.18, 0.13], [0.83, 0.05, 0.15, 0.12], [0.01, 0.82, 0.14, 0.13], [0.77, 0.8, 0.17, 0.13]]
          name_at: [[0.21, 0.06, 0.61, 0.1]]
          words_at: [[0.18, 0.85, 0.52, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.76, 0.21, 0.2, 0.07], [0.05, 0.26, 0.03, 0.52]]}
        varieties:
          - {year: 2015, pick: '39'}
          - {year: 2019, pick: '43'}
        history: >-
          The golden monkey is found only in the highland forests where Rwanda, Uganda and Congo meet. A revision of
          2019 added a traditional dancer in shining ink beside the museum.
      - id: rw-2013-2000
        value: 2000
        words: [TWO THOUSAND FRANCS, AMAFARANGA IBIHUMBI BIBIRI]
        years: [2014, 2014]
        size: [142, 72]
        pick: '40'
        estimates: {UNC: 4}
        front:
          subject: A satellite dish and a radio mast
          numerals: [[0.81, 0.08, 0.17, 0.14], [0.04, 0.78, 0.17, 0.13], [0.81, 0.83, 0.18, 0.13]]
          words_at: [[0.31, 0.88, 0.48, 0.08]]
          name_at: [[0.29, 0.05, 0.52, 0.1]]
          colors: [purple]
        back:
          subject: Coffee beans
          numerals: [[0.03, 0.11, 0.17, 0.12], [0.8, 0.81, 0.16, 0.12]]
          words_at: [[0.4, 0.87, 0.3, 0.08]]
          name_at: [[0.31, 0.12, 0.46, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.13, 0.27, 0.2, 0.07], [0.72, 0.72, 0.2, 0.07]]}
        history: >-
          Rwanda has turned its coffee from a bulk crop into a specialty sold by the name of the hill. Some traders
          refused this note at first, taking its small changes for signs of forgery.
      - id: rw-2013-5000
        value: 5000
        words: [FIVE THOUSAND FRANCS, AMAFARANGA IBIHUMBI BITANU]
        years: [2014, 2014]
        size: [145, 72]
        pick: '41'
        estimates: {UNC: 9}
        front:
          subject: A mountain gorilla
          colors: [pink, red]
          numerals: [[0.03, 0.04, 0.2, 0.17], [0.03, 0.81, 0.16, 0.14], [0.77, 0.79, 0.2, 0.17]]
          name_at: [[0.25, 0.07, 0.55, 0.12]]
          words_at: [[0.23, 0.84, 0.53, 0.11]]
        back:
          subject: Woven baskets
          numerals: [[0.04, 0.08, 0.21, 0.17], [0.74, 0.08, 0.22, 0.17], [0.04, 0.76, 0.21, 0.16], [0.74, 0.76, 0.22, 0.16]]
          name_at: [[0.3, 0.12, 0.41, 0.08]]
          words_at: [[0.35, 0.79, 0.31, 0.11]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.15, 0.23, 0.2, 0.07], [0.69, 0.7, 0.2, 0.07]]}
        history: >-
          Mountain gorillas are the only great apes whose numbers are rising, and permits to visit them are a leading
          source of foreign income. Each year's infants are named in a national ceremony.
  - id: rw-2024
    name: Series of 2024
    years: [2024, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [BANKI NKURU Y'U RWANDA, IYI NOTI YEMEWE N'AMATEGEKO]}
    back: {text: [NATIONAL BANK OF RWANDA, THIS NOTE IS LEGAL TENDER]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the coat of arms.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Rwanda renewed its two highest notes by a presidential order of August 2024, ten years after their last revision.
      They are dated 28 June of that year and were put into use beside the older ones. As before, no person is
      portrayed, and the lettering is in Kinyarwanda on the front and English on the back.
    types:
      - id: rw-2024-2000
        value: 2000
        words: [TWO THOUSAND FRANCS, AMAFARANGA IBIHUMBI BIBIRI]
        size: [142, 72]
        estimates: {UNC: 3.5}
        front: {colors: [purple]}
        history: >-
          The two thousand is the youngest of Rwanda's values, first issued in 2007. This third version is slightly
          larger than the one before it, and was worth about one and a half American dollars when new.
      - id: rw-2024-5000
        value: 5000
        words: [FIVE THOUSAND FRANCS, AMAFARANGA IBIHUMBI BITANU]
        size: [145, 72]
        estimates: {UNC: 8}
        front: {subject: The Kigali Convention Centre, colors: [pink, brown]}
        back: {subject: Woven baskets}
        history: >-
          The domed convention center, shaped like a traditional royal house, replaced the gorilla on the front. Opened
          in 2016, it stands for the country's effort to become a leading host of international meetings.
