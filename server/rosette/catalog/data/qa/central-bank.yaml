id: qa-central-bank
name: Qatar Central Bank
country: Qatar
country_code: QA
region: Asia
years: [1973, null]
printed_names: [QATAR CENTRAL BANK, مصرف قطر المركزي, THE QATAR MONETARY AGENCY, مؤسسة النقد القطري]
languages: [ar, en]
currencies:
  qar: {code: QAR, unit: Riyal, plural: Riyals, printed: [RIYALS, RIYAL, ريال, ريالات]}
history: >-
  Qatar shared a riyal with Dubai from 1966 and began its own in 1973. The Qatar Monetary Agency issued it until the central bank succeeded
  it in 1993. The notes carry no ruler's portrait.
series:
  - id: qa-fifth
    name: Fifth series
    years: [2020, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text: [مصرف قطر المركزي, ورقة نقدية مضمونة القيمة بموجب القانون, المحافظ, وزير المالية]
      name_at: [[0.26, 0.04, 0.36, 0.2]]
      numerals: [[0.02, 0.04, 0.14, 0.21], [0.87, 0.04, 0.1, 0.14], [0.03, 0.73, 0.12, 0.22]]
      words_at: [[0.36, 0.27, 0.26, 0.17]]
    back:
      text: [QATAR CENTRAL BANK]
      numerals: [[0.55, 0.09, 0.14, 0.3], [0.85, 0.09, 0.13, 0.24], [0.05, 0.76, 0.12, 0.19], [0.85, 0.74, 0.13, 0.22]]
      name_at: [[0.04, 0.07, 0.53, 0.15]]
      words_at: [[0.3, 0.78, 0.32, 0.16]]
    serial: {masks: ['######'], copies: 2, regions: [[0.1, 0.28, 0.07, 0.5], [0.74, 0.8, 0.21, 0.13]]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the state emblem and the value.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: tactile-marks}
      - {id: see-through-register}
    history: >-
      Qatar released its fifth series for National Day in December 2020, two years before it hosted the football World Cup. The fronts
      share a design of geometric patterns, the serrated national flag, native plants and a traditional gateway. The backs run from
      pearling and desert life to the stadiums, museums and gas plants of one of the world's richest states.
    types:
      - id: qa-fifth-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        estimates: {UNC: 1}
        front: {subject: The flag and a gateway, colors: [green]}
        back: {subject: A dhow and the Pearl Monument}
        history: Pearl diving was Qatar's living until cultured pearls ruined the trade in the 1930s. The giant oyster stands on
          Doha's waterfront. Many World Cup visitors kept this note.
      - id: qa-fifth-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        estimates: {UNC: 3}
        front: {subject: The flag and a gateway, colors: [brown, yellow]}
        back: {subject: 'Horses, a camel, oryx and a tent'}
        history: The desert scene gathers the animals that Qataris prize, among them the Arabian horse and the oryx, the national
          animal. It appeals to collectors of wildlife themes.
      - id: qa-fifth-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        estimates: {UNC: 5}
        front: {subject: The flag and a gateway, colors: [blue]}
        back: {subject: 'Lusail Stadium, the Torch tower and Education City'}
        history: Lusail Stadium appeared on this note before it staged the World Cup final of 2022. That link has made the ten a
          favorite with football fans.
      - id: qa-fifth-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        estimates: {UNC: 19}
        front: {subject: The flag and a gateway, colors: [red, pink]}
        back: {subject: The central bank and the finance ministry}
        history: The two institutions that manage the country's gas wealth share the back. The riyal has been fixed at 3.64 to the
          US dollar for decades, so the note holds its value.
      - id: qa-fifth-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        estimates: {UNC: 36}
        front: {subject: The flag and a gateway, colors: [teal, green]}
        back: {subject: The Abu Al Qubaib Mosque}
        history: The mosque, roofed with rows of small domes, follows the plain style of old Doha. Printings dated 2022 carry a
          redrawn state emblem, making a second variety.
      - id: qa-fifth-200
        value: 200
        words: [TWO HUNDRED RIYALS, مائتا ريال]
        estimates: {UNC: 68}
        front: {subject: The flag and a gateway, colors: [orange]}
        back: {subject: 'The old palace, the National Museum and the Museum of Islamic Art'}
        history: Qatar had never issued a 200 riyal note before 2020. It sets the restored palace of Sheikh Abdullah bin Jassim
          beside museums by Jean Nouvel and I. M. Pei.
      - id: qa-fifth-500
        value: 500
        words: [FIVE HUNDRED RIYALS, خمسمائة ريال]
        estimates: {UNC: 160}
        front: {subject: The flag and a gateway, colors: [purple, pink]}
        back: {subject: The Ras Laffan gas plant and a tanker}
        history: >-
          The highest value shows the source of Qatar's wealth, the plants at Ras Laffan that chill natural gas into liquid for shipment
          around the world.
  - id: qa-fourth
    name: Fourth series
    years: [2003, 2019]
    calendar: none
    tender: exchangeable
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text: [مصرف قطر المركزي, ورقة نقدية مضمونة القيمة بموجب القانون, المحافظ, وزير المالية]
      name_at: [top]
      numerals: [top-left, top-right, bottom-left, bottom-right]
    back: {text: [QATAR CENTRAL BANK]}
    serial: {masks: ['######'], copies: 2, regions: [left, bottom-right]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a falcon's head.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Qatar's fourth series was in use while exports of liquefied gas transformed Doha from a quiet town into a city of towers. The
      fronts show the state emblem, with its dhow and palms between two swords, beside a carved arch. The notes ceased to be legal tender
      at the end of 2021, but the central bank exchanges them for ten years.
    types:
      - id: qa-fourth-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        pick: '28'
        size: [134, 66]
        estimates: {UNC: 1.5}
        front:
          subject: The state emblem
          colors: [purple, blue, gray]
          numerals: [[0.91, 0.06, 0.06, 0.15], [0.02, 0.71, 0.08, 0.22], [0.65, 0.71, 0.07, 0.2]]
          name_at: [[0.39, 0.14, 0.32, 0.23]]
          words_at: [[0.38, 0.46, 0.25, 0.13]]
        back:
          subject: Three native birds
          numerals: [[0.9, 0.09, 0.05, 0.17], [0.04, 0.76, 0.05, 0.16]]
          name_at: [[0.06, 0.09, 0.38, 0.1]]
          words_at: [[0.73, 0.81, 0.2, 0.1]]
        serial: {masks: ['######'], copies: 2, regions: [[0.07, 0.58, 0.17, 0.11], [0.79, 0.77, 0.17, 0.11]]}
        history: A crested lark, a bee-eater and a plover make this one of the cheapest attractive bird notes. The printings of
          2003 and 2008 differ in their security features.
      - id: qa-fourth-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '29'
        size: [140, 67]
        estimates: {UNC: 3.5}
        front:
          subject: The state emblem
          colors: [green]
          numerals: [[0.91, 0.06, 0.06, 0.15], [0.02, 0.71, 0.08, 0.22], [0.65, 0.71, 0.07, 0.2]]
          name_at: [[0.39, 0.14, 0.32, 0.23]]
          words_at: [[0.38, 0.46, 0.25, 0.13]]
        back:
          subject: 'The National Museum, a camel and oryx'
          numerals: [[0.89, 0.08, 0.06, 0.16], [0.05, 0.77, 0.06, 0.15]]
          name_at: [[0.06, 0.08, 0.36, 0.09]]
          words_at: [[0.75, 0.81, 0.2, 0.1]]
        serial: {masks: ['######'], copies: 2, regions: [[0.07, 0.58, 0.17, 0.11], [0.79, 0.77, 0.17, 0.11]]}
        history: The old museum occupied a former ruler's palace, now enclosed by a new building shaped like a desert rose.
          Migrant workers carried many of these notes home to South Asia.
      - id: qa-fourth-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '30'
        size: [146, 69]
        estimates: {UNC: 6}
        front:
          subject: The state emblem
          colors: [orange, brown]
          numerals: [[0.91, 0.06, 0.06, 0.15], [0.02, 0.71, 0.08, 0.22], [0.65, 0.71, 0.07, 0.2]]
          name_at: [[0.39, 0.14, 0.32, 0.23]]
          words_at: [[0.38, 0.46, 0.25, 0.13]]
        back:
          subject: A dhow and the dunes of Khor Al Adaid
          numerals: [[0.87, 0.07, 0.09, 0.15], [0.04, 0.75, 0.09, 0.14]]
          name_at: [[0.1, 0.06, 0.35, 0.1]]
          words_at: [[0.76, 0.77, 0.19, 0.1]]
        serial: {masks: ['######'], copies: 2, regions: [[0.07, 0.58, 0.17, 0.11], [0.79, 0.77, 0.17, 0.11]]}
        history: At Khor Al Adaid, the Inland Sea, desert dunes run straight down into tidal water. The note is undated, so
          collectors distinguish printings by signature.
      - id: qa-fourth-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        pick: '31'
        estimates: {VF: 16, UNC: 25}
        front:
          subject: The state emblem
          colors: [pink, purple]
          numerals: [[0.91, 0.06, 0.06, 0.15], [0.02, 0.71, 0.08, 0.22], [0.65, 0.71, 0.07, 0.2]]
          name_at: [[0.39, 0.14, 0.32, 0.23]]
          words_at: [[0.38, 0.46, 0.25, 0.13]]
        back:
          subject: The central bank and the Pearl Monument
          numerals: [[0.86, 0.08, 0.09, 0.15], [0.04, 0.77, 0.1, 0.15]]
          name_at: [[0.09, 0.07, 0.34, 0.1]]
          words_at: [[0.75, 0.8, 0.2, 0.1]]
        serial: {masks: ['######'], copies: 2, regions: [[0.07, 0.58, 0.17, 0.11], [0.79, 0.77, 0.17, 0.11]]}
        history: >-
          The open oyster on Doha's waterfront recalls the pearl fishery, which was Qatar's livelihood until cultured pearls ruined the
          trade in the 1930s.
      - id: qa-fourth-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        pick: '26'
        size: [158, 72]
        estimates: {VF: 30, UNC: 45}
        front:
          subject: The state emblem
          colors: [green, purple]
          numerals: [[0.02, 0.74, 0.12, 0.19], [0.67, 0.6, 0.15, 0.21], [0.86, 0.05, 0.1, 0.13]]
          name_at: [[0.38, 0.11, 0.29, 0.18]]
          words_at: [[0.3, 0.34, 0.24, 0.14]]
        back:
          subject: A mosque and the Al Shaqab riding center
          numerals: [[0.86, 0.06, 0.11, 0.15], [0.03, 0.79, 0.13, 0.15]]
          name_at: [[0.15, 0.1, 0.31, 0.09]]
          words_at: [[0.59, 0.83, 0.38, 0.09]]
        serial: {masks: ['######'], copies: 2, regions: [[0.79, 0.79, 0.16, 0.12], [0.05, 0.38, 0.04, 0.39]]}
        history: >-
          Al Shaqab was founded to breed Arabian horses. From 2007 this note was made with a clear window, one of the first set into a
          paper note.
      - id: qa-fourth-500
        value: 500
        words: [FIVE HUNDRED RIYALS, خمسمائة ريال]
        pick: '27'
        size: [164, 74]
        estimates: {VF: 145, UNC: 190}
        front:
          subject: The state emblem
          colors: [blue, gray]
          numerals: [[0.02, 0.72, 0.15, 0.19], [0.67, 0.61, 0.18, 0.24], [0.86, 0.06, 0.11, 0.14]]
          name_at: [[0.37, 0.12, 0.29, 0.19]]
          words_at: [[0.31, 0.35, 0.23, 0.14]]
        back:
          subject: 'A falcon, the emir''s palace and Al Wajbah Fort'
          numerals: [[0.86, 0.05, 0.11, 0.12], [0.03, 0.78, 0.14, 0.14]]
          name_at: [[0.15, 0.09, 0.31, 0.09]]
          words_at: [[0.6, 0.81, 0.37, 0.1]]
        serial: {masks: ['######'], copies: 2, regions: [[0.76, 0.81, 0.17, 0.11], [0.04, 0.36, 0.04, 0.39]]}
        history: >-
          Al Wajbah was the site of a victory over the Ottomans in 1893. The falcon stands for the favorite sport of Qatar's ruling
          family.
  - id: qa-1980
    name: Second and third series
    years: [1980, 2002]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: The state emblem}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      These designs were introduced by the Qatar Monetary Agency and reissued in 1996 with the name of the central bank that had
      succeeded it, so each is found with two titles. The fronts carry the state emblem, a dhow and palms between two curved swords. The
      backs record a small oil state building its first industries, before natural gas made it very rich.
    types:
      - id: qa-1980-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        pick: '14'
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {colors: [brown]}
        back: {subject: Government buildings in Doha}
        history: >-
          The first version shows a street scene in Doha. It was replaced in 1985 by a dhow with the finance ministry and the emir's
          palace behind it.
      - id: qa-1980-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '15'
        estimates: {F: 2, XF: 4, UNC: 10}
        front: {colors: [red, purple]}
        back: {subject: Sheep and crops}
        history: >-
          The back promotes farming in a country with no rivers and very little rain. The version in the Monetary Agency's name is the
          scarcer one.
      - id: qa-1980-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '16'
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {colors: [green, blue]}
        back: {subject: The National Museum}
        history: >-
          The museum opened in 1975 in the restored palace of an earlier ruler. The old building now stands at the heart of a much
          larger one.
      - id: qa-1980-50
        value: 50
        words: [FIFTY RIYALS, خمسون ريالاً]
        pick: '17'
        estimates: {F: 15, XF: 35, UNC: 85}
        front: {colors: [blue]}
        back: {subject: A steel furnace}
        history: >-
          Qatar opened a steelworks at Umm Said in 1978, fueled by natural gas. It was among the first heavy industries anywhere in the
          Gulf.
      - id: qa-1980-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        pick: '18'
        estimates: {F: 28, XF: 60, UNC: 140}
        front: {colors: [olive, green]}
        back: {subject: The bank's headquarters}
        history: >-
          The building on the back housed the Monetary Agency and then the central bank. Most of these notes were exchanged after the
          new series of 2003.
      - id: qa-1980-500
        value: 500
        words: [FIVE HUNDRED RIYALS, خمسمائة ريال]
        pick: '19'
        rarity: scarce
        estimates: {F: 130, XF: 240, UNC: 480}
        front: {colors: [blue, green]}
        back: {subject: An offshore oil platform}
        history: >-
          Much of Qatar's oil and nearly all of its gas lie under the sea. The high face value kept this note out of most collections.
  - id: qa-1973
    name: First series
    years: [1973, 1980]
    calendar: none
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: scarce
    front: {subject: The state emblem, text: [مؤسسة النقد القطري]}
    back: {text: [THE QATAR MONETARY AGENCY]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Qatar became independent in 1971 and chose to stay out of the United Arab Emirates. When Dubai adopted the new dirham in May 1973,
      their shared riyal came to an end and Qatar issued notes of its own. The population was then little more than a hundred thousand,
      so printings were small. Collectors in the Gulf compete keenly for the survivors.
    types:
      - id: qa-1973-1
        value: 1
        words: [ONE RIYAL, ريال واحد]
        pick: '1'
        rarity: common
        estimates: {F: 6, XF: 18, UNC: 50}
        front: {colors: [red]}
        back: {subject: The port of Doha}
        history: >-
          Doha's harbor had only recently been dredged for ocean ships when it appeared on this note. It is the one value of the series
          that is often seen.
      - id: qa-1973-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '2'
        estimates: {F: 12, XF: 40, UNC: 120}
        front: {colors: [brown]}
        back: {subject: The National Museum}
        history: >-
          The old palace on the back was being restored as a museum while this note circulated. The work later won an Aga Khan Award for
          Architecture.
      - id: qa-1973-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '3'
        estimates: {F: 15, XF: 50, UNC: 160}
        front: {colors: [green]}
        back: {subject: The Monetary Agency's building}
        history: >-
          The agency was created in 1973 to issue the riyal and supervise the banks. It served for twenty years before becoming the
          central bank.
      - id: qa-1973-100
        value: 100
        words: [ONE HUNDRED RIYALS, مائة ريال]
        pick: '5'
        rarity: rare
        estimates: {F: 120, XF: 400, UNC: 1100}
        front: {colors: [olive, orange]}
        back: {subject: The Ministry of Finance}
        history: >-
          Oil income rose several times over within a year of this note's issue. Nearly all were redeemed, and well-kept examples appear
          mainly at auction.
