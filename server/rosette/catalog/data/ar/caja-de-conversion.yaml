id: ar-caja-de-conversion
name: Caja de Conversión
country: Argentina
country_code: AR
region: Americas
years: [1890, 1935]
defunct: true
printed_names: [LA NACION PAGARA AL PORTADOR, CAJA DE CONVERSION]
languages: [es]
currencies:
  peso: {unit: Peso, plural: Pesos, printed: [PESOS MONEDA NACIONAL, PESO, CENTAVOS]}
history: >-
  Argentina's currency board issued the peso during the decades when the country was among the richest in the world.
  Its notes show a seated woman with a torch, known as the Effigy of Progress.
