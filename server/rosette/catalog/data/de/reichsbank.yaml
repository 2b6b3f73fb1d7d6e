id: de-reichsbank
name: Reichsbank
country: Germany
country_code: DE
region: Europe
years: [1876, 1945]
defunct: true
printed_names: [Reichsbanknote, Reichsbankdirektorium, Reichsbankhauptkasse]
languages: [de]
currencies:
  mark: {unit: Mark, plural: Mark, printed: [Mark]}
  reichsmark: {unit: Reichsmark, plural: Reichsmark, printed: [Reichsmark]}
history: The Reichsbank was Germany's central bank from 1876 until 1945. It abandoned gold in 1914, presided over the
  hyperinflation of 1923, and then issued the Reichsmark through the Weimar and Nazi years. None of its notes can be redeemed.
series:
  - id: de-imperial
    name: Imperial issues
    years: [1903, 1918]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: reichsdruckerei
    material: paper
    front:
      text:
        - Reichsbanknote
        - zahlt die Reichsbankhauptkasse in Berlin ohne Legitimationsprüfung dem Einlieferer dieser Banknote
        - Reichsbankdirektorium
    serial: {masks: ['#######@', '@ #######'], side: back}
    features:
      - id: colored-fibers
        check: Look for a band of colored fibers pressed into the paper near one edge.
      - {id: seal, side: front}
      - {id: engraving}
      - {id: guilloche}
    history: The notes of the Kaiser's Germany could be changed for gold until the summer of 1914. They went on being printed with
      their old dates into the 1920s, with green seals in place of red on postwar printings. Many families hoarded them in the
      vain hope that the promise of gold would one day be honored, which is why such grand notes are so common.
    types:
      - id: de-imperial-20
        value: 20
        words: [Zwanzig Mark]
        pick: '40'
        years: [1906, 1914]
        size: [136, 90]
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: The imperial eagle, colors: [blue]}
        back: {subject: Lathe-work ornaments}
        varieties:
          - {year: 1910, pick: '40'}
          - {year: 1914, pick: '46'}
        history: This compact blue note stood in for the twenty-mark gold coin, which the Reichsbank wanted to keep in its own
          vaults as war approached. It has several dates, of which 1910 and 1914 are the ones usually found.
      - id: de-imperial-50
        value: 50
        words: [Fünfzig Mark]
        pick: '41'
        years: [1906, 1910]
        size: [150, 100]
        estimates: {F: 2, XF: 7, UNC: 20}
        front: {subject: Two heads of Germania, colors: [green, pink]}
        back: {subject: Lathe-work ornaments}
        history: Crowned heads of Germania look in from the upper corners. Before 1906 the Reichsbank could issue nothing below a
          hundred marks, so this note helped accustom ordinary Germans to paper instead of gold.
      - id: de-imperial-100-1908
        value: 100
        words: [Ein Hundert Mark]
        pick: '33'
        years: [1903, 1908]
        size: [160, 105]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: The imperial eagle
          text: ['Berlin, den 7. Februar 1908']
          colors: [blue]
          numerals: [[0.08, 0.52, 0.3, 0.3]]
          name_at: [[0.25, 0.16, 0.46, 0.17], [0.47, 0.68, 0.27, 0.07]]
        back: {subject: Two women holding a medallion of Germania}
        varieties:
          - {name: Red seal, pick: '33'}
          - {name: Green seal, pick: '34'}
        history: Known simply as the blue one, this design dates back to the 1880s. Two figures representing industry and
          agriculture support the head of Germania. Nearly all that survive are dated 1908, with either red or green seals.
      - id: de-imperial-100-1910
        value: 100
        words: [Ein Hundert Mark]
        pick: '42'
        years: [1908, 1910]
        size: [207, 102]
        estimates: {F: 1.5, XF: 5, UNC: 15}
        front:
          subject: The imperial crown between heads of Mercury and Ceres
          text: ['Berlin, den 21. April 1910']
          colors: [blue, gray]
        back: {subject: 'Germania under an oak, watching battleships'}
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows Kaiser Wilhelm I.}
        varieties:
          - {name: Red seal, pick: '42'}
          - {name: Green seal, pick: '43'}
        history: The long hundred shows Germania with sword and shield as warships steam past, a plain statement of the naval race
          with Britain. Its great width and its portrait watermark make it a favorite first antique note.
      - id: de-imperial-1000
        value: 1000
        words: [Ein Tausend Mark]
        pick: '44'
        years: [1903, 1910]
        size: [187, 110]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: The value in ornate lettering
          text: ['Berlin, den 21. April 1910']
          colors: [brown]
          numerals: [[0.32, 0.5, 0.34, 0.22]]
          name_at: [[0.34, 0.11, 0.35, 0.11], [0.38, 0.7, 0.24, 0.05]]
        back: {subject: The imperial arms between Navigation and Agriculture}
        varieties:
          - {name: Red seal, pick: '44'}
          - {name: Green seal, pick: '45'}
        history: The brown thousand was close to a worker's yearly wage in 1910. Holders went to court after the inflation to
          demand gold for their red-sealed notes, and lost. Bundles of them still come out of attics.
  - id: de-weimar
    name: Early Weimar issues
    years: [1919, 1922]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: reichsdruckerei
    material: paper
    front: {text: [Reichsbanknote, Reichsbankdirektorium]}
    serial: {masks: ['@ #######', '@ ######', '@ ########', '#@ ######', '@@ ######']}
    features:
      - {id: pattern-watermark}
      - {id: guilloche}
      - {id: seal}
    history: Germany came out of the First World War with vast debts, a reparations bill and a mark that was no longer tied to
      gold. The young republic dropped imperial symbols and turned to German art, especially Renaissance portraits, for its notes.
      They were still carefully made, but prices began to gallop in mid-1922, and within a year all of them were waste paper.
    types:
      - id: de-weimar-10
        value: 10
        words: [Zehn Mark]
        pick: '67'
        years: [1920, 1920]
        size: [126, 84]
        estimates: {F: 0.5, XF: 2, UNC: 6}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 6. Februar 1920', zahlt die Reichsbankhauptkasse in Berlin gegen diese Banknote dem Einlieferer]
          colors: [green, olive]
        back: {subject: Lathe-work ornaments}
        history: The Reichsbank's first ten-mark note took the place of the small gold coin that had vanished in the war. It has
          no picture, only lettering and ornament, and is collected by the letter hidden in its background.
      - id: de-weimar-50-1919
        value: 50
        words: [Fünfzig Mark]
        pick: '66'
        years: [1919, 1919]
        size: [153, 102]
        estimates: {F: 1, XF: 3, UNC: 9}
        front:
          subject: A woman's head against a starry ground
          text: ['Berlin, den 24. Juni 1919']
          colors: [green]
        back: {subject: The value in ornaments, text: [Reichsbanknote]}
        history: Dated four days before the Treaty of Versailles was signed, this note was designed in Vienna and looks more
          Austrian than German. It replaced emergency fifties that had been forged on a large scale.
      - id: de-weimar-50-1920
        value: 50
        words: [Fünfzig Mark]
        pick: '68'
        years: [1920, 1920]
        size: [150, 100]
        estimates: {F: 2, XF: 6, UNC: 18}
        front:
          subject: A young woman with flowers and fruit
          text: ['Berlin, den 23. Juli 1920', zahlt die Reichsbankhauptkasse in Berlin gegen diese Banknote dem Einlieferer]
          colors: [green]
        back: {subject: A farmer and an industrial worker}
        history: The painter Arthur Kampf gave this note a hopeful theme of harvest and labor, with a farmer and a workman on the
          back. It is among the more attractive notes of the period and a little scarcer than most.
      - id: de-weimar-100
        value: 100
        words: [Hundert Mark]
        pick: '69'
        years: [1920, 1920]
        size: [162, 108]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: Two heads of the Bamberg Horseman
          text: ['Berlin, den 1. November 1920', zahlt die Reichsbankhauptkasse in Berlin gegen diese Banknote dem Einlieferer]
          colors: [brown, blue]
          name_at: [[0.38, 0.14, 0.25, 0.08]]
          words_at: [[0.35, 0.19, 0.31, 0.31]]
        back: {subject: The value in lathe work}
        serial:
          masks: ['@ #######', '@ ######', '@ ########', '#@ ######', '@@ ######']
          copies: 2
          regions: [[0.61, 0.08, 0.24, 0.07], [0.13, 0.85, 0.25, 0.07]]
        history: The head that appears twice is the Bamberg Horseman, a thirteenth-century statue in Bamberg Cathedral that was
          regarded as an ideal of German chivalry. The note was printed in large numbers and is easy to find crisp.
      - id: de-weimar-500
        value: 500
        words: [Fünfhundert Mark]
        pick: '74'
        years: [1922, 1922]
        size: [174, 90]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 7. Juli 1922', Vom 1. Januar 1923 ab kann diese Banknote aufgerufen, zahlt die Reichsbankhauptkasse
                in Berlin gegen diese Banknote dem Einlieferer, unter Umtausch gegen andere gesetzliche Zahlungsmittel eingezogen
                werden]
          colors: [black, gray]
        back: {subject: Blank}
        printer: reichsdruckerei-and-contractors
        history: Printed in black on one side only, this emergency note marks the moment when inflation outran the engravers. It
          appeared just after the murder of the foreign minister Walther Rathenau sent the mark tumbling.
      - id: de-weimar-1000
        value: 1000
        words: [Tausend Mark]
        pick: '76'
        years: [1922, 1922]
        size: [160, 85]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 15. September 1922', zahlt die Reichsbankhauptkasse in Berlin gegen diese Banknote dem Einlieferer]
          colors: [green, olive]
        back: {subject: The value in lathe work}
        printer: reichsdruckerei-and-contractors
        history: Many private firms printed this plain note on whatever security paper they could get. Specialists collect it by
          its numerous watermarks and the printers' letters, while ordinary examples are among the commonest of all German notes.
      - id: de-weimar-5000
        value: 5000
        words: [Fünftausend Mark]
        pick: '81'
        years: [1922, 1922]
        size: [130, 90]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front:
          subject: The merchant Hans Imhoff, after Dürer
          text: ['Berlin, den 2. Dezember 1922', zahlt die Reichsbankhauptkasse in Berlin gegen diese Banknote dem Einlieferer]
          colors: [brown, green]
        back: {subject: The value in lathe work}
        history: The man in the broad hat comes from a portrait by Albrecht Dürer, traditionally identified as a Nuremberg
          merchant. The small format saved paper at a time when the Reichsbank could hardly obtain enough.
      - id: de-weimar-10000-large
        value: 10000
        words: [Zehntausend Mark]
        pick: '70'
        years: [1922, 1922]
        size: [210, 124]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: A young man, after Dürer
          text: ['Berlin, den 19. Januar 1922', zahlt die Reichsbankhauptkasse in Berlin gegen diese Banknote dem Einlieferer]
          colors: [teal, olive]
        back: {subject: An eagle in ornaments}
        history: This huge sheet is nicknamed the vampire note. Turned on its side, the shading of the man's neck is said to show
          a hooded figure sucking his blood, which Germans took to be France collecting reparations.
      - id: de-weimar-10000-small
        value: 10000
        words: [Zehntausend Mark]
        pick: '72'
        years: [1922, 1922]
        size: [180, 100]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: A young man, after Dürer
          text: ['Berlin, den 19. Januar 1922', zahlt die Reichsbankhauptkasse in Berlin gegen diese Banknote dem Einlieferer]
          colors: [teal, olive]
        back: {subject: An eagle in ornaments}
        history: The Dürer portrait of the so-called vampire note was reissued in this smaller size to save paper, with the date
          unchanged. The highest value in Germany when first designed, it would not buy a loaf by mid-1923.
      - id: de-weimar-50000
        value: 50000
        words: [Fünfzigtausend Mark]
        pick: '80'
        years: [1922, 1922]
        size: [190, 110]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: Burgomaster Arnold von Brauweiler
          text: ['Berlin, den 19. November 1922', zahlt die Reichsbankhauptkasse in Berlin gegen diese Banknote dem Einlieferer]
          colors: [green, brown]
          numerals: [[0.06, 0.6, 0.26, 0.16]]
          name_at: [[0.43, 0.2, 0.2, 0.08], [0.37, 0.59, 0.3, 0.07]]
        back: {subject: The value in lathe work}
        serial:
          masks: ['@ #######', '@ ######', '@ ########', '#@ ######', '@@ ######']
          copies: 1
          regions: [[0.09, 0.76, 0.19, 0.07]]
        history: The stern face is that of a sixteenth-century mayor of Cologne, from a painting by Barthel Bruyn. One of the last
          large, finely made notes of the inflation, it is found with and without a green tint behind the portrait.
      - id: de-weimar-100-1922
        value: 100
        words: [Hundert Mark]
        pick: '75'
        years: [1922, 1922]
        size: [162, 90]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {text: ['Berlin, den 4. August 1922'], colors: [blue, black]}
        history: This plain hundred was prepared as inflation gathered speed in the summer of 1922. It was nearly worthless by the
          time it reached the public, and is less common than the 1920 design.
  - id: de-1923
    name: Hyperinflation issues
    years: [1923, 1923]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: reichsdruckerei-and-contractors
    material: paper
    front:
      text:
        - Reichsbanknote
        - zahlt die Reichsbankhauptkasse in Berlin gegen diese Banknote dem Einlieferer
        - Reichsbankdirektorium
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: In 1923 the government printed money to support strikers in the French-occupied Ruhr, and the mark collapsed. By
      autumn prices doubled every few days, and wages were spent within the hour. Notes became simple typeset slips, often blank
      on the back. When the Rentenmark ended the crisis in November, a US dollar cost 4.2 trillion marks. Most values remain
      plentiful and cheap.
    types:
      - id: de-1923-20000
        value: 20000
        words: [Zwanzigtausend Mark]
        pick: '85'
        size: [160, 95]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 20. Februar 1923']
          colors: [blue, pink]
        back: {subject: The value in lathe work}
        history: Worth about one US dollar on the day that it was dated, this note came from many contract printers. Collectors
          hold it to the light to sort half a dozen different watermarks, some much scarcer than others.
      - id: de-1923-100000
        value: 100000
        words: [Hunderttausend Mark]
        pick: '83'
        size: [190, 115]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: The merchant Georg Gisze, after Holbein
          text: ['Berlin, den 1. Februar 1923']
          colors: [brown, purple]
          numerals: [[0.28, 0.87, 0.15, 0.06]]
          name_at: [[0.13, 0.15, 0.29, 0.08], [0.42, 0.65, 0.24, 0.05]]
        back: {subject: The value in lathe work}
        serial: {masks: ['@ ########', '#@ ######', '##@ ######'], copies: 1, regions: [[0.12, 0.79, 0.23, 0.07]]}
        history: The portrait is from Holbein's painting of Georg Gisze, a young Danzig merchant working in London. Large and
          handsome, the note is among the last to have been designed with any leisure.
      - id: de-1923-200000
        value: 200000
        words: [Zweihunderttausend Mark]
        pick: '100'
        size: [115, 70]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 9. August 1923', Wer Banknoten nachmacht oder verfälscht]
          colors: [gray, black]
        back: {subject: Blank}
        history: This small slip has no serial number and nothing on the back. It was issued as change, for by August 1923 two
          hundred thousand marks was worth only a few American cents.
      - id: de-1923-500000
        value: 500000
        words: [Fünfhunderttausend Mark]
        pick: '88'
        size: [170, 95]
        estimates: {F: 0.7, XF: 2, UNC: 7}
        front:
          subject: Two heads of a man in a cap
          text: ['Berlin, den 1. Mai 1923']
          colors: [green, purple]
          name_at: [[0.3, 0.11, 0.23, 0.08]]
          words_at: [[0.09, 0.12, 0.66, 0.31]]
        back: {subject: The value in lathe work}
        serial:
          masks: ['@ ########', '#@ ######', '##@ ######']
          copies: 2
          regions: [[0.08, 0.42, 0.04, 0.45], [0.72, 0.44, 0.04, 0.45]]
        history: A man's head in a close-fitting cap appears at each side of the text. The note was dated just after the
          Reichsbank's attempt to hold the exchange rate had failed, and the final slide began.
      - id: de-1923-1000000-february
        value: 1000000
        words: [Eine Million Mark]
        pick: '86'
        size: [160, 110]
        estimates: {F: 1, XF: 3, UNC: 9}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 20. Februar 1923']
          colors: [brown, green]
        back: {subject: The value in lathe work}
        history: Germany's first million-mark note was still printed on both sides, with proper ornament. It was a large sum when
          dated in February, but by the end of July was worth about a dollar.
      - id: de-1923-1000000-august
        value: 1000000
        words: [Eine Million Mark]
        pick: '102'
        size: [120, 80]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 9. August 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht, Vom 1. September 1923 ab]
          colors: [black, green]
        back: {subject: Blank}
        history: The August million is a bare piece of typesetting with a tinted panel at the right. It was rushed out in a week
          when cash shortages were provoking strikes, and survives in several watermark varieties.
      - id: de-1923-2000000
        value: 2000000
        words: [Zwei Millionen Mark]
        pick: '104'
        size: [125, 80]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 9. August 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht, Vom 1. September 1923 ab]
          colors: [black, pink]
        back: {subject: Blank}
        history: Two different notes of two million marks share this date, a sign of how many presses were at work. Both are
          one-sided and were made so quickly that a printer's code often stands in for a serial number.
      - id: de-1923-5000000
        value: 5000000
        words: [Fünf Millionen Mark]
        pick: '105'
        size: [128, 80]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 20. August 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht]
          colors: [gray, pink]
        back: {subject: Blank}
        history: Five million marks was roughly one dollar on the date printed here, and a small fraction of a cent six weeks
          later. The note's text warns that it could be called in almost at once.
      - id: de-1923-10000000
        value: 10000000
        words: [Zehn Millionen Mark]
        pick: '106'
        size: [125, 80]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 22. August 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht]
          colors: [olive, gray]
        back: {subject: Blank}
        history: One of the most often seen inflation notes, it would have bought a loaf of bread in late September 1923. Its
          blank back made it handy as notepaper once it was worthless.
      - id: de-1923-20000000
        value: 20000000
        words: [Zwanzig Millionen Mark]
        pick: '108'
        size: [125, 82]
        estimates: {F: 0.5, XF: 1.5, UNC: 5}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 1. September 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht]
          colors: [blue, brown]
        back: {subject: Blank}
        history: By September employers were collecting wages from the bank in baskets and paying them out daily. This one-sided
          note belongs to that month, and comes with a range of watermarks that specialists try to complete.
      - id: de-1923-50000000
        value: 50000000
        words: [Fünfzig Millionen Mark]
        pick: '109'
        size: [124, 84]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 1. September 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht]
          colors: [gray, purple]
        back: {subject: Blank}
        history: Worth about five dollars on its date, this note could not pay for a tram ride by late October. So many were left
          unspent that crisp examples still cost less than many modern notes.
      - id: de-1923-100000000
        value: 100000000
        words: [Einhundert Millionen Mark]
        pick: '107'
        size: [150, 85]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 22. August 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht]
          colors: [gray, teal]
        back: {subject: Blank}
        history: The Reichsbank prepared this value in August, knowing that it would be needed within weeks. The round figure has
          always made it a popular souvenir, and tourists were buying them as curiosities by 1924.
      - id: de-1923-500000000
        value: 500000000
        words: [Fünfhundert Millionen Mark]
        pick: '110'
        size: [155, 85]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 1. September 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht]
          colors: [brown, pink]
        back: {subject: Blank}
        history: Half a billion marks was the last step before notes were counted in Milliarden, or thousands of millions. Most
          come from private printers, whose code letters appear with the number. It was useful for only a few weeks.
      - id: de-1923-1000000000
        value: 1000000000
        words: [Eine Milliarde Mark]
        pick: '113'
        years: [1922, 1923]
        size: [140, 90]
        estimates: {F: 2, XF: 5, UNC: 12}
        front:
          subject: A 1,000-mark note overprinted in red
          text: ['Berlin, den 15. Dezember 1922', Eintausend Mark]
          colors: [brown, red]
        back: {subject: The same overprint on lathe work, text: [Eine Milliarde Mark, Wer Banknoten nachmacht oder verfälscht]}
        numeral: '1000'
        label: 1 Billion Mark
        printer: reichsdruckerei
        history: A stock of thousand-mark notes had become useless before it could be issued, so the Reichsbank overprinted it in
          red at a million times the value. No other note shows the speed of the collapse so clearly.
      - id: de-1923-5000000000
        value: 5000000000
        words: [Fünf Milliarden Mark]
        pick: '115'
        size: [165, 85]
        estimates: {F: 3, XF: 8, UNC: 22}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 10. September 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht]
          colors: [olive, brown]
        back: {subject: Blank}
        numeral: '5'
        label: 5 Billion Mark
        history: A German Milliarde is an English billion. This note reached the public in October, as the dollar passed that mark
          and farmers began refusing to sell food for paper. It is scarcer than the millions.
      - id: de-1923-10000000000
        value: 10000000000
        words: [Zehn Milliarden Mark]
        pick: '117'
        size: [160, 105]
        estimates: {F: 3, XF: 8, UNC: 22}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 1. Oktober 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht]
          colors: [gray, green]
        back: {subject: Blank}
        numeral: '10'
        label: 10 Billion Mark
        history: Ten billion marks came to exactly one pfennig when the currency was stabilized seven weeks after this date. Notes
          from these last weeks were printed in smaller numbers and bring more than the earlier ones.
      - id: de-1923-20000000000
        value: 20000000000
        words: [Zwanzig Milliarden Mark]
        pick: '118'
        size: [140, 90]
        estimates: {F: 3, XF: 9, UNC: 25}
        front:
          subject: The value in Gothic lettering
          text: ['Berlin, den 1. Oktober 1923', kann diese Banknote aufgerufen und unter Umtausch gegen andere gesetzliche
                Zahlungsmittel eingezogen werden, Wer Banknoten nachmacht oder verfälscht]
          colors: [green]
        back: {subject: Blank}
        numeral: '20'
        label: 20 Billion Mark
        history: This one-sided note was current in late October 1923, when hunger riots and an uprising in Hamburg shook the
          republic. Within a fortnight it took several of them to buy a single loaf.
      - id: de-1923-1000000000-october
        value: 1000000000
        words: [Eine Milliarde Mark]
        pick: '122'
        numeral: '1'
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {text: ['Berlin, den 20. Oktober 1923', Wer Banknoten nachmacht oder verfälscht], colors: [blue, black]}
        history: The first thousand-million note had been an overprint on unused stock. This small, one-sided successor was
          designed for the value, which by late October 1923 was about the price of a loaf of bread.
      - id: de-1923-2000000-july
        value: 2000000
        words: [Zwei Millionen Mark]
        pick: '89'
        size: [162, 87]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: 'The merchant Georg Gisze, after Holbein', text: ['Berlin, den 23. Juli 1923', Wer Banknoten nachmacht
                oder verfälscht], colors: [pink, green]}
        history: Holbein's portrait of the Hanseatic merchant Georg Gisze appears twice on this note. Specialists watch for a
          printing in which the word Mark is misspelled in the small print, which sells for much more.
      - id: de-1923-5000000-june
        value: 5000000
        words: [Fünf Millionen Mark]
        pick: '90'
        size: [170, 95]
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: 'A woman''s head from the Constitution medal', text: ['Berlin, den 1. Juni 1923'], colors: [brown, green]}
        history: This was one of the last inflation notes with a proper portrait and a printed back. The higher values that
          followed within weeks were simple one-sided sheets that any commercial press could produce.
      - id: de-1923-20000000-july
        value: 20000000
        words: [Zwanzig Millionen Mark]
        pick: '97'
        size: [195, 83]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {text: ['Berlin, den 25. Juli 1923', Wer Banknoten nachmacht oder verfälscht], colors: [black, blue]}
        history: Long, narrow and printed on one side, this note belongs to the emergency issue dated 25 July 1923. Private firms
          shared the work, and collectors sort it by their marks and numbering styles.
      - id: de-1923-50000000-july
        value: 50000000
        words: [Fünfzig Millionen Mark]
        pick: '98'
        size: [195, 86]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {text: ['Berlin, den 25. Juli 1923', Wer Banknoten nachmacht oder verfälscht], colors: [black, purple]}
        history: The highest value dated July 1923 reached the public early in September, when it was worth a few dollars. A month
          later it would not buy a loaf, and a smaller version had replaced it.
      - id: de-1923-50000000000
        value: 50000000000
        words: [Fünfzig Milliarden Mark]
        pick: '120'
        size: [176, 86]
        numeral: '50'
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {text: ['Berlin, den 10. Oktober 1923', Wer Banknoten nachmacht oder verfälscht], colors: [black, orange]}
        history: A German Milliarde is a thousand million. This one-sided note was dated in October 1923, when prices doubled
          about every four days. After the reform in November it was worth five pfennigs.
      - id: de-1923-100000000000
        value: 100000000000
        words: [Hundert Milliarden Mark]
        pick: '126'
        size: [135, 65]
        numeral: '100'
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {text: ['Berlin, den 26. Oktober 1923', Wer Banknoten nachmacht oder verfälscht], colors: [blue, gray]}
        history: By late October the notes were being made smaller to save paper. This one came out in the final weeks of the
          inflation, and was exchanged for ten pfennigs of the new Rentenmark.
  - id: de-reichsmark
    name: Reichsmark issues
    years: [1929, 1945]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: reichsdruckerei
    material: paper
    currency: reichsmark
    front: {text: [Reichsbanknote]}
    serial: {masks: ['@ #######', '@ ########'], copies: 2}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: The Reichsmark replaced the ruined paper mark in 1924. The notes designed from 1929 honor Germans of farming,
      industry, commerce, science and building, and were printed with unchanged dates until 1945; late wartime printings are
      simpler. Price controls hid the inflation of the war years, and afterward cigarettes served better as money. The currency
      reforms of June 1948 swept the notes away.
    types:
      - id: de-reichsmark-5
        value: 5
        words: [Fünf Reichsmark]
        pick: '186'
        years: [1942, 1942]
        size: [140, 70]
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: A young man's head, text: ['Berlin, den 1. August 1942'], colors: [brown, red]}
        back: {subject: 'Brunswick Cathedral and its lion, between a farm woman and a carpenter'}
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows the numeral 5.}
        history: Issued to replace silver coins, this wartime note shows an idealized youth of the kind favored by Nazi
          propaganda. The back has the bronze lion and cathedral of Brunswick. Allied soldiers brought many home as souvenirs.
      - id: de-reichsmark-10
        value: 10
        words: [Zehn Reichsmark]
        pick: '180'
        size: [150, 75]
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front:
          subject: Albrecht Thaer
          text: ['Berlin, den 22. Januar 1929', Ausgegeben auf Grund des Bankgesetzes vom 30. August 1924]
          colors: [green]
        back: {subject: 'A farm woman, between allegorical figures'}
        features:
          - {id: watermark}
        history: Albrecht Thaer, a physician who founded scientific agriculture in Germany, represents farming. Although dated
          1929, most surviving notes were printed during the war, and can be told by their ornamental rather than portrait
          watermark.
      - id: de-reichsmark-20
        value: 20
        words: [Zwanzig Reichsmark]
        pick: '181'
        size: [160, 80]
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front:
          subject: Werner von Siemens
          text: ['Berlin, den 22. Januar 1929', Ausgegeben auf Grund des Bankgesetzes vom 30. August 1924]
          colors: [brown]
        back: {subject: 'A worker, between allegorical figures'}
        features:
          - {id: watermark}
        history: Werner von Siemens, pioneer of the telegraph and dynamo, stands for industry, and a workman with a hammer fills
          the medallion on the back. The note is dated nine months before the Wall Street crash.
      - id: de-reichsmark-20-1939
        value: 20
        words: [Zwanzig Reichsmark]
        pick: '185'
        years: [1939, 1945]
        size: [160, 80]
        estimates: {F: 3, XF: 8, UNC: 20}
        front:
          subject: A young woman holding edelweiss
          text: ['Berlin, den 16. Juni 1939']
          colors: [brown]
          numerals: [[0.07, 0.7, 0.12, 0.21]]
          name_at: [[0.38, 0.13, 0.18, 0.08]]
        back: {subject: The Gosausee and the Dachstein mountains}
        serial: {masks: ['@ #######', '@ ########'], copies: 2, regions: [[0.04, 0.08, 0.25, 0.06], [0.68, 0.84, 0.25, 0.06]]}
        features:
          - {id: watermark}
        history: This design was adapted from an Austrian note left unissued after the annexation of 1938. Held in reserve, it was
          released only in February 1945. Its Alpine scenery makes it the most admired note of the period.
      - id: de-reichsmark-50
        value: 50
        words: [Fünfzig Reichsmark]
        pick: '182'
        years: [1933, 1945]
        size: [170, 85]
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front:
          subject: David Hansemann
          text: ['Berlin, den 30. März 1933', Ausgegeben auf Grund des Bankgesetzes vom 30. August 1924]
          colors: [green]
        back: {subject: 'Mercury, between allegorical figures'}
        features:
          - {id: watermark}
        history: David Hansemann, a Rhineland merchant, banker and liberal minister of 1848, represents commerce, with Mercury on
          the back. The note is dated two months after Hitler took power but still has the look of the republic.
      - id: de-reichsmark-100
        value: 100
        words: [Hundert Reichsmark]
        pick: '183'
        years: [1935, 1945]
        size: [180, 90]
        estimates: {F: 2, XF: 5, UNC: 14}
        front:
          subject: Justus von Liebig
          text: ['Berlin, den 24. Juni 1935', Ausgegeben auf Grund des Bankgesetzes vom 30. August 1924]
          colors: [blue]
        back: {subject: An allegory of science}
        features:
          - {id: watermark}
        history: The chemist Justus von Liebig developed artificial fertilizer and beef extract. A swastika was worked into the
          background at the center, the first on a Reichsbank note. Large wartime hoards keep it inexpensive.
      - id: de-reichsmark-1000
        value: 1000
        words: [Tausend Reichsmark]
        pick: '184'
        years: [1936, 1945]
        size: [190, 95]
        estimates: {F: 20, XF: 45, UNC: 90}
        front:
          subject: Karl Friedrich Schinkel
          text: ['Berlin, den 22. Februar 1936', Ausgegeben auf Grund des Bankgesetzes vom 30. August 1924]
          colors: [brown, olive]
        back: {subject: An allegory of architecture}
        features:
          - {id: watermark}
        rarity: scarce
        history: Schinkel, the architect of neoclassical Berlin, appears on the highest value. Although dated 1936, it was not put
          into circulation until late in the war, and it is by far the scarcest note of the set.
