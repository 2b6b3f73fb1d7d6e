id: ni-banco-central
name: Banco Central de Nicaragua
country: Nicaragua
country_code: NI
region: Americas
years: [1961, null]
printed_names: [BANCO CENTRAL DE NICARAGUA, BANCO NACIONAL DE NICARAGUA]
languages: [es]
currencies:
  nio: {code: NIO, unit: Córdoba, plural: Córdobas, printed: [CÓRDOBA, CÓRDOBAS]}
  nic: {code: NIC, unit: Córdoba, plural: Córdobas, printed: [CÓRDOBA, CÓRDOBAS]}
history: >-
  The córdoba is named after the Spanish founder of Granada and León. War and hyperinflation in the 1980s led to hastily
  overprinted notes and two reforms, and the present unit dates from 1991.
series:
  - id: ni-1962
    name: Series of 1962 and 1968
    currency: nic
    years: [1962, 1971]
    calendar: gregorian
    tender: withdrawn
    printer: american-bank-note-and-de-la-rue
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE NICARAGUA]}
    back: {subject: Francisco Hernández de Córdoba, text: [BANCO CENTRAL DE NICARAGUA]}
    serial: {masks: ['########', '#######']}
    features:
      - {id: raised-print}
      - {id: engraving}
      - {id: guilloche}
    history: >-
      The new central bank's first notes were printed in New York and then, from 1968, in London. Every back shows the
      Spanish founder of Granada and León, after whom the currency is named. Cotton exports kept the córdoba steady at
      seven to the dollar in these years, while the Somoza family gathered much of the country's wealth.
    types:
      - id: ni-1962-1
        value: 1
        words: [UN CÓRDOBA]
        pick: '115'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: The central bank building, colors: [blue]}
        history: >-
          The bank's tower on the front was among the tallest buildings in Managua. It was wrecked in the earthquake of
          December 1972, which destroyed nearly the whole center of the capital.
      - id: ni-1962-5
        value: 5
        words: [CINCO CÓRDOBAS]
        pick: '116'
        estimates: {VF: 2.5, UNC: 11}
        front: {subject: Chief Nicarao, text: [NICARAO], colors: [green]}
        history: >-
          Nicarao was the chief who met the first Spanish expedition in the 1520s and questioned its leader about the
          heavens. By tradition, the country takes its name from him and his people.
      - id: ni-1962-10
        value: 10
        words: [DIEZ CÓRDOBAS]
        pick: '117'
        estimates: {VF: 4, UNC: 18}
        front: {subject: Miguel Larreynaga, text: [LARREYNAGA], colors: [red]}
        history: >-
          Miguel Larreynaga, a jurist from León, took part in Central America's declaration of independence in 1821. He
          returned to the ten córdobas on several series issued after the revolution had ended.
  - id: ni-1972
    name: Series of 1972
    currency: nic
    years: [1972, 1978]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    size: [156, 67]
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE NICARAGUA]}
    back: {text: [BANCO CENTRAL DE NICARAGUA]}
    serial: {masks: ['########', '#######']}
    features:
      - {id: raised-print}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The last notes of the Somoza era bear the year of the earthquake that leveled Managua. Their backs show farming
      and episodes from national history. The government's theft of relief aid turned even the business class against
      it, and after the revolution of 1979 the largest values were canceled to strand the money that its supporters had
      taken abroad.
    types:
      - id: ni-1972-2
        value: 2
        words: [DOS CÓRDOBAS]
        years: [1972, 1972]
        pick: '121'
        estimates: {VF: 1, UNC: 4}
        front: {subject: The central bank building, colors: [olive, green]}
        back: {subject: A tractor in a cotton field}
        history: >-
          Cotton, shown on the back, covered the Pacific plains and was the leading export of the time. The two was a
          new value that had only this issue, and it is common unused.
      - id: ni-1972-5
        value: 5
        words: [CINCO CÓRDOBAS]
        years: [1972, 1972]
        pick: '122'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Chief Nicarao, text: [NICARAO], colors: [green]}
        back: {subject: A fruit seller}
        history: >-
          The Indigenous chief Nicarao appears with a market scene on the back. Women traders ran the markets of
          Managua, and were among the first to start again after the earthquake of that December.
      - id: ni-1972-10
        value: 10
        words: [DIEZ CÓRDOBAS]
        years: [1972, 1972]
        pick: '123'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Andrés Castro, text: [ANDRES CASTRO], colors: [red]}
        back: {subject: The San Jacinto hacienda}
        history: >-
          Sergeant Andrés Castro felled one of William Walker's mercenaries with a stone when his musket failed at San
          Jacinto in 1856. Every Nicaraguan schoolchild learns the story, which is retold each September.
      - id: ni-1972-20
        value: 20
        words: [VEINTE CÓRDOBAS]
        pick: '124'
        estimates: {VF: 3, UNC: 13}
        front: {subject: Rafaela Herrera firing a cannon, text: [RAFAELA HERRERA], colors: [orange, brown]}
        back: {subject: The ending of the Bryan-Chamorro Treaty}
        history: >-
          Rafaela Herrera, aged nineteen, helped to drive a British force from the castle on the San Juan River in 1762.
          The back marks the end of an American option on a canal route.
  - id: ni-1979
    name: Revolutionary series
    currency: nic
    years: [1979, 1987]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    size: [156, 67]
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE NICARAGUA]}
    back: {text: [BANCO CENTRAL DE NICARAGUA]}
    serial: {masks: ['########', '#######']}
    features:
      - {id: raised-print}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The Sandinistas took power in July 1979 and put their own dead on the notes, with scenes of the insurrection and
      its reforms. War with the Contras and an American embargo then drove inflation so high that old stocks were
      overprinted with a thousand times their value. All were replaced in a surprise exchange in February 1988.
    types:
      - id: ni-1979-10
        value: 10
        words: [DIEZ CÓRDOBAS]
        years: [1979, 1979]
        pick: '134'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Andrés Castro, text: [ANDRES CASTRO], colors: [red]}
        back: {subject: Miners}
        history: >-
          The hero of 1856 was one of the few figures kept from the Somoza notes. The miners on the back celebrate the
          nationalization of the foreign-owned gold mines in the revolution's first months.
      - id: ni-1979-20
        value: 20
        words: [VEINTE CÓRDOBAS]
        years: [1979, 1979]
        pick: '135'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Germán Pomares, text: [GERMAN POMARES], colors: [orange, brown]}
        back: {subject: Marching soldiers}
        history: >-
          Germán Pomares, a farm laborer who became a guerrilla commander, was killed in May 1979, less than two months
          before the victory. The new Sandinista army parades on the back of his note.
      - id: ni-1979-50
        value: 50
        words: [CINCUENTA CÓRDOBAS]
        years: [1979, 1984]
        pick: '136'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Carlos Fonseca, text: [CARLOS FONSECA], colors: [purple]}
        back: {subject: The crowd in Managua on 19 July 1979}
        history: >-
          Carlos Fonseca founded the Sandinista Front and died in the mountains in 1976. The back shows the crowd that
          filled the capital's main square when his followers entered it three years later.
      - id: ni-1979-100
        value: 100
        words: [CIEN CÓRDOBAS]
        years: [1979, 1984]
        pick: '137'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: José Dolores Estrada, text: [ESTRADA], colors: [brown]}
        back: {subject: The sacuanjoche flower}
        history: >-
          General Estrada commanded the small force that won at San Jacinto in 1856. The frangipani on the back, known
          here by its Nahuatl name of sacuanjoche, is the national flower of Nicaragua.
      - id: ni-1979-500
        value: 500
        words: [QUINIENTOS CÓRDOBAS]
        years: [1979, 1985]
        pick: '142'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Rubén Darío, text: [RUBEN DARIO], colors: [blue]}
        back: {subject: The Rubén Darío Theater}
        history: >-
          Rubén Darío renewed poetry throughout the Spanish-speaking world and has been honored by every Nicaraguan
          government. The theater named for him was one of the few buildings to withstand the earthquake of 1972.
      - id: ni-1979-1000
        value: 1000
        words: [MIL CÓRDOBAS]
        years: [1979, 1985]
        pick: '143'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Augusto Sandino, text: [SANDINO], colors: [gray, blue]}
        back: {subject: Sandino's birthplace at Niquinohomo}
        history: >-
          Sandino fought the United States Marines for six years and was murdered on the orders of the first Somoza in
          1934. He replaced that same Somoza on the highest value of the currency.
  - id: ni-1985
    name: New córdobas
    currency: nic
    years: [1985, 1990]
    calendar: gregorian
    tender: withdrawn
    printer: east-german-security-printer
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE NICARAGUA, '1985']}
    back: {text: [BANCO CENTRAL DE NICARAGUA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      These notes are dated 1985 but were held in secret until February 1988, when each new córdoba replaced a thousand
      old ones over three days. The reform failed, and prices rose by many thousand percent within the year. Most values
      were soon overprinted with more zeros, and the unused remainder has long been sold cheaply to collectors.
    types:
      - id: ni-1985-10
        value: 10
        words: [DIEZ CÓRDOBAS]
        pick: '151'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: Carlos Fonseca, text: [CARLOS FONSECA], colors: [green]}
        back: {subject: Soldiers in formation}
        history: >-
          The founder of the Sandinista Front appears on the lowest value, which was meant to equal one American dollar.
          Within about a year the same note was being overprinted as ten thousand.
      - id: ni-1985-20
        value: 20
        words: [VEINTE CÓRDOBAS]
        pick: '152'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: Germán Pomares, text: [GERMAN POMARES], colors: [blue]}
        back: {subject: A march for land reform}
        history: >-
          The peasant commander Germán Pomares is paired with a demonstration for land. The revolution handed the
          estates of the Somoza family and its allies to state farms and cooperatives of their workers.
      - id: ni-1985-50
        value: 50
        words: [CINCUENTA CÓRDOBAS]
        pick: '153'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: José Dolores Estrada, text: [ESTRADA], colors: [brown]}
        back: {subject: A rural clinic}
        history: >-
          The back celebrates the health campaigns of the early 1980s, when volunteers carried vaccines to remote
          villages and ended polio in the country. The general on the front fought William Walker in 1856.
      - id: ni-1985-100
        value: 100
        words: [CIEN CÓRDOBAS]
        pick: '154'
        estimates: {VF: 0.7, UNC: 3}
        front: {subject: Rigoberto López Pérez, text: [RIGOBERTO LOPEZ PEREZ], colors: [blue, gray]}
        back: {subject: The Council of State building}
        history: >-
          Rigoberto López Pérez, a young poet, shot the first Somoza at a party in León in 1956 and was killed on the
          spot. The Sandinistas honored him as a forerunner of their revolution.
      - id: ni-1985-500
        value: 500
        words: [QUINIENTOS CÓRDOBAS]
        pick: '155'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Rubén Darío, text: [RUBEN DARIO], colors: [purple]}
        back: {subject: A literacy class}
        history: >-
          The national poet is matched with the literacy crusade of 1980, when tens of thousands of students spent five
          months teaching in the countryside. The campaign won a prize from UNESCO.
      - id: ni-1985-1000
        value: 1000
        words: [MIL CÓRDOBAS]
        pick: '156'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Augusto Sandino, text: [SANDINO], colors: [brown]}
        back: {subject: The crowd in Managua on 19 July 1979}
        history: >-
          Sandino, in his broad hat, appears on the top value of the reform. It was later overprinted as two hundred
          thousand and then as one million córdobas, both of which are collected separately.
  - id: ni-2002
    name: Córdoba oro
    years: [1990, 2006]
    calendar: gregorian
    printer: de-la-rue-and-oberthur
    size: [156, 67]
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE NICARAGUA]}
    back: {text: [BANCO CENTRAL DE NICARAGUA]}
    serial: {masks: ['@ ########', '@ #######']}
    features:
      - {id: security-thread}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      The gold córdoba was launched in 1990 at par with the dollar, and replaced five million of the old unit. After one
      sharp devaluation it settled into a slow, planned slide. Its notes returned to figures from before the revolution.
      The early printings have the national arms on the back, and those from 2002 show landscapes and monuments.
    types:
      - id: ni-2002-1
        value: 1
        words: [UN CÓRDOBA]
        years: [1990, 1995]
        pick: '173'
        estimates: {VF: 0.7, UNC: 3}
        front: {subject: Francisco Hernández de Córdoba, colors: [blue]}
        back: {subject: The coat of arms}
        history: >-
          The conquistador who gave his name to the currency appears on its basic unit, with a field of maize. He was
          beheaded in 1526 in León, a town that he had founded.
      - id: ni-2002-5
        value: 5
        words: [CINCO CÓRDOBAS]
        years: [1991, 1995]
        pick: '174'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Chief Diriangén, text: [DIRIANGEN], colors: [red, purple]}
        back: {subject: Rafaela Herrera firing a cannon}
        history: >-
          Diriangén attacked the first Spanish expedition rather than accept baptism, and is remembered as the first to
          resist foreign rule. A coin replaced his note in the second half of the 1990s.
      - id: ni-2002-10
        value: 10
        words: [DIEZ CÓRDOBAS]
        years: [1990, 2002]
        pick: '191'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Miguel Larreynaga, text: [LARREYNAGA], colors: [green]}
        back: {subject: The coat of arms or the islets of Granada}
        history: >-
          Miguel Larreynaga was Nicaragua's leading voice in the independence of Central America. The last version of
          his note shows the hundreds of islets that an eruption of Mombacho scattered in the lake.
      - id: ni-2002-20
        value: 20
        words: [VEINTE CÓRDOBAS]
        years: [1997, 2006]
        pick: '192'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: José Santos Zelaya, text: [ZELAYA], colors: [orange]}
        back: {subject: The coat of arms or the Caribbean coast}
        history: >-
          The Liberal president José Santos Zelaya brought the Mosquito Coast under Nicaraguan rule in 1894. He replaced
          Sandino on this value in 1997, after a Liberal government had come to power.
      - id: ni-2002-50
        value: 50
        words: [CINCUENTA CÓRDOBAS]
        years: [1991, 2006]
        pick: '193'
        estimates: {VF: 3, UNC: 10}
        front: {subject: Pedro Joaquín Chamorro, text: [CHAMORRO], colors: [purple]}
        back: {subject: 'A polling station, the coat of arms or a castle'}
        history: >-
          The murder of the newspaper editor Pedro Joaquín Chamorro in 1978 set off the rising against Somoza. His
          widow, Violeta, was president when his portrait was first put on this note.
      - id: ni-2002-100
        value: 100
        words: [CIEN CÓRDOBAS]
        pick: '194'
        estimates: {VF: 5, UNC: 17}
        front: {subject: Rubén Darío, text: [RUBEN DARIO], colors: [blue]}
        back: {subject: The coat of arms or the national theater}
        history: >-
          Darío, the father of Spanish American modernism, is buried beneath a marble lion in the cathedral of León. The
          first printing of his note was briefly worth a hundred American dollars.
  - id: ni-1991
    name: Centavo notes
    years: [1991, 1991]
    calendar: none
    tender: withdrawn
    printer: harrison
    material: paper
    size: [120, 53]
    rarity: common
    front:
      subject: Francisco Hernández de Córdoba
      text:
        - BANCO CENTRAL DE NICARAGUA
        - Francisco Hernández de Córdoba
        - PRESIDENTE DEL BANCO CENTRAL DE NICARAGUA
        - PRIMER VICE PRESIDENTE DEL BANCO CENTRAL DE NICARAGUA
        - MINISTRO DE FINANZAS
      numerals: [top-left, top-right, bottom-left, bottom-right, [0.39, 0.42, 0.17, 0.25]]
      name_at: [[0.25, 0.05, 0.47, 0.12]]
    back: {subject: The coat of arms and a frangipani flower, text: [BANCO CENTRAL DE NICARAGUA]}
    serial: {masks: ['@ @ #######'], regions: [[0.61, 0.83, 0.24, 0.13]], copies: 1}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      After inflation of over 10,000 percent, Nicaragua launched the gold córdoba at par with the dollar, exchanging it
      for five million of the old. There was no money to mint coins, so small change was printed as these miniature
      notes. They were unpopular and soon replaced, and the leftovers now turn up in almost every beginner's packet of
      world paper money.
    types:
      - id: ni-1991-0.01
        value: 0.01
        numeral: '1'
        label: 1 Centavo
        words: [UN CENTAVO]
        pick: '167'
        estimates: {VF: 0.3, UNC: 1}
        front:
          numerals:
            - [0.06, 0.1, 0.05, 0.16]
            - [0.88, 0.14, 0.05, 0.14]
            - [0.08, 0.7, 0.05, 0.14]
            - [0.88, 0.75, 0.06, 0.16]
            - [0.44, 0.41, 0.08, 0.26]
          words_at: [[0.36, 0.68, 0.25, 0.14]]
          colors: [purple]
        history: >-
          One centavo was the equal of fifty thousand old córdobas, yet it could buy nothing at all. The portrait is of
          the Spanish captain who founded Granada and León and was beheaded by his own governor.
      - id: ni-1991-0.05
        value: 0.05
        numeral: '5'
        label: 5 Centavos
        words: [CINCO CENTAVOS]
        pick: '168'
        estimates: {VF: 0.3, UNC: 1}
        front:
          numerals:
            - [0.06, 0.09, 0.06, 0.16]
            - [0.89, 0.13, 0.05, 0.14]
            - [0.07, 0.69, 0.06, 0.14]
            - [0.89, 0.73, 0.06, 0.16]
            - [0.44, 0.39, 0.1, 0.26]
          words_at: [[0.34, 0.67, 0.3, 0.14]]
          colors: [red, pink]
        history: >-
          The flower on the back is the sacuanjoche, a frangipani that is Nicaragua's national emblem. A devaluation in
          March 1991 cut the worth of this note from five American cents to one overnight.
      - id: ni-1991-0.1
        value: 0.1
        numeral: '10'
        label: 10 Centavos
        words: [DIEZ CENTAVOS]
        pick: '169'
        estimates: {VF: 0.3, UNC: 1}
        front:
          numerals:
            - [0.04, 0.11, 0.08, 0.16]
            - [0.87, 0.15, 0.07, 0.13]
            - [0.06, 0.72, 0.08, 0.14]
            - [0.87, 0.75, 0.08, 0.15]
            - [0.41, 0.43, 0.15, 0.25]
          words_at: [[0.35, 0.7, 0.28, 0.13]]
          colors: [olive, green]
        history: >-
          The triangle in the national arms encloses five volcanoes, one for each member of the old Central American
          federation. Coins began to replace these small notes in 1994.
      - id: ni-1991-0.25
        value: 0.25
        numeral: '25'
        label: 25 Centavos
        words: [VEINTICINCO CENTAVOS]
        pick: '170'
        estimates: {VF: 0.3, UNC: 1}
        front:
          numerals:
            - [0.03, 0.1, 0.09, 0.16]
            - [0.87, 0.14, 0.07, 0.13]
            - [0.05, 0.7, 0.08, 0.14]
            - [0.87, 0.73, 0.09, 0.15]
            - [0.4, 0.4, 0.16, 0.25]
          words_at: [[0.32, 0.68, 0.32, 0.13]]
          colors: [blue, gray]
        history: >-
          The largest of the four miniature notes shares its design with the rest and differs only in color. Steel coins
          took over in 1994, and collectors usually buy the set of four together.
  - id: ni-2007
    name: First polymer series
    years: [2007, 2012]
    calendar: gregorian
    tender: current
    material: polymer
    rarity: common
    front: {text: [BANCO CENTRAL DE NICARAGUA, '2007', PRESIDENTE]}
    back: {text: [BANCO CENTRAL DE NICARAGUA, REPÚBLICA DE NICARAGUA, AMÉRICA CENTRAL]}
    serial: {masks: ['@ # ########']}
    features:
      - {id: raised-print}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      The notes authorized in 2007 and released two years later dropped portraits altogether, in favor of places and
      folk traditions. They brought polymer to Nicaragua, at first for only some of the values, and gave each
      denomination its own length. A brighter series with the same approach began to replace them in 2015.
    types:
      - id: ni-2007-10
        value: 10
        words: [DIEZ CÓRDOBAS]
        size: [131, 67]
        pick: '201'
        estimates: {UNC: 2.5}
        front:
          subject: The Castle of the Immaculate Conception
          text: [CASTILLO INMACULADA CONCEPCIÓN]
          numerals: [[0.75, 0.52, 0.22, 0.35], [0.04, 0.07, 0.08, 0.2]]
          words_at: [[0.12, 0.16, 0.19, 0.07]]
          name_at: [[0.12, 0.09, 0.53, 0.07]]
          colors: [green]
        back:
          subject: The San Jacinto hacienda
          text: [HACIENDA SAN JACINTO]
          numerals: [[0.81, 0.08, 0.16, 0.24], [0.04, 0.4, 0.09, 0.19]]
          words_at: [[0.09, 0.58, 0.03, 0.35]]
          name_at: [[0.38, 0.11, 0.44, 0.07]]
        serial: {masks: ['@ # ########'], regions: [[0.45, 0.2, 0.22, 0.11], [0.06, 0.35, 0.03, 0.58]], copies: 2}
        features:
          - {id: clear-window}
        history: >-
          The Spanish built the castle on the front in the 1670s, to stop pirates from sailing up the San Juan River to
          Granada. The young Horatio Nelson helped to capture it in 1780.
      - id: ni-2007-20
        value: 20
        words: [VEINTE CÓRDOBAS]
        size: [136, 67]
        pick: '202'
        estimates: {UNC: 3.5}
        front:
          subject: A house on the Caribbean coast
          text: [COSTA CARIBE]
          numerals: [[0.73, 0.52, 0.24, 0.37], [0.02, 0.05, 0.09, 0.23]]
          words_at: [[0.1, 0.14, 0.22, 0.08]]
          name_at: [[0.1, 0.07, 0.52, 0.07]]
          colors: [yellow, orange]
        back:
          subject: Maypole dancers
          text: [PALO DE MAYO]
          numerals: [[0.81, 0.07, 0.17, 0.25], [0.03, 0.29, 0.08, 0.24]]
          words_at: [[0.08, 0.51, 0.03, 0.44]]
          name_at: [[0.39, 0.1, 0.43, 0.07]]
        serial: {masks: ['@ # ########'], regions: [[0.41, 0.17, 0.22, 0.11], [0.06, 0.36, 0.03, 0.6]], copies: 2}
        features:
          - {id: clear-window}
        history: >-
          This note honors the Caribbean coast, with its Miskito and English-speaking Creole peoples. Their maypole
          festival in Bluefields blends an English custom with African rhythms and lasts for the whole of May.
      - id: ni-2007-50
        value: 50
        words: [CINCUENTA CÓRDOBAS]
        material: paper
        size: [141, 67]
        pick: '203'
        estimates: {UNC: 6}
        front:
          subject: A potter's wares
          numerals: [[0.73, 0.52, 0.24, 0.37], [0.02, 0.05, 0.09, 0.23]]
          words_at: [[0.1, 0.14, 0.28, 0.08]]
          name_at: [[0.1, 0.07, 0.51, 0.07]]
          colors: [purple]
        back:
          subject: The Somoto Canyon
          text: [SOMOTO]
          numerals: [[0.81, 0.07, 0.17, 0.25], [0.03, 0.29, 0.08, 0.24]]
          name_at: [[0.39, 0.1, 0.43, 0.07]]
        history: >-
          The canyon on the back, near the Honduran border, was hardly known outside its district until geologists
          surveyed it in 2004. The fifty was one of the values first printed on paper.
      - id: ni-2007-50-anniversary
        value: 50
        words: [CINCUENTA CÓRDOBAS]
        years: [2010, 2010]
        commemorative: true
        pick: '207'
        estimates: {UNC: 6}
        front:
          subject: The central bank's first building
          text: [FUNDADO EN 1960]
          numerals: [[0.04, 0.08, 0.29, 0.1], [0.74, 0.83, 0.22, 0.15]]
          words_at: [[0.04, 0.05, 0.49, 0.03]]
          name_at: [[0.04, 0.02, 0.93, 0.03]]
          colors: [purple]
          is_vertical: true
        back:
          subject: The Somoto Canyon
          numerals: [[0.61, 0.06, 0.34, 0.12], [0.07, 0.78, 0.19, 0.14]]
          words_at: [[0.07, 0.74, 0.52, 0.03]]
          name_at: [[0.07, 0.02, 0.86, 0.04]]
          colors: [purple, teal]
          is_vertical: true
        serial: {masks: ['BCN ########'], regions: [[0.06, 0.2, 0.41, 0.05], [0.86, 0.3, 0.1, 0.27]], copies: 2}
        features:
          - {id: clear-window}
        history: >-
          This upright polymer note marks fifty years of the central bank, which was founded in 1960. It shows the
          bank's former tower in Managua, wrecked by the earthquake of 1972, and a window shaped like the sacuanjoche,
          the national flower.
      - id: ni-2007-100
        value: 100
        words: [CIEN CÓRDOBAS]
        material: paper
        size: [146, 67]
        pick: '204'
        estimates: {UNC: 10}
        front:
          subject: The Rubén Darío monument
          text: [MONUMENTO A RUBÉN DARÍO]
          numerals: [[0.71, 0.56, 0.28, 0.34], [0.01, 0.04, 0.08, 0.29]]
          words_at: [[0.09, 0.13, 0.19, 0.07]]
          name_at: [[0.09, 0.06, 0.5, 0.07]]
          colors: [blue]
        back:
          subject: The cathedral of León
          text: [CATEDRAL DE LEÓN]
          numerals: [[0.77, 0.05, 0.21, 0.26], [0.02, 0.27, 0.08, 0.28]]
          words_at: [[0.06, 0.54, 0.03, 0.4]]
          name_at: [[0.37, 0.09, 0.4, 0.08]]
        serial: {masks: ['@ # ########'], regions: [[0.68, 0.08, 0.2, 0.12], [0.05, 0.33, 0.03, 0.59]], copies: 2}
        history: >-
          Even without portraits, the hundred stayed with Rubén Darío. It shows his marble monument in Managua and the
          cathedral where he is buried, which is the largest church in Central America.
      - id: ni-2007-200
        value: 200
        words: [DOSCIENTOS CÓRDOBAS]
        size: [151, 67]
        pick: '205'
        estimates: {UNC: 17}
        front:
          subject: Masked dancers of El Güegüense
          text: [BAILES FOLKLÓRICOS]
          numerals: [[0.65, 0.52, 0.33, 0.36], [0.02, 0.04, 0.08, 0.32]]
          words_at: [[0.09, 0.13, 0.26, 0.07]]
          name_at: [[0.09, 0.06, 0.47, 0.06]]
          colors: [brown, olive]
        back:
          subject: Ometepe Island and a motmot
          text: [ISLA DE OMETEPE, GUARDABARRANCO]
          numerals: [[0.76, 0.05, 0.22, 0.26], [0.02, 0.05, 0.08, 0.33]]
          words_at: [[0.07, 0.38, 0.03, 0.55]]
          name_at: [[0.38, 0.07, 0.39, 0.08]]
        serial: {masks: ['@ # ########'], regions: [[0.52, 0.15, 0.2, 0.11], [0.1, 0.34, 0.03, 0.58]], copies: 2}
        features:
          - {id: clear-window}
        history: >-
          El Güegüense is a colonial comedy in which a wily trader outwits the Spanish governor. The two hundred was a
          new value, and its back shows the twin volcanoes of Lake Nicaragua.
      - id: ni-2007-500
        value: 500
        words: [QUINIENTOS CÓRDOBAS]
        material: paper
        pick: '206'
        estimates: {UNC: 35}
        front:
          subject: The birthplace of Augusto Sandino
          text: [CASA NATAL DE SANDINO]
          numerals: [[0.66, 0.51, 0.32, 0.35], [0.02, 0.05, 0.08, 0.32]]
          words_at: [[0.09, 0.14, 0.25, 0.08]]
          name_at: [[0.09, 0.07, 0.46, 0.07]]
          colors: [red, orange]
        back:
          subject: Pre-Columbian statues
          text: [ESTATUARIA INDÍGENA]
          numerals: [[0.76, 0.03, 0.22, 0.27], [0.02, 0.04, 0.08, 0.34]]
          words_at: [[0.06, 0.38, 0.03, 0.6]]
          name_at: [[0.34, 0.07, 0.39, 0.07]]
        serial: {masks: ['@ # ########'], regions: [[0.68, 0.06, 0.19, 0.11], [0.04, 0.36, 0.03, 0.6]], copies: 2}
        history: >-
          Augusto Sandino, who fought the American occupation from 1927 to 1933, was born in this house in Niquinohomo.
          The highest value of the series was printed on paper, with stone figures carved before the Spanish conquest on
          its back.
  - id: ni-2014
    name: Polymer series of 2014
    years: [2014, null]
    calendar: gregorian
    tender: current
    material: polymer
    rarity: common
    front: {text: [BANCO CENTRAL DE NICARAGUA], name_at: [[0.12, 0.05, 0.5, 0.11]]}
    back: {text: [BANCO CENTRAL DE NICARAGUA]}
    serial: {masks: ['@ ########'], regions: [[0.76, 0.48, 0.23, 0.12], [0.03, 0.24, 0.06, 0.58]], copies: 2}
    features:
      - {id: clear-window}
      - {id: shadow-image}
      - {id: raised-print}
      - {id: see-through-register}
      - {id: uv-ink}
    history: >-
      Nicaragua's current notes, released in October 2015, have no portraits. Each front shows a building and each back
      a festival or custom from the same part of the country, covering both the Spanish-speaking Pacific side and the
      Caribbean coast. Polymer was chosen because paper lasted only months in the humid climate. The values increase in
      length by five millimeters at a time.
    types:
      - id: ni-2014-5
        value: 5
        words: [CINCO CÓRDOBAS]
        years: [2019, 2019]
        size: [126, 67]
        pick: '219'
        commemorative: true
        estimates: {UNC: 2}
        front:
          subject: The central bank building
          text: [SESENTA ANIVERSARIO DEL BCN, EMITIENDO CONFIANZA Y ESTABILIDAD]
          numerals: [[0.85, 0.62, 0.11, 0.28], [0.08, 0.06, 0.06, 0.12], [0.1, 0.81, 0.06, 0.13]]
          name_at: [[0.13, 0.05, 0.52, 0.08]]
          colors: [gray, blue]
        back:
          subject: The Las Piedrecitas overpass
          text: [PASO A DESNIVEL LAS PIEDRECITAS]
          numerals: [top-right, bottom-right]
          name_at: [[0.34, 0.05, 0.52, 0.08]]
        history: >-
          The central bank marked its sixtieth anniversary by reviving a value that had long been a coin. The note shows
          its own headquarters and a new road junction on the edge of Managua.
      - id: ni-2014-10
        value: 10
        words: [DIEZ CÓRDOBAS]
        size: [131, 67]
        pick: '209'
        estimates: {UNC: 1.5}
        front:
          subject: The Salvador Allende port in Managua
          text: [PUERTO SALVADOR ALLENDE]
          numerals: [[0.77, 0.6, 0.21, 0.32], top-left, bottom-left]
          colors: [green]
        back: {subject: The dance of La Vaquita, text: [LA VAQUITA]}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          The lakefront promenade on the front is named for Chile's socialist president. On the back a dancer wears the
          frame of a little cow, a fixture of Managua's August festival for Saint Dominic.
      - id: ni-2014-20
        value: 20
        words: [VEINTE CÓRDOBAS]
        size: [136, 67]
        pick: '210'
        estimates: {UNC: 2}
        front:
          subject: The Moravian church at Pearl Lagoon
          text: [IGLESIA MORAVA]
          numerals: [[0.77, 0.6, 0.21, 0.32], top-left, bottom-left]
          colors: [orange, yellow]
        back: {subject: The May festival of the Caribbean coast, text: [MAYO YA]}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          The twenty is devoted to the Caribbean coast, where Moravian missionaries arrived in 1849 and many people
          speak Creole English. Their maypole festival blends an English custom with African rhythm and lasts a whole
          month.
      - id: ni-2014-50
        value: 50
        words: [CINCUENTA CÓRDOBAS]
        size: [141, 67]
        pick: '211'
        estimates: {UNC: 3.5}
        front:
          subject: The crafts market in Masaya
          text: [MASAYA]
          numerals: [[0.77, 0.6, 0.21, 0.32], top-left, bottom-left]
          colors: [purple]
        back: {subject: Folk dancers, text: [BALLET FOLKLÓRICO]}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          Masaya calls itself the cradle of Nicaraguan folklore. Its market, built like a stone castle, sells hammocks
          and pottery, and its dancers in embroidered dresses perform to the music of the marimba.
      - id: ni-2014-100
        value: 100
        words: [CIEN CÓRDOBAS]
        size: [146, 67]
        pick: '212'
        estimates: {UNC: 6}
        front:
          subject: The cathedral of Granada
          text: [CATEDRAL DE GRANADA]
          numerals: [[0.68, 0.6, 0.3, 0.32], top-left, bottom-left]
          colors: [blue]
        back: {subject: A horse-drawn carriage}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          Granada was founded in 1524 by the man for whom the córdoba is named. Its yellow cathedral was rebuilt after
          the American adventurer William Walker burned the city, and horse carriages still wait outside it.
      - id: ni-2014-200
        value: 200
        words: [DOSCIENTOS CÓRDOBAS]
        size: [151, 67]
        pick: '213'
        estimates: {UNC: 10}
        front:
          subject: The Rubén Darío National Theater
          text: [TEATRO NACIONAL RUBÉN DARÍO]
          numerals: [[0.68, 0.6, 0.3, 0.32], top-left, bottom-left]
          colors: [brown]
        back: {subject: Masked dancers of El Güegüense, text: [EL GÜEGÜENSE]}
        features:
          - {id: clear-window, side: front, at: [0.21, 0.55]}
        history: >-
          The national theater was one of the few buildings in central Managua to survive the earthquake of 1972. El
          Güegüense is a colonial comedy, still danced in masks, in which a wily trader outwits the Spanish governor.
      - id: ni-2014-500
        value: 500
        words: [QUINIENTOS CÓRDOBAS]
        years: [2017, null]
        size: [156, 67]
        estimates: {UNC: 22}
        front:
          subject: The cathedral of León
          text: [CATEDRAL DE LEÓN]
          numerals: [[0.68, 0.6, 0.3, 0.32], top-left, bottom-left]
          colors: [red]
        back: {subject: The Momotombo volcano, text: [MOMOTOMBO]}
        history: >-
          León's cathedral, the largest in Central America, holds the tomb of the poet Rubén Darío. The perfect cone of
          Momotombo rises above Lake Managua. This value was first printed on paper and moved to polymer in 2019.
      - id: ni-2014-1000
        value: 1000
        words: [MIL CÓRDOBAS]
        years: [2017, null]
        size: [161, 67]
        estimates: {UNC: 48}
        front: {subject: The San Jacinto hacienda, text: [HACIENDA SAN JACINTO], colors: [green]}
        back: {subject: The castle on the San Juan River}
        history: >-
          At the San Jacinto ranch in 1856, Nicaraguan troops beat the mercenaries of the American adventurer William
          Walker. The highest value in use is worth a little under thirty American dollars.
