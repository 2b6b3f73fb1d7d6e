name: Casa de Moneda de Chile
description: Chile's state mint in Santiago, founded in 1743, which also prints banknotes.
imprints: [CASA DE MONEDA DE CHILE]
