id: ar-banco-central
name: Banco Central de la República Argentina
country: Argentina
country_code: AR
region: Americas
years: [1935, null]
printed_names: [BANCO CENTRAL DE LA REPÚBLICA ARGENTINA, REPÚBLICA ARGENTINA]
languages: [es]
currencies:
  ars: {code: ARS, unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
  arl: {code: ARL, unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
  arp: {code: ARP, unit: Peso Argentino, plural: Pesos Argentinos, printed: [PESO ARGENTINO, PESOS ARGENTINOS]}
  ara: {code: ARA, unit: Austral, plural: Australes, printed: [AUSTRAL, AUSTRALES]}
  moneda-nacional: {unit: Peso, plural: Pesos, printed: [PESOS, MONEDA NACIONAL]}
history: >-
  Founded in 1935, Argentina's central bank has lived with high inflation for most of its history. Four currency reforms
  between 1970 and 1992 removed thirteen zeros, leaving a great variety of inexpensive notes.
series:
  - id: ar-moneda-nacional
    name: Peso moneda nacional
    currency: moneda-nacional
    years: [1942, 1969]
    calendar: none
    tender: withdrawn
    printer: casa-de-moneda-argentina
    material: paper
    rarity: common
    front:
      text:
        - EL BANCO CENTRAL DE LA REPUBLICA ARGENTINA
        - PAGARA AL PORTADOR Y A LA VISTA
        - MONEDA NACIONAL
        - GERENTE GENERAL
        - PRESIDENTE
    back: {text: [REPUBLICA ARGENTINA]}
    serial: {masks: ['######## @']}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The peso moneda nacional served Argentina from 1881 to 1969, far longer than any currency since. Its last notes
      show José de San Martín in uniform, with scenes from the struggle for independence on the backs. Inflation took
      hold in the Perón years and never left. The final printings were overprinted with new values when two zeros were
      dropped in 1970.
    types:
      - id: ar-moneda-nacional-0.5
        value: 0.5
        numeral: '50'
        label: 50 Centavos
        words: [50 CENTAVOS]
        years: [1947, 1956]
        pick: '261'
        estimates: {VF: 1, UNC: 5}
        front:
          subject: The head of Liberty
          numerals: [[0.42, 0.38, 0.2, 0.2], [0.16, 0.71, 0.14, 0.16]]
          words_at: [[0.62, 0.4, 0.28, 0.12]]
          name_at: [[0.43, 0.19, 0.47, 0.07], [0.42, 0.25, 0.48, 0.1]]
          colors: [brown, olive]
        serial: {masks: ['######## @'], regions: [[0.68, 0.62, 0.25, 0.1]], copies: 1}
        history: >-
          Liberty wears the cap of the national arms on the smallest note that the central bank issued. It stood in for
          coins during Perón's first governments.
      - id: ar-moneda-nacional-1
        value: 1
        words: [UN PESO]
        years: [1947, 1956]
        pick: '263'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: A figure of Justice
          text: [UNA NACION SOCIALMENTE JUSTA]
          colors: [blue, purple]
          numerals: [[0.14, 0.75, 0.04, 0.1], [0.81, 0.75, 0.03, 0.1]]
          name_at: [[0.11, 0.11, 0.2, 0.06], [0.68, 0.11, 0.2, 0.06], [0.07, 0.23, 0.23, 0.11]]
        back: {subject: The house of independence in Tucumán}
        serial: {masks: ['######## @'], regions: [[0.71, 0.66, 0.21, 0.08]], copies: 1}
        features:
          - {id: watermark, side: front, at: [0.81, 0.43]}
        history: >-
          This peso celebrates Perón's declaration of economic independence in 1947, made in the same Tucumán house
          where political independence had been proclaimed. Justice is shown without her blindfold.
      - id: ar-moneda-nacional-5-progress
        value: 5
        words: [CINCO PESOS]
        years: [1951, 1959]
        pick: '264'
        estimates: {VF: 1.5, UNC: 7}
        front:
          subject: A seated figure of Progress holding a torch
          numerals: [[0.87, 0.18, 0.07, 0.14]]
          words_at: [[0.44, 0.3, 0.39, 0.13]]
          name_at: [[0.41, 0.07, 0.46, 0.13], [0.46, 0.18, 0.37, 0.08]]
          colors: [blue, pink]
        serial: {masks: ['######## @'], regions: [[0.77, 0.41, 0.2, 0.09]], copies: 1}
        history: >-
          The seated figure of Progress had appeared on Argentine notes since the turn of the century, and lasted
          longest on this five. She returned on the backs of the australes.
      - id: ar-moneda-nacional-5
        value: 5
        words: [CINCO PESOS]
        years: [1960, 1962]
        pick: '275'
        estimates: {VF: 1, UNC: 4}
        front: {subject: José de San Martín, colors: [brown, yellow]}
        back: {subject: The crowd outside the Cabildo in May 1810}
        history: >-
          The back shows citizens gathered before the town hall of Buenos Aires in May 1810, demanding to know what was
          being decided inside. The note appeared around the 150th anniversary of that revolution.
      - id: ar-moneda-nacional-10
        value: 10
        words: [DIEZ PESOS]
        years: [1942, 1963]
        pick: '270'
        estimates: {VF: 1, UNC: 4}
        front: {subject: José de San Martín, colors: [red]}
        back: {subject: The declaration of independence at Tucumán}
        history: >-
          Deputies swear to the independence of the United Provinces on 9 July 1816, a step that San Martín had urged on
          them. The red ten was in use for two decades and has many signature varieties.
      - id: ar-moneda-nacional-50
        value: 50
        words: [CINCUENTA PESOS]
        pick: '271'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: José de San Martín, colors: [green]}
        back: {subject: The crossing of the Andes, text: [EL PASO DE LOS ANDES]}
        history: >-
          San Martín took some five thousand men over passes four thousand meters high to surprise the Spanish in Chile.
          The green fifty was a respectable sum in the 1940s and small change by the late 1960s.
      - id: ar-moneda-nacional-100
        value: 100
        words: [CIEN PESOS]
        years: [1943, 1969]
        pick: '272'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: José de San Martín, colors: [brown, red]}
        back: {subject: The founding of Buenos Aires}
        varieties:
          - {name: Plain, pick: '272'}
          - {name: Overprinted 1 peso, pick: '282', estimates: {VF: 3, UNC: 10}}
        history: >-
          Juan de Garay raises his sword at the founding of Buenos Aires in 1580. A hundred of these pesos became one
          peso ley in 1970, and some notes carry the new value printed over the watermark.
      - id: ar-moneda-nacional-500
        value: 500
        words: [QUINIENTOS PESOS]
        years: [1944, 1969]
        pick: '273'
        estimates: {VF: 3, UNC: 18}
        front: {subject: José de San Martín, colors: [blue]}
        back: {subject: The central bank building or San Martín's house at Grand Bourg}
        history: >-
          The five hundred first showed the general in uniform, with the central bank on the back. From 1964 it showed
          him in old age, with the house in France where he lived in exile.
      - id: ar-moneda-nacional-1000
        value: 1000
        words: [MIL PESOS]
        years: [1944, 1969]
        pick: '274'
        estimates: {VF: 3, UNC: 18}
        front: {subject: José de San Martín, colors: [purple]}
        back: {subject: The training ship Presidente Sarmiento}
        history: >-
          The frigate on the back trained naval cadets on voyages around the world and is now a museum in Buenos Aires.
          Because of it, Argentines called a thousand pesos a fragata.
      - id: ar-moneda-nacional-5000
        value: 5000
        words: [CINCO MIL PESOS]
        years: [1962, 1969]
        pick: '280'
        estimates: {VF: 6, UNC: 40}
        front: {subject: José de San Martín, colors: [brown, olive]}
        back: {subject: The National Congress}
        history: >-
          Inflation made this value necessary in the early 1960s. It shows San Martín as an old man and the domed
          Congress building, and it became fifty pesos in the reform of 1970.
      - id: ar-moneda-nacional-10000
        value: 10000
        words: [DIEZ MIL PESOS]
        years: [1961, 1969]
        pick: '281'
        estimates: {VF: 6, UNC: 40}
        front: {subject: José de San Martín, colors: [red, brown]}
        back: {subject: San Martín and O'Higgins meeting at Maipú}
        history: >-
          The largest note of the old peso shows the two liberators greeting each other after the victory of 1818 that
          secured Chile's independence. Remaining stocks were overprinted as one hundred new pesos.
  - id: ar-ley
    name: Peso ley
    currency: arl
    years: [1970, 1983]
    calendar: none
    tender: withdrawn
    printer: casa-de-moneda-argentina
    material: paper
    size: [155, 75]
    rarity: common
    front:
      text: [BANCO CENTRAL DE LA REPUBLICA ARGENTINA, GERENTE GENERAL, PRESIDENTE]
      numerals: [[0.02, 0.05, 0.25, 0.3], [0.72, 0.48, 0.26, 0.49]]
      name_at: [[0.23, 0.12, 0.37, 0.24]]
    back: {text: [REPUBLICA ARGENTINA]}
    serial: {masks: ['######## @'], regions: [top-right, bottom-left], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.11, 0.55]}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      The peso ley, named after Law 18,188, replaced a hundred old pesos in 1970. Its notes show Manuel Belgrano or an
      elderly José de San Martín, with a tour of Argentine landmarks on the backs. The currency lived through Perón's
      return, a military dictatorship and the Falklands War, and in thirteen years its largest note grew from a thousand
      pesos to a million.
    types:
      - id: ar-ley-1
        value: 1
        words: [UN PESO]
        years: [1970, 1974]
        pick: '287'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Manuel Belgrano
          text: [GENERAL BELGRANO]
          colors: [orange]
          numerals: [[0.13, 0.09, 0.04, 0.14], [0.9, 0.51, 0.03, 0.15]]
        back: {subject: The Llao Llao hotel near Bariloche, text: [BARILOCHE]}
        serial: {masks: ['######## @'], regions: [[0.77, 0.02, 0.17, 0.08], [0.05, 0.77, 0.18, 0.08]], copies: 2}
        history: >-
          Manuel Belgrano was a lawyer and economist who became a general out of necessity in the war of independence.
          The back shows the Llao Llao hotel among the lakes and peaks of northern Patagonia.
      - id: ar-ley-5
        value: 5
        words: [CINCO PESOS]
        years: [1971, 1976]
        pick: '288'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Manuel Belgrano, text: [GENERAL BELGRANO], colors: [blue]}
        back: {subject: The Flag Monument at Rosario, text: [MONUMENTO A LA BANDERA]}
        history: >-
          Belgrano first raised the sky-blue and white flag beside the Paraná River at Rosario in 1812. The vast
          monument that marks the place, shaped like a ship, was completed in 1957.
      - id: ar-ley-10
        value: 10
        words: [DIEZ PESOS]
        years: [1970, 1976]
        pick: '289'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Manuel Belgrano
          text: [GENERAL BELGRANO]
          colors: [purple]
          numerals: [[0.09, 0.06, 0.08, 0.16], [0.9, 0.51, 0.07, 0.15]]
        back: {subject: Iguazú Falls, text: [CATARATAS DEL IGUAZU]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.03, 0.18, 0.08], [0.04, 0.76, 0.18, 0.07]], copies: 2}
        history: >-
          Iguazú Falls spread for nearly three kilometers along the border with Brazil. Collectors divide this note into
          three issues, according to the wording of the small legal reference beneath the value, which was finally
          dropped.
      - id: ar-ley-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [1971, 1978]
        pick: '301'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [gray, brown]
          numerals: [[0.12, 0.09, 0.09, 0.16], [0.84, 0.52, 0.09, 0.17]]
        back: {subject: 'The hot springs of Reyes, Jujuy', text: [TERMAS DE REYES]}
        serial: {masks: ['######## @'], regions: [[0.78, 0.05, 0.18, 0.08], [0.04, 0.79, 0.18, 0.07]], copies: 2}
        history: >-
          San Martín, liberator of Argentina, Chile and Peru, is shown in old age, from a daguerreotype taken during his
          exile in France. The spa on the back lies in a mountain gorge of the far northwest.
      - id: ar-ley-100
        value: 100
        words: [CIEN PESOS]
        years: [1971, 1978]
        pick: '302'
        estimates: {VF: 0.6, UNC: 2}
        front: {subject: José de San Martín, text: [GENERAL SAN MARTIN], colors: [red]}
        back: {subject: The harbor of Ushuaia, text: [USHUAIA]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.05, 0.17, 0.07], [0.05, 0.77, 0.18, 0.07]], copies: 2}
        history: >-
          Ushuaia, on the Beagle Channel in Tierra del Fuego, calls itself the southernmost city in the world. This note
          lost most of its worth in the price shock of 1975 that Argentines call the Rodrigazo.
      - id: ar-ley-500
        value: 500
        words: [QUINIENTOS PESOS]
        years: [1972, 1982]
        pick: '303'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [green]
          numerals: [[0.11, 0.09, 0.13, 0.14], [0.84, 0.57, 0.11, 0.13]]
        back: {subject: 'The monument on the Cerro de la Gloria, Mendoza', text: [CERRO DE LA GLORIA]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.05, 0.17, 0.07], [0.05, 0.77, 0.18, 0.07]], copies: 2}
        history: >-
          The hilltop monument at Mendoza honors the Army of the Andes, which San Martín trained there and led over the
          mountains into Chile in 1817. Late printings are among the commonest of all Argentine notes.
      - id: ar-ley-1000
        value: 1000
        words: [MIL PESOS]
        years: [1973, 1983]
        pick: '304'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [brown]
          numerals: [[0.08, 0.16, 0.15, 0.15], [0.86, 0.59, 0.1, 0.13]]
        back: {subject: 'The Plaza de Mayo, Buenos Aires', text: [PLAZA DE MAYO]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.07, 0.18, 0.07], [0.04, 0.79, 0.18, 0.08]], copies: 2}
        history: >-
          The Plaza de Mayo, in front of the presidential palace, is the stage of Argentine politics. While this note
          circulated, mothers of people abducted by the dictatorship began their weekly walks around its central
          monument.
      - id: ar-ley-5000
        value: 5000
        words: [CINCO MIL PESOS]
        years: [1977, 1983]
        pick: '305'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [blue]
          numerals: [[0.05, 0.16, 0.2, 0.12], [0.69, 0.8, 0.19, 0.11]]
        back: {subject: The seafront of Mar del Plata, text: [MAR DEL PLATA]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.05, 0.18, 0.08], [0.05, 0.76, 0.18, 0.07]], copies: 2}
        history: >-
          Mar del Plata is the country's great seaside resort. The note dates from the years of plata dulce, or sweet
          money, when an overvalued peso let the middle class take its holidays abroad instead.
      - id: ar-ley-10000
        value: 10000
        words: [DIEZ MIL PESOS]
        years: [1976, 1983]
        pick: '306'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [orange, red]
          numerals: [[0.05, 0.11, 0.25, 0.12], [0.64, 0.8, 0.24, 0.12]]
        back: {subject: El Palmar National Park, text: [EL PALMAR]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.04, 0.17, 0.08], [0.03, 0.73, 0.18, 0.08]], copies: 2}
        history: >-
          Yatay palms cover the savanna of El Palmar in Entre Ríos. This value equaled a million of the pesos used
          before 1970, and many Argentines stubbornly went on counting it that way.
      - id: ar-ley-50000
        value: 50000
        words: [CINCUENTA MIL PESOS]
        years: [1979, 1983]
        pick: '307'
        estimates: {VF: 1, UNC: 4}
        front: {subject: José de San Martín, text: [GENERAL SAN MARTIN], colors: [brown]}
        back: {subject: The central bank building}
        history: >-
          The central bank put its own nineteenth-century headquarters in Buenos Aires on this note. A year after it
          appeared, the failure of the country's largest private bank set off a financial collapse.
      - id: ar-ley-100000
        value: 100000
        words: [CIEN MIL PESOS]
        years: [1979, 1983]
        pick: '308'
        estimates: {VF: 2, UNC: 8}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [gray, black]
          numerals: [[0.04, 0.1, 0.26, 0.28], [0.82, 0.53, 0.14, 0.12]]
          name_at: [[0.35, 0.11, 0.2, 0.07], [0.31, 0.24, 0.28, 0.07]]
        back: {subject: The mint building, text: [CASA DE MONEDA]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.08, 0.18, 0.08], [0.07, 0.85, 0.18, 0.07]], copies: 2}
        history: >-
          The back shows the Casa de Moneda, where the note itself was printed, in honor of the mint's centenary. In the
          reform of 1983 this large figure shrank to just ten pesos argentinos.
      - id: ar-ley-500000
        value: 500000
        words: [QUINIENTOS MIL PESOS]
        years: [1980, 1983]
        pick: '309'
        estimates: {VF: 3, UNC: 12}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [green, brown]
          numerals: [[0.02, 0.07, 0.22, 0.14], [0.89, 0.3, 0.06, 0.44]]
          name_at: [[0.37, 0.05, 0.2, 0.07], [0.29, 0.16, 0.28, 0.08]]
        back: {subject: The founding of Buenos Aires}
        serial: {masks: ['######## @'], regions: [[0.79, 0.03, 0.18, 0.08], [0.05, 0.87, 0.17, 0.08]], copies: 2}
        history: >-
          Juan de Garay refounded Buenos Aires in 1580, four hundred years before this note showed the ceremony. It was
          a substantial sum when first issued, so fewer were kept than of the lower values.
      - id: ar-ley-1000000
        value: 1000000
        words: [UN MILLON DE PESOS]
        years: [1981, 1983]
        pick: '310'
        estimates: {VF: 6, UNC: 22}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [pink, blue]
          numerals: [[0.03, 0.06, 0.23, 0.15], [0.88, 0.32, 0.06, 0.39]]
          name_at: [[0.31, 0.05, 0.2, 0.07], [0.31, 0.17, 0.28, 0.07]]
        back: {subject: The crowd outside the Cabildo in May 1810, text: [25 DE MAYO DE 1810]}
        serial: {masks: ['######## @'], regions: [[0.78, 0.06, 0.18, 0.07], [0.06, 0.82, 0.18, 0.07]], copies: 2}
        history: >-
          The highest denomination in Argentine history shows the people of Buenos Aires gathered in the rain during the
          May Revolution. A genuine million is always popular, and this is the most requested note of the series.
  - id: ar-1983
    name: Peso argentino
    currency: arp
    years: [1983, 1985]
    calendar: none
    tender: withdrawn
    printer: casa-de-moneda-argentina
    material: paper
    size: [155, 75]
    rarity: common
    front:
      text: [BANCO CENTRAL DE LA REPUBLICA ARGENTINA, GERENTE GENERAL, PRESIDENTE]
      numerals: [[0.02, 0.05, 0.25, 0.3], [0.72, 0.48, 0.26, 0.49]]
      name_at: [[0.23, 0.12, 0.37, 0.24]]
    back: {text: [REPUBLICA ARGENTINA]}
    serial: {masks: ['######## @'], regions: [top-right, bottom-left], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.11, 0.55]}
      - {id: colored-fibers}
      - {id: guilloche}
    history: >-
      The departing military government cut four zeros in June 1983 and called the result the peso argentino. The lower
      values recycled the landscapes of the previous notes, cheaply printed and all with San Martín's portrait. Raúl
      Alfonsín's new democracy inherited a crushing foreign debt, and with prices rising thirty percent a month the
      currency was abandoned after exactly two years.
    types:
      - id: ar-1983-1
        value: 1
        words: [UN PESO ARGENTINO]
        pick: '311'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [red, purple]
          numerals: [[0.13, 0.09, 0.04, 0.13], [0.9, 0.49, 0.03, 0.15]]
        back: {subject: The Llao Llao hotel near Bariloche, text: [BARILOCHE]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.04, 0.19, 0.07], [0.05, 0.72, 0.19, 0.07]], copies: 2}
        history: >-
          One peso argentino replaced ten thousand of the old ones and was almost worthless within a year. The lakeside
          hotel at Bariloche on the back was actually closed and boarded up at the time.
      - id: ar-1983-5
        value: 5
        words: [CINCO PESOS ARGENTINOS]
        pick: '312'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [brown, purple]
          numerals: [[0.12, 0.13, 0.04, 0.15], [0.88, 0.55, 0.06, 0.15]]
        back: {subject: The Flag Monument at Rosario, text: [MONUMENTO A LA BANDERA]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.05, 0.18, 0.06], [0.06, 0.79, 0.19, 0.07]], copies: 2}
        history: >-
          The tower and stairway of the Flag Monument rise above the river port of Rosario. Sealed packs of this note
          were left over when the currency ended, which is why it fills beginners' albums everywhere.
      - id: ar-1983-10
        value: 10
        words: [DIEZ PESOS ARGENTINOS]
        pick: '313'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [gray, red]
          numerals: [[0.1, 0.08, 0.08, 0.15], [0.88, 0.5, 0.07, 0.14]]
        back: {subject: Iguazú Falls, text: [CATARATAS DEL IGUAZU]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.04, 0.18, 0.08], [0.04, 0.74, 0.18, 0.08]], copies: 2}
        history: >-
          Iguazú, whose name means big water in Guaraní, was declared a World Heritage Site in 1984, while this note was
          in use. It keeps the dark color of the 100,000 that it replaced.
      - id: ar-1983-50
        value: 50
        words: [CINCUENTA PESOS ARGENTINOS]
        pick: '314'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [brown]
          numerals: [[0.12, 0.09, 0.09, 0.16], [0.84, 0.52, 0.09, 0.17]]
        back: {subject: 'The hot springs of Reyes, Jujuy', text: [TERMAS DE REYES]}
        serial: {masks: ['######## @'], regions: [[0.78, 0.05, 0.18, 0.08], [0.04, 0.79, 0.18, 0.07]], copies: 2}
        history: >-
          The thermal springs of Reyes, in the Andean foothills of Jujuy, appear for a second time on a fifty. Only the
          added word argentinos and the fresh colors show that four zeros have gone.
      - id: ar-1983-100
        value: 100
        words: [CIEN PESOS ARGENTINOS]
        pick: '315'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: José de San Martín, text: [GENERAL SAN MARTIN], colors: [blue]}
        back: {subject: The harbor of Ushuaia, text: [USHUAIA]}
        serial: {masks: ['######## @'], regions: [[0.79, 0.05, 0.17, 0.07], [0.05, 0.77, 0.18, 0.07]], copies: 2}
        history: >-
          This hundred took the place of the million-peso note. Its view of Ushuaia was topical, since Argentina and
          Chile had nearly gone to war over the Beagle Channel and settled the dispute only in 1984.
      - id: ar-1983-500
        value: 500
        words: [QUINIENTOS PESOS ARGENTINOS]
        years: [1984, 1984]
        pick: '316'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: José de San Martín
          text: [GENERAL SAN MARTIN]
          colors: [purple]
          numerals: [[0.11, 0.09, 0.13, 0.14], [0.84, 0.57, 0.11, 0.13]]
        back: {subject: The open council of 22 May 1810}
        serial: {masks: ['######## @'], regions: [[0.79, 0.05, 0.17, 0.07], [0.05, 0.77, 0.18, 0.07]], copies: 2}
        history: >-
          The back shows the open town meeting at which the leading citizens of Buenos Aires voted to remove the Spanish
          viceroy. The note itself was in use for little more than a year.
      - id: ar-1983-1000
        value: 1000
        words: [MIL PESOS ARGENTINOS]
        pick: '317'
        estimates: {VF: 1, UNC: 4}
        front: {subject: José de San Martín, text: [GENERAL SAN MARTIN], colors: [green, blue]}
        back: {subject: The crossing of the Andes, text: [EL PASO DE LOS ANDES]}
        varieties:
          - {name: Plain, pick: '317'}
          - {name: Stamped 1 austral, pick: '320'}
        history: >-
          San Martín's army crosses the Andes in 1817, a march often compared with Hannibal's. In June 1985 stocks of
          this note were overprinted to serve as the first one-austral notes.
      - id: ar-1983-5000
        value: 5000
        words: [CINCO MIL PESOS ARGENTINOS]
        years: [1984, 1985]
        pick: '318'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Juan Bautista Alberdi, text: [ALBERDI], colors: [red, brown]}
        back: {subject: The constitutional convention of 1853}
        varieties:
          - {name: Plain, pick: '318'}
          - {name: Stamped 5 australes, pick: '321'}
        history: >-
          The restored democracy broke San Martín's monopoly with Alberdi, the thinker behind the constitution, whose
          delegates are shown at work on the back. Many were overprinted as five australes within months of issue.
      - id: ar-1983-10000
        value: 10000
        words: [DIEZ MIL PESOS ARGENTINOS]
        years: [1985, 1985]
        pick: '319'
        estimates: {VF: 4, UNC: 16}
        front:
          subject: Manuel Belgrano
          text: [BELGRANO]
          colors: [blue, purple]
          numerals: [[0.02, 0.08, 0.29, 0.13], [0.75, 0.86, 0.23, 0.12]]
          name_at: [[0.34, 0.09, 0.21, 0.08], [0.3, 0.23, 0.29, 0.07]]
        back: {subject: The creation of the national flag}
        varieties:
          - {name: Plain, pick: '319'}
          - {name: Stamped 10 australes, pick: '322'}
        serial: {masks: ['######## @'], regions: [[0.79, 0.06, 0.19, 0.08], [0.02, 0.84, 0.18, 0.08]], copies: 2}
        history: >-
          Belgrano presents the new flag to his troops on the last and highest peso argentino. It came out only weeks
          before the currency was abolished, and equaled ten billion of the pesos used until 1969.
  - id: ar-austral
    name: Austral
    currency: ara
    years: [1985, 1991]
    calendar: none
    tender: withdrawn
    printer: casa-de-moneda-argentina
    material: paper
    size: [155, 65]
    rarity: common
    front:
      text: [BANCO CENTRAL DE LA REPUBLICA ARGENTINA, GERENTE GENERAL, PRESIDENTE]
      name_at: [[0.02, 0.07, 0.04, 0.86], [0.06, 0.07, 0.03, 0.86]]
    back: {subject: A seated figure of Progress holding a torch, text: [REPUBLICA ARGENTINA]}
    serial: {masks: ['######## @'], regions: [[0.77, 0.08, 0.18, 0.08], [0.12, 0.84, 0.18, 0.07]], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.14, 0.5]}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The austral began in June 1985 worth more than a dollar, backed by a freeze on wages and prices. Its notes show
      the presidents in order of office, and inflation marched through the list at alarming speed. In 1989 prices rose
      some 3,000 percent, supermarkets were looted and President Alfonsín left office early. By 1991 a dollar cost ten
      thousand australes.
    types:
      - id: ar-austral-1
        value: 1
        words: [UN AUSTRAL]
        years: [1985, 1989]
        pick: '323'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: Bernardino Rivadavia
          text: [BERNARDINO RIVADAVIA]
          numerals: [[0.88, 0.14, 0.08, 0.3], left]
          colors: [green, teal]
        history: >-
          Bernardino Rivadavia became the first president in 1826, and the office is still called the chair of
          Rivadavia. He also negotiated the country's first foreign loan, which soon went into default.
      - id: ar-austral-5
        value: 5
        words: [CINCO AUSTRALES]
        years: [1985, 1989]
        pick: '324'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: Justo José de Urquiza
          text: [JUSTO JOSE DE URQUIZA]
          numerals: [[0.87, 0.19, 0.08, 0.3]]
          colors: [brown, olive]
        history: >-
          Justo José de Urquiza, a cattle baron from Entre Ríos, overthrew the dictator Rosas in 1852. He sponsored the
          constitution that Argentina still uses and served as the first president under it.
      - id: ar-austral-10
        value: 10
        words: [DIEZ AUSTRALES]
        years: [1985, 1989]
        pick: '325'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: Santiago Derqui
          text: [SANTIAGO DERQUI]
          numerals: [[0.82, 0.2, 0.12, 0.3]]
          colors: [blue, purple]
        history: >-
          Santiago Derqui governed for only twenty months before the defeat at Pavón in 1861 drove him into exile. He
          died so poor that his burial was delayed, and this note is his best-known memorial.
      - id: ar-austral-50
        value: 50
        words: [CINCUENTA AUSTRALES]
        years: [1986, 1989]
        pick: '326'
        estimates: {VF: 0.4, UNC: 1.5}
        front: {subject: Bartolomé Mitre, text: [BARTOLOME MITRE], numerals: [[0.82, 0.2, 0.12, 0.3]], colors: [purple]}
        history: >-
          Bartolomé Mitre was the first president of a united Argentina, and also a historian, a translator of Dante and
          the founder of the newspaper La Nación. He later reappeared on the two-peso note.
      - id: ar-austral-100
        value: 100
        words: [CIEN AUSTRALES]
        years: [1985, 1990]
        pick: '327'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: Domingo Faustino Sarmiento
          text: [DOMINGO F. SARMIENTO]
          numerals: [[0.76, 0.2, 0.18, 0.3]]
          colors: [red, purple]
        history: >-
          Sarmiento, the schoolmaster president, opened hundreds of schools and recruited teachers from the United
          States. His note began as the top value, worth over a hundred dollars, and ended up worth one cent.
      - id: ar-austral-500
        value: 500
        words: [QUINIENTOS AUSTRALES]
        years: [1988, 1990]
        pick: '328'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Nicolás Avellaneda
          text: [NICOLAS AVELLANEDA]
          numerals: [[0.76, 0.2, 0.18, 0.3]]
          colors: [olive, green]
        history: >-
          Nicolás Avellaneda took office at thirty-seven and vowed that Argentines would pay their foreign debt even at
          the cost of hunger and thirst. His note appeared in 1988, just as the country stopped paying interest.
      - id: ar-austral-1000
        value: 1000
        words: [MIL AUSTRALES]
        years: [1988, 1990]
        pick: '329'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Julio Argentino Roca
          text: [JULIO A. ROCA]
          numerals: [[0.72, 0.25, 0.22, 0.26]]
          colors: [purple, brown]
        history: >-
          General Roca served two terms and dominated politics at the end of the nineteenth century. This thousand was
          the largest note when hyperinflation broke out in 1989, and banks repeatedly ran out of it.
      - id: ar-austral-5000
        value: 5000
        words: [CINCO MIL AUSTRALES]
        years: [1989, 1991]
        pick: '330'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: Miguel Juárez Celman
          text: [MIGUEL JUAREZ CELMAN]
          numerals: [[0.7, 0.14, 0.26, 0.3], left]
          colors: [brown, red]
        history: >-
          Miguel Juárez Celman presided over a borrowing boom and resigned in the crash of 1890. By coincidence his turn
          on the money came ninety-nine years later, as another president was forced out by financial collapse.
      - id: ar-austral-10000
        value: 10000
        words: [DIEZ MIL AUSTRALES]
        years: [1989, 1991]
        pick: '334'
        estimates: {VF: 2, UNC: 9}
        front:
          subject: Carlos Pellegrini
          text: [CARLOS PELLEGRINI]
          colors: [blue, black]
          numerals: [[0.29, 0.14, 0.14, 0.09], [0.87, 0.23, 0.09, 0.58]]
        serial: {masks: ['######## @'], regions: [[0.77, 0.07, 0.17, 0.08], [0.12, 0.84, 0.18, 0.08]], copies: 2}
        history: >-
          Carlos Pellegrini steered the country out of the crisis of 1890. In 1991 this note was fixed by law at exactly
          one dollar, and he kept his place on the one-peso note that replaced it.
      - id: ar-austral-50000
        value: 50000
        words: [CINCUENTA MIL AUSTRALES]
        years: [1989, 1991]
        pick: '335'
        estimates: {VF: 6, UNC: 25}
        front:
          subject: Luis Sáenz Peña
          text: [LUIS SAENZ PEÑA]
          numerals: [[0.29, 0.13, 0.15, 0.1], [0.87, 0.23, 0.09, 0.58]]
          colors: [olive, green]
        serial: {masks: ['######## @'], regions: [[0.77, 0.07, 0.17, 0.08], [0.12, 0.84, 0.18, 0.08]], copies: 2}
        history: >-
          Luis Sáenz Peña was an elderly judge put forward in 1892 to block the candidacy of his own reforming son.
          Because his note could be changed for five new pesos, few were left in drawers.
      - id: ar-austral-100000
        value: 100000
        words: [CIEN MIL AUSTRALES]
        years: [1990, 1991]
        pick: '336'
        estimates: {VF: 5, UNC: 25}
        front: {subject: José Evaristo Uriburu, text: [URIBURU], colors: [brown]}
        history: >-
          José Evaristo Uriburu became president in 1895, when Luis Sáenz Peña resigned. His note belongs to the last
          months of the austral, and was worth ten pesos when the convertible currency arrived in 1992.
      - id: ar-austral-500000
        value: 500000
        words: [QUINIENTOS MIL AUSTRALES]
        years: [1990, 1991]
        pick: '338'
        rarity: scarce
        estimates: {VF: 20, UNC: 80}
        front: {subject: Manuel Quintana, text: [MANUEL QUINTANA], colors: [purple, red]}
        history: >-
          The parade of presidents ended with Manuel Quintana, who died in office in 1906. Still worth fifty dollars
          when the peso returned, the half million is the scarcest and most valuable regular austral.
  - id: ar-1997
    name: Heroes series
    years: [1997, 2018]
    calendar: none
    tender: current
    printer: casa-de-moneda-argentina
    material: paper
    size: [155, 65]
    rarity: common
    front:
      text: [BANCO CENTRAL DE LA REPUBLICA ARGENTINA, CONVERTIBLES DE CURSO LEGAL]
      name_at: [[0.34, 0.07, 0.23, 0.06], [0.34, 0.14, 0.23, 0.06]]
    back:
      text: [REPUBLICA ARGENTINA, en unión y libertad, PRESIDENTE, B.C.R.A., CASA DE MONEDA]
      numerals: [top-left, bottom-right]
      name_at: [[0.7, 0.08, 0.22, 0.07]]
    serial: {masks: ['######## @'], regions: [[0.75, 0.08, 0.21, 0.09], [0.04, 0.38, 0.03, 0.59]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait and its initials.
        side: front
        at: [0.18, 0.55]
      - {id: raised-print, side: front, at: [0.7, 0.5]}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      The peso of 1992 was tied to the dollar at one to one, and notes of this design at first carried the words
      convertibles de curso legal. The phrase was removed after the peg collapsed in the crisis of 2001 and 2002, so its
      presence marks the earlier and more valuable printings. Each back includes a tiny biography of the man on the
      front.
    types:
      - id: ar-1997-2
        value: 2
        words: [DOS PESOS]
        tender: withdrawn
        pick: '352'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: Bartolomé Mitre
          text: [BARTOLOME MITRE]
          numerals: [[0.02, 0.06, 0.06, 0.16], [0.92, 0.77, 0.05, 0.16]]
          words_at: [[0.35, 0.45, 0.05, 0.51]]
          colors: [blue]
        back:
          subject: The Mitre Museum
          text: [MUSEO MITRE, BARTOLOME MITRE, H. C. DIPUTADOS]
          numerals: [[0.02, 0.05, 0.07, 0.2], [0.91, 0.78, 0.07, 0.2]]
          words_at: [[0.02, 0.44, 0.05, 0.5]]
        varieties:
          - {name: Without convertibility clause, pick: '352'}
          - {name: Convertible, pick: '346', estimates: {VF: 2, UNC: 8}}
        history: >-
          The back shows Bartolomé Mitre's house in Buenos Aires, given to him by public subscription and now a museum
          with his library. The note was famously tattered by the time that a coin replaced it in 2018.
      - id: ar-1997-5
        value: 5
        words: [CINCO PESOS]
        years: [1998, 2015]
        tender: withdrawn
        pick: '353'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: José de San Martín
          text: [JOSE DE SAN MARTIN]
          numerals: [[0.03, 0.06, 0.05, 0.17], [0.92, 0.8, 0.06, 0.16]]
          words_at: [[0.34, 0.36, 0.05, 0.61]]
          colors: [green]
        back:
          subject: The monument on the Cerro de la Gloria
          text: [CERRO DE LA GLORIA, JOSE FRANCISCO DE SAN MARTIN, MENDOZA, H. C. SENADORES]
          numerals: [[0.02, 0.07, 0.07, 0.19], [0.9, 0.79, 0.07, 0.19]]
          words_at: [[0.02, 0.36, 0.05, 0.61]]
        varieties:
          - {name: Without convertibility clause, pick: '353'}
          - {name: Convertible, pick: '347', estimates: {VF: 3, UNC: 14}}
        history: >-
          San Martín appears as a young general, with the Mendoza monument to his Army of the Andes. Once worth five
          dollars, the note bought about eight cents' worth when it was demonetized in 2020.
      - id: ar-1997-10
        value: 10
        words: [DIEZ PESOS]
        years: [1998, 2015]
        pick: '354'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Manuel Belgrano
          text: [MANUEL BELGRANO]
          numerals: [[0.02, 0.08, 0.1, 0.15], [0.88, 0.78, 0.09, 0.15]]
          words_at: [[0.34, 0.41, 0.05, 0.53]]
          colors: [brown, olive]
        back:
          subject: The Flag Monument at Rosario
          text: [MONUMENTO A LA BANDERA, MANUEL BELGRANO, ROSARIO, H. C. DIPUTADOS]
          numerals: [[0.02, 0.04, 0.12, 0.21], [0.86, 0.74, 0.12, 0.21]]
          words_at: [[0.03, 0.4, 0.05, 0.53]]
        varieties:
          - {name: Without convertibility clause, pick: '354'}
          - {name: Convertible, pick: '348', estimates: {VF: 4, UNC: 20}}
        history: >-
          Belgrano created the national flag and gave the prize money from his victories to found schools. The drum on
          the back recalls the boy who, by tradition, beat the advance at the battle of Tacuarí.
      - id: ar-1997-20
        value: 20
        words: [VEINTE PESOS]
        years: [1999, 2017]
        pick: '355'
        estimates: {VF: 0.6, UNC: 2.5}
        front:
          subject: Juan Manuel de Rosas
          text: [JUAN MANUEL DE ROSAS]
          numerals: [[0.02, 0.07, 0.1, 0.16], [0.87, 0.78, 0.1, 0.16]]
          words_at: [[0.36, 0.2, 0.05, 0.67]]
          colors: [red]
        back:
          subject: The battle of Vuelta de Obligado
          text: [VUELTA DE OBLIGADO, JUAN MANUEL DE ROSAS, H. C. SENADORES]
          numerals: [[0.02, 0.03, 0.13, 0.21], [0.85, 0.74, 0.13, 0.21]]
          words_at: [[0.03, 0.26, 0.05, 0.66]]
        history: >-
          Rosas ruled Buenos Aires with an iron hand and made red the compulsory color of loyalty. The back shows his
          forces resisting a British and French fleet on the Paraná River in 1845.
      - id: ar-1997-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [1999, 2015]
        pick: '356'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Domingo Faustino Sarmiento
          text: [DOMINGO FAUSTINO SARMIENTO]
          numerals: [[0.02, 0.08, 0.11, 0.16], [0.85, 0.78, 0.1, 0.17]]
          colors: [gray, black]
        back:
          subject: The Casa Rosada
          text: [CASA DE GOBIERNO]
          numerals: [[0.02, 0.03, 0.13, 0.21], [0.85, 0.74, 0.13, 0.21]]
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color., at: [0.09, 0.17]}
        history: >-
          Sarmiento, author of Facundo and champion of public schools, is traditionally credited with having the
          government house painted pink. He was the bitter enemy of Rosas, his neighbor on the twenty.
      - id: ar-1997-100
        value: 100
        words: [CIEN PESOS]
        years: [1999, 2016]
        printer: argentina-contractors
        pick: '357'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Julio Argentino Roca
          text: [JULIO ARGENTINO ROCA]
          numerals: [[0.02, 0.07, 0.14, 0.11], [0.82, 0.76, 0.13, 0.15]]
          colors: [purple, gray]
        back:
          subject: Roca's army on the Río Negro
          text: [LA CONQUISTA DEL DESIERTO]
          numerals: [[0.02, 0.03, 0.17, 0.21], [0.81, 0.74, 0.17, 0.21]]
        serial: {masks: ['######## @', '######## @@']}
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color., at: [0.09, 0.17]}
        history: >-
          The back celebrates Roca's campaign of 1879, which seized northern Patagonia and killed or displaced thousands
          of Indigenous people, and it drew growing protest. So many were printed that the serial letters ran through
          the alphabet.
  - id: ar-2012
    name: Tenemos Patria series
    years: [2012, 2017]
    calendar: none
    tender: current
    printer: casa-de-moneda-argentina
    material: paper
    size: [155, 65]
    rarity: common
    front:
      text: [BANCO CENTRAL DE LA REPUBLICA ARGENTINA]
      name_at: [[0.26, 0.08, 0.23, 0.06], [0.26, 0.15, 0.23, 0.06]]
    back: {text: [REPUBLICA ARGENTINA, en unión y libertad, PRESIDENTE]}
    serial:
      masks: ['######## @', '######## @@']
      regions: [[0.75, 0.05, 0.21, 0.09], [0.05, 0.32, 0.02, 0.61]]
      copies: 2
    features:
      - {id: watermark, side: front, at: [0.14, 0.42]}
      - {id: raised-print, side: front}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      Under Cristina Fernández de Kirchner the notes were redesigned one at a time, with themes of sovereignty and
      social justice. The government declined to issue anything above a hundred pesos, which would have acknowledged
      inflation, so wallets grew fat and cash machines ran dry. The series was left unfinished when a new administration
      switched to pictures of wildlife in 2016.
    types:
      - id: ar-2012-5
        value: 5
        words: [CINCO PESOS]
        years: [2015, 2015]
        tender: withdrawn
        pick: '359'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: José de San Martín
          text: [JOSE DE SAN MARTIN]
          numerals: [[0.25, 0.39, 0.07, 0.21], [0.93, 0.43, 0.04, 0.07]]
          colors: [green]
        back: {subject: 'Artigas, Bolívar, San Martín and O''Higgins'}
        history: >-
          San Martín is joined on the back by three fellow liberators of South America: José Artigas, Simón Bolívar and
          Bernardo O'Higgins. The design lasted under five years before the denomination was abolished.
      - id: ar-2012-10
        value: 10
        words: [DIEZ PESOS]
        years: [2016, 2016]
        pick: '360'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: Manuel Belgrano
          text: [MANUEL BELGRANO]
          numerals: [[0.26, 0.39, 0.12, 0.21], [0.94, 0.45, 0.04, 0.12]]
          colors: [brown]
        back: {subject: Juana Azurduy and Belgrano with the flag}
        history: >-
          The guerrilla commander Juana Azurduy rides with Belgrano, who presented her with his own saber for her
          courage in what is now Bolivia. The note came out only a year or so before a ten-peso coin.
      - id: ar-2012-100
        value: 100
        words: [CIEN PESOS]
        pick: '358'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Eva Perón
          text: [MARIA EVA DUARTE DE PERON, COMO MUJER SIENTO EN EL ALMA]
          numerals: [[0.26, 0.36, 0.17, 0.21], [0.94, 0.39, 0.04, 0.17], [0.12, 0.72, 0.06, 0.07]]
          words_at: [[0.25, 0.58, 0.12, 0.07]]
          colors: [purple]
        back:
          subject: A relief from the Ara Pacis in Rome
          text: [ARA PACIS AUGUSTAE]
          numerals: [[0.56, 0.35, 0.2, 0.25], [0.04, 0.38, 0.04, 0.19]]
          name_at: [[0.56, 0.05, 0.23, 0.08]]
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color.}
        history: >-
          The portrait of Evita comes from a note designed after her death in 1952 and hidden when her husband was
          overthrown. It was finally issued sixty years later, making her the first real woman on Argentine money.
      - id: ar-2012-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [2015, 2015]
        pick: '362'
        estimates: {VF: 0.8, UNC: 3}
        commemorative: true
        front:
          subject: A map of the Falkland Islands
          text: [ISLAS MALVINAS, UN AMOR SOBERANO]
          numerals: [[0.26, 0.38, 0.13, 0.2], [0.93, 0.42, 0.04, 0.13], [0.15, 0.74, 0.04, 0.07]]
          words_at: [[0.27, 0.57, 0.18, 0.08]]
          colors: [blue]
        back:
          subject: 'Antonio Rivero, the Darwin cemetery and the cruiser General Belgrano'
          numerals: [[0.53, 0.35, 0.15, 0.26], [0.02, 0.03, 0.04, 0.14]]
          name_at: [[0.54, 0.04, 0.23, 0.08]]
        history: >-
          This note asserts Argentina's claim to the British-ruled Falklands, which it calls the Malvinas. The back
          shows a gaucho rebel of 1833, the war cemetery and the cruiser sunk in 1982. Its politics attract collectors
          in both countries.
  - id: ar-2016
    name: Native animals series
    years: [2016, 2023]
    calendar: none
    tender: current
    printer: argentina-contractors
    material: cotton
    size: [155, 65]
    rarity: common
    front:
      text: [BANCO CENTRAL DE LA REPÚBLICA ARGENTINA, PRESIDENTE]
      numerals: [[0.48, 0.13, 0.48, 0.13], bottom-right]
      name_at: [[0.82, 0.46, 0.04, 0.25], [0.87, 0.46, 0.05, 0.25]]
      is_vertical: true
    back: {text: [REPÚBLICA ARGENTINA, en unión y libertad]}
    serial: {masks: ['######## @', '######## @@'], side: back}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the animal and the value.}
      - {id: windowed-thread, side: front, at: [0.5, 0.38]}
      - {id: raised-print, side: front, at: [0.5, 0.62]}
      - {id: see-through-register}
      - {id: latent-image, side: front}
    history: >-
      Mauricio Macri's government replaced disputed historical figures with animals, saying that money should celebrate
      life and unite the country. Each upright front shows a species from a different region, with its habitat on the
      back. The series brought badly needed higher values, but inflation reached 211 percent in 2023, and even the
      largest ended up worth less than a dollar.
    types:
      - id: ar-2016-20
        value: 20
        words: [VEINTE PESOS]
        years: [2017, 2020]
        pick: '361'
        estimates: {UNC: 1}
        front:
          subject: A guanaco
          text: [GUANACO]
          colors: [red, pink]
          numerals: [[0.68, 0.19, 0.21, 0.07], [0.74, 0.85, 0.18, 0.13]]
        back: {subject: The Patagonian steppe, text: [ESTEPA PATAGÓNICA]}
        history: >-
          The guanaco, wild ancestor of the llama, roams the windswept steppe of Patagonia in herds. A small one is
          tucked into the corner of the back, as the young of each species is throughout the series.
      - id: ar-2016-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [2018, 2021]
        pick: '363'
        estimates: {UNC: 1.2}
        front:
          subject: An Andean condor
          text: [CÓNDOR ANDINO]
          colors: [gray]
          numerals: [[0.72, 0.2, 0.21, 0.07], [0.75, 0.85, 0.18, 0.11]]
        back: {subject: Aconcagua, text: [CORDILLERA DE LOS ANDES]}
        history: >-
          The Andean condor, with a wingspan of three meters, represents the mountain provinces. The back shows
          Aconcagua, which at nearly seven thousand meters is the highest peak anywhere outside Asia.
      - id: ar-2016-100
        value: 100
        words: [CIEN PESOS]
        years: [2018, 2021]
        pick: '363A'
        estimates: {UNC: 1.5}
        front:
          subject: A taruca deer
          text: [TARUCA]
          colors: [purple]
          numerals: [[0.65, 0.19, 0.29, 0.08], [0.76, 0.82, 0.18, 0.15]]
        back: {subject: The Famatina range, text: [REGIÓN NOROESTE]}
        history: >-
          The taruca is a stocky, endangered deer of the high northwest. Its note was the last of the set to appear and
          was far outnumbered in circulation by the older hundreds of Roca and Evita.
      - id: ar-2016-200
        value: 200
        words: [DOSCIENTOS PESOS]
        pick: '364'
        estimates: {UNC: 1.5}
        front:
          subject: A southern right whale
          text: [BALLENA FRANCA AUSTRAL]
          colors: [blue]
          numerals: [[0.59, 0.19, 0.32, 0.07], [0.77, 0.81, 0.18, 0.15]]
        back: {subject: The Valdés Peninsula, text: [MAR ARGENTINO]}
        features:
          - id: rolling-ink
            side: front
            check: Tilt the note. A bright band moves across the shell as its color changes.
        history: >-
          Southern right whales come every winter to calve in the sheltered bays of the Valdés Peninsula. Hunted nearly
          to extinction, they are now protected by law as a national natural monument and draw crowds of visitors.
      - id: ar-2016-500
        value: 500
        words: [QUINIENTOS PESOS]
        pick: '365'
        estimates: {UNC: 2}
        front:
          subject: A jaguar
          text: [YAGUARETÉ]
          colors: [green]
          numerals: [[0.57, 0.19, 0.33, 0.08], [0.74, 0.79, 0.19, 0.17]]
        back: {subject: The northern forest, text: [REGIÓN NORESTE]}
        features:
          - id: rolling-ink
            side: front
            check: Tilt the note. A bright band moves across the paw print as its color changes.
        history: >-
          The jaguar opened the series in June 2016, when this note was worth over thirty dollars. Only a couple of
          hundred of the cats survive in Argentina, in the forests of the far north.
      - id: ar-2016-1000
        value: 1000
        words: [MIL PESOS]
        years: [2017, 2023]
        pick: '366'
        estimates: {UNC: 2.5}
        front:
          subject: A rufous hornero
          text: [HORNERO, AVE NACIONAL]
          colors: [orange]
          numerals: [[0.6, 0.2, 0.34, 0.08], [0.76, 0.76, 0.18, 0.21]]
        back: {subject: The pampas, text: [PAMPA]}
        features:
          - {id: rolling-ink, side: front}
        history: >-
          The hornero, Argentina's national bird, builds a mud nest shaped like a bread oven. Billions of these notes
          were ordered, some from Brazil and China, and paying for dinner could take a stack of them.
  - id: ar-2023
    name: Heroines and heroes series
    years: [2023, null]
    calendar: none
    tender: current
    printer: argentina-contractors
    material: paper
    size: [155, 65]
    rarity: common
    front:
      text: [BANCO CENTRAL DE LA REPÚBLICA ARGENTINA]
      numerals: [[0.02, 0.04, 0.28, 0.21]]
      name_at: [[0.02, 0.24, 0.26, 0.14]]
    back: {text: [REPÚBLICA ARGENTINA, en unión y libertad]}
    serial: {masks: ['######## @', '######## @@'], side: back}
    features:
      - {id: watermark, side: front, at: [0.16, 0.58]}
      - {id: windowed-thread}
      - {id: raised-print, side: front, at: [0.6, 0.5]}
      - {id: rolling-ink, side: front, at: [0.87, 0.24]}
      - {id: see-through-register}
    history: >-
      Historical figures returned to Argentine money in 2023, as triple-digit inflation forced a rapid climb in
      denominations. The largest note went from 1,000 to 20,000 pesos in eighteen months. The state mint could not meet
      demand, so much of the printing went abroad, and the government of Javier Milei then ended the mint's contracts
      for making notes.
    types:
      - id: ar-2023-1000
        value: 1000
        words: [MIL PESOS]
        pick: '367'
        estimates: {UNC: 2.5}
        front:
          subject: José de San Martín
          text: [JOSÉ FRANCISCO DE SAN MARTÍN]
          colors: [orange, brown]
          numerals: [[0.05, 0.08, 0.25, 0.18], [0.87, 0.36, 0.05, 0.05]]
          name_at: [[0.05, 0.3, 0.22, 0.06], [0.05, 0.36, 0.22, 0.05]]
        back: {subject: The crossing of the Andes, text: [CRUCE DE LOS ANDES]}
        history: >-
          San Martín had vanished from the currency when the five-peso note was withdrawn in 2020. He came back here at
          two hundred times the value, with his army's crossing of the Andes on the back.
      - id: ar-2023-10000
        value: 10000
        words: [DIEZ MIL PESOS]
        years: [2024, null]
        pick: '369'
        estimates: {UNC: 12}
        front:
          subject: Manuel Belgrano and María Remedios del Valle
          text: [MANUEL BELGRANO, MARÍA REMEDIOS DEL VALLE]
          colors: [teal, blue]
          numerals: [[0.05, 0.1, 0.26, 0.16], [0.88, 0.31, 0.07, 0.05]]
          name_at: [[0.05, 0.29, 0.22, 0.05], [0.05, 0.34, 0.22, 0.06]]
        back: {subject: Soldiers swearing allegiance to the flag, text: [JURA DE LA BANDERA]}
        history: >-
          María Remedios del Valle, an Afro-Argentine who fought and nursed in Belgrano's army, was later found begging
          in Buenos Aires and is now honored as Mother of the Homeland. The first batches were printed in China.
      - id: ar-2023-20000
        value: 20000
        words: [VEINTE MIL PESOS]
        years: [2024, null]
        pick: '370'
        estimates: {UNC: 22}
        front:
          subject: Juan Bautista Alberdi
          text: [JUAN BAUTISTA ALBERDI]
          colors: [blue]
          numerals: [[0.04, 0.07, 0.26, 0.15], [0.84, 0.38, 0.06, 0.04]]
          name_at: [[0.04, 0.24, 0.21, 0.05], [0.04, 0.29, 0.21, 0.05]]
        back: {subject: Alberdi's birthplace in Tucumán}
        history: >-
          Juan Bautista Alberdi's writings shaped the liberal constitution of 1853, and he is a hero of President Milei.
          He had appeared once before, on a 5,000 of 1984 that inflation destroyed within a year.
      - id: ar-2023-2000
        value: 2000
        words: [DOS MIL PESOS]
        pick: '368'
        estimates: {UNC: 3.5}
        commemorative: true
        front:
          subject: Cecilia Grierson and Ramón Carrillo
          text: [CECILIA GRIERSON, RAMÓN CARRILLO]
          numerals: [[0.1, 0.71, 0.27, 0.19]]
          name_at: [[0.1, 0.09, 0.23, 0.05], [0.1, 0.14, 0.23, 0.05]]
          colors: [gray, pink, red]
        back: {subject: The Malbrán Institute, text: [INSTITUTO NACIONAL DE MICROBIOLOGÍA]}
        history: >-
          A tribute to public health after the pandemic, this note pairs Cecilia Grierson, the country's first woman
          doctor, with Ramón Carrillo, its first health minister. The Malbrán laboratory on the back ran the first COVID
          tests.
  - id: ar-1992
    name: First convertible peso series
    years: [1992, 1997]
    calendar: none
    tender: withdrawn
    printer: casa-de-moneda-argentina
    material: paper
    size: [155, 65]
    rarity: common
    front:
      text: [BANCO CENTRAL DE LA REPUBLICA ARGENTINA, CONVERTIBLES DE CURSO LEGAL]
      name_at: [[0.02, 0.05, 0.66, 0.13]]
    back: {text: [REPUBLICA ARGENTINA]}
    serial: {masks: ['######## @'], regions: [top-right, bottom-left], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.14, 0.5]}
      - {id: raised-print, side: front}
      - {id: security-thread}
    history: >-
      On the first day of 1992 the peso replaced ten thousand australes and was fixed by law at one United States
      dollar. The peg ended hyperinflation almost at once, and held until the crisis of 2001. These first notes state
      that they are convertible. A redrawn series with the same heroes succeeded them from 1997.
    types:
      - id: ar-1992-1
        value: 1
        words: [UN PESO]
        years: [1992, 1994]
        pick: '339'
        estimates: {VF: 2, UNC: 7}
        front:
          subject: Carlos Pellegrini
          text: [CARLOS PELLEGRINI]
          numerals: [[0.39, 0.19, 0.07, 0.35]]
          name_at: [[0.03, 0.05, 0.54, 0.08]]
          colors: [blue, purple]
        back: {subject: The National Congress}
        serial: {masks: ['######## @'], regions: [[0.79, 0.05, 0.17, 0.08], [0.09, 0.84, 0.18, 0.08]], copies: 2}
        history: >-
          Carlos Pellegrini steered Argentina out of the crash of 1890 and founded the Banco de la Nación. He had
          appeared on the ten thousand australes that this note equaled. A coin soon replaced it, making it a popular
          keepsake.
      - id: ar-1992-2
        value: 2
        words: [DOS PESOS]
        pick: '340'
        estimates: {VF: 3, UNC: 12}
        front:
          subject: Bartolomé Mitre
          text: [BARTOLOME MITRE]
          numerals: [[0.37, 0.2, 0.11, 0.32]]
          colors: [blue, red]
        back: {subject: The Mitre Museum, text: [MUSEO MITRE]}
        history: >-
          Mitre was the first president of the united republic, a historian and the founder of the newspaper La Nación.
          His house in Buenos Aires, now a museum, is shown on the back.
      - id: ar-1992-5
        value: 5
        words: [CINCO PESOS]
        pick: '341'
        estimates: {VF: 5, UNC: 22}
        front:
          subject: José de San Martín
          text: [JOSE DE SAN MARTIN]
          numerals: [[0.37, 0.2, 0.11, 0.32]]
          colors: [green, red]
        back: {subject: The monument on the Cerro de la Gloria, text: [CERRO DE LA GLORIA]}
        history: >-
          San Martín, who had appeared on almost every note of the 1970s, was given the five. The monument in Mendoza
          honors the army that he led over the Andes in 1817.
      - id: ar-1992-10
        value: 10
        words: [DIEZ PESOS]
        pick: '342'
        estimates: {VF: 8, UNC: 35}
        front:
          subject: Manuel Belgrano
          text: [MANUEL BELGRANO]
          numerals: [[0.34, 0.2, 0.17, 0.32]]
          colors: [brown, green]
        back: {subject: The Flag Monument at Rosario, text: [MONUMENTO A LA BANDERA]}
        history: >-
          Belgrano first raised the blue and white flag at Rosario in 1812, where the monument on the back now stands.
          Worth ten dollars in its day, the note was spent rather than saved.
      - id: ar-1992-20
        value: 20
        words: [VEINTE PESOS]
        pick: '343'
        estimates: {VF: 15, UNC: 65}
        front:
          subject: Juan Manuel de Rosas
          text: [JUAN MANUEL DE ROSAS]
          numerals: [[0.34, 0.2, 0.17, 0.32]]
          colors: [red, blue]
        back: {subject: The battle of Vuelta de Obligado, text: [VUELTA DE OBLIGADO]}
        history: >-
          The choice of Rosas, long condemned in schoolbooks as a tyrant, followed the return of his remains from
          England in 1989. The back shows his stand against a British and French fleet.
      - id: ar-1992-50
        value: 50
        words: [CINCUENTA PESOS]
        pick: '344'
        rarity: scarce
        estimates: {VF: 30, UNC: 130}
        front:
          subject: Domingo Faustino Sarmiento
          text: [DOMINGO FAUSTINO SARMIENTO]
          numerals: [[0.34, 0.2, 0.17, 0.32]]
          colors: [gray, black, red]
        back: {subject: The Casa Rosada and the Plaza de Mayo, text: [CASA DE GOBIERNO]}
        history: >-
          Sarmiento, the president who built the public school system, was Rosas's fiercest critic. Fifty pesos then
          equaled fifty dollars, so few collectors could afford to put this note away when it was new.
      - id: ar-1992-100
        value: 100
        words: [CIEN PESOS]
        pick: '345'
        rarity: scarce
        estimates: {VF: 50, UNC: 220}
        front:
          subject: Julio Argentino Roca
          text: [JULIO ARGENTINO ROCA]
          numerals: [[0.31, 0.2, 0.23, 0.32]]
          colors: [purple, green]
        back: {subject: Roca's army on the Río Negro, text: [LA CONQUISTA DEL DESIERTO]}
        history: >-
          The back reproduces a painting of Roca's campaign of 1879, which seized the southern plains from their
          Indigenous peoples. As the top value of a short series, it is the hardest to find.
