id: br-tesouro-nacional
name: Tesouro Nacional
country: Brazil
country_code: BR
region: Americas
years: [1833, 1967]
defunct: true
printed_names: [REPÚBLICA DOS ESTADOS UNIDOS DO BRASIL, TESOURO NACIONAL, THESOURO NACIONAL, IMPERIO DO BRASIL]
languages: [pt]
currencies:
  brz: {code: BRZ, unit: Cruzeiro, plural: Cruzeiros, printed: [CRUZEIRO, CRUZEIROS]}
  reis: {unit: Real, plural: Réis, printed: [RÉIS, MIL REIS]}
history: >-
  The National Treasury issued Brazil's paper money under the empire and the republic, first in mil-réis and from 1942
  in cruzeiros. Most was engraved in New York or London, and some was signed by hand.
series:
  - id: br-1943
    name: First cruzeiro
    years: [1943, 1967]
    calendar: none
    tender: withdrawn
    printer: american-bank-note-and-de-la-rue
    material: paper
    size: [157, 67]
    rarity: common
    front:
      text:
        - REPÚBLICA DOS ESTADOS UNIDOS DO BRASIL
        - VALOR RECEBIDO
        - VALOR LEGAL
        - ESTAMPA
        - SÉRIE
        - NO TESOURO NACIONAL SE PAGARÁ AO PORTADOR DESTA A QUANTIA DE
        - MINISTRO DA FAZENDA
      numerals: [top-left, top-right, bottom-left, bottom-right, [0.26, 0.36, 0.1, 0.28], [0.64, 0.36, 0.1, 0.28]]
      name_at: [[0.12, 0.06, 0.76, 0.13]]
    back: {text: [REPÚBLICA DOS ESTADOS UNIDOS DO BRASIL]}
    serial: {masks: ['######'], regions: [[0.07, 0.64, 0.2, 0.15], [0.71, 0.26, 0.2, 0.16]], copies: 2}
    features:
      - {id: raised-print}
      - {id: engraving, side: front, at: [0.5, 0.5]}
      - {id: guilloche}
    history: >-
      Getúlio Vargas replaced the unwieldy mil-réis with the cruzeiro, named for the Southern Cross, in 1942. Each
      design came in two versions: the first estampa from New York, with blue fronts, and the second from London, in
      varied colors. Early notes were signed by hand across the face, which is not damage. In 1967 many were stamped
      with a value a thousand times smaller.
    types:
      - id: br-1943-1
        value: 1
        words: [UM CRUZEIRO]
        years: [1944, 1958]
        printer: american-bank-note
        pick: '150'
        estimates: {VF: 0.6, UNC: 2.5}
        front:
          subject: The Marquis of Tamandaré
          text: [MARQUÊS DE TAMANDARÉ]
          colors: [blue]
          numerals:
            - [0.28, 0.42, 0.04, 0.19]
            - [0.68, 0.42, 0.04, 0.19]
            - [0.06, 0.12, 0.03, 0.11]
            - [0.92, 0.12, 0.03, 0.11]
            - [0.06, 0.79, 0.03, 0.11]
            - [0.92, 0.79, 0.03, 0.11]
          name_at: [[0.15, 0.06, 0.7, 0.07]]
        back: {subject: The Naval School in Rio de Janeiro, text: [ESCOLA NAVAL]}
        serial: {masks: ['######'], regions: [[0.1, 0.67, 0.14, 0.07], [0.73, 0.24, 0.13, 0.07]], copies: 2}
        history: >-
          The Marquis of Tamandaré went to sea as a boy in the war of independence and became the patron of the
          Brazilian navy. The back shows its academy on Villegagnon Island in Guanabara Bay.
      - id: br-1943-2
        value: 2
        words: [DOIS CRUZEIROS]
        years: [1944, 1958]
        pick: '151'
        estimates: {VF: 0.6, UNC: 2.5}
        front:
          subject: The Duke of Caxias
          text: [DUQUE DE CAXIAS]
          colors: [blue, teal]
          numerals:
            - [0.28, 0.42, 0.05, 0.18]
            - [0.68, 0.42, 0.05, 0.18]
            - [0.05, 0.1, 0.04, 0.11]
            - [0.92, 0.1, 0.04, 0.11]
            - [0.05, 0.79, 0.04, 0.11]
            - [0.92, 0.79, 0.04, 0.11]
          name_at: [[0.15, 0.05, 0.7, 0.07]]
        back: {subject: The military academy at Resende, text: [ESCOLA MILITAR DE REZENDE], colors: [orange, yellow]}
        serial: {masks: ['######'], regions: [[0.09, 0.64, 0.13, 0.07], [0.76, 0.28, 0.12, 0.07]], copies: 2}
        history: >-
          The army's answer to the naval one-cruzeiro note shows the Duke of Caxias, the empire's foremost general, and
          the officers' academy opened at Resende in 1944. Its orange back makes it easy to recognize.
      - id: br-1943-5
        value: 5
        words: [CINCO CRUZEIROS]
        years: [1950, 1964]
        printer: de-la-rue
        pick: '176'
        estimates: {VF: 0.6, UNC: 2.5}
        front:
          subject: The Baron of Rio Branco
          text: [BARÃO DO RIO BRANCO]
          colors: [brown, olive]
          numerals:
            - [0.28, 0.42, 0.06, 0.18]
            - [0.67, 0.42, 0.05, 0.18]
            - [0.05, 0.11, 0.04, 0.1]
            - [0.92, 0.11, 0.04, 0.1]
            - [0.05, 0.79, 0.03, 0.1]
            - [0.92, 0.79, 0.03, 0.1]
          name_at: [[0.16, 0.05, 0.68, 0.08]]
        back: {subject: The conquest of the Amazon}
        serial: {masks: ['######'], regions: [[0.08, 0.61, 0.13, 0.07], [0.74, 0.27, 0.13, 0.08]], copies: 2}
        history: >-
          As foreign minister from 1902 to 1912, Rio Branco gained Acre and fixed frontiers with nearly every neighbor
          without a war. The back shows Antônio Parreiras's painting of the Portuguese claiming the Amazon.
      - id: br-1943-5-jangada
        value: 5
        words: [CINCO CRUZEIROS]
        years: [1961, 1962]
        printer: casa-da-moeda-brasil
        pick: '166'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: An Indigenous man and a sailing raft
          colors: [brown]
          numerals: [[0.4, 0.27, 0.13, 0.44]]
          name_at: [[0.1, 0.06, 0.79, 0.08]]
        back: {subject: A giant water lily}
        serial: {masks: ['######'], regions: [[0.78, 0.21, 0.13, 0.07], [0.15, 0.78, 0.12, 0.07]], copies: 2}
        history: >-
          Known as the Indian note, this was the mint's trial of a note designed and printed wholly in Brazil. Few
          series were made, and many people kept one as a curiosity.
      - id: br-1943-10
        value: 10
        words: [DEZ CRUZEIROS]
        pick: '167'
        estimates: {VF: 0.7, UNC: 3}
        front:
          subject: Getúlio Vargas
          text: [GETÚLIO VARGAS]
          colors: [blue, green]
          numerals:
            - [0.28, 0.42, 0.07, 0.17]
            - [0.66, 0.42, 0.07, 0.17]
            - [0.05, 0.11, 0.05, 0.11]
            - [0.89, 0.11, 0.06, 0.11]
            - [0.05, 0.84, 0.05, 0.1]
            - [0.89, 0.84, 0.06, 0.1]
          name_at: [[0.16, 0.04, 0.69, 0.07]]
        back: {subject: An allegory of national unity, text: [UNIDADE NACIONAL], colors: [green]}
        serial: {masks: ['######'], regions: [[0.71, 0.22, 0.13, 0.08], [0.15, 0.72, 0.13, 0.08]], copies: 2}
        history: >-
          Getúlio Vargas put his own portrait on the ten while he ruled as dictator. It stayed there through his
          overthrow, his return by election and his suicide in the presidential palace in 1954.
      - id: br-1943-20
        value: 20
        words: [VINTE CRUZEIROS]
        pick: '168'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Deodoro da Fonseca
          text: [DEODORO DA FONSECA]
          colors: [blue, red]
          numerals:
            - [0.27, 0.42, 0.07, 0.17]
            - [0.65, 0.42, 0.08, 0.17]
            - [0.04, 0.11, 0.06, 0.11]
            - [0.89, 0.11, 0.06, 0.11]
            - [0.04, 0.8, 0.06, 0.11]
            - [0.89, 0.8, 0.06, 0.11]
          name_at: [[0.16, 0.06, 0.68, 0.07]]
        back: {subject: An allegory of the Republic, text: [PROCLAMAÇÃO DA REPÚBLICA], colors: [red, pink]}
        serial: {masks: ['######'], regions: [[0.73, 0.25, 0.14, 0.08], [0.1, 0.67, 0.13, 0.07]], copies: 2}
        history: >-
          Marshal Deodoro da Fonseca, a friend of the emperor, was persuaded to lead the bloodless coup that ended the
          monarchy in 1889. A seated figure on the back stands for the republic that he proclaimed.
      - id: br-1943-50
        value: 50
        words: [CINQUENTA CRUZEIROS]
        pick: '169'
        estimates: {VF: 1, UNC: 5}
        front:
          subject: Princess Isabel
          text: [PRINCESA ISABEL]
          colors: [blue, purple]
          numerals:
            - [0.27, 0.42, 0.07, 0.17]
            - [0.65, 0.42, 0.07, 0.17]
            - [0.05, 0.12, 0.06, 0.11]
            - [0.88, 0.12, 0.06, 0.11]
            - [0.05, 0.8, 0.06, 0.11]
            - [0.88, 0.8, 0.06, 0.11]
          name_at: [[0.16, 0.07, 0.68, 0.07]]
        back: {subject: An allegory of the Golden Law, text: [LEI ÁUREA], colors: [purple]}
        serial: {masks: ['######'], regions: [[0.72, 0.23, 0.13, 0.08], [0.1, 0.66, 0.13, 0.08]], copies: 2}
        history: >-
          Princess Isabel abolished slavery in 1888 with a law of just two articles, commemorated by the figure on the
          back. Many of these notes carry a round stamp revaluing them at five centavos.
      - id: br-1943-100
        value: 100
        words: [CEM CRUZEIROS]
        pick: '170'
        estimates: {VF: 1.2, UNC: 6}
        front:
          subject: Emperor Pedro II
          text: [D. PEDRO II]
          colors: [blue, red]
          numerals:
            - [0.26, 0.42, 0.08, 0.17]
            - [0.65, 0.42, 0.09, 0.17]
            - [0.04, 0.12, 0.07, 0.1]
            - [0.89, 0.12, 0.07, 0.1]
            - [0.04, 0.8, 0.07, 0.11]
            - [0.89, 0.8, 0.07, 0.11]
          name_at: [[0.15, 0.06, 0.7, 0.07]]
        back: {subject: An allegory of national culture, text: [CULTURA NACIONAL], colors: [red, brown]}
        serial: {masks: ['######'], regions: [[0.71, 0.19, 0.13, 0.08], [0.09, 0.61, 0.13, 0.08]], copies: 2}
        history: >-
          Pedro II read a dozen languages, took up photography early and tried Bell's telephone at the Philadelphia
          exhibition of 1876. An allegory of culture is a fitting companion for the white-bearded emperor.
      - id: br-1943-200
        value: 200
        words: [DUZENTOS CRUZEIROS]
        pick: '171'
        estimates: {VF: 2, UNC: 10}
        front:
          subject: Emperor Pedro I
          text: [D. PEDRO I]
          colors: [blue, olive]
          numerals:
            - [0.27, 0.41, 0.08, 0.18]
            - [0.65, 0.41, 0.09, 0.18]
            - [0.04, 0.11, 0.07, 0.1]
            - [0.89, 0.11, 0.07, 0.1]
            - [0.03, 0.81, 0.07, 0.1]
            - [0.89, 0.82, 0.07, 0.1]
          name_at: [[0.16, 0.05, 0.69, 0.09]]
        back: {subject: The cry of Ipiranga, text: [GRITO DO IPIRANGA], colors: [olive, green]}
        serial: {masks: ['######'], regions: [[0.71, 0.22, 0.13, 0.08], [0.09, 0.63, 0.13, 0.08]], copies: 2}
        history: >-
          On the bank of the Ipiranga stream in September 1822, Prince Pedro drew his sword and cried "Independence or
          death". The back follows Pedro Américo's huge painting of the moment, made more than sixty years later.
      - id: br-1943-500
        value: 500
        words: [QUINHENTOS CRUZEIROS]
        pick: '172'
        estimates: {VF: 3, UNC: 14}
        front:
          subject: King João VI
          text: [D. JOÃO VI]
          colors: [blue, olive]
          numerals:
            - [0.26, 0.41, 0.09, 0.18]
            - [0.65, 0.41, 0.09, 0.18]
            - [0.05, 0.13, 0.07, 0.1]
            - [0.88, 0.13, 0.07, 0.1]
            - [0.05, 0.8, 0.07, 0.1]
            - [0.88, 0.8, 0.07, 0.1]
          name_at: [[0.16, 0.07, 0.68, 0.07]]
        back: {subject: An allegory of the opening of the ports, text: [ABERTURA DOS PORTOS], colors: [blue, gray]}
        serial: {masks: ['######'], regions: [[0.72, 0.23, 0.14, 0.08], [0.1, 0.64, 0.14, 0.09]], copies: 2}
        history: >-
          João VI fled Napoleon in 1807 and moved the whole Portuguese court to Rio de Janeiro. His first act there was
          to open Brazil's ports to foreign ships, and he went on to found its first bank.
      - id: br-1943-1000
        value: 1000
        words: [MIL CRUZEIROS]
        pick: '173'
        estimates: {VF: 3, UNC: 15}
        front:
          subject: Pedro Álvares Cabral
          text: [PEDRO ÁLVARES CABRAL]
          colors: [blue, orange]
          numerals:
            - [0.25, 0.41, 0.1, 0.18]
            - [0.64, 0.41, 0.1, 0.18]
            - [0.04, 0.1, 0.08, 0.1]
            - [0.88, 0.1, 0.07, 0.1]
            - [0.04, 0.81, 0.08, 0.1]
            - [0.88, 0.81, 0.07, 0.1]
          name_at: [[0.15, 0.05, 0.69, 0.07]]
        back: {subject: The first Mass in Brazil, text: [PRIMEIRA MISSA], colors: [orange]}
        serial: {masks: ['######'], regions: [[0.71, 0.22, 0.13, 0.08], [0.13, 0.73, 0.14, 0.08]], copies: 2}
        history: >-
          Cabral claimed Brazil for Portugal in 1500, and the back follows Victor Meirelles's painting of the first Mass
          said there. The orange London printing was affectionately known as the abobrinha, or little squash.
      - id: br-1943-5000
        value: 5000
        words: [CINCO MIL CRUZEIROS]
        years: [1963, 1965]
        pick: '182'
        estimates: {VF: 4, UNC: 25}
        front:
          subject: Tiradentes
          text: [TIRADENTES]
          colors: [blue, red]
          numerals:
            - [0.29, 0.39, 0.13, 0.2]
            - [0.04, 0.08, 0.08, 0.17]
            - [0.87, 0.08, 0.08, 0.17]
            - [0.04, 0.76, 0.09, 0.11]
            - [0.87, 0.76, 0.09, 0.11]
          name_at: [[0.17, 0.05, 0.65, 0.07]]
        back: {subject: Tiradentes before his execution, colors: [red]}
        serial: {masks: ['######'], regions: [[0.51, 0.22, 0.13, 0.08], [0.09, 0.57, 0.13, 0.08]], copies: 2}
        history: >-
          Tiradentes, a dentist and cavalry officer, was hanged in 1792 for plotting against Portuguese rule. Inflation
          called for this value in 1963, and within four years it was stamped as five new cruzeiros.
