id: jp-bank-of-japan
name: Bank of Japan
country: Japan
country_code: JP
region: Asia
widely_held: true
years: [1882, null]
printed_names: [日本銀行券, 日本銀行, NIPPON GINKO, 日本銀行兌換券]
languages: [ja]
currencies:
  jpy: {code: JPY, unit: Yen, plural: Yen, printed: [円, 圓, YEN, 錢]}
history: >-
  Founded in 1882, the Bank of Japan issued its first notes in 1885. They carry no date and are authenticated by the governor's red
  seal instead of a signature. Most issues since 1946 remain valid.
number_words: {壱万: 10000, 五千: 5000, 弐千: 2000, 壹: 1, 拾: 10}
series:
  - id: jp-series-f
    name: Series F
    years: [2024, null]
    calendar: none
    tender: current
    printer: japan-printing-bureau
    material: mitsumata
    rarity: common
    front: {text: [日本銀行券, 日本銀行, BANK OF JAPAN, 国立印刷局製造], numerals: [[0.1, 0.3, 0.4, 0.32], bottom-right],
        words_at: [[0.02, 0.02, 0.35, 0.14]]}
    back: {text: [NIPPON GINKO], numerals: [[0.64, 0.03, 0.34, 0.29], [0.02, 0.82, 0.16, 0.13]],
        name_at: [[0.11, 0.06, 0.43, 0.1]]}
    serial: {masks: ['@@######@@'], copies: 2, regions: [[0.07, 0.16, 0.32, 0.09], [0.6, 0.82, 0.25, 0.09]]}
    features:
      - {id: watermark, side: front, at: [0.5, 0.5], check: 'Hold the note up to a light. The watermark shows the same portrait, against
          fine patterns.'}
      - {id: hologram, side: front, check: Tilt the note. The three-dimensional portrait in the hologram turns its head.}
      - {id: raised-print, side: front, at: [0.72, 0.5]}
      - {id: tactile-marks}
      - {id: latent-image}
      - {id: microprint}
    history: >-
      Issued on 3 July 2024, Series F honors three builders of modern Japan in business, education and medicine. It was the first in
      the world to use holographic portraits that turn as the note is tilted. Large Western numerals replaced Chinese characters as
      the most prominent statement of value, and the bank's name appears in English for the first time.
    types:
      - id: jp-series-f-1000
        value: 1000
        words: [千円]
        size: [150, 76]
        estimates: {UNC: 10}
        front: {subject: Kitasato Shibasaburo, text: [北里柴三郎], colors: [blue, gray, brown], numerals: [[0.11, 0.3, 0.21, 0.26],
            [0.85, 0.82, 0.12, 0.12]]}
        back: {subject: Hokusai's Great Wave off Kanagawa}
        features:
          - {id: hologram, side: front, at: [0.17, 0.8], check: Tilt the note. The portrait in the patch turns its head.}
        history: Kitasato grew the tetanus bacillus in pure culture and developed a serum against it. Hokusai's wave on the back
          has made the note a popular souvenir abroad.
      - id: jp-series-f-5000
        value: 5000
        words: [五千円]
        size: [156, 76]
        estimates: {UNC: 42}
        front:
          subject: Tsuda Umeko
          text: [津田梅子]
          numerals: [[0.39, 0.33, 0.23, 0.22], [0.84, 0.78, 0.13, 0.14]]
          name_at: [[0.39, 0.16, 0.23, 0.08], [0.44, 0.55, 0.13, 0.09]]
          words_at: [[0.02, 0.05, 0.19, 0.11]]
          colors: [purple, brown, gray]
        back: {subject: Wisteria}
        serial: {masks: ['@@######@@'], copies: 2, regions: [[0.07, 0.18, 0.21, 0.07], [0.63, 0.83, 0.2, 0.07]]}
        features:
          - {id: watermark, side: front, at: [0.16, 0.55], check: 'Hold the note up to a light. The watermark shows the same portrait,
              against fine patterns.'}
          - {id: hologram, side: front, at: [0.33, 0.5], check: Tilt the note. The portrait in the stripe turns its head.}
        history: Tsuda was sent to study in the United States at six and founded a women's college in Tokyo in 1900. Serials that
          begin and end with AA are sought.
      - id: jp-series-f-10000
        value: 10000
        words: [壱万円]
        size: [160, 76]
        estimates: {UNC: 80}
        front:
          subject: Shibusawa Eiichi
          text: [渋沢栄一]
          numerals: [[0.17, 0.32, 0.26, 0.24], [0.84, 0.81, 0.13, 0.12]]
          name_at: [[0.42, 0.07, 0.22, 0.08], [0.24, 0.54, 0.14, 0.09]]
          words_at: [[0.17, 0.05, 0.21, 0.11]]
          colors: [brown]
        back: {subject: Tokyo Station, colors: [brown, red]}
        serial: {masks: ['@@######@@'], copies: 2, regions: [[0.18, 0.18, 0.21, 0.07], [0.63, 0.83, 0.21, 0.07]]}
        features:
          - {id: watermark, side: front, at: [0.54, 0.5], check: 'Hold the note up to a light. The watermark shows the same portrait,
              against fine patterns.'}
          - {id: hologram, side: front, at: [0.12, 0.5], check: Tilt the note. The portrait in the stripe turns its head.}
        history: Shibusawa helped to found some 500 companies, including Japan's first modern bank. He ended Fukuzawa's forty
          years on this value; the red-brick station dates from 1914.
  - id: jp-series-e
    name: Series E
    years: [2004, 2024]
    calendar: none
    tender: current
    printer: japan-printing-bureau
    material: mitsumata
    rarity: common
    front: {numerals: [[0.02, 0.03, 0.14, 0.13], [0.85, 0.03, 0.13, 0.13]], text: [日本銀行券, 日本銀行, 国立印刷局製造],
        name_at: [[0.04, 0.29, 0.26, 0.36]], words_at: [[0.04, 0.39, 0.26, 0.15]]}
    back: {text: [NIPPON GINKO], numerals: [top-right, bottom-left], name_at: [top]}
    serial: {masks: ['@######@', '@@######@'], copies: 2, regions: [[0.09, 0.17, 0.26, 0.1], [0.62, 0.85, 0.22, 0.09]]}
    features:
      - {id: watermark, side: front, at: [0.5, 0.5], check: Hold the note up to a light. The watermark shows the same portrait.}
      - {id: raised-print, side: front, at: [0.76, 0.5]}
      - {id: latent-image}
      - {id: iridescent-band}
      - {id: microprint}
    history: >-
      A surge of forgeries made with scanners and home printers led Japan to replace its notes in November 2004. Series E kept the familiar
      sizes and added holograms on the high values, pearl ink and watermark bars. The notes are undated; when the serial combinations
      ran out, the printing bureau changed the color of the numbers, which collectors treat as varieties.
    types:
      - id: jp-series-e-1000
        value: 1000
        words: [千円, 1000 YEN]
        pick: '104'
        size: [150, 76]
        estimates: {UNC: 10}
        front: {subject: Noguchi Hideyo, text: [野口英世], colors: [gray, blue, brown]}
        back: {subject: 'Mount Fuji, Lake Motosu and cherry blossom', numerals: [[0.83, 0.06, 0.14, 0.13],
            [0.1, 0.79, 0.13, 0.12]], name_at: [[0.22, 0.06, 0.54, 0.12]]}
        history: Noguchi, a farmer's son with a badly burned hand, became a bacteriologist in New York and died studying yellow
          fever in Accra. Serials come in black, brown and navy.
      - id: jp-series-e-5000
        value: 5000
        words: [五千円, 5000 YEN]
        pick: '105'
        size: [156, 76]
        estimates: {UNC: 42}
        front:
          subject: Higuchi Ichiyo
          text: [樋口一葉]
          numerals: [[0.02, 0.03, 0.14, 0.16], [0.84, 0.03, 0.14, 0.16]]
          name_at: [[0.09, 0.31, 0.24, 0.09]]
          words_at: [[0.07, 0.41, 0.27, 0.14]]
          colors: [purple, brown, gray]
        back: {subject: Ogata Korin's Irises, numerals: [[0.02, 0.06, 0.14, 0.15], [0.83, 0.06, 0.14, 0.15]],
            name_at: [[0.3, 0.08, 0.36, 0.1]]}
        serial: {masks: ['@######@', '@@######@'], copies: 2, regions: [[0.15, 0.2, 0.18, 0.08], [0.66, 0.85, 0.17, 0.08]]}
        features:
          - {id: hologram, side: front, at: [0.11, 0.82]}
        history: Higuchi wrote her stories of Tokyo's poor before dying of tuberculosis at 24. The irises come from a gilded
          folding screen painted in the early 1700s.
      - id: jp-series-e-10000
        value: 10000
        words: [壱万円, 10000 YEN]
        pick: '106'
        size: [160, 76]
        estimates: {UNC: 80}
        front:
          subject: Fukuzawa Yukichi
          text: [福沢諭吉]
          numerals: [[0.02, 0.04, 0.13, 0.15], [0.84, 0.04, 0.14, 0.15]]
          name_at: [[0.04, 0.3, 0.24, 0.08]]
          words_at: [[0.04, 0.4, 0.25, 0.14]]
          colors: [brown]
        back: {subject: The phoenix of Byodo-in temple, colors: [brown, olive], numerals: [[0.82, 0.05, 0.15, 0.13],
            [0.03, 0.82, 0.15, 0.13]], name_at: [[0.18, 0.06, 0.49, 0.12]]}
        serial: {masks: ['@######@', '@@######@'], copies: 2, regions: [[0.09, 0.21, 0.19, 0.07], [0.65, 0.86, 0.18, 0.07]]}
        features:
          - {id: hologram, side: front, at: [0.11, 0.82]}
        history: Fukuzawa, founder of Keio University, was the only figure kept from the previous series. The bronze phoenix comes
          from the roof of an eleventh-century hall at Uji.
  - id: jp-series-d
    name: Series D
    years: [1984, 2004]
    calendar: none
    tender: current
    printer: japan-printing-bureau
    material: mitsumata
    rarity: common
    front: {text: [日本銀行券, 日本銀行, 大蔵省印刷局製造], numerals: [top-left, top-right], name_at: [left], words_at: [left]}
    back: {text: [NIPPON GINKO], name_at: [top]}
    serial: {masks: ['@######@', '@@######@'], copies: 2, regions: [top-left, bottom-right]}
    features:
      - {id: watermark, side: front, at: [0.5, 0.5], check: Hold the note up to a light. The watermark shows the main subject of
          the front.}
      - {id: raised-print}
      - {id: tactile-marks}
    history: >-
      In November 1984 Japan replaced the statesmen on its notes with writers and educators, and cut all values to the same height.
      These were the notes of the bubble economy and the slump that followed. Microprinting was added in 1993, along with brown serial
      numbers. They are still valid, though machines no longer take most of them.
    types:
      - id: jp-series-d-1000
        value: 1000
        words: [千円, 1000 YEN]
        pick: '100'
        size: [150, 76]
        estimates: {UNC: 13}
        front:
          subject: Natsume Soseki
          text: [夏目漱石]
          numerals: [[0.01, 0.03, 0.14, 0.16], [0.84, 0.03, 0.15, 0.16]]
          name_at: [[0.1, 0.23, 0.28, 0.08]]
          words_at: [[0.14, 0.39, 0.21, 0.19]]
          colors: [gray, blue, brown]
        back: {subject: Two red-crowned cranes}
        varieties:
          - {name: Without microprinting, pick: '97'}
          - {name: With microprinting, pick: '100'}
        serial: {masks: ['@######@', '@@######@'], copies: 2, regions: [[0.16, 0.12, 0.19, 0.07], [0.59, 0.83, 0.2, 0.07]]}
        history: Soseki wrote I Am a Cat and Kokoro. Collectors seek his note with serials in four colors, black, blue, brown and
          green, and with three successive printer's imprints.
      - id: jp-series-d-2000
        value: 2000
        words: [弐千円, 2000 YEN]
        pick: '103'
        years: [2000, 2003]
        commemorative: true
        size: [154, 76]
        estimates: {UNC: 20}
        front: {subject: The Shureimon gate in Okinawa, text: [守礼門], colors: [green, gray], numerals: [[0.03, 0.03, 0.18, 0.11],
            [0.86, 0.04, 0.12, 0.14]], name_at: [[0.03, 0.3, 0.26, 0.35]], words_at: [[0.03, 0.4, 0.26, 0.15]]}
        back: {subject: A scene from The Tale of Genji and Murasaki Shikibu, text: [源氏物語, 紫式部],
            numerals: [[0.84, 0.03, 0.14, 0.13], [0.03, 0.81, 0.14, 0.15], [0.42, 0.85, 0.2, 0.12]],
            name_at: [[0.17, 0.03, 0.48, 0.13]]}
        features:
          - {id: color-shift-ink, side: front, at: [0.92, 0.1], check: Tilt the note. The value at upper right turns from
              blue-green to purple.}
          - {id: latent-image}
        history: Issued for the year 2000 and the Okinawa G8 summit, this value never caught on except in Okinawa itself. Visitors
          often keep one as a curiosity.
      - id: jp-series-d-5000
        value: 5000
        words: [五千円, 5000 YEN]
        pick: '101'
        size: [155, 76]
        estimates: {UNC: 48}
        front: {subject: Nitobe Inazo, text: [新渡戸稲造], colors: [purple, brown, gray]}
        back: {subject: Mount Fuji reflected in Lake Motosu}
        varieties:
          - {name: Without microprinting, pick: '98'}
          - {name: With microprinting, pick: '101'}
        history: Nitobe wrote Bushido in English and served as an under-secretary-general of the League of Nations. The globe
          beside him shows the Pacific, which he hoped to bridge.
      - id: jp-series-d-10000
        value: 10000
        words: [壱万円, 10000 YEN]
        pick: '102'
        size: [160, 76]
        estimates: {UNC: 90}
        front:
          subject: Fukuzawa Yukichi
          text: [福沢諭吉]
          numerals: [[0.02, 0.04, 0.13, 0.15], [0.84, 0.04, 0.14, 0.15]]
          name_at: [[0.04, 0.3, 0.24, 0.08]]
          words_at: [[0.04, 0.4, 0.25, 0.14]]
          colors: [brown]
        back: {subject: A pair of green pheasants}
        varieties:
          - {name: Without microprinting, pick: '99'}
          - {name: With microprinting, pick: '102'}
        serial: {masks: ['@######@', '@@######@'], copies: 2, regions: [[0.09, 0.21, 0.19, 0.07], [0.65, 0.86, 0.18, 0.07]]}
        history: Fukuzawa urged Meiji Japan to learn from the West, and his name became slang for this note. The pheasants,
          Japan's national bird, distinguish it from its 2004 successor.
  - id: jp-series-c
    name: Series C
    years: [1957, 1994]
    calendar: none
    tender: current
    printer: japan-printing-bureau
    material: mitsumata
    rarity: common
    front: {text: [日本銀行券, 日本銀行, 大蔵省印刷局製造]}
    back: {text: [NIPPON GINKO]}
    serial: {masks: ['@######@', '@@######@'], copies: 2}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      Series C accompanied Japan's years of fastest growth, from the late 1950s through the Tokyo Olympics to the early 1980s. Rising
      wages called for the first 5,000 and 10,000 yen notes, large sheets with finely engraved portraits of statesmen. All four values
      are still legal tender, and so many were put away that only flawless examples or special serials earn much premium.
    types:
      - id: jp-series-c-500
        value: 500
        words: [五百円, 500 YEN]
        pick: '95'
        years: [1969, 1994]
        size: [159, 72]
        estimates: {VF: 4, UNC: 8}
        front: {subject: Iwakura Tomomi, text: [岩倉具視], colors: [blue], name_at: [top, center], words_at: [center]}
        back: {subject: Mount Fuji}
        history: Iwakura led the mission that toured America and Europe from 1871 to study their institutions. A coin introduced
          in 1982 made this the last 500 yen note.
      - id: jp-series-c-1000
        value: 1000
        words: [千円, 1000 YEN]
        pick: '96'
        years: [1963, 1986]
        size: [164, 76]
        estimates: {VF: 7, UNC: 15}
        front: {subject: Ito Hirobumi, text: [伊藤博文], colors: [olive, brown], name_at: [top, center], words_at: [center]}
        back: {subject: The Bank of Japan}
        history: Ito was Japan's first prime minister. His note was introduced after a run of skilled forgeries that was never
          solved; black serials are earlier than blue ones.
      - id: jp-series-c-5000
        value: 5000
        words: [五千円, 5000 YEN]
        pick: '93'
        years: [1957, 1986]
        size: [169, 80]
        estimates: {VF: 34, UNC: 60}
        front: {subject: Prince Shotoku, text: [聖徳太子], colors: [green, olive]}
        back: {subject: The Bank of Japan}
        history: Prince Shotoku, the regent who promoted Buddhism around the year 600, is placed at the center, unusually for a
          Japanese note. Single-letter prefixes are the early ones.
      - id: jp-series-c-10000
        value: 10000
        words: [壱万円, 10000 YEN]
        pick: '94'
        years: [1958, 1986]
        size: [174, 84]
        estimates: {VF: 66, UNC: 100}
        front: {subject: Prince Shotoku, text: [聖徳太子], colors: [brown, olive]}
        back: {subject: Phoenixes in an ornamental frame}
        history: When it appeared, this note was close to a graduate's monthly starting pay. Its watermark shows the Hall of
          Dreams at Horyu-ji, the temple that the prince founded.
  - id: jp-postwar
    name: Series A and B
    years: [1946, 1974]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front: {text: [日本銀行券, 日本銀行]}
    features:
      - {id: guilloche}
      - {id: seal}
    history: >-
      In February 1946 the government froze bank deposits and replaced all notes to fight postwar inflation. The hurried Series A was
      designed under the eye of the occupation authorities, who rejected militarist subjects, and much of it was printed by private
      firms. The better-made Series B followed from 1950. Huge numbers survive, many brought home by American servicemen.
    types:
      - id: jp-postwar-0.05
        value: 0.05
        numeral: '5'
        label: 5 Sen
        words: [五銭, 五錢]
        pick: '83'
        years: [1948, 1953]
        tender: withdrawn
        printer: japan-printing-bureau-and-contractors
        size: [94, 48]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Plum blossom, colors: [gray, yellow]}
        back: {subject: An ornamental frame}
        history: The smallest note that the bank has issued was nearly worthless on arrival. It lost its value at the end of 1953,
          when fractions of a yen were abolished.
      - id: jp-postwar-0.1
        value: 0.1
        numeral: '10'
        label: 10 Sen
        words: [拾銭, 拾錢]
        pick: '84'
        years: [1947, 1953]
        tender: withdrawn
        printer: japan-printing-bureau-and-contractors
        size: [100, 52]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Doves, colors: [gray, blue]}
        back: {subject: The Diet Building, colors: [red]}
        history: Doves of peace and the parliament building announced the new Japan in the year that its constitution took effect.
          The note was demonetized with the sen in 1953.
      - id: jp-postwar-1
        value: 1
        words: [壹圓, 1 YEN]
        pick: '85'
        years: [1946, 1958]
        printer: japan-printing-bureau-and-contractors
        size: [124, 68]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Ninomiya Sontoku and a cockerel, colors: [brown, black]}
        back: {subject: An ornamental frame, colors: [blue]}
        history: Ninomiya was a self-taught farmer and reformer, held up to schoolchildren as a model of thrift. The last two
          digits of the block number identify the printing plant.
      - id: jp-postwar-5
        value: 5
        words: [五圓]
        pick: '86'
        years: [1946, 1955]
        printer: japan-printing-bureau-and-contractors
        size: [132, 68]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A guilloché pattern, colors: [green, brown]}
        back: {subject: An ornamental frame}
        history: With no portrait or scene at all, this plain design shows the haste of the 1946 exchange. It is met less often
          than the one and ten yen notes.
      - id: jp-postwar-10
        value: 10
        words: [拾圓]
        pick: '87'
        years: [1946, 1955]
        printer: japan-printing-bureau-and-contractors
        size: [140, 76]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: The Diet Building, colors: [gray, black]}
        back: {subject: Ornamental rosettes, colors: [green]}
        history: Designed by the private printer Toppan, this note drew rumors that its layout spelled out the characters for
          America. The story still helps it to sell.
      - id: jp-postwar-100-shotoku
        value: 100
        words: [百圓]
        pick: '89'
        years: [1946, 1956]
        printer: japan-printing-bureau-and-contractors
        size: [162, 93]
        estimates: {F: 2, XF: 5, UNC: 15}
        front: {subject: Prince Shotoku and the Hall of Dreams, colors: [black, purple, brown]}
        back: {subject: Horyu-ji temple}
        history: To save time the bank reused a prewar design, adding a red ornament to mark it as new yen. Prince Shotoku was
          acceptable to the occupiers as a man of peace.
      - id: jp-postwar-100
        value: 100
        words: [百円, 100 YEN]
        years: [1953, 1974]
        printer: japan-printing-bureau
        material: mitsumata
        size: [148, 76]
        pick: '90'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Itagaki Taisuke
          text: [板垣退助, 大蔵省印刷局製造]
          numerals:
            - [0.03, 0.06, 0.1, 0.1]
            - [0.88, 0.06, 0.1, 0.1]
            - [0.03, 0.84, 0.1, 0.11]
            - [0.88, 0.84, 0.1, 0.11]
            - [0.09, 0.44, 0.1, 0.16]
          words_at: [center]
          name_at: [[0.38, 0.28, 0.25, 0.08], [0.26, 0.49, 0.13, 0.07]]
          colors: [brown, purple]
        back: {subject: The Diet Building, text: [NIPPON GINKO]}
        serial:
          masks: ['@######@', '@@######@']
          copies: 2
          regions: [[0.12, 0.24, 0.22, 0.08], [0.57, 0.75, 0.21, 0.07]]
        history: >-
          The long-bearded Itagaki led the movement for popular rights and founded an early political party. Country
          districts preferred his note to coins, and whole bundles survive unused.
      - id: jp-postwar-500
        value: 500
        words: [五百円, 500 YEN]
        pick: '91'
        years: [1951, 1971]
        printer: japan-printing-bureau
        material: mitsumata
        size: [156, 76]
        estimates: {F: 4, XF: 8, UNC: 18}
        front: {subject: Iwakura Tomomi, text: [岩倉具視, 日本政府印刷庁製造], colors: [blue]}
        back: {subject: Mount Fuji, text: [NIPPON GINKO]}
        serial: {masks: ['@######@', '@@######@']}
        history: The courtier Iwakura helped to bring about the Meiji Restoration. This first version has a darker, fuller frame
          than the 1969 note with the same portrait and mountain.
      - id: jp-postwar-1000
        value: 1000
        words: [千円, 1000 YEN]
        pick: '92'
        years: [1950, 1965]
        printer: japan-printing-bureau
        material: mitsumata
        size: [164, 76]
        estimates: {F: 8, XF: 15, UNC: 35}
        front: {subject: Prince Shotoku, text: [聖徳太子, 日本政府印刷庁製造], colors: [gray, green]}
        back: {subject: The Hall of Dreams at Horyu-ji, text: [NIPPON GINKO]}
        serial: {masks: ['@######@', '@@######@']}
        history: Inflation made this high value necessary in 1950. It became the target of Japan's most famous counterfeiting
          case, which forced a new design in 1963.
      - id: jp-postwar-50
        value: 50
        words: [五十円, 50 YEN]
        pick: '88'
        years: [1951, 1958]
        printer: japan-printing-bureau
        size: [144, 68]
        estimates: {F: 3, XF: 10, UNC: 30}
        front: {subject: Takahashi Korekiyo, colors: [black, orange, olive], text: [高橋是清, 日本政府印刷庁製造]}
        back: {subject: The Bank of Japan, text: [NIPPON GINKO]}
        serial: {masks: ['@######@']}
        history: >-
          Takahashi, seven times finance minister, steered Japan out of the Depression and was murdered by army rebels in 1936. A
          coin soon replaced his note, the scarcest of Series B.
  - id: jp-wartime
    name: Wartime issues
    years: [1930, 1946]
    calendar: none
    tender: withdrawn
    printer: japan-printing-bureau
    material: paper
    rarity: common
    front: {text: [日本銀行]}
    features:
      - {id: guilloche}
      - {id: seal}
    history: >-
      Japan's notes of the 1930s and the Pacific War pictured loyal servants of the throne and the Shinto shrines dedicated to them.
      As the war went on, the promise of gold was dropped, engraving gave way to cheaper printing, and serial numbers shrank to block
      numbers. Small notes replaced coins whose metal was needed for arms. Allied soldiers took many home.
    types:
      - id: jp-wartime-0.05
        value: 0.05
        numeral: '5'
        label: 5 Sen
        words: [五錢]
        pick: '52'
        years: [1944, 1946]
        size: [100, 48]
        estimates: {F: 0.5, XF: 1, UNC: 4}
        front: {subject: The statue of Kusunoki Masashige, text: [日本銀行券], colors: [black, yellow]}
        back: {subject: An ornamental frame}
        history: The mounted samurai, whose statue stands outside the Imperial Palace, died for his emperor in 1336. The note was
          issued when even tin for coins ran out.
      - id: jp-wartime-0.1
        value: 0.1
        numeral: '10'
        label: 10 Sen
        words: [拾錢]
        pick: '53'
        years: [1944, 1946]
        size: [106, 51]
        estimates: {F: 0.5, XF: 1, UNC: 4}
        front: {subject: The Hakko Ichiu tower in Miyazaki, text: [日本銀行券], colors: [black, purple]}
        back: {subject: An ornamental frame}
        history: The tower was built in 1940 to proclaim the whole world under one imperial roof. It still stands, renamed the
          Peace Tower, and the note remains a common war souvenir.
      - id: jp-wartime-1
        value: 1
        words: [壹圓]
        pick: '49'
        years: [1943, 1946]
        size: [122, 70]
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {subject: Takenouchi no Sukune, text: [日本銀行券], colors: [black, blue]}
        back: {subject: Ube Shrine}
        history: The legendary minister was said to have served five emperors. The first printing has serial numbers, while the
          commoner later one has only a block number in braces.
      - id: jp-wartime-10
        value: 10
        words: [拾圓]
        pick: '40'
        years: [1930, 1946]
        size: [142, 81]
        estimates: {F: 1, XF: 4, UNC: 15}
        front: {subject: Wake no Kiyomaro, colors: [black, green, brown]}
        back: {subject: Goo Shrine in Kyoto}
        history: >-
          Kiyomaro stopped a monk from taking the throne in the eighth century. His portrait served on four successive ten yen issues,
          which collectors separate by title and numbering.
      - id: jp-wartime-5
        value: 5
        words: [五圓]
        years: [1930, 1946]
        size: [132, 76]
        pick: '39'
        estimates: {F: 3, XF: 10, UNC: 35}
        front:
          subject: Sugawara no Michizane and Kitano Shrine
          text: [日本銀行兌換券]
          numerals: [[0.07, 0.07, 0.05, 0.12], [0.89, 0.07, 0.05, 0.12]]
          name_at: [[0.33, 0.18, 0.35, 0.13]]
          words_at: [[0.46, 0.35, 0.09, 0.36]]
          colors: [black, green, yellow]
        back: {subject: An ornamental frame}
        serial: {masks: ['######'], regions: [[0.18, 0.11, 0.16, 0.07], [0.67, 0.8, 0.16, 0.08]], copies: 2}
        history: >-
          Michizane, a ninth-century scholar who died in exile, is worshipped at Kitano in Kyoto as the god of learning.
          The note promised gold on demand, a pledge suspended in 1931.
