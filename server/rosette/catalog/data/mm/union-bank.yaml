id: mm-union-bank
name: Union Bank of Burma
country: Burma
country_code: MM
region: Asia
years: [1948, 1965]
defunct: true
printed_names: [UNION BANK OF BURMA, GOVERNMENT OF THE UNION OF BURMA]
languages: [en, my]
currencies:
  buk: {code: BUK, unit: Kyat, plural: Kyats, printed: [KYAT, KYATS, RUPEES, ကျပ်]}
history: >-
  Independent Burma's first central bank replaced the rupee with the kyat in 1952. Its notes showed a peacock and, from 1958, General
  Aung San. The military government cancelled the high values in 1964.
series:
  - id: mm-1958
    name: Aung San series of 1958
    years: [1958, 1964]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    back: {text: [UNION BANK OF BURMA]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Aung San.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Ten years after independence, Burma replaced the peacock on its notes with Aung San, who had negotiated freedom from Britain
      and been murdered before it came. He wears an army cap, and the backs show rural life. These were the last notes of the
      parliamentary era. Most survivors have staple holes, since banks pinned their notes in bundles.
    types:
      - id: mm-1958-1
        value: 1
        words: [ONE KYAT]
        pick: '46'
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: General Aung San, colors: [black, green]}
        back: {subject: Sailing boats}
        history: >-
          River boats under sail carried rice and teak down the Irrawaddy to Rangoon. The scene was kept from the earlier peacock
          note, and this is the commonest of the set.
      - id: mm-1958-5
        value: 5
        words: [FIVE KYATS, ငါးကျပ်]
        pick: '47'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: General Aung San, colors: [brown]}
        back: {subject: A woman at a spinning wheel}
        history: >-
          Homespun cloth was a badge of the nationalist movement in Burma, as it was in India. The note remained valid for years
          after the socialist government brought in its own.
      - id: mm-1958-10
        value: 10
        words: [TEN KYATS]
        pick: '48'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: General Aung San, colors: [red]}
        back: {subject: An elephant moving timber}
        history: >-
          Elephants did the heavy work of the teak forests, the country's most valuable resource after rice. The red ten is
          plentiful and popular with collectors of animal subjects.
      - id: mm-1958-20
        value: 20
        words: [TWENTY KYATS]
        pick: '49'
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: General Aung San, colors: [purple]}
        back: {subject: Work in the rice fields}
        history: >-
          The twenty was a new value in 1958, when Burma was still among the world's great rice exporters. After May 1964 it was
          the largest note left valid.
      - id: mm-1958-50
        value: 50
        words: [FIFTY KYATS]
        pick: '50'
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: General Aung San, colors: [brown]}
        back: {subject: A temple in Mandalay}
        history: >-
          Ne Win's government cancelled the fifty without warning in May 1964, in the first of three demonetizations. Holders of
          large sums were taxed heavily or lost them altogether.
      - id: mm-1958-100
        value: 100
        words: [ONE HUNDRED KYATS]
        pick: '51'
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: General Aung San, colors: [green]}
        back: {subject: A farmer with oxen}
        history: >-
          The top value was voided in 1964 in a move aimed at Indian and Chinese traders, many of whom then left the country.
          Unredeemed bundles still reach the market.
