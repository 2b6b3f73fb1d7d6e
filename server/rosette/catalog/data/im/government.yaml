id: im-government
name: Isle of Man Government
country: Isle of Man
country_code: IM
region: Europe
years: [1961, null]
printed_names: [ISLE OF MAN GOVERNMENT]
languages: [en]
currencies:
  imp: {code: IMP, unit: Pound, plural: Pounds, printed: [POUNDS, POUND, SHILLINGS, NEW PENCE]}
history: The Manx government took over the island's note issue from private banks in 1961. Its pounds equal sterling and carry
  the three-legged emblem of Man. In 1983 it tried one of the world's first plastic notes.
