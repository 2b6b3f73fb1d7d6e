id: vu-reserve-bank
name: Reserve Bank of Vanuatu
country: Vanuatu
country_code: VU
region: Oceania
years: [1982, null]
printed_names: [RESERVE BANK OF VANUATU, BANQUE DE RÉSERVE DE VANUATU, CENTRAL BANK OF VANUATU, RIPABLIK BLONG VANUATU]
languages: [en, fr]
currencies:
  vuv: {code: VUV, unit: Vatu, plural: Vatu, printed: [VATU]}
history: >-
  The vatu replaced the franc of the New Hebrides, which Britain and France had ruled jointly. It has no subunit,
  and its notes use Bislama, English and French around the figure of a Melanesian chief.
