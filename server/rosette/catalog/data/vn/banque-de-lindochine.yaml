id: vn-banque-de-lindochine
name: Banque de l'Indochine
country: French Indochina
country_code: VN
region: Asia
years: [1875, 1951]
defunct: true
printed_names: [BANQUE DE L'INDOCHINE, BANQUE DE L'INDO-CHINE, 東方滙理銀行, GOUVERNEMENT GÉNÉRAL DE L'INDOCHINE]
languages: [fr, vi]
currencies:
  piastre: {unit: Piastre, plural: Piastres, printed: [PIASTRE, PIASTRES, CENTS]}
history: >-
  This private Paris bank issued the piastre of Vietnam, Cambodia and Laos for three quarters of a century. Its notes, lettered in French,
  Chinese, Vietnamese and Khmer, are prized for their soft colors and local scenes.
series:
  - id: vn-indochine
    name: Piastre issues
    years: [1921, 1949]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANQUE DE L'INDOCHINE]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a head.}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The piastre was the money of France's richest Asian colony, founded on rice and rubber. Its notes give their value in French,
      Chinese, Vietnamese and Khmer, and threaten forgers with hard labor for life. Those printed in Paris have the soft watercolor
      look of French money, on thin, crackling paper. Pinholes are usual, since banks pinned notes together in tens.
    types:
      - id: vn-indochine-1
        value: 1
        words: [UNE PIASTRE]
        pick: '48'
        years: [1921, 1931]
        printer: banque-de-france
        estimates: {F: 4, XF: 15, UNC: 45}
        front: {subject: A helmeted woman representing France, colors: [brown, blue]}
        back: {subject: A large dollar sign and Chinese text}
        history: >-
          The piastre descended from the Mexican silver dollar, which explains the sign on the back. This note was issued to replace
          the heavy coin, which people preferred to hoard.
      - id: vn-indochine-1-1932
        value: 1
        words: [UNE PIASTRE]
        pick: '54'
        years: [1932, 1949]
        printer: banque-de-france
        size: [127, 80]
        estimates: {F: 2, XF: 6, UNC: 18}
        front:
          subject: A Vietnamese woman in a turban
          text: [LE PRÉSIDENT, LE DIRECTEUR GÉNÉRAL ADJOINT]
          numerals: [[0.88, 0.12, 0.05, 0.14]]
          name_at: [[0.21, 0.09, 0.58, 0.08]]
          words_at: [[0.31, 0.8, 0.38, 0.1]]
          colors: [yellow, brown, purple]
        back:
          subject: A man carrying baskets of fruit
          text: [東方滙理銀行, GIẤY MỘT ĐỒNG VÀNG]
          name_at: [[0.06, 0.16, 0.06, 0.54]]
          words_at: [[0.45, 0.11, 0.44, 0.08], [0.14, 0.11, 0.09, 0.24]]
        history: >-
          The young woman wears the wrapped headdress of the north. Reprinted after the Second World War, this is the note that French
          soldiers most often brought back from Indochina.
      - id: vn-indochine-5-1936
        value: 5
        words: [CINQ PIASTRES]
        pick: '55'
        years: [1936, 1949]
        printer: banque-de-france
        estimates: {F: 4, XF: 15, UNC: 45}
        front:
          subject: 'A helmeted woman with a lance, representing France'
          numerals: [[0.9, 0.02, 0.08, 0.17]]
          name_at: [[0.31, 0.85, 0.46, 0.09]]
          words_at: [[0.3, 0.04, 0.39, 0.1]]
          colors: [brown, orange, yellow]
        back:
          subject: A Khmer dancer and a tower of Angkor
          text: [東方滙理銀行, GIẤY NĂM ĐỒNG VÀNG]
          name_at: [[0.9, 0.24, 0.06, 0.48]]
          words_at: [[0.28, 0.86, 0.42, 0.08], [0.82, 0.3, 0.07, 0.25]]
        history: >-
          France appears as a helmeted woman crowned with laurel, in the soft colors typical of notes printed in Paris. The note
          was issued from 1936 and again after the Second World War. Its thin paper is seldom found without folds or pinholes.
