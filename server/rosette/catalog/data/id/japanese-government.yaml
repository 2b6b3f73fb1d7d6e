id: id-japanese-government
name: Japanese occupation of the Netherlands Indies
country: Netherlands Indies
country_code: ID
region: Asia
years: [1942, 1945]
defunct: true
military: true
printed_names: [DE JAPANSCHE REGEERING, DAI NIPPON TEIKOKU SEIHU, PEMERINTAH DAI NIPPON, 大日本帝國政府]
languages: [nl, id]
currencies:
  gulden: {unit: Gulden, plural: Gulden, printed: [GULDEN, CENT]}
  roepiah: {unit: Roepiah, plural: Roepiah, printed: [ROEPIAH]}
history: >-
  Japan seized the Dutch East Indies for its oil in 1942. Its first notes were in Dutch and its later ones in Indonesian, all with block
  letters beginning with S. They circulated on into the revolution.
series:
  - id: id-japanese-1942
    name: Japanese occupation gulden
    years: [1942, 1942]
    calendar: none
    tender: withdrawn
    military: true
    printer: japan-printing-bureau
    material: paper
    rarity: common
    front: {text: [DE JAPANSCHE REGEERING, 大日本帝國政府]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The invasion notes for the Indies were prepared in Dutch, the language of the colonial power that Japan had come to expel. They
      share their tropical designs with the issues for Malaya and are told apart by the wording and the block letter S. Dutch civilians
      freed from the internment camps took many to the Netherlands, where they still turn up in family papers.
    types:
      - id: id-japanese-1942-0.01
        value: 0.01
        numeral: '1'
        label: 1 Cent
        words: [EEN CENT]
        pick: '119'
        size: [95, 45]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornamental frame, colors: [green]}
        back: {subject: An ornamental pattern}
        history: This slip of paper replaced a bronze coin with a hole in it. Collectors pursue the long series of block letters,
          a few of which are scarce.
      - id: id-japanese-1942-0.05
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [VIJF CENT]
        pick: '120'
        size: [100, 48]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornamental frame, colors: [blue]}
        back: {subject: An ornamental pattern}
        history: Five cents was a useful sum in a Javanese market in 1942. The Dutch wording remained even after the occupiers had
          banned the language from schools and signs.
      - id: id-japanese-1942-0.1
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TIEN CENT]
        pick: '121'
        size: [106, 51]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornamental frame, colors: [purple, yellow]}
        back: {subject: An ornamental pattern}
        history: The note took the place of the tiny silver dubbeltje, which people hid away. Like the other small values, it is
          common in new condition and cheap.
      - id: id-japanese-1942-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Gulden
        words: [HALF GULDEN]
        pick: '122'
        size: [120, 58]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A fan palm, text: [BETAALT AAN TOONDER, SM], colors: [blue, pink]}
        back: {subject: An ornamental pattern}
        history: The fan palm also appears on the Malayan fifty cents. The promise to pay the bearer was empty, since nothing
          stood behind the notes but the army.
      - id: id-japanese-1942-1
        value: 1
        words: [EEN GULDEN]
        pick: '123'
        size: [140, 67]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A breadfruit tree, text: [BETAALT AAN TOONDER], colors: [brown, green]}
        back: {subject: An ornamental pattern}
        history: The occupation gulden was declared equal to that of the Javasche Bank, whose notes people hoarded instead. The
          earliest printing carries a serial number and is scarce.
      - id: id-japanese-1942-5
        value: 5
        words: [VIJF GULDEN]
        pick: '124'
        size: [150, 72]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front: {subject: Coconut and papaya trees, text: [BETAALT AAN TOONDER, SG], colors: [green, yellow]}
        back: {subject: An ornamental pattern}
        history: After the surrender, both the returning Dutch and the new republic went on using these notes for want of others.
          Most examples show the wear of those years.
      - id: id-japanese-1942-10
        value: 10
        words: [TIEN GULDEN]
        pick: '125'
        size: [160, 77]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A banana tree and other fruit, text: [BETAALT AAN TOONDER], colors: [purple, yellow]}
        back: {subject: Palms by the sea}
        history: This is the Dutch-language twin of Malaya's banana note, and was the highest value of the invasion issue. It is
          the one most often found in Dutch attics.
  - id: id-japanese-1944
    name: Japanese occupation roepiah
    currency: roepiah
    years: [1944, 1944]
    calendar: none
    tender: withdrawn
    military: true
    printer: djakarta-insatsu-kojo
    material: paper
    rarity: common
    front: {text: [DAI NIPPON TEIKOKU SEIHU]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      As the war turned against it, Japan courted Indonesian nationalists with a promise of independence. New notes printed in Java
      dropped Dutch, called the unit the roepiah, and showed the islands' own dancers, houses and monuments. The heading is Japanese
      for Imperial Government of Great Japan, spelled in Latin letters. They are the most attractive of all the occupation issues.
    types:
      - id: id-japanese-1944-1
        value: 1
        words: [SATOE ROEPIAH]
        pick: '129'
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: Farmers planting rice, colors: [green]}
        back: {subject: A banyan tree}
        history: Java's farmers were forced to deliver their rice to the army, and famine followed in 1944. The banyan later
          became a symbol of unity in Indonesia's coat of arms.
      - id: id-japanese-1944-5
        value: 5
        words: [LIMA ROEPIAH]
        pick: '130'
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A Sumatran house, colors: [olive, green]}
        back: {subject: A woman in Sumatran dress}
        history: The house with its sweeping roof and the woman's headdress represent Sumatra, which was run by a separate
          Japanese army. The note stayed in use into 1946.
      - id: id-japanese-1944-10
        value: 10
        words: [SEPOELOEH ROEPIAH]
        pick: '131'
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A Javanese dancer, colors: [brown]}
        back: {subject: Buddhas and a stupa at Borobudur}
        history: The dancer plays Gatotkaca, the flying warrior of Javanese theater. With Borobudur on the back, this is the
          best-liked design of the series, and still inexpensive.
