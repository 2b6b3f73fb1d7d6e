id: lu-grand-duchy
name: Grand Duchy of Luxembourg
country: Luxembourg
country_code: LU
region: Europe
years: [1856, 2001]
printed_names:
  - GRAND-DUCHÉ DE LUXEMBOURG
  - INSTITUT MONÉTAIRE LUXEMBOURGEOIS
  - BANQUE INTERNATIONALE A LUXEMBOURG
languages: [fr, lb]
currencies:
  luf: {code: LUF, unit: Franc, plural: Francs, printed: [FRANCS, FRANG]}
history: Luxembourg's franc was equal to Belgium's, whose notes made up most of the cash in the country. The state, and for
  a long time one private bank, issued local notes showing the grand dukes, until the euro arrived in 2002.
series:
  - id: lu-jean
    name: Grand Duke Jean notes
    years: [1966, 1980]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [GRAND-DUCHÉ DE LUXEMBOURG]}
    serial: {masks: ['@ ######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Luxembourg shared a currency with Belgium from the 1920s, and was allowed to issue only a limited amount of its
      own notes, mostly in small values. Those of Grand Duke Jean, who reigned from 1964 to 2000, show the vineyards, steelworks
      and bridges of a very small country. Belgian shops were reluctant to take them, so travelers were often left with a
      few.
    types:
      - id: lu-jean-10
        value: 10
        words: [DIX FRANCS]
        pick: '53'
        years: [1967, 1967]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: Grand Duke Jean, colors: [green]}
        back: {subject: The Grand Duchess Charlotte Bridge}
        history: The steel bridge on the back had just been built to link the old city with the Kirchberg plateau, where the
          European institutions were rising. This was Luxembourg's last ten-franc note.
      - id: lu-jean-20
        value: 20
        words: [VINGT FRANCS]
        pick: '54'
        years: [1966, 1966]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: Grand Duke Jean, colors: [blue]}
        back: {subject: A lock on the Moselle}
        history: The Moselle, which forms the border with Germany, had been opened to large barges in 1964, the year that
          Jean came to the throne. He had landed in Normandy with the Irish Guards twenty years before.
      - id: lu-jean-50
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '55'
        years: [1972, 1972]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Grand Duke Jean, colors: [brown]}
        back: {subject: A steelworks}
        history: Steel made Luxembourg rich long before banking did, and employed a large share of its workers when this note
          was dated. The industry's crisis began only two years later.
