id: us-military-payment-certificates
name: United States Armed Forces
country: United States
country_code: US
region: Americas
years: [1946, 1973]
printed_names: [MILITARY PAYMENT CERTIFICATE]
languages: [en]
currencies:
  usd: {code: USD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
military: true
all_denominations: [0.05, 0.1, 0.25, 0.5, 1, 5, 10, 20]
history: >-
  From 1946 to 1973 American forces abroad were paid in Military Payment Certificates, to keep dollars out of local
  black markets. Thirteen series were issued, each canceled without warning. None can be redeemed today.
series:
  - id: us-mpc-461
    name: Series 461
    years: [1946, 1947]
    calendar: none
    tender: withdrawn
    printer: tudor-press
    material: paper
    rarity: common
    military: true
    front:
      text: [MILITARY PAYMENT CERTIFICATE, SERIES 461, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]
      colors: [gray, blue]
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [A########A, A########], replacement: [A########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      After the Second World War, American soldiers were converting far more local currency into dollars than they had
      been paid, thanks to the black market. The Army answered in September 1946 with scrip that only authorized
      personnel could hold. This first series lasted under six months before it was canceled, without warning, in March
      1947.
    types:
      - id: us-mpc-461-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M1
        estimates: {F: 4, XF: 15, UNC: 50}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          The lowest value of the first series replaced the nickel in post exchanges from Germany to Japan. It was too
          small to bother converting, so many came home in wallets.
      - id: us-mpc-461-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M2
        estimates: {F: 4, XF: 15, UNC: 50}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          Ten cents of this plain, portrait-free scrip bought a snack or a drink on base. It is among the easiest early
          certificates to find, though seldom without folds.
      - id: us-mpc-461-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M3
        estimates: {F: 9, XF: 35, UNC: 120}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          The quarter shares its simple frame and Great Seal back with the other small values. Soldiers were likelier to
          turn it in, making it scarcer than the five and ten cents.
      - id: us-mpc-461-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M4
        estimates: {F: 10, XF: 40, UNC: 140}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          The half dollar was the largest of the small-format notes in the first series. Occupation troops spent it
          quickly, and collectors wait longest for this value in uncirculated condition.
      - id: us-mpc-461-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M5
        estimates: {F: 7, XF: 35, UNC: 130}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          The first military dollar is taller than the cent values but much shorter than a greenback. It was printed in
          large numbers, and circulated examples remain an affordable type note.
      - id: us-mpc-461-5
        value: 5
        words: [FIVE DOLLARS]
        size: [156, 66]
        pick: M6
        estimates: {F: 30, XF: 90, UNC: 250}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          Five dollars was real money to a private in 1946, and nearly all were exchanged on conversion day. Survivors
          often come from civilians who were left holding them illegally.
      - id: us-mpc-461-10
        value: 10
        words: [TEN DOLLARS]
        size: [156, 66]
        pick: M7
        estimates: {F: 25, XF: 80, UNC: 240}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          The ten was the top value and the workhorse of military paydays. Black-market holders could not redeem theirs,
          which is why it survives a little more often than the five.
  - id: us-mpc-471
    name: Series 471
    years: [1947, 1948]
    calendar: none
    tender: withdrawn
    printer: tudor-press
    material: paper
    rarity: common
    military: true
    front:
      text: [MILITARY PAYMENT CERTIFICATE, SERIES 471, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]
      colors: [red, blue]
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [B########B, B########], replacement: [B########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      The second series of military scrip arrived on 10 March 1947, on the first surprise conversion day. Bases were
      closed while troops swapped old certificates for new, and anything held by outsiders became worthless overnight.
      It kept the layout of Series 461 in new colors, and served the occupation forces for just over a year.
    types:
      - id: us-mpc-471-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M8
        estimates: {F: 6, XF: 22, UNC: 70}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          This five cents looks much like its predecessor, so the series number is the thing to check. It is the least
          expensive way to represent a generally difficult series.
      - id: us-mpc-471-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M9
        estimates: {F: 6, XF: 22, UNC: 70}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          The ten cents made change in canteens across occupied Europe and Asia. Most survivors were forgotten in
          pockets on conversion day, and replacement notes without a final letter are rare.
      - id: us-mpc-471-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M10
        estimates: {F: 12, XF: 50, UNC: 170}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          A short life and a thorough exchange left few of these quarters behind. With the Great Seal on its back, it is
          a modest-looking note that is hard to find crisp.
      - id: us-mpc-471-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M11
        estimates: {F: 16, XF: 65, UNC: 210}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          The half dollar is the scarcest of the four small values in this series. Collectors building a complete set of
          military scrip often settle for a well-used example.
      - id: us-mpc-471-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M12
        estimates: {F: 14, XF: 70, UNC: 260}
        front: {subject: The value in an ornamental frame}
        back: {subject: The Great Seal of the United States}
        history: >-
          The dollar is the highest value of Series 471 that most collectors can afford, since the five is a famous
          rarity. Uncirculated pieces bring a steep premium over worn ones.
  - id: us-mpc-472
    name: Series 472
    years: [1948, 1951]
    calendar: none
    tender: withdrawn
    printer: tudor-press
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 472, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [C########C, C########], replacement: [C########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Series 472 was in soldiers' pockets through the Berlin Airlift and the first year of the Korean War. Introduced in
      March 1948, it was the first fresh design for military scrip, with the Great Seal on the front. Like all such
      certificates it was lithographed instead of engraved, relying on sudden replacement to defeat counterfeiters.
    types:
      - id: us-mpc-472-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M15
        estimates: {F: 1.5, XF: 5, UNC: 15}
        front: {subject: The Great Seal of the United States}
        back: {subject: The Great Seal of the United States}
        history: >-
          This little five cents is one of the most common early certificates, and often turns up among Korean War
          keepsakes. Even uncirculated examples are within a beginner's budget.
      - id: us-mpc-472-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M16
        estimates: {F: 3, XF: 15, UNC: 55}
        front: {subject: The Great Seal of the United States}
        back: {subject: The Great Seal of the United States}
        history: >-
          The ten cents saw three years of hard use in snack bars and post exchanges. Worn ones are plentiful, but it is
          much scarcer than the five cents when new.
      - id: us-mpc-472-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M17
        estimates: {F: 7, XF: 35, UNC: 120}
        front: {subject: The Great Seal of the United States}
        back: {subject: The Great Seal of the United States}
        history: >-
          Quarters of this series went to Korea with the first American troops in 1950. Field conditions were hard on
          small paper notes, so most survivors are limp and stained.
      - id: us-mpc-472-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M18
        estimates: {F: 9, XF: 45, UNC: 150}
        front: {subject: The Great Seal of the United States}
        back: {subject: The Great Seal of the United States}
        history: >-
          The half dollar was worth the trouble of exchanging when the series ended in June 1951, and few were kept. It
          completes the four small values for set collectors.
      - id: us-mpc-472-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M19
        estimates: {F: 12, XF: 60, UNC: 230}
        front: {subject: The Great Seal of the United States}
        back: {subject: The Great Seal of the United States}
        history: >-
          The dollar was the everyday note of garrison life in Germany and Japan. It is readily found with heavy wear,
          while bright, unfolded examples are a real challenge.
      - id: us-mpc-472-10
        value: 10
        words: [TEN DOLLARS]
        size: [156, 66]
        pick: M21
        rarity: scarce
        estimates: {F: 90, XF: 450, UNC: 1800}
        front: {subject: The Great Seal of the United States}
        back: {subject: The Great Seal of the United States}
        history: >-
          The highest value of the series was a sizable part of a private's monthly pay. Almost all were redeemed, and
          collectors accept flaws in it that they would reject elsewhere.
  - id: us-mpc-481
    name: Series 481
    years: [1951, 1954]
    calendar: none
    tender: withdrawn
    printer: forbes
    material: paper
    rarity: common
    military: true
    front:
      text: [MILITARY PAYMENT CERTIFICATE, SERIES 481, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]
      colors: [blue, gray]
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [D########D, D########], replacement: [D########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Series 481 was the money of the Korean War, in use from June 1951 until May 1954 at American bases around the
      world. It was the first military scrip with pictures, borrowing classical figures in the manner of stock
      certificates. Several printings were needed, and specialists tell them apart by the placing of the sheet position
      number.
    types:
      - id: us-mpc-481-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M22
        estimates: {F: 1.5, XF: 5, UNC: 16}
        front:
          subject: A seated allegorical woman
          numerals: [[0.62, 0.68, 0.08, 0.17]]
          words_at: [[0.45, 0.42, 0.4, 0.11]]
          name_at: [[0.37, 0.04, 0.52, 0.08]]
        back: {subject: The Great Seal of the United States}
        serial:
          masks: [D########D, D########]
          replacement: [D########]
          copies: 1
          regions: [[0.49, 0.25, 0.33, 0.11]]
        history: >-
          A seated allegorical woman decorates this five cents, one of the commonest souvenirs of service in Korea.
          Veterans often tucked one into a letter or a photograph album.
      - id: us-mpc-481-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M23
        estimates: {F: 1.5, XF: 7, UNC: 22}
        front:
          subject: A seated allegorical woman
          numerals: [[0.6, 0.68, 0.12, 0.17]]
          words_at: [[0.45, 0.42, 0.4, 0.11]]
          name_at: [[0.37, 0.04, 0.52, 0.08]]
        back: {subject: The Great Seal of the United States}
        serial:
          masks: [D########D, D########]
          replacement: [D########]
          copies: 1
          regions: [[0.49, 0.25, 0.33, 0.11]]
        history: >-
          The ten cents repeats the seated figure of the other small values, with the Great Seal on the back. It is easy
          to find, and replacements are the collector's prize.
      - id: us-mpc-481-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M24
        estimates: {F: 4, XF: 15, UNC: 45}
        front:
          subject: A seated allegorical woman
          numerals: [[0.6, 0.68, 0.12, 0.17]]
          words_at: [[0.45, 0.42, 0.4, 0.11]]
          name_at: [[0.37, 0.04, 0.52, 0.08]]
        back: {subject: The Great Seal of the United States}
        serial:
          masks: [D########D, D########]
          replacement: [D########]
          copies: 1
          regions: [[0.49, 0.25, 0.33, 0.11]]
        history: >-
          Because American coins were kept out of military stores abroad, this paper quarter did their work. It costs a
          little more than the lower values, especially with bright color.
      - id: us-mpc-481-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M25
        estimates: {F: 7, XF: 30, UNC: 110}
        front:
          subject: A seated allegorical woman
          numerals: [[0.6, 0.68, 0.12, 0.17]]
          words_at: [[0.45, 0.42, 0.4, 0.11]]
          name_at: [[0.37, 0.04, 0.52, 0.08]]
        back: {subject: The Great Seal of the United States}
        serial:
          masks: [D########D, D########]
          replacement: [D########]
          copies: 1
          regions: [[0.49, 0.25, 0.33, 0.11]]
        history: >-
          Fewer half dollars were kept as mementos than nickels and dimes, since they were worth exchanging. This is the
          hardest of the four small notes to find uncirculated.
      - id: us-mpc-481-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M26
        estimates: {F: 10, XF: 45, UNC: 180}
        front: {subject: Allegorical women}
        back: {subject: The Great Seal of the United States}
        history: >-
          Allegorical women decorate the dollar, which was paid out by the million in Korea and Japan. Most survivors
          show heavy wear, so condition makes a large difference to the price.
      - id: us-mpc-481-10
        value: 10
        words: [TEN DOLLARS]
        size: [156, 66]
        pick: M28
        rarity: scarce
        estimates: {F: 70, XF: 300, UNC: 1000}
        front: {subject: An allegorical figure}
        back: {subject: The Great Seal of the United States}
        history: >-
          The ten was the payday note of the Korean War. Many of those that exist today were stranded in local hands
          when the series was canceled.
  - id: us-mpc-521
    name: Series 521
    years: [1954, 1958]
    calendar: none
    tender: withdrawn
    printer: forbes
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 521, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [E########E, E########], replacement: [E########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Introduced in May 1954, Series 521 served the large peacetime garrisons of the early Cold War, from Iceland to the
      Philippines. It broke with the sober earlier scrip by giving each value its own bright color scheme and adding
      portraits of women. Many collectors consider its dollar values among the most attractive of all military money.
    types:
      - id: us-mpc-521-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M29
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: A woman in a helmet, colors: [blue, yellow]}
        back: {subject: A woman}
        history: >-
          A helmeted woman appears on the five cents, the most available note of the series. Its vivid lithography makes
          it a popular and inexpensive introduction to military scrip.
      - id: us-mpc-521-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M30
        estimates: {F: 2, XF: 8, UNC: 24}
        front: {subject: A woman in a helmet, colors: [purple, green]}
        back: {subject: A woman}
        history: >-
          The ten cents uses the same helmeted head as the five in a different ink, so that a cashier could sort them at
          a glance. Crisp examples are still affordable.
      - id: us-mpc-521-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M31
        estimates: {F: 5, XF: 18, UNC: 50}
        front: {subject: A woman in a helmet, colors: [brown, blue]}
        back: {subject: A woman}
        history: >-
          This quarter circulated for four years in clubs and commissaries overseas. It is noticeably less common than
          the two lowest values, and collectors look for unfaded background tints.
      - id: us-mpc-521-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M32
        estimates: {F: 8, XF: 30, UNC: 90}
        front: {subject: A woman in a helmet, colors: [green]}
        back: {subject: A woman}
        history: >-
          The half dollar completes the four small helmeted notes. Soldiers seldom left one unexchanged on conversion
          day in May 1958, so it is the costliest of the group.
      - id: us-mpc-521-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M33
        estimates: {F: 9, XF: 40, UNC: 140}
        front: {subject: Liberty}
        back: {subject: A woman}
        history: >-
          A head of Liberty marks the dollar, the only larger note of this series that is easily found. The five and ten
          cost hundreds, so most type collections stop here.
  - id: us-mpc-541
    name: Series 541
    years: [1958, 1961]
    calendar: none
    tender: withdrawn
    printer: tudor-press
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 541, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [F########F, F########], replacement: [F########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Series 541 replaced its predecessor on 27 May 1958 and ran for three years, as the use of military scrip was being
      wound down in Europe. It is known for bold, contrasting colors and classical female heads. The small values are
      common, while the five-dollar note is one of the great rarities of the field.
    types:
      - id: us-mpc-541-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M36
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front: {subject: A woman with a wreath, colors: [purple]}
        back: {subject: A woman with a wreath}
        history: >-
          A woman wearing a wreath appears on both sides of this five cents. Quantities survived unused, making it one
          of the cheapest certificates of the 1950s in new condition.
      - id: us-mpc-541-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M37
        estimates: {F: 3, XF: 9, UNC: 25}
        front: {subject: A woman with a wreath, colors: [green]}
        back: {subject: A woman with a wreath}
        history: >-
          The ten cents shares the wreathed portrait of the other small values. Replacement notes, which lack the last
          serial letter, are found more often here than in most series.
      - id: us-mpc-541-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M38
        estimates: {F: 5, XF: 16, UNC: 45}
        front: {subject: A woman with a wreath, colors: [blue]}
        back: {subject: A woman with a wreath}
        history: >-
          The quarter passed through base stores in Japan, Korea and other postings at the end of the 1950s. Collectors
          favor examples whose strong colors have not been washed out.
      - id: us-mpc-541-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M39
        estimates: {F: 10, XF: 40, UNC: 120}
        front: {subject: A woman with a wreath}
        back: {subject: A woman with a wreath}
        history: >-
          The half dollar is the key to the small values of this series. Few were carried home, and a well-centered
          uncirculated example takes some patience to find.
      - id: us-mpc-541-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M40
        estimates: {F: 25, XF: 100, UNC: 330}
        front: {subject: A woman}
        back: {subject: An allegorical woman}
        history: >-
          The dollar pairs a woman's portrait with an allegorical figure on the back. With fewer troops being paid in
          scrip, it is much scarcer than the dollars of earlier series.
  - id: us-mpc-591
    name: Series 591
    years: [1961, 1964]
    calendar: none
    tender: withdrawn
    printer: forbes
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 591, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [G########G, G########], replacement: [G########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      By May 1961, when Series 591 appeared, military scrip had been dropped in most of Europe and was used mainly in
      Japan, Korea and the Philippines. Print runs were accordingly small. It was the last series made by a private
      contractor, and its short life and narrow use make it one of the harder sets to finish.
    types:
      - id: us-mpc-591-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M43
        estimates: {F: 3, XF: 12, UNC: 45}
        front: {subject: The head of the Statue of Liberty, colors: [purple]}
        history: >-
          The head of the Statue of Liberty made its first appearance on military scrip with this series. The five cents
          is the easiest value to find, though far from plentiful.
      - id: us-mpc-591-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M44
        estimates: {F: 4, XF: 16, UNC: 55}
        front: {subject: The head of the Statue of Liberty, colors: [blue]}
        history: >-
          Liberty's crowned head fills one end of the ten cents. It served a shrinking number of bases for under three
          years, and most survivors have been well handled.
      - id: us-mpc-591-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M45
        estimates: {F: 15, XF: 50, UNC: 140}
        front: {subject: The head of the Statue of Liberty, colors: [green]}
        history: >-
          The quarter is surprisingly scarce for so small a value, as few were printed and fewer kept. It is easily
          confused with the Liberty design of Series 611.
      - id: us-mpc-591-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M46
        estimates: {F: 25, XF: 80, UNC: 240}
        front: {subject: The head of the Statue of Liberty, colors: [brown]}
        history: >-
          This Liberty half dollar is among the most difficult fractional certificates of any series. Even circulated
          examples find ready buyers among collectors working toward a full set.
      - id: us-mpc-591-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M47
        estimates: {F: 25, XF: 90, UNC: 300}
        front: {subject: A woman}
        history: >-
          A woman's portrait takes Liberty's place on the dollar. It is the highest value of this series that appears
          for sale with any regularity, and is scarce uncirculated.
  - id: us-mpc-611
    name: Series 611
    years: [1964, 1969]
    calendar: none
    tender: withdrawn
    printer: bep
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 611, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [H########H, H########], replacement: [H########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Series 611 was the first military scrip printed by the Bureau of Engraving and Printing itself. It entered use in
      January 1964 and served for five years in Japan, Korea and Libya, while troops in Vietnam were given separate
      series. An unusual number of its replacement notes survive, which makes it a good place to find one.
    types:
      - id: us-mpc-611-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M50
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front: {subject: The head of the Statue of Liberty, colors: [blue]}
        history: >-
          Liberty's head appears on the five cents, a common memento of a tour in Korea or Japan. Check the serial,
          because a missing final letter marks a replacement.
      - id: us-mpc-611-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M51
        estimates: {F: 2, XF: 7, UNC: 20}
        front: {subject: The head of the Statue of Liberty, colors: [green]}
        history: >-
          The ten cents carries the Statue of Liberty's head over a fine tinted ground. Five years of use left plenty of
          worn ones, and crisp notes are still reasonable.
      - id: us-mpc-611-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M52
        estimates: {F: 4, XF: 14, UNC: 40}
        front: {subject: The head of the Statue of Liberty}
        history: >-
          This Liberty quarter stood in for coins at base stores and clubs during the later 1960s. It is a step scarcer
          than the two lower values in every grade.
      - id: us-mpc-611-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M53
        estimates: {F: 7, XF: 28, UNC: 90}
        front: {subject: The head of the Statue of Liberty}
        history: >-
          The half dollar is the least common of the four Liberty notes in the series. Most were handed in when it was
          withdrawn in April 1969.
      - id: us-mpc-611-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M54
        estimates: {F: 7, XF: 25, UNC: 90}
        front: {subject: A woman with a tiara}
        history: >-
          A woman in a tiara appears on the dollar, whose design was later reused for Series 651. It is one of the more
          obtainable dollar values as a replacement note.
  - id: us-mpc-641
    name: Series 641
    years: [1965, 1968]
    calendar: none
    tender: withdrawn
    printer: bep
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 641, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [J########J, J########], replacement: [J########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Series 641 was the first scrip of the Vietnam War, introduced on 31 August 1965 as American combat troops poured
      in. It was meant to keep greenbacks off the Saigon black market, but was soon traded there itself. When it was
      canceled in October 1968, Vietnamese shopkeepers and workers were left holding worthless paper.
    types:
      - id: us-mpc-641-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M57
        estimates: {F: 1, XF: 2.5, UNC: 7}
        front: {subject: A woman, colors: [purple, blue]}
        back: {subject: An eagle}
        history: >-
          A woman's portrait and an eagle decorate the five cents, which came home with countless veterans. It is one of
          the most common of all military certificates.
      - id: us-mpc-641-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M58
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: A woman, colors: [green]}
        back: {subject: An eagle}
        history: >-
          The green ten cents made change in post exchanges from Da Nang to the Mekong Delta. Humidity ruined many, but
          enough were saved new to keep it inexpensive.
      - id: us-mpc-641-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M59
        estimates: {F: 1.5, XF: 5, UNC: 15}
        front: {subject: A woman, colors: [red]}
        back: {subject: An eagle}
        history: >-
          The red quarter shares its portrait and eagle with the other small values. Notes like it prompted the troops'
          nickname of funny money, and it remains easy to find.
      - id: us-mpc-641-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M60
        estimates: {F: 2, XF: 8, UNC: 24}
        front: {subject: A woman, colors: [orange]}
        back: {subject: An eagle}
        history: >-
          The half dollar is the least common of the four small notes in this series, though still affordable.
          Collectors often buy the group together as a Vietnam set.
      - id: us-mpc-641-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M61
        estimates: {F: 3, XF: 12, UNC: 38}
        front: {subject: A woman, colors: [red, pink]}
        back: {subject: An ornamental design}
        history: >-
          The dollar was the everyday note of the American buildup, spent in clubs, laundries and barbershops. Soft,
          stained examples are plentiful, while crisp ones bring several times as much.
      - id: us-mpc-641-5
        value: 5
        words: [FIVE DOLLARS]
        size: [136, 66]
        pick: M62
        estimates: {F: 20, XF: 65, UNC: 190}
        front: {subject: A woman, colors: [green]}
        back: {subject: A woman}
        history: >-
          Women's portraits appear on both sides of the five. Soldiers rarely kept so much as a souvenir, and it is
          harder to find in high grade than the ten.
      - id: us-mpc-641-10
        value: 10
        words: [TEN DOLLARS]
        size: [156, 66]
        pick: M63
        estimates: {F: 14, XF: 55, UNC: 190}
        front:
          subject: A woman
          numerals:
            - [0.03, 0.06, 0.09, 0.17]
            - [0.89, 0.06, 0.09, 0.17]
            - [0.03, 0.77, 0.09, 0.17]
            - [0.89, 0.77, 0.09, 0.17]
            - [0.2, 0.34, 0.12, 0.22]
            - [0.69, 0.34, 0.12, 0.22]
          name_at: [[0.29, 0.85, 0.43, 0.06]]
          colors: [brown, orange]
        back: {subject: A head of Liberty, numerals: [top-left, top-right, bottom-left, bottom-right]}
        serial:
          masks: [J########J, J########]
          replacement: [J########]
          copies: 2
          regions: [[0.63, 0.15, 0.23, 0.1], [0.15, 0.74, 0.24, 0.1]]
        history: >-
          The ten was the highest value and the one most hoarded by Vietnamese civilians, who could not convert it.
          Their lost savings are the source of many examples sold today.
  - id: us-mpc-651
    name: Series 651
    years: [1969, 1973]
    calendar: none
    tender: withdrawn
    printer: bep
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 651, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [A########A, A########], replacement: [A########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Series 651 replaced Series 611 in April 1969 in Japan, Libya and Korea, and was not used in Vietnam. It recycled
      earlier designs with a figure of a Minuteman added to the front. When it was withdrawn in Korea in November 1973,
      the twenty-seven-year history of Military Payment Certificates came to an end.
    types:
      - id: us-mpc-651-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        estimates: {F: 5, XF: 16, UNC: 45}
        front: {subject: A woman and a Minuteman, colors: [green]}
        history: >-
          The dollar is the only value of the Minuteman series that is easy to obtain. Most saw service in Korea, and
          collectors want it as the last scrip in use.
      - id: us-mpc-651-5
        value: 5
        words: [FIVE DOLLARS]
        size: [136, 66]
        estimates: {F: 35, XF: 80, UNC: 190}
        front: {subject: A woman and a Minuteman}
        back: {subject: A woman}
        history: >-
          The five adds the Minuteman to a design with women's portraits on both sides. A smaller force used it than
          served in Vietnam, so comparatively few were brought home.
      - id: us-mpc-651-10
        value: 10
        words: [TEN DOLLARS]
        size: [156, 66]
        estimates: {F: 35, XF: 90, UNC: 240}
        front:
          subject: A woman and a Minuteman
          numerals:
            - [0.03, 0.06, 0.09, 0.17]
            - [0.89, 0.06, 0.09, 0.17]
            - [0.03, 0.77, 0.09, 0.17]
            - [0.89, 0.77, 0.09, 0.17]
            - [0.2, 0.34, 0.12, 0.22]
            - [0.69, 0.34, 0.12, 0.22]
          name_at: [[0.29, 0.85, 0.43, 0.06]]
        back: {subject: A head of Liberty, numerals: [top-left, top-right, bottom-left, bottom-right]}
        serial:
          masks: [A########A, A########]
          replacement: [A########]
          copies: 2
          regions: [[0.63, 0.15, 0.23, 0.1], [0.15, 0.74, 0.24, 0.1]]
        history: >-
          The ten was the highest value of the series and closely resembles the Vietnam ten of Series 641. The Minuteman
          and the series number tell this scarcer note apart.
  - id: us-mpc-661
    name: Series 661
    years: [1968, 1969]
    calendar: none
    tender: withdrawn
    printer: bep
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 661, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [B########B, B########], replacement: [B########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Series 661 was sprung on the forces in Vietnam on 21 October 1968, with bases sealed for the day while the old
      scrip was exchanged. It lasted less than ten months, at the peak of American troop strength. This was the first
      series to include a twenty-dollar note, and the last built around portraits of women alone.
    types:
      - id: us-mpc-661-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M64
        estimates: {F: 1, XF: 2.5, UNC: 7}
        front: {subject: A woman, colors: [green, purple]}
        history: >-
          A woman's portrait appears on this five cents, which bought very little even at the post exchange. Many were
          kept new, and it is among the cheapest Vietnam certificates.
      - id: us-mpc-661-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M65
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A woman, colors: [blue, purple]}
        history: >-
          The ten cents repeats the portrait of the five in different inks. Its short time in circulation means that a
          good share of survivors are still bright and crisp.
      - id: us-mpc-661-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M66
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: A woman, colors: [brown, orange]}
        history: >-
          The quarter did the work of a coin for half a million Americans in Vietnam. It is a little harder to find than
          the two lowest values, but remains inexpensive.
      - id: us-mpc-661-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M67
        estimates: {F: 3, XF: 9, UNC: 24}
        front: {subject: A woman, colors: [red]}
        history: >-
          The half dollar completes the small values of the series. Most were exchanged in August 1969, and replacement
          notes without the final serial letter are keenly sought.
      - id: us-mpc-661-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M68
        estimates: {F: 3, XF: 10, UNC: 28}
        front: {subject: A woman, colors: [blue]}
        back: {subject: A mountain landscape}
        history: >-
          The dollar has a peaceful mountain scene with fir trees and water on its back, far removed from the places
          where it was spent. It is a popular, affordable type.
      - id: us-mpc-661-5
        value: 5
        words: [FIVE DOLLARS]
        size: [136, 66]
        pick: M69
        estimates: {F: 3, XF: 7, UNC: 16}
        front:
          subject: A woman
          numerals:
            - [0.04, 0.05, 0.08, 0.18]
            - [0.86, 0.05, 0.08, 0.18]
            - [0.04, 0.77, 0.08, 0.18]
            - [0.86, 0.77, 0.08, 0.18]
          words_at: [[0.68, 0.35, 0.14, 0.09], [0.62, 0.51, 0.28, 0.12]]
          name_at: [[0.21, 0.83, 0.46, 0.06]]
          colors: [brown, red]
        back: {subject: A girl, numerals: [top-left, top-right, bottom-left, bottom-right]}
        serial:
          masks: [B########B, B########]
          replacement: [B########]
          copies: 2
          regions: [[0.58, 0.15, 0.27, 0.1], [0.04, 0.68, 0.28, 0.1]]
        history: >-
          Unusually for a high value, this five is common in new condition, because a large quantity survived unspent.
          It is the cheapest way to own a larger military certificate.
      - id: us-mpc-661-10
        value: 10
        words: [TEN DOLLARS]
        size: [156, 66]
        pick: M70
        rarity: scarce
        estimates: {F: 150, XF: 400, UNC: 900}
        front: {subject: An allegorical woman, colors: [red, orange]}
        back: {subject: A woman}
        history: >-
          An allegorical woman appears on the ten, which was almost entirely redeemed at the end of its brief life. It
          is among the scarcest regular notes of the Vietnam years.
      - id: us-mpc-661-20
        value: 20
        words: [TWENTY DOLLARS]
        size: [156, 66]
        pick: M71
        rarity: scarce
        estimates: {F: 110, XF: 300, UNC: 700}
        front: {subject: A woman}
        back: {subject: An allegorical woman}
        history: >-
          This was the first twenty in military scrip, added as pay and troop numbers rose. Few servicemen could spare
          one as a keepsake, and it is scarce in every grade.
  - id: us-mpc-681
    name: Series 681
    years: [1969, 1970]
    calendar: none
    tender: withdrawn
    printer: bep
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 681, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [C########C, C########], replacement: [C########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Series 681 went into use in Vietnam on 11 August 1969, three weeks after the first Moon landing. It is the only
      military scrip to picture the armed forces themselves, with servicemen, ships, aircraft and armor in place of
      allegorical women. That subject matter makes it the favorite of veterans. It was withdrawn in October 1970.
    types:
      - id: us-mpc-681-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M75
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A submarine, colors: [green, blue]}
        back: {subject: An astronaut on a spacewalk}
        history: >-
          A nuclear submarine cruises on the front, and Ed White makes the first American spacewalk on the back. Space
          collectors compete with military ones for this inexpensive note.
      - id: us-mpc-681-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M76
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: A submarine, colors: [purple]}
        back: {subject: An astronaut on a spacewalk}
        history: >-
          The ten cents pairs a surfaced submarine with an astronaut floating outside Gemini 4 in 1965. It is common,
          and often found in the effects of Vietnam veterans.
      - id: us-mpc-681-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M77
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: A submarine, colors: [red, blue]}
        back: {subject: An astronaut on a spacewalk}
        history: >-
          The quarter carries the submarine and spacewalk of the other small values in its own colors. It is somewhat
          less common than the five and ten cents when crisp.
      - id: us-mpc-681-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M78
        estimates: {F: 3, XF: 9, UNC: 22}
        front: {subject: A submarine, colors: [brown, blue]}
        back: {subject: An astronaut on a spacewalk}
        history: >-
          The half dollar is the highest of the four submarine notes. Collectors like to frame the group with two
          showing the front and two the spacewalking astronaut.
      - id: us-mpc-681-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M79
        estimates: {F: 3, XF: 10, UNC: 26}
        front:
          subject: An Air Force pilot
          numerals:
            - [0.06, 0.07, 0.06, 0.19]
            - [0.89, 0.07, 0.06, 0.19]
            - [0.06, 0.74, 0.06, 0.19]
            - [0.89, 0.74, 0.06, 0.19]
          words_at: [[0.4, 0.74, 0.2, 0.06]]
          name_at: [[0.17, 0.09, 0.66, 0.07]]
          colors: [purple]
        back: {subject: F-100 Super Sabres in formation, numerals: [top-left, bottom-right]}
        serial:
          masks: [C########C, C########]
          replacement: [C########]
          copies: 1
          regions: [[0.13, 0.44, 0.33, 0.1]]
        history: >-
          An Air Force pilot appears on the dollar, with four F-100 Super Sabres flying in formation on the back. It is
          among the most popular of all military certificates.
      - id: us-mpc-681-5
        value: 5
        words: [FIVE DOLLARS]
        size: [136, 66]
        pick: M80
        estimates: {F: 6, XF: 18, UNC: 48}
        front: {subject: A sailor, colors: [purple, green]}
        back: {subject: An eagle}
        history: >-
          The five honors the Navy with a sailor's portrait, backed by an eagle. Enough survived to make it affordable,
          which is unusual for the higher values of military scrip.
      - id: us-mpc-681-10
        value: 10
        words: [TEN DOLLARS]
        size: [156, 66]
        pick: M81
        estimates: {F: 20, XF: 65, UNC: 190}
        front: {subject: A soldier, colors: [teal, gray]}
        back: {subject: A tank}
        history: >-
          The Army has the ten, with a soldier on the front and a tank on the back. Heavy use on paydays left most
          examples worn, and crisp ones are scarce.
      - id: us-mpc-681-20
        value: 20
        words: [TWENTY DOLLARS]
        size: [156, 66]
        pick: M82
        estimates: {F: 20, XF: 60, UNC: 170}
        front: {subject: A soldier, colors: [brown, pink]}
        back: {subject: A B-52 bomber}
        history: >-
          A soldier faces out from the twenty, and a B-52 bomber, the emblem of the air war, fills the back. It is the
          most available of the three military twenties.
  - id: us-mpc-692
    name: Series 692
    years: [1970, 1973]
    calendar: none
    tender: withdrawn
    printer: bep
    material: paper
    rarity: common
    military: true
    front: {text: [MILITARY PAYMENT CERTIFICATE, SERIES 692, FOR USE ONLY IN UNITED STATES MILITARY ESTABLISHMENTS]}
    back: {text: [MILITARY PAYMENT CERTIFICATE, IN ACCORDANCE WITH APPLICABLE RULES AND REGULATIONS]}
    serial: {masks: [E########E, E########], replacement: [E########], copies: 1}
    features:
      - {id: planchettes}
      - {id: underprint}
    history: >-
      Series 692 was the last military scrip issued in Vietnam, in use from October 1970 until the final combat troops
      left in March 1973. Its designs look back to the American West and to nineteenth-century bank note engravings. The
      cent values were withdrawn early, in 1971, when ordinary coins were allowed back into base stores.
    types:
      - id: us-mpc-692-5c
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        size: [110, 55]
        pick: M91
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: A seated classical figure, colors: [brown, red]}
        back: {subject: An eagle}
        history: >-
          A seated classical figure appears on the last five-cent certificate used in Vietnam, with an eagle on the
          back. It circulated for only eight months, and many remain crisp.
      - id: us-mpc-692-10c
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        size: [110, 55]
        pick: M92
        estimates: {F: 1.5, XF: 4, UNC: 11}
        front: {subject: A seated classical figure, colors: [green, blue]}
        back: {subject: An eagle}
        history: >-
          The ten cents shares the seated figure and eagle of the other small values. It was a common pocket souvenir
          for troops going home during the American withdrawal.
      - id: us-mpc-692-25c
        value: 0.25
        numeral: '25'
        label: 25 Cents
        words: [TWENTY FIVE CENTS]
        size: [110, 55]
        pick: M93
        estimates: {F: 3, XF: 9, UNC: 24}
        front: {subject: A seated classical figure, colors: [blue, yellow]}
        back: {subject: An eagle}
        history: >-
          This was the final paper quarter of the war, replaced by real coins in June 1971. It is less often seen than
          the two lower values of the series.
      - id: us-mpc-692-50c
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        size: [110, 55]
        pick: M94
        estimates: {F: 4, XF: 13, UNC: 34}
        front: {subject: A seated classical figure, colors: [purple, yellow]}
        back: {subject: An eagle}
        history: >-
          The half dollar had a brief life and a modest printing, making it the hardest small value of the last Vietnam
          series. Bright examples are popular with set builders.
      - id: us-mpc-692-1
        value: 1
        words: [ONE DOLLAR]
        size: [112, 66]
        pick: M95
        estimates: {F: 6, XF: 18, UNC: 48}
        front: {subject: A woman, colors: [teal]}
        back: {subject: A bison}
        history: >-
          An American bison stands on the back of the dollar, recalling the famous ten-dollar note of 1901. That picture
          gives it an audience well beyond collectors of military money.
      - id: us-mpc-692-5
        value: 5
        words: [FIVE DOLLARS]
        size: [136, 66]
        pick: M96
        estimates: {F: 55, XF: 140, UNC: 330}
        front: {subject: A woman, colors: [brown, orange]}
        back: {subject: A family of elk}
        history: >-
          A woman's portrait is backed by a group of elk. By the time that this five was issued the American force was
          shrinking fast, and few were kept.
      - id: us-mpc-692-10
        value: 10
        words: [TEN DOLLARS]
        size: [156, 66]
        pick: M97
        rarity: scarce
        estimates: {F: 100, XF: 260, UNC: 600}
        front: {subject: Hollow Horn Bear, colors: [blue, pink]}
        back: {subject: An eagle}
        history: >-
          Hollow Horn Bear, a Brulé Lakota leader who also appeared on a postage stamp, dominates the ten. His portrait
          and the note's scarcity make it one of the most wanted certificates.
      - id: us-mpc-692-20
        value: 20
        words: [TWENTY DOLLARS]
        size: [156, 66]
        pick: M98
        rarity: scarce
        estimates: {F: 90, XF: 230, UNC: 550}
        front:
          subject: Chief Ouray
          numerals: [[0.05, 0.07, 0.19, 0.14], [0.77, 0.07, 0.18, 0.14], [0.09, 0.28, 0.18, 0.13]]
          colors: [purple, orange]
        back: {subject: A hydroelectric dam, numerals: [top-left, top-right, bottom]}
        serial:
          masks: [E########E, E########]
          replacement: [E########]
          copies: 1
          regions: [[0.71, 0.28, 0.25, 0.12], [0.09, 0.68, 0.26, 0.12]]
        history: >-
          Ouray, the Ute leader who negotiated with Washington over his people's Colorado lands, appears on the last
          military twenty, with a dam on the back. It is a showpiece of the series.
