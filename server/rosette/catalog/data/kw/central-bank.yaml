id: kw-central-bank
name: Central Bank of Kuwait
country: Kuwait
country_code: KW
region: Asia
years: [1961, null]
printed_names: [CENTRAL BANK OF KUWAIT, بنك الكويت المركزي, KUWAIT CURRENCY BOARD]
languages: [ar, en]
currencies:
  kwd: {code: KWD, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, دينار, دنانير]}
history: >-
  The dinar replaced the Gulf rupee in 1961 and is the highest-valued currency unit in the world. Kuwait cancelled a whole series after
  Iraqi forces looted the central bank in 1990.
series:
  - id: kw-sixth
    name: Sixth issue
    years: [2014, null]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [بنك الكويت المركزي]}
    back: {text: [Central Bank of Kuwait]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark, check: 'Hold the note up to a light. The watermark shows a falcon, with the value brighter beside it.'}
      - {id: rolling-ink}
      - {id: color-shift-thread}
      - {id: tactile-marks}
      - {id: see-through-register}
    history: >-
      Kuwait's sixth issue, of June 2014, uses the national flag as the background of every note. Modern landmarks on the fronts are
      matched with the country's past of seafaring, pearling and desert life on the backs. Because one dinar is worth more than three
      US dollars, the series includes quarter and half dinar notes, which are the ones that most collectors buy.
    types:
      - id: kw-sixth-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '29'
        size: [110, 68]
        estimates: {UNC: 2}
        front: {subject: The Liberation Tower and a dhow, colors: [brown]}
        back: {subject: A wooden door and the first Kuwaiti coin}
        history: >-
          The telecommunications tower was unfinished when Iraq invaded, and was renamed on completion to mark the liberation. The note's
          fractional value makes it a popular curiosity.
      - id: kw-sixth-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '30'
        size: [120, 68]
        estimates: {UNC: 3.5}
        front: {subject: The Kuwait Towers and a dhow, colors: [green]}
        back: {subject: A hawksbill turtle and a silver pomfret}
        history: The spheres of the Kuwait Towers hold water and a restaurant, and have been the national symbol since 1979. The
          pomfret, called zubaidi, is the favorite local fish.
      - id: kw-sixth-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '31'
        size: [130, 68]
        estimates: {UNC: 6}
        front: {subject: The Grand Mosque and a dhow, colors: [gray, blue]}
        back: {subject: Greek remains from Failaka Island}
        history: >-
          Successors of Alexander the Great built a fort and temples on Failaka, which they called Ikaros. Collectors like to own this
          note as the world's most valuable single unit.
      - id: kw-sixth-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '32'
        size: [140, 68]
        estimates: {UNC: 23}
        front: {subject: The central bank's tower, colors: [purple]}
        back: {subject: An oil refinery and a tanker}
        history: The bank's new headquarters, a sliced pyramid of stone and glass, was still being finished when it appeared here.
          Oil provides about nine tenths of the state's income.
      - id: kw-sixth-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '33'
        size: [150, 68]
        estimates: {UNC: 43}
        front: {subject: The National Assembly, colors: [pink, red]}
        back: {subject: A falcon and a saddled camel}
        history: The parliament, with a roof like a billowing tent, is by Jørn Utzon, architect of the Sydney Opera House. Falcon
          and camel recall the Bedouin side of Kuwait's past.
      - id: kw-sixth-20
        value: 20
        words: [Twenty Dinars, عشرون ديناراً]
        pick: '34'
        size: [160, 68]
        estimates: {UNC: 82}
        front: {subject: Seif Palace, colors: [blue]}
        back: {subject: A pearl diver and a dhow}
        history: The emir's palace is known for its gilded clock tower. Before oil, hundreds of Kuwaiti boats sailed each summer
          to the pearl banks. This is the country's highest value.
  - id: kw-third
    name: Third issue
    years: [1980, 1991]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [بنك الكويت المركزي]}
    back: {text: [Central Bank of Kuwait]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a dhow.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      This series was in use when Iraq invaded in August 1990 and carried off the central bank's stock of new notes. After the liberation
      Kuwait replaced the whole issue and refused to honor the stolen serial ranges. Those notes were later sold to collectors in bulk,
      which is why high values of so strong a currency can be had so cheaply.
    types:
      - id: kw-third-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '11'
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: The state emblem and an oil rig, colors: [brown, purple]}
        back: {subject: An oil refinery}
        history: >-
          Kuwait had taken full control of its oil industry in 1975. Retreating Iraqi troops set some seven hundred wells on fire, and
          coalition soldiers took this note home as a keepsake.
      - id: kw-third-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '13'
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: The state emblem and a telecommunications center, colors: [red, purple]}
        back: {subject: The Red Fort at Jahra}
        history: At the Red Fort in 1920 Kuwaitis held off a Wahhabi army, a founding episode for the nation. Most examples on the
          market come from the looted stock.
      - id: kw-third-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '15'
        estimates: {F: 2, XF: 4, UNC: 10}
        front: {subject: The state emblem and a falcon, colors: [green]}
        back: {subject: A dhow under sail}
        history: >-
          The sailing boom carried dates and timber between Kuwait, India and East Africa. Once worth over thirty dollars, the note
          cannot be redeemed, though it is sometimes passed on the unwary.
  - id: kw-fifth
    name: Fifth issue
    years: [1994, 2014]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [بنك الكويت المركزي]}
    back: {text: [Central Bank of Kuwait]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a falcon's head.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Kuwait rushed out a recolored series after the liberation of 1991, then replaced it in 1994 with this fully new and more secure
      one. It served for twenty years. The notes mix the country's modern towers and oil plants with dhows, children's games and household
      objects from the days before oil. They cite the currency law of 1968, which is not their date.
    types:
      - id: kw-fifth-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '23'
        size: [110, 68]
        estimates: {VF: 1, UNC: 3}
        front: {subject: 'The state emblem, a dhow and a chest', colors: [brown, orange]}
        back: {subject: Girls playing a traditional game}
        history: The brass-studded chest is of the kind in which a bride kept her dowry. American troops passing through Kuwait to
          Iraq after 2003 took many of these notes home.
      - id: kw-fifth-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '24'
        size: [120, 68]
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: 'The state emblem, a coffee pot and money changers'' stalls', colors: [green]}
        back: {subject: Boys playing marbles}
        history: The long-spouted coffee pot is the emblem of hospitality throughout the Gulf. The note is undated, and collectors
          sort it by the signatures of ministers and governors.
      - id: kw-fifth-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '25'
        size: [130, 68]
        estimates: {VF: 3, UNC: 8}
        front: {subject: The state emblem and the Kuwait Towers, colors: [blue, purple, gray]}
        back: {subject: The port of Shuwaikh}
        history: >-
          The towers were damaged by Iraqi troops and restored as a symbol of recovery. Two polymer souvenir dinars of the same era,
          marking the liberation, were never legal tender.
