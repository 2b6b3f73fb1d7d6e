id: na-bank-of-namibia
name: Bank of Namibia
country: Namibia
country_code: NA
region: Africa
years: [1993, null]
printed_names: [BANK OF NAMIBIA]
languages: [en]
currencies:
  nad: {code: NAD, unit: Dollar, plural: Dollars, printed: [NAMIBIA DOLLARS, DOLLARS]}
history: >-
  Namibia won independence from South Africa in 1990 and introduced its own dollar three years later. It is held
  equal to the rand, which remains legal tender in the country.
series:
  - id: na-1993
    name: First Witbooi series
    years: [1993, 2011]
    calendar: none
    material: paper
    rarity: common
    front:
      subject: Hendrik Witbooi and the Parliament building
      text: [BANK OF NAMIBIA, NAMIBIA DOLLARS, HENDRIK WITBOOI]
    back: {text: [BANK OF NAMIBIA]}
    serial: {masks: ['@ #######', '@ ########']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Hendrik Witbooi.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: microprint}
    history: >-
      Namibia won independence from South Africa in 1990 and introduced its dollar three years later, at par with the
      rand, which remains legal tender. Every note of the first series portrays Hendrik Witbooi, the Nama chief who
      fought German colonial rule and died in battle in 1905. Each back shows a different antelope. The first printings
      were made in Sweden.
    types:
      - id: na-1993-10
        value: 10
        words: [TEN NAMIBIA DOLLARS]
        printer: tumba-and-successors
        size: [129, 70]
        pick: '4'
        estimates: {VF: 1.5, UNC: 5}
        front: {colors: [blue]}
        back: {subject: Springboks}
        history: >-
          The springbok can live for long periods without drinking and is common across Namibia's dry plains. Witbooi
          gave up his place on this value to the first president, Sam Nujoma, in 2012.
      - id: na-1993-20
        value: 20
        words: [TWENTY NAMIBIA DOLLARS]
        years: [1996, 2011]
        size: [134, 70]
        pick: '6'
        estimates: {VF: 2.5, UNC: 8}
        front: {colors: [orange]}
        back: {subject: Red hartebeest}
        history: >-
          The twenty was added in 1996 to fill the gap between the ten and the fifty. Its long-faced hartebeest are
          among the fastest antelopes and roam the grasslands of the Kalahari.
      - id: na-1993-50
        value: 50
        words: [FIFTY NAMIBIA DOLLARS]
        printer: tumba-and-successors
        size: [140, 70]
        pick: '8'
        estimates: {VF: 5, UNC: 16}
        front: {colors: [green]}
        back: {subject: Kudus}
        history: >-
          Kudus thrive on Namibia's cattle ranches and are a well-known hazard on the roads at night. The original fifty
          of 1993 is worth more than the revised versions that followed it.
      - id: na-1993-100
        value: 100
        words: [ONE HUNDRED NAMIBIA DOLLARS]
        printer: tumba-and-successors
        size: [146, 70]
        pick: 9A
        estimates: {VF: 9, UNC: 28}
        front: {colors: [red]}
        back: {subject: Oryx}
        history: >-
          The oryx, able to endure the heat of the Namib dunes, is the national animal and supports the coat of arms.
          The hundred was the highest value when the dollar was launched.
      - id: na-1993-200
        value: 200
        words: [TWO HUNDRED NAMIBIA DOLLARS]
        years: [1996, 2011]
        size: [152, 70]
        pick: '10'
        estimates: {VF: 17, UNC: 50}
        front: {colors: [purple]}
        back: {subject: Roan antelopes}
        history: >-
          The roan antelope is rare in Namibia and lives mainly in the wetter northeast. Witbooi's diaries and letters,
          which argue for African independence, are listed by UNESCO among the world's documentary treasures.
  - id: na-2012
    name: Series of 2012
    years: [2012, null]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: oberthur
    serial: {masks: ['@ ########'], side: back}
    front: {text: [BANK OF NAMIBIA, NAMIBIA DOLLARS, GOVERNOR]}
    back: {text: [BANK OF NAMIBIA]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: color-shift-ink, side: front}
    history: >-
      Namibia's first notes all showed Hendrik Witbooi, the Nama chief who fought German colonial rule. In 2012
      the founding president, Sam Nujoma, joined him on the two lowest values. The parliament building in Windhoek
      appears on every front and a different antelope on every back. Early printings of the ten and twenty cracked
      where a diamond-shaped patch crossed the fold.
    types:
      - id: na-2012-10
        value: 10
        words: [TEN NAMIBIA DOLLARS]
        pick: '16'
        estimates: {UNC: 2}
        front:
          subject: Sam Nujoma
          text: [SAM NUJOMA]
          colors: [blue]
          numerals: [[0.03, 0.05, 0.08, 0.1], [0.77, 0.79, 0.19, 0.17]]
          name_at: [[0.22, 0.05, 0.37, 0.09]]
          words_at: [[0.02, 0.31, 0.04, 0.62]]
        back:
          subject: Springboks
          text: [SPRINGBOK]
          numerals: [[0.2, 0.1, 0.09, 0.14], [0.78, 0.78, 0.2, 0.18]]
          name_at: [[0.31, 0.82, 0.39, 0.09]]
        size: [129, 70]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.65, 0.13, 0.21, 0.1], [0.08, 0.89, 0.19, 0.07]]}
        history: >-
          Sam Nujoma, a former railway worker, led the independence movement from exile for thirty years and was
          president for fifteen. Springboks, which can live almost without drinking, are at home in the Namib Desert.
      - id: na-2012-20
        value: 20
        words: [TWENTY NAMIBIA DOLLARS]
        pick: '17'
        estimates: {UNC: 3.5}
        front:
          subject: Sam Nujoma
          text: [SAM NUJOMA]
          colors: [orange]
          numerals: [[0.04, 0.04, 0.08, 0.1], [0.77, 0.79, 0.21, 0.18]]
          name_at: [[0.25, 0.05, 0.37, 0.08]]
          words_at: [[0.03, 0.18, 0.04, 0.74]]
        back:
          subject: Red hartebeest
          text: [RED HARTEBEEST]
          numerals: [[0.17, 0.1, 0.1, 0.14], [0.77, 0.79, 0.2, 0.17]]
          name_at: [[0.31, 0.82, 0.38, 0.09]]
        size: [134, 70]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.65, 0.12, 0.21, 0.11], [0.06, 0.88, 0.18, 0.07]]}
        history: >-
          The red hartebeest, with its long face and sloping back, is among the fastest antelopes. The patch of
          shifting ink was moved off the center fold in 2013, creating two versions for collectors.
      - id: na-2012-50
        value: 50
        words: [FIFTY NAMIBIA DOLLARS]
        pick: '13'
        estimates: {UNC: 7}
        front:
          subject: Hendrik Witbooi
          text: [HENDRIK WITBOOI]
          colors: [green]
          numerals: [[0.02, 0.03, 0.08, 0.1], [0.77, 0.77, 0.2, 0.18]]
          name_at: [[0.23, 0.04, 0.41, 0.08]]
          words_at: [[0.01, 0.26, 0.04, 0.64]]
        back:
          subject: Kudus
          text: [KUDU]
          numerals: [[0.18, 0.09, 0.09, 0.13], [0.79, 0.76, 0.2, 0.18]]
          name_at: [[0.29, 0.79, 0.37, 0.09]]
        size: [140, 70]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.67, 0.11, 0.2, 0.1], [0.06, 0.84, 0.18, 0.07]]}
        history: >-
          Hendrik Witbooi died in battle against the Germans in 1905, in his seventies. His letters and diary, which
          argue against colonial rule, are listed by UNESCO as part of the Memory of the World.
      - id: na-2012-100
        value: 100
        words: [ONE HUNDRED NAMIBIA DOLLARS]
        pick: '14'
        estimates: {UNC: 12}
        front:
          subject: Hendrik Witbooi
          text: [HENDRIK WITBOOI]
          colors: [red]
          numerals: [[0.04, 0.04, 0.1, 0.1], [0.75, 0.78, 0.23, 0.18]]
          name_at: [[0.25, 0.05, 0.33, 0.08]]
          words_at: [[0.02, 0.27, 0.06, 0.64]]
        back: {subject: Oryx, numerals: [[0.16, 0.1, 0.12, 0.13], [0.75, 0.77, 0.23, 0.18]], name_at: [[0.29, 0.81, 0.35, 0.09]]}
        size: [146, 70]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.67, 0.12, 0.2, 0.1], [0.06, 0.86, 0.17, 0.06]]}
        history: >-
          The oryx, or gemsbok, is the national animal and supports the coat of arms. It endures desert heat by
          letting its body temperature rise while cooling the blood that flows to its brain.
      - id: na-2012-200
        value: 200
        words: [TWO HUNDRED NAMIBIA DOLLARS]
        pick: '15'
        estimates: {UNC: 21}
        front:
          subject: Hendrik Witbooi
          text: [HENDRIK WITBOOI]
          colors: [purple]
          numerals: [[0.03, 0.04, 0.1, 0.1], [0.73, 0.77, 0.24, 0.18]]
          name_at: [[0.2, 0.05, 0.37, 0.08]]
          words_at: [[0.01, 0.27, 0.06, 0.66]]
        back:
          subject: Roan antelope
          text: [ROAN ANTELOPE]
          numerals: [[0.15, 0.08, 0.13, 0.14], [0.75, 0.76, 0.24, 0.18]]
          name_at: [[0.32, 0.79, 0.36, 0.09]]
        size: [152, 70]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.69, 0.12, 0.19, 0.1], [0.06, 0.87, 0.16, 0.07]]}
        history: >-
          Witbooi's followers tied white cloths over their hats, as he does in the portrait. The roan antelope on
          the back of the highest value is a rare animal of the wetter woodlands in the northeast.
  - id: na-2020
    name: Thirty years of independence
    years: [2020, 2020]
    calendar: gregorian
    tender: current
    material: polymer
    rarity: common
    commemorative: true
    front: {text: [BANK OF NAMIBIA, NAMIBIA DOLLARS]}
    back: {text: [BANK OF NAMIBIA]}
    features:
      - {id: clear-window}
      - {id: raised-print, side: front}
    history: >-
      Namibia marked thirty years of independence in March 2020 with its first commemorative note and its first on
      polymer. The value was chosen to match the anniversary, and the note circulates beside the ordinary series. Its
      theme is the peaceful handing on of power, in a country that has held regular elections ever since South African
      rule ended.
    types:
      - id: na-2020-30
        value: 30
        words: [THIRTY NAMIBIA DOLLARS]
        pick: '18'
        estimates: {UNC: 6}
        front:
          subject: 'Sam Nujoma, Hifikepunye Pohamba and Hage Geingob'
          text: [30th Independence Anniversary, 3 Decades of Peace and Stability]
        back: {subject: A black rhinoceros}
        history: >-
          The first three presidents appear together on the front. The rhinoceros on the back stands for conservation,
          which Namibia was among the first countries in the world to write into its constitution.
