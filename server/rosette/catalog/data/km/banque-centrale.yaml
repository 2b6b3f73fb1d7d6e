id: km-banque-centrale
name: Central Bank of the Comoros
country: Comoros
country_code: KM
region: Africa
years: [1976, null]
printed_names: [BANQUE CENTRALE DES COMORES, INSTITUT D'ÉMISSION DES COMORES]
languages: [fr, ar]
currencies:
  kmf: {code: KMF, unit: Franc, plural: Francs, printed: [FRANC, FRANCS]}
history: >-
  The Comorian franc is pegged to the euro. Its thousand-franc note shows the coelacanth, the ancient fish that
  lives off these islands, and was named Bank Note of the Year for 2006.
series:
  - id: km-1976
    name: First national series
    years: [1976, 2004]
    calendar: none
    printer: banque-de-france
    material: paper
    rarity: common
    front: {text: [INSTITUT D'EMISSION DES COMORES, BANQUE CENTRALE DES COMORES]}
    features:
      - {id: watermark}
    history: >-
      The Comoros declared independence from France in 1975 but stayed in the franc zone, and their notes were designed
      and printed by the Banque de France. The first carry the title of an issuing institute, and those from 1984 that
      of the central bank. The same gentle designs lasted for nearly thirty years, through a long run of coups and
      attempted coups.
    types:
      - id: km-1976-500
        value: 500
        words: [CINQ CENTS FRANCS]
        pick: '10'
        estimates: {VF: 4, UNC: 14}
        front: {subject: A woman and a building on Anjouan, colors: [blue, brown]}
        back: {subject: Two women and boats}
        history: >-
          The building stands in Mutsamudu, the old walled port of Anjouan. The women wear the printed wrap that is the
          everyday dress of the islands, which lie between Mozambique and Madagascar.
      - id: km-1976-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: '11'
        estimates: {VF: 6, UNC: 22}
        front: {subject: A woman and palms, colors: [brown]}
        back: {subject: Picking ylang-ylang}
        history: >-
          The Comoros are the world's leading source of ylang-ylang, a flower whose oil goes into many famous perfumes.
          The trees are pruned low so that the blossoms can be picked by hand.
      - id: km-1976-2500
        value: 2500
        words: [DEUX MILLE CINQ CENTS FRANCS]
        years: [1997, 2004]
        pick: '13'
        estimates: {VF: 14, UNC: 45}
        front: {subject: A woman, colors: [purple, blue]}
        back: {subject: A sea turtle}
        history: >-
          This unusual value was added in 1997 and replaced by a two thousand in the next series. The island of Mohéli
          has some of the most important turtle nesting beaches in the Indian Ocean.
      - id: km-1976-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        pick: '12'
        estimates: {VF: 28, UNC: 85}
        front: {subject: A couple and the Friday mosque of Moroni, colors: [green]}
        back: {subject: Said Mohamed Cheikh}
        history: >-
          Said Mohamed Cheikh, the islands' first doctor, led their government under French rule until his death in
          1970. The white arcades of the old mosque overlook the harbor of the capital.
      - id: km-1976-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        years: [1997, 2004]
        rarity: scarce
        pick: '14'
        estimates: {VF: 50, UNC: 140}
        front: {subject: Al-Habib Omar bin Sumeit and a mosque}
        back: {subject: Basket weavers}
        history: >-
          Al-Habib Omar bin Sumeit was a revered scholar who served as chief judge in Zanzibar and then as grand mufti
          of the Comoros. His note was the highest value and is seldom seen abroad.
  - id: km-2005
    name: Series of 2005
    years: [2005, null]
    calendar: gregorian
    tender: current
    printer: banque-de-france
    material: paper
    rarity: common
    front: {text: [BANQUE CENTRALE DES COMORES]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      The current notes are smaller and more colorful than the first series, and are lettered in French and Arabic. They
      carry lines of poetry in tiny print among pictures of the islands' wildlife and towns. The franc is fixed to the
      euro at about 492 to one, with the backing of the French treasury. Money sent by emigrants in Marseille supports
      much of the economy.
    types:
      - id: km-2005-500
        value: 500
        words: [CINQ CENTS FRANCS]
        years: [2006, null]
        pick: '15'
        estimates: {UNC: 4}
        front: {subject: A mongoose lemur}
        back: {subject: Orchids}
        history: >-
          The mongoose lemur was probably brought from Madagascar by early settlers, and the Comoros are the only other
          place where lemurs live wild. Orchids, including vanilla, thrive on the volcanic slopes.
      - id: km-2005-1000
        value: 1000
        words: [MILLE FRANCS]
        pick: '16'
        estimates: {UNC: 7}
        front: {subject: A coelacanth, colors: [blue, teal]}
        back: {subject: A man in an outrigger canoe}
        history: >-
          The coelacanth was thought to have died out with the dinosaurs until 1938, and its home was traced to the
          Comoros in 1952. This design was voted the world's banknote of the year.
      - id: km-2005-2000
        value: 2000
        words: [DEUX MILLE FRANCS]
        size: [132, 66]
        pick: '17'
        estimates: {UNC: 11}
        front: {subject: A mosque and the market of Moroni, colors: [green, purple]}
        back: {subject: Village huts}
        history: >-
          Moroni, the capital, lies at the foot of Karthala, one of the largest active volcanoes in the world. Its old
          quarter of narrow lanes recalls the Swahili towns of the African coast.
      - id: km-2005-5000
        value: 5000
        words: [CINQ MILLE FRANCS]
        years: [2006, null]
        size: [138, 73]
        pick: '18'
        estimates: {UNC: 24}
        front: {subject: Said Mohamed Cheikh, colors: [purple]}
        back: {subject: A beach}
        history: >-
          Said Mohamed Cheikh represented the islands in the French parliament before leading their first autonomous
          government. He moved the capital from Mayotte, a decision that helped to turn that island against
          independence.
      - id: km-2005-10000
        value: 10000
        words: [DIX MILLE FRANCS]
        years: [2006, null]
        size: [144, 73]
        pick: '19'
        estimates: {UNC: 45}
        front: {subject: Al-Habib Omar bin Sumeit and the Friday mosque, colors: [yellow]}
        back: {subject: Vanilla and ylang-ylang}
        history: >-
          Vanilla and ylang-ylang, with cloves, make up nearly all of the country's exports and have earned it the name
          of the perfume islands. The scholar on the front died in 1976.
