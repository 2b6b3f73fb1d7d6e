id: ph-bangko-sentral
name: Bangko Sentral ng Pilipinas
country: Philippines
country_code: PH
region: Asia
widely_held: true
years: [1949, null]
printed_names: [REPUBLIKA NG PILIPINAS, BANGKO SENTRAL NG PILIPINAS, CENTRAL BANK OF THE PHILIPPINES]
languages: [fil, en]
currencies:
  php: {code: PHP, unit: Peso, plural: Pesos, printed: [PISO, PESO, PESOS, CENTAVOS]}
history: >-
  The Central Bank of the Philippines opened in 1949 and was refounded as the Bangko Sentral in 1993. Its notes were in English until
  1969 and have been in Filipino since, signed by the president.
series:
  - id: ph-new-generation
    name: New Generation Currency
    years: [2010, null]
    calendar: gregorian
    tender: current
    printer: bsp-security-plant
    material: cotton-abaca
    size: [160, 66]
    rarity: common
    front: {numerals: [[0.02, 0.04, 0.12, 0.45], [0.8, 0.82, 0.18, 0.14]], text: [REPUBLIKA NG PILIPINAS,
        ANG SALAPING ITO AY BAYARIN NG BANGKO SENTRAL AT PINANANAGUTAN NG REPUBLIKA NG PILIPINAS,
        PINAGPALA ANG BAYAN NA ANG DIYOS AY ANG PANGINOON, Pangulo ng Pilipinas, Tagapangasiwa ng Bangko Sentral],
        name_at: [[0.42, 0.04, 0.37, 0.08]], words_at: [[0.5, 0.86, 0.32, 0.09]]}
    back: {numerals: [[0.02, 0.06, 0.16, 0.15], right], words_at: [[0.45, 0.88, 0.34, 0.09]]}
    serial: {masks: ['@######', '@@######', '@#######', '@@#######'], copies: 2, regions: [[0.03, 0.73, 0.2, 0.11],
        [0.76, 0.08, 0.2, 0.11]]}
    features:
      - {id: watermark, side: front, at: [0.85, 0.5], check: Hold the note up to a light. The watermark shows the portrait and the
          value.}
      - {id: see-through-register, side: front, check: Hold the note up to a light. The marks join to spell Pilipino in the old
          Baybayin script.}
      - {id: ascending-serial, side: front, at: [0.87, 0.14]}
      - {id: raised-print, side: front, at: [0.3, 0.5]}
      - {id: latent-image}
    history: >-
      Launched in December 2010, this series pairs national leaders with the islands' natural wonders, native animals and woven patterns.
      The paper contains Philippine abaca fiber. Each note bears the signature of the sitting president and a year, which makes for
      many varieties. An enhanced version of 2020 added pairs of raised lines at the edges for people with poor sight.
    types:
      - id: ph-new-generation-20
        value: 20
        words: [DALAWAMPUNG PISO]
        pick: '206'
        estimates: {UNC: 1}
        front:
          subject: Manuel Quezon
          text: [MANUEL L. QUEZON]
          numerals: [[0.03, 0.08, 0.12, 0.38], [0.89, 0.84, 0.08, 0.13]]
          name_at: [[0.43, 0.05, 0.34, 0.08]]
          colors: [orange]
        back:
          subject: The Banaue rice terraces and a palm civet
          text: [BANAUE RICE TERRACES]
          numerals: [[0.02, 0.09, 0.09, 0.15], [0.87, 0.08, 0.11, 0.34]]
          words_at: [[0.49, 0.87, 0.28, 0.08]]
        serial:
          masks: ['@######', '@@######', '@#######', '@@#######']
          copies: 2
          regions: [[0.79, 0.08, 0.16, 0.11], [0.04, 0.72, 0.17, 0.11]]
        history: >-
          Quezon, president of the Commonwealth, proclaimed a national language in 1937. The terraces were carved by the
          Ifugao of Luzon. A coin has been replacing this note since 2019.
      - id: ph-new-generation-50
        value: 50
        words: [LIMAMPUNG PISO]
        pick: '207'
        estimates: {UNC: 2}
        front:
          subject: Sergio Osmeña
          text: [SERGIO OSMEÑA]
          numerals: [[0.02, 0.04, 0.12, 0.41], [0.87, 0.83, 0.09, 0.15]]
          name_at: [[0.41, 0.05, 0.36, 0.09]]
          words_at: [[0.51, 0.89, 0.25, 0.08]]
          colors: [red, pink]
        back:
          subject: Taal Lake and a giant trevally
          text: [TAAL LAKE]
          numerals: [[0.03, 0.08, 0.09, 0.15], [0.88, 0.09, 0.1, 0.33]]
          words_at: [[0.49, 0.87, 0.23, 0.08]]
        serial:
          masks: ['@######', '@@######', '@#######', '@@#######']
          copies: 2
          regions: [[0.07, 0.74, 0.15, 0.11], [0.8, 0.09, 0.15, 0.11]]
        history: >-
          Osmeña waded ashore at Leyte with MacArthur in 1944, a scene shown beside him. Taal is a volcano within a
          lake, home to a prized freshwater trevally.
      - id: ph-new-generation-100
        value: 100
        words: [SANDAANG PISO]
        pick: '208'
        estimates: {UNC: 3}
        front:
          subject: Manuel Roxas
          text: [MANUEL A. ROXAS]
          numerals: [[0.03, 0.06, 0.11, 0.49], [0.86, 0.82, 0.11, 0.15]]
          name_at: [[0.42, 0.04, 0.35, 0.08]]
          words_at: [[0.53, 0.88, 0.24, 0.08]]
          colors: [purple, blue]
        back:
          subject: Mayon Volcano and a whale shark
          text: [MAYON VOLCANO]
          numerals: [[0.03, 0.07, 0.11, 0.15], [0.86, 0.08, 0.11, 0.47]]
          words_at: [[0.48, 0.87, 0.22, 0.08]]
        serial:
          masks: ['@######', '@@######', '@#######', '@@#######']
          copies: 2
          regions: [[0.07, 0.73, 0.16, 0.11], [0.81, 0.07, 0.15, 0.11]]
        features:
          - {id: color-shift-thread}
        history: >-
          Roxas was the first president after independence in 1946. The violet was strengthened in 2016 because people
          confused the note with the 1,000, creating two collectible shades.
      - id: ph-new-generation-200
        value: 200
        words: [DALAWANDAANG PISO]
        pick: '209'
        estimates: {UNC: 6}
        front:
          subject: Diosdado Macapagal
          text: [DIOSDADO P. MACAPAGAL]
          numerals: [[0.01, 0.07, 0.13, 0.56], [0.84, 0.83, 0.12, 0.15]]
          name_at: [[0.41, 0.06, 0.35, 0.09]]
          words_at: [[0.45, 0.89, 0.32, 0.08]]
          colors: [green]
        back:
          subject: The Chocolate Hills and a tarsier
          text: [CHOCOLATE HILLS]
          numerals: [[0.03, 0.08, 0.12, 0.14], [0.88, 0.08, 0.11, 0.5]]
          words_at: [[0.49, 0.86, 0.3, 0.08]]
        serial:
          masks: ['@######', '@@######', '@#######', '@@#######']
          copies: 2
          regions: [[0.07, 0.74, 0.16, 0.11], [0.81, 0.1, 0.15, 0.1]]
        features:
          - {id: color-shift-thread}
        history: >-
          Macapagal moved Independence Day to 12 June. The hills and the tiny, huge-eyed tarsier are both sights of
          Bohol. This is the least used value of the series.
      - id: ph-new-generation-500
        value: 500
        words: [LIMANDAANG PISO]
        pick: '210'
        estimates: {UNC: 13}
        front:
          subject: Corazon and Benigno Aquino
          text: [CORAZON C. AQUINO, BENIGNO S. AQUINO JR.]
          numerals: [[0.02, 0.08, 0.12, 0.55], [0.84, 0.82, 0.12, 0.15]]
          name_at: [[0.41, 0.04, 0.36, 0.08]]
          words_at: [[0.49, 0.88, 0.27, 0.08]]
          colors: [yellow]
        back:
          subject: The Puerto Princesa underground river and a parrot
          text: [SUBTERRANEAN RIVER]
          numerals: [[0.02, 0.08, 0.12, 0.15], [0.88, 0.06, 0.1, 0.53]]
          words_at: [[0.49, 0.88, 0.25, 0.08]]
        serial:
          masks: ['@######', '@@######', '@#######', '@@#######']
          copies: 2
          regions: [[0.08, 0.75, 0.15, 0.1], [0.8, 0.09, 0.15, 0.1]]
        features:
          - {id: color-shift-thread}
          - {id: hologram, side: front, at: [0.1, 0.55]}
        history: >-
          Benigno Aquino's murder in 1983 led to the revolution that made his widow president. The first printings were
          signed by their son, putting three Aquinos on one note.
      - id: ph-new-generation-1000
        value: 1000
        words: [SANLIBONG PISO]
        pick: '211'
        estimates: {UNC: 24}
        front:
          subject: 'José Abad Santos, Vicente Lim and Josefa Llanes Escoda'
          text: [JOSE ABAD SANTOS, VICENTE LIM, JOSEFA LLANES ESCODA]
          numerals: [[0.01, 0.08, 0.13, 0.66], [0.81, 0.82, 0.15, 0.13]]
          name_at: [[0.41, 0.05, 0.35, 0.09]]
          words_at: [[0.52, 0.88, 0.24, 0.08]]
          colors: [blue]
        back:
          subject: Tubbataha Reefs and a South Sea pearl
          text: [TUBBATAHA REEFS NATURAL PARK]
          numerals: [[0.03, 0.09, 0.14, 0.15], [0.88, 0.08, 0.1, 0.64]]
          words_at: [[0.49, 0.88, 0.22, 0.08]]
        serial:
          masks: ['@######', '@@######', '@#######', '@@#######']
          copies: 2
          regions: [[0.07, 0.75, 0.15, 0.1], [0.79, 0.09, 0.15, 0.11]]
        features:
          - {id: color-shift-thread}
          - {id: hologram, side: front, at: [0.1, 0.55]}
        history: >-
          A chief justice, a general and the founder of the Girl Scouts were all killed by the Japanese occupiers. Their
          removal from the polymer version caused a public outcry.
  - id: ph-polymer
    name: First Philippine Polymer series
    years: [2022, null]
    calendar: gregorian
    tender: current
    printer: note-printing-australia
    material: polymer
    size: [160, 66]
    rarity: common
    front: {text: [REPUBLIKA NG PILIPINAS,
        ANG SALAPING ITO AY BAYARIN NG BANGKO SENTRAL AT PINANANAGUTAN NG REPUBLIKA NG PILIPINAS, Pangulo ng Pilipinas,
        Tagapangasiwa ng Bangko Sentral]}
    serial: {masks: ['@@#######', '@#######'], copies: 2}
    features:
      - {id: clear-window}
      - {id: ascending-serial}
      - {id: tactile-marks}
    history: >-
      The Philippines tried polymer with a 1,000 peso note in 2022 and extended it to other values at the end of 2024. Native animals
      and flowers take the place of the heroes and presidents on the paper notes, which remain in use beside them. The change was opposed
      by historians and by growers of abaca, the fiber used in the paper.
    types:
      - id: ph-polymer-1000
        value: 1000
        words: [SANLIBONG PISO]
        pick: '241'
        printer: note-printing-australia
        estimates: {UNC: 24}
        front:
          subject: A Philippine eagle and a sampaguita flower
          text: [PHILIPPINE EAGLE]
          numerals: [[0.04, 0.11, 0.08, 0.47], [0.82, 0.85, 0.08, 0.08]]
          name_at: [[0.41, 0.05, 0.34, 0.08]]
          words_at: [[0.52, 0.85, 0.24, 0.08]]
          colors: [blue]
        back:
          subject: Tubbataha Reefs and a South Sea pearl
          text: [TUBBATAHA REEFS NATURAL PARK]
          numerals: [[0.88, 0.07, 0.1, 0.62]]
          words_at: [[0.55, 0.87, 0.22, 0.08]]
        serial: {masks: ['@@#######', '@#######'], copies: 2, regions: [[0.58, 0.25, 0.18, 0.09], [0.05, 0.75, 0.18, 0.1]]}
        history: The critically endangered Philippine eagle is among the largest in the world. The design was voted Bank Note of
          the Year for 2022 by the International Bank Note Society.
      - id: ph-polymer-500
        value: 500
        words: [LIMANDAANG PISO]
        years: [2024, null]
        estimates: {UNC: 13}
        front:
          subject: A Visayan spotted deer
          text: [VISAYAN SPOTTED DEER]
          numerals: [[0.03, 0.1, 0.09, 0.42], [0.82, 0.87, 0.07, 0.08]]
          name_at: [[0.41, 0.05, 0.35, 0.08]]
          words_at: [[0.49, 0.87, 0.27, 0.08]]
          colors: [yellow]
        back:
          subject: The Puerto Princesa underground river and a parrot
          text: [SUBTERRANEAN RIVER]
          numerals: [[0.88, 0.07, 0.1, 0.48]]
          words_at: [[0.55, 0.85, 0.25, 0.09]]
        serial: {masks: ['@@#######', '@#######'], copies: 2, regions: [[0.58, 0.24, 0.19, 0.1], [0.05, 0.76, 0.18, 0.1]]}
        history: The spotted deer survives only in the forests of Panay and Negros. It replaced the Aquinos under a president
          named Marcos, a change that did not go unremarked.
      - id: ph-polymer-100
        value: 100
        words: [SANDAANG PISO]
        years: [2024, null]
        estimates: {UNC: 3}
        front:
          subject: A Palawan peacock-pheasant
          text: [PALAWAN PEACOCK-PHEASANT]
          numerals: [[0.03, 0.11, 0.09, 0.36], [0.81, 0.82, 0.1, 0.13]]
          name_at: [[0.41, 0.05, 0.35, 0.08]]
          words_at: [[0.52, 0.86, 0.24, 0.09]]
          colors: [purple]
        back:
          subject: Mayon Volcano and a whale shark
          text: [MAYON VOLCANO]
          numerals: [[0.88, 0.09, 0.1, 0.46]]
          words_at: [[0.54, 0.86, 0.22, 0.08]]
        serial: {masks: ['@@#######', '@#######'], copies: 2, regions: [[0.58, 0.24, 0.19, 0.1], [0.05, 0.76, 0.18, 0.1]]}
        history: >-
          The peacock-pheasant, with its metallic blue plumage, lives only on Palawan. Mayon's near-perfect cone is kept from the paper
          note, and bird collectors have taken up the new one.
      - id: ph-polymer-50
        value: 50
        words: [LIMAMPUNG PISO]
        pick: '237'
        years: [2024, null]
        estimates: {UNC: 2}
        front:
          subject: A Visayan leopard cat
          text: [VISAYAN LEOPARD CAT]
          numerals: [[0.03, 0.1, 0.07, 0.28], [0.82, 0.81, 0.08, 0.15]]
          name_at: [[0.41, 0.05, 0.35, 0.08]]
          words_at: [[0.5, 0.87, 0.26, 0.08]]
          colors: [red, pink]
        back:
          subject: Taal Lake and a giant trevally
          text: [TAAL LAKE]
          numerals: [[0.88, 0.06, 0.1, 0.35]]
          words_at: [[0.55, 0.86, 0.23, 0.08]]
        serial: {masks: ['@@#######', '@#######'], copies: 2, regions: [[0.58, 0.24, 0.19, 0.1], [0.05, 0.76, 0.18, 0.1]]}
        history: The small leopard cat hunts rats in the sugarcane fields of the central islands. As the cheapest of the polymer
          set, this is the one most often kept as a souvenir.
  - id: ph-new-design
    name: New Design series
    years: [1985, 2013]
    calendar: gregorian
    tender: withdrawn
    printer: bsp-security-plant
    material: paper
    size: [160, 66]
    rarity: common
    front: {text: [REPUBLIKA NG PILIPINAS,
        ANG SALAPING ITO AY BAYARIN NG BANGKO SENTRAL AT PINANANAGUTAN NG REPUBLIKA NG PILIPINAS, Pangulo ng Pilipinas,
        Tagapangasiwa ng Bangko Sentral]}
    serial: {masks: ['@######', '@@######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: colored-fibers}
      - {id: raised-print}
    history: >-
      Introduced in the last months of Ferdinand Marcos's rule, this series outlasted him by thirty years and carries the signatures
      of six presidents. The bank's seal changed in 1993, and years were added later in that decade. Dozens of commemorative overprints
      were made for anniversaries and visits. The notes ceased to be money in 2016 and can no longer be exchanged.
    types:
      - id: ph-new-design-5
        value: 5
        words: [LIMANG PISO]
        pick: '168'
        years: [1985, 1995]
        calendar: none
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: Emilio Aguinaldo
          text: [EMILIO AGUINALDO]
          numerals: [[0.01, 0.06, 0.06, 0.2], [0.93, 0.05, 0.06, 0.15], [0.93, 0.81, 0.06, 0.18], [0.04, 0.85, 0.05, 0.11]]
          name_at: [[0.47, 0.05, 0.44, 0.1]]
          words_at: [[0.57, 0.76, 0.24, 0.1]]
          colors: [green]
        back:
          subject: The declaration of independence at Kawit
          numerals: [[0.02, 0.1, 0.06, 0.17], [0.89, 0.11, 0.08, 0.23], [0.91, 0.8, 0.06, 0.17]]
          words_at: [[0.06, 0.87, 0.26, 0.09]]
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.02, 0.72, 0.18, 0.08], [0.58, 0.22, 0.19, 0.08]]}
        history: Aguinaldo proclaimed independence from Spain at his house in Kawit on 12 June 1898. This last five peso note
          comes with several commemorative overprints, all inexpensive.
      - id: ph-new-design-10
        value: 10
        words: [SAMPUNG PISO]
        pick: '169'
        years: [1985, 1997]
        calendar: none
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: Apolinario Mabini
          text: [APOLINARIO MABINI]
          numerals: [[0.91, 0.06, 0.07, 0.15], [0.06, 0.82, 0.07, 0.13], [0.02, 0.13, 0.07, 0.17]]
          name_at: [[0.46, 0.06, 0.42, 0.09]]
          words_at: [[0.5, 0.77, 0.29, 0.1]]
          colors: [brown]
        back: {subject: Barasoain Church, text: [BARASOAIN]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.07, 0.6, 0.17, 0.09], [0.59, 0.29, 0.18, 0.08]]}
        history: Mabini, paralyzed by polio, was the chief thinker of the revolution and its first prime minister. The congress
          that wrote the constitution of 1899 met in the church.
      - id: ph-new-design-10-1997
        value: 10
        words: [SAMPUNG PISO]
        pick: '187'
        years: [1997, 2001]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: Apolinario Mabini and Andrés Bonifacio
          text: [APOLINARIO MABINI, ANDRES BONIFACIO, KARTILYA NG KATIPUNAN]
          numerals: [[0.91, 0.05, 0.08, 0.15], [0.05, 0.82, 0.08, 0.12], [0.04, 0.12, 0.06, 0.16]]
          name_at: [[0.46, 0.05, 0.43, 0.09]]
          words_at: [[0.58, 0.77, 0.24, 0.09]]
          colors: [brown]
        back:
          subject: Barasoain Church and a Katipunan blood compact
          text: [SIMBAHAN NG BARASOAIN]
          numerals: [[0.02, 0.05, 0.08, 0.16], [0.9, 0.79, 0.08, 0.15], [0.9, 0.07, 0.05, 0.17]]
          words_at: [[0.17, 0.87, 0.3, 0.09]]
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.06, 0.61, 0.18, 0.09], [0.58, 0.29, 0.19, 0.09]]}
        history: Bonifacio, founder of the secret Katipunan society, joined Mabini on the ten for the centenary of the revolution.
          A coin with both men replaced it four years later.
      - id: ph-new-design-20
        value: 20
        words: [DALAWAMPUNG PISO]
        pick: '182'
        years: [1986, 2012]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: Manuel Quezon
          text: [MANUEL L. QUEZON, WIKANG PAMBANSA, SALIGANG BATAS 1935]
          numerals: [[0.91, 0.04, 0.07, 0.15], [0.91, 0.83, 0.07, 0.15], [0.03, 0.83, 0.08, 0.12], [0.03, 0.07, 0.07, 0.28]]
          name_at: [[0.46, 0.05, 0.44, 0.1]]
          words_at: [[0.47, 0.75, 0.36, 0.1]]
          colors: [orange]
        back: {subject: Malacañang Palace, text: [MALAKANYANG]}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.06, 0.65, 0.18, 0.09], [0.61, 0.23, 0.18, 0.08]]}
        history: Quezon was the first Filipino to live in Malacañang, the riverside palace of the Spanish and American governors.
          The note is collected by its long run of dates.
      - id: ph-new-design-50
        value: 50
        words: [LIMAMPUNG PISO]
        pick: '193'
        years: [1987, 2013]
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front:
          subject: Sergio Osmeña
          text: [SERGIO OSMEÑA]
          numerals: [[0.89, 0.04, 0.08, 0.12], [0.01, 0.8, 0.08, 0.13], [0.03, 0.06, 0.05, 0.3]]
          name_at: [[0.44, 0.05, 0.42, 0.09]]
          words_at: [[0.5, 0.72, 0.29, 0.09]]
          colors: [red, pink]
        back: {subject: The old Legislative Building}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.03, 0.67, 0.18, 0.09], [0.68, 0.25, 0.17, 0.09]]}
        history: Osmeña was the first speaker of the Philippine Assembly in 1907. The building became the National Museum, and the
          caption on later printings was changed to say so.
      - id: ph-new-design-100
        value: 100
        words: [SANDAANG PISO]
        pick: '194'
        years: [1987, 2013]
        estimates: {F: 1, XF: 3, UNC: 6}
        front:
          subject: Manuel Roxas
          text: [MANUEL A. ROXAS]
          numerals: [[0.86, 0.04, 0.11, 0.12], [0.01, 0.8, 0.11, 0.13], [0.03, 0.06, 0.07, 0.3]]
          name_at: [[0.44, 0.05, 0.42, 0.09]]
          words_at: [[0.5, 0.72, 0.29, 0.09]]
          colors: [purple]
        back: {subject: The central bank complex in Manila}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.03, 0.67, 0.18, 0.09], [0.68, 0.25, 0.17, 0.09]]}
        history: The American flag comes down beside Roxas as the Philippine flag rises in 1946. A 2005 printing that misspelled
          President Arroyo's name as Arrovo is a sought-after error.
      - id: ph-new-design-200
        value: 200
        words: [DALAWANDAANG PISO]
        pick: '195'
        years: [2002, 2013]
        estimates: {F: 2, XF: 5, UNC: 10}
        front: {subject: Diosdado Macapagal, text: [DIOSDADO P. MACAPAGAL], colors: [green]}
        back: {subject: Gloria Macapagal Arroyo taking her oath}
        history: The note shows a former president on the front and his daughter, the sitting one, on the back, sworn in during
          the protests of 2001. It was always little used.
      - id: ph-new-design-500
        value: 500
        words: [LIMANDAANG PISO]
        pick: '196'
        years: [1987, 2013]
        material: cotton-abaca
        estimates: {F: 4, XF: 9, UNC: 20}
        front:
          subject: Benigno Aquino Jr.
          text: [BENIGNO S. AQUINO, THE FILIPINO IS WORTH DYING FOR, Faith in our people, and faith in God]
          numerals: [[0.01, 0.05, 0.14, 0.14], [0.85, 0.05, 0.13, 0.13]]
          name_at: [[0.44, 0.05, 0.4, 0.1]]
          words_at: [[0.53, 0.78, 0.32, 0.09]]
          colors: [yellow, black]
        back: {subject: Scenes from Aquino's life}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.01, 0.64, 0.17, 0.09], [0.64, 0.27, 0.17, 0.09]]}
        history: A 500 with Marcos's portrait was ready when he fell in 1986. It was scrapped for this one of his murdered rival,
          in the yellow of the protest movement.
      - id: ph-new-design-1000
        value: 1000
        words: [SANLIBONG PISO]
        pick: '197'
        years: [1991, 2012]
        estimates: {F: 8, XF: 15, UNC: 35}
        front: {subject: 'José Abad Santos, Vicente Lim and Josefa Llanes Escoda', colors: [blue], text: [JOSE ABAD SANTOS,
            VICENTE LIM, JOSEFA LLANES ESCODA]}
        back: {subject: The Banaue rice terraces and the Manunggul jar}
        history: A chief justice, a general and the founder of the Girl Scouts were all killed for resisting the Japanese
          occupation. Most of these notes were turned in before demonetization, leaving few for collectors.
  - id: ph-bagong-lipunan
    name: Pilipino and Bagong Lipunan series
    years: [1969, 1985]
    calendar: none
    tender: withdrawn
    printer: bsp-security-plant
    material: paper
    size: [160, 66]
    rarity: common
    front:
      text: [REPUBLIKA NG PILIPINAS, BANGKO SENTRAL NG PILIPINAS, Pangulo ng Pilipinas, Tagapangasiwa ng Bangko Sentral,
        ANG SALAPING PAPEL NA ITO AY ISANG BAYARIN NG BANGKO SENTRAL,
        AT LUBOS NA PINANANAGUTAN NG PAMAHALAAN NG REPUBLIKA NG PILIPINAS,
        ANG PAPEL NA ITO AY SALAPING UMIIRAL SA PILIPINAS AT PAMBAYAD SA LAHAT NG URI NG PAGKAKAUTANG, '1949']
    serial: {masks: ['@######', '@@######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      In 1969 the peso became the piso, as Filipino replaced English on the notes. After Ferdinand Marcos declared martial law in 1972,
      the designs were marked Ang Bagong Lipunan, the New Society, which was his name for the regime. Every note of these years bears
      his signature. They were demonetized in the 1990s and survive in large numbers in family drawers.
    types:
      - id: ph-bagong-lipunan-1
        value: 1
        words: [ISANG PISO]
        pick: '142'
        years: [1969, 1973]
        printer: de-la-rue-and-giesecke
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: José Rizal
          text: [RIZAL, JOSE RIZAL]
          numerals: [[0.05, 0.15, 0.09, 0.29], [0.84, 0.64, 0.09, 0.23]]
          name_at: [[0.32, 0.09, 0.46, 0.09]]
          words_at: [[0.42, 0.8, 0.25, 0.14]]
          colors: [blue, gray]
        back:
          subject: The declaration of independence in 1898
          numerals: [[0.09, 0.22, 0.06, 0.23], [0.87, 0.69, 0.06, 0.18]]
          words_at: [[0.84, 0.11, 0.12, 0.08], [0.07, 0.83, 0.13, 0.08]]
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.06, 0.85, 0.18, 0.08], [0.78, 0.18, 0.18, 0.09]]}
        history: Rizal's novels awakened Filipino nationalism, and Spain executed him in 1896. This was the last one peso note,
          replaced by a coin before the New Society slogan appeared.
      - id: ph-bagong-lipunan-2
        value: 2
        words: [DALAWANG PISO]
        pick: '159'
        years: [1973, 1985]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front:
          subject: José Rizal
          text: [RIZAL, ANG BAGONG LIPUNAN, JOSE RIZAL]
          numerals: [[0.07, 0.19, 0.07, 0.16], [0.07, 0.67, 0.07, 0.16], [0.84, 0.38, 0.08, 0.21]]
          name_at: [[0.33, 0.03, 0.46, 0.09]]
          words_at: [[0.36, 0.83, 0.38, 0.1]]
          colors: [blue]
        back:
          subject: The declaration of independence in 1898
          numerals: [[0.11, 0.23, 0.07, 0.2], [0.87, 0.18, 0.06, 0.17], [0.04, 0.75, 0.06, 0.16], [0.91, 0.75, 0.05, 0.17]]
          words_at: [[0.4, 0.85, 0.39, 0.1]]
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.14, 0.85, 0.15, 0.07], [0.81, 0.08, 0.16, 0.07]]}
        history: Rizal moved to the two when the one peso note was dropped. A version overprinted for Pope John Paul II's visit in
          1981 is a popular and cheap commemorative.
      - id: ph-bagong-lipunan-5
        value: 5
        words: [LIMANG PISO]
        pick: '160'
        years: [1973, 1985]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: Andrés Bonifacio
          text: [BONIFACIO, ANG BAGONG LIPUNAN, ANDRES BONIFACIO]
          numerals: [[0.05, 0.05, 0.06, 0.17], [0.86, 0.23, 0.07, 0.17], [0.06, 0.71, 0.05, 0.14]]
          name_at: [[0.19, 0.02, 0.63, 0.1]]
          words_at: [[0.39, 0.84, 0.41, 0.09]]
          colors: [green]
        back: {subject: Members of the Katipunan signing in blood}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.13, 0.82, 0.18, 0.08], [0.82, 0.01, 0.17, 0.09]]}
        history: Bonifacio, a warehouse clerk, began the revolution of 1896. Recruits to his secret society signed their oath in
          their own blood, as the back of the note shows.
      - id: ph-bagong-lipunan-10
        value: 10
        words: [SAMPUNG PISO]
        pick: '161'
        years: [1973, 1985]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: Apolinario Mabini
          text: [MABINI, ANG BAGONG LIPUNAN]
          name_at: [[0.19, 0.02, 0.63, 0.1]]
          words_at: [[0.39, 0.84, 0.41, 0.09]]
          colors: [brown]
        back: {subject: Barasoain Church}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.13, 0.82, 0.18, 0.08], [0.82, 0.01, 0.17, 0.09]]}
        history: Mabini drafted the decrees of the first republic, whose congress met in this church at Malolos. An overprint of
          1981 marks Marcos's inauguration and adds his portrait.
      - id: ph-bagong-lipunan-20
        value: 20
        words: [DALAWAMPUNG PISO]
        pick: '162'
        years: [1973, 1985]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: Manuel Quezon, text: [QUEZON, ANG BAGONG LIPUNAN], colors: [orange]}
        back: {subject: Malacañang Palace}
        history: Quezon led the Commonwealth from 1935 and died in wartime exile in New York State. The palace on the back was the
          Marcos family's home throughout this note's life.
      - id: ph-bagong-lipunan-50
        value: 50
        words: [LIMAMPUNG PISO]
        pick: '163'
        years: [1973, 1985]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Sergio Osmeña, text: [OSMEÑA, ANG BAGONG LIPUNAN], colors: [red]}
        back: {subject: The Legislative Building}
        history: >-
          Osmeña restored civil government after the liberation. The legislature pictured here was padlocked under martial law. An overprint
          of 1978 honors the centenary of his birth.
      - id: ph-bagong-lipunan-100
        value: 100
        words: [SANDAANG PISO]
        pick: '164'
        years: [1973, 1985]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Manuel Roxas, colors: [purple], text: [ROXAS, ANG BAGONG LIPUNAN]}
        back: {subject: The central bank's buildings in Manila}
        history: >-
          Roxas, first president of the independent republic, takes the highest value of the martial law years. The back was
          changed during the series to show the bank's new headquarters.
      - id: ph-bagong-lipunan-5-1969
        value: 5
        words: [LIMANG PISO]
        pick: '143'
        years: [1969, 1973]
        printer: de-la-rue-and-giesecke
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: Andrés Bonifacio
          text: [BONIFACIO]
          numerals: [[0.06, 0.05, 0.05, 0.15], [0.84, 0.25, 0.07, 0.18], [0.06, 0.73, 0.05, 0.15]]
          name_at: [[0.18, 0.04, 0.63, 0.09]]
          words_at: [[0.39, 0.86, 0.4, 0.09]]
          colors: [green]
        back: {subject: Members of the Katipunan signing in blood}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.03, 0.9, 0.14, 0.08], [0.83, 0.04, 0.14, 0.07]]}
        history: >-
          The founder of the Katipunan moved to the five when the notes changed to Filipino. This first version lacks the New
          Society slogan, which was added over the watermark area later.
      - id: ph-bagong-lipunan-10-1969
        value: 10
        words: [SAMPUNG PISO]
        pick: '144'
        years: [1969, 1973]
        printer: de-la-rue-and-giesecke
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: Apolinario Mabini
          text: [MABINI]
          name_at: [[0.18, 0.04, 0.63, 0.09]]
          words_at: [[0.39, 0.86, 0.4, 0.09]]
          colors: [brown]
        back: {subject: Barasoain Church}
        serial: {masks: ['@######', '@@######'], copies: 2, regions: [[0.03, 0.9, 0.14, 0.08], [0.83, 0.04, 0.14, 0.07]]}
        history: >-
          Mabini and the church at Malolos had shared the one peso note of the English series before moving to the ten. Printings
          from before martial law carry no New Society slogan.
      - id: ph-bagong-lipunan-20-1969
        value: 20
        words: [DALAWAMPUNG PISO]
        pick: '145'
        years: [1969, 1973]
        printer: de-la-rue-and-giesecke
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Manuel Quezon, colors: [orange, brown], text: [QUEZON]}
        back: {subject: Malacañang Palace}
        history: >-
          Quezon, who made Tagalog the basis of the national language, fittingly appears on the first twenty worded in it. The
          note was called in soon after martial law was declared.
      - id: ph-bagong-lipunan-50-1969
        value: 50
        words: [LIMAMPUNG PISO]
        pick: '146'
        years: [1969, 1973]
        printer: de-la-rue-and-giesecke
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Sergio Osmeña, colors: [red], text: [OSMEÑA]}
        back: {subject: The Legislative Building}
        history: >-
          Osmeña began his long stay on the red fifty with this note. It circulated for only a few years before the version marked
          Ang Bagong Lipunan replaced it.
      - id: ph-bagong-lipunan-100-1969
        value: 100
        words: [SANDAANG PISO]
        pick: '147'
        years: [1969, 1973]
        printer: de-la-rue-and-giesecke
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: Manuel Roxas, colors: [purple], text: [ROXAS]}
        back: {subject: The old central bank building}
        history: >-
          The top value of the first Filipino-language series shows the bank's early home in the walled city of Manila. It was a
          large sum then, so few were saved unused.
  - id: ph-english
    name: English series
    years: [1949, 1969]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [160, 66]
    rarity: common
    front: {text: [CENTRAL BANK OF THE PHILIPPINES, THIS NOTE IS A LIABILITY OF THE CENTRAL BANK, FULLY GUARANTEED BY THE
            GOVERNMENT OF THE REPUBLIC OF THE PHILIPPINES]}
    serial: {masks: ['@######', '@@######'], copies: 2}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: seal}
    history: >-
      The new Central Bank's first notes of its own design were engraved in London and worded entirely in English, a legacy of American
      rule. They kept the size of the old colonial notes while replacing American presidents with Filipino patriots. The series is undated
      apart from 1949 on the seal, and is collected by the signatures of presidents from Quirino to Marcos.
    types:
      - id: ph-english-1
        value: 1
        words: [ONE PESO]
        pick: '133'
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Apolinario Mabini, text: [MABINI], colors: [black, yellow, gray]}
        back: {subject: Barasoain Church, text: [BARASOAIN CHURCH]}
        history: >-
          Mabini, called the brains of the revolution, was exiled to Guam by the Americans. The earliest printing, with the word GENUINE
          in the underprint, is worth far more than the rest.
      - id: ph-english-2
        value: 2
        words: [TWO PESOS]
        pick: '134'
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: José Rizal, text: [RIZAL], colors: [black, blue]}
        back: {subject: Magellan landing in the Philippines}
        history: >-
          The national hero, an eye surgeon and novelist, faces the arrival of Magellan in 1521, which opened three centuries of Spanish
          rule. Late signatures are common in new condition.
      - id: ph-english-5
        value: 5
        words: [FIVE PESOS]
        pick: '135'
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: Marcelo del Pilar and Graciano López Jaena, text: [DEL PILAR, LOPEZ JAENA], colors: [black, yellow]}
        back: {subject: The newspaper La Solidaridad, text: [LA SOLIDARIDAD]}
        history: The two journalists edited La Solidaridad in Spain, campaigning for reform in the colony, and both died there in
          poverty in 1896. Few notes anywhere picture a newspaper.
      - id: ph-english-10
        value: 10
        words: [TEN PESOS]
        pick: '136'
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: 'Fathers Gómez, Burgos and Zamora', text: [BURGOS, GOMEZ, ZAMORA], colors: [black, brown]}
        back: {subject: The Urdaneta and Legazpi monument}
        history: The three priests were garroted in 1872 on a false charge of mutiny, and Rizal dedicated a novel to them. The
          triple portrait is the most striking of the series.
      - id: ph-english-20
        value: 20
        words: [TWENTY PESOS]
        pick: '137'
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: Andrés Bonifacio and Emilio Jacinto, text: [BONIFACIO, JACINTO], colors: [black, orange, yellow]}
        back: {subject: The Katipunan's code and the Balintawak monument}
        history: Bonifacio founded the Katipunan and the young Jacinto wrote its code of conduct. With the higher values withdrawn
          in the late 1950s, this became a mainstay of trade.
      - id: ph-english-50
        value: 50
        words: [FIFTY PESOS]
        pick: '138'
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Antonio Luna, colors: [black, red, pink], text: [LUNA]}
        back: {subject: The blood compact of Sikatuna and Legazpi}
        history: >-
          General Luna commanded the republic's army against the Americans until rivals murdered him in 1899. The back follows a
          painting by his brother Juan of a pact sealed on Bohol in 1565.
      - id: ph-english-100
        value: 100
        words: [ONE HUNDRED PESOS]
        pick: '139'
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: 'Melchora Aquino, known as Tandang Sora', colors: [black, yellow], text: [TANDANG SORA]}
        back: {subject: Regimental flags of the revolution}
        history: >-
          Tandang Sora was in her eighties when she fed and nursed the rebels of 1896, and Spain deported her for it. Unused
          stocks of the note later reached collectors.
