id: tr-central-bank
name: Central Bank of the Republic of Türkiye
country: Türkiye
country_code: TR
region: Europe
years: [1931, null]
widely_held: true
printed_names: [TÜRKİYE CUMHURİYET MERKEZ BANKASI]
languages: [tr]
currencies:
  try: {code: TRY, unit: Lira, plural: Lira, printed: [TÜRK LİRASI]}
  trl: {code: TRL, unit: Lira, plural: Lira, printed: [TÜRK LİRASI]}
  new-lira: {unit: New Lira, plural: New Lira, printed: [YENİ TÜRK LİRASI]}
history: Türkiye's central bank opened in 1931 and numbers its note series as emission groups. Nearly all show Mustafa Kemal
  Atatürk. Decades of inflation led to a 20 million lira note before six zeros were dropped in 2005.
series:
  - id: tr-e9
    name: Ninth emission
    years: [2009, null]
    calendar: gregorian
    tender: current
    rarity: common
    printer: turkish-banknote-plant
    material: cotton
    front:
      text:
        - TÜRKİYE CUMHURİYET MERKEZ BANKASI
        - 14 OCAK 1970 TARİH VE 1211 SAYILI KANUNA GÖRE ÇIKARILMIŞTIR
        - BAŞKAN YARDIMCISI
        - BANKNOT MATBAASI 2009
      numerals: [[0.02, 0.66, 0.23, 0.26], [0.36, 0.3, 0.17, 0.18], [0.84, 0.03, 0.12, 0.18]]
      name_at: [[0.02, 0.04, 0.6, 0.1]]
      words_at: [[0.31, 0.45, 0.24, 0.24]]
    back:
      text: [TÜRKİYE CUMHURİYET MERKEZ BANKASI]
      numerals: [[0.02, 0.68, 0.23, 0.26], [0.76, 0.68, 0.22, 0.26], [0.83, 0.04, 0.15, 0.2]]
      name_at: [[0.02, 0.04, 0.6, 0.1]]
      words_at: [[0.42, 0.82, 0.42, 0.13]]
    serial: {masks: ['@### ######'], side: back, copies: 2, regions: [[0.63, 0.05, 0.26, 0.12], [0.14, 0.84, 0.27, 0.11]]}
    features:
      - id: watermark
        side: front
        at: [0.12, 0.45]
        check: Hold it up to a light. The watermark shows Atatürk and the value.
      - {id: holographic-stripe, side: front, at: [0.95, 0.5]}
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: iridescent-band, side: back}
      - {id: see-through-register}
    history: The ninth emission arrived on 1 January 2009, when the currency dropped the word 'new' and became simply the Turkish
      lira again. Atatürk turns further toward the viewer as the values rise, and the backs honor figures of science and the arts.
      Every note is dated 2009; the serial's first letter shows the printing. Inflation has since eroded most of their value.
    types:
      - id: tr-e9-5
        value: 5
        words: [BEŞ TÜRK LİRASI]
        pick: '222'
        years: [2009, 2013]
        size: [130, 64]
        estimates: {UNC: 2}
        front: {subject: Atatürk, colors: [brown, orange]}
        back: {subject: 'Aydın Sayılı, with an atom and DNA', text: [AYDIN SAYILI, 1913-1993]}
        history: Aydın Sayılı, a pioneering historian of science, appears with an atom, a strand of DNA and the solar system. This
          first brown version was too easily confused with the fifty and was recolored.
      - id: tr-e9-5-purple
        value: 5
        words: [BEŞ TÜRK LİRASI]
        years: [2009, null]
        size: [130, 64]
        estimates: {UNC: 1}
        front: {subject: Atatürk, colors: [purple, gray]}
        back: {subject: 'Aydın Sayılı, with an atom and DNA', text: [AYDIN SAYILI, 1913-1993]}
        history: In 2013 the five lira changed from brown to purple so that it would stand out from the fifty. It keeps the
          historian Aydın Sayılı, who earned his doctorate at Harvard in 1942.
      - id: tr-e9-10
        value: 10
        words: [ON TÜRK LİRASI]
        pick: '223'
        size: [136, 64]
        estimates: {UNC: 1}
        front: {subject: Atatürk, colors: [red, pink]}
        back: {subject: Cahit Arf and his formula, text: [CAHİT ARF, 1910-1997]}
        history: The mathematician Cahit Arf is shown with the formula for the invariant that bears his name, an abacus and binary
          digits. Few banknotes print a real equation, which draws collectors of science themes.
      - id: tr-e9-20
        value: 20
        words: [YİRMİ TÜRK LİRASI]
        pick: '224'
        size: [142, 68]
        estimates: {UNC: 1.5}
        front: {subject: Atatürk, colors: [green]}
        back: {subject: The architect Kemaleddin and Gazi University, text: [MİMAR KEMALEDDİN, 1870-1927]}
        history: Kemaleddin led the movement that blended Ottoman forms with modern building. Behind him are his Gazi University
          building in Ankara, an aqueduct, and a cube, sphere and cylinder.
      - id: tr-e9-50
        value: 50
        words: [ELLİ TÜRK LİRASI]
        pick: '225'
        size: [148, 68]
        estimates: {UNC: 3}
        front: {subject: Atatürk, colors: [orange]}
        back: {subject: 'Fatma Aliye, with books and a pen', text: [FATMA ALİYE, 1862-1936]}
        history: Fatma Aliye, among the first women novelists of the Ottoman Empire, wrote about marriage, work and education. She
          is the only woman in the series and appears with her books and inkwell.
      - id: tr-e9-100
        value: 100
        words: [YÜZ TÜRK LİRASI]
        pick: '226'
        size: [154, 72]
        estimates: {UNC: 5}
        front: {subject: Atatürk, colors: [blue]}
        back: {subject: 'The composer Itri, with instruments', text: [ITRİ, BUHURİZADE MUSTAFA EFENDİ, 1640-1712]}
        history: Itri was a master of Ottoman classical music around 1700. Drums, a lute and a seated dervish playing the reed
          flute surround him. The first printing, with prefix A, is the most collected.
      - id: tr-e9-200
        value: 200
        words: [İKİYÜZ TÜRK LİRASI]
        pick: '227'
        size: [160, 72]
        estimates: {UNC: 8}
        front: {subject: Atatürk, colors: [pink, purple]}
        back: {subject: 'Yunus Emre, with roses and doves', text: [YUNUS EMRE, SEVELİM SEVİLELİM]}
        history: The medieval Sufi poet Yunus Emre appears with his tomb and his line 'Let us love, let us be loved'. Worth about
          130 dollars in 2009, the top value now buys a small fraction of that.
  - id: tr-e8
    name: Eighth emission, new lira
    years: [2005, 2008]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: turkish-banknote-plant
    material: paper
    currency: new-lira
    front:
      text:
        - TÜRKİYE CUMHURİYET MERKEZ BANKASI
        - 14 OCAK 1970 TARİH VE 1211 SAYILI KANUNA GÖRE ÇIKARILMIŞTIR
        - YENİ TÜRK LİRASI
        - BAŞKAN YARDIMCISI
    back: {text: [YENİ TÜRK LİRASI, '2005', TÜRKİYE CUMHURİYET MERKEZ BANKASI]}
    serial: {masks: ['@## ######'], side: back, copies: 2}
    features:
      - id: watermark
        side: front
        at: [0.13, 0.5]
        check: Hold it up to a light. The watermark shows Atatürk.
      - {id: security-thread}
      - {id: raised-print, side: front}
      - {id: see-through-register}
      - {id: uv-fibers}
    history: On 1 January 2005 Türkiye removed six zeros from its money and called the result the new Turkish lira. To ease the
      change, the four lower values kept the look of the million-lira notes that they replaced. The series circulated for only
      five years and could be exchanged until the end of 2019, so it now has value only to collectors.
    types:
      - id: tr-e8-1
        value: 1
        words: [BİR YENİ TÜRK LİRASI]
        pick: '216'
        size: [156, 76]
        estimates: {F: 0.7, XF: 1.5, UNC: 4}
        front:
          subject: Atatürk
          colors: [red, blue]
          numerals: [[0.83, 0.06, 0.06, 0.2], [0.01, 0.71, 0.07, 0.26], [0.27, 0.48, 0.04, 0.12]]
          name_at: [[0.02, 0.06, 0.34, 0.18]]
          words_at: [[0.75, 0.25, 0.23, 0.2]]
        back: {subject: The Atatürk Dam}
        history: The Atatürk Dam on the Euphrates carries over from the one million lira. A coin of the same value circulated
          beside the note and replaced it altogether in the next series.
      - id: tr-e8-5
        value: 5
        words: [BEŞ YENİ TÜRK LİRASI]
        pick: '217'
        size: [162, 76]
        estimates: {F: 1.5, XF: 4, UNC: 10}
        front:
          subject: Atatürk
          colors: [brown, yellow]
          numerals: [[0.28, 0.69, 0.09, 0.24], [0.86, 0.06, 0.06, 0.13]]
          name_at: [[0.25, 0.04, 0.33, 0.17]]
          words_at: [[0.3, 0.4, 0.23, 0.22]]
        back: {subject: Atatürk's mausoleum in Ankara, text: [ANITKABİR]}
        history: The back shows Anıtkabir, the colonnaded hilltop tomb of the republic's founder. Collectors like to pair the note
          with the nearly identical five million lira to show the lost zeros.
      - id: tr-e8-10
        value: 10
        words: [ON YENİ TÜRK LİRASI]
        pick: '218'
        size: [162, 76]
        estimates: {F: 2, XF: 6, UNC: 16}
        front:
          subject: Atatürk and the flag
          colors: [red]
          numerals: [[0.04, 0.03, 0.1, 0.21], [0.8, 0.75, 0.11, 0.23]]
          name_at: [[0.48, 0.08, 0.49, 0.07]]
          words_at: [[0.74, 0.15, 0.24, 0.24]]
        back: {subject: The Piri Reis map and a ship}
        history: >-
          The Ottoman admiral Piri Reis drew his world map in 1513, including one of the earliest outlines of South
          America.
      - id: tr-e8-20
        value: 20
        words: [YİRMİ YENİ TÜRK LİRASI]
        pick: '219'
        size: [162, 76]
        estimates: {F: 3, XF: 10, UNC: 28}
        front:
          subject: Atatürk
          colors: [green]
          numerals: [[0.04, 0.69, 0.18, 0.27], [0.82, 0.07, 0.11, 0.15]]
          name_at: [[0.02, 0.06, 0.48, 0.08]]
          words_at: [[0.75, 0.22, 0.24, 0.24]]
        back: {subject: The ruins of Ephesus}
        history: The ruins of Ephesus, a great Greek and Roman city near the Aegean coast, fill the back. Many of these notes went
          home with tourists and missed the deadline for exchange.
      - id: tr-e8-50
        value: 50
        words: [ELLİ YENİ TÜRK LİRASI]
        pick: '220'
        size: [152, 81]
        estimates: {F: 7, XF: 22, UNC: 55}
        front:
          subject: Atatürk
          colors: [orange]
          numerals: [[0.05, 0.04, 0.12, 0.2], [0.84, 0.04, 0.12, 0.2], [0.82, 0.7, 0.16, 0.27]]
          name_at: [[0.19, 0.1, 0.31, 0.17]]
          words_at: [[0.31, 0.43, 0.22, 0.18]]
        back: {subject: The rock formations of Cappadocia}
        features:
          - {id: hologram, side: front}
        history: Cappadocia's cone-shaped rocks appear on a value that had no equivalent in the old currency. Its wider format and
          foil patch were new, and few people put aside so large a sum.
      - id: tr-e8-100
        value: 100
        words: [YÜZ YENİ TÜRK LİRASI]
        pick: '221'
        size: [158, 81]
        estimates: {F: 14, XF: 40, UNC: 100}
        front:
          subject: Atatürk
          colors: [blue]
          numerals: [[0.04, 0.07, 0.16, 0.18], [0.83, 0.07, 0.16, 0.17], [0.23, 0.69, 0.23, 0.27]]
          name_at: [[0.23, 0.12, 0.31, 0.17]]
          words_at: [[0.27, 0.42, 0.26, 0.22]]
        back: {subject: The Ishak Pasha Palace}
        features:
          - {id: hologram, side: front}
        rarity: scarce
        history: The Ishak Pasha Palace stands on a mountainside near Ararat. Worth five times the largest old note, this is the
          hardest value of the series to find in uncirculated condition.
  - id: tr-e7
    name: Seventh emission
    years: [1979, 2004]
    calendar: none
    tender: withdrawn
    rarity: common
    printer: turkish-banknote-plant
    material: paper
    currency: trl
    front:
      text:
        - TÜRKİYE CUMHURİYET MERKEZ BANKASI
        - 14 OCAK 1970 TARİH VE 1211 SAYILI KANUNA GÖRE ÇIKARILMIŞTIR
        - BAŞKAN YARDIMCISI
      name_at: [top, top-left]
    back: {text: [TÜRKİYE CUMHURİYET MERKEZ BANKASI], name_at: [top]}
    serial: {masks: ['@## ######'], copies: 2, regions: [top-left, left, bottom-right]}
    features:
      - id: watermark
        side: front
        at: [0.13, 0.5]
        check: Hold it up to a light. The watermark shows Atatürk.
      - {id: guilloche}
      - {id: uv-fibers}
    history: The seventh emission spans a quarter century of chronic inflation, climbing from ten lira to twenty million and
      making every tourist a millionaire. All its notes cite the central bank law of 14 January 1970, which is often mistaken for
      their date. They were replaced in 2005 at a million to one, and the last of them ceased to be exchangeable in 2016.
    types:
      - id: tr-e7-10
        value: 10
        words: [ON TÜRK LİRASI]
        pick: '192'
        years: [1979, 1987]
        size: [122, 55]
        estimates: {F: 0.3, XF: 0.7, UNC: 2}
        front:
          subject: Atatürk
          colors: [green, gray]
          numerals: [[0.08, 0.74, 0.08, 0.13], [0.87, 0.15, 0.06, 0.1]]
          name_at: [[0.04, 0.09, 0.61, 0.08]]
        back: {subject: Children giving flowers to Atatürk}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.04, 0.3, 0.26, 0.09]]}
        history: Schoolchildren present flowers to Atatürk, who dedicated a national holiday to children. The smallest note of the
          series was soon overtaken by coins, and is easy to find in new condition.
      - id: tr-e7-100
        value: 100
        words: [YÜZ TÜRK LİRASI]
        pick: '194'
        years: [1983, 1989]
        size: [131, 63]
        estimates: {F: 0.3, XF: 0.8, UNC: 2}
        front:
          subject: Atatürk
          colors: [purple, brown]
          numerals: [[0.32, 0.39, 0.2, 0.18], [0.09, 0.78, 0.1, 0.14], [0.86, 0.82, 0.09, 0.11]]
          name_at: [[0.27, 0.16, 0.31, 0.16]]
        back: {subject: Mehmet Akif Ersoy and the national anthem, text: [MEHMET AKİF ERSOY]}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.05, 0.3, 0.25, 0.08], [0.6, 0.86, 0.24, 0.08]]}
        history: Mehmet Akif Ersoy wrote the words of the national anthem in 1921. Its opening verses appear with his Ankara house
          and the citadel. Specialists distinguish two sizes of the watermark.
      - id: tr-e7-500
        value: 500
        words: [BEŞ YÜZ TÜRK LİRASI]
        pick: '195'
        years: [1983, 1989]
        size: [140, 72]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front: {subject: Atatürk, colors: [blue]}
        back: {subject: The İzmir clock tower}
        features:
          - {id: security-thread}
        history: The ornate clock tower on İzmir's waterfront was built in 1901 for the sultan's jubilee. The note was a common
          leftover from the first package holidays on the Aegean coast.
      - id: tr-e7-1000
        value: 1000
        words: [BİN TÜRK LİRASI]
        pick: '196'
        years: [1986, 1992]
        size: [140, 72]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Atatürk
          colors: [purple, blue]
          numerals: [[0.1, 0.73, 0.13, 0.17], [0.79, 0.75, 0.12, 0.16], [0.33, 0.28, 0.22, 0.24]]
          name_at: [[0.19, 0.04, 0.51, 0.09]]
          words_at: [[0.32, 0.12, 0.23, 0.21]]
        back: {subject: Mehmed the Conqueror and Istanbul, text: [FATİH SULTAN MEHMET]}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.04, 0.28, 0.24, 0.09], [0.56, 0.68, 0.24, 0.1]]}
        features:
          - {id: security-thread}
        history: Mehmed II, who took Constantinople in 1453, appears beside the city's skyline. An Ottoman sultan was an unusual
          choice for the republic's money, which gives this inexpensive note its interest.
      - id: tr-e7-5000
        value: 5000
        words: [BEŞ BİN TÜRK LİRASI]
        pick: '198'
        years: [1990, 1994]
        size: [146, 72]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Atatürk
          colors: [brown, green]
          numerals: [[0.08, 0.8, 0.16, 0.16], [0.81, 0.06, 0.14, 0.1]]
          name_at: [[0.05, 0.12, 0.51, 0.08]]
          words_at: [[0.28, 0.37, 0.33, 0.21]]
        back: {subject: The Afşin-Elbistan power station}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.05, 0.21, 0.24, 0.09], [0.59, 0.83, 0.23, 0.1]]}
        features:
          - {id: security-thread}
        history: This value went through several versions. Earlier ones honor the poet Rumi, while this last one shows a
          coal-fired power station in the southeast, a showpiece of state industry.
      - id: tr-e7-5000-mevlana
        value: 5000
        words: [BEŞ BİN TÜRK LİRASI]
        pick: '197'
        years: [1981, 1990]
        estimates: {F: 1, XF: 5, UNC: 15}
        front:
          subject: Atatürk
          colors: [brown, olive]
          numerals: [[0.08, 0.8, 0.16, 0.16], [0.81, 0.06, 0.14, 0.1]]
          name_at: [[0.05, 0.12, 0.51, 0.08]]
          words_at: [[0.28, 0.37, 0.33, 0.21]]
        back: {subject: The Mevlana Museum in Konya, text: [MEVLANA]}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.05, 0.21, 0.24, 0.09], [0.59, 0.83, 0.23, 0.1]]}
        varieties: [{year: 1981, pick: 196A}, {year: 1985, pick: '197'}]
        history: The poet Rumi, called Mevlana in Türkiye, is buried beneath the fluted dome shown on the back. The first printing
          of 1981 is much scarcer than the revised one of 1985.
      - id: tr-e7-10000
        value: 10000
        words: [ON BİN TÜRK LİRASI]
        pick: '200'
        years: [1982, 1995]
        size: [146, 72]
        estimates: {F: 0.5, XF: 1.5, UNC: 5}
        front: {subject: Atatürk, colors: [purple, green]}
        back: {subject: The architect Sinan and the Selimiye Mosque, text: [MİMAR SİNAN]}
        features:
          - {id: security-thread}
        history: Sinan, chief architect to Süleyman the Magnificent, stands beside the mosque at Edirne that he considered his
          masterpiece. The first printings, from when this was the top value, are the scarcer ones.
      - id: tr-e7-20000
        value: 20000
        words: [YİRMİ BİN TÜRK LİRASI]
        pick: '201'
        years: [1988, 1997]
        size: [152, 76]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front:
          subject: Atatürk
          colors: [red, brown]
          numerals: [[0.04, 0.06, 0.16, 0.12], [0.02, 0.71, 0.22, 0.23], [0.91, 0.07, 0.05, 0.39]]
          name_at: [[0.38, 0.07, 0.29, 0.14]]
        back: {subject: The central bank's building in Ankara}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.03, 0.19, 0.21, 0.07], [0.75, 0.81, 0.21, 0.06]]}
        features:
          - {id: security-thread}
        history: The central bank put its own Ankara headquarters on this note in 1988. A cheaper reprint with a paler back
          followed in 1995, when it had become little more than small change.
      - id: tr-e7-50000
        value: 50000
        words: [ELLİ BİN TÜRK LİRASI]
        pick: '204'
        years: [1989, 1999]
        size: [152, 76]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Atatürk
          colors: [green, teal]
          numerals: [[0.04, 0.07, 0.18, 0.12], [0.03, 0.75, 0.2, 0.2], [0.4, 0.43, 0.24, 0.14]]
          name_at: [[0.26, 0.08, 0.47, 0.08]]
        back: {subject: The parliament building in Ankara}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.03, 0.21, 0.21, 0.06], [0.76, 0.85, 0.22, 0.07]]}
        features:
          - {id: security-thread}
        history: The Grand National Assembly, designed by the Austrian architect Clemens Holzmeister, fills the back. Worth more
          than twenty dollars when it appeared, the note bought a few cents' worth a decade later.
      - id: tr-e7-100000
        value: 100000
        words: [YÜZ BİN TÜRK LİRASI]
        pick: '206'
        years: [1991, 2001]
        size: [158, 76]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Atatürk and an equestrian monument
          colors: [brown]
          numerals: [[0.03, 0.06, 0.18, 0.11], [0.02, 0.8, 0.24, 0.19], [0.43, 0.39, 0.19, 0.14]]
          name_at: [[0.25, 0.06, 0.37, 0.15]]
        back: {subject: Children giving flowers to Atatürk}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.01, 0.2, 0.21, 0.08], [0.76, 0.88, 0.22, 0.08]]}
        features:
          - {id: security-thread}
        history: The scene of children greeting Atatürk returns from the ten lira, at ten thousand times the value. The first
          version has a patch of color-shifting ink that the later one omits.
      - id: tr-e7-250000
        value: 250000
        words: [İKİ YÜZ ELLİ BİN TÜRK LİRASI]
        pick: '211'
        years: [1992, 2004]
        size: [158, 76]
        estimates: {F: 0.4, XF: 1, UNC: 3}
        front:
          subject: Atatürk
          colors: [blue]
          numerals: [[0.33, 0.31, 0.24, 0.14], [0.02, 0.79, 0.27, 0.17]]
          name_at: [[0.05, 0.09, 0.54, 0.07]]
        back: {subject: The Red Tower at Alanya}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.03, 0.2, 0.2, 0.07], [0.75, 0.85, 0.2, 0.07]]}
        features:
          - {id: security-thread}
        history: The octagonal Red Tower has guarded the Seljuk shipyard at Alanya since the thirteenth century. By the time of
          the redenomination this quarter-million note was worth less than twenty US cents.
      - id: tr-e7-500000
        value: 500000
        words: [BEŞYÜZ BİN TÜRK LİRASI]
        pick: '212'
        years: [1993, 2004]
        size: [160, 76]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Atatürk
          colors: [purple]
          numerals: [[0.03, 0.04, 0.23, 0.12], [0.32, 0.28, 0.25, 0.15], [0.02, 0.76, 0.3, 0.21]]
          name_at: [[0.3, 0.13, 0.32, 0.15]]
        back:
          subject: The Çanakkale Martyrs' Memorial
          numerals: [[0.72, 0.06, 0.25, 0.15], [0.03, 0.74, 0.31, 0.21]]
          name_at: [[0.08, 0.06, 0.58, 0.12]]
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.03, 0.18, 0.22, 0.11], [0.74, 0.83, 0.23, 0.11]]}
        features:
          - {id: security-thread}
        history: The four-pillared memorial above the Dardanelles honors the Ottoman dead of Gallipoli, the campaign that made
          Atatürk's name. Visitors often confused this note with the five million, to their cost.
      - id: tr-e7-1000000
        value: 1000000
        words: [BİR MİLYON TÜRK LİRASI]
        pick: '213'
        years: [1995, 2004]
        size: [160, 76]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: Atatürk
          colors: [purple, pink, blue]
          numerals: [[0.76, 0.05, 0.23, 0.15], [0.23, 0.42, 0.22, 0.13], [0.02, 0.74, 0.32, 0.2]]
          name_at: [[0.04, 0.04, 0.42, 0.17]]
        back:
          subject: The Atatürk Dam
          numerals: [[0.02, 0.05, 0.23, 0.14], [0.02, 0.74, 0.32, 0.2], [0.68, 0.77, 0.3, 0.16]]
          name_at: [[0.27, 0.06, 0.7, 0.11]]
          colors: [blue, purple]
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.04, 0.25, 0.21, 0.11], [0.76, 0.87, 0.22, 0.11]]}
        features:
          - {id: security-thread}
        history: Türkiye's first million-lira note shows the huge dam on the Euphrates, completed a few years earlier. It became
          exactly one new lira in 2005 and is still a popular novelty gift.
      - id: tr-e7-5000000
        value: 5000000
        words: [BEŞ MİLYON TÜRK LİRASI]
        pick: '210'
        years: [1997, 2004]
        size: [162, 76]
        estimates: {F: 1, XF: 4, UNC: 10}
        front: {subject: Atatürk, colors: [brown, yellow], name_at: [[0.25, 0.04, 0.33, 0.17]]}
        back: {subject: Atatürk's mausoleum in Ankara, text: [ANITKABİR]}
        features:
          - {id: security-thread}
        history: Anıtkabir, where Atatürk was laid to rest in 1953, appears on the back. The note was the country's highest value
          for nearly three years, until prices caught up with it as well.
      - id: tr-e7-10000000
        value: 10000000
        words: [ON MİLYON TÜRK LİRASI]
        pick: '214'
        years: [1999, 2004]
        size: [162, 76]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: Atatürk and the flag, colors: [red], name_at: [[0.48, 0.08, 0.49, 0.07]]}
        back: {subject: The Piri Reis map and a ship}
        features:
          - {id: security-thread}
        history: The back reproduces the 1513 map by the admiral Piri Reis, rediscovered in Topkapı Palace in 1929. The note lost
          half its dollar value during the banking crisis of 2001.
      - id: tr-e7-20000000
        value: 20000000
        words: [YİRMİ MİLYON TÜRK LİRASI]
        pick: '215'
        years: [2000, 2004]
        size: [162, 76]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: Atatürk, colors: [green], name_at: [[0.02, 0.06, 0.48, 0.08]]}
        back: {subject: The ruins of Ephesus}
        features:
          - {id: security-thread}
        history: The highest denomination in Turkish history shows ancient Ephesus. For a time it had the largest number on any
          circulating note in the world, yet it was worth only about fifteen dollars.
  - id: tr-e6
    name: Sixth emission
    years: [1966, 1983]
    calendar: none
    tender: withdrawn
    rarity: common
    printer: turkish-banknote-plant
    material: paper
    currency: trl
    front: {text: [TÜRKİYE CUMHURİYET MERKEZ BANKASI, KANUNA GÖRE ÇIKARILMIŞTIR, BAŞKAN YARDIMCISI], name_at: [top]}
    back: {text: [TÜRKİYE CUMHURİYET MERKEZ BANKASI]}
    serial: {masks: ['@## ######'], copies: 2}
    features:
      - {id: watermark, check: Hold the note up to a light. Atatürk's head appears in the blank area.}
      - {id: security-thread}
      - {id: guilloche}
    history: The sixth emission came out from 1966, when Türkiye had begun to print its own notes in Ankara. Every value shows
      Mustafa Kemal Atatürk, with a landscape or monument on the back. The year on the front, 1930 or 1970, is that of the banking
      law and not of printing. Inflation in the late 1970s turned the low values into small change.
    types:
      - id: tr-e6-5
        value: 5
        words: [BEŞ TÜRK LİRASI]
        pick: '185'
        size: [135, 60]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Mustafa Kemal Atatürk
          colors: [purple, gray]
          numerals: [[0.91, 0.03, 0.05, 0.15], [0.03, 0.68, 0.06, 0.15]]
          name_at: [[0.31, 0.04, 0.38, 0.16]]
        back: {subject: The Manavgat waterfall}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.08, 0.25, 0.24, 0.09], [0.72, 0.79, 0.24, 0.09]]}
        history: The broad, low falls of the Manavgat River near Antalya fill the back. This was the last five-lira note before
          the currency reform of 2005, and many were kept unspent.
      - id: tr-e6-10
        value: 10
        words: [ON TÜRK LİRASI]
        pick: '186'
        size: [140, 65]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front:
          subject: Mustafa Kemal Atatürk
          colors: [green]
          numerals: [[0.9, 0.04, 0.08, 0.13], [0.01, 0.78, 0.08, 0.13]]
          name_at: [[0.31, 0.03, 0.38, 0.17]]
          words_at: [[0.34, 0.21, 0.32, 0.27]]
        back: {subject: 'The Maiden''s Tower in Istanbul'}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.08, 0.13, 0.24, 0.11], [0.72, 0.82, 0.25, 0.1]]}
        history: The Maiden's Tower stands on an islet at the mouth of the Bosporus, and has served as a toll post and lighthouse.
          The note is a common souvenir of travel to Istanbul in the 1970s.
      - id: tr-e6-20
        value: 20
        words: [YİRMİ TÜRK LİRASI]
        pick: '187'
        size: [143, 65]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Mustafa Kemal Atatürk
          colors: [brown, red]
          numerals: [[0.88, 0.03, 0.09, 0.13], [0.01, 0.77, 0.11, 0.14]]
          name_at: [[0.28, 0.02, 0.38, 0.17]]
          words_at: [[0.3, 0.2, 0.31, 0.25]]
        back: {subject: 'Anıtkabir, Atatürk''s mausoleum'}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.04, 0.06, 0.23, 0.1], [0.72, 0.8, 0.24, 0.1]]}
        history: The back shows Anıtkabir, the colonnaded tomb in Ankara to which Atatürk's body was moved in 1953. Collectors
          separate printings by the color of the signatures and the series letter.
      - id: tr-e6-50
        value: 50
        words: [ELLİ TÜRK LİRASI]
        pick: '188'
        years: [1970, 1987]
        size: [160, 71]
        estimates: {F: 0.5, XF: 2, UNC: 5}
        front:
          subject: Mustafa Kemal Atatürk
          colors: [brown]
          numerals: [[0.36, 0.59, 0.15, 0.19], [0.85, 0.1, 0.1, 0.16], [0.13, 0.15, 0.09, 0.12]]
          name_at: [[0.25, 0.09, 0.39, 0.18]]
          words_at: [[0.32, 0.83, 0.25, 0.16]]
        back: {subject: A marble fountain in Topkapı Palace}
        serial: {masks: ['@## ######'], copies: 2, regions: [[0.07, 0.26, 0.21, 0.1], [0.66, 0.84, 0.21, 0.09]]}
        history: A marble fountain from the sultans' palace in Istanbul decorates this note, issued in 1976. It stayed in use well
          into the next decade, and the last printings are plentiful in new condition.
      - id: tr-e6-100
        value: 100
        words: [YÜZ TÜRK LİRASI]
        pick: '189'
        years: [1970, 1986]
        size: [169, 77]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Mustafa Kemal Atatürk, colors: [green, teal]}
        back: {subject: Mount Ararat}
        history: Snow-capped Ararat, the country's highest mountain, fills the back. Issued in 1972, this was the everyday large
          note of the decade, and late printings are easy to find in new condition.
      - id: tr-e6-500
        value: 500
        words: [BEŞYÜZ TÜRK LİRASI]
        pick: '190'
        years: [1970, 1984]
        size: [170, 80]
        estimates: {F: 3, XF: 10, UNC: 30}
        front: {subject: Mustafa Kemal Atatürk, colors: [blue, green]}
        back: {subject: The gate of Istanbul University}
        history: The monumental gate on Beyazıt Square was built for the Ottoman war ministry and now leads to the university. The
          note was a large sum when it appeared in 1971.
      - id: tr-e6-1000
        value: 1000
        words: [BİN TÜRK LİRASI]
        pick: '191'
        years: [1970, 1986]
        size: [170, 83]
        estimates: {F: 2, XF: 8, UNC: 22}
        front: {subject: Mustafa Kemal Atatürk, colors: [purple, brown]}
        back: {subject: The Bosporus Bridge}
        history: The first bridge between Europe and Asia at Istanbul opened in 1973, for the republic's fiftieth anniversary.
          Rising prices brought this top value into use five years later.
  - id: tr-e5
    name: Fifth emission
    currency: trl
    years: [1951, 1976]
    calendar: none
    tender: withdrawn
    rarity: common
    material: paper
    front: {text: [TÜRKİYE CUMHURİYET MERKEZ BANKASI, KANUNA GÖRE ÇIKARILMIŞTIR]}
    back: {text: [TÜRKİYE CUMHURİYET MERKEZ BANKASI]}
    serial: {masks: ['@## #####', '@## ######', '@# #####', '@# ######']}
    features: [{id: watermark}, {id: raised-print}, {id: guilloche}]
    history: Atatürk returned to Turkish money with the fifth emission, after a decade in which notes showed his successor İsmet
      İnönü. The first printings came from Britain, and the later ones from the central bank's own works in Ankara. The year on
      the front is that of the banking law. Most values exist in several versions with different colors on the back, and all are
      hard to find uncirculated.
    types:
      - id: tr-e5-2.5
        value: 2.5
        words: [İKİ BUÇUK TÜRK LİRASI]
        pick: '150'
        years: [1952, 1960]
        printer: de-la-rue-and-harrison
        estimates: {F: 8, XF: 40, UNC: 120}
        front: {subject: Atatürk, colors: [purple]}
        back: {subject: The central bank's building in Ankara}
        history: Two and a half lira, a quarter of ten, was the smallest note of the series. A steel coin took its place in 1960,
          and most surviving notes are heavily worn.
      - id: tr-e5-5
        value: 5
        words: [BEŞ TÜRK LİRASI]
        pick: '154'
        years: [1952, 1968]
        printer: turkey-contractors
        estimates: {F: 6, XF: 30, UNC: 90}
        front: {subject: Atatürk, colors: [blue]}
        back: {subject: Three women with baskets of hazelnuts}
        history: Women in regional dress carry the hazelnut harvest of the Black Sea coast, one of Türkiye's main exports.
          Collectors separate the printings by their signatures and the shade of the back.
      - id: tr-e5-10
        value: 10
        words: [ON TÜRK LİRASI]
        pick: '156'
        years: [1952, 1966]
        printer: turkey-contractors
        estimates: {F: 6, XF: 30, UNC: 100}
        front: {subject: Atatürk, colors: [green]}
        back: {subject: The bridge over the Meriç at Edirne}
        history: The Ottoman stone bridge at Edirne lies close to the Greek border. The note went through many printings, and
          those with a red or brown back are sought separately.
      - id: tr-e5-50
        value: 50
        words: [ELLİ TÜRK LİRASI]
        pick: 187A
        years: [1951, 1976]
        printer: turkey-contractors
        estimates: {F: 5, XF: 20, UNC: 60}
        front: {subject: Atatürk, colors: [brown]}
        back: {subject: A soldier from the Victory Monument in Ankara}
        history: The soldier belongs to the monument in Ankara's Ulus Square that honors the War of Independence. The design
          lasted into the 1970s, and that final printing is the most affordable.
      - id: tr-e5-100
        value: 100
        words: [YÜZ TÜRK LİRASI]
        pick: '167'
        years: [1952, 1972]
        printer: turkey-contractors
        estimates: {F: 12, XF: 50, UNC: 150}
        front: {subject: Atatürk, colors: [olive, green]}
        back: {subject: The Youth Park in Ankara}
        history: The back shows a footbridge in the park that the young republic laid out on drained marshland in its capital. A
          hundred lira was a large sum, so few were saved.
