id: to-national-reserve-bank
name: National Reserve Bank of Tonga
country: Tonga
country_code: TO
region: Oceania
years: [1921, null]
printed_names: [NATIONAL RESERVE BANK OF TONGA, KINGDOM OF TONGA, GOVERNMENT OF TONGA, PULE'ANGA 'O TONGA]
languages: [en]
currencies:
  top: {code: TOP, unit: Paʻanga, plural: Paʻanga, printed: [PA'ANGA]}
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Tonga, the last kingdom of Polynesia, replaced its pound with the paʻanga in 1967. The name comes from a vine
  whose seeds were used in games, and each series carries the reigning monarch.
series:
  - id: to-1974
    name: Taufaʻahau Tupou IV series
    years: [1974, 2007]
    calendar: gregorian
    printer: de-la-rue
    material: paper
    size: [150, 70]
    rarity: common
    front: {subject: King Taufaʻahau Tupou IV}
    serial: {masks: ['@ # ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      Taufaʻahau Tupou IV reigned from 1965 to 2006 and was famous abroad for his great size and his campaign to lose
      weight. His notes were issued first by the government, with a full date, and later by the National Reserve Bank,
      without one. The portrait was updated in 1995, while the scenes on the backs stayed much the same.
    types:
      - id: to-1974-1
        value: 1
        words: [PA'ANGA 'E TAHA]
        pick: '31'
        tender: exchangeable
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [green, olive]}
        back: {subject: A coastal landscape with palms}
        history: >-
          The paʻanga replaced the Tongan pound in 1967, at the same value as the Australian dollar. This green note is
          the usual souvenir of the reign, and the dated printings are the scarcer ones.
      - id: to-1974-2
        value: 2
        words: [PA'ANGA 'E UA]
        pick: '32'
        estimates: {VF: 2.5, UNC: 8}
        front: {colors: [red]}
        back: {subject: Women making tapa cloth}
        history: >-
          Tapa is beaten from the bark of the paper mulberry and painted by groups of women. Huge lengths of it are
          presented at weddings and funerals, and count as a family's wealth.
      - id: to-1974-5
        value: 5
        words: [PA'ANGA 'E NIMA]
        pick: '33'
        estimates: {VF: 5, UNC: 15}
        front: {colors: [purple]}
        back: {subject: The Haʻamonga trilithon}
        history: >-
          The gateway on the back was raised from three slabs of coral stone about eight hundred years ago. The King
          himself argued that a mark on its lintel pointed to the solstice sunrise.
      - id: to-1974-10
        value: 10
        words: [PA'ANGA 'E HONGOFULU]
        pick: '34'
        estimates: {VF: 9, UNC: 28}
        front: {colors: [blue]}
        back: {subject: The Royal Palace in Nukuʻalofa}
        history: >-
          The wooden palace on the back has been the home of the dynasty since 1867. The ten was the highest value until
          the 1980s, and its early dates are hard to find unused.
  - id: to-2009
    name: George Tupou V series
    years: [2008, 2014]
    calendar: none
    printer: de-la-rue
    material: paper
    size: [150, 70]
    rarity: common
    front:
      subject: King George Tupou V
      text: [KINGDOM OF TONGA]
      numerals: [[0.85, 0.05, 0.13, 0.24], [0.03, 0.72, 0.14, 0.24]]
      name_at: [[0.24, 0.07, 0.39, 0.1]]
    back:
      text: [NATIONAL RESERVE BANK OF TONGA, THIS NOTE IS LEGAL TENDER IN TONGA]
      numerals: [top-right, [0.03, 0.5, 0.16, 0.3]]
      name_at: [[0.03, 0.07, 0.62, 0.1]]
    serial: {masks: ['@ ######'], regions: [[0.05, 0.09, 0.17, 0.11], [0.92, 0.3, 0.05, 0.48]], copies: 2}
    features:
      - {id: watermark}
      - {id: windowed-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Tonga is the only Pacific kingdom that never lost its own government. These notes followed the coronation of
      George Tupou V in 2008, a king known for his uniforms and his London taxi, who gave up most royal powers to an
      elected parliament. He died in 2012, so the series was short. The values are spelled out in Tongan.
    types:
      - id: to-2009-1
        value: 1
        words: [PA'ANGA 'E TAHA]
        pick: '37'
        tender: exchangeable
        estimates: {UNC: 3}
        front: {colors: [green]}
        back: {subject: A humpback whale}
        history: >-
          Humpback whales swim from Antarctica each winter to give birth in Tongan waters. This was the last note of one
          paʻanga, and the whale moved to the two when a coin replaced it.
      - id: to-2009-2
        value: 2
        words: [PA'ANGA 'E UA]
        pick: '38'
        estimates: {UNC: 4.5}
        front: {colors: [red]}
        back: {subject: A school and rugby players}
        history: >-
          The back celebrates education and rugby, two things in which Tongans take great pride. The paʻanga is named
          after a seed, and is written with the same sign as the dollar.
      - id: to-2009-5
        value: 5
        words: [PA'ANGA 'E NIMA]
        pick: '39'
        estimates: {UNC: 8}
        front: {colors: [purple]}
        back: {subject: The royal tombs at Muʻa}
        history: >-
          The langi are terraced tombs faced with huge slabs of coral stone. They hold the sacred kings who once ruled a
          sea empire reaching to Samoa and parts of Fiji.
      - id: to-2009-10
        value: 10
        words: [PA'ANGA 'E HONGOFULU]
        pick: '40'
        estimates: {UNC: 14}
        front: {colors: [blue]}
        back: {subject: The royal tombs in Nukuʻalofa}
        history: >-
          Statues watch over the burial ground of the present dynasty in the capital. It was founded by George Tupou I,
          who united the islands and gave them a constitution in 1875.
  - id: to-2015
    name: Tupou VI series
    years: [2015, null]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    size: [150, 70]
    rarity: common
    front: {subject: King Tupou VI, text: [KINGDOM OF TONGA]}
    back: {text: [NATIONAL RESERVE BANK OF TONGA]}
    serial: {masks: ['@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      New notes were issued in 2015 for the coronation of Tupou VI, who had succeeded his brother three years earlier
      after serving as a naval officer and prime minister. Most of the scenes on the backs were carried over from the
      previous reign. Much of the kingdom's income is sent home by Tongans living in New Zealand, Australia and America.
    types:
      - id: to-2015-2
        value: 2
        words: [PA'ANGA 'E UA]
        pick: '44'
        estimates: {UNC: 3.5}
        front: {colors: [red]}
        back: {subject: A humpback whale}
        history: >-
          The two became the smallest note in 2015 and inherited the whale from the discontinued one. Tonga banned
          whaling by royal decree in 1978, and visitors now come to swim beside the animals.
      - id: to-2015-5
        value: 5
        words: [PA'ANGA 'E NIMA]
        pick: '45'
        estimates: {UNC: 7}
        front: {colors: [purple]}
        back: {subject: The royal tombs at Muʻa}
        history: >-
          Muʻa, on the lagoon of Tongatapu, was the capital for some six centuries. The stepped tombs of its kings,
          shown on the back, are among the largest ancient monuments in Polynesia.
      - id: to-2015-10
        value: 10
        words: [PA'ANGA 'E HONGOFULU]
        pick: '46'
        estimates: {UNC: 12}
        front: {colors: [blue]}
        back: {subject: The royal tombs in Nukuʻalofa}
        history: >-
          The back shows the resting place of the modern monarchs. Among them is Queen Sālote, who won British hearts by
          riding in an open carriage through the rain at the coronation of 1953.
      - id: to-2015-20
        value: 20
        words: [PA'ANGA 'E UOFULU]
        pick: '47'
        estimates: {UNC: 21}
        front: {colors: [orange]}
        back: {subject: The National Reserve Bank}
        history: >-
          The back shows the headquarters of the National Reserve Bank in Nukuʻalofa. The bank opened in 1989 and took
          over the issue of notes, which the government's treasury had managed until then.
      - id: to-2015-50
        value: 50
        words: [PA'ANGA 'E NIMANGOFULU]
        pick: '48'
        estimates: {UNC: 45}
        front: {colors: [green]}
        back: {subject: The Royal Palace in Nukuʻalofa}
        history: >-
          The white wooden palace on the waterfront was built in 1867, with timber brought from New Zealand. It remains
          the official residence of the king and the best-known building in the country.
      - id: to-2015-100
        value: 100
        words: [PA'ANGA 'E TEAU]
        pick: '49'
        estimates: {UNC: 82}
        front: {colors: [red, pink]}
        back: {subject: The harbor of Vavaʻu}
        history: >-
          The highest value shows the deep, sheltered harbor of the northern islands of Vavaʻu. A Spanish navigator
          named it the Port of Refuge in 1781, and yachts crossing the Pacific still gather there.
