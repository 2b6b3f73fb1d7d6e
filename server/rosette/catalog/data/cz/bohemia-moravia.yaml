id: cz-bohemia-moravia
name: Protectorate of Bohemia and Moravia
country: Bohemia and Moravia
country_code: CZ
region: Europe
years: [1939, 1945]
defunct: true
printed_names:
  - PROTEKTORAT BÖHMEN UND MÄHREN
  - PROTEKTORÁT ČECHY A MORAVA
  - NATIONALBANK FÜR BÖHMEN UND MÄHREN
  - NÁRODNÍ BANKA PRO ČECHY A MORAVU
languages: [de, cs]
currencies:
  koruna: {unit: Koruna, plural: Korun, printed: [KRONEN, KRONE, KORUN, KORUNA]}
history: Germany occupied the Czech lands in March 1939 and gave them notes with German above Czech. They were finely engraved in
  Prague. Many survivors are perforated with the word SPECIMEN, having been sold to collectors after the war.
series:
  - id: cz-protectorate
    name: Protectorate notes
    years: [1940, 1944]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    features:
      - {id: guilloche}
      - {id: underprint}
    history: After occupying Prague in 1939, Germany fixed the Czech koruna at ten to the Reichsmark, a rate that let it buy up
      the country cheaply. The notes put German first and Czech second, but were made by Czech artists and engravers, who filled
      them with Bohemian faces and views. Leftover stocks were perforated as specimens and sold to collectors, and are worth less
      than unmarked notes.
    types:
      - id: cz-protectorate-1
        value: 1
        words: [EINE KRONE, JEDNA KORUNA]
        pick: '3'
        years: [1940, 1940]
        printer: stc-prague
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: A girl's head
          text: [PROTEKTORAT BÖHMEN UND MÄHREN, PROTEKTORÁT ČECHY A MORAVA]
          colors: [brown]
        back: {subject: The Bohemian lion}
        calendar: none
        history: This tiny undated note with a girl's portrait replaced a coin whose metal was wanted for the war. It has a series
          number but no serial, and was printed in very large numbers.
      - id: cz-protectorate-5
        value: 5
        words: [FÜNF KRONEN, PĚT KORUN]
        pick: '4'
        years: [1940, 1940]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: A woman's head
          text: [PROTEKTORAT BÖHMEN UND MÄHREN, PROTEKTORÁT ČECHY A MORAVA]
          colors: [green]
        back: {subject: The Bohemian lion}
        calendar: none
        history: The five korun was issued by the protectorate's government rather than its bank. Bohemia's two-tailed lion was
          allowed to remain, without the Slovak shield that it had worn on its chest before the war.
      - id: cz-protectorate-10
        value: 10
        words: [ZEHN KRONEN, DESET KORUN]
        pick: '8'
        years: [1942, 1942]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: A girl's portrait
          text: [PROTEKTORAT BÖHMEN UND MÄHREN, PROTEKTORÁT ČECHY A MORAVA]
          colors: [brown, orange]
        back: {subject: The value in ornaments}
        history: A young girl looks out from a note dated July 1942, weeks after the assassination of Reinhard Heydrich and the
          destruction of Lidice in reprisal. It was worth exactly one Reichsmark.
      - id: cz-protectorate-20
        value: 20
        words: [ZWANZIG KRONEN, DVACET KORUN]
        pick: '9'
        years: [1944, 1944]
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front:
          subject: A boy's portrait
          text: [PROTEKTORAT BÖHMEN UND MÄHREN, PROTEKTORÁT ČECHY A MORAVA]
          colors: [green]
        back: {subject: The value in ornaments}
        history: The boy on this note makes a pair with the girl on the ten. It was one of the last issues of the occupation, and
          stayed in use until the currency reform of November 1945.
