id: dk-nationalbank
name: Danmarks Nationalbank
country: Denmark
country_code: DK
region: Europe
years: [1818, null]
printed_names: [DANMARKS NATIONALBANK]
languages: [da]
currencies:
  dkk: {code: DKK, unit: Krone, plural: Kroner, printed: [KRONER]}
history: Denmark's central bank was founded in 1818, after a state bankruptcy, and has issued kroner since 1875. The krone is
  pegged to the euro. Notes older than the bridges series, and the 1,000 kroner, ceased to be legal tender in May 2025.
series:
  - id: dk-2009
    name: Bridges and ancient finds
    years: [2009, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: nationalbank-and-oberthur
    material: paper
    front: {text: [DANMARKS NATIONALBANK]}
    back: {text: [DANMARKS NATIONALBANK]}
    features:
      - {id: watermark, check: Hold it up to a light. The watermark shows a Viking ship and the value.}
      - {id: motion-thread, check: Tilt the note. A wave pattern moves along the thread.}
      - {id: hologram, side: front}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: The artist Karin Birgitte Lund gave each of these notes a Danish bridge on the front and, on the back, a prehistoric
      treasure found near it, as links across both water and time. There are no portraits. The notes were issued from 2009 to 2011
      and upgraded from 2020. Since May 2025 they have been the only Danish notes that can be spent.
    types:
      - id: dk-2009-50
        value: 50
        words: [HALVTREDS KRONER]
        pick: '65'
        size: [125, 72]
        estimates: {UNC: 12}
        front:
          subject: The Sallingsund Bridge
          colors: [purple]
          numerals: [[0.05, 0.06, 0.15, 0.18]]
          name_at: [[0.32, 0.88, 0.45, 0.06]]
          words_at: [[0.21, 0.03, 0.36, 0.23]]
        back:
          subject: The Skarpsalling pot
          text: [SERIE 2009, UDSTEDT I HENHOLD TIL LOV OM DANMARKS NATIONALBANK]
          numerals: [[0.81, 0.03, 0.17, 0.22]]
        serial:
          masks: ['######@', '@####@', '#######@#']
          copies: 2
          regions: [[0.05, 0.26, 0.15, 0.08], [0.81, 0.87, 0.12, 0.08]]
        history: The clay vessel on the back was made more than five thousand years ago and is considered the finest of Stone Age
          Denmark. This note spells fifty in the everyday Danish way, as halvtreds, unlike its predecessors.
      - id: dk-2009-100
        value: 100
        words: [HUNDREDE KRONER]
        pick: '66'
        size: [135, 72]
        estimates: {UNC: 22}
        front:
          subject: The old Little Belt Bridge
          colors: [orange, yellow]
          numerals: [[0.03, 0.03, 0.21, 0.22]]
          name_at: [[0.31, 0.89, 0.42, 0.06], [0.5, 0.87, 0.41, 0.08]]
          words_at: [[0.25, 0.03, 0.39, 0.22]]
        back:
          subject: The Hindsgavl dagger
          text: [SERIE 2009, UDSTEDT I HENHOLD TIL LOV OM DANMARKS NATIONALBANK]
          numerals: [[0.76, 0.03, 0.22, 0.22]]
        serial: {masks: ['######@', '@####@', '#######@#'], copies: 2, regions: [[0.04, 0.31, 0.14, 0.07], [0.82, 0.89, 0.1, 0.06]]}
        history: The steel bridge of 1935 first joined Jutland to the island of Funen. The flint dagger, found on an islet nearby,
          was chipped nearly four thousand years ago to imitate the new weapons of bronze.
      - id: dk-2009-200
        value: 200
        words: [TO HUNDREDE KRONER]
        pick: '67'
        size: [145, 72]
        estimates: {UNC: 41}
        front:
          subject: Knippelsbro in Copenhagen
          colors: [green]
          numerals: [[0.03, 0.04, 0.22, 0.22]]
          name_at: [[0.31, 0.88, 0.39, 0.06], [0.53, 0.88, 0.39, 0.06]]
          words_at: [[0.25, 0.04, 0.37, 0.22]]
        back:
          subject: The Langstrup belt plate
          text: [SERIE 2009, UDSTEDT I HENHOLD TIL LOV OM DANMARKS NATIONALBANK]
          numerals: [[0.76, 0.03, 0.22, 0.22]]
        serial: {masks: ['######@', '@####@', '#######@#'], copies: 2, regions: [[0.04, 0.26, 0.13, 0.07], [0.83, 0.88, 0.1, 0.07]]}
        history: Knippelsbro, with its copper-clad control towers, lifts to let ships through Copenhagen's harbor. The bronze disc
          on the back, covered in spirals, was worn at a woman's waist about 1400 BC and found in a bog.
      - id: dk-2009-500
        value: 500
        words: [FEM HUNDREDE KRONER]
        pick: '68'
        size: [155, 72]
        estimates: {UNC: 95}
        front:
          subject: The Queen Alexandrine Bridge
          colors: [blue]
          numerals: [[0.03, 0.05, 0.21, 0.23]]
          name_at: [[0.32, 0.89, 0.36, 0.06], [0.56, 0.89, 0.37, 0.06]]
          words_at: [[0.24, 0.05, 0.38, 0.23]]
        back:
          subject: The Keldby bronze pail
          text: [SERIE 2009, UDSTEDT I HENHOLD TIL LOV OM DANMARKS NATIONALBANK]
          numerals: [[0.76, 0.03, 0.22, 0.22]]
        serial: {masks: ['######@', '@####@', '#######@#'], copies: 2, regions: [[0.03, 0.3, 0.13, 0.07], [0.84, 0.89, 0.09, 0.07]]}
        history: The arched bridge leads to the island of Møn, where a farmer plowed up the Greek-made bronze pail shown on the
          back. This has been Denmark's highest value since the 1,000 kroner was withdrawn.
      - id: dk-2009-1000
        value: 1000
        words: [TUSIND KRONER]
        pick: '69'
        years: [2011, 2020]
        size: [165, 72]
        tender: withdrawn
        estimates: {UNC: 190}
        front:
          subject: The Great Belt Bridge
          colors: [red]
          numerals: [[0.02, 0.05, 0.24, 0.22]]
          name_at: [[0.32, 0.88, 0.33, 0.06], [0.53, 0.88, 0.4, 0.06]]
          words_at: [[0.26, 0.06, 0.27, 0.21]]
        back:
          subject: The Trundholm sun chariot
          text: [SERIE 2009, UDSTEDT I HENHOLD TIL LOV OM DANMARKS NATIONALBANK]
          numerals: [[0.76, 0.04, 0.23, 0.2]]
        serial:
          masks: ['######@', '@####@', '#######@#']
          copies: 2
          regions: [[0.03, 0.28, 0.12, 0.07], [0.85, 0.88, 0.09, 0.07]]
        history: The Great Belt suspension bridge is paired with a Bronze Age model of a horse drawing the sun. Denmark abolished
          the value in May 2025, and the deadline for redeeming it passed a year later.
  - id: dk-1997
    name: Artists and scientists
    years: [1997, 2008]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: danmarks-nationalbank
    material: paper
    front: {text: [DANMARKS NATIONALBANK]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: This series portrays Danes who shaped twentieth-century art and science, and backs each with a stone carving from a
      medieval village church. Holograms and fluorescent inks were added from 2002. Denmark had long kept all its postwar notes
      valid, but it recalled these in May 2025 and ended redemption a year later, so they are now worth only what collectors will
      pay.
    types:
      - id: dk-1997-50
        value: 50
        words: [FEMTI KRONER]
        pick: '60'
        years: [1999, 2008]
        size: [125, 72]
        estimates: {VF: 5, UNC: 14}
        front:
          subject: Karen Blixen
          colors: [purple]
          numerals: [[0.28, 0.32, 0.16, 0.23], [0.88, 0.08, 0.07, 0.17]]
          name_at: [[0.03, 0.87, 0.71, 0.07]]
          words_at: [[0.24, 0.07, 0.25, 0.16], [0.23, 0.7, 0.28, 0.16]]
        back: {subject: A centaur from Landet Church}
        varieties:
          - {year: 1999, pick: '55'}
          - {year: 2004, pick: '60'}
        history: Karen Blixen, who also wrote as Isak Dinesen, told of her years on a Kenyan coffee farm in Out of Africa. The
          flowers beside her recall her love of arranging them, and a carved centaur is on the back.
      - id: dk-1997-100
        value: 100
        words: [HUNDREDE KRONER]
        pick: '61'
        years: [1999, 2008]
        size: [135, 72]
        estimates: {VF: 9, UNC: 24}
        front:
          subject: Carl Nielsen
          colors: [orange]
          numerals: [[0.26, 0.18, 0.19, 0.24], [0.89, 0.04, 0.08, 0.16]]
          name_at: [[0.02, 0.86, 0.59, 0.07]]
          words_at: [[0.24, 0.61, 0.29, 0.25]]
        back: {subject: A basilisk from Tømmerby Church}
        varieties:
          - {year: 1999, pick: '56'}
          - {year: 2002, pick: '61'}
        history: Carl Nielsen rose from a poor childhood on Funen to become Denmark's greatest composer, known for six symphonies
          and many popular songs. The monster on the back is carved on a church in northern Jutland.
      - id: dk-1997-200
        value: 200
        words: [TO HUNDREDE KRONER]
        pick: '62'
        size: [145, 72]
        estimates: {VF: 17, UNC: 42}
        front:
          subject: Johanne Luise Heiberg
          colors: [green]
          numerals: [[0.29, 0.2, 0.2, 0.29], [0.89, 0.04, 0.09, 0.15]]
          name_at: [[0.03, 0.88, 0.67, 0.07]]
          words_at: [[0.3, 0.63, 0.35, 0.26]]
        back: {subject: A lion from Viborg Cathedral}
        varieties:
          - {year: 1997, pick: '57'}
          - {year: 2003, pick: '62'}
        history: Johanne Luise Heiberg was the leading actress of Copenhagen's Royal Theatre in the nineteenth century. Her note
          introduced the 200-kroner value in 1997, and was the first of the series to appear.
      - id: dk-1997-500
        value: 500
        words: [FEM HUNDREDE KRONER]
        pick: '63'
        size: [155, 72]
        estimates: {VF: 40, UNC: 95}
        front:
          subject: Niels Bohr
          colors: [blue]
          numerals: [[0.29, 0.2, 0.2, 0.29], [0.89, 0.04, 0.09, 0.15]]
          name_at: [[0.03, 0.88, 0.67, 0.07]]
          words_at: [[0.3, 0.63, 0.35, 0.26]]
        back: {subject: 'A knight fighting a dragon, from Lihme Church'}
        varieties:
          - {year: 1997, pick: '58'}
          - {year: 2003, pick: '63'}
        history: Niels Bohr, shown with his pipe, explained the structure of the atom and won the Nobel Prize in 1922. Physicists
          seek out the note, though its high face value meant that few were saved.
      - id: dk-1997-1000
        value: 1000
        words: [TUSIND KRONER]
        pick: '64'
        years: [1998, 2008]
        size: [165, 72]
        estimates: {XF: 110, UNC: 190}
        front: {subject: Anna and Michael Ancher, colors: [red]}
        back: {subject: 'A tournament, from a church relief'}
        varieties: [{year: 1998, pick: '59'}, {year: 2004, pick: '64'}]
        history: The married painters Anna and Michael Ancher belonged to the artists' colony at Skagen, on the northern tip of
          Jutland. Later printings add a hologram. Few were kept because of the high value.
  - id: dk-1972
    name: Series 1972
    years: [1972, 1998]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: danmarks-nationalbank
    material: paper
    front: {text: [DANMARKS NATIONALBANK, SERIE 1972]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: Every portrait in this series comes from a painting by Jens Juel, the leading Danish portraitist of the late
      eighteenth century, and every back shows an animal drawn by Ib Andersen. The notes came out between 1975 and 1980 and served
      until the end of the century. They stayed legal tender until May 2025, when Denmark recalled all its older series.
    types:
      - id: dk-1972-10
        value: 10
        words: [TI KRONER]
        pick: '48'
        years: [1972, 1978]
        size: [125, 67]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Cathrine Sophie Kirchhoff, colors: [olive, yellow]}
        back: {subject: A female eider}
        history: Denmark's last ten-krone note shows the wife of a state councillor and, on the back, an eider duck. A coin
          replaced it in 1979, and many were put away as keepsakes.
      - id: dk-1972-20
        value: 20
        words: [TYVE KRONER]
        pick: '49'
        years: [1972, 1988]
        size: [125, 72]
        estimates: {F: 2, XF: 5, UNC: 10}
        front: {subject: Pauline Tutein, colors: [blue, brown]}
        back: {subject: Two house sparrows}
        history: The only twenty-krone note that Denmark ever issued pairs a young woman in a feathered hat with two house
          sparrows. It lasted only a decade before a coin took over the value.
      - id: dk-1972-50
        value: 50
        words: [HALVTREDS KRONER]
        pick: '50'
        size: [139, 72]
        estimates: {F: 5, XF: 10, UNC: 20}
        front: {subject: Engelke Charlotte Ryberg, colors: [blue, gray]}
        back: {subject: A crucian carp}
        history: Engelke Charlotte Ryberg married into a wealthy Copenhagen merchant family. The back shows a crucian carp, a fish
          of village ponds. The long print run gives collectors many dates and signatures to find.
      - id: dk-1972-100
        value: 100
        words: [HUNDREDE KRONER]
        pick: '51'
        size: [150, 78]
        estimates: {F: 9, XF: 17, UNC: 32}
        front: {subject: A self-portrait by Jens Juel, colors: [red, black]}
        back: {subject: A red underwing moth}
        history: The painter himself appears on the hundred, the note that Danes handled most. A red underwing moth spreads its
          wings on the back. A version with stronger security features followed in 1995.
      - id: dk-1972-500
        value: 500
        words: [FEM HUNDREDE KRONER]
        pick: '52'
        years: [1972, 1988]
        size: [164, 85]
        estimates: {F: 55, XF: 100, UNC: 190}
        front: {subject: A woman's portrait by Jens Juel, colors: [green, black]}
        back: {subject: A sand lizard}
        history: The sitter is thought to be Franziska Genoveva von Qualen. The lizard on the back, drawn by Ib Andersen, gave the
          note its place in Danish slang. Crisp examples are scarce.
      - id: dk-1972-1000
        value: 1000
        words: [TUSIND KRONER]
        pick: '53'
        years: [1972, 1992]
        size: [176, 94]
        estimates: {F: 100, XF: 170, UNC: 300}
        front: {subject: 'Thomasine Heiberg, by Jens Juel', colors: [gray, red]}
        back: {subject: A red squirrel}
        history: Thomasine Heiberg, later Countess Gyllembourg, became a successful novelist in her fifties. A red squirrel sits
          on the back of this very large note, the highest of the series.
  - id: dk-1952
    name: Portraits and landscapes
    years: [1950, 1974]
    calendar: none
    tender: withdrawn
    rarity: common
    printer: danmarks-nationalbank
    material: paper
    front: {text: [DANMARKS NATIONALBANK, UDSTEDT I HENHOLD TIL LOV AF 7. APRIL 1936]}
    back: {text: [DANMARKS NATIONALBANK]}
    serial: {masks: ['#######@', '#######']}
    features: [{id: watermark}, {id: raised-print}, {id: guilloche}]
    history: Denmark's first full postwar series pairs famous Danes with landscapes drawn by Ib Andersen and Gunnar Andersen. The
      only year printed in full is 1936, that of the banking law; the real year hides in two digits of the short code at the left.
      The notes stayed valid for decades after they were replaced in the 1970s, until Denmark recalled all its older series in May
      2025.
    types:
      - id: dk-1952-5
        value: 5
        words: [FEM KRONER]
        pick: '42'
        years: [1950, 1960]
        size: [125, 65]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: Bertel Thorvaldsen and the Three Graces, colors: [green]}
        back: {subject: The town of Kalundborg}
        history: The sculptor Thorvaldsen worked for forty years in Rome and came home a national hero. The back shows
          Kalundborg's five-towered church. A coin replaced this note in 1960.
      - id: dk-1952-10
        value: 10
        words: [TI KRONER]
        pick: '44'
        size: [125, 71]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Hans Christian Andersen and a stork's nest, colors: [olive, brown, black]}
        back: {subject: Egeskov Mill}
        history: The teller of fairy tales appears with storks, which feature in several of his stories. His fame makes this the
          old Danish note that foreign collectors most often want.
      - id: dk-1952-50
        value: 50
        words: [FEMTI KRONER]
        pick: '45'
        years: [1956, 1970]
        size: [153, 78]
        estimates: {F: 10, XF: 28, UNC: 70}
        front: {subject: Ole Rømer and the Round Tower, colors: [blue]}
        back: {subject: A Stone Age dolmen}
        history: The astronomer Ole Rømer showed in 1676 that light travels at a finite speed. The Round Tower beside him was the
          observatory of Copenhagen's university.
      - id: dk-1952-100
        value: 100
        words: [HUNDREDE KRONER]
        pick: '46'
        years: [1961, 1970]
        size: [155, 78]
        estimates: {F: 14, XF: 32, UNC: 75}
        front: {subject: Hans Christian Ørsted and a compass, colors: [red, brown]}
        back: {subject: Kronborg Castle}
        history: Ørsted discovered electromagnetism in 1820, when a current moved a compass needle. The back shows the castle at
          Elsinore in which Shakespeare set the story of Hamlet.
      - id: dk-1952-500
        value: 500
        words: [FEM HUNDREDE KRONER]
        pick: '47'
        years: [1963, 1967]
        rarity: scarce
        size: [175, 90]
        estimates: {F: 80, XF: 200, UNC: 420}
        front: {subject: Christian Ditlev Reventlow and a plowman, colors: [green]}
        back: {subject: A view of Roskilde}
        history: Count Reventlow led the reforms that freed Denmark's peasants in the late eighteenth century. The figure beside
          him earned the note its nickname, the plowman, still used for this value.
