id: ao-banco-nacional
name: Banco Nacional de Angola
country: Angola
country_code: AO
region: Africa
years: [1976, null]
pauses: [[1980, 1983], [1988, 1989], [1996, 1998], [2013, 2019]]
printed_names: [BANCO NACIONAL DE ANGOLA, REPÚBLICA POPULAR DE ANGOLA]
languages: [pt]
currencies:
  aoa: {code: AOA, unit: Kwanza, plural: Kwanzas, printed: [KWANZA, KWANZAS]}
  aor: {code: AOR, unit: Kwanza Reajustado, plural: Kwanzas Reajustados, printed: [KWANZAS REAJUSTADOS]}
  aok: {code: AOK, unit: Kwanza, plural: Kwanzas, printed: [KWANZAS, NOVO KWANZA]}
history: >-
  The kwanza, named after a river, replaced the colonial escudo in 1977. Civil war and inflation forced three currency
  changes in the 1990s, and oil revenue has driven its fortunes since.
series:
  - id: ao-1976
    name: First kwanza series
    currency: aok
    years: [1976, 1979]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: Agostinho Neto, text: [BANCO NACIONAL DE ANGOLA]}
    back: {text: [BANCO NACIONAL DE ANGOLA]}
    serial: {masks: ['@@ #######', '@@ ######']}
    features:
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The kwanza, named after the country's chief river, replaced the colonial escudo in January 1977. Its notes portray
      Agostinho Neto, the doctor and poet who had proclaimed independence fourteen months earlier with Cuban troops
      holding off his rivals. The backs show the tasks of the new socialist state. A second printing is dated 1979, the
      year that he died in Moscow.
    types:
      - id: ao-1976-20
        value: 20
        words: [VINTE KWANZAS]
        years: [1976, 1976]
        pick: '109'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [brown, green]}
        back: {subject: Soldiers}
        history: >-
          Soldiers fill the back of the smallest note, for the civil war had begun even before the Portuguese left. The
          twenty was printed only with the first date and then replaced by a coin.
      - id: ao-1976-50
        value: 50
        words: [CINQUENTA KWANZAS]
        pick: '110'
        estimates: {VF: 2, UNC: 10}
        front: {colors: [purple, brown]}
        back: {subject: Work in the fields}
        history: >-
          Field workers represent the plantations that the state took over from their departed owners. Output collapsed,
          and a country that had exported food came to depend on imports paid for with oil.
      - id: ao-1976-100
        value: 100
        words: [CEM KWANZAS]
        pick: '111'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [green]}
        back: {subject: Workers in a clothing factory}
        history: >-
          Workers at their machines stand for the effort to restart the factories of Luanda. Official prices were so far
          from reality that people often preferred to be paid in goods such as beer.
      - id: ao-1976-500
        value: 500
        words: [QUINHENTOS KWANZAS]
        pick: '112'
        estimates: {VF: 5, UNC: 25}
        front: {colors: [blue]}
        back: {subject: The port of Luanda}
        history: >-
          The port of Luanda was the government's lifeline, since rebels made the roads and railways unsafe. Ships
          sometimes waited for months in the bay before they could be unloaded.
      - id: ao-1976-1000
        value: 1000
        words: [MIL KWANZAS]
        pick: '113'
        estimates: {VF: 6, UNC: 30}
        front: {colors: [red]}
        back: {subject: A school class}
        history: >-
          Children sit in class on the back of the highest value. The new government made schooling free and launched a
          literacy campaign, with the help of thousands of teachers sent from Cuba.
  - id: ao-1984
    name: Two presidents series of 1984
    currency: aok
    years: [1984, 1987]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: José Eduardo dos Santos and Agostinho Neto, text: [BANCO NACIONAL DE ANGOLA]}
    back: {text: [BANCO NACIONAL DE ANGOLA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      José Eduardo dos Santos, a Soviet-trained oil engineer, succeeded Neto in 1979 and ruled for thirty-eight years.
      The paired profiles of the two men first appeared on these notes and stayed on the money until 2020. The war with
      UNITA and South Africa was at its height. In 1990 some of the notes were overprinted as new kwanzas, in a reform
      that froze most people's cash.
    types:
      - id: ao-1984-50
        value: 50
        words: [CINQUENTA KWANZAS]
        years: [1984, 1984]
        pick: '118'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [brown, green]}
        back: {subject: A school class}
        history: >-
          The classroom scene moved from the highest value to the lowest in this series. The kwanza was officially held
          at about thirty to the dollar, but traded for a tiny fraction of that.
      - id: ao-1984-100
        value: 100
        words: [CEM KWANZAS]
        years: [1984, 1984]
        pick: '119'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [blue, purple]}
        back: {subject: A cotton harvest}
        history: >-
          Cotton pickers appear on the back, although the war had all but ended the crop. Angolan notes could not
          legally leave the country, so few of this period reached collectors in new condition.
      - id: ao-1984-500
        value: 500
        words: [QUINHENTOS KWANZAS]
        pick: '120'
        estimates: {VF: 6, UNC: 30}
        front: {colors: [brown, red]}
        back: {subject: An offshore oil platform}
        history: >-
          Oil from the sea off Cabinda paid for the war. It was pumped by an American company and guarded by Cuban
          troops, against rebels who were supplied by the United States.
      - id: ao-1984-1000
        value: 1000
        words: [MIL KWANZAS]
        pick: '121'
        estimates: {VF: 7, UNC: 35}
        front: {colors: [purple, blue]}
        back: {subject: Soldiers}
        history: >-
          Soldiers appear on the thousand, which was current during the long battle of Cuito Cuanavale. The settlement
          that followed in 1988 sent the Cubans home and gave neighboring Namibia its independence.
  - id: ao-1991
    name: New kwanza
    currency: aok
    years: [1991, 1994]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: José Eduardo dos Santos and Agostinho Neto
      text: [BANCO NACIONAL DE ANGOLA, 4 DE FEVEREIRO DE 1991]
    back: {text: [BANCO NACIONAL DE ANGOLA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Every note of this series is dated 4 February 1991, thirty years after the attack on Luanda's prisons that opened
      the war of independence. A peace was signed that spring, but collapsed after the election of 1992 into the worst
      fighting yet. Inflation passed one thousand percent, and ever higher values were added under the same date until
      the currency was replaced in 1995.
    types:
      - id: ao-1991-100
        value: 100
        words: [CEM KWANZAS]
        pick: '126'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [purple, green]}
        back: {subject: The Black Rocks of Pungo Andongo}
        history: >-
          Landscapes and animals replaced the soldiers and workers of the earlier notes, as the ruling party gave up
          Marxism. The hundred was the smallest value and lost its use almost at once.
      - id: ao-1991-500
        value: 500
        words: [QUINHENTOS KWANZAS]
        pick: '128'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [blue, purple]}
        back: {subject: The Serra da Leba}
        history: >-
          The Serra da Leba is the escarpment between the southern highlands and the coastal desert. The road that
          descends it in a stack of hairpin bends is one of Angola's best-known sights.
      - id: ao-1991-1000
        value: 1000
        words: [MIL KWANZAS]
        pick: '129'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [brown, orange]}
        back: {subject: The national bank in Luanda}
        history: >-
          The pink, domed headquarters of the bank was finished in 1956 and dominates the waterfront of Luanda. It
          returned on the notes of both of the currencies that followed this one.
      - id: ao-1991-5000
        value: 5000
        words: [CINCO MIL KWANZAS]
        pick: '130'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [green]}
        back: {subject: The Kalandula Falls}
        history: >-
          The five thousand was the highest value when the series was planned. Its waterfall lies in Malanje, a province
          whose capital was besieged for many months when the war resumed.
      - id: ao-1991-10000
        value: 10000
        words: [DEZ MIL KWANZAS]
        pick: '131'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [red, olive]}
        back: {subject: Sable antelopes}
        history: >-
          The giant sable lives only between two rivers in the center of the country. It gives its name to the national
          football team and its outline to the tail of the national airline.
      - id: ao-1991-50000
        value: 50000
        words: [CINQUENTA MIL KWANZAS]
        pick: '132'
        estimates: {VF: 2, UNC: 10}
        front: {colors: [green, yellow]}
        back: {subject: The Kalandula Falls}
        history: >-
          To save time, the fifty thousand reused the picture of the five thousand in new colors. The government was
          paying for the war by printing money and by mortgaging future oil.
      - id: ao-1991-100000
        value: 100000
        words: [CEM MIL KWANZAS]
        pick: '133'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [orange, teal]}
        back: {subject: Sable antelopes}
        history: >-
          The hundred thousand repeats the antelopes of the ten thousand. A first printing still has the lower figure in
          the tiny lettering of its background, an error that specialists look for.
      - id: ao-1991-500000
        value: 500000
        words: [QUINHENTOS MIL KWANZAS]
        pick: '134'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [red, brown]}
        back: {subject: A rhinoceros}
        history: >-
          The last and highest of the new kwanzas was worth well under one American dollar by 1995. It was exchanged for
          five hundred readjusted kwanzas, which lost their value even faster.
  - id: ao-1995
    name: Kwanza reajustado
    currency: aor
    years: [1995, 1995]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: José Eduardo dos Santos and Agostinho Neto
      text: [BANCO NACIONAL DE ANGOLA, KWANZAS REAJUSTADOS, 1 DE MAIO DE 1995]
    back: {text: [BANCO NACIONAL DE ANGOLA]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: guilloche}
    history: >-
      The readjusted kwanza removed three zeros in 1995, in the middle of a civil war financed by oil on one side and
      diamonds on the other. Inflation passed 4,000 percent the next year. All values bear the same date and the
      overlapping portraits of the country's first two presidents. In 1999 a million of them were exchanged for one new
      kwanza.
    types:
      - id: ao-1995-1000
        value: 1000
        words: [MIL KWANZAS REAJUSTADOS]
        pick: '135'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [gray, blue]}
        back: {subject: A giant sable antelope}
        history: >-
          The giant sable, with its great curved horns, lives only in central Angola and is the national emblem. It was
          feared to have died out in the war until camera traps photographed a herd in 2005.
      - id: ao-1995-5000
        value: 5000
        words: [CINCO MIL KWANZAS REAJUSTADOS]
        pick: '136'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [green, brown]}
        back: {subject: The national bank in Luanda}
        history: >-
          The domed, rose-colored headquarters of the bank was built by the Portuguese in the 1950s and remains the
          landmark of Luanda's waterfront. This value lost its usefulness within about a year of issue.
      - id: ao-1995-10000
        value: 10000
        words: [DEZ MIL KWANZAS REAJUSTADOS]
        pick: '137'
        estimates: {VF: 1, UNC: 5}
        front: {colors: [red, purple]}
        back: {subject: An offshore oil platform}
        history: >-
          Offshore wells kept pumping throughout the fighting, safely out of the rebels' reach, and paid for the
          government's army. The platform on the back has appeared on several generations of Angolan notes.
      - id: ao-1995-50000
        value: 50000
        words: [CINQUENTA MIL KWANZAS REAJUSTADOS]
        pick: '138'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [orange, green]}
        back: {subject: A telecommunications station in Luanda}
        history: >-
          A satellite station linked Luanda with the world while much of the interior could be reached only by air.
          Inflation exceeded four thousand percent in 1996, the year after this note's date.
      - id: ao-1995-100000
        value: 100000
        words: [CEM MIL KWANZAS REAJUSTADOS]
        pick: '139'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [blue, brown]}
        back: {subject: A mask and pottery}
        history: >-
          The mask and pots represent Angola's traditional arts, of which the carvings of the Chokwe are the most
          famous. This note was worth only ten cêntimos when the currency was replaced in 1999.
      - id: ao-1995-500000
        value: 500000
        words: [QUINHENTOS MIL KWANZAS REAJUSTADOS]
        pick: '140'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [brown, red]}
        back: {subject: The Matala dam}
        history: >-
          The Matala dam on the Cunene River supplies the southern highlands. Half a million readjusted kwanzas ended up
          worth fifty cêntimos, and the high values of this series are harder to find than the low ones.
      - id: ao-1995-1000000
        value: 1000000
        words: [UM MILHÃO DE KWANZAS REAJUSTADOS]
        pick: '141'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [blue, red]}
        back: {subject: A schoolgirl}
        history: >-
          A girl at her lessons appears on the million, though a generation of Angolan children had little schooling
          because of the war. It became exactly one kwanza in the reform of December 1999.
      - id: ao-1995-5000000
        value: 5000000
        words: [CINCO MILHÕES DE KWANZAS REAJUSTADOS]
        pick: '142'
        rarity: scarce
        estimates: {VF: 8, UNC: 30}
        front: {colors: [purple]}
        back: {subject: The Serra da Leba}
        history: >-
          Angola's highest denomination shows the Serra da Leba, where a road descends the escarpment in tight hairpins.
          It was worth about one dollar at the end, and is the key note of the series.
  - id: ao-1999
    name: Series of 1999
    years: [1999, 2011]
    calendar: gregorian
    tender: withdrawn
    printer: oberthur
    material: paper
    rarity: common
    front:
      subject: José Eduardo dos Santos and Agostinho Neto
      text: [BANCO NACIONAL DE ANGOLA, A VITÓRIA É CERTA, GOVERNADOR, VICE-GOVERNADOR]
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Six zeros were removed in December 1999, and the unit became simply the kwanza again. The civil war ended in 2002
      with the death of the rebel leader Jonas Savimbi, and an oil boom made Luanda one of the most expensive cities in
      the world for foreigners. Four higher values were added in 2003 and after, before the currency finally steadied.
    types:
      - id: ao-1999-1
        value: 1
        words: [UM KWANZA]
        years: [1999, 1999]
        pick: '143'
        estimates: {VF: 1, UNC: 3}
        front:
          colors: [pink, brown]
          numerals: [[0.27, 0.11, 0.06, 0.22], [0.88, 0.11, 0.04, 0.11], [0.09, 0.78, 0.05, 0.12]]
          name_at: [[0.4, 0.08, 0.45, 0.08]]
        back:
          subject: Women picking cotton
          text: [A COLHEITA DE ALGODÃO]
          numerals: [[0.09, 0.12, 0.04, 0.12], [0.68, 0.12, 0.06, 0.22], [0.87, 0.74, 0.04, 0.12]]
          words_at: [[0.23, 0.09, 0.28, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.09, 0.21, 0.08], [0.75, 0.83, 0.2, 0.08]]}
        history: >-
          This note replaced one million readjusted kwanzas, or a billion of the kwanzas of 1977. It was printed only
          once, since inflation was still running at several hundred percent a year.
      - id: ao-1999-5
        value: 5
        words: [CINCO KWANZAS]
        pick: '144'
        estimates: {VF: 1, UNC: 3}
        front:
          colors: [purple, blue]
          numerals: [[0.25, 0.1, 0.08, 0.22], [0.88, 0.11, 0.05, 0.12], [0.09, 0.78, 0.05, 0.11]]
          name_at: [[0.41, 0.07, 0.44, 0.09]]
        back:
          subject: The Serra da Leba
          text: [SERRA DA LEBA]
          numerals: [[0.09, 0.12, 0.04, 0.12], [0.68, 0.13, 0.06, 0.21], [0.86, 0.74, 0.05, 0.12]]
          words_at: [[0.19, 0.08, 0.36, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.08, 0.2, 0.08], [0.76, 0.84, 0.19, 0.08]]}
        history: >-
          The winding road over the Serra da Leba was built in the last years of Portuguese rule. It links Lubango with
          the port of Namibe and drops more than a thousand meters.
      - id: ao-1999-10
        value: 10
        words: [DEZ KWANZAS]
        pick: '145'
        estimates: {VF: 1, UNC: 3.5}
        front:
          colors: [red, brown]
          numerals: [[0.23, 0.09, 0.12, 0.22], [0.87, 0.1, 0.07, 0.11], [0.08, 0.76, 0.07, 0.12]]
          name_at: [[0.41, 0.07, 0.42, 0.07]]
        back:
          subject: Sable antelopes
          text: [Palanca Negra]
          numerals: [[0.07, 0.11, 0.07, 0.13], [0.66, 0.12, 0.11, 0.22], [0.85, 0.75, 0.07, 0.13]]
          words_at: [[0.23, 0.08, 0.3, 0.08]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.06, 0.19, 0.07], [0.77, 0.83, 0.2, 0.08]]}
        history: >-
          No one knew whether the giant sable had survived the war when this note was designed. A small herd was found a
          few years later and is now bred in a fenced reserve.
      - id: ao-1999-50
        value: 50
        words: [CINQUENTA KWANZAS]
        pick: '146'
        estimates: {VF: 1.5, UNC: 5}
        front:
          colors: [green, yellow]
          numerals: [[0.23, 0.09, 0.12, 0.22], [0.87, 0.1, 0.07, 0.11], [0.08, 0.76, 0.07, 0.12]]
          name_at: [[0.41, 0.07, 0.42, 0.07]]
        back:
          subject: An offshore oil platform
          numerals: [[0.07, 0.11, 0.07, 0.13], [0.66, 0.12, 0.11, 0.22], [0.85, 0.75, 0.07, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.06, 0.19, 0.07], [0.77, 0.83, 0.2, 0.08]]}
        history: >-
          Deep-water fields more than doubled Angola's oil output during the life of this note. For a time the country
          rivaled Nigeria as the largest producer in Africa, with China as its main buyer.
      - id: ao-1999-100
        value: 100
        words: [CEM KWANZAS]
        pick: '147'
        estimates: {VF: 2, UNC: 7}
        front:
          colors: [yellow, brown]
          numerals: [[0.23, 0.09, 0.17, 0.22], [0.84, 0.1, 0.1, 0.11], [0.08, 0.76, 0.1, 0.12]]
          name_at: [[0.41, 0.07, 0.42, 0.07]]
        back:
          subject: The national bank in Luanda
          numerals: [[0.07, 0.11, 0.1, 0.13], [0.61, 0.12, 0.16, 0.22], [0.82, 0.75, 0.1, 0.13]]
        serial: {masks: ['@@ #######'], copies: 2, regions: [[0.02, 0.06, 0.19, 0.07], [0.77, 0.83, 0.2, 0.08]]}
        history: >-
          The bank's colonial headquarters appears on what was the highest value at the reform. The hundred was then
          worth about eighteen American dollars, but little more than one within four years.
      - id: ao-1999-200
        value: 200
        words: [DUZENTOS KWANZAS]
        years: [2003, 2011]
        pick: '148'
        estimates: {VF: 3, UNC: 10}
        back: {subject: The waterfront of Luanda, text: [BANCO NACIONAL DE ANGOLA]}
        history: >-
          The avenue that curves around Luanda's bay is named for 4 February 1961, the start of the armed struggle. Its
          skyline was transformed by office towers in the decade after the war.
      - id: ao-1999-500
        value: 500
        words: [QUINHENTOS KWANZAS]
        years: [2003, 2011]
        pick: '149'
        estimates: {VF: 6, UNC: 20}
        back: {subject: Cotton, text: [BANCO NACIONAL DE ANGOLA]}
        history: >-
          Cotton stands for the hope of reviving agriculture in peacetime. Millions of land mines had first to be
          cleared from fields and roads, and the work has gone on for decades.
      - id: ao-1999-1000
        value: 1000
        words: [MIL KWANZAS]
        years: [2003, 2011]
        pick: '150'
        estimates: {VF: 10, UNC: 35}
        back: {subject: A coffee plantation, text: [BANCO NACIONAL DE ANGOLA]}
        history: >-
          The plantation recalls the years when coffee was Angola's main export. The thousand was worth more than ten
          American dollars throughout the boom, so few were put aside by collectors.
      - id: ao-1999-2000
        value: 2000
        words: [DOIS MIL KWANZAS]
        years: [2003, 2011]
        pick: '151'
        estimates: {VF: 18, UNC: 60}
        back: {subject: The coast, text: [BANCO NACIONAL DE ANGOLA]}
        history: >-
          The highest note of the series looks to the sea, where the cold Benguela Current feeds rich fisheries. Large
          purchases were still commonly made in American dollars while it circulated.
  - id: ao-2012
    name: Waterfalls series
    years: [2012, 2012]
    calendar: gregorian
    tender: current
    printer: goznak
    material: paper
    rarity: common
    front:
      subject: José Eduardo dos Santos and Agostinho Neto
      text: [BANCO NACIONAL DE ANGOLA, OUTUBRO 2012]
      name_at: [[0.12, 0.03, 0.54, 0.12]]
    back: {text: [BANCO NACIONAL DE ANGOLA], words_at: [[0.72, 0.03, 0.26, 0.09]]}
    serial: {masks: ['@@ #######'], regions: [[0.74, 0.17, 0.24, 0.12], [0.02, 0.83, 0.22, 0.12]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the Chokwe carving known as the Thinker.
        side: front
        at: [0.62, 0.76]
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Issued at the height of an oil boom that made Luanda one of the world's most expensive cities, this series shows a
      different Angolan waterfall on each back. It was the last to carry José Eduardo dos Santos, president for
      thirty-eight years, whose profile overlaps that of his predecessor Agostinho Neto. The kwanza has since lost about
      nine tenths of its value.
    types:
      - id: ao-2012-5
        value: 5
        words: [CINCO KWANZAS]
        pick: '151A'
        estimates: {UNC: 1.2}
        front: {numerals: [[0.01, 0.03, 0.07, 0.21], [0.9, 0.72, 0.08, 0.24]], colors: [purple, pink]}
        back: {subject: The Ruacana Falls, text: [RUACANÁ]}
        history: >-
          The Ruacana Falls lie on the Cunene River at the Namibian border. Although dated 2012, this tiny value was
          released only in 2017, as a cheaper alternative to coins, and went mostly to collectors.
      - id: ao-2012-10
        value: 10
        words: [DEZ KWANZAS]
        pick: '151B'
        estimates: {UNC: 1.2}
        front: {numerals: [[0.01, 0.03, 0.13, 0.21], [0.84, 0.72, 0.14, 0.24]], colors: [red, pink]}
        back: {subject: The falls of the Luena, text: [LUENA]}
        history: >-
          The Luena River runs through the eastern province of Moxico, where the ceasefire that ended twenty-seven years
          of civil war was agreed in 2002. The note itself was worth only a few cents when issued.
      - id: ao-2012-50
        value: 50
        words: [CINQUENTA KWANZAS]
        pick: '152'
        estimates: {UNC: 1.5}
        front: {numerals: [[0.01, 0.03, 0.13, 0.21], [0.84, 0.72, 0.14, 0.24]], colors: [yellow, orange]}
        back: {subject: The Cuemba Falls, text: [CUEMBA]}
        history: >-
          The Cuemba Falls are in Bié, on the central plateau, a province that saw some of the worst fighting of the
          war. The fifty was soon displaced in daily use by a coin of the same value.
      - id: ao-2012-100
        value: 100
        words: [CEM KWANZAS]
        pick: '153'
        estimates: {UNC: 2}
        front: {numerals: [[0.01, 0.03, 0.19, 0.21], [0.78, 0.72, 0.2, 0.24]], colors: [brown, orange]}
        back: {subject: The Binga Falls, text: [BINGA]}
        history: >-
          The Binga Falls on the Keve River are a favorite outing from the coastal town of Sumbe. This note was worth
          one American dollar when it was printed, a rate that held until oil prices crashed in 2014.
      - id: ao-2012-200
        value: 200
        words: [DUZENTOS KWANZAS]
        pick: '154'
        estimates: {UNC: 2.5}
        front: {numerals: [[0.01, 0.03, 0.19, 0.21], [0.78, 0.72, 0.2, 0.24]], colors: [purple]}
        back: {subject: The Tchiumbue Falls}
        history: >-
          The Tchiumbue River flows north through the diamond country of Lunda toward the Congo. Its falls at Dala
          decorate a note that was replaced in 2020 by a polymer version showing Agostinho Neto alone.
      - id: ao-2012-500
        value: 500
        words: [QUINHENTOS KWANZAS]
        pick: '155'
        estimates: {UNC: 4}
        front: {numerals: [[0.01, 0.03, 0.19, 0.21], [0.78, 0.72, 0.2, 0.24]], colors: [orange, brown]}
        back: {subject: The Andulo Falls, text: [ANDULO]}
        history: >-
          Andulo, on the central plateau, was a headquarters of the UNITA rebels until 1999. Choosing its waterfall was
          part of an effort to show every region of the reunited country on the money.
      - id: ao-2012-1000
        value: 1000
        words: [MIL KWANZAS]
        pick: '156'
        estimates: {UNC: 6}
        front: {numerals: [[0.01, 0.03, 0.24, 0.21], [0.72, 0.72, 0.26, 0.24]], colors: [pink, red]}
        back: {subject: The Kalandula Falls, text: [KALANDULA]}
        history: >-
          The Kalandula Falls drop about a hundred meters in a broad horseshoe and are among the largest in Africa by
          volume. They are Angola's best-known natural sight.
      - id: ao-2012-2000
        value: 2000
        words: [DOIS MIL KWANZAS]
        pick: '157'
        estimates: {UNC: 10}
        front: {numerals: [[0.01, 0.03, 0.24, 0.21], [0.72, 0.72, 0.26, 0.24]], colors: [green]}
        back: {subject: The Dande Falls, text: [DANDE]}
        history: >-
          The Dande River reaches the sea just north of Luanda and was dammed in the 1950s to light the capital. This
          note was worth twenty American dollars until oil prices fell in 2014.
      - id: ao-2012-5000
        value: 5000
        words: [CINCO MIL KWANZAS]
        pick: '158'
        estimates: {UNC: 22}
        front: {numerals: [[0.01, 0.03, 0.24, 0.21], [0.72, 0.72, 0.26, 0.24]], colors: [purple]}
        back: {subject: The Capanda dam}
        history: >-
          The Capanda dam stands on the Kwanza, the river that gives the currency its name. Brazilian and Russian firms
          began it in the 1980s, but the war delayed its completion for nearly twenty years.
  - id: ao-2020
    name: Series of 2020
    years: [2020, null]
    calendar: gregorian
    tender: current
    printer: angola-contractors
    material: polymer
    rarity: common
    front: {subject: Agostinho Neto, text: [BANCO NACIONAL DE ANGOLA, DR. ANTÓNIO AGOSTINHO NETO]}
    serial: {masks: ['@ ########']}
    features:
      - {id: raised-print, side: front}
      - {id: tactile-marks}
      - {id: microprint, check: Use a magnifier. The tiny lettering gives the words of the national anthem.}
    history: >-
      The notes of 2020 dropped the portrait of José Eduardo dos Santos, who had left office in 2017 after thirty-eight
      years, and show only Agostinho Neto, the poet and doctor who was Angola's first president. The backs tour the
      country's natural wonders. The four lower values were the first Angolan notes to be printed on polymer.
    types:
      - id: ao-2020-200
        value: 200
        words: [DUZENTOS KWANZAS]
        size: [120, 66]
        pick: '160'
        estimates: {UNC: 1.5}
        front:
          colors: [blue]
          numerals: [[0.04, 0.07, 0.12, 0.12], [0.74, 0.66, 0.2, 0.22]]
          name_at: [[0.31, 0.07, 0.63, 0.09]]
          words_at: [[0.65, 0.87, 0.29, 0.07]]
        back: {subject: The Black Rocks of Pungo Andongo, text: [PEDRAS NEGRAS]}
        serial: {masks: ['@ ########'], copies: 2, regions: [[0.72, 0.57, 0.2, 0.07], [0.04, 0.23, 0.04, 0.39]]}
        features:
          - {id: clear-window}
        history: >-
          The Black Rocks rise abruptly from the savanna of Malanje and once sheltered the last capital of the kingdom
          of Ndongo. This note opened the series in July 2020.
      - id: ao-2020-500
        value: 500
        words: [QUINHENTOS KWANZAS]
        size: [126, 66]
        pick: '161'
        estimates: {UNC: 2.5}
        front:
          colors: [brown]
          numerals: [[0.05, 0.09, 0.12, 0.11], [0.75, 0.7, 0.19, 0.2]]
          name_at: [[0.34, 0.08, 0.6, 0.08]]
          words_at: [[0.63, 0.9, 0.31, 0.07]]
        back: {subject: The Tundavala gap, text: [TUNDAVALA]}
        serial: {masks: ['@ ########'], copies: 2, regions: [[0.7, 0.59, 0.2, 0.07], [0.04, 0.22, 0.04, 0.37]]}
        features:
          - {id: clear-window}
        history: >-
          At Tundavala, near Lubango, the Huíla plateau ends in a cleft and a cliff about a thousand meters high. The
          viewpoint is among the most visited places in the south of the country.
      - id: ao-2020-1000
        value: 1000
        words: [MIL KWANZAS]
        size: [132, 66]
        pick: '162'
        estimates: {UNC: 4}
        front: {colors: [pink], numerals: [[0.05, 0.09, 0.15, 0.11], [0.71, 0.7, 0.23, 0.2]], name_at: [[0.34, 0.08, 0.6, 0.08]]}
        back: {subject: Luvili peak in Huambo}
        serial: {masks: ['@ ########'], copies: 2, regions: [[0.7, 0.59, 0.2, 0.07], [0.04, 0.22, 0.04, 0.37]]}
        features:
          - {id: clear-window}
        history: >-
          Luvili is a lone rock peak on the central plateau of Huambo, the farming heartland that suffered some of the
          worst fighting of the civil war. The pink thousand was released in October 2020.
      - id: ao-2020-2000
        value: 2000
        words: [DOIS MIL KWANZAS]
        size: [138, 66]
        pick: '163'
        estimates: {UNC: 7}
        front: {colors: [green], numerals: [[0.05, 0.09, 0.15, 0.11], [0.71, 0.7, 0.23, 0.2]], name_at: [[0.34, 0.08, 0.6, 0.08]]}
        back: {subject: The Serra da Leba, text: [SERRA DA LEBA]}
        serial: {masks: ['@ ########'], copies: 2, regions: [[0.7, 0.59, 0.2, 0.07], [0.04, 0.22, 0.04, 0.37]]}
        features:
          - {id: clear-window}
        history: >-
          The road over the Serra da Leba drops from the highlands to the Namibe desert in a famous stack of hairpin
          bends. This is the highest Angolan value to be printed on polymer.
      - id: ao-2020-5000
        value: 5000
        words: [CINCO MIL KWANZAS]
        material: paper
        size: [144, 66]
        pick: '164'
        estimates: {UNC: 14}
        front: {colors: [purple]}
        back: {subject: The ruined cathedral of Mbanza Kongo}
        features:
          - {id: watermark}
        history: >-
          Kulumbimbi, the ruined cathedral of Mbanza Kongo, stands in the capital of the old Kongo kingdom and is among
          the oldest churches south of the Sahara. Unlike the lower values, this note is cotton paper.
