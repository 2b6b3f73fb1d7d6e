id: fantasy-hell-bank
name: Hell Bank
country: Ceremonial money
country_code: null
region: None
years: [1900, null]
printed_names: [HELL BANK NOTE, BANK OF HELL, 冥通銀行, 冥通银行, 冥都銀行, 天地銀行, 天地银行]
languages: [en, zh_Hant, zh]
currencies:
  dollar: {unit: Dollar, plural: Dollars, printed: [DOLLAR, DOLLARS]}
history: >-
  Hell bank notes are joss paper, burned at Chinese funerals and festivals to provide for ancestors in the afterlife.
  Many workshops print them, in values running into the billions. They have never been money.
series:
  - id: fantasy-hell-notes
    name: Hell bank notes
    years: [1900, null]
    calendar: none
    tender: withdrawn
    material: plain-paper
    rarity: common
    replica: true
    history: >-
      Burning paper offerings for the dead is an ancient Chinese custom, and in the twentieth century the offerings came
      to look like banknotes. The word hell here means simply the afterlife. Notes usually show the Jade Emperor and are
      signed by him and by the king of the underworld. They are sold in thick packs and are not currency.
    front:
      text: [HELL BANK NOTE, 冥通銀行]
      colors: [red, green, yellow]
    back:
      text: [HELL BANK NOTE]
    types:
      - id: fantasy-hell-10000
        value: 10000
        words: [壹萬圓]
        estimates: {UNC: 0.5}
        front:
          subject: The Jade Emperor
        back:
          subject: A temple or auspicious emblems
        history: >-
          Ten thousand is a traditional Chinese figure for abundance, and a modest sum by the standards of these
          offerings. Collectors keep such notes as folk art, favoring older printings.
      - id: fantasy-hell-1000000
        value: 1000000
        words: [壹佰萬]
        estimates: {UNC: 0.5}
        front:
          subject: The Jade Emperor
        back:
          subject: A temple or auspicious emblems
        history: >-
          Million-unit notes are burned by the handful at the Qingming and Ghost festivals. Every note in a pack
          normally has the same serial number, and modern ones cost almost nothing.
      - id: fantasy-hell-50000000
        value: 50000000
        words: [伍仟萬]
        estimates: {UNC: 0.5}
        front:
          subject: The Jade Emperor
        back:
          subject: A temple or auspicious emblems
        history: >-
          Fifty million reflects the steady inflation of the underworld, as rival printers outbid each other with zeros.
          The thin, brightly colored paper is made to catch fire easily.
      - id: fantasy-hell-100000000
        value: 100000000
        words: [壹億]
        estimates: {UNC: 0.5}
        front:
          subject: The Jade Emperor
        back:
          subject: A temple or auspicious emblems
        history: >-
          One hundred million is a single unit in Chinese counting, which makes it a natural value for an offering.
          Giving such a note to a living person is considered an insult.
      - id: fantasy-hell-1000000000
        value: 1000000000
        words: [拾億]
        estimates: {UNC: 0.5}
        front:
          subject: The Jade Emperor
        back:
          subject: A temple or auspicious emblems
        history: >-
          Billion-unit notes are often larger than any real banknote and crowded with dragons and other lucky emblems.
          Travelers sometimes mistake them for foreign money, but they are worth only pennies.
