id: sd-central-bank
name: Central Bank of Sudan
country: Sudan
country_code: SD
region: Africa
years: [1956, null]
pauses: [[1999, 2001], [2003, 2005]]
printed_names: [CENTRAL BANK OF SUDAN, BANK OF SUDAN, بنك السودان, بنك السودان المركزي]
languages: [ar, en]
currencies:
  sdg: {code: SDG, unit: Pound, plural: Pounds, printed: [SUDANESE POUNDS, POUNDS, PIASTRES, جنيه, جنيهات]}
  sdd: {code: SDD, unit: Dinar, plural: Dinars, printed: [SUDANESE DINARS, دينار]}
  sdp: {code: SDP, unit: Pound, plural: Pounds, printed: [SUDANESE POUNDS, SUDANESE POUND, PIASTRES, جنيه, جنيهات]}
history: >-
  Sudan has changed its money often, from pounds to dinars in 1992 and back again in 2007, with a new series after
  the south seceded. The notes have Arabic on the front and English on the back.
series:
  - id: sd-2018
    name: High values since 2018
    years: [2018, null]
    calendar: gregorian
    tender: current
    printer: sudan-currency-printing
    material: paper
    rarity: common
    front: {text: [بنك السودان المركزي, المحافظ]}
    back: {text: [CENTRAL BANK OF SUDAN]}
    serial: {masks: ['@@########'], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: tactile-marks}
    history: >-
      Sudan lost most of its oil when the south seceded, and by 2018 inflation had left banks without enough cash to pay their
      depositors. New high values were rushed out during the protests that brought down Omar al-Bashir in April 2019. The civil war that
      began in 2023 destroyed most of their remaining worth, and the printing works in Khartoum was overrun.
    types:
      - id: sd-2018-50
        value: 50
        words: [Fifty Sudanese Pounds, خمسون جنيهاً سودانياً]
        pick: '76'
        years: [2018, 2018]
        estimates: {UNC: 2}
        front: {subject: The central bank and gold bars, colors: [pink, blue]}
        back: {subject: Fishing boats and camels}
        history: >-
          This fifty replaced the earlier design in 2018, officially because of forgeries. The exchange was also meant to draw hoarded
          cash back into the banks.
      - id: sd-2018-100
        value: 100
        words: [One Hundred Sudanese Pounds, مائة جنيه سوداني]
        pick: '77'
        years: [2019, 2021]
        size: [148, 66]
        estimates: {UNC: 2.5}
        front: {subject: The pyramids of Meroë, colors: [brown]}
        back: {subject: The Merowe Dam}
        history: >-
          The steep pyramids of Meroë are the tombs of the rulers of Kush. The note was released early in 2019, while people queued for
          cash.
      - id: sd-2018-200
        value: 200
        words: [Two Hundred Sudanese Pounds, مائتا جنيه سوداني]
        pick: '79'
        years: [2019, 2021]
        estimates: {UNC: 3}
        front: {subject: A modern building and village huts}
        back: {subject: People at a blackboard}
        history: >-
          Two different 200 pound designs were printed in 2019, the year that the value was introduced. This one takes the unity of
          Sudan's peoples as its theme.
      - id: sd-2018-500
        value: 500
        words: [Five Hundred Sudanese Pounds, خمسمائة جنيه سوداني]
        pick: '80'
        years: [2019, 2021]
        estimates: {UNC: 4}
        back: {subject: An oil refinery}
        history: >-
          The 500 was the highest value until 2022. In late 2024 the army-backed government began to call it in, to cancel the cash that
          its enemies had looted.
  - id: sd-2006
    name: Second and third pound series
    years: [2006, 2017]
    calendar: gregorian
    printer: sudan-currency-printing
    material: paper
    rarity: common
    front: {text: [بنك السودان المركزي, ورقة نقد قانونية, المحافظ]}
    back: {text: [CENTRAL BANK OF SUDAN, Legal Tender Banknote]}
    serial: {masks: ['@@########'], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: see-through-register}
    history: >-
      The peace agreement of 2005 required a currency that reflected all of Sudan's peoples, and the pound returned in 2007 at one for a
      hundred dinars. Its notes show no person and take themes such as peace, unity and industry. When South Sudan became independent in
      July 2011, the north quickly reissued them in altered colors and without the old map.
    types:
      - id: sd-2006-1
        value: 1
        words: [One Sudanese Pound, واحد جنيه سوداني]
        pick: '64'
        years: [2006, 2006]
        tender: withdrawn
        estimates: {VF: 1, UNC: 3}
        front:
          subject: The central bank in Khartoum
          colors: [yellow, brown]
          text: [٩ يوليو ٢٠٠٦]
          numerals: [[0.02, 0.04, 0.06, 0.22], [0.93, 0.71, 0.06, 0.23]]
          name_at: [[0.32, 0.04, 0.28, 0.15]]
          words_at: [[0.58, 0.7, 0.25, 0.12]]
        back:
          subject: Doves
          text: [July 9 2006]
          numerals: [[0.01, 0.03, 0.05, 0.24], [0.92, 0.71, 0.06, 0.26]]
          name_at: [[0.26, 0.04, 0.44, 0.09]]
          words_at: [[0.75, 0.72, 0.17, 0.25]]
        serial: {masks: ['@@########'], copies: 2, regions: [[0.62, 0.05, 0.24, 0.08], [0.04, 0.88, 0.21, 0.07]]}
        history: >-
          The doves stand for the peace that had ended two decades of war with the south. The value was left out of the reissue of 2011.
      - id: sd-2006-2
        value: 2
        words: [Two Sudanese Pounds, جنيهان سودانيان]
        pick: '71'
        estimates: {VF: 0.6, UNC: 1.5}
        front:
          subject: Pottery
          numerals: [[0.02, 0.04, 0.07, 0.27], [0.91, 0.7, 0.07, 0.26]]
          name_at: [[0.31, 0.05, 0.28, 0.16]]
          words_at: [[0.55, 0.71, 0.24, 0.13]]
        back:
          subject: Musical instruments
          numerals: [[0.02, 0.03, 0.07, 0.22], [0.9, 0.7, 0.09, 0.26]]
          name_at: [[0.29, 0.04, 0.42, 0.08]]
          words_at: [[0.73, 0.71, 0.18, 0.25]]
        serial: {masks: ['@@########'], copies: 2, regions: [[0.64, 0.09, 0.23, 0.08], [0.05, 0.91, 0.2, 0.07]]}
        history: >-
          Pots, drums and stringed instruments from different regions represent the country's many cultures. Printings dated 2006 are
          scarcer than those from after the separation.
      - id: sd-2006-5
        value: 5
        words: [Five Sudanese Pounds, خمسة جنيهات سودانية]
        pick: '72'
        estimates: {VF: 0.7, UNC: 2}
        front:
          subject: A carved wall and a satellite
          numerals: [[0.02, 0.05, 0.07, 0.25], [0.88, 0.7, 0.08, 0.24]]
          name_at: [[0.29, 0.04, 0.26, 0.16]]
          words_at: [[0.51, 0.74, 0.27, 0.1]]
        back:
          subject: A hydroelectric dam
          numerals: [[0.02, 0.02, 0.07, 0.2], [0.91, 0.72, 0.07, 0.24]]
          name_at: [[0.3, 0.05, 0.41, 0.09]]
          words_at: [[0.75, 0.72, 0.16, 0.24]]
        serial: {masks: ['@@########'], copies: 2, regions: [[0.58, 0.06, 0.23, 0.07], [0.04, 0.82, 0.18, 0.07]]}
        history: >-
          The five sets ancient ornament beside modern communications and electric power. Inflation had made it almost worthless within
          a few years of its last printing.
      - id: sd-2006-10
        value: 10
        words: [Ten Sudanese Pounds, عشرة جنيهات سودانية]
        pick: '73'
        estimates: {VF: 0.8, UNC: 2.5}
        front:
          subject: 'A baobab tree, a camel and cattle'
          colors: [green, teal]
          numerals: [[0.03, 0.07, 0.09, 0.18], [0.88, 0.8, 0.1, 0.18]]
          name_at: [[0.28, 0.05, 0.28, 0.15]]
          words_at: [[0.57, 0.7, 0.29, 0.16]]
        back:
          subject: The People's Palace in Khartoum
          numerals: [[0.01, 0.03, 0.08, 0.12], [0.91, 0.85, 0.08, 0.13]]
          name_at: [[0.29, 0.03, 0.4, 0.1]]
          words_at: [[0.75, 0.86, 0.17, 0.11]]
        serial: {masks: ['@@########'], copies: 2, regions: [[0.62, 0.06, 0.23, 0.1], [0.05, 0.88, 0.19, 0.09]]}
        history: >-
          The baobab, whose hollow trunk stores water, is the emblem of Kordofan. The palace on the back stands where General Gordon was
          killed in 1885.
      - id: sd-2006-20
        value: 20
        words: [Twenty Sudanese Pounds, عشرون جنيهاً سودانياً]
        pick: '74'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Machinery and oil derricks
          numerals: [[0.02, 0.04, 0.11, 0.24], [0.88, 0.73, 0.1, 0.23]]
          name_at: [[0.28, 0.05, 0.25, 0.15]]
          words_at: [[0.61, 0.75, 0.26, 0.11]]
        back:
          subject: A factory and a radio antenna
          numerals: [[0.01, 0.04, 0.12, 0.18], [0.83, 0.74, 0.15, 0.24]]
          name_at: [[0.31, 0.06, 0.37, 0.08]]
          words_at: [[0.65, 0.75, 0.18, 0.22]]
        serial: {masks: ['@@########'], copies: 2, regions: [[0.62, 0.06, 0.21, 0.07], [0.03, 0.87, 0.17, 0.08]]}
        history: >-
          Oil exports began in 1999 and paid for a decade of growth. Three quarters of the fields went to South Sudan while this design
          was in use.
      - id: sd-2006-50
        value: 50
        words: [Fifty Sudanese Pounds, خمسون جنيهاً سودانياً]
        pick: '75'
        tender: withdrawn
        estimates: {VF: 2, UNC: 6}
        front:
          subject: Elephants and other wildlife
          numerals: [[0.02, 0.04, 0.11, 0.24], [0.88, 0.73, 0.1, 0.23]]
          name_at: [[0.28, 0.05, 0.25, 0.15]]
          words_at: [[0.61, 0.75, 0.26, 0.11]]
        back:
          subject: 'Sheep, cattle and camels'
          numerals: [[0.01, 0.03, 0.11, 0.18], [0.84, 0.74, 0.14, 0.23]]
          name_at: [[0.31, 0.05, 0.36, 0.08]]
          words_at: [[0.7, 0.75, 0.14, 0.22]]
        serial: {masks: ['@@########'], copies: 2, regions: [[0.62, 0.06, 0.21, 0.07], [0.03, 0.87, 0.17, 0.08]]}
        history: >-
          Livestock is one of Sudan's chief exports, while most of the wild animals on the front lived in the south. The note was
          withdrawn in 2018.
  - id: sd-dinar
    name: Dinar series
    currency: sdd
    years: [1992, 2002]
    calendar: gregorian
    tender: withdrawn
    material: paper
    size: [140, 65]
    rarity: common
    front: {subject: The People's Palace in Khartoum, text: [بنك السودان, المحافظ]}
    back: {text: [BANK OF SUDAN]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      The Islamist government of Omar al-Bashir replaced the pound with the dinar in 1992, at one for ten, choosing a name from early
      Muslim history. Most people went on counting in pounds, and the south never accepted the change. Every front shows the
      presidential palace in Khartoum. The dinar was abolished in 2007 under the agreement that ended the civil war.
    types:
      - id: sd-dinar-5
        value: 5
        words: [FIVE SUDANESE DINARS, خمسة دنانير]
        pick: '51'
        years: [1993, 1993]
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [brown, orange]}
        back: {subject: Sunflowers}
        history: >-
          The lowest dinar note was worth only a few US cents when issued. Sunflowers were then a new cash crop on the plains of the
          east.
      - id: sd-dinar-10
        value: 10
        words: [TEN SUDANESE DINARS, عشرة دنانير]
        pick: '52'
        years: [1993, 1993]
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [red, brown]}
        back: {subject: The Mosque of the Two Niles}
        history: >-
          The domed mosque on the back stands in Omdurman, near the meeting of the Blue and White Niles. It was built in the 1970s.
      - id: sd-dinar-25
        value: 25
        words: [TWENTY FIVE SUDANESE DINARS, خمسة وعشرون ديناراً]
        pick: '53'
        years: [1992, 1992]
        estimates: {VF: 1, UNC: 3}
        front: {colors: [green]}
        back: {subject: An ornamental design}
        history: >-
          This was among the first dinar notes, equal to 250 of the old pounds. Inflation above 100 percent a year soon made it small
          change.
      - id: sd-dinar-50
        value: 50
        words: [FIFTY SUDANESE DINARS, خمسون ديناراً]
        pick: '54'
        years: [1992, 1992]
        estimates: {VF: 1, UNC: 4}
        back: {subject: An ornamental design}
        history: >-
          The fifty dates from the first year of the dinar. It is found with small differences in its printing, which specialists
          collect separately.
      - id: sd-dinar-100
        value: 100
        words: [ONE HUNDRED SUDANESE DINARS, مائة دينار]
        pick: '56'
        years: [1994, 1994]
        estimates: {VF: 1, UNC: 4}
        front: {colors: [brown]}
        back: {subject: The National Assembly in Omdurman}
        history: >-
          The parliament building on the back stands on the bank of the Nile. The note dates from the year that Sudan opened its own
          printing works.
      - id: sd-dinar-200
        value: 200
        words: [TWO HUNDRED SUDANESE DINARS, مائتا دينار]
        pick: '57'
        years: [1998, 1998]
        printer: sudan-currency-printing
        estimates: {VF: 1.5, UNC: 5}
        back: {subject: A modern building}
        history: >-
          The 200 was added in 1998, as inflation began to ease. It was worth about eighty US cents for most of its life.
      - id: sd-dinar-500
        value: 500
        words: [FIVE HUNDRED SUDANESE DINARS, خمسمائة دينار]
        pick: '58'
        years: [1998, 1998]
        printer: sudan-currency-printing
        estimates: {VF: 2, UNC: 7}
        back: {subject: An oil derrick and a building}
        history: >-
          The derrick announces Sudan's arrival as an oil producer. The pipeline to the Red Sea opened in the year after this note's
          date.
      - id: sd-dinar-1000
        value: 1000
        words: [ONE THOUSAND SUDANESE DINARS, ألف دينار]
        pick: '59'
        years: [1996, 1996]
        printer: sudan-currency-printing
        estimates: {VF: 3, UNC: 10}
        back: {subject: A modern building}
        history: >-
          People called this note ten thousand, counting in the old pounds. It was the highest value in use from 1996 until larger ones
          were added.
      - id: sd-dinar-2000
        value: 2000
        words: [TWO THOUSAND SUDANESE DINARS, ألفا دينار]
        pick: '62'
        years: [2002, 2002]
        printer: sudan-currency-printing
        estimates: {VF: 5, UNC: 16}
        history: >-
          The 2,000 dinar note belongs to the years of the oil boom, when the currency was stable. It was exchanged for twenty new
          pounds in 2007.
      - id: sd-dinar-5000
        value: 5000
        words: [FIVE THOUSAND SUDANESE DINARS, خمسة آلاف دينار]
        pick: '63'
        years: [2002, 2002]
        printer: sudan-currency-printing
        estimates: {VF: 10, UNC: 32}
        back: {subject: A sailing boat and the new central bank}
        history: >-
          The highest dinar note was worth about twenty US dollars. Most were handed in when the pound returned, so it is the key to the
          set.
  - id: sd-1985
    name: Map series
    currency: sdp
    years: [1985, 1992]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [بنك السودان, المحافظ]}
    back: {subject: The Bank of Sudan in Khartoum, text: [BANK OF SUDAN]}
    serial: {masks: ['@/# ######', '@/## ######', '@/### ######']}
    features:
      - {id: security-thread}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      President Nimeiry was overthrown in April 1985, and notes without his portrait were ordered at once. Each front has an outline map
      of what was then Africa's largest country. The series lasted through a short democracy, the coup of 1989 and rapid inflation. In
      1991 the higher values were reissued in new colors. Unused stocks have made most of them very cheap.
    types:
      - id: sd-1985-0.25
        value: 0.25
        numeral: '25'
        label: 25 Piastres
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشاً]
        pick: '37'
        years: [1985, 1987]
        size: [121, 60]
        estimates: {VF: 0.4, UNC: 1}
        front: {subject: Camels, colors: [purple]}
        history: >-
          Sudan has one of the largest camel herds in the world. This small note is a staple of beginners' packets, nearly always in new
          condition.
      - id: sd-1985-0.5
        value: 0.5
        numeral: '50'
        label: 50 Piastres
        words: [FIFTY PIASTRES, خمسون قرشاً]
        pick: '38'
        years: [1985, 1987]
        estimates: {VF: 0.4, UNC: 1.2}
        front: {subject: A lyre and a drum, colors: [red]}
        history: >-
          The lyre, called the tambour, has been played along the Nile since ancient times. This was Sudan's last note of fifty
          piastres.
      - id: sd-1985-1
        value: 1
        words: [ONE SUDANESE POUND, واحد جنيه]
        pick: '39'
        years: [1985, 1987]
        estimates: {VF: 0.4, UNC: 1.2}
        front:
          subject: Cotton bolls
          colors: [green, blue]
          text: [أتعهد بأن أدفع عند الطلب لحامل هذا السند مبلغ]
          numerals: [[0.06, 0.09, 0.05, 0.13], [0.07, 0.79, 0.04, 0.15]]
          name_at: [[0.38, 0.08, 0.27, 0.11]]
          words_at: [[0.63, 0.82, 0.2, 0.11]]
        serial:
          masks: ['@/# ######', '@/## ######', '@/### ######']
          copies: 2
          regions: [[0.68, 0.17, 0.19, 0.11], [0.24, 0.82, 0.2, 0.1]]
        history: >-
          Cotton from the irrigated Gezira plain, between the two Niles, was Sudan's leading export for most of the twentieth century.
          Notes dated 1985 are scarcer.
      - id: sd-1985-5
        value: 5
        words: [FIVE SUDANESE POUNDS, خمسة جنيهات سودانية]
        pick: '40'
        years: [1985, 1990]
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Cattle, colors: [olive, brown]}
        history: >-
          Long-horned cattle are the wealth of the herding peoples of the west and south. The same design was printed in other colors in
          1991.
      - id: sd-1985-10
        value: 10
        words: [TEN SUDANESE POUNDS, عشرة جنيهات سودانية]
        pick: '41'
        years: [1985, 1990]
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: A city gate, colors: [brown]}
        history: >-
          The gateway is that of Suakin, the old coral-built port on the Red Sea, which was abandoned after Port Sudan was opened.
      - id: sd-1985-20
        value: 20
        words: [TWENTY SUDANESE POUNDS, عشرون جنيهاً سودانياً]
        pick: '42'
        years: [1985, 1990]
        estimates: {VF: 1, UNC: 4}
        front: {subject: A sailing boat, colors: [green, purple]}
        history: >-
          Lateen-rigged boats still carried goods on the Nile when this note was issued. The printing dated 1985 is much scarcer than
          the later ones.
      - id: sd-1985-50
        value: 50
        words: [FIFTY SUDANESE POUNDS, خمسون جنيهاً سودانياً]
        pick: '43'
        years: [1985, 1990]
        estimates: {VF: 2, UNC: 7}
        front: {subject: Ancient columns and the National Museum, colors: [brown, orange]}
        history: >-
          The museum in Khartoum houses temples rescued from the flooding of Nubia. This note was called in at short notice in May 1991.
      - id: sd-1985-100
        value: 100
        words: [ONE HUNDRED SUDANESE POUNDS, مائة جنيه سوداني]
        pick: '44'
        years: [1988, 1990]
        estimates: {VF: 1, UNC: 4}
        front: {subject: The University of Khartoum, colors: [brown, purple, green]}
        history: >-
          Inflation brought the first hundred pound note in 1988. It was cancelled in the surprise exchange of 1991, which froze part of
          everyone's savings.
      - id: sd-1985-5-1991
        value: 5
        words: [FIVE SUDANESE POUNDS, خمسة جنيهات سودانية]
        pick: '45'
        years: [1991, 1991]
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: Cattle, colors: [red, orange, purple]}
        history: >-
          The five was reissued in brighter colors for the currency exchange of 1991. The dinar replaced the pound only a year later.
      - id: sd-1985-10-1991
        value: 10
        words: [TEN SUDANESE POUNDS, عشرة جنيهات سودانية]
        pick: '46'
        years: [1991, 1991]
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: A city gate, colors: [black, red]}
        history: >-
          This recolored ten became equal to one dinar in 1992. Large stocks were never used, and dealers still sell them by the bundle.
      - id: sd-1985-20-1991
        value: 20
        words: [TWENTY SUDANESE POUNDS, عشرون جنيهاً سودانياً]
        pick: '47'
        years: [1991, 1991]
        estimates: {VF: 0.6, UNC: 2}
        front: {subject: A sailing boat, colors: [purple]}
        history: >-
          The twenty turned from green to purple in 1991. Its sailing boat makes it an inexpensive choice for collectors of ships on
          banknotes.
      - id: sd-1985-50-1991
        value: 50
        words: [FIFTY SUDANESE POUNDS, خمسون جنيهاً سودانياً]
        pick: '48'
        years: [1991, 1991]
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Ancient columns and the National Museum}
        history: >-
          New colors marked the valid fifties after the older ones were cancelled. The government hoped by this means to catch hoarders
          and currency dealers.
      - id: sd-1985-100-1991
        value: 100
        words: [ONE HUNDRED SUDANESE POUNDS, مائة جنيه سوداني]
        pick: '50'
        years: [1991, 1992]
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: The University of Khartoum, colors: [blue]}
        history: >-
          The university began as Gordon Memorial College in 1902. This was the last and highest note of the first Sudanese pound.
  - id: sd-1981
    name: Nimeiry series
    currency: sdp
    years: [1981, 1984]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: President Gaafar Nimeiry, text: [بنك السودان]}
    back: {text: [BANK OF SUDAN]}
    features:
      - {id: security-thread}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      Gaafar Nimeiry, who had seized power in 1969, is the only ruler to have put his portrait on Sudan's money. He appears in a turban,
      with the building projects of his government on the backs. His imposition of Islamic law in 1983 helped to restart the war in the
      south. The notes were withdrawn soon after a popular uprising removed him in 1985.
    types:
      - id: sd-1981-0.25
        value: 0.25
        numeral: '25'
        label: 25 Piastres
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشاً]
        pick: '16'
        years: [1981, 1983]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {colors: [brown]}
        back: {subject: The bridge at Kosti}
        history: >-
          The bridge at Kosti carries the road to the west across the White Nile. This is the easiest of Nimeiry's notes to find.
      - id: sd-1981-0.5
        value: 0.5
        numeral: '50'
        label: 50 Piastres
        words: [FIFTY PIASTRES, خمسون قرشاً]
        pick: '17'
        years: [1981, 1983]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {colors: [purple]}
        back: {subject: The Bank of Sudan in Khartoum}
        history: >-
          The bank's building moved from the front of the earlier notes to the back of this one. It is found dated 1981 and 1983.
      - id: sd-1981-1
        value: 1
        words: [ONE SUDANESE POUND, جنيه سوداني واحد]
        pick: '18'
        years: [1981, 1983]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {colors: [blue]}
        back: {subject: The People's Assembly}
        history: >-
          The assembly building beside the Nile was a work of Romanian architects and housed Nimeiry's one-party parliament. The pound
          was then falling steadily in value.
      - id: sd-1981-5
        value: 5
        words: [FIVE SUDANESE POUNDS, خمسة جنيهات سودانية]
        pick: '19'
        years: [1981, 1983]
        estimates: {F: 2, XF: 7, UNC: 20}
        front: {colors: [green]}
        back: {subject: A mosque in Khartoum}
        history: >-
          The mosque and the president's turban reflect his turn toward religion in his last years, after beginning his rule as an ally
          of the communists.
      - id: sd-1981-10
        value: 10
        words: [TEN SUDANESE POUNDS, عشرة جنيهات سودانية]
        pick: '20'
        years: [1981, 1983]
        estimates: {F: 6, XF: 20, UNC: 60}
        front: {colors: [blue, purple]}
        back: {subject: The Kenana sugar factory}
        history: >-
          Kenana, opened in 1981, was among the largest sugar estates in the world. It was part of a plan to make Sudan feed the Arab
          countries.
      - id: sd-1981-20
        value: 20
        words: [TWENTY SUDANESE POUNDS, عشرون جنيهاً سودانياً]
        pick: '21'
        years: [1981, 1983]
        rarity: scarce
        estimates: {F: 10, XF: 35, UNC: 100}
        front: {colors: [green]}
        back: {subject: The People's Palace in Khartoum}
        history: >-
          The twenty was a new highest value when the series appeared. Few people could afford to keep one when the portrait notes were
          called in.
  - id: sd-1970
    name: Bank building series
    currency: sdp
    years: [1970, 1980]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: The Bank of Sudan in Khartoum, text: [بنك السودان]}
    back: {text: [BANK OF SUDAN]}
    features:
      - {id: security-thread}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      These notes replaced the country's first designs, with their camel postman, in the year after the coup of 1969. Every front shows
      the central bank's headquarters. They circulated during the one long pause in the war with the south, when the Sudanese pound was
      worth more than two US dollars. Each printing is dated, and those of 1970 are the hardest to find.
    types:
      - id: sd-1970-0.25
        value: 0.25
        numeral: '25'
        label: 25 Piastres
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشاً]
        pick: '11'
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front: {colors: [red]}
        back: {subject: A textile mill}
        history: >-
          The mill on the back stands for the effort to spin and weave Sudan's cotton at home, instead of shipping all of it abroad.
      - id: sd-1970-0.5
        value: 0.5
        numeral: '50'
        label: 50 Piastres
        words: [FIFTY PIASTRES, خمسون قرشاً]
        pick: '12'
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {colors: [green]}
        back: {subject: The University of Khartoum}
        history: >-
          The arcaded main building of the university stands beside the Blue Nile. Its students had led the uprising that ended military
          rule in 1964.
      - id: sd-1970-1
        value: 1
        words: [ONE SUDANESE POUND, جنيه سوداني واحد]
        pick: '13'
        estimates: {F: 3, XF: 8, UNC: 22}
        front: {colors: [blue]}
        back: {subject: An ancient temple}
        history: >-
          The ruins on the back belong to the kingdom of Kush, whose rulers once governed Egypt as well. The pound was the most used
          note of the series.
      - id: sd-1970-5
        value: 5
        words: [FIVE SUDANESE POUNDS, خمسة جنيهات سودانية]
        pick: '14'
        estimates: {F: 7, XF: 22, UNC: 65}
        front: {colors: [brown, purple]}
        back: {subject: Wild and domestic animals}
        history: >-
          The animals represent both the herds of the north and the game of the south. They make this the most sought after design of
          the set.
      - id: sd-1970-10
        value: 10
        words: [TEN SUDANESE POUNDS, عشرة جنيهات سودانية]
        pick: '15'
        estimates: {F: 10, XF: 32, UNC: 90}
        front: {colors: [purple, green]}
        back: {subject: A ship at Port Sudan}
        history: >-
          Port Sudan, on the Red Sea, handles nearly all the country's foreign trade. The ten was the highest value and is seldom found
          crisp.
  - id: sd-1961
    name: Camel postman series
    currency: sdp
    years: [1961, 1968]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: scarce
    front: {text: [بنك السودان]}
    back: {subject: A postman riding a camel, text: [BANK OF SUDAN]}
    features:
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      The Bank of Sudan opened in 1960 and took over the designs that a currency board had introduced after independence. Every back
      shows the camel postman, an image that had been on Sudan's stamps since 1898 and had become a national emblem. The fronts show
      scenes from the north and the south. Heat and dust have left few of these notes in good condition.
    types:
      - id: sd-1961-0.25
        value: 0.25
        numeral: '25'
        label: 25 Piastres
        words: [TWENTY FIVE PIASTRES, خمسة وعشرون قرشاً]
        pick: '6'
        years: [1964, 1968]
        estimates: {F: 6, XF: 22, UNC: 70}
        front: {subject: Soldiers on parade, colors: [red]}
        history: >-
          The soldiers belong to the army that ruled the country from 1958 to 1964. This smallest value is the easiest of the series to
          find.
      - id: sd-1961-0.5
        value: 0.5
        numeral: '50'
        label: 50 Piastres
        words: [FIFTY PIASTRES, خمسون قرشاً]
        pick: '7'
        years: [1964, 1968]
        estimates: {F: 18, XF: 65, UNC: 200}
        front: {subject: Elephants, colors: [green]}
        history: >-
          The elephants stand for the southern provinces, where civil war was already under way. Collectors of animal notes make this
          the most sought after value.
      - id: sd-1961-1
        value: 1
        words: [ONE SUDANESE POUND, جنيه سوداني واحد]
        pick: '8'
        estimates: {F: 10, XF: 35, UNC: 110}
        front: {subject: A dam, colors: [blue]}
        history: >-
          The dam at Sennar, on the Blue Nile, waters the cotton fields of the Gezira. The pound was then worth slightly more than the
          British one.
      - id: sd-1961-5
        value: 5
        words: [FIVE SUDANESE POUNDS, خمسة جنيهات سودانية]
        pick: '9'
        years: [1962, 1968]
        estimates: {F: 25, XF: 90, UNC: 280}
        front: {subject: A sailing boat, colors: [brown, purple]}
        history: >-
          River boats were the main link between north and south, where there were almost no roads. Few of these notes survived the
          exchange of 1970.
      - id: sd-1961-10
        value: 10
        words: [TEN SUDANESE POUNDS, عشرة جنيهات سودانية]
        pick: '10'
        years: [1964, 1968]
        estimates: {F: 35, XF: 120, UNC: 380}
        front: {subject: The bank's first building in Khartoum, colors: [gray, black]}
        history: >-
          The highest value shows the bank's original offices. Ten pounds was more than a month's wage for most workers, so very few
          were kept.
