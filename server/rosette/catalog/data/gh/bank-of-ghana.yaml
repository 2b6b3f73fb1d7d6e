id: gh-bank-of-ghana
name: Bank of Ghana
country: Ghana
country_code: GH
region: Africa
years: [1958, null]
printed_names: [BANK OF GHANA]
languages: [en]
currencies:
  ghs: {code: GHS, unit: Cedi, plural: Cedis, printed: [CEDI, CEDIS, GHANA CEDIS]}
  ghc: {code: GHC, unit: Cedi, plural: Cedis, printed: [CEDI, CEDIS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  The Bank of Ghana was founded two days before independence in 1957. The cedi, named after the cowrie shell once used
  as money, replaced the pound in 1965 and lost four zeros in 2007.
series:
  - id: gh-1958
    name: Ghana pounds
    currency: pound
    years: [1958, 1963]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: The Bank of Ghana building, text: [BANK OF GHANA]}
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      Ghana was the first of Britain's West African colonies to have its own money, introduced in July 1958 at par with
      sterling. The country began independence with large reserves saved from cocoa, and spent them within a few years
      on dams, factories and schools. The notes show the new central bank in Accra and were replaced by the cedi in
      1965.
    types:
      - id: gh-1958-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '1'
        estimates: {VF: 10, UNC: 50}
        front: {colors: [green, brown]}
        history: >-
          The smallest of the first notes was worth half a pound. It took over from the ten shillings of the West
          African Currency Board, which Ghana had shared with Nigeria, Sierra Leone and the Gambia.
      - id: gh-1958-1
        value: 1
        words: [ONE POUND]
        years: [1958, 1962]
        pick: '2'
        estimates: {VF: 6, UNC: 30}
        front: {colors: [red, brown]}
        back: {subject: Cocoa pods}
        history: >-
          Heaped cocoa pods show where the money came from, for Ghana then grew about a third of the world's crop. The
          pound is the easiest note of the series to find today.
      - id: gh-1958-5
        value: 5
        words: [FIVE POUNDS]
        years: [1958, 1962]
        rarity: scarce
        pick: '3'
        estimates: {VF: 30, UNC: 150}
        front: {colors: [purple, orange]}
        back: {subject: Cargo ships and logs}
        history: >-
          Logs wait to be loaded onto ships, representing the timber trade of the western forests. Five pounds was the
          highest value in everyday use, and few were kept after the change of currency.
  - id: gh-1965
    name: Nkrumah cedis
    currency: ghc
    years: [1965, 1967]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: Kwame Nkrumah
      text:
        - BANK OF GHANA
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER IN GHANA FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
    serial: {masks: ['@ ######', '@ # ######']}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      The first cedi, worth eight shillings and fourpence, came out in July 1965 with President Kwame Nkrumah on every
      ordinary note. Seven months later the army overthrew him while he was on his way to Hanoi. The new rulers wanted
      his face off the money, and replaced the whole issue in February 1967 with a new cedi of a different value.
    types:
      - id: gh-1965-1
        value: 1
        words: [ONE CEDI]
        pick: '5'
        estimates: {VF: 4, UNC: 15}
        front:
          colors: [blue]
          numerals: [[0.83, 0.62, 0.07, 0.13], [0.04, 0.76, 0.07, 0.14]]
          name_at: [[0.08, 0.09, 0.59, 0.1]]
          words_at: [[0.38, 0.47, 0.33, 0.11]]
        back: {subject: The Bank of Ghana building}
        serial: {masks: ['@ ######', '@ # ######'], copies: 2, regions: [[0.08, 0.25, 0.17, 0.08], [0.75, 0.78, 0.17, 0.09]]}
        history: >-
          The cedi took its name from the Akan word for a cowrie shell. It was set at one hundred old pence, so that a
          penny became exactly one pesewa and small prices needed no conversion.
      - id: gh-1965-5
        value: 5
        words: [FIVE CEDIS]
        pick: '6'
        estimates: {VF: 6, UNC: 25}
        front:
          colors: [brown]
          numerals: [[0.06, 0.12, 0.11, 0.16], [0.81, 0.55, 0.12, 0.15]]
          name_at: [[0.28, 0.1, 0.45, 0.1]]
          words_at: [[0.35, 0.44, 0.3, 0.11]]
        back: {subject: Parliament House in Accra}
        serial: {masks: ['@ ######', '@ # ######'], copies: 2, regions: [[0.06, 0.26, 0.17, 0.09], [0.79, 0.79, 0.17, 0.08]]}
        history: >-
          The old Parliament House appears on the back, though by 1965 Nkrumah had made Ghana a one-party state. That
          year's members were declared elected without any vote being held.
      - id: gh-1965-10
        value: 10
        words: [TEN CEDIS]
        pick: '7'
        estimates: {VF: 10, UNC: 45}
        front:
          colors: [green]
          numerals: [[0.77, 0.14, 0.11, 0.1], [0.09, 0.63, 0.11, 0.09]]
          name_at: [[0.3, 0.22, 0.41, 0.1]]
          words_at: [[0.34, 0.41, 0.33, 0.12]]
        back: {subject: Independence Square}
        serial: {masks: ['@ ######', '@ # ######'], copies: 2, regions: [[0.75, 0.23, 0.16, 0.08], [0.06, 0.75, 0.16, 0.08]]}
        history: >-
          The vast parade ground on the Accra seafront, also called Black Star Square, was completed in 1961. It is
          still the setting for the independence celebrations on the sixth of March.
      - id: gh-1965-50
        value: 50
        words: [FIFTY CEDIS]
        rarity: scarce
        pick: '8'
        estimates: {VF: 25, UNC: 100}
        front:
          colors: [red]
          numerals: [[0.71, 0.09, 0.16, 0.13], [0.07, 0.54, 0.13, 0.11]]
          name_at: [[0.26, 0.21, 0.43, 0.08]]
          words_at: [[0.36, 0.46, 0.19, 0.19]]
        back: {subject: An island off Axim, numerals: [[0.81, 0.09, 0.13, 0.11]]}
        serial: {masks: ['@ ######', '@ # ######'], copies: 2, regions: [[0.72, 0.22, 0.15, 0.07], [0.07, 0.75, 0.15, 0.08]]}
        history: >-
          Palms line the shore near Axim in the far west, close to Nkrumah's home village of Nkroful. Fifty cedis was
          more than twenty pounds, and the note saw little use.
      - id: gh-1965-100
        value: 100
        words: [ONE HUNDRED CEDIS]
        rarity: scarce
        pick: '9'
        estimates: {VF: 35, UNC: 140}
        front:
          colors: [purple]
          numerals: [[0.05, 0.11, 0.11, 0.09], [0.82, 0.52, 0.13, 0.11]]
          name_at: [[0.18, 0.11, 0.47, 0.09]]
          words_at: [[0.37, 0.37, 0.29, 0.26]]
        back: {subject: The hospital at Kumasi, numerals: [[0.72, 0.78, 0.16, 0.11]]}
        serial: {masks: ['@ ######', '@ # ######'], copies: 2, regions: [[0.05, 0.23, 0.15, 0.08], [0.81, 0.7, 0.15, 0.08]]}
        history: >-
          The central hospital in Kumasi, capital of Ashanti, stands for the public services that Nkrumah expanded.
          Ghana did not issue another hundred until inflation made one necessary in the 1980s.
  - id: gh-1967
    name: New cedi
    currency: ghc
    years: [1967, 1971]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text:
        - BANK OF GHANA
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
    back: {text: [BANK OF GHANA]}
    serial: {masks: ['@ # ######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows an eagle's head and a star.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The officers who deposed Nkrumah introduced a new cedi in February 1967, worth ten of the old shillings, and
      devalued it within months. Its notes avoid portraits altogether in favor of cocoa and traditional art. They lasted
      through the short Second Republic of Kofi Busia, whose own devaluation in December 1971 brought on the next coup.
    types:
      - id: gh-1967-1
        value: 1
        words: [ONE CEDI]
        pick: '10'
        estimates: {VF: 3, UNC: 14}
        front:
          subject: Cocoa pods
          colors: [blue]
          numerals: [[0.93, 0.07, 0.05, 0.19], [0.05, 0.69, 0.05, 0.19]]
          name_at: [[0.12, 0.04, 0.53, 0.15]]
          words_at: [[0.27, 0.75, 0.36, 0.19]]
        back:
          subject: A shield and sword
          numerals: [[0.89, 0.06, 0.05, 0.23], [0.08, 0.57, 0.04, 0.22]]
          name_at: [[0.08, 0.06, 0.54, 0.17]]
          words_at: [[0.33, 0.72, 0.35, 0.17]]
        serial:
          masks: ['@ # ######', '@ ## ######', '@ ## #######']
          copies: 2
          regions: [[0.67, 0.07, 0.19, 0.09], [0.03, 0.52, 0.2, 0.09]]
        history: >-
          Cocoa pods take the place where Nkrumah's portrait had been. The crop earned well over half of Ghana's foreign
          exchange, and every swing in its price was felt in the value of this note.
      - id: gh-1967-5
        value: 5
        words: [FIVE CEDIS]
        years: [1967, 1969]
        pick: '11'
        estimates: {VF: 12, UNC: 60}
        front:
          subject: A wood carving
          colors: [brown]
          numerals: [[0.89, 0.08, 0.05, 0.16], [0.07, 0.73, 0.05, 0.15]]
          name_at: [[0.1, 0.02, 0.52, 0.16]]
          words_at: [[0.21, 0.77, 0.4, 0.17]]
        back:
          subject: Carved animals
          numerals: [[0.9, 0.09, 0.05, 0.16], [0.06, 0.7, 0.06, 0.14]]
          name_at: [[0.17, 0.04, 0.51, 0.16]]
          words_at: [[0.39, 0.73, 0.39, 0.17]]
        serial: {masks: ['@ # ######', '@ ## ######'], copies: 2, regions: [[0.04, 0.26, 0.16, 0.09], [0.82, 0.85, 0.16, 0.09]]}
        history: >-
          Carvings on both sides draw on the art of the Akan, in which each bird or animal stands for a proverb. The
          five was printed with few dates and is hard to find new.
      - id: gh-1967-10
        value: 10
        words: [TEN CEDIS]
        years: [1967, 1970]
        pick: '12'
        estimates: {VF: 12, UNC: 60}
        front:
          subject: Ceremonial regalia
          colors: [red]
          numerals: [[0.06, 0.34, 0.1, 0.15], [0.86, 0.58, 0.08, 0.15]]
          name_at: [[0.09, 0.05, 0.52, 0.15]]
          words_at: [[0.21, 0.75, 0.37, 0.16]]
        back:
          subject: Statuettes
          numerals: [[0.06, 0.15, 0.08, 0.1], [0.06, 0.73, 0.08, 0.12], [0.78, 0.7, 0.11, 0.17]]
          name_at: [[0.37, 0.04, 0.5, 0.16]]
          words_at: [[0.16, 0.76, 0.38, 0.18]]
        serial: {masks: ['@ # ######', '@ ## ######'], copies: 2, regions: [[0.74, 0.12, 0.15, 0.08], [0.07, 0.8, 0.15, 0.09]]}
        history: >-
          The regalia of a chief's court decorate the highest value. Nkrumah had curbed the traditional rulers, and the
          governments that followed made a point of restoring their dignity and their lands.
  - id: gh-1972
    name: Portraits of the people, 1972
    currency: ghc
    years: [1972, 1978]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      text:
        - BANK OF GHANA
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
    back: {text: [BANK OF GHANA]}
    serial: {masks: ['@ # ######', '@ ## ######', '@ # #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows an eagle's head and a star.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Ordinary Ghanaians appear on the notes of Colonel Acheampong's military government, which urged the country to
      feed itself. It also paid its bills by printing money, and inflation passed one hundred percent in 1977. The whole
      series was called in at a discount in March 1979, and unexchanged bundles later made it a staple of beginners'
      collections.
    types:
      - id: gh-1972-1
        value: 1
        words: [ONE CEDI]
        years: [1973, 1978]
        pick: '13'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: A boy with a slingshot
          colors: [blue]
          numerals: [[0.87, 0.07, 0.05, 0.18], [0.04, 0.71, 0.05, 0.19]]
          name_at: [[0.1, 0.04, 0.47, 0.21]]
          words_at: [[0.24, 0.77, 0.39, 0.17]]
        back:
          subject: A man cutting cocoa pods
          numerals: [[0.86, 0.12, 0.05, 0.16], [0.03, 0.71, 0.05, 0.19]]
          name_at: [[0.1, 0.05, 0.51, 0.16]]
          words_at: [[0.52, 0.76, 0.39, 0.16]]
        serial:
          masks: ['@ # ######', '@ ## ######', '@ # #######']
          copies: 2
          regions: [[0.06, 0.22, 0.19, 0.09], [0.67, 0.8, 0.19, 0.09]]
        history: >-
          A boy takes aim with a slingshot, one of the least solemn pictures on any banknote. The back shows the cocoa
          harvest, much of which was by then smuggled abroad for better prices.
      - id: gh-1972-2
        value: 2
        words: [TWO CEDIS]
        pick: '14'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: A young farmer with a hoe
          colors: [green]
          numerals: [[0.85, 0.13, 0.06, 0.17], [0.03, 0.75, 0.06, 0.17]]
          name_at: [[0.09, 0.04, 0.44, 0.17]]
          words_at: [[0.2, 0.81, 0.4, 0.15]]
        back:
          subject: Workers in a field
          numerals: [[0.06, 0.15, 0.08, 0.18], [0.9, 0.77, 0.05, 0.14]]
          name_at: [[0.17, 0.06, 0.56, 0.14]]
          words_at: [[0.35, 0.82, 0.43, 0.14]]
        serial:
          masks: ['@ # ######', '@ ## ######', '@ # #######']
          copies: 2
          regions: [[0.07, 0.21, 0.19, 0.1], [0.64, 0.85, 0.18, 0.1]]
        history: >-
          The farmer and the field work illustrate Operation Feed Yourself, launched in 1972, under which even office
          workers and schoolchildren were expected to grow food. This was Ghana's first note of two cedis.
      - id: gh-1972-5
        value: 5
        words: [FIVE CEDIS]
        years: [1973, 1978]
        pick: '15'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: A woman in a broad hat
          colors: [brown]
          numerals: [[0.92, 0.05, 0.06, 0.17], [0.03, 0.72, 0.06, 0.17]]
          name_at: [[0.08, 0.04, 0.47, 0.21]]
          words_at: [[0.2, 0.78, 0.44, 0.18]]
        back:
          subject: The Larabanga mosque
          numerals: [[0.84, 0.13, 0.07, 0.17], [0.04, 0.75, 0.06, 0.19]]
          name_at: [[0.15, 0.07, 0.58, 0.18]]
          words_at: [[0.43, 0.78, 0.44, 0.16]]
        serial:
          masks: ['@ # ######', '@ ## ######', '@ # #######']
          copies: 2
          regions: [[0.08, 0.26, 0.18, 0.09], [0.67, 0.86, 0.19, 0.09]]
        history: >-
          The whitewashed mud mosque at Larabanga in the north, with timbers jutting from its buttresses, is held to be
          the oldest in Ghana. The smiling woman on the front wears a market trader's hat.
      - id: gh-1972-10
        value: 10
        words: [TEN CEDIS]
        years: [1973, 1978]
        pick: '16'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: An old man with a pipe
          colors: [red, purple]
          numerals: [[0.84, 0.04, 0.11, 0.2], [0.05, 0.74, 0.11, 0.19]]
          name_at: [[0.12, 0.07, 0.44, 0.21]]
          words_at: [[0.23, 0.78, 0.41, 0.17]]
        back:
          subject: The Akosombo Dam
          numerals: [[0.84, 0.09, 0.11, 0.18], [0.03, 0.74, 0.11, 0.18]]
          name_at: [[0.14, 0.08, 0.55, 0.16]]
          words_at: [[0.29, 0.76, 0.45, 0.18]]
        serial:
          masks: ['@ # ######', '@ ## ######', '@ # #######']
          copies: 2
          regions: [[0.08, 0.2, 0.16, 0.1], [0.69, 0.84, 0.17, 0.1]]
        history: >-
          An elder smokes his pipe on the front, and the back shows the dam that powers most of the country. Ten cedis
          was the highest value, even as prices multiplied many times over.
  - id: gh-1979
    name: Portraits of the people, 1979
    currency: ghc
    years: [1979, 1982]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text:
        - BANK OF GHANA
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
    back: {text: [BANK OF GHANA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows an eagle's head and a star.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      These notes were sprung on the public in March 1979, when the borders were closed and old money was exchanged at
      seven new cedis for ten, or less for large sums. Three months later Flight Lieutenant Jerry Rawlings seized power
      for the first time. The series shows Ghanaians of all ages on the fronts and their trades on the backs.
    types:
      - id: gh-1979-1
        value: 1
        words: [ONE CEDI]
        pick: '17'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: A young man
          colors: [green]
          numerals: [[0.91, 0.11, 0.05, 0.16], [0.09, 0.76, 0.05, 0.17]]
          name_at: [[0.21, 0.05, 0.51, 0.1]]
          words_at: [[0.5, 0.76, 0.12, 0.18]]
        back:
          subject: A basket weaver
          numerals: [[0.33, 0.1, 0.04, 0.17], [0.91, 0.74, 0.04, 0.16]]
          name_at: [[0.38, 0.11, 0.55, 0.12]]
          words_at: [[0.66, 0.81, 0.24, 0.09]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.03, 0.18, 0.22, 0.09], [0.65, 0.85, 0.22, 0.08]]}
        history: >-
          A craftsman weaves a basket on the back of the last one-cedi note of the old currency. It bought very little
          by 1982, and most of those in collections were never put into use.
      - id: gh-1979-2
        value: 2
        words: [TWO CEDIS]
        pick: '18'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: A schoolgirl
          colors: [blue]
          numerals: [[0.87, 0.15, 0.05, 0.16], [0.13, 0.78, 0.06, 0.18]]
          name_at: [[0.19, 0.05, 0.51, 0.11]]
          words_at: [[0.49, 0.79, 0.16, 0.17]]
        back:
          subject: Workers planting a field
          numerals: [[0.34, 0.09, 0.05, 0.16], [0.89, 0.65, 0.05, 0.17]]
          name_at: [[0.4, 0.09, 0.56, 0.12]]
          words_at: [[0.57, 0.7, 0.32, 0.11]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.04, 0.19, 0.21, 0.09], [0.67, 0.86, 0.21, 0.09]]}
        history: >-
          A girl at her lessons represents education, in years when thousands of Ghanaian teachers were leaving for
          better pay in Nigeria. They were among the million people expelled from there in 1983.
      - id: gh-1979-5
        value: 5
        words: [FIVE CEDIS]
        pick: '19'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: An old man
          colors: [red]
          numerals: [[0.9, 0.14, 0.05, 0.15], [0.16, 0.75, 0.06, 0.17]]
          name_at: [[0.21, 0.06, 0.52, 0.1]]
          words_at: [[0.47, 0.75, 0.16, 0.17]]
        back:
          subject: Men cutting a log
          numerals: [[0.21, 0.13, 0.05, 0.16], [0.9, 0.74, 0.05, 0.16]]
          name_at: [[0.42, 0.13, 0.53, 0.11]]
          words_at: [[0.5, 0.77, 0.39, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.04, 0.18, 0.19, 0.09], [0.68, 0.81, 0.19, 0.09]]}
        history: >-
          Loggers work on a forest giant on the back. Timber was the third export after cocoa and gold, but shortages of
          fuel and spare parts had nearly stopped the trade by this time.
      - id: gh-1979-10
        value: 10
        words: [TEN CEDIS]
        pick: '20'
        estimates: {VF: 1, UNC: 5}
        front:
          subject: A young woman
          colors: [purple, green]
          numerals: [[0.87, 0.14, 0.1, 0.15], [0.14, 0.77, 0.11, 0.17]]
          name_at: [[0.2, 0.04, 0.51, 0.12]]
          words_at: [[0.48, 0.75, 0.17, 0.19]]
        back:
          subject: Fishermen hauling a net
          numerals: [[0.28, 0.05, 0.09, 0.15], [0.84, 0.67, 0.1, 0.16]]
          name_at: [[0.44, 0.04, 0.52, 0.12]]
          words_at: [[0.44, 0.7, 0.38, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.18, 0.2, 0.08], [0.71, 0.82, 0.2, 0.08]]}
        history: >-
          Teams of men draw in a seine from the beach, as they still do along the whole coast, singing to keep time.
          Women traders buy the catch and smoke it for markets inland.
      - id: gh-1979-20
        value: 20
        words: [TWENTY CEDIS]
        pick: '21'
        estimates: {VF: 2, UNC: 9}
        front:
          subject: A miner
          colors: [green]
          numerals: [[0.88, 0.14, 0.09, 0.15], [0.12, 0.76, 0.12, 0.16]]
          name_at: [[0.22, 0.05, 0.48, 0.1]]
          words_at: [[0.43, 0.76, 0.25, 0.18]]
        back:
          subject: A weaver at his loom
          numerals: [[0.2, 0.11, 0.09, 0.14], [0.85, 0.72, 0.09, 0.13]]
          name_at: [[0.44, 0.09, 0.51, 0.11]]
          words_at: [[0.42, 0.78, 0.43, 0.11]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.07, 0.17, 0.19, 0.09], [0.73, 0.86, 0.18, 0.09]]}
        history: >-
          A gold miner in his helmet is paired with a weaver of kente, the patterned strip cloth of the Ashanti and Ewe.
          The value was new in 1979 and reflects the inflation of the decade.
      - id: gh-1979-50
        value: 50
        words: [FIFTY CEDIS]
        years: [1979, 1980]
        pick: '22'
        estimates: {VF: 1, UNC: 5}
        front:
          subject: An old man
          colors: [brown]
          numerals: [[0.88, 0.13, 0.09, 0.14], [0.12, 0.76, 0.12, 0.15]]
          name_at: [[0.17, 0.04, 0.5, 0.09]]
          words_at: [[0.45, 0.75, 0.21, 0.2]]
        back:
          subject: Men splitting cocoa pods
          numerals: [[0.23, 0.1, 0.1, 0.12], [0.84, 0.75, 0.09, 0.11]]
          name_at: [[0.65, 0.09, 0.29, 0.2]]
          words_at: [[0.5, 0.76, 0.32, 0.11]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.15, 0.19, 0.09], [0.69, 0.85, 0.19, 0.09]]}
        history: >-
          Rawlings abruptly canceled the fifty in 1982 to strike at hoarders and smugglers. Holders were given receipts
          and waited years for payment, an episode that damaged trust in banks for a generation.
  - id: gh-1983
    name: Recovery cedis
    currency: ghc
    years: [1983, 1994]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text:
        - BANK OF GHANA
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
    back: {text: [BANK OF GHANA]}
    serial: {masks: ['@ # #######', '@ ## #######', '@@ #######', '@ # ########']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows an eagle's head and a star.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      In 1983, a year of drought, bush fires and hunger, the revolutionary government of Jerry Rawlings turned to the
      International Monetary Fund. The cedi, officially 2.75 to the dollar, was devalued again and again, and larger
      notes were needed at once. Their pictures of workers, soldiers and farmers keep the language of the revolution
      while the economy was being opened.
    types:
      - id: gh-1983-10
        value: 10
        words: [TEN CEDIS]
        years: [1984, 1984]
        pick: '23'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: Three Ghanaians
          colors: [purple]
          text: [GYE NYAME, FREEDOM OR DEATH, 31ST DECEMBER 1981, 15TH MAY 1984]
          numerals: [[0.83, 0.17, 0.1, 0.2], [0.03, 0.79, 0.11, 0.17]]
          name_at: [[0.39, 0.03, 0.46, 0.13]]
          words_at: [[0.48, 0.36, 0.29, 0.11]]
        back:
          subject: A rural bank
          numerals: [[0.73, 0.17, 0.09, 0.16], [0.19, 0.69, 0.1, 0.15]]
          name_at: [[0.08, 0.15, 0.23, 0.18]]
          words_at: [[0.7, 0.71, 0.24, 0.13]]
        serial:
          masks: ['@ # #######', '@ ## #######', '@@ #######', '@ # ########']
          copies: 2
          regions: [[0.1, 0.06, 0.19, 0.1], [0.71, 0.68, 0.19, 0.1]]
        history: >-
          The back shows one of the small rural banks that were set up to bring savings accounts and credit to farmers.
          The note carries a single date, since inflation soon made it pointless.
      - id: gh-1983-20
        value: 20
        words: [TWENTY CEDIS]
        years: [1984, 1986]
        pick: '24'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Yaa Asantewaa
          colors: [green, teal]
          text: [GYE NYAME, FREEDOM OR DEATH, QUEEN MOTHER YAA ASANTEWA]
          numerals: [[0.83, 0.12, 0.12, 0.21], [0.03, 0.74, 0.12, 0.21]]
          name_at: [[0.4, 0.04, 0.46, 0.12]]
          words_at: [[0.51, 0.38, 0.24, 0.19]]
        back:
          subject: 'Workers, a soldier and a student'
          numerals: [[0.72, 0.12, 0.11, 0.17], [0.17, 0.67, 0.11, 0.17]]
          name_at: [[0.07, 0.13, 0.22, 0.18]]
          words_at: [[0.73, 0.68, 0.19, 0.2]]
        serial:
          masks: ['@ # #######', '@ ## #######', '@@ #######', '@ # ########']
          copies: 2
          regions: [[0.05, 0.23, 0.18, 0.1], [0.67, 0.8, 0.18, 0.1]]
        history: >-
          Yaa Asantewaa, queen mother of Ejisu, led the last Ashanti war against the British in 1900, after the governor
          demanded to sit on the Golden Stool. She died in exile in the Seychelles.
      - id: gh-1983-50
        value: 50
        words: [FIFTY CEDIS]
        years: [1983, 1986]
        pick: '25'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: A young man in a hat
          colors: [brown, purple]
          text: [GYE NYAME]
          numerals: [[0.83, 0.11, 0.12, 0.18], [0.04, 0.71, 0.12, 0.21]]
          name_at: [[0.38, 0.03, 0.45, 0.13]]
          words_at: [[0.52, 0.37, 0.18, 0.19]]
        back:
          subject: Drying grain
          numerals: [[0.67, 0.15, 0.13, 0.18], [0.19, 0.7, 0.12, 0.18]]
          name_at: [[0.04, 0.12, 0.25, 0.2]]
          words_at: [[0.64, 0.72, 0.29, 0.14]]
        serial:
          masks: ['@ # #######', '@ ## #######', '@@ #######', '@ # ########']
          copies: 2
          regions: [[0.04, 0.21, 0.18, 0.09], [0.68, 0.79, 0.18, 0.1]]
        history: >-
          Grain is spread out to dry on a note first dated in the hungriest year of Ghana's modern history. It replaced
          the fifty that had been canceled without warning the year before.
      - id: gh-1983-100
        value: 100
        words: [ONE HUNDRED CEDIS]
        years: [1983, 1991]
        pick: '26'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: A woman
          colors: [purple]
          text: [GYE NYAME, GET INVOLVED]
          numerals: [[0.79, 0.13, 0.16, 0.18], [0.02, 0.78, 0.17, 0.19]]
          name_at: [[0.41, 0.03, 0.45, 0.12]]
          words_at: [[0.47, 0.4, 0.33, 0.19]]
        back:
          subject: Loading produce onto a truck
          numerals: [[0.16, 0.7, 0.16, 0.18], [0.69, 0.7, 0.16, 0.18]]
          name_at: [[0.06, 0.14, 0.24, 0.19]]
          words_at: [[0.7, 0.14, 0.28, 0.21]]
        serial:
          masks: ['@ # #######', '@ ## #######', '@@ #######', '@ # ########']
          copies: 2
          regions: [[0.02, 0.15, 0.18, 0.1], [0.67, 0.82, 0.18, 0.09]]
        history: >-
          Sacks are loaded for the journey to market. Students had been sent into the countryside to carry out cocoa
          that was stranded for lack of trucks, and repairing transport became a first aim of the recovery.
      - id: gh-1983-200
        value: 200
        words: [TWO HUNDRED CEDIS]
        years: [1983, 1993]
        pick: '27'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: An old man
          colors: [orange, brown]
          text: [GYE NYAME]
          numerals: [[0.77, 0.16, 0.18, 0.2], [0.03, 0.68, 0.18, 0.25]]
          name_at: [[0.4, 0.05, 0.49, 0.12]]
          words_at: [[0.47, 0.4, 0.34, 0.18]]
        back:
          subject: A classroom
          numerals: [[0.71, 0.15, 0.15, 0.17], [0.13, 0.72, 0.16, 0.17]]
          name_at: [[0.06, 0.11, 0.23, 0.2]]
          words_at: [[0.64, 0.71, 0.28, 0.21]]
        serial:
          masks: ['@ # #######', '@ ## #######', '@@ #######', '@ # ########']
          copies: 2
          regions: [[0.05, 0.21, 0.17, 0.09], [0.67, 0.79, 0.17, 0.1]]
        history: >-
          Children sit at their lessons on the back of what was briefly the highest note. At the old official rate it
          would have been worth over seventy dollars, but by 1993 it bought about thirty cents.
      - id: gh-1983-500
        value: 500
        words: [FIVE HUNDRED CEDIS]
        years: [1986, 1994]
        pick: '28'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: A raised fist and a star, colors: [purple, green]}
        back: {subject: Cocoa and a miner}
        history: >-
          The clenched fist is the most openly revolutionary picture on any Ghanaian note. Cocoa and gold, the two
          exports on which the recovery was built, share the back between them.
  - id: gh-1991
    name: Second cedi, later issues
    currency: ghc
    years: [1991, 2006]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      text:
        - BANK OF GHANA
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
        - GOVERNOR
    back: {text: [BANK OF GHANA]}
    serial: {masks: ['@@ #######', '@ ## #######', '@ # #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      After years of coups and shortages, Ghana let the cedi find its market level in the 1980s, and it went on falling
      for two decades. These notes avoid politicians in favor of exports and public works. By 2007 a dollar cost more
      than nine thousand cedis and people carried cash in shopping bags, so the bank removed four zeros.
    types:
      - id: gh-1991-1000
        value: 1000
        words: [ONE THOUSAND CEDIS]
        years: [1991, 2003]
        pick: '32'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: Cut diamonds and the coat of arms
          colors: [blue, brown]
          numerals: [[0.81, 0.04, 0.19, 0.16], [0, 0.79, 0.2, 0.17], [0.42, 0.49, 0.16, 0.16]]
          name_at: [[0.23, 0.07, 0.54, 0.11]]
          words_at: [[0.31, 0.38, 0.38, 0.08]]
        back:
          subject: A cocoa harvest
          numerals: [[0.04, 0.09, 0.23, 0.16], [0.69, 0.78, 0.18, 0.15]]
          name_at: [[0.27, 0.1, 0.48, 0.1]]
          words_at: [[0.36, 0.82, 0.32, 0.07]]
        serial:
          masks: ['@@ #######', '@ ## #######', '@ # #######', '## @ ########']
          copies: 2
          regions: [[0.1, 0.21, 0.2, 0.09], [0.74, 0.83, 0.2, 0.1]]
        history: >-
          Diamonds from the Birim valley sparkle on the front, while farmers split cocoa pods on the back. Ghana was the
          world's largest cocoa grower for much of the twentieth century. The note was made smaller in 1996.
      - id: gh-1991-2000
        value: 2000
        words: [TWO THOUSAND CEDIS]
        years: [1994, 2006]
        pick: '33'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: The Adomi Bridge
          colors: [red, brown]
          numerals: [[0.77, 0.04, 0.21, 0.16], [0.04, 0.74, 0.19, 0.16], [0.4, 0.38, 0.2, 0.16]]
          name_at: [[0.26, 0.07, 0.52, 0.11]]
          words_at: [[0.35, 0.24, 0.3, 0.14]]
        back:
          subject: Fishermen with a canoe and nets
          numerals: [[0.05, 0.09, 0.16, 0.14], [0.12, 0.77, 0.16, 0.12], [0.73, 0.77, 0.16, 0.12]]
          name_at: [[0.24, 0.09, 0.51, 0.12]]
          words_at: [[0.32, 0.82, 0.36, 0.08]]
        serial:
          masks: ['@@ #######', '@ ## #######', '@ # #######']
          copies: 2
          regions: [[0.1, 0.21, 0.03, 0.48], [0.68, 0.82, 0.2, 0.1]]
        history: >-
          The steel arch of the Adomi Bridge has spanned the Volta since 1957, the year of independence. Fishermen load
          their nets into one of the painted canoes that work the surf along the whole coast.
      - id: gh-1991-5000
        value: 5000
        words: [FIVE THOUSAND CEDIS]
        years: [1994, 2006]
        pick: '34'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: The coat of arms
          colors: [green, red]
          text: [GYE NYAME, FREEDOM AND JUSTICE]
          numerals: [[0.03, 0.11, 0.22, 0.11], [0.66, 0.08, 0.27, 0.14], [0.22, 0.77, 0.22, 0.13]]
          name_at: [[0.26, 0.1, 0.38, 0.21]]
          words_at: [[0.25, 0.31, 0.4, 0.22]]
        back: {subject: A freighter loading logs}
        serial:
          masks: ['@@ #######', '@ ## #######', '@ # #######']
          copies: 2
          regions: [[0.05, 0.22, 0.03, 0.46], [0.56, 0.8, 0.19, 0.1]]
        history: >-
          Timber is floated out to a cargo ship, representing one of the country's leading exports. This was Ghana's
          largest note until 2002, by which time it was worth well under one American dollar.
      - id: gh-1991-10000
        value: 10000
        words: [TEN THOUSAND CEDIS]
        years: [2002, 2006]
        pick: '35'
        estimates: {VF: 2, UNC: 7}
        front:
          subject: The Big Six
          colors: [purple, yellow]
          numerals: [[0.03, 0.77, 0.23, 0.18], [0.9, 0.04, 0.07, 0.47]]
          name_at: [[0.36, 0.19, 0.17, 0.23]]
          words_at: [[0.29, 0.6, 0.3, 0.14]]
        back:
          subject: The Independence Arch
          numerals: [[0.7, 0.75, 0.21, 0.16], [0.11, 0.46, 0.06, 0.41]]
          name_at: [[0.23, 0.11, 0.46, 0.09]]
          words_at: [[0.26, 0.83, 0.41, 0.08]]
        serial:
          masks: ['@@ #######', '@ ## #######', '@ # #######']
          copies: 2
          regions: [[0.19, 0.21, 0.03, 0.53], [0.57, 0.84, 0.17, 0.08]]
        history: >-
          The six nationalist leaders who were detained by the British in 1948 first appeared together on this note. It
          became exactly one Ghana cedi in 2007, and the group portrait passed to the new series.
      - id: gh-1991-20000
        value: 20000
        words: [TWENTY THOUSAND CEDIS]
        years: [2002, 2006]
        pick: '36'
        estimates: {VF: 3, UNC: 10}
        front:
          subject: Ephraim Amu
          colors: [red, pink]
          text: [EPHRAIM AMU]
          numerals: [[0.02, 0.79, 0.25, 0.17], [0.88, 0.06, 0.08, 0.57]]
          name_at: [[0.41, 0.16, 0.18, 0.22]]
          words_at: [[0.31, 0.58, 0.37, 0.13]]
        back: {subject: The National Theatre in Accra}
        serial:
          masks: ['@@ #######', '@ ## #######', '@ # #######']
          copies: 2
          regions: [[0.22, 0.25, 0.03, 0.5], [0.66, 0.87, 0.17, 0.07]]
        history: >-
          The composer Ephraim Amu lost his teaching post for preaching in African dress, and wrote a song that serves
          as a second national anthem. His note was the highest of the old cedi.
  - id: gh-2007
    name: Ghana cedi
    years: [2007, null]
    calendar: gregorian
    tender: current
    material: cotton
    rarity: common
    front:
      subject: The Big Six and the Independence Arch
      text:
        - BANK OF GHANA
        - FREEDOM AND JUSTICE
        - GOVERNOR
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
      numerals: [[0.07, 0.06, 0.19, 0.26], bottom-right]
      words_at: [[0.29, 0.85, 0.3, 0.11]]
      name_at: [[0.4, 0.05, 0.22, 0.18]]
    back:
      text: [BANK OF GHANA]
      numerals: [[0.08, 0.62, 0.24, 0.33], top-right]
      words_at: [[0.03, 0.06, 0.06, 0.52]]
      name_at: [[0.59, 0.76, 0.31, 0.19]]
    serial: {masks: ['@@ #######'], regions: [[0.07, 0.31, 0.23, 0.15], [0.9, 0.08, 0.08, 0.6]], copies: 2}
    features:
      - {id: watermark, check: Tetteh Quarshie and a cocoa pod., side: front, at: [0.14, 0.55]}
      - {id: windowed-thread, side: front, at: [0.34, 0.5]}
      - {id: raised-print, side: front}
      - {id: see-through-register, side: front, at: [0.26, 0.68]}
    history: >-
      The reform of July 2007 turned ten thousand old cedis into one, briefly making the unit worth more than a dollar.
      A radio jingle assured people that the value was the same. Most fronts show the Big Six, the nationalist leaders
      arrested by the British in 1948, Kwame Nkrumah among them. The watermark honors Tetteh Quarshie, who brought cocoa
      to the country.
    types:
      - id: gh-2007-1
        value: 1
        words: [ONE CEDI, ONE GHANA CEDI]
        printer: de-la-rue
        size: [137, 65]
        pick: '37'
        estimates: {UNC: 1.5}
        front: {colors: [red]}
        back: {subject: The Akosombo Dam}
        history: >-
          The Akosombo Dam was Nkrumah's greatest project, finished in 1965. It created Lake Volta, one of the largest
          artificial lakes on earth. The note is being replaced by a coin, since it wears out so quickly.
      - id: gh-2007-2
        value: 2
        words: [TWO CEDIS, TWO GHANA CEDIS]
        years: [2010, null]
        printer: de-la-rue
        size: [140, 67]
        pick: 37A
        estimates: {UNC: 2}
        front:
          subject: Kwame Nkrumah and gold bars
          text: [KWAME NKRUMAH, DR. KWAME NKRUMAH 1909-1972]
          numerals: [[0.09, 0.05, 0.13, 0.31], [0.89, 0.73, 0.09, 0.23]]
          colors: [yellow, olive]
          name_at: [[0.29, 0.05, 0.21, 0.16]]
          words_at: [[0.18, 0.86, 0.24, 0.1]]
        back:
          subject: The old and new Parliament houses
          numerals: [[0.89, 0.06, 0.07, 0.19], [0.06, 0.57, 0.15, 0.38]]
          name_at: [[0.54, 0.78, 0.29, 0.18]]
          words_at: [[0.03, 0.07, 0.04, 0.38]]
        serial: {masks: ['@@ #######'], regions: [[0.19, 0.69, 0.2, 0.1], [0.94, 0.06, 0.03, 0.56]], copies: 2}
        history: >-
          Added for the centenary of Nkrumah's birth, the two shows the first president alone, with bars of the metal
          that gave the Gold Coast its name. He led sub-Saharan Africa's first colony to independence in 1957.
      - id: gh-2007-5
        value: 5
        words: [FIVE CEDIS, FIVE GHANA CEDIS]
        printer: de-la-rue
        size: [141, 68]
        pick: '38'
        estimates: {UNC: 2.5}
        front: {colors: [blue]}
        back: {subject: The Balme Library of the University of Ghana, text: [BALME LIBRARY]}
        history: >-
          The white walls and tiled roofs of the Balme Library stand at the center of the university campus at Legon,
          near Accra. It was founded in 1948, the same year that the Big Six were detained.
      - id: gh-2007-10
        value: 10
        words: [TEN CEDIS, TEN GHANA CEDIS]
        printer: de-la-rue
        size: [145, 71]
        pick: '39'
        estimates: {UNC: 3.5}
        front: {colors: [green, yellow]}
        back: {subject: The Bank of Ghana building}
        history: >-
          The central bank's old headquarters in Accra appears on the back. Notes dated from 2019 have a color-changing
          black star, the emblem of African freedom that also gives the national football team its name.
      - id: gh-2007-20
        value: 20
        words: [TWENTY CEDIS, TWENTY GHANA CEDIS]
        printer: de-la-rue
        size: [149, 74]
        pick: '40'
        estimates: {UNC: 5}
        front: {colors: [purple, pink]}
        back: {subject: The Supreme Court building}
        history: >-
          The Supreme Court in Accra has twice ruled on disputed presidential elections, with the hearings broadcast
          live. Edward Akufo-Addo, one of the six men on the front, served there as chief justice.
      - id: gh-2007-50
        value: 50
        words: [FIFTY CEDIS, FIFTY GHANA CEDIS]
        printer: de-la-rue
        size: [153, 77]
        pick: '42'
        estimates: {UNC: 10}
        front: {colors: [brown]}
        back: {subject: Christiansborg Castle, text: [CHRISTIANSBORG CASTLE]}
        history: >-
          Danish traders built Christiansborg on the Accra shore in the seventeenth century and shipped gold and
          enslaved people from it. It later housed British governors and then Ghana's presidents, until the government
          moved out in 2013.
      - id: gh-2007-100
        value: 100
        words: [ONE HUNDRED GHANA CEDIS]
        years: [2019, null]
        printer: crane
        size: [157, 80]
        pick: '50'
        estimates: {UNC: 16}
        front: {colors: [teal, green]}
        back: {subject: The chamber of Parliament}
        history: >-
          Twelve years of inflation after the reform called for higher values, and the hundred appeared in November
          2019. The back looks into the debating chamber of one of the most stable democracies in Africa.
      - id: gh-2007-200
        value: 200
        words: [TWO HUNDRED GHANA CEDIS]
        years: [2019, null]
        printer: crane
        size: [161, 83]
        pick: '51'
        estimates: {UNC: 30}
        front: {colors: [pink, red, orange]}
        back: {subject: Jubilee House, text: [JUBILEE HOUSE]}
        history: >-
          Jubilee House, the presidential palace in Accra, is shaped like the sacred stool of an Akan chief. Ghana's
          highest note equals two million of the cedis that were in use before 2007.
  - id: gh-2017
    name: Sixty years of the Bank of Ghana
    years: [2017, 2017]
    calendar: gregorian
    tender: current
    printer: crane
    material: paper
    rarity: common
    commemorative: true
    front:
      text:
        - BANK OF GHANA
        - GOVERNOR
        - THIS NOTE IS ISSUED ON STATUTORY AUTHORITY AND IS LEGAL TENDER FOR THE PAYMENT OF ANY AMOUNT
    back: {text: [BANK OF GHANA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: rolling-ink}
    history: >-
      The Bank of Ghana and the country itself both turned sixty in March 2017. The bank marked the occasion with a new
      five that circulated beside the ordinary one, and then kept the design in a version without the anniversary
      emblem. It looks ahead to the offshore oil that Ghana began to pump at the end of 2010.
    types:
      - id: gh-2017-5
        value: 5
        words: [FIVE CEDIS, FIVE GHANA CEDIS]
        size: [141, 68]
        pick: '43'
        estimates: {UNC: 3}
        front:
          subject: James Kwegyir Aggrey
          text: [AGGREY, Celebrating 60 years of central banking in Ghana, 1957-2017, 4TH MARCH 2017]
          colors: [blue, green]
          numerals: [[0.04, 0.04, 0.13, 0.25], [0.78, 0.71, 0.13, 0.22]]
          name_at: [[0.17, 0.05, 0.5, 0.12]]
          words_at: [[0.17, 0.16, 0.27, 0.11]]
        back:
          subject: An offshore oil production ship
          numerals: [[0.04, 0.1, 0.1, 0.15], [0.87, 0.1, 0.1, 0.15], [0.04, 0.71, 0.1, 0.17]]
          name_at: [[0.27, 0.07, 0.44, 0.1]]
          words_at: [[0.46, 0.16, 0.25, 0.1]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.04, 0.83, 0.23, 0.1], [0.9, 0.12, 0.03, 0.55]]}
        history: >-
          The educator James Kwegyir Aggrey taught the young Nkrumah at Achimota. He is remembered for saying that to
          educate a man is to educate an individual, but to educate a woman is to educate a nation.
