id: na-bank-of-namibia
name: Bank of Namibia
country: Namibia
country_code: NA
region: Africa
years: [1990, null]
printed_names: [BANK OF NAMIBIA]
languages: [en]
currencies:
  nad: {code: NAD, unit: Dollar, plural: Dollars, printed: [NAMIBIA DOLLARS, DOLLARS]}
history: >-
  Namibia won independence from South Africa in 1990 and introduced its own dollar three years later. It is held
  equal to the rand, which remains legal tender in the country.
series:
  - id: na-2012
    name: Series of 2012
    years: [2012, null]
    calendar: gregorian
    material: paper
    rarity: common
    tender: current
    printer: oberthur
    serial: {masks: ['@ ########']}
    front: {text: [BANK OF NAMIBIA, NAMIBIA DOLLARS]}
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
        front: {subject: Sam Nujoma, text: [SAM NUJOMA], colors: [blue]}
        back: {subject: Springboks}
        size: [129, 70]
        history: >-
          Sam Nujoma, a former railway worker, led the independence movement from exile for thirty years and was
          president for fifteen. Springboks, which can live almost without drinking, are at home in the Namib Desert.
      - id: na-2012-20
        value: 20
        words: [TWENTY NAMIBIA DOLLARS]
        pick: '17'
        estimates: {UNC: 3.5}
        front: {subject: Sam Nujoma, text: [SAM NUJOMA], colors: [orange]}
        back: {subject: Red hartebeest}
        size: [134, 70]
        history: >-
          The red hartebeest, with its long face and sloping back, is among the fastest antelopes. The patch of
          shifting ink was moved off the center fold in 2013, creating two versions for collectors.
      - id: na-2012-50
        value: 50
        words: [FIFTY NAMIBIA DOLLARS]
        pick: '13'
        estimates: {UNC: 7}
        front: {subject: Hendrik Witbooi, text: [HENDRIK WITBOOI], colors: [green]}
        back: {subject: Kudus}
        size: [140, 70]
        history: >-
          Hendrik Witbooi died in battle against the Germans in 1905, in his seventies. His letters and diary, which
          argue against colonial rule, are listed by UNESCO as part of the Memory of the World.
      - id: na-2012-100
        value: 100
        words: [ONE HUNDRED NAMIBIA DOLLARS]
        pick: '14'
        estimates: {UNC: 12}
        front: {subject: Hendrik Witbooi, text: [HENDRIK WITBOOI], colors: [red]}
        back: {subject: Oryx}
        size: [146, 70]
        history: >-
          The oryx, or gemsbok, is the national animal and supports the coat of arms. It endures desert heat by
          letting its body temperature rise while cooling the blood that flows to its brain.
      - id: na-2012-200
        value: 200
        words: [TWO HUNDRED NAMIBIA DOLLARS]
        pick: '15'
        estimates: {UNC: 21}
        front: {subject: Hendrik Witbooi, text: [HENDRIK WITBOOI], colors: [purple]}
        back: {subject: Roan antelope}
        size: [152, 70]
        history: >-
          Witbooi's followers tied white cloths over their hats, as he does in the portrait. The roan antelope on
          the back of the highest value is a rare animal of the wetter woodlands in the northeast.
