id: kp-central-bank
name: Central Bank of the DPRK
country: North Korea
country_code: KP
region: Asia
years: [1947, null]
printed_names: [조선민주주의인민공화국 중앙은행, 조선중앙은행]
languages: [ko]
currencies:
  kpw: {code: KPW, unit: Won, plural: Won, printed: [원, 전]}
history: >-
  North Korea has replaced its currency five times since 1947, usually limiting how much people could exchange. Foreigners may not normally
  use the won, but the state sells obsolete notes and specimens abroad for hard currency.
series:
  - id: kp-2009
    name: 2009 revaluation series
    years: [2002, 2013]
    calendar: gregorian
    tender: current
    printer: pyongsong
    material: paper
    size: [145, 65]
    rarity: common
    front: {text: [조선민주주의인민공화국 중앙은행]}
    serial: {masks: ['#######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a magnolia flower.}
      - {id: guilloche}
      - {id: microprint}
    history: >-
      In November 2009 North Korea struck two zeros from the won and capped the amount that each household could exchange, wiping out
      the savings of market traders. The rare public anger that followed reportedly cost an official his life. The notes had been printed
      years earlier and are dated 2002 or 2008. Most examples abroad are specimens or carry commemorative overprints.
    types:
      - id: kp-2009-5
        value: 5
        words: [오원]
        pick: '58'
        years: [2002, 2002]
        estimates: {UNC: 1}
        front: {subject: Two scientists and an atomic symbol, colors: [blue]}
        back: {subject: A hydroelectric dam}
        history: >-
          The student and the engineer with an atom behind them advertise the state's faith in science. The date is given both as 2002
          and as Juche 91, counted from Kim Il Sung's birth.
      - id: kp-2009-10
        value: 10
        words: [십원]
        pick: '59'
        years: [2002, 2002]
        estimates: {UNC: 1}
        front: {subject: 'An airman, a sailor and a soldier', colors: [green]}
        back: {subject: The monument to victory in the Korean War}
        history: The three services stand for the army-first policy of Kim Jong Il. North Korea presents the war of 1950 to 1953 as
          a victory over the United States.
      - id: kp-2009-50
        value: 50
        words: [오십원]
        pick: '60'
        years: [2002, 2002]
        estimates: {UNC: 1}
        front: {subject: 'An intellectual, a worker and a farmer', colors: [purple]}
        back: {subject: The Monument to Party Founding}
        history: The monument's three fists hold a hammer, a sickle and a writing brush, the emblem of the Workers' Party. The three
          figures on the front represent the same classes.
      - id: kp-2009-100
        value: 100
        words: [백원]
        pick: '61'
        years: [2008, 2008]
        estimates: {UNC: 1}
        front: {subject: A magnolia in flower, colors: [green]}
        back: {subject: The value in an ornament}
        history: Siebold's magnolia is the national flower, said to have been chosen by Kim Il Sung himself. It is the least political
          design of the series.
      - id: kp-2009-200
        value: 200
        words: [이백원]
        pick: '62'
        years: [2008, 2008]
        estimates: {UNC: 1}
        front: {subject: The Chollima statue, colors: [purple, red]}
        back: {subject: The value in an ornament}
        history: Chollima, a winged horse that covers a thousand li in a day, gave its name to the production drives of the 1950s. The
          statue stands on a hill in Pyongyang.
      - id: kp-2009-500
        value: 500
        words: [오백원]
        pick: '63'
        years: [2008, 2008]
        estimates: {UNC: 1.5}
        front: {subject: The Arch of Triumph in Pyongyang, colors: [gray, purple]}
        back: {subject: The value in an ornament}
        history: The arch was built for Kim Il Sung's seventieth birthday in 1982 and deliberately made taller than the one in Paris.
          It marks his return from the war against Japan.
      - id: kp-2009-1000
        value: 1000
        words: [천원]
        pick: '64'
        years: [2008, 2008]
        estimates: {UNC: 1.5}
        front: {subject: The birthplace of Kim Jong Suk at Hoeryong, colors: [pink, red]}
        back: {subject: Lake Samji}
        history: The house is revered as the birthplace of Kim Jong Il's mother, a guerrilla fighter. The lake lies below Mount Paektu,
          the sacred mountain of the ruling family.
      - id: kp-2009-2000
        value: 2000
        words: [이천원]
        pick: '65'
        years: [2008, 2008]
        estimates: {UNC: 2}
        front: {subject: The log cabin below Jong Il Peak, colors: [blue, gray]}
        back: {subject: Mount Paektu}
        history: Official history says that Kim Jong Il was born in this cabin in a secret guerrilla camp. Soviet records place his
          birth in the Russian Far East.
      - id: kp-2009-5000
        value: 5000
        words: [오천원]
        pick: '66'
        years: [2008, 2008]
        estimates: {UNC: 3}
        front: {subject: Kim Il Sung, colors: [brown, pink]}
        back: {subject: His birthplace at Mangyongdae}
        history: The smiling portrait of the Eternal President had to be handled with care, and folding it across the face was risky.
          A version without him replaced it in 2014.
      - id: kp-2009-5000-2013
        value: 5000
        words: [오천원]
        pick: '67'
        years: [2013, 2013]
        estimates: {UNC: 2}
        front: {subject: Kim Il Sung's birthplace at Mangyongdae, colors: [brown, pink]}
        back: {subject: The International Friendship Exhibition}
        history: >-
          This redesign removed the founder's portrait, to the surprise of outside observers. The hall on the back, dug into Mount Myohyang,
          displays gifts sent to the Kims by foreigners.
  - id: kp-1992
    name: 1992 series
    years: [1992, 2007]
    calendar: gregorian
    tender: withdrawn
    printer: pyongsong
    material: paper
    rarity: common
    front: {text: [조선민주주의인민공화국 중앙은행]}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: >-
      This series was introduced in 1992, just as the end of Soviet aid pushed North Korea toward famine. Its heroic workers and monuments
      give no hint of that. Price reforms in 2002 brought inflation and much higher values. All were cancelled in the revaluation of
      2009, after which the state sold the remaining stocks to foreign dealers, making them cheap and common.
    types:
      - id: kp-1992-1
        value: 1
        words: [일원]
        pick: '39'
        years: [1992, 1992]
        size: [116, 55]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front: {subject: The heroine of The Flower Girl, colors: [green]}
        back: {subject: Mount Kumgang}
        history: >-
          The Flower Girl is a revolutionary opera and film credited to Kim Il Sung, and the note shows its star with her basket. The
          Diamond Mountains lie near the southern border.
      - id: kp-1992-5
        value: 5
        words: [오원]
        pick: '40'
        years: [1992, 1998]
        size: [126, 60]
        estimates: {F: 0.3, XF: 0.6, UNC: 1.5}
        front: {subject: Students and a globe, colors: [blue]}
        back: {subject: The Grand People's Study House}
        history: >-
          The national library, with its many green-tiled roofs, overlooks the square where military parades are held. The 1998 printing
          is lithographed, and flatter than the engraved one of 1992.
      - id: kp-1992-10
        value: 10
        words: [십원]
        pick: '41'
        years: [1992, 1998]
        size: [136, 65]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: A worker and the Chollima statue, colors: [brown]}
        back: {subject: The West Sea Barrage}
        history: Soldiers built the eight-kilometer barrage across the mouth of the Taedong River in the 1980s. It is shown to nearly
          every foreign visitor as a triumph of self-reliance.
      - id: kp-1992-50
        value: 50
        words: [오십원]
        pick: '42'
        years: [1992, 1992]
        size: [146, 70]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: Three citizens and the Juche Tower, colors: [brown, orange]}
        back: {subject: Forest below Mount Paektu}
        history: The tower, topped with a red glass flame, honors Kim Il Sung's doctrine of self-reliance. It is said to contain one
          stone for each day of his first seventy years.
      - id: kp-1992-100
        value: 100
        words: [백원]
        pick: '43'
        years: [1992, 1992]
        size: [156, 75]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: Kim Il Sung, colors: [brown, red]}
        back: {subject: His birthplace at Mangyongdae}
        history: Kim ruled from 1948 until his death in 1994, and remains president in perpetuity. This was the top value when issued,
          worth more than a month's ordinary wage.
      - id: kp-1992-200
        value: 200
        words: [이백원]
        pick: '48'
        years: [2005, 2005]
        size: [140, 72]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: A magnolia in flower, colors: [blue, green]}
        back: {subject: The value in an ornament}
        history: This plain note was added after the market reforms of 2002 sent prices soaring. It lasted only four years, and most
          examples on sale never circulated.
      - id: kp-1992-500
        value: 500
        words: [오백원]
        pick: '44'
        years: [1998, 2007]
        size: [156, 75]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: The Kumsusan Palace, colors: [gray, green]}
        back: {subject: A bridge in Pyongyang}
        history: Kim Il Sung's residence became his mausoleum, rebuilt at great cost during the famine. The engraved 1998 printing is
          better made and scarcer than that of 2007.
      - id: kp-1992-1000
        value: 1000
        words: [천원]
        pick: '45'
        years: [2002, 2006]
        size: [156, 75]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: Kim Il Sung, colors: [green]}
        back: {subject: His birthplace at Mangyongdae}
        history: >-
          The design of the 100 was simply recolored when inflation called for higher values. The thatched farmhouse outside Pyongyang
          is a compulsory stop for schoolchildren and tourists.
      - id: kp-1992-5000
        value: 5000
        words: [오천원]
        pick: '46'
        years: [2002, 2006]
        size: [156, 75]
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front: {subject: Kim Il Sung, colors: [purple]}
        back: {subject: His birthplace at Mangyongdae}
        history: Traders kept their savings in this highest value, and lost most of them when exchange was capped in 2009. Some were
          reported to have burned the notes in protest.
  - id: kp-1978
    name: 1978 series
    years: [1978, 1978]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [조선민주주의인민공화국 중앙은행, '1978']}
    serial: {masks: ['######'], copies: 2}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      The 1978 notes date from the years when North Korea still claimed to be outpacing the South. They are full of smiling workers,
      soldiers and steel mills. Money was segregated by user: plain notes were for citizens, while red or green seals on the back marked
      those for visitors from socialist or capitalist countries. Collectors try to gather all five versions of each value.
    types:
      - id: kp-1978-1
        value: 1
        words: [일원]
        pick: '18'
        size: [130, 65]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: Adults and children with flowers, colors: [green, olive]}
        back: {subject: Three heroines of revolutionary operas}
        history: The happy group illustrates the slogan that the people have nothing to envy in the world. The women on the back come
          from the approved repertory of stage and film.
      - id: kp-1978-5
        value: 5
        words: [오원]
        pick: '19'
        size: [140, 70]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: A worker with a book and a farmer with wheat, colors: [blue, gray]}
        back: {subject: Mount Kumgang}
        history: The worker holds a volume of Kim Il Sung's writings in front of a gear and an atom. The mountain's granite peaks have
          inspired Korean painters for centuries.
      - id: kp-1978-10
        value: 10
        words: [십원]
        pick: '20'
        size: [150, 75]
        estimates: {F: 0.3, XF: 1, UNC: 2}
        front: {subject: The Chollima statue, colors: [brown]}
        back: {subject: A steelworks}
        history: The winged horse carries a worker and a peasant woman toward socialism. Heavy industry was the regime's pride, and
          the waterfront steelworks fills the whole back.
      - id: kp-1978-50
        value: 50
        words: [오십원]
        pick: '21'
        size: [160, 80]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: 'A soldier, workers and a farmer beneath a torch', colors: [olive, green]}
        back: {subject: Lake Samji}
        history: The torch is the symbol of Juche, the state's doctrine of self-reliance. The lake is honored as a place where Kim Il
          Sung's guerrillas rested in 1939.
      - id: kp-1978-100
        value: 100
        words: [백원]
        pick: '22'
        size: [170, 85]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: Kim Il Sung, colors: [brown, pink]}
        back: {subject: His birthplace at Mangyongdae}
        history: This was the first note to carry the leader's portrait, and the only value never issued with a seal for foreigners.
          It represented more than a month's pay.
