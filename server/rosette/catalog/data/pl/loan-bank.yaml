id: pl-loan-bank
name: Polish State Loan Bank
country: Poland
country_code: PL
region: Europe
years: [1917, 1924]
defunct: true
printed_names: [POLSKA KRAJOWA KASA POŻYCZKOWA]
languages: [pl]
currencies:
  marka: {unit: Marka, plural: Marek, printed: [MAREK POLSKICH, MARKA POLSKA, MARKI POLSKIE]}
history: Set up by the German occupiers in the First World War, this bank went on to issue the Polish mark for the reborn
  republic. Its notes show Kościuszko and Queen Jadwiga, and reached ten million marks in 1923.
series:
  - id: pl-1919
    name: 1919 Polish marks
    years: [1919, 1923]
    calendar: gregorian
    tender: withdrawn
    printer: vienna-and-warsaw-printers
    rarity: common
    material: paper
    front:
      text:
        - POLSKA KRAJOWA KASA POŻYCZKOWA
        - Warszawa dnia 23 sierpnia 1919 roku
        - DYREKCJA POLSKIEJ KRAJOWEJ KASY POŻYCZKOWEJ
    serial: {masks: ['######']}
    features:
      - {id: guilloche}
      - {id: underprint}
    history: When Poland regained independence in 1918 it inherited several currencies, and chose the occupiers' mark as a
      stopgap. These notes, first printed in Vienna, replaced German emblems with the white eagle and national heroes. They
      promise exchange for a future Polish currency at a rate to be set by parliament. After war with Soviet Russia and hyperinflation,
      that rate proved to be 1,800,000 to one.
    types:
      - id: pl-1919-5
        value: 5
        words: [PIĘĆ MAREK POLSKICH]
        pick: '24'
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: The Polish eagle, colors: [green]}
        back: {subject: Bartosz Głowacki}
        history: Bartosz Głowacki was a serf who captured a Russian cannon at Racławice in 1794 by smothering its fuse with
          his cap. His portrait was meant to bind the peasantry to the new republic.
      - id: pl-1919-100
        value: 100
        words: [STO MAREK POLSKICH]
        pick: '27'
        estimates: {F: 1.5, XF: 5, UNC: 14}
        front: {subject: Tadeusz Kościuszko, colors: [blue, brown]}
        back: {subject: The Polish eagle}
        history: Kościuszko, who led the last stand of the old commonwealth, was an obvious hero for the restored state. This
          note was in soldiers' pockets when they turned back the Red Army outside Warsaw in 1920.
      - id: pl-1919-500
        value: 500
        words: [PIĘĆSET MAREK POLSKICH]
        pick: '28'
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: Queen Jadwiga, colors: [green, red]}
        back: {subject: The Polish eagle}
        history: Jadwiga was crowned in 1384 while still a child, and her marriage joined Poland to Lithuania. She is shown
          as the painter Jan Matejko imagined her. The large note is usually found with heavy folds.
      - id: pl-1919-1000
        value: 1000
        words: [TYSIĄC MAREK POLSKICH]
        pick: '29'
        estimates: {F: 2, XF: 6, UNC: 16}
        front: {subject: Tadeusz Kościuszko, colors: [green, brown]}
        back: {subject: The Polish eagle}
        history: This sheet-sized note with Kościuszko was a considerable sum in 1919 and worthless four years later. Specialists
          distinguish many styles of series marking and serial number, a few of which are rare.
