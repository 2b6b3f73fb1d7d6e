id: fr-banque-de-france
name: Banque de France
country: France
country_code: FR
region: Europe
years: [1800, 2001]
printed_names: [BANQUE DE FRANCE]
languages: [fr]
currencies:
  frf: {code: FRF, unit: Franc, plural: Francs, printed: [FRANCS, NOUVEAUX FRANCS]}
  old-franc: {unit: Franc, plural: Francs, printed: [FRANCS]}
history: Napoleon founded the Banque de France in 1800. Its notes were famous for their thin, crackling paper and painterly
  colors. A new franc replaced a hundred old ones in 1960, and the last franc notes ceased to be exchangeable in 2012.
series:
  - id: fr-1992
    name: Last franc series
    years: [1992, 2000]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: banque-de-france
    material: paper
    front:
      text: [BANQUE DE FRANCE]
      numerals: [[0.6, 0.6, 0.38, 0.37], [0.01, 0.78, 0.08, 0.2]]
      name_at: [[0.91, 0.04, 0.07, 0.56]]
      words_at: [[0.01, 0.35, 0.07, 0.5]]
    back: {text: [BANQUE DE FRANCE, LA CONTREFAÇON OU LA FALSIFICATION DES BILLETS DE BANQUE, LE CONTRÔLEUR GÉNÉRAL, LE CAISSIER
            GÉNÉRAL, LE SECRÉTAIRE GÉNÉRAL], numerals: [[0.03, 0.04, 0.32, 0.3], top-right], name_at: [left, bottom-left]}
    serial: {masks: ['@ #########'], copies: 1, regions: [[0.06, 0.86, 0.26, 0.1]]}
    features:
      - id: watermark
        side: front
        at: [0.18, 0.5]
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: foil, side: front, check: Tilt the note. A broken metallic band flashes like a mirror.}
      - {id: security-thread}
      - {id: see-through-register}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: Roger Pfund's bright, collage-like notes were the last French francs. They honor creative figures of the nineteenth
      and twentieth centuries and replaced the bank's soft traditional style with modern protection, including a reflective band
      designed to defeat color copiers. All are the same height. The euro replaced them in 2002, and they lost their exchange
      value in February 2012.
    types:
      - id: fr-1992-50
        value: 50
        words: [Cinquante Francs]
        pick: 157A
        years: [1992, 1999]
        size: [123, 80]
        estimates: {F: 4, XF: 9, UNC: 20}
        front:
          subject: Antoine de Saint-Exupéry and the Little Prince
          text: [Antoine de Saint-Exupéry, 1900-1944]
          colors: [blue]
          numerals: [[0.68, 0.6, 0.28, 0.34], [0.01, 0.86, 0.06, 0.11]]
        back: {subject: A biplane over the desert}
        features:
          - {id: color-shift-ink, side: front}
        varieties:
          - {year: 1992, pick: '157'}
          - {year: 1994, pick: 157A}
        history: The pilot and author appears with his Little Prince, the elephant inside a boa and a sheep printed in nearly
          invisible ink. The first printings put a wrong accent on the capital E of his name, and are collected for it.
      - id: fr-1992-100
        value: 100
        words: [Cent Francs]
        pick: '158'
        years: [1997, 1998]
        size: [133, 80]
        estimates: {F: 6, XF: 14, UNC: 30}
        front: {subject: Paul Cézanne, text: [Paul Cézanne, 1839-1906], colors: [orange, red]}
        back: {subject: His still life of apples and biscuits}
        history: Paul Cézanne is shown with his card players and the landscape of Provence, and one of his still lifes fills the
          back. It was the last franc note to be introduced, and circulated for just over four years.
      - id: fr-1992-200
        value: 200
        words: [Deux Cents Francs]
        pick: '159'
        years: [1995, 1999]
        size: [143, 80]
        estimates: {F: 9, XF: 22, UNC: 45}
        front: {subject: Gustave Eiffel and the Garabit viaduct, text: [Gustave Eiffel, 1832-1923], colors: [red, pink]}
        back: {subject: The base of the Eiffel Tower in 1889}
        history: The engineer Gustave Eiffel appears with his railway viaduct at Garabit, and the back looks through the legs of
          his tower at the 1889 world's fair. The subject gives the note steady demand outside France.
      - id: fr-1992-500
        value: 500
        words: [Cinq Cents Francs]
        pick: '160'
        years: [1994, 2000]
        size: [153, 80]
        estimates: {F: 22, XF: 50, UNC: 100}
        front:
          subject: Marie and Pierre Curie
          text: [Marie Curie, Pierre Curie, 1867-1934, 1859-1906]
          colors: [green]
        back: {subject: Their laboratory equipment}
        history: Marie and Pierre Curie discovered radium in a Paris shed and shared a Nobel Prize in 1903. Their note was worth
          about 76 euros at the changeover, so few people kept one as a souvenir.
  - id: fr-1962
    name: Writers, artists and musicians
    years: [1962, 1997]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: banque-de-france
    material: paper
    front: {text: [BANQUE DE FRANCE, LE CONTRÔLEUR GÉNÉRAL, LE CAISSIER GÉNÉRAL]}
    back: {text: [BANQUE DE FRANCE, L'ARTICLE 139 DU CODE PÉNAL PUNIT]}
    serial: {masks: ['##########']}
    features:
      - id: watermark
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: underprint}
    history: For three decades after the new franc of 1960, French notes were a gallery of national culture, printed in soft
      colors on paper so thin that it rustles. The portrait appears on both sides, in mirror image, so that the two coincide
      against the light. Banks pinned notes together in tens, and collectors accept a few pinholes as normal but pay more for
      none.
    types:
      - id: fr-1962-5
        value: 5
        words: [CINQ FRANCS]
        pick: '146'
        years: [1966, 1970]
        size: [140, 75]
        estimates: {F: 4, XF: 15, UNC: 45}
        front: {subject: Louis Pasteur and the Pasteur Institute, colors: [brown, purple]}
        back: {subject: 'Pasteur, with laboratory instruments'}
        history: Louis Pasteur appears with his Paris institute and a statue of a shepherd boy fighting a rabid dog, recalling his
          most famous vaccine. This was France's last five-franc note, soon replaced by a coin.
      - id: fr-1962-10-voltaire
        value: 10
        words: [DIX FRANCS]
        pick: '147'
        years: [1963, 1973]
        size: [150, 80]
        estimates: {F: 2, XF: 8, UNC: 25}
        front: {subject: Voltaire and the Tuileries Palace, colors: [red, yellow]}
        back: {subject: Voltaire and the château of Cirey}
        history: Voltaire holds his quill in front of the Tuileries, and the back shows Cirey, where he lived and studied with the
          scientist Émilie du Châtelet. The note has dozens of dates, which specialists collect one by one.
      - id: fr-1962-10-berlioz
        value: 10
        words: [DIX FRANCS]
        pick: '150'
        years: [1972, 1978]
        size: [140, 75]
        estimates: {F: 2, XF: 6, UNC: 18}
        front:
          subject: Hector Berlioz conducting
          text: [HECTOR BERLIOZ]
          colors: [brown, red]
          numerals: [[0.84, 0.07, 0.11, 0.11]]
          name_at: [[0.03, 0.81, 0.52, 0.12]]
        back: {subject: 'Berlioz with a guitar, and the Villa Medici'}
        serial: {masks: ['##########'], regions: [[0.4, 0.07, 0.19, 0.05]]}
        history: Berlioz conducts in the chapel of the Invalides, where his Requiem was first heard. On the back he holds a guitar
          in Rome, where he lived as a prize-winning student. It was the last ten-franc note.
      - id: fr-1962-20
        value: 20
        words: [VINGT FRANCS]
        pick: '151'
        years: [1980, 1997]
        size: [140, 75]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: Claude Debussy and the sea
          text: [CLAUDE DEBUSSY]
          colors: [purple, brown]
          numerals: [[0.86, 0.08, 0.1, 0.17]]
          name_at: [[0.04, 0.08, 0.2, 0.15]]
        back: {subject: Debussy and a stage set for Pelléas et Mélisande, numerals: [top-right], name_at: [bottom-left]}
        serial: {masks: ['##########'], regions: [[0.44, 0.08, 0.18, 0.06]]}
        history: The waves behind Debussy allude to his orchestral work La Mer. The note gained a security thread in 1990 and
          lasted until the euro, making it the most affordable example of the classic French style.
      - id: fr-1962-50-racine
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '148'
        years: [1962, 1976]
        size: [160, 85]
        estimates: {F: 5, XF: 20, UNC: 55}
        front:
          subject: Jean Racine and the abbey of Port-Royal
          colors: [brown, blue]
          numerals: [[0.85, 0.08, 0.12, 0.12]]
          name_at: [[0.32, 0.06, 0.36, 0.07]]
        back: {subject: Racine and La Ferté-Milon}
        serial: {masks: ['##########'], regions: [[0.42, 0.14, 0.17, 0.05]]}
        history: The tragedian Racine is shown with the austere abbey where he was educated, and on the back with the town of his
          birth. The large, delicate note rarely survived without folds or pinholes.
      - id: fr-1962-50-quentin
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '152'
        years: [1976, 1992]
        size: [150, 80]
        estimates: {F: 2, XF: 7, UNC: 18}
        front:
          subject: Maurice Quentin de La Tour and Versailles
          text: [QUENTIN DE LA TOUR]
          colors: [blue, gray]
          numerals: [[0.83, 0.08, 0.15, 0.19]]
          name_at: [[0.21, 0.77, 0.61, 0.19]]
          words_at: [[0.02, 0.02, 0.49, 0.2]]
        back: {subject: The artist and the town hall of Saint-Quentin}
        serial: {masks: ['##########'], copies: 1, regions: [[0.41, 0.04, 0.21, 0.06]]}
        history: Quentin de La Tour drew the court of Louis XV in pastel, and the note imitates that powdery blue medium. His
          self-portrait stands before Versailles on one side and his home town on the other.
      - id: fr-1962-100-corneille
        value: 100
        words: [CENT FRANCS]
        pick: '149'
        years: [1964, 1979]
        size: [172, 92]
        estimates: {F: 5, XF: 18, UNC: 50}
        front: {subject: Pierre Corneille in the theater at Versailles, colors: [red, brown]}
        back: {subject: Corneille and views of Rouen}
        history: The author of Le Cid stands among trophies of arms in a royal theater, with his native Rouen on the back. Its
          rich, stage-like design is often ranked among the finest of the bank's later notes.
      - id: fr-1962-100-delacroix
        value: 100
        words: [CENT FRANCS]
        pick: '154'
        years: [1978, 1995]
        size: [160, 85]
        estimates: {F: 3, XF: 9, UNC: 22}
        front:
          subject: Eugène Delacroix and Liberty Leading the People
          text: [EUGENE DELACROIX]
          colors: [brown, orange]
          numerals: [[0.84, 0.07, 0.1, 0.09]]
          name_at: [[0.35, 0.85, 0.44, 0.08]]
        back: {subject: Delacroix writing his journal}
        serial: {masks: ['##########'], regions: [[0.43, 0.09, 0.17, 0.05]]}
        history: Delacroix appears with the bare-breasted Liberty from his painting of the 1830 revolution. For nearly twenty
          years this was the everyday note of France, and it remains the one that people remember best.
      - id: fr-1962-200
        value: 200
        words: [DEUX CENTS FRANCS]
        pick: '155'
        years: [1981, 1994]
        size: [172, 92]
        estimates: {F: 5, XF: 14, UNC: 35}
        front:
          subject: Montesquieu
          text: [L'ESPRIT DES LOIS]
          colors: [green]
          numerals: [[0.81, 0.06, 0.12, 0.08]]
          name_at: [[0.04, 0.06, 0.27, 0.07]]
        back: {subject: Montesquieu and the château of La Brède}
        serial: {masks: ['##########'], regions: [[0.43, 0.07, 0.16, 0.05]]}
        history: Montesquieu argued for the separation of powers in The Spirit of the Laws. The back shows his moated home near
          Bordeaux. The value was new in 1982, filling the gap between the hundred and the five hundred.
      - id: fr-1962-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: '156'
        years: [1968, 1993]
        size: [180, 97]
        estimates: {F: 12, XF: 30, UNC: 70}
        front: {subject: Blaise Pascal and the Tour Saint-Jacques, colors: [yellow, brown]}
        back: {subject: Pascal and the abbey of Port-Royal}
        history: The mathematician and religious thinker Pascal rests his head on his hand. His note was France's highest for a
          quarter of a century, and so well known that a pascal became slang for five hundred francs.
  - id: fr-1941
    name: Wartime and postwar francs
    years: [1941, 1954]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: banque-de-france
    material: paper
    currency: old-franc
    front: {text: [BANQUE DE FRANCE, LE SECRÉTAIRE GÉNÉRAL]}
    back: {text: [L'ARTICLE 139 DU CODE PÉNAL PUNIT]}
    serial: {masks: ['#########', '########', '##########']}
    features:
      - {id: watermark}
      - {id: underprint}
    history: The notes that France used under German occupation and in the lean years afterward celebrate its regions and working
      people. They were painted by established artists and printed in several colors without black outlines, a style meant to
      defeat photography. Allied soldiers carried many home in 1944 and 1945. Inflation turned the small values into coins, and
      the new franc of 1960 ended the rest.
    types:
      - id: fr-1941-5
        value: 5
        words: [CINQ FRANCS]
        pick: '98'
        years: [1943, 1947]
        size: [99, 63]
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: A Pyrenean shepherd, colors: [blue, green]}
        back: {subject: A woman of Agen among flowers}
        history: A shepherd in his cape stands before a Pyrenean village, and a woman in regional dress is framed by flowers on
          the back. This small note was everyday change at the time of the Normandy landings.
      - id: fr-1941-10
        value: 10
        words: [DIX FRANCS]
        pick: '99'
        years: [1941, 1949]
        size: [118, 75]
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: A miner, colors: [brown, blue]}
        back: {subject: A farm woman with a child}
        history: A helmeted coal miner of the north is paired with a peasant mother carrying her child and a hoe. Lucien Jonas,
          who painted the design, came from the mining country himself. It outlasted the Vichy regime by five years.
      - id: fr-1941-20
        value: 20
        words: [VINGT FRANCS]
        pick: '100'
        years: [1942, 1950]
        size: [138, 90]
        estimates: {F: 2, XF: 7, UNC: 20}
        front: {subject: A Breton fisherman, colors: [red, blue]}
        back: {subject: Breton women and a calvary}
        history: A fisherman hauls on a rope in a Breton harbor, and women in lace headdresses fill the back. Resisters are said
          to have pasted Hitler's head from a postage stamp into the rope, so that he appeared to be strangled.
      - id: fr-1941-50
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '127'
        years: [1946, 1951]
        size: [120, 76]
        estimates: {F: 3, XF: 12, UNC: 35}
        front: {subject: Urbain Le Verrier, colors: [red, blue]}
        back: {subject: Neptune with his trident}
        history: The astronomer Le Verrier predicted the position of Neptune by calculation alone in 1846. The note was issued for
          the centenary, and shows the sea god himself on the back. It was the last fifty in old francs.
      - id: fr-1941-100
        value: 100
        words: [CENT FRANCS]
        pick: '128'
        years: [1945, 1954]
        size: [130, 85]
        estimates: {F: 2, XF: 9, UNC: 28}
        front: {subject: A young farmer with two oxen, colors: [brown, red]}
        back: {subject: A family at a harbor}
        history: A fair-haired farmer with his oxen and a docker's family by the sea express the hopes of reconstruction. The note
          lost most of its worth to postwar inflation and was replaced by a coin in 1954.
  - id: fr-1959
    name: New francs
    years: [1959, 1966]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: banque-de-france
    material: paper
    front: {text: [BANQUE DE FRANCE, NOUVEAUX FRANCS, LE CONTRÔLEUR GÉNÉRAL, LE CAISSIER GÉNÉRAL, LE SECRÉTAIRE GÉNÉRAL]}
    back: {text: [BANQUE DE FRANCE, L'ARTICLE 139 DU CODE PÉNAL PUNIT]}
    serial: {masks: ['##########']}
    features: [{id: watermark}, {id: underprint}]
    history: On 1 January 1960 de Gaulle's government turned a hundred old francs into one new franc. To ease the change, the
      Banque de France kept its familiar portraits and merely altered the values, adding the letters NF. The notes are printed in
      soft colors on very thin paper, and most have pinholes from being fastened in bundles. Many French people went on counting
      in old francs for decades.
    types:
      - id: fr-1959-5
        value: 5
        words: [CINQ NOUVEAUX FRANCS]
        pick: '141'
        years: [1959, 1965]
        size: [140, 75]
        estimates: {F: 8, XF: 35, UNC: 100}
        front: {subject: Victor Hugo and the Panthéon, colors: [blue, orange]}
        back: {subject: Hugo and the Place des Vosges}
        history: Victor Hugo appears with the Panthéon, where he was buried before a crowd of two million. The back shows the
          Paris square in which he lived for sixteen years.
      - id: fr-1959-10
        value: 10
        words: [DIX NOUVEAUX FRANCS]
        pick: '142'
        years: [1959, 1963]
        size: [150, 80]
        estimates: {F: 6, XF: 28, UNC: 85}
        front: {subject: Cardinal Richelieu and the Palais-Cardinal, colors: [red, brown, yellow]}
        back: {subject: Richelieu and the gate of his town}
        history: Louis XIII's chief minister stands before his Paris palace, now the Palais-Royal. The back shows the planned town
          in Touraine that he built and named for himself.
      - id: fr-1959-50
        value: 50
        words: [CINQUANTE NOUVEAUX FRANCS]
        pick: '143'
        years: [1959, 1961]
        rarity: scarce
        size: [160, 85]
        estimates: {F: 40, XF: 160, UNC: 450}
        front: {subject: Henry IV and the Pont Neuf, colors: [brown, blue]}
        back: {subject: Henry IV and the castle of Pau}
        history: Henry IV, who ended the wars of religion, appears with the bridge that he completed and the castle where he was
          born. Printed for only two years, this is a scarce note.
      - id: fr-1959-100
        value: 100
        words: [CENT NOUVEAUX FRANCS]
        pick: '144'
        years: [1959, 1964]
        size: [172, 92]
        estimates: {F: 22, XF: 80, UNC: 240}
        front: {subject: Napoleon Bonaparte and the Arc de Triomphe, colors: [yellow, brown]}
        back: {subject: Bonaparte and the Invalides}
        history: The young General Bonaparte, who founded the Banque de France in 1800, is drawn after an unfinished portrait by
          David. His fame keeps this among the most wanted French notes.
      - id: fr-1959-500
        value: 500
        words: [CINQ CENTS NOUVEAUX FRANCS]
        pick: '145'
        rarity: scarce
        size: [182, 97]
        estimates: {F: 90, XF: 280, UNC: 700}
        front: {subject: Molière and a theater audience, colors: [brown, red]}
        back: {subject: Molière and a scene from his last play}
        history: Molière is shown in his theater, with a performance of The Imaginary Invalid on the back. The note was about a
          month's pay for a worker, so few were kept.
  - id: fr-1953
    name: Last old francs
    currency: old-franc
    years: [1953, 1958]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: banque-de-france
    material: paper
    front: {text: [BANQUE DE FRANCE, LE CONTRÔLEUR GÉNÉRAL, LE CAISSIER GÉNÉRAL, LE SECRÉTAIRE GÉNÉRAL]}
    back: {text: [BANQUE DE FRANCE, L'ARTICLE 139 DU CODE PÉNAL PUNIT]}
    serial: {masks: ['##########']}
    features: [{id: watermark}, {id: underprint}]
    history: In the 1950s the Banque de France turned from allegories and workers to the great figures of French history, each
      shown on both sides with places from his life. Inflation under the Fourth Republic had made thousands of francs an everyday
      sum. The last printings were overprinted in red with their value in new francs, and those bring much higher prices than the
      ordinary notes.
    types:
      - id: fr-1953-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: '133'
        years: [1954, 1958]
        size: [140, 75]
        estimates: {F: 8, XF: 35, UNC: 110}
        front: {subject: Victor Hugo and the Panthéon, colors: [blue, orange]}
        back: {subject: Hugo and the Place des Vosges}
        history: Parisians nicknamed this note the misérable, after Hugo's novel and for the little that it would buy. It became
          five new francs in 1960 with hardly a change of design.
      - id: fr-1953-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: '134'
        years: [1953, 1957]
        size: [150, 80]
        estimates: {F: 7, XF: 30, UNC: 95}
        front: {subject: Cardinal Richelieu and the Palais-Cardinal, colors: [red, brown, yellow]}
        back: {subject: Richelieu and the gate of his town}
        history: Richelieu, founder of the Académie française, opened the series. His thousand was the most used note of the
          decade, and nearly all survivors have folds and pinholes.
      - id: fr-1953-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        pick: '135'
        years: [1957, 1958]
        rarity: scarce
        size: [160, 85]
        estimates: {F: 35, XF: 140, UNC: 400}
        front: {subject: Henry IV and the Pont Neuf, colors: [brown, blue]}
        back: {subject: Henry IV and the castle of Pau}
        history: Good King Henry wears his white sash before the oldest bridge in Paris. The note was printed for little more than
          a year before the currency reform, and is hard to find crisp.
      - id: fr-1953-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        pick: '136'
        years: [1955, 1958]
        size: [172, 92]
        estimates: {F: 25, XF: 90, UNC: 280}
        front: {subject: Napoleon Bonaparte and the Arc de Triomphe, colors: [yellow, brown]}
        back: {subject: Bonaparte and the Invalides}
        history: The highest value of the old franc shows Bonaparte with captured flags and the dome beneath which he lies. A
          Polish-born forger, Czesław Bojarski, famously copied its successor.
  - id: fr-1939
    name: Science and Labor note
    years: [1939, 1942]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    printer: banque-de-france
    currency: old-franc
    serial: {masks: ['#########']}
    features: [{id: watermark}]
    history: The Banque de France brought back a twenty-franc note at the start of the Second World War, when silver coins were
      disappearing from circulation. Its first dates fall in the last months of the Third Republic and its last under the German
      occupation. The Breton fisherman design took its place in 1942.
    types:
      - id: fr-1939-20
        value: 20
        words: [VINGT FRANCS]
        pick: '92'
        estimates: {F: 5, XF: 25}
        front:
          subject: Allegories of Science and Labor
          text: [BANQUE DE FRANCE, LE SECRÉTAIRE GÉNÉRAL]
          colors: [blue, orange]
          numerals: [[0.18, 0.74, 0.09, 0.15], [0.72, 0.74, 0.09, 0.15]]
          name_at: [[0.31, 0.07, 0.36, 0.1]]
          words_at: [[0.28, 0.66, 0.44, 0.15]]
        serial: {masks: ['#########'], copies: 1, regions: [[0.42, 0.63, 0.15, 0.05]]}
        history: A bearded scholar and a young worker personify science and labor, which give the note its name among French
          collectors. It was printed for little more than two years, and collectors pursue it by its individual dates.
