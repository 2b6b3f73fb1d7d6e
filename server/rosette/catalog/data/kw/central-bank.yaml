id: kw-central-bank
name: Central Bank of Kuwait
country: Kuwait
country_code: KW
region: Asia
years: [1961, null]
printed_names: [CENTRAL BANK OF KUWAIT, بنك الكويت المركزي, KUWAIT CURRENCY BOARD, مجلس النقد الكويتي]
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
    front: {text: [بنك الكويت المركزي, المحافظ, وزير المالية, ورقة نقد صادرة بموجب قانون بنك الكويت المركزي]}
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
        front:
          subject: The Liberation Tower and a dhow
          colors: [brown]
          numerals: [[0.04, 0.04, 0.08, 0.36], [0.89, 0.74, 0.05, 0.22]]
          name_at: [[0.12, 0.04, 0.37, 0.18]]
          words_at: [[0.24, 0.62, 0.25, 0.33]]
        back:
          subject: A wooden door and the first Kuwaiti coin
          numerals: [[0.79, 0.06, 0.17, 0.38], [0.02, 0.11, 0.04, 0.12], [0.04, 0.71, 0.05, 0.21]]
          name_at: [[0.34, 0.06, 0.43, 0.19]]
          words_at: [[0.48, 0.77, 0.47, 0.17]]
        serial: {masks: ['######'], copies: 2, regions: [[0.59, 0.79, 0.22, 0.09], [0.05, 0.43, 0.05, 0.44]]}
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
        front:
          subject: The Kuwait Towers and a dhow
          colors: [green]
          numerals: [[0.03, 0.04, 0.08, 0.37], [0.9, 0.74, 0.05, 0.22]]
          name_at: [[0.16, 0.04, 0.34, 0.19]]
          words_at: [[0.18, 0.71, 0.32, 0.25]]
        back:
          subject: A hawksbill turtle and a silver pomfret
          numerals: [[0.76, 0.05, 0.2, 0.4], [0.02, 0.11, 0.04, 0.13], [0.04, 0.7, 0.05, 0.21]]
          name_at: [[0.33, 0.05, 0.42, 0.19]]
          words_at: [[0.62, 0.76, 0.34, 0.17]]
        serial: {masks: ['######'], copies: 2, regions: [[0.58, 0.8, 0.2, 0.09], [0.05, 0.44, 0.04, 0.44]]}
        history: The spheres of the Kuwait Towers hold water and a restaurant, and have been the national symbol since 1979. The
          pomfret, called zubaidi, is the favorite local fish.
      - id: kw-sixth-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '31'
        size: [130, 68]
        estimates: {UNC: 6}
        front:
          subject: The Grand Mosque and a dhow
          colors: [gray, blue]
          numerals: [[0.05, 0.05, 0.08, 0.34], [0.91, 0.81, 0.04, 0.15]]
          name_at: [[0.17, 0.05, 0.33, 0.18]]
          words_at: [[0.18, 0.71, 0.32, 0.26]]
        back:
          subject: Greek remains from Failaka Island
          numerals: [[0.87, 0.07, 0.09, 0.39], [0.03, 0.78, 0.04, 0.16]]
          name_at: [[0.33, 0.07, 0.41, 0.18]]
          words_at: [[0.63, 0.79, 0.29, 0.16]]
        serial: {masks: ['######'], copies: 2, regions: [[0.57, 0.77, 0.18, 0.09], [0.03, 0.42, 0.05, 0.45]]}
        history: >-
          Successors of Alexander the Great built a fort and temples on Failaka, which they called Ikaros. Collectors like to own this
          note as the world's most valuable single unit.
      - id: kw-sixth-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '32'
        size: [140, 68]
        estimates: {UNC: 23}
        front:
          subject: The central bank's tower
          colors: [purple]
          numerals: [[0.03, 0.07, 0.12, 0.33], [0.9, 0.82, 0.06, 0.15]]
          name_at: [[0.17, 0.09, 0.33, 0.19]]
          words_at: [[0.17, 0.76, 0.33, 0.22]]
        back:
          subject: An oil refinery and a tanker
          numerals: [[0.8, 0.08, 0.16, 0.39], [0.04, 0.78, 0.05, 0.17]]
          name_at: [[0.35, 0.09, 0.37, 0.17]]
          words_at: [[0.62, 0.78, 0.29, 0.17]]
        serial: {masks: ['######'], copies: 2, regions: [[0.54, 0.79, 0.17, 0.09], [0.04, 0.46, 0.05, 0.43]]}
        history: The bank's new headquarters, a sliced pyramid of stone and glass, was still being finished when it appeared here.
          Oil provides about nine tenths of the state's income.
      - id: kw-sixth-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '33'
        size: [150, 68]
        estimates: {UNC: 43}
        front:
          subject: The National Assembly
          colors: [pink, orange, red]
          numerals: [[0.03, 0.05, 0.14, 0.33], [0.86, 0.81, 0.09, 0.16]]
          name_at: [[0.17, 0.07, 0.33, 0.19]]
          words_at: [[0.22, 0.75, 0.28, 0.21]]
        back:
          subject: A falcon and a saddled camel
          numerals: [[0.73, 0.09, 0.24, 0.37], [0.03, 0.8, 0.07, 0.15]]
          name_at: [[0.37, 0.08, 0.34, 0.18]]
          words_at: [[0.61, 0.8, 0.29, 0.16]]
        serial: {masks: ['######'], copies: 2, regions: [[0.56, 0.8, 0.17, 0.09], [0.03, 0.43, 0.05, 0.45]]}
        history: The parliament, with a roof like a billowing tent, is by Jørn Utzon, architect of the Sydney Opera House. Falcon
          and camel recall the Bedouin side of Kuwait's past.
      - id: kw-sixth-20
        value: 20
        words: [Twenty Dinars, عشرون ديناراً]
        pick: '34'
        size: [160, 68]
        estimates: {UNC: 82}
        front:
          subject: Seif Palace
          colors: [blue]
          numerals: [[0.02, 0.05, 0.14, 0.32], [0.87, 0.8, 0.09, 0.16]]
          name_at: [[0.18, 0.06, 0.32, 0.19]]
          words_at: [[0.18, 0.74, 0.32, 0.22]]
        back:
          subject: A pearl diver and a dhow
          numerals: [[0.71, 0.06, 0.26, 0.38], [0.04, 0.79, 0.07, 0.15]]
          name_at: [[0.38, 0.06, 0.32, 0.19]]
          words_at: [[0.54, 0.79, 0.33, 0.16]]
        serial: {masks: ['######'], copies: 2, regions: [[0.58, 0.79, 0.16, 0.09], [0.03, 0.45, 0.04, 0.45]]}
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
    front: {text: [بنك الكويت المركزي, المحافظ, وزير المالية]}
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
        size: [138, 68]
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
      - id: kw-third-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '12'
        size: [127, 68]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The state emblem and the Kuwait Towers, colors: [purple]}
        back: {subject: The port of Shuwaikh}
        history: >-
          The Kuwait Towers, which store water in tiled spheres, had opened only a year before this note. They became the best-known
          symbol of the country.
      - id: kw-third-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '14'
        estimates: {F: 1.5, XF: 4, UNC: 9}
        front: {subject: The state emblem and a minaret, colors: [blue]}
        back: {subject: Seif Palace}
        history: >-
          Seif Palace, with its gilded clock tower, is the seat of the emir's government. Many surviving notes come from the stocks that
          were looted in 1990.
      - id: kw-third-20
        value: 20
        words: [Twenty Dinars, عشرون ديناراً]
        pick: '16'
        years: [1986, 1991]
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {subject: The state emblem and the stock exchange, colors: [brown, olive]}
        back: {subject: The Palace of Justice}
        history: >-
          Kuwait's first twenty was added in 1986 and was worth about 70 US dollars. Cancellation after the invasion has made it cheap
          for collectors.
  - id: kw-fifth
    name: Fifth issue
    years: [1994, 2014]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [بنك الكويت المركزي, المحافظ, وزير المالية]}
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
      - id: kw-fifth-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '26'
        size: [140, 68]
        estimates: {VF: 12, UNC: 30}
        front: {subject: The state emblem and the Liberation Tower}
        back: {subject: An oil refinery and a power plant}
        history: >-
          The telecommunications tower was half built when Iraq invaded, and was renamed for the liberation when work resumed. It is
          taller than the Eiffel Tower.
      - id: kw-fifth-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '27'
        size: [150, 68]
        estimates: {VF: 24, UNC: 55}
        front: {subject: The state emblem and the Grand Mosque}
        back: {subject: Pearl divers and a dhow}
        history: >-
          Before oil, hundreds of Kuwaiti boats sailed each summer to the pearl banks. The Grand Mosque on the front was completed in
          1986.
      - id: kw-fifth-20
        value: 20
        words: [Twenty Dinars, عشرون ديناراً]
        pick: '28'
        size: [160, 68]
        estimates: {VF: 45, UNC: 105}
        front: {subject: The state emblem and the Red Fort at Jahra}
        back: {subject: The central bank and an old city gate}
        history: >-
          Kuwaitis held the Red Fort against raiders from the desert in 1920. The gate on the back is a remnant of the city wall built
          that year.
  - id: kw-fourth
    name: Fourth issue
    years: [1991, 1994]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [بنك الكويت المركزي, المحافظ, وزير المالية]}
    back: {text: [Central Bank of Kuwait]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      While Iraq occupied Kuwait, the government in exile had the existing designs reprinted in new colors. The notes were released on
      24 March 1991, less than a month after the liberation, and the looted third issue was cancelled. They served for only three years,
      and were properly redeemed, which makes them much scarcer today than the older notes that they resemble.
    types:
      - id: kw-fourth-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '17'
        estimates: {F: 1.5, XF: 4, UNC: 9}
        front: {subject: The state emblem and an oil rig, colors: [purple]}
        back: {subject: An oil refinery}
        history: >-
          The retreating Iraqi army had set fire to hundreds of oil wells, which were still burning when this note with its drilling rig
          was issued.
      - id: kw-fourth-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '18'
        estimates: {F: 2, XF: 5, UNC: 13}
        front: {subject: The state emblem and the Kuwait Towers, colors: [blue]}
        back: {subject: The port of Shuwaikh}
        history: >-
          The half dinar changed from purple to blue. The towers on its front had been damaged during the occupation and were closed for
          repair.
      - id: kw-fourth-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '19'
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {subject: The state emblem and a telecommunications center, colors: [green, olive]}
        back: {subject: The Red Fort at Jahra}
        history: >-
          The dinar was restored at its prewar value, although the occupiers had declared it equal to their own. A new color marked the
          valid notes.
      - id: kw-fourth-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '20'
        estimates: {F: 14, XF: 35, UNC: 85}
        front: {subject: The state emblem and a minaret}
        back: {subject: Seif Palace}
        history: >-
          Seif Palace was badly damaged in the invasion and later restored. This note is far harder to find than the blue five that it
          replaced.
      - id: kw-fourth-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '21'
        rarity: scarce
        estimates: {F: 25, XF: 60, UNC: 150}
        front: {subject: The state emblem and a falcon, colors: [orange, red]}
        back: {subject: A dhow under sail}
        history: >-
          The boom, a double-ended trading dhow, is Kuwait's national symbol. Few people kept the high values of this issue when it was
          called in.
      - id: kw-fourth-20
        value: 20
        words: [Twenty Dinars, عشرون ديناراً]
        pick: '22'
        rarity: scarce
        estimates: {F: 50, XF: 120, UNC: 280}
        front: {subject: The state emblem and the stock exchange}
        back: {subject: The Palace of Justice}
        history: >-
          The highest value is the key to the liberation set. Almost the whole printing was exchanged for the fifth issue by early 1995.
  - id: kw-second
    name: Second issue
    years: [1970, 1980]
    calendar: none
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front: {subject: Emir Sabah al-Salim al-Sabah, text: [بنك الكويت المركزي]}
    back: {text: [Central Bank of Kuwait]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Central Bank of Kuwait replaced the currency board in 1969 and began issuing these notes in November of the next year. They
      show the emir who reigned from 1965 to 1977, as oil made Kuwait one of the richest countries in the world. No later issue has
      carried a portrait. The year 1968 printed on them is that of the banking law.
    types:
      - id: kw-second-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '6'
        estimates: {F: 3, XF: 8, UNC: 22}
        front: {colors: [brown]}
        back: {subject: The port of Shuwaikh}
        history: >-
          Shuwaikh, just west of the old town, was built as Kuwait's main cargo port in the 1950s. This is the most available note of
          the issue.
      - id: kw-second-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '7'
        estimates: {F: 4, XF: 12, UNC: 32}
        front: {colors: [purple]}
        back: {subject: A school}
        history: >-
          Free schooling for every child was among the first uses of the oil income. The building on the back was carried over from the
          first issue.
      - id: kw-second-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '8'
        estimates: {F: 5, XF: 15, UNC: 42}
        front: {colors: [red, brown]}
        back: {subject: An oil refinery}
        history: >-
          A refinery replaced the cement works of the first dinar note. Kuwait took full ownership of its oil industry in 1975, while
          this design was in use.
      - id: kw-second-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '9'
        estimates: {F: 18, XF: 55, UNC: 150}
        front: {colors: [blue]}
        back: {subject: A view of Kuwait City}
        history: >-
          The mud-walled town was almost wholly rebuilt within a generation. The back shows its new districts, laid out for the motor
          car.
      - id: kw-second-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '10'
        rarity: scarce
        estimates: {F: 30, XF: 90, UNC: 240}
        front: {colors: [green]}
        back: {subject: A dhow under sail}
        history: >-
          Kuwaiti dhows once traded as far as India and Zanzibar. The top value was worth about 30 US dollars, and few were kept.
  - id: kw-first
    name: First issue
    years: [1961, 1970]
    calendar: none
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: scarce
    front: {subject: Emir Abdullah al-Salim al-Sabah, text: [مجلس النقد الكويتي]}
    back: {text: [KUWAIT CURRENCY BOARD]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The dinar was introduced on 1 April 1961, eleven weeks before Kuwait's independence, at par with the British pound. It replaced
      the special rupees that India had supplied to the Gulf. The currency board's notes show the emir who gave the country its
      constitution and parliament, with the first public works paid for by oil. They cite the currency law of 1960.
    types:
      - id: kw-first-0.25
        value: 0.25
        numeral: 1/4
        label: ¼ Dinar
        words: [Quarter Dinar, ربع دينار]
        pick: '1'
        estimates: {F: 12, XF: 40, UNC: 120}
        front: {colors: [brown]}
        back: {subject: The port of Shuwaikh}
        history: >-
          The new port was then the pride of the country, through which nearly everything but oil arrived. Most survivors of this small
          note are heavily worn.
      - id: kw-first-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dinar
        words: [Half Dinar, نصف دينار]
        pick: '2'
        estimates: {F: 18, XF: 60, UNC: 180}
        front: {colors: [purple]}
        back: {subject: A school}
        history: >-
          The secondary school at Shuwaikh, shown on the back, later became part of Kuwait University. The half dinar is scarcer than
          its neighbors.
      - id: kw-first-1
        value: 1
        words: [One Dinar, دينار واحد]
        pick: '3'
        estimates: {F: 20, XF: 70, UNC: 200}
        front: {colors: [red, brown]}
        back: {subject: A cement products factory}
        history: >-
          One dinar replaced thirteen and a third Gulf rupees. The factory on the back supplied the building boom that was sweeping away
          the old town.
      - id: kw-first-5
        value: 5
        words: [Five Dinars, خمسة دنانير]
        pick: '4'
        rarity: rare
        estimates: {F: 80, XF: 260, UNC: 700}
        front: {colors: [blue]}
        back: {subject: A street of new houses}
        history: >-
          The state built whole districts of houses for citizens of modest means, as shown here. Very few of these notes escaped
          redemption.
      - id: kw-first-10
        value: 10
        words: [Ten Dinars, عشرة دنانير]
        pick: '5'
        rarity: rare
        estimates: {F: 120, XF: 400, UNC: 1000}
        front: {colors: [green]}
        back: {subject: A dhow under sail}
        history: >-
          The sailing dhow has been on every Kuwaiti ten dinar note up to the fifth issue. This first one is a major rarity of Gulf
          paper money.
