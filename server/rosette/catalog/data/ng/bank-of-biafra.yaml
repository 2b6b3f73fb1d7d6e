id: ng-bank-of-biafra
name: Bank of Biafra
country: Biafra
country_code: NG
region: Africa
years: [1967, 1970]
defunct: true
printed_names: [REPUBLIC OF BIAFRA, BANK OF BIAFRA]
languages: [en]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  Southeastern Nigeria declared independence as Biafra in 1967 and was starved into surrender by January 1970. Its
  bank issued two series of notes, which were never recognized abroad.
series:
  - id: ng-1968
    name: Second issue
    years: [1968, 1969]
    calendar: none
    material: paper
    rarity: common
    tender: withdrawn
    serial: {masks: ['@@ #######']}
    front: {subject: A palm tree, text: [REPUBLIC OF BIAFRA, BANK OF BIAFRA, GOVERNOR, DIRECTOR]}
    back: {text: [BANK OF BIAFRA]}
    features:
      - {id: guilloche}
      - {id: underprint}
      - {id: colored-fibers}
    history: >-
      When Nigeria changed its notes in January 1968 to make the rebels' cash worthless, Biafra flew in a currency
      of its own, printed in Europe. A blockade caused a famine that killed perhaps a million people or more. After
      the surrender the notes were voided, and great quantities, many without serial numbers, were later sold to
      collectors as relics of the war.
    types:
      - id: ng-1968-1
        value: 1
        words: [ONE POUND]
        pick: '5'
        estimates: {VF: 1, UNC: 4}
        front: {colors: [brown, green]}
        back: {subject: The coat of arms}
        history: >-
          The oil palm on the front was the mainstay of the region's farms, and the arms on the back include the
          rising sun of the Biafran flag. This is by far the commonest of the republic's notes.
      - id: ng-1968-5
        value: 5
        words: [FIVE POUNDS]
        size: [143, 74]
        rarity: scarce
        pick: '6'
        estimates: {VF: 10, UNC: 45}
        front: {numerals: [top-left, top-right, center, bottom-left, bottom-right], colors: [purple]}
        back: {subject: A woman weaving}
        history: >-
          A weaver at her loom represents the cloth of Akwete, a celebrated Igbo craft. The five pounds is much scarcer
          than the one, and examples with serial numbers are worth more than unfinished remainders.
      - id: ng-1968-10
        value: 10
        words: [TEN POUNDS]
        pick: '7'
        estimates: {VF: 12, UNC: 50}
        front: {colors: [blue]}
        back: {subject: A carver at work}
        rarity: scarce
        history: >-
          The highest Biafran value shows a craftsman carving. After the war, account holders received a flat twenty
          Nigerian pounds however much they had saved, a settlement that is still remembered with bitterness.
