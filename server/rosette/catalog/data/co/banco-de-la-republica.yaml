id: co-banco-de-la-republica
name: Banco de la República
country: Colombia
country_code: CO
region: Americas
years: [1923, null]
printed_names: [BANCO DE LA REPÚBLICA, COLOMBIA]
languages: [es]
currencies:
  cop: {code: COP, unit: Peso, plural: Pesos, printed: [PESO, PESOS, PESOS ORO]}
history: >-
  Colombia's central bank was founded in 1923 on the advice of the American economist Edwin Kemmerer. Its notes were
  labeled pesos oro until 1993, and the currency has never been redenominated.
series:
  - id: co-oro
    name: Pesos oro
    years: [1959, 1993]
    calendar: gregorian
    tender: exchangeable
    printer: imprenta-de-billetes-colombia
    material: paper
    size: [140, 70]
    rarity: common
    front:
      text: [EL BANCO DE LA REPUBLICA, PAGARA AL PORTADOR, PESOS ORO, 'BOGOTA, COLOMBIA', GERENTE]
      name_at: [[0.2, 0.03, 0.58, 0.15]]
    back: {text: [EL BANCO DE LA REPUBLICA, COLOMBIA]}
    serial: {masks: ['########', '#########', '##########']}
    features:
      - {id: raised-print, side: front}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      For most of the twentieth century Colombian notes promised to pay in gold pesos, decades after they had stopped
      being convertible. The phrase was dropped in 1993 following a court challenge. Inflation was steady but never
      wild, so the low values gave way to coins one by one. Most are dated on patriotic anniversaries, such as 20 July
      and 7 August.
    types:
      - id: co-oro-1
        value: 1
        words: [UN PESO ORO]
        years: [1959, 1977]
        pick: '404'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Simón Bolívar and Francisco de Paula Santander
          numerals: [[0.48, 0.52, 0.04, 0.17], [0.05, 0.76, 0.03, 0.15], [0.92, 0.76, 0.04, 0.15]]
          colors: [blue]
          name_at: [[0.26, 0.09, 0.46, 0.1]]
        back: {subject: A condor and Tequendama Falls, numerals: [left, right]}
        serial:
          masks: ['########', '#########', '##########']
          regions: [[0.74, 0.11, 0.16, 0.06], [0.13, 0.86, 0.19, 0.07]]
          copies: 2
        history: >-
          Bolívar and Santander, allies in war and rivals in peace, share the first note made at the bank's own printing
          works. An Andean condor spreads its wings on the back, near the falls of Tequendama.
      - id: co-oro-2
        value: 2
        words: [DOS PESOS ORO]
        years: [1972, 1977]
        pick: '413'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Policarpa Salavarrieta
          numerals:
            - [0.06, 0.08, 0.04, 0.12]
            - [0.91, 0.07, 0.04, 0.12]
            - [0.03, 0.81, 0.04, 0.12]
            - [0.89, 0.78, 0.05, 0.13]
          colors: [purple]
          name_at: [[0.32, 0.06, 0.37, 0.08]]
        back:
          subject: The golden Muisca raft
          text: [MUSEO DEL ORO]
          numerals: [top-left, bottom-right]
          colors: [brown]
        serial:
          masks: ['########', '#########', '##########']
          regions: [[0.7, 0.13, 0.18, 0.07], [0.38, 0.59, 0.17, 0.08]]
          copies: 2
        history: >-
          The golden raft on the back, found in a cave in 1969, depicts the Muisca ceremony behind the legend of El
          Dorado. It is the greatest treasure of the central bank's own Gold Museum in Bogotá.
      - id: co-oro-5
        value: 5
        words: [CINCO PESOS ORO]
        years: [1961, 1981]
        pick: '406'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: José María Córdova and a condor
          numerals: [[0.07, 0.62, 0.07, 0.16], [0.92, 0.11, 0.04, 0.12], [0.93, 0.82, 0.03, 0.11]]
          colors: [green]
          name_at: [[0.24, 0.05, 0.38, 0.07]]
          text: [SECRETARIO]
          words_at: [[0.28, 0.16, 0.32, 0.08]]
        back: {subject: 'The fortress of San Felipe, Cartagena'}
        serial:
          masks: ['########', '#########', '##########']
          regions: [[0.05, 0.25, 0.2, 0.06], [0.46, 0.48, 0.17, 0.07]]
          copies: 2
        history: >-
          José María Córdova led the decisive charge at Ayacucho when he was twenty-five. The back shows the massive
          Spanish fortress that guards Cartagena, built to keep out pirates and the British navy.
      - id: co-oro-10
        value: 10
        words: [DIEZ PESOS ORO]
        years: [1963, 1980]
        pick: '407'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Antonio Nariño and a condor
          numerals: [[0.05, 0.06, 0.07, 0.14], [0.9, 0.06, 0.07, 0.14], [0.8, 0.66, 0.09, 0.21]]
          colors: [purple, green]
          name_at: [[0.4, 0.08, 0.38, 0.08]]
          text: [SECRETARIO, NARIÑO]
          words_at: [[0.47, 0.21, 0.24, 0.08]]
        back: {subject: Statues at San Agustín, numerals: [left, right], colors: [blue, red]}
        serial:
          masks: ['########', '#########', '##########']
          regions: [[0.73, 0.22, 0.2, 0.07], [0.34, 0.59, 0.16, 0.07]]
          copies: 2
        history: >-
          Antonio Nariño was imprisoned for translating and printing the French Declaration of the Rights of Man. The
          stone figures on the back guard the tombs of a vanished culture near the source of the Magdalena.
      - id: co-oro-20
        value: 20
        words: [VEINTE PESOS ORO]
        years: [1966, 1983]
        pick: '409'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Francisco José de Caldas and a globe
          numerals: [top-left, top-right, bottom-left, bottom-right, [0.3, 0.36, 0.14, 0.27]]
          colors: [brown, gray]
        back:
          subject: Gold objects from the Gold Museum
          text: [MUSEO DEL ORO]
          numerals: [[0.01, 0.52, 0.15, 0.28], [0.82, 0.2, 0.15, 0.3], bottom]
          colors: [green, brown]
        serial:
          masks: ['########', '#########', '##########']
          regions: [[0.1, 0.24, 0.22, 0.13], [0.62, 0.83, 0.22, 0.13]]
          copies: 2
        history: >-
          Francisco José de Caldas, a self-taught astronomer, worked out how to measure altitude from the boiling point
          of water. Spanish forces shot him in 1816. Pre-Hispanic gold work is displayed on the back.
      - id: co-oro-50
        value: 50
        words: [CINCUENTA PESOS ORO]
        years: [1969, 1986]
        pick: '425'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Camilo Torres
          numerals:
            - [0.39, 0.31, 0.1, 0.12]
            - [0.08, 0.1, 0.06, 0.09]
            - [0.89, 0.11, 0.06, 0.09]
            - [0.07, 0.81, 0.07, 0.09]
          colors: [purple]
          name_at: [[0.18, 0.1, 0.47, 0.09]]
        back: {subject: Colombian orchids}
        serial:
          masks: ['########', '#########', '##########']
          regions: [[0.5, 0.21, 0.2, 0.07], [0.13, 0.68, 0.15, 0.06]]
          copies: 2
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.2, 0.45]
        history: >-
          The lawyer Camilo Torres wrote the Memorial of Grievances of 1809, which demanded equality for Spaniards born
          in America. The orchids on the back include the national flower.
      - id: co-oro-100
        value: 100
        words: [CIEN PESOS ORO]
        years: [1983, 1991]
        pick: '426'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Antonio Nariño
          colors: [red, orange]
          numerals: [[0.04, 0.08, 0.09, 0.09], [0.04, 0.75, 0.13, 0.1], [0.83, 0.75, 0.13, 0.1]]
          name_at: [[0.39, 0.07, 0.18, 0.07], [0.39, 0.14, 0.33, 0.07]]
        back: {subject: Villa de Leyva and a printing press}
        serial:
          masks: ['########', '#########', '##########']
          copies: 2
          regions: [[0.8, 0.07, 0.14, 0.08], [0.29, 0.87, 0.19, 0.08]]
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
        history: >-
          Nariño is shown with the kind of hand press that got him arrested in 1794. He died in the whitewashed colonial
          town of Villa de Leyva, which appears on the back of Colombia's last hundred-peso note.
      - id: co-oro-100-santander
        value: 100
        words: [CIEN PESOS ORO]
        years: [1977, 1980]
        printer: de-la-rue
        pick: '418'
        estimates: {VF: 2, UNC: 8}
        front:
          subject: Francisco de Paula Santander
          numerals: [top-left, top-right, bottom-left, bottom-right, [0.32, 0.17, 0.18, 0.21]]
          colors: [purple]
        back: {subject: The National Capitol in Bogotá, numerals: [top-left, bottom-right]}
        features:
          - {id: watermark}
        history: >-
          Santander, called the Man of Laws, is paired with the Capitol, where Congress sits. The building took nearly
          eighty years to finish. This London printing was soon replaced by a hundred made in Bogotá.
      - id: co-oro-100-1968
        value: 100
        words: [CIEN PESOS ORO]
        years: [1968, 1974]
        printer: de-la-rue
        pick: '415'
        estimates: {VF: 3, UNC: 14}
        front: {subject: Francisco de Paula Santander, colors: [blue]}
        back: {subject: The National Capitol in Bogotá}
        history: >-
          This blue hundred pairs Santander, the founder of Colombia's civil institutions, with the seat of Congress. A
          purple note with the same subjects replaced it in 1977 and is much easier to find.
      - id: co-oro-200
        value: 200
        words: [DOSCIENTOS PESOS ORO]
        years: [1983, 1992]
        pick: '429'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: José Celestino Mutis and the Bogotá observatory, colors: [green]}
        back: {subject: The cloister of the Colegio del Rosario}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
        history: >-
          The priest and physician José Celestino Mutis led the Royal Botanical Expedition, which began in 1783 and
          produced thousands of plant paintings. The note marked its bicentenary. He also appeared on Spain's 2,000
          pesetas.
      - id: co-oro-200-bolivar
        value: 200
        words: [DOSCIENTOS PESOS ORO]
        years: [1974, 1982]
        printer: de-la-rue
        pick: '419'
        estimates: {VF: 3, UNC: 12}
        front:
          subject: Simón Bolívar and a church
          numerals: [[0.31, 0.19, 0.18, 0.13], [0.87, 0.09, 0.11, 0.1], [0.04, 0.8, 0.12, 0.1], [0.83, 0.8, 0.11, 0.1]]
          colors: [green, gray]
          name_at: [[0.1, 0.1, 0.46, 0.08]]
        back: {subject: A coffee picker}
        serial:
          masks: ['########', '#########', '##########']
          regions: [[0.73, 0.24, 0.16, 0.07], [0.11, 0.63, 0.19, 0.07]]
          copies: 2
        features:
          - {id: watermark}
        varieties:
          - {name: 1974 to 1975, pick: '417'}
          - {name: 1978 to 1980, pick: '419'}
          - {name: '1982', year: 1982, pick: '427'}
        history: >-
          Collectors call this note the cafetero after the coffee picker on its back. It circulated during the coffee
          boom of the late 1970s, when frost in Brazil sent the price of Colombia's main export soaring.
      - id: co-oro-500
        value: 500
        words: [QUINIENTOS PESOS ORO]
        years: [1981, 1993]
        pick: '431'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: Francisco de Paula Santander, colors: [brown, green]}
        back: {subject: The Bogotá mint and a coin press}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
          - {id: security-thread}
        history: >-
          Santander, known as the Man of Laws, ran the republic while Bolívar was away at war. The back shows the
          colonial mint in Bogotá, which now houses the bank's collection of coins and notes.
      - id: co-oro-500-salt
        value: 500
        words: [QUINIENTOS PESOS ORO]
        years: [1977, 1979]
        printer: american-bank-note
        pick: '420'
        estimates: {VF: 5, UNC: 20}
        front:
          subject: Francisco de Paula Santander
          numerals: [top-left, top-right, bottom-right, center]
          colors: [olive, blue]
        back: {subject: The salt cathedral of Zipaquirá, numerals: [bottom-left, bottom-right], colors: [gray]}
        features:
          - {id: watermark}
        history: >-
          The back looks into the church carved inside the salt mine of Zipaquirá, north of Bogotá. That first cathedral
          later closed as unsafe and was replaced by a deeper one, so the note records a lost interior.
      - id: co-oro-500-bolivar
        value: 500
        words: [QUINIENTOS PESOS ORO]
        years: [1968, 1973]
        printer: american-bank-note
        pick: '416'
        estimates: {VF: 10, UNC: 50}
        front: {subject: Simón Bolívar, colors: [green]}
        back: {subject: The salt cathedral of Zipaquirá}
        history: >-
          The church on the back was carved inside a salt mine north of Bogotá. This was the highest value of its day,
          and Santander took Bolívar's place on it in 1977.
      - id: co-oro-1000
        value: 1000
        words: [MIL PESOS ORO]
        years: [1979, 1979]
        printer: american-bank-note
        pick: '421'
        estimates: {VF: 6, UNC: 25}
        front:
          subject: José Antonio Galán
          numerals: [top-right, bottom-left]
          name_at: [[0.04, 0.04, 0.38, 0.22]]
          colors: [gray, green]
        back: {subject: The Nariño Palace in Bogotá, numerals: [top-right, bottom-left]}
        features:
          - {id: watermark}
        history: >-
          José Antonio Galán led the Comuneros, who rose against Spanish taxes in 1781, and was executed the next year.
          The back shows the presidential palace. The note was issued with a single date.
  - id: co-1982
    name: High-value pesos oro
    years: [1982, 1995]
    calendar: gregorian
    tender: exchangeable
    material: paper
    size: [140, 70]
    rarity: common
    front: {text: [EL BANCO DE LA REPUBLICA, COLOMBIA, GERENTE, BOGOTA]}
    back: {text: [EL BANCO DE LA REPUBLICA, COLOMBIA]}
    serial: {masks: ['########', '#########', '######## *'], replacement: ['######## *']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Prices in Colombia rose by twenty to thirty percent in almost every year of the 1980s, and a steady supply of
      higher values was needed. These notes circulated in the violent heyday of the drug cartels. After the robbery of
      the bank's Valledupar branch in 1994, lists of stolen serial numbers were published and the top values were
      withdrawn early.
    types:
      - id: co-1982-1000
        value: 1000
        words: [MIL PESOS ORO, MIL PESOS]
        printer: imprenta-de-billetes-colombia
        pick: '432'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: Simón Bolívar
          numerals: [[0.06, 0.12, 0.12, 0.07], [0.71, 0.77, 0.2, 0.13], [0.05, 0.81, 0.14, 0.08]]
          name_at: [[0.4, 0.09, 0.13, 0.07], [0.4, 0.16, 0.35, 0.07]]
          colors: [blue, teal]
        back: {subject: The monument to the lancers of Vargas Swamp}
        serial:
          masks: ['########', '#########', '######## *']
          replacement: ['######## *']
          regions: [[0.75, 0.27, 0.15, 0.07], [0.23, 0.9, 0.19, 0.07]]
          copies: 2
        features:
          - {id: watermark, side: front, at: [0.77, 0.56]}
        history: >-
          The huge bronze on the back honors fourteen lancers whose charge saved Bolívar's exhausted army in July 1819.
          The last printings, from 1994, drop the word oro and the promise to pay the bearer.
      - id: co-1982-2000
        value: 2000
        words: [DOS MIL PESOS ORO, DOS MIL PESOS]
        years: [1983, 1994]
        printer: colombia-contractors
        pick: '433'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Simón Bolívar, colors: [brown]}
        back: {subject: The army crossing the Pisba moor, text: [PASO DEL EJERCITO LIBERTADOR]}
        history: >-
          Bolívar led barefoot plainsmen over the freezing Pisba pass in 1819 to take the Spanish by surprise, losing
          many men and nearly all his horses. The note was first issued for the bicentenary of his birth.
      - id: co-1982-5000
        value: 5000
        words: [CINCO MIL PESOS ORO, CINCO MIL PESOS]
        years: [1986, 1995]
        printer: imprenta-de-billetes-colombia
        pick: '436'
        estimates: {VF: 4, UNC: 14}
        front:
          subject: Rafael Núñez
          numerals: [[0.05, 0.71, 0.23, 0.15], [0.05, 0.11, 0.11, 0.07], [0.79, 0.77, 0.15, 0.1]]
          name_at: [[0.37, 0.09, 0.14, 0.07], [0.37, 0.16, 0.35, 0.07]]
          colors: [purple, brown]
        back: {subject: A statue of Miguel Antonio Caro, numerals: [top-left, bottom-left, bottom-right]}
        serial:
          masks: ['########', '#########', '######## *']
          replacement: ['######## *']
          regions: [[0.75, 0.15, 0.14, 0.07], [0.26, 0.9, 0.19, 0.07]]
          copies: 2
        features:
          - {id: watermark, side: front, at: [0.82, 0.52]}
        varieties:
          - {name: '1990', year: 1990, pick: '436'}
          - {name: 1992 to 1993, pick: '436A'}
          - {name: Without the word oro, pick: '440'}
        history: >-
          Rafael Núñez and Miguel Antonio Caro were the authors of the constitution of 1886, whose centenary this design
          first marked. Núñez also wrote the words of the national anthem. The last printings drop the word oro.
      - id: co-1982-10000
        value: 10000
        words: [DIEZ MIL PESOS ORO, DIEZ MIL PESOS]
        years: [1992, 1994]
        printer: colombia-contractors
        pick: '437'
        rarity: scarce
        estimates: {VF: 15, UNC: 55}
        commemorative: true
        front:
          subject: An Emberá woman
          text: [MUJER EMBERA, SANTA FE DE BOGOTA, GERENTE EJECUTIVO]
          numerals: [[0.77, 0.09, 0.18, 0.12], [0.06, 0.79, 0.31, 0.18]]
          words_at: [[0.4, 0.27, 0.18, 0.14]]
          name_at: [[0.38, 0.08, 0.19, 0.08], [0.28, 0.15, 0.35, 0.08]]
          colors: [brown]
        back: {subject: Colombian birds and a map of 1507}
        serial:
          masks: ['########', '#########', '######## *']
          replacement: ['######## *']
          regions: [[0.11, 0.1, 0.18, 0.08], [0.6, 0.84, 0.2, 0.09]]
          copies: 2
        history: >-
          Issued five hundred years after Columbus's voyage, this note shows an Emberá woman and a flock of native birds
          around the first map to use the name America. Its beauty and short life make it highly prized.
  - id: co-1995
    name: Series of 1995 to 2001
    years: [1995, 2016]
    calendar: gregorian
    tender: current
    printer: imprenta-de-billetes-colombia
    material: paper
    size: [140, 70]
    rarity: common
    front: {text: [BANCO DE LA REPÚBLICA, COLOMBIA, GERENTE GENERAL, GERENTE EJECUTIVO]}
    back: {text: [BANCO DE LA REPÚBLICA]}
    serial: {masks: ['########']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: >-
      In October 1994 thieves cut into the central bank's vault at Valledupar and took some 24 billion pesos, much of it
      in unissued notes. The bank hurried out a whole new family to replace them. Colombian artists designed it, filling
      the notes with poems and tiny details. Each printing carries an exact date, so there are hundreds of varieties to
      collect.
    types:
      - id: co-1995-1000
        value: 1000
        words: [MIL PESOS]
        years: [2001, 2016]
        size: [130, 65]
        pick: '456'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Jorge Eliécer Gaitán and a crowd
          text: [JORGE ELIÉCER GAITÁN, MIL PESOS]
          numerals: [[0.04, 0.07, 0.2, 0.17], [0.84, 0.83, 0.14, 0.12]]
          colors: [orange]
          name_at: [[0.94, 0.13, 0.03, 0.68]]
        back:
          subject: Gaitán saluting his followers
          text: [COLOMBIA, 'YO NO SOY UN HOMBRE, SOY UN PUEBLO', EL PUEBLO ES SUPERIOR A SUS DIRIGENTES]
          numerals: [[0.03, 0.05, 0.22, 0.2], bottom-right]
        serial: {masks: ['########'], regions: [[0.64, 0.06, 0.2, 0.08], [0.09, 0.74, 0.15, 0.07]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.13, 0.55]
          - {id: see-through-register, side: front, at: [0.27, 0.66]}
        varieties:
          - {name: Reduced size, pick: '456'}
          - {name: 'Large size, to 2005', pick: '450'}
        history: >-
          The murder of the Liberal leader Gaitán in 1948 set off riots that wrecked Bogotá. Look closely at the crowd:
          the artist included a figure resembling the young Fidel Castro, who was in the city that day.
      - id: co-1995-2000
        value: 2000
        words: [DOS MIL PESOS]
        years: [1996, 2014]
        size: [130, 65]
        pick: '457'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Francisco de Paula Santander
          text: [FRANCISCO DE PAULA SANTANDER]
          numerals: [[0.21, 0.07, 0.23, 0.18], [0.94, 0.58, 0.04, 0.26]]
          colors: [green, brown]
          name_at: [[0.07, 0.32, 0.03, 0.63]]
        back:
          subject: The doorway of the Bogotá mint
          text: [CASA DE MONEDA]
          numerals: [[0.05, 0.7, 0.26, 0.24], [0.91, 0.25, 0.05, 0.37]]
          words_at: [[0.37, 0.83, 0.48, 0.11]]
        serial:
          masks: ['########']
          side: back
          regions: [[0.13, 0.24, 0.17, 0.09], [0.67, 0.77, 0.21, 0.07]]
          copies: 2
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.18, 0.55]
        varieties:
          - {name: Reduced size, pick: '457'}
          - {name: 'Large size, to 2005', pick: '451'}
        history: >-
          Santander told Colombians that arms had given them independence but laws would give them freedom. The stone
          doorway of the old mint fills the back. The note was made smaller in 2006 to cut costs.
      - id: co-1995-5000
        value: 5000
        words: [CINCO MIL PESOS]
        pick: '452'
        estimates: {VF: 2, UNC: 5}
        front:
          subject: José Asunción Silva
          text: [JOSÉ ASUNCIÓN SILVA]
          numerals: [[0.02, 0.03, 0.18, 0.1], [0.58, 0.81, 0.21, 0.14]]
          name_at: [[0.26, 0.03, 0.63, 0.11]]
          colors: [green]
        back:
          subject: A woman on a moonlit avenue and an urn
          numerals: [[0.04, 0.07, 0.19, 0.12], [0.75, 0.83, 0.19, 0.12]]
          words_at: [[0.27, 0.8, 0.33, 0.08]]
        serial: {masks: ['########'], regions: [[0.78, 0.14, 0.19, 0.07], [0.3, 0.57, 0.16, 0.07]], copies: 2}
        history: >-
          The poet José Asunción Silva shot himself at thirty. The woman walking under the moon evokes his Nocturno,
          written after his sister's death, and the poem is engraved on the urn in microscopic letters.
      - id: co-1995-10000
        value: 10000
        words: [DIEZ MIL PESOS]
        pick: '453'
        estimates: {VF: 4, UNC: 9}
        front:
          subject: Policarpa Salavarrieta
          text: [POLICARPA SALAVARRIETA]
          numerals: [[0.24, 0.06, 0.04, 0.28], [0.91, 0.49, 0.05, 0.42]]
          colors: [brown, red]
          name_at: [[0.32, 0.08, 0.2, 0.07], [0.32, 0.15, 0.23, 0.07], [0.03, 0.66, 0.05, 0.28]]
        back:
          subject: The town square of Guaduas
          text: [GUADUAS]
          numerals: [[0.06, 0.08, 0.23, 0.13], [0.5, 0.79, 0.15, 0.09], [0.69, 0.08, 0.05, 0.3]]
          words_at: [[0.08, 0.2, 0.14, 0.08], [0.08, 0.27, 0.1, 0.07]]
        serial: {masks: ['########'], regions: [[0.79, 0.13, 0.15, 0.07], [0.33, 0.71, 0.19, 0.07]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.17, 0.52]
        history: >-
          Policarpa Salavarrieta, known as La Pola, spied for the patriots while working as a seamstress and was
          executed in 1817. The back shows her home town, after a watercolor by the British diplomat Edward Mark.
      - id: co-1995-20000
        value: 20000
        words: [VEINTE MIL PESOS]
        years: [1996, 2014]
        pick: '454'
        estimates: {VF: 7, UNC: 15}
        front:
          subject: Julio Garavito and the Moon
          text: [JULIO GARAVITO]
          numerals: [[0.04, 0.79, 0.28, 0.13], [0.92, 0.53, 0.05, 0.41]]
          name_at: [[0.03, 0.05, 0.63, 0.11]]
          colors: [blue]
        back:
          subject: The Earth seen from the Moon
          numerals: [[0.05, 0.06, 0.32, 0.17], [0.65, 0.77, 0.32, 0.17]]
          words_at: [[0.2, 0.82, 0.43, 0.11]]
        serial: {masks: ['########'], regions: [[0.06, 0.17, 0.19, 0.07], [0.6, 0.86, 0.15, 0.08]], copies: 2}
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the hexagon change color.}
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.12, 0.5]
        history: >-
          The astronomer Julio Garavito studied the motion of the Moon, and a crater on its far side bears his name.
          People leave blue flowers at his Bogotá grave, hoping that he will send them more of his notes.
      - id: co-1995-50000
        value: 50000
        words: [CINCUENTA MIL PESOS]
        years: [2000, 2014]
        pick: '455'
        estimates: {VF: 17, UNC: 32}
        front:
          subject: Jorge Isaacs and his heroine María
          text: [JORGE ISAACS]
          numerals: [[0.73, 0.03, 0.2, 0.14]]
          name_at: [[0.19, 0.91, 0.75, 0.06]]
          colors: [purple, green]
          is_vertical: true
        back:
          subject: A rain tree and the El Paraíso estate
          numerals: [[0.06, 0.16, 0.17, 0.11]]
          words_at: [[0.31, 0.92, 0.59, 0.04]]
          is_vertical: true
        serial: {masks: ['########'], regions: [[0.82, 0.29, 0.08, 0.21], [0.09, 0.78, 0.04, 0.16]], copies: 2}
        features:
          - {id: color-shift-ink, side: front, check: Tilt the note and watch the value change color.}
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait.
            side: front
            at: [0.5, 0.13]
        history: >-
          Jorge Isaacs wrote María, the great romantic novel of Latin America, set on his family's estate in the Cauca
          Valley. A passage from the book is printed on the back of this upright note.
  - id: co-2016
    name: New family
    years: [2014, null]
    calendar: gregorian
    tender: current
    printer: imprenta-de-billetes-colombia
    material: cotton
    rarity: common
    front:
      text: [BANCO DE LA REPÚBLICA, COLOMBIA, MIL PESOS, GERENTE GENERAL, GERENTE EJECUTIVO]
      name_at: [[0.03, 0.8, 0.3, 0.17]]
    back: {text: [BANCO DE LA REPÚBLICA, MIL PESOS]}
    serial: {masks: ['@@ ########'], regions: [[0.08, 0.16, 0.34, 0.14], [0.64, 0.81, 0.3, 0.14]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait and the value.
        side: front
        at: [0.16, 0.52]
      - {id: color-shift-thread, side: back, at: [0.37, 0.5]}
      - {id: raised-print, side: front, at: [0.76, 0.45]}
      - {id: see-through-register, side: front, at: [0.05, 0.38]}
      - {id: tactile-marks, side: front, at: [0.02, 0.86]}
    history: >-
      The family released in 2016 honors twentieth-century artists, scholars and presidents, with the country's varied
      landscapes on the backs. The three final zeros are replaced by the word mil, in preparation for a redenomination
      that Congress has never approved. Each value is five millimeters longer than the one below, and each person
      appears twice, in close-up and at full length.
    types:
      - id: co-2016-2000
        value: 2000
        numeral: '2'
        words: [DOS MIL PESOS]
        years: [2015, null]
        size: [128, 66]
        pick: '458'
        estimates: {UNC: 1.5}
        front:
          subject: The painter Débora Arango
          text: [DÉBORA ARANGO]
          numerals: [[0.02, 0.03, 0.07, 0.23]]
          colors: [blue]
        back: {subject: The Caño Cristales river, text: [CAÑO CRISTALES], numerals: [[0.02, 0.03, 0.07, 0.23]]}
        history: >-
          Débora Arango's nudes and political satires scandalized Medellín and were kept out of galleries for decades.
          Caño Cristales, on the back, turns brilliant red each year when a rare water plant blooms on its bed.
      - id: co-2016-5000
        value: 5000
        numeral: '5'
        words: [CINCO MIL PESOS]
        years: [2015, null]
        size: [133, 66]
        pick: '459'
        estimates: {UNC: 3}
        front:
          subject: The poet José Asunción Silva
          text: [JOSÉ ASUNCIÓN SILVA]
          numerals: [[0.02, 0.03, 0.07, 0.23]]
          colors: [brown]
        back: {subject: The high moorland of the páramo, text: [PÁRAMOS], numerals: [[0.02, 0.03, 0.07, 0.23]]}
        history: >-
          Silva is the only figure carried over from the previous series, this time with his poem Melancolía. The back
          shows the misty páramo, home of the spectacled bear and source of most of Colombia's drinking water.
      - id: co-2016-10000
        value: 10000
        numeral: '10'
        words: [DIEZ MIL PESOS]
        years: [2015, null]
        size: [138, 66]
        pick: '460'
        estimates: {UNC: 6}
        front:
          subject: The anthropologist Virginia Gutiérrez
          text: [VIRGINIA GUTIÉRREZ]
          numerals: [[0.02, 0.03, 0.12, 0.23]]
          colors: [red, pink]
        back: {subject: The Amazon rainforest, text: [AMAZONIA], numerals: [[0.02, 0.03, 0.12, 0.23]]}
        history: >-
          Virginia Gutiérrez de Pineda pioneered the study of the Colombian family and showed how greatly it differs
          from region to region. A canoe and river creatures on the back represent the Amazon, a third of the country.
      - id: co-2016-20000
        value: 20000
        numeral: '20'
        words: [VEINTE MIL PESOS]
        years: [2015, null]
        size: [143, 66]
        pick: '461'
        estimates: {UNC: 10}
        front:
          subject: Alfonso López Michelsen
          text: [ALFONSO LÓPEZ MICHELSEN]
          numerals: [[0.02, 0.03, 0.12, 0.23]]
          colors: [orange]
        back:
          subject: Zenú canals and a vueltiao hat
          text: [CANALES DE LA MOJANA]
          numerals: [[0.02, 0.03, 0.12, 0.23]]
        features:
          - id: rolling-ink
            side: front
            check: Tilt the note. A bright band moves across the fruit as its color changes.
            at: [0.31, 0.49]
        history: >-
          Alfonso López Michelsen, president from 1974 to 1978, helped found the vallenato music festival. The back
          shows ancient flood canals dug by the Zenú people and their woven hat, now a national symbol.
      - id: co-2016-50000
        value: 50000
        numeral: '50'
        words: [CINCUENTA MIL PESOS]
        years: [2015, null]
        size: [148, 66]
        pick: '462'
        estimates: {UNC: 23}
        front:
          subject: Gabriel García Márquez with butterflies
          text: [GABRIEL GARCÍA MÁRQUEZ]
          numerals: [[0.02, 0.03, 0.12, 0.23]]
          colors: [purple]
        back:
          subject: The Lost City of the Sierra Nevada
          text: [CIUDAD PERDIDA]
          numerals: [[0.02, 0.03, 0.12, 0.23]]
        features:
          - id: rolling-ink
            side: front
            check: Tilt the note. A bright band moves across the hummingbird as its color changes.
            at: [0.31, 0.49]
        history: >-
          The Nobel laureate stands among the butterflies of One Hundred Years of Solitude, and lines from his Stockholm
          speech are on the back. Readers around the world buy this note as a literary souvenir.
      - id: co-2016-100000
        value: 100000
        numeral: '100'
        words: [CIEN MIL PESOS]
        size: [153, 66]
        pick: '463'
        estimates: {UNC: 44}
        front:
          subject: Carlos Lleras Restrepo
          text: [CARLOS LLERAS RESTREPO]
          numerals: [[0.02, 0.03, 0.17, 0.23]]
          colors: [green]
        back: {subject: Wax palms in the Cocora Valley, text: [VALLE DE COCORA], numerals: [[0.02, 0.03, 0.17, 0.23]]}
        features:
          - id: rolling-ink
            side: front
            check: Tilt the note. A bright band moves across the flower as its color changes.
            at: [0.31, 0.49]
        history: >-
          Carlos Lleras Restrepo, president in the late 1960s, was an economist who pressed for land reform. The wax
          palms of Cocora are the tallest palms in the world and Colombia's national tree.
  - id: co-1929
    name: American Bank Note Company series
    years: [1929, 1967]
    calendar: gregorian
    tender: exchangeable
    printer: american-bank-note
    material: paper
    size: [140, 70]
    rarity: common
    front:
      text:
        - EL BANCO DE LA REPUBLICA
        - PAGARA AL PORTADOR
        - BOGOTA, COLOMBIA
        - SERIE
        - AMERICAN BANK NOTE COMPANY
        - GERENTE
      name_at: [[0.2, 0.05, 0.7, 0.17]]
    back: {subject: The head of Liberty, text: [BANCO DE LA REPUBLICA, BOGOTA COLOMBIA, AMERICAN BANK NOTE COMPANY]}
    serial: {masks: ['########', '#######']}
    features:
      - {id: raised-print, side: front}
      - {id: engraving, side: front}
      - {id: guilloche, side: back}
    history: >-
      Colombia founded its central bank in 1923 on the advice of the American economist Edwin Kemmerer, and ordered its
      notes from New York for decades. They are payable in pesos oro, although conversion into gold stopped in 1931.
      Most carry a patriotic anniversary as their date, and the back shows the head of Liberty from the bank's seal.
    types:
      - id: co-1929-1
        value: 1
        words: [UN PESO ORO]
        years: [1929, 1954]
        pick: '380'
        estimates: {F: 4, XF: 15, UNC: 40}
        front:
          subject: 'Francisco de Paula Santander, an allegorical figure and a bust of Simón Bolívar'
          text: [SECRETARIO]
          numerals:
            - [0.49, 0.32, 0.1, 0.32]
            - [0.07, 0.06, 0.05, 0.12]
            - [0.92, 0.06, 0.05, 0.14]
            - [0.07, 0.8, 0.05, 0.12]
            - [0.92, 0.79, 0.05, 0.14]
          words_at: [[0.42, 0.46, 0.27, 0.09]]
          name_at: [[0.34, 0.1, 0.57, 0.12]]
          colors: [blue, orange]
        back: {numerals: [top-left, top-right, bottom-left, bottom-right, left, right], colors: [blue]}
        serial:
          masks: ['########', '#######']
          regions: [[0.74, 0.2, 0.18, 0.09], [0.32, 0.78, 0.18, 0.09]]
          copies: 2
        history: >-
          Santander, who organized the republic, shares the note with Bolívar, who won its independence. The design
          lasted a quarter of a century. Dates from the 1950s are easy to find, while those of 1929 bring more.
      - id: co-1929-2
        value: 2
        words: [DOS PESOS ORO]
        years: [1942, 1955]
        pick: '390'
        estimates: {F: 6, XF: 20, UNC: 55}
        front:
          subject: Camilo Torres
          numerals: [top-left, top-right, bottom-left, bottom-right, [0.16, 0.36, 0.13, 0.27], [0.71, 0.36, 0.13, 0.27]]
          colors: [olive, pink]
        back: {numerals: [top-left, top-right, bottom-left, bottom-right, left, right], colors: [purple]}
        history: >-
          Camilo Torres was the lawyer whose Memorial of Grievances argued in 1809 that Americans deserved equality with
          Spaniards. Royalists executed him in 1816. The two was printed less often than the one, and crisp examples are
          sought.
      - id: co-1929-10
        value: 10
        words: [DIEZ PESOS ORO]
        years: [1941, 1963]
        pick: '389'
        estimates: {F: 8, XF: 30, UNC: 90}
        front:
          subject: Antonio Nariño
          numerals: [top-left, top-right, bottom-left, bottom-right, center]
          colors: [black, orange]
        back: {numerals: [top-left, top-right, bottom-left, bottom-right, left, right], colors: [green]}
        history: >-
          Antonio Nariño translated the French Declaration of the Rights of Man and printed it in Bogotá, which cost him
          years in Spanish prisons. Collectors look for the wartime dates with their bright underprint still fresh.
      - id: co-1929-20
        value: 20
        words: [VEINTE PESOS ORO]
        years: [1943, 1963]
        pick: '392'
        estimates: {F: 6, XF: 25, UNC: 70}
        front: {subject: Francisco José de Caldas and Simón Bolívar, colors: [purple]}
        history: >-
          Caldas, an astronomer and naturalist, was shot by the Spanish army in 1816. He has been tied to the value of
          twenty pesos ever since, and kept it on the series that followed this one.
      - id: co-1929-50
        value: 50
        words: [CINCUENTA PESOS ORO]
        years: [1944, 1967]
        pick: '402'
        estimates: {F: 7, XF: 28, UNC: 80}
        front: {subject: Antonio José de Sucre}
        history: >-
          Sucre, Bolívar's ablest general, won the decisive battle of Ayacucho in 1824 and was murdered in southern
          Colombia six years later. The dates of the 1960s are the ones most often found.
      - id: co-1929-100
        value: 100
        words: [CIEN PESOS ORO]
        years: [1958, 1967]
        pick: '403'
        estimates: {F: 7, XF: 28, UNC: 80}
        front: {subject: Francisco de Paula Santander, colors: [gray]}
        history: >-
          Santander governed while Bolívar was away at war, and is remembered as the man of laws. A hundred pesos was a
          large sum when this note was current, so few were kept unused.
