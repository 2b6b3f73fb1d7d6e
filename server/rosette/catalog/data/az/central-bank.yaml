id: az-central-bank
name: Central Bank of Azerbaijan
country: Azerbaijan
country_code: AZ
region: Asia
years: [1992, null]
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
        front: {subject: Folk instruments, colors: [gray]}
        back: {subject: A map of Azerbaijan and carpet patterns}
        varieties:
          - {year: 2005, pick: '24'}
          - {year: 2009, pick: '31'}
        history: Culture is the theme, represented by the tar, the kamancha and the frame drum that accompany mugham, the
          country's classical song. Printings from 2009 name the Central Bank instead of the National Bank.
      - id: az-2005-5
        value: 5
        words: [BEŞ MANAT]
        pick: '26'
        years: [2005, 2017]
        size: [127, 70]
        estimates: {UNC: 6}
        front: {subject: Books and statues of writers, colors: [orange]}
        back: {subject: A map of Azerbaijan and rock drawings}
        varieties:
          - {year: 2005, pick: '26'}
          - {year: 2009, pick: '32'}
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
        front: {subject: The old city of Baku, colors: [teal]}
        back: {subject: A map of Azerbaijan and carpet patterns}
        history: History is represented by the walled heart of Baku, with the Maiden Tower and the Palace of the Shirvanshahs. The
          quarter is a World Heritage Site, and its tower was on the country's first notes too.
      - id: az-2005-20
        value: 20
        words: [İYİRMİ MANAT]
        pick: '28'
        years: [2005, 2021]
        size: [141, 70]
        estimates: {UNC: 19}
        front: {subject: 'A sword, helmet and shield', colors: [green]}
        back: {subject: A map of Azerbaijan and carpet patterns}
        history: The theme is Karabakh, the region over which Azerbaijan and Armenia fought for three decades. Old weapons appear
          with the khari bulbul, an orchid of that area which Azerbaijanis treat as its emblem.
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
        estimates: {UNC: 1.5}
        front: {subject: Folk instruments, colors: [gray, yellow]}
        back: {subject: A map of Azerbaijan}
        history: Culture is the theme of the smallest note, with the lute, spike fiddle and frame drum that accompany mugham
          singing. Its low face value makes it the usual souvenir of a visit to Baku.
      - id: az-2020-5
        value: 5
        words: [BEŞ MANAT]
        size: [127, 70]
        estimates: {UNC: 5}
        front: {subject: 'Books, a quill and lines of the national anthem', colors: [orange]}
        back: {subject: A map of Azerbaijan and the Gobustan rock drawings}
        history: The five is devoted to writing and literature. It sets the modern Latin alphabet against old Turkic script and
          the prehistoric rock drawings of Gobustan, a World Heritage Site south of Baku.
      - id: az-2020-10
        value: 10
        words: [ON MANAT]
        years: [2021, null]
        size: [134, 70]
        estimates: {UNC: 9}
        front: {subject: The old city of Baku, colors: [teal]}
        back: {subject: A map of Azerbaijan}
        history: The ten stands for history, and shows the walled inner city of Baku with the Maiden Tower and the palace of the
          Shirvanshahs. It followed the first renewed values a year later.
