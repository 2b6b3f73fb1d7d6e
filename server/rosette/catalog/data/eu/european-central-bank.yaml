id: eu-european-central-bank
name: European Central Bank
country: European Union
country_code: EU
region: Europe
years: [2002, null]
widely_held: true
printed_names: [BCE ECB EZB EKT EKP, BCE ECB ЕЦБ EZB EKP EKT EKB BĊE EBC, BCE ECB ЕЦБ EZB EKP EKT ESB EKB BĊE EBC]
currencies:
  eur: {code: EUR, unit: Euro, plural: Euros, printed: [EURO, ΕΥΡΩ, ЕВРО]}
all_denominations: [5, 10, 20, 50, 100, 200, 500]
history: The European Central Bank was founded in Frankfurt in 1998 and issues the euro together with the national central banks
  of the euro area. Its notes entered circulation on 1 January 2002 and look the same in every member country.
series:
  - id: eu-2002
    name: First series (Ages and Styles)
    years: [2002, 2018]
    calendar: gregorian
    tender: current
    printer: eurosystem
    material: cotton
    rarity: common
    history: Twelve countries swapped their money for the euro on 1 January 2002, the largest cash changeover ever attempted. The
      Austrian designer Robert Kalina gave each value an architectural period, with windows and gateways for openness and bridges
      for connection. None is a real building, so that no nation is favored. Every note is dated 2002, whenever it was printed.
    front: {text: [BCE ECB EZB EKT EKP 2002, EURO, ΕΥΡΩ], numerals: [top-right, bottom-left], name_at: [[0.22, 0.02, 0.45, 0.12]]}
    back: {text: [EURO, ΕΥΡΩ], numerals: [[0.02, 0.04, 0.13, 0.14], [0.02, 0.74, 0.2, 0.22], [0.78, 0.74, 0.2, 0.2]]}
    serial:
      masks: ['[DEFGHLMNPSTUVXYZ]###########']
      side: back
      copies: 2
      regions: [[0.62, 0.07, 0.27, 0.12], [0.11, 0.67, 0.27, 0.12]]
      checksum: euro
      letters:
        - index: 0
          label: Issuing country
          meanings: {D: Estonia, E: Slovakia, F: Malta, G: Cyprus, H: Slovenia, L: Finland, M: Portugal, 'N': Austria, P:
              Netherlands, S: Italy, T: Ireland, U: France, V: Spain, X: Germany, 'Y': Greece, Z: Belgium}
    features:
      - {id: watermark, side: front, at: [0.14, 0.52], check: Hold the note up to a light. The window or gateway and the value
          appear in the blank area.}
      - {id: security-thread, check: Hold the note up to a light. A dark line near the middle carries the word EURO and the value.}
      - {id: raised-print, side: front, at: [0.42, 0.08], check: "Feel the bank's initials, the large value and the architecture. The
          ink is ridged."}
      - {id: see-through-register, side: front, at: [0.07, 0.1], check: Hold the note up to a light. The broken marks in the top
          corner join to form the value.}
      - {id: uv-ink, check: Shine a UV lamp on the front. The flag turns green and its stars orange.}
    types:
      - id: eu-2002-5
        value: 5
        years: [2002, 2013]
        size: [120, 62]
        front: {subject: A Classical arch, colors: [gray, green, blue], numerals: [[0.68, 0.04, 0.16, 0.46], [0.01, 0.7, 0.1, 0.28]]}
        back: {subject: A Classical aqueduct and a map of Europe}
        features: &low-value-features
          - {id: holographic-stripe, side: front, at: [0.88, 0.5], check: Tilt the note. The stripe switches between the value and
              the € symbol.}
          - {id: iridescent-band, side: back, at: [0.5, 0.5], check: Tilt the note. A golden stripe on the back shows the value
              and the € symbol.}
        varieties:
          - {name: Duisenberg, pick: '1', signatures: [Willem F. Duisenberg], estimates: {XF: 9, UNC: 20}}
          - {name: Trichet, pick: '8', signatures: [Jean-Claude Trichet], estimates: {UNC: 13}}
        history: The smallest euro note stands for Greece and Rome, with an Ionic arch and a tiered aqueduct. It wore out within
          about a year and was the first to be replaced, so crisp examples are less common than their numbers suggest.
      - id: eu-2002-10
        value: 10
        years: [2002, 2014]
        size: [127, 67]
        front: {subject: A Romanesque portal, colors: [red, pink], numerals: [[0.6, 0.04, 0.26, 0.42], [0.01, 0.73, 0.14, 0.24]]}
        back: {subject: A Romanesque bridge and a map of Europe, colors: [red, brown, pink]}
        features: *low-value-features
        varieties:
          - {name: Duisenberg, pick: '2', signatures: [Willem F. Duisenberg], estimates: {XF: 16, UNC: 32}}
          - {name: Trichet, pick: '9', signatures: [Jean-Claude Trichet], estimates: {UNC: 24}}
          - {name: Draghi, pick: '15', signatures: [Mario Draghi], estimates: {UNC: 24}}
        history: Round arches set one inside another recall the church doorways of the eleventh and twelfth centuries. Collectors
          sort these notes by country letter, plate code and signature, and a few short-lived combinations bring many times face
          value.
      - id: eu-2002-20
        value: 20
        years: [2002, 2015]
        size: [133, 72]
        front: {subject: Gothic windows, colors: [blue], numerals: [[0.6, 0.04, 0.26, 0.42], [0.01, 0.73, 0.14, 0.24]]}
        back: {subject: A Gothic bridge and a map of Europe}
        features: *low-value-features
        varieties:
          - {name: Duisenberg, pick: '3', signatures: [Willem F. Duisenberg], estimates: {UNC: 55}}
          - {name: Trichet, pick: '10', signatures: [Jean-Claude Trichet], estimates: {UNC: 42}}
          - {name: Draghi, pick: '16', signatures: [Mario Draghi], estimates: {UNC: 40}}
        history: Pointed windows with stone tracery represent the age of the great cathedrals. This was for years the most
          counterfeited euro note. Examples lettered for small late joiners such as Malta, Cyprus and Slovenia are the ones
          collectors look for.
      - id: eu-2002-50
        value: 50
        years: [2002, 2017]
        size: [140, 77]
        front: {subject: A Renaissance window, colors: [orange, brown], numerals: [[0.6, 0.03, 0.3, 0.42], [0.01, 0.73, 0.15, 0.24]]}
        back: {subject: A Renaissance bridge and a map of Europe}
        features: &high-value-features
          - {id: hologram, side: front, at: [0.87, 0.62], check: Tilt the note. The patch switches between the value and the
              window or gateway.}
          - {id: color-shift-ink, side: back, at: [0.9, 0.87], check: Tilt the note. The value at the lower right of the back
              turns from purple to olive green or brown.}
        varieties:
          - {name: Duisenberg, pick: '4', signatures: [Willem F. Duisenberg], estimates: {UNC: 110}}
          - {name: Trichet, pick: '11', signatures: [Jean-Claude Trichet], estimates: {UNC: 90}}
          - {name: Draghi, pick: '17', signatures: [Mario Draghi], estimates: {UNC: 85}}
        history: A pedimented window evokes the palaces of the fifteenth and sixteenth centuries. As the staple of cash machines,
          the fifty became the most numerous euro note, and only uncirculated pieces or scarce printer and country pairings carry
          a premium.
      - id: eu-2002-100
        value: 100
        size: [147, 82]
        front: {subject: A Baroque portal, colors: [green], numerals: [[0.56, 0.03, 0.36, 0.38], [0.01, 0.74, 0.2, 0.23]]}
        back: {subject: A Baroque bridge and a map of Europe}
        features: *high-value-features
        varieties:
          - {name: Duisenberg, pick: '5', signatures: [Willem F. Duisenberg], estimates: {UNC: 185}}
          - {name: Trichet, pick: '12', signatures: [Jean-Claude Trichet], estimates: {UNC: 165}}
          - {name: Draghi, pick: '18', signatures: [Mario Draghi], estimates: {UNC: 155}}
        history: Sculpted figures flank a gateway in the Baroque and Rococo manner of the seventeenth and eighteenth centuries.
          The note is taller than its 2019 successor. Early printings signed by Wim Duisenberg, the bank's first president, draw
          the most interest.
      - id: eu-2002-200
        value: 200
        size: [153, 82]
        front: {subject: An iron and glass doorway, colors: [yellow, brown], numerals: [[0.56, 0.03, 0.36, 0.38], [0.01, 0.74, 0.2,
                0.23]]}
        back: {subject: An iron bridge and a map of Europe}
        features: *high-value-features
        varieties:
          - {name: Duisenberg, pick: '6', signatures: [Willem F. Duisenberg], estimates: {UNC: 330}}
          - {name: Trichet, pick: '13', signatures: [Jean-Claude Trichet], estimates: {UNC: 330}}
          - {name: Draghi, pick: '19', signatures: [Mario Draghi], estimates: {UNC: 300}}
        history: The iron and glass of nineteenth-century stations and exhibition halls shape this doorway and viaduct. It was the
          least used value of the first series, and many Europeans never handled one. Raised lines along the bottom edge identify
          it by touch.
      - id: eu-2002-500
        value: 500
        years: [2002, 2014]
        size: [160, 82]
        front: {subject: Modern glass facades, colors: [purple, pink], numerals: [[0.56, 0.03, 0.36, 0.38], [0.01, 0.74, 0.2, 0.23]]}
        back: {subject: A cable-stayed bridge and a map of Europe}
        features: *high-value-features
        varieties:
          - {name: Duisenberg, pick: '7', signatures: [Willem F. Duisenberg], estimates: {UNC: 780}}
          - {name: Trichet, pick: '14', signatures: [Jean-Claude Trichet], estimates: {UNC: 740}}
          - {name: Draghi, pick: 19A, signatures: [Mario Draghi], estimates: {UNC: 780}}
        history: Glass facades and a cable-stayed bridge bring the series into the twentieth century. Concern over its use in
          crime ended its issue in 2019, and it has no Europa successor. It remains legal tender, and clean examples sell above
          face value.
  - id: eu-europa
    name: Europa series
    years: [2013, null]
    calendar: gregorian
    tender: current
    printer: eurosystem
    material: cotton
    rarity: common
    history: The second euro series arrived one value at a time between 2013 and 2019. Reinhold Gerstetter reworked the original
      bridges and windows in stronger colors, and the map gained Malta and Cyprus. It is named for the princess of Greek myth,
      whose face, taken from an ancient vase in the Louvre, appears in the watermark and hologram.
    front: {text: [EURO, ΕΥΡΩ, ЕВРО], numerals: [top, bottom-left], name_at: [[0.0, 0.05, 0.08, 0.9]]}
    back: {text: [EURO, ΕΥΡΩ, ЕВРО], numerals: [bottom]}
    serial:
      masks: ['[DEFHJMNPRSTUVWXYZ]@##########']
      side: back
      copies: 1
      regions: [[0.62, 0.06, 0.34, 0.14]]
      checksum: euro
      letters:
        - index: 0
          label: Printing works
          meanings: {D: Polish Security Printing Works, E: Oberthur Fiduciaire (France), F: Oberthur Fiduciaire (Bulgaria), H: De
              La Rue (Loughton), J: De La Rue (Gateshead), M: Valora (Portugal), 'N': OeBS (Austria), P: Joh. Enschedé
              (Netherlands), R: Bundesdruckerei (Berlin), S: Banca d'Italia, T: Central Bank of Ireland, U: Banque de France, V:
              IMBISA (Spain), W: Giesecke+Devrient (Leipzig), X: Giesecke+Devrient (Munich), 'Y': Bank of Greece, Z: National Bank
              of Belgium}
    features:
      - {id: watermark, name: Portrait watermark, side: front, at: [0.17, 0.52], check: "Hold the note up to a light. Europa's face,
          the value and a window appear."}
      - {id: rolling-ink, name: Emerald number, side: front, at: [0.13, 0.86], check: Tilt the note. A band of light moves up and
          down the number as it turns from emerald green to deep blue.}
      - {id: security-thread, check: Hold the note up to a light. A dark line carries the € symbol and the value in tiny white
          letters.}
      - {id: tactile-marks, name: Raised edge lines, side: front, at: [0.02, 0.5], check: Feel the short raised lines along the
          left and right edges.}
      - {id: holographic-stripe, side: front, at: [0.87, 0.55], check: "Tilt the note. The silver stripe shows Europa, the € symbol,
          the architecture and the value."}
      - {id: iridescent-band, side: back, check: Tilt the note. A glossy stripe on the back shows the value and the € symbol.}
    types:
      - id: eu-europa-5
        value: 5
        size: [120, 62]
        front: {subject: A Classical arch, text: [BCE ECB ЕЦБ EZB EKP EKT EKB BĊE EBC 2013], colors: [gray, green], numerals: [[
                    0.34, 0.04, 0.16, 0.4], [0.08, 0.68, 0.13, 0.29]]}
        back: {subject: A Classical aqueduct and a map of Europe, numerals: [[0.62, 0.6, 0.16, 0.37]]}
        estimates: {UNC: 8}
        varieties:
          - {name: Draghi, pick: '20', signatures: &draghi [Mario Draghi]}
          - {name: Lagarde, pick: '26', signatures: &lagarde [Christine Lagarde]}
        history: Released on 2 May 2013, the five opened the series and was the first euro note to name the currency in Cyrillic.
          A protective varnish lengthens its life. Its Classical arch and aqueduct make an inexpensive start to a collection by
          printer.
      - id: eu-europa-10
        value: 10
        years: [2014, null]
        size: [127, 67]
        front: {subject: A Romanesque portal, text: [BCE ECB ЕЦБ EZB EKP EKT EKB BĊE EBC 2014], colors: [red, pink, orange],
            numerals: [[0.34, 0.05, 0.24, 0.38], [0.08, 0.7, 0.17, 0.27]]}
        back: {subject: A Romanesque bridge and a map of Europe, numerals: [[0.55, 0.61, 0.23, 0.35]]}
        estimates: {UNC: 15}
        varieties:
          - {name: Draghi, pick: '21', signatures: *draghi}
          - {name: Lagarde, pick: '27', signatures: *lagarde}
        history: The ten followed on 23 September 2014, keeping its Romanesque doorway and stone bridge in a warmer red. Like the
          five it is coated against dirt. Collectors seek first plates and unusual serials, since ordinary examples are
          everywhere.
      - id: eu-europa-20
        value: 20
        years: [2015, null]
        size: [133, 72]
        front: {subject: Gothic windows, text: [BCE ECB ЕЦБ EZB EKP EKT EKB BĊE EBC 2015], colors: [blue], numerals: [[0.29, 0.05,
                    0.26, 0.37], [0.07, 0.71, 0.18, 0.26], [0.82, 0.02, 0.12, 0.14]]}
        back: {subject: A Gothic bridge and a map of Europe, numerals: [[0.52, 0.62, 0.25, 0.34]]}
        estimates: {UNC: 28}
        features: &portrait-window
          - {id: clear-window, name: Portrait window, side: front, at: [0.87, 0.3], check: Hold the note up to a light. The window
              in the hologram turns clear and shows Europa from both sides.}
        varieties:
          - {name: Draghi, pick: '22', signatures: *draghi}
          - {name: Lagarde, pick: '28', signatures: *lagarde}
        history: Issued on 25 November 2015, the Gothic twenty introduced a see-through portrait window set into cotton paper, an
          answer to heavy counterfeiting of its predecessor. That innovation makes it a reference piece for collectors of security
          printing.
      - id: eu-europa-50
        value: 50
        years: [2017, null]
        size: [140, 77]
        front: {subject: A Renaissance window, text: [BCE ECB ЕЦБ EZB EKP EKT ESB EKB BĊE EBC 2017], colors: [orange, yellow,
                brown], numerals: [[0.26, 0.04, 0.25, 0.35], [0.07, 0.72, 0.17, 0.25], [0.82, 0.02, 0.12, 0.14]]}
        back: {subject: A Renaissance bridge and a map of Europe, numerals: [[0.53, 0.62, 0.24, 0.34]]}
        estimates: {UNC: 68}
        features: *portrait-window
        varieties:
          - {name: Draghi, pick: '23', signatures: *draghi}
          - {name: Lagarde, pick: '29', signatures: *lagarde}
        history: The Renaissance fifty appeared on 4 April 2017. Nearly half of all euro notes in circulation are fifties, so
          printing works across the continent share the job, and specialists try to find one from each of them.
      - id: eu-europa-100
        value: 100
        years: [2019, null]
        size: [147, 77]
        front:
          subject: A Baroque portal
          text: &initials-2019 [BCE ECB ЕЦБ EZB EKP EKT ESB EKB BĊE EBC 2019]
          colors: [green]
          numerals: [[0.25, 0.03, 0.3, 0.31], [0.08, 0.76, 0.17, 0.19]]
        back: {subject: A Baroque bridge and a map of Europe, numerals: [bottom, bottom-right]}
        estimates: {UNC: 132}
        features: &satellite-features
          - {id: clear-window, name: Portrait window, side: front, at: [0.87, 0.33], check: Hold the note up to a light. The
              window in the hologram turns clear and shows Europa from both sides.}
          - {id: hologram, name: Satellite hologram, side: front, at: [0.87, 0.12], check: Tilt the note. Small € symbols circle
              the value at the top of the stripe.}
        varieties:
          - {name: Draghi, pick: '24', signatures: *draghi}
          - {name: Lagarde, pick: '30', signatures: *lagarde}
        history: The Baroque hundred came out on 28 May 2019, trimmed to the height of the fifty to fit wallets and machines. It
          added a hologram with orbiting euro signs. Mario Draghi left office that autumn, so his signature marks the earliest
          printings.
      - id: eu-europa-200
        value: 200
        years: [2019, null]
        size: [153, 77]
        front:
          subject: An iron and glass doorway
          text: *initials-2019
          colors: [yellow, brown, olive]
          numerals: [[0.3, 0.03, 0.31, 0.31], [0.08, 0.77, 0.19, 0.19]]
        back: {subject: An iron bridge and a map of Europe, numerals: [bottom, bottom-right]}
        estimates: {UNC: 260}
        features: *satellite-features
        varieties:
          - {name: Draghi, pick: '25', signatures: *draghi}
          - {name: Lagarde, pick: '31', signatures: *lagarde}
        history: With the 500 discontinued, this tribute to nineteenth-century iron and glass became the highest euro note still
          issued. It completed the series in May 2019 and is held more as savings than spent, so many survive in high grade.
