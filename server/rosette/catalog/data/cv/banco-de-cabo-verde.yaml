id: cv-banco-de-cabo-verde
name: Banco de Cabo Verde
country: Cape Verde
country_code: CV
region: Africa
years: [1975, null]
printed_names: [BANCO DE CABO VERDE]
languages: [pt]
currencies:
  cve: {code: CVE, unit: Escudo, plural: Escudos, printed: [ESCUDO, ESCUDOS]}
history: >-
  The Cape Verdean escudo is pegged to the euro. The islands' notes celebrate writers and musicians, including the
  barefoot singer Cesária Évora, and several of them have upright designs.
