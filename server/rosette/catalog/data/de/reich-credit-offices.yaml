id: de-reich-credit-offices
name: Reich Credit Offices
country: Germany
country_code: DE
region: Europe
years: [1939, 1945]
defunct: true
military: true
printed_names: [Reichskreditkassenschein, Hauptverwaltung der Reichskreditkassen]
languages: [de]
currencies:
  reichsmark: {unit: Reichsmark, plural: Reichsmark, printed: [Reichsmark, Reichspfennig]}
history: The Reichskreditkassen were field banks that followed the German army from 1939. Their notes were forced on occupied
  countries beside the local money but were not valid in Germany, so that the conquered paid for their own occupation.
series:
  - id: de-occupation
    name: Occupation notes
    years: [1939, 1945]
    calendar: none
    tender: withdrawn
    rarity: common
    printer: reichsdruckerei
    material: paper
    military: true
    front:
      text:
        - Reichskreditkassenschein
        - Hauptverwaltung der Reichskreditkassen
        - Ausgegeben auf Grund der Verordnung über Reichskreditkassen
    features:
      - {id: pattern-watermark}
      - {id: underprint}
    history: German troops carried these undated notes into Poland, Scandinavia, France, the Balkans and the Soviet Union. Local
      shops and banks had to accept them at rates that favored the occupier, and the local central bank then had to redeem them.
      They were not legal tender in Germany itself. Large stocks were captured in 1944 and 1945, and they remain easy to find.
    types:
      - id: de-occupation-1
        value: 1
        words: [Eine Reichsmark]
        pick: R136
        size: [120, 65]
        estimates: {F: 1.5, XF: 4, UNC: 12}
        front: {subject: The value in Gothic lettering, colors: [brown, olive]}
        back: {subject: The value in lathe work}
        history: This plain little note was a soldier's pocket money from Norway to Greece. It has no picture and names no
          country, which allowed the same stock to be sent wherever the army went next.
      - id: de-occupation-5
        value: 5
        words: [Fünf Reichsmark]
        pick: R138
        size: [125, 70]
        estimates: {F: 2, XF: 5, UNC: 15}
        front: {subject: A farmer and a worker, colors: [blue, gray]}
        back: {subject: The Neue Wache in Berlin}
        history: Heads of a farmer and a laborer flank the text, and the back shows Schinkel's guardhouse in Berlin, then a
          memorial to the war dead. In occupied France the note was worth a hundred francs.
      - id: de-occupation-20
        value: 20
        words: [Zwanzig Reichsmark]
        pick: R139
        size: [155, 80]
        estimates: {F: 2, XF: 7, UNC: 20}
        front: {subject: 'The Architect, after Dürer', colors: [brown]}
        back: {subject: The Brandenburg Gate}
        history: The front reproduces Dürer's drawing of a master builder holding a set square, and the back shows the Brandenburg
          Gate. Allied soldiers who overran German pay offices often sent these notes home.
      - id: de-occupation-50
        value: 50
        words: [Fünfzig Reichsmark]
        pick: R140
        size: [170, 85]
        estimates: {F: 3, XF: 8, UNC: 22}
        front: {subject: A woman in a headscarf, colors: [blue]}
        back: {subject: Marienburg Castle}
        history: The highest value shows the great brick castle of the Teutonic Knights, now Malbork in Poland, which Nazi
          propaganda used as a symbol of expansion to the east. It is a staple of Second World War collections.
