id: fantasy-gold-foil
name: Gold foil souvenir makers
country: Souvenir
country_code: null
region: None
years: [2000, null]
printed_names: [24K GOLD, GOLD BANKNOTE, GOLD 999999]
languages: [en]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
  euro: {unit: Euro, plural: Euros, printed: [EURO]}
history: >-
  Gold-colored copies of famous banknotes are mass-produced as gifts. They are embossed plastic film with at most a
  trace of gold, whatever their certificates claim, and no central bank issues or redeems them.
series:
  - id: fantasy-gold-foil-notes
    name: Gold foil souvenirs
    years: [2000, null]
    calendar: none
    tender: withdrawn
    rarity: common
    replica: true
    history: >-
      Shiny golden versions of well-known banknotes have been sold in huge numbers through online marketplaces, often
      with a certificate claiming 24-karat purity. They are stamped from plastic film with a metallic coating far too
      thin to have any bullion value. No government issues them, and they are worth only what a decorative bookmark
      would cost.
    front:
      text: [24K GOLD, GOLD 999999]
      colors: [yellow, orange]
    back: {}
    types:
      - id: fantasy-gold-foil-100-dollars
        value: 100
        words: [ONE HUNDRED DOLLARS]
        estimates: {UNC: 1.5}
        front:
          subject: An embossed copy of the Benjamin Franklin portrait
        back:
          subject: An embossed copy of Independence Hall
        history: >-
          Franklin's hundred is the most copied design, in plain gold or with colored details. It is unrelated to the
          genuine gold certificates of 1928, which are printed on paper and have green backs.
      - id: fantasy-gold-foil-500-euros
        value: 500
        estimates: {UNC: 1.5}
        currency: euro
        front:
          subject: An embossed copy of the 500 euro design
        back:
          subject: An embossed bridge and map
        history: >-
          The discontinued five hundred is the favorite euro subject, often sold in a set with the six lower values. The
          real note is purple cotton paper, and no golden edition was ever issued.
      - id: fantasy-gold-foil-100-trillion
        value: 100000000000000
        words: [ONE HUNDRED TRILLION DOLLARS]
        estimates: {UNC: 1.5}
        front:
          subject: An embossed copy of the Chiremba balancing rocks
        back:
          subject: An embossed buffalo and waterfall
        history: >-
          This copies Zimbabwe's famous hyperinflation note of 2008, whose paper original is blue and valuable. Foil
          versions, some with invented values that are higher still, cannot be exchanged for anything.
