id: so-central-bank
name: Central Bank of Somalia
country: Somalia
country_code: SO
region: Africa
years: [1960, null]
pauses: [[1960, 1961], [1972, 1974], [1997, 2025]]
printed_names: [BANKIGA DHEXE EE SOOMAALIYA, CENTRAL BANK OF SOMALIA, BANCA NAZIONALE SOMALA, BANKIGA QARANKA SOOMAALIYEED]
languages: [en, it, ar]
currencies:
  sos: {code: SOS, unit: Shilling, plural: Shillings, printed: [SHILIN, SHILLINGS, SCELLINI]}
history: >-
  Somalia's central bank collapsed with the state in 1991. The thousand-shilling note went on circulating without
  it, reprinted by warlords and businessmen, until it was worth little more than the cost of printing.
series:
  - id: so-1962
    name: Italian-language series
    years: [1962, 1971]
    calendar: gregorian
    tender: withdrawn
    printer: istituto-poligrafico
    material: paper
    rarity: scarce
    front: {text: [BANCA NAZIONALE SOMALA, SCELLINI, MOGADISCIO]}
    back: {text: [SOMALI SHILLINGS]}
    features:
      - {id: watermark}
      - {id: raised-print, side: front}
    history: >-
      The Somali Republic was formed in 1960 from an Italian and a British territory, each with its own money. The
      shilling replaced both in 1962. Since the Somali language had no official script, the notes are lettered in
      Italian, English and Arabic. They were reissued with dates up to 1971, two years after the army had ended
      parliamentary government.
    types:
      - id: so-1962-5
        value: 5
        pick: '1'
        estimates: {VF: 25, UNC: 150}
        front: {colors: [red]}
        history: >-
          The five was the everyday note of the new republic. It was equal to five East African shillings, the money
          that it replaced in the formerly British north of the country.
      - id: so-1962-10
        value: 10
        pick: '2'
        estimates: {VF: 35, UNC: 220}
        front: {colors: [green]}
        history: >-
          The value is given as scellini, the Italian form of shillings. Few notes survived the nomadic life and the
          later changes of currency, and collectors of Italian colonial money compete for them.
      - id: so-1962-20
        value: 20
        pick: '3'
        estimates: {VF: 50, UNC: 350}
        front: {colors: [brown]}
        history: >-
          Twenty shillings was worth one pound sterling, or a little under three American dollars. The brown color
          stayed with this value through every later series until the collapse of the state.
      - id: so-1962-100
        value: 100
        pick: '4'
        estimates: {VF: 90, UNC: 600}
        front: {colors: [blue]}
        history: >-
          The hundred was the highest value and was used mainly by livestock exporters and government offices. It is the
          hardest note of independent Somalia's first decade to find in good condition.
  - id: so-1975
    name: Revolutionary series
    years: [1975, 1981]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANKIGA QARANKA SOOMAALIYEED, BANKIGA DHEXE EE SOOMAALIYA, SHILIN SOOMAALI, MUQDISHO]}
    serial: {masks: ['@### ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Mohammed Abdullah Hassan.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Somali was given an official alphabet only in 1972, and these were the first notes to use it in place of Italian.
      They were issued by the military government of Siad Barre, which had declared for scientific socialism. The bank's
      title changed from national to central during the series. A lost war with Ethiopia in 1978 began the regime's long
      decline.
    types:
      - id: so-1975-5
        value: 5
        years: [1975, 1978]
        pick: '21'
        estimates: {VF: 4, UNC: 20}
        front: {subject: Wild animals, colors: [purple]}
        back: {subject: A banana plantation}
        history: >-
          Bananas from the irrigated valleys of the south were the main export crop, sold mostly to Italy. The animals
          on the front changed from wildebeest and zebras to buffaloes in 1978.
      - id: so-1975-10
        value: 10
        years: [1975, 1980]
        pick: '22'
        estimates: {VF: 4, UNC: 22}
        front: {subject: The Abdul Aziz mosque in Mogadishu, colors: [green]}
        back: {subject: Building a boat}
        history: >-
          The round tower on the front is one of the oldest landmarks of Mogadishu, a trading port since the Middle
          Ages. Shipwrights on the back build a wooden vessel in the traditional way.
      - id: so-1975-20
        value: 20
        pick: '23'
        estimates: {VF: 5, UNC: 25}
        front: {subject: The bank in Mogadishu, colors: [brown]}
        back: {subject: Cattle}
        history: >-
          Livestock has always been the real wealth of Somalia, where most people were nomadic herders. Millions of
          animals are shipped across the Gulf of Aden to Arabia in a good year.
      - id: so-1975-100
        value: 100
        pick: '24'
        estimates: {VF: 9, UNC: 45}
        front: {subject: 'A woman with a child, a rifle and tools', colors: [blue]}
        back: {subject: A processing factory}
        history: >-
          A mother holds a rifle and farm tools, in keeping with the regime's call for women to join in building and
          defending the nation. A law of 1975 gave them equal rights of inheritance.
  - id: so-1983
    name: Last series of the republic
    years: [1983, 1996]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANKIGA DHEXE EE SOOMAALIYA, SHILIN SOOMAALI, MUQDISHO]}
    back: {text: [CENTRAL BANK OF SOMALIA, SOMALI SHILLINGS]}
    serial: {masks: ['@### ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
    history: >-
      These smaller notes were the last that a Somali government issued before the state collapsed in January 1991. With
      no central bank left, people simply went on using them. Businessmen and faction leaders later ordered reprints of
      the highest value from abroad, and accepted each other's copies, until the note was worth little more than the
      cost of printing it.
    types:
      - id: so-1983-5
        value: 5
        years: [1983, 1987]
        printer: de-la-rue
        pick: '31'
        estimates: {VF: 0.8, UNC: 3}
        front: {subject: Buffaloes, colors: [brown, purple]}
        back: {subject: A banana harvest}
        history: >-
          The five repeats the buffaloes and bananas of the larger note before it. Inflation made it useless within a
          few years, and most of those in collections come from unissued bundles.
      - id: so-1983-10
        value: 10
        years: [1983, 1987]
        printer: de-la-rue
        pick: '32'
        estimates: {VF: 1, UNC: 3.5}
        front: {subject: The Abdul Aziz mosque in Mogadishu, colors: [green]}
        back: {subject: Building a boat}
        history: >-
          The tower of the old mosque stands near the shore in Mogadishu. Much of the historic city around it was
          wrecked in the fighting that began a few years after this note.
      - id: so-1983-20
        value: 20
        years: [1983, 1989]
        printer: de-la-rue
        pick: '33'
        estimates: {VF: 1, UNC: 4}
        front: {subject: The central bank in Mogadishu, colors: [brown]}
        back: {subject: Cattle}
        history: >-
          The central bank, shown on the front, was looted in 1991 and did not reopen for nearly twenty years. The
          cattle on the back stand for a trade that survived without any government.
      - id: so-1983-50
        value: 50
        years: [1983, 1989]
        printer: de-la-rue
        pick: '34'
        estimates: {VF: 1, UNC: 4}
        front: {subject: The old town of Mogadishu, colors: [red, brown]}
        back: {subject: Watering animals}
        history: >-
          Hamar Weyne is the ancient heart of Mogadishu, built of coral stone. The traveler Ibn Battuta visited in 1331
          and described an enormous city of merchants, famous for its cloth.
      - id: so-1983-100
        value: 100
        years: [1983, 1989]
        printer: de-la-rue
        pick: '35'
        estimates: {VF: 1.2, UNC: 5}
        front: {subject: 'A woman with a child, a rifle and tools', colors: [blue]}
        back: {subject: A processing factory}
        history: >-
          The armed mother was kept from the revolutionary notes of the 1970s. The hundred was worth about six American
          dollars in 1983 and only a few cents by the end of the decade.
      - id: so-1983-500
        value: 500
        years: [1989, 1996]
        pick: '36'
        estimates: {VF: 1, UNC: 4}
        front: {subject: Fishermen, colors: [green]}
        back: {subject: A mosque in Mogadishu}
        history: >-
          Somalia has the longest coast on the African mainland, and the government tried to turn drought-stricken
          nomads into fishermen. The five hundred was introduced as the civil war spread from the north.
      - id: so-1983-1000
        value: 1000
        years: [1990, 1996]
        tender: current
        pick: '37'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Women weaving baskets
          colors: [purple, orange]
          numerals:
            - [0.02, 0.04, 0.2, 0.11]
            - [0.79, 0.04, 0.17, 0.11]
            - [0.02, 0.75, 0.18, 0.11]
            - [0.83, 0.72, 0.13, 0.12]
            - [0.34, 0.24, 0.14, 0.16]
          name_at: [[0.43, 0.03, 0.35, 0.12]]
          words_at: [[0.56, 0.24, 0.2, 0.13]]
        back:
          subject: The port and waterfront of Mogadishu
          numerals: [[0.8, 0.03, 0.15, 0.11], [0.05, 0.79, 0.14, 0.11]]
          name_at: [[0.31, 0.45, 0.23, 0.13]]
        serial: {masks: ['@### ######'], copies: 2, regions: [[0.77, 0.19, 0.13, 0.09], [0.34, 0.83, 0.13, 0.09]]}
        history: >-
          For three decades this was in practice the only Somali note in use, and nearly all of those circulating were
          unofficial reprints. Most payments are now made in dollars by mobile phone.
  - id: so-1991
    name: New shilling of Mogadishu
    years: [1991, 1991]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [BANKIGA DHEXE EE SOOMAALIYA, SHILIN SOOMAALI, MUQDISHO 1991]}
    back: {text: [CENTRAL BANK OF SOMALIA, SOMALI SHILLINGS]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark}
      - {id: security-thread}
    history: >-
      Siad Barre's government had ordered notes for a new shilling, marked with the letter N, but fell before it could
      issue them. The shipment came into the hands of Ali Mahdi Mohamed, one of two rival leaders in the capital, who
      put it into use in his own northern part of Mogadishu. It was never accepted in the rest of the country.
    types:
      - id: so-1991-50
        value: 50
        size: [140, 70]
        pick: R2
        estimates: {UNC: 2}
        front:
          subject: A weaver at his loom
          numerals:
            - [0.05, 0.06, 0.14, 0.13]
            - [0.82, 0.06, 0.14, 0.13]
            - [0.05, 0.77, 0.14, 0.13]
            - [0.83, 0.72, 0.13, 0.12]
            - [0.26, 0.37, 0.13, 0.12]
          name_at: [[0.42, 0.07, 0.34, 0.13]]
          colors: [brown, green]
        back:
          subject: A man with children on a donkey
          numerals: [[0.81, 0.07, 0.14, 0.12], [0.05, 0.78, 0.16, 0.13]]
          name_at: [[0.64, 0.23, 0.22, 0.14]]
        serial: {masks: ['@@ #######'], regions: [[0.69, 0.23, 0.22, 0.08], [0.3, 0.71, 0.22, 0.08]], copies: 2}
        history: >-
          The weaver makes the striped cloth for which the Benadir coast has been known since the Middle Ages. Great
          numbers of this note were never used, and it is common in collectors' packets.
