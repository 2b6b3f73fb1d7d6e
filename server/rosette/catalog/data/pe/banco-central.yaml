id: pe-banco-central
name: Banco Central de Reserva del Perú
country: Peru
country_code: PE
region: Americas
years: [1931, null]
pauses: [[2007, 2008]]
printed_names: [BANCO CENTRAL DE RESERVA DEL PERÚ]
languages: [es]
currencies:
  pen: {code: PEN, unit: Sol, plural: Soles, printed: [SOLES, NUEVOS SOLES]}
  pei: {code: PEI, unit: Inti, plural: Intis, printed: [INTI, INTIS]}
  peh: {code: PEH, unit: Sol de Oro, plural: Soles de Oro, printed: [SOLES DE ORO]}
history: >-
  Peru's central bank issued the sol de oro until 1985 and the inti until hyperinflation destroyed it in 1991. The nuevo
  sol, simply the sol since 2015, has been among Latin America's most stable currencies.
series:
  - id: pe-1956
    name: Seated Liberty soles
    currency: peh
    years: [1949, 1968]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Liberty seated with a shield and staff
      text: [BANCO CENTRAL DE RESERVA DEL PERU, PAGARA AL PORTADOR, SOLES DE ORO, PRESIDENTE, DIRECTOR, GERENTE GENERAL]
    back: {subject: The coat of arms, text: [BANCO CENTRAL DE RESERVA DEL PERU]}
    serial: {masks: ['@## ######', '@### ######', '@# ######']}
    features:
      - {id: raised-print}
      - {id: engraving, side: front, at: [0.5, 0.5]}
      - {id: guilloche}
    history: >-
      For decades Peru's notes all looked alike, with the seated figure of Liberty from its silver coins on the front
      and the national arms on the back. The arms show a vicuña, a cinchona tree and a horn spilling gold, for the
      country's animal, plant and mineral wealth. These were years of export-led growth that ended with a sharp
      devaluation in 1967.
    types:
      - id: pe-1956-5
        value: 5
        words: [CINCO SOLES DE ORO]
        years: [1952, 1968]
        pick: '83'
        estimates: {F: 1, XF: 2, UNC: 6}
        front: {colors: [green]}
        history: >-
          The green five was the smallest note of the series and bought a simple lunch in Lima. It carries a full date,
          and collectors can assemble a run of them from the 1960s at little cost.
      - id: pe-1956-10
        value: 10
        words: [DIEZ SOLES DE ORO]
        years: [1951, 1968]
        pick: '84'
        estimates: {F: 1, XF: 2.5, UNC: 7}
        front: {colors: [orange]}
        history: >-
          Peruvians called ten soles a libra, remembering the gold pound that it had replaced in 1930. The orange note
          was supplied at different times by printers in London, Munich and New York, with small differences.
      - id: pe-1956-50
        value: 50
        words: [CINCUENTA SOLES DE ORO]
        pick: '85'
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {colors: [blue]}
        history: >-
          Fifty soles was worth nearly two dollars until the devaluation of 1967. The blue color was kept when Túpac
          Amaru replaced Liberty the next year, so that people who could not read would still know the note.
      - id: pe-1956-100
        value: 100
        words: [CIEN SOLES DE ORO]
        printer: american-bank-note-and-de-la-rue
        pick: '86'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [black, gray]}
        history: >-
          The black hundred was a substantial sum in the 1950s. It was printed mostly in London, with an order from New
          York in the 1960s, and the imprint in the margin tells them apart.
      - id: pe-1956-500
        value: 500
        words: [QUINIENTOS SOLES DE ORO]
        years: [1956, 1968]
        printer: american-bank-note-and-de-la-rue
        pick: '87'
        estimates: {VF: 7, UNC: 35}
        front: {colors: [brown]}
        history: >-
          This was the highest value of the Liberty notes, worth nearly twenty dollars before the devaluation. Far fewer
          were saved than of the small values, and the dates of the 1950s are the better ones.
  - id: pe-1968
    name: Soles de oro
    currency: peh
    years: [1968, 1985]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [BANCO CENTRAL DE RESERVA DEL PERU, SOLES DE ORO, PRESIDENTE, DIRECTOR, GERENTE GENERAL]}
    back: {text: [BANCO CENTRAL DE RESERVA DEL PERU]}
    serial: {masks: ['@### ######', '@## ######', '@ ####### @']}
    features:
      - {id: raised-print}
      - {id: guilloche}
      - {id: engraving, side: front}
    history: >-
      In 1968, the year that a left-wing military government took power, Peru replaced its old seated figure of Liberty
      with Inca rulers, rebels and national heroes. Later notes added scenes of fishermen, miners and farmers. The gold
      sol slid through the 1970s and collapsed after the El Niño floods and debt crisis of 1983, giving way to the inti
      at a thousand to one.
    types:
      - id: pe-1968-5
        value: 5
        words: [CINCO SOLES DE ORO]
        years: [1968, 1974]
        size: [155, 65]
        pick: '92'
        estimates: {VF: 0.7, UNC: 3}
        front: {subject: The Inca Pachacútec, text: [PACHACUTEC], colors: [green]}
        back: {subject: The fortress of Sacsayhuamán}
        history: >-
          Pachacútec turned the small kingdom of Cusco into the Inca Empire in the fifteenth century. The zigzag walls
          of Sacsayhuamán, on the back, are made of fitted stones weighing up to a hundred tons.
      - id: pe-1968-10
        value: 10
        words: [DIEZ SOLES DE ORO]
        years: [1968, 1976]
        size: [155, 65]
        pick: '93'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: Inca Garcilaso de la Vega, text: [GARCILASO INCA DE LA VEGA], colors: [red]}
        back: {subject: Reed boats on Lake Titicaca, text: [LAGO TITICACA]}
        history: >-
          Garcilaso de la Vega, son of a conquistador and an Inca princess, wrote the classic history of his mother's
          people. His Cusco house appears beside him, and boats cross Lake Titicaca on the back.
      - id: pe-1968-50
        value: 50
        words: [CINCUENTA SOLES DE ORO]
        years: [1968, 1977]
        size: [155, 65]
        pick: '94'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Túpac Amaru II, text: [TUPAC AMARU II], colors: [blue, gray]}
        back: {subject: The town of Tinta}
        history: >-
          Túpac Amaru II led the greatest Andean rising against Spain, beginning near Tinta in 1780. General Velasco's
          government adopted him as the emblem of its land reform while this note was in use.
      - id: pe-1968-100
        value: 100
        words: [CIEN SOLES DE ORO]
        years: [1976, 1976]
        printer: istituto-poligrafico
        pick: '114'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Túpac Amaru II, text: [TUPAC AMARU II], colors: [green]}
        back: {subject: Machu Picchu}
        history: >-
          The rebel leader is drawn in a bold, modern style quite unlike the engravings of earlier notes. Machu Picchu
          on the back makes this inexpensive single-year type a popular souvenir of Peru.
      - id: pe-1968-100-unanue
        value: 100
        words: [CIEN SOLES DE ORO]
        years: [1968, 1975]
        size: [155, 65]
        pick: '102'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Hipólito Unanue, text: [HIPOLITO UNANUE], colors: [black, gray]}
        back: {subject: The church where the first Congress met}
        history: >-
          Hipólito Unanue was a physician who founded Lima's medical school and became the first finance minister of
          independent Peru. The back shows the church in which the first Congress met in 1822.
      - id: pe-1968-200
        value: 200
        words: [DOSCIENTOS SOLES DE ORO]
        years: [1968, 1974]
        size: [155, 65]
        pick: '103'
        estimates: {VF: 3, UNC: 12}
        front: {subject: Ramón Castilla, text: [RAMON CASTILLA], colors: [purple]}
        back: {subject: The frigate Amazonas}
        history: >-
          President Ramón Castilla abolished slavery in 1854 and spent the income from guano on a modern navy. His
          frigate Amazonas was the first Peruvian warship to sail around the world.
      - id: pe-1968-500
        value: 500
        words: [QUINIENTOS SOLES DE ORO]
        years: [1976, 1982]
        printer: peru-contractors
        size: [150, 75]
        pick: '115'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: José Quiñones, colors: [green, blue]}
        back: {subject: Loggers in the Amazon}
        history: >-
          The pilot José Quiñones crashed his burning plane into an enemy battery in the war with Ecuador in 1941. The
          back shows timber workers in the jungle, one of a set of scenes of Peruvian labor.
      - id: pe-1968-500-pierola
        value: 500
        words: [QUINIENTOS SOLES DE ORO]
        years: [1968, 1975]
        size: [155, 65]
        pick: '104'
        estimates: {VF: 3, UNC: 12}
        front: {subject: Nicolás de Piérola, text: [NICOLAS DE PIEROLA], colors: [brown]}
        back: {subject: The national mint in Lima}
        history: >-
          Nicolás de Piérola, twice president, put Peru on the gold standard in the 1890s. The back fittingly shows the
          Lima mint, whose history of striking coins goes back to the sixteenth century.
      - id: pe-1968-1000
        value: 1000
        words: [MIL SOLES DE ORO]
        years: [1976, 1981]
        printer: american-bank-note
        size: [150, 75]
        pick: '122'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Miguel Grau, text: [MIGUEL GRAU], colors: [green, black]}
        back: {subject: Fishermen hauling nets}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
        history: >-
          Admiral Miguel Grau held off the Chilean navy for six months in 1879 and was called the Gentleman of the Seas
          for rescuing his enemies. Peru's anchovy fishery, shown on the back, was once the world's largest.
      - id: pe-1968-1000-heroes
        value: 1000
        words: [MIL SOLES DE ORO]
        years: [1968, 1975]
        size: [155, 65]
        pick: '105'
        estimates: {VF: 4, UNC: 18}
        front: {subject: Miguel Grau and Francisco Bolognesi, text: [MIGUEL GRAU, BOLOGNESI], colors: [purple]}
        back: {subject: Machu Picchu}
        history: >-
          The admiral and the colonel both died fighting Chile in the War of the Pacific. They share the highest note of
          the 1968 issue, and each was later given a note of his own.
      - id: pe-1968-5000
        value: 5000
        words: [CINCO MIL SOLES DE ORO]
        years: [1976, 1985]
        printer: bundesdruckerei
        size: [150, 75]
        pick: '117'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Francisco Bolognesi, text: [BOLOGNESI], colors: [brown]}
        back: {subject: Miners at the rock face}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
        history: >-
          Colonel Francisco Bolognesi vowed to defend Arica until the last cartridge was fired, and died there in 1880.
          Miners drill for the copper and silver that have always been the country's chief exports.
      - id: pe-1968-10000
        value: 10000
        words: [DIEZ MIL SOLES DE ORO]
        years: [1979, 1981]
        printer: american-bank-note-and-de-la-rue
        size: [150, 75]
        pick: '124'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Inca Garcilaso de la Vega, text: [GARCILASO INCA DE LA VEGA], colors: [black, blue]}
        back: {subject: A farmer with a foot plow and a woman picking cotton}
        history: >-
          The chronicler of the Incas moved from the ten to the ten thousand in little over a decade, a fair measure of
          inflation. The farming scene was reused on the ten intis.
      - id: pe-1968-50000
        value: 50000
        words: [CINCUENTA MIL SOLES DE ORO]
        years: [1981, 1985]
        printer: american-bank-note-and-de-la-rue
        size: [150, 75]
        pick: '125'
        estimates: {VF: 3, UNC: 12}
        front: {subject: Nicolás de Piérola, text: [NICOLAS DE PIEROLA], colors: [orange, red]}
        back: {subject: An oil drilling rig}
        history: >-
          This was the largest note of the old sol. When the inti replaced it at one to a thousand in 1985, the same
          portrait and drilling rig were carried over to the fifty intis.
  - id: pe-inti
    name: Inti
    currency: pei
    years: [1985, 1991]
    calendar: gregorian
    tender: withdrawn
    printer: peru-contractors
    material: paper
    size: [150, 75]
    rarity: common
    front:
      text: [BANCO CENTRAL DE RESERVA DEL PERU, INTIS, GERENTE GENERAL, PRESIDENTE, DIRECTOR]
      numerals: [[0.02, 0.7, 0.24, 0.25], top-right, bottom-right]
      name_at: [[0.02, 0.02, 0.68, 0.22]]
    back: {text: [BANCO CENTRAL DE RESERVA DEL PERU, INTIS]}
    serial: {masks: ['@ ####### @'], regions: [[0.02, 0.04, 0.22, 0.62], [0.57, 0.85, 0.35, 0.13]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait.
        side: front
        at: [0.12, 0.42]
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Named after the Inca sun god, the inti arrived in 1985 and lasted six years. President Alan García printed money
      to fund wage rises and subsidies while the Shining Path insurgency spread, and in 1990 prices rose more than 7,000
      percent. The nuevo sol replaced it at a million to one. Intis are worthless as money, though swindlers still pass
      them to tourists.
    types:
      - id: pe-inti-10
        value: 10
        words: [DIEZ INTIS]
        years: [1985, 1987]
        pick: '129'
        estimates: {VF: 0.4, UNC: 1.2}
        front:
          subject: Ricardo Palma
          text: [RICARDO PALMA]
          colors: [blue, black]
          numerals: [[0.08, 0.75, 0.07, 0.14], [0.93, 0.05, 0.04, 0.15], [0.93, 0.81, 0.04, 0.14]]
          name_at: [[0.27, 0.08, 0.34, 0.16]]
        back: {subject: A farmer with a foot plow and a cotton picker}
        varieties:
          - {name: 'Italian printing, 1987', pick: '129'}
          - {name: De La Rue, pick: '128'}
        serial: {masks: ['@ ####### @'], regions: [[0.05, 0.06, 0.18, 0.07], [0.59, 0.89, 0.18, 0.06]], copies: 2}
        history: >-
          Ricardo Palma wrote the witty historical sketches called Peruvian Traditions and rebuilt the looted National
          Library by begging for books. Inflation later brought his portrait back on a note fifty thousand times larger.
      - id: pe-inti-50
        value: 50
        words: [CINCUENTA INTIS]
        years: [1985, 1987]
        pick: '131'
        printer: casa-da-moeda-brasil
        estimates: {VF: 0.4, UNC: 1.2}
        front:
          subject: Nicolás de Piérola
          text: [NICOLAS DE PIEROLA]
          colors: [orange, red]
          numerals: [[0.08, 0.77, 0.07, 0.15], [0.93, 0.04, 0.05, 0.14], [0.93, 0.81, 0.05, 0.15]]
          name_at: [[0.36, 0.05, 0.26, 0.07], [0.31, 0.12, 0.34, 0.09]]
        back: {subject: An oil drilling rig}
        serial: {masks: ['@ ####### @'], regions: [[0.04, 0.09, 0.16, 0.07], [0.7, 0.9, 0.17, 0.07]], copies: 2}
        history: >-
          Nicolás de Piérola, twice president, put Peru on the gold standard in the 1890s, which makes him an ironic
          choice for this currency. The design was adapted from the last 50,000 soles.
      - id: pe-inti-100
        value: 100
        words: [CIEN INTIS]
        years: [1985, 1987]
        pick: '133'
        estimates: {VF: 0.4, UNC: 1.2}
        front: {subject: Ramón Castilla, text: [RAMON CASTILLA], colors: [brown, black]}
        back: {subject: A woman at a cotton spinning frame}
        varieties:
          - {name: 'Bundesdruckerei, 1987', pick: '133'}
          - {name: Casa da Moeda do Brasil, pick: '132'}
        history: >-
          President Ramón Castilla used the wealth of the guano boom to abolish slavery and the tribute paid by
          Indigenous people in 1854. A textile worker on the back represents the country's cotton industry.
      - id: pe-inti-500
        value: 500
        words: [QUINIENTOS INTIS]
        years: [1985, 1987]
        pick: '134'
        printer: bundesdruckerei
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: Túpac Amaru II
          text: [TUPAC AMARU II]
          colors: [brown, olive]
          numerals: [[0.07, 0.78, 0.12, 0.11], [0.94, 0.01, 0.04, 0.24], [0.94, 0.71, 0.04, 0.25]]
          name_at: [[0.03, 0.01, 0.6, 0.09]]
        back: {subject: A climber on Huascarán, numerals: [top-left, bottom-right], name_at: [[0.32, 0.03, 0.66, 0.13]]}
        serial: {masks: ['@ ####### @'], regions: [[0.01, 0.14, 0.21, 0.07], [0.7, 0.82, 0.21, 0.07]], copies: 2}
        history: >-
          Túpac Amaru II, born José Gabriel Condorcanqui, was executed in Cusco's main square in 1781. The back shows
          Huascarán, Peru's highest mountain. This was the largest note at the launch of the inti.
      - id: pe-inti-1000
        value: 1000
        words: [MIL INTIS]
        years: [1986, 1988]
        printer: de-la-rue
        pick: '136'
        estimates: {VF: 0.4, UNC: 1.5}
        front:
          subject: Andrés Avelino Cáceres
          text: [ANDRES AVELINO CACERES]
          colors: [green, red]
          numerals: [[0.03, 0.78, 0.22, 0.15], [0.93, 0.06, 0.05, 0.3], [0.93, 0.66, 0.05, 0.28]]
          name_at: [[0.04, 0.03, 0.64, 0.08]]
        back: {subject: The ruins of Chan Chan, text: [CHAN CHAN]}
        serial: {masks: ['@ ####### @'], regions: [[0.03, 0.2, 0.03, 0.5], [0.7, 0.88, 0.18, 0.07]], copies: 2}
        history: >-
          Marshal Cáceres, the Wizard of the Andes, led peasant guerrillas against the Chilean occupation. Chan Chan,
          capital of the Chimú kingdom near Trujillo, is the largest adobe city ever built in the Americas.
      - id: pe-inti-5000
        value: 5000
        words: [CINCO MIL INTIS]
        years: [1988, 1988]
        pick: '137'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: Miguel Grau, text: [MIGUEL GRAU], colors: [purple, brown]}
        back: {subject: Fishermen hauling nets}
        varieties:
          - {name: Giesecke+Devrient, pick: '137'}
          - {name: Italian printing, pick: '138'}
          - {name: De La Rue, pick: '139'}
        history: >-
          Admiral Grau's note was needed so urgently in 1988 that it was ordered from three printers at once, in
          Germany, Italy and Britain. Collectors tell the versions apart by the imprint in the margin.
      - id: pe-inti-10000
        value: 10000
        words: [DIEZ MIL INTIS]
        years: [1988, 1988]
        pick: '140'
        printer: istituto-poligrafico
        estimates: {VF: 0.6, UNC: 2}
        front: {subject: César Vallejo, text: [CESAR VALLEJO], colors: [blue, teal]}
        back: {subject: A street in Santiago de Chuco, text: [SANTIAGO DE CHUCO]}
        history: >-
          César Vallejo, one of the great poets of the Spanish language, died poor in Paris in 1938, fifty years before
          this note. The back shows the Andean town where he was born.
      - id: pe-inti-50000
        value: 50000
        words: [CINCUENTA MIL INTIS]
        years: [1988, 1988]
        pick: '142'
        printer: istituto-poligrafico
        estimates: {VF: 1, UNC: 4}
        front: {subject: Víctor Raúl Haya de la Torre, text: [HAYA DE LA TORRE], colors: [red, purple]}
        back: {subject: The chamber of Congress}
        history: >-
          Haya de la Torre founded APRA, the party of President García, but the army repeatedly kept him from power. In
          his eighties he chaired the assembly that wrote the constitution of 1979, in the chamber shown.
      - id: pe-inti-100000
        value: 100000
        words: [CIEN MIL INTIS]
        years: [1988, 1989]
        pick: '145'
        printer: banco-de-mexico
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Francisco Bolognesi, text: [FRANCISCO BOLOGNESI], colors: [brown, black]}
        back: {subject: Reed boats on Lake Titicaca, text: [LAGO TITICACA]}
        history: >-
          Bolognesi, the hero of Arica, is paired with the reed boats of Lake Titicaca. The 1989 printing came from the
          Banco de México, one of the few times that it has made notes for another country.
      - id: pe-inti-500000
        value: 500000
        words: [QUINIENTOS MIL INTIS]
        years: [1988, 1989]
        pick: '147'
        printer: banco-de-mexico
        estimates: {VF: 3, UNC: 12}
        front: {subject: Ricardo Palma, text: [RICARDO PALMA], colors: [blue, purple]}
        back: {subject: 'The church of La Caridad, seat of the first Congress'}
        history: >-
          Palma returns only four years after his debut on the ten. In August 1990 the new Fujimori government freed
          prices overnight, and this note no longer covered the cost of a gallon of gasoline.
      - id: pe-inti-1000000
        value: 1000000
        words: [UN MILLON DE INTIS]
        years: [1990, 1990]
        printer: de-la-rue
        pick: '148'
        estimates: {VF: 4, UNC: 16}
        front: {subject: Hipólito Unanue, text: [HIPOLITO UNANUE], colors: [red, green]}
        back: {subject: The San Fernando medical school}
        history: >-
          The physician Hipólito Unanue founded Lima's medical school and was independent Peru's first finance minister.
          His million became exactly one nuevo sol in 1991, and shops briefly priced goods in millions of intis.
      - id: pe-inti-5000000
        value: 5000000
        words: [CINCO MILLONES DE INTIS]
        years: [1990, 1991]
        pick: '150'
        rarity: scarce
        estimates: {VF: 8, UNC: 35}
        front:
          subject: Antonio Raimondi
          text: [ANTONIO RAIMONDI]
          colors: [brown, red]
          numerals: [[0.01, 0.78, 0.24, 0.12], [0.91, 0.04, 0.06, 0.74]]
          name_at: [[0.01, 0.03, 0.64, 0.09]]
        back: {subject: Raimondi on his travels}
        serial: {masks: ['@ ####### @'], regions: [[0.04, 0.16, 0.03, 0.59], [0.65, 0.87, 0.21, 0.08]], copies: 2}
        history: >-
          Peru's highest denomination honors the Italian-born naturalist who spent nineteen years exploring the country.
          It kept some value after the reform and most were redeemed, which makes it the key to a set of intis.
  - id: pe-1991
    name: Nuevos soles and soles
    years: [1991, 2019]
    calendar: gregorian
    tender: current
    printer: peru-contractors
    material: paper
    size: [140, 65]
    rarity: common
    front: {text: [BANCO CENTRAL DE RESERVA DEL PERÚ, PRESIDENTE, DIRECTOR, GERENTE GENERAL]}
    back: {}
    serial: {masks: ['@ ####### @']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color.}
      - {id: see-through-register}
    history: >-
      The nuevo sol ended hyperinflation in 1991 and has held its value ever since. The same five people appeared for
      thirty years. A redesign released in 2011 replaced the scenes from their lives with ancient sites, and the word
      nuevos was dropped after 2015. Lima has been a world center of counterfeiting, so Peruvians check even small notes
      carefully.
    types:
      - id: pe-1991-10
        value: 10
        words: [DIEZ NUEVOS SOLES, DIEZ SOLES]
        years: [2009, 2018]
        pick: '182'
        estimates: {UNC: 6}
        front:
          subject: José Quiñones
          text: [JOSÉ ABELARDO QUIÑONES]
          numerals: [[0.84, 0.75, 0.15, 0.24], [0.27, 0.38, 0.12, 0.29]]
          name_at: [[0.09, 0.05, 0.61, 0.11]]
          colors: [green]
        back:
          subject: Machu Picchu
          text: [MACHU PICCHU]
          numerals: [[0.01, 0.7, 0.15, 0.26]]
          words_at: [[0.09, 0.06, 0.32, 0.1]]
        serial: {masks: ['@ ####### @'], regions: [[0.12, 0.75, 0.22, 0.12], [0.93, 0.16, 0.03, 0.57]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.14, 0.45]
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color., at: [0.31, 0.46]}
          - {id: see-through-register, side: front, at: [0.05, 0.1]}
          - {id: raised-print, side: front, at: [0.64, 0.48]}
        varieties:
          - {name: Nuevos soles, pick: '182'}
          - {name: Soles, pick: '192'}
        history: >-
          The air force hero José Quiñones is paired with Machu Picchu, added for the centenary of Hiram Bingham's visit
          in 1911. Travelers often hold the note up in front of the ruins for a photograph.
      - id: pe-1991-10-biplane
        value: 10
        words: [DIEZ NUEVOS SOLES]
        years: [1991, 2006]
        pick: '166'
        estimates: {VF: 4, UNC: 11}
        front: {subject: José Quiñones and a fighter plane, text: [JOSE ABELARDO QUIÑONES], colors: [green]}
        back: {subject: A biplane flying upside down, text: [BANCO CENTRAL DE RESERVA DEL PERÚ]}
        history: >-
          The biplane on the back is not a printing error. Quiñones was famous for flying upside down just above the
          ground, a stunt that he performed on the day he graduated in 1939.
      - id: pe-1991-20
        value: 20
        words: [VEINTE NUEVOS SOLES, VEINTE SOLES]
        years: [2009, 2019]
        pick: '183'
        estimates: {UNC: 11}
        front:
          subject: Raúl Porras Barrenechea
          text: [RAÚL PORRAS BARRENECHEA]
          numerals: [[0.83, 0.74, 0.16, 0.24], [0.25, 0.3, 0.12, 0.31]]
          name_at: [[0.09, 0.05, 0.61, 0.11]]
          colors: [orange, brown]
        back:
          subject: The adobe walls of Chan Chan
          text: [CHAN CHAN]
          numerals: [[0.03, 0.73, 0.15, 0.23]]
          words_at: [[0.1, 0.11, 0.35, 0.11]]
        serial: {masks: ['@ ####### @'], regions: [[0.12, 0.75, 0.22, 0.12], [0.93, 0.16, 0.03, 0.57]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.14, 0.45]
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color., at: [0.31, 0.46]}
          - {id: see-through-register, side: front, at: [0.05, 0.1]}
          - {id: raised-print, side: front, at: [0.64, 0.48]}
        varieties:
          - {name: Nuevos soles, pick: '183'}
          - {name: Soles, pick: '193'}
        history: >-
          Raúl Porras Barrenechea was a historian of the conquest, a foreign minister and a mentor to the novelist Mario
          Vargas Llosa. The back shows molded adobe friezes from the Chimú capital on the northern coast.
      - id: pe-1991-20-torre-tagle
        value: 20
        words: [VEINTE NUEVOS SOLES]
        years: [1991, 2006]
        pick: '176'
        estimates: {VF: 8, UNC: 20}
        front:
          subject: Raúl Porras Barrenechea and a university courtyard
          text: [RAUL PORRAS BARRENECHEA]
          colors: [orange, brown]
        back: {subject: The Torre Tagle Palace, text: [TORRE TAGLE, BANCO CENTRAL DE RESERVA DEL PERÚ]}
        history: >-
          The two sides reflect the two careers of Porras: the University of San Marcos, where he taught, and the Torre
          Tagle Palace, with its carved wooden balconies, where he served as foreign minister.
      - id: pe-1991-50
        value: 50
        words: [CINCUENTA NUEVOS SOLES, CINCUENTA SOLES]
        years: [2009, 2018]
        pick: '184'
        estimates: {UNC: 24}
        front:
          subject: Abraham Valdelomar
          text: [ABRAHAM VALDELOMAR]
          numerals: [[0.83, 0.74, 0.15, 0.23], [0.24, 0.31, 0.12, 0.31]]
          name_at: [[0.09, 0.05, 0.61, 0.11]]
          colors: [orange, red]
        back:
          subject: The temple of Chavín de Huántar
          text: [CHAVÍN DE HUÁNTAR]
          numerals: [[0.03, 0.7, 0.16, 0.23]]
          words_at: [[0.11, 0.07, 0.41, 0.1]]
        serial: {masks: ['@ ####### @'], regions: [[0.12, 0.75, 0.22, 0.12], [0.93, 0.16, 0.03, 0.57]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.14, 0.45]
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color., at: [0.31, 0.46]}
          - {id: see-through-register, side: front, at: [0.05, 0.1]}
          - {id: raised-print, side: front, at: [0.64, 0.48]}
        history: >-
          The dandy and storyteller Abraham Valdelomar, shown in his pince-nez, died after a fall at thirty-one. The
          temple at Chavín, with its underground galleries and stone heads, was a place of pilgrimage three thousand
          years ago.
      - id: pe-1991-50-huacachina
        value: 50
        words: [CINCUENTA NUEVOS SOLES]
        years: [1991, 2006]
        pick: '180'
        estimates: {UNC: 35}
        front: {subject: Abraham Valdelomar, text: [ABRAHAM VALDELOMAR], colors: [brown, orange]}
        back: {subject: The oasis of Huacachina, text: [HUACACHINA, BANCO CENTRAL DE RESERVA DEL PERÚ]}
        history: >-
          The writer Abraham Valdelomar, who died at thirty-one, grew up on the desert coast. The back shows the lagoon
          among the dunes near Ica, his birthplace, which the later design replaced with Chavín.
      - id: pe-1991-100
        value: 100
        words: [CIEN NUEVOS SOLES, CIEN SOLES]
        years: [2009, 2015]
        pick: '185'
        estimates: {UNC: 45}
        front:
          subject: Jorge Basadre
          text: [JORGE BASADRE]
          numerals: [[0.79, 0.74, 0.19, 0.24], [0.21, 0.25, 0.12, 0.42]]
          name_at: [[0.09, 0.05, 0.61, 0.11]]
          colors: [blue]
        back:
          subject: The ruins of Gran Pajatén
          text: [GRAN PAJATÉN]
          numerals: [[0.02, 0.71, 0.2, 0.24]]
          words_at: [[0.1, 0.08, 0.31, 0.1]]
        serial: {masks: ['@ ####### @'], regions: [[0.12, 0.75, 0.22, 0.12], [0.93, 0.16, 0.03, 0.57]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.14, 0.45]
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color., at: [0.31, 0.46]}
          - {id: see-through-register, side: front, at: [0.05, 0.1]}
          - {id: raised-print, side: front, at: [0.64, 0.48]}
        history: >-
          Jorge Basadre wrote the standard history of the republic and rebuilt the National Library after the fire of
          1943. Gran Pajatén, a Chachapoya site deep in the cloud forest, is closed to visitors.
      - id: pe-1991-100-library
        value: 100
        words: [CIEN NUEVOS SOLES]
        years: [1991, 2006]
        pick: '181'
        estimates: {UNC: 65}
        front: {subject: Jorge Basadre, text: [JORGE BASADRE], colors: [blue, gray]}
        back: {subject: The National Library in Lima, text: [BIBLIOTECA NACIONAL, BANCO CENTRAL DE RESERVA DEL PERÚ]}
        history: >-
          Jorge Basadre wrote the standard history of the republic and rebuilt the National Library after the fire of
          1943. The library stands on the back of this first version of his note.
      - id: pe-1991-200
        value: 200
        words: [DOSCIENTOS NUEVOS SOLES]
        years: [2009, 2012]
        pick: '186'
        estimates: {UNC: 85}
        front:
          subject: Saint Rose of Lima
          text: [SANTA ROSA DE LIMA]
          numerals: [[0.77, 0.73, 0.2, 0.22], [0.23, 0.29, 0.13, 0.43]]
          name_at: [[0.09, 0.05, 0.61, 0.11]]
          colors: [pink, gray]
        back:
          subject: The sacred city of Caral
          text: [CIUDAD SAGRADA DE CARAL]
          numerals: [[0.03, 0.73, 0.2, 0.22]]
          words_at: [[0.09, 0.03, 0.47, 0.11]]
        serial: {masks: ['@ ####### @'], regions: [[0.12, 0.75, 0.22, 0.12], [0.93, 0.16, 0.03, 0.57]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.14, 0.45]
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color., at: [0.31, 0.46]}
          - {id: see-through-register, side: front, at: [0.05, 0.1]}
          - {id: raised-print, side: front, at: [0.64, 0.48]}
        history: >-
          Rose of Lima was the first person born in the Americas to be made a saint. Caral, about five thousand years
          old, is the oldest known city of the hemisphere. The note is seldom seen in daily use.
      - id: pe-1991-200-convent
        value: 200
        words: [DOSCIENTOS NUEVOS SOLES]
        years: [1995, 1995]
        printer: istituto-poligrafico
        pick: '162'
        estimates: {UNC: 130}
        front: {subject: Saint Rose of Lima, text: [SANTA ROSA DE LIMA], colors: [pink, gray]}
        back: {subject: The convent of Santo Domingo in Lima, text: [SANTO DOMINGO, BANCO CENTRAL DE RESERVA DEL PERÚ]}
        history: >-
          Rose of Lima was the first person born in the Americas to be made a saint, and she is buried in the convent on
          the back. This high value was seldom seen in shops.
  - id: pe-2021
    name: Bicentennial series
    years: [2019, null]
    calendar: gregorian
    tender: current
    printer: peru-contractors
    material: paper
    size: [140, 65]
    rarity: common
    front: {text: [BANCO CENTRAL DE RESERVA DEL PERÚ, PRESIDENTE, DIRECTOR, GERENTE GENERAL]}
    back: {text: [BANCO CENTRAL DE RESERVA DEL PERÚ], is_vertical: true}
    serial: {masks: ['@ ####### @']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait and the value.}
      - {id: rolling-ink, side: front}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      For the bicentenary of independence in 2021, the bank began its first complete change of portraits in thirty
      years. It chose artists and scholars of the twentieth century, three of them women. The upright backs each pair a
      native animal with a flower, in a country that ranks among the richest on earth in species. The first notes are
      dated 2019.
    types:
      - id: pe-2021-10
        value: 10
        words: [DIEZ SOLES]
        estimates: {UNC: 5}
        front:
          subject: Chabuca Granda
          text: [CHABUCA GRANDA]
          numerals: [[0.03, 0.75, 0.11, 0.18], [0.81, 0.13, 0.12, 0.19]]
          name_at: [[0.04, 0.04, 0.36, 0.05]]
          colors: [green]
        back: {subject: A vicuña and an amancaes flower, text: [VICUÑA]}
        serial: {masks: ['@ ####### @'], regions: [[0.19, 0.83, 0.22, 0.07], [0.93, 0.2, 0.04, 0.56]], copies: 2}
        history: >-
          Chabuca Granda wrote La flor de la canela, the waltz that serves as Lima's unofficial anthem. The vicuña comes
          from the national arms, and the yellow amancaes blooms on the foggy hills around the capital.
      - id: pe-2021-20
        value: 20
        words: [VEINTE SOLES]
        pick: '197'
        estimates: {UNC: 10}
        front:
          subject: José María Arguedas
          text: [JOSÉ MARÍA ARGUEDAS]
          colors: [orange, brown]
          numerals: [[0.03, 0.75, 0.11, 0.18], [0.81, 0.13, 0.12, 0.19]]
          name_at: [[0.04, 0.04, 0.36, 0.05]]
        back: {subject: An Andean condor and a cantuta flower, text: [CÓNDOR]}
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.19, 0.83, 0.22, 0.07], [0.93, 0.2, 0.04, 0.56]]}
        history: >-
          José María Arguedas grew up speaking Quechua and brought the Andean world into the Spanish-language novel with
          Deep Rivers. The condor is joined by the cantuta, a flower sacred to the Incas.
      - id: pe-2021-50
        value: 50
        words: [CINCUENTA SOLES]
        pick: '198'
        estimates: {UNC: 23}
        front:
          subject: María Rostworowski
          text: [MARÍA ROSTWOROWSKI]
          numerals: [[0.03, 0.75, 0.11, 0.18], [0.81, 0.13, 0.12, 0.19]]
          name_at: [[0.04, 0.04, 0.36, 0.05]]
          colors: [pink, red]
        back: {subject: A jaguar and a puya plant, text: [JAGUAR]}
        serial: {masks: ['@ ####### @'], regions: [[0.19, 0.83, 0.22, 0.07], [0.93, 0.2, 0.04, 0.56]], copies: 2}
        history: >-
          María Rostworowski had no university degree, yet her work in colonial archives transformed the history of the
          Incas. The giant Puya raimondii beside the jaguar grows for decades, flowers once and dies.
      - id: pe-2021-100
        value: 100
        words: [CIEN SOLES]
        estimates: {UNC: 43}
        front:
          subject: Pedro Paulet
          text: [PEDRO PAULET]
          numerals: [[0.03, 0.75, 0.15, 0.18], [0.77, 0.13, 0.16, 0.19]]
          name_at: [[0.04, 0.04, 0.36, 0.05]]
          colors: [blue]
        back: {subject: A spatuletail hummingbird and an orchid, text: [COLIBRÍ COLA DE ESPÁTULA]}
        serial: {masks: ['@ ####### @'], regions: [[0.19, 0.83, 0.22, 0.07], [0.93, 0.2, 0.04, 0.56]], copies: 2}
        history: >-
          The engineer Pedro Paulet of Arequipa designed a rocket plane in 1902 and is honored as a pioneer of
          spaceflight. The marvelous spatuletail on the back lives in just one valley of northern Peru.
      - id: pe-2021-200
        value: 200
        words: [DOSCIENTOS SOLES]
        years: [2021, null]
        pick: '200'
        estimates: {UNC: 82}
        front:
          subject: Tilsa Tsuchiya
          text: [TILSA TSUCHIYA]
          numerals: [[0.03, 0.75, 0.15, 0.18], [0.77, 0.13, 0.16, 0.19]]
          name_at: [[0.04, 0.04, 0.36, 0.05]]
          colors: [purple, gray]
        back: {subject: An Andean cock-of-the-rock, text: [GALLITO DE LAS ROCAS]}
        serial: {masks: ['@ ####### @'], regions: [[0.19, 0.83, 0.22, 0.07], [0.93, 0.2, 0.04, 0.56]], copies: 2}
        history: >-
          Tilsa Tsuchiya, a Peruvian of Japanese and Chinese descent, painted dreamlike figures drawn from Andean myth.
          The scarlet cock-of-the-rock is the national bird. This note completed the family in December 2023.
