id: cu-banco-central
name: Banco Central de Cuba
country: Cuba
country_code: CU
region: Americas
years: [1997, null]
printed_names: [BANCO CENTRAL DE CUBA, REPÚBLICA DE CUBA]
languages: [es]
currencies:
  cup: {code: CUP, unit: Peso, plural: Pesos, printed: [PESO, PESOS]}
  cuc: {code: CUC, unit: Convertible Peso, plural: Convertible Pesos, printed: [PESO CONVERTIBLE, PESOS CONVERTIBLES]}
history: >-
  Created in 1997, Cuba's central bank managed two currencies at once: the ordinary peso for wages and rations, and a
  convertible peso tied to the dollar, which was abolished in 2021.
series:
  - id: cu-1997
    name: National peso
    years: [1997, null]
    calendar: gregorian
    tender: current
    printer: impresos-de-seguridad
    material: paper
    size: [150, 70]
    rarity: common
    front:
      text: [BANCO CENTRAL DE CUBA, PRESIDENTE DEL BANCO, BCC, AÑO]
      numerals: [top-right, bottom-left, [0.4, 0.36, 0.16, 0.32]]
      name_at: [[0.02, 0.05, 0.64, 0.13]]
    back:
      text: [REPUBLICA DE CUBA, ESTE BILLETE TIENE CURSO LEGAL Y FUERZA LIBERATORIA ILIMITADA]
      numerals: [top-left, bottom-left, bottom-right]
      name_at: [[0.2, 0.06, 0.68, 0.14]]
    serial: {masks: ['@@ ## ######', '######'], regions: [[0.04, 0.18, 0.18, 0.14], [0.4, 0.18, 0.24, 0.66]], copies: 2}
    features:
      - {id: microprint}
      - {id: underprint}
    history: >-
      Cubans call these notes moneda nacional, to distinguish them from the hard currencies that have circulated
      alongside since the Soviet collapse. They show fighters of the independence wars and the revolution. Three high
      values were added in 2015. Since the monetary reform of 2021, inflation has left the peso trading on the street at
      a small fraction of its old official rate.
    types:
      - id: cu-1997-1
        value: 1
        words: [UN PESO]
        years: [2001, null]
        pick: '128'
        estimates: {UNC: 1.5}
        front:
          subject: José Martí
          text: [JOSE MARTI]
          numerals: [[0.88, 0.07, 0.07, 0.18], [0.45, 0.35, 0.11, 0.35], [0.09, 0.74, 0.06, 0.17]]
          name_at: [[0.02, 0.05, 0.64, 0.11]]
          colors: [olive, gray]
        back:
          subject: Castro's rebels entering Havana
          text: [8 DE ENERO DE 1959]
          numerals: [[0.06, 0.12, 0.07, 0.19], [0.84, 0.72, 0.06, 0.17]]
          name_at: [[0.23, 0.07, 0.68, 0.12]]
        serial:
          masks: ['@@ ## ######', '######']
          regions: [[0.06, 0.2, 0.14, 0.09], [0.5, 0.2, 0.14, 0.09]]
          copies: 2
        history: >-
          Martí spent most of his life in exile and was killed in his first battle, in 1895. His verses supplied the
          words of Guantanamera. The triumphal entry into Havana has been on this value since 1961.
      - id: cu-1997-3
        value: 3
        words: [TRES PESOS]
        years: [2004, 2006]
        pick: '127'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: Che Guevara
          text: [ERNESTO GUEVARA]
          numerals: [[0.87, 0.07, 0.07, 0.17], [0.42, 0.36, 0.11, 0.31], [0.09, 0.76, 0.07, 0.16]]
          name_at: [[0.02, 0.05, 0.63, 0.11]]
          colors: [red, brown]
        back:
          subject: Guevara cutting sugar cane
          text: [CHE - PRECURSOR DEL TRABAJO VOLUNTARIO]
          numerals: [[0.09, 0.09, 0.07, 0.18], [0.08, 0.63, 0.06, 0.16], [0.83, 0.71, 0.07, 0.18]]
          name_at: [[0.25, 0.08, 0.67, 0.12]]
        serial:
          masks: ['@@ ## ######', '######']
          regions: [[0.06, 0.2, 0.14, 0.09], [0.49, 0.19, 0.14, 0.09]]
          copies: 2
        history: >-
          The portrait follows Alberto Korda's photograph of 1960, one of the most reproduced images ever made. Guevara
          once ran the national bank himself and scandalized bankers by signing its notes with just his nickname.
      - id: cu-1997-5
        value: 5
        words: [CINCO PESOS]
        pick: '116'
        estimates: {UNC: 2}
        front:
          subject: Antonio Maceo
          text: [ANTONIO MACEO]
          numerals: [[0.87, 0.04, 0.07, 0.14], [0.08, 0.74, 0.07, 0.17]]
          words_at: [[0.4, 0.43, 0.19, 0.17]]
          name_at: [[0.02, 0.04, 0.63, 0.12]]
          colors: [green]
        back: {subject: The Protest of Baraguá, text: [PROTESTA DE BARAGUA]}
        serial:
          masks: ['@@ ## ######', '######']
          regions: [[0.05, 0.21, 0.14, 0.09], [0.58, 0.21, 0.14, 0.09]]
          copies: 2
        features:
          - {id: watermark, side: front, at: [0.11, 0.48]}
          - {id: security-thread}
        history: >-
          Under the mango trees of Baraguá in 1878, Maceo told a Spanish general that he would accept no peace without
          independence and an end to slavery. Cubans still use the name as a byword for defiance.
      - id: cu-1997-10
        value: 10
        words: [DIEZ PESOS]
        pick: '117'
        estimates: {UNC: 2}
        front:
          subject: Máximo Gómez
          text: [MAXIMO GOMEZ]
          numerals: [[0.85, 0.1, 0.1, 0.13], [0.06, 0.76, 0.1, 0.18]]
          words_at: [[0.39, 0.5, 0.18, 0.17]]
          name_at: [[0.02, 0.07, 0.63, 0.12]]
          colors: [brown]
        back: {subject: A people's militia, text: [GUERRA DE TODO EL PUEBLO]}
        serial:
          masks: ['@@ ## ######', '######']
          regions: [[0.05, 0.27, 0.14, 0.09], [0.5, 0.27, 0.14, 0.09]]
          copies: 2
        features:
          - {id: watermark, side: front, at: [0.11, 0.48]}
          - {id: security-thread}
        history: >-
          Gómez taught Cuban rebels the machete charge. The back illustrates the War of All the People, the defense
          doctrine under which every citizen is expected to take up arms in the event of an invasion.
      - id: cu-1997-20
        value: 20
        words: [VEINTE PESOS]
        years: [1998, null]
        pick: '122'
        estimates: {UNC: 2.5}
        front:
          subject: Camilo Cienfuegos
          text: [CAMILO CIENFUEGOS, CUBA TERRITORIO LIBRE DE AMERICA]
          numerals: [[0.81, 0.08, 0.15, 0.16], [0.06, 0.75, 0.14, 0.16]]
          words_at: [[0.39, 0.4, 0.22, 0.23]]
          name_at: [[0.03, 0.09, 0.63, 0.12]]
          colors: [blue]
        back: {subject: A banana harvest and field work, text: [DESARROLLO AGRICOLA]}
        serial:
          masks: ['@@ ## ######', '######']
          regions: [[0.06, 0.23, 0.14, 0.09], [0.41, 0.74, 0.14, 0.09]]
          copies: 2
        features:
          - {id: watermark, side: front, at: [0.11, 0.48]}
          - {id: security-thread}
        history: >-
          Every October schoolchildren throw flowers into the sea for Camilo Cienfuegos, whose plane was never found.
          The farm scenes on the back promote the drive to grow more food after Soviet aid ended.
      - id: cu-1997-50
        value: 50
        words: [CINCUENTA PESOS]
        years: [1998, null]
        pick: '123'
        estimates: {UNC: 4}
        front: {subject: Calixto García, text: [CALIXTO GARCIA], colors: [purple]}
        back: {subject: The genetic engineering center in Havana, text: [INGENIERIA GENETICA Y BIOTECNOLOGIA]}
        features:
          - {id: watermark, side: front, at: [0.11, 0.48]}
          - {id: security-thread}
        history: >-
          Calixto García fought in all three wars against Spain and bore a scar on his forehead from shooting himself to
          avoid capture. The back shows the institute at the heart of Cuba's vaccine industry.
      - id: cu-1997-100
        value: 100
        words: [CIEN PESOS]
        years: [2000, null]
        pick: '129'
        estimates: {UNC: 6}
        front: {subject: Carlos Manuel de Céspedes, text: [CARLOS MANUEL DE CESPEDES], colors: [red, purple]}
        back: {subject: The Anti-Imperialist Platform in Havana, text: [TRIBUNA ANTIMPERIALISTA]}
        features:
          - {id: watermark, side: front, at: [0.11, 0.48]}
          - {id: security-thread}
        history: >-
          Céspedes freed his slaves and began the first war of independence in 1868. The rally ground on the back was
          built in 2000, facing the American diplomatic mission, during the custody dispute over Elián González.
      - id: cu-1997-200
        value: 200
        words: [DOSCIENTOS PESOS]
        years: [2010, null]
        pick: '130'
        estimates: {UNC: 10}
        front: {subject: Frank País, text: [FRANK PAIS], colors: [brown, orange]}
        back: {subject: The former Moncada barracks}
        features:
          - {id: watermark, side: front, at: [0.11, 0.48]}
          - {id: security-thread}
        history: >-
          Frank País, a young teacher, ran the urban underground that supplied Castro's guerrillas until police shot him
          in 1957. The barracks that the rebels attacked in 1953 was turned into a school after their victory.
      - id: cu-1997-500
        value: 500
        words: [QUINIENTOS PESOS]
        years: [2010, null]
        estimates: {UNC: 24}
        front: {subject: Ignacio Agramonte, text: [IGNACIO AGRAMONTE], colors: [green]}
        back: {subject: The constituent assembly at Guáimaro}
        history: >-
          Ignacio Agramonte, a young lawyer from Camagüey, helped to write the rebel constitution of 1869 and died in
          battle four years later. The note was released in 2015 with two other high values.
      - id: cu-1997-1000
        value: 1000
        words: [MIL PESOS]
        years: [2010, null]
        pick: '132'
        estimates: {UNC: 44}
        front: {subject: Julio Antonio Mella, text: [JULIO ANTONIO MELLA], colors: [orange, brown]}
        back: {subject: The University of Havana, text: [UNIVERSIDAD DE LA HABANA]}
        features:
          - {id: watermark, side: front, at: [0.11, 0.48]}
          - {id: security-thread}
        history: >-
          Julio Antonio Mella founded Cuba's student federation and its first Communist party, and was assassinated in
          Mexico at twenty-five. The great stairway of his university is on the back of this note, released in 2015.
  - id: cu-cuc
    name: Convertible peso
    currency: cuc
    years: [2006, 2019]
    calendar: gregorian
    tender: withdrawn
    printer: impresos-de-seguridad
    material: paper
    size: [150, 70]
    rarity: common
    front: {text: [BANCO CENTRAL DE CUBA, PESOS CONVERTIBLES, PRESIDENTE DEL BANCO]}
    back: {text: [GARANTIZADO INTEGRAMENTE POR VALORES INTERNACIONALES DE LIBRE CONVERTIBILIDAD]}
    serial: {masks: ['@@ ## ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait of José Martí.}
      - {id: security-thread}
      - {id: microprint}
    history: >-
      The convertible peso, or CUC, was the money of tourists and hard-currency shops, equal to one dollar or about
      twenty-four ordinary pesos. Visitors learned a simple rule to avoid being shortchanged: convertible notes show
      monuments, while ordinary ones show faces. The currency was abolished in 2021, and notes brought home from a
      holiday can no longer be exchanged.
    types:
      - id: cu-cuc-1
        value: 1
        words: [UN PESO CONVERTIBLE]
        pick: FX46
        estimates: {VF: 2, UNC: 6}
        front: {subject: The José Martí Memorial in Havana, colors: [green, olive]}
        back: {subject: Martí's death at Dos Ríos}
        history: >-
          The marble tower and statue of Martí overlook Havana's Plaza de la Revolución. This was the standard tip in
          hotels and restaurants, so it is the convertible note that travelers most often brought home.
      - id: cu-cuc-3
        value: 3
        words: [TRES PESOS CONVERTIBLES]
        pick: FX47
        estimates: {VF: 4, UNC: 12}
        front: {subject: The Che Guevara monument in Santa Clara, colors: [red]}
        back: {subject: The battle of Santa Clara}
        history: >-
          Guevara's statue stands over his tomb in Santa Clara, where his men derailed an armored train in December 1958
          and sealed Batista's defeat. His fame makes this the most collected of the convertible notes.
      - id: cu-cuc-5
        value: 5
        words: [CINCO PESOS CONVERTIBLES]
        pick: FX48
        estimates: {VF: 4, UNC: 14}
        front: {subject: The Antonio Maceo monument in Havana, colors: [green, yellow]}
        back: {subject: The Protest of Baraguá}
        history: >-
          Maceo's bronze horse rears above the Malecón, the Havana seafront. Five convertible pesos was about a week's
          state salary, a gap that led doctors and engineers to take jobs driving taxis.
      - id: cu-cuc-10
        value: 10
        words: [DIEZ PESOS CONVERTIBLES]
        pick: FX49
        estimates: {VF: 7, UNC: 22}
        front: {subject: The Máximo Gómez monument in Havana, colors: [brown]}
        back: {subject: A power plant and line workers, text: [REVOLUCION ENERGETICA]}
        history: >-
          The monument to Gómez stands at the entrance to Havana harbor. The back promotes the Energy Revolution of
          2006, when the state swapped millions of old light bulbs and refrigerators in an effort to end blackouts.
      - id: cu-cuc-20
        value: 20
        words: [VEINTE PESOS CONVERTIBLES]
        pick: FX50
        estimates: {VF: 8, UNC: 30}
        front: {subject: The Camilo Cienfuegos monument, colors: [blue]}
        back: {subject: Eye surgeons and an airliner, text: [OPERACION MILAGRO]}
        history: >-
          The back celebrates Operation Miracle, which flew patients from across Latin America to Cuba for free eye
          surgery. Twenty convertible pesos was about a month's state salary when the note first appeared.
      - id: cu-cuc-50
        value: 50
        words: [CINCUENTA PESOS CONVERTIBLES]
        pick: FX51
        estimates: {VF: 18, UNC: 65}
        front: {subject: The Calixto García monument in Havana, colors: [purple]}
        back: {subject: Marchers with flags, text: [BATALLA DE IDEAS]}
        history: >-
          Calixto García fought in all three of Cuba's wars against Spain. Shops often asked for a passport before
          accepting a note of this size, and most were exchanged before the currency was abolished.
      - id: cu-cuc-100
        value: 100
        words: [CIEN PESOS CONVERTIBLES]
        pick: FX52
        estimates: {VF: 30, UNC: 120}
        front: {subject: The Carlos Manuel de Céspedes monument, colors: [red, orange]}
        back: {subject: 'A map of Latin America, readers and industry'}
        history: >-
          Céspedes freed his slaves and began the first war of independence in 1868. The highest convertible note was
          worth a hundred dollars, so few visitors brought one home and it is the least common.
