id: lt-bank-of-lithuania
name: Bank of Lithuania
country: Lithuania
country_code: LT
region: Europe
years: [1922, 2014]
pauses: [[1941, 1990], [2008, 2014]]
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
    years: [1991, 2007]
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
      - id: lt-litas-5
        value: 5
        words: [PENKI LITAI]
        pick: '55'
        years: [1993, 1993]
        printer: de-la-rue
        estimates: {XF: 4, UNC: 10}
        front: {subject: Jonas Jablonskis, colors: [purple, green], text: [JONAS JABLONSKIS]}
        back: {subject: A sculpture of a mother teaching her child}
        history: The linguist Jonas Jablonskis shaped standard Lithuanian. The sculpture on the back recalls the secret home
          schooling of the years when the tsar banned Lithuanian print. A coin replaced the note.
      - id: lt-litas-10
        value: 10
        words: [DEŠIMT LITŲ]
        pick: '68'
        years: [1991, 2007]
        printer: lithuania-contractors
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
        years: [1991, 2007]
        printer: lithuania-contractors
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
      - id: lt-litas-50
        value: 50
        words: [PENKIASDEŠIMT LITŲ]
        pick: '67'
        years: [1991, 2003]
        printer: lithuania-contractors
        estimates: {XF: 22, UNC: 38}
        front: {subject: Jonas Basanavičius, colors: [green, brown], text: [JONAS BASANAVIČIUS]}
        back: {subject: Vilnius Cathedral and its bell tower}
        varieties: [{year: 1991, pick: '49'}, {year: 1993, pick: '58'}, {year: 1998, pick: '61'}, {year: 2003, pick: '67'}]
        history: The physician Jonas Basanavičius presided over the council that declared independence in 1918. His note went
          through four versions, of which those dated 1991 and 1993 are the costliest.
      - id: lt-litas-100
        value: 100
        words: [ŠIMTAS LITŲ]
        pick: '70'
        years: [1991, 2007]
        printer: lithuania-contractors
        estimates: {XF: 42, UNC: 68}
        front: {subject: Simonas Daukantas, colors: [green], text: [SIMONAS DAUKANTAS]}
        back: {subject: The old town of Vilnius and its university}
        varieties: [{year: 1991, pick: '50'}, {year: 2000, pick: '62'}, {year: 2007, pick: '70'}]
        history: Simonas Daukantas wrote the first history of Lithuania in the national language. The back shows the university
          quarter where he studied. Early printings were so poorly protected that they were soon replaced.
      - id: lt-litas-200
        value: 200
        words: [DU ŠIMTAI LITŲ]
        pick: '63'
        years: [1997, 1997]
        printer: giesecke-devrient
        estimates: {XF: 80, UNC: 125}
        front: {subject: The philosopher Vydūnas, colors: [blue], text: [VYDŪNAS]}
        back: {subject: The Klaipėda lighthouse}
        history: Vydūnas was a philosopher and playwright among the Lithuanians of East Prussia. The lighthouse stands for that
          coastal region. The note was printed with only one date.
      - id: lt-litas-500
        value: 500
        words: [PENKI ŠIMTAI LITŲ]
        pick: '64'
        years: [2000, 2000]
        printer: giesecke-devrient
        size: [147, 70]
        estimates: {XF: 200, UNC: 290}
        front: {subject: Vincas Kudirka, colors: [brown, red], text: [VINCAS KUDIRKA]}
        back: {subject: The Liberty Bell and the Nemunas River}
        history: Vincas Kudirka wrote both the words and the music of the national anthem. This highest value was little used, and
          nearly all were exchanged for euros in 2015.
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
        size: [120, 75]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: The value and a plant
          text: ['1991', VERTYBINIS POPIERIUS. UŽ JO PADIRBINĖJIMĄ BAUDŽIAMA PAGAL ĮSTATYMĄ]
          colors: [yellow, brown]
          numerals: [[0.29, 0.27, 0.15, 0.43], [0.84, 0.78, 0.06, 0.14]]
          name_at: [[0.07, 0.13, 0.41, 0.08]]
          words_at: [[0.56, 0.13, 0.17, 0.08]]
        back: {subject: Two lizards}
        serial: {masks: ['@@ ######'], side: back}
        history: Two sand lizards decorate the first of the animal coupons. Part of each wage was paid in these notes, which were
          nicknamed vagnorkės after Gediminas Vagnorius, the prime minister who introduced them.
      - id: lt-talonas-3
        value: 3
        pick: '33'
        years: [1991, 1991]
        size: [120, 75]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value and a juniper branch
          text: ['1991', VERTYBINIS POPIERIUS. UŽ JO PADIRBINĖJIMĄ BAUDŽIAMA PAGAL ĮSTATYMĄ]
          colors: [green, gray]
          numerals: [[0.29, 0.27, 0.21, 0.46], [0.84, 0.78, 0.07, 0.15]]
          name_at: [[0.07, 0.14, 0.41, 0.08]]
          words_at: [[0.56, 0.14, 0.17, 0.08]]
        back: {subject: Two gray herons}
        serial: {masks: ['@@ ######'], side: back}
        history: A pair of herons stands on the back of this coupon, whose value of three matched the Soviet note that it
          accompanied. Its bird subject gives it a following well beyond collectors of the Baltic states.
      - id: lt-talonas-5
        value: 5
        pick: '34'
        years: [1991, 1991]
        size: [120, 75]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: The value and a plant
          text: ['1991', VERTYBINIS POPIERIUS. UŽ JO PADIRBINĖJIMĄ BAUDŽIAMA PAGAL ĮSTATYMĄ]
          colors: [purple, gray]
          numerals: [[0.29, 0.27, 0.21, 0.46], [0.84, 0.78, 0.07, 0.15]]
          name_at: [[0.07, 0.14, 0.41, 0.08]]
          words_at: [[0.56, 0.14, 0.17, 0.08]]
        back: {subject: A bird of prey}
        serial: {masks: ['@@ ######'], side: back}
        history: This coupon appeared in August 1991, the month in which the failed coup in Moscow finally secured Lithuania's
          independence. Some printings add a line warning against forgery, and collectors seek both kinds.
      - id: lt-talonas-1-1992
        value: 1
        pick: '39'
        years: [1992, 1992]
        size: [105, 53]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front: {subject: The value and a clover plant, text: ['1992'], colors: [orange, brown]}
        back: {subject: Two lapwings, numerals: [[0.09, 0.75, 0.05, 0.14], [0.89, 0.13, 0.04, 0.15]]}
        serial: {masks: ['@@ ######'], side: back, copies: 1, regions: [[0.03, 0.14, 0.21, 0.1]]}
        history: The smaller coupons of 1992 were real money rather than ration tickets, issued because Moscow was no longer
          sending enough rubles. A pair of lapwings, familiar birds of Lithuanian meadows, is on the back.
      - id: lt-talonas-10-1991
        value: 10
        pick: '35'
        years: [1991, 1991]
        size: [120, 75]
        estimates: {XF: 1, UNC: 3}
        front: {subject: The value and hazelnuts, colors: [brown, pink], text: ['1991']}
        back: {subject: Two martens}
        history: The animals on the backs earned these notes the nickname of zoo tickets. At first a coupon had to be handed over
          together with an equal sum in rubles to buy scarce goods.
      - id: lt-talonas-25
        value: 25
        pick: '36'
        years: [1991, 1991]
        estimates: {XF: 2, UNC: 6}
        front: {subject: The value and a plant, colors: [purple, gray], text: ['1991']}
        back: {subject: A lynx}
        history: The lynx is a rare resident of Lithuania's forests. Collectors separate the first printing from a later one that
          adds a warning against forgery at the foot.
      - id: lt-talonas-50-1991
        value: 50
        pick: '37'
        years: [1991, 1991]
        estimates: {XF: 2, UNC: 7}
        front: {subject: The value and sea holly, colors: [green, orange], text: ['1991']}
        back: {subject: A moose}
        history: A moose fills the back of this large coupon, which was paid out as a share of wages. It was withdrawn when the
          smaller notes of 1992 arrived.
      - id: lt-talonas-100-1991
        value: 100
        pick: '38'
        years: [1991, 1991]
        estimates: {XF: 3, UNC: 9}
        front: {subject: The value and a plant, colors: [green, brown], text: ['1991']}
        back: {subject: A European bison}
        history: The European bison, reintroduced to Lithuania in the 1960s, appears on the highest coupon of the first issue. It
          is the most sought of the set among collectors of wildlife notes.
      - id: lt-talonas-10-1992
        value: 10
        pick: '40'
        years: [1992, 1992]
        size: [105, 53]
        estimates: {XF: 0.7, UNC: 2}
        front: {subject: The value and a rowan branch, colors: [yellow, brown], text: ['1992']}
        back: {subject: Thrushes at their nest}
        history: The smaller second issue became Lithuania's only legal money in October 1992, when the ruble was withdrawn. It
          lasted until the litas arrived the next summer.
      - id: lt-talonas-50-1992
        value: 50
        pick: '41'
        years: [1992, 1992]
        size: [105, 53]
        estimates: {XF: 1, UNC: 3}
        front: {subject: The value and hops, colors: [green, gray], text: ['1992']}
        back: {subject: Two black grouse}
        history: A pair of black grouse continues the wildlife theme. Most withdrawn coupons were pulped, reportedly into toilet
          paper, but enough survive to keep this value inexpensive.
      - id: lt-talonas-100-1992
        value: 100
        pick: '42'
        years: [1992, 1992]
        size: [105, 53]
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: The value and a plant, colors: [purple, blue], text: ['1992']}
        back: {subject: Two otters}
        history: One hundred talonai became a single litas in June 1993. The otters on the back make this a popular note with
          collectors of animal themes.
      - id: lt-talonas-200
        value: 200
        pick: '45'
        years: [1992, 1993]
        size: [105, 53]
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: The value and a plant, colors: [brown]}
        back: {subject: Two red deer}
        varieties: [{year: 1992, pick: '43'}, {year: 1993, pick: '45'}]
        history: This value was reissued in 1993 with altered colors after forgeries appeared. The second version circulated for
          only about two months before the litas replaced it.
      - id: lt-talonas-500-1992
        value: 500
        pick: '44'
        years: [1992, 1992]
        size: [105, 53]
        estimates: {XF: 3, UNC: 9}
        front: {subject: The value and blackberries, colors: [brown, purple], text: ['1992']}
        back: {subject: A bear}
        history: The bear note was the highest value of 1992 and the most heavily counterfeited. It was withdrawn early, and a new
          design with wolves took its place.
      - id: lt-talonas-500-1993
        value: 500
        pick: '46'
        years: [1993, 1993]
        size: [105, 53]
        estimates: {XF: 1, UNC: 3}
        front: {subject: The value and a plant, colors: [brown, olive], text: ['1993']}
        back: {subject: Two wolves}
        history: The last talonas was in use only during the weeks before the litas. Large stocks were left over, so it is
          commoner in new condition than the bear that it replaced.
  - id: lt-1991
    name: Fractional talonas coupons
    years: [1991, 1991]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    printer: spindulys
    currency: ltt
    front: {subject: The value among leaves, text: [TALONAS]}
    back: {subject: The state arms, text: [LIETUVOS RESPUBLIKA, '1991']}
    serial: {masks: ['@@ ######'], copies: 1}
    features: [{id: underprint}]
    history: Lithuania had no coins to go with the talonas coupons of 1991, so it printed three small notes for fractions of the
      unit. They accompanied Soviet kopecks in purchases of scarce goods. Later printings add a black warning against forgery
      across the value. Inflation made them useless within a year, and they remain plentiful in new condition.
    types:
      - id: lt-1991-0.1
        value: 0.1
        numeral: '0.10'
        label: 0.10 Talonas
        pick: '29'
        estimates: {XF: 0.5, UNC: 1}
        front:
          text: [VERTYBINIS POPIERIUS. UŽ JO PADIRBINĖJIMĄ BAUDŽIAMA PAGAL ĮSTATYMĄ]
          colors: [yellow, brown]
          numerals: [[0.2, 0.36, 0.56, 0.37]]
          words_at: [[0.32, 0.15, 0.35, 0.09]]
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.17, 0.75, 0.43, 0.14]]}
        history: The smallest of the coupons matched ten Soviet kopecks. Unlike the higher values it shows no animal, only brown
          leaves on a yellow ground. Collectors look for it both with and without the three black lines of the forgery warning.
      - id: lt-1991-0.2
        value: 0.2
        numeral: '0.20'
        label: 0.20 Talonas
        pick: '30'
        estimates: {XF: 0.5, UNC: 1}
        front:
          text: [VERTYBINIS POPIERIUS. UŽ JO PADIRBINĖJIMĄ BAUDŽIAMA PAGAL ĮSTATYMĄ]
          colors: [yellow, purple]
          numerals: [[0.21, 0.32, 0.6, 0.37]]
          words_at: [[0.34, 0.11, 0.31, 0.1]]
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.26, 0.73, 0.43, 0.14]]}
        history: This coupon matched twenty Soviet kopecks and differs from its two companions only in the value and the violet
          color of the leaves. It is usually sold with them as a set, most often in the printing with the black forgery warning.
      - id: lt-1991-0.5
        value: 0.5
        numeral: '0.50'
        label: 0.50 Talonas
        pick: '31'
        estimates: {XF: 0.5, UNC: 1}
        front:
          text: [VERTYBINIS POPIERIUS. UŽ JO PADIRBINĖJIMĄ BAUDŽIAMA PAGAL ĮSTATYMĄ]
          colors: [yellow, green]
          numerals: [[0.19, 0.34, 0.62, 0.39]]
          words_at: [[0.32, 0.12, 0.37, 0.1]]
        serial: {masks: ['@@ ######'], copies: 1, regions: [[0.22, 0.76, 0.44, 0.18]]}
        history: The half talonas has green leaves behind its white figures. It was the highest of the three fractions, which the
          second talonas issue of 1992 no longer included. Unused bundles survived, so there is little demand for worn examples.
