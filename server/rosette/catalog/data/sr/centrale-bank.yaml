id: sr-centrale-bank
name: Centrale Bank van Suriname
country: Suriname
country_code: SR
region: Americas
years: [1957, null]
pauses: [[1989, 1990], [2001, 2003]]
printed_names: [CENTRALE BANK VAN SURINAME, SURINAME]
languages: [nl]
currencies:
  srd: {code: SRD, unit: Dollar, plural: Dollars, printed: [DOLLAR]}
  srg: {code: SRG, unit: Gulden, plural: Gulden, printed: [GULDEN]}
history: >-
  Suriname, the only Dutch-speaking country in South America, used the gulden until inflation led it to adopt its own
  dollar in 2004, at a thousand to one. Its central bank dates from 1957.
series:
  - id: sr-1963
    name: Fruit basket series
    currency: srg
    years: [1963, 1981]
    calendar: gregorian
    tender: withdrawn
    printer: enschede
    material: paper
    rarity: common
    front: {subject: A woman with a basket of fruit, text: [CENTRALE BANK VAN SURINAME, 1 SEPTEMBER 1963]}
    back: {subject: The coat of arms, text: [CENTRALE BANK VAN SURINAME]}
    serial: {masks: ['@@ ######']}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      Printed in Haarlem, these notes served Suriname through its last years as a Dutch territory and beyond
      independence in 1975. Bauxite exports then kept the guilder strong. Every value has the same picture and the same
      date. Large unissued stocks were later sold to the trade, so even the thousand is easy to find in new condition.
    types:
      - id: sr-1963-5
        value: 5
        words: [VIJF GULDEN]
        pick: '120'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [blue]}
        history: >-
          The blue five was the smallest note of the central bank, since the government issued the values below it. The
          arms on its back carry the Latin motto for justice, piety and faith.
      - id: sr-1963-10
        value: 10
        words: [TIEN GULDEN]
        pick: '121'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [orange]}
        history: >-
          The orange ten was worth more than five American dollars throughout its life. It is common unused today, while
          notes that actually passed through the markets of Paramaribo are seen less often.
      - id: sr-1963-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        pick: '122'
        estimates: {VF: 3, UNC: 14}
        front: {colors: [green]}
        history: >-
          The value of twenty-five follows the custom of the Dutch guilder. Fewer of this denomination seem to have
          reached dealers, so it usually costs more than the higher values of the set.
      - id: sr-1963-100
        value: 100
        words: [HONDERD GULDEN]
        pick: '123'
        estimates: {VF: 2, UNC: 8}
        front: {colors: [purple]}
        history: >-
          A hundred guilders was a large part of a month's wage in the 1960s. The series was replaced after the army
          seized power in 1980 and ordered notes that celebrated its revolution.
      - id: sr-1963-1000
        value: 1000
        words: [DUIZEND GULDEN]
        pick: '124'
        estimates: {VF: 3, UNC: 12}
        front: {colors: [brown]}
        history: >-
          This note was worth more than five hundred American dollars and was hardly seen by the public. Its low price
          today is due entirely to the bundles that were sold off unissued.
  - id: sr-1982
    name: Revolution series
    currency: srg
    years: [1982, 1985]
    calendar: gregorian
    tender: withdrawn
    printer: enschede
    material: paper
    rarity: common
    front: {subject: The monument to the revolution of 1980, text: [CENTRALE BANK VAN SURINAME]}
    back: {subject: The presidential palace in Paramaribo, text: [CENTRALE BANK VAN SURINAME]}
    serial: {masks: ['##########']}
    features:
      - {id: watermark}
      - {id: raised-print}
      - {id: guilloche}
    history: >-
      Sixteen sergeants led by Desi Bouterse overthrew the government in February 1980, and these notes show the
      monument to their coup. In December 1982 the regime killed fifteen of its critics, and the Netherlands cut off the
      aid on which the economy relied. The guilder's long decline began, and the series was replaced after only four
      years.
    types:
      - id: sr-1982-5
        value: 5
        words: [VIJF GULDEN]
        years: [1982, 1982]
        pick: '125'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {colors: [blue]}
        history: >-
          The blue five kept the color of the note that it replaced. The white palace on the back, once the Dutch
          governor's residence, had been renamed the People's Palace by the new rulers.
      - id: sr-1982-10
        value: 10
        words: [TIEN GULDEN]
        years: [1982, 1982]
        pick: '126'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {colors: [red]}
        history: >-
          The monument on the front stands on the site of the police headquarters that the sergeants shelled during
          their coup. The ten has only one date, the first of April 1982.
      - id: sr-1982-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        pick: '127'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {colors: [green]}
        history: >-
          The twenty-five was printed with two dates, 1982 and 1985. The later one survives in great numbers, because
          the series was withdrawn while most of that printing was still in the vaults.
      - id: sr-1982-100
        value: 100
        words: [HONDERD GULDEN]
        pick: '128'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [purple]}
        history: >-
          Officially this note was worth fifty-six American dollars, though the street rate soon fell far below that.
          Unused examples dated 1985 are among the commonest of all notes from South America.
      - id: sr-1982-500
        value: 500
        words: [VIJFHONDERD GULDEN]
        years: [1982, 1982]
        pick: '129'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [brown]}
        history: >-
          The five hundred took the place of the old thousand as the highest value. Many of those offered to collectors
          were canceled by the bank with punched holes, and these are worth less.
  - id: sr-1986
    name: Anton de Kom series
    currency: srg
    years: [1986, 1988]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    rarity: common
    front:
      subject: Anton de Kom
      text: [CENTRALE BANK VAN SURINAME]
      numerals: [[0.83, 0.06, 0.13, 0.12]]
      name_at: [[0.03, 0.03, 0.8, 0.1]]
    back:
      subject: A toucan and a speaker addressing a crowd
      numerals: [[0.7, 0.08, 0.23, 0.2], [0.04, 0.72, 0.24, 0.2]]
    serial: {masks: ['@ #######', '@@ #######'], regions: [[0.04, 0.19, 0.19, 0.11], [0.7, 0.65, 0.2, 0.11]], copies: 2}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      Anton de Kom wrote the first history of Suriname from the side of the enslaved, was banished by the colonial
      government, and died in a German camp after joining the Dutch resistance. The military regime claimed him as its
      forerunner and put him on every note. A row of Paramaribo's wooden houses runs along the foot of the front.
    types:
      - id: sr-1986-5
        value: 5
        words: [VIJF GULDEN]
        pick: '130'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {colors: [blue]}
        history: >-
          The smallest value appeared in the year that civil war broke out in the interior. The toucan on its back is
          also the watermark, and stayed on the notes of the next series.
      - id: sr-1986-10
        value: 10
        words: [TIEN GULDEN]
        pick: '131'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {colors: [orange, red]}
        history: >-
          The crowd on the back recalls 1933, when workers flocked to De Kom for advice and police fired on those who
          protested at his arrest. The ten is dated 1986 or 1988.
      - id: sr-1986-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        pick: '132'
        estimates: {VF: 0.6, UNC: 2.5}
        front: {colors: [green]}
        history: >-
          Shortages and a black market in dollars marked the years of the green twenty-five. Inflation made it worthless
          in the early 1990s, and whole bundles passed unused into the hands of dealers.
      - id: sr-1986-100
        value: 100
        words: [HONDERD GULDEN]
        pick: '133'
        estimates: {VF: 0.8, UNC: 3}
        front: {colors: [purple, pink]}
        history: >-
          The purple hundred is the note of this series most often found in collectors' packets. The country's
          university had been renamed after De Kom three years before it was first issued.
      - id: sr-1986-250
        value: 250
        words: [TWEEHONDERDVIJFTIG GULDEN]
        years: [1988, 1988]
        pick: '134'
        estimates: {VF: 1.2, UNC: 5}
        front: {colors: [blue, gray]}
        history: >-
          This unusual value was added in 1988, just after elections had restored a civilian government. It followed the
          example of the Netherlands, which had introduced a note of 250 guilders shortly before.
      - id: sr-1986-500
        value: 500
        words: [VIJFHONDERD GULDEN]
        pick: '135'
        estimates: {VF: 1.5, UNC: 6}
        front: {colors: [brown, orange]}
        history: >-
          The highest value of the series was officially worth almost three hundred American dollars. By 1994 it would
          buy about one, and much larger denominations had been added to the next series.
  - id: sr-1991
    name: Central bank series
    currency: srg
    years: [1991, 1999]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [140, 70]
    rarity: common
    front:
      subject: The central bank in Paramaribo
      text: [CENTRALE BANK VAN SURINAME, PRESIDENT]
      name_at: [[0.04, 0.07, 0.7, 0.1]]
    back: {text: [CENTRALE BANK VAN SURINAME]}
    serial:
      masks: ['@@ ######', '@@ #######']
      regions: [[0.03, 0.67, 0.18, 0.09], [0.78, 0.09, 0.04, 0.5]]
      copies: 2
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      With the return of civilian rule in 1991, political images gave way to the central bank's own building and scenes
      of work and sport, each with a toucan. Inflation reached several hundred percent in 1994, and values up to ten
      thousand guilders had to be added. The low denominations lost all use and are plentiful in new condition.
    types:
      - id: sr-1991-5
        value: 5
        words: [VIJF GULDEN]
        years: [1991, 1998]
        pick: '136'
        estimates: {VF: 0.5, UNC: 2}
        front:
          numerals: [[0.86, 0.04, 0.07, 0.15], [0.07, 0.36, 0.09, 0.23]]
          words_at: [[0.44, 0.7, 0.15, 0.11], [0.51, 0.74, 0.34, 0.24]]
          colors: [blue, green]
        back: {subject: A toucan and logging}
        history: >-
          Timber is the theme of the five. Forest covers more than nine tenths of Suriname, a larger share than in any
          other country, and most of it can be reached only by river.
      - id: sr-1991-10
        value: 10
        words: [TIEN GULDEN]
        years: [1991, 1998]
        pick: '137'
        estimates: {VF: 0.5, UNC: 2}
        front:
          numerals: [[0.84, 0.06, 0.11, 0.16], [0.05, 0.39, 0.14, 0.21]]
          words_at: [[0.43, 0.71, 0.15, 0.11], [0.51, 0.74, 0.34, 0.24]]
          colors: [red, green]
        back: {subject: A toucan and a banana harvest}
        history: >-
          Bananas from state plantations on the coastal plain were shipped to Europe under favorable trade terms. By the
          time of its last printing, this note was worth only about two American cents.
      - id: sr-1991-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        years: [1991, 1998]
        pick: '138'
        estimates: {VF: 0.6, UNC: 2.5}
        front:
          numerals: [[0.86, 0.04, 0.1, 0.15], [0.05, 0.35, 0.14, 0.21]]
          words_at: [[0.37, 0.69, 0.41, 0.1], [0.51, 0.74, 0.34, 0.24]]
          colors: [green]
        back: {subject: A toucan and the swimmer Anthony Nesty}
        history: >-
          Anthony Nesty won the 100 meters butterfly at the Seoul Olympics by a hundredth of a second. It was Suriname's
          first medal, and made him one of few living athletes shown on a banknote.
      - id: sr-1991-100
        value: 100
        words: [HONDERD GULDEN]
        years: [1991, 1998]
        pick: '139'
        estimates: {VF: 0.7, UNC: 3}
        front: {numerals: [[0.83, 0.05, 0.14, 0.15], [0.04, 0.37, 0.17, 0.21]], colors: [purple]}
        back: {subject: A toucan and bauxite mining}
        history: >-
          Bauxite was the foundation of the economy for most of the twentieth century. Surinamese ore supplied much of
          the aluminum for American aircraft in the Second World War, and mining ended in 2015.
      - id: sr-1991-500
        value: 500
        words: [VIJFHONDERD GULDEN]
        years: [1991, 1991]
        pick: '140'
        estimates: {VF: 1.5, UNC: 6}
        front: {numerals: [[0.83, 0.05, 0.14, 0.15], [0.04, 0.37, 0.17, 0.21]], colors: [brown, orange]}
        back: {subject: A toucan and an oil pump}
        history: >-
          The pump on the back belongs to the state oil company, which began producing in the swamps west of the capital
          in 1982. This was the highest value when the series was introduced.
      - id: sr-1991-1000
        value: 1000
        words: [DUIZEND GULDEN]
        years: [1993, 1995]
        pick: '141'
        estimates: {VF: 1.5, UNC: 6}
        front: {numerals: [[0.82, 0.05, 0.16, 0.15], [0.03, 0.37, 0.18, 0.21]], colors: [gray, red]}
        back: {subject: A toucan and a rice harvest}
        history: >-
          Rice is grown on large mechanized farms around Nickerie, in polders laid out by Dutch engineers. The thousand
          was added in 1993, as the guilder began the steepest part of its fall.
  - id: sr-2000
    name: Birds and flowers series
    currency: srg
    years: [2000, 2000]
    calendar: gregorian
    tender: withdrawn
    printer: de-la-rue
    material: paper
    size: [140, 70]
    rarity: common
    front: {text: [CENTRALE BANK VAN SURINAME, 1 JANUARI 2000, PRESIDENT]}
    back: {text: [CENTRALE BANK VAN SURINAME]}
    serial: {masks: ['@@ ######'], regions: [[0.78, 0.12, 0.19, 0.1], [0.04, 0.39, 0.05, 0.54]], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the central bank building.}
      - {id: security-thread}
      - {id: raised-print}
      - {id: see-through-register}
    history: >-
      The last gulden notes, all dated on the first day of 2000, form a small field guide to a country that is more than
      nine tenths rainforest. Each has a bird and a map of its range on the front and a flower on the back, labeled with
      their scientific names. They lasted only four years.
    types:
      - id: sr-2000-5
        value: 5
        words: [VIJF GULDEN]
        pick: '146'
        estimates: {VF: 0.7, UNC: 2}
        front:
          subject: A red-necked woodpecker and a vampire bat
          text: [Campephilus rubricollis]
          numerals: [[0.02, 0.03, 0.07, 0.17], [0.84, 0.7, 0.12, 0.25]]
          colors: [blue]
        back: {subject: A giant granadilla flower, text: [Passiflora quadrangularis]}
        history: >-
          The red-necked woodpecker announces itself with a loud double knock. It shares the front with a bat, and a
          passion flower blooms on the back. The note was worth less than a cent when it was issued.
      - id: sr-2000-10
        value: 10
        words: [TIEN GULDEN]
        pick: '147'
        estimates: {VF: 0.7, UNC: 2}
        front:
          subject: A mango hummingbird
          text: [Anthracothorax]
          numerals: [[0.01, 0.02, 0.1, 0.16], [0.8, 0.7, 0.17, 0.25]]
          colors: [green, purple]
        back: {subject: A scarlet star bromeliad, text: [Guzmania lingulata]}
        history: >-
          A mango hummingbird, one of some thirty kinds of hummingbird in Suriname, appears on the ten. The bromeliad on
          the back grows on tree branches in the wild and is a common houseplant elsewhere.
      - id: sr-2000-25
        value: 25
        words: [VIJFENTWINTIG GULDEN]
        pick: '148'
        estimates: {VF: 0.8, UNC: 2.5}
        front:
          subject: A red-billed toucan
          text: [Ramphastos tucanus]
          numerals: [[0.01, 0.02, 0.1, 0.16], [0.8, 0.7, 0.17, 0.25]]
          colors: [blue, black]
        back: {subject: A cannonball tree flower, text: [Couroupita guianensis]}
        history: >-
          The toucan's yelping call is one of the typical sounds of the Guiana forest. The flower belongs to the
          cannonball tree, named for the heavy round fruit that hang straight from its trunk.
      - id: sr-2000-100
        value: 100
        words: [HONDERD GULDEN]
        pick: '149'
        estimates: {VF: 1, UNC: 3}
        front:
          subject: A long-tailed hermit
          text: [Phaethornis superciliosus]
          numerals: [[0.01, 0.02, 0.14, 0.16], [0.73, 0.7, 0.24, 0.25]]
          colors: [pink, purple]
        back: {subject: A frangipani flower, text: [Plumeria rubra]}
        history: >-
          The long-tailed hermit is a hummingbird that follows a regular route between flowers each day. Frangipani
          scents gardens throughout Paramaribo. In 2004 this note was exchanged for ten cents of the new dollar.
      - id: sr-2000-500
        value: 500
        words: [VIJFHONDERD GULDEN]
        pick: '150'
        estimates: {VF: 1.5, UNC: 5}
        front:
          subject: A Guianan cock-of-the-rock
          text: [Rupicola rupicola]
          numerals: [[0.01, 0.02, 0.14, 0.16], [0.73, 0.7, 0.24, 0.25]]
          colors: [orange, green]
        back: {subject: A mandevilla flower, text: [Mandevilla splendens]}
        history: >-
          Brilliant orange males of the cock-of-the-rock gather to display on the forest floor, and birdwatchers travel
          to central Suriname to see them. Many collectors consider this the most striking note of the set.
      - id: sr-2000-1000
        value: 1000
        words: [DUIZEND GULDEN]
        pick: '151'
        estimates: {VF: 2, UNC: 7}
        front: {subject: A royal flycatcher, text: [Onychorhynchus coronatus], colors: [green, red]}
        back: {subject: An orchid}
        history: >-
          The royal flycatcher is a plain brown bird until it spreads its fan of scarlet and blue, as it does here. This
          thousand became exactly one Surinamese dollar in the reform of January 2004.
      - id: sr-2000-5000
        value: 5000
        words: [VIJFDUIZEND GULDEN]
        pick: '152'
        estimates: {VF: 5, UNC: 16}
        front: {subject: A sun parakeet, text: [Aratinga solstitialis], colors: [yellow, green]}
        back: {subject: An orchid}
        history: >-
          The golden sun parakeet is common as a pet but endangered in the wild, where trappers have emptied the
          savannas of the Guiana border. The higher values of the series are much harder to find.
      - id: sr-2000-10000
        value: 10000
        words: [TIENDUIZEND GULDEN]
        pick: '153'
        estimates: {VF: 12, UNC: 45}
        front: {subject: An ornate hawk-eagle, text: [Spizaetus ornatus], colors: [gray, red]}
        back: {subject: A flower and the central bank}
        history: >-
          The ornate hawk-eagle hunts monkeys and large birds in the rainforest that covers most of Suriname. This high
          value became ten dollars in 2004, and far fewer were saved than of the small notes.
      - id: sr-2000-25000
        value: 25000
        words: [VIJFENTWINTIGDUIZEND GULDEN]
        pick: '154'
        rarity: scarce
        estimates: {VF: 35, UNC: 130}
        front: {subject: A spectacled owl, text: [Pulsatrix perspicillata], colors: [green, brown]}
        back: {subject: A flower and the central bank}
        history: >-
          The largest guilder note ever issued shows a spectacled owl. Collectors of bird notes need it to finish this
          admired series, and their demand has made it much the most expensive value.
  - id: sr-2004
    name: Dollar series
    years: [2004, null]
    calendar: gregorian
    tender: current
    printer: de-la-rue-and-canadian
    material: paper
    size: [140, 70]
    rarity: common
    front: {subject: The central bank in Paramaribo and a flower, text: [CENTRALE BANK VAN SURINAME]}
    back: {text: [CENTRALE BANK VAN SURINAME]}
    serial: {masks: ['@@ #######', '@ #######']}
    features:
      - {id: watermark, check: Hold the note up to a light. The watermark shows the central bank's building.}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
    history: >-
      Suriname replaced its guilder with a dollar on 1 January 2004, at a thousand to one, after a decade of severe
      inflation. Every note shows the central bank on the Paramaribo waterfront, while the backs pair a native tree with
      a landscape. The word dollar stays singular, as Dutch usage requires. Security features were strengthened from
      2010.
    types:
      - id: sr-2004-5
        value: 5
        words: [VIJF DOLLAR]
        pick: '162'
        estimates: {UNC: 1.5}
        front: {colors: [red, brown]}
        back: {subject: A coconut palm and the Gran Rio rapids}
        varieties:
          - {name: First issue, year: 2004, pick: '157'}
          - {name: Upgraded issue, year: 2010, pick: '162'}
        history: >-
          A coconut palm stands beside the rapids of the Gran Rio, a headwater of the Suriname River in the lands of the
          Saamaka people. The lowest value is the one that visitors most often take home.
      - id: sr-2004-10
        value: 10
        words: [TIEN DOLLAR]
        pick: '163'
        estimates: {UNC: 2}
        front: {colors: [green]}
        back: {subject: A greenheart tree and the Suriname River}
        varieties:
          - {name: First issue, year: 2004, pick: '158'}
          - {name: Upgraded issue, year: 2010, pick: '163'}
        history: >-
          The tree on the back, known locally as groenhart, drops its leaves and covers itself in yellow flowers in the
          dry season. Notes dated 2004 are harder to find crisp than the later ones.
      - id: sr-2004-20
        value: 20
        words: [TWINTIG DOLLAR]
        pick: '164'
        estimates: {UNC: 3}
        front: {colors: [blue]}
        back: {subject: A red mangrove and the Voltzberg}
        varieties:
          - {name: First issue, year: 2004, pick: '159'}
          - {name: Upgraded issue, year: 2010, pick: '164'}
        history: >-
          The red mangrove protects the muddy coast where most Surinamese live. Beside it rises the Voltzberg, a bare
          granite dome in the Central Suriname Nature Reserve, which is a World Heritage Site.
      - id: sr-2004-50
        value: 50
        words: [VIJFTIG DOLLAR]
        pick: '165'
        estimates: {UNC: 6}
        front: {colors: [orange, brown]}
        back: {subject: A kapok tree and Mount Kasikasima}
        varieties:
          - {name: First issue, year: 2004, pick: '160'}
          - {name: Upgraded issue, year: 2010, pick: '165'}
        history: >-
          The kapok, or kankantrie, is held sacred by many Surinamese and is rarely felled. Kasikasima is a group of
          granite peaks in the far south, reached only after days of travel by river.
      - id: sr-2004-100
        value: 100
        words: [HONDERD DOLLAR]
        pick: '166'
        estimates: {UNC: 10}
        front: {colors: [purple]}
        back: {subject: A tree and a river landscape}
        varieties:
          - {name: First issue, year: 2004, pick: '161'}
          - {name: Upgraded issue, year: 2010, pick: '166'}
        history: >-
          For twenty years this was the highest value, although devaluations after 2020 cut it to a few United States
          dollars. Long queues at cash machines finally led the bank to add notes of 200 and 500.
