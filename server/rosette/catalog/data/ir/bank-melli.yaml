id: ir-bank-melli
name: Bank Melli Iran
country: Iran
country_code: IR
region: Asia
years: [1932, 1960]
printed_names: [BANK MELLI IRAN, بانک ملی ایران]
languages: [fa, en]
currencies:
  irr: {code: IRR, unit: Rial, plural: Rials, printed: [RIALS, ریال]}
history: >-
  Iran's national bank took over the note issue from the British-owned Imperial Bank of Persia in 1932. Its notes show Reza Shah and
  his young son, with the monuments of ancient Persia. A central bank succeeded it in 1960.
