id: fo-government
name: Government of the Faroe Islands
country: Faroe Islands
country_code: FO
region: Europe
years: [1940, null]
printed_names: [FØROYAR, FÆRØERNE]
languages: [fo, da]
currencies:
  dkk: {code: DKK, unit: Króna, plural: Krónur, printed: [KRÓNUR, KRONER]}
history: The Faroes first had their own notes in 1940, when British occupation cut them off from Denmark. They are Danish
  kroner in a Faroese form, and the current series is admired for its watercolor landscapes and details of animals.
series:
  - id: fo-2001
    name: Watercolor series
    years: [2001, null]
    calendar: none
    tender: current
    rarity: common
    printer: danmarks-nationalbank
    material: paper
    front: {text: [FØROYAR]}
    features: [{id: watermark}, {id: windowed-thread}, {id: raised-print}, {id: hologram}]
    history: The Faroe Islands use the Danish krone but have notes of their own, lettered in Faroese and supplied by Denmark's
      central bank. This series, begun in 2001, shows a close detail of a native animal on each front and a watercolor landscape
      by Zacharias Heinesen on each back. Versions from 2011 add a thread with moving images. Small printings and fine design make
      them popular with collectors.
    types:
      - id: fo-2001-50
        value: 50
        words: [FIMMTI KRÓNUR]
        pick: '29'
        size: [125, 72]
        estimates: {UNC: 15}
        front: {subject: A ram's horn, colors: [gray, blue]}
        back: {subject: A hillside at Sumba}
        history: Sheep outnumber people on the islands, whose name is thought to mean sheep islands. The cliffs on the back are
          near the southernmost village. This note opened the series.
      - id: fo-2001-100
        value: 100
        words: [HUNDRAÐ KRÓNUR]
        pick: '30'
        years: [2002, null]
        size: [135, 72]
        estimates: {UNC: 27}
        front: {subject: The tail of a cod, colors: [yellow, brown]}
        back: {subject: A view from Klaksvík}
        history: Fish make up nearly all Faroese exports, and the cod has long been the most important. The back looks out from
          Klaksvík, the main fishing port of the northern islands.
      - id: fo-2001-200
        value: 200
        words: [TVEY HUNDRAÐ KRÓNUR]
        pick: '31'
        years: [2003, null]
        size: [145, 72]
        estimates: {UNC: 50}
        front: {subject: A ghost moth, colors: [purple, gray]}
        back: {subject: The islet of Tindhólmur}
        history: The ghost moth hovers over Faroese meadows on light summer nights. The five-peaked islet on the back lies off
          Vágar, where visitors see it as they come in to land.
      - id: fo-2001-500
        value: 500
        words: [FIMM HUNDRAÐ KRÓNUR]
        pick: '32'
        years: [2004, null]
        size: [155, 72]
        estimates: {UNC: 110}
        front: {subject: A shore crab, colors: [green]}
        back: {subject: The sound at Hvannasund}
        history: The shell of a shore crab fills the front, engraved in fine detail. The back shows a narrow strait among the
          northern islands. Its face value keeps it out of most collections.
      - id: fo-2001-1000
        value: 1000
        words: [TÚSUND KRÓNUR]
        pick: '33'
        years: [2005, 2012]
        tender: withdrawn
        size: [165, 72]
        estimates: {UNC: 210}
        front: {subject: The wing of a purple sandpiper, colors: [red, pink]}
        back: {subject: A view from Sandoy}
        history: The purple sandpiper winters on the islands' rocky shores. This highest value completed the series in 2005, and
          it was recalled together with Denmark's own thousand in 2025.
