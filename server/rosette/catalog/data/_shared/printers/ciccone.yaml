name: Ciccone Calcográfica
description: A private security printer near Buenos Aires, which the Argentine state took over in 2012.
imprints: [CICCONE CALCOGRAFICA]
