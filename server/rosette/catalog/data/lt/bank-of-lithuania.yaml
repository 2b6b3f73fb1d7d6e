id: lt-bank-of-lithuania
name: Bank of Lithuania
country: Lithuania
country_code: LT
region: Europe
years: [1922, 2014]
printed_names: [LIETUVOS BANKAS, LIETUVOS RESPUBLIKA]
languages: [lt]
currencies:
  ltl:
    code: LTL
    unit: Litas
    plural: Litai
    printed: [LITŲ, LITAI, LITAS]
    successor: {code: EUR, units: 3.4528}
  ltt: {code: LTT, unit: Talonas, plural: Talonai, printed: [TALONAS, TALONŲ, TALONAI]}
history: Lithuania's central bank issued the litas between the wars and again from 1993, after two years of temporary coupons
  called talonas, which pictured native animals. The euro replaced the litas in 2015, and its notes remain exchangeable.
series:
  - id: lt-litas
    name: Restored litas
    years: [1993, 2007]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    material: paper
    size: [135, 65]
    front: {text: [LIETUVOS BANKAS]}
    serial: {masks: ['@@ #######', '@@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: microprint}
    history: Lithuania restored its prewar litas in June 1993. The first printing was so poorly protected that it had to be
      replaced almost at once, and the designs were upgraded several times afterward. They portray the writers and activists who
      kept the language alive under the tsars, and two national heroes of aviation. The euro arrived in 2015, and the notes remain
      exchangeable without time limit.
    types:
      - id: lt-litas-1
        value: 1
        words: [VIENAS LITAS]
        pick: '53'
        years: [1994, 1994]
        estimates: {VF: 1.5, UNC: 4}
        front: {subject: The writer Žemaitė, text: [ŽEMAITĖ], colors: [orange, brown]}
        back: {subject: The wooden church at Palūšė}
        printer: de-la-rue
        history: Žemaitė, a self-taught farm woman in a headscarf, began publishing stories of village life when she was about
          fifty. The back shows an eighteenth-century wooden church. A coin replaced the note after four years.
      - id: lt-litas-2
        value: 2
        words: [DU LITAI]
        pick: '54'
        years: [1993, 1993]
        estimates: {VF: 2, UNC: 5}
        front: {subject: Bishop Motiejus Valančius, text: [MOTIEJUS VALANČIUS], colors: [green]}
        back: {subject: Trakai Island Castle}
        printer: de-la-rue
        history: Bishop Valančius organized the smuggling of Lithuanian books when the tsar banned printing them in Latin letters.
          The red-brick castle on the back stands in a lake near Vilnius and was a seat of the grand dukes.
      - id: lt-litas-10
        value: 10
        words: [DEŠIMT LITŲ]
        pick: '68'
        estimates: {VF: 4, UNC: 9}
        front:
          subject: The pilots Darius and Girėnas
          text: [STEPONAS DARIUS, STASYS GIRĖNAS]
          colors: [purple, blue]
        back: {subject: Their airplane Lituanica over the Atlantic}
        varieties:
          - {year: 1993, pick: '56'}
          - {year: 1997, pick: '59'}
          - {year: 2001, pick: '65'}
          - {year: 2007, pick: '68'}
        history: Darius and Girėnas flew the Atlantic from New York in 1933 and crashed a few hours short of Kaunas, where a crowd
          was waiting. Their story and their airplane make this the most collected Lithuanian note.
      - id: lt-litas-20
        value: 20
        words: [DVIDEŠIMT LITŲ]
        pick: '69'
        estimates: {VF: 8, UNC: 16}
        front: {subject: The poet Maironis, text: [MAIRONIS], colors: [red, purple]}
        back: {subject: The war museum and Liberty statue in Kaunas}
        varieties:
          - {year: 1993, pick: '57'}
          - {year: 1997, pick: '60'}
          - {year: 2001, pick: '66'}
          - {year: 2007, pick: '69'}
        history: Maironis, a priest, was the leading poet of the national revival. The Liberty statue on the back was torn down
          under Stalin and raised again in 1989, as the independence movement gathered strength.
  - id: lt-talonas
    name: Talonas coupons
    years: [1991, 1993]
    calendar: gregorian
    tender: withdrawn
    printer: spindulys
    rarity: common
    material: paper
    currency: ltt
    front: {text: [LIETUVOS RESPUBLIKA]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: Lithuania introduced the talonas in 1991 as a coupon that had to accompany rubles when buying scarce goods, and made
      it the sole currency in October 1992. The notes show native plants on one side and wild animals on the other, so people
      called them zoo tickets. The litas replaced them in 1993 at a hundred to one, and many were recycled into toilet paper.
    types:
      - id: lt-talonas-1-1991
        value: 1
        pick: '32'
        years: [1991, 1991]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: The value and a plant, text: ['1991'], colors: [yellow, brown]}
        back: {subject: Two lizards}
        history: Two sand lizards decorate the first of the animal coupons. Part of each wage was paid in these notes, which were
          nicknamed vagnorkės after Gediminas Vagnorius, the prime minister who introduced them.
      - id: lt-talonas-3
        value: 3
        pick: '33'
        years: [1991, 1991]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: The value and a juniper branch, text: ['1991'], colors: [green, gray]}
        back: {subject: Two gray herons}
        history: A pair of herons stands on the back of this coupon, whose value of three matched the Soviet note that it
          accompanied. Its bird subject gives it a following well beyond collectors of the Baltic states.
      - id: lt-talonas-5
        value: 5
        pick: '34'
        years: [1991, 1991]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: The value and a plant, text: ['1991'], colors: [purple, gray]}
        back: {subject: A bird of prey}
        history: This coupon appeared in August 1991, the month in which the failed coup in Moscow finally secured Lithuania's
          independence. Some printings add a line warning against forgery, and collectors seek both kinds.
      - id: lt-talonas-1-1992
        value: 1
        pick: '39'
        years: [1992, 1992]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: The value and a clover plant, text: ['1992'], colors: [orange, brown]}
        back: {subject: Two lapwings}
        history: The smaller coupons of 1992 were real money rather than ration tickets, issued because Moscow was no longer
          sending enough rubles. A pair of lapwings, familiar birds of Lithuanian meadows, is on the back.
