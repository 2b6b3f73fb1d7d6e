id: at-austro-hungarian-bank
name: Austro-Hungarian Bank
country: Austria-Hungary
country_code: AT
region: Europe
years: [1878, 1922]
defunct: true
printed_names: [OESTERREICHISCH-UNGARISCHE BANK, OSZTRÁK-MAGYAR BANK, DEUTSCHÖSTERREICH]
languages: [de, hu]
currencies:
  krone: {unit: Krone, plural: Kronen, printed: [KRONEN, KRONE, KORONA]}
history: The joint bank of the Habsburg monarchy printed its notes in German on one side and Hungarian on the other. After the
  empire fell in 1918, each successor state stamped the notes in its territory to claim them as its own.
series:
  - id: at-kronen
    name: Imperial kronen
    years: [1902, 1922]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: oebs
    material: paper
    front:
      text:
        - OESTERREICHISCH-UNGARISCHE BANK
        - GENERALRAT
        - GOUVERNEUR
        - GENERALSEKRETÄR
        - DIE NACHMACHUNG DER BANKNOTEN WIRD GESETZLICH BESTRAFT
    serial: {masks: ['######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: The krone served fifty million people, and its notes state their value in ten languages of the empire. Their
      idealized women and rich ornament come from the Vienna of Art Nouveau. The First World War was paid for by printing them. In
      1919 the new Austrian republic stamped its share with the word Deutschösterreich, and notes are common both with and without
      that overprint.
    types:
      - id: at-kronen-1
        value: 1
        words: [EINE KRONE, EGY KORONA]
        pick: '20'
        years: [1916, 1922]
        size: [113, 68]
        estimates: {F: 0.5, XF: 1.5, UNC: 5}
        front: {subject: Two women's heads, text: ['WIEN, 1. DEZEMBER 1916'], colors: [red]}
        back: {subject: A helmeted head, text: [OSZTRÁK-MAGYAR BANK]}
        varieties:
          - {name: Without overprint, pick: '20'}
          - {name: Deutschösterreich overprint, pick: '49'}
        history: This little note replaced the silver krone in the middle of the war. It is dated ten days after the death of
          Emperor Franz Joseph, who had reigned for sixty-eight years.
      - id: at-kronen-2
        value: 2
        words: [ZWEI KRONEN, KÉT KORONA]
        pick: '21'
        years: [1917, 1922]
        size: [125, 83]
        estimates: {F: 0.5, XF: 1.5, UNC: 5}
        front: {subject: Two women's heads, text: ['WIEN, 1. MÄRZ 1917'], colors: [red, gray]}
        back: {subject: The value in Hungarian, text: [OSZTRÁK-MAGYAR BANK]}
        varieties:
          - {name: Without overprint, pick: '21'}
          - {name: Deutschösterreich overprint, pick: '50'}
        history: Small change had all but vanished when this note was issued, and people sometimes cut two-kronen notes in half to
          make ones. Series numbers above 7000 were printed in Budapest by the short-lived Hungarian Soviet Republic.
      - id: at-kronen-10
        value: 10
        words: [ZEHN KRONEN, TIZ KORONA]
        pick: '19'
        years: [1915, 1922]
        size: [150, 80]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: A boy's head
          text: ['WIEN, 2. JÄNNER 1915', IN GESETZLICHEM METALLGELDE]
          colors: [blue, green]
          numerals: [[0.59, 0.13, 0.1, 0.19]]
          name_at: [[0.19, 0.29, 0.38, 0.05]]
          words_at: [[0.2, 0.15, 0.37, 0.1]]
        back: {subject: 'The same boy, with Hungarian text', text: [OSZTRÁK-MAGYAR BANK]}
        serial: {masks: ['######'], copies: 1, regions: [[0.81, 0.08, 0.13, 0.08]]}
        varieties:
          - {name: Without overprint, pick: '19'}
          - {name: Deutschösterreich overprint, pick: '51'}
        history: A curly-haired boy appears on both the Austrian and the Hungarian side. The note was a soldier's money on fronts
          from Galicia to the Alps, and can be found with stamps of several successor states.
      - id: at-kronen-20
        value: 20
        words: [ZWANZIG KRONEN, HUSZ KORONA]
        pick: '13'
        years: [1913, 1922]
        size: [150, 90]
        estimates: {F: 0.7, XF: 2, UNC: 7}
        front:
          subject: A woman's head and the Austrian eagle
          text: ['WIEN, 2. JÄNNER 1913', IN GESETZLICHEM METALLGELDE]
          colors: [blue, green]
          numerals: [[0.06, 0.07, 0.11, 0.22], [0.39, 0.07, 0.11, 0.22]]
          name_at: [[0.51, 0.64, 0.46, 0.06]]
          words_at: [[0.51, 0.48, 0.46, 0.12]]
        back: {subject: A woman's head and the Hungarian arms, text: [OSZTRÁK-MAGYAR BANK]}
        varieties:
          - {name: Without overprint, pick: '13'}
          - {name: Deutschösterreich overprint, pick: '52'}
        history: Designed in the last full year of peace, this note sets a woman's portrait in geometric ornament typical of the
          Vienna Secession. A wartime reprint is marked as the second issue in the margin.
      - id: at-kronen-50
        value: 50
        words: [FÜNFZIG KRONEN, ÖTVEN KORONA]
        pick: '15'
        years: [1914, 1922]
        size: [162, 100]
        estimates: {F: 1, XF: 3, UNC: 9}
        front:
          subject: A woman's head
          text: ['WIEN, 2. JÄNNER 1914']
          colors: [blue, green]
          numerals: [[0.81, 0.08, 0.11, 0.18]]
          name_at: [[0.47, 0.74, 0.31, 0.06]]
          words_at: [[0.47, 0.64, 0.31, 0.08], [0.06, 0.06, 0.18, 0.19]]
        back: {subject: 'A woman''s head, with Hungarian text', text: [OSZTRÁK-MAGYAR BANK]}
        varieties:
          - {name: Without overprint, pick: '15'}
          - {name: Deutschösterreich overprint, pick: '54'}
        history: The note is dated six months before the assassination at Sarajevo, when fifty kronen could still be thought of as
          gold. Its portrait and patterned frame are among the most modern designs that the empire produced.
      - id: at-kronen-100
        value: 100
        words: [HUNDERT KRONEN, SZÁZ KORONA]
        pick: '12'
        years: [1912, 1922]
        size: [163, 108]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: A woman's head
          text: ['WIEN, 2. JÄNNER 1912', IN GESETZLICHEM METALLGELDE]
          colors: [green]
          numerals: [[0.42, 0.11, 0.09, 0.1], [0.84, 0.11, 0.08, 0.1]]
          name_at: [[0.07, 0.54, 0.35, 0.05]]
          words_at: [[0.07, 0.19, 0.35, 0.11]]
        back: {subject: 'A woman''s head, with Hungarian text', text: [OSZTRÁK-MAGYAR BANK]}
        varieties:
          - {name: Without overprint, pick: '12'}
          - {name: Deutschösterreich overprint, pick: '55'}
        history: A hundred kronen was about a month's pay for a skilled worker in 1912. After the war Austria reprinted the note
          with German on both sides, so collectors check the back to tell the versions apart.
      - id: at-kronen-1000
        value: 1000
        words: [TAUSEND KRONEN]
        pick: '8'
        years: [1902, 1922]
        size: [192, 128]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: A young woman with flowers, and the imperial eagle
          text: ['WIEN, 2. JÄNNER 1902', IN GESETZLICHEM METALLGELDE]
          colors: [blue]
          numerals: [[0.7, 0.08, 0.13, 0.09], [0.06, 0.11, 0.09, 0.07], [0.06, 0.83, 0.09, 0.07]]
          name_at: [[0.14, 0.66, 0.45, 0.06]]
          words_at: [[0.23, 0.48, 0.28, 0.19]]
        back: {subject: A woman's portrait in ornaments}
        varieties:
          - {name: Without overprint, pick: '8', estimates: {F: 4, XF: 12, UNC: 30}}
          - {name: Deutschösterreich overprint, pick: '59'}
        serial: {masks: ['#####'], regions: [[0.16, 0.37, 0.08, 0.05]]}
        history: This big blue note was a small fortune in 1902 and would hardly buy a bread roll twenty years later. Nearly all
          survivors are postwar printings with the red overprint, which still bear the original date.
      - id: at-kronen-10000
        value: 10000
        words: [ZEHNTAUSEND KRONEN]
        pick: '64'
        years: [1918, 1922]
        size: [192, 128]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: A woman's portrait and the arms, text: ['WIEN, 2. NOVEMBER 1918'], colors: [purple]}
        back: {subject: A woman's portrait in ornaments}
        history: The empire's highest note is dated the day before its army signed the armistice. It served the republic through
          the inflation that followed, and in 1925 was exchanged for exactly one schilling.
  - id: at-1922
    name: 1922 inflation issue
    years: [1922, 1922]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: oebs
    material: paper
    front:
      text: [OESTERREICHISCH-UNGARISCHE BANK, 'WIEN, 2. JÄNNER 1922', ÖSTERREICHISCHE GESCHÄFTSFÜHRUNG]
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Shorn of its empire, Austria covered its deficits with new money until prices stood some 14,000 times above their
      prewar level. The Austrian management of the old joint bank issued this last series, in German only and in small, economical
      formats with ornament in the style of the Vienna Workshops. A League of Nations loan halted the inflation in the autumn of
      1922.
    types:
      - id: at-1922-1
        value: 1
        words: [EINE KRONE]
        pick: '73'
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front: {subject: The value in ornaments, colors: [red]}
        back: {subject: Blank}
        history: This scrap of a note is printed on one side only and has no serial number. It was worth less than its paper
          within months, and so survives in quantity in perfect condition.
      - id: at-1922-2
        value: 2
        words: [ZWEI KRONEN]
        pick: '74'
        estimates: {F: 0.3, XF: 1, UNC: 3}
        front: {subject: A woman's head, colors: [red]}
        back: {subject: Blank}
        history: A small woman's head is the only picture on this one-sided note. By the summer of 1922 a loaf of bread cost
          thousands of kronen, and nobody had any use for it.
      - id: at-1922-10
        value: 10
        words: [ZEHN KRONEN]
        pick: '75'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A child's head, colors: [blue, purple]}
        back: {subject: The value in ornaments}
        serial: {masks: ['######']}
        history: A child's face looks out from a frame of stylized ornament. It appeared at a time when foreign relief missions
          were feeding many of Vienna's children, and it bought next to nothing from the start.
      - id: at-1922-100
        value: 100
        words: [HUNDERT KRONEN]
        pick: '77'
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: A girl's head, colors: [green]}
        back: {subject: The value in ornaments}
        serial: {masks: ['######']}
        history: The hundred is a fraction of the size of its imperial predecessor, just as it had a fraction of the value. When
          the schilling arrived in 1925, it was worth a single groschen.
