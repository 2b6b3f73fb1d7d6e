id: in-government
name: Government of India
country: India
country_code: IN
region: Asia
years: [1861, null]
pauses: [[1995, 2014], [2021, 2026]]
printed_names: [GOVERNMENT OF INDIA, भारत सरकार]
languages: [en_IN, hi]
currencies:
  inr: {code: INR, unit: Rupee, plural: Rupees, printed: [RUPEE, RUPEES, रुपया]}
history: >-
  The colonial government issued India's paper money from 1861 until the Reserve Bank took over in the 1930s. The state kept the one
  rupee note, which is signed by a finance ministry secretary.
series:
  - id: in-one-rupee
    name: One rupee notes
    years: [1949, 2020]
    calendar: gregorian
    tender: current
    printer: india-security-press
    material: paper
    size: [97, 63]
    rarity: common
    front: {text: [GOVERNMENT OF INDIA, SECRETARY], name_at: [top], words_at: [bottom-left]}
    back: {text: [GOVERNMENT OF INDIA], name_at: [top]}
    serial: {masks: ['##@ ######', '@## ######'], copies: 1, regions: [bottom-right]}
    features:
      - {id: watermark, side: front, at: [0.17, 0.52], check: Hold the note up to a light. The watermark shows the lion capital of
          Ashoka.}
      - {id: guilloche}
      - {id: letterpress-serial}
    history: >-
      The one rupee note is the only Indian note issued by the government itself. In law it counts as a coin, so it makes no promise
      to pay and pictures the rupee coin of its day. A finance ministry secretary signs it. It is a customary addition to wedding gifts,
      which brings the sum to a lucky odd number.
    types:
      - id: in-one-rupee-1966
        value: 1
        words: [ONE RUPEE, एक रुपया]
        pick: '77'
        years: [1966, 1980]
        estimates: {F: 0.5, XF: 2, UNC: 4}
        front: {subject: The rupee coin with the lion capital, colors: [purple, gray, brown], text: [MINISTRY OF FINANCE]}
        back: {subject: The dated side of the coin and a language panel}
        history: The coin on the back shows the year between ears of wheat. Collectors build date runs, in which a few signatures
          and inset letters are much scarcer than the rest.
      - id: in-one-rupee-1981
        value: 1
        words: [ONE RUPEE, एक रुपया]
        pick: 78A
        years: [1981, 1994]
        estimates: {F: 0.3, XF: 0.7, UNC: 1.5}
        front:
          subject: The rupee coin with the lion capital
          text: [MINISTRY OF FINANCE, भारत सरकार, 'SECRETARY, MINISTRY OF FINANCE']
          numerals: [[0.05, 0.04, 0.07, 0.2]]
          name_at: [[0.17, 0.14, 0.51, 0.09], [0.24, 0.05, 0.39, 0.09]]
          words_at: [[0.06, 0.82, 0.28, 0.11], [0.39, 0.34, 0.25, 0.33]]
          colors: [purple, gray, pink]
        back: {subject: The Sagar Samrat oil rig, text: [भारत सरकार]}
        serial: {masks: ['##@ ######', '@## ######'], copies: 1, regions: [[0.51, 0.82, 0.41, 0.11]]}
        history: Sagar Samrat drilled the first well in the Bombay High offshore field in 1974. Printing stopped in 1994, when the
          note cost more to make than it was worth.
      - id: in-one-rupee-2015
        value: 1
        words: [ONE RUPEE, एक रुपया]
        pick: '117'
        years: [2015, 2020]
        material: paper
        estimates: {UNC: 1}
        front:
          subject: The rupee coin with the rupee sign
          colors: [pink, olive, green]
          numerals: [[0.02, 0.05, 0.16, 0.19]]
          text: [FINANCE SECRETARY, भारत सरकार, वित्त सचिव]
          name_at: [[0.19, 0.06, 0.56, 0.19]]
          words_at: [[0.06, 0.77, 0.31, 0.13], [0.4, 0.34, 0.23, 0.29]]
        back:
          subject: The Sagar Samrat oil rig
          numerals: [[0.8, 0.05, 0.16, 0.19]]
          words_at: [[0.66, 0.74, 0.29, 0.18]]
          name_at: [[0.3, 0.05, 0.52, 0.17]]
          text: [भारत सरकार]
        serial: {masks: ['##@ ######', '@## ######'], copies: 1, regions: [[0.49, 0.77, 0.44, 0.13]]}
        history: The note was revived in 2015 after two decades, keeping its oil rig. Few reached shop tills, since dealers and
          gift givers bought whole packs above face value.
      - id: in-one-rupee-1-1949
        value: 1
        words: [ONE RUPEE]
        pick: '71'
        years: [1949, 1950]
        calendar: none
        size: [101, 63]
        estimates: {F: 8, XF: 30, UNC: 80}
        front: {subject: The lion capital, colors: [gray, green], text: [MINISTRY OF FINANCE]}
        back: {subject: A floral ornament and a language panel}
        history: >-
          This was the first note of independent India, issued in August 1949. Examples signed by the finance secretary K. R. K. Menon
          are the ones that collectors want most.
      - id: in-one-rupee-1-1951
        value: 1
        words: [ONE RUPEE]
        pick: '75'
        years: [1951, 1965]
        size: [101, 63]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: The rupee coin with the lion capital, colors: [purple, gray], text: [MINISTRY OF FINANCE]}
        back: {subject: The dated side of the coin and a language panel}
        history: >-
          The coin returned to the design in 1951, and was redrawn after the rupee was divided into 100 naye paise in 1957. The note
          dated 1964 is a well-known rarity.
  - id: in-george-vi-rupee
    name: George VI one rupee
    years: [1940, 1940]
    calendar: gregorian
    tender: withdrawn
    printer: india-security-press
    material: paper
    rarity: common
    front: {text: [GOVERNMENT OF INDIA]}
    back: {text: [GOVERNMENT OF INDIA, '1940']}
    serial: {masks: ['@/## ######', '@## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the king's portrait.}
      - {id: guilloche}
      - {id: letterpress-serial}
    history: >-
      When the Second World War began, Indians rushed to turn paper into silver, and the mints could not keep up. The government answered
      in 1940 with a one rupee note that pictured the coin that it replaced. It was printed with the same date until after independence,
      and began the line of government rupee notes that continues to this day.
    types:
      - id: in-george-vi-rupee-1
        value: 1
        words: [ONE RUPEE]
        pick: '25'
        size: [101, 63]
        estimates: {F: 3, XF: 10, UNC: 28}
        front: {subject: A rupee coin with the head of George VI, text: [GEORGE VI KING EMPEROR], colors: [blue, gray, green]}
        back:
          subject: The dated side of the coin and a language panel
          numerals: [[0.17, 0.55, 0.06, 0.16]]
          name_at: [[0.34, 0.15, 0.23, 0.14]]
          words_at: [[0.12, 0.71, 0.16, 0.15]]
        history: This is the most affordable note of British India, and a common find among veterans' papers. Serial numbers are
          black or green, and a red kind is scarce.
