id: kp-central-bank
name: Central Bank of the DPRK
country: North Korea
country_code: KP
region: Asia
years: [1947, null]
pauses: [[1948, 1958], [1960, 1977], [1979, 1991]]
printed_names: [조선민주주의인민공화국 중앙은행, 조선중앙은행, 북조선중앙은행]
languages: [ko]
currencies:
  kpw: {code: KPW, unit: Won, plural: Won, printed: [원, 전]}
history: >-
  North Korea has replaced its currency five times since 1947, usually limiting how much people could exchange. Foreigners may not normally
  use the won, but the state sells obsolete notes and specimens abroad for hard currency.
series:
  - id: kp-2009
    name: 2009 revaluation series
    years: [2002, null]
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
        years: [2008, 2013]
        estimates: {UNC: 3}
        front: {subject: Kim Il Sung, colors: [brown, pink], text: ['2008']}
        back: {subject: His birthplace at Mangyongdae}
        history: The smiling portrait of the Eternal President had to be handled with care, and folding it across the face was risky.
          A version without him replaced it in 2014.
      - id: kp-2009-5000-2013
        value: 5000
        words: [오천원]
        pick: '67'
        years: [2013, null]
        estimates: {UNC: 2}
        front: {subject: Kim Il Sung's birthplace at Mangyongdae, colors: [brown, pink], text: ['2013']}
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
    back: {text: [조선민주주의인민공화국 중앙은행]}
    serial: {masks: ['######', '#######'], copies: 2}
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
        front: {subject: Students and a globe, colors: [blue], numerals: [[0.87, 0.06, 0.07, 0.17], [0.07, 0.76, 0.07, 0.21]],
            name_at: [[0.13, 0.07, 0.29, 0.17]], words_at: [[0.82, 0.76, 0.13, 0.18]]}
        back: {subject: The Grand People's Study House, numerals: [[0.05, 0.06, 0.07, 0.18], [0.89, 0.08, 0.05, 0.15],
            [0.05, 0.75, 0.07, 0.19]], name_at: [[0.23, 0.8, 0.42, 0.09]], words_at: [[0.84, 0.76, 0.13, 0.18]]}
        serial: {masks: ['######', '#######'], copies: 2, regions: [[0.73, 0.23, 0.23, 0.09], [0.04, 0.52, 0.23, 0.09]]}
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
        front: {subject: Kim Il Sung, colors: [brown, red], numerals: [[0.03, 0.07, 0.15, 0.14], [0.84, 0.12, 0.14, 0.13],
            [0.02, 0.77, 0.17, 0.18]], name_at: [[0.15, 0.08, 0.28, 0.15]]}
        back: {subject: His birthplace at Mangyongdae, numerals: [[0.81, 0.07, 0.16, 0.14], [0.02, 0.76, 0.18, 0.17]],
            name_at: [[0.03, 0.09, 0.37, 0.09]], words_at: [[0.77, 0.76, 0.2, 0.17]]}
        serial: {masks: ['######', '#######'], copies: 2, regions: [[0.78, 0.03, 0.2, 0.09], [0.01, 0.6, 0.19, 0.1]]}
        history: Kim ruled from 1948 until his death in 1994, and remains president in perpetuity. This was the top value when issued,
          worth more than a month's ordinary wage.
      - id: kp-1992-200
        value: 200
        words: [이백원]
        pick: '48'
        years: [2005, 2005]
        size: [140, 72]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: A magnolia in flower, colors: [blue, green], numerals: [[0.81, 0.06, 0.16, 0.15],
            [0.66, 0.49, 0.28, 0.23], [0.06, 0.74, 0.18, 0.14]], name_at: [[0.39, 0.08, 0.27, 0.15]],
            words_at: [[0.75, 0.79, 0.18, 0.13]]}
        back: {subject: The value in an ornament, numerals: [[0.27, 0.35, 0.3, 0.28], [0.78, 0.79, 0.18, 0.16]],
            name_at: [[0.07, 0.11, 0.37, 0.07]], words_at: [[0.08, 0.79, 0.2, 0.13]]}
        serial: {masks: ['######', '#######'], copies: 2, regions: [[0.79, 0.22, 0.19, 0.08], [0.05, 0.63, 0.2, 0.08]]}
        history: This plain note was added after the market reforms of 2002 sent prices soaring. It lasted only four years, and most
          examples on sale never circulated.
      - id: kp-1992-500
        value: 500
        words: [오백원]
        pick: '44'
        years: [1998, 2007]
        size: [156, 75]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: The Kumsusan Palace, colors: [gray, green], numerals: [[0.87, 0.06, 0.09, 0.09],
            [0.03, 0.16, 0.11, 0.15], [0.12, 0.75, 0.2, 0.19]], name_at: [[0.14, 0.06, 0.36, 0.08]],
            words_at: [[0.77, 0.75, 0.21, 0.18]]}
        back: {subject: A bridge in Pyongyang, numerals: [[0.84, 0.07, 0.13, 0.15], [0.03, 0.79, 0.18, 0.18]],
            name_at: [[0.07, 0.08, 0.36, 0.08]], words_at: [[0.77, 0.77, 0.2, 0.2]]}
        serial: {masks: ['######', '#######'], copies: 2, regions: [[0.79, 0.15, 0.17, 0.08], [0.02, 0.39, 0.18, 0.08]]}
        history: Kim Il Sung's residence became his mausoleum, rebuilt at great cost during the famine. The engraved 1998 printing is
          better made and scarcer than that of 2007.
      - id: kp-1992-1000
        value: 1000
        words: [천원]
        pick: '45'
        years: [2002, 2006]
        size: [156, 75]
        estimates: {F: 0.5, XF: 1, UNC: 2}
        front: {subject: Kim Il Sung, colors: [green], numerals: [[0.03, 0.07, 0.15, 0.14], [0.84, 0.12, 0.14, 0.13],
            [0.82, 0.75, 0.16, 0.16]], name_at: [[0.15, 0.08, 0.28, 0.15]]}
        back: {subject: His birthplace at Mangyongdae, numerals: [[0.81, 0.07, 0.16, 0.14], [0.02, 0.76, 0.18, 0.17]],
            name_at: [[0.03, 0.09, 0.37, 0.09]], words_at: [[0.77, 0.76, 0.2, 0.17]]}
        serial: {masks: ['######', '#######'], copies: 2, regions: [[0.78, 0.03, 0.2, 0.09], [0.01, 0.6, 0.19, 0.1]]}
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
        front: {subject: Kim Il Sung, colors: [purple], numerals: [[0.03, 0.07, 0.15, 0.14], [0.84, 0.12, 0.14, 0.13],
            [0.82, 0.75, 0.16, 0.16]], name_at: [[0.15, 0.08, 0.28, 0.15]]}
        back: {subject: His birthplace at Mangyongdae, numerals: [[0.81, 0.07, 0.16, 0.14], [0.02, 0.76, 0.18, 0.17]],
            name_at: [[0.03, 0.09, 0.37, 0.09]], words_at: [[0.77, 0.76, 0.2, 0.17]]}
        serial: {masks: ['######', '#######'], copies: 2, regions: [[0.78, 0.03, 0.2, 0.09], [0.01, 0.6, 0.19, 0.1]]}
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
        front:
          subject: A worker with a book and a farmer with wheat
          numerals: [[0.85, 0.1, 0.08, 0.17], [0.1, 0.67, 0.07, 0.18]]
          name_at: [[0.02, 0.36, 0.26, 0.16]]
          words_at: [[0.83, 0.65, 0.11, 0.21]]
          colors: [blue, gray]
        back: {subject: Mount Kumgang}
        serial: {masks: ['######'], copies: 2, regions: [[0.19, 0.2, 0.2, 0.08], [0.75, 0.56, 0.19, 0.09]]}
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
  - id: kp-1959
    name: 1959 series
    years: [1959, 1959]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [조선중앙은행, '1959']}
    serial: {masks: ['######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      North Korea replaced its war-inflated money in February 1959, at a hundred old won to one. With Soviet and Chinese help it
      had rebuilt quickly, and the notes show the new bridges, factories and colleges with evident pride. No leader's portrait
      appears yet. They were used for twenty years, and the remaining stocks were later sold to foreign dealers.
    types:
      - id: kp-1959-0.5
        value: 0.5
        numeral: '50'
        label: 50 Chon
        words: [오십전]
        pick: '12'
        estimates: {VF: 1, UNC: 3}
        front: {subject: The state arms, colors: [blue]}
        back: {subject: The value in an ornament}
        history: >-
          The chon is a hundredth of a won, and this was the only note below one won in the series. The arms show a hydroelectric
          dam beneath a red star.
      - id: kp-1959-1
        value: 1
        words: [일원]
        pick: '13'
        estimates: {VF: 1, UNC: 3}
        front: {subject: A fishing trawler, colors: [red, brown]}
        back: {subject: The value in an ornament}
        history: >-
          A steel trawler stands for the modern fleet that was to feed the country from the East Sea. The note is a cheap favorite
          with collectors of ships.
      - id: kp-1959-5
        value: 5
        words: [오원]
        pick: '14'
        estimates: {VF: 1, UNC: 3}
        front: {subject: Kim Il Sung University, colors: [green]}
        back: {subject: The value in an ornament}
        history: >-
          The country's first university opened in Pyongyang in 1946 and was rebuilt after the war. It has trained most of the
          ruling class, including the founder's son.
      - id: kp-1959-10
        value: 10
        words: [십원]
        pick: '15'
        estimates: {VF: 1, UNC: 4}
        front: {subject: The Taedong Gate in Pyongyang, colors: [red]}
        back: {subject: A woman picking apples}
        history: >-
          The eastern gate of the old walled city was one of the few buildings to survive the bombing. The apple harvest on the
          back promotes a drive to plant orchards.
      - id: kp-1959-50
        value: 50
        words: [오십원]
        pick: '16'
        estimates: {VF: 1.5, UNC: 5}
        front: {subject: A bridge over the Taedong River, colors: [purple]}
        back: {subject: A woman with a sheaf of rice}
        history: >-
          The bridges of Pyongyang had all been destroyed in the war, and their rebuilding was a symbol of recovery. Fifty won was
          about a month's wage when the note appeared.
      - id: kp-1959-100
        value: 100
        words: [백원]
        pick: '17'
        estimates: {VF: 2, UNC: 6}
        front: {subject: A steelworks, colors: [green]}
        back: {subject: Mount Kumgang}
        history: >-
          Heavy industry takes the highest value, as it took first place in the state's plans. This very large note was rarely
          handled by ordinary people, and most survivors are new.
  - id: kp-1947
    name: First issue of 1947
    years: [1947, 1947]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [북조선중앙은행권, '1947']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      The Soviet-backed authorities of northern Korea issued their own money in December 1947, nine months before the state was
      proclaimed, and so broke the last financial tie with the south. The notes circulated through the Korean War, when United
      Nations soldiers took many as souvenirs. Originals have a watermark, while the crisp examples sold today are mostly later
      official reprints without one.
    types:
      - id: kp-1947-1
        value: 1
        words: [壹圓]
        pick: '8'
        estimates: {VF: 1, UNC: 3}
        front: {subject: A farmer and a worker, colors: [black, orange]}
        back: {subject: A mountain}
        history: >-
          A farmer with a hoe and a worker with a hammer stand before factory chimneys. The value is still given in Chinese
          characters, which the north abandoned soon afterward.
      - id: kp-1947-5
        value: 5
        words: [五圓]
        pick: '10'
        size: [129, 70]
        estimates: {VF: 1, UNC: 3}
        front: {subject: A farmer and a worker, colors: [black, blue]}
        back: {subject: A mountain}
        history: >-
          The five repeats the pair of figures that appears on every won value of the issue. It was printed in two color schemes,
          which are catalogued separately.
      - id: kp-1947-10
        value: 10
        words: [拾圓]
        pick: 10A
        estimates: {VF: 1, UNC: 3}
        front: {subject: A farmer and a worker, colors: [black, green]}
        back: {subject: A mountain}
        history: >-
          Northern troops carried these notes into Seoul in 1950 and put them into use there. Examples with a soldier's
          inscription are worth more than clean modern reprints.
      - id: kp-1947-100
        value: 100
        words: [百圓]
        pick: '11'
        estimates: {VF: 2, UNC: 5}
        front: {subject: A farmer and a worker, colors: [black, red]}
        back: {subject: A mountain}
        history: >-
          The top value was imitated on American leaflets that promised safe conduct to soldiers who surrendered. It was exchanged
          for a single new won in the reform of 1959.
