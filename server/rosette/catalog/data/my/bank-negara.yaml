id: my-bank-negara
name: Bank Negara Malaysia
country: Malaysia
country_code: MY
region: Asia
years: [1967, null]
printed_names: [BANK NEGARA MALAYSIA]
languages: [ms]
currencies:
  myr: {code: MYR, unit: Ringgit, plural: Ringgit, printed: [RINGGIT, RINGGIT MALAYSIA, RM]}
history: >-
  Malaysia's central bank began issuing notes in 1967. Although the throne rotates among nine royal houses every five years, every regular
  note shows the first king, Tuanku Abdul Rahman of Negeri Sembilan.
series:
  - id: my-fourth
    name: Distinctively Malaysia series
    years: [2007, null]
    calendar: none
    tender: current
    printer: malaysia-tender-printers
    rarity: common
    front: {text: [BANK NEGARA MALAYSIA, WANG KERTAS INI SAH DIPERLAKUKAN DENGAN NILAI, GABENOR, RINGGIT MALAYSIA],
        numerals: [[0.48, 0.57, 0.18, 0.23], [0.83, 0.03, 0.13, 0.14]], name_at: [[0.28, 0.03, 0.36, 0.08]]}
    back: {numerals: [[0.45, 0.75, 0.15, 0.19]], text: [بڠک نݢارا مليسيا, ريڠݢيت مليسيا]}
    serial: {masks: ['@@#######'], side: back, copies: 2, replacement: ['Z@#######'], regions: [[0.36, 0.12, 0.36, 0.15],
        [0.05, 0.28, 0.06, 0.62]]}
    features:
      - {id: raised-print, side: front, at: [0.77, 0.45]}
      - {id: see-through-register, side: front, at: [0.2, 0.12]}
      - {id: tactile-marks}
      - {id: microprint}
    history: >-
      The fourth series, completed in July 2012, celebrates Malaysia's crafts, wildlife and natural wonders. Each front shows the first
      king with the national flower, the hibiscus, and patterns from songket weaving. The bank's name is repeated on the back in Jawi,
      the Arabic script of Malay. Collectors follow the governors' signatures and look for replacement notes, whose serials begin with
      Z.
    types:
      - id: my-fourth-1
        value: 1
        pick: '51'
        years: [2012, null]
        material: polymer
        size: [120, 65]
        estimates: {UNC: 1}
        front: {subject: Tuanku Abdul Rahman, colors: [blue]}
        back: {subject: A wau bulan kite}
        features:
          - {id: clear-window, side: front, at: [0.13, 0.48], check: Look through the clear window. It holds a crescent and star.}
        history: The moon kite of Kelantan, named for its crescent tail, was flown over the fields after the rice harvest. This is
          among the most widely collected polymer notes.
      - id: my-fourth-5
        value: 5
        pick: '52'
        years: [2012, null]
        material: polymer
        size: [135, 65]
        estimates: {UNC: 2.5}
        front: {subject: Tuanku Abdul Rahman, colors: [green]}
        back: {subject: Rhinoceros hornbills}
        features:
          - {id: clear-window, side: front, at: [0.13, 0.48]}
        history: >-
          The rhinoceros hornbill is the state bird of Sarawak and is revered by the Iban people. A pair of them appears
          on the note.
      - id: my-fourth-10
        value: 10
        pick: '53'
        years: [2012, null]
        material: paper
        size: [140, 65]
        estimates: {UNC: 4.5}
        front: {subject: Tuanku Abdul Rahman, colors: [red]}
        back: {subject: A rafflesia flower}
        features:
          - {id: watermark, side: front, at: [0.14, 0.5], check: Hold the note up to a light. The watermark shows the king's
              portrait.}
          - {id: security-thread}
        history: >-
          Rafflesia, a leafless parasite of rainforest vines, bears the world's largest flowers and smells of rotting meat. The species
          shown was first described from Perak in 2003.
      - id: my-fourth-20
        value: 20
        pick: '54'
        years: [2012, null]
        material: paper
        size: [145, 65]
        estimates: {UNC: 8}
        front: {subject: Tuanku Abdul Rahman, colors: [orange]}
        back: {subject: Hawksbill and leatherback turtles}
        features:
          - {id: watermark, side: front, at: [0.14, 0.5], check: Hold the note up to a light. The watermark shows the king's
              portrait.}
          - {id: security-thread}
        history: The twenty returned after a gap of more than fifteen years. Leatherbacks once nested by the thousand on the
          beaches of Terengganu and have all but disappeared from them.
      - id: my-fourth-50
        value: 50
        years: [2007, null]
        material: paper
        size: [145, 69]
        pick: '50'
        estimates: {UNC: 17}
        front:
          subject: Tuanku Abdul Rahman
          numerals: [[0.48, 0.59, 0.14, 0.24], [0.85, 0.05, 0.09, 0.15]]
          name_at: [[0.28, 0.06, 0.34, 0.06]]
          words_at: [[0.64, 0.9, 0.28, 0.06]]
          colors: [teal, blue, green]
        back: {subject: 'Tunku Abdul Rahman declaring independence, and oil palms'}
        serial:
          masks: ['@@#######']
          side: back
          copies: 2
          replacement: [Z@#######]
          regions: [[0.15, 0.08, 0.21, 0.08], [0.73, 0.28, 0.05, 0.56]]
        features:
          - id: watermark
            side: front
            at: [0.14, 0.5]
            check: Hold the note up to a light. The watermark shows the king's portrait.
          - {id: security-thread}
          - {id: holographic-stripe, side: front, at: [0.9, 0.5]}
        varieties:
          - {name: With the 50th anniversary logo, pick: '49'}
          - {name: Without the logo, pick: '50'}
        history: >-
          The first prime minister, not to be confused with the king on the front, raises his hand to cry Merdeka in
          1957. An early printing with an anniversary logo brings more.
      - id: my-fourth-100
        value: 100
        years: [2012, null]
        material: paper
        size: [150, 69]
        pick: '55'
        estimates: {UNC: 33}
        front:
          subject: Tuanku Abdul Rahman
          numerals: [[0.48, 0.59, 0.18, 0.24], [0.83, 0.05, 0.12, 0.13]]
          name_at: [[0.33, 0.05, 0.33, 0.06]]
          words_at: [[0.67, 0.9, 0.28, 0.06]]
          colors: [purple]
        back: {subject: Mount Kinabalu and the Mulu pinnacles}
        features:
          - id: watermark
            side: front
            at: [0.14, 0.5]
            check: Hold the note up to a light. The watermark shows the king's portrait.
          - {id: security-thread}
        history: >-
          Both sights are World Heritage Sites in Borneo: the country's highest mountain, and the limestone blades of
          Gunung Api. This has been the top value since 1999.
  - id: my-third
    name: Vision 2020 series
    years: [1996, 2011]
    calendar: none
    tender: current
    printer: malaysia-tender-printers
    material: paper
    rarity: common
    front: {text: [BANK NEGARA MALAYSIA, WANG KERTAS INI SAH DIPERLAKUKAN DENGAN NILAI, GABENOR],
        numerals: [[0.32, 0.7, 0.16, 0.26], [0.91, 0.04, 0.07, 0.13]], name_at: [[0.02, 0.04, 0.05, 0.92]],
        words_at: [[0.93, 0.38, 0.05, 0.58]]}
    back: {numerals: [[0.27, 0.63, 0.35, 0.32], [0.9, 0.05, 0.08, 0.14]], text: [بڠک نݢارا مليسيا]}
    serial: {masks: ['@@#######', '@@@#######'], side: back, copies: 2, replacement: ['Z@#######'],
        regions: [[0.08, 0.03, 0.24, 0.14], [0.87, 0.3, 0.12, 0.62]]}
    features:
      - {id: watermark, side: front, at: [0.17, 0.5], check: Hold the note up to a light. The watermark shows the king's portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front, at: [0.7, 0.5]}
      - {id: latent-image}
      - {id: see-through-register}
    history: >-
      The third series illustrates Vision 2020, Prime Minister Mahathir's plan to make Malaysia a developed country within a generation.
      Towers, satellites, trains and factories fill the backs. It arrived just as the Asian financial crisis struck, and the 500 and
      1,000 ringgit values were abolished in 1999. Notes signed by Ali Abul Hassan, briefly governor then, include the series' rarities.
    types:
      - id: my-third-1
        value: 1
        words: [SATU RINGGIT]
        pick: '39'
        years: [1998, 2011]
        size: [120, 65]
        estimates: {UNC: 1}
        front: {subject: Tuanku Abdul Rahman, colors: [blue]}
        back: {subject: 'Mount Kinabalu, the Mulu pinnacles and a kite'}
        history: The one ringgit note was revived in 2000 after the coin that replaced it was widely forged. Its theme is tourism,
          and nearly all examples bear Governor Zeti's signature.
      - id: my-third-2
        value: 2
        words: [DUA RINGGIT]
        pick: '40'
        years: [1996, 1999]
        size: [130, 65]
        estimates: {VF: 1, UNC: 3}
        front: {subject: Tuanku Abdul Rahman, colors: [purple]}
        back: {subject: Kuala Lumpur Tower and the MEASAT satellite}
        history: Malaysia's only two ringgit note marked the opening of the tower and the launch of the first national satellite
          in 1996. It was soon dropped, and many people kept one.
      - id: my-third-5
        value: 5
        words: [LIMA RINGGIT]
        pick: '41'
        years: [1999, 2011]
        size: [135, 65]
        estimates: {VF: 2, UNC: 5}
        front: {subject: Tuanku Abdul Rahman, colors: [green]}
        back: {subject: The Petronas Towers and Kuala Lumpur airport}
        varieties:
          - {name: Paper, pick: '41'}
          - {name: 'Polymer, 2004', pick: '47'}
        history: The twin towers were the tallest buildings in the world when this note appeared. The same design was reissued on
          polymer in 2004, with a clear window.
      - id: my-third-10
        value: 10
        words: [SEPULUH RINGGIT]
        pick: '46'
        years: [1997, 2011]
        size: [140, 65]
        estimates: {VF: 3, UNC: 6}
        front: {subject: Tuanku Abdul Rahman, colors: [red]}
        back: {subject: 'A light rail train, an airliner and a ship'}
        varieties:
          - {name: Without a foil stripe, pick: '42'}
          - {name: 'With a foil stripe, 2004', pick: '46'}
        history: Three kinds of transport stand for the infrastructure boom of the 1990s. A foil stripe was added in 2004 after
          forgeries spread, which divides the note into two types.
      - id: my-third-50
        value: 50
        words: [LIMA PULUH RINGGIT]
        pick: '43'
        years: [1998, 2007]
        size: [145, 69]
        estimates: {VF: 13, UNC: 22}
        front: {subject: Tuanku Abdul Rahman, colors: [teal, green, gray]}
        back: {subject: An offshore oil platform}
        history: Oil and gas from the South China Sea paid for many of the era's great projects. The note was the first of its
          series to be replaced, in 2007.
      - id: my-third-100
        value: 100
        words: [SERATUS RINGGIT]
        pick: '44'
        years: [1998, 2011]
        size: [150, 69]
        estimates: {UNC: 45}
        front: {subject: Tuanku Abdul Rahman, colors: [purple]}
        back: {subject: A Proton car assembly line}
        history: Proton, the national carmaker, was the emblem of Mahathir Mohamad's drive to industrialize. This became the top
          value when the 500 and 1,000 were withdrawn after the Asian financial crisis.
  - id: my-second
    name: Second series
    years: [1982, 1998]
    calendar: none
    tender: current
    printer: malaysia-contractors
    material: paper
    rarity: common
    front: {text: [BANK NEGARA MALAYSIA, WANG KERTAS INI SAH DIPERLAKUKAN DENGAN NILAI, GABENUR], numerals: [top-right,
        bottom-left], name_at: [top]}
    back: {text: [BANK NEGARA MALAYSIA], name_at: [top]}
    serial: {masks: ['@@#######', '@@@#######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the king's portrait.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Malaysia's second series surrounded the king with ornament drawn from Malay woodcarving and textiles, and showed the landmarks
      of Kuala Lumpur on the backs. The first printings have a mark for blind users in one corner, which was dropped in a revision of
      1986. Contracts were spread among several foreign firms, so collectors sort the notes by imprint as well as signature.
    types:
      - id: my-second-1
        value: 1
        words: [SATU RINGGIT]
        pick: '27'
        years: [1982, 1989]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Tuanku Abdul Rahman, colors: [blue]}
        back: {subject: The National Monument}
        history: The bronze soldiers, by the sculptor of the Iwo Jima memorial, honor those killed in the world wars and the
          communist insurgency. A coin replaced this note in 1989.
      - id: my-second-5
        value: 5
        words: [LIMA RINGGIT]
        pick: '28'
        estimates: {F: 1.5, XF: 3, UNC: 8}
        front: {subject: Tuanku Abdul Rahman, colors: [green]}
        back: {subject: The old National Palace}
        history: The palace was built as a Chinese tin millionaire's mansion. On early printings the flagpole has a crossbar,
          which was removed after complaints that it resembled a cross.
      - id: my-second-10
        value: 10
        words: [SEPULUH RINGGIT]
        pick: '29'
        estimates: {F: 3, XF: 5, UNC: 12}
        front: {subject: Tuanku Abdul Rahman, colors: [red, brown]}
        back: {subject: Kuala Lumpur railway station}
        history: The station of 1910, with its domes and arches in Mughal style, was designed by a British government architect.
          Four different printers' names can be found on this note.
      - id: my-second-20
        value: 20
        words: [DUA PULUH RINGGIT]
        pick: '30'
        years: [1982, 1995]
        estimates: {F: 6, XF: 12, UNC: 30}
        front: {subject: Tuanku Abdul Rahman, colors: [brown]}
        back: {subject: The headquarters of Bank Negara}
        varieties:
          - {name: With a mark for blind users, pick: '22'}
          - {name: Without the mark, pick: '30'}
        history: >-
          Malaysia's first twenty shows the central bank's own tower in Kuala Lumpur. The value never became popular and was
          dropped from the next series, which has made it a collectors' favorite.
      - id: my-second-50
        value: 50
        words: [LIMA PULUH RINGGIT]
        pick: '31'
        years: [1983, 1997]
        estimates: {VF: 14, UNC: 35}
        front: {subject: Tuanku Abdul Rahman, colors: [blue, gray]}
        back: {subject: The National Museum}
        history: >-
          The museum was built in 1963 in the form of a Malay palace, with murals of the country's history along its front.
          Several printers made the note, and each imprint is collected.
      - id: my-second-100
        value: 100
        words: [SERATUS RINGGIT]
        pick: '32'
        years: [1983, 1998]
        estimates: {VF: 28, UNC: 65}
        front: {subject: Tuanku Abdul Rahman, colors: [purple]}
        back: {subject: The National Mosque}
        history: >-
          The mosque of 1965 has a folded roof like a half-open umbrella in place of a dome. Most of these notes were returned to
          the banks, so crisp ones carry a premium.
      - id: my-second-500
        value: 500
        words: [LIMA RATUS RINGGIT]
        pick: '33'
        years: [1982, 1995]
        tender: exchangeable
        rarity: scarce
        estimates: {VF: 200, UNC: 450}
        front: {subject: Tuanku Abdul Rahman, colors: [orange, red]}
        back: {subject: The Sultan Abdul Samad Building}
        history: >-
          The copper-domed building then housed the high court. The note was withdrawn in 1999 to stop ringgit being carried
          abroad during the financial crisis, and few people could afford to keep one.
      - id: my-second-1000
        value: 1000
        words: [SERIBU RINGGIT]
        pick: '34'
        years: [1983, 1995]
        tender: exchangeable
        rarity: scarce
        estimates: {VF: 400, UNC: 900}
        front: {subject: Tuanku Abdul Rahman, colors: [teal, blue, purple], numerals: [[0.77, 0.04, 0.19, 0.16],
            [0.01, 0.81, 0.23, 0.16]]}
        back: {subject: The Parliament building, numerals: [[0.75, 0.06, 0.22, 0.16], [0.04, 0.81, 0.2, 0.16]]}
        history: >-
          Malaysia's largest circulating note was called in with the 500 when capital controls were imposed. It now sells for well
          above face value, and souvenir copies are common.
  - id: my-first
    name: First series
    years: [1967, 1981]
    calendar: none
    tender: current
    material: paper
    rarity: common
    front: {text: [BANK NEGARA MALAYSIA, WANG KERTAS INI SAH DIPERLAKUKAN DENGAN NILAI], name_at: [top]}
    serial: {masks: ['@/## ######', '@/# ######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a tiger's head.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Malaysia began its own currency on 12 June 1967, when the dollar shared with Singapore and Brunei came to an end. The notes
      kept the old sizes and colors, with the first king in place of colonial emblems. The back shows the kijang, a deer taken
      from an ancient gold coin of Kelantan. A spelling reform in 1972 changed their wording.
    types:
      - id: my-first-1
        value: 1
        words: [SATU RINGGIT]
        pick: '13'
        printer: bradbury-wilkinson
        size: [121, 64]
        estimates: {F: 1, XF: 3, UNC: 10}
        front: {subject: Tuanku Abdul Rahman, colors: [blue]}
        back: {subject: 'The bank''s seal, a barking deer'}
        history: >-
          The blue one ringgit was the everyday note of the 1970s, and many families still have a few. Those signed by Ismail Ali,
          the first Malaysian governor, are worth the most.
      - id: my-first-5
        value: 5
        words: [LIMA RINGGIT]
        pick: '14'
        printer: bradbury-wilkinson
        size: [127, 71]
        estimates: {F: 4, XF: 15, UNC: 45}
        front: {subject: Tuanku Abdul Rahman, colors: [green]}
        back: {subject: 'The bank''s seal, a barking deer'}
        history: >-
          Green for five was a habit inherited from the colonial currency board, and Singapore and Brunei still follow it too.
          This value is harder to find unused than the one.
      - id: my-first-10
        value: 10
        words: [SEPULUH RINGGIT, SA-PULOH RINGGIT]
        pick: '15'
        printer: de-la-rue-and-bradbury
        size: [133, 79]
        estimates: {F: 5, XF: 18, UNC: 50}
        front: {subject: Tuanku Abdul Rahman, colors: [red, orange]}
        back: {subject: 'The bank''s seal, a barking deer'}
        history: >-
          The earliest tens spell their value Sa-puloh, and later ones Sepuluh, after Malaysia and Indonesia agreed on a common
          spelling. Collectors also sort them by thread and printer.
      - id: my-first-50
        value: 50
        words: [LIMA PULUH RINGGIT, LIMA PULOH RINGGIT]
        pick: '16'
        printer: de-la-rue-and-bradbury
        size: [146, 87]
        estimates: {F: 20, XF: 55, UNC: 160}
        front: {subject: Tuanku Abdul Rahman, colors: [blue]}
        back: {subject: 'The bank''s seal, a barking deer'}
        history: >-
          Fifty ringgit was a week's wage or more for most people when this note appeared. Few were put aside, and the tropical
          climate has spotted most of those that were.
      - id: my-first-100
        value: 100
        words: [SERATUS RINGGIT, SA-RATUS RINGGIT]
        pick: '17'
        printer: de-la-rue-and-bradbury
        size: [159, 95]
        rarity: scarce
        estimates: {F: 40, XF: 110, UNC: 300}
        front: {subject: Tuanku Abdul Rahman, colors: [purple]}
        back: {subject: 'The bank''s seal, a barking deer'}
        history: >-
          The large purple hundred was used mainly in business and between banks. It is the key to an ordinary set of the first
          series, since the thousand is beyond most collectors.
