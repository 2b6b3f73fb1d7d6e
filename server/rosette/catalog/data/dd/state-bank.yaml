id: dd-state-bank
name: State Bank of the GDR
country: East Germany
country_code: DD
region: Europe
years: [1948, 1990]
defunct: true
printed_names:
  - STAATSBANK DER DDR
  - DEUTSCHE NOTENBANK
  - DEUTSCHEN NOTENBANK
  - DEUTSCHE DEMOKRATISCHE REPUBLIK
languages: [de]
currencies:
  ddm: {code: DDM, unit: Mark, plural: Mark, printed: [MARK, MARK DER DEUTSCHEN DEMOKRATISCHEN REPUBLIK]}
  deutsche-mark: {unit: Deutsche Mark, plural: Deutsche Mark, printed: [DEUTSCHE MARK]}
history: East Germany's bank of issue began in 1948 as the Deutsche Notenbank and became the Staatsbank in 1968. Its mark
  could not be freely exchanged or taken abroad, and was replaced by the Deutsche Mark in July 1990.
series:
  - id: dd-1971
    name: 1971-75 series
    years: [1971, 1990]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: east-german-security-printer
    material: paper
    front: {text: [STAATSBANK DER DDR, MARK DER DEUTSCHEN DEMOKRATISCHEN REPUBLIK]}
    back: {text: [WER BANKNOTEN NACHMACHT ODER VERFÄLSCHT]}
    serial: {masks: ['@@ ######', '@@ #######'], copies: 2, replacement: ['[YZ]@ ######', '[YZ]@ #######']}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: security-thread}
      - {id: guilloche}
    history: East Germany's last notes pair heroes of the socialist canon with scenes of work and daily life. They were small,
      and mocked in the West as play money. After the monetary union of 1990 the whole stock was walled up in tunnels near
      Halberstadt to rot, until thieves broke in and the rest was burned in 2002. Notes from that hoard have a musty smell.
    types:
      - id: dd-1971-5
        value: 5
        words: [FÜNF MARK]
        pick: '27'
        years: [1975, 1990]
        size: [113, 50]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: Thomas Müntzer, text: [THOMAS MÜNTZER, '1975'], colors: [purple]}
        back: {subject: Combine harvesters}
        history: Thomas Müntzer, the radical preacher executed after the Peasants' War of 1525, was claimed by the state as
          an early revolutionary. The harvesters on the back represent the collective farms that were said to fulfill his
          cause.
      - id: dd-1971-10
        value: 10
        words: [ZEHN MARK]
        pick: '28'
        size: [120, 53]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Clara Zetkin, text: [CLARA ZETKIN, '1971'], colors: [brown, orange]}
        back: {subject: A woman at the control desk of a power station}
        history: Clara Zetkin was a communist member of the Reichstag and a founder of International Women's Day. The engineer
          at her control desk advertises a country in which most women went out to work.
      - id: dd-1971-20
        value: 20
        words: [ZWANZIG MARK]
        pick: '29'
        years: [1975, 1990]
        size: [128, 56]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: Johann Wolfgang von Goethe
          text: [JOHANN WOLFGANG V. GOETHE, '1975']
          colors: [green]
        back: {subject: Children leaving a school}
        history: Goethe lived and worked in Weimar, which lay in East Germany, and the state presented itself as his true
          heir. The back shows pupils outside a modern school. Two styles of serial number are collected.
      - id: dd-1971-50
        value: 50
        words: [FÜNFZIG MARK]
        pick: '30'
        size: [136, 59]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front: {subject: Friedrich Engels, text: [FRIEDRICH ENGELS, '1971'], colors: [red]}
        back: {subject: An oil refinery}
        history: Friedrich Engels, a manufacturer's son who co-wrote the Communist Manifesto, is backed by the pipes and towers
          of a petrochemical works. Such plants, fed with Soviet oil, were the pride of the planned economy.
      - id: dd-1971-100
        value: 100
        words: [HUNDERT MARK]
        pick: '31'
        years: [1975, 1990]
        size: [144, 62]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Karl Marx, text: [KARL MARX, '1975'], colors: [blue]}
        back: {subject: 'Unter den Linden, with the television tower'}
        history: The blue Marx was the highest note in circulation. Its back looks along Unter den Linden toward the television
          tower and the Palace of the Republic, which has since been demolished. It is the classic souvenir of East Germany.
  - id: dd-1964
    name: 1964 series
    years: [1964, 1983]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: east-german-security-printer
    material: paper
    front: {text: [MARK DER DEUTSCHEN NOTENBANK, DEUTSCHE DEMOKRATISCHE REPUBLIK, BERLIN 1964]}
    serial: {masks: ['@@ ######'], copies: 2, replacement: ['[YZ]@ ######']}
    features:
      - {id: watermark}
      - {id: guilloche}
    history: Three years after building the Berlin Wall, East Germany stopped calling its money the Deutsche Mark and issued
      these notes in marks of the Deutsche Notenbank. They were its first with portraits, mixing the classical writers and
      scholars whom the state claimed as forerunners with the founders of communism. The smaller notes of the 1970s gradually
      replaced them.
    types:
      - id: dd-1964-5
        value: 5
        words: [FÜNF MARK]
        pick: '22'
        size: [135, 65]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Alexander von Humboldt, colors: [brown]}
        back: {subject: Humboldt University in Berlin}
        history: The explorer and naturalist Alexander von Humboldt appears with the Berlin university that was renamed for
          him and his brother in 1949. He was dropped from the next series, so this is his only East German note.
      - id: dd-1964-10
        value: 10
        words: [ZEHN MARK]
        pick: '23'
        size: [140, 67]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Friedrich Schiller, colors: [green]}
        back: {subject: The Zeiss works in Jena}
        history: The playwright Schiller taught history at Jena, and the back shows that city's Zeiss optical works, one of
          the few East German firms with a worldwide reputation. Most examples found today are well used.
      - id: dd-1964-20
        value: 20
        words: [ZWANZIG MARK]
        pick: '24'
        size: [145, 69]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: Johann Wolfgang von Goethe, colors: [red, brown]}
        back: {subject: The National Theater in Weimar}
        history: Goethe directed the court theater in Weimar, whose successor is on the back. Germany's first democratic constitution
          was drawn up in that building in 1919. He kept this value in the following series.
      - id: dd-1964-50
        value: 50
        words: [FÜNFZIG MARK]
        pick: '25'
        size: [150, 71]
        estimates: {F: 3, XF: 8, UNC: 22}
        front: {subject: Friedrich Engels, colors: [green, teal]}
        back: {subject: Combine harvesters in a wheat field}
        history: Engels makes his first appearance on money here. The harvest scene celebrates the collective farms into which
          East German farmers had been forced in 1960, a campaign that drove many of them to flee west.
      - id: dd-1964-100
        value: 100
        words: [HUNDERT MARK]
        pick: '26'
        size: [155, 73]
        estimates: {F: 3, XF: 9, UNC: 25}
        front: {subject: Karl Marx, colors: [blue]}
        back: {subject: The Brandenburg Gate}
        history: Karl Marx is paired with the Brandenburg Gate, which then stood sealed off in the border strip. The Wall
          itself is left out of the picture, an omission that gives the note much of its interest.
  - id: dd-1948
    name: Deutsche Notenbank issues
    currency: deutsche-mark
    years: [1948, 1964]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [BANKNOTE, VON DER DEUTSCHEN NOTENBANK AUF GRUND IHRER SATZUNG AUSGEGEBEN, BERLIN]}
    serial: {masks: ['@@ ######', '@@ #######']}
    features: [{id: pattern-watermark}, {id: guilloche}]
    history: The Soviet zone answered the western currency reform of 1948 with a Deutsche Mark of its own. The notes carry only
      ornaments and numerals, in the manner of prewar German money. On one Sunday in October 1957 they were exchanged without
      warning for recolored versions dated 1955, to wipe out cash held in the West. Portraits replaced both issues in 1964, and
      unused stocks later reached collectors.
    types:
      - id: dd-1948-0.5
        value: 0.5
        numeral: '50'
        label: 50 Pfennig
        words: [FÜNFZIG DEUTSCHE PFENNIG]
        pick: '8'
        years: [1948, 1948]
        size: [100, 65]
        printer: goznak-and-leipzig
        estimates: {F: 2, XF: 6, UNC: 14}
        front: {subject: The value in an ornament, colors: [blue, brown], text: ['1948']}
        back: {subject: The value}
        history: The smallest note of the reform filled in for coins, for which metal was short. Printings with six-digit serials
          came from the Soviet Union and are the scarcer kind.
      - id: dd-1948-1
        value: 1
        words: [EINE DEUTSCHE MARK]
        pick: '9'
        years: [1948, 1948]
        size: [120, 65]
        printer: goznak-and-leipzig
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front: {subject: The value in an ornament, colors: [brown, olive], text: ['1948']}
        back: {subject: The value}
        history: These notes replaced old Reichsmarks that had been validated with adhesive coupons for a few weeks. An aluminum
          coin took over from this value in 1956.
      - id: dd-1948-2
        value: 2
        words: [ZWEI DEUTSCHE MARK]
        pick: '10'
        years: [1948, 1948]
        size: [120, 65]
        printer: goznak-and-leipzig
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front: {subject: The value in an ornament, colors: [brown, green], text: ['1948']}
        back: {subject: The value}
        history: The two marks has no counterpart in the issue of 1955, since a coin replaced it. It is common in new condition
          and often bought with the other small values.
      - id: dd-1948-5
        value: 5
        words: [FÜNF DEUTSCHE MARK]
        pick: '17'
        printer: goznak-and-leipzig
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front: {subject: The value in an ornament, colors: [brown, gray]}
        back: {subject: The value}
        varieties: [{year: 1948, pick: '11'}, {year: 1955, pick: '17'}]
        history: East and West Germany both called their money the Deutsche Mark until 1964, though the eastern one traded for a
          fraction of the western. This value exists with both dates.
      - id: dd-1948-10
        value: 10
        words: [ZEHN DEUTSCHE MARK]
        pick: '18'
        printer: goznak-and-leipzig
        estimates: {F: 1.5, XF: 5, UNC: 12}
        front: {subject: The value in an ornament, colors: [purple, gray]}
        back: {subject: The value}
        varieties: [{year: 1948, pick: '12'}, {year: 1955, pick: '18'}]
        history: The ten was the everyday note of the years of rationing and reconstruction. The version dated 1955 has new colors
          and a security thread, and is slightly harder to find.
      - id: dd-1948-20
        value: 20
        words: [ZWANZIG DEUTSCHE MARK]
        pick: '19'
        printer: goznak-and-leipzig
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: The value in an ornament, colors: [blue, brown]}
        back: {subject: The value}
        varieties: [{year: 1948, pick: '13'}, {year: 1955, pick: '19'}]
        history: Citizens could change only three hundred marks at once in the exchange of 1957. Notes left outside the country
          became worthless, which is why many dated 1948 survive.
      - id: dd-1948-50
        value: 50
        words: [FÜNFZIG DEUTSCHE MARK]
        pick: '20'
        printer: east-german-security-printer
        size: [171, 87]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: The value in an ornament, colors: [green, red]}
        back: {subject: The value}
        varieties: [{year: 1948, pick: '14'}, {year: 1955, pick: '20'}]
        history: The fifty was printed in green in 1948 and in dark red for the later issue. Collectors sort the earlier notes by
          whether they were numbered in Moscow or Leipzig.
      - id: dd-1948-100
        value: 100
        words: [HUNDERT DEUTSCHE MARK]
        pick: '21'
        printer: east-german-security-printer
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: The value in an ornament, colors: [blue, brown]}
        back: {subject: The value}
        varieties: [{year: 1948, pick: '15'}, {year: 1955, pick: '21'}]
        history: A hundred marks was a large part of a month's pay in the early republic. Blue in its first version and brown in
          the second, the note is inexpensive today.
