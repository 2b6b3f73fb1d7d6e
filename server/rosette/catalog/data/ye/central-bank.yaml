id: ye-central-bank
name: Central Bank of Yemen
country: Yemen
country_code: YE
region: Asia
years: [1971, null]
printed_names: [CENTRAL BANK OF YEMEN, البنك المركزي اليمني]
languages: [ar, en]
currencies:
  yer: {code: YER, unit: Rial, plural: Rials, printed: [RIALS, RIAL, ريال, ريالات]}
history: >-
  Founded in North Yemen in 1971, the bank has served the whole country since unification in 1990. Civil war split it between Sanaa
  and Aden in 2016, and old and new notes now trade at different rates.
series:
  - id: ye-1990
    name: Issues since unification
    years: [1990, null]
    calendar: none
    tender: current
    printer: de-la-rue
    material: paper
    rarity: common
    front: {text: [البنك المركزي اليمني], name_at: [top]}
    back: {text: [CENTRAL BANK OF YEMEN]}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the state emblem.}
      - {id: security-thread}
      - {id: raised-print}
    history: >-
      North and South Yemen united in 1990, and the northern rial became the money of both. Its notes show no rulers. They picture instead
      the tower houses, mosques and ancient remains of the land that the Romans called Happy Arabia. Since the civil war divided the
      country, the authorities in Sanaa have refused newer printings, and the old notes there are worn to shreds.
    types:
      - id: ye-1990-10
        value: 10
        words: [TEN RIALS, عشرة ريالات]
        pick: '24'
        years: [1990, 1992]
        calendar: none
        estimates: {UNC: 2}
        front: {subject: The Bakiriyya Mosque in Sanaa, colors: [blue, black]}
        back: {subject: The Marib dam}
        history: The Ottoman mosque dates from 1597. The modern dam stands near the ruins of the one that watered the kingdom of
          Sheba. A caption added to the back makes a second variety.
      - id: ye-1990-20
        value: 20
        words: [TWENTY RIALS, عشرون ريالاً]
        pick: '25'
        years: [1990, 1995]
        calendar: none
        estimates: {UNC: 2}
        front: {subject: An ancient sculpture with grapes, colors: [brown]}
        back: {subject: A dhow off Aden}
        history: The carving of a god among vines shows how far Greek art traveled along the incense routes. Aden, the former
          southern capital, was added to the design after unification.
      - id: ye-1990-50
        value: 50
        words: [FIFTY RIALS, خمسون ريالاً]
        pick: 27A
        years: [1993, 1994]
        calendar: none
        estimates: {UNC: 2}
        front: {subject: An ancient bronze statue, colors: [olive, brown]}
        back: {subject: The city of Shibam}
        history: Shibam's mud-brick towers, up to eleven stories high, have earned it the name Manhattan of the desert. The bronze
          figure comes from a Sabaean temple at Marib.
      - id: ye-1990-100
        value: 100
        words: [ONE HUNDRED RIALS, مائة ريال]
        pick: '28'
        years: [1993, 1993]
        calendar: none
        estimates: {UNC: 2.5}
        front: {subject: The cisterns of Aden, colors: [purple, red]}
        back: {subject: The old city of Sanaa}
        history: The ancient tanks catch the rare rain that falls in Aden's volcanic crater. With Sanaa's patterned houses on the
          back, the note joins the two former capitals.
