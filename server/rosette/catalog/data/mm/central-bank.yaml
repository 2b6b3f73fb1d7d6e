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
        front: {subject: A Burmese harp, colors: [purple, orange]}
        back: {subject: An ornamental rosette}
        history: The saung, an arched harp with silk strings, has been played in Burma for over a thousand years. Worth half a
          kyat, this note bought almost nothing even when new.
      - id: mm-chinthe-1
        value: 1
        words: [ONE KYAT]
        pick: '69'
        years: [1996, 1996]
        size: [110, 55]
        estimates: {UNC: 0.5}
        front: {subject: A chinthe, colors: [blue, purple]}
        back: {subject: A boat race on Kandawgyi Lake}
        history: Rowers race before the Karaweik, a hall built in the form of a royal barge in Yangon. This was the last one kyat
          note, and is a staple of beginners' packets.
      - id: mm-chinthe-5
        value: 5
        words: [FIVE KYATS]
        pick: '70'
        years: [1995, 1997]
        size: [110, 55]
        estimates: {UNC: 0.5}
        front: {subject: A chinthe, colors: [brown, green, blue], numerals: [top-left, top-right, bottom-left]}
        back: {subject: Men playing chinlone, numerals: [top-left, top-right, bottom-right]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-left, bottom-right]}
        history: In chinlone, the national game, a circle of players keeps a rattan ball aloft with feet and knees, and nobody
          wins. Collectors of sports themes look for this note.
      - id: mm-chinthe-10
        value: 10
        words: [TEN KYATS]
        pick: '71'
        years: [1995, 1997]
        size: [130, 60]
        estimates: {UNC: 0.5}
        front: {subject: A chinthe, colors: [purple]}
        back: {subject: A karaweik royal barge, numerals: [top-left, top-right, bottom-right]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-left, bottom-right]}
        history: The gilded barge takes the form of the karaweik, a mythical bird with a sweet song. Printings differ in their
          watermark and thread, which gives specialists two varieties.
      - id: mm-chinthe-20
        value: 20
        words: [TWENTY KYATS]
        pick: '72'
        years: [1994, 1994]
        size: [145, 70]
        estimates: {UNC: 0.6}
        front: {subject: A chinthe, colors: [green]}
        back: {subject: 'The elephant fountain in People''s Park, Yangon', numerals: [top-left, top-right, bottom-right]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-left, bottom-right]}
        history: The fountain of white elephants stands in a park below the Shwedagon Pagoda. This note marked a return to
          ordinary values after Ne Win's 15s, 45s and 90s.
      - id: mm-chinthe-50
        value: 50
        words: [FIFTY KYATS]
        pick: '73'
        years: [1994, 1997]
        size: [145, 70]
        estimates: {UNC: 0.6}
        front: {subject: A chinthe, colors: [brown, orange, red]}
        back: {subject: A lacquerware craftsman, numerals: [top-left, top-right, bottom-right]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-left, bottom-right]}
        history: Lacquerware, built up in many coats over woven bamboo, is the traditional craft of Bagan. The fifty is about the
          smallest note that has been seen in recent daily use.
      - id: mm-chinthe-100
        value: 100
        words: [ONE HUNDRED KYATS]
        pick: '74'
        years: [1994, 1996]
        size: [145, 70]
        estimates: {UNC: 0.7}
        front: {subject: A chinthe, colors: [blue, green, pink], numerals: [top-left, top-right, bottom-left]}
        back: {subject: Craftsmen restoring a temple, numerals: [top-left, top-right, bottom-right]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-left, bottom-right]}
        history: >-
          Workers repair the ornament of a temple, an act of merit that the generals liked to be seen sponsoring. Circulated examples
          are usually limp and taped, so collectors insist on new ones.
      - id: mm-chinthe-200
        value: 200
        words: [TWO HUNDRED KYATS]
        pick: '78'
        size: [150, 70]
        estimates: {UNC: 1}
        front: {subject: A chinthe, colors: [teal, green, blue], numerals: [top-right, bottom-left, bottom-right]}
        back: {subject: An elephant hauling teak, numerals: [top-left, bottom-left, bottom-right]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-left, top-right]}
        features:
          - {id: security-thread}
        history: Trained elephants still drag teak from Myanmar's forests where machines cannot go. The note was first issued in a
          larger format and cut down in 2004.
      - id: mm-chinthe-500
        value: 500
        words: [FIVE HUNDRED KYATS]
        pick: '79'
        years: [1994, 2019]
        size: [150, 70]
        estimates: {UNC: 1.5}
        front: {subject: A chinthe, colors: [brown, purple, orange], numerals: [top-right, bottom-left, bottom-right]}
        back: {subject: A craftsman painting a statue of Maha Bandula, numerals: [top-left, bottom-left, bottom-right]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-left, top-right]}
        features:
          - {id: security-thread}
        history: General Maha Bandula commanded the Burmese army against the British and fell in 1825. The larger first version of
          this note is scarcer than the reduced one of 2004.
      - id: mm-chinthe-1000
        value: 1000
        words: [ONE THOUSAND KYATS]
        pick: '80'
        years: [1998, 2019]
        size: [150, 70]
        estimates: {UNC: 2}
        front: {subject: A chinthe, colors: [green, purple], numerals: [top-right, bottom-left, bottom-right]}
        back: {subject: A government finance building, numerals: [top-left, bottom-left, bottom-right]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-left, top-right]}
        features:
          - {id: security-thread}
        history: This was the country's largest note until 2009, when big purchases meant carrying sacks of them. Like the 200 and
          500, it exists in a large and a reduced size.
      - id: mm-chinthe-1-1990
        value: 1
        words: [ONE KYAT]
        pick: '67'
        years: [1990, 1990]
        size: [131, 62]
        estimates: {UNC: 0.5}
        front: {subject: General Aung San, colors: [orange, brown]}
        back: {subject: A carving of two dragons}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-left, bottom-right]}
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
        words: [FIVE THOUSAND KYATS]
        pick: '83'
        estimates: {UNC: 5}
        front: {subject: A white elephant, colors: [pink, red, orange]}
        back: {subject: The parliament complex in Naypyidaw}
        history: >-
          White elephants are taken as a sign of just rule, and the generals kept several in their new capital. A varnished version
          with better security followed the first printing in 2014.
      - id: mm-2009-10000
        value: 10000
        words: [TEN THOUSAND KYATS]
        pick: '84'
        years: [2012, null]
        estimates: {UNC: 9}
        front: {subject: The state seal and lotus flowers, colors: [blue, purple, green], numerals: [top-left, top-right,
                bottom-right]}
        back: {subject: The moat and walls of Mandalay Palace, numerals: [top-left, top-right, bottom-left]}
        serial: {masks: ['@@#######'], copies: 2, regions: [top-right, bottom-left]}
        features:
          - {id: watermark, side: front, at: [0.22, 0.45]}
        history: Mandalay Palace was the seat of Burma's last two kings. The note was introduced during the economic opening of
          2012 and revised three years later against forgery.
      - id: mm-2009-1000
        value: 1000
        words: [ONE THOUSAND KYATS]
        years: [2019, null]
        estimates: {UNC: 2}
        front: {subject: General Aung San, colors: [blue]}
        back: {subject: The parliament complex in Naypyidaw}
        history: Aung San negotiated independence from Britain and was assassinated in 1947, months before it came. His return on
          this note in January 2020 drew queues at the banks.
      - id: mm-2009-500
        value: 500
        words: [FIVE HUNDRED KYATS]
        years: [2020, null]
        estimates: {UNC: 1.5}
        front: {subject: General Aung San, colors: [red, brown, pink]}
        back: {subject: The central bank in Naypyidaw}
        history: The second Aung San note was released on Martyrs' Day, 19 July 2020, the anniversary of his death. It was the
          last new design of the civilian government.
