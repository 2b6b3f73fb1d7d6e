id: af-da-afghanistan-bank
name: Da Afghanistan Bank
country: Afghanistan
country_code: AF
region: Asia
years: [1939, null]
pauses: [[1962, 1966], [1968, 1972], [1994, 2001]]
printed_names: [DA AFGHANISTAN BANK, د افغانستان بانک]
languages: [fa_AF, en]
currencies:
  afn: {code: AFN, unit: Afghani, plural: Afghanis, printed: [AFGHANIS, AFGHANI, افغانۍ, افغانی]}
  afa: {code: AFA, unit: Afghani, plural: Afghanis, printed: [AFGHANIS, افغانۍ, افغانی]}
history: >-
  Afghanistan's central bank was founded in 1939 and has served a king, a republic, communists, mujahideen and the Taliban. Its seal
  reproduces a coin of the Greco-Bactrian king Eucratides, complete with the Greek inscription.
series:
  - id: af-2002
    name: New afghani
    years: [2002, null]
    calendar: solar_hijri
    tender: current
    printer: afghanistan-contractors
    material: paper
    rarity: common
    front: {text: [د افغانستان بانک, DA AFGHANISTAN BANK], numerals: [top-left, bottom-left, bottom-right], name_at: [top]}
    back: {text: [Da Afghanistan Bank], numerals: [top-left, top-right, bottom-left, bottom-right], name_at: [top]}
    serial: {masks: ['#######'], copies: 2, side: back, regions: [top-left, bottom-right]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      By 2001 rival factions had each ordered their own printings of the afghani, and nobody knew how much existed. A new currency replaced
      them all from October 2002, at a thousand to one. Its notes avoid portraits and show mosques, tombs and forts. They are dated
      in the solar Islamic calendar, and stayed in use after the Taliban returned in 2021.
    types:
      - id: af-2002-1
        value: 1
        words: [One Afghani]
        pick: '64'
        years: [2002, 2004]
        printer: giesecke-devrient
        size: [131, 55]
        estimates: {UNC: 0.8}
        front: {subject: The bank's seal, colors: [pink, purple]}
        back: {subject: The Blue Mosque at Mazar-i-Sharif}
        history: Many Afghans believe that the shrine holds the tomb of Ali, the Prophet's son-in-law. A coin replaced this note
          in 2005, and the remaining stock went to collectors.
      - id: af-2002-2
        value: 2
        words: [Two Afghanis]
        pick: '65'
        years: [2002, 2004]
        printer: giesecke-devrient
        size: [131, 55]
        estimates: {UNC: 0.8}
        front: {subject: The bank's seal, colors: [blue, gray]}
        back: {subject: The victory arch at Paghman}
        history: King Amanullah built the arch in European style to celebrate independence from Britain in 1919. The note had a
          short life before a coin took its place.
      - id: af-2002-5
        value: 5
        words: [Five Afghanis]
        pick: '66'
        years: [2002, 2004]
        size: [131, 55]
        estimates: {UNC: 1}
        front: {subject: The bank's seal, colors: [brown, olive]}
        back: {subject: The Bala Hissar fortress in Kabul}
        history: >-
          The citadel above Kabul has been fought over for fifteen centuries and was partly demolished by the British in 1880. Foreign
          troops often kept this small note as a souvenir.
      - id: af-2002-10
        value: 10
        words: [Ten Afghanis]
        pick: '67'
        size: [136, 56]
        estimates: {UNC: 1}
        front: {subject: The tomb of Ahmad Shah Durrani in Kandahar, colors: [green, olive, brown]}
        back: {subject: The victory arch at Paghman}
        history: Ahmad Shah was chosen king by a tribal council in 1747 and is regarded as the founder of the country. This is the
          smallest note still in daily use.
      - id: af-2002-20
        value: 20
        words: [Twenty Afghanis]
        pick: '68'
        size: [140, 58]
        estimates: {UNC: 1.5}
        front: {subject: A domed tomb, colors: [brown, orange]}
        back: {subject: The presidential palace in Kabul}
        history: The palace, called the Arg, has been the seat of nearly every Afghan ruler since the 1880s, and few left it
          peacefully. Circulated examples are usually badly worn.
      - id: af-2002-50
        value: 50
        words: [Fifty Afghanis]
        pick: '69'
        size: [144, 60]
        estimates: {UNC: 2.5}
        front: {subject: The Shah-Do Shamshira Mosque in Kabul, colors: [brown, green]}
        back: {subject: The Salang Pass}
        history: The yellow mosque beside the Kabul River looks more like an Italian villa. The Salang road and tunnel, built by
          the Soviet Union, cross the Hindu Kush.
      - id: af-2002-100
        value: 100
        words: [One Hundred Afghanis]
        pick: '70'
        size: [148, 62]
        estimates: {UNC: 4}
        front: {subject: The Pul-e Khishti Mosque in Kabul, colors: [purple]}
        back: {subject: The arch of Qala-e-Bost}
        features:
          - {id: raised-print}
        history: The blue-domed mosque is the largest in old Kabul. The eleventh-century arch stands in Helmand, where the
          Ghaznavid sultans had their winter capital.
      - id: af-2002-500
        value: 500
        words: [Five Hundred Afghanis]
        pick: '71'
        size: [152, 64]
        estimates: {UNC: 13}
        front: {subject: The Great Mosque of Herat, colors: [blue, teal]}
        back: {subject: The control tower of Kandahar airport}
        features:
          - {id: raised-print}
        history: Herat's mosque was founded in 1200 and is covered in tile. The airport was built with American aid around 1960,
          and became a huge military base forty years later.
      - id: af-2002-1000
        value: 1000
        words: [One Thousand Afghanis]
        pick: '72'
        size: [156, 66]
        estimates: {UNC: 24}
        front: {subject: The Blue Mosque at Mazar-i-Sharif, colors: [orange, red]}
        back: {subject: The tomb of Ahmad Shah Durrani}
        features:
          - {id: raised-print}
        history: The highest value balances the great shrine of the north with the royal tomb of the south. Foil and
          color-shifting features were added in later printings against forgery.
  - id: af-1979
    name: 1979 to 1993 issues
    currency: afa
    years: [1979, 1993]
    calendar: solar_hijri
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [د افغانستان بانک, DA AFGHANISTAN BANK], numerals: [top-left, top-right, bottom-right]}
    back: {text: [DA AFGHANISTAN BANK], name_at: [top], numerals: [top-left, top-right, bottom-right]}
    serial: {masks: ['#######'], copies: 2, regions: [top-right, bottom-left]}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      These designs were introduced by the communist government in the year of the Soviet invasion, and were kept by the mujahideen
      and the Taliban after it. Printing went on abroad for whoever held the contract, and a northern warlord ordered his own nearly
      identical copies. The afghani sank to tens of thousands to the dollar. Unused bundles reached dealers after the reform of 2002.
    types:
      - id: af-1979-10
        value: 10
        words: [10 AFGHANIS]
        pick: '55'
        years: [1979, 1979]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front: {subject: The bank's seal, colors: [green, blue]}
        back: {subject: A mountain road}
        history: Roads through the gorges were the country's proudest modern works, and soon became the scene of ambushes on
          Soviet convoys. The note is dated 1358 in the Afghan calendar.
      - id: af-1979-20
        value: 20
        words: [20 AFGHANIS]
        pick: '56'
        years: [1979, 1979]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front: {subject: The bank's seal, colors: [purple, brown]}
        back: {subject: A lake and mountains}
        history: The peaceful mountain view recalls the Afghanistan that travelers on the overland trail knew until 1979.
          Inflation put the note out of use within a few years.
      - id: af-1979-50
        value: 50
        words: [50 AFGHANIS]
        pick: '57'
        years: [1979, 1991]
        size: [133, 58]
        estimates: {F: 0.3, XF: 0.5, UNC: 1}
        front: {subject: The bank's seal, colors: [teal, green]}
        back: {subject: The Darul Aman Palace}
        history: King Amanullah built the palace in the 1920s for a parliament that never sat there. It was shelled to a ruin in
          the 1990s and restored in 2019.
      - id: af-1979-100
        value: 100
        words: [100 AFGHANIS]
        pick: '58'
        years: [1979, 1991]
        size: [142, 62]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front: {subject: A farmer in a wheat field, colors: [red, pink]}
        back: {subject: A hydroelectric dam}
        history: The turbaned farmer represents the peasants whom the communists' land reform was meant to win over, and largely
          drove to revolt. Later dates are very common.
      - id: af-1979-500
        value: 500
        words: [500 AFGHANIS]
        pick: '60'
        years: [1979, 1991]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: Horsemen playing buzkashi, colors: [brown, green]}
        back: {subject: The Bala Hissar fortress, colors: [green, olive]}
        history: >-
          In buzkashi, the national sport, riders fight for a goat's carcass. An earlier printing in blue is scarcer.
      - id: af-1979-1000
        value: 1000
        words: [1000 AFGHANIS]
        pick: '61'
        years: [1979, 1991]
        size: [160, 70]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: The Blue Mosque at Mazar-i-Sharif
          colors: [brown, red, orange]
          numerals: [[0.04, 0.07, 0.13, 0.13], [0.09, 0.79, 0.13, 0.13], [0.81, 0.79, 0.15, 0.13]]
          words_at: [[0.82, 0.79, 0.14, 0.18]]
        back:
          subject: The victory arch at Paghman
          numerals: [[0.05, 0.07, 0.14, 0.13], [0.78, 0.73, 0.18, 0.14]]
          name_at: [[0.41, 0.07, 0.53, 0.13]]
        serial: {masks: ['#######'], copies: 2, regions: [[0.66, 0.13, 0.25, 0.14], [0.09, 0.66, 0.24, 0.14]]}
        history: Even an atheist government kept the country's holiest shrine on its highest note. By the mid-1990s it took a
          bundle of these to buy a meal.
      - id: af-1979-5000
        value: 5000
        words: [5000 AFGHANIS]
        pick: '62'
        years: [1993, 1993]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: The Pul-e Khishti Mosque in Kabul, colors: [purple, gray], numerals: [top-left, bottom-left, bottom-right]}
        back: {subject: The tomb of Ahmad Shah Durrani, numerals: [top-left, left, bottom-right]}
        serial: {masks: ['#######'], copies: 2, regions: [bottom-left, bottom]}
        history: The mujahideen government added this value while its factions were shelling one another across Kabul. It was
          worth five new afghanis in the reform of 2002.
      - id: af-1979-10000
        value: 10000
        words: [10000 AFGHANIS]
        pick: '63'
        years: [1993, 1993]
        size: [171, 76]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The Great Mosque of Herat, colors: [teal, blue, green], numerals: [top-left, bottom-left, bottom-right]}
        back: {subject: The arch of Qala-e-Bost, numerals: [top-left, left, bottom-right]}
        serial: {masks: ['#######'], copies: 2, regions: [bottom-left, bottom]}
        history: The highest note in Afghan history was the everyday money of the first Taliban period, worth about twenty US
          cents. Soldiers arriving in 2001 took many home.
  - id: af-1973
    name: Daoud republic series
    currency: afa
    years: [1973, 1978]
    calendar: solar_hijri
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: President Mohammad Daoud Khan, text: [د افغانستان بانک]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      Mohammad Daoud Khan overthrew his cousin the king in July 1973 and declared Afghanistan a republic, with himself as president. His
      portrait went onto every note. He was killed with most of his family in the communist coup of April 1978, which began decades of
      war. Unissued stocks later reached dealers, so the lower values are easy to find in new condition.
    types:
      - id: af-1973-10
        value: 10
        words: [10 AFGHANIS]
        pick: '47'
        years: [1973, 1977]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {colors: [green]}
        back: {subject: The arch of Qala-e-Bost}
        history: >-
          The eleventh-century arch at Bost, in Helmand, marked the winter capital of the Ghaznavid sultans. It has appeared on Afghan
          notes under almost every regime.
      - id: af-1973-20
        value: 20
        words: [20 AFGHANIS]
        pick: '48'
        years: [1973, 1977]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {colors: [purple]}
        back: {subject: A view of Kabul}
        history: >-
          Daoud planned to modernize the country with aid from both the Soviet Union and the West. The note is dated in the Afghan solar
          calendar, from 1352.
      - id: af-1973-50
        value: 50
        words: [50 AFGHANIS]
        pick: '49'
        years: [1973, 1977]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {colors: [green, teal]}
        back: {subject: Men riding yaks}
        history: >-
          The yak riders are from Badakhshan, in the high northeast where Afghanistan reaches toward China. The unusual scene makes this
          the most popular note of the set.
      - id: af-1973-100
        value: 100
        words: [100 AFGHANIS]
        pick: '50'
        years: [1973, 1977]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {colors: [red, brown]}
        back: {subject: The Great Mosque of Herat}
        history: >-
          Herat's Friday mosque was founded in 1200 and is covered in glazed tile, much of it renewed in the twentieth century by the
          mosque's own workshop.
      - id: af-1973-500
        value: 500
        words: [500 AFGHANIS]
        pick: '51'
        years: [1973, 1975]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {colors: [blue]}
        back: {subject: A fortified village}
        history: >-
          Walled family compounds with corner towers are typical of the Afghan countryside. This design was printed first in blue and
          then, in 1977, in brown.
      - id: af-1973-500-1977
        value: 500
        words: [500 AFGHANIS]
        pick: '52'
        years: [1977, 1977]
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {colors: [brown]}
        back: {subject: A fortified village}
        history: >-
          The brown version of the 500 is dated 1356, the last full year of Daoud's rule. It was in use for only a short time before the
          coup.
      - id: af-1973-1000
        value: 1000
        words: [1000 AFGHANIS]
        pick: '53'
        years: [1973, 1977]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {colors: [brown]}
        back: {subject: The Blue Mosque at Mazar-i-Sharif}
        history: >-
          Afghans hold the shrine at Mazar-i-Sharif to be the tomb of Ali, the Prophet's son-in-law. It has been on the thousand afghani
          note ever since.
  - id: af-1961
    name: Zahir Shah issues
    currency: afa
    years: [1961, 1972]
    calendar: solar_hijri
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: King Mohammad Zahir Shah, text: [د افغانستان بانک]}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      Mohammad Zahir Shah reigned from 1933 to 1973, a period that Afghans remember as their last long peace. The notes of 1961 show him
      in uniform, and those of 1967 in a suit, after a new constitution had created an elected parliament. Travelers on the overland
      route to India carried many of them home. The king returned from exile in 2002.
    types:
      - id: af-1961-10
        value: 10
        words: [10 AFGHANIS]
        pick: '37'
        years: [1961, 1961]
        printer: de-la-rue
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {colors: [brown]}
        back: {subject: The shrine of Khwaja Abu Nasr Parsa at Balkh}
        history: >-
          The ribbed dome of this fifteenth-century shrine rises over Balkh, once among the great cities of Asia. It is the commonest
          note with the king's portrait.
      - id: af-1961-20
        value: 20
        words: [20 AFGHANIS]
        pick: '38'
        years: [1961, 1961]
        printer: de-la-rue
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {colors: [blue]}
        back: {subject: The Independence Monument in Kabul}
        history: >-
          The column commemorates the war of 1919, by which Afghanistan won control of its foreign affairs from Britain. The note is
          dated 1340 in the solar calendar.
      - id: af-1961-50
        value: 50
        words: [50 AFGHANIS]
        pick: '39'
        years: [1961, 1961]
        printer: de-la-rue
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {colors: [green]}
        back: {subject: The mausoleum of Nadir Shah}
        history: >-
          The king's father, Nadir Shah, was assassinated in 1933. His domed tomb on a hill above Kabul was badly damaged in the
          fighting of the 1990s.
      - id: af-1961-100
        value: 100
        words: [100 AFGHANIS]
        pick: '40'
        years: [1961, 1961]
        printer: de-la-rue
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {colors: [red]}
        back: {subject: The Great Mosque of Herat}
        history: >-
          The tiled courtyard of Herat's Friday mosque fills the back. Herat was the first stop in Afghanistan for travelers arriving
          overland from Iran in these years.
      - id: af-1961-50-1967
        value: 50
        words: [50 AFGHANIS]
        pick: '43'
        years: [1967, 1967]
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {colors: [green]}
        back: {subject: The royal palace in Kabul}
        history: >-
          The Arg, a walled palace built in the 1880s, has been the seat of nearly every Afghan ruler since. Daoud's soldiers seized it
          while the king was in Italy.
      - id: af-1961-100-1967
        value: 100
        words: [100 AFGHANIS]
        pick: '44'
        years: [1967, 1967]
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {colors: [purple]}
        back: {subject: The mausoleum of Nadir Shah}
        history: >-
          The tomb of the king's father moved to the hundred in the last royal series. Zahir Shah was himself buried there on his death
          in 2007.
      - id: af-1961-500-1967
        value: 500
        words: [500 AFGHANIS]
        pick: '45'
        years: [1967, 1967]
        rarity: scarce
        estimates: {F: 10, XF: 30, UNC: 80}
        front: {colors: [blue]}
        back: {subject: Kandahar airport}
        history: >-
          American engineers built Kandahar's arched terminal as a refueling stop for airliners, just as jets made such stops needless.
          It later became a great military base.
