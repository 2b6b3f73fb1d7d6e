id: ve-banco-central
name: Banco Central de Venezuela
country: Venezuela
country_code: VE
region: Americas
years: [1940, null]
printed_names: [BANCO CENTRAL DE VENEZUELA, REPÚBLICA BOLIVARIANA DE VENEZUELA]
languages: [es]
currencies:
  ved: {code: VED, unit: Bolívar, plural: Bolívares, printed: [BOLÍVAR, BOLÍVARES]}
  ves: {code: VES, unit: Bolívar, plural: Bolívares, printed: [BOLÍVAR, BOLÍVARES]}
  vef: {code: VEF, unit: Bolívar, plural: Bolívares, printed: [BOLÍVAR, BOLÍVARES]}
  veb: {code: VEB, unit: Bolívar, plural: Bolívares, printed: [BOLÍVAR, BOLÍVARES]}
history: >-
  Oil made the bolívar one of the world's steadiest currencies until 1983. A long slide then turned into hyperinflation,
  and the central bank removed fourteen zeros in three reforms between 2008 and 2021.
series:
  - id: ve-1960
    name: Carabobo monument series
    currency: veb
    years: [1952, 1974]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [156, 69]
    rarity: common
    front: {subject: Simón Bolívar, text: [BANCO CENTRAL DE VENEZUELA, PAGADEROS AL PORTADOR EN LAS OFICINAS DEL BANCO]}
    back: {subject: The monument at Carabobo, text: [BANCO CENTRAL DE VENEZUELA]}
    serial: {masks: ['@ #######', '@ ######']}
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: guilloche}
    history: >-
      Oil made the bolívar one of the strongest currencies in the world in the decades after the Second World War. Every
      note of these years shows the Liberator, and the backs share the monument on the field of Carabobo, where he won
      Venezuela's independence in 1821. They had real buying power, so few were saved in new condition.
    types:
      - id: ve-1960-10
        value: 10
        words: [DIEZ BOLÍVARES]
        years: [1952, 1970]
        pick: '45'
        estimates: {VF: 5, UNC: 25}
        front: {subject: Simón Bolívar and Antonio José de Sucre, colors: [purple]}
        history: >-
          Bolívar shares the ten with Sucre, his most trusted general. The pairing lasted on this value into the 1990s,
          but these London printings are much scarcer than the later ones from other firms.
      - id: ve-1960-20
        value: 20
        words: [VEINTE BOLÍVARES]
        pick: '46'
        estimates: {VF: 7, UNC: 35}
        front: {colors: [green]}
        history: >-
          The green twenty was worth between four and six dollars throughout its life. In 1974 Bolívar gave up this
          value to José Antonio Páez, who had led the cavalry at Carabobo.
      - id: ve-1960-50
        value: 50
        words: [CINCUENTA BOLÍVARES]
        years: [1953, 1972]
        pick: '47'
        estimates: {VF: 15, UNC: 80}
        front: {colors: [black, gray]}
        back: {colors: [orange]}
        history: >-
          The fifty was printed for nearly twenty years with many different dates, of which the first, 1953, is the
          rarest. A design honoring the scholar Andrés Bello took its place in 1972.
      - id: ve-1960-100
        value: 100
        words: [CIEN BOLÍVARES]
        years: [1953, 1973]
        pick: '48'
        estimates: {VF: 20, UNC: 110}
        front: {colors: [brown]}
        history: >-
          Venezuelans called the hundred a marrón, after its brown color, and the nickname passed to its successors.
          Worth more than twenty dollars, it was the largest note that most people ever handled.
  - id: ve-1981
    name: Bolívares of the 1980s and 1990s
    currency: veb
    years: [1968, 1998]
    calendar: gregorian
    tender: withdrawn
    material: paper
    size: [156, 69]
    rarity: common
    front:
      text: [BANCO CENTRAL DE VENEZUELA, PAGADEROS AL PORTADOR EN LAS OFICINAS DEL BANCO]
      name_at: [[0.14, 0.04, 0.72, 0.18]]
    back: {text: [BANCO CENTRAL DE VENEZUELA]}
    serial: {masks: ['@ ########', '@ #######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      For two decades the bolívar stood at 4.30 to the dollar, and Venezuelans were famous shoppers in Miami. That ended
      on Black Friday in February 1983, when falling oil prices forced a devaluation. The same classic designs were
      reordered from many foreign printers as their value ebbed, and each carries a full date, which gives collectors a
      long run of cheap varieties.
    types:
      - id: ve-1981-1
        value: 1
        words: [UN BOLÍVAR]
        years: [1989, 1989]
        size: [115, 55]
        printer: bundesdruckerei
        pick: '68'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: A coin with the head of Simón Bolívar
          numerals: [[0.13, 0.22, 0.15, 0.54]]
          colors: [blue, purple]
          text: [PRESIDENTE, PRIMER VICE-PRESIDENTE]
          name_at: [[0.05, 0.09, 0.9, 0.09]]
          words_at: [[0.41, 0.8, 0.54, 0.11]]
        back: {subject: The coat of arms}
        serial: {masks: ['@ ########', '@ #######'], regions: [[0.1, 0.83, 0.22, 0.09]], copies: 1}
        history: >-
          When the nickel in coins became worth more than their face value, they vanished, and this tiny note filled the
          gap. Venezuelans called it the tinoquito, after the bank's president, Pedro Tinoco.
      - id: ve-1981-2
        value: 2
        words: [DOS BOLÍVARES]
        years: [1989, 1989]
        size: [115, 55]
        printer: bundesdruckerei
        pick: '69'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Simón Bolívar
          text: [BOLÍVAR LIBERTADOR, OCTUBRE-5-1989, PRESIDENTE, PRIMER VICE-PRESIDENTE]
          words_at: [[0.2, 0.4, 0.19, 0.16], [0.19, 0.58, 0.22, 0.1]]
          name_at: [[0.08, 0.03, 0.73, 0.11]]
          colors: [blue, black]
        back: {subject: The coat of arms}
        serial: {masks: ['@@ #######'], regions: [[0.19, 0.16, 0.27, 0.09]], copies: 1}
        history: >-
          The second emergency note of 1989 came out in the year of the Caracazo, the riots set off by a rise in fuel
          prices and bus fares. It was cheaply made and soon replaced by steel coins.
      - id: ve-1981-5
        value: 5
        words: [CINCO BOLÍVARES]
        years: [1968, 1989]
        printer: de-la-rue
        pick: '70'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Simón Bolívar and Francisco de Miranda
          numerals:
            - [0.03, 0.08, 0.04, 0.09]
            - [0.93, 0.08, 0.04, 0.09]
            - [0.03, 0.85, 0.04, 0.09]
            - [0.93, 0.85, 0.04, 0.09]
          colors: [red]
          name_at: [[0.22, 0.05, 0.56, 0.08]]
        back: {subject: The National Pantheon}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.09, 0.78, 0.2, 0.08], [0.72, 0.78, 0.2, 0.08]]
          copies: 2
        varieties:
          - {name: '1989', pick: '70'}
          - {name: 1968 to 1974, pick: '50', estimates: {VF: 2, UNC: 8}}
        history: >-
          Bolívar and Miranda face each other, although Bolívar handed the older man to the Spanish in 1812. The
          Pantheon holds Bolívar's remains and an open, empty tomb for Miranda, who died in a Cádiz prison.
      - id: ve-1981-10
        value: 10
        words: [DIEZ BOLÍVARES]
        years: [1971, 1995]
        printer: venezuela-foreign-contractors
        pick: '61'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Simón Bolívar and Antonio José de Sucre
          numerals: [[0.42, 0.38, 0.16, 0.24]]
          colors: [purple]
        back: {subject: The monument at Carabobo}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.22, 0.2, 0.22, 0.12], [0.55, 0.2, 0.23, 0.12]]
          copies: 2
        features:
          - {id: raised-print}
        varieties:
          - {name: 1986 to 1995, pick: '61'}
          - {name: 1971 to 1979, pick: '51', estimates: {VF: 2, UNC: 9}}
        history: >-
          Bolívar is paired with Sucre, his ablest general and intended heir. The monument on the back stands on the
          field of Carabobo, where the victory of June 1821 secured Venezuela's independence from Spain.
      - id: ve-1981-10-sucre
        value: 10
        words: [DIEZ BOLÍVARES]
        years: [1980, 1981]
        printer: american-bank-note
        pick: '57'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Antonio José de Sucre, colors: [purple]}
        back: {subject: The surrender at Ayacucho}
        history: >-
          This ten appeared in 1980, a century and a half after Sucre's death. The back is taken from a painting of
          Ayacucho, the victory that ended Spanish rule in South America.
      - id: ve-1981-20
        value: 20
        words: [VEINTE BOLÍVARES]
        years: [1974, 1998]
        printer: venezuela-foreign-contractors
        pick: '63'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: José Antonio Páez
          text: [JOSE ANTONIO PAEZ, PRESIDENTE, PRIMER VICE-PRESIDENTE]
          numerals: [[0.04, 0.1, 0.08, 0.13], [0.89, 0.09, 0.08, 0.13], [0.04, 0.79, 0.08, 0.13]]
          words_at: [[0.39, 0.4, 0.21, 0.16]]
          name_at: [[0.17, 0.03, 0.55, 0.08]]
          colors: [green]
        back: {subject: The monument at Carabobo}
        serial:
          masks: ['@ ########', '@ #######']
          regions: [[0.19, 0.11, 0.22, 0.09], [0.49, 0.11, 0.22, 0.09]]
          copies: 2
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Páez.}
          - {id: raised-print}
        history: >-
          José Antonio Páez led the lancers of the plains against Spain and became the first president after Venezuela
          broke from Gran Colombia. His cavalry charge decided the battle commemorated on the back.
      - id: ve-1981-20-urdaneta
        value: 20
        words: [VEINTE BOLÍVARES]
        years: [1987, 1987]
        pick: '71'
        commemorative: true
        estimates: {VF: 1, UNC: 4}
        front: {subject: Rafael Urdaneta, text: [RAFAEL URDANETA], colors: [green]}
        back: {subject: The battle of Lake Maracaibo}
        history: >-
          Issued for the bicentenary of General Rafael Urdaneta, this note shows the naval battle fought off his native
          Maracaibo in July 1823, which finally secured the independence of Venezuela from Spain.
      - id: ve-1981-50
        value: 50
        words: [CINCUENTA BOLÍVARES]
        years: [1972, 1998]
        printer: venezuela-foreign-contractors
        pick: '65'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: Andrés Bello and the Palace of the Academies, colors: [purple, orange]}
        back: {subject: The central bank building, colors: [orange]}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Bello.}
          - {id: raised-print}
        varieties:
          - {name: 1985 to 1998, pick: '65'}
          - {name: 1972 to 1977, pick: '54', estimates: {VF: 5, UNC: 25}}
        history: >-
          Andrés Bello tutored the young Bolívar, wrote a famous Spanish grammar and drafted Chile's civil code. He is
          one of the few people to have appeared on the notes of two different countries at once.
      - id: ve-1981-100
        value: 100
        words: [CIEN BOLÍVARES]
        years: [1972, 1998]
        printer: venezuela-foreign-contractors
        pick: '66'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: Simón Bolívar, colors: [brown]}
        back: {subject: The National Capitol}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Bolívar.}
          - {id: raised-print}
        varieties:
          - {name: 1987 to 1998, pick: '66'}
          - {name: 1972 to 1981, pick: '55', estimates: {VF: 5, UNC: 25}}
        history: >-
          The brown hundred was so well known that Venezuelans called it simply a marrón. Worth over twenty dollars in
          the oil boom, the denomination ended up as small change. The back shows the Capitol in Caracas.
      - id: ve-1981-500
        value: 500
        words: [QUINIENTOS BOLÍVARES]
        years: [1981, 1998]
        pick: '67'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Simón Bolívar, colors: [purple, blue]}
        back: {subject: Orchids}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Bolívar.}
          - {id: raised-print}
        history: >-
          A spray of orchids makes this the most admired of the older notes, and gave it the nickname orquídea. The
          first date, September 1981, was worth more than a hundred dollars and is much the scarcest.
      - id: ve-1981-1000
        value: 1000
        words: [MIL BOLÍVARES]
        years: [1991, 1998]
        pick: '76'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Simón Bolívar, colors: [red, purple]}
        back: {subject: The signing of the declaration of independence}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Bolívar.}
          - {id: security-thread}
          - {id: raised-print}
        history: >-
          The first thousand arrived in 1991, shortly before two failed coups and a banking collapse. The back
          reproduces Martín Tovar y Tovar's painting of the delegates who declared independence on 5 July 1811.
      - id: ve-1981-2000
        value: 2000
        words: [DOS MIL BOLÍVARES]
        years: [1994, 1998]
        pick: '77'
        estimates: {VF: 2, UNC: 9}
        front: {subject: Antonio José de Sucre, colors: [green, gray]}
        back: {subject: A scene of the war of independence}
        history: >-
          A banking collapse in 1994 sent the bolívar tumbling and made larger notes necessary. This one honors Sucre,
          the marshal of Ayacucho, and gave way after only four years to a new design.
      - id: ve-1981-5000
        value: 5000
        words: [CINCO MIL BOLÍVARES]
        years: [1994, 1998]
        pick: '78'
        estimates: {VF: 3, UNC: 15}
        front: {subject: Simón Bolívar, colors: [brown]}
        back: {subject: A scene of the independence movement}
        history: >-
          The five thousand was the highest value of this long series, introduced during the banking crisis of the
          mid-1990s. It had a short life and is less often found than the small notes.
  - id: ve-1998
    name: Last old bolívares
    currency: veb
    years: [1998, 2006]
    calendar: gregorian
    tender: withdrawn
    printer: venezuela-contractors
    material: paper
    size: [156, 69]
    rarity: common
    front: {text: [BANCO CENTRAL DE VENEZUELA, PAGADEROS AL PORTADOR EN LAS OFICINAS DEL BANCO]}
    back: {text: [BANCO CENTRAL DE VENEZUELA]}
    serial: {masks: ['@ ########']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      This family was designed in 1998, the year Hugo Chávez was first elected, as Venezuela prepared to print its own
      money at Maracay. Later printings add the word Bolivariana to the name of the republic, following the constitution
      of 1999. With values reaching 50,000, it was replaced in 2008 by the bolívar fuerte at a thousand to one.
    types:
      - id: ve-1998-1000
        value: 1000
        words: [MIL BOLÍVARES]
        years: [1998, 1998]
        pick: '79'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Simón Bolívar, colors: [purple, pink]}
        back: {subject: 'The National Pantheon, orchids and mountains'}
        history: >-
          The National Pantheon in Caracas was a parish church until it was turned into a resting place for Bolívar and
          other heroes in the 1870s. This thousand has a single date and soon gave way to a coin.
      - id: ve-1998-2000
        value: 2000
        words: [DOS MIL BOLÍVARES]
        years: [1998, 1998]
        pick: '80'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Andrés Bello, text: [ANDRÉS BELLO], colors: [olive, green]}
        back: {subject: Pico Bolívar and frailejón plants}
        history: >-
          The scholar Andrés Bello is paired with Venezuela's highest peak, whose last glaciers have since melted. The
          woolly frailejones in the foreground grow only in the high moorlands of the northern Andes.
      - id: ve-1998-5000
        value: 5000
        words: [CINCO MIL BOLÍVARES]
        years: [2000, 2004]
        pick: '84'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Francisco de Miranda, text: [FRANCISCO DE MIRANDA], colors: [blue, green]}
        back: {subject: Angelfish and the Guri Dam}
        history: >-
          The Guri Dam on the Caroní River supplies most of Venezuela's electricity, and failures on its power lines
          have blacked out the entire country. Miranda, forerunner of independence, appears on the front.
      - id: ve-1998-10000
        value: 10000
        words: [DIEZ MIL BOLÍVARES]
        years: [2000, 2006]
        pick: '85'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Antonio José de Sucre, text: [SUCRE], colors: [brown]}
        back: {subject: The Supreme Court building}
        history: >-
          Sucre, born in Cumaná, has a capital city, a Venezuelan state and Ecuador's former currency named after him.
          His note was worth about fifteen dollars in 2000 and became ten strong bolívares in 2008.
      - id: ve-1998-10000-bolivar
        value: 10000
        words: [DIEZ MIL BOLÍVARES]
        years: [1998, 1998]
        pick: '81'
        estimates: {VF: 4, UNC: 20}
        front: {subject: Simón Bolívar, colors: [red, olive]}
        back: {subject: The Teresa Carreño Theater in Caracas}
        history: >-
          The first ten thousand bears a single date, 1998. The theater on the back is named for a Venezuelan pianist
          who played for Abraham Lincoln as a child and later toured the world.
      - id: ve-1998-20000
        value: 20000
        words: [VEINTE MIL BOLÍVARES]
        pick: '86'
        estimates: {VF: 3, UNC: 12}
        front: {subject: Simón Rodríguez, text: [SIMÓN RODRÍGUEZ], colors: [green]}
        back: {subject: A macaw and Angel Falls}
        history: >-
          Angel Falls, the highest waterfall in the world, drops nearly a kilometer from the flat top of Auyán-tepui.
          Together with the macaw, it makes this the most attractive and collected note of the family.
      - id: ve-1998-50000
        value: 50000
        words: [CINCUENTA MIL BOLÍVARES]
        years: [1998, 2006]
        pick: '87'
        estimates: {VF: 5, UNC: 25}
        front: {subject: José María Vargas, text: [VARGAS], colors: [orange]}
        back: {subject: The Central University of Venezuela}
        history: >-
          José María Vargas was a surgeon, rector of the university in Caracas and the country's first civilian
          president. His note was the highest of the old bolívar and became fifty bolívares fuertes in 2008.
  - id: ve-2007
    name: Bolívar fuerte
    currency: vef
    years: [2007, 2017]
    calendar: gregorian
    tender: withdrawn
    printer: venezuela-contractors
    material: paper
    size: [156, 69]
    rarity: common
    front:
      text: [REPÚBLICA BOLIVARIANA DE VENEZUELA, PAGADEROS AL PORTADOR EN LAS OFICINAS DEL BANCO]
      numerals: [[0.03, 0.11, 0.42, 0.12], bottom-right]
      name_at: [[0.05, 0.03, 0.9, 0.11]]
      is_vertical: true
    back: {text: [BANCO CENTRAL DE VENEZUELA], numerals: [[0.72, 0.56, 0.2, 0.22]], name_at: [[0.02, 0.05, 0.48, 0.14]]}
    serial:
      masks: ['@ ########', '@@ ########']
      replacement: ['Z ########']
      regions: [[0.83, 0.06, 0.13, 0.22], [0.05, 0.68, 0.13, 0.24]]
      copies: 2
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait.
        side: front
        at: [0.5, 0.25]
      - {id: security-thread}
      - {id: raised-print, side: front, at: [0.5, 0.66]}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      Hugo Chávez cut three zeros in 2008 and named the result the strong bolívar. Its bright notes have upright fronts
      with heroes of independence, and backs with endangered animals in national parks. When oil prices fell, money
      printing led to hyperinflation, and the same six designs were reissued in new colors at far higher values. Street
      vendors ended up weaving them into handbags.
    types:
      - id: ve-2007-2
        value: 2
        words: [DOS BOLÍVARES]
        years: [2007, 2014]
        pick: '88'
        estimates: {VF: 0.4, UNC: 1.2}
        front:
          subject: Francisco de Miranda
          text: [FRANCISCO DE MIRANDA]
          colors: [blue]
          numerals: [[0.07, 0.11, 0.14, 0.1], [0.8, 0.91, 0.05, 0.05], [0.23, 0.92, 0.07, 0.06]]
        back:
          subject: Orinoco river dolphins and the Coro dunes
          text: [Tonina, Médanos de Coro]
          numerals: [[0.8, 0.55, 0.1, 0.25]]
          words_at: [[0.72, 0.8, 0.18, 0.14]]
        history: >-
          Francisco de Miranda fought in the American and French revolutions before trying to free his homeland, and
          designed its flag. River dolphins of the Orinoco swim in front of the coastal sand dunes of Coro.
      - id: ve-2007-5
        value: 5
        words: [CINCO BOLÍVARES]
        years: [2007, 2014]
        pick: '89'
        estimates: {VF: 0.4, UNC: 1.2}
        front:
          subject: Pedro Camejo
          text: [NEGRO PRIMERO, PEDRO CAMEJO]
          colors: [orange]
          numerals: [[0.07, 0.11, 0.14, 0.1], [0.82, 0.9, 0.07, 0.05]]
        back:
          subject: Giant armadillos on the plains
          text: [Cuspón]
          numerals: [[0.8, 0.55, 0.1, 0.25]]
          words_at: [[0.72, 0.8, 0.18, 0.14]]
        history: >-
          Pedro Camejo, born into slavery, was called Negro Primero because he always rode first into battle. He died at
          Carabobo in 1821. The giant armadillo on the back lives on the plains where he fought.
      - id: ve-2007-10
        value: 10
        words: [DIEZ BOLÍVARES]
        years: [2007, 2014]
        pick: '90'
        estimates: {VF: 0.4, UNC: 1.2}
        front:
          subject: Chief Guaicaipuro
          text: [GUAICAIPURO]
          colors: [brown, red]
          numerals: [[0.05, 0.12, 0.24, 0.09], [0.78, 0.88, 0.09, 0.06], [0.23, 0.93, 0.09, 0.05]]
        back: {subject: A harpy eagle and the tablelands of Canaima, text: [Águila Arpía, Canaima]}
        history: >-
          Guaicaipuro united the peoples of the Caracas valley against the Spanish in the 1560s. The harpy eagle, strong
          enough to snatch monkeys from the treetops, is shown before the flat-topped mountains of Canaima.
      - id: ve-2007-20
        value: 20
        words: [VEINTE BOLÍVARES]
        years: [2007, 2014]
        pick: '91'
        estimates: {VF: 0.4, UNC: 1.2}
        front:
          subject: Luisa Cáceres de Arismendi
          text: [LUISA CÁCERES DE ARISMENDI]
          colors: [pink]
          numerals: [[0.05, 0.12, 0.24, 0.09], [0.78, 0.88, 0.09, 0.06], [0.23, 0.93, 0.09, 0.05]]
        back: {subject: Hawksbill turtles and the Macanao mountains, text: [Tortuga Carey, Macanao]}
        history: >-
          Luisa Cáceres was imprisoned at sixteen, while pregnant, to force her rebel husband to surrender, and refused
          to renounce him. The turtles and mountains belong to Margarita, the island where she was held.
      - id: ve-2007-50
        value: 50
        words: [CINCUENTA BOLÍVARES]
        years: [2007, 2015]
        pick: '92'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: Simón Rodríguez
          text: [SIMÓN RODRÍGUEZ]
          colors: [green]
          numerals: [[0.05, 0.12, 0.24, 0.09], [0.78, 0.88, 0.09, 0.06], [0.23, 0.93, 0.09, 0.05]]
        back: {subject: A spectacled bear and an Andean lake, text: [Oso Frontino, Sierra Nevada]}
        history: >-
          The bespectacled philosopher Simón Rodríguez, a follower of Rousseau, was Bolívar's unconventional teacher.
          The spectacled bear on the back is the only bear native to South America.
      - id: ve-2007-100
        value: 100
        words: [CIEN BOLÍVARES]
        years: [2007, 2015]
        pick: '93'
        estimates: {VF: 0.4, UNC: 1.5}
        front: {subject: Simón Bolívar, text: [SIMÓN BOLÍVAR], colors: [brown]}
        back: {subject: Red siskins and Mount Ávila, text: [Cardenalito, Parque Nacional]}
        history: >-
          Worth 46 dollars at the official rate in 2008, the hundred had sunk to about two cents by December 2016. The
          government then gave people 72 hours to hand it in, and backed down after riots.
      - id: ve-2007-500
        value: 500
        words: [QUINIENTOS BOLÍVARES]
        years: [2016, 2017]
        pick: '94'
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: Francisco de Miranda, text: [FRANCISCO DE MIRANDA], colors: [blue, teal]}
        back: {subject: Orinoco river dolphins and the Coro dunes, text: [Tonina, Médanos de Coro]}
        history: >-
          Miranda and the dolphins were promoted from two bolívares to 500. The new notes were due in December 2016, but
          the planes carrying them arrived late, leaving the country almost without cash at Christmas.
      - id: ve-2007-1000
        value: 1000
        words: [MIL BOLÍVARES]
        years: [2016, 2017]
        pick: '95'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Pedro Camejo
          text: [NEGRO PRIMERO, PEDRO CAMEJO]
          colors: [purple]
          numerals: [[0.05, 0.12, 0.38, 0.07], [0.67, 0.9, 0.19, 0.05]]
        back: {subject: Giant armadillos on the plains, text: [Cuspón]}
        history: >-
          The lancer Pedro Camejo returns in violet. By tradition he rode up to his general at Carabobo, mortally
          wounded, to say that he had come to take his leave because he was dead.
      - id: ve-2007-2000
        value: 2000
        words: [DOS MIL BOLÍVARES]
        years: [2016, 2016]
        pick: '96'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Chief Guaicaipuro
          text: [GUAICAIPURO]
          colors: [brown, yellow, olive]
          numerals: [[0.05, 0.12, 0.38, 0.07], [0.67, 0.9, 0.19, 0.05]]
        back: {subject: A harpy eagle and the tablelands of Canaima, text: [Águila Arpía, Canaima]}
        history: >-
          The Indigenous leader Guaicaipuro was given a symbolic place in the National Pantheon in 2001. His 2,000 is
          known with a single date and was printed in smaller numbers than its neighbors in the set.
      - id: ve-2007-5000
        value: 5000
        words: [CINCO MIL BOLÍVARES]
        years: [2016, 2017]
        pick: '97'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Luisa Cáceres de Arismendi
          text: [LUISA CÁCERES DE ARISMENDI]
          colors: [green, teal]
          numerals: [[0.05, 0.12, 0.38, 0.07], [0.67, 0.9, 0.19, 0.05]]
        back: {subject: Hawksbill turtles and the Macanao mountains, text: [Tortuga Carey, Macanao]}
        history: >-
          Luisa Cáceres was the first woman buried in the National Pantheon. Her portrait and the sea turtles were
          recolored for this value, which was worth little more than a dollar on the street when it appeared.
      - id: ve-2007-10000
        value: 10000
        words: [DIEZ MIL BOLÍVARES]
        years: [2016, 2017]
        pick: '98'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: Simón Rodríguez, text: [SIMÓN RODRÍGUEZ], colors: [blue]}
        back: {subject: A spectacled bear and an Andean lake, text: [Oso Frontino, Sierra Nevada]}
        history: >-
          Simón Rodríguez told the new republics that they must either invent or fail. Cash was so scarce in 2017 that
          notes like this one were sold for more than their face value in bank transfers.
      - id: ve-2007-20000
        value: 20000
        words: [VEINTE MIL BOLÍVARES]
        years: [2016, 2017]
        pick: '99'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: Simón Bolívar, text: [SIMÓN BOLÍVAR], colors: [red, orange]}
        back: {subject: Red siskins and Mount Ávila, text: [Cardenalito, Parque Nacional]}
        history: >-
          The 20,000 was two hundred times the previous top note. The red siskins on its back were trapped almost to
          extinction by breeders, who crossed them with canaries to produce red birds.
      - id: ve-2007-100000
        value: 100000
        numeral: '100'
        words: [CIEN MIL BOLÍVARES]
        years: [2017, 2017]
        pick: '100'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Simón Bolívar, text: [SIMÓN BOLÍVAR], colors: [yellow, olive]}
        back: {subject: Red siskins and Mount Ávila, text: [Cardenalito, Parque Nacional]}
        history: >-
          The numeral on this note reads only 100, and the word mil in the written value supplies the thousands. It is
          easily confused with the brown hundred.
  - id: ve-2018
    name: Bolívar soberano
    currency: ves
    years: [2018, 2020]
    calendar: gregorian
    tender: withdrawn
    printer: venezuela-contractors
    material: paper
    size: [156, 69]
    rarity: common
    front:
      text: [REPÚBLICA BOLIVARIANA DE VENEZUELA, PAGADEROS AL PORTADOR EN LAS OFICINAS DEL BANCO]
      numerals: [[0.03, 0.11, 0.42, 0.12], bottom-right]
      name_at: [[0.05, 0.03, 0.9, 0.11]]
      is_vertical: true
    back: {text: [BANCO CENTRAL DE VENEZUELA], numerals: [[0.72, 0.56, 0.2, 0.22]], name_at: [[0.02, 0.05, 0.48, 0.14]]}
    serial:
      masks: ['@ ########', '@@ ########']
      replacement: ['Z ########']
      regions: [[0.83, 0.06, 0.13, 0.22], [0.05, 0.68, 0.13, 0.24]]
      copies: 2
    features:
      - {id: watermark, side: front, at: [0.5, 0.25]}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      The sovereign bolívar replaced the strong one in August 2018 at 100,000 to one, in a year when the central bank
      itself put inflation at 130,000 percent. The first eight notes were nearly worthless within months. Later values
      all reused one portrait of Bolívar, while Venezuelans turned to dollars and bank cards. Huge quantities went
      straight from the vaults to the collector market.
    types:
      - id: ve-2018-2
        value: 2
        words: [DOS BOLÍVARES]
        years: [2018, 2018]
        pick: '101'
        estimates: {VF: 0.4, UNC: 1.2}
        front: {subject: Josefa Camejo, text: [JOSEFA CAMEJO], colors: [purple, blue]}
        back:
          subject: A yellow-shouldered parrot and Morrocoy
          text: [Morrocoy]
          numerals: [[0.81, 0.53, 0.09, 0.25]]
          words_at: [[0.72, 0.81, 0.17, 0.15]]
        history: >-
          Josefa Camejo led an armed rising that won the province of Coro for the patriots in 1821. The parrot on the
          back is set among the islands and mangroves of Morrocoy, in her home state.
      - id: ve-2018-5
        value: 5
        words: [CINCO BOLÍVARES]
        years: [2018, 2018]
        pick: '102'
        estimates: {VF: 0.4, UNC: 1.2}
        front: {subject: José Félix Ribas, text: [JOSÉ FÉLIX RIBAS], colors: [orange, brown]}
        back:
          subject: A harlequin toad and cloud forest
          text: [Henri Pittier]
          numerals: [[0.81, 0.53, 0.09, 0.25]]
          words_at: [[0.72, 0.81, 0.17, 0.15]]
        history: >-
          José Félix Ribas, in his cap of liberty, defended La Victoria in 1814 with an army of students. The endangered
          toad on the back comes from Henri Pittier, the country's oldest national park.
      - id: ve-2018-10
        value: 10
        words: [DIEZ BOLÍVARES]
        years: [2018, 2018]
        pick: '103'
        estimates: {VF: 0.4, UNC: 1.2}
        front: {subject: Rafael Urdaneta, text: [RAFAEL URDANETA], colors: [purple, blue]}
        back: {subject: A giant anteater and the Catatumbo lightning, text: [Catatumbo]}
        history: >-
          Rafael Urdaneta of Maracaibo was Bolívar's most loyal general. Behind the giant anteater flashes the Catatumbo
          lightning, a storm that forms over Lake Maracaibo on more nights than any other place on earth.
      - id: ve-2018-20
        value: 20
        words: [VEINTE BOLÍVARES]
        years: [2018, 2018]
        pick: '104'
        estimates: {VF: 0.4, UNC: 1.2}
        front: {subject: Simón Rodríguez, text: [SIMÓN RODRÍGUEZ], colors: [orange, pink]}
        back: {subject: A jaguar and Mount Ávila, text: [Waraira Repano]}
        history: >-
          The teacher Simón Rodríguez witnessed Bolívar's youthful oath in Rome to free his country. A jaguar is shown
          with the mountain above Caracas, captioned with its restored Indigenous name, Waraira Repano.
      - id: ve-2018-50
        value: 50
        words: [CINCUENTA BOLÍVARES]
        years: [2018, 2018]
        pick: '105'
        estimates: {VF: 0.4, UNC: 1.2}
        front: {subject: Antonio José de Sucre, text: [ANTONIO JOSÉ DE SUCRE], colors: [yellow, orange]}
        back: {subject: An ocelot and the Paria Peninsula, text: [Cunaguaro, Península de Paria]}
        history: >-
          Sucre won the battle of Ayacucho, which ended Spanish rule in South America, and was murdered at thirty-five.
          The spotted cat and forested peninsula belong to the eastern state that bears his name.
      - id: ve-2018-100
        value: 100
        words: [CIEN BOLÍVARES]
        years: [2018, 2018]
        pick: '106'
        estimates: {VF: 0.4, UNC: 1.5}
        front: {subject: Ezequiel Zamora, text: [EZEQUIEL ZAMORA], colors: [purple, pink]}
        back: {subject: A spider monkey and Guatopo forest, text: [Guatopo]}
        history: >-
          Ezequiel Zamora led the peasant armies of the Federal War under the cry of land and free men, and was a hero
          of Hugo Chávez. A spider monkey of the coastal rainforest appears on the back.
      - id: ve-2018-200
        value: 200
        words: [DOSCIENTOS BOLÍVARES]
        years: [2018, 2018]
        pick: '107'
        estimates: {VF: 0.4, UNC: 1.5}
        front: {subject: Francisco de Miranda, text: [FRANCISCO DE MIRANDA], colors: [green, olive]}
        back: {subject: A military macaw and Mount Ávila, text: [Guacamaya, Waraira Repano]}
        history: >-
          Miranda, whose name is carved on the Arc de Triomphe in Paris, here stands for twenty million of the previous
          bolívares. The green macaw on the back is threatened by trapping for the pet trade.
      - id: ve-2018-500
        value: 500
        words: [QUINIENTOS BOLÍVARES]
        years: [2018, 2018]
        pick: '108'
        estimates: {VF: 0.5, UNC: 1.5}
        front: {subject: Simón Bolívar, text: [SIMÓN BOLÍVAR], colors: [brown, orange]}
        back: {subject: A troupial and Macarao park, text: [Turpial, Macarao]}
        history: >-
          The top note of the launch was worth about eight dollars on its first day and a few cents half a year later.
          The orange and black troupial on the back is the national bird.
      - id: ve-2018-10000
        value: 10000
        numeral: '10'
        words: [DIEZ MIL BOLÍVARES]
        years: [2019, 2019]
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Simón Bolívar
          text: [SIMÓN BOLÍVAR]
          numerals: [top-left, top, top-right, bottom-right]
          colors: [blue, purple]
        back: {subject: The Mausoleum of the Liberator, text: [Mausoleo], numerals: [right, bottom-right]}
        history: >-
          The notes of June 2019 abandoned wildlife for Bolívar's new mausoleum, a sweeping white sail behind the old
          Pantheon. They spell out the thousands with the word mil instead of printing the zeros.
      - id: ve-2018-20000
        value: 20000
        numeral: '20'
        words: [VEINTE MIL BOLÍVARES]
        years: [2019, 2019]
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Simón Bolívar
          text: [SIMÓN BOLÍVAR]
          numerals: [top-left, top, top-right, bottom-right]
          colors: [green, olive]
        back: {subject: The Mausoleum of the Liberator, text: [Mausoleo], numerals: [right, bottom-right]}
        history: >-
          This face of Bolívar follows a digital reconstruction made after Chávez had his skeleton exhumed in 2010.
          Collectors distinguish printings of the note by the width of the security thread.
      - id: ve-2018-50000
        value: 50000
        numeral: '50'
        words: [CINCUENTA MIL BOLÍVARES]
        years: [2019, 2019]
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Simón Bolívar
          text: [SIMÓN BOLÍVAR]
          numerals: [top-left, top, top-right, bottom-right]
          colors: [orange, brown]
        back: {subject: The Mausoleum of the Liberator, text: [Mausoleo], numerals: [right, bottom-right]}
        history: >-
          Worth around eight dollars when it was released, the 50,000 remained the largest note for almost two years. By
          the end of that time it took several to pay a single bus fare in Caracas.
      - id: ve-2018-200000
        value: 200000
        numeral: '200'
        words: [DOSCIENTOS MIL BOLÍVARES]
        years: [2020, 2020]
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: Simón Bolívar
          text: [SIMÓN BOLÍVAR]
          numerals: [top-left, top, top-right, bottom-right]
          colors: [gray, brown]
        back: {subject: The Mausoleum of the Liberator, text: [Mausoleo], numerals: [right, bottom-right]}
        history: >-
          Dated September 2020 but held back until March 2021, this note was worth about ten American cents on arrival.
          By then most purchases in Venezuelan cities were already being made in dollars.
      - id: ve-2018-500000
        value: 500000
        numeral: '500'
        words: [QUINIENTOS MIL BOLÍVARES]
        years: [2020, 2020]
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Simón Bolívar
          text: [SIMÓN BOLÍVAR]
          numerals: [top-left, top, top-right, bottom-right]
          colors: [purple]
        back: {subject: The Mausoleum of the Liberator, text: [Mausoleo], numerals: [right, bottom-right]}
        history: >-
          Half a million sovereign bolívares equaled fifty trillion of those used before 2008. The note served mainly as
          bus fare, and became worth fifty céntimos when six more zeros were dropped in October 2021.
      - id: ve-2018-1000000
        value: 1000000
        numeral: '1'
        words: [UN MILLÓN DE BOLÍVARES]
        years: [2020, 2020]
        estimates: {VF: 1.2, UNC: 4}
        front:
          subject: Simón Bolívar
          text: [SIMÓN BOLÍVAR]
          numerals: [top-left, top, top-right, bottom-right]
          colors: [gray, purple]
        back:
          subject: The monument at Carabobo
          text: [200 AÑOS, Batalla de Carabobo]
          numerals: [right, bottom-right]
        history: >-
          The highest denomination in Venezuelan history was worth about fifty American cents when it appeared in March
          2021. Its back marks the bicentenary of the battle of Carabobo, and it is the centerpiece of inflation sets.
  - id: ve-2021
    name: Bolívar digital
    years: [2021, null]
    calendar: gregorian
    tender: current
    printer: venezuela-contractors
    material: paper
    size: [156, 69]
    rarity: common
    front:
      subject: Simón Bolívar
      text: [REPÚBLICA BOLIVARIANA DE VENEZUELA, SIMÓN BOLÍVAR, PAGADEROS AL PORTADOR EN LAS OFICINAS DEL BANCO]
      numerals: [top-left, top, top-right, bottom-right]
      name_at: [[0.05, 0.03, 0.9, 0.11]]
    back: {text: [BANCO CENTRAL DE VENEZUELA], numerals: [right, bottom-right], name_at: [[0.02, 0.05, 0.48, 0.14]]}
    serial: {masks: ['@ ########']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      A third reform in October 2021 removed six more zeros, making fourteen in all since 2008. The government called
      the new unit the digital bolívar, since nearly all payments in it are electronic, but it printed notes too. They
      reuse the design of the million, and renewed depreciation has since reduced even the largest to small change.
    types:
      - id: ve-2021-5
        value: 5
        words: [CINCO BOLÍVARES]
        estimates: {UNC: 1.5}
        front: {colors: [brown, yellow], is_vertical: true}
        back:
          subject: The monument at Carabobo
          text: [200 AÑOS, Batalla de Carabobo, CASA DE LA MONEDA - VENEZUELA]
          numerals: [[0.86, 0.77, 0.05, 0.15]]
          words_at: [[0.72, 0.84, 0.15, 0.07]]
          name_at: [[0.03, 0.06, 0.51, 0.11]]
        history: >-
          Five new bolívares stood for five million old ones and was worth a little over a dollar at launch. The back
          celebrates two centuries since the battle that decided the war of independence.
      - id: ve-2021-10
        value: 10
        words: [DIEZ BOLÍVARES]
        estimates: {UNC: 1.5}
        front: {colors: [purple, blue], is_vertical: true}
        back:
          subject: The monument at Carabobo
          text: [200 AÑOS, Batalla de Carabobo, CASA DE LA MONEDA - VENEZUELA]
          numerals: [[0.84, 0.77, 0.07, 0.15]]
          words_at: [[0.67, 0.85, 0.18, 0.07]]
          name_at: [[0.03, 0.06, 0.51, 0.11]]
        history: >-
          The ten was one of only two values that people actually saw in the first months of the reform. Counting all
          three redenominations, it equals a quadrillion of the bolívares that were used until 2007.
      - id: ve-2021-20
        value: 20
        words: [VEINTE BOLÍVARES]
        estimates: {UNC: 2}
        front: {colors: [orange, yellow], is_vertical: true}
        back:
          subject: The monument at Carabobo
          text: [200 AÑOS, Batalla de Carabobo, CASA DE LA MONEDA - VENEZUELA]
          numerals: [[0.84, 0.77, 0.07, 0.15]]
          words_at: [[0.67, 0.85, 0.18, 0.07]]
          name_at: [[0.03, 0.06, 0.51, 0.11]]
        history: >-
          The twenty differs from its neighbors only in color and value. The arch on the back was raised on the Carabobo
          battlefield in 1921, and shelters the tomb of an unknown soldier of independence.
      - id: ve-2021-50
        value: 50
        words: [CINCUENTA BOLÍVARES]
        estimates: {UNC: 2}
        front: {colors: [green], is_vertical: true}
        back:
          subject: The monument at Carabobo
          text: [200 AÑOS, Batalla de Carabobo, CASA DE LA MONEDA - VENEZUELA]
          numerals: [[0.84, 0.77, 0.07, 0.15]]
          words_at: [[0.67, 0.85, 0.18, 0.07]]
          name_at: [[0.03, 0.06, 0.51, 0.11]]
        history: >-
          Announced with the reform but released only later, the fifty had lost much of its value by the time it reached
          the streets. It was originally meant to be worth about twelve American dollars.
      - id: ve-2021-100
        value: 100
        words: [CIEN BOLÍVARES]
        estimates: {UNC: 2.5}
        front: {colors: [pink, purple], is_vertical: true}
        back:
          subject: The monument at Carabobo
          text: [200 AÑOS, Batalla de Carabobo, CASA DE LA MONEDA - VENEZUELA]
          numerals: [[0.8, 0.77, 0.11, 0.15]]
          words_at: [[0.67, 0.85, 0.14, 0.07]]
          name_at: [[0.03, 0.06, 0.51, 0.11]]
        history: >-
          The hundred topped the original set at a nominal twenty-four dollars. It was overtaken in 2024 by notes of 200
          and 500, and is now bought mainly by collectors completing the run of Venezuelan inflation issues.
  - id: ve-2023
    name: Lake Maracaibo bicentenary series
    years: [2023, null]
    calendar: gregorian
    tender: current
    printer: venezuela-contractors
    material: paper
    size: [156, 69]
    rarity: common
    front: {subject: Three portraits of Simón Bolívar, text: [REPÚBLICA BOLIVARIANA DE VENEZUELA]}
    back:
      subject: The battle of Lake Maracaibo and the Rafael Urdaneta Bridge
      text: [BANCO CENTRAL DE VENEZUELA, 200 AÑOS, Batalla Naval]
      numerals: [[0.8, 0.8, 0.12, 0.15]]
      name_at: [[0.02, 0.05, 0.5, 0.1]]
    serial: {masks: ['@ ########']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      Three years after the reform of 2021, the largest note was worth less than three American dollars. The central
      bank announced two higher values in August 2024. They are dated 2023, the bicentenary of the naval battle on Lake
      Maracaibo that ended Spanish power in Venezuela. By then most Venezuelans paid by card, by phone or in dollars.
    types:
      - id: ve-2023-200
        value: 200
        words: [DOSCIENTOS BOLÍVARES]
        pick: '120'
        estimates: {UNC: 4}
        history: >-
          The two hundred was worth a little over five dollars at the official rate when it was announced. The bridge on
          its back has crossed the outlet of the lake since 1962.
      - id: ve-2023-500
        value: 500
        words: [QUINIENTOS BOLÍVARES]
        pick: '121'
        estimates: {UNC: 7}
        front: {colors: [orange, brown]}
        back: {words_at: [[0.6, 0.87, 0.21, 0.07]]}
        history: >-
          The five hundred was worth about fourteen dollars at the official rate when it was announced. Its back shows
          the republican fleet closing with the Spanish squadron on 24 July 1823.
