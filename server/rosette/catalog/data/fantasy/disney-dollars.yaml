id: fantasy-disney-dollars
name: The Walt Disney Company
country: Disney parks
country_code: null
region: None
years: [1987, 2016]
printed_names: [DISNEY DOLLARS, DISNEY DOLLAR]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Disney sold its own scrip at its American parks and stores from 1987 until 2016, at par with the dollar. The notes
  show cartoon characters, are signed by Scrooge McDuck and are widely collected.
series:
  - id: fantasy-disney
    name: Disney Dollars
    years: [1987, 2016]
    calendar: gregorian
    tender: withdrawn
    material: paper
    rarity: common
    replica: true
    history: >-
      Disney Dollars went on sale at Disneyland in May 1987, as gift scrip worth one American dollar each at the
      company's parks and stores. They were carefully printed, with serial numbers and the signature of Scrooge McDuck
      as treasurer. Sales ended in May 2016. They are private vouchers, not government money, though Disney still honors
      them.
    front:
      text: [DISNEY DOLLARS, Scrooge McDuck, TREASURER]
    back:
      text: [DISNEY]
    serial:
      masks: ['[ADT]########', '[ADT]#######@', '[ADT]########@']
    types:
      - id: fantasy-disney-1
        value: 1
        words: [ONE DOLLAR]
        estimates: {F: 8, XF: 14, UNC: 28}
        front:
          subject: Mickey Mouse or another Disney character
        back:
          subject: A Disney park scene
        history: >-
          Mickey Mouse waves from most of the ones, though later years feature other characters and films. Many went
          home unspent as souvenirs. First-year notes of 1987 and low serial numbers bring the most.
      - id: fantasy-disney-5
        value: 5
        words: [FIVE DOLLARS]
        estimates: {F: 18, XF: 32, UNC: 65}
        front:
          subject: Goofy or another Disney character
        back:
          subject: A Disney park scene
        history: >-
          Goofy was the original face of the five, one of the two values launched in 1987. Visitors were likelier to
          spend it than the one, so it is scarcer in new condition.
      - id: fantasy-disney-10
        value: 10
        words: [TEN DOLLARS]
        estimates: {F: 35, XF: 60, UNC: 120}
        front:
          subject: Minnie Mouse or another Disney character
        back:
          subject: A Disney park scene
        history: >-
          The ten joined the range a few years after the launch, with Minnie Mouse on the front. Fewer families kept so
          costly a souvenir, and some years are now hard to find.
      - id: fantasy-disney-50
        value: 50
        words: [FIFTY DOLLARS]
        estimates: {F: 200, XF: 320, UNC: 550}
        front:
          subject: Mickey Mouse
        back:
          subject: A Disney park scene
        history: >-
          The fifty was issued for Disneyland's fiftieth anniversary in 2005, with Mickey Mouse as its subject. It is
          the highest value, had a small printing and is the prize of most collections.
