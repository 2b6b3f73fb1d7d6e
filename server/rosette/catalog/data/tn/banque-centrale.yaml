id: tn-banque-centrale
name: Central Bank of Tunisia
country: Tunisia
country_code: TN
region: Africa
years: [1958, null]
printed_names: [BANQUE CENTRALE DE TUNISIE, البنك المركزي التونسي]
languages: [ar, fr]
currencies:
  tnd: {code: TND, unit: Dinar, plural: Dinars, printed: [DINAR, DINARS, دينار, دنانير]}
history: >-
  Tunisia's central bank and its dinar, divided into a thousand millimes, both date from 1958. President Bourguiba
  appeared on the notes for three decades, followed by figures from Carthage to modern times.
series:
  - id: tn-2011
    name: Series since the revolution
    years: [2011, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-oberthur
    material: paper
    rarity: common
    front: {text: [البنك المركزي التونسي]}
    back: {text: [BANQUE CENTRALE DE TUNISIE]}
    serial: {masks: ['@ # #######', '@ ## #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the portrait.}
      - {id: windowed-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      After the revolution of January 2011, Tunisia removed the symbols of the Ben Ali regime from its money. The new
      notes honor figures from three thousand years of history, with Arabic on the front and French on the back. It is
      illegal to take dinars out of the country, but the smaller values often come home with holidaymakers all the same.
    types:
      - id: tn-2011-5
        value: 5
        words: [CINQ DINARS, خمسة دنانير]
        years: [2013, 2013]
        size: [143, 73]
        pick: '95'
        estimates: {UNC: 4.5}
        front: {subject: Hannibal and the harbor of Carthage, colors: [green]}
        back: {subject: Carthaginian ships}
        history: >-
          Hannibal, who led elephants over the Alps against Rome, came from Carthage, now a suburb of Tunis. The
          circular harbor behind him could shelter more than two hundred warships like those on the back.
      - id: tn-2011-10
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        years: [2013, 2013]
        size: [148, 73]
        pick: '96'
        estimates: {UNC: 8}
        front: {subject: The poet Aboul-Qacem Echebbi, colors: [blue, yellow]}
        back: {subject: The arches of a Tunis college}
        history: >-
          Echebbi died in 1934 at only twenty-five. His lines declaring that fate must answer when a people wills to
          live close the national anthem, and were chanted across the Arab world in 2011.
      - id: tn-2011-10-2020
        value: 10
        words: [DIX DINARS, عشرة دنانير]
        years: [2020, null]
        size: [148, 73]
        estimates: {UNC: 7}
        front: {subject: Tewhida Ben Cheikh, colors: [blue]}
        back: {subject: Berber pottery and jewelry}
        history: >-
          Tewhida Ben Cheikh qualified in Paris in 1936 as the first woman physician of modern Tunisia and pioneered
          family planning. Her note happened to appear in March 2020 and became a tribute to doctors in the pandemic.
      - id: tn-2011-20
        value: 20
        words: [VINGT DINARS, عشرون دينارا]
        years: [2017, null]
        size: [153, 76]
        pick: '97'
        estimates: {UNC: 13}
        front: {subject: Farhat Hached, colors: [red]}
        back: {subject: The amphitheater of El Jem}
        history: >-
          Farhat Hached founded Tunisia's trade union federation and was murdered by French colonial gunmen in 1952. The
          Roman amphitheater at El Jem held about 35,000 spectators and is among the best preserved anywhere.
