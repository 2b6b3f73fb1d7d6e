id: th-government
name: Bank of Thailand
country: Thailand
country_code: TH
region: Asia
widely_held: true
years: [1902, null]
printed_names: [รัฐบาลไทย, รัฐบาลสยาม, THAILAND, GOVERNMENT OF SIAM]
languages: [th]
currencies:
  thb: {code: THB, unit: Baht, plural: Baht, printed: [บาท, BAHT, TICALS]}
history: >-
  Siam's government first issued notes in 1902, and the Bank of Thailand has managed them since 1942. They are still headed Thai Government
  and always show the reigning king, so they are handled with respect.
series:
  - id: th-series-17
    name: Series 17
    years: [2018, null]
    calendar: none
    tender: current
    printer: thai-note-printing
    material: paper
    rarity: common
    front:
      text: [รัฐบาลไทย, ธนบัตรเป็นเงินที่ชำระหนี้ได้ตามกฎหมาย, รัฐมนตรีว่าการกระทรวงการคลัง, ผู้ว่าการธนาคารแห่งประเทศไทย]
      numerals: [[0.02, 0.75, 0.23, 0.18], [0.76, 0.79, 0.16, 0.16]]
      name_at: [[0.33, 0.45, 0.17, 0.1]]
      words_at: [[0.34, 0.56, 0.16, 0.09]]
    back:
      numerals: [[0.11, 0.21, 0.14, 0.16], [0.03, 0.75, 0.28, 0.18]]
      text: [การปลอมหรือแปลงธนบัตรเป็นความผิด, ต้องระวางโทษตามประมวลกฎหมายอาญา]
    serial: {masks: ['#@#######'], copies: 2, regions: [[0.32, 0.04, 0.24, 0.09], [0.93, 0.22, 0.05, 0.54]]}
    features:
      - {id: raised-print}
      - {id: tactile-marks, side: front, at: [0.97, 0.45]}
      - {id: microprint}
      - {id: uv-ink}
    history: >-
      Series 17 was released in 2018, the first of King Vajiralongkorn, Rama X, who appears in air force uniform. The backs present
      all ten kings of the Chakri dynasty in order, two to a note, from the founding of Bangkok in 1782. Each serial is printed once
      in Thai and once in Western digits, and numbers full of lucky nines sell at a premium.
    types:
      - id: th-series-17-20
        value: 20
        words: [ยี่สิบบาท]
        pick: '135'
        size: [138, 72]
        estimates: {UNC: 1.5}
        front: {subject: King Vajiralongkorn, colors: [green]}
        back: {subject: Kings Rama I and Rama II}
        features:
          - {id: windowed-thread, side: front, at: [0.27, 0.5]}
        varieties:
          - {name: Paper, pick: '135'}
          - {name: Polymer, pick: '142'}
        history: Rama I founded Bangkok and the dynasty, and his son was a gifted poet. The note changed from paper to polymer in
          2022, and collectors keep one of each.
      - id: th-series-17-50
        value: 50
        words: [ห้าสิบบาท]
        pick: '136'
        size: [144, 72]
        estimates: {UNC: 3}
        front: {subject: King Vajiralongkorn, colors: [blue]}
        back: {subject: Kings Rama III and Rama IV}
        features:
          - {id: windowed-thread, side: front, at: [0.27, 0.5]}
        history: Rama III grew rich on the junk trade with China. Rama IV, King Mongkut, was a monk for 27 years and an astronomer
          who predicted the eclipse of 1868.
      - id: th-series-17-100
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '137'
        size: [150, 72]
        estimates: {UNC: 5}
        front: {subject: King Vajiralongkorn, colors: [red]}
        back: {subject: Kings Rama V and Rama VI}
        features:
          - {id: windowed-thread, side: front, at: [0.27, 0.5]}
        history: >-
          Rama V, Chulalongkorn, abolished slavery and kept Siam independent; his son founded the Thai scouts. The captions on the back
          were revised early on, creating two varieties.
      - id: th-series-17-500
        value: 500
        words: [ห้าร้อยบาท]
        pick: '138'
        size: [156, 72]
        estimates: {UNC: 22}
        front: {subject: King Vajiralongkorn, colors: [purple]}
        back: {subject: Kings Rama VII and Rama VIII}
        features:
          - {id: watermark, side: front, at: [0.12, 0.45], check: Hold the note up to a light. The watermark shows King
              Vajiralongkorn.}
          - {id: rolling-ink, side: front, at: [0.83, 0.38]}
          - {id: color-shift-thread, side: front, at: [0.28, 0.5]}
        history: Rama VII granted the first constitution in 1932, and Rama VIII died of a gunshot at twenty. This value is used
          less than its neighbors and is easy to find crisp.
      - id: th-series-17-1000
        value: 1000
        words: [หนึ่งพันบาท]
        pick: '139'
        size: [162, 72]
        estimates: {UNC: 42}
        front: {subject: King Vajiralongkorn, colors: [brown, gray]}
        back: {subject: Kings Rama IX and Rama X}
        features:
          - {id: watermark, side: front, at: [0.12, 0.45], check: Hold the note up to a light. The watermark shows King
              Vajiralongkorn.}
          - {id: rolling-ink, side: front, at: [0.83, 0.38]}
          - {id: color-shift-thread, side: front, at: [0.28, 0.5]}
        history: The highest value sets the present king beside his father, Bhumibol, who reigned for seventy years. It was
          released on the king's birthday, 28 July 2018.
  - id: th-series-16
    name: Series 16
    years: [2010, 2017]
    calendar: none
    tender: current
    printer: thai-note-printing
    material: paper
    rarity: common
    front:
      text: [รัฐบาลไทย, ธนบัตรเป็นเงินที่ชำระหนี้ได้ตามกฎหมาย, รัฐมนตรีว่าการกระทรวงการคลัง, ผู้ว่าการธนาคารแห่งประเทศไทย]
      numerals: [[0.27, 0.39, 0.22, 0.21], [0.86, 0.1, 0.11, 0.15]]
      name_at: [[0.28, 0.23, 0.2, 0.11]]
      words_at: [[0.86, 0.25, 0.12, 0.07]]
    back: {numerals: [[0.8, 0.04, 0.13, 0.12], [0.02, 0.73, 0.25, 0.2]]}
    serial: {masks: ['#@#######'], copies: 2, regions: [[0.06, 0.07, 0.25, 0.09], [0.71, 0.88, 0.27, 0.09]]}
    features:
      - {id: watermark, side: front, at: [0.12, 0.5], check: Hold the note up to a light. The watermark shows King Bhumibol.}
      - {id: security-thread, side: back, at: [0.68, 0.5]}
      - {id: raised-print}
      - {id: see-through-register, side: front, at: [0.03, 0.12]}
      - {id: tactile-marks, side: front, at: [0.92, 0.68]}
    history: >-
      The last regular series of King Bhumibol's seventy-year reign shows him in the gown of the royal house. Each back honors a great
      king of one of the Thai capitals, from Sukhothai through Ayutthaya and Thonburi to Bangkok. After his death in October 2016 many
      Thais put notes with his portrait away as keepsakes, so new examples are plentiful.
    types:
      - id: th-series-16-20
        value: 20
        words: [ยี่สิบบาท]
        pick: '118'
        years: [2013, 2016]
        size: [138, 72]
        estimates: {UNC: 1.5}
        front: {subject: King Bhumibol, colors: [green]}
        back: {subject: King Ramkhamhaeng, text: [พ่อขุนรามคำแหงมหาราช]}
        history: >-
          Ramkhamhaeng of Sukhothai is credited with inventing the Thai alphabet in 1283, and his stone inscription appears beside him.
          This is the note that tourists most often bring home.
      - id: th-series-16-50
        value: 50
        words: [ห้าสิบบาท]
        pick: '119'
        years: [2012, 2016]
        size: [144, 72]
        estimates: {UNC: 3}
        front: {subject: King Bhumibol, colors: [blue]}
        back: {subject: King Naresuan, text: [สมเด็จพระนเรศวรมหาราช]}
        history: Naresuan freed Ayutthaya from Burmese overlordship and is famed for a duel on elephant back in 1593. His note
          opened the series in January 2012.
      - id: th-series-16-100
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '120'
        years: [2010, 2016]
        size: [150, 72]
        estimates: {UNC: 6}
        front: {subject: King Bhumibol, colors: [red]}
        back: {subject: King Taksin, text: [สมเด็จพระเจ้าตากสินมหาราช]}
        history: Taksin reunited the country after the sack of Ayutthaya in 1767 and ruled from Thonburi. Released only in 2015,
          late in the reign, this note had a short life.
      - id: th-series-16-500
        value: 500
        words: [ห้าร้อยบาท]
        pick: '121'
        years: [2014, 2016]
        size: [156, 72]
        estimates: {UNC: 24}
        front: {subject: King Bhumibol, colors: [purple]}
        back: {subject: King Rama I, text: [พระบาทสมเด็จพระพุทธยอดฟ้าจุฬาโลกมหาราช]}
        history: Rama I moved the capital across the river to Bangkok in 1782 and restored Wat Pho, shown with his monument.
          Replacement notes, with an S in the prefix, bring more.
      - id: th-series-16-1000
        value: 1000
        words: [หนึ่งพันบาท]
        pick: '122'
        years: [2015, 2016]
        size: [162, 72]
        estimates: {UNC: 45}
        front: {subject: King Bhumibol, colors: [brown, gray]}
        back: {subject: King Chulalongkorn, text: [พระบาทสมเด็จพระจุลจอมเกล้าเจ้าอยู่หัว]}
        history: Chulalongkorn appears with his equestrian statue and a scene of the ending of slavery. The note was in production
          for barely two years before the reign ended.
      - id: th-series-16-20-2017
        value: 20
        words: [ยี่สิบบาท]
        pick: '130'
        years: [2017, 2017]
        commemorative: true
        size: [138, 72]
        estimates: {UNC: 2}
        front: {subject: King Bhumibol, colors: [green]}
        back:
          subject: King Bhumibol as a child and young man
          text: [ด้วยสำนึกในพระมหากรุณาธิคุณอันหาที่สุดมิได้, พระบาทสมเด็จพระปรมินทรมหาภูมิพลอดุลยเดช]
        history: After King Bhumibol died in October 2016, each value was given a new back from one stage of his life. This one
          recalls his childhood, and Thais saved it by the million.
      - id: th-series-16-100-2017
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '132'
        years: [2017, 2017]
        commemorative: true
        size: [150, 72]
        estimates: {UNC: 6}
        front: {subject: King Bhumibol, colors: [red]}
        back: {subject: King Bhumibol visiting his people}
        history: This memorial note appeared a month before the royal cremation of October 2017. Its front is unchanged from the
          regular issue, so only the back shows which one you have.
      - id: th-series-16-50-2017
        value: 50
        words: [ห้าสิบบาท]
        pick: '131'
        years: [2017, 2017]
        commemorative: true
        size: [144, 72]
        estimates: {UNC: 3.5}
        front: {subject: King Bhumibol, colors: [blue]}
        back: {subject: King Bhumibol as a student and young king}
        history: >-
          The second of the five memorial notes recalls the years in which a student in Switzerland unexpectedly became king. Its
          front is the same as that of the regular issue.
      - id: th-series-16-500-2017
        value: 500
        words: [ห้าร้อยบาท]
        pick: '133'
        years: [2017, 2017]
        commemorative: true
        size: [156, 72]
        estimates: {UNC: 24}
        front: {subject: King Bhumibol, colors: [purple]}
        back: {subject: King Bhumibol in middle age}
        history: >-
          This memorial note shows the king in his middle years, the time of his best-known rural projects. It was issued in
          September 2017, and only the back sets it apart.
      - id: th-series-16-1000-2017
        value: 1000
        words: [หนึ่งพันบาท]
        pick: '134'
        years: [2017, 2017]
        commemorative: true
        size: [162, 72]
        estimates: {UNC: 45}
        front: {subject: King Bhumibol, colors: [brown, gray]}
        back: {subject: King Bhumibol in old age}
        history: >-
          The last of the memorial set shows the king near the end of his seventy years on the throne. Many families keep all five
          values together in a frame or folder.
  - id: th-series-15
    name: Series 15
    years: [1997, 2015]
    calendar: none
    tender: current
    printer: thai-note-printing
    material: paper
    rarity: common
    front:
      text: [รัฐบาลไทย, ธนบัตรเป็นเงินที่ชำระหนี้ได้ตามกฎหมาย, รัฐมนตรีว่าการกระทรวงการคลัง, ผู้ว่าการธนาคารแห่งประเทศไทย]
      numerals: [[0.16, 0.75, 0.32, 0.19], [0.78, 0.05, 0.19, 0.16]]
      name_at: [[0.05, 0.27, 0.28, 0.14]]
      words_at: [[0.06, 0.46, 0.27, 0.14]]
    back: {numerals: [[0.22, 0.04, 0.09, 0.3], [0.2, 0.71, 0.31, 0.21]]}
    serial: {masks: ['#@#######'], copies: 2, regions: [[0.19, 0.04, 0.27, 0.09], [0.77, 0.68, 0.21, 0.1]]}
    features:
      - {id: watermark, side: front, at: [0.86, 0.45], check: Hold the note up to a light. The watermark shows King Bhumibol.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Series 15 came out as Thailand recovered from the financial crash of 1997. King Bhumibol wears the uniform of the supreme commander
      of the armed forces, and the backs recall the works of kings of his dynasty. Foil stripes were added to the higher values against
      color copiers. The notes are undated, and frequent changes of finance minister left many signature varieties.
    types:
      - id: th-series-15-20
        value: 20
        words: [ยี่สิบบาท]
        pick: '109'
        years: [2003, 2013]
        size: [138, 72]
        estimates: {UNC: 2}
        front: {subject: King Bhumibol, colors: [green]}
        back: {subject: King Ananda Mahidol and the Rama VIII Bridge}
        history: >-
          The king's elder brother is shown visiting Bangkok's Chinatown in 1946, shortly before his death, with the bridge named for
          him. The note is collected by its many signatures.
      - id: th-series-15-50
        value: 50
        words: [ห้าสิบบาท]
        pick: '112'
        years: [1997, 2012]
        size: [144, 72]
        estimates: {UNC: 4}
        front: {subject: King Bhumibol, colors: [blue]}
        back: {subject: King Mongkut with a telescope and globe}
        varieties:
          - {name: 'Polymer, 1997', pick: '102'}
          - {name: 'Paper, 2004', pick: '112'}
        history: King Mongkut is honored as the father of Thai science. This paper note replaced a polymer one of nearly the same
          design, a rare step back from plastic.
      - id: th-series-15-100
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '114'
        years: [2005, 2015]
        size: [150, 72]
        estimates: {UNC: 6}
        front: {subject: King Bhumibol, colors: [red]}
        back: {subject: King Chulalongkorn freeing the slaves}
        features:
          - {id: holographic-stripe, side: front, at: [0.07, 0.5]}
        history: Chulalongkorn, in naval uniform, ended slavery by stages and without bloodshed. The note was issued in 2005, a
          century after the final act of abolition.
      - id: th-series-15-500
        value: 500
        words: [ห้าร้อยบาท]
        pick: '107'
        years: [2001, 2014]
        size: [156, 72]
        estimates: {UNC: 26}
        front: {subject: King Bhumibol, colors: [purple]}
        back: {subject: 'King Rama III, the Loha Prasat and a junk'}
        features:
          - {id: holographic-stripe, side: front, at: [0.07, 0.5]}
        history: >-
          Rama III built the many-spired Metal Castle in Bangkok and filled the treasury by trade with China. Early signatures of this
          long-running note are the ones that bring a premium.
      - id: th-series-15-1000
        value: 1000
        words: [หนึ่งพันบาท]
        pick: '115'
        years: [1999, 2015]
        size: [162, 72]
        estimates: {UNC: 48}
        front: {subject: King Bhumibol, colors: [brown, gray]}
        back: {subject: 'King Bhumibol with a camera, and the Pa Sak dam', text: [เศรษฐกิจพอเพียง]}
        features:
          - {id: holographic-stripe, side: front, at: [0.07, 0.5],
              check: 'Tilt the note. On printings from 2005, the foil stripe at left changes color. Earlier ones have no stripe.'}
        varieties:
          - {name: 'Without a foil stripe, 1999', pick: '108'}
          - {name: 'With a foil stripe, 2005', pick: '115'}
        history: The king appears as Thais knew him, touring the countryside with camera and map. The dam and farm plots
          illustrate his projects for water and self-sufficiency.
  - id: th-1969
    name: Series 11 to 14
    years: [1969, 2004]
    calendar: none
    tender: current
    printer: thai-note-printing
    material: paper
    rarity: common
    front: {text: [รัฐบาลไทย, ธนบัตรเป็นเงินที่ชำระหนี้ได้ตามกฎหมาย]}
    serial: {masks: ['#@#######', '@######', '#@######', '##@######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows King Bhumibol.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Thailand began printing its own notes in 1969, after decades of relying on De La Rue in London. The designs of the next thirty
      years follow King Bhumibol from youth to middle age, with temples and the monuments of warrior kings on the backs. Many went home
      with American servicemen and the first waves of tourists. All are still legal tender.
    types:
      - id: th-1969-5
        value: 5
        words: [ห้าบาท]
        pick: '82'
        years: [1969, 1978]
        size: [130, 67.5]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: King Bhumibol in royal robes, colors: [purple], name_at: [top]}
        back: {subject: The Aphonphimok pavilion}
        history: >-
          The gilded pavilion in the Grand Palace is where kings mounted their palanquins. This was the last five baht note, and a first-day
          version with an added inscription is scarcer.
      - id: th-1969-10
        value: 10
        words: [สิบบาท]
        pick: '83'
        years: [1969, 1978]
        size: [135, 70]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: King Bhumibol in royal robes, colors: [brown], name_at: [top]}
        back: {subject: Wat Benchamabophit}
        history: Bangkok's Marble Temple was built for King Chulalongkorn in stone from Carrara. The note is among the first made
          at the new Thai printing works.
      - id: th-1969-20
        value: 20
        words: [ยี่สิบบาท]
        pick: '84'
        years: [1971, 1981]
        size: [140, 72]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: King Bhumibol in royal robes, colors: [green], name_at: [top]}
        back: {subject: The royal barge Anantanakkharat}
        history: >-
          The barge, with a seven-headed serpent at its prow, is rowed down the Chao Phraya only on great occasions.
      - id: th-1969-100
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '85'
        years: [1969, 1978]
        size: [150, 77]
        estimates: {F: 4, XF: 8, UNC: 16}
        front: {subject: King Bhumibol in royal robes, colors: [red], name_at: [top]}
        back: {subject: The Temple of the Emerald Buddha}
        history: The temple within the Grand Palace houses the kingdom's most sacred image. This was the highest value until 1975,
          and was familiar to soldiers on leave from Vietnam.
      - id: th-1969-10-1980
        value: 10
        words: [สิบบาท]
        years: [1980, 1995]
        size: [132, 69]
        pick: '87'
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: King Bhumibol in uniform
          numerals: [[0.04, 0.79, 0.09, 0.15], [0.88, 0.79, 0.09, 0.15], [0.83, 0.07, 0.14, 0.15]]
          name_at: [[0.39, 0.23, 0.2, 0.12]]
          colors: [brown]
        back: {subject: The equestrian statue of King Chulalongkorn}
        serial:
          masks: ['#@#######', '@######', '#@######', '##@######']
          copies: 2
          regions: [[0.25, 0.13, 0.21, 0.07], [0.6, 0.87, 0.23, 0.07]]
        features:
          - id: watermark
            side: front
            at: [0.12, 0.5]
            check: Hold the note up to a light. The watermark shows King Bhumibol.
        history: >-
          The statue was cast in Paris and unveiled in 1908, and people still leave offerings before it. A bimetallic
          coin ended the ten baht note, and many were saved.
      - id: th-1969-20-1981
        value: 20
        words: [ยี่สิบบาท]
        pick: '88'
        years: [1981, 2003]
        size: [139, 72]
        estimates: {F: 0.8, XF: 1.5, UNC: 3}
        front:
          subject: King Bhumibol in uniform
          numerals: [[0.05, 0.81, 0.09, 0.14], [0.86, 0.75, 0.1, 0.16], [0.84, 0.13, 0.11, 0.11], [0.3, 0.61, 0.12, 0.12]]
          name_at: [[0.33, 0.18, 0.25, 0.14]]
          words_at: [[0.35, 0.36, 0.21, 0.13]]
          colors: [green]
        back: {subject: The monument to King Taksin at Chanthaburi}
        serial:
          masks: ['#@#######', '@######', '#@######', '##@######']
          regions: [[0.23, 0.11, 0.21, 0.08], [0.61, 0.84, 0.23, 0.07]]
          copies: 2
        history: >-
          Taksin rides with four companions at the town where he gathered his fleet to drive out the Burmese. In use for over twenty
          years, the note has more than a dozen signature pairs.
      - id: th-1969-100-1978
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '89'
        years: [1978, 1994]
        size: [154, 80]
        estimates: {F: 3.5, XF: 5, UNC: 10}
        front: {subject: King Bhumibol in uniform, colors: [red], name_at: [top]}
        back: {subject: King Naresuan on a war elephant}
        history: The monument at Don Chedi marks the field where Naresuan is said to have killed the Burmese crown prince in
          single combat. The note spans Thailand's boom years.
      - id: th-1969-50
        value: 50
        words: [ห้าสิบบาท]
        pick: '90'
        years: [1985, 1996]
        size: [144, 72]
        estimates: {F: 2, XF: 3, UNC: 6}
        front: {subject: King Bhumibol in royal robes, colors: [blue]}
        back: {subject: King Prajadhipok and the Ananta Samakhom Throne Hall}
        serial: {masks: ['#@#######'], copies: 2}
        history: >-
          Prajadhipok was the last absolute monarch and the first constitutional one. The series was planned around Bangkok's bicentenary,
          and brought back a value unused for decades.
      - id: th-1969-50-1996
        value: 50
        words: [ห้าสิบบาท]
        pick: '99'
        years: [1996, 1996]
        commemorative: true
        material: polymer
        printer: note-printing-australia
        estimates: {VF: 2.5, UNC: 6}
        front:
          subject: 'King Bhumibol in royal robes, and the golden jubilee emblem'
          numerals: [[0.85, 0.78, 0.12, 0.17], [0.82, 0.06, 0.13, 0.16], [0.04, 0.81, 0.12, 0.14]]
          name_at: [[0.32, 0.17, 0.23, 0.13]]
          words_at: [[0.32, 0.36, 0.22, 0.12]]
          colors: [blue, purple]
        back: {subject: King Bhumibol among his people}
        serial: {masks: ['#@#######'], copies: 2, regions: [[0.26, 0.09, 0.22, 0.07], [0.61, 0.86, 0.21, 0.08]]}
        features: [{id: clear-window}]
        history: >-
          This polymer note marked King Bhumibol's fifty years on the throne in 1996. The clear window holds his silhouette. It
          was issued in great numbers and many Thai families kept one, so unused examples remain easy to find.
      - id: th-1969-100-1994
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '97'
        years: [1994, 2004]
        size: [150, 72]
        estimates: {F: 3.5, XF: 5, UNC: 8}
        front:
          subject: King Bhumibol
          numerals: [[0.8, 0.05, 0.17, 0.17], [0.18, 0.74, 0.28, 0.21]]
          name_at: [[0.06, 0.33, 0.21, 0.12]]
          words_at: [[0.06, 0.52, 0.22, 0.12]]
          colors: [red]
        back: {subject: 'Kings Chulalongkorn and Vajiravudh, with schoolchildren'}
        serial: {masks: ['#@#######'], copies: 2, regions: [[0.76, 0.86, 0.19, 0.08], [0.17, 0.15, 0.23, 0.08]]}
        history: Father and son are honored for founding modern schooling, which moved lessons from the temple to the classroom.
          Both kinds of teaching are pictured beside their statue.
      - id: th-1969-60
        value: 60
        words: [หกสิบบาท]
        pick: '93'
        years: [1987, 1987]
        commemorative: true
        size: [159, 159]
        estimates: {VF: 5, UNC: 10}
        front: {subject: King Bhumibol enthroned, colors: [brown, yellow], text: [บัตรธนาคาร],
            numerals: [[0.05, 0.8, 0.16, 0.14], [0.81, 0.81, 0.14, 0.12]]}
        back: {subject: The royal family meeting the people, text: [บัตรธนาคาร], colors: [brown, pink],
            numerals: [[0.77, 0.06, 0.17, 0.13]]}
        serial: {masks: ['#######'], side: back, copies: 2, regions: [[0.41, 0.03, 0.14, 0.07], [0.77, 0.75, 0.14, 0.06]]}
        history: This square note marked the king's sixtieth birthday, the completion of five twelve-year cycles. It was sold as a
          keepsake, and its shape makes it a favorite oddity.
      - id: th-1969-500
        value: 500
        words: [ห้าร้อยบาท]
        pick: '86'
        years: [1975, 1988]
        size: [160, 80]
        estimates: {F: 18, XF: 30, UNC: 65}
        front: {subject: King Bhumibol in royal robes, colors: [purple], name_at: [top]}
        back: {subject: Phra Prang Sam Yot in Lopburi}
        history: >-
          Thailand's first 500 baht note shows three Khmer towers of the thirteenth century, now famous for their monkeys. It was
          a large sum in 1975, so few were put away new.
      - id: th-1969-500-1988
        value: 500
        words: [ห้าร้อยบาท]
        pick: '91'
        years: [1988, 1996]
        size: [160, 80]
        estimates: {VF: 18, UNC: 38}
        front: {subject: King Bhumibol in uniform, colors: [purple]}
        back: {subject: The monument to King Rama I and the Grand Palace, text: [พระบาทสมเด็จพระพุทธยอดฟ้าจุฬาโลกมหาราช]}
        serial: {masks: ['#@#######'], copies: 2}
        history: >-
          Designed for the bicentenary of Bangkok, the note honors the king who founded the city in 1782. A version of 1992 adds a
          line for the Princess Mother's ninetieth birthday.
      - id: th-1969-500-1996
        value: 500
        words: [ห้าร้อยบาท]
        pick: '103'
        years: [1996, 2001]
        size: [156, 72]
        estimates: {VF: 17, UNC: 32}
        front: {subject: King Bhumibol in uniform, colors: [purple]}
        back: {subject: Kings Rama I and Rama II}
        serial: {masks: ['#@#######'], copies: 2}
        history: >-
          The founder of the dynasty appears with his son, a poet and patron of the arts. The note arrived a year before the baht
          collapsed, and was replaced after only five.
      - id: th-1969-1000
        value: 1000
        words: [หนึ่งพันบาท]
        pick: '92'
        years: [1992, 1999]
        size: [166, 80]
        estimates: {VF: 34, UNC: 60}
        front: {subject: King Bhumibol, colors: [gray, brown]}
        back: {subject: King Bhumibol and Queen Sirikit at an irrigation project}
        serial: {masks: ['#@#######'], copies: 2}
        history: >-
          The boom years called for the first thousand baht note in everyday use, released in August 1992. The royal couple are
          shown on one of their working visits to the countryside.
  - id: th-commemorative
    name: Royal commemorative notes
    years: [2004, 2016]
    calendar: none
    tender: current
    commemorative: true
    printer: thai-note-printing
    material: paper
    rarity: common
    front: {text: [รัฐบาลไทย, ธนบัตรเป็นเงินที่ชำระหนี้ได้ตามกฎหมาย]}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: security-thread}
    history: >-
      The Bank of Thailand marks royal birthdays and jubilees with notes whose value often matches the anniversary. They are legal
      tender, but are sold in folders above face value, with the surplus going to royal charities. Millions of households keep
      them as tokens of respect, so nearly all survive in new condition and remain inexpensive.
    types:
      - id: th-commemorative-60
        value: 60
        words: [หกสิบบาท]
        pick: '116'
        years: [2006, 2006]
        size: [162, 81]
        estimates: {UNC: 6}
        front: {subject: King Bhumibol enthroned, colors: [yellow, orange, brown], numerals: [[0.1, 0.78, 0.17, 0.17],
            [0.84, 0.79, 0.12, 0.15]], name_at: [[0.57, 0.47, 0.22, 0.15]]}
        back: {subject: King Bhumibol among villagers, numerals: [[0.04, 0.08, 0.11, 0.14], [0.76, 0.76, 0.15, 0.18]]}
        serial: {masks: ['#@#######'], copies: 2, regions: [[0.36, 0.1, 0.22, 0.08], [0.78, 0.7, 0.19, 0.08]]}
        history: >-
          The note celebrates sixty years on the throne in June 2006, when monarchs from around the world gathered in Bangkok.
          Yellow is the color of Monday, the day of the king's birth.
      - id: th-commemorative-70
        value: 70
        words: [เจ็ดสิบบาท]
        pick: '128'
        years: [2016, 2016]
        size: [162, 89]
        estimates: {UNC: 7}
        front: {subject: King Bhumibol in royal robes, colors: [yellow, orange, brown], is_vertical: true,
            numerals: [[0.33, 0.86, 0.34, 0.1]], name_at: [[0.06, 0.89, 0.27, 0.04]], words_at: [[0.66, 0.89, 0.26, 0.04]]}
        back: {subject: King Bhumibol enthroned, is_vertical: true, numerals: [[0.09, 0.06, 0.14, 0.08], bottom]}
        serial: {masks: ['#@#######']}
        history: >-
          This upright note marks seventy years of the reign, then the longest of any living monarch. The king died four months
          after its release, and Thais queued for the remaining stock.
      - id: th-commemorative-80
        value: 80
        words: [แปดสิบบาท]
        pick: '125'
        years: [2012, 2012]
        size: [162, 80]
        estimates: {UNC: 7}
        front: {subject: King Bhumibol and Queen Sirikit, colors: [blue, brown], numerals: [[0.19, 0.72, 0.09, 0.16],
            [0.68, 0.72, 0.15, 0.16]], name_at: [[0.83, 0.34, 0.15, 0.09]]}
        back: {subject: The young Queen Sirikit and scenes of her work, numerals: [[0.9, 0.04, 0.08, 0.11],
            [0.49, 0.35, 0.1, 0.13]]}
        serial: {masks: ['#@#######'], copies: 2, regions: [[0.02, 0.89, 0.19, 0.08], [0.75, 0.89, 0.22, 0.08]]}
        history: >-
          Issued for Queen Sirikit's eightieth birthday on 12 August 2012, the note is in her color, blue. The back recalls her
          support for village crafts and her visits to the provinces.
      - id: th-commemorative-100-2004
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '111'
        years: [2004, 2004]
        estimates: {UNC: 9}
        front:
          subject: King Bhumibol and Queen Sirikit
          colors: [orange, yellow, brown]
          is_vertical: true
          numerals: [[0.68, 0.03, 0.25, 0.06], [0.46, 0.88, 0.48, 0.07]]
          name_at: [[0.5, 0.77, 0.43, 0.06]]
          words_at: [[0.51, 0.83, 0.4, 0.04]]
        back: {subject: Queen Sirikit}
        serial: {masks: ['#@#######'], copies: 1, regions: [[0.45, 0.95, 0.46, 0.04]]}
        history: >-
          The note marks the seventy-second birthday of Queen Sirikit in August 2004. That age completes six cycles of
          the twelve-year zodiac, which Thais celebrate as a milestone. Its upright front shows the royal couple at full
          length.
  - id: th-series-9
    name: Series 9
    years: [1948, 1969]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [รัฐบาลไทย, THOMAS DE LA RUE & COMPANY LIMITED], name_at: [top]}
    serial: {masks: ['@/### ######', '@### ######', '@## ######']}
    features:
      - {id: watermark, check: 'Hold the note up to a light. The watermark shows the constitution on its ceremonial tray, or the king.'}
      - {id: guilloche}
      - {id: raised-print}
    history: >-
      Series 9 was the first to show King Bhumibol, who came to the throne at eighteen, and it stayed in use for over twenty years.
      It was engraved in London, with a temple on each front and the marble throne hall on every back. Its colors for each value have
      been kept ever since. Changes of portrait, watermark and signature give dozens of varieties.
    types:
      - id: th-series-9-1
        value: 1
        words: [หนึ่งบาท]
        pick: '74'
        size: [110, 66]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The young King Bhumibol, colors: [blue, gray]}
        back: {subject: The Ananta Samakhom Throne Hall}
        history: This was Thailand's last one baht note. Early printings have red serial numbers and a boyish portrait, and are
          worth several times as much as the later ones in black.
      - id: th-series-9-5
        value: 5
        words: [ห้าบาท]
        pick: '75'
        size: [126, 76]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: The young King Bhumibol, colors: [purple, green]}
        back: {subject: The Ananta Samakhom Throne Hall}
        history: The Italian-designed hall, finished in 1915, housed parliament after the end of absolute monarchy. The five is
          found with a long run of finance ministers' signatures.
      - id: th-series-9-10
        value: 10
        words: [สิบบาท]
        pick: '76'
        size: [136, 86]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: The young King Bhumibol, colors: [brown]}
        back: {subject: The Ananta Samakhom Throne Hall}
        history: Ten baht was about half a US dollar through most of this note's life. Many examples in America came home with
          airmen stationed in Thailand during the 1960s.
      - id: th-series-9-20
        value: 20
        words: [ยี่สิบบาท]
        pick: '77'
        size: [146, 87]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: The young King Bhumibol, colors: [green, olive]}
        back: {subject: The Ananta Samakhom Throne Hall}
        history: The green twenty, worth about one US dollar, was the everyday large note of the postwar years. Thai collectors
          pay well for rare signature pairs in new condition.
      - id: th-series-9-100
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '78'
        size: [145, 86]
        estimates: {F: 5, XF: 12, UNC: 30}
        front: {subject: The young King Bhumibol, colors: [red]}
        back: {subject: The Ananta Samakhom Throne Hall}
        history: The top value was so well known by its color that Thais still call a hundred baht a red note. Widespread forgery
          led to its replacement in 1968.
      - id: th-series-9-100-1968
        value: 100
        words: [หนึ่งร้อยบาท]
        pick: '79'
        years: [1968, 1969]
        size: [145, 86]
        estimates: {F: 6, XF: 15, UNC: 35}
        front: {subject: King Bhumibol in uniform, colors: [red]}
        back: {subject: The royal barge Suphannahong}
        history: >-
          Officially the only note of Series 10, this multicolored hundred was ordered from London to defeat forgers of the old
          red one. A Thai-made design followed it a year later.
