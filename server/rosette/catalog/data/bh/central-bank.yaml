id: bh-central-bank
name: Central Bank of Bahrain
country: Bahrain
country_code: BH
region: Asia
years: [1965, null]
printed_names: [CENTRAL BANK OF BAHRAIN, BAHRAIN MONETARY AGENCY, مصرف البحرين المركزي, مؤسسة نقد البحرين]
languages: [ar, en]
currencies:
  bhd: {code: BHD, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, دينار, دنانير]}
history: >-
  Bahrain replaced the Gulf rupee with its dinar in 1965. A currency board and then a monetary agency issued the notes until the Central
  Bank of Bahrain was created in 2006.
series:
  - id: bh-fourth
    name: Fourth issue
    years: [2006, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-successors
    material: paper
    size: [154, 74]
    rarity: common
    front: {text: [مصرف البحرين المركزي], name_at: [top], words_at: [bottom]}
    back: {text: [CENTRAL BANK OF BAHRAIN], name_at: [top], words_at: [bottom], numerals: [top-left, top-right, bottom-right]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows King Hamad.}
      - {id: security-thread, side: back, at: [0.14, 0.5]}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The first notes of the Central Bank of Bahrain were released in 2008 and cite its founding law of 2006. They set the island's
      early schools, courts and oil wells against its modern landmarks, and were the first to show King Hamad. An upgrade in 2016 added
      raised lines for blind users and new security threads, giving two versions of each value.
    types:
      - id: bh-fourth-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [HALF DINAR, نصف دينار]
        pick: '25'
        estimates: {UNC: 3}
        front: {subject: The old Bahrain court, colors: [orange, brown]}
        back: {subject: The Bahrain International Circuit}
        history: The desert track at Sakhir held the Middle East's first Formula One race in 2004. Motor racing fans seek this
          note, which is also the cheapest of the series.
      - id: bh-fourth-1
        value: 1
        words: [ONE DINAR, دينار واحد]
        pick: '26'
        estimates: {UNC: 5}
        front: {subject: Al Hedaya Al Khalifiya School, colors: [red]}
        back: {subject: Arabian horses and the Sail and Pearl monument}
        history: The school opened at Muharraq in 1919 as the country's first modern one. The galloping horses recall the ruling
          family's stud, which keeps old Arabian bloodlines.
      - id: bh-fourth-5
        value: 5
        words: [FIVE DINARS, خمسة دنانير]
        pick: '27'
        estimates: {UNC: 19}
        front: {subject: Sheikh Isa's house and Riffa Fort, colors: [blue]}
        back: {subject: The first oil well and an aluminum smelter}
        history: Oil was struck in Bahrain in 1932, before anywhere else on the Arab side of the Gulf. The smelter stands for the
          industries built as the wells declined.
      - id: bh-fourth-10
        value: 10
        words: [TEN DINARS, عشرة دنانير]
        pick: '28'
        estimates: {UNC: 36}
        front: {subject: King Hamad, colors: [green]}
        back: {subject: The Sheikh Isa bin Salman Causeway}
        history: Hamad became emir in 1999 and took the title of king in 2002. The causeway, named for his father, links Manama
          with the island of Muharraq.
      - id: bh-fourth-20
        value: 20
        words: [TWENTY DINARS, عشرون ديناراً]
        pick: '29'
        estimates: {UNC: 68}
        front: {subject: King Hamad, colors: [brown]}
        back: {subject: The Al Fateh Grand Mosque}
        history: >-
          The mosque holds seven thousand worshippers under a fiberglass dome. An earlier twenty was the subject of a famous fraud in
          1998, when millions were printed on a forged order.
