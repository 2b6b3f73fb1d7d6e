name: Imprimerie Spéciale de Banque
description: The French security printer that made Ukraine's first coupons in 1991.
