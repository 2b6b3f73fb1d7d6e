id: sv-banco-central
name: Banco Central de Reserva de El Salvador
country: El Salvador
country_code: SV
region: Americas
years: [1934, 2001]
printed_names: [BANCO CENTRAL DE RESERVA DE EL SALVADOR]
languages: [es]
currencies:
  svc: {code: SVC, unit: Colón, plural: Colones, printed: [COLÓN, COLONES]}
history: >-
  El Salvador's colón was named after Columbus, whose portrait appears on nearly all its notes. The American dollar
  replaced it in 2001 at 8.75 to one, though the colón was never formally abolished.
