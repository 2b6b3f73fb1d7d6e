name: Casa de la Moneda de Venezuela
description: The Venezuelan central bank's mint and printing works at Maracay, opened in 1999.
imprints: [CASA DE LA MONEDA - VENEZUELA]
