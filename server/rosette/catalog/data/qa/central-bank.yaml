id: qa-central-bank
name: Qatar Central Bank
country: Qatar
country_code: QA
region: Asia
years: [1973, null]
printed_names: [QATAR CENTRAL BANK, مصرف قطر المركزي, THE QATAR MONETARY AGENCY]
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
    front: {text: [مصرف قطر المركزي], name_at: [top]}
    back: {text: [QATAR CENTRAL BANK]}
    serial: {masks: ['######'], copies: 2}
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
  - id: qa-fourth
    name: Fourth series
    years: [2003, 2019]
    calendar: none
    tender: exchangeable
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مصرف قطر المركزي], name_at: [top], numerals: [top-left, top-right, bottom-left, bottom-right]}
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
        front: {subject: The state emblem, colors: [purple, blue, gray]}
        back: {subject: Three native birds}
        history: A crested lark, a bee-eater and a plover make this one of the cheapest attractive bird notes. The printings of
          2003 and 2008 differ in their security features.
      - id: qa-fourth-5
        value: 5
        words: [FIVE RIYALS, خمسة ريالات]
        pick: '29'
        size: [140, 67]
        estimates: {UNC: 3.5}
        front: {subject: The state emblem, colors: [green]}
        back: {subject: 'The National Museum, a camel and oryx'}
        history: The old museum occupied a former ruler's palace, now enclosed by a new building shaped like a desert rose.
          Migrant workers carried many of these notes home to South Asia.
      - id: qa-fourth-10
        value: 10
        words: [TEN RIYALS, عشرة ريالات]
        pick: '30'
        size: [146, 69]
        estimates: {UNC: 6}
        front: {subject: The state emblem, colors: [orange, brown]}
        back: {subject: A dhow and the dunes of Khor Al Adaid}
        history: At Khor Al Adaid, the Inland Sea, desert dunes run straight down into tidal water. The note is undated, so
          collectors distinguish printings by signature.
