id: gg-states
name: States of Guernsey
country: Guernsey
country_code: GG
region: Europe
years: [1827, null]
printed_names: [THE STATES OF GUERNSEY, STATES OF GUERNSEY]
languages: [en]
currencies:
  ggp: {code: GGP, unit: Pound, plural: Pounds, printed: [POUNDS, POUND, SHILLINGS]}
history: Guernsey's government began issuing notes in the early nineteenth century to pay for roads and a market hall without
  borrowing. Its pound equals sterling and circulates throughout the Channel Islands, and it still includes a one-pound note.
