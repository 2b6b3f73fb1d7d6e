id: lu-grand-duchy
name: Grand Duchy of Luxembourg
country: Luxembourg
country_code: LU
region: Europe
years: [1856, 2001]
pauses: [[1968, 1969], [1973, 1979], [1997, 2001]]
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
    years: [1966, 1996]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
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
        front: {subject: Grand Duke Jean, colors: [green], text: [GRAND-DUCHÉ DE LUXEMBOURG]}
        back: {subject: The Grand Duchess Charlotte Bridge}
        history: The steel bridge on the back had just been built to link the old city with the Kirchberg plateau, where the
          European institutions were rising. This was Luxembourg's last ten-franc note.
      - id: lu-jean-20
        value: 20
        words: [VINGT FRANCS]
        pick: '54'
        years: [1966, 1966]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: Grand Duke Jean, colors: [blue], text: [GRAND-DUCHÉ DE LUXEMBOURG]}
        back: {subject: A lock on the Moselle}
        history: The Moselle, which forms the border with Germany, had been opened to large barges in 1964, the year that
          Jean came to the throne. He had landed in Normandy with the Irish Guards twenty years before.
      - id: lu-jean-50
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '55'
        years: [1972, 1972]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Grand Duke Jean, colors: [brown], text: [GRAND-DUCHÉ DE LUXEMBOURG]}
        back: {subject: A steelworks}
        history: Steel made Luxembourg rich long before banking did, and employed a large share of its workers when this note
          was dated. The industry's crisis began only two years later.
      - id: lu-jean-100-1970
        value: 100
        words: [CENT FRANCS]
        pick: '56'
        years: [1970, 1970]
        printer: bradbury-wilkinson
        size: [142, 76]
        estimates: {F: 3, XF: 8, UNC: 18}
        front: {subject: Grand Duke Jean, colors: [red], text: [GRAND-DUCHÉ DE LUXEMBOURG]}
        back: {subject: The Adolphe Bridge}
        history: The Adolphe Bridge had the largest stone arch in the world when it opened in 1903. Luxembourg's notes circulated
          at par beside the far more numerous Belgian ones.
      - id: lu-jean-100-1980
        value: 100
        words: [CENT FRANCS]
        pick: '58'
        years: [1980, 1993]
        size: [142, 76]
        printer: bradbury-wilkinson
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Grand Duke Jean and the palace, colors: [red, brown], text: [GRAND-DUCHÉ DE LUXEMBOURG]}
        back: {subject: The old city of Luxembourg}
        varieties: [{year: 1980, pick: '57'}, {year: 1986, pick: '58'}]
        history: First issued by the state in 1980, this design was continued without a date by the new Monetary Institute. It is
          the Luxembourg note that visitors most often kept.
      - id: lu-jean-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: '59'
        years: [1985, 1985]
        calendar: none
        size: [154, 76]
        estimates: {XF: 35, UNC: 70}
        front: {subject: Grand Duke Jean and Vianden Castle, colors: [brown], text: [INSTITUT MONÉTAIRE LUXEMBOURGEOIS]}
        back: {subject: Buildings of Echternach}
        history: The Monetary Institute added this value in 1985, with text in Luxembourgish, which had just been made the
          national language. It is undated, and most were exchanged for euros.
      - id: lu-jean-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        pick: '60'
        years: [1993, 1996]
        size: [160, 76]
        estimates: {XF: 165, UNC: 250}
        front: {subject: Grand Duke Jean and Clervaux Castle, colors: [green, orange], text: [INSTITUT MONÉTAIRE LUXEMBOURGEOIS]}
        back: {subject: An old map and the European Centre}
        history: The country's highest value shows the Kirchberg quarter, home to several institutions of the European Union. Its
          printing was small and its face value high, so few are collected.
  - id: lu-charlotte
    name: Grand Duchess Charlotte
    years: [1954, 1966]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [GRAND-DUCHÉ DE LUXEMBOURG]}
    serial: {masks: ['@ ######']}
    features: [{id: guilloche}, {id: raised-print}]
    history: Grand Duchess Charlotte reigned from 1919 to 1964 and became a symbol of resistance through her wartime broadcasts
      from London. Her portrait is on all the state notes of the postwar years, backed by the castles, vineyards and industry of
      the small country. Luxembourg shared a currency union with Belgium, so its own notes were needed only in low values, and
      were printed abroad in modest numbers.
    types:
      - id: lu-charlotte-10
        value: 10
        words: [DIX FRANCS]
        pick: '48'
        calendar: none
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: Grand Duchess Charlotte, colors: [green]}
        back: {subject: Vianden Castle}
        history: The great castle at Vianden was still a ruin when this undated note appeared, and has since been restored.
          Collectors distinguish three sets of signatures on it.
      - id: lu-charlotte-20
        value: 20
        words: [VINGT FRANCS]
        pick: '49'
        years: [1955, 1966]
        calendar: none
        estimates: {F: 2, XF: 8, UNC: 20}
        front: {subject: Grand Duchess Charlotte, colors: [blue]}
        back: {subject: The Moselle at Ehnen}
        history: The wine village of Ehnen lies on the river that forms the border with Germany. The note is undated, and was
          replaced when Charlotte's son Jean succeeded her.
      - id: lu-charlotte-50
        value: 50
        words: [CINQUANTE FRANCS]
        pick: '51'
        years: [1961, 1961]
        estimates: {F: 3, XF: 10, UNC: 25}
        front: {subject: Grand Duchess Charlotte, colors: [brown]}
        back: {subject: A village and a combine harvester}
        history: Farming is the theme of this note, dated February 1961. It stayed in use for more than ten years, well after the
          grand duchess had abdicated.
      - id: lu-charlotte-100
        value: 100
        words: [CENT FRANCS]
        pick: '52'
        years: [1963, 1963]
        estimates: {F: 4, XF: 14, UNC: 35}
        front: {subject: Grand Duchess Charlotte, colors: [red, brown]}
        back: {subject: A hydroelectric dam}
        history: The last note of Charlotte's reign was dated in the year of the capital's thousandth anniversary. The dam on the
          back stands for the country's postwar public works.
