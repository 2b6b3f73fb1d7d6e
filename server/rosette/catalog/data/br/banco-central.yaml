id: br-banco-central
name: Banco Central do Brasil
country: Brazil
country_code: BR
region: Americas
years: [1970, null]
widely_held: true
printed_names: [BANCO CENTRAL DO BRASIL, REPÚBLICA FEDERATIVA DO BRASIL]
languages: [pt]
currencies:
  brl: {code: BRL, unit: Real, plural: Reais, printed: [REAL, REAIS]}
  brb: {code: BRB, unit: Cruzeiro, plural: Cruzeiros, printed: [CRUZEIRO, CRUZEIROS]}
  brc: {code: BRC, unit: Cruzado, plural: Cruzados, printed: [CRUZADO, CRUZADOS]}
  brn: {code: BRN, unit: Cruzado Novo, plural: Cruzados Novos, printed: [CRUZADO NOVO, CRUZADOS NOVOS]}
  bre: {code: BRE, unit: Cruzeiro, plural: Cruzeiros, printed: [CRUZEIRO, CRUZEIROS]}
  brr: {code: BRR, unit: Cruzeiro Real, plural: Cruzeiros Reais, printed: [CRUZEIRO REAL, CRUZEIROS REAIS]}
history: >-
  Brazil's central bank began work in 1965 and ran through six currencies before the real ended chronic inflation in
  1994. Old notes were often stamped with a new value while fresh designs were prepared.
