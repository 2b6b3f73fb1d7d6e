id: ug-bank-of-uganda
name: Bank of Uganda
country: Uganda
country_code: UG
region: Africa
years: [1966, null]
printed_names: [BANK OF UGANDA]
languages: [en, sw]
currencies:
  ugx: {code: UGX, unit: Shilling, plural: Shillings, printed: [SHILLINGS, SHILINGI]}
  ugs: {code: UGS, unit: Shilling, plural: Shillings, printed: [SHILLINGS, SHILINGI]}
history: >-
  The Bank of Uganda opened in 1966. Its notes carried the portraits of Idi Amin and Milton Obote before a reform in
  1987 removed two zeros, and have shown no politician since.
series:
  - id: ug-1966
    name: First series
    currency: ugs
    years: [1966, 1972]
    calendar: none
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front:
      subject: The coat of arms
      text: [BANK OF UGANDA, LEGAL TENDER FOR, FOR BANK OF UGANDA, GOVERNOR, SECRETARY]
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The Bank of Uganda opened in August 1966, months after Prime Minister Milton Obote had driven the king of Buganda
      into exile and made himself president. Its first notes show no leader, only the arms, wildlife and crops of what
      was then one of the more prosperous countries in Africa. They stayed in use for two years after Idi Amin's coup of
      1971.
    types:
      - id: ug-1966-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        pick: '1'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [blue]}
        back: {subject: Murchison Falls}
        history: >-
          At Murchison Falls the whole Victoria Nile is forced through a gap only seven meters wide. The national park
          around them was among the most visited in Africa during the 1960s.
      - id: ug-1966-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        pick: '2'
        estimates: {VF: 2.5, UNC: 10}
        front: {colors: [brown]}
        back: {subject: Cotton pickers}
        history: >-
          Cotton, grown by small farmers rather than on settlers' estates, was the foundation of Uganda's cash economy.
          Production collapsed in the 1970s after the Asian owners of the ginneries were expelled.
      - id: ug-1966-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        pick: '3'
        estimates: {VF: 2.5, UNC: 10}
        front: {colors: [purple]}
        back: {subject: Wild animals}
        history: >-
          A gathering of game animals advertises the national parks. Soldiers and poachers killed most of their
          elephants and all of their rhinos in the years of disorder that followed this note.
      - id: ug-1966-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        pick: '5'
        estimates: {VF: 3, UNC: 12}
        front: {subject: A crowned crane, colors: [green]}
        back: {subject: The Parliament building}
        history: >-
          The gray crowned crane is the national bird and stands at the center of the flag. A first version of this note
          lacks the words For Bank of Uganda and is far scarcer.
  - id: ug-1973
    name: Idi Amin series
    currency: ugs
    years: [1973, 1978]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Idi Amin, text: [BANK OF UGANDA, LEGAL TENDER FOR, FOR BANK OF UGANDA, GOVERNOR, SECRETARY]}
    serial: {masks: ['@ ## ######', '@ # ######', '@ ### ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a crowned crane.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      General Idi Amin put himself on the money in 1973, in uniform and medals. He had just expelled the country's
      Asians, who ran most of its trade, and his rule cost the lives of some hundreds of thousands of Ugandans. The
      notes were withdrawn soon after Tanzanian troops drove him out in 1979. His notoriety keeps them in steady demand.
    types:
      - id: ug-1973-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        years: [1977, 1978]
        pick: 5A
        estimates: {VF: 2, UNC: 8}
        front: {colors: [blue]}
        back: {subject: A woman picking coffee}
        history: >-
          The five was the last note to receive Amin's portrait. It appeared during a world boom in coffee prices, when
          much of the Ugandan crop was being smuggled across the lake to Kenya.
      - id: ug-1973-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        pick: '6'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [brown]}
        back: {subject: 'Elephants, antelopes and a hippopotamus'}
        history: >-
          The animals on the back had few visitors in these years, since Amin's rule put an end to tourism. The ten is
          among the cheapest ways to own his portrait on a banknote.
      - id: ug-1973-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        pick: '7'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [purple]}
        back: {subject: The Bank of Uganda building}
        history: >-
          The central bank had little independence under Amin, who treated it as a source of ready cash. Its first
          governor, Joseph Mubiru, was seized by soldiers in 1972 and never seen again.
      - id: ug-1973-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        pick: '8'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [blue]}
        back: {subject: The Owen Falls Dam}
        history: >-
          Uganda's first fifty shows the dam at Jinja, where the Nile leaves Lake Victoria. Opened in 1954 and now
          called Nalubaale, it supplied nearly all of the country's electricity.
      - id: ug-1973-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        pick: '9'
        estimates: {VF: 4, UNC: 16}
        front: {colors: [green]}
        back: {subject: A lake among hills}
        history: >-
          A peaceful landscape backs the highest note of a violent time. Prices rose so quickly on the black market,
          known as magendo, that a hundred shillings soon bought very little.
  - id: ug-1979
    name: Bank building series
    currency: ugs
    years: [1979, 1981]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: The Bank of Uganda building
      text: [BANK OF UGANDA, LEGAL TENDER FOR, FOR BANK OF UGANDA, GOVERNOR]
    serial: {masks: ['@ ## ######', '@ # ######', '@ ### ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a crowned crane.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      After Idi Amin fled in April 1979, the quickest way to be rid of his face was to keep the old designs and put a
      picture of the central bank in its place. The exchange also aimed to cancel the cash that his followers had
      carried abroad. Three governments came and went in the twenty months before the disputed election of December
      1980.
    types:
      - id: ug-1979-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        pick: '10'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [blue]}
        back: {subject: A woman picking coffee}
        history: >-
          The coffee picker was kept from the Amin note. By this time the crop provided almost all of Uganda's export
          earnings, since cotton, tea and copper had nearly ceased to be produced.
      - id: ug-1979-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        pick: '11'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [brown]}
        back: {subject: 'Elephants, antelopes and a hippopotamus'}
        history: >-
          Retreating and advancing armies both lived off the game parks in 1979. The herds on the back of this note took
          decades to recover, and the rhino had to be brought back from abroad.
      - id: ug-1979-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        pick: '12'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [purple]}
        back: {subject: The Bank of Uganda building}
        history: >-
          Replacing the portrait had an odd result on the twenty, which already showed the central bank on its back. The
          same building therefore appears on both sides of one note.
      - id: ug-1979-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        pick: '13'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [blue]}
        back: {subject: The Owen Falls Dam}
        history: >-
          The dam at Jinja came through the war undamaged and went on sending power to Kenya. Collectors distinguish a
          lighter and a darker printing of the bank building on the front.
      - id: ug-1979-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        pick: '14'
        estimates: {VF: 2, UNC: 10}
        front: {colors: [green]}
        back: {subject: A lake among hills}
        history: >-
          The hundred was still the largest note, although prices had risen many times over since 1966. When the
          shilling was floated in 1981, it lost nine tenths of its official value at once.
  - id: ug-1982
    name: Series of the 1980s
    currency: ugs
    years: [1982, 1986]
    calendar: none
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: The coat of arms
      text: [BANK OF UGANDA, LEGAL TENDER FOR, FOR BANK OF UGANDA, GOVERNOR, SECRETARY]
    serial: {masks: ['@ ## ######', '@ # ######', '@ ### ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a crowned crane.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Milton Obote's second presidency was consumed by a guerrilla war, and the value of the shilling melted away. The
      series began with the coat of arms, gained his portrait on the higher values, and lost it again when the army
      deposed him in 1985. Yoweri Museveni's rebels took Kampala in January 1986 and replaced the currency the following
      year.
    types:
      - id: ug-1982-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        years: [1982, 1982]
        pick: '15'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [olive, green]}
        back: {subject: A woman picking coffee}
        history: >-
          The familiar coffee picker returns in a new color. Five shillings was worth only a few American cents when the
          note appeared, and most examples in collections have never been used.
      - id: ug-1982-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        years: [1982, 1982]
        pick: '16'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [purple]}
        back: {subject: 'Elephants, antelopes and a hippopotamus'}
        history: >-
          The wildlife scene dates from the Amin notes of 1973. Inflation made the ten useless within a couple of years,
          and it was not printed again before the currency reform.
      - id: ug-1982-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        years: [1982, 1982]
        pick: '17'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [green, red]}
        back: {subject: The Bank of Uganda building}
        history: >-
          The central bank, shown on the back, ran two exchange rates at this time, one for essential imports and one
          set by weekly auction. They were merged in 1984 as the shilling slid.
      - id: ug-1982-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        years: [1982, 1985]
        pick: '18'
        estimates: {VF: 1, UNC: 4}
        front: {subject: The coat of arms or Milton Obote, colors: [brown, orange]}
        back: {subject: The Owen Falls Dam}
        varieties:
          - {name: With the arms, pick: '18'}
          - {name: With Obote, pick: '20'}
        history: >-
          The fifty exists both with the national arms and with President Obote. The portrait version came out in 1985,
          only months before he was overthrown by his own army for the second time.
      - id: ug-1982-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        years: [1982, 1985]
        pick: '19'
        estimates: {VF: 1, UNC: 4}
        front: {subject: The coat of arms or Milton Obote, colors: [red, purple]}
        back: {subject: A lake among hills}
        varieties:
          - {name: With the arms, pick: '19'}
          - {name: With Obote, pick: '21'}
        history: >-
          The hundred had been the highest value for seventeen years when larger notes overtook it in 1983. It was
          exchanged for a single new shilling in 1987, before a conversion tax.
      - id: ug-1982-500
        value: 500
        words: [FIVE HUNDRED SHILLINGS, SHILINGI MIA TANO]
        years: [1983, 1986]
        calendar: gregorian
        pick: '22'
        estimates: {VF: 1.5, UNC: 6}
        front: {subject: Milton Obote or the coat of arms, colors: [blue]}
        back: {subject: Cattle and a harvest}
        varieties:
          - {name: With Obote, pick: '22'}
          - {name: 'With the arms, 1986', pick: '25'}
        history: >-
          Uganda's first five hundred carried the portrait of Obote, who had also led the country to independence in
          1962. His successors reissued it in 1986 with the arms in his place.
      - id: ug-1982-1000
        value: 1000
        words: [ONE THOUSAND SHILLINGS, SHILINGI ELFU MOJA]
        years: [1983, 1986]
        calendar: gregorian
        pick: '23'
        estimates: {VF: 2, UNC: 8}
        front: {subject: Milton Obote or the coat of arms, colors: [red]}
        back: {subject: The Parliament building}
        varieties:
          - {name: With Obote, pick: '23'}
          - {name: 'With the arms, 1986', pick: '26'}
        history: >-
          Parliament appears on the back, though the election that filled it in 1980 was widely believed to have been
          rigged. That belief sent Museveni into the bush with a few dozen men.
      - id: ug-1982-5000
        value: 5000
        words: [FIVE THOUSAND SHILLINGS, SHILINGI ELFU TANO]
        years: [1985, 1986]
        calendar: gregorian
        pick: '24'
        estimates: {VF: 2.5, UNC: 10}
        front: {colors: [purple, red]}
        back: {subject: Makerere University}
        history: >-
          The highest note of the first shilling shows the tower of Makerere, the oldest university in East Africa. It
          taught several future presidents, among them Obote and Julius Nyerere of Tanzania.
  - id: ug-1987
    name: New shilling
    years: [1987, 2009]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: The coat of arms and a map
      text: [BANK OF UGANDA, LEGAL TENDER FOR, FOR BANK OF UGANDA, GOVERNOR, SECRETARY]
    serial: {masks: ['@@ ######', '@@ #######', '@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a crowned crane.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      In May 1987 the new government struck two zeros from the shilling and took thirty percent of every sum exchanged
      as a tax. President Museveni kept his portrait off the notes, which show farms, wildlife and public buildings.
      Inflation was tamed in the early 1990s and two decades of growth followed. The last of the series were demonetized
      in 2013.
    types:
      - id: ug-1987-5
        value: 5
        words: [FIVE SHILLINGS, SHILINGI TANO]
        years: [1987, 1987]
        printer: de-la-rue
        pick: '27'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [brown]}
        back: {subject: Wild animals}
        history: >-
          The smallest of the new notes was worth five hundred old shillings. Prices tripled in its first year, so it
          had only one printing and is now a common packet note.
      - id: ug-1987-10
        value: 10
        words: [TEN SHILLINGS, SHILINGI KUMI]
        years: [1987, 1987]
        printer: de-la-rue
        pick: '28'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [green]}
        back: {subject: Cattle and fishermen}
        history: >-
          Fishermen on the back represent the lakes and rivers that cover about a sixth of Uganda. Nile perch from Lake
          Victoria became one of the country's leading exports in the following decade.
      - id: ug-1987-20
        value: 20
        words: [TWENTY SHILLINGS, SHILINGI ISHIRINI]
        years: [1987, 1988]
        printer: de-la-rue
        pick: '29'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [purple]}
        back: {subject: The Bank of Uganda building}
        history: >-
          The central bank's headquarters on Kampala Road had appeared on every twenty since 1973. This was the last
          note of the value, and it carries only two dates, 1987 and 1988.
      - id: ug-1987-50
        value: 50
        words: [FIFTY SHILLINGS, SHILINGI HAMSINI]
        years: [1987, 1998]
        printer: de-la-rue
        pick: '30'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [red, orange]}
        back: {subject: The Parliament building}
        history: >-
          Parliament was home to an appointed resistance council when this note first appeared. A new constitution
          restored elections in the mid-1990s, although parties were not allowed to compete for another ten years.
      - id: ug-1987-100
        value: 100
        words: [ONE HUNDRED SHILLINGS, SHILINGI MIA MOJA]
        years: [1987, 1998]
        printer: de-la-rue
        pick: '31'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [purple, blue]}
        back: {subject: The High Court in Kampala}
        history: >-
          The High Court, with its clock tower, was built in colonial times on Nakasero hill. The hundred was printed
          with several dates until a coin with a long-horned bull replaced it.
      - id: ug-1987-200
        value: 200
        words: [TWO HUNDRED SHILLINGS, SHILINGI MIA MBILI]
        years: [1987, 1998]
        printer: de-la-rue
        pick: '32'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [brown, orange]}
        back: {subject: A textile mill}
        history: >-
          A worker tends spinning machines, representing the hope of reviving the mills at Jinja. Two hundred shillings
          was the highest value at the reform, and was officially worth more than three American dollars.
      - id: ug-1987-500
        value: 500
        words: [FIVE HUNDRED SHILLINGS, SHILINGI MIA TANO]
        years: [1991, 1998]
        printer: de-la-rue
        pick: '35'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: An elephant, colors: [brown, purple]}
        back: {subject: Makerere University}
        history: >-
          The elephant returned to the money as its numbers began to recover in the parks. Makerere University, on the
          back, was also rebuilding after years in which many of its teachers had fled.
      - id: ug-1987-1000
        value: 1000
        words: [ONE THOUSAND SHILLINGS, SHILINGI ELFU MOJA]
        years: [1991, 2009]
        printer: de-la-rue
        pick: '43'
        estimates: {VF: 1.2, UNC: 4}
        front: {subject: A farmer, colors: [green, brown]}
        back: {subject: A grain silo}
        history: >-
          A farmer works the soil and a silo stores the surplus, in a country where most people live from the land. The
          thousand was revised several times with better threads and foil.
      - id: ug-1987-5000
        value: 5000
        words: [FIVE THOUSAND SHILLINGS, SHILINGI ELFU TANO]
        years: [1993, 2009]
        pick: '44'
        estimates: {VF: 3, UNC: 10}
        front:
          subject: Lake Bunyonyi
          colors: [green, purple]
          numerals: [[0.02, 0.05, 0.19, 0.16], [0.79, 0.05, 0.18, 0.16], [0.02, 0.84, 0.15, 0.12]]
          name_at: [[0.23, 0.04, 0.52, 0.14]]
          words_at: [[0.33, 0.45, 0.27, 0.17]]
        back:
          subject: A railway ferry on Lake Victoria
          text: [KAAWA FERRY]
          numerals: [[0.03, 0.06, 0.17, 0.19], [0.75, 0.06, 0.2, 0.19], [0.08, 0.78, 0.22, 0.14], [0.76, 0.78, 0.17, 0.14]]
          name_at: [[0.27, 0.06, 0.46, 0.13]]
          words_at: [[0.73, 0.23, 0.24, 0.2]]
        serial:
          masks: ['@@ ######', '@@ #######', '@ #######']
          copies: 2
          regions: [[0.74, 0.26, 0.17, 0.07], [0.04, 0.27, 0.03, 0.48]]
        history: >-
          Lake Bunyonyi lies among terraced hills near the border with Rwanda. The ferry Kaawa on the back carried
          railway wagons across Lake Victoria, giving landlocked Uganda a second route to the sea.
      - id: ug-1987-10000
        value: 10000
        words: [TEN THOUSAND SHILLINGS, SHILINGI ELFU KUMI]
        years: [1995, 2009]
        pick: '45'
        estimates: {VF: 5, UNC: 18}
        front:
          subject: Musical instruments
          colors: [green, red]
          numerals: [[0.02, 0.04, 0.19, 0.16], [0.78, 0.04, 0.2, 0.16], [0.01, 0.84, 0.14, 0.14]]
          name_at: [[0.23, 0.04, 0.54, 0.13]]
          words_at: [[0.35, 0.42, 0.32, 0.18]]
        back:
          numerals: [[0.03, 0.07, 0.19, 0.15], [0.77, 0.06, 0.2, 0.15], [0.07, 0.81, 0.24, 0.14], [0.78, 0.81, 0.18, 0.14]]
          name_at: [[0.24, 0.06, 0.52, 0.14]]
          words_at: [[0.76, 0.21, 0.21, 0.13]]
        serial:
          masks: ['@@ ######', '@@ #######', '@ #######']
          copies: 2
          regions: [[0.79, 0.23, 0.18, 0.07], [0.05, 0.23, 0.03, 0.55]]
        history: >-
          Drums and other traditional instruments decorate the first ten thousand. The earliest printings had no foil
          and were forged so often that the bank called them in at the end of 2004.
      - id: ug-1987-20000
        value: 20000
        words: [TWENTY THOUSAND SHILLINGS, SHILINGI ELFU ISHIRINI]
        years: [1999, 2009]
        pick: '46'
        estimates: {VF: 9, UNC: 30}
        front:
          subject: A crowned crane
          colors: [green]
          numerals: [[0.04, 0.07, 0.14, 0.09], [0.83, 0.06, 0.14, 0.1], [0.04, 0.88, 0.11, 0.08]]
          name_at: [[0.32, 0.06, 0.39, 0.1]]
          words_at: [[0.33, 0.48, 0.36, 0.18]]
        back:
          subject: The Parliament building
          numerals: [[0.06, 0.07, 0.15, 0.11], [0.8, 0.07, 0.15, 0.11], [0.08, 0.84, 0.13, 0.09], [0.8, 0.84, 0.14, 0.09]]
          name_at: [[0.31, 0.07, 0.38, 0.1]]
          words_at: [[0.77, 0.18, 0.2, 0.1]]
        serial:
          masks: ['@@ ######', '@@ #######', '@ #######']
          copies: 2
          regions: [[0.77, 0.2, 0.16, 0.07], [0.02, 0.29, 0.03, 0.46]]
        history: >-
          The crowned crane was chosen as Uganda's emblem by a British governor and kept at independence. It shares the
          note with Parliament, just as it did on the first hundred of 1966.
      - id: ug-1987-50000
        value: 50000
        words: [FIFTY THOUSAND SHILLINGS, SHILINGI ELFU HAMSINI]
        years: [2003, 2008]
        pick: '47'
        estimates: {VF: 20, UNC: 65}
        front: {subject: The Independence Monument, colors: [brown, orange]}
        back: {subject: A cotton harvest}
        history: >-
          The Independence Monument in Kampala shows a mother lifting her child as she steps free of her bonds. This
          note was worth about twenty-five American dollars, and few were kept by collectors.
  - id: ug-2010
    name: Gifted by Nature series
    years: [2010, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: paper
    rarity: common
    front:
      text: [BANK OF UGANDA, LEGAL TENDER FOR, FOR BANK OF UGANDA, GOVERNOR, SECRETARY]
      words_at: [[0.26, 0.77, 0.26, 0.17]]
      name_at: [[0.02, 0.03, 0.42, 0.12]]
    back: {text: [BANK OF UGANDA], name_at: [[0.56, 0.04, 0.28, 0.11]]}
    serial: {masks: ['@@ #######'], regions: [[0.04, 0.17, 0.26, 0.1], [0.76, 0.24, 0.08, 0.66]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the head of a crested crane.
        side: front
        at: [0.9, 0.55]
      - {id: color-shift-thread, check: Tilt the note. The dashes of the thread change from red to green.}
      - {id: raised-print, side: front}
      - {id: color-shift-ink, side: front}
      - {id: iridescent-band}
      - {id: see-through-register, side: front, at: [0.85, 0.2]}
    history: >-
      Ugandan artists helped design this series, which draws its patterns from woven mats and baskets. Each note
      combines a landscape, a public monument and a native animal or crop, along with a map showing the equator. No
      politicians appear, a deliberate break with the years when Idi Amin and Milton Obote put their own faces on the
      money.
    types:
      - id: ug-2010-1000
        value: 1000
        words: [ONE THOUSAND SHILLINGS, SHILINGI ELFU MOJA]
        size: [131, 64]
        pick: '49'
        estimates: {UNC: 1.5}
        front:
          subject: The Nyero rock paintings
          numerals: [[0.81, 0.04, 0.15, 0.11], [0.03, 0.82, 0.15, 0.11], [0.67, 0.2, 0.1, 0.48]]
          colors: [brown, orange]
        back:
          subject: Antelopes
          numerals: [[0.84, 0.07, 0.11, 0.09], [0.03, 0.8, 0.15, 0.11]]
          words_at: [[0.6, 0.76, 0.25, 0.16]]
        history: >-
          The concentric circles on the front were painted on granite shelters at Nyero, in the east, by
          hunter-gatherers many centuries ago. Antelopes of the savanna parks cross the back of the lowest note.
      - id: ug-2010-2000
        value: 2000
        words: [TWO THOUSAND SHILLINGS, SHILINGI ELFU MBILI]
        pick: '50'
        estimates: {UNC: 2}
        front:
          subject: The monument at the source of the Nile
          colors: [blue, green]
          numerals: [[0.79, 0.05, 0.16, 0.13], [0.02, 0.83, 0.15, 0.12], [0.64, 0.2, 0.09, 0.55]]
          name_at: [[0.02, 0.04, 0.47, 0.11]]
          words_at: [[0.26, 0.81, 0.23, 0.15]]
        back:
          subject: Tilapia
          numerals: [[0.85, 0.08, 0.12, 0.1], [0.04, 0.81, 0.15, 0.12]]
          name_at: [[0.61, 0.08, 0.24, 0.07]]
          words_at: [[0.59, 0.78, 0.26, 0.14]]
        serial: {masks: ['@@ #######'], regions: [[0.05, 0.17, 0.22, 0.08], [0.75, 0.27, 0.04, 0.6]], copies: 2}
        history: >-
          The obelisk near Jinja marks where John Hanning Speke saw the Nile flow out of Lake Victoria in 1862. The fish
          are tilapia, a staple food all around Africa's largest lake.
      - id: ug-2010-5000
        value: 5000
        words: [FIVE THOUSAND SHILLINGS, SHILINGI ELFU TANO]
        pick: '51'
        estimates: {UNC: 4}
        front:
          subject: The war memorial in Kampala
          colors: [green]
          numerals: [[0.79, 0.05, 0.16, 0.13], [0.02, 0.83, 0.15, 0.12], [0.64, 0.2, 0.09, 0.55]]
          name_at: [[0.02, 0.04, 0.47, 0.11]]
        back:
          subject: Weaver birds and their nest
          numerals: [[0.85, 0.08, 0.12, 0.1], [0.04, 0.81, 0.15, 0.12]]
          name_at: [[0.61, 0.08, 0.24, 0.07]]
        serial: {masks: ['@@ #######'], regions: [[0.05, 0.17, 0.22, 0.08], [0.75, 0.27, 0.04, 0.6]], copies: 2}
        history: >-
          The memorial honors Ugandans who died in the world wars, in which tens of thousands served. Weaver birds hang
          at their nest on the back, representing a country with over a thousand species of birds.
      - id: ug-2010-10000
        value: 10000
        words: [TEN THOUSAND SHILLINGS, SHILINGI ELFU KUMI]
        pick: '52'
        estimates: {UNC: 6}
        front:
          subject: A monument and Sipi Falls
          colors: [purple]
          numerals: [[0.8, 0.04, 0.18, 0.11], [0.03, 0.84, 0.18, 0.11], [0.59, 0.17, 0.08, 0.6]]
          name_at: [[0.03, 0.04, 0.42, 0.09]]
        back:
          subject: A banana plant
          numerals: [[0.83, 0.06, 0.14, 0.09], [0.02, 0.83, 0.17, 0.11]]
          name_at: [[0.61, 0.06, 0.23, 0.07]]
        serial: {masks: ['@@ #######'], regions: [[0.07, 0.13, 0.19, 0.08], [0.75, 0.31, 0.03, 0.56]], copies: 2}
        history: >-
          The waterfall on the front drops from the slopes of Mount Elgon. The bananas on the back are the national
          staple, steamed and mashed as matoke, and Ugandans eat more of them than almost anyone else.
      - id: ug-2010-20000
        value: 20000
        words: [TWENTY THOUSAND SHILLINGS, SHILINGI ELFU ISHIRINI]
        pick: '53'
        estimates: {UNC: 11}
        front:
          subject: The Centenary monument in Kampala
          colors: [red]
          numerals: [[0.8, 0.04, 0.18, 0.11], [0.03, 0.84, 0.18, 0.11], [0.59, 0.17, 0.08, 0.6]]
          name_at: [[0.03, 0.04, 0.42, 0.09]]
        back:
          subject: Ankole cattle
          numerals: [[0.83, 0.06, 0.14, 0.09], [0.02, 0.83, 0.17, 0.11]]
          name_at: [[0.61, 0.06, 0.23, 0.07]]
        serial: {masks: ['@@ #######'], regions: [[0.07, 0.13, 0.19, 0.08], [0.75, 0.31, 0.03, 0.56]], copies: 2}
        history: >-
          The long-horned Ankole cattle of the southwest were bred by kings and remain a measure of wealth and prestige.
          Their horns, which can span two meters, help to shed heat on the open grassland.
      - id: ug-2010-50000
        value: 50000
        words: [FIFTY THOUSAND SHILLINGS, SHILINGI ELFU HAMSINI]
        pick: '54'
        estimates: {UNC: 24}
        front:
          subject: The Stride monument and rainforest
          colors: [yellow, orange, brown]
          numerals: [[0.8, 0.04, 0.18, 0.11], [0.03, 0.84, 0.18, 0.11], [0.59, 0.17, 0.08, 0.6]]
          name_at: [[0.03, 0.04, 0.42, 0.09]]
          words_at: [[0.21, 0.82, 0.24, 0.14]]
        back:
          subject: Mountain gorillas
          numerals: [[0.83, 0.06, 0.14, 0.09], [0.02, 0.83, 0.17, 0.11]]
          name_at: [[0.61, 0.06, 0.23, 0.07]]
          words_at: [[0.57, 0.81, 0.27, 0.13]]
        serial: {masks: ['@@ #######'], regions: [[0.07, 0.13, 0.19, 0.08], [0.75, 0.31, 0.03, 0.56]], copies: 2}
        history: >-
          About half of the world's mountain gorillas live in Uganda's Bwindi forest. Their golden note was named Bank
          Note of the Year for 2010 by the International Bank Note Society, a first for Africa.
