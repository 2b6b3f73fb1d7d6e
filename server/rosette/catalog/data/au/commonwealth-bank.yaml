id: au-commonwealth-bank
name: Commonwealth Bank of Australia
country: Australia
country_code: AU
region: Oceania
years: [1913, 1960]
printed_names: [COMMONWEALTH BANK OF AUSTRALIA]
languages: [en]
currencies:
  pound: {unit: Pound, plural: Pounds, printed: [POUND, POUNDS, SHILLINGS], successor: {code: AUD, units: 0.5}}
history: >-
  The Treasury and then the Commonwealth Bank issued Australia's pounds until the Reserve Bank was separated from
  it in 1960. Pre-decimal notes can still be redeemed, but almost all are worth far more to collectors.
