id: cn-japanese-military
name: Japanese military yen
country: China
country_code: CN
region: Asia
years: [1937, 1945]
defunct: true
military: true
printed_names: [大日本帝國政府, 軍用手票]
languages: [ja]
currencies:
  yen: {unit: Yen, plural: Yen, printed: [圓, 錢, YEN, SEN]}
history: >-
  The Japanese army paid for supplies in occupied China with military yen that could not be changed for real yen. They were forced on
  Hong Kong as its only money, and were cancelled in 1945 without compensation.
number_words: {壹: 1, 拾: 10}
series:
  - id: cn-military-yen
    name: Military yen
    years: [1938, 1945]
    calendar: none
    tender: withdrawn
    military: true
    printer: japan-printing-bureau
    material: paper
    rarity: common
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: seal}
    history: >-
      From 1937 Japan's forces in China used special notes so that the cost of the war would fall on the occupied and not on the yen
      at home. Some were ordinary Bank of Japan designs with the title struck out, and others showed dragons and phoenixes. Hong Kong's
      people had to surrender their dollars for them, and holders' claims were rejected by Japanese courts in 1999.
    types:
      - id: cn-military-yen-0.01
        value: 0.01
        numeral: '1'
        label: 1 Sen
        words: [壹錢]
        pick: M7
        years: [1939, 1939]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A dragon, text: [大日本帝國政府], colors: [brown, purple]}
        back: {subject: A notice in Chinese}
        history: The dragon was chosen to look familiar to Chinese users. This smallest value has no serial number, only a block
          number, and was widely kept as a souvenir.
      - id: cn-military-yen-0.1
        value: 0.1
        numeral: '10'
        label: 10 Sen
        words: [拾錢]
        pick: M11
        years: [1939, 1940]
        estimates: {F: 0.5, XF: 1, UNC: 3}
        front: {subject: A dragon, text: [大日本帝國政府], colors: [yellow, black]}
        back: {subject: A notice in Chinese}
        history: The notice on the back claims that the note can be changed for Japanese money, and threatens forgers with heavy
          punishment. Only the second statement was true.
      - id: cn-military-yen-0.5
        value: 0.5
        numeral: '50'
        label: 50 Sen
        words: [五拾錢]
        pick: M13
        years: [1938, 1940]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: A dragon, text: [大日本帝國政府], colors: [green, black]}
        back: {subject: A notice in Chinese}
        history: >-
          Fifty sen notes paid for soldiers' everyday purchases in central and southern China. Versions with longer and shorter titles
          are catalogued separately, and both are inexpensive.
      - id: cn-military-yen-5
        value: 5
        words: [五圓]
        pick: M17
        years: [1940, 1940]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Two long-tailed birds, text: [大日本帝國政府], colors: [blue, black]}
        back: {subject: A notice in Chinese}
        history: >-
          The birds with their trailing plumes are phoenixes to some catalogs and Japanese long-tailed cocks to others. Many surviving
          examples come from Hong Kong families who kept them in hope.
      - id: cn-military-yen-10
        value: 10
        words: [拾圓]
        pick: M19
        years: [1940, 1940]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: A dragon, text: [大日本帝國政府], colors: [blue, black]}
        back: {subject: A notice in Chinese}
        history: In Hong Kong one military yen was first set at two dollars and then at four, a confiscation by exchange rate.
          This dragon ten was the common large note there.
      - id: cn-military-yen-10-overprint
        value: 10
        words: [拾圓]
        pick: M27
        years: [1938, 1944]
        size: [142, 82]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: 'Wake no Kiyomaro, with a red overprint', text: [軍用手票], colors: [black, brown, red]}
        back: {subject: Goo Shrine and a notice in Chinese}
        history: This is the home ten yen design, with four large red characters marking it as a military note. Owners often
          mistake it for ordinary Japanese money.
      - id: cn-military-yen-100
        value: 100
        words: [百圓]
        pick: M30
        years: [1945, 1945]
        size: [162, 93]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: 'Prince Shotoku, with a red overprint', text: [軍用手票], colors: [black, green, red]}
        back: {subject: Horyu-ji temple and a notice in Chinese}
        history: The hundred was printed in haste in the last year of the war, chiefly for Hong Kong, as prices ran away. Great
          numbers were left in the hands of the public.
