id: mx-banco-de-mexico
name: Banco de México
country: Mexico
country_code: MX
region: Americas
years: [1925, null]
widely_held: true
printed_names: [BANCO DE MÉXICO, EL BANCO DE MEXICO S.A.]
languages: [es]
currencies:
  mxn: {code: MXN, unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
  mxp: {code: MXP, unit: Peso, plural: Pesos, printed: [PESO, PESOS], successor: {code: MXN, units: 1000}}
  mxn-nuevo: {code: MXN, unit: Nuevo Peso, plural: Nuevos Pesos, printed: [NUEVOS PESOS]}
history: >-
  Founded in 1925 to restore trust in paper money after the Revolution, Mexico's central bank bought its notes from New
  York until it opened its own works in 1969. Three zeros were removed from the peso in 1993.
series:
  - id: mx-1925
    name: First series
    years: [1925, 1934]
    currency: mxp
    calendar: gregorian
    tender: exchangeable
    printer: american-bank-note
    material: paper
    size: [180, 83]
    rarity: scarce
    front: {text: [BANCO DE MEXICO, AMERICAN BANK NOTE COMPANY, SERIE]}
    back: {subject: The Independence Column, text: [BANCO DE MEXICO, AMERICAN BANK NOTE COMPANY]}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The Banco de México opened on 1 September 1925, when people still remembered the worthless paper of the
      Revolution. Nobody was obliged to accept its first notes, and the bank promised gold for them in order to win
      trust. They were engraved in New York with allegories in place of national heroes. Collectors call them los
      anchos, the wide ones, because the notes that followed in 1936 were much smaller.
    types:
      - id: mx-1925-5
        value: 5
        words: [CINCO PESOS]
        pick: '21'
        estimates: {F: 20, XF: 90}
        front: {subject: 'A young woman in jewelry, known as La Gitana'}
        history: >-
          The portrait known as the Gypsy made its first appearance here and stayed on the five until 1970. The wide
          format tells this note from its common successor.
      - id: mx-1925-10
        value: 10
        words: [DIEZ PESOS]
        pick: '22'
        estimates: {F: 25, XF: 120}
        front: {subject: Two winged figures holding the book of the law}
        history: >-
          Two winged figures hold up the law, a message of order after a decade of civil war. The design was briefly
          reused on the smaller ten of 1936.
      - id: mx-1925-20
        value: 20
        words: [VEINTE PESOS]
        pick: '23'
        estimates: {F: 60, XF: 280}
        front: {subject: A steamship and a locomotive at a dock}
        history: >-
          A freighter and a train meet at the quayside in a picture of reviving trade. Twenty pesos was a large sum, so
          few people could afford to keep one.
      - id: mx-1925-50
        value: 50
        words: [CINCUENTA PESOS]
        pick: '24'
        estimates: {F: 100, XF: 450}
        front: {subject: A seated allegory of Navigation}
        history: >-
          Navigation is a seated woman with a sailing ship and a rudder. The note has neither a watermark nor a thread,
          and relied on its engraving to defeat forgers.
      - id: mx-1925-100
        value: 100
        words: [CIEN PESOS]
        pick: '25'
        estimates: {F: 120, XF: 550}
        front: {subject: An allegory of maritime commerce}
        history: >-
          The hundred served banks and merchants far more than shoppers. Most were handed in when the smaller notes
          arrived, and survivors are usually well worn.
  - id: mx-1936
    name: Transitional series
    years: [1936, 1942]
    currency: mxp
    calendar: gregorian
    tender: exchangeable
    printer: american-bank-note
    material: paper
    size: [157, 67]
    rarity: scarce
    front: {text: [BANCO DE MEXICO, AMERICAN BANK NOTE COMPANY, SERIE]}
    back: {text: [BANCO DE MEXICO, AMERICAN BANK NOTE COMPANY]}
    features:
      - {id: engraving}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      A rise in the price of silver drove Mexico's coins out of circulation in 1935, and paper money became part of
      daily life. The bank ordered smaller notes from its printer in New York, and replaced the allegories of the fifty
      and the hundred with figures from national history. Both designs gave way to new portraits within a few years, so
      they are much scarcer than their successors.
    types:
      - id: mx-1936-50
        value: 50
        words: [CINCUENTA PESOS]
        estimates: {F: 90, XF: 400}
        front: {subject: Ignacio Zaragoza}
        history: >-
          General Ignacio Zaragoza defeated the French at Puebla on 5 May 1862. He returned to Mexican money in the
          1990s, on the note of five hundred pesos.
      - id: mx-1936-100
        value: 100
        words: [CIEN PESOS]
        estimates: {F: 90, XF: 400}
        front: {subject: Francisco I. Madero}
        history: >-
          Francisco Madero began the Revolution in 1910 and was murdered as president three years later. Miguel Hidalgo
          took his place on the hundred in 1945.
  - id: mx-abnc
    name: American Bank Note issues
    currency: mxp
    years: [1936, 1978]
    calendar: gregorian
    tender: exchangeable
    printer: american-bank-note
    material: paper
    size: [157, 67]
    rarity: common
    front:
      text: [EL BANCO DE MEXICO S.A., A LA VISTA AL PORTADOR, CONSEJERO, CAJERO, AMERICAN BANK NOTE COMPANY, SERIE]
      numerals: [top-left, top-right, bottom-left, bottom-right, [0.18, 0.34, 0.14, 0.28], [0.68, 0.34, 0.14, 0.28]]
      name_at: [[0.2, 0.04, 0.6, 0.16]]
    back: {text: [BANCO DE MEXICO, AMERICAN BANK NOTE COMPANY], numerals: [left, right]}
    serial: {masks: ['@ ######', '@ #######']}
    features:
      - {id: raised-print}
      - {id: engraving, side: front}
      - {id: planchettes}
      - {id: guilloche}
    history: >-
      For four decades Mexico's notes were engraved in New York, in the same shape as the dollar. They span the years of
      steady growth known as the Mexican miracle, when the peso held at 12.50 to the dollar from 1954 until 1976. Each
      batch has its own date and series letters, giving collectors hundreds of inexpensive combinations to pursue.
    types:
      - id: mx-abnc-1
        value: 1
        words: [UN PESO]
        years: [1936, 1970]
        pick: '59'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The Aztec Sun Stone
          text: [UN PESO, 'MEXICO, D.F.']
          numerals:
            - [0.05, 0.15, 0.05, 0.13]
            - [0.91, 0.15, 0.05, 0.13]
            - [0.05, 0.72, 0.05, 0.13]
            - [0.91, 0.72, 0.05, 0.13]
            - [0.2, 0.36, 0.09, 0.28]
            - [0.71, 0.36, 0.09, 0.28]
          words_at: [[0.13, 0.45, 0.22, 0.09], [0.65, 0.45, 0.22, 0.09]]
          name_at: [[0.24, 0.05, 0.52, 0.11]]
          colors: [black, gray]
        back:
          subject: The Independence Column
          numerals: [[0.17, 0.33, 0.1, 0.33], [0.73, 0.33, 0.1, 0.33]]
          name_at: [[0.25, 0.06, 0.5, 0.12]]
          colors: [red]
        serial: {masks: ['@ ######', '@ #######'], regions: [[0.14, 0.2, 0.17, 0.1], [0.69, 0.2, 0.17, 0.1]], copies: 2}
        features:
          - {id: engraving, side: front, at: [0.5, 0.48]}
        history: >-
          The Aztec Sun Stone, dug up in Mexico City's main square in 1790, fills the front. Tourists carried this note
          home by the million, making it perhaps the most familiar of all old Mexican notes.
      - id: mx-abnc-5
        value: 5
        words: [CINCO PESOS]
        years: [1937, 1970]
        pick: '60'
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: 'A young woman in jewelry, known as La Gitana', colors: [black, gray]}
        back: {subject: The Independence Column}
        history: >-
          The jeweled woman is popularly called the Gypsy. Legend makes her a finance minister's mistress, but the
          printer's records show a stock portrait of an Algerian girl, engraved years before the bank existed.
      - id: mx-abnc-10
        value: 10
        words: [DIEZ PESOS]
        years: [1937, 1967]
        pick: '58'
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: A woman in a Tehuana headdress, colors: [black, gray]}
        back: {subject: A view of Guanajuato, colors: [brown]}
        history: >-
          María Estela Ruiz Velázquez won a regional costume contest and appeared on the ten for thirty years in the
          lace headdress of Tehuantepec. The back shows the silver city of Guanajuato.
      - id: mx-abnc-20
        value: 20
        words: [VEINTE PESOS]
        years: [1937, 1970]
        pick: '54'
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: Josefa Ortiz de Domínguez, colors: [black, gray]}
        back: {subject: The courtyard of the federal palace in Querétaro, colors: [olive, green]}
        history: >-
          Josefa Ortiz de Domínguez, wife of Querétaro's magistrate, warned the conspirators of 1810 that they had been
          betrayed. The back shows the richly carved cloister of a former Augustinian monastery in her city.
      - id: mx-abnc-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [1941, 1972]
        pick: '49'
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: Ignacio Allende, colors: [blue]}
        back: {subject: The Independence Column}
        history: >-
          Ignacio Allende was a captain in the Spanish colonial cavalry who joined Hidalgo's revolt and was shot in
          1811. His remains lie in the Independence Column, which appears on the back of this blue note.
      - id: mx-abnc-100
        value: 100
        words: [CIEN PESOS]
        years: [1945, 1973]
        pick: '61'
        estimates: {F: 2, XF: 6, UNC: 14}
        front: {subject: Miguel Hidalgo, colors: [brown]}
        back: {subject: A coin with the national arms}
        history: >-
          Miguel Hidalgo, the parish priest whose call to arms began the war of independence, appears on the brown
          hundred. The printings of the early 1970s are plentiful, while those of the 1940s are much harder to find.
      - id: mx-abnc-500
        value: 500
        words: [QUINIENTOS PESOS]
        years: [1936, 1978]
        pick: '51'
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: José María Morelos, colors: [black, gray]}
        back: {subject: The Palace of Mining in Mexico City, colors: [green]}
        history: >-
          Morelos, the priest who led the independence war after Hidalgo, faces the neoclassical school of mines
          designed by Manuel Tolsá. The dates of the 1970s are the ones usually found uncirculated.
      - id: mx-abnc-1000
        value: 1000
        words: [MIL PESOS]
        years: [1936, 1977]
        pick: '52'
        estimates: {F: 4, XF: 10, UNC: 25}
        front: {subject: Cuauhtémoc, colors: [black, gray]}
        back: {subject: The pyramid of El Castillo at Chichén Itzá, colors: [brown]}
        history: >-
          Cuauhtémoc, the last Aztec ruler, is paired with the great Maya pyramid at Chichén Itzá. Once worth eighty
          dollars, the thousand is now a favorite for the quality of its engraving.
      - id: mx-abnc-10000
        value: 10000
        words: [DIEZ MIL PESOS]
        years: [1943, 1978]
        pick: '72'
        rarity: scarce
        estimates: {F: 15, XF: 45, UNC: 110}
        front: {subject: Matías Romero, colors: [purple, black]}
        back: {subject: The National Palace, colors: [green]}
        history: >-
          Matías Romero was Juárez's envoy in Washington and three times finance minister. The early printings were
          worth a small fortune and are rare, so nearly every surviving note is dated 1978.
  - id: mx-aa
    name: Family AA
    currency: mxp
    years: [1969, 1985]
    calendar: gregorian
    tender: exchangeable
    printer: banco-de-mexico
    material: paper
    size: [157, 67]
    rarity: common
    front: {text: [BANCO DE MEXICO, CONSEJERO, CAJERO, SERIE]}
    back: {text: [BANCO DE MEXICO]}
    serial: {masks: ['@ #######', '@ ######', '@@ ######']}
    features:
      - {id: raised-print, side: front}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      These were the first notes made in the Banco de México's own factory, which opened in 1969. They pair national
      heroes with colonial towns and pre-Hispanic sculpture. The peso was devalued in 1976 and collapsed in the debt
      crisis of 1982, so the low values soon became worthless and whole packs survived unused. The bank still redeems
      them at a thousand to one.
    types:
      - id: mx-aa-5
        value: 5
        words: [CINCO PESOS]
        years: [1969, 1972]
        pick: '62'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {subject: Josefa Ortiz de Domínguez, colors: [black, gray, yellow]}
        back: {subject: The aqueduct of Querétaro}
        history: >-
          Known as La Corregidora, Josefa Ortiz got word to the independence plotters even though her husband had locked
          her in her room. Querétaro's eighteenth-century aqueduct crosses the back of Mexico's last five-peso note.
      - id: mx-aa-10
        value: 10
        words: [DIEZ PESOS]
        years: [1969, 1977]
        pick: '63'
        estimates: {VF: 0.5, UNC: 2}
        front: {subject: Miguel Hidalgo and the bell of Dolores, colors: [green, black]}
        back: {subject: The parish church of Dolores}
        history: >-
          The first note from the new factory shows Hidalgo with the bell that he rang in Dolores on 16 September 1810.
          The president still rings that bell from the National Palace every Independence Day eve.
      - id: mx-aa-20
        value: 20
        words: [VEINTE PESOS]
        years: [1972, 1977]
        pick: '64'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {subject: José María Morelos, colors: [red, black]}
        back: {subject: The Temple of Quetzalcóatl at Teotihuacan}
        history: >-
          José María Morelos, in his usual headscarf, led the independence war after Hidalgo's execution. Feathered
          serpent heads from the temple at Teotihuacan decorate the back of this popular and inexpensive red note.
      - id: mx-aa-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [1973, 1981]
        pick: '65'
        estimates: {VF: 0.7, UNC: 3}
        front: {subject: Benito Juárez and the National Palace, colors: [blue]}
        back: {subject: A Zapotec urn and the temple at Mitla}
        varieties:
          - {name: 1973 to 1978, pick: '65'}
          - {name: 1978 and 1979, pick: '67'}
          - {name: '1981', pick: '73'}
        history: >-
          Benito Juárez, the Zapotec lawyer who became president and outlasted the French invasion, is matched with art
          from his native Oaxaca. A funerary urn stands before the stone mosaics of Mitla.
      - id: mx-aa-100
        value: 100
        words: [CIEN PESOS]
        years: [1974, 1982]
        pick: '66'
        estimates: {VF: 0.7, UNC: 3}
        front: {subject: Venustiano Carranza and Orozco's mural The Trench, colors: [purple]}
        back: {subject: A Chac Mool figure}
        varieties:
          - {name: 1974 to 1978, pick: '66'}
          - {name: 1978 and 1979, pick: '68'}
          - {name: 1981 and 1982, pick: '74'}
        history: >-
          Venustiano Carranza called the congress that wrote the constitution of 1917. Behind him is a revolutionary
          mural by José Clemente Orozco, and the back shows a reclining Chac Mool holding its offering bowl.
      - id: mx-aa-500
        value: 500
        words: [QUINIENTOS PESOS]
        years: [1979, 1984]
        pick: '69'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Francisco I. Madero, colors: [green, black]}
        back: {subject: The Aztec Sun Stone}
        varieties:
          - {name: '1979', pick: '69'}
          - {name: 1981 and 1982, pick: '75'}
          - {name: 1983 and 1984, pick: '79'}
        history: >-
          Francisco Madero's challenge to the dictator Porfirio Díaz set off the Revolution in 1910. The Sun Stone on
          the back is printed in several colors, which makes this one of the most admired notes of the family.
      - id: mx-aa-1000
        value: 1000
        words: [MIL PESOS]
        years: [1978, 1985]
        pick: '70'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Sor Juana Inés de la Cruz, text: [JUANA DE ASBAJE], colors: [brown, olive]}
        back: {subject: 'Santo Domingo square, Mexico City'}
        varieties:
          - {name: 1978 and 1979, pick: '70', estimates: {VF: 3, UNC: 14}}
          - {name: 1981 and 1982, pick: '76'}
          - {name: 1983 and 1984, pick: '80'}
          - {name: '1985', pick: '85'}
        history: >-
          The seventeenth-century nun and poet Sor Juana is captioned with her birth name, Juana de Asbaje. This was her
          first appearance on Mexican money, and she has returned on several later families of notes.
  - id: mx-a
    name: Family A
    currency: mxp
    years: [1980, 1991]
    calendar: gregorian
    tender: exchangeable
    printer: banco-de-mexico
    material: paper
    size: [157, 67]
    rarity: common
    front: {text: [BANCO DE MEXICO, CAJERO, SERIE, CONSEJERO]}
    back: {text: [BANCO DE MEXICO]}
    serial: {masks: ['@ #######', '@ ######', '@@ ######']}
    features:
      - {id: raised-print, side: front}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      Mexico's lost decade began when oil prices fell and the government suspended debt payments in 1982. Inflation
      peaked near 160 percent in 1987, and the largest note climbed to 100,000 pesos. People who find these high values
      often hope for a windfall, but the reform of 1993 divided them by a thousand, and collectors usually pay more than
      the bank will.
    types:
      - id: mx-a-2000
        value: 2000
        words: [DOS MIL PESOS]
        years: [1983, 1989]
        pick: '86'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Justo Sierra and the university library, text: [JUSTO SIERRA], colors: [green, black]}
        back: {subject: The courtyard of the old university}
        history: >-
          Justo Sierra refounded the national university in 1910. Beside him stands its modern central library, wrapped
          in Juan O'Gorman's stone mosaics, while the back looks into the courtyard of the nineteenth-century
          institution.
      - id: mx-a-5000
        value: 5000
        words: [CINCO MIL PESOS]
        years: [1980, 1989]
        pick: '88'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: The cadets known as the Niños Héroes, text: [NIÑOS HEROES], colors: [purple, red, blue]}
        back: {subject: Chapultepec Castle}
        history: >-
          Six military cadets died defending Chapultepec Castle against United States troops in September 1847. Their
          group portrait is unusual on a banknote, and the earliest dates, from 1980 and 1981, are the better ones.
      - id: mx-a-10000
        value: 10000
        words: [DIEZ MIL PESOS]
        years: [1981, 1991]
        pick: '90'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Lázaro Cárdenas and an oil refinery, text: [LAZARO CARDENAS], colors: [green, blue]}
        back: {subject: The Coyolxauhqui stone}
        history: >-
          President Lázaro Cárdenas nationalized the oil industry in 1938. The carved disc of the moon goddess
          Coyolxauhqui was found by electrical workers in 1978, leading to the excavation of the Aztecs' Great Temple.
      - id: mx-a-20000
        value: 20000
        words: [VEINTE MIL PESOS]
        years: [1985, 1989]
        pick: '92'
        estimates: {VF: 5, UNC: 22}
        front: {subject: Andrés Quintana Roo and Tulum, text: [QUINTANA ROO], colors: [blue]}
        back: {subject: Maya art from Bonampak and Yaxchilán}
        history: >-
          Andrés Quintana Roo, a lawyer of the independence movement, gave his name to the Caribbean state where Tulum
          stands. Maya murals and a carved lintel fill the back.
      - id: mx-a-50000
        value: 50000
        words: [CINCUENTA MIL PESOS]
        years: [1986, 1990]
        pick: '93'
        estimates: {VF: 10, UNC: 50}
        front: {subject: Cuauhtémoc, text: [CUAUHTEMOC], colors: [purple, pink]}
        back: {subject: An Aztec warrior and a Spanish knight in combat}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the head of Cuauhtémoc.}
          - {id: security-thread}
        history: >-
          The back reproduces Jorge González Camarena's painting The Fusion of Two Cultures, in which an eagle warrior
          and a conquistador run each other through. Most were exchanged after 1993, so crisp ones are in demand.
      - id: mx-a-100000
        value: 100000
        words: [CIEN MIL PESOS]
        years: [1988, 1991]
        pick: '94'
        rarity: scarce
        estimates: {VF: 18, UNC: 80}
        front:
          subject: Plutarco Elías Calles and the Banco de México
          text: [PLUTARCO ELIAS CALLES]
          colors: [gray, black, red]
        back: {subject: A deer and desert cactus}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Calles.}
          - {id: security-thread}
        history: >-
          Mexico's highest denomination honors the president who founded the central bank, with a deer from his native
          Sonora. It was still worth over thirty dollars when it was replaced, so few people kept one.
  - id: mx-c
    name: Family C, nuevos pesos
    currency: mxn-nuevo
    years: [1992, 1992]
    calendar: gregorian
    tender: current
    printer: banco-de-mexico
    material: paper
    rarity: common
    front:
      text:
        - BANCO DE MEXICO
        - NUEVOS PESOS
        - 10 DIC 1992
        - PAGARA A LA VISTA AL PORTADOR
        - SERIE
        - JUNTA DE GOBIERNO
        - CAJERO PRINCIPAL
      name_at: [[0.02, 0.07, 0.54, 0.14]]
    back: {text: [BANCO DE MEXICO], name_at: [[0.03, 0.1, 0.23, 0.2]]}
    serial: {masks: ['@ #######'], regions: [[0.03, 0.18, 0.25, 0.13], bottom-right], copies: 2}
    features:
      - {id: raised-print, side: front, at: [0.68, 0.5]}
      - {id: security-thread}
      - {id: microprint}
      - {id: see-through-register}
    history: >-
      On 1 January 1993 a thousand old pesos became one nuevo peso. After a stopgap issue that reused the old designs,
      this fresh family appeared in 1994, just before the devaluation known as the Tequila Crisis. All its notes bear
      the date 10 December 1992. The word nuevos was soon dropped, which makes them scarcer than their nearly identical
      successors.
    types:
      - id: mx-c-10
        value: 10
        words: [DIEZ NUEVOS PESOS]
        size: [129, 66]
        pick: '99'
        estimates: {VF: 3, UNC: 10}
        front:
          subject: Emiliano Zapata and hands holding corn
          text: [EMILIANO ZAPATA]
          numerals: [[0.02, 0.73, 0.1, 0.21]]
          colors: [green]
          name_at: [[0.02, 0.07, 0.51, 0.12]]
        back: {subject: Zapata's statue at Cuautla, numerals: [[0.84, 0.08, 0.14, 0.23]]}
        serial: {masks: ['@ #######'], regions: [[0.04, 0.21, 0.23, 0.08]], copies: 1}
        history: >-
          Emiliano Zapata led the peasants of Morelos in their fight for land during the Revolution. Hands cradle ears
          of corn beside his portrait, and his equestrian statue stands before farmland on the back.
      - id: mx-c-20
        value: 20
        words: [VEINTE NUEVOS PESOS]
        size: [129, 66]
        pick: '100'
        estimates: {VF: 4, UNC: 15}
        front:
          subject: Benito Juárez and the republican eagle
          text: [BENITO JUAREZ]
          numerals: [[0.02, 0.74, 0.12, 0.2]]
          colors: [blue]
          name_at: [[0.02, 0.09, 0.51, 0.11]]
        back: {subject: The Juárez Hemicycle, numerals: [[0.84, 0.08, 0.14, 0.23]]}
        serial: {masks: ['@ #######'], regions: [[0.05, 0.22, 0.21, 0.06]], copies: 1}
        history: >-
          This note established Juárez and the color blue on the twenty, a pairing that lasted more than a quarter of a
          century. The marble Hemicycle on the back was raised in Mexico City's Alameda in 1910.
      - id: mx-c-50
        value: 50
        words: [CINCUENTA NUEVOS PESOS]
        size: [129, 66]
        pick: '101'
        estimates: {VF: 8, UNC: 30}
        front:
          subject: José María Morelos and crossed cannons
          text: [JOSE MARIA MORELOS]
          numerals: [[0.03, 0.74, 0.12, 0.2]]
          colors: [pink, purple, red]
          name_at: [[0.03, 0.08, 0.51, 0.11]]
        back: {subject: Fishermen on Lake Pátzcuaro, numerals: [[0.84, 0.08, 0.14, 0.23]]}
        serial: {masks: ['@ #######'], regions: [[0.04, 0.2, 0.24, 0.07]], copies: 1}
        history: >-
          Morelos appears with the banner and cannons of his insurgent army. The back visits his home state of
          Michoacán, where fishermen on Lake Pátzcuaro dip their butterfly nets beside monarchs and a dance mask.
      - id: mx-c-100
        value: 100
        words: [CIEN NUEVOS PESOS]
        size: [155, 66]
        pick: '102'
        estimates: {VF: 14, UNC: 50}
        front:
          subject: Nezahualcóyotl
          text: [NEZAHUALCOYOTL]
          numerals: [[0.01, 0.78, 0.15, 0.21]]
          colors: [red, brown]
          name_at: [[0.02, 0.06, 0.45, 0.1]]
        back: {subject: A statue of Xochipilli}
        serial: {masks: ['@ #######'], regions: [[0.05, 0.23, 0.19, 0.07], [0.87, 0.69, 0.13, 0.08]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the head of Nezahualcóyotl.}
        history: >-
          Nezahualcóyotl ruled Texcoco in the fifteenth century and is remembered as a poet and engineer. Xochipilli,
          god of flowers and song, sits on the back. Few were saved, since the note was worth some thirty dollars.
      - id: mx-c-200
        value: 200
        words: [DOSCIENTOS NUEVOS PESOS]
        size: [155, 66]
        pick: '103'
        rarity: scarce
        estimates: {VF: 28, UNC: 90}
        front:
          subject: Sor Juana Inés de la Cruz with her books
          text: [JUANA DE ASBAJE]
          numerals: [[0.03, 0.73, 0.15, 0.19]]
          colors: [green, olive]
          name_at: [[0.03, 0.08, 0.43, 0.11]]
        back: {subject: The church of San Jerónimo}
        serial: {masks: ['@ #######'], regions: [[0.05, 0.22, 0.16, 0.07], [0.84, 0.7, 0.13, 0.08]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Sor Juana.}
        history: >-
          Two hundred nuevos pesos was twice the largest old note, and brought the poet nun Sor Juana back to the
          currency. It was too much money to set aside in a crisis, so few were kept.
      - id: mx-c-500
        value: 500
        words: [QUINIENTOS NUEVOS PESOS]
        size: [155, 66]
        pick: '104'
        rarity: scarce
        estimates: {VF: 65, UNC: 200}
        front:
          subject: Ignacio Zaragoza and the Battle of Puebla
          text: [IGNACIO ZARAGOZA]
          numerals: [[0.03, 0.73, 0.15, 0.19]]
          colors: [brown, red]
          name_at: [[0.03, 0.08, 0.43, 0.11]]
        back: {subject: Puebla Cathedral}
        serial: {masks: ['@ #######'], regions: [[0.05, 0.22, 0.16, 0.07], [0.84, 0.7, 0.13, 0.08]], copies: 2}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Zaragoza.}
        history: >-
          Ignacio Zaragoza, victor of the Cinco de Mayo, was born in what is now Texas. His note was worth about 150
          dollars before the devaluation of December 1994 and is the key to the family.
  - id: mx-b
    name: Family B, nuevos pesos
    currency: mxn-nuevo
    years: [1992, 1992]
    calendar: gregorian
    tender: current
    printer: banco-de-mexico
    material: paper
    size: [157, 67]
    rarity: common
    front: {text: [BANCO DE MEXICO, NUEVOS PESOS, 31 JUL 1992, CAJERO, SERIE]}
    back: {text: [BANCO DE MEXICO]}
    serial: {masks: ['@ #######']}
    features:
      - {id: raised-print, side: front}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      To ease the removal of three zeros in January 1993, the bank first reissued its four highest notes with the same
      portraits and colors, changing only the value. Old and new circulated side by side while shops displayed both
      prices. This transitional family has a single date and was replaced within two years, so it is scarcer than the
      old pesos that it copies.
    types:
      - id: mx-b-10
        value: 10
        words: [DIEZ NUEVOS PESOS]
        pick: '95'
        estimates: {VF: 3, UNC: 12}
        front: {subject: Lázaro Cárdenas and an oil refinery, text: [LAZARO CARDENAS], colors: [green, blue]}
        back: {subject: The Coyolxauhqui stone}
        history: >-
          The 10,000 pesos became ten. Lázaro Cárdenas, who gave land to peasants and refuge to Spanish Republicans,
          remains the most admired of Mexico's modern presidents, and this was his last appearance on a note.
      - id: mx-b-20
        value: 20
        words: [VEINTE NUEVOS PESOS]
        pick: '96'
        estimates: {VF: 6, UNC: 25}
        front: {subject: Andrés Quintana Roo and Tulum, text: [QUINTANA ROO], colors: [blue]}
        back: {subject: Maya art from Bonampak and Yaxchilán}
        history: >-
          Quintana Roo presided over the congress that declared independence in 1813, and his wife Leona Vicario
          financed the rebels. The clifftop temple of Tulum stands beside him, as it did on the 20,000 pesos.
      - id: mx-b-50
        value: 50
        words: [CINCUENTA NUEVOS PESOS]
        pick: '97'
        estimates: {VF: 8, UNC: 35}
        front: {subject: Cuauhtémoc, text: [CUAUHTEMOC], colors: [purple, pink]}
        back: {subject: An Aztec warrior and a Spanish knight in combat}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the head of Cuauhtémoc.}
          - {id: security-thread}
        history: >-
          Cuauhtémoc, the last Aztec ruler, kept his place when the fifty thousand lost three zeros. Printed with a
          single date and replaced within two years, the note is much scarcer than the one that it copies.
      - id: mx-b-100
        value: 100
        words: [CIEN NUEVOS PESOS]
        pick: '98'
        estimates: {VF: 15, UNC: 60}
        front:
          subject: Plutarco Elías Calles and the Banco de México
          text: [PLUTARCO ELIAS CALLES]
          colors: [gray, black, red]
        back: {subject: A deer and desert cactus}
        features:
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Calles.}
          - {id: security-thread}
        history: >-
          Plutarco Elías Calles founded the Bank of Mexico in 1925. His note was the top value of the transition, too
          much money for most people to put aside, and is the hardest of the four to find.
  - id: mx-d
    name: Families D and D1
    years: [1994, 2009]
    calendar: gregorian
    tender: current
    printer: banco-de-mexico
    material: paper
    rarity: common
    front: {text: [BANCO DE MEXICO, JUNTA DE GOBIERNO, CAJERO PRINCIPAL, SERIE], name_at: [[0.02, 0.07, 0.54, 0.14]]}
    back: {text: [BANCO DE MEXICO], name_at: [[0.03, 0.1, 0.23, 0.2]]}
    serial: {masks: ['@ #######'], regions: [[0.03, 0.18, 0.25, 0.13], bottom-right], copies: 2}
    features:
      - {id: raised-print, side: front, at: [0.68, 0.5]}
      - {id: microprint}
      - {id: see-through-register}
    history: >-
      When the currency went back to being called simply the peso, the bank kept the designs of the nuevos pesos and
      changed the wording. From 2001 the higher values gained iridescent bands and color-shifting numerals, and in 2002
      the twenty became Mexico's first polymer note. Examples dated 25 August 2000 carry a line marking the bank's
      seventy-fifth anniversary and are collected separately.
    types:
      - id: mx-d-10
        value: 10
        words: [DIEZ PESOS]
        years: [1994, 1996]
        size: [129, 66]
        pick: '105'
        estimates: {VF: 2, UNC: 7}
        front:
          subject: Emiliano Zapata and hands holding corn
          text: [EMILIANO ZAPATA]
          numerals: [[0.02, 0.73, 0.1, 0.21]]
          colors: [green]
          name_at: [[0.02, 0.07, 0.51, 0.12]]
        back: {subject: Zapata's statue at Cuautla, numerals: [[0.84, 0.08, 0.14, 0.23]]}
        serial: {masks: ['@ #######'], regions: [[0.04, 0.21, 0.23, 0.08]], copies: 1}
        features:
          - {id: security-thread}
        history: >-
          Mexico's last ten-peso note had a brief life before a bimetallic coin took its place. Zapata's lasting fame as
          a champion of land reform keeps it in steady demand well beyond Mexico.
      - id: mx-d-20
        value: 20
        words: [VEINTE PESOS]
        years: [1994, 2000]
        size: [129, 66]
        pick: '106'
        estimates: {VF: 2, UNC: 7}
        front:
          subject: Benito Juárez and the republican eagle
          text: [BENITO JUAREZ]
          numerals: [[0.02, 0.74, 0.12, 0.2]]
          colors: [blue]
          name_at: [[0.02, 0.09, 0.51, 0.11]]
        back:
          subject: The Juárez Hemicycle
          text: [HEMICICLO A JUAREZ]
          numerals: [[0.84, 0.08, 0.14, 0.23]]
          words_at: [[0.03, 0.83, 0.19, 0.11]]
        serial: {masks: ['@ #######'], regions: [[0.05, 0.22, 0.21, 0.06]], copies: 1}
        features:
          - {id: security-thread}
        history: >-
          The paper twenty shows Juárez with the eagle of the republic that he restored in 1867. It wore out so quickly
          in markets and buses that the bank chose this value for its trial of polymer.
      - id: mx-d-20-polymer
        value: 20
        words: [VEINTE PESOS]
        years: [2001, 2006]
        material: polymer
        size: [129, 66]
        pick: '116'
        estimates: {VF: 2, UNC: 6}
        front:
          subject: Benito Juárez and the republican eagle
          text: [BENITO JUAREZ]
          numerals: [[0.02, 0.74, 0.12, 0.2]]
          colors: [blue]
          name_at: [[0.02, 0.09, 0.51, 0.11]]
        back:
          subject: The Juárez Hemicycle
          text: [HEMICICLO A JUAREZ]
          numerals: [[0.84, 0.08, 0.14, 0.23]]
          words_at: [[0.03, 0.83, 0.19, 0.11]]
        serial: {masks: ['@ #######'], regions: [[0.05, 0.22, 0.21, 0.06]], copies: 1}
        features:
          - {id: clear-window}
        history: >-
          Mexico's first plastic note copies the paper Juárez design but adds a small clear window. It entered
          circulation in September 2002, and its durability persuaded the bank to extend polymer to the fifty.
      - id: mx-d-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [1994, 2004]
        size: [129, 66]
        pick: '107'
        estimates: {VF: 4, UNC: 12}
        front:
          subject: José María Morelos and crossed cannons
          text: [JOSE MARIA MORELOS]
          numerals: [[0.03, 0.74, 0.12, 0.2]]
          colors: [pink, purple, red]
          name_at: [[0.03, 0.08, 0.51, 0.11]]
        back:
          subject: Fishermen on Lake Pátzcuaro
          numerals: [[0.84, 0.08, 0.14, 0.23]]
          words_at: [[0.04, 0.83, 0.29, 0.11]]
        serial: {masks: ['@ #######'], regions: [[0.04, 0.2, 0.24, 0.07]], copies: 1}
        features:
          - {id: security-thread}
        varieties:
          - {name: Family D, pick: '107'}
          - {name: 75th anniversary, pick: '112'}
          - {name: Iridescent band, pick: '117'}
        history: >-
          A mule driver turned priest and general, Morelos drafted the first program for an independent Mexico. The
          butterfly nets on the back belong to the Purépecha fishermen of Lake Pátzcuaro in his native Michoacán.
      - id: mx-d-100
        value: 100
        words: [CIEN PESOS]
        years: [1994, 2009]
        size: [155, 66]
        pick: '108'
        estimates: {VF: 7, UNC: 20}
        front:
          subject: Nezahualcóyotl
          text: [NEZAHUALCOYOTL]
          numerals: [[0.01, 0.78, 0.15, 0.21], [0.88, 0.04, 0.12, 0.14]]
          colors: [red, brown]
          name_at: [[0.02, 0.06, 0.45, 0.1]]
        back: {subject: A statue of Xochipilli}
        serial: {masks: ['@ #######'], regions: [[0.05, 0.23, 0.19, 0.07], [0.87, 0.69, 0.13, 0.08]], copies: 2}
        features:
          - {id: security-thread}
          - {id: watermark, check: Hold the note up to a light. The watermark shows the head of Nezahualcóyotl.}
        varieties:
          - {name: Family D, pick: '108'}
          - {name: 75th anniversary, pick: '113'}
          - {name: Iridescent band, pick: '118'}
        history: >-
          No true likeness of the poet king of Texcoco survives, so the portrait is imagined. A magnifier reveals his
          verse about loving the song of the mockingbird, and loving his fellow man even more.
      - id: mx-d-200
        value: 200
        words: [DOSCIENTOS PESOS]
        years: [1995, 2007]
        size: [155, 66]
        pick: '109'
        estimates: {VF: 13, UNC: 35}
        front:
          subject: Sor Juana Inés de la Cruz with her books
          text: [JUANA DE ASBAJE]
          numerals: [[0.03, 0.73, 0.15, 0.19], [0.87, 0.09, 0.09, 0.1]]
          colors: [green, olive]
          name_at: [[0.03, 0.08, 0.43, 0.11]]
        back: {subject: The church of San Jerónimo}
        serial: {masks: ['@ #######'], regions: [[0.05, 0.22, 0.16, 0.07], [0.84, 0.7, 0.13, 0.08]], copies: 2}
        features:
          - {id: security-thread}
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Sor Juana.}
        varieties:
          - {name: Family D, pick: '109'}
          - {name: 75th anniversary, pick: '114'}
          - {name: Iridescent band, pick: '119'}
        history: >-
          Sor Juana gathered one of the great libraries of colonial America in her cell at San Jerónimo, the Mexico City
          convent shown on the back. She defended the right of women to study three centuries ago.
      - id: mx-d-500
        value: 500
        words: [QUINIENTOS PESOS]
        years: [1995, 2008]
        size: [155, 66]
        pick: '110'
        estimates: {VF: 32, UNC: 70}
        front:
          subject: Ignacio Zaragoza and the Battle of Puebla
          text: [IGNACIO ZARAGOZA]
          numerals: [[0.03, 0.73, 0.15, 0.19], [0.87, 0.09, 0.09, 0.1]]
          colors: [brown, red]
          name_at: [[0.03, 0.08, 0.43, 0.11]]
        back: {subject: Puebla Cathedral}
        serial: {masks: ['@ #######'], regions: [[0.05, 0.22, 0.16, 0.07], [0.84, 0.7, 0.13, 0.08]], copies: 2}
        features:
          - {id: security-thread}
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Zaragoza.}
        varieties:
          - {name: Family D, pick: '110'}
          - {name: 75th anniversary, pick: '115'}
          - {name: Iridescent band, pick: '120'}
        history: >-
          The bespectacled general Ignacio Zaragoza defeated a French army at Puebla on 5 May 1862, the victory
          celebrated as Cinco de Mayo. He died of typhoid four months later, aged only thirty-three.
      - id: mx-d-1000
        value: 1000
        words: [MIL PESOS]
        years: [2002, 2002]
        size: [155, 66]
        pick: '121'
        rarity: scarce
        estimates: {VF: 70, UNC: 130}
        front:
          subject: Miguel Hidalgo and the bell of Dolores
          text: [MIGUEL HIDALGO]
          numerals: [[0.02, 0.74, 0.26, 0.23], top-right]
          colors: [purple, blue]
        back: {subject: The University of Guanajuato}
        features:
          - {id: security-thread}
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Hidalgo.}
        history: >-
          Dated 2002 but released in late 2004, the first thousand of the new peso equaled a million of the old. It was
          replaced by a redesigned note after less than four years, and few people saved one.
  - id: mx-f
    name: Family F
    years: [2004, 2019]
    calendar: gregorian
    tender: current
    printer: banco-de-mexico
    material: paper
    rarity: common
    front:
      text: [Banco de México, JUNTA DE GOBIERNO, CAJERO PRINCIPAL, SERIE]
      numerals: [[0.02, 0.48, 0.12, 0.47], [0.89, 0.02, 0.11, 0.36]]
      name_at: [[0.14, 0.03, 0.4, 0.12]]
    back: {text: [Banco de México], numerals: [bottom-right, top-left], name_at: [[0.44, 0.03, 0.41, 0.12]]}
    serial: {masks: ['@ #######'], regions: [[0.2, 0.78, 0.28, 0.14], bottom-right], copies: 2}
    features:
      - {id: color-shift-ink, side: front}
      - {id: microprint}
      - id: see-through-register
        check: Hold the note up to a light. A map of Mexico and a compass rose are completed by the other side.
        side: front
        at: [0.81, 0.12]
      - {id: uv-ink}
    history: >-
      Introduced from 2006, this family gave each value its own length, in steps of seven millimeters, so that blind
      people could tell them apart. The two lowest values are polymer and the rest cotton paper. A cultural figure or
      national hero on the front is matched with a historic place or work of art. The notes remain valid while the bank
      gradually withdraws them.
    types:
      - id: mx-f-20
        value: 20
        words: [Veinte Pesos]
        years: [2006, 2019]
        material: polymer
        size: [120, 66]
        pick: '122'
        estimates: {UNC: 3}
        front:
          subject: Benito Juárez with scales and a book
          text: [Benito Juárez]
          colors: [blue]
          numerals: [[0.03, 0.63, 0.1, 0.27], [0.91, 0.09, 0.06, 0.18]]
          name_at: [[0.17, 0.06, 0.36, 0.08]]
        back:
          subject: The ruins of Monte Albán
          text: [Monte Albán]
          numerals: [[0.85, 0.6, 0.13, 0.28], [0.02, 0.04, 0.08, 0.2]]
          words_at: [[0.26, 0.83, 0.34, 0.11]]
          name_at: [[0.45, 0.04, 0.4, 0.1]]
        serial: {masks: ['@ #######'], regions: [[0.24, 0.81, 0.22, 0.08]], copies: 1}
        features:
          - {id: clear-window, side: front, at: [0.89, 0.7]}
        history: >-
          The scales and book stand for the Reform Laws by which Juárez separated church and state. The back surveys
          Monte Albán, the mountaintop capital built by his Zapotec ancestors above the valley of Oaxaca.
      - id: mx-f-50
        value: 50
        words: [Cincuenta Pesos]
        material: polymer
        size: [127, 66]
        pick: '123'
        estimates: {UNC: 6}
        front:
          subject: José María Morelos
          text: [José María Morelos]
          colors: [pink, purple]
          numerals: [[0.02, 0.59, 0.11, 0.28], [0.91, 0.03, 0.06, 0.16]]
          name_at: [[0.15, 0.04, 0.36, 0.08]]
        back:
          subject: The aqueduct of Morelia
          text: [Acueducto de Morelia]
          numerals: [[0.85, 0.59, 0.13, 0.28], [0.02, 0.03, 0.07, 0.17]]
          words_at: [[0.25, 0.83, 0.42, 0.11]]
          name_at: [[0.43, 0.04, 0.4, 0.1]]
        serial: {masks: ['@ #######'], regions: [[0.21, 0.81, 0.22, 0.09]], copies: 1}
        features:
          - {id: clear-window, side: front, at: [0.89, 0.7]}
        varieties:
          - {name: First version, pick: '123'}
          - {name: 'Butterfly windows, from 2012', pick: '123A'}
        history: >-
          Morelos's birthplace was renamed Morelia in his honor, and its pink stone aqueduct crosses the back. A
          revision released in 2013 added larger windows with color-changing monarch butterflies, giving collectors two
          versions to find.
      - id: mx-f-100
        value: 100
        words: [Cien Pesos]
        years: [2008, 2019]
        size: [134, 66]
        pick: '124'
        estimates: {UNC: 10}
        front:
          subject: Nezahualcóyotl
          text: [Nezahualcóyotl]
          colors: [red, yellow]
          numerals: [[0.04, 0.5, 0.09, 0.36], [0.9, 0.07, 0.05, 0.23]]
          name_at: [[0.16, 0.05, 0.34, 0.08]]
        back:
          subject: The center of Tenochtitlan
          text: [Tenochtitlan]
          numerals: [[0.88, 0.48, 0.11, 0.41], [0.03, 0.08, 0.07, 0.24]]
          name_at: [[0.47, 0.06, 0.37, 0.11]]
        serial: {masks: ['@ #######'], regions: [[0.32, 0.81, 0.19, 0.08]], copies: 1}
        features:
          - {id: motion-thread, side: front, at: [0.22, 0.5]}
          - id: watermark
            check: Hold the note up to a light. The watermark shows the head of Nezahualcóyotl.
            side: front
            at: [0.82, 0.5]
          - {id: raised-print, side: front, at: [0.58, 0.55]}
        history: >-
          The ruler of Texcoco was a builder as well as a poet, credited with the aqueduct that carried fresh water to
          the Aztec capital. The back reconstructs the temples of Tenochtitlan before the Spanish conquest.
      - id: mx-f-200
        value: 200
        words: [Doscientos Pesos]
        years: [2007, 2019]
        size: [141, 66]
        pick: '125'
        estimates: {UNC: 18}
        front:
          subject: Sor Juana Inés de la Cruz
          text: [Sor Juana Inés de la Cruz]
          numerals: [[0.02, 0.5, 0.1, 0.36], [0.91, 0.09, 0.05, 0.22]]
          words_at: [[0.12, 0.32, 0.04, 0.64]]
          name_at: [[0.15, 0.05, 0.34, 0.08]]
          colors: [green]
        back:
          subject: The Panoaya hacienda and two volcanoes
          text: [Hacienda de Panoaya]
          numerals: [[0.88, 0.48, 0.11, 0.41], [0.03, 0.08, 0.07, 0.24]]
          words_at: [[0.26, 0.84, 0.42, 0.11]]
          name_at: [[0.47, 0.06, 0.37, 0.11]]
        serial: {masks: ['@ #######'], regions: [[0.29, 0.81, 0.19, 0.08], [0.73, 0.82, 0.15, 0.08]], copies: 2}
        features:
          - {id: motion-thread, side: front, at: [0.22, 0.5]}
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait of Sor Juana.
            side: front
            at: [0.82, 0.5]
          - {id: raised-print, side: front, at: [0.58, 0.55]}
        history: >-
          Sor Juana devoured her grandfather's library as a child at the Panoaya hacienda, shown beneath Popocatépetl
          and Iztaccíhuatl. The opening of her poem rebuking foolish men is hidden in tiny letters on the front.
      - id: mx-f-500
        value: 500
        words: [Quinientos Pesos]
        years: [2010, 2017]
        size: [148, 66]
        pick: '126'
        estimates: {UNC: 45}
        front:
          subject: Diego Rivera and his Nude with Calla Lilies
          text: [Diego Rivera]
          numerals: [[0.02, 0.52, 0.09, 0.35], [0.92, 0.08, 0.05, 0.22]]
          words_at: [[0.11, 0.31, 0.04, 0.65]]
          name_at: [[0.15, 0.04, 0.33, 0.09]]
          colors: [brown]
        back:
          subject: Frida Kahlo and The Love Embrace of the Universe
          text: [Frida Kahlo]
          numerals: [[0.88, 0.47, 0.1, 0.41], [0.03, 0.08, 0.06, 0.24]]
          words_at: [[0.25, 0.83, 0.41, 0.11]]
          name_at: [[0.47, 0.06, 0.36, 0.1]]
        serial: {masks: ['@ #######'], regions: [[0.31, 0.82, 0.18, 0.07], [0.75, 0.83, 0.14, 0.07]], copies: 2}
        features:
          - {id: motion-thread, side: front, at: [0.22, 0.5]}
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait of Rivera.
            side: front
            at: [0.82, 0.5]
          - {id: raised-print, side: front, at: [0.58, 0.55]}
        history: >-
          The painters Diego Rivera and Frida Kahlo, who married each other twice, occupy opposite sides, each in a
          self-portrait. Kahlo's worldwide following makes this the note of the family most often kept as a souvenir.
      - id: mx-f-1000
        value: 1000
        words: [Mil Pesos]
        years: [2006, 2013]
        size: [155, 66]
        pick: '127'
        estimates: {UNC: 85}
        front:
          subject: Miguel Hidalgo and the bell of Dolores
          text: [Miguel Hidalgo]
          numerals: [[0.02, 0.43, 0.08, 0.43], [0.92, 0.09, 0.05, 0.28]]
          words_at: [[0.11, 0.48, 0.03, 0.34]]
          name_at: [[0.16, 0.04, 0.31, 0.09]]
          colors: [purple, pink]
        back:
          subject: The University of Guanajuato
          text: [Universidad de Guanajuato]
          numerals: [[0.88, 0.42, 0.1, 0.46], [0.02, 0.08, 0.06, 0.3]]
          words_at: [[0.24, 0.83, 0.23, 0.11]]
          name_at: [[0.47, 0.06, 0.36, 0.11]]
        serial: {masks: ['@ #######'], regions: [[0.29, 0.82, 0.17, 0.07], [0.76, 0.84, 0.13, 0.08]], copies: 2}
        features:
          - {id: motion-thread, side: front, at: [0.22, 0.5]}
          - id: watermark
            check: Hold the note up to a light. The watermark shows the portrait of Hidalgo.
            side: front
            at: [0.82, 0.5]
          - {id: raised-print, side: front, at: [0.58, 0.55]}
        history: >-
          Hidalgo appears with the bell and church towers of Dolores. The frog on the back is an emblem of Guanajuato.
          Shops were reluctant to take so large a note, and many Mexicans have rarely handled one.
  - id: mx-centenary
    name: Centenary commemoratives
    years: [2007, 2016]
    calendar: gregorian
    tender: current
    printer: banco-de-mexico
    material: paper
    rarity: common
    commemorative: true
    front: {text: [Banco de México, JUNTA DE GOBIERNO, CAJERO PRINCIPAL, SERIE]}
    back: {text: [Banco de México]}
    serial: {masks: ['@ #######']}
    features:
      - {id: color-shift-ink}
      - {id: microprint}
      - {id: uv-ink}
    history: >-
      Mexico celebrated two anniversaries in 2010, the bicentenary of the war of independence and the centenary of the
      Revolution, and the hundredth birthday of its constitution followed in 2017. Each received a circulating note. So
      many people kept them that few were ever spent. Online listings often ask fantastic sums, but dealers sell them
      for a modest premium over face value.
    types:
      - id: mx-centenary-100-revolution
        value: 100
        words: [Cien Pesos]
        years: [2007, 2007]
        material: polymer
        size: [134, 66]
        pick: '128'
        estimates: {VF: 8, UNC: 16}
        front:
          subject: A locomotive carrying revolutionaries
          text: [Centenario de la Revolución Mexicana, Cien Años, '2010']
          numerals: [[0.24, 0.62, 0.22, 0.26]]
          words_at: [[0.76, 0.14, 0.18, 0.08]]
          name_at: [[0.64, 0.06, 0.33, 0.08]]
          colors: [red, brown, yellow]
        back:
          subject: Part of a mural by David Alfaro Siqueiros
          text: [Del Porfirismo a la Revolución, Cien Años, '2010']
          numerals: [[0.02, 0.04, 0.19, 0.22]]
          words_at: [[0.22, 0.81, 0.33, 0.12]]
          name_at: [[0.51, 0.05, 0.38, 0.09]]
        serial: {masks: ['@ #######'], regions: [[0.46, 0.86, 0.2, 0.09]], copies: 1}
        features:
          - {id: clear-window}
        history: >-
          Troop trains carried the Revolution across Mexico. The tiny lettering garbles Madero's slogan, reading
          "sufragio electivo" for "sufragio efectivo". Every note has the mistake, so it adds a story but no rarity.
      - id: mx-centenary-100-constitution
        value: 100
        words: [Cien Pesos]
        years: [2016, 2016]
        size: [134, 66]
        pick: '130'
        estimates: {VF: 7, UNC: 14}
        front:
          subject: Venustiano Carranza and Luis Manuel Rojas
          text: [Centenario de la Constitución Política]
          colors: [red, brown, yellow]
        back: {subject: The deputies swearing to uphold the constitution}
        features:
          - {id: watermark}
          - {id: raised-print}
        history: >-
          Carranza stands with Luis Manuel Rojas, who chaired the congress at Querétaro. The charter that its deputies
          swear to on the back was the first in the world to guarantee social rights such as the eight-hour day.
      - id: mx-centenary-200
        value: 200
        words: [Doscientos Pesos]
        years: [2008, 2008]
        size: [141, 66]
        pick: '129'
        estimates: {VF: 15, UNC: 28}
        front:
          subject: Hidalgo carrying the banner of Guadalupe
          text: [Bicentenario de la Independencia]
          colors: [green, olive]
          is_vertical: true
        back: {subject: The Angel of Independence, is_vertical: true}
        features:
          - {id: watermark}
          - {id: raised-print}
        history: >-
          Mexico's first vertical note shows Hidalgo striding forward with the image of the Virgin of Guadalupe that
          served as his army's flag. The winged victory from the capital's Independence Column fills the back.
  - id: mx-g
    name: Family G
    years: [2017, null]
    calendar: gregorian
    tender: current
    printer: banco-de-mexico
    material: paper
    rarity: common
    front: {text: [BANCO DE MÉXICO, JUNTA DE GOBIERNO, CAJERO PRINCIPAL]}
    back: {text: [BANCO DE MÉXICO]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: rolling-ink, side: front, check: Tilt the note. A bright band moves across the value as its color changes.}
      - {id: raised-print, side: front}
      - {id: uv-ink, side: back}
      - {id: ascending-serial}
      - {id: microprint}
    history: >-
      Launched in 2018, the current family tells Mexico's history in order, from the Aztec city on the lake to the
      Revolution. Each back shows a different ecosystem through a site on the World Heritage list. Two of its notes won
      the International Bank Note Society's annual award in successive years, and the variety of signatures on each date
      keeps local collectors busy.
    types:
      - id: mx-g-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [2021, null]
        material: polymer
        size: [125, 65]
        estimates: {UNC: 6}
        front:
          subject: The eagle on a cactus and the city of Tenochtitlan
          text: [FUNDACIÓN DE TENOCHTITLAN]
          numerals: [[0.12, 0.81, 0.29, 0.09], [0.11, 0.02, 0.17, 0.07], [0.87, 0.04, 0.07, 0.05]]
          name_at: [[0.6, 0.25, 0.3, 0.03], [0.58, 0.29, 0.32, 0.04]]
          colors: [purple, pink]
          is_vertical: true
        back:
          subject: An axolotl at Xochimilco
          text: [ECOSISTEMA DE RÍOS Y LAGOS, XOCHIMILCO]
          numerals: [[0.52, 0.02, 0.42, 0.11], bottom-left]
          name_at: [[0.06, 0.25, 0.5, 0.07]]
          is_vertical: true
        serial: {masks: ['@@ #######'], regions: [[0.1, 0.18, 0.1, 0.26]], copies: 1}
        features:
          - {id: clear-window, side: front, at: [0.62, 0.15]}
          - id: rolling-ink
            side: front
            check: Tilt the note. A bright band moves across the value as its color changes.
            at: [0.29, 0.85]
        history: >-
          The smiling axolotl of Xochimilco's canals made this note a national craze, and millions of Mexicans refuse to
          spend theirs. It was Bank Note of the Year for 2021, but it is very common.
      - id: mx-g-100
        value: 100
        words: [CIEN PESOS]
        years: [2020, null]
        material: polymer
        size: [132, 65]
        pick: '134'
        estimates: {UNC: 10}
        front:
          subject: Sor Juana Inés de la Cruz
          text: [SOR JUANA INÉS DE LA CRUZ]
          numerals: [[0.11, 0.81, 0.39, 0.1], [0.1, 0.03, 0.24, 0.05], [0.86, 0.04, 0.07, 0.07]]
          name_at: [[0.56, 0.27, 0.32, 0.03], [0.55, 0.3, 0.34, 0.04]]
          colors: [red, orange]
          is_vertical: true
        back:
          subject: Monarch butterflies in a pine and fir forest
          text: [ECOSISTEMA DE BOSQUES TEMPLADOS, MARIPOSA MONARCA]
          numerals: [[0.52, 0.02, 0.42, 0.11], bottom-left]
          name_at: [[0.06, 0.25, 0.5, 0.07]]
          is_vertical: true
        serial: {masks: ['@@ #######'], regions: [[0.09, 0.23, 0.1, 0.25], [0.52, 0.92, 0.36, 0.03]], copies: 2}
        features:
          - {id: clear-window, side: front, at: [0.62, 0.15]}
          - id: rolling-ink
            side: front
            check: Tilt the note. A bright band moves across the value as its color changes.
            at: [0.29, 0.85]
        history: >-
          Sor Juana represents the colonial era, framed by the arches of San Ildefonso college. Monarch butterflies
          winter in the mountain forests shown on the back. The design was Bank Note of the Year for 2020.
      - id: mx-g-200
        value: 200
        words: [DOSCIENTOS PESOS]
        years: [2018, null]
        size: [139, 65]
        estimates: {UNC: 17}
        front:
          subject: Miguel Hidalgo and José María Morelos
          text: [MIGUEL HIDALGO, JOSÉ MARÍA MORELOS, CIUDAD DE MÉXICO]
          numerals: [[0.76, 0.13, 0.19, 0.19], [0.04, 0.07, 0.07, 0.08], [0.02, 0.64, 0.06, 0.26]]
          name_at: [[0.34, 0.05, 0.17, 0.07], [0.34, 0.13, 0.18, 0.1]]
          colors: [green]
        back: {subject: A golden eagle over El Pinacate, text: [ECOSISTEMA DE DESIERTOS Y MATORRALES, EL PINACATE]}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.27, 0.8, 0.23, 0.11], [0.93, 0.39, 0.03, 0.36]]}
        features:
          - {id: motion-thread, side: front}
          - {id: watermark}
        history: >-
          The two priests who led the fight for independence share the front with the bell of Dolores. A golden eagle,
          the bird of the national arms, soars above the craters and dunes of the Sonoran Desert.
      - id: mx-g-500
        value: 500
        words: [QUINIENTOS PESOS]
        size: [146, 65]
        estimates: {UNC: 40}
        front:
          subject: Benito Juárez and his entry into Mexico City
          text: [BENITO JUÁREZ, CIUDAD DE MÉXICO]
          numerals: [[0.75, 0.12, 0.19, 0.18], [0.04, 0.08, 0.07, 0.07], [0.02, 0.64, 0.06, 0.25]]
          name_at: [[0.35, 0.06, 0.16, 0.07], [0.35, 0.14, 0.17, 0.09]]
          colors: [blue]
        back:
          subject: A gray whale and calf at El Vizcaíno
          text: ['ECOSISTEMA DE COSTAS, MARES E ISLAS', EL VIZCAÍNO]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.26, 0.82, 0.22, 0.09], [0.93, 0.41, 0.03, 0.35]]}
        features:
          - {id: motion-thread, side: front}
          - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of Juárez.}
        history: >-
          Juárez rides into the capital in 1867 after the fall of Maximilian's empire. Because the old twenty was also
          blue and bore his face, the new note caused some expensive mix-ups when it appeared.
      - id: mx-g-1000
        value: 1000
        words: [MIL PESOS]
        years: [2019, null]
        size: [153, 65]
        pick: '137'
        estimates: {UNC: 78}
        front:
          subject: Francisco Madero, Hermila Galindo and Carmen Serdán
          text: [FRANCISCO I. MADERO, HERMILA GALINDO, CARMEN SERDÁN, CIUDAD DE MÉXICO]
          numerals: [[0.73, 0.11, 0.2, 0.22], [0.04, 0.07, 0.08, 0.07], [0.03, 0.57, 0.05, 0.36]]
          name_at: [[0.33, 0.05, 0.17, 0.07], [0.33, 0.13, 0.17, 0.1]]
          colors: [gray, olive]
        back: {subject: A jaguar at Calakmul, text: [ECOSISTEMA DE SELVAS HÚMEDAS, CALAKMUL]}
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.27, 0.81, 0.21, 0.11], [0.92, 0.39, 0.03, 0.37]]}
        features:
          - {id: motion-thread, side: front}
          - {id: watermark}
        history: >-
          Madero is joined by two women of the Revolution, the suffragist Hermila Galindo and Carmen Serdán, who fought
          in its first shootout at Puebla. A jaguar prowls the rainforest around the Maya city of Calakmul.
      - id: mx-g-20
        value: 20
        words: [VEINTE PESOS]
        years: [2021, null]
        material: polymer
        size: [120, 65]
        pick: '132'
        estimates: {UNC: 3}
        front:
          subject: The Army of the Three Guarantees entering Mexico City
          text:
            - BICENTENARIO DE LA INDEPENDENCIA NACIONAL
            - Bicentenario de la Consumación
            - Solemne y pacífica entrada del Ejército de las Tres Garantías
          numerals: [[0.84, 0.04, 0.15, 0.19], [0.07, 0.7, 0.16, 0.22]]
          name_at: [[0.2, 0.04, 0.44, 0.13]]
          colors: [green, red]
        back:
          subject: A crocodile and mangroves at Sian Ka'an
          text: [ECOSISTEMA DE MANGLARES, SIAN KA'AN]
          numerals: [[0.55, 0.86, 0.3, 0.11], [0.07, 0.04, 0.12, 0.08]]
          name_at: [[0.07, 0.13, 0.1, 0.38]]
          is_vertical: true
        serial: {masks: ['@@ #######'], regions: [[0.03, 0.2, 0.05, 0.36]], copies: 1}
        features:
          - {id: clear-window, side: front, at: [0.74, 0.5]}
          - id: rolling-ink
            side: front
            check: Tilt the note. A bright band moves across the value as its color changes.
            at: [0.15, 0.81]
        history: >-
          The front marks two hundred years since the victorious army marched into the capital on 27 September 1821. A
          crocodile and a roseate spoonbill inhabit the Caribbean mangroves on the vertical back.
