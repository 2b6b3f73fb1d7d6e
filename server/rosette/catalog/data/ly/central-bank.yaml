id: ly-central-bank
name: Central Bank of Libya
country: Libya
country_code: LY
region: Africa
years: [1956, null]
pauses: [[1985, 1987], [2005, 2007]]
printed_names: [CENTRAL BANK OF LIBYA, BANK OF LIBYA, مصرف ليبيا المركزي]
languages: [ar, en]
currencies:
  lyd: {code: LYD, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, دينار, دنانير]}
  pound: {unit: Pound, plural: Pounds, printed: [LIBYAN POUND, POUNDS, جنيه]}
history: >-
  The dinar replaced the Libyan pound in 1971. Notes with Muammar Gaddafi's portrait were withdrawn after 2011 and
  are popular with collectors, while the resistance leader Omar Mukhtar has stayed on the ten.
series:
  - id: ly-2013
    name: Issues since the revolution
    years: [2013, null]
    calendar: none
    tender: current
    printer: de-la-rue-and-successors
    material: paper
    rarity: common
    front:
      text:
        - مصرف ليبيا المركزي
        - المحافظ
        - هذه الأوراق النقدية صالحة قانوناً لسداد أي مبلغ
        - صدرت بموجب القانون
        - عن مصرف ليبيا المركزي
    back: {text: [CENTRAL BANK OF LIBYA]}
    features:
      - {id: raised-print}
      - {id: microprint}
    history: >-
      After Muammar Gaddafi was overthrown in 2011, Libya replaced his portraits and slogans with landmarks from each of its regions,
      and brought English back to the notes. The country then split between rival governments. From 2016 the eastern branch of the bank
      ordered its own versions from Russia, which differ in their signatures and security features. The lower values have been moving to
      polymer.
    types:
      - id: ly-2013-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '76'
        years: [2013, 2013]
        size: [130, 65]
        estimates: {UNC: 2}
        front:
          subject: A crowd waving the flag
          colors: [purple]
          numerals: [[0.07, 0.68, 0.07, 0.28], [0.86, 0.11, 0.06, 0.16]]
          name_at: [[0.29, 0.07, 0.42, 0.2]]
          words_at: [[0.38, 0.37, 0.25, 0.16]]
        back:
          subject: The flag and doves
          numerals: [[0.11, 0.05, 0.07, 0.29], [0.86, 0.72, 0.06, 0.19]]
          name_at: [[0.23, 0.1, 0.47, 0.09]]
          words_at: [[0.04, 0.45, 0.24, 0.09]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.05, 0.17, 0.24, 0.12], [0.93, 0.26, 0.05, 0.69]]}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The first new design was released for the second anniversary of the uprising of 17 February. It shows the flag of the old
          kingdom, which the rebels had restored.
      - id: ly-2013-1-2019
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '85'
        years: [2019, null]
        printer: de-la-rue
        material: polymer
        size: [130, 65]
        estimates: {UNC: 1.5}
        front: {subject: The central bank in Tripoli, colors: [blue]}
        back: {subject: The Brega refinery and the Arch of Marcus Aurelius}
        features:
          - {id: clear-window}
        history: >-
          Libya's first polymer note has a portrait of Omar Mukhtar in its window. The Roman arch on the back is the chief remnant of
          ancient Tripoli.
      - id: ly-2013-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '81'
        years: [2015, 2015]
        size: [136, 68]
        estimates: {UNC: 4}
        front: {subject: The Ottoman clock tower in Tripoli, colors: [brown, orange]}
        back: {subject: The Temple of Zeus at Cyrene}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The note balances the two halves of the country, with a tower in the old city of Tripoli and a Greek temple in the east.
      - id: ly-2013-5-2021
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '86'
        years: [2021, null]
        printer: de-la-rue
        material: polymer
        estimates: {UNC: 3}
        front: {subject: The Ottoman clock tower in Tripoli, colors: [brown, orange]}
        back: {subject: The Temple of Zeus at Cyrene}
        features:
          - {id: clear-window}
        history: >-
          The polymer five was released on the tenth anniversary of the uprising. Five small mirror-like shapes around its window count
          out the value.
      - id: ly-2013-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '82'
        years: [2015, null]
        estimates: {UNC: 6}
        front: {subject: Omar Mukhtar, colors: [blue]}
        back: {subject: Mukhtar's horsemen}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          Omar Mukhtar led the resistance to Italy for twenty years and was hanged in 1931. Both Gaddafi and the rebels who overthrew
          him claimed his legacy.
      - id: ly-2013-20
        value: 20
        words: [Twenty Dinars, عشرون ديناراً]
        pick: '79'
        years: [2013, 2016]
        tender: withdrawn
        estimates: {UNC: 9}
        front:
          subject: The Al-Atiq Mosque at Awjila
          colors: [orange, brown]
          numerals: [[0.02, 0.7, 0.16, 0.26], [0.88, 0.04, 0.09, 0.17]]
          name_at: [[0.3, 0.04, 0.39, 0.17]]
          words_at: [[0.38, 0.33, 0.26, 0.18]]
        back:
          subject: A school in Ghadames
          numerals: [[0.11, 0.04, 0.17, 0.26], [0.85, 0.76, 0.11, 0.18]]
          name_at: [[0.33, 0.07, 0.4, 0.09]]
          words_at: [[0.05, 0.44, 0.28, 0.09]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.06, 0.12, 0.2, 0.11], [0.92, 0.3, 0.04, 0.63]]}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The mud-brick mosque of the Awjila oasis is roofed with conical domes. The eastern authorities issued a Russian-printed
          version of this note in 2016.
      - id: ly-2013-20-2025
        value: 20
        words: [Twenty Dinars, عشرون ديناراً]
        pick: '87'
        years: [2025, null]
        printer: de-la-rue
        material: polymer
        estimates: {UNC: 9}
        front: {subject: The Al-Atiq Mosque at Awjila}
        back: {subject: A school in Ghadames}
        features:
          - {id: clear-window}
          - {id: hologram}
        history: >-
          The twenty moved to polymer in January 2025, with a hologram in its window. It replaced paper notes that had come from two
          rival sources.
      - id: ly-2013-50
        value: 50
        words: [Fifty Dinars, خمسون ديناراً]
        pick: '80'
        years: [2013, 2016]
        tender: withdrawn
        estimates: {UNC: 18}
        front:
          subject: The lighthouse of Benghazi
          colors: [green]
          numerals: [[0.02, 0.72, 0.15, 0.26], [0.88, 0.05, 0.09, 0.17]]
          name_at: [[0.27, 0.05, 0.38, 0.17]]
          words_at: [[0.36, 0.38, 0.24, 0.16]]
        back:
          subject: A rock arch in the Acacus Mountains
          numerals: [[0.07, 0.06, 0.15, 0.25], [0.84, 0.79, 0.11, 0.16]]
          name_at: [[0.27, 0.1, 0.39, 0.08]]
          words_at: [[0.04, 0.83, 0.22, 0.08]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.05, 0.13, 0.2, 0.12], [0.93, 0.29, 0.04, 0.6]]}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: >-
          The lighthouse stands in the city where the uprising began. The fifty was called in after large numbers of unauthorized notes
          were found in circulation.
  - id: ly-2008
    name: Last Jamahiriya series
    years: [2008, 2012]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text:
        - مصرف ليبيا المركزي
        - هذه الأوراق النقدية صالحة قانوناً لسداد أي مبلغ
        - صدرت بموجب القانون
        - عن مصرف ليبيا المركزي
        - ولا تأكلوا أموالكم بينكم بالباطل
        - المحافظ
    back: {text: [مصرف ليبيا المركزي]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The seventh series was issued for the fortieth year of Muammar Gaddafi's rule, when sanctions had been lifted and oil income was
      high. It is lettered only in Arabic and carries no dates. During the uprising of 2011 Britain held back a large shipment of newly
      printed notes, and later flew it to the rebels. The values that show Gaddafi were the first to be withdrawn.
    types:
      - id: ly-2008-1
        value: 1
        words: [دينار واحد]
        pick: '71'
        years: [2009, 2011]
        size: [130, 65]
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Muammar Gaddafi
          colors: [purple, blue, pink]
          numerals: [[0.02, 0.12, 0.07, 0.16], [0.82, 0.12, 0.09, 0.16], [0.9, 0.76, 0.08, 0.22]]
          name_at: [[0.19, 0.17, 0.33, 0.17]]
          words_at: [[0.24, 0.41, 0.25, 0.17]]
          text: [الجماهيرية العربية الليبية الشعبية الاشتراكية العظمى]
        back:
          subject: The Mawlai Muhammad Mosque in Tripoli
          numerals: [[0.02, 0.12, 0.06, 0.14], [0.89, 0.74, 0.08, 0.22]]
          name_at: [[0.08, 0.16, 0.4, 0.15]]
          words_at: [[0.03, 0.81, 0.23, 0.15]]
          text: [الجماهيرية العربية الليبية الشعبية الاشتراكية العظمى]
        serial: {masks: ['######'], copies: 2, regions: [[0.03, 0.3, 0.07, 0.6], [0.61, 0.81, 0.22, 0.13]]}
        history: >-
          Gaddafi sits with his chin on his hand, in a Bedouin headcloth. After his death in 2011 the note became a popular curiosity
          abroad.
      - id: ly-2008-5
        value: 5
        words: [خمسة دنانير, Five Dinars]
        pick: '72'
        years: [2009, 2012]
        estimates: {VF: 2, UNC: 6}
        front:
          subject: Two camels
          colors: [red, brown]
          numerals: [[0.03, 0.11, 0.06, 0.15], [0.86, 0.15, 0.06, 0.14], [0.92, 0.78, 0.07, 0.18]]
          name_at: [[0.22, 0.09, 0.33, 0.17]]
          words_at: [[0.26, 0.35, 0.28, 0.17]]
        back:
          subject: The monument to the battle of Al-Hani
          text: [Central Bank of Libya]
          numerals: [[0.9, 0.09, 0.07, 0.16], [0.91, 0.76, 0.07, 0.18]]
        serial: {masks: ['######'], copies: 2, regions: [[0.67, 0.83, 0.22, 0.12], [0.04, 0.29, 0.05, 0.64]]}
        history: >-
          The monument recalls a battle against the Italian invasion of 1911. The note was reissued after the revolution with the old
          regime's emblems removed.
      - id: ly-2008-10
        value: 10
        words: [عشرة دنانير, TEN DINARS]
        pick: '73'
        years: [2009, 2012]
        estimates: {VF: 4, UNC: 10}
        front:
          subject: Omar Mukhtar
          colors: [green]
          numerals: [[0.01, 0.11, 0.11, 0.16], [0.84, 0.79, 0.12, 0.18]]
          name_at: [[0.23, 0.17, 0.32, 0.17]]
          words_at: [[0.26, 0.41, 0.28, 0.16]]
        back:
          subject: The fortress of Sabha
          text: [CENTRAL BANK OF LIBYA]
          numerals: [[0.88, 0.09, 0.11, 0.18], [0.03, 0.79, 0.1, 0.16]]
        serial: {masks: ['######'], copies: 2, regions: [[0.64, 0.84, 0.18, 0.11], [0.02, 0.35, 0.04, 0.53]]}
        history: >-
          The resistance leader has been on the ten since the dinar was created. His note was kept in use by the new government with
          small changes.
      - id: ly-2008-20
        value: 20
        words: [عشرون ديناراً]
        pick: '74'
        years: [2009, 2011]
        estimates: {VF: 7, UNC: 18}
        front: {subject: A map of the Great Man-Made River, colors: [green, brown]}
        back: {subject: Gaddafi with African leaders}
        history: >-
          The Great Man-Made River pipes ancient groundwater from the Sahara to the coast. The group portrait records the Sirte summit
          of 1999, which launched the African Union.
      - id: ly-2008-50
        value: 50
        words: [خمسون ديناراً]
        pick: '75'
        years: [2008, 2011]
        estimates: {VF: 10, UNC: 28}
        front: {subject: Muammar Gaddafi, colors: [brown, yellow]}
        back: {subject: A conference hall in Sirte}
        history: >-
          Gaddafi appears in dark glasses on Libya's first fifty dinar note. It was the first value to be cancelled after his fall, in
          March 2012.
  - id: ly-1988
    name: Jamahiriya issues of 1988 to 2004
    years: [1988, 2004]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text:
        - مصرف ليبيا المركزي
        - هذه الأوراق النقدية صالحة قانوناً لسداد أي مبلغ
        - صدرت بموجب القانون
        - عن مصرف ليبيا المركزي
        - ولا تأكلوا أموالكم بينكم بالباطل
        - المحافظ
    serial: {masks: ['######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Muammar Gaddafi held no formal office in the state that he called the Jamahiriya, and kept his face off its money until 1988.
      These designs served through the years of United Nations sanctions that followed the Lockerbie bombing. English was dropped from
      them in the early 1990s. They are undated, so collectors tell the printings apart by the series number before the serial.
    types:
      - id: ly-1988-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [ربع دينار]
        pick: '57'
        years: [1990, 2002]
        estimates: {VF: 1, UNC: 3}
        front: {subject: The Roman arch at Leptis Magna}
        back: {subject: The fortress of Murzuq}
        history: >-
          Leptis Magna, birthplace of the emperor Septimius Severus, is among the finest Roman ruins anywhere. Murzuq was a center of
          the caravan trade in the far south.
      - id: ly-1988-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [نصف دينار]
        pick: '58'
        years: [1990, 2002]
        estimates: {VF: 1, UNC: 3.5}
        front: {subject: An oil refinery, colors: [purple, blue]}
        back: {subject: Irrigated wheat fields}
        history: >-
          The half dinar shows oil and the desert farms that it paid for. The value was dropped from the series that followed, along
          with the quarter.
      - id: ly-1988-1
        value: 1
        words: [دينار واحد]
        pick: '59'
        years: [1988, 2004]
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: Muammar Gaddafi, colors: [blue]}
        back: {subject: The Mawlai Muhammad Mosque in Tripoli}
        history: >-
          This was the first note to show Gaddafi, nineteen years after he seized power. He chose the low value that passed through the
          most hands.
      - id: ly-1988-5
        value: 5
        words: [خمسة دنانير]
        pick: '60'
        years: [1991, 2004]
        estimates: {VF: 3, UNC: 10}
        front: {subject: Two camels, colors: [gray, purple, brown]}
        back: {subject: The monument to the battle of Al-Hani}
        history: >-
          The camels stand for the Bedouin life that the regime held up as an ideal. The colors and ornament were revised in 2002 and
          2004.
      - id: ly-1988-10
        value: 10
        words: [عشرة دنانير]
        pick: '61'
        years: [1989, 2004]
        estimates: {VF: 5, UNC: 16}
        front: {subject: Omar Mukhtar, colors: [green]}
        back: {subject: The fortress of Sabha and a crowd}
        history: >-
          The crowd on the back stands for the people's authority, which Gaddafi proclaimed at Sabha in 1977. Green was the color of his
          revolution.
      - id: ly-1988-20
        value: 20
        words: [عشرون ديناراً]
        pick: '67'
        years: [2002, 2002]
        estimates: {VF: 9, UNC: 25}
        front: {subject: A map of the Great Man-Made River, colors: [green, blue]}
        back: {subject: Gaddafi with African leaders}
        history: >-
          Libya's first twenty dinar note marks Gaddafi's turn from Arab unity to Africa. It shows the heads of state who met at Sirte
          in September 1999.
  - id: ly-1980
    name: Green issues
    years: [1980, 1984]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [مصرف ليبيا المركزي, المحافظ]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      In 1980 Libya abruptly replaced its larger notes and limited the amount that anyone could exchange, in order to wipe out private
      savings. Every value of the new series was printed mainly in green, the color of Gaddafi's Green Book and of the plain national
      flag. The likeness made them easy to confuse, and later issues went back to a separate color for each.
    types:
      - id: ly-1980-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [ربع دينار]
        pick: '47'
        years: [1981, 1984]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: The Roman arch at Leptis Magna, colors: [green]}
        back: {subject: The fortress of Murzuq}
        history: >-
          The Roman arch and the Saharan fortress introduced here stayed on the quarter dinar for twenty years. Two similar printings
          date from 1981 and 1984.
      - id: ly-1980-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [نصف دينار]
        pick: '48'
        years: [1981, 1984]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: An oil refinery, colors: [green]}
        back: {subject: Irrigated wheat fields}
        history: >-
          Libya's oil income was at its peak when this note appeared, and fell by half within a few years. The back shows wheat grown in
          the desert.
      - id: ly-1980-1
        value: 1
        words: [دينار واحد]
        pick: '49'
        years: [1981, 1984]
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: The Mawlai Muhammad Mosque in Tripoli, colors: [green]}
        back: {subject: The interior of a mosque}
        history: >-
          The mosque moved to the back of the dinar in 1988, to make room for Gaddafi's portrait. The dinar was officially worth more
          than three US dollars.
      - id: ly-1980-5
        value: 5
        words: [خمسة دنانير]
        pick: '50'
        years: [1980, 1984]
        estimates: {F: 4, XF: 11, UNC: 28}
        front: {subject: Two camels, colors: [green]}
        back: {subject: The monument to the battle of Al-Hani}
        history: >-
          The camels made their first appearance on this note, one of the two issued for the forced exchange of 1980. They stayed for
          three decades.
      - id: ly-1980-10
        value: 10
        words: [عشرة دنانير]
        pick: '51'
        years: [1980, 1984]
        estimates: {F: 6, XF: 18, UNC: 45}
        front: {subject: Omar Mukhtar, colors: [green]}
        back: {subject: The fortress of Sabha}
        history: >-
          This note appeared just before Lion of the Desert, a film of Omar Mukhtar's life that the Libyan state financed. It was the
          highest value.
  - id: ly-1971
    name: First dinar series
    years: [1971, 1980]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [مصرف ليبيا المركزي, المحافظ]}
    back: {text: [CENTRAL BANK OF LIBYA]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The officers who deposed King Idris in 1969 renamed the pound the dinar two years later, and replaced the royal arms on the
      currency. These large notes circulated as Libya nationalized its oil and grew rich on the price rises of the 1970s. The first
      printings lack a line from the Quran that was added soon afterward, and are much the scarcer.
    types:
      - id: ly-1971-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [ربع دينار]
        pick: '33'
        estimates: {F: 4, XF: 12, UNC: 35}
        front: {subject: The eagle of the republic, colors: [orange, brown]}
        back: {subject: A doorway}
        history: >-
          The eagle was borrowed from Nasser's Egypt, which the young Gaddafi admired and hoped to unite with. Foreign oil workers
          brought many of these notes home.
      - id: ly-1971-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [نصف دينار]
        pick: '34'
        estimates: {F: 6, XF: 18, UNC: 55}
        front: {subject: The eagle of the republic, colors: [purple]}
        back: {subject: An oil refinery}
        history: >-
          Oil had been found in Libya only in 1959, and within ten years made it one of the largest exporters in the world.
      - id: ly-1971-1
        value: 1
        words: [دينار واحد]
        pick: '35'
        estimates: {F: 7, XF: 22, UNC: 65}
        front: {subject: The Arch of Marcus Aurelius and the Gurgi Mosque, colors: [blue]}
        back: {subject: A hilltop fortress}
        history: >-
          The Roman arch and the Ottoman mosque stand side by side in the old city of Tripoli. The dinar replaced the pound at par.
      - id: ly-1971-5
        value: 5
        words: [خمسة دنانير]
        pick: '36'
        estimates: {F: 14, XF: 45, UNC: 130}
        front: {subject: The state arms, colors: [olive]}
        back: {subject: The Red Castle in Tripoli}
        history: >-
          The Red Castle guarded Tripoli's harbor for Spanish, Maltese and Ottoman rulers in turn. This note was called in at short
          notice in 1980.
      - id: ly-1971-10
        value: 10
        words: [عشرة دنانير]
        pick: '37'
        estimates: {F: 12, XF: 35, UNC: 100}
        front: {subject: Omar Mukhtar, colors: [blue, gray]}
        back: {subject: Horsemen}
        history: >-
          Omar Mukhtar's portrait first appeared on this very large note. Many were left worthless in private hoards when the exchange
          of 1980 was capped.
  - id: ly-1963
    name: Bank of Libya pounds
    currency: pound
    years: [1963, 1970]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: scarce
    front: {subject: The royal arms}
    back: {text: [BANK OF LIBYA]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      The Bank of Libya was reorganized under a law of 1963, the year that King Idris turned his federation of three provinces into a
      single state. Oil exports had just begun to enrich one of the poorest countries in the world. The notes show the crowned royal
      arms and no portrait. They were issued in two sizes, and withdrawn after Gaddafi's coup.
    types:
      - id: ly-1963-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Pound
        words: [QUARTER LIBYAN POUND, ربع جنيه ليبي]
        pick: '28'
        estimates: {F: 10, XF: 40, UNC: 130}
        front: {colors: [red]}
        history: >-
          The Libyan pound was equal to the British one, so this note was worth five shillings. Servicemen from the British and American
          bases took many home.
      - id: ly-1963-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Pound
        words: [HALF LIBYAN POUND, نصف جنيه ليبي]
        pick: '29'
        estimates: {F: 15, XF: 60, UNC: 190}
        front: {colors: [purple]}
        history: >-
          The half pound is less often seen than the quarter or the pound. The year 1963 printed on it is the date of the banking law.
      - id: ly-1963-1
        value: 1
        words: [ONE LIBYAN POUND, جنيه ليبي واحد]
        pick: '30'
        estimates: {F: 20, XF: 75, UNC: 240}
        front: {colors: [blue]}
        history: >-
          The arms show the crescent and star of the Senussi order, which the king led. The same emblem returned to the national flag in
          2011.
