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
  - id: au-1953
    name: Last pound series
    years: [1953, 1966]
    calendar: none
    tender: current
    printer: note-printing-australia
    material: paper
    rarity: common
    front: {text: [COMMONWEALTH OF AUSTRALIA, LEGAL TENDER, SECRETARY TO THE TREASURY, GOVERNOR]}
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
        years: [1954, 1966]
        size: [137, 76]
        pick: '29'
        estimates: {F: 10, XF: 35, UNC: 120}
        front: {subject: Matthew Flinders, text: [MATTHEW FLINDERS], colors: [brown]}
        back: {subject: 'The old Parliament House, Canberra'}
        varieties:
          - {name: Commonwealth Bank, pick: '29'}
          - {name: Reserve Bank, pick: '33'}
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
        varieties:
          - {name: Commonwealth Bank, pick: '30'}
          - {name: Reserve Bank, pick: '34'}
        history: >-
          The young Queen appears in profile, like a cameo, and the inland explorers Sturt and Hume face each other on
          the back. Late printings have a brighter emerald back, which collectors treat as a separate variety.
      - id: au-1953-5
        value: 5
        words: [FIVE POUNDS]
        years: [1954, 1966]
        size: [167, 79]
        pick: '31'
        estimates: {F: 25, XF: 75, UNC: 280}
        front: {subject: John Franklin, text: [SIR JOHN FRANKLIN], colors: [blue]}
        back: {subject: 'Cattle, sheep and Aboriginal artifacts'}
        varieties:
          - {name: Commonwealth Bank, pick: '31'}
          - {name: Reserve Bank, pick: '35'}
        history: >-
          John Franklin governed Tasmania before he vanished with two ships while searching for the Northwest Passage.
          The back celebrates the farms that earned most of Australia's income in the wool boom of the 1950s.
