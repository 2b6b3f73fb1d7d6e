name: Fábrica Nacional de Moneda y Timbre
description: Spain's royal mint and security printer in Madrid, which has made the country's notes since the 1940s.
imprints: [FABRICA NACIONAL DE MONEDA Y TIMBRE]
