id: ao-banco-de-angola
name: Banco de Angola
country: Portuguese Angola
country_code: AO
region: Africa
years: [1926, 1975]
pauses: [[1974, 1975]]
defunct: true
printed_names: [BANCO DE ANGOLA]
languages: [pt]
currencies:
  escudo: {unit: Escudo, plural: Escudos, printed: [ESCUDO, ESCUDOS]}
  angolar: {unit: Angolar, plural: Angolares, printed: [ANGOLAR, ANGOLARES]}
history: >-
  Portugal's bank for Angola issued angolares and then escudos, with portraits of governors, explorers and the poet
  Camões. Settlers who fled in 1975 brought quantities to Portugal, where they could not be exchanged.
series:
  - id: ao-1962
    name: Américo Tomás series
    years: [1962, 1970]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Américo Tomás, text: [BANCO DE ANGOLA, O GOVERNADOR, O ADMINISTRADOR]}
    back: {text: [BANCO DE ANGOLA]}
    features:
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: >-
      These notes appeared a year after the war of independence began, and carry the portrait of Admiral Américo Tomás,
      the figurehead president of Salazar's Portugal. The fronts display ports, bridges and dams as proof of colonial
      progress. The backs, with finely engraved herds of African animals, are the reason that collectors prize the
      series today.
    types:
      - id: ao-1962-20
        value: 20
        words: [VINTE ESCUDOS]
        years: [1962, 1962]
        size: [131, 62]
        pick: '92'
        estimates: {VF: 5, UNC: 30}
        front: {subject: Américo Tomás and the port of Lobito, colors: [gray, black]}
        back: {subject: Antelopes}
        history: >-
          Lobito was the Atlantic end of the Benguela railway, which carried copper from Congo and Zambia to the sea.
          The line was closed for decades by the civil war that followed independence.
      - id: ao-1962-50
        value: 50
        words: [CINQUENTA ESCUDOS]
        years: [1962, 1962]
        size: [136, 66]
        pick: '93'
        estimates: {VF: 6, UNC: 40}
        front: {subject: Américo Tomás and Luanda airport, colors: [blue]}
        back: {subject: Wildebeest at a water hole}
        history: >-
          Luanda's airport was the gateway for the soldiers and settlers who poured in during the 1960s. In 1975 it was
          the scene of an airlift that took most of the Portuguese away again.
      - id: ao-1962-100
        value: 100
        words: [CEM ESCUDOS]
        years: [1962, 1962]
        pick: '94'
        estimates: {VF: 8, UNC: 50}
        front: {subject: Américo Tomás and a bridge over the Kwanza, colors: [purple]}
        back: {subject: Elephants at a water hole}
        history: >-
          The bridge was named after Salazar, and the river that it crosses later gave its name to Angola's money. The
          elephants on the back were nearly wiped out in the wars.
      - id: ao-1962-500
        value: 500
        words: [QUINHENTOS ESCUDOS]
        size: [150, 76]
        pick: '97'
        estimates: {VF: 20, UNC: 120}
        front: {subject: Américo Tomás and the port of Luanda, colors: [red]}
        back: {subject: Rhinoceroses}
        history: >-
          Luanda, founded in 1576, was booming on coffee and oil when this note was current. It exists with the dates
          1962 and 1970, and the earlier one is the harder to find.
      - id: ao-1962-1000
        value: 1000
        words: [MIL ESCUDOS]
        pick: '98'
        estimates: {VF: 25, UNC: 150}
        front: {subject: Américo Tomás and the Mabubas dam, colors: [blue]}
        back: {subject: Sable antelopes}
        history: >-
          The highest value shows the dam that lit Luanda, and a herd of the sable antelopes that have become the
          national emblem. The note was large, and nearly all have been folded.
  - id: ao-1972
    name: Carmona series
    years: [1972, 1972]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Óscar Carmona
      text: [BANCO DE ANGOLA, O GOVERNADOR, O ADMINISTRADOR, MARECHAL CARMONA, 24 DE NOVEMBRO DE 1972]
    back: {text: [BANCO DE ANGOLA]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Marshal Óscar Carmona was president of Portugal from 1926 until his death in 1951, and the man who brought Salazar
      to power. His portrait went onto Angola's notes in 1972, when the colony's economy was growing quickly in spite of
      the guerrilla war. Many were carried to Portugal by settlers in 1975 and could never be exchanged, so used
      examples are plentiful.
    types:
      - id: ao-1972-20
        value: 20
        words: [VINTE ESCUDOS]
        pick: '99'
        estimates: {VF: 1.5, UNC: 7}
        front: {colors: [red, brown]}
        back: {subject: Cotton plants}
        history: >-
          Cotton was grown under compulsion for Portuguese companies. A revolt by its growers in January 1961, put down
          with aircraft, was the first of the risings that began the war of independence.
      - id: ao-1972-50
        value: 50
        words: [CINQUENTA ESCUDOS]
        pick: '100'
        estimates: {VF: 1.5, UNC: 8}
        front: {colors: [green]}
        back: {subject: A coffee plant}
        history: >-
          Angola was one of the world's four largest coffee producers in the early 1970s. The plantations of the north
          were abandoned at independence, and the crop has never recovered its place.
      - id: ao-1972-100
        value: 100
        words: [CEM ESCUDOS]
        pick: '101'
        estimates: {VF: 1.5, UNC: 8}
        front: {colors: [brown]}
        back: {subject: Palms}
        history: >-
          The plants on the lower values give a botanical tour of the colony. The hundred was the everyday note of the
          towns, and is often found in the drawers of families who once lived there.
      - id: ao-1972-500
        value: 500
        words: [QUINHENTOS ESCUDOS]
        pick: '102'
        estimates: {VF: 3, UNC: 16}
        front: {colors: [blue]}
        back: {subject: The Black Rocks of Pungo Andongo}
        history: >-
          These giant rocks rise from the savanna of Malanje and sheltered the last kings of Ndongo. They have appeared
          on Angolan notes again and again, under Portuguese and independent rule alike.
      - id: ao-1972-1000
        value: 1000
        words: [MIL ESCUDOS]
        pick: '103'
        estimates: {VF: 4, UNC: 22}
        front: {colors: [purple]}
        back: {subject: The Kalandula Falls}
        history: >-
          The great falls on the Lucala River were then named after the Duke of Braganza. They are about a hundred
          meters high and among the largest in Africa by volume of water.
  - id: ao-1973
    name: Camões series
    years: [1973, 1973]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Luís de Camões
      text: [BANCO DE ANGOLA, O GOVERNADOR, O ADMINISTRADOR, CAMÕES, 10 DE JUNHO DE 1973]
    back: {text: [BANCO DE ANGOLA]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      The last colonial notes portray Luís de Camões, the one-eyed poet whose epic celebrates the Portuguese voyages
      around Africa. They are dated 10 June, the anniversary of his death and Portugal's national day. Less than a year
      later a revolution in Lisbon ended the empire. The notes stayed in use in independent Angola until the kwanza
      arrived in January 1977.
    types:
      - id: ao-1973-20
        value: 20
        words: [VINTE ESCUDOS]
        pick: '104'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [blue, purple]}
        back: {subject: Cotton plants}
        history: >-
          The twenty keeps the cotton of the previous year's note, with the poet in place of a president. It is less
          often seen than the fifty and hundred of the same date.
      - id: ao-1973-50
        value: 50
        words: [CINQUENTA ESCUDOS]
        pick: '105'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [blue]}
        back: {subject: A coffee plant}
        history: >-
          Coffee was overtaken by oil as Angola's leading export in the year that this note is dated. Many unused
          examples survived the change of currency, and it is common in collections.
      - id: ao-1973-100
        value: 100
        words: [CEM ESCUDOS]
        pick: '106'
        estimates: {VF: 1, UNC: 5}
        front: {colors: [brown]}
        back: {subject: Palms}
        history: >-
          The hundred circulated through the chaotic months of 1975, when three rival movements fought for Luanda.
          Departing settlers found that banks in Portugal would give them little or nothing for it.
      - id: ao-1973-500
        value: 500
        words: [QUINHENTOS ESCUDOS]
        pick: '107'
        estimates: {VF: 2, UNC: 9}
        front: {colors: [brown, purple]}
        back: {subject: The Black Rocks of Pungo Andongo}
        history: >-
          The rocks of Pungo Andongo are linked in legend with Queen Njinga, who resisted the Portuguese for decades in
          the seventeenth century. Visitors are still shown what is said to be her footprint.
      - id: ao-1973-1000
        value: 1000
        words: [MIL ESCUDOS]
        pick: '108'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [olive, blue]}
        back: {subject: The Kalandula Falls}
        history: >-
          The last thousand escudos shows the falls that were renamed Kalandula after independence. It was exchanged at
          par for the kwanza, but only up to a strict limit for each family.
