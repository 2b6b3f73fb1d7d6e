id: bs-monetary-authority
name: Bahamas Monetary Authority
country: Bahamas
country_code: BS
region: Americas
years: [1968, 1974]
defunct: true
printed_names: [BAHAMAS MONETARY AUTHORITY]
languages: [en]
currencies:
  bsd: {code: BSD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  The authority took over the note issue from the government's commissioners of currency in 1968. The Central Bank of
  The Bahamas replaced it in 1974, a year after independence.
series:
  - id: bs-1968
    name: Monetary Authority series
    years: [1968, 1973]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    front:
      subject: Elizabeth II
      text:
        - BAHAMAS MONETARY AUTHORITY
        - ESTABLISHED BY THE BAHAMAS GOVERNMENT 1968
        - THESE NOTES ARE LEGAL TENDER UNDER
        - THE BAHAMAS MONETARY AUTHORITY ACT 1968
        - FOR THE PAYMENT OF ANY AMOUNT
        - Chairman
        - Manager
      numerals: [[0.07, 0.12, 0.1, 0.13], [0.87, 0.12, 0.1, 0.13], [0.02, 0.83, 0.08, 0.13], [0.89, 0.83, 0.08, 0.13]]
      name_at: [[0.26, 0.09, 0.5, 0.1]]
      words_at: [[0.38, 0.29, 0.23, 0.2]]
    back:
      text: [BAHAMAS MONETARY AUTHORITY]
      numerals: [[0.85, 0.12, 0.08, 0.13], [0.85, 0.7, 0.08, 0.13], [0.08, 0.7, 0.07, 0.13]]
      name_at: [[0.33, 0.07, 0.49, 0.1]]
      words_at: [[0.16, 0.14, 0.15, 0.14]]
    serial: {masks: ['@ ######'], copies: 2, regions: [[0.64, 0.21, 0.17, 0.1], [0.26, 0.74, 0.18, 0.11]]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      A monetary authority took over the note issue in 1968, a year after the first Black majority government was
      elected. It kept the designs of the first dollars and changed the title, the legal clause and the signatures. All
      its notes carry the year 1968. The central bank succeeded it in 1974, soon after independence.
    types:
      - id: bs-1968-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dollar
        words: [FIFTY CENTS]
        pick: '26'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [purple]}
        back: {subject: A straw market}
        history: >-
          The half dollar kept its view of a straw market under the new title. Visitors saved it for its unusual value,
          and it remains an inexpensive way to own a note of the short-lived monetary authority.
      - id: bs-1968-1
        value: 1
        words: [ONE DOLLAR]
        pick: '27'
        estimates: {VF: 5, UNC: 35}
        front: {colors: [green]}
        back: {subject: Fish in a sea garden}
        history: >-
          This dollar was in use when the Bahamas became independent in July 1973. The reef fish on its back made it a
          popular souvenir, and only the title and signatures set it apart from the issues before and after.
      - id: bs-1968-3
        value: 3
        words: [THREE DOLLARS]
        pick: '28'
        estimates: {VF: 8, UNC: 35}
        front: {colors: [red]}
        back: {subject: Paradise Beach}
        history: >-
          The three-dollar note, with Paradise Beach on its back, was already more of a souvenir than a means of
          payment. The central bank's first series left the value out, and it did not return until 1984.
      - id: bs-1968-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '29'
        estimates: {VF: 30, UNC: 280}
        front: {colors: [orange, pink]}
        back: {subject: Government House in Nassau}
        history: >-
          The authority kept the orange color that had replaced the green of the first five. On the back is Government
          House in Nassau, the governor's residence, with the statue of Columbus standing on its steps.
      - id: bs-1968-10
        value: 10
        words: [TEN DOLLARS]
        pick: '30'
        rarity: scarce
        estimates: {VF: 100, UNC: 1100}
        front: {colors: [blue]}
        back: {subject: Flamingos}
        history: >-
          Flamingos fill the back of the ten, as on the government's note before it. The authority existed for only six
          years, and its higher values were seldom saved, so collectors compete for examples in good condition.
      - id: bs-1968-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '31'
        rarity: scarce
        estimates: {VF: 250, UNC: 2200}
        front: {colors: [brown]}
        back: {subject: A horse-drawn surrey}
        history: >-
          A horse-drawn surrey of the kind that tours old Nassau is on the back. Most of these twenties wore out or were
          replaced by the central bank's notes, and few survive without folds and stains.
      - id: bs-1968-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '32'
        rarity: rare
        estimates: {VF: 600, UNC: 3500}
        front: {colors: [brown, orange]}
        back: {subject: A produce market}
        history: >-
          The fifty repeats the produce market of the first dollar series under the authority's name. It was a large sum
          in the islands around 1970, and issued examples reach the collectors' market only now and then.
      - id: bs-1968-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '33'
        rarity: rare
        estimates: {VF: 1200, UNC: 6000}
        front: {colors: [blue]}
        back: {subject: Deep-sea fishing}
        history: >-
          Deep-sea fishing is the subject of the authority's highest note. Almost all were spent or paid into banks, and
          many collectors complete the set with a specimen because an issued example is so hard to find.
