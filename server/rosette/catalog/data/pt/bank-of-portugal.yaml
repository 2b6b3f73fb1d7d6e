id: pt-bank-of-portugal
name: Bank of Portugal
country: Portugal
country_code: PT
region: Europe
years: [1846, 2001]
printed_names: [BANCO DE PORTUGAL]
languages: [pt_PT]
currencies:
  pte: {code: PTE, unit: Escudo, plural: Escudos, printed: [ESCUDOS]}
history: Founded in 1846, the Bank of Portugal issued escudo notes from the early years of the republic until the euro arrived in
  2002. Each design is identified by a plate number, marked Ch. for chapa. Exchange of the last notes ended in 2022.
series:
  - id: pt-1995
    name: Discoveries series
    years: [1995, 2000]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [BANCO DE PORTUGAL, LISBOA, O GOVERNADOR]}
    back: {text: [BANCO DE PORTUGAL]}
    features:
      - id: watermark
        side: front
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: The last escudo notes came out as Portugal was marking five centuries since its great voyages, celebrations that
      ended with the Lisbon world's fair of 1998. Each shows a navigator or chronicler of that age, with ships, charts and spices
      around him. The euro replaced them in 2002 at 200.482 escudos, and the bank stopped exchanging them in February 2022.
    types:
      - id: pt-1995-500
        value: 500
        words: [QUINHENTOS ESCUDOS]
        pick: '187'
        years: [1997, 2000]
        size: [125, 68]
        estimates: {F: 2, XF: 5, UNC: 12}
        front: {subject: João de Barros, text: [JOÃO DE BARROS], colors: [red, purple]}
        back: {subject: Figures from the age of the voyages}
        history: João de Barros managed the crown's trade with India and wrote the first great history of the Portuguese in Asia.
          His was the smallest note at the changeover, and the one most often kept.
      - id: pt-1995-1000
        value: 1000
        words: [MIL ESCUDOS]
        pick: '188'
        years: [1996, 2000]
        size: [132, 68]
        estimates: {F: 4, XF: 9, UNC: 18}
        front: {subject: Pedro Álvares Cabral, text: [PEDRO ÁLVARES CABRAL], colors: [purple, brown]}
        back: {subject: A ship among the plants and birds of Brazil}
        printer: british-american-bank-note
        history: Cabral was bound for India in 1500 when his fleet swung far to the west and reached Brazil. His ship is
          surrounded by parrots and tropical forest, which makes this the most colorful note of the set.
      - id: pt-1995-2000
        value: 2000
        words: [DOIS MIL ESCUDOS]
        pick: '189'
        size: [140, 68]
        estimates: {F: 7, XF: 16, UNC: 32}
        front: {subject: Bartolomeu Dias, text: [BARTOLOMEU DIAS], colors: [blue, teal]}
        back: {subject: A caravel and a chart}
        printer: giesecke-devrient
        history: Bartolomeu Dias rounded the Cape of Good Hope in 1488, proving that the Indian Ocean could be reached by sea. A
          caravel under sail is on the back. He later drowned near the same cape.
      - id: pt-1995-5000
        value: 5000
        words: [CINCO MIL ESCUDOS]
        pick: '190'
        years: [1995, 1998]
        size: [146, 75]
        estimates: {F: 15, XF: 32, UNC: 60}
        front: {subject: Vasco da Gama, text: [VASCO DA GAMA], colors: [green]}
        back: {subject: 'His ship, and his arrival in India'}
        history: Vasco da Gama opened the sea route to India in 1498, and the back shows his reception at Calicut. Worth about
          twenty-five euros, this note was mostly exchanged and is now hard to find new.
      - id: pt-1995-10000
        value: 10000
        words: [DEZ MIL ESCUDOS]
        pick: '191'
        years: [1996, 1998]
        size: [153, 75]
        printer: de-la-rue
        estimates: {XF: 70, UNC: 120}
        front: {subject: Henry the Navigator, colors: [brown, purple], text: [INFANTE D. HENRIQUE]}
        back: {subject: A caravel}
        history: Prince Henry sponsored the voyages down the African coast that began Portugal's age of discovery. His note was
          the highest value, worth about fifty euros, and most were exchanged.
  - id: pt-1964
    name: Escudos of 1960 to 1994
    years: [1960, 1994]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [BANCO DE PORTUGAL, LISBOA, O GOVERNADOR, O ADMINISTRADOR]}
    back: {text: [BANCO DE PORTUGAL]}
    serial: {masks: ['@@@ #####', '@@ #####', '@@@ ######', '@@ ######'], copies: 2}
    features:
      - id: watermark
        check: Hold it up to a light. The watermark shows the same person as the portrait.
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: These notes span the end of Portugal's long dictatorship, the Carnation Revolution of 1974 and the inflation that
      followed. They honor saints, queens, scientists and poets, and for years still described the escudo as gold, long after that
      had ceased to mean anything. Each date comes with many pairs of signatures, which Portuguese collectors pursue. None can be
      exchanged any longer.
    types:
      - id: pt-1964-20-1964
        value: 20
        words: [VINTE ESCUDOS]
        pick: '167'
        years: [1964, 1977]
        printer: bradbury-wilkinson
        size: [135, 66]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front:
          subject: Saint Anthony
          text: [SANTO ANTÓNIO, 26 DE MAIO DE 1964]
          colors: [olive, green]
        back: {subject: The church of Saint Anthony in Lisbon}
        history: Known elsewhere as Anthony of Padua, the saint was born in Lisbon, on the spot where the church on the back now
          stands. People tucked this note into wallets and prayer books for luck.
      - id: pt-1964-20-1971
        value: 20
        words: [VINTE ESCUDOS]
        pick: '173'
        years: [1971, 1978]
        size: [135, 66]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Garcia de Orta, text: [GARCIA DE ORTA, 27 DE JULHO DE 1971], colors: [green]}
        back: {subject: A market in sixteenth-century Goa}
        history: Garcia de Orta, a physician of Jewish descent, wrote the first European treatise on the medicinal plants of
          India. The back shows the market of Goa, where he lived. Large stocks survive uncirculated.
      - id: pt-1964-20-1978
        value: 20
        words: [VINTE ESCUDOS]
        pick: '176'
        years: [1978, 1986]
        printer: de-la-rue
        size: [135, 66]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Admiral Gago Coutinho, text: [GAGO COUTINHO], colors: [green]}
        back: {subject: His seaplane and the Belém Tower}
        history: Gago Coutinho navigated the first flight across the South Atlantic in 1922, using a sextant of his own design.
          His seaplane is seen leaving Lisbon. This last twenty-escudo note appeals to aviation collectors.
      - id: pt-1964-20-1960
        value: 20
        words: [VINTE ESCUDOS]
        pick: '163'
        years: [1960, 1964]
        printer: bradbury-wilkinson
        size: [135, 66]
        estimates: {F: 3, XF: 10, UNC: 25}
        front: {subject: António Luís de Meneses, colors: [green, purple], text: [26 DE JULHO DE 1960]}
        back: {subject: The bank's seal}
        history: Meneses commanded the army that secured Portugal's independence from Spain in the 1660s. His long wig had been
          familiar on this value since the 1940s.
      - id: pt-1964-50
        value: 50
        words: [CINQUENTA ESCUDOS]
        pick: '174'
        years: [1968, 1980]
        printer: de-la-rue
        size: [142, 70]
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: The Infanta Maria, text: [INFANTA D. MARIA], colors: [brown]}
        back: {subject: Sintra in 1507}
        history: The Infanta Maria, daughter of King Manuel I, was one of the richest and most learned women of Renaissance
          Europe. The back reproduces an early drawing of the royal town of Sintra.
      - id: pt-1964-50-1964
        value: 50
        words: [CINQUENTA ESCUDOS]
        pick: '168'
        years: [1964, 1968]
        size: [142, 70]
        printer: enschede
        estimates: {F: 2, XF: 6, UNC: 15}
        front: {subject: Queen Saint Isabel, colors: [brown], text: [RAINHA SANTA ISABEL, 28 DE FEVEREIRO DE 1964]}
        back: {subject: An old view of Coimbra}
        history: Legend says that the bread which Queen Isabel was carrying to the poor turned into roses. She is the patron of
          Coimbra, whose old skyline fills the back.
      - id: pt-1964-100-1965
        value: 100
        words: [CEM ESCUDOS]
        pick: '169'
        years: [1965, 1978]
        printer: enschede
        size: [149, 74]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: Camilo Castelo Branco, text: [CAMILO CASTELO BRANCO], colors: [blue]}
        back: {subject: Porto in the nineteenth century}
        history: The novelist Camilo Castelo Branco wrote his most famous book, Doomed Love, while jailed for adultery in Porto,
          the city shown on the back. This was the everyday note at the time of the revolution.
      - id: pt-1964-100-1980
        value: 100
        words: [CEM ESCUDOS]
        pick: '178'
        years: [1980, 1985]
        size: [149, 74]
        printer: enschede
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: The poet Bocage, text: [BOCAGE], colors: [blue]}
        back: {subject: The Rossio square in Lisbon}
        history: Bocage was a satirical and often scandalous poet of the late eighteenth century. The back shows the Lisbon square
          whose cafés he frequented. Inflation of over twenty percent a year soon wore down the note's value.
      - id: pt-1964-100-1986
        value: 100
        words: [CEM ESCUDOS]
        pick: '179'
        years: [1986, 1988]
        size: [149, 74]
        estimates: {F: 1, XF: 3, UNC: 7}
        front:
          subject: Fernando Pessoa
          text: [FERNANDO PESSOA]
          colors: [blue, purple]
          numerals: [[0.03, 0.37, 0.19, 0.19], [0.75, 0.75, 0.2, 0.2]]
          name_at: [[0.09, 0.22, 0.22, 0.09], [0.09, 0.3, 0.22, 0.09]]
          words_at: [[0.08, 0.53, 0.18, 0.16]]
        back: {subject: A rose}
        serial:
          masks: ['@@@ #####', '@@ #####', '@@@ ######', '@@ ######']
          copies: 2
          regions: [[0.72, 0.07, 0.19, 0.08], [0.09, 0.84, 0.2, 0.08]]
        history: Fernando Pessoa, who wrote under dozens of invented identities, appears in his hat and spectacles. Issued as
          Portugal joined the European Community, this last hundred-escudo note is bought by his readers around the world.
      - id: pt-1964-500-1966
        value: 500
        words: [QUINHENTOS ESCUDOS]
        pick: '170'
        years: [1966, 1979]
        printer: enschede
        size: [156, 78]
        estimates: {F: 6, XF: 18, UNC: 45}
        front: {subject: King John II, colors: [brown, olive], text: [D. JOÃO II]}
        back: {subject: A compass rose and navigators}
        history: John II sent Bartolomeu Dias around the Cape of Good Hope and divided the newly found world with Spain. His note
          circulated for more than twenty years.
      - id: pt-1964-500-1979
        value: 500
        words: [QUINHENTOS ESCUDOS]
        pick: '177'
        years: [1979, 1979]
        size: [156, 78]
        printer: enschede
        estimates: {F: 5, XF: 14, UNC: 35}
        front: {subject: Francisco Sanches and a plan of Braga, colors: [brown], text: [FRANCISCO SANCHES]}
        back: {subject: A square in old Braga}
        history: Francisco Sanches was a physician and skeptical philosopher of the sixteenth century, baptized in Braga. The note
          bears a single date but many pairs of signatures.
      - id: pt-1964-500-1987
        value: 500
        words: [QUINHENTOS ESCUDOS]
        pick: '180'
        years: [1987, 1994]
        size: [156, 74]
        estimates: {F: 3, XF: 8, UNC: 20}
        front: {subject: Mouzinho da Silveira, colors: [brown, red], text: [MOUZINHO DA SILVEIRA]}
        back: {subject: A sheaf of wheat}
        history: The liberal minister Mouzinho da Silveira swept away feudal dues in 1832. The wheat on the back recalls his
          reform of farming. Late dates are common in new condition.
      - id: pt-1964-1000-1967
        value: 1000
        words: [MIL ESCUDOS]
        pick: '172'
        years: [1967, 1967]
        printer: enschede
        estimates: {F: 6, XF: 20, UNC: 50}
        front: {subject: Queen Maria II, colors: [blue, purple], text: [D. MARIA II, 19 DE MAIO DE 1967]}
        back: {subject: The bank's building in Lisbon}
        history: Maria II chartered the Bank of Portugal in 1846. A batch of these notes was taken by opponents of the
          dictatorship in a famous bank raid at Figueira da Foz.
      - id: pt-1964-1000-1968
        value: 1000
        words: [MIL ESCUDOS]
        pick: '175'
        years: [1968, 1982]
        printer: bradbury-wilkinson
        estimates: {F: 6, XF: 18, UNC: 42}
        front: {subject: King Pedro V, colors: [blue], text: [D. PEDRO V]}
        back: {subject: The opening of Portugal's first railway}
        history: Pedro V, a studious king who died at twenty-four, opened the country's first railway in 1856. The note was held
          in reserve and released only in 1979.
      - id: pt-1964-1000-1983
        value: 1000
        words: [MIL ESCUDOS]
        pick: '181'
        years: [1983, 1994]
        size: [163, 75]
        estimates: {F: 5, XF: 12, UNC: 28}
        front: {subject: Teófilo Braga, colors: [purple, brown], text: [TEÓFILO BRAGA]}
        back: {subject: A Romanesque capital}
        history: The writer Teófilo Braga headed the provisional government when Portugal became a republic in 1910. A thousand
          escudos was called a conto, the unit in which people reckoned large sums.
      - id: pt-1964-2000
        value: 2000
        words: [DOIS MIL ESCUDOS]
        pick: '186'
        years: [1991, 1993]
        estimates: {F: 10, XF: 22, UNC: 50}
        front: {subject: Bartolomeu Dias and an astrolabe, colors: [blue, brown], text: [BARTOLOMEU DIAS]}
        back: {subject: A caravel and a map}
        history: This new value honors the first European to round the Cape of Good Hope. It was replaced by a smaller note with
          the same navigator after only five years.
      - id: pt-1964-5000-1980
        value: 5000
        words: [CINCO MIL ESCUDOS]
        pick: '182'
        years: [1980, 1986]
        size: [170, 75]
        printer: de-la-rue
        estimates: {F: 22, XF: 50, UNC: 110}
        front: {subject: António Sérgio, colors: [brown], text: [ANTÓNIO SÉRGIO]}
        back: {subject: Sérgio walking}
        history: The essayist António Sérgio promoted cooperatives and opposed Salazar's dictatorship. His note was the first of
          this value, made necessary by the inflation that followed the revolution of 1974.
      - id: pt-1964-5000-1987
        value: 5000
        words: [CINCO MIL ESCUDOS]
        pick: '184'
        years: [1987, 1993]
        size: [170, 75]
        estimates: {F: 20, XF: 42, UNC: 90}
        front: {subject: Antero de Quental, colors: [olive, brown], text: [ANTERO DE QUENTAL]}
        back: {subject: Hands joined around a rope and chain}
        varieties: [{year: 1987, pick: '183'}, {year: 1988, pick: '184'}]
        history: Antero de Quental, born in the Azores, was a poet and a founder of Portuguese socialism. The joined hands on the
          back stand for his ideals of solidarity.
      - id: pt-1964-10000
        value: 10000
        words: [DEZ MIL ESCUDOS]
        pick: '185'
        years: [1989, 1991]
        rarity: scarce
        size: [177, 75]
        estimates: {F: 45, XF: 90, UNC: 180}
        front: {subject: Egas Moniz and a brain, colors: [orange, brown], text: [EGAS MONIZ]}
        back: {subject: His Nobel medal and serpents}
        history: The neurologist Egas Moniz invented cerebral angiography and won a Nobel Prize in 1949 for the operation later
          known as lobotomy. Few of these high notes were saved.
