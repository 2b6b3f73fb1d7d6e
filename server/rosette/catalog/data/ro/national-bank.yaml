id: ro-national-bank
name: National Bank of Romania
country: Romania
country_code: RO
region: Europe
years: [1880, null]
printed_names:
  - BANCA NAȚIONALĂ A ROMÂNIEI
  - BANCA NAȚIONALĂ A REPUBLICII SOCIALISTE ROMÂNIA
  - REPUBLICA POPULARĂ ROMÂNĂ
languages: [ro]
currencies:
  ron: {code: RON, unit: Leu, plural: Lei, printed: [LEI, LEU]}
  rol:
    code: ROL
    unit: Leu
    plural: Lei
    printed: [LEI, LEU]
    successor: {code: RON, units: 10000}
history: Romania's national bank was founded in 1880. The leu, meaning lion, has been reformed several times, most recently in
  2005, when four zeros were removed. Romania was the first European country to print all its notes on polymer.
series:
  - id: ro-2005
    name: New leu
    years: [2005, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: national-bank-of-romania
    material: polymer
    front: {is_vertical: false, text: [BANCA NAȚIONALĂ A ROMÂNIEI, GUVERNATOR, CASIER CENTRAL], numerals: [bottom-left, top-right],
      name_at: [[0.12, 0.03, 0.5, 0.13]]}
    back: {text: [BANCA NAȚIONALĂ A ROMÂNIEI, FALSIFICAREA ACESTOR BILETE SE PEDEPSEȘTE CONFORM LEGILOR], numerals: [bottom-right,
            top-left], name_at: [top, top-right]}
    serial: {masks: ['###@#######'], side: back, copies: 2, regions: [left, top-left, right]}
    features:
      - {id: clear-window, side: front, at: [0.14, 0.55]}
      - {id: shadow-image}
      - {id: see-through-register}
      - {id: microprint}
      - {id: uv-ink}
    history: On 1 July 2005 one new leu replaced 10,000 old lei. The polymer notes kept the faces and colors of those that they
      succeeded, and were cut to the sizes of euro notes so that machines would not need changing later. Each has a flower and a
      shaped window. From 2018 the eagle in the arms wears a crown, and the serial's first digits give the year.
    types:
      - id: ro-2005-1
        value: 1
        words: [UN LEU]
        pick: '117'
        size: [120, 62]
        estimates: {UNC: 1}
        front:
          subject: Nicolae Iorga and a gentian
          text: [NICOLAE IORGA]
          colors: [green]
          numerals: [[0.03, 0.76, 0.05, 0.19], [0.91, 0.06, 0.06, 0.09]]
          name_at: [[0.11, 0.05, 0.5, 0.08]]
          words_at: [[0.93, 0.71, 0.04, 0.25]]
        back:
          subject: The cathedral of Curtea de Argeș
          numerals: [[0.91, 0.77, 0.08, 0.21], [0.03, 0.05, 0.08, 0.12]]
          name_at: [[0.24, 0.05, 0.58, 0.09]]
          words_at: [[0.69, 0.85, 0.2, 0.13]]
        serial: {masks: ['###@#######'], side: back, copies: 2, regions: [[0.55, 0.73, 0.35, 0.1], [0.1, 0.13, 0.03, 0.66]]}
        history: Nicolae Iorga was an immensely prolific historian and briefly prime minister, murdered by fascists in 1940. The
          cathedral on the back is the burial place of Romania's kings. This is one of the cheapest polymer notes to collect.
      - id: ro-2005-5
        value: 5
        words: [CINCI LEI]
        pick: '118'
        size: [127, 67]
        estimates: {UNC: 2.5}
        front:
          subject: George Enescu and a carnation
          text: [GEORGE ENESCU]
          colors: [purple]
          numerals: [[0.03, 0.79, 0.07, 0.18], [0.92, 0.05, 0.07, 0.1]]
          name_at: [[0.13, 0.06, 0.56, 0.07]]
          words_at: [[0.94, 0.68, 0.04, 0.29]]
        back:
          subject: The Romanian Athenaeum and a piano
          numerals: [[0.9, 0.79, 0.08, 0.19], [0.02, 0.05, 0.07, 0.12]]
          name_at: [[0.31, 0.07, 0.56, 0.08]]
          words_at: [[0.67, 0.86, 0.21, 0.11]]
        serial: {masks: ['###@#######'], side: back, copies: 2, regions: [[0.55, 0.76, 0.33, 0.1], [0.06, 0.17, 0.03, 0.6]]}
        history: The composer and violinist George Enescu appears with the domed concert hall of Bucharest and a passage from his
          opera Oedipe. The window is shaped like a musical note, a touch that pleases thematic collectors.
      - id: ro-2005-10
        value: 10
        words: [ZECE LEI]
        pick: '119'
        size: [133, 72]
        estimates: {UNC: 4}
        front:
          subject: Nicolae Grigorescu and a marsh mallow
          text: [NICOLAE GRIGORESCU]
          colors: [pink, red]
          numerals: [[0.02, 0.79, 0.12, 0.18], [0.92, 0.06, 0.06, 0.15]]
          name_at: [[0.13, 0.06, 0.5, 0.07]]
          words_at: [[0.94, 0.7, 0.03, 0.26]]
        back:
          subject: A woman with a water jar, and a village house
          numerals: [[0.85, 0.79, 0.13, 0.19], [0.01, 0.03, 0.08, 0.19]]
          name_at: [[0.28, 0.04, 0.51, 0.08]]
          words_at: [[0.63, 0.86, 0.22, 0.11]]
        serial: {masks: ['###@#######'], side: back, copies: 2, regions: [[0.66, 0.24, 0.32, 0.1], [0.03, 0.21, 0.03, 0.56]]}
        history: Nicolae Grigorescu founded modern Romanian painting with his sunlit scenes of peasant life, one of which is on
          the back. The window takes the form of a palette. The note was revised in 2008 to make it cheaper to print.
      - id: ro-2005-20
        value: 20
        words: [DOUĂZECI LEI]
        years: [2021, null]
        size: [136, 77]
        estimates: {UNC: 8}
        front:
          subject: Ecaterina Teodoroiu and a crocus
          text: [ECATERINA TEODOROIU]
          colors: [olive, green]
          numerals: [[0.03, 0.8, 0.12, 0.17], [0.91, 0.03, 0.06, 0.16]]
          name_at: [[0.18, 0.04, 0.5, 0.08]]
        back: {subject: The mausoleum at Mărășești}
        history: Ecaterina Teodoroiu began the First World War as a nurse and died leading an infantry platoon in 1917. She is the
          first named woman on a regular Romanian note, in a value that was added in 2021.
      - id: ro-2005-50
        value: 50
        words: [CINCIZECI LEI]
        pick: '120'
        size: [140, 77]
        estimates: {UNC: 16}
        front:
          subject: Aurel Vlaicu and an edelweiss
          text: [AUREL VLAICU]
          colors: [yellow]
          numerals: [[0.02, 0.81, 0.12, 0.16], [0.92, 0.04, 0.06, 0.16]]
          name_at: [[0.13, 0.05, 0.49, 0.07]]
          words_at: [[0.94, 0.57, 0.04, 0.38]]
        back:
          subject: His airplane and an eagle's head
          numerals: [[0.85, 0.79, 0.13, 0.19], [0.02, 0.02, 0.07, 0.19]]
          name_at: [[0.28, 0.03, 0.49, 0.08]]
          words_at: [[0.56, 0.88, 0.28, 0.09]]
        serial: {masks: ['###@#######'], side: back, copies: 2, regions: [[0.68, 0.25, 0.3, 0.09], [0.1, 0.01, 0.03, 0.53]]}
        history: Aurel Vlaicu built and flew his own airplanes, and died in 1913 trying to be the first to cross the Carpathians
          by air. The back shows one of his machines and a drawing of its engine.
      - id: ro-2005-100
        value: 100
        words: [UNA SUTĂ LEI]
        pick: '121'
        size: [147, 82]
        estimates: {UNC: 30}
        front:
          subject: Ion Luca Caragiale and a violet
          text: [ION LUCA CARAGIALE]
          colors: [blue]
          numerals: [[0.02, 0.83, 0.15, 0.15], [0.93, 0.05, 0.06, 0.22]]
          name_at: [[0.16, 0.04, 0.46, 0.08]]
          words_at: [[0.95, 0.62, 0.04, 0.35]]
        back:
          subject: The old National Theater in Bucharest
          numerals: [[0.8, 0.82, 0.18, 0.17], [0.01, 0.04, 0.07, 0.23]]
          name_at: [[0.31, 0.04, 0.46, 0.08]]
          words_at: [[0.53, 0.88, 0.27, 0.1]]
        serial: {masks: ['###@#######'], side: back, copies: 2, regions: [[0.69, 0.28, 0.29, 0.09], [0.05, 0.29, 0.03, 0.5]]}
        history: Caragiale's comedies of vain and corrupt politicians are still quoted daily in Romania. Theater masks form the
          window, and the back shows his statue with the old National Theater, which was bombed in 1944.
      - id: ro-2005-200
        value: 200
        words: [DOUĂ SUTE LEI]
        pick: '122'
        years: [2006, null]
        size: [150, 82]
        estimates: {UNC: 57}
        front:
          subject: Lucian Blaga and poppies
          text: [LUCIAN BLAGA]
          colors: [orange, brown]
          numerals: [[0.02, 0.82, 0.17, 0.15], [0.93, 0.03, 0.05, 0.23]]
          name_at: [[0.14, 0.04, 0.49, 0.07]]
          words_at: [[0.95, 0.57, 0.03, 0.39]]
        back:
          subject: A water mill and the Thinker of Hamangia
          numerals: [[0.8, 0.82, 0.18, 0.17], [0.01, 0.03, 0.07, 0.24]]
          name_at: [[0.26, 0.04, 0.45, 0.08]]
          words_at: [[0.5, 0.88, 0.29, 0.1]]
        serial: {masks: ['###@#######'], side: back, copies: 2, regions: [[0.69, 0.19, 0.28, 0.09], [0.04, 0.28, 0.03, 0.5]]}
        history: Lucian Blaga was a poet and philosopher of the Romanian village, silenced under communism. The seated clay figure
          on the back is about seven thousand years old. This value had no counterpart in the old currency.
      - id: ro-2005-500
        value: 500
        words: [CINCI SUTE LEI]
        pick: '123'
        size: [168, 82]
        estimates: {UNC: 135}
        front:
          subject: Mihai Eminescu, lime blossom and an inkwell
          text: [MIHAI EMINESCU]
          colors: [blue, purple]
          numerals: [[0.03, 0.81, 0.16, 0.16], [0.93, 0.02, 0.05, 0.23]]
          name_at: [[0.12, 0.03, 0.46, 0.08]]
          words_at: [[0.95, 0.59, 0.04, 0.37]]
        back:
          subject: The university library at Iași and the newspaper Timpul
          text: [TIMPUL]
          numerals: [[0.81, 0.8, 0.18, 0.18], [0.02, 0.02, 0.07, 0.25], [0.08, 0.03, 0.24, 0.24]]
          name_at: [[0.38, 0.03, 0.44, 0.08]]
          words_at: [[0.52, 0.88, 0.28, 0.1]]
        serial: {masks: ['###@#######'], side: back, copies: 2, regions: [[0.71, 0.16, 0.28, 0.09], [0.08, 0.28, 0.03, 0.5]]}
        history: Romania's largest note honors its national poet, Mihai Eminescu, with the lime blossom that recurs in his verse.
          The back shows the library in Iași that he once directed and the newspaper that he edited.
  - id: ro-1996
    name: Inflation-era lei
    years: [1996, 2004]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: national-bank-of-romania
    material: paper
    currency: rol
    front: {is_vertical: false, text: [BANCA NAȚIONALĂ A ROMÂNIEI, GUVERNATOR, CASIER CENTRAL], numerals: [bottom-left, top-right],
      name_at: [[0.12, 0.03, 0.5, 0.13]]}
    back: {text: [BANCA NAȚIONALĂ A ROMÂNIEI], numerals: [bottom-right, top-left], name_at: [top, top-right]}
    serial: {masks: ['###@#######'], side: back, copies: 2, regions: [left, top-left, right]}
    features:
      - {id: see-through-register}
      - {id: microprint}
      - {id: uv-ink}
    history: Romania's slow passage from communism brought more than a decade of high inflation, and notes that eventually reached
      a million lei. The series begun in the late 1990s introduced the pairing of a cultural figure with a flower, and moved from
      paper to polymer along the way. It was replaced in 2005. The national bank still exchanges the polymer notes that were
      current then.
    types:
      - id: ro-1996-1000
        value: 1000
        words: [UNA MIE LEI]
        pick: '106'
        years: [1998, 1998]
        size: [140, 61]
        estimates: {F: 0.4, XF: 1, UNC: 2.5}
        front:
          subject: Mihai Eminescu
          text: [MIHAI EMINESCU]
          colors: [blue, green]
          numerals: [[0.03, 0.77, 0.24, 0.19], [0.92, 0.05, 0.05, 0.3]]
          name_at: [[0.18, 0.05, 0.46, 0.08]]
        back: {subject: Lime blossom and the ruins of Histria}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: Mihai Eminescu, the national poet, appears with the lime flowers that recur in his verse. The ruins are those of
          a Greek colony on the Black Sea. He was promoted to the 500 lei in the new currency.
      - id: ro-1996-2000
        value: 2000
        words: [DOUĂ MII LEI]
        pick: '111'
        years: [1999, 1999]
        size: [143, 63]
        estimates: {F: 1, XF: 2, UNC: 4}
        front:
          subject: The solar system
          text: [ECLIPSA TOTALĂ DE SOARE]
          colors: [blue, yellow]
          numerals: [[0.03, 0.76, 0.25, 0.18], [0.92, 0.05, 0.05, 0.38]]
          name_at: [[0.15, 0.05, 0.45, 0.07]]
        back:
          subject: A map of Romania with the path of the eclipse
          numerals: [[0.73, 0.75, 0.25, 0.22], [0.02, 0.06, 0.06, 0.36]]
          name_at: [[0.51, 0.04, 0.4, 0.09]]
          words_at: [[0.44, 0.84, 0.28, 0.12]]
        material: polymer
        commemorative: true
        serial: {masks: ['###@#######'], side: back, copies: 2, regions: [[0.67, 0.43, 0.3, 0.12], [0.21, 0.02, 0.03, 0.63]]}
        features:
          - {id: clear-window}
        printer: note-printing-australia
        history: >-
          Issued for the total solar eclipse of 11 August 1999, which was at its longest over Romania, this was the
          country's first polymer note. A million, in series 001A, were sold in presentation folders.
      - id: ro-1996-5000
        value: 5000
        words: [CINCI MII LEI]
        pick: '107'
        years: [1998, 1998]
        size: [145, 64]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Lucian Blaga and a daffodil
          text: [LUCIAN BLAGA]
          colors: [purple]
          numerals: [[0.01, 0.74, 0.28, 0.24], [0.93, 0.06, 0.05, 0.32]]
          name_at: [[0.17, 0.06, 0.47, 0.09]]
          words_at: [[0.29, 0.85, 0.19, 0.12], [0.94, 0.67, 0.04, 0.29]]
        back: {subject: A vine leaf and a roadside cross}
        features:
          - {id: watermark}
          - {id: security-thread}
        history: The poet and philosopher Blaga is paired with a carved wayside cross from the countryside that he wrote about.
          This paper note was replaced by a coin after only about three years of use.
      - id: ro-1996-10000
        value: 10000
        words: [ZECE MII LEI]
        pick: '112'
        years: [2000, 2001]
        size: [150, 67]
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front:
          subject: Nicolae Iorga and a gentian
          text: [NICOLAE IORGA]
          colors: [green]
          numerals: [[0.02, 0.76, 0.3, 0.23], [0.93, 0.07, 0.06, 0.39]]
          name_at: [[0.18, 0.06, 0.46, 0.09]]
          words_at: [[0.31, 0.86, 0.2, 0.12], [0.94, 0.66, 0.04, 0.3]]
        back: {subject: The cathedral of Curtea de Argeș}
        material: polymer
        features:
          - {id: clear-window}
        tender: exchangeable
        history: The historian Iorga first appeared on paper in 1999, and on this polymer version a year later. It became exactly
          one leu in 2005, with a nearly identical design, so collectors like to show the pair.
      - id: ro-1996-10000-paper
        value: 10000
        words: [ZECE MII LEI]
        pick: '108'
        years: [1999, 1999]
        material: paper
        size: [150, 67]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: Nicolae Iorga and a gentian
          text: [NICOLAE IORGA, '1999']
          colors: [green, yellow]
          numerals: [[0.02, 0.76, 0.3, 0.23], [0.93, 0.07, 0.06, 0.39]]
          name_at: [[0.18, 0.06, 0.46, 0.09]]
          words_at: [[0.31, 0.86, 0.2, 0.12], [0.94, 0.66, 0.04, 0.3]]
        back: {subject: The monastery church at Curtea de Argeș}
        history: This paper note lasted only a year before the same design was reissued on polymer. The absence of a clear window
          is the quickest way to tell them apart.
      - id: ro-1996-50000
        value: 50000
        words: [CINCIZECI MII LEI]
        pick: '113'
        years: [2001, 2004]
        size: [155, 70]
        estimates: {F: 1.5, XF: 3, UNC: 8}
        front:
          subject: George Enescu and a carnation
          text: [GEORGE ENESCU]
          colors: [purple]
          numerals: [[0.01, 0.75, 0.29, 0.24], [0.93, 0.04, 0.05, 0.4]]
          name_at: [[0.16, 0.04, 0.49, 0.09]]
          words_at: [[0.29, 0.85, 0.26, 0.12], [0.94, 0.52, 0.04, 0.43]]
        back: {subject: A piano and the Romanian Athenaeum}
        material: polymer
        features:
          - {id: clear-window}
        tender: exchangeable
        history: The composer Enescu, who taught the violinist Yehudi Menuhin, appears on the polymer forerunner of today's five
          lei. It was worth under two dollars when new, and was the everyday note of its time.
      - id: ro-1996-50000-paper
        value: 50000
        words: [CINCIZECI MII LEI]
        pick: '109'
        years: [1996, 2000]
        material: paper
        size: [155, 70]
        estimates: {F: 2, XF: 6, UNC: 14}
        front:
          subject: George Enescu and a carnation
          text: [GEORGE ENESCU]
          colors: [purple, blue]
          numerals: [[0.02, 0.76, 0.32, 0.19], [0.94, 0.05, 0.04, 0.38]]
          name_at: [[0.17, 0.06, 0.47, 0.08]]
        back: {subject: The Sphinx rock in the Bucegi Mountains}
        varieties: [{year: 1996, pick: '109'}, {year: 2000, pick: 109A}]
        history: The composer Enescu opened this series in 1996. The rock on the back alludes to his opera Oedipe. A polymer
          version with a different back followed in 2001.
      - id: ro-1996-100000
        value: 100000
        words: [UNA SUTĂ MII LEI]
        pick: '110'
        years: [1998, 1998]
        size: [163, 73]
        estimates: {F: 1, XF: 4, UNC: 12}
        front:
          subject: Nicolae Grigorescu, a mallow and a paintbrush
          text: [NICOLAE GRIGORESCU, '1998']
          colors: [red, orange]
          numerals: [[0.02, 0.81, 0.32, 0.16], [0.93, 0.06, 0.05, 0.4]]
          name_at: [[0.16, 0.07, 0.46, 0.07]]
        back: {subject: A peasant girl with a jug and a village house}
        history: Nicolae Grigorescu, a founder of modern Romanian painting, is known for ox carts and village girls. The design
          appeared on paper in 1998 and on polymer in 2001, and lives on as today's ten lei.
      - id: ro-1996-100000-polymer
        value: 100000
        words: [UNA SUTĂ MII LEI]
        pick: '114'
        years: [2001, 2004]
        tender: exchangeable
        material: polymer
        size: [160, 73]
        estimates: {F: 3, XF: 7, UNC: 16}
        front:
          subject: Nicolae Grigorescu and a mallow
          text: [NICOLAE GRIGORESCU]
          colors: [orange, red]
          numerals: [[0.0, 0.77, 0.34, 0.22], [0.94, 0.04, 0.06, 0.42]]
          name_at: [[0.14, 0.04, 0.49, 0.09]]
          words_at: [[0.34, 0.85, 0.29, 0.13], [0.96, 0.54, 0.04, 0.44]]
        back: {subject: A peasant girl and a cottage}
        features: [{id: clear-window}]
        history: The painter Grigorescu is known for sunlit scenes of village life. This polymer note became ten new lei in 2005,
          and its design carried over almost unchanged.
      - id: ro-1996-500000
        value: 500000
        words: [CINCI SUTE MII LEI]
        pick: '115'
        years: [2000, 2004]
        tender: exchangeable
        material: polymer
        size: [165, 76]
        estimates: {F: 14, XF: 24, UNC: 45}
        front:
          subject: Aurel Vlaicu and an edelweiss
          text: [AUREL VLAICU]
          colors: [yellow, brown]
          numerals: [[0.0, 0.77, 0.37, 0.22], [0.94, 0.04, 0.06, 0.45]]
          name_at: [[0.14, 0.04, 0.49, 0.09]]
        back: {subject: His aircraft and an eagle's head}
        features: [{id: clear-window}]
        history: Aurel Vlaicu built his own airplanes and died in 1913 trying to fly across the Carpathians. The half million
          became fifty new lei, with the same design.
      - id: ro-1996-1000000
        value: 1000000
        words: [UN MILION LEI]
        pick: '116'
        years: [2003, 2004]
        size: [168, 78]
        material: polymer
        tender: exchangeable
        features: [id: clear-window]
        estimates: {F: 25, XF: 35, UNC: 60}
        front:
          subject: Ion Luca Caragiale, a violet and the mask of comedy
          text: [ION LUCA CARAGIALE]
          colors: [blue]
          numerals: [[0.0, 0.77, 0.37, 0.22], [0.94, 0.04, 0.06, 0.45]]
          name_at: [[0.14, 0.04, 0.49, 0.09]]
        back: {subject: The old National Theater in Bucharest}
        history: The playwright Ion Luca Caragiale appears on a polymer note for a full million. It circulated only from December
          2003 until the reform that turned it into the nearly identical hundred lei.
  - id: ro-1966
    name: Socialist republic notes
    years: [1966, 1989]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: national-bank-of-romania
    material: paper
    currency: rol
    front: {text: [REPUBLICII SOCIALISTE ROMÂNIA]}
    back: {text: ['1966']}
    serial: {masks: ['@#### ######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Romania renamed itself a socialist republic in 1965, the year that Nicolae Ceaușescu came to power, and issued these
      notes to match. They kept the date 1966 throughout his rule and for a little while after his fall in 1989. The arms show an
      oil derrick among forests and mountains. With little to buy in the shops, people accumulated cash, and plenty survives.
    types:
      - id: ro-1966-1
        value: 1
        words: [UN LEU]
        pick: '91'
        estimates: {F: 0.4, XF: 1, UNC: 2.5}
        front: {subject: The socialist arms, colors: [olive, brown]}
        back: {subject: The value in an ornament}
        history: The smallest note carries only the arms, with their forest, mountains and oil derrick. It circulated beside a
          coin of the same value and is common in new condition.
      - id: ro-1966-3
        value: 3
        words: [TREI LEI]
        pick: '92'
        estimates: {F: 0.6, XF: 1.5, UNC: 4}
        front: {subject: The socialist arms, colors: [blue]}
        back: {subject: The value in an ornament}
        history: The value of three lei followed the Soviet pattern adopted in 1952. It disappeared with communism, and collectors
          of unusual denominations now give it a modest premium.
      - id: ro-1966-5
        value: 5
        words: [CINCI LEI]
        pick: '93'
        size: [124, 62]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: The socialist arms, colors: [brown, blue], numerals: [top-left, top-right, bottom-left, bottom-right]}
        back: {subject: Ships in the port of Constanța}
        history: Constanța, on the Black Sea, is Romania's main port. Like the other values, the note kept the date 1966
          throughout the twenty-four years of Ceaușescu's rule.
      - id: ro-1966-10
        value: 10
        words: [ZECE LEI]
        pick: '94'
        years: [1966, 1989]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The socialist arms, colors: [purple]}
        back: {subject: A harvest scene}
        history: The back shows the grain harvest of a country that exported its food to pay foreign debts while bread was
          rationed at home. The note has no portrait, only the state arms in a frame of lathe work.
      - id: ro-1966-25
        value: 25
        words: [DOUĂZECI ȘI CINCI LEI]
        pick: '95'
        years: [1966, 1989]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: Tudor Vladimirescu, colors: [green]}
        back: {subject: An oil refinery}
        features:
          - {id: pattern-watermark}
        history: Tudor Vladimirescu led a revolt in Wallachia in 1821, and the communists claimed him as a champion of the
          peasants. The refinery on the back stands for the oil industry, a mainstay of the economy.
      - id: ro-1966-50
        value: 50
        words: [CINCIZECI LEI]
        pick: '96'
        years: [1966, 1989]
        size: [145, 72]
        estimates: {F: 1, XF: 2.5, UNC: 7}
        front: {subject: Alexandru Ioan Cuza, colors: [teal, green]}
        back: {subject: The Palace of Culture in Iași}
        features:
          - {id: pattern-watermark}
        history: Cuza united Moldavia and Wallachia in 1859 by being elected prince of both, which created modern Romania. The
          neo-Gothic palace on the back stands in Iași, the old Moldavian capital.
      - id: ro-1966-100
        value: 100
        words: [UNA SUTĂ LEI]
        pick: '97'
        years: [1966, 1989]
        size: [153, 74]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: Nicolae Bălcescu
          colors: [blue]
          numerals: [[0.04, 0.11, 0.06, 0.08], [0.87, 0.07, 0.08, 0.07], [0.04, 0.75, 0.08, 0.08], [0.86, 0.75, 0.08, 0.1]]
          name_at: [[0.12, 0.07, 0.73, 0.07]]
        back: {subject: The Romanian Athenaeum}
        serial: {masks: ['@#### ######'], regions: [[0.41, 0.56, 0.09, 0.06], [0.72, 0.56, 0.13, 0.06]]}
        features:
          - {id: pattern-watermark}
        history: The historian Bălcescu was a leader of the revolution of 1848. His blue hundred was the highest note for the
          whole Ceaușescu era, when a month's wage came to twenty or thirty of them.
  - id: ro-1991
    name: Post-revolution lei
    years: [1991, 1994]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: national-bank-of-romania
    material: paper
    currency: rol
    front: {text: [BANCA NAȚIONALĂ A ROMÂNIEI, GUVERNATOR, CASIER CENTRAL], name_at: [left]}
    serial: {masks: ['@#### ######'], regions: [left, top]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: Romania's first notes after the revolution of December 1989 turned from workers and refineries to artists, poets and
      nature. Prices were freed in stages from 1990 and roughly tripled in each of the next three years, so that higher values
      followed quickly and the first ones were soon replaced by coins. They were all withdrawn by 2000 and are inexpensive today.
    types:
      - id: ro-1991-200
        value: 200
        words: [DOUĂ SUTE LEI]
        pick: '100'
        years: [1992, 1992]
        size: [155, 76]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: Grigore Antipa, with a steamer and a lighthouse
          text: [Grigore Antipa 1867-1944]
          colors: [brown, blue]
          numerals: [[0.85, 0.07, 0.09, 0.09], [0.85, 0.86, 0.09, 0.09], [0.12, 0.83, 0.11, 0.09]]
          name_at: [[0.02, 0.04, 0.03, 0.93]]
        back: {subject: Birds and fish of the Danube Delta}
        serial: {masks: ['@#### ######'], regions: [[0.09, 0.65, 0.1, 0.07], [0.47, 0.33, 0.13, 0.06]]}
        history: >-
          The biologist Grigore Antipa studied the Danube Delta and pioneered the museum diorama. The back is crowded
          with the delta's herons and fish around a map.
      - id: ro-1991-500
        value: 500
        words: [CINCI SUTE LEI]
        pick: '101'
        years: [1992, 1992]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Constantin Brâncuși
          colors: [green, purple]
          numerals: [[0.46, 0.07, 0.12, 0.11], [0.83, 0.85, 0.11, 0.09], [0.1, 0.83, 0.1, 0.1]]
          name_at: [[0.02, 0.04, 0.03, 0.93]]
        back: {subject: His sculptures}
        serial: {masks: ['@#### ######'], regions: [[0.09, 0.69, 0.11, 0.06], [0.51, 0.26, 0.13, 0.06]]}
        history: Brâncuși walked much of the way from Romania to Paris and became a founder of modern sculpture. Several of his
          smooth, simplified works are gathered on the back. The note is found with different watermarks.
      - id: ro-1991-500-1991
        value: 500
        words: [CINCI SUTE LEI]
        pick: '98'
        years: [1991, 1991]
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: Constantin Brâncuși, colors: [brown], text: ['1991']}
        back: {subject: Brâncuși seated among his sculptures}
        history: The first note issued after the revolution honors the sculptor Brâncuși, who spent his career in Paris. A
          different design replaced it the next year, so it is the scarcer of the two.
      - id: ro-1991-1000
        value: 1000
        words: [UNA MIE LEI]
        pick: 101A
        years: [1991, 1993]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Mihai Eminescu
          text: [MIHAI EMINESCU]
          colors: [blue, brown]
          numerals: [[0.44, 0.09, 0.16, 0.11], [0.1, 0.85, 0.12, 0.09], [0.83, 0.85, 0.12, 0.09]]
          name_at: [[0.02, 0.04, 0.03, 0.93]]
        back: {subject: Putna Monastery}
        varieties:
          - {year: 1991, pick: 101A}
          - {year: 1993, pick: '102'}
        serial: {masks: ['@#### ######'], regions: [[0.1, 0.72, 0.08, 0.06], [0.47, 0.34, 0.12, 0.06]]}
        history: The national poet Eminescu is paired with Putna, the burial place of Stephen the Great, where he helped to
          organize a patriotic gathering as a student. The 1993 version has the new coat of arms.
      - id: ro-1991-5000
        value: 5000
        words: [CINCI MII LEI]
        pick: '104'
        years: [1992, 1993]
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front:
          subject: Avram Iancu and a church
          text: [Avram Iancu 1824-1872]
          colors: [purple]
          numerals: [[0.43, 0.07, 0.15, 0.1], [0.09, 0.82, 0.13, 0.09], [0.82, 0.87, 0.12, 0.09]]
          name_at: [[0.01, 0.04, 0.04, 0.91]]
        back: {subject: A gate of the Alba Iulia citadel}
        varieties: [{year: 1992, pick: '103'}, {year: 1993, pick: '104'}]
        serial: {masks: ['@#### ######'], regions: [[0.1, 0.24, 0.08, 0.07], [0.5, 0.79, 0.11, 0.07]]}
        history: Avram Iancu led the Romanians of Transylvania in the revolution of 1848. The printing of 1993 replaces a round
          seal with the newly adopted national arms.
      - id: ro-1991-10000
        value: 10000
        words: [ZECE MII LEI]
        pick: '105'
        years: [1994, 1994]
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: Nicolae Iorga and the serpent god Glykon, colors: [purple, brown]}
        back: {subject: A statue and historic buildings}
        history: The historian Nicolae Iorga wrote more than a thousand books and was murdered by fascists in 1940. The marble
          serpent beside him was dug up at Constanța.
  - id: ro-1952
    name: People's Republic
    currency: rol
    years: [1952, 1966]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [REPUBLICA POPULARĂ ROMÂNĂ]}
    back: {text: ['1952']}
    features: [{id: pattern-watermark}, {id: guilloche}]
    history: The reform of January 1952 was the second in five years to wipe out Romanians' cash savings, with old lei exchanged
      at rates of up to four hundred to one. The new notes follow the Soviet model in their values and in the division between
      state notes and bank notes. They show workers, building sites and revolutionaries of the past, and lasted until the country
      was renamed a socialist republic.
    types:
      - id: ro-1952-1
        value: 1
        words: [UN LEU]
        pick: '81'
        estimates: {F: 1, XF: 4, UNC: 12}
        front: {subject: The value in an ornament, colors: [brown]}
        back: {subject: The state arms}
        history: The smallest note of the reform has no picture beyond the arms. Collectors distinguish red serial numbers from
          blue, and the red ones are the harder to find.
      - id: ro-1952-3
        value: 3
        words: [TREI LEI]
        pick: '82'
        estimates: {F: 2, XF: 8, UNC: 22}
        front: {subject: The value in an ornament, colors: [purple, gray]}
        back: {subject: The state arms}
        history: Romania had never had a note of three lei before this one, modeled on the three rubles. It saw hard use, and
          clean examples are not common.
      - id: ro-1952-5
        value: 5
        words: [CINCI LEI]
        pick: '83'
        estimates: {F: 2, XF: 8, UNC: 22}
        front: {subject: A young woman, colors: [blue]}
        back: {subject: A dam under construction}
        history: The building site on the back stands for the ten-year plan of electrification, a showpiece of the new regime.
          This was the highest of the state notes.
      - id: ro-1952-10
        value: 10
        words: [ZECE LEI]
        pick: '88'
        estimates: {F: 3, XF: 10, UNC: 30}
        front: {subject: A worker, colors: [brown]}
        back: {subject: Rock being loaded onto a train}
        history: An idealized worker appears on the lowest note of the State Bank. The scene on the back reflects the great
          construction projects of the time, some built by political prisoners.
      - id: ro-1952-25
        value: 25
        words: [DOUĂZECI ȘI CINCI LEI]
        pick: '89'
        estimates: {F: 3, XF: 12, UNC: 35}
        front: {subject: Tudor Vladimirescu, colors: [brown, purple]}
        back: {subject: A grain harvest}
        history: Tudor Vladimirescu led a rising in Wallachia in 1821, and the communists claimed him as a forerunner. He kept his
          place on this value in the series of 1966.
      - id: ro-1952-100
        value: 100
        words: [UNA SUTĂ LEI]
        pick: '90'
        estimates: {F: 4, XF: 14, UNC: 40}
        front: {subject: Nicolae Bălcescu, colors: [blue]}
        back: {subject: The Scânteia building in Bucharest}
        history: The historian Bălcescu was a leader of the revolution of 1848. The back shows the vast Stalinist printing house
          that was then being built for the party newspaper.
