id: dz-banque-d-algerie
name: Bank of Algeria
country: Algeria
country_code: DZ
region: Africa
years: [1963, null]
printed_names: [بنك الجزائر, البنك المركزي الجزائري, BANQUE CENTRALE D'ALGÉRIE]
languages: [ar, fr]
currencies:
  dzd: {code: DZD, unit: Dinar, plural: Dinars, printed: [DINARS, دينار, دنانير]}
history: >-
  Algeria's central bank was created months after independence from France, and the dinar replaced the franc in
  1964. French disappeared from the notes in the 1970s, leaving them entirely in Arabic.
series:
  - id: dz-1992
    name: History of Algeria series
    years: [1992, 2018]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: banque-d-algerie
    serial: {masks: ['##########']}
    front: {text: [بنك الجزائر]}
    back: {text: [بنك الجزائر]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      These notes tell the country's story from prehistory to the present in crowded, painterly scenes with no portraits.
      They are worded wholly in Arabic, though the value appears in Western digits, as is usual in North Africa.
      The bank prints them at its own works in Algiers. They circulated for decades with unchanged dates, and well-worn
      examples are the rule.
    types:
      - id: dz-1992-100
        value: 100
        words: [مائة دينار]
        pick: '137'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: Charging horsemen, colors: [blue]}
        back: {subject: A galley and a battle scene}
        years: [1992, 1992]
        size: [130, 72]
        history: >-
          The horsemen and galley recall the centuries when Algiers was a naval power and beat off repeated Spanish
          attacks. The note was little printed, since a coin of the same value appeared at about the same time.
      - id: dz-1992-200
        value: 200
        words: [مائتا دينار]
        pick: '138'
        estimates: {VF: 2, UNC: 6}
        front: {subject: A Koranic school, colors: [brown, red]}
        back: {subject: A mosque with olive and fig branches}
        years: [1992, 1992]
        size: [140, 72]
        history: >-
          Pupils with their writing boards represent the coming of Islam and Arabic learning. This note was notorious
          for circulating in tatters, held together with tape, and a crisp one is a pleasant surprise.
      - id: dz-1992-500
        value: 500
        words: [خمسمائة دينار]
        pick: '141'
        estimates: {VF: 5, UNC: 11}
        front: {subject: Numidian troops and elephants in battle, colors: [purple, pink]}
        back: {subject: An ancient royal tomb}
        years: [1992, 1998]
        size: [150, 72]
        history: >-
          War elephants charge in a scene from the age of Numidia, the Berber kingdom that fought alongside and
          against both Carthage and Rome. The tomb on the back is attributed to its great king Masinissa.
      - id: dz-1992-1000
        value: 1000
        words: [ألف دينار]
        pick: '142'
        estimates: {VF: 9, UNC: 18}
        front: {subject: A buffalo and rock art of the Tassili, colors: [red, brown]}
        back: {subject: Rock paintings of the Hoggar}
        years: [1992, 1998]
        size: [160, 72]
        history: >-
          The cattle and antelopes come from rock art thousands of years old, made when the Sahara was green. The
          Tassili plateau holds some fifteen thousand such pictures and is a World Heritage Site.
