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
      - id: gb-ulster-polymer-20
        value: 20
        words: [TWENTY POUNDS]
        years: [2019, null]
        size: [139, 73]
        estimates: {UNC: 42}
        front: {subject: 'Hawthorn, eels and Lough Neagh', colors: [purple]}
        back: {subject: Street musicians and a Halloween festival}
        history: Lough Neagh, the largest lake in the British Isles, is known for its eel fishery. The upright back celebrates
          music and the Halloween festival of Derry. It was issued in 2020.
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
  - id: gb-ulster-landscapes
    name: Landscape series
    years: [1966, 2017]
    calendar: gregorian
    tender: exchangeable
    rarity: common
    material: paper
    front: {text: [Ulster Bank Limited, promise to pay the bearer on demand, BELFAST]}
    back: {text: [Ulster Bank Limited]}
    serial: {masks: ['@ #######']}
    features: [{id: watermark}, {id: security-thread}, {id: raised-print}]
    history: 'For half a century Ulster Bank kept one design, with three views of Northern Ireland across the front: farmland,
      Belfast harbor and the Giant''s Causeway. The back shows the bank''s arms among those of the four provinces of Ireland. The
      notes were reduced in size and given better protection over the years, before upright polymer designs replaced them from
      2019. The bank still exchanges them at face value.'
    types:
      - id: gb-ulster-landscapes-1
        value: 1
        words: [ONE POUND]
        pick: '325'
        years: [1966, 1976]
        printer: bradbury-wilkinson
        estimates: {F: 4, XF: 10, UNC: 24}
        front: {subject: 'Farmland, Belfast harbor and the Giant''s Causeway', colors: [blue]}
        back: {subject: The bank's arms}
        history: The bank's last one-pound note is blue, unlike the green of most British pounds. It has only a few dates, and
          uncirculated examples are fairly easy to find.
      - id: gb-ulster-landscapes-5
        value: 5
        words: [FIVE POUNDS]
        pick: '340'
        printer: de-la-rue-and-bradbury
        estimates: {XF: 10, UNC: 20}
        front: {subject: 'Farmland, Belfast harbor and the Giant''s Causeway', colors: [brown, purple]}
        back: {subject: The bank's arms}
        history: The basalt columns of the Giant's Causeway are Northern Ireland's best-known sight. Late printings carry the
          emblem of the bank's Scottish parent, and early ones are worth much more.
      - id: gb-ulster-landscapes-10
        value: 10
        words: [TEN POUNDS]
        pick: '341'
        printer: de-la-rue-and-bradbury
        estimates: {XF: 19, UNC: 35}
        front: {subject: 'Farmland, Belfast harbor and the Giant''s Causeway', colors: [green]}
        back: {subject: The bank's arms}
        history: The green ten was the bank's everyday note. Shops in England often refused it, so visitors tended to bring one
          home. Dates before 1990 are the ones that collectors seek.
      - id: gb-ulster-landscapes-20
        value: 20
        words: [TWENTY POUNDS]
        pick: '342'
        years: [1970, 2017]
        printer: de-la-rue-and-bradbury
        estimates: {XF: 35, UNC: 60}
        front: {subject: 'Farmland, Belfast harbor and the Giant''s Causeway', colors: [purple]}
        back: {subject: The bank's arms}
        history: The harbor scene recalls the shipyards that made Belfast an industrial city. Later printings add a hologram. Few
          were saved, since the note sells for little above its face value.
