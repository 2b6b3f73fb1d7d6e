id: de-bundesbank
name: Deutsche Bundesbank
country: Germany
country_code: DE
region: Europe
years: [1948, 2001]
pauses: [[2000, 2001]]
printed_names: [DEUTSCHE BUNDESBANK, BANK DEUTSCHER LÄNDER]
languages: [de]
currencies:
  dem:
    code: DEM
    unit: Deutsche Mark
    plural: Deutsche Mark
    printed: [DEUTSCHE MARK]
    successor: {code: EUR, units: 1.95583}
history: The Deutsche Mark was introduced in West Germany in 1948, and the Bundesbank took charge of it in 1957. It became a
  byword for stability. The Bundesbank exchanges its notes for euros without charge or time limit.
series:
  - id: de-1989
    name: Personalities series
    years: [1989, 1999]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: giesecke-and-bundesdruckerei
    material: paper
    front: {text: [DEUTSCHE BUNDESBANK, BANKNOTE]}
    back: {text: [Deutsche Bundesbank, Frankfurt am Main]}
    serial: {masks: ['@@#######@#'], copies: 2, replacement: ['[YZ]@#######@#']}
    features:
      - id: watermark
        side: front
        at: [0.13, 0.5]
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: windowed-thread, side: front}
      - id: see-through-register
        check: Hold it up to a light. The marks on the two sides join into a letter D.
      - {id: raised-print, side: front}
      - {id: microprint}
    history: The last Deutsche Mark notes came out from 1990, just as Germany was reunited. Reinhold Gerstetter's designs
      alternate women and men of the arts and sciences, each in front of buildings from a city in their life. Foil patches were
      added to three values in 1997. The euro replaced them in 2002, but billions of marks are still unreturned and can be
      exchanged.
    types:
      - id: de-1989-5
        value: 5
        words: [FÜNF DEUTSCHE MARK]
        pick: '37'
        years: [1991, 1991]
        size: [122, 62]
        estimates: {UNC: 9}
        front: {subject: Bettina von Arnim, text: [Bettina von Arnim], colors: [green, olive]}
        back: {subject: The Brandenburg Gate}
        history: The Romantic writer and social campaigner Bettina von Arnim is paired with the Brandenburg Gate. Germans
          preferred the five-mark coin, so the note was printed with one date only and was often saved as a curiosity.
      - id: de-1989-10
        value: 10
        words: [ZEHN DEUTSCHE MARK]
        pick: '38'
        size: [130, 65]
        estimates: {UNC: 14}
        front:
          subject: Carl Friedrich Gauss and the bell curve
          text: [Carl Friedr. Gauß]
          colors: [blue, purple]
        back: {subject: A sextant and a survey map}
        history: Gauss appears with the curve and formula of the normal distribution, in front of Göttingen. The back shows the
          instrument and triangles of his survey of Hanover. Mathematicians and statisticians the world over keep one.
      - id: de-1989-20
        value: 20
        words: [ZWANZIG DEUTSCHE MARK]
        pick: '39'
        years: [1991, 1993]
        size: [138, 68]
        estimates: {UNC: 26}
        front:
          subject: Annette von Droste-Hülshoff
          text: [Annette von Droste-Hülshoff]
          colors: [green, teal]
        back: {subject: A quill and a beech tree}
        history: The poet Annette von Droste-Hülshoff is shown with Meersburg on Lake Constance, where she spent her last years.
          The tree on the back refers to her novella The Jew's Beech. Only two dates were printed.
      - id: de-1989-50
        value: 50
        words: [FÜNFZIG DEUTSCHE MARK]
        pick: '40'
        years: [1989, 1996]
        size: [146, 71]
        estimates: {UNC: 55}
        front: {subject: Balthasar Neumann, text: [Balthasar Neumann], colors: [brown, olive]}
        back: {subject: The staircase of the Würzburg Residence}
        varieties:
          - {year: 1989, pick: '40'}
          - {year: 1991, pick: '40'}
          - {year: 1993, pick: '40'}
          - {year: 1996, pick: '45'}
        history: The baroque architect Balthasar Neumann appears with Würzburg, whose bishop's palace has his most famous
          staircase. The 1996 printing adds a foil patch and a pearly stripe, and is listed as a separate type.
      - id: de-1989-100
        value: 100
        words: [HUNDERT DEUTSCHE MARK]
        pick: '41'
        years: [1989, 1996]
        size: [154, 74]
        estimates: {UNC: 100}
        front: {subject: Clara Schumann, text: [Clara Schumann], colors: [blue]}
        back: {subject: A grand piano and the Hoch Conservatory}
        varieties:
          - {year: 1989, pick: '41'}
          - {year: 1991, pick: '41'}
          - {year: 1993, pick: '41'}
          - {year: 1996, pick: '46'}
        history: Clara Schumann was among the great pianists of the nineteenth century and a composer herself. Her native Leipzig
          is behind her, and the Frankfurt conservatory where she taught is on the back. It was the most used note of the series.
      - id: de-1989-200
        value: 200
        words: [ZWEIHUNDERT DEUTSCHE MARK]
        pick: '42'
        years: [1989, 1996]
        size: [162, 77]
        estimates: {UNC: 200}
        front: {subject: Paul Ehrlich, text: [Paul Ehrlich], colors: [orange]}
        back: {subject: A microscope}
        varieties:
          - {year: 1989, pick: '42'}
          - {year: 1996, pick: '47'}
        history: Paul Ehrlich won a Nobel Prize for his work on immunity and developed the first effective drug against syphilis.
          The value was new to the Deutsche Mark and never much used, so collectors pay well for it.
      - id: de-1989-500
        value: 500
        words: [FÜNFHUNDERT DEUTSCHE MARK]
        pick: '43'
        years: [1991, 1993]
        size: [170, 80]
        estimates: {UNC: 450}
        front: {subject: Maria Sibylla Merian, text: [Maria Sibylla Merian], colors: [red, purple]}
        back: {subject: A dandelion with a caterpillar and moth}
        rarity: scarce
        history: Maria Sibylla Merian painted the life cycles of insects and sailed to Suriname in 1699 to study them. The back
          reproduces one of her plates. Most of these notes were held as savings and later exchanged.
      - id: de-1989-1000
        value: 1000
        words: [TAUSEND DEUTSCHE MARK]
        pick: '44'
        years: [1991, 1993]
        size: [178, 83]
        estimates: {UNC: 850}
        front: {subject: Wilhelm and Jacob Grimm, text: [Wilhelm Grimm, Jacob Grimm], colors: [brown]}
        back: {subject: Their German Dictionary and the Royal Library in Berlin}
        rarity: scarce
        history: The Brothers Grimm are honored as scholars of language, with their great dictionary on the back and a small
          figure from the tale of the Star Money. Its high redemption value keeps the note scarce in collections.
  - id: de-1960
    name: Paintings series
    years: [1960, 1990]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: giesecke-and-bundesdruckerei
    material: paper
    front: {text: [DEUTSCHE BUNDESBANK, BANKNOTE, Frankfurt am Main]}
    back: {text: [WER BANKNOTEN NACHMACHT ODER VERFÄLSCHT]}
    serial: {masks: ['@ ####### @', '@@ ####### @'], copies: 2}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same head as the portrait.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: The Bundesbank's first series served West Germany for thirty years of prosperity. Its portraits come from paintings
      by German old masters, chosen to avoid any political meaning. These were also the notes that East Germans received at the
      monetary union of July 1990. There are four dates, from 1960 to 1980, of which the first is the most valuable. All can still
      be exchanged.
    types:
      - id: de-1960-5
        value: 5
        words: [FÜNF DEUTSCHE MARK]
        pick: '30'
        size: [120, 60]
        estimates: {VF: 5, UNC: 16}
        front: {subject: 'A young Venetian woman, after Dürer', colors: [green, olive]}
        back: {subject: An oak sprig}
        varieties:
          - {year: 1960, pick: '18', estimates: {VF: 8, UNC: 35}}
          - {year: 1970, pick: '30'}
          - {year: 1980, pick: '30'}
        history: The portrait is Dürer's young Venetian woman of 1505, and the oak sprig on the back stands for German nature. The
          note was always less common than the coin of the same value.
      - id: de-1960-10
        value: 10
        words: [ZEHN DEUTSCHE MARK]
        pick: '31'
        size: [130, 65]
        estimates: {VF: 8, UNC: 20}
        front: {subject: 'A young man, from a Renaissance painting', colors: [blue]}
        back: {subject: The sailing ship Gorch Fock}
        varieties:
          - {year: 1960, pick: '19', estimates: {VF: 12, UNC: 50}}
          - {year: 1970, pick: '31'}
          - {year: 1977, pick: '31'}
          - {year: 1980, pick: '31'}
        history: A long-haired young man from a painting of Dürer's time is on the front. The navy's training barque on the back
          was meant to express openness to the world, and attracts collectors of ship notes.
      - id: de-1960-20
        value: 20
        words: [ZWANZIG DEUTSCHE MARK]
        pick: '32'
        size: [140, 70]
        estimates: {VF: 15, UNC: 36}
        front: {subject: 'Elsbeth Tucher, after Dürer', colors: [green]}
        back: {subject: A violin and a clarinet}
        varieties:
          - {year: 1960, pick: '20', estimates: {VF: 20, UNC: 70}}
          - {year: 1970, pick: '32'}
          - {year: 1977, pick: '32'}
          - {year: 1980, pick: '32'}
        history: Elsbeth Tucher, a Nuremberg merchant's wife, was painted by Dürer in 1499 in her large white headdress. The
          violin and clarinet stand for German music. This was the first note of the series to be issued.
      - id: de-1960-50
        value: 50
        words: [FÜNFZIG DEUTSCHE MARK]
        pick: '33'
        size: [150, 75]
        estimates: {VF: 35, UNC: 70}
        front: {subject: 'A man in a fur collar, from a Renaissance painting', colors: [brown]}
        back: {subject: The Holsten Gate in Lübeck}
        varieties:
          - {year: 1960, pick: '21', estimates: {VF: 42, UNC: 120}}
          - {year: 1970, pick: '33'}
          - {year: 1977, pick: '33'}
          - {year: 1980, pick: '33'}
        history: The twin-towered Holsten Gate, built when Lübeck led the Hanseatic League, represents civic pride. The man on the
          front comes from a portrait of about 1525. Uncirculated examples are scarce because few people saved so much.
      - id: de-1960-100
        value: 100
        words: [HUNDERT DEUTSCHE MARK]
        pick: '34'
        size: [160, 80]
        estimates: {VF: 65, UNC: 120}
        front: {subject: The cosmographer Sebastian Münster, colors: [blue]}
        back: {subject: An eagle with spread wings}
        varieties:
          - {year: 1960, pick: '22', estimates: {VF: 75, UNC: 180}}
          - {year: 1970, pick: '34'}
          - {year: 1977, pick: '34'}
          - {year: 1980, pick: '34'}
        history: Sebastian Münster wrote a best-selling description of the world in 1544, and is shown as Christoph Amberger
          painted him. The blue hundred with its eagle was trusted as savings far beyond Germany, above all in the Balkans.
      - id: de-1960-500
        value: 500
        words: [FÜNFHUNDERT DEUTSCHE MARK]
        pick: '35'
        size: [170, 85]
        estimates: {XF: 330, UNC: 520}
        front: {subject: 'A beardless man, after Hans Maler', colors: [red, brown]}
        back: {subject: Eltz Castle}
        history: The portrait was painted by Hans Maler of Schwaz in 1521. The back shows Eltz Castle above the Moselle, owned by
          one family for over eight centuries. Crisp examples bring a clear premium.
      - id: de-1960-1000
        value: 1000
        words: [TAUSEND DEUTSCHE MARK]
        pick: '36'
        size: [180, 90]
        estimates: {XF: 650, UNC: 950}
        front: {subject: 'A bearded scholar, after Lucas Cranach', colors: [brown]}
        back: {subject: Limburg Cathedral}
        history: The sitter in Cranach's portrait is usually named as the theologian Johannes Scheyring. West Germany's highest
          value was used mainly for savings and for buying cars, and few collectors kept one.
  - id: de-1948
    name: Currency reform notes
    years: [1948, 1949]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    material: paper
    front: {text: [BANKNOTE, SERIE 1948]}
    features:
      - {id: engraving}
      - {id: guilloche}
    history: The first Deutsche Marks were printed secretly in the United States and shipped to Frankfurt in thousands of crates.
      On 20 June 1948 each West German received forty of them, and goods reappeared in the shops overnight. The notes look
      American and name no bank or country. The reform prompted the Soviet blockade of Berlin, and is remembered as the start of
      the economic miracle.
    types:
      - id: de-1948-0.5
        value: 0.5
        label: ½ Deutsche Mark
        words: [EINE HALBE DEUTSCHE MARK]
        pick: '1'
        years: [1948, 1948]
        printer: forbes
        size: [112, 67]
        estimates: {F: 8, XF: 25, UNC: 65}
        front: {subject: The value in an ornate frame, colors: [green, brown]}
        back: {subject: The value}
        history: The half mark was printed in America and shipped in secret for the currency reform of June 1948. It names no bank
          or country, and a coin replaced it within two years.
      - id: de-1948-1
        value: 1
        words: [EINE DEUTSCHE MARK]
        pick: '2'
        years: [1948, 1948]
        size: [112, 67]
        estimates: {F: 5, XF: 20, UNC: 55}
        front: {subject: The value in an ornate frame, colors: [blue, green]}
        back: {subject: The value in ornaments}
        printer: forbes
        features:
          - {id: underprint}
        history: This small note stood in for a coin until the new federal republic could mint one in 1950. Examples stamped or
          perforated with a B were issued in West Berlin and are worth more.
      - id: de-1948-2
        value: 2
        words: [ZWEI DEUTSCHE MARK]
        pick: '3'
        years: [1948, 1948]
        printer: forbes
        size: [112, 67]
        estimates: {F: 20, XF: 70, UNC: 180}
        front: {subject: A seated allegorical woman, colors: [purple, green]}
        back: {subject: The value}
        history: Like the other notes of the reform, this one borrowed its artwork from American share certificates. It wore out
          quickly and is the hardest of the small values to find.
      - id: de-1948-10
        value: 10
        words: [ZEHN DEUTSCHE MARK]
        pick: '5'
        years: [1948, 1948]
        printer: american-bank-note
        size: [141, 67]
        estimates: {F: 20, XF: 70, UNC: 180}
        front: {subject: Allegorical figures, colors: [blue]}
        back: {subject: The value in ornaments}
        rarity: scarce
        history: The allegorical group was taken from the stock of engravings that the printer kept for American share
          certificates. Notes like this made up the first forty marks that families queued for, and few could afford to save one.
      - id: de-1948-20
        value: 20
        words: [ZWANZIG DEUTSCHE MARK]
        pick: '6'
        years: [1948, 1948]
        printer: american-bank-note
        size: [146, 67]
        estimates: {F: 25, XF: 80, UNC: 220}
        front: {subject: Allegorical figures of industry, colors: [green]}
        back: {subject: The value in ornaments}
        history: Every West German received forty new marks on 20 June 1948, and this note made up much of that allowance. Its
          resemblance to a dollar bill is no accident.
  - id: de-bdl
    name: Bank deutscher Länder issues
    years: [1948, 1960]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    material: paper
    front: {text: [BANK DEUTSCHER LÄNDER]}
    features: [{id: guilloche}]
    history: The Bank deutscher Länder was set up by the western Allies in March 1948 and ran the new mark until the Bundesbank
      succeeded it in 1957. German printers were not yet trusted or equipped for the work, so its larger notes were made in
      Britain, France and America. They served through the years of the economic miracle, and the Bundesbank still exchanges them,
      though collectors pay far more.
    types:
      - id: de-bdl-0.05
        value: 0.05
        numeral: '5'
        label: 5 Pfennig
        words: [FÜNF PFENNIG]
        pick: '11'
        years: [1948, 1950]
        calendar: none
        size: [60, 40]
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front: {subject: The value, colors: [green]}
        back: {subject: The value}
        history: This tiny slip stood in for coins until the mints could catch up after the reform. It was withdrawn in 1950, and
          many were kept as curiosities.
      - id: de-bdl-0.1
        value: 0.1
        numeral: '10'
        label: 10 Pfennig
        words: [ZEHN PFENNIG]
        pick: '12'
        years: [1948, 1950]
        calendar: none
        size: [60, 40]
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: The value, colors: [blue]}
        back: {subject: The value}
        history: Hardly larger than a postage stamp, the blue ten pfennig eased the shortage of change in the summer of 1948.
          Collectors usually buy it together with the green five.
      - id: de-bdl-5
        value: 5
        words: [FÜNF DEUTSCHE MARK]
        pick: '13'
        printer: de-la-rue
        size: [120, 60]
        estimates: {F: 15, XF: 55, UNC: 150}
        front: {subject: Europa on the bull, colors: [black, yellow, green], text: [9.12.1948]}
        back: {subject: An ornament}
        features: [{id: watermark}, {id: security-thread}]
        history: Max Bittrof's design shows Europa carried off by the bull, with a rising sun in her hand. Her bare figure drew
          complaints at the time, and now makes the note a favorite.
      - id: de-bdl-10
        value: 10
        words: [ZEHN DEUTSCHE MARK]
        pick: '16'
        years: [1949, 1960]
        printer: american-bank-note
        size: [141, 67]
        estimates: {F: 12, XF: 40, UNC: 110}
        front: {subject: Allegorical figures, colors: [blue], text: [BANKNOTE, 22.8.1949]}
        back: {subject: The value in ornaments}
        history: This reissue keeps the American design of 1948 but adds the name of the bank and a date. It stayed in use until
          the Bundesbank's own ten arrived in 1963.
      - id: de-bdl-20
        value: 20
        words: [ZWANZIG DEUTSCHE MARK]
        pick: '17'
        years: [1949, 1960]
        printer: american-bank-note
        size: [146, 67]
        estimates: {F: 20, XF: 65, UNC: 170}
        front: {subject: Allegorical figures of industry, colors: [green], text: [BANKNOTE, 22.8.1949]}
        back: {subject: The value in ornaments}
        history: The green twenty of the reform was reprinted with the bank's name in 1949. Examples stamped or perforated with a
          B were meant for West Berlin and are collected separately.
      - id: de-bdl-50
        value: 50
        words: [FÜNFZIG DEUTSCHE MARK]
        pick: '14'
        rarity: scarce
        printer: banque-de-france
        size: [150, 75]
        estimates: {F: 60, XF: 170, UNC: 400}
        front: {subject: 'Hans Imhof, after Dürer', colors: [brown, yellow], text: [9.12.1948]}
        back: {subject: The same portrait and a harbor scene}
        features: [{id: watermark}]
        history: Printed in France on thin paper in soft colors, this note and the hundred were known as the French issue. They
          tore easily, so sound examples are scarce.
      - id: de-bdl-100
        value: 100
        words: [HUNDERT DEUTSCHE MARK]
        pick: '15'
        rarity: scarce
        printer: banque-de-france
        size: [160, 80]
        estimates: {F: 90, XF: 240, UNC: 550}
        front: {subject: 'Jakob Muffel, after Dürer', colors: [blue], text: [9.12.1948]}
        back: {subject: The same portrait and old Nuremberg}
        features: [{id: watermark}]
        history: Dürer painted the Nuremberg councillor Jakob Muffel in 1526. A hundred marks was about a third of a month's wage
          when this note appeared, and very few were saved.
