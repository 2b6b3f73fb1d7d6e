id: ar-provinces
name: Argentine provincial bonds
country: Argentina
country_code: AR
region: Americas
years: [1984, 2003]
defunct: true
printed_names: [PROVINCIA DE BUENOS AIRES, PROVINCIA DE TUCUMAN, PROVINCIA DE SALTA, PROVINCIA DE JUJUY, PATACON,
  LECOP]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESOS, AUSTRAL, AUSTRALES]}
history: >-
  When they ran out of cash, Argentine provinces paid wages in small bonds that looked and circulated like banknotes.
  More than a dozen kinds, led by the patacón of Buenos Aires, were in use during the crisis of 2001.
series:
  - id: ar-patacon
    name: Patacón of Buenos Aires Province
    years: [2001, 2002]
    calendar: none
    tender: withdrawn
    rarity: common
    material: paper
    front:
      subject: Dardo Rocha
      text: [PROVINCIA DE BUENOS AIRES, LETRA DE TESORERIA PARA CANCELACION DE OBLIGACIONES, PATACON, AL PORTADOR,
        VALOR NOMINAL, DARDO ROCHA]
      numerals: [[0.05, 0.05, 0.08, 0.21], [0.85, 0.32, 0.06, 0.16]]
      name_at: [[0.2, 0.06, 0.55, 0.08]]
      words_at: [[0.2, 0.77, 0.19, 0.11]]
    serial: {masks: ['@ ########'], copies: 2, regions: [[0.2, 0.28, 0.2, 0.08], [0.78, 0.25, 0.18, 0.07]]}
    features: [{id: underprint}]
    history: >-
      In 2001 the province of Buenos Aires ran out of pesos and began to pay part of its wages in treasury bills the
      size of banknotes. Shops accepted these patacones and they could be used for taxes, so they circulated as a second
      currency through the crisis, until they were redeemed in 2003.
    types:
      - id: ar-patacon-1
        value: 1
        words: [UN PESO]
        estimates: {VF: 2, UNC: 6}
        front: {colors: [purple, gray]}
        history: >-
          Dardo Rocha governed the province in the 1880s and founded La Plata as its new capital. Bills of one peso
          served as small change, and many were kept as souvenirs of the crisis rather than handed in.
      - id: ar-patacon-2
        value: 2
        words: [DOS PESOS]
        estimates: {VF: 2, UNC: 7}
        front: {colors: [blue, gray]}
        history: >-
          The portrait is of Dardo Rocha, the governor who founded La Plata in 1882. The number of the authorizing law,
          printed beside him, and the letter of the serial tell the first issue from the second.
  - id: ar-lecop
    name: LECOP bonds
    years: [2001, 2002]
    calendar: none
    tender: withdrawn
    rarity: common
    material: paper
    front:
      text: [BANCO DE LA NACION ARGENTINA, FIDUCIARIO DEL FONDO FIDUCIARIO PARA EL DESARROLLO PROVINCIAL,
        LETRAS DE CANCELACION DE OBLIGACIONES PROVINCIALES, LECOP, AL PORTADOR, VALOR NOMINAL,
        VENCIMIENTO 30 DE SEPTIEMBRE DE 2006]
    serial: {masks: ['########'], copies: 2, regions: [[0.82, 0.04, 0.16, 0.08], [0.13, 0.87, 0.16, 0.09]]}
    features: [{id: underprint}]
    history: >-
      Late in 2001 the national government began to settle its debts to the provinces with bearer bonds, issued through
      a trust at the Banco de la Nación. The provinces paid wages and suppliers with them, and they circulated across
      the country beside the peso until they were bought back, well before maturity.
    types:
      - id: ar-lecop-5
        value: 5
        words: [CINCO PESOS]
        estimates: {VF: 4, UNC: 12}
        front:
          subject: Juan Bautista Alberdi
          text: [JUAN BAUTISTA ALBERDI]
          colors: [red, teal]
          numerals: [[0.04, 0.05, 0.08, 0.15], [0.48, 0.7, 0.08, 0.22]]
          name_at: [[0.36, 0.37, 0.08, 0.07]]
          words_at: [[0.36, 0.53, 0.2, 0.16]]
        history: >-
          Juan Bautista Alberdi was the jurist whose writings shaped the constitution of 1853. The bond bears a maturity
          date in 2006 instead of a date of issue. Most were redeemed, and the survivors are collected as records of the
          crisis.
