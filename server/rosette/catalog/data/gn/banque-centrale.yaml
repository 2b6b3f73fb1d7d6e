id: gn-banque-centrale
name: Central Bank of the Republic of Guinea
country: Guinea
country_code: GN
region: Africa
years: [1960, null]
pauses: [[1961, 1970], [1982, 1984]]
printed_names: [BANQUE CENTRALE DE LA RÉPUBLIQUE DE GUINÉE, BANQUE DE LA RÉPUBLIQUE DE GUINÉE]
languages: [fr]
currencies:
  gnf: {code: GNF, unit: Franc, plural: Francs, printed: [FRANCS GUINÉENS, FRANCS]}
  gne: {code: GNE, unit: Syli, plural: Sylis, printed: [SYLI, SYLIS]}
history: >-
  Guinea broke with France in 1958 and left the franc zone on 1 March 1960, a date printed on its notes ever since.
  The syli, meaning elephant, replaced the franc from 1971 to 1985.
series:
  - id: gn-1960
    name: Sékou Touré francs
    years: [1960, 1960]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Ahmed Sékou Touré, text: [BANQUE CENTRALE DE LA REPUBLIQUE DE GUINEE, LE 1ER MARS 1960]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      Guinea was the only French colony to vote for immediate independence in 1958, and France withdrew its officials
      and aid in retaliation. Ahmed Sékou Touré took the country out of the franc zone on 1 March 1960, a date that has
      been printed on Guinean notes ever since. His portrait is on every value, and the backs show farming, fishing and
      mining.
    types:
      - id: gn-1960-50
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '12'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [brown]}
        back: {subject: A bauxite mine}
        history: >-
          Guinea has the largest reserves of bauxite, the ore of aluminum, in the world. Its export kept the government
          afloat through years in which the rest of the economy withered.
      - id: gn-1960-100
        value: 100
        words: [CENT FRANCS]
        pick: '13'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [brown]}
        back: {subject: A pineapple harvest}
        history: >-
          Pineapples were grown near the coast for export, and after the break with France went mainly to the Soviet
          bloc. The new franc could not be exchanged abroad and was soon heavily discounted.
      - id: gn-1960-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: '14'
        estimates: {VF: 6, UNC: 35}
        front: {colors: [blue]}
        back: {subject: Fishermen}
        history: >-
          Men haul in their boats and nets on the Atlantic shore. The French secret service tried to wreck the new
          currency by flooding Guinea with forgeries of its first notes.
      - id: gn-1960-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: '15'
        estimates: {VF: 6, UNC: 35}
        front: {colors: [green]}
        back: {subject: A banana harvest}
        history: >-
          Guinea had been the leading supplier of bananas to France. The trade collapsed after independence, but the
          harvest scene has been used again and again on the country's later notes.
  - id: gn-1971
    name: Syli series
    currency: gne
    years: [1971, 1981]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANQUE CENTRALE DE LA REPUBLIQUE DE GUINEE, LE 1ER MARS 1960]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: guilloche}
    history: >-
      The syli, worth ten francs, took its name from a word for elephant, the emblem of Sékou Touré's party. Its notes
      honor African heroes and friendly foreign leaders. The regime had by then become a police state from which perhaps
      a fifth of the population fled. The first notes, of 1971, were replaced in 1980 and 1981 by the same designs in
      new colors.
    types:
      - id: gn-1971-1
        value: 1
        words: [UN SYLI]
        years: [1981, 1981]
        pick: '20'
        estimates: {VF: 0.8, UNC: 2.5}
        front: {subject: Mafory Bangoura, colors: [olive]}
        history: >-
          Mafory Bangoura was a seamstress who organized the women of Conakry during the general strike of 1953 and
          later became a minister. She was among the first women portrayed on African money.
      - id: gn-1971-2
        value: 2
        words: [DEUX SYLIS]
        years: [1981, 1981]
        pick: '21'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Mohammed V of Morocco, colors: [orange, black]}
        history: >-
          King Mohammed V appears as a fellow champion of independence. He had been host to Sékou Touré and other
          radical leaders at Casablanca in January 1961, weeks before his sudden death.
      - id: gn-1971-5
        value: 5
        words: [CINQ SYLIS]
        years: [1980, 1980]
        pick: '22'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Kwame Nkrumah, colors: [blue]}
        back: {subject: A banana harvest}
        history: >-
          After Kwame Nkrumah was overthrown in Ghana in 1966, Sékou Touré gave him a home and the honorary title of
          co-president. He spent his last years writing in Conakry.
      - id: gn-1971-10
        value: 10
        words: [DIX SYLIS]
        years: [1971, 1980]
        pick: '23'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Patrice Lumumba, colors: [red, brown]}
        back: {subject: A banana harvest}
        history: >-
          Patrice Lumumba, the murdered first prime minister of Congo, was a martyr to African nationalists. Guinea had
          sent troops to the United Nations force in Congo and backed him to the end.
      - id: gn-1971-25
        value: 25
        words: [VINGT CINQ SYLIS]
        years: [1971, 1980]
        pick: '24'
        estimates: {VF: 1.5, UNC: 7}
        front: {subject: King Behanzin of Dahomey, colors: [green, brown]}
        back: {subject: Cattle}
        history: >-
          Behanzin, shown with his long pipe, was the last independent king of Dahomey. He fought the French with an
          army that included regiments of women, and died in exile in 1906.
      - id: gn-1971-50
        value: 50
        words: [CINQUANTE SYLIS]
        years: [1971, 1980]
        pick: '25'
        estimates: {VF: 3, UNC: 14}
        front: {subject: Alpha Yaya Diallo, colors: [red, green]}
        back: {subject: The Kinkon dam}
        history: >-
          Alpha Yaya, ruler of Labé in the Fouta Djallon highlands, was deported by the French and died in Mauritania.
          The melody of the national anthem comes from a song in his praise.
      - id: gn-1971-100
        value: 100
        words: [CENT SYLIS]
        years: [1971, 1980]
        pick: '26'
        estimates: {VF: 4, UNC: 18}
        front: {subject: Samori Touré, colors: [blue, purple]}
        back: {subject: A bauxite mine}
        history: >-
          Samori Touré built an empire on the upper Niger and resisted the French for sixteen years until his capture in
          1898. President Sékou Touré claimed to be his great-grandson.
      - id: gn-1971-500
        value: 500
        words: [CINQ CENTS SYLIS]
        years: [1980, 1980]
        pick: '27'
        estimates: {VF: 5, UNC: 22}
        front: {subject: Josip Broz Tito, colors: [brown]}
        back: {subject: The People's Palace in Conakry}
        history: >-
          The highest syli note portrays President Tito of Yugoslavia, a founder of the Non-Aligned Movement, who died
          in 1980. It appeared five years before any note of his own country showed him.
  - id: gn-1985
    name: Second franc
    years: [1985, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front:
      text:
        - BANQUE CENTRALE DE LA REPUBLIQUE DE GUINEE
        - LE 1ER MARS 1960
        - MINISTRE DES FINANCES
        - GOUVERNEUR BANQUE CENTRALE
        - TOUT CONTREFACTEUR SERA PUNI PAR LA LOI EN VIGUEUR
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The soldiers who took over after Sékou Touré's death in 1984 brought back the franc and devalued it by more than
      nine tenths. Unnamed Guineans, mostly women, replaced the political heroes. The designs have since been revised
      and made smaller several times. Each note shows its year in a corner, as well as 1 March 1960, the birthday of the
      national currency.
    types:
      - id: gn-1985-25
        value: 25
        words: [VINGT CINQ FRANCS GUINÉENS]
        years: [1985, 1985]
        tender: withdrawn
        pick: '28'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: A boy
          numerals: [[0.1, 0.11, 0.1, 0.14], [0.81, 0.11, 0.09, 0.14]]
          colors: [blue]
          name_at: [[0.27, 0.1, 0.45, 0.16]]
          words_at: [[0.28, 0.67, 0.44, 0.2]]
        back:
          subject: A woman and huts
          numerals: [[0.08, 0.77, 0.09, 0.1], [0.85, 0.77, 0.09, 0.1]]
          words_at: [[0.23, 0.77, 0.56, 0.1]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.66, 0.29, 0.18, 0.08], [0.13, 0.67, 0.18, 0.08]]}
        history: >-
          The smallest note of the new franc shows the round thatched houses of the interior. It was printed only with
          the date 1985, since a coin of the same value followed two years later.
      - id: gn-1985-50
        value: 50
        words: [CINQUANTE FRANCS GUINÉENS]
        years: [1985, 1985]
        tender: withdrawn
        pick: '29'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: A bearded man
          numerals: [[0.09, 0.09, 0.12, 0.12], [0.79, 0.09, 0.13, 0.12]]
          colors: [red, purple]
          name_at: [[0.29, 0.05, 0.42, 0.19]]
          words_at: [[0.29, 0.68, 0.42, 0.21]]
        back:
          subject: Plowing with oxen
          numerals: [[0.13, 0.78, 0.11, 0.11], [0.75, 0.78, 0.12, 0.11]]
          words_at: [[0.33, 0.76, 0.33, 0.14]]
        serial: {masks: ['@@ ######', '@@ #######'], copies: 2, regions: [[0.65, 0.25, 0.24, 0.08], [0.14, 0.69, 0.23, 0.09]]}
        history: >-
          The plow oxen on the back are N'Dama, a small, hardy breed that originated in the highlands of Guinea. The
          fifty had a single printing before inflation turned it into a coin.
      - id: gn-1985-100
        value: 100
        words: [CENT FRANCS GUINÉENS]
        size: [124, 64]
        pick: A47
        estimates: {UNC: 1}
        front:
          subject: A young woman
          numerals: [[0.04, 0.08, 0.18, 0.11], [0.78, 0.08, 0.18, 0.11]]
          words_at: [[0.29, 0.69, 0.42, 0.21]]
          name_at: [[0.27, 0.06, 0.46, 0.15]]
          colors: [purple, brown]
        back:
          subject: A banana harvest
          numerals: [[0.11, 0.77, 0.15, 0.13], [0.72, 0.77, 0.15, 0.13]]
          words_at: [[0.27, 0.79, 0.45, 0.1]]
          colors: [yellow, olive]
        serial: {masks: ['@@ ######'], regions: [[0.65, 0.24, 0.23, 0.08], [0.14, 0.69, 0.22, 0.08]], copies: 2}
        varieties:
          - {year: 1985, pick: '30'}
          - {name: 1998 and 2012, pick: '35'}
          - {year: 2015, pick: A47}
        history: >-
          The hundred is worth about one American cent and is seldom used in Guinea. Sold abroad in fresh bundles, it
          has become one of the commonest African notes in starter collections.
      - id: gn-1985-500
        value: 500
        words: [CINQ CENTS FRANCS GUINÉENS]
        size: [132, 63]
        pick: '47'
        estimates: {UNC: 1.2}
        front:
          subject: A woman
          numerals: [[0.06, 0.08, 0.16, 0.13], [0.75, 0.08, 0.17, 0.13]]
          colors: [green]
          name_at: [[0.27, 0.05, 0.43, 0.2]]
          words_at: [[0.32, 0.71, 0.33, 0.22]]
        back:
          subject: A mine conveyor
          numerals: [[0.08, 0.81, 0.17, 0.11], [0.76, 0.8, 0.16, 0.11]]
          words_at: [[0.35, 0.77, 0.32, 0.18]]
        history: >-
          The conveyor on the back stands for mining, which provides most of the country's exports. The woman on the
          front wears a head tie, and the national arms fill the center.
      - id: gn-1985-1000
        value: 1000
        words: [MILLE FRANCS GUINÉENS]
        size: [138, 67]
        pick: '48'
        estimates: {UNC: 1.5}
        front:
          subject: A woman
          numerals: [[0.04, 0.08, 0.18, 0.12], [0.77, 0.08, 0.19, 0.12]]
          colors: [brown, red]
          name_at: [[0.29, 0.06, 0.42, 0.16]]
          words_at: [[0.33, 0.73, 0.34, 0.2]]
        back:
          subject: A bauxite mine
          numerals: [[0.07, 0.79, 0.19, 0.11], [0.74, 0.79, 0.19, 0.11]]
          words_at: [[0.32, 0.77, 0.36, 0.16]]
        history: >-
          Excavators load trucks with bauxite, of which Guinea has become the world's largest exporter. A version of
          2010 carries an emblem for the fiftieth anniversary of the currency and the central bank.
      - id: gn-1985-2000
        value: 2000
        words: [DEUX MILLE FRANCS GUINÉENS]
        years: [2018, null]
        pick: 48A
        estimates: {UNC: 2}
        front: {subject: A man}
        back: {subject: A mountain and palms}
        history: >-
          The two thousand was added to the series with the date 2018, to ease a shortage of small change. It is the
          only Guinean note in current use with a man's portrait.
      - id: gn-1985-5000
        value: 5000
        words: [CINQ MILLE FRANCS GUINÉENS]
        pick: '49'
        estimates: {UNC: 3}
        front:
          subject: A woman with braided hair
          numerals: [[0.04, 0.05, 0.19, 0.12], [0.76, 0.06, 0.2, 0.12]]
          colors: [purple, pink]
          name_at: [[0.27, 0.03, 0.45, 0.18]]
          words_at: [[0.31, 0.71, 0.37, 0.22]]
        back:
          subject: The Kinkon dam
          numerals: [[0.08, 0.8, 0.18, 0.12], [0.74, 0.8, 0.17, 0.12]]
          words_at: [[0.33, 0.77, 0.34, 0.19]]
        history: >-
          The Kinkon dam was built with Chinese help in the Fouta Djallon, where the Gambia and Senegal rivers rise. The
          five thousand was the highest value for more than twenty years.
      - id: gn-1985-10000
        value: 10000
        words: [DIX MILLE FRANCS GUINÉENS]
        years: [2007, null]
        pick: '46'
        estimates: {UNC: 4}
        front:
          subject: A girl
          numerals: [[0.04, 0.04, 0.25, 0.12], [0.72, 0.04, 0.24, 0.12]]
          name_at: [[0.32, 0.02, 0.37, 0.15]]
          words_at: [[0.33, 0.67, 0.36, 0.24]]
        back:
          subject: The Lady of Mali rock on Mount Loura
          numerals: [[0.06, 0.76, 0.21, 0.12], [0.72, 0.76, 0.2, 0.12]]
          words_at: [[0.33, 0.75, 0.35, 0.18]]
        history: >-
          The cliff on Mount Loura, in the far north, has been worn into the profile of a woman. Legend says that she
          was a wife turned to stone. The note has appeared in more than one color.
      - id: gn-1985-20000
        value: 20000
        words: [VINGT MILLE FRANCS GUINÉENS]
        years: [2015, null]
        pick: '50'
        estimates: {UNC: 7}
        front: {subject: A woman and two doves, colors: [blue]}
        back: {subject: The Kaléta dam}
        history: >-
          The highest value came out in May 2015, near the end of the Ebola epidemic. The Kaléta dam, finished that
          year, brought Conakry its first fairly steady supply of electricity.
