id: gr-bank-of-greece
name: Bank of Greece
country: Greece
country_code: GR
region: Europe
years: [1928, 2001]
printed_names: [ΤΡΑΠΕΖΑ ΤΗΣ ΕΛΛΑΔΟΣ, ΒΑΣΙΛΕΙΟΝ ΤΗΣ ΕΛΛΑΔΟΣ, ΕΛΛΗΝΙΚΗ ΠΟΛΙΤΕΙΑ]
languages: [el]
currencies:
  grd: {code: GRD, unit: Drachma, plural: Drachmas, printed: [ΔΡΑΧΜΑΙ, ΔΡΑΧΜΕΣ]}
  first-drachma: {unit: Drachma, plural: Drachmas, printed: [ΔΡΑΧΜΑΙ]}
  second-drachma: {unit: Drachma, plural: Drachmas, printed: [ΔΡΑΧΜΑΙ]}
history: The Bank of Greece took over the note issue in 1928. The drachma, named after the ancient coin, was destroyed by
  inflation during the Axis occupation and twice reformed before the euro replaced it in 2002.
series:
  - id: gr-1978
    name: Last drachma series
    years: [1978, 2001]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: bank-of-greece
    material: paper
    front: {text: [ΤΡΑΠΕΖΑ ΤΗΣ ΕΛΛΑΔΟΣ, Ο ΔΙΟΙΚΗΤΗΣ, Ο ΔΙΕΥΘΥΝΤΗΣ], name_at: [top]}
    serial: {masks: ['##[Α-Ω] ######'], copies: 2, regions: [top-right, bottom-left]}
    features:
      - {id: watermark, side: front}
      - {id: raised-print, side: front}
      - {id: guilloche}
    history: The final drachma notes mix the gods of antiquity with the scholars and fighters of modern Greek independence. Their
      wording shifts from formal to everyday Greek, which became official in 1976. Generations of holidaymakers brought them home
      from the islands. The euro replaced them in 2002 at 340.75 drachmas, and the Bank of Greece stopped exchanging them in March
      2012.
    types:
      - id: gr-1978-50
        value: 50
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΗΚΟΝΤΑ]
        pick: '199'
        size: [144, 64]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Poseidon
          text: [8 ΔΕΚΕΜΒΡΙΟΥ 1978, ΠΛΗΡΩΤΕΑΙ ΕΠΙ ΤΗ ΕΜΦΑΝΙΣΕΙ, ΕΝ ΑΘΗΝΑΙΣ]
          colors: [blue, purple]
          numerals: [[0.81, 0.07, 0.08, 0.08], [0.52, 0.38, 0.09, 0.19], [0.06, 0.77, 0.05, 0.12], [0.7, 0.76, 0.06, 0.12]]
          words_at: [[0.42, 0.17, 0.29, 0.15]]
          name_at: [[0.38, 0.08, 0.35, 0.06]]
        back: {subject: Laskarina Bouboulina directing a naval attack}
        serial: {masks: ['##[Α-Ω] ######'], copies: 2, regions: [[0.75, 0.23, 0.2, 0.07], [0.16, 0.81, 0.21, 0.07]]}
        history: The sea god Poseidon is paired with Laskarina Bouboulina, a shipowner who commanded her own vessels in the war of
          independence. She is shown bombarding the fortress of Nafplio. A coin soon took the note's place.
      - id: gr-1978-100
        value: 100
        words: [ΔΡΑΧΜΑΙ ΕΚΑΤΟΝ]
        pick: '200'
        size: [158, 67]
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front:
          subject: Athena and the University of Athens
          text: [8 ΔΕΚΕΜΒΡΙΟΥ 1978, ΠΛΗΡΩΤΕΑΙ ΕΠΙ ΤΗ ΕΜΦΑΝΙΣΕΙ, ΕΝ ΑΘΗΝΑΙΣ]
          colors: [red, brown]
        back: {subject: Adamantios Korais and Arkadi Monastery}
        history: The helmeted Athena is a bronze that was dug up in Piraeus in 1959. On the back is Korais, the scholar who shaped
          the modern written language. It is the drachma note most often found in old wallets.
      - id: gr-1978-200
        value: 200
        words: [ΔΡΑΧΜΕΣ ΔΙΑΚΟΣΙΕΣ]
        pick: '204'
        years: [1996, 2001]
        size: [129, 65]
        estimates: {F: 1, XF: 2, UNC: 5}
        front:
          subject: Rigas Feraios
          text: [ΡΗΓΑΣ ΒΕΛΕΣΤΙΝΛΗΣ, '1996', ΠΛΗΡΩΤΕΕΣ ΜΕ ΤΗΝ ΕΜΦΑΝΙΣΗ, ΑΘΗΝΑ 2 ΣΕΠΤΕΜΒΡΙΟΥ]
          colors: [orange]
          numerals: [[0.03, 0.09, 0.1, 0.1], [0.02, 0.78, 0.18, 0.15], [0.82, 0.79, 0.12, 0.11]]
          words_at: [[0.48, 0.27, 0.28, 0.17]]
          name_at: [[0.4, 0.05, 0.42, 0.07]]
        back:
          subject: 'The Secret School, after Nikolaos Gyzis'
          numerals: [[0.19, 0.06, 0.06, 0.26], [0.82, 0.08, 0.14, 0.12], [0.25, 0.61, 0.16, 0.14]]
          name_at: [[0.27, 0.05, 0.42, 0.07]]
          text: [ΤΡΑΠΕΖΑ ΤΗΣ ΕΛΛΑΔΟΣ, ΤΟ ΚΡΥΦΟ ΣΧΟΛΕΙΟ]
          words_at: [[0.2, 0.77, 0.25, 0.15]]
        serial: {masks: ['##[Α-Ω] ######'], copies: 2, regions: [[0.73, 0.14, 0.23, 0.07], [0.02, 0.7, 0.23, 0.07]]}
        features:
          - {id: security-thread}
        history: Rigas Feraios wrote revolutionary songs and was put to death by the Ottomans in 1798. The back shows a priest
          teaching children by night, from a famous painting. This was the last new value before the euro.
      - id: gr-1978-500
        value: 500
        words: [ΠΕΝΤΑΚΟΣΙΕΣ ΔΡΑΧΜΕΣ]
        pick: '201'
        years: [1983, 2001]
        size: [158, 72]
        estimates: {F: 1, XF: 2.5, UNC: 6}
        front: {subject: Ioannis Kapodistrias, text: [ΚΑΠΟΔΙΣΤΡΙΑΣ, '1983'], colors: [green]}
        back: {subject: The Old Fortress of Corfu}
        history: Ioannis Kapodistrias served as Russia's foreign minister before becoming the first head of independent Greece,
          and was assassinated in 1831. The back shows the Venetian fortress of his native Corfu.
      - id: gr-1978-1000
        value: 1000
        words: [ΧΙΛΙΕΣ ΔΡΑΧΜΕΣ]
        pick: '202'
        years: [1987, 2001]
        size: [158, 77]
        estimates: {F: 1.5, XF: 3, UNC: 8}
        front: {subject: Apollo of Olympia, text: [ΑΠΟΛΛΩΝ, '1987'], colors: [brown]}
        back: {subject: The Discus Thrower and the Temple of Hera}
        history: >-
          The whole note is devoted to ancient Olympia, with Apollo from the Temple of Zeus and Myron's discus thrower
          before the ruins.
      - id: gr-1978-5000-1984
        value: 5000
        words: [ΠΕΝΤΕ ΧΙΛΙΑΔΕΣ ΔΡΑΧΜΕΣ]
        pick: '203'
        years: [1984, 1997]
        size: [163, 81]
        estimates: {F: 4, XF: 12, UNC: 30}
        front: {subject: Theodoros Kolokotronis, text: [ΚΟΛΟΚΟΤΡΩΝΗΣ, '1984'], colors: [blue]}
        back: {subject: The town of Karytaina}
        history: Kolokotronis, the old bandit chief who became the leading general of the war of independence, is shown with his
          mountain stronghold in the Peloponnese. This large first version was replaced by a smaller one in 1997.
      - id: gr-1978-5000-1997
        value: 5000
        words: [ΠΕΝΤΕ ΧΙΛΙΑΔΕΣ ΔΡΑΧΜΕΣ]
        pick: '205'
        years: [1997, 2001]
        size: [147, 74]
        estimates: {F: 5, XF: 12, UNC: 28}
        front: {subject: Theodoros Kolokotronis, text: [ΚΟΛΟΚΟΤΡΩΝΗΣ, '1997'], colors: [blue, purple]}
        back: {subject: The town of Karytaina}
        features:
          - {id: security-thread}
        history: The reduced Kolokotronis note was the last drachma design to be issued, and served for under five years. It was
          worth almost fifteen euros at the changeover, so most were exchanged rather than kept.
      - id: gr-1978-10000
        value: 10000
        words: [ΔΕΚΑ ΧΙΛΙΑΔΕΣ ΔΡΑΧΜΕΣ]
        pick: '206'
        years: [1995, 2001]
        size: [153, 77]
        estimates: {F: 12, XF: 28, UNC: 60}
        front:
          subject: Georgios Papanikolaou and a microscope
          text: [ΠΑΠΑΝΙΚΟΛΑΟΥ, '1995']
          colors: [purple]
        back: {subject: Asclepius}
        features:
          - {id: security-thread}
        history: Georgios Papanikolaou invented the Pap test, which has saved millions of women from cervical cancer. The ancient
          god of healing is on the back. The highest modern drachma note is also the hardest to find.
  - id: gr-1964
    name: 1964-70 series
    years: [1964, 1987]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: bank-of-greece
    material: paper
    front: {text: [ΤΡΑΠΕΖΑ ΤΗΣ ΕΛΛΑΔΟΣ, ΠΛΗΡΩΤΕΑΙ ΕΠΙ ΤΗ ΕΜΦΑΝΙΣΕΙ, ΕΝ ΑΘΗΝΑΙΣ, Ο ΔΙΟΙΚΗΤΗΣ, Ο ΔΙΕΥΘΥΝΤΗΣ], name_at: [top]}
    serial: {masks: ['##[Α-Ω] ######'], copies: 2, regions: [top-right, bottom-left]}
    features:
      - {id: watermark}
      - {id: security-thread}
      - {id: raised-print, side: front}
    history: After three zeros were removed in 1954, the drachma held steady at thirty to the dollar for almost twenty years.
      These notes belong to that time of fast growth and early mass tourism, and stayed in use through the military dictatorship
      of 1967 to 1974. They draw on ancient art and avoid kings and politicians altogether. All four are still easy to collect.
    types:
      - id: gr-1964-50
        value: 50
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΗΚΟΝΤΑ]
        pick: '195'
        size: [143, 64]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: The nymph Arethusa
          text: ['1964', ΟΚΤΩΒΡΙΟΥ, ΑΡΕΘΟΥΣΑ]
          colors: [blue]
          numerals: [[0.04, 0.1, 0.07, 0.12], [0.82, 0.09, 0.09, 0.08], [0.52, 0.45, 0.09, 0.17]]
          words_at: [[0.42, 0.18, 0.29, 0.15]]
          name_at: [[0.39, 0.09, 0.35, 0.06]]
        back: {subject: 'Shipbuilding, old and new'}
        serial: {masks: ['##[Α-Ω] ######'], copies: 2, regions: [[0.75, 0.22, 0.2, 0.06], [0.09, 0.79, 0.2, 0.07]]}
        history: The head of Arethusa, circled by dolphins, is taken from a silver coin of ancient Syracuse. The shipyard on the
          back reflects the years in which Greek owners built up the world's largest merchant fleet.
      - id: gr-1964-100
        value: 100
        words: [ΔΡΑΧΜΑΙ ΕΚΑΤΟΝ]
        pick: '196'
        years: [1966, 1978]
        size: [158, 67]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: Democritus and an atom, text: [ΔΗΜΟΚΡΙΤΟΣ], colors: [red]}
        back: {subject: A neoclassical building in Athens}
        history: Democritus taught that everything is made of atoms, and is shown beside a modern diagram of one. Notes dated 1966
          bear a different governor's signature and are scarcer than those of 1967.
      - id: gr-1964-500
        value: 500
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΑΚΟΣΙΑΙ]
        pick: '197'
        years: [1968, 1983]
        size: [158, 74]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The great relief from Eleusis, text: ['1968'], colors: [olive, green]}
        back: {subject: Aegean Bronze Age art}
        history: In the marble relief on the front, the goddess Demeter gives the first grain to the young Triptolemus. The back
          draws on the art of the Aegean Bronze Age. The note was issued under the colonels' regime.
      - id: gr-1964-1000
        value: 1000
        words: [ΔΡΑΧΜΑΙ ΧΙΛΙΑΙ]
        pick: '198'
        years: [1970, 1987]
        size: [158, 80]
        estimates: {F: 1, XF: 3, UNC: 9}
        front:
          subject: Zeus and the theater of Epidaurus
          text: ['1970', ΝΟΕΜΒΡΙΟΥ, ΖΕΥΣ]
          colors: [brown]
          numerals: [[0.8, 0.12, 0.14, 0.11], [0.14, 0.81, 0.13, 0.12], [0.8, 0.81, 0.14, 0.12]]
          words_at: [[0.46, 0.21, 0.25, 0.22]]
          name_at: [[0.37, 0.08, 0.39, 0.06]]
        back: {subject: A woman of Hydra and the island's harbor}
        serial: {masks: ['##[Α-Ω] ######'], copies: 2, regions: [[0.77, 0.29, 0.19, 0.06], [0.1, 0.71, 0.19, 0.06]]}
        history: Zeus appears above the best-preserved theater of ancient Greece, and the back shows the port of Hydra. The first
          printing has a watermark of Aphrodite and is worth much more than the usual one.
  - id: gr-1941
    name: Occupation inflation
    years: [1941, 1944]
    calendar: gregorian
    tender: withdrawn
    printer: athens-commercial-printers
    rarity: common
    material: paper
    currency: first-drachma
    front: {text: [ΤΡΑΠΕΖΑ ΤΗΣ ΕΛΛΑΔΟΣ, ΠΛΗΡΩΤΕΑΙ ΕΠΙ ΤΗ ΕΜΦΑΝΙΣΕΙ, ΕΝ ΑΘΗΝΑΙΣ]}
    serial: {masks: ['[Α-Ω][Α-Ω] ######', '###### [Α-Ω][Α-Ω]']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: Germany and Italy made occupied Greece pay for their armies, and the Bank of Greece printed the money. Famine
      followed, and then one of history's worst inflations. The notes, run off by commercial printers in Athens, are decorated
      with ancient sculpture and coins. In November 1944, a month after liberation, fifty billion old drachmas became one new.
      Most values survive in quantity.
    types:
      - id: gr-1941-1000-1941
        value: 1000
        words: [ΔΡΑΧΜΑΙ ΧΙΛΙΑΙ]
        pick: '117'
        years: [1941, 1941]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: A coin of Alexander the Great, text: ['1941'], colors: [blue, brown]}
        back: {subject: The waterfalls at Edessa}
        history: Alexander the Great is shown as he appears on ancient silver coins. The note is dated at the start of the first
          winter of occupation, when tens of thousands starved in Athens.
      - id: gr-1941-1000-1942
        value: 1000
        words: [ΔΡΑΧΜΑΙ ΧΙΛΙΑΙ]
        pick: '118'
        years: [1942, 1942]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: The bust of a young woman, text: ['1942'], colors: [gray, brown]}
        back: {subject: The Lion of Amphipolis}
        history: The stone lion on the back, an ancient tomb monument in Macedonia, had been pieced together only a few years
          before the war. A thousand drachmas had been a large sum in 1940, but now bought very little food.
      - id: gr-1941-5000-1942
        value: 5000
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΕ ΧΙΛΙΑΔΕΣ]
        pick: '119'
        years: [1942, 1942]
        estimates: {F: 1, XF: 3, UNC: 8}
        front:
          subject: The Victory of Samothrace, between workers and fishermen
          text: ['1942']
          colors: [gray, blue]
        back: {subject: Farmers sowing and plowing}
        history: The winged Victory stands between scenes of industry and the sea, with farmers at work on the back. Its picture
          of plenty was far from the truth in a country whose harvests were being requisitioned.
      - id: gr-1941-10000
        value: 10000
        words: [ΔΡΑΧΜΑΙ ΔΕΚΑ ΧΙΛΙΑΔΕΣ]
        pick: '120'
        years: [1942, 1942]
        estimates: {F: 1, XF: 3, UNC: 9}
        front: {subject: A young farming couple, text: ['1942'], colors: [brown]}
        back: {subject: The Treasury of the Athenians at Delphi}
        history: A country couple in traditional dress is paired with the little marble treasury that Athens built at Delphi. The
          note closed the year 1942, when people had begun to keep their savings in gold sovereigns.
      - id: gr-1941-5000-1943
        value: 5000
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΕ ΧΙΛΙΑΔΕΣ]
        pick: '122'
        years: [1943, 1943]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: Athena, text: ['1943'], colors: [green, blue]}
        back: {subject: An ancient relief}
        history: A helmeted Athena appears on this second occupation note of 5,000 drachmas. It is dated weeks before Italy's
          surrender left Germany in sole control of Greece and sent prices climbing faster still.
      - id: gr-1941-25000
        value: 25000
        words: [ΔΡΑΧΜΑΙ ΕΙΚΟΣΙ ΠΕΝΤΕ ΧΙΛΙΑΔΕΣ]
        pick: '123'
        years: [1943, 1943]
        size: [140, 69]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The nymph Deidamia, text: ['1943'], colors: [brown, green]}
        back: {subject: The ruins of a temple}
        history: The woman's head is from the battle of Lapiths and centaurs carved on the Temple of Zeus at Olympia. The serial
          letters may stand before or after the number, which gives collectors two varieties.
      - id: gr-1941-50000
        value: 50000
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΗΚΟΝΤΑ ΧΙΛΙΑΔΕΣ]
        pick: '124'
        years: [1944, 1944]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The head of an athlete, text: ['1944'], colors: [blue]}
        back: {subject: The value in ornaments}
        history: A classical athlete's head opens the notes of 1944, a year in which the highest value would rise two million
          times. Designs were by now being simplified so that they could be printed faster.
      - id: gr-1941-100000
        value: 100000
        words: [ΔΡΑΧΜΑΙ ΕΚΑΤΟΝ ΧΙΛΙΑΔΕΣ]
        pick: '125'
        years: [1944, 1944]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front:
          subject: An Athenian silver coin with Athena and her owl
          text: ['1944']
          colors: [brown, blue]
        back: {subject: The Temple of Aphaia on Aegina}
        history: Both sides of the ancient Athenian four-drachma coin are shown, the most trusted money of the classical world.
          The contrast with this note, which lost its value in weeks, is part of its appeal.
      - id: gr-1941-500000
        value: 500000
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΑΚΟΣΙΑΙ ΧΙΛΙΑΔΕΣ]
        pick: '126'
        years: [1944, 1944]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The head of Zeus, text: ['1944'], colors: [brown, gray]}
        back: {subject: Ears of wheat}
        history: A bearded god looks out from the front, and the back shows the wheat that had become more reliable than money.
          Wages and rents were commonly reckoned in food or olive oil by the spring of 1944.
      - id: gr-1941-1000000
        value: 1000000
        words: [ΔΡΑΧΜΑΙ ΕΝ ΕΚΑΤΟΜΜΥΡΙΟΝ]
        pick: '127'
        years: [1944, 1944]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: The Youth of Antikythera, text: ['1944'], colors: [gray, teal]}
        back: {subject: The Temple of Poseidon at Sounion}
        history: Greece's first million shows a bronze that sponge divers raised from an ancient shipwreck in 1900. The cliff-top
          temple at Sounion is on the back. It was overtaken by a larger note within three weeks.
      - id: gr-1941-5000000
        value: 5000000
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΕ ΕΚΑΤΟΜΜΥΡΙΑ]
        pick: '128'
        years: [1944, 1944]
        size: [140, 62]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: 'Arethusa, from a coin of Syracuse', text: ['1944'], colors: [brown]}
        back: {subject: The value in ornaments}
        history: The nymph Arethusa comes from a Syracusan coin often called the most beautiful ever struck. Greeks are estimated
          to have held a note for only a few hours, on average, by the end of the inflation.
      - id: gr-1941-10000000
        value: 10000000
        words: [ΔΡΑΧΜΑΙ ΔΕΚΑ ΕΚΑΤΟΜΜΥΡΙΑ]
        pick: '129'
        years: [1944, 1944]
        size: [140, 62]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: The value in an ornate frame, text: ['1944'], colors: [brown]}
        back: {subject: The value in ornaments}
        numeral: '10'
        history: This note does without any picture, a sign of the haste of July 1944. Only nine days separate its date from that
          of the five million, and it is among the plainest of all Greek notes.
      - id: gr-1941-25000000
        value: 25000000
        words: [ΔΡΑΧΜΑΙ ΕΙΚΟΣΙ ΠΕΝΤΕ ΕΚΑΤΟΜΜΥΡΙΑ]
        pick: '130'
        years: [1944, 1944]
        size: [140, 62]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front:
          subject: An ancient coin of Epirus
          text: ['1944', Ο ΔΙΟΙΚΗΤΗΣ, ΟΙ ΔΙΕΥΘΥΝΤΑΙ]
          colors: [green, olive]
          numerals:
            - [0.4, 0.33, 0.2, 0.3]
            - [0.04, 0.13, 0.06, 0.11]
            - [0.9, 0.13, 0.06, 0.11]
            - [0.04, 0.77, 0.06, 0.11]
            - [0.9, 0.77, 0.06, 0.11]
          name_at: [[0.33, 0.1, 0.36, 0.05]]
          words_at: [[0.33, 0.67, 0.36, 0.05]]
        back: {subject: The value in ornaments}
        numeral: '25'
        serial: {masks: ['[Α-Ω][Α-Ω] ######', '###### [Α-Ω][Α-Ω]'], copies: 1, regions: [[0.48, 0.19, 0.25, 0.09]]}
        history: The two faces of an ancient coin flank the value, which is now given in millions to save space. It was dated in
          August 1944, two months before the German army left Athens.
      - id: gr-1941-200000000
        value: 200000000
        words: [ΔΡΑΧΜΑΙ ΔΙΑΚΟΣΙΑ ΕΚΑΤΟΜΜΥΡΙΑ]
        pick: '131'
        years: [1944, 1944]
        size: [140, 62]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: Horsemen from the Parthenon frieze, text: ['1944'], colors: [brown, red], numerals: [top-left, top-right,
                bottom-left, bottom-right]}
        back: {subject: The value in ornaments}
        numeral: '200'
        serial: {masks: ['[Α-Ω][Α-Ω] ######', '###### [Α-Ω][Α-Ω]'], copies: 1, regions: [top-right]}
        history: Riders from the Parthenon's procession cross this small note of September 1944. Provincial branches that could
          not be supplied from Athens were by then printing emergency money of their own.
      - id: gr-1941-500000000
        value: 500000000
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΑΚΟΣΙΑ ΕΚΑΤΟΜΜΥΡΙΑ]
        pick: '132'
        years: [1944, 1944]
        size: [140, 62]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: Apollo of Olympia, text: ['1944'], colors: [teal, green]}
        back: {subject: An ancient relief}
        numeral: '500'
        history: Apollo, from the pediment at Olympia, appears on a note dated eleven days before the liberation of Athens. The
          same head returned in calmer times on the 1,000 drachmas of 1987.
      - id: gr-1941-2000000000
        value: 2000000000
        words: [ΔΡΑΧΜΑΙ ΔΥΟ ΧΙΛΙΑΔΕΣ ΕΚΑΤΟΜΜΥΡΙΑ]
        pick: '133'
        years: [1944, 1944]
        size: [139, 61]
        estimates: {F: 0.7, XF: 2, UNC: 6}
        front: {subject: Horsemen from the Parthenon frieze, text: ['1944'], colors: [green, gray]}
        back: {subject: The value in ornaments}
        numeral: '2000'
        history: The value is written as two thousand millions. The note bears the date of the day before the Germans left Athens,
          and British troops who arrived that week picked up handfuls as souvenirs.
      - id: gr-1941-10000000000
        value: 10000000000
        words: [ΔΡΑΧΜΑΙ ΔΕΚΑ ΔΙΣΕΚΑΤΟΜΜΥΡΙΑ]
        pick: '134'
        years: [1944, 1944]
        size: [140, 62]
        estimates: {F: 1, XF: 3, UNC: 8}
        front: {subject: 'Arethusa, from a coin of Syracuse', text: ['1944'], colors: [blue, gray]}
        back: {subject: The value in ornaments}
        numeral: '10'
        history: Liberation did not stop the presses, and this ten billion was issued under the returning government. Three weeks
          later it was worth one fifth of a new drachma. It reuses the coin portrait of the five million.
      - id: gr-1941-100000000000
        value: 100000000000
        words: [ΔΡΑΧΜΑΙ ΕΚΑΤΟΝ ΔΙΣΕΚΑΤΟΜΜΥΡΙΑ]
        pick: '135'
        years: [1944, 1944]
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: The nymph Deidamia, text: ['1944'], colors: [red, brown]}
        back: {subject: An ancient coin}
        numeral: '100'
        history: A hundred billion drachmas is the highest denomination in Greek history. Dated 3 November 1944, it was exchanged
          for two new drachmas just eight days later, and is the key note of the inflation set.
  - id: gr-1935
    name: 1935 issue
    years: [1935, 1935]
    currency: first-drachma
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    features: [{id: watermark}]
    history: >-
      The Bank of Greece had been issuing notes for only seven years when it brought out this series, printed in France in the
      soft colors of French notes. It is dated 1935, the year in which the republic ended and the monarchy returned. The inflation
      of the Axis occupation left the notes worthless within a decade.
    types:
      - id: gr-1935-1000
        value: 1000
        words: [ΔΡΑΧΜΑΙ ΧΙΛΙΑΙ]
        pick: '106'
        estimates: {F: 6, XF: 30}
        front:
          subject: A young woman in traditional dress with a water jar
          text:
            - ΤΡΑΠΕΖΑ ΤΗΣ ΕΛΛΑΔΟΣ
            - ΠΛΗΡΩΤΕΑΙ ΕΠΙ ΤΗ ΕΜΦΑΝΙΣΕΙ
            - ΑΘΗΝΗΣΙ ΤΗ 1 ΜΑΙΟΥ 1935
            - Ο ΔΙΟΙΚΗΤΗΣ
            - Ο ΔΙΕΥΘΥΝΤΗΣ
            - Ο ΓΕΝ. ΓΡΑΜΜΑΤΕΥΣ
          numerals: [[0.04, 0.06, 0.12, 0.08], [0.84, 0.06, 0.12, 0.08]]
          name_at: [[0.09, 0.23, 0.19, 0.12]]
          words_at: [[0.11, 0.39, 0.14, 0.15]]
          colors: [yellow, green, brown]
        serial: {masks: ['######'], copies: 2, regions: [[0.13, 0.16, 0.12, 0.06], [0.76, 0.88, 0.12, 0.06]]}
        history: >-
          A young woman in a headscarf and traditional dress sits with a water jar among leafy branches. The note is dated 1 May
          1935. Collectors value it for its painterly French printing, and its thin paper is seldom found without folds.
  - id: gr-1945
    name: Liberation issue
    years: [1941, 1945]
    currency: second-drachma
    calendar: gregorian
    tender: withdrawn
    rarity: common
    material: paper
    features: [{id: watermark}]
    history: >-
      In November 1944, weeks after the German withdrawal, Greece replaced its ruined currency at fifty billion old drachmas to one
      new. The first notes of the new drachma included designs prepared before the occupation, which kept their earlier dates.
      Prices soon rose again, and another reform removed three zeros in 1954.
    types:
      - id: gr-1945-50
        value: 50
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΗΚΟΝΤΑ]
        pick: '168'
        estimates: {VF: 3, UNC: 15}
        front:
          subject: Hesiod
          text: [ΤΡΑΠΕΖΑ ΤΗΣ ΕΛΛΑΔΟΣ, ΠΛΗΡΩΤΕΑΙ ΕΠΙ ΤΗ ΕΜΦΑΝΙΣΕΙ, ΙΑΝΟΥΑΡΙΟΥ 1941, Ο ΔΙΟΙΚΗΤΗΣ, Ο ΔΙΕΥΘΥΝΤΗΣ]
          colors: [red, brown]
          numerals: [[0.06, 0.1, 0.08, 0.13], [0.86, 0.1, 0.09, 0.13], [0.04, 0.86, 0.04, 0.07], [0.92, 0.86, 0.04, 0.07]]
          name_at: [[0.26, 0.1, 0.48, 0.08]]
          words_at: [[0.33, 0.2, 0.36, 0.24]]
        back: {subject: An ancient relief}
        serial: {masks: ['######'], copies: 2, regions: [[0.69, 0.25, 0.13, 0.07], [0.12, 0.81, 0.13, 0.08]]}
        history: The poet Hesiod described the farmer's year in Works and Days. The note repeats a green design of 1939 in red.
          It is dated January 1941, but it reached the public only after the liberation.
  - id: gr-1954
    name: 1954 to 1956 issues
    years: [1954, 1970]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: bank-of-greece
    material: paper
    front: {text: [ΤΡΑΠΕΖΑ ΤΗΣ ΕΛΛΑΔΟΣ, ΠΛΗΡΩΤΕΑΙ ΕΠΙ ΤΗ ΕΜΦΑΝΙΣΕΙ, ΕΝ ΑΘΗΝΑΙΣ]}
    features: [{id: watermark}, {id: guilloche}]
    history: After occupation, hyperinflation and civil war, Greece devalued in 1953 and struck three zeros from the drachma the
      following year. The new money held its rate of thirty to the US dollar for two decades. Its notes, printed at the bank's own
      works near Athens, show the statesmen and thinkers of antiquity. The lowest values soon gave way to coins, and all are
      scarce in new condition.
    types:
      - id: gr-1954-10
        value: 10
        words: [ΔΡΑΧΜΑΙ ΔΕΚΑ]
        pick: '189'
        years: [1954, 1955]
        estimates: {F: 8, XF: 35, UNC: 110}
        front: {subject: King George I, colors: [orange]}
        back: {subject: A Byzantine church}
        history: George I, a Danish prince, reigned over Greece for fifty years until he was shot in Thessaloniki. This small note
          was replaced by a coin in 1959.
      - id: gr-1954-20
        value: 20
        words: [ΔΡΑΧΜΑΙ ΕΙΚΟΣΙ]
        pick: '190'
        years: [1955, 1955]
        estimates: {F: 8, XF: 35, UNC: 110}
        front: {subject: Democritus, colors: [green, blue]}
        back: {subject: A scene from ancient myth}
        history: Democritus taught that all matter is made of atoms. His note had a short life before a silver coin took its
          place, and he returned on the hundred of 1966.
      - id: gr-1954-50
        value: 50
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΗΚΟΝΤΑ]
        pick: '191'
        years: [1955, 1964]
        estimates: {F: 4, XF: 15, UNC: 45}
        front: {subject: Pericles, colors: [green]}
        back: {subject: Pericles addressing the Athenians}
        history: Pericles, shown in his general's helmet, led Athens when the Parthenon was built. The back shows him speaking to
          the assembly, with the Acropolis in the distance.
      - id: gr-1954-100
        value: 100
        words: [ΔΡΑΧΜΑΙ ΕΚΑΤΟΝ]
        pick: '192'
        years: [1954, 1966]
        estimates: {F: 4, XF: 15, UNC: 45}
        front: {subject: Themistocles and a trireme, colors: [red]}
        back: {subject: The Battle of Navarino}
        history: 'Two sea battles are linked here: Salamis, won by Themistocles against Persia, and Navarino, which secured modern
          Greek independence in 1827. The first date is much the scarcer.'
      - id: gr-1954-500
        value: 500
        words: [ΔΡΑΧΜΑΙ ΠΕΝΤΑΚΟΣΙΑΙ]
        pick: '193'
        years: [1955, 1968]
        estimates: {F: 7, XF: 28, UNC: 85}
        front: {subject: Socrates, colors: [green]}
        back: {subject: Saint Paul preaching in Athens}
        history: The philosopher Socrates is paired with the apostle Paul, who addressed the Athenians on the Areopagus five
          centuries later. The note stayed in use until the late 1960s.
      - id: gr-1954-1000
        value: 1000
        words: [ΔΡΑΧΜΑΙ ΧΙΛΙΑΙ]
        pick: '194'
        years: [1956, 1970]
        estimates: {F: 8, XF: 30, UNC: 90}
        front: {subject: Alexander the Great, colors: [brown]}
        back: {subject: Alexander at the Battle of Issus}
        history: The highest value shows Alexander, with a battle scene from ancient art on the back. It was a large sum for its
          whole life, and few were put aside.
