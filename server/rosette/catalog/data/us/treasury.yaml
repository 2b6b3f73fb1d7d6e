id: us-treasury
name: United States Treasury
country: United States
country_code: US
region: Americas
years: [1861, 1971]
printed_names:
  - THE UNITED STATES OF AMERICA
  - UNITED STATES NOTE
  - SILVER CERTIFICATE
  - GOLD CERTIFICATE
  - FRACTIONAL CURRENCY
  - POSTAGE CURRENCY
languages: [en]
currencies:
  usd: {code: USD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  From the Civil War until 1971 the Treasury issued paper money in its own name, including United States Notes, silver
  and gold certificates and fractional currency. None has been demonetized, and most are worth more to collectors than
  their face value.
series:
  - id: us-silver-small
    name: Silver Certificates, small size
    years: [1928, 1963]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - SILVER CERTIFICATE
        - THE UNITED STATES OF AMERICA
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, blue]
    back: {text: [THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['@ ######## @', '* ######## @']
      replacement: ['* ######## @']
      copies: 2
      regions: [[0.11, 0.63, 0.26, 0.13], [0.6, 0.25, 0.26, 0.13]]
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
      - {id: seal, name: Treasury seal, check: Magnify the blue Treasury seal. Its sawtooth points are sharp and even.}
    history: >-
      Silver certificates were claims on silver held by the Treasury, and their blue seals marked most of America's
      small bills from 1929 until the 1960s. As the metal's price rose the government ended them, and redemption in
      silver stopped on 24 June 1968. They remain legal tender, and millions were saved as keepsakes.
    types:
      - id: us-silver-1928-1
        value: 1
        words: [ONE DOLLAR]
        years: [1928, 1928]
        pick: '412'
        estimates: {F: 18, XF: 35, UNC: 75}
        front:
          subject: George Washington
          text:
            - WASHINGTON
            - THIS CERTIFIES THAT THERE HAS BEEN DEPOSITED IN THE TREASURY OF
            - ONE SILVER DOLLAR
            - SERIES OF 1928
            - PAYABLE TO THE BEARER ON DEMAND
          numerals:
            - [0.04, 0.09, 0.07, 0.24]
            - [0.89, 0.09, 0.07, 0.24]
            - [0.04, 0.74, 0.07, 0.19]
            - [0.89, 0.74, 0.07, 0.19]
          words_at: [[0.3, 0.82, 0.4, 0.1]]
        back: {subject: The word ONE in ornate scrollwork, numerals: [top-left, top-right, bottom-left, bottom-right]}
        varieties:
          - {name: '1928', year: 1928, signatures: [H. T. Tate, Andrew W. Mellon], seal: Blue}
          - {name: '1928A', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Blue}
          - {name: '1928B', year: 1928, signatures: [Walter O. Woods, Ogden L. Mills], seal: Blue}
          - name: '1928C'
            year: 1928
            signatures: [Walter O. Woods, William H. Woodin]
            seal: Blue
            rarity: scarce
            estimates: {F: 120, XF: 350, UNC: 700}
          - name: '1928D'
            year: 1928
            signatures: [W. A. Julian, William H. Woodin]
            seal: Blue
            rarity: scarce
            estimates: {F: 70, XF: 220, UNC: 450}
          - name: '1928E'
            year: 1928
            signatures: [W. A. Julian, Henry Morgenthau Jr.]
            seal: Blue
            rarity: rare
            estimates: {F: 350, XF: 900, UNC: 1900}
        history: >-
          Collectors call this the Funnyback, for the oversized ONE on its reverse. Washington's portrait sits above a
          promise of one silver dollar. The first three series are plentiful, while 1928C, D and E are prized.
      - id: us-silver-1934-1
        value: 1
        words: [ONE DOLLAR]
        years: [1934, 1934]
        pick: '414'
        estimates: {F: 18, XF: 38, UNC: 85}
        front:
          subject: George Washington
          text:
            - WASHINGTON
            - THIS CERTIFIES THAT THERE IS ON DEPOSIT IN THE TREASURY OF
            - IN SILVER PAYABLE TO THE BEARER ON DEMAND
            - THIS CERTIFICATE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
            - SERIES OF 1934
          numerals:
            - [0.04, 0.09, 0.07, 0.24]
            - [0.89, 0.09, 0.07, 0.24]
            - [0.04, 0.74, 0.07, 0.19]
            - [0.89, 0.74, 0.07, 0.19]
          words_at: [[0.3, 0.82, 0.4, 0.1]]
        back: {subject: The word ONE in ornate scrollwork, numerals: [top-left, top-right, bottom-left, bottom-right]}
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Blue}
        history: >-
          The second Funnyback moved the seal to the right and put a large blue numeral at Washington's left. Its
          wording promises a dollar in silver rather than a silver dollar. It lasted one series before the Great Seal
          back arrived.
      - id: us-silver-1935-1
        value: 1
        words: [ONE DOLLAR]
        years: [1935, 1963]
        pick: '416'
        estimates: {F: 2.5, XF: 5, UNC: 14}
        front:
          subject: George Washington
          text:
            - WASHINGTON
            - THIS CERTIFIES THAT THERE IS ON DEPOSIT IN THE TREASURY OF
            - IN SILVER PAYABLE TO THE BEARER ON DEMAND
            - THIS CERTIFICATE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
            - SERIES 1935
          numerals:
            - [0.04, 0.1, 0.07, 0.27]
            - [0.89, 0.1, 0.07, 0.27]
            - [0.04, 0.75, 0.07, 0.18]
            - [0.89, 0.75, 0.07, 0.18]
            - [0.23, 0.35, 0.08, 0.27]
          words_at: [[0.29, 0.82, 0.42, 0.09], [0.6, 0.35, 0.26, 0.09]]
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
          - name: '1935'
            year: 1935
            signatures: [W. A. Julian, Henry Morgenthau Jr.]
            seal: Blue
            estimates: {F: 4, XF: 9, UNC: 25}
          - {name: '1935A', year: 1935, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Blue}
          - {name: '1935B', year: 1935, signatures: [W. A. Julian, Fred M. Vinson], seal: Blue}
          - {name: '1935C', year: 1935, signatures: [W. A. Julian, John W. Snyder], seal: Blue}
          - {name: '1935D', year: 1935, signatures: [Georgia Neese Clark, John W. Snyder], seal: Blue}
          - {name: '1935E', year: 1935, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Blue}
          - {name: '1935F', year: 1935, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Blue}
          - {name: '1935G', year: 1935, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Blue}
          - {name: '1935H', year: 1935, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Blue}
        history: >-
          This note introduced the Great Seal back, with its pyramid and eagle arranged as Franklin Roosevelt directed.
          The 1935 date stayed in use until the 1960s. In God We Trust appears only on later 1935G notes and on 1935H.
      - id: us-silver-1957-1
        value: 1
        words: [ONE DOLLAR]
        years: [1957, 1963]
        pick: '419'
        estimates: {F: 2, XF: 4, UNC: 10}
        front:
          subject: George Washington
          text:
            - WASHINGTON
            - THIS CERTIFIES THAT THERE IS ON DEPOSIT IN THE TREASURY OF
            - IN SILVER PAYABLE TO THE BEARER ON DEMAND
            - THIS CERTIFICATE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
            - SERIES 1957
          numerals:
            - [0.04, 0.1, 0.07, 0.27]
            - [0.89, 0.1, 0.07, 0.27]
            - [0.04, 0.75, 0.07, 0.18]
            - [0.89, 0.75, 0.07, 0.18]
            - [0.23, 0.35, 0.08, 0.27]
          words_at: [[0.29, 0.82, 0.42, 0.09], [0.6, 0.35, 0.26, 0.09]]
        back:
          subject: The Great Seal of the United States
          text: [ANNUIT COEPTIS, NOVUS ORDO SECLORUM, THE GREAT SEAL, IN GOD WE TRUST]
          numerals:
            - [0.05, 0.09, 0.09, 0.2]
            - [0.865, 0.09, 0.09, 0.2]
            - [0.05, 0.69, 0.09, 0.2]
            - [0.865, 0.69, 0.09, 0.2]
          words_at: [[0.335, 0.36, 0.335, 0.3], [0.2, 0.8, 0.6, 0.11]]
        varieties:
          - {name: '1957', year: 1957, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Blue}
          - {name: '1957A', year: 1957, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Blue}
          - {name: '1957B', year: 1957, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Blue}
        history: >-
          Series 1957 was the first American paper money to carry the motto In God We Trust, and the last Washington
          dollar backed by silver. Huge numbers were put away, so even crisp examples and star notes remain inexpensive.
      - id: us-silver-1934-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1934, 1953]
        pick: '414A'
        estimates: {F: 8, XF: 15, UNC: 40}
        front:
          subject: Abraham Lincoln
          text:
            - LINCOLN
            - THIS CERTIFIES THAT THERE IS ON DEPOSIT IN THE TREASURY OF
            - IN SILVER PAYABLE TO THE BEARER ON DEMAND
            - THIS CERTIFICATE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
            - SERIES OF 1934
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
            - [0.21, 0.34, 0.1, 0.28]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Blue}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Blue}
          - {name: '1934B', year: 1934, signatures: [W. A. Julian, Fred M. Vinson], seal: Blue}
          - {name: '1934C', year: 1934, signatures: [W. A. Julian, John W. Snyder], seal: Blue}
          - {name: '1934D', year: 1934, signatures: [Georgia Neese Clark, John W. Snyder], seal: Blue}
        history: >-
          Lincoln is flanked by a large blue numeral and a blue seal on the first small silver five, issued as the
          Silver Purchase Act swelled the Treasury's holdings. Specialists look for mules, whose two sides have plate
          numbers of different sizes.
      - id: us-silver-1953-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1953, 1962]
        pick: '417'
        estimates: {F: 7, XF: 12, UNC: 28}
        front:
          subject: Abraham Lincoln
          text:
            - LINCOLN
            - THIS CERTIFIES THAT THERE IS ON DEPOSIT IN THE TREASURY OF
            - IN SILVER PAYABLE TO THE BEARER ON DEMAND
            - THIS CERTIFICATE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
            - SERIES 1953
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
            - [0.21, 0.34, 0.1, 0.28]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1953', year: 1953, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Blue}
          - {name: '1953A', year: 1953, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Blue}
          - {name: '1953B', year: 1953, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Blue}
        history: >-
          The last silver five has a smaller seal and a gray numeral beside Lincoln, with his memorial on the back.
          Ordinary notes are easy to find, but very few Series 1953B star replacements reached the public.
      - id: us-silver-1934-10
        value: 10
        words: [TEN DOLLARS]
        years: [1934, 1953]
        pick: '415'
        estimates: {F: 22, XF: 50, UNC: 140}
        front:
          subject: Alexander Hamilton
          text:
            - HAMILTON
            - THIS CERTIFIES THAT THERE IS ON DEPOSIT IN THE TREASURY OF
            - IN SILVER PAYABLE TO THE BEARER ON DEMAND
            - THIS CERTIFICATE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
            - SERIES OF 1934
          numerals:
            - [0.045, 0.08, 0.075, 0.24]
            - [0.88, 0.08, 0.075, 0.24]
            - [0.03, 0.76, 0.09, 0.19]
            - [0.88, 0.76, 0.09, 0.19]
            - [0.18, 0.38, 0.12, 0.3]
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
          - {name: '1934', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Blue}
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Blue}
          - {name: '1934C', year: 1934, signatures: [W. A. Julian, John W. Snyder], seal: Blue}
          - {name: '1934D', year: 1934, signatures: [Georgia Neese Clark, John W. Snyder], seal: Blue}
          - name: '1934B'
            year: 1934
            signatures: [W. A. Julian, Fred M. Vinson]
            seal: Blue
            rarity: scarce
            estimates: {F: 90, XF: 400, UNC: 1800}
        history: >-
          Hamilton's blue-seal ten was the highest small silver certificate, and was always outnumbered by Federal
          Reserve tens. The Treasury Building is on the back. Series 1934B, signed by Fred Vinson, had a tiny printing.
      - id: us-silver-1953-10
        value: 10
        words: [TEN DOLLARS]
        years: [1953, 1962]
        pick: '418'
        estimates: {F: 28, XF: 65, UNC: 170}
        front:
          subject: Alexander Hamilton
          text:
            - HAMILTON
            - THIS CERTIFIES THAT THERE IS ON DEPOSIT IN THE TREASURY OF
            - IN SILVER PAYABLE TO THE BEARER ON DEMAND
            - THIS CERTIFICATE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
            - SERIES 1953
          numerals:
            - [0.045, 0.08, 0.075, 0.24]
            - [0.88, 0.08, 0.075, 0.24]
            - [0.03, 0.76, 0.09, 0.19]
            - [0.88, 0.76, 0.09, 0.19]
            - [0.18, 0.38, 0.12, 0.3]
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
          - {name: '1953', year: 1953, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Blue}
          - {name: '1953A', year: 1953, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Blue}
          - {name: '1953B', year: 1953, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Blue}
        history: >-
          The final silver ten shows Hamilton between a gray numeral and a reduced blue seal. It was printed in modest
          numbers and is noticeably scarcer than the one and five, especially well centered and uncirculated.
  - id: us-legal-tender-small
    name: United States Notes, small size
    years: [1928, 1971]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    front:
      text:
        - UNITED STATES NOTE
        - THE UNITED STATES OF AMERICA
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, red]
    back: {text: [THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['@ ######## @', '* ######## @']
      replacement: ['* ######## @']
      copies: 2
      regions: [[0.11, 0.63, 0.26, 0.13], [0.6, 0.25, 0.26, 0.13]]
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
      - {id: seal, name: Treasury seal, check: Magnify the red Treasury seal. Its sawtooth points are sharp and even.}
    history: >-
      United States Notes descend from the greenbacks that financed the Civil War, and were issued directly by the
      Treasury. A law of 1878 fixed the amount outstanding at about 347 million dollars, so they lingered for
      generations beside newer currency. Marked by a red seal and red serials, they were last released in 1971.
    types:
      - id: us-legal-tender-1928-1
        value: 1
        words: [ONE DOLLAR]
        years: [1928, 1928]
        pick: '377'
        rarity: scarce
        estimates: {F: 110, XF: 220, UNC: 450}
        front:
          subject: George Washington
          text:
            - WASHINGTON
            - WILL PAY TO THE BEARER ON DEMAND
            - THIS NOTE IS A LEGAL TENDER AT ITS FACE VALUE
            - SERIES OF 1928
          numerals:
            - [0.04, 0.09, 0.07, 0.24]
            - [0.89, 0.09, 0.07, 0.24]
            - [0.04, 0.74, 0.07, 0.19]
            - [0.89, 0.74, 0.07, 0.19]
          words_at: [[0.3, 0.82, 0.4, 0.1]]
        back: {subject: The word ONE in ornate scrollwork, numerals: [top-left, top-right, bottom-left, bottom-right]}
        varieties:
          - {name: '1928', year: 1928, signatures: [Walter O. Woods, William H. Woodin], seal: Red}
        history: >-
          The only small-size dollar with a red seal pairs Washington with the Funnyback reverse. Fewer than two million
          were printed, and most were held until the late 1940s and then released in Puerto Rico.
      - id: us-legal-tender-1928-2
        value: 2
        words: [TWO DOLLARS]
        years: [1928, 1953]
        pick: '378'
        estimates: {F: 10, XF: 22, UNC: 60}
        front:
          subject: Thomas Jefferson
          text:
            - JEFFERSON
            - WILL PAY TO THE BEARER ON DEMAND
            - THIS NOTE IS A LEGAL TENDER AT ITS FACE VALUE
            - SERIES OF 1928
          numerals: [[0.035, 0.08, 0.08, 0.22], [0.885, 0.08, 0.08, 0.22]]
          words_at: [[0.26, 0.85, 0.48, 0.11]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back: {subject: Monticello, text: [MONTICELLO], numerals: [top-left, top-right, bottom-left, bottom-right]}
        varieties:
          - {name: '1928', year: 1928, signatures: [H. T. Tate, Andrew W. Mellon], seal: Red}
          - name: '1928A'
            year: 1928
            signatures: [Walter O. Woods, Andrew W. Mellon]
            seal: Red
            rarity: scarce
            estimates: {F: 30, XF: 110, UNC: 300}
          - name: '1928B'
            year: 1928
            signatures: [Walter O. Woods, Ogden L. Mills]
            seal: Red
            rarity: rare
            estimates: {F: 90, XF: 350, UNC: 950}
          - {name: '1928C', year: 1928, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Red}
          - {name: '1928D', year: 1928, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Red}
          - {name: '1928E', year: 1928, signatures: [W. A. Julian, Fred M. Vinson], seal: Red}
          - {name: '1928F', year: 1928, signatures: [W. A. Julian, John W. Snyder], seal: Red}
          - {name: '1928G', year: 1928, signatures: [Georgia Neese Clark, John W. Snyder], seal: Red}
        history: >-
          Jefferson is backed by Monticello, the Virginia house that he designed, with the red seal on the left.
          Superstitious users tore off corners to cancel the two's bad luck. Series 1928B is the key to the set.
      - id: us-legal-tender-1953-2
        value: 2
        words: [TWO DOLLARS]
        years: [1953, 1963]
        pick: '380'
        estimates: {F: 4, XF: 8, UNC: 18}
        front:
          subject: Thomas Jefferson
          text:
            - JEFFERSON
            - WILL PAY TO THE BEARER ON DEMAND
            - THIS NOTE IS A LEGAL TENDER AT ITS FACE VALUE
            - SERIES 1953
          numerals: [[0.035, 0.08, 0.08, 0.22], [0.885, 0.08, 0.08, 0.22]]
          words_at: [[0.26, 0.85, 0.48, 0.11]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back: {subject: Monticello, text: [MONTICELLO], numerals: [top-left, top-right, bottom-left, bottom-right]}
        varieties:
          - {name: '1953', year: 1953, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Red}
          - {name: '1953A', year: 1953, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Red}
          - {name: '1953B', year: 1953, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Red}
          - {name: '1953C', year: 1953, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Red}
        history: >-
          The 1953 two moved a smaller red seal to Jefferson's right and set a gray numeral on the left. Monticello
          remains on the back. Seldom spent and often saved, it is among the most common old notes in American homes.
      - id: us-legal-tender-1963-2
        value: 2
        words: [TWO DOLLARS]
        years: [1963, 1965]
        pick: '382'
        estimates: {F: 4, XF: 8, UNC: 17}
        front:
          subject: Thomas Jefferson
          text: [JEFFERSON, 'THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE', SERIES 1963]
          numerals: [[0.035, 0.08, 0.08, 0.22], [0.885, 0.08, 0.08, 0.22]]
          words_at: [[0.26, 0.85, 0.48, 0.11]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back:
          subject: Monticello
          text: [MONTICELLO, IN GOD WE TRUST]
          numerals: [top-left, top-right, bottom-left, bottom-right]
        varieties:
          - {name: '1963', year: 1963, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Red}
          - {name: '1963A', year: 1963, signatures: [Kathryn O'Hay Granahan, Henry H. Fowler], seal: Red}
        history: >-
          The last red-seal two added In God We Trust above Monticello and dropped the promise to pay the bearer. The
          denomination was discontinued in 1966, prompting people to hoard Jefferson's note, so crisp examples are
          plentiful.
      - id: us-legal-tender-1928-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1928, 1953]
        pick: '379'
        estimates: {F: 10, XF: 22, UNC: 60}
        front:
          subject: Abraham Lincoln
          text:
            - LINCOLN
            - WILL PAY TO THE BEARER ON DEMAND
            - THIS NOTE IS A LEGAL TENDER AT ITS FACE VALUE
            - SERIES OF 1928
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
          - {name: '1928', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Red}
          - {name: '1928A', year: 1928, signatures: [Walter O. Woods, Ogden L. Mills], seal: Red}
          - {name: '1928B', year: 1928, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Red}
          - {name: '1928C', year: 1928, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Red}
          - name: '1928D'
            year: 1928
            signatures: [W. A. Julian, Fred M. Vinson]
            seal: Red
            rarity: scarce
            estimates: {F: 25, XF: 80, UNC: 220}
          - {name: '1928E', year: 1928, signatures: [W. A. Julian, John W. Snyder], seal: Red}
          - {name: '1928F', year: 1928, signatures: [Georgia Neese Clark, John W. Snyder], seal: Red}
        history: >-
          Lincoln, who signed the act creating these notes in 1862, appears with a large red seal on the left and his
          memorial on the back. Seven series span two decades, and 1928D is the hardest to find.
      - id: us-legal-tender-1953-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1953, 1963]
        pick: '381'
        estimates: {F: 7, XF: 13, UNC: 30}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN, WILL PAY TO THE BEARER ON DEMAND, THIS NOTE IS A LEGAL TENDER AT ITS FACE VALUE, SERIES 1953]
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
            - [0.21, 0.34, 0.1, 0.28]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1953', year: 1953, signatures: [Ivy Baker Priest, George M. Humphrey], seal: Red}
          - {name: '1953A', year: 1953, signatures: [Ivy Baker Priest, Robert B. Anderson], seal: Red}
          - {name: '1953B', year: 1953, signatures: [Elizabeth Rudel Smith, C. Douglas Dillon], seal: Red}
          - {name: '1953C', year: 1953, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Red}
        history: >-
          On this five the red seal moved to Lincoln's right and a gray numeral took its place. It circulated beside
          blue-seal and green-seal fives, and collectors like to display the three together. Star notes bring the best
          prices.
      - id: us-legal-tender-1963-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1963, 1967]
        pick: '383'
        estimates: {F: 7, XF: 12, UNC: 26}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN, 'THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE', SERIES 1963]
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
            - [0.21, 0.34, 0.1, 0.28]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL, IN GOD WE TRUST]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1963', year: 1963, signatures: [Kathryn O'Hay Granahan, C. Douglas Dillon], seal: Red}
        history: >-
          The last red-seal five carries In God We Trust above the Lincoln Memorial and no longer promises payment on
          demand. It was made in a single series and widely saved, which keeps it an affordable example of its class.
      - id: us-legal-tender-1966-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1966, 1971]
        pick: '384'
        rarity: scarce
        estimates: {F: 140, XF: 220, UNC: 480}
        front:
          subject: Benjamin Franklin
          text: [FRANKLIN, 'THIS NOTE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE', SERIES 1966]
          numerals:
            - [0.03, 0.08, 0.13, 0.21]
            - [0.84, 0.08, 0.13, 0.21]
            - [0.03, 0.75, 0.12, 0.18]
            - [0.85, 0.75, 0.12, 0.18]
          words_at: [[0.23, 0.85, 0.54, 0.11]]
          name_at: [[0.25, 0.04, 0.5, 0.13], [0.22, 0.72, 0.56, 0.16]]
        back:
          subject: Independence Hall
          text: [INDEPENDENCE HALL, IN GOD WE TRUST]
          numerals: [[0.04, 0.1, 0.14, 0.22], [0.82, 0.1, 0.14, 0.22], [0.04, 0.7, 0.14, 0.2], [0.82, 0.7, 0.14, 0.2]]
          words_at: [[0.22, 0.81, 0.56, 0.12]]
        varieties:
          - name: '1966'
            year: 1966
            signatures: [Kathryn O'Hay Granahan, Henry H. Fowler]
            seal: Red
            estimates: {F: 140, XF: 220, UNC: 480}
          - name: '1966A'
            year: 1966
            signatures: [Dorothy Andrews Elston, David M. Kennedy]
            seal: Red
            estimates: {F: 170, XF: 330, UNC: 850}
        history: >-
          Franklin's red-seal hundred was printed to meet the legal quota of United States Notes with fewer pieces, and
          most stayed in a vault. It introduced the Treasury seal in English. Series 1966A is much the scarcer.
  - id: us-gold-1928
    name: Gold Certificates, Series 1928
    years: [1928, 1928]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: scarce
    front:
      text:
        - GOLD CERTIFICATE
        - THE UNITED STATES OF AMERICA
        - IN GOLD COIN PAYABLE TO THE BEARER ON DEMAND
        - THIS CERTIFIES THAT THERE HAVE BEEN DEPOSITED IN THE TREASURY OF
        - SERIES OF 1928
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, yellow]
    back: {text: [THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['@ ######## @', '* ######## @']
      replacement: ['* ######## @']
      copies: 2
      regions: [[0.11, 0.63, 0.26, 0.13], [0.6, 0.25, 0.26, 0.13]]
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
        at: [0.26, 0.54]
        check: Magnify the gold Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      Small gold certificates could be exchanged for gold coin, but circulated for less than four years. In 1933
      Franklin Roosevelt ordered them surrendered along with the coin itself, and holding them remained restricted until
      1964. Unlike their large predecessors they have green backs; only the seal and serial numbers are golden.
    types:
      - id: us-gold-1928-10
        value: 10
        words: [TEN DOLLARS]
        years: [1928, 1928]
        pick: '400'
        estimates: {F: 100, XF: 220, UNC: 600}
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
          - {name: '1928', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Gold}
        history: >-
          Hamilton's ten is the most available gold certificate, and the usual choice for a type collection. The
          Treasury Building is on the back. Its yellow ink fades with washing, so a bright seal and serials add much to
          the price.
      - id: us-gold-1928-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1928, 1928]
        pick: '401'
        estimates: {F: 120, XF: 270, UNC: 750}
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
          - {name: '1928', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Gold}
        history: >-
          Jackson's twenty was the paper twin of the double eagle gold coin, with the White House on its back. Most
          survivors were hidden or forgotten in 1933 and show real wear, making uncirculated notes and stars valuable.
      - id: us-gold-1928-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1928, 1928]
        pick: '402'
        estimates: {F: 400, XF: 950, UNC: 2800}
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
          - {name: '1928', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Gold}
        history: >-
          Grant's gold fifty was too much money for most families to hold back from the recall in the depth of the
          Depression. With the Capitol on its back, it is far scarcer than the ten and twenty.
      - id: us-gold-1928-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1928, 1928]
        pick: '403'
        estimates: {F: 650, XF: 1400, UNC: 4000}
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
          - {name: '1928', year: 1928, signatures: [Walter O. Woods, Andrew W. Mellon], seal: Gold}
        history: >-
          Franklin's hundred, backed by Independence Hall, stood for nearly five ounces of gold. It is the highest gold
          certificate that collectors meet with any regularity, and gold-colored novelty copies should not be mistaken
          for it.
  - id: us-north-africa
    name: North Africa emergency issue
    years: [1934, 1935]
    calendar: gregorian
    tender: current
    printer: bep
    material: cotton-linen
    size: [156, 66]
    rarity: common
    military: true
    front:
      text:
        - SILVER CERTIFICATE
        - THE UNITED STATES OF AMERICA
        - THIS CERTIFIES THAT THERE IS ON DEPOSIT IN THE TREASURY OF
        - IN SILVER PAYABLE TO THE BEARER ON DEMAND
        - THIS CERTIFICATE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, yellow, blue]
    back: {text: [THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['@ ######## @', '* ######## @']
      replacement: ['* ######## @']
      copies: 2
      regions: [[0.11, 0.63, 0.26, 0.13], [0.6, 0.25, 0.26, 0.13]]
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
        check: Magnify the yellow Treasury seal. Its sawtooth points are sharp and even.
    history: >-
      American troops landing in North Africa in November 1942 were paid in silver certificates with a yellow seal in
      place of the blue. If large sums fell into enemy hands, the whole issue could be declared worthless without
      touching money at home. The notes went on to Sicily, and many came back as souvenirs.
    types:
      - id: us-north-africa-1
        value: 1
        words: [ONE DOLLAR]
        years: [1935, 1935]
        pick: '416AY'
        estimates: {F: 40, XF: 85, UNC: 200}
        front:
          subject: George Washington
          text: [WASHINGTON, SERIES 1935 A]
          numerals:
            - [0.04, 0.1, 0.07, 0.27]
            - [0.89, 0.1, 0.07, 0.27]
            - [0.04, 0.75, 0.07, 0.18]
            - [0.89, 0.75, 0.07, 0.18]
            - [0.23, 0.35, 0.08, 0.27]
          words_at: [[0.29, 0.82, 0.42, 0.09], [0.6, 0.35, 0.26, 0.09]]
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
          - {name: '1935A', year: 1935, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Yellow}
        history: >-
          Washington's dollar keeps its blue serial numbers beside the bright yellow seal, and the Great Seal on the
          back. Soldiers often had comrades sign one as a short snorter, and identifiable signatures can add to its
          value.
      - id: us-north-africa-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1934, 1934]
        pick: '414AY'
        estimates: {F: 65, XF: 130, UNC: 320}
        front:
          subject: Abraham Lincoln
          text: [LINCOLN, SERIES OF 1934 A]
          numerals:
            - [0.035, 0.09, 0.085, 0.26]
            - [0.885, 0.09, 0.085, 0.26]
            - [0.025, 0.745, 0.065, 0.2]
            - [0.91, 0.745, 0.065, 0.2]
            - [0.21, 0.34, 0.1, 0.28]
          words_at: [[0.25, 0.84, 0.49, 0.115]]
        back:
          subject: The Lincoln Memorial
          text: [LINCOLN MEMORIAL]
          numerals: [[0.07, 0.18, 0.065, 0.19], [0.86, 0.18, 0.065, 0.19]]
          words_at: [[0.27, 0.815, 0.46, 0.11]]
        varieties:
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Yellow}
        history: >-
          Lincoln's five combines a yellow seal with a blue numeral and blue serials. It had the smallest printing of
          the three values, so it is usually the last that a collector adds to the wartime set.
      - id: us-north-africa-10
        value: 10
        words: [TEN DOLLARS]
        years: [1934, 1934]
        pick: '415Y'
        estimates: {F: 65, XF: 130, UNC: 320}
        front:
          subject: Alexander Hamilton
          text: [HAMILTON, SERIES OF 1934 A]
          numerals:
            - [0.045, 0.08, 0.075, 0.24]
            - [0.88, 0.08, 0.075, 0.24]
            - [0.03, 0.76, 0.09, 0.19]
            - [0.88, 0.76, 0.09, 0.19]
            - [0.18, 0.38, 0.12, 0.3]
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
          - {name: '1934A', year: 1934, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Yellow}
          - name: '1934'
            year: 1934
            signatures: [W. A. Julian, Henry Morgenthau Jr.]
            seal: Yellow
            rarity: very_rare
            estimates: {F: 3000, XF: 8000, UNC: 20000}
        history: >-
          Hamilton's ten was the highest yellow-seal note. Nearly all are Series 1934A; the handful printed from plain
          Series 1934 plates are among the great rarities of small-size currency, so the series line deserves a close
          look.
  - id: us-hawaii-silver
    name: Hawaii emergency issue, Silver Certificate
    years: [1935, 1935]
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
        - SILVER CERTIFICATE
        - THE UNITED STATES OF AMERICA
        - THIS CERTIFIES THAT THERE IS ON DEPOSIT IN THE TREASURY OF
        - IN SILVER PAYABLE TO THE BEARER ON DEMAND
        - WASHINGTON, D.C.
        - Treasurer of the United States
        - Secretary of the Treasury
        - THIS CERTIFICATE IS LEGAL TENDER FOR ALL DEBTS, PUBLIC AND PRIVATE
        - SERIES 1935 A
      name_at: [[0.14, 0.04, 0.72, 0.21]]
      colors: [gray, brown]
    back: {text: [HAWAII, THE UNITED STATES OF AMERICA], name_at: [[0.14, 0.07, 0.72, 0.18]], colors: [green, gray]}
    serial:
      masks: ['@ ######## @', '* ######## @']
      replacement: ['* ######## @']
      copies: 2
      regions: [[0.11, 0.63, 0.26, 0.13], [0.6, 0.25, 0.26, 0.13]]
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
      - id: us-hawaii-1
        value: 1
        words: [ONE DOLLAR]
        years: [1935, 1935]
        estimates: {F: 35, XF: 80, UNC: 190}
        front:
          subject: George Washington
          text: [WASHINGTON]
          numerals:
            - [0.04, 0.1, 0.07, 0.27]
            - [0.89, 0.1, 0.07, 0.27]
            - [0.04, 0.75, 0.07, 0.18]
            - [0.89, 0.75, 0.07, 0.18]
            - [0.23, 0.35, 0.08, 0.27]
          words_at: [[0.29, 0.82, 0.42, 0.09], [0.6, 0.35, 0.26, 0.09]]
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
          - {name: '1935A', year: 1935, signatures: [W. A. Julian, Henry Morgenthau Jr.], seal: Brown}
        history: >-
          The dollar is the only silver certificate of the issue, with HAWAII at each end of Washington's side and in
          large open letters across the Great Seal back. Sailors kept many as souvenirs, often signed by shipmates.
  - id: us-silver-large
    name: Silver Certificates, large size
    years: [1886, 1923]
    calendar: gregorian
    tender: current
    printer: bep
    material: paper
    size: [189, 79]
    rarity: common
    front:
      text:
        - SILVER CERTIFICATE
        - UNITED STATES
        - PAYABLE TO THE BEARER ON DEMAND
        - Register of the Treasury
        - Treasurer of the United States
      colors: [gray, blue]
    back: {colors: [green, gray]}
    serial: {masks: ['@########@', '@#######@', '@######@', '@########', '@#######', '@######'], copies: 2}
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: colored-fibers, check: Look for red and blue silk fibers lying in the paper.}
      - id: seal
        name: Treasury seal
        check: Magnify the Treasury seal. It is printed in its own color, with a sharp, even rim.
    history: >-
      Silver certificates began in 1878, when mining interests and indebted farmers pushed Congress into coining silver
      by the million. The public preferred paper to heavy dollars, so the coins stayed in vaults and the certificates
      circulated instead. Their frequent redesigns produced some of the most admired engraving on American money.
    types:
      - id: us-silver-1886-1
        value: 1
        words: [ONE SILVER DOLLAR]
        years: [1886, 1886]
        pick: '321'
        rarity: scarce
        estimates: {F: 280, XF: 700, UNC: 1800}
        front: {subject: Martha Washington, text: [SERIES OF 1886]}
        back: {subject: Ornamental lathe work}
        history: >-
          Martha Washington is the only woman to have had the main portrait on a federal note of dollar value. This
          first one-dollar silver certificate has a densely ornamented back, and comes with several sizes and colors of
          seal.
      - id: us-silver-1891-1
        value: 1
        words: [ONE SILVER DOLLAR]
        years: [1891, 1891]
        pick: '326'
        rarity: scarce
        estimates: {F: 240, XF: 550, UNC: 1400}
        front: {subject: Martha Washington, text: [SERIES OF 1891]}
        back: {subject: An open ornamental design}
        history: >-
          The second Martha Washington dollar kept her portrait but opened up the back, leaving blank paper so that the
          protective fibers could be seen. It is a little more affordable than the 1886 note and just as popular.
      - id: us-silver-1896-1
        value: 1
        words: [ONE SILVER DOLLAR]
        years: [1896, 1896]
        pick: '335'
        rarity: scarce
        estimates: {F: 320, XF: 800, UNC: 2000}
        front: {subject: History instructing Youth, text: [SERIES OF 1896], colors: [gray, red]}
        back: {subject: Martha and George Washington, text: [MARTHA WASHINGTON]}
        history: >-
          The dollar of the Educational series, designed by Will H. Low, shows History pointing a boy toward Washington
          and the Constitution, within a border of famous American names. Many collectors rank the series as the
          country's most beautiful.
      - id: us-silver-1896-2
        value: 2
        words: [TWO SILVER DOLLARS]
        years: [1896, 1896]
        pick: '336'
        rarity: scarce
        estimates: {F: 750, XF: 2200, UNC: 5000}
        front:
          subject: Science presenting Steam and Electricity to Commerce and Manufacture
          text:
            - SERIES OF 1896
            - THIS CERTIFIES THAT THERE HAVE BEEN
            - DEPOSITED IN THE TREASURY OF THE
            - TWO SILVER DOLLARS
          numerals: [[0.03, 0.05, 0.07, 0.17], [0.9, 0.05, 0.07, 0.17]]
          words_at: [[0.11, 0.41, 0.15, 0.2], [0.75, 0.41, 0.15, 0.2]]
          name_at: [[0.1, 0.06, 0.19, 0.12], [0.71, 0.06, 0.2, 0.12]]
          colors: [gray, red]
        back: {subject: Robert Fulton and Samuel Morse}
        serial:
          masks: ['@########@', '@#######@', '@######@', '@########', '@#######', '@######']
          copies: 2
          regions: [[0.09, 0.63, 0.16, 0.08], [0.74, 0.33, 0.16, 0.08]]
        history: >-
          Edwin Blashfield's allegory for the Educational two presents steam and electricity as children, and the
          inventors Fulton and Morse share the back. Bankers complained that the crowded design was hard to count, and
          it was soon replaced.
      - id: us-silver-1896-5
        value: 5
        words: [FIVE SILVER DOLLARS]
        years: [1896, 1896]
        pick: '337'
        rarity: rare
        estimates: {F: 1300, XF: 4000, UNC: 9500}
        front: {subject: Electricity as the dominant force in the world, text: [SERIES OF 1896], colors: [gray, red]}
        back: {subject: Ulysses S. Grant and Philip Sheridan}
        history: >-
          Walter Shirlaw's winged Electricity holds up a light bulb on the highest Educational note, with Generals Grant
          and Sheridan on the back. Its lightly draped figures drew criticism. Today it is the costliest of the three.
      - id: us-silver-1899-1
        value: 1
        words: [ONE SILVER DOLLAR]
        years: [1899, 1899]
        pick: '338'
        estimates: {F: 120, XF: 240, UNC: 520}
        front: {subject: An eagle above Lincoln and Grant, text: [SERIES OF 1899, LINCOLN, GRANT]}
        back:
          subject: Ornamental lathe work
          text: ['THIS CERTIFICATE IS RECEIVABLE FOR CUSTOMS, TAXES AND ALL PUBLIC DUES']
        history: >-
          The Black Eagle spreads its wings before the Capitol, above small portraits of Lincoln and Grant. It was
          printed for more than twenty years with many signature pairs, and is often the first large note that a
          collector buys.
      - id: us-silver-1899-2
        value: 2
        words: [TWO SILVER DOLLARS]
        years: [1899, 1899]
        pick: '339'
        estimates: {F: 220, XF: 500, UNC: 1200}
        front: {subject: Washington between Mechanics and Agriculture, text: [SERIES OF 1899]}
        back:
          subject: Ornamental lathe work
          text: ['THIS CERTIFICATE IS RECEIVABLE FOR CUSTOMS, TAXES AND ALL PUBLIC DUES']
        history: >-
          A small portrait of Washington is flanked by seated figures of Mechanics and Agriculture. Collectors call it
          the Mini Porthole. It is overshadowed by the eagle and chief of the same series, though harder to find than
          the dollar.
      - id: us-silver-1899-5
        value: 5
        words: [FIVE SILVER DOLLARS]
        years: [1899, 1899]
        pick: '340'
        rarity: scarce
        estimates: {F: 700, XF: 1600, UNC: 3500}
        front: {subject: Running Antelope, text: [SERIES OF 1899]}
        back:
          subject: Ornamental lathe work
          text: ['THIS CERTIFICATE IS RECEIVABLE FOR CUSTOMS, TAXES AND ALL PUBLIC DUES']
        history: >-
          Running Antelope of the Hunkpapa Lakota is the only Native American to be the central portrait of a federal
          note. The engraver gave him a war bonnet that was not his own. The Chief is in constant demand.
      - id: us-silver-1923-1
        value: 1
        words: [ONE SILVER DOLLAR]
        years: [1923, 1923]
        pick: '342'
        estimates: {F: 35, XF: 65, UNC: 140}
        front:
          subject: George Washington
          text: [SERIES OF 1923, WASHINGTON, THIS CERTIFIES THAT THERE HAS BEEN DEPOSITED IN THE TREASURY OF]
        back: {subject: Ornamental lathe work, text: [THE UNITED STATES OF AMERICA]}
        history: >-
          The last large silver dollar note already looks like the modern one, with Washington at the center of a simple
          frame. Many were saved when the small notes arrived, making it the most common large-size type.
      - id: us-silver-1923-5
        value: 5
        words: [FIVE SILVER DOLLARS]
        years: [1923, 1923]
        pick: '343'
        rarity: scarce
        estimates: {F: 750, XF: 1700, UNC: 3600}
        front: {subject: Abraham Lincoln, text: [SERIES OF 1923]}
        back: {subject: The Great Seal of the United States, text: [THE UNITED STATES OF AMERICA]}
        history: >-
          Lincoln looks out from a heavy lettered ring, which earned this note the name Porthole. The Great Seal fills
          the back. Only about six million were printed before the change to small notes, and collectors compete for
          them.
  - id: us-legal-tender-large
    name: United States Notes, large size
    years: [1862, 1923]
    calendar: gregorian
    tender: current
    printer: bep
    material: paper
    size: [189, 79]
    rarity: common
    front: {text: [UNITED STATES, Register of the Treasury, Treasurer of the United States], colors: [gray, red]}
    back: {text: [THIS NOTE IS A LEGAL TENDER], colors: [green, gray]}
    serial: {masks: ['@########@', '@#######@', '@######@', '@########', '@#######', '@######'], copies: 2}
    features:
      - {id: raised-print}
      - {id: engraving}
      - id: seal
        name: Treasury seal
        check: Magnify the Treasury seal. It is printed in its own color, with a sharp, even rim.
    history: >-
      Congress created United States Notes in February 1862 to pay for the Civil War, making them legal tender although
      no coin stood behind them. The color of their reverse gave the language the word greenback. Redeemable in gold
      from 1879, they stayed in use through many designs until the large format ended in 1929.
    types:
      - id: us-legal-tender-1862-1
        value: 1
        words: [ONE DOLLAR]
        years: [1862, 1862]
        printer: us-private-bank-note-companies
        pick: '128'
        rarity: scarce
        estimates: {F: 350, XF: 950, UNC: 2400}
        front: {subject: Salmon P. Chase, text: [ACT OF JULY 11TH 1862], colors: [gray, green, red]}
        back: {subject: The legal tender clause in an ornamental frame}
        serial: {masks: ['#####', '####']}
        history: >-
          The first federal one-dollar bill shows Salmon P. Chase, the Treasury secretary who issued it and who hoped to
          become president. Private bank note companies printed it. Its place in history keeps it in demand in every
          grade.
      - id: us-legal-tender-1869-1
        value: 1
        words: [ONE DOLLAR]
        years: [1869, 1869]
        printer: bep
        pick: '144'
        rarity: scarce
        estimates: {F: 500, XF: 1400, UNC: 3200}
        front:
          subject: George Washington and Columbus sighting land
          text: [TREASURY NOTE, SERIES OF 1869]
          colors: [gray, green, red]
        back: {subject: Ornamental lathe work}
        serial: {masks: ['@#######*', '@######*'], copies: 2}
        history: >-
          Washington first appeared on the dollar with this note, beside a scene of Columbus sighting land. Blue-tinted
          paper, a green underprint and a big red seal give the series its nickname, the Rainbow notes.
      - id: us-legal-tender-1901-10
        value: 10
        words: [TEN DOLLARS]
        years: [1901, 1901]
        pick: '185'
        rarity: scarce
        estimates: {F: 900, XF: 2200, UNC: 5000}
        front: {subject: A bison between Lewis and Clark, text: [SERIES OF 1901, LEWIS, CLARK]}
        back: {subject: Columbia between two pillars}
        history: >-
          An American bison stands between the explorers Meriwether Lewis and William Clark, on a note issued shortly
          before the centennial of their expedition. The Bison is among the best-loved American designs and is widely
          reproduced as a souvenir.
      - id: us-legal-tender-1907-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1907, 1907]
        pick: '186'
        estimates: {F: 150, XF: 300, UNC: 650}
        front:
          subject: Andrew Jackson and a pioneer family
          text:
            - SERIES OF 1907
            - UNITED STATES NOTE
            - Will pay to the Bearer
            - WASHINGTON, D.C.
            - THIS NOTE IS A LEGAL TENDER FOR
          numerals: [[0.86, 0.1, 0.11, 0.3]]
        back: {subject: Ornamental lathe work, text: [UNITED STATES OF AMERICA], numerals: [top-right, bottom-left]}
        history: >-
          Jackson shares this five with a frontier family and their dog, and the settler's axe explains its nickname,
          the Woodchopper. Some backs misspell PUBLIC as PCBLIC, a flaw in the engraving that collectors enjoy finding.
      - id: us-legal-tender-1917-1
        value: 1
        words: [ONE DOLLAR]
        years: [1917, 1917]
        pick: '187'
        estimates: {F: 70, XF: 140, UNC: 300}
        front:
          subject: George Washington and Columbus sighting land
          text:
            - SERIES OF 1917
            - UNITED STATES NOTE
            - Will pay to the Bearer
            - WASHINGTON, D.C.
            - THIS NOTE IS A LEGAL TENDER FOR
          numerals: [[0.81, 0.09, 0.14, 0.29]]
        back:
          subject: A large X-shaped ornament
          text: [UNITED STATES OF AMERICA]
          numerals: [top-left, top-right, bottom-left, bottom-right, [0.3, 0.4, 0.07, 0.2], [0.62, 0.4, 0.07, 0.2]]
        history: >-
          Issued as America entered the First World War, this dollar revived a nineteenth-century design of Washington
          and Columbus. The crossed bands on its reverse earn it the name Sawhorse. It is the most affordable large red
          seal.
      - id: us-legal-tender-1917-2
        value: 2
        words: [TWO DOLLARS]
        years: [1917, 1917]
        pick: '188'
        estimates: {F: 100, XF: 200, UNC: 420}
        front:
          subject: Thomas Jefferson and the Capitol
          text: [SERIES OF 1917, UNITED STATES NOTE, Will pay to the Bearer, 'WASHINGTON, D.C.',
            THIS NOTE IS A LEGAL TENDER FOR, JEFFERSON]
          numerals: [[0.81, 0.09, 0.15, 0.34]]
          words_at: [[0.39, 0.75, 0.3, 0.1]]
          name_at: [[0.3, 0.07, 0.5, 0.26], [0.42, 0.94, 0.25, 0.06]]
        back:
          subject: Ornamental lathe work
          numerals: [top-left, top-right, bottom-left, bottom-right, [0.45, 0.36, 0.11, 0.27]]
        serial:
          masks: ['@########@', '@#######@', '@######@', '@########', '@#######', '@######']
          copies: 2
          regions: [[0.07, 0.8, 0.21, 0.11], [0.62, 0.05, 0.2, 0.1]]
        history: >-
          Jefferson sits beside a view of the Capitol in a layout dating from 1869. Collectors call the ornament on the
          reverse the bracelet back. It is the easiest large-size two to find, even in high grade.
      - id: us-legal-tender-1923-1
        value: 1
        words: [ONE DOLLAR]
        years: [1923, 1923]
        pick: '189'
        estimates: {F: 110, XF: 230, UNC: 520}
        front: {subject: George Washington, text: [SERIES OF 1923, UNITED STATES NOTE, WASHINGTON]}
        back: {subject: Ornamental lathe work, text: [THE UNITED STATES OF AMERICA]}
        history: >-
          This is the red-seal companion to the common 1923 silver certificate, with the same portrait of Washington and
          a back of cogwheel ornaments. Far fewer were printed, and it was the last large dollar of its class.
  - id: us-gold-large
    name: Gold Certificates, large size
    years: [1906, 1922]
    calendar: gregorian
    tender: current
    printer: bep
    material: paper
    size: [189, 79]
    rarity: scarce
    front:
      text:
        - GOLD CERTIFICATE
        - UNITED STATES OF AMERICA
        - IN GOLD COIN
        - PAYABLE TO THE BEARER ON DEMAND
        - Register of the Treasury
        - Treasurer of the United States
      colors: [gray, yellow]
    back: {text: [GOLD CERTIFICATE], colors: [orange, yellow]}
    serial: {masks: ['@########@', '@#######@', '@######@', '@########', '@#######', '@######'], copies: 2}
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: colored-fibers, check: Look for red and blue silk fibers lying in the paper.}
      - id: seal
        name: Treasury seal
        check: Magnify the Treasury seal. It is printed in its own color, with a sharp, even rim.
    history: >-
      Gold certificates began as a convenience for banks and became everyday money in the early twentieth century, each
      one matched by coin in the Treasury. Their brilliant orange backs earned them the name goldbacks. Nearly all were
      surrendered under the gold recall of 1933, and collectors could not freely own them again until 1964.
    types:
      - id: us-gold-1907-10
        value: 10
        words: [TEN DOLLARS]
        years: [1907, 1907]
        pick: '271'
        estimates: {F: 170, XF: 420, UNC: 1200}
        front:
          subject: Michael Hillegas
          text:
            - SERIES OF 1907
            - HILLEGAS
            - THIS CERTIFIES THAT THERE HAVE BEEN DEPOSITED IN THE TREASURY OF
            - 'WASHINGTON, D.C.'
          numerals:
            - [0.02, 0.05, 0.09, 0.17]
            - [0.89, 0.05, 0.09, 0.17]
            - [0.03, 0.74, 0.07, 0.16]
            - [0.9, 0.74, 0.07, 0.16]
          words_at: [[0.25, 0.85, 0.49, 0.09]]
          name_at: [[0.16, 0.13, 0.67, 0.17]]
        back:
          subject: The Great Seal of the United States
          text: [THE UNITED STATES OF AMERICA]
          numerals: [top-left, top-right, bottom-left, bottom-right]
        serial:
          masks: ['@########@', '@#######@', '@######@', '@########', '@#######', '@######']
          copies: 2
          regions: [[0.64, 0.31, 0.23, 0.09], [0.11, 0.63, 0.21, 0.09]]
        history: >-
          The first ten-dollar gold certificate honors Michael Hillegas, the Philadelphia merchant who served as
          treasurer during the Revolution. It lacks the legal tender clause of the 1922 note and is the less common of
          the two.
      - id: us-gold-1922-10
        value: 10
        words: [TEN DOLLARS]
        years: [1922, 1922]
        pick: '274'
        estimates: {F: 150, XF: 350, UNC: 950}
        front:
          subject: Michael Hillegas
          text:
            - SERIES OF 1922
            - HILLEGAS
            - THIS CERTIFICATE IS A LEGAL TENDER
            - THIS CERTIFIES THAT THERE HAVE BEEN DEPOSITED IN THE TREASURY OF
            - 'WASHINGTON, D.C.'
          numerals:
            - [0.02, 0.05, 0.09, 0.17]
            - [0.89, 0.05, 0.09, 0.17]
            - [0.03, 0.74, 0.07, 0.16]
            - [0.9, 0.74, 0.07, 0.16]
          words_at: [[0.25, 0.85, 0.49, 0.09]]
          name_at: [[0.16, 0.13, 0.67, 0.17]]
        back:
          subject: The Great Seal of the United States
          text: [THE UNITED STATES OF AMERICA]
          numerals: [top-left, top-right, bottom-left, bottom-right]
        serial:
          masks: ['@########@', '@#######@', '@######@', '@########', '@#######', '@######']
          copies: 2
          regions: [[0.64, 0.31, 0.23, 0.09], [0.11, 0.63, 0.21, 0.09]]
        history: >-
          Michael Hillegas, the first treasurer of the United States, appears on the most available large gold
          certificate. Series 1922 added a legal tender clause at the left. Buyers pay most for a back that has kept its
          color.
      - id: us-gold-1906-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1906, 1906]
        pick: '270'
        estimates: {F: 250, XF: 650, UNC: 1900}
        front: {subject: George Washington, text: [SERIES OF 1906]}
        back: {subject: The Great Seal of the United States}
        history: >-
          Washington is framed by a golden XX and seal on the successor to the famous Technicolor note of 1905. It comes
          with six signature pairs, and is harder to find in high grade than the similar Series 1922.
      - id: us-gold-1922-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1922, 1922]
        pick: '275'
        estimates: {F: 220, XF: 520, UNC: 1500}
        front: {subject: George Washington, text: [SERIES OF 1922, THIS CERTIFICATE IS A LEGAL TENDER]}
        back: {subject: The Great Seal of the United States}
        history: >-
          Washington's twenty could be exchanged for a double eagle at the Treasury. The eagle of the Great Seal sits in
          a burst of orange on the back. It is the usual companion to the Hillegas ten in a type collection.
      - id: us-gold-1922-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1922, 1922]
        pick: '276'
        estimates: {F: 700, XF: 1800, UNC: 5000}
        front: {subject: Ulysses S. Grant, text: [SERIES OF 1922, THIS CERTIFICATE IS A LEGAL TENDER]}
        back: {subject: Ornamental lathe work}
        history: >-
          Grant first took his place on the fifty with the gold certificate of 1913, which this note continues. It
          represented weeks of wages, so few escaped the recall, and bright, unwashed examples are hard to obtain.
  - id: us-fractional-1
    name: Postage Currency
    years: [1862, 1863]
    calendar: gregorian
    tender: exchangeable
    printer: us-private-bank-note-companies
    material: paper
    rarity: common
    front:
      text:
        - POSTAGE CURRENCY
        - RECEIVABLE FOR POSTAGE STAMPS AT ANY POST OFFICE
        - FURNISHED ONLY BY THE ASSISTANT TREASURERS
      colors: [gray]
    back: {text: [EXCHANGEABLE FOR UNITED STATES NOTES, 'ACT APPROVED JULY 17, 1862'], colors: [black, gray]}
    features:
      - {id: engraving}
      - {id: guilloche}
    history: >-
      When coins vanished into hoards in 1862, Americans made change with postage stamps, which quickly became a sticky
      mess. Treasurer Francis Spinner had the idea of printing pictures of the stamps on small notes instead. This first
      issue of fractional currency came with either perforated or straight edges, and the perforated notes bring more.
    types:
      - id: us-fractional-1-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [65, 44]
        pick: '97'
        estimates: {F: 20, XF: 45, UNC: 110}
        front: {subject: A five-cent Jefferson stamp, colors: [brown, yellow]}
        back: {subject: The value and redemption clause}
        history: >-
          A copy of the brown five-cent Jefferson stamp of 1861 sits at the center of this tiny note on buff paper.
          Collectors distinguish four varieties by their edges and by a printer's monogram on the back.
      - id: us-fractional-1-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [65, 44]
        pick: '98'
        estimates: {F: 20, XF: 50, UNC: 120}
        front: {subject: A ten-cent Washington stamp, colors: [green]}
        back: {subject: The value and redemption clause}
        history: >-
          The green ten-cent Washington stamp is reproduced within an engraved frame. The note appeals to stamp
          collectors as much as to currency collectors, and examples with full, even margins are worth seeking out.
      - id: us-fractional-1-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        pick: '99'
        estimates: {F: 25, XF: 65, UNC: 170}
        front: {subject: Five five-cent Jefferson stamps, colors: [brown, yellow]}
        back: {subject: The value and redemption clause}
        history: >-
          Five overlapping Jefferson stamps add up to a quarter, just as shoppers had been pasting real ones onto slips
          of paper. The sheets were tightly spaced, so well-margined notes are much harder to find than trimmed ones.
      - id: us-fractional-1-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        size: [78, 48]
        pick: '100'
        estimates: {F: 30, XF: 80, UNC: 220}
        front: {subject: Five ten-cent Washington stamps, colors: [green]}
        back: {subject: The value and redemption clause}
        history: >-
          A row of five Washington stamps makes up the highest value of the issue. It was counterfeited heavily enough
          to hasten a new design, and contemporary fakes are now collected alongside the genuine notes.
  - id: us-fractional-2
    name: Fractional Currency, second issue
    years: [1863, 1867]
    calendar: gregorian
    tender: exchangeable
    printer: bep
    material: paper
    size: [66, 47]
    rarity: common
    front:
      text:
        - FRACTIONAL CURRENCY
        - UNITED STATES
        - RECEIVABLE FOR ALL UNITED STATES STAMPS
        - FURNISHED ONLY BY THE ASSISTANT TREASURERS
      colors: [gray]
    back: {text: [EXCHANGEABLE FOR UNITED STATES NOTES], colors: [green, gray]}
    features:
      - {id: engraving}
      - {id: guilloche}
      - id: metallic-ink
        name: Bronze overprint
        side: front
        at: [0.5, 0.5]
        check: Tilt the note. The oval around Washington has a bronze sheen.
    history: >-
      Counterfeiting of the stamp designs led the Treasury to print its own small change from October 1863. All four
      values share one front, with Washington before a busy waterfront, and differ in the color of the back. A bronze
      oval was stamped around the portrait because it turned black when forgers photographed it.
    types:
      - id: us-fractional-2-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        pick: '101'
        estimates: {F: 18, XF: 40, UNC: 90}
        front: {subject: George Washington before a waterfront}
        back: {subject: A shield with the value in bronze, colors: [brown]}
        history: >-
          The five-cent note is told from its siblings by a brown back, where a large bronze numeral overlies the
          shield. Small bronze letters and figures in the corners mark the varieties that specialists collect.
      - id: us-fractional-2-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        pick: '102'
        estimates: {F: 18, XF: 40, UNC: 90}
        front: {subject: George Washington before a waterfront}
        back: {subject: A shield with the value in bronze, colors: [green]}
        history: >-
          The ten-cent note has a green back and was the most heavily printed of the four. Some were made on
          experimental fiber paper, which is scarcer, and bright, untarnished bronze adds to the price of any.
      - id: us-fractional-2-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        pick: '103'
        estimates: {F: 20, XF: 50, UNC: 130}
        front: {subject: George Washington before a waterfront}
        back: {subject: A shield with the value in bronze, colors: [purple]}
        history: >-
          The quarter has a purple back whose shade runs from pale lilac to deep violet. Steamboats and freight surround
          Washington on the front. Collectors value notes whose bronze has not turned green with age.
      - id: us-fractional-2-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        pick: '104'
        estimates: {F: 30, XF: 75, UNC: 200}
        front: {subject: George Washington before a waterfront}
        back: {subject: A shield with the value in bronze, colors: [red]}
        history: >-
          A red back marks the half dollar, the scarcest value of the issue. Because all four were the same size, they
          were easily confused in use, and the following issue went back to distinct sizes and portraits.
  - id: us-fractional-3
    name: Fractional Currency, third issue
    years: [1863, 1869]
    calendar: gregorian
    tender: exchangeable
    printer: bep
    material: paper
    rarity: common
    front: {text: [FRACTIONAL CURRENCY, UNITED STATES], colors: [gray]}
    back: {colors: [green, gray]}
    features:
      - {id: engraving}
      - {id: guilloche}
    history: >-
      The third issue of paper small change appeared in the last months of the Civil War and ran until 1869. It is
      remembered for putting serving Treasury officials on the money, which so annoyed Congress that in 1866 it banned
      portraits of living people. Red backs and hand-signed notes are the scarcer varieties.
    types:
      - id: us-fractional-3-3c
        value: 0.03
        numeral: '3'
        label: 3 Cents
        words: [THREE CENTS]
        size: [66, 41]
        pick: '105'
        estimates: {F: 40, XF: 75, UNC: 150}
        front: {subject: George Washington}
        back: {subject: The value in an ornamental frame}
        history: >-
          The smallest denomination of federal paper money matched the price of a letter stamp. It was dropped once a
          nickel three-cent coin arrived in 1865. Washington appears against either a light or a scarcer dark
          background.
      - id: us-fractional-3-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [64, 46]
        pick: '107'
        estimates: {F: 22, XF: 50, UNC: 110}
        front: {subject: Spencer M. Clark}
        back: {subject: The value in an ornamental frame}
        history: >-
          The bearded man is Spencer Clark, superintendent of the bureau that printed the note. His appearance on it
          provoked the law that still keeps the living off American currency, and that story makes it a favorite.
      - id: us-fractional-3-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        size: [81, 47]
        pick: '108'
        estimates: {F: 20, XF: 45, UNC: 100}
        front: {subject: George Washington}
        back: {subject: The value in an ornamental frame}
        history: >-
          Washington's ten is overprinted with bronze numerals, and the word cents appears nowhere on it. Most have
          green backs and printed signatures; those autographed by the register and treasurer are keenly collected.
      - id: us-fractional-3-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [96, 47]
        pick: '109'
        estimates: {F: 22, XF: 55, UNC: 130}
        front: {subject: William P. Fessenden}
        back: {subject: The value in an ornamental frame}
        history: >-
          William Pitt Fessenden, a Maine senator who served as Lincoln's Treasury secretary in 1864 and 1865, was alive
          when this note appeared. Varieties on fiber paper with solid bronze ornaments are the great prizes.
  - id: us-fractional-4-5
    name: Fractional Currency, fourth and fifth issues
    years: [1863, 1876]
    calendar: gregorian
    tender: exchangeable
    printer: bep-and-private-bank-note-companies
    material: paper
    rarity: common
    front: {text: [UNITED STATES, FRACTIONAL CURRENCY], colors: [gray, red]}
    back: {colors: [green, gray]}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: seal, name: Treasury seal}
      - {id: colored-fibers}
    history: >-
      Silver coins stayed out of circulation for more than a decade after the Civil War, so paper change carried on. The
      last two issues, from 1869 to 1876, added a red Treasury seal and paper laced with fibers. They were retired when
      Congress brought silver back, but many were kept as curiosities and remain inexpensive.
    types:
      - id: us-fractional-4-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        years: [1863, 1875]
        size: [79, 46]
        pick: '115'
        estimates: {F: 16, XF: 35, UNC: 80}
        front: {subject: A bust of Liberty}
        back: {subject: The value and redemption clause}
        history: >-
          A bust of Liberty in her cap stands at the left of this small note, balanced by a large red seal. It comes on
          watermarked paper and on paper with a blue-tinted end, which collectors list separately.
      - id: us-fractional-4-15c
        value: 0.15
        numeral: '15'
        label: 15 Cents
        words: [FIFTEEN CENTS]
        years: [1863, 1875]
        size: [89, 47]
        pick: '116'
        estimates: {F: 45, XF: 85, UNC: 170}
        front:
          subject: A bust of Columbia
          text: [ACT APPROVED MARCH 3RD 1863, Furnished only by the Assistant Treasurers]
          numerals: [[0.76, 0.12, 0.17, 0.3]]
        back: {subject: The value and redemption clause, numerals: [[0.07, 0.3, 0.17, 0.4], [0.76, 0.3, 0.17, 0.4]]}
        history: >-
          Columbia appears on the only fifteen-cent note that the United States put into circulation. The odd value was
          little used and was not repeated in the next issue, which makes it a popular curiosity today.
      - id: us-fractional-4-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        years: [1863, 1875]
        size: [96, 46]
        pick: '118'
        estimates: {F: 18, XF: 40, UNC: 100}
        front: {subject: George Washington}
        back: {subject: The value and redemption clause}
        history: >-
          Washington shares this quarter with a large red seal. Private bank note companies engraved and printed the
          fourth issue to a noticeably higher standard than its predecessors, and crisp examples show that work well.
      - id: us-fractional-4-50c-lincoln
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        years: [1863, 1870]
        size: [106, 47]
        pick: '119'
        rarity: scarce
        estimates: {F: 70, XF: 170, UNC: 400}
        front: {subject: Abraham Lincoln}
        back: {subject: The value and redemption clause}
        history: >-
          Issued four years after his assassination, this half dollar carries one of the finest engraved portraits of
          Lincoln. Counterfeits forced its withdrawal within months, and it is the most sought-after type of the later
          fractional issues.
      - id: us-fractional-4-50c-stanton
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        years: [1863, 1873]
        size: [103, 46]
        pick: '120'
        estimates: {F: 30, XF: 75, UNC: 180}
        front: {subject: Edwin M. Stanton}
        back: {subject: The value and redemption clause}
        history: >-
          Edwin Stanton, Lincoln's secretary of war, died in December 1869 and was placed on this note almost at once.
          It replaced the heavily forged Lincoln design. The paper has violet fibers and a blue-tinted end.
      - id: us-fractional-5-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        years: [1874, 1876]
        size: [81, 51]
        pick: '122'
        estimates: {F: 14, XF: 28, UNC: 55}
        front: {subject: William M. Meredith, text: [SERIES OF 1874], numerals: [top-left, [0.57, 0.22, 0.23, 0.23]]}
        back: {subject: The value and redemption clause}
        history: >-
          William Meredith, Treasury secretary under Zachary Taylor, glowers from one of the most common fractional
          notes. Most have a red seal; the earlier green seal is scarcer. Whole packs survived, so uncirculated pieces
          are easy to find.
      - id: us-fractional-5-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        years: [1874, 1876]
        size: [88, 52]
        pick: '123'
        estimates: {F: 14, XF: 28, UNC: 55}
        front: {subject: Robert J. Walker, text: [SERIES OF 1874]}
        back: {subject: The value and redemption clause}
        history: >-
          Robert Walker ran the Treasury during the war with Mexico and later governed Kansas Territory. His quarter is
          plentiful, and collectors divide it into two varieties by the length of the key in the red seal.
      - id: us-fractional-5-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        years: [1875, 1876]
        size: [110, 54]
        pick: '124'
        estimates: {F: 20, XF: 40, UNC: 85}
        front:
          subject: William H. Crawford
          text: [SERIES OF 1875]
          numerals: [[0.61, 0.69, 0.11, 0.19], [0.5, 0.37, 0.12, 0.21], [0.73, 0.37, 0.12, 0.21]]
          colors: [gray, pink]
        back: {subject: The value and redemption clause, numerals: [[0.41, 0.35, 0.18, 0.27]]}
        history: >-
          William Crawford, Treasury secretary under Madison and Monroe, appears on the last fractional note to be
          issued. Collectors nickname it the Bob Hope note, for the portrait's resemblance to the comedian.
