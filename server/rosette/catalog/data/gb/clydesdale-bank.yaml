id: gb-clydesdale-bank
name: Clydesdale Bank
country: Scotland
country_code: GB
region: Europe
years: [1838, null]
printed_names: [Clydesdale Bank, Clydesdale Bank PLC]
languages: [en]
currencies:
  gbp: {code: GBP, unit: Pound, plural: Pounds, printed: [POUNDS STERLING, POUNDS, POUND]}
history: Founded in Glasgow in 1838, the Clydesdale is the youngest of Scotland's three issuing banks. Its notes show famous Scots
  and World Heritage Sites, and in 2015 it issued the first fully polymer note in Great Britain.
series:
  - id: gb-clydesdale-polymer
    name: Polymer series
    years: [2015, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: de-la-rue
    material: polymer
    front: {text: [Clydesdale Bank, promise to pay to the bearer on demand]}
    back: {text: [Clydesdale Bank]}
    serial: {masks: ['@@@ ######', '@@ ######']}
    features:
      - {id: clear-window}
      - {id: raised-print, side: front}
      - {id: color-shift-ink}
      - {id: microprint}
    history: The Clydesdale Bank put polymer notes into circulation in March 2015, a year and a half ahead of the Bank of England.
      The series continues the theme of its last paper notes, with a famous Scot on the front and one of Scotland's World Heritage
      Sites on the back. The bank's branches now trade under another name, but its notes keep the old one.
    types:
      - id: gb-clydesdale-polymer-5
        value: 5
        words: [Five Pounds Sterling]
        pick: 229N
        size: [125, 65]
        estimates: {UNC: 13}
        front: {subject: Sir William Arrol, text: [Sir William Arrol], colors: [blue], numerals: [center, bottom-left, top-right,
                bottom-right], name_at: [top-left, top]}
        back: {subject: The Forth Bridge, text: [The Forth Bridge], numerals: [bottom-left, top-right, bottom-right], name_at: [
                top-left, top]}
        varieties:
          - {year: 2015, pick: 229N, estimates: {UNC: 18}}
          - {year: 2016, pick: 229O}
        history: William Arrol's firm built both the Forth Bridge and London's Tower Bridge. The note was first issued for the
          125th anniversary of the former, and that printing of two million is the one that collectors seek.
      - id: gb-clydesdale-polymer-10
        value: 10
        words: [Ten Pounds Sterling]
        pick: 229Q
        years: [2017, null]
        size: [132, 69]
        estimates: {UNC: 22}
        front: {subject: Robert Burns, text: [Robert Burns], colors: [brown, yellow]}
        back: {subject: The Old and New Towns of Edinburgh}
        history: Robert Burns, Scotland's national poet, once wrote a verse on the back of a banknote, blaming the lack of money
          for his troubles. The back shows Edinburgh, where he was lionized in 1786.
