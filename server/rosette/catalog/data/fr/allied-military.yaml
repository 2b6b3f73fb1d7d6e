id: fr-allied-military
name: Allied Military Currency for France
country: France
country_code: FR
region: Europe
years: [1944, 1945]
defunct: true
military: true
printed_names: [ÉMIS EN FRANCE]
languages: [fr]
currencies:
  franc: {unit: Franc, plural: Francs, printed: [FRANCS]}
history: The United States printed these francs for the troops who landed in Normandy in June 1944. General de Gaulle had
  not been consulted and denounced them as counterfeit money, and they were withdrawn after the liberation.
series:
  - id: fr-allied
    name: Supplemental francs
    years: [1944, 1944]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: forbes
    material: paper
    military: true
    front: {text: [ÉMIS EN FRANCE, SÉRIE DE 1944]}
    back: {text: [LIBERTÉ ÉGALITÉ FRATERNITÉ]}
    serial: {masks: ['########']}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: Soldiers were handed these notes in the days before D-Day, often their first sure sign of where they were going.
      Printed in Boston in the proportions of American money, they name no issuing authority and carry the French flag on
      the back. De Gaulle's provisional government objected to them as an affront to French sovereignty. Veterans kept many,
      often with signatures and dates written on.
    types:
      - id: fr-allied-2
        value: 2
        words: [DEUX FRANCS]
        pick: '114'
        size: [78, 67]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value between torches, colors: [green]}
        back: {subject: The French flag, colors: [blue, red]}
        history: The smallest invasion note was worth four US cents. Nearly square, it fitted easily in a letter home, and
          it is the value most often found among the papers of Normandy veterans.
      - id: fr-allied-5
        value: 5
        words: [CINQ FRANCS]
        pick: '115'
        size: [78, 67]
        estimates: {F: 1, XF: 3, UNC: 10}
        front: {subject: The value between torches, colors: [blue, green]}
        back: {subject: The French flag, colors: [blue, red]}
        history: Equal to a dime of army pay, this note changed hands in card games on the ships crossing the Channel. A small
          numeral 2 beside the serial marks a later printing.
      - id: fr-allied-10
        value: 10
        words: [DIX FRANCS]
        pick: '116'
        size: [78, 67]
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: The value between torches, colors: [purple, green]}
        back: {subject: The French flag, colors: [blue, red]}
        history: The highest of the three square notes bought eggs and cider from Norman farmers, who were unsure whether
          it would be honored. Replacement notes, marked with an X, are rare and valuable.
      - id: fr-allied-100
        value: 100
        words: [CENT FRANCS]
        pick: '118'
        size: [156, 67]
        estimates: {F: 4, XF: 14, UNC: 40}
        front: {subject: The value in an ornate frame, colors: [blue, green]}
        back: {subject: The French flag, colors: [blue, red]}
        history: Shaped like a dollar bill and worth two of them, this note made up much of the 200 francs issued to each
          man for the landings. A later version replaces the flag with the word France.
