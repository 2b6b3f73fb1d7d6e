id: cd-banque-centrale
name: Banque Centrale du Congo
country: Democratic Republic of the Congo
country_code: CD
region: Africa
years: [1997, null]
printed_names: [BANQUE CENTRALE DU CONGO, BANQUE NATIONALE DU CONGO]
languages: [fr]
currencies:
  cdf: {code: CDF, unit: Franc, plural: Francs, printed: [FRANC, FRANCS, CENTIME, CENTIMES]}
history: >-
  After Mobutu's fall in 1997, Zaire became the Democratic Republic of the Congo, and the franc replaced the new zaïre
  the next year. American dollars are still used for most large payments.
series:
  - id: cd-1997
    name: Congolese franc
    years: [1997, null]
    calendar: gregorian
    tender: current
    printer: congo-contractors
    material: paper
    size: [150, 70]
    rarity: common
    front: {text: [BANQUE CENTRALE DU CONGO, LE GOUVERNEUR]}
    back: {text: [BANQUE CENTRALE DU CONGO, LE CONTREFACTEUR EST PUNI DE SERVITUDE PENALE]}
    serial: {masks: ['@ ####### @', '@@ ####### @']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows an okapi's head.}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      The franc was launched in June 1998, weeks before a war that drew in half a dozen neighboring countries. After
      three decades of Mobutu's face, the notes show no rulers at all, only wildlife, carvings and working people. The
      backs include Swahili and English. The low values quickly lost their worth and are now sold to collectors by the
      bundle for their colorful designs.
    types:
      - id: cd-1997-10
        value: 10
        words: [DIX FRANCS]
        years: [1997, 2003]
        pick: '93'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: A Luba carving of two figures
          numerals: [[0.03, 0.05, 0.08, 0.11], [0.84, 0.09, 0.05, 0.09], [0.04, 0.81, 0.08, 0.11], [0.85, 0.77, 0.13, 0.18]]
          name_at: [[0.38, 0.06, 0.33, 0.16]]
          colors: [orange, olive, green]
          words_at: [[0.03, 0.17, 0.03, 0.36]]
        back:
          subject: A Luba carving
          text: [KUMI]
          numerals: [[0.02, 0.07, 0.14, 0.21], [0.88, 0.06, 0.08, 0.11], [0.87, 0.8, 0.09, 0.13]]
          name_at: [[0.34, 0.07, 0.51, 0.08]]
          words_at: [[0.81, 0.87, 0.06, 0.06]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], regions: [[0.31, 0.89, 0.22, 0.08], [0.93, 0.06, 0.03, 0.56]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows an okapi's head.
            side: front
            at: [0.85, 0.45]
          - {id: see-through-register, side: front, at: [0.66, 0.26]}
        history: >-
          Two figures face each other in a headrest carved by the Luba people of the southeast. Such rests protected
          elaborate hairstyles during sleep, and the finest are among the most admired works of African art.
      - id: cd-1997-20
        value: 20
        words: [VINGT FRANCS]
        years: [1997, 2003]
        pick: '94'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: A lion's head
          numerals: [[0.03, 0.04, 0.09, 0.1], [0.84, 0.08, 0.05, 0.08], [0.05, 0.79, 0.08, 0.13], [0.83, 0.75, 0.15, 0.19]]
          name_at: [[0.38, 0.04, 0.33, 0.16]]
          colors: [green, orange, brown]
          words_at: [[0.03, 0.16, 0.03, 0.45]]
        back:
          subject: A lioness and cubs in Kundelungu park
          text: [KUNDELUNGU, MAKUMI MBILI, TWENTY]
          numerals: [[0.02, 0.05, 0.15, 0.2], [0.87, 0.05, 0.09, 0.11], [0.86, 0.78, 0.1, 0.13]]
          name_at: [[0.35, 0.04, 0.51, 0.09]]
          words_at: [[0.72, 0.85, 0.14, 0.07]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], regions: [[0.28, 0.85, 0.24, 0.08], [0.92, 0.03, 0.03, 0.64]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows an okapi's head.
            side: front
            at: [0.85, 0.45]
          - {id: see-through-register, side: front, at: [0.66, 0.26]}
        history: >-
          Lions from the Kundelungu plateau in Katanga appear on both sides. The note was worth about fourteen dollars
          at the launch and mere cents five years later, when a cheaper printing was made in Kinshasa.
      - id: cd-1997-50
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '97'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: A Chokwe mask
          text: [MWANA PWO]
          numerals: [[0.03, 0.04, 0.08, 0.1], [0.83, 0.07, 0.06, 0.08], [0.04, 0.79, 0.08, 0.12], [0.81, 0.72, 0.11, 0.16]]
          words_at: [[0.02, 0.15, 0.04, 0.61]]
          name_at: [[0.38, 0.03, 0.33, 0.17]]
          colors: [pink, purple]
        back:
          subject: A fishing village on the Congo River
          numerals: [[0.02, 0.04, 0.16, 0.22], [0.88, 0.05, 0.08, 0.11], [0.86, 0.79, 0.1, 0.13]]
          name_at: [[0.35, 0.04, 0.51, 0.09]]
          text: [MAKUMI TANO, FIFTY, UN VILLAGE DE PECHEURS AU BORD DU FLEUVE CONGO]
          words_at: [[0.71, 0.86, 0.16, 0.06]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], regions: [[0.3, 0.87, 0.24, 0.08], [0.92, 0.04, 0.03, 0.63]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows an okapi's head.
            side: front
            at: [0.85, 0.45]
          - {id: see-through-register, side: front, at: [0.66, 0.26]}
        history: >-
          The Mwana Pwo mask represents an ideal young woman and is danced by Chokwe men to honor their female
          ancestors. The back shows canoes and huts along the river that is the country's main highway.
      - id: cd-1997-100
        value: 100
        words: [CENT FRANCS]
        pick: '98'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: An elephant in Virunga park
          text: [VIRUNGA]
          numerals: [[0.03, 0.05, 0.11, 0.11], [0.83, 0.11, 0.06, 0.07], [0.04, 0.79, 0.12, 0.12], [0.78, 0.75, 0.16, 0.18]]
          name_at: [[0.38, 0.04, 0.33, 0.18]]
          colors: [blue, gray]
          words_at: [[0.03, 0.17, 0.04, 0.4]]
        back:
          subject: The Inga II dam
          text: [INGA, MIA MOJA, ONE HUNDRED]
          numerals: [[0.02, 0.06, 0.21, 0.21], [0.85, 0.07, 0.11, 0.1], [0.83, 0.79, 0.13, 0.13]]
          name_at: [[0.35, 0.06, 0.51, 0.09]]
          words_at: [[0.74, 0.86, 0.1, 0.06]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], regions: [[0.31, 0.86, 0.22, 0.08], [0.91, 0.04, 0.04, 0.55]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows an okapi's head.
            side: front
            at: [0.85, 0.45]
          - {id: see-through-register, side: front, at: [0.66, 0.26]}
        history: >-
          The elephant stands for Virunga, founded in 1925 as the first national park in Africa. The Inga site on the
          back could in theory generate more power than any other dam on earth.
      - id: cd-1997-200
        value: 200
        words: [DEUX CENTS FRANCS]
        years: [2000, null]
        pick: '99'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Farmers working a field
          numerals: [[0.03, 0.06, 0.12, 0.11], [0.82, 0.08, 0.08, 0.09], [0.04, 0.81, 0.12, 0.11], [0.79, 0.78, 0.16, 0.16]]
          name_at: [[0.38, 0.06, 0.32, 0.16]]
          colors: [purple, olive]
          words_at: [[0.03, 0.21, 0.04, 0.56]]
        back:
          subject: Drummers with a slit drum
          text: [MIA MBILI, TWO HUNDRED]
          numerals: [[0.03, 0.07, 0.2, 0.2], [0.85, 0.08, 0.11, 0.1], [0.83, 0.82, 0.13, 0.13]]
          name_at: [[0.33, 0.07, 0.51, 0.09]]
          words_at: [[0.73, 0.89, 0.1, 0.06]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], regions: [[0.31, 0.88, 0.24, 0.08], [0.92, 0.04, 0.03, 0.63]], copies: 2}
        features:
          - id: watermark
            check: Hold the note up to a light. The watermark shows an okapi's head.
            side: front
            at: [0.85, 0.45]
          - {id: see-through-register, side: front, at: [0.66, 0.26]}
        history: >-
          The hollowed log on the back is a talking drum, which imitates the tones of speech and can carry a message for
          kilometers along a river. Farmers hoe their field on the front.
      - id: cd-1997-500
        value: 500
        words: [CINQ CENTS FRANCS]
        years: [2002, null]
        pick: '96'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: Diamond diggers and a cut stone
          numerals: [[0.02, 0.06, 0.11, 0.11], [0.83, 0.08, 0.08, 0.09], [0.03, 0.83, 0.12, 0.12], [0.8, 0.81, 0.15, 0.15]]
          name_at: [[0.37, 0.05, 0.34, 0.17]]
          colors: [blue]
          words_at: [[0.01, 0.2, 0.04, 0.59]]
          text: [EXPLOITATION ARTISANALE DU DIAMANT]
        back:
          subject: Diggers in a narrow valley
          text: [MIA TANO, FIVE HUNDRED]
          numerals: [[0.03, 0.05, 0.2, 0.2], [0.86, 0.06, 0.11, 0.1], [0.83, 0.8, 0.14, 0.13]]
          name_at: [[0.33, 0.05, 0.51, 0.09]]
          words_at: [[0.73, 0.87, 0.1, 0.05]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], regions: [[0.3, 0.89, 0.25, 0.08], [0.93, 0.04, 0.03, 0.63]], copies: 2}
        history: >-
          Diggers wash gravel for diamonds, as hundreds of thousands of Congolese do by hand in the Kasai region. This
          was the highest note for about a decade, even when it was worth only half a dollar.
      - id: cd-1997-1000
        value: 1000
        words: [MILLE FRANCS]
        years: [2005, null]
        pick: '101'
        estimates: {UNC: 3}
        front:
          subject: Okapis and a Kanioka box
          numerals: [[0.88, 0.01, 0.09, 0.08], [0.79, 0.72, 0.18, 0.25], [0.04, 0.91, 0.07, 0.08], [0.05, 0.02, 0.05, 0.24]]
          name_at: [[0.39, 0.03, 0.25, 0.17]]
          colors: [green, olive]
          words_at: [[0.39, 0.9, 0.21, 0.09]]
          text: [COFFRET KANIOKA]
        back:
          subject: A gray parrot and corn
          text: [ELFU MOJA, TSHINUNU, KOTO MOKO, DIFUNDA MOSI]
          numerals: [[0.04, 0.05, 0.11, 0.14], [0.54, 0.76, 0.13, 0.21], [0.02, 0.51, 0.13, 0.19], [0.9, 0.21, 0.05, 0.26]]
          name_at: [[0.74, 0.04, 0.22, 0.13]]
          words_at: [[0.04, 0.7, 0.17, 0.27]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], regions: [[0.1, 0.92, 0.26, 0.07], [0.83, 0.07, 0.03, 0.65]], copies: 2}
        history: >-
          The okapi, a forest relative of the giraffe with striped legs, lives only in this country and was unknown to
          science until 1901. Although dated 2005, the note was held back until 2012.
      - id: cd-1997-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [2005, null]
        pick: '102'
        estimates: {UNC: 6}
        front:
          subject: Zebras and a Hemba statuette
          numerals: [[0.87, 0.02, 0.1, 0.09], [0.78, 0.71, 0.19, 0.26], [0.02, 0.91, 0.08, 0.08], [0.04, 0.03, 0.05, 0.24]]
          name_at: [[0.36, 0.04, 0.25, 0.17]]
          colors: [brown, orange]
          words_at: [[0.36, 0.9, 0.27, 0.08]]
        back:
          subject: Congo peafowl and cassava
          text: [ELFU TANO, BINUNU BITANU, KOTO MITANO, MAFUNDA TANU]
          numerals: [[0.04, 0.06, 0.12, 0.13], [0.54, 0.76, 0.14, 0.19], [0.91, 0.22, 0.05, 0.27]]
          name_at: [[0.76, 0.04, 0.21, 0.14]]
          words_at: [[0.04, 0.7, 0.19, 0.26]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], regions: [[0.11, 0.91, 0.22, 0.08], [0.82, 0.07, 0.03, 0.58]], copies: 2}
        history: >-
          The Congo peafowl, the only peacock native to Africa, was discovered in 1936 after a scientist noticed an odd
          feather in a headdress. The Hemba carving on the front portrays an ancestor.
      - id: cd-1997-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        years: [2006, null]
        pick: '103'
        estimates: {UNC: 12}
        front:
          subject: Wildebeests and a Kuba statuette
          colors: [purple]
          numerals: [[0.86, 0.05, 0.11, 0.09], [0.76, 0.71, 0.22, 0.26], [0.03, 0.9, 0.08, 0.08], [0.03, 0.05, 0.05, 0.28]]
          name_at: [[0.35, 0.06, 0.25, 0.17]]
          words_at: [[0.35, 0.89, 0.24, 0.09]]
        back:
          subject: A bird and banana plants
          text: [ELFU KUMI, BINUNU DIKUMI, KOTO ZOMI, MAFUNDA KUMI]
          numerals: [[0.04, 0.07, 0.12, 0.14], [0.54, 0.76, 0.16, 0.19], [0.91, 0.23, 0.05, 0.3]]
          name_at: [[0.77, 0.07, 0.19, 0.13]]
          words_at: [[0.04, 0.69, 0.2, 0.27]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], copies: 2, regions: [[0.12, 0.9, 0.21, 0.08], [0.79, 0.09, 0.04, 0.56]]}
        history: >-
          The carving portrays a king of the Kuba, whose court was famous for its art. The note is dated from 2006 but
          was held back until 2012, for fear that it would stir memories of hyperinflation.
      - id: cd-1997-20000
        value: 20000
        words: [VINGT MILLE FRANCS]
        years: [2006, null]
        pick: '104'
        estimates: {UNC: 17}
        front:
          subject: Giraffes and a carved head
          numerals: [[0.86, 0.07, 0.11, 0.09], [0.76, 0.71, 0.21, 0.24], [0.03, 0.88, 0.09, 0.07], [0.03, 0.07, 0.05, 0.26]]
          name_at: [[0.35, 0.08, 0.24, 0.16]]
          colors: [yellow, brown]
          words_at: [[0.34, 0.87, 0.27, 0.08]]
        back:
          subject: Crowned cranes and palms
          text: [ELFU MAKUMI MBILI, BINUNU MAKUMI HABIDI, KOTO TUKU MIBALE, MAFUNDA KUMI ZOLE]
          numerals: [[0.03, 0.09, 0.13, 0.13], [0.54, 0.76, 0.17, 0.18], [0.02, 0.5, 0.15, 0.16], [0.91, 0.24, 0.05, 0.27]]
          name_at: [[0.77, 0.08, 0.19, 0.13]]
          words_at: [[0.03, 0.68, 0.26, 0.25]]
        serial: {masks: ['@ ####### @', '@@ ####### @'], regions: [[0.12, 0.88, 0.2, 0.07], [0.8, 0.13, 0.03, 0.54]], copies: 2}
        history: >-
          The country's highest note was released in 2012 and is worth less than ten dollars. Its giraffes survive in
          the Congo only in Garamba National Park, where a few dozen are under constant guard.
  - id: cd-1997-low
    name: Centimes and small francs
    years: [1997, 1997]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANQUE CENTRALE DU CONGO, LE GOUVERNEUR]}
    back: {text: [BANQUE CENTRALE DU CONGO, LE CONTREFACTEUR EST PUNI DE SERVITUDE PENALE]}
    serial: {masks: ['@ ####### @']}
    features:
      - {id: watermark}
      - {id: security-thread}
    history: >-
      The Congolese franc was launched on 30 June 1998, a year after Mobutu's fall, at one for a hundred thousand new
      zaïres. It began at about seventy American cents, and even the centimes were issued on paper. War broke out again
      five weeks later, and the inflation that followed made the small notes useless. Their wildlife and masks have made
      them favorites with collectors.
    types:
      - id: cd-1997-low-0.01
        value: 0.01
        numeral: '1'
        label: 1 Centime
        words: [UN CENTIME]
        printer: tumba-bruk
        size: [120, 70]
        pick: '80'
        estimates: {UNC: 1.5}
        front: {subject: A coffee harvest, colors: [purple, brown]}
        back: {subject: The Nyiragongo volcano}
        history: >-
          Nyiragongo, above the city of Goma, is known for the lake of lava in its crater. It erupted in 2002, a few
          years after this note was issued, and buried part of the city.
      - id: cd-1997-low-0.05
        value: 0.05
        numeral: '5'
        label: 5 Centimes
        words: [CINQ CENTIMES]
        printer: giesecke-devrient
        size: [120, 70]
        pick: '81'
        estimates: {UNC: 1.5}
        front: {subject: A Suku mask, colors: [purple]}
        back: {subject: A Zande harp}
        history: >-
          The Suku of the southwest wear helmet masks at the initiation of boys. The harp, with its carved head, comes
          from the Zande of the far north, at the other end of the country.
      - id: cd-1997-low-0.1
        value: 0.1
        numeral: '10'
        label: 10 Centimes
        words: [DIX CENTIMES]
        printer: tumba-bruk
        size: [120, 70]
        pick: '82'
        estimates: {UNC: 1.5}
        front: {subject: A Pende mask, colors: [red, brown]}
        back: {subject: Pende dancers}
        history: >-
          The masks of the Pende people represent village characters such as the chief, the clown and the beauty. They
          are among the Congolese carvings that most impressed European artists a century ago.
      - id: cd-1997-low-0.2
        value: 0.2
        numeral: '20'
        label: 20 Centimes
        words: [VINGT CENTIMES]
        printer: tumba-bruk
        size: [120, 70]
        pick: '83'
        estimates: {UNC: 1.5}
        front: {subject: An antelope, colors: [teal, green]}
        back: {subject: Antelopes in Upemba National Park}
        history: >-
          Upemba, a park of high grassland and marshes in Katanga, was created in 1939. Its herds suffered badly in the
          wars that began just as this note went into circulation.
      - id: cd-1997-low-0.5
        value: 0.5
        numeral: '50'
        label: 50 Centimes
        words: [CINQUANTE CENTIMES]
        printer: giesecke-devrient
        size: [120, 70]
        pick: '84'
        estimates: {UNC: 2}
        front: {subject: An okapi, colors: [brown]}
        back: {subject: Okapis in the Epulu reserve}
        history: >-
          The okapi, a forest relative of the giraffe, lives only in Congo and was unknown to science until 1901. It
          returned on the thousand-franc note after inflation had done away with this one.
      - id: cd-1997-low-1
        value: 1
        words: [UN FRANC]
        printer: giesecke-devrient
        size: [150, 70]
        pick: '85'
        estimates: {VF: 3, UNC: 12}
        front:
          subject: A copper smelter in Lubumbashi
          colors: [purple, blue]
          text: [MASANGU MULONGO, 01.11.1997]
          numerals: [[0.03, 0.05, 0.06, 0.12], [0.86, 0.13, 0.04, 0.09], [0.05, 0.79, 0.05, 0.12], [0.91, 0.77, 0.07, 0.19]]
          name_at: [[0.38, 0.06, 0.33, 0.18]]
          words_at: [[0.03, 0.18, 0.04, 0.31]]
        back:
          subject: Patrice Lumumba and his companions under arrest
          text: [MOJA]
          numerals: [[0.02, 0.08, 0.07, 0.23], [0.91, 0.07, 0.05, 0.11], [0.91, 0.79, 0.05, 0.14]]
          name_at: [[0.34, 0.07, 0.51, 0.1]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.31, 0.87, 0.21, 0.08], [0.93, 0.08, 0.03, 0.57]]}
        history: >-
          The back shows Patrice Lumumba, the first prime minister, bound with two companions before their murder in
          January 1961. Few banknotes anywhere portray a national hero at such a moment.
      - id: cd-1997-low-5
        value: 5
        words: [CINQ FRANCS]
        printer: congo-contractors
        size: [150, 70]
        pick: '86'
        estimates: {VF: 3, UNC: 12}
        front:
          subject: Rhinoceroses in Garamba National Park
          colors: [purple]
          text: [MASANGU MULONGO, 01.11.1997]
          numerals: [[0.02, 0.05, 0.06, 0.11], [0.84, 0.11, 0.04, 0.09], [0.05, 0.79, 0.05, 0.11], [0.89, 0.76, 0.08, 0.19]]
          name_at: [[0.38, 0.04, 0.32, 0.18]]
          words_at: [[0.02, 0.16, 0.04, 0.42]]
        back:
          subject: The Kamwanga Falls
          text: [TANO]
          numerals: [[0.03, 0.06, 0.09, 0.22], [0.91, 0.06, 0.06, 0.11], [0.9, 0.79, 0.07, 0.15]]
          name_at: [[0.35, 0.05, 0.51, 0.1]]
        serial: {masks: ['@ ####### @'], copies: 2, regions: [[0.3, 0.86, 0.21, 0.08], [0.91, 0.05, 0.03, 0.57]]}
        history: >-
          Garamba was the last wild home of the northern white rhinoceros. About thirty were alive there when this note
          was issued, and none has been seen in the park since 2006.
