id: ph-treasury
name: Philippine Treasury
country: Philippines
country_code: PH
region: Asia
years: [1903, 1949]
defunct: true
printed_names: [PHILIPPINES TREASURY CERTIFICATE, COMMONWEALTH OF THE PHILIPPINES, PHILIPPINE ISLANDS]
languages: [en]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
history: >-
  Under American rule the Philippines used silver and treasury certificates printed in Washington, at two pesos to the dollar. They
  resemble United States notes, and their small size was later adopted for the dollar itself.
series:
  - id: ph-victory
    name: Victory series
    years: [1944, 1949]
    calendar: none
    tender: withdrawn
    printer: bep
    material: paper
    size: [160, 66]
    rarity: common
    front: {text: [TREASURY CERTIFICATE, VICTORY SERIES NO. 66, IN SILVER PESOS OR IN LEGAL TENDER CURRENCY OF THE UNITED STATES,
            PHILIPPINES], name_at: [top, bottom]}
    back: {text: [VICTORY, PHILIPPINES]}
    serial: {masks: [F########], copies: 2, regions: [right, top-right, bottom-left, bottom]}
    features:
      - {id: engraving}
      - {id: seal, side: front, at: [0.84, 0.5]}
      - {id: colored-fibers}
    history: >-
      These treasury certificates were printed in Washington for the liberation and came ashore with MacArthur at Leyte in October 1944.
      The word VICTORY is printed in large letters across the back, and the series is numbered 66, said to be President Quezon's age
      when he died in exile that year. They replaced the Japanese pesos, and American servicemen kept many as souvenirs.
    types:
      - id: ph-victory-1
        value: 1
        words: [ONE PESO]
        pick: '94'
        estimates: {F: 3, XF: 10, UNC: 30}
        front:
          subject: Apolinario Mabini
          text: [MABINI, PAYABLE TO THE BEARER ON DEMAND]
          numerals: [[0.04, 0.11, 0.06, 0.19], [0.92, 0.11, 0.06, 0.19], [0.05, 0.71, 0.05, 0.16], [0.92, 0.71, 0.05, 0.16]]
          name_at: [[0.28, 0.17, 0.46, 0.2]]
          words_at: [[0.37, 0.35, 0.28, 0.13]]
          colors: [black, orange]
        back: {subject: An ornamental frame with the VICTORY overprint, colors: [orange]}
        serial: {masks: [F########], copies: 2, regions: [[0.24, 0.73, 0.18, 0.1], [0.72, 0.37, 0.17, 0.09]]}
        history: >-
          Mabini had been exiled by the Americans for refusing to swear allegiance, yet they later put him on the peso. This is the
          commonest value, often found signed by shipmates.
      - id: ph-victory-2
        value: 2
        words: [TWO PESOS]
        pick: '95'
        estimates: {F: 5, XF: 18, UNC: 50}
        front:
          subject: José Rizal
          text: [RIZAL, PAYABLE TO THE BEARER ON DEMAND]
          numerals: [[0.45, 0.61, 0.11, 0.25], [0.85, 0.05, 0.1, 0.22], [0.07, 0.76, 0.06, 0.16], [0.89, 0.76, 0.07, 0.16]]
          name_at: [[0.3, 0.15, 0.44, 0.21]]
          words_at: [[0.35, 0.34, 0.32, 0.1]]
          colors: [black, blue]
        back: {subject: An ornamental frame with the VICTORY overprint, colors: [blue]}
        serial: {masks: [F########], copies: 2, regions: [[0.17, 0.76, 0.17, 0.08], [0.67, 0.15, 0.16, 0.08]]}
        history: >-
          Two pesos equaled one US dollar. The colonial government promoted Rizal as the national hero, since he had sought reform by
          the pen. Two signature pairs exist, one of them scarce.
      - id: ph-victory-5
        value: 5
        words: [FIVE PESOS]
        pick: '96'
        estimates: {F: 8, XF: 30, UNC: 90}
        front: {subject: William McKinley and George Dewey, text: [McKINLEY, DEWEY], colors: [black, yellow]}
        back: {subject: An ornamental frame with the VICTORY overprint, colors: [yellow]}
        history: The president who annexed the islands appears with the admiral who sank the Spanish fleet in Manila Bay. The note
          stayed in use for years after independence in 1946.
      - id: ph-victory-10
        value: 10
        words: [TEN PESOS]
        pick: '97'
        estimates: {F: 12, XF: 45, UNC: 140}
        front: {subject: George Washington, text: [WASHINGTON], colors: [black, brown]}
        back: {subject: An ornamental frame with the VICTORY overprint, colors: [brown]}
        history: Washington's portrait makes the note easy to mistake for American money. At five dollars it was too much for most
          soldiers to keep, so it is scarcer than the low values.
