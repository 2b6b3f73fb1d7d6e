id: us-federal-reserve
name: Federal Reserve System
country: United States
country_code: US
region: Americas
years: [1914, null]
widely_held: true
printed_names: [THE UNITED STATES OF AMERICA, FEDERAL RESERVE NOTE, FEDERAL RESERVE BANK]
languages: [en]
currencies:
  usd: {code: USD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
all_denominations: [1, 2, 5, 10, 20, 50, 100, 500, 1000, 5000, 10000]
history: >-
  Congress created the Federal Reserve in 1913, after repeated banking panics, to supply a currency that could expand
  with demand. Its twelve regional banks issue the notes, and every one issued since 1914 remains legal tender.
series:
  - id: us-frn-1928
    name: Federal Reserve Notes, Series 1928
    years: [1928, 1928]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - WILL PAY TO THE BEARER ON DEMAND
        - SERIES OF 1928
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
        - REDEEMABLE IN GOLD ON DEMAND AT THE UNITED STATES TREASURY
        - OR IN GOLD OR LAWFUL MONEY AT ANY FEDERAL RESERVE BANK
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, green]
    back: {text: [THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['[A-L] ######## [A-NP-Y]', '[A-L] ######## *']
      replacement: ['[A-L] ######## *']
      copies: 2
      regions: [[0.14, 0.65, 0.25, 0.12], [0.59, 0.24, 0.25, 0.12]]
      letters: &letters-1
        - index: 0
          label: Federal Reserve Bank
          meanings:
            A: Boston
            B: New York
            C: Philadelphia
            D: Cleveland
            E: Richmond
            F: Atlanta
            G: Chicago
            H: St. Louis
            I: Minneapolis
            J: Kansas City
            K: Dallas
            L: San Francisco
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
        at: [0.73, 0.54]
        check: Magnify the green Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      In July 1929 American paper money shrank by about a third and took on standard portraits. These first small
      Federal Reserve Notes promised redemption in gold, a pledge that ended in 1933. The earliest show the district as
      a large number in the black seal; later printings replaced it with a letter.
    types:
      - id: us-frn-1928-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1928, 1928]
        pick: '420'
        estimates: {F: 20, XF: 50, UNC: 150}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN]
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1928', year: 1928, signatures: [H. T. Tate, Andrew W. Mellon], seal: Green}
          - {name: '1928A', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
          - {name: '1928B', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
          - name: '1928C'
            year: 1928
            signatures: [Walter O. Woods, Ogden L. Mills]
            seal: Green
            rarity: rare
            estimates: {F: 500, XF: 1500, UNC: 4000}
          - name: '1928D'
            year: 1928
            signatures: [Walter O. Woods, William H. Woodin]
            seal: Green
            rarity: rare
            estimates: {F: 1000, XF: 3000, UNC: 6000}
        history: >-
          Lincoln, engraved after an 1864 photograph, is paired with his memorial, then only a few years old. Series
          1928C and 1928D were printed in small numbers during the Depression and are among the keys to the small-size
          fives.
      - id: us-frn-1928-10
        value: 10
        words: [TEN DOLLARS]
        years: [1928, 1928]
        pick: '421'
        estimates: {F: 22, XF: 50, UNC: 140}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON]
          numerals:
            - [0.045, 0.08, 0.075, 0.24]
            - [0.88, 0.08, 0.075, 0.24]
            - [0.03, 0.76, 0.09, 0.19]
            - [0.88, 0.76, 0.09, 0.19]
          words_at: [[0.27, 0.855, 0.47, 0.1]]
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
          - {name: '1928', year: 1928, signatures: [H. T. Tate, Andrew W. Mellon], seal: Green}
          - {name: '1928A', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
          - {name: '1928B', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
          - name: '1928C'
            year: 1928
            signatures: [Walter O. Woods, Ogden L. Mills]
            seal: Green
            rarity: scarce
            estimates: {F: 80, XF: 300, UNC: 900}
        history: >-
          Hamilton, the first Treasury secretary, moved to the ten with this issue. The car passing the Treasury
          Building on the back is a composite rather than any one make. Numbered district seals and Series 1928C are the
          most collected.
      - id: us-frn-1928-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1928, 1928]
        pick: '422'
        estimates: {F: 35, XF: 70, UNC: 180}
        front:
          subject: Andrew Jackson
          text: [JACKSON]
          numerals:
            - [0.025, 0.065, 0.085, 0.17]
            - [0.885, 0.065, 0.085, 0.17]
            - [0.025, 0.775, 0.085, 0.17]
            - [0.885, 0.775, 0.085, 0.17]
          words_at: [[0.23, 0.86, 0.54, 0.1]]
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals: [[0.07, 0.13, 0.1, 0.16], [0.83, 0.13, 0.1, 0.16], [0.07, 0.7, 0.1, 0.17], [0.83, 0.7, 0.1, 0.17]]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        varieties:
          - {name: '1928', year: 1928, signatures: [H. T. Tate, Andrew W. Mellon], seal: Green}
          - {name: '1928A', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
          - {name: '1928B', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
          - name: '1928C'
            year: 1928
            signatures: [Walter O. Woods, Ogden L. Mills]
            seal: Green
            rarity: rare
            estimates: {F: 350, XF: 1000, UNC: 3000}
        history: >-
          Jackson replaced Grover Cleveland on the twenty, an odd honor for a president who fought a central bank. The
          back shows the south front of the White House. Series 1928C, issued only for Chicago and San Francisco, is the
          rarity.
      - id: us-frn-1928-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1928, 1928]
        pick: '423'
        estimates: {F: 80, XF: 150, UNC: 400}
        front:
          subject: Ulysses S. Grant
          text: [GRANT]
          numerals:
            - [0.035, 0.08, 0.115, 0.23]
            - [0.85, 0.08, 0.115, 0.23]
            - [0.035, 0.74, 0.1, 0.19]
            - [0.865, 0.74, 0.1, 0.19]
          words_at: [[0.25, 0.85, 0.5, 0.11]]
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
          - {name: '1928', year: 1928, signatures: [H. T. Tate, Andrew W. Mellon], seal: Green}
          - {name: '1928A', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
        history: >-
          Grant, the Union commander and eighteenth president, is backed by the Capitol. Fifty dollars was more than two
          weeks of typical pay during the Depression, so few were put aside, and crisp notes with numbered seals are
          sought after.
      - id: us-frn-1928-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1928, 1928]
        pick: '424'
        estimates: {F: 145, XF: 230, UNC: 550}
        front:
          subject: Benjamin Franklin
          text: [FRANKLIN]
          numerals:
            - [0.03, 0.08, 0.13, 0.21]
            - [0.84, 0.08, 0.13, 0.21]
            - [0.03, 0.75, 0.12, 0.18]
            - [0.85, 0.75, 0.12, 0.18]
          words_at: [[0.23, 0.85, 0.54, 0.11]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL]
          numerals: [[0.04, 0.1, 0.14, 0.22], [0.82, 0.1, 0.14, 0.22], [0.04, 0.7, 0.14, 0.2], [0.82, 0.7, 0.14, 0.2]]
          words_at: [[0.22, 0.81, 0.56, 0.12]]
        varieties:
          - {name: '1928', year: 1928, signatures: [H. T. Tate, Andrew W. Mellon], seal: Green}
          - {name: '1928A', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
        history: >-
          This note first joined Franklin with Independence Hall, a pairing that has lasted ever since. Collectors favor
          the gold clause and the numbered district seal, and star replacements from any of the banks bring strong
          prices.
      - id: us-frn-1928-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        years: [1928, 1928]
        pick: '425'
        rarity: scarce
        estimates: {F: 1500, XF: 2400, UNC: 4500}
        front:
          subject: William McKinley
          text: [McKINLEY]
          numerals:
            - [0.03, 0.07, 0.11, 0.2]
            - [0.86, 0.07, 0.11, 0.2]
            - [0.03, 0.76, 0.11, 0.18]
            - [0.86, 0.76, 0.11, 0.18]
            - [0.64, 0.38, 0.23, 0.28]
        back:
          subject: The value in an ornamental frame
          numerals: [[0.42, 0.38, 0.16, 0.24], top-left, top-right, bottom-left, bottom-right]
          name_at: [[0.18, 0.18, 0.64, 0.15]]
        varieties:
          - {name: '1928', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
        history: >-
          William McKinley, assassinated in 1901, appears on a note used mainly by banks and for large purchases. High
          values were retired from 1969, and the gold-clause issue is distinctly harder to find than its 1934 successor.
      - id: us-frn-1928-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        years: [1928, 1928]
        pick: '426'
        rarity: scarce
        estimates: {F: 3000, XF: 4500, UNC: 8000}
        front:
          subject: Grover Cleveland
          text: [CLEVELAND]
          numerals: [[0.03, 0.07, 0.12, 0.21], [0.85, 0.07, 0.12, 0.21], [0.04, 0.74, 0.1, 0.2], [0.86, 0.74, 0.1, 0.2]]
          words_at: [[0.2, 0.88, 0.6, 0.08]]
          name_at: [[0.24, 0.8, 0.52, 0.08]]
        back:
          subject: The value in an ornamental frame
          numerals: [top-left, top-right, bottom-left, bottom-right]
          name_at: [[0.16, 0.33, 0.68, 0.19]]
        serial:
          masks: ['[A-L] ######## [A-NP-Y]', '[A-L] ######## *']
          replacement: ['[A-L] ######## *']
          copies: 2
          regions: [[0.62, 0.26, 0.21, 0.09], [0.17, 0.66, 0.21, 0.09]]
          letters:
            - index: 0
              label: Federal Reserve Bank
              meanings: {A: Boston, B: New York, C: Philadelphia, D: Cleveland, E: Richmond, F: Atlanta, G: Chicago,
                H: St. Louis, I: Minneapolis, J: Kansas City, K: Dallas, L: San Francisco}
        varieties:
          - {name: '1928', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Green}
        history: >-
          Grover Cleveland, the first president to serve two separate terms, fronts a note that could once buy a new
          car. Banks have sent them in for destruction since 1969. Souvenir copies are common, so authentication
          matters.
  - id: us-frn-1934
    name: Federal Reserve Notes, Series 1934
    years: [1934, 1950]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - AND IS REDEEMABLE IN LAWFUL MONEY AT THE UNITED STATES TREASURY
        - OR AT ANY FEDERAL RESERVE BANK
        - WILL PAY TO THE BEARER ON DEMAND
        - SERIES OF 1934
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, green]
    back: {text: [THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['[A-L] ######## [A-NP-Y]', '[A-L] ######## *']
      replacement: ['[A-L] ######## *']
      copies: 2
      regions: [[0.14, 0.65, 0.25, 0.12], [0.59, 0.24, 0.25, 0.12]]
      letters: *letters-1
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
        at: [0.73, 0.54]
        check: Magnify the green Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      After the United States stopped paying out gold, Federal Reserve Notes were reworded to promise only lawful money.
      Series 1934 and its lettered successors carried the country through the New Deal and the Second World War. Early
      printings have a vivid yellow-green seal, which collectors prefer to the darker blue-green that followed.
    types:
      - id: us-frn-1934-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1934, 1950]
        pick: '429'
        estimates: {F: 9, XF: 20, UNC: 55}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN]
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934B', year: 1934, signatures: [W. A. Julian, Fred M. Vinson], seal: Green}
          - {name: '1934C', year: 1934, signatures: [W. A. Julian, John W. Snyder], seal: Green}
          - {name: '1934D', year: 1934, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
        history: >-
          Lincoln and his memorial appear on a five that shared wallets with blue-seal and red-seal notes of the same
          value. Worn examples are plentiful; light green seals, stars and notes from the smaller districts earn the
          premiums.
      - id: us-frn-1934-10
        value: 10
        words: [TEN DOLLARS]
        years: [1934, 1950]
        pick: '430'
        estimates: {F: 13, XF: 22, UNC: 50}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON]
          numerals:
            - [0.045, 0.08, 0.075, 0.24]
            - [0.88, 0.08, 0.075, 0.24]
            - [0.03, 0.76, 0.09, 0.19]
            - [0.88, 0.76, 0.09, 0.19]
          words_at: [[0.27, 0.855, 0.47, 0.1]]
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
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934B', year: 1934, signatures: [W. A. Julian, Fred M. Vinson], seal: Green}
          - {name: '1934C', year: 1934, signatures: [W. A. Julian, John W. Snyder], seal: Green}
          - {name: '1934D', year: 1934, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
        history: >-
          Hamilton's ten was printed in vast numbers for wartime payrolls, and it is the old green-seal note most often
          found among family papers. The Treasury Building fills the back. Condition and a star in the serial decide its
          value.
      - id: us-frn-1934-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1934, 1950]
        pick: '431'
        estimates: {F: 24, XF: 35, UNC: 70}
        front:
          subject: Andrew Jackson
          text: [JACKSON]
          numerals:
            - [0.025, 0.065, 0.085, 0.17]
            - [0.885, 0.065, 0.085, 0.17]
            - [0.025, 0.775, 0.085, 0.17]
            - [0.885, 0.775, 0.085, 0.17]
          words_at: [[0.23, 0.86, 0.54, 0.1]]
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals: [[0.07, 0.13, 0.1, 0.16], [0.83, 0.13, 0.1, 0.16], [0.07, 0.7, 0.1, 0.17], [0.83, 0.7, 0.1, 0.17]]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934B', year: 1934, signatures: [W. A. Julian, Fred M. Vinson], seal: Green}
          - {name: '1934C', year: 1934, signatures: [W. A. Julian, John W. Snyder], seal: Green}
          - {name: '1934D', year: 1934, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
        history: >-
          The White House on the back of Jackson's twenty was re-engraved during Series 1934C to show the Truman balcony
          and fuller trees. Collectors like to own both the old and the new back side by side.
      - id: us-frn-1934-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1934, 1950]
        pick: '432'
        estimates: {F: 60, XF: 90, UNC: 200}
        front:
          subject: Ulysses S. Grant
          text: [GRANT]
          numerals:
            - [0.035, 0.08, 0.115, 0.23]
            - [0.85, 0.08, 0.115, 0.23]
            - [0.035, 0.74, 0.1, 0.19]
            - [0.865, 0.74, 0.1, 0.19]
          words_at: [[0.25, 0.85, 0.5, 0.11]]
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
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934B', year: 1934, signatures: [W. A. Julian, Fred M. Vinson], seal: Green}
          - {name: '1934C', year: 1934, signatures: [W. A. Julian, John W. Snyder], seal: Green}
          - {name: '1934D', year: 1934, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
        history: >-
          Grant's fifty, with the Capitol on the back, was a favorite for wartime savings kept at home. The plain 1934
          series is the usual find, while the lettered series were printed in far smaller numbers.
      - id: us-frn-1934-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1934, 1950]
        pick: '433'
        estimates: {F: 120, XF: 160, UNC: 300}
        front:
          subject: Benjamin Franklin
          text: [FRANKLIN]
          numerals:
            - [0.03, 0.08, 0.13, 0.21]
            - [0.84, 0.08, 0.13, 0.21]
            - [0.03, 0.75, 0.12, 0.18]
            - [0.85, 0.75, 0.12, 0.18]
          words_at: [[0.23, 0.85, 0.54, 0.11]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL]
          numerals: [[0.04, 0.1, 0.14, 0.22], [0.82, 0.1, 0.14, 0.22], [0.04, 0.7, 0.14, 0.2], [0.82, 0.7, 0.14, 0.2]]
          words_at: [[0.22, 0.81, 0.56, 0.12]]
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934B', year: 1934, signatures: [W. A. Julian, Fred M. Vinson], seal: Green}
          - {name: '1934C', year: 1934, signatures: [W. A. Julian, John W. Snyder], seal: Green}
          - {name: '1934D', year: 1934, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
        history: >-
          Franklin's hundred, with Independence Hall on the back, was hoarded at home and abroad through the war years.
          Circulated notes bring only a little over face value, but later series and star replacements are scarce.
      - id: us-frn-1934-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        years: [1934, 1945]
        pick: '434'
        rarity: scarce
        estimates: {F: 1300, XF: 1900, UNC: 3300}
        front:
          subject: William McKinley
          text: [McKINLEY]
          numerals:
            - [0.03, 0.07, 0.11, 0.2]
            - [0.86, 0.07, 0.11, 0.2]
            - [0.03, 0.76, 0.11, 0.18]
            - [0.86, 0.76, 0.11, 0.18]
            - [0.64, 0.38, 0.23, 0.28]
        back:
          subject: The value in an ornamental frame
          numerals: [[0.42, 0.38, 0.16, 0.24], top-left, top-right, bottom-left, bottom-right]
          name_at: [[0.18, 0.18, 0.64, 0.15]]
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
        history: >-
          McKinley's five hundred is the most attainable of the American high denominations. Printing ended in 1945 and
          the notes were retired from 1969, though they remain legal tender. Steady demand keeps even worn ones well
          above face value.
      - id: us-frn-1934-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        years: [1934, 1945]
        pick: '435'
        rarity: scarce
        estimates: {F: 2700, XF: 3800, UNC: 6000}
        front:
          subject: Grover Cleveland
          text: [CLEVELAND]
          numerals: [[0.03, 0.07, 0.12, 0.21], [0.85, 0.07, 0.12, 0.21], [0.04, 0.74, 0.1, 0.2], [0.86, 0.74, 0.1, 0.2]]
          words_at: [[0.2, 0.88, 0.6, 0.08]]
          name_at: [[0.24, 0.8, 0.52, 0.08]]
        back:
          subject: The value in an ornamental frame
          numerals: [top-left, top-right, bottom-left, bottom-right]
          name_at: [[0.16, 0.33, 0.68, 0.19]]
        serial:
          masks: ['[A-L] ######## [A-NP-Y]', '[A-L] ######## *']
          replacement: ['[A-L] ######## *']
          copies: 2
          regions: [[0.62, 0.26, 0.21, 0.09], [0.17, 0.66, 0.21, 0.09]]
          letters:
            - index: 0
              label: Federal Reserve Bank
              meanings: {A: Boston, B: New York, C: Philadelphia, D: Cleveland, E: Richmond, F: Atlanta, G: Chicago,
                H: St. Louis, I: Minneapolis, J: Kansas City, K: Dallas, L: San Francisco}
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
        history: >-
          Cleveland's thousand is the largest American note that most collectors can hope to own. It served banks and
          property deals before electronic transfers. Pinholes and tellers' stamps are common, and untouched examples
          bring much more.
      - id: us-frn-1934-5000
        value: 5000
        words: [FIVE THOUSAND DOLLARS]
        years: [1934, 1934]
        pick: '436'
        rarity: very_rare
        estimates: {F: 90000, XF: 150000, UNC: 250000}
        front: {subject: James Madison, text: [MADISON]}
        back: {subject: The value in an ornamental frame}
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
        history: >-
          James Madison, chief framer of the Constitution, appears on a note of which only a few hundred remain
          outstanding. Almost every example that turns up unexpectedly is a souvenir copy, so expert authentication is
          essential.
      - id: us-frn-1934-10000
        value: 10000
        words: [TEN THOUSAND DOLLARS]
        years: [1934, 1934]
        pick: '437'
        rarity: very_rare
        estimates: {F: 110000, XF: 170000, UNC: 280000}
        front: {subject: Salmon P. Chase, text: [CHASE], numerals: [top-left, top-right, bottom-left, bottom-right]}
        back: {subject: The value in an ornamental frame}
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Green}
        history: >-
          Salmon P. Chase, Lincoln's Treasury secretary, fronts the largest note ever issued to the American public. A
          hundred of them were long displayed at Binion's Horseshoe casino in Las Vegas. Reproductions vastly outnumber
          the genuine survivors.
  - id: us-frn-1950
    name: Federal Reserve Notes, Series 1950
    years: [1950, 1965]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - AND IS REDEEMABLE IN LAWFUL MONEY AT THE UNITED STATES TREASURY
        - OR AT ANY FEDERAL RESERVE BANK
        - WILL PAY TO THE BEARER ON DEMAND
        - SERIES 1950
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, green]
    back: {text: [THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['[A-L] ######## [A-NP-Y]', '[A-L] ######## *']
      replacement: ['[A-L] ######## *']
      copies: 2
      regions: [[0.125, 0.6, 0.24, 0.12], [0.61, 0.27, 0.24, 0.12]]
      letters: *letters-1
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
        at: [0.73, 0.54]
        check: Magnify the green Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      Series 1950 tidied the postwar dollar with smaller seals and serial numbers, and gave the district seal a toothed
      rim. It ran through five lettered revisions into the 1960s. These were the last Federal Reserve Notes to promise
      payment to the bearer in lawful money, and the last without the motto In God We Trust.
    types:
      - id: us-frn-1950-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1950, 1965]
        pick: '438'
        estimates: {F: 7, XF: 12, UNC: 28}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN]
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1950', year: 1950, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
          - {name: '1950A', year: 1950, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Green}
          - {name: '1950B', year: 1950, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Green}
          - {name: '1950C', year: 1950, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Green}
          - {name: '1950D', year: 1950, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Green}
          - name: '1950E'
            year: 1950
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {F: 10, XF: 22, UNC: 50}
        history: >-
          Lincoln's five of the Eisenhower years shows his memorial beneath an empty sky, where the motto would later
          go. Most are common; Series 1950E, printed for only three districts, is the one that collectors look for.
      - id: us-frn-1950-10
        value: 10
        words: [TEN DOLLARS]
        years: [1950, 1965]
        pick: '439'
        estimates: {F: 12, XF: 18, UNC: 38}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON]
          numerals:
            - [0.045, 0.08, 0.075, 0.24]
            - [0.88, 0.08, 0.075, 0.24]
            - [0.03, 0.76, 0.09, 0.19]
            - [0.88, 0.76, 0.09, 0.19]
          words_at: [[0.27, 0.855, 0.47, 0.1]]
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
          - {name: '1950', year: 1950, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
          - {name: '1950A', year: 1950, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Green}
          - {name: '1950B', year: 1950, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Green}
          - {name: '1950C', year: 1950, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Green}
          - {name: '1950D', year: 1950, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Green}
          - name: '1950E'
            year: 1950
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {F: 15, XF: 30, UNC: 70}
        history: >-
          Hamilton's ten still shows 1920s traffic outside the Treasury. Its lack of a motto is often mistaken for an
          error, but is normal for the series. Crisp notes, stars and the short Series 1950E carry the premiums.
      - id: us-frn-1950-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1950, 1965]
        pick: '440'
        estimates: {F: 22, XF: 30, UNC: 60}
        front:
          subject: Andrew Jackson
          text: [JACKSON]
          numerals:
            - [0.025, 0.065, 0.085, 0.17]
            - [0.885, 0.065, 0.085, 0.17]
            - [0.025, 0.775, 0.085, 0.17]
            - [0.885, 0.775, 0.085, 0.17]
          words_at: [[0.23, 0.86, 0.54, 0.1]]
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals: [[0.07, 0.13, 0.1, 0.16], [0.83, 0.13, 0.1, 0.16], [0.07, 0.7, 0.1, 0.17], [0.83, 0.7, 0.1, 0.17]]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        varieties:
          - {name: '1950', year: 1950, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
          - {name: '1950A', year: 1950, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Green}
          - {name: '1950B', year: 1950, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Green}
          - {name: '1950C', year: 1950, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Green}
          - {name: '1950D', year: 1950, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Green}
          - name: '1950E'
            year: 1950
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {F: 30, XF: 55, UNC: 120}
        history: >-
          Jackson's twenty shows the White House as remodeled under Truman, with its new balcony. So many were saved
          that worn ones are worth little more than face value. Series 1950E and star notes are the exceptions.
      - id: us-frn-1950-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1950, 1965]
        pick: '441'
        estimates: {F: 55, XF: 75, UNC: 150}
        front:
          subject: Ulysses S. Grant
          text: [GRANT]
          numerals:
            - [0.035, 0.08, 0.115, 0.23]
            - [0.85, 0.08, 0.115, 0.23]
            - [0.035, 0.74, 0.1, 0.19]
            - [0.865, 0.74, 0.1, 0.19]
          words_at: [[0.25, 0.85, 0.5, 0.11]]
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
          - {name: '1950', year: 1950, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
          - {name: '1950A', year: 1950, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Green}
          - {name: '1950B', year: 1950, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Green}
          - {name: '1950C', year: 1950, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Green}
          - {name: '1950D', year: 1950, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Green}
          - name: '1950E'
            year: 1950
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {F: 90, XF: 180, UNC: 400}
        history: >-
          Grant and the Capitol appear on a note that saw little daily use in the 1950s. Print runs were modest beside
          the lower values, so uncirculated examples and stars from the smaller districts are hard to find.
      - id: us-frn-1950-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1950, 1965]
        pick: '442'
        estimates: {F: 110, XF: 140, UNC: 240}
        front:
          subject: Benjamin Franklin
          text: [FRANKLIN]
          numerals:
            - [0.03, 0.08, 0.13, 0.21]
            - [0.84, 0.08, 0.13, 0.21]
            - [0.03, 0.75, 0.12, 0.18]
            - [0.85, 0.75, 0.12, 0.18]
          words_at: [[0.23, 0.85, 0.54, 0.11]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL]
          numerals: [[0.04, 0.1, 0.14, 0.22], [0.82, 0.1, 0.14, 0.22], [0.04, 0.7, 0.14, 0.2], [0.82, 0.7, 0.14, 0.2]]
          words_at: [[0.22, 0.81, 0.56, 0.12]]
        varieties:
          - {name: '1950', year: 1950, signatures: [Georgia Neese Clark, John W. Snyder], seal: Green}
          - {name: '1950A', year: 1950, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Green}
          - {name: '1950B', year: 1950, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Green}
          - {name: '1950C', year: 1950, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Green}
          - {name: '1950D', year: 1950, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Green}
          - name: '1950E'
            year: 1950
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {F: 150, XF: 260, UNC: 550}
        history: >-
          Franklin's hundred of this period often emerges from safe-deposit boxes in lightly handled condition.
          Independence Hall stands on the back without a motto. The final Series 1950E is much scarcer than the five
          before it.
  - id: us-frn-1963
    name: Federal Reserve Notes, 1963 to 1988
    years: [1963, 1988]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
        - SERIES
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, green]
    back:
      text: [THE UNITED STATES OF AMERICA, IN GOD WE TRUST]
      name_at: [[0.14, 0.07, 0.72, 0.18]]
      colors: [green, gray]
    serial:
      masks: ['[A-L] ######## [A-NP-Y]', '[A-L] ######## *']
      replacement: ['[A-L] ######## *']
      copies: 2
      regions: [[0.125, 0.6, 0.24, 0.12], [0.61, 0.27, 0.24, 0.12]]
      letters: *letters-1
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
        at: [0.73, 0.54]
        check: Magnify the green Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      With Series 1963 the dollar dropped its promise to pay the bearer and added In God We Trust to the back. The
      design then barely changed for a quarter of a century, apart from an English-language Treasury seal in 1969.
      Collectors assemble these small-portrait notes by series, district and signature pair.
    types:
      - id: us-frn-1963-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1963, 1988]
        estimates: {UNC: 14}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN]
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - name: '1963'
            year: 1963
            pick: '444'
            signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon]
            seal: Green
            estimates: {XF: 9, UNC: 20}
          - name: '1963A'
            year: 1963
            pick: '444'
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {XF: 9, UNC: 20}
          - name: '1969'
            year: 1969
            pick: '450'
            signatures: [Dorothy Andrews Elston, David M. Kennedy]
            seal: Green
            estimates: {XF: 8, UNC: 18}
          - name: '1969A'
            year: 1969
            pick: '450'
            signatures: [Dorothy Andrews Kabis, John B. Connally]
            seal: Green
            estimates: {XF: 8, UNC: 18}
          - name: '1969B'
            year: 1969
            pick: '450'
            signatures: [Romana Acosta Bañuelos, John B. Connally]
            seal: Green
            estimates: {XF: 8, UNC: 18}
          - name: '1969C'
            year: 1969
            pick: '450'
            signatures: [Romana Acosta Bañuelos, George P. Shultz]
            seal: Green
            estimates: {XF: 8, UNC: 18}
          - {name: '1974', year: 1974, pick: '456', signatures: [Francine I. Neff, William E. Simon], seal: Green}
          - name: '1977'
            year: 1977
            pick: '463'
            signatures: [Azie Taylor Morton, W. Michael Blumenthal]
            seal: Green
          - {name: '1977A', year: 1977, pick: '463', signatures: [Azie Taylor Morton, G. William Miller], seal: Green}
          - {name: '1981', year: 1981, pick: '469', signatures: [Angela M. Buchanan, Donald T. Regan], seal: Green}
          - name: '1981A'
            year: 1981
            pick: '469'
            signatures: [Katherine Davalos Ortega, Donald T. Regan]
            seal: Green
          - name: '1985'
            year: 1985
            pick: '475'
            signatures: [Katherine Davalos Ortega, James A. Baker III]
            seal: Green
          - name: '1988'
            year: 1988
            pick: '481'
            signatures: [Katherine Davalos Ortega, Nicholas F. Brady]
            seal: Green
          - name: '1988A'
            year: 1988
            pick: '481'
            signatures: [Catalina Vasquez Villalpando, Nicholas F. Brady]
            seal: Green
        history: >-
          Lincoln's green-seal five took over as the silver certificates and red seals were retired. The names of states
          can be read along the top of his memorial. Series 1969B, with a short-lived signature pair, is the hardest to
          find.
      - id: us-frn-1963-10
        value: 10
        words: [TEN DOLLARS]
        years: [1963, 1988]
        estimates: {UNC: 24}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON]
          numerals:
            - [0.045, 0.08, 0.075, 0.24]
            - [0.88, 0.08, 0.075, 0.24]
            - [0.03, 0.76, 0.09, 0.19]
            - [0.88, 0.76, 0.09, 0.19]
          words_at: [[0.27, 0.855, 0.47, 0.1]]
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
          - name: '1963'
            year: 1963
            pick: '445'
            signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon]
            seal: Green
            estimates: {XF: 15, UNC: 30}
          - name: '1963A'
            year: 1963
            pick: '445'
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {XF: 15, UNC: 30}
          - name: '1969'
            year: 1969
            pick: '451'
            signatures: [Dorothy Andrews Elston, David M. Kennedy]
            seal: Green
            estimates: {XF: 14, UNC: 28}
          - name: '1969A'
            year: 1969
            pick: '451'
            signatures: [Dorothy Andrews Kabis, John B. Connally]
            seal: Green
            estimates: {XF: 14, UNC: 28}
          - name: '1969B'
            year: 1969
            pick: '451'
            signatures: [Romana Acosta Bañuelos, John B. Connally]
            seal: Green
            estimates: {XF: 14, UNC: 28}
          - name: '1969C'
            year: 1969
            pick: '451'
            signatures: [Romana Acosta Bañuelos, George P. Shultz]
            seal: Green
            estimates: {XF: 14, UNC: 28}
          - {name: '1974', year: 1974, pick: '457', signatures: [Francine I. Neff, William E. Simon], seal: Green}
          - name: '1977'
            year: 1977
            pick: '464'
            signatures: [Azie Taylor Morton, W. Michael Blumenthal]
            seal: Green
          - {name: '1977A', year: 1977, pick: '464', signatures: [Azie Taylor Morton, G. William Miller], seal: Green}
          - {name: '1981', year: 1981, pick: '470', signatures: [Angela M. Buchanan, Donald T. Regan], seal: Green}
          - name: '1981A'
            year: 1981
            pick: '470'
            signatures: [Katherine Davalos Ortega, Donald T. Regan]
            seal: Green
          - name: '1985'
            year: 1985
            pick: '476'
            signatures: [Katherine Davalos Ortega, James A. Baker III]
            seal: Green
          - name: '1988A'
            year: 1988
            pick: '482'
            signatures: [Catalina Vasquez Villalpando, Nicholas F. Brady]
            seal: Green
        history: >-
          Hamilton faces left on this ten, in a portrait after John Trumbull, and the Treasury Building keeps its
          vintage street scene. Circulated notes still turn up in change; collectors want crisp examples, stars and
          Series 1969B.
      - id: us-frn-1963-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1963, 1988]
        estimates: {UNC: 38}
        front:
          subject: Andrew Jackson
          text: [JACKSON]
          numerals:
            - [0.025, 0.065, 0.085, 0.17]
            - [0.885, 0.065, 0.085, 0.17]
            - [0.025, 0.775, 0.085, 0.17]
            - [0.885, 0.775, 0.085, 0.17]
          words_at: [[0.23, 0.86, 0.54, 0.1]]
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals: [[0.07, 0.13, 0.1, 0.16], [0.83, 0.13, 0.1, 0.16], [0.07, 0.7, 0.1, 0.17], [0.83, 0.7, 0.1, 0.17]]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        varieties:
          - name: '1963'
            year: 1963
            pick: '446'
            signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon]
            seal: Green
            estimates: {XF: 26, UNC: 48}
          - name: '1963A'
            year: 1963
            pick: '446'
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {XF: 26, UNC: 48}
          - name: '1969'
            year: 1969
            pick: '452'
            signatures: [Dorothy Andrews Elston, David M. Kennedy]
            seal: Green
            estimates: {XF: 25, UNC: 45}
          - name: '1969A'
            year: 1969
            pick: '452'
            signatures: [Dorothy Andrews Kabis, John B. Connally]
            seal: Green
            estimates: {XF: 25, UNC: 45}
          - name: '1969B'
            year: 1969
            pick: '452'
            signatures: [Romana Acosta Bañuelos, John B. Connally]
            seal: Green
            estimates: {XF: 25, UNC: 45}
          - name: '1969C'
            year: 1969
            pick: '452'
            signatures: [Romana Acosta Bañuelos, George P. Shultz]
            seal: Green
            estimates: {XF: 25, UNC: 45}
          - {name: '1974', year: 1974, pick: '458', signatures: [Francine I. Neff, William E. Simon], seal: Green}
          - name: '1977'
            year: 1977
            pick: '465'
            signatures: [Azie Taylor Morton, W. Michael Blumenthal]
            seal: Green
          - {name: '1981', year: 1981, pick: '471', signatures: [Angela M. Buchanan, Donald T. Regan], seal: Green}
          - name: '1981A'
            year: 1981
            pick: '471'
            signatures: [Katherine Davalos Ortega, Donald T. Regan]
            seal: Green
          - name: '1985'
            year: 1985
            pick: '477'
            signatures: [Katherine Davalos Ortega, James A. Baker III]
            seal: Green
          - name: '1988A'
            year: 1988
            pick: '483'
            signatures: [Catalina Vasquez Villalpando, Nicholas F. Brady]
            seal: Green
        history: >-
          Jackson's twenty became the standard note of the first cash machines, with the south front of the White House
          on its back. Heavy use left relatively few uncirculated, and Series 1969B is scarce in any grade.
      - id: us-frn-1963-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1963, 1988]
        estimates: {UNC: 95}
        front:
          subject: Ulysses S. Grant
          text: [GRANT]
          numerals:
            - [0.035, 0.08, 0.115, 0.23]
            - [0.85, 0.08, 0.115, 0.23]
            - [0.035, 0.74, 0.1, 0.19]
            - [0.865, 0.74, 0.1, 0.19]
          words_at: [[0.25, 0.85, 0.5, 0.11]]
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
          - name: '1963A'
            year: 1963
            pick: '447'
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {XF: 70, UNC: 140}
          - name: '1969'
            year: 1969
            pick: '453'
            signatures: [Dorothy Andrews Elston, David M. Kennedy]
            seal: Green
            estimates: {XF: 65, UNC: 125}
          - name: '1969A'
            year: 1969
            pick: '453'
            signatures: [Dorothy Andrews Kabis, John B. Connally]
            seal: Green
            estimates: {XF: 65, UNC: 125}
          - name: '1969B'
            year: 1969
            pick: '453'
            signatures: [Romana Acosta Bañuelos, John B. Connally]
            seal: Green
            estimates: {XF: 65, UNC: 125}
          - name: '1969C'
            year: 1969
            pick: '453'
            signatures: [Romana Acosta Bañuelos, George P. Shultz]
            seal: Green
            estimates: {XF: 65, UNC: 125}
          - {name: '1974', year: 1974, pick: '459', signatures: [Francine I. Neff, William E. Simon], seal: Green}
          - name: '1977'
            year: 1977
            pick: '466'
            signatures: [Azie Taylor Morton, W. Michael Blumenthal]
            seal: Green
          - {name: '1981', year: 1981, pick: '472', signatures: [Angela M. Buchanan, Donald T. Regan], seal: Green}
          - name: '1981A'
            year: 1981
            pick: '472'
            signatures: [Katherine Davalos Ortega, Donald T. Regan]
            seal: Green
          - name: '1985'
            year: 1985
            pick: '478'
            signatures: [Katherine Davalos Ortega, James A. Baker III]
            seal: Green
          - name: '1988'
            year: 1988
            pick: '484'
            signatures: [Katherine Davalos Ortega, Nicholas F. Brady]
            seal: Green
        history: >-
          Grant and the Capitol appear on a fifty that inflation slowly turned into everyday money. Few collectors could
          afford to set them aside when new, which gives uncirculated early series and star notes a solid premium.
      - id: us-frn-1963-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1963, 1988]
        estimates: {UNC: 160}
        front:
          subject: Benjamin Franklin
          text: [FRANKLIN]
          numerals:
            - [0.03, 0.08, 0.13, 0.21]
            - [0.84, 0.08, 0.13, 0.21]
            - [0.03, 0.75, 0.12, 0.18]
            - [0.85, 0.75, 0.12, 0.18]
          words_at: [[0.23, 0.85, 0.54, 0.11]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL]
          numerals: [[0.04, 0.1, 0.14, 0.22], [0.82, 0.1, 0.14, 0.22], [0.04, 0.7, 0.14, 0.2], [0.82, 0.7, 0.14, 0.2]]
          words_at: [[0.22, 0.81, 0.56, 0.12]]
        varieties:
          - name: '1963A'
            year: 1963
            pick: '448'
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {XF: 130, UNC: 210}
          - name: '1969'
            year: 1969
            pick: '454'
            signatures: [Dorothy Andrews Elston, David M. Kennedy]
            seal: Green
            estimates: {XF: 120, UNC: 190}
          - name: '1969A'
            year: 1969
            pick: '454'
            signatures: [Dorothy Andrews Kabis, John B. Connally]
            seal: Green
            estimates: {XF: 120, UNC: 190}
          - name: '1969C'
            year: 1969
            pick: '454'
            signatures: [Romana Acosta Bañuelos, George P. Shultz]
            seal: Green
            estimates: {XF: 120, UNC: 190}
          - {name: '1974', year: 1974, pick: '460', signatures: [Francine I. Neff, William E. Simon], seal: Green}
          - name: '1977'
            year: 1977
            pick: '467'
            signatures: [Azie Taylor Morton, W. Michael Blumenthal]
            seal: Green
          - {name: '1981', year: 1981, pick: '473', signatures: [Angela M. Buchanan, Donald T. Regan], seal: Green}
          - name: '1981A'
            year: 1981
            pick: '473'
            signatures: [Katherine Davalos Ortega, Donald T. Regan]
            seal: Green
          - name: '1985'
            year: 1985
            pick: '479'
            signatures: [Katherine Davalos Ortega, James A. Baker III]
            seal: Green
          - name: '1988'
            year: 1988
            pick: '485'
            signatures: [Katherine Davalos Ortega, Nicholas F. Brady]
            seal: Green
        history: >-
          Franklin's hundred became the highest note in issue in 1969 and a store of value around the world. It has no
          thread or watermark, and skilled forgeries of it prompted the security changes of the 1990s.
  - id: us-frn-1990
    name: Federal Reserve Notes, 1990 to 1995
    years: [1990, 1995]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
        - SERIES
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, green]
    back:
      text: [THE UNITED STATES OF AMERICA, IN GOD WE TRUST]
      name_at: [[0.14, 0.07, 0.72, 0.18]]
      colors: [green, gray]
    serial:
      masks: ['[A-L] ######## [A-NP-Y]', '[A-L] ######## *']
      replacement: ['[A-L] ######## *']
      copies: 2
      regions: [[0.125, 0.6, 0.24, 0.12], [0.61, 0.27, 0.24, 0.12]]
      letters: *letters-1
    features:
      - id: raised-print
        side: front
        at: [0.5, 0.6]
        check: Run a fingernail across the portrait and the lettering. The ink feels rough.
      - id: colored-fibers
        check: Look closely at a blank area. Tiny red and blue fibers lie in the paper, not printed on it.
      - id: seal
        name: Treasury seal
        side: front
        at: [0.73, 0.54]
        check: Magnify the green Treasury seal. Its sawtooth points are sharp and even.
      - id: microprint
        side: front
        at: [0.39, 0.5]
        check: Magnify the line around the portrait. It reads THE UNITED STATES OF AMERICA.
    history: >-
      Color copiers and scanners forced the first new defenses on the dollar in decades. From Series 1990 a lettered
      polyester thread was buried in the paper and a line of microprint was wrapped around the portrait. The familiar
      small-portrait look was otherwise kept, making this a brief bridge to the redesign of 1996.
    types:
      - id: us-frn-1990-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1993, 1995]
        estimates: {UNC: 12}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN]
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        features:
          - id: security-thread
            name: Security thread
            check: Hold the note up to a light. A strip on the left reads USA FIVE over and over.
        varieties:
          - {name: '1993', year: 1993, pick: '491', signatures: [Mary Ellen Withrow, Lloyd Bentsen], seal: Green}
          - {name: '1995', year: 1995, pick: '498', signatures: [Mary Ellen Withrow, Robert E. Rubin], seal: Green}
        history: >-
          The five was the last value to receive the thread, beginning with Series 1993. It is the final note with
          Lincoln's small portrait, which had been in use since the 1920s, and makes an inexpensive type piece.
      - id: us-frn-1990-10
        value: 10
        words: [TEN DOLLARS]
        years: [1990, 1995]
        estimates: {UNC: 20}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON]
          numerals:
            - [0.045, 0.08, 0.075, 0.24]
            - [0.88, 0.08, 0.075, 0.24]
            - [0.03, 0.76, 0.09, 0.19]
            - [0.88, 0.76, 0.09, 0.19]
          words_at: [[0.27, 0.855, 0.47, 0.1]]
        back:
          subject: The Treasury Building
          text: [U.S. TREASURY]
          numerals:
            - [0.04, 0.11, 0.11, 0.26]
            - [0.85, 0.11, 0.11, 0.26]
            - [0.04, 0.66, 0.11, 0.26]
            - [0.85, 0.66, 0.11, 0.26]
          words_at: [[0.26, 0.81, 0.48, 0.12]]
        features:
          - id: security-thread
            name: Security thread
            check: Hold the note up to a light. A strip on the left reads USA TEN over and over.
        varieties:
          - name: '1990'
            year: 1990
            pick: '486'
            signatures: [Catalina Vasquez Villalpando, Nicholas F. Brady]
            seal: Green
          - {name: '1993', year: 1993, pick: '492', signatures: [Mary Ellen Withrow, Lloyd Bentsen], seal: Green}
          - {name: '1995', year: 1995, pick: '499', signatures: [Mary Ellen Withrow, Robert E. Rubin], seal: Green}
        history: >-
          This was the last ten to show the Treasury Building from its corner, with pedestrians and an old car passing
          by. Hamilton received a new portrait in 2000, and many people saved these as they disappeared.
      - id: us-frn-1990-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1990, 1995]
        estimates: {UNC: 34}
        front:
          subject: Andrew Jackson
          text: [JACKSON]
          numerals:
            - [0.025, 0.065, 0.085, 0.17]
            - [0.885, 0.065, 0.085, 0.17]
            - [0.025, 0.775, 0.085, 0.17]
            - [0.885, 0.775, 0.085, 0.17]
          words_at: [[0.23, 0.86, 0.54, 0.1]]
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals: [[0.07, 0.13, 0.1, 0.16], [0.83, 0.13, 0.1, 0.16], [0.07, 0.7, 0.1, 0.17], [0.83, 0.7, 0.1, 0.17]]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        features:
          - id: security-thread
            name: Security thread
            check: Hold the note up to a light. A strip on the left reads USA TWENTY over and over.
        varieties:
          - name: '1990'
            year: 1990
            pick: '487'
            signatures: [Catalina Vasquez Villalpando, Nicholas F. Brady]
            seal: Green
          - {name: '1993', year: 1993, pick: '493', signatures: [Mary Ellen Withrow, Lloyd Bentsen], seal: Green}
          - {name: '1995', year: 1995, pick: '500', signatures: [Mary Ellen Withrow, Robert E. Rubin], seal: Green}
        history: >-
          Jackson's last small-portrait twenty is also the last to show the south side of the White House, as the 1998
          redesign turned to the north front. Star notes and uncirculated runs interest collectors most.
      - id: us-frn-1990-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1990, 1993]
        estimates: {UNC: 85}
        front:
          subject: Ulysses S. Grant
          text: [GRANT]
          numerals:
            - [0.035, 0.08, 0.115, 0.23]
            - [0.85, 0.08, 0.115, 0.23]
            - [0.035, 0.74, 0.1, 0.19]
            - [0.865, 0.74, 0.1, 0.19]
          words_at: [[0.25, 0.85, 0.5, 0.11]]
        back:
          subject: The United States Capitol
          text: [U.S. CAPITOL]
          numerals:
            - [0.045, 0.1, 0.12, 0.23]
            - [0.835, 0.1, 0.12, 0.23]
            - [0.045, 0.69, 0.11, 0.21]
            - [0.845, 0.69, 0.11, 0.21]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        features:
          - id: security-thread
            name: Security thread
            check: Hold the note up to a light. A strip on the left reads USA 50 over and over.
        varieties:
          - name: '1990'
            year: 1990
            pick: '488'
            signatures: [Catalina Vasquez Villalpando, Nicholas F. Brady]
            seal: Green
          - {name: '1993', year: 1993, pick: '494', signatures: [Mary Ellen Withrow, Lloyd Bentsen], seal: Green}
        history: >-
          Only two series of Grant's fifty were made with the thread and the old portrait before the large-head note
          arrived in 1997. The Capitol fills the back. Star replacements from this short run are hard to find.
      - id: us-frn-1990-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1990, 1993]
        estimates: {UNC: 145}
        front:
          subject: Benjamin Franklin
          text: [FRANKLIN]
          numerals:
            - [0.03, 0.08, 0.13, 0.21]
            - [0.84, 0.08, 0.13, 0.21]
            - [0.03, 0.75, 0.12, 0.18]
            - [0.85, 0.75, 0.12, 0.18]
          words_at: [[0.23, 0.85, 0.54, 0.11]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL]
          numerals: [[0.04, 0.1, 0.14, 0.22], [0.82, 0.1, 0.14, 0.22], [0.04, 0.7, 0.14, 0.2], [0.82, 0.7, 0.14, 0.2]]
          words_at: [[0.22, 0.81, 0.56, 0.12]]
        features:
          - id: security-thread
            name: Security thread
            check: Hold the note up to a light. A strip on the left reads USA 100 over and over.
        varieties:
          - name: '1990'
            year: 1990
            pick: '489'
            signatures: [Catalina Vasquez Villalpando, Nicholas F. Brady]
            seal: Green
          - {name: '1993', year: 1993, pick: '495', signatures: [Mary Ellen Withrow, Lloyd Bentsen], seal: Green}
        history: >-
          Franklin's hundred was the first note to get the new thread, reaching the public in 1991. Great numbers went
          abroad as the Soviet bloc opened, then came home to be destroyed after the redesign of 1996.
  - id: us-frn-1996
    name: Federal Reserve Notes, large portrait
    years: [1996, 2006]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - UNITED STATES FEDERAL RESERVE SYSTEM
        - Treasurer of the United States
        - Secretary of the Treasury
        - SERIES
      name_at: [[0.56, 0.12, 0.38, 0.2], [0.15, 0.03, 0.7, 0.09]]
      colors: [gray, green]
    back:
      text: [THE UNITED STATES OF AMERICA, IN GOD WE TRUST]
      name_at: [[0.14, 0.06, 0.72, 0.16]]
      colors: [green, gray]
    features:
      - id: raised-print
        side: front
        at: [0.5, 0.6]
        check: Run a fingernail across the portrait and the lettering. The ink feels rough.
      - id: colored-fibers
        check: Look closely at a blank area. Tiny red and blue fibers lie in the paper, not printed on it.
    history: >-
      The first full redesign since the 1920s began with the hundred in 1996 and reached the five and ten in 2000.
      Portraits grew and moved off center to make room for a watermark, one Federal Reserve seal replaced the twelve
      district seals, and the serial gained a leading letter for the series. Collectors call them big heads.
    types:
      - id: us-frn-1996-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1999, 2006]
        estimates: {UNC: 10}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN]
          numerals:
            - [0.03, 0.04, 0.14, 0.17]
            - [0.83, 0.04, 0.14, 0.17]
            - [0.03, 0.76, 0.14, 0.19]
            - [0.82, 0.71, 0.14, 0.19]
          words_at: [[0.18, 0.84, 0.78, 0.12]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.04, 0.1, 0.13, 0.18], [0.83, 0.1, 0.13, 0.18], [0.81, 0.62, 0.16, 0.3], bottom-left]
          words_at: [[0.22, 0.79, 0.56, 0.12]]
        serial:
          masks: ['[BCDFH][A-L] ######## [A-NP-Y]', '[BCDFH][A-L] ######## *']
          replacement: ['[BCDFH][A-L] ######## *']
          copies: 2
          regions: [[0.04, 0.19, 0.27, 0.12], [0.62, 0.62, 0.27, 0.12]]
          letters: &letters-2
            - index: 0
              label: Series
              meanings:
                A: '1996'
                B: '1999'
                C: '2001'
                D: '2003'
                E: '2004'
                F: '2003A'
                G: '2004A'
                H: '2006'
                I: '2006'
                J: '2009'
                K: '2006A'
                L: '2009A'
                M: '2013'
                N: '2017'
                P: '2017A'
                Q: '2021'
                R: '2025'
            - index: 1
              label: Federal Reserve Bank
              meanings:
                A: Boston
                B: New York
                C: Philadelphia
                D: Cleveland
                E: Richmond
                F: Atlanta
                G: Chicago
                H: St. Louis
                I: Minneapolis
                J: Kansas City
                K: Dallas
                L: San Francisco
        features:
          - id: watermark
            side: front
            at: [0.87, 0.48]
            check: Hold the note up to a light. A faint portrait of Lincoln appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.17, 0.5]
            check: Hold the note up to a light. A strip left of the portrait reads USA FIVE.
          - {id: uv-thread, side: front, at: [0.17, 0.5], check: Shine a UV lamp on the note. The thread glows blue.}
        varieties:
          - name: '1999'
            year: 1999
            pick: '505'
            signatures: [Mary Ellen Withrow, Lawrence H. Summers]
            seal: Green
            serial_prefix: B
          - name: '2001'
            year: 2001
            pick: '510'
            signatures: [Rosario Marin, Paul H. O'Neill]
            seal: Green
            serial_prefix: C
          - name: '2003'
            year: 2003
            pick: '517'
            signatures: [Rosario Marin, John W. Snow]
            seal: Green
            serial_prefix: D
          - name: '2003A'
            year: 2003
            pick: '517'
            signatures: [Anna Escobedo Cabral, John W. Snow]
            seal: Green
            serial_prefix: F
          - name: '2006'
            year: 2006
            pick: '523A'
            signatures: [Anna Escobedo Cabral, Henry M. Paulson Jr.]
            seal: Green
            serial_prefix: H
        history: >-
          Lincoln's enlarged portrait arrived in May 2000, backed by his memorial. Forgers bleached these fives and
          reprinted them as hundreds, since both had a portrait watermark, and the design was replaced after only eight
          years.
      - id: us-frn-1996-10
        value: 10
        words: [TEN DOLLARS]
        years: [1999, 2003]
        estimates: {UNC: 19}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON]
          numerals:
            - [0.03, 0.04, 0.14, 0.17]
            - [0.83, 0.04, 0.14, 0.17]
            - [0.03, 0.76, 0.14, 0.19]
            - [0.82, 0.71, 0.14, 0.19]
          words_at: [[0.18, 0.84, 0.78, 0.12]]
        back:
          subject: The Treasury Building
          text: [U.S. TREASURY]
          numerals: [[0.04, 0.1, 0.13, 0.18], [0.83, 0.1, 0.13, 0.18], [0.81, 0.62, 0.16, 0.3], bottom-left]
          words_at: [[0.22, 0.79, 0.56, 0.12]]
        serial:
          masks: ['[BCD][A-L] ######## [A-NP-Y]', '[BCD][A-L] ######## *']
          replacement: ['[BCD][A-L] ######## *']
          copies: 2
          regions: [[0.04, 0.19, 0.27, 0.12], [0.62, 0.62, 0.27, 0.12]]
          letters: *letters-2
        features:
          - id: watermark
            side: front
            at: [0.87, 0.48]
            check: Hold the note up to a light. A faint portrait of Hamilton appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.63, 0.5]
            check: Hold the note up to a light. A strip right of the portrait reads USA TEN.
          - {id: uv-thread, side: front, at: [0.63, 0.5], check: Shine a UV lamp on the note. The thread glows orange.}
          - id: color-shift-ink
            side: front
            at: [0.89, 0.8]
            check: Tilt the note. The 10 in the lower right corner turns from green to black.
        varieties:
          - name: '1999'
            year: 1999
            pick: '506'
            signatures: [Mary Ellen Withrow, Lawrence H. Summers]
            seal: Green
            serial_prefix: B
          - name: '2001'
            year: 2001
            pick: '511'
            signatures: [Rosario Marin, Paul H. O'Neill]
            seal: Green
            serial_prefix: C
          - name: '2003'
            year: 2003
            pick: '518'
            signatures: [Rosario Marin, John W. Snow]
            seal: Green
            serial_prefix: D
        history: >-
          Hamilton was re-engraved for this ten, and the Treasury Building is seen head-on, without the old street
          scene. It lasted just three series before color arrived in 2006, so a complete set is within easy reach.
      - id: us-frn-1996-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1996, 2001]
        estimates: {UNC: 32}
        front:
          subject: Andrew Jackson
          text: [JACKSON]
          numerals:
            - [0.03, 0.04, 0.14, 0.17]
            - [0.83, 0.04, 0.14, 0.17]
            - [0.03, 0.76, 0.14, 0.19]
            - [0.82, 0.71, 0.14, 0.19]
          words_at: [[0.18, 0.84, 0.78, 0.12]]
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals: [[0.04, 0.1, 0.13, 0.18], [0.83, 0.1, 0.13, 0.18], [0.81, 0.62, 0.16, 0.3], bottom-left]
          words_at: [[0.22, 0.79, 0.56, 0.12]]
        serial:
          masks: ['[ABC][A-L] ######## [A-NP-Y]', '[ABC][A-L] ######## *']
          replacement: ['[ABC][A-L] ######## *']
          copies: 2
          regions: [[0.04, 0.19, 0.27, 0.12], [0.62, 0.62, 0.27, 0.12]]
          letters: *letters-2
        features:
          - id: watermark
            side: front
            at: [0.87, 0.48]
            check: Hold the note up to a light. A faint portrait of Jackson appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.1, 0.5]
            check: Hold the note up to a light. A strip left of the portrait reads USA TWENTY.
          - {id: uv-thread, side: front, at: [0.1, 0.5], check: Shine a UV lamp on the note. The thread glows green.}
          - id: color-shift-ink
            side: front
            at: [0.89, 0.8]
            check: Tilt the note. The 20 in the lower right corner turns from green to black.
        varieties:
          - name: '1996'
            year: 1996
            pick: '501'
            signatures: [Mary Ellen Withrow, Robert E. Rubin]
            seal: Green
            serial_prefix: A
          - name: '1999'
            year: 1999
            pick: '507'
            signatures: [Mary Ellen Withrow, Lawrence H. Summers]
            seal: Green
            serial_prefix: B
          - name: '2001'
            year: 2001
            pick: '512'
            signatures: [Rosario Marin, Paul H. O'Neill]
            seal: Green
            serial_prefix: C
        history: >-
          Released in September 1998, Jackson's large-portrait twenty switched the White House view from the south front
          to the north. It was superseded in just five years. Stars and printing errors are what collectors keep.
      - id: us-frn-1996-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1996, 2001]
        estimates: {UNC: 78}
        front:
          subject: Ulysses S. Grant
          text: [GRANT]
          numerals:
            - [0.03, 0.04, 0.14, 0.17]
            - [0.83, 0.04, 0.14, 0.17]
            - [0.03, 0.76, 0.14, 0.19]
            - [0.82, 0.71, 0.14, 0.19]
          words_at: [[0.18, 0.84, 0.78, 0.12]]
        back:
          subject: The United States Capitol
          text: [U.S. CAPITOL]
          numerals: [[0.04, 0.1, 0.13, 0.18], [0.83, 0.1, 0.13, 0.18], [0.81, 0.62, 0.16, 0.3], bottom-left]
          words_at: [[0.22, 0.79, 0.56, 0.12]]
        serial:
          masks: ['[AC][A-L] ######## [A-NP-Y]', '[AC][A-L] ######## *']
          replacement: ['[AC][A-L] ######## *']
          copies: 2
          regions: [[0.04, 0.19, 0.27, 0.12], [0.62, 0.62, 0.27, 0.12]]
          letters: *letters-2
        features:
          - id: watermark
            side: front
            at: [0.87, 0.48]
            check: Hold the note up to a light. A faint portrait of Grant appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.62, 0.5]
            check: Hold the note up to a light. A strip right of the portrait reads USA 50.
          - {id: uv-thread, side: front, at: [0.62, 0.5], check: Shine a UV lamp on the note. The thread glows yellow.}
          - id: color-shift-ink
            side: front
            at: [0.89, 0.8]
            check: Tilt the note. The 50 in the lower right corner turns from green to black.
        varieties:
          - name: '1996'
            year: 1996
            pick: '502'
            signatures: [Mary Ellen Withrow, Robert E. Rubin]
            seal: Green
            serial_prefix: A
          - name: '2001'
            year: 2001
            pick: '513'
            signatures: [Rosario Marin, Paul H. O'Neill]
            seal: Green
            serial_prefix: C
        history: >-
          Grant's fifty of October 1997 introduced the large, plain numeral on the back for people with low vision,
          beside the west front of the Capitol. Only two series exist, and 2001 had much the smaller printing.
      - id: us-frn-1996-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1996, 2006]
        estimates: {UNC: 135}
        front:
          subject: Benjamin Franklin
          text: [FRANKLIN]
          numerals:
            - [0.06, 0.05, 0.185, 0.1]
            - [0.735, 0.05, 0.185, 0.1]
            - [0.06, 0.815, 0.185, 0.135]
            - [0.79, 0.725, 0.165, 0.125]
          words_at: [[0.52, 0.865, 0.45, 0.085]]
          name_at: [[0.51, 0.14, 0.42, 0.18], [0.04, 0.13, 0.27, 0.08]]
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL]
          numerals:
            - [0.05, 0.12, 0.1, 0.145]
            - [0.845, 0.12, 0.1, 0.145]
            - [0.05, 0.76, 0.145, 0.15]
            - [0.8, 0.76, 0.145, 0.15]
          words_at: [[0.22, 0.79, 0.555, 0.11]]
        serial:
          masks: ['[ABCDFHK][A-L] ######## [A-NP-Y]', '[ABCDFHK][A-L] ######## *']
          replacement: ['[ABCDFHK][A-L] ######## *']
          copies: 2
          regions: [[0.04, 0.21, 0.25, 0.1], [0.63, 0.635, 0.25, 0.1]]
          letters: *letters-2
        features:
          - id: watermark
            side: front
            at: [0.87, 0.48]
            check: Hold the note up to a light. A faint portrait of Franklin appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.26, 0.5]
            check: Hold the note up to a light. A strip left of the portrait reads USA 100.
          - {id: uv-thread, side: front, at: [0.26, 0.5], check: Shine a UV lamp on the note. The thread glows pink.}
          - id: color-shift-ink
            side: front
            at: [0.87, 0.79]
            check: Tilt the note. The 100 in the lower right corner turns from green to black.
          - {id: microprint, check: Magnify Franklin's lapel. It reads THE UNITED STATES OF AMERICA.}
        varieties:
          - name: '1996'
            year: 1996
            pick: '503'
            signatures: [Mary Ellen Withrow, Robert E. Rubin]
            seal: Green
            serial_prefix: A
          - name: '1999'
            year: 1999
            pick: '508'
            signatures: [Mary Ellen Withrow, Lawrence H. Summers]
            seal: Green
            serial_prefix: B
          - name: '2001'
            year: 2001
            pick: '514'
            signatures: [Rosario Marin, Paul H. O'Neill]
            seal: Green
            serial_prefix: C
          - name: '2003'
            year: 2003
            pick: '519'
            signatures: [Rosario Marin, John W. Snow]
            seal: Green
            serial_prefix: D
          - name: '2003A'
            year: 2003
            pick: '519'
            signatures: [Anna Escobedo Cabral, John W. Snow]
            seal: Green
            serial_prefix: F
          - name: '2006'
            year: 2006
            pick: '528'
            signatures: [Anna Escobedo Cabral, Henry M. Paulson Jr.]
            seal: Green
            serial_prefix: H
          - name: '2006A'
            year: 2006
            signatures: [Anna Escobedo Cabral, Henry M. Paulson Jr.]
            seal: Green
            serial_prefix: K
        history: >-
          Franklin led the redesign in March 1996, backed by a worldwide publicity campaign because most hundreds are
          held abroad. Production ran on as Series 2006A while its successor was delayed. Independence Hall remains on
          the back.
  - id: us-frn-2004
    name: Federal Reserve Notes, color series
    years: [2004, null]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - UNITED STATES FEDERAL RESERVE SYSTEM
        - Treasurer of the United States
        - Secretary of the Treasury
        - SERIES
      name_at: [[0.56, 0.12, 0.38, 0.2], [0.15, 0.03, 0.7, 0.09]]
      colors: [gray, green]
    back:
      text: [THE UNITED STATES OF AMERICA, IN GOD WE TRUST]
      name_at: [[0.14, 0.06, 0.72, 0.16]]
      colors: [green, gray]
    features:
      - id: raised-print
        side: front
        at: [0.5, 0.6]
        check: Run a fingernail across the portrait and the lettering. The ink feels rough.
      - id: colored-fibers
        check: Look closely at a blank area. Tiny red and blue fibers lie in the paper, not printed on it.
    history: >-
      Background color returned to American money with the twenty of October 2003, and spread to the other values over
      the next ten years. The portraits lost their oval frames, and each note gained its own symbol of freedom.
      Scattered small yellow numerals help copiers recognize the notes and refuse to reproduce them.
    types:
      - id: us-frn-2004-5
        value: 5
        words: [FIVE DOLLARS]
        years: [2006, null]
        estimates: {UNC: 7}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN]
          numerals:
            - [0.04, 0.05, 0.085, 0.135]
            - [0.875, 0.05, 0.085, 0.135]
            - [0.045, 0.72, 0.08, 0.2]
            - [0.875, 0.72, 0.08, 0.2]
          words_at: [[0.17, 0.835, 0.66, 0.1]]
          colors: [gray, purple, pink]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals:
            - [0.83, 0.5, 0.14, 0.41]
            - [0.04, 0.14, 0.075, 0.19]
            - [0.875, 0.14, 0.075, 0.19]
            - [0.04, 0.62, 0.08, 0.23]
          words_at: [[0.27, 0.815, 0.46, 0.1]]
          colors: [green, gray, purple]
        serial:
          masks: ['[IJMNPQR][A-L] ######## [A-NP-Y]', '[IJMNPQR][A-L] ######## *']
          replacement: ['[IJMNPQR][A-L] ######## *']
          copies: 2
          regions: [[0.05, 0.165, 0.25, 0.1], [0.585, 0.605, 0.25, 0.1]]
          letters: *letters-2
        features:
          - id: watermark
            side: front
            at: [0.87, 0.48]
            check: Hold the note up to a light. A large numeral 5 appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.63, 0.5]
            check: Hold the note up to a light. A strip right of the portrait reads USA 5.
          - {id: uv-thread, side: front, at: [0.63, 0.5], check: Shine a UV lamp on the note. The thread glows blue.}
          - {id: microprint, side: front, at: [0.04, 0.45], check: Magnify the side borders. They repeat FIVE DOLLARS.}
        varieties:
          - name: '2006'
            year: 2006
            pick: '524'
            signatures: [Anna Escobedo Cabral, Henry M. Paulson Jr.]
            seal: Green
            serial_prefix: I
          - name: '2009'
            year: 2009
            pick: '531'
            signatures: [Rosa Gumataotao Rios, Timothy F. Geithner]
            seal: Green
            serial_prefix: J
          - name: '2013'
            year: 2013
            pick: '539'
            signatures: [Rosa Gumataotao Rios, Jacob J. Lew]
            seal: Green
            serial_prefix: M
          - {name: '2017A', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green, serial_prefix: P}
          - name: '2021'
            year: 2021
            signatures: [Lynn Roberge Malerba, Janet L. Yellen]
            seal: Green
            serial_prefix: Q
        history: >-
          The first of these fives was spent at President Lincoln's Cottage in Washington in March 2008. A purple Great
          Seal and an arc of stars surround him, and a large purple numeral beside his memorial helps people with low
          vision.
      - id: us-frn-2004-10
        value: 10
        words: [TEN DOLLARS]
        years: [2004, null]
        estimates: {UNC: 14}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON, We the People]
          numerals:
            - [0.035, 0.035, 0.105, 0.135]
            - [0.86, 0.035, 0.105, 0.135]
            - [0.045, 0.765, 0.095, 0.17]
            - [0.855, 0.68, 0.1, 0.15]
          words_at: [[0.185, 0.84, 0.63, 0.1]]
          colors: [orange, yellow, gray]
        back:
          subject: The Treasury Building
          text: [U.S. TREASURY]
          numerals:
            - [0.835, 0.69, 0.135, 0.25]
            - [0.035, 0.1, 0.1, 0.15]
            - [0.855, 0.1, 0.1, 0.15]
            - [0.035, 0.75, 0.1, 0.16]
          words_at: [[0.205, 0.82, 0.57, 0.11]]
          colors: [orange, green, yellow]
        serial:
          masks: ['[GIJMNPQR][A-L] ######## [A-NP-Y]', '[GIJMNPQR][A-L] ######## *']
          replacement: ['[GIJMNPQR][A-L] ######## *']
          copies: 2
          regions: [[0.055, 0.17, 0.25, 0.1], [0.615, 0.6, 0.25, 0.1]]
          letters: *letters-2
        features:
          - id: watermark
            side: front
            at: [0.87, 0.48]
            check: Hold the note up to a light. A faint portrait of Hamilton appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.58, 0.5]
            check: Hold the note up to a light. A strip right of the portrait reads USA TEN.
          - {id: uv-thread, side: front, at: [0.58, 0.5], check: Shine a UV lamp on the note. The thread glows orange.}
          - id: color-shift-ink
            side: front
            at: [0.9, 0.75]
            check: Tilt the note. The 10 in the lower right corner turns from copper to green.
          - {id: microprint, check: Magnify the area beneath the large torch. It repeats USA 10.}
        varieties:
          - name: '2004A'
            year: 2004
            pick: '520'
            signatures: [Anna Escobedo Cabral, John W. Snow]
            seal: Green
            serial_prefix: G
          - name: '2006'
            year: 2006
            pick: '525'
            signatures: [Anna Escobedo Cabral, Henry M. Paulson Jr.]
            seal: Green
            serial_prefix: I
          - name: '2009'
            year: 2009
            pick: '532'
            signatures: [Rosa Gumataotao Rios, Timothy F. Geithner]
            seal: Green
            serial_prefix: J
          - name: '2013'
            year: 2013
            pick: '540'
            signatures: [Rosa Gumataotao Rios, Jacob J. Lew]
            seal: Green
            serial_prefix: M
          - {name: '2017', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green, serial_prefix: N}
          - {name: '2017A', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green, serial_prefix: P}
          - name: '2021'
            year: 2021
            signatures: [Lynn Roberge Malerba, Janet L. Yellen]
            seal: Green
            serial_prefix: Q
        history: >-
          Issued in March 2006, the orange ten sets Hamilton between the Statue of Liberty's torch and the opening words
          of the Constitution. The Treasury that he founded is on the back. Series 2004A star notes include some very
          short runs.
      - id: us-frn-2004-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [2004, null]
        estimates: {UNC: 26}
        front:
          subject: Andrew Jackson
          text: [JACKSON, TWENTY USA]
          numerals:
            - [0.02, 0.04, 0.125, 0.145]
            - [0.865, 0.04, 0.125, 0.145]
            - [0.02, 0.82, 0.135, 0.15]
            - [0.805, 0.71, 0.14, 0.11]
          words_at: [[0.475, 0.87, 0.46, 0.1]]
          colors: [green, gray, orange]
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals:
            - [0.815, 0.66, 0.145, 0.25]
            - [0.055, 0.08, 0.11, 0.11]
            - [0.825, 0.08, 0.11, 0.11]
            - [0.055, 0.75, 0.15, 0.13]
          words_at: [[0.235, 0.76, 0.515, 0.11]]
          colors: [green, gray, orange]
        serial:
          masks: ['[EGIJMNPQR][A-L] ######## [A-NP-Y]', '[EGIJMNPQR][A-L] ######## *']
          replacement: ['[EGIJMNPQR][A-L] ######## *']
          copies: 2
          regions: [[0.06, 0.19, 0.25, 0.1], [0.64, 0.635, 0.25, 0.1]]
          letters: *letters-2
        features:
          - id: watermark
            side: front
            at: [0.87, 0.48]
            check: Hold the note up to a light. A faint portrait of Jackson appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.1, 0.5]
            check: Hold the note up to a light. A strip left of the portrait reads USA TWENTY.
          - {id: uv-thread, side: front, at: [0.1, 0.5], check: Shine a UV lamp on the note. The thread glows green.}
          - id: color-shift-ink
            side: front
            at: [0.875, 0.77]
            check: Tilt the note. The 20 in the lower right corner turns from copper to green.
          - id: microprint
            side: front
            at: [0.62, 0.45]
            check: Magnify the blue TWENTY USA ribbon. Its first letters are edged with USA20.
        varieties:
          - name: '2004'
            year: 2004
            pick: '521'
            signatures: [Rosario Marin, John W. Snow]
            seal: Green
            serial_prefix: E
          - name: '2004A'
            year: 2004
            pick: '521'
            signatures: [Anna Escobedo Cabral, John W. Snow]
            seal: Green
            serial_prefix: G
          - name: '2006'
            year: 2006
            pick: '526'
            signatures: [Anna Escobedo Cabral, Henry M. Paulson Jr.]
            seal: Green
            serial_prefix: I
          - name: '2009'
            year: 2009
            pick: '533'
            signatures: [Rosa Gumataotao Rios, Timothy F. Geithner]
            seal: Green
            serial_prefix: J
          - name: '2013'
            year: 2013
            pick: '541'
            signatures: [Rosa Gumataotao Rios, Jacob J. Lew]
            seal: Green
            serial_prefix: M
          - {name: '2017', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green, serial_prefix: N}
          - {name: '2017A', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green, serial_prefix: P}
          - name: '2021'
            year: 2021
            signatures: [Lynn Roberge Malerba, Janet L. Yellen]
            seal: Green
            serial_prefix: Q
        history: >-
          The green and peach twenty opened the series, placing a blue eagle behind Jackson and the north front of the
          White House on the back. It is the everyday note of American cash machines, so only stars, errors and fancy
          serials earn much.
      - id: us-frn-2004-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [2004, null]
        estimates: {UNC: 62}
        front:
          subject: Ulysses S. Grant
          text: [GRANT]
          numerals:
            - [0.02, 0.02, 0.135, 0.13]
            - [0.85, 0.02, 0.135, 0.13]
            - [0.015, 0.77, 0.135, 0.17]
            - [0.84, 0.7, 0.115, 0.14]
          words_at: [[0.165, 0.83, 0.67, 0.1]]
          colors: [pink, gray, blue]
        back:
          subject: The United States Capitol
          text: [U.S. CAPITOL]
          numerals:
            - [0.825, 0.68, 0.14, 0.25]
            - [0.03, 0.11, 0.11, 0.15]
            - [0.855, 0.11, 0.11, 0.15]
            - [0.03, 0.74, 0.11, 0.15]
          words_at: [[0.22, 0.82, 0.565, 0.1]]
          colors: [pink, green, gray]
        serial:
          masks: ['[EGIJMNPQR][A-L] ######## [A-NP-Y]', '[EGIJMNPQR][A-L] ######## *']
          replacement: ['[EGIJMNPQR][A-L] ######## *']
          copies: 2
          regions: [[0.07, 0.175, 0.25, 0.1], [0.68, 0.605, 0.25, 0.1]]
          letters: *letters-2
        features:
          - id: watermark
            side: front
            at: [0.87, 0.48]
            check: Hold the note up to a light. A faint portrait of Grant appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.6, 0.5]
            check: Hold the note up to a light. A strip right of the portrait reads USA 50.
          - {id: uv-thread, side: front, at: [0.6, 0.5], check: Shine a UV lamp on the note. The thread glows yellow.}
          - id: color-shift-ink
            side: front
            at: [0.9, 0.77]
            check: Tilt the note. The 50 in the lower right corner turns from copper to green.
          - {id: microprint, check: Magnify Grant's collar. It reads THE UNITED STATES OF AMERICA.}
        varieties:
          - name: '2004'
            year: 2004
            pick: '522'
            signatures: [Rosario Marin, John W. Snow]
            seal: Green
            serial_prefix: E
          - name: '2004A'
            year: 2004
            pick: '522'
            signatures: [Anna Escobedo Cabral, John W. Snow]
            seal: Green
            serial_prefix: G
          - name: '2006'
            year: 2006
            pick: '527'
            signatures: [Anna Escobedo Cabral, Henry M. Paulson Jr.]
            seal: Green
            serial_prefix: I
          - name: '2009'
            year: 2009
            pick: '534'
            signatures: [Rosa Gumataotao Rios, Timothy F. Geithner]
            seal: Green
            serial_prefix: J
          - name: '2013'
            year: 2013
            pick: '542'
            signatures: [Rosa Gumataotao Rios, Jacob J. Lew]
            seal: Green
            serial_prefix: M
          - {name: '2017A', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green, serial_prefix: P}
          - name: '2021'
            year: 2021
            signatures: [Lynn Roberge Malerba, Janet L. Yellen]
            seal: Green
            serial_prefix: Q
        history: >-
          Grant stands before a waving flag and a small metallic star on the fifty issued in September 2004, with the
          Capitol on the back. It is printed in smaller numbers than the twenty or hundred, and some star runs are
          scarce.
      - id: us-frn-2004-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [2009, null]
        estimates: {UNC: 120}
        front:
          subject: Benjamin Franklin
          text: [FRANKLIN, 'JULY 4, 1776']
          numerals:
            - [0.035, 0.05, 0.135, 0.11]
            - [0.81, 0.065, 0.135, 0.11]
            - [0.035, 0.85, 0.135, 0.1]
            - [0.765, 0.79, 0.18, 0.14]
          words_at: [[0.435, 0.04, 0.375, 0.07]]
          name_at: [[0.51, 0.14, 0.42, 0.18], [0.04, 0.13, 0.27, 0.08]]
          colors: [blue, gray, orange]
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL]
          numerals: [[0.035, 0.08, 0.11, 0.13], [0.035, 0.83, 0.145, 0.13], [0.79, 0.16, 0.15, 0.68]]
          words_at: [[0.315, 0.85, 0.365, 0.1]]
          colors: [teal, green, blue]
        serial:
          masks: ['[JLMNPQR][A-L] ######## [A-NP-Y]', '[JLMNPQR][A-L] ######## *']
          replacement: ['[JLMNPQR][A-L] ######## *']
          copies: 2
          regions: [[0.04, 0.2, 0.245, 0.1], [0.685, 0.665, 0.245, 0.1]]
          letters: *letters-2
        features:
          - id: watermark
            side: front
            at: [0.9, 0.45]
            check: Hold the note up to a light. A faint portrait of Franklin appears in the blank space on the right.
          - id: security-thread
            side: front
            at: [0.26, 0.5]
            check: Hold the note up to a light. A strip left of the portrait reads USA 100.
          - {id: uv-thread, side: front, at: [0.26, 0.5], check: Shine a UV lamp on the note. The thread glows pink.}
          - id: color-shift-ink
            side: front
            at: [0.855, 0.86]
            check: Tilt the note. The 100 in the lower right corner turns from copper to green.
          - id: motion-thread
            name: 3-D security ribbon
            side: front
            at: [0.54, 0.5]
            check: Tilt the note. Bells and 100s move within the blue ribbon, which is woven into the paper.
        varieties:
          - name: '2009'
            year: 2009
            pick: '535'
            signatures: [Rosa Gumataotao Rios, Timothy F. Geithner]
            seal: Green
            serial_prefix: J
          - name: '2009A'
            year: 2009
            pick: '536'
            signatures: [Rosa Gumataotao Rios, Timothy F. Geithner]
            seal: Green
            serial_prefix: L
          - name: '2013'
            year: 2013
            pick: '543'
            signatures: [Rosa Gumataotao Rios, Jacob J. Lew]
            seal: Green
            serial_prefix: M
          - {name: '2017A', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green, serial_prefix: P}
          - name: '2021'
            year: 2021
            signatures: [Lynn Roberge Malerba, Janet L. Yellen]
            seal: Green
            serial_prefix: Q
        history: >-
          Franklin shares the blue hundred with a quill, an inkwell and words from the Declaration of Independence, and
          the back shows the rear of Independence Hall. Creasing on the press delayed its release until October 2013.
          Series 2009 is the least often seen.
  - id: us-frn-one
    name: Federal Reserve Notes, one dollar
    years: [1963, null]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
        - SERIES
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, green]
    back:
      text: [THE UNITED STATES OF AMERICA, IN GOD WE TRUST]
      name_at: [[0.14, 0.07, 0.72, 0.18]]
      colors: [green, gray]
    serial:
      masks: ['[A-L] ######## [A-NP-Y]', '[A-L] ######## *']
      replacement: ['[A-L] ######## *']
      copies: 2
      regions: [[0.115, 0.63, 0.235, 0.11], [0.615, 0.265, 0.235, 0.11]]
      letters: *letters-1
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
        at: [0.735, 0.56]
        check: Magnify the green Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      The one-dollar Federal Reserve Note replaced the silver certificate in November 1963, as the Treasury moved to
      conserve its silver. Its design has hardly changed since, and Congress has barred spending on a new one. Billions
      are printed in a typical year, for twelve districts, which makes it the usual starting point for American
      collectors.
    types:
      - id: us-frn-one-1
        value: 1
        words: [ONE DOLLAR]
        years: [1963, null]
        estimates: {UNC: 2}
        front:
          subject: George Washington
          text: [WASHINGTON]
          numerals:
            - [0.05, 0.1, 0.065, 0.27]
            - [0.885, 0.1, 0.065, 0.27]
            - [0.04, 0.74, 0.055, 0.18]
            - [0.89, 0.74, 0.055, 0.18]
          words_at: [[0.3, 0.855, 0.4, 0.1]]
        back:
          subject: The Great Seal of the United States
          text: [ANNUIT COEPTIS, NOVUS ORDO SECLORUM, THE GREAT SEAL]
          numerals:
            - [0.05, 0.09, 0.09, 0.2]
            - [0.865, 0.09, 0.09, 0.2]
            - [0.05, 0.69, 0.09, 0.2]
            - [0.865, 0.69, 0.09, 0.2]
          words_at: [[0.335, 0.36, 0.335, 0.3], [0.2, 0.8, 0.6, 0.11]]
        varieties:
          - name: '1963'
            year: 1963
            pick: '443'
            signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon]
            seal: Green
            estimates: {XF: 2, UNC: 6}
          - name: '1963A'
            year: 1963
            pick: '443'
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Green
            estimates: {XF: 2, UNC: 6}
          - name: '1963B'
            year: 1963
            pick: '443'
            signatures: [Kathryn O'Hay Granahan, Joseph W. Barr]
            seal: Green
            estimates: {XF: 4, UNC: 10}
          - name: '1969'
            year: 1969
            pick: '449'
            signatures: [Dorothy Andrews Elston, David M. Kennedy]
            seal: Green
            estimates: {UNC: 5}
          - name: '1969A'
            year: 1969
            pick: '449'
            signatures: [Dorothy Andrews Kabis, David M. Kennedy]
            seal: Green
            estimates: {UNC: 5}
          - name: '1969B'
            year: 1969
            pick: '449'
            signatures: [Dorothy Andrews Kabis, John B. Connally]
            seal: Green
            estimates: {UNC: 5}
          - name: '1969C'
            year: 1969
            pick: '449'
            signatures: [Romana Acosta Bañuelos, John B. Connally]
            seal: Green
            estimates: {UNC: 6}
          - name: '1969D'
            year: 1969
            pick: '449'
            signatures: [Romana Acosta Bañuelos, George P. Shultz]
            seal: Green
            estimates: {UNC: 5}
          - name: '1974'
            year: 1974
            pick: '455'
            signatures: [Francine I. Neff, William E. Simon]
            seal: Green
            estimates: {UNC: 4}
          - name: '1977'
            year: 1977
            pick: '462'
            signatures: [Azie Taylor Morton, W. Michael Blumenthal]
            seal: Green
            estimates: {UNC: 4}
          - name: '1977A'
            year: 1977
            pick: '462'
            signatures: [Azie Taylor Morton, G. William Miller]
            seal: Green
            estimates: {UNC: 4}
          - name: '1981'
            year: 1981
            pick: '468'
            signatures: [Angela M. Buchanan, Donald T. Regan]
            seal: Green
            estimates: {UNC: 4}
          - name: '1981A'
            year: 1981
            pick: '468'
            signatures: [Katherine Davalos Ortega, Donald T. Regan]
            seal: Green
            estimates: {UNC: 4}
          - name: '1985'
            year: 1985
            pick: '474'
            signatures: [Katherine Davalos Ortega, James A. Baker III]
            seal: Green
            estimates: {UNC: 4}
          - name: '1988'
            year: 1988
            pick: '480'
            signatures: [Katherine Davalos Ortega, Nicholas F. Brady]
            seal: Green
            estimates: {UNC: 4}
          - name: '1988A'
            year: 1988
            pick: '480'
            signatures: [Catalina Vasquez Villalpando, Nicholas F. Brady]
            seal: Green
            estimates: {UNC: 4}
          - name: '1993'
            year: 1993
            pick: '490'
            signatures: [Mary Ellen Withrow, Lloyd Bentsen]
            seal: Green
            estimates: {UNC: 3}
          - name: '1995'
            year: 1995
            pick: '496'
            signatures: [Mary Ellen Withrow, Robert E. Rubin]
            seal: Green
            estimates: {UNC: 3}
          - name: '1999'
            year: 1999
            pick: '504'
            signatures: [Mary Ellen Withrow, Lawrence H. Summers]
            seal: Green
            estimates: {UNC: 3}
          - {name: '2001', year: 2001, pick: '509', signatures: [Rosario Marin, Paul H. O'Neill], seal: Green}
          - {name: '2003', year: 2003, pick: '515', signatures: [Rosario Marin, John W. Snow], seal: Green}
          - {name: '2003A', year: 2003, pick: '515', signatures: [Anna Escobedo Cabral, John W. Snow], seal: Green}
          - name: '2006'
            year: 2006
            pick: '523'
            signatures: [Anna Escobedo Cabral, Henry M. Paulson Jr.]
            seal: Green
          - name: '2009'
            year: 2009
            pick: '530'
            signatures: [Rosa Gumataotao Rios, Timothy F. Geithner]
            seal: Green
          - {name: '2013', year: 2013, pick: '537', signatures: [Rosa Gumataotao Rios, Jacob J. Lew], seal: Green}
          - {name: '2017', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green}
          - {name: '2017A', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green}
          - {name: '2021', year: 2021, signatures: [Lynn Roberge Malerba, Janet L. Yellen], seal: Green}
        history: >-
          Washington's portrait follows Gilbert Stuart's unfinished painting of 1796, and the back shows both sides of
          the Great Seal. Collectors hunt for fancy serials, short star runs and the Series 1963B notes of Joseph Barr,
          Treasury secretary for just a month.
  - id: us-frn-two
    name: Federal Reserve Notes, two dollars
    years: [1976, null]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
        - SERIES
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, green]
    back:
      text: [THE UNITED STATES OF AMERICA, IN GOD WE TRUST]
      name_at: [[0.14, 0.07, 0.72, 0.18]]
      colors: [green, gray]
    serial:
      masks: ['[A-L] ######## [A-NP-Y]', '[A-L] ######## *']
      replacement: ['[A-L] ######## *']
      copies: 2
      regions: [[0.14, 0.56, 0.235, 0.11], [0.62, 0.215, 0.235, 0.11]]
      letters: *letters-1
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
        at: [0.75, 0.52]
        check: Magnify the green Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      After a ten-year gap the two-dollar bill returned on 13 April 1976, Jefferson's birthday, in the year of the
      Bicentennial. The Treasury hoped that it would save money by displacing ones, but the public kept it as a
      curiosity. It is still printed every few years and can be ordered from a bank.
    types:
      - id: us-frn-two-2
        value: 2
        words: [TWO DOLLARS]
        years: [1976, null]
        estimates: {UNC: 4}
        front:
          subject: Thomas Jefferson
          text: [JEFFERSON]
          numerals: [[0.035, 0.08, 0.075, 0.2], [0.89, 0.08, 0.075, 0.2]]
          words_at: [[0.27, 0.86, 0.46, 0.1], [0.155, 0.06, 0.17, 0.07]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back:
          subject: The presentation of the Declaration of Independence
          text: ['DECLARATION OF INDEPENDENCE, 1776']
          numerals:
            - [0.055, 0.11, 0.06, 0.15]
            - [0.885, 0.11, 0.06, 0.15]
            - [0.055, 0.72, 0.06, 0.15]
            - [0.885, 0.72, 0.06, 0.15]
          words_at: [[0.13, 0.79, 0.17, 0.11], [0.69, 0.79, 0.17, 0.11]]
        varieties:
          - name: '1976'
            year: 1976
            pick: '461'
            signatures: [Francine I. Neff, William E. Simon]
            seal: Green
            estimates: {XF: 3, UNC: 7}
          - name: '1995'
            year: 1995
            pick: '497'
            signatures: [Mary Ellen Withrow, Robert E. Rubin]
            seal: Green
            estimates: {UNC: 6}
          - name: '2003'
            year: 2003
            pick: '516'
            signatures: [Rosario Marin, John W. Snow]
            seal: Green
            estimates: {UNC: 5}
          - name: '2003A'
            year: 2003
            pick: '516'
            signatures: [Anna Escobedo Cabral, John W. Snow]
            seal: Green
            estimates: {UNC: 5}
          - name: '2009'
            year: 2009
            pick: '530A'
            signatures: [Rosa Gumataotao Rios, Timothy F. Geithner]
            seal: Green
          - {name: '2013', year: 2013, pick: '538', signatures: [Rosa Gumataotao Rios, Jacob J. Lew], seal: Green}
          - {name: '2017A', year: 2017, signatures: [Jovita Carranza, Steven T. Mnuchin], seal: Green}
        history: >-
          Jefferson's portrait follows Gilbert Stuart, and the back adapts John Trumbull's painting of the Declaration
          of Independence being presented to Congress. Though widely thought rare, most are worth face value. Stars and
          first-day postmarked notes of 1976 bring more.
  - id: us-hawaii-frn
    name: Hawaii emergency issue, Federal Reserve Notes
    years: [1934, 1934]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    military: true
    front:
      text:
        - HAWAII
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - AND IS REDEEMABLE IN LAWFUL MONEY AT THE UNITED STATES TREASURY
        - WILL PAY TO THE BEARER ON DEMAND
        - SAN FRANCISCO
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
        - THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - OR AT ANY FEDERAL RESERVE BANK
        - SERIES OF 1934
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, brown]
    back: {text: [HAWAII, THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['L ######## [AB]', 'L ######## *']
      replacement: ['L ######## *']
      copies: 2
      regions: [[0.14, 0.65, 0.25, 0.12], [0.59, 0.24, 0.25, 0.12]]
      letters: *letters-1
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
        at: [0.73, 0.54]
        check: Magnify the brown Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      After Pearl Harbor, the authorities feared that an invasion of Hawaii would hand Japan millions of usable dollars.
      From the summer of 1942 ordinary notes in the islands were exchanged for brown-seal notes overprinted HAWAII,
      which could be repudiated if captured. The restrictions ended in October 1944, by when the notes had followed the
      fleet across the Pacific.
    types:
      - id: us-hawaii-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1934, 1934]
        estimates: {F: 80, XF: 170, UNC: 420}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN]
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Brown}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Brown}
        history: >-
          Lincoln's five was drawn on the San Francisco Federal Reserve Bank, whose district included the islands. The
          overprint runs straight across his memorial. It had the smallest printing of the four values, and stars are
          rare.
      - id: us-hawaii-10
        value: 10
        words: [TEN DOLLARS]
        years: [1934, 1934]
        estimates: {F: 80, XF: 190, UNC: 520}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON]
          numerals:
            - [0.045, 0.08, 0.075, 0.24]
            - [0.88, 0.08, 0.075, 0.24]
            - [0.03, 0.76, 0.09, 0.19]
            - [0.88, 0.76, 0.09, 0.19]
          words_at: [[0.27, 0.855, 0.47, 0.1]]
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
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Brown}
        history: >-
          Hamilton's ten exists only as Series 1934A, with the San Francisco seal and HAWAII stretched across the
          Treasury Building. Most were redeemed after the war, and tropical handling left few of the survivors crisp.
      - id: us-hawaii-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1934, 1934]
        estimates: {F: 80, XF: 200, UNC: 700}
        front:
          subject: Andrew Jackson
          text: [JACKSON]
          numerals:
            - [0.025, 0.065, 0.085, 0.17]
            - [0.885, 0.065, 0.085, 0.17]
            - [0.025, 0.775, 0.085, 0.17]
            - [0.885, 0.775, 0.085, 0.17]
          words_at: [[0.23, 0.86, 0.54, 0.1]]
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals: [[0.07, 0.13, 0.1, 0.16], [0.83, 0.13, 0.1, 0.16], [0.07, 0.7, 0.1, 0.17], [0.83, 0.7, 0.1, 0.17]]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        varieties:
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Brown}
          - name: '1934'
            year: 1934
            signatures: [W. A. Julian, Henry Morgenthau Jr.]
            seal: Brown
            rarity: scarce
            estimates: {F: 140, XF: 550, UNC: 2000}
        history: >-
          Jackson's twenty, with the overprint across the White House, was the highest Hawaii note and too much for most
          servicemen to keep. Series 1934A is the usual find, while plain Series 1934 is considerably scarcer.
  - id: us-frbn-1929
    name: Federal Reserve Bank Notes, Series 1929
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
        - THE FEDERAL RESERVE BANK OF
        - OR BY LIKE DEPOSIT OF OTHER SECURITIES
        - REDEEMABLE IN LAWFUL MONEY OF THE UNITED STATES
        - SERIES OF 1929
        - WILL PAY TO THE BEARER ON DEMAND
        - SECURED BY UNITED STATES BONDS DEPOSITED WITH THE TREASURER OF
        - Register of the Treasury
        - Treasurer of the United States
        - GOVERNOR
      colors: [gray, brown]
    back: {text: [THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['[A-L] ######## A', '[A-L] ######## *']
      replacement: ['[A-L] ######## *']
      copies: 2
      letters: *letters-1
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
      These notes are dated 1929 but were rushed out in March 1933, when runs on the banks had drained the country of
      cash. To save time the Treasury used stock prepared for national banks, blacking out one officer's title and
      adding another. Each was the obligation of a single Federal Reserve Bank.
    types:
      - id: us-frbn-1929-5
        value: 5
        words: [FIVE DOLLARS]
        estimates: {F: 22, XF: 55, UNC: 150}
        front: {subject: Abraham Lincoln, text: [LINCOLN], numerals: [top-left, top-right], words_at: [bottom]}
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1929', year: 1929, signatures: [E. E. Jones, Walter O. Woods], seal: Brown}
        history: >-
          Lincoln's five carries a large brown seal and the issuing bank's name in heavy black type. Richmond issued
          none. Chicago, Cleveland and New York notes are common, while those of San Francisco and St. Louis are prized.
      - id: us-frbn-1929-10
        value: 10
        words: [TEN DOLLARS]
        estimates: {F: 24, XF: 55, UNC: 150}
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
          Hamilton's ten was issued by all twelve Reserve Banks, so it suits a complete district set. New York notes are
          the easiest to find and Dallas the hardest. Star replacements are scarce from every district.
      - id: us-frbn-1929-20
        value: 20
        words: [TWENTY DOLLARS]
        estimates: {F: 35, XF: 70, UNC: 180}
        front: {subject: Andrew Jackson, text: [JACKSON], numerals: [top-left, top-right], words_at: [bottom]}
        back:
          subject: The White House
          text: [WHITE HOUSE]
          numerals: [[0.07, 0.13, 0.1, 0.16], [0.83, 0.13, 0.1, 0.16], [0.07, 0.7, 0.1, 0.17], [0.83, 0.7, 0.1, 0.17]]
          words_at: [[0.24, 0.81, 0.52, 0.12]]
        varieties:
          - {name: '1929', year: 1929, signatures: [E. E. Jones, Walter O. Woods], seal: Brown}
        history: >-
          Jackson's twenty shows the signatures of two Reserve Bank officers beneath those of the Treasury. Many were
          stored and released only during the Second World War. Dallas and San Francisco examples bring the strongest
          prices.
      - id: us-frbn-1929-50
        value: 50
        words: [FIFTY DOLLARS]
        estimates: {F: 75, XF: 130, UNC: 320}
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
          Grant's brown-seal fifty was issued by only seven of the twelve districts, with the usual Capitol on the back.
          Circulated pieces cost surprisingly little over face value, considering how few were printed beside ordinary
          fifties.
      - id: us-frbn-1929-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {F: 135, XF: 200, UNC: 420}
        front: {subject: Benjamin Franklin, text: [FRANKLIN], numerals: [top-left, top-right], words_at: [bottom]}
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL]
          numerals: [[0.04, 0.1, 0.14, 0.22], [0.82, 0.1, 0.14, 0.22], [0.04, 0.7, 0.14, 0.2], [0.82, 0.7, 0.14, 0.2]]
          words_at: [[0.22, 0.81, 0.56, 0.12]]
        varieties:
          - {name: '1929', year: 1929, signatures: [E. E. Jones, Walter O. Woods], seal: Brown}
        history: >-
          Franklin's hundred was the highest value of this emergency issue and came from seven districts. Many were
          tucked away by people who no longer trusted banks, so lightly circulated examples survive in fair numbers.
  - id: us-frn-1914
    name: Federal Reserve Notes, Series 1914
    years: [1914, 1914]
    calendar: gregorian
    tender: current
    printer: bep
    material: paper
    size: [189, 79]
    rarity: common
    front:
      text:
        - FEDERAL RESERVE NOTE
        - THE UNITED STATES OF AMERICA
        - WILL PAY TO THE BEARER ON DEMAND
        - SERIES OF 1914
        - AUTHORIZED BY FEDERAL RESERVE ACT OF DECEMBER 23, 1913
        - Secretary of the Treasury
        - Treasurer of the United States
        - WASHINGTON, D.C.
      colors: [gray, blue]
    back:
      text: [FEDERAL RESERVE NOTE, THIS NOTE IS RECEIVABLE BY ALL NATIONAL AND MEMBER BANKS]
      colors: [green, gray]
    serial:
      masks: ['[A-L]########[A-D*]', '[A-L]#######[A-D*]', '[A-L]######[A-D*]']
      replacement: ['[A-L]########*', '[A-L]#######*', '[A-L]######*']
      copies: 2
      letters: *letters-1
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: colored-fibers, check: Look for red and blue silk fibers lying in the paper.}
      - id: seal
        name: Treasury seal
        check: Magnify the Treasury seal. It is printed in its own color, with a sharp, even rim.
    history: >-
      The first Federal Reserve Notes appeared when the twelve Reserve Banks opened in November 1914. They are in the
      old large format, nicknamed horse blankets, with a portrait on the front and a broad engraved scene on the back.
      Early printings have red seals and bring several times the price of the blue seals that followed.
    types:
      - id: us-frn-1914-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '359'
        estimates: {F: 70, XF: 140, UNC: 320}
        front: {subject: Abraham Lincoln, text: [LINCOLN]}
        back: {subject: Columbus sighting land and the landing of the Pilgrims}
        history: >-
          Lincoln appears in the portrait later carried over to the small five. On the back, Columbus sights land and
          the Pilgrims come ashore. Blue-seal examples are among the least expensive of all large-size notes.
      - id: us-frn-1914-10
        value: 10
        words: [TEN DOLLARS]
        pick: '360'
        estimates: {F: 80, XF: 160, UNC: 380}
        front: {subject: Andrew Jackson, text: [JACKSON]}
        back: {subject: Farming and industry}
        history: >-
          Jackson, now associated with the twenty, held the ten in this series. The back sets a horse-drawn harvest
          opposite smoking factories. Collectors pursue it by district and by its four signature pairs.
      - id: us-frn-1914-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '361'
        estimates: {F: 110, XF: 220, UNC: 520}
        front: {subject: Grover Cleveland, text: [CLEVELAND]}
        back: {subject: 'Land, sea and air transport'}
        history: >-
          Grover Cleveland had died only six years before this note honored him. The back celebrates modern travel with
          a locomotive, a motor car, an airplane and a steamer passing the Statue of Liberty.
      - id: us-frn-1914-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '362'
        rarity: scarce
        estimates: {F: 280, XF: 600, UNC: 1600}
        front: {subject: Ulysses S. Grant, text: [GRANT]}
        back: {subject: Panama between two ships}
        history: >-
          Grant's fifty marks the opening of the Panama Canal in 1914 with a figure of Panama standing between two
          oceans and their ships. It is much scarcer than the lower values and admired for that back.
      - id: us-frn-1914-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '363'
        rarity: scarce
        estimates: {F: 550, XF: 1000, UNC: 2400}
        front: {subject: Benjamin Franklin, text: [FRANKLIN]}
        back: {subject: Five allegorical figures}
        history: >-
          Franklin appears in profile on the first Federal Reserve hundred. The back, by the muralist Kenyon Cox, groups
          Labor, Plenty, America, Peace and Commerce. Its high face value meant that few were kept.
  - id: us-frbn-1918
    name: Federal Reserve Bank Notes, Series 1918
    years: [1918, 1918]
    calendar: gregorian
    tender: current
    printer: bep
    material: paper
    size: [189, 79]
    rarity: common
    front:
      text:
        - NATIONAL CURRENCY
        - FEDERAL RESERVE BANK
        - THE UNITED STATES OF AMERICA
        - SERIES OF 1918
        - SECURED BY UNITED STATES CERTIFICATES OF INDEBTEDNESS
      colors: [gray, blue]
    back: {text: [NATIONAL CURRENCY, FEDERAL RESERVE BANK NOTE], colors: [green, gray]}
    serial:
      masks: ['[A-L]########[A-D*]', '[A-L]#######[A-D*]', '[A-L]######[A-D*]']
      replacement: ['[A-L]########*', '[A-L]#######*', '[A-L]######*']
      copies: 2
      letters: *letters-1
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: colored-fibers, check: Look for red and blue silk fibers lying in the paper.}
      - id: seal
        name: Treasury seal
        check: Magnify the Treasury seal. It is printed in its own color, with a sharp, even rim.
    history: >-
      The Pittman Act of 1918 melted more than 250 million silver dollars, largely to supply wartime Britain, and the
      silver certificates that they backed had to be withdrawn. These notes filled the gap. Each names one Federal
      Reserve Bank in large letters and carries the signatures of its governor and cashier.
    types:
      - id: us-frbn-1918-1
        value: 1
        words: [ONE DOLLAR]
        pick: '371'
        estimates: {F: 100, XF: 200, UNC: 450}
        front: {subject: George Washington}
        back: {subject: An eagle carrying the American flag}
        history: >-
          Washington sits at the left, while the back shows an eagle in flight gripping the flag, which gives the note
          its nickname, the Green Eagle. Collectors try to gather one from each of the twelve districts.
      - id: us-frbn-1918-2
        value: 2
        words: [TWO DOLLARS]
        pick: '372'
        rarity: scarce
        estimates: {F: 550, XF: 1100, UNC: 2400}
        front: {subject: Thomas Jefferson}
        back: {subject: A battleship}
        history: >-
          Jefferson is on the front, but the fame of this note rests on the dreadnought steaming across its back. The
          Battleship note is among the most wanted American types, and demand keeps even worn examples expensive.
