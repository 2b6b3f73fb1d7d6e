id: be-treasury
name: Belgian Treasury
country: Belgium
country_code: BE
region: Europe
years: [1926, 1990]
pauses: [[1988, 1990]]
printed_names: [ROYAUME DE BELGIQUE, KONINKRIJK BELGIE, TRESORERIE, THESAURIE]
languages: [fr_BE, nl]
currencies:
  bef: {code: BEF, unit: Franc, plural: Francs, printed: [FRANCS, FRANK]}
history: From 1926 the Belgian state took over the smallest notes from the National Bank and issued them in the name of the
  kingdom. The last, for twenty and fifty francs, were replaced by coins in the 1980s.
series:
  - id: be-1964
    name: Baudouin treasury notes
    years: [1964, 1987]
    calendar: gregorian
    tender: withdrawn
    rarity: common
    printer: national-bank-of-belgium
    material: paper
    front: {text: [ROYAUME DE BELGIQUE, TRESORERIE, LE DIRECTEUR GENERAL]}
    back: {text: [KONINKRIJK BELGIE, THESAURIE]}
    features:
      - {id: watermark, check: Hold it up to a light. The watermark shows King Baudouin.}
      - {id: guilloche}
    history: Belgium's two lowest notes were issued by the treasury rather than the National Bank, in French on the front
      and Dutch on the back. Both show King Baudouin, who reigned from 1951 to 1993, and kept their original dates for some
      twenty years while only the signatures changed. Travelers passing through Ostend and Brussels took home a great many
      of them.
    types:
      - id: be-1964-20
        value: 20
        words: [VINGT FRANCS, TWINTIG FRANK]
        pick: '138'
        estimates: {F: 0.5, XF: 1.5, UNC: 4}
        front: {subject: King Baudouin, text: [15.06.64], colors: [blue, orange]}
        back: {subject: The Atomium in Brussels}
        history: The back shows the Atomium, the giant model of an iron crystal built for the Brussels world's fair of 1958.
          The small note is found with three different signatures, none of them rare.
      - id: be-1964-50
        value: 50
        words: [CINQUANTE FRANCS, VIJFTIG FRANK]
        pick: '139'
        years: [1966, 1987]
        size: [127, 64]
        estimates: {F: 0.7, XF: 2, UNC: 5}
        front: {subject: King Baudouin and Queen Fabiola, text: [16.05.66], colors: [brown, orange]}
        back: {subject: The parliament building in Brussels}
        history: Baudouin appears with Fabiola, the Spanish aristocrat whom he married in 1960. The Palace of the Nation is
          on the back. This was the last note that the Belgian treasury issued in its own name.
