id: bs-government
name: Bahamas Government
country: Bahamas
country_code: BS
region: Americas
years: [1919, 1968]
defunct: true
printed_names: [THE BAHAMAS GOVERNMENT]
languages: [en]
currencies:
  bsd: {code: BSD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  The colonial government issued notes through its commissioners of currency, in pounds and shillings at par with
  sterling and from 1966 in dollars. A monetary authority took over in 1968.
series:
  - id: bs-1936
    name: George VI series
    currency: pound
    years: [1936, 1952]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: George VI
      text:
        - THE BAHAMAS GOVERNMENT
        - THE CURRENCY NOTE ACT 1936
        - THESE NOTES ARE LEGAL TENDER
        - FOR THE PAYMENT OF ANY AMOUNT
        - COMMISSIONER OF CURRENCY
      numerals: [[0.04, 0.09, 0.09, 0.16], [0.86, 0.09, 0.09, 0.16], [0.04, 0.81, 0.08, 0.13], [0.87, 0.81, 0.08, 0.13]]
      name_at: [[0.19, 0.08, 0.61, 0.08]]
    serial: {masks: ['@/# ######', '######'], copies: 2, regions: [[0.14, 0.21, 0.19, 0.08], [0.49, 0.71, 0.19, 0.08]]}
    back:
      text: [THE BAHAMAS GOVERNMENT]
      numerals: [[0.7, 0.38, 0.16, 0.26]]
      name_at: [[0.28, 0.78, 0.44, 0.09]]
      words_at: [[0.32, 0.11, 0.36, 0.1]]
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: engraving}
    history: >-
      Notes issued under the currency act of 1936 show George VI and were equal to sterling. They served through the
      Second World War, when the king's brother, the Duke of Windsor, governed the colony. The only year on them is that
      of the act, so collectors date the printings by the signatures of the three commissioners.
    types:
      - id: bs-1936-0.2
        value: 0.2
        numeral: '4'
        label: 4 Shillings
        words: [FOUR SHILLINGS]
        pick: '9'
        estimates: {F: 25, XF: 120}
        front: {colors: [green], words_at: [[0.33, 0.23, 0.34, 0.14]]}
        back: {subject: The royal arms}
        history: >-
          Four shillings was an unusual value in the British Empire, but it was close to an American dollar when first
          adopted. The sailing ship at the left comes from the colony's seal, whose motto recalls the expulsion of the
          pirates.
      - id: bs-1936-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '10'
        estimates: {F: 80, XF: 400}
        front: {colors: [red, pink], words_at: [[0.33, 0.23, 0.34, 0.14]]}
        back: {subject: The royal arms}
        history: >-
          The red ten shillings sets the king opposite the sailing ship of the colony's seal. It wore out quickly in the
          humid climate, and fewer were kept than of the four shillings, so clean examples bring a premium.
      - id: bs-1936-1
        value: 1
        words: [ONE POUND]
        pick: '11'
        estimates: {F: 90, XF: 450}
        front: {colors: [black, gray], words_at: [[0.33, 0.23, 0.34, 0.14]]}
        back: {subject: The royal arms}
        history: >-
          The black pound was equal to a pound sterling and was a substantial sum for most islanders. Collectors of
          George VI's colonial notes seek it for the engraved ship and the portrait of the king in uniform.
      - id: bs-1936-5
        value: 5
        words: [FIVE POUNDS]
        pick: '12'
        rarity: scarce
        estimates: {F: 500, XF: 2200}
        front: {colors: [blue, purple], words_at: [[0.05, 0.33, 0.29, 0.27]]}
        back: {subject: The colony's seal}
        history: >-
          The highest value leaves out the ship and spells its worth in large letters at the left. Five pounds was far
          beyond everyday needs in the colony, so few were printed and fewer still were kept.
  - id: bs-1953
    name: Elizabeth II pound series
    currency: pound
    years: [1953, 1965]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Elizabeth II
      text:
        - THE BAHAMAS GOVERNMENT
        - THE CURRENCY NOTE ACT 1936
        - THESE NOTES ARE LEGAL TENDER
        - FOR THE PAYMENT OF ANY AMOUNT
        - COMMISSIONER OF CURRENCY
      numerals: [[0.04, 0.09, 0.09, 0.16], [0.86, 0.09, 0.09, 0.16], [0.04, 0.81, 0.08, 0.13], [0.87, 0.81, 0.08, 0.13]]
      name_at: [[0.19, 0.08, 0.61, 0.08]]
    serial: {masks: ['@/# ######', '######'], copies: 2, regions: [[0.14, 0.21, 0.19, 0.08], [0.49, 0.71, 0.19, 0.08]]}
    back:
      text: [THE BAHAMAS GOVERNMENT]
      numerals: [[0.7, 0.38, 0.16, 0.26]]
      name_at: [[0.28, 0.78, 0.44, 0.09]]
      words_at: [[0.32, 0.11, 0.36, 0.1]]
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: engraving}
    history: >-
      The young Queen replaced her father on the colony's notes in 1953, with little other change to the designs. They
      still cite the currency act of 1936 and carry no date of issue. These were the years in which air travel turned
      the islands into a year-round resort, and the dollar replaced the pound in 1966.
    types:
      - id: bs-1953-0.2
        value: 0.2
        numeral: '4'
        label: 4 Shillings
        words: [FOUR SHILLINGS]
        pick: '13'
        estimates: {F: 10, XF: 45, UNC: 130}
        front: {colors: [green], words_at: [[0.33, 0.23, 0.34, 0.14]]}
        back: {subject: The royal arms}
        history: >-
          The four shillings was the colony's smallest note and the one that tourists most often carried home. Its odd
          value and early portrait of the Queen make it popular, and several signature combinations can be collected.
      - id: bs-1953-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '14'
        estimates: {F: 25, XF: 130, UNC: 400}
        front: {colors: [red], words_at: [[0.33, 0.23, 0.34, 0.14]]}
        back: {subject: The royal arms}
        history: >-
          The ten shillings kept the red color of the George VI note. The value disappeared with the change to dollars
          in 1966, and collectors of the Queen's portraits find it harder to obtain than the four shillings.
      - id: bs-1953-1
        value: 1
        words: [ONE POUND]
        pick: '15'
        estimates: {F: 35, XF: 180, UNC: 600}
        front: {colors: [black, olive], words_at: [[0.33, 0.23, 0.34, 0.14]]}
        back: {subject: The royal arms}
        history: >-
          The last Bahamian pound shows the Queen opposite the sailing ship of the colony's seal. It was exchanged for a
          little under three dollars in 1966, which is why the new currency included a three-dollar note.
      - id: bs-1953-5
        value: 5
        words: [FIVE POUNDS]
        pick: '16'
        rarity: scarce
        estimates: {F: 250, XF: 1200}
        front: {colors: [blue, yellow], words_at: [[0.05, 0.33, 0.29, 0.27]]}
        back: {subject: The colony's seal}
        history: >-
          The five pounds was the highest note of the colony, with its value spelled in large letters in place of the
          ship. Most were handed in at the change to dollars, so it is the key to the set.
  - id: bs-1965
    name: First dollar series
    years: [1965, 1968]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    size: [156, 67]
    rarity: common
    front:
      subject: Elizabeth II
      text:
        - THE BAHAMAS GOVERNMENT
        - THE CURRENCY NOTE ACT 1965
        - THESE NOTES ARE LEGAL TENDER
        - FOR THE PAYMENT OF ANY AMOUNT
        - Minister for Finance
        - Commissioner of Currency
      numerals: [[0.07, 0.12, 0.1, 0.13], [0.87, 0.12, 0.1, 0.13], [0.02, 0.83, 0.08, 0.13], [0.89, 0.83, 0.08, 0.13]]
      name_at: [[0.26, 0.09, 0.5, 0.1]]
      words_at: [[0.38, 0.29, 0.23, 0.2]]
    back:
      text: [THE BAHAMAS GOVERNMENT]
      numerals: [[0.85, 0.12, 0.08, 0.13], [0.85, 0.7, 0.08, 0.13], [0.08, 0.7, 0.07, 0.13]]
      name_at: [[0.33, 0.07, 0.49, 0.1]]
      words_at: [[0.16, 0.14, 0.15, 0.14]]
    serial: {masks: ['@ ######'], copies: 2, regions: [[0.64, 0.21, 0.17, 0.1], [0.26, 0.74, 0.18, 0.11]]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Bahamas gave up the pound in 1966 for a dollar that suited its American visitors. The first notes carry the
      year of the currency act, 1965, and a young Queen at the left. Their backs show island scenes in many colors. The
      same designs were later issued under the names of the monetary authority and the central bank.
    types:
      - id: bs-1965-0.5
        value: 0.5
        numeral: 1/2
        label: ½ Dollar
        words: [FIFTY CENTS]
        pick: '17'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [purple]}
        back: {subject: A straw market}
        history: >-
          The half dollar was among the odd values chosen to ease the change from shillings. Its back shows a straw
          market, where hats and baskets were sold to visitors, and many of those visitors took the note home.
      - id: bs-1965-1
        value: 1
        words: [ONE DOLLAR]
        pick: '18'
        estimates: {VF: 6, UNC: 45}
        front: {colors: [green]}
        back: {subject: Fish in a sea garden}
        history: >-
          The first Bahamian dollar was worth seven shillings of the old money. The bright reef fish on its back made it
          a favorite souvenir, and collectors distinguish printings with two signatures from those with three.
      - id: bs-1965-3
        value: 3
        words: [THREE DOLLARS]
        pick: '19'
        estimates: {VF: 10, UNC: 45}
        front: {colors: [red]}
        back: {subject: Paradise Beach}
        history: >-
          Three dollars was close to one old pound, which explains a value that few countries have ever printed.
          Paradise Beach fills the back. Tourists kept the note as a curiosity, so it often survives in new condition.
      - id: bs-1965-5
        value: 5
        words: [FIVE DOLLARS]
        pick: '20'
        estimates: {VF: 25, UNC: 180}
        front: {colors: [green]}
        back: {subject: Government House in Nassau}
        history: >-
          The first five was green, like the one-dollar note, and was soon replaced by an orange version. Government
          House, with the statue of Columbus on its steps, is on the back. Collectors look for both colors.
      - id: bs-1965-5-orange
        value: 5
        words: [FIVE DOLLARS]
        pick: '21'
        estimates: {VF: 35, UNC: 300}
        front: {colors: [orange, pink]}
        back: {subject: Government House in Nassau}
        history: >-
          The five changed from green to orange, which set it clearly apart from the one-dollar note, and it has kept
          warm colors ever since. The back still shows Government House and the statue of Columbus.
      - id: bs-1965-10
        value: 10
        words: [TEN DOLLARS]
        pick: '22'
        rarity: scarce
        estimates: {VF: 70, UNC: 700}
        front: {colors: [blue]}
        back: {subject: Flamingos}
        history: >-
          The flamingos on the back breed in great numbers on Great Inagua and became the national bird. Ten dollars was
          too much for most visitors to keep, so this first printing is scarce in new condition.
      - id: bs-1965-20
        value: 20
        words: [TWENTY DOLLARS]
        pick: '23'
        rarity: scarce
        estimates: {VF: 180, UNC: 1500}
        front: {colors: [brown, olive]}
        back: {subject: A horse-drawn surrey}
        history: >-
          Fringed horse-drawn surreys like the one on the back have long carried visitors around old Nassau. The twenty
          circulated hard and was seldom saved, which makes clean examples of this first printing difficult to find.
      - id: bs-1965-50
        value: 50
        words: [FIFTY DOLLARS]
        pick: '24'
        rarity: rare
        estimates: {VF: 500, UNC: 3000}
        front: {colors: [brown, orange]}
        back: {subject: A produce market}
        history: >-
          A produce market fills the back of the first fifty. It was worth more than three times the highest note of the
          old pound series, and very few were kept once later printings had replaced it.
      - id: bs-1965-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: '25'
        rarity: rare
        estimates: {VF: 1000, UNC: 5000}
        front: {colors: [blue]}
        back: {subject: Deep-sea fishing}
        history: >-
          The highest value shows deep-sea fishing, a sport that brought wealthy Americans to the islands. It is among
          the most sought-after notes with the Queen's portrait, and collectors meet specimens more often than issued
          examples.
