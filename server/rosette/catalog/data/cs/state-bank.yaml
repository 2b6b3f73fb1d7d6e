id: cs-state-bank
name: State Bank of Czechoslovakia
country: Czechoslovakia
country_code: CS
region: Europe
years: [1919, 1993]
defunct: true
printed_names:
  - STÁTNÍ BANKY ČESKOSLOVENSKÉ
  - ŠTÁTNEJ BANKY ČESKOSLOVENSKEJ
  - REPUBLIKA ČESKOSLOVENSKÁ
  - NÁRODNÍ BANKA ČESKOSLOVENSKÁ
  - ČESKOSLOVENSKÁ SOCIALISTICKÁ REPUBLIKA
languages: [cs, sk]
currencies:
  csk:
    code: CSK
    unit: Koruna
    plural: Korun
    printed: [KORUN ČESKOSLOVENSKÝCH, KORÚN ČESKOSLOVENSKÝCH, KORUN, KORUNY]
history: Czechoslovakia issued korunas from 1919, at first with designs by Alfons Mucha. Under communism the State Bank alternated
  Czech and Slovak on its notes. The currency was divided in February 1993, weeks after the country itself.
series:
  - id: cs-1960
    name: Socialist republic notes
    years: [1958, 1992]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: stc-prague
    material: paper
    serial: {masks: ['@## ######', '@@ ######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Czechoslovakia declared itself a socialist republic in 1960, and its notes show the new arms, with a star in place of
      the lion's crown. The earlier designs celebrate industry and labor. In the 1980s the Slovak illustrator Albín Brunovský
      began replacing them with intricate, dreamlike portraits of national figures. Czech and Slovak wording alternates from one
      value to the next. All were withdrawn by 1993.
    types:
      - id: cs-1960-3
        value: 3
        words: [TŘI KORUNY ČESKOSLOVENSKÉ]
        pick: '81'
        years: [1961, 1961]
        size: [113, 56]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value in ornaments, text: ['1961'], colors: [blue]}
        back: {subject: The socialist arms}
        history: The three-koruna note copied a Soviet denomination that had no tradition in the country. It was a state note
          rather than a bank note, and gave way to an equally unloved coin a few years later.
      - id: cs-1960-10-1960
        value: 10
        words: [DESAŤ KORÚN ČESKOSLOVENSKÝCH]
        pick: '88'
        years: [1960, 1986]
        size: [133, 65]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Two girls with flowers, text: ['1960'], colors: [brown]}
        back: {subject: The Orava dam}
        features:
          - {id: pattern-watermark}
        history: Two Young Pioneers arrange flowers on this Slovak-language note, and the back shows a hydroelectric dam in
          northern Slovakia. It served for more than a quarter of a century, and is fondly remembered in both countries.
      - id: cs-1960-20-1970
        value: 20
        words: [DVACET KORUN ČESKOSLOVENSKÝCH]
        pick: '92'
        years: [1970, 1988]
        size: [132, 58]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Jan Žižka, text: ['1970'], colors: [blue]}
        back: {subject: A Hussite army on the march}
        history: The one-eyed general Jan Žižka never lost a battle in the Hussite wars of the fifteenth century. The communists
          presented his followers as early revolutionaries. The marching column comes from a medieval manuscript.
      - id: cs-1960-50-1964
        value: 50
        words: [PÄŤDESIAT KORÚN ČESKOSLOVENSKÝCH]
        pick: '90'
        years: [1964, 1987]
        size: [150, 75]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: A Soviet soldier and a partisan, text: ['1964'], colors: [red, brown]}
        back: {subject: The Slovnaft refinery in Bratislava}
        features:
          - {id: pattern-watermark}
        history: A Red Army soldier stands with a Slovak partisan, twenty years after the national uprising of 1944. Four years
          later Soviet troops returned as invaders, and the note stayed in use for two more decades.
      - id: cs-1960-100-1961
        value: 100
        words: [STO KORUN ČESKOSLOVENSKÝCH]
        pick: '91'
        years: [1961, 1992]
        size: [165, 81]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: A worker and a farm woman before factories
          text: ['1961', BANKOVKA STÁTNÍ BANKY ČESKOSLOVENSKÉ]
          colors: [green]
          numerals: [[0.17, 0.04, 0.11, 0.13], [0.87, 0.04, 0.1, 0.13], [0.87, 0.8, 0.1, 0.14], [0.05, 0.72, 0.1, 0.12]]
          name_at: [[0.24, 0.19, 0.34, 0.16]]
          words_at: [[0.24, 0.34, 0.35, 0.16]]
        back: {subject: The Charles Bridge and Prague Castle}
        serial: {masks: ['@## ######', '@@ ######', '######'], copies: 1, regions: [[0.04, 0.53, 0.12, 0.07]]}
        features:
          - {id: pattern-watermark}
        history: The big green hundred, with smoking chimneys on one side and old Prague on the other, was the country's main note
          for thirty years. It even outlived the design meant to replace it in 1989.
      - id: cs-1960-10-1986
        value: 10
        words: [DESAŤ KORÚN ČESKOSLOVENSKÝCH]
        pick: '94'
        years: [1986, 1986]
        size: [133, 67]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front:
          subject: Pavol Országh Hviezdoslav
          text:
            - HVIEZDOSLAV
            - '1986'
            - BANKOVKA ŠTÁTNEJ BANKY ČESKOSLOVENSKEJ
            - FALŠOVANIE BANKOVIEK SA TRESCE PODĽA ZÁKONA
            - PAVOL ORSZÁGH
          colors: [brown]
          numerals: [[0.2, 0.04, 0.11, 0.13], [0.85, 0.78, 0.11, 0.14], [0.05, 0.24, 0.1, 0.36]]
          name_at: [[0.19, 0.03, 0.43, 0.52]]
          words_at: [[0.25, 0.44, 0.31, 0.34]]
        back: {subject: 'Trees, birds and mountains of Orava'}
        serial:
          masks: ['@## ######', '@@ ######', '######']
          copies: 2
          regions: [[0.5, 0.04, 0.25, 0.08], [0.03, 0.75, 0.15, 0.08]]
        features:
          - {id: pattern-watermark}
        history: Hviezdoslav, the foremost Slovak poet of his age, is backed by a fantastic landscape of his native Orava.
          Brunovský's minutely detailed drawing rewards a magnifying glass, and the note is inexpensive in new condition.
      - id: cs-1960-20-1988
        value: 20
        words: [DVACET KORUN ČESKOSLOVENSKÝCH]
        pick: '95'
        years: [1988, 1988]
        size: [138, 67]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: John Amos Comenius
          text: [KOMENSKÝ, '1988', BANKOVKA STÁTNÍ BANKY ČESKOSLOVENSKÉ, PADĚLÁNÍ BANKOVEK SE TRESTÁ PODLE ZÁKONA, JAN AMOS]
          colors: [blue]
          numerals: [[0.22, 0.05, 0.1, 0.14], [0.83, 0.78, 0.11, 0.14], [0.06, 0.25, 0.09, 0.37]]
          name_at: [[0.22, 0.28, 0.37, 0.15]]
          words_at: [[0.2, 0.38, 0.4, 0.46]]
        back: {subject: A tree of knowledge growing from a book}
        serial:
          masks: ['@## ######', '@@ ######', '######']
          copies: 2
          regions: [[0.56, 0.05, 0.28, 0.08], [0.04, 0.75, 0.15, 0.08]]
        features:
          - {id: pattern-watermark}
        history: The educator Comenius appears with an allegory of learning, in which a young couple stands beside a tree that
          springs from an open book. The note was issued a year before the Velvet Revolution.
      - id: cs-1960-50-1987
        value: 50
        words: [PÄŤDESIAT KORÚN ČESKOSLOVENSKÝCH]
        pick: '96'
        years: [1987, 1987]
        size: [143, 67]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Ľudovít Štúr, text: [ŠTÚR, '1987'], colors: [red]}
        back: {subject: Bratislava and its castle}
        features:
          - {id: pattern-watermark}
        history: Ľudovít Štúr created the standard Slovak language in the 1840s. The back shows Bratislava with its castle and its
          modern bridge over the Danube. In 1993 Slovakia stamped these notes to make its first money.
      - id: cs-1960-100-1989
        value: 100
        words: [STO KORUN ČESKOSLOVENSKÝCH]
        pick: '97'
        years: [1989, 1989]
        size: [148, 67]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: Klement Gottwald, text: [KLEMENT GOTTWALD, '1989'], colors: [green]}
        back: {subject: Prague Castle}
        features:
          - {id: pattern-watermark}
        history: Putting the Stalinist leader Gottwald on a note in October 1989 was a spectacular misjudgment. People defaced his
          portrait in protest, the regime fell within weeks, and the note was withdrawn the following year.
      - id: cs-1960-5
        value: 5
        words: [PĚT KORUN ČESKOSLOVENSKÝCH]
        pick: '82'
        years: [1961, 1961]
        size: [123, 59]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value in ornaments, colors: [green], text: ['1961']}
        back: {subject: The socialist arms}
        history: This small state note shows the arms of 1960, in which a red star replaced the Bohemian lion's crown. A coin took
          over from it later in the decade.
      - id: cs-1960-25
        value: 25
        words: [DVACET PĚT KORUN ČESKOSLOVENSKÝCH]
        pick: '89'
        years: [1958, 1961]
        size: [140, 69]
        estimates: {F: 4, XF: 14, UNC: 35}
        front: {subject: Jan Žižka, colors: [blue]}
        back: {subject: The square at Tábor}
        varieties: [{year: 1958, pick: '87'}, {year: 1961, pick: '89'}]
        history: The one-eyed Hussite general Žižka is paired with the town that his followers founded. The note was reissued in
          1961 with the new socialist arms, and replaced by a twenty.
      - id: cs-1960-500
        value: 500
        words: [PÄŤSTO KORÚN ČESKOSLOVENSKÝCH]
        pick: '93'
        years: [1973, 1992]
        size: [153, 67]
        estimates: {F: 6, XF: 16, UNC: 40}
        front: {subject: Partisans of the Slovak National Uprising, colors: [brown, purple], text: ['1973']}
        back: {subject: Devín Castle}
        history: Lettered in Slovak, the note honors the rising of 1944 against the Germans. Examples with an adhesive Czech or
          Slovak stamp date from the division of the currency in 1993.
      - id: cs-1960-1000
        value: 1000
        words: [TISÍC KORUN ČESKOSLOVENSKÝCH]
        pick: '98'
        years: [1985, 1992]
        size: [158, 67]
        estimates: {F: 8, XF: 22, UNC: 50}
        front: {subject: Bedřich Smetana, colors: [blue], text: [BEDŘICH SMETANA, '1985']}
        back: {subject: Vyšehrad above the Vltava}
        history: Albín Brunovský's dreamlike series began with the composer of Má vlast and the rock that opens that cycle. It was
          the highest value until the federation ended.
  - id: cs-1953
    name: 1953 reform
    years: [1953, 1961]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: goznak
    material: paper
    front: {text: ['1953']}
    serial: {masks: ['@@ ######']}
    features: [{id: pattern-watermark}, {id: guilloche}]
    history: The currency reform of June 1953 was prepared in secret and announced days after the president had denied it. Savings
      were converted at rates as poor as fifty to one, and workers in Plzeň rioted. The new notes had been printed in Moscow and
      look much like Soviet rubles, down to the values of three and twenty-five. Later printings were made in Prague, and
      collectors tell them apart by their prefixes.
    types:
      - id: cs-1953-1
        value: 1
        words: [JEDNA KORUNA ČESKOSLOVENSKÁ]
        pick: '78'
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The value in an ornament, colors: [brown]}
        back: {subject: The state arms}
        history: The smallest state note of the reform carries nothing but ornament and the Bohemian lion. A coin replaced it
          within a few years, and unused examples are plentiful.
      - id: cs-1953-3
        value: 3
        words: [TŘI KORUNY ČESKOSLOVENSKÉ]
        pick: '79'
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: The value in an ornament, colors: [blue]}
        back: {subject: The state arms}
        history: The value of three was copied from the Soviet system and had no tradition in the country. It survived for two
          decades, first as a note and then as a coin.
      - id: cs-1953-5
        value: 5
        words: [PĚT KORUN ČESKOSLOVENSKÝCH]
        pick: '80'
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The value in an ornament, colors: [olive, green]}
        back: {subject: The state arms}
        history: This was the highest of the three notes issued by the state instead of the bank. Many of those on the market are
          perforated as specimens and sell for less.
      - id: cs-1953-10
        value: 10
        words: [DESET KORUN ČESKOSLOVENSKÝCH]
        pick: '83'
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: The value in an ornament, colors: [brown]}
        back: {subject: The state arms}
        history: The plain brown ten was the lowest note of the State Bank. It was replaced in the early 1960s by a design with
          two girls holding flowers.
      - id: cs-1953-25
        value: 25
        words: [DVACET PĚT KORUN ČESKOSLOVENSKÝCH]
        pick: '84'
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: The equestrian statue of Jan Žižka, colors: [blue]}
        back: {subject: A view of Tábor}
        history: The communists presented the Hussites of the fifteenth century as their forerunners. Their general Žižka appears
          with Tábor, the town that they founded as a commune.
      - id: cs-1953-50
        value: 50
        words: [PADESÁT KORUN ČESKOSLOVENSKÝCH]
        pick: '85'
        estimates: {F: 2, XF: 8, UNC: 20}
        front: {subject: A partisan and a Soviet soldier, colors: [green]}
        back: {subject: A view of Banská Bystrica}
        history: A partisan greets a soldier of the Red Army, in the official image of the liberation. Banská Bystrica was the
          center of the Slovak uprising of 1944.
      - id: cs-1953-100
        value: 100
        words: [STO KORUN ČESKOSLOVENSKÝCH]
        pick: '86'
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: A worker and a farmer, colors: [brown]}
        back: {subject: Prague Castle and the Charles Bridge}
        history: The highest value of the reform pairs the alliance of worker and peasant with the classic view of Prague. It
          served until the green hundred arrived in 1962.
