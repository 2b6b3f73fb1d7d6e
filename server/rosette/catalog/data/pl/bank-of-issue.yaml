id: pl-bank-of-issue
name: Bank of Issue in Poland
country: Poland
country_code: PL
region: Europe
years: [1940, 1945]
defunct: true
printed_names: [BANK EMISYJNY W POLSCE]
languages: [pl]
currencies:
  zloty: {unit: Złoty, plural: Złotych, printed: [ZŁOTYCH, ZŁOTE, ZŁOTY]}
history: The German occupiers set up this bank in Kraków for the part of Poland that they called the General Government. Its
  notes were in Polish only, and were nicknamed młynarki after its president, Feliks Młynarski.
series:
  - id: pl-1940
    name: Kraków notes
    years: [1940, 1941]
    calendar: gregorian
    tender: withdrawn
    printer: general-government-printers
    rarity: common
    material: paper
    front: {text: [BANK EMISYJNY W POLSCE, KRAKÓW, PREZYDENT, ZASTĘPCA PREZYDENTA]}
    back: {text: [BANK EMISYJNY W POLSCE]}
    serial: {masks: ['@ #######', '@@ #######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: In 1940 the German occupiers replaced the notes of prewar Poland with these, issued from Kraków. They are lettered
      only in Polish and borrow earlier designs, but omit the national eagle. The resistance forged them and, in one famous
      raid in Warsaw, seized a whole van load. They were cancelled in January 1945 with only a small sum exchangeable, so
      many were left over.
    types:
      - id: pl-1940-2
        value: 2
        words: [DWA ZŁOTE]
        pick: '100'
        size: [110, 68]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A peasant woman in a headscarf, colors: [green, olive]}
        back: {subject: The value in ornaments}
        varieties:
          - {year: 1940, pick: '92', estimates: {F: 5, XF: 20, UNC: 50}}
          - {year: 1941, pick: '100'}
        history: A country woman appears on this small note, which took the place of a silver coin. Notes dated August 1941
          are much easier to find than the first printing of March 1940.
      - id: pl-1940-5
        value: 5
        words: [PIĘĆ ZŁOTYCH]
        pick: '101'
        size: [151, 82]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: A young woman's portrait, colors: [green, teal]}
        back: {subject: The value in ornaments}
        varieties:
          - {year: 1940, pick: '93', estimates: {F: 5, XF: 20, UNC: 50}}
          - {year: 1941, pick: '101'}
        history: The design was adapted from a prewar Polish note, to make the occupation money seem familiar. Five złotych
          was a few hours' official wage, but bought very little on the black market where most food was sold.
      - id: pl-1940-50
        value: 50
        words: [PIĘĆDZIESIĄT ZŁOTYCH]
        pick: '102'
        years: [1941, 1941]
        size: [180, 100]
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front: {subject: 'A farmer, a statue and Emilia Plater', colors: [teal, blue]}
        back: {subject: The Cloth Hall in Kraków}
        history: The back shows the Renaissance Cloth Hall in Kraków's market square, which the occupiers had renamed after
          Hitler. The front keeps a heroine of the rising against Russia, a subject to which they had no objection.
      - id: pl-1940-100
        value: 100
        words: [STO ZŁOTYCH]
        pick: '103'
        years: [1941, 1941]
        size: [187, 98]
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front: {subject: The value in ornaments, colors: [brown]}
        back: {subject: The church towers of Lwów}
        history: The skyline on the back is that of Lwów, now Lviv in Ukraine. The note is dated 1 August 1941, the day on
          which the newly captured city was added to the General Government.
      - id: pl-1940-500
        value: 500
        words: [PIĘĆSET ZŁOTYCH]
        pick: '98'
        years: [1940, 1940]
        size: [181, 100]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: A highlander of the Tatras, colors: [olive, gray]}
        back: {subject: The Morskie Oko lake}
        history: Everyone called this note the góral, after the mountain man on the front, and it was the usual unit for bribes
          and ransoms. Forgeries printed in Britain and dropped by parachute are worth more than the genuine note.
