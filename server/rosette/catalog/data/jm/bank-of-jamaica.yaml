id: jm-bank-of-jamaica
name: Bank of Jamaica
country: Jamaica
country_code: JM
region: Americas
years: [1961, null]
printed_names: [BANK OF JAMAICA]
languages: [en]
currencies:
  jmd: {code: JMD, unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  The Bank of Jamaica opened in 1961, the year before independence. The dollar replaced the pound in 1969, when national
  heroes took the Queen's place on the notes.
series:
  - id: jm-1961
    name: Jamaican pounds
    currency: pound
    years: [1961, 1969]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Elizabeth II, text: [BANK OF JAMAICA, '1960']}
    back: {text: [BANK OF JAMAICA]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      The Bank of Jamaica opened in May 1961, a year before independence, and issued pounds at par with sterling. They
      show the Queen, and the year 1960 on them is that of the bank's founding law. The first printings give the old
      Latin motto under the arms, and later ones the new motto, Out of Many, One People.
    types:
      - id: jm-1961-0.25
        value: 0.25
        numeral: '5'
        label: 5 Shillings
        words: [FIVE SHILLINGS]
        pick: 51A
        estimates: {F: 5, VF: 12, UNC: 70}
        front: {colors: [red]}
        back: {subject: Dunn's River Falls}
        history: >-
          Five shillings was the note of everyday shopping, and became fifty cents in 1969. The terraced waterfall near
          Ocho Rios on its back has returned on several later Jamaican notes.
      - id: jm-1961-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: 51B
        estimates: {F: 8, VF: 20, UNC: 130}
        front: {colors: [purple]}
        back: {subject: A banana plantation}
        history: >-
          Bananas, shown on the back, had been the island's great export before the war. Ten shillings became the new
          dollar in 1969, which kept the purple color of this note.
      - id: jm-1961-1
        value: 1
        words: [ONE POUND]
        size: [148, 67]
        pick: 51C
        estimates: {F: 12, VF: 30, UNC: 200}
        front: {colors: [green]}
        back: {subject: Harvesting with a tractor}
        history: >-
          The green pound shows a mechanized harvest, an image of progress for a new nation. It became two dollars in
          1969, and notes that escaped wear in the tropical climate are scarce.
  - id: jm-1969
    name: First dollar series
    years: [1969, 1984]
    calendar: none
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [BANK OF JAMAICA, ISSUED UNDER THE BANK OF JAMAICA, 'OUT OF MANY, ONE PEOPLE', '1960']}
    back: {text: [BANK OF JAMAICA]}
    serial: {masks: ['@@ ######', '@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Jamaica adopted the dollar in September 1969, at two to the pound, and replaced the Queen with its own national
      heroes. The notes have a pineapple watermark and cite the bank's law of 1960, which is often mistaken for their
      date. The same portraits and scenes continued on a revised series that was dated from 1985.
    types:
      - id: jm-1969-0.5
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        years: [1969, 1970]
        pick: '53'
        estimates: {VF: 2, UNC: 9}
        front: {subject: Marcus Garvey, text: [MARCUS GARVEY], colors: [red]}
        back: {subject: The National Shrine}
        history: >-
          Marcus Garvey, who led a worldwide movement for Black self-reliance, was named Jamaica's first national hero.
          His fifty cents soon gave way to a coin, and he returned to the notes only in 2023.
      - id: jm-1969-1
        value: 1
        words: [ONE DOLLAR]
        pick: '59'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Alexander Bustamante, text: [SIR ALEXANDER BUSTAMANTE], colors: [purple]}
        back: {subject: A tropical harbor}
        history: >-
          Alexander Bustamante, a labor leader who became the first prime minister, was still alive when this note
          appeared. It was then worth a little more than one United States dollar.
      - id: jm-1969-2
        value: 2
        words: [TWO DOLLARS]
        pick: '60'
        estimates: {VF: 2.5, UNC: 10}
        front: {subject: Paul Bogle and a streamertail hummingbird, text: [PAUL BOGLE], colors: [green, red]}
        back: {subject: A group of schoolchildren}
        history: >-
          Paul Bogle, a Baptist deacon, led the march on Morant Bay in 1865 and was hanged for it. The children on the
          back were photographed at a Kingston school in the 1960s.
      - id: jm-1969-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1970, 1984]
        pick: '61'
        estimates: {VF: 5, UNC: 25}
        front: {subject: Norman Manley, text: [NORMAN MANLEY], colors: [brown]}
        back: {subject: The old parliament building}
        history: >-
          Norman Manley died in September 1969, days before the dollar was introduced, and was honored on this note the
          next year. He was Bustamante's cousin and his lifelong rival in politics.
      - id: jm-1969-10
        value: 10
        words: [TEN DOLLARS]
        years: [1969, 1981]
        pick: '62'
        estimates: {VF: 9, UNC: 50}
        front: {subject: George William Gordon, text: [GEORGE WILLIAM GORDON], colors: [blue, black]}
        back: {subject: Bauxite mining, text: [BAUXITE INDUSTRY]}
        history: >-
          The ten was the top value of the new currency, equal to five pounds. It honors a legislator executed under
          martial law in 1865, after whom Jamaica's parliament house is named.
  - id: jm-1985
    name: National heroes series
    years: [1985, 2021]
    calendar: gregorian
    tender: exchangeable
    printer: de-la-rue
    material: paper
    size: [145, 68]
    rarity: common
    front: {text: [BANK OF JAMAICA, ISSUED UNDER THE BANK OF JAMAICA ACT, 'OUT OF MANY, ONE PEOPLE', GOVERNOR]}
    back: {text: [BANK OF JAMAICA]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Jamaica's paper notes honor rebels against slavery and colonial rule alongside the prime ministers of the
      independent state, with island scenes on the backs. The dollar was worth more than the American one until the late
      1970s, and its long decline turned the low values into coins. The remaining paper notes stopped being legal tender
      in July 2025, but the bank still redeems them.
    types:
      - id: jm-1985-1
        value: 1
        words: [ONE DOLLAR]
        years: [1985, 1990]
        pick: '68A'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Alexander Bustamante, text: [SIR ALEXANDER BUSTAMANTE], colors: [purple]}
        back: {subject: A tropical harbor}
        history: >-
          Alexander Bustamante rose to fame leading the strikes of 1938 and became the first prime minister in 1962. His
          portrait moved to the dollar coin when this note was discontinued in 1990.
      - id: jm-1985-2
        value: 2
        words: [TWO DOLLARS]
        years: [1985, 1993]
        pick: '69'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Paul Bogle and a streamertail hummingbird, text: [PAUL BOGLE], colors: [green, red]}
        back: {subject: A group of schoolchildren}
        history: >-
          The Baptist deacon Paul Bogle led the Morant Bay rebellion of 1865 and was hanged for it. The children on the
          back, pupils of a Kingston school, illustrate the motto Out of Many, One People.
      - id: jm-1985-5
        value: 5
        words: [FIVE DOLLARS]
        years: [1985, 1992]
        pick: '70'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Norman Manley, text: [NORMAN MANLEY], colors: [brown]}
        back: {subject: The old parliament building}
        history: >-
          Norman Manley, a barrister and founder of the People's National Party, negotiated Jamaica's independence. The
          back shows Headquarters House in Kingston, where the legislature met from 1872 until 1960.
      - id: jm-1985-10
        value: 10
        words: [TEN DOLLARS]
        years: [1985, 1994]
        pick: '71'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: George William Gordon, text: [GEORGE WILLIAM GORDON], colors: [blue, purple]}
        back: {subject: Bauxite mining, text: [BAUXITE INDUSTRY]}
        history: >-
          George William Gordon was hanged after the Morant Bay rising of 1865 for speaking up for the poor. The back
          shows the mining of bauxite, of which Jamaica was once the leading producer.
      - id: jm-1985-20
        value: 20
        words: [TWENTY DOLLARS]
        years: [1985, 1999]
        pick: '72'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Noel Nethersole, text: [NOEL N. NETHERSOLE], colors: [red, orange]}
        back: {subject: The Bank of Jamaica building}
        history: >-
          Noel Nethersole was the finance minister who planned the central bank, but died before it opened. Its tower on
          the Kingston waterfront is on the back. A coin replaced this note in 2000.
      - id: jm-1985-50
        value: 50
        words: [FIFTY DOLLARS]
        years: [1988, 2020]
        printer: de-la-rue-and-giesecke
        pick: '83'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Samuel Sharpe
          text: [SAMUEL SHARPE]
          numerals:
            - [0.04, 0.07, 0.13, 0.2]
            - [0.82, 0.07, 0.12, 0.2]
            - [0.04, 0.74, 0.13, 0.19]
            - [0.82, 0.74, 0.12, 0.19]
          words_at: [[0.4, 0.29, 0.16, 0.1], [0.44, 0.4, 0.22, 0.11]]
          name_at: [[0.3, 0.05, 0.39, 0.09]]
          colors: [purple, red, teal]
        back:
          subject: 'Doctor''s Cave Beach, Montego Bay'
          text: [DOCTOR'S CAVE BEACH]
          numerals:
            - [0.05, 0.12, 0.12, 0.19]
            - [0.82, 0.11, 0.12, 0.19]
            - [0.06, 0.71, 0.12, 0.19]
            - [0.8, 0.68, 0.12, 0.18]
          words_at: [[0.4, 0.73, 0.29, 0.09]]
          name_at: [[0.3, 0.11, 0.4, 0.08]]
        serial: {masks: ['@@ ######'], regions: [[0.65, 0.25, 0.17, 0.07], [0.23, 0.75, 0.17, 0.06]], copies: 2}
        history: >-
          Samuel Sharpe, an enslaved preacher, organized the Christmas strike of 1831 that became the island's greatest
          slave revolt and hastened abolition. The beach on the back is in Montego Bay, where he was executed.
      - id: jm-1985-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        years: [1986, 2020]
        printer: de-la-rue-and-giesecke
        pick: '84'
        estimates: {VF: 1.2, UNC: 4}
        front:
          subject: Donald Sangster
          text: [SIR DONALD SANGSTER]
          numerals:
            - [0.05, 0.06, 0.14, 0.15]
            - [0.8, 0.06, 0.14, 0.15]
            - [0.09, 0.77, 0.14, 0.15]
            - [0.77, 0.76, 0.14, 0.15]
          words_at: [[0.4, 0.4, 0.27, 0.08], [0.5, 0.49, 0.17, 0.08]]
          name_at: [[0.31, 0.05, 0.38, 0.08]]
          colors: [green, purple, black]
        back:
          subject: Dunn's River Falls
          text: [DUNN'S RIVER FALLS]
          numerals:
            - [0.05, 0.1, 0.14, 0.15]
            - [0.79, 0.1, 0.14, 0.15]
            - [0.06, 0.72, 0.14, 0.15]
            - [0.79, 0.71, 0.14, 0.14]
          words_at: [[0.38, 0.81, 0.41, 0.08]]
          name_at: [[0.36, 0.08, 0.39, 0.08]]
        serial:
          masks: ['@@ ######', '@@@ ######']
          regions: [[0.67, 0.28, 0.19, 0.11], [0.06, 0.21, 0.03, 0.58]]
          copies: 2
        history: >-
          Donald Sangster died after only seven weeks as prime minister in 1967. Tourists climb the terraces of Dunn's
          River Falls hand in hand, and many bring home this note as a picture of the place.
      - id: jm-1985-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        years: [1994, 2020]
        pick: '85'
        estimates: {VF: 4, UNC: 10}
        front:
          subject: Nanny of the Maroons
          text: [NANNY OF THE MAROONS]
          numerals:
            - [0.05, 0.08, 0.12, 0.13]
            - [0.83, 0.07, 0.12, 0.13]
            - [0.08, 0.78, 0.12, 0.14]
            - [0.8, 0.78, 0.13, 0.13]
          words_at: [[0.39, 0.4, 0.32, 0.09], [0.46, 0.49, 0.19, 0.09]]
          name_at: [[0.36, 0.07, 0.39, 0.09]]
          colors: [purple, brown, yellow]
        back:
          subject: An old map and Port Royal
          text: [PORT ROYAL]
          numerals:
            - [0.12, 0.1, 0.12, 0.15]
            - [0.79, 0.1, 0.12, 0.15]
            - [0.05, 0.76, 0.12, 0.14]
            - [0.82, 0.76, 0.13, 0.14]
          words_at: [[0.33, 0.8, 0.41, 0.08]]
          name_at: [[0.34, 0.1, 0.4, 0.1]]
        serial: {masks: ['@@ ######'], regions: [[0.66, 0.28, 0.18, 0.11], [0.06, 0.26, 0.03, 0.53]], copies: 2}
        history: >-
          Nanny led communities of escaped slaves who fought the British to a treaty in the Blue Mountains, and
          Jamaicans call this note a Nanny. Port Royal was the buccaneers' capital until an earthquake sank it in 1692.
      - id: jm-1985-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        years: [2000, 2021]
        pick: '86'
        estimates: {VF: 7, UNC: 16}
        front:
          subject: Michael Manley
          text: [MICHAEL MANLEY]
          numerals: [[0.01, 0.02, 0.12, 0.13], [0.01, 0.77, 0.16, 0.19], [0.76, 0.71, 0.22, 0.25]]
          words_at: [[0.48, 0.23, 0.15, 0.13], [0.41, 0.35, 0.3, 0.11], [0.47, 0.46, 0.18, 0.08]]
          name_at: [[0.36, 0.03, 0.4, 0.1]]
          colors: [blue, purple]
        back:
          subject: Jamaica House
          text: [JAMAICA HOUSE]
          numerals:
            - [0.11, 0.05, 0.12, 0.14]
            - [0.85, 0.07, 0.12, 0.13]
            - [0.05, 0.73, 0.12, 0.14]
            - [0.85, 0.73, 0.12, 0.14]
          words_at: [[0.26, 0.81, 0.49, 0.09]]
          name_at: [[0.31, 0.06, 0.4, 0.1]]
        serial: {masks: ['@@ ######'], regions: [[0.69, 0.44, 0.18, 0.11], [0.05, 0.2, 0.03, 0.54]], copies: 2}
        history: >-
          Michael Manley was the charismatic socialist prime minister of the 1970s, who returned to office as a moderate
          in 1989. Jamaica House, on the back, holds the offices of the head of government.
      - id: jm-1985-5000
        value: 5000
        words: [FIVE THOUSAND DOLLARS]
        years: [2009, 2012]
        pick: '87'
        estimates: {UNC: 65}
        front: {subject: Hugh Shearer, text: [HUGH LAWSON SHEARER], colors: [yellow, brown]}
        back: {subject: Highway 2000 and frangipani blossoms, text: [HIGHWAY 2000]}
        history: >-
          Hugh Shearer, a trade unionist, was prime minister from 1967 to 1972. His note was the highest paper value and
          was seldom used in shops, so it is the hardest of the series to find.
  - id: jm-2022
    name: Polymer series
    years: [2022, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: polymer
    size: [145, 68]
    rarity: common
    front:
      text: [BANK OF JAMAICA, '2022', 'OUT OF MANY, ONE PEOPLE', ISSUED UNDER THE BANK OF JAMAICA ACT]
      name_at: [[0.45, 0.11, 0.25, 0.07]]
    back:
      text: [BANK OF JAMAICA]
      numerals: [top-right]
      name_at: [[0.32, 0.12, 0.22, 0.07], [0.92, 0.07, 0.04, 0.38]]
    serial:
      masks: ['@@ ######', '@@ #######']
      regions: [[0.53, 0.64, 0.17, 0.09], [0.05, 0.26, 0.05, 0.5]]
      copies: 2
    features:
      - {id: clear-window, side: front, at: [0.8, 0.6]}
      - {id: raised-print, side: front}
      - {id: tactile-marks, side: front}
      - {id: uv-ink}
    history: >-
      Designed for the sixtieth anniversary of independence and released in June 2023, Jamaica's polymer notes bring all
      seven national heroes back onto the money, together with four late prime ministers. To fit everyone in, most
      values carry two portraits. The colors were made more distinct, because people had often confused the old 500 with
      the 5,000 in poor light.
    types:
      - id: jm-2022-50
        value: 50
        words: [FIFTY DOLLARS]
        estimates: {UNC: 2}
        front:
          subject: Paul Bogle and George William Gordon
          text: [PAUL BOGLE, GEORGE WILLIAM GORDON]
          numerals: [[0.48, 0.74, 0.14, 0.23], top-left]
          colors: [red, purple]
        back:
          subject: Doctor's Cave Beach
          text: [DOCTOR'S CAVE BEACH]
          numerals: [[0.76, 0.08, 0.17, 0.24], [0.28, 0.55, 0.12, 0.34], [0.03, 0.07, 0.05, 0.15]]
          words_at: [[0.77, 0.8, 0.19, 0.09]]
          name_at: [[0.32, 0.12, 0.22, 0.08], [0.92, 0.08, 0.04, 0.37]]
        history: >-
          Bogle and Gordon were both hanged after the Morant Bay rising of 1865, although Gordon, a member of the
          assembly, had taken no part in it. Jamaica's parliament now meets in a house named for him.
      - id: jm-2022-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 2.5}
        front:
          subject: Marcus Garvey
          text: [MARCUS, GARVEY]
          numerals: [[0.42, 0.74, 0.2, 0.23], top-left]
          colors: [gray, black]
        back: {subject: Dunn's River Falls}
        history: >-
          Marcus Garvey built a worldwide movement for Black pride from Harlem and was named Jamaica's first national
          hero. He is the only person in the series who has a note entirely to himself.
      - id: jm-2022-500
        value: 500
        words: [FIVE HUNDRED DOLLARS]
        estimates: {UNC: 7}
        front:
          subject: Nanny of the Maroons and Samuel Sharpe
          text: [NANNY OF THE MAROONS, SAMUEL SHARPE]
          numerals: [[0.42, 0.74, 0.2, 0.23], top-left]
          colors: [purple, red]
        back: {subject: Port Royal}
        history: >-
          The two great leaders of resistance to slavery are brought together, though they lived a century apart. No
          likeness of either was made in life, so both portraits are the work of later artists' imagination.
      - id: jm-2022-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        estimates: {UNC: 12}
        front:
          subject: Alexander Bustamante and Norman Manley
          text: [ALEXANDER BUSTAMANTE, NORMAN, MANLEY]
          numerals: [[0.36, 0.74, 0.26, 0.23], top-left]
          colors: [blue]
        back: {subject: Jamaica House}
        history: >-
          Bustamante and Norman Manley were cousins who founded the two parties that have governed Jamaica ever since.
          One was a flamboyant union boss, the other a Rhodes scholar and barrister, and together they won independence.
      - id: jm-2022-2000
        value: 2000
        words: [TWO THOUSAND DOLLARS]
        estimates: {UNC: 22}
        front:
          subject: Edward Seaga and Michael Manley
          text: [EDWARD SEAGA, MICHAEL MANLEY]
          numerals: [[0.36, 0.74, 0.26, 0.23], top-left]
          colors: [gray, blue]
        back: {subject: A group of schoolchildren}
        history: >-
          This new value pairs two prime ministers whose rivalry brought the country close to civil war in the 1970s.
          The government meant it as a gesture of unity, and it set off a lively argument.
      - id: jm-2022-5000
        value: 5000
        words: [FIVE THOUSAND DOLLARS]
        estimates: {UNC: 48}
        front:
          subject: Donald Sangster and Hugh Shearer
          text: [DONALD SANGSTER, HUGH, SHEARER]
          numerals: [[0.36, 0.74, 0.26, 0.23], top-left]
          colors: [orange, brown]
        back: {subject: Highway 2000}
        history: >-
          Donald Sangster and Hugh Shearer were the second and third prime ministers, and Shearer began as a trade
          unionist. The toll highway on the back greatly shortened the drive across the mountainous island.
