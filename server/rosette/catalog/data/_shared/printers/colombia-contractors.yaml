name: Imprenta de Billetes and foreign contractors
description: The first orders of this design were printed abroad. The central bank's own works in Bogotá printed the
  last dates.
