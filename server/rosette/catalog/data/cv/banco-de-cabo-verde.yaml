id: cv-banco-de-cabo-verde
name: Banco de Cabo Verde
country: Cape Verde
country_code: CV
region: Africa
years: [1977, null]
pauses: [[1978, 1988], [1990, 1991], [2008, 2013]]
printed_names: [BANCO DE CABO VERDE]
languages: [pt]
currencies:
  cve: {code: CVE, unit: Escudo, plural: Escudos, printed: [ESCUDO, ESCUDOS]}
history: >-
  The Cape Verdean escudo is pegged to the euro. The islands' notes celebrate writers and musicians, including the
  barefoot singer Cesária Évora, and several of them have upright designs.
series:
  - id: cv-1977
    name: First national series
    years: [1977, 1977]
    calendar: gregorian
    tender: withdrawn
    printer: bradbury-wilkinson
    material: paper
    rarity: common
    front: {subject: Amílcar Cabral, text: [BANCO DE CABO VERDE, 20 DE JANEIRO DE 1977]}
    back: {text: [BANCO DE CABO VERDE]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: >-
      Cape Verde became independent of Portugal in July 1975 and issued its own notes two years later. They portray
      Amílcar Cabral, who had led the joint struggle of the islands and Guinea-Bissau, and are dated on the anniversary
      of his assassination. The two countries meant to unite, but the plan was abandoned after a coup in Bissau in 1980.
    types:
      - id: cv-1977-100
        value: 100
        words: [CEM ESCUDOS]
        pick: '54'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [red]}
        back: {subject: The volcano of Fogo}
        history: >-
          The cone of Fogo rises almost three thousand meters from the sea and last erupted in 2014. A cimboa, the
          one-stringed fiddle of Santiago, accompanies the portrait on the front.
      - id: cv-1977-500
        value: 500
        words: [QUINHENTOS ESCUDOS]
        pick: '55'
        estimates: {VF: 7, UNC: 26}
        front: {colors: [blue]}
        back: {subject: The port of Mindelo}
        history: >-
          Mindelo grew up as a coaling station for British steamers crossing the Atlantic. Its sailors' bars made it the
          musical capital of the islands. A shark appears on the front.
      - id: cv-1977-1000
        value: 1000
        words: [MIL ESCUDOS]
        pick: '56'
        estimates: {VF: 12, UNC: 45}
        front: {colors: [brown]}
        back: {subject: Workers building a stone wall}
        history: >-
          Men build walls to hold soil and rainwater on the bare slopes. Droughts had killed tens of thousands in
          colonial times, and such public works kept people fed after independence.
  - id: cv-1989
    name: Second Cabral series
    years: [1989, 1989]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front: {subject: Amílcar Cabral, text: [BANCO DE CABO VERDE, 20 DE JANEIRO DE 1989]}
    back: {text: [BANCO DE CABO VERDE, A LEI PUNE O CONTRAFACTOR]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows Amílcar Cabral.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      The second series again honors Amílcar Cabral, framed by the patterns of the woven cloth that once served as money
      on the islands. It was the last of the one-party state. In 1991 the ruling party lost a free election and handed
      over power peacefully, and the new government soon chose a new flag and different subjects for the notes.
    types:
      - id: cv-1989-100
        value: 100
        words: [CEM ESCUDOS]
        pick: '57'
        estimates: {VF: 2, UNC: 7}
        front: {colors: [red]}
        back: {subject: The festival of the pestle}
        history: >-
          Women pound corn in time to drums at the start of a saint's day feast. Corn is the basis of cachupa, the
          national stew, though the islands seldom grow enough of it.
      - id: cv-1989-200
        value: 200
        words: [DUZENTOS ESCUDOS]
        pick: '58'
        estimates: {VF: 3, UNC: 11}
        front: {colors: [green]}
        back: {subject: The airport on Sal}
        history: >-
          The airport on the flat island of Sal was a refueling stop for South African airliners, which were barred from
          most of the continent. It is now the gateway for beach tourism.
      - id: cv-1989-500
        value: 500
        words: [QUINHENTOS ESCUDOS]
        pick: '59'
        estimates: {VF: 6, UNC: 20}
        front: {colors: [blue]}
        back: {subject: A shipyard}
        history: >-
          The sea has always been the islands' livelihood and their way out. More people of Cape Verdean descent live
          abroad than at home, many of them in New England and Portugal.
      - id: cv-1989-1000
        value: 1000
        words: [MIL ESCUDOS]
        pick: '60'
        estimates: {VF: 11, UNC: 35}
        front: {colors: [brown]}
        history: >-
          The thousand was worth about thirteen American dollars when issued. Money sent home by emigrants, together
          with foreign aid, paid for most of what the islands had to import.
      - id: cv-1989-2500
        value: 2500
        words: [DOIS MIL E QUINHENTOS ESCUDOS]
        size: [150, 67]
        pick: '61'
        estimates: {VF: 25, UNC: 75}
        front: {colors: [purple]}
        back: {subject: The National Assembly in Praia}
        history: >-
          This unusual value was the highest of its time and was never repeated. The assembly building on the back was a
          gift from China. The note was withdrawn by a decree of 2006.
  - id: cv-1992
    name: Culture and nature series
    years: [1992, 2007]
    calendar: gregorian
    material: paper
    rarity: common
    front: {text: [BANCO DE CABO VERDE]}
    back: {text: [BANCO DE CABO VERDE, A LEI PUNE O CONTRAFACTOR]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      After the change to democracy, the notes turned from the liberation struggle to the islands' writers, ships and
      wildlife. They were introduced one or two at a time over fifteen years, and several values had two designs. The
      escudo was tied to Portugal's in 1998 and so to the euro, at a rate of about one hundred and ten that has held
      ever since.
    types:
      - id: cv-1992-200
        value: 200
        words: [DUZENTOS ESCUDOS]
        years: [1992, 2005]
        tender: exchangeable
        printer: de-la-rue
        size: [121, 62]
        pick: '68'
        estimates: {VF: 3, UNC: 8}
        front: {subject: The schooner Ernestina, colors: [green, blue]}
        back: {subject: The airport on Sal}
        history: >-
          The Ernestina was built in Massachusetts in 1894 and later carried emigrants between the islands and New
          England. Cape Verde restored her and gave her to the United States in 1982.
      - id: cv-1992-500
        value: 500
        words: [QUINHENTOS ESCUDOS]
        years: [1992, 2002]
        printer: de-la-rue
        pick: '64'
        estimates: {VF: 6, UNC: 16}
        front: {subject: Baltasar Lopes da Silva, colors: [purple, blue]}
        back: {subject: A shipyard}
        history: >-
          Baltasar Lopes da Silva wrote Chiquinho, the classic novel of drought and emigration. He was a founder of the
          review Claridade, which gave the islands a literature of their own in 1936.
      - id: cv-1992-500-2007
        value: 500
        words: [QUINHENTOS ESCUDOS]
        years: [2007, 2007]
        material: cotton
        size: [130, 65]
        pick: '69'
        estimates: {VF: 6, UNC: 14}
        front: {subject: Roberto Duarte Silva, colors: [green]}
        back: {subject: A sugar cane mill}
        history: >-
          Roberto Duarte Silva rose from a pharmacy on Santo Antão to become president of the French Chemical Society.
          The ox-driven mill on the back presses cane for grogue, the local rum.
      - id: cv-1992-1000
        value: 1000
        words: [MIL ESCUDOS]
        years: [1992, 2002]
        printer: de-la-rue
        pick: '65'
        estimates: {VF: 11, UNC: 28}
        front: {subject: A Cape Verde warbler, colors: [brown, orange]}
        back: {subject: A locust}
        history: >-
          The Cape Verde warbler lives in cane fields and thickets on a few of the islands and nowhere else. The insect
          on the back is one of very few ever to be featured on a banknote.
      - id: cv-1992-1000-2007
        value: 1000
        words: [MIL ESCUDOS]
        years: [2007, 2007]
        size: [136, 68]
        pick: '70'
        estimates: {VF: 11, UNC: 25}
        front: {subject: António Aurélio Gonçalves}
        back: {subject: A dragon tree}
        history: >-
          António Aurélio Gonçalves was a teacher whose short novels describe the life of Mindelo. The dragon tree, with
          its red sap, survives in the wild mainly on the island of São Nicolau.
      - id: cv-1992-2000
        value: 2000
        words: [DOIS MIL ESCUDOS]
        years: [1999, 1999]
        tender: exchangeable
        size: [142, 71]
        pick: '66'
        estimates: {VF: 22, UNC: 48}
        front: {subject: Eugénio Tavares, colors: [blue]}
        back: {subject: A cardinal flower and lines of a poem}
        history: >-
          Eugénio Tavares, from the island of Brava, wrote many of the best-loved mornas, the slow songs of longing and
          farewell. A verse of one is printed on the back in Creole.
      - id: cv-1992-5000
        value: 5000
        words: [CINCO MIL ESCUDOS]
        years: [2000, 2000]
        printer: de-la-rue
        size: [148, 74]
        pick: '67'
        estimates: {VF: 52, UNC: 105}
        front: {subject: A woman carrying stones, colors: [brown]}
        back: {subject: The royal fort at Cidade Velha}
        features:
          - {id: hologram}
        history: >-
          The highest value honors the women who built the islands' roads and terraces. The fort on the back guards
          Cidade Velha, the first European town in the tropics and a hub of the slave trade.
  - id: cv-2014
    name: Series of 2014
    years: [2014, null]
    calendar: gregorian
    tender: current
    material: paper
    rarity: common
    front: {text: [BANCO DE CABO VERDE, 5 DE JULHO DE]}
    back: {text: [BANCO DE CABO VERDE]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      The current notes were introduced from December 2014 and honor five Cape Verdeans from literature, music and
      politics. Each back shows the person's native island or style of music. Culture is the best-known export of this
      small country, whose songs are heard wherever its emigrants have settled. The escudo is fixed to the euro, which
      is also widely accepted in the resorts.
    types:
      - id: cv-2014-200
        value: 200
        words: [DUZENTOS ESCUDOS]
        material: polymer
        size: [124, 62]
        pick: '71'
        estimates: {UNC: 5}
        front: {subject: Henrique Teixeira de Sousa, text: [TEIXEIRA DE SOUSA], colors: [red]}
        back: {subject: The volcano of Fogo}
        features:
          - {id: clear-window}
        history: >-
          Teixeira de Sousa was a doctor whose novels trace the decline of the old landowning families of Fogo. His was
          the country's first polymer note, and a later printing returned to paper.
      - id: cv-2014-500
        value: 500
        words: [QUINHENTOS ESCUDOS]
        material: cotton
        size: [130, 65]
        pick: '72'
        estimates: {UNC: 10}
        front: {subject: Jorge Barbosa, text: [JORGE BARBOSA], colors: [green]}
        back: {subject: A scene on Santiago}
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          Jorge Barbosa worked as a customs officer and wrote poems about the sea that both imprisons the islanders and
          calls them away. His first book, of 1935, began modern Cape Verdean poetry.
      - id: cv-2014-1000
        value: 1000
        words: [MIL ESCUDOS]
        material: cotton
        size: [136, 68]
        pick: '73'
        estimates: {UNC: 18}
        front: {subject: Codé di Dona with his accordion, text: [CODÉ DI DONA], colors: [blue]}
        back: {subject: A musician playing funaná}
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          Codé di Dona was a farmer and a master of funaná, the fast accordion music of Santiago. The colonial
          authorities frowned on it, and it became a symbol of the nation after independence.
      - id: cv-2014-2000
        value: 2000
        words: [DOIS MIL ESCUDOS]
        material: cotton
        size: [142, 71]
        pick: '74'
        estimates: {UNC: 34}
        front: {subject: Cesária Évora, text: [CESÁRIA ÉVORA]}
        back: {subject: A violin}
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          Cesária Évora sang in the bars of Mindelo for decades before she became world famous in her fifties. Known as
          the barefoot diva, she won a Grammy in 2004 and died in 2011.
      - id: cv-2014-5000
        value: 5000
        words: [CINCO MIL ESCUDOS]
        material: cotton
        size: [148, 74]
        pick: '75'
        estimates: {UNC: 78}
        front: {subject: Aristides Pereira, text: [ARISTIDES PEREIRA]}
        back: {subject: A scene on Boa Vista}
        features:
          - {id: watermark}
          - {id: windowed-thread}
        history: >-
          Aristides Pereira, a former telegraph official from Boa Vista, was president from independence until 1991. He
          then accepted defeat at the polls, setting an example that the country has followed ever since.
