id: us-national-banks
name: National banks of the United States
country: United States
country_code: US
region: Americas
years: [1863, 1935]
printed_names: [NATIONAL CURRENCY]
languages: [en]
currencies:
  usd: {code: USD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
defunct: true
history: >-
  Between 1863 and 1935 more than twelve thousand federally chartered banks issued notes of uniform design, secured by
  government bonds. Collectors call them hometown notes, and price them chiefly by the rarity of the bank and town.
series:
  - id: us-national-1929
    name: National Bank Notes, Series 1929
    years: [1929, 1929]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - NATIONAL CURRENCY
        - THE UNITED STATES OF AMERICA
        - SECURED BY UNITED STATES BONDS DEPOSITED WITH THE TREASURER OF
        - NATIONAL BANK
        - REDEEMABLE IN LAWFUL MONEY OF THE UNITED STATES
        - WILL PAY TO THE BEARER ON DEMAND
        - SERIES OF 1929
        - CASHIER
        - Register of the Treasury
        - Treasurer of the United States
        - PRESIDENT
      colors: [gray, brown]
    back: {text: [THE UNITED STATES OF AMERICA], colors: [green, gray]}
    serial: {masks: ['[A-F] ###### A', '[A-F] ######'], copies: 2}
    features:
      - id: raised-print
        side: front
        at: [0.5, 0.6]
        check: Run a fingernail across the portrait and the lettering. The ink feels rough.
      - id: colored-fibers
        check: Look closely at a blank area. Tiny red and blue fibers lie in the paper, not printed on it.
      - id: engraving
        side: front
        at: [0.5, 0.45]
        check: Magnify the portrait. The face stands out from a background of fine, unbroken lines.
      - id: seal
        name: Treasury seal
        side: front
        at: [0.72, 0.54]
        check: Magnify the brown Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      Thousands of local banks issued these notes against government bonds, each with its own name, town and charter
      number printed on a standard design. They were the last of their kind, ending in 1935. Value depends above all on
      the bank: big-city notes are common, while a small-town survivor can be worth many times more.
    types:
      - id: us-national-1929-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '395'
        estimates: {F: 45, XF: 100, UNC: 240}
        front: {subject: Abraham Lincoln, text: [LINCOLN], numerals: [top-left, top-right], words_at: [bottom]}
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1929', year: 1929, signatures: [E. E. Jones, Walter O. Woods], seal: Brown}
        history: >-
          Lincoln's five bears the printed signatures of the local bank's cashier and president. Type 1 notes show the
          charter number twice in black; the later and scarcer Type 2 repeats it in brown beside the serials.
      - id: us-national-1929-10
        value: 10
        words: [TEN DOLLARS]
        pick: '396'
        estimates: {F: 50, XF: 110, UNC: 250}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON]
          numerals: [top-left, top-right, [0.03, 0.76, 0.09, 0.19], [0.88, 0.76, 0.09, 0.19]]
          words_at: [bottom]
        back:
          subject: The Treasury Building
          text: [U.S. TREASURY]
          numerals:
            - [0.04, 0.11, 0.11, 0.26]
            - [0.85, 0.11, 0.11, 0.26]
            - [0.04, 0.66, 0.11, 0.26]
            - [0.85, 0.66, 0.11, 0.26]
          words_at: [[0.26, 0.81, 0.48, 0.12]]
        varieties:
          - {name: '1929', year: 1929, signatures: [E. E. Jones, Walter O. Woods], seal: Brown}
        history: >-
          Hamilton's ten is the value most often found from the national banks, which makes it the usual choice for
          collecting one note from every state. Notes from western towns and those numbered 1 attract keen bidding.
      - id: us-national-1929-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '397'
        estimates: {F: 60, XF: 120, UNC: 280}
        front: {subject: Andrew Jackson, text: [JACKSON], numerals: [top-left, top-right], words_at: [bottom]}
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals: [[0.07, 0.13, 0.1, 0.16], [0.83, 0.13, 0.1, 0.16], [0.07, 0.7, 0.1, 0.17], [0.83, 0.7, 0.1, 0.17]]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        varieties:
          - {name: '1929', year: 1929, signatures: [E. E. Jones, Walter O. Woods], seal: Brown}
        history: >-
          Jackson's twenty was ordered by banks of every size, and many were saved by families with a tie to the town.
          The White House is on the back. An unusual bank title can matter more than condition.
      - id: us-national-1929-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '398'
        estimates: {F: 130, XF: 240, UNC: 550}
        front: {subject: Ulysses S. Grant, text: [GRANT], numerals: [top-left, top-right], words_at: [bottom]}
        back:
          subject: The United States Capitol
          text: [U.S. CAPITOL]
          numerals:
            - [0.045, 0.1, 0.12, 0.23]
            - [0.835, 0.1, 0.12, 0.23]
            - [0.045, 0.69, 0.11, 0.21]
            - [0.845, 0.69, 0.11, 0.21]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        varieties:
          - {name: '1929', year: 1929, signatures: [E. E. Jones, Walter O. Woods], seal: Brown}
        history: >-
          Only a few hundred banks ordered Grant's fifty, mostly in larger cities, so it is far scarcer than the lower
          values. The Capitol fills the back. Type 2 examples, with brown charter numbers, are especially elusive.
      - id: us-national-1929-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '399'
        estimates: {F: 200, XF: 320, UNC: 700}
        front: {subject: Benjamin Franklin, text: [FRANKLIN], numerals: [top-left, top-right], words_at: [bottom]}
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL]
          numerals: [[0.04, 0.1, 0.14, 0.22], [0.82, 0.1, 0.14, 0.22], [0.04, 0.7, 0.14, 0.2], [0.82, 0.7, 0.14, 0.2]]
          words_at: [[0.22, 0.81, 0.56, 0.12]]
        varieties:
          - {name: '1929', year: 1929, signatures: [E. E. Jones, Walter O. Woods], seal: Brown}
        history: >-
          Franklin's hundred was the highest small-size national note, and few banks had use for it. Survivors come
          mainly from large institutions in cities such as New York, Detroit and San Francisco; country bank examples
          are rare.
