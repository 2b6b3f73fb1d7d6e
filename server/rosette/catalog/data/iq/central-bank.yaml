id: iq-central-bank
name: Central Bank of Iraq
country: Iraq
country_code: IQ
region: Asia
years: [1956, null]
pauses: [[1987, 1989], [1996, 2000]]
printed_names: [CENTRAL BANK OF IRAQ, البنك المركزي العراقي]
languages: [ar, en]
currencies:
  iqd: {code: IQD, unit: Dinar, plural: Dinars, printed: [DINARS, DINAR, دينار, دنانير, ديناراً]}
history: >-
  Iraq's dinar was worth more than three US dollars before the wars of Saddam Hussein. Sanctions forced the bank to print crude notes
  at home in the 1990s, and all were replaced after the invasion of 2003.
series:
  - id: iq-2003
    name: Post-2003 dinar
    years: [2003, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-successors
    material: paper
    rarity: common
    front: {text: [البنك المركزي العراقي, ورقة نقدية صادرة بموجب القانون, المحافظ, عن البنك المركزي العراقي], name_at: [top]}
    back: {text: [CENTRAL BANK OF IRAQ]}
    serial: {masks: ['#######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a horse's head.}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      After the invasion of 2003, planeloads of new notes replaced both Saddam's dinars and the older ones used in the Kurdish north.
      To save time the designs were adapted from issues of the 1970s and 1980s. Kurdish text and better security were added from 2013.
      Promoters have long sold these notes abroad on the promise of a revaluation, which regulators warn is a fraud.
    types:
      - id: iq-2003-50
        value: 50
        words: [Fifty Dinars, خمسون ديناراً]
        pick: '90'
        years: [2003, 2003]
        tender: withdrawn
        printer: de-la-rue
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Grain silos at Basra
          colors: [purple]
          text: [سايلو البصرة, ١٤٢٤هـ - ٢٠٠٣م]
          numerals: [[0.05, 0.07, 0.08, 0.12], [0.86, 0.07, 0.08, 0.12], [0.1, 0.77, 0.09, 0.11], [0.82, 0.77, 0.08, 0.11]]
          name_at: [[0.36, 0.06, 0.27, 0.13]]
          words_at: [[0.4, 0.21, 0.18, 0.12]]
        back:
          subject: Date palms
          numerals: [[0.87, 0.12, 0.08, 0.12], [0.09, 0.73, 0.08, 0.12]]
          name_at: [[0.07, 0.09, 0.4, 0.09]]
          words_at: [[0.71, 0.8, 0.24, 0.09]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.63, 0.21, 0.21, 0.09], [0.04, 0.62, 0.21, 0.1]]}
        history: Iraq was once the world's leading exporter of dates. This lowest value was so little used that it was withdrawn
          in 2015, and it was never revised with Kurdish text.
      - id: iq-2003-250
        value: 250
        words: [Two Hundred and Fifty Dinars, مائتان وخمسون ديناراً]
        pick: '91'
        estimates: {UNC: 1}
        front:
          subject: An astrolabe
          numerals: [[0.06, 0.15, 0.09, 0.12], [0.84, 0.15, 0.09, 0.12], [0.06, 0.76, 0.1, 0.12], [0.85, 0.76, 0.1, 0.12]]
          name_at: [[0.3, 0.11, 0.37, 0.14]]
          colors: [blue]
          words_at: [[0.34, 0.37, 0.29, 0.14]]
        back:
          subject: The spiral minaret of Samarra
          text: [المئذنة الملوية في سامراء]
          numerals: [[0.06, 0.14, 0.12, 0.12], [0.83, 0.14, 0.11, 0.12], [0.06, 0.78, 0.12, 0.11], [0.83, 0.78, 0.11, 0.11]]
          name_at: [[0.25, 0.12, 0.48, 0.09]]
          words_at: [[0.19, 0.83, 0.61, 0.09]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.58, 0.26, 0.21, 0.13], [0.15, 0.63, 0.21, 0.12]]}
        history: >-
          The astrolabe recalls the astronomers of Abbasid Baghdad, and the minaret with its outside ramp dates from
          about 850. In daily use this note is usually worn to rags.
      - id: iq-2003-500
        value: 500
        words: [Five Hundred Dinars, خمسمائة دينار]
        years: [2004, null]
        pick: '92'
        estimates: {UNC: 1.5}
        front:
          subject: The Dukan Dam
          numerals: [[0.04, 0.09, 0.09, 0.12], [0.87, 0.09, 0.09, 0.12], [0.09, 0.76, 0.09, 0.12], [0.83, 0.76, 0.09, 0.12]]
          name_at: [[0.38, 0.08, 0.24, 0.11]]
          colors: [teal, green]
          text: [سد دوكان]
          words_at: [[0.34, 0.26, 0.3, 0.13]]
        back:
          subject: An Assyrian winged bull
          text: [الثور المجنح]
          numerals: [[0.87, 0.11, 0.1, 0.11], [0.06, 0.72, 0.1, 0.12]]
          name_at: [[0.05, 0.09, 0.37, 0.09]]
          words_at: [[0.55, 0.8, 0.41, 0.1]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.7, 0.22, 0.19, 0.11], [0.04, 0.6, 0.2, 0.11]]}
        history: >-
          The dam is on the Little Zab in Kurdistan. Human-headed bulls guarded the palace gates of Assyrian kings. The
          value was added a year after the rest.
      - id: iq-2003-1000
        value: 1000
        words: [One Thousand Dinars, ألف دينار]
        pick: '93'
        estimates: {UNC: 2}
        front:
          subject: A gold dinar coin
          numerals: [[0.05, 0.12, 0.11, 0.12], [0.84, 0.12, 0.12, 0.12], [0.05, 0.78, 0.11, 0.12], [0.84, 0.78, 0.12, 0.12]]
          name_at: [[0.34, 0.09, 0.31, 0.14]]
          colors: [brown, yellow]
          words_at: [[0.67, 0.46, 0.22, 0.13]]
        back: {subject: The Mustansiriya school in Baghdad}
        serial: {masks: ['#######'], copies: 2, regions: [[0.72, 0.35, 0.2, 0.11], [0.07, 0.6, 0.21, 0.11]]}
        history: >-
          The Mustansiriya, founded in the 1220s, is among the oldest seats of learning in the world and survived the
          Mongol sack. A later version replaces the coin with an Assyrian star.
      - id: iq-2003-5000
        value: 5000
        words: [Five Thousand Dinars, خمسة آلاف دينار]
        pick: '94'
        estimates: {UNC: 7}
        front:
          subject: The Gali Ali Beg waterfall
          numerals: [[0.05, 0.1, 0.12, 0.12], [0.84, 0.1, 0.12, 0.12], [0.84, 0.75, 0.12, 0.12]]
          name_at: [[0.32, 0.06, 0.32, 0.13]]
          colors: [blue, purple]
        back:
          subject: The fortress of Al-Ukhaidir
          text: [حصن الأخيضر]
          numerals: [[0.04, 0.18, 0.14, 0.11], [0.83, 0.18, 0.13, 0.11], [0.04, 0.79, 0.14, 0.11], [0.83, 0.79, 0.13, 0.11]]
          name_at: [[0.25, 0.08, 0.46, 0.1]]
          words_at: [[0.27, 0.82, 0.44, 0.1]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.68, 0.28, 0.18, 0.11], [0.1, 0.62, 0.18, 0.11]]}
        features:
          - {id: raised-print}
        history: >-
          The waterfall is a summer resort in the Kurdish mountains, and the fortress an eighth-century palace in the
          desert near Karbala. Both came from the old five dinar note.
      - id: iq-2003-10000
        value: 10000
        words: [Ten Thousand Dinars, عشرة آلاف دينار]
        pick: '95'
        estimates: {UNC: 12}
        front:
          subject: 'Ibn al-Haytham, or the Freedom Monument on later notes'
          numerals: [[0.05, 0.08, 0.15, 0.12], [0.82, 0.08, 0.14, 0.12], [0.82, 0.78, 0.14, 0.12]]
          name_at: [[0.32, 0.07, 0.3, 0.13]]
          colors: [green]
          words_at: [[0.29, 0.35, 0.29, 0.13]]
        back:
          subject: The leaning minaret of Mosul
          numerals: [[0.04, 0.12, 0.18, 0.11], [0.78, 0.12, 0.17, 0.11], [0.04, 0.78, 0.18, 0.11]]
          name_at: [[0.26, 0.07, 0.46, 0.1]]
          words_at: [[0.54, 0.79, 0.42, 0.1]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.66, 0.16, 0.18, 0.1], [0.14, 0.66, 0.17, 0.1]]}
        features:
          - {id: raised-print}
          - {id: color-shift-ink}
        history: >-
          Ibn al-Haytham of Basra founded the science of optics. The minaret, called the Hunchback, was blown up by
          Islamic State in 2017 while still pictured on this note.
      - id: iq-2003-25000
        value: 25000
        words: [Twenty Five Thousand Dinars, خمسة وعشرون ألف دينار]
        pick: '96'
        estimates: {UNC: 28}
        front:
          subject: A Kurdish farmer with a sheaf of wheat
          numerals: [[0.04, 0.09, 0.15, 0.12], [0.82, 0.09, 0.14, 0.12]]
          name_at: [[0.36, 0.07, 0.28, 0.13]]
          colors: [red, pink]
          words_at: [[0.37, 0.26, 0.28, 0.12]]
        back:
          subject: Hammurabi receiving the laws
          numerals: [[0.04, 0.15, 0.16, 0.12], [0.79, 0.15, 0.16, 0.12], [0.79, 0.79, 0.16, 0.12]]
          name_at: [[0.27, 0.07, 0.44, 0.11]]
          words_at: [[0.33, 0.74, 0.33, 0.21]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.07, 0.37, 0.04, 0.43], [0.71, 0.85, 0.16, 0.1]]}
        features:
          - {id: raised-print}
          - {id: color-shift-ink}
        history: >-
          The relief tops the Babylonian king's law code of about 1750 BC. This is the note most often sold to
          speculators, and it is worth only its exchange rate.
      - id: iq-2003-50000
        value: 50000
        words: [Fifty Thousand Dinars, خمسون ألف دينار]
        years: [2015, null]
        size: [156, 65]
        pick: '103'
        estimates: {UNC: 52}
        front:
          subject: A waterwheel on the Euphrates
          numerals: [[0.03, 0.07, 0.18, 0.13], [0.79, 0.07, 0.18, 0.13], [0.03, 0.77, 0.19, 0.13]]
          name_at: [[0.34, 0.06, 0.31, 0.15]]
          colors: [brown]
        back: {subject: 'The marshes, a reed house and a map'}
        serial: {masks: ['#######'], copies: 2, regions: [[0.02, 0.61, 0.18, 0.11], [0.94, 0.22, 0.04, 0.52]]}
        features:
          - {id: raised-print}
          - {id: rolling-ink}
        history: >-
          The highest value shows the southern marshes, drained by Saddam to punish rebels and partly reflooded since.
          It was the first wholly new design after 2003.
  - id: iq-saddam
    name: Sanctions-era issues
    years: [1990, 2002]
    calendar: gregorian
    tender: withdrawn
    printer: iraq-state-press
    material: plain-paper
    rarity: common
    front: {text: [البنك المركزي العراقي, ورقة نقدية صادرة بموجب القانون, عن البنك المركزي العراقي, المحافظ], name_at: [top]}
    back: {text: [CENTRAL BANK OF IRAQ]}
    serial: {masks: ['#######'], copies: 2}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      United Nations sanctions after the invasion of Kuwait cut Iraq off from its foreign printers. The state turned out its own notes
      by offset, on poor paper with inks that ran, and inflation took the dinar from three dollars to a fraction of a cent. Most show
      Saddam Hussein. Cancelled in January 2004, they were carried home by the sackful as war souvenirs.
    types:
      - id: iq-saddam-25-horses
        value: 25
        words: [Twenty Five Dinars, خمسة وعشرون ديناراً]
        pick: '74'
        years: [1990, 1991]
        size: [175, 80]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Three Arabian horses
          colors: [green, gray]
          numerals: [[0.05, 0.08, 0.12, 0.15], [0.84, 0.08, 0.12, 0.15], [0.07, 0.72, 0.1, 0.16], [0.84, 0.72, 0.1, 0.16]]
          name_at: [[0.32, 0.04, 0.36, 0.14]]
          words_at: [[0.65, 0.41, 0.27, 0.15]]
        back:
          subject: The Abbasid Palace in Baghdad
          numerals: [[0.06, 0.09, 0.11, 0.15], [0.85, 0.09, 0.11, 0.15], [0.11, 0.76, 0.11, 0.16], [0.8, 0.68, 0.12, 0.18]]
          name_at: [[0.23, 0.08, 0.53, 0.13]]
          words_at: [[0.25, 0.77, 0.47, 0.15]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.68, 0.31, 0.23, 0.12], [0.08, 0.59, 0.24, 0.12]]}
        history: This emergency copy of the engraved horses note was rushed out around the Gulf War. It is flat to the touch and
          has no true watermark, and shades vary widely.
      - id: iq-saddam-50
        value: 50
        words: [Fifty Dinars, خمسون ديناراً]
        pick: '75'
        years: [1991, 1991]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Saddam Hussein, colors: [pink, green]}
        back: {subject: The spiral minaret of Samarra}
        history: Iraq's first fifty dinar note was printed in the year of defeat in Kuwait. The quality was so low that forgeries
          were sometimes better made than the originals.
      - id: iq-saddam-100
        value: 100
        words: [One Hundred Dinars, مائة دينار]
        pick: '76'
        years: [1991, 1991]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Saddam Hussein, colors: [green, purple]}
        back: {subject: The Victory Arch in Baghdad}
        history: The crossed swords of the arch are held by fists modeled on Saddam's own, and celebrate the war with Iran. Before
          1990 this sum would have been over 300 dollars.
      - id: iq-saddam-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '80'
        years: [1992, 1992]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Saddam Hussein, colors: [red, brown]}
        back: {subject: The Unknown Soldier monument and Hammurabi}
        history: Saddam liked to be linked with the rulers of ancient Babylon, and Hammurabi duly appears on the back. Inflation
          made the note useless almost as soon as it was issued.
      - id: iq-saddam-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '81'
        years: [1992, 1992]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Saddam Hussein and the Ishtar Gate, colors: [purple, green]}
        back: {subject: An Assyrian winged bull}
        history: The blue-tiled gate of Babylon was rebuilt in replica under Saddam, who had his name stamped into new bricks at
          the site. Unused bundles of this note are common.
      - id: iq-saddam-50-1994
        value: 50
        words: [Fifty Dinars, خمسون ديناراً]
        pick: '83'
        years: [1994, 1994]
        size: [175, 80]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Saddam Hussein and an ancient chariot, colors: [brown, blue]}
        back: {subject: The Saddam Bridge in Baghdad}
        history: The double-deck bridge over the Tigris was built after the bombing of 1991 and advertised as proof of recovery
          under sanctions. The note bought very little by then.
      - id: iq-saddam-100-1994
        value: 100
        words: [One Hundred Dinars, مائة دينار]
        pick: '84'
        years: [1994, 1994]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Saddam Hussein and Al-Ukhaidir fortress, colors: [blue]}
        back: {subject: The Baghdad Clock}
        history: The clock tower was completed in 1994 above a museum of gifts to the president. Paper that does or does not glow
          under ultraviolet light makes two varieties.
      - id: iq-saddam-250
        value: 250
        words: [Two Hundred and Fifty Dinars, مائتان وخمسون ديناراً]
        pick: '85'
        years: [1995, 1995]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Saddam Hussein and a hydroelectric dam, colors: [purple, blue]}
        back: {subject: The frieze of the Freedom Monument}
        history: For seven years this was the largest note, and shopkeepers weighed bundles instead of counting them. It is the
          Saddam note that soldiers most often brought home.
      - id: iq-saddam-25-2001
        value: 25
        words: [Twenty Five Dinars, خمسة وعشرون ديناراً]
        pick: '86'
        years: [2001, 2001]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: Saddam Hussein, colors: [green]}
        back: {subject: The Ishtar Gate and the Lion of Babylon}
        history: Worth about one US cent when issued, this small note saw little use. The basalt lion standing over a fallen man
          is one of Iraq's oldest national symbols.
      - id: iq-saddam-100-2002
        value: 100
        words: [One Hundred Dinars, مائة دينار]
        pick: '87'
        years: [2002, 2002]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: Saddam Hussein, colors: [blue]}
        back: {subject: Old houses of Baghdad}
        history: The houses have shanasheel, the projecting wooden balconies of the old city. Issued a year before the invasion,
          most of the printing never left its wrappers.
      - id: iq-saddam-250-2002
        value: 250
        words: [Two Hundred and Fifty Dinars, مائتان وخمسون ديناراً]
        pick: '88'
        years: [2002, 2002]
        size: [158, 68]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Saddam Hussein, colors: [purple, pink]}
        back: {subject: The Dome of the Rock}
        history: >-
          Jerusalem's shrine advertised Saddam's claim to champion the Palestinians. This smaller 250 was the everyday note when Baghdad
          fell, and is often sold in souvenir folders.
      - id: iq-saddam-10000
        value: 10000
        words: [Ten Thousand Dinars, عشرة آلاف دينار]
        pick: '89'
        years: [2002, 2002]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Saddam Hussein and the Unknown Soldier monument, colors: [purple, brown, pink]}
        back: {subject: The Mustansiriya school and an astrolabe}
        history: The last and highest Saddam note was looted from banks in such numbers in 2003 that traders took it only at a
          discount. It is the best made of the series.
      - id: iq-saddam-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '77'
        years: [1993, 1993]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: Date palms
          colors: [green, pink]
          numerals: [[0.07, 0.03, 0.05, 0.22], [0.87, 0.03, 0.05, 0.22], [0.07, 0.72, 0.05, 0.2], [0.87, 0.72, 0.05, 0.2]]
          name_at: [[0.33, 0.07, 0.33, 0.13]]
          words_at: [[0.69, 0.44, 0.26, 0.14]]
        back: {subject: A gateway building}
        serial: {masks: ['#######'], copies: 1, regions: [[0.01, 0.33, 0.23, 0.09]]}
        history: >-
          This flat offset copy of the engraved quarter dinar was almost worthless when issued. Whole bundles went unused, and it is
          common in new condition.
      - id: iq-saddam-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '78'
        years: [1993, 1993]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: An astrolabe
          colors: [brown, purple]
          numerals: [[0.05, 0.07, 0.06, 0.21], [0.87, 0.08, 0.05, 0.2], [0.04, 0.73, 0.05, 0.18], [0.89, 0.72, 0.05, 0.19]]
          name_at: [[0.29, 0.09, 0.39, 0.14]]
          words_at: [[0.34, 0.36, 0.27, 0.14]]
          text: [١٤١٣هـ - ١٩٩٣م]
        back: {subject: The spiral minaret of Samarra}
        serial: {masks: ['#######'], copies: 1, regions: [[0.12, 0.43, 0.22, 0.08]]}
        history: >-
          The half dinar repeats the design of 1980 without its raised print. It was the last Iraqi note of less than one dinar,
          together with the quarter.
      - id: iq-saddam-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '79'
        years: [1992, 1992]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front:
          subject: A gold dinar coin
          colors: [blue, green, pink]
          numerals: [[0.03, 0.06, 0.06, 0.21], [0.92, 0.06, 0.06, 0.21], [0.03, 0.75, 0.06, 0.2], [0.92, 0.75, 0.06, 0.2]]
          name_at: [[0.33, 0.09, 0.34, 0.13]]
          words_at: [[0.64, 0.49, 0.27, 0.13]]
        back: {subject: The Mustansiriya school in Baghdad}
        serial: {masks: ['#######'], copies: 2, regions: [[0.04, 0.56, 0.25, 0.12], [0.67, 0.36, 0.24, 0.1]]}
        history: >-
          One dinar had officially been worth more than three US dollars. By the time of this simplified reprint it bought a few cents
          on the street.
  - id: iq-swiss
    name: Swiss dinar issues
    years: [1978, 1986]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [البنك المركزي العراقي, ورقة نقدية صادرة بموجب القانون, عن البنك المركزي العراقي, المحافظ], name_at: [top]}
    back: {text: [CENTRAL BANK OF IRAQ]}
    serial: {masks: ['#######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a horse's head.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Iraq's last well-engraved notes were printed abroad during the oil boom and the long war with Iran. They became known as Swiss
      dinars, for reasons that nobody is sure of. Baghdad cancelled the 25 in 1993, but the Kurdish north went on using the old notes
      for ten years with no bank behind them, and they held their value far better than Saddam's.
    types:
      - id: iq-swiss-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '67'
        years: [1979, 1979]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: Date palms
          colors: [green]
          numerals: [[0.07, 0.03, 0.05, 0.22], [0.87, 0.03, 0.05, 0.22], [0.07, 0.72, 0.05, 0.2], [0.87, 0.72, 0.05, 0.2]]
          name_at: [[0.33, 0.07, 0.33, 0.13]]
          words_at: [[0.69, 0.44, 0.26, 0.14]]
        back: {subject: A gateway building}
        history: Tens of millions of palms lined the Shatt al-Arab before the war with Iran destroyed most of them. A crude
          lithographed version of this note followed in 1993.
      - id: iq-swiss-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '68'
        years: [1980, 1985]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: An astrolabe
          colors: [brown]
          numerals: [[0.05, 0.07, 0.06, 0.21], [0.87, 0.08, 0.05, 0.2], [0.04, 0.73, 0.05, 0.18], [0.89, 0.72, 0.05, 0.19]]
          name_at: [[0.29, 0.09, 0.39, 0.14]]
          words_at: [[0.34, 0.36, 0.27, 0.14]]
        back: {subject: The spiral minaret of Samarra}
        history: Samarra was the caliphs' capital in the ninth century, and its mosque the largest in the world. Both sides of
          this design were reused for the 250 dinars of 2003.
      - id: iq-swiss-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '69'
        years: [1979, 1984]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: A gold dinar coin
          colors: [olive, green, blue]
          numerals: [[0.03, 0.06, 0.06, 0.21], [0.92, 0.06, 0.06, 0.21], [0.03, 0.75, 0.06, 0.2], [0.92, 0.75, 0.06, 0.2]]
          name_at: [[0.33, 0.09, 0.34, 0.13]]
          words_at: [[0.64, 0.49, 0.27, 0.13]]
        back: {subject: The Mustansiriya school in Baghdad}
        history: The coin is of the kind that gave the currency its name. When new, this note was worth over three US dollars; its
          design returned on the 1,000 of 2003.
      - id: iq-swiss-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '70'
        years: [1980, 1982]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The Gali Ali Beg waterfall, colors: [brown, purple]}
        back: {subject: The fortress of Al-Ukhaidir}
        history: The waterfall lies in a gorge in Kurdistan, where these notes stayed in use until they were patched with tape.
          Clean ones come from stocks left in the south.
      - id: iq-swiss-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '71'
        years: [1980, 1982]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: Ibn al-Haytham, colors: [blue, purple]}
        back: {subject: The leaning minaret of Mosul}
        history: Ibn al-Haytham, known in Europe as Alhazen, showed around the year 1020 that we see by light entering the eye.
          Collectors of scientists on notes seek this portrait.
      - id: iq-swiss-25-horses
        value: 25
        words: [Twenty Five Dinars, خمسة وعشرون ديناراً]
        pick: '72'
        years: [1978, 1982]
        size: [175, 80]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Three Arabian horses
          colors: [green, brown]
          numerals: [[0.05, 0.08, 0.12, 0.15], [0.84, 0.08, 0.12, 0.15], [0.07, 0.72, 0.1, 0.16], [0.84, 0.72, 0.1, 0.16]]
          name_at: [[0.32, 0.04, 0.36, 0.14]]
          words_at: [[0.65, 0.41, 0.27, 0.15]]
        back:
          subject: The Abbasid Palace in Baghdad
          numerals: [[0.06, 0.09, 0.11, 0.15], [0.85, 0.09, 0.11, 0.15], [0.11, 0.76, 0.11, 0.16], [0.8, 0.68, 0.12, 0.18]]
          name_at: [[0.23, 0.08, 0.53, 0.13]]
          words_at: [[0.25, 0.77, 0.47, 0.15]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.68, 0.31, 0.23, 0.12], [0.08, 0.59, 0.24, 0.12]]}
        varieties:
          - {name: Large size, pick: '66', estimates: {F: 2, XF: 5, UNC: 12}}
          - {name: Reduced size, pick: '72'}
        history: The three galloping horses are among the most admired engravings on any Arab note. Raised ink and a watermark
          tell this original from the flat copy made in 1990.
      - id: iq-swiss-25
        value: 25
        words: [Twenty Five Dinars, خمسة وعشرون ديناراً]
        pick: '73'
        years: [1986, 1986]
        size: [173, 81]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front:
          subject: Saddam Hussein and the battle of al-Qadisiyyah
          colors: [green, teal, brown]
          numerals: [[0.04, 0.08, 0.11, 0.15], [0.86, 0.08, 0.11, 0.15], [0.06, 0.8, 0.11, 0.15], [0.82, 0.8, 0.11, 0.15]]
          name_at: [[0.32, 0.04, 0.36, 0.14]]
          words_at: [[0.29, 0.68, 0.38, 0.16]]
        back:
          subject: The Martyr's Monument in Baghdad
          numerals: [[0.06, 0.09, 0.11, 0.15], [0.85, 0.09, 0.11, 0.15], [0.85, 0.75, 0.11, 0.15]]
          name_at: [[0.2, 0.07, 0.53, 0.13]]
          words_at: [[0.26, 0.78, 0.53, 0.14]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.49, 0.2, 0.21, 0.13], [0.09, 0.61, 0.21, 0.13]]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows Saddam Hussein.}
        history: Saddam's first appearance on a note sets him before the Arab horsemen who defeated Persia in 636, a pointed
          choice during his own war with Iran.
  - id: iq-1971
    name: Industry series
    years: [1969, 1978]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [البنك المركزي العراقي, ورقة نقدية صادرة بموجب القانون, المحافظ], name_at: [top]}
    back: {text: [CENTRAL BANK OF IRAQ]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Baath party took power in 1968 and nationalized the oil industry four years later. Its first notes put factories, ports and
      dams on the fronts, and the monuments of Mesopotamia on the backs. The series was redrawn in 1973 with the same subjects and new
      ornament. The dinar was then among the world's strongest currencies, worth about three US dollars.
    types:
      - id: iq-1971-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '61'
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: The grain silo at Basra, colors: [green]}
        back: {subject: Date palms}
        history: >-
          Iraq was then the world's largest exporter of dates, shipped through Basra. The silo and the palms both returned on the fifty
          dinar note of 2003.
      - id: iq-1971-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '62'
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: A factory, colors: [brown]}
        back: {subject: The spiral minaret of Samarra}
        history: >-
          The minaret of Samarra, climbed by a ramp around its outside, was built in the ninth century when the town was the capital of
          the Abbasid caliphs.
      - id: iq-1971-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '63'
        years: [1971, 1978]
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front: {subject: The Dora oil refinery, colors: [blue]}
        back: {subject: A doorway of the Mustansiriya school}
        history: >-
          The Dora refinery on the southern edge of Baghdad opened in the 1950s. Oil income multiplied several times over while this
          note was in use.
      - id: iq-1971-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '64'
        years: [1971, 1978]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: The parliament building in Baghdad, colors: [purple, red]}
        back: {subject: Hammurabi before the sun god}
        history: >-
          The scene on the back is carved at the top of the pillar that bears Hammurabi's laws. It was used again on the 25,000 dinar
          note of 2003.
      - id: iq-1971-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '65'
        years: [1971, 1978]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: The Dukan Dam, colors: [purple, blue]}
        back: {subject: An Assyrian winged bull}
        history: >-
          The Dukan Dam holds back the Little Zab in the Kurdish north. This was the highest value until a 25 dinar note was added in
          1978.
  - id: iq-1959
    name: First republic series
    years: [1959, 1970]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: The emblem of the republic, text: [البنك المركزي العراقي], name_at: [top]}
    back: {text: [CENTRAL BANK OF IRAQ]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      Army officers under Abd al-Karim Qasim overthrew the monarchy in July 1958 and killed the young King Faisal II. The notes issued
      the next year replaced his portrait with the republic's emblem, a sunburst drawn from ancient Mesopotamian art, and kept most of
      the royal backs. They stayed in use through three further coups, and are found with several governors' signatures.
    types:
      - id: iq-1959-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '51'
        estimates: {F: 3, XF: 9, UNC: 25}
        front: {colors: [green]}
        back: {subject: Date palms}
        history: >-
          The palm grove was carried over from the notes of the kingdom. As the smallest value this one passed through many hands, and
          is usually found limp.
      - id: iq-1959-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '52'
        estimates: {F: 5, XF: 15, UNC: 45}
        front: {colors: [brown]}
        back: {subject: The spiral minaret of Samarra}
        history: >-
          The ruined Great Mosque of Samarra was once the largest in the world. The half dinar is harder to find in good condition than
          its neighbors.
      - id: iq-1959-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '53'
        estimates: {F: 4, XF: 12, UNC: 35}
        front: {colors: [blue]}
        back: {subject: The lyre of Ur}
        history: >-
          A Sumerian lyre from the royal graves of Ur replaced the statue of King Faisal I, which a crowd had pulled down on the day of
          the revolution.
      - id: iq-1959-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '54'
        estimates: {F: 6, XF: 20, UNC: 55}
        front: {colors: [purple]}
        back: {subject: Hammurabi before the sun god}
        history: >-
          Hammurabi of Babylon receives the symbols of justice from the sun god Shamash. Five dinars equaled five British pounds when
          this note was issued.
      - id: iq-1959-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '55'
        estimates: {F: 8, XF: 25, UNC: 70}
        front: {colors: [purple, blue]}
        back: {subject: An Assyrian winged bull}
        history: >-
          Winged bulls with human heads guarded the gates of the Assyrian palaces near Mosul. This was the largest note of the
          republic's first decade.
