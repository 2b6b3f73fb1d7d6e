id: mm-central-bank
name: Central Bank of Myanmar
country: Myanmar
country_code: MM
region: Asia
years: [1990, null]
printed_names: [CENTRAL BANK OF MYANMAR, မြန်မာနိုင်ငံတော်ဗဟိုဘဏ်]
languages: [en, my]
currencies:
  mmk: {code: MMK, unit: Kyat, plural: Kyats, printed: [KYAT, KYATS, PYAS, ကျပ်]}
history: >-
  The Central Bank of Myanmar took its name in 1990, after the military government renamed the country. Its undated kyat notes are in
  Burmese on the front and English on the back.
series:
  - id: mm-chinthe
    name: Chinthe series
    years: [1990, 2019]
    calendar: none
    tender: current
    printer: wazi
    material: paper
    rarity: common
    front: {text: [မြန်မာနိုင်ငံတော်ဗဟိုဘဏ်]}
    back: {text: [CENTRAL BANK OF MYANMAR], name_at: [top], words_at: [bottom]}
    serial: {masks: ['@@#######'], copies: 2}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The junta that crushed the uprising of 1988 removed the independence hero Aung San from the currency, since his daughter, Aung
      San Suu Kyi, now led the opposition. In his place came the chinthe, the lion that guards pagoda gates. Inflation soon left the
      low values useless, and they reach collectors in unopened bundles, while the higher ones circulate until they fall apart.
    types:
      - id: mm-chinthe-0.5
        value: 0.5
        numeral: '50'
        label: 50 Pyas
        words: [FIFTY PYAS]
        pick: '68'
        years: [1994, 1994]
        size: [110, 55]
        estimates: {UNC: 0.5}
        front:
          subject: A Burmese harp
          numerals: [[0.8, 0.1, 0.1, 0.12], [0.1, 0.33, 0.1, 0.45]]
          name_at: [[0.39, 0.25, 0.41, 0.11]]
          colors: [purple, orange]
        back: {subject: An ornamental rosette}
        serial: {masks: ['#######'], copies: 1, regions: [[0.01, 0.18, 0.29, 0.11]]}
        history: The saung, an arched harp with silk strings, has been played in Burma for over a thousand years. Worth half a
          kyat, this note bought almost nothing even when new.
      - id: mm-chinthe-1
        value: 1
        words: [ONE KYAT, တစ်ကျပ်]
        pick: '69'
        years: [1996, 1996]
        size: [110, 55]
        estimates: {UNC: 0.5}
        front:
          subject: A chinthe
          numerals: [[0.89, 0.06, 0.05, 0.15], [0.88, 0.78, 0.07, 0.12], [0.07, 0.13, 0.09, 0.15]]
          name_at: [[0.24, 0.09, 0.34, 0.11]]
          words_at: [[0.29, 0.44, 0.27, 0.17]]
          colors: [blue, purple]
        back:
          subject: A boat race on Kandawgyi Lake
          numerals: [[0.88, 0.37, 0.07, 0.23], [0.06, 0.76, 0.06, 0.16], [0.06, 0.08, 0.06, 0.14]]
          name_at: [[0.19, 0.1, 0.5, 0.09]]
          words_at: [[0.29, 0.78, 0.28, 0.1]]
        serial: {masks: ['#######'], copies: 1, regions: [[0.03, 0.65, 0.29, 0.11]]}
        history: Rowers race before the Karaweik, a hall built in the form of a royal barge in Yangon. This was the last one kyat
          note, and is a staple of beginners' packets.
      - id: mm-chinthe-5
        value: 5
        words: [FIVE KYATS, ငါးကျပ်]
        pick: '70'
        years: [1995, 1997]
        size: [110, 55]
        estimates: {UNC: 0.5}
        front:
          subject: A chinthe
          colors: [brown, green, blue]
          numerals: [[0.07, 0.06, 0.06, 0.16], [0.84, 0.11, 0.08, 0.16], [0.06, 0.79, 0.06, 0.14]]
          words_at: [[0.45, 0.41, 0.22, 0.19]]
          name_at: [[0.42, 0.08, 0.32, 0.1]]
        back: {subject: Men playing chinlone, numerals: [[0.1, 0.11, 0.06, 0.16], [0.87, 0.07, 0.05, 0.15],
            [0.86, 0.79, 0.06, 0.15]], name_at: [[0.32, 0.08, 0.49, 0.11]], words_at: [[0.43, 0.81, 0.3, 0.12]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.04, 0.24, 0.23, 0.1], [0.75, 0.85, 0.23, 0.09]]}
        history: In chinlone, the national game, a circle of players keeps a rattan ball aloft with feet and knees, and nobody
          wins. Collectors of sports themes look for this note.
      - id: mm-chinthe-10
        value: 10
        words: [TEN KYATS, တစ်ဆယ်ကျပ်]
        pick: '71'
        years: [1995, 1997]
        size: [130, 60]
        estimates: {UNC: 0.5}
        front:
          subject: A chinthe
          colors: [purple]
          numerals: [[0.06, 0.09, 0.13, 0.12], [0.85, 0.09, 0.08, 0.1], [0.85, 0.79, 0.08, 0.1]]
          words_at: [[0.29, 0.42, 0.27, 0.14]]
          name_at: [[0.27, 0.09, 0.32, 0.1]]
        back:
          subject: A karaweik royal barge
          numerals: [[0.05, 0.08, 0.11, 0.11], [0.81, 0.09, 0.11, 0.14], [0.06, 0.77, 0.08, 0.11]]
          words_at: [[0.31, 0.78, 0.25, 0.09]]
          name_at: [[0.21, 0.09, 0.48, 0.08]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.75, 0.23, 0.23, 0.08], [0.03, 0.83, 0.22, 0.07]]}
        history: The gilded barge takes the form of the karaweik, a mythical bird with a sweet song. Printings differ in their
          watermark and thread, which gives specialists two varieties.
      - id: mm-chinthe-20
        value: 20
        words: [TWENTY KYATS, နှစ်ဆယ်ကျပ်]
        pick: '72'
        years: [1994, 1994]
        size: [145, 70]
        estimates: {UNC: 0.6}
        front:
          subject: A chinthe
          numerals: [[0.06, 0.09, 0.1, 0.12], [0.84, 0.06, 0.11, 0.16], [0.04, 0.78, 0.1, 0.14]]
          name_at: [[0.41, 0.08, 0.31, 0.1]]
          words_at: [[0.41, 0.45, 0.3, 0.16]]
          colors: [green]
        back:
          subject: 'The elephant fountain in People''s Park, Yangon'
          numerals: [[0.06, 0.1, 0.12, 0.16], [0.83, 0.77, 0.11, 0.13], [0.83, 0.15, 0.11, 0.16]]
          name_at: [[0.38, 0.12, 0.44, 0.08]]
          words_at: [[0.44, 0.8, 0.32, 0.1]]
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.78, 0.87, 0.2, 0.07], [0.02, 0.25, 0.24, 0.1]]}
        history: The fountain of white elephants stands in a park below the Shwedagon Pagoda. This note marked a return to
          ordinary values after Ne Win's 15s, 45s and 90s.
      - id: mm-chinthe-50
        value: 50
        words: [FIFTY KYATS, ငါးဆယ်ကျပ်]
        pick: '73'
        years: [1994, 2019]
        size: [145, 70]
        estimates: {UNC: 0.6}
        front:
          subject: A chinthe
          colors: [brown, orange, red]
          numerals: [[0.06, 0.08, 0.09, 0.13], [0.85, 0.08, 0.08, 0.11], [0.83, 0.79, 0.09, 0.13]]
          words_at: [[0.28, 0.44, 0.27, 0.15]]
          name_at: [[0.23, 0.11, 0.35, 0.1]]
        back: {subject: A lacquerware craftsman, numerals: [[0.81, 0.06, 0.14, 0.17], [0.06, 0.83, 0.08, 0.12],
            [0.67, 0.83, 0.09, 0.12]], name_at: [[0.21, 0.09, 0.4, 0.09]], words_at: [[0.29, 0.84, 0.22, 0.1]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.72, 0.29, 0.22, 0.09], [0.02, 0.87, 0.21, 0.08]]}
        history: Lacquerware, built up in many coats over woven bamboo, is the traditional craft of Bagan. The fifty is about the
          smallest note that has been seen in recent daily use.
      - id: mm-chinthe-100
        value: 100
        words: [ONE HUNDRED KYATS, တစ်ရာကျပ်]
        pick: '74'
        years: [1994, 2019]
        size: [145, 70]
        estimates: {UNC: 0.7}
        front:
          subject: A chinthe
          colors: [blue, green, pink]
          numerals: [[0.05, 0.08, 0.12, 0.12], [0.81, 0.07, 0.14, 0.12], [0.05, 0.79, 0.13, 0.12]]
          words_at: [[0.47, 0.41, 0.24, 0.14]]
          name_at: [[0.47, 0.09, 0.32, 0.1]]
        back: {subject: Craftsmen restoring a temple, numerals: [[0.03, 0.06, 0.19, 0.18], [0.84, 0.11, 0.13, 0.11],
            [0.84, 0.85, 0.12, 0.11]], name_at: [[0.41, 0.1, 0.41, 0.1]], words_at: [[0.42, 0.85, 0.37, 0.11]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.05, 0.26, 0.23, 0.08], [0.77, 0.85, 0.21, 0.08]]}
        history: >-
          Workers repair the ornament of a temple, an act of merit that the generals liked to be seen sponsoring. Circulated examples
          are usually limp and taped, so collectors insist on new ones.
      - id: mm-chinthe-200
        value: 200
        words: [TWO HUNDRED KYATS, နှစ်ရာကျပ်]
        pick: '78'
        size: [150, 70]
        estimates: {UNC: 1}
        front:
          subject: A chinthe
          colors: [teal, green, blue]
          numerals: [[0.08, 0.07, 0.13, 0.13], [0.83, 0.08, 0.12, 0.12], [0.84, 0.81, 0.13, 0.12]]
          words_at: [[0.29, 0.47, 0.27, 0.16]]
          name_at: [[0.27, 0.08, 0.32, 0.11]]
        back: {subject: An elephant hauling teak, numerals: [[0.04, 0.07, 0.13, 0.12], [0.81, 0.05, 0.17, 0.16],
            [0.22, 0.44, 0.18, 0.17], [0.04, 0.83, 0.13, 0.12]], name_at: [[0.26, 0.08, 0.37, 0.09]],
            words_at: [[0.26, 0.85, 0.32, 0.09]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.74, 0.29, 0.21, 0.08], [0.02, 0.83, 0.21, 0.08]]}
        features:
          - {id: security-thread}
        history: Trained elephants still drag teak from Myanmar's forests where machines cannot go. The note was first issued in a
          larger format and cut down in 2004.
      - id: mm-chinthe-500
        value: 500
        words: [FIVE HUNDRED KYATS, ငါးရာကျပ်]
        pick: '79'
        years: [1994, 2019]
        size: [150, 70]
        estimates: {UNC: 1.5}
        front:
          subject: A chinthe
          colors: [brown, purple, orange]
          numerals: [[0.04, 0.08, 0.12, 0.12], [0.04, 0.77, 0.12, 0.12], [0.8, 0.78, 0.17, 0.15]]
          words_at: [[0.43, 0.4, 0.24, 0.16]]
          name_at: [[0.41, 0.09, 0.3, 0.1]]
        back: {subject: A craftsman painting a statue of Maha Bandula, numerals: [[0.83, 0.11, 0.13, 0.12],
            [0.01, 0.72, 0.19, 0.17], [0.84, 0.77, 0.12, 0.12]], name_at: [[0.41, 0.15, 0.39, 0.09]],
            words_at: [[0.32, 0.77, 0.44, 0.1]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.04, 0.26, 0.22, 0.08], [0.78, 0.07, 0.2, 0.09]]}
        features:
          - {id: security-thread}
        history: General Maha Bandula commanded the Burmese army against the British and fell in 1825. The larger first version of
          this note is scarcer than the reduced one of 2004.
      - id: mm-chinthe-1000
        value: 1000
        words: [ONE THOUSAND KYATS, တစ်ထောင်ကျပ်]
        pick: '80'
        years: [1998, 2019]
        size: [150, 70]
        estimates: {UNC: 2}
        front:
          subject: A chinthe
          colors: [green, purple]
          numerals: [[0.82, 0.06, 0.15, 0.12], [0.02, 0.76, 0.16, 0.14], [0.82, 0.8, 0.14, 0.11]]
          words_at: [[0.25, 0.41, 0.28, 0.13]]
          name_at: [[0.24, 0.07, 0.29, 0.1]]
        back: {subject: A government finance building, numerals: [[0.06, 0.11, 0.14, 0.11], [0.06, 0.79, 0.14, 0.11],
            [0.81, 0.79, 0.16, 0.12]], name_at: [[0.26, 0.13, 0.4, 0.09]], words_at: [[0.24, 0.79, 0.47, 0.11]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.02, 0.05, 0.2, 0.08], [0.69, 0.22, 0.23, 0.09]]}
        features:
          - {id: security-thread}
        history: This was the country's largest note until 2009, when big purchases meant carrying sacks of them. Like the 200 and
          500, it exists in a large and a reduced size.
      - id: mm-chinthe-1-1990
        value: 1
        words: [ONE KYAT, တစ်ကျပ်]
        pick: '67'
        years: [1990, 1990]
        size: [131, 62]
        estimates: {UNC: 0.5}
        front:
          subject: General Aung San
          colors: [red, pink, brown]
          numerals: [[0.1, 0.78, 0.05, 0.12], [0.94, 0.05, 0.03, 0.08], [0.93, 0.84, 0.03, 0.08]]
          words_at: [[0.67, 0.41, 0.22, 0.17]]
          name_at: [[0.5, 0.13, 0.38, 0.12]]
        back: {subject: A carving of two dragons}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.03, 0.07, 0.22, 0.06], [0.65, 0.63, 0.23, 0.08]]}
        history: The new central bank's first note shows the independence hero, father of Aung San Suu Kyi. The generals soon
          dropped his portrait, and collectors enjoy the story that it was softened to resemble her.
  - id: mm-2009
    name: High values and Aung San issues
    years: [2009, null]
    calendar: none
    tender: current
    printer: wazi
    material: paper
    size: [150, 70]
    rarity: common
    front: {text: [မြန်မာနိုင်ငံတော်ဗဟိုဘဏ်]}
    back: {text: [CENTRAL BANK OF MYANMAR], name_at: [top]}
    serial: {masks: ['@@#######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Years of inflation forced Myanmar to add much higher values from 2009, shortly before the army began to share power. Under the
      elected government that followed, parliament voted to bring General Aung San back to the currency after thirty years. Only two
      values with his portrait had appeared when the military seized power again in February 2021.
    types:
      - id: mm-2009-5000
        value: 5000
        words: [FIVE THOUSAND KYATS, ငါးထောင်ကျပ်]
        pick: '83'
        estimates: {UNC: 5}
        front:
          subject: A white elephant
          numerals: [[0.05, 0.1, 0.15, 0.1], [0.81, 0.1, 0.16, 0.12], [0.04, 0.83, 0.15, 0.1]]
          name_at: [[0.42, 0.1, 0.3, 0.1]]
          words_at: [[0.58, 0.28, 0.16, 0.28]]
          colors: [pink, red, orange]
        back:
          subject: The parliament complex in Naypyidaw
          numerals: [[0.06, 0.11, 0.14, 0.1], [0.8, 0.81, 0.14, 0.11], [0.79, 0.15, 0.15, 0.12]]
          name_at: [[0.39, 0.17, 0.37, 0.08]]
          words_at: [[0.3, 0.81, 0.47, 0.1]]
        varieties:
          - {name: '2009', pick: '81'}
          - {name: '2014, varnished', pick: '83'}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.78, 0.85, 0.21, 0.06], [0.03, 0.27, 0.21, 0.07]]}
        history: >-
          White elephants are taken as a sign of just rule, and the generals kept several in their new capital. A varnished version
          with better security followed the first printing in 2014.
      - id: mm-2009-10000
        value: 10000
        words: [TEN THOUSAND KYATS, တစ်သောင်းကျပ်]
        pick: '84'
        years: [2012, null]
        estimates: {UNC: 9}
        front:
          subject: The state seal and lotus flowers
          colors: [blue, purple, green]
          numerals: [[0.04, 0.06, 0.15, 0.09], [0.83, 0.06, 0.14, 0.1], [0.78, 0.81, 0.2, 0.17]]
          words_at: [[0.41, 0.22, 0.14, 0.57]]
          name_at: [[0.23, 0.05, 0.56, 0.12]]
        back: {subject: The moat and walls of Mandalay Palace, numerals: [[0.04, 0.06, 0.11, 0.09], [0.83, 0.06, 0.13, 0.09],
            [0.02, 0.87, 0.12, 0.09]], name_at: [[0.27, 0.06, 0.45, 0.1]], words_at: [[0.34, 0.19, 0.31, 0.09]]}
        serial: {masks: ['@@#######'], copies: 2, regions: [[0.76, 0.2, 0.21, 0.08], [0.14, 0.73, 0.2, 0.08]]}
        features:
          - {id: watermark, side: front, at: [0.22, 0.45]}
        varieties:
          - {name: '2012', pick: '82'}
          - {name: '2015, varnished', pick: '84'}
        history: Mandalay Palace was the seat of Burma's last two kings. The note was introduced during the economic opening of
          2012 and revised three years later against forgery.
      - id: mm-2009-1000
        value: 1000
        words: [ONE THOUSAND KYATS, တစ်ထောင်ကျပ်]
        years: [2019, null]
        estimates: {UNC: 2}
        front: {subject: General Aung San, colors: [blue]}
        back: {subject: The parliament complex in Naypyidaw}
        history: Aung San negotiated independence from Britain and was assassinated in 1947, months before it came. His return on
          this note in January 2020 drew queues at the banks.
      - id: mm-2009-500
        value: 500
        words: [FIVE HUNDRED KYATS, ငါးရာကျပ်]
        pick: '85'
        years: [2020, null]
        estimates: {UNC: 1.5}
        front: {subject: General Aung San, colors: [red, brown, pink]}
        back: {subject: The central bank in Naypyidaw}
        history: The second Aung San note was released on Martyrs' Day, 19 July 2020, the anniversary of his death. It was the
          last new design of the civilian government.
      - id: mm-2009-20000
        value: 20000
        words: [TWENTY THOUSAND KYATS, နှစ်သောင်းကျပ်]
        years: [2023, null]
        estimates: {UNC: 14}
        front: {subject: A white elephant, colors: [green]}
        back: {subject: Bridges over the Ayeyarwady River}
        history: >-
          The military government issued this highest value in July 2023, honoring a newly found white elephant and a giant marble
          Buddha. News of it alone sent the kyat sharply lower.
