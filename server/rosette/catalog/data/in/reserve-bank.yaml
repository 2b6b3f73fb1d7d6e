id: in-reserve-bank
name: Reserve Bank of India
country: India
country_code: IN
region: Asia
widely_held: true
years: [1935, null]
printed_names: [RESERVE BANK OF INDIA, भारतीय रिज़र्व बैंक]
languages: [en_IN, hi]
currencies:
  inr: {code: INR, unit: Rupee, plural: Rupees, printed: [RUPEES, रुपये]}
history: >-
  The Reserve Bank opened in 1935, issued its first notes in 1938 and was nationalized in 1949. It issues every Indian note above one
  rupee, each stating its value in a panel of the country's languages.
series:
  - id: in-new-series
    name: Mahatma Gandhi New Series
    years: [2016, null]
    calendar: gregorian
    tender: current
    printer: india-presses
    material: cotton
    rarity: common
    front:
      numerals: [[0.66, 0.66, 0.22, 0.18], [0.13, 0.36, 0.1, 0.32]]
      text:
        - RESERVE BANK OF INDIA
        - GUARANTEED BY THE CENTRAL GOVERNMENT
        - I PROMISE TO PAY THE BEARER THE SUM OF
        - MAHATMA GANDHI
        - GOVERNOR
        - भारतीय रिज़र्व बैंक
        - केन्द्रीय सरकार द्वारा प्रत्याभूत
        - मैं धारक को
        - अदा करने का वचन देता हूँ
        - गवर्नर
      name_at: [[0.56, 0.05, 0.36, 0.11], [0.07, 0.05, 0.29, 0.12]]
      words_at: [[0.35, 0.05, 0.2, 0.12]]
    back:
      numerals: [[0.07, 0.04, 0.13, 0.14], [0.8, 0.04, 0.14, 0.14], [0.8, 0.8, 0.14, 0.14]]
      name_at: [[0.2, 0.05, 0.38, 0.11], [0.1, 0.81, 0.27, 0.13]]
      words_at: [[0.5, 0.05, 0.31, 0.11], [0.04, 0.36, 0.06, 0.35]]
      text: [RESERVE BANK OF INDIA, भारतीय रिज़र्व बैंक, स्वच्छ भारत, एक कदम स्वच्छता की ओर]
    serial:
      masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
      copies: 2
      regions: [[0.03, 0.17, 0.33, 0.14], [0.56, 0.81, 0.34, 0.14]]
      replacement: ['#@@ * ######', '##@ * ######']
    features:
      - {id: watermark, side: front, at: [0.78, 0.42], check: Hold the note up to a light. The watermark shows Gandhi's portrait
          and the value.}
      - {id: see-through-register, side: front, at: [0.07, 0.5], check: Hold the note up to a light. The marks at the left edge
          join into the value.}
      - {id: ascending-serial, side: front, at: [0.75, 0.88]}
      - {id: microprint}
    history: >-
      On 8 November 2016 the government cancelled every 500 and 1,000 rupee note at four hours' notice, voiding about 86 percent of
      India's cash. This smaller, brighter series was rushed out to refill the banks. Gandhi moved to the center, Devanagari numerals
      joined the Western ones, and each back carries the spectacles logo of the Clean India campaign.
    types:
      - id: in-new-series-10
        value: 10
        words: [TEN RUPEES, दस रुपये]
        years: [2017, null]
        size: [123, 63]
        pick: '109'
        estimates: {UNC: 1}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.69, 0.68, 0.13, 0.14], [0.15, 0.38, 0.07, 0.24], [0.1, 0.85, 0.09, 0.09]]
          name_at: [[0.59, 0.08, 0.33, 0.08], [0.08, 0.07, 0.27, 0.1]]
          colors: [brown]
        back: {subject: The wheel of the Sun Temple at Konark, text: [SUN TEMPLE, KONARK, 'सूर्य मंदिर, कोणार्क', দশ টাকা]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.04, 0.19, 0.32, 0.11], [0.56, 0.83, 0.33, 0.1]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - {id: security-thread, side: front, at: [0.58, 0.5]}
        history: >-
          The stone wheel is one of 24 carved on the thirteenth-century Sun Temple in Odisha, built as the sun god's
          chariot. Collectors search bundles for star replacements.
      - id: in-new-series-20
        value: 20
        words: [TWENTY RUPEES, बीस रुपये]
        years: [2019, null]
        size: [129, 63]
        estimates: {UNC: 1}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.7, 0.66, 0.14, 0.14], [0.18, 0.38, 0.06, 0.24], [0.08, 0.83, 0.12, 0.1]]
          name_at: [[0.61, 0.09, 0.32, 0.08], [0.08, 0.08, 0.26, 0.1]]
          colors: [yellow, olive]
        back: {subject: The Ellora Caves, text: [ELLORA CAVES]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.03, 0.2, 0.31, 0.11], [0.58, 0.83, 0.31, 0.11]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - {id: security-thread, side: front, at: [0.58, 0.5]}
        history: >-
          The last value to join the series shows Ellora in Maharashtra, where Buddhist, Hindu and Jain temples were cut
          from one basalt cliff. First-year notes are the ones saved.
      - id: in-new-series-50
        value: 50
        words: [FIFTY RUPEES, पचास रुपये]
        years: [2017, null]
        size: [135, 66]
        pick: '111'
        estimates: {UNC: 2}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.7, 0.66, 0.14, 0.15], [0.16, 0.41, 0.06, 0.26]]
          name_at: [[0.61, 0.08, 0.31, 0.07], [0.07, 0.08, 0.26, 0.09]]
          colors: [blue, teal]
        back: {subject: The stone chariot at Hampi, text: [HAMPI]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.03, 0.22, 0.29, 0.1], [0.6, 0.83, 0.29, 0.11]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - {id: security-thread, side: front, at: [0.58, 0.5]}
        history: >-
          The granite chariot is a shrine to Garuda in the Vittala temple at Hampi, capital of the Vijayanagara empire.
          The fluorescent blue makes this an easy favorite.
      - id: in-new-series-100
        value: 100
        words: [ONE HUNDRED RUPEES, एक सौ रुपये]
        years: [2018, null]
        size: [142, 66]
        pick: '112'
        estimates: {UNC: 3}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.7, 0.66, 0.16, 0.15], [0.15, 0.4, 0.07, 0.27]]
          name_at: [[0.55, 0.09, 0.34, 0.08], [0.07, 0.08, 0.27, 0.1]]
          colors: [purple, blue]
        back: {subject: The Rani ki Vav stepwell, text: [RANI KI VAV, रानी की वाव, একশ টাকা]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.05, 0.22, 0.28, 0.11], [0.61, 0.82, 0.28, 0.12]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - id: color-shift-thread
            side: front
            at: [0.58, 0.5]
            check: Tilt the note. The thread changes from green to blue.
          - {id: raised-print}
          - id: tactile-marks
            side: front
            at: [0.03, 0.35]
            check: Feel the slanted lines at the left and right edges.
        history: >-
          Rani ki Vav, at Patan in Gujarat, is an eleventh-century stepwell lined with sculpture and long buried in
          silt. Fancy serial numbers bring the only real premiums.
      - id: in-new-series-200
        value: 200
        words: [TWO HUNDRED RUPEES, दो सौ रुपये]
        years: [2017, null]
        size: [146, 66]
        pick: '113'
        estimates: {UNC: 5}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.71, 0.69, 0.16, 0.13], [0.17, 0.39, 0.06, 0.31]]
          name_at: [[0.56, 0.09, 0.34, 0.09], [0.08, 0.09, 0.27, 0.1]]
          colors: [orange, yellow]
        back: {subject: The Great Stupa at Sanchi, text: [SANCHI STUPA]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.06, 0.22, 0.27, 0.1], [0.62, 0.84, 0.28, 0.1]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - id: color-shift-thread
            side: front
            at: [0.58, 0.5]
            check: Tilt the note. The thread changes from green to blue.
          - id: color-shift-ink
            side: front
            at: [0.8, 0.72]
            check: Tilt the note. The value at lower right turns from green to blue.
          - id: tactile-marks
            side: front
            at: [0.03, 0.35]
            check: Feel the slanted lines at the left and right edges.
        history: >-
          India's first 200 rupee note filled the gap between 100 and 500. It shows the Buddhist stupa begun by the
          emperor Ashoka at Sanchi in Madhya Pradesh.
      - id: in-new-series-500
        value: 500
        words: [FIVE HUNDRED RUPEES, पाँच सौ रुपये]
        size: [150, 66]
        pick: '114'
        estimates: {UNC: 10}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.72, 0.69, 0.16, 0.13], [0.17, 0.37, 0.06, 0.32]]
          name_at: [[0.57, 0.09, 0.33, 0.09], [0.08, 0.09, 0.27, 0.1]]
          colors: [gray, olive]
        back: {subject: The Red Fort in Delhi, text: [RED FORT]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.05, 0.24, 0.27, 0.1], [0.62, 0.84, 0.27, 0.1]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - id: color-shift-thread
            side: front
            at: [0.58, 0.5]
            check: Tilt the note. The thread changes from green to blue.
          - id: color-shift-ink
            side: front
            at: [0.8, 0.72]
            check: Tilt the note. The value at lower right turns from green to blue.
          - id: tactile-marks
            side: front
            at: [0.03, 0.35]
            check: Feel the slanted lines at the left and right edges.
        history: >-
          The prime minister speaks each Independence Day from Shah Jahan's Red Fort. Hurried early printings produced
          alignment errors that specialists seek; this is also India's most forged note.
      - id: in-new-series-2000
        value: 2000
        words: [TWO THOUSAND RUPEES, दो हज़ार रुपये]
        years: [2016, 2018]
        tender: exchangeable
        size: [166, 66]
        pick: '116'
        estimates: {UNC: 35}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.73, 0.68, 0.17, 0.14], [0.18, 0.38, 0.05, 0.35]]
          name_at: [[0.63, 0.08, 0.3, 0.08], [0.07, 0.08, 0.24, 0.1]]
          colors: [pink, purple]
        back: {subject: The Mangalyaan Mars orbiter, text: [MANGALYAAN]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.05, 0.22, 0.25, 0.11], [0.67, 0.82, 0.25, 0.11]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - id: color-shift-thread
            side: front
            at: [0.58, 0.5]
            check: Tilt the note. The thread changes from green to blue.
          - id: color-shift-ink
            side: front
            at: [0.8, 0.72]
            check: Tilt the note. The value at lower right turns from green to blue.
          - id: tactile-marks
            side: front
            at: [0.03, 0.35]
            check: Feel the slanted lines at the left and right edges.
        history: >-
          Mangalyaan reached Mars in 2014, on India's first attempt. The note was called in from May 2023; it remains
          legal tender, but only Reserve Bank offices exchange it.
  - id: in-gandhi
    name: Mahatma Gandhi series
    years: [1996, 2018]
    calendar: gregorian
    tender: current
    printer: india-presses
    material: cotton
    rarity: common
    front:
      numerals: [[0.38, 0.29, 0.22, 0.24], [0.02, 0.04, 0.17, 0.17], [0.86, 0.18, 0.12, 0.18]]
      text:
        - RESERVE BANK OF INDIA
        - GUARANTEED BY THE CENTRAL GOVERNMENT
        - I PROMISE TO PAY THE BEARER THE SUM OF
        - MAHATMA GANDHI
        - GOVERNOR
        - भारतीय रिज़र्व बैंक
        - केन्द्रीय सरकार द्वारा प्रत्याभूत
        - मैं धारक को
        - अदा करने का वचन देता हूँ
        - गवर्नर
      name_at: [[0.28, 0.03, 0.4, 0.18]]
      words_at: [[0.34, 0.52, 0.27, 0.16]]
    back:
      numerals: [[0.03, 0.04, 0.15, 0.17], [0.8, 0.04, 0.17, 0.17], [0.03, 0.78, 0.13, 0.18]]
      words_at: [[0.64, 0.81, 0.33, 0.13], [0.11, 0.8, 0.24, 0.15]]
      name_at: [[0.31, 0.03, 0.39, 0.14]]
      text: [भारतीय रिज़र्व बैंक]
    serial:
      masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
      copies: 2
      regions: [[0.68, 0.03, 0.3, 0.14], [0.09, 0.82, 0.31, 0.14]]
      replacement: ['#@@ * ######', '##@ * ######']
    features:
      - {id: watermark, side: front, at: [0.15, 0.5], check: Hold the note up to a light. The watermark shows Gandhi's portrait.}
      - {id: security-thread, side: front, at: [0.6, 0.5]}
      - {id: microprint}
      - {id: uv-fibers}
    history: >-
      In 1996 Gandhi replaced Ashoka's lion capital as the main image on India's notes, in a smiling portrait taken from a photograph
      of 1946. The series served through two decades of rapid growth. Stronger security features and a year on the back came in 2005,
      star replacement notes in 2006, and the new rupee sign in 2011.
    types:
      - id: in-gandhi-5
        value: 5
        words: [FIVE RUPEES, पाँच रुपये]
        years: [2002, 2011]
        size: [117, 63]
        pick: 88A
        estimates: {UNC: 1}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.05, 0.07, 0.06, 0.16], [0.43, 0.29, 0.07, 0.19], [0.92, 0.15, 0.04, 0.12]]
          name_at: [[0.29, 0.05, 0.33, 0.19]]
          colors: [green, orange]
        back: {subject: A farmer on a tractor, text: [পাঁচ টাকা]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 1
          regions: [[0.64, 0.87, 0.33, 0.08]]
          replacement: ['#@@ * ######', '##@ * ######']
        varieties:
          - {name: Undated, pick: 88A}
          - {name: Dated on the back, pick: 94A}
        history: >-
          The tractor and rising sun, carried over from the 1970s, celebrate the Green Revolution. Coins took over this
          value, so the note had a short and intermittent run.
      - id: in-gandhi-10
        value: 10
        words: [TEN RUPEES, दस रुपये]
        size: [137, 63]
        estimates: {UNC: 1}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.04, 0.09, 0.12, 0.14], [0.45, 0.34, 0.11, 0.2], [0.86, 0.22, 0.1, 0.11]]
          name_at: [[0.34, 0.06, 0.35, 0.17]]
          colors: [orange, brown, purple]
        back: {subject: 'A rhinoceros, an elephant and a tiger', text: [দশ টাকা]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.69, 0.05, 0.29, 0.1], [0.11, 0.84, 0.29, 0.1]]
          replacement: ['#@@ * ######', '##@ * ######']
        varieties:
          - {name: Undated, pick: '89'}
          - {name: 'Dated, without rupee sign', pick: '95'}
          - {name: With rupee sign, pick: '102'}
        history: >-
          Three of India's great protected animals share the back of its most handled note. Collectors assemble it by
          governor's signature, year and the small letter behind the serial.
      - id: in-gandhi-20
        value: 20
        words: [TWENTY RUPEES, बीस रुपये]
        years: [2001, 2018]
        size: [147, 63]
        estimates: {UNC: 1.5}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.03, 0.07, 0.15, 0.17], [0.41, 0.34, 0.14, 0.19], [0.86, 0.25, 0.1, 0.12]]
          name_at: [[0.31, 0.04, 0.35, 0.18]]
          colors: [red, orange]
        back: {subject: A palm-fringed bay in the Andaman Islands}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.71, 0.06, 0.27, 0.1], [0.12, 0.83, 0.26, 0.11]]
          replacement: ['#@@ * ######', '##@ * ######']
        varieties:
          - {name: Undated, pick: 89A}
          - {name: 'Dated, without rupee sign', pick: '96'}
          - {name: With rupee sign, pick: '103'}
        history: >-
          The view is of North Bay and its lighthouse, near Port Blair in the Andamans. Travelers still hold the note up
          at the spot to compare the two.
      - id: in-gandhi-50
        value: 50
        words: [FIFTY RUPEES, पचास रुपये]
        years: [1997, 2017]
        size: [147, 73]
        estimates: {UNC: 2}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.04, 0.07, 0.14, 0.14], [0.43, 0.35, 0.15, 0.22], [0.86, 0.26, 0.1, 0.12]]
          name_at: [[0.32, 0.04, 0.37, 0.17]]
          colors: [purple, pink]
        back: {subject: Parliament House in New Delhi}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.71, 0.04, 0.26, 0.09], [0.11, 0.86, 0.27, 0.09]]
          replacement: ['#@@ * ######', '##@ * ######']
        varieties:
          - {name: Undated, pick: '90'}
          - {name: 'Dated, without rupee sign', pick: '97'}
          - {name: With rupee sign, pick: '104'}
        history: >-
          The circular Parliament House by Edwin Lutyens and Herbert Baker opened in 1927 and served until 2023. Early
          undated printings are harder to find crisp than later ones.
      - id: in-gandhi-100
        value: 100
        words: [ONE HUNDRED RUPEES, एक सौ रुपये]
        size: [157, 73]
        estimates: {UNC: 4}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.03, 0.08, 0.14, 0.12], [0.38, 0.36, 0.18, 0.2], [0.86, 0.24, 0.11, 0.12]]
          name_at: [[0.31, 0.06, 0.33, 0.16]]
          colors: [blue, green, purple]
        back: {subject: Kangchenjunga in the Himalayas, text: [একশ টাকা]}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.72, 0.08, 0.26, 0.09], [0.1, 0.86, 0.25, 0.09]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - {id: raised-print, side: front, at: [0.78, 0.5]}
          - id: latent-image
            side: front
            at: [0.94, 0.55]
            check: Hold the note flat at eye level. The value appears in the band to the right of the portrait.
        varieties:
          - {name: Undated, pick: '91'}
          - {name: 'Dated, without rupee sign', pick: '98'}
          - {name: With rupee sign, pick: '105'}
        history: >-
          Kangchenjunga, on Sikkim's border with Nepal, is India's highest mountain. For weeks in late 2016 this was the
          largest older note still valid, and people queued for it.
      - id: in-gandhi-500
        value: 500
        words: [FIVE HUNDRED RUPEES, पाँच सौ रुपये]
        years: [1997, 2016]
        tender: withdrawn
        size: [167, 73]
        estimates: {F: 2, XF: 5, UNC: 12}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.03, 0.06, 0.14, 0.12], [0.41, 0.33, 0.16, 0.18], [0.88, 0.23, 0.09, 0.1]]
          name_at: [[0.32, 0.05, 0.33, 0.17]]
          colors: [olive, yellow, orange]
        back: {subject: Gandhi leading the Salt March}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.74, 0.08, 0.24, 0.08], [0.11, 0.86, 0.23, 0.09]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - {id: raised-print, side: front, at: [0.78, 0.5]}
          - id: latent-image
            side: front
            at: [0.94, 0.55]
            check: Hold the note flat at eye level. The value appears in the band to the right of the portrait.
        varieties:
          - {name: 'Undated, first colors', pick: '92', estimates: {F: 4, XF: 10, UNC: 25}}
          - {name: 'Undated, revised colors', pick: '93'}
          - {name: 'Dated, without rupee sign', pick: '99'}
          - {name: With rupee sign, pick: '106'}
        history: >-
          The back reproduces a Delhi sculpture of the 1930 march against the British salt tax. Cancelled overnight in
          2016, the note survives mostly in travelers' drawers.
      - id: in-gandhi-1000
        value: 1000
        words: [ONE THOUSAND RUPEES, एक हज़ार रुपये]
        years: [2000, 2016]
        tender: withdrawn
        size: [177, 73]
        estimates: {F: 4, XF: 10, UNC: 22}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.04, 0.06, 0.13, 0.13], [0.4, 0.35, 0.19, 0.17], [0.87, 0.25, 0.09, 0.1]]
          name_at: [[0.36, 0.07, 0.28, 0.15]]
          colors: [pink, red, gray]
        back: {subject: 'An oil rig, a satellite, a harvester and a computer user'}
        serial:
          masks: ['#@@ ######', '##@ ######', '#@@ * ######', '##@ * ######']
          copies: 2
          regions: [[0.76, 0.08, 0.21, 0.08], [0.11, 0.86, 0.22, 0.09]]
          replacement: ['#@@ * ######', '##@ * ######']
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note. The central value turns from green to blue.}
          - {id: raised-print, side: front, at: [0.78, 0.5]}
          - id: latent-image
            side: front
            at: [0.94, 0.55]
            check: Hold the note flat at eye level. The value appears in the band to the right of the portrait.
        varieties:
          - {name: Undated, pick: '94'}
          - {name: 'Dated, without rupee sign', pick: '100'}
          - {name: With rupee sign, pick: '107'}
        history: >-
          This value returned in 2000 after a 22-year absence, with a collage of the modern economy. It was demonetized
          again in 2016, and is collected as a relic of that night.
  - id: in-ashoka
    name: Lion Capital series
    years: [1967, 2002]
    calendar: none
    tender: current
    printer: india-security-press
    material: paper
    rarity: common
    front:
      text:
        - RESERVE BANK OF INDIA
        - GUARANTEED BY THE CENTRAL GOVERNMENT
        - I PROMISE TO PAY THE BEARER THE SUM OF
        - GOVERNOR
        - भारतीय रिज़र्व बैंक
      name_at: [top]
    serial: {masks: ['##@ ######', '#@@ ######', '@## ######']}
    features:
      - {id: watermark, side: front, at: [0.14, 0.5], check: Hold the note up to a light. The watermark shows the lion capital of
          Ashoka.}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      After independence the lion capital from Ashoka's pillar at Sarnath took the place of the king's portrait. The issues of the 1970s
      and 1980s paired it with scenes of science, farming and Indian art. They carry no date, so collectors place them by the governor's
      signature. Nearly all have staple holes, because banks pinned every bundle.
    types:
      - id: in-ashoka-2-tiger
        value: 2
        words: [TWO RUPEES, दो रुपये]
        pick: '53'
        years: [1967, 1992]
        size: [107, 63]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: The lion capital, colors: [red, pink]}
        back: {subject: A Bengal tiger}
        serial: {masks: ['##@ ######', '#@@ ######', '@## ######'], copies: 1, regions: [bottom-right]}
        history: >-
          The tiger became India's national animal in 1973, when Project Tiger set up its first reserves. Many signatures and inset
          letters make this a cheap field to specialize in.
      - id: in-ashoka-2
        value: 2
        words: [TWO RUPEES, दो रुपये]
        years: [1976, 1997]
        size: [107, 63]
        pick: '79'
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: The lion capital
          numerals: [[0.04, 0.09, 0.07, 0.17], [0.57, 0.32, 0.09, 0.23]]
          name_at: [[0.2, 0.09, 0.39, 0.09], [0.3, 0.17, 0.42, 0.09]]
          colors: [orange, red]
        back: {subject: The Aryabhata satellite}
        serial: {masks: ['##@ ######', '#@@ ######', '@## ######'], copies: 1, regions: [[0.61, 0.87, 0.36, 0.09]]}
        history: >-
          Aryabhata, India's first satellite, was launched on a Soviet rocket in 1975 and named for an ancient
          astronomer. Collectors of space themes keep this little note in demand.
      - id: in-ashoka-5
        value: 5
        words: [FIVE RUPEES, पाँच रुपये]
        years: [1975, 2002]
        size: [117, 63]
        pick: '80'
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front:
          subject: The lion capital
          numerals: [[0.43, 0.33, 0.08, 0.2], [0.93, 0.07, 0.06, 0.16], [0.04, 0.81, 0.06, 0.16]]
          name_at: [[0.4, 0.1, 0.34, 0.1], [0.51, 0.18, 0.36, 0.09]]
          colors: [green, orange]
        back: {subject: A farmer plowing with a tractor}
        serial: {masks: ['##@ ######', '#@@ ######', '@## ######'], copies: 1, regions: [[0.65, 0.81, 0.34, 0.09]]}
        history: >-
          A tractor at sunrise stands for the Green Revolution that ended India's dependence on imported grain. Printed
          for a quarter century, it is found with many governors' signatures.
      - id: in-ashoka-10
        value: 10
        words: [TEN RUPEES, दस रुपये]
        pick: '81'
        years: [1970, 1992]
        size: [137, 63]
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front: {subject: The lion capital, colors: [brown, purple]}
        back: {subject: 'Peacocks in a tree, with deer and horses'}
        serial: {masks: ['##@ ######', '#@@ ######', '@## ######'], copies: 2, regions: [top-right, bottom-left]}
        history: Two peacocks, the national bird, sit in a roundel of branches with animals around them. Indian collectors know it
          as the peacock ten and prize its decorative back.
      - id: in-ashoka-10-dhow
        value: 10
        words: [TEN RUPEES, दस रुपये]
        pick: '60'
        years: [1967, 1992]
        size: [137, 63]
        estimates: {F: 1, XF: 2, UNC: 5}
        front: {subject: The lion capital, colors: [black, brown, gray]}
        back: {subject: A dhow under sail}
        history: A sailing dhow appeared on the ten rupee note from colonial days, recalling the Arabian Sea trade. Collectors
          call it the boat note and sort it by signature.
      - id: in-ashoka-10-shalimar
        value: 10
        words: [TEN RUPEES, दस रुपये]
        years: [1992, 1996]
        size: [137, 63]
        pick: '88'
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front:
          subject: The lion capital
          numerals: [[0.05, 0.07, 0.06, 0.13], [0.57, 0.31, 0.09, 0.21]]
          name_at: [[0.13, 0.07, 0.54, 0.1], [0.44, 0.19, 0.32, 0.09]]
          colors: [purple, brown]
        back: {subject: The Shalimar Garden in Srinagar}
        serial:
          masks: ['##@ ######', '#@@ ######', '@## ######']
          copies: 2
          regions: [[0.71, 0.04, 0.27, 0.09], [0.12, 0.85, 0.28, 0.09]]
        history: >-
          The Mughal emperor Jahangir laid out the Shalimar Garden in Kashmir in 1619. This design lasted only about
          four years before the Gandhi ten replaced it.
      - id: in-ashoka-20
        value: 20
        words: [TWENTY RUPEES, बीस रुपये]
        years: [1970, 2002]
        size: [147, 63]
        pick: '82'
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front:
          subject: The lion capital
          numerals: [[0.05, 0.1, 0.06, 0.12], [0.52, 0.35, 0.12, 0.2]]
          name_at: [[0.15, 0.1, 0.52, 0.09], [0.43, 0.21, 0.3, 0.1]]
          colors: [red, orange, purple]
        back: {subject: The wheel of the Sun Temple at Konark}
        serial:
          masks: ['##@ ######', '#@@ ######', '@## ######']
          copies: 2
          regions: [[0.68, 0.08, 0.26, 0.08], [0.13, 0.85, 0.26, 0.09]]
        history: >-
          The twenty was introduced in the 1970s to reduce the number of tens needed. Its carved chariot wheel from
          Konark returned on the ten rupee note of 2018.
      - id: in-ashoka-50
        value: 50
        words: [FIFTY RUPEES, पचास रुपये]
        years: [1975, 1997]
        size: [147, 73]
        pick: '84'
        estimates: {F: 1, XF: 3, UNC: 6}
        front:
          subject: The lion capital
          numerals: [[0.04, 0.1, 0.07, 0.12], [0.51, 0.44, 0.11, 0.18]]
          name_at: [[0.12, 0.1, 0.52, 0.1], [0.41, 0.24, 0.3, 0.1]]
          colors: [purple, blue]
        back: {subject: Parliament House in New Delhi}
        serial:
          masks: ['##@ ######', '#@@ ######', '@## ######']
          copies: 2
          regions: [[0.68, 0.07, 0.26, 0.09], [0.1, 0.9, 0.26, 0.08]]
        varieties:
          - {name: Without flag, pick: '83', estimates: {F: 3, XF: 8, UNC: 20}}
          - {name: With flag, pick: '84'}
        history: >-
          The first printings showed Parliament House with a bare flagpole. The national flag was soon added, and
          collectors pay more for the earlier version without it.
      - id: in-ashoka-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '86'
        years: [1975, 1996]
        size: [157, 73]
        estimates: {F: 2, XF: 5, UNC: 10}
        front: {subject: The lion capital, colors: [brown, blue, purple]}
        back: {subject: 'Tea picking, a tractor and a dam'}
        serial: {masks: ['##@ ######', '#@@ ######', '@## ######'], copies: 2, regions: [top-right, bottom-left]}
        history: Farm work and irrigation fill the back of what was India's largest note from 1978 until 1987. Clean examples with
          only small staple holes are the ones to keep.
      - id: in-ashoka-500
        value: 500
        words: [FIVE HUNDRED RUPEES, पाँच सौ रुपये]
        years: [1987, 1996]
        tender: withdrawn
        size: [167, 73]
        pick: '87'
        estimates: {F: 10, XF: 25, UNC: 60}
        front:
          subject: Mahatma Gandhi
          numerals: [[0.1, 0.09, 0.13, 0.1], [0.35, 0.43, 0.16, 0.13], [0.79, 0.81, 0.14, 0.1]]
          name_at: [[0.26, 0.08, 0.33, 0.15]]
          colors: [gray, blue, olive]
        back: {subject: Gandhi leading the Salt March}
        serial:
          masks: ['##@ ######', '#@@ ######', '@## ######']
          regions: [[0.73, 0.06, 0.23, 0.07], [0.03, 0.87, 0.23, 0.07]]
          copies: 2
        history: >-
          This was the first regular Indian note to carry Gandhi's portrait, though its watermark still shows the lion
          capital. Few people could afford to save one, so crisp examples are in demand.
      - id: in-ashoka-5-antelope
        value: 5
        words: [FIVE RUPEES, पाँच रुपये]
        pick: '55'
        years: [1967, 1975]
        size: [117, 63]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: The lion capital, colors: [green]}
        back: {subject: Antelopes}
        history: >-
          The five shrank with the other notes in 1967, to save paper after the rupee's devaluation. It kept the antelopes of the larger
          note until the tractor design replaced them.
      - id: in-ashoka-20-parliament
        value: 20
        words: [TWENTY RUPEES, बीस रुपये]
        pick: '61'
        years: [1972, 1975]
        size: [147, 63]
        estimates: {F: 5, XF: 15, UNC: 40}
        front: {subject: The lion capital, colors: [orange]}
        back: {subject: Parliament House in New Delhi}
        history: >-
          India's first twenty rupee note of the republic appeared in 1972 and lasted only about three years. Collectors call it the
          Parliament twenty and pay well for crisp examples.
      - id: in-ashoka-100-dam
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '64'
        years: [1967, 1979]
        size: [157, 73]
        estimates: {F: 6, XF: 18, UNC: 45}
        front: {subject: The lion capital, colors: [blue, purple]}
        back: {subject: The Hirakud Dam}
        history: >-
          The Hirakud Dam on the Mahanadi, opened in 1957, was one of the first great public works of independent India. This is the
          smaller of two notes that show it.
  - id: in-george-vi
    name: George VI issues
    years: [1937, 1947]
    calendar: none
    tender: withdrawn
    printer: india-security-press
    material: paper
    rarity: common
    front: {text: [RESERVE BANK OF INDIA, GUARANTEED BY THE CENTRAL GOVERNMENT, I PROMISE TO PAY THE BEARER ON DEMAND THE SUM OF,
            AT ANY OFFICE OF ISSUE], name_at: [top]}
    back: {text: [RESERVE BANK OF INDIA]}
    serial: {masks: ['@/## ######', '@## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the king's portrait.}
      - {id: guilloche}
      - {id: letterpress-serial}
    history: >-
      The Reserve Bank's first notes appeared in 1938 and show George VI, the last Emperor of India. When Japan forged them during the
      war, they were redesigned with a full-face portrait and India's first security thread. They served on after independence, in Pakistan
      with an overprint. Strong demand from Indian collectors has raised prices and attracted many modern copies.
    types:
      - id: in-george-vi-2
        value: 2
        words: [TWO RUPEES]
        years: [1943, 1947]
        size: [114, 63]
        pick: '17'
        estimates: {F: 12, XF: 45, UNC: 130}
        front:
          subject: King George VI in profile
          numerals: [[0.44, 0.39, 0.11, 0.22], [0.06, 0.08, 0.05, 0.11], [0.89, 0.08, 0.05, 0.11]]
          name_at: [[0.34, 0.09, 0.32, 0.17]]
          colors: [pink, black]
        back: {subject: A language panel and the bank's seal}
        serial: {masks: ['@/## ######', '@## ######'], regions: [[0.36, 0.77, 0.31, 0.12]], copies: 1}
        history: >-
          The two rupee note was introduced in 1943 to save silver. Black serial numbers are usual, while a late
          printing with red ones is a considerable rarity.
      - id: in-george-vi-5
        value: 5
        words: [FIVE RUPEES]
        years: [1938, 1943]
        size: [127, 73]
        pick: '18'
        estimates: {F: 15, XF: 55, UNC: 160}
        front:
          subject: King George VI in profile
          numerals: [[0.07, 0.11, 0.05, 0.13], [0.87, 0.11, 0.06, 0.13], [0.09, 0.79, 0.06, 0.13]]
          name_at: [[0.3, 0.16, 0.39, 0.1]]
          colors: [brown, green]
        back: {subject: The bank's seal of a tiger and palm}
        serial: {masks: ['@/## ######', '@## ######'], regions: [[0.37, 0.69, 0.27, 0.1]], copies: 1}
        history: >-
          This was the first note that the Reserve Bank issued, in January 1938. It is signed by Sir James Taylor or by
          C. D. Deshmukh, the first Indian governor.
      - id: in-george-vi-10
        value: 10
        words: [TEN RUPEES]
        years: [1938, 1943]
        size: [146, 83]
        pick: '19'
        estimates: {F: 15, XF: 55, UNC: 160}
        front:
          subject: King George VI in profile
          numerals: [[0.87, 0.1, 0.07, 0.11], [0.06, 0.8, 0.06, 0.11], [0.87, 0.8, 0.07, 0.11]]
          name_at: [[0.26, 0.14, 0.33, 0.08]]
          colors: [blue, purple]
        back: {subject: Elephants}
        serial: {masks: ['@/## ######', '@## ######'], regions: [[0.61, 0.09, 0.25, 0.1]], copies: 1}
        history: >-
          Ten rupees was about a month's wage for a laborer. This was the note that Japanese forgers copied, which led
          to its replacement in the middle of the war.
      - id: in-george-vi-10-1944
        value: 10
        words: [TEN RUPEES]
        pick: '24'
        years: [1943, 1947]
        size: [146, 83]
        estimates: {F: 10, XF: 35, UNC: 100}
        front: {subject: King George VI facing forward, colors: [purple]}
        back: {subject: A dhow under sail}
        history: >-
          The redesigned ten introduced the sailing boat that stayed on Indian notes for decades. Many went home with British and American
          servicemen, and nearly all have staple holes.
  - id: in-republic
    name: Large lion capital notes
    years: [1949, 1967]
    calendar: none
    tender: current
    printer: india-security-press
    material: paper
    rarity: common
    front:
      text:
        - RESERVE BANK OF INDIA
        - GUARANTEED BY THE CENTRAL GOVERNMENT
        - I PROMISE TO PAY THE BEARER ON DEMAND THE SUM OF
        - AT ANY OFFICE OF ISSUE
        - GOVERNOR
      name_at: [top]
    back: {text: [RESERVE BANK OF INDIA]}
    serial: {masks: ['@/## ######', '@## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the lion capital of Ashoka.}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      The first notes of the Republic of India kept the large sizes and much of the ornament of the colonial issues, with Ashoka's lion
      capital where the king had been. A portrait of Gandhi was considered and set aside. Hindi was added in the early 1950s, at first
      with a wrong plural that was later corrected. Smaller notes replaced the series from 1967.
    types:
      - id: in-republic-2
        value: 2
        words: [TWO RUPEES]
        pick: '30'
        years: [1950, 1967]
        size: [114, 63]
        estimates: {F: 3, XF: 10, UNC: 25}
        front: {subject: The lion capital, colors: [red, brown]}
        back: {subject: A tiger's head}
        history: >-
          The tiger's head faces left on the first printings and right on later ones. A green version of the 1960s is listed separately
          and is harder to find.
      - id: in-republic-2-green
        value: 2
        words: [TWO RUPEES]
        pick: '31'
        years: [1962, 1967]
        size: [114, 63]
        estimates: {F: 5, XF: 15, UNC: 40}
        front: {subject: The lion capital, colors: [green, olive]}
        back: {subject: A tiger's head}
        history: >-
          This green two rupee note was printed only under Governor P. C. Bhattacharya. The value went back to red when the notes were
          made smaller in 1967.
      - id: in-republic-5
        value: 5
        words: [FIVE RUPEES]
        pick: '35'
        years: [1950, 1967]
        size: [127, 73]
        estimates: {F: 3, XF: 10, UNC: 25}
        front: {subject: The lion capital, colors: [green]}
        back: {subject: Antelopes}
        history: >-
          Indian collectors know this as the deer five, for the animals on its back. The earliest kind has no Hindi on the front and is
          the most sought after.
      - id: in-republic-10
        value: 10
        words: [TEN RUPEES]
        pick: '39'
        years: [1949, 1967]
        size: [146, 83]
        estimates: {F: 3, XF: 10, UNC: 28}
        front: {subject: The lion capital, colors: [purple]}
        back: {subject: A dhow under sail}
        history: >-
          The big boat note carried over the dhow of the last George VI ten. Those signed by C. D. Deshmukh, the first of the line, are
          far scarcer than the rest.
      - id: in-republic-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '43'
        years: [1950, 1960]
        rarity: scarce
        estimates: {F: 50, XF: 150, UNC: 400}
        front: {subject: The lion capital, colors: [purple, blue]}
        back: {subject: Two elephants}
        history: >-
          A hundred rupees was more than most Indians earned in a month, so few of these were kept. Early printings name the city of
          issue, such as Bombay or Calcutta.
      - id: in-republic-100-dam
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '45'
        years: [1960, 1967]
        estimates: {F: 25, XF: 70, UNC: 180}
        front: {subject: The lion capital, colors: [purple, blue]}
        back: {subject: The Hirakud Dam}
        history: >-
          The Hirakud Dam in Odisha replaced the elephants as Nehru's government put its development projects on the currency. The large
          sheet is seldom found without folds and staple holes.
  - id: in-centenary
    name: Gandhi centenary issue
    years: [1969, 1970]
    calendar: none
    tender: current
    commemorative: true
    printer: india-security-press
    material: paper
    rarity: common
    front:
      subject: The lion capital
      text: [RESERVE BANK OF INDIA, GUARANTEED BY THE CENTRAL GOVERNMENT, I PROMISE TO PAY THE BEARER THE SUM OF, GOVERNOR]
      name_at: [top]
    back: {subject: Gandhi reading before the Sevagram ashram, text: [MAHATMA GANDHI]}
    serial: {masks: ['@## ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      India marked the hundredth anniversary of Gandhi's birth in October 1969 with its first commemorative notes, and the first to
      picture him. The fronts are those of the ordinary notes of the day. On the backs he sits reading in front of his hut at the
      Sevagram ashram. They are signed by L. K. Jha or, less often, by B. N. Adarkar.
    types:
      - id: in-centenary-2
        value: 2
        words: [TWO RUPEES, दो रुपये]
        pick: '67'
        size: [107, 63]
        estimates: {F: 2, XF: 7, UNC: 16}
        front: {colors: [red, pink]}
        history: >-
          The smallest Reserve Bank note of the set was saved in quantity as a keepsake, and is the usual starting point for collectors
          of Gandhi's portraits.
      - id: in-centenary-5
        value: 5
        words: [FIVE RUPEES, पाँच रुपये]
        pick: '68'
        size: [117, 63]
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {colors: [green]}
        history: >-
          From the front this five looks like the ordinary green note of its time. Only the back, where Gandhi replaces the antelopes,
          shows that it is a commemorative.
      - id: in-centenary-10
        value: 10
        words: [TEN RUPEES, दस रुपये]
        pick: '69'
        size: [137, 63]
        estimates: {F: 4, XF: 12, UNC: 28}
        front: {colors: [brown, black]}
        history: >-
          Gandhi takes the place of the sailing dhow on this ten. It circulated alongside the regular note, so most survivors show wear
          and staple holes.
      - id: in-centenary-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        size: [157, 73]
        rarity: scarce
        pick: '70'
        estimates: {F: 50, XF: 140, UNC: 320}
        front: {numerals: [[0.41, 0.38, 0.17, 0.26]], name_at: [[0.3, 0.09, 0.36, 0.11]], colors: [blue, purple]}
        serial: {masks: ['@## ######'], regions: [[0.69, 0.1, 0.23, 0.09], [0.08, 0.79, 0.22, 0.1]], copies: 2}
        history: >-
          Few people could afford to put aside a hundred rupees in 1969, which makes this the key to the set. Modern
          copies are common, so check the watermark.
