name: Impresos de Seguridad
description: Cuba's state security printer in Havana, which has made the country's notes since the 1990s.
