id: gb-bank-of-ireland
name: Bank of Ireland
country: Northern Ireland
country_code: GB
region: Europe
years: [1783, null]
pauses: [[2006, 2007]]
printed_names: [Bank of Ireland, Bank of Ireland (UK) plc]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND]}
history: Founded in Dublin in 1783, this commercial bank still issues sterling notes from Belfast for use in Northern Ireland.
  They show the seated figure of Hibernia, with Queen's University or the Old Bushmills Distillery on the back.
series:
  - id: gb-boi-polymer
    name: Bushmills polymer series
    years: [2017, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: polymer
    front: {text: [Bank of Ireland, promise to pay the bearer on demand, BELFAST]}
    back: {text: [Bank of Ireland, The Old Bushmills Distillery]}
    serial: {masks: ['@@ ######']}
    features: [{id: clear-window}, {id: raised-print}, {id: microprint}]
    history: Bank of Ireland moved its Northern Irish notes to polymer in February 2019, keeping the familiar design in a smaller
      size. The seated figure of Hibernia is on the front, with the shields of the six counties, and the Old Bushmills Distillery
      in County Antrim is on the back. The notes are sterling, backed by deposits at the Bank of England, but are seldom seen in
      Great Britain.
    types:
      - id: gb-boi-polymer-5
        value: 5
        words: [FIVE POUNDS]
        size: [125, 65]
        estimates: {UNC: 12}
        front: {subject: Hibernia and the county shields, colors: [blue]}
        back: {subject: The Old Bushmills Distillery}
        history: Bushmills traces its license to distill whiskey to 1608. The five is the least costly way to own the design, and
          collectors look for the first prefix.
      - id: gb-boi-polymer-10
        value: 10
        words: [TEN POUNDS]
        size: [132, 69]
        estimates: {UNC: 22}
        front: {subject: Hibernia and the county shields, colors: [pink, red]}
        back: {subject: The Old Bushmills Distillery}
        history: Hibernia, the personification of Ireland, has appeared on this bank's notes since its early years. The ten was
          released together with the five and is common in Northern Irish change.
      - id: gb-boi-polymer-20
        value: 20
        words: [TWENTY POUNDS]
        size: [139, 73]
        estimates: {UNC: 40}
        front: {subject: Hibernia and the county shields, colors: [green]}
        back: {subject: The Old Bushmills Distillery}
        history: The twenty followed the lower values in 2020. It is green, unlike the purple twenties of most British issuers,
          and only uncirculated examples sell above face value.
  - id: gb-boi-bushmills
    name: Bushmills paper series
    years: [2008, 2017]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [Bank of Ireland, promise to pay the bearer on demand, BELFAST]}
    back: {text: [Bank of Ireland, The Old Bushmills Distillery]}
    serial: {masks: ['@ ######', '@@ ######']}
    features: [{id: watermark}, {id: windowed-thread}, {id: raised-print}]
    history: In 2008 Bank of Ireland replaced Queen's University on its Northern Irish notes with the Old Bushmills Distillery, to
      mark four hundred years since the district was licensed to make whiskey. The choice drew some criticism, but has lasted.
      Hibernia remains on the front. A revised issue followed in 2013, and polymer replaced paper from 2019. The bank still
      exchanges these notes at face value.
    types:
      - id: gb-boi-bushmills-5
        value: 5
        words: [FIVE POUNDS]
        pick: '83'
        size: [135, 70]
        estimates: {XF: 10, UNC: 19}
        front: {subject: Hibernia and the county shields, colors: [blue]}
        back: {subject: The Old Bushmills Distillery}
        history: The distillery's pagoda-roofed kilns stand near the Giant's Causeway on the Antrim coast. Few banknotes show such
          a subject, which brings this one buyers among whiskey lovers.
      - id: gb-boi-bushmills-10
        value: 10
        words: [TEN POUNDS]
        pick: '84'
        size: [142, 75]
        estimates: {XF: 18, UNC: 33}
        front: {subject: Hibernia and the county shields, colors: [pink, red]}
        back: {subject: The Old Bushmills Distillery}
        history: The six shields on the front are those of the counties of Northern Ireland. This paper ten left circulation in
          2022, and is larger than its polymer successor.
      - id: gb-boi-bushmills-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '85'
        size: [149, 80]
        estimates: {XF: 34, UNC: 58}
        front: {subject: Hibernia and the county shields, colors: [green]}
        back: {subject: The Old Bushmills Distillery}
        history: The green twenty was the usual note of the bank's cash machines for more than a decade. Most were worn out or
          exchanged, and few were kept by collectors.
  - id: gb-boi-queens
    name: Queen's University series
    years: [1990, 2005]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    front: {text: [Bank of Ireland, promise to pay the bearer on demand, BELFAST]}
    back: {text: [Bank of Ireland, The Queen's University of Belfast]}
    serial: {masks: ['@ ######', '@@ ######']}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: Although its head office is in Dublin, Bank of Ireland has kept the right to issue sterling notes in Northern Ireland
      since partition. This series shows the seated Hibernia on the front and the Tudor-style main building of Queen's University
      in Belfast on the back. It spans the last years of the Troubles and the peace agreement of 1998. The bank still exchanges
      the notes at face value.
    types:
      - id: gb-boi-queens-5
        value: 5
        words: [FIVE POUNDS]
        pick: '74'
        size: [135, 70]
        estimates: {XF: 11, UNC: 22}
        front: {subject: Hibernia and the county shields, colors: [blue]}
        back: {subject: Queen's University in Belfast}
        history: Charles Lanyon's red-brick university building of 1849 is one of Belfast's landmarks. The five has several dates
          and signatures, and is the easiest of the series to find.
      - id: gb-boi-queens-10
        value: 10
        words: [TEN POUNDS]
        pick: '75'
        years: [1991, 2005]
        size: [142, 75]
        estimates: {XF: 20, UNC: 40}
        front: {subject: Hibernia and the county shields, colors: [purple, pink]}
        back: {subject: Queen's University in Belfast}
        history: The ten was the workhorse of the series and is usually found well used. Later printings have stronger security
          features, and collectors keep them as separate types.
      - id: gb-boi-queens-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '76'
        years: [1991, 2005]
        size: [149, 80]
        estimates: {XF: 38, UNC: 70}
        front: {subject: Hibernia and the county shields, colors: [green, brown]}
        back: {subject: Queen's University in Belfast}
        history: Hibernia, the personification of Ireland, has been the bank's emblem since its early years. Twenty pounds was too
          much for most people to put aside, so uncirculated notes bring a good premium.
