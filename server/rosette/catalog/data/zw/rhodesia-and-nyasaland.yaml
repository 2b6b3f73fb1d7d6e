id: zw-rhodesia-and-nyasaland
name: Bank of Rhodesia and Nyasaland
country: Rhodesia and Nyasaland
country_code: ZW
region: Africa
years: [1956, 1963]
pauses: [[1962, 1963]]
defunct: true
printed_names: [BANK OF RHODESIA AND NYASALAND]
languages: [en]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  This bank served the short-lived federation of present-day Zimbabwe, Zambia and Malawi. Its notes pair a young
  Elizabeth II with African wildlife and are among the most desired of the late British Empire.
series:
  - id: zw-1956
    name: Federation pounds
    years: [1956, 1961]
    calendar: gregorian
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: scarce
    front:
      subject: Elizabeth II
      text: [BANK OF RHODESIA AND NYASALAND, I PROMISE TO PAY THE BEARER ON DEMAND, SALISBURY]
    back: {text: [BANK OF RHODESIA AND NYASALAND]}
    serial: {masks: ['@ ## ######', '@ # ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Cecil Rhodes.}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Britain joined the two Rhodesias and Nyasaland in a federation in 1953, against the wishes of most of their
      African inhabitants. It lasted ten years, and its parts became Zimbabwe, Zambia and Malawi. The federal bank's
      notes pair the Queen with wildlife and landmarks. They carry many individual dates and are among the most
      sought-after notes of her reign.
    types:
      - id: zw-1956-0.5
        value: 0.5
        numeral: '10'
        label: 10 Shillings
        words: [TEN SHILLINGS]
        pick: '20'
        estimates: {F: 40, VF: 120, UNC: 800}
        front: {colors: [brown, red]}
        back: {subject: A river scene}
        history: >-
          Ten shillings was the smallest note, and was used hard in all three territories. The copper of the north paid
          for much of the federation's spending, most of which went to the south.
      - id: zw-1956-1
        value: 1
        words: [ONE POUND]
        pick: '21'
        estimates: {F: 45, VF: 130, UNC: 900}
        front: {colors: [green]}
        back: {subject: The ruins of Great Zimbabwe}
        history: >-
          The pound shows the stone ruins that later gave Zimbabwe its name. It circulated while the Kariba Dam, the
          federation's greatest project, was being built across the Zambezi.
      - id: zw-1956-5
        value: 5
        words: [FIVE POUNDS]
        pick: '22'
        estimates: {F: 120, VF: 350, UNC: 2000}
        front: {colors: [blue]}
        back: {subject: Victoria Falls}
        history: >-
          Victoria Falls lies on the border between the two Rhodesias and was a natural emblem of their union. Five
          pounds was a month's wage for many African workers, and few notes were saved.
