id: fk-government
name: Government of the Falkland Islands
country: Falkland Islands
country_code: FK
region: Americas
years: [1899, null]
printed_names: [THE GOVERNMENT OF THE FALKLAND ISLANDS]
languages: [en]
currencies:
  fkp: {code: FKP, unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS]}
history: >-
  The Falklands issue their own pound, equal to sterling, for a population of under four thousand. Printings are
  small and last for decades, and the notes show penguins and sea lions beside the monarch.
