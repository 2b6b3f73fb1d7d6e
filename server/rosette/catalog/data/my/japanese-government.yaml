id: my-japanese-government
name: Japanese occupation of Malaya
country: Malaya
country_code: MY
region: Asia
years: [1942, 1945]
defunct: true
military: true
printed_names: [THE JAPANESE GOVERNMENT, 大日本帝國政府]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS, CENT, CENTS]}
history: >-
  Japan issued dollars for Malaya, Singapore and northern Borneo from 1942. Known as banana money from the picture on the ten, the notes
  have block letters beginning with M and were declared worthless in September 1945.
series:
  - id: my-japanese
    name: Japanese occupation dollars
    years: [1942, 1945]
    calendar: none
    tender: withdrawn
    military: true
    material: paper
    rarity: common
    front: {text: [THE JAPANESE GOVERNMENT, 大日本帝國政府]}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: >-
      After Singapore fell in February 1942, Japan issued its own dollars at par with the British ones. Serial numbers were soon dropped,
      leaving only block letters that begin with M, and the presses ran without limit. When the British returned they refused to honor
      any of it, ruining those who had saved. Banana money is still a byword there for something worthless.
    types:
      - id: my-japanese-0.01
        value: 0.01
        numeral: '1'
        label: 1 Cent
        words: [ONE CENT]
        pick: M1
        years: [1942, 1942]
        printer: japan-printing-bureau
        size: [95, 45]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornamental frame, colors: [green, blue]}
        back: {subject: An ornamental pattern}
        history: The smallest note stood in for the colony's square copper cent. It is often mistaken for the Burmese cent of the
          same design, whose letters begin with B.
      - id: my-japanese-0.05
        value: 0.05
        numeral: '5'
        label: 5 Cents
        words: [FIVE CENTS]
        pick: M2
        years: [1942, 1942]
        printer: japan-printing-bureau
        size: [100, 48]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornamental frame, colors: [brown, gray]}
        back: {subject: An ornamental pattern}
        history: >-
          Small change was all paper during the occupation, since metal went to the war effort. Specialists collect the many combinations
          of block letters, both plain and fractional.
      - id: my-japanese-0.1
        value: 0.1
        numeral: '10'
        label: 10 Cents
        words: [TEN CENTS]
        pick: M3
        years: [1942, 1942]
        printer: japan-printing-bureau
        size: [106, 51]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front: {subject: The value in an ornamental frame, colors: [green, brown]}
        back: {subject: An ornamental pattern}
        history: Ten cents bought a bowl of noodles in 1942 and nothing at all by 1944. Unused examples survive in quantity
          because people soon stopped bothering to spend them.
      - id: my-japanese-0.5
        value: 0.5
        numeral: '50'
        label: 50 Cents
        words: [FIFTY CENTS]
        pick: M4
        years: [1942, 1942]
        printer: japan-printing-bureau
        size: [120, 58]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A fan palm, colors: [brown, purple]}
        back: {subject: An ornamental pattern}
        history: The fan-shaped traveler's palm was a familiar ornament of colonial gardens in Singapore. This is the only one of
          the fractional notes to carry a picture.
      - id: my-japanese-1
        value: 1
        words: [ONE DOLLAR]
        pick: M5
        years: [1942, 1942]
        printer: japan-printing-bureau
        size: [140, 67]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Breadfruit and coconut trees, text: [PROMISES TO PAY THE BEARER ON DEMAND, MO], colors: [blue, pink]}
        back: {subject: An ornamental pattern}
        history: >-
          The tropical fruit promised plenty, though the occupation brought hunger and a diet of tapioca. The first printing has a serial
          number and is worth many times the usual one.
      - id: my-japanese-5
        value: 5
        words: [FIVE DOLLARS]
        pick: M6
        years: [1942, 1942]
        printer: japan-printing-bureau
        size: [150, 72]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: Coconut and papaya trees, text: [PROMISES TO PAY THE BEARER ON DEMAND, MR], colors: [purple, orange]}
        back: {subject: An ornamental pattern}
        history: The Japanese artists filled these notes with the produce of the lands that they had come to take. Shades and
          papers vary widely, as printing moved to local presses.
      - id: my-japanese-10
        value: 10
        words: [TEN DOLLARS]
        pick: M7
        years: [1942, 1944]
        printer: japan-printing-bureau
        size: [160, 77]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A banana tree and other fruit, text: [PROMISES TO PAY THE BEARER ON DEMAND, MP], colors: [green, blue,
                yellow]}
        back: {subject: Palms and a ship on the horizon}
        history: >-
          The bunch of bananas on this note gave the whole currency its nickname. British intelligence forged it, and families in Malaysia
          and Singapore still find bundles in old trunks.
      - id: my-japanese-100
        value: 100
        words: [ONE HUNDRED DOLLARS]
        pick: M8
        years: [1944, 1945]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: A Malay house among palms, text: [PROMISES TO PAY THE BEARER ON DEMAND, MT], colors: [brown, purple]}
        back: {subject: A man with water buffalo in a stream}
        history: The hundred was introduced in 1944 as shipping losses cut off rice imports and prices soared. The calm village
          scenes bear no relation to life at the time.
      - id: my-japanese-1000
        value: 1000
        words: [ONE THOUSAND DOLLARS]
        pick: M10
        years: [1945, 1945]
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: A bullock cart, text: [PROMISES TO PAY THE BEARER ON DEMAND, MU], colors: [green, blue, black]}
        back: {subject: A man with water buffalo in a stream}
        history: The highest value appeared in the last months of the war, when it bought only a few kilos of rice. It is the
          scarcest regular note of the set.
