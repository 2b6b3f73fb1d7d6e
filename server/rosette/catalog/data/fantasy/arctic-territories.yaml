id: fantasy-arctic-territories
name: Global Numismatic Services
country: Arctic Territories
country_code:
region: None
years: [2010, null]
printed_names: [ARCTIC TERRITORIES, POLAR DOLLAR]
languages: [en]
currencies:
  dollar: {unit: Polar Dollar, plural: Polar Dollars, printed: [POLAR DOLLAR, POLAR DOLLARS]}
history: >-
  There is no country called the Arctic Territories. A private company has sold these polymer notes to collectors since
  2010, with photographs of northern wildlife and values that no real currency uses.
series:
  - id: fantasy-polar-dollars
    name: Polar dollars
    years: [2010, null]
    calendar: gregorian
    tender: withdrawn
    material: polymer
    size: [160, 80]
    rarity: common
    replica: true
    front: {text: [ARCTIC TERRITORIES], numerals: [bottom-right], name_at: [top-left, top]}
    back: {text: [ARCTIC TERRITORIES], is_vertical: true, numerals: [bottom-right], name_at: [top-left, top]}
    serial: {masks: ['@####', '#@####'], copies: 1, regions: [top-right]}
    features:
      - {id: foil, side: front, at: [0.08, 0.82], check: Tilt the note. A silver seal shows a polar bear.}
    history: >-
      The Arctic is shared among eight countries and has no currency of its own. From 2010 a private company sold polar
      dollars to collectors, promising to buy them back until a printed deadline. They are made of polymer, with
      photographs of animals over an old map of the far north, and have never been legal tender anywhere.
    types:
      - id: fantasy-polar-dollars-1
        value: 1
        words: [ONE POLAR DOLLAR]
        years: [2011, 2012]
        estimates: {UNC: 3}
        front: {subject: Two polar bears, colors: [purple]}
        back: {subject: An expedition to the North Pole}
        history: Two polar bears play in the snow on the lowest value, and the upright back follows a sledge expedition to the
          North Pole. It is the usual first purchase from the set.
      - id: fantasy-polar-dollars-2
        value: 2
        words: [TWO POLAR DOLLARS]
        years: [2010, 2010]
        estimates: {UNC: 4}
        front:
          subject: A harp seal pup
          colors: [blue, purple]
          text: [This instrument is redeemable at par in United States dollars, until 31st December 2013]
          numerals: [[0.86, 0.66, 0.11, 0.26]]
          name_at: [[0.04, 0.07, 0.6, 0.11]]
          words_at: [[0.69, 0.81, 0.16, 0.1]]
        back: {subject: Fridtjof Nansen and the ship Fram, text: [Fridtjof Wedel-Jarlsberg Nansen]}
        history: A harp seal pup fills the front. The back honors Fridtjof Nansen, who crossed Greenland on skis and let his ship
          Fram freeze into the ice to drift toward the pole.
      - id: fantasy-polar-dollars-3
        value: 3
        words: [THREE POLAR DOLLARS]
        years: [2011, 2012]
        estimates: {UNC: 4}
        front: {subject: An Arctic tern, colors: [purple, blue]}
        back: {subject: Roald Amundsen and a ship, text: [Roald Engelbregt Gravning Amundsen]}
        history: The Arctic tern, which migrates from one polar region to the other, suits a note that honors Roald Amundsen. He
          reached the South Pole first and later flew over the North Pole.
      - id: fantasy-polar-dollars-5
        value: 5
        words: [FIVE POLAR DOLLARS]
        years: [2011, 2012]
        estimates: {UNC: 5}
        front: {subject: A musk ox, colors: [brown, yellow]}
        back: {subject: An expedition to the North Pole}
        history: The shaggy musk ox survived the Ice Age and still grazes the tundra of Canada and Greenland. The back shows a
          modern traveler hauling a sledge across the sea ice.
      - id: fantasy-polar-dollars-6
        value: 6
        words: [SIX POLAR DOLLARS]
        years: [2013, 2013]
        estimates: {UNC: 6}
        front: {subject: An Arctic wolf, colors: [blue]}
        back: {subject: A map and scenes of Greenland, text: [Greenland]}
        history: A white wolf stands on the front, and the back is devoted to Greenland and its people. The odd value of six is
          part of the appeal for collectors of unusual denominations.
      - id: fantasy-polar-dollars-8
        value: 8
        words: [EIGHT POLAR DOLLARS]
        years: [2011, 2012]
        estimates: {UNC: 7}
        front: {subject: A polar bear and her cub, colors: [teal, orange]}
        back: {subject: Roald Amundsen in furs, text: [Roald Engelbregt Gravning Amundsen]}
        history: A polar bear rests with her cub on the front. The orange back shows Roald Amundsen, the first to sail the
          Northwest Passage, who vanished on an Arctic rescue flight in 1928.
      - id: fantasy-polar-dollars-9
        value: 9
        words: [NINE POLAR DOLLARS]
        years: [2011, 2012]
        estimates: {UNC: 8}
        front: {subject: The face of a polar bear, colors: [brown]}
        back: {subject: An expedition to the North Pole}
        history: A polar bear stares straight out of this note. No real currency has a nine, which makes it a curiosity, and it
          shares its North Pole theme with the one and the five.
      - id: fantasy-polar-dollars-10
        value: 10
        words: [TEN POLAR DOLLARS]
        years: [2010, 2010]
        estimates: {UNC: 9}
        front:
          subject: A polar bear
          colors: [green]
          text: [This instrument is redeemable at par in United States dollars, until 31st December 2013]
          numerals: [[0.81, 0.66, 0.18, 0.28]]
          name_at: [[0.04, 0.07, 0.6, 0.11]]
          words_at: [[0.67, 0.81, 0.15, 0.1]]
        back: {subject: Fridtjof Nansen and a sledge party, text: [Fridtjof Wedel-Jarlsberg Nansen]}
        history: One of the first values sold, the ten pairs a polar bear with Fridtjof Nansen, the Norwegian explorer who later
          won the Nobel Peace Prize for his work with refugees.
      - id: fantasy-polar-dollars-15
        value: 15
        words: [FIFTEEN POLAR DOLLARS]
        years: [2011, 2012]
        estimates: {UNC: 12}
        front: {subject: Walruses on an ice floe, colors: [green, teal]}
        back: {subject: Roald Amundsen and a ship, text: [Roald Engelbregt Gravning Amundsen]}
        history: Walruses crowd an ice floe on the highest value of the early sets. It cost more than the others when new, so it
          turns up less often in dealers' stocks.
      - id: fantasy-polar-dollars-25
        value: 25
        words: [TWENTYFIVE POLAR DOLLARS]
        years: [2017, 2017]
        estimates: {UNC: 8}
        front: {subject: A polar bear, colors: [purple, gray]}
        back: {subject: A swimming polar bear, is_vertical: false, numerals: [top-left, top-right], name_at: [left, bottom-left]}
        history: The 2017 set dropped the explorers and gave both sides to one animal, here the polar bear. It also added a broad
          glittering stripe, and is sold for far less than its printed value.
      - id: fantasy-polar-dollars-50
        value: 50
        words: [FIFTY POLAR DOLLARS]
        years: [2017, 2017]
        estimates: {UNC: 8}
        front: {subject: King eiders, colors: [blue]}
        back: {subject: King eiders in flight, is_vertical: false, numerals: [top-left, top-right], name_at: [left, bottom-left]}
        history: The king eider, a sea duck whose male has a bright orange shield above the bill, nests on the high Arctic tundra.
          The note is bought mainly by collectors of birds on money.
      - id: fantasy-polar-dollars-100
        value: 100
        words: [ONE HUNDRED POLAR DOLLARS]
        years: [2017, 2017]
        estimates: {UNC: 9}
        front: {subject: A reindeer, colors: [brown]}
        back: {subject: A herd of reindeer, is_vertical: false, numerals: [top-left, top-right], name_at: [left, bottom-left]}
        history: Reindeer, called caribou in North America, feed and clothe peoples all around the Arctic. The large number on
          this note has no bearing on its price, which is that of a souvenir.
      - id: fantasy-polar-dollars-250
        value: 250
        words: [TWO HUNDRED FIFTY POLAR DOLLARS]
        years: [2017, 2017]
        estimates: {UNC: 10}
        front: {subject: A lynx, colors: [brown]}
        back: {subject: A snarling lynx, is_vertical: false, numerals: [top-left, top-right], name_at: [left, bottom-left]}
        history: The lynx belongs to the northern forests more than to the ice, and is shown resting on one side and snarling on
          the other. The note is usually sold within the 2017 set.
      - id: fantasy-polar-dollars-500
        value: 500
        words: [FIVE HUNDRED POLAR DOLLARS]
        years: [2017, 2017]
        estimates: {UNC: 11}
        front: {subject: A breaching humpback whale, colors: [blue, gray]}
        back: {subject: The tail of a diving whale, is_vertical: false, numerals: [top-left, top-right], name_at: [left,
                bottom-left]}
        history: A humpback whale, which feeds in Arctic waters each summer, leaps across the top value of the 2017 set. Like the
          rest it is found almost only in uncirculated condition.
