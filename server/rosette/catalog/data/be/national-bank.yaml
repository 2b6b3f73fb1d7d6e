id: be-national-bank
name: National Bank of Belgium
country: Belgium
country_code: BE
region: Europe
years: [1850, 2001]
printed_names: [BANQUE NATIONALE DE BELGIQUE, NATIONALE BANK VAN BELGIE, BELGISCHE NATIONALBANK]
languages: [fr_BE, nl, de]
currencies:
  bef:
    code: BEF
    unit: Franc
    plural: Francs
    printed: [FRANCS, FRANK, FRANKEN]
    successor: {code: EUR, units: 40.3399}
history: The National Bank of Belgium was founded in 1850. Its notes gave equal weight to French and Dutch, one on each side,
  and later added German. Those of 100 francs and more issued since 1944 can still be exchanged for euros.
series:
  - id: be-1994
    name: Artists series
    years: [1994, 2001]
    calendar: none
    tender: exchangeable
    rarity: common
    printer: national-bank-of-belgium
    material: paper
    serial: {masks: ['###########'], side: back}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: The last Belgian francs celebrate the country's artists and inventors of the nineteenth and twentieth centuries,
      with motifs from their work spread across both sides. The notes are undated and use all three national languages. Belgian
      francs also circulated in Luxembourg. The euro replaced them in 2002, and the National Bank exchanges them without time
      limit, which sets a floor under their price.
    types:
      - id: be-1994-100
        value: 100
        words: [HONDERD FRANK, CENT FRANCS]
        pick: '147'
        years: [1995, 2001]
        size: [139, 76]
        estimates: {VF: 4, UNC: 9}
        front: {subject: James Ensor and masks, text: [JAMES ENSOR], colors: [red, pink]}
        back: {subject: His picture of bathers at Ostend}
        history: James Ensor grew up above his family's shop in Ostend, which sold the carnival masks that crowd his paintings.
          The back is from his comic view of the town's beach. It was the smallest note at the changeover.
      - id: be-1994-200
        value: 200
        words: [DEUX CENTS FRANCS, TWEEHONDERD FRANK]
        pick: '148'
        years: [1995, 2001]
        size: [144, 76]
        estimates: {VF: 7, UNC: 16}
        front: {subject: Adolphe Sax and a saxophone, text: [ADOLPHE SAX], colors: [yellow, orange]}
        back: {subject: Saxophone players and the town of Dinant}
        history: Adolphe Sax, born in Dinant, patented the saxophone in 1846. Jazz players appear in silhouette on the back.
          This was Belgium's only 200-franc note, and musicians buy it as readily as collectors do.
      - id: be-1994-500
        value: 500
        words: [CINQ CENTS FRANCS, VIJFHONDERD FRANK]
        pick: '149'
        years: [1998, 2001]
        size: [149, 76]
        estimates: {VF: 17, UNC: 36}
        front: {subject: René Magritte, text: [RENÉ MAGRITTE], colors: [blue, teal]}
        back: {subject: Men in bowler hats and other images from his work}
        history: The surrealist Magritte appears among his bowler-hatted men and leaf-shaped trees. Issued in the centenary
          of his birth, the note circulated for under four years, and his popularity makes it the most wanted of the series.
      - id: be-1994-1000
        value: 1000
        words: [DUIZEND FRANK, MILLE FRANCS]
        pick: '150'
        years: [1997, 2001]
        size: [154, 76]
        estimates: {VF: 32, UNC: 58}
        front: {subject: Constant Permeke, text: [CONSTANT PERMEKE], colors: [brown]}
        back: {subject: His painting of a sleeping farmer}
        history: Constant Permeke was the leading Flemish Expressionist, a painter of heavy, earth-colored fishermen and peasants.
          His note was the one most used for daily shopping, and was worth almost twenty-five euros in 2002.
