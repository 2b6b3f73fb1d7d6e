id: pf-ieom
name: Institut d'Émission d'Outre-Mer
country: French Pacific Territories
country_code: PF
region: Oceania
years: [1967, null]
printed_names: [INSTITUT D'ÉMISSION D'OUTRE-MER]
languages: [fr]
currencies:
  xpf: {code: XPF, unit: CFP Franc, plural: CFP Francs, printed: [FRANCS, FRANCS CFP]}
history: >-
  The CFP franc serves French Polynesia, New Caledonia and Wallis and Futuna and is pegged to the euro. Older notes,
  marked Papeete or Nouméa, are loved for their large size and painterly island scenes.
