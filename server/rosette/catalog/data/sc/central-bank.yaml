id: sc-central-bank
name: Central Bank of Seychelles
country: Seychelles
country_code: SC
region: Africa
years: [1976, null]
printed_names: [CENTRAL BANK OF SEYCHELLES, LABANK SANTRAL SESEL, SEYCHELLES MONETARY AUTHORITY, THE GOVERNMENT
    OF SEYCHELLES, REPUBLIC OF SEYCHELLES]
languages: [en]
currencies:
  scr: {code: SCR, unit: Rupee, plural: Rupees, printed: [RUPEES, ROUPI]}
history: >-
  The Seychelles rupee serves Africa's smallest population. Its notes, in English and Creole, show the islands'
  rare birds, frogs and giant tortoises, and the colonial issues with Elizabeth II are highly prized.
series:
  - id: sc-1976
    name: Mancham series
    years: [1976, 1978]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: James Mancham, text: [REPUBLIC OF SEYCHELLES]}
    serial: {masks: ['@ # ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Seychelles became independent of Britain in June 1976, and its first president took the Queen's place on the
      notes. James Mancham was a lawyer and poet who promoted the islands to the international jet set. Less than a year
      later he was deposed while attending a conference in London, so the series with his portrait had a very short
      life.
    types:
      - id: sc-1976-10
        value: 10
        words: [TEN RUPEES]
        pick: '19'
        estimates: {VF: 4, UNC: 18}
        front: {colors: [blue]}
        back: {subject: A beach}
        history: >-
          The beach on the back shows what the islands had begun to sell to the world. Their first international airport
          had opened only in 1971, ending centuries of isolation in the Indian Ocean.
      - id: sc-1976-20
        value: 20
        words: [TWENTY RUPEES]
        years: [1977, 1978]
        pick: '20'
        estimates: {VF: 7, UNC: 32}
        front: {colors: [purple]}
        back: {subject: A sailing boat}
        history: >-
          Schooners linked the scattered islands and brought copra to Mahé. This was the last Seychelles note of twenty
          rupees, since the next series replaced the value with a twenty-five.
      - id: sc-1976-50
        value: 50
        words: [FIFTY RUPEES]
        years: [1977, 1978]
        pick: '21'
        estimates: {VF: 14, UNC: 70}
        front: {colors: [olive]}
        back: {subject: Fishermen}
        history: >-
          Fishing fed the islands long before tuna became their main export. The fifty followed a colonial note that is
          famous for a word that seems to be hidden among its palm fronds.
      - id: sc-1976-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        years: [1977, 1978]
        rarity: scarce
        pick: '22'
        estimates: {VF: 25, UNC: 130}
        front: {colors: [red]}
        back: {subject: The harbor of Victoria}
        history: >-
          Victoria, on the island of Mahé, is one of the smallest capitals in the world. The highest note came out in
          the year of the coup and is the hardest of the four to find.
  - id: sc-1979
    name: Wildlife series of 1979
    years: [1979, 1988]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {text: [SEYCHELLES MONETARY AUTHORITY, CENTRAL BANK OF SEYCHELLES]}
    serial: {masks: ['@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The socialist government of France-Albert René removed his predecessor's portrait and put the islands' wildlife in
      its place, with working people on the backs. The notes were first issued by a monetary authority and, from 1983,
      by the new central bank, so each comes with two titles. They circulated through a failed invasion by mercenaries
      disguised as a drinking club.
    types:
      - id: sc-1979-10
        value: 10
        words: [TEN RUPEES]
        pick: '23'
        estimates: {VF: 2, UNC: 9}
        front: {subject: A red-footed booby, colors: [blue]}
        back: {subject: A girl picking flowers}
        history: >-
          The red-footed booby nests in trees on the remote outer atolls, such as Aldabra and Cosmoledo. The ten was
          brought home by many tourists and is the commonest of the set.
      - id: sc-1979-25
        value: 25
        words: [TWENTY FIVE RUPEES]
        pick: '24'
        estimates: {VF: 4, UNC: 18}
        front: {subject: Coco de mer, colors: [brown, purple]}
        back: {subject: A man with coconuts}
        history: >-
          The coco de mer has the largest seed of any plant and grows wild on only two small islands. Sailors who found
          the nuts adrift believed that they came from a tree under the sea.
      - id: sc-1979-50
        value: 50
        words: [FIFTY RUPEES]
        pick: '25'
        estimates: {VF: 8, UNC: 38}
        front: {subject: A turtle, colors: [olive, green]}
        back: {subject: Buildings and a palm}
        history: >-
          Turtles and giant tortoises were once shipped from the islands by the thousand as fresh meat for sailors. They
          are now strictly protected, and a tortoise stands on the national arms.
      - id: sc-1979-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '27'
        estimates: {VF: 15, UNC: 70}
        front: {subject: Tropical fish, colors: [brown, red]}
        back: {subject: A man with tools}
        history: >-
          The first hundred was red, but was withdrawn after a shipment was lost in a wreck at sea. A brown replacement
          followed in 1980, and the red one is now the prize of the series.
  - id: sc-1989
    name: Central bank building series
    years: [1989, 1997]
    calendar: none
    tender: withdrawn
    material: paper
    rarity: common
    front: {subject: The central bank in Victoria, text: [CENTRAL BANK OF SEYCHELLES, LABANK SANTRAL SESEL]}
    serial: {masks: ['@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Creole, the French-based mother tongue of nearly all Seychellois, joined English on the notes of 1989. The
      government had made it an official language and the first language of the schools. Every front shows the central
      bank's new building, and the backs show island life. Opposition parties were allowed again while the series was in
      use, and the exiled first president came home.
    types:
      - id: sc-1989-10
        value: 10
        words: [TEN RUPEES]
        pick: '32'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [blue]}
        back: {subject: Dancers and drummers}
        history: >-
          The dancers recall the moutya, which enslaved Africans performed at night around a fire to the beat of
          goatskin drums. It has since been recognized by UNESCO as part of the world's heritage.
      - id: sc-1989-25
        value: 25
        words: [TWENTY FIVE RUPEES]
        pick: '33'
        estimates: {VF: 4, UNC: 15}
        front: {colors: [purple]}
        back: {subject: Work on a plantation}
        history: >-
          Coconut plantations were the mainstay of the islands for a century before tourism. A few have been kept going
          for visitors, with an ox walking in circles to turn the oil mill.
      - id: sc-1989-50
        value: 50
        words: [FIFTY RUPEES]
        pick: '34'
        estimates: {VF: 7, UNC: 28}
        front: {colors: [green]}
        back: {subject: Fishermen and trawlers}
        history: >-
          The islands control an area of ocean about three thousand times as large as their land. A cannery opened in
          Victoria in 1987 and made tuna by far the largest export.
      - id: sc-1989-100
        value: 100
        words: [ONE HUNDRED RUPEES]
        pick: '35'
        estimates: {VF: 14, UNC: 50}
        front: {colors: [red, brown]}
        back: {subject: A traditional house}
        history: >-
          The wooden Creole house, with its steep roof and wide veranda, was built to catch the sea breeze. The hundred
          was worth nearly twenty American dollars, so few were kept as souvenirs.
  - id: sc-1998
    name: Series of 1998
    years: [1998, 2015]
    tender: exchangeable
    printer: de-la-rue
    material: paper
    size: [150, 75]
    rarity: common
    front: {text: [CENTRAL BANK OF SEYCHELLES, LABANK SANTRAL SESEL, GOVERNOR]}
    back: {text: [CENTRAL BANK OF SEYCHELLES, LABANK SANTRAL SESEL]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows a turtle.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      These notes are crowded with the plants, fish and birds of the islands, many of them found nowhere else. They
      lasted through the crisis of 2008, when Seychelles defaulted on its debts and the rupee lost half its value. The
      higher values were upgraded in 2011 and dated for the first time. All were demonetized in 2017 and 2018.
    types:
      - id: sc-1998-10
        value: 10
        words: [TEN RUPEES, DIS ROUPI]
        pick: '36'
        estimates: {VF: 1.5, UNC: 4}
        front:
          subject: A coco de mer and a triggerfish
          colors: [blue, green]
          numerals: [[0.82, 0.04, 0.15, 0.23], [0.04, 0.86, 0.08, 0.12]]
          name_at: [[0.2, 0.17, 0.36, 0.31]]
          words_at: [[0.76, 0.82, 0.15, 0.15]]
        back:
          subject: Fairy terns and a hawksbill turtle
          numerals: [[0.81, 0.04, 0.15, 0.25], [0.03, 0.79, 0.08, 0.15]]
          name_at: [[0.29, 0.05, 0.36, 0.28]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.19, 0.06, 0.18, 0.1], [0.93, 0.29, 0.03, 0.5]]}
        history: >-
          The white fairy tern builds no nest and balances its single egg on a bare branch. This was the last ten-rupee
          note, since a coin took its place in 2016.
      - id: sc-1998-25
        value: 25
        words: [TWENTY FIVE RUPEES, VENNSENK ROUPI]
        years: [1998, 2008]
        pick: '37'
        estimates: {VF: 2.5, UNC: 7}
        front:
          subject: Wright's gardenia and a lionfish
          colors: [purple]
          numerals: [[0.83, 0.04, 0.15, 0.23], [0.05, 0.83, 0.08, 0.13]]
          name_at: [[0.21, 0.15, 0.36, 0.31]]
          words_at: [[0.71, 0.75, 0.23, 0.22]]
        back:
          subject: A blue pigeon and other wildlife
          numerals: [[0.81, 0.04, 0.15, 0.25], [0.03, 0.79, 0.08, 0.15]]
          name_at: [[0.29, 0.05, 0.36, 0.28]]
          words_at: [[0.13, 0.85, 0.47, 0.08]]
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.21, 0.05, 0.17, 0.09], [0.94, 0.28, 0.04, 0.49]]}
        history: >-
          Wright's gardenia, with its fragrant spotted flowers, grows wild only on the little island of Aride. The
          island is a nature reserve and home to vast colonies of breeding seabirds.
      - id: sc-1998-50
        value: 50
        words: [FIFTY RUPEES, SENKANT ROUPI]
        pick: '38'
        estimates: {VF: 5, UNC: 13}
        front:
          subject: An orchid and an angelfish
          colors: [green]
          numerals: [[0.81, 0.05, 0.17, 0.23], [0.03, 0.83, 0.09, 0.14]]
          name_at: [[0.21, 0.15, 0.34, 0.31]]
          words_at: [[0.76, 0.82, 0.16, 0.14]]
        back:
          numerals: [[0.82, 0.05, 0.16, 0.24], [0.04, 0.81, 0.09, 0.14]]
          name_at: [[0.3, 0.06, 0.37, 0.28]]
          words_at: [[0.17, 0.87, 0.34, 0.07]]
          subject: 'A white-throated rail, tuna and the clock tower of Victoria'
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.18, 0.08, 0.17, 0.09], [0.95, 0.28, 0.03, 0.49]]}
        history: >-
          The tropicbird orchid, named for its long spur, is the national flower. The fifty exists in three versions:
          plain, with a silver sailfish, and with a holographic one from 2011.
      - id: sc-1998-100
        value: 100
        words: [ONE HUNDRED RUPEES, SAN ROUPI]
        pick: '40'
        estimates: {VF: 9, UNC: 24}
        front:
          subject: A pitcher plant and a fish
          colors: [red]
          numerals: [[0.78, 0.04, 0.19, 0.21], [0.01, 0.83, 0.12, 0.13]]
          name_at: [[0.2, 0.15, 0.35, 0.31]]
          words_at: [[0.72, 0.77, 0.23, 0.19]]
        back:
          numerals: [[0.75, 0.06, 0.22, 0.23], [0.04, 0.8, 0.13, 0.14]]
          name_at: [[0.3, 0.06, 0.36, 0.27]]
          words_at: [[0.17, 0.8, 0.45, 0.14]]
          subject: A giant tortoise and seabirds
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.17, 0.06, 0.18, 0.1], [0.94, 0.28, 0.03, 0.49]]}
        history: >-
          The Seychelles pitcher plant traps insects on the misty granite peaks of Mahé and Silhouette. Its nearest
          relatives grow thousands of kilometers away in Madagascar and Southeast Asia.
      - id: sc-1998-500
        value: 500
        words: [FIVE HUNDRED RUPEES, SENK SAN ROUPI]
        years: [2005, 2015]
        pick: '41'
        estimates: {VF: 40, UNC: 90}
        front:
          subject: A coco de mer and fish
          colors: [orange]
          numerals: [[0.77, 0.04, 0.22, 0.23], [0.02, 0.81, 0.13, 0.14]]
          name_at: [[0.21, 0.15, 0.36, 0.3]]
          words_at: [[0.73, 0.75, 0.23, 0.2]]
        back:
          numerals: [[0.74, 0.06, 0.23, 0.24], [0.03, 0.8, 0.13, 0.14]]
          name_at: [[0.29, 0.06, 0.37, 0.27]]
          words_at: [[0.17, 0.8, 0.39, 0.14]]
          subject: A scops owl and a fisherman
        serial: {masks: ['@@ ######'], copies: 2, regions: [[0.18, 0.05, 0.17, 0.1], [0.95, 0.27, 0.03, 0.49]]}
        history: >-
          The five hundred was added in 2005, when a shortage of foreign currency had created a thriving black market.
          It was among the first of the series to be called in.
  - id: sc-2016
    name: Biodiversity series
    years: [2016, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [CENTRAL BANK OF SEYCHELLES, LABANK SANTRAL SESEL, GOVERNOR, GOUVERNEUR]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: hologram}
      - {id: raised-print, side: front}
      - {id: tactile-marks}
    history: >-
      Seychelles marked forty years of independence in December 2016 with notes devoted to its native wildlife, which
      the bank called the backbone of the economy. Each front has a bird that lives nowhere else, named in Creole,
      English and French. Small raised coco de mer nuts, from two to five of them, let blind people tell the values
      apart.
    types:
      - id: sc-2016-25
        value: 25
        words: [TWENTY FIVE RUPEES, VINGT CINQ ROUPIES]
        size: [126, 63]
        pick: '48'
        estimates: {UNC: 4}
        front: {subject: A Seychelles magpie-robin, text: [SEYCHELLES MAGPIE ROBIN], colors: [purple, pink]}
        back: {subject: Killifish and a blue pigeon}
        history: >-
          The magpie-robin was reduced to about a dozen birds on a single island in the 1960s. Clearing cats and rats
          from other islands has allowed it to recover to several hundred.
      - id: sc-2016-50
        value: 50
        words: [FIFTY RUPEES, CINQUANTE ROUPIES]
        size: [132, 66]
        pick: '49'
        estimates: {UNC: 7}
        front: {subject: A Seychelles black parrot, text: [SEYCHELLES BLACK PARROT], colors: [green]}
        back: {subject: Tree frogs and a white-eye}
        history: >-
          The black parrot is the national bird and breeds only on Praslin, among the coco de mer palms. Despite its
          name it is grayish brown, and fewer than a thousand exist.
      - id: sc-2016-100
        value: 100
        words: [ONE HUNDRED RUPEES, CENT ROUPIES]
        size: [138, 69]
        pick: '50'
        estimates: {UNC: 13}
        front: {subject: A Seychelles paradise flycatcher, text: [PARADISE FLYCATCHER], colors: [red, pink]}
        back: {subject: A banded snail and a sunbird}
        history: >-
          The male paradise flycatcher, with its long black tail, is the emblem of La Digue. The Aldabra snail on the
          back was declared extinct and then found alive again in 2014.
      - id: sc-2016-500
        value: 500
        words: [FIVE HUNDRED RUPEES, CINQ CENTS ROUPIES]
        size: [144, 72]
        pick: '51'
        estimates: {UNC: 55}
        front: {subject: A Seychelles kestrel, text: [SEYCHELLES KESTREL], colors: [yellow, brown]}
        back: {subject: A tiger chameleon}
        history: >-
          The little Seychelles kestrel is the only bird of prey native to the islands that hunts by day. It lives
          mainly on lizards and often nests in church towers.
