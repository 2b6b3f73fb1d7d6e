id: az-central-bank
name: Central Bank of Azerbaijan
country: Azerbaijan
country_code: AZ
region: Asia
years: [1992, null]
pauses: [[2002, 2004]]
printed_names: [AZƏRBAYCAN MƏRKƏZİ BANKI, AZƏRBAYCAN MİLLİ BANKI, AZƏRBAYCAN RESPUBLİKASININ MƏRKƏZİ BANKI]
languages: [az]
currencies:
  azn: {code: AZN, unit: Manat, plural: Manat, printed: [MANAT]}
  azm: {code: AZM, unit: Manat, plural: Manat, printed: [MANAT]}
history: Azerbaijan introduced the manat in 1992 and replaced it in 2006 with a new manat worth 5,000 of the old. Its bank of
  issue was called the National Bank until 2009, and both names are found on notes.
series:
  - id: az-2005
    name: New manat
    years: [2005, null]
    calendar: gregorian
    tender: current
    printer: oebs-and-successors
    rarity: common
    material: paper
    front: {text: [AZƏRBAYCAN MİLLİ BANKI, AZƏRBAYCAN MƏRKƏZİ BANKI], numerals: [top-right, bottom-left], name_at: [top-left, top]}
    back: {numerals: [top-left, bottom-right]}
    serial: {masks: ['@ ########'], side: back, copies: 2, regions: [left, top-right]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: microprint}
    history: The new manat arrived in 2006, as oil revenue began to transform the country. Its notes were drawn by Robert Kalina,
      designer of the euro, and have a clear family likeness. Each takes a theme instead of a portrait, and the backs show a map
      of Azerbaijan among carpet patterns, with a small one of Europe. Refreshed designs on the same themes began to appear in
      2020.
    types:
      - id: az-2005-1
        value: 1
        words: [BİR MANAT]
        pick: '24'
        years: [2005, 2017]
        size: [120, 70]
        estimates: {UNC: 2}
        front:
          subject: Folk instruments
          colors: [gray]
          numerals: [[0.77, 0.04, 0.13, 0.42], [0.08, 0.79, 0.06, 0.16]]
          name_at: [[0.08, 0.03, 0.51, 0.07]]
        back:
          subject: A map of Azerbaijan and carpet patterns
          numerals: [[0.13, 0.07, 0.1, 0.27], [0.81, 0.8, 0.08, 0.17]]
          words_at: [[0.29, 0.89, 0.25, 0.08]]
        varieties:
          - {year: 2005, pick: '24'}
          - {year: 2009, pick: '31'}
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.75, 0.08, 0.2, 0.07], [0.07, 0.14, 0.04, 0.47]]}
        history: Culture is the theme, represented by the tar, the kamancha and the frame drum that accompany mugham, the
          country's classical song. Printings from 2009 name the Central Bank instead of the National Bank.
      - id: az-2005-5
        value: 5
        words: [BEŞ MANAT]
        pick: '26'
        years: [2005, 2017]
        size: [127, 70]
        estimates: {UNC: 6}
        front:
          subject: Books and statues of writers
          numerals: [[0.78, 0.01, 0.16, 0.44], [0.1, 0.79, 0.07, 0.18]]
          name_at: [[0.07, 0.03, 0.39, 0.07]]
          words_at: [[0.89, 0.51, 0.05, 0.46], [0.18, 0.88, 0.16, 0.09]]
          colors: [orange]
        back:
          subject: A map of Azerbaijan and rock drawings
          numerals: [[0.13, 0.07, 0.1, 0.27], [0.81, 0.8, 0.08, 0.17]]
          words_at: [[0.29, 0.89, 0.25, 0.08]]
        varieties:
          - {year: 2005, pick: '26'}
          - {year: 2009, pick: '32'}
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.75, 0.08, 0.2, 0.07], [0.07, 0.14, 0.04, 0.47]]}
        history: This note celebrates writing and literature, with lines from the national anthem and letters of the modern
          alphabet. Azerbaijani changed script three times in the twentieth century. The rock drawings on the back are from
          Gobustan.
      - id: az-2005-10
        value: 10
        words: [ON MANAT]
        pick: '27'
        years: [2005, 2018]
        size: [134, 70]
        estimates: {UNC: 11}
        front:
          subject: The old city of Baku
          numerals: [[0.68, 0, 0.26, 0.41], [0.07, 0.79, 0.1, 0.17]]
          name_at: [[0.06, 0.02, 0.36, 0.08]]
          words_at: [[0.89, 0.47, 0.05, 0.41], [0.2, 0.87, 0.15, 0.08]]
          colors: [teal]
        back:
          subject: A map of Azerbaijan and carpet patterns
          numerals: [[0.11, 0.05, 0.18, 0.27], [0.81, 0.79, 0.13, 0.17]]
          words_at: [[0.26, 0.88, 0.25, 0.07]]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.78, 0.08, 0.17, 0.06], [0.06, 0.13, 0.03, 0.47]]}
        history: History is represented by the walled heart of Baku, with the Maiden Tower and the Palace of the Shirvanshahs. The
          quarter is a World Heritage Site, and its tower was on the country's first notes too.
      - id: az-2005-20
        value: 20
        words: [İYİRMİ MANAT]
        pick: '28'
        years: [2005, 2021]
        size: [141, 70]
        estimates: {UNC: 19}
        front:
          subject: 'A sword, helmet and shield'
          numerals: [[0.7, 0.02, 0.24, 0.35], [0.06, 0.79, 0.11, 0.18]]
          name_at: [[0.06, 0.03, 0.35, 0.07]]
          words_at: [[0.9, 0.47, 0.04, 0.47], [0.18, 0.88, 0.15, 0.08]]
          colors: [green]
        back:
          subject: A map of Azerbaijan and carpet patterns
          numerals: [[0.11, 0.05, 0.18, 0.27], [0.81, 0.79, 0.13, 0.17]]
          words_at: [[0.26, 0.88, 0.25, 0.07]]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.78, 0.08, 0.17, 0.06], [0.06, 0.13, 0.03, 0.47]]}
        history: The theme is Karabakh, the region over which Azerbaijan and Armenia fought for three decades. Old weapons appear
          with the khari bulbul, an orchid of that area which Azerbaijanis treat as its emblem.
      - id: az-2005-50
        value: 50
        words: [ƏLLİ MANAT]
        pick: '29'
        years: [2005, 2020]
        size: [148, 70]
        estimates: {UNC: 50}
        front:
          subject: 'Students, a staircase and the sun'
          numerals: [[0.72, 0.02, 0.22, 0.35], [0.05, 0.79, 0.12, 0.17]]
          name_at: [[0.06, 0.04, 0.33, 0.07]]
          words_at: [[0.89, 0.52, 0.05, 0.43], [0.17, 0.88, 0.14, 0.08]]
          colors: [yellow, olive]
        back:
          subject: A map of Azerbaijan
          numerals: [[0.11, 0.05, 0.17, 0.28], [0.81, 0.79, 0.12, 0.17]]
          words_at: [[0.25, 0.88, 0.22, 0.08]]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.78, 0.07, 0.17, 0.07], [0.06, 0.12, 0.03, 0.48]]}
        history: Education and the future are the theme, with young people climbing stairs among scientific symbols. Like the rest
          of the series, it is the work of the euro's designer, Robert Kalina.
      - id: az-2005-100
        value: 100
        words: [YÜZ MANAT]
        pick: '30'
        size: [155, 70]
        estimates: {UNC: 95}
        front:
          subject: Baku's old gates and the manat sign
          numerals: [[0.68, 0.01, 0.27, 0.33], [0.04, 0.79, 0.16, 0.18]]
          name_at: [[0.05, 0.03, 0.33, 0.08]]
          words_at: [[0.91, 0.49, 0.04, 0.46], [0.21, 0.88, 0.14, 0.08]]
          colors: [purple]
        back:
          subject: A map of Azerbaijan
          numerals: [[0.1, 0.05, 0.24, 0.29], [0.8, 0.8, 0.15, 0.17]]
          words_at: [[0.24, 0.89, 0.22, 0.08]]
        varieties: [{year: 2005, pick: '30'}, {year: 2013, pick: '36'}]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.79, 0.06, 0.17, 0.07], [0.04, 0.15, 0.04, 0.47]]}
        history: The economy is represented by architecture from medieval gates to modern towers, and by the manat sign, which
          resembles a euro sign turned on end. It was the top value until 2018.
      - id: az-2005-200
        value: 200
        words: [İKİ YÜZ MANAT]
        pick: '37'
        years: [2018, null]
        size: [160, 70]
        estimates: {UNC: 175}
        front: {subject: The Heydar Aliyev Center in Baku, colors: [blue]}
        back: {subject: A map of Azerbaijan}
        history: The flowing white cultural center by Zaha Hadid appears on a value added in 2018, after two devaluations had
          halved the manat. It is rarely seen in everyday trade.
  - id: az-1993
    name: First manat
    years: [1993, 2001]
    calendar: none
    tender: withdrawn
    rarity: common
    material: paper
    size: [125, 63]
    currency: azm
    front: {text: [AZƏRBAYCAN MİLLİ BANKI]}
    back: {text: [AZƏRBAYCAN MİLLİ BANKI]}
    serial: {masks: ['@@ ########', '@# ########']}
    features:
      - {id: watermark}
      - {id: guilloche}
      - {id: underprint}
    history: Azerbaijan's first manat was introduced in 1992 at ten Soviet rubles, and became the sole currency in 1994, amid war
      over Karabakh and inflation of more than a thousand percent. The notes were among the first official documents in the new
      Latin alphabet. Most are undated and show medieval monuments. They were replaced in 2006 at five thousand to one.
    types:
      - id: az-1993-1
        value: 1
        words: [BİR MANAT]
        pick: '14'
        years: [1993, 1993]
        estimates: {F: 0.5, XF: 1.5, UNC: 3}
        front: {subject: The Maiden Tower in Baku, colors: [blue, yellow]}
        back: {subject: The value in ornaments}
        history: The Maiden Tower, a massive stone cylinder with a buttress, has stood by the Caspian shore since at least the
          twelfth century. Nobody is sure what it was for. The note was soon too small in value to use.
      - id: az-1993-5
        value: 5
        words: [BEŞ MANAT]
        pick: '15'
        years: [1993, 1993]
        estimates: {F: 0.7, XF: 2, UNC: 4}
        front: {subject: The Maiden Tower in Baku, colors: [brown, purple]}
        back: {subject: The value in ornaments}
        history: Baku's most famous landmark appears on all the low values, with only the color changed. The serial's prefix is
          written as a fraction on the first printings, a detail that specialists look for.
      - id: az-1993-10
        value: 10
        words: [ON MANAT]
        pick: '16'
        years: [1993, 1993]
        estimates: {XF: 1, UNC: 3}
        front: {subject: The Maiden Tower in Baku, colors: [teal, gray]}
        back: {subject: The value and ornaments}
        history: The Maiden Tower, a massive stone keep of uncertain age, is the emblem of Baku's walled city. Inflation made this
          value useless within about a year of its issue.
      - id: az-1993-50
        value: 50
        words: [ƏLLİ MANAT]
        pick: '17'
        years: [1993, 1999]
        estimates: {XF: 1, UNC: 3}
        front: {subject: The Maiden Tower in Baku, colors: [red, gray]}
        back: {subject: The value and ornaments}
        history: The first printing has a serial prefix written as a fraction, and the later one has two letters. Collectors keep
          both, and the earlier is somewhat harder to find.
      - id: az-1993-100
        value: 100
        words: [YÜZ MANAT]
        pick: '18'
        years: [1993, 1999]
        estimates: {XF: 1, UNC: 3}
        front: {subject: The Maiden Tower in Baku, colors: [pink, blue]}
        back: {subject: The value and ornaments}
        history: For years this note served as the smallest change in Baku's markets, so used examples are usually limp and dark.
          It became two qapik in the reform of 2006.
      - id: az-1993-500
        value: 500
        words: [BEŞ YÜZ MANAT]
        pick: '19'
        years: [1993, 1999]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The poet Nizami, text: [NİZAMİ GƏNCƏVİ], colors: [brown, blue]}
        back: {subject: The value in ornaments}
        history: Nizami of Ganja wrote the great Persian romances of the twelfth century, including Layla and Majnun. The note was
          known simply as a nizami, and became ten qəpik in the new currency.
      - id: az-1993-1000
        value: 1000
        words: [MİN MANAT]
        pick: '20'
        years: [1993, 1999]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Mammad Amin Rasulzade, colors: [brown, blue]}
        back: {subject: The value and ornaments}
        history: Rasulzade was a founder of the short-lived Azerbaijani republic of 1918 and died in exile. The note was nicknamed
          the mammad after him, and the word outlived it.
      - id: az-1993-1000-2001
        value: 1000
        words: [MİN MANAT]
        pick: '23'
        years: [2001, 2001]
        calendar: gregorian
        estimates: {XF: 1, UNC: 3}
        front: {subject: Oil derricks and pumps, colors: [blue], text: ['2001']}
        back: {subject: The value and ornaments}
        history: Oil rigs replaced a political portrait on the last note of the old manat. Baku's fields once supplied half the
          world's petroleum. It circulated for only five years.
      - id: az-1993-10000
        value: 10000
        words: [ON MİN MANAT]
        pick: '21'
        years: [1994, 1994]
        calendar: gregorian
        size: [130, 65]
        printer: giesecke-devrient
        estimates: {F: 2, XF: 7, UNC: 18}
        front: {subject: The Palace of the Shirvanshahs, colors: [brown]}
        back: {subject: The value and ornaments}
        history: The fifteenth-century palace in old Baku gave this note its nickname, the shirvan. People went on counting prices
          in shirvans, each worth two new manat, long after its withdrawal.
      - id: az-1993-50000
        value: 50000
        words: [ƏLLİ MİN MANAT]
        pick: '22'
        years: [1995, 1995]
        calendar: gregorian
        size: [132, 66]
        printer: giesecke-devrient
        estimates: {F: 6, XF: 18, UNC: 45}
        front: {subject: The Momine Khatun mausoleum in Nakhchivan, colors: [green]}
        back: {subject: Carpet ornaments}
        history: The ten-sided brick tomb tower dates from the twelfth century. This highest value of the old manat was worth
          about ten US dollars, so most were exchanged in 2006.
  - id: az-2020
    name: Renewed manat
    years: [2020, null]
    calendar: gregorian
    tender: current
    rarity: common
    material: paper
    front: {text: [AZƏRBAYCAN MƏRKƏZİ BANKI], numerals: [bottom-left, top-right], name_at: [top-left, top]}
    back: {is_vertical: true, numerals: [bottom-left, top-right]}
    serial: {masks: ['@ ########'], side: back, copies: 2, regions: [top-left, bottom-right]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print}
    history: From January 2021 Azerbaijan renewed its notes, keeping the themes, sizes and colors that the Austrian designer
      Robert Kalina had given them in 2005. The drawings are new, the protection is stronger, and the backs have turned upright
      around a map of the country. As before, no person is portrayed. The older notes remain legal tender alongside them.
    types:
      - id: az-2020-1
        value: 1
        words: [BİR MANAT]
        size: [120, 70]
        printer: giesecke-devrient
        pick: '38'
        estimates: {UNC: 1.5}
        front:
          subject: Folk instruments
          numerals: [[0.2, 0.55, 0.14, 0.4], [0.87, 0.08, 0.1, 0.11]]
          name_at: [[0.08, 0.04, 0.59, 0.09]]
          words_at: [[0.03, 0.35, 0.04, 0.33]]
          colors: [gray, yellow]
        back:
          subject: A map of Azerbaijan
          numerals: [[0.05, 0.75, 0.19, 0.19], [0.84, 0.07, 0.11, 0.11]]
          words_at: [[0.55, 0.02, 0.4, 0.05]]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.13, 0.09, 0.07, 0.2], [0.53, 0.92, 0.35, 0.04]]}
        history: Culture is the theme of the smallest note, with the lute, spike fiddle and frame drum that accompany mugham
          singing. Its low face value makes it the usual souvenir of a visit to Baku.
      - id: az-2020-5
        value: 5
        words: [BEŞ MANAT]
        size: [127, 70]
        estimates: {UNC: 5}
        front:
          subject: 'Books, a quill and lines of the national anthem'
          numerals: [[0.2, 0.55, 0.14, 0.4], [0.87, 0.08, 0.1, 0.11]]
          name_at: [[0.08, 0.04, 0.59, 0.09]]
          words_at: [[0.03, 0.35, 0.04, 0.33]]
          colors: [orange]
        back:
          subject: A map of Azerbaijan and the Gobustan rock drawings
          numerals: [[0.05, 0.75, 0.19, 0.19], [0.84, 0.07, 0.11, 0.11]]
          words_at: [[0.55, 0.02, 0.4, 0.05]]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.13, 0.09, 0.07, 0.2], [0.53, 0.92, 0.35, 0.04]]}
        history: The five is devoted to writing and literature. It sets the modern Latin alphabet against old Turkic script and
          the prehistoric rock drawings of Gobustan, a World Heritage Site south of Baku.
      - id: az-2020-10
        value: 10
        words: [ON MANAT]
        years: [2021, null]
        size: [134, 70]
        estimates: {UNC: 9}
        front:
          subject: The old city of Baku
          numerals: [[0.22, 0.55, 0.26, 0.4], [0.88, 0.08, 0.09, 0.21], [0.78, 0.07, 0.08, 0.14]]
          name_at: [[0.07, 0.04, 0.53, 0.09]]
          words_at: [[0.03, 0.35, 0.04, 0.31]]
          colors: [teal]
        back:
          subject: A map of Azerbaijan
          numerals: [[0.08, 0.78, 0.38, 0.17], [0.73, 0.06, 0.22, 0.1]]
          words_at: [[0.56, 0.02, 0.39, 0.04]]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.15, 0.07, 0.07, 0.19], [0.53, 0.92, 0.34, 0.04]]}
        history: The ten stands for history, and shows the walled inner city of Baku with the Maiden Tower and the palace of the
          Shirvanshahs. It followed the first renewed values a year later.
      - id: az-2020-20
        value: 20
        words: [İYİRMİ MANAT]
        years: [2021, null]
        size: [141, 70]
        estimates: {UNC: 20}
        front:
          subject: 'A sword, helmet and shield'
          numerals: [[0.22, 0.55, 0.26, 0.4], [0.88, 0.08, 0.09, 0.21], [0.78, 0.07, 0.08, 0.14]]
          name_at: [[0.07, 0.04, 0.53, 0.09]]
          words_at: [[0.03, 0.35, 0.04, 0.31]]
          colors: [green]
        back:
          subject: A map of Azerbaijan
          numerals: [[0.08, 0.78, 0.38, 0.17], [0.73, 0.06, 0.22, 0.1]]
          words_at: [[0.56, 0.02, 0.39, 0.04]]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.15, 0.07, 0.07, 0.19], [0.53, 0.92, 0.34, 0.04]]}
        history: Karabakh remains the theme of this value, told through old weapons and the khari bulbul orchid of Shusha. The
          redesigned note entered circulation in 2022 beside its predecessor.
      - id: az-2020-50
        value: 50
        words: [ƏLLİ MANAT]
        size: [148, 70]
        printer: giesecke-devrient
        pick: '42'
        estimates: {UNC: 45}
        front:
          subject: 'Students, a staircase and scientific symbols'
          numerals: [[0.22, 0.55, 0.26, 0.4], [0.88, 0.08, 0.09, 0.21], [0.78, 0.07, 0.08, 0.14]]
          name_at: [[0.07, 0.04, 0.53, 0.09]]
          words_at: [[0.03, 0.35, 0.04, 0.31]]
          colors: [brown, yellow]
        back:
          subject: A map of Azerbaijan
          numerals: [[0.08, 0.78, 0.38, 0.17], [0.73, 0.06, 0.22, 0.1]]
          words_at: [[0.56, 0.02, 0.39, 0.04]]
        serial: {masks: ['@ ########'], side: back, copies: 2, regions: [[0.15, 0.07, 0.07, 0.19], [0.53, 0.92, 0.34, 0.04]]}
        history: The renewed fifty keeps its theme of education and adds a holographic stripe and color-changing ink. It was among
          the first values of the upgrade, released at the start of 2021.
  - id: az-1992
    name: First issue
    currency: azm
    years: [1992, 1992]
    calendar: none
    tender: withdrawn
    printer: banque-de-france
    rarity: common
    material: paper
    size: [125, 63]
    front: {text: [AZƏRBAYCAN MİLLİ BANKI]}
    back: {text: [AZƏRBAYCAN MİLLİ BANKI]}
    features: [{id: watermark}, {id: guilloche}]
    history: Azerbaijan introduced the manat on 15 August 1992, at ten rubles each, and let the two circulate together until 1994.
      The first three notes all show the Maiden Tower in Baku and are lettered in the Latin alphabet, which the country had just
      readopted in place of Cyrillic. War and inflation soon made them small change. They lost their validity after the
      redenomination of 2006.
    types:
      - id: az-1992-1
        value: 1
        words: [BİR MANAT]
        pick: '11'
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: The Maiden Tower in Baku, colors: [olive, green]}
        back: {subject: The value and ornaments}
        history: The first note of independent Azerbaijan is olive green, unlike the blue and yellow one that followed in 1993. It
          had a short life and is often found unused.
      - id: az-1992-10
        value: 10
        words: [ON MANAT]
        pick: '12'
        estimates: {XF: 3, UNC: 9}
        front: {subject: The Maiden Tower in Baku, colors: [brown]}
        back: {subject: The value and ornaments}
        history: Worth a hundred rubles at issue, this brown note was replaced by a recolored version within a year. It is the
          least common of the three in new condition.
      - id: az-1992-250
        value: 250
        words: [İKİ YÜZ ƏLLİ MANAT]
        pick: '13'
        years: [1992, 1999]
        estimates: {XF: 1.5, UNC: 4}
        front: {subject: The Maiden Tower in Baku, colors: [teal, blue]}
        back: {subject: The value and ornaments}
        history: The highest value of 1992 stayed in use as small change for more than a decade. The original printing, with a
          fractional serial prefix, is worth much more than the reprint.
