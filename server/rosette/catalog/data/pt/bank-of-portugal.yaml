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
  - id: pt-1964
    name: Escudos of the 1960s to 1980s
    years: [1964, 1988]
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
        estimates: {F: 1, XF: 3, UNC: 7}
        front: {subject: Fernando Pessoa, text: [FERNANDO PESSOA], colors: [blue, purple]}
        back: {subject: A rose}
        history: Fernando Pessoa, who wrote under dozens of invented identities, appears in his hat and spectacles. Issued as
          Portugal joined the European Community, this last hundred-escudo note is bought by his readers around the world.
