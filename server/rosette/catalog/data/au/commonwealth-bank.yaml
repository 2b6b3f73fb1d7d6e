id: au-commonwealth-bank
name: Commonwealth Bank of Australia
country: Australia
country_code: AU
region: Oceania
years: [1913, 1960]
printed_names: [COMMONWEALTH BANK OF AUSTRALIA]
languages: [en]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS], successor: {code: AUD, units: 0.5}}
history: >-
  The Treasury and then the Commonwealth Bank issued Australia's pounds until the Reserve Bank was separated from it in
  1960. Pre-decimal notes can still be redeemed, but almost all are worth far more to collectors.
series:
  - id: au-1938
    name: George VI series
    years: [1938, 1954]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: paper
    rarity: common
    front:
      subject: George VI
      text:
        - COMMONWEALTH OF AUSTRALIA
        - LEGAL TENDER
        - SECRETARY TO THE TREASURY
        - 'GOVERNOR, COMMONWEALTH BANK OF AUSTRALIA'
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      These notes carried Australia through the Second World War and the wool boom that followed it. The King faces a
      watermark of Captain Cook, and each back shows a sector of the economy in the manner of a sculpted frieze. They
      bear no date, so collectors tell the printings apart by their pairs of signatures.
    types:
      - id: au-1938-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        years: [1939, 1954]
        pick: '25'
        size: [137, 76]
        estimates: {F: 15, VF: 35, UNC: 300}
        front: {colors: [orange]}
        back: {subject: Figures representing manufacturing, text: [MANUFACTURES]}
        history: >-
          The orange ten shillings was the everyday note of the war years, and many American servicemen took one home.
          It wore out quickly, so crisp examples cost many times as much as used ones.
      - id: au-1938-1
        value: 1
        words: [ONE POUND]
        years: [1938, 1953]
        pick: '26'
        size: [156, 81]
        estimates: {F: 12, VF: 25, UNC: 200}
        front: {colors: [green]}
        back: {subject: Shepherds with merino sheep, text: [PASTORAL]}
        history: >-
          The shepherds on the back stand for the wool trade, on which the country was said to ride. This is the
          commonest note of the reign, and the usual start of a collection.
      - id: au-1938-5
        value: 5
        words: [FIVE POUNDS]
        years: [1939, 1954]
        pick: '27'
        size: [180, 79]
        estimates: {F: 35, VF: 80, UNC: 700}
        front: {colors: [blue]}
        back: {subject: Dock workers with bales and barrels, text: [COMMERCE]}
        history: >-
          Workers handling cargo represent commerce on the blue five pounds. It was about a week's basic wage in the
          1940s, and most surviving notes came out of household savings rather than collections.
      - id: au-1938-10
        value: 10
        words: [TEN POUNDS]
        years: [1940, 1954]
        pick: '28'
        size: [180, 79]
        rarity: scarce
        estimates: {F: 80, VF: 190, UNC: 1800}
        front: {colors: [red]}
        back: {subject: Farm workers with the harvest, text: [AGRICULTURE]}
        history: >-
          The red ten pounds, with its harvest scene, became the largest note in use when higher values were called in
          after the war to hinder tax evasion. It is scarce in every grade.
  - id: au-1953
    name: Last pound series
    years: [1953, 1960]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: paper
    rarity: common
    front:
      text:
        - COMMONWEALTH OF AUSTRALIA
        - LEGAL TENDER
        - SECRETARY TO THE TREASURY
        - 'GOVERNOR, COMMONWEALTH BANK OF AUSTRALIA'
    back: {text: [COMMONWEALTH OF AUSTRALIA]}
    serial: {masks: ['@@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the head of Captain Cook.}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      Australia's last pounds gave most of their space to explorers and governors instead of the monarch. H. C. Coombs
      signed them all, first as governor of the Commonwealth Bank and from 1960 as governor of the Reserve Bank, and
      that title separates the two issues. They were replaced in 1966 at two dollars to the pound. Star replacement
      notes are worth thousands.
    types:
      - id: au-1953-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        years: [1954, 1960]
        size: [137, 76]
        pick: '29'
        estimates: {F: 10, XF: 35, UNC: 120}
        front: {subject: Matthew Flinders, text: [MATTHEW FLINDERS], colors: [brown]}
        back: {subject: 'The old Parliament House, Canberra'}
        history: >-
          Matthew Flinders was the first to sail around the continent and championed the name Australia. The ten-bob
          note became exactly one dollar in 1966, and passed its brown color on to its successor.
      - id: au-1953-1
        value: 1
        words: [ONE POUND]
        size: [156, 81]
        pick: '30'
        estimates: {F: 8, XF: 25, UNC: 80}
        front: {subject: Elizabeth II and the coat of arms, colors: [green]}
        back: {subject: Charles Sturt and Hamilton Hume}
        history: >-
          The young Queen appears in profile, like a cameo, and the inland explorers Sturt and Hume face each other on
          the back. It was the first Australian note of her reign, and appeared in the year of her coronation.
      - id: au-1953-5
        value: 5
        words: [FIVE POUNDS]
        years: [1954, 1960]
        size: [167, 79]
        pick: '31'
        estimates: {F: 25, XF: 75, UNC: 280}
        front: {subject: John Franklin, text: [SIR JOHN FRANKLIN], colors: [blue]}
        back: {subject: 'Cattle, sheep and Aboriginal artifacts'}
        history: >-
          John Franklin governed Tasmania before he vanished with two ships while searching for the Northwest Passage.
          The back celebrates the farms that earned most of Australia's income in the wool boom of the 1950s.
      - id: au-1953-10
        value: 10
        words: [TEN POUNDS]
        years: [1954, 1960]
        pick: '32'
        size: [180, 79]
        rarity: scarce
        estimates: {F: 50, VF: 110, UNC: 900}
        front: {subject: Arthur Phillip, text: [GOVERNOR PHILLIP], colors: [red, black]}
        back: {subject: A woman with symbols of science and industry}
        history: >-
          Arthur Phillip commanded the First Fleet and governed the colony that it founded at Sydney in 1788. Ten pounds
          was most of a week's wage, so few of these large notes were saved.
