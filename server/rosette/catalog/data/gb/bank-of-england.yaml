id: gb-bank-of-england
name: Bank of England
country: United Kingdom
country_code: GB
region: Europe
years: [1694, null]
widely_held: true
printed_names: [BANK OF ENGLAND]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS, POUND, SHILLINGS]}
history: Founded in 1694 to lend money to the government, the Bank of England has issued notes from its first year. The monarch
  has appeared on them only since 1960. Every genuine note can still be exchanged at face value.
series:
  - id: gb-g
    name: Series G polymer, Elizabeth II
    years: [2015, 2022]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: polymer
    front:
      text:
        - BANK OF ENGLAND
        - I PROMISE TO PAY THE BEARER ON DEMAND THE SUM OF
        - CHIEF CASHIER
        - FOR THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND
        - LONDON
        - EIIR
      numerals: [[0.02, 0.03, 0.14, 0.19], [0.81, 0.03, 0.16, 0.22], [0.86, 0.8, 0.1, 0.14]]
      name_at: [[0.33, 0.06, 0.38, 0.15], [0.02, 0.22, 0.13, 0.07]]
      words_at: [[0.36, 0.66, 0.29, 0.28]]
    back:
      text: [BANK OF ENGLAND, THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND]
      numerals: [[0.82, 0.06, 0.15, 0.18], [0.52, 0.03, 0.12, 0.14]]
      name_at: [[0.03, 0.05, 0.33, 0.12]]
      words_at: [[0.03, 0.8, 0.4, 0.12]]
    serial: {masks: ['@@## ######'], side: back, copies: 2, regions: [[0.04, 0.16, 0.06, 0.52], [0.7, 0.85, 0.27, 0.11]]}
    features:
      - id: clear-window
        side: front
        at: [0.24, 0.55]
        check: Look through the large window. It holds a small portrait of the Queen and has no seam at its edge.
      - id: hologram
        side: front
        at: [0.27, 0.8]
        check: Tilt the note. The word in the foil patch below the window switches between the value and Pounds.
      - id: raised-print
        side: front
        at: [0.5, 0.1]
        check: Feel the words Bank of England. The ink stands up from the surface.
      - id: microprint
        side: front
        check: Magnify the area beneath the Queen's portrait. Tiny letters and numbers give the value.
      - {id: uv-ink, side: front, check: Under a UV lamp the value appears in bright red and green.}
    history: The Bank of England moved to polymer between 2016 and 2021, ending more than three centuries of paper money. The new
      notes are smaller, last at least twice as long and carry clear windows with foil pictures. These are the last to show
      Elizabeth II, and they remain legal tender beside the matching notes of Charles III.
    types:
      - id: gb-g-5
        value: 5
        words: [Five Pounds]
        pick: '394'
        years: [2015, 2022]
        size: [125, 65]
        estimates: {UNC: 10}
        front: {subject: Elizabeth II and the Bank of England, colors: [teal, blue]}
        back:
          subject: Winston Churchill and the Palace of Westminster
          text: ['I have nothing to offer but blood, toil, tears and sweat', Winston Churchill, 1874-1965]
        history: Churchill's portrait follows Yousuf Karsh's 1941 photograph, and the clock behind him stands at three, about the
          hour of his first speech as prime minister. Notes with the first prefix, AA01, sell well above face value.
      - id: gb-g-10
        value: 10
        words: [Ten Pounds]
        pick: '395'
        years: [2016, 2022]
        size: [132, 69]
        estimates: {UNC: 19}
        front: {subject: 'Elizabeth II, with Winchester Cathedral in the window', colors: [orange, brown]}
        back:
          subject: Jane Austen and Godmersham Park
          text: [I declare after all there is no enjoyment like reading!, Jane Austen, 1775-1817]
        features:
          - {id: tactile-marks, side: front, at: [0.05, 0.1]}
        history: Issued in 2017, two hundred years after Jane Austen died, it shows her brother's house at Godmersham and quotes
          Pride and Prejudice. It was the Bank's first note with raised dots for blind users.
      - id: gb-g-20
        value: 20
        words: [Twenty Pounds]
        pick: '396'
        years: [2018, 2022]
        size: [139, 73]
        estimates: {UNC: 36}
        front: {subject: 'Elizabeth II, with Margate lighthouse in the window', colors: [purple]}
        back:
          subject: J. M. W. Turner and The Fighting Temeraire
          text: [Light is therefore colour, Joseph Mallord William Turner, 1775-1851]
          colors: [purple, blue]
        features:
          - {id: tactile-marks, side: front, at: [0.05, 0.1]}
        history: Turner's youthful self-portrait stands before his painting of an old warship being towed to the breakers. Issued
          in February 2020, this was the first Bank of England note with two windows.
      - id: gb-g-50
        value: 50
        words: [Fifty Pounds]
        pick: '397'
        years: [2020, 2022]
        size: [146, 77]
        estimates: {UNC: 85}
        front: {subject: 'Elizabeth II, with a microchip in the window', colors: [red, pink]}
        back:
          subject: Alan Turing and the ACE Pilot computer
          text: [This is only a foretaste of what is to come and only the shadow of what is going to be, Alan Turing, 1912-1954]
        features:
          - {id: tactile-marks, side: front, at: [0.05, 0.1]}
        history: The mathematician and codebreaker Alan Turing appears with drawings for the wartime Bombe and his birth date in
          binary. The note came out on his birthday in 2021, only fifteen months before the Queen died.
  - id: gb-g-charles
    name: Series G polymer, Charles III
    years: [2022, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: polymer
    front:
      text:
        - BANK OF ENGLAND
        - I PROMISE TO PAY THE BEARER ON DEMAND THE SUM OF
        - CHIEF CASHIER
        - FOR THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND
        - CIIIR
        - LONDON
      numerals: [[0.02, 0.03, 0.14, 0.19], [0.81, 0.03, 0.16, 0.22], [0.86, 0.8, 0.1, 0.14]]
      name_at: [[0.33, 0.06, 0.38, 0.15], [0.02, 0.22, 0.13, 0.07]]
      words_at: [[0.36, 0.66, 0.29, 0.28]]
    back:
      text: [BANK OF ENGLAND, THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND]
      numerals: [[0.82, 0.06, 0.15, 0.18], [0.52, 0.03, 0.12, 0.14]]
      name_at: [[0.03, 0.05, 0.33, 0.12]]
      words_at: [[0.03, 0.8, 0.4, 0.12]]
    serial: {masks: ['@@## ######'], side: back, copies: 2, regions: [[0.04, 0.16, 0.06, 0.52], [0.7, 0.85, 0.27, 0.11]]}
    features:
      - id: clear-window
        side: front
        at: [0.24, 0.55]
        check: Look through the large window. It holds a small portrait of the King and has no seam at its edge.
      - id: hologram
        side: front
        at: [0.27, 0.8]
        check: Tilt the note. The word in the foil patch below the window switches between the value and Pounds.
      - {id: raised-print, side: front, at: [0.5, 0.1]}
      - {id: microprint, side: front}
      - {id: uv-ink, side: front, check: Under a UV lamp the value appears in bright red and green.}
    history: Notes showing Charles III entered circulation on 5 June 2024, the first time that the Bank of England had changed the
      monarch on its money. The backs and security features are those of the earlier polymer notes. To avoid waste they are
      printed only to replace worn notes and meet demand, so they have spread slowly.
    types:
      - id: gb-g-charles-5
        value: 5
        words: [Five Pounds]
        pick: '398'
        size: [125, 65]
        estimates: {UNC: 10}
        front: {subject: Charles III and the Bank of England, colors: [teal, blue]}
        back:
          subject: Winston Churchill and the Palace of Westminster
          text: ['I have nothing to offer but blood, toil, tears and sweat', Winston Churchill, 1874-1965]
        history: The King appears without a crown, unlike his mother, while Churchill and the gold foil Elizabeth Tower carry
          over. Low serial numbers from the first printing were auctioned for charity and are keenly collected.
      - id: gb-g-charles-10
        value: 10
        words: [Ten Pounds]
        pick: '399'
        size: [132, 69]
        estimates: {UNC: 19}
        front: {subject: 'Charles III, with Winchester Cathedral in the window', colors: [orange, brown]}
        back:
          subject: Jane Austen and Godmersham Park
          text: [I declare after all there is no enjoyment like reading!, Jane Austen, 1775-1817]
        history: Jane Austen remains on the back, and the window shows Winchester Cathedral, where she is buried. Collectors look
          for the earliest prefixes of the new reign, which sold for large sums at charity auctions.
      - id: gb-g-charles-20
        value: 20
        words: [Twenty Pounds]
        pick: '400'
        size: [139, 73]
        estimates: {UNC: 36}
        front: {subject: 'Charles III, with Margate lighthouse in the window', colors: [purple]}
        back:
          subject: J. M. W. Turner and The Fighting Temeraire
          text: [Light is therefore colour, Joseph Mallord William Turner, 1775-1851]
          colors: [purple, blue]
        history: Britain's most used denomination keeps the painter Turner, with a signature taken from the will that left his
          work to the nation. The foil lighthouse recalls Margate, whose skies he often painted.
      - id: gb-g-charles-50
        value: 50
        words: [Fifty Pounds]
        pick: '401'
        size: [146, 77]
        estimates: {UNC: 85}
        front: {subject: 'Charles III, with a microchip in the window', colors: [red, pink]}
        back:
          subject: Alan Turing and the ACE Pilot computer
          text: [This is only a foretaste of what is to come and only the shadow of what is going to be, Alan Turing, 1912-1954]
        history: The highest value in everyday use pairs the King with Alan Turing, whose 1936 paper laid the ground for computer
          science. Fifties seldom turn up in change, so collectors usually buy them new.
  - id: gb-f
    name: Series F
    years: [2006, 2020]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front:
      text:
        - BANK OF ENGLAND
        - I PROMISE TO PAY THE BEARER ON DEMAND THE SUM OF
        - CHIEF CASHIER
        - LONDON
        - FOR THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND
        - EIIR
      numerals: [top-left, top, top-right]
      name_at: [top, top-left]
    back: {text: [BANK OF ENGLAND, THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND]}
    serial: {masks: ['@@## ######'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the Queen's portrait.
      - id: electrotype
        check: Hold it up to a light. A bright value shows beside the Queen's portrait.
      - {id: raised-print, side: front, at: [0.5, 0.1]}
      - {id: see-through-register}
      - {id: microprint}
      - {id: uv-ink}
    history: Series F was the Bank of England's last paper issue, and only two of its values appeared before the switch to
      polymer. Both celebrate the ideas behind Britain's industrial rise, and both added bolder numerals and new optical features.
      They stopped being legal tender after 30 September 2022, but the Bank still exchanges them at face value.
    types:
      - id: gb-f-20
        value: 20
        words: [Twenty Pounds]
        pick: '392'
        years: [2006, 2019]
        size: [149, 80]
        estimates: {UNC: 45}
        front: {subject: Elizabeth II and the Bank of England, colors: [purple]}
        back:
          subject: Adam Smith and a pin factory
          text:
            - ADAM SMITH
            - The division of labour in pin manufacturing
            - and the great increase in the quantity of work that results
            - 1723-1790
        features:
          - id: holographic-stripe
            side: front
            check: Tilt the note. The foil patches switch between a pound sign and 20.
        history: Adam Smith, the first Scot on a Bank of England note, looks toward the pin factory that he described in The
          Wealth of Nations. Collectors sort these notes by their three chief cashiers.
      - id: gb-f-50
        value: 50
        words: [Fifty Pounds]
        pick: '393'
        years: [2010, 2020]
        size: [156, 85]
        estimates: {UNC: 100}
        front: {subject: Elizabeth II and the Bank of England, colors: [red, pink]}
        back:
          subject: 'Matthew Boulton, James Watt and a steam engine'
          text:
            - 'I sell here, Sir, what all the world desires to have - POWER'
            - I can think of nothing else but this machine
            - Matthew Boulton
            - James Watt
            - 1728-1809
            - 1736-1819
        features:
          - id: motion-thread
            side: front
            check: Tilt the note. The pound sign and 50 slide along the green thread.
        history: The manufacturer Boulton and the engineer Watt, partners in building steam engines, share the Bank's first note
          with two portraits on the back. It was also its only note with a moving-image thread.
  - id: gb-e2
    name: Series E, second designs
    years: [1999, 2016]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: bank-of-england
    material: paper
    front:
      text:
        - BANK OF ENGLAND
        - I PROMISE TO PAY THE BEARER ON DEMAND THE SUM OF
        - CHIEF CASHIER
        - THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND
        - LONDON
        - EIIR
      numerals: [top-left, top-right]
      name_at: [[0.17, 0.05, 0.45, 0.2]]
    back: {text: [BANK OF ENGLAND, THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND]}
    serial: {masks: ['@@## ######'], copies: 2, regions: [[0.03, 0.28, 0.28, 0.14], right]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the Queen's portrait.
      - id: hologram
        side: front
        at: [0.17, 0.5]
        check: Tilt the note. The foil patch switches between Britannia and the value.
      - {id: windowed-thread, side: back}
      - {id: raised-print, side: front, at: [0.5, 0.1]}
      - {id: microprint, side: front}
      - {id: uv-ink, side: front, check: Under a UV lamp the value appears in red and green.}
    history: Between 1999 and 2002 the Bank of England reworked its three everyday notes to answer the threat of color copiers and
      home scanners. The sizes and Roger Withington's portrait of the Queen stayed, while each gained a hologram, a fluorescent
      numeral and a new historical figure. All have been withdrawn, but the Bank still exchanges them at face value.
    types:
      - id: gb-e2-5
        value: 5
        words: [FIVE Pounds]
        pick: '391'
        years: [2002, 2016]
        size: [135, 70]
        estimates: {UNC: 16}
        front:
          subject: Elizabeth II
          colors: [teal, green]
          numerals: [[0.03, 0.06, 0.14, 0.2], [0.91, 0.07, 0.04, 0.13]]
          name_at: [[0.17, 0.08, 0.47, 0.15]]
        back: {subject: Elizabeth Fry reading to prisoners at Newgate, text: [ELIZABETH FRY, 1780-1845]}
        serial: {masks: ['@@## ######'], copies: 2, regions: [[0.05, 0.33, 0.23, 0.06], [0.93, 0.29, 0.03, 0.45]]}
        history: The Quaker reformer Elizabeth Fry reads to women in Newgate prison. Issue was briefly halted in 2002 because the
          serial numbers could be rubbed off, and those early notes are collected. It was the last paper fiver.
      - id: gb-e2-10
        value: 10
        words: [TEN Pounds]
        pick: '389'
        years: [2000, 2016]
        size: [142, 75]
        estimates: {UNC: 28}
        front:
          subject: Elizabeth II
          colors: [orange, brown]
          numerals: [[0.03, 0.07, 0.16, 0.2], [0.89, 0.1, 0.06, 0.12]]
          name_at: [[0.2, 0.09, 0.45, 0.15]]
        back: {subject: 'Charles Darwin, a hummingbird and HMS Beagle', text: [CHARLES DARWIN, 1809-1882]}
        serial: {masks: ['@@## ######'], copies: 2, regions: [[0.04, 0.31, 0.22, 0.07], [0.93, 0.31, 0.03, 0.43]]}
        history: Darwin appears with his magnifying lens, a hummingbird and the ship that took him around the world. Some early
          notes read 'and Company' rather than 'and the Company' in the copyright line, a variety that specialists separate.
      - id: gb-e2-20
        value: 20
        words: [TWENTY Pounds]
        pick: '390'
        years: [1999, 2006]
        size: [149, 80]
        estimates: {UNC: 60}
        front: {subject: Elizabeth II, colors: [purple]}
        back: {subject: Edward Elgar and Worcester Cathedral, text: [SIR EDWARD ELGAR, 1857-1934]}
        history: The composer of the Enigma Variations is shown with Worcester Cathedral, in the city where he grew up, and Saint
          Cecilia, patron of music. Withdrawn in 2010, it was seldom saved in new condition.
  - id: gb-e
    name: Series E
    years: [1990, 2011]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: bank-of-england
    material: paper
    front:
      text:
        - BANK OF ENGLAND
        - I PROMISE TO PAY THE BEARER ON DEMAND THE SUM OF
        - CHIEF CASHIER
        - LONDON
        - FOR THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND
        - EIIR
      numerals: [top-left, top-right]
      name_at: [[0.17, 0.05, 0.45, 0.2]]
    back: {text: [BANK OF ENGLAND, THE GOVERNOR AND COMPANY OF THE BANK OF ENGLAND]}
    serial: {masks: ['@## ######', '@@## ######'], copies: 2, regions: [left, bottom-right]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the Queen's portrait.
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: ascending-serial, side: front}
    history: Series E arrived in 1990 with smaller notes and an older likeness of the Queen, drawn by Roger Withington. Each value
      carried a colored shape to help people with poor sight. After complaints that the notes were easily confused, the numerals
      were strengthened in 1993, which gives collectors two versions of the lower values. The Bank still exchanges them all.
    types:
      - id: gb-e-5
        value: 5
        words: [FIVE Pounds]
        pick: '382'
        years: [1990, 2002]
        size: [135, 70]
        estimates: {VF: 10, UNC: 24}
        front: {subject: Elizabeth II, colors: [teal, blue]}
        back: {subject: George Stephenson and the Rocket, text: [GEORGE STEPHENSON, 1781-1848]}
        varieties:
          - {year: 1990, pick: '382'}
          - {year: 1993, pick: '385'}
        history: The railway engineer George Stephenson appears with his locomotive Rocket and the Skerne Bridge on the Stockton
          and Darlington line. The first printings, signed by George Gill, have a paler value.
      - id: gb-e-10
        value: 10
        words: [TEN Pounds]
        pick: '383'
        years: [1992, 2000]
        size: [142, 75]
        estimates: {VF: 18, UNC: 40}
        front: {subject: Elizabeth II, colors: [orange, brown]}
        back:
          subject: Charles Dickens and a cricket match
          text: [CHARLES DICKENS, 1812-1870, The Cricket Match]
        varieties:
          - {year: 1992, pick: '383'}
          - {year: 1993, pick: '386'}
        history: Dickens shares the back with the match between Dingley Dell and All Muggleton from The Pickwick Papers. The first
          version, with a crown at upper right, was printed for less than two years.
      - id: gb-e-20
        value: 20
        words: [TWENTY Pounds]
        pick: '384'
        years: [1991, 1999]
        size: [149, 80]
        estimates: {VF: 35, UNC: 85}
        front: {subject: Elizabeth II, colors: [purple]}
        back:
          subject: Michael Faraday lecturing at the Royal Institution
          text: [MICHAEL FARADAY, 1791-1867]
        varieties:
          - {year: 1991, pick: '384'}
          - {year: 1993, pick: '387'}
        history: Issued two centuries after his birth, the note shows Michael Faraday giving one of the Christmas lectures that he
          founded. Heavy counterfeiting made it the first of the series to be replaced.
      - id: gb-e-50
        value: 50
        words: [FIFTY Pounds]
        pick: '388'
        years: [1994, 2011]
        size: [156, 85]
        estimates: {UNC: 130}
        front: {subject: Elizabeth II and a foil rose, colors: [red]}
        back: {subject: Sir John Houblon and his house, text: [SIR JOHN HOUBLON, 1632-1712]}
        features:
          - {id: foil, side: front}
        history: For its three hundredth year the Bank chose its first governor, Sir John Houblon, whose house stood on part of
          its present site. It was the first English note with a foil patch.
  - id: gb-d
    name: Series D, pictorial
    years: [1970, 1994]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: bank-of-england
    material: paper
    front:
      text: [BANK OF ENGLAND, I PROMISE TO PAY THE BEARER ON DEMAND THE SUM OF, FOR THE GOV. AND COMP. OF THE BANK OF ENGLAND,
            CHIEF CASHIER, LONDON]
      name_at: [top, top-left]
    back: {text: [BANK OF ENGLAND]}
    serial: {masks: ['@## ######', '@@## ######', '##@ ######', '@##@ ######']}
    features:
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: Designed by Harry Eccleston, Series D was the first to put figures from British history on Bank of England notes,
      each beside a scene from their life. The Queen appears in robes of state. The notes are undated, so collectors tell them
      apart by the chief cashier's signature and the serial prefix. The Bank still exchanges them at face value.
    types:
      - id: gb-d-1
        value: 1
        words: [ONE POUND]
        pick: '377'
        years: [1978, 1984]
        size: [135, 67]
        estimates: {VF: 2, UNC: 5}
        front: {subject: Elizabeth II, colors: [green], numerals: [[0.9, 0.06, 0.06, 0.11]], name_at: [[0.26, 0.09, 0.36, 0.07]]}
        back:
          subject: Isaac Newton with a telescope and prism
          text: [SIR ISAAC NEWTON, 1642-1727]
          numerals: [[0.05, 0.74, 0.08, 0.14]]
          words_at: [[0.04, 0.07, 0.44, 0.13]]
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows Isaac Newton.}
        history: Newton sits under apple blossom with his Principia, a prism and a reflecting telescope. The pound coin replaced
          this last English one-pound note, which was withdrawn in 1988 and saved in great numbers.
      - id: gb-d-5
        value: 5
        words: [FIVE POUNDS]
        pick: '378'
        years: [1971, 1990]
        size: [146, 78]
        estimates: {VF: 9, UNC: 22}
        front: {subject: Elizabeth II, colors: [blue]}
        back: {subject: The Duke of Wellington and a battle scene, text: [DUKE OF WELLINGTON, 1769-1852]}
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows the Duke of Wellington.}
        history: Wellington, victor of Waterloo and later prime minister, stands beside a battle of the Peninsular War. The note
          was printed for nearly twenty years, and examples that left the works without a signature are prized errors.
      - id: gb-d-10
        value: 10
        words: [TEN POUNDS]
        pick: '379'
        years: [1975, 1992]
        size: [151, 85]
        estimates: {VF: 18, UNC: 45}
        front: {subject: Elizabeth II, colors: [brown]}
        back: {subject: Florence Nightingale at Scutari, text: [FLORENCE NIGHTINGALE, 1820-1910]}
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows Florence Nightingale.}
        history: Florence Nightingale, shown with her lamp in the army hospital at Scutari, was the first woman other than the
          Queen portrayed on the Bank's notes. Later printings gained a windowed thread.
      - id: gb-d-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '380'
        years: [1970, 1991]
        size: [160, 90]
        estimates: {VF: 40, UNC: 100}
        front: {subject: 'Elizabeth II, with Saint George and the dragon', colors: [purple]}
        back: {subject: William Shakespeare and Romeo and Juliet, text: [WILLIAM SHAKESPEARE, 1564-1616]}
        features:
          - {id: watermark}
        history: The first note of the series shows Shakespeare's memorial in Westminster Abbey and the balcony scene from Romeo
          and Juliet. The brief 1970 printing signed by John Fforde is worth several times the others.
      - id: gb-d-50
        value: 50
        words: [FIFTY POUNDS]
        pick: '381'
        years: [1981, 1994]
        size: [169, 95]
        estimates: {VF: 80, UNC: 160}
        front: {subject: Elizabeth II and a phoenix, colors: [olive, brown]}
        back: {subject: Christopher Wren and St Paul's Cathedral, text: [SIR CHRISTOPHER WREN, 1632-1723]}
        features:
          - {id: watermark, check: Hold it up to a light. The watermark shows the Queen's portrait.}
        history: Britain's first fifty since the Second World War shows Christopher Wren with St Paul's, which he rebuilt after
          the Great Fire. It was a large sum in 1981, so few were kept uncirculated.
  - id: gb-c
    name: Series C, portrait
    years: [1960, 1978]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: bank-of-england
    material: paper
    front:
      text:
        - BANK OF ENGLAND
        - I Promise to pay the Bearer on Demand the sum of
        - LONDON
        - For the Gov. and Comp. of the Bank of England
        - Chief Cashier
      name_at: [top]
    back: {text: [BANK OF ENGLAND]}
    serial:
      masks: ['@## ######', '##@ ######', '@##@ ######']
      copies: 2
      regions: [top-left, bottom-right]
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: In 1960 Elizabeth II became the first monarch to appear on a Bank of England note. Robert Austin drew the portrait
      for the two lower values and Reynolds Stone for the higher ones. The series spans the change to decimal money in 1971. Being
      undated, the notes are collected by chief cashier and prefix, and replacements beginning with M earn a premium.
    types:
      - id: gb-c-0.5
        value: 0.5
        words: [TEN SHILLINGS]
        pick: '373'
        years: [1961, 1970]
        size: [140, 67]
        estimates: {F: 2, XF: 4, UNC: 8}
        front: {subject: Elizabeth II, colors: [red, brown]}
        back: {subject: Britannia seated}
        numeral: '10'
        label: 10 Shillings
        history: The ten-bob note, worth half a pound, wore out in about five months and gave way to the fifty-pence coin in 1969.
          Many families kept one as a memento of the old money.
      - id: gb-c-1
        value: 1
        words: [ONE POUND]
        pick: '374'
        years: [1960, 1978]
        size: [151, 72]
        estimates: {F: 2, XF: 4, UNC: 7}
        front:
          subject: Elizabeth II
          colors: [green]
          numerals: [[0.81, 0.08, 0.15, 0.3], [0.04, 0.58, 0.14, 0.3]]
          name_at: [[0.21, 0.05, 0.48, 0.13]]
        back: {subject: Britannia seated}
        serial:
          masks: ['@## ######', '##@ ######', '@##@ ######']
          copies: 2
          regions: [[0.05, 0.19, 0.19, 0.06], [0.76, 0.89, 0.19, 0.06]]
        history: The first note to show the Queen served for eighteen years under four chief cashiers. A tiny R on the back marks
          a trial on an experimental press, and is worth far more.
      - id: gb-c-5
        value: 5
        words: [FIVE POUNDS]
        pick: '375'
        years: [1963, 1971]
        size: [140, 85]
        estimates: {F: 9, XF: 18, UNC: 35}
        front: {subject: Elizabeth II, colors: [blue]}
        back: {subject: A young Britannia seated}
        history: Reynolds Stone, a noted wood engraver, modelled the youthful Britannia on the back on his own daughter. This
          compact blue fiver circulated for only ten years before the Wellington note replaced it.
      - id: gb-c-10
        value: 10
        words: [TEN POUNDS]
        pick: '376'
        years: [1964, 1975]
        size: [150, 93]
        estimates: {F: 18, XF: 35, UNC: 60}
        front: {subject: Elizabeth II, colors: [brown]}
        back: {subject: A lion holding a key}
        history: This note restored a value that had been dropped during the war because of German forgeries. A lion holds a key
          on the back. Ten pounds was most of a week's wage for many workers.
  - id: gb-a
    name: Series A, Britannia
    years: [1928, 1962]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: bank-of-england
    material: paper
    front:
      text: [BANK OF ENGLAND, Promise to pay the Bearer on Demand the sum of, For the Gov. and Comp. of the Bank of England, Chief
            Cashier, LONDON]
      name_at: [top]
    serial: {masks: ['@## ######', '##@ ######', '@##@ ######'], copies: 2}
    features:
      - {id: watermark, check: Hold it up to a light. The watermark shows Britannia's helmeted head.}
      - {id: guilloche}
      - {id: raised-print, side: front}
    history: In 1928 the Bank of England took over small notes from the Treasury and issued its first colored, two-sided designs.
      Britannia sits at upper left, and no monarch appears. During the Second World War the colors were changed and a metal thread
      added to frustrate German forgers. The signature and serial pattern date a note, and the earliest are the most valuable.
    types:
      - id: gb-a-0.5
        value: 0.5
        words: [Ten Shillings]
        pick: '368'
        years: [1948, 1961]
        size: [138, 78]
        estimates: {F: 4, XF: 10, UNC: 22}
        front: {subject: Britannia seated, colors: [red, brown]}
        back: {subject: Acanthus scrolls}
        numeral: '10'
        label: 10 Shillings
        history: The red-brown ten shillings returned after the war in its original color, now with a thread. Notes of the same
          design signed by Mahon or Catterns are prewar and considerably scarcer.
      - id: gb-a-1
        value: 1
        words: [One Pound]
        pick: '369'
        years: [1948, 1960]
        size: [151, 85]
        estimates: {F: 3, XF: 6, UNC: 12}
        front: {subject: Britannia seated, colors: [green]}
        back: {subject: 'The Bank of England, with Saint George and the dragon'}
        history: The back shows the Bank's old Threadneedle Street front and the Saint George of the gold sovereign, which paper
          had displaced. Postwar notes signed by Beale and O'Brien are the easiest to find.
      - id: gb-a-1-wartime
        value: 1
        words: [One Pound]
        pick: '367'
        years: [1940, 1948]
        size: [151, 85]
        estimates: {F: 4, XF: 10, UNC: 22}
        front: {subject: Britannia seated, colors: [blue, pink]}
        back: {subject: 'The Bank of England, with Saint George and the dragon'}
        features:
          - {id: security-thread}
        history: The emergency pound of 1940 swapped green for blue and pink and introduced the embedded metal thread, since
          copied around the world. All are signed by Kenneth Peppiatt, and shades vary widely.
  - id: gb-b
    name: 'Series B, helmeted Britannia'
    years: [1957, 1963]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: bank-of-england
    material: paper
    front:
      text:
        - BANK OF ENGLAND
        - I Promise to pay the Bearer on Demand the sum of
        - LONDON
        - For the Gov. and Comp. of the Bank of England
        - Chief Cashier
      name_at: [top]
    back: {text: [BANK OF ENGLAND]}
    serial: {masks: ['@## ######'], copies: 2}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Stephen Gooden was asked to design a whole new family of notes in the 1950s, but he died with only one complete. It
      came out in February 1957 and ended the long reign of the white fiver, which German forgers had copied during the war. Three
      years later the Bank turned to portraits of the Queen. It still exchanges the note at face value.
    types:
      - id: gb-b-5
        value: 5
        words: [FIVE POUNDS]
        pick: '371'
        size: [158, 90]
        estimates: {F: 18, XF: 45, UNC: 90}
        front: {subject: 'Helmeted Britannia, with Saint George and the dragon', colors: [blue, green]}
        back: {subject: A lion holding a key}
        history: The first colored English fiver is known to collectors as the Lion and Key. On notes issued from 1961 the value
          on the back is outlined instead of solid blue.
  - id: gb-white
    name: White notes
    years: [1944, 1956]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: bank-of-england
    material: paper
    front:
      text:
        - Bank of England
        - I Promise to pay the Bearer on Demand the Sum of
        - London
        - For the Gov. and Comp. of the Bank of England
        - Chief Cashier
      name_at: [top]
    serial: {masks: ['@## ######', '@##@ ######'], copies: 2}
    features: [{id: pattern-watermark}, {id: security-thread}]
    history: For more than two centuries the Bank of England printed its notes in black script on one side of a large white sheet,
      and relied on the watermark for protection. Prisoners at Sachsenhausen forged them by the million during the Second World
      War. The higher values were then dropped, and the five pounds was reissued with a metal thread. Each note bears a full date.
    types:
      - id: gb-white-5
        value: 5
        words: [Five Pounds]
        pick: '345'
        size: [211, 133]
        estimates: {F: 80, XF: 150, UNC: 260}
        front: {subject: Black script and a small seated Britannia, colors: [black, gray]}
        back: {subject: Blank}
        history: The white fiver was more than a week's pay for many, and shopkeepers asked customers to sign the back. Such
          writing and bank stamps are common, so clean examples bring more.
