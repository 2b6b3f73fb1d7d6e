id: pl-bank-polski
name: Bank Polski
country: Poland
country_code: PL
region: Europe
years: [1924, 1939]
defunct: true
printed_names: [BANK POLSKI]
languages: [pl]
currencies:
  zloty: {unit: Złoty, plural: Złotych, printed: [ZŁOTYCH, ZŁOTE]}
history: Bank Polski introduced the złoty in 1924, ending the inflation of the Polish mark. Its notes show national heroes among
  rich allegories. The bank escaped abroad with its gold in September 1939, leaving its notes behind in great numbers.
series:
  - id: pl-1929
    name: Second Republic notes
    years: [1929, 1939]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: pwpw
    material: paper
    front: {text: [BANK POLSKI, WARSZAWA, PREZES BANKU, NACZELNY DYREKTOR, SKARBNIK]}
    back: {text: [BANK POLSKI]}
    serial: {masks: ['@@ #######'], copies: 2}
    features:
      - {id: watermark}
      - {id: engraving}
      - {id: guilloche}
    history: The złoty of the 1930s was a hard currency, which Poland kept tied to gold long after most countries had given up.
      Its notes were drawn by leading painters and printed in Warsaw, with broad margins for portrait watermarks. After the
      invasion of 1939 the German occupiers called them in, but many families hid theirs in hope of better days, so they remain
      common.
    types:
      - id: pl-1929-20
        value: 20
        words: [DWADZIEŚCIA ZŁOTYCH]
        pick: '77'
        years: [1936, 1939]
        size: [163, 86]
        estimates: {F: 2, XF: 7, UNC: 22}
        front:
          subject: Emilia Plater, and a woman with children
          text: [11 LISTOPADA 1936]
          colors: [blue]
        back: {subject: Wawel Castle in Kraków}
        history: Countess Emilia Plater raised her own unit in the uprising of 1831 and died that year, aged twenty-five. The back
          shows the royal castle in Kraków. This was among the last notes issued before the war.
      - id: pl-1929-100
        value: 100
        words: [STO ZŁOTYCH]
        pick: '75'
        years: [1932, 1939]
        size: [175, 98]
        estimates: {F: 2, XF: 6, UNC: 18}
        front: {subject: Prince Józef Poniatowski, colors: [brown]}
        back: {subject: 'A great oak, between allegorical figures'}
        varieties:
          - {year: 1932, pick: '74'}
          - {year: 1934, pick: '75'}
        history: Prince Poniatowski, a marshal of Napoleon, drowned covering the retreat from Leipzig in 1813. The oak on the
          back, drawn by Józef Mehoffer, stands for the endurance of Poland. Notes dated 1934 are the commonest.
