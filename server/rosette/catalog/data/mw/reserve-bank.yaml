id: mw-reserve-bank
name: Reserve Bank of Malawi
country: Malawi
country_code: MW
region: Africa
years: [1964, null]
printed_names: [RESERVE BANK OF MALAWI]
languages: [en]
currencies:
  mwk: {code: MWK, unit: Kwacha, plural: Kwacha, printed: [KWACHA, TAMBALA]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Malawi's kwacha replaced the pound in 1971. President Hastings Banda appeared on every note for thirty years, and
  fishermen on Lake Malawi have been a constant motif since the first issue.
series:
  - id: mw-1964
    name: Malawi pounds
    currency: pound
    years: [1964, 1970]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: scarce
    front: {subject: Hastings Banda and fishermen, text: [RESERVE BANK OF MALAWI, PROMISE TO PAY THE BEARER ON DEMAND]}
    back: {text: [RESERVE BANK OF MALAWI]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a rooster.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Nyasaland became independent as Malawi in July 1964, and its new pound replaced the money of the federation with
      the two Rhodesias. Prime Minister Hastings Banda appears beside a sunrise over Lake Malawi, which covers a fifth
      of the country. The notes carry only the year of the law that created the bank, and lasted until decimalization in
      1971.
    types:
      - id: mw-1964-0.25
        value: 0.25
        numeral: '5'
        label: 5 Shillings
        words: [FIVE SHILLINGS]
        pick: '1'
        estimates: {F: 10, VF: 30, UNC: 150}
        front: {colors: [blue, gray]}
        back: {subject: The coat of arms}
        history: >-
          Five shillings was a small enough sum to be useful in village markets. The arms on the back are held by a lion
          and a leopard, above the motto Unity and Freedom.
      - id: mw-1964-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '2'
        estimates: {F: 12, VF: 40, UNC: 200}
        front: {colors: [brown]}
        back: {subject: A tobacco harvest}
        history: >-
          The ten shillings became one kwacha in 1971 and passed on its tobacco scene. Early printings carry only the
          governor's signature, and later ones add that of the general manager.
      - id: mw-1964-1
        value: 1
        words: [ONE POUND]
        pick: '3'
        estimates: {F: 20, VF: 60, UNC: 320}
        front: {colors: [green]}
        back: {subject: A cotton harvest}
        history: >-
          The Malawi pound stood at par with sterling and followed it down in the devaluation of 1967. Much of the
          country's cash was sent home by men working in the mines of South Africa.
  - id: mw-1971
    name: First kwacha notes
    years: [1971, 1975]
    tender: withdrawn
    material: paper
    rarity: scarce
    front: {subject: Hastings Banda and fishermen, text: [RESERVE BANK OF MALAWI, PROMISE TO PAY THE BEARER ON DEMAND]}
    back: {text: [RESERVE BANK OF MALAWI]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a rooster.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Malawi replaced its pound with the kwacha in February 1971, the year that Hastings Banda was made president for
      life. Kwacha means dawn, and it is divided into one hundred tambala, or roosters, the emblem of his party. The
      notes show Banda with fishermen on Lake Malawi, and crops on the backs. A second version followed within a few
      years.
    types:
      - id: mw-1971-0.5
        value: 0.5
        numeral: '50'
        label: 50 Tambala
        words: [FIFTY TAMBALA]
        pick: '9'
        estimates: {VF: 12, UNC: 70}
        front: {colors: [blue, gray]}
        history: >-
          Fifty tambala took the place of the five-shilling note. Banda had practiced medicine in Britain for many years
          before returning in 1958 to lead the campaign against the Central African Federation.
      - id: mw-1971-1
        value: 1
        words: [ONE KWACHA]
        pick: '10'
        estimates: {VF: 15, UNC: 90}
        front: {colors: [brown, red]}
        back: {subject: A tobacco harvest}
        history: >-
          One kwacha equaled ten of the old shillings. Tobacco, shown on the back, became Malawi's main export in these
          years, as sanctions kept the Rhodesian crop off the world market.
      - id: mw-1971-2
        value: 2
        words: [TWO KWACHA]
        years: [1971, 1973]
        pick: '7'
        estimates: {VF: 30, UNC: 200}
        front: {colors: [green]}
        back: {subject: A cotton harvest}
        history: >-
          The two kwacha was the old green pound under another name. It was dropped in favor of a five after only a
          couple of years, and Malawi has never printed the value again.
      - id: mw-1971-10
        value: 10
        words: [TEN KWACHA]
        pick: '12'
        estimates: {VF: 70, UNC: 400}
        front: {colors: [blue, brown]}
        back: {subject: Tea pickers below Mount Mulanje}
        history: >-
          Tea has been grown at the foot of Mount Mulanje since the nineteenth century, longer than almost anywhere in
          Africa. Ten kwacha was more than a month's pay for those who picked it.
  - id: mw-1976
    name: Banda series of 1976
    years: [1976, 1985]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Hastings Banda and fishermen, text: [RESERVE BANK OF MALAWI, PROMISE TO PAY THE BEARER ON DEMAND]}
    back: {text: [RESERVE BANK OF MALAWI]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a rooster.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Hastings Banda ruled Malawi as a stern headmaster, regulating the length of skirts and of men's hair and jailing
      his critics. He was also the only African leader to open full relations with apartheid South Africa, which lent
      him the money for a new capital at Lilongwe. These dated notes show his portrait with the farms and buildings of
      which he was proudest.
    types:
      - id: mw-1976-0.5
        value: 0.5
        numeral: '50'
        label: 50 Tambala
        words: [FIFTY TAMBALA]
        years: [1976, 1984]
        printer: bradbury-wilkinson
        size: [125, 69]
        pick: '13'
        estimates: {VF: 4, UNC: 20}
        front: {colors: [blue, gray]}
        back: {subject: A cotton harvest}
        history: >-
          Cotton is the crop of the hot lower Shire valley in the far south. This small note was printed with many dates
          and is the easiest of the series to find.
      - id: mw-1976-1
        value: 1
        words: [ONE KWACHA]
        years: [1976, 1984]
        pick: '14'
        estimates: {VF: 5, UNC: 28}
        front: {colors: [purple, red]}
        back: {subject: Plantation workers}
        history: >-
          The workers on the back stand for the large estates that Banda favored over small farms. Many of them belonged
          to his own holding company, which controlled much of the economy.
      - id: mw-1976-5
        value: 5
        words: [FIVE KWACHA]
        years: [1976, 1984]
        pick: '15'
        estimates: {VF: 15, UNC: 90}
        front: {colors: [red]}
        back: {subject: A harvest}
        history: >-
          The red five served a country in which nine people in ten lived from the land. Banda styled himself the
          nation's first farmer and toured the fields every year to inspect the crops.
      - id: mw-1976-10
        value: 10
        words: [TEN KWACHA]
        pick: '16'
        estimates: {VF: 25, UNC: 150}
        front: {colors: [blue, brown]}
        back: {subject: Government buildings in Lilongwe}
        history: >-
          The capital moved from colonial Zomba to Lilongwe, in Banda's home region, in 1975. The ministries on Capital
          Hill stand far apart among lawns and trees, on a plan drawn up with South African help.
      - id: mw-1976-20
        value: 20
        words: [TWENTY KWACHA]
        years: [1983, 1984]
        rarity: scarce
        pick: '17'
        estimates: {VF: 40, UNC: 220}
        front: {colors: [green]}
        back: {subject: The Reserve Bank in Lilongwe}
        history: >-
          Malawi's first twenty shows the bank's new headquarters, which widens toward the top like a traditional
          basket. The note was printed with only two dates and is scarce in any condition.
  - id: mw-1986
    name: Last Banda series
    years: [1986, 1994]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Hastings Banda, text: [RESERVE BANK OF MALAWI, PROMISE TO PAY THE BEARER ON DEMAND]}
    back: {text: [RESERVE BANK OF MALAWI]}
    serial: {masks: ['@@ ######', '@@ #######', '@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a rooster.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The life president was about ninety when these notes were issued. Malawi was then sheltering a million refugees
      from Mozambique, and Western donors were losing patience with his rule. A letter from the Catholic bishops in 1992
      broke the silence, and he was voted out two years later. The designs were revised in 1990, when higher values
      began to be added.
    types:
      - id: mw-1986-0.5
        value: 0.5
        numeral: '50'
        label: 50 Tambala
        words: [FIFTY TAMBALA]
        years: [1986, 1986]
        pick: '18'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [brown, black]}
        back: {subject: A corn harvest}
        history: >-
          Corn, eaten as a stiff porridge called nsima, is the staple of nearly every Malawian meal. This was the last
          note in tambala and carries a single date before a coin replaced it.
      - id: mw-1986-1
        value: 1
        words: [ONE KWACHA]
        years: [1986, 1992]
        size: [135, 70]
        pick: '23'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [purple, brown]}
        back: {subject: A tobacco harvest}
        history: >-
          Tobacco earned well over half of Malawi's foreign exchange, making it more dependent on the leaf than any
          other country. The last one-kwacha note is the commonest with Banda's portrait.
      - id: mw-1986-5
        value: 5
        words: [FIVE KWACHA]
        pick: '24'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [red, orange]}
        back: {subject: The University of Malawi}
        history: >-
          The university was founded just after independence, with its main college at Zomba. Several of its teachers
          were detained without trial under Banda, among them the poet Jack Mapanje.
      - id: mw-1986-10
        value: 10
        words: [TEN KWACHA]
        pick: '25'
        estimates: {VF: 5, UNC: 24}
        front: {colors: [blue]}
        back: {subject: The capital at Lilongwe}
        history: >-
          Lilongwe was a small market town when Banda chose it for his capital. It has since grown past Blantyre to
          become the largest city, with about a million people.
      - id: mw-1986-20
        value: 20
        words: [TWENTY KWACHA]
        years: [1986, 1993]
        pick: '26'
        estimates: {VF: 10, UNC: 50}
        front: {colors: [green]}
        back: {subject: Kamuzu International Airport}
        history: >-
          The airport at Lilongwe opened in 1983 and bears the president's middle name, as did the country's stadium,
          highway and leading school. Crowds of dancing women greeted him there after every journey.
      - id: mw-1986-50
        value: 50
        words: [FIFTY KWACHA]
        years: [1990, 1994]
        pick: '28'
        estimates: {VF: 18, UNC: 85}
        front: {colors: [purple, blue]}
        back: {subject: The Independence Arch in Blantyre}
        history: >-
          The arch spans the main highway in Blantyre, a city named after the Scottish birthplace of David Livingstone.
          The fifty was introduced in 1990 as the kwacha began to slide.
      - id: mw-1986-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        years: [1993, 1994]
        pick: '29'
        estimates: {VF: 22, UNC: 100}
        front: {colors: [blue, brown]}
        back: {subject: Grain silos}
        history: >-
          The silos of the national grain reserve appear on the last new note of Banda's rule. It came out in 1993, the
          year that voters chose by referendum to end the one-party state.
  - id: mw-1995
    name: Muluzi series
    years: [1995, 1995]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: Bakili Muluzi, text: [RESERVE BANK OF MALAWI, PROMISE TO PAY THE BEARER ON DEMAND, 1ST JUNE 1995]}
    back: {text: [RESERVE BANK OF MALAWI]}
    serial: {masks: ['@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a fish.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Bakili Muluzi, a businessman and former official of the ruling party, defeated Hastings Banda in Malawi's first
      free election in 1994. He freed political prisoners, made primary school free and replaced his predecessor's
      portrait with his own. That looked too much like the old ways, and the notes were superseded after only two years.
      All carry the same date.
    types:
      - id: mw-1995-5
        value: 5
        words: [FIVE KWACHA]
        pick: '30'
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [red, orange]}
        back: {subject: Zebras}
        history: >-
          Zebras graze on the high grassland of the Nyika plateau, in the country's largest national park. The five is
          the only note of this short series that is common in new condition.
      - id: mw-1995-10
        value: 10
        words: [TEN KWACHA]
        pick: '31'
        estimates: {VF: 2.5, UNC: 10}
        front: {colors: [blue, black]}
        back: {subject: The capital at Lilongwe}
        history: >-
          The view of Lilongwe was carried over from the Banda notes. The kwacha had been floated in 1994 and lost about
          two thirds of its value before this ten came out.
      - id: mw-1995-20
        value: 20
        words: [TWENTY KWACHA]
        pick: '32'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [green]}
        back: {subject: Tea pickers below Mount Mulanje}
        history: >-
          Mount Mulanje rises to three thousand meters above the tea estates of the south, the region from which Muluzi
          drew most of his votes. Tea has long been the second export after tobacco.
      - id: mw-1995-50
        value: 50
        words: [FIFTY KWACHA]
        pick: '33'
        estimates: {VF: 6, UNC: 26}
        front: {colors: [purple]}
        back: {subject: The Independence Arch in Blantyre}
        history: >-
          The arch commemorates 6 July 1964, when the British protectorate of Nyasaland became Malawi. It stayed on the
          fifty through three series and three different portraits on the front.
      - id: mw-1995-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        pick: '34'
        estimates: {VF: 9, UNC: 40}
        front: {colors: [purple, blue]}
        back: {subject: Grain silos}
        history: >-
          The grain reserve shown on the back later became a scandal. Most of its stock was sold off shortly before the
          harvest failed, and a famine followed in 2002.
      - id: mw-1995-200
        value: 200
        words: [TWO HUNDRED KWACHA]
        pick: '35'
        estimates: {VF: 14, UNC: 60}
        front: {colors: [brown, teal]}
        back: {subject: Elephants}
        history: >-
          Malawi's first two hundred was worth about thirteen American dollars when issued. Its elephants and its short
          time in circulation make it the most sought-after note with Muluzi's portrait.
  - id: mw-1997
    name: Chilembwe series
    years: [1997, 2011]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    front:
      subject: John Chilembwe and fishermen
      text: [RESERVE BANK OF MALAWI, PROMISE TO PAY THE BEARER ON DEMAND, JOHN CHILEMBWE]
    back: {text: [RESERVE BANK OF MALAWI]}
    serial: {masks: ['@@ ######', '@@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows John Chilembwe.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      From 1997 the notes honored a figure above party politics. John Chilembwe, a Baptist minister educated in
      Virginia, led a rising in 1915 against forced labor on the estates and the recruitment of Africans for a European
      war. He was shot within two weeks, and is now remembered with a public holiday. The backs illustrate national
      goals and landmarks.
    types:
      - id: mw-1997-5
        value: 5
        words: [FIVE KWACHA]
        years: [1997, 2005]
        pick: '36'
        estimates: {VF: 0.5, UNC: 1.5}
        front: {colors: [green, olive]}
        back: {subject: Women pounding grain, text: [FOOD SECURITY]}
        history: >-
          Villagers pound corn in wooden mortars under the heading of food security. The note was worth only a few
          American cents by its last date and is a staple of beginners' packets.
      - id: mw-1997-10
        value: 10
        words: [TEN KWACHA]
        years: [1997, 2004]
        pick: '51'
        estimates: {VF: 0.6, UNC: 2}
        front: {colors: [brown, orange]}
        back: {subject: Children at an outdoor school}
        history: >-
          Pupils study in the open air. When fees were abolished in 1994, more than a million extra children came to
          school, and many classes had to meet under trees for lack of rooms.
      - id: mw-1997-20
        value: 20
        words: [TWENTY KWACHA]
        years: [1997, 2009]
        pick: '52'
        estimates: {VF: 0.7, UNC: 2.5}
        front: {colors: [purple]}
        back: {subject: Tea pickers}
        history: >-
          Pickers carry baskets through the tea gardens of the southern highlands. Chilembwe's own mission stood in this
          region, among the European plantations whose treatment of their workers he denounced.
      - id: mw-1997-50
        value: 50
        words: [FIFTY KWACHA]
        pick: '53'
        estimates: {VF: 1, UNC: 3.5}
        front: {colors: [green, blue]}
        back: {subject: The Independence Arch in Blantyre}
        history: >-
          The Independence Arch stands on the Blantyre highway that now bears the name of Masauko Chipembere, a minister
          who rebelled against Banda. A separate fifty was issued in 2004 for forty years of independence.
      - id: mw-1997-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        pick: '54'
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [red, purple]}
        back: {subject: The government buildings in Lilongwe}
        history: >-
          Capital Hill, the seat of the ministries, appears on the back. The hundred was worth about six American
          dollars when this series began, and well under one when it ended.
      - id: mw-1997-200
        value: 200
        words: [TWO HUNDRED KWACHA]
        years: [1997, 2004]
        pick: '55'
        estimates: {VF: 3, UNC: 10}
        front: {colors: [blue]}
        back: {subject: The Reserve Bank in Lilongwe}
        history: >-
          The bank's headquarters, with each floor jutting beyond the one below, is among the most striking buildings in
          the capital. It moved to the fronts of the notes in the series of 2012.
      - id: mw-1997-500
        value: 500
        words: [FIVE HUNDRED KWACHA]
        years: [2001, 2011]
        pick: '56'
        estimates: {VF: 5, UNC: 18}
        history: >-
          The five hundred was added in 2001 and remained the highest value for a decade. Chilembwe kept his place on
          this denomination when other figures took over the rest in 2012.
  - id: mw-2012
    name: Series of 2012
    years: [2012, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front:
      text: [RESERVE BANK OF MALAWI, PROMISE TO PAY THE BEARER ON DEMAND]
      words_at: [bottom]
      name_at: [[0.35, 0.08, 0.35, 0.19]]
    back:
      text: [RESERVE BANK OF MALAWI]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      words_at: [top]
      name_at: [[0.34, 0.71, 0.36, 0.21]]
    serial: {masks: ['@@ #######'], regions: [[0.13, 0.07, 0.23, 0.11], [0.89, 0.24, 0.07, 0.62]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      For years every Malawian note had shown the rebel preacher John Chilembwe. The smaller notes of 2012 spread the
      honor among chiefs and politicians from different regions, each set beside the Reserve Bank and fishermen on Lake
      Malawi. The backs illustrate development goals. The kwacha was devalued by a third in the month of their release
      and has fallen much further since.
    types:
      - id: mw-2012-20
        value: 20
        words: [TWENTY KWACHA]
        size: [128, 64]
        pick: '63'
        estimates: {UNC: 1}
        front:
          subject: Inkosi ya Makhosi M'mbelwa II
          text: [M'MBELWA II]
          numerals: [[0.41, 0.55, 0.18, 0.22], top-right, top-left]
          colors: [purple]
        back: {subject: A teacher training college and books}
        history: >-
          M'mbelwa II was paramount chief of the northern Ngoni and an opponent of the federation that tied his country
          to white-ruled Rhodesia. The first printing misnamed the college on the back, and the caption was corrected.
      - id: mw-2012-50
        value: 50
        words: [FIFTY KWACHA]
        size: [128, 64]
        pick: '64'
        estimates: {UNC: 1.2}
        front:
          subject: Inkosi ya Makhosi Gomani II
          text: [GOMANI II]
          numerals: [[0.41, 0.55, 0.18, 0.22], top-right, top-left]
          colors: [blue, green]
        back: {subject: Elephants in Kasungu National Park, text: [KASUNGU NATIONAL PARK]}
        history: >-
          Chief Gomani II was deposed by the British in 1953 for urging his people to resist the Central African
          Federation. Elephants and a safari vehicle on the back represent the country's hopes for tourism.
      - id: mw-2012-100
        value: 100
        words: [ONE HUNDRED KWACHA]
        size: [128, 64]
        pick: '65'
        estimates: {UNC: 1.5}
        front:
          subject: James Frederick Sangala
          text: [JAMES FREDERICK SANGALA]
          numerals: [[0.37, 0.55, 0.26, 0.22], top-right, top-left]
          colors: [red]
        back: {subject: The College of Medicine in Blantyre, text: [COLLEGE OF MEDICINE]}
        history: >-
          James Sangala helped found the Nyasaland African Congress in 1944, the forerunner of the party that won
          independence. A stethoscope accompanies the country's first medical school, which opened in Blantyre in 1991.
      - id: mw-2012-200
        value: 200
        words: [TWO HUNDRED KWACHA]
        size: [132, 66]
        pick: '60'
        estimates: {UNC: 2}
        front:
          subject: Rose Chibambo
          text: [ROSE LOMATHINDA CHIBAMBO]
          numerals: [[0.37, 0.55, 0.26, 0.22], top-right, top-left]
          colors: [blue, purple]
        back: {subject: The Parliament building in Lilongwe, text: [PARLIAMENT BUILDING]}
        history: >-
          Rose Chibambo organized women against colonial rule and was jailed in 1959 with her newborn baby. She later
          spent thirty years in exile after falling out with Banda, and lived to see herself on this note.
      - id: mw-2012-500
        value: 500
        words: [FIVE HUNDRED KWACHA]
        size: [132, 66]
        pick: '66'
        estimates: {UNC: 2.5}
        front:
          subject: John Chilembwe
          text: [JOHN CHILEMBWE]
          numerals: [[0.37, 0.55, 0.26, 0.22], top-right, top-left]
          colors: [brown, orange]
        back: {subject: The Mulunguzi Dam at Zomba, text: [MULUNGUZI DAM]}
        history: >-
          John Chilembwe, a Baptist minister educated in Virginia, led a rising against British rule in 1915 and was
          killed within two weeks. The dam and water tap on the back stand for clean drinking water.
      - id: mw-2012-1000
        value: 1000
        words: [ONE THOUSAND KWACHA]
        size: [132, 66]
        pick: '67'
        estimates: {UNC: 3.5}
        front:
          subject: Hastings Kamuzu Banda
          text: [KAMUZU BANDA]
          numerals: [[0.33, 0.55, 0.34, 0.22], top-right, top-left]
          colors: [green]
        back: {subject: The maize silos at Mzuzu, text: [MZUZU MAIZE SILOS]}
        history: >-
          Hastings Banda, a doctor who had practiced in Britain, led Malawi to independence and ruled it as president
          for life until 1994. His return to the money after eighteen years marked a partial rehabilitation.
      - id: mw-2012-2000
        value: 2000
        words: [TWO THOUSAND KWACHA]
        years: [2016, null]
        printer: giesecke-devrient
        size: [135, 66]
        pick: '69'
        estimates: {UNC: 5}
        front: {subject: John Chilembwe, text: [JOHN CHILEMBWE], colors: [yellow, brown]}
        back: {subject: 'A university, or a courthouse from 2021'}
        features:
          - {id: rolling-ink}
        varieties:
          - {name: With the University of Science and Technology, pick: '69'}
          - {name: With the Blantyre courthouse, pick: '70'}
        history: >-
          The two thousand was introduced in December 2016 after years of high inflation. Its back first showed a new
          university, and was changed to a courthouse as a symbol of the fight against corruption.
      - id: mw-2012-5000
        value: 5000
        words: [FIVE THOUSAND KWACHA]
        years: [2021, null]
        printer: giesecke-devrient
        size: [135, 66]
        pick: '71'
        estimates: {UNC: 9}
        front: {subject: Hastings Kamuzu Banda, text: [KAMUZU BANDA], colors: [blue, purple]}
        back: {subject: The Reserve Bank's branch in Blantyre}
        features:
          - {id: rolling-ink}
          - {id: holographic-stripe}
        history: >-
          Malawi's highest note went into use in February 2022. It portrays the first president, whose reputation has
          recovered enough for him to be honored as the founder of the nation despite his dictatorship.