series:
  - id: br-1970
    name: Medallion series
    currency: brb
    years: [1970, 1981]
    calendar: none
    tender: withdrawn
    printer: casa-da-moeda-brasil
    material: paper
    rarity: common
    front:
      text: [BANCO CENTRAL DO BRASIL, MINISTRO DA FAZENDA, PRESIDENTE DO BANCO CENTRAL]
      numerals: [[0.04, 0.38, 0.14, 0.28], top-right]
      name_at: [[0.38, 0.04, 0.47, 0.13]]
    back: {text: [BANCO CENTRAL DO BRASIL, CASA DA MOEDA DO BRASIL]}
    serial: {masks: ['@ ##### ######', '######', '@ #####'], regions: [top-left, bottom-right], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.28, 0.5]}
      - {id: raised-print, side: front, at: [0.74, 0.5]}
      - {id: guilloche}
    history: >-
      The graphic designer Aloísio Magalhães won a competition to create the first full family of notes made in Brazil.
      He set portraits in coin-like medallions against shimmering moiré patterns that were hard to photograph, and made
      each value a little larger than the last. They circulated through the military government's boom years, until
      inflation overtook them in the 1980s.
    types:
      - id: br-1970-1
        value: 1
        words: [UM CRUZEIRO]
        size: [147, 66]
        pick: '191A'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: The head of the Republic
          colors: [green]
          numerals: [[0.07, 0.39, 0.04, 0.25], [0.9, 0.08, 0.03, 0.11]]
          name_at: [[0.39, 0.06, 0.45, 0.08]]
        back: {subject: The former central bank building in Rio de Janeiro}
        varieties:
          - {name: Green medallion, pick: '191A'}
          - {name: Brown medallion, pick: '191', estimates: {VF: 1, UNC: 4}}
        serial:
          masks: ['@ ##### ######', '######', '@ #####']
          regions: [[0.03, 0.08, 0.12, 0.13], [0.81, 0.81, 0.13, 0.13]]
          copies: 2
        history: >-
          The Republic is personified as a woman, in the French manner. The columned building on the back, on Rio's
          Avenida Rio Branco, housed the office that managed the nation's paper money and later the central bank.
      - id: br-1970-5
        value: 5
        words: [CINCO CRUZEIROS]
        size: [152, 70]
        pick: '192'
        estimates: {VF: 0.6, UNC: 2.5}
        front:
          subject: Emperor Pedro I
          colors: [blue]
          numerals: [[0.08, 0.41, 0.06, 0.2], [0.91, 0.08, 0.04, 0.11]]
          name_at: [[0.4, 0.06, 0.45, 0.08]]
        back: {subject: Rio's palace square in colonial times}
        serial:
          masks: ['@ ##### ######', '######', '@ #####']
          regions: [[0.03, 0.03, 0.12, 0.13], [0.8, 0.84, 0.12, 0.13]]
          copies: 2
        history: >-
          Pedro I, son of the Portuguese king, declared Brazil independent in 1822 and became its first emperor. The
          back shows the waterfront square in Rio de Janeiro where his family held court.
      - id: br-1970-10
        value: 10
        words: [DEZ CRUZEIROS]
        size: [157, 73]
        pick: '193'
        estimates: {VF: 0.7, UNC: 3}
        front:
          subject: Emperor Pedro II
          colors: [brown, purple]
          numerals: [[0.07, 0.43, 0.06, 0.13], [0.9, 0.09, 0.05, 0.1]]
          name_at: [[0.41, 0.05, 0.44, 0.08]]
        back: {subject: 'The prophet Daniel, by Aleijadinho'}
        serial:
          masks: ['@ ##### ######', '######', '@ #####']
          regions: [[0.04, 0.05, 0.13, 0.13], [0.82, 0.84, 0.13, 0.13]]
          copies: 2
        history: >-
          The scholarly Pedro II reigned for fifty-eight years. On the back is one of the twelve soapstone prophets that
          the disabled sculptor Aleijadinho carved for the sanctuary at Congonhas in Minas Gerais.
      - id: br-1970-50
        value: 50
        words: [CINQUENTA CRUZEIROS]
        size: [162, 76]
        pick: '194'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Deodoro da Fonseca
          colors: [purple, black]
          numerals: [[0.06, 0.42, 0.09, 0.15], [0.88, 0.08, 0.07, 0.1]]
          name_at: [[0.41, 0.04, 0.43, 0.08]]
        back: {subject: 'Coffee being loaded, after Portinari'}
        serial:
          masks: ['@ ##### ######', '######', '@ #####']
          regions: [[0.05, 0.04, 0.11, 0.13], [0.83, 0.84, 0.12, 0.14]]
          copies: 2
        history: >-
          Marshal Deodoro da Fonseca overthrew the monarchy in 1889 and became the first president. Laborers shoulder
          sacks of coffee on the back, in a scene taken from the painter Candido Portinari.
      - id: br-1970-100
        value: 100
        words: [CEM CRUZEIROS]
        size: [167, 79]
        pick: '195'
        estimates: {VF: 1.2, UNC: 5}
        front:
          subject: Floriano Peixoto
          colors: [red, purple]
          numerals: [[0.04, 0.43, 0.12, 0.14], [0.88, 0.09, 0.08, 0.08]]
          name_at: [[0.43, 0.03, 0.41, 0.08]]
        back: {subject: The National Congress in Brasília}
        serial:
          masks: ['@ ##### ######', '######', '@ #####']
          regions: [[0.06, 0.03, 0.11, 0.13], [0.85, 0.84, 0.12, 0.14]]
          copies: 2
        history: >-
          Floriano Peixoto, the Iron Marshal, held the young republic together through two revolts. Oscar Niemeyer's
          Congress building, with its twin towers, dome and bowl, was only ten years old when this note appeared.
      - id: br-1970-500
        value: 500
        words: [QUINHENTOS CRUZEIROS]
        years: [1972, 1980]
        size: [171, 79]
        pick: '196'
        estimates: {VF: 8, UNC: 35}
        commemorative: true
        front:
          subject: Five faces of the Brazilian people
          colors: [olive, green, purple]
          numerals: [[0.88, 0.08, 0.06, 0.08], [0.22, 0.2, 0.13, 0.1], [0.22, 0.61, 0.13, 0.09]]
          name_at: [[0.39, 0.08, 0.47, 0.08]]
        back: {subject: Five historical maps of Brazil}
        serial:
          masks: ['@ ##### ######', '######', '@ #####']
          regions: [[0.04, 0.03, 0.12, 0.13], [0.82, 0.85, 0.11, 0.14]]
          copies: 2
        history: >-
          Issued for 150 years of independence, this large note sets a row of faces from Brazil's mixed population
          against a sequence of maps from discovery onward. It is the most valued design of the series.
  - id: br-1981
    name: Playing card series
    currency: brb
    years: [1978, 1986]
    calendar: none
    tender: withdrawn
    printer: casa-da-moeda-brasil
    material: paper
    size: [154, 74]
    rarity: common
    front:
      text: [BANCO CENTRAL DO BRASIL]
      numerals: [top-left, top-right, bottom-left, bottom-right]
      name_at: [[0.14, 0.05, 0.54, 0.12], [0.32, 0.83, 0.54, 0.12]]
    back: {text: [BANCO CENTRAL DO BRASIL, MINISTRO DA FAZENDA, PRESIDENTE DO BANCO CENTRAL]}
    serial: {masks: ['@ ########## @'], side: back}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait.
        side: front
        at: [0.12, 0.5]
      - {id: raised-print, side: front, at: [0.5, 0.5]}
      - {id: see-through-register}
    history: >-
      Aloísio Magalhães reasoned that people handle money without caring which way is up, so he mirrored each design
      like the king on a playing card. Portraits, values and lettering all appear twice, once upside down. The idea has
      hardly been tried anywhere else. Inflation passed 200 percent a year while these notes circulated, and unused
      bundles are still plentiful.
    types:
      - id: br-1981-100
        value: 100
        words: [CEM CRUZEIROS]
        years: [1981, 1984]
        pick: '198'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: The Duke of Caxias, mirrored
          text: [DUQUE DE CAXIAS]
          colors: [red, purple]
          numerals:
            - [0.78, 0.05, 0.16, 0.14]
            - [0.03, 0.08, 0.08, 0.08]
            - [0.05, 0.83, 0.17, 0.13]
            - [0.89, 0.85, 0.08, 0.09]
          name_at: [[0.14, 0.08, 0.44, 0.08], [0.42, 0.85, 0.44, 0.08]]
        back: {subject: 'A battle scene and sword, mirrored'}
        history: >-
          The Duke of Caxias put down a string of provincial revolts and commanded the allied forces against Paraguay.
          He is the patron of the Brazilian army, whose Soldier's Day falls on his birthday.
      - id: br-1981-200
        value: 200
        words: [DUZENTOS CRUZEIROS]
        years: [1981, 1984]
        pick: '199'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Princess Isabel, mirrored
          text: [PRINCESA ISABEL]
          colors: [green, purple]
          numerals:
            - [0.79, 0.05, 0.17, 0.15]
            - [0.05, 0.09, 0.09, 0.07]
            - [0.05, 0.82, 0.17, 0.14]
            - [0.87, 0.85, 0.08, 0.08]
          name_at: [[0.16, 0.09, 0.44, 0.07], [0.42, 0.85, 0.43, 0.07]]
        back: {subject: 'Women cooking outdoors, mirrored'}
        history: >-
          As regent for her father, Princess Isabel signed the Golden Law of 1888, which ended slavery in the last
          country of the Americas to permit it. The monarchy fell the following year.
      - id: br-1981-500
        value: 500
        words: [QUINHENTOS CRUZEIROS]
        years: [1981, 1985]
        pick: '200'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Deodoro da Fonseca, mirrored
          text: [DEODORO DA FONSECA]
          colors: [blue, brown]
          numerals:
            - [0.78, 0.05, 0.17, 0.14]
            - [0.03, 0.09, 0.09, 0.08]
            - [0.05, 0.84, 0.17, 0.13]
            - [0.88, 0.87, 0.08, 0.08]
          name_at: [[0.13, 0.09, 0.42, 0.07], [0.45, 0.87, 0.42, 0.07]]
        back: {subject: 'Legislators of the first republic, mirrored'}
        history: >-
          Deodoro da Fonseca proclaimed the republic in November 1889 but resigned the presidency after two turbulent
          years. The back recalls the politicians who gave the new state its first constitution in 1891.
      - id: br-1981-1000
        value: 1000
        words: [MIL CRUZEIROS]
        pick: '201'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: The Baron of Rio Branco, mirrored
          text: [BARÃO DO RIO BRANCO]
          colors: [brown, olive]
          numerals:
            - [0.79, 0.04, 0.17, 0.14]
            - [0.04, 0.07, 0.11, 0.08]
            - [0.04, 0.82, 0.17, 0.13]
            - [0.86, 0.85, 0.1, 0.08]
          name_at: [[0.17, 0.07, 0.43, 0.08], [0.4, 0.85, 0.44, 0.07]]
        back: {subject: 'A surveying instrument and a map, mirrored'}
        varieties:
          - {name: 'First printing, 1978', pick: '197', estimates: {VF: 2, UNC: 8}}
          - {name: From 1981, pick: '201'}
        history: >-
          The Baron of Rio Branco settled Brazil's borders by negotiation, which explains the surveyor's instrument on
          the back. His note was so well known that barão became slang for a thousand of any currency.
      - id: br-1981-5000
        value: 5000
        words: [CINCO MIL CRUZEIROS]
        years: [1981, 1985]
        pick: '202'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Castello Branco, mirrored
          text: [CASTELLO BRANCO]
          colors: [purple, brown]
          numerals:
            - [0.79, 0.04, 0.18, 0.14]
            - [0.04, 0.08, 0.11, 0.07]
            - [0.04, 0.81, 0.18, 0.14]
            - [0.86, 0.84, 0.1, 0.08]
          name_at: [[0.17, 0.08, 0.43, 0.07], [0.4, 0.84, 0.44, 0.08]]
        back: {subject: 'A dam and communications antennas, mirrored'}
        history: >-
          Humberto Castello Branco was the first president of the military regime that seized power in 1964, and the
          central bank was created under him. Hydroelectric power and telecommunications on the back advertise the
          regime's building program.
  - id: br-1984
    name: High-value cruzeiros
    currency: brb
    years: [1984, 1986]
    calendar: none
    tender: withdrawn
    printer: casa-da-moeda-brasil
    material: paper
    size: [154, 74]
    rarity: common
    front:
      text: [BANCO CENTRAL DO BRASIL, MINISTRO DA FAZENDA, PRESIDENTE DO BANCO CENTRAL DO BRASIL]
      name_at: [[0.02, 0.02, 0.6, 0.13]]
    serial: {masks: ['@ ########## @'], regions: [[0.06, 0.14, 0.28, 0.14], [0.64, 0.82, 0.34, 0.14]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the portrait.
        side: front
        at: [0.12, 0.5]
      - {id: raised-print, side: front, at: [0.66, 0.45]}
      - {id: see-through-register}
    history: >-
      As military rule ended, prices were tripling every year and the cruzeiro needed three new denominations in quick
      succession. The designers gave up the mirrored layout and chose civilians, each surrounded by the tools of his
      work. In February 1986 the Cruzado Plan removed three zeros, and remaining stocks were stamped with a round seal
      giving their new value.
    types:
      - id: br-1984-10000
        value: 10000
        words: [DEZ MIL CRUZEIROS]
        pick: '203'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Rui Barbosa and his desk
          text: [RUI BARBOSA]
          numerals: [[0.17, 0.76, 0.35, 0.2], [0.84, 0.04, 0.12, 0.08]]
          colors: [brown, gray]
          name_at: [[0.03, 0.04, 0.52, 0.08]]
        back: {subject: Barbosa addressing the Hague conference}
        varieties:
          - {name: Plain, pick: '203'}
          - {name: Stamped 10 cruzados, pick: '206', estimates: {VF: 0.6, UNC: 2}}
        serial: {masks: ['@ ########## @'], regions: [[0.16, 0.14, 0.21, 0.07], [0.73, 0.89, 0.22, 0.07]], copies: 2}
        history: >-
          The jurist Rui Barbosa argued for the equality of small and large nations at the Hague peace conference of
          1907. As finance minister he had earlier set off one of Brazil's first paper money booms.
      - id: br-1984-50000
        value: 50000
        words: [CINQUENTA MIL CRUZEIROS]
        pick: '204'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: Oswaldo Cruz and a microscope
          text: [OSWALDO CRUZ]
          numerals: [[0.06, 0.75, 0.41, 0.2], [0.83, 0.05, 0.13, 0.08]]
          colors: [purple]
          name_at: [[0.02, 0.05, 0.52, 0.08]]
        back: {subject: The Oswaldo Cruz Institute}
        varieties:
          - {name: Plain, pick: '204'}
          - {name: Stamped 50 cruzados, pick: '207', estimates: {VF: 1, UNC: 3}}
        serial: {masks: ['@ ########## @'], regions: [[0.15, 0.18, 0.22, 0.07], [0.71, 0.81, 0.22, 0.06]], copies: 2}
        history: >-
          Oswaldo Cruz rid Rio de Janeiro of yellow fever and pressed on with smallpox vaccination despite riots in
          1904. His institute, built like a Moorish castle, still makes vaccines for the country.
      - id: br-1984-100000
        value: 100000
        words: [CEM MIL CRUZEIROS]
        years: [1985, 1986]
        pick: '205'
        estimates: {VF: 2, UNC: 8}
        front:
          subject: Juscelino Kubitschek
          text: [JUSCELINO KUBITSCHEK]
          numerals: [[0.07, 0.75, 0.37, 0.19], [0.83, 0.04, 0.13, 0.08]]
          colors: [blue, gray]
          name_at: [[0.03, 0.04, 0.52, 0.08]]
        back: {subject: The government buildings of Brasília}
        varieties:
          - {name: Plain, pick: '205'}
          - {name: Stamped 100 cruzados, pick: '208', estimates: {VF: 1, UNC: 4}}
        serial: {masks: ['@ ########## @'], regions: [[0.04, 0.2, 0.22, 0.07], [0.72, 0.82, 0.22, 0.07]], copies: 2}
        history: >-
          Juscelino Kubitschek promised fifty years of progress in five and built Brasília. The generals had stripped
          him of his political rights, so putting him on the money in 1985 signaled the return of democracy.
  - id: br-1986
    name: Cruzado
    currency: brc
    years: [1986, 1990]
    calendar: none
    tender: withdrawn
    printer: casa-da-moeda-brasil
    material: paper
    size: [154, 74]
    rarity: common
    front:
      text: [BANCO CENTRAL DO BRASIL, DEUS SEJA LOUVADO, MINISTRO DA FAZENDA, PRESIDENTE DO BANCO CENTRAL DO BRASIL]
      name_at: [[0.02, 0.02, 0.6, 0.13]]
    serial: {masks: ['@ ########## @'], regions: [[0.06, 0.14, 0.28, 0.14], [0.64, 0.82, 0.34, 0.14]], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.12, 0.5]}
      - {id: raised-print, side: front, at: [0.66, 0.45]}
      - {id: see-through-register}
    history: >-
      President José Sarney launched the cruzado in 1986 with a price freeze that shoppers were urged to police
      themselves. Shelves emptied, the freeze collapsed, and the currency lasted under three years. Sarney also added
      the words Deus seja louvado, God be praised, which remain on Brazilian notes. The highest values were stamped with
      a triangle to serve as cruzados novos in 1989.
    types:
      - id: br-1986-10
        value: 10
        words: [DEZ CRUZADOS]
        years: [1986, 1987]
        pick: '209'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Rui Barbosa and his desk
          text: [RUI BARBOSA]
          numerals: [[0.1, 0.75, 0.12, 0.19], [0.87, 0.04, 0.07, 0.1]]
          colors: [brown, gray]
          name_at: [[0.04, 0.04, 0.52, 0.08]]
        back: {subject: Barbosa addressing the Hague conference}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.19, 0.21, 0.07], [0.72, 0.82, 0.22, 0.07]], copies: 2}
        history: >-
          To save time, the mint reused the design of the 10,000 cruzeiros with three zeros removed. Rui Barbosa,
          nicknamed the Eagle of The Hague for his oratory, drafted much of the republic's first constitution.
      - id: br-1986-10-stamped
        value: 10
        words: [10 CRUZADOS]
        years: [1986, 1986]
        pick: '206'
        estimates: {VF: 0.7, UNC: 3}
        front:
          subject: Rui Barbosa and his desk
          text: [RUI BARBOSA, CRUZADOS, DEZ MIL CRUZEIROS]
          numerals: [[0.17, 0.77, 0.36, 0.2], [0.84, 0.03, 0.13, 0.08], [0.4, 0.42, 0.06, 0.1]]
          colors: [brown, gray]
          name_at: [[0.03, 0.04, 0.52, 0.08]]
        back: {subject: Barbosa addressing the Hague conference}
        serial: {masks: ['@ ########## @'], regions: [[0.16, 0.14, 0.21, 0.07], [0.73, 0.89, 0.22, 0.07]], copies: 2}
        history: >-
          The Cruzado Plan was prepared in secret, so no new notes were ready. Stocks of the 10,000 cruzeiros were given
          a round black stamp with the new value until the redrawn note arrived.
      - id: br-1986-50
        value: 50
        words: [CINQUENTA CRUZADOS]
        years: [1986, 1988]
        pick: '210'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Oswaldo Cruz and a microscope
          text: [OSWALDO CRUZ]
          numerals: [[0.06, 0.74, 0.15, 0.19], [0.87, 0.05, 0.07, 0.1]]
          colors: [purple]
          name_at: [[0.05, 0.04, 0.52, 0.09]]
        back: {subject: The Oswaldo Cruz Institute}
        serial: {masks: ['@ ########## @'], regions: [[0.07, 0.19, 0.22, 0.07], [0.75, 0.82, 0.21, 0.07]], copies: 2}
        history: >-
          The public health pioneer Oswaldo Cruz trained at the Pasteur Institute before taking on plague and yellow
          fever at home. Collectors like to display this note beside its twin, the earlier 50,000 cruzeiros.
      - id: br-1986-50-stamped
        value: 50
        words: [50 CRUZADOS]
        years: [1986, 1986]
        pick: '207'
        estimates: {VF: 0.8, UNC: 4}
        front:
          subject: Oswaldo Cruz and a microscope
          text: [OSWALDO CRUZ, CRUZADOS, CINQUENTA MIL CRUZEIROS]
          numerals: [[0.07, 0.77, 0.41, 0.19], [0.82, 0.04, 0.15, 0.08], [0.36, 0.41, 0.08, 0.09]]
          colors: [purple]
          name_at: [[0.02, 0.05, 0.52, 0.08]]
        back: {subject: The Oswaldo Cruz Institute}
        serial: {masks: ['@ ########## @'], regions: [[0.15, 0.18, 0.22, 0.07], [0.71, 0.81, 0.22, 0.06]], copies: 2}
        history: >-
          A round stamp turned the 50,000 cruzeiros into fifty cruzados in 1986. The note honors the physician who rid
          Rio de Janeiro of yellow fever, and whose vaccination drive set off a riot.
      - id: br-1986-100
        value: 100
        words: [CEM CRUZADOS]
        years: [1986, 1988]
        pick: '211'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Juscelino Kubitschek
          text: [JUSCELINO KUBITSCHEK]
          numerals: [[0.07, 0.74, 0.21, 0.19], [0.86, 0.06, 0.09, 0.09]]
          colors: [blue, gray]
          name_at: [[0.04, 0.05, 0.52, 0.08]]
        back: {subject: The government buildings of Brasília}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.2, 0.22, 0.07], [0.73, 0.82, 0.21, 0.07]], copies: 2}
        history: >-
          Power lines and roads beside Kubitschek recall his drive to open the interior. The back gathers landmarks of
          his new capital, including the Congress and the Alvorada Palace, both designed by Oscar Niemeyer.
      - id: br-1986-100-stamped
        value: 100
        words: [100 CRUZADOS]
        years: [1986, 1986]
        pick: '208'
        estimates: {VF: 1, UNC: 5}
        front:
          subject: Juscelino Kubitschek
          text: [JUSCELINO KUBITSCHEK, CRUZADOS, CEM MIL CRUZEIROS]
          numerals: [[0.07, 0.75, 0.37, 0.19], [0.83, 0.04, 0.13, 0.08], [0.35, 0.37, 0.12, 0.1]]
          colors: [blue, gray]
          name_at: [[0.03, 0.04, 0.52, 0.08]]
        back: {subject: The government buildings of Brasília}
        serial: {masks: ['@ ########## @'], regions: [[0.04, 0.2, 0.22, 0.07], [0.72, 0.82, 0.22, 0.07]], copies: 2}
        history: >-
          The largest cruzeiro note had been out for only a few months when it was stamped as one hundred cruzados. It
          shows the president who built Brasília, with the capital that he founded.
      - id: br-1986-500
        value: 500
        words: [QUINHENTOS CRUZADOS]
        years: [1986, 1988]
        pick: '212'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Heitor Villa-Lobos and water lilies
          text: [VILLA-LOBOS]
          numerals: [[0.03, 0.73, 0.22, 0.2], [0.81, 0.05, 0.1, 0.09]]
          colors: [green, teal]
          name_at: [[0.01, 0.04, 0.53, 0.09]]
        back: {subject: Villa-Lobos conducting before the forest}
        serial: {masks: ['@ ########## @'], regions: [[0.09, 0.17, 0.21, 0.07], [0.64, 0.83, 0.22, 0.07]], copies: 2}
        history: >-
          Issued for the centenary of Heitor Villa-Lobos, the note surrounds the composer with giant Amazon water lilies
          and rainforest. He blended Bach with Brazilian folk song, and collectors of musical themes seek it out.
      - id: br-1986-1000
        value: 1000
        words: [MIL CRUZADOS]
        years: [1987, 1989]
        pick: '213'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Machado de Assis
          text: [MACHADO DE ASSIS]
          numerals: [[0.06, 0.76, 0.25, 0.18], [0.82, 0.08, 0.15, 0.11]]
          colors: [purple, brown]
          name_at: [[0.04, 0.07, 0.52, 0.09]]
        back: {subject: A street in old Rio de Janeiro}
        varieties:
          - {name: Plain, pick: '213'}
          - {name: Stamped 1 cruzado novo, pick: '216'}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.18, 0.21, 0.07], [0.76, 0.87, 0.21, 0.06]], copies: 2}
        history: >-
          Machado de Assis, the grandson of freed slaves, became Brazil's greatest novelist and first president of its
          Academy of Letters. The back shows the Rua Primeiro de Março in the Rio of his stories.
      - id: br-1986-5000
        value: 5000
        words: [CINCO MIL CRUZADOS]
        years: [1988, 1989]
        pick: '214'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Candido Portinari
          text: [PORTINARI]
          numerals: [[0.04, 0.8, 0.25, 0.16], [0.83, 0.07, 0.13, 0.1]]
          colors: [blue]
          name_at: [[0.03, 0.07, 0.53, 0.09]]
        back: {subject: Portinari at work on a painting}
        varieties:
          - {name: Plain, pick: '214'}
          - {name: Stamped 5 cruzados novos, pick: '217'}
        serial: {masks: ['@ ########## @'], regions: [[0.07, 0.22, 0.22, 0.07], [0.66, 0.84, 0.22, 0.07]], copies: 2}
        history: >-
          Candido Portinari grew up on a coffee plantation and painted the War and Peace murals at the United Nations.
          He died of poisoning from his own lead paints. The back shows him at work.
      - id: br-1986-10000
        value: 10000
        words: [DEZ MIL CRUZADOS]
        years: [1988, 1990]
        pick: '215'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: Carlos Chagas
          text: [CARLOS CHAGAS]
          numerals: [[0.1, 0.72, 0.33, 0.18], [0.82, 0.11, 0.15, 0.09]]
          colors: [red, brown]
          name_at: [[0.04, 0.07, 0.53, 0.09]]
        back: {subject: Chagas in his laboratory}
        varieties:
          - {name: Plain, pick: '215'}
          - {name: Stamped 10 cruzados novos, pick: '218', estimates: {VF: 0.8, UNC: 3}}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.19, 0.21, 0.07], [0.75, 0.86, 0.21, 0.07]], copies: 2}
        history: >-
          Carlos Chagas identified the parasite, the insect carrier and the symptoms of the disease that bears his name.
          The cycle of infection is drawn beside him, a most unusual subject for a banknote.
  - id: br-1989
    name: Cruzado novo
    currency: brn
    years: [1989, 1990]
    calendar: none
    tender: withdrawn
    printer: casa-da-moeda-brasil
    material: paper
    size: [140, 65]
    rarity: common
    front:
      text:
        - BANCO CENTRAL DO BRASIL
        - DEUS SEJA LOUVADO
        - CRUZADOS NOVOS
        - MINISTRO DA FAZENDA
        - PRESIDENTE DO BANCO CENTRAL DO BRASIL
      name_at: [[0.02, 0.02, 0.6, 0.13]]
    serial: {masks: ['@ ########## @'], regions: [[0.06, 0.14, 0.28, 0.14], [0.64, 0.82, 0.34, 0.14]], copies: 2}
    features:
      - id: watermark
        check: Hold the note up to a light. The watermark shows the head of the Republic.
        side: front
        at: [0.12, 0.5]
      - {id: raised-print, side: front, at: [0.66, 0.45]}
      - {id: see-through-register}
    history: >-
      The Summer Plan of January 1989 cut another three zeros and shrank the notes to a cheaper size. It failed even
      faster than its predecessor, and by March 1990 prices were rising about eighty percent a month. After only
      fourteen months the unit was renamed the cruzeiro, and these notes were stamped with the new name in a rectangle.
    types:
      - id: br-1989-1
        value: 1
        words: [1 CRUZADO NOVO]
        years: [1989, 1989]
        size: [154, 74]
        pick: '216'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Machado de Assis
          text: [MACHADO DE ASSIS]
          numerals: [[0.06, 0.76, 0.25, 0.18], [0.82, 0.08, 0.15, 0.11], [0.4, 0.46, 0.03, 0.11]]
          colors: [purple, brown]
          name_at: [[0.04, 0.07, 0.52, 0.09]]
        back: {subject: A street in old Rio de Janeiro}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.18, 0.21, 0.07], [0.76, 0.87, 0.21, 0.06]], copies: 2}
        history: >-
          A triangular stamp turned the thousand cruzados into one new cruzado in January 1989. The novelist Machado de
          Assis stayed on the front. Stamped notes filled the gap until new designs were ready, and remain cheap.
      - id: br-1989-5
        value: 5
        words: [5 CRUZADOS NOVOS]
        years: [1989, 1989]
        size: [154, 74]
        pick: '217'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Candido Portinari
          text: [PORTINARI]
          numerals: [[0.39, 0.41, 0.05, 0.12], [0.04, 0.8, 0.25, 0.16], [0.83, 0.07, 0.13, 0.1]]
          colors: [blue]
          name_at: [[0.03, 0.07, 0.53, 0.09]]
        back: {subject: Portinari at work on a painting}
        serial: {masks: ['@ ########## @'], regions: [[0.07, 0.22, 0.22, 0.07], [0.66, 0.84, 0.22, 0.07]], copies: 2}
        history: >-
          The painter Candido Portinari had been on the five thousand for only months when a black triangle struck three
          zeros from it. Collectors usually keep the stamped note beside the plain one to show the reform.
      - id: br-1989-10
        value: 10
        words: [10 CRUZADOS NOVOS]
        size: [154, 74]
        pick: '218'
        estimates: {VF: 0.5, UNC: 2.5}
        front:
          subject: Carlos Chagas
          text: [CARLOS CHAGAS]
          numerals: [[0.1, 0.72, 0.33, 0.18], [0.82, 0.11, 0.15, 0.09], [0.35, 0.46, 0.07, 0.09]]
          colors: [red, brown]
          name_at: [[0.04, 0.07, 0.53, 0.09]]
        back: {subject: Chagas in his laboratory}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.19, 0.21, 0.07], [0.75, 0.86, 0.21, 0.07]], copies: 2}
        history: >-
          This is the highest of the three stamped values. It honors Carlos Chagas, who in 1909 described the parasite,
          the insect carrier and the symptoms of the disease that bears his name.
      - id: br-1989-50
        value: 50
        words: [CINQUENTA CRUZADOS NOVOS]
        pick: '219'
        estimates: {VF: 0.7, UNC: 2.5}
        front:
          subject: Carlos Drummond de Andrade
          text: [CARLOS DRUMMOND DE ANDRADE]
          numerals: [[0.02, 0.78, 0.14, 0.18], [0.88, 0.06, 0.08, 0.11]]
          colors: [brown, black]
          name_at: [[0.02, 0.05, 0.53, 0.09]]
        back:
          subject: 'The poet writing, with one of his poems'
          numerals: [[0.08, 0.71, 0.14, 0.22], [0.84, 0.05, 0.1, 0.15]]
          text: [Eu preparo uma canção, que faça acordar os homens]
          words_at: [[0.23, 0.78, 0.71, 0.11]]
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.19, 0.24, 0.08], [0.73, 0.88, 0.24, 0.08]], copies: 2}
        features:
          - {id: see-through-register, side: front, at: [0.94, 0.32]}
        varieties:
          - {name: Plain, pick: '219'}
          - {name: Stamped 50 cruzeiros, pick: '223'}
        history: >-
          Brazil's best-loved modern poet had died only two years earlier. The back prints his Canção Amiga in full,
          above the wave-patterned pavement of Copacabana, where a bronze of him now sits on a bench.
      - id: br-1989-100
        value: 100
        words: [CEM CRUZADOS NOVOS]
        pick: '220'
        estimates: {VF: 0.8, UNC: 3}
        front:
          subject: Cecília Meireles
          text: [CECÍLIA MEIRELES]
          numerals: [[0.05, 0.69, 0.23, 0.2], [0.84, 0.07, 0.13, 0.11]]
          colors: [orange, purple]
          name_at: [[0.02, 0.04, 0.54, 0.1]]
        back: {subject: 'A child reading, and folk dancers'}
        varieties:
          - {name: Plain, pick: '220'}
          - {name: Stamped 100 cruzeiros, pick: '224'}
        serial: {masks: ['@ ########## @'], regions: [[0.05, 0.18, 0.25, 0.08], [0.72, 0.85, 0.25, 0.08]], copies: 2}
        history: >-
          Cecília Meireles was a poet, teacher and student of folklore who founded Rio's first children's library. Her
          own verses accompany the portrait, and the back evokes the imagination of a child with a book.
      - id: br-1989-500
        value: 500
        words: [QUINHENTOS CRUZADOS NOVOS]
        years: [1990, 1990]
        pick: '222'
        estimates: {VF: 2, UNC: 8}
        front:
          subject: Augusto Ruschi and orchids
          text: [AUGUSTO RUSCHI]
          numerals: [[0.07, 0.73, 0.17, 0.19], [0.87, 0.08, 0.1, 0.11]]
          colors: [green, purple]
          name_at: [[0.01, 0.06, 0.52, 0.08]]
        back: {subject: Ruschi with a hummingbird}
        varieties:
          - {name: Plain, pick: '222'}
          - {name: Stamped 500 cruzeiros, pick: '226', estimates: {VF: 0.7, UNC: 2.5}}
        serial: {masks: ['@ ########## @'], regions: [[0.07, 0.19, 0.24, 0.07], [0.71, 0.85, 0.25, 0.08]], copies: 2}
        history: >-
          The naturalist Augusto Ruschi spent his life studying hummingbirds and defending the Atlantic forest. His note
          arrived just weeks before the currency was renamed, so unstamped examples are the harder ones to find.
      - id: br-1989-200
        value: 200
        words: [DUZENTOS CRUZADOS NOVOS]
        pick: '221'
        estimates: {VF: 0.8, UNC: 3}
        commemorative: true
        front:
          subject: The head of the Republic and its founders
          numerals: [[0.05, 0.7, 0.21, 0.21], [0.86, 0.08, 0.1, 0.1]]
          colors: [blue, black]
          name_at: [[0.03, 0.06, 0.47, 0.09]]
        back: {subject: A family sewing the national flag}
        varieties:
          - {name: Plain, pick: '221'}
          - {name: Stamped 200 cruzeiros, pick: '225'}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.2, 0.24, 0.07], [0.75, 0.87, 0.23, 0.07]], copies: 2}
        history: >-
          This note marks the centenary of the republic proclaimed in 1889. The back reproduces Pedro Bruno's painting
          Pátria, in which women sew the new flag while a child hugs its folds.
  - id: br-1990
    name: Third cruzeiro
    currency: bre
    years: [1990, 1993]
    calendar: none
    tender: withdrawn
    printer: casa-da-moeda-brasil
    material: paper
    size: [140, 65]
    rarity: common
    front:
      text: [BANCO CENTRAL DO BRASIL, DEUS SEJA LOUVADO, PRESIDENTE DO BANCO CENTRAL DO BRASIL, MINISTRO]
      name_at: [[0.02, 0.02, 0.6, 0.13]]
    serial: {masks: ['@ ########## @'], regions: [[0.06, 0.14, 0.28, 0.14], [0.64, 0.82, 0.34, 0.14]], copies: 2}
    features:
      - {id: raised-print, side: front, at: [0.66, 0.45]}
      - {id: see-through-register}
      - {id: underprint}
    history: >-
      Fernando Collor revived the name cruzeiro on taking office in March 1990, and stunned the country by freezing most
      bank deposits. Inflation soon returned, and within three years the top note went from 500 to 500,000. The designs,
      devoted to scientists, writers and musicians, are among Brazil's most attractive. The three highest were later
      stamped as cruzeiros reais.
    types:
      - id: br-1990-50-stamped
        value: 50
        words: [50 CRUZEIROS]
        years: [1990, 1990]
        pick: '223'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Carlos Drummond de Andrade
          text: [CARLOS DRUMMOND DE ANDRADE, CRUZEIROS, CRUZADOS NOVOS]
          numerals: [[0.02, 0.78, 0.14, 0.18], [0.88, 0.06, 0.08, 0.11], [0.35, 0.36, 0.11, 0.12]]
          colors: [brown, black]
          name_at: [[0.02, 0.05, 0.53, 0.09]]
        back: {subject: 'The poet writing, with one of his poems', numerals: [[0.08, 0.7, 0.14, 0.23], top-right]}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.19, 0.24, 0.08], [0.73, 0.88, 0.24, 0.08]], copies: 2}
        features:
          - {id: see-through-register, side: front, at: [0.94, 0.32]}
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          When the cruzeiro returned in March 1990, at par, a rectangular stamp changed only the name of the unit. The
          poet Carlos Drummond de Andrade never received an unstamped cruzeiro note, because a coin took over the value.
      - id: br-1990-100
        value: 100
        words: [CEM CRUZEIROS]
        years: [1990, 1990]
        pick: '228'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Cecília Meireles
          text: [CECÍLIA MEIRELES]
          numerals: [[0.05, 0.69, 0.23, 0.2], [0.84, 0.07, 0.13, 0.11]]
          colors: [orange, purple]
          name_at: [[0.02, 0.04, 0.54, 0.1]]
        back: {subject: 'A child reading, and folk dancers'}
        serial: {masks: ['@ ########## @'], regions: [[0.05, 0.18, 0.25, 0.08], [0.72, 0.85, 0.25, 0.08]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          The poet Cecília Meireles kept her place when the currency changed its name, with only the wording altered.
          Her Romanceiro da Inconfidência retells in ballads the first plot for Brazilian independence.
      - id: br-1990-100-stamped
        value: 100
        words: [100 CRUZEIROS]
        years: [1990, 1990]
        pick: '224'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Cecília Meireles
          text: [CECÍLIA MEIRELES, CRUZEIROS, CRUZADOS NOVOS]
          numerals: [[0.05, 0.7, 0.23, 0.2], [0.84, 0.08, 0.12, 0.1], [0.35, 0.36, 0.13, 0.13]]
          colors: [orange, purple]
          name_at: [[0.02, 0.04, 0.54, 0.1]]
        back: {subject: 'A child reading, and folk dancers'}
        serial: {masks: ['@ ########## @'], regions: [[0.05, 0.18, 0.25, 0.08], [0.72, 0.85, 0.25, 0.08]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          The poet and teacher Cecília Meireles appears on three hundreds within two years: in new cruzados, with this
          rectangular stamp, and finally in cruzeiros. The trio makes an inexpensive record of Brazil's inflation.
      - id: br-1990-200
        value: 200
        words: [DUZENTOS CRUZEIROS]
        years: [1990, 1990]
        pick: '229'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: The head of the Republic and its founders
          numerals: [[0.05, 0.7, 0.21, 0.21], [0.86, 0.08, 0.1, 0.1]]
          colors: [blue, black]
          name_at: [[0.03, 0.06, 0.47, 0.09]]
        back: {subject: A family sewing the national flag}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.2, 0.24, 0.07], [0.75, 0.87, 0.23, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          The republic's centenary design was reissued with the new unit. The same sculpted head of the Republic,
          wearing a cap of liberty and a laurel wreath, would return on every note of the real.
      - id: br-1990-200-stamped
        value: 200
        words: [200 CRUZEIROS]
        years: [1990, 1990]
        pick: '225'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: The head of the Republic and its founders
          text: [CRUZEIROS, CRUZADOS NOVOS]
          numerals: [[0.05, 0.7, 0.21, 0.21], [0.86, 0.08, 0.1, 0.1], [0.33, 0.39, 0.15, 0.12]]
          colors: [blue, black]
          name_at: [[0.03, 0.06, 0.47, 0.09]]
        back: {subject: A family sewing the national flag}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.2, 0.24, 0.07], [0.75, 0.87, 0.23, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          Designed for the centenary of the Republic in November 1989, this note was stamped with a new unit only months
          later, when the Collor government froze savings accounts and renamed the currency.
      - id: br-1990-500
        value: 500
        words: [QUINHENTOS CRUZEIROS]
        years: [1990, 1990]
        pick: '230'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Augusto Ruschi and orchids
          text: [AUGUSTO RUSCHI]
          numerals: [[0.07, 0.73, 0.17, 0.19], [0.87, 0.08, 0.1, 0.11]]
          colors: [green, purple]
          name_at: [[0.01, 0.06, 0.52, 0.08]]
        back: {subject: Ruschi with a hummingbird}
        serial: {masks: ['@ ########## @'], regions: [[0.07, 0.19, 0.24, 0.07], [0.71, 0.85, 0.25, 0.08]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          Augusto Ruschi, honored as Brazil's patron of ecology, examines a hummingbird among the orchids of Espírito
          Santo. This is the third form of his note in one year, after the original and the stamped version.
      - id: br-1990-500-stamped
        value: 500
        words: [500 CRUZEIROS]
        years: [1990, 1990]
        pick: '226'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Augusto Ruschi and orchids
          text: [AUGUSTO RUSCHI, CRUZEIROS, CRUZADOS NOVOS]
          numerals: [[0.07, 0.73, 0.17, 0.19], [0.87, 0.08, 0.1, 0.11], [0.4, 0.37, 0.16, 0.12]]
          colors: [green, purple]
          name_at: [[0.01, 0.06, 0.52, 0.08]]
        back: {subject: Ruschi with a hummingbird}
        serial: {masks: ['@ ########## @'], regions: [[0.07, 0.19, 0.24, 0.07], [0.71, 0.85, 0.25, 0.08]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          The naturalist Augusto Ruschi studied the hummingbirds and orchids of the Atlantic forest. His note had been
          out for only weeks when the unit changed, so the stamped version is the one most often found.
      - id: br-1990-1000
        value: 1000
        words: [MIL CRUZEIROS]
        years: [1990, 1991]
        pick: '231'
        estimates: {VF: 0.5, UNC: 1.5}
        front:
          subject: Cândido Rondon
          text: [CÂNDIDO RONDON]
          numerals: [[0.07, 0.71, 0.23, 0.22], [0.83, 0.07, 0.12, 0.11]]
          colors: [brown, purple]
          name_at: [[0.03, 0.05, 0.51, 0.08]]
        back: {subject: Two Karajá people}
        serial: {masks: ['@ ########## @'], regions: [[0.06, 0.19, 0.23, 0.07], [0.71, 0.87, 0.23, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          Marshal Cândido Rondon strung telegraph lines across the Amazon and founded the service that protected its
          Indigenous peoples. His rule for his men was to die if need be, but never to kill.
      - id: br-1990-5000
        value: 5000
        words: [CINCO MIL CRUZEIROS]
        pick: '232'
        estimates: {VF: 0.6, UNC: 2}
        front:
          subject: Carlos Gomes
          text: [CARLOS GOMES]
          numerals: [[0.03, 0.78, 0.29, 0.17], [0.82, 0.08, 0.15, 0.1]]
          colors: [blue, purple]
          name_at: [[0.02, 0.06, 0.53, 0.08]]
        back: {subject: A grand piano and the composer's monument}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.17, 0.23, 0.07], [0.74, 0.87, 0.23, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          Carlos Gomes conquered La Scala in 1870 with Il Guarany, an opera set among the Indigenous people of Brazil.
          Its overture is still familiar to Brazilians as the theme of the government's nightly radio bulletin.
      - id: br-1990-5000-provisional
        value: 5000
        words: [CINCO MIL CRUZEIROS]
        years: [1990, 1990]
        pick: '227'
        estimates: {VF: 1.5, UNC: 6}
        front:
          subject: The head of the Republic
          colors: [green, gray]
          numerals: [[0.04, 0.81, 0.18, 0.12], [0.83, 0.04, 0.14, 0.1]]
          name_at: [[0.05, 0.04, 0.56, 0.09]]
        back: {subject: The national arms}
        serial: {masks: ['@ ########## @'], regions: [[0.09, 0.16, 0.23, 0.07], [0.74, 0.86, 0.23, 0.07]], copies: 2}
        history: >-
          This plain emergency note was put together in 1990 from existing engravings, because a higher value was needed
          before the Carlos Gomes design was ready. Its old-fashioned look sets it apart from the rest of the series.
      - id: br-1990-10000
        value: 10000
        words: [DEZ MIL CRUZEIROS]
        years: [1991, 1993]
        pick: '233'
        estimates: {VF: 0.7, UNC: 3}
        front:
          subject: Vital Brazil and a snake being milked
          text: [VITAL BRAZIL]
          numerals: [[0.03, 0.71, 0.29, 0.24], [0.81, 0.06, 0.16, 0.12]]
          colors: [gray, brown]
          name_at: [[0.03, 0.05, 0.52, 0.08]]
        back: {subject: One snake swallowing another}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.19, 0.23, 0.07], [0.74, 0.87, 0.23, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          Vital Brazil showed that each kind of snake venom needs its own serum, and founded the Butantan Institute in
          São Paulo. On the back a harmless mussurana devours a deadly pit viper.
      - id: br-1990-50000
        value: 50000
        words: [CINQUENTA MIL CRUZEIROS]
        years: [1991, 1993]
        pick: '234'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Câmara Cascudo and fishing rafts
          text: [CÂMARA CASCUDO]
          numerals: [[0.04, 0.79, 0.27, 0.19], [0.82, 0.08, 0.16, 0.12]]
          colors: [gray, orange, red]
          name_at: [[0.04, 0.05, 0.51, 0.08]]
        back: {subject: The bumba-meu-boi folk dance}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.19, 0.23, 0.07], [0.74, 0.89, 0.24, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        varieties:
          - {name: Plain, pick: '234'}
          - {name: Stamped 50 cruzeiros reais, pick: '237'}
        history: >-
          Luís da Câmara Cascudo compiled the great dictionary of Brazilian folklore. Sailing rafts from his native
          northeast appear beside him, and the back shows the festive play about an ox that dies and is revived.
      - id: br-1990-100000
        value: 100000
        words: [CEM MIL CRUZEIROS]
        years: [1992, 1993]
        pick: '235'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: A hummingbird feeding its chicks
          numerals: [[0.07, 0.7, 0.33, 0.23], [0.76, 0.11, 0.21, 0.13]]
          colors: [brown, green]
          name_at: [[0.04, 0.05, 0.52, 0.08]]
        back: {subject: Iguaçu Falls}
        serial: {masks: ['@ ########## @'], regions: [[0.1, 0.16, 0.23, 0.07], [0.73, 0.86, 0.24, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        varieties:
          - {name: Plain, pick: '235'}
          - {name: Stamped 100 cruzeiros reais, pick: '238'}
        history: >-
          Issued in the year of the Rio Earth Summit, this note trades famous people for nature. Its hummingbird at the
          nest was reused two years later on the back of the first one-real note.
      - id: br-1990-500000
        value: 500000
        words: [QUINHENTOS MIL CRUZEIROS]
        years: [1993, 1993]
        pick: '236'
        estimates: {VF: 2, UNC: 9}
        front:
          subject: Mário de Andrade
          text: [MÁRIO DE ANDRADE]
          numerals: [[0.02, 0.74, 0.31, 0.21], [0.77, 0.06, 0.2, 0.14]]
          colors: [red, purple, brown]
          name_at: [[0.02, 0.04, 0.47, 0.08]]
        back: {subject: The writer with children and São Paulo buildings}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.17, 0.23, 0.07], [0.74, 0.89, 0.23, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        varieties:
          - {name: Plain, pick: '236'}
          - {name: Stamped 500 cruzeiros reais, pick: '239', estimates: {VF: 1, UNC: 4}}
        history: >-
          The highest number ever printed on a Brazilian note accompanies Mário de Andrade, leader of São Paulo's
          modernists and author of Macunaíma. Within months it was being stamped down to 500 cruzeiros reais.
  - id: br-1993
    name: Cruzeiro real
    currency: brr
    years: [1993, 1994]
    calendar: none
    tender: withdrawn
    printer: casa-da-moeda-brasil
    material: paper
    size: [140, 65]
    rarity: common
    front:
      text:
        - BANCO CENTRAL DO BRASIL
        - DEUS SEJA LOUVADO
        - CRUZEIROS REAIS
        - MINISTRO DA FAZENDA
        - PRESIDENTE DO BANCO CENTRAL DO BRASIL
      name_at: [[0.02, 0.02, 0.6, 0.13]]
    serial: {masks: ['@ ########## @'], regions: [[0.06, 0.14, 0.28, 0.14], [0.64, 0.82, 0.34, 0.14]], copies: 2}
    features:
      - {id: watermark, side: front, at: [0.12, 0.5]}
      - {id: raised-print, side: front, at: [0.66, 0.45]}
      - {id: see-through-register}
    history: >-
      The shortest-lived of Brazil's currencies lasted eleven months, from August 1993, while annual inflation ran above
      2,000 percent. Notes were needed so often that the bank turned from famous people to regional folk types. On 1
      July 1994 the real replaced it at 2,750 to one, and only three new designs had reached the public.
    types:
      - id: br-1993-50
        value: 50
        words: [50 CRUZEIROS REAIS]
        years: [1993, 1993]
        pick: '237'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: Câmara Cascudo and fishing rafts
          text: [CÂMARA CASCUDO, CINQUENTA MIL CRUZEIROS]
          numerals: [[0.04, 0.79, 0.27, 0.19], [0.82, 0.08, 0.16, 0.12], [0.28, 0.57, 0.05, 0.09]]
          colors: [gray, orange, red]
          name_at: [[0.04, 0.05, 0.51, 0.08]]
        back: {subject: The bumba-meu-boi folk dance}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.19, 0.23, 0.07], [0.74, 0.89, 0.24, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          A round stamp made fifty thousand cruzeiros into fifty cruzeiros reais in August 1993. The portrait is of
          Câmara Cascudo, who spent his life recording the folklore of the Brazilian northeast.
      - id: br-1993-100
        value: 100
        words: [100 CRUZEIROS REAIS]
        years: [1993, 1993]
        pick: '238'
        estimates: {VF: 0.5, UNC: 2}
        front:
          subject: A hummingbird feeding its chicks
          numerals: [[0.07, 0.73, 0.32, 0.22], [0.75, 0.11, 0.21, 0.15], [0.28, 0.47, 0.07, 0.08]]
          colors: [brown, green]
          name_at: [[0.04, 0.05, 0.52, 0.08]]
          text: [CEM MIL CRUZEIROS]
        back: {subject: Iguaçu Falls}
        serial: {masks: ['@ ########## @'], regions: [[0.1, 0.16, 0.23, 0.07], [0.73, 0.86, 0.24, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          The hummingbird note lost three zeros to a round stamp and was gone within about a year. Its bird survived,
          however, and returned in 1994 on the back of the first one real note.
      - id: br-1993-500
        value: 500
        words: [500 CRUZEIROS REAIS]
        years: [1993, 1993]
        pick: '239'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: Mário de Andrade
          text: [MÁRIO DE ANDRADE, QUINHENTOS MIL CRUZEIROS]
          numerals: [[0.02, 0.74, 0.31, 0.21], [0.77, 0.06, 0.2, 0.14], [0.25, 0.41, 0.08, 0.09]]
          colors: [red, purple, brown]
          name_at: [[0.02, 0.04, 0.47, 0.08]]
        back: {subject: The writer with children and São Paulo buildings}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.17, 0.23, 0.07], [0.74, 0.89, 0.23, 0.07]], copies: 2}
        features:
          - {id: watermark, side: front, at: [0.12, 0.5]}
        history: >-
          Half a million cruzeiros was the highest face value that Brazil printed in that unit, and this stamp reduced
          it to five hundred. It shows Mário de Andrade, author of the modernist novel Macunaíma.
      - id: br-1993-1000
        value: 1000
        words: [MIL CRUZEIROS REAIS]
        years: [1993, 1993]
        pick: '240'
        estimates: {VF: 1, UNC: 4}
        front:
          subject: Anísio Teixeira
          text: [ANÍSIO TEIXEIRA]
          numerals: [[0.02, 0.72, 0.21, 0.21], [0.82, 0.06, 0.13, 0.12]]
          colors: [blue, purple]
          name_at: [[0.02, 0.04, 0.48, 0.08]]
        back: {subject: Children at school}
        serial: {masks: ['@ ########## @'], regions: [[0.08, 0.17, 0.23, 0.07], [0.72, 0.87, 0.24, 0.07]], copies: 2}
        history: >-
          Anísio Teixeira campaigned for free, secular, full-day public schooling and helped found the University of
          Brasília. The back shows pupils at work, recalling the model school that he opened for poor children in
          Salvador.
      - id: br-1993-5000
        value: 5000
        words: [CINCO MIL CRUZEIROS REAIS]
        years: [1993, 1993]
        pick: '241'
        estimates: {VF: 4, UNC: 18}
        front:
          subject: A gaucho and a Jesuit mission ruin
          text: [GAÚCHO]
          colors: [brown, purple]
          numerals: [[0.04, 0.72, 0.24, 0.21], [0.83, 0.06, 0.14, 0.13]]
          name_at: [[0.03, 0.04, 0.49, 0.09]]
        back: {subject: A gaucho on horseback, is_vertical: true}
        serial: {masks: ['@ ########## @'], regions: [[0.09, 0.16, 0.23, 0.07], [0.74, 0.85, 0.23, 0.07]], copies: 2}
        history: >-
          The cattleman of the southern grasslands is shown with the ruined mission of São Miguel and the gourd for his
          mate tea. With its upright back and brief life, it is among the more sought-after inflation notes.
      - id: br-1993-50000
        value: 50000
        words: [CINQUENTA MIL CRUZEIROS REAIS]
        years: [1994, 1994]
        pick: '242'
        rarity: scarce
        estimates: {VF: 20, UNC: 70}
        front:
          subject: A woman of Bahia
          text: [BAIANA]
          colors: [purple, red]
          numerals: [[0.02, 0.7, 0.26, 0.22], [0.79, 0.06, 0.16, 0.13]]
          name_at: [[0.02, 0.04, 0.48, 0.09]]
        back: {subject: A street vendor preparing acarajé, is_vertical: true}
        serial: {masks: ['@ ########## @'], regions: [[0.06, 0.17, 0.24, 0.06], [0.74, 0.88, 0.23, 0.07]], copies: 2}
        history: >-
          The Baiana, in turban and beads, sells bean fritters in the streets of Salvador. Her note circulated for only
          a few months and was too valuable to keep, so it is the key to Brazil's inflation series.
  - id: br-1994
    name: First family of the real
    years: [1994, 2010]
    calendar: none
    tender: current
    printer: casa-da-moeda-brasil
    material: paper
    size: [140, 65]
    rarity: common
    front:
      subject: The head of the Republic
      text: [BANCO CENTRAL DO BRASIL, DEUS SEJA LOUVADO, MINISTRO DA FAZENDA, PRESIDENTE DO BANCO CENTRAL DO BRASIL]
      name_at: [[0.02, 0.03, 0.54, 0.13]]
    back: {is_vertical: true}
    serial: {masks: ['@ ########## @'], regions: [[0.7, 0.86, 0.28, 0.12]], copies: 1}
    features:
      - {id: watermark, side: front, at: [0.12, 0.45]}
      - {id: raised-print, side: front, at: [0.6, 0.45]}
      - id: see-through-register
        check: Hold the note up to a light. The national arms on the two sides line up exactly.
        side: front
        at: [0.9, 0.54]
      - {id: microprint}
      - {id: latent-image, side: front, at: [0.13, 0.85]}
    history: >-
      The Real Plan of 1994 finally broke Brazil's inflation. With only months to replace all the country's cash, the
      mint used one head of the Republic for every front and native animals for the upright backs. Some early batches
      were printed in Germany, Britain and France, and these, along with replacement notes marked by an asterisk, bring
      high prices. The bank began retiring the family in 2024.
    types:
      - id: br-1994-1
        value: 1
        words: [UM REAL]
        years: [1994, 2005]
        pick: '243'
        estimates: {VF: 1.5, UNC: 6}
        front:
          text: [REPÚBLICA FEDERATIVA DO BRASIL]
          numerals: [[0.31, 0.14, 0.1, 0.5], [0.91, 0.06, 0.04, 0.22]]
          colors: [green]
          name_at: [[0.03, 0.04, 0.52, 0.08], [0.03, 0.65, 0.43, 0.08]]
        back: {subject: A hummingbird feeding its chicks, text: [Beija-Flor]}
        serial: {masks: ['@ ########## @'], regions: [[0.72, 0.86, 0.24, 0.07]], copies: 1}
        history: >-
          The hummingbird note gave way to a coin and has not been printed since 2005. Brazilians keep it in their
          wallets for luck, and nostalgia has lifted clean examples to many times their face value.
      - id: br-1994-2
        value: 2
        words: [DOIS REAIS]
        years: [2001, 2010]
        pick: '249'
        estimates: {VF: 1, UNC: 3}
        front: {numerals: [[0.25, 0.17, 0.15, 0.51], [0.89, 0.07, 0.06, 0.19]], colors: [blue, gray]}
        back: {subject: A hawksbill turtle, text: [Tartaruga de Pente]}
        history: >-
          The two was added in 2001 to ease a shortage of change. The public chose its animal in a poll, picking the
          hawksbill turtle, which nests on the beaches of Bahia and was once hunted for its shell.
      - id: br-1994-5
        value: 5
        words: [CINCO REAIS]
        pick: '244'
        estimates: {VF: 2, UNC: 5}
        front: {numerals: [[0.23, 0.18, 0.16, 0.48], [0.9, 0.05, 0.07, 0.15]], colors: [purple]}
        back: {subject: A great egret, text: [Garça]}
        history: >-
          A great egret, common in wetlands throughout Brazil, wades across the violet back. Fives changed hands
          constantly and wore out fast, so the earliest signature combinations are difficult to find in new condition.
      - id: br-1994-10
        value: 10
        words: [DEZ REAIS]
        pick: '245'
        estimates: {VF: 3, UNC: 8}
        front: {numerals: [[0.21, 0.19, 0.22, 0.49], [0.88, 0.05, 0.07, 0.17]], colors: [red, pink]}
        back: {subject: A green-winged macaw, text: [Arara]}
        history: >-
          The macaw stands for the birds of the Amazon. In 1994 this note was worth more than ten United States dollars,
          and its loss of buying power is a favorite measure of how prices have crept up since.
      - id: br-1994-20
        value: 20
        words: [VINTE REAIS]
        years: [2002, 2010]
        pick: '250'
        estimates: {VF: 5, UNC: 12}
        front: {numerals: [[0.19, 0.29, 0.21, 0.41], [0.86, 0.08, 0.11, 0.18]], colors: [yellow, orange]}
        back: {subject: A golden lion tamarin, text: [Mico-Leão-Dourado]}
        serial: {masks: ['@ ########## @'], regions: [[0.04, 0.18, 0.25, 0.07]], copies: 1}
        features:
          - {id: holographic-stripe, side: front}
        history: >-
          The golden lion tamarin was rescued from near extinction in the coastal forest of Rio de Janeiro state.
          Introduced in 2002, its note is the only one in this family to carry a holographic stripe.
      - id: br-1994-50
        value: 50
        words: [CINQUENTA REAIS]
        pick: '246'
        estimates: {VF: 11, UNC: 25}
        front: {numerals: [[0.21, 0.24, 0.23, 0.44], [0.87, 0.12, 0.09, 0.15]], colors: [brown]}
        back: {subject: A jaguar, text: [Onça Pintada]}
        history: >-
          The jaguar, largest cat of the Americas, rests on a branch. Specialists check the signatures on this note,
          because the few signed by Pérsio Arida, who led the bank briefly in 1995, are very valuable.
      - id: br-1994-100
        value: 100
        words: [CEM REAIS]
        pick: '247'
        estimates: {VF: 22, UNC: 45}
        front: {numerals: [[0.2, 0.24, 0.26, 0.45], [0.84, 0.05, 0.12, 0.18]], colors: [blue, teal]}
        back: {subject: A dusky grouper, text: [Garoupa]}
        history: >-
          The dusky grouper is a prized fish of the southern coast. So many hundreds were printed in 1994 that few more
          were needed for years, and the first ones lack the motto Deus seja louvado.
  - id: br-2000
    name: Five hundred years of Brazil
    years: [2000, 2000]
    calendar: none
    tender: current
    printer: casa-da-moeda-brasil
    material: polymer
    size: [140, 65]
    rarity: common
    commemorative: true
    serial: {masks: ['@ ########## @']}
    features:
      - {id: clear-window, check: 'Look through the window, which holds a red filter. Its edge has no seam.'}
      - {id: shadow-image}
      - {id: raised-print}
      - {id: microprint}
    history: >-
      Brazil's only polymer note was issued in April 2000, five centuries after a Portuguese fleet bound for India
      sighted the coast of Bahia. It doubled as a trial of plastic money in a tropical climate. The bank decided to stay
      with paper, and most of the 250 million printed have since been withdrawn.
    types:
      - id: br-2000-10
        value: 10
        words: [DEZ REAIS]
        pick: '248'
        estimates: {VF: 5, UNC: 18}
        front:
          subject: Pedro Álvares Cabral and an early map
          text:
            - BANCO CENTRAL DO BRASIL
            - DEUS SEJA LOUVADO
            - PEDRO ÁLVARES CABRAL
            - MINISTRO DA FAZENDA
            - PRESIDENTE DO BANCO CENTRAL DO BRASIL
          numerals: [[0.84, 0.29, 0.11, 0.24]]
          name_at: [[0.24, 0.07, 0.51, 0.08]]
          colors: [blue, orange]
        back: {subject: A map made of Brazilian faces}
        serial: {masks: ['@ ########## @'], regions: [[0.72, 0.86, 0.23, 0.07]], copies: 1}
        features:
          - id: clear-window
            check: Look through the window, which holds a red filter. Its edge has no seam.
            side: front
            at: [0.16, 0.5]
        history: >-
          Cabral appears with one of the first maps of the land and a passage from the letter reporting its discovery.
          The first printing abbreviates his name and the second spells it out, giving two varieties to collect.
  - id: br-2010
    name: Second family of the real
    years: [2010, null]
    calendar: gregorian
    tender: current
    printer: casa-da-moeda-brasil
    material: paper
    rarity: common
    front:
      subject: The head of the Republic
      text: [REPÚBLICA FEDERATIVA DO BRASIL, DEUS SEJA LOUVADO, '2010']
      name_at: [[0.12, 0.04, 0.51, 0.11]]
    back:
      text: [BANCO CENTRAL DO BRASIL, MINISTRO DA FAZENDA, PRESIDENTE DO BANCO CENTRAL DO BRASIL]
      name_at: [[0.02, 0.03, 0.42, 0.11]]
    serial:
      masks: ['@@ #########']
      side: back
      copies: 2
      regions: [[0.58, 0.04, 0.32, 0.14], [0.01, 0.85, 0.3, 0.12]]
    features:
      - id: watermark
        side: front
        at: [0.38, 0.52]
        check: Hold the note up to a light. The watermark shows the animal from the back and the value.
      - {id: raised-print, side: front, at: [0.64, 0.45]}
      - {id: latent-image, side: front, at: [0.89, 0.5]}
      - {id: see-through-register, side: front, at: [0.22, 0.25]}
      - {id: tactile-marks, side: front, at: [0.89, 0.87]}
      - {id: uv-ink}
    history: >-
      The second family kept the head of the Republic and the much-loved animals but turned the backs horizontal and
      made the notes grow with their value. New presses allowed far stronger security features. The high values came
      first, in December 2010, because they were the most forged. The printed year is that of the design, so signatures
      are the only guide to a note's age.
    types:
      - id: br-2010-2
        value: 2
        printer: casa-da-moeda-and-crane
        words: [DOIS REAIS]
        size: [121, 65]
        pick: '252'
        estimates: {UNC: 1.2}
        front: {numerals: [[0.88, 0.05, 0.1, 0.27], [0.14, 0.67, 0.09, 0.2]], colors: [blue, gray]}
        back:
          subject: A hawksbill turtle
          text: [TARTARUGA MARINHA]
          numerals: [[0.02, 0.12, 0.1, 0.27], [0.89, 0.04, 0.1, 0.14]]
        varieties:
          - {name: Casa da Moeda, pick: '252'}
          - {name: Printed by Crane in Sweden, pick: '252A'}
        history: >-
          A sea turtle swims across the smallest note. In 2016 the mint fell behind and a hundred million were ordered
          from Crane in Sweden; collectors find them by the prefix DZ and the Swedish imprint.
      - id: br-2010-5
        value: 5
        words: [CINCO REAIS]
        size: [128, 65]
        pick: '253'
        estimates: {UNC: 2.5}
        front: {numerals: [[0.88, 0.05, 0.1, 0.27], [0.14, 0.67, 0.09, 0.2]], colors: [purple]}
        back: {subject: A great egret, text: [GARÇA], numerals: [[0.02, 0.12, 0.1, 0.27], [0.89, 0.04, 0.1, 0.14]]}
        history: >-
          The egret returns in close-up among marsh plants. Released in 2013 with the two, the five is coated with
          varnish, because low values in Brazil pass through so many hands that they last little more than a year.
      - id: br-2010-10
        value: 10
        words: [DEZ REAIS]
        size: [135, 65]
        pick: '254'
        estimates: {UNC: 4}
        front: {numerals: [[0.8, 0.05, 0.18, 0.27], [0.11, 0.67, 0.15, 0.2]], colors: [red, pink]}
        back:
          subject: A green-winged macaw
          text: [ARARA]
          numerals: [[0.02, 0.12, 0.17, 0.27], [0.89, 0.04, 0.1, 0.14]]
        features:
          - id: rolling-ink
            side: front
            at: [0.88, 0.18]
            check: Tilt the note. A bright band moves across the value at the upper right as its color changes.
        history: >-
          The green-winged macaw ranges from the Amazon to the Pantanal and mates for life. This ten reached the public
          in 2012, with a numeral that changes from blue to green as a bright bar rolls over it.
      - id: br-2010-20
        value: 20
        words: [VINTE REAIS]
        size: [142, 65]
        pick: '255'
        estimates: {UNC: 7}
        front: {numerals: [[0.8, 0.05, 0.18, 0.27], [0.11, 0.67, 0.15, 0.2]], colors: [yellow, orange]}
        back:
          subject: A golden lion tamarin
          text: [MICO-LEÃO-DOURADO]
          numerals: [[0.02, 0.12, 0.17, 0.27], [0.89, 0.04, 0.1, 0.14]]
        features:
          - id: rolling-ink
            side: front
            at: [0.88, 0.18]
            check: Tilt the note. A bright band moves across the value at the upper right as its color changes.
          - {id: security-thread}
        history: >-
          Only about two hundred golden lion tamarins were left in the wild in the 1970s. Zoo breeding and replanted
          forest have raised that to several thousand, making the monkey on this note an emblem of Brazilian
          conservation.
      - id: br-2010-50
        value: 50
        words: [CINQUENTA REAIS]
        size: [149, 70]
        pick: '256'
        estimates: {UNC: 15}
        front: {numerals: [[0.8, 0.05, 0.18, 0.27], [0.11, 0.67, 0.15, 0.2]], colors: [brown, orange]}
        back: {subject: A jaguar, text: [ONÇA-PINTADA], numerals: [[0.02, 0.12, 0.17, 0.27], [0.89, 0.04, 0.1, 0.14]]}
        features:
          - {id: holographic-stripe, side: front, at: [0.06, 0.5]}
          - {id: security-thread}
        history: >-
          Brazil is home to about half of the world's jaguars, and Brazilians simply call this note the onça. It is the
          staple of cash machines and a favorite of forgers, so its holographic stripe deserves a close look.
      - id: br-2010-100
        value: 100
        words: [CEM REAIS]
        size: [156, 70]
        pick: '257'
        estimates: {UNC: 28}
        front: {numerals: [[0.72, 0.05, 0.26, 0.27], [0.08, 0.67, 0.21, 0.2]], colors: [blue, teal]}
        back: {subject: A dusky grouper, text: [GAROUPA], numerals: [[0.02, 0.12, 0.24, 0.27], [0.89, 0.04, 0.1, 0.14]]}
        features:
          - {id: holographic-stripe, side: front, at: [0.06, 0.5]}
          - {id: security-thread}
        history: >-
          The grouper swims among corals on the largest note of the family by size. It was the top denomination for
          twenty-six years, and the first AA prefixes of 2010 attract a premium from Brazilian collectors.
      - id: br-2010-200
        value: 200
        words: [DUZENTOS REAIS]
        years: [2020, null]
        size: [142, 65]
        pick: '258'
        estimates: {UNC: 52}
        front: {numerals: [[0.72, 0.05, 0.26, 0.27], [0.08, 0.67, 0.21, 0.2]], colors: [gray, brown]}
        back: {subject: A maned wolf, text: [LOBO-GUARÁ], numerals: [[0.02, 0.12, 0.24, 0.27], [0.89, 0.04, 0.1, 0.14]]}
        features:
          - id: rolling-ink
            side: front
            at: [0.88, 0.18]
            check: Tilt the note. A bright band moves across the value at the upper right as its color changes.
          - {id: security-thread}
        history: >-
          Rushed out in September 2020, when pandemic relief payments drained the supply of cash, the 200 borrowed the
          size of the twenty. The long-legged maned wolf of the savanna is still rarely seen in everyday change.
