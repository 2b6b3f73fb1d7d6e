id: gb-ulster-bank
name: Ulster Bank
country: Northern Ireland
country_code: GB
region: Europe
years: [1836, null]
printed_names: [Ulster Bank, Ulster Bank Limited]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND]}
history: Founded in Belfast in 1836, Ulster Bank is one of the commercial banks that issue sterling notes in Northern Ireland.
  It is known for its 2006 note honoring the footballer George Best, and for its upright polymer series.
series:
  - id: gb-ulster-polymer
    name: Living in nature
    years: [2018, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: polymer
    front: {is_vertical: true, text: [Ulster Bank, promise to pay the bearer on demand]}
    back: {is_vertical: true}
    serial: {masks: ['@@ ######']}
    features:
      - {id: clear-window}
      - {id: raised-print, side: front}
      - {id: microprint}
      - {id: uv-ink}
    history: Ulster Bank's polymer notes, issued from 2019, were the first in the United Kingdom to be designed upright on
      both sides. They have no portraits, and show instead the plants, wildlife and working life of Northern Ireland, subjects
      that everyone in a divided society can share. They are backed by sterling, but are rarely seen or accepted outside the
      province.
    types:
      - id: gb-ulster-polymer-5
        value: 5
        words: [Five Pounds]
        pick: '343'
        size: [125, 65]
        estimates: {UNC: 12}
        front: {subject: 'Brent geese over Strangford Lough, and a fuchsia', colors: [blue]}
        back: {subject: A family on a beach}
        history: The theme is the sea and migration. Brent geese fly from Arctic Canada each autumn to winter on Strangford
          Lough, and the fuchsia of the coastal hedges is itself an immigrant from South America.
      - id: gb-ulster-polymer-10
        value: 10
        words: [Ten Pounds]
        pick: '344'
        size: [132, 69]
        estimates: {UNC: 22}
        front: {subject: 'An Irish hare, a guelder rose and Lough Erne', colors: [brown, orange]}
        back: {subject: A farmer plowing with horses}
        history: The ten pounds celebrates growing things, with the lakeland of Fermanagh, the native Irish hare and a horse-drawn
          plow. Its upright layout and soft colors drew attention from collectors well beyond Ireland.
  - id: gb-ulster-best
    name: George Best commemorative
    years: [2006, 2006]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    printer: de-la-rue
    material: paper
    size: [135, 70]
    commemorative: true
    front: {text: [Ulster Bank Limited, promise to pay the bearer on demand]}
    serial: {masks: ['GB ######']}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: Northern Ireland's commercial banks are free to choose their own designs, and have sometimes used that freedom
      to honor local heroes. Ulster Bank issued one million of these notes in November 2006, a year after the death of the
      Belfast-born footballer George Best. People queued outside branches and the whole printing was gone within days, so
      that almost none was ever spent.
    types:
      - id: gb-ulster-best-5
        value: 5
        words: [Five Pounds]
        pick: '339'
        estimates: {UNC: 28}
        front: {subject: George Best in his playing days, text: [George Best], colors: [purple, green]}
        back: {subject: Best in action}
        history: Best won the European Cup with Manchester United in 1968 and was named Europe's player of the year. The note
          shows him in the colors of both club and country, and football supporters keep its price well above face value.
