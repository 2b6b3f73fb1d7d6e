id: jp-allied-military
name: Allied Military Currency for Japan
country: Japan
country_code: JP
region: Asia
years: [1945, 1958]
defunct: true
military: true
printed_names: [MILITARY CURRENCY, 軍票]
languages: [en]
currencies:
  yen: {unit: Yen, plural: Yen, printed: [YEN, SEN, 圓, 錢]}
history: >-
  The United States printed military yen for the invasion of Okinawa and the occupation of Japan and Korea. Notes marked B remained
  the money of the American-run Ryukyu Islands until the dollar replaced them in 1958.
series:
  - id: jp-allied
    name: B yen
    years: [1945, 1958]
    calendar: none
    tender: withdrawn
    military: true
    printer: stecher-traung
    material: paper
    rarity: common
    front: {text: [MILITARY CURRENCY, SERIES 100, 軍票]}
    back: {text: [ISSUED PURSUANT TO MILITARY PROCLAMATION, 軍事布告に基き發行す]}
    serial: {masks: ['@########@'], copies: 1, replacement: [H########@]}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: letterpress-serial}
    history: >-
      American troops carried these notes ashore on Okinawa in April 1945 and into Japan that September. A large letter in the background
      marks the series: B for general use, and the scarcer A mainly for Korea. They were withdrawn from the main islands in 1948 but
      served Okinawa for ten years more. Veterans often kept one of each value, sometimes signed by friends.
    types:
      - id: jp-allied-0.1
        value: 0.1
        numeral: '10'
        label: 10 Sen
        words: [TEN SEN, 拾錢]
        pick: '63'
        size: [78, 66]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The value over a large letter B, colors: [black, blue]}
        back: {subject: An ornamental frame, colors: [brown]}
        history: At fifteen yen to the dollar, this nearly square note was worth less than a cent. It was of so little use that
          many came home in new condition.
      - id: jp-allied-0.5
        value: 0.5
        numeral: '50'
        label: 50 Sen
        words: [FIFTY SEN, 五拾錢]
        pick: '65'
        size: [78, 66]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The value over a large letter B, colors: [black, blue]}
        back: {subject: An ornamental frame, colors: [brown]}
        history: The format copies the Allied lire, francs and marks used in Europe. A serial beginning with H marks a replacement
          note, which is worth many times more.
      - id: jp-allied-1
        value: 1
        words: [ONE YEN, 壹圓]
        pick: '67'
        size: [78, 66]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: The value over a large letter B, colors: [black, blue]}
        back: {subject: An ornamental frame, colors: [brown]}
        history: The one yen was reprinted for Okinawa in the 1950s, and the letters around the serial identify each printing. It
          is the value most often found in veterans' albums.
      - id: jp-allied-5
        value: 5
        words: [FIVE YEN, 五圓]
        pick: '69'
        size: [112, 66]
        estimates: {F: 2, XF: 5, UNC: 14}
        front: {subject: The value over a large letter B, colors: [black, blue]}
        back: {subject: An ornamental frame, colors: [brown]}
        history: The middle values are wider than the small change but just as plain. Japan's government pressed the occupiers to
          stop using them, fearing that they would feed inflation.
      - id: jp-allied-10
        value: 10
        words: [TEN YEN, 拾圓]
        pick: '71'
        size: [112, 66]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: The value over a large letter B, colors: [black, blue]}
        back: {subject: An ornamental frame, colors: [brown]}
        history: Soldiers drew their pay in these notes until Military Payment Certificates arrived in 1946. Examples taped into
          strips and signed by comrades are known as short snorters.
      - id: jp-allied-20
        value: 20
        words: [TWENTY YEN, 貳拾圓]
        pick: '73'
        size: [156, 66]
        estimates: {F: 3, XF: 10, UNC: 28}
        front: {subject: The value over a large letter B, colors: [black, blue]}
        back: {subject: An ornamental frame, colors: [brown]}
        history: The twenty is the size of a US dollar bill, and was worth a little more than one at first. Fewer were kept as
          souvenirs than of the low values.
      - id: jp-allied-100
        value: 100
        words: [ONE HUNDRED YEN, 百圓]
        pick: '75'
        size: [156, 66]
        estimates: {F: 6, XF: 20, UNC: 55}
        front: {subject: The value over a large letter B, colors: [black, blue]}
        back: {subject: An ornamental frame, colors: [brown]}
        history: On Okinawa, where the B yen was fixed at 120 to the dollar, this was the main note of daily life. Nearly all were
          exchanged in 1958.
